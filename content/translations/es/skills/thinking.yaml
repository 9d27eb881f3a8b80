- id: 4011
  source: '03636275'
  label: Te sigue con la mirada cuando te mueves
- id: 4012
  source: 'b19b93a6'
  label: Se mira las manos con interés
- id: 4013
  source: 'f97d7812'
  label: Repite un movimiento que hizo que pasara algo
- id: 4014
  source: '397d9ee9'
  label: Mira más rato lo que es nuevo
- id: 4015
  source: '2ebc0984'
  label: Deja de moverse o se menea justo antes de un momento conocido
- id: 4016
  source: '5c8edce5'
  label: Sigue mirando el sitio donde algo ha desaparecido
- id: 4021
  source: 'e07103e4'
  label: Estira la mano para agarrar un juguete que quiere
- id: 4022
  source: '326d8c10'
  label: Busca algo que ha caído fuera de su vista
- id: 4023
  source: '6a5e4dda'
  label: Destapa un juguete medio escondido
- id: 4024
  source: 'caac32ff'
  label: Repite algo para lograr el mismo resultado
- id: 4025
  source: '51c04e6a'
  label: Saca cosas de un recipiente
- id: 4026
  source: '5292ac13'
  label: Aparta una cosa para llegar a otra
- id: 4027
  source: 'c5476d2a'
  label: Mira hacia donde algo está a punto de aparecer
- id: 4031
  source: '233bb08c'
  label: Mete un objeto en un vaso, un táper o una caja
- id: 4032
  source: '71bfbcec'
  label: Busca algo que te ha visto esconder
- id: 4033
  source: 'a1098600'
  label: Intenta usar las cosas cotidianas para lo que sirven
- id: 4034
  source: '2c464cc7'
  label: Apila dos o más objetos pequeños
- id: 4035
  source: '216e03eb'
  label: Vuelca, empuja o deja caer cosas y mira qué pasa
- id: 4036
  source: '70ab8a06'
  label: Prueba de otra forma cuando cuesta alcanzar un juguete
- id: 4037
  source: '0e56265e'
  label: Recuerda dónde está algo o qué viene después
- id: 4041
  source: '3074610d'
  label: Junta las cosas que se parecen
- id: 4042
  source: '12e7e130'
  label: Prueba qué cabe dentro de qué
- id: 4043
  source: '3cb912e3'
  label: Sigue buscando si el primer sitio está vacío
- id: 4044
  source: '90a32157'
  label: Usa una cosa para alcanzar o mover otra
- id: 4045
  source: '78eff17a'
  label: Pone una cosa en cada sitio
- id: 4046
  source: '4b1fe77b'
  label: Cambia una acción para ver qué pasa
- id: 4047
  source: 'c7e866de'
  label: Nota cuándo ha cambiado algo conocido
- id: 4051
  source: 'a9e958b6'
  label: Intenta usar los botones, ruedas o interruptores de un juguete
- id: 4052
  source: '95371fe4'
  label: Combina dos o más juguetes al jugar
- id: 4053
  source: 'f756d115'
  label: Encuentra la manera de resolver un problema sencillo
- id: 4054
  source: '4e41a14e'
  label: Sigue una instrucción de dos pasos
- id: 4055
  source: '6f748d58'
  label: Identifica al menos un color cuando lo nombras
- id: 4056
  source: '482ee6eb'
  label: Agrupa cosas por tamaño o por tipo
- id: 4057
  source: '9a4a84b5'
  label: Distingue entre uno, dos y muchos
- id: 4058
  source: '4055dab2'
  label: Gira o mueve una pieza hasta que encaja
- id: 4059
  source: 'efa10264'
  label: Recuerda algo que acaba de ver
- id: 4061
  source: 'f10cb0fe'
  label: Cuenta hasta cinco cosas, con un número para cada una
- id: 4062
  source: '36bf6839'
  label: Clasifica cosas según un criterio
- id: 4063
  source: '14cfa24f'
  label: Reconoce formas sencillas y cómo encajan
- id: 4064
  source: 'df9e03e3'
  label: Dice qué viene después en una serie o una rutina sencilla
- id: 4065
  source: '4d2e7922'
  label: Adivina qué va a pasar y mira para comprobarlo
- id: 4066
  source: 'f1d174e5'
  label: Retiene dos o tres cosas durante un juego
- id: 4067
  source: '7d65d9a9'
  label: Compara para saber qué es más largo o más grande, o dónde hay más
- id: 4068
  source: 'f6436b08'
  label: Usa una pista o una segunda idea para resolver un enigma
- id: 4071
  source: '2a07f019'
  label: Nombra unos cuantos colores al verlos en las cosas
- id: 4072
  source: '104b6458'
  label: Dice qué pasa después en un cuento que conoce bien
- id: 4073
  source: '9e0db11c'
  label: Cuenta para medir, comparar o traer la cantidad justa
- id: 4074
  source: '4a7e1920'
  label: Copia, continúa o corrige una serie o una secuencia
- id: 4075
  source: '359ae342'
  label: Explica por qué unas cosas van con otras
- id: 4076
  source: '777c5472'
  label: Deduce dónde van las cosas a partir de un modelo o un mapa
- id: 4077
  source: 'b6799f99'
  label: Retiene una regla o una lista corta
- id: 4078
  source: 'bd1454d5'
  label: Prueba una idea y cuenta qué ha pasado
- id: 4079
  source: '3742fd36'
  label: Une pistas para llegar a una respuesta
- id: 4081
  source: '919264fb'
  label: Dice en orden los números del 1 al 10
- id: 4082
  source: '563aca92'
  label: Nombra algunos números escritos del 1 al 5 cuando los señalas
- id: 4083
  source: '15f9c426'
  label: Usa expresiones de tiempo, como «por la mañana», «ayer» o «mañana»
- id: 4084
  source: '3895ac12'
  label: Mantiene la atención de 5 a 10 minutos en una actividad sin pantallas
- id: 4085
  source: 'ab6d8b04'
  label: Suma y resta con los dedos o con objetos
- id: 4086
  source: 'c7911586'
  label: Descubre la regla de un grupo o de una serie
- id: 4087
  source: '1ec95545'
  label: Hace una predicción y la comprueba
- id: 4088
  source: '5cd558c5'
  label: Piensa un paso por delante en un juego o un enigma
- id: 4089
  source: '993224aa'
  label: Imagina una forma o un recorrido
