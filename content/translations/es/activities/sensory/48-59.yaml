- id: 10701
  source: '286df79a'
  title: El viaje del cubito
  why: En unos minutos, tu peque nota cómo algo seco y con esquinas se vuelve redondo, resbala y desaparece.
  steps:
    - Enjuaga un cubito, ponlo en el bol y que tu peque le busque las esquinas con un dedo.
    - Pasáoslo, tres segundos cada cual, y calentaos las manos en la toalla entre turnos.
    - Volved a buscar las esquinas. ¿Quién se las ha llevado?
    - Echa un poco de agua tibia en el bol y deja que busque la zona fría alrededor del hielo.
    - Que siga tocándolo y avise justo cuando no quede nada.
  tip: Guardad silencio al echar el agua, porque el cubito suele crujir.
  easier: Que lo empuje por el bol sin levantarlo.
  harder: Que le haga un hoyito en un lado solo con el pulgar, unos segundos cada vez.
- id: 10703
  source: '3ca05453'
  title: ¡Olor repetido!
  why: Tu peque compara cada olor con el recuerdo del anterior, sin tener que nombrarlos.
  steps:
    - Rasca el limón, machaca la hierba aromática y prepara el jabón. Sienta a tu peque y pídele que cierre los ojos.
    - Acércale a la nariz una cosa cada vez, en cualquier orden, diciendo «Huele».
    - 'Cuando el mismo olor salga dos veces seguidas, tu peque se da una palmada en las rodillas y grita: «¡Repetido!».'
    - Deja que mire para comprobarlo y seguid.
    - Después de tres repetidos, cambiad los papeles.
  tip: Deja siempre la cosa y vuelve a levantarla, para que repetir tarde lo mismo que cambiar.
  easier: Jugad solo con el limón y el jabón.
  harder: Ve más deprisa, o pon cada cosa más lejos de su nariz.
- id: 10704
  source: 'c23bc019'
  title: Ligera, mediana, pesada
  why: Para encontrar la de en medio hay que sopesar con más cuidado que para elegir la más pesada.
  steps:
    - A escondidas, mete una cuchara de metal en una bolsa de papel, tres en otra y seis en la tercera. Enróllalas por arriba.
    - Explica que son los almuerzos de un ratón, un perro y un elefante, y que se han caído las etiquetas.
    - Deja que tu peque las levante por arriba, de dos en dos, y las ponga en orden.
    - Abridlas para comprobarlo, y haz la reacción del ratón si le toca la que no es.
  tip: Subirlas y bajarlas despacio dice más que tenerlas quietas.
  easier: Deja vacía la bolsa del ratón.
  harder: Mete dos, tres y cuatro cucharas.
- id: 10706
  source: 'eac9a44e'
  title: De la espalda al papel
  why: Una línea entra por la espalda de tu peque y sale por su mano.
  steps:
    - Sienta a tu peque delante de ti con papel y una cera, y piensa en algo sencillo, como una casa.
    - Traza con el dedo la primera línea en su espalda y espera a que dibuje lo que ha notado.
    - Envía el resto, línea a línea, sin mirar su papel.
    - Dibuja al lado lo que querías hacer y disfrutad de cuánto ha cambiado por el camino.
  tip: Deja el dedo un segundo al principio de cada línea antes de arrancar.
  easier: Envía signos sueltos, como una cruz o tres puntos.
  harder: Pídele que adivine el dibujo antes de que llegue la última línea.
- id: 10707
  source: '202fa6f9'
  title: Brazo, vuelve a tu sitio
  why: Los músculos recuerdan una postura que los ojos no han visto.
  steps:
    - Sienta a tu peque con los ojos cerrados y colócale un brazo, con suavidad, en una postura.
    - Di «Brazo, acuérdate» y déjalo ahí hasta contar tres.
    - Que lo baje y lo sacuda hasta despistarlo del todo.
    - Pide al brazo que vuelva a su sitio y deja que mire. Enséñale con el índice y el pulgar lo cerca que ha quedado.
  tip: Jugad junto a una pared y deja tu dedo en el punto donde estaba su mano.
  easier: Elige recto hacia arriba o recto hacia fuera, y sin sacudirlo.
  harder: Pide al otro brazo que haga la postura.
- id: 10708
  source: '65744922'
  title: La brújula humana
  why: Tu peque se orienta en la habitación notando cuánto ha girado.
  steps:
    - Sentaos en medio de un suelo despejado y elegid una referencia en cada pared.
    - Tu peque se sienta de cara a la puerta y cierra los ojos.
    - Con las manos en sus hombros, ayúdale a girar despacio sobre el trasero, sin completar la vuelta.
    - Pregunta «¿Qué tienes delante de la nariz?» y deja que mire.
    - La próxima vez, que señale la puerta, esté donde esté ahora.
  tip: Si se guía por la luz de la ventana o por tu voz, dale la enhorabuena. Los marineros hacían algo parecido.
  easier: Haced solo cuartos de vuelta.
  harder: Girad hacia un lado y deshaced parte del giro.
- id: 10709
  source: '53f6ab76'
  title: Nariz apagada, nariz encendida
  why: Buena parte del sabor es en realidad olor, y tu peque puede notar el momento en que llega.
  steps:
    - Sentaos con una fruta madura que le guste, hecha puré.
    - Pide a tu peque que se apague la nariz pinzándola con suavidad y respire por la boca.
    - Tu peque lame un poquito de la cuchara y te dice qué nota. Dulce, quizá, pero ¿dulce de qué?
    - Di «¡Enciende la nariz!», y que la suelte y eche el aire.
    - Pregunta qué acaba de aparecer.
  tip: Con fresa o mango, la sorpresa es grande. Deja el juego para un día sin resfriado.
  easier: Hazlo tú primero, con una gran reacción.
  harder: Con los ojos cerrados y la nariz apagada, que intente distinguir dos frutas.
- id: 10711
  source: '5c918fea'
  title: El pulgar saltarín
  why: Tu peque descubre que cada uno de sus ojos ha visto siempre una imagen distinta.
  steps:
    - Que tu peque se tape un ojo y estire la otra mano con el pulgar hacia arriba.
    - Ponte a unos pasos y pídele que esconda tu nariz detrás del pulgar.
    - Sin mover nada el pulgar, que pase la mano al otro ojo.
    - Acusa al pulgar de saltar. Deja que cambie de ojo varias veces para sorprenderlo.
    - Que se lo acerque a la cara. ¿Salta más lejos?
  tip: Apoyar ese codo en la rodilla ayuda a que el pulgar no se mueva.
  easier: Tápale tú los ojos por turnos mientras se ocupa del pulgar.
  harder: Que lo haga saltar justo de una ventana lejana a la siguiente.
- id: 10712
  source: 'f82fb815'
  title: ¿Cuál es mi piedra?
  why: Todas las piedras se parecen hasta que los dedos conocen bien una.
  steps:
    - Recoged cuatro piedras de tamaño parecido, y que tu peque adopte una y le ponga nombre.
    - Dale un minuto para aprendérsela. ¿Tiene un hoyito, un borde, la barriga lisa?
    - Sentaos en el suelo y ve poniéndole las piedras en las manos, a la espalda, de una en una.
    - Tu peque dice «No te conozco» hasta que llega la suya.
    - Pídele que te enseñe en qué la ha reconocido.
  tip: Su piedra estará tibia de tenerla en la mano, así que calienta tú las otras mientras tanto.
  easier: Usa dos piedras de formas muy distintas.
  harder: Haz una ronda sin su piedra.
- id: 10713
  source: '2fa2e5db'
  title: ¡Basta, que se llena!
  why: Una botella que se llena canta cada vez más agudo, y el oído sabe por dónde va el agua.
  steps:
    - Arrodíllate junto a la bañera y vierte un chorrito de su agua en la botella, mientras tu peque, sin levantarse, mira y escucha.
    - Imitad el sonido, subiendo de grave a agudo.
    - Vacíala, pídele que cierre los ojos y vuelve a verter.
    - Tu peque dice «¡Basta!» tan cerca del borde como se atreva. Si tarda, se le derrama en los pies.
    - Marca el nivel con el dedo, a ver si lo supera la próxima vez.
  tip: Apunta al centro. El agua que resbala por la pared no da ninguna nota.
  easier: Con los ojos abiertos, y tu mano tapando la parte alta de la botella.
  harder: Pide justo la mitad.
- id: 10714
  source: '7c404548'
  title: ¿Cuántos pájaros se han posado?
  why: Unas zonas de la piel saben contar y otras solo adivinan, como verá tu peque.
  steps:
    - 'Apoya en la espalda de tu peque una, dos o tres yemas separadas, todas a la vez: «¿Cuántos pájaros?».'
    - Tras unas rondas, pósalos muy juntitos.
    - Cuando diga «Uno», enséñale la mano tal como estaba.
    - Prueba ese mismo grupito en su palma, con los ojos cerrados. ¡A la mano no la engañas!
    - Deja que engañe también a tu espalda.
  tip: Dile pronto que a todas las espaldas se les da mal, para que la gracia esté en fallar.
  easier: Usa uno o dos pájaros, muy separados.
  harder: Probad en un brazo, una espinilla y la planta del pie, a ver cuál cuenta mejor.
- id: 10716
  source: 'da725a0a'
  title: Por el rabillo del ojo
  why: Tu peque ve mucho más allá del sitio al que está mirando.
  steps:
    - Sienta a tu peque, arrodíllate detrás y dale algo que mirar fijamente al frente.
    - Haz un conejo con dos dedos y, con el brazo estirado, asómalo poco a poco desde detrás de su oreja.
    - 'Al primer atisbo, tu peque grita: «¡Conejo!». No te muevas, para que se gire y vea lo atrás que está.'
    - Prueba por el otro lado y por arriba.
    - Averiguad si llega más lejos con las orejas quietas o moviéndolas.
  tip: Haz ruido con las dos mangas, o sabrá por qué lado viene.
  easier: Usa toda la mano, aleteando.
  harder: Sigue avanzando hasta que sepa cuántas orejas hay levantadas.
- id: 10717
  source: '72ea6c06'
  title: Brazos que flotan
  why: Tras empujar mucho rato, los músculos siguen solos, y por dentro parece magia.
  steps:
    - Arrodíllate frente a tu peque, que está de pie con los brazos estirados a los lados.
    - Pon las palmas abiertas justo por fuera de sus manos, como dos paredes.
    - Pídele que empuje hacia fuera mientras contáis en voz alta hasta veinticinco.
    - Di «Ahora, flojitos» y quita las manos.
    - Mira cómo suben las alas y pregunta quién las levanta.
  tip: No le digas qué va a pasar. Si no pasa nada, seguramente tenía los codos doblados.
  easier: Que empuje hasta quince y solo note lo poco que pesan los brazos.
  harder: Que empuje con un solo brazo y compare los dos.
- id: 10718
  source: '292f5f64'
  title: Orejas de ciervo
  why: Con las manos ahuecadas, tu peque dirige el oído igual que dirige la mirada.
  steps:
    - Enséñale a tu peque a ahuecar una mano tras cada oreja y empujarla un poco hacia delante.
    - Ponte a unos pasos y haz un «chsss» continuo mientras se pone y se quita las orejotas.
    - Que gire las manos hacia atrás. ¿Qué pasa contigo, y qué oye ahora?
    - Pastad como dos ciervos, levantando la cabeza de vez en cuando para apuntar a un árbol que susurra.
  tip: Los dedos tienen que estar bien juntos, sin hueco contra la cabeza.
  easier: Préstale tus manos, que hacen orejas más grandes.
  harder: Buscad un sonido tan flojo que solo lo capten unas orejas de ciervo.
- id: 10719
  source: '22c10150'
  title: La cámara humana
  why: Lo que solo se ve tres segundos se mira con muchas ganas.
  steps:
    - Pon a tu peque cerca de algo digno de ver, como el musgo de un muro. Es una cámara, y sus párpados, el obturador.
    - Con los pies quietos y el obturador cerrado, gírale los hombros con suavidad para enfocar.
    - Tócale la cabeza y di «Clic». Tu peque abre los ojos hasta contar tres y los cierra.
    - Pregunta qué sale en la foto, con los colores y las esquinas.
    - Haced tres cada cual y elegid la mejor foto del día.
  tip: Después de un primerísimo plano, pasa a una vista lejana. El salto sorprende.
  easier: Que deje el obturador abierto mientras te lo cuenta.
  harder: Repetid la misma foto y encontrad algo que no saliera en la primera.
- id: 10720
  source: '81756976'
  title: Un asiento para el pingüino
  why: En una misma habitación, las cosas se notan más frías o más cálidas según de qué estén hechas.
  steps:
    - Dile a tu peque que su mano es un pingüino que añora su casa y busca el sitio más frío para sentarse.
    - Deja que pruebe la tapa de metal, el libro y el jersey.
    - Que ordene los asientos del más helado al más calentito.
    - Recorred la habitación a pasitos de pingüino, lejos de radiadores y estufas, buscando algo aún más frío.
    - Dejad al pingüino sentado hasta contar veinte. ¿Qué le ha pasado a su hielo?
  tip: El dorso de la mano es mejor juez que la palma.
  easier: Comparad solo la tapa y el jersey.
  harder: Que prediga en qué puesto va una cosa nueva antes de tocarla.
- id: 10722
  source: 'd11b5b01'
  title: Los obreros de tus pies
  why: Para estar de pie sin moverse hacen falta muchos movimientos diminutos que tu peque nunca se ha detenido a notar.
  steps:
    - Poneos de pie, sin zapatos ni calcetines, en un sitio despejado, y cuéntale que en cada pie hay una cuadrilla que evita que se caiga.
    - Con tus manos preparadas, que mire al frente, no se mueva y note los tironcitos.
    - Pídele que se incline una pizca hacia delante. ¿Quién trabaja ahora? ¡Los dedos!
    - Un poco hacia atrás y luego de lado, y que te diga qué cuadrilla ha acudido.
    - Deja que se tumbe a mirarte los tobillos mientras pruebas tú.
  tip: Con los pies muy juntos, la cuadrilla tiene mucho más trabajo.
  easier: Deja que mire abajo y vea cómo se agarran los dedos.
  harder: Que levante un pie y note el pánico de toda la cuadrilla.
- id: 10723
  source: 'f9caa154'
  title: Apretones del uno al cinco
  why: Entre flojo y fuerte hay varios pasos, y tu peque puede aprender cómo se siente cada uno.
  steps:
    - 'Daos la mano y aprieta lo mínimo: «Esto es un uno».'
    - Enséñale un cinco, firme pero agradable, y recorre los números intermedios.
    - Manda un apretón misterioso para que tu peque le ponga número.
    - Que te mande otro y adivina tú.
    - Terminad bajando la fuerza muy despacio, hasta que nadie sepa si sigue apretando.
  tip: Ofrécele dos dedos, que una mano pequeña puede rodear del todo.
  easier: 'Usad solo tres niveles: pequeño, mediano y grande.'
  harder: Pídele que te devuelva el apretón justo un número más fuerte.
- id: 10725
  source: '644b938f'
  title: La mesa teléfono
  why: Un sonido tan flojo que no cruza el aire puede retumbar a través de la madera.
  steps:
    - Sentaos en extremos opuestos de la mesa y rasca por debajo tan suave que tu peque no lo oiga.
    - Que pegue la oreja al tablero, y repite exactamente igual.
    - 'Presenta a quienes llaman: rascar es el ratón, un golpecito es la gallina y frotar es la serpiente.'
    - 'Haz uno de los tres sonidos y pregunta: «¿Quién llama?».'
    - Pega tú la oreja para recibir su llamada.
  tip: Acordad usar solo las yemas. Un golpe suena muy fuerte con la oreja en la mesa.
  easier: Que levante el pulgar cuando oiga cualquier cosa.
  harder: Haz tres llamadas seguidas, para que las diga en orden.
- id: 10727
  source: 'fc23106d'
  title: ¿Hacia dónde baja?
  why: Los tobillos notan una cuesta que apenas se ve, y un chorrito de agua dice si han acertado.
  steps:
    - En un camino del parque con poca pendiente, poneos cuesta arriba y luego cuesta abajo. ¿Cuándo se le aprietan a tu peque los dedos contra los zapatos?
    - Id a un tramo que parezca casi llano.
    - Que mire hacia cada lado, consulte a sus pies y señale por dónde cree que irá el agua.
    - Deja que vierta un poco y la siga mientras avanza.
    - Punto para los pies o para el agua. Buscad un sitio seco para la siguiente ronda.
  tip: Casi todos los caminos caen un poco hacia un lado para que escurra la lluvia, así que la respuesta suele ser «de lado».
  easier: Quedaos en cuestas que se vean.
  harder: Buscad un sitio tan llano que el agua no se decida.
- id: 10728
  source: 'fdc9485a'
  title: Tras tus pasos
  why: Con unos pocos crujidos y roces, tu peque reconstruye todo un recorrido.
  steps:
    - Tu peque se sienta con los ojos cerrados y tú te quedas de pie a su lado.
    - Ve a un punto de la habitación, da unas palmaditas a algo y vuelve.
    - 'Di: «Yo no he ido a ningún sitio».'
    - Tu peque demuestra lo contrario repitiendo tu camino y tocando cosas hasta que una suene igual.
    - En el siguiente viaje, añade un saltito o arrastra los pies, para que lo incluya.
  tip: Pasar de la alfombra al suelo duro es una buena pista para las primeras rondas.
  easier: Quédate donde llegaste hasta que te señale.
  harder: Pasa por tres sitios antes de volver.
- id: 10730
  source: 'c739ec49'
  title: Dedos enredados
  why: Con las manos cruzadas, los ojos confunden los dedos, pero el tacto no.
  steps:
    - Señala un dedo de tu peque, sin tocarlo, y pídele que lo mueva. Fácil.
    - Enséñale a cruzar las muñecas, juntar las palmas y entrelazar los dedos.
    - 'Señala otra vez y saluda al dedo que responda: «¡Tú no!».'
    - Ahora toca el que querías y mira cómo despierta al instante.
    - Enreda tus manos y no aciertes ni uno.
  tip: El dedo del medio y el anular son los que más se confunden.
  easier: Que entrelace los dedos sin cruzar las muñecas.
  harder: Si no le molesta, que gire las manos entrelazadas hacia dentro y las suba bajo la barbilla.
- id: 10732
  source: '8dbdbb4e'
  title: Una casa entre dos dedos
  why: Lo que está lejos ocupa muy poco en el ojo, y eso convierte a tu peque en gigante.
  steps:
    - Poneos de espaldas al sol en un parque llano. Que tu peque se tape un ojo y encaje una casa lejana entre el índice y el pulgar.
    - Pídele que te enseñe cuánto mide. ¡Como un garbanzo!
    - Deja que arranque unos árboles y se los guarde en el bolsillo.
    - Aléjate poco a poco, siempre a la vista, hasta que tu cabeza quepa entre sus dedos. Chilla cuando apriete.
    - Acércate para que tenga que abrirlos.
  tip: Cuanto más cerca de la cara tenga la mano, más cosas le caben.
  easier: Que tape las cosas con toda la palma.
  harder: Que coloque la mano plana de modo que alguien lejano parezca caminar por encima.
- id: 10733
  source: '0edafa78'
  title: Las manos desparejadas
  why: Tu peque hace que su palma cambie de tono y observa cómo vuelve el color.
  steps:
    - Con buena luz, que tu peque ponga las palmas una junto a otra. Comprobad que son iguales.
    - Una mano se va de vacaciones, bien arriba, mientras la otra cuelga. Cantad una canción entera.
    - Di «¡A casa!» y que las vuelva a juntar. ¿Cuál está más pálida? ¿La nota distinta?
    - Seguid mirando hasta que te diga que vuelven a ser iguales.
    - Sube tú una mano mientras está de espaldas y enséñale las dos. ¿Sabe cuál se fue de viaje?
  tip: La diferencia solo dura unos segundos, así que mirad enseguida.
  easier: Deja que te apriete una uña, suelte y vea cómo vuelve el color.
  harder: Mirad el dorso de las manos y descubrid en cuál se han aplanado las venas.
- id: 10735
  source: '98f8b3fd'
  title: El mar en un vaso
  why: Igual que una caracola, las cosas huecas recogen el rumor de la habitación, y cada una suena algo distinta.
  steps:
    - 'Sentaos, acércate un vaso vacío a la oreja y pon cara de asombro: «¡Aquí está el mar!».'
    - Deja que tu peque escuche, con el borde inclinado para que quede una rendija junto a su cabeza.
    - Enséñale a alejarlo y acercarlo despacio para hacer olas.
    - Que pruebe el táper y el tubo. ¿Qué mar suena más hondo? ¿Cuál se parece más al viento?
    - Mete el calcetín en el vaso y que escuche otra vez. ¿Quién se ha bebido el mar?
  tip: Sentaos cerca de algo que zumbe, como la nevera, y acordad que nadie hable por el tubo.
  easier: Usa solo el vaso, y sujétalo tú.
  harder: Dale el vaso para una oreja y el táper para la otra, y pregunta qué lado suena más agudo.
- id: 10737
  source: '92a227b2'
  title: El gorro fantasma
  why: La piel sigue notando un gorro que ya no está, y deja de notar el que se queda.
  steps:
    - Ponte detrás de tu peque y colócale un gorro ligero y holgado.
    - Dale palmaditas por todas partes y, entre una y otra, quítaselo con disimulo o déjaselo.
    - 'Cuenta hasta cinco y pregunta: «¿Gorro o fantasma?».'
    - Tiene que responder sin mover la cabeza y con las manos en el regazo.
    - Deja que se toque para averiguarlo.
  tip: Alejaos de los espejos y ojo con tu sombra.
  easier: Quítaselo sin más, sin palmaditas.
  harder: Pregunta si está caído hacia delante, hacia atrás o de lado.
- id: 10739
  source: 'c81427eb'
  title: Vuelo nocturno
  why: Tu peque percibe el recorrido de un movimiento solo con el hombro y el codo.
  steps:
    - Sentaos, con la mano de tu peque de pasajera sobre el dorso de la tuya.
    - Cuando cierre los ojos, despega y vuela en un círculo grande y lento.
    - Aterriza y pídele que dibuje la ruta en el aire.
    - Vuela en zigzag, en cuadrado o en escalera.
    - 'En el último viaje, quédate en el aire y pregunta: «¿Estamos más arriba o más abajo que tu nariz?».'
  tip: Pide un brazo pesado y dormido, porque las pasajeras tienden a ponerse a pilotar.
  easier: Vuela solo de arriba abajo o de lado a lado.
  harder: Lleva sus dos manos, por dos rutas distintas.
- id: 10740
  source: '650067f6'
  title: El mapa del zumbido
  why: La voz hace vibrar distintas partes del cuerpo, y las yemas pueden seguirla.
  steps:
    - Que tu peque haga un «mmm» largo y busque suavemente en su cara el sitio que más vibra.
    - Pasad a un «aaa» grave. ¡El zumbido se ha mudado! Probad en el pecho.
    - Mirad adónde va con una «iii» aguda y fina.
    - Tocad la coronilla, la espalda y las rodillas, para saber hasta dónde llega.
    - Deja que te explore a ti. ¿Tu zumbido vive en los mismos sitios?
  tip: Los labios hormiguean mucho más si apenas se tocan que si están apretados.
  easier: Haz tú los sonidos mientras tu peque toca.
  harder: Subid de grave a agudo y seguid el zumbido con la mano.
- id: 10741
  source: '9cc0ce55'
  title: Las sombras se tocan antes
  why: Las sombras tienen bordes difusos, y tu peque puede sorprender a dos estirándose la una hacia la otra.
  steps:
    - A primera o última hora de un día de sol, poneos de espaldas a él en un camino liso del parque.
    - Que tu peque ponga una mano casi a ras de suelo y la suba despacio. ¿Cuándo se vuelven borrosos los dedos de la sombra?
    - Levantad bien un puño cada cual y acercadlos lo más despacio posible, mirando solo al suelo.
    - Tu peque dice «¡Alto!» cuando una sombra se abomba y se une a la otra.
    - Sin moveros, mirad los puños de verdad. ¡Todavía no se tocan!
  tip: Cuanto más lejos de las manos caigan las sombras, más se abomban. Se ve mejor en un pavimento claro.
  easier: Su puño se queda quieto y solo se acerca el tuyo.
  harder: Buscad la parte más nítida y la más borrosa de la sombra de un árbol, y averiguad de dónde sale cada una.
- id: 10742
  source: '349edd09'
  title: De la Tierra a la Luna
  why: El cuerpo se acostumbra enseguida a una carga, y al quitarla se siente extrañamente ligero.
  steps:
    - Mete tres o cuatro libros finos en la mochila y ayuda a tu astronauta a ponerse las dos correas.
    - Que recorra la habitación un par de minutos, con algún saltito.
    - Pregunta dónde nota más el peso.
    - 'Haz la cuenta atrás, quítale la mochila y anuncia: «Estás en la Luna. ¡Salta!».'
    - Que vaya dando saltos y te avise cuando vuelva la Tierra.
  tip: La sensación de flotar dura segundos, así que deja las correas flojas para un despegue rápido. Con la carga debe poder mantener la espalda recta sin esfuerzo.
  easier: Que abrace los libros, te los dé y note cómo le suben los brazos.
  harder: Saca un libro, o fíngelo, y pregunta qué has hecho.
