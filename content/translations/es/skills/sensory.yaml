- id: 1011
  source: '5b4f717e'
  label: Deja de moverse o se menea con una caricia suave
- id: 1012
  source: 'd1aa0c04'
  label: Mantiene la mirada en un juguete varios segundos
- id: 1013
  source: 'c07c70e9'
  label: Se sobresalta, parpadea o reacciona de otro modo ante un ruido fuerte
- id: 1014
  source: '4459796b'
  label: Contempla dibujos con mucho contraste de claro y oscuro
- id: 1015
  source: '19b20acf'
  label: Se relaja o se anima con un balanceo lento
- id: 1016
  source: '8c59bf04'
  label: Nota cuándo sus manos o sus pies tocan algo
- id: 1021
  source: '847157b7'
  label: Palmea, rasca y aprieta distintas superficies
- id: 1022
  source: '7ba97776'
  label: Sigue con los ojos y la cabeza algo que se mueve
- id: 1023
  source: '958ef55b'
  label: Se gira para buscar de dónde viene un sonido
- id: 1024
  source: '68b0c8a1'
  label: Muestra qué le parece un sabor o un olor
- id: 1025
  source: 'df9d33da'
  label: Muestra que nota cuándo su cuerpo se inclina, baja o se desliza
- id: 1026
  source: '4bd10afa'
  label: Mira o lleva la mano adonde nota un roce
- id: 1027
  source: '101ba473'
  label: Explora las cosas llevándoselas a la boca
- id: 1031
  source: '66ff4ef4'
  label: Hunde el dedo, embadurna y salpica para notar el tacto de las cosas
- id: 1032
  source: '93255b73'
  label: Se detiene a mirar luces, sombras o algo que se mueve
- id: 1033
  source: '18e80901'
  label: Hace una pausa para escuchar un sonido cotidiano
- id: 1034
  source: 'c63141f6'
  label: Se acerca a oler o probar algo que le gusta
- id: 1035
  source: '82903927'
  label: Pide más de un juego de mecerse o girar
- id: 1036
  source: '3d270c7a'
  label: Nota lo que tiene bajo los pies o contra la piel
- id: 1041
  source: '4fe30321'
  label: Nota si algo está mojado, seco, pegajoso, tibio o fresco
- id: 1042
  source: '9a3ba8f3'
  label: Descubre cosas pequeñas o lejanas antes de que las señales
- id: 1043
  source: '4d58d61a'
  label: Señala hacia un sonido o va en su busca
- id: 1044
  source: '6881131f'
  label: Deja claro qué olores y sabores le gustan y cuáles no
- id: 1045
  source: '6c496958'
  label: Rueda, se inclina o gira solo por la sensación
- id: 1046
  source: '6d7ead56'
  label: Nota el peso y la presión, como en cargas pesadas y apretones
- id: 1051
  source: '317427a3'
  label: Encuentra dos cosas de tacto parecido o distinto
- id: 1052
  source: '73413064'
  label: Distingue un color, un brillo o una sombra a su alrededor
- id: 1053
  source: '3a1f71b7'
  label: Reconoce sonidos familiares sin ver qué los hace
- id: 1054
  source: 'f1ec517d'
  label: Huele o prueba algo a propósito para conocerlo
- id: 1055
  source: '82deaf47'
  label: Elige cómo le gusta mecerse, rodar o ir en brazos
- id: 1056
  source: '6a9591a4'
  label: Distingue un toque suave de uno firme
- id: 1057
  source: 'b29df138'
  label: Señala dos o más partes del cuerpo cuando se lo pides
- id: 1061
  source: '510a790c'
  label: Reconoce un objeto familiar solo por el tacto
- id: 1062
  source: '6d25e91a'
  label: Reconoce cosas por un vistazo, su silueta o su reflejo
- id: 1063
  source: 'd8910d72'
  label: Dice qué ha hecho un sonido o de dónde viene
- id: 1064
  source: '51138cc2'
  label: Nombra algunos alimentos por su olor o su sabor
- id: 1065
  source: 'fb7416e8'
  label: Nota la velocidad, la pendiente y la dirección al moverse
- id: 1066
  source: '530819e8'
  label: Dice en qué parte del cuerpo nota algo
- id: 1067
  source: 'f563de5b'
  label: Usa palabras como áspero, liso, tibio y pesado
- id: 1068
  source: '4d4e69e6'
  label: Señala cambios de color y de luz
- id: 1071
  source: 'ac5af739'
  label: Encuentra pequeñas diferencias con la yema de los dedos
- id: 1072
  source: 'd6d6f749'
  label: Mira con atención y cuenta detalles de tono, forma o luz
- id: 1073
  source: 'f2cd9616'
  label: Distingue o empareja sonidos parecidos
- id: 1074
  source: '896db475'
  label: Compara olores y sabores con sus palabras
- id: 1075
  source: '8a881650'
  label: Nota hacia dónde se ha movido sin mirar
- id: 1076
  source: '0d1ba798'
  label: Describe lo que nota en la piel, los músculos o los latidos
- id: 1077
  source: 'aa9dfd08'
  label: Ordena tres cosas por peso, temperatura o tono
- id: 1081
  source: 'c766e913'
  label: Calcula grosor, forma o peso solo con las manos
- id: 1082
  source: 'd127b011'
  label: Nota cuándo las cosas no son lo que parecen
- id: 1083
  source: '875b6496'
  label: Distingue un sonido entre varios y lo describe
- id: 1084
  source: '14ee1e17'
  label: Detecta olores y sabores tenues o mezclados
- id: 1085
  source: 'bb938b12'
  label: Calcula por la sensación cuánto ha avanzado o girado
- id: 1086
  source: 'aa08027f'
  label: Localiza sin mirar un toque, un brazo o una pierna
- id: 1087
  source: '1f6b0c79'
  label: Descubre detalles que es fácil pasar por alto
