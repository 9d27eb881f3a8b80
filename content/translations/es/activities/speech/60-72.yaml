- id: 30801
  source: 'ee35d74e'
  title: Diez dedos, diez preguntas
  why: Con solo diez preguntas que gastar, cada una tiene que aprovechar lo que ya se sabe.
  steps:
    - Piensa en un animal o un alimento, di cuál de las dos cosas es y levanta diez dedos.
    - Baja uno por cada pregunta que se responda con sí o no.
    - Cuando queden cinco, que tu peque resuma lo que sabe.
    - Si se acaban los dedos, préstale uno del pie y una pista.
    - 'En tu turno, piensa en voz alta: «No vuela, así que no sirve de nada preguntar si es un búho».'
  tip: Al principio se gasta todo probando nombres. Devuélvele un dedo por cada pregunta que descarte muchas cosas a la vez.
  easier: Elige entre cosas que tengáis a la vista.
  harder: Puede ser cualquier cosa del mundo.
- id: 30802
  source: '318edc05'
  title: Por suerte, por desgracia
  why: Cada frase tiene que responder a la anterior, así que al cuento no le queda otra que tener trama.
  steps:
    - 'Empieza con una mala noticia: «Por desgracia, el autobús estaba lleno de natillas».'
    - Tu peque lo arregla con una frase que empiece por «Por suerte».
    - 'Estropéale el rescate: «Por desgracia, las cucharas eran de papel».'
    - Seguid así y luego cambiad, para que los líos los monte tu peque.
    - Acordad que la última palabra siempre la tiene Por Suerte.
  tip: Permite la magia una sola vez por cuento, o será la respuesta a todo.
  easier: Que los percances sean cotidianos, como la lluvia o un zapato perdido.
  harder: Cada rescate tiene que usar algo que ya haya salido.
- id: 30803
  source: '239fbd4f'
  title: Dilo sin decirlo
  why: Si la palabra evidente está bajo llave, tu peque tiene que dar un rodeo.
  steps:
    - Que tu peque elija algo en un libro sin enseñártelo.
    - Sin nombrarlo, sin ruidos y sin manos, tiene que lograr que lo adivines.
    - Adivina de verdad a partir de lo que oigas, para que sepa qué falta.
    - Haz tú un turno, y que toque la bocina si se te escapa una palabra prohibida.
    - A ver cuántas conseguís antes de la última página.
  tip: Jugad en el mismo equipo. Si acertar es ganarle, dará pistas inútiles a propósito.
  easier: Valen las manos.
  harder: Prohíbe también los colores, o permite solo cinco palabras por dibujo.
- id: 30804
  source: '20fc97e7'
  title: La versión del lobo
  why: Los hechos son los mismos, pero tu peque tiene que contarlos como los vio otro.
  steps:
    - Elegid un cuento conocido que tenga un malo y recordad deprisa cómo va.
    - 'Recibe a tu peque en el papel del malo: «Se han dicho cosas muy duras de usted. ¿Qué pasó en realidad?».'
    - Escucha hasta el final, con comprensión.
    - 'Saca los hechos incómodos de uno en uno: «¿Y por qué se cayó la casa?».'
    - Da tu veredicto y pregunta si tiene algún mensaje para los demás personajes.
  tip: Hay peques que prefieren la maldad pura al malentendido. Una confesión orgullosa también es volver a contar el cuento.
  easier: Haz tú de lobo y deja que señale lo que te callas.
  harder: Llama después a un testigo, como el señor que vendió los ladrillos.
- id: 30805
  source: '45f55c9e'
  title: Una palabra, dos oficios
  why: Descubrir que una palabra puede significar dos cosas es la clave de la mitad de los chistes que oirá tu peque.
  steps:
    - Poneos espalda con espalda y di una palabra con dos significados, como «muñeca».
    - Contad hasta tres, giraos y representadla a la vez.
    - Si habéis hecho cosas distintas, que tu peque explique cada una. Si coinciden, buscad el otro significado.
    - Seguid con sirena, ratón, hoja, llama y vela.
    - 'Intentad meter los dos significados en una frase: «A mi muñeca le duele la muñeca».'
  tip: Las palabras que solo suenan igual, como «hola» y «ola», valen perfectamente de oído.
  easier: Representa tú los dos significados y deja que encuentre la palabra.
  harder: Que esté todo el día a la escucha de una nueva con la que ponerte a prueba.
- id: 30806
  source: '97aef3dc'
  title: El gran debate de la cuchara
  why: Tu peque practica cómo discrepar con educación sobre algo que no tiene la menor importancia.
  steps:
    - Declara que el mundo puede quedarse con las cucharas o con los tenedores, pero no con todo. Deja que tu peque elija bando.
    - Dad una razón cada cual, por turnos.
    - 'Antes de responder hay que repetir el argumento contrario: «Dices que el tenedor pincha los macarrones, pero…».'
    - Tras tres rondas, di «¡Cambio!» e intercambiad los bandos.
    - Para terminar, que cada cual diga lo mejor que ha dicho la otra parte.
  tip: Déjate convencer a las claras de vez en cuando. Así ve que se puede cambiar de opinión.
  easier: Reunid en equipo razones para los dos bandos.
  harder: Seguid con baño contra ducha, o verano contra invierno.
- id: 30807
  source: '5da725a5'
  title: Esta es la respuesta
  why: En un concurso al revés, tu peque construye preguntas que encajen.
  steps:
    - Explica que se te han caído todas las preguntas y solo te quedan las respuestas.
    - 'Lee una en tu palma: «La respuesta es: un plátano».'
    - Tu peque piensa una pregunta que encaje. Que la formule bien, y haz sonar una campanita al responder.
    - Prueba con «debajo de la cama», «siete» y «porque llovía».
    - Que te dé algunas respuestas, y busca la pregunta más sorprendente que puedas.
  tip: Si te da una pista, como «es amarillo», dale pie con «¿Qué es…?».
  easier: Usa nombres de personas y animales que conozca.
  harder: Buscad tres preguntas muy distintas para una misma respuesta.
- id: 30808
  source: '70cf8757'
  title: Brazos prestados
  why: Una persona pone la voz y otra las manos, así que palabras y gestos tienen que ponerse de acuerdo.
  steps:
    - Sienta a tu peque en el suelo con las manos a la espalda. Arrodíllate detrás y saca tus brazos por debajo de los suyos.
    - Pídele un discurso sobre una excursión. Tus manos saludan, señalan y le rascan la cabeza según lo que diga.
    - Deja que las manos tengan una idea propia, como mostrar algo enorme. Tu peque tiene que meterla en el discurso.
    - Cambiad, con tu peque sacando los brazos por tus costados.
    - 'Da mucho trabajo a sus manos: «Llamé tres veces. Supliqué. Entonces vi un cangrejo pequeñísimo».'
  tip: Si no llega a rodearte, que gesticule desde tu regazo.
  easier: Empezad con frases sueltas, como «Hola», «¡Alto!» y «Ni idea».
  harder: Las manos mandan todo el rato, y quien habla tiene que explicar cada gesto.
- id: 30810
  source: 'd1c84108'
  title: Examen para mayores
  why: Poner las preguntas exige escuchar mejor que responderlas, y es mucho más divertido.
  steps:
    - Antes de leer, presume de que nunca olvidas nada de un cuento.
    - Al terminar, dale el libro, de modo que tu peque vea las páginas y tú no.
    - Enfréntate a cinco preguntas. Acierta algunas y falla otras con mucho aplomo.
    - Cada vez que falles, exige la respuesta correcta, con pruebas.
    - Pide recuperar un punto haciéndole tú una pregunta de «por qué».
  tip: No tendrás que fingir cuando te pregunte cuántos puntos tenía la mariquita.
  easier: Haced una pregunta después de cada página.
  harder: Las preguntas tienen que ser sobre cosas que no salgan en los dibujos.
- id: 30812
  source: 'd7c7526f'
  title: Dos cabezas, una voz
  why: Al poner una palabra de cada dos, tu peque intuye qué tipo de palabra tiene que venir.
  steps:
    - Sentaos con las cabezas juntas. Ahora sois una criatura muy sabia que dice una palabra con cada boca, por turnos.
    - Calentad con algo fácil, como «Hola… yo… me… llamo…».
    - Pensad una gran pregunta, como por qué los gatos tienen bigotes.
    - Responded palabra a palabra, sin decirle a la otra cabeza qué tiene que decir.
    - Cuando la frase suene acabada, cruzad los brazos y asentid.
  tip: Quédate tú las palabras sosas, como «el» y «de», y déjale las jugosas.
  easier: Di varias palabras en tu turno y deja que añada una.
  harder: Dad así una receta entera o las indicaciones para llegar a un sitio.
- id: 30813
  source: '0b248562'
  title: El caso del cojín movido
  why: Quien investiga escucha cada respuesta y saca de ella la siguiente pregunta.
  steps:
    - Deja un cojín en medio del suelo, pon tres peluches en fila y decide en secreto quién ha sido.
    - Tu peque los interroga uno a uno, y tú pones las voces.
    - 'Que cada inocente aporte un detalle: «Yo dormía, pero algo me despertó. Como unos saltitos».'
    - 'Que el culpable sepa demasiado: «Yo ni lo toqué. Además, pesaba muchísimo».'
    - Tu detective señala al sospechoso y da sus razones. El peluche confiesa y explica por qué lo hizo.
  tip: 'No sueltes una pista hasta que repregunte, por ejemplo: «¿Qué te despertó?».'
  easier: Pon dos sospechosos, y que uno mienta fatal.
  harder: Que ponga las voces y mantenga tres versiones sin confundirse.
- id: 30815
  source: '625f88e7'
  title: ¿En qué se diferencian?
  why: Para salvar una palabra de la basura, tu peque tiene que decir qué hace ella que no haga su vecina.
  steps:
    - Anuncia que hay demasiadas palabras y que vas a hacer limpieza.
    - 'Sostén una en cada mano: «Abrigo y jersey. Lo mismo. Voy a tirar una».'
    - Deja que tu peque explique la diferencia.
    - 'Rechaza el primer intento si vale para las dos: «¿Que da calor? Esta también».'
    - Cuando te convenza, guarda la palabra y sigue con bota y zapato, o colina y montaña.
  tip: Si alguna acaba en la basura, no la uséis en el resto del paseo. Pronto querrá recuperarla.
  easier: Elige parejas que podáis ver y comparar.
  harder: Prueba con saltar y brincar, o pedir prestado y quitar.
- id: 30816
  source: '00cb30a8'
  title: Guía mi cera a puerto
  why: Las indicaciones necesitan un hacia dónde y un cuánto, y la línea del papel delata si falta alguno.
  steps:
    - Dibujad un puerto en una esquina del papel y unas cuantas islas por el camino.
    - Pon tu cera en la esquina opuesta. Es un barco entre la niebla, así que mira al techo.
    - Tu peque te guía hablando. Sigue navegando despacio en la última dirección que te haya dado.
    - Si avisa de un choque, pregunta con qué ha sido y cómo salir de ahí.
    - Mira tu travesía y pásale el timón.
  tip: Si aún confunde izquierda y derecha, dibujad un sol en un borde y una luna en el otro para orientaros.
  easier: Poned una sola isla.
  harder: Recoged un pasajero en cada isla.
- id: 30817
  source: '363c58d0'
  title: Si pasara esto…
  why: Cada frase recoge el final de la anterior, y un pequeño suceso llega muy lejos.
  steps:
    - 'Siéntate junto a la bañera y piensa en voz alta: «Si saliera una ballena por el desagüe, se derramaría el agua».'
    - 'Tu peque empieza por tu final: «Si se derramara el agua…».'
    - Seguid por turnos, contando los eslabones con los dedos mojados.
    - 'Al llegar a diez, unid los extremos: «O sea, que si saliera una ballena por el desagüe, la abuela sería reina».'
    - A ver si podéis reconstruir cómo habéis llegado ahí.
  tip: 'Si la cadena se atasca, pregunta: «¿Quién se daría cuenta?». Un personaje nuevo siempre la pone en marcha.'
  easier: Di tú la mitad del «si».
  harder: Intentad que la cadena vuelva a la bañera.
- id: 30818
  source: '30a9ae5f'
  title: Tres formas de pedirlo
  why: La petición es la misma, pero las palabras tienen que cambiar según quién escuche.
  steps:
    - Siéntate con una pelota. A tu peque se le ha ido por encima de un muro y tiene que pedirla.
    - Primero sé un bebé, que solo entiende frases muy cortas y cariñosas.
    - Luego, una emperatriz, que no oye nada que no sea de lo más solemne.
    - Después, un conejo asustadizo, o un gigante con las orejas muy arriba.
    - Devuelve la pelota en cuanto te la pida a tu gusto, y deja que haga del siguiente vecino.
  tip: Cuando pidas tú, háblale a la emperatriz como a un bebé y deja que te explique el error.
  easier: Dile antes de empezar qué le gusta a cada vecino.
  harder: 'No digas quién eres: que lo deduzca de tu saludo.'
- id: 30820
  source: '3502cb2e'
  title: Tenis de preguntas
  why: Responder y devolver una pregunta es el golpe que mantiene en juego una conversación.
  steps:
    - 'Poneos cara a cara con raquetas invisibles y haz el saque con una pregunta: «¿Qué es lo mejor para trepar?».'
    - Tu peque frena la pelota respondiendo y la devuelve preguntándote algo del mismo tema.
    - Devuélvesela igual, contando los golpes en voz alta.
    - Si alguien responde pero olvida preguntar, mirad cómo se va rodando la pelota y volved a sacar.
    - Intentad batir vuestro récord.
  tip: Vale un «¿Y tú?» por punto. Después tiene que ser una pregunta nueva.
  easier: Vale todas las veces.
  harder: Cada pregunta tiene que usar una palabra de la respuesta anterior.
- id: 30821
  source: 'b1b13d04'
  title: Véndeme este calcetín
  why: Para convencer a quien duda si comprar hay que averiguar qué le importa.
  steps:
    - Dale a tu peque un calcetín desparejado para que lo venda y pasa por delante sin ganas de comprar.
    - Deja que te cuente qué tiene de maravilloso.
    - 'Pon un reparo: «Pero solo hay uno, y yo tengo dos pies».'
    - Deja caer algo sobre ti, como que tienes una serpiente que pasa mucho frío, a ver si lo aprovecha.
    - Regatea, paga con palmadas e intenta vendérselo de vuelta.
  tip: Si empiezas tú con diez segundos de palabrería, verá cuánto descaro está permitido.
  easier: Pide tres cosas buenas del calcetín y cómpralo enseguida.
  harder: Pasa por allí siendo un pez, que no tiene ni un pie.
- id: 30824
  source: '0e1814b7'
  title: De tren a tren
  why: Hay que partir un mensaje entero en trozos que las manos puedan mostrar.
  steps:
    - Sentaos en lados opuestos de la habitación, en dos trenes detenidos en una estación. Por las ventanillas no pasa ningún sonido.
    - Di con gestos algo urgente, trozo a trozo, como «Tu gorro… se lo está comiendo… una cabra».
    - Tu peque va diciendo en voz alta lo que entiende, y tú asientes o pruebas de otra forma.
    - Cuando tenga la frase entera, baja la ventanilla y confírmalo.
    - En la siguiente estación, es tu peque quien tiene algo que decirte.
  tip: Si repite el mismo gesto cada vez más fuerte, pon cara de no entender y pídele por señas que lo haga de otra forma.
  easier: Manda mensajes de dos partes, como «Tengo frío».
  harder: Haz una pregunta con gestos y consigue una respuesta con gestos antes de que salgan los trenes.
- id: 30825
  source: 'f914f3f1'
  title: El consultorio
  why: Un buen consejo empieza por preguntar lo bastante para saber cuál es el problema.
  steps:
    - 'Llama al consultorio de tu peque haciendo de dragón: «No consigo dormir».'
    - Ten pensada una causa, como que duermes sobre un montón de coronas puntiagudas, pero no la digas.
    - 'Si te aconseja enseguida, di que eso ya lo has probado: «¿No necesita preguntarme nada?».'
    - Responde con inocencia a sus preguntas hasta que llegue al fondo del asunto.
    - Acepta su remedio y vuelve a llamar como una bruja cuya escoba solo va marcha atrás.
  tip: Llama más tarde para contar qué tal fue. A quien aconseja le encanta saberlo.
  easier: Explica todo el problema y pregunta solo qué hacer.
  harder: Antes de aconsejar, tiene que resumir tu problema a tu entera satisfacción.
- id: 30826
  source: 'fe3139c1'
  title: La palabra gastada
  why: Tu peque oye cómo revive un cuento soso al cambiar una palabra cansada por otras mejores.
  steps:
    - 'Di con voz monótona: «Era un día bonito, y un perro bonito comió en un plato bonito». Que la palabra se vaya apagando hasta acabar en una tos.'
    - Explica que se ha usado demasiado y necesita echarse un rato.
    - Vuelve a empezar, deteniéndote en cada hueco para que tu peque ponga otra.
    - No vale repetir sustituta, o también se gastará.
    - Recita la nueva versión con sentimiento y gasta después «fue» o «dijo».
  tip: La palabra nueva no tiene que significar lo mismo. Un plato asqueroso da un cuento mejor.
  easier: Dale dos palabras para elegir en cada hueco.
  harder: Dejad descansar la palabra toda una comida, a ver a quién se le escapa.
- id: 30827
  source: '8988168d'
  title: Eso no puede ser
  why: Cada frase suena bien por separado, así que tu peque tiene que recordar las anteriores para descubrirte.
  steps:
    - Preséntate como una leyenda de las expediciones que jamás dice mentiras.
    - 'Cuenta una aventura que se contradiga: «Partí sin ninguna compañía. La caminata fue larga. A mediodía, mi hermano hizo la comida».'
    - Tu peque grita «¡Un momento!» y explica qué dos cosas no pueden ser verdad a la vez.
    - Disimula, remienda la historia y lánzate a la siguiente, quizá secándote bajo la lluvia.
    - Invítale a contar una historia con un agujero.
  tip: Valen los dragones y volar. El único delito es contradecirse.
  easier: Pon seguidas las dos partes que chocan.
  harder: Deja la primera al principio del todo y la segunda cerca del final.
- id: 30828
  source: '50913dec'
  title: Misterios de dos frases
  why: Lo más interesante de estas historias es lo que nadie dice.
  steps:
    - 'Cuenta un principio y un final: «Marta salió con dos botas. Volvió a la pata coja».'
    - Pregunta qué pasó en medio.
    - Deja que tu peque te interrogue y responde según tu versión, en la que hay mucho barro.
    - Cuando tenga una solución, pregunta qué palabras le dieron la pista.
    - 'Prueba con otro: «Papá dejó un pastel enfriándose. El perro no quiso cenar».'
  tip: Si su respuesta encaja con las dos frases, es correcta, aunque no sea la tuya.
  easier: Añade una tercera frase que casi lo desvele.
  harder: Buscad otra explicación, en la que el perro sea inocente.
- id: 30830
  source: 'cd8d4503'
  title: El genio tramposo
  why: Por no dejar ni un resquicio salen algunas de las frases más largas que se dicen con cinco años.
  steps:
    - Que tu peque te frote el codo, y sal entre humo a ofrecerle un deseo.
    - 'Concede exactamente lo que ha dicho, de la forma menos útil: «¿Un perrito? Hecho. Está en la luna».'
    - Deja que lo pida otra vez, con más cuidado.
    - Busca otro resquicio. Ahora está aquí, pero es del tamaño de un autobús.
    - Cuando no encuentres más, rechina los dientes y concédelo como es debido.
  tip: Que las trampas sean absurdas, nunca tristes, y ríndete al tercer o cuarto intento.
  easier: 'Pregunta: «¿Seguro? No has dicho dónde».'
  harder: Pide tú un deseo y deja que busque los resquicios.
- id: 30831
  source: '413fdd09'
  title: Las noticias de casa
  why: En las noticias va primero lo principal, y luego el quién, el dónde y el cómo.
  steps:
    - Haced una reunión rápida para elegir dos noticias de hoy. Un guante perdido da de sobra.
    - Ayúdale a reducir cada una a un titular.
    - Sienta a tu peque a una mesa, con unos papeles que ordenar, y tararea la sintonía.
    - Tu peque da los titulares y luego cada noticia entera, contigo de testigo si hace falta.
    - Cerrad con la previsión para mañana, del tiempo o del desayuno.
  tip: Si nunca ha visto las noticias, da tú una antes, con mucha gravedad, sobre la ropa tendida.
  easier: Siéntate a presentar a su lado y pregunta qué pasó después.
  harder: Susúrrale una noticia de última hora para que la dé con sus palabras.
- id: 30832
  source: '6023644b'
  title: ¿La sopa es una bebida?
  why: Las palabras de cada día tienen los bordes borrosos, y tu peque dicta dónde están.
  steps:
    - 'Pon a tu peque a presidir el tribunal y plantea el caso: ¿la sopa es una bebida?'
    - Pide los motivos de la sentencia.
    - 'Presenta un caso difícil: «¿Es comida por la cuchara? ¿Y si la pongo en una taza?».'
    - Deja que Su Señoría cambie la norma cuantas veces necesite y zanjadlo con una palmada.
    - Siguiente caso. ¿Una capucha es un gorro? ¿Una bañera es una piscina muy pequeña?
  tip: Un silencio largo significa que funciona. Sigue comiendo y deja que piense.
  easier: Empieza por casos claros, como si un gato es una persona.
  harder: Propón tú una norma, y que busque el caso que la rompe.
- id: 30833
  source: '9d97149b'
  title: Taller de chistes
  why: Para contar un chiste hacen falta las palabras exactas, una pausa y un ojo en quien escucha.
  steps:
    - 'Cuenta un chiste corto: «¿Adónde van las vacas los sábados? Al muuu-seo».'
    - Desmontadlo y buscad la pieza que lo hace funcionar.
    - Que tu peque te lo cuente. Enséñale a esperar el «No sé» y contar hasta dos antes del final.
    - Construid otro igual. ¿Qué escuchan las vacas para bailar? (Muuu-sica). ¿Con qué juegan? (Con muuu-ñecos).
    - Presenta a tu humorista y sé un público entregado.
  tip: Los chistes caseros sin sentido son una etapa más. Ya tiene la forma, y la gracia llegará después.
  easier: Tú haces la pregunta y tu peque remata.
  harder: Partid del sonido de otro animal, como el «beee» de la oveja, y buscad palabras que lo escondan.
- id: 30835
  source: '1aecb84c'
  title: Un tembleque de flanes
  why: Para dar nombre a todo un grupo, tu peque busca la palabra que mejor lo resume.
  steps:
    - Comenta que muchas ovejas son un rebaño y muchas abejas, un enjambre. ¿No quedaría mejor «un zumbido de abejas»? ¿Por qué?
    - Cuéntale en secreto que muchas cosas siguen esperando su palabra. Tú crees que debería decirse «un tembleque de flanes».
    - Buscad un grupo de verdad, como palomas, carritos o bebés, y pregunta qué hacen todos o cómo suenan.
    - 'Probad cada respuesta en voz alta: «¿Un traqueteo de carritos? ¿Un chirrido de carritos?». Tu peque elige la ganadora y dice por qué.'
    - Para terminar, buscad la palabra de vuestra familia.
  tip: Usa mañana su palabra con toda seriedad y puede que dure años.
  easier: Sacad todos los nombres de un sonido, como «un cuacuá de patos».
  harder: Di solo la palabra nueva, como «un babeo», y que adivine el grupo.
- id: 30836
  source: 'c0738f10'
  title: ¿Está libre este sitio?
  why: Siendo otra persona un rato, tu peque prueba a empezar, mantener y cerrar una charla.
  steps:
    - Decidid en secreto quién vais a ser, como un pirata jubilado o alguien que lava elefantes.
    - Sentaos en los extremos de un banco y comentad el tiempo que hace.
    - 'Conoceos con preguntas corrientes y educadas: «¿Viene de lejos? ¿Y es difícil ese trabajo?».'
    - Seguid hasta descubrir algo que tengáis en común.
    - Despedíos como es debido, rodead el banco y encontraos como dos personas nuevas.
  tip: Deja algún silencio de vez en cuando. Si le das tiempo, será tu peque quien lo llene.
  easier: Tu peque no cambia; solo tú eres otra persona.
  harder: Después, ya sin personaje, contaos cómo era esa persona tan rara que acabáis de conocer.
- id: 30838
  source: 'e8c1034c'
  title: Un paseo por casa, de memoria
  why: Tu peque sigue un recorrido, y luego dicta otro, por un lugar que solo está en vuestra cabeza.
  steps:
    - 'Mientras esperáis en algún sitio, di: «Estamos en la puerta de casa. Entramos».'
    - 'Describe un recorrido sin nombrar habitaciones: «Pasamos los abrigos, cruzamos la segunda puerta y abrimos el armario de abajo».'
    - 'Pregunta: «¿Qué estamos viendo?».'
    - Si habéis acabado en sitios distintos, volved atrás y buscad dónde os separasteis.
    - Deja que tu peque te guíe hasta algo, y no avances cuando se acaben las indicaciones.
  tip: Caminar con dos dedos por la rodilla le ayuda a no perderse en los giros.
  easier: Menciona por dónde pasáis, como la nevera que zumba.
  harder: Salid por la puerta y llegad hasta algún lugar del barrio.
- id: 30840
  source: '551c69a5'
  title: Un cuento en herencia
  why: Una historia de familia pasa a ser de tu peque cuando se la cuenta a alguien más.
  steps:
    - Cuenta una historia real y corta que alguien te contara, o una de tu infancia.
    - Deja que tu peque pregunte todo lo que necesite aclarar.
    - Recógela entre las manos y entrégasela. Ahora le toca guardarla.
    - Trae un peluche que se la haya perdido y escucha cómo se la cuenta a su manera.
    - Que el peluche haga una pregunta, y deja que responda tu peque.
  tip: Ponle a la historia una frase que alguien diga en voz alta. Será el asa por la que se la lleve.
  easier: Cuéntasela dos o tres noches antes de entregársela.
  harder: Que le pida una historia a alguien de la familia o a una amistad y te la traiga.
