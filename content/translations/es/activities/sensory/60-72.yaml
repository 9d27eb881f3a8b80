- id: 10801
  source: '6faccde2'
  title: Un agujero en la mano
  why: Si cada ojo ve una cosa, tu peque las junta en algo imposible.
  steps:
    - Enrolla el papel en un tubo. Tu peque se sienta y mira por él algo al otro lado de la habitación.
    - Pone la mano libre pegada al lado del tubo, hacia la mitad, con la palma hacia su cara.
    - Pídele que abra los dos ojos y siga mirando a lo lejos.
    - Cuando grite, revísale la mano por si hay daños.
    - Que cierre un ojo y luego el otro para averiguar qué ve cada uno.
  tip: Si no aparece el agujero, que pase el tubo al otro ojo.
  easier: Sujeta tú el tubo y usa tu mano.
  harder: Que lleve el agujero de la palma a un dedo y encuadre tu cara en él.
- id: 10802
  source: 'f6f96517'
  title: El agua indecisa
  why: La piel informa más de los cambios que de la temperatura, así que dos manos pueden discrepar con toda sinceridad.
  steps:
    - 'Pon tres boles en fila sobre la toalla: agua fría a un lado, tibia al otro y una mezcla en medio.'
    - Tu peque mete una mano en cada bol de los lados mientras cuentas hasta cuarenta.
    - Las dos manos saltan a la vez al del centro.
    - 'Entrevístalas por separado: «¿Caliente, dices? Pues tu amiga dice que fría».'
    - Que se queden dentro hasta que se pongan de acuerdo.
  tip: Deja correr antes el agua fría. Cuanta más diferencia haya, más rara es la sensación.
  easier: Que pase una mano de la fría al centro, y luego de la tibia al centro.
  harder: Pon tus manos a remojo, y que prediga qué dirá cada una.
- id: 10803
  source: '3084e737'
  title: 'Próxima estación: el codo'
  why: Un roce lento parece ir por delante de donde está, y engaña a casi todo el mundo.
  steps:
    - 'Que tu peque estire un brazo sin manga, con la palma hacia arriba. Enséñale el pliegue del codo: es la estación.'
    - Cuando cierre los ojos, sube una yema desde la muñeca en zigzags diminutos.
    - Tu peque dice «Alto» cuando esté justo en la estación.
    - Deja el dedo ahí para que vea cuánto faltaba.
    - Ofrécele tu brazo, y no lo harás mejor.
  tip: Tarda quince segundos enteros en el viaje. Cuanto más lento, más engaña.
  easier: Toca la estación justo antes de salir.
  harder: Baja desde el hombro, o ve deprisa, a ver qué es más fácil de calcular.
- id: 10804
  source: '9ccb9293'
  title: Mapa de sonidos
  why: Para dar a cada sonido un lugar en el mapa, tu peque tiene que escuchar la dirección y la distancia.
  steps:
    - 'Sentaos al aire libre, y que tu peque marque un punto en el centro del cartón: es el sitio donde está.'
    - Por cada sonido, hace un garabato que se le parezca, en el lado de donde viene.
    - Los ruidos cercanos van junto al punto, y los lejanos, en el borde.
    - Señala una zona vacía y escuchad hacia allí.
    - Pídele una visita guiada por el mapa, con efectos de sonido.
  tip: Que tenga el cartón plano sobre las rodillas, para que «detrás» sea siempre el borde de su barriga.
  easier: Tu peque señala y tú dibujas.
  harder: Que marque con una estela los sonidos que se mueven.
- id: 10806
  source: '6e4e6132'
  title: Colores fantasma
  why: Tras mirar fijamente un buen rato, tu peque ve un color que nadie ha pintado.
  steps:
    - Que tu peque pinte una mancha roja bien rellena, del tamaño de su palma, con un punto negro en el centro.
    - Tu peque mira fijamente el punto mientras cuentas despacio hasta veinte.
    - Tápala con una hoja en blanco y dile que parpadee. ¿Qué flota ahí, y de qué color es?
    - A ver si el fantasma sigue su mirada hasta la pared.
    - Averiguad qué fantasma tienen el azul o el verde.
  tip: Importan más la luz del día y no apartar los ojos del punto que colorear bien.
  easier: Usad una figura negra, que deja otra luminosa.
  harder: Pensad qué hay que dibujar para que el fantasma sea un corazón rojo.
- id: 10807
  source: 'd46f300c'
  title: Dos narices
  why: Los dedos cruzados mandan un mensaje confuso, y una cosa puede parecer dos.
  steps:
    - Pregunta a tu peque cuántas narices tiene, y si lo ha comprobado últimamente.
    - Ayúdale a cruzar el dedo del medio sobre el índice, dejando una muesca entre las puntas.
    - Con los ojos cerrados, se frota suavemente la punta de la nariz con esa muesca.
    - Pídele que vuelva a contar.
    - Probad a duplicar un nudillo o la punta de tu meñique.
  tip: Las dos yemas tienen que tocar a la vez, y la nariz de repuesto puede tardar diez segundos en salir.
  easier: Sujétale tú los dedos cruzados.
  harder: Tócale las puntas cruzadas con uno o dos dedos, y que adivine.
- id: 10808
  source: '84c1a485'
  title: El brazo que encogió
  why: Un hombro puede moverse sin que se note, y tu peque sigue la pista de ese movimiento.
  steps:
    - Que tu peque se ponga frente a una pared con un brazo estirado, de modo que apenas la roce con los dedos.
    - Sin mover los pies, tu peque dobla ese brazo y se frota bien el codo con crema encogedora de mentira.
    - 'Pídele que vuelva a estirarlo. Suele quedar un hueco: «Vaya. Nos hemos pasado con la crema».'
    - Deja que lo sacuda y lo estire hasta llegar.
    - Repetidlo despacio. ¿Nota qué parte se le va hacia atrás?
  tip: Que empiece justo en el límite de su alcance. Al frotar, el hombro retrocede un poco, y ese es todo el truco.
  easier: Encoge tu brazo mientras mira desde un lado.
  harder: Rétale a moverse tan poco que la crema no haga efecto.
- id: 10809
  source: 'e5d602f2'
  title: Tres ruidos a la vez
  why: Para notar qué sonido falta, tu peque tiene que distinguir las partes de un estruendo.
  steps:
    - 'Conviértete en una máquina de tres piezas: un pie que golpea, unas manos que se frotan y una lengua que chasquea. Muestra cada una por separado.'
    - Tu peque, que lleva el taller, se pone de espaldas mientras haces funcionar las tres.
    - Que se averíe una pieza y sigan las otras.
    - Tu peque dice cuál falla y viene a arreglarla con un toque en tu hombro.
    - Arranca de nuevo y averíate por otro lado.
  tip: Las piezas no tienen que ir al compás. Una máquina destartalada es más fácil de hacer y suena igual de bien.
  easier: Funciona con dos piezas.
  harder: Haz que una pieza solo vaya más despacio.
- id: 10812
  source: 'ae865381'
  title: Aterrizaje con un solo ojo
  why: Fallar por poco le enseña a tu peque para qué sirve el segundo ojo.
  steps:
    - Levanta un dedo como helipuerto, a la altura de los ojos de tu peque y a casi un brazo de distancia.
    - Tu peque se tapa un ojo y baja su dedo helicóptero en vertical para posarlo encima.
    - Acerca o aleja el helipuerto y dale cinco intentos.
    - Otros cinco vuelos con los dos ojos abiertos.
    - Pregunta a tu piloto qué ha cambiado.
  tip: El helicóptero tiene que bajar de una vez. Tanteando siempre se llega.
  easier: Ofrécele la parte de arriba de tu puño.
  harder: Que siga con un ojo, pero mueva antes la cabeza de lado a lado, a ver si ayuda.
- id: 10813
  source: 'bee9b6ed'
  title: Ponme lo mismo
  why: Tu peque nota cómo crece un peso y calcula el instante en que iguala a otro.
  steps:
    - Arrodíllate junto a la bañera. Sienta a tu peque, dale dos vasos iguales para que los sostenga sobre el agua y pídele que cierre los ojos.
    - Llena parte de uno con la jarra.
    - Echa un hilo de agua en el otro hasta que diga que pesan igual.
    - Poned los vasos juntos y comparad los niveles.
    - Vaciadlos sobre tus manos y repetid con otra cantidad.
  tip: Vierte por la pared del vaso, para que no pueda guiarse por el sonido.
  easier: Llena tú los dos, de forma desigual, y pregunta cuál tiene más.
  harder: Quítale el primer vaso, para que lo iguale de memoria.
- id: 10814
  source: 'a69ce181'
  title: El puntito que encoge
  why: En cada ojo hay un movimiento rápido y diminuto que solo ve quien mira de cerca.
  steps:
    - Sentaos cerca de una ventana, sin sol directo, y deja que tu peque estudie el punto negro de tu ojo.
    - Cierra y tápate los dos ojos mientras cuenta hasta quince.
    - Avisa para que se prepare y ábrelos. ¿Qué ha hecho el punto?
    - Repite, y que muestre el cambio con el índice y el pulgar.
    - Mira los suyos y pregunta si lo ha notado.
  tip: En los ojos muy oscuros, el borde de la pupila se ve mejor con luz lateral.
  easier: Buscad solo los colores, las motitas y la carita reflejada.
  harder: Tápate un solo ojo, y que mire el otro.
- id: 10815
  source: 'c60dd333'
  title: ¿Adónde van los colores de noche?
  why: Con muy poca luz, tu peque sigue viendo formas, pero los colores se escapan.
  steps:
    - Mezcla seis ceras junto al papel y oscurece la habitación hasta que apenas se vean.
    - Charlad un minuto mientras se acostumbran los ojos.
    - Encarga un dibujito con hierba verde, casa roja y cielo azul. Tu peque elige las ceras como pueda.
    - Pregunta si lo tiene claro.
    - Enciende la luz y admirad el césped morado.
  tip: Si lo acierta todo, falta oscuridad. Cierra un poco más la puerta.
  easier: Que solo intente encontrar la roja.
  harder: Deja entrar la luz poco a poco, a ver qué color vuelve primero.
- id: 10816
  source: '3c5ff4e1'
  title: Dedo busca dedo
  why: Tu peque se guía por el sentido interno que le dice dónde tiene las manos.
  steps:
    - 'Sienta a tu peque con los brazos abiertos: cada índice es una nave espacial.'
    - Con los ojos cerrados, las acerca despacio delante de la barriga, punta con punta.
    - Si se acoplan, haz «pssss» como una compuerta. Si falla, se queda como está y mira.
    - Probad bien arriba, sobre la cabeza, y luego por detrás de la espalda.
    - A ver si es más fácil encontrar el dedo que espera cuando se mueve un poco.
  tip: Que todos los acoplamientos sean bien lejos de la cara.
  easier: Que acople un dedo en la otra palma.
  harder: Coloca tú una nave en un sitio raro y di con qué dedo hay que acoplarse.
- id: 10821
  source: 'd7a77d25'
  title: El olor que desaparece
  why: La nariz deja de avisar de un olor que se queda, y tu peque puede notar cómo se apaga.
  steps:
    - Tu peque huele el jabón y marca con los dedos cuánto huele, de cero a cinco.
    - Lo mantiene cerca de la nariz, respirando con normalidad, mientras charláis un minuto o dos.
    - Pide otra puntuación. ¿Ha gastado el olor?
    - Huélelo tú y dale un cinco.
    - Id hasta la otra punta de la casa, volved y que pruebe de nuevo.
  tip: Elige una pastilla de olor suave. La próxima vez que volváis tras un día fuera, fijaos en si la casa huele a algo.
  easier: 'Pregunta solo: «¿Huele más o menos que antes?».'
  harder: Buscad el descanso más corto que devuelve todo el olor.
- id: 10822
  source: '8d1ed397'
  title: Sonda submarina
  why: Con práctica, parece que el tacto sale de la mano y se va a la punta de la herramienta.
  steps:
    - Sienta a tu peque en el suelo, con los ojos cerrados y la cuchara sujeta por la parte ancha. Es una sonda que explora el oscuro fondo del mar.
    - Pon en el suelo la esponja, el peine o el vaso, sujétalo y guía el mango hasta él.
    - 'Tu peque tantea, rasca y recorre el contorno, e informa por radio: «Tiene un borde. ¡Hay un agujero!».'
    - Pregunta qué cree que es y deja que mire.
    - Pon el siguiente objeto misterioso.
  tip: Si solo da golpecitos, sugiérele arrastrar la punta, que dice mucho más.
  easier: Enséñale antes las tres cosas.
  harder: Pregunta si el vaso está boca arriba o boca abajo, o hacia dónde apuntan las púas del peine.
- id: 10823
  source: '2ea61e96'
  title: El hilo del sonido
  why: Tu peque se aferra a un sonido que se apaga mientras otros más fuertes compiten por sus oídos.
  steps:
    - Sentaos en un sitio concurrido y esperad un sonido en movimiento, como un carrito, un avión o unos tacones.
    - Pellizcad el aire para agarrarlo por el hilo.
    - Miraos las rodillas y no soltéis mientras sigáis oyéndolo.
    - Abrid los dedos cuando se escape, a ver quién ha aguantado más.
    - Deja que tu peque elija el siguiente.
  tip: Puede que te gane de verdad, porque los oídos jóvenes suelen ser más finos.
  easier: Mirad la cosa mientras se aleja.
  harder: Sujetad un sonido distinto con cada mano.
- id: 10825
  source: '807bfed7'
  title: El dedo de madera
  why: Al acariciar tu dedo junto al suyo, tu peque tiene la extraña sensación de que el suyo es de madera.
  steps:
    - Pide a tu peque que levante un índice y lo acaricie por delante y por detrás con el pulgar y el índice de la otra mano.
    - Ahora pega tu índice al suyo, yema con yema, para formar un solo dedo muy grueso.
    - Tu peque acaricia la pareja igual que antes. ¿Qué lado se ha dormido?
    - Que busque al tacto la línea exacta donde acaba su dedo y empieza el tuyo.
    - Retira el dedo para romper el hechizo y prueba tú a acariciar.
  tip: Es mucho más raro si mira al techo. Caliéntate antes la mano, para que pase por suya.
  easier: Que acaricie su dedo, luego el tuyo, y compare.
  harder: Entrelazad todos los dedos. Sin mirar, que toque cada nudillo y diga de quién es.
- id: 10826
  source: '2f256c87'
  title: La montaña nos acompaña
  why: En marcha, lo cercano parece correr hacia atrás y lo lejano te hace compañía.
  steps:
    - Desde vuestros asientos junto a la ventanilla del autobús o del tren, que tu peque elija algo cercano, algo más lejano y algo en el horizonte.
    - 'Anuncia un concurso: a ver cuál os acompaña más tiempo.'
    - Decid adiós a cada uno cuando se quede atrás.
    - Pídele que mire fijamente un árbol a media distancia. ¿Hacia dónde parece deslizarse lo que hay detrás?
    - Deja que elija un ganador seguro para la siguiente ronda.
  tip: También funciona a pie, mirando de lado a través de una verja. La luna de día es imbatible.
  easier: Comparad una farola con una nube.
  harder: Usad ese deslizamiento para decidir cuál de dos edificios lejanos está más cerca.
- id: 10827
  source: '62ea0ae5'
  title: Ojos que no se despistan
  why: Los ojos siguen clavados en su blanco aunque gire la cabeza, porque el cuerpo nota el giro y lo corrige.
  steps:
    - Sentaos, y que tu peque se mire las líneas de la palma.
    - Que agite esa mano deprisa de lado a lado. ¿Adónde han ido las líneas?
    - Ahora la mano se queda quieta y la cabeza hace un «no» pequeño y rápido. ¡Las líneas siguen nítidas!
    - Hazlo tú, mirándole la nariz, para que vea qué hacen tus ojos.
  tip: Bastan tres o cuatro giros pequeños.
  easier: Solo miraos a los ojos durante un «no» lento.
  harder: Que prediga si funcionará igual diciendo «sí», y lo pruebe.
- id: 10828
  source: '0be6afe8'
  title: Crítica gastronómica
  why: Un bocado tiene principio, mitad y regusto, si tu peque va lo bastante despacio para encontrarlos.
  steps:
    - Sienta a tu peque, que hoy hace la crítica, y sírvele con nervios de chef una tira de tostada con fruta aplastada.
    - Explica que en este periódico están prohibidas las palabras «rico» y «asco».
    - Cuando haya tragado un bocado lento, pregunta qué llegó primero y qué vino después.
    - Esperad un momento. ¿Queda algún sabor rondando?
    - Sirve el siguiente bocado con la fruta hacia abajo y pregunta si cambia la historia.
  tip: Comparar es más fácil que dar adjetivos, así que prueba con «¿A qué se parecía?».
  easier: Dale parejas para elegir, como ácido o dulce.
  harder: Pídele un cambio en la receta, y que haga otra crítica.
- id: 10829
  source: '108f0f7c'
  title: A través del suelo
  why: Si las piernas bajan muy despacio, parece que el suelo ya no está donde tu peque lo dejó.
  steps:
    - Tu peque se tumba boca arriba en el suelo, con los ojos cerrados.
    - Arrodíllate y apoya sus talones en tus palmas. Súbelos unos dos palmos, con su espalda bien pegada al suelo, y espera así cuarenta segundos.
    - Bájalos lo más despacio que aguantes.
    - Pídele que diga «Suelo» cuando crea que va a tocarlo. Sigue bajando y bajando.
    - Tras aterrizar, pregunta adónde parecía que se iban sus piernas.
  tip: Las piernas tienen que estar del todo flojas. Menéalas un poco hasta que notes todo su peso.
  easier: Probad con un antebrazo, con el codo apoyado en el suelo.
  harder: Detente a medio camino, y que marque con las manos cuánto falta.
- id: 10831
  source: '61353bfa'
  title: No todo lo blanco es blanco
  why: Vista por una ventanita, una cosa blanca suele resultar crema, gris o azulada.
  steps:
    - Haz un agujero del tamaño de una yema en una hoja blanca.
    - Pide a tu peque que señale cinco cosas blancas de la habitación.
    - Con el brazo estirado, tu peque mira cada una por el agujero y la compara con el papel.
    - 'Desenmascarad a las impostoras: «¡Conque eras amarillenta, puerta!».'
    - Mirad una misma pared junto a la ventana y en un rincón.
  tip: Poneos de modo que la luz del día dé en el papel.
  easier: 'Pon la hoja contra cada cosa y pregunta: «¿Igual o distinto?».'
  harder: Investigad las cosas que dicen ser negras.
- id: 10833
  source: 'b3fdb85a'
  title: ¿Dónde acaban tus calcetines?
  why: Al cuerpo siempre lo están tocando cosas de las que ya no avisa, y tu peque puede volver a notarlas.
  steps:
    - Mientras esperáis en algún asiento, no os mováis nada y mirad al frente.
    - 'Pregunta: «Sin moverte, ¿notas dónde acaban tus calcetines?».'
    - Buscad desde dentro otras cosas, como el puño de la manga, el cuello de la ropa o el pelo en la frente.
    - Probad con el dedo de en medio del pie. ¿Sigue ahí?
    - Permite un movimiento chiquitito y notad cómo se enciende todo.
  tip: Deja diez segundos largos de silencio tras cada pregunta.
  easier: Empezad por el asiento que tiene debajo.
  harder: Que averigüe por qué agujero de la nariz le entra más aire.
- id: 10834
  source: 'f0bf3c01'
  title: El limón invisible
  why: El recuerdo de un sabor puede hacer la boca agua de verdad.
  steps:
    - Pide a tu peque que se fije en cuánta saliva tiene bajo la lengua.
    - 'Dale un gajo de limón imaginario y descríbelo despacio: frío, brillante, goteándole por el pulgar.'
    - Oledlo, contad hasta tres y morded.
    - Que vuelva a fijarse bajo la lengua. ¿Qué han hecho sus mejillas?
    - Deja que te sirva algo invisible y lo describa hasta que casi lo saborees.
  tip: Si nunca ha probado el limón, usa lo más ácido que conozca.
  easier: Imaginad que llega a la mesa su cena favorita.
  harder: Buscad una comida imaginaria que deje la boca seca o fría.
- id: 10836
  source: 'abf8b56a'
  title: Rayas que se funden
  why: Tu peque encuentra la distancia exacta a la que sus ojos renuncian al detalle y empiezan a mezclar.
  steps:
    - Rellenad un cuadradito con rayas finas rojas y amarillas, una junto a otra.
    - Sostenlo en un extremo de la habitación más larga de casa.
    - 'Tu peque se aleja unos pasos, se gira e informa: «Sigue a rayas».'
    - Que siga alejándose hasta que las rayas se fundan. ¿De qué color es ahora el cuadrado?
    - Que se acerque poco a poco hasta el paso exacto en que vuelven las rayas. Luego buscad el tuyo.
  tip: Si os falta espacio, haced un cuadrado de puntitos, que se funden mucho antes.
  easier: Dibuja tú las rayas y camina tú.
  harder: Añadid un cuadrado naranja liso, a ver desde qué distancia los distingue.
- id: 10837
  source: 'e65ab3be'
  title: La mosca que desaparece
  why: Cada ojo tiene una zona pequeña en la que no ve nada, y tu peque puede esconder ahí una mosca.
  steps:
    - Dibuja una ranita a la izquierda del papel y, al ancho de una palma a su derecha, una mosca del tamaño de un guisante.
    - Tu peque se tapa el ojo izquierdo y mira solo a la rana.
    - Sostén la hoja a un brazo de su cara y acércala despacio.
    - Tu peque dice «¡Ñam!» cuando la mosca desaparece.
    - Sigue acercándola, y la mosca vuelve a escaparse.
  tip: Un solo vistazo a la mosca la hace volver. Hazle preguntas sobre la rana para que no aparte la mirada.
  easier: Haz la mosca más pequeña y ve más despacio.
  harder: Pon la hoja del revés y probad con el otro ojo.
- id: 10838
  source: '32230824'
  title: Postales de olor
  why: Hasta los olores más tenues y corrientes pueden llevarte de vuelta a un lugar.
  steps:
    - Dile a tu peque que el juego no es adivinar el olor, sino contar adónde le hace viajar.
    - Cuando cierre los ojos, acércale a la nariz el libro abierto.
    - 'Pregunta: «¿Dónde estás? ¿Quién más hay?».'
    - Seguid viaje con la cera, y luego con el cuello de tu abrigo.
    - Que elija algo para que huelas tú, y cuéntale de verdad adónde llegas.
  tip: Si se atasca, empieza tú. Un recuerdo de cuando tenías cinco años captará toda su atención.
  easier: Pregunta si es un olor de dentro o de fuera de casa.
  harder: Nombra un lugar, y que busque un olor que lleve hasta allí.
- id: 10839
  source: '65ded17e'
  title: Los dedos que se turnan
  why: Tu peque nota cómo el peso pasa de un dedo a otro, hasta que los dos llegan al punto de equilibrio.
  steps:
    - Sienta a tu peque en el suelo con los dos índices estirados y pon la cuchara encima, de través.
    - Pregunta qué dedo lleva más peso.
    - Que los acerque muy despacio, notando cómo uno se atasca mientras el otro resbala.
    - Mirad dónde se juntan. No es el centro y, sin embargo, la cuchara no se cae.
    - Rétale a juntarlos en cualquier otro punto.
  tip: Los turnos se notan mejor con las manos secas y la cuchara más larga que tengas.
  easier: Pon tus manos bajo las suyas para mantenerlas a la misma altura.
  harder: Que lo haga con los ojos cerrados, diciendo qué dedo se mueve.
- id: 10840
  source: '17e18031'
  title: Oído de murciélago
  why: Un libro no suena, pero tu peque puede oírlo por cómo rebota su voz.
  steps:
    - Explica que los murciélagos encuentran las cosas gritando y escuchando. Sienta a tu murciélago en una habitación silenciosa.
    - Hace un «chsss» suave mientras le acercas despacio a la cara un libro grande, como una pared. Detente a una mano de distancia de su cara. ¿Ha cambiado el sonido?
    - Ahora, que cierre los ojos. Ponle el libro delante o déjalo en tu regazo.
    - Tu peque hace «chsss», decide «¡Pared!» o «¡Cielo abierto!» y mira.
    - Después de cinco turnos, el murciélago eres tú.
  tip: Elige uno de tapa dura. Mueve los brazos antes de cada turno, para que las mangas no den pistas.
  easier: Que sujete el libro y lo acerque y lo aleje para oír cómo cambia el sonido.
  harder: Acerca la pared durante un mismo «chsss», y que levante la mano cuando la oiga.
