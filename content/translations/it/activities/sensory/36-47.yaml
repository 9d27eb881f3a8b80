- id: 10601
  source: 'acf952c5'
  title: Indovinano i piedi
  why: I piedi sono più lenti delle mani, così il bambino ha il tempo di notare ogni indizio.
  steps:
    - Mostra spugna, cucchiaio e macchinina, e annuncia che oggi le mani sono in ferie.
    - Fai sedere il bambino per terra, con un asciugamano sui piedi nudi.
    - Infila sotto un oggetto, da tastare e far rotolare con i piedi.
    - Intervista l’alluce. «È freddo? Si muove? Secondo lei che cos’è?»
    - Lascia che scalci via l’asciugamano per vedere.
  tip: Se si appoggia indietro sui palmi, i piedi sono liberi e le mani non possono aiutare.
  easier: Si sceglie tra spugna e macchinina.
  harder: Infila sotto la tua mano, come quarto oggetto a sorpresa.
- id: 10602
  source: '5d825bdf'
  title: Di chi è quest’ombra?
  why: Senza colori né dettagli, al bambino resta solo il contorno.
  steps:
    - In una stanza in penombra, fai sedere il bambino davanti a una parete e illuminala con la torcia dalle sue spalle.
    - Metti la frusta nella luce, di punta, così fa una macchia misteriosa.
    - Girala pianissimo finché la riconosce.
    - Fai lo stesso con il pettine e l’animale.
    - 'Scambiatevi di posto: ora indovini tu.'
  tip: Tieni ogni oggetto proprio in punta, o anche la tua mano entra nell’indovinello.
  easier: Guardate prima i tre oggetti, e mostrali di profilo.
  harder: Sovrapponi due oggetti in un’ombra sola.
- id: 10603
  source: '09c77bcc'
  title: Dov’è il grillo?
  why: Le orecchie sanno puntare un dito con una precisione sorprendente, e il bambino ne vede la prova.
  steps:
    - Fai sedere il bambino al centro della stanza, a occhi chiusi.
    - Sei un grillo. Vai da qualche parte in punta di piedi e fai tre volte «cri».
    - Il bambino punta il dito verso il suono, tiene fermo il braccio e apre gli occhi.
    - Se il dito indica te, cadi a zampe all’aria.
    - Poi fai «cri» raso terra, o stando sulle punte.
  tip: 'Il punto più difficile è proprio alle spalle: tienilo per quando le sta indovinando tutte.'
  easier: Continua a cantare finché il dito ti trova.
  harder: Canta spostandoti, con il dito che ti segue.
- id: 10604
  source: '16b5502e'
  title: Boccone misterioso
  why: Senza un’occhiata prima, un cibo noto va riconosciuto solo con la bocca.
  steps:
    - Sedetevi con un po’ di banana schiacciata, frutta schiacciata e yogurt, e fai approvare al bambino tutti e tre.
    - Chiedi di chiudere gli occhi e di aprire la bocca quando vuole.
    - Dai un piccolo assaggio di uno.
    - Dopo che ha deglutito, chiedi che cos’era e come l’ha capito la lingua.
    - 'Quando ha la bocca vuota, passa il cucchiaio: ora indovini tu.'
  tip: Non infilarci mai qualcosa che non ha approvato. Il gioco si regge sulla fiducia.
  easier: 'Usa due cibi e chiedi: «Banana o yogurt?»'
  harder: Con il suo permesso, mettine due sullo stesso cucchiaio.
- id: 10605
  source: '01c3d7d3'
  title: Pioggia, serpente o sole?
  why: Il bambino trasforma una sensazione sulla schiena in un’immagine nella testa.
  steps:
    - 'Mostra tre disegni sul suo palmo: i puntini sono la pioggia, l’ondina è un serpente e il cerchio è il sole.'
    - Fallo girare e disegnane uno grande quanto tutta la schiena.
    - 'Risponde con il verso giusto: «plic plic», un sibilo o un «Aah» beato.'
    - Cancella la lavagna a mano aperta e fai un altro disegno.
  tip: Ripassa la stessa forma più volte senza fermarti. Una sola basta di rado.
  easier: Togli il sole, che somiglia un po’ al serpente.
  harder: Disegna più in piccolo, o lascia che inventi un quarto disegno.
- id: 10606
  source: '5bb83692'
  title: La cosa più ruvida del parco
  why: Con una gara, il bambino confronta ogni superficie con la precedente invece di toccarla e basta.
  steps:
    - Accarezzate il vialetto e proclamalo la cosa più ruvida del parco, per ora.
    - Andate a cercare qualcosa di più ruvido, come un muro o un tronco. Controlla prima che non abbia schegge o spine.
    - Il bambino lo strofina piano, torna di corsa a toccare il vialetto e dice qual è più ruvido. Ora è quello da battere.
    - Annuncia il risultato come in una telecronaca.
    - Quando nessuno batte più il vincitore, fategli un applauso.
  tip: Due cose così vicine da toccarle insieme, una per mano, chiudono ogni discussione.
  easier: Scegli sfidanti chiaramente lisci o chiaramente ruvidi.
  harder: Fate la gara del più liscio, dove le differenze sono più sottili.
- id: 10607
  source: 'df6c1563'
  title: La bilancia umana
  why: Pendendo verso la mano più pesante, una sensazione leggera diventa grande e visibile.
  steps:
    - Metti il bambino in piedi a braccia aperte, con i palmi in su, e premi il suo naso per accendere la bilancia.
    - Metti l’arancia in una mano e la spugna nell’altra.
    - Si inclina cigolando dal lato pesante e dice «Clonc».
    - Cambia un oggetto alla volta e pesate di nuovo.
    - Tieni per ultima la scatola grande e vuota contro la piccola arancia.
  tip: 'Tra una pesata e l’altra fai abbassare le braccia: da stanche trovano tutto pesante.'
  easier: Fai prima tu la bilancia, inclinandoti tantissimo.
  harder: Fai sedere la bilancia per terra e caricala mentre ha gli occhi chiusi.
- id: 10608
  source: 'c966e448'
  title: Trova il tuo tamburo
  why: Il battito del cuore passa inosservato, finché il bambino non lo fa suonare forte apposta.
  steps:
    - Aiuta il bambino a posare una mano aperta al centro del petto. Il tamburino lì dentro dorme?
    - Svegliatelo correndo fino a un albero e ritorno, due volte.
    - Fermatevi con la mano sul petto e dite «Bum, bum» a tempo con quello che sentite.
    - Chiedi che cos’altro è cambiato. Guance calde? Fiatone?
    - Sedetevi e sentite il tamburino che pian piano si riaddormenta.
  tip: Si trova prima infilando la mano sotto la giacca e premendo bene.
  easier: Trova tu il battito e metti la sua mano sotto la tua.
  harder: Sentite insieme i vostri due cuori e dite quale va più veloce.
- id: 10609
  source: '5e660ad5'
  title: Figure dallo spioncino
  why: Il bambino ricostruisce una figura intera da tante piccole occhiate.
  steps:
    - Fai un buco largo circa due dita al centro del foglio.
    - Aprici sotto un libro molto amato, senza mostrare la pagina.
    - Lascia che il bambino sposti il buco qua e là. «Una cosa pelosa... una cosa con un artiglio...»
    - Quando ha capito chi è, contate fino a tre e via il foglio.
  tip: Fai partire il buco da un pezzo di sfondo, così c’è un po’ di strada da fare.
  easier: Allarga il buco e parti vicino a una faccia.
  harder: Concedi solo tre fermate, o capovolgi il libro.
- id: 10610
  source: '852d1b6a'
  title: Occhi di gufo
  why: Una stanza buia torna pian piano a riempirsi, se si dà tempo agli occhi.
  steps:
    - Lascia la porta socchiusa e sistema il bambino. Quando te lo dice, spegni la luce e stringetevi come due gufi.
    - Chiedi che cosa vede. Probabilmente ancora niente.
    - Spiega che gli occhi di gufo ci mettono un minuto ad arrivare.
    - Chi distingue qualcosa di nuovo fa piano «uh-uh» e dice che cos’è.
    - Contate quante cose sono tornate senza toccare l’interruttore.
  tip: Date le spalle allo spiraglio della porta, o gli occhi di gufo devono ricominciare da capo.
  easier: Lascia la porta mezza aperta e restate abbracciati.
  harder: Alza qualche dito da copiare nella penombra.
- id: 10612
  source: '5feb8052'
  title: In viaggio a occhi chiusi
  why: Il corpo sa quando un mezzo rallenta o curva, senza bisogno di guardare fuori.
  steps:
    - Quando siete tutti e due seduti al sicuro su un autobus o un treno, chiedi al bambino di chiudere gli occhi.
    - Fagli mormorare «Si parte» o «Si frena» ogni volta che sente un cambiamento.
    - In curva, fagli indicare da che parte viene spinto il suo corpo.
    - Chiedi «Siamo proprio fermi?» e lascia che sbirci per controllare.
    - Tu tieni gli occhi aperti e racconta il perché di ogni fermata o curva.
  tip: Fate turni brevi, e lasciate stare se soffre il mal d’auto.
  easier: A occhi aperti, si dice «Ooh» a ogni sbandata.
  harder: Chiedi quale parte del corpo se n’è accorta per prima.
- id: 10615
  source: '8db4e6f2'
  title: Quanti verdi?
  why: Dietro il nome di un colore c’è tutta una folla di colori.
  steps:
    - Posa un filo d’erba sul vialetto e dichiara che questo è il verde, punto e basta.
    - Mostra al bambino una pianta che sai essere innocua e fagli mettere accanto una sua foglia. Possibile che sia verde anche quella?
    - 'Continuate a raccogliere da piante che conosci: valgono solo i verdi che non avete ancora.'
    - Lascia che dia un nome a ognuno, come verde rana o verde pisello stanco.
  tip: Girate le foglie. Spesso il retro è un verde nuovo in omaggio.
  easier: Trovatene uno chiaro e uno scuro.
  harder: Cercate due piante diverse dello stesso identico verde.
- id: 10616
  source: 'b99dec69'
  title: Pelo e contropelo
  why: Certe superfici cambiano a seconda del verso in cui passa il dito.
  steps:
    - Lascia che il bambino ti accarezzi un sopracciglio dal naso verso l’esterno, mentre fai le fusa.
    - Ora al contrario. Soffia come un gatto arruffato.
    - Chiedi di lisciarti di nuovo, poi di provare con le sue sopracciglia.
    - 'Cercate altre cose con un pelo e un contropelo: i peli del braccio, un pile, il sedile dell’autobus.'
  tip: Sulle stoffe vellutate il contropelo lascia una scia scura, così può controllare con gli occhi.
  easier: Usate i capelli della tua nuca, con tutta la mano.
  harder: Deve trovare il verso liscio a occhi chiusi.
- id: 10617
  source: '9445b946'
  title: Il cucchiaio rivelatore
  why: Con il calore rimasto nel metallo, il bambino sembra leggere nel pensiero.
  steps:
    - Disponi tre cucchiai di metallo e chiedi al bambino di girarsi.
    - Stringi nel pugno la parte tonda di uno, mentre contate piano fino a venti.
    - Rimettilo a posto e di’ che può voltarsi per la magia.
    - Il bambino si appoggia ogni cucchiaio alla guancia e rivela quale hai scelto.
    - Pretendi di sapere qual è il trucco.
  tip: Tra un turno e l’altro sostituisci il cucchiaio usato con uno freddo, o le risposte giuste saranno due.
  easier: Giocate con due cucchiai.
  harder: Usane cinque, così deve sbrigarsi prima che l’indizio svanisca.
- id: 10619
  source: '0566c9ed'
  title: Il cucchiaio del drago
  why: Chi fa la guardia a un tesoro ha un buon motivo per ascoltare il minimo fruscio.
  steps:
    - Il bambino si raggomitola come un drago, a occhi chiusi, con il cucchiaio nel bicchiere lì vicino.
    - Avvicinati di soppiatto dal fondo della stanza.
    - A ogni scricchiolio o tintinnio il drago ruggisce e dice che cosa ha sentito, e tu torni alla partenza.
    - Se riesci a prendere il cucchiaio, battilo per terra. Il drago indica il suono, apre gli occhi e rivuole il suo tesoro.
  tip: A un drago che ruggisce di continuo puoi concedere solo tre ruggiti per turno.
  easier: Striscia i piedi e respira forte.
  harder: Vai in punta di piedi e arriva ogni volta da un lato diverso.
- id: 10622
  source: 'cc6951d3'
  title: Un rametto sulla cancellata
  why: I sobbalzi risalgono il rametto e arrivano alla mano come una vibrazione.
  steps:
    - Trova un rametto senza punta e fermatevi a una cancellata dentro un parco, lontano dal traffico.
    - A piedi fermi, il bambino lo passa sulle sbarre, in basso. Chiedi fin dove è salito il tremolio nel braccio.
    - Porta tu il rametto fino a un muro, a un tronco e a un po’ di terra, e lascia che lo passi su ognuno.
    - Inventate una parola per ogni sensazione, come «drrrr» o «zizz».
  tip: Un rametto secco e rigido, tenuto senza stringere, trasmette di più.
  easier: Tenetelo insieme e andate piano.
  harder: Chiude gli occhi, e tu guidi la punta su una superficie da indovinare.
- id: 10623
  source: '5d54d122'
  title: Faccia da cucchiaio
  why: Un riflesso curvo è familiare e sbagliato insieme, e fa venire voglia di guardare meglio.
  steps:
    - Dai al bambino seduto un cucchiaio lucido e fallo specchiare nel dorso.
    - Avvicinatelo piano, finché resta solo il naso.
    - Girate il manico di lato e guardate la faccia lunga che diventa larga.
    - Passate al lato cavo. «Oh, no, che ci fai a testa in giù?»
    - Lascia che le provi tutte per raddrizzare quella faccia.
  tip: L’immagine migliore viene con il cucchiaio più grande che hai, lucidato sulla manica.
  easier: Tirate fuori la lingua, così si capisce qual è il sopra e quale il sotto.
  harder: Salutate con una mano e scoprite da che lato risponde.
- id: 10624
  source: '2f465f63'
  title: Il tocco più leggero del mondo
  why: Il bambino scopre quanto poco basta perché la pelle se ne accorga.
  steps:
    - Vantati di saper toccare il suo braccio così piano che non lo saprà mai.
    - Quando ha gli occhi chiusi, aspetta un momento e poi toccalo con il batuffolo.
    - Dice «Ora!» appena lo sente. Sbalordisci.
    - Stacca un ciuffetto più piccolo e riprova su una mano, un tallone o la fronte.
    - Scoprite se c’è un punto in cui riesci a farla franca.
  tip: Varia l’attesa, o indovinerà dal ritmo. Gomiti e talloni sono la tua speranza migliore.
  easier: Accarezza invece di toccare.
  harder: Sfiora solo i peletti, senza arrivare alla pelle.
- id: 10625
  source: '5ed1f9d5'
  title: Rotola, scivola o tace?
  why: Il modo in cui una cosa viaggia in una scatola dice molto della sua forma.
  steps:
    - Senza coperchio, lascia che il bambino inclini la scatola con dentro la palla, il cucchiaio e il calzino, uno alla volta.
    - Porta tutto dietro la schiena e chiudine dentro uno.
    - Consegna la scatola, da inclinare piano da un lato all’altro.
    - 'Chiedi: «Rotola, scivola o sta zitto?»'
    - Dice chi è il passeggero e apre.
  tip: Se si scuote, tutto fa lo stesso rumore. Di’ che chi c’è dentro soffre il mal di mare.
  easier: Togli il cucchiaio.
  harder: Metti due passeggeri insieme.
- id: 10626
  source: '8883b4df'
  title: La stanza gira ancora
  why: Per qualche secondo dopo una giravolta, il bambino sente un movimento che non c’è più.
  steps:
    - Libera un ampio spazio su un pavimento morbido e resta dove puoi prenderlo al volo.
    - Il bambino fa tre giri su sé stesso, poi si siede subito.
    - 'Chiedi: «Tu non giri più. E la stanza?»'
    - Il bambino mescola l’aria con un dito per mostrare il vortice, rallenta man mano e dice «Ferma» quando finisce.
    - Riposate, poi provate una volta nell’altro senso.
  tip: Due o tre turni bastano. Smettete prima se ammutolisce o impallidisce.
  easier: Si gira stando seduti per terra.
  harder: Scoprite se fissando il pollice la stanza si ferma prima.
- id: 10628
  source: '1950a2a5'
  title: Chi arriva al naso di nascosto?
  why: Il bambino scopre che il naso sente arrivare certe cose prima di altre.
  steps:
    - Gratta la buccia dell’arancia, apri la banana e prendi un calzino pulito. Tutti e tre vogliono arrivare di nascosto al suo naso.
    - Il bambino sta seduto a occhi chiusi e annusa.
    - Avvicina l’arancia pianissimo, dal basso. Appena la sente, il bambino grida «Alt!» e dice chi è.
    - Tienila ferma, così vede fin dove è arrivata. Falla brontolare, poi tocca alla banana.
    - Manda il calzino per ultimo. Probabilmente arriverà in fondo. Come avrà fatto?
  tip: Usa una mano per la frutta e l’altra per il calzino, o le dita ti tradiranno.
  easier: Tiene gli occhi aperti e ti dice quando arriva l’odore.
  harder: Cambia l’ordine, e ogni tanto non mandare nessuno.
- id: 10629
  source: '945d3ac2'
  title: La lingua esploratrice
  why: Il bambino si porta dietro una grotta piena di superfici diverse, e non l’ha mai visitata.
  steps:
    - A bocca vuota, dite alle vostre lingue che si parte in esplorazione.
    - Mandatele lungo la cima dei denti. Dove sono sottili le rocce, e dove bitorzolute?
    - Arrampicatevi sul soffitto e trovate le ondine.
    - Visitate le pareti scivolose, e premete da fuori il bozzo nella guancia dell’altro.
    - L’esploratrice esce e ti racconta qual era il posto più morbido.
  tip: 'Nessuno può parlare ed esplorare insieme: fai la domanda e poi aspetta.'
  easier: Cercate una cosa dura e una morbida.
  harder: 'Toccagli la guancia: da dentro, la lingua deve trovare il tuo dito.'
- id: 10631
  source: '91a757fd'
  title: Alghe schiena a schiena
  why: Senza vederti, il bambino deve capire direzione e velocità con la schiena.
  steps:
    - Sedetevi per terra schiena contro schiena, così vicini da sentirvi respirare.
    - Di’ che siete due alghe appiccicate.
    - Ondeggia piano da un lato senza dire quale, e lascia che ti segua.
    - Cambia direzione, accelera un po’ o fermati a metà.
    - Se vi staccate dite «Plop», riattaccatevi e lascia che la corrente la faccia il bambino.
  tip: Tieni la schiena dritta e reggi il tuo peso, così sente un contatto e non un carico.
  easier: Tieni un ritmo regolare, di qua e di là.
  harder: Ondeggia così poco che da fuori non si veda.
- id: 10632
  source: 'fa2140a8'
  title: Il morso più rumoroso
  why: Con le orecchie tappate quasi tutti i suoni si abbassano, ma uno diventa molto più forte.
  steps:
    - Seduti a colazione, chiedi al bambino di tapparsi le orecchie mentre mastichi del pane tostato. Lo sente?
    - Ora il bambino dà un piccolo morso al suo e si tappa di nuovo le orecchie.
    - Guarda i suoi occhi quando comincia il tuono.
    - Il bambino ascolta finché lo scrocchio sparisce, poi deglutisce.
    - Giura di non aver sentito quasi niente, e chiedi com’era lì dentro.
  tip: Decidete che il pollice in su vuol dire «giù le mani», perché a voce non ti sentirà.
  easier: 'Niente cibo: si battono piano i denti.'
  harder: Confrontate la crosta e la mollica.
- id: 10633
  source: '9e8e2e90'
  title: Ci passo?
  why: Chi cresce ha solo un’idea vaga delle proprie misure, e controllare fa ridere.
  steps:
    - 'Tieni i palmi un po’ distanti e chiedi: «La tua testa ci passerebbe?»'
    - Lascia che dica «Più largo» o «Più stretto» finché gli sembra giusto.
    - Blocca le mani mentre viene a provare.
    - Chiedi se ha sentito sfiorare, e dove.
    - Fai nuovi passaggi per un piede, per le spalle e per tutto il corpo di profilo.
  tip: Quasi tutti i bambini credono di avere la testa molto più piccola. Lascia che la notizia la diano le orecchie.
  easier: Proponi passaggi chiaramente enormi o chiaramente minuscoli.
  harder: Fagli mostrare con le mani quanto è lungo il suo piede, poi controllate.
- id: 10634
  source: '99de7c38'
  title: Calore a domicilio
  why: Il bambino crea calore solo strofinando, e sente come scappa in fretta.
  steps:
    - Fagli mettere i palmi sulle guance, per sentire come sono all’inizio.
    - Unite le mani e strofinate più veloce che potete, contando fino a dieci.
    - Presto, di nuovo sulle guance! Che cosa è cambiato?
    - Ordinane una porzione per il tuo naso freddo e fattela portare di corsa.
    - Per il prossimo ordine allontanati di qualche passo. Arriva ancora calda?
  tip: Premere conta più della velocità, e le mani umide non si scaldano.
  easier: Strofini tu, e il bambino dice dove consegnare.
  harder: Tiene le mani ferme e ti dice quando il calore è finito.
- id: 10636
  source: '1fcb5181'
  title: Il calzino camaleonte
  why: Quando il colore non aiuta, bisogna cercare i bordi e la forma.
  steps:
    - 'Presenta un calzino: è un camaleonte, che non va mai sotto le cose ma si mette sempre sul suo colore.'
    - Mentre il bambino si copre gli occhi, posalo bene in vista su qualcosa di quasi uguale.
    - Il bambino sta al centro della stanza e cerca solo con lo sguardo.
    - Quando lo trova, chiedi che cosa l’ha tradito.
    - Lascia che trovi un posto per un altro calzino.
  tip: Mettilo all’altezza dei suoi occhi o più in basso. I bambini guardano di rado in su.
  easier: Lascia penzolare la punta su un colore diverso.
  harder: Libera tre camaleonti insieme.
- id: 10637
  source: 'e85d6615'
  title: A caccia di eco
  why: La stessa voce torna grande in un posto e piccola in un altro.
  steps:
    - Scegliete un richiamo breve, come «Op!»
    - Provatelo in camera, poi bloccatevi e ascoltate se il suono ha una coda.
    - Provatelo in bagno, in corridoio e vicino alle giacche appese.
    - Lascia che il bambino decida dove abita l’eco e dove viene mangiata.
    - Toccate le pareti nei due posti. Che cosa piace all’eco?
  tip: Il difficile è ascoltare. Subito dopo ogni richiamo metti un dito sulle labbra.
  easier: Confrontate solo il bagno e le giacche.
  harder: Prima di ogni richiamo, fagli indovinare se lì l’eco sarà in casa.
- id: 10639
  source: '49f44e25'
  title: Abbocca!
  why: I piccoli strappi lungo una stoffa raccontano alla mano che cosa succede all’altro capo.
  steps:
    - Sedetevi di fronte, con uno strofinaccio teso tra voi. Il bambino pesca a occhi chiusi, e tu sei il pesce.
    - Fai nuotare piano il tuo capo a sinistra, a destra, su o giù, e fatti dire o indicare dove sei.
    - Dai qualche morsetto leggero, che deve lasciar correre.
    - A una tirata lunga e decisa il bambino grida «Abbocca!» e ti tira su mentre ti dibatti.
  tip: Tieni la stoffa appena tesa. Una lenza molle non porta notizie.
  easier: 'Niente morsetti: ogni strappo è un pesce.'
  harder: Chiedi quanti morsetti ci sono stati prima che abboccassi.
- id: 10641
  source: '6cb03e0d'
  title: Che pezzo di me è questo?
  why: Una persona che il bambino conosce a memoria diventa un indovinello, un polpastrello alla volta.
  steps:
    - Chiedi al bambino di chiudere gli occhi e tendere l’indice.
    - Avvicina al dito il gomito, il lobo dell’orecchio, l’unghia del pollice o la punta del naso.
    - Lascia che il dito prema e giri. «Duro o morbido? Caldo o fresco?»
    - Il bambino indovina, poi guarda e ti trova in una posizione ridicola.
  tip: Muoviti un po’ prima di ogni turno, così il fruscio dei vestiti non dà indizi.
  easier: Concedi tutta la mano.
  harder: Risponde trovando la stessa parte su di sé, sempre a occhi chiusi.
- id: 10642
  source: '80c47d61'
  title: Che cos’ho sotto le scarpe?
  why: Anche attraverso le suole, il terreno dice se è morbido, smosso o in pendenza.
  steps:
    - 'In un tratto di parco aperto e in piano, prendi il bambino per mano e chiedi di guardare avanti: ci pensano i piedi.'
    - Camminate piano; alla strada badi tu per tutti e due.
    - Passa dal vialetto all’erba, alla terra o alla ghiaia.
    - Il bambino grida «Terreno nuovo!» e pesta un po’ prima di dire che cos’è.
    - Guardate giù insieme per controllare.
  tip: Prima fate una curva larga, così non sa più dov’era il vialetto.
  easier: 'Chiedi solo: «Duro o morbido?»'
  harder: Trova una leggera pendenza e chiedi se state salendo o scendendo.
- id: 10644
  source: 'a7b87b1a'
  title: Le righe dei calzini
  why: La pelle conserva il disegno di ciò che l’ha premuta, giusto il tempo di sentirlo.
  steps:
    - Quando togli i calzini al bambino, guarda da vicino le caviglie. «Chi ti ha disegnato queste righe?»
    - Lascia che senta le righine, poi cercate la parte del calzino che le ha fatte.
    - 'Ora fate un disegno apposta: il bambino preme un palmo su un asciugamano ruvido mentre conti fino a venti.'
    - Accarezzate quel palmo e l’altro. Quale è ruvido e quale liscio?
    - Premete una mano sul fondo di uno scolapasta di plastica per fare i pallini, e guardateli svanire.
  tip: Il cuscinetto sotto il pollice prende meglio il disegno. Se i suoi calzini non lasciano segni, probabilmente i tuoi sì.
  easier: Fai i disegni sulla tua mano e faglieli toccare.
  harder: Premi la mano su qualcosa mentre non guarda, e lascia che le sue dita scoprano che cos’era.
