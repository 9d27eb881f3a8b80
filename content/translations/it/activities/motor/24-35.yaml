- id: 20501
  source: '43cf05bc'
  title: Gol tra le gambe
  why: Una porta che risponde dà una direzione ai calci.
  steps:
    - Metti la palla ai piedi del bambino e piazzati a due passi, a gambe larghe.
    - 'Di’ con aria mesta: «Sono una porta, e oggi nessuno mi ha ancora fatto gol.»'
    - Lascia che calci tutte le volte che serve.
    - Quando la palla passa, fai un balletto di gioia a gambe rigide.
    - Girati verso il punto in cui si è fermata e torna triste.
  tip: Ferma bene la palla prima di ogni tiro. Se rotola, è facile metterci il piede sopra.
  easier: Spostati dondolando sulla traiettoria del tiro.
  harder: Allontanati e chiedi un tiro con l’altro piede.
- id: 20502
  source: '3f1c5719'
  title: Birilli chiacchieroni
  why: Per tirare serve una bella spinta, per rimettere in piedi un tocco leggerissimo.
  steps:
    - Metti in piedi tre bottiglie vuote, vicine, e falle chiacchierare. «Bla, bla, bla.»
    - Fai sedere il bambino a tre passi, con la palla per terra davanti a sé.
    - Lascia che la spinga con due mani.
    - Ogni bottiglia che cade fa «Ahi», e le superstiti continuano a parlare.
    - Quando sono tutte giù goditi il silenzio, poi lascia che le rimetta in piedi.
  tip: 'La pista migliore è il corridoio: le pareti rimettono in rotta i tiri storti.'
  easier: Usa la palla più grande che hai, da un passo.
  harder: Distanzia le bottiglie e chiedi a quale sta mirando.
- id: 20503
  source: '48cd179a'
  title: È ora di pappa allo zoo
  why: Ogni animale porta il peso a modo suo, e il bambino li prova tutti.
  steps:
    - 'Dall’altra parte della stanza fai da custode e chiama: «Orsi, è pronta la cena!»'
    - Mostra qualche passo su mani e piedi, poi lascia che il tuo orso venga ciondolando a prendersi un pesce immaginario.
    - Spostati dal lato opposto e chiama i pinguini, che camminano a gambe rigide.
    - Poi tocca alle rane, che si accucciano e saltano.
    - Chiedi chi non ha ancora mangiato, e come cammina.
  tip: Fai tragitti di circa cinque passi. Camminare da orso stanca più di quanto pensi.
  easier: Scegliete un solo animale e fate la strada insieme.
  harder: Cambia animale a metà strada.
- id: 20504
  source: '85efb6da'
  title: Sul filo del circo
  why: Seguendo una linea, i passi larghi dei piccoli si fanno più stretti.
  steps:
    - Attacca sul pavimento strisce corte di nastro adesivo, una dopo l’altra, in una linea di circa sei passi con una curva.
    - Presenta a un pubblico immaginario la grande stella del circo, che camminerà sul filo.
    - Lascia partire il bambino a braccia aperte.
    - Sussurra «Ooooh» a ogni sbandata e applaudi all’arrivo.
    - Chiedi dove deve continuare il filo e aggiungi un pezzo. A fine spettacolo stacca tutto.
  tip: A due anni quasi tutti vanno con un piede sopra e uno fuori. Il pubblico impazzisce lo stesso.
  easier: Fai due linee e camminate in mezzo.
  harder: A metà ci si ferma a toccare terra, poi si riparte.
- id: 20505
  source: '4420c591'
  title: Sopra, sotto, intorno e tana
  why: Il percorso a ostacoli sei tu, e il bambino passa dallo scavalcare al gattonare al correre.
  steps:
    - Scegli una parete come tana e siediti per terra a qualche passo, con le gambe stese.
    - Di’ «Sopra!» mentre il bambino ti scavalca gli stinchi.
    - 'Mettiti a quattro zampe e di’: «Sotto!»'
    - 'Raggomitolati come un masso e di’: «Intorno!»'
    - Grida «Tana!» e lascia che corra a battere la mano sul muro.
  tip: Tieni lo stesso ordine per diversi giri. Il bello è diventare più veloce dei tuoi cambi di forma.
  easier: Un solo ostacolo per giro.
  harder: Prendi una forma in silenzio e lascia che decida come superarla.
- id: 20506
  source: 'a2d91238'
  title: Il tostapane
  why: Spingere con due piedi insieme è più facile se c’è qualcosa a cui tenersi.
  steps:
    - Inginocchiati e stendi le braccia ai due lati del bambino, come la fessura di un tostapane.
    - Lascia che appoggi le mani sui tuoi avambracci e scenda piegando le ginocchia.
    - 'Ticchetta piano, annusa ed esclama: «Pop!»'
    - Mentre salta, tieni le braccia ferme e il mento indietro.
    - Imburra la fetta con il palmo, o decidi che serve un altro giro.
  tip: Staccare un piede dopo l’altro è una fase di passaggio. Ascolta quando i due tonfi diventano uno.
  easier: Tienilo intorno alle costole e aggiungi una piccola spinta.
  harder: Si salta senza mani sul tostapane.
- id: 20507
  source: 'a34f8779'
  title: Topolini sotto i talloni
  why: Restare sulle punte è più difficile che salirci, e i topolini danno un buon motivo per restare.
  steps:
    - Metti il bambino a piedi nudi con le mani al muro e accovacciati dietro.
    - Fai correre le dita fino ai suoi talloni. «Squit! Permesso?»
    - Quando i talloni si alzano, fai passare le dita lì sotto.
    - Di’ «Passati tutti», così può scendere.
    - La volta dopo porta un topo vecchissimo e lentissimo.
  tip: Se invece alza tutto il piede, tocca un punto alto del muro e chiedi di raggiungerlo.
  easier: Manda solo topi velocissimi.
  harder: Si lascia il muro e si va via in punta di piedi, con i topi dietro.
- id: 20508
  source: '7b840741'
  title: Apri la cassaforte
  why: 'Stringi, gira, lascia e stringi ancora: è lo stesso gesto che svita un coperchio.'
  steps:
    - 'Porgi un pugno ben chiuso: è una cassaforte piena di tesori. Il pollice alzato dell’altra mano è la manopola.'
    - Lascia che il bambino scopra che con la forza non si apre.
    - Mostra come girare piano le dita intorno alla manopola, e schiocca la lingua a ogni giro.
    - Dopo tre scatti, la cassaforte si apre cigolando.
    - Consegna quello che c’era dentro, per esempio un bacio o un gattino invisibile.
  tip: 'Se tira o scuote, tu resta in silenzio: capirà presto quale movimento fa clic.'
  easier: Apri dopo un solo giro.
  harder: Servono due giri in un senso e due nell’altro.
- id: 20509
  source: 'ef24a82d'
  title: Strizza la nuvola
  why: Torcendo esce anche l’acqua che a stringere soltanto resta dentro.
  steps:
    - Siediti accanto alla vasca e dai al bambino una lavetta zuppa, arrotolata.
    - Tieni sotto un bicchiere mentre spreme più che può.
    - Ascolta la nuvola. «Qui dentro si nasconde altra pioggia.»
    - Tieni ferma un’estremità e fagli girare l’altra, ancora e ancora.
    - Contate insieme le ultime gocce, poi rovesciate il bicchiere sulla nuvola.
  tip: Per le mani piccole va meglio il panno più vecchio e sottile che hai.
  easier: Fai tu i primi giri.
  harder: Tiene le due estremità e le gira in sensi opposti.
- id: 20510
  source: '3c4da929'
  title: Chi dorme nel libro?
  why: Se si girano tante pagine insieme qualcuno può sfuggire, e allora conviene girarle una per una.
  steps:
    - Strappa tre pezzi di carta grandi un palmo e infilali tra pagine diverse di un libro.
    - Sussurra che tre dormiglioni sono andati a letto lì dentro.
    - Lascia che il bambino sollevi un angolo e giri una pagina alla volta.
    - Russa piano quando si avvicina a uno.
    - Date la buonanotte a ogni dormiglione, e lascia che lo copra con la pagina come con una coperta.
  tip: Infila un dito sotto l’angolo in alto per sollevare appena la pagina successiva.
  easier: Usa un libro cartonato.
  harder: Scegli un libro con le pagine sottili e lascia che lo tenga sulle sue ginocchia.
- id: 20511
  source: '46c2f30e'
  title: Una pagina, una mossa
  why: Il bambino passa di continuo dai grandi movimenti alle dita attente.
  steps:
    - Metti per terra, a un lato della stanza, un libro pieno di persone o animali.
    - Chiedi al bambino di girare una pagina sola.
    - Trova nella figura qualcosa che si muove. «Lei salta! Proviamo anche noi?»
    - Fatelo fino alla parete in fondo e ritorno.
    - Inginocchiatevi, soffiate sulle dita per calmarle e lascia che giri la pagina dopo.
  tip: 'Serve anche una figura in cui non succede niente: fate l’albero e riprendete fiato.'
  easier: Fate le mosse sul posto, e comincia tu a sollevare ogni pagina.
  harder: Lascia che scelga il personaggio e ne inventi la mossa.
- id: 20512
  source: '75244f85'
  title: Due gradini più su
  why: A ogni gradino tutto il lavoro tocca a una gamba sola, e il premio è guardarti dall’alto.
  steps:
    - Su un tappeto, affianca lungo una parete libera un cuscino sottile e sodo e uno spesso, come due gradini.
    - 'Siediti lì accanto con la schiena ben dritta e tuona: «Ehi, laggiù!»'
    - Lascia che il bambino salga su quello sottile e poi su quello spesso, con le tue mani pronte vicino alla vita.
    - Abbassati a ogni gradino, finché squittisci «Ehi, lassù!» e può accarezzarti la testa.
    - Ricresci mentre si gira e scende.
  tip: Tocca la gamba che non parte mai per prima e chiedile se vuole provare.
  easier: Offri l’avambraccio come ringhiera.
  harder: Si sale senza toccare né il muro né te.
- id: 20514
  source: '9d2edbf4'
  title: Sfonda il sipario
  why: Con qualcosa da sfondare, il bambino corre a tutta velocità fino in fondo.
  steps:
    - Su un prato aperto, fai penzolare di lato un piccolo asciugamano, con il bordo superiore all’altezza del suo petto.
    - Il bambino parte da dieci passi, raspando il terreno con il piede.
    - Durante la carica, fai un rullo di tamburi con la lingua.
    - Appena lo tocca, scostalo senza lasciarlo e fai una giravolta, come per lo spostamento d’aria.
    - Rialzalo per la corsa di ritorno.
  tip: Lascia tanto spazio libero dopo l’asciugamano quanto ce n’è prima. I freni arrivano dopo la velocità.
  easier: La prima volta lascia che passi camminando, per sentire come cede.
  harder: Dopo la partenza spostati di qualche passo di lato.
- id: 20515
  source: '751212d8'
  title: Svuota il nido
  why: In ogni viaggio ci sono una corsa, un piegamento e una svolta rapida.
  steps:
    - 'Siediti per terra come una gallina assonnata, con intorno sei calzini appallottolati: le uova.'
    - Mostra al bambino un angolo in fondo alla stanza, che sarà il suo nido.
    - Appisolati mentre arriva di corsa, prende un uovo e scappa a casa.
    - Svegliati, conta le uova, fai un «coccodè» perplesso e riaddormentati.
    - Sparito l’ultimo, vai zampettando a chiedere un posto nel suo nido.
  tip: Se ne prende una bracciata, fai presente che per ogni uovo servono due mani.
  easier: Metti i nidi a quattro passi l’uno dall’altro.
  harder: Ogni tanto riprenditene uno di nascosto, così deve accelerare.
- id: 20516
  source: '4de779c4'
  title: Braccia a cestino
  why: La prima presa al volo, in fondo, è un abbraccio al momento giusto.
  steps:
    - Inginocchiati vicino e aiuta il bambino a tendere le braccia, con i gomiti stretti e i palmi in su.
    - Metti un peluche paffuto in piedi sulla tua mano, tutto tremante. «Mi prendi?»
    - Conta fino a tre e lascialo cadere tra le sue braccia da poco più in alto.
    - 'Quando atterra, di’: «Abbraccia!»'
    - Il peluche supplica di saltare ancora, da un pochino più lontano.
  tip: Se cade per terra, il peluche ridacchia e dice che è stato divertente anche così.
  easier: Giocate da seduti, così quello che sfugge alle braccia finisce in grembo.
  harder: Lancialo con un arco basso da un passo lungo.
- id: 20518
  source: '105a49ee'
  title: La pannocchia sulla griglia
  why: Rotolando con il corpo lungo e dritto, spalle e fianchi imparano a muoversi insieme.
  steps:
    - Libera un tratto di tappeto e fai sdraiare il bambino con le braccia sopra la testa, come una pannocchia sulla griglia.
    - Sfrigola, «Fsssss», mentre si dimena.
    - Di’ «Gira!» e lascia che rotoli.
    - Tasta piano, dichiara cotto quel lato e continua fino in fondo al tappeto.
    - Soffia sulla tua cena e chiedile se è pronta per essere sgranocchiata.
  tip: Tutti rotolano storto. Inginocchiati dal lato verso cui sbanda.
  easier: Aiuta il fianco a girare con la mano.
  harder: Chiedi di fermarsi in equilibrio su un fianco, per cuocere il bordo.
- id: 20519
  source: 'fad71c51'
  title: Palle di neve oltre il muro
  why: Un bersaglio che spunta e sparisce invita a lanci rapidi da sopra la spalla.
  steps:
    - Accartocciate insieme sei fogli interi da buttare, per fare grosse palle di neve.
    - 'Inginocchiati a tre passi e alza un cuscino: è il tuo muro.'
    - Fai capolino da sopra o di lato. «Tanto non mi prendi!»
    - Quando ti colpisce, rabbrividisci dalla testa ai piedi.
    - Quando le palle finiscono, rilanciale piano ai suoi piedi.
  tip: Dire «Parti dall’orecchio» migliora il lancio più di qualsiasi dimostrazione.
  easier: Resta in vista e avvicinati.
  harder: Abbassati dopo aver contato piano fino a tre.
- id: 20522
  source: '28d06994'
  title: Pesta la mia ombra
  why: Inseguendo una sagoma per terra si alternano corse e balzi improvvisi.
  steps:
    - In una mattina di sole o nel tardo pomeriggio, cerca la tua ombra in uno spazio aperto e sicuro.
    - Falle salutare il bambino. «Per favore, non pestarmi la testa.»
    - Quando arriva scivola via, abbastanza piano da farti prendere.
    - Quando ci atterra sopra, strilla e massaggiati la parte vera.
    - Poi offri l’ombra di una mano o di un piede.
  tip: Tenete il sole alle spalle, così nessuno deve strizzare gli occhi.
  easier: Resta immobile e lascia che salti su tutta l’ombra.
  harder: Accovacciati all’ultimo momento, così l’ombra si ritira.
- id: 20523
  source: '5f64cf20'
  title: Il salto che scuote il mondo
  needs: Comincia a saltare
  why: Il bambino prova salti piccoli e grandi per vedere che effetto ti fanno.
  steps:
    - Su un terreno asciutto e in piano, lontano dal traffico, mettiti a due passi dal bambino e chiedi di vedere un salto.
    - Appena atterra, trema dalle ginocchia alle guance. «Uuh! Hai fatto tremare la terra!»
    - Chiedi un saltino minuscolo e fai tremare un dito solo.
    - 'Sistemati i capelli e di’: «Speriamo che non ne arrivi uno grosso.»'
    - Quando arriva, rimbalza anche tu e atterra guardando dalla parte sbagliata.
  tip: Tra un salto e l’altro resta immobile, così è chiaro chi provoca tutto questo.
  easier: Per scuoterti basta anche un pestone o un molleggio sulle ginocchia.
  harder: La terra trema solo se atterra a piedi pari.
- id: 20525
  source: '9bad2eac'
  title: L’aereo fa il pieno
  why: Il bambino si inclina in curva e si allena a rallentare prima di arrivare.
  steps:
    - 'Inginocchiati su un prato aperto: sei l’aeroporto.'
    - 'Appoggia un dito sulla spalla del bambino e fai il pieno: glu glu glu.'
    - Fallo decollare ad ali aperte, per un grande giro intorno a te.
    - Avvisa «Carburante quasi finito! Rallenta, rallenta» e guida l’atterraggio a gesti.
    - Si atterra accovacciandosi davanti a te. Controlla le ali e rifai il pieno.
  tip: Se ogni atterraggio ti finisce addosso, comincia molto prima a dire di rallentare.
  easier: Si vola in linea retta, andata e ritorno.
  harder: Chiedi di abbassare un’ala nelle virate.
- id: 20527
  source: '783b536a'
  title: Su il ponte, passa la barca
  why: Alzare il bacino e tenerlo su è un lavoro costante per gambe e schiena.
  steps:
    - Fai sdraiare il bambino per terra, con le ginocchia piegate e i piedi appoggiati.
    - Fai arrivare la mano scoppiettando fino al suo fianco. «Tuu tuu! Alzate il ponte, per favore.»
    - Quando il sedere si alza, naviga sotto ed esci dall’altra parte.
    - Di’ «Giù il ponte» e fai girare la barca.
    - Se il ponte atterra sulla barca, affonda gorgogliando.
  tip: Presto lo scopo del gioco sarà affondarti. Chiedi prima due traversate tranquille.
  easier: Tieni fermi i suoi piedi con l’altra mano.
  harder: Fai passare una nave lunga e lenta, fino al gomito.
- id: 20528
  source: '983ca13a'
  title: Piedi di ragno
  why: Da sdraiato, il bambino può guardare i suoi piedi che fanno passi piccoli e precisi.
  steps:
    - Sdraiatevi vicini per terra, con le piante dei piedi nudi contro il muro.
    - Fate salire i piedi a passetti, tenendo schiena e sedere a terra.
    - In cima, i ragni si salutano muovendo le dita.
    - Uno va a trovare l’altro camminando di lato.
    - Sbadigliate e fateli scivolare piano giù, tutti a nanna.
  tip: Metti il bambino molto più vicino al muro di te, così parte con le ginocchia piegate.
  easier: Fai camminare i suoi piedi sui tuoi palmi.
  harder: Chiedi passi così leggeri che non si sentano.
- id: 20532
  source: 'ede47474'
  title: Pioggia per i fiori
  why: Il bambino traccia una linea che parte da un punto e si ferma in un altro.
  steps:
    - Disegna una nuvola larga in cima al foglio e cinque steli spogli in basso.
    - Appoggia la mano libera del bambino sul foglio per tenerlo fermo.
    - 'Fai boccheggiare uno stelo: «Acqua, per favore!»'
    - Lascia che tiri una riga di pioggia dalla nuvola fino a lì.
    - Appena arriva, bevi rumorosamente e disegna i petali.
  tip: Un suono che finisce di colpo, come «Fiuuu, plic», aiuta il pastello a fermarsi.
  easier: Disegna la nuvola in basso, e vale anche la pioggia che cade lì vicino.
  harder: Aggiungi tra gli steli un gatto che non vuole bagnarsi.
- id: 20533
  source: '422f62c7'
  title: Pallanaso
  why: Abbassare la testa mentre si gattona carica un bel po’ di peso sulle braccia.
  steps:
    - Mettetevi a quattro zampe su un tappeto. Siete cagnolini, e le zampe non possono toccare la palla.
    - Spingi avanti una palla grande e leggera con il naso o con la fronte.
    - Lascia che il bambino continui e la porti a musate attraverso la stanza.
    - Corri avanti e fai con le braccia una cuccia per la palla.
    - Quando entra, scodinzolate con tutto il corpo.
  tip: 'Metti la cuccia in mezzo alla stanza: i cuccioli a testa bassa non vedono i muri.'
  easier: Ogni tanto concedi una zampata.
  harder: Prima bisogna farle fare un giro completo intorno a te.
- id: 20536
  source: 'd58dee50'
  title: L’albero nel vento
  why: Il bambino scopre quanto può inclinarsi senza spostare i piedi.
  steps:
    - Pianta il bambino a gambe divaricate, pressando terra immaginaria sui suoi piedi.
    - Chiedi di alzare i rami.
    - Soffia piano da un lato, così l’albero si piega e torna su.
    - Prova da davanti e dall’altro lato, fino ad arrivare alla bufera.
    - Se una radice si stacca, di’ «Oh, no» e ripiantala.
  tip: In coda tiene un bambino al suo posto più a lungo di qualsiasi richiesta.
  easier: Ondeggiate insieme, con le tue mani sulla sua vita.
  harder: Pianta i piedi uniti.
- id: 20537
  source: 'b621c10c'
  title: La tartaruga e il guscio
  why: Con un carico che può scivolare, vale la pena gattonare piano e senza scossoni.
  steps:
    - Con il bambino a quattro zampe, posa un piccolo cuscino sulla sua schiena.
    - 'Siediti poco più in là e agita la mano: è la lattuga.'
    - 'Mentre avanza, di’ lentamente: «Chi va piaaano va lontaaano.»'
    - Se il guscio cade, esclama «Una tartaruga nuda!» e rimettilo su.
    - Dopo una bella scorpacciata può farlo cadere apposta.
  tip: Un cuscino floscio e mezzo piatto sta su molto meglio di uno gonfio.
  easier: Tieni un dito sul guscio.
  harder: Fai crescere la prossima lattuga alle sue spalle, così deve girarsi.
- id: 20539
  source: '69cd20b5'
  title: Gambe di coccodrillo
  needs: Salta a piedi pari
  why: I piedi devono cambiare posto nel poco tempo in cui sono in aria.
  steps:
    - Spiega al bambino che le sue gambe sono la bocca di un coccodrillo.
    - Con un salto allarga i piedi dicendo «Apri», e uniscili dicendo «Gnam».
    - Quando comincia a farlo, inginocchiati a un braccio di distanza e fai nuotare la mano verso le sue ginocchia.
    - Ritirala mentre la bocca si chiude, oppure fatti prendere e implora pietà.
    - Per liberarti deve riaprire con un salto.
  tip: Prima si impara ad aprire saltando. Richiudere strisciando i piedi va bene per settimane.
  easier: Lascia che si appoggi a un muro.
  harder: Tre morsi di fila, senza pause.
- id: 20540
  source: '73330894'
  title: Calci in salita
  why: Un pendio restituisce ogni tiro, abbastanza piano da provare a colpire una palla in movimento.
  steps:
    - Mettetevi ai piedi di un pendio dolce, con un prato piano e sicuro alle spalle.
    - 'Lascia che il bambino calci la palla in salita. Salutala: «Addio, palla!»'
    - 'Quando rallenta e torna, lamentati: «Oh no, rieccola.»'
    - Il bambino le sbarra la strada e la rimanda su.
    - A ogni ritorno, esasperati un po’ di più.
  tip: Aspetta qualche passo più indietro per fermare quelle che sfuggono.
  easier: Fermala con il piede prima di ogni calcio.
  harder: Mettiti più su sul pendio e guarda se riesce a raggiungerti.
- id: 20542
  source: '73aca38c'
  title: Buongiorno, dice il pollice
  why: Toccando ogni polpastrello con il pollice, le dita imparano a muoversi una alla volta.
  steps:
    - Alza la mano e tocca l’indice con il pollice, con un profondo «Buongiorno».
    - Vai a trovare le altre dita, ognuna con una voce più acuta.
    - Chiedi se anche il pollice del bambino vuole far visita ai vicini.
    - Fai la voce del dito che tocca, per tutto il tempo che lo tocca.
    - Tieni la vocina più sottile per il mignolo.
  tip: 'Può darsi che usi l’altra mano per piegare un dito: è una bella pensata.'
  easier: Visitate solo le prime due dita.
  harder: Fate tutta la fila, andata e ritorno.
- id: 20543
  source: '5e57ab1b'
  title: La palla baciapiedi
  why: Per scansarsi bisogna capire dove sta andando la palla.
  steps:
    - Metti il bambino in piedi a un passo da un muro e siediti di fronte con una palla morbida.
    - Confida che questa palla adora baciare i piedi.
    - Falla rotolare pianissimo verso i suoi, schioccando baci.
    - Può scansarsi di lato o farla passare tra le gambe.
    - Quando invece bacia il muro, di’ «Puah!» e riprova.
  tip: 'Se prova a saltarla, suggerisci di girarle intorno: atterrare su una palla vuol dire cadere.'
  easier: Indica da che parte spostarsi.
  harder: Falla rotolare da più vicino, con meno preavviso.
- id: 20544
  source: '667d8ba2'
  title: L’ascensore dei piedi
  why: I due piedi devono stringere insieme mentre la pancia solleva.
  steps:
    - Fai sdraiare il bambino per terra sulla schiena, con i piedi nudi in alto.
    - 'Avvicina un peluche alle piante. I piedi sono un ascensore, e lui chiede: «Sale al piano delle coccole?»'
    - Lascia che lo stringa tra i piedi.
    - Fai un ronzio mentre piega le ginocchia e lo porta fino alle mani. «Din!»
    - Dopo la coccola, manda il prossimo passeggero.
  tip: I peluche lunghi e morbidi sono i più facili da tenere con i piedi.
  easier: Incastralo tra gli stinchi.
  harder: L’ascensore va a prenderlo a terra e poi lo riporta giù.
- id: 20545
  source: '31438977'
  title: Zampe infangate
  why: Se a quattro zampe se ne alza una, all’equilibrio devono pensare le altre tre.
  steps:
    - 'Il bambino, a quattro zampe, è un cagnolino appena rientrato dalla pioggia: dagli il benvenuto.'
    - Chiedi una zampa davanti, ben tesa, e puliscila contando fino a tre.
    - Passa all’altra, poi chiedi di stendere indietro le zampe posteriori, una alla volta.
    - 'Scopri che una è ancora infangata: bisogna arrivare al muro senza appoggiarla.'
    - Finite con una gran scrollata da cane bagnato.
  tip: 'Tocca la gamba che vuoi: quelle dietro sono difficili da trovare senza guardare.'
  easier: Lascia che appoggi ogni zampa nella tua mano.
  harder: Chiedi insieme una zampa davanti e una dietro.
- id: 20546
  source: '3a4f7044'
  title: La cena dell’uccellino
  why: Per far cadere una cosa dall’alto bisogna mirare, stare fermi e solo allora lasciare.
  steps:
    - Metti una caraffa vicino ai piedi del bambino e falla pigolare di fame.
    - Dagli un calzino disteso, da far penzolare per un capo come un verme.
    - Chiedi di tenere la schiena ben dritta e di aspettare che il verme smetta di agitarsi.
    - Lascia che lo faccia cadere. Se entra fai «gnam», se resta sul bordo risucchialo.
    - Pigola per averne ancora.
  tip: Si chinerà sempre più vicino. Ricorda che gli uccelli portano la pappa dall’alto del cielo.
  easier: Lascia che abbassi il verme finché la coda è già dentro.
  harder: Prima di ogni lancio, un volo intorno alla stanza e stop sopra il becco.
- id: 20547
  source: '81798499'
  title: Tirali a riva
  why: Si tira meglio quando una mano tiene e l’altra si allunga in avanti.
  steps:
    - Stendi per terra un lenzuolo in una lunga striscia, con qualche peluche in fondo.
    - Fai sedere il bambino all’altro capo, sulla spiaggia.
    - 'I peluche chiamano: «Siamo finiti al largo! Tiraci a riva!»'
    - Cantilena «Una mano, l’altra mano» mentre tira e il lenzuolo si ammucchia lì accanto.
    - Asciugate i naufraghi, poi rimandali al largo.
  tip: Siediti dietro a fare da schienale, altrimenti si alzerà e andrà a prenderli.
  easier: Piega il lenzuolo a metà lunghezza.
  harder: 'Premi un po’ sull’estremità lontana: la corrente è forte.'
- id: 20548
  source: 'c61c25cd'
  title: Il foglio che non cade
  needs: Corre con sicurezza
  why: Il trucco riesce solo in velocità, così c’è un motivo per continuare a correre.
  steps:
    - Mettiti sulla pancia un foglio grande e sottile, lascialo e guardalo cadere.
    - Riprova correndo sul prato e mostra che resta su.
    - Mettilo sulla pancia del bambino, con la sua mano sopra.
    - 'Corri al suo fianco e, quando va veloce, di’: «Via le mani!»'
    - Guardate fin dove arriva prima che scivoli via.
  tip: Correndo contro un venticello, metà del lavoro è fatta.
  easier: Lascia che ci tenga sopra un dito.
  harder: Si fa una curva larga senza perderlo.
- id: 20549
  source: '75076481'
  title: La palla scalatrice
  why: 'Le mani devono darsi il cambio: se lasciano tutte e due, la scalatrice cade.'
  steps:
    - Il bambino si accovaccia e tiene una palla grande contro la base di una parete libera.
    - 'Appoggia la mano sul muro sopra la sua testa: è la vetta.'
    - Lascia che faccia rotolare la palla in su a piccoli colpi, alzandosi insieme a lei.
    - Sbuffa e ansima per la palla mentre sale.
    - Quando tocca la tua mano, il bambino fa un passo indietro e la lascia rimbalzare giù.
  tip: Se la solleva e basta, spiega che la palla ha un po’ paura e vuole sentire il muro.
  easier: Partite dall’altezza della pancia.
  harder: Bisogna anche riaccompagnarla fino in fondo.
- id: 20551
  source: 'f06161da'
  title: Non pestare le righe
  why: Il bambino deve allungare o accorciare ogni passo secondo il terreno.
  steps:
    - Trova delle lastre o piastrelle grandi, in un posto senza traffico.
    - Pesta una riga e fai «qua». Guardati intorno con aria perplessa.
    - Proponi di arrivare in fondo senza svegliare altre papere.
    - Proseguite insieme scavalcando ogni riga, e fai «qua» ogni volta che un piede ne tocca una.
    - Al ritorno, svegliate più papere che potete.
  tip: Avrà gli occhi sui piedi, quindi ai passanti bada tu.
  easier: Fermatevi con due piedi su ogni lastra.
  harder: Vale un solo piede per lastra.
- id: 20552
  source: 'c0e9f969'
  title: Il pesce torna a casa
  why: Per spostare una cosa senza toccarla serve una bella sventolata dal punto giusto.
  steps:
    - Attorciglia un capo di un fazzoletto di carta per fare la coda e posa il pesce su un pavimento liscio.
    - Dai al bambino un pezzo di cartone da tenere con due mani.
    - Mostra come una sventolata dietro al pesce lo fa guizzare.
    - 'Siediti a qualche passo con le gambe aperte: sono la sua grotta.'
    - Lascia che si accovacci, sventoli e lo segua finché entra.
  tip: Sventolando proprio sopra, il pesce resta schiacciato a terra. Di’ di fare vento alla coda.
  easier: Basta inseguirlo dovunque vada.
  harder: Si portano a casa due pesci insieme.
