- id: 10201
  source: '9eebeae3'
  title: La pentola dei tesori
  needs: Sta a sedere con un sostegno
  why: Senza nessuno che mostri che cosa fare, il bebè confronta duro, morbido e cavo con i suoi tempi.
  steps:
    - Metti nella pentola un cubo, una lavetta e un misurino, tutti puliti.
    - Fai sedere il bebè tra le tue gambe e inclina il tesoro dalla sua parte.
    - 'Ora viene il difficile: resta in silenzio mentre sceglie, rigira e assaggia.'
    - Quando si volta verso di te, sorridi e basta, e lascia che torni al lavoro.
  tip: Cinque minuti su un solo oggetto sono un ottimo gioco. Il vero tesoro potrebbe essere la pentola.
  easier: Appoggia la lavetta sul bordo, dove è facile da prendere.
  harder: Avvolgi il cubo nella lavetta, così dentro il morbido c’è qualcosa di duro.
- id: 10202
  source: '70bebae5'
  title: La lucina a passeggio
  needs: Sta a sedere con un sostegno
  why: Il bebè segue una luce con gli occhi e incontra una cosa che si vede ma non si può prendere.
  steps:
    - Siediti per terra in una stanza in penombra, con il bebè in grembo rivolto in avanti.
    - Punta la torcia sul pavimento davanti a voi e fai tremolare la luce finché la nota.
    - Falla avvicinare canticchiando una marcetta, con una sosta lungo la strada.
    - Falla salire sul suo piede e restare lì a farsi acchiappare.
  tip: Se i suoi occhi perdono la luce, torna a prenderli dove stanno guardando.
  easier: Tieni la luce entro un palmo dai suoi piedi.
  harder: Parcheggiala a una breve gattonata di distanza.
- id: 10203
  source: '9042c99c'
  title: Chi è che tamburella?
  needs: Sta a sedere con un sostegno
  why: Per girarsi verso un rumore servono tutte e due le orecchie, e qui ogni volta c’è un premio.
  steps:
    - Siediti su un pavimento duro con il bebè appoggiato a te e un braccio intorno alla sua vita.
    - Allunga di lato la mano libera e tamburella con le unghie per terra.
    - Continua finché gira la testa, poi fai saltare e ballare le dita.
    - Cambia braccio senza far rumore e tamburella dall’altra parte.
  tip: Tieni la testa rivolta in avanti, o seguirà il tuo mento invece del suono.
  easier: Tamburella proprio al limite del suo campo visivo.
  harder: Batti due volte di fila dallo stesso lato, un po’ più indietro.
- id: 10204
  source: '7d5affb2'
  title: Una pozzanghera sul vassoio
  needs: Sta a sedere nel seggiolone con la schiena dritta
  why: Una superficie che il bebè conosce bene cambia di colpo, al tatto e all’udito.
  steps:
    - Battete insieme le mani sul vassoio del seggiolone, pulito e asciutto. «Pat, pat, pat.»
    - Fai colare al centro una manciata d’acqua.
    - 'Aspetta che la prossima manata ci finisca dentro e cambia parola: «Ciaf!»'
    - Lascia che batta e spalmi finché la pozzanghera è tutta sparsa, poi radunala con il taglio della mano.
  tip: Prima rimbocca le sue maniche, e siediti un po’ più lontano di quanto ti sembri necessario.
  easier: Guida un rivoletto d’acqua fino alle sue dita.
  harder: Fai la pozzanghera in un angolo lontano, così deve mirare.
- id: 10205
  source: 'efc522b3'
  title: In barca sulle ginocchia
  needs: Regge bene la testa
  why: Con inclinazioni lente il bebè sente il momento in cui da dritti si comincia a pendere.
  steps:
    - Siediti per terra con il bebè sulle cosce, di fronte a te, e le mani intorno al suo petto.
    - Salpate con il mare piatto, muovendovi appena.
    - Alza una coscia per inclinare la barca, resta lì con un «Oooh» e torna in piano.
    - Inclina dall’altra parte e fai crescere un po’ le onde.
    - Annuncia «Porto!» e stringilo a te.
  tip: Guarda la sua testa. Se torna dritta da sola, l’onda è della misura giusta.
  easier: Tienilo contro il petto e inclinatevi insieme.
  harder: Aggiungi un’onda da davanti, alzando tutte e due le ginocchia.
- id: 10206
  source: '4c96697b'
  title: Un cucchiaio dolce, uno aspro
  needs: Sta a sedere con la schiena dritta e mangia già entrambi i cibi
  why: Due sapori vicini si distinguono meglio di due sapori a un giorno di distanza.
  steps:
    - Metti un po’ di banana schiacciata su un cucchiaio e un po’ di yogurt bianco su un altro.
    - Offri la banana al bebè seduto e aspetta che apra la bocca. «Dolce.»
    - Quando ha deglutito, offri lo yogurt e goditi la faccia. «Aspro!»
    - Riempi di nuovo i cucchiai, mostrali e servi quello verso cui si sporge. Se chiude le labbra, la degustazione è finita.
  tip: Una smorfia seguita dalla bocca aperta vuol dire sì.
  easier: Mettine un po’ sulle sue dita, da succhiare.
  harder: Metti i due sapori sullo stesso cucchiaio e guarda come ci ragiona.
- id: 10207
  source: '057ff46d'
  title: Un pavimento, due stoffe
  needs: Si appoggia sugli avambracci a pancia in giù
  why: Con una superficie diversa sotto ogni mano, il bebè sente due cose insieme.
  steps:
    - Stendi per terra, ben piatti e affiancati, un asciugamano e il dietro di una giacca liscia. Scegline una sottile e rimbocca sotto cappuccio e chiusure.
    - Metti il bebè, ben sveglio, a pancia in giù lungo la giuntura.
    - Sdraiati di fronte e gratta un lato e poi l’altro. Uno è silenzioso, l’altro fa «zip, zip».
    - Lascia fare alle sue dita, e prendilo in braccio quando la testa comincia a cedere.
  tip: Rimbocca le sue maniche, così sente anche con gli avambracci.
  easier: Fallo sedere in grembo, con una stoffa su ogni ginocchio.
  harder: Giralo dall’altra parte, così le mani si scambiano le stoffe.
- id: 10208
  source: '4d9262b2'
  title: Il meteo dalla porta di casa
  why: Basta varcare una soglia perché aria, luce e suoni cambino in un secondo.
  steps:
    - 'Con il bebè in braccio davanti alla porta, annuncia: «E ora ci colleghiamo con l’esterno.»'
    - Esci all’ombra e resta immobile.
    - Guarda se sbatte le palpebre, trattiene il fiato o tira fuori la lingua, e traduci. «Fresco sulle guance, venti moderati.»
    - Rientra, lascia che senta l’aria di casa ed esci per un aggiornamento.
  tip: Il servizio migliore viene con una pioggerella leggera. Restate al coperto e lascia sporgere una manina.
  easier: Restate dentro e socchiudi la porta.
  harder: Gira l’angolo, dove il vento arriva da un’altra parte.
- id: 10209
  source: '5a02c24b'
  title: Mento, capelli, manica
  why: Hai più superfici diverse di qualsiasi giocattolo, e sei sempre a portata di mano.
  steps:
    - Fai sedere il bebè di fronte a te, tenendolo saldamente, e avvicina il mento.
    - Resta così mentre le sue dita lavorano, e di’ una sola parola lunga, come «Liiiscio» o «Puuunge».
    - Poi offri un sopracciglio o la cima della testa.
    - Avvicina un polsino, poi l’interno caldo del polso, soffermandoti dove si sofferma.
  tip: 'Se un pugnetto ti si chiude nei capelli, accarezzane il dorso: di solito si apre.'
  easier: Fai scivolare la guancia sotto il suo palmo.
  harder: Offri insieme un braccio nudo e uno con la manica.
- id: 10210
  source: '50b259fe'
  title: La nuvola che gocciola
  needs: Sta a sedere con un sostegno
  why: Un filo d’acqua sembra una cosa da afferrare, e il bebè scopre che non è così.
  steps:
    - Nella vasca, tieni sempre una mano sul bebè e con l’altra inzuppa la lavetta.
    - Tienila davanti al suo petto e strizzala in un filo continuo.
    - Lascia che provi a prenderlo e si esamini il pugno vuoto.
    - Mentre la nuvola si svuota, rallenta anche la voce. «Plic... plic... plic.»
  tip: Se lasci pendere un angolo, viene un filo solo invece di tanti schizzi.
  easier: Fai cadere le gocce sul dorso della sua mano.
  harder: Sposta la nuvola di lato mentre piove.
- id: 10211
  source: 'bec3a266'
  title: Si scende, piano terra
  needs: Regge bene la testa
  why: Il bebè sente l’inizio e la fine di una discesa, e ogni volta ha un panorama nuovo.
  steps:
    - Fai l’ascensore di un palazzo alto. Tieni il bebè contro di te, rivolto in avanti, con un braccio sotto il sederino e uno sul petto.
    - Di’ «Si scende» e piega dolcemente le ginocchia. Fermati con un «Din!»
    - Annuncia che cosa c’è al piano. «Maniglie e tavoli.»
    - Scendi in ginocchio per «Piedi e briciole», poi risali piano fino in cima.
  tip: 'Lascia un attimo tra l’annuncio e la partenza: forse sentirai che si prepara.'
  easier: Parti in ginocchio e scendi solo fino ai talloni.
  harder: Scendi a metà, poi cambia idea.
- id: 10212
  source: '23ba59e2'
  title: Cucchiaio fresco, cucchiaio tiepido
  needs: Sta a sedere con un sostegno
  why: Due cucchiai uguali alla vista possono sorprendere la pelle.
  steps:
    - Passa un cucchiaio di metallo sotto l’acqua fredda e scaldane un altro nel pugno.
    - Con il bebè in grembo, appoggia sul suo braccio il dorso di quello tiepido. «Che calduccio.»
    - Tocca lo stesso punto con quello fresco. «Uh, che fresco!»
    - Tieni tu i manici mentre porta alle labbra le parti tonde, per controllare.
  tip: 'Se sta mettendo i denti potrebbe non restituire quello fresco: tienine pronto un altro.'
  easier: Usa solo il cucchiaio tiepido, su mani e piedi.
  harder: Tocca un piede mentre guarda altrove, e vedi se trova il punto.
- id: 10214
  source: '35400ab1'
  title: Il raviolo di spugna
  why: Le strette regolari attraverso l’asciugamano fanno sentire braccia e gambe una per una.
  steps:
    - Dopo il bagno, stendi il bebè per terra su un asciugamano e ripiegaglielo sopra senza stringere, dalle spalle in giù.
    - Cerca a tastoni un braccio. «Che cosa c’è in questo raviolo?»
    - Asciugalo con tre strette morbide a mano piena, dall’alto in basso.
    - Solleva il bordo e scopri il ripieno. «Una mano!»
    - Continua finché hai trovato due braccia e due gambe.
  tip: Spesso i bebè che protestano se li strofini amano essere tamponati.
  easier: Fallo tenendolo in grembo, solo con le gambe.
  harder: Stringi un piede nascosto e aspetta che lo tiri fuori con un calcio.
- id: 10215
  source: '421dc520'
  title: Che cos’ho sul ginocchio?
  needs: Sta a sedere con sicurezza
  why: Sentire un tocco è una cosa, capire dove succede è un’altra.
  steps:
    - Metti il bebè a sedere per terra, con braccia e gambe nude.
    - Mentre ti guarda in viso, posa un tuo calzino su un suo ginocchio.
    - Aspetta la pausa perplessa, lo sguardo in giù e la presa. «Era sul ginocchio!»
    - Fattelo ridare e lascialo su un piede, un avambraccio o una spalla.
  tip: Se non se ne accorge, fallo scivolare un po’. La pelle nota il movimento prima del peso.
  easier: Lascia che veda atterrare il calzino.
  harder: Posalo sui capelli, dove solo una mano può trovarlo.
- id: 10217
  source: '26b2b131'
  title: La caduta più lenta
  needs: Sta a sedere con un sostegno
  why: Quasi tutto cade troppo in fretta per gli occhi di un bebè, ma una stoffa sottile se la prende comoda.
  steps:
    - Siediti per terra con il bebè a piedi nudi, dritto tra le tue gambe, e un braccio intorno alla sua vita.
    - Tieni una piccola mussola a braccio teso, oltre i suoi piedi, e falla ondeggiare finché alza lo sguardo.
    - Lasciala andare con un lungo «Fiuuu» che scende.
    - Passala sui suoi piedi perché la prenda a calcetti, poi sollevala per un’altra caduta.
  tip: Mentre la lasci, dai un colpetto per aprirla. Appallottolata, precipita e basta.
  easier: Tienila per un angolo e abbassala piano.
  harder: Falla cadere un po’ di lato, così deve girare la testa.
- id: 10218
  source: 'ee825c69'
  title: Piedini in atterraggio
  needs: Regge bene la testa
  why: Due piedi che non hanno mai camminato scoprono com’è fatto il suolo.
  steps:
    - Scopri i piedi del bebè e inginocchiati, reggendolo dritto per il torace.
    - Conta alla rovescia da tre e abbassalo finché le piante sfiorano il pavimento. Il peso resta nelle tue mani.
    - Lascia che le dita si arriccino e zampettino. «Siamo atterrati in un posto freddo.»
    - Decollate e atterrate su un tappeto, sulla tua coscia o sul tuo piede nudo.
  tip: Se tiene le gambe in aria vuol dire «lì no». Volate altrove.
  easier: Fallo sedere sul tuo ginocchio, con i piedi che penzolano fino a terra.
  harder: Atterrate su una soglia, con ogni piede su un pavimento diverso.
- id: 10219
  source: 'e22fabaa'
  title: Il coperchio trottola
  needs: Sta a sedere con un sostegno
  why: Suono e movimento accelerano insieme e si fermano insieme, così il bebè capisce che sono della stessa cosa.
  steps:
    - Siediti su un pavimento duro con il bebè tra le gambe.
    - Metti di taglio un coperchio rotondo di plastica e fallo girare.
    - Ascoltate come si abbassa, vibra sempre più in fretta e si posa. Godetevi il silenzio.
    - Fallo girare più vicino, dove una manina può zittirlo.
  tip: Più largo è il coperchio, più lungo e solenne è il finale.
  easier: Guardate soltanto, con il coperchio proprio davanti.
  harder: Fallo partire di lato, dove non si vede, così lo trovano prima le orecchie.
- id: 10220
  source: '1f2292f1'
  title: Prima il naso
  needs: Sta a sedere con la schiena dritta e ha iniziato lo svezzamento
  why: Un odore che arriva subito prima di un sapore diventa un indizio di quello che sta per succedere.
  steps:
    - Schiaccia un po’ di frutta matura nella ciotola mentre il bebè guarda dal seggiolone.
    - Passati la ciotola sotto il naso con una lunga annusata beata.
    - Tienila appena sotto il suo per due o tre respiri.
    - Quando schiocca le labbra o agita le braccia, servi un cucchiaio. «Ecco che cos’era quel profumo!»
  tip: I bebè non sanno ancora annusare apposta. Basta il respiro normale, se gli dai tempo.
  easier: Ferma un attimo ogni cucchiaio pieno sotto il suo naso.
  harder: Copri la ciotola con la mano, così l’unico indizio è l’odore.
- id: 10221
  source: 'd1e3f559'
  title: Corteccia, mattone, ringhiera
  needs: Allunga le mani quando è in braccio
  why: Le cose grandi che di solito il bebè vede solo passare sono tutte diverse da toccare.
  steps:
    - Porta il bebè davanti a un tronco e appoggiaci il tuo palmo.
    - Avvicinati finché ci arriva e lascia che batta e gratti. Di’ «Ruvido» con voce roca.
    - Proseguite fino a un muro, poi a una ringhiera liscia all’ombra; tocca sempre prima tu.
    - Strada facendo controlla che non abbia pezzetti nei pugni, e a casa lavatevi le mani.
  tip: Mettiti di fianco, così il suo braccio libero è quello più vicino alla superficie.
  easier: Lascia che la sua mano viaggi sopra la tua.
  harder: Mettiti tra due superfici e vai da quella verso cui si allunga.
- id: 10224
  source: '75c8c551'
  title: Arriva, arriva... se ne va
  needs: Sta a sedere con un sostegno
  why: Per non perdere di vista una cosa che si avvicina, passa e rimpicciolisce, occhi e testa devono collaborare.
  steps:
    - Sistemati a qualche passo da un vialetto del parco, con il bebè in grembo rivolto in avanti.
    - Quando spunta qualcuno di corsa o in bici, comincia pianissimo. «Arriva, arriva...»
    - Fai crescere la voce mentre passa e spegnila mentre si allontana. «Se ne va.»
    - Guarda la testolina che ruota, e aspettate insieme il prossimo.
  tip: I più facili da seguire sono i passanti lenti con le giacche vivaci.
  easier: Ruota le ginocchia, così segue con tutto il corpo.
  harder: Resta in silenzio e guarda se bastano i passi a farlo voltare.
- id: 10225
  source: 'd71258d1'
  title: La palla fa un giretto
  needs: Si appoggia sugli avambracci a pancia in giù
  why: Un tocco che rotola racconta al bebè il lato del corpo che non vede mai.
  steps:
    - Mentre il bebè è sveglio, per terra a pancia in giù, mostragli la palla.
    - Posala su un tallone e falla rotolare leggera su per la gamba, facendo il rumore del motore.
    - Supera la collina del sederino, attraversa la schiena e scendi lungo un braccio.
    - Parcheggia vicino alla mano per un’ispezione, poi riparti dall’altro tallone.
  tip: Non staccare mai la palla, così può seguire tutto il viaggio.
  easier: Stendilo di traverso sulle tue cosce.
  harder: Resta in panne su una spalla e guarda da che parte si gira.
- id: 10226
  source: '5925df3e'
  title: Pioggia sul tetto
  needs: Sta a sedere con sicurezza
  why: La stessa acqua tintinna, tamburella o tace, a seconda di dove cade.
  steps:
    - Nella vasca con poca acqua, tieni sempre una mano sul bebè. Con l’altra versa un filo d’acqua dal bicchiere, appena oltre le sue ginocchia.
    - 'Metti il contenitore capovolto nell’acqua e versaci sopra. Alza le sopracciglia: che tamburo!'
    - Stendi la lavetta sul contenitore e versa ancora. Dov’è finito il rumore?
    - Lascia che tiri via la lavetta mentre versi, e il tamburo ritorna.
  tip: 'Prima chiudi il rubinetto e spegni la ventola: sono suoni piccoli.'
  easier: Sposta il filo d’acqua sopra e fuori dal contenitore.
  harder: Fai piovere sul contenitore accanto al suo fianco, così si gira a cercarlo.
