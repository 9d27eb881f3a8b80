- id: 10301
  source: 'bb5158ef'
  title: Il sentiero dei piedi nudi
  needs: Fa qualche passo con un sostegno
  why: Ogni due passi, una sorpresa per le piante dei piedi.
  steps:
    - Metti in fila un asciugamano, un cartone piatto e un maglione su un tappeto, dove non scivolano.
    - Partite con il bambino scalzo, e reggilo per il torace lungo tutto il tragitto, nel caso qualcosa slitti.
    - 'Dai a ogni passo il rumore della sua superficie: «puf, puf», «toc, toc», «mmm, mmm».'
    - Fermati ogni volta che si ferma a guardarsi i piedi; in fondo giratevi e tornate indietro.
  tip: 'Molti bambini fanno avanti e indietro cento volte sulla stessa giuntura. È la parte migliore: lascia fare.'
  easier: Si percorre a gattoni, sentendo con mani e ginocchia.
  harder: Cambia l’ordine mentre guarda dall’altra parte.
- id: 10302
  source: '8dde5670'
  title: La gru appiccicosa
  needs: Sta a sedere con la schiena dritta e mangia già la pappa di cereali
  why: 'L’appiccicoso è una strana scoperta: le dita sembrano tenersi senza che nessuno gliel’abbia chiesto.'
  steps:
    - Verso la fine della colazione, mettiti un po’ di pappa ormai fredda su un polpastrello e lascia che il bambino faccia lo stesso.
    - Premete i polpastrelli insieme e alza piano il tuo, ronzando come una gru, così viene su anche il suo.
    - Staccatevi con un «Tic!»
    - Mostra come incollarsi indice e pollice.
    - Pulisci con la lavetta bagnata e riprovate. La gru non fa più presa.
  tip: I resti mezzi secchi appiccicano molto più di una cucchiaiata fresca.
  easier: Incollate i palmi interi.
  harder: Pulisci una mano sola e lascia che scopra quale appiccica ancora.
- id: 10303
  source: '879e5c4a'
  title: Acquazzone nello scolapasta
  needs: Sta a sedere con sicurezza
  why: Un getto grosso e cento sottili non si somigliano per niente, anche se l’acqua è la stessa.
  steps:
    - Versa un bicchiere d’acqua del bagno sulle ginocchia del bambino. «Sciaf.»
    - Versa il successivo attraverso lo scolapasta. «Plic plic plic!»
    - Tienilo fermo, così può mettere sotto le mani e sentire il pizzicorino sui palmi.
    - 'Prima di ogni bicchiere, offri lo scolapasta: può tirarlo a sé per la pioggia o spingerlo via per la cascata.'
  tip: Più in alto è lo scolapasta, più le gocce pizzicano. Tienilo sotto il suo mento.
  easier: Fai piovere sul tuo braccio mentre guarda.
  harder: Passagli il bicchiere e tieni lo scolapasta sopra l’altro suo braccio.
- id: 10304
  source: '0adc7d3e'
  title: Gratta l’arancia
  why: Il bambino scopre che un profumo può nascondersi dentro una cosa, in attesa di uscire.
  steps:
    - Lascia che tenga un’arancia lavata e ne senta i buchini freschi. Se comincia a morderla, riprendila.
    - Annusala rumorosamente e alza le spalle. Niente di che.
    - Rivolgila dalla parte opposta ai suoi occhi e gratta un po’ di buccia con l’unghia.
    - Annusa di nuovo, meravigliati e tieni quel punto appena sotto il suo naso.
    - Allontanala un po’ e guarda se si sporge per sentire ancora.
  tip: A quest’età quasi tutti soffiano dal naso invece di annusare. Il profumo arriva lo stesso.
  easier: Fai annusare il tuo dito che sa di arancia.
  harder: Dagli il frutto da rigirare finché trova il lato profumato.
- id: 10305
  source: '5f8ed746'
  title: Acchiappa l’ombra
  needs: Sta a sedere con sicurezza
  why: 'Un’ombra non sta alle regole: finisce sempre sopra la mano che la prende.'
  steps:
    - In un giorno di sole, presto o sul tardi, sedetevi su un lastricato pulito e fresco, lontano dal traffico, con il sole alle spalle.
    - Fai svolazzare una mano, così la sua ombra balla davanti al bambino.
    - Falla posare e invitalo a toccarla.
    - Sussulta quando ricompare sul dorso della sua mano, poi vola altrove.
  tip: Tieni la mano piuttosto bassa per avere contorni netti, e fuori dalla sua vista, così guarda per terra.
  easier: Fai atterrare l’ombra sulla sua gamba.
  harder: Falla salire su un muro, così si alza per raggiungerla.
- id: 10306
  source: '118eec99'
  title: Quale cuscino suona?
  needs: Gattona o cammina
  why: Senza niente da vedere, per scegliere la direzione bisogna fidarsi delle orecchie.
  steps:
    - Inginocchiati con un cuscino per lato, più distanti che puoi senza smettere di arrivarci.
    - Mentre il bambino guarda altrove, infila una mano sotto ciascuno; in una tieni il sonaglio.
    - Scuotilo a tratti e fai un’aria perplessa.
    - Continua a suonare mentre arriva e solleva un cuscino. Se la mano è vuota, fa ciao.
  tip: Muovi tutte e due le mani, o il cuscino che trema svelerà il trucco.
  easier: Lascia spuntare la punta del sonaglio.
  harder: Solo due scosse, poi silenzio.
- id: 10307
  source: '320e9a7b'
  title: La coperta va in barca
  why: Scivolare restando sdraiati è una sensazione rara, con il soffitto che scorre lassù.
  steps:
    - Stendi una coperta spessa su un pavimento liscio e sgombro, e metti il bambino al centro, sulla schiena.
    - Raccogli gli angoli vicino ai piedi, lasciando il resto ben steso a terra, e suona come un battello.
    - Indietreggia lentissimamente, trainandolo. Fermati subito se si gira o si mette a sedere.
    - Dopo qualche passo fai una sosta, e per ripartire aspetta un calcetto o un «tuu».
  tip: Nel primo viaggio tieni il viso dove può vederlo.
  easier: Fai scivolare la coperta solo di un palmo, avanti e indietro.
  harder: Fai una curva larga e lenta.
- id: 10308
  source: '1328f351'
  title: Molle o duro?
  needs: Tocca le cose con un dito
  why: Basta un dito per dividere il mondo in cose che cedono e cose che non cedono.
  steps:
    - Alza un dito e affondalo nella tua pancia. «Puuuff.»
    - Provalo sul pavimento duro. «Toc.»
    - Segui il bambino mentre tocca quello che vuole, e fai ogni volta il rumore giusto.
    - Finite sul tuo viso, dove la guancia fa «puff» e la fronte fa «toc». Guida il dito lontano dagli occhi.
  tip: Fai durare il «puff» esattamente quanto preme, e comincerà a premere più a lungo apposta.
  easier: Lascia che tocchi con tutta la mano.
  harder: Non fare il rumore e guarda se lo fa da sé.
- id: 10309
  source: '4f7978fa'
  title: Gocce in fuga
  needs: Sta a sedere con sicurezza
  why: Una goccia è una cosa piccolissima da seguire, e si ferma e riparte senza avvisare.
  steps:
    - Premi i polpastrelli gocciolanti in alto sulla parete asciutta della vasca, accanto al bambino seduto.
    - Indica una bella goccia mentre si gonfia.
    - 'Dai voce al suo viaggio: lenta quando striscia, uno squittio quando scatta.'
    - Lascia che fermi la prossima con un dito, poi cercate dov’è finita.
  tip: 'Le gocce corrono meglio sull’asciutto: spostati ogni volta in un punto nuovo.'
  easier: Lasciane andare una manciata, così ce ne sono tante da spazzare.
  harder: Suggerisci di aspettarla in fondo, con il dito pronto.
- id: 10310
  source: '2f37c283'
  title: Un giro e ritorno
  why: Il bambino sente un giro che comincia e finisce, e decide se ce ne sarà un altro.
  steps:
    - Mettiti in piedi in uno spazio libero, con il bambino petto contro petto.
    - 'Fai un giro lento sul posto, cantilenando: «Gira, gira, gira e stop.»'
    - Fermati quanto basta perché si fermi anche la stanza.
    - Srotolatevi con un giro nell’altro senso.
    - Ora aspetta, e gira dalla parte verso cui si inclina.
  tip: Il capogiro arriva in ritardo. Smetti quando ne ha ancora voglia, e sedetevi un momento prima che riparta.
  easier: Ruota il busto senza muovere i piedi.
  harder: Piega le ginocchia mentre giri, così il cerchio scende e sale.
- id: 10312
  source: 'df33b613'
  title: La casa ronza
  why: I ronzii di sottofondo vengono da qualche parte, e alcuni si sentono anche con le mani.
  steps:
    - 'Prendi in braccio il bambino, inclina la testa e sussurra: «C’è qualcosa che ronza.»'
    - Avvicinatevi di soppiatto al frigo, o a un altro elettrodomestico acceso, chiuso e che non scalda.
    - Appoggia il palmo su un punto libero e fresco dello sportello e fai posto al suo.
    - Fai la stessa nota a bocca chiusa e invitalo a toccarti il petto. Ronzi anche tu!
    - Cercate con le orecchie il prossimo ronzio e andate a trovarlo.
  tip: Se un apparecchio rumoroso lo preoccupa, ammiratelo dalla porta senza avvicinarvi.
  easier: Visitate un solo ronzio e restate lì.
  harder: Fatti guidare al suono dal suo dito.
- id: 10313
  source: '250c5f84'
  title: La fuga insaponata
  needs: Sta a sedere con sicurezza
  why: Il bambino sente la presa che sparisce e ritorna, nel tempo di un risciacquo.
  steps:
    - Tieni per tutto il tempo una mano dietro la schiena del bambino seduto. Offri due dita dell’altra da stringere, e fingi di non riuscire a liberarti.
    - Strofina quelle due dita sul sapone finché sono scivolose.
    - Offri di nuovo le dita e falle sgusciare via. «Sguisc!»
    - Sciacqua tutte le mani prima che le sue arrivino a occhi o bocca, e fatti catturare di nuovo.
  tip: Lotta solo con la faccia e con la voce, così non dai mai al bambino uno strattone che gli faccia perdere l’equilibrio.
  easier: Lascia che accarezzi soltanto le tue dita insaponate.
  harder: Insapona un dito e tieni pulito il pollice, poi lascia che li provi uno alla volta.
- id: 10314
  source: '35cbf582'
  title: Cerchi nell’acqua
  needs: Sta a sedere con sicurezza
  why: Se l’acqua è ferma, il minimo tocco manda dei cerchi fino al bordo.
  steps:
    - Posa il vassoio su un asciugamano vicino a una finestra e copri appena il fondo d’acqua.
    - Coccola il bambino in grembo finché la superficie è liscia. «L’acqua dorme.»
    - Immergi la punta di un dito e guardate i cerchi che si allargano.
    - Ora lascia provare. Probabilmente sarà una tempesta.
    - Tiratevi indietro e guardatela riaddormentarsi.
  tip: Su un vassoio scuro i cerchi si vedono molto meglio.
  easier: Fai cadere delle gocce dal dito mentre guarda.
  harder: Toccate l’acqua ai due capi e guardate i cerchi che si incontrano.
- id: 10315
  source: '9af8720d'
  title: Lo scivolo di gambe
  needs: Sta a sedere con sicurezza
  why: La stessa breve discesa cambia del tutto se è liscia, a sobbalzi o lentissima.
  steps:
    - Siediti su un tappeto con le ginocchia unite e un po’ piegate.
    - Metti il bambino sulle ginocchia, rivolto verso i tuoi piedi. Tienilo intorno al petto per tutta la discesa.
    - Fallo scivolare lungo gli stinchi con un «Uiii», finché i piedi toccano terra.
    - La volta dopo scendete con tre sobbalzi morbidi. Poi il più lentamente possibile.
    - In fondo, aspetta che chieda un altro giro.
  tip: 'Con i pantaloni lunghi si scivola meglio: le gambe nude fanno attrito.'
  easier: Abbassa le ginocchia finché la pendenza quasi sparisce.
  harder: Fermati a metà e lascia che si dimeni per ripartire.
- id: 10316
  source: '9136070d'
  title: La collina che brontola
  why: Stando sopra di te, il bambino sente il respiro e la voce come un movimento.
  steps:
    - Sdraiati per terra sulla schiena, con il bambino a pancia in giù sul petto e le tue braccia intorno.
    - Sei una collina. Respira a fondo, così sale e scende con te.
    - Fai il brontolio più profondo che puoi e senti come si ferma ad ascoltarlo.
    - Aggiungi un lento «Oh, oh, oh» per un piccolo terremoto.
    - Resta in silenzio finché non sveglia la collina con una manata.
  tip: Più bassa è la nota, più la sente attraverso le costole.
  easier: Siediti con la schiena inclinata e il bambino dritto contro di te.
  harder: Mentre brontola, inclina un po’ la collina di qua e di là.
- id: 10317
  source: '377f9a3c'
  title: Sceglie la guancia
  why: Le guance notano sfumature di morbidezza che alle mani indaffarate sfuggono.
  steps:
    - Prendi l’asciugamano, il pigiama e un peluche, e metti il bambino in grembo.
    - Passati l’asciugamano sulla guancia, poi offrilo alla sua. «Mmm. Gratta.»
    - Provate una manica del pigiama, poi l’orecchio del peluche, ogni volta più piano.
    - Posali tutti e tre sulle sue ginocchia e guarda quale porta al viso. Chiedi se ce n’è un po’ anche per la tua guancia.
  tip: Potrebbe vincere l’etichetta di raso. Per tanti bambini è la cosa più bella.
  easier: Usa il dorso della sua mano, e solo due cose.
  harder: Confrontate il dentro e il fuori della stessa manica.
- id: 10318
  source: '0a189162'
  title: Sentinelle del cielo
  why: In un cielo vuoto si nota anche un puntino lontano che si muove.
  steps:
    - Trova un posto all’ombra con il cielo aperto, dai le spalle al sole e appoggiati indietro con il bambino sul petto.
    - 'Guarda in su e mormora: «Niente... niente...»'
    - Quando compare un uccello o un aereo, punta il braccio e seguilo finché sparisce.
    - Torna al «niente» e lascia che avvisti il prossimo prima di te.
  tip: L’ora prima del tramonto è l’ora di punta degli uccelli.
  easier: Guardate i piccioni che decollano lì vicino.
  harder: Quando sentite un motore, cercate insieme l’aereo.
- id: 10319
  source: '846e281b'
  title: Croc e ssst
  needs: Mastica il cibo che prende con le mani
  why: Il cibo ha un suono, oltre a un sapore, e il bambino lo sente da dentro.
  steps:
    - Dai al bambino seduto una strisciolina di pane appena tostato e una di banana. Prendi lo stesso anche tu.
    - Avvicinati, mordi il pane e sgrana gli occhi. «Croc!»
    - 'Mordi la banana, ascolta bene e sussurra: «Ssst.»'
    - Tendi l’orecchio a ogni morso che decide di dare e, quando ha deglutito, di’ che cosa hai sentito.
  tip: Scherza con misura, così nessuno ride a bocca piena.
  easier: Spezza ogni cibo con le dita e ascoltate quel suono.
  harder: 'Chiedi: «Dov’è quello che fa rumore?»'
- id: 10320
  source: '7b0f63a8'
  title: Un calzino sì, uno no
  needs: Sta a sedere con sicurezza
  why: A metà vestizione è il momento perfetto per scoprire quante cose un calzino nasconde a un piede.
  steps:
    - Fermati quando il bambino ha un solo calzino, e fallo sedere per terra di fronte a te.
    - Soffia sul piede vestito. «Niente.» Soffia su quello nudo. «Uuh!»
    - Provate ogni piede sul pavimento fresco, poi sui tuoi capelli, poi sul tuo palmo caldo.
    - Lascia che si sfili il calzino. Mettilo all’altro piede e ricominciate.
  tip: Comincia sempre dal piede vestito, così la sorpresa arriva con quello nudo.
  easier: Limitati a soffiare.
  harder: Chiedi a quale piede tocca e aspetta che ne allunghi uno.
- id: 10321
  source: '369fac51'
  title: La bottiglia fa glu
  needs: Sta a sedere con sicurezza
  why: Ogni «glu» si ascolta, si vede e si tocca nello stesso istante.
  steps:
    - Posa sull’acqua una bottiglietta aperta e spingila sotto, con le mani del bambino accanto alle tue.
    - Ascoltatela bere e falle eco. «Glu, glu, glu.»
    - Punta il collo verso la sua gamba, così le bolle ci vanno a sbattere.
    - Quando tace, tirala fuori e capovolgila per un secondo giro di gorgoglii.
  tip: Per svuotarla capovolgila del tutto. Se la inclini appena, versa senza rumore.
  easier: Tu affondi la bottiglia e il bambino acchiappa le bolle.
  harder: Mostra che con un palmo sull’apertura il rumore si ferma.
- id: 10322
  source: 'db2811f5'
  title: Panino di gambe
  why: Una pressione ampia e uniforme è una sensazione che molti piccoli vanno a cercare.
  steps:
    - 'Fai sedere il bambino per terra con le gambe su un cuscino: è la fetta di sotto.'
    - Imburra le gambe con lunghe passate della mano.
    - Posa un secondo cuscino sugli stinchi, chiedi «Schiaccio?» e premi piano contando fino a tre.
    - Fingi di mordicchiare i piedi che spuntano, e disperati quando il ripieno sguscia via.
  tip: Se rimette da sé il cuscino di sopra, sai già se vuole un altro giro.
  easier: Fai il panino con una mano sola.
  harder: Offri le tue gambe e lascia che ci si appoggi con tutto il peso.
- id: 10323
  source: '89041069'
  title: Giorno, sera, giorno
  why: Il bambino guarda sbiadire una stanza che conosce, e la luce del giorno ridursi a una striscia.
  steps:
    - Tieni il bambino sul fianco accanto a una finestra chiusa, ben lontano da tutto ciò che penzola, e guardate verso la stanza.
    - Chiudi le tende lentissimamente, abbassando la voce insieme alla luce.
    - Lascia uno spiraglio e andate a vedere dov’è caduta l’ultima striscia luminosa.
    - Immergici la mano, poi lascia provare.
    - Tornate indietro e fate rientrare il giorno, un po’ alla volta.
  tip: 'Scegli la stanza in cui batte il sole: lì la striscia è più netta.'
  easier: Chiudi le tende solo a metà.
  harder: Fai ondeggiare la tenda perché la striscia si muova, e guarda se la nota.
- id: 10324
  source: 'c3b79009'
  title: Mani al basilico
  needs: Batte le mani o dà colpetti
  why: Un profumo può passare da una foglia a una mano, e restarci quando la foglia non c’è più.
  steps:
    - 'Annusa i palmi del bambino e riferisci: «Sanno di mani.»'
    - Posa un rametto di menta o basilico sul tuo palmo e lascia che ci batta sopra più volte.
    - Metti il rametto fuori portata.
    - Annusa di nuovo le sue mani e vai in estasi.
    - Mostra come portarsi i palmi a coppa sul naso.
  tip: Dopo dieci minuti proponi un’altra annusata. Spesso i bambini si stupiscono che il profumo ci sia ancora.
  easier: Batti le mani tu e falle annusare.
  harder: Profumati una mano sola e lascia che la trovi con il naso.
- id: 10326
  source: '41abf786'
  title: Colline d’aria
  needs: Gattona o striscia
  why: Sembra solida come un cuscino, ma la mano affonda dritta fino al pavimento.
  steps:
    - Fai sedere il bambino accanto a te su un tappeto e inginocchiati tenendo un bordo di un lenzuolo piegato.
    - Sventolalo sul pavimento libero e premi subito giù il tuo bordo, intrappolando una collina d’aria.
    - Batti sulla collina e guardatela spuntare da un’altra parte.
    - Lascia che il bambino ci gattoni sopra, schiacciando tutte le gobbe che trova.
    - Richiamalo al tuo fianco prima di gonfiarne un’altra.
  tip: Un lenzuolo di cotone a trama fitta trattiene l’aria molto più di uno elastico.
  easier: Fai una collinetta che possa toccare stando in braccio a te.
  harder: Mostra come spingere una gobba fino al bordo e sentirla sbuffare fuori.
