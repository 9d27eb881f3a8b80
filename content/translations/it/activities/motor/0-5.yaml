- id: 20101
  source: 'f9293f6b'
  title: Vedetta sul petto
  why: Per un neonato, il tuo viso è il motivo migliore per sollevare quella testa così pesante.
  steps:
    - In un momento in cui nessuno dei due ha sonno, siediti per terra e appoggiati bene all’indietro contro una parete.
    - Stendi il bebè a pancia in giù sul tuo petto, con naso e bocca liberi. Tieni una mano sotto il sederino e l’altra dietro le spalle, pronta a sostenere la testa.
    - 'Chiama piano: «C’è nessuno lassù? Che cosa vedi?»'
    - 'Se la testa si alza, descrivi il panorama: «Un mento! E un naso!»'
    - Lascia che torni giù a riposare, con la guancia di lato.
  tip: Un secondo o due sono già un giro intero. Se a uno dei due viene sonno, smetti e metti il bebè sulla schiena nel suo lettino vuoto.
  easier: Tieni la schiena quasi dritta, così c’è meno da sollevare.
  harder: Sdraiati sul pavimento, tienilo con due mani e sistema i suoi gomiti sotto le spalle.
- id: 20102
  source: '33fd57ff'
  title: In bici dal fornaio
  why: Un giretto guidato fa sentire al bebè ogni gamba che si piega e si stende, prima di provarci a modo suo.
  steps:
    - Dopo il cambio, con il bebè sulla schiena per terra, prendi i polpacci nelle mani senza stringere.
    - Pedala piano, solo fin dove le gambe arrivano senza sforzo. «Su per la salita.»
    - Pedala un po’ più in fretta giù per la discesa.
    - Di’ «Drin drin, eccoci qua!» e apri le mani.
    - Guarda le gambe che continuano da sole, poi pedalate verso casa.
  tip: A quest’età le ginocchia non si stendono del tutto. Se una gamba ti spinge contro, lasciala vincere.
  easier: Appoggia i palmi sotto i suoi piedi e segui quello che fanno.
  harder: Fermati a metà salita e aspetta un calcetto che faccia ripartire la bici.
- id: 20103
  source: '633c6a2b'
  title: Apriti, pugnetto
  why: Le mani di un neonato stanno chiuse quasi tutto il giorno, e un tocco leggero invita le dita ad aprirsi.
  steps:
    - Tieni il bebè in braccio, con la testa sostenuta e un braccio libero.
    - 'Sussurra: «Che cos’hai lì dentro?»'
    - Accarezza più volte il dorso del pugno, dal polso alle nocche, e aspetta.
    - Quando le dita si allentano, sbircia dentro e ammira il tesoro, anche se non c’è proprio niente.
    - Lascia che la mano si richiuda, poi vai a trovare l’altra.
  tip: 'Se tocchi il palmo, la mano si stringe di più: resta sul dorso. Dopo la poppata le mani sono più rilassate.'
  easier: Accarezza tutto il braccio e limitati a guardare la mano.
  harder: Passati la manina aperta sulla guancia prima che si richiuda.
- id: 20104
  source: '3be2ac86'
  title: Su il periscopio
  why: Stare in verticale contro di te è il modo più dolce per imparare a reggere una testa che ciondola.
  steps:
    - Siediti di spalle a una finestra in ombra e tieni il bebè in alto sulla tua spalla.
    - Tieni una mano a coppa dietro la testa e il collo.
    - Quando senti la testa alzarsi, mormora «Su il periscopio» e accompagnala con la mano, sfiorandola appena.
    - Finché si guarda intorno, fai un leggero «bip» da sottomarino.
    - Quando si stanca, di’ «Giù il periscopio» e appoggia la sua guancia sulla tua spalla, con naso e bocca liberi.
  tip: 'La testa viene giù all’improvviso: tieni mento e clavicola fuori dalla zona di atterraggio.'
  easier: Inclinati un po’ indietro e sostieni la testa per tutto il tempo.
  harder: Quando la testa è stabile, ruota piano le spalle per cambiare panorama.
- id: 20106
  source: 'f03ec726'
  title: Piacere, manina
  why: Sul fianco le due mani si ritrovano vicine, a un passo dalla bocca.
  steps:
    - Quando il bebè è ben sveglio, stendilo su un fianco per terra, con la tua mano dietro la schiena.
    - Porta piano le braccia in avanti finché le mani si toccano.
    - 'Fai le presentazioni: «Sinistra, ti presento Destra. Mi pare che abitiate vicine.»'
    - Lascia che le dita si intreccino e salgano fino alla bocca per una ciucciatina.
    - Prova sull’altro fianco, e alla fine rimetti il bebè sulla schiena.
  tip: Prima rimbocca le maniche lunghe. Con il ginocchio di sopra piegato in avanti la posizione è più stabile.
  easier: Tienilo in braccio con le spalle raccolte, così le mani si incontrano sul petto.
  harder: Parti dalla posizione sulla schiena e aspetta che le mani si trovino da lì.
- id: 20107
  source: '56608c11'
  title: Calci croccanti
  why: Qualcosa di rumoroso appena oltre le dita dei piedi trasforma lo sgambettio in calci lunghi e forti.
  steps:
    - Accartoccia un grande foglio di carta e riaprilo, così i bordi diventano morbidi.
    - Stendi il bebè sulla schiena a piedi nudi e tieni il centro del foglio contro le piante.
    - Resta immobile finché un calcio non lo fa scricchiolare. «L’hai fatto tu?»
    - Spostalo verso il piede più tranquillo, così tocca a tutti e due.
  tip: Dopo il primo scricchiolio spesso i bebè si bloccano. Stanno ascoltando, e il prossimo calcio è in arrivo.
  easier: Sfiora i talloni con la carta per dare il via.
  harder: Tieni il foglio un po’ più in alto, così le gambe devono sollevarsi.
- id: 20108
  source: '03b5ca3b'
  title: Una manata all’orso
  why: Prima di afferrare con precisione si danno manate a caso, e con questo orso valgono tutte.
  steps:
    - Con il bebè sulla schiena, fai penzolare un piccolo peluche sopra il petto, a portata di braccio.
    - Tienilo dove le sue mani si agitano già.
    - Al minimo tocco, fallo piroettare via con un leggero «Ooo-oplà!»
    - Riportalo nello stesso punto, un po’ frastornato, per un altro giro.
  tip: Tienilo sopra le costole. Sopra gli occhi è difficile da vedere, e ancora di più da colpire.
  easier: Abbassalo finché la zampa sfiora le nocche.
  harder: Fai fluttuare l’orso più vicino alla mano che usa meno.
- id: 20110
  source: '5b09e4e0'
  title: Trattoria dei gomiti
  needs: Solleva la testa a pancia in giù
  why: Appoggiandosi sugli avambracci il bebè vede più lontano e, col tempo, si ritrova una mano libera.
  steps:
    - Metti il bebè a pancia in giù su un pavimento rigido e sistema i gomiti sotto le spalle.
    - Sdraiati di fronte. «Gomiti sul tavolo, prego. Qui è la regola.»
    - Presenta il peluche sul palmo come piatto del giorno, proprio all’altezza degli occhi.
    - Alzalo un pochino, poi posalo dove una mano può arrivare a colpirlo.
    - Servi il sonaglio come dolce, e chiudi la trattoria quando la testa del cliente comincia a cedere.
  tip: Una mano appoggiata sul sederino sposta il peso indietro e aiuta a sollevare il petto.
  easier: Infila l’avambraccio sotto il suo petto.
  harder: Servi da un lato, così si appoggia su un gomito solo.
- id: 20111
  source: 'e16e6344'
  title: Ciao, piedini
  needs: Solleva le gambe stando sulla schiena
  why: Per acchiappare un piede bisogna raggomitolarsi e allungare le mani nello stesso momento.
  steps:
    - Stendi il bebè sulla schiena per terra, a gambe nude.
    - Infila una mano sotto il sederino e sollevalo quanto basta perché compaiano i piedi.
    - 'Agita un piede e dagli una vocina: «Iu-uu! Sono quassù!»'
    - 'Aspetta che le mani vadano a cercarlo. Quando lo afferrano, squittisci: «Mi hai preso!»'
    - Riabbassa il sederino per una pausa, prima che cominci a chiamare l’altro piede.
  tip: Senza pannolino è più facile raggomitolarsi. Dopo la poppata aspetta un po’, perché la pancia viene compressa.
  easier: 'Fai chiamare un ginocchio: le ginocchia si acchiappano prima.'
  harder: Togli la mano e guarda se riesce a prendere tutti e due i piedi insieme.
- id: 20112
  source: 'f4b77c1c'
  title: Gira la frittata
  needs: Si solleva sugli avambracci
  why: Per girarsi si comincia guardando oltre la spalla, e il resto del corpo viene dietro.
  steps:
    - Metti il bebè a pancia in giù su un tappeto, con un gomito ben vicino al corpo.
    - Attira il suo sguardo con il sonaglio e portalo piano verso l’alto, oltre la spalla opposta.
    - 'Quando comincia a inclinarsi, di’: «Da questo lato la frittata è quasi cotta.»'
    - Tieni la mano libera pronta ad attutire l’atterraggio della testa.
    - Quando arriva a pancia in su, esclama «Oplà!» e consegna il sonaglio.
  tip: Le prime volte girarsi può essere una sorpresa. Sorridi e aspetta prima di rimetterlo a pancia in giù.
  easier: Accompagna con il palmo il fianco che sta sopra.
  harder: Guida il giro verso il lato che sceglie di rado.
