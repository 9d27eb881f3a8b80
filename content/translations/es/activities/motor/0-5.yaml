- id: 20101
  source: 'f9293f6b'
  title: El mirador de tu pecho
  why: Tu cara es el mejor motivo que tiene tu bebé para levantar esa cabeza que tanto le pesa.
  steps:
    - Cuando ni tú ni tu bebé tengáis nada de sueño, siéntate en el suelo y recuéstate bien contra una pared.
    - Pon a tu bebé boca abajo sobre tu pecho, con la nariz y la boca libres. Ten una mano bajo su trasero y otra tras sus hombros, lista para sujetarle la cabeza.
    - 'Llama bajito: «¿Hay alguien ahí arriba? ¿Qué se ve?».'
    - 'Si asoma la cabeza, cuéntale el paisaje: «¡Una barbilla! ¡Y una nariz!».'
    - Deja que vuelva a apoyarse, con la cara de lado, para descansar.
  tip: Un segundo o dos ya cuentan. Si a tu bebé o a ti os entra sueño, termina y acuesta a tu bebé boca arriba en su propia cuna, sin nada dentro.
  easier: Siéntate con la espalda casi recta, para que le cueste menos.
  harder: Túmbate del todo en el suelo, sujeta a tu bebé con las dos manos y colócale los codos bajo los hombros.
- id: 20102
  source: '33fd57ff'
  title: En bici a por el pan
  why: Con un paseíto guiado, tu bebé nota cómo se dobla y se estira cada pierna antes de probar a su manera.
  steps:
    - Después de cambiarle el pañal, con tu bebé boca arriba en el suelo, rodéale las pantorrillas con las manos, sin apretar.
    - 'Pedalea despacio, solo hasta donde las piernas lleguen sin esfuerzo: «Subimos la cuesta».'
    - Pedalea algo más ligero en la bajada.
    - Di «¡Rin, rin, ya hemos llegado!» y abre las manos.
    - Mira cómo las piernas siguen solas y luego volved a casa en bici.
  tip: A esta edad las rodillas no se estiran del todo. Si una pierna hace fuerza contra ti, déjala ganar.
  easier: Pon las palmas bajo sus pies y sigue sus movimientos.
  harder: Frena a media cuesta y espera a que una patada vuelva a poner la bici en marcha.
- id: 20103
  source: '633c6a2b'
  title: El puño que se abre
  why: Al principio las manos pasan casi todo el día cerradas, y un roce suave invita a los dedos a abrirse.
  steps:
    - Acuna a tu bebé con la cabeza bien sujeta y un brazo libre.
    - 'Susurra: «¿Qué guardas ahí?».'
    - Acaríciale varias veces el dorso del puño, de la muñeca a los nudillos, y espera.
    - Cuando afloje los dedos, asómate y admira el tesoro, aunque no haya nada.
    - Deja que la mano se cierre y ve a visitar la otra.
  tip: Si le tocas la palma la cerrará más, así que quédate en el dorso. Después de una toma las manos están más flojas.
  easier: Acaríciale todo el brazo y limítate a mirar la mano.
  harder: Pásate su mano abierta por la mejilla antes de que se cierre.
- id: 20104
  source: '3be2ac86'
  title: ¡Arriba el periscopio!
  why: En vertical contra tu cuerpo es donde con más suavidad se aprende a sostener una cabeza que aún se bambolea.
  steps:
    - Siéntate de espaldas a una ventana sin sol directo y apoya a tu bebé en lo alto de tu hombro.
    - Mantén una mano ahuecada detrás de su cabeza y su cuello.
    - Cuando notes que levanta la cabeza, murmura «Arriba el periscopio» y acompáñala con la mano, rozándola apenas.
    - Haz un suave «pin, pin» de submarino mientras mire alrededor.
    - Cuando se canse, di «Abajo el periscopio» y apóyale la mejilla en tu hombro, con la nariz y la boca libres.
  tip: La cabeza baja de golpe, así que aparta la barbilla y la clavícula de la pista de aterrizaje.
  easier: Recuéstate un poco y sujétale bien la cabeza todo el rato.
  harder: Cuando ya sostenga la cabeza, gira despacio los hombros para cambiar las vistas.
- id: 20106
  source: 'f03ec726'
  title: Dos manos se conocen
  why: De costado, las dos manos se juntan, y a un pasito de la boca.
  steps:
    - En un rato en que no tenga sueño, tumba a tu bebé de costado en el suelo, con tu mano en su espalda.
    - Llévale con suavidad los dos brazos hacia delante hasta que las manos se toquen.
    - 'Haz las presentaciones: «Izquierda, te presento a Derecha. Creo que sois vecinas».'
    - Deja que los dedos se enreden y suban hasta la boca para chuparlos.
    - Prueba del otro lado y termina con tu bebé boca arriba.
  tip: Si las mangas son largas, súbeselas antes. Con la rodilla de arriba doblada hacia delante, la postura es más estable.
  easier: Acuna a tu bebé con los hombros recogidos, para que las manos se encuentren sobre el pecho.
  harder: Empieza boca arriba y espera a que las manos se encuentren así.
- id: 20107
  source: '56608c11'
  title: Pataditas crujientes
  why: Algo que suena justo delante de los pies convierte el meneo en patadas largas y fuertes.
  steps:
    - Arruga una hoja grande de papel y vuelve a abrirla, para que los bordes queden blandos.
    - Tumba a tu bebé boca arriba, con los pies descalzos, y sujeta el centro de la hoja contra sus plantas.
    - 'No te muevas hasta que una patada la haga crujir: «¿Has sido tú?».'
    - Acércala al pie más tranquilo, para que jueguen los dos.
  tip: Tras el primer crujido es normal que deje de moverse. Está escuchando, y la siguiente patada ya viene de camino.
  easier: Rózale los talones con el papel para arrancar.
  harder: Sube un poco la hoja, para que tenga que levantar las piernas.
- id: 20108
  source: '03b5ca3b'
  title: Manotazos al oso
  why: Antes de alcanzar con tino vienen los manotazos, y con este oso todos cuentan.
  steps:
    - Con tu bebé boca arriba, sostén un peluche pequeño sobre su pecho, al alcance de su brazo.
    - Ponlo donde ya suele agitar las manos.
    - Al más mínimo roce, haz que se aleje dando vueltas con un suave «¡Uuuuy!».
    - Tráelo al mismo sitio, algo mareado, para otra ronda.
  tip: Sostenlo por encima de sus costillas. Encima de los ojos cuesta verlo, y más aún darle.
  easier: Bájalo hasta que le roce los nudillos con una pata.
  harder: Deja al oso flotando cerca de la mano que menos usa.
- id: 20110
  source: '5b09e4e0'
  title: Cafetería Los Codos
  needs: Levanta la cabeza cuando está boca abajo
  why: Al apoyarse en los antebrazos, tu bebé ve desde más arriba y, con el tiempo, le queda una mano libre.
  steps:
    - Pon a tu bebé boca abajo en un suelo firme y colócale los codos bajo los hombros.
    - 'Túmbate enfrente: «Los codos en la mesa, por favor. Es norma de la casa».'
    - Presenta el peluche en tu palma como plato del día, justo a la altura de sus ojos.
    - Súbelo un poquito y luego déjalo donde pueda darle un manotazo.
    - Sirve el sonajero de postre y cierra la cafetería cuando a la clientela se le venza la cabeza.
  tip: Si le pones una mano en el trasero, el peso se va hacia atrás y le cuesta menos levantar el pecho.
  easier: Pasa tu antebrazo por debajo de su pecho.
  harder: Sirve por un lado, para que se apoye en un solo codo.
- id: 20111
  source: 'e16e6344'
  title: ¡Hola, pies!
  needs: Levanta las piernas cuando está boca arriba
  why: Para atrapar un pie hay que encogerse y estirar los brazos a la vez.
  steps:
    - Tumba a tu bebé boca arriba en el suelo, con las piernas al aire.
    - Pasa una mano bajo su trasero y levántalo lo justo para que se vea los pies.
    - 'Menea un pie y ponle vocecita: «¡Yuju! ¡Aquí arriba!».'
    - 'Espera a que las manos vayan a buscarlo. Cuando lo agarren, di con voz aguda: «¡Me has atrapado!».'
    - Bájale el trasero para que descanse antes de que empiece a llamar el otro pie.
  tip: Sin pañal es más fácil encogerse. Espera un rato después de la toma, porque la postura aprieta la barriga.
  easier: Que llame una rodilla, porque las rodillas se atrapan antes.
  harder: Quita la mano, a ver si atrapa los dos pies a la vez.
- id: 20112
  source: 'f4b77c1c'
  title: Vuelta a la tortilla
  needs: Se alza sobre los antebrazos
  why: La vuelta empieza con una mirada por encima del hombro, y el resto del cuerpo va detrás.
  steps:
    - Pon a tu bebé boca abajo en una alfombra, con un codo bien pegado al cuerpo.
    - Capta su mirada con el sonajero y llévalo despacio hacia arriba, más allá del hombro contrario.
    - 'Cuando empiece a ladearse, di: «Por este lado ya casi está».'
    - Ten la mano libre a punto para amortiguar el aterrizaje de su cabeza.
    - Cuando quede boca arriba, di «¡Vuelta!» y dale el sonajero.
  tip: Las primeras vueltas pueden ser toda una sorpresa. Sonríe y espera antes de volver a empezar.
  easier: Acompaña con tu palma la cadera de arriba.
  harder: Guía la vuelta hacia el lado que casi nunca elige.
