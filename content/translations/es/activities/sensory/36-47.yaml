- id: 10601
  source: 'acf952c5'
  title: Adivinan los pies
  why: Los pies son más lentos que las manos, así que tu peque nota llegar cada pista.
  steps:
    - Enséñale a tu peque la esponja, la cuchara y el coche, y anuncia que hoy las manos descansan.
    - Que se siente en el suelo, con una toalla sobre los pies descalzos.
    - Mete una cosa debajo para que la tantee y la haga rodar con los dedos.
    - 'Entrevista al dedo gordo: «¿Está frío? ¿Se mueve? ¿Qué crees que es?».'
    - Deja que quite la toalla de una patada para verlo.
  tip: Si apoya las manos detrás, los pies quedan libres y las manos no pueden ayudar.
  easier: Que elija entre la esponja y el coche.
  harder: Mete tu mano como cuarto objeto sorpresa.
- id: 10602
  source: '5d825bdf'
  title: ¿De quién es esa sombra?
  why: Sin color ni detalles, tu peque solo tiene una silueta para guiarse.
  steps:
    - En penumbra, sienta a tu peque de cara a una pared, con la linterna alumbrando desde atrás.
    - Pon el batidor en la luz, de punta, para que se vea una mancha misteriosa.
    - Gíralo muy despacio hasta que sepa qué es.
    - Haz lo mismo con el peine y el animal.
    - Cambiad de sitio y que te ponga a prueba.
  tip: Sujeta cada cosa por la puntita, o tu mano será parte del acertijo.
  easier: Mirad antes las tres y muéstralas de perfil.
  harder: Superpón dos cosas en una sola sombra.
- id: 10603
  source: '09c77bcc'
  title: Señala al grillo
  why: Los oídos pueden guiar un dedo con una precisión sorprendente, y tu peque lo comprueba.
  steps:
    - Que tu peque se siente en medio de la habitación con los ojos cerrados.
    - Eres un grillo. Ve de puntillas a algún sitio y haz «cri, cri, cri».
    - Tu peque señala el sonido, deja ahí el brazo y abre los ojos.
    - Si el dedo te apunta, cáete patas arriba.
    - La próxima vez, canta a ras de suelo o de puntillas.
  tip: Lo más difícil es justo detrás, así que guárdalo para cuando esté en racha.
  easier: Sigue cantando hasta que el dedo te encuentre.
  harder: Canta mientras te mueves, y que el dedo te siga.
- id: 10604
  source: '16b5502e'
  title: El bocado misterioso
  why: Sin verlo antes, la boca tiene que reconocer sola un alimento conocido.
  steps:
    - Sentaos con un poco de plátano aplastado, otra fruta aplastada y yogur, y que tu peque apruebe los tres.
    - Pídele que cierre los ojos y abra la boca cuando quiera.
    - Dale a probar un poquito de uno.
    - Cuando haya tragado, pregunta qué era y cómo lo ha sabido su lengua.
    - 'Cuando tenga la boca vacía, dale la cuchara: te toca adivinar.'
  tip: No cueles nunca algo que no haya aceptado. El juego se basa en la confianza.
  easier: 'Jugad con dos alimentos y pregunta: «¿Plátano o yogur?».'
  harder: Con su permiso, pon dos en la misma cuchara.
- id: 10605
  source: '01c3d7d3'
  title: ¿Lluvia, serpiente o sol?
  why: Tu peque convierte lo que nota en la espalda en un dibujo en su cabeza.
  steps:
    - 'Hazle a tu peque tres dibujos en la palma: los puntitos son lluvia, la línea ondulada es una serpiente y el círculo es el sol.'
    - Que se dé la vuelta, y dibuja uno tan grande como quepa en su espalda.
    - 'Tu peque responde con el ruido que toque: «plic, plic», «sssss» o un «aaah» de gustito.'
    - Borra la pizarra con la mano abierta y dibuja otro.
  tip: Repasa la misma figura varias veces seguidas. Con una rara vez basta.
  easier: Quita el sol, que se parece bastante a la serpiente.
  harder: Dibuja más pequeño, o deja que invente un cuarto dibujo.
- id: 10606
  source: '5bb83692'
  title: Lo más áspero del parque
  why: En un concurso, tu peque compara cada superficie con la anterior en vez de solo tocarla.
  steps:
    - Acariciad el camino y proclámalo lo más áspero del parque, de momento.
    - Id a buscar algo más áspero, como un muro o un tronco. Comprueba antes que no tenga astillas ni pinchos.
    - Tu peque lo frota con suavidad, vuelve corriendo a tocar el camino y dice cuál raspa más. Ese es ahora el rival que hay que superar.
    - Anuncia el resultado como en una retransmisión deportiva.
    - Cuando nada supere al ganador, dadle un aplauso.
  tip: Si hay dudas, lo mejor es tocar a la vez dos cosas cercanas, una con cada mano.
  easier: Elige aspirantes claramente lisos o claramente ásperos.
  harder: Haced el concurso de lo más liso, donde las diferencias son más finas.
- id: 10607
  source: 'df6c1563'
  title: La balanza humana
  why: Inclinarse hacia la mano más cargada convierte una sensación leve en algo grande y visible.
  steps:
    - Pon a tu peque de pie, con los brazos abiertos y las palmas hacia arriba, y púlsale la nariz para encender la balanza.
    - Ponle la naranja en una mano y la esponja en la otra.
    - Tu peque se inclina chirriando hacia el lado que pesa más y dice «Clonc».
    - Cambia una cosa cada vez y vuelve a pesar.
    - Deja para el final la caja grande y vacía contra la naranja pequeña.
  tip: 'Que baje los brazos entre pesada y pesada: a unos brazos cansados todo les pesa.'
  easier: Haz tú primero de balanza, inclinándote muchísimo.
  harder: Sienta la balanza en el suelo y cárgala mientras tiene los ojos cerrados.
- id: 10608
  source: 'c966e448'
  title: Encuentra tu tambor
  why: Los latidos pasan desapercibidos hasta que tu peque los hace sonar fuerte a propósito.
  steps:
    - Ayuda a tu peque a ponerse la mano abierta en el centro del pecho. ¿Está dormido el tamborilero?
    - Despertadlo corriendo hasta un árbol y de vuelta, dos veces.
    - Deteneos, con la mano en el pecho, y decid «Pum, pum» al ritmo de lo que notéis.
    - Pregunta qué más ha cambiado. ¿Mejillas calientes? ¿Resoplidos?
    - Sentaos y notad cómo el tamborilero se va durmiendo otra vez.
  tip: Se encuentra antes con la mano por dentro del abrigo y apretando un poco.
  easier: Busca tú el latido y pon su mano bajo la tuya.
  harder: Que note tu corazón y el suyo a la vez y diga cuál va más rápido.
- id: 10609
  source: '5e660ad5'
  title: Dibujos por la mirilla
  why: Tu peque compone un dibujo entero a partir de un vistazo tras otro.
  steps:
    - Haz con los dedos un agujero de unos dos dedos de ancho en el centro del papel.
    - Abre debajo un libro que le encante, sin enseñar la página.
    - 'Deja que tu peque mueva el agujero: «Algo peludo… algo con una garra…».'
    - Cuando sepa quién es, contad hasta tres y quitad el papel.
  tip: Empieza con el agujero sobre el fondo, para que tenga que viajar un poco.
  easier: Hazlo más grande y empieza cerca de una cara.
  harder: Permite solo tres paradas, o pon el libro del revés.
- id: 10610
  source: '852d1b6a'
  title: Ojos de búho
  why: Una habitación oscura se va llenando otra vez si tu peque da tiempo a sus ojos.
  steps:
    - Deja la puerta entornada y acomoda a tu peque. Cuando te lo diga, apaga la luz y acurrucaos como dos búhos.
    - Pregunta qué ve. Seguramente nada, todavía.
    - Explica que los ojos de búho tardan un minuto en llegar.
    - Ululad bajito cada vez que alguien distinga algo nuevo, y decid qué es.
    - Contad cuántas cosas han vuelto sin tocar el interruptor.
  tip: No miréis hacia la rendija de luz de la puerta, o los ojos de búho tendrán que empezar de cero.
  easier: Deja la puerta medio abierta y no soltéis el abrazo.
  harder: Levanta unos dedos para que te copie en la penumbra.
- id: 10612
  source: '5feb8052'
  title: De viaje con los ojos cerrados
  why: El cuerpo sabe cuándo un vehículo frena o gira, sin necesidad de mirar fuera.
  steps:
    - Cuando os hayáis sentado de forma segura en el autobús o el tren, pide a tu peque que cierre los ojos.
    - Que murmure «Arranca» o «Frena» cada vez que note un cambio.
    - En las curvas, que señale hacia dónde se le va el cuerpo.
    - Pregunta «¿Nos hemos detenido del todo?» y deja que mire para comprobarlo.
    - Tú ve mirando, y cuéntale a qué se debía cada frenazo o cada curva.
  tip: Haced turnos cortos, y sáltate este juego si se marea al viajar.
  easier: Con los ojos abiertos, decid «Uuuy» cada vez que os ladeéis.
  harder: Pregunta qué parte del cuerpo lo ha notado primero.
- id: 10615
  source: '8db4e6f2'
  title: ¿Cuántos verdes hay?
  why: Resulta que en el nombre de un solo color caben un montón de colores.
  steps:
    - Pon una brizna de hierba en el camino y declara que eso es el verde, y no hay más que hablar.
    - Enséñale a tu peque una planta que sepas que es inofensiva, y que ponga al lado una de sus hojas. ¿Eso también es verde?
    - Seguid recogiendo de plantas que conozcas; solo valen los verdes que aún no tengáis.
    - Deja que le ponga nombre a cada uno, como verde rana o verde lechuga mustia.
  tip: Dad la vuelta a las hojas. El revés suele ser otro verde de regalo.
  easier: Buscad uno claro y uno oscuro.
  harder: Buscad dos plantas distintas con el mismo verde exacto.
- id: 10616
  source: 'b99dec69'
  title: A contrapelo
  why: Algunas superficies cambian de tacto según hacia dónde vaya el dedo.
  steps:
    - Deja que tu peque te acaricie una ceja de la nariz hacia fuera, mientras ronroneas.
    - Que lo haga al revés. Bufa como un gato despeinado.
    - Pídele que te vuelva a peinar y que pruebe con sus cejas.
    - Buscad más cosas que se peinen y se despeinen, como el vello del brazo, un forro polar o el asiento del autobús.
  tip: En las telas aterciopeladas, ir a contrapelo deja un rastro oscuro, así que puede comprobarlo con la vista.
  easier: Usad el pelo de tu nuca, con toda la mano.
  harder: Que encuentre el sentido suave con los ojos cerrados.
- id: 10617
  source: '9445b946'
  title: La cuchara delatora
  why: Con el calor que queda en el metal, parece que tu peque te lee la mente.
  steps:
    - Pon en fila tres cucharas de metal y pide a tu peque que se dé la vuelta.
    - Encierra en el puño la parte redonda de una mientras contáis despacio hasta veinte.
    - Déjala en su sitio y dile que ya puede girarse y hacer su magia.
    - Tu peque se lleva cada cuchara a la mejilla y revela cuál elegiste.
    - Exige saber cómo lo hace.
  tip: Cambia la cuchara usada por una fría entre rondas, o habrá dos respuestas correctas.
  easier: Jugad con dos cucharas.
  harder: Usa cinco, para que tenga que darse prisa antes de que se borre la pista.
- id: 10619
  source: '0566c9ed'
  title: La cuchara del dragón dormido
  why: Vigilar un tesoro es un buen motivo para estar pendiente del ruido más leve.
  steps:
    - Tu peque se enrosca como un dragón, con los ojos cerrados y la cuchara cerca, metida en el vaso.
    - Acércate con sigilo desde el otro lado de la habitación.
    - Con cualquier crujido o tintineo, el dragón ruge y dice qué ha oído, y tú vuelves a la salida.
    - Si consigues la cuchara, da golpecitos con ella en el suelo. El dragón señala el sonido, abre los ojos y reclama su tesoro.
  tip: Si el dragón ruge sin descanso, dale solo tres rugidos por ronda.
  easier: Arrastra los pies y respira fuerte.
  harder: Ve de puntillas, y cada vez por un lado distinto.
- id: 10622
  source: 'cc6951d3'
  title: La ramita en la verja
  why: Los baches suben por una ramita y llegan a la mano como un cosquilleo.
  steps:
    - Busca una ramita sin punta y ponte con tu peque ante una verja, dentro de un parque y lejos del tráfico.
    - Sin mover los pies, tu peque la pasa por la parte baja de los barrotes. Pregunta hasta dónde le ha subido el traqueteo por el brazo.
    - Lleva tú la ramita hasta un muro, un tronco y un trozo de tierra, y deja que la pase por cada uno.
    - Inventad una palabra para cada sensación, como «drrrr» o «sisss».
  tip: Una ramita seca y rígida, sujeta sin apretar, es la que más transmite.
  easier: Sujetadla a la vez e id despacio.
  harder: Que cierre los ojos mientras guías el extremo a una superficie para que la adivine.
- id: 10623
  source: '5d54d122'
  title: Cara de cuchara
  why: Un reflejo curvo es conocido y raro a la vez, y eso invita a mirarlo mejor.
  steps:
    - Sienta a tu peque, dale una cuchara brillante y que se mire en el dorso.
    - Acercadla despacio hasta que todo sea nariz.
    - Poned el mango de lado y ved cómo la cara larga se ensancha.
    - 'Pasad al lado hueco: «Vaya, ¿quién te ha puesto del revés?».'
    - Deja que intente enderezar esa cara de todas las formas que se le ocurran.
  tip: La cuchara más grande que tengas, frotada con la manga, da la mejor imagen.
  easier: Que saque la lengua, para ver fácilmente qué está arriba y qué abajo.
  harder: Que salude con una mano y averigüe qué lado responde.
- id: 10624
  source: '2f465f63'
  title: El roce más leve del mundo
  why: Tu peque descubre lo poquísimo que necesita la piel para enterarse.
  steps:
    - Presume de que puedes tocarle el brazo tan suave que ni lo notará.
    - Cuando cierre los ojos, espera un momento y da un toquecito con el algodón.
    - Tu peque dice «¡Ahora!» en cuanto lo nota. Asómbrate.
    - Arranca una hebra más fina y prueba en una mano, un talón o la frente.
    - A ver si hay algún sitio donde no te descubra.
  tip: Varía la espera, o se guiará por el tiempo. Tus mejores opciones son los codos y los talones.
  easier: Acaricia en vez de dar un toque.
  harder: Roza solo el vello, sin llegar a la piel.
- id: 10625
  source: '5ed1f9d5'
  title: ¿Rueda, resbala o calla?
  why: Cómo viaja una cosa dentro de una caja dice mucho de su forma.
  steps:
    - Sin la tapa, deja que tu peque incline la caja con la pelota, la cuchara y el calcetín, de uno en uno.
    - Llévatelo todo a la espalda y encierra una de las tres cosas.
    - Dale la caja para que la incline despacio de un lado a otro.
    - 'Pregunta: «¿Rueda, resbala o no hace ruido?».'
    - Tu peque dice quién viaja dentro y abre.
  tip: Al agitar, todo suena igual. Dile que quien va dentro se marea.
  easier: Quita la cuchara.
  harder: Mete dos pasajeros a la vez.
- id: 10626
  source: '8883b4df'
  title: La habitación sigue girando
  why: Tras unas vueltas, tu peque nota durante unos segundos un movimiento que ya no existe.
  steps:
    - Despeja un buen espacio en un suelo blando y quédate donde puedas frenar una caída.
    - Que tu peque dé tres vueltas y se siente enseguida.
    - 'Pregunta: «Tú ya no giras. ¿Y la habitación?».'
    - Tu peque remueve el aire con un dedo para mostrar el remolino, cada vez más despacio, y dice «Ya» cuando acaba.
    - Descansad y probad una vez hacia el otro lado.
  tip: Con dos o tres rondas basta. Déjalo antes si se queda en silencio o pierde color.
  easier: Que gire sin levantarse del suelo.
  harder: Averiguad si mirarse fijamente el pulgar frena antes la habitación.
- id: 10628
  source: '1950a2a5'
  title: ¿Quién sorprende a la nariz?
  why: Tu peque descubre que la nariz nota venir unas cosas mucho antes que otras.
  steps:
    - Rasca la piel de la naranja, abre el plátano y trae un calcetín limpio. Los tres quieren acercarse a escondidas a la nariz de tu peque.
    - Que se siente con los ojos cerrados, olfateando.
    - Acerca la naranja muy despacio, desde abajo. En cuanto la huela, tu peque grita «¡Alto!» y dice quién es.
    - Déjala quieta para que vea hasta dónde ha llegado. Haz que la naranja refunfuñe y dale el turno al plátano.
    - Manda el calcetín al final. Seguramente llegará hasta la nariz. ¿Cómo lo habrá conseguido?
  tip: Usa una mano para la fruta y la otra para el calcetín, o tus dedos lo delatarán.
  easier: Que deje los ojos abiertos y te avise cuando llegue el olor.
  harder: Cambia el orden, y alguna vez no mandes a nadie.
- id: 10629
  source: '945d3ac2'
  title: La lengua exploradora
  why: Tu peque lleva consigo toda una cueva de texturas que nunca ha visitado.
  steps:
    - Con la boca vacía, decidles a vuestras lenguas que se van de expedición.
    - Pasadlas por encima de los dientes. ¿Dónde son finas las rocas, y dónde tienen bultos?
    - Subid al techo y buscad las arrugas.
    - Visitad las paredes resbaladizas y tocaos por fuera el bulto de la mejilla.
    - Que la exploradora salga y te cuente cuál era el sitio más blandito.
  tip: No se puede hablar y explorar a la vez, así que pregunta y espera.
  easier: Buscad una cosa dura y una blanda.
  harder: Tócale la mejilla, y que la lengua encuentre tu dedo desde dentro.
- id: 10631
  source: '91a757fd'
  title: Algas espalda con espalda
  why: Como no te ve, tu peque tiene que captar la dirección y la velocidad con la espalda.
  steps:
    - Sentaos en el suelo espalda con espalda, tan cerca que os notéis respirar.
    - Dile que sois dos algas pegadas.
    - Mécete despacio hacia un lado, sin decir cuál, y deja que te acompañe.
    - Cambia de sentido, acelera un poco o detente a medias.
    - Si os despegáis, di «Plop», juntaos y deja que tu peque sea la marea.
  tip: Mantén la espalda recta y aguanta tu peso, para que note un contacto y no una carga.
  easier: Sigue un ritmo regular de lado a lado.
  harder: Haz vaivenes tan pequeños que nadie los vería desde fuera.
- id: 10632
  source: 'fa2140a8'
  title: El mordisco más ruidoso
  why: Al taparse los oídos casi todo suena menos, pero hay algo que suena mucho más.
  steps:
    - Ya a la mesa para desayunar, pide a tu peque que se tape los oídos mientras masticas una tostada. ¿La oye?
    - Ahora tu peque da un mordisquito a la suya y se los vuelve a tapar.
    - Mira sus ojos cuando empiecen los truenos.
    - Que siga escuchando hasta que deje de crujir, y luego trague.
    - Asegura que tú casi no has oído nada y pregunta cómo sonaba ahí dentro.
  tip: Acordad que el pulgar arriba significa «baja las manos», porque no te oirá pedírselo.
  easier: 'Sin comida: chocad los dientes con suavidad.'
  harder: Comparad la corteza con la miga.
- id: 10633
  source: '9e8e2e90'
  title: ¿Quepo o no quepo?
  why: Quien está creciendo solo tiene una idea aproximada de su tamaño, y comprobarlo tiene su gracia.
  steps:
    - 'Separa un poco las palmas y pregunta: «¿Te cabría la cabeza por aquí?».'
    - Deja que tu peque diga «Abre» o «Cierra» hasta que le parezca justo.
    - No muevas las manos mientras viene a probar.
    - Pregunta si ha notado algún roce, y dónde.
    - Haz otros huecos para un pie, los hombros y todo el cuerpo de lado.
  tip: Casi siempre creen que su cabeza es mucho más pequeña. Deja que las orejas le den la noticia.
  easier: Ofrece huecos claramente enormes o claramente diminutos.
  harder: Que marque con las manos cuánto mide su pie y luego lo compruebe.
- id: 10634
  source: '99de7c38'
  title: Calor a domicilio
  why: Tu peque fabrica calor con solo frotar y nota lo rápido que se escapa.
  steps:
    - Que tu peque se ponga las palmas en las mejillas, para saber cómo están al principio.
    - Juntad las manos y frotad lo más rápido que podáis hasta contar diez.
    - ¡Rápido, a las mejillas! ¿Qué ha cambiado?
    - Encarga una ración para tu nariz fría, y que te la traiga corriendo.
    - Para el siguiente pedido, aléjate unos pasos. ¿Sigue caliente al llegar?
  tip: Importa más la presión que la velocidad, y las manos húmedas no se calientan.
  easier: Frotas tú, y tu peque dice dónde hacer la entrega.
  harder: Que deje las manos puestas y te avise cuando se acabe el calor.
- id: 10636
  source: '1fcb5181'
  title: El calcetín camaleón
  why: Cuando el color no ayuda, tu peque tiene que buscar bordes y formas.
  steps:
    - 'Presenta un calcetín: es un camaleón que nunca se mete debajo de nada, pero siempre se pone sobre su color.'
    - Mientras tu peque se tapa los ojos, déjalo a la vista sobre algo de un color casi igual.
    - Tu peque se queda en medio de la habitación y busca solo con la mirada.
    - Cuando lo vea, pregunta qué lo ha delatado.
    - Deja que le busque sitio a otro calcetín.
  tip: Ponlo a la altura de sus ojos o más abajo. A esta edad rara vez miran hacia arriba.
  easier: Deja la punta colgando sobre otro color.
  harder: Suelta tres camaleones a la vez.
- id: 10637
  source: 'e85d6615'
  title: A la caza del eco
  why: La misma voz vuelve grande en un sitio y pequeña en otro.
  steps:
    - Elegid un grito corto, como «¡Eh!».
    - Probadlo en el dormitorio y, sin moveros, escuchad si el sonido deja estela.
    - Probadlo en el baño, en el pasillo y junto a los abrigos colgados.
    - Deja que tu peque decida dónde vive el eco y dónde se lo comen.
    - Tocad las paredes de los dos sitios. ¿Qué parece gustarle al eco?
  tip: Lo difícil es escuchar. Llévate el dedo a los labios justo después de cada grito.
  easier: Comparad solo el baño y los abrigos.
  harder: Antes de cada grito, que adivine si el eco estará en casa.
- id: 10639
  source: '49f44e25'
  title: ¡Han picado!
  why: Los tironcitos en una tela le cuentan a la mano de tu peque qué pasa en el otro extremo.
  steps:
    - Sentaos cara a cara con un paño de cocina estirado entre las manos. Tu peque pesca con los ojos cerrados, y tú eres el pez.
    - Nada despacio con tu extremo a la izquierda, a la derecha, arriba o abajo, y que diga o señale adónde has ido.
    - Da unos mordisquitos, que tiene que dejar pasar.
    - Cuando des un tirón largo y seguido, tu peque grita «¡Te tengo!» y te saca del agua, coleando.
  tip: Mantén el paño apenas tenso. Un sedal flojo no trae noticias.
  easier: 'Quita los mordisquitos: cualquier tirón es una captura.'
  harder: Pregunta cuántos mordisquitos hubo antes de picar.
- id: 10641
  source: '6cb03e0d'
  title: ¿Qué parte de mí es esta?
  why: Alguien a quien tu peque se sabe de memoria se vuelve un enigma si solo puede usar una yema.
  steps:
    - Pide a tu peque que cierre los ojos y estire un índice.
    - Acércale tu codo, el lóbulo de la oreja, la uña del pulgar o la punta de la nariz.
    - 'Deja que el dedo apriete y haga círculos: «¿Duro o blandito? ¿Tibio o fresco?».'
    - Tu peque adivina, abre los ojos y te encuentra en una postura ridícula.
  tip: Muévete un poco antes de cada turno, para que el roce de tu ropa no dé pistas.
  easier: Vale usar toda la mano.
  harder: Que responda buscando la misma parte en su cuerpo, sin abrir los ojos.
- id: 10642
  source: '80c47d61'
  title: ¿Qué estoy pisando?
  why: Incluso a través de las suelas, el terreno avisa si es blando, suelto o inclinado.
  steps:
    - En una zona llana y despejada del parque, dale la mano a tu peque y pídele que mire al frente y deje trabajar a los pies.
    - Caminad despacio; vigila tú por dónde pisáis.
    - Salid del sendero hacia la hierba, la tierra o la grava.
    - Tu peque grita «¡Suelo nuevo!» y pisotea un poco antes de decir qué es.
    - Mirad abajo para comprobarlo.
  tip: Dad antes un rodeo, para que pierda la pista de dónde estaba el sendero.
  easier: 'Pregunta solo: «¿Duro o blando?».'
  harder: Busca una cuesta muy suave y pregunta si subís o bajáis.
- id: 10644
  source: 'a7b87b1a'
  title: Rayas de calcetín
  why: La piel guarda el dibujo de lo que la aprieta, el tiempo justo para poder tocarlo.
  steps:
    - 'Cuando tu peque se quite los calcetines, mírale bien los tobillos: «¿Quién te ha dibujado rayas?».'
    - Deja que toque los surquitos y busque en el calcetín la parte que los ha hecho.
    - 'Ahora, un dibujo a propósito: que apoye una palma en una toalla áspera mientras cuentas hasta veinte.'
    - Acariciad esa palma y la otra. ¿Cuál tiene bultitos y cuál está lisa?
    - Apoyad una mano en la base de un escurridor de plástico para que salgan lunares, y mirad cómo se borran.
  tip: El dibujo se marca mejor en la parte carnosa bajo el pulgar. Si sus calcetines no dejan marca, seguro que los tuyos sí.
  easier: Haz los dibujos en tu mano para que los toque.
  harder: Apoya la mano en algo mientras no mira, y que sus dedos averigüen qué era.
