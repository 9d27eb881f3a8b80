- id: 20701
  source: '36b7d930'
  title: El tentetieso
  why: Solo se vuelve a subir con el balanceo si el cuerpo sigue hecho una bola.
  steps:
    - En una alfombra gruesa o en la hierba, con espacio libre detrás, que tu peque se siente abrazándose las rodillas, con la barbilla metida.
    - 'Arrodíllate a su lado, con una mano preparada tras su cabeza: «A dormir, juguetito».'
    - Tu peque rueda hacia atrás hasta los omóplatos y vuelve a sentarse enseguida.
    - Asómbrate. Prueba a pedírselo por favor, y luego con una nana. Siempre se levanta.
    - Tras cinco o seis balanceos, a ver si el juguete se queda arriba sin apoyar los pies.
  tip: Si se mira la barriga, la espalda queda redonda y la cabeza no toca el suelo.
  easier: Que se agarre por detrás de los muslos y lance los pies hacia delante para subir.
  harder: Que se quede arriba en equilibrio y te salude con las dos manos.
- id: 20702
  source: '331f6758'
  title: La patata caliente
  why: Atrapar y lanzar empiezan a unirse en un solo movimiento.
  steps:
    - 'Saca una pelota blanda de un horno de mentira, pasándotela de mano en mano y soplando: «¡Ay! ¡Uy!».'
    - Lánzasela a tu peque desde dos pasos, para que se libre de ella enseguida.
    - Que no deje de volar, con muchos grititos.
    - Cuando la hayáis atrapado diez veces en total ya está fría, y quien la tenga le da un gran mordisco de mentira.
    - Mete otra en el horno.
  tip: Con las prisas se lanza mal, así que lanza tú despacio, por mucho que grites.
  easier: Sentaos cerca y pasadla de mano en mano.
  harder: Si se cae, vuelve a calentarse y se empieza a contar de nuevo.
- id: 20703
  source: '25767d9d'
  title: Si se cae, rodilla al suelo
  why: Cada fallo obliga a atrapar en otra postura, así que fallar es la mitad de la gracia.
  steps:
    - Pasaos una pelota grande en la hierba.
    - Quien la deje caer pone una rodilla en el suelo.
    - Con otro fallo, las dos rodillas; con el siguiente, a sentarse.
    - Cada acierto recupera una postura.
    - El juego acaba cuando volvéis a estar de pie a la vez.
  tip: Falla un par al principio, para bajar tú primero. Los malos lanzamientos siempre se repiten.
  easier: Con un solo acierto se levanta del todo.
  harder: Tres aciertos seguidos dan un turno a la pata coja.
- id: 20704
  source: 'de1e2ed7'
  title: Correo de rebote
  why: En un pase con rebote se apunta a un sitio para llegar a otro.
  steps:
    - Dibuja con tiza un gran sello cuadrado en un suelo duro, lejos del tráfico.
    - Poneos a ambos lados, a dos pasos del sello.
    - Explica que el paquete tiene que tocar el sello antes de entregarse.
    - Que tu peque lo lance desde el pecho con las dos manos.
    - Atrápalo, agítalo, adivina qué lleva y envía otro de vuelta.
  tip: Tras el rebote la pelota llega desde abajo, así que conviene esperarla con los dedos hacia el suelo.
  easier: Valen dos rebotes por el camino.
  harder: Dibuja dentro un sello más pequeño para envíos urgentes.
- id: 20705
  source: 'e1e3bd83'
  title: Al borde de la mesa
  why: Tu peque adivina por dónde rueda una bola y llega antes con el vaso.
  steps:
    - Haz tres bolas bien redondas de papel de aluminio.
    - Pon a tu peque en un extremo de la mesa, con un vaso justo por debajo del borde.
    - 'Haz rodar una bola desde el otro extremo, gritando: «¡No puedo frenar!».'
    - Tu peque desliza el vaso para que caiga dentro.
    - Manda las otras a distintos puntos del borde y luego cambiad de lado.
  tip: Las bolas con bultos se desvían, así que alísalas bien al principio.
  easier: Tira despacio desde la mitad de la mesa.
  harder: Dale un vaso para cada mano y manda dos casi seguidas.
- id: 20706
  source: '0d6d0503'
  title: La serpiente en espiral
  why: En las curvas, la que guía es la mano que sujeta el papel.
  steps:
    - Dibuja una espiral del tamaño de un plato, con dos dedos entre línea y línea y dos ojos en el centro.
    - Siéntate con tu peque y dile que ahí duerme algo enroscado.
    - Deja que recorte de fuera adentro, girando la hoja.
    - No levantéis el papel hasta que tu peque llegue a los ojos y suelte las tijeras.
    - Que pellizque la cabeza y la levante despacio.
  tip: Si usa la mano izquierda, le será más fácil una espiral que entre en el sentido del reloj. Si la corta del todo, salen dos serpientes.
  easier: Dibuja solo dos vueltas anchas.
  harder: Deja un dedo entre líneas y la serpiente será mucho más larga.
- id: 20708
  source: 'fac6191f'
  title: La cáscara más larga
  why: Para guiar un rasgado hacen falta movimientos diminutos, con los pulgares muy juntos.
  steps:
    - Tomad una hoja de papel usado cada cual.
    - Empezad a rasgar una tira por un borde y girad justo antes de la esquina.
    - Seguid dando vueltas hacia dentro, como al pelar una fruta de una sola vez.
    - Cuando una tira se rompe, esa ya está acabada.
    - Estirad la más larga en el suelo y que tu peque se tumbe al lado, a ver quién mide más.
  tip: Dile que vaya a mordisquitos. Un tirón grande siempre se sale por el borde.
  easier: Que la tira sea tan ancha como su mano.
  harder: Intentad una cáscara más larga que tú.
- id: 20709
  source: '4e9cc23a'
  title: Entre asteroides
  why: Tu peque elige un camino y guía el lápiz por huecos cada vez más estrechos.
  steps:
    - Sentaos y reparte diez manchas por una hoja, con un planeta en dos esquinas opuestas.
    - Que tu peque vuele de un planeta al otro sin levantar el lápiz.
    - Haz «¡clonc!» cada vez que la línea toque una roca.
    - Añade tres rocas justo en la ruta que ha seguido.
    - Seguid volando hasta que el espacio esté tan lleno que no se pueda cruzar.
  tip: Con el canto de la mano apoyado en la hoja, la nave va más firme.
  easier: Empieza con cinco rocas muy separadas.
  harder: Que rodee por completo una roca en cada viaje.
- id: 20711
  source: '7dc906fb'
  title: Petanca de calcetines
  why: Gana quien más se acerca, así que tu peque tiene que calcular la fuerza.
  steps:
    - Tomad tres calcetines enrollados cada cual, y que tu peque deslice una tapa por el suelo.
    - Desde el mismo sitio, lanzad por turnos, desde abajo, para acercaros a ella.
    - 'Tras cada tiro, pregunta: «¿Mucho, poco o justo?».'
    - Acercaos con las manos a la espalda a estudiar el resultado.
    - Quien haya quedado más lejos coloca la tapa la próxima vez.
  tip: La mano debe acabar señalando la tapa, con la palma hacia arriba.
  easier: Que tire desde dos pasos más cerca que tú.
  harder: Pon la tapa muy cerca en una ronda y muy lejos en la siguiente.
- id: 20714
  source: '5bc69540'
  title: Saltos de brújula
  why: Para girar en el aire hay que tomar impulso, y para frenar, aterrizar con firmeza.
  steps:
    - Pon a tu peque en un sitio despejado y elegid una cosa que mirar en cada pared.
    - 'Nombra una: «¡Ventana!».'
    - Tu peque salta y cae de cara a ella, señalando con los dos brazos como una aguja.
    - Empieza por paredes contiguas y luego di la que tiene justo detrás.
    - De vez en cuando, di la que ya tiene delante.
  tip: Si mira primero al objetivo, el cuerpo suele ir detrás.
  easier: Que llegue con varios saltitos.
  harder: Di tres seguidas, para que las salte de memoria.
- id: 20715
  source: '5915340a'
  title: Descenso en esquís
  why: Al saltar de lado a lado, los bordes de los pies trabajan como nunca lo hacen al saltar de frente.
  steps:
    - Busca una línea larga en un suelo seco y llano, lejos del tráfico, y pon a tu peque junto a un extremo.
    - Ajústale unos esquís de mentira, con los pies juntos, y dale dos bastones invisibles.
    - Tu peque salta de un lado a otro de la línea, avanzando un poco cada vez.
    - Haz «fsss» en cada giro y toca un cencerro cerca de la meta.
    - Subid en el remonte, arrastrando los pies a la vez.
  tip: Las puntas de los pies deben mirar siempre cuesta abajo. Ponte al final, para que te tenga de frente.
  easier: Que cruce la línea andando, esquí a esquí.
  harder: Que haga toda la bajada sin rebotes entre giro y giro.
- id: 20716
  source: '6469e5a6'
  title: Saltos silenciosos
  why: 'Un aterrizaje silencioso es un aterrizaje suave: de puntas y doblando las rodillas.'
  steps:
    - Presume de que oyes cualquier salto del mundo.
    - Mira al techo mientras tu peque, con los pies descalzos, da entre uno y cinco saltos a tu lado.
    - Di cuántos has oído.
    - Si te ha colado alguno, gana la ronda.
    - Cambiad, y pídele que te enseñe a hacer menos ruido.
  tip: Antes de darle consejos, pregúntale cómo lo haría un gato.
  easier: Jugad en una alfombra gruesa y ponte a tararear.
  harder: Los saltos tienen que ser hacia atrás.
- id: 20717
  source: '83e99563'
  title: Con un solo zapato
  needs: Empieza a saltar a la pata coja
  why: Con un solo zapato queda clarísimo qué pie va en el aire.
  steps:
    - Cuando tu peque tenga un zapato abrochado, deja el otro a tres saltos, en un suelo despejado y bien lejos de escaleras.
    - Anuncia que el suelo se ha inundado y que el pie sin zapato no puede mojarse.
    - Que vaya a buscarlo a la pata coja.
    - Si mete el pie, escúrreselo y seguid.
    - Mañana, empezad por el otro zapato.
  tip: El pie levantado se lleva mejor doblado hacia atrás que estirado delante.
  easier: Puede apoyarse en tu antebrazo todo el camino.
  harder: La marea se lleva el zapato un poco más lejos.
- id: 20718
  source: '36ed9bb2'
  title: Tres apoyos en el suelo
  why: Tu peque inventa sus propios equilibrios para cumplir con un número.
  steps:
    - Explica que pueden tocar el suelo manos, pies, rodillas, codos y trasero, pero la cabeza no.
    - Di «¡Tres!» y deja que se coloque justo sobre tres apoyos.
    - Haz la inspección a su alrededor, contando despacio.
    - Pide otros tres distintos, y luego cinco, dos y uno.
    - Deja que te ponga un número a ti.
  tip: La dificultad depende de lo que dure tu inspección, así que date prisa si ves temblores.
  easier: Dile qué partes usar.
  harder: Pide dos, sin pies.
- id: 20719
  source: '978b2fd5'
  title: El pájaro bebedor
  why: Cuando la cabeza se inclina hacia delante, una pierna tiene que ir atrás para compensar.
  steps:
    - 'Ahueca las manos delante de tu peque, a la altura de su pecho: son un bebedero.'
    - Que abra las alas y levante una pierna hacia atrás, como la cola de un pájaro.
    - Se inclina, da un sorbo ruidoso y vuelve a enderezarse.
    - Baja un poco las manos, que ya queda menos agua.
    - Al rellenar, que cambie de pierna.
  tip: Tienes las manos justo donde hace falta si el pájaro pierde el equilibrio.
  easier: Puede dejar la punta del pie de atrás en el suelo.
  harder: Tres sorbos sin bajar el pie.
- id: 20720
  source: '229a5854'
  title: La tienda de sillas invisibles
  why: Sentarse en el aire es un buen truco, y pide piernas muy firmes.
  steps:
    - 'Descalza a tu peque, dale la bienvenida a tu tienda y señala con orgullo una pared vacía: «Nuestra mejor silla. Pruébela».'
    - Tu peque apoya la espalda en la pared, adelanta los pies un paso y se desliza hasta que parezca que se sienta.
    - Ponle en el regazo un peluche, el gato de la tienda, y ronronea mientras no se caiga.
    - Tras contar más o menos hasta cinco, se levanta o resbala con suavidad hasta el suelo.
    - Enséñale una silla más alta y otra más baja, y prueba tú su favorita.
  tip: Pon tu pie delante de los suyos, para que no se le resbalen.
  easier: Elegid una silla alta, con las rodillas poco dobladas y el gato en brazos.
  harder: Que suba un momento un pie a un reposapiés invisible.
- id: 20721
  source: 'a1d162a2'
  title: Esgrima de rodillas
  why: Atacar y escapar a la vez hace bailar los pies en todas direcciones.
  steps:
    - Poneos cara a cara en un sitio despejado y saludaos con una reverencia.
    - Tu peque puntúa si te toca la rodilla, y tú si le tocas el hombro.
    - Girad, entrad rápido y saltad atrás. No vale bloquear ni huir.
    - Separaos después de cada toque.
    - Jugad a cinco puntos y saludaos otra vez.
  tip: Con blancos distintos, tu cabeza queda muy por encima de la suya, así que no te agaches.
  easier: Deja uno de tus pies clavado en el sitio.
  harder: Solo cuenta la parte de atrás de tu rodilla.
- id: 20722
  source: 'd923e9af'
  title: De lado en la portería
  why: Con pasos laterales, tu peque se desplaza sin dejar de mirar la pelota.
  steps:
    - Pon dos jerséis en el suelo, a cuatro pasos de los suyos, con tu peque en medio.
    - Lleva la pelota a izquierda y derecha, y que se mueva de lado para quedar siempre enfrente.
    - Sin avisar, hazla rodar hacia un lado.
    - Tu peque se desplaza y la recoge con las manos.
    - Repetid la mejor jugada a cámara lenta.
  tip: 'Si se le cruzan las piernas, di: «Abre, junta».'
  easier: Estrecha la portería y mira hacia donde vas a tirar.
  harder: Mezcla algunos tiros suaves con rebote.
- id: 20725
  source: '33ffb97e'
  title: Contraseñas de dedos
  why: Cada figura pide unos dedos arriba y otros bien abajo.
  steps:
    - 'Tu mano es una cerradura: levanta solo el índice y el pulgar.'
    - Tu peque hace la misma figura y junta sus yemas con las tuyas.
    - Si coincide, zumba y abre la mano de golpe.
    - Pon otra cerradura, como pulgar y meñique, o los tres del centro.
    - Después de tres, que invente una que tú no puedas abrir.
  tip: El pulgar viene bien para sujetar los dedos que no se quedan abajo.
  easier: Puede colocar la llave con la otra mano.
  harder: Enseña a la vez una cerradura distinta en cada mano.
- id: 20726
  source: 'c5f8fc37'
  title: La patita de la ardilla
  why: Pasar cosas de las yemas a la palma es algo que una mano puede aprender a hacer sin ayuda.
  steps:
    - Esparce unas piezas de pasta pequeña y que tu peque se ponga una mano a la espalda.
    - La otra es la pata de una ardilla, que recoge una pieza y se la guarda en la palma.
    - Sigue recogiendo hasta tener tres o cuatro.
    - Ahora las devuelve a las yemas, de una en una, y las echa en la botella para el invierno.
    - Haced sonar la despensa y salid a buscar más.
  tip: Sacarlas cuesta mucho más que guardarlas. Con la palma hacia arriba, el pulgar puede empujar.
  easier: Que guarde solo dos cada vez.
  harder: Que la otra mano haga también de ardilla.
- id: 20729
  source: '0eb3bb6f'
  title: Guerra de pulgares
  why: El pulgar esquiva y da vueltas mientras el resto de la mano no se mueve.
  steps:
    - Enganchad los dedos de la mano derecha, con los pulgares arriba.
    - Los luchadores se saludan y saltan tres veces uno sobre otro, de lado a lado.
    - Ahora cada uno intenta quedarse encima del otro hasta contar tres.
    - Deja que el tuyo presuma, se tumbe a descansar y acabe atrapado.
    - Cambiad de mano para el siguiente combate.
  tip: 'Engancha solo dos dedos: así tu pulgar queda más a su altura.'
  easier: Se gana con un solo toque en la uña.
  harder: Cruzad los brazos y haced dos combates a la vez.
- id: 20731
  source: '9de5b482'
  title: Aterriza el platillo volante
  why: El lanzamiento de revés sale de la muñeca, y no se parece a lanzar una pelota.
  steps:
    - Extiende un abrigo en la hierba, que será la Tierra, y alejaos diez pasos.
    - Que tu peque se ponga de lado, con un plato de papel boca abajo, horizontal y pegado a la barriga.
    - Tu peque estira el brazo y lo deja volar.
    - Donde caiga hay una luna desconocida, y de ahí sale el siguiente vuelo.
    - Saluda a los extraterrestres cuando por fin lleguen a la Tierra.
  tip: Dos o tres platos encajados vuelan mejor. Dile que lo lleve recto, para que no se derrame la sopa de los marcianos.
  easier: Empezad a cuatro pasos de la Tierra.
  harder: Que llegue en tres vuelos o menos.
- id: 20733
  source: 'ce978c44'
  title: Pases con la pared
  why: Una pared devuelve exactamente el pase que recibe.
  steps:
    - Busca una pared sin ventanas ni tráfico cerca y preséntala como una jugadora que nunca ha fallado.
    - Pon a tu peque a tres pasos para que se la pase con el interior del pie.
    - Va al encuentro del rebote y vuelve a pasar.
    - Contad cuántos pases seguidos salen.
    - Al final, entrevista a tu peque y a la pared. La pared habla muy poco.
  tip: Con el pie hacia fuera, como un pingüino, golpea con una superficie plana.
  easier: Que frene la pelota con las manos entre pase y pase.
  harder: Que pase en diagonal, para que el rebote te llegue a ti.
- id: 20734
  source: '79d3cdb7'
  title: Arriba sin manos
  why: Levantarse del suelo sin apoyarse es un enigma que resuelve todo el cuerpo.
  steps:
    - Sentaos en una alfombra y pintaos las manos con pintura de mentira.
    - Llaman al timbre. Hay que levantarse sin manchar nada.
    - 'Deja que tu peque encuentre la manera: de rodillas, balanceándose o cruzando las piernas.'
    - Señala con horror cualquier huella, sobre todo las tuyas.
    - Ahora sentaos, también sin manchar.
  tip: Al estirar bien los brazos hacia delante, el peso pasa a los pies.
  easier: Pinta solo una mano.
  harder: Empezad tumbándoos boca arriba.
- id: 20735
  source: '5a965cd1'
  title: La alfombra mágica
  why: Los brazos tienen que arrastrar el peso de todo el cuerpo.
  steps:
    - Dobla una toalla en un suelo liso y despejado, bien lejos de cualquier escalón.
    - Que tu peque se tumbe encima, boca abajo y con los pies levantados.
    - Tu peque apoya las dos palmas delante y tira, para que la alfombra se deslice.
    - Nombra lugares que visitar por la habitación y haz de habitante en cada uno.
    - Antes de levantarse, tiene que salir rodando al suelo.
  tip: El borde delantero debe quedar bajo su pecho; si no, apoyará las manos encima y no avanzará.
  easier: Los pies pueden ayudar a empujar.
  harder: Que gire en el sitio y vuelva a casa marcha atrás.
- id: 20736
  source: 'e913ae05'
  title: El iceberg se derrite
  why: Con cada vez menos sitio, tu peque pasa de dos pies a uno, y luego a las puntillas.
  steps:
    - Pon una hoja grande de papel en una alfombra, lejos de los muebles, para que se suba tu pingüino con los pies descalzos.
    - Da vueltas alrededor como una foca curiosa mientras cuentas hasta cinco.
    - Manda al pingüino a nadar y dobla el hielo por la mitad.
    - Tu peque vuelve a subir, sin que nada toque el mar, y tú cuentas otra vez.
    - Sigue derritiéndolo hasta que tenga que meter un pie en el agua. ¡Chof!
  tip: Mirar un punto fijo de la pared ayuda más que mirar abajo.
  easier: La foca ofrece su cabeza como apoyo.
  harder: Tiene que atrapar y tragarse un pez de mentira sin perder el equilibrio.
- id: 20737
  source: 'b948b12d'
  title: Llegada a cámara lenta
  why: Una zancada muy lenta se pasa casi entera sobre una pierna.
  steps:
    - Poneos en la salida, a cinco pasos de la puerta del dormitorio.
    - Explica que gana quien llegue más tarde, pero que no se puede dejar de avanzar.
    - Salid a zancadas enormes, como en un sueño, subiendo las rodillas y moviendo los brazos.
    - 'Gira despacio la cabeza y di: «Ooooh, noooo, voy delaaaante».'
    - Quien gane lo celebra a la misma velocidad.
  tip: Insiste en que los pasos sean grandes, o tu peque, que se las sabe todas, irá a pasitos hasta mañana.
  easier: Que lleve una mano en la pared.
  harder: Cada pie se queda en el aire hasta contar cuatro.
- id: 20738
  source: 'ff96f75d'
  title: Salta las sombras
  why: En una zancada con salto se despega con un pie y se cae con el otro, sin dejar de correr.
  steps:
    - Con el sol bajo, ponte en un césped llano de modo que tu sombra cruce el camino de tu peque.
    - Dile que es una grieta sin fondo.
    - Que tome carrerilla, estire una pierna, vuele por encima y siga corriendo.
    - Pon los brazos en jarras para ensancharla.
    - Levanta los brazos, bien separados, para hacer dos grietas seguidas.
  tip: Si frena para saltar con los dos pies, dale una meta más allá.
  easier: Ponte de perfil para estrecharla.
  harder: Que despegue con el otro pie.
- id: 20739
  source: '8073ef3b'
  title: El puercoespín dormido
  why: Para sacar una cañita del montón hay que mirar bien y tener mucho pulso.
  steps:
    - Sentaos en el suelo, sujeta de pie un manojo de doce cañitas y suéltalas.
    - Di que el montón es un puercoespín dormido.
    - Tu peque le quita púas de una en una, mientras no se mueva ninguna otra.
    - Si alguna tiembla, el puercoespín resopla y te toca a ti.
    - Seguid hasta dejarlo calvo del todo.
  tip: Al apretar un extremo de la cañita se levanta el otro, y ya se puede pellizcar.
  easier: Extiende el montón y perdona los temblores pequeños.
  harder: Que las levante con otra cañita.
- id: 20740
  source: '2103f8e3'
  title: La araña se come el papel
  why: Los dedos lo recogen todo mientras la muñeca se queda en su sitio.
  steps:
    - Extiende en la mesa una hoja de papel de cocina delante de cada cual.
    - Apoyad la base de una mano en el borde más cercano, con las yemas sobre el papel. Esa mano es una araña hambrienta.
    - A la voz de «¡A comer!», moved los dedos para arrastrarlo bajo la palma.
    - Seguid comiendo hasta que no se vea nada.
    - La misma mano lo vuelve a extender para repetir.
  tip: La otra mano intentará ayudar. Encárgale que sujete una oreja.
  easier: Sirve media hoja.
  harder: Terminad de comer con la mano en el aire.
- id: 20741
  source: '087d0037'
  title: Piano en plancha
  why: Al levantar una mano en plancha, el centro del cuerpo tiene que sujetarlo todo.
  steps:
    - En una alfombra, que tu peque se estire como una tabla, sobre las manos y las puntas de los pies.
    - 'Pon tus manos en el suelo justo delante de las suyas: son dos teclas.'
    - Canta una nota grave cuando toque una, y una aguda con la otra.
    - Deja que toque una melodía mientras aguante.
    - Cuando se canse, que apoye primero las rodillas; entonces haz sonar todas las notas a la vez.
  tip: Con los pies bien separados, las caderas no se ladean. Diez segundos son todo un concierto.
  easier: Con las rodillas en el suelo.
  harder: Cada mano toca la tecla del lado contrario.
- id: 20744
  source: '2f1577d9'
  title: Pies pegados con caramelo
  why: Pasando el peso de los talones a las puntas, tu peque avanza sin dar un paso.
  steps:
    - Poneos en paralelo en un suelo liso, a poca distancia, y descubrid que no podéis levantar los pies.
    - Resulta que los talones sí giran hacia un lado.
    - Y que las puntas pueden seguirlos.
    - Canturread «Talón, punta, talón, punta» mientras os acercáis.
    - Chocad las manos al encontraros y alejaos igual.
  tip: Sale más fluido si los brazos van al lado contrario que los talones.
  easier: De cara a una pared, con las dos manos apoyadas.
  harder: Moved los pies en sentidos opuestos, para que se junten las puntas y luego los talones.
- id: 20745
  source: '230be87f'
  title: Pinta el techo con los pies
  why: Dibujar despacio con las dos piernas es un trabajo tranquilo para la barriga.
  steps:
    - Tumbaos boca arriba en el suelo, con los brazos abiertos.
    - Juntad los pies para hacer un pincel y mojadlo en pintura de mentira.
    - Subid las piernas y pintad despacio una luna grande.
    - Que tu peque añada un zigzag, puntitos para las estrellas y todo lo que le falte a la noche.
    - Bajad los pinceles sin ruido, para que no salpiquen.
  tip: Si se le arquea la espalda, que doble las rodillas y pinte más pequeño.
  easier: Con una pierna, y el otro pie apoyado.
  harder: Que pinte dos círculos a la vez, en sentidos opuestos.
- id: 20749
  source: '2f7882ec'
  title: Gánale a la pelota
  why: Tu peque decide la velocidad de su rival y luego tiene que adelantarla.
  steps:
    - En un césped amplio y llano, que tu peque eche a rodar la pelota.
    - La adelanta corriendo, dejándole mucho sitio.
    - Ya delante, se gira y abre las piernas.
    - Puntúa si la pelota pasa entre ellas.
    - Deja que piense qué cambiar si se ha quedado corta o se le ha escapado.
  tip: Tiene que sacarle varios pasos de ventaja para que le dé tiempo a girarse.
  easier: Tiras tú, despacio, y solo tiene que ponerse delante.
  harder: Que pase dos veces entre sus piernas en una sola tirada.
- id: 20750
  source: '73bff472'
  title: Cruza el pantano
  why: Girarse a recoger el paño de atrás, sobre una base tan pequeña, pide cuidado y equilibrio.
  steps:
    - En una alfombra o en la hierba, donde no resbalen, dobla dos paños de cocina en cuadrados. Todo lo demás es pantano.
    - Tu peque se sube a uno y coloca el otro delante.
    - Pasa a ese, se gira y recoge el de atrás.
    - Haz «glu, glu» con ganas cada vez que un talón asome por el borde.
    - Contad cuántos cambios necesita para llegar al otro lado.
  tip: Deja que descubra que, si pone un paño muy lejos, no llega al otro.
  easier: Despliega más los paños.
  harder: Solo vale usar una mano.
- id: 20751
  source: '5cf246c5'
  title: La mano con alarma
  why: Para pasar cerca de algo sin tocarlo hay que controlar muy bien la cera.
  steps:
    - Abre bien la mano sobre una hoja y actívala con un «bip».
    - Reta a tu peque a dibujar todo el contorno, entrando y saliendo entre los dedos.
    - Si la cera te roza, suena como una pequeña alarma de coche.
    - Tu peque te pulsa un nudillo para apagarla y sigue.
    - Levanta la mano y mirad qué guante tan hinchado ha dibujado.
  tip: Para entrar entre los dedos la cera tiene que ir derecha, y es más fácil si se sujeta cerca de la punta.
  easier: Junta los dedos como una manopla.
  harder: Que dibuje otra línea entre la primera y tu mano.
- id: 20752
  source: '15a5e032'
  title: El oso se acuesta marcha atrás
  why: Retroceder sobre manos y pies es guiarse con la parte que no ve.
  steps:
    - 'Ponte de pie con las piernas abiertas: eres una cueva tan estrecha que no se puede dar la vuelta dentro.'
    - Que tu peque se ponga sobre manos y pies a unos pasos, de espaldas a ti.
    - Retrocede hacia ti, mirando el camino entre las rodillas.
    - Retumba como un desprendimiento si roza una pared.
    - Cuando pasa, el oso duerme todo el invierno, que dura tres segundos, y la cueva cambia de sitio.
  tip: Los pies descalzos agarran mejor, y los viajes cortos cuidan las muñecas.
  easier: Que retroceda a gatas.
  harder: Pon la cueva de lado, para que tenga que tomar una curva.
- id: 20753
  source: '7ef18b15'
  title: El salto del delfín
  why: Mantener hundida una pelota que flota pide pulso, y atraparla después, rapidez.
  steps:
    - Quédate junto a la bañera, sienta a tu peque y dale una pelota pequeña y hueca.
    - Que la empuje hasta el fondo, a la altura de las rodillas.
    - Con la espalda recta, tu peque cuenta hasta tres y quita las manos de golpe.
    - Cuando la pelota salte, que intente atraparla antes de que caiga, siempre sin levantarse.
    - Premiad al delfín con un pescado de mentira.
  tip: Una pelota apenas cubierta suele ser la que más salta, así que basta con poca agua.
  easier: Tú la sueltas y tu peque la atrapa.
  harder: Que la hunda con un solo dedo.
- id: 20754
  source: '3dff1aba'
  title: La tortuga mordedora
  why: Tu peque tiene que mover la mano despacio y con pulso, y a la vez estar alerta para retirarla.
  steps:
    - Pon las palmas una frente a otra, a la distancia de los hombros, como una boca abierta.
    - Tu peque mete entre ellas una mano plana, nadando, y la deja flotando.
    - Pon cara de sueño y cierra con una palmada suave.
    - Tu peque intenta sacar el pez a tiempo.
    - Tras tres escapadas o tres capturas, cambiad los papeles.
  tip: Ahueca las manos, para que caer en ellas sea como que te arropen.
  easier: Olfatea fuerte antes de cada bocado.
  harder: Cierra más la boca, y que el pez toque un lado antes de huir.
