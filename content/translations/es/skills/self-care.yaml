- id: 8011
  source: '97da3a76'
  label: Abre la boca al ver el pecho o el biberón si tiene hambre
- id: 8012
  source: 'a6a00d4c'
  label: Da las primeras señales de hambre, como buscar con la boca o chuparse el puño
- id: 8013
  source: '1b687e48'
  label: Te mira y te escucha durante los cuidados diarios
- id: 8014
  source: '8917891d'
  label: Se relaja durante el aseo
- id: 8015
  source: '5c6855de'
  label: Deja que le guíes brazos y piernas al ponerle la ropa
- id: 8016
  source: '0f1e7799'
  label: Se tranquiliza cuando empieza una rutina conocida
- id: 8021
  source: '6c8494b3'
  label: Cierra los labios cuando no quiere más comida
- id: 8022
  source: '7af1ad3e'
  label: Se acerca la comida usando la mano como un rastrillo
- id: 8023
  source: '22981efb'
  label: Agarra la cuchara o el vaso en las comidas
- id: 8024
  source: 'e5cc6796'
  label: Participa cuando le limpias la cara o le cepillas los dientes o el pelo
- id: 8025
  source: '2fd5d112'
  label: Colabora cuando le cambias la ropa, por ejemplo quitándose un calcetín
- id: 8026
  source: 'f8cca045'
  label: Anticipa el siguiente paso de una rutina diaria
- id: 8031
  source: 'e6aa88de'
  label: Bebe de un vaso sin tapa mientras tú lo sujetas
- id: 8032
  source: 'a384d72f'
  label: Agarra y come algunos alimentos con la mano
- id: 8033
  source: 'cac0cd24'
  label: Empuja la ropa o tira de ella cuando se la cambias
- id: 8034
  source: '11f3e07d'
  label: Prueba a usar la toallita o el cepillo de dientes
- id: 8035
  source: '5758f4d4'
  label: Trae o guarda algo contigo
- id: 8036
  source: '025c0a57'
  label: Participa en un paso de la rutina de salir o de acostarse
- id: 8041
  source: '82a177ae'
  label: Te da las manos para que se las laves
- id: 8042
  source: '0591ef89'
  label: Levanta un pie o mete el brazo por la manga para ayudar a vestirse
- id: 8043
  source: 'd6122cb6'
  label: Bebe de un vaso sin tapa, aunque derrame algo
- id: 8044
  source: '2f28581f'
  label: Come con los dedos sin ayuda
- id: 8045
  source: 'af89009b'
  label: Intenta usar la cuchara
- id: 8046
  source: '3030d9bb'
  label: Ayuda en una pequeña tarea, como limpiar algo derramado
- id: 8047
  source: '66f5e8d8'
  label: Muestra interés por los pañales o el orinal
- id: 8048
  source: 'bce9d243'
  label: Colabora al lavarse los dientes, peinarse o acostarse
- id: 8049
  source: 'ed58dc78'
  label: Te da la mano o espera cuando se lo pides
- id: 8051
  source: '94be7535'
  label: Come con cuchara
- id: 8052
  source: '3725615d'
  label: Sigue una rutina sencilla si se lo pides, como recoger los juguetes
- id: 8053
  source: '67caa7ab'
  label: Se quita alguna prenda sin ayuda, como un pantalón holgado o un abrigo abierto
- id: 8054
  source: '881ea749'
  label: Hace una parte al lavarse, secarse o cepillarse
- id: 8055
  source: '505c91d2'
  label: Te avisa si tiene hambre, calor, sueño o ganas de ir al orinal
- id: 8056
  source: '3e1aa19f'
  label: Se detiene, espera o vuelve cuando llamas
- id: 8057
  source: '40a0f544'
  label: Ayuda a elegir la ropa y a ponérsela
- id: 8058
  source: '1c696a28'
  label: Echa una mano con la comida y prueba utensilios nuevos en la mesa
- id: 8061
  source: 'b8884a8b'
  label: Evita las cosas calientes cuando se lo adviertes
- id: 8062
  source: 'b8581474'
  label: Se pone alguna prenda sin ayuda, como un pantalón holgado o un abrigo
- id: 8063
  source: '0556827f'
  label: Come con tenedor
- id: 8064
  source: '6aa128c0'
  label: Nota cuándo necesita ir al baño, beber o descansar
- id: 8065
  source: 'e3cac46f'
  label: Prueba a lavarse, cepillarse o taparse al estornudar
- id: 8066
  source: 'db8e17fe'
  label: Trabaja a tu lado en una tarea de casa
- id: 8067
  source: 'f9a2f399'
  label: Sabe qué toca después al salir, al volver a casa o al acostarse
- id: 8068
  source: '90a9a15f'
  label: Ayuda a preparar la merienda o a poner la mesa
- id: 8069
  source: '2500ea20'
  label: Recuerda una norma sencilla de seguridad mientras juega
- id: 8071
  source: '58352c62'
  label: Evita los peligros, como saltar desde muy alto en el parque
- id: 8072
  source: '47e6558c'
  label: Se sirve comida o agua mientras tú vigilas
- id: 8073
  source: 'f97ef1a5'
  label: Desabrocha algunos botones
- id: 8074
  source: '07211051'
  label: Sigue los pasos para lavarse, limpiarse o cepillarse
- id: 8075
  source: 'ff7e8c48'
  label: Se arregla la ropa si está enrollada, torcida o al revés
- id: 8076
  source: 'ec25c940'
  label: Avisa si tiene hambre o calor, si no quiere comer más o si necesita descansar
- id: 8077
  source: '0031dc78'
  label: Termina de principio a fin una pequeña tarea de ordenar
- id: 8078
  source: '9db43da5'
  label: Completa una rutina conocida con pocos recordatorios
- id: 8079
  source: 'd37250cb'
  label: Muestra qué hacer si se pierde, duda o algo le incomoda
- id: 8081
  source: '6bfaec5a'
  label: Hace tareas fáciles de casa, como emparejar calcetines o recoger los platos
- id: 8082
  source: '316a63a0'
  label: Abrocha algunos botones
- id: 8083
  source: '0bd4697b'
  label: Engancha una cremallera o prueba a atarse los cordones
- id: 8084
  source: '1dc2441e'
  label: Prepara sus cosas para salir, para la mañana o para dormir
- id: 8085
  source: '06b7df28'
  label: Sabe a quién pedir ayuda y qué decirle
- id: 8086
  source: '532aa4e8'
  label: Monta o trocea una merienda sencilla
- id: 8087
  source: 'e6daabc0'
  label: Se lava y se cepilla mientras tú supervisas
- id: 8088
  source: 'f8096a5f'
  label: Explica qué necesita su cuerpo y le pone remedio
- id: 8089
  source: 'ed22dfa8'
  label: Detecta un peligro en casa y sabe qué hacer
