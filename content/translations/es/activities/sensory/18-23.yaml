- id: 10401
  source: '5e960a81'
  title: Sigue una burbuja
  why: Acompañar hasta el final algo casi invisible es toda una hazaña de la mirada.
  steps:
    - Sopla una sola burbuja, lejos de la cara de tu peque.
    - 'Señaladla y seguid señalando vaya adonde vaya: «Ahí sigue… ahí sigue…».'
    - Di «¡Ya no está!» en cuanto explote.
    - Mójale el dorso de la mano y pósale ahí la siguiente, para que pueda contemplarla.
  tip: Las burbujas explotan en la piel seca y aguantan en la mojada, y duran más en días húmedos y grises.
  easier: Deja la burbuja en el aro y muévela despacio.
  harder: Deja que sea tu peque quien anuncie «Ya no está».
- id: 10402
  source: '4ad2401b'
  title: La esponja tiene sed
  why: Parece que el charco desaparece, pero la mano de tu peque nota muy bien adónde ha ido.
  steps:
    - Dale a tu peque una esponja limpia y seca, para que note lo poco que pesa.
    - Haz un charquito en la bandeja y dile que la esponja se muere de sed.
    - Sorbe con ruido mientras la pasa por el agua.
    - Pregunta adónde se ha ido el charco, y que levante la esponja, fría y pesada.
    - Apretadla hasta que vuelva el charco.
  tip: Echa solo lo que la esponja pueda beber de una vez, o el truco no sale.
  easier: Que la aplaste con la palma para sacar el agua.
  harder: Ofrécele dos esponjas y pregunta cuál ha bebido.
- id: 10403
  source: '7513b066'
  title: ¿Uf o yupi?
  why: Los ojos no saben qué caja pesa, así que lo averiguan los brazos.
  steps:
    - Mete dos libros pequeños en una caja de cereales vacía, deja otra sin nada y cierra las dos.
    - Sentaos en el suelo e invita a tu peque a levantar una.
    - Resopla «¡Uf!» si es la pesada, o canta «¡Yupi!» cuando la ligera suba volando.
    - Mezcla las cajas detrás de tu espalda y ofréceselas otra vez.
    - Al final, abridlas para ver de dónde salía el «uf».
  tip: 'No os levantéis: así, si se cae una caja, será desde muy poca altura.'
  easier: Que empuje las cajas por el suelo.
  harder: Calla y deja que te diga qué ruido toca.
- id: 10405
  source: 'e751dba2'
  title: ¿Qué calcetín se ha mojado?
  why: La humedad se ve mal y se nota bien, así que las expertas son las manos.
  steps:
    - Moja dos calcetines, escúrrelos y mézclalos con cuatro secos.
    - Explica que algunos han estado saltando en los charcos.
    - Deja que tu peque los apriete uno a uno. Di «Seco» con gustito y «¡Mojado!» con un escalofrío.
    - Que lance los mojados al bol, donde caen con un «plaf».
  tip: En los calcetines negros o blancos se nota menos. Los grises se delatan.
  easier: Usa uno chorreando y otro seco.
  harder: Moja solo la punta, para que tenga que palparlo entero.
- id: 10406
  source: '7a26296a'
  title: El catalejo de cartón
  why: Un tubo borra el resto de la habitación y deja una sola cosa que mirar.
  steps:
    - 'Mira a tu peque por el tubo: «Veo, veo… ¡una oreja!».'
    - Que se siente, y ayúdale a apoyárselo con suavidad bajo una ceja.
    - Pon tu sonrisa al otro lado, para que haya algo que encontrar.
    - Aléjate poco a poco, saludando, mientras te mantiene dentro del círculo.
    - Sin levantarse, puede enfocar el picaporte o su propio pie. Recupera el tubo antes de que se ponga de pie.
  tip: A esta edad suelen ponérselo entre los dos ojos. Muévelo sin decir nada.
  easier: Miraos cada cual por un extremo.
  harder: Muévete despacio de lado, para que el catalejo te siga.
- id: 10407
  source: '2de74c0c'
  title: Al sol y a la sombra
  why: El borde de una sombra es una línea que tu peque puede notar además de ver.
  steps:
    - Una mañana templada, lejos del tráfico, busca la sombra de un muro en el suelo. Comprueba que el lado del sol solo está tibio.
    - 'Agachaos y poned las palmas en la parte iluminada: «Calentiiito».'
    - 'Cruzad la línea y tocad otra vez: «¡Fresquito!».'
    - Di una de las dos palabras y corred allí a comprobar si sigue siendo verdad.
  tip: En un pavimento oscuro la diferencia se nota mucho antes que en la hierba.
  easier: Sentaos en la línea, con una mano a cada lado.
  harder: Buscad un banco o un árbol con un lado tibio y otro fresco.
- id: 10408
  source: '0d74905b'
  title: Orejas de paseo
  why: Cuando callan los pasos, aparecen todos los sonidos que tapaban.
  steps:
    - En un camino lejos del tráfico y del agua, gírate un poquito los lóbulos para encender las orejas. Que tu peque encienda las suyas.
    - Caminad hasta oír algo y detente con la mano tras la oreja.
    - Pregunta «¿Dónde?» y deja que señale.
    - Imitad el ruido y dad unos pasos hacia él.
    - Frena igual de rápido cuando tu peque se lleve la mano a la oreja.
  tip: Los sonidos repentinos, como un ladrido, se notan mucho antes que los continuos, como el tráfico.
  easier: Elige ruidos de cosas que estén a la vista.
  harder: Seguid a un pájaro escondido hasta su árbol.
- id: 10409
  source: '3bec090b'
  title: Rollito de manta
  why: Tu peque recibe un apretón por todos lados y luego sale rodando despacio.
  steps:
    - En un suelo blando, invita a tu peque a tumbarse en un extremo de una manta, con la cabeza y los brazos fuera.
    - Haz que ruede una o dos vueltas, de modo que la manta quede floja, de las axilas a los tobillos.
    - 'Da palmaditas por el paquete y pregunta: «¿Dentro o fuera?».'
    - Si dice «fuera», o en cuanto se remueva, desenrolla suavemente con las manos hasta que quede libre.
  tip: Dobla antes la manta al ancho justo, para que no se le suba hacia la cara.
  easier: Dóblala sobre sus piernas, sin rodar.
  harder: Sujeta el extremo suelto y deja que se desenrolle sin ayuda.
- id: 10410
  source: 'a0e7abdc'
  title: Pintura invisible
  why: Las pasadas lentas llevan la atención de tu peque a una parte del cuerpo cada vez.
  steps:
    - Moja dos dedos en el hueco de tu mano vacía y di que esta noche la pintura es azul.
    - Pregunta dónde va y pinta el sitio que te enseñe.
    - 'Esmérate: entre los dedos del pie, alrededor del talón…'
    - Sopla para secar, compruébalo con la palma y pregunta qué toca ahora.
  tip: Ve brazo o pierna abajo, en el sentido del vello. Hacia arriba da más cosquillas que calma.
  easier: Píntate primero una mano y luego pinta una suya.
  harder: Di «Ahora, las rodillas» y espera a que te enseñe dónde están.
- id: 10411
  source: '6dc5e66e'
  title: Busca la que cruje
  why: Unas hojas gritan y otras callan, y tu peque empieza a distinguirlas por el aspecto y el tacto.
  steps:
    - 'Agachaos junto a unas hojas caídas y limpias y elige varias: unas secas y rizadas, otras lisas y blandas.'
    - Ponte la mano en la oreja mientras tu peque estruja la primera.
    - 'Si cruje, celébralo. Si no suena, susurra: «Está dormida».'
    - Esconde una de cada en tus puños, sepáralos bien y aprieta. ¿Qué mano ha crujido?
    - Salid a buscar más de las ruidosas.
  tip: Hasta en verano suele haber hojas secas bajo un árbol grande.
  easier: Estrujad un buen puñado de hojas secas.
  harder: Pídele que señale una crujiente antes de tocarla.
- id: 10413
  source: '2f4a0635'
  title: Cara de limón
  why: Tu peque puede opinar sobre los olores, y no tiene por qué coincidir contigo.
  steps:
    - Rasca la piel del limón y sostenlo un poco por debajo de la nariz de tu peque.
    - No pongas ninguna cara y espera a ver la suya.
    - 'Imita lo que veas: «¡Así que esa es tu cara de limón!».'
    - Descubre su cara de jabón y su cara de hierbas, sin soltar tú ninguna de las cosas.
    - Pon las tres en fila y deja que señale cuál quiere volver a oler.
  tip: Si reaccionas tú primero, solo te devolverá tu propia cara.
  easier: Usa solo el limón, de cerca y de lejos.
  harder: Pon una de sus caras y pregunta de qué olor era.
- id: 10415
  source: '767c4783'
  title: Patrulla de lo diminuto
  why: Un suelo que parece vacío empieza a moverse cuando lo miras un rato.
  steps:
    - Poneos en cuclillas junto a una grieta de un camino del parque, con las manos en las rodillas. Es la postura de patrulla.
    - Susurra «¿Hay alguien ahí?» y esperad.
    - Quien vea una hormiga o una motita que tiembla, la señala sin acercarse mucho.
    - Seguidla hasta que se pierda de vista y deseadle un buen día.
  tip: Con las manos en las rodillas, los hallazgos no acaban en la boca ni los animalitos en el puño.
  easier: Empezad con un caracol, que es más grande y espera.
  harder: Buscad en un tronco, donde todo es del mismo marrón.
- id: 10416
  source: '8560a668'
  title: La tumbona que hace clic
  why: Echarse hacia atrás es una sensación rara, y aquí tu peque decide hasta dónde.
  steps:
    - Siéntate en el suelo, con espacio libre detrás y tu peque en el regazo, con la espalda contra tu pecho.
    - 'Rodea su cuerpo con un brazo y apóyate en el otro: «Soy una tumbona. Recuéstate».'
    - Cada vez que empuje, di «Clic» y reclínate un poquito.
    - 'En cada posición, admirad las vistas: la pared, lo alto de la puerta, el techo.'
    - En cuanto se incline hacia delante, enderézate despacio, chirriando.
  tip: Gira la barbilla a un lado, porque hay clientes que se recuestan de golpe.
  easier: Sé una tumbona de solo dos posiciones.
  harder: Deja que la tumbona también se ladee un poco hacia donde se incline.
- id: 10417
  source: 'e542ba70'
  title: Hay alguien en el picaporte
  why: Tu peque aprende qué aspecto tienen las superficies que devuelven la mirada.
  steps:
    - 'Acércate con tu peque en brazos a un picaporte brillante y asómate: «¡Aquí hay alguien!».'
    - Deja que se arrime, salude y le abra la boca a esa visita diminuta.
    - Asómate a la pared con la misma ilusión. No hay nadie.
    - Ve adonde señale, a ver quién vive en los grifos o en la puerta de la nevera.
  tip: Las caras se ven mejor cuando la luz le da a tu peque, y no al metal.
  easier: 'Mueve los dedos junto al picaporte: el movimiento se ve antes.'
  harder: Pregunta «¿Habrá alguien ahí?» antes de que llegue a verlo.
- id: 10418
  source: '06dea463'
  title: Moja, moja y chupa
  why: Con dos sabores, tu peque crea un tercero y lo ajusta a su gusto.
  steps:
    - Pon en el plato, bien separados, un poco de yogur natural y un poco de fruta aplastada.
    - Sienta a tu peque y deja que moje un dedo limpio en uno, lo chupe y pruebe el otro.
    - 'Enséñale a mojar doble: primero aquí, luego allí, y a la boca. «¡Anda, uno nuevo!».'
    - Deja que los vaya mezclando y probando según cambia el color.
  tip: Hay peques que no soportan que los alimentos se toquen. Deja en el borde un poco de cada uno sin mezclar.
  easier: Ponle un sabor en cada índice.
  harder: Pregunta si le falta dulce o ácido y añade lo que señale.
- id: 10419
  source: '67fa922e'
  title: Hierba entre los dedos
  why: La misma hierba hace cosquillas si se roza y queda fresca y plana si se pisa.
  steps:
    - Comprueba que en un trozo de hierba no haya suciedad, insectos ni nada que corte o pinche, y sentaos con los pies descalzos.
    - 'Rozad las puntas de la hierba con las plantas: «¡Cosquillas!».'
    - Pisad fuerte y notad que las cosquillas se han ido.
    - Echa hierba arrancada sobre los pies de tu peque hasta enterrarlos.
    - Mirad cómo asoman los dedos, como gusanitos.
  tip: Si levanta los pies, puede sentarse en tu regazo y bajar un talón cuando quiera.
  easier: Que sea tu peque quien entierre tus pies.
  harder: Agarrad unas briznas con los dedos de los pies y tirad.
- id: 10421
  source: '34194bd6'
  title: Regazo de gelatina
  why: Un temblor que se apaga despacio invita a tu peque a notar hasta el último poquito.
  steps:
    - Siéntate en el suelo con tu peque sobre tus piernas estiradas y sujétale la cintura.
    - Explica que eres una gelatina y que más vale no tocarte.
    - Cuando te toque, haz temblar las piernas suavemente de lado a lado.
    - 'Deja que el temblor se reduzca hasta casi nada. Susurra: «¿Ya no se mueve?».'
    - Cuájate hasta el siguiente toque.
  tip: Mueve solo las piernas, y tan poco que su cabeza no se balancee.
  easier: Abraza a tu peque y temblad a la vez.
  harder: 'Ajusta el temblor al toque: si apenas te roza, tiembla solo un poquito.'
- id: 10422
  source: 'd9b5dab9'
  title: Nariz fría, barriga calentita
  why: Justo después de un paseo, un cuerpo pequeño tiene varias temperaturas que descubrir.
  steps:
    - 'Al entrar en casa, tócate la nariz y exclama: «¡Fría!».'
    - Pide a tu peque que busque la suya y lo compruebe.
    - 'Seguid con orejas, mejillas y barriga: tu peque toca y tú pones los efectos de sonido.'
    - Cubre con tus manos la parte más fría y cuenta hasta diez.
    - Que vuelva a tocarla. ¿Ya está en su punto?
  tip: En un día de calor, buscad la coronilla tostada por el sol.
  easier: Comparad solo sus dedos y tu cuello.
  harder: Averiguad quién tiene las orejas más frías.
- id: 10423
  source: 'e48a6dca'
  title: ¿Cuál hace clonc?
  why: Tu peque empieza a imaginar cómo sonará algo por lo que nota en la mano.
  steps:
    - Sentaos con la cacerola en medio y deja que tu peque eche el bloque y luego la cuchara.
    - Dale el calcetín, encoge los hombros y tápate los oídos, esperando un estruendo terrible.
    - Cae sin hacer ruido. Pon cara de no entenderlo y pídele que repita.
    - A partir de ahora, que apriete antes cada cosa. Pregunta «¿Suena o no suena?» antes de que caiga.
  tip: Pon la cacerola sobre una alfombra, para que el ruido no moleste.
  easier: Usa solo el bloque y el calcetín, uno detrás de otro.
  harder: Mete el bloque en el calcetín y escuchad qué dice ahora.
- id: 10424
  source: 'e6d995a9'
  title: El pez invisible
  why: El agua que se mueve puede empujar una pierna sin que nada la toque.
  steps:
    - Sienta a tu peque en la bañera y mete la mano plana bajo el agua, a poca distancia de su espinilla.
    - 'Muévela como una aleta, para que le roce una corriente: «¿Eso era un pez?».'
    - Deja que te enseñe dónde lo ha notado.
    - Manda el siguiente a los pies, a la otra pierna o por la espalda.
    - Deja el brazo en el agua para que te mande peces a ti.
  tip: 'No salgas a la superficie: una salpicadura descubre el truco. Si los peces le inquietan, di que es una ola.'
  easier: Hazlo cerca, donde pueda verte la mano.
  harder: Mándalo desde la otra punta y esperad a que llegue.
- id: 10425
  source: '11576d0d'
  title: Baja la marea
  why: Según baja el agua, tu peque nota cómo le recorre la piel la línea entre lo tibio y lo fresco.
  steps:
    - 'Al final del baño, sienta a tu peque lejos del desagüe y quédate a su lado. Pregunta: «¿Dejamos que baje la marea?».'
    - 'Quita el tapón y esperad a que asome el primer trozo de pierna: «¡Una isla!».'
    - 'Sóplala con suavidad, y que la toque y luego palpe bajo el agua: «Aquí arriba, fresquito. Ahí abajo, calentito».'
    - Ve preguntando qué sigue en el mar, hasta que solo queden los talones y el trasero.
    - Rescata a tu peque del naufragio con una toalla.
  tip: Si el ruido del desagüe le inquieta, pon el tapón y termina de vaciar cuando haya salido.
  easier: Deja el tapón puesto, y que suba y baje una rodilla.
  harder: Que siga con un dedo la línea del agua mientras baja.
- id: 10428
  source: '6fc5a9f6'
  title: La toallita que abraza
  why: Una tela ligera y suelta se vuelve pesada y tibia, y se pega a la piel, con un solo chapuzón.
  steps:
    - Sienta a tu peque en la bañera, ponle la toallita seca en el brazo y deja que la sacuda hasta que caiga al agua.
    - Mirad cómo se oscurece y se hunde.
    - 'Sácala chorreando y amóldala al mismo brazo: «Ahora quiere un abrazo».'
    - Deja que intente sacudirla otra vez y luego la despegue despacio.
    - Pregunta qué rodilla o qué hombro quiere el siguiente abrazo.
  tip: Mójala de nuevo cada vez, porque se enfría en segundos.
  easier: Extiéndela sobre su barriga y déjala ahí.
  harder: Que la escurra y note cómo pesa menos.
