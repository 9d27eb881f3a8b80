- id: 30701
  source: '077a282c'
  title: Simón dice, con trampa
  why: Cuando tu cuerpo dice una cosa y tu voz otra, tu peque tiene que fiarse de las palabras.
  steps:
    - Da órdenes y cúmplelas tú también. Tu peque solo cumple las que empiezan por «Simón dice».
    - Cuando vaya bien, avisa de que Simón va a hacer trampas.
    - Di «Simón dice que te toques las rodillas» mientras te tocas las orejas.
    - Aquí no se elimina a nadie. Quien se equivoque aletea una vez como una gallina y sigue jugando.
    - Tras cinco órdenes, tu peque hace de Simón.
  tip: Decir una cosa y hacer otra es aún más difícil que obedecer, así que habrá risas cuando le toque mandar.
  easier: Empieza todas las órdenes con «Simón dice» y deja solo los gestos engañosos.
  harder: Da dos acciones en cada orden y haz mal solo una.
- id: 30702
  source: 'd2b7ba84'
  title: ¿Qué prefieres?
  why: No hay respuesta correcta, así que todo el interés está en el porqué.
  steps:
    - 'Dale a elegir: «¿Qué prefieres, tener alas o trompa?».'
    - Pregunta por qué y medita en serio su respuesta.
    - 'Añade un inconveniente: «Las alas son como las de una abeja. ¿Sigues queriendo alas?».'
    - Deja que se mantenga o cambie, y di luego tu elección y tu motivo.
    - Pídele una que sea dificilísima para ti.
  tip: Si responde «porque sí», pregunta qué haría con eso mañana nada más levantarse.
  easier: Elegid entre cosas reales, como el tobogán y el arenero.
  harder: Que prediga qué elegiría otra persona de la familia y diga por qué.
- id: 30703
  source: 'c2b9b674'
  title: Una visita de la Luna
  why: Cada explicación contiene otra palabra que la visita no ha oído nunca.
  steps:
    - Mueve dos dedos como antenas y explica que acabas de aterrizar.
    - 'Señala algo corriente: «¿Para qué sirve eso?».'
    - 'Escucha y fíjate en una palabra de la respuesta: «Para sentarse. ¿Qué es sentarse?».'
    - Pruébalo según su descripción, no del todo bien, y deja que te corrija.
    - Tras tres objetos, informa a la Luna de lo aprendido mientras tu peque revisa los datos.
  tip: Dos preguntas seguidas hacen gracia y cinco cansan. Entiéndelo de golpe cuando empiece a flaquear.
  easier: Deja que lo muestre además de explicarlo.
  harder: Pregunta por cosas que no se pueden señalar, como los cumpleaños o el martes.
- id: 30704
  source: 'dae78426'
  title: La cuchara cuentacuentos
  why: Nadie puede planear nada, así que hay que escuchar lo que acaba de añadir la otra persona.
  steps:
    - Sentaos con una cuchara de madera. Quien la tiene, cuenta.
    - 'Remueve el aire y empieza: «Una cabra encontró una puerta en un árbol, y entonces…».'
    - Pásasela y calla hasta que vuelva.
    - Usa en tu parte algo de la suya, por raro que sea.
    - Cuando el cuento esté casi a punto, di «Tres vueltas más» y déjale la última.
  tip: Si siempre acaba con todos usando un monstruo, sigue tan alegremente desde dentro del monstruo.
  easier: Pásasela con una pregunta, como «¿Quién había detrás?».
  harder: El final tiene que recuperar algo de la primera frase.
- id: 30705
  source: '0b404b86'
  title: Dos verdades y un invento
  why: Para esconder un invento, tu peque tiene que contarte dos cosas ciertas de su día.
  steps:
    - Levanta tres dedos y cuenta tres cosas que has hecho hoy, una de ellas inventada.
    - Deja que tu peque te pregunte por cualquiera antes de agarrar el dedo falso.
    - Dale un momento para preparar sus tres.
    - Pide detalles de cada una, acariciándote la barbilla, y elige.
    - Vuelve a una de las ciertas y escucha el resto.
  tip: En la inventada seguramente saldrá un dragón. Duda muchísimo de todos modos.
  easier: Jugad con una de verdad y una de mentira.
  harder: El invento tiene que ser algo que podría haber pasado.
- id: 30706
  source: 'c33f2914'
  title: Construye detrás del libro
  why: Al levantar el muro se ve enseguida si las palabras han hecho bien su trabajo.
  steps:
    - Sentaos codo con codo, con un libro de pie en medio. Tomad cada cual un vaso, una cuchara y dos bloques.
    - Coloca lo tuyo pieza a pieza, diciendo lo que haces, mientras tu peque intenta copiarlo.
    - Contad hasta tres y levantad el libro.
    - 'Reíos de las diferencias y pensad qué tendrías que haber dicho: «¡No te dije si iba boca arriba!».'
    - Vuelve a poner el muro y deja que dé las instrucciones.
  tip: Es importante estar al lado. Cara a cara, «delante» significa dos cosas distintas.
  easier: Usad solo el vaso y un bloque.
  harder: Quien escucha no puede preguntar nada.
- id: 30707
  source: '02e0a4dd'
  title: Adivinanzas de tres pistas
  why: Tres dedos le dan a tu peque la receta para inventar sus propias adivinanzas.
  steps:
    - 'Levanta un dedo para decir qué clase de cosa es: «Soy un animal».'
    - 'Levanta otro para dónde se encuentra, y el tercero para algo especial. Si es un caracol: «Vivo en el jardín. Llevo la casa a cuestas».'
    - No se adivina hasta que estén los tres arriba.
    - Tras un par de las tuyas, sujeta los dedos de tu peque y levántalos uno a uno según dé sus pistas.
  tip: Que antes susurre la respuesta en el otro puño. Así no se le escapará como primera pista.
  easier: Haz tú las tres preguntas en voz alta para que las responda.
  harder: Buscad pistas que encajen con muchas cosas hasta la última.
- id: 30708
  source: '53299337'
  title: ¿Había una puerta en tu día?
  why: Un día entero es demasiado grande para contarlo, pero una palabra suelta puede traer un trocito.
  steps:
    - Al reencontraros, presume de que en tu día ha habido de todo. Pide a tu peque que nombre cualquier cosa.
    - 'Haz memoria y cuenta un momento real que encaje: «¿Agua? ¡Sí! Se me cayó el lápiz en un charco».'
    - Ahora nombra tú algo para su día, como una puerta o algo pegajoso.
    - 'Si lo hubo, pídele que te lo cuente. Si no, asómbrate: «¿Un día entero sin nada pegajoso?».'
    - Turnaos hasta encontrar algo que haya estado en los dos días.
  tip: Intentará ganarte con «dinosaurio». Vale un dibujo, y también vale rendirse.
  easier: Nombra cosas que sepas que hubo, como un abrigo o una canción.
  harder: Probad con cosas que no se tocan, como una sorpresa, un error o una espera larga.
- id: 30709
  source: '2aa2f6b9'
  title: La frase que se estira
  why: Tu peque puede medir una frase en pasos y verla crecer.
  steps:
    - Poneos contra una pared. Dad un paso por cada palabra de «El gato duerme».
    - Mirad lo lejos que queda la otra pared y volved.
    - Pregunta cómo es el gato y recorred a pasos la nueva versión.
    - Seguid volviendo para añadir dónde duerme, con quién y por qué.
    - 'Cuando una frase os lleve al otro lado, dad una palmada en la pared y gritad: «¡Y punto!».'
  tip: Los pasos y las palabras no cuadrarán del todo, y no importa. Vale un «muy, muy, muy» por partida.
  easier: Dila a la vez, y dad zancadas largas.
  harder: Id juntando talón y punta.
- id: 30710
  source: '4189f764'
  title: Excusas, excusas
  why: Para explicar lo imposible hacen falta un «porque» y mucha inventiva.
  steps:
    - 'Pon los brazos en jarras, con cara pícara, y pregunta: «¿Por qué hay una jirafa en la cocina?».'
    - Escucha la excusa y encuéntrala de lo más razonable.
    - 'Fíjate en otra cosa: «Pero ¿por qué lleva mi abrigo?».'
    - Sigue hasta que todo quede explicado y resume el caso entero.
    - Deja que te pida explicaciones a ti.
  tip: Que las acusaciones sean claramente imposibles, para que nunca parezca un enfado de verdad.
  easier: Empieza tú dando explicaciones, para que vea que todo vale.
  harder: Nombra tres cosas raras a la vez, para que las cubra con una sola excusa.
- id: 30711
  source: 'c6f58b21'
  title: Pasear, desfilar, corretear
  why: Hay decenas de palabras para avanzar por un camino, y las piernas las recuerdan bien.
  steps:
    - En un camino del parque, anuncia que se ha agotado el andar normal. Habrá que renquear hasta el próximo banco.
    - Deja que tu peque adivine qué es renquear por cómo suena, y luego enséñaselo.
    - En cada tramo cambiad a otra, como corretear, pavonearse, arrastrar los pies o merodear.
    - Haz una sin nombrarla, y que diga la palabra.
    - Deja que elija en el último tramo.
  tip: Dale un dueño a cada palabra. Un gigante con los pies molidos renquea, y un ratón que llega tarde corretea.
  easier: Usa desfilar, ir de puntillas y zapatear.
  harder: Pregunta en qué se diferencian dos parecidas, como acechar y merodear.
- id: 30713
  source: 'c455269d'
  title: Cuando tenías cuatro años
  why: Tu peque presenta un programa de entrevistas, y hoy te entrevista a ti cuando tenías su edad.
  steps:
    - Encógete, balancea las piernas y preséntate tal como eras con cuatro o cinco años.
    - Deja que pregunte lo que quiera. Si no sabe cómo empezar, sugiere juguetes, comidas o travesuras.
    - Responde con la verdad y en pocas palabras, como si todo pasara ahora.
    - 'Deja un cabo suelto en cada respuesta: «Comparto habitación, pero no me gusta».'
    - Antes de volver a crecer, pregunta si os habríais llevado bien.
  tip: Lo que más gusta son los pequeños percances. Te pedirá durante años lo de aquella vez que perdiste un zapato.
  easier: Turnaos, para que pueda reutilizar la pregunta que acabas de hacerle.
  harder: Que cierre el programa contándole al público tres cosas sobre ti.
- id: 30715
  source: 'ca4177fb'
  title: Se busca monstruo
  why: El monstruo solo existe en la cabeza de tu peque, y solo puede salir con palabras.
  steps:
    - Dile cuánto sientes que se haya perdido su monstruo. Vas a hacer un cartel.
    - Sin enseñar el papel, pide una descripción y dibuja exactamente lo que oigas.
    - Lo que no concrete, hazlo mal. Tres patas, pero saliendo de la cabeza.
    - Enséñaselo y apunta sus correcciones para un segundo intento.
    - Añadid a qué nombre responde y qué le gusta comer, y descubridlo detrás de la puerta.
  tip: Poned las dos versiones juntas. Le gustará ver qué han conseguido las palabras que ha añadido.
  easier: Deja que mire mientras dibujas.
  harder: No preguntes nada, salvo «¿Algo más?».
- id: 30716
  source: '1c3e2bfa'
  title: Misión en tres partes
  why: Tu peque practica cómo repetir instrucciones y avisar cuando le falta un trozo.
  steps:
    - 'En un parque, con todo cerca y a la vista, habla a tu puño como si fuera una radio: «Toca el árbol, rodea el banco corriendo y siéntate en la hierba. Cambio».'
    - Tu agente lo repite en su puño antes de salir.
    - 'En la siguiente misión, que una interferencia se coma una palabra: «Ve a saltitos hasta el jjjjj. Cambio».'
    - Espera a que pida lo que falta y elogia su manejo de la radio.
    - Cambiad, y recibe tú una misión.
  tip: A esta edad, a menudo no saben que se puede pedir que te repitan algo. Deja que te oiga hacerlo.
  easier: Envía dos partes, sin interferencias.
  harder: Anuncia por radio un cambio de planes a mitad de misión.
- id: 30718
  source: '49964338'
  title: ¿Más lento que qué?
  why: Quejarse se convierte en buscar la comparación que mejor lo dice.
  steps:
    - 'En una fila, murmura: «Esto va más lento que un caracol».'
    - Pregunta si se le ocurre algo todavía más lento.
    - 'Amplía su idea: «Más lento que una tortuga… cargada con la compra».'
    - Seguid hasta acordar que no puede haber nada más lento.
    - Empezad de nuevo con el hambre, el frío o el sueño que tenéis.
  tip: Usa en serio su mejor comparación unos días después. Puede acabar siendo un dicho de la familia.
  easier: Pregunta «¿Qué cosa es muy lenta?» y haz tú la frase.
  harder: Decid solo la comparación, y que la otra persona adivine la palabra que falta.
- id: 30719
  source: 'ca06c1cc'
  title: Prohibido decir sí
  why: Con la respuesta más fácil prohibida, tu peque tiene que buscar formas más largas de asentir.
  steps:
    - Explica que puede decir cualquier cosa menos «sí». Ensayad salidas como «Claro» y «Así es».
    - 'Haz preguntas fáciles: «¿Tienes pies? ¿Te gusta el flan?».'
    - 'Sigue charlando hasta que se confíe y pregunta: «Se te da bien, ¿verdad?».'
    - Cuando se le escape, haz sonar un gong y cambiad los papeles.
  tip: Pensar preguntas que lleven al sí es la parte más ingeniosa, así que dale turnos largos para tenderte trampas.
  easier: Pregunta despacio y déjalo a las cinco preguntas, para que gane.
  harder: Prohíbe también el «no» y asentir con la cabeza.
- id: 30721
  source: 'e196f40e'
  title: Convence al pie
  why: Por una vez, tu peque defiende lo que sueles defender tú y tiene que responder a cada objeción.
  steps:
    - 'Cuando vayas a ponerte el zapato, haz que tu pie se aparte y lloriquee: «No quiero».'
    - Di que ya lo has probado todo y pide a tu peque que hable con él.
    - 'El pie tiene sus motivos: ahí dentro está oscuro, y no ve por qué tiene que salir.'
    - Que se acerque con cada buena respuesta y retroceda si solo le gritan.
    - Una vez convencido, pide ver antes cómo lo hacen los pies de tu peque.
  tip: Fíjate en cuáles de tus frases repite. Seguramente son las que mejor funcionan con tu peque.
  easier: El pie cede a la primera razón.
  harder: El otro pie ya ha oído todo eso y necesita argumentos nuevos.
- id: 30722
  source: 'ef2f78eb'
  title: ¿Dónde he caído?
  why: Tu peque reconstruye un lugar con retazos de descripción, y luego te describe otro.
  steps:
    - Sentaos y haz una llamada de mentira con la mano. Un vendaval te ha dejado en algún sitio y no sabes dónde.
    - 'Di lo que notas, sin entenderlo. Si es una piscina: «Hay eco. Todo el mundo está mojado. Nadie lleva zapatos».'
    - Deja que te pregunte qué más ves, oyes o hueles.
    - Cuando te diga dónde estás, suplica que vaya a buscarte.
    - Ahora el viento se lleva a tu peque, que te llama a ti.
  tip: Usa sitios donde haya estado hace poco. En su turno, lo que más ayuda es «¿Qué hace la gente?».
  easier: Aterriza en habitaciones de vuestra casa.
  harder: Aterriza, en miniatura, dentro de algo como un zapato o un sándwich.
- id: 30723
  source: 'd207cf2c'
  title: Intérprete de blablés
  why: Tu peque lee el tono y los gestos y los convierte en frases de verdad.
  steps:
    - Sienta a un peluche como público. Vuelves de una famosa expedición y solo hablas blablés, así que tu peque va a traducir.
    - Suelta una frase sin sentido con grandes gestos, como tiritar y remar.
    - Espera a que le cuente al peluche lo que has dicho. Siempre acierta.
    - Tras un discurso larguísimo, haz uno muy corto, y tras uno triste, una risita.
    - Cambiad, y traduce su blablés con tu voz más formal.
  tip: Deja que su traducción guíe tu siguiente frase y la historia saldrá sola.
  easier: Representa deseos sencillos, como beber o dormir.
  harder: No muevas las manos, para que solo dé pistas tu voz.
- id: 30724
  source: '4da125b7'
  title: Rebobina el día
  why: Partir de ahora y preguntar «¿y antes?» recupera trozos del día que se habían escapado.
  steps:
    - Pulsa un botón imaginario en el hombro de tu peque y haz un ruidito de rebobinar.
    - 'Dale pie: «Has salido de la cama marcha atrás y te has deslavado los dientes».'
    - 'Pregunta qué pasó antes y ayúdale a darle la vuelta: la cena vuelve al plato y el tobogán se sube resbalando.'
    - Pulsa la pausa en un buen momento, y que te lo cuente bien.
    - Llegad a esta mañana, con tu peque justo aquí, durmiendo a pierna suelta.
  tip: No pasa nada por saltarse varias horas. Las comidas van bien para retomar el hilo.
  easier: Rebobinad solo hasta la última comida.
  harder: Pasad un trozo hacia delante a toda velocidad, en el orden correcto.
- id: 30725
  source: '8ed8ed39'
  title: Un cuento en tres cojines
  why: Tres asientos dan al cuento sus tres partes, y tu peque nota por cuál va.
  steps:
    - Pon tres cojines en fila en el suelo. Se llaman Alguien, Oh No y Menos Mal.
    - 'Enséñale cómo va, sentándote en cada uno: «Había una gallina. El viento se llevó su casa. Se mudó a una bota».'
    - Contad uno a medias, con tu peque en el asiento Oh No.
    - Luego deja que recorra toda la fila mientras tú pones las exclamaciones.
  tip: Si se atasca en Oh No, pregunta quién podría aparecer o qué lleva la gallina en el bolsillo.
  easier: Usad algo que le haya pasado de verdad.
  harder: Añade otro Oh No, en el que falla el primer plan.
- id: 30727
  source: '7239ddf4'
  title: Esta noche tú eres yo
  why: Para hacer bien de ti, tu peque tiene que averiguar antes qué has hecho en todo el día.
  steps:
    - Antes de que llegue la comida, di que vais a intercambiaros y que más vale aprenderse el papel.
    - Pregunta a tu peque tres cosas de su día, como dónde ha jugado y con quién.
    - Deja que te pregunte tres del tuyo. Si no sabe cómo empezar, sugiere «dónde», «quién» o «qué salió mal».
    - 'Cambiad de asiento, siéntate como se sienta y cuenta su día como si fuera tuyo: «He hecho una torre enorme». Puede corregirte.'
    - 'Ahora llama a tu peque por tu nombre y pregunta: «¿Y tú qué has hecho hoy?».'
  tip: Haz su papel como el de alguien interesante y capaz, sin voz de bebé. No esperes la misma piedad.
  easier: Aprended solo una noticia cada cual.
  harder: Pregúntale algo que olvidó averiguar. Antes de responder, tiene que susurrarle la pregunta a tu yo de verdad.
- id: 30729
  source: '58ef46b3'
  title: ¿Quién tiene dientes y no come?
  why: Tu peque descubre que las cosas de cada día han tomado prestados los nombres de las partes del cuerpo.
  steps:
    - Pon en el suelo, cerca de una silla, un zapato, un peine y una botella vacía.
    - 'Susurra: «En esta habitación hay algo que tiene patas y no anda». Deja que tu peque busque hasta dar con la silla.'
    - Que busque algo con dientes, luego con cuello y luego con talón. Son el peine, la botella y el zapato.
    - Con cada hallazgo, pregunta por qué le habrán puesto ese nombre a esa parte.
    - Haz que la cosa presuma. El peine enseña los dientes, y tu peque puede enseñarle los suyos.
  tip: Una respuesta distinta vale si está bien razonada. Un zapato bien puede tener boca.
  easier: 'Enseña una sola cosa y pregunta: «¿Dónde tiene los dientes?».'
  harder: Que invente una parte, como la nariz de la puerta, y la buscas tú.
- id: 30731
  source: '97ff6347'
  title: Pobre papel
  why: Tu peque puede hacerle casi de todo a esta hoja, siempre que encuentre la palabra.
  steps:
    - 'Levanta un papel usado y dile: «Te voy a doblar». Hazlo y suelta un «¡Ay!» por el papel.'
    - Pásaselo. Tu peque tiene que avisarle de lo que le espera, y no vale repetir palabra.
    - En tus turnos, aporta palabras nuevas, como arrugar, alisar, retorcer y agitar.
    - Si sabe hacer algo pero no nombrarlo, buscad la palabra.
    - 'Cuando solo queden trocitos, que uno pregunte sin fuerzas: «¿Qué me ha pasado?». A ver cuánto sabe contarle.'
  tip: Dejad rasgar y trocear para el final, o el juego será muy corto.
  easier: Tú dices la palabra y tu peque lo hace.
  harder: Pídele que muestre la diferencia entre dos palabras parecidas, como arrugar y estrujar.
- id: 30732
  source: 'b92fbe71'
  title: Concurso de exageraciones
  why: Para presumir bien hace falta una frase larga, y para superarla, otra más larga.
  steps:
    - 'Camina con aires de grandeza y di: «Soy tan fuerte que puedo levantar una oveja».'
    - Invita a tu peque a superarlo.
    - 'Tambaléate de asombro, reponte y ve más allá con un trozo de lo suyo: «¿Un autobús? Yo levanto un autobús lleno de ovejas».'
    - Cuando algo sea insuperable, haz una reverencia a quien lo haya dicho.
    - 'Quien gana elige el siguiente concurso: de altura, de velocidad o de sueño.'
  tip: Cuando aparezca «infinito», decreta que los números no cuentan y que tienes que poder imaginarlo.
  easier: Di tú cada vez la primera mitad.
  harder: Presumid de pequeñez, de silencio o de lentitud, que hace pensar más.
- id: 30733
  source: 'fd100d0c'
  title: Hazlo de mal humor
  why: Este viejo juego de salón trata de las palabras que dicen cómo se hace algo.
  steps:
    - Probad varias formas de saludar, como orgullosamente, sigilosamente, suavemente y desesperadamente.
    - Elige una de esas palabras y no la digas.
    - 'Tu peque te pone tareas: «Ráscate la cabeza así. Ahora siéntate así».'
    - Haz cada una al estilo de tu palabra hasta que la adivine.
    - Que elija una palabra, y piensa tú las tareas.
  tip: Si dice «como un ladrón», lo ha entendido. Dale la razón y regálale «sigilosamente».
  easier: Elegid entre despacio, deprisa y con sueño.
  harder: Combinad dos, como educadamente y furiosamente.
- id: 30734
  source: 'b3681cf8'
  title: Programa de cocina en la bañera
  why: Quien presenta tiene que decir cada paso en voz alta y en orden, para la gente de casa.
  steps:
    - Pon un bol a flotar en la bañera y dale un vaso y una cuchara. Quédate al lado, encuadrando a tu chef con los dedos.
    - Haz la cuenta atrás y pregunta qué nos va a preparar hoy.
    - 'Cuando trabaje en silencio, susurra: «En casa no saben qué es eso».'
    - 'Llama con una duda: «¿Cuánto hay que remover? ¿Y si no tengo ranas?».'
    - Pide un repaso rápido de toda la receta, y pruébala solo de mentira.
  tip: Ve soltando palabras de cocina, como espolvorear, batir y rociar, y mira cómo cambian sus gestos.
  easier: 'Presenta con tu peque y pregunta todo el rato: «¿Qué echamos ahora?».'
  harder: Cocínalo tú después siguiendo la receta que te dicte.
- id: 30736
  source: '685f9504'
  title: Cuentacuentos con sueño
  why: Ponerte al día es un motivo de verdad para volver a contar la historia.
  steps:
    - Lee unas páginas de un libro, ve cada vez más despacio y duérmete con un ronquidito.
    - 'Despierta sin enterarte de nada: «¿Quién es este conejo? ¿Por qué está en un árbol?».'
    - Deja que tu peque te ponga al día, si puede sin volver atrás.
    - 'Comprueba algo que quizá hayas soñado: «¿Y salía un submarino?».'
    - Sigue leyendo y da solo otra cabezada antes del final.
  tip: Duérmete justo después de que pase algo importante, cuando aún está fresco.
  easier: Volved a mirar los dibujos mientras lo explica.
  harder: Probad con un libro que no conozca.
- id: 30738
  source: '1bac4b6e'
  title: La palabra que hace bip
  why: Deducir una palabra por las que la rodean es lo que hace tu peque cada vez que oye una nueva.
  steps:
    - Avisa a tu peque de que se te ha roto una palabra y te sale un «bip».
    - 'Elige una, como «bañera», y charla: «Anoche me metí en la bip. La bip estaba muy llena. Había un pato en mi bip».'
    - Prueba cada respuesta en todas tus frases, a ver si encaja.
    - Cuando acierte, repite la palabra una y otra vez, feliz de que ya funcione.
    - Pregunta si se le ha roto alguna.
  tip: Se le escapará la palabra de verdad a la mitad. Procura estar mirando por la ventana en ese momento.
  easier: Empieza por la frase que da más pistas.
  harder: 'Rompe un verbo: estabas bipeando y ya has bipeado.'
- id: 30739
  source: '3adc16cc'
  title: Faltan datos
  why: Tu peque nota qué le falta a una petición y pregunta justo eso.
  steps:
    - Esparce unos calcetines, libros y cojines. Recuéstate como un duque muy perezoso, con un deseo concreto en mente.
    - 'Di con desgana: «Pon la cosa encima de la cosa».'
    - 'Si prueba al azar, suspira: «No, no, la otra cosa». Si pregunta, responde la verdad.'
    - Deja que vaya averiguando qué cosa, cuál de ellas y dónde va.
    - Cuando esté, di «Justo lo que había dicho» y deja que haga de duque.
  tip: La próxima vez que te pida «eso», pon la voz del duque. Sabrá lo que falta.
  easier: Deja sin concretar una sola parte.
  harder: Rétale a conseguirlo con cuatro preguntas.
- id: 30740
  source: 'db55bac8'
  title: El museo de una sola pieza
  why: Dar una pequeña charla sale solo cuando el tema es algo que tu peque adora.
  steps:
    - Que tu peque ponga un peluche muy usado sobre un cojín y se coloque al lado, de guía.
    - Entra despacito, con las manos a la espalda, y di que vienes de muy lejos para verlo.
    - Escucha la explicación sin interrumpir.
    - Levanta la mano para preguntar. ¿Dónde lo encontraron? ¿Cómo se le quedó así la oreja?
    - Pregunta si alguna vez dejan que las visitas lo tengan en brazos.
  tip: Si sabes algo de su historia que tu peque no, cuéntalo como algo que leíste una vez.
  easier: Saltaos la charla y pasad a las preguntas.
  harder: Vuelve como una criatura muy pequeña, a la que hay que explicárselo de otra forma.
- id: 30741
  source: 'f2a7aa6a'
  title: ¿Me prestas tus codos?
  why: Para conservar sus orejas y sus rodillas, tu peque tiene que decir para qué sirven.
  steps:
    - 'Pregunta con educación: «¿Me prestas tus orejas hasta el viernes? No parece que las uses».'
    - Cuando se niegue, pregunta para qué las necesita.
    - Acepta el motivo con pena y prueba con los pulgares, las rodillas o las cejas.
    - Si no se le ocurre para qué sirven los codos, que intente rascarse la nariz sin doblarlos.
    - Si acepta prestarte algo, explica para qué lo quieres y promete devolverlo limpio.
  tip: Deja las manos en el regazo. La gracia está en pedirlo, y hay peques a quienes no les gusta que finjas quitárselo.
  easier: Quédate en ojos, boca y pies.
  harder: Pregunta por qué necesita dos.
