- id: 20601
  source: 'e968efcf'
  title: Oruga de macarrones
  why: Al ensartar, las manos se intercambian los papeles con cada pieza.
  steps:
    - Ata un macarrón al extremo de un cordel de 30 cm como máximo.
    - Presenta a una oruga que solo tiene cabeza y sueña con un cuerpo.
    - Deja que tu peque meta el cordel en un macarrón, pellizque la punta cuando asome y tire.
    - Haz que la oruga se gire a admirar cada trozo nuevo.
    - Anuda el final y que la saque a dar un ruidoso paseo.
  tip: Un cordel rígido es mucho más fácil que uno blando. Retuerce la punta cada vez que se deshilache.
  easier: Sujeta el cordel en vertical mientras deja caer los macarrones.
  harder: Usa pasta más estrecha.
- id: 20602
  source: '677a3b0a'
  title: Brocheta de hojas
  why: Para pinchar una hoja sin romperla hay que saber cuándo dejar de empujar.
  steps:
    - Juntad un montón de hojas caídas y una ramita fina y sin punta, y sentaos.
    - 'Encarga la comida de un erizo: «Diez hojas, por favor, bien apretaditas».'
    - Con la ramita apuntando lejos de las caras, tu peque empuja una hoja contra el extremo hasta atravesarla.
    - La desliza y añade la siguiente.
    - Dejad la brocheta bajo un arbusto, para el cliente.
  tip: Las hojas flexibles van bien y las secas se deshacen. Las migas sirven de condimento.
  easier: Sujeta tú la ramita, para que tenga las dos manos para la hoja.
  harder: Que doble cada hoja y atraviese las dos mitades.
- id: 20604
  source: '97cfda96'
  title: Cangrejos de pinza
  why: Tu peque se gira y se estira para llegar a cada pinza, y luego tiene que apretar para abrirla.
  steps:
    - Con su permiso, ponle a tu peque seis pinzas en los puños, los bajos y la espalda, sujetando solo tela suelta.
    - 'Dale la noticia: tiene cangrejos por todas partes.'
    - Explícale que un cangrejo solo se suelta si se le aprieta por detrás.
    - Refunfuña con voz de cangrejo cada vez que quite uno.
    - No te muevas mientras te los pone todos en la ropa.
  tip: Prueba antes las pinzas y elige las de muelle más flojo.
  easier: Pon todos los cangrejos por delante.
  harder: Solo vale usar el pulgar y otro dedo.
- id: 20605
  source: 'dde1d21e'
  title: Peluquería de papel
  why: Las tiras estrechas caen de un solo tijeretazo, y así se empieza a recortar.
  steps:
    - Dibuja una cara en la parte baja de una hoja y rasga lo de arriba en mechones largos.
    - 'Siéntate junto a tu peque y sujeta al cliente por la barbilla: «Solo las puntas, por favor».'
    - Deja que corte trocitos, mechón a mechón.
    - Charla sobre las vacaciones, con más nervios cuanto más corto quede el pelo.
    - Cuando no quede nada, decide que te encanta.
  tip: Si el papel se dobla entre las hojas de la tijera, comprueba que lleva el pulgar arriba.
  easier: Tensa cada mechón, con tus dedos bien lejos del corte.
  harder: Que sujete al cliente sin ayuda y lo deje todo igualado.
- id: 20606
  source: 'ec4b1daa'
  title: El suelo es lava
  why: Las zancadas entre islas blanditas piden un plan y un aterrizaje firme.
  steps:
    - Reparte cuatro o cinco cojines planos por una alfombra, lejos de los muebles, con un peluche en el último.
    - 'Toca el suelo y aparta la mano de golpe: «¡Lava!».'
    - Deja que tu peque pase de isla en isla.
    - Si mete un pie en la lava, basta con soplarlo.
    - Mueve un poco una isla mientras rescata al peluche, para que la vuelta sea distinta.
  tip: Ajusta los huecos a su zancada y prueba cada cojín con el pie para ver que no resbala.
  easier: Pon las islas pegadas.
  harder: Que se detenga en la isla del centro y aguante un momento sobre una pierna.
- id: 20607
  source: '7e22978f'
  title: El semáforo
  why: Para frenar en plena carrera hacen falta rodillas dobladas y un instante de aviso.
  steps:
    - En un césped despejado, ponte a unos veinte pasos de tu peque.
    - Grita «¡Verde!» y gira el brazo para que eche a correr.
    - Grita «¡Rojo!» con la palma en alto y deja que dé un frenazo.
    - Varía los tiempos, con algún verde de un solo segundo.
    - Cuando llegue hasta ti, le toca ser el semáforo.
  tip: No mandes a nadie de vuelta a la salida. Contad los pasos de más e intentad que sean menos.
  easier: Avisa con «Amarillo» antes de cada rojo.
  harder: Usa solo las señales del brazo.
- id: 20608
  source: '8c5fff45'
  title: La corona que baila
  why: Con algo en la cabeza, tu peque sabe al instante si se mueve con suavidad.
  steps:
    - Dobla un paño de cocina en un cuadrado pequeño y corona a tu peque.
    - Pide a Su Majestad que camine hasta la ventana y salude al pueblo.
    - Solicita un giro real, y luego que se siente majestuosamente en el suelo.
    - Si se cae la corona, acude con mucho apuro a colocársela.
    - Para acabar, una gran reverencia que la haga caer en sus manos.
  tip: Dale algo que mirar a la altura de los ojos. La corona se cae justo al intentar verla.
  easier: Dóblala sin apretar, para que cuelgue un poco.
  harder: Que se levante del suelo con ella puesta.
- id: 20609
  source: '0d8034cb'
  title: Atrapa y un paso atrás
  why: La distancia crece y encoge hasta quedar a la medida de tu peque.
  steps:
    - Empezad con los pies tocándose y, sin más, entrégale una pelota grande y blanda.
    - Cada vez que la atrape, da un pasito atrás.
    - Si se cae, acércate un paso.
    - Cuando estés lejos, haz bocina con las manos y llama como desde otro país.
    - Al final, medid a pasos vuestra mayor distancia.
  tip: Lanza desde abajo y hacia la barriga. Si la pelota llega a la cara, los ojos se cierran.
  easier: Retrocede solo medio zapato cada vez.
  harder: Solo cuenta si la atrapa sin que le toque el pecho.
- id: 20610
  source: 'a7b3fa39'
  title: El flamenco pescador
  why: Esperando el momento justo, tu peque aguanta sobre una pierna más que si contaras.
  steps:
    - Explícale que los flamencos pescan levantando un pie descalzo y sin moverse nada.
    - Cuando lo levante, acerca la mano culebreando por el suelo.
    - Huye si lo baja demasiado pronto.
    - Si no, quédate justo debajo y deja que lo pose con suavidad sobre tu mano.
    - Colea, ríndete y manda un pez para la otra pierna.
  tip: 'Al principio, dos o tres segundos son mucho: que los primeros peces sean atrevidos.'
  easier: Puede apoyar un ala en la pared.
  harder: Que el pez dude mientras cuentas hasta seis.
- id: 20611
  source: '623e2371'
  title: El río crece
  why: Un hueco cada vez mayor le enseña a tu peque cuánto ayudan brazos y rodillas en un salto.
  steps:
    - Dobla una toalla en una tira fina, sobre una alfombra o en la hierba.
    - Que tu peque la salte sin carrerilla, con los pies juntos.
    - 'Tamborilea con los dedos: «¡Ha llovido toda la noche!». Abre un poco la toalla.'
    - Que siga lloviendo después de cada salto.
    - Cuando por fin caiga dentro, tu peque nada hasta la orilla y el sol vuelve a estrechar el río.
  tip: 'Enséñale el impulso así: «Brazos atrás, rodillas dobladas y a volar». Evita los suelos duros, porque la toalla resbala.'
  easier: Ensánchalo solo dos dedos cada vez.
  harder: Que aterrice sin tocar el suelo con las manos.
- id: 20613
  source: 'ee150e5a'
  title: La mesa cangrejo
  why: Andar sobre manos y pies con la barriga hacia arriba es gatear del revés.
  steps:
    - Que tu peque se siente, apoye las manos detrás y levante el trasero para hacer una mesa.
    - Ponle un plato en la barriga y prepárate para comer.
    - Distráete un momento, mientras la mesa se escabulle.
    - 'Síguela protestando: «¡No había terminado!».'
    - Deja que la mesa se desplome a descansar entre plato y plato.
  tip: Lo más fácil es ir hacia atrás. Que sacuda las muñecas después de cada viaje.
  easier: La mesa puede avanzar a saltitos, sentándose entre paso y paso.
  harder: Que vaya de lado sin perder el plato.
- id: 20614
  source: 'cb074817'
  title: El huevo turista
  why: La cuchara tiene que seguir horizontal mientras tu peque se estira, se agacha y se gira.
  steps:
    - Que tu peque se quede de pie en un sitio, sujetando una cuchara de madera con una bolita de calcetín encima. Este huevo nunca ha visto mundo.
    - 'Pía: «¡Enséñame tus pies, por favor!». Tu peque se agacha y baja la cuchara sin mover los pies.'
    - Luego el huevo quiere ver el techo, y después lo que hay detrás.
    - Asómbrate con cada vista. Si el huevo se cae, se ríe hasta que vuelve a su sitio.
    - Tras la última visita, desenrolla el calcetín para que nazca el pollito.
  tip: Con el pulgar estirado sobre el mango, la cuchara no se gira.
  easier: Que sujete la cuchara cerca del huevo, con las dos manos.
  harder: Que se pase la cuchara a la otra mano con el huevo encima.
- id: 20615
  source: '6cf25bdf'
  title: Al galope hasta el establo
  why: Al galopar siempre va delante el mismo pie, y eso le da a la carrera un ritmo nuevo y desigual.
  steps:
    - 'Toca una pierna de tu peque: «Este caballo va primero. El otro nunca puede adelantarlo».'
    - 'Probad despacio, codo con codo: un paso con esa pierna, y la otra se acerca por detrás.'
    - Acelerad hasta que salga el saltito, chasqueando la lengua al compás.
    - 'Galopad hasta un árbol y di «¡Sooo!»: toca heno y cepillado.'
    - A la vuelta, que vaya delante la otra pierna.
  tip: Se aprende mucho antes moviéndose a tu lado que mirando.
  easier: 'Id despacio: un pie avanza y el otro se arrastra.'
  harder: Galopad en círculo, con riendas de mentira.
- id: 20616
  source: '2a759170'
  title: Saca a pasear la pelota
  why: Los toquecitos suaves cuestan más que un patadón.
  steps:
    - Pide a tu peque que le ponga nombre a la pelota, que ahora es un perrito.
    - Echad a andar por la hierba, y que lo lleve a toquecitos con el pie.
    - Si se adelanta, ladra sin descanso hasta que lo alcance.
    - Deteneos en un árbol o un banco para que olisquee.
    - Al final del paseo, que le suelte la correa con una patada enorme.
  tip: Con la hierba más alta, el perro se porta mucho mejor.
  easier: Id en línea recta, contigo al lado haciendo de valla.
  harder: Que le dé la vuelta entera al árbol usando los dos pies.
- id: 20617
  source: 'db3f1217'
  title: Codos pegajosos
  why: Con dos partes del cuerpo pegadas, tu peque tiene que inventar otra forma de avanzar.
  steps:
    - Ponle a tu peque pegamento de mentira en una mano, y que se la pegue a la rodilla contraria.
    - Aléjate unos pasos por un suelo blando y despejado y pídele que venga despacio.
    - Cuando llegue, despégasela con un largo «chuuup».
    - 'Pega otra cosa: las dos rodillas, un codo a un muslo…'
    - Pásale el pegamento, que ahora te toca a ti.
  tip: Deja al menos una mano sin pegar, para que pueda apoyarse si se cae.
  easier: Empieza con una mano pegada a la barriga.
  harder: Pega una mano a un pie.
- id: 20618
  source: '2f252432'
  title: Sopa al vuelo
  why: Como no hay nada que agarrar, tu peque solo tiene que pensar en ponerse debajo.
  steps:
    - Dale a tu peque un bol grande para que lo sujete con las dos manos y ponte a dos pasos.
    - 'Anuncia un ingrediente de la sopa: «¡Una patata!».'
    - Lanza una bola de calcetín con una curva suave.
    - Sigue con una cebolla, un nabo y una bota vieja, cada cosa un poco hacia un lado.
    - Prueba la sopa y que te lance de vuelta todo lo que hay en el bol.
  tip: 'Deja dentro los calcetines que atrape: así el siguiente no rebota.'
  easier: Apunta tú al bol.
  harder: Tiene que atrapar la comida y esquivar las botas.
- id: 20621
  source: '7827992d'
  title: Pies de mono
  why: Los dedos de los pies también saben agarrar y soltar, aunque casi nunca se lo pidamos.
  steps:
    - 'Al quitaros los calcetines, dejadlos en el suelo: son plátanos.'
    - Sentaos como dos monos, con las manos apoyadas detrás.
    - Agarra uno encogiendo los dedos del pie y levántalo.
    - Deja que tu peque levante otro y te lo pase a la mano, o al pie.
    - Chillad y rascaos después de cada entrega.
  tip: Lo más fácil de agarrar es un calcetín fino y arrugado.
  easier: Que lo levante enganchado en el empeine.
  harder: Que lo haga de pie, con una mano en la pared.
- id: 20622
  source: '5a23798d'
  title: El tiovivo del suelo
  why: Tu peque se equilibra sobre el trasero, con los pies en alto, mientras las manos hacen de motor.
  steps:
    - Sentaos en un suelo liso, a buena distancia y lejos de los muebles.
    - Doblad las rodillas y despegad un poco los pies.
    - Remad con las manos hasta dar la vuelta entera.
    - Cada vez que tu peque vuelva a mirarte, que te encuentre con una cara distinta.
    - Tras dos vueltas, el tiovivo gira al revés.
  tip: Si se va hacia atrás, dile que se mire las rodillas.
  easier: Los talones pueden ayudar a remar.
  harder: Un solo empujón fuerte, abrazarse las rodillas y a ver cuánto gira.
- id: 20625
  source: 'cc4c99b9'
  title: Sin salirse de la carretera
  why: Para ir entre dos líneas hay que frenar la cera en las curvas.
  steps:
    - Dibuja una carretera con curvas, de dos dedos de ancho, con una casa al final.
    - Añade unas ovejas a los lados.
    - Deja que tu peque conduzca una cera desde la salida mientras tú haces el motor.
    - Suelta un «¡beee!» indignado cada vez que se salga.
    - Que repita con otro color, a ver si las ovejas están más tranquilas.
  tip: En una cera corta y gruesa no cabe el puño, así que trabajan los dedos.
  easier: Haz la carretera ancha, con una sola curva suave.
  harder: Incluye un puente estrecho y un bucle.
- id: 20627
  source: '844b4b5f'
  title: Eslalon sorpresa
  why: Tu peque cambia de rumbo en plena carrera, pendiente de una señal.
  steps:
    - En un césped despejado, plántate como un poste, con tu peque a diez pasos.
    - Que corra en línea recta hacia ti.
    - A medio camino, saca un brazo para indicar por qué lado pasar.
    - Di «¡Fiuuu!» y tiembla cuando pase.
    - Date la vuelta para la siguiente carrera y mantén la intriga.
  tip: Pon el brazo alto, muy por encima de su cabeza, y evitad la hierba mojada.
  easier: Señala antes de que salga.
  harder: Avisa más tarde, y que te dé una vuelta entera.
- id: 20629
  source: 'bb9252c3'
  title: La lagartija y el halcón
  why: Al reptar, cada codo trabaja con la rodilla contraria.
  steps:
    - 'Que tu peque se tumbe boca abajo a un lado de la habitación. Elige un rincón lejano: es su roca.'
    - Explícale que eres un halcón miope que solo ve los traseros que sobresalen.
    - Aletea mientras cruza arrastrándose sobre la barriga.
    - 'Si levanta el trasero, fíjate bien: «¿Eso es una lagartija?». Cuando lo baje, suspira: «Bah, un tronco».'
    - Cuando llegue a la roca, pon cara de no entender nada.
  tip: La manga larga protege los codos, y los pies descalzos dan el impulso.
  easier: Pon la roca a dos cuerpos de distancia.
  harder: Que vuelva reptando hacia atrás.
- id: 20630
  source: 'ec566f28'
  title: Salta y toca la campana
  why: Para tocar algo en lo más alto del salto hay que coordinar brazo y piernas.
  steps:
    - Pide a tu peque que estire un brazo y deja colgar tu mano justo por encima de sus dedos.
    - Cuéntale que esta campana lleva cien años sin sonar.
    - Cuando salte y la toque, suelta un largo «Tolóóón».
    - Súbela un dedo después de cada campanada.
    - Cuando ya no llegue, bájala y terminad con tres campanadas rápidas.
  tip: Ponte a un lado, para que no te caiga en los pies.
  easier: Cuélgala donde casi llegue de puntillas.
  harder: Que la toque con las dos manos a la vez.
- id: 20631
  source: '28926496'
  title: La bolsa del canguro
  why: Con un pasajero entre las rodillas, las dos piernas saltan como una sola.
  steps:
    - 'Ponle a tu peque un peluche pequeño entre las rodillas: es su cría de canguro.'
    - 'Haz que pida: «¡Llévame a la puerta!».'
    - Deja que vaya a saltitos, mientras a la cría le tiembla la voz.
    - Si se cae, tu peque se detiene y la vuelve a colocar.
    - Al llegar, la cría quiere ir a otro sitio.
  tip: Se sujeta mejor justo encima de las rodillas. Cinco o seis saltos ya son un buen viaje.
  easier: Vale andar como un pato.
  harder: Que intente llegar con menos saltos y más largos.
- id: 20634
  source: '3a00642c'
  title: El pie sobre la pelota
  why: Frenar una pelota con la planta es hacer equilibrio sobre una pierna, y a tiempo.
  steps:
    - 'Enséñale a tu peque la pose de la victoria: un pie apoyado suavemente en la pelota y las manos en la cintura.'
    - Hazla rodar despacio hacia tu peque desde unos pasos.
    - La frena con un toque suave de la planta, con el peso en la otra pierna, y posa.
    - 'Hazle una foto con los dedos: «¡Clic!».'
    - Que te la devuelva con un toquecito para la siguiente.
  tip: Jugad en la hierba y dile que la pelota es un huevo que no hay que aplastar.
  easier: Que deje el talón en el suelo y la atrape bajo la punta levantada.
  harder: Hazte un lío con la cámara, para que tenga que aguantar la pose.
- id: 20635
  source: '6f3640bf'
  title: Pozos y montañas
  why: Correr, agacharse y darle bien la vuelta a un vaso no es fácil con prisas.
  steps:
    - Reparte ocho vasos por un suelo despejado, la mitad boca abajo.
    - Di que a ti te gustan como pozos, mirando al cielo. A tu peque le gustan como montañas.
    - A la voz de «¡Ya!», cada cual da la vuelta a todos los que pueda del equipo contrario.
    - Cuenta hacia atrás en voz alta desde veinte.
    - Al acabar, mirad si hay más montañas o más pozos y cambiad de equipo.
  tip: Juega de rodillas. Así es más justo y no chocáis las cabezas.
  easier: Deja de girar vasos al llegar a diez.
  harder: Con una sola mano y los vasos más separados.
- id: 20636
  source: '9631c63a'
  title: Pasa por el aro
  why: Para pasar sin tocar hay que estar pendiente de brazos y piernas, también de lo que queda atrás.
  steps:
    - Siéntate con una pierna estirada en el suelo y arquea un brazo hasta la espinilla para formar un gran aro.
    - Avisa a tu peque de que este aro zumba.
    - Deja que pase con cuidado, parte por parte.
    - Haz un suave «Bzzz» a cada roce.
    - Si cruza sin que suene, cierra un poco el aro.
  tip: Si se le engancha un pie, abre el aro enseguida para que no tropiece.
  easier: Separa bien la mano de la pierna.
  harder: Que pase empezando por los pies.
- id: 20637
  source: '0d734f02'
  title: Lleno hasta el borde
  why: El agua delata cada sacudida, así que tu peque busca su forma más suave de andar.
  steps:
    - Elegid un árbol o una planta con cara de sed, a unos diez pasos.
    - Dale a tu peque un vaso lleno casi hasta arriba.
    - Camina despacito a su lado mientras lo lleva.
    - Deja que eche lo que quede, y traga tú por el árbol.
    - Volved siguiendo las gotas e intentad dejar menos la próxima vez.
  tip: 'Mejor un vaso rígido: uno blando rebosa al apretarlo.'
  easier: Medio vaso, con las dos manos.
  harder: Un vaso en cada mano.
- id: 20639
  source: '30a0f314'
  title: La oruga cartera
  why: Un extremo del cuerpo tiene que esperar mientras el otro avanza.
  steps:
    - Que tu peque se incline y apoye las manos en el suelo, junto a los pies.
    - Di «Las manos se van de paseo» y que avancen hasta que el cuerpo quede estirado.
    - Grita «¡Esperadnos!» por los pies, que se acercan a pasitos.
    - Repetid hasta que la oruga te traiga su carta de mentira.
    - Léela en voz alta y manda la respuesta a la pared de enfrente.
  tip: Puede doblar las rodillas. Si se le hunde la barriga, las manos han ido demasiado lejos.
  easier: Que lo haga sobre manos y rodillas.
  harder: Que salgan primero los pies y vaya marcha atrás.
- id: 20641
  source: '9690c6ac'
  title: Tiburón entre las islas
  why: Tu peque elige el momento, elige el camino y lo cambia si te cruzas.
  steps:
    - Elegid tres refugios seguros en la hierba, como dos árboles y un banco.
    - Nada entre ellos con una mano en la cabeza a modo de aleta.
    - Tu peque corre a otro refugio cuando se atreva.
    - Crúzate despacio en su camino, para que tenga que esquivarte o volver.
    - Si alcanzas a tu peque, se lleva un toquecito de aleta y queda libre.
  tip: Sé un tiburón sonriente y despistado. Si aun así impone, sé un pato.
  easier: Échate largas siestas de espaldas.
  harder: Que intente visitar los tres refugios sin descansar.
- id: 20642
  source: 'f4e62466'
  title: El superrebote
  why: Tu peque descubre que, cuanto más fuerte lanza hacia abajo, más sube la pelota.
  steps:
    - En un suelo duro y lejos del tráfico, que tu peque deje caer una pelota ligera que rebote bien.
    - 'Señala en tu cuerpo hasta dónde ha subido: «Solo hasta mi rodilla».'
    - Que la levante sobre la cabeza y la lance con fuerza a un punto a una zancada de sus pies.
    - 'Anuncia cada récord: la barriga, la barbilla, por encima de tu cabeza.'
    - Deja que la persiga y la atrape con los dos brazos.
  tip: Señálale ese punto cada vez. Una pelota lanzada a los pies vuelve a la nariz.
  easier: Arrodíllate, para que sea más fácil superarte.
  harder: Encarga un rebote que llegue justo a tu cadera.
- id: 20643
  source: '7ce98b41'
  title: Eres mi pelota saltarina
  why: Cada aterrizaje tiene que ser el principio del siguiente salto.
  steps:
    - Encuentra a tu peque en el suelo, sin aire, y dale a la bomba de inflar hasta que esté de pie.
    - Da palmaditas al aire sobre su cabeza para que empiece a rebotar.
    - Hazlo rápido para los saltitos y despacio para los saltos grandes.
    - Camina, y que tu pelota vaya contigo.
    - Oye cómo se escapa el aire y mira cómo se desinfla hasta el suelo.
  tip: Que llegue el pinchazo a los diez saltos, más o menos, antes de que se le rindan las piernas.
  easier: Haz una pausa entre palmaditas.
  harder: Lleva tu pelota hacia atrás y dobla una esquina.
- id: 20645
  source: '637a40b3'
  title: Solo el vaso de arriba
  why: Un blanco a la altura del pecho invita a lanzar de verdad, por encima del hombro y dando un paso.
  steps:
    - Deja que tu peque haga una pirámide de tres vasos en el asiento de una silla.
    - Pregona como en la feria, «¡Tres tiros! ¡Hay premio!», y dale unas bolas de calcetín.
    - A tres pasos, tu peque señala los vasos con una mano y lanza con la otra.
    - Entrega un enorme premio invisible por cada acierto.
    - El premio gordo es para el tiro que derribe solo el vaso de arriba.
  tip: El pie de delante es el del lado que señala. Tócaselo para recordárselo.
  easier: Con seis vasos, el blanco es más ancho.
  harder: Que dé un paso con ese pie al lanzar el calcetín.
- id: 20647
  source: '4937f886'
  title: ¡Rama! ¡Ola!
  why: Tu peque tiene un segundo para decidir si sube o baja.
  steps:
    - Arrodíllate frente a tu peque, lo bastante lejos para no poder darle con el brazo. Va en una tabla de surf.
    - Pasa el brazo a la altura de su cabeza gritando «¡Rama!», para que se agache.
    - Pásalo a ras de suelo gritando «¡Ola!», para que salte.
    - Mézclalas, al principio despacio.
    - 'Si se confunde: chapuzón, unas brazadas y otra vez a la tabla.'
  tip: Toma impulso con el brazo bien abierto, para que vea lo que viene.
  easier: Alterna las dos siempre en el mismo orden.
  harder: Deja de avisar y manda dos olas seguidas.
- id: 20649
  source: 'd46815d6'
  title: Dedos gimnastas
  why: Dos dedos se turnan para andar mientras los demás siguen recogidos.
  steps:
    - Ayuda a tu peque a poner dos dedos de pie, como piernas, sujetándose los demás con la otra mano.
    - Ofrece tu antebrazo como barra de equilibrio.
    - Retransmite en voz baja cómo la gimnasta camina del codo a la muñeca.
    - Pide una patada alta, que se arrodille y que se quede sobre una pierna.
    - La gimnasta termina con un gran salto hasta su otra palma, y tú pones la nota.
  tip: Si los dedos se arrastran juntos, di que quieres oír cada paso.
  easier: Que anden todos los dedos, como una araña de circo.
  harder: Que haga el ejercicio hacia atrás o con la otra mano.
- id: 20650
  source: 'ef6f57a4'
  title: En bici, pie con pie
  why: Una pierna empuja mientras la otra cede, igual que con pedales de verdad.
  steps:
    - Siéntate con las manos apoyadas detrás y que tu peque se tumbe delante, con sus plantas contra las tuyas.
    - Levantad los pies a la vez y deja que empiece a pedalear.
    - Anuncia una cuesta y haz un poco de resistencia para que se esfuerce.
    - En la bajada, id flojito y deprisa.
    - Grita «¡Frenos!» y empujad a la vez hasta que todo se detenga.
  tip: Sus piernas miden la mitad que las tuyas, así que haz círculos muy pequeños.
  easier: Usa tus palmas como pedales.
  harder: Pedalead hacia atrás para salir del garaje.
- id: 20652
  source: '2bdd7cce'
  title: Vuelo con superpoderes
  why: Levantar brazos y piernas del suelo hace trabajar toda la parte de atrás del cuerpo.
  steps:
    - Que tu peque se tumbe boca abajo con los brazos estirados hacia delante.
    - 'Haz la revisión: toca cada brazo y cada pierna para que los levante por turnos.'
    - Cuenta atrás hasta el despegue, cuando suben los cuatro a la vez.
    - Haz ruido de viento y describe lo que se ve allá abajo.
    - A los cinco segundos, más o menos, aterrizad en una azotea y pregunta a quién hay que salvar ahora.
  tip: Pídele que te cuente lo que ve. Hablando seguirá respirando con normalidad.
  easier: Que vuele solo con los brazos.
  harder: Que se ladee para rodear una torre.
- id: 20653
  source: '0e119a21'
  title: En órbita por la barriga
  why: Las manos tienen que encontrarse donde los ojos no pueden ayudar.
  steps:
    - 'Haz una bola con un par de calcetines: es un cohete, y tu peque es el planeta.'
    - Que lo haga volar por un costado y por detrás de la espalda.
    - Di con voz de radio «¡Hemos perdido el contacto!» mientras la otra mano lo busca.
    - Celébralo como en el centro de control cuando reaparezca por delante.
    - Tras tres órbitas, probad una alrededor de las rodillas.
  tip: Si el planeta también gira, apoya con suavidad la punta de tus pies contra los suyos.
  easier: Que se siente y lo lleve a su alrededor por el suelo.
  harder: Que cambie de sentido cada vez que hagas «bip».
- id: 20654
  source: '54e6fdf4'
  title: ¡Sigue a esa oca!
  why: Tu peque tiene que seguirte, frenar y preparar los brazos, todo a tiempo para atrapar.
  steps:
    - En un césped llano, ponte una pelota blanda bajo el brazo. Eres una oca que pone huevos en sitios absurdos, y tu peque lleva la granja.
    - Aléjate contoneándote y haciendo curvas, con tu peque detrás.
    - Detente, dobla las rodillas y grazna tres veces, cada vez más fuerte, mientras pone los brazos bajo el huevo.
    - Al tercer graznido, levanta el ala y déjalo caer.
    - Si lo atrapa, al mercado; si se cae, tortilla. Guárdalo otra vez y en marcha.
  tip: Agáchate hasta que la pelota quede por debajo de su barbilla, para que le caiga en los brazos y no en la cara.
  easier: Sigue graznando hasta que casi toque la pelota con las manos.
  harder: Grazna una sola vez, o frena en falsa alarma y sigue corriendo.
- id: 20655
  source: 'df23e66e'
  title: El puente de tronco
  why: Una barra blanda y redonda obliga a los pies a ajustarse todo el rato, sobre todo al agacharse.
  steps:
    - Enrolla a lo largo una toalla de baño y ponla sobre una alfombra.
    - Deja dos animales en el río, uno a cada lado, al alcance desde el tronco.
    - Que tu peque avance poco a poco, con los pies descalzos.
    - Al llegar a cada animal, tu peque dobla las rodillas, lo rescata y vuelve a subir.
    - Espera en la otra orilla para recibir a los pasajeros chorreantes.
  tip: De lado se va con más estabilidad, y es una buena forma de empezar.
  easier: Dobla la toalla como una tabla plana.
  harder: Que dé la vuelta en el centro y los lleve a la salida.
- id: 20656
  source: '03b6d588'
  title: Bolos de espaldas
  why: Apuntar por entre las rodillas hace que rodar una pelota vuelva a ser algo nuevo.
  steps:
    - Pon de pie una caja de cereales en el suelo y lleva a tu peque a tres pasos, de espaldas a ella.
    - 'Haz que la caja comente: «Estoy a salvo. Si ni me mira».'
    - Tu peque separa los pies, se inclina y apunta.
    - Con las dos manos, empuja la pelota hacia atrás entre las piernas.
    - Que la caja caiga muy asombrada.
  tip: Que se levante y vaya a buscar la pelota entre tiro y tiro, para no estar mucho rato cabeza abajo.
  easier: Pon dos o tres cajas en fila.
  harder: Gira la caja para que le muestre el lado estrecho.
