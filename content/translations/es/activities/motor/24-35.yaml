- id: 20501
  source: '43cf05bc'
  title: Gol entre las piernas
  why: Una portería que habla da rumbo a las patadas.
  steps:
    - Pon la pelota a los pies de tu peque y colócate a dos pasos, con las piernas abiertas.
    - 'Di con pena: «Soy una portería y hoy nadie me ha marcado ni un gol».'
    - Deja que tire todas las veces que haga falta.
    - Cuando entre, baila de alegría con las piernas tiesas.
    - Gírate hacia donde haya quedado la pelota y ponte triste otra vez.
  tip: Frena del todo la pelota antes de cada tiro. Si rueda, es fácil que la pise.
  easier: Muévete como un pato hacia donde vaya el tiro.
  harder: Ponte más lejos y pide un gol con el otro pie.
- id: 20502
  source: '3f1c5719'
  title: Bolos de botellas
  why: Para derribarlas hace falta un buen empujón, y para levantarlas, mucha delicadeza.
  steps:
    - 'Pon de pie tres botellas vacías, muy juntas, y haz que parloteen: «Bla, bla, bla».'
    - Sienta a tu peque a tres pasos, con la pelota delante, en el suelo.
    - Deja que la empuje con las dos manos.
    - Cada botella que cae dice «¡Ay!», y las demás siguen hablando.
    - Disfruta del silencio cuando caigan todas y deja que tu peque las levante.
  tip: La mejor bolera es un pasillo, porque las paredes corrigen los tiros desviados.
  easier: Usa la pelota más grande que tengas, a un paso.
  harder: Separa las botellas y pregúntale a cuál apunta.
- id: 20503
  source: '48cd179a'
  title: El zoo en marcha
  why: Cada animal mueve su peso de una manera, y tu peque las prueba todas.
  steps:
    - 'Hoy cuidas tú del zoo. Desde el otro lado de la habitación, llama: «¡Osos, a comer!».'
    - Da unos pasos sobre manos y pies para enseñarle, y deja que tu oso venga a buscar un pescado de mentira.
    - Cambia de lado y llama a los pingüinos, que se bambolean con las piernas tiesas.
    - Luego vienen las ranas, que se agachan y saltan.
    - Pregunta quién falta por comer y cómo camina.
  tip: Que los viajes sean de unos cinco pasos. Andar como un oso cansa más de lo que parece.
  easier: Quedaos con un solo animal e id a la vez.
  harder: Cambia de animal a medio camino.
- id: 20504
  source: '85efb6da'
  title: La cuerda floja de cinta
  why: Seguir una línea va estrechando esos pasos tan abiertos.
  steps:
    - Pega en el suelo tiras cortas de cinta, una tras otra, en una línea de unos seis pasos con una curva.
    - Presenta ante un público imaginario a la gran estrella de la cuerda floja.
    - Deja que tu peque avance con los brazos abiertos.
    - Susurra «Ooooh» a cada tambaleo y aplaude cuando llegue.
    - Pregunta por dónde sigue la cuerda y añade un tramo. Despégalo todo al acabar la función.
  tip: Con dos años, lo normal es llevar un pie dentro y otro fuera. Al público también le encanta.
  easier: Pon dos líneas para que camine entre ellas.
  harder: Que se detenga en medio, toque el suelo y siga.
- id: 20505
  source: '4420c591'
  title: Por encima, por debajo y a casa
  why: Tú eres todo el circuito, y tu peque va alternando zancadas, gateo y carreras.
  steps:
    - Elige una pared que sea «casa» y siéntate en el suelo a unos pasos, con las piernas estiradas.
    - Di «¡Por encima!» mientras tu peque pasa sobre tus espinillas.
    - 'Ponte a cuatro patas y di: «¡Por debajo!».'
    - 'Encógete como una roca y di: «¡Alrededor!».'
    - Grita «¡A casa!» y deja que corra a tocar la pared.
  tip: Mantén el mismo orden varias vueltas. La gracia está en que llegue antes de que te dé tiempo a cambiar de forma.
  easier: Un solo obstáculo por viaje.
  harder: Haz una forma sin decir nada y deja que decida cómo pasar.
- id: 20506
  source: 'a2d91238'
  title: ¡Salta la tostada!
  why: Impulsarse con los dos pies a la vez es más fácil con algo a lo que agarrarse.
  steps:
    - Arrodíllate y estira un brazo a cada lado de tu peque, como la ranura de una tostadora.
    - Deja que apoye las manos en tus antebrazos y baje doblando las rodillas.
    - 'Haz tictac bajito, olfatea y exclama: «¡Clinc!».'
    - Cuando salte, no muevas los brazos y echa atrás la barbilla.
    - Unta la tostada con la palma de la mano, o decide que le falta un poco.
  tip: Despegar un pie después del otro es parte del camino. Fíjate en cuándo los dos golpes se convierten en uno.
  easier: Sujeta a tu peque por las costillas y dale un pequeño impulso.
  harder: Que salte sin tocar la tostadora.
- id: 20507
  source: 'a34f8779'
  title: Ratones bajo los talones
  why: Aguantar de puntillas cuesta más que subir, y los ratones son un buen motivo para aguantar.
  steps:
    - Descalza a tu peque, que apoye las manos en una pared, y agáchate detrás.
    - 'Corretea con los dedos hasta sus talones: «¡Iii! ¿Nos dejas pasar?».'
    - Cuando los levante, cuela los dedos por el hueco.
    - Avisa «Ya está» para que pueda bajar.
    - La próxima vez, trae un ratón muy viejo y muy lento.
  tip: Si levanta el pie entero, toca un punto alto de la pared y pídele que lo alcance.
  easier: Manda solo ratones veloces.
  harder: Que suelte la pared y se aleje de puntillas, con los ratones detrás.
- id: 20508
  source: '7b840741'
  title: La caja fuerte
  why: Agarrar, girar, soltar y volver a agarrar es el mismo gesto que abre una tapa.
  steps:
    - 'Cierra bien un puño: es una caja fuerte llena de tesoros. El otro pulgar, levantado, es la rueda.'
    - Deja que tu peque descubra que a la fuerza no se abre.
    - Enséñale a girar los dedos con suavidad alrededor de la rueda y chasquea la lengua a cada giro.
    - A los tres chasquidos, la caja se abre chirriando.
    - 'Dale lo que había dentro: un beso, un gatito invisible…'
  tip: 'Si tira o sacude, no hagas ningún ruido: enseguida descubrirá qué movimiento hace clic.'
  easier: Ábrela con un solo giro.
  harder: Hacen falta dos giros hacia un lado y dos hacia el otro.
- id: 20509
  source: 'ef24a82d'
  title: Escurre la nube
  why: Al retorcer sale el agua que se queda dentro si solo se aprieta.
  steps:
    - Siéntate junto a la bañera y dale a tu peque una toallita de tela empapada y enrollada.
    - Sujeta un vaso debajo mientras aprieta todo lo que puede.
    - 'Escucha la nube: «Aquí queda lluvia escondida».'
    - Sujeta bien un extremo y que le dé vueltas y vueltas al otro.
    - Contad las últimas gotas y vaciad el vaso sobre la nube.
  tip: La toallita más fina y vieja que tengas es la mejor para sus manos.
  easier: Da tú las primeras vueltas.
  harder: Que sujete los dos extremos y los gire en sentidos opuestos.
- id: 20510
  source: '3c4da929'
  title: ¿Quién duerme en el libro?
  why: Si pasa varias páginas de golpe puede saltarse a alguien, así que ir de una en una empieza a importar.
  steps:
    - Rasga tres trozos de papel del tamaño de tu palma y mételos entre distintas páginas de un libro.
    - Susurra que ahí dentro se han acostado tres dormilones.
    - Deja que tu peque levante una esquina y pase las páginas de una en una.
    - Ronca bajito cuando se acerque a uno.
    - Dad las buenas noches a cada dormilón y que tu peque lo tape con la página, como si fuera una manta.
  tip: Mete el dedo bajo la esquina de arriba para levantar un poco la página siguiente.
  easier: Usa un libro de cartón.
  harder: Elige un libro de páginas finas y que lo sostenga en sus rodillas.
- id: 20511
  source: '46c2f30e'
  title: Una página, un movimiento
  why: Tu peque va alternando grandes movimientos y dedos cuidadosos.
  steps:
    - Deja en el suelo, a un lado de la habitación, un libro lleno de personas o animales.
    - Pide a tu peque que pase una sola página.
    - 'Busca en el dibujo algo que se mueva: «¡Está saltando! ¿Saltamos?».'
    - Id así hasta la pared del fondo y volved.
    - Arrodillaos, soplaos los dedos para calmarlos y que pase a la siguiente.
  tip: Un dibujo en el que no pasa nada también sirve. Sed el árbol y recuperad el aliento.
  easier: Moveos sin salir del sitio y levántale tú un poco cada página.
  harder: Deja que elija el personaje y piense cómo se mueve.
- id: 20512
  source: '75244f85'
  title: Dos escalones más arriba
  why: En cada escalón una sola pierna hace todo el trabajo, y el premio es mirarte desde arriba.
  steps:
    - Sobre una alfombra y junto a una pared despejada, pon un cojín fino y firme al lado de otro grueso, como dos escalones.
    - 'Siéntate justo al lado, estírate y di con vozarrón: «¡Hola, ahí abajo!».'
    - Deja que tu peque suba al fino y luego al grueso, con tus manos preparadas junto a su cintura.
    - Encógete a cada escalón, hasta acabar diciendo con vocecita «¡Hola, ahí arriba!» y que pueda tocarte la cabeza.
    - Vuelve a crecer mientras se gira y baja.
  tip: Toca la pierna que nunca va primero y pregúntale si quiere probar.
  easier: Ofrécele el antebrazo como barandilla.
  harder: Que suba sin tocar la pared ni tocarte a ti.
- id: 20514
  source: '9d2edbf4'
  title: ¡Atraviesa la cortina!
  why: Con algo que atravesar, tu peque corre a tope hasta el final.
  steps:
    - En un césped despejado, sostén una toalla pequeña a un lado, con el borde de arriba a la altura de su pecho.
    - Que se prepare a diez pasos, escarbando el suelo con un pie.
    - Haz un redoble con la lengua mientras embiste.
    - Cuando la toque, apártala sin soltarla y gira como si te arrastrara su viento.
    - Vuelve a sostenerla para la carrera de vuelta.
  tip: Deja tanto terreno libre detrás de la toalla como delante. Los frenos llegan más tarde que la velocidad.
  easier: Que pase primero andando, para notar cómo cede.
  harder: Muévete unos pasos de lado cuando ya haya salido.
- id: 20515
  source: '751212d8'
  title: La gallina despistada
  why: En cada viaje hay que correr, agacharse y girar deprisa.
  steps:
    - 'Siéntate en el suelo como una gallina con sueño, con seis bolas de calcetines alrededor: son tus huevos.'
    - Enséñale a tu peque un rincón al otro lado de la habitación para su nido.
    - Da una cabezada mientras viene corriendo, se lleva un huevo y vuelve.
    - Despierta, cuenta los huevos, cacarea sin entender nada y duérmete otra vez.
    - Cuando no quede ninguno, ve contoneándote a pedirle un sitio en su nido.
  tip: Si se lleva varios a la vez, comenta que cada huevo necesita las dos manos.
  easier: Pon los nidos a cuatro pasos.
  harder: Recupera uno a escondidas de vez en cuando, para que tenga que darse prisa.
- id: 20516
  source: '4de779c4'
  title: Brazos de cesta
  why: Atrapar algo por primera vez es, en realidad, dar un abrazo a tiempo.
  steps:
    - Arrodíllate cerca y ayuda a tu peque a poner los brazos delante, con los codos pegados y las palmas hacia arriba.
    - 'Pon un peluche gordito de pie en tu mano, temblando: «¿Me atrapas?».'
    - Cuenta hasta tres y déjalo caer en sus brazos desde muy cerca.
    - Di «¡Abrazo!» cuando aterrice.
    - El peluche suplica saltar otra vez, desde un poquito más lejos.
  tip: Si el peluche se cae, que se ría y diga que el suelo también es divertido.
  easier: 'Que se siente: el regazo atrapará lo que se escape de los brazos.'
  harder: Lánzalo con una curva baja desde una zancada de distancia.
- id: 20518
  source: '105a49ee'
  title: Mazorca a la parrilla
  why: Al rodar con el cuerpo bien estirado, hombros y caderas se mueven a la vez.
  steps:
    - Despeja un tramo de alfombra y que tu peque se tumbe con los brazos sobre la cabeza, como una mazorca en la parrilla.
    - Haz «Tsssss» mientras se menea.
    - Di «¡Vuelta!» y deja que ruede.
    - Pincha suavemente con un dedo, anuncia que ese lado ya está y que siga girando hasta el final de la alfombra.
    - Sopla tu cena y pregúntale si ya se puede comer.
  tip: Todo el mundo se tuerce al rodar. Arrodíllate en el lado hacia el que se desvía.
  easier: Ayuda a la cadera con tu mano.
  harder: Pídele que se quede en equilibrio de costado, para dorar el borde.
- id: 20519
  source: 'fad71c51'
  title: Bolas de nieve sobre el muro
  why: Un blanco que asoma y se esconde invita a lanzar rápido y por encima del hombro.
  steps:
    - Arrugad seis hojas enteras de papel usado para hacer bolas de nieve grandes.
    - 'Arrodíllate a tres pasos y levanta un cojín: es tu muro.'
    - 'Asómate por arriba o por un lado: «¡A que no me das!».'
    - Cuando te dé, tirita de pies a cabeza.
    - Cuando se le acaben las bolas, lánzaselas suavemente a los pies.
  tip: Decirle «Empieza desde la oreja» funciona mejor que cualquier demostración.
  easier: No te escondas y acércate más.
  harder: Escóndete después de contar despacio hasta tres.
- id: 20522
  source: '28d06994'
  title: Pisa mi sombra
  why: Perseguir una silueta por el suelo mezcla carreras y saltos repentinos.
  steps:
    - Una mañana de sol, o a última hora de la tarde, busca tu sombra en un sitio seguro y despejado.
    - 'Saluda con ella a tu peque: «Por favor, no me pises la cabeza».'
    - Apártate cuando venga, pero despacio, para que te alcance.
    - Cuando la pise, da un gritito y frótate esa parte de verdad.
    - Ofrécele después la sombra de una mano o de un pie.
  tip: Poneos de espaldas al sol, para que no os deslumbre.
  easier: No te muevas y deja que salte por toda tu sombra.
  harder: Agáchate en el último momento, para que la sombra encoja.
- id: 20523
  source: '5f64cf20'
  title: El salto terremoto
  needs: Empieza a saltar
  why: Tu peque prueba saltos pequeños y grandes para ver qué efecto te hace cada uno.
  steps:
    - En un suelo seco y llano, lejos del tráfico, ponte a dos pasos de tu peque y pídele un salto.
    - 'En cuanto aterrice, tiembla de las rodillas a las mejillas: «¡Hala! ¡Has movido el suelo!».'
    - Pide un salto chiquitito y haz temblar un solo dedo.
    - 'Arréglate el pelo y di: «Espero que no venga uno grande».'
    - Cuando llegue, salta tú también y cae mirando hacia otro lado.
  tip: No te muevas nada entre salto y salto, para que quede claro quién provoca todo esto.
  easier: Un pisotón o doblar las rodillas te hace temblar igual.
  harder: El suelo solo tiembla si cae con los dos pies a la vez.
- id: 20525
  source: '9bad2eac'
  title: Avión sin combustible
  why: Tu peque se inclina en las curvas y practica cómo frenar antes de llegar.
  steps:
    - 'Arrodíllate en un césped despejado: eres el aeropuerto.'
    - 'Pon un dedo en el hombro de tu peque y llena el depósito: glu, glu.'
    - Que despegue con las alas abiertas y dé una gran vuelta a tu alrededor.
    - Avisa «¡Queda poco combustible! Despacio, despacio» y hazle señas para entrar.
    - Aterriza frenando en cuclillas delante de ti. Revisa las alas y vuelve a llenar.
  tip: Si todos los aterrizajes acaban chocando contigo, avisa mucho antes de que toca frenar.
  easier: Que vuele en línea recta, ida y vuelta.
  harder: Pídele que baje bien un ala en las curvas.
- id: 20527
  source: '783b536a'
  title: ¡Arriba el puente!
  why: Levantar las caderas y aguantar es un buen trabajo para piernas y espalda.
  steps:
    - Que tu peque se tumbe en el suelo con las rodillas dobladas y los pies apoyados.
    - 'Navega con la mano hasta su costado: «¡Tuu, tuu! Suban el puente, por favor».'
    - Cuando levante el trasero, pasa por debajo y sal por el otro lado.
    - Di «Abajo el puente» y da la vuelta al barco.
    - Si el puente cae sobre el barco, húndete haciendo glu, glu.
  tip: Pronto la gracia será hundirte. Pide antes dos travesías sin naufragio.
  easier: Sujétale los pies con la otra mano.
  harder: Haz pasar un barco largo y lento, hasta el codo.
- id: 20528
  source: '983ca13a'
  title: Arañas en la pared
  why: Desde el suelo, tu peque puede ver cómo sus pies dan pasitos precisos.
  steps:
    - Tumbaos en el suelo, codo con codo, con los pies descalzos en una pared.
    - Subid los pies a pasitos, sin despegar la espalda ni el trasero.
    - Arriba, que las arañas se saluden con los dedos.
    - Una camina de lado para hacer una visita.
    - Bostezad y bajadlas despacito a la cama.
  tip: Pon a tu peque mucho más cerca de la pared que tú, para que empiece con las rodillas dobladas.
  easier: Que suba con los pies por tus palmas.
  harder: Pide pasos tan suaves que no se oigan.
- id: 20532
  source: 'ede47474'
  title: Lluvia para las flores
  why: Tu peque traza una línea que empieza en un sitio y termina en otro.
  steps:
    - Dibuja una nube ancha en lo alto de la hoja y cinco tallos sin flor abajo.
    - Pon la mano libre de tu peque sobre el papel, para sujetarlo.
    - 'Haz que un tallo suplique: «¡Agua, por favor!».'
    - Deja que trace una raya de lluvia desde la nube hasta él.
    - En cuanto llegue, sorbe y dibuja los pétalos.
  tip: Un sonido que acabe en seco, como «Fiuuu, plic», ayuda a frenar la cera.
  easier: Dibuja la nube baja y da por buena toda la lluvia que caiga cerca.
  harder: Añade entre los tallos un gato que no quiere mojarse.
- id: 20533
  source: '422f62c7'
  title: Pelota con el hocico
  why: Al bajar la cabeza mientras gatea, los brazos cargan con mucho peso.
  steps:
    - Poneos a cuatro patas en una alfombra. Sois perritos, y no vale tocar la pelota con las patas.
    - Empuja una pelota grande y ligera con la nariz o la frente.
    - Deja que siga tu peque y la lleve a topetazos por la habitación.
    - Adelántate y haz una caseta con los brazos.
    - Menea todo el cuerpo cuando entre.
  tip: Pon la caseta en un sitio despejado, porque un perrito con la cabeza gacha no ve las paredes.
  easier: Vale usar una pata de vez en cuando.
  harder: Que antes le dé una vuelta entera a tu alrededor.
- id: 20536
  source: 'd58dee50'
  title: Un árbol al viento
  why: Tu peque descubre cuánto puede inclinarse sin mover los pies.
  steps:
    - Planta a tu peque con los pies separados y cúbreselos con tierra de mentira.
    - Pídele que suba las ramas.
    - Sopla flojito por un lado, para que el árbol se doble y vuelva.
    - Prueba de frente y por el otro lado, cada vez más fuerte, hasta el vendaval.
    - Si se suelta una raíz, di «Vaya» y vuelve a plantarla.
  tip: En una fila, así aguanta en su sitio más rato que si se lo pides.
  easier: Balancéate a la vez, con las manos en su cintura.
  harder: Planta los dos pies pegados.
- id: 20537
  source: 'b621c10c'
  title: La tortuga y su caparazón
  why: Con una carga que se puede caer, vale la pena gatear despacio y sin ladearse.
  steps:
    - Con tu peque a cuatro patas, ponle un cojín pequeño en la espalda.
    - 'Siéntate un poco más allá y agita la mano: es una lechuga.'
    - Di «Despaaacio, sin prisa» mientras avanza.
    - Si se cae el caparazón, exclama «¡Una tortuga sin casa!» y vuelve a ponérselo.
    - Después de un buen bocado, puede tirarlo a propósito.
  tip: Un cojín blando y medio plano aguanta mucho mejor que uno muy relleno.
  easier: Sujeta el caparazón con un dedo.
  harder: Haz crecer la siguiente lechuga a su espalda, para que tenga que dar la vuelta.
- id: 20539
  source: '69cd20b5'
  title: Saltos de cocodrilo
  needs: Salta con los dos pies
  why: Los pies tienen que cambiar de sitio en el poco tiempo que pasan en el aire.
  steps:
    - Dile a tu peque que sus piernas son la boca de un cocodrilo.
    - Salta separando los pies al decir «Abre» y juntándolos al decir «Ñam».
    - Cuando te imite, arrodíllate a un brazo de distancia y nada con la mano hasta sus rodillas.
    - Quítala cuando se cierre la boca, o déjate atrapar y suplica.
    - Para soltarte tiene que abrir con otro salto.
  tip: Primero se aprende a abrir. No pasa nada si durante semanas cierra arrastrando los pies.
  easier: Deja que se apoye en una pared.
  harder: Tres mordiscos seguidos, sin pausa.
- id: 20540
  source: '73330894'
  title: Pelota cuesta arriba
  why: Una cuesta devuelve todos los tiros, tan despacio que da tiempo a darle a la pelota en movimiento.
  steps:
    - Poneos al pie de una cuesta suave, con césped llano y seguro detrás.
    - 'Deja que tu peque mande la pelota arriba de una patada. Despídela: «¡Adiós, pelota!».'
    - 'Cuando frene y empiece a bajar, quéjate: «Ay, no, que vuelve».'
    - Que le salga al paso y la mande arriba otra vez.
    - Desespérate un poco más cada vez que regrese.
  tip: Espera unos pasos por detrás, para frenar las que se le escapen.
  easier: Frénala con el pie antes de cada tiro.
  harder: Ponte cuesta arriba, a ver si llega hasta ti.
- id: 20542
  source: '73aca38c'
  title: El pulgar va de visita
  why: Al tocar cada yema con el pulgar, los dedos aprenden a moverse de uno en uno.
  steps:
    - Levanta la mano y toca el índice con el pulgar, con un «Hola» muy grave.
    - Visita a los demás por orden, cada vez con voz más aguda.
    - Pregunta si el pulgar de tu peque quiere saludar a sus vecinos.
    - Pon la voz del dedo que toque, todo el rato que lo toque.
    - Guarda tu vocecita más fina para el meñique.
  tip: Puede que use la otra mano para doblar un dedo. ¡Bien pensado!
  easier: Visitad solo los dos primeros dedos.
  harder: Recorred toda la fila, ida y vuelta.
- id: 20543
  source: '5e57ab1b'
  title: La pelota besucona
  why: Para apartarse hay que adivinar hacia dónde va la pelota.
  steps:
    - Pon a tu peque de pie a un paso de una pared y siéntate enfrente con una pelota blanda.
    - Cuéntale en secreto que a esta pelota le encanta besar pies.
    - Hazla rodar muy despacio hacia los suyos, con ruido de besos.
    - Puede apartarse corriendo o dejarla pasar entre las piernas.
    - Cuando bese la pared, di «¡Puaj!» y prueba otra vez.
  tip: Si intenta saltarla, sugiérele que la rodee, porque aterrizar sobre una pelota acaba en caída.
  easier: Señálale hacia qué lado apartarse.
  harder: Tira desde más cerca y avisando menos.
- id: 20544
  source: '667d8ba2'
  title: El ascensor de pies
  why: Los dos pies tienen que apretar a la vez mientras la barriga hace la fuerza.
  steps:
    - Que tu peque se tumbe boca arriba en el suelo, con los pies descalzos en alto.
    - 'Acércale un peluche a las plantas. Sus pies son un ascensor, y el peluche pregunta: «¿Sube al piso de los abrazos?».'
    - Deja que lo sujete entre los pies.
    - 'Zumba mientras dobla las rodillas y se lo lleva a las manos: «¡Din!».'
    - Después del abrazo, que pase el siguiente.
  tip: Los peluches largos y blanditos son los más fáciles de sujetar con los pies.
  easier: Encájaselo entre las espinillas.
  harder: Que el ascensor lo recoja del suelo y luego lo baje.
- id: 20545
  source: '31438977'
  title: Patitas con barro
  why: A cuatro patas, si se levanta una, las otras tres tienen que encargarse del equilibrio.
  steps:
    - Con tu peque a cuatro patas, saluda al perrito que viene de la lluvia.
    - Pídele una pata delantera, bien estirada, y límpiala mientras cuentas hasta tres.
    - Limpia la otra y pide luego que estire hacia atrás cada pata trasera.
    - Descubre que una sigue con barro, y que vaya hasta la pared sin apoyarla.
    - Terminad con una buena sacudida de perro mojado.
  tip: Toca la pierna que quieres, porque las de atrás cuesta encontrarlas sin mirar.
  easier: Deja que apoye cada pata en tu mano.
  harder: Pide a la vez una pata delantera y una trasera.
- id: 20546
  source: '3a4f7044'
  title: La cena del pollito
  why: Para soltar algo desde arriba hay que apuntar, no moverse y solo entonces abrir la mano.
  steps:
    - Pon una jarra junto a los pies de tu peque y haz que píe de hambre.
    - Dale un calcetín estirado, colgando de una punta como un gusano.
    - Pídele que se estire bien y espere a que el gusano deje de moverse.
    - Que lo suelte. Si entra, engulle; si queda colgando del borde, sorbe.
    - Pía para pedir más.
  tip: Se irá agachando cada vez más. Recuérdale que los pájaros traen la comida desde el cielo.
  easier: Deja que baje el gusano hasta meter la punta.
  harder: Que dé una vuelta volando por la habitación y frene sobre el pollito antes de soltar.
- id: 20547
  source: '81798499'
  title: ¡A la orilla!
  why: Se tira mejor cuando una mano sujeta mientras la otra se adelanta.
  steps:
    - Extiende una sábana en el suelo formando una tira larga, con unos peluches en el extremo más lejano.
    - Sienta a tu peque en el otro extremo, en la playa.
    - 'Los peluches gritan: «¡Nos lleva la corriente! ¡Tira!».'
    - Canturrea «Una mano, la otra mano» mientras tira y la sábana se amontona a su lado.
    - Secad a los náufragos y echadlos al mar otra vez.
  tip: Siéntate detrás, de respaldo, o se levantará a buscar los peluches sin más.
  easier: Dobla la sábana para que mida la mitad.
  harder: Sujeta un poco el otro extremo, como si hubiera mucha marea.
- id: 20548
  source: 'c61c25cd'
  title: El papel que se pega si corres
  needs: Corre con soltura
  why: El truco solo funciona con velocidad, así que tu peque tiene un motivo para seguir corriendo.
  steps:
    - Ponte una hoja grande y fina en la barriga, suéltala y mira cómo cae.
    - Repite corriendo por la hierba y enséñale que ahora se queda.
    - Pónsela a tu peque, con su mano encima.
    - Corre a su lado y di «¡Sin manos!» cuando vaya deprisa.
    - A ver hasta dónde llega antes de que resbale.
  tip: Con una brisa suave de cara, la mitad del trabajo está hecho.
  easier: Deja que la sujete con un dedo.
  harder: Que corra en una curva amplia sin perderla.
- id: 20549
  source: '75076481'
  title: La pelota escaladora
  why: Las manos tienen que turnarse, porque si sueltan las dos, la escaladora se cae.
  steps:
    - Que tu peque se ponga en cuclillas y sujete una pelota grande contra la parte baja de una pared despejada.
    - 'Apoya la mano en la pared, por encima de su cabeza: es la cima.'
    - Deja que la haga rodar hacia arriba con toquecitos, levantándose a la vez.
    - Jadea y resopla por la pelota mientras sube.
    - Cuando toque tu mano, tu peque se aparta y la deja caer rebotando.
  tip: Si la sube en brazos, dile que la pelota tiene miedo y le gusta notar la pared.
  easier: Empezad a la altura de su barriga.
  harder: Que también la baje rodando hasta el suelo.
- id: 20551
  source: 'f06161da'
  title: Sin pisar las rayas
  why: Tu peque tiene que alargar o acortar cada paso según el suelo.
  steps:
    - Busca un suelo de baldosas grandes en un sitio sin tráfico.
    - Pisa una raya y haz «cuac». Pon cara de extrañeza.
    - Propón llegar al final sin despertar a más patos.
    - Avanzad pasando por encima de cada raya, y haz «cuac» si algún pie toca una.
    - A la vuelta, despertad a todos los patos que podáis.
  tip: Irá mirándose los pies, así que vigila tú si viene gente.
  easier: Deteneos con los dos pies en cada baldosa.
  harder: Solo vale un pie por baldosa.
- id: 20552
  source: 'c0e9f969'
  title: Abanica al pez
  why: Para mover algo sin tocarlo hay que abanicar fuerte y desde el sitio justo.
  steps:
    - Retuerce un extremo de un pañuelo de papel para hacer la cola y deja tu pez en un suelo liso.
    - Dale a tu peque un trozo de cartón para que lo sujete con las dos manos.
    - Enséñale cómo sale disparado el pez al abanicar una vez por detrás.
    - 'Siéntate a unos pasos con las piernas abiertas: son su cueva.'
    - Deja que se agache, abanique y lo siga hasta que entre.
  tip: Si abanica justo encima, el pez se pega al suelo. Dile que le dé aire por detrás.
  easier: Basta con perseguirlo adonde vaya.
  harder: Que lleve dos peces a casa a la vez.
