- id: 30201
  source: '40afaa68'
  title: Ba por ba
  why: Que te imiten es una delicia, y le da a tu bebé un motivo para repetirlo.
  steps:
    - Ponte a la altura de sus ojos y escucha qué dice hoy tu bebé.
    - Devuélveselo exacto. Por un «ba», un «ba»; por tres, tres.
    - Seguid así hasta que esté pendiente de tu respuesta.
    - Ahora paga de más. Responde a un «ba» con un largo «ba-ba-ba-ba-ba» y sorpréndete tanto como tu bebé.
    - Espera, a ver si el siguiente le sale más largo.
  tip: 'Muchos bebés se callan y se quedan mirando la primera vez que los imitan. Lo están pensando: dale diez segundos.'
  easier: Imita grititos y vocales sueltas.
  harder: Ofrécele dos veces otro sonido, a ver si lo adopta.
- id: 30202
  source: '1fb7ff1f'
  title: Charla de pedorretas
  why: Labios, lengua y aire tienen que trabajar en equipo para hacer un ruido bien grosero.
  steps:
    - De cara a tu bebé, saca la punta de la lengua y haz una pedorreta corta.
    - Di «Uy, usted perdone» y espera.
    - Si te responde con otra, haz una más larga, que se vaya quedando sin aire.
    - Prueba una chillona en el dorso de tu mano y déjale la última palabra.
  tip: Jugad bien lejos de la hora de comer, salvo que quieras verlo con la boca llena.
  easier: Acepta como respuesta una lengua fuera o una burbuja de baba.
  harder: Haz dos rápidas y escucha cuántas vuelven.
- id: 30203
  source: '2f863108'
  title: La brisa que espera
  why: Algo delicioso se detiene, y tu bebé descubre que puede pedir que vuelva.
  steps:
    - Acomoda a tu bebé en el suelo con los pies descalzos.
    - 'A un brazo de distancia, abanícale los pies y la barriga con un cartón: «¡Fuuuuu!».'
    - Levántalo para otra ráfaga y no te muevas.
    - A la primera patada, grito o manoteo, di «¡Más viento!» y que sople.
    - Cuando deje de pedir, di «Se acabó» y deja el cartón en el suelo.
  tip: Fíjate en qué señal usa tu bebé. Seguramente verás la misma en la cena.
  easier: Vuelve a empezar en cuanto mire el cartón.
  harder: Sostenlo a un lado, para que tenga que mirar del cartón a ti.
- id: 30204
  source: '476d8e0a'
  title: ¿Este o este?
  needs: Estira la mano hacia los juguetes
  why: Una mirada o una mano tendida se vuelven mensaje cuando alguien les hace caso.
  steps:
    - Enséñale a tu bebé un peluche y nómbralo; luego, lo mismo con una pelota.
    - Sostenlos bien separados, un poco más allá de sus manos, sin moverlos.
    - 'Aquel hacia el que se incline o que mire más rato cobra vida: «¡Pelota! ¡Me has elegido!».'
    - Llévalo bailando a sus brazos y deja que lo disfrute.
    - Cuando lo suelte, cámbialos de mano y vuelve a ofrecerlos.
  tip: Si siempre elige el mismo lado, quizá solo sea su brazo más hábil. Respeta igualmente su elección.
  easier: Ofrécele un juguete y una mano vacía.
  harder: Ponte más lejos, para que estirar la mano empiece a parecerse a señalar.
- id: 30205
  source: 'dd7dc391'
  title: Aerolíneas Brazos Arriba
  needs: Se sienta sin perder el equilibrio
  why: Levantar los brazos es uno de los primeros gestos de un bebé, y aquí sirve para reservar un vuelo.
  steps:
    - 'Sienta a tu bebé, agáchate delante, tiéndele las manos y pregunta: «¿Arriba?».'
    - Espera a que suba los codos, por poco que sea.
    - Levanta a tu bebé por las axilas, sujeta su cuerpo contra el tuyo y dad una vuelta planeando por la habitación, con ruido de motor.
    - Aterriza en el mismo sitio y dale las gracias por volar contigo.
    - Enséñale otra vez las manos, por si quiere el viaje de vuelta.
  tip: Haz vuelos de diez segundos. Cuanto más cortos, más ocasiones de pedir.
  easier: 'Tócale suavemente los costados: así los brazos suelen subir solos.'
  harder: Pregunta con las manos en las rodillas.
- id: 30206
  source: '061df048'
  title: El bol que retumba
  needs: Se sienta con apoyo
  why: Si un balbuceo vuelve más grande, dan ganas de repetirlo una y otra vez.
  steps:
    - Sienta a tu bebé de lado en tu regazo y di un «bo, bo, bo» normal.
    - Repítelo dentro de un bol grande y vacío, inclinado para que siga viéndote la boca.
    - Asómate dentro, a ver quién ha sido.
    - Ponle el bol delante, a una mano de distancia, y espera a que caiga dentro un sonido.
    - Sea cual sea, devuélveselo retumbando.
  tip: Primero querrá probar el borde. Los sonidos suelen empezar mientras lo muerde.
  easier: Retumba solo tú y deja que dé palmaditas al bol.
  harder: Acerca y aleja el bol durante un balbuceo largo, para que oiga cómo cambia.
- id: 30207
  source: '91db65d2'
  title: Voz con tembleque
  why: Este truco es cosa de dos, y a tu bebé le toca mantener la voz.
  steps:
    - Canta un «aaa» largo y muévete el labio de abajo con un dedo limpio, para que suene «aba-baba».
    - Cuando tu bebé haga un sonido largo, muévele el labio de abajo con mucha suavidad.
    - Detente en cuanto calle.
    - Deja el dedo esperando donde lo vea, y vuelve cada vez que empiece el sonido.
  tip: Si aparta la cara, no quiere que le toques la boca. Ofrécele tu labio para que lo mueva.
  easier: Menea su mano contra tu boca mientras cantas.
  harder: Guíale el dorso de su propia mano para hacer el tembleque.
- id: 30208
  source: '7df99b17'
  title: El motor del barquito
  needs: Se sienta con apoyo
  why: Con los labios mojados salen fácil las pedorretas, y aquí ponen algo en marcha.
  steps:
    - En la bañera, con poca agua, rodea siempre a tu bebé con un brazo y pon un juguete a flotar junto a sus pies.
    - Haz una pedorreta continua y mueve el juguete con la mano libre.
    - El motor tose y se apaga. El juguete se va deteniendo.
    - 'Pregunta: «¿Lo arrancas tú?». Con cualquier pedorreta suya, el barco navega hasta tocarle la barriga.'
  tip: Que la avería sea siempre en el mismo sitio, para que vea venir su momento.
  easier: El motor arranca con cualquier ruido o chapoteo.
  harder: Mueve el juguete solo mientras dure su sonido.
- id: 30209
  source: '45a24512'
  title: ¡Ya no hay!
  needs: Se sienta sin perder el equilibrio y come alimentos blandos con la mano
  why: Una bandeja vacía es un notición, y dos manos abiertas sirven para contarlo.
  steps:
    - Pon en la bandeja de la trona una sola tira de plátano, fina y blanda.
    - Cuando la haya comido y tragado, búscala por la bandeja con asombro.
    - 'Gira las palmas hacia arriba y canturrea: «¡No hay!».'
    - Quédate así un momento, por si abre también las manos.
    - Sirve otro trozo, mientras tenga hambre.
  tip: Usa siempre las mismas dos notas. Los bebés suelen cantar la melodía mucho antes de decir las palabras.
  easier: Deja que dé palmaditas en tus manos vacías.
  harder: Pregunta «¿Dónde está el plátano?» sin mover las manos.
- id: 30210
  source: '6599d6b3'
  title: Adiós, pie
  needs: Se sienta con apoyo
  why: Las despedidas de verdad pasan demasiado rápido para sumarse, pero un pie puede irse veinte veces.
  steps:
    - Siéntate en el suelo con tu bebé en el regazo y una manta sobre las espinillas.
    - 'Saca un pie descalzo y menéalo: «¡Hola, pie!».'
    - 'Anuncia que tiene que irse. Agita la mano donde tu bebé la vea y di: «¡Adiós, pie!».'
    - Mételo bajo la manta muy despacio, mientras se despide con los dedos.
    - Al momento vuelve, porque se le ha olvidado algo.
  tip: Los primeros adioses suelen ir con la mano al revés o con todo el brazo. Al pie le encantan igual.
  easier: El pie se va con cualquier movimiento de brazos.
  harder: Di las palabras sin mover la mano, a ver quién la mueve antes.
- id: 30211
  source: 'f140a3ac'
  title: ¿Dónde está la luz?
  why: Tu bebé puede responder con los ojos mucho antes de decir la palabra.
  steps:
    - Con tu bebé en la cadera, ponte junto al interruptor de una lámpara suave, con pantalla.
    - 'Enciéndela, mírala y di: «¡Luz!». Al rato, apágala.'
    - Repítelo dos veces más, sin prisa.
    - Ahora pregunta «¿Dónde está la luz?» y mírale la cara.
    - En cuanto mire hacia allí, enciéndela.
  tip: Lo ideal es al caer la tarde, cuando el cambio se nota pero la habitación no queda a oscuras.
  easier: Gira todo el cuerpo hacia la luz al preguntar.
  harder: Haz la pregunta en otra habitación, con otra lámpara.
- id: 30212
  source: 'c4bf522e'
  title: El gorro y el estornudo
  why: Un estornudo atascado deja un hueco justo del tamaño de su voz.
  steps:
    - Ponte frente a tu bebé en el suelo, con un gorro blando apenas posado en la cabeza.
    - Prepara el estornudo, «A… a…», y con un «¡chís!» suave deja caer el gorro junto a sus pies.
    - Estornuda tres veces exactamente igual.
    - A la siguiente, atáscate tras la segunda «a», con la nariz arrugada.
    - El estornudo solo sale con un sonido de tu bebé.
  tip: La gracia es que caiga el gorro, así que el «chís» puede ser diminuto. Uno fuerte podría darle un susto.
  easier: Que baste un meneo de emoción para soltarlo.
  harder: Intercambiad varias «a», por turnos, antes de que caiga el gorro.
- id: 30213
  source: '2465b43c'
  title: Oh, oh, se cayó
  needs: Se sienta sin perder el equilibrio
  why: Con dos notas fáciles y un significado claro, «oh, oh» es una primera palabra estupenda.
  steps:
    - Siéntate en el suelo con una rodilla levantada y haz subir un peluche hasta la cima.
    - Que se tambalee y se caiga.
    - 'Mira a tu bebé, llévate las manos a las mejillas y di: «¡Oh, oh!».'
    - Vuelve a ponerlo arriba, lo bastante cerca para que pueda empujarlo.
    - Tras varias caídas, pon las manos y la boca redonda, pero déjale el sonido a tu bebé.
  tip: Fíjate más en la melodía que en la palabra. Un gruñidito agudo y otro grave ya lo son.
  easier: Disfrutad sin más de la mirada que cruzáis tras cada caída.
  harder: Más tarde, deja caer el peluche como si nada, a ver si lo comenta.
- id: 30214
  source: 'c1a389b0'
  title: Un ruido para cada manga
  why: Si cada movimiento lleva siempre el mismo sonido, tu bebé puede seguir el hilo al vestirse.
  steps:
    - 'Viste a tu bebé en el suelo. Cuando saque la cabeza por la camiseta, di: «¡Pop!».'
    - Pasa cada brazo por su manga con un largo «fiuuuu».
    - 'Haz desfilar cada pierna por el pantalón: «pom, pom, pom».'
    - En la segunda manga y la segunda pierna, haz antes el ruido y espera un instante, por si empuja o lo repite.
  tip: Elige ruidos que recuerdes a las seis de la mañana, porque tiene más gracia si nunca cambian.
  easier: Empieza por las mangas y añade lo demás otra semana.
  harder: Pon una manga en silencio, a ver si añade lo que falta.
- id: 30215
  source: '0411eec4'
  title: Llámame y voy
  why: Tu bebé tira de ti usando solo la voz.
  steps:
    - Cuando tu bebé esté a gusto en el suelo, arrodíllate enfrente y échate bien atrás, sin que deje de estar a tu alcance.
    - 'Ponte la mano en la oreja: «¿Me ha llamado alguien?».'
    - Repite cada sonido que haga y acerca un poco la cara.
    - 'Al tercero, llega con un mimo: «¡Me has llamado y aquí estoy!».'
    - Échate atrás para que vuelva a llamarte.
  tip: Este juego es para gritos alegres. Si la llamada pasa a ser queja, toma a tu bebé en brazos enseguida.
  easier: Acércate del todo al primer sonido.
  harder: Ve volando con cualquier cosa que suene a tu nombre.
- id: 30216
  source: '0d4b9f6b'
  title: El perro hace guau
  why: Conviertes los ruidos del parque en otros que una boca pequeña pueda intentar.
  steps:
    - Pasea con el cochecito por el parque hasta que algo ladre, grazne o retumbe.
    - Echa el freno y ponte donde tu bebé te vea.
    - 'Dale la versión en talla bebé: «Guau, guau, hace el perro».'
    - Quédate ahí un momento y dale la razón con cariño, diga lo que diga.
    - Sigue en busca del próximo que hable.
  tip: La respuesta puede llegar un minuto después, con el perro ya lejos. Contesta «guau» igualmente.
  easier: Detente cerca de un ruido que se repita y quedaos con ese.
  harder: Cerca de casa, repasa los ruidos del paseo, a ver cuál le saca una sonrisa.
- id: 30217
  source: '45fcfe94'
  title: Una palabra, cinco maneras
  why: El guion de esta función tiene una sola palabra, así que es difícil perdérsela.
  steps:
    - 'Saca una pelota de detrás de la espalda y anuncia: «¡Pelota!».'
    - 'Haz que se asome por tu hombro y susurra: «Pelota».'
    - 'Súbela rodando despacio por una pierna de tu bebé, «Peloooota», y bájala a saltitos por la otra: «Pelota, pelota, pelota».'
    - 'Piérdela bajo tu rodilla: «¿Pelota?».'
    - Para el gran final, dásela y dilo una vez más cuando la agarre.
  tip: Habla justo cuando esté mirando la pelota, aunque tengas que esperar.
  easier: Mantenla siempre a la vista.
  harder: Déjala a un lado, espera un poco, di la palabra y sigue su mirada.
- id: 30218
  source: '9d001da3'
  title: El gesto que trae el desayuno
  needs: Se sienta con la espalda recta y ha empezado con los sólidos
  why: Tu bebé ve que un pequeño gesto de la mano puede significar algo, y que hasta una cuchara lo entiende.
  steps:
    - Siéntate frente a la trona con una cucharada de papilla de avena tibia justo bajo el borde de la bandeja.
    - 'Tócate los labios con las yemas de la mano libre y di: «Comer».'
    - La cuchara asoma como si la hubieran llamado. Ofrécesela y espera a que abra la boca.
    - Cuando haya tragado, repite el gesto. ¿Busca la cuchara con los ojos?
    - Después de cuatro o cinco veces, seguid comiendo como siempre.
  tip: Los bebés reconocen un gesto semanas o meses antes de hacerlo. Girar la cabeza también es un gesto, y significa que ya no quiere más.
  easier: Deja la cuchara a la vista mientras haces el gesto.
  harder: Pregunta «¿Comer?», y que cualquier mano que se lleve hacia la boca llame a la cuchara.
- id: 30219
  source: '418ba32f'
  title: Sigue mi dedo
  needs: Se sienta sin perder el equilibrio
  why: Al principio los bebés miran el dedo que señala. Aquí descubren que habla de algo que está más allá.
  steps:
    - Pon un peluche a un lado de tu bebé y un vaso al otro.
    - 'Haz zumbar tu índice por delante, vuela y pósate en el peluche: «¡Osito!».'
    - Vuela hasta el vaso y pósate también, con un toquecito y su nombre.
    - En el siguiente viaje, quédate a una mano de distancia y solo señala.
    - Cuando su mirada dé el salto, celébralo y acércale la cosa.
  tip: Gira la cabeza a la vez que el dedo. Los bebés siguen antes una nariz que una mano.
  easier: Pósate todas las veces.
  harder: Señala algo al otro lado de la habitación.
- id: 30223
  source: 'e4cefa0f'
  title: ¡Lo atrapé!
  needs: Se sienta en tu regazo
  why: Si sus sonidos se pueden cazar al vuelo, tu bebé tiene un motivo para soltar más.
  steps:
    - En una sala de espera o en un banco, sienta a tu bebé de lado en tu regazo, con un brazo a su alrededor.
    - 'Cuando haga un sonido, síguelo por el aire con los ojos y cázalo con la mano libre: «¡Lo atrapé!».'
    - Escucha tu puño y acércaselo para que lo toque.
    - 'Abre los dedos de uno en uno, soltando un trocito con cada uno: «Ta. Ta. Ta. Ta».'
    - Prepara la mano y busca el siguiente.
  tip: Si tu bebé no dice nada, deja escapar un sonido tuyo y atrápalo primero.
  easier: Suelta el sonido enseguida.
  harder: Atrapa dos sonidos distintos y suéltalos mezclados.
- id: 30226
  source: '422a6d1a'
  title: Tres veces buenas noches
  why: Tres nombres en el mismo orden cada noche se convierten en palabras que tu bebé ve venir.
  steps:
    - Elige tres cosas grandes del dormitorio, como la puerta, la cortina y un cuadro.
    - Acércate a cada una con tu bebé en brazos y murmura «Buenas noches, puerta», con un pequeño adiós.
    - Antes de seguir, nombra la siguiente y fíjate en si gira la cabeza hacia ella.
    - Guarda un cuarto «buenas noches», el más bajito, para tu bebé.
  tip: Incluye algo que haya en cualquier habitación, y la rutina servirá cuando durmáis fuera.
  easier: Visitad una sola cosa cada noche.
  harder: Quédate en el centro, nombra cada cosa y deja que su mirada te lleve.
