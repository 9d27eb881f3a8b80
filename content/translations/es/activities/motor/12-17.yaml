- id: 20301
  source: '18240d74'
  title: El tren del sofá
  needs: Se tiene en pie agarrándose
  why: Con pasajeros que esperan un poco más allá, esos pasitos de lado tienen adónde ir.
  steps:
    - Reparte tres peluches por el borde del sofá.
    - Deja que tu peque se ponga de pie en un extremo y arrodíllate detrás.
    - 'Haz que el primer peluche salude y pregunte: «¿Ese es mi tren?».'
    - Di «Chucu» a cada paso de lado y silba al llegar.
    - Sube al pasajero a tu regazo y seguid hasta la próxima estación.
  tip: Casi siempre hay un sentido que se le da mejor. Haced también el viaje de vuelta, con las paradas más juntas.
  easier: Pon la primera parada donde llegue con solo inclinarse.
  harder: Alarga la línea rodeando el brazo del sofá.
- id: 20302
  source: '0c9b9346'
  title: Del muelle al barco
  needs: Camina agarrándose a los muebles
  why: Entre soltar un apoyo y agarrar otro hay un momento valiente casi sin ninguno.
  steps:
    - Con tu peque de pie y agarrándose al sofá, ponte detrás, a un brazo de distancia, con una rodilla en el suelo y otra levantada.
    - 'Date palmaditas en la rodilla: «¡Ha llegado el barco!».'
    - Deja que se gire, se estire y cruce, con tus manos preparadas a ambos lados.
    - Mécete suavemente como un barco y señálale la vuelta al muelle.
    - Ponte unos centímetros más lejos en cada viaje.
  tip: Puede pasarse una eternidad agarrándose a los dos lados. Deja que decida cuándo soltarse.
  easier: Ponte tan cerca que no tenga que dar ningún paso.
  harder: Deja un hueco algo más ancho que sus brazos abiertos.
- id: 20303
  source: '70e62327'
  title: A tres pasos del abrazo
  needs: Se tiene en pie un momento sin agarrarse
  why: Con una pared detrás y tú delante, el paseo es muy corto y acaba muy bien.
  steps:
    - Pon a tu peque de pie, con los pies descalzos y la espalda contra una pared despejada.
    - Arrodíllate a dos o tres pasitos, con los brazos abiertos y bajos.
    - 'Di: «Su abrazo está listo. Pase a recogerlo».'
    - Recibe a tu peque rodeándole el cuerpo, venga andando, a trompicones o en plancha.
    - Que el abrazo sea largo. Luego prepara otro.
  tip: Cumple tu promesa y no te muevas. Si vas retrocediendo, le costará fiarse y arrancar.
  easier: Ponte tan cerca que pueda dejarse caer en tus brazos.
  harder: La próxima vez, empieza a cinco pasos.
- id: 20304
  source: '92e3c72e'
  title: ¡Mira, sin manos!
  needs: Se tiene en pie agarrándose con una mano
  why: A menudo, el primer momento de pie sin apoyo llega cuando las manos están demasiado ocupadas para agarrarse.
  steps:
    - Siéntate en el suelo y deja que tu peque se ponga de pie agarrándose a tu hombro.
    - Sostén una pelota grande y ligera a la altura de su pecho y tamborilea en ella.
    - Ofrécesela, sin soltarla, hasta que ponga las dos manos encima.
    - Afloja un segundo o dos, con un brazo curvado detrás de su espalda.
    - Cuando caiga sobre el trasero, di «¡Y a sentarse!», como si ese fuera el plan.
  tip: Deja los aplausos para después. En cuanto se da cuenta de lo que hace, se suele acabar.
  easier: Deja que apoye la espalda en tu brazo.
  harder: Suelta del todo la pelota y cuenta cuánto aguanta.
- id: 20305
  source: '624636fe'
  title: El cesto autobús
  needs: Camina agarrándose
  why: Quien conduce un autobús tiene que arrancar y frenar, y lo difícil es frenar.
  steps:
    - Reparte tres peluches por un suelo llano y despejado.
    - Sujeta el cesto por delante, para que no vuelque ni salga disparado, mientras tu peque se levanta detrás.
    - Ve retrocediendo mientras empuja.
    - En cada peluche anuncia «¡Parada!» y deja que se agache y lo eche dentro.
    - Al final del trayecto, vuelca el cesto para que bajen todos.
  tip: El freno eres tú. Aprieta el borde hacia abajo cuando los pies se le queden atrás.
  easier: Puede conducir de rodillas.
  harder: Pon una parada a la vuelta de una esquina.
- id: 20306
  source: '6a4d73e7'
  title: La caja que eructa
  needs: Se sienta sin perder el equilibrio
  why: Algo plano solo entra por una ranura si la muñeca lo gira como es debido.
  steps:
    - Sujeta la tapa de una caja de zapatos un poco desplazada, dejando una rendija larga a modo de boca.
    - Haz que la caja murmure que tiene hambre y dale a tu peque unas tapas de plástico.
    - No te muevas mientras gira y menea una hasta meterla.
    - 'Traga, espera y suelta un eructito: «Perdón».'
    - Tras la última tapa, a la caja le entra hipo hasta que se le salen todas.
  tip: Si ves que se frustra, gira la caja con disimulo hasta alinearla con su mano.
  easier: Abre la boca tres dedos.
  harder: Cambia el ángulo de la ranura entre bocado y bocado.
- id: 20308
  source: '783c02bf'
  title: Toca la nube
  needs: Se tiene en pie con una mano libre
  why: Al mirar hacia arriba y estirarse, tu peque lleva el peso hacia la punta de los pies.
  steps:
    - Con tu peque de pie, arrodíllate a su lado para que se agarre a tu hombro si quiere.
    - 'Haz flotar una mano sobre su cabeza: «Ahí viene una nubecita».'
    - Déjala donde llegue por muy poco.
    - Cuando la toque, haz que llueva con tus dedos sobre su pelo y su espalda.
    - Forma otra nube encima del otro brazo.
  tip: Ponla un poco por delante. Si está justo encima, se irá hacia atrás.
  easier: Hazla flotar a la altura de su frente.
  harder: Súbela hasta que tenga que levantar los talones.
- id: 20309
  source: '1e5f7b19'
  title: Marcha atrás, como un camión
  needs: Se sube gateando a cosas bajas
  why: Darse la vuelta para bajar es una costumbre muy útil, y conviene ensayarla donde no hay altura.
  steps:
    - Pon en el suelo un cojín de sofá grande y firme y deja que tu peque suba gateando.
    - Cuando vaya hacia el borde, di «Media vuelta, primero los pies» y ayúdale a girar sobre la barriga.
    - Haz «pi, pi, pi» mientras da marcha atrás.
    - Cuando toque el suelo con los pies, resopla como los frenos de un camión y dale una palmadita en la espalda.
    - Haz señas al camión para que dé otra vuelta.
  tip: 'Usa siempre las mismas palabras: más adelante servirán con los muebles de verdad.'
  easier: Que baje marcha atrás de tu regazo mientras le guías las caderas.
  harder: Di solo las palabras, a ver si se gira.
- id: 20310
  source: '615836e0'
  title: ¡Chof en la bañera!
  needs: Se sienta sin perder el equilibrio
  why: Una tela mojada se agarra bien y avisa con un buen ruido de que se ha soltado a tiempo.
  steps:
    - Sienta a tu peque en la bañera, quédate justo al lado y haz una bola con una toallita de tela.
    - 'Lánzala contra el interior de la bañera: «¡Chof!».'
    - Mirad cómo se pega, resbala y cae.
    - Vuelve a hacer la bola y dásela para que lance.
    - Si se queda pegada a su alcance, deja que la despegue.
  tip: Apunta bajo y lejos de los grifos, para que no tenga motivo para levantarse.
  easier: Dejarla caer al agua desde arriba ya hace un buen «plof».
  harder: Pon tu mano abierta en la bañera como diana.
- id: 20312
  source: 'e57ebf00'
  title: Puños pegados
  needs: Se sienta sin perder el equilibrio
  why: Las manos de tu peque tiran cada una hacia un lado y luego empujan para juntarse.
  steps:
    - Junta los puños, nudillos con nudillos, con los dos pulgares hacia arriba.
    - 'Forcejea un poco: «Vaya. Se han pegado».'
    - Invita a tu peque a agarrar un pulgar con cada mano y tirar.
    - Resiste un momento y sepáralos de golpe con un sonoro «¡pop!».
    - Deja que los empuje hasta que vuelvan a pegarse con ruido de ventosa.
  tip: Abre solo el ancho de sus hombros, porque no te habrá soltado.
  easier: Despégalos con un tirón de una sola mano.
  harder: Pon un puño sobre otro, para que uno vaya hacia arriba y otro hacia abajo.
- id: 20313
  source: '1320c3bf'
  title: Salir del cascarón
  needs: Se sienta sin perder el equilibrio
  why: Para abrir un cascarón arrugado, una mano sujeta y dos dedos tiran de los bordes.
  steps:
    - Deja que tu peque vea cómo arrugas un papel alrededor de un animal de juguete para hacer un huevo.
    - Acércatelo al oído y pía muy bajito.
    - Dáselo con una esquina levantada.
    - Pía más fuerte según abre el cascarón, y ve retirando los trocitos que se rompan.
    - Haz que la cría se estire, mire a tu peque y le haga un mimo.
  tip: La misma hoja se vuelve más blanda y más fácil con cada nacimiento.
  easier: Deja la cabeza asomando.
  harder: Ponle dos capas al huevo.
- id: 20315
  source: '0ef58ea4'
  title: De visita en la caja
  needs: Se tiene en pie y da pasos agarrándose
  why: Para pasar un muro bajo hay que quedarse sobre una pierna y acordarse de traer la otra.
  steps:
    - Busca una caja amplia, con los lados más bajos que las rodillas de tu peque, y sujétala contra el suelo con una mano.
    - 'Ofrece tu hombro como barandilla: «Pasa, pasa».'
    - Di «Una pierna… y la otra» mientras entra.
    - Alégrate muchísimo de la visita y laméntate cuando se vaya a los dos segundos.
    - La próxima vez, alégrate igual.
  tip: El que se engancha es el pie de atrás. Dobla las solapas hacia dentro para que no estorben.
  easier: Aplana un lado para hacer una puerta.
  harder: Invítale a entrar sin barandilla, con tu brazo cerca.
- id: 20316
  source: '3944581e'
  title: ¡Peces al agua!
  needs: Se sienta sin perder el equilibrio
  why: Por una vez, tirarlo todo por la borda es justo lo que hay que hacer.
  steps:
    - Sienta a tu peque en un cesto de la ropa bajo, en el suelo, y no quites la mano del borde.
    - 'Echa dentro cinco o seis pares de calcetines de adulto hechos bola: «¡Peces a bordo!».'
    - Lanza uno fuera para enseñarle y grita «¡Chof!» con cada uno que tire.
    - Haz que el pez más cercano vuelva a saltar dentro.
    - Al final, afloja el ritmo para que consiga vaciar el barco.
  tip: 'Los primeros lanzamientos suelen ir hacia atrás: mira qué hay detrás del barco.'
  easier: Pon la mano justo fuera del borde para que deje caer ahí los peces.
  harder: Pídele que te lance los peces a la barriga.
- id: 20317
  source: '6188879f'
  title: El trineo del osito
  needs: Camina sin ayuda
  why: Remolcar es andar hacia un lado mientras un brazo y media atención van hacia el otro.
  steps:
    - En un suelo despejado, tumba un osito en un extremo de una toalla.
    - Frunce el otro extremo y pónselo a tu peque en la mano.
    - Ve delante haciéndole señas y pon tú los grititos de alegría del osito.
    - 'Cuando se caiga, di con su voz: «¡Espérame!».'
    - Deja que tu peque vuelva, lo cargue y arranque de nuevo.
  tip: Dobla la toalla a lo largo, para que haya menos que pisar en las curvas.
  easier: Agarrad una esquina cada cual y tirad a la vez.
  harder: 'Sienta al osito bien derecho: solo aguantará si el viaje es suave.'
- id: 20319
  source: '36ed139c'
  title: Hola entre las rodillas
  needs: Se tiene en pie sin ayuda
  why: Doblarse por la mitad y volver a subir exige mucho equilibrio, y las vistas son muy graciosas.
  steps:
    - En un suelo blando, ponte de pie con las piernas abiertas y saluda a tu peque por entre las rodillas.
    - 'Agáchate a su espalda y llama desde abajo: «¡Estoy por aquí!».'
    - Espera a que apoye las manos en el suelo y asome la cara.
    - 'Saluda a esa cara que aparece entre las piernas: «¡Hola! ¡Estás del revés!».'
    - Si hace falta, sujétale las caderas mientras se endereza.
  tip: Mueve los dedos entre sus pies para que sepa adónde mirar. El peso va en manos y pies, sin apoyar la cabeza.
  easier: Asómate por un lado de sus piernas.
  harder: A ver si le sobra una mano para devolverte el saludo.
- id: 20321
  source: '26ef8475'
  title: El asiento que grazna
  needs: Se tiene en pie agarrándose
  why: Es muy común aprender a levantarse antes que a bajar con suavidad.
  steps:
    - Siéntate en el suelo y pon a tu peque de pie entre tus piernas, con uno de tus muslos justo detrás de sus rodillas.
    - Pon tu antebrazo delante, como barandilla.
    - Guíale las caderas hacia atrás hasta que se siente en tu pierna, y grazna como un ganso.
    - Busca de dónde ha salido el ruido mientras se levanta.
    - 'Grazna en cada aterrizaje: fuerte si es de golpe y bajito si es suave.'
  tip: Le costará menos levantarse con los pies bien apoyados y un poco metidos bajo el cuerpo.
  easier: Dobla la rodilla para subir el asiento.
  harder: Quita la barandilla.
- id: 20322
  source: '3486adba'
  title: La pelota presumida
  needs: Se sienta sin perder el equilibrio
  why: Para golpear con un tubo hay que calcular hasta dónde llega un brazo que ha crecido de repente.
  steps:
    - Sienta a tu peque y ponle delante una pelota ligera en equilibrio sobre un vaso.
    - 'Haz que cante, muy presumida: «La, la, la, nadie me da».'
    - Dale un tubo largo y échate atrás, fuera de su alcance.
    - Sigue cantando mientras falle y corta con un gallo cuando acierte.
    - Vuelve a subir a la cantante a su pedestal.
  tip: Los primeros golpes caen rectos, como martillazos. Si la pelota es mucho más ancha que el vaso, se caerá igual.
  easier: Deja que le dé con la mano.
  harder: Ponla donde solo llegue la punta del tubo y deja que la recoloque tu peque.
- id: 20324
  source: '143b7525'
  title: La manga sin fin
  needs: Se sienta sin perder el equilibrio
  why: Empieza con un pellizquito y acaba tirando con una mano tras otra.
  steps:
    - Métete una muselina por la manga y deja asomar una puntita por el puño.
    - 'Descúbrela con el ceño fruncido: «¿Y esto qué es?».'
    - Deja que tu peque pellizque la punta y tire.
    - 'Cuando el brazo no le dé para más, espera a que siga la otra mano: «¿Hay más? ¿Y más?».'
    - Estremécete cuando salga el final y date la vuelta para recargar.
  tip: Si vas en manga corta, escóndela entre las dos manos ahuecadas.
  easier: Deja fuera un buen puñado.
  harder: Apunta con la manga al suelo, para que tenga que tirar hacia abajo.
- id: 20325
  source: '1a66a727'
  title: ¡Arriba, botella!
  needs: Se sienta sin perder el equilibrio
  why: Para dejar de pie algo ligero hacen falta una mano lenta y unos dedos que se abran con suavidad.
  steps:
    - En un suelo duro, pon de pie una botella vacía entre tu peque y tú.
    - Bosteza, túmbala con un dedo y ronca.
    - 'Pregúntale: «¿Me ayudas a levantarla?».'
    - 'Sigue roncando cada vez que se caiga, hasta que se quede de pie: «¡Buenos días!».'
    - Deja que sea tu peque quien la mande otra vez a dormir.
  tip: Una botella baja y ancha perdona mucho. Sobre alfombra es casi imposible.
  easier: Rodea la base con tu mano, a modo de soporte.
  harder: Enséñale a levantarla por el cuello con el índice y el pulgar.
- id: 20326
  source: '271ce88f'
  title: ¡Sigue a esa pelota!
  needs: Da unos pasos sin ayuda
  why: 'Lanzar, caminar, agacharse y volver a lanzar: con trechos cortos sale todo un paseo.'
  steps:
    - En un césped despejado, lejos del tráfico y del agua, dale a tu peque una pelota que pueda sujetar con las dos manos.
    - Pregúntale a la pelota «¿Adónde vamos?» y deja que la lance.
    - Id tras ella, vaya adonde vaya.
    - 'Mirad qué ha encontrado allí: quizá un hoyito o una sombra.'
    - Espera a que la recoja y vuelve a preguntar.
  tip: Una pelota algo desinflada se detiene antes y es más difícil que se le escape de una patada al agacharse.
  easier: Ir gateando también vale.
  harder: Lanza tú una vez y mándala a un terreno más irregular.
- id: 20327
  source: 'e6a8cf0c'
  title: Traca-trá sobre mis piernas
  needs: Camina un poco sin ayuda
  why: Tus piernas son vallas blanditas para aprender a levantar bien cada pie.
  steps:
    - Siéntate en el suelo con las piernas en una V amplia y tu peque de pie por fuera de una rodilla.
    - Dile que es un tren y ofrécele el antebrazo como apoyo.
    - Di «Traca» cuando pase la primera pierna y «trá» en la segunda.
    - Que siga por detrás de tu espalda, que es el túnel.
    - Haz «¡chu, chu!» cuando reaparezca para dar otra vuelta.
  tip: 'Tus piernas son más bajas cerca de los pies: inclínate y empieza la vía por ahí.'
  easier: Deja que cruce a gatas.
  harder: Junta más las piernas, para que solo quepa un paso entre ellas.
- id: 20329
  source: 'f750d573'
  title: A ver si me tumbas
  needs: Se tiene en pie sin ayuda
  why: Un buen empujón pide pies bien plantados y reaccionar rápido cuando aquello cede.
  steps:
    - 'Siéntate en el suelo, con espacio libre detrás, y declara: «Soy una roca. Nada me mueve».'
    - Pon las manos de tu peque en tu hombro.
    - Cuando empuje, aguanta un momento y empieza a tambalearte.
    - Cae muy despacio, con un brazo preparado por si se viene contigo.
    - Pídele que te empuje hasta enderezarte.
  tip: Empieza siempre con la frase de la roca, para que solo se empuje a alguien cuando invita a hacerlo.
  easier: Cae con una palmadita, con tu peque de rodillas.
  harder: Resiste hasta que empuje de verdad con las piernas.
- id: 20330
  source: '075602f2'
  title: Vueltas a la silla
  needs: Gatea o camina agarrándose a los muebles
  why: Las esquinas y las medias vueltas cuestan más que las rectas, y esta persecución es toda esquinas.
  steps:
    - Pon una silla pesada y estable en un sitio despejado y deja una mano en el asiento.
    - Rodéala de rodillas, justo delante de tu peque, que puede seguirte agarrándose o a gatas.
    - 'Déjate ver a medias y llama: «¡Por aquí!».'
    - Tras una vuelta, cambia de sentido y encontraos nariz con nariz.
    - Da un respingo y huye hacia el otro lado hasta que te atrape.
  tip: 'Espera en cada esquina: sus manos necesitan tiempo para cambiar de lado.'
  easier: Ve solo hasta el lado siguiente.
  harder: Cambia de sentido dos veces en una vuelta.
- id: 20332
  source: 'fb252df1'
  title: Tormenta en la cacerola
  needs: Se sienta sin perder el equilibrio
  why: Dar vueltas y vueltas es un camino nuevo para un brazo que casi siempre aporrea.
  steps:
    - Sentaos con una cacerola y mete un bloque dentro.
    - 'Persigue el bloque con la cuchara hasta que retumbe: «¡Truenos!».'
    - Pásale la cuchara y ponle la otra mano en el borde.
    - Balancéate y sopla como el viento mientras el bloque se mueva.
    - Cuando se detenga, mira hacia arriba a ver si sale el sol.
  tip: La cuchara se controla mucho mejor por la mitad que por el extremo.
  easier: Rascar de un lado a otro también da buenos truenos.
  harder: Pide una tormenta que gire al revés.
- id: 20333
  source: 'cbc2fd3c'
  title: Crece, plantita
  needs: Se tiene en pie un momento sin agarrarse
  why: Saber levantarse sin apoyos le permite volver a andar caiga donde caiga.
  steps:
    - Cuando tu peque se siente en un sitio despejado, échale agua de mentira con la punta de los dedos.
    - 'Enséñale cómo brota una planta: manos al suelo, trasero en alto y, despacito, arriba.'
    - 'Riega otra vez y canturrea: «Crece, crece, crece».'
    - Cuando esté de pie, acércate a oler tu preciosa flor.
    - Estornuda, siéntate de golpe y mira si hace lo mismo.
  tip: Con los pies bien separados, el último tramo, cuando las manos dejan el suelo, es mucho más estable.
  easier: Ponle tu pierna delante para que se impulse.
  harder: Deja que la flor venga andando a que la huelas.
- id: 20334
  source: '216313e6'
  title: Un piano de cinco teclas
  why: Los blancos pequeños piden primero un solo dedo, y luego índice y pulgar.
  steps:
    - Acurrucaos y enséñale tu mano con los dedos abiertos.
    - Pulsa una yema, canta un suave «Plin» y dobla ese dedo.
    - Deja que tu peque pulse los demás, cada uno con su nota bajita.
    - Cuando estén todos doblados, enséñale a pellizcar uno y levantarlo.
    - En la última ronda, cierra tu mano con suavidad sobre la suya.
  tip: Apoya el codo en algo, para que no se te mueva la mano.
  easier: Levanta solo el pulgar.
  harder: Junta los dedos y responde solo si pulsa con una única yema.
