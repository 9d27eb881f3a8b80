- id: 30401
  source: '7d660998'
  title: È una banana?
  why: Poche cose fanno uscire una parola più in fretta di un adulto che la sbaglia.
  steps:
    - 'Alza una scarpa e di’ con sicurezza: «Che bella banana.»'
    - Comincia a sbucciarla, poi nota la faccia del bambino. «No? È un cappello?»
    - Arrenditi e chiedi aiuto. Comunque la chiami, battiti la fronte. «Una scarpa! Ma certo.»
    - Sbaglia allo stesso modo con un bicchiere e una palla.
    - Ogni tanto azzeccane una, così ha l’occasione di dire sì.
  tip: Usa solo cose di cui conosce bene il nome, altrimenti confonde invece di far ridere.
  easier: 'Basta che scuota la testa: il nome giusto lo trovi tu.'
  harder: Sbaglia di poco, per esempio chiamando calzino la scarpa.
- id: 30402
  source: '3b00d830'
  title: Comanda le mie gambe
  why: Vale la pena dire un verbo, se due lunghe gambe obbediscono all’istante.
  steps:
    - Su un prato, ordina alle tue gambe «Cammina» e gira intorno al bambino.
    - Mostra allo stesso modo «Salta» e «Stop».
    - 'Annuncia che le gambe non ti ascoltano più. Chiedi: «Cammina o salta?»'
    - Fai quello che dice e continua, sbuffando, finché non dice qualcos’altro.
  tip: 'Spesso i bambini ripetono l’ultima scelta che sentono: metti in fondo quella per cui hai le energie.'
  easier: Se molleggia sulle ginocchia, è l’ordine di saltare.
  harder: Aspetta che dica anche chi deve farlo, come «Papà salta» o «Mamma salta».
- id: 30403
  source: '81ea77f9'
  title: Carica l’asino
  why: Un asino non ha dita per indicare, quindi il bambino deve basarsi solo sulle parole.
  steps:
    - Spargi un cappello, un calzino, un orsetto e un cuscino, e abbassati su ginocchia e gomiti.
    - Raglia «Porta il cuscino!» e fattelo mettere sulla schiena.
    - Chiedi le altre cose una per una, oscillando ogni volta un po’ di più.
    - A carico completo, fai due passi e rovescia tutto. «I-ò! Che guaio.»
  tip: Se arriva la cosa sbagliata, dinne il nome con allegria, caricala e richiedi la prima.
  easier: Metti solo due cose, vicine.
  harder: Chiedine due insieme, o una dall’altra parte della stanza.
- id: 30404
  source: '7ea347c7'
  title: La lavetta si è persa
  why: Dando indicazioni a una lavetta smarrita, il bambino ripassa i nomi del suo corpo.
  steps:
    - Accanto alla vasca, infila la mano in una lavetta e falla guardare in giro. «Scusi, sto cercando i piedi.»
    - Aspetta che il bambino le mostri la strada, poi nuota fin lì e lavali con gratitudine.
    - Chiedi della pancia, ma atterra su un braccio. «È qui?»
    - Lascia che la corregga.
    - Finisci con un posto che forse non conosce ancora, come il mento, e cercatelo insieme.
  tip: Con tre parti note per ogni parte nuova, continuerà a sentirsi la guida del posto.
  easier: Mentre chiedi, resta vicino al punto giusto.
  harder: La lavetta chiede «E adesso dove?» e va solo dove le viene detto.
- id: 30405
  source: '6c358169'
  title: Aggiungi un vagone
  why: Due pugni che si toccano mostrano come una parola può agganciarsi a un’altra.
  steps:
    - Sedetevi e aspetta che il bambino dica una parola qualsiasi, per esempio «porta».
    - Acchiappala in un pugno e ripetila.
    - Alza l’altro pugno con una parola che ci stia bene, come «chiusa».
    - 'Aggancia i pugni e falli salire lungo la sua gamba: «Porta chiusa, porta chiusa, ciuf ciuf!»'
    - Apri le mani per acchiapparne un’altra.
  tip: Non serve chiedere di ripetere. Di solito la cantilena lo trascina da sola.
  easier: Metti la stessa parola nei due pugni.
  harder: Alza il secondo pugno vuoto e lascia che scelga che cosa metterci.
- id: 30406
  source: '45f7881c'
  title: Dillo e salta
  why: Ogni cosa salta quando sente il suo nome, e nominare sembra un potere magico.
  steps:
    - Siediti per terra e allinea sulle gambe un peluche, un calzino e un cappello.
    - Di’ «Cappello» e fallo saltare in grembo al bambino. «Boing!»
    - Rimettilo a posto e fai fremere tutti e tre, in attesa della chiamata.
    - Lancia quello che il bambino prova a nominare.
    - Quando sono atterrati tutti, richiamali a casa uno per uno e lascia che sia il bambino a lanciarli.
  tip: Mezza parola basta e avanza. Di’ quella intera durante il volo, senza chiedere di fare meglio.
  easier: 'Basta che indichi: il nome lo dici tu.'
  harder: Aggiungi un secondo calzino, così serve «calzino grande» o «calzino mio».
- id: 30407
  source: '5849fea6'
  title: Metti, togli il cappello
  why: Basta cambiare una parolina per cambiare quello che fai, tutte le volte che il bambino vuole.
  steps:
    - 'Mettiti un cappello dicendo: «Metti cappello.» Poco dopo comincia a sventolarti e ansimare.'
    - Di’ «Togli cappello», toglilo e comincia a tremare.
    - 'Chiedi battendo i denti: «Che faccio? Metti o togli?»'
    - Esegui subito ogni ordine, e ogni volta lamentati del caldo o del freddo.
    - Quando gli ordini accelerano, vai in confusione totale.
  tip: Se non capisci quale parola ha detto, fai il contrario di quello che stai facendo.
  easier: Si tocca la testa per «metti» e indica lontano per «togli».
  harder: Lascia che dica dove va, come «metti piede» o «metti a me».
- id: 30408
  source: 'd1f9d155'
  title: Il topolino si è perso
  why: Indicare una figura diventa una gentilezza, se qualcuno di piccolo deve arrivarci.
  steps:
    - 'Apri un libro illustrato e metti due dita in piedi sul bordo della pagina: sono un topolino.'
    - 'Squittisci: «Dovrei dormire vicino all’albero. Dov’è l’albero?»'
    - Quando il bambino indica, corri lungo il suo dito e raggomitolati lì.
    - Trova qualcosa che non va. «Troppo vento! C’è una barca?»
    - Dopo qualche pagina, il topolino si sistema per sempre nella mano del bambino.
  tip: Le pagine con quattro o cinque cose chiare funzionano meglio di quelle affollate.
  easier: Chiedi la cosa più grande della pagina.
  harder: Chiedi qualcosa di minuscolo sullo sfondo, o «un posto bagnato».
- id: 30409
  source: '375fbfa9'
  title: Il pappagallo sul ginocchio
  why: Se prima gli fai eco tu, fare eco a te diventa parte dello scherzo.
  steps:
    - Appollaia una mano sul ginocchio, a forma di becco.
    - Qualunque cosa dica il bambino, il pappagallo la gracchia due volte. «Succo! Succo!»
    - Quando comincia a dargli parole apposta, fallo sedere sull’altro ginocchio e ammira il tuo secondo pappagallo.
    - Offrigli qualcosa di gustoso da dire, come «bolla» o «patata».
    - Ogni gracchiata di risposta vale un’arruffata di piume.
  tip: Fai dire alla mano le sue parole come si dicono di solito, così le sente intere senza correzioni.
  easier: Scambiatevi versi come «uiii» e «pop».
  harder: Proponi due parole insieme, come «ciao, piedi».
- id: 30411
  source: 'f5f14576'
  title: Bacia, accarezza, schiaccia
  why: Il cuscino è sempre lo stesso, quindi l’unica cosa da ascoltare è il verbo.
  steps:
    - Metti un cuscino per terra tra voi e siediti sulle mani.
    - 'Di’: «Accarezza.» Quando il bambino lo fa, il cuscino fa le fusa.'
    - Prova «Bacia», che lo fa ridacchiare, e «Abbraccia», che lo fa sospirare.
    - 'Abbassa la voce, aspetta e di’: «Schiaccia!» Il cuscino geme magnificamente.'
    - Mescola gli ordini, così non sa mai quando si schiaccia.
  tip: Se una parola non gli dice niente, ripetila, mostrala una volta e riproponila due turni dopo.
  easier: Usa solo «accarezza» e «schiaccia».
  harder: Prendi tu il cuscino e chiedi che cosa devi fargli.
- id: 30412
  source: 'f9ac2730'
  title: Nanna, ginocchia
  why: Una parola che il bambino ha già si può unire a tante altre, e ogni volta un pezzo di te si addormenta.
  steps:
    - Siediti accanto al bambino muovendo i piedi, sventolando le mani e dondolando la testa.
    - Di’ «Nanna, piedi» e fermali.
    - Chiedi chi è ancora sveglio. La parte a cui dice «nanna» si affloscia con una russatina.
    - Se dice solo «nanna», chiedi «Mani o testa?» e poi di’ le due parole insieme.
    - Quando in te tutto è fermo, sussurralo alle sue ginocchia, alla pancia e al naso.
  tip: Fai movimenti piccoli e lenti, o si sveglieranno tutti.
  easier: Il bambino tocca la parte e le parole le dici tu.
  harder: Aggiungi gomiti, pollici e sopracciglia.
- id: 30413
  source: '2e4a41b4'
  title: Chi c’è sotto la mano?
  why: Ai piccoli si fanno domande tutto il giorno. In questo gioco le fanno loro.
  steps:
    - Copri una mano con l’altra e fai raspare e squittire quella nascosta.
    - 'Fissala e chiedi: «Chi è?» Scopri un coniglio con due dita per orecchie, che dice: «Coniglio!»'
    - Nascondi di nuovo la mano e falla sibilare.
    - Guarda il bambino alzando le sopracciglia, e non scoprirla finché non chiede, in qualunque modo.
    - Fai uscire un serpente, poi un ragno, poi una papera.
  tip: Spesso la prima domanda è solo un «Chiè?» o un «Eh?» che sale alla fine.
  easier: Apri quando ti tocca la mano.
  harder: Fai scappare la bestiola dietro la schiena, così serve «Dov’è?»
- id: 30415
  source: '5cd1a32e'
  title: Cronaca di una caduta
  why: Dirti una cosa che ti è sfuggita è l’inizio del raccontare.
  steps:
    - Metti un orsetto su un cuscino per terra, digli di non muoversi e guarda il muro.
    - Fallo cadere con il gomito, o lascia che ci pensi il bambino.
    - Voltati e sussulta. «Che cosa è successo?»
    - Ascolta tutto il resoconto, con i suoi gesti e i suoi «bum».
    - Ripetilo come una storiella. «L’orsetto è caduto. Bum!» Poi rimettilo su e distraiti di nuovo.
  tip: Ogni volta cadi davvero dalle nuvole. Alla quinta lo racconterà meglio che alla prima.
  easier: 'Chiedi: «È caduto l’orsetto?»'
  harder: Continua con «Chi è stato?» e «Dov’è finito?»
- id: 30416
  source: 'a650c368'
  title: Coda no!
  why: Il bambino adora già la parola «no», e con un’altra accanto può dire che cosa manca.
  steps:
    - Esaminate insieme un animale giocattolo finché il bambino trova la coda. Agitala. «Coda!»
    - 'Chiedi: «E la mia coda dov’è?» Gira in ginocchio cercando di guardarti dietro.'
    - Lascia che controlli, poi allarga le mani vuote. «Coda no!»
    - Cercate su tutta la palla, e lascia che cerchi anche la sua. Ogni volta aspetta che ti dia la notizia.
    - Tornate all’animale per un’altra parte, come il naso, e scoprite chi ce l’ha.
  tip: Se senti solo «no» o solo «coda», conferma tristemente con le due parole insieme.
  easier: Il bambino scuote la testa e le parole le dici tu.
  harder: Chiedi chi non ha la coda, per risposte come «palla coda no».
- id: 30417
  source: '0f498edf'
  title: Il gran ballo del carrello
  why: La spesa è una sfilata di cose con un nome, e qualcuno deve annunciarle.
  steps:
    - Con il bambino allacciato nel seggiolino del carrello, mostra la prossima cosa della lista.
    - Dinne il nome dietro la mano, come se arrivasse a un gran ricevimento. «Broccoli.»
    - Aspetta che la annunci a modo suo.
    - Falle fare un inchino ed entrare solennemente nel carrello.
    - Alla cassa, mentre scarichi, guarda quali invitati sa salutare di nuovo.
  tip: I nomi lunghi sono spesso i più divertenti. Non serve dire bene «cavolfiore» per goderselo.
  easier: Annunciate solo tre o quattro cose che conosce bene.
  harder: Mostra un acquisto abituale senza suggerire.
- id: 30419
  source: '09b64b92'
  title: Yogurt senza cucchiaio
  why: Un piccolo buco in una routine nota dà al bambino qualcosa che va proprio detto.
  steps:
    - 'Fai sedere il bambino, posa una ciotola vuota e di’: «Ecco lo yogurt, buon appetito!»'
    - Sorridi e aspetta che te lo faccia notare. Poi esclama «Manca lo yogurt! Che testa!» e mettine un po’.
    - Rilassati con soddisfazione, dimenticando il cucchiaio.
    - Quando te lo fa capire, metti il messaggio in due parole, «Manca cucchiaio!», e corri a prenderlo.
    - Ringrazia, perché tiene tutto sotto controllo.
  tip: Fallo in un giorno di buon umore, e rimedia a ogni errore al primo tentativo di dirtelo.
  easier: Tieni il cucchiaio bene in vista, così può indicarlo.
  harder: Porta il cucchiaio, ma tienilo per te.
- id: 30420
  source: 'c4946622'
  title: Ma pensa un po’!
  why: Saper ascoltare è metà di una chiacchierata, e al bambino basta una parola presa in prestito.
  steps:
    - Siediti vicino, guardati alle spalle e confida una notizia piccolissima. «Stamattina ho visto... un treno.»
    - Portati le mani alle guance e mostra come si accoglie una notizia simile. «Un treno!»
    - Raccontane un’altra. «E nel frigo c’è... il latte.» Tieni le mani a mezz’aria e aspetta il suo «Latte!»
    - 'Annuisci gravemente. «È tutto vero.» Poi chiedi: «E tu che mi racconti?»'
    - Qualunque cosa dica o indichi, resta a bocca aperta e chiedi se c’è dell’altro.
  tip: Metti la parola importante in fondo, dove è più facile da prendere, e scegli quelle che quasi conosce.
  easier: Un sussulto con le mani sulle guance è una risposta completa.
  harder: Finisci con due parole di cui stupirsi, come «calzini bagnati».
- id: 30421
  source: '8b81f7cc'
  title: Pian piano spunta la figura
  why: Con la suspense, il nome scappa fuori senza che nessuno lo chieda.
  steps:
    - Apri un libro molto amato con un foglio che copre già la pagina.
    - 'Abbassalo un pezzettino alla volta, mormorando: «Vedo le orecchie... vedo un naso... è un...»'
    - Appena il bambino dice il nome o fa il verso, togli il foglio di colpo.
    - Salutate insieme la figura, e porta di nascosto il foglio su un’altra pagina.
  tip: Quando vorrà far scorrere il foglio da sé, ci metterà mezzo secondo. Indovina più in fretta che puoi.
  easier: Scopri quasi tutto e suggerisci il primo suono della parola.
  harder: Comincia dai piedi.
- id: 30423
  source: 'f93a4439'
  title: Reparto effetti sonori
  why: Per mettere il rumore giusto, il bambino deve seguire a che punto è la storia.
  steps:
    - Comincia una storia, ovunque siate seduti. «Un cane sale in macchina. La macchina fa...»
    - Porgi al bambino un microfono invisibile e aspetta il motore.
    - 'Continua, con un rumore per ogni frase: incontrano una mucca, comincia a piovere, il cane starnutisce.'
    - Se arriva un rumore diverso, adatta la trama. «Un leone? In macchina?»
    - Finisci con tutti addormentati, e una russata a due.
  tip: Ripassa i versi che sa già fare e costruisci la storia con quelli.
  easier: Fai prima tu ogni suono e lascia che si unisca.
  harder: Fai tu un verso e chiedi chi è arrivato.
- id: 30424
  source: 'b302900d'
  title: Ancora che cosa?
  why: Quando le cose belle sono due, «ancora» ha bisogno di un’altra parola accanto.
  steps:
    - 'Siediti per terra con il bambino sulle ginocchia, tenendolo per la vita. Falle rimbalzare piano, dicendo: «Op, op.»'
    - Fermati e soffia piano sui suoi capelli. «Soffio!»
    - Quando chiede «ancora», mostra buona volontà ma qualche dubbio. «Ancora op o ancora soffio?»
    - Dai subito quello che sceglie, cantilenando le due parole.
    - Fai porzioni brevi, così presto c’è un altro ordine da fare.
  tip: Tra le due parole può esserci una lunga pausa. Aspetta che finisca prima di intervenire.
  easier: «Ancora» più un saltello o un soffio vale come frase intera.
  harder: Offri una terza delizia, come un abbraccio stretto.
- id: 30426
  source: 'bab32371'
  title: Calzino mio!
  why: I piccoli tengono molto a ciò che è loro, e qui dirlo funziona ogni volta.
  steps:
    - Prepara i vestiti del bambino e fai avvicinare la mano di traverso, come un granchio.
    - Il granchio afferra un calzino e si allontana canticchiando con aria innocente.
    - 'Sussurra al bambino: «Digli: calzino mio!»'
    - Appena parla, il granchio sobbalza, si scusa e aiuta a infilarlo.
    - Un attimo dopo sta già adocchiando la maglietta.
  tip: Il granchio dev’essere lento e facile da battere. Se il bambino si preoccupa, il granchio chiede prima il permesso e si sente dire di no.
  easier: Per cacciarlo basta un «no» o un «mio».
  harder: Fagli tirare anche la tua manica, così il bambino può dirgli di chi è.
