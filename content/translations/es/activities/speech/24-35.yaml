- id: 30501
  source: '17ae33f1'
  title: El osito no atina con la silla
  why: Un oso que no sabe sentarse necesita oír «encima» y «debajo» muchísimas veces.
  steps:
    - Dile a un osito que se siente encima de la silla. Que tome carrerilla y aterrice debajo, tan contento.
    - 'Pregunta a tu peque: «¿Está encima de la silla? ¿Dónde está?».'
    - 'Dale la razón: «¡Debajo! No, osito, ¡encima!». Deja que también se lo diga.'
    - Que pruebe detrás de la silla y luego en tu cabeza, antes de acertar.
    - Dale el oso a tu peque y ve diciendo dónde ponerlo.
  tip: Recalca la palabra de lugar y di el resto de pasada, porque es lo único que cambia.
  easier: Usa solo encima y debajo, y deja que se lo enseñe al osito.
  harder: 'El osito no ve cuando se señala: solo se mueve con palabras.'
- id: 30502
  source: '4b31645d'
  title: ¿Quién sale en la foto?
  why: Una foto de su propia vida le da a tu peque algo que contar y que conoce muy bien.
  steps:
    - Busca una foto en papel en la que salga tu peque y tapa su figura con el pulgar.
    - Habla de quién y qué más sale, y pregúntate quién será esa última persona.
    - 'Levanta el pulgar: «¿Quién es?». Disfruta del «¡Yo!».'
    - Equivócate al adivinar qué estaba haciendo y deja que te lo cuente.
    - Añade algo que no se vea en la foto, como lo que pasó justo después.
  tip: 'Con dos años es común usar el propio nombre en vez de «yo». Responde: «Sí, eres tú, y aquí estoy yo».'
  easier: Pídele que señale a cada persona que nombres.
  harder: Poneos en la misma pose y pregunta qué decía cada cual.
- id: 30503
  source: '483c13bf'
  title: ¡Yo, yo, yo!
  why: Tu peque tiene que escuchar cada oferta hasta el final antes de decidir si la quiere.
  steps:
    - 'Rebusca en un saco invisible y pregona: «¿Quién quiere… una fresa?».'
    - Al oír «¡Yo!», dásela para que se la zampe.
    - Ofrece un gatito y luego una corona, cada vez más deprisa.
    - 'Con la misma voz tentadora, ofrece una bota vieja y apestosa. Enséñale a gritar: «¡Yo no!».'
    - Dale el saco y cae tú en la trampa.
  tip: Si pide la bota tan feliz, entrégasela con el brazo estirado y tapándote la nariz. Puede que acabe siendo lo mejor del juego.
  easier: Deja que tu cara delate las ofertas asquerosas.
  harder: Responded con frases más largas, como «Yo lo quiero» y «Para ti».
- id: 30504
  source: 'edd44dc3'
  title: ¡Que baile el caballo!
  why: Con dos artistas esperando, tu peque tiene que decir quién y qué.
  steps:
    - Sujeta un animal de juguete en cada mano y pon a tu peque a dirigir el circo.
    - Enséñale cómo va. Di «Caballo, baila», y baila. Di «Cerdo, duerme», y se desploma.
    - 'Espera una orden. Si solo oyes «salta», los dos se miran y preguntan: «¿Quién? ¿Yo?».'
    - 'Si solo oyes «cerdo», este se adelanta y pregunta: «¿Qué hago?».'
    - Cuando tengas las dos palabras, dilas juntas y monta un número sensacional.
  tip: Caerse es casi siempre el número de más éxito, así que proponlo cuando falten ideas.
  easier: Empieza con un animal y dos trucos para elegir.
  harder: Añadid dónde, como «Cerdo salta en rodilla».
- id: 30505
  source: '06442ea6'
  title: Se me ha olvidado leer
  why: El cuento de esta noche se hace con lo que tu peque te diga de los dibujos.
  steps:
    - Abre un libro conocido, míralo de cerca y confiesa que no te acuerdas de cómo era.
    - 'Señala a alguien en la página: «¿Quién es?».'
    - 'Lee su respuesta con tu mejor voz de cuento: «Había una vez… un oso».'
    - Pregunta qué más hay y mételo también en la historia.
    - Cierra el libro y dale las gracias por leértelo.
  tip: Hay peques que quieren las palabras de siempre y nada más. Recupera la memoria y prueba con un libro menos sagrado.
  easier: Olvida solo una cosa en cada página.
  harder: Pregunta qué hace el oso y qué dice.
- id: 30506
  source: '2e7f41e9'
  title: Carrera de dedos
  why: Oír una palabra y encontrar su dibujo se vuelve un deporte, y tu peque lleva las de ganar.
  steps:
    - Abre un libro por una página llena de cosas. Poneos cada cual el índice en la nariz.
    - 'Anuncia: «A ver quién llega antes al… ¡pato!».'
    - Lanza tu dedo en círculos lentos y despistados mientras el suyo va en picado.
    - 'Aterriza encima, jadeando: «¡Otra vez me has ganado!».'
    - Volved a las narices. Tras unas carreras, quien gana elige la meta.
  tip: Si se atasca, acerca tu dedo a la zona correcta y frena justo antes.
  easier: Elige una página con tres o cuatro cosas.
  harder: Corred hasta «algo que se come» o «alguien que duerme».
- id: 30507
  source: '1e31d629'
  title: Desayuno sin voz
  why: Durante unos minutos solo hablan la cabeza, los pulgares y las manos en la barriga.
  steps:
    - En una comida, sácate la voz de la boca y guárdatela en el bolsillo.
    - Señala la comida de tu peque y pregunta con las cejas si está buena. Frótate la barriga por la tuya.
    - 'Di más cosas con gestos: que tienes sed, que tiene algo en la barbilla…'
    - Responde a cada gesto suyo asintiendo mucho, encogiendo los hombros o levantando el pulgar.
    - Deja que rescate tu voz del bolsillo y cuenta lo que crees que os habéis dicho.
  tip: Puede que tu peque hable todo el rato, adivinando en voz alta lo que quieres decir. También es una buena forma de jugar.
  easier: Quédate con los murmullos, para ayudarte con un «mmm» o un «ajá».
  harder: Que también se guarde la voz y te pida algo.
- id: 30508
  source: '7c8357fb'
  title: ¿Los peces llevan botas?
  why: Tu peque imagina algo solo a partir de palabras y luego te cuenta cómo son las cosas de verdad.
  steps:
    - 'Pregunta como si llevaras todo el día pensándolo: «¿Los peces llevan botas?».'
    - 'Sorpréndete de la respuesta: «¡Ah! ¿Y quién las lleva?».'
    - Prueba con otras. ¿Los autobuses se bañan? ¿Los bebés conducen? ¿Los pájaros vuelan?
    - Cuando la respuesta sea «Yo», pídele que te cuente más.
  tip: Un «sí» con sonrisa pícara es una broma, no un error. Pregunta dónde se las pone el pez, si no tiene pies.
  easier: Pregunta por sonidos, como si el gato dice muu.
  harder: Empieza «¿Las vacas…?» y deja que termine la pregunta.
- id: 30509
  source: '089c0980'
  title: Hola gigante, hola chiquitito
  why: Las palabras que describen se entienden fácilmente cuando cada una cambia el mismo saludo.
  steps:
    - Desde el otro lado de la habitación, haz un hola gigante, con los dos brazos y un vozarrón.
    - Sigue con un hola chiquitito, con la punta de un dedo.
    - Prueba uno lento, uno tembloroso y uno dormido, y nómbralos mientras tu peque se suma.
    - 'Date la vuelta, vuelve a girarte y pregunta: «¿Cómo lo quieres ahora?».'
    - Haz lo que puedas con lo que pida, aunque sea un hola azul.
  tip: Viene bien en las despedidas de verdad. Elegir un tipo de adiós le da algo que hacer.
  easier: Ofrece solo gigante o chiquitito.
  harder: Saluda sin decir cómo, y que te lo diga tu peque.
- id: 30512
  source: 'f219eaac'
  title: Había una vez… tú
  why: Tu peque va cayendo en la cuenta de quién protagoniza el cuento, y entonces puede ayudar a contarlo.
  steps:
    - 'Empieza describiendo a tu peque: «Había una vez una personita de pelo rizado y pijama verde».'
    - Cuenta algo que esa personita ha hecho hoy y pregúntate quién sería.
    - 'Cuando diga «¡Yo!», asómbrate: «¿Tú? ¡Entonces sabrás qué comió!».'
    - Sigue repasando el día y pide algún detalle a tu protagonista.
    - Termina con la personita tumbada justo donde está, cada vez con más sueño.
  tip: Si dice que comió dinosaurio, inclúyelo. El cuento es suyo.
  easier: Usa su nombre desde el principio y deja un solo hueco.
  harder: Pídele un cuento sobre una persona muy alta que se parece a ti.
- id: 30513
  source: '61519196'
  title: Yo veo, tú ves
  why: Al mirar en sentidos opuestos, cada cual tiene noticias que la otra persona no ve.
  steps:
    - Sentaos en la hierba cadera con cadera, mirando en sentidos opuestos, con tu brazo sobre su regazo.
    - 'Informa: «Yo veo una verja. ¿Tú qué ves?».'
    - 'Diga lo que diga, pregunta «¿De verdad? ¿Un perro?» y gírate a comprobarlo: «¡Pues sí!».'
    - Turnaos hasta agotar las vistas.
    - Girad sin levantaros para estrenar otras.
  tip: Empieza siempre con las mismas dos palabras y pronto te las tomará prestadas.
  easier: Sienta a tu peque en tu regazo, mirando por encima de tu hombro.
  harder: Antes de girarte, pregunta de qué color es o qué hace.
- id: 30514
  source: 'fe065341'
  title: ¿Qué estoy haciendo?
  why: Casi todas las primeras palabras son nombres de cosas. Este juego pide las de acción.
  steps:
    - 'Empieza a lavarte los dientes sin cepillo y exclama: «¡Socorro, no puedo parar! ¿Qué estoy haciendo?».'
    - Sigue, cada vez más deprisa, hasta que tu peque lo diga.
    - 'Desplómate de alivio: «¡Lavar! Me estaba lavando los dientes».'
    - Al poco, sorpréndete comiendo, conduciendo, nadando o barriendo.
    - Pregunta si es contagioso y rescata a tu peque de lo que empiece a hacer.
  tip: 'Si dice «dientes», ve algo más despacio y ofrécele el resto: «Sí, me los estoy la…».'
  easier: Añade los ruidos y dale dos respuestas para elegir.
  harder: También tiene que decir qué comes o qué lavas.
- id: 30516
  source: 'ea9c209c'
  title: Mucho gusto, don Nudillo
  why: Ensayar cómo presentarse es divertido cuando quien pregunta es solo un puño.
  steps:
    - 'Acerca el puño rodando a tu peque y haz que carraspee: «Hola. Soy don Nudillo. ¿Y tú quién eres?».'
    - Acepta cualquier respuesta y ofrécele el pulgar para darse la mano.
    - Pregunta «¿Cómo estás?» y escucha. Cuando le toque a él, está «un poco huesudo, gracias».
    - Despídete y llévatelo rodando.
    - 'Saca el otro puño: es su hermana, de voz chillona, y también quiere presentarse.'
  tip: Repite las frases en el mismo orden con cada pariente, para que tu peque pueda adelantarse.
  easier: Que don Nudillo adivine su nombre, y así baste con asentir.
  harder: Manda a un primo tímido que no dice nada hasta que empieza tu peque.
- id: 30517
  source: '47318c4a'
  title: Repetición de la jugada
  why: Es más fácil contar lo que pasó mientras el cuerpo lo vuelve a hacer.
  steps:
    - 'Elige un pequeño drama de hoy, como un perro que os ladró: «Vamos a repetirlo. Yo hago de perro».'
    - Pregunta dónde te pones y qué hacía tu peque cuando empezó todo.
    - 'Espera a que te explique tu papel: «¿Qué hice yo? ¿Y tú qué dijiste?».'
    - Representadlo tal como lo cuente.
    - Cambiad los papeles y repetid, con tu peque explicándote cómo hacer el suyo.
  tip: Elige un momento que le gustara o que ya haya mencionado. Una cuchara que se cae es drama suficiente.
  easier: Cuéntalo tú mientras actuáis, y que ponga la mejor palabra.
  harder: Pregunta qué pasó justo antes y unid las dos escenas.
- id: 30518
  source: 'd82666ba'
  title: Díselo a la paloma
  why: Un pájaro hace una cosa clara tras otra, y cada una cabe en dos palabras.
  steps:
    - Buscad un pájaro al que mirar desde unos pasos.
    - 'Di lo que hace mientras lo hace: «La paloma anda. La paloma come».'
    - 'Ahora ordénale lo que ya está haciendo: «¡Anda, paloma!». Presume de lo bien que obedece.'
    - Invita a tu peque a dar las órdenes.
    - Cuando desobedezca, pregúntale qué ha hecho en su lugar.
  tip: Tarde o temprano funcionará «¡Vuela, paloma!», y oirás hablar de ello durante días.
  easier: Gritad a la vez solo la palabra de acción.
  harder: 'Que le diga adónde ir: debajo del banco, a lo alto del árbol…'
- id: 30519
  source: 'ad1eb1cd'
  title: Yo sé, ¿y tú?
  why: Para presumir basta una frase sencilla, en la que cada vez cabe un final nuevo.
  steps:
    - 'Pon los brazos en jarras y declara: «Yo sé zapatear. ¿Y tú?».'
    - 'Cuando tu peque lo demuestre, pregunta: «¿Qué sabes hacer tú?».'
    - Si solo te lo enseña, estúdialo y pregunta cómo se llama. No puedes probarlo hasta que tenga nombre.
    - 'Inténtalo, no muy bien, y reconoce: «Tú sabes girar. ¡Yo no!».'
    - Seguid presumiendo por toda la hierba.
  tip: Los nombres inventados valen. «Yo sé chimpear» es una frase perfectamente construida.
  easier: Que responda a cada una de las tuyas con «¡Yo sé!».
  harder: Añadid cómo o dónde, como «Yo sé correr hasta el árbol».
- id: 30521
  source: 'fdb0ff6d'
  title: Una mano, la otra, ninguna
  why: Palabritas como «la otra» y «las dos» le dicen a tu peque cómo recibir la próxima cascada.
  steps:
    - Sienta a tu peque en la bañera y arrodíllate al lado, a menos de un brazo. Sostén un vaso con agua del baño a poca altura sobre sus rodillas.
    - Di «¡Una mano!» y vierte en cuanto saque una.
    - Rellena para «¡La otra mano!» y luego «¡Las dos manos!». El vaso tiembla y espera hasta ver las que tocan.
    - Di «¡Ninguna!» y deja que le caiga en las rodillas mientras las manos se esconden.
    - Dale el vaso y saca tú las que te pida.
  tip: Tras la primera ronda, no muevas la mano libre, para que se guíe por tus palabras.
  easier: Usa solo «una» y «las dos», y muéstralo al decirlo.
  harder: Prueba con «Una tuya y una mía».
- id: 30522
  source: '0d72861b'
  title: Dibuja lo que digo
  why: Cada palabra de tu peque aparece en el papel un segundo después.
  steps:
    - 'Dibuja un círculo pelado y di: «Ya está. Un gato. ¡Terminado!».'
    - Haz que el gato se queje, con los labios cerrados, de que le falta algo.
    - Añade solo lo que nombre tu peque. Si dice «ojo», dibuja solo uno.
    - 'Antes de cada parte, pide detalles: «¿Bigotes largos o cortos? ¿Rizados o rectos?».'
    - Cuando diga que ya está, repasadlo nombrando todo lo que ha pedido.
  tip: Aquí dibujar mal es una ventaja. Ve rápido, para que no dejen de salir palabras.
  easier: Tócate la nariz o la oreja como pista.
  harder: 'Pregunta qué más necesita el gato: una cama, la cena, un amigo…'
- id: 30523
  source: 'd21ac56f'
  title: Cuéntale el plan al zapato
  why: Dos palabras como «vamos parque» son un notición para un zapato que lleva toda la noche en casa.
  steps:
    - Antes de salir, sentaos y susúrrale una o dos cosas que vais a hacer.
    - 'Levanta su zapato: «A este pobre nadie le cuenta nada. ¿Qué vamos a hacer?».'
    - Deja que se lo diga por la abertura. Si oyes «patos», transmítelo como «¡Ver patos!».
    - El zapato se asombra, baila de alegría y se lanza a su pie.
    - El otro zapato no se ha enterado y necesita su propia noticia.
  tip: A los zapatos les hace la misma ilusión comprar leche, y eso ayuda con los recados aburridos.
  easier: Dale dos opciones, como «¿A la tienda o al parque?».
  harder: Al quitárselos, pide a tu peque que les recuerde lo que han hecho.
- id: 30524
  source: 'ae701aa3'
  title: El bolsillo de las palabras
  why: No podéis llevaros a casa una excavadora, pero sí su nombre.
  steps:
    - Cuando tu peque admire algo en la calle, di su nombre en el hueco de tu mano.
    - Que lo diga en la suya, cierre el puño y lo meta bien al fondo de un bolsillo o de la manga.
    - Reunid tres o cuatro. Tambaleaos un poco con las que pesan.
    - 'En la puerta de casa, sacadlas de una en una y pregunta: «¿Cuál es esta?».'
    - Decidid en qué lugar de la casa va a vivir cada palabra.
  tip: Si alguna no quiere salir, acércatela a la oreja y repite el ruido que hace.
  easier: Llevad una sola palabra y miradla a menudo por el camino.
  harder: Recogedlas por parejas, como «perro sucio».
- id: 30525
  source: 'df69600a'
  title: Termina mi frase
  why: Tu peque usa el principio de una frase para deducir cómo acaba.
  steps:
    - 'Sentaos y comenta, cada vez más despacio: «Me pongo los zapatos en los…».'
    - Quédate sin cuerda, con la boca abierta y un dedo en alto.
    - 'No te muevas hasta que tu peque diga una palabra, y revive de golpe: «¡Pies! Gracias».'
    - 'Vuelve a quedarte sin cuerda: «Dormimos en la… Para desayunar me gusta…».'
  tip: Si la palabra es un disparate, di la frase entera con ella y, solo entonces, pon cara de extrañeza.
  easier: Quédate inmóvil señalando la respuesta.
  harder: Detente antes, en «En el parque nos gusta…», para que hagan falta varias palabras.
- id: 30528
  source: 'b0340884'
  title: Dice muu y come hierba
  why: Tu peque se hace una imagen con lo que dices y encuentra el nombre que encaja.
  steps:
    - Mirad tres animales de juguete y escóndelos a tu espalda.
    - 'Agarra uno y forcejea para que no se escape. Si es un conejo, di: «Este tiene orejas largas. Va a saltos».'
    - Sigue dando datos sencillos y deja su sonido para el final.
    - En cuanto oye su nombre, se suelta y va brincando hasta tu peque.
  tip: 'Si falla, que el animal nombrado proteste desde atrás: «¡Yo no, que yo tengo el rabito rizado!».'
  easier: Deja los animales a la vista para que los señale.
  harder: Deja que esconda uno y te diga una sola cosa de él.
- id: 30529
  source: '3714ac6d'
  title: El monstruo «Y qué más»
  why: Con una palabrita glotona, tu peque hace la frase más larga de su vida.
  steps:
    - 'Forma una bocaza con los brazos y gruñe: «¿Qué hay de cena?».'
    - 'Cuando tu peque diga algo, ábrela un poco más: «Pan y…».'
    - 'Repite la lista con cada añadido: «Pan y tomate y un autobús y…».'
    - Cuando los brazos no den para más, ciérralos de un bocado; alrededor de tu peque, si le apetece un abrazo.
    - 'Suelta un eructito y pregunta: «¿Y de postre?».'
  tip: Cuando descubra que no tiene por qué ser comida, le bastará mirar la habitación para tener ideas.
  easier: El monstruo se llena con dos cosas.
  harder: Solo abre más la boca si tu peque dice la «y».
- id: 30531
  source: '3e118ac2'
  title: ¿Quién llama a la granja?
  why: Como la visita no se ve, solo preguntando se puede saber algo.
  steps:
    - Pon un cojín de canto, como la puerta de una granja, con unos animales de juguete en tu lado.
    - 'Haz toc, toc en el suelo y susúrrale lo que tiene que decir: «¿Quién es?».'
    - 'Responde con la voz del animal y no digas más hasta que tu peque pregunte: «¿Qué quieres?».'
    - Pide algo. La oveja quiere una siesta, y el cerdo, comerse todos los calcetines.
    - Tu peque decide si se abre la puerta.
  tip: Las visitas rechazadas deberían volver con la voz mal disimulada.
  easier: Basta un «¿Quién?» para entrar.
  harder: Cambiad de lado, para que hable por los animales.
- id: 30532
  source: '1b4fd7cb'
  title: ¿Adónde irá ese camión?
  why: Hacerse preguntas sobre quien pasa lleva la charla un paso más allá de lo que tenéis delante.
  steps:
    - En una cafetería o en el autobús, sentaos junto a una ventana cerrada con vistas a la calle.
    - 'Elige algo en marcha y piensa en voz alta: «¿Adónde irá ese camión?».'
    - Deja una pausa larga. Si no dice nada, sugiere la tienda o la casa de su abuelita.
    - 'Recoge su idea y añade un poco: «¡A casa! A comer, seguro. ¿Qué comen los camiones?».'
    - Deseadle buen viaje y elegid otro viajero.
  tip: Un «¿Adónde irá…?» al aire consigue más respuestas que una pregunta directa, porque no se puede fallar.
  easier: Decidid solo si cada uno va rápido o despacio.
  harder: Pregunta qué pasará cuando llegue.
- id: 30533
  source: '4b4341a6'
  title: ¿Y luego? ¿Y luego?
  why: Tu peque aprende el oficio de escuchar, que es hacer que la historia siga.
  steps:
    - 'Empieza con algo corriente: «Esta mañana he abierto la nevera y no te lo vas a creer».'
    - 'Cruza los brazos y pon cara de no poder aguantarte. Susurra: «Di: ¿y luego?».'
    - 'Cada vez que pregunte, suelta una frase más: «Había un pingüino. Y llevaba algo».'
    - Detente en cada momento emocionante hasta que te tire de la lengua.
    - Hacia el final, pregunta tú «¿Y luego?», a ver por dónde sale.
  tip: No necesitas un plan. Las pausas son tu tiempo para pensar.
  easier: Con una palmadita en tu rodilla llega la siguiente frase.
  harder: Deja huecos que pidan un «¿quién?», un «¿qué?» o un «¿dónde?».
- id: 30534
  source: '94cba117'
  title: Un recado para la puerta
  why: Tu peque cruza la habitación con unas palabras en la cabeza y las entrega en voz alta.
  steps:
    - 'Siéntate donde veas toda la habitación y di: «Por favor, ve a decirle a la puerta: despierta».'
    - Mira cómo va trotando y se lo dice.
    - 'Cuando vuelva, pregunta: «¿Qué ha dicho?».'
    - 'Reacciona a la respuesta y manda otro: «¡Vaya! Dile a la pared: deja de roncar».'
    - 'Termina con un recado para quien los lleva: «Dile a tu barriga: te quiero».'
  tip: Si el recado se pierde por el camino, vuelve a susurrarlo como si fuera nuevo.
  easier: Manda una sola palabra y pon tú la voz de la puerta.
  harder: Manda una pregunta, como qué quiere cenar el suelo.
- id: 30535
  source: '80c807b3'
  title: Pregúntale al libro
  why: El dibujo que nombre tu peque será la respuesta, y casi siempre es un disparate.
  steps:
    - 'Haz toc, toc en un libro cerrado y lleno de dibujos: «Libro, ¿qué me pongo hoy en la cabeza?».'
    - Deja que tu peque lo abra por donde quiera y plante el dedo en algo.
    - 'Pregunta: «¿Qué es eso? ¿Qué dice el libro?».'
    - 'Tómate en serio el consejo: «¿Un tractor? Muy bien». Tambaléate bajo su peso.'
    - Cierra el libro y pregúntale qué comer o con qué lavarte las orejas.
  tip: Si no sabe la palabra, susúrrasela, para que aun así pueda anunciarla.
  easier: Usa un libro con una sola cosa conocida en cada página.
  harder: Pregunta cómo es, para que te toque un tractor grande o uno lleno de barro.
- id: 30537
  source: 'f4248415'
  title: Un calcetín, todos los calcetines
  why: Palabras como «uno», «otro» y «todos» deciden cuánta ropa te cae encima.
  steps:
    - Túmbate en el suelo junto a tu peque y un montón de calcetines limpios.
    - 'Pide con finura: «Un calcetín en la barriga, por favor».'
    - Pide otro. Luego pide «ninguno» y admira la nada que recibes.
    - 'Toma aire y grita: «¡Todos los calcetines!». Resopla bajo el chaparrón.'
    - Cambiad de sitio y cumple sus pedidos al pie de la letra, dejándole caer los calcetines en las piernas.
  tip: Si pides uno y te caen todos, di «¡Eso son todos! Esto es uno» y devuélvele los demás.
  easier: Levanta un dedo para «uno» y abre los brazos para «todos».
  harder: Cuela «dos», «unos pocos» y «los demás».
- id: 30538
  source: '0266ea54'
  title: ¿Qué ha hecho el osito?
  why: Tu peque ve algo que tú no ves, y tiene que encontrar las palabras para convencerte.
  steps:
    - Sujeta un osito justo detrás de tu hombro y explica que está dormidísimo.
    - Mientras hablas, haz que se levante y baile.
    - 'Cuando tu peque chille, gírate. El osito vuelve a estar desplomado: «¿Qué? ¿Qué ha hecho?».'
    - 'Ponlo en duda: «¿Bailar? Si no sabe». Mientras, él se pone a saludar o a tocarte el pelo.'
    - Tras varios avisos, gírate a tiempo de sorprenderlo y pide perdón a tu testigo.
  tip: Que cada travesura sea una acción grande y clara para la que tenga palabra.
  easier: Pídele que te lo enseñe y nómbralo tú.
  harder: Que el osito haga dos cosas seguidas.
- id: 30539
  source: '92feb23f'
  title: No vale cualquier calcetín
  why: Cuando todo son calcetines, hace falta otra palabra para conseguir el bueno.
  steps:
    - 'Ponte a lo largo del brazo tres calcetines muy distintos, fuera de su alcance, y preséntalos: «De rayas, largo, peludito».'
    - Pregunta cuál quiere hoy.
    - Si dice «ese», mueve la otra mano como una grúa y levanta el que no es.
    - 'Pregunta: «¿El largo no? ¿Entonces cuál?». La grúa va directa al que describa.'
    - Bájalo hasta su pie con ruido de motor.
  tip: Con dos años aún se suelen confundir los colores, así que elige calcetines que se distingan por otra cosa. Puede que salgan desparejados.
  easier: 'Ofrece uno tuyo y uno suyo: grande o pequeño.'
  harder: Incluye dos de rayas.
- id: 30541
  source: '90fe818e'
  title: Adivino lo que te gusta
  why: Tu peque es la única autoridad en la materia, así que tendrá que decírtelo.
  steps:
    - Tómale la mano, estudia la palma y asegura que ahí pone todo lo que le gusta.
    - 'Anuncia: «Para desayunar te gustan… las hojas».'
    - 'Cuando lo niegue, límpiale la palma y pregunta: «¿Pues qué te gusta?».'
    - 'Mira otra vez: «Ah, sí, aquí está. Las tostadas. A mí también me gustan».'
    - Lee mal su animal, su juego y su persona favoritos, y ofrécele luego tu palma.
  tip: Haz circulitos mientras lees. Así aguantará un turno más aunque tenga ganas de moverse.
  easier: Tras el disparate, propón dos opciones probables.
  harder: Lee en la otra mano lo que no le gusta.
