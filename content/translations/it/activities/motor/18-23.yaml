- id: 20401
  source: '818b3708'
  title: Libera gli animali
  why: Per staccare il nastro serve un pizzico ben stretto, che duri per tutta la tirata.
  steps:
    - Mentre il bambino guarda, attacca tre animali a un vassoio con una striscia di nastro adesivo ciascuno, non più lunga della tua mano.
    - 'Fai brontolare gli animali: «Siamo bloccati! Non riusciamo a muovere le zampe!»'
    - Indica l’estremità di una striscia e lascia che il bambino la pizzichi e tiri.
    - Ogni animale liberato galoppa su per il suo braccio a dire grazie.
    - Raccogli il nastro usato sul dorso della tua mano.
  tip: Ripiega un’estremità di ogni striscia per fare una linguetta.
  easier: Attacca il nastro da un lato solo.
  harder: Incrocia due strisce, così va tolta prima quella sopra.
- id: 20402
  source: '4a07f833'
  title: Caccia alle bolle
  why: Le bolle scartano, salgono e scendono, e il bambino deve fare lo stesso.
  steps:
    - Su un prato in piano, soffia qualche bolla di lato rispetto al bambino.
    - 'Dai l’allarme: «Stanno scappando!»'
    - Lascia che le insegua e le scoppi come vuole.
    - Al giro dopo mostra come si fa con un dito solo, e poi battendo le mani.
    - Per finire, pestate quelle che sono atterrate.
  tip: Tre bolle si inseguono meglio di trenta. Mettiti in modo che il vento le porti verso uno spazio libero.
  easier: Prendine una sulla bacchetta e porgila.
  harder: Chiedi di scoppiarle con il gomito o con il ginocchio.
- id: 20403
  source: '68ea5119'
  title: Neve di carta
  why: La carta si strappa solo se due mani si mettono d’accordo per andare in direzioni diverse.
  steps:
    - Comincia diversi strappetti lungo il bordo di un foglio da buttare.
    - Metti le mani del bambino ai due lati di uno strappo e accompagnalo con un «Strrrap!»
    - Ammucchiate i pezzi in una ciotola finché sono tanti, badando che nessuno finisca in bocca.
    - Rabbrividisci, guarda il soffitto e lascia che lanci tutto in aria.
    - Raccogliete insieme la neve per una seconda nevicata.
  tip: Quasi tutta la carta si strappa meglio in un verso. Se fa resistenza, gira il foglio di un quarto.
  easier: Tu tieni un lato e il bambino tira l’altro.
  harder: Consegna un foglio intero, senza strappo iniziale.
- id: 20404
  source: 'a60b7af3'
  title: Arrivano i piedoni lenti
  why: È scappando da un inseguitore senza speranze che una camminata svelta diventa una corsa.
  steps:
    - 'In uno spazio aperto e sicuro, sorridi e chiedi: «Provo a prenderti?»'
    - Insegui il bambino a passi grandi e lenti.
    - Chiudi le braccia nel vuoto, appena dietro. «Per un pelo!»
    - Sbaglia altre due volte, poi acchiappalo per un abbraccio veloce.
    - Rimettilo subito giù e aspetta che te lo chieda di nuovo.
  tip: I piccoli scappano guardando indietro, quindi insegui un po’ di lato. Se ti corre incontro, l’abbraccio lo vuole adesso.
  easier: Insegui in ginocchio.
  harder: Passa davanti, così deve cambiare strada.
- id: 20405
  source: 'a3144b9f'
  title: Scusa, palla!
  why: Il primo calcio, di solito, è solo un passo con una palla in mezzo.
  steps:
    - Metti una palla grande e leggera al centro di un pavimento sgombro.
    - 'Passeggia, urtala con il piede e di’: «Oh! Scusa, palla.»'
    - Mettila sulla strada del bambino e chiamalo verso di te.
    - Quando un piede la manda via, chiedi scusa da parte sua.
    - Continua a lasciarla in mezzo, mentre gli incidenti diventano sempre meno casuali.
  tip: Se la raccoglie ogni volta, proponi di camminare con le mani sulla pancia. Su una palla alta fino al ginocchio è difficile mettere il piede.
  easier: Cammina al suo fianco offrendo un dito da tenere.
  harder: Chiedi di fermarsi dietro la palla e poi slanciare una gamba.
- id: 20406
  source: 'af3dad0e'
  title: Il trono
  why: Salire, girarsi e sedersi sono tre mosse, e l’ordine conta.
  steps:
    - Metti per terra, contro una parete, un cuscino alto del divano e inginocchiati accanto.
    - Annuncia che il trono è vuoto.
    - Fai un rullo di tamburi sulle cosce mentre il bambino sale e capisce come girarsi in avanti.
    - Appena il sedere atterra, suona la fanfara e fai un profondo inchino.
    - 'Quando scende, supplica: «Torni qui, Maestà!»'
  tip: 'Prima le ginocchia e poi ci si gira: quasi tutti i piccoli si siedono così. Lascia che faccia il giro lungo.'
  easier: Usa un cuscino più sottile.
  harder: Impilane due e tienili ben fermi insieme.
- id: 20407
  source: '7d4d568a'
  title: La balena che dorme
  why: Il bambino si allena a salire su qualcosa e a scendere dall’altra parte, e tu puoi sdraiarti.
  steps:
    - Stenditi sulla schiena su un tappeto, lontano dagli spigoli, con le mani libere.
    - 'Borbotta: «Speriamo che nessuno si arrampichi su questa balena.»'
    - Resta immobile mentre si issa a quattro zampe sulle tue cosce.
    - Tienilo per la vita, solleva un po’ le ginocchia e fai lo spruzzo. «Pfffff!»
    - Continua a tenerlo con una mano mentre si gira e scivola in mare, prima con i piedi.
  tip: Se prova a mettersi in piedi lassù, la balena sbadiglia e lo posa a terra. Lo spruzzo è per chi gattona.
  easier: Offri solo gli stinchi, che sono la coda.
  harder: Accavalla le gambe per fare una balena più alta.
- id: 20408
  source: 'a216cb90'
  title: Canestro nel bucato
  why: Partendo proprio dal bordo, lasciar cadere diventa a poco a poco lanciare.
  steps:
    - Ammucchia dei calzini appallottolati accanto al bambino e inclina la cesta dalla sua parte.
    - Lascia che ne alzi uno e lo schiacci dentro.
    - Scuoti la cesta ed esulta come uno stadio intero.
    - Ogni due o tre canestri, allontanala di un palmo.
    - Finito il mucchio, rovescia i calzini sui suoi piedi.
  tip: Se può, si avvicina e lo posa dentro. Stendi una gamba per terra tra il bambino e la cesta.
  easier: Corri con la cesta sotto ogni suo lancio.
  harder: Mettila dritta, a due passi.
- id: 20410
  source: '34762804'
  title: Ci sono le talpe!
  why: In ogni pestone ben mirato c’è un attimo su una gamba sola.
  steps:
    - Accartoccia appena quattro fogli da buttare e spargili su un tappeto.
    - Metti le mani sui fianchi. «Le montagnole delle talpe! Sul mio prato!»
    - Alza bene un ginocchio e spiaccica la prima con un bel crac.
    - Lascia le altre al bambino.
    - Rigonfia di nascosto quelle schiacciate e scoprile con orrore.
  tip: 'La carta appiattita scivola sui pavimenti duri: giocate solo su tappeto o moquette.'
  easier: Lascia che si tenga alla tua gamba mentre pesta.
  harder: Mettine due vicine, una per piede.
- id: 20411
  source: '1c5685e9'
  title: Parcheggio con coccola
  why: Camminare all’indietro vuol dire fidarsi dei piedi, che trovano un pavimento che non si vede.
  steps:
    - Siediti a gambe incrociate e metti il bambino in piedi a un passo da te, di spalle.
    - 'Guida la manovra sottovoce: «Vieni indietro. Ancora un po’.»'
    - Quando i talloni toccano le tue gambe, di’ «E giù» e accoglilo in grembo.
    - Dondolatevi un momento.
    - Lascia che si allontani un po’ di più e rifaccia la retromarcia.
  tip: 'Parla per tutto il tragitto: è la tua voce a indicare la direzione.'
  easier: Tieni le mani sui suoi fianchi.
  harder: Partite da cinque passi.
- id: 20412
  source: '7a3644b0'
  title: Sotto la sbarra
  why: Per camminare e abbassarsi insieme bisogna sapere bene dove finisce la propria testa.
  steps:
    - Inginocchiati con un palmo contro il muro e il braccio all’altezza della fronte del bambino.
    - 'Di’ con aria importante: «Di qui non passa nessuno.»'
    - Guarda dall’altra parte mentre si china e passa sotto.
    - Scoprilo dall’altro lato. «E tu come hai fatto?»
    - Abbassa un po’ la sbarra e fai la guardia ancora meglio.
  tip: 'I piccoli si abbassano troppo presto e si rialzano troppo presto: tieni il braccio morbido.'
  easier: Tienilo dove sfiora appena i capelli.
  harder: Scendi così tanto che convenga scavalcare.
- id: 20416
  source: 'd71e52a9'
  title: L’uccellino nella frusta
  why: 'Tra i fili passano solo i polpastrelli: qui si pizzica per un buon motivo.'
  steps:
    - 'Infila un calzino da adulto, pulito e sottile, dentro una frusta da cucina: è un uccellino in gabbia.'
    - Dalla al bambino seduto, con un piccolo «Cip?» speranzoso.
    - Lascia che tenga il manico e sfili il calzino tra i fili.
    - Fagli fare un volo intorno alla sua testa e posalo sulla spalla.
    - Chiedi di rinfilarlo dentro per un’altra fuga.
  tip: A tavola ti regala circa cinque minuti, mentre la pappa si raffredda.
  easier: Lascia spuntare la coda e tieni tu la frusta.
  harder: Mettici dentro due uccellini.
- id: 20418
  source: '219bfa04'
  title: Presto, al riparo!
  why: Un acquazzone per finta trasforma una passeggiata in una svolta, uno scatto e una frenata.
  steps:
    - Su un prato in piano, lontano dal traffico e dall’acqua, gironzola a qualche passo dal bambino. «Che bel sole.»
    - Tendi il palmo. «Plic, ploc. Piove! Presto, sotto il tetto!»
    - Chinati con le braccia unite a punta e lascia che corra sotto.
    - Fai «plic plic plic» per un po’, poi sbircia fuori e annuncia che è tornato il sole.
    - Riprendi a passeggiare e costruisci il prossimo tetto dall’altro lato.
  tip: Al primo acquazzone porta tu il tetto sopra la sua testa, così scopre a che cosa serve.
  easier: Fai il tetto a due passi, proprio davanti.
  harder: Il vento sposta piano il tetto di lato, e per non bagnarsi bisogna stargli dietro.
- id: 20419
  source: '5e75a124'
  title: Un bacio all’albero
  why: In una corsa di andata e ritorno ci sono partenza, frenata e svolta, e l’arrivo sei sempre tu.
  steps:
    - Al parco, ben lontano dal traffico e dall’acqua, accovacciati a circa cinque passi da un albero.
    - Soffia un bacio nella mano del bambino. «Portalo all’albero!»
    - Lascia che corra a stamparlo sul tronco con la mano.
    - Spalanca le braccia per la corsa di ritorno.
    - Chiedi se l’albero ha mandato qualcosa, poi scegliete un nuovo indirizzo.
  tip: 'Controlla prima se ci sono radici: un bambino di fretta non lo fa mai.'
  easier: Andate insieme, e al ritorno corri poco più avanti.
  harder: Carica tutte e due le mani, per due alberi in un solo viaggio.
- id: 20421
  source: '867ecc99'
  title: Pupazzi a molla
  why: Accovacciarsi bene e stendersi di scatto è già mezzo salto, molto prima che i piedi decollino.
  steps:
    - Accovacciatevi faccia a faccia, con le mani sulla testa a fare da coperchio.
    - 'Sussurra: «Giù nella scatola, piccola piccola.»'
    - Molleggiate un po’ sui talloni mentre la molla si carica.
    - Scattate in piedi a braccia alte. «Boing!»
    - Ciondolate sulle vostre molle, poi richiudete i coperchi.
  tip: Crederà di saltare davvero. Dagli ragione.
  easier: Piegatevi solo a metà, con le sue mani sulle tue ginocchia.
  harder: Scattate fin sulle punte e restateci un momento.
- id: 20422
  source: '014543ea'
  title: Oh, issa!
  why: Per alzare una palla sopra la testa e poi restare in piedi serve tutto il corpo.
  steps:
    - Siediti sull’erba dando il fianco al bambino, con le ginocchia piegate a fare da muro.
    - Dagli una palla grande e leggerissima.
    - Fai «Oooh» con fatica mentre la alza sopra la testa, e «Issa!» quando lancia.
    - Se supera le ginocchia, seguila con gli occhi come se volasse per chilometri.
    - 'Se le colpisce, fai crollare il muro: così si vince comunque.'
  tip: All’inizio la palla cade spesso all’indietro. Di’ «Issa!» un po’ più tardi e la terrà più a lungo.
  easier: Stendi le gambe a terra.
  harder: Tieni un braccio sopra le ginocchia per alzare il muro.
- id: 20423
  source: '83f06c50'
  title: A cavallo del tronco
  why: Sporgersi e tornare al centro è un bel lavoro per pancia e fianchi.
  steps:
    - Siediti per terra con il bambino a cavalcioni della tua coscia, i suoi piedi a terra e la tua mano sulla sua vita.
    - Racconta che sta scendendo lungo un fiume e fai oscillare un po’ la gamba.
    - Fai nuotare la mano libera in basso, da un lato. «Un pesce!»
    - Lascia che si sporga, lo afferri e lo tiri su.
    - Guizza, rituffati e cambia mano per riaffiorare dall’altra parte.
  tip: Tienilo in basso. Più alta è la tua mano, meno equilibrio deve trovare da sé.
  easier: Tieni il fiume calmo e il pesce all’altezza del ginocchio.
  harder: Fai spuntare il pesce un po’ dietro.
- id: 20425
  source: 'bec9dee7'
  title: Tira e molla
  why: Le due mani devono tenere forte e poi aprirsi nello stesso istante.
  steps:
    - Fai sedere il bambino vicino, tra le tue gambe e di fronte a te, e tieni la punta di un calzino elastico contro la tua pancia.
    - Dagli l’altra estremità da stringere con due pugni. Tieni il braccio libero ad arco dietro la sua schiena.
    - 'Mentre tira, di’: «Luuungo, luuungo, luuungo.»'
    - Esclama «Molla!» e, quando il calzino ti torna addosso, strilla per la sorpresa.
    - Fai penzolare di nuovo l’estremità e supplica di non rifarlo.
  tip: Non lasciare mai la tua estremità, così il calzino viaggia sempre e solo verso di te.
  easier: Il bambino tiene e basta, mentre tu ti inclini indietro finché il calzino gli sfugge dalle dita.
  harder: Chiedi una tiratina con uno schiocchetto, poi una tirata enorme.
- id: 20426
  source: 'ecf67788'
  title: Batti il cinque col piede
  why: Per alzare un piede verso un bersaglio serve lo stesso equilibrio che per infilare i pantaloni.
  steps:
    - Inginocchiati davanti al bambino a piedi nudi e lascia che si tenga alla tua spalla.
    - Tieni il palmo appena sopra il pavimento. «Batti il cinque col piede!»
    - Quando la pianta lo tocca, soffiati sulla mano come se bruciasse.
    - Offrilo all’altro piede.
    - 'Spostalo: un po’ di lato, un po’ più su, poi bassissimo.'
  tip: L’altezza della caviglia basta e avanza. Oltre il ginocchio si sbilancia troppo all’indietro.
  easier: Giocate con il bambino seduto per terra.
  harder: Provate un colpetto veloce senza tenersi.
- id: 20428
  source: '91e83d9c'
  title: La strettoia
  why: Quando un passaggio è troppo stretto per camminarci, il bambino scopre che si può andare di lato.
  steps:
    - Inginocchiati di fianco a un muro, lasciando un passaggio largo, e fai cenno al bambino di passare.
    - Prima che torni, avvicinati un po’ al muro.
    - Continua a stringere finché deve girarsi e avanzare di lato.
    - Di’ «Che streeettoia» mentre si fa strada, lasciando sempre libertà di movimento.
    - Quando sbuca, fai schioccare la guancia.
  tip: 'Se continua a voler sfondare di fronte, suggerisci: «Pancia al muro.»'
  easier: Fermati alla larghezza delle spalle.
  harder: Siediti con le gambe lungo il muro per fare una strettoia molto più lunga.
- id: 20429
  source: '1dd07484'
  title: La strada che sale sul muro
  why: Per tenere le ruote sulla linea, il bambino gattona, si accovaccia e si allunga senza fermarsi.
  steps:
    - Attacca strisce corte di nastro adesivo una dopo l’altra sul pavimento e poi su un muro, fin dove arriva il bambino.
    - Metti una macchinina alla partenza e lascia che la spinga.
    - 'Davanti al muro di’: «Non vorrà mica salire lassù.»'
    - Fai arrancare il motore mentre si alza in piedi con la macchinina.
    - 'Sfrecciate giù, e alla fine staccate insieme la strada: ogni pezzo lo raccogli tu.'
  tip: Se prima attacchi il nastro ai vestiti, sarà più delicato con la pittura.
  easier: Fai tutta la strada sul pavimento.
  harder: Aggiungi un tornante e una traversa lungo il muro.
- id: 20430
  source: '85a3b7f1'
  title: Montiamo la schiuma
  why: Mescolando piano non succede niente, e così il bambino scopre quanto può andare veloce un polso.
  steps:
    - Raccogli un po’ d’acqua del bagno in una ciotola, aggiungi una goccia del suo solito sapone delicato e metti il resto fuori portata.
    - Tieni la ciotola in basso davanti al bambino seduto e passagli la frusta.
    - Mostra un movimento svelto, di qua e di là. «Frulla-frulla-frulla!»
    - A ogni pausa sbircia dentro. «Tre bolle. Adesso tantissime!»
    - Ammucchia la schiuma sulle sue ginocchia, lascia che la spazzi via a schizzi e ricominciate.
  tip: Chiamala neve o nuvola. Se la chiami panna, vorrà assaggiarla.
  easier: Lascia che agiti le dita nella ciotola.
  harder: Il bambino tiene il bordo con una mano e sbatte con l’altra.
- id: 20431
  source: 'd9846099'
  title: Rubacoda
  why: Per afferrare qualcosa in movimento bisogna correre e allungare la mano insieme.
  steps:
    - Infilati un angolo di strofinaccio dietro, nella cintura.
    - Sfila per una stanza sgombra vantandoti della tua splendida coda.
    - Quando il bambino viene a prenderla, trotterella via con curve dolci.
    - Dopo il furto continua a vantarti, poi tastati dietro e sussulta.
    - Supplica di riaverla e fattene crescere un’altra.
  tip: 'Evita le frenate brusche: chi ruba è proprio dietro le tue ginocchia.'
  easier: Vai a quattro zampe.
  harder: Gira piano sul posto, così deve correrti intorno.
- id: 20433
  source: 'e5c97586'
  title: Barchette sul sedere
  why: Puntare i talloni e trascinarsi dietro il resto è un modo tutto nuovo di attraversare una stanza.
  steps:
    - Siediti su un pavimento liscio e mostra come si avanza piegando le ginocchia, sbuffando come un rimorchiatore.
    - 'Allontanati un po’ e apri le gambe: sono il porto.'
    - Suona la sirena per far rientrare il bambino.
    - Quando attracca, chiudi il porto tutto intorno e ondeggia.
    - Lascia che si spinga indietro e riprenda il largo.
  tip: I pantaloni lunghi scivolano e i talloni nudi fanno presa.
  easier: Le mani possono spingere per terra come remi.
  harder: Sposta il porto di lato, così la barca deve virare.
- id: 20434
  source: 'c8b6855c'
  title: Piove un fazzoletto
  why: Un fazzoletto cade così piano che anche le mani dei più piccoli arrivano in tempo.
  steps:
    - Apri un fazzoletto di carta e tienilo in alto, un po’ davanti al bambino.
    - Chiedi «Mani pronte» e aspetta che siano tese tutte e due.
    - Lascialo andare, cantando una nota che scende insieme a lui.
    - 'Vale tutto: preso tra i palmi, nel pugno o in un abbraccio.'
    - Liscialo e fallo scendere di nuovo.
  tip: Separa i veli. Uno solo cade a metà della velocità.
  easier: Lascialo cadere da poco sopra le sue braccia.
  harder: Lascialo a un passo di distanza, così deve andargli incontro.
