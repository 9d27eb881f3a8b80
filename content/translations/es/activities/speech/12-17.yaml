- id: 30301
  source: '77a4d84c'
  title: Preparados, listos…
  needs: Se sienta sin perder el equilibrio
  why: El principio es tan conocido que la última palabra casi sale sola.
  steps:
    - Siéntate junto a tu peque y mueve un coche de juguete adelante y atrás, acelerando.
    - Di «Preparados, listos, ¡ya!» y lánzalo por la habitación. Hazlo tres veces.
    - A la cuarta, di «Preparados, listos…» y sujeta el coche, que tiembla de ganas.
    - 'Suéltalo con cualquier sonido o gesto de tu peque y gritad a la vez: «¡Ya!».'
  tip: Mientras esperas, ponte el coche junto a la mejilla, para que te mire también a ti.
  easier: Basta con que te mire a la cara para dar la salida.
  harder: Di solo «Preparados…» y déjale el resto.
- id: 30302
  source: '434b374f'
  title: Es para ti
  needs: Sujeta cosas y balbucea
  why: Una llamada de mentira tiene toda la forma de una conversación, y no hacen falta palabras de verdad.
  steps:
    - 'Haz sonar un bloque, llévatelo a la oreja y di: «¿Hola? Sí. Sí. Un momento».'
    - 'Pásaselo: «Es para ti. Es un pato».'
    - Ponte la mano en la oreja y haz de pato, con un «cuac» en cada pausa de tu peque.
    - Termina con un «¡Adiós!» bien claro y baja la mano.
    - Suspira cuando vuelva a sonar al instante.
  tip: A esta edad suelen ponerse el teléfono por la nuca. Desde ahí se oye perfectamente.
  easier: Sujétale el bloque y decíos solo «hola».
  harder: Deja que conteste primero y decida cuándo pasártelo.
- id: 30303
  source: 'd83fb746'
  title: ¿Quién vive en la caja?
  needs: Imita algunos sonidos
  why: El sonido de un animal suele ser más fácil que su nombre, y sirve igual para llamarlo.
  steps:
    - Mete dos o tres animales de juguete en una caja de zapatos y menéala.
    - 'Haz un «beee» ahogado y asómbrate: «¡Ahí hay alguien!».'
    - Responde «beee» a la caja y deja que asome solo un hocico.
    - Le da vergüenza salir hasta que tu peque llama también. Entonces galopa hasta su regazo.
    - Escuchad la caja, a ver quién más vive ahí.
  tip: Si por ahora todos los animales son «guau», la oveja sale igual, diciendo su «beee».
  easier: Usa un solo animal, que vuelve a esconderse una y otra vez.
  harder: Deja que tu peque llame primero y saca al que corresponda.
- id: 30304
  source: '87641aef'
  title: Taxi a dedo
  needs: Estira la mano hacia las cosas o las señala
  why: Un dedito consigue dirigir a toda una persona adulta.
  steps:
    - 'Ponte en medio de una habitación con tu peque en la cadera y pregunta: «¿Adónde vamos?».'
    - No te muevas, con el motor en marcha, hasta que señale o se incline.
    - 'Ve allí sin rodeos y anuncia la parada: «¡Los abrigos!».'
    - Deja que lo toque si es seguro; si no, admiradlo de lejos.
    - 'Gírate hacia la habitación y pregunta: «¿Y ahora?».'
  tip: Equivócate un poco alguna vez. La segunda vez suele señalar con mucha más firmeza, y a menudo con sonido.
  easier: Ve adonde esté mirando.
  harder: 'Detente entre dos cosas y pregunta: «¿Reloj o abrigos?».'
- id: 30305
  source: 'f5476e62'
  title: Adiós a la flota
  needs: Se sienta sin perder el equilibrio
  why: Entregar cada juguete y despedirlo convierte el final del baño en una ceremonia.
  steps:
    - 'Sienta a tu peque en la bañera y arrodíllate al lado, a menos de un brazo. Tiende la palma y di: «Dame el pato, por favor».'
    - Hazle dar una última vuelta alrededor de tu peque, con sirena de barco.
    - Detenlo en el borde. No puede irse hasta que alguien le diga adiós con la mano.
    - Una vez despedido, hazlo desaparecer y pide el siguiente.
    - Saca a tu peque, quita el tapón y decid adiós al agua.
  tip: Deja el favorito para el final, y que ese vaya también a secarse.
  easier: Recoge tú los juguetes y déjale solo las despedidas.
  harder: Espera un «adiós» que acompañe a la mano.
- id: 30306
  source: 'c0576223'
  title: Me llamas y revivo
  needs: Balbucea sonidos como «mamá» o «papá»
  why: Resulta que tu nombre es una palabra de efectos espectaculares.
  steps:
    - Arrodíllate ante tu peque y marchítate despacio, sonriendo, hasta que te cuelgue la cabeza.
    - 'Llámate con vocecita, «¡Mamá!» o «¡Papá!», y enderézate de golpe: «¡Soy yo!».'
    - Marchítate otra vez y espía con un ojo.
    - Revive con los brazos abiertos ante cualquier cosa parecida a tu nombre.
    - 'Sigue su estilo: un susurro te levanta despacio y un grito, de un salto.'
  tip: Si viene a levantarte la cabeza con la mano, di tú el nombre mientras sube.
  easier: Revive con cualquier sonido.
  harder: Marchítate al otro lado de la habitación, para que tenga que alzar la voz.
- id: 30307
  source: 'a0613ab2'
  title: ¡No, osito, no!
  why: Es más fácil conocer la palabra «no» cuando va dirigida a otro.
  steps:
    - Acerca un osito a un zapato limpio y haz que se incline a mordisquearlo.
    - 'Niega con la cabeza y di con calma: «No, osito. Los zapatos son para los pies». El osito frena en seco.'
    - Que tararee, mire alrededor y empiece a acercarse otra vez.
    - Mira a tu peque. Si niega con la cabeza o con el dedo, o dice «¡na!», el osito se detiene al instante.
    - Cuando por fin se rinda, dale una pizca de comida de mentira.
  tip: Usa tu «no» de siempre y deja las payasadas al osito, para que la palabra suene igual cuando importe.
  easier: Frénalo tú mientras tu peque mira.
  harder: Que el osito tenga también buenas ideas, como un abrazo, que se ganan un «sí».
- id: 30308
  source: 'e35db462'
  title: La tapa atascada
  needs: Te entrega cosas
  why: Pedir ayuda da un resultado rápido y divertido.
  steps:
    - Deja que tu peque vea cómo un animal de juguete salta dentro de un táper transparente. Ciérralo bien y dáselo.
    - Siéntate cerca, con las manos abiertas en las rodillas, mientras lo intenta.
    - 'En cuanto señale, gruña o te lo acerque, di: «¿Ayuda? ¡Sí, te ayudo!».'
    - Tirad de la tapa entre resoplidos, hasta que se abra y el animal salte fuera.
    - El muy despistado vuelve a meterse.
  tip: Actúa a la primera mirada, mucho antes de que la extrañeza se vuelva enfado.
  easier: 'Tiende la mano y ofrece: «¿Ayuda?».'
  harder: Toma el táper y espera a que te enseñe o te diga qué hacer con él.
- id: 30309
  source: '604860de'
  title: Zapato, ¿dónde estás?
  why: Tu peque demuestra qué palabras conoce con solo girar la cabeza.
  steps:
    - Antes de salir, deja en el suelo, bien separados, sus zapatos, su gorro y su abrigo.
    - 'Mira al techo y llama: «¡Zapato! ¿Dónde estás, zapato?».'
    - 'En cuanto tu peque lo mire, haz que conteste con vocecita: «¡Aquí estoy!».'
    - Tráelo a saltitos, dale las gracias a tu peque por encontrarlo y pónselo.
    - Llama a los demás hasta que aparezcan todos.
  tip: Deja cinco segundos largos después del nombre. A esta edad se tarda en encontrar al dueño de una palabra.
  easier: Pon una sola cosa y muévela un poquito.
  harder: Deja el gorro a su espalda, para que tenga que girarse del todo.
- id: 30310
  source: 'b6f4bd87'
  title: Ven, ven… ¡alto!
  needs: Cruza una habitación gateando o andando
  why: Con dos señales claras, tu peque puede seguir indicaciones y también darlas.
  steps:
    - 'Arrodíllate al otro lado de la habitación y llama con todo el brazo: «¡Ven, ven, ven!».'
    - 'A medio camino, enseña la palma y canta: «¡Y alto!». Asómbrate ante la mínima pausa.'
    - Sigue llamando hasta acabar en un abrazo.
    - Ahora aléjate y espera a cuatro patas. Avanza cuando agite la mano y da un frenazo cuando la levante.
  tip: Lo normal es saltarse el alto durante semanas. Suelen entenderlo antes frenándote a ti.
  easier: Usa solo el «ven».
  harder: Añade una palmada en el suelo que signifique «siéntate».
- id: 30311
  source: '7eab8318'
  title: Chsss… ¡Despierta!
  needs: Imita acciones sencillas
  why: Un gesto guarda la calma y un grito la rompe, y tu peque manda en los dos.
  steps:
    - Tumba un peluche en el suelo y haz que ronque con silbido.
    - Llévate el dedo a los labios y haced un largo «chsss».
    - 'Toma aire, busca su mirada y grita: «¡Despierta!».'
    - El peluche da un brinco, farfulla sin entender nada, bosteza y vuelve a desplomarse.
    - En la siguiente ronda, haz el «chsss» y deja que elija el momento.
  tip: El dedo del silencio suele acabar en la nariz, o dentro. Sigue queriendo decir «chsss».
  easier: Una palmadita también despierta al peluche.
  harder: El peluche no se acuesta hasta que alguien le dice «a dormir».
- id: 30312
  source: '627c4972'
  title: ¿Cómo eres de grande?
  needs: Se sienta sin perder el equilibrio, con las dos manos libres
  why: Es una pregunta que tu peque puede responder entera con los brazos.
  steps:
    - 'Pregunta canturreando: «¿Cómo eres de grande?».'
    - 'Lanza los brazos arriba y responde: «¡Asííí de grande!».'
    - Pregunta otra vez y espera. Cuando suba los brazos, échate atrás para abarcar semejante tamaño.
    - 'Ahora pregunta: «¿Y una hormiga?». Junta el índice y el pulgar y di con vocecita: «Así de chiquitita».'
    - Vuelve a la primera pregunta para acabar a lo grande.
  tip: Cuando se la sepa, esta pregunta le hará subir los brazos para quitarle la camiseta.
  easier: Pon las palmas sobre su cabeza para que las alcance.
  harder: Pregunta por un autobús, una miga y un elefante, y deja que responda primero.
- id: 30313
  source: 'a699a1b7'
  title: El discurso de sobremesa
  needs: Balbucea largas parrafadas
  why: Con sus parrafadas, tu peque ensaya las subidas y bajadas del habla de verdad.
  steps:
    - Al acabar de comer, cuando tenga la boca vacía, da unos golpecitos en la bandeja de la trona y pídele unas palabras.
    - Cruza las manos y préstale toda tu atención.
    - Sigue la melodía. Murmura «Cuánta razón» en las partes serias y ríete en las ligeras.
    - Cítale su mejor frase, sonido por sonido y con mucho sentimiento.
    - Aplaude cuando termine y ruégale un poquito más.
  tip: Si se corta al verte mirar, quizá arranque de nuevo si te pones a limpiar la bandeja.
  easier: Empieza tú con una parrafada en su idioma.
  harder: Hazle una pregunta del público y espera la respuesta.
- id: 30314
  source: '75e5edef'
  title: Toc, toc, ¡abre!
  why: Tu peque prueba a decir «abre», una palabra que le servirá todo el día.
  steps:
    - 'Junta las manos formando una casita y espía entre los pulgares: «¡Oooh!».'
    - Acércasela e invita a tu peque a llamar.
    - Di despacio «A-bre» y ábrela. Diez dedos salen correteando y le suben por el brazo.
    - 'Cierra la casa de golpe: «¡Cierra!».'
    - Cuando vuelva a llamar, pon la boca de una gran «a», sin sonido, y dale tiempo para intentarlo.
  tip: Acepta «a», «abe» o unas manos que se separan, y di la palabra entera mientras se abren las puertas.
  easier: Abre con solo llamar.
  harder: Hoy, espera un poco ante puertas y tapas de verdad, por si aparece la palabra.
- id: 30316
  source: 'b3135f3b'
  title: Tírame un beso
  needs: Imita acciones sencillas
  why: Un beso al aire es un mensaje completo, enviado a distancia con una mano y un «mua».
  steps:
    - Siéntate algo lejos de tu peque. Bésate la palma con un sonoro «mmmua» y lánzaselo.
    - 'Tócate la mejilla y pregunta: «¿Uno para mí?».'
    - En cuanto se acerque la mano a la boca, mira cómo vuela el beso y échate atrás cuando aterrice.
    - Pide uno en la rodilla y otro en el codo, que dan un brinco al recibirlo.
    - Pide un último beso, muy suave, y guárdalo bajo la mejilla para la noche.
  tip: Al principio la mano suele quedarse pegada a la boca. Reacciona al «mmm» y el lanzamiento ya llegará.
  easier: Recoge tú el beso de su palma.
  harder: Nombra a otra persona o cosa de la habitación para que se lo mande.
- id: 30318
  source: 'c8cfb076'
  title: ¡Mira, por la ventana!
  needs: Estira la mano hacia las cosas o las señala
  why: Señalar suele querer decir «háblame de eso», y aquí siempre hay respuesta.
  steps:
    - Sienta a tu peque en tu regazo junto a una ventana cerrada, en el autobús o en una cafetería.
    - Mirad fuera en silencio hasta que señale o exclame.
    - 'Di «¡Oooh!» y dale a la cosa un nombre y un ruido: «Bici. ¡Rin, rin!».'
    - Calla otra vez, para que tenga que volver a señalar para encenderte.
    - Cuando pase otra bici, di el nombre y déjale el ruido.
  tip: Pon tu cabeza junto a la suya para ver adónde mira. Quizá sea la papelera, y no el camión de bomberos.
  easier: Nombra lo que siga con los ojos.
  harder: Di «Veo un perro» y deja que lo encuentre.
- id: 30319
  source: '182bcd78'
  title: ¿Dónde estará?
  needs: Señala o estira la mano
  why: Con unos hombros que preguntan y un dedo que responde, podéis tener toda una charla con gestos.
  steps:
    - Mientras tu peque mira, ponte un calcetín en la cabeza.
    - 'Encoge los hombros, abre las palmas y pregunta: «¿Dónde está el calcetín?».'
    - Mira bajo tu pie. Vuelve a encoger los hombros, todavía más.
    - 'Cuando señale, sigue el dedo con atención, inclina la cabeza y déjalo caer: «¡Ahí!».'
    - Piérdelo luego en el hombro o en el cuello de tu ropa.
  tip: Siéntate donde no llegue, o te lo quitará sin necesidad de decirte nada.
  easier: Déjalo colgando sobre una ceja y acepta una risa como pista.
  harder: Escóndelo del todo, a ver si encoge los hombros para preguntarte.
- id: 30320
  source: 'fe5517d0'
  title: Sube, baja, ¡plof!
  needs: Se sienta sin perder el equilibrio
  why: Con dos palabras cortas, tu peque puede levantar una toallita chorreante y dejarla caer.
  steps:
    - Sin apartarte de la bañera, pellizca por el centro una toallita de tela empapada.
    - 'Súbela a tirones sobre los pies de tu peque, subiendo también el tono: «Sube, sube, sube».'
    - 'Di «¡Baja!» y déjala caer: plof.'
    - La próxima vez, déjala colgando arriba hasta que diga «baja» con la voz, con un gesto o señalando.
    - Luego déjala en el agua hasta que te diga «sube».
  tip: Es muy común usar una sola de estas palabras para las dos cosas. Haz lo que quiere y di la que corresponde.
  easier: Encárgate tú del «sube» y espera solo arriba.
  harder: Sube un poco con cada «sube», para que decida el tamaño del plof.
- id: 30321
  source: 'fcd7ddf7'
  title: Hola, árbol
  why: Los árboles y los bancos nunca meten prisa ni se quedan mirando a quien saluda.
  steps:
    - Ve con tu peque por el parque, en brazos o andando, y plantaos delante de un árbol.
    - 'Saluda con la mano: «¡Hola, árbol!». Responde por él con voz lenta y crujiente.'
    - Si se mueven las hojas, dile que os devuelve el saludo.
    - Despedíos y seguid diciendo adiós mientras os alejáis.
    - Deja que tu peque elija a quién saludar ahora, y ponle su propia voz a la papelera o a la verja.
  tip: Quien enmudece cuando la gente saluda puede ser muy sociable con una farola.
  easier: Habla tú y déjale el saludo con la mano.
  harder: Llegad y no digas nada. El árbol solo habla si le hablan.
- id: 30322
  source: '4fc8f2ff'
  title: El timbre de la barriga
  needs: Toca las cosas con un dedo
  why: 'Encontrar la parte del cuerpo que nombras tiene premio: un ruido ridículo.'
  steps:
    - 'Mientras vistes a tu peque, púlsate la barriga y di: «Barriga. ¡Din, don!».'
    - 'Señala la suya y pregunta: «¿Tocas el timbre de tu barriga?». Hazlo sonar en cuanto se la toque.'
    - Instala otro timbre en la nariz, que hace «moc, moc».
    - Pide uno y otro, sin orden fijo.
    - Con la camiseta ya puesta, comprobad que la barriga sigue funcionando. Ahora suena algo apagada.
  tip: Si pulsa otra parte, nómbrala y dale un pequeño «clonc». Ningún toque se desperdicia.
  easier: Deja que toque tus timbres, que se ven mejor.
  harder: Pide sin señalar y conecta también rodillas y orejas.
- id: 30326
  source: '8ca90cb0'
  title: El cuentito de siempre
  why: Tres frases sobre algo que pasó de verdad son un cuento que tu peque puede ayudar a contar.
  steps:
    - Acurrucaos y elige un momento de hoy en el que hubiera un ruido.
    - 'Cuéntalo muy sencillo: «Salimos a la calle. Vimos un gato. El gato dijo miau».'
    - Repítelo con las mismas palabras.
    - A la tercera, ve más despacio y detente en «El gato dijo…».
    - 'Acepta el final que te dé y susurra: «Así fue».'
  tip: Si un cuento gusta, repítelo toda la semana. Da igual que lo del gato fuera el lunes.
  easier: Haced el ruido a la vez.
  harder: Pregunta «¿Y luego?» y escucha su continuación, venga en el idioma que venga.
