- id: 10101
  source: 'bff35691'
  title: Rayas lentas
  why: Un dibujo con mucho contraste, y de cerca, es de lo poco que tu bebé ve bien al principio.
  steps:
    - Tumba a tu bebé boca arriba en el suelo y ponte en una mano tu calcetín con más rayas, o el más oscuro.
    - Déjalo quieto a un antebrazo de su cara, hasta que fije la mirada.
    - Abre los dedos muy despacio, para que el dibujo se estire, y deja que vuelva a encoger.
    - Cuando pierda interés, gira la muñeca para que las rayas cambien de sentido, a ver si vuelve a mirar.
  tip: El ceño fruncido y las piernas muy quietas suelen ser pura fascinación. Si aparta la cara, ya ha tenido bastante.
  easier: Deja el calcetín quieto delante de una pared lisa.
  harder: Pon al lado tu otra mano, sin nada, y fíjate en cuál mira más.
- id: 10102
  source: '075c3ab9'
  title: Caricias largas, piernas cortas
  why: Con una caricia lenta y repetida, tu bebé nota hasta dónde llegan sus piernas.
  steps:
    - Tumba a tu bebé boca arriba en el suelo de una habitación cálida, con las piernas al aire.
    - 'Frótate las palmas donde pueda verlas y pregunta: «¿Empezamos?».'
    - Rodéale un muslo con suavidad y desliza la mano hasta los dedos del pie, con un suspiro tan largo como la caricia.
    - Sigue con la otra mano, de modo que siempre haya una en contacto.
    - Tras seis pasadas, sostén el pie un momento y cambia de pierna.
  tip: Un roce demasiado ligero puede molestar. Usa la presión con la que alisarías una página.
  easier: Limítate a sostenerle los dos pies por encima de la ropa.
  harder: Termina haciendo círculos con el pulgar en cada planta.
- id: 10103
  source: 'f522d9b8'
  title: Tres mareas
  why: Cada balanceo se siente distinto, y hasta los bebés más pequeños tienen su favorito.
  steps:
    - Ponte de pie con tu bebé contra el pecho, sujetándole la cabeza y el cuello con una mano.
    - Mécete de lado a lado durante cinco respiraciones lentas y detente.
    - Adelanta un pie y mécete adelante y atrás. Detente otra vez.
    - Dobla y estira las rodillas con la suavidad de una ola.
    - Vuelve a la marea con la que más se haya relajado.
  tip: La respuesta suele llegar en la pausa. Si se remueve cuando te detienes, está votando por esa.
  easier: Prueba un solo balanceo, sin levantarte.
  harder: Une dos mareas en un ocho lento.
- id: 10104
  source: '9d235d08'
  title: Rasca, toca, frota
  why: Los bebés dejan de atender a un sonido que se repite y se espabilan cuando cambia, y se les nota.
  steps:
    - Arrodíllate junto a tu bebé en una habitación silenciosa, con el cartón a un brazo de distancia de su cuerpo.
    - Ráscalo suavemente con las uñas, a ratitos, hasta que pierda el interés.
    - Deja un silencio y da golpecitos con una yema. Fíjate en si parpadea o abre mucho los ojos.
    - Cuando tampoco haga caso a los golpecitos, frótalo con toda la palma.
  tip: Si se está chupando el puño, es probable que deje de hacerlo para escuchar.
  easier: Alterna solo rascar y silencio.
  harder: Haz el sonido nuevo por el otro lado.
- id: 10105
  source: '86ec2744'
  title: Un techo de hojas
  why: Las ramas oscuras sobre el cielo claro forman un cuadro enorme que cambia despacio.
  steps:
    - Lleva a tu bebé a la sombra cerrada de un árbol, con el sol detrás del tronco.
    - Acuna a tu bebé boca arriba, con la cabeza en el hueco de tu brazo.
    - 'Mira tú también hacia arriba y calla hasta que se muevan las hojas. Entonces susurra: «Ahí viene el viento».'
    - Si no sopla nada, mécete un poco para que las ramas parezcan deslizarse.
  tip: Las ramas desnudas del invierno atrapan la mirada igual que las hojas.
  easier: Ponte junto a un seto, donde la luz deslumbra menos.
  harder: Ve a un árbol distinto y fíjate en cuál mira más.
- id: 10106
  source: '00fb1a96'
  title: Yo también lo he oído
  why: Los golpes y borboteos de la casa son todos nuevos, y tus brazos son un buen sitio para conocerlos.
  steps:
    - Pasea con tu bebé al hombro, sujetándole la cabeza.
    - Cuando se cierre una puerta o suene una tubería, detente y nota si da un respingo o deja de moverse.
    - 'Murmura: «Yo también lo he oído. Era la puerta».'
    - Gírate para que mire hacia allí y sigue meciéndote hasta el próximo ruido.
  tip: No hace falta que hagas ruidos. Apaga lo que suene de fondo y aparecerán muchos.
  easier: Siéntate y deja que los sonidos lleguen solos.
  harder: Antes de girarte, espera a ver si lo busca con los ojos.
- id: 10107
  source: '25b9a5c0'
  title: Lluvia tibia en los pies
  why: Un hilito de agua le descubre a tu bebé un trocito de piel cada vez.
  steps:
    - En un baño tibio y con poca agua, mantén todo el tiempo un brazo bajo la cabeza y los hombros de tu bebé.
    - Toma agua con la mano libre, di «Llueve en tus pies» y déjala gotear.
    - Espera a que abra o encoja los deditos.
    - Sube la lluvia a las rodillas y luego a la barriga, siempre bien lejos de la cara.
  tip: Échala desde muy cerca de la piel, para que llegue tibia y sin salpicar.
  easier: Que llueva solo en los pies.
  harder: Espera con la mano llena, a ver si patalea para pedirla.
- id: 10108
  source: '8f7e0ed9'
  title: Cata de texturas
  needs: Se lleva las manos a la boca
  why: Los labios y las encías le cuentan más de una textura que los dedos, por ahora.
  steps:
    - Moja con agua fresca una punta de una toallita de tela limpia y escúrrela muy bien.
    - Sostén a tu bebé en vertical en tu regazo y, sin soltar la toallita, deja que se lleve a la boca una punta seca.
    - 'Mírale la cara y di lo que te cuenta: «Esponjosa. Un poco sosa».'
    - Ofrécele la punta fresca y húmeda, a ver qué opina.
    - Guarda la toallita y deja que pruebe el sonajero, tan liso.
  tip: Un escalofrío suele ser solo sorpresa. Mira si repite.
  easier: Sostén tú también cada cosa mientras la agarra.
  harder: Ofrécele a la vez la toallita y el sonajero para que elija.
- id: 10109
  source: '4094ef93'
  title: Ovillo y estrella de mar
  why: Al recogerse y soltarse, tu bebé nota la diferencia entre encoger el cuerpo y estirarlo.
  steps:
    - Tras cambiarle el pañal, deja a tu bebé boca arriba en el suelo.
    - Recoge sus plantas en una mano tibia y posa la otra con suavidad sobre sus manos.
    - Di «Ovillo» en voz baja y quédate así tres respiraciones, cediendo si empuja.
    - 'Retira las manos poco a poco y mira cómo se abren brazos y piernas: «¡Estrella de mar!».'
  tip: Levanta los dedos de uno en uno, porque soltar de golpe puede darle un susto.
  easier: Recoge solo los pies.
  harder: Deja la palma un poco más allá de sus pies, para que la encuentre al estirarse.
- id: 10111
  source: 'f3af2e85'
  title: Una brisa chiquitita
  why: El aire que se mueve es una caricia que no se ve, y eso lo hace muy interesante.
  steps:
    - Con tu bebé en el suelo, arrodíllate, asómate e infla bien las mejillas.
    - Suelta un hilo de aire suave en la palma de su mano.
    - 'Mira qué hacen los dedos y dile: «Esa era tu mano».'
    - Vuelve a inflarte y visita un pie, y luego la barriga, sin acercarte a la cara.
  tip: Tras unas cuantas veces, quizá se menee solo con ver tus mejillas infladas, así que aguanta un momento.
  easier: Échale un «aaah» tibio sobre la piel.
  harder: Deja que la brisa pasee del hombro a la punta de los dedos.
