- id: 10501
  source: '2eb975f0'
  title: Pesca a tastoni
  why: Le dita sanno riconoscere un vecchio amico senza l’aiuto degli occhi.
  steps:
    - Lascia che il bambino tocchi cucchiaio, palla e calzino e li metta in una borsa senza cordoncino.
    - Stringi l’apertura con la mano, in modo che ci passi solo un braccio.
    - 'Supplica: «Ho un piede gelato. La tua mano riesce a trovare il calzino?»'
    - Usa quello che esce. Se è il cucchiaio, prova tristemente a infilartelo.
    - Rimettilo dentro e inventa un motivo per aver bisogno di un’altra cosa.
  tip: Sbirciare fa parte dell’imparare. Smetterà quando si fiderà delle dita.
  easier: Comincia solo con la palla e il calzino.
  harder: Chiedi di dire che cos’ha in mano prima di tirarlo fuori.
- id: 10502
  source: '3a0981ae'
  title: Dove si è posata la coccinella?
  why: Il bambino trova un punto del suo corpo solo dalla sensazione.
  steps:
    - 'Presenta la punta del tuo dito: è una coccinella troppo timida per posarsi se qualcuno la guarda.'
    - Quando il bambino fissa il soffitto, posala sul suo ginocchio per due secondi e falla volare via.
    - Chiedi dove si è posata, e di’ il nome del punto che indica.
    - Dopo qualche atterraggio, di’ che sta cercando un gomito o un mento. Sa indicarle la strada?
  tip: Se i vestiti sono pesanti, la coccinella deve pestare un po’ le zampe.
  easier: Lasciala lì finché arriva la sua mano.
  harder: Posati in due punti prima di chiedere.
- id: 10503
  source: 'c2d82f79'
  title: Il calzino cerca amici
  why: Mettendo due colori vicini, il bambino li abbina molto prima di saperne il nome.
  steps:
    - 'Scegli un calzino vivace in tinta unita e spiega che si sente solo: cerca cose del suo colore.'
    - Lascia che il bambino lo porti in giro e lo appoggi a tutto quello che sembra adatto.
    - 'Se il colore è uguale, il calzino strilla: «Rosso, come me!»'
    - 'Altrimenti dice educatamente: «Molto piacere, ma tu sei blu.»'
    - Alla fine tornate a salutare tutti i suoi nuovi amici.
  tip: I dorsi dei libri e la fruttiera sono ottimi terreni di caccia.
  easier: Fermatevi davanti a due cose, di cui una del colore giusto.
  harder: Lasciate il calzino per terra e cercate a memoria.
- id: 10504
  source: '9c07be98'
  title: Che rumore era?
  why: Un suono, da solo, può far venire in mente la cosa che l’ha prodotto.
  steps:
    - 'Provate insieme tre rumori: la carta accartocciata, il cucchiaio che gira nel bicchiere e la cerniera della giacca.'
    - Chiedi al bambino di girarsi di spalle.
    - Fai uno dei rumori, poi metti le mani in grembo con aria innocente.
    - Lascia che si volti e provi gli oggetti finché lo trova. «È proprio quello!»
    - Poi tocca a te guardare il muro.
  tip: 'Fai durare il suono cinque secondi buoni: i primi due servono a prepararsi ad ascoltare.'
  easier: Usa solo la carta e il bicchiere.
  harder: Fai due rumori, uno dopo l’altro.
- id: 10505
  source: '2adc6626'
  title: Un naso da detective
  why: Qui un’annusata risponde a una domanda a cui gli occhi non sanno rispondere.
  steps:
    - Prepara un po’ di banana schiacciata e un’erba aromatica stropicciata, e annusatele insieme.
    - Di nascosto, metti un pezzetto di una delle due nel bicchiere e tendici sopra la mussola.
    - Annuncia che lì dentro si nasconde qualcuno, e solo un naso può scoprire chi.
    - Lascia che il bambino annusi il bicchiere e poi indichi la banana o l’erba.
    - Togli la mussola di colpo. «Beccata, banana!»
  tip: Nascondi prima l’erba, perché l’odore di banana resta nel bicchiere.
  easier: Subito dopo il bicchiere, riannusate le due sospettate.
  harder: Ogni tanto lascia il bicchiere vuoto.
- id: 10506
  source: '8351c0d1'
  title: Pizza sulla schiena
  why: Ogni ingrediente è un tocco diverso, e l’ordinazione la fa il bambino.
  steps:
    - Chiedi al bambino di sdraiarsi a pancia in giù e fare la pizza.
    - Impasta piano le spalle, poi stendi il pomodoro con il palmo, a cerchi larghi.
    - Prendi le ordinazioni. La mozzarella è una pioggia di polpastrelli, i funghi sono lente pressioni dei pollici.
    - Cuoci sotto due mani calde e ferme, contando fino a dieci.
    - Taglia a fette con il bordo della mano e divorala.
  tip: Nota quale ingrediente ordina due volte. È un tocco da ricordare nelle giornate difficili.
  easier: Fai una pizzetta sul suo palmo, dove può guardare.
  harder: Aggiungi un ingrediente in silenzio e chiedi che cos’era.
- id: 10508
  source: '1127794f'
  title: Cammello, cigno o granchio?
  why: Tre modi di farsi portare, tre sensazioni tra cui scegliere.
  steps:
    - Prendi in braccio il bambino, tienilo stretto e di’ che tre animali offrono un passaggio.
    - Su un pavimento sgombro, fai l’andata da cammello, con lunghi ondeggiamenti.
    - Torna da cigno, così dolcemente che i passi quasi non si sentono.
    - Zampetta di lato come un granchio.
    - Chiedi quale vuole prendere per andare in bagno, e lascia che cambi animale per strada.
  tip: Di’ subito quanti giri si possono fare prima che gli animali debbano riposare.
  easier: Proponi solo «a sobbalzi» o «liscio».
  harder: Nasconde il viso nella tua spalla e indovina l’animale.
- id: 10510
  source: '4640fbef'
  title: L’ombra non si stacca
  why: Provare a liberarsi di un’ombra è il modo più rapido per accorgersi di quello che fa.
  steps:
    - Su un terreno in piano, lontano dal traffico e con il sole alle spalle, indica l’ombra attaccata ai piedi del bambino.
    - Proponi di scrollarla via da una gamba, e poi di scappare.
    - Controllate dopo ogni tentativo. «C’è ancora!»
    - Portalo sotto un albero o accanto a un muro, al riparo dal sole, e guardatevi intorno. Finalmente è sparita.
    - Allungate un braccio alla luce per vedere se vi sta aspettando.
  tip: Se l’inseguitrice lo inquieta, mostra prima la tua e falle fare ciao.
  easier: State fermi e sbattete le braccia, guardando l’ombra che risponde.
  harder: Chiedi di nascondere tutta la sua ombra dentro la tua.
- id: 10511
  source: '3c4bbe6c'
  title: Trova il tocco gemello
  why: Il bambino tiene a mente una sensazione mentre la mano va a cercarla altrove.
  steps:
    - Accarezzate insieme qualcosa di peloso, come il tappeto. Di’ al bambino che ora ha il «peloso» nella mano.
    - Fagli chiudere il pugno, così non cade fuori.
    - Girate svelti per la stanza, aprendo la mano su una cosa dopo l’altra. «Uguale o diverso?»
    - Quando trova una cosa uguale al tatto, svuotate la mano scuotendola e ricominciate con qualcosa di liscio.
  tip: Accetta ogni somiglianza che sente, anche se tu non l’avresti scelta.
  easier: Portalo davanti a due superfici molto diverse tra cui scegliere.
  harder: Partite da qualcosa di rigato o bitorzoluto, più difficile da ritrovare.
- id: 10512
  source: 'a80e6605'
  title: Farfalla o orso?
  why: Sentendo un tocco leggero e poi uno deciso, il bambino impara a chiedere l’uno o l’altro.
  steps:
    - Sfiora il suo braccio con un dito. «Farfalla.»
    - Premi lo stesso punto con il palmo, lento e largo. «Orso.»
    - Chiedi chi deve venire adesso e fatti indicare dove.
    - 'Porgi il tuo braccio e ordina una farfalla. Se atterra pesante, di’: «Mi sa che questo è un orso con le ali!»'
  tip: Più avanti «mani da farfalla» tornerà utile vicino a un neonato o a una torta.
  easier: Le visite le fai tutte tu, e il bambino sceglie.
  harder: Aggiungi un gatto, che è una via di mezzo.
- id: 10513
  source: 'a155b3b8'
  title: Toc toc dappertutto
  why: Porte, muri e pavimenti rispondono alle nocche ognuno con la sua voce.
  steps:
    - Bussa a una porta di legno e fai la voce adatta. «BOM, BOM, chi è?»
    - Bussa al muro e rispondi con una vocina stretta.
    - Lascia che il bambino faccia strada, bussando su cose robuste mentre tu le fai parlare. State alla larga dal vetro e da ciò che scotta.
    - Provate anche qualcosa di morbido, che sa solo bofonchiare.
    - Tornate dalla voce più rimbombante per un ultimo duetto.
  tip: Se le nocche cominciano a far male, mostra come usare il lato del pugno.
  easier: Si batte a mano aperta.
  harder: Bussa su una cosa mentre non guarda, e lascia che scopra quale.
- id: 10514
  source: '7b11ccc0'
  title: Tre assaggini
  why: Con porzioni da topolino, mangiare diventa scoprire.
  steps:
    - Metti un pizzico di frutta schiacciata, uno di yogurt e uno di verdura morbida in tre incavi della teglia.
    - Sedetevi come due topolini che hanno saputo che uno dei tre è dolce.
    - 'Lascia che li assaggi con un dito, nell’ordine che vuole, e chiedi ogni volta: «È questo?»'
    - Squittite per la scoperta, poi andate in cerca di quello aspro.
    - Riempi di nuovo l’incavo che tocca.
  tip: Anche un topolino che annusa soltanto sta giocando. Va bene così.
  easier: Assaggiate e dite il nome di ognuno, senza cercare niente.
  harder: Usa due frutti diversi e decidete qual è più dolce.
- id: 10517
  source: 'f7c3911b'
  title: Ciotola tiepida, ciotola fresca
  why: 'Due ciotole d’acqua sembrano identiche: solo un dito può scegliere.'
  steps:
    - Posa due ciotole su un asciugamano, una con poca acqua tiepida e l’altra con acqua fresca.
    - Fai entrare in scena un animale che fa il bagno solo in quella tiepida.
    - Il bambino le prova con la mano e ci mette l’animale, che sospira o salta fuori con un «Brrr!»
    - Scambia le ciotole facendole scivolare e chiedi di ricontrollare.
  tip: Presto sceglierà apposta quella fredda. Vuol dire che le distingue.
  easier: Fagli mettere una mano in ogni ciotola, nello stesso momento.
  harder: Si tocca solo l’esterno delle ciotole.
- id: 10518
  source: '22c73e62'
  title: Mattino a occhi chiusi
  why: 'Per quasi tutti i bambini è una novità: anche a occhi chiusi si distingue la luce dal buio.'
  steps:
    - Sedetevi per terra davanti a una finestra chiusa e luminosa, non al sole diretto, e chiudete gli occhi.
    - Chiedi al bambino di mettere le mani sugli occhi chiusi. «Notte.»
    - Fagli togliere le mani, sempre a occhi chiusi. «Mattino!»
    - Ora passa piano la tua mano davanti al suo viso, come una nuvola, e lascia che gridi quando viene buio.
  tip: A due anni gli occhi si strizzano forte, e così il chiarore non passa. Chiedi gli occhi della nanna.
  easier: Continuate solo con le sue mani, che coprono e scoprono.
  harder: Chiedi di che colore è il mattino lì dentro.
- id: 10519
  source: '85e63ab7'
  title: Buonanotte, rumori
  why: I suoni della notte fanno più compagnia quando il bambino sa che cosa sono.
  steps:
    - Con la luce bassa, restate sdraiati e immobili finché arriva un suono.
    - Sussurra «Chi era?» e lascia il tempo di pensare.
    - Dategli la buonanotte per nome. «Buonanotte, autobus. Buonanotte, acqua nei tubi.»
    - Cercate un suono più piccolo, e poi uno ancora più piccolo.
    - Finite con il più vicino di tutti. «Buonanotte, respiro.»
  tip: Se non riconosci un rumore, dai una spiegazione banale con voce annoiata.
  easier: Tu dici il nome dei suoni e il bambino dice «Notte».
  harder: Decidete se ogni suono è dentro casa o fuori.
- id: 10520
  source: '70086604'
  title: Arriva una goccia
  why: Aspettando una sola goccia, tutta l’attenzione va su un punto della pelle.
  steps:
    - Chiedi al bambino di mostrarti un ginocchio, una mano o un piede che vorrebbe una goccia di pioggia.
    - Intingi un dito nel bicchiere e tienilo sospeso lì sopra.
    - Guardate la goccia che si gonfia e trema. «Sta arrivando...»
    - Quando cade, seguite la sua scia di solletico finché si ferma.
    - Passa il bicchiere e porgi il tuo polso.
  tip: 'L’acqua fresca si sente meglio sulla pelle asciutta: scegliete ogni volta un punto nuovo.'
  easier: Posa la goccia direttamente sulla pelle.
  harder: Il bambino guarda altrove e ti dice quando è atterrata.
- id: 10522
  source: '9de7921d'
  title: Nasi a passeggio
  why: Una strada che il bambino conosce con gli occhi ha altri punti di riferimento per il naso.
  steps:
    - Partite per mano lungo un percorso lontano dal traffico, come due cani con il naso all’aria.
    - Fermatevi vicino a una staccionata, a una siepe o alla porta di un bar e date tre annusatine.
    - Scodinzolate se l’odore è buono, ringhiate se è cattivo.
    - Lascia che il tuo cucciolo scelga la prossima tappa, annusando da un po’ lontano.
    - Al ritorno controllate se l’odore più buono c’è ancora.
  tip: Subito dopo la pioggia tutto ha un odore più forte.
  easier: Puntate a un odore inconfondibile, come il forno o l’erba tagliata.
  harder: Acchiappate un odore nell’aria e scoprite da dove viene.
- id: 10523
  source: '16672f43'
  title: L’albero grattaschiena
  why: Anche la schiena sa confrontare le superfici, ed è il bambino a decidere quanto premere.
  steps:
    - Svegliatevi come due orsi con un prurito terribile tra le spalle.
    - 'Appoggiatevi a una parete libera e dimenatevi. Brontola: «Troppo liscia.»'
    - Sdraiatevi e provate il pavimento, con le zampe all’aria.
    - Siediti con le ginocchia piegate e lascia che il tuo orsetto provi i tuoi stinchi.
    - Chiedi qual era l’albero migliore e tornateci per una lunga grattata, con tanto di grugniti.
  tip: Con una maglia leggera si sente molto più che con un maglione.
  easier: Tieni ferme le dita, come rametti su cui strofinarsi.
  harder: Sposta il prurito su una spalla o un fianco, così deve mirare.
- id: 10524
  source: '95630372'
  title: Radio Pancia
  why: Dentro una persona ci sono suoni che si captano solo appoggiando l’orecchio.
  steps:
    - Sdraiati, di’ che hai una radio dentro e invita il bambino ad appoggiare bene un orecchio sulla tua pancia.
    - Resta in silenzio finché qualcosa gorgoglia, poi fatti rifare il rumore.
    - Lascia che ti giri il pollice per cambiare stazione e sposti l’orecchio sul petto per sentire il cuore.
    - Mettiti a sedere, così può provare la schiena mentre leggi piano il giornale radio.
  tip: La pancia gorgoglia di più subito prima di mangiare o poco dopo aver bevuto.
  easier: Comincia dalla tua voce, che è sempre in onda.
  harder: Chiedi di tamburellarti sul braccio a tempo con il cuore.
- id: 10525
  source: 'c16d217a'
  title: Spostiamo il muro
  why: Un grande sforzo, e la calma subito dopo, fanno sentire i muscoli che si accendono e si spengono.
  steps:
    - Lamentati che la stanza è troppo piccola e scegli una parete solida e libera da spostare.
    - Provate con un dito a testa. Niente da fare.
    - Piantate i palmi e spingete insieme, contando ad alta voce fino a cinque.
    - 'Mollate e lasciate penzolare le braccia. Chiedi: «Ti formicolano? Guardati le mani!»'
    - Misurate la stanza a passi, dichiarala un pochino più grande e provate con la schiena.
  tip: I piedi nudi fanno presa. Con i calzini si scivola.
  easier: Sdraiatevi e spingete con i piedi.
  harder: Fagli toccare il tuo braccio mentre spingi, e di nuovo quando smetti.
- id: 10526
  source: '3ea3a05f'
  title: Da dove viene il vento?
  why: Il vento arriva da qualche parte, e il viso del bambino sa trovare la direzione.
  steps:
    - In una giornata ventosa, in uno spazio aperto lontano dal traffico e dall’acqua, girate piano su voi stessi.
    - Fermatevi quando il vento vi arriva dritto sul naso e romba nelle due orecchie.
    - Voltategli le spalle e chiedi di indicare dove spinge adesso.
    - Fatevi sospingere per qualche passo.
    - Riparatevi dietro un muro dove non può trovarvi, poi fate capolino e fatevi prendere.
  tip: Abbassate i cappucci per un minuto. Orecchie e capelli sono i migliori rilevatori di vento.
  easier: Tienilo in braccio e gira tu.
  harder: Chiedi di scegliere un nascondiglio dove il vento non arriva.
- id: 10528
  source: 'ead538c7'
  title: Un bozzo sotto la coperta
  why: Il bambino legge il pavimento con tutta la schiena per trovare una piccola gobba.
  steps:
    - Mentre guarda altrove, infila un paio di calzini arrotolati sotto una coperta piegata per terra.
    - Accompagnalo al letto migliore del tuo albergo e chiedi di sdraiarsi piano.
    - Informati se il letto è perfettamente comodo.
    - Inorridisci al reclamo. «Un bozzo? E sotto quale parte, scusi?»
    - Toglilo, scusati e rifai il letto male come prima.
  tip: Spiegazza un po’ la coperta, così il bozzo non si vede in anticipo.
  easier: Usa un fagotto grosso, sotto il sedere.
  harder: Nascondi due bozzi, o un solo calzino sottile.
- id: 10530
  source: '8dae7794'
  title: Il tram delle dita
  why: Una mano che scorre nota il punto esatto in cui una superficie diventa un’altra.
  steps:
    - Fate insieme un tram, che va solo finché le dita toccano il muro.
    - Partite in fila, facendo scorrere le mani all’altezza delle spalle del bambino.
    - Suona «Din, din!» ogni volta che la sensazione cambia, e annuncia la fermata. «Piastrelle Fredde. Muro Ruvido.»
    - Mandalo davanti a suonare il campanello, girando al largo da termosifoni, prese e cardini.
  tip: Un ingresso con le giacche appese ha il record di fermate al metro.
  easier: Portalo in braccio, con un braccio teso verso il muro.
  harder: Chiedi di guardare dritto davanti, così solo le dita sanno che c’è una fermata.
- id: 10532
  source: '4363aef5'
  title: C’è qualcuno nella scarpa
  why: Le dita dei piedi possono esplorare un posto dove gli occhi non arrivano.
  steps:
    - Spingi un calzino piccolo in fondo a una delle tue scarpe.
    - Fai sedere il bambino scalzo davanti al paio e sussurra che in una delle due dorme qualcuno.
    - Lascia che infili bene un piede in ciascuna e muova le dita.
    - Quando ha scelto, ci mette la mano e tira fuori il dormiglione.
    - Guarda altrove mentre lo nasconde per il tuo piede.
  tip: Nelle pantofole o nelle scarpe da ginnastica larghe c’è più spazio per frugare.
  easier: Usa un bel paio arrotolato, che il piede incontra subito.
  harder: Ogni tanto metti un calzino in tutte e due le scarpe, o in nessuna.
- id: 10534
  source: 'f09570dd'
  title: La fossetta che resta
  why: 'Le cose morbide non sono tutte uguali: alcune tornano su e altre restano schiacciate.'
  steps:
    - Metti in fila la spugna, il cuscino e una palla di pasta da modellare.
    - 'Il bambino affonda un pollice nella spugna, lo toglie e chiama: «Torna su!» E lei torna.'
    - Provate il cuscino, che forse va chiamato due volte.
    - 'Provate la pasta. Chiamate, insistete, supplicate: quella fossetta non si muove.'
    - Scoprite di che tipo è il tuo braccio.
  tip: 'Chiedi di alzare il pollice piano: sentirà la spugna che lo segue.'
  easier: Si usa tutto il pugno, solo su spugna e pasta.
  harder: A occhi chiusi preme e dice se tornerà su.
- id: 10535
  source: '81b04f58'
  title: Neve sulla volpe che dorme
  why: Per accorgersi che un piccolo peso non c’è più serve un corpo molto tranquillo.
  steps:
    - Chiedi al bambino di sdraiarsi per terra come una volpe che sonnecchia.
    - Posa uno strofinaccio piegato su ogni braccio e gamba, premendo piano. «Neve su questa zampa.»
    - Quando ha gli occhi chiusi, sollevane uno più lentamente che puoi.
    - La volpe muove la zampa su cui la neve si è sciolta.
    - Continuate finché arriva la primavera e può stiracchiarsi.
  tip: Lascia i panni abbastanza a lungo da scaldarsi. Il fresco sarà un secondo indizio.
  easier: Fai scivolare via la neve, in modo che strisci un po’.
  harder: Sciogline due nello stesso momento.
- id: 10536
  source: 'aea88420'
  title: Ape vicina, ape lontana
  why: Un suono che cresce è un suono che si avvicina, e il bambino può capirlo senza vedere.
  steps:
    - 'Fai sedere il bambino di spalle: è un fiore.'
    - Comincia un ronzio leggero e continuo dal fondo della stanza.
    - Avvicinati, allontanati e avvicinati ancora.
    - Quando pensa che l’ape sia a portata di mano, il bambino grida «Ciao, ape!» e si gira.
    - Se sei lì vicino, consegna una coccola con il naso. Se no, saluta da lontano e continua a ronzare.
  tip: Ronza sempre allo stesso volume e lascia fare alla distanza. Se le api non piacciono, fai il piccione.
  easier: Vola dritto al fiore, senza deviazioni.
  harder: Ronza a tratti, spostandoti nelle pause.
- id: 10537
  source: '74e29a01'
  title: Mani, piedi, si vola
  why: Facendo l’asse di un dondolo bassissimo, il bambino sente il peso che viaggia da un capo all’altro.
  steps:
    - Siediti a gambe stese su un pavimento morbido. Invita il bambino a sdraiarsi a pancia in giù di traverso sulle tue cosce, con le mani verso terra.
    - Tienigli i fianchi e alza un po’ un ginocchio, finché i palmi premono a terra. «Mani!»
    - Cambia ginocchio, così si inclina piano dall’altra parte. «Piedi!»
    - 'Cercate il punto a metà in cui nessun capo pesa, e sussurra: «Si vola.»'
    - Chiedi se vuole dondolare ancora o volare ancora.
  tip: Laggiù pochi centimetri sembrano tantissimi. Aspettate un bel po’ dopo i pasti.
  easier: Lascia che resti molle mentre dondoli con un ritmo piccolo e regolare.
  harder: Muoviti pianissimo e fatti dire quando si sente in piano.
- id: 10539
  source: '460c8bd8'
  title: Il quadro nella pozzanghera
  why: Bisogna cambiare sguardo per smettere di vedere una pozzanghera e vedere quello che riflette.
  steps:
    - 'Accovacciatevi davanti a una pozzanghera bassa, lontano dal traffico, e chiedi: «Come ci è finito un albero lì dentro?»'
    - Sporgetevi finché compaiono anche due facce.
    - Lascia che il bambino tocchi l’acqua con la punta del piede e scompigli tutto il quadro.
    - State fermi e guardatelo ricomporsi, un pezzo alla volta.
    - Andate dall’altro lato a vedere che cosa contiene da lì.
  tip: Le pozzanghere su fondo scuro fanno i quadri più nitidi.
  easier: Fai ciao, così può cercare la mano che risponde.
  harder: Trovate una cosa nell’acqua, poi indicate quella vera.
- id: 10540
  source: '276bac34'
  title: La muffola non capisce niente
  why: Coprendo una mano si scopre quante cose notava l’altra.
  steps:
    - Metti una muffola al bambino e passa piano quella mano sui denti del pettine.
    - Fai parlare la muffola con voce assonnata. «A me sembra liscio.»
    - Lascia che la mano nuda controlli e la corregga.
    - Passate al cucchiaio freddo, che secondo la muffola è caldo e lanoso.
    - Fate il giro della stanza, con la muffola che le sbaglia tutte.
  tip: Più spessa è la muffola, più bella è la discussione.
  easier: Suggerisci le parole. «È liscio o punge?»
  harder: A occhi chiusi, sa distinguere pettine e cucchiaio attraverso la muffola?
- id: 10541
  source: 'aa68c770'
  title: Orecchie aperte, orecchie chiuse
  why: Il bambino scopre di avere una manopola del volume tutta sua.
  steps:
    - In un posto con un brusio continuo, come un bar, premiti i palmi sulle orecchie e meravigliati.
    - Lascia che provi con le sue. Dove sono finiti tutti?
    - Le sue mani sono porte. Fagliele aprire pianissimo, per far rientrare il rumore.
    - Batti piano le mani sulle tue orecchie, così tutto il locale fa «ua-ua-ua».
    - Richiudete e fate «mmm». Quel suono è dentro!
  tip: Ricordagli le porte delle orecchie la prossima volta che incontrate un asciugamani elettrico.
  easier: Fai un lungo «shhh» da chiudere fuori.
  harder: Chiedi quale suono si infila anche a porte chiuse.
