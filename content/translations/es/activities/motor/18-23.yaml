- id: 20401
  source: '818b3708'
  title: Libera a los animales
  why: Para despegar hace falta una pinza firme que aguante hasta el final de un tirón largo.
  steps:
    - Mientras tu peque mira, pega tres animales a una bandeja, cada uno con una tira de cinta no más larga que tu mano.
    - 'Haz que protesten: «¡Estamos pegados! ¡No podemos mover las patas!».'
    - Señala el extremo de una tira y deja que tu peque rasque y tire.
    - Cada animal liberado sube al galope por su brazo para darle las gracias.
    - Ve pegándote la cinta usada en el dorso de la mano.
  tip: Dobla un extremo de cada tira para hacer una pestaña.
  easier: Pega solo un lado.
  harder: Cruza dos tiras, para que tenga que quitar primero la de arriba.
- id: 20402
  source: '4a07f833'
  title: Patrulla antiburbujas
  why: Las burbujas giran, suben y bajan, y tu peque tiene que hacer lo mismo.
  steps:
    - En un césped llano, sopla unas burbujas hacia un lado de tu peque.
    - 'Da la alarma: «¡Que se escapan!».'
    - Deja que las persiga y las explote como quiera.
    - En la siguiente tanda, enséñale a hacerlo con un dedo, y después con una palmada.
    - Terminad pisando las que hayan aterrizado.
  tip: Tres burbujas se persiguen mejor que treinta. Ponte de modo que la brisa las lleve a una zona despejada.
  easier: Atrapa una con el aro y ofrécesela.
  harder: Pídele que las explote con el codo o la rodilla.
- id: 20403
  source: '68ea5119'
  title: Ris, ras, ¡nieva!
  why: El papel solo se rasga si las dos manos acuerdan ir cada una por su lado.
  steps:
    - Haz varios cortecitos con los dedos en el borde de un papel usado.
    - Pon las manos de tu peque a los lados de uno y di «¡Rrrras!» mientras se rompe.
    - Echad los trozos en un bol hasta tener un buen montón, vigilando que no se lleve ninguno a la boca.
    - Tirita, mira al techo y deja que lo lance todo.
    - Recoged la nieve para una segunda nevada.
  tip: Casi todo el papel se rasga mejor en un sentido. Si se resiste, gira la hoja un cuarto de vuelta.
  easier: Sujeta tú un lado mientras tira del otro.
  harder: Dale una hoja entera, sin cortecito.
- id: 20404
  source: 'a60b7af3'
  title: Que te atrapo… despacito
  why: Si quien persigue es un desastre, andar deprisa acaba convirtiéndose en correr.
  steps:
    - 'En un sitio seguro y despejado, sonríe y pregunta: «¿A que te atrapo?».'
    - Sigue a tu peque con zancadas grandes y lentas.
    - 'Abraza el aire justo a su espalda: «¡Uy, casi!».'
    - Falla dos veces más y luego levanta a tu peque para un abrazo rápido.
    - Que vuelva enseguida al suelo, y espera a que te pida más.
  tip: A esta edad huyen mirando atrás, así que persigue un poco desde un lado. Si corre hacia ti, es que quiere ya el abrazo.
  easier: Persigue de rodillas.
  harder: Aparece por delante, para que tenga que dar la vuelta.
- id: 20405
  source: 'a3144b9f'
  title: Perdona, pelota
  why: La primera patada suele ser un simple paso con una pelota en medio.
  steps:
    - Pon una pelota grande y ligera en mitad de un suelo despejado.
    - 'Pasea, dale sin querer con el pie y di: «¡Uy! Perdona, pelota».'
    - Ponla en el camino de tu peque y dile que venga.
    - Cuando le dé con el pie, pide perdón de su parte.
    - 'Sigue dejándola en medio: los accidentes serán cada vez más a propósito.'
  tip: Si siempre la levanta, que camine con las manos en la barriga. Una pelota que le llegue a la rodilla es difícil de pisar.
  easier: Camina a su lado y dale un dedo.
  harder: Que se detenga detrás de la pelota y luego balancee una pierna.
- id: 20406
  source: 'af3dad0e'
  title: El trono real
  why: Subir, darse la vuelta y sentarse son tres movimientos, y el orden importa.
  steps:
    - Pon un cojín grueso de sofá en el suelo, contra una pared, y arrodíllate al lado.
    - Anuncia que el trono está libre.
    - Haz un redoble en tus muslos mientras tu peque sube y averigua cómo ponerse de frente.
    - En cuanto se siente, toca la trompeta y haz una gran reverencia.
    - 'Cuando baje, laméntate: «¡Vuelva, Majestad!».'
  tip: A esta edad lo normal es subir de rodillas y luego girarse. Deja que vaya por el camino largo.
  easier: Usa un cojín más fino.
  harder: Apila dos y sujétalos con firmeza.
- id: 20407
  source: '7d4d568a'
  title: La ballena dormida
  why: Tu peque practica cómo subirse a algo y bajar por el otro lado, y tú te tumbas un rato.
  steps:
    - Túmbate boca arriba en una alfombra, lejos de bordes duros y con las dos manos libres.
    - 'Murmura: «Espero que nadie le pase por encima a esta ballena».'
    - No te muevas mientras cruza a gatas sobre tus muslos.
    - 'Sujétale la cintura, levanta un poco las rodillas y suelta el chorro: «¡Pfffff!».'
    - No le quites la mano de encima mientras se gira y baja al mar con los pies primero.
  tip: Si intenta ponerse de pie encima, la ballena bosteza y deja a tu peque en el suelo. El chorro es para quien gatea.
  easier: Ofrécele solo las espinillas, que son la cola de la ballena.
  harder: Cruza una pierna sobre la otra para que la ballena sea más alta.
- id: 20408
  source: 'a216cb90'
  title: Canasta de calcetines
  why: Si empieza junto al borde, dejar caer se convierte poco a poco en lanzar.
  steps:
    - Amontona unas bolas de calcetines junto a tu peque e inclina el cesto en su dirección.
    - Deja que levante una bien alto y la meta con fuerza.
    - Sacude el cesto y ruge como el público.
    - Cada pocas canastas, aléjalo el ancho de una mano.
    - Cuando se acabe el montón, vuélcale los calcetines sobre los pies.
  tip: Si puede, se acercará a dejarla dentro. Estira una pierna en el suelo entre tu peque y el cesto.
  easier: Lleva el cesto adonde caiga lo que lance.
  harder: Ponlo derecho, a dos pasos.
- id: 20410
  source: '34762804'
  title: ¡Hay topos en el jardín!
  why: En cada pisotón con puntería hay un momento sobre una sola pierna.
  steps:
    - Arruga muy poco cuatro hojas de papel usado y repártelas por una alfombra.
    - 'Pon los brazos en jarras: «¡Montoncitos de topo! ¡En mi jardín!».'
    - 'Sube bien una rodilla y aplasta el primero: ¡crac!'
    - Deja los demás para tu peque.
    - Ahueca a sus espaldas los que estén planos y descúbrelos con horror.
  tip: El papel plano resbala en suelos duros, así que jugad solo sobre alfombra.
  easier: Deja que se agarre a tu pierna mientras pisa.
  harder: Pon dos juntos, uno para cada pie.
- id: 20411
  source: '1c5685e9'
  title: Marcha atrás hasta el abrazo
  why: Andar hacia atrás es confiar en que los pies encontrarán un suelo que no se ve.
  steps:
    - Siéntate con las piernas cruzadas y pon a tu peque de pie a un paso, de espaldas a ti.
    - 'Dirige la maniobra en voz baja: «Un poco más. Un poco más».'
    - Cuando sus talones toquen tus piernas, di «Y abajo» y acoge a tu peque en tu regazo.
    - Meceos un momento.
    - Deja que se aleje algo más y vuelva marcha atrás.
  tip: No dejes de hablar, porque se orienta por tu voz.
  easier: Mantén las manos en sus caderas.
  harder: Empezad a cinco pasos.
- id: 20412
  source: '7a3644b0'
  title: Por debajo de la barrera
  why: Para andar y agacharse a la vez hay que saber muy bien dónde acaba la cabeza.
  steps:
    - Arrodíllate y apoya una palma en la pared, con el brazo a la altura de la frente de tu peque.
    - 'Di con mucha autoridad: «Por aquí no pasa nadie».'
    - Mira hacia otro lado mientras se cuela por debajo.
    - 'Descubre a tu peque al otro lado: «¿Cómo has llegado ahí?».'
    - Baja un poco la barrera y vigílala todavía más.
  tip: A esta edad se agachan demasiado pronto y se levantan antes de tiempo, así que deja el brazo blando.
  easier: Ponla donde apenas le roce el pelo.
  harder: Bájala tanto que le compense pasar por encima.
- id: 20416
  source: 'd71e52a9'
  title: El pájaro enjaulado
  why: 'Entre las varillas solo caben las puntas de los dedos: aquí hacer la pinza sirve para algo.'
  steps:
    - Mete un calcetín de adulto, fino y limpio, en un batidor de varillas, como un pájaro en su jaula.
    - Sienta a tu peque y dáselo con un tímido «¿Pío?».
    - Deja que sujete el mango y vaya sacando el calcetín entre las varillas.
    - Hazlo volar una vez alrededor de su cabeza y pósalo en su hombro.
    - Pídele que vuelva a meterlo para otra fuga.
  tip: Te da unos cinco minutos en la mesa mientras se enfría la comida.
  easier: Deja una punta fuera y sujeta tú el batidor.
  harder: Mete dos pájaros a la vez.
- id: 20418
  source: '219bfa04'
  title: ¡Corre, que llueve!
  why: Un chaparrón de mentira convierte el paseo en girar, correr y frenar.
  steps:
    - 'En un césped llano, lejos del tráfico y del agua, pasea a unos pasos de tu peque: «Qué sol hace».'
    - 'Extiende la palma: «Plic, ploc. ¡Llueve! ¡Corre, bajo el tejado!».'
    - Inclínate con los brazos unidos en punta y deja que corra a meterse debajo.
    - Di «Plic, plic, plic» un momento, asómate y anuncia que ha vuelto el sol.
    - Sigue paseando y monta el próximo tejado al otro lado.
  tip: En el primer chaparrón, llévale tú el tejado, para que descubra para qué sirve.
  easier: Haz el tejado a dos pasos, justo enfrente.
  harder: Deja que el viento se lleve el tejado despacio hacia un lado, y que tenga que seguirlo para no mojarse.
- id: 20419
  source: '5e75a124'
  title: Un beso para el árbol
  why: Una carrera de ida y vuelta tiene salida, frenazo y giro, y siempre acaba en ti.
  steps:
    - En un parque, bien lejos del tráfico y del agua, agáchate a unos cinco pasos de un árbol.
    - 'Ponle a tu peque un beso en la mano: «¡Llévaselo al árbol!».'
    - Deja que corra a pegarlo en el tronco.
    - Abre bien los brazos para la carrera de vuelta.
    - Pregunta si el árbol ha mandado algo y elige otra dirección.
  tip: Mira antes si hay raíces, porque con las prisas tu peque no lo hará.
  easier: Id a la vez y vuelve corriendo justo por delante.
  harder: Cárgale las dos manos, para dos árboles en un viaje.
- id: 20421
  source: '867ecc99'
  title: La caja sorpresa
  why: Agacharse mucho y estirarse deprisa es la base del salto, mucho antes de que los pies despeguen.
  steps:
    - Poneos en cuclillas, cara a cara, con las manos en la cabeza a modo de tapa.
    - 'Susurra: «En mi cajita, cierro la tapita».'
    - Rebota un poco sobre los talones mientras se tensa el muelle.
    - 'Sal de golpe con los brazos en alto: «¡Boing!».'
    - Bamboleaos sobre el muelle y volved a cerrar la tapa.
  tip: Creerá que está saltando. Dale la razón.
  easier: Bajad solo hasta la mitad, con sus manos en tus rodillas.
  harder: Subid hasta quedar de puntillas y aguantad un momento.
- id: 20422
  source: '014543ea'
  title: ¡Arriba… y va!
  why: Levantar una pelota sobre la cabeza y seguir en pie después pone a trabajar todo el cuerpo.
  steps:
    - Siéntate en la hierba, de lado a tu peque, con las rodillas dobladas como un muro.
    - Dale una pelota grande y muy ligera.
    - Di «Arriiiiba…» mientras la sube sobre la cabeza, y «¡Y va!» cuando la lance.
    - Si pasa tus rodillas, síguela con la mirada como si volara kilómetros.
    - 'Si choca, que el muro se derrumbe: así gana de las dos maneras.'
  tip: Al principio la pelota se le suele caer por detrás. Di «¡Y va!» un poco más tarde y la soltará después.
  easier: Estira las piernas en el suelo.
  harder: Pon un brazo por encima de las rodillas para subir el muro.
- id: 20423
  source: '83f06c50'
  title: Río abajo en un tronco
  why: Inclinarse mucho y volver al centro hace trabajar la barriga y los costados.
  steps:
    - Siéntate en el suelo con tu peque a caballo en tu muslo, sus pies apoyados y tu mano en su cintura.
    - Dile que baja flotando por un río y balancea un poco la pierna.
    - 'Pasa nadando con la mano libre, abajo y por un lado: «¡Un pez!».'
    - Deja que se incline, lo agarre y lo suba.
    - Colea, vuelve al agua y cambia de mano para asomar por el otro lado.
  tip: Sujeta bien abajo. Cuanto más alta esté tu mano, menos equilibrio tendrá que hacer.
  easier: Deja el río en calma y el pez a la altura de sus rodillas.
  harder: Haz que el pez asome un poco por detrás.
- id: 20425
  source: 'bec9dee7'
  title: Estira y… ¡zas!
  why: Las dos manos tienen que agarrar fuerte y luego abrirse en el mismo instante.
  steps:
    - Sienta a tu peque muy cerca, entre tus piernas y de cara a ti, y sujeta contra tu barriga la punta de un calcetín elástico.
    - Dale el otro extremo para que lo agarre con los dos puños. Rodéale la espalda con el brazo libre.
    - Di «Laaargo, laaargo, laaargo» mientras tira.
    - 'Avisa: «¡Suelta!». Cuando el calcetín vuelva a ti, da un gritito de sorpresa.'
    - Ofrécele otra vez el extremo y ruégale que no lo repita.
  tip: 'No sueltes nunca tu extremo: así el calcetín solo saldrá hacia ti.'
  easier: Solo tiene que agarrar mientras tú te echas atrás, hasta que se le escurra.
  harder: Pide un estirón y un «zas» chiquititos, y luego unos enormes.
- id: 20426
  source: 'ecf67788'
  title: ¡Choca ese pie!
  why: Levantar un pie hacia un blanco pide el mismo equilibrio que ponerse el pantalón.
  steps:
    - Descalza a tu peque, arrodíllate delante y deja que se agarre a tu hombro.
    - 'Pon la palma justo por encima del suelo: «¡Choca con el pie!».'
    - Cuando la toque con la planta, sóplate la mano como si te escociera.
    - Ofrécesela al otro pie.
    - 'Ve cambiando: un poco a un lado, un poco más arriba y luego muy abajo.'
  tip: La altura del tobillo basta. Por encima de su rodilla, se echará demasiado hacia atrás.
  easier: Que se siente en el suelo para jugar.
  harder: Que pruebe un toque rápido sin agarrarse.
- id: 20428
  source: '91e83d9c'
  title: El desfiladero
  why: Cuando un hueco es demasiado estrecho para pasar de frente, tu peque descubre cómo ir de lado.
  steps:
    - Arrodíllate de lado a una pared, dejando un paso ancho, y haz señas a tu peque para que cruce.
    - Arrímate un poco a la pared antes de que vuelva.
    - Sigue estrechando hasta que tenga que girarse y andar de lado.
    - Di «Qué estreeecho» mientras avanza, dejándole siempre libertad para moverse.
    - Haz «¡pop!» con la mejilla cuando salga.
  tip: 'Si se empeña en pasar de frente, sugiérele: «La barriga hacia la pared».'
  easier: Quédate en el ancho de sus hombros.
  harder: Siéntate con las piernas a lo largo de la pared para que el paso sea mucho más largo.
- id: 20429
  source: '1dd07484'
  title: La carretera larga
  why: Por no salirse de la línea, tu peque pasa de gatear a estar en cuclillas y a estirarse, todo seguido.
  steps:
    - Pega tiras cortas de cinta, una tras otra, por el suelo y pared arriba, hasta donde llegue tu peque.
    - Pon un coche en la salida y deja que lo empuje.
    - 'Al llegar a la pared, di: «Por ahí seguro que no sube».'
    - Haz que el motor se esfuerce mientras se pone de pie con él.
    - Bajad a toda velocidad y, al acabar, despegad la carretera; quédate tú con cada trozo.
  tip: Si antes te pegas la cinta en la ropa, dañará menos la pintura.
  easier: Deja toda la carretera en el suelo.
  harder: Añade una curva cerrada y un desvío por la pared.
- id: 20430
  source: '85a3b7f1'
  title: Bate que bate
  why: Remover despacio no hace nada, así que tu peque descubre lo deprisa que puede mover la muñeca.
  steps:
    - Echa un poco de agua de la bañera en un bol, añade una gota de su jabón suave de siempre y deja el resto fuera de su alcance.
    - Sienta a tu peque, sujeta el bol delante, bajito, y dale el batidor.
    - 'Enséñale a moverlo rápido de lado a lado: «¡Bate, bate, bate!».'
    - 'Asómate cada vez que descanse: «Tres burbujas. ¡Ahora un montón!».'
    - Ponle la espuma en las rodillas, deja que se la quite chapoteando y empezad otra tanda.
  tip: Llámala nieve o nube. Si la llamas nata, querrá probarla.
  easier: Deja que bata con los dedos.
  harder: Que sujete el borde con una mano y bata con la otra.
- id: 20431
  source: 'd9846099'
  title: ¿Y mi cola de zorro?
  why: Para quitar algo que se mueve hay que correr y estirar el brazo a la vez.
  steps:
    - Métete la punta de un paño de cocina por detrás, en la cintura.
    - Desfila por una habitación despejada presumiendo de tu preciosa cola de zorro.
    - Cuando tu peque vaya a quitártela, huye al trote con curvas suaves.
    - Cuando te la robe, sigue presumiendo; luego búscala con la mano y da un respingo.
    - Suplica que te la devuelva y haz que te crezca otra.
  tip: 'No frenes de golpe: llevas a tu peque justo detrás de las rodillas.'
  easier: Ve a cuatro patas.
  harder: Gira despacio sin moverte del sitio, para que tenga que correr a tu alrededor.
- id: 20433
  source: 'e5c97586'
  title: Barquitos por el suelo
  why: Clavar los talones y arrastrar el resto del cuerpo es una forma nueva de cruzar la habitación.
  steps:
    - Siéntate en un suelo liso y enséñale a avanzar sobre el trasero doblando las rodillas, con ruido de remolcador.
    - 'Aléjate un poco y abre las piernas: son el puerto.'
    - Toca la sirena para llamar a tu peque.
    - Cuando atraque, cierra el puerto a su alrededor y meceos.
    - Deja que se impulse hacia atrás y vuelva a zarpar.
  tip: El pantalón largo resbala y los talones descalzos agarran.
  easier: Las manos pueden empujar en el suelo, como remos.
  harder: Lleva el puerto a un lado, para que el barco tenga que virar.
- id: 20434
  source: 'c8b6855c'
  title: Un pañuelo caído del cielo
  why: Un pañuelo de papel cae tan despacio que sus manos llegan a tiempo.
  steps:
    - Abre un pañuelo de papel y sostenlo en alto, un poco por delante de tu peque.
    - Di «Manos listas» y espera a que ponga las dos.
    - Suéltalo cantando una nota que baja mientras cae.
    - Vale atraparlo de una palmada, cerrando la mano o con un abrazo.
    - Alísalo y déjalo caer otra vez.
  tip: Separa las capas. Una sola cae a la mitad de velocidad.
  easier: Suéltalo justo encima de sus brazos.
  harder: Suéltalo a un paso, para que tenga que ir a buscarlo.
