- id: 30601
  source: '2f83d5d5'
  title: Veo, veo una cosita que…
  why: Este veo, veo no necesita letras, solo escuchar qué hace una cosa y cómo es.
  steps:
    - 'Elige algo bien visible, como una puerta, y di: «Veo, veo una cosita que se abre y se cierra».'
    - 'Tras cada intento, di en qué ha acertado: «¡Tu boca también! Pero lo que yo veo es de madera».'
    - Añade pistas hasta que lo adivine.
    - 'Deja que elija tu peque y, si no sabe cómo empezar, pregunta: «¿Qué hace?».'
  tip: Con tres años suelen mirar fijamente lo que han elegido, o decirlo. Aun así, falla una vez.
  easier: Elige entre tres cosas que tengáis delante.
  harder: Elige algo que esté a su espalda, para que lo adivine sin girarse.
- id: 30602
  source: 'e65bb2a9'
  title: La lista de invitados
  why: Tu peque dice su nombre y algunos datos para entrar en una fiesta elegantísima.
  steps:
    - 'Arrodíllate en una puerta, leyendo una lista en tu palma: «¿Su nombre, por favor?».'
    - 'Recórrela con el dedo: «Aquí tengo a Comandante Coliflor. ¿Es usted? Repítamelo».'
    - Encuentra por fin su nombre y comprueba su edad y con quién viene.
    - Gírate y proclámalo todo a la sala, con trompetas, mientras hace su entrada.
    - Corre a la siguiente puerta y sé otra persona con otra lista.
  tip: De cada confusión, culpa a la lista, nunca a cómo lo ha dicho.
  easier: Ofrécele su nombre como uno de los dos que hay en la lista.
  harder: Pregúntale su apellido, y también cómo te llamas tú.
- id: 30604
  source: 'f0cab4fd'
  title: El loro respondón
  why: Aquí hay permiso para llevarte la contraria en todo, siempre que tu peque encuentre el opuesto.
  steps:
    - Explica que te has comprado un loro, pero lo dice todo al revés. El loro es tu peque.
    - 'Anímalo: «Di grande». Ayúdale a chillar: «¡Pequeño!».'
    - Prueba con arriba, mojado, rápido y ruidoso, desesperándote cada vez más.
    - Usa la astucia y di «pequeño» para que diga «grande».
    - Termina con «Este juego es muy malo», para que el loro tenga que decir que es bueno.
  tip: «No mojado» es un buen comienzo. Laméntate, «¡Seco, dice!», y ya tiene la palabra para la próxima.
  easier: Representa cada palabra, para que pueda hacer lo contrario antes de decirlo.
  harder: Dale frases enteras, como «El señor alto está contento».
- id: 30605
  source: '57566458'
  title: El libro que no veo
  why: De verdad no ves la página, así que solo cuentas con las palabras de tu peque.
  steps:
    - Sienta a tu peque enfrente, con un libro abierto de modo que tú no veas el interior.
    - Pídele que elija a alguien del dibujo y te diga qué está haciendo.
    - 'Represéntalo, preguntando lo que necesites: «¿Comiendo qué? ¿De pie o en una silla?».'
    - Mantén la pose mientras gira el libro, y comparad.
    - Que te busque otro más difícil.
  tip: Inclinará el libro todo el rato para enseñártelo. Ayuda que lo apoye en las rodillas dobladas.
  easier: 'Pregunta: «¿Está corriendo o durmiendo?».'
  harder: Pregunta también por la cara y las manos.
- id: 30606
  source: '461bf3aa'
  title: Guíame hasta mi gorro
  why: Sin un dedo que señale, «allí» tiene que convertirse en «detrás de la puerta».
  steps:
    - Mira a la pared mientras tu peque deja tu gorro en algún sitio bajo de la habitación.
    - Que se siente sobre sus manos.
    - Pregunta dónde está. Si dice «allí», ve con mucha ilusión hacia donde no es.
    - 'Sigue al momento cualquier indicación de verdad, pero solo hasta donde llegue: «Estoy en la puerta. ¿Delante o detrás?».'
    - Ponte el gorro con alegría y vuelve a perderlo enseguida.
  tip: Verás cómo intenta señalar con la nariz y los pies. Dale un momento, que después vienen las palabras.
  easier: Haz preguntas que ofrezcan dos sitios.
  harder: Tiene que guiarte sin nombrar el mueble más cercano.
- id: 30607
  source: '767c85b1'
  title: Pregúntale al perro
  why: Tu peque le preguntaría muchas cosas a un animal, si le contestara.
  steps:
    - Mirad un perro, un gato o un caracol desde una distancia prudente y comenta que hablas su idioma.
    - Pregunta a tu peque qué le gustaría saber.
    - 'Transmite la pregunta con un «guau» bajito, escucha y traduce: «Dice que busca el sándwich que ha perdido».'
    - Que cada respuesta tenga algo de misterio y pida otra pregunta.
    - Di que el animal también tiene una pregunta que hacerle.
  tip: 'Si afirma en vez de preguntar, dale tú la vuelta: «Tiene barro. ¿Le preguntamos por qué?».'
  easier: Dale un comienzo, como «¿Dónde…?».
  harder: Intentad un quién, un dónde y un por qué antes de que se vaya el animal.
- id: 30608
  source: '5527e18e'
  title: La cadena de porqués
  why: La pregunta que oyes todo el día se vuelve un concurso, y a tu peque también le toca responderla.
  steps:
    - 'Ponte de pie, estírate y di algo aburrido: «Llevo calcetines». Reta a tu peque a preguntar por qué.'
    - Responde la verdad y desínflate un poco.
    - 'Húndete más con cada «por qué», hasta acabar en el suelo gimiendo: «¡No lo sé!».'
    - Ahora se levanta tu peque y te cuenta algo, y preguntas tú.
    - Contad quién ha aguantado más.
  tip: Cualquier razón vale para seguir en pie, incluso «por los dinosaurios».
  easier: Pregúntale un solo «por qué» y desplómate de admiración con la respuesta.
  harder: Un «por qué» a secas no hace efecto. Tiene que ser la pregunta entera.
- id: 30609
  source: '5376a58c'
  title: El bulto parlante
  why: No vale mirar ni tocar, así que solo quedan las preguntas.
  steps:
    - Sin que tu peque lo vea, mete un zapato bajo una toalla arrugada. Haz que el bulto dé los buenos días.
    - Explica que responde a todo menos a cómo se llama.
    - 'Ayuda con la primera pregunta, como «¿Dónde vives?». Responde: «Junto a la puerta, con mi gemelo».'
    - Deja que siga preguntando hasta que lo adivine y quite la toalla.
    - Trae otro bulto, un cepillo de dientes, que se queja de mojarse dos veces al día.
  tip: Dale al bulto mucha personalidad. A uno gruñón se le pregunta más.
  easier: Enseña antes tres cosas y esconde una.
  harder: Que esconda algo y responda por el bulto.
- id: 30610
  source: 'bfb465ee'
  title: Misión en susurros
  why: Un susurro hace escuchar mucho más que cualquier grito.
  steps:
    - 'Haz señas a tu peque para que se acerque, mira a ambos lados y susurra: «Ve a acariciar la pared con el codo».'
    - Que te lo repita en un susurro, para comprobar que ha llegado entero.
    - Disimula mientras va de puntillas a hacerlo.
    - Miraos y asentid despacio.
    - Préstale tu oreja y haz lo que creas haber oído.
  tip: Con tres años susurrar es difícil y puede salir solo aire. Una vocecita sirve igual.
  easier: Pide cosas normales, como tocar la puerta.
  harder: Susurra cada vez desde un paso más lejos.
- id: 30613
  source: '6a201715'
  title: ¡Vigía, informe!
  why: Tu peque ve algo en un sitio y lo cuenta en otro.
  steps:
    - Montad el campamento en un parque y elige un árbol o un banco cercano, donde no pierdas de vista a tu peque.
    - Manda a tu vigía a averiguar qué hay al pie, usando solo los ojos.
    - Cuando vuelva corriendo, cuádrate y pide el informe.
    - 'Pide un detalle más: «¿Una pluma? ¿De qué color?». Quizá tenga que ir a comprobarlo.'
    - Id a verlo y confirma que es tal como ha dicho.
  tip: Los informes sobre tigres hay que tomárselos en serio. Pregunta cuántos.
  easier: Que vaya con una pregunta de sí o no, como si hay hojas.
  harder: Pide tres cosas de un solo viaje.
- id: 30614
  source: 'c4966633'
  title: Objetos perdidos
  why: En esta oficina nadie conoce los peluches de tu peque, así que un nombre no sirve sin descripción.
  steps:
    - Mete cuatro peluches en una caja y siéntate detrás. Pídele su nombre a tu cliente.
    - 'Pregunta qué ha perdido: «¿Tito? ¿Y cómo es Tito?».'
    - 'Saca uno que encaje con lo dicho, pero que no sea: «Marrón, me decía. ¿Es este?».'
    - Pregunta por las orejas, el tamaño y las señas particulares, hasta que solo pueda ser uno.
    - Monta un emotivo reencuentro.
  tip: No metas en la caja el peluche con el que duerme, salvo que lo meta tu peque.
  easier: Haz preguntas de dos opciones, como orejas largas o redondas.
  harder: Haz tú de cliente y da respuestas vagas, para que tenga que interrogarte.
- id: 30615
  source: '6068f543'
  title: Mímica de animales
  why: Cada respuesta tiene dos mitades, quién es y qué hace, así que salen frases enteras.
  steps:
    - Sin hacer ruido, haz de elefante hasta que tu peque lo adivine.
    - Sigue de elefante y ponte a hacer algo, como lavarte el pelo.
    - 'Cuando también lo adivine, que lo diga todo junto: «¡El elefante se lava el pelo!».'
    - Saluda y cede el escenario.
    - Adivina el suyo en voz alta, describiendo lo que vas viendo.
  tip: Si todos sus animales consisten en gatear, pídele al animal que te enseñe cómo come.
  easier: Valen los sonidos, y solo hay que adivinar el animal.
  harder: Añade una tercera cosa que descubrir, como que el elefante lo hace enfadado.
- id: 30616
  source: 'aa4f35fe'
  title: Parejas entre dos libros
  why: Un oso y un bebé pueden hacer pareja, siempre que tu peque diga qué hacen los dos.
  steps:
    - Sentaos codo con codo, cada cual con un libro ilustrado distinto.
    - 'Busca una acción cotidiana en el tuyo y anúnciala: «Yo tengo a alguien durmiendo. ¿Y tú?».'
    - Tu peque rebusca en su libro y grita «¡Pareja!» al encontrar a alguien que duerme.
    - 'Juntad las páginas, y que te hable del suyo: «El perro duerme en una cesta».'
    - Ahora te dice qué hace alguien, y buscas tú. Si no tienes pareja, te ha ganado.
  tip: Dale el libro que mejor conozca. Comer, correr y sonreír salen en casi todos los cuentos.
  easier: Abre su libro por una página donde se vea la pareja.
  harder: Tras cada pareja, que diga una diferencia entre los dos dibujos.
- id: 30618
  source: '533d2c5c'
  title: Coloca a la estatua
  why: Tu peque tiene que decir dónde va cada parte, porque las obras no se tocan.
  steps:
    - Siéntate en el suelo con el cuerpo rígido y explica que esta estatua se mueve hablándole.
    - 'Dale un ejemplo: «Pon la mano detrás de la cabeza».'
    - Obedece cada instrucción con ruido de piedra, sin deshacer las anteriores.
    - Si dice «haz así», responde sin mover los labios que las estatuas no ven.
    - Cuando seas un puro nudo, pregunta cómo se llama la estatua y desmorónate.
  tip: Si se atasca, pregunta «¿Encima, debajo o al lado?», para ponerle las palabras a mano.
  easier: Que haga primero de estatua, para oír varias órdenes.
  harder: Que pose a tu espalda y te explique cómo ponerte igual.
- id: 30619
  source: 'b48c72c2'
  title: Tres antes que el escarabajo
  why: Tu peque rebusca entre las palabras que conoce las que van juntas.
  steps:
    - Pon dos dedos de pie en la muñeca de tu peque. Este escarabajo va camino de su hombro.
    - Di «¡Solo tres animales pueden detenerme!» y echa a andar.
    - Tambaléate con cada uno que nombre y, al tercero, cae rodando hasta abajo.
    - Vuelve a salir; ahora solo temes a tres frutas, o a tres cosas con ruedas.
    - Ofrece tu brazo y deja que elija el tema.
  tip: El escarabajo puede descansar en el codo siempre que haga falta pensar más.
  easier: Pide dos, entre cosas que tenga a la vista.
  harder: El escarabajo ya se ha acostumbrado a perros y gatos, y necesita animales que no haya oído nunca.
- id: 30620
  source: '72eb6510'
  title: A mí también, a mí no
  why: 'Contar algo de ti y escuchar a la otra persona: de eso están hechas las charlas.'
  steps:
    - Poneos en extremos opuestos de la habitación.
    - 'Di algo que sea verdad: «Me gusta saltar en los charcos».'
    - Si tu peque puede decir «A mí también», dais un paso adelante. Si es «A mí no», te cuenta qué le gusta.
    - Ahora le toca contar, y a ti responder.
    - Seguid hasta que se toquen vuestros pies.
  tip: Di la verdad en tus «a mí no». Empezará a elegir cosas que cree que te gustan, y eso es toda una hazaña.
  easier: Hablad solo de comida.
  harder: Empezad cada turno con «Una vez…» y contad algo que hayáis hecho.
- id: 30621
  source: '34c7de71'
  title: El día del osito
  why: Quien no quiere contar qué ha hecho hoy quizá sí intercambie noticias con un oso.
  steps:
    - Al llegar a casa, levanta un osito y nota que está sin aliento.
    - Propón a tu peque que le pregunte qué ha estado haciendo.
    - 'Que confiese poco a poco: «He ido muy lejos». ¿Adónde? «A la luna». ¿Por qué?'
    - 'Cuando se sepa todo, el osito pregunta: «¿Tú has ido hoy a la luna? ¿Pues qué has hecho?».'
    - Que las noticias de tu peque le parezcan mucho más emocionantes que las suyas.
  tip: Mientras tu peque responde, mira solo al oso.
  easier: Susúrrale preguntas para que se las haga.
  harder: Mañana tu peque pone la voz del osito y tú investigas.
- id: 30622
  source: '40a094e3'
  title: El chirimbolo
  why: Sabiendo para qué sirve una cosa, tu peque deduce cómo se llama.
  steps:
    - 'Al prepararos para salir, chasquea los dedos y di: «Faltan tus chirimbolos. Ya sabes. Las casitas de los pies». Se te ha olvidado la palabra «zapatos».'
    - Sigue explicando hasta que tu peque te la dé.
    - Repítela con gran alivio y pégatela en la frente para que no se caiga.
    - Olvida más palabras. El paraguas es «el frenalluvias», y la puerta, «la tapa grande por la que salimos».
    - Pregunta si se le ha caído alguna palabra y adivínala.
  tip: Agiliza las mañanas lentas, porque suele traer la cosa para enseñártela.
  easier: Haz el gesto de usarla mientras hablas.
  harder: 'Pierde también verbos: «Tenemos que chirimbolear al autobús».'
- id: 30624
  source: '411c7c94'
  title: ¡Ay, me lo he perdido!
  why: Cuando una acrobacia ya ha pasado, solo se puede contar en pasado.
  steps:
    - En un césped llano, ponte cerca y pide a tu peque un movimiento asombroso sin salir del sitio.
    - Justo cuando lo haga, finge un estornudo o un parpadeo enorme.
    - 'Laméntate: «¡Me lo he perdido! Cuéntame qué has hecho».'
    - 'Repítelo con admiración: «¿Has saltado y te has caído?». Inténtalo siguiendo su relato.'
    - Piérdete uno o dos más y luego abre bien los ojos para ver el último en todo su esplendor.
  tip: «He hacido» demuestra que ha descubierto una regla. Responde sin más «¡Lo has hecho!» y sigue.
  easier: 'Pregunta: «¿Has saltado o has rodado?».'
  harder: Piérdete una serie de tres movimientos y pregunta cuál fue primero.
- id: 30625
  source: '3cfbaae5'
  title: Sabía que ibas a decir eso
  why: Para engañarte, tu peque tiene que planear una frase y guardarse el final.
  steps:
    - Sentaos cara a cara y presume de que puedes decir lo mismo que tu peque, exactamente a la vez.
    - Dale un comienzo, como «Hoy he comido…», y pídele que hable despacio.
    - 'Mírale la boca y arrastra las palabras a la par. En la última, lánzate con aplomo: «He… comido… ¡calcetines!».'
    - 'Miraos fijamente. Pídele que repita su frase entera e insiste: «Justo lo que he dicho yo».'
    - Tras unas rondas, empieza tú una frase lenta y que intente decirla contigo.
  tip: Acierta de lleno alguna vez. Su siguiente final será mucho más disparatado.
  easier: Usad siempre el mismo comienzo corto, como «Me gusta…».
  harder: Que piense la frase entera, con una sorpresa en medio además de la del final.
- id: 30627
  source: '1e611bc9'
  title: Solo si llevas calcetines
  why: Tu peque comprueba la primera mitad de una frase antes de cumplir la segunda.
  steps:
    - 'Habla a la habitación como si estuviera llena de gente: «Si tienes nariz, ¡salta!».'
    - Di algunas más que tu peque cumpla.
    - 'Prueba luego: «Si tienes trompa, da una vuelta». Deja que lo compruebe.'
    - Mezcla otras que hagan pensar, como haber comido hoy tostadas o ser mayor que un bebé.
    - Termina con «Si eres alguien a quien quiero, ven aquí».
  tip: 'Lo difícil es no moverse, así que dale algo que hacer: cruzar los brazos y decir «Yo no».'
  easier: Hazlo primero como pregunta y di después la acción.
  harder: Usa «Si no eres…» o deja que dé las órdenes.
- id: 30629
  source: '4e92a069'
  title: Cada mancha tiene su historia
  why: Las marcas en la ropa del día recuerdan cosas que vale la pena contar.
  steps:
    - A la hora de desvestirse, extiende la camiseta y el pantalón de tu peque y examínalos como detective.
    - 'Encuentra una marca: «Ajá. Verde, en la rodilla izquierda. Te ha besado una rana».'
    - Deja que te cuente cómo llegó ahí de verdad.
    - Pregunta quién más estaba y qué pasó después.
    - Enséñale una mancha o una arruga tuya y cuéntale su historia.
  tip: Alégrate de cada mancha. Si suena a regañina, tu testigo no recordará nada.
  easier: Elige una marca que vieras hacerse y contadla a medias.
  harder: Ordenad tres marcas según fueron llegando.
- id: 30630
  source: 'c9f6ede8'
  title: La torre de la charla
  why: Seguir con un tema varios turnos es más fácil si se ve cómo se van apilando.
  steps:
    - 'Pon un puño en tu rodilla y di algo de un tema que le encante: «Las excavadoras hacen mucho ruido».'
    - Tu peque pone un puño encima al decir otra cosa sobre excavadoras.
    - Añade el tuyo con un comentario que siga al suyo; cuando se acaben las manos, sacad la de abajo.
    - Dejad que la torre despegue de la rodilla y suba más allá de vuestras narices.
    - Si alguien cambia de tema, se tambalea y cae, y el tema nuevo empieza la siguiente.
  tip: Haz más comentarios que preguntas. «Yo nunca me he subido a una» da más conversación que «¿De qué color son?».
  easier: Intentad llegar a cuatro puños.
  harder: Elegid por turnos, para que también hable de tu tema.
- id: 30631
  source: '760e4f72'
  title: El gran viaje de la hormiga
  why: Una mesa puesta está llena de sitios por los que pasar por encima, alrededor y por en medio.
  steps:
    - 'Mientras esperáis la comida, pon un dedo en el borde más lejano: es una hormiga que quiere visitar a tu peque.'
    - 'Avanza hasta la cuchara y detente: «¡Un tronco! ¿Paso por encima o por debajo?».'
    - Haz lo que diga, con mucho esfuerzo.
    - 'Ante el vaso y el plato, pregunta solo: «¿Y ahora?».'
    - Al llegar, la hormiga está tan cansada que no recuerda el camino, y hay que explicárselo para que vuelva a casa.
  tip: Si dice «a través» del vaso, inténtalo y date un coscorrón. Los consejos imposibles son la mitad de la gracia.
  easier: Deja que su dedo guíe mientras tú dices las palabras.
  harder: Añade «entre», «a lo largo» y «alrededor».
- id: 30632
  source: '5dd389bd'
  title: ¿Quién ha dicho eso?
  why: Tu peque deduce quién habla solo por el tipo de cosas que dice.
  steps:
    - 'Caza una frase en el aire, acércatela a la oreja y repítela: «Abre bien, que voy a contarte los dientes».'
    - Pregunta a quién se le habrá caído.
    - 'Caza otras: de quien conduce el autobús, de un gato con hambre o de alguien de la familia.'
    - Incluye una de las frases típicas de tu peque.
    - Deja que cace una para que adivines tú.
  tip: Prepárate para su imitación de ti. Será exacta.
  easier: Pon también la voz y dale dos personas para elegir.
  harder: Pregunta a quién se lo dijeron y qué respondió.
- id: 30633
  source: '5d32567c'
  title: Por favor, Majestad
  why: Para cruzar el césped hace falta una pregunta completa cada vez, y negociar un poco.
  steps:
    - Ponte a diez pasos, con los dedos a modo de corona.
    - 'Tu peque pide permiso para acercarse de alguna forma: «Por favor, ¿puedo dar tres saltos de rana?».'
    - 'Concede casi todo. De vez en cuando, di: «Las ranas me espantan. ¿Qué más me ofreces?».'
    - Deja que piense otra cosa y vuelva a pedir.
    - Quien llegue hasta Su Majestad se queda la corona.
  tip: Cuando te toque pedir, propón pasos estrambóticos, como temblores de gelatina marcha atrás. Te los copiará.
  easier: A palacio le basta con «¿Puedo saltar?».
  harder: Su Majestad también quiere saber por qué.
- id: 30635
  source: 'b5927b35'
  title: Espera, oso, porque…
  why: Este oso no hace caso a un «no», pero siempre escucha una razón.
  steps:
    - 'Haz desfilar un osito por el suelo, anunciando: «Me voy a lavar mis libros en la bañera».'
    - 'Cuando tu peque proteste, el oso va más despacio, pero sigue: «¿Por qué no?».'
    - 'Ante cualquier razón, frena en seco: «¿Que se empapan? No lo había pensado».'
    - El oso pregunta qué puede hacer en vez de eso y da las gracias.
    - Luego tiene otra idea, como guardarse la sopa en el bolsillo.
  tip: Dale pie con un largo «poooorque…» y deja que el oso marche en el sitio hasta que llegue el resto.
  easier: 'Que el oso pregunte: «¿Se van a mojar?».'
  harder: El oso encuentra salida a la primera razón, y hace falta otra.
- id: 30637
  source: 'f62dd038'
  title: Nuestras señas secretas
  why: Tu peque descubre que cualquier movimiento puede significar algo si dos personas lo acuerdan.
  steps:
    - A la entrada del parque, pregunta cómo podríais decir «Mírame» de lejos y sin gritar.
    - Adoptad lo que invente y cread dos señas más, para «Ven» y «Te quiero».
    - Probadlas a tres pasos y luego a diez.
    - Deja que vaya a jugar sin salir de tu vista y responde enseguida a cada seña.
    - De vuelta a casa, pregunta qué otra seña os habría venido bien.
  tip: Una seña de «dos veces más» diseñada por tu peque se discute menos que las palabras.
  easier: Usad una sola seña, que os mandáis y os devolvéis.
  harder: Juntad dos señas para hacer un mensaje más largo.
- id: 30639
  source: '9502e24e'
  title: Nos vemos en sueños
  why: Para quedar hace falta hablarlo de verdad, aunque la cita sea en mitad de la noche.
  steps:
    - 'Con poca luz, pregunta: «¿Dónde nos vemos esta noche en sueños?».'
    - 'Concretad bien: «La playa es grande. ¿Al lado de la barca o encima?».'
    - Di cómo piensas ir tú y pregunta cómo irá tu peque.
    - Decidid quién lleva qué.
    - 'Repasad el plan en susurros y di: «Allí nos vemos».'
  tip: Por la mañana, pide perdón por llegar tarde y pregunta qué te perdiste.
  easier: Propón dos sitios que conozca bien.
  harder: Que te repita el plan, para que no te pierdas.
- id: 30640
  source: 'b6d184e8'
  title: Tome nota, por favor
  why: Al oír leídas sus palabras exactas, tu peque nota qué ha dicho y qué se ha dejado.
  steps:
    - Siéntate muy formal, con el lápiz a punto, y pregunta para quién es la carta.
    - Pregunta qué hay que contarle de hoy a esa persona.
    - Apúntalo todo, incluidos los «eeeh» y los «eso no lo pongas».
    - Léeselo con voz seria.
    - Pregunta si quien la lea sabrá quién es «él» o dónde pasó. Añade los cambios y que la firme.
  tip: Di cada palabra mientras la escribes. Irá más despacio para seguirte y pensará más lo que viene.
  easier: Dale comienzos que completar, como «Hoy he…».
  harder: Incluid una pregunta y entregad la carta para tener respuesta.
- id: 30641
  source: '533a5c92'
  title: ¿Cuál soy yo?
  why: Para sacarte del lío, tu peque tiene que poner las diferencias en palabras.
  steps:
    - Miraos en un espejo y da un respingo. Os parecéis tanto que ya no sabes cuál eres tú.
    - 'Enumera las pruebas: «Dos ojos, dos ojos. Una nariz, una nariz. Yo debo de ser tú».'
    - Pregunta si encuentra alguna diferencia.
    - 'Comprueba cada una con cuidado y dila entera: «Es verdad, tu pelo es más rizado que el mío».'
    - Tras cuatro o cinco, acepta con cierta pena que la persona mayor eres tú.
  tip: Puede que oigas cosas muy sinceras sobre tu cara. Solo busca la exactitud.
  easier: Poned las manos una junto a otra y pregunta cuál es más grande.
  harder: Pide diferencias que no se vean en un espejo.
- id: 30642
  source: 'c0d6155f'
  title: ¿Tiene sentido o es un disparate?
  why: Tu peque sopesa una frase entera y la reconstruye para que tenga sentido.
  steps:
    - Siéntate junto a la bañera, con tu peque al alcance de la mano. Acordad que ante un disparate se chapotea y ante una frase sensata se asiente.
    - 'Di con cara seria: «Los peces nadan en el mar». Y luego: «Me lavo los dientes con un plátano».'
    - Tras el chapoteo, pídele que te la arregle.
    - Prueba con algunas que solo estén del revés, como «La leche se bebió al gato».
    - Deja que invente unas cuantas y da tu veredicto chapoteando con una mano.
  tip: Hay más de un arreglo. «Doy de comer a mi mono con un plátano» vale igual.
  easier: Deja la palabra disparatada para el final.
  harder: Pide dos formas distintas de arreglar la misma frase.
- id: 30643
  source: '92e795b9'
  title: El pato no se sabe el cuento
  why: Tu peque cuenta una historia que conoce bien a unos actores que nunca la han oído.
  steps:
    - Sienta a tu peque en la bañera y arrodíllate al lado, a menos de un brazo. Anuncia que dos juguetes de baño quieren representar un cuento favorito y pregunta cuál.
    - Deja que reparta los papeles. El vaso puede ser una casa o un barco.
    - 'Acerca nadando el primer juguete y haz que susurre: «¿Qué hago? ¿Qué digo?».'
    - 'Representa justo lo que te diga, con un pequeño chapoteo, y que el otro pregunte: «¿Y qué pasa luego?».'
    - Cuando diga que se acabó, los dos saludan inclinándose tanto que se caen al agua.
  tip: Si salta directamente a la mejor parte, representa esa primero.
  easier: Cuéntalo tú, y que el juguete solo olvide la frase más famosa.
  harder: Un juguete quiere hacer el final antes de tiempo y hay que explicarle qué va antes.
