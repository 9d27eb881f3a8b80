- id: 10201
  source: '9eebeae3'
  title: La cacerola del tesoro
  needs: Se sienta con apoyo
  why: Sin nadie que le diga qué hacer, tu bebé compara a su ritmo lo duro, lo blando y lo hueco.
  steps:
    - Mete en la cacerola un bloque, una toallita de tela y un vaso medidor, todo limpio.
    - Sienta a tu bebé entre tus piernas e inclínale el tesoro.
    - 'Ahora viene lo difícil: calla mientras elige, gira y chupa.'
    - Cuando se vuelva a mirarte, sonríe sin más y deja que siga.
  tip: Cinco minutos con un solo objeto son un juego estupendo. Puede que el premio sea la propia cacerola.
  easier: Deja la toallita colgando del borde, donde es fácil agarrarla.
  harder: Envuelve el bloque en la toallita, para que lo blando esconda algo duro.
- id: 10202
  source: '70bebae5'
  title: La lucecita paseante
  needs: Se sienta con apoyo
  why: Tu bebé sigue una luz con los ojos y conoce algo que se ve pero no se puede agarrar.
  steps:
    - Siéntate en el suelo, en penumbra, con tu bebé en el regazo mirando hacia fuera.
    - Alumbra el suelo con la linterna y menea la luz hasta que la vea.
    - Acércala de paseo, tarareando, con un descanso por el camino.
    - Deja que se le suba al pie y se quede ahí para que intente agarrarla.
  tip: Si pierde de vista la luz, llévala adonde esté mirando y sigue desde ahí.
  easier: Mantén la luz a menos de una mano de sus pies.
  harder: Déjala un poco más allá, para que gatee hasta ella.
- id: 10203
  source: '9042c99c'
  title: ¿De dónde viene ese ruidito?
  needs: Se sienta con apoyo
  why: Para girarse hacia un ruido hacen falta los dos oídos, y aquí cada giro tiene premio.
  steps:
    - Siéntate en un suelo duro con la espalda de tu bebé contra ti y un brazo alrededor de su cintura.
    - Estira la mano libre hacia un lado y tamborilea con las uñas en el suelo.
    - Sigue hasta que gire la cabeza, y entonces haz que los dedos salten y bailen.
    - Cambia de brazo sin hacer ruido y tamborilea por el otro lado.
  tip: Mira siempre al frente, o seguirá tu barbilla en vez del sonido.
  easier: Tamborilea justo en el límite de lo que ve.
  harder: Hazlo dos veces seguidas en el mismo lado, un poco más atrás.
- id: 10204
  source: '7d5affb2'
  title: Un charco en la bandeja
  needs: Se sienta con la espalda recta en la trona
  why: Una superficie que tu bebé conoce bien tiene de pronto otro tacto y otro sonido.
  steps:
    - 'Dad palmaditas en la bandeja de la trona, limpia y seca: «Pam, pam, pam».'
    - Deja caer en el centro el agua que te quepa en la mano.
    - 'Espera a que la siguiente palmada caiga dentro y cambia de palabra: «¡Chof!».'
    - Deja que chapotee y lo extienda todo, y vuelve a juntar el charco con el canto de la mano.
  tip: Súbele antes las mangas y siéntate un poco más lejos de lo que crees necesario.
  easier: Lleva un hilito de agua hasta sus dedos.
  harder: Pon el charco en una esquina alejada, para que tenga que apuntar.
- id: 10205
  source: 'efc522b3'
  title: La barca del regazo
  needs: Sostiene la cabeza
  why: Al ladearse despacio, tu bebé nota el momento en que deja de estar en vertical.
  steps:
    - Siéntate en el suelo con tu bebé en los muslos, de cara a ti, y rodéale el pecho con las manos.
    - Zarpad con el mar en calma, casi sin moveros.
    - Sube un muslo para que la barca se incline, quédate ahí con un «Uuuy» y endereza.
    - Inclínala al otro lado y deja que las olas crezcan un poco.
    - Anuncia «¡A puerto!» y acerca a tu bebé a tu pecho.
  tip: Fíjate en su cabeza. Si vuelve sola a la vertical, la ola tiene buen tamaño.
  easier: Abraza a tu bebé contra tu pecho e inclinaos a la vez.
  harder: Añade una ola de frente subiendo las dos rodillas.
- id: 10206
  source: '4c96697b'
  title: Cuchara dulce, cuchara ácida
  needs: Se sienta con la espalda recta y ya come los dos alimentos
  why: Dos sabores seguidos se distinguen mejor que con un día de por medio.
  steps:
    - Pon un poco de plátano aplastado en una cuchara y un poco de yogur natural en otra.
    - 'Sienta a tu bebé, ofrécele el plátano y espera a que abra la boca: «Dulce».'
    - 'Cuando lo haya tragado, ofrécele el yogur y disfruta de su cara: «¡Ácido!».'
    - Llena las dos cucharas, enséñaselas y dale aquella hacia la que se incline. Si cierra los labios, se acabó la cata.
  tip: Una mueca seguida de una boca abierta es un sí.
  easier: Ponle un poquito en los dedos para que los chupe.
  harder: Pon los dos sabores en una cuchara y mira cómo le da vueltas al asunto.
- id: 10207
  source: '057ff46d'
  title: Un suelo de retales
  needs: Se apoya en los antebrazos cuando está boca abajo
  why: Con una superficie distinta bajo cada mano, tu bebé nota dos cosas a la vez.
  steps:
    - Extiende bien en el suelo, borde con borde, una toalla y la espalda de un abrigo de tela resbaladiza. Elige uno fino y mete debajo la capucha y los cierres.
    - Cuando no tenga nada de sueño, pon a tu bebé boca abajo a lo largo de la unión.
    - Túmbate enfrente y rasca un lado y luego el otro. Uno calla y el otro hace «ris, ris».
    - Deja que sigan sus dedos y toma a tu bebé en brazos cuando se le empiece a vencer la cabeza.
  tip: Súbele las mangas, para que también lo noten los antebrazos.
  easier: Sienta a tu bebé en tu regazo, con una tela sobre cada rodilla.
  harder: Gira a tu bebé hacia el lado contrario, para que las manos cambien de superficie.
- id: 10208
  source: '4d9262b2'
  title: El tiempo, desde la puerta
  why: Al cruzar el umbral cambian en un segundo el aire, la luz y el sonido.
  steps:
    - 'Con tu bebé en brazos, junto a la puerta, anuncia: «Conectamos con nuestro equipo en el exterior».'
    - Sal a la sombra y no te muevas.
    - 'Fíjate en si parpadea, toma aire o saca la lengua, y traduce: «Fresquito en las mejillas, con algo de viento».'
    - Entra, deja que note el aire de casa y sal a por la última hora.
  tip: Una llovizna suave da el mejor parte. Quedaos a cubierto y deja que asome una manita.
  easier: Quedaos dentro y entreabre la puerta.
  harder: Dobla una esquina, donde el viento venga de otro lado.
- id: 10209
  source: '5a02c24b'
  title: Barbilla, pelo, manga
  why: Tienes más texturas que cualquier juguete, y siempre estás a mano.
  steps:
    - Sienta a tu bebé de cara a ti, sujétale bien el cuerpo y acércale la barbilla.
    - No te muevas mientras sus dedos trabajan, y di una sola palabra alargada, como «Suaaave» o «Piiincha».
    - Ofrécele después una ceja o la coronilla.
    - Acércale el puño de la manga y luego el interior tibio de tu muñeca, y quédate donde se entretenga.
  tip: Si cierra el puño en tu pelo, acaríciale el dorso de la mano y seguramente la abrirá.
  easier: Desliza tu mejilla bajo su palma.
  harder: Ofrécele a la vez un brazo con manga y otro sin ella.
- id: 10210
  source: '50b259fe'
  title: La nube que gotea
  needs: Se sienta con apoyo
  why: Un chorro de agua parece que se puede agarrar, y tu bebé descubre que no.
  steps:
    - En la bañera, sujeta siempre a tu bebé con una mano y empapa la toallita con la otra.
    - Ponla delante, a la altura de su pecho, y aprieta para que caiga un hilo continuo.
    - Deja que intente agarrarlo y examine su puño vacío.
    - 'Según se seque la nube, habla más despacio: «Plic… plic… plic».'
  tip: Si dejas una punta colgando, sale un solo chorrito y no salpica.
  easier: Deja caer las gotas en el dorso de su mano.
  harder: Mueve la nube hacia un lado mientras llueve.
- id: 10211
  source: 'bec3a266'
  title: 'Bajando: planta baja'
  needs: Sostiene la cabeza
  why: Tu bebé nota cómo empieza y acaba una bajada, y cada vez tiene vistas nuevas.
  steps:
    - Eres el ascensor de un rascacielos. Sujeta a tu bebé contra ti, mirando hacia fuera, con un brazo bajo su trasero y otro cruzándole el pecho.
    - Di «Bajando» y dobla las rodillas con suavidad. Detente con un «¡Din!».
    - 'Anuncia qué hay en esta planta: «Picaportes y mesas».'
    - Baja hasta arrodillarte en «Pies y pelusas» y vuelve a subir despacio.
  tip: Deja un instante entre el aviso y el movimiento, y quizá notes cómo se prepara.
  easier: Empieza de rodillas y baja solo hasta los talones.
  harder: Baja hasta la mitad y cambia de idea.
- id: 10212
  source: '23ba59e2'
  title: Cuchara fresca, cuchara tibia
  needs: Se sienta con apoyo
  why: Dos cucharas que parecen iguales pueden sorprender a la piel.
  steps:
    - Pon una cuchara de metal bajo el agua fría y entibia otra en tu puño.
    - 'Con tu bebé en el regazo, apóyale en el brazo el dorso de la cuchara tibia: «Calentita».'
    - 'Toca el mismo sitio con la otra: «¡Uy, fresquita!».'
    - No sueltes los mangos mientras se lleva cada una a los labios para comprobarlo.
  tip: 'Si le están saliendo los dientes, quizá no te devuelva la fresca: ten otra a mano.'
  easier: Usa solo la cuchara tibia, en manos y pies.
  harder: Tócale un pie mientras mira a otro lado, a ver si encuentra el sitio.
- id: 10214
  source: '35400ab1'
  title: Empanadilla de toalla
  why: Unos apretones constantes a través de la toalla le van dibujando cada brazo y cada pierna.
  steps:
    - Después del baño, tumba a tu bebé sobre una toalla en el suelo y dóblala por encima sin apretar, de los hombros para abajo.
    - 'Busca un brazo a tientas: «¿De qué es esta empanadilla?».'
    - Sécalo con tres apretones suaves de toda la mano, de arriba abajo.
    - 'Levanta el borde y descubre el relleno: «¡De mano!».'
    - Sigue hasta encontrar los dos brazos y las dos piernas.
  tip: Muchos bebés que protestan si los frotas con la toalla disfrutan si los secas a apretoncitos.
  easier: Hazlo en tu regazo, solo con las piernas.
  harder: Aprieta un pie escondido y espera a que lo saque de una patada.
- id: 10215
  source: '421dc520'
  title: Tengo algo en la rodilla
  needs: Se sienta sin perder el equilibrio
  why: Una cosa es notar un roce, y otra averiguar dónde está.
  steps:
    - Sienta a tu bebé en el suelo, con brazos y piernas al aire.
    - Mientras te mira a la cara, déjale un calcetín tuyo sobre una rodilla.
    - 'Espera la pausa de extrañeza, la mirada abajo y el manotazo: «¡Estaba en tu rodilla!».'
    - Recupéralo y déjaselo en un pie, un antebrazo o un hombro.
  tip: Si no lo nota, deslízalo un poco. La piel capta antes el movimiento que el peso.
  easier: Deja que vea aterrizar el calcetín.
  harder: Pónselo encima del pelo, donde solo puede encontrarlo con la mano.
- id: 10217
  source: '26b2b131'
  title: La caída más lenta
  needs: Se sienta con apoyo
  why: Casi todo cae demasiado rápido para sus ojos, pero una tela fina se toma su tiempo.
  steps:
    - Siéntate en el suelo y sienta a tu bebé entre tus piernas, con los pies descalzos y tu brazo alrededor de su cintura.
    - Sostén una muselina pequeña con el brazo estirado, más allá de sus pies, y hazla ondear hasta que la mire.
    - Suéltala con un largo «Fiuuuu» que va bajando.
    - Pásasela por los pies para que la patee y levántala para otra caída.
  tip: Al soltarla, dale una sacudida para que se abra. Hecha un gurruño, cae a plomo.
  easier: Sujétala por una punta y bájala despacio.
  harder: Déjala caer un poco hacia un lado, para que gire la cabeza.
- id: 10218
  source: 'ee825c69'
  title: Pies a tierra
  needs: Sostiene la cabeza
  why: Unos pies que nunca han ido a ninguna parte descubren cómo es el suelo.
  steps:
    - Descalza a tu bebé y arrodíllate, sosteniendo su cuerpo en vertical por el pecho.
    - Cuenta atrás desde tres y baja hasta que sus plantas rocen el suelo. El peso lo llevan tus manos.
    - 'Deja que encoja y mueva los deditos: «Hemos aterrizado en un sitio frío».'
    - Despegad y aterrizad en una alfombra, en tu muslo o en tu pie descalzo.
  tip: Si deja las piernas en alto, quiere decir «ahí no». Volad a otro sitio.
  easier: Sienta a tu bebé en tu rodilla, con los pies colgando hasta el suelo.
  harder: Aterrizad en un umbral, con cada pie en un suelo distinto.
- id: 10219
  source: 'e22fabaa'
  title: La tapa bailarina
  needs: Se sienta con apoyo
  why: El sonido y la imagen se aceleran y se detienen a la vez, y así tu bebé sabe que vienen de lo mismo.
  steps:
    - Siéntate en un suelo duro con tu bebé entre las piernas.
    - Pon de canto una tapa redonda de plástico y hazla girar.
    - Escuchad cómo baja, repiquetea cada vez más deprisa y se queda plana. Compartid el silencio.
    - Hazla girar más cerca, donde una manita pueda callarla de un golpe.
  tip: Cuanto más ancha sea la tapa, más largo y espectacular será el final.
  easier: Limitaos a mirar, con la tapa justo delante.
  harder: Hazla girar a un lado, fuera de su vista, para que la encuentren antes sus oídos.
- id: 10220
  source: '1f2292f1'
  title: Primero, la nariz
  needs: Se sienta con la espalda recta y ha empezado con los sólidos
  why: Un olor que llega justo antes del sabor se convierte en una pista de lo que viene.
  steps:
    - Aplasta un poco de fruta madura en el bol mientras tu bebé mira desde la trona.
    - Pásate el bol bajo la nariz y huele largo y con gusto.
    - Sostenlo justo debajo de la suya durante dos o tres respiraciones.
    - 'Cuando se relama o agite los brazos, dale una cucharada: «¡Esto es lo que olías!».'
  tip: Los bebés aún no saben oler a propósito. Con darle tiempo, basta su respiración normal.
  easier: Detén un momento cada cucharada bajo su nariz.
  harder: Tapa el bol con la mano, para que el olor sea la única pista.
- id: 10221
  source: 'd1e3f559'
  title: Corteza, ladrillo, barandilla
  needs: Estira la mano hacia las cosas cuando va en brazos
  why: Esas cosas grandes junto a las que tu bebé siempre pasa de largo resulta que tienen su propio tacto.
  steps:
    - Acércate a un tronco con tu bebé en brazos y apoya tu palma.
    - Inclínate hasta que llegue y deja que toque y rasque. Di «Áspero» con voz ronca.
    - Sigue hasta un muro y luego hasta una barandilla lisa a la sombra, tocando tú antes cada cosa.
    - Ve mirando que no se le queden trocitos en los puños, y lavaos las manos en casa.
  tip: Ponte de lado, para que su brazo libre quede más cerca de la superficie.
  easier: Deja que su mano vaya encima de la tuya.
  harder: Ponte entre dos superficies y ve hacia la que intente tocar.
- id: 10224
  source: '75c8c551'
  title: Ya viene, ya se va
  needs: Se sienta con apoyo
  why: Para no perder de vista algo que se acerca, pasa y se aleja, ojos y cabeza trabajan en equipo.
  steps:
    - Siéntate a unos pasos de un camino del parque, con tu bebé en el regazo mirando hacia fuera.
    - 'Cuando aparezca alguien corriendo o en bici, empieza muy bajito: «Ya viene…».'
    - 'Sube la voz cuando pase y apágala cuando se aleje: «Ya se va».'
    - Mira cómo gira su coronilla y esperad al siguiente.
  tip: Lo más fácil de seguir es alguien que camina despacio con un abrigo llamativo.
  easier: Gira las rodillas, para que lo siga con todo el cuerpo.
  harder: No digas nada, a ver si mira solo con oír los pasos.
- id: 10225
  source: 'd71258d1'
  title: La pelota sale de viaje
  needs: Se apoya en los antebrazos cuando está boca abajo
  why: Un roce que rueda le habla a tu bebé del lado del cuerpo que nunca ve.
  steps:
    - Con tu bebé boca abajo en el suelo y sin sueño, enséñale la pelota.
    - Pónsela en un talón y hazla rodar con suavidad pierna arriba, con ruido de motor.
    - Pasa la colina del trasero, cruza la espalda y baja por un brazo.
    - Déjala junto a su mano para la revisión, antes de salir desde el otro talón.
  tip: Que la pelota no pierda el contacto, para que pueda seguir el viaje.
  easier: Tumba a tu bebé de través sobre tus muslos.
  harder: Detén el motor en un hombro y mira hacia dónde se gira.
- id: 10226
  source: '5925df3e'
  title: Lluvia en el tejado
  needs: Se sienta sin perder el equilibrio
  why: La misma agua tintinea, redobla o calla, según dónde caiga.
  steps:
    - En la bañera, con poca agua, sujeta siempre a tu bebé con una mano. Con la otra, vierte un chorrito del vaso un poco más allá de sus rodillas.
    - Pon el táper boca abajo en el agua y vierte encima. Levanta las cejas al oír el redoble.
    - Extiende la toallita sobre el táper y vierte otra vez. ¿Adónde se ha ido el ruido?
    - Deja que quite la toallita mientras viertes, y el redoble vuelve.
  tip: Cierra antes el grifo y apaga el extractor, porque son sonidos muy suaves.
  easier: Mueve el chorro dentro y fuera del táper.
  harder: Haz llover sobre el táper junto a su cadera, para que se gire a buscarlo.
