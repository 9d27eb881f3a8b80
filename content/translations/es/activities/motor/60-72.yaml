- id: 20801
  source: '44e209f7'
  title: La rayuela
  why: El juego de toda la vida alterna un pie y dos, con un equilibrio por el medio.
  steps:
    - 'Lejos del tráfico, dibuja con tiza una columna de casillas: una, una, dos, una, dos.'
    - Tu peque lanza un calcetín enrollado a la primera.
    - Se la salta y sigue a la pata coja hasta el final, cayendo con los dos pies en las dobles.
    - A la vuelta se detiene, se agacha y recoge el calcetín.
    - En cada turno apunta a la casilla siguiente.
  tip: Haz las casillas del doble de largo que su zapato. Las de tamaño adulto quedan demasiado lejos.
  easier: Sin calcetín, hasta que los pies vayan solos.
  harder: Que vuelva con la otra pierna.
- id: 20802
  source: '9868e3d4'
  title: Aeropuerto de papel
  why: 'Doblar con cuidado tiene premio al momento: un vuelo más recto.'
  steps:
    - Tomad una hoja cada cual, dobladla por la mitad a lo largo y abridla.
    - Doblad las dos esquinas de arriba hasta el pliegue y cerrad la hoja con ellas dentro.
    - Doblad cada lado hacia abajo para hacer las alas y meted la punta para que no pinche.
    - Extended una toalla como pista y lanzad codo con codo.
    - Dirige cada aterrizaje desde la torre de control.
  tip: 'Para doblar, siéntate a su lado: de frente lo ve al revés. El mejor pliegue se marca con la uña del pulgar.'
  easier: Prepara tú cada pliegue y que lo marque tu peque.
  harder: Doblad hacia arriba la parte trasera de un ala y aterrizad en curva.
- id: 20803
  source: '4eab603f'
  title: Paso, saltito… ¡y a brincar!
  why: Ir brincando no es más que un paso y un saltito, acelerados hasta que salen solos.
  steps:
    - 'Poneos codo con codo en un tramo largo y despejado: sois dos máquinas oxidadas.'
    - Chirriando, dad un paso y un saltito sobre ese pie, y luego con el otro.
    - Deteneos a engrasaros las rodillas e id un poco más deprisa.
    - Seguid engrasando hasta que el traqueteo se convierta en brincos.
    - A la vuelta, buscad altura, con los brazos al aire.
  tip: Es normal brincar de un solo lado durante un tiempo. Ponle más aceite a la otra rodilla.
  easier: Pon la mano para que cada rodilla la toque al subir.
  harder: Brincad dibujando un ocho.
- id: 20804
  source: '28ea6aa3'
  title: Oro, plata
  why: Esperar el turno con un pie justo delante del otro ya es todo un equilibrio.
  steps:
    - En un sitio sin tráfico, poneos cara a cara a unas cinco zancadas.
    - Tu peque dice «Oro» y pone el talón de un pie contra la punta del otro.
    - Tú dices «Plata» y haces lo mismo.
    - Seguid acercándoos por turnos, sin moveros entre uno y otro.
    - 'Gana quien ya no pueda meter el pie en el hueco: con él da un toquecito al pie rival.'
  tip: Viene muy bien para decidir quién empieza en otro juego.
  easier: Seguid una línea, junto a una pared.
  harder: Con los brazos cruzados, y cada cual puede dar un medio paso con el pie de través.
- id: 20805
  source: '078be01e'
  title: Palmada y atrapa
  why: Para que quepa una palmada hay que lanzar bien recto y no perder de vista la pelota.
  steps:
    - Deja que tu peque lance una pelota blanda un poco por encima de la cabeza y la atrape varias veces.
    - Pregúntale si ahí cabe una palmada.
    - Antes de cada tiro, tu peque anuncia cuántas palmadas dará.
    - En tu turno, promete una barbaridad y falla.
    - Guardad el récord familiar para batirlo otro día.
  tip: Si la pelota sale hacia delante, la ha soltado pronto. Las manos deben acabar a la altura de las cejas.
  easier: Vale un rebote antes de atraparla.
  harder: Una de las palmadas, por detrás de la espalda.
- id: 20806
  source: 'cfbec632'
  title: Cuenta atrás contra la pared
  why: En cada fase la pelota hace otro camino, y las manos tienen que esperarla en otro sitio.
  steps:
    - Busca una pared lisa con suelo duro delante, bien lejos del tráfico.
    - Tu peque lanza contra la pared, deja que rebote en el suelo y la atrapa, cinco veces.
    - Siguen cuatro sin tocar el suelo, y tres lanzando hacia abajo para que dé antes en el suelo.
    - Luego dos tocándose las rodillas antes de atraparla.
    - La última es un truco de su invención, que tú también tienes que probar.
  tip: Si se le cae, sigue por donde iba. Apuntar por encima de la cabeza da más tiempo.
  easier: Vale un rebote en todas las fases.
  harder: Que lo repita todo un paso más atrás.
- id: 20807
  source: '6135aea9'
  title: Que no se duerma la pelota
  why: Para que la pelota siga rebotando hay que recibirla cuando sube y empujarla otra vez abajo.
  steps:
    - 'En una pista, deja caer una pelota que rebote bien y mirad cómo se va apagando: «Se ha dormido».'
    - Que tu peque la suelte otra vez y la mantenga despierta empujando con una mano.
    - Bosteza cuando rebote bajito, para avisar.
    - Contad los rebotes hasta que se duerma.
    - Cuando llegue a diez, que la lleve de paseo, despacio.
  tip: Funciona con los dedos abiertos, no a manotazos. Si se oye la mano, es un manotazo.
  easier: Que la haga rebotar y la atrape con las dos manos, a ritmo constante.
  harder: Que la deje casi dormida y la despierte a toques hasta la cintura.
- id: 20808
  source: 'c3d07710'
  title: Tenis con platos
  why: La pelota va hacia donde mira la raqueta, y tu peque aprende a orientarla.
  steps:
    - Pon en el suelo una toalla enrollada como red y haz una bola de papel poco apretada.
    - Con un plato cada cual, poneos a un paso de la red, a ambos lados.
    - Se saca lanzando la bola desde el plato.
    - Pasáosla golpeando hacia arriba y contad los toques en equipo.
    - Gritad como profesionales y, al final, daos la mano sobre la red.
  tip: Con los dedos abiertos bajo el plato, no se dobla.
  easier: Que la reciba en el plato y luego la devuelva.
  harder: Un toque hacia arriba antes de cada devolución.
- id: 20809
  source: '38704122'
  title: Batea el calcetín y corre
  why: Darle a una pelota en movimiento y salir corriendo une dos habilidades.
  steps:
    - Enrolla una revista a modo de bate y elegid un árbol al que correr.
    - Pon a tu peque de lado, con el bate atrás, junto al hombro.
    - Desde cuatro pasos, lánzale una bola de calcetín a la altura de la cintura, las veces que haga falta.
    - Cuando le dé, tu peque suelta el bate y corre al árbol, ida y vuelta.
    - Tú intentas recoger el calcetín y llegar antes a la base.
  tip: Fíjate por dónde suele pasar su bate y lanza ahí.
  easier: Abre la revista para que el bate sea más ancho.
  harder: Que apunte hacia el lado donde no estás.
- id: 20810
  source: '2a5e5978'
  title: Suelta y patea
  why: Al patear desde las manos, el pie tiene un instante para encontrar la pelota que cae.
  steps:
    - En un espacio grande y abierto, que tu peque sujete una pelota ligera delante, a la altura de la cintura.
    - Tu peque da un paso, la deja caer y le pega con el empeine.
    - Las patadas al aire son un calentamiento excelente.
    - Ponte donde haya tocado el suelo su mejor tiro.
    - Rétale a mandar la siguiente por encima de tu cabeza.
  tip: Casi todo el mundo lanza primero la pelota hacia arriba. Dile que solo abra las manos.
  easier: Que la deje rebotar y le pegue cuando baje.
  harder: Que mande una suavemente a tus brazos.
- id: 20814
  source: '69025ff4'
  title: Primeros malabares
  why: Con pañuelos de papel, los malabares van tan despacio que a tu peque le da tiempo a pensar.
  steps:
    - Que pellizque un pañuelo por el centro, con la palma hacia abajo.
    - Lo lanza en diagonal hacia arriba y lo caza al vuelo con la otra mano.
    - Añade otro, para que tenga uno en cada mano.
    - Canturrea «Lanza, lanza, caza, caza» mientras se cruzan.
    - Cuando le salga, presenta el número y que actúe.
  tip: La tentación es pasar el segundo de mano a mano. Que practique los dos lanzamientos dejándolos caer.
  easier: Que lance los dos en vertical y los cace con la misma mano.
  harder: Tres rondas seguidas, sin pausa.
- id: 20815
  source: '4369c1ad'
  title: Una trenza para el caballo
  why: Al trenzar, dos manos manejan tres cosas, siempre en el mismo orden.
  steps:
    - Sujeta por un extremo tres calcetines largos de distinto color y extiéndelos hacia tu peque.
    - Relincha que el concurso está a punto de empezar y tu cola de caballo está hecha un desastre.
    - Explica que los de fuera siempre quieren estar en el centro.
    - Tu peque pasa por encima el de la izquierda, luego el de la derecha, y así hasta abajo.
    - Sujeta los dos extremos y luce el resultado con orgullo.
  tip: Deja la trenza apoyada en el suelo, para que los mechones no se muevan al soltarlos.
  easier: Dile qué color toca.
  harder: Que ajuste bien cada cruce, sin dejar huecos.
- id: 20816
  source: '5f176974'
  title: Intercambio de nudos
  why: Al deshacer un nudo se ve cómo está hecho, y prepararte uno es una dulce venganza.
  steps:
    - Tomad cada cual un trozo de cinta de 30 cm como máximo.
    - Enséñale a cruzar los extremos, pasar uno por el hueco y tirar.
    - Haced dos nudos cada cual en su cinta; deja flojos los tuyos.
    - Intercambiadlas, a ver quién los deshace antes.
    - Quéjate mucho de lo endiablados que son los suyos.
  tip: Un nudo se abre empujando los dos lados hacia él; tirando solo se aprieta.
  easier: Deja el lazo preparado en el suelo, para que solo tenga que pasar la punta.
  harder: Que una las dos cintas con un nudo que aguante un tirón.
- id: 20818
  source: '7aa77aa7'
  title: La escalada sin fin
  why: Una pareja de dedos aguanta mientras la otra se suelta y gira.
  steps:
    - Que tu peque junte cada pulgar con el índice de la otra mano, formando una ventana.
    - La pareja de abajo se suelta, gira y vuelve a juntarse arriba.
    - Que lo repita, para ir escalando desde el regazo.
    - 'Cuenta por dónde pasa: los tejados, las nubes y, con los brazos estirados, la luna.'
    - Si se sueltan las dos parejas, baja flotando y vuelve a empezar.
  tip: Toca la pareja que tiene que abrirse, porque es fácil perderse.
  easier: Formad la ventana con una mano suya y una tuya.
  harder: Que baje también, o que use el dedo siguiente en cada paso.
- id: 20821
  source: 'b22eca74'
  title: Castillo de naipes
  why: Las dos manos tienen que soltar en el mismo instante, sin el menor roce.
  steps:
    - Tumbaos en una alfombra y apoya dos cartas entre sí, como una tienda de campaña.
    - 'Deja que pruebe tu peque: juntas por arriba y a tres dedos por abajo.'
    - En cuanto haya una en pie, hablad solo en susurros.
    - Montad otra al lado y posad una carta plana sobre las dos.
    - Quien lo construye puede derribarlo de un soplido.
  tip: Las cartas viejas y gastadas aguantan mucho mejor que las nuevas y brillantes.
  easier: Apoyad cartas sueltas en la pared o dobladlas por la mitad.
  harder: Montad otra tienda sobre el tejado.
- id: 20822
  source: '56062385'
  title: La oruga del lápiz
  why: Tres dedos avanzan por un lápiz sin ayuda de la otra mano.
  steps:
    - Sentaos, y que tu peque sujete un lápiz sin punta como para escribir.
    - Dile que sus dedos son una oruga y que la hoja más rica está en el otro extremo.
    - Van hasta allí a pasitos.
    - Después de un bocado, vuelven a bajar.
    - Échale una carrera usando tu mano menos hábil.
  tip: Con el lápiz horizontal, no se le escurrirá sin más.
  easier: Apoya el otro extremo en tu dedo.
  harder: Al llegar arriba, que le dé la vuelta al lápiz como un molinillo.
- id: 20825
  source: 'e912b654'
  title: Palmaditas y círculos
  why: Cada mano se empeña en copiar a la otra, y evitarlo es una lucha muy cómica.
  steps:
    - Que tu peque empiece a darse palmaditas en la cabeza.
    - Cuando le salga bien, que con la otra mano se frote la barriga en círculos.
    - Hazlo tú también y deja que vea cómo te lías.
    - 'Di «¡Cambio!»: círculos en la cabeza y palmaditas en la barriga.'
    - Pregúntale qué ha desayunado y mira qué hacen sus manos.
  tip: A veces es más fácil empezar por los círculos, así que probad de las dos formas.
  easier: Que dé palmaditas en una rodilla y acaricie la otra.
  harder: Que además marche sin moverse del sitio.
- id: 20826
  source: '684830f4'
  title: Duelo de garzas
  why: Para no caerse con un empujoncito hay que saber ceder tanto como empujar.
  steps:
    - Poneos cara a cara en un terreno blando, con espacio detrás.
    - Tu peque se apoya en los dos pies, y tú en uno.
    - Pon tus palmas contra las suyas, sin entrelazar los dedos.
    - Sois dos garzas y hay un solo pez. Empuja con suavidad y afloja, siempre pendiente de sujetar a tu peque. Se queda sin pez quien mueva antes un pie.
    - Quien gane adopta una postura más difícil en la siguiente ronda.
  tip: Rodillas dobladas y codos sueltos pueden más que la fuerza. Vale la pena que lo descubra.
  easier: Tu peque separa bien los pies y tú solo resistes.
  harder: Tu peque pone un pie justo delante del otro.
- id: 20827
  source: 'cb498f0d'
  title: Triple salto
  why: Tres impulsos distintos tienen que encadenarse.
  steps:
    - Elige una salida en hierba seca y que tu peque se ponga sobre una pierna.
    - 'Repasad andando los apoyos: «Mismo pie, otro pie, los dos».'
    - Deja que lo pruebe con algo de impulso.
    - Ponte a la altura de donde haya caído, para marcar.
    - Da palmas lentas para el intento de récord.
  tip: 'Si el primer salto es enorme, lo demás se viene abajo. Sugiérele: pequeño, mediano, gigante.'
  easier: Solo un salto a la pata coja y otro para caer con los dos pies.
  harder: Añade tres pasos de carrerilla.
- id: 20828
  source: '68062783'
  title: Código de saltos
  why: Los pies caen cada vez de una forma, sin pausa para recolocarlos.
  steps:
    - Corta el paso con el brazo y explica que esta puerta tiene un teclado en el suelo.
    - 'Enseña el código con tres saltos; por ejemplo: pies separados, pies juntos, un pie delante.'
    - Tu peque tiene que saltarlo a ritmo constante.
    - Haz «bip» con cada acierto y ábrete al final.
    - Para que vuelvas tú, el código lo pone tu peque.
  tip: Decir las posiciones en voz alta ayuda a las piernas a no perderse.
  easier: Usa dos posiciones, repetidas.
  harder: Que sean cinco, con una de pies cruzados y otra a la pata coja.
- id: 20829
  source: 'c1db2c88'
  title: Setas a la pata coja
  why: Tu peque tiene que frenar, agacharse y volver a arrancar, todo sobre la misma pierna.
  steps:
    - 'Reparte seis vasos boca abajo por un suelo despejado: son setas.'
    - Tu peque sale de tu lado a la pata coja, recoge setas y las va apilando en la mano.
    - Puede volver a dártelas para ponerlas a salvo, o arriesgarse y seguir.
    - Si apoya el otro pie, las que lleve se vuelven a plantar.
    - Que cambie de pierna en cada viaje, hasta que no quede ninguna.
  tip: Mejor con los pies descalzos. Una pierna suele agotarse a los ocho o diez saltos.
  easier: Vale apoyar los dos pies para recoger.
  harder: Planta la última seta en el rincón más lejano.
- id: 20830
  source: '4d3cea5a'
  title: Palmada, salto y pie
  why: En esta versión sencilla del ampe, un juego de patio de Ghana, tu peque decide en el aire cómo caer.
  steps:
    - Poneos cara a cara en un suelo llano, a dos zancadas.
    - 'Ensayad a la vez: palmada, salto y caer con un pie adelantado.'
    - Ahora saltad al mismo tiempo, eligiendo cada cual un pie en secreto.
    - Si los dos pies quedan del mismo lado, como en un espejo, punto para tu peque. Si no, para ti.
    - Enlazad con el siguiente salto, hasta que alguien llegue a cinco.
  tip: Cantar «¡Palmada, salto y ya!» marca el ritmo, y así nadie puede esperar para mirar.
  easier: Caed con los dos pies y sacad uno después.
  harder: Repite una serie, como izquierda, izquierda, derecha, a ver si sus pies lo aprovechan.
- id: 20831
  source: 'c7ad03e4'
  title: Paso de espía
  why: Cruzar un pie sobre otro sin enredarse exige planearlo desde las caderas.
  steps:
    - Poneos de espaldas a una pared larga y mirad a los lados como dos espías.
    - Dad un paso de lado y cruzad el otro pie por delante.
    - Dad otro paso y, esta vez, cruzadlo por detrás.
    - Cuando susurres «¡Un guardia!», frenad en seco, estén como estén las piernas.
    - Recoged los planos invisibles en la esquina y volved con sigilo, empezando con el otro pie.
  tip: Murmura «Lado, delante, lado, detrás» como si fuera una contraseña.
  easier: Cruzad solo por delante.
  harder: Huid al trote.
- id: 20833
  source: 'ae702c59'
  title: Roba el calcetín
  why: Aquí un buen amago y un giro rápido valen más que la velocidad.
  steps:
    - Deja un calcetín en la hierba y elegid una casa para cada cual; la tuya, el doble de lejos.
    - Rondadlo desde lados opuestos, a un brazo de distancia. Para agarrarlo, poneos de lado y estirad el brazo con la cabeza alta. Así las cabezas quedan bien separadas.
    - Cualquiera puede agarrarlo y correr a su casa.
    - Solo se puede atrapar a quien ya lo haya tocado.
    - Llegar a casa es un punto, y atrapar, también. Jugad a tres.
  tip: Cae de lleno en su primer amago y ya no querrá hacer otra cosa.
  easier: Da una vuelta sobre ti antes de perseguir.
  harder: Pon las dos casas a la misma distancia.
- id: 20834
  source: '43eabe9f'
  title: ¡Tripulación a cubierta!
  why: Tu peque pasa del suelo a estirarse del todo, y otra vez abajo, tan rápido como puede.
  steps:
    - 'Despeja un espacio y enseña las órdenes a la tripulación. La primera es «Ola gigante»: tumbarse boca abajo.'
    - Añade «Al mástil», trepar sin moverse del sitio, y «A remar», sentarse con los pies en alto.
    - 'La última es «Cangrejo en el pie»: saltar a la pata coja.'
    - Grítalas en cualquier orden, más deprisa según arrecia la tormenta.
    - Termina con «Mar en calma» y flotad boca arriba.
  tip: En la ola, las manos bajan primero. Enséñaselo una vez despacio, por el bien de sus rodillas.
  easier: Navegad solo con dos órdenes.
  harder: Añade una carrera al lado del barco que señales.
- id: 20836
  source: 'e60affc8'
  title: El giro sacacorchos
  why: Con este truco de baile, tu peque se da la vuelta sin dar un solo paso.
  steps:
    - Salta separando los pies y salta otra vez cruzándolos.
    - Ponte de puntillas y gira hasta descruzar las piernas. Ahora miras hacia atrás.
    - Deja que tu peque lo pruebe despacio, hasta encontrar el único sentido que desenreda.
    - Canturrea «Abre, cruza, gira», cada vez más rápido.
    - Que termine cada giro con una pose y una cara distinta.
  tip: Hay que girar hacia el lado del pie que queda detrás.
  easier: Que cruce con un paso, sin saltar.
  harder: Dos seguidos, a la vez que tú.
- id: 20837
  source: 'b2d03878'
  title: Escapa de tus brazos
  why: Un número de escapismo pide rodilla alta, espalda redonda y nada de prisa.
  steps:
    - En una alfombra y con los pies descalzos, que tu peque junte las yemas de las dos manos formando un aro bajo.
    - Quédate cerca mientras levanta un pie y lo pasa por dentro.
    - Luego el otro, de modo que las manos le queden detrás.
    - Pide silencio al público mientras deshace el camino.
    - Inténtalo tú y atáscate sin remedio.
  tip: Los dedos solo deben tocarse, para que el aro se abra si pierde el equilibrio.
  easier: Que lo haga en el suelo, boca arriba.
  harder: Que se quede a medias, sobre una pierna, hasta contar tres.
- id: 20838
  source: 'b998b8f5'
  title: Dos pelotas a la vez
  why: Las manos tienen que pasar al instante de lanzar a atrapar.
  steps:
    - Poneos a tres pasos, cada cual con una pelota blanda.
    - Acordad que la tuya va por arriba y la suya por abajo, con un rebote.
    - Contad «Uno, dos, cambio» y lanzad a la vez.
    - Solo es punto si se atrapan las dos.
    - Después de cinco, intentad que choquen en el centro.
  tip: Querrá mirar su propio tiro. Dile que, en cuanto sale, ya es problema tuyo.
  easier: Una va rodando por el suelo y la otra por el aire.
  harder: Dejad de contar y mantened el ritmo.
- id: 20842
  source: '3e5c7d81'
  title: Relevo en marcha
  why: En los relevos hay que arrancar, igualar la velocidad de otra persona y salir a tope.
  steps:
    - 'En un césped llano y despejado, enséñale a tu peque el testigo: un calcetín que no puede detenerse hasta la meta.'
    - Que se ponga diez pasos por delante de ti, un poco hacia un lado.
    - 'Acércate al trote y grita: «¡Ya!». Tu peque empieza a trotar, mirando al frente y con una mano tendida.'
    - Ponte a su altura y déjale el calcetín en la mano. Es su señal para acelerar.
    - Comentad la jugada como un equipo, y que luego te traiga el testigo a ti.
  tip: Al principio casi todo el mundo frena en seco para recibirlo. Se arregla con un ensayo a cámara lenta.
  easier: Haced la entrega andando y corred solo después.
  harder: Dad una gran vuelta en paralelo, con cuatro entregas y sin que se caiga.
- id: 20843
  source: '6e5a01f6'
  title: El dedo dormilón
  why: Levantar un dedo sin que se muevan sus vecinos cuesta más de lo que parece.
  steps:
    - 'Que tu peque ponga una mano plana sobre la rodilla: son cinco dormilones en una cama.'
    - Señala uno y canta «¡Quiquiriquí!». Solo ese puede levantarse.
    - Despiértalos de uno en uno, y luego dos a la vez.
    - Ahora, que doble el dedo del medio hacia dentro, con el nudillo apoyado en la rodilla.
    - Cántale al anular y disfruta de su cara al ver que apenas se mueve.
  tip: 'Enséñale que el tuyo es igual de perezoso: todas las manos están hechas así.'
  easier: Apoya tus dedos con suavidad sobre los que siguen dormidos.
  harder: Con las dos manos, despierta un dedo distinto en cada una.
- id: 20844
  source: 'b14c9708'
  title: Pillapilla sobre raíles
  why: Huir por vías estrechas pide pies precisos y giros cerrados.
  steps:
    - Busca un patio o una cancha vacía con líneas pintadas.
    - Explica que sois trenes y solo podéis ir por las líneas.
    - Persigue a tu peque a paso ligero, cambiando de vía en los cruces.
    - Quien descarrile se detiene y cuenta hasta tres.
    - Al tocar, se cambian los papeles.
  tip: Las líneas pintadas resbalan si ha llovido, así que déjalo para un día seco.
  easier: Dale una estación donde esté a salvo.
  harder: Las líneas curvas se recorren juntando talón y punta.
- id: 20845
  source: '5dcf5fd9'
  title: Helicóptero de papel
  why: Con un corte y unos pliegues sale algo que gira tanto que atraparlo es todo un reto.
  steps:
    - Sentaos, y que tu peque recorte una tira de dos dedos de ancho y tan larga como tu mano.
    - Desde un extremo, la corta por el centro hasta casi la mitad.
    - Doblad una aleta hacia delante y otra hacia atrás, y la base tres veces hacia arriba para darle peso.
    - Con las tijeras ya guardadas, suéltalo desde lo más alto que llegues.
    - Tu peque intenta que el helicóptero aterrice en su palma abierta.
  tip: Si revolotea sin girar, dobla un poco más la base.
  easier: Que lo reciba con las dos manos ahuecadas.
  harder: Haced otro, y que atrape uno con cada mano.
- id: 20847
  source: '4f6be3f1'
  title: El truco del mantel
  why: Solo sale con un movimiento seco y decidido.
  steps:
    - Pon una hoja de papel con la mitad fuera de una mesa vacía y un bloque de pie encima.
    - Deja que tu peque tire despacio y vea que el bloque se va con ella.
    - Colócalo otra vez, y que pellizque el borde y dé un tirón hacia abajo y hacia fuera.
    - Probad hasta que el bloque se quede en la mesa.
    - Ahora, la función, con un discurso sobre el valiosísimo jarrón.
  tip: Por poco que tire hacia arriba, el bloque sale volando. Dile que tire hacia su rodilla.
  easier: Pon el bloque cerca del borde de atrás del papel.
  harder: Apila dos o tres.
- id: 20848
  source: '4ad135cc'
  title: Rodilla, manos, rodilla
  why: Los toques de futbolista empiezan con uno solo, y la pelota a las manos.
  steps:
    - Que tu peque suba una rodilla hasta dejar el muslo plano como una mesa.
    - Tu peque sujeta una pelota ligera justo encima, la suelta y se la devuelve a las manos de un toque.
    - Que pruebe con la otra pierna.
    - Tu peque empieza a cinco pasos de ti y avanza uno cada vez que la atrapa bien.
    - Cuando llegue, dale la mano y la bienvenida a tu equipo.
  tip: Si la pelota sale hacia delante, le ha dado con la rótula. Hay que usar la parte blanda del muslo.
  easier: Que deje la pierna quieta y la pelota rebote en ella.
  harder: Dos toques antes de atraparla.
- id: 20850
  source: '1578caa8'
  title: Cometa de calcetín
  why: Con una honda, todo depende del momento de soltar.
  steps:
    - Mete un par de calcetines enrollados hasta la punta de uno largo.
    - En un espacio abierto, tu peque sujeta la cola del cometa y lo balancea junto a la pierna.
    - Al tercer vaivén hacia delante, lo suelta.
    - Probad cuándo hay que soltar para que vaya alto y cuándo para que vaya lejos.
    - 'Devuélveselo para que lo atrape: un punto por la cabeza del cometa y tres por la cola.'
  tip: Jugad bien lejos de árboles y tejados, o usad calcetines que no vayáis a echar de menos.
  easier: Que lo atrape con los dos brazos.
  harder: Contigo bien lejos, que le dé una vuelta completa al calcetín antes de lanzarlo.
- id: 20852
  source: '90a4f408'
  title: Enredo de pies y manos
  why: Mover un apoyo mientras los otros tres siguen en su sitio da equilibrios muy raros.
  steps:
    - En un pavimento liso y lejos del tráfico, dibuja con tiza, muy juntos, tres círculos, tres cuadrados y tres estrellas.
    - Tu peque empieza con manos y pies en cuatro figuras cualesquiera.
    - Tócale un brazo o una pierna y di a qué figura tiene que ir.
    - Seguid mientras se va enredando, y contad los movimientos.
    - Cuando apoye una rodilla o el trasero, le toca dar las órdenes.
  tip: Que el conjunto no sea más ancho que sus brazos abiertos.
  easier: Deja que elija qué mover.
  harder: Busca un movimiento que le haga quedar con la barriga hacia arriba.
- id: 20853
  source: '6144b21f'
  title: Escuela de especialistas
  why: Tu peque hace un truco en el aire y aun así coloca los pies a tiempo.
  steps:
    - 'En un césped llano, ensayad primero el aterrizaje: rodillas dobladas y brazos delante.'
    - La primera acrobacia es una estrella que se cierra antes de tocar el suelo.
    - La segunda, darse una palmada en las dos rodillas en lo más alto.
    - La tercera empieza con los pies separados y choca los talones.
    - Grita «¡Acción!» y que haga las tres para la película.
  tip: La toma solo vale si aguanta el aterrizaje dos segundos. Así la cosa no se descontrola.
  easier: Basta con una palmada sobre la cabeza durante el salto.
  harder: Que choque los talones hacia un lado.
- id: 20854
  source: 'e6fbd96b'
  title: Tres saltos para atraparme
  why: Con los saltos contados, cada uno tiene que ser largo y bien dirigido.
  steps:
    - Poneos en la hierba, a unas seis zancadas.
    - Tu peque da tres saltos a la pata coja hacia ti y apoya los dos pies.
    - Tú te alejas con uno, en cualquier dirección.
    - Seguid por turnos, y que cambie de pierna cada vez.
    - Si al acabar su turno llega a tocarte, te ha atrapado.
  tip: Impulsar hacia delante la rodilla levantada alarga el salto más de lo que parece.
  easier: Dale cinco saltos por cada uno tuyo.
  harder: Tiene que tocarte sin bajar el otro pie.
