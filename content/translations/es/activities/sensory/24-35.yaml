- id: 10501
  source: '2eb975f0'
  title: Búscalo a tientas
  why: Los dedos reconocen a un viejo amigo sin ayuda de los ojos.
  steps:
    - Deja que tu peque toque la cuchara, la pelota y el calcetín y los meta en una bolsa de tela sin cordón.
    - Frunce la boca de la bolsa con la mano, para que solo quepa un brazo.
    - 'Suplica: «Tengo el pie helado. ¿Me busca tu mano el calcetín?».'
    - Usa lo que salga. Si es la cuchara, intenta ponértela con cara de pena.
    - Vuelve a meterlo e inventa un motivo para necesitar otra cosa.
  tip: Mirar a escondidas es parte de aprender el juego. Dejará de hacerlo cuando se fíe de sus dedos.
  easier: Empieza solo con la pelota y el calcetín.
  harder: Pídele que diga qué tiene en la mano antes de sacarlo.
- id: 10502
  source: '3a0981ae'
  title: ¿Dónde se ha posado la mariquita?
  why: Tu peque encuentra un punto de su cuerpo solo por lo que nota.
  steps:
    - 'Presenta la punta de tu dedo: es una mariquita tan tímida que no se posa si la miran.'
    - Cuando tu peque mire al techo, pósala dos segundos en su rodilla y echa a volar.
    - Pregunta dónde se ha posado y nombra el sitio que señale.
    - Tras varios aterrizajes, di que busca un codo o una barbilla. ¿Puede enseñarle el camino?
  tip: Sobre ropa gruesa, la mariquita tendrá que zapatear un poco.
  easier: Que se quede posada hasta que llegue su mano.
  harder: Pósala en dos sitios antes de preguntar.
- id: 10503
  source: 'c2d82f79'
  title: Calcetín busca amigos
  why: Al poner dos colores uno junto a otro, tu peque los empareja mucho antes de saber nombrarlos.
  steps:
    - Elige un calcetín liso de color vivo y explica que echa de menos a los de su color.
    - Deja que tu peque lo pasee y lo arrime a todo lo que se le parezca.
    - 'Si coincide, el calcetín chilla: «¡Rojo, como yo!».'
    - 'Si no, dice muy educado: «Precioso, pero eres azul».'
    - Para terminar, volved a saludar a todos sus nuevos amigos.
  tip: Los lomos de los libros y el frutero dan mucho juego.
  easier: Detente ante dos cosas, una de ellas del mismo color.
  harder: Dejad el calcetín en el suelo y buscad de memoria.
- id: 10504
  source: '9c07be98'
  title: ¿Qué ha sido ese ruido?
  why: Un sonido basta para traer a la mente la cosa que lo hace.
  steps:
    - 'Probad tres ruidos: arrugar el papel, remover la cuchara en el vaso y subir la cremallera del abrigo.'
    - Pide a tu peque que se ponga de espaldas.
    - Haz uno de los ruidos y pon las manos en el regazo, como si nada.
    - 'Deja que se gire y pruebe las cosas hasta dar con él: «¡Ese era!».'
    - Ahora te toca a ti mirar a la pared.
  tip: Haz el ruido durante cinco segundos largos, porque los dos primeros se van en ponerse a escuchar.
  easier: Usa solo el papel y el vaso.
  harder: Haz dos ruidos, uno detrás de otro.
- id: 10505
  source: '2adc6626'
  title: Nariz de detective
  why: Aquí el olfato responde a una pregunta que la vista no puede.
  steps:
    - Prepara un poco de plátano aplastado y una hierba aromática machacada, y oledlos.
    - A escondidas, pon un poco de uno en el vaso y tápalo con la muselina estirada.
    - Anuncia que ahí se esconde alguien y que solo una nariz puede descubrirlo.
    - Deja que tu peque huela el vaso y señale el plátano o la hierba.
    - 'Quita la tela de golpe: «¡Te descubrimos, plátano!».'
  tip: Esconde primero la hierba, porque el olor del plátano se queda en el vaso.
  easier: Que vuelva a oler a cada sospechoso justo después del vaso.
  harder: Deja el vaso vacío alguna vez.
- id: 10506
  source: '8351c0d1'
  title: Pizza en la espalda
  why: Cada ingrediente es un tacto distinto, y el pedido lo hace tu peque.
  steps:
    - Pide a tu peque que se tumbe boca abajo y sea la pizza.
    - Amásale los hombros con suavidad y extiende el tomate con la palma, en círculos amplios.
    - Toma nota. El queso es un repiqueteo de dedos, y los champiñones, presiones lentas con el pulgar.
    - Hornea bajo dos manos quietas y tibias hasta contar diez.
    - Corta con el canto de la mano y ¡a comer!
  tip: Fíjate en qué ingrediente pide dos veces. Vale la pena recordar esa caricia para un día difícil.
  easier: Haz una pequeña en su palma, donde pueda verla.
  harder: Añade un ingrediente en silencio y pregunta cuál era.
- id: 10508
  source: '1127794f'
  title: ¿Camello, cisne o cangrejo?
  why: Tres maneras de ir en brazos son tres sensaciones entre las que elegir.
  steps:
    - Toma a tu peque en brazos, bien cerca de ti, y dile que hay tres animales que ofrecen paseos.
    - Cruza un suelo despejado como un camello, con vaivenes largos.
    - Vuelve como un cisne, tan suave que apenas note los pasos.
    - Corretea de lado como un cangrejo.
    - Pregunta en cuál quiere ir al baño y deja que cambie de animal por el camino.
  tip: Di al principio cuántos paseos habrá antes de que los animales descansen.
  easier: Ofrece solo «con baches» o «suave».
  harder: Que esconda la cara en tu hombro y adivine el animal.
- id: 10510
  source: '4640fbef'
  title: Mi sombra no se despega
  why: Intentar librarse de la sombra es la forma más rápida de ver lo que hace.
  steps:
    - En un suelo llano, lejos del tráfico y de espaldas al sol, enséñale a tu peque la sombra que lleva pegada a los pies.
    - Proponle sacudir una pierna para quitársela, y luego huir de ella.
    - 'Comprobadlo tras cada intento: «¡Ahí sigue!».'
    - Id a la sombra de un árbol o un muro y mirad por todas partes. Por fin se ha ido.
    - Sacad un brazo al sol, a ver si está esperando.
  tip: Si le inquieta llevarla siempre detrás, enséñale antes la tuya y haz que salude.
  easier: Aletead sin moveros del sitio y mirad cómo responde.
  harder: Pídele que esconda toda su sombra dentro de la tuya.
- id: 10511
  source: '3c4bbe6c'
  title: Busca el tacto gemelo
  why: Tu peque retiene una textura mientras su mano la busca en otra parte.
  steps:
    - Frotad algo peludito, como la alfombra. Dile a tu peque que ahora lleva lo peludito en la mano.
    - Que cierre el puño para que no se le caiga.
    - 'Recorred la habitación deprisa, abriendo la mano sobre una cosa y otra: «¿Igual o distinto?».'
    - Cuando encuentre algo igual, sacudid la mano para vaciarla y empezad de nuevo con algo liso.
  tip: Acepta cualquier parecido que note, aunque tú no lo hubieras elegido.
  easier: Acerca a tu peque a dos superficies muy distintas para que elija.
  harder: Empezad con algo de rayas o con bultitos, que es más difícil de emparejar.
- id: 10512
  source: 'a80e6605'
  title: ¿Mariposa u oso?
  why: Al notar seguidos un toque suave y uno firme, tu peque aprende a pedir cada uno.
  steps:
    - 'Roza el brazo de tu peque con una yema: «Mariposa».'
    - 'Aprieta el mismo sitio despacio, con toda la palma: «Oso».'
    - Pregunta quién viene ahora, y que señale dónde.
    - 'Ofrece tu brazo y pide una mariposa. Si aterriza con fuerza, di: «¡Me parece que eso es un oso con alas!».'
  tip: Más adelante, «manos de mariposa» te vendrá muy bien cerca de un bebé o de un pastel.
  easier: Haz tú todas las visitas mientras tu peque elige.
  harder: Añade un gato, que está a medio camino.
- id: 10513
  source: 'a155b3b8'
  title: Toc, toc, ¿quién es?
  why: Puertas, paredes y suelos responden a los nudillos cada cual con su voz.
  steps:
    - 'Llama a una puerta de madera y pon una voz a juego: «BOM, BOM, ¿quién es?».'
    - Llama a la pared y contesta con una vocecita seca.
    - Deja que tu peque vaya delante, llamando a cosas resistentes mientras tú hablas por ellas. Evitad el cristal y todo lo que esté caliente.
    - Incluye algo blando, que solo sabe murmurar.
    - Volved a lo que más retumbe para un último dúo.
  tip: Si le molestan los nudillos, enséñale a usar el lado del puño.
  easier: Que golpee con la mano abierta.
  harder: Llama a una cosa mientras no mira, y que averigüe cuál ha sido.
- id: 10514
  source: '7b11ccc0'
  title: Tres bocaditos de ratón
  why: Con raciones de ratón, comer se convierte en investigar.
  steps:
    - Pon una pizca de fruta aplastada, de yogur y de verdura blanda en tres huecos del molde.
    - Sentaos como dos ratones que han oído que una de las tres es dulce.
    - 'Deja que tu peque las pruebe con un dedo en el orden que quiera, y pregunta cada vez: «¿Es esta?».'
    - Celebrad el hallazgo con un «¡iii!» y buscad después la ácida.
    - Rellena el hueco que señale.
  tip: Un ratón que solo olisquea también está jugando. No insistas.
  easier: Probad y nombrad cada cosa, sin buscar nada.
  harder: Usa dos frutas distintas y decidid cuál es más dulce.
- id: 10517
  source: 'f7c3911b'
  title: Bol tibio, bol fresco
  why: Dos boles de agua parecen iguales, así que solo un dedo puede distinguirlos.
  steps:
    - Pon dos boles sobre una toalla, uno con un poco de agua tibia y otro con agua fresca.
    - Presenta a un animal que solo se baña en la tibia.
    - 'Que tu peque pruebe los dos con la mano y meta al animal, que suspira o sale de un salto: «¡Brrr!».'
    - Cambia los boles de sitio varias veces y pídele que vuelva a comprobar.
  tip: Pronto elegirá el frío a propósito. Eso demuestra que los distingue.
  easier: Que meta una mano en cada bol a la vez.
  harder: Que toque los boles solo por fuera.
- id: 10518
  source: '22c73e62'
  title: De día con los ojos cerrados
  why: Para casi cualquier peque es una novedad que los ojos cerrados distingan la luz de la oscuridad.
  steps:
    - Sentaos en el suelo frente a una ventana luminosa y cerrada, sin sol directo, y cerrad los ojos.
    - 'Pide a tu peque que se los tape con las manos: «De noche».'
    - 'Que las aparte sin abrir los ojos: «¡De día!».'
    - Ahora pasa tu mano despacio ante su cara, como una nube, y que avise cuando oscurezca.
  tip: Con dos años se aprietan mucho los ojos, y así no pasa el resplandor. Pídele ojos de dormir.
  easier: Seguid solo con sus manos, tapando y destapando.
  harder: Pregunta de qué color es el día ahí dentro.
- id: 10519
  source: '85e63ab7'
  title: Buenas noches, ruidos
  why: Los sonidos de la noche hacen mejor compañía cuando tu peque sabe qué es cada uno.
  steps:
    - Con poca luz, tumbaos sin moveros hasta que llegue un sonido.
    - Susurra «¿Quién ha sido?» y dale tiempo para pensar.
    - 'Dadle las buenas noches por su nombre: «Buenas noches, autobús. Buenas noches, agua de las tuberías».'
    - Buscad un sonido más pequeño, y luego otro más pequeño.
    - 'Terminad con el más cercano de todos: «Buenas noches, respiración».'
  tip: Si no sabes qué es un ruido, dale una explicación sosa con voz de aburrimiento.
  easier: Tú nombras los sonidos y tu peque dice «A dormir».
  harder: Decidid si cada uno está dentro o fuera de casa.
- id: 10520
  source: '70086604'
  title: Que viene una gota
  why: Esperar una sola gota pone toda la atención de tu peque en un puntito de piel.
  steps:
    - Pide a tu peque que te enseñe una rodilla, una mano o un pie que quiera una gota de lluvia.
    - Moja un dedo en el vaso y déjalo colgando encima.
    - 'Mirad cómo la gota engorda y tiembla: «Que viene…».'
    - Cuando caiga, seguid su rastro de cosquillas hasta que se detenga.
    - Dale el vaso y ofrécele tu muñeca.
  tip: El agua fresca se nota mejor en la piel seca, así que elegid un sitio nuevo cada vez.
  easier: Posa la gota directamente en la piel.
  harder: Que mire a otro lado y te avise cuando caiga.
- id: 10522
  source: '9de7921d'
  title: Narices de paseo
  why: Un camino que tu peque conoce de vista tiene otras señales para la nariz.
  steps:
    - Salid de la mano por un camino lejos del tráfico, como dos perros con el hocico en alto.
    - Deteneos junto a una valla, un seto o la puerta de una cafetería y olfatead tres veces.
    - Meneaos si huele bien y gruñid si huele mal.
    - Deja que tu perrito elija la siguiente parada, oliendo desde cierta distancia.
    - A la vuelta, mirad si el mejor olor sigue ahí.
  tip: Todo huele más justo después de la lluvia.
  easier: Id hacia un olor inconfundible, como el del pan o la hierba cortada.
  harder: Cazad un olor en el aire y averiguad de dónde viene.
- id: 10523
  source: '16672f43'
  title: El rascador del oso
  why: La espalda también sabe comparar superficies, y tu peque decide cuánto se apoya.
  steps:
    - Despertaos como dos osos con un picor terrible entre los hombros.
    - 'Arrimad la espalda a una pared despejada y restregaos. Refunfuña: «Demasiado lisa».'
    - Tumbaos y probad el suelo, con las patas al aire.
    - Siéntate con las rodillas dobladas y deja que tu cría pruebe tus espinillas.
    - Pregunta cuál era el mejor árbol e id allí a rascaros un buen rato, gruñendo de gusto.
  tip: Con una camiseta fina se nota mucho más que con un jersey.
  easier: Deja los dedos quietos, como ramitas, para que se frote.
  harder: Pasa el picor a un hombro o una cadera, para que tenga que apuntar.
- id: 10524
  source: '95630372'
  title: Radio Barriga
  why: Dentro de una persona hay sonidos que solo capta una oreja bien pegada.
  steps:
    - Túmbate, di que llevas una radio dentro e invita a tu peque a pegar la oreja a tu barriga.
    - Calla hasta que algo borbotee y pídele que te imite el ruido.
    - Deja que te gire el pulgar para cambiar de emisora, y que suba la oreja a tu pecho para oír el corazón.
    - Siéntate para que pruebe en tu espalda mientras das las noticias en voz baja.
  tip: La barriga suena más justo antes de comer o poco después de beber.
  easier: Empieza por tu voz, que siempre está en antena.
  harder: Pídele que te dé toquecitos en el brazo al ritmo de los latidos.
- id: 10525
  source: 'c16d217a'
  title: A mover la pared
  why: Con un gran esfuerzo y la calma que viene después, tu peque nota cómo se encienden y se apagan sus músculos.
  steps:
    - Quéjate de que la habitación es pequeña y elegid una pared sólida y despejada para moverla.
    - Probad con un dedo. Nada.
    - Plantad las dos palmas y empujad a la vez, contando en voz alta hasta cinco.
    - 'Soltad y dejad los brazos colgando. Pregunta: «¿Te hormiguean los brazos? ¡Mírate las manos!».'
    - Mide la habitación a pasos, declara que ha crecido un poquito y probad con la espalda.
  tip: Los pies descalzos agarran. Con calcetines se resbalará.
  easier: Tumbaos y empujad con los dos pies.
  harder: Que te toque el brazo mientras empujas, y otra vez cuando lo dejes.
- id: 10526
  source: '3ea3a05f'
  title: ¿De dónde viene el viento?
  why: El viento viene de algún sitio, y la cara de tu peque puede averiguar de cuál.
  steps:
    - Un día de brisa, poneos en un espacio abierto, lejos del tráfico y del agua, y girad despacio.
    - Deteneos cuando el viento os dé justo en la nariz y ruja en las dos orejas.
    - Dadle la espalda y pídele que señale dónde le empuja ahora.
    - Dejad que os lleve unos pasos.
    - Refugiaos tras un muro donde no os encuentre, y luego asomaos para que os descubra.
  tip: Quitaos la capucha un minuto. Las orejas y el pelo son los mejores detectores de viento.
  easier: Toma a tu peque en brazos y gira tú.
  harder: Pídele que elija un escondite al que no llegue el viento.
- id: 10528
  source: 'ead538c7'
  title: Un bulto bajo la manta
  why: Tu peque lee el suelo con toda la espalda para encontrar un bultito.
  steps:
    - Mientras tu peque no mira, mete un par de calcetines enrollados bajo una manta doblada en el suelo.
    - Enséñale la mejor cama de tu hotel y pídele que se tumbe con cuidado.
    - Pregunta si le resulta del todo cómoda.
    - 'Horrorízate ante la queja: «¿Un bulto? ¿Debajo de qué parte?».'
    - Quítalo, discúlpate y vuelve a hacer la cama igual de mal.
  tip: Arruga un poco la manta, para que el bulto no se vea.
  easier: Usa un bulto grande, bajo el trasero.
  harder: Esconde dos bultos, o un solo calcetín fino.
- id: 10530
  source: '8dae7794'
  title: El tranvía de los dedos
  why: Una mano en movimiento nota el punto exacto en que una superficie pasa a ser otra.
  steps:
    - Sois un tranvía que solo anda mientras los dedos tocan la pared.
    - Salid en fila, deslizando la mano a la altura del hombro de tu peque.
    - 'Haz «¡Tilín, tilín!» cada vez que cambie el tacto y anuncia la parada: «Azulejos Fríos. Pared Rugosa».'
    - Deja que vaya delante tocando la campana, y esquivad radiadores, enchufes y bisagras.
  tip: Un pasillo con abrigos colgados es el que tiene más paradas por metro.
  easier: Lleva a tu peque en brazos, con una mano fuera.
  harder: Pídele que mire al frente, para que solo sus dedos sepan que hay parada.
- id: 10532
  source: '4363aef5'
  title: Hay algo en mi zapato
  why: Los dedos de los pies pueden explorar donde no llegan los ojos.
  steps:
    - Mete un calcetín pequeño en la punta de uno de tus zapatos.
    - Sienta a tu peque ante el par, con los pies descalzos, y susurra que en uno duerme alguien.
    - Deja que meta un pie hasta el fondo de cada uno y mueva los dedos.
    - Cuando haya elegido, que meta la mano y saque al dormilón.
    - No mires mientras lo esconde para que lo busque tu pie.
  tip: Las pantuflas o las zapatillas anchas dejan más sitio para rebuscar.
  easier: Usa un par enrollado y gordo, que su pie encuentre enseguida.
  harder: Alguna vez pon un calcetín en los dos zapatos, o en ninguno.
- id: 10534
  source: 'f09570dd'
  title: El hoyito que se queda
  why: 'No todo lo blando es igual: unas cosas vuelven a su sitio y otras se quedan hundidas.'
  steps:
    - Pon en fila la esponja, el cojín y una bola de plastilina.
    - 'Que tu peque hunda el pulgar en la esponja, lo quite y diga: «¡Vuelve!». Y vuelve.'
    - Probad con el cojín, al que quizá haya que llamar dos veces.
    - Probad con la plastilina. Por mucho que llaméis y supliquéis, ese hoyito se queda.
    - Averiguad de qué tipo es tu brazo.
  tip: Si levanta el pulgar despacio, notará cómo la esponja sube detrás.
  easier: Usad todo el puño, y solo con la esponja y la plastilina.
  harder: Con los ojos cerrados, que apriete y diga si volverá.
- id: 10535
  source: '81b04f58'
  title: Nieve sobre el zorro dormido
  why: Para notar que un peso pequeño se ha ido, el cuerpo tiene que estar muy tranquilo.
  steps:
    - Pide a tu peque que se tumbe en el suelo como un zorro que dormita.
    - 'Ponle un paño de cocina doblado en cada brazo y cada pierna, apretando con suavidad: «Nieve en esta pata».'
    - Cuando cierre los ojos, quita uno lo más despacio que puedas.
    - El zorro mueve la pata donde se ha derretido la nieve.
    - Seguid hasta que llegue la primavera y pueda estirarse.
  tip: Deja los paños hasta que se calienten. Así, el fresquito será una segunda pista.
  easier: Quita la nieve deslizándola, para que roce un poco.
  harder: Derrite dos a la vez.
- id: 10536
  source: 'aea88420'
  title: Abeja cerca, abeja lejos
  why: Un sonido que crece es un sonido que se acerca, y tu peque puede calcularlo sin mirar.
  steps:
    - 'Sienta a tu peque de espaldas a ti: es una flor.'
    - Empieza un zumbido suave y constante desde el otro lado de la habitación.
    - Acércate, aléjate y vuelve a acercarte.
    - Cuando crea que la abeja está a su alcance, tu peque grita «¡Hola, abeja!» y se gira.
    - Si estás cerca, hazle un mimo con la nariz. Si no, saluda de lejos y sigue zumbando.
  tip: Zumba siempre al mismo volumen y deja que trabaje la distancia. Si no le gustan las abejas, sé una paloma.
  easier: Vuela en línea recta, sin rodeos.
  harder: Zumba a ratitos y muévete en los silencios.
- id: 10537
  source: '74e29a01'
  title: Manos, pies y a flotar
  why: Como tabla de un balancín muy bajito, tu peque nota cómo su peso viaja de un extremo al otro.
  steps:
    - Siéntate en un suelo blando con las piernas estiradas. Invita a tu peque a tumbarse boca abajo de través sobre tus muslos, con las manos hacia el suelo.
    - 'Sujétale las caderas y sube un poco una rodilla, hasta que apoye las palmas: «¡Manos!».'
    - 'Cambia de rodilla, para que se incline despacio al otro lado: «¡Pies!».'
    - 'Busca el punto medio en que no pesa ningún extremo y susurra: «Flotando».'
    - Pregunta si quiere más balanceo o más flotar.
  tip: Ahí abajo, unos centímetros de inclinación parecen muchos. Deja pasar un buen rato después de comer.
  easier: Deja que se relaje mientras meces con un ritmo pequeño y regular.
  harder: Muévete muy despacio, y que avise justo cuando se note en horizontal.
- id: 10539
  source: '460c8bd8'
  title: El cuadro del charco
  why: Hay que mirar de otra manera para dejar de ver el charco y empezar a ver lo que refleja.
  steps:
    - 'Agachaos junto a un charco poco profundo, lejos del tráfico, y pregunta: «¿Cómo se ha metido ahí un árbol?».'
    - Asomaos hasta que aparezcan dos caras.
    - Deja que tu peque toque el agua con la punta del pie y revuelva todo el cuadro.
    - No os mováis y mirad cómo se arregla, trozo a trozo.
    - Id al otro lado, a ver qué guarda desde allí.
  tip: Los charcos sobre suelo oscuro dan las imágenes más claras.
  easier: Saluda, para que encuentre la mano que responde.
  harder: Descubrid algo en el agua y señalad luego el de verdad.
- id: 10540
  source: '276bac34'
  title: La manopla no se entera
  why: Al tapar una mano se descubre cuánto estaba notando la otra.
  steps:
    - Ponle una manopla a tu peque y pásale esa mano suavemente por las púas del peine.
    - 'Habla por la manopla con voz de sueño: «Pues yo lo noto liso».'
    - Deja que la otra mano lo compruebe y la corrija.
    - Seguid con la cuchara fría, que según la manopla es calentita y de lana.
    - Recorred la habitación, con la manopla equivocándose en todo.
  tip: Cuanto más gruesa sea la manopla, mejor será la discusión.
  easier: 'Dale las palabras: «¿Es liso o pincha?».'
  harder: Con los ojos cerrados, ¿distingue el peine de la cuchara a través de la manopla?
- id: 10541
  source: 'aa68c770'
  title: Orejas abiertas, orejas cerradas
  why: Tu peque descubre que tiene su propio control de volumen.
  steps:
    - En un sitio con barullo constante, como una cafetería, tápate las orejas con las palmas y pon cara de asombro.
    - Deja que tu peque pruebe con las suyas. ¿Adónde se ha ido la gente?
    - Sus manos son puertas. Que las abra muy despacio para que vuelva a entrar el ruido.
    - Tapaos y destapaos las orejas con suavidad, para que todo haga «ua-ua-ua».
    - Cerradlas otra vez y haced «mmm». ¡Ese sonido está dentro!
  tip: Recuérdale las puertas de sus orejas la próxima vez que suene un secador de manos.
  easier: Haz un «chsss» largo para que lo deje fuera.
  harder: Pregunta qué sonido se cuela con las puertas cerradas.
