- id: 20201
  source: '3f7b4bdc'
  title: El reloj de barriga
  needs: Se alza sobre los brazos cuando está boca abajo
  why: Girar sobre la barriga suele ser la primera forma de llegar a algún sitio.
  steps:
    - Pon a tu bebé boca abajo en un suelo firme, con espacio alrededor.
    - 'Da golpecitos con el sonajero junto a uno de sus hombros: «Tic, tac».'
    - Según vaya moviendo las manos hacia él, adelántalo un poco más por el círculo.
    - Tras un cuarto de vuelta, da la campanada, «¡Dong!», y entrégaselo.
    - Cuando tenga ganas, haz girar el reloj hacia el otro lado.
  tip: Deja el sonajero cerca de su costado. Si lo pones delante, solo agitará brazos y piernas.
  easier: Muévelo solo el ancho de una mano.
  harder: Llega a la media vuelta antes de la campanada.
- id: 20202
  source: '2be6908d'
  title: El número de las focas
  needs: Se apoya en los antebrazos cuando está boca abajo
  why: Al seguir tu cara hacia arriba, tu bebé pasa de los codos a los brazos estirados.
  steps:
    - Tumbaos boca abajo en el suelo, casi nariz con nariz.
    - Álzate unos centímetros y espera a que tu bebé suba también.
    - Arriba, juntad las narices y haz bajito «¡Au, au!».
    - Dejaos caer a la vez para descansar en las rocas.
    - Sube una pizca más en la siguiente función.
  tip: 'En una manta suelta las manos resbalan: mejor el suelo o una alfombra.'
  easier: Frotaos las narices sin levantar los codos del suelo.
  harder: Arriba, ofrécele una aleta para que la toque con una mano.
- id: 20203
  source: 'd2e0b69b'
  title: Rodando por la alfombra
  needs: Empieza a darse la vuelta
  why: Si el destino eres tú, rodar se convierte en una forma de viajar.
  steps:
    - Pon a tu bebé boca abajo en la alfombra y túmbate al lado, a una vuelta de distancia.
    - 'Da palmaditas en el hueco que os separa: «Aquí te espera un abrazo».'
    - Rueda tú hasta quedar boca arriba para enseñarle cómo, y espera.
    - Cuando tope contigo, di «¡Pum!» y dale el abrazo.
    - Apártate una vuelta más.
  tip: Pon la cara un poco más arriba que la suya, porque el giro empieza al mirar hacia arriba y atrás.
  easier: Empieza con tu bebé ya de costado.
  harder: Deja sitio para dos vueltas seguidas.
- id: 20204
  source: 'c4392cb6'
  title: En primera fila
  needs: Sostiene la cabeza y se sienta con ayuda
  why: Una buena función le hace mantener la cabeza alta mientras aprende a sentarse apoyándose en los brazos.
  steps:
    - Sienta a tu bebé en el suelo entre tus piernas, de espaldas a ti.
    - 'Pon un bol boca abajo justo delante de sus pies: es el escenario.'
    - Ayúdale a plantar las dos manos en el suelo y rodéale la cintura con una de las tuyas.
    - Haz que el peluche salga a escena, baile y salude.
    - En el descanso, recuesta a tu bebé contra ti.
  tip: Si la nariz se le va hacia los pies, el número se ha alargado demasiado.
  easier: Deja que se apoye en tu espinilla, que está más alta que el suelo.
  harder: Acerca a la estrella para que la toque con una mano.
- id: 20205
  source: 'c71109dd'
  title: El salto de la rana
  needs: Mantiene el pecho levantado cuando está boca abajo
  why: Tu bebé descubre que, si empuja hacia atrás con los pies, el resto del cuerpo va hacia delante.
  steps:
    - Con tu bebé boca abajo en un suelo liso y despejado, arrodíllate detrás.
    - Cuando doble las rodillas, pon las palmas contra sus plantas, como una pared.
    - 'Croa bajito y espera: empujar es cosa suya.'
    - 'Cuando se impulse y se deslice, exclama: «¡Boing!».'
    - Vuelve a acercar la pared a sus pies.
  tip: 'Pies descalzos y barriga vestida: la mejor mezcla para agarrar y resbalar.'
  easier: Deja que empuje y note tus manos, sin ir a ninguna parte.
  harder: Ofrece la pared primero a un pie y luego al otro.
- id: 20206
  source: 'd5e6846e'
  title: Túnel sin sonajeros
  needs: Sujeta un juguete y junta las dos manos
  why: Un puño lleno no cabe por la manga, y eso le da a tu bebé un buen motivo para cambiar de mano.
  steps:
    - Siéntate en el suelo con tu bebé en el regazo y dale un sonajero. Pásale con suavidad la mano vacía por la manga del abrigo.
    - 'Acerca la otra manga al sonajero: «¡Pi, pi! No cabe por el túnel».'
    - Tócale la mano libre y espera. Puede que el sonajero cambie de lado, quizá pasando por la boca.
    - Anuncia «¡Vía libre!» y, zas, ponle la manga.
    - Repite al quitarle el abrigo.
  tip: Un sonajero en forma de aro deja mucho sitio para que agarre la otra mano.
  easier: Júntale un poco los codos hasta que tenga las dos manos en el sonajero.
  harder: Empieza por la mano llena, para que el sonajero cruce dos veces.
- id: 20207
  source: 'c473b0cb'
  title: Tira y afloja con toallita
  why: Al aguantar un poco de resistencia, tu bebé nota con cuánta fuerza puede agarrar.
  steps:
    - Tumba a tu bebé en el suelo y ofrécele la punta de una toallita de tela seca junto a la mano, lejos de la cara.
    - Cuando la tenga, ténsala con dos dedos, tan flojito que sus hombros sigan en el suelo.
    - Resopla y haz fuerza como si estuvieras pescando una ballena.
    - 'Al primer tirón de verdad, suelta: «¡Otra vez ganas tú!».'
    - Deja que se pase el trofeo de una mano a otra y pide la revancha.
  tip: Si tiene la toallita en la boca, se detiene el partido. Tira solo contra sus manos.
  easier: Enrolla la toallita para que le llene el puño.
  harder: Menea tu extremo, para que necesite las dos manos.
- id: 20208
  source: '0ef2e12f'
  title: El árbol de los calcetines
  needs: Se sienta con ayuda
  why: Cada calcetín cuelga en un sitio distinto, así que hay que apuntar de nuevo cada vez.
  steps:
    - Sienta a tu bebé entre tus piernas y ponte entre los dedos, sin apretar, tres calcetines tuyos limpios.
    - Baja el brazo por delante, como una rama cargada.
    - Deja que se apoye en una mano y coseche con la otra.
    - 'Cada vez que arranque uno, haz que la rama salte: «¡Toing!».'
    - Tirita cuando el árbol se quede pelado y echa una cosecha nueva.
  tip: 'No muevas la rama mientras estira la mano: un blanco móvil es mucho más difícil de lo que parece.'
  easier: Deja que se recueste en ti y use las dos manos.
  harder: Haz que los calcetines crezcan a un lado, a la altura de su hombro.
- id: 20210
  source: 'ff9242f9'
  title: Pesca resbaladiza
  needs: Se sienta con ayuda
  why: Una pelota que flota se escapa de una mano, así que tu bebé tiene que acorralarla con las dos.
  steps:
    - Sienta a tu bebé en la bañera con poca agua y rodéale el pecho con un brazo todo el tiempo.
    - Pon a flotar una pelota ligera entre sus rodillas.
    - Cada vez que se le escurra, di «¡Uy, se escapó!» y acércasela de nuevo.
    - Cuando la sujete contra la barriga o entre las palmas, anuncia la pesca del día.
  tip: Jugad antes del jabón, cuando ni bebé ni pelota resbalan tanto.
  easier: Sujeta la pelota por debajo.
  harder: Haz que llegue flotando despacio desde un lado.
- id: 20211
  source: '36f79bd6'
  title: ¡Fuera gorro!
  needs: Se sienta con ayuda
  why: Para llegar por encima de los hombros, tu bebé tiene que enderezar la espalda.
  steps:
    - Sienta a tu bebé en tu regazo, de cara a ti, con tus manos alrededor de sus costillas.
    - 'Ponte un gorro blando e inclínate hasta dejarlo justo por encima de sus ojos: «Muy buenos días».'
    - Quédate ahí mientras se estira, lo agarra y te lo quita.
    - 'Tirita: «¡Brrr, mi pobre cabeza!».'
    - Deja que lo inspeccione, póntelo otra vez y repite la reverencia.
  tip: Ponte el gorro flojo y, si tienes el pelo largo, recógetelo, o se lo llevará también.
  easier: Inclínate hasta sus manos.
  harder: Inclínate un poco menos cada vez.
- id: 20212
  source: '43266b29'
  title: Gigante en el regazo
  needs: Sostiene la cabeza y empuja con los pies
  why: Al estirar las piernas, tu bebé puede mirarte desde arriba por una vez.
  steps:
    - Siéntate en el suelo y sujeta bien a tu bebé por el pecho, con los pies en tus muslos y las rodillas dobladas.
    - 'Mira hacia abajo con ternura: «Qué cosita tan pequeña».'
    - 'Cuando se impulse, hunde la cabeza entre los hombros y di con un hilo de voz: «¡Uy! ¡Eres gigante!».'
    - Cuando doble las rodillas, vuelve a crecer y pregunta adónde se ha ido el gigante.
  tip: Deja que tu bebé decida cuándo subir. Si encoge los pies, ayúdale a sentarse y probad otro día.
  easier: Carga tú casi todo su peso.
  harder: Baja las manos hacia su cintura.
- id: 20214
  source: 'a125dce6'
  title: Mi pierna es un tronco
  needs: Se alza sobre las manos
  why: Tu pierna le sostiene la barriga mientras prueba a estar a cuatro patas.
  steps:
    - Siéntate en el suelo y pon a tu bebé de través sobre tu espinilla, con las rodillas a un lado y las manos al otro.
    - Sujétale las caderas con una mano.
    - Inclina la pierna muy poquito, para que el peso pase a las palmas y vuelva a las rodillas.
    - Corretea por el suelo con los dedos libres, como un escarabajo que vive bajo el tronco.
    - Deja que levante una mano para tocarlo.
  tip: Usa la parte de la pierna que le permita apoyar bien las palmas con los codos estirados.
  easier: No muevas el tronco y deja que solo mire al escarabajo.
  harder: Aleja el escarabajo y ayúdale a pasar al otro lado.
- id: 20215
  source: '6539ac9a'
  title: Dedos de paseo
  needs: Se sienta con ayuda
  why: Para agarrar algo que se mueve hace falta puntería y acertar con el momento.
  steps:
    - Sienta a tu bebé en tu regazo, mirando hacia fuera, y rodéale la cintura con un brazo.
    - Pasea dos dedos por tus rodillas, tarareando como si nada.
    - Entretente justo delante de tu bebé.
    - 'Cuando su mano caiga sobre la tuya, patalea con los dedos: «¡Me atrapaste!».'
    - Escúrrete y vuelve paseando desde el otro lado.
  tip: Puede tardar cinco segundos en preparar el zarpazo, así que camina mucho más despacio de lo que te sale.
  easier: Haz que el paseante se detenga y dé golpecitos con un pie.
  harder: Pasa al trote, sin detenerte.
- id: 20217
  source: 'b66ecca6'
  title: Paquete por la puerta de atrás
  needs: Se sienta sin perder el equilibrio
  why: Después de aprender a sentarse, la siguiente aventura es girarse sin caerse.
  steps:
    - Sienta a tu bebé y arrodíllate justo detrás.
    - 'Llama con un bloque en el suelo, junto a su cadera: «¡Paquete!».'
    - Espera a que se gire, lo agarre y se lo lleve delante.
    - Dale tiempo para examinarlo y llama con otro por el lado contrario.
  tip: Ten la mano libre cerca de su hombro, porque suele tambalearse a la vuelta.
  easier: Llama junto a su rodilla.
  harder: Haz la entrega un poco más atrás, o a la altura del hombro.
- id: 20218
  source: '4c64dae6'
  title: Arriba, de ladito
  needs: Aguanta un momento al sentarse y se alza sobre las manos
  why: Los bebés se incorporan pasando por el costado, y cada cambio de pañal sirve para ensayar el camino.
  steps:
    - Tras cambiarle el pañal en el suelo, pon a tu bebé de costado y baja tu cara junto a la suya.
    - Pasa una mano bajo las costillas que quedan abajo y apoya la otra en la cadera de arriba.
    - Sube despacio, con un largo chirrido de puerta vieja.
    - Haz una pausa para que se apoye en un codo, luego en la mano, y suba contigo.
    - 'Al encontraros arriba, di: «Anda, hola. Siéntate, por favor».'
  tip: Una ligera presión en la cadera, hacia los pies, ayuda más que levantar.
  easier: Empieza a medio camino, con su costado apoyado en tu muslo.
  harder: Sujeta solo la cadera y deja que haga lo demás.
- id: 20219
  source: 'daf4f77d'
  title: Ratón arriba, ratón abajo
  needs: Se sienta sin perder el equilibrio y se inclina sobre las manos
  why: Al seguir un juguete de abajo arriba, tu bebé se echa al suelo y vuelve a sentarse.
  steps:
    - Siéntate en el suelo junto a tu bebé, con las rodillas levantadas. Un peluche pequeño es el ratón que vive debajo.
    - Haz «iii, iii» desde ahí hasta que tu bebé se apoye en las manos, o en la barriga, para tocarlo.
    - 'Súbelo corriendo por tu espinilla y siéntalo en tu rodilla: «¡Ahora estoy arriba!».'
    - Dale tiempo para volver a sentarse, con tu mano libre preparada detrás.
    - Deja que abrace al ratón antes de que vuelva a bajar.
  tip: Ponte un poco hacia un lado. De frente le estorban sus propias piernas.
  easier: Guíale la cadera hacia el suelo mientras se incorpora.
  harder: Empieza tumbando a tu bebé, con el ratón ya arriba.
- id: 20220
  source: '74fe6e70'
  title: La fuga más lenta
  needs: Gatea o se arrastra
  why: Una persecución que seguro va a ganar anima a gatear un poquito más.
  steps:
    - En un suelo despejado, ponte a cuatro patas justo delante de tu bebé.
    - 'Mira atrás y presume: «A que no me atrapas».'
    - Huye a paso de caracol, dejando un pie atrás y moviendo los dedos.
    - Cuando te toque el pie, desplómate con un quejido.
    - Deja que trepe sobre su presa antes de volver a escaparte.
  tip: No dejes de mirar a tu bebé. Una espalda que se aleja puede parecer una despedida.
  easier: Atáscate después de un solo paso.
  harder: Huye en curva, para que tenga que girar.
- id: 20221
  source: '60c9ecd2'
  title: Bajo el puente humano
  needs: Gatea o se arrastra
  why: Al pasar por un hueco, tu bebé descubre cuánto ocupa su cuerpo.
  steps:
    - Ponte a cuatro patas, de lado a tu bebé, con la espalda bien arqueada.
    - Tamborilea con los dedos en el suelo, al otro lado del arco.
    - Cuando pase por debajo, haz una sirena de barco larga y grave.
    - Asómate bajo el otro brazo para darle la bienvenida.
    - Quédate igual para el viaje de vuelta.
  tip: Muchos bebés se instalan debajo y ahí se quedan. También es un buen juego.
  easier: Haz el puente justo delante, para que entre con un solo impulso.
  harder: Acerca las manos a las rodillas antes de que salga, para estrechar el arco.
- id: 20222
  source: '75ecdcff'
  title: La montaña de cojines
  needs: Gatea
  why: Un terreno blando y en cuesta le pide algo distinto a cada mano y a cada rodilla.
  steps:
    - Solapa dos cojines firmes en medio del suelo, bien lejos de los muebles.
    - Sienta el peluche en la cima y haz que pida socorro.
    - Mientras tu bebé trepa, quédate a su lado con una mano cerca de sus caderas.
    - 'Cuando llegue, canta: «¡Iodelei-ji-jú!».'
    - Protégele la cabeza en la bajada y vuelve a dejar al peluche en apuros.
  tip: Apoya la rodilla contra el cojín del fondo para que la montaña no se escape.
  easier: Empieza con un solo cojín plano.
  harder: Monta una cordillera de tres, con un valle en medio.
- id: 20223
  source: 'a5fcbaf2'
  title: ¡Clonc!
  needs: Se sienta sin perder el equilibrio
  why: Soltar cuesta más que agarrar, y un buen ruido compensa el esfuerzo.
  steps:
    - Pon una cacerola en el suelo, junto a los pies de tu bebé.
    - 'Sostén un bloque encima y abre los dedos de golpe: «¡Clonc!».'
    - Dale un bloque y desliza la cacerola bajo su puño.
    - Caiga como caiga, tiembla de pies a cabeza como una campana.
    - Que no falten bloques.
  tip: Al principio, los bebés aprietan las cosas contra el borde para soltarlas. Sujeta bien la cacerola.
  easier: Sube la cacerola hasta que el bloque toque el fondo.
  harder: Llévala a un lado, para que suelte con el brazo estirado.
- id: 20224
  source: 'c9216060'
  title: Un dedo en la madriguera
  why: Un agujero donde no cabe la mano entera anima a un dedo a trabajar por su cuenta.
  steps:
    - Cierra el puño sin apretar, dejando un agujerito arriba.
    - 'Asómate y susurra: «Aquí vive alguien».'
    - Mete un dedo de la otra mano y haz «¡iii!».
    - Ofrécele la madriguera a tu bebé. Cuando meta la punta de un dedo, dale un apretoncito y haz «¡iii!».
    - Múdate a otro sitio y espera la próxima visita.
  tip: Es tan tranquilo que sirve para una sala de espera, y se puede jugar con tu bebé en el regazo.
  easier: Agranda el agujero para que quepan varios dedos.
  harder: Pon la entrada mirando hacia un lado.
- id: 20228
  source: '7fc5e0da'
  title: Trepa por mí
  needs: Empieza a agarrarse para ponerse de pie
  why: Tienes mejores agarres que cualquier mueble, y además puedes frenar una caída.
  steps:
    - Siéntate en el suelo con tu bebé junto a tus piernas y date palmaditas en el hombro.
    - Rodéale las caderas con las manos y deja que tire de tu ropa.
    - 'Anuncia cada planta: «Primera planta, rodillas. Segunda planta, barriga».'
    - Cuando esté de pie, infla las mejillas para que te las aplaste.
    - Di «Bajando» y ayúdale a doblarse hasta sentarse.
  tip: Quítate antes las gafas y los pendientes. Quien escala se agarra a lo que encuentra.
  easier: Empieza sentando a tu bebé en tu muslo, con los pies bien apoyados en el suelo.
  harder: Ponte de rodillas, para que no haya regazo que ayude.
- id: 20229
  source: '562fdc08'
  title: Gol desde el banquillo
  needs: Se sienta con ayuda
  why: Al sentarse, tu bebé ve por fin qué hacen esos pies que tanto patalean.
  steps:
    - Siéntate en el suelo, a la sombra, con tu bebé sobre un muslo, y sujétale la cintura.
    - Pon una pelota ligera contra los dedos de sus pies.
    - Susurra como en una retransmisión, «¿Marcará?», y espera a que mueva una pierna.
    - 'Por poco que ruede la pelota, canta: «¡Gol!».'
    - Tráela con el pie para el siguiente tiro.
  tip: Si os ponéis frente a una pared o un árbol cercano, la pelota volverá sola muchas veces.
  easier: Sujeta la pelota de modo que le presione un poco las plantas.
  harder: Deja un huequito entre sus pies y la pelota.
- id: 20232
  source: '0b0c11cc'
  title: Magdalenas de calcetín
  needs: Se sienta con poca ayuda
  why: Para sacar algo de un hueco ajustado hay que curvar los dedos y escarbar.
  steps:
    - Haz bolas con unos calcetines de adulto y encájalas en un molde de magdalenas.
    - 'Ponlo delante de tu bebé y quédate cerca por si pierde el equilibrio: «¡Recién hechas!».'
    - Sujeta el borde mientras rasca y saca una.
    - 'Mira el hueco vacío y exclama: «¿Quién se ha llevado mi magdalena?».'
    - Sigue hasta que te robe toda la hornada.
  tip: Si levantas un poco el lado del fondo, verá también la última fila.
  easier: Deja asomar una punta, a modo de asa.
  harder: Hunde las magdalenas a ras, y solo en los huecos más lejanos.
