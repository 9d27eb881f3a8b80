- id: 20601
  source: 'e968efcf'
  title: Il bruco di rigatoni
  why: Quando si infila, le mani si scambiano il lavoro a ogni pezzo.
  steps:
    - Annoda un rigatone in fondo a uno spago lungo al massimo 30 cm.
    - Presenta un bruco che ha solo la testa e vorrebbe tanto un corpo.
    - Lascia che il bambino infili lo spago in un rigatone, pizzichi la punta quando sbuca e tiri.
    - Il bruco si volta ad ammirare ogni pezzo nuovo.
    - Annoda l’estremità e lascia che lo porti a fare una passeggiata tintinnante.
  tip: Uno spago rigido è molto più facile di uno morbido. Quando si sfilaccia, rifai la punta attorcigliandola.
  easier: Tieni lo spago dritto mentre ci fa cadere sopra i rigatoni.
  harder: Usa una pasta più stretta.
- id: 20602
  source: '677a3b0a'
  title: Spiedino di foglie
  why: Per bucare una foglia senza strapparla serve una spinta che sappia quando fermarsi.
  steps:
    - Raccogliete un mucchio di foglie cadute e un rametto sottile senza punta, poi sedetevi.
    - Ordina il pranzo per un riccio. «Dieci foglie, per favore, belle strette.»
    - Con il rametto rivolto lontano dai visi, il bambino preme una foglia sull’estremità finché la buca.
    - La fa scorrere e aggiunge la successiva.
    - Lasciate lo spiedino sotto un cespuglio, per il cliente.
  tip: Le foglie flessibili funzionano, quelle secche si sbriciolano. Le briciole sono un ottimo condimento.
  easier: Tieni tu il rametto, così ha due mani per la foglia.
  harder: Si piega ogni foglia e si bucano le due metà.
- id: 20604
  source: '97cfda96'
  title: Mollette granchio
  why: Il bambino si torce e si allunga per raggiungere ogni molletta, poi deve stringerla per aprirla.
  steps:
    - Se il bambino è d’accordo, attacca sei mollette ai polsini, agli orli e sulla schiena, pizzicando solo la stoffa, dove non aderisce.
    - 'Dai la brutta notizia: ha granchi dappertutto.'
    - Spiega che un granchio molla solo se gli si pizzica la coda.
    - Brontola con voce da granchio ogni volta che ne stacca uno.
    - Resta immobile mentre li attacca tutti ai tuoi vestiti.
  tip: Prova prima le mollette e scegli quelle con la molla più debole.
  easier: Metti tutti i granchi davanti.
  harder: Si usano solo il pollice e un dito.
- id: 20605
  source: 'dde1d21e'
  title: Dal parrucchiere di carta
  why: Le strisce strette vengono via con una sforbiciata sola, ed è così che si comincia a tagliare.
  steps:
    - Disegna una faccia in basso su un foglio e strappa la carta sopra in lunghe ciocche.
    - Siediti accanto al bambino e tieni il cliente per il mento. «Solo una spuntatina, grazie.»
    - Lascia che tagli dei pezzetti, una ciocca alla volta.
    - Chiacchiera delle vacanze, sempre più in ansia man mano che i capelli si accorciano.
    - Quando non resta più niente, decidi che il taglio ti piace da matti.
  tip: Se la carta si piega tra le lame, controlla che il suo pollice sia in alto.
  easier: Tendi ogni ciocca, con le tue dita ben lontane dalle lame.
  harder: Tiene il cliente da sé e taglia tutto pari.
- id: 20606
  source: 'ec4b1daa'
  title: Il pavimento è lava
  why: I passi lunghi tra isole morbide richiedono un piano e un atterraggio saldo.
  steps:
    - Disponi quattro o cinque cuscini piatti su un tappeto, lontano dai mobili, con un peluche sull’ultimo.
    - Tocca il pavimento e ritira la mano di scatto. «Lava!»
    - Lascia che il bambino passi da un’isola all’altra.
    - Se un piede ci finisce dentro, basta soffiarci sopra.
    - Mentre recupera il peluche sposta un po’ un’isola, così il ritorno è diverso.
  tip: Regola le distanze sul suo passo e prova ogni cuscino con il piede per vedere che non slitti.
  easier: Metti le isole attaccate.
  harder: Sull’isola centrale ci si ferma un attimo in equilibrio su una gamba.
- id: 20607
  source: '7e22978f'
  title: Il semaforo
  why: Per fermarsi in corsa servono ginocchia piegate e un attimo di preavviso.
  steps:
    - Mettiti a una ventina di passi dal bambino, su un prato aperto.
    - Grida «Verde!» e fai girare il braccio per farlo partire.
    - Grida «Rosso!» con il palmo alzato e lascia che inchiodi.
    - 'Varia i tempi: qualche verde dura un solo secondo.'
    - Quando ti raggiunge, diventa il semaforo.
  tip: Non rimandare nessuno alla partenza. Contate insieme i passi di troppo e provate a farne meno.
  easier: Prima di ogni rosso fai rallentare con «Giallo».
  harder: Usa solo i segnali del braccio.
- id: 20608
  source: '8c5fff45'
  title: La corona ballerina
  why: Con qualcosa sulla testa, il bambino capisce subito se si muove senza scatti.
  steps:
    - Piega uno strofinaccio in un quadratino e incorona il bambino.
    - Chiedi a Sua Maestà di camminare fino alla finestra e salutare il popolo.
    - Chiedi una giravolta reale, e poi di sedersi regalmente per terra.
    - Ogni volta che la corona cade, accorri con l’affanno della servitù di corte e rimettila su.
    - Si finisce con un inchino profondo, che gliela fa cadere nelle mani.
  tip: Indica qualcosa da guardare all’altezza degli occhi. La corona cade proprio quando si cerca di vederla.
  easier: Piegala più larga, così ricade un po’.
  harder: Bisogna rialzarsi da terra senza perderla.
- id: 20609
  source: '0d8034cb'
  title: Prendi e fai un passo indietro
  why: La distanza cresce e cala finché è quella giusta per il bambino.
  steps:
    - Partite punta contro punta e passatevi semplicemente una palla grande e morbida.
    - Dopo ogni presa, fate un passetto indietro.
    - Se cade, un passo avanti.
    - Man mano che ti allontani, chiama con le mani a megafono come da un altro paese.
    - Alla fine misurate insieme a passi la vostra distanza record.
  tip: Lancia dal basso, verso la pancia. Se la palla arriva al viso, gli occhi si chiudono.
  easier: Indietreggiate solo di mezza scarpa alla volta.
  harder: Valgono solo le prese che non toccano il petto.
- id: 20610
  source: 'a7b3fa39'
  title: Il fenicottero a pesca
  why: Aspettando il momento giusto, il bambino sta su una gamba più a lungo che contando.
  steps:
    - Spiega che i fenicotteri pescano alzando un piede nudo e restando immobili.
    - Quando il piede è su, avvicina la mano facendola guizzare sul pavimento.
    - Se scende troppo presto, scappa via.
    - Altrimenti fermati proprio lì sotto e lascia che lo posi piano su di te.
    - Dibattiti, arrenditi e manda un pesce per l’altra gamba.
  tip: 'All’inizio due o tre secondi sono tanti: i primi pesci devono essere spavaldi.'
  easier: Un’ala può appoggiarsi al muro.
  harder: Il pesce tentenna mentre conti fino a sei.
- id: 20611
  source: '623e2371'
  title: Il fiume in piena
  why: Con un ostacolo che si allarga, il bambino scopre quanto aiutano braccia e ginocchia in un salto.
  steps:
    - Piega un asciugamano in una striscia sottile, su un tappeto o sull’erba.
    - Il bambino lo salta da fermo, a piedi uniti.
    - Tamburella con le dita. «Ha piovuto tutta la notte!» Apri un po’ l’asciugamano.
    - Dopo ogni salto continua a piovere.
    - Quando alla fine ci cade dentro, nuota fino a riva e il sole fa tornare il fiume sottile.
  tip: 'Insegna lo slancio così: «Braccia indietro, ginocchia piegate, vola.» Evita i pavimenti duri: lì l’asciugamano scivola.'
  easier: Allarga di due dita alla volta.
  harder: Si atterra senza mettere le mani a terra.
- id: 20613
  source: 'ee150e5a'
  title: Il tavolo granchio
  why: Camminare a pancia in su, su mani e piedi, è come gattonare al rovescio.
  steps:
    - Il bambino si siede, mette le mani dietro e alza il sedere per fare un tavolo.
    - Posa un piatto sulla sua pancia e preparati a mangiare.
    - Distraiti un attimo, mentre il tavolo se la svigna.
    - 'Seguilo protestando: «Non avevo finito!»'
    - Tra una portata e l’altra, lascia che il tavolo crolli a riposare.
  tip: All’indietro è più facile. Dopo ogni viaggio scuotete i polsi.
  easier: Il tavolo può avanzare a balzelli, sedendosi tra un passo e l’altro.
  harder: Si scappa di lato, con il piatto ancora sopra.
- id: 20614
  source: 'cb074817'
  title: L’uovo va in gita
  why: Il cucchiaio deve restare dritto mentre tutto il resto si allunga, si abbassa e si torce.
  steps:
    - Il bambino sta fermo in piedi e tiene un cucchiaio di legno con sopra un calzino piccolo appallottolato. Quest’uovo non ha mai visto il mondo.
    - 'Pigola: «Mi fai vedere i tuoi piedi?» Il bambino si accovaccia e abbassa il cucchiaio, senza spostarli.'
    - Poi l’uovo vuole vedere il soffitto, e poi che cosa c’è dietro.
    - Meravigliati a ogni panorama. Se l’uovo cade, ridacchia finché non torna al suo posto.
    - Dopo l’ultima tappa, srotola il calzino e fai nascere il pulcino.
  tip: Il pollice disteso sopra il manico impedisce al cucchiaio di girarsi.
  easier: Si tiene il cucchiaio vicino all’uovo, con due mani.
  harder: Si passa il cucchiaio nell’altra mano con l’uovo sopra.
- id: 20615
  source: '6cf25bdf'
  title: Al galoppo verso la stalla
  why: Nel galoppo un piede sta sempre davanti, e la corsa prende un ritmo nuovo, sbilenco.
  steps:
    - Tocca una gamba del bambino. «Questo è il cavallo di testa. L’altro non lo può mai superare.»
    - 'Provate piano, fianco a fianco: un passo avanti con quella gamba, poi l’altra la raggiunge da dietro.'
    - Accelerate finché il passo rimbalza, schioccando la lingua a tempo.
    - Galoppate fino a un albero e di’ «Ooh!» per il fieno e una strigliata.
    - Al ritorno va in testa l’altra gamba.
  tip: I bambini lo imparano molto prima muovendosi accanto a te che guardando.
  easier: Restate al passo lento, strisciando il piede.
  harder: Galoppate in cerchio, tenendo redini immaginarie.
- id: 20616
  source: '2a759170'
  title: A spasso con la palla
  why: Tanti tocchi leggeri sono più difficili di un gran calcione.
  steps:
    - Chiedi al bambino di dare un nome alla palla, che adesso è un cagnolino.
    - 'Partite sul prato: il bambino la spinge a colpetti con il piede.'
    - Se la palla scappa avanti, tu abbaia a più non posso finché il bambino non la raggiunge.
    - Fermatevi a un albero o a una panchina per un’annusatina.
    - A fine passeggiata si toglie il guinzaglio, con un calcio enorme.
  tip: Nell’erba alta il cane è molto più ubbidiente.
  easier: Andate dritto, con te di fianco a fare da staccionata.
  harder: Si fa tutto il giro dell’albero, usando i due piedi.
- id: 20617
  source: 'db3f1217'
  title: Gomiti incollati
  why: Con due parti del corpo attaccate, bisogna inventarsi un nuovo modo di avanzare.
  steps:
    - Spalma colla immaginaria sulla mano del bambino e fagliela premere sul ginocchio opposto.
    - Allontanati di qualche passo su un pavimento sgombro e morbido e chiedi di raggiungerti piano.
    - Quando arriva, scolla tutto con un lungo risucchio.
    - 'Incolla qualcos’altro: le due ginocchia, o un gomito a una coscia.'
    - 'Passa il barattolo della colla: ora tocca a te.'
  tip: Lascia libera almeno una mano, così ha qualcosa su cui atterrare.
  easier: Comincia con una mano incollata alla pancia.
  harder: Incolla una mano a un piede.
- id: 20618
  source: '2f252432'
  title: Minestrone al volo
  why: Se non c’è niente da afferrare, il bambino può pensare solo a mettersi sotto.
  steps:
    - Dai al bambino una ciotola grande da tenere con due mani e mettiti a due passi.
    - Annuncia un ingrediente del minestrone. «Una patata!»
    - Lancia un calzino appallottolato con un arco morbido.
    - Continua con una cipolla, una rapa e un vecchio scarpone, ogni volta un po’ di lato.
    - Assaggia il minestrone, poi fatti rilanciare tutto il contenuto.
  tip: 'Lascia dentro i calzini già presi: impediscono al successivo di rimbalzare fuori.'
  easier: Mira tu alla ciotola.
  harder: Deve prendere le verdure e schivare gli scarponi.
- id: 20621
  source: '7827992d'
  title: Piedi di scimmia
  why: Anche le dita dei piedi sanno prendere e lasciare, solo che nessuno glielo chiede mai.
  steps:
    - 'Quando vi togliete i calzini, lasciali cadere per terra: sono banane.'
    - Sedetevi come due scimmie, appoggiandovi indietro sulle mani.
    - Stringine uno con le dita del piede e sollevalo.
    - Lascia che il bambino ne raccolga uno e lo passi alla tua mano, o al tuo piede.
    - Dopo ogni consegna fate «uh uh ah ah» e grattatevi.
  tip: Un calzino sottile e tutto spiegazzato è il più facile da prendere.
  easier: Si può agganciare con il dorso del piede.
  harder: Si gioca in piedi, con una mano al muro.
- id: 20622
  source: '5a23798d'
  title: La giostra da seduti
  why: Il bambino sta in equilibrio sul sedere a piedi alzati, mentre le mani fanno da motore.
  steps:
    - Sedetevi su un pavimento liscio, ben distanti tra voi e lontano dai mobili.
    - Piegate le ginocchia e sollevate appena i piedi.
    - Remate con le mani fino a fare un giro completo.
    - Ogni volta che il bambino torna verso di te, fatti trovare con una smorfia diversa.
    - Dopo due giri, la giostra va nell’altro senso.
  tip: Se continua a ribaltarsi all’indietro, di’ di guardarsi le ginocchia.
  easier: I talloni possono aiutare a remare.
  harder: Una sola grande spinta, ginocchia abbracciate, e si vede quanto gira.
- id: 20625
  source: 'cc4c99b9'
  title: Non uscire di strada
  why: Per restare tra due linee, in curva il pastello deve rallentare.
  steps:
    - Disegna una strada tutta curve, larga due dita, con una casa in fondo.
    - Aggiungi qualche pecora lungo i bordi.
    - Lascia che il bambino guidi un pastello dalla partenza, mentre tu fai il motore.
    - Bela con indignazione ogni volta che esce dal bordo.
    - Rifate il viaggio con un altro colore, e vedete se le pecore stanno più in pace.
  tip: Un pastello corto e tozzo non lascia spazio al pugno, così lavorano le dita.
  easier: Fai una strada larga, con una sola curva dolce.
  harder: Aggiungi un ponte stretto e un anello.
- id: 20627
  source: '844b4b5f'
  title: Il paletto dello slalom
  why: Il bambino cambia strada in piena corsa, a un segnale che deve tenere d’occhio.
  steps:
    - Piantati come un paletto su un prato aperto, con il bambino a dieci passi.
    - Fallo correre dritto verso di te.
    - Quando è a metà, stendi di scatto un braccio per indicare da che lato passare.
    - Mentre passa, di’ «Fiuuu!» e vibra.
    - Girati per la discesa successiva, senza far capire che lato sceglierai.
  tip: Tieni il braccio alto, ben sopra la sua testa, ed evita l’erba bagnata.
  easier: Indica il lato prima che parta.
  harder: Dai il segnale più tardi e chiedi un giro completo intorno a te.
- id: 20629
  source: 'bb9252c3'
  title: La lucertola e il falco
  why: Strisciando sulla pancia, ogni gomito lavora con il ginocchio opposto.
  steps:
    - Fai stendere il bambino a un lato della stanza e scegliete un angolo lontano come sua roccia.
    - Spiega che sei un falco miope, che vede solo i sederi che spuntano.
    - Svolazza in giro mentre striscia sulla pancia.
    - 'Se il sedere si alza, scrutalo. «È una lucertola, quella?» Quando scende, sospira: «Solo un tronco.»'
    - Quando arriva alla roccia, resta di stucco.
  tip: Le maniche lunghe salvano i gomiti, e i piedi nudi danno la spinta.
  easier: 'Avvicina la roccia: basta una distanza doppia della sua altezza.'
  harder: Si torna a casa strisciando all’indietro.
- id: 20630
  source: 'ec566f28'
  title: Salta e suona la campana
  why: Per toccare qualcosa nel punto più alto del salto, braccio e gambe devono andare a tempo.
  steps:
    - Chiedi al bambino di stendere un braccio in alto e fai penzolare la mano appena sopra le sue dita.
    - Racconta che questa campana non suona da cent’anni.
    - Quando salta e la tocca, fai un lungo «Donnnn».
    - Dopo ogni rintocco alzala di un dito.
    - Quando non ci arriva più, abbassala per tre rintocchi veloci di chiusura.
  tip: Mettiti di lato, così non ti atterra sui piedi.
  easier: Appendila dove basta quasi alzarsi sulle punte.
  harder: Si suona con due mani insieme.
- id: 20631
  source: '28926496'
  title: Il cucciolo di canguro
  why: Con un passeggero tra le ginocchia, le due gambe saltano come una sola.
  steps:
    - 'Infila un piccolo peluche tra le ginocchia del bambino: è il suo cangurino.'
    - 'Fagli dire con una vocina: «Portami alla porta!»'
    - Lascia che ci arrivi a saltelli, mentre la vocina sobbalza.
    - Se il cucciolo cade, ci si ferma a rimetterlo a posto.
    - All’arrivo, il cangurino vuole andare da un’altra parte.
  tip: Appena sopra le ginocchia si tiene meglio. Cinque o sei salti sono un bel viaggio.
  easier: Vale anche camminare dondolando.
  harder: Si prova ad arrivare con meno balzi, più lunghi.
- id: 20634
  source: '3a00642c'
  title: Foto con il pallone
  why: Fermare una palla con la suola è un equilibrio su una gamba, con i secondi contati.
  steps:
    - 'Mostra al bambino la posa dei campioni: un piede appena appoggiato sulla palla e le mani sui fianchi.'
    - Fai rotolare piano la palla da qualche passo.
    - Il bambino la ferma con un tocco leggero della suola, tenendo il peso sull’altra gamba, e si mette in posa.
    - Scatta una foto con le dita. «Clic!»
    - Fattela ripassare per il prossimo scatto.
  tip: Giocate sull’erba, e di’ che la palla è un uovo da non schiacciare.
  easier: Si tiene il tallone a terra e si blocca la palla sotto la punta alzata.
  harder: Armeggia con la macchina fotografica, così la posa deve durare.
- id: 20635
  source: '6f3640bf'
  title: Pozzi e colline
  why: Scattare, abbassarsi e girare bene un bicchiere è difficile, quando si ha fretta.
  steps:
    - Spargi otto bicchieri su un pavimento sgombro, metà capovolti.
    - Di’ che a te piacciono i pozzi, aperti verso il cielo. Al bambino piacciono le colline.
    - Al «Via», ognuno gira più bicchieri dell’altro che può.
    - Conta alla rovescia da venti, ad alta voce.
    - Fermatevi, guardate se ci sono più colline o più pozzi e scambiatevi le parti.
  tip: 'Tu gioca in ginocchio: la gara è più pari e le teste non si scontrano.'
  easier: Arrivati a dieci, tu smetti di girarli.
  harder: Una mano sola, e bicchieri più distanti.
- id: 20636
  source: '9631c63a'
  title: Il cerchio che ronza
  why: Per passare senza toccare bisogna badare a braccia e gambe, anche a quelle rimaste indietro.
  steps:
    - Siediti con una gamba stesa a terra e porta un braccio ad arco fino allo stinco, per fare un grande cerchio.
    - Avvisa il bambino che questo cerchio ronza.
    - Lascia che ci passi piano, un pezzo alla volta.
    - A ogni sfioramento fai un leggero «Bzzz».
    - Dopo un passaggio silenzioso, stringi un po’ il cerchio.
  tip: Se un piede si impiglia, apri subito il cerchio, così nessuno inciampa.
  easier: Tieni la mano ben staccata dalla gamba.
  harder: Si passa cominciando dai piedi.
- id: 20637
  source: '0d734f02'
  title: Pieno fino all’orlo
  why: L’acqua rivela ogni scossone, e il bambino trova la sua camminata più morbida.
  steps:
    - Scegliete un albero o una pianta dall’aria assetata, a una decina di passi.
    - Dai al bambino un bicchiere pieno quasi fino all’orlo.
    - Cammina pian piano al suo fianco mentre lo porta.
    - Lascia che versi quello che è rimasto, mentre tu fai «glu glu» per l’albero.
    - Tornate indietro seguendo le gocce, e la prossima volta provate a lasciarne meno.
  tip: 'Meglio un bicchiere rigido: uno molle trabocca appena lo si stringe.'
  easier: Mezzo bicchiere, tenuto con due mani.
  harder: Un bicchiere per mano.
- id: 20639
  source: '30a0f314'
  title: Il bruco postino
  why: Un’estremità del corpo deve aspettare mentre l’altra si muove.
  steps:
    - Il bambino si piega e appoggia le mani a terra vicino ai piedi.
    - Di’ «Partono le mani» e lascia che camminino in avanti finché il corpo è lungo.
    - Grida «Aspettateci!» per i piedi, che le raggiungono a passettini.
    - Ripetete finché il bruco ti porta la sua lettera immaginaria.
    - Leggila ad alta voce e spedisci la risposta alla parete di fronte.
  tip: Le ginocchia piegate vanno bene. Se la pancia cede, le mani sono andate troppo avanti.
  easier: Si fa su mani e ginocchia.
  harder: Partono prima i piedi, e si va all’indietro.
- id: 20641
  source: '9690c6ac'
  title: Lo squalo tra le isole
  why: Il bambino sceglie il momento, sceglie la strada e la cambia se ti metti in mezzo.
  steps:
    - Scegliete tre basi sicure sul prato, per esempio due alberi e una panchina.
    - Nuota tra l’una e l’altra con una mano sulla testa a fare da pinna.
    - Quando se la sente, il bambino scatta verso un’altra base.
    - Tagliagli piano la strada, così deve scartare o tornare indietro.
    - Chi viene preso riceve un buffetto di pinna e torna a nuotare.
  tip: Fai uno squalo sorridente e un po’ tonto. Se è ancora troppo, fai la papera.
  easier: Fai lunghi pisolini dando le spalle.
  harder: Deve provare a toccare tutte e tre le basi senza riposare.
- id: 20642
  source: 'f4e62466'
  title: Il super rimbalzo
  why: Il bambino scopre che più forte lancia in giù, più la palla va in su.
  steps:
    - Su un terreno duro, lontano dal traffico, il bambino lascia cadere una palla leggera che rimbalza bene.
    - Mostra sul tuo corpo fin dove è arrivata. «Solo al ginocchio.»
    - Ora il bambino la alza sopra la testa e la scaglia su un punto a un passo lungo dai suoi piedi.
    - 'Annuncia ogni nuovo record: pancia, mento, sopra la tua testa.'
    - Lascia che la insegua e la blocchi tra le braccia.
  tip: Indica quel punto ogni volta. Una palla tirata sui piedi torna sul naso.
  easier: Inginocchiati, così è più facile superarti.
  harder: Ordina un rimbalzo alto esattamente come il tuo fianco.
- id: 20643
  source: '7ce98b41'
  title: Sei la mia palla
  why: Ogni atterraggio deve diventare l’inizio del salto successivo.
  steps:
    - Trova il bambino steso a terra, tutto sgonfio, e pompa finché è in piedi.
    - Batti la mano nell’aria sopra la sua testa per farlo rimbalzare.
    - Colpi veloci per rimbalzi piccoli, lenti per quelli grandi.
    - Cammina, così la tua palla viene con te.
    - Senti un sibilo, e guardala afflosciarsi di nuovo.
  tip: Fai bucare la palla dopo una decina di rimbalzi, prima che ci pensino le gambe.
  easier: Fai una pausa tra un colpo e l’altro.
  harder: Palleggia all’indietro e dietro un angolo.
- id: 20645
  source: '637a40b3'
  title: Tiro al bicchiere
  why: Un bersaglio all’altezza del petto invita a un vero lancio da sopra la spalla, con tanto di passo.
  steps:
    - Lascia che il bambino costruisca una piramide di tre bicchieri su una sedia.
    - Grida come al luna park, «Tre tiri! Ricchi premi!», e consegna dei calzini appallottolati.
    - Da tre passi, il bambino indica i bicchieri con una mano e lancia con l’altra.
    - Per ogni centro assegna un enorme premio invisibile.
    - Il primo premio va al tiro che butta giù solo il bicchiere in cima.
  tip: Il piede davanti è quello dal lato della mano che indica. Toccalo per ricordarlo.
  easier: Usate sei bicchieri, per un bersaglio più largo.
  harder: Mentre lancia, fa un passo avanti con quel piede.
- id: 20647
  source: '4937f886'
  title: Ramo alto, onda bassa
  why: Il bambino ha un secondo per scegliere se andare su o giù.
  steps:
    - Inginocchiati di fronte al bambino, a una distanza da cui il tuo braccio non può toccarlo. È su una tavola da surf.
    - 'Fai passare il braccio all’altezza della testa e di’ «Ramo!»: deve abbassarsi.'
    - 'Fallo passare raso terra e di’ «Onda!»: deve saltare.'
    - Mescola i due comandi, all’inizio piano.
    - Chi si confonde fa un tuffo, due bracciate e risale sulla tavola.
  tip: Carica il braccio ben di lato, così vede che cosa sta arrivando.
  easier: Alterna i due sempre nello stesso ordine.
  harder: Smetti di annunciarli e manda due onde di fila.
- id: 20649
  source: 'd46815d6'
  title: Dita alla trave
  why: Due dita camminano a turno mentre le altre restano chiuse.
  steps:
    - Aiuta il bambino a mettere due dita in piedi come gambe, tenendo chiuse le altre con l’altra mano.
    - 'Porgi l’avambraccio: è la trave.'
    - Fai la telecronaca sottovoce mentre la ginnasta va dal gomito al polso.
    - Chiedi uno slancio alto, un inginocchiamento e un equilibrio su una gamba.
    - Si chiude con un salto volante sull’altro suo palmo, e tu dai il voto.
  tip: Se le dita scivolano insieme, chiedi di farti sentire ogni passo.
  easier: 'Camminano tutte le dita: è un ragno acrobata.'
  harder: Si fa l’esercizio all’indietro, o con l’altra mano.
- id: 20650
  source: 'ef6f57a4'
  title: In bici, piede contro piede
  why: Una gamba spinge mentre l’altra cede, proprio come sui pedali veri.
  steps:
    - Siediti appoggiandoti indietro sulle mani, con il bambino sdraiato davanti e le piante dei suoi piedi contro le tue.
    - Alzate i piedi insieme e lascia che faccia girare i pedali.
    - Annuncia una salita e fai un po’ di resistenza, così deve faticare.
    - In discesa andate sciolti e veloci.
    - Di’ «Frena!» e spingete tutti e due finché tutto si ferma.
  tip: 'Le sue gambe sono lunghe la metà delle tue: fai cerchi piccolissimi.'
  easier: Usa i palmi come pedali.
  harder: Uscite da un parcheggio pedalando all’indietro.
- id: 20652
  source: '2bdd7cce'
  title: Supereroi al decollo
  why: Per staccare da terra braccia e gambe lavora tutta la parte posteriore del corpo.
  steps:
    - Fai sdraiare il bambino a pancia in giù, con le braccia tese in avanti.
    - 'Fai i controlli: tocca braccia e gambe, una alla volta, perché le sollevi.'
    - 'Conto alla rovescia e decollo: si alzano tutte e quattro insieme.'
    - Fai il rumore del vento e descrivi che cosa passa là sotto.
    - Dopo circa cinque secondi atterrate su un tetto, e chiedi chi c’è da salvare adesso.
  tip: Fatti raccontare che cosa vede. Parlando continua a respirare bene.
  easier: Si vola solo con le braccia.
  harder: Ci si inclina di lato per aggirare una torre.
- id: 20653
  source: '0e119a21'
  title: In orbita intorno alla pancia
  why: Le mani devono trovarsi dove gli occhi non possono aiutarle.
  steps:
    - Appallottola un paio di calzini e spiega al bambino che quello è un razzo, e il suo corpo è il pianeta.
    - Lo fa volare lungo un fianco e dietro la schiena.
    - Gracchia «Abbiamo perso il contatto!» mentre l’altra mano lo cerca a tentoni.
    - Quando ricompare davanti, esulta come la sala di controllo.
    - Dopo tre orbite, provatene una intorno alle ginocchia.
  tip: Se gira anche il pianeta, appoggia piano le punte dei tuoi piedi alle sue.
  easier: Da seduti, si fa girare il razzo sul pavimento.
  harder: A ogni tuo «bip» si inverte la rotta.
- id: 20654
  source: '54e6fdf4'
  title: Segui quell’oca
  why: Il bambino deve starti dietro, fermarsi e preparare le braccia, tutto in tempo per la presa.
  steps:
    - Su un prato in piano, mettiti una palla morbida sotto il braccio. Sei un’oca che fa le uova nei posti più assurdi, e la fattoria è del bambino.
    - Parti dondolando a zigzag, con il bambino che ti corre dietro.
    - Fermati, piega le ginocchia e starnazza tre volte, sempre più forte, mentre mette le braccia sotto l’uovo.
    - Alla terza, alza l’ala e lascialo cadere.
    - L’uovo preso va al mercato, quello caduto diventa frittata. Rimettilo sotto l’ala e riparti.
  tip: Abbassati finché la palla è sotto il suo mento, così cade tra le braccia e lontano dal viso.
  easier: Continua a starnazzare finché le sue mani quasi toccano la palla.
  harder: Starnazza una volta sola, o fermati per un falso allarme e riparti di corsa.
- id: 20655
  source: 'df23e66e'
  title: Sul tronco in mezzo al fiume
  why: Su una trave morbida e tonda i piedi si aggiustano di continuo, soprattutto quando ci si abbassa.
  steps:
    - Arrotola per il lungo un asciugamano grande e stendilo su un tappeto.
    - Metti due animali nel fiume, uno per lato, raggiungibili dal tronco.
    - Lascia che il bambino ci avanzi sopra a piedi nudi.
    - A ogni animale il bambino piega le ginocchia, lo raccoglie e si rialza.
    - Aspettalo sull’altra riva per prendere i passeggeri gocciolanti.
  tip: Di lato si va più sicuri, ed è un buon modo per cominciare.
  easier: Piega l’asciugamano come un’asse piatta.
  harder: A metà ci si gira e si riportano gli animali alla partenza.
- id: 20656
  source: '03b6d588'
  title: Bowling all’indietro
  why: Prendere la mira tra le ginocchia rende nuovo un tiro semplicissimo.
  steps:
    - Metti in piedi per terra una scatola dei cereali e porta il bambino a tre passi, di spalle.
    - 'La scatola commenta: «Sono al sicuro. Non mi guarda nemmeno.»'
    - Il bambino allarga i piedi, si china e prende la mira.
    - Con due mani spinge la palla indietro, tra le gambe.
    - La scatola cade, sbalordita.
  tip: Tra un tiro e l’altro fallo rialzare per recuperare la palla, così non sta mai a lungo a testa in giù.
  easier: Affianca due o tre scatole.
  harder: Gira la scatola dal lato stretto.
