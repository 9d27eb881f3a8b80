- id: 30401
  source: '7d660998'
  title: ¿Esto es un plátano?
  why: Pocas cosas hacen salir una palabra tan rápido como oír equivocarse a una persona mayor.
  steps:
    - 'Levanta un zapato y di con aplomo: «Qué plátano tan rico».'
    - 'Empieza a pelarlo y fíjate en la cara de tu peque: «¿No? ¿Es un gorro?».'
    - 'Ríndete y pide ayuda. Lo llame como lo llame, date una palmada en la frente: «¡Un zapato! Claro».'
    - Equivócate igual con un vaso y una pelota.
    - Acierta de vez en cuando, para que pueda decir que sí.
  tip: Usa solo cosas cuyo nombre conozca de sobra, o será un lío en vez de una broma.
  easier: Basta con que niegue con la cabeza; el nombre lo encuentras tú.
  harder: Falla por poco, como llamar calcetín al zapato.
- id: 30402
  source: '3b00d830'
  title: Tú mandas en mis piernas
  why: Vale la pena decir palabras de acción si unas piernas larguísimas las obedecen al instante.
  steps:
    - En la hierba, mírate las piernas, ordena «Anda» y camina en círculo alrededor de tu peque.
    - Enséñale igual «Salta» y «Alto».
    - 'Anuncia que las piernas ya no te hacen caso. Pregunta: «¿Anda o salta?».'
    - Haz lo que diga tu peque, y sigue haciéndolo, resoplando, hasta que diga otra cosa.
  tip: A esta edad suelen repetir la última opción que oyen, así que deja para el final la que te pida el cuerpo.
  easier: Si dobla las rodillas, tómalo como la orden de saltar.
  harder: Espera a que diga quién tiene que hacerlo, como «mamá salta» o «papá salta».
- id: 30403
  source: '81ea77f9'
  title: Carga al burrito
  why: Un burro no tiene dedos para señalar, así que tu peque solo puede guiarse por las palabras.
  steps:
    - Esparce un gorro, un calcetín, un osito y un cojín, y ponte bien abajo, sobre rodillas y codos.
    - Rebuzna «¡Trae el cojín!», y que tu peque te lo ponga en la espalda.
    - Pide las demás cosas una a una, balanceándote un poco más cada vez.
    - 'Con la carga completa, da dos pasos y tíralo todo: «¡I-aaa! Ay, vaya».'
  tip: Si trae otra cosa, nómbrala con alegría, cárgala y vuelve a pedir la primera.
  easier: Pon solo dos cosas, y cerca.
  harder: Pide dos a la vez, o algo del otro lado de la habitación.
- id: 30404
  source: '7ea347c7'
  title: La toallita perdida
  why: Al orientar a una toallita perdida, tu peque repasa los nombres de su cuerpo.
  steps:
    - 'Junto a la bañera, envuélvete la mano en una toallita de tela y haz que mire alrededor: «Perdone, busco los pies».'
    - Espera a que tu peque le indique el camino, nada hasta allí y lávalos con gratitud.
    - 'Pregunta por la barriga, pero aterriza en un brazo: «¿Es aquí?».'
    - Deja que la corrija.
    - Termina con un sitio que quizá aún no conozca, como la barbilla, y buscadlo.
  tip: Con tres partes conocidas por cada una nueva, sentirá que domina el terreno.
  easier: Ronda el sitio correcto mientras preguntas.
  harder: Que la toallita pregunte «¿Y ahora adónde?» y vaya solo adonde le diga.
- id: 30405
  source: '6c358169'
  title: Engancha un vagón
  why: Dos puños que se juntan le enseñan a tu peque cómo una palabra se engancha a otra.
  steps:
    - Sentaos y espera a que tu peque diga cualquier palabra, como «puerta».
    - Atrápala en un puño y repítela.
    - Levanta el otro puño con una palabra que le vaya bien, como «grande».
    - 'Engancha los puños y súbelos por su pierna, canturreando: «Puerta grande, puerta grande, ¡chu, chu!».'
    - Abre las manos para atrapar otra.
  tip: No hace falta pedirle que lo repita. El soniquete suele animar por sí solo.
  easier: Pon la misma palabra en los dos puños.
  harder: Levanta vacío el segundo puño y deja que elija qué va dentro.
- id: 30406
  source: '45f7881c'
  title: Palabras que hacen boing
  why: Cada cosa salta al oír su nombre, y así nombrar parece un poder mágico.
  steps:
    - Siéntate en el suelo y pon en fila sobre tus piernas un peluche, un calcetín y un gorro.
    - 'Di «Gorro» y hazlo saltar al regazo de tu peque: «¡Boing!».'
    - Ponlo en su sitio y haz temblar a los tres, esperando a que los llamen.
    - Lanza el que tu peque intente nombrar.
    - Cuando hayan aterrizado los tres, llama a cada uno de vuelta y deja que los lance tu peque.
  tip: Con media palabra basta. Dila tú entera mientras vuela, sin pedirle que la diga mejor.
  easier: Que salte con solo señalarlo, y el nombre lo pones tú.
  harder: Añade otro calcetín, para que necesite decir «calcetín grande» o «mi calcetín».
- id: 30407
  source: '5849fea6'
  title: Pon gorro, quita gorro
  why: Con cambiar una palabrita cambia lo que haces, tantas veces como quiera tu peque.
  steps:
    - 'Ponte un gorro diciendo: «Pon gorro». Enseguida empieza a abanicarte y jadear.'
    - Di «Quita gorro», quítatelo y ponte a tiritar.
    - 'Pregunta castañeteando los dientes: «¿Qué hago con el gorro?».'
    - Obedece cada orden al momento, y pasa siempre demasiado calor o demasiado frío.
    - Cuando las órdenes se aceleren, hazte un lío tremendo.
  tip: Si no entiendes cuál ha dicho, da por hecho que es la contraria de lo que estás haciendo.
  easier: Tu peque se toca la cabeza para «pon» y señala lejos para «quita».
  harder: Deja que diga dónde va, como «pon pie» o «a mí».
- id: 30408
  source: 'd1f9d155'
  title: El ratoncito perdido
  why: Señalar un dibujo es hacer un favor cuando alguien pequeño necesita llegar allí.
  steps:
    - 'Abre un libro ilustrado y pon dos dedos de pie en el borde de la página: son un ratón.'
    - 'Di con vocecita: «Tengo que dormir junto al árbol. ¿Dónde está el árbol?».'
    - Cuando tu peque señale, corretea por su dedo y acurrúcate allí.
    - 'Sácale un defecto: «¡Mucho viento! ¿Hay algún barco?».'
    - Tras unas páginas, deja que el ratón se instale para siempre en la mano de tu peque.
  tip: Van mejor las páginas con cuatro o cinco cosas claras que las muy recargadas.
  easier: Pregunta por lo más grande de la página.
  harder: Pregunta por algo diminuto del fondo, o por «un sitio mojado».
- id: 30409
  source: '375fbfa9'
  title: El loro de mi rodilla
  why: Si primero repites tú lo suyo, repetir lo tuyo le parecerá parte de la broma.
  steps:
    - Posa una mano en tu rodilla, como la cabeza de un loro.
    - 'Diga lo que diga tu peque, el loro lo chilla dos veces: «¡Agua! ¡Agua!».'
    - Cuando ya le dé palabras a propósito, sienta a tu peque en la otra rodilla y admira a tu segundo loro.
    - Ofrécele a este algo sabroso que decir, como «globo» o «fideo».
    - Cualquier respuesta se gana una caricia en las plumas.
  tip: 'Que el loro de la mano diga bien sus palabras: así las oye enteras sin que nadie corrija.'
  easier: Intercambiad ruidos, como «fiuuu» y «pop».
  harder: Ofrécele dos palabras juntas, como «hola, pies».
- id: 30411
  source: 'f5f14576'
  title: Besa, toca, aplasta
  why: El cojín es siempre el mismo, así que solo hay que atender a la palabra de acción.
  steps:
    - Pon un cojín en el suelo, en medio, y siéntate sobre tus manos.
    - 'Di: «Tócalo». Cuando tu peque lo haga, el cojín ronronea.'
    - Prueba «Bésalo», que le da la risa, y «Abrázalo», que le hace suspirar.
    - 'Baja la voz, espera y di: «¡Aplástalo!». El cojín suelta un quejido magnífico.'
    - Mezcla las órdenes, para que nunca sepa cuándo toca aplastar.
  tip: Si no entiende una palabra, dila, muéstrala una vez y vuelve a ella dos turnos después.
  easier: Usa solo «toca» y «aplasta».
  harder: Quédate tú el cojín y pregunta qué hacerle.
- id: 30412
  source: 'f9ac2730'
  title: A dormir, rodillas
  why: Una frase que tu peque ya tiene puede unirse a muchas palabras, y cada una duerme un trocito de ti.
  steps:
    - Siéntate junto a tu peque meneando los pies, las manos y la cabeza.
    - Di «A dormir, pies» y déjalos quietos.
    - Pregunta quién sigue despierto. La parte que mande a dormir se desploma con un ronquidito.
    - Si solo dice «a dormir», pregunta «¿Manos o cabeza?» y di luego la frase entera.
    - Cuando no te quede nada despierto, susúrraselo a sus rodillas, su barriga y su nariz.
  tip: Muévete poco y despacio, o acabaréis desvelándoos.
  easier: Tu peque toca la parte y tú dices las palabras.
  harder: Añade codos, pulgares y cejas.
- id: 30413
  source: '2e4a41b4'
  title: ¿Quién hay bajo mi mano?
  why: Tu peque se pasa el día oyendo preguntas. En este juego le toca hacerlas.
  steps:
    - Tapa una mano con la otra y haz que la escondida escarbe y chille.
    - 'Mírala y pregunta: «¿Quién es?». Destapa un conejo de dedos, con sus dos orejas, que dice: «¡Conejo!».'
    - Esconde otra vez la mano y haz que sisee.
    - Mira a tu peque con las cejas levantadas y no destapes hasta que pregunte, como sea.
    - Saca una serpiente, luego una araña y luego un pato.
  tip: La primera pregunta suele ser un simple «¿Eto?» que sube al final.
  easier: Destapa cuando te toque la mano.
  harder: Haz que el animal se escape a tu espalda, para que necesite un «¿Dónde?».
- id: 30415
  source: '5cd1a32e'
  title: ¿Qué ha pasado?
  why: Contarte algo que te has perdido es el primer paso para contar historias.
  steps:
    - Sienta un osito en un cojín en el suelo, dile que no se mueva y ponte a mirar la pared.
    - Tíralo con el codo, o deja que lo haga tu peque.
    - 'Gírate y exclama: «¿Qué ha pasado?».'
    - Escucha todo el relato, con sus gestos y su «pum».
    - 'Devuélveselo como un cuentito: «El osito se ha caído. ¡Pum!». Siéntalo y vuelve a mirar a otro lado.'
  tip: Extráñate de verdad cada vez. A la quinta lo contará mejor que a la primera.
  easier: 'Pregunta: «¿Se ha caído el osito?».'
  harder: Sigue con «¿Quién ha sido?» y «¿Dónde ha caído?».
- id: 30416
  source: 'a650c368'
  title: La cola del perrito
  why: A tu peque ya le encanta el «no», y con una palabra más puede decir lo que falta.
  steps:
    - 'Examinad un animal de juguete, como un perro, hasta que tu peque le encuentre la cola. Haz que el perro la mueva: «¡Cola!».'
    - 'Pregunta: «¿Y mi cola de perro?». Gira de rodillas, intentando mirarte por detrás.'
    - 'Deja que tu peque lo compruebe y abre las manos vacías: «¡Cola no!».'
    - Buscad por toda la pelota, y que tu peque mire si le ha salido una como la del perro. Espera cada vez a que te dé la noticia.
    - Volved al animal a buscar otra parte, como la nariz, y averiguad quién tiene una.
  tip: Si solo oyes «no» o solo «cola», dale la razón con pena usando las dos palabras.
  easier: Tu peque niega con la cabeza y tú dices las palabras.
  harder: Pregunta quién no tiene cola, para oír respuestas como «pelota cola no».
- id: 30417
  source: '0f498edf'
  title: ¡Al carrito!
  why: El supermercado es un desfile de cosas con nombre, y alguien tiene que anunciarlas.
  steps:
    - Con tu peque en el asiento del carrito y el cinturón abrochado, enséñale lo siguiente de tu lista.
    - 'Sóplale el nombre tapándote la boca, como si llegara a una gran fiesta: «Brócoli».'
    - Espera a que lo anuncie a su manera.
    - Haz que salude con una reverencia y entre en el carrito.
    - En la caja, a ver a qué invitados vuelve a saludar mientras descargas.
  tip: Los nombres largos suelen ser los más divertidos. No hace falta decir bien «berenjena» para disfrutarla.
  easier: Anunciad solo tres o cuatro cosas que conozca bien.
  harder: Enséñale algo que compres siempre, sin soplarle el nombre.
- id: 30419
  source: '09b64b92'
  title: Yogur sin cuchara
  why: Un pequeño fallo en una rutina conocida le da a tu peque algo que de verdad hay que decir.
  steps:
    - 'Sienta a tu peque, ponle un bol vacío y di: «¡Que disfrutes del yogur!».'
    - Sonríe y espera a que te avise. Entonces exclama «¡No hay yogur! Qué despiste» y sírvele.
    - Recuéstate tan a gusto, sin acordarte de la cuchara.
    - Cuando te lo haga saber, pon su mensaje en dos palabras, «¡Falta cuchara!», y corre a buscarla.
    - Dale las gracias por estar pendiente.
  tip: Hazlo un día de buen humor y arregla cada fallo al primer intento de decírtelo.
  easier: Deja la cuchara a la vista, para que pueda señalarla.
  harder: Trae la cuchara, pero quédatela tú.
- id: 30420
  source: 'c4946622'
  title: ¡Qué me dices!
  why: Ser buen público es media conversación, y a tu peque le basta una palabra prestada.
  steps:
    - 'Siéntate cerca, mira a ambos lados y confíale una noticia muy pequeña: «Esta mañana he visto… un tren».'
    - 'Llévate las manos a las mejillas y enséñale cómo se recibe algo así: «¡Un tren!».'
    - 'Cuenta otra: «Y en la nevera hay… leche». Prepara las manos y espera su «¡Leche!».'
    - 'Asiente con gravedad: «Como lo oyes». Luego pregunta: «¿Y tú qué me cuentas?».'
    - Diga o señale lo que sea, quédate de piedra y pregunta si hay más.
  tip: Deja la palabra importante para el final, donde es más fácil de captar, y elige las que casi se sabe.
  easier: Un gesto de asombro con las manos en las mejillas ya es una respuesta completa.
  harder: Acaba con dos palabras de las que asombrarse, como «pelo mojado».
- id: 30421
  source: '8b81f7cc'
  title: El dibujo asoma despacio
  why: La intriga hace que el nombre salga solo, sin que nadie lo pida.
  steps:
    - Abre un libro que le encante con una hoja de papel tapando ya la página.
    - 'Bájala poquito a poco, murmurando: «Veo unas orejas… veo una nariz… es un…».'
    - En cuanto tu peque lo nombre o haga su sonido, quita el papel de golpe.
    - Saludad al dibujo y pasa el papel con disimulo a otra página.
  tip: Cuando quiera bajar el papel, tardará medio segundo. Adivina lo más rápido que puedas.
  easier: Destápalo casi todo y dale el primer sonido de la palabra.
  harder: Empieza por los pies.
- id: 30423
  source: 'f93a4439'
  title: Efectos de sonido
  why: Para poner el ruido que toca, tu peque tiene que seguir por dónde va el cuento.
  steps:
    - 'Empieza un cuento allí donde estéis: «Un perro se subió a un coche. El coche hizo…».'
    - Acércale a tu peque un micrófono invisible y espera el motor.
    - 'Sigue, con un ruido en cada frase: se encuentran una vaca, empieza a llover, el perro estornuda.'
    - 'Si sale otro ruido, adapta la historia: «¿Un león? ¿En el coche?».'
    - Termina con todo el mundo durmiendo y un ronquido a dúo.
  tip: Repasa los ruidos que ya sabe hacer y construye el cuento con ellos.
  easier: Haz tú antes cada sonido y deja que se sume.
  harder: Haz un ruido y pregúntale quién ha llegado.
- id: 30424
  source: 'b302900d'
  title: ¿Más qué?
  why: Cuando hay dos cosas buenas para elegir, «más» necesita otra palabra al lado.
  steps:
    - 'Siéntate en el suelo con tu peque en las rodillas y sujétale la cintura. Haz rebotar las rodillas con suavidad: «Trote, trote».'
    - 'Detente y sóplale flojito en el pelo: «¡Viento!».'
    - 'Cuando pida más, pon cara de querer pero no saber qué: «¿Más trote o más viento?».'
    - Dale enseguida lo que elija, canturreando las dos palabras.
    - Que las raciones sean cortas, para que pronto haya otro pedido.
  tip: Puede dejar una pausa larga entre las dos palabras. Espera antes de intervenir.
  easier: Acepta «más» con un saltito o un soplido como frase completa.
  harder: Ofrece una tercera delicia, como un abrazo.
- id: 30426
  source: 'bab32371'
  title: ¡Mi calcetín!
  why: A esta edad lo suyo es muy suyo, y aquí decirlo funciona siempre.
  steps:
    - Extiende la ropa de tu peque y acerca la mano de lado, como un cangrejo.
    - Haz que agarre un calcetín y se aleje tarareando con disimulo.
    - 'Susúrrale a tu peque: «Dile: ¡mi calcetín!».'
    - Al oírlo, el cangrejo da un brinco, pide perdón y ayuda a ponérselo.
    - Al momento ya le está echando el ojo a la camiseta.
  tip: El cangrejo debe ser lento y fácil de vencer. Si ves que tu peque se inquieta, que pida permiso antes y reciba un no.
  easier: Un simple «no» o «mío» lo pone en fuga.
  harder: Que tire también de tu manga, para que tu peque le diga de quién es.
