- id: 20801
  source: '44e209f7'
  title: Campana
  why: Il vecchio gioco da cortile alterna un piede e due, con una prova di equilibrio nel mezzo.
  steps:
    - 'Lontano dal traffico, disegna con un gessetto una fila di caselle: singola, singola, doppia, singola, doppia.'
    - Il bambino lancia un calzino arrotolato nella prima casella.
    - La salta e prosegue su un piede fino in fondo, atterrando con due piedi sulle doppie.
    - Al ritorno si ferma, si china e raccoglie il calzino.
    - A ogni turno si mira alla casella successiva.
  tip: Fai le caselle lunghe circa il doppio della sua scarpa. Quelle a misura di adulto sono troppo lunghe da saltare.
  easier: Lasciate perdere il calzino finché i piedi non vanno da soli.
  harder: Si torna indietro sull’altra gamba.
- id: 20802
  source: '9868e3d4'
  title: L’aeroporto di carta
  why: Le pieghe precise si ripagano subito con un volo più dritto.
  steps:
    - Prendete un foglio a testa, piegatelo a metà per il lungo e riapritelo.
    - Piegate i due angoli in alto verso la piega centrale, poi richiudete il foglio con gli angoli all’interno.
    - Piegate in giù ogni lato per fare le ali e ripiegate la punta perché non punga.
    - Stendete un asciugamano come pista e lanciate stando fianco a fianco.
    - Guida ogni atterraggio dalla torre di controllo.
  tip: 'Per piegare siediti accanto: di fronte è tutto al contrario. La piega più netta si fa con l’unghia del pollice.'
  easier: Allinea tu ogni piega e lascia che la prema.
  harder: Piegate in su il retro di un’ala e atterrate in curva.
- id: 20803
  source: '4eab603f'
  title: Passo, saltello e via
  why: Andare a saltelli è solo un passo più un saltino, accelerati finché vanno da soli.
  steps:
    - 'Mettetevi fianco a fianco su un tratto lungo e libero: siete due macchine arrugginite.'
    - Cigolando, fate un passo e un saltello su un piede, poi sull’altro.
    - Fermatevi a oliarvi le ginocchia a vicenda e ripartite un po’ più veloci.
    - Continuate a oliare finché lo sferragliare diventa un’andatura sciolta.
    - Al ritorno cercate di andare in alto, slanciando le braccia.
  tip: Molti bambini per un po’ saltellano da un lato solo. Dai più olio all’altro ginocchio.
  easier: Tendi una mano che ogni ginocchio deve toccare quando sale.
  harder: Saltellate disegnando un otto.
- id: 20804
  source: '28ea6aa3'
  title: Tic, tac, tacco e punta
  why: Aspettare il turno con un piede proprio davanti all’altro è già una prova di equilibrio.
  steps:
    - In un posto senza traffico, mettetevi di fronte a circa cinque passi lunghi.
    - Il bambino dice «Tic» e mette un tallone contro la punta dell’altro piede.
    - Tu dici «Tac» e fai lo stesso.
    - Continuate ad avvicinarvi a turno, restando immobili tra un passo e l’altro.
    - Chi non ha più spazio per il piede tocca la punta dell’altro e vince.
  tip: È un modo comodo per decidere chi comincia in un altro gioco.
  easier: Seguite una linea, accanto a un muro.
  harder: A braccia conserte, e ognuno ha diritto a un mezzo passo con il piede di traverso.
- id: 20805
  source: '078be01e'
  title: Batti le mani e prendi
  why: Per farci stare un battito di mani servono un lancio ben dritto e occhi fissi sulla palla.
  steps:
    - Lascia che il bambino lanci una palla morbida poco sopra la testa e la riprenda, per qualche volta.
    - Chiedi se lì in mezzo ci starebbe un battito di mani.
    - Prima di ogni lancio, il bambino dichiara quanti battiti farà.
    - Quando tocca a te, sparala grossa e fallisci.
    - Segnate il record di famiglia, da battere un altro giorno.
  tip: Se la palla vola in avanti, l’ha lasciata troppo presto. Le mani devono finire all’altezza delle sopracciglia.
  easier: Può fare un rimbalzo prima della presa.
  harder: Uno dei battiti va fatto dietro la schiena.
- id: 20806
  source: 'cfbec632'
  title: Palla al muro
  why: A ogni livello cambia la traiettoria, e le mani devono trovarsi in un posto nuovo.
  steps:
    - Trova un muro senza finestre con davanti un terreno duro, ben lontano dal traffico.
    - Il bambino lancia contro il muro, lascia rimbalzare e prende, per cinque volte.
    - Poi quattro lanci senza rimbalzo, e tre tirati in basso, che toccano prima terra.
    - Poi due toccandosi le ginocchia prima della presa.
    - L’ultimo è un numero di sua invenzione, che devi provare anche tu.
  tip: Se la palla cade, si riprende dallo stesso punto. Mirando più in alto della testa si guadagna tempo.
  easier: Concedi un rimbalzo a ogni livello.
  harder: Si rifà tutto da un passo più indietro.
- id: 20807
  source: '6135aea9'
  title: Tieni sveglia la palla
  why: Palleggiare vuol dire andare incontro alla palla che sale e rispingerla giù.
  steps:
    - In un cortile, lascia cadere una palla e guardate i rimbalzi che si spengono. «Si è addormentata.»
    - Il bambino la fa cadere di nuovo e la tiene su spingendo con una mano.
    - Sbadiglia ogni volta che si abbassa, per avvertire.
    - Contate i rimbalzi prima che si addormenti.
    - Quando arriva a dieci, può portarla a fare una lenta passeggiata.
  tip: Le dita aperte funzionano, lo schiaffo no. Se la mano fa rumore, sta schiaffeggiando.
  easier: Rimbalzo e presa a due mani, a ritmo regolare.
  harder: La lascia quasi addormentare, poi a colpetti la riporta all’altezza della vita.
- id: 20808
  source: 'c3d07710'
  title: Tennis con i piatti
  why: La palla va dove guarda la racchetta, e il bambino impara a inclinarla.
  steps:
    - Stendi a terra un asciugamano arrotolato come rete e accartoccia una pallina di carta, senza stringerla.
    - Prendete un piatto a testa e mettetevi a un passo dalla rete, uno per lato.
    - Si serve facendo saltare la pallina dal piatto.
    - Passatevela colpendo verso l’alto e contate i colpi come una squadra.
    - Fate i versi dei professionisti, e alla fine stringetevi la mano sopra la rete.
  tip: Con le dita aperte sotto il piatto, la racchetta non si piega.
  easier: Si ferma la pallina sul piatto e poi si rilancia.
  harder: Prima di ogni risposta, un palleggio per sé.
- id: 20809
  source: '38704122'
  title: Batti e corri
  why: Colpire una palla in volo e partire subito mette insieme due abilità.
  steps:
    - Arrotola una rivista per fare la mazza e scegliete un albero da raggiungere.
    - Metti il bambino di profilo, con la mazza indietro vicino alla spalla.
    - Da quattro passi, lancia piano un calzino appallottolato all’altezza della vita, tutte le volte che serve.
    - Quando colpisce, lascia la mazza e corre fino all’albero e ritorno.
    - Tu cerchi di recuperare il calzino e di tornare alla base prima.
  tip: Guarda dove passa di solito la sua mazza e lancia proprio lì.
  easier: Apri la rivista per avere una mazza più larga.
  harder: Deve mirare dalla parte dove non ci sei tu.
- id: 20810
  source: '2a5e5978'
  title: Calcio al volo
  why: Calciando dalle mani, il piede ha una frazione di secondo per incontrare la palla che cade.
  steps:
    - In un grande spazio aperto, il bambino tiene una palla leggera davanti a sé, all’altezza della vita.
    - Fa un passo, la lascia cadere e la calcia con il collo del piede.
    - I calci a vuoto sono ottime prove di riscaldamento.
    - Vai a metterti dove ha toccato terra il tiro migliore.
    - Sfidalo a mandare il prossimo sopra la tua testa.
  tip: Quasi tutti prima lanciano la palla in su. Di’ che basta aprire le mani.
  easier: La lascia rimbalzare e la calcia mentre scende.
  harder: Deve fartene arrivare una morbida tra le braccia.
- id: 20814
  source: '69025ff4'
  title: Giocolieri alle prime armi
  why: Con i fazzoletti la giocoleria rallenta, e il bambino ha il tempo di pensare.
  steps:
    - Fagli pizzicare un fazzoletto di carta al centro, con il palmo in giù.
    - Il bambino lo lancia in alto, in diagonale, e lo artiglia al volo con l’altra mano.
    - Aggiungine un secondo, così ne ha uno per mano.
    - Cantilena «Lancia, lancia, prendi, prendi» mentre i due si incrociano.
    - Quando riesce, annuncia il numero e lascia che si esibisca.
  tip: Viene voglia di passare il secondo da una mano all’altra. Provate due lanci lasciandoli cadere entrambi.
  easier: Si lanciano tutti e due dritti in su e si riprendono dallo stesso lato.
  harder: Tre giri di fila, senza pause.
- id: 20815
  source: '4369c1ad'
  title: La treccia del cavallo
  why: In una treccia, due mani devono gestire tre cose, sempre nello stesso ordine.
  steps:
    - Stringi le estremità di tre calzini lunghi di colori diversi e stendili verso il bambino.
    - Nitrisci che la sfilata sta per cominciare e hai la coda tutta in disordine.
    - Spiega che quelli esterni vogliono sempre stare in mezzo.
    - Il bambino ne porta al centro uno da sinistra, poi uno da destra, e così fino in fondo.
    - Tieni le due estremità e sventola con orgoglio il risultato.
  tip: Lavorate per terra, così le ciocche restano a posto quando le lascia.
  easier: Di’ tu a quale colore tocca.
  harder: Si stringe bene ogni incrocio, senza lasciare buchi.
- id: 20816
  source: '5f176974'
  title: Scambio di nodi
  why: Sciogliendo un nodo si capisce com’è fatto, e farne uno per te è una dolce vendetta.
  steps:
    - Prendete un pezzo di nastro a testa, lungo al massimo 30 cm.
    - Mostra come incrociare i capi, infilarne uno nell’anello e tirare.
    - Ognuno fa due nodi nel suo nastro; i tuoi lasciali lenti.
    - Scambiateveli e fate a gara a scioglierli.
    - Lamentati a gran voce di quanto sono diabolici i suoi.
  tip: Spingendo i due lati verso il nodo lo si apre; tirando lo si stringe soltanto.
  easier: Prepara l’anello per terra, così deve solo infilare il capo.
  harder: Si uniscono i due nastri con un nodo che regga uno strattone.
- id: 20818
  source: '7aa77aa7'
  title: La scalata infinita
  why: Una coppia di dita tiene mentre l’altra si stacca e ruota oltre.
  steps:
    - Il bambino appoggia ogni pollice all’indice dell’altra mano, formando una finestra.
    - La coppia in basso si stacca, ruota in su e si riunisce in alto.
    - Si ripete, così lo scalatore sale partendo dalle gambe.
    - 'Descrivi che cosa incontra: i tetti, le nuvole e, a braccia tese, la luna.'
    - Se si staccano tutte e due le coppie, plana giù piano e ricomincia.
  tip: 'Tocca la coppia che deve aprirsi: è facile perdere il filo.'
  easier: Fate la finestra con una mano sua e una tua.
  harder: Si ridiscende, oppure a ogni passo si usa il dito successivo.
- id: 20821
  source: 'b22eca74'
  title: Il castello di carte
  why: Le due mani devono lasciare nello stesso istante, senza il minimo urto.
  steps:
    - Sdraiatevi su un tappeto, e appoggia due carte l’una all’altra a forma di tenda.
    - 'Lascia provare il bambino: in alto si toccano, in basso distano tre dita.'
    - Quando una sta in piedi, si parla solo sottovoce.
    - Costruitene un’altra vicino e posate una carta piatta sopra tutte e due.
    - Chi ha costruito ha il diritto di soffiare giù tutto.
  tip: Le carte vecchie e consumate stanno su molto meglio di quelle nuove e lucide.
  easier: Appoggiate carte singole a un muro, o piegatele a metà.
  harder: Montate un’altra tenda sul tetto.
- id: 20822
  source: '56062385'
  title: Il bruco sulla matita
  why: Tre dita camminano lungo una matita senza l’aiuto dell’altra mano.
  steps:
    - Sedetevi. Il bambino tiene una matita spuntata come per scrivere.
    - Spiega che le sue dita sono un bruco, e la foglia più buona è dall’altra parte.
    - La raggiunge a passettini.
    - Dopo uno spuntino, torna giù pian piano.
    - 'Fate a gara: tu usi la mano con cui non scrivi.'
  tip: Se la matita è orizzontale, non scivola via da sola.
  easier: Appoggia l’altra estremità sul tuo dito.
  harder: In cima, si capovolge la matita come la pala di un mulino.
- id: 20825
  source: 'e912b654'
  title: Batti e strofina
  why: Ogni mano vuole copiare l’altra, e impedirglielo è una lotta comica.
  steps:
    - Fai battere al bambino una mano sulla testa, a colpetti.
    - Quando ha preso il ritmo, aggiungete l’altra mano, che fa cerchi sulla pancia.
    - Prova anche tu, e lascia che ti veda sbagliare.
    - 'Di’ «Cambio!»: ora si strofina la testa e si batte la pancia.'
    - Chiedi che cosa ha mangiato a colazione, e guarda che cosa fanno le mani.
  tip: 'Per alcuni bambini è più facile partire dai cerchi: provate in tutti e due i modi.'
  easier: Si batte su un ginocchio e si accarezza l’altro.
  harder: Intanto si marcia sul posto.
- id: 20826
  source: '684830f4'
  title: Duello di aironi
  why: Per restare in piedi dopo una spintarella bisogna saper cedere, oltre che spingere.
  steps:
    - Mettetevi di fronte su un terreno morbido, con spazio alle spalle di tutti e due.
    - Il bambino sta su due piedi, tu su uno.
    - Appoggia i palmi ai suoi, senza intrecciare le dita.
    - Siete due aironi e c’è un solo pesce. Spingi piano e allenta, con le mani pronte a sorreggere il bambino. Chi muove un piede per primo perde il pesce.
    - Chi vince prende una posizione più difficile per il turno dopo.
  tip: 'Ginocchia piegate e gomiti morbidi battono la forza: vale la pena lasciarglielo scoprire.'
  easier: Il bambino pianta i piedi ben larghi, e tu ti limiti a resistere.
  harder: Sta con un piede davanti all’altro, tacco contro punta.
- id: 20827
  source: 'cb498f0d'
  title: Salto triplo
  why: Tre stacchi diversi devono scorrere uno dentro l’altro.
  steps:
    - Scegliete un punto di partenza sull’erba asciutta, e il bambino si mette su una gamba.
    - 'Provate insieme gli atterraggi camminando: «Stesso piede, altro piede, tutti e due.»'
    - Lascia che provi con un po’ di slancio.
    - Mettiti all’altezza del punto di arrivo, a fare da segnale.
    - Per il tentativo di record, batti le mani a ritmo lento.
  tip: 'Un primo balzo enorme fa crollare il resto. Suggerisci: piccolo, medio, gigante.'
  easier: Solo un saltello e un salto.
  harder: Aggiungete tre passi di rincorsa.
- id: 20828
  source: '68062783'
  title: Il codice a salti
  why: I piedi atterrano ogni volta in modo diverso, senza pause per sistemarli.
  steps:
    - Sbarra la strada con il braccio e spiega che questa porta ha la tastiera nel pavimento.
    - 'Mostra il codice con tre salti: per esempio piedi larghi, piedi uniti, un piede avanti.'
    - Il bambino deve saltarlo a ritmo regolare.
    - Fai «bip» a ogni atterraggio giusto, e alla fine apriti.
    - Al ritorno è il bambino a scegliere il codice per te.
  tip: Dire le posizioni ad alta voce mentre si salta aiuta le gambe a stare al passo.
  easier: Usa due posizioni, ripetute.
  harder: Arriva a cinque, con piedi incrociati e un atterraggio su una gamba.
- id: 20829
  source: 'c1db2c88'
  title: A funghi su un piede
  why: Il bambino deve fermarsi, chinarsi e ripartire, sempre sulla stessa gamba.
  steps:
    - 'Spargi sei bicchieri capovolti su un pavimento sgombro: sono funghi.'
    - Il bambino parte da te saltellando su un piede, ne coglie uno e lo impila nella mano.
    - Può tornare a consegnartelo, così è al sicuro, o rischiare e cercarne altri.
    - Se l’altro piede tocca terra, quelli che ha in mano si ripiantano.
    - A ogni viaggio si cambia gamba, finché il bosco è vuoto.
  tip: Meglio a piedi nudi. Di solito una gamba è stanca dopo otto o dieci saltelli.
  easier: Per cogliere si possono appoggiare tutti e due i piedi.
  harder: Fai crescere l’ultimo fungo nell’angolo più lontano.
- id: 20830
  source: '4d3cea5a'
  title: Batti, salta, fuori il piede
  why: In questa versione semplice dell’ampe, un gioco da cortile del Ghana, il bambino sceglie come atterrare mentre è ancora in aria.
  steps:
    - Mettetevi di fronte su un terreno in piano, a due passi lunghi.
    - 'Provate insieme: battete le mani, saltate e atterrate con un piede in avanti.'
    - Ora saltate nello stesso momento, e ognuno sceglie un piede in segreto.
    - Se i due piedi sono dallo stesso lato, come allo specchio, il punto è del bambino. Altrimenti è tuo.
    - Passate subito al salto dopo, finché qualcuno arriva a cinque.
  tip: Cantilenando «Batti, salta, fuori!» restate a tempo, e nessuno può aspettare per sbirciare.
  easier: Prima si atterra su due piedi, poi se ne mette fuori uno.
  harder: Segui uno schema, come sinistro, sinistro, destro, e guarda se i suoi piedi ne approfittano.
- id: 20831
  source: 'c7ad03e4'
  title: Il passo della spia
  why: Per incrociare i piedi senza ingarbugliarsi, i fianchi devono pensarci in anticipo.
  steps:
    - Mettetevi con le spalle vicino a un muro lungo e guardatevi intorno come due spie.
    - Fate un passo di lato, poi incrociate davanti l’altro piede.
    - Un altro passo, e stavolta incrociatelo dietro.
    - Quando sibili «La guardia!» vi bloccate, comunque siano messe le gambe.
    - All’angolo prendete i piani segreti invisibili e tornate di soppiatto, partendo con l’altro piede.
  tip: Borbotta «Lato, davanti, lato, dietro» come se fosse una parola d’ordine.
  easier: Incrociate solo davanti.
  harder: La fuga si fa al trotto.
- id: 20833
  source: 'ae702c59'
  title: Rubacalzino
  why: Qui una buona finta e una svolta rapida contano più della velocità.
  steps:
    - Lascia un calzino sull’erba e scegliete una casa a testa, la tua lontana il doppio.
    - Appostatevi ai due lati, a un braccio di distanza. Allungate la mano stando di profilo e a testa alta, così le teste restano ben lontane.
    - Ognuno può afferrarlo e correre a casa.
    - Si può acchiappare l’altro solo dopo che ha toccato il calzino.
    - Fa punto chi arriva a casa, e anche chi acchiappa. Si arriva a tre.
  tip: Casca in pieno nella sua prima finta, e non vorrà più smettere di bluffare.
  easier: Prima di inseguire, fai un giro sul posto.
  harder: Mettete le due case alla stessa distanza.
- id: 20834
  source: '43eabe9f'
  title: Tutti in coperta!
  why: Il bambino passa da terra alla massima altezza e ritorno, più in fretta che può.
  steps:
    - 'Libera uno spazio e insegna gli ordini alla ciurma. Il primo è «Ondata»: ci si stende a pancia in giù.'
    - Aggiungi «Sull’albero», per arrampicarsi sul posto, e «Ai remi», per sedersi a piedi sollevati.
    - 'L’ultimo è «Granchio sul piede»: si saltella su una gamba.'
    - Urlali in ordine sparso, sempre più in fretta man mano che cresce la tempesta.
    - Finisci con «Mare calmo», e galleggiate sulla schiena.
  tip: Per l’ondata vanno giù prima le mani. Mostralo una volta piano, per salvare le ginocchia.
  easier: Navigate con due soli ordini.
  harder: Aggiungi uno scatto verso il lato della nave che indichi.
- id: 20836
  source: 'e60affc8'
  title: Il giro a cavatappi
  why: Con questo trucco da ballerini ci si volta del tutto senza fare un passo.
  steps:
    - Con un salto allarga i piedi, con un altro incrociali.
    - Sali sulle punte e ruota finché le gambe si sciolgono. Ora guardi dall’altra parte.
    - Lascia che il bambino ci arrivi con calma, trovando l’unico verso in cui si srotola.
    - Cantilena «Apri, incrocia, gira» man mano che accelera.
    - Ogni giro finisce con una posa e un’espressione nuova.
  tip: Deve girare verso il piede che sta dietro.
  easier: Si incrocia con un passo invece che con un salto.
  harder: Due di fila, a tempo con te.
- id: 20837
  source: 'b2d03878'
  title: Attraverso le braccia
  why: Per un numero da contorsionisti servono ginocchio alto, schiena tonda e nessuna fretta.
  steps:
    - Su un tappeto, il bambino a piedi nudi unisce le punte delle dita in un anello basso.
    - Resta lì accanto mentre alza un piede e lo fa passare.
    - Poi passa l’altro, e le mani si ritrovano dietro.
    - Chiedi silenzio al pubblico mentre esce all’indietro.
    - Provaci tu, e incastrati senza speranza.
  tip: Le dita devono solo toccarsi, così l’anello si apre se perde l’equilibrio.
  easier: Si fa da sdraiati, sulla schiena.
  harder: A metà ci si ferma su una gamba, contando fino a tre.
- id: 20838
  source: 'b998b8f5'
  title: Due palle in volo
  why: Le mani devono passare all’istante dal lancio alla presa.
  steps:
    - Mettetevi a tre passi, con una palla morbida a testa.
    - Stabilite che la tua vola alta e la sua va bassa, con un rimbalzo.
    - Contate «Uno, due, cambio» e lanciate insieme.
    - È punto solo se le prendete tutte e due.
    - Dopo cinque, provate a farle scontrare apposta a metà strada.
  tip: Vorrà guardare il proprio lancio. Di’ che, una volta partito, è affar tuo.
  easier: Una rotola per terra mentre l’altra vola.
  harder: Smettete di contare e tenete il ritmo.
- id: 20842
  source: '3e5c7d81'
  title: La staffetta
  why: In una staffetta bisogna partire, prendere la velocità dell’altro e poi scattare via.
  steps:
    - 'Su un prato piano e aperto, mostra al bambino il testimone: un calzino. Non deve mai fermarsi fino al traguardo.'
    - Metti il bambino dieci passi davanti a te, un po’ di lato.
    - Arriva di corsetta e grida «Vai!» Il bambino parte al trotto, con gli occhi avanti e una mano tesa.
    - Affiancalo e premi il calzino nella sua mano. È il segnale dello scatto.
    - Commentate da compagni di squadra, poi lascia che porti il testimone a te.
  tip: All’inizio quasi tutti si fermano per riceverlo. Basta una prova al rallentatore.
  easier: Il passaggio si fa camminando, e si corre solo dopo.
  harder: Un grande giro fianco a fianco, con quattro passaggi e senza farlo cadere.
- id: 20843
  source: '6e5a01f6'
  title: Il dito che non si alza
  why: Alzare un dito mentre i vicini restano fermi è più difficile di quanto sembri.
  steps:
    - 'Il bambino stende una mano sul ginocchio: sono cinque dormiglioni in un letto.'
    - Indicane uno e fai «chicchirichì». Può alzarsi solo quello.
    - Svegliali uno alla volta, poi due insieme.
    - Ora fagli piegare sotto il medio, con la nocca appoggiata al ginocchio.
    - Canta per l’anulare, e goditi la sua faccia quando quello quasi non si muove.
  tip: 'Mostra che il tuo è pigro uguale: le mani sono fatte tutte così.'
  easier: Appoggia piano le dita su quelli che dormono ancora.
  harder: Due mani, e su ognuna si sveglia un dito diverso.
- id: 20844
  source: 'b14c9708'
  title: Acchiapparella sulle linee
  why: Per scappare su binari stretti servono piedi precisi e svolte secche.
  steps:
    - Trovate un cortile o un campo vuoto, con le linee dipinte a terra.
    - Spiega che siete due treni e potete viaggiare solo sulle linee.
    - Insegui il bambino a passo svelto, cambiando binario dove due si incontrano.
    - Chi deraglia si ferma e conta fino a tre.
    - Chi viene preso insegue.
  tip: 'Dopo la pioggia le linee dipinte sono scivolose: aspettate una giornata asciutta.'
  easier: Concedi una stazione in cui non si può essere presi.
  harder: Sulle linee curve si cammina tacco-punta.
- id: 20845
  source: '5dcf5fd9'
  title: L’elicottero di carta
  why: Con qualche taglio e qualche piega nasce una girandola che è una vera sfida prendere al volo.
  steps:
    - Sedetevi insieme mentre il bambino ritaglia una striscia larga due dita e lunga come la tua mano.
    - La taglia al centro per il lungo, partendo da un capo e fermandosi poco prima della metà.
    - Piegate un’aletta avanti e una indietro, e ripiegate il fondo tre volte per dare peso.
    - Messe via le forbici, lascialo cadere da più in alto che puoi.
    - Il bambino prova a far atterrare l’elicottero sul palmo aperto.
  tip: Se svolazza senza girare, ripiegate di più il fondo.
  easier: Si prende con due mani a coppa.
  harder: Fatene un secondo, da prendere uno per mano.
- id: 20847
  source: '4f6be3f1'
  title: Il trucco della tovaglia
  why: Riesce solo con un unico gesto, secco e convinto.
  steps:
    - Su un tavolo sgombro metti un foglio che sporga per metà, con un cubo sopra.
    - Lascia che il bambino tiri piano, e guardate il cubo che viaggia con il foglio.
    - 'Rimetti a posto: ora il bambino pizzica il bordo e tira di scatto in giù e in fuori.'
    - Riprovate finché il cubo resta sul tavolo.
    - Ora fatene uno spettacolo, con un discorso sul vaso dal valore inestimabile.
  tip: Tirando anche solo un po’ verso l’alto, il cubo decolla. Di’ di puntare al ginocchio.
  easier: Metti il cubo vicino al bordo più lontano del foglio.
  harder: Impilatene due o tre.
- id: 20848
  source: '4ad135cc'
  title: Palleggi di ginocchio
  why: I palleggi dei calciatori cominciano con un solo tocco e una presa.
  steps:
    - Il bambino alza un ginocchio finché la coscia è piatta come un tavolo.
    - Ci tiene appena sopra una palla leggera, la lascia e con un colpetto se la rimanda in mano.
    - Provate con l’altra gamba.
    - Si parte a cinque passi da te, e ogni presa pulita vale un passo avanti.
    - 'Quando arriva, una stretta di mano: ora fa parte della tua squadra.'
  tip: Se la palla schizza in avanti, ha colpito la rotula. Bisogna mirare alla parte morbida della coscia.
  easier: La gamba sta ferma e la palla ci rimbalza sopra.
  harder: Due tocchi prima della presa.
- id: 20850
  source: '1578caa8'
  title: La cometa di calzini
  why: Con una fionda, tutto dipende dal momento in cui si lascia.
  steps:
    - Spingi un paio di calzini arrotolati in fondo a un calzino lungo.
    - In uno spazio aperto, il bambino tiene la coda e fa oscillare la cometa avanti e indietro accanto alla gamba.
    - Alla terza oscillazione in avanti la lascia volare.
    - Fate delle prove per capire quando va in alto e quando va lontano.
    - 'Rilanciala perché la prenda: un punto per la testa, tre per la coda.'
  tip: State ben lontani da alberi e tetti, o usate calzini che non rimpiangerete.
  easier: Si prende tra le braccia.
  harder: 'Tieniti a buona distanza: prima del lancio il bambino fa fare al calzino un giro completo.'
- id: 20852
  source: '90a4f408'
  title: Groviglio di mani e piedi
  why: Spostando una mano o un piede mentre gli altri tre restano fermi nascono equilibri stranissimi.
  steps:
    - Su un lastricato liscio, lontano dal traffico, disegna con un gessetto cerchi, quadrati e stelle, tre per tipo e tutti vicini.
    - Il bambino parte con mani e piedi su quattro forme qualsiasi.
    - Tocca un braccio o una gamba e di’ su quale forma deve andare.
    - Continua mentre si annoda sempre di più, contando le mosse.
    - Quando un ginocchio o il sedere tocca terra, i comandi passano al bambino.
  tip: Tutto il disegno non dev’essere più largo delle sue braccia aperte.
  easier: Lascia che scelga che cosa spostare.
  harder: Trova una mossa che lo faccia finire a pancia in su.
- id: 20853
  source: '6144b21f'
  title: Scuola di acrobazie
  why: Il bambino infila un’acrobazia a mezz’aria e riporta in tempo i piedi sotto di sé.
  steps:
    - 'Su un prato in piano, provate prima l’atterraggio: ginocchia piegate e braccia avanti.'
    - 'Prima acrobazia: una stella che si richiude prima di toccare terra.'
    - 'Seconda: battersi le mani sulle ginocchia nel punto più alto.'
    - 'Terza: si parte a piedi larghi e si battono i talloni in aria.'
    - Grida «Ciak, azione!» e fagliele fare tutte e tre per il film.
  tip: La ripresa vale solo se l’atterraggio regge due secondi, così nessuno si scatena troppo.
  easier: Basta battere le mani sopra la testa durante il salto.
  harder: Si battono i talloni di lato.
- id: 20854
  source: 'e6fbd96b'
  title: Tre saltelli per prendermi
  why: Quando i saltelli sono contati, ognuno dev’essere lungo e ben mirato.
  steps:
    - Mettetevi sull’erba, a circa sei passi lunghi.
    - Il bambino fa tre saltelli su un piede verso di te, poi appoggia tutti e due i piedi.
    - Tu ti allontani con un saltello, dove vuoi.
    - Continuate a turno; ogni volta il bambino cambia gamba.
    - Se a fine turno riesce a toccarti allungando un braccio, ha vinto.
  tip: Slanciare in avanti il ginocchio alzato allunga il saltello in modo sorprendente.
  easier: Concedi cinque saltelli contro il tuo.
  harder: Deve toccarti restando su una gamba.
