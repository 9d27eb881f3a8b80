- id: 9011
  source: '80a4d11c'
  label: Gira la cabeza buscando tu voz
- id: 9012
  source: 'a1026c6e'
  label: Se calla y escucha cuando cantas
- id: 9013
  source: '952a7cca'
  label: Patalea o agita los brazos con una melodía alegre
- id: 9014
  source: '9872989c'
  label: Se calma con un ritmo lento y constante
- id: 9015
  source: 'b997e050'
  label: Nota cuándo tu voz se hace aguda o grave
- id: 9016
  source: '972aa87e'
  label: Te mira a la cara durante una canción, una rima o un cuento
- id: 9021
  source: 'f14909a8'
  label: Suelta grititos agudos
- id: 9022
  source: 'ae082b5e'
  label: Golpea dos objetos entre sí
- id: 9023
  source: 'c5c139c2'
  label: Mueve la cabeza, se mece o se menea con la música
- id: 9024
  source: '3089c713'
  label: Anticipa el final de una rima conocida
- id: 9025
  source: 'fb89eecf'
  label: Golpea o agita algo para que suene
- id: 9026
  source: '6d3010e4'
  label: Alcanza un libro y da palmaditas en las páginas
- id: 9027
  source: '6fa9e6bb'
  label: Te acompaña con sonidos cuando cantas
- id: 9031
  source: '5d3db95c'
  label: Imita un gesto de una canción
- id: 9032
  source: '9198c2d0'
  label: Tamborilea, agita o rasca contigo
- id: 9033
  source: 'b9b0ebad'
  label: Dobla las rodillas, se mece o zapatea cuando empieza una melodía
- id: 9034
  source: '23a8f291'
  label: Te trae un libro o ayuda a abrirlo
- id: 9035
  source: 'bc158ae9'
  label: Canta o canturrea balbuceando
- id: 9036
  source: '99978497'
  label: Reconoce una canción favorita por el principio
- id: 9041
  source: '19daf3e2'
  label: Se queda contigo a mirar unas páginas de un libro
- id: 9042
  source: '57dee084'
  label: Completa una palabra o un sonido de una canción conocida
- id: 9043
  source: 'd90be90b'
  label: Baila con pasos propios
- id: 9044
  source: '542c1f06'
  label: Pide su canción o su libro favorito
- id: 9045
  source: '2531d0e5'
  label: Se suma a un ritmo con las manos o los pies
- id: 9046
  source: 'da7bb071'
  label: Imita un cambio juguetón de tu voz
- id: 9051
  source: 'cbd96340'
  label: Canta trocitos de canciones conocidas
- id: 9052
  source: '98ddddc1'
  label: Arranca, se detiene o cambia de movimiento con la música
- id: 9053
  source: '90226dc8'
  label: Prueba fuerte y suave, rápido y lento, agudo y grave
- id: 9054
  source: '4db2afc3'
  label: Sigue unos pulsos con golpecitos o pasos
- id: 9055
  source: '4bfb81ac'
  label: Repite palabras solo porque suenan graciosas
- id: 9056
  source: '3b08878b'
  label: Participa en la lectura de un libro que conoce bien
- id: 9057
  source: '6988590d'
  label: Nota que los letreros y los signos escritos dicen algo
- id: 9061
  source: '3dfa9dd1'
  label: Canta casi entera una canción corta
- id: 9062
  source: '813a0136'
  label: Repite o acompaña un ritmo corto
- id: 9063
  source: 'a6d709da'
  label: Marcha, se desliza o va de puntillas según la música
- id: 9064
  source: '4097eafa'
  label: Cambia a propósito el volumen, la velocidad o el tono
- id: 9065
  source: '6cd44998'
  label: Juega con los sonidos de las palabras
- id: 9066
  source: '7a521db4'
  label: Hace como que lee o escribe
- id: 9067
  source: '7b0bcfd7'
  label: Reconoce su nombre escrito o su inicial
- id: 9071
  source: '406f3a6c'
  label: Repite algunas palabras de una canción, un cuento o una rima
- id: 9072
  source: 'e8f543e1'
  label: Mantiene un ritmo sencillo
- id: 9073
  source: '289aa248'
  label: Inventa movimientos que encajan con una melodía
- id: 9074
  source: '56528106'
  label: Percibe y hace cambios de tono, velocidad y volumen
- id: 9075
  source: 'f83c53e6'
  label: Nota qué palabras empiezan o acaban igual
- id: 9076
  source: 'd08f1bc5'
  label: Parte las palabras en trozos y las vuelve a unir
- id: 9077
  source: 'dd7b1df7'
  label: Distingue o forma algunas letras conocidas
- id: 9078
  source: '610137c3'
  label: Inventa pequeñas melodías o letras nuevas para las canciones
- id: 9081
  source: '94c9485a'
  label: Canta, baila o actúa para ti
- id: 9082
  source: 'c2ebbd56'
  label: Hace o reconoce rimas sencillas, como gato y pato
- id: 9083
  source: '9c50984b'
  label: Consigue escribir algunas letras de su nombre
- id: 9084
  source: '6d17af8d'
  label: Dice cómo se llaman algunas letras cuando las señalas
- id: 9085
  source: '0df52d55'
  label: Mantiene el pulso durante una canción o una retahíla
- id: 9086
  source: 'dfa17134'
  label: Distingue las sílabas y los sonidos de una palabra
- id: 9087
  source: 'd3d93c6f'
  label: Inventa una estrofa, una melodía o un ritmo
- id: 9088
  source: '7e7d14de'
  label: Sigue cómo sube, baja y cambia una melodía
