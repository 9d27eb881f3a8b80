- id: 6011
  source: '67efe348'
  label: Te mira a la cara
- id: 6012
  source: '4c0065b6'
  label: Responde con una sonrisa a tu sonrisa o a tu voz
- id: 6013
  source: 'ef4e620a'
  label: Sonríe por iniciativa propia para llamar tu atención
- id: 6014
  source: '7c3ecaf7'
  label: Capta o mantiene tu atención con miradas, meneos o sonidos
- id: 6015
  source: '4cbc35e8'
  label: Observa con atención cuando imitas lo que hace
- id: 6016
  source: '78a53377'
  label: Se interesa por las personas y por lo que hacen
- id: 6021
  source: 'c959d2cb'
  label: Reconoce a las personas que ve a menudo
- id: 6022
  source: '2c09cfaa'
  label: Disfruta mirándose en un espejo
- id: 6023
  source: '07b52f40'
  label: Se gira a mirar cuando dices su nombre
- id: 6024
  source: 'f26d0cea'
  label: Sonríe o se ríe con el cucú-tras
- id: 6025
  source: '9d2a1093'
  label: Mantiene un juego de toma y daca
- id: 6026
  source: '0e10b233'
  label: Imita una acción sencilla o nota que imitan las suyas
- id: 6027
  source: '55b1f4b6'
  label: Mira hacia donde tú miras o señalas
- id: 6031
  source: 'c1bcc2a2'
  label: Juega contigo a cosas como «Palmas, palmitas»
- id: 6032
  source: '734abf7b'
  label: Imita a otros niños o niñas al jugar
- id: 6033
  source: 'fe89733b'
  label: Te enseña algo que le gusta
- id: 6034
  source: '50ffefaa'
  label: Entrega algo y lo recupera
- id: 6035
  source: '9a23a33c'
  label: Echa una mano cuando necesitas algo
- id: 6036
  source: '3a868de1'
  label: Se interesa por la familia y los vecinos
- id: 6041
  source: '5bbde02e'
  label: Señala algo interesante para que lo veas
- id: 6042
  source: '69d91b72'
  label: Imita las tareas de casa que te ve hacer
- id: 6043
  source: '2d4a607b'
  label: Hace un turno corto y luego te deja a ti
- id: 6044
  source: '2b6550e8'
  label: Saluda a las personas que conoce
- id: 6045
  source: '40e81163'
  label: Trae o lleva algo para alguien
- id: 6046
  source: '70b665c8'
  label: Ajusta sus movimientos a los tuyos en un juego
- id: 6051
  source: '41aabe66'
  label: Juega al lado de otros niños y, de vez en cuando, con ellos
- id: 6052
  source: 'cbfb1eec'
  label: Hace turnos cortos con tu ayuda
- id: 6053
  source: '0ead99fc'
  label: Hace su parte en una tarea de dos
- id: 6054
  source: '56a344d5'
  label: Ofrece algo o tiene un detalle amable
- id: 6055
  source: 'db873dfb'
  label: Sigue y dirige en un juego de imitar
- id: 6056
  source: '74da3d5c'
  label: Nombra o saluda a las personas de su entorno
- id: 6057
  source: '80e9475f'
  label: Pide su turno o propone un cambio
- id: 6058
  source: '9a7c7a00'
  label: Atiende a lo que otra persona mira o hace
- id: 6061
  source: '7f46094b'
  label: Ve jugar a otros niños y se une
- id: 6062
  source: 'e2b4c36f'
  label: Se turna en un juego sencillo
- id: 6063
  source: 'c1336a38'
  label: Colabora con alguien para lograr un objetivo
- id: 6064
  source: 'd42e9932'
  label: Ofrece ayuda o hace algo amable
- id: 6065
  source: '26f8cb48'
  label: Observa a otra persona y hace lo mismo
- id: 6066
  source: '81e5ec56'
  label: Habla de la familia, las amistades y los vecinos
- id: 6067
  source: '00a483fd'
  label: Reparte cosas o respeta una regla sencilla
- id: 6071
  source: '42fb33ac'
  label: Pide jugar con otros niños cuando no hay ninguno cerca
- id: 6072
  source: 'f2b63642'
  label: Consuela a quien está triste o se ha hecho daño
- id: 6073
  source: '0343cff8'
  label: Disfruta siendo quien ayuda
- id: 6074
  source: '843f739f'
  label: Se comporta distinto según el sitio, como la biblioteca o el parque
- id: 6075
  source: 'ba3fbee2'
  label: Alterna entre dirigir y seguir
- id: 6076
  source: '4115ef66'
  label: Trabaja en equipo en una tarea difícil
- id: 6077
  source: '10bb23c4'
  label: Respeta una regla y nota lo que es justo
- id: 6078
  source: 'f3ae3a11'
  label: Siente curiosidad por la vida y los gustos de los demás
- id: 6081
  source: '2ec26bd1'
  label: Respeta reglas o turnos al jugar con otros niños
- id: 6082
  source: '03a9759e'
  label: Acuerda las reglas antes de empezar a jugar
- id: 6083
  source: '155dd56e'
  label: Hace un plan con alguien y lo lleva a cabo
- id: 6084
  source: '8c9dea84'
  label: Busca una solución justa para todo el mundo
- id: 6085
  source: '05dfead5'
  label: Piensa en lo que otra persona querría o necesitaría
- id: 6086
  source: 'c8102f02'
  label: Sabe qué relación hay entre las personas de la familia y del barrio
- id: 6087
  source: 'b81b9bbb'
  label: Capta las señales de otra persona y se adapta
