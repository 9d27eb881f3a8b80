- id: 10301
  source: 'bb5158ef'
  title: El camino de los pies descalzos
  needs: Da pasos con apoyo
  why: Las plantas descalzas se llevan una sorpresa cada dos pasos.
  steps:
    - Pon en fila una toalla, un cartón plano y un jersey sobre una alfombra, donde no resbalen.
    - Descalza a tu peque y echad a andar. Rodéale el pecho con las manos todo el camino, por si algo se desliza.
    - Ponle a cada pisada el ruido de su suelo, como «puf, puf», «toc, toc» y «mmm, mmm».
    - Detente siempre que se quede mirándose los pies y, al final, dad la vuelta.
  tip: Es muy común que pase una y otra vez por la misma unión. Es lo mejor del juego, así que déjale.
  easier: Que lo recorra a gatas, notándolo con manos y rodillas.
  harder: Cambia el orden mientras mira hacia otro lado.
- id: 10302
  source: '8dde5670'
  title: La grúa pegajosa
  needs: Se sienta con la espalda recta y ya come papilla de avena
  why: 'Lo pegajoso es un hallazgo extraño: los dedos se agarran sin que nadie se lo pida.'
  steps:
    - Hacia el final del desayuno, úntate una yema con papilla de avena ya fría, y que tu peque haga lo mismo.
    - Juntad las dos yemas y sube la tuya despacio, con ruido de grúa, para que la suya suba también.
    - Despegadlas con un «¡Chic!».
    - Enséñale a pegar su índice con su pulgar.
    - Limpiaos con una toallita mojada y probad otra vez. La grúa ya no agarra.
  tip: Los restos medio secos pegan mucho más que una cucharada recién hecha.
  easier: Pegad las palmas enteras.
  harder: Límpiale solo una mano y deja que descubra cuál sigue pegando.
- id: 10303
  source: '879e5c4a'
  title: Chaparrón de escurridor
  needs: Se sienta sin perder el equilibrio
  why: Un chorro gordo y cien finitos no se parecen en nada, aunque el agua sea la misma.
  steps:
    - 'Vacía un vaso de agua de la bañera sobre las rodillas de tu peque: «Chof».'
    - 'Vierte el siguiente a través del escurridor: «¡Plic, plic, plic!».'
    - Sujétalo quieto, para que ponga las manos debajo y note el cosquilleo.
    - Antes de cada vaso, ofrécele el escurridor. Puede acercarlo si quiere lluvia o apartarlo si quiere un chof.
  tip: Cuanto más alto esté el escurridor, más pinchan las gotas. Mantenlo por debajo de su barbilla.
  easier: Haz llover sobre tu brazo mientras mira.
  harder: Dale el vaso y sujeta el escurridor sobre su otro brazo.
- id: 10304
  source: '0adc7d3e'
  title: Rasca la naranja
  why: Tu peque descubre que un olor puede estar escondido dentro de algo, esperando a salir.
  steps:
    - Deja que tu peque sujete una naranja lavada y note sus hoyitos frescos. Quítasela si empieza a morderla.
    - Huélela haciendo ruido y encógete de hombros. Poca cosa.
    - Apártala de sus ojos y rasca un trozo de piel con la uña.
    - Huele otra vez, pon cara de asombro y acércale ese trozo justo debajo de la nariz.
    - Aléjala un poco, a ver si se acerca a oler más.
  tip: A esta edad, casi siempre soplan por la nariz cuando quieren oler. Aun así les llega el olor.
  easier: Dale a oler tu dedo con aroma de naranja.
  harder: Dale la fruta para que la gire hasta encontrar el lado que huele.
- id: 10305
  source: '5f8ed746'
  title: Atrapa la sombra
  needs: Se sienta sin perder el equilibrio
  why: 'Una sombra se salta las reglas: siempre acaba encima de la mano que la atrapa.'
  steps:
    - A primera o última hora de un día de sol, sentaos en un pavimento limpio y fresco, lejos del tráfico y de espaldas al sol.
    - Agita una mano para que su sombra baile delante de tu peque.
    - Deja que se pose e invítale a tocarla.
    - Asómbrate cuando aparezca en el dorso de su mano, y vuela a otro sitio.
  tip: Pon la mano bastante baja, para que la silueta sea nítida, y fuera de su vista, para que mire al suelo.
  easier: Posa la sombra en su pierna.
  harder: Súbela por una pared, para que se ponga de pie y se estire.
- id: 10306
  source: '118eec99'
  title: ¿Qué cojín suena?
  needs: Gatea o camina
  why: Sin nada que ver, tu peque tiene que fiarse del oído para elegir hacia dónde ir.
  steps:
    - Arrodíllate con un cojín a cada lado, tan separados como alcances.
    - Mientras tu peque mira a otra parte, mete una mano bajo cada uno, con el sonajero en una de ellas.
    - Agítalo a ratitos y pon cara de extrañeza.
    - Sigue agitando mientras se acerca y levanta un cojín. Si la mano está vacía, saluda.
  tip: Mueve las dos manos, o el temblor del cojín te delatará.
  easier: Deja asomar la punta del sonajero.
  harder: Agítalo solo dos veces y quédate en silencio.
- id: 10307
  source: '320e9a7b'
  title: La barca de manta
  why: Deslizarse sin moverse es una sensación poco común, y encima el techo también va pasando.
  steps:
    - Extiende una manta gruesa en un suelo liso y despejado y tumba a tu peque boca arriba en el centro.
    - Junta las esquinas del lado de sus pies, con el resto bien pegado al suelo, y toca la sirena.
    - Retrocede muy despacio, remolcando. Detente enseguida si se gira o se sienta.
    - Frena a los pocos pasos y espera una patada o un bocinazo antes de seguir.
  tip: En la primera travesía, que pueda verte la cara todo el rato.
  easier: Desliza solo un palmo, adelante y atrás.
  harder: Toma una curva amplia y lenta.
- id: 10308
  source: '1328f351'
  title: ¿Blandito o duro?
  needs: Toca las cosas con un dedo
  why: Basta un dedo para dividir el mundo en cosas que se hunden y cosas que no.
  steps:
    - 'Levanta un dedo y húndelo en tu barriga: «Pufffff».'
    - 'Prueba en el suelo duro: «Toc».'
    - Sigue a tu peque mientras toca lo que quiera, y pon siempre el ruido que corresponda.
    - 'Terminad en tu cara: la mejilla hace «puf» y la frente «toc». Guíale el dedo lejos de tus ojos.'
  tip: Haz que el «puf» dure justo lo que apriete, y empezará a apretar más rato a propósito.
  easier: Deja que toque con toda la mano.
  harder: Guárdate el ruido, a ver si lo hace tu peque.
- id: 10309
  source: '4f7978fa'
  title: Gotas a la fuga
  needs: Se sienta sin perder el equilibrio
  why: Una sola gota es algo muy pequeño que seguir, y frena y arranca sin avisar.
  steps:
    - Sienta a tu peque en la bañera y, a su lado, apoya las yemas mojadas en lo alto de la pared interior seca.
    - Señala una gota gorda mientras se forma.
    - 'Ponle voz al viaje: lenta cuando se arrastra y chillona cuando se lanza.'
    - Deja que frene la siguiente con un dedo y busque adónde ha ido.
  tip: Las gotas bajan mejor por una superficie seca, así que cambia de zona cada vez.
  easier: Suelta un puñado entero, para que haya muchas que tocar.
  harder: Proponle esperar abajo con el dedo preparado.
- id: 10310
  source: '2f37c283'
  title: Una vuelta y otra al revés
  why: Tu peque nota cómo empieza y acaba un giro, y decide si habrá otro.
  steps:
    - Ponte de pie en un sitio despejado, con tu peque en brazos, pecho con pecho.
    - 'Da una vuelta lenta, canturreando: «Gira, gira, gira… y ya».'
    - No te muevas hasta que la habitación se quede quieta.
    - Deshaz el giro con una vuelta al revés.
    - Ahora espera, y gira hacia donde se incline.
  tip: El mareo llega con retraso. Termina cuando aún tenga ganas y sentaos un momento antes de que eche a andar.
  easier: Gira la cintura sin mover los pies.
  harder: Dobla las rodillas al girar, para que la vuelta baje y suba.
- id: 10312
  source: 'df33b613'
  title: La casa zumba
  why: Los zumbidos de fondo salen de algún sitio, y algunos se notan además de oírse.
  steps:
    - 'Toma a tu peque en brazos, ladea la cabeza y susurra: «Algo zumba».'
    - Acercaos con sigilo a la nevera o a otro aparato en marcha que esté frío y cerrado.
    - Apoya la palma en una zona despejada y fresca de la puerta y deja sitio para la suya.
    - Zumba con la misma nota e invítale a tocarte el pecho. ¡Tú también vibras!
    - Escuchad a ver si hay otro zumbido e id a buscarlo.
  tip: Si un aparato ruidoso le inquieta, admiradlo desde la puerta y no os acerquéis más.
  easier: Visitad un solo zumbido y quedaos ahí.
  harder: Deja que te lleve hasta el sonido señalando.
- id: 10313
  source: '250c5f84'
  title: Fuga con jabón
  needs: Se sienta sin perder el equilibrio
  why: Tu peque nota cómo el agarre se va y vuelve en lo que dura un enjuague.
  steps:
    - Sienta a tu peque y mantén una mano detrás de su espalda todo el tiempo. Dale dos dedos de la otra para que los agarre y finge que no puedes soltarte.
    - Frota esos dedos en el jabón hasta que resbalen.
    - 'Dale otra vez los dedos y deja que se escurran: «¡Fiuuup!».'
    - Enjuaga todas las manos antes de que se lleve las suyas a los ojos o a la boca, y déjate atrapar de nuevo.
  tip: Forcejea solo con la cara y la voz, para no darle nunca un tirón que le haga perder el equilibrio.
  easier: Deja que solo te acaricie los dedos enjabonados.
  harder: Enjabónate un dedo, deja limpio el pulgar y que pruebe con los dos.
- id: 10314
  source: '35cbf582'
  title: Ondas con un dedo
  needs: Se sienta sin perder el equilibrio
  why: Si el agua está quieta, el toque más leve manda anillos hasta el borde.
  steps:
    - Pon la bandeja sobre una toalla, cerca de una ventana, y cubre apenas el fondo con agua.
    - 'Abraza a tu peque en tu regazo hasta que la superficie quede lisa: «El agua está dormida».'
    - Moja la punta de un dedo y mirad cómo se abren los anillos.
    - Deja que pruebe. Seguramente habrá tormenta.
    - Echaos atrás y mirad cómo se vuelve a dormir.
  tip: Las ondas se ven mucho mejor en una bandeja oscura que en una clara.
  easier: Deja caer gotas de tu dedo mientras mira.
  harder: Tocad en extremos opuestos y mirad cómo se encuentran los anillos.
- id: 10315
  source: '9af8720d'
  title: Tobogán de piernas
  needs: Se sienta sin perder el equilibrio
  why: La misma cuestecita cambia mucho si se baja de un tirón, con baches o muy despacio.
  steps:
    - Siéntate en una alfombra con las rodillas juntas y algo dobladas.
    - Sienta a tu peque en tus rodillas, mirando a tus pies. Rodéale el pecho con las manos todo el viaje.
    - Haz que se deslice por tus espinillas con un «Yupiii», hasta que toque el suelo con los pies.
    - La próxima vez, que baje con tres baches suaves. Después, lo más despacio que puedas.
    - Espera abajo hasta que pida otra.
  tip: Con pantalón largo se resbala mejor, porque la piel se pega.
  easier: Baja las rodillas hasta que apenas haya cuesta.
  harder: Frena a medio camino y deja que se menee para seguir.
- id: 10316
  source: '9136070d'
  title: La colina que retumba
  why: Encima de ti, tu peque nota la respiración y la voz como movimiento.
  steps:
    - Túmbate boca arriba en el suelo, con tu peque boca abajo sobre tu pecho y tus brazos alrededor.
    - Eres una colina. Respira hondo, para que suba y baje contigo.
    - Retumba con tu voz más grave y nota cómo se detiene a sentirlo.
    - Añade un lento «Jo, jo, jo» para hacer un pequeño terremoto.
    - Calla hasta que despierte a la colina a palmaditas.
  tip: Cuanto más grave sea la nota, más la sentirá en las costillas.
  easier: Siéntate y recuéstate, con tu peque en vertical contra ti.
  harder: Ladea un poco la colina a cada lado mientras retumba.
- id: 10317
  source: '377f9a3c'
  title: La mejilla elige
  why: Las mejillas notan matices de suavidad que las manos, con sus prisas, pasan por alto.
  steps:
    - Reúne la toalla, el pijama y un peluche, y sienta a tu peque en tu regazo.
    - 'Pásate la toalla por la mejilla y ofrécesela a la suya: «Mmm. Rasca».'
    - Prueba con una manga del pijama y luego con la oreja del peluche, cada vez más despacio.
    - Déjale las tres cosas en las rodillas y mira cuál se lleva a la cara. Pregúntale si le deja un poco a tu mejilla.
  tip: Puede que gane la etiqueta sedosa. A menudo es lo que más gusta.
  easier: Usa el dorso de su mano y solo dos cosas.
  harder: Comparad el derecho y el revés de una misma manga.
- id: 10318
  source: '0a189162'
  title: Vigías del cielo
  why: En un cielo vacío destaca hasta un puntito lejano que se mueve.
  steps:
    - Busca una sombra con vistas al cielo, de espaldas al sol, y recuéstate con tu peque contra el pecho.
    - 'Mira hacia arriba y murmura: «Nada… nada…».'
    - Cuando aparezca un pájaro o un avión, estira el brazo y síguelo hasta que se pierda.
    - Vuelve al «nada» y dale la oportunidad de ver el siguiente antes que tú.
  tip: La hora antes del anochecer es cuando más pájaros pasan.
  easier: Mirad cómo despegan del suelo las palomas que haya cerca.
  harder: Cuando oigáis un motor, buscad el avión.
- id: 10319
  source: '846e281b'
  title: Cruje y calla
  needs: Mastica alimentos que come con la mano
  why: La comida tiene sonido además de sabor, y tu peque lo oye desde dentro.
  steps:
    - Sienta a tu peque y dale una tira fina de pan poco tostado y otra de plátano. Sírvete lo mismo.
    - 'Acércate, muerde tu tostada y abre mucho los ojos: «¡Crac!».'
    - 'Muerde el plátano, escucha con atención y susurra: «Chsss».'
    - Ponte la mano en la oreja con cada bocado que quiera dar y, cuando haya tragado, di qué has oído.
  tip: Que la broma sea tranquila, para que nadie se ría con la boca llena.
  easier: Parte cada alimento con los dedos y escuchad cómo suena.
  harder: 'Pregunta: «¿Dónde está el que hace ruido?».'
- id: 10320
  source: '7b0f63a8'
  title: Con un solo calcetín
  needs: Se sienta sin perder el equilibrio
  why: A medio vestir es el momento ideal para descubrir cuánto le esconde un calcetín al pie.
  steps:
    - Cuando tu peque lleve un calcetín puesto, haz una pausa y que se siente en el suelo, de cara a ti.
    - 'Sopla en el pie vestido: «Nada». Sopla en el descalzo: «¡Uy!».'
    - Prueba cada pie contra el suelo fresco, luego contra tu pelo y luego contra tu palma tibia.
    - Deja que se quite el calcetín. Pónselo en el otro pie y vuelve a empezar.
  tip: Empieza siempre por el pie vestido, para que la sorpresa la dé el descalzo.
  easier: Limítate a soplar.
  harder: Pregunta a qué pie le toca y espera a que saque uno.
- id: 10321
  source: '369fac51'
  title: La botella hace glu, glu
  needs: Se sienta sin perder el equilibrio
  why: Cada «glu» se oye, se ve y se nota en el mismo instante.
  steps:
    - Tumba en el agua una botella pequeña y abierta, y húndela con las manos de tu peque junto a las tuyas.
    - 'Escuchad cómo traga y acompáñala: «Glu, glu, glu».'
    - Apunta la boca hacia su pierna, para que le choquen las burbujas.
    - Cuando se calle, sácala y ponla boca abajo para otra ronda de gluglús.
  tip: Para vaciarla, ponla del todo boca abajo. Si solo la inclinas, no suena.
  easier: Tú hundes la botella y tu peque atrapa burbujas.
  harder: Enséñale que, al taparla con la palma, deja de sonar.
- id: 10322
  source: 'db2811f5'
  title: Sándwich de piernas
  why: Una presión amplia y uniforme es una sensación muy buscada a esta edad.
  steps:
    - Sienta a tu peque en el suelo con las piernas sobre un cojín. Es el pan de abajo.
    - Úntale las piernas de mantequilla con pasadas largas de la mano.
    - Ponle otro cojín sobre las espinillas, pregunta «¿Aplasto?» y aprieta con suavidad hasta contar tres.
    - Finge mordisquear los deditos que asoman y llévate un disgusto cuando el relleno se escape.
  tip: Si vuelve a ponerse el cojín de arriba, ya sabes si quiere repetir.
  easier: Haz un sándwich de una mano.
  harder: Ofrece tus piernas y deja que se apoye encima con todo su peso.
- id: 10323
  source: '89041069'
  title: Día, atardecer, día
  why: Tu peque ve cómo se apaga una habitación conocida y la luz se queda en una sola raya.
  steps:
    - Con tu peque en la cadera, ponte junto a una ventana cerrada, bien lejos de todo lo que cuelgue, mirando hacia la habitación.
    - Cierra las cortinas muy despacio, bajando la voz con la luz.
    - Deja una rendija e id a ver dónde ha caído la última raya de sol.
    - Mete la mano en ella y deja que pruebe tu peque.
    - Volved y haced que entre el día, poco a poco.
  tip: Elige la habitación con sol directo, donde la raya será más nítida.
  easier: Cierra las cortinas solo a medias.
  harder: Mueve la tela para que la raya se desplace, a ver si lo nota.
- id: 10324
  source: 'c3b79009'
  title: Palmas con aroma
  needs: Aplaude o da palmaditas
  why: Un olor puede pasar de una hoja a una mano y quedarse cuando la hoja ya no está.
  steps:
    - 'Huele las palmas de tu peque e informa: «Huelen a manos».'
    - Ponte una ramita de menta o albahaca en la palma y deja que le dé varias palmadas.
    - Deja la ramita fuera de su alcance.
    - Huélele otra vez las manos y derrítete de gusto.
    - Enséñale a acercarse las palmas a la nariz.
  tip: Pídele oler de nuevo a los diez minutos. Suele asombrarse de que el olor siga ahí.
  easier: Da tú las palmadas y ofrécele tus manos.
  harder: Perfúmate una sola mano y deja que su nariz la encuentre.
- id: 10326
  source: '41abf786'
  title: Colinas de aire
  needs: Gatea o se arrastra
  why: Parece tan firme como un cojín, pero la mano de tu peque se hunde hasta el suelo.
  steps:
    - Sienta a tu peque a tu lado en una alfombra y arrodíllate sujetando un borde de una sábana doblada.
    - Sacúdela sobre el suelo vacío y baja deprisa tu borde, para atrapar una colina de aire.
    - Aplasta la colina y mirad cómo se hincha por otro lado.
    - Deja que tu peque gatee por encima, aplastando todos los bultos que encuentre.
    - Haz que vuelva a tu lado antes de levantar otra.
  tip: Una sábana de algodón tupido guarda el aire mucho más que una elástica.
  easier: Haz una colina pequeña que pueda aplastar desde tu regazo.
  harder: Enséñale a empujar un bulto hasta el borde y notar cómo sale el aire.
