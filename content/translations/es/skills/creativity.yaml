- id: 7011
  source: '16981225'
  label: Mira una mano o un juguete al que das vida
- id: 7012
  source: '1eae3a5a'
  label: Mira unas cosas más rato que otras
- id: 7013
  source: '930b7ced'
  label: Observa cómo haces un trazo o una forma
- id: 7014
  source: 'f67a0496'
  label: Cambia algo a patadas, a manotazos o estrujándolo
- id: 7015
  source: '4deb3b4f'
  label: Deja de moverse o sonríe al oír una voz de cuento
- id: 7016
  source: '1e9df059'
  label: Se suma a tu juego con un meneo o un sonido
- id: 7021
  source: 'bd302200'
  label: Prueba varias acciones con una misma cosa
- id: 7022
  source: 'e1dc06da'
  label: Derriba o desmonta algo que has hecho
- id: 7023
  source: '0f6632b9'
  label: Da palmaditas o embadurna, y luego mira el rastro
- id: 7024
  source: '21da025e'
  label: Intenta alcanzar un títere o una mano juguetona
- id: 7025
  source: '770568bb'
  label: Elige qué explorar después
- id: 7026
  source: '23afd7f5'
  label: Repite una acción para que sigas con tu teatro
- id: 7031
  source: '3c8133a1'
  label: Hace un trazo y se detiene a mirarlo
- id: 7032
  source: '9b596de7'
  label: Finge algo conocido, como beber o remover
- id: 7033
  source: '593af3e2'
  label: Pone cosas de pie o las amontona
- id: 7034
  source: '2722b32b'
  label: Lleva un juguete de viaje, de paseo o a bailar
- id: 7035
  source: 'a2910299'
  label: Da un uso inesperado a una cosa de casa
- id: 7036
  source: '73833e9f'
  label: Aprieta o dobla algo para darle otra forma
- id: 7037
  source: '0617a049'
  label: Te sigue el juego cuando haces algo de mentira
- id: 7041
  source: '7a399f03'
  label: Hace garabatos
- id: 7042
  source: '62a4b4ba'
  label: Usa los juguetes de forma sencilla, como hacer rodar un coche
- id: 7043
  source: '2fb5f832'
  label: Representa un trocito de la vida de los mayores
- id: 7044
  source: '1626aba7'
  label: Da toques y pasadas con un pincel o una esponja
- id: 7045
  source: '577a7cd2'
  label: Alinea, apila o coloca cosas para crear algo
- id: 7046
  source: 'd3c79711'
  label: Añade un sonido o una acción al juego imaginario
- id: 7047
  source: 'a927d483'
  label: Prueba algo conocido de una forma nueva
- id: 7051
  source: 'ea0879f6'
  label: Juega a que una cosa es otra, como un bloque que hace de comida
- id: 7052
  source: '2bbc23b7'
  label: Te cuenta qué representa un trazo o una forma
- id: 7053
  source: '90c0f578'
  label: Amasa, aplana o coloca materiales para crear algo
- id: 7054
  source: 'a3b82ec1'
  label: Construye un sitio sencillo para un juguete
- id: 7055
  source: '46f5ccb0'
  label: Encadena dos o tres acciones de mentira
- id: 7056
  source: '37000823'
  label: Aporta una idea a un cuento inventado
- id: 7057
  source: 'bf1ecedc'
  label: Prueba distintas maneras de hacer trazos
- id: 7061
  source: '3157c3b7'
  label: Dibuja un círculo después de verte dibujar uno
- id: 7062
  source: 'ab23e312'
  label: Hace un dibujo y te habla de él
- id: 7063
  source: '5151def3'
  label: Construye muros, puentes o espacios con hueco dentro
- id: 7064
  source: 'a2e1cbf1'
  label: Moldea o une piezas para hacer una figura o un collage
- id: 7065
  source: '2a440814'
  label: Mantiene una escena imaginaria unos minutos
- id: 7066
  source: '59861cf0'
  label: Inventa lo que pasa después
- id: 7067
  source: '1336fd2f'
  label: Imagina qué más podría ser un objeto cotidiano
- id: 7071
  source: 'a28585b0'
  label: Juega a ser otra persona u otra cosa
- id: 7072
  source: '4f08981b'
  label: Dibuja personas con al menos tres partes del cuerpo
- id: 7073
  source: '842525f1'
  label: Inventa un personaje y te habla de él
- id: 7074
  source: 'c3a4b693'
  label: Fabrica un accesorio o una figura para jugar
- id: 7075
  source: '5dfc5556'
  label: Decide qué va a dibujar antes de empezar
- id: 7076
  source: '2a0a6708'
  label: Construye algo con una función concreta
- id: 7077
  source: '5da9a8cf'
  label: Propone varias ideas para un mismo problema
- id: 7078
  source: '2194d577'
  label: Inventa una historia para explicar algo
- id: 7081
  source: '9b898a7a'
  label: Planea un diseño, lo prueba y lo cambia
- id: 7082
  source: '85a73c05'
  label: Dibuja una escena con varios elementos
- id: 7083
  source: 'c629e13a'
  label: Inventa una pequeña función y la representa
- id: 7084
  source: '1381a00f'
  label: Inventa un cuento con un problema y un final
- id: 7085
  source: '648a68ca'
  label: Hace una figura que se tiene en pie o se mueve
- id: 7086
  source: 'edee58be'
  label: Combina ideas conocidas para crear otra nueva
- id: 7087
  source: '0b005c96'
  label: Inventa un lugar o un personaje y respeta sus reglas
