- id: 2011
  source: '5a28206e'
  label: Mantiene la cabeza levantada cuando está boca abajo
- id: 2012
  source: '7f2fb032'
  label: Agita los dos brazos y patalea con las dos piernas
- id: 2013
  source: '0856f093'
  label: Abre los puños un momento
- id: 2014
  source: 'dc320206'
  label: Mantiene la cabeza firme, sin apoyo, cuando está en tus brazos
- id: 2015
  source: '34f01a89'
  label: Sujeta un juguete que le pones en la mano
- id: 2016
  source: '2b1110e4'
  label: Mueve un brazo para darles a los juguetes
- id: 2017
  source: 'ca4eb5df'
  label: Se lleva las manos a la boca
- id: 2018
  source: 'f4f68df0'
  label: Se alza sobre los codos o los antebrazos cuando está boca abajo
- id: 2021
  source: 'b733af47'
  label: Se da la vuelta de boca abajo a boca arriba
- id: 2022
  source: '109e796a'
  label: Levanta el pecho con los brazos estirados cuando está boca abajo
- id: 2023
  source: '8e9f86bb'
  label: Se sienta apoyándose en las manos
- id: 2024
  source: '5b6f0fa0'
  label: Se incorpora hasta sentarse sin ayuda
- id: 2025
  source: 'd8c609f1'
  label: Se pasa cosas de una mano a otra
- id: 2026
  source: 'a33b0170'
  label: Al sentarse, se mantiene sin ningún apoyo
- id: 2027
  source: '5d089136'
  label: Se desplaza gateando, arrastrándose o rodando
- id: 2028
  source: '2a9b81e6'
  label: Agarra, toca con el dedo y suelta cosas a propósito
- id: 2029
  source: 'd05a7195'
  label: Empuja con los pies o carga peso en las piernas
- id: 2031
  source: 'edb18616'
  label: Da unos pasos sin ayuda
- id: 2032
  source: '49c6bccd'
  label: Se agarra para ponerse de pie
- id: 2033
  source: 'c4351221'
  label: Camina agarrándose a los muebles
- id: 2034
  source: '0ab5a292'
  label: Agarra cosas con el pulgar y el índice
- id: 2035
  source: '6b10cd69'
  label: Se inclina, se agacha o se estira y recupera el equilibrio
- id: 2036
  source: 'c95d488c'
  label: Empuja, arrastra o lleva cosas por la habitación
- id: 2037
  source: '7f4a7f35'
  label: Suelta, golpea o lanza una pelota a propósito
- id: 2038
  source: '62af0b28'
  label: Encaja cosas y las separa
- id: 2039
  source: '90db0878'
  label: Pasa por encima, por debajo y por dentro de cosas bajas
- id: 2041
  source: 'c79f5332'
  label: Camina sin agarrarse a una mano ni a los muebles
- id: 2042
  source: 'f992eac6'
  label: Sube a un sofá o una silla y baja sin ayuda
- id: 2043
  source: '3f4fb77f'
  label: Acelera, frena y cambia de dirección
- id: 2044
  source: 'd638b0e8'
  label: Manda una pelota hacia delante con la mano o el pie
- id: 2045
  source: '99b08486'
  label: Se agacha, se inclina o levanta un pie sin caerse
- id: 2046
  source: '2f5339f2'
  label: Despega, pellizca y coloca cosas con la punta de los dedos
- id: 2047
  source: 'c98455b3'
  label: Usa las dos manos para rasgar, aplastar o estirar
- id: 2048
  source: 'c24cc86a'
  label: Recoge, golpea o empuja con un utensilio sencillo
- id: 2051
  source: 'ac0f837d'
  label: Sujeta algo con una mano mientras trabaja con la otra
- id: 2052
  source: '247f4820'
  label: Da una patada a una pelota
- id: 2053
  source: 'f5b9e2d8'
  label: Echa a correr
- id: 2054
  source: '14ab2dec'
  label: Sube de pie unos escalones, con ayuda o sin ella
- id: 2055
  source: 'a4eb98b2'
  label: Gira cosas con la mano, como una tapa o un pomo
- id: 2056
  source: 'd50b7798'
  label: Salta despegando los dos pies del suelo
- id: 2057
  source: '63fe5ffa'
  label: Pasa las páginas de una en una cuando leéis
- id: 2058
  source: '678a2425'
  label: Mantiene el equilibrio de puntillas o en una postura nueva
- id: 2059
  source: '708dcb67'
  label: Lanza, hace rodar o atrapa una pelota con cierto tino
- id: 2061
  source: '5ad830e4'
  label: Ensarta cosas, como macarrones grandes
- id: 2062
  source: '9f793f7d'
  label: Mantiene un momento el equilibrio sobre un pie o por un camino estrecho
- id: 2063
  source: '45f5280d'
  label: Salta hacia delante o por encima de algo y cae con los dos pies
- id: 2064
  source: 'dfd5d67d'
  label: Esquiva, frena y arranca mientras corre
- id: 2065
  source: '1adab128'
  label: Lanza, patea o batea hacia un blanco
- id: 2066
  source: '5d8be040'
  label: Atrapa un lanzamiento suave con los brazos o las manos
- id: 2067
  source: '7b1c3fcf'
  label: Maneja pinzas de cocina o de la ropa, ceras o tijeras infantiles
- id: 2068
  source: '6d07a22e'
  label: Amasa, enrolla o aprieta cosas con las dos manos
- id: 2069
  source: '8b3eeaba'
  label: Gatea, rueda y repta de distintas formas
- id: 2071
  source: '89f01b66'
  label: Atrapa una pelota grande la mayoría de las veces
- id: 2072
  source: '34541bf3'
  label: Sujeta la cera o el lápiz con el pulgar y los dedos, no con el puño
- id: 2073
  source: '7532a45d'
  label: Aguanta unos segundos un equilibrio difícil
- id: 2074
  source: 'cf6350d8'
  label: Salta de lado, hacia atrás o girando, y prueba a la pata coja
- id: 2075
  source: '6ddc9f2a'
  label: Esquiva, da pasos de lado y se desplaza de formas poco habituales
- id: 2076
  source: 'b5ebc5c3'
  label: Regula la fuerza al lanzar, patear o golpear con un dedo
- id: 2077
  source: 'fe0e856c'
  label: Corta o rasga siguiendo una línea
- id: 2078
  source: '0986599a'
  label: Mueve los dedos por separado en tareas delicadas
- id: 2079
  source: '05f9c8df'
  label: Lleva o guía algo inestable con pulso firme
- id: 2081
  source: '813f1784'
  label: Consigue saltar a la pata coja
- id: 2082
  source: 'fbe41fbe'
  label: Avanza a saltitos o encadena pasos y saltos
- id: 2083
  source: '50dbc13e'
  label: Mantiene el equilibrio en movimientos lentos, como andar juntando talón y punta
- id: 2084
  source: '22159d0c'
  label: Hace rebotar o lanza una pelota y la vuelve a atrapar
- id: 2085
  source: 'eb4b79e5'
  label: Dirige y controla una pelota con la mano, el pie o un bate
- id: 2086
  source: '3a8b7d81'
  label: Dobla o corta papel con cuidado
- id: 2087
  source: '41c0428c'
  label: Anuda, entreteje o retuerce cosas
- id: 2088
  source: 'd9809675'
  label: Guía un lápiz o un objeto pequeño solo con los dedos
- id: 2089
  source: '590a671a'
  label: Cambia de velocidad, altura o dirección al instante
