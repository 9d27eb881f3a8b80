- id: 3011
  source: '327ec7bd'
  label: Hace ruiditos distintos del llanto
- id: 3012
  source: 'ac2df51d'
  label: Gorjea con sonidos largos y abiertos, como «aaa» u «ooo»
- id: 3013
  source: '4150429b'
  label: Responde con sus sonidos cuando le hablas
- id: 3014
  source: '9c0de43a'
  label: Te mira la boca mientras hablas
- id: 3015
  source: 'a1c7acca'
  label: Deja de moverse para escuchar cuando hablas
- id: 3016
  source: 'd45a2061'
  label: Se menea o patalea para que siga el juego
- id: 3021
  source: '3405e527'
  label: Intercambia sonidos contigo por turnos
- id: 3022
  source: '6ba291eb'
  label: Saca la lengua y hace pedorretas
- id: 3023
  source: 'ae4ece3b'
  label: Balbucea distintas cadenas de sonidos, como «bababa» y «mamama»
- id: 3024
  source: 'cb8e9c77'
  label: Levanta los brazos para pedirte «aúpa»
- id: 3025
  source: '7ff29865'
  label: Pide algo con la mirada, estirando la mano o con un sonido
- id: 3026
  source: '0fa5cef0'
  label: Se anima al oír una palabra o una frase conocida
- id: 3027
  source: '4739cff0'
  label: Observa tus gestos y a veces los intenta
- id: 3031
  source: '1e1c4e67'
  label: Dice adiós con la mano
- id: 3032
  source: '0ac7e09c'
  label: Llama a su madre o a su padre con un nombre especial, como «mamá» o «papá»
- id: 3033
  source: '9c5ea3b6'
  label: Se detiene, aunque sea un momento, al oír «no»
- id: 3034
  source: '47df5978'
  label: Intenta decir una o dos palabras además de «mamá» o «papá»
- id: 3035
  source: '7a7d6906'
  label: Mira hacia algo muy conocido al oír su nombre
- id: 3036
  source: '6bc3f2cd'
  label: Hace lo que le pides con palabras y un gesto
- id: 3037
  source: 'f6939d2d'
  label: Señala para pedir algo o para pedir ayuda
- id: 3038
  source: '17b2475d'
  label: Usa con sentido sonidos como «muu» u «oh, oh»
- id: 3039
  source: '3d39bf19'
  label: Parlotea con la entonación de quien habla de verdad
- id: 3041
  source: 'c4490278'
  label: Intenta decir al menos tres palabras además de «mamá» o «papá»
- id: 3042
  source: '42bc71a8'
  label: Sigue una instrucción de un paso dada solo con palabras
- id: 3043
  source: 'f843b433'
  label: Responde sí o no a una pregunta sencilla, con la voz o con gestos
- id: 3044
  source: '477db9b7'
  label: Identifica varias cosas cotidianas cuando las nombras
- id: 3045
  source: '7cc19e48'
  label: Repite una palabra que acabas de decir
- id: 3046
  source: '5bcc408c'
  label: Usa una palabra o un signo para que pase algo
- id: 3047
  source: '30d6eead'
  label: Une una palabra con un gesto o con otra palabra
- id: 3051
  source: '3da40576'
  label: Encuentra y señala un dibujo en un libro cuando se lo pides
- id: 3052
  source: '6a2e689e'
  label: Junta dos o más palabras, como «tren grande»
- id: 3053
  source: 'ab8b5ab1'
  label: Hace más gestos que saludar y señalar, como asentir
- id: 3054
  source: 'd0cf5840'
  label: Usa unas 50 palabras distintas
- id: 3055
  source: 'ecbf7e12'
  label: Junta una palabra de acción con otra, como «osito salta»
- id: 3056
  source: '1410baaa'
  label: Nombra un dibujo de un libro cuando señalas y preguntas
- id: 3057
  source: '24542341'
  label: Usa «yo», «mí», «nosotros» o palabras parecidas
- id: 3058
  source: 'e5ac8af9'
  label: Entiende palabras como «dentro», «debajo» y «no»
- id: 3059
  source: 'c6588417'
  label: Añade una palabra que describe, como «mojado» o «chiquitín»
- id: 3061
  source: '86745fc9'
  label: Charla contigo durante dos o más turnos por persona
- id: 3062
  source: 'efd742f9'
  label: Hace preguntas que empiezan por quién, qué, dónde o por qué
- id: 3063
  source: 'bc52d73f'
  label: Te dice qué hace alguien en un dibujo cuando le preguntas
- id: 3064
  source: 'd40ce01e'
  label: Dice su nombre cuando se lo preguntan
- id: 3065
  source: '407ef31f'
  label: Habla de forma que los demás suelen entender lo que dice
- id: 3066
  source: '11f70f1a'
  label: Dice dónde están las cosas con expresiones como «al lado de»
- id: 3067
  source: 'aa4d248c'
  label: Describe algo por su tamaño, su aspecto o su tacto
- id: 3068
  source: 'eafac35d'
  label: Te cuenta algo que acaba de pasar
- id: 3069
  source: '1f53945d'
  label: Atiende a los detalles de lo que dices
- id: 3071
  source: '90ab5af4'
  label: Habla con frases de al menos cuatro palabras
- id: 3072
  source: '32158ee8'
  label: Te cuenta una o más cosas de su día
- id: 3073
  source: 'cf9aee1a'
  label: Responde a preguntas sencillas, como para qué sirve una cuchara
- id: 3074
  source: '20acaefe'
  label: Da una razón usando «porque»
- id: 3075
  source: '667176b0'
  label: Describe algo tan bien que puedes imaginarlo
- id: 3076
  source: 'b9272f01'
  label: Sigue una regla hablada o una instrucción de varias partes
- id: 3077
  source: 'a460c97c'
  label: Hace preguntas para saber más
- id: 3078
  source: '5fc9a3fa'
  label: Añade una parte que encaja en un cuento compartido
- id: 3079
  source: '0921ecf0'
  label: Prueba palabras nuevas y más precisas
- id: 3081
  source: 'f3481805'
  label: Cuenta una historia conocida o inventada con dos o más sucesos
- id: 3082
  source: 'dd20718e'
  label: Responde a preguntas sencillas sobre un cuento que acaba de oír
- id: 3083
  source: '5dbc6c77'
  label: Mantiene una conversación de más de tres turnos por persona
- id: 3084
  source: 'cee96ae5'
  label: Da pistas, indicaciones o explicaciones que puedes seguir
- id: 3085
  source: 'be209ba4'
  label: Habla de lo que significa una palabra o un dicho
- id: 3086
  source: '566a52fd'
  label: Apoya una opinión con una razón
- id: 3087
  source: 'f1608d50'
  label: Hace una pregunta a partir de tu última respuesta
- id: 3088
  source: 'b7f30f76'
  label: Adapta la voz, los gestos o las palabras al mensaje
- id: 3089
  source: '13996894'
  label: Construye frases largas con palabras como «si» y «pero»
