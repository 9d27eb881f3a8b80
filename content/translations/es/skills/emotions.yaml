- id: 5011
  source: '99dee403'
  label: Se calma cuando le hablas o en cuanto está en tus brazos
- id: 5012
  source: '13d899c7'
  label: Se alegra cuando te acercas
- id: 5013
  source: '95661577'
  label: Suelta una risita cuando intentas que se ría
- id: 5014
  source: 'e9fb5bb4'
  label: Aparta la mirada para descansar y luego vuelve
- id: 5015
  source: '62b32712'
  label: Se relaja contra tu cuerpo en un abrazo
- id: 5016
  source: 'ab450d38'
  label: Muestra su alegría con brazos y piernas
- id: 5021
  source: '54bff5b5'
  label: Se ríe a carcajadas
- id: 5022
  source: '6e2b9a2e'
  label: Muestra timidez o recelo, o se aferra a ti, ante personas desconocidas
- id: 5023
  source: 'a3635568'
  label: Pone varias caras, como de alegría, tristeza, enfado y sorpresa
- id: 5024
  source: 'c1d75533'
  label: Mira, estira los brazos o llora cuando te vas
- id: 5025
  source: '375ca634'
  label: Busca consuelo en ti
- id: 5026
  source: 'f83629d9'
  label: Reacciona a la emoción que hay en tu cara y tu voz
- id: 5027
  source: '3be527e1'
  label: Se va calmando contigo tras un juego movido
- id: 5031
  source: 'e49b9d6e'
  label: Aplaude de emoción
- id: 5032
  source: '3fcb415a'
  label: Abraza un muñeco u otro juguete
- id: 5033
  source: '01aacd7a'
  label: Te da mimos, abrazos o besos
- id: 5034
  source: '4a6e5315'
  label: Expresa con claridad un sí o un no
- id: 5035
  source: 'b7ee162e'
  label: Se calma con un consuelo o un ritual conocido
- id: 5036
  source: '15ef29af'
  label: Vuelve a intentarlo tras un pequeño percance
- id: 5037
  source: '1f5203f8'
  label: Te mira a la cara para saber cómo te sientes
- id: 5041
  source: 'a95b9ffa'
  label: Se aleja a explorar, comprobando que sigues cerca
- id: 5042
  source: '6cf2f7fb'
  label: Deja muy claro qué le gusta, qué no y qué quiere
- id: 5043
  source: 'b3efee51'
  label: Imita una cara alegre, triste o enfadada
- id: 5044
  source: '046d6dc2'
  label: Baja el ritmo y se calma con tu ayuda
- id: 5045
  source: '0c19acc6'
  label: Espera unos segundos a que llegue algo divertido
- id: 5046
  source: '23a07917'
  label: Muestra orgullo cuando logra algo
- id: 5047
  source: 'c2d057ef'
  label: Reacciona cuando cambias de expresión
- id: 5051
  source: '5fe9ec27'
  label: Muestra que nota cuando alguien se ha hecho daño o está triste
- id: 5052
  source: 'b34b147d'
  label: Te mira a la cara para saber cómo reaccionar ante algo nuevo
- id: 5053
  source: '1d8a62c4'
  label: Te llama para que mires lo que sabe hacer
- id: 5054
  source: '5a20beac'
  label: Usa una primera palabra de emoción, como feliz o triste
- id: 5055
  source: '4634a227'
  label: Hace contigo algo sencillo para calmarse
- id: 5056
  source: 'e167259c'
  label: Espera un momento o lo reintenta con tu ayuda
- id: 5057
  source: '6f018544'
  label: Te dice qué le gusta, qué quiere o de qué se ha cansado
- id: 5058
  source: '61dc9dd4'
  label: Encuentra consuelo en un ritual conocido
- id: 5061
  source: 'fb69d410'
  label: Se calma en los 10 minutos siguientes a tu despedida
- id: 5062
  source: 'c5495efb'
  label: Nombra la alegría, la tristeza, el enfado y el miedo
- id: 5063
  source: '1c82650e'
  label: Relaciona una emoción con lo que ha pasado
- id: 5064
  source: '3f398988'
  label: Reconoce una emoción en la cara, la voz o el cuerpo
- id: 5065
  source: '0f3cbb09'
  label: Calma su cuerpo con tu ayuda
- id: 5066
  source: 'ceb848df'
  label: Espera un ratito para conseguir algo que quiere
- id: 5067
  source: '4c1cb051'
  label: Se atreve con algo nuevo o difícil
- id: 5071
  source: '4af36fa0'
  label: Elige una manera de calmarse
- id: 5072
  source: '93255fe2'
  label: Habla de lo que le preocupa o de lo que le da seguridad
- id: 5073
  source: 'ff4e358c'
  label: Vuelve a intentarlo tras un error
- id: 5074
  source: 'aca98547'
  label: Describe cómo de grande es una emoción o dónde la nota
- id: 5075
  source: '076b7ecc'
  label: Deduce cómo se siente alguien y por qué
- id: 5076
  source: '8eee639a'
  label: Contiene un impulso durante un juego
- id: 5077
  source: 'c5bb0ea3'
  label: Dice algo que le gusta de cómo es
- id: 5078
  source: 'fbcf3be3'
  label: Expresa una emoción con palabras, movimiento o dibujos
- id: 5081
  source: 'a265d648'
  label: Habla de sentir dos cosas a la vez
- id: 5082
  source: 'db846a8c'
  label: Entiende que no todo el mundo siente lo mismo ante algo
- id: 5083
  source: 'd1f5953d'
  label: Acepta, con apoyo, una derrota o un contratiempo
- id: 5084
  source: '5d5c5080'
  label: Nombra emociones con más matices, como nervios u orgullo
- id: 5085
  source: '25ab1c88'
  label: Usa un truco propio para calmarse
- id: 5086
  source: 'fdcdcc6a'
  label: Se hace valer o se da ánimos
- id: 5087
  source: '7789a30c'
  label: Capta pequeñas pistas de cómo se siente alguien
- id: 5088
  source: '9ace4743'
  label: Nombra personas, lugares o pensamientos que le dan consuelo
