- id: 30101
  source: 'fde1190b'
  title: ¡No me digas!
  why: Si cada gorjeo tiene respuesta, tu bebé descubre lo que es tener a alguien que escucha.
  steps:
    - 'Tumba a tu bebé boca arriba en el suelo, asómate y pregunta: «Bueno, ¿qué me cuentas?».'
    - Espera cualquier sonido. Vale un gruñidito o un hipo.
    - 'Recíbelo como un chisme increíble: «¡No! ¿Eso dijo el gato?».'
    - Pregunta qué pasó después y calla para oír el siguiente capítulo.
  tip: Apartar la mirada es su forma de pedir un descanso. Guarda la siguiente pregunta hasta que vuelva a mirarte.
  easier: Si parpadea o se estira, tómalo por noticia.
  harder: Responde corto a un sonido corto, y largo a uno largo.
- id: 30102
  source: 'fc42ce6c'
  title: La «u» más lenta
  why: A cámara lenta, un solo sonido le da tiempo a tu bebé para ver de dónde sale la voz.
  steps:
    - Acuna a tu bebé con la cabeza bien sujeta, más o menos a un antebrazo de tu cara.
    - Tarda tres segundos enteros en formar un circulito con los labios.
    - Deja salir un «uuuu» suave y mantén la forma en silencio.
    - Mírale los labios. Si los mueve o los frunce, sonríe y haz otro.
  tip: Siéntate de cara a la luz, para que se te vea bien la boca y tu bebé no se deslumbre.
  easier: Haz solo la forma, sin sonido.
  harder: Abre el «uuu» hasta un gran «aaa», a ver si abre también los ojos.
- id: 30103
  source: '8a3f3af7'
  title: Visita de honor
  why: La mirada de tu bebé elige el tema, así que lo que oye coincide con lo que ve.
  steps:
    - Pasea despacio por la habitación con tu bebé en brazos, sujetándole la cabeza.
    - Detente donde fije los ojos, aunque sea una puerta lisa.
    - 'Haz una presentación formal: «Te presento a la cortina. Cortina, te presento a mi bebé».'
    - Cuenta un dato de su nueva amistad y deja un silencio cortés.
    - Sigue cuando tu visita pierda el interés.
  tip: Al principio eligen sobre todo bordes y sombras. No pasa nada por conocer tres veces el mismo marco.
  easier: Sin levantarte, preséntale tus dos manos.
  harder: Vuelve a una de sus cosas favoritas y nómbrala justo antes de que aparezca.
- id: 30104
  source: 'dbd40f63'
  title: ¿Vamos? ¡Arriba!
  why: Con las mismas palabras antes de cada subida, tu bebé sabe lo que va a pasar.
  steps:
    - Con tu bebé en el suelo, arrodíllate a su lado y enséñale las dos manos abiertas.
    - Di «¿Vamos? Una, dos y…» y pásalas bajo su cabeza y su trasero.
    - Espera ahí, a ver si notas que se menea o se tensa.
    - Al decir «arriba», levanta a tu bebé con suavidad hasta un abrazo.
    - Vuelve a tumbar a tu bebé con un «abaaajo» que desciende, y ofréceselo otra vez.
  tip: Usa estas palabras siempre que tomes a tu bebé en brazos. Un día el meneo llegará antes que tus manos.
  easier: Quita la pausa y limítate a acompañar la subida con las palabras.
  harder: Di las palabras con las manos a la espalda.
- id: 30105
  source: '1372108f'
  title: Patada y chasquido
  needs: Patalea cuando está boca arriba
  why: Una patada que obtiene respuesta se convierte, poco a poco, en una forma de pedir.
  steps:
    - Al cambiarle el pañal en el suelo, déjale las piernas al aire y arrodíllate a sus pies.
    - Con cada patada, chasquea la lengua una vez.
    - Mientras las piernas no se muevan, calla y pon cara de ilusión.
    - Si patalea mirándote, di «¡Quieres otro!» y regálale todo un trote de chasquidos.
  tip: Importa más la rapidez que el volumen. El chasquido tiene que llegar con la pierna aún en marcha.
  easier: Chasquea también cuando agite los brazos.
  harder: Dale un chasquido a la pierna izquierda y un «pop» a la derecha.
- id: 30106
  source: 'dd311935'
  title: Gorjeo con rizo
  needs: Ha empezado a gorjear
  why: Tu bebé oye volver su propio sonido con una pequeña sorpresa al final.
  steps:
    - Siéntate en el suelo con las rodillas dobladas y sujeta a tu bebé a lo largo de tus muslos, con la cabeza bien apoyada.
    - Calla hasta que llegue un gorjeo y devuélveselo lo más igual que puedas.
    - 'Devuelve también el siguiente, pero rizando el final hacia arriba: «¿aaa-uuu?».'
    - Repite ese mismo rizo varios turnos y mira cómo lo estudia.
  tip: Los gorjeos salen mejor un rato después de la toma, cuando está a gusto pero aún sin sueño.
  easier: Devuelve copias tal cual, sin rizo.
  harder: Cuando ya espere que el final suba, hazlo bajar.
- id: 30107
  source: '452eb9fa'
  title: El parte de la mañana
  why: Las palabras que duran justo lo mismo que un movimiento son fáciles de notar desde el principio.
  steps:
    - Por la mañana, tumba a tu bebé en el suelo para cambiarle la ropa y quédate mirando un momento.
    - Cuando suba los brazos, di «estiiiira» hasta que los baje.
    - Acompaña un bostezo con un largo «bosteeezo», y un estornudo con un «achís».
    - Si gruñe o rezonga, dale las gracias por el comentario.
    - 'Resume la mañana: «Dos estiramientos y un bostezo. Empezamos bien».'
  tip: El mayor estiramiento suele llegar al desabrochar el pijama, así que ten la voz a punto.
  easier: Informa solo de los estiramientos.
  harder: Estírate tú después, con la misma palabra.
- id: 30108
  source: 'c584c5d9'
  title: Palabras en los dedos
  needs: Abre las manos
  why: Al hablar salen soplos y zumbidos, y una manita puede atraparlos.
  steps:
    - Juega solo si estás bien de salud y sin herpes labial. Acuna a tu bebé, con la cabeza bien sujeta, e inclínate hasta que sus dedos toquen tus labios.
    - Di bajito «pa, pa, pa», para que cada soplo le caiga en la palma.
    - Cambia a un «mmma» lento, que vibre.
    - Deja los labios quietos. Cuando mueva los dedos, vuelve a hablarles.
  tip: Un puño cerrado suele abrirse si le acaricias el dorso.
  easier: Habla contra el dorso de su puño cerrado.
  harder: Quédate un poquito más lejos, para que se estire a buscar el siguiente sonido.
- id: 30110
  source: 'e61cf65e'
  title: La vaca viene de visita
  why: El mugido, largo y abierto, se parece a los sonidos que tu bebé empieza a hacer.
  steps:
    - Túmbate de lado en el suelo junto a tu bebé y susúrrale que ha venido una vaca.
    - Cierra los labios y ábrelos en un «mmmuuu» largo y suave.
    - Deja una pausa tan larga como el mugido, por si tiene algo que contarle.
    - Tras tres mugidos, que interrumpa un patito con un solo «cuac».
    - Haz volver a la visita que haya tenido más éxito.
  tip: Una voz grave puede provocar un puchero. Si pasa, manda a un ternerito.
  easier: Que venga solo la vaca.
  harder: Quédate en el «mmm» hasta que tu bebé haga un sonido.
- id: 30111
  source: '99e671e8'
  title: Suspiros al anochecer
  why: Hasta los ruiditos del cansancio pueden ser la mitad de una conversación.
  steps:
    - Ponte de pie en penumbra con tu bebé en vertical sobre tu pecho, la cabeza sujeta y la cara despejada.
    - Escucha si suelta un suspiro, un ruidito o un murmullo.
    - 'Dale la razón en voz muy baja: «Mmm. Ya lo sé».'
    - Responde cada vez más suave, hasta que sea solo un soplo.
    - Cuando se acaben los comentarios, acuesta a tu bebé boca arriba en su cuna, sin nada dentro.
  tip: Baja el tono al final. Si sube, suena a invitación a no dormirse.
  easier: Responde con una caricia lenta en la espalda.
  harder: Suspira tú primero y escucha si contesta.
