- id: 30301
  source: '77a4d84c'
  title: Pronti, partenza...
  needs: Sta a sedere con sicurezza
  why: La rincorsa è così familiare che l’ultima parola viene quasi da sé.
  steps:
    - Siediti accanto al bambino e fai rombare una macchinina avanti e indietro sul pavimento.
    - Di’ «Pronti, partenza, via!» e lanciala attraverso la stanza. Fallo tre volte.
    - Alla quarta di’ «Pronti, partenza...» e trattieni la macchinina, che freme di impazienza.
    - 'Lasciala andare a qualsiasi verso o gesto del bambino, e gridate insieme: «Via!»'
  tip: Durante l’attesa tieni la macchinina vicino alla guancia, così guarda anche te.
  easier: Per dare il via basta un’occhiata al tuo viso.
  harder: Di’ solo «Pronti...» e lascia il resto al bambino.
- id: 30302
  source: '434b374f'
  title: È per te
  needs: Tiene in mano gli oggetti e fa le prime sillabe
  why: Una telefonata per finta ha tutta la forma di una conversazione, e non servono parole vere.
  steps:
    - 'Fai squillare un cubo, portalo all’orecchio e di’: «Pronto? Sì. Sì. Un momento.»'
    - Passalo al bambino. «È per te. È una papera.»
    - Porta la mano all’orecchio e fai la papera, con un breve «qua» a ogni sua pausa.
    - Chiudi con un bel «Ciao ciao!» e abbassa la mano.
    - Sospira, perché squilla subito di nuovo.
  tip: Spesso i piccoli tengono la cornetta da qualche parte dietro la testa. Da lì prende benissimo.
  easier: Tieni tu il cubo e scambiatevi solo dei «Pronto?»
  harder: Lascia che risponda da sé e decida quando passartelo.
- id: 30303
  source: 'd83fb746'
  title: Chi abita nella scatola?
  needs: Imita qualche suono
  why: I versi degli animali sono spesso più facili dei nomi, e per chiamare qualcuno vanno altrettanto bene.
  steps:
    - Metti due o tre animali in una scatola da scarpe e scuotila un po’.
    - Fai un «bee» soffocato e sussulta. «C’è qualcuno lì dentro!»
    - Rispondi «bee» alla scatola e fai spuntare solo un muso.
    - È troppo timido per uscire finché non chiama anche il bambino. Allora gli galoppa in grembo.
    - Ascoltate la scatola per sentire il prossimo inquilino.
  tip: Se per ora tutti gli animali fanno «bau», la pecora esce lo stesso, dicendo il suo «bee».
  easier: Usa un solo animale, che continua a scappare dentro.
  harder: Lascia che chiami prima il bambino, e fai uscire l’animale giusto.
- id: 30304
  source: '87641aef'
  title: Il taxi va dove indichi
  needs: Si allunga verso le cose o le indica
  why: Un ditino riesce a guidare un adulto intero.
  steps:
    - 'Mettiti al centro di una stanza con il bambino sul fianco e chiedi: «Dove andiamo?»'
    - Resta sul posto, con il motore acceso, finché indica o si sporge.
    - Vai dritto lì e annuncia la fermata. «Le giacche!»
    - Lascia che tocchi, se è sicuro; altrimenti ammirate da lontano.
    - 'Girati verso la stanza e chiedi: «E adesso?»'
  tip: Una volta sbaglia di poco destinazione. La seconda indicazione è di solito molto più decisa, e spesso arriva con un verso.
  easier: Vai dove sta guardando.
  harder: 'Fermati tra due cose e chiedi: «Orologio o giacche?»'
- id: 30305
  source: 'f5476e62'
  title: Addio, flotta del bagnetto
  needs: Sta a sedere con sicurezza
  why: Consegnare ogni giocattolo e salutarlo dà alla fine del bagno la sua cerimonia.
  steps:
    - 'Inginocchiati a portata di braccio del bambino seduto, tendi il palmo e di’: «Mi dai la papera, per favore?»'
    - Falle fare un ultimo giro intorno al bambino, suonando come una nave.
    - Fermati sul bordo. Non può partire finché qualcuno non fa ciao.
    - Avuto il saluto, falla sparire e chiedi il prossimo.
    - Tira fuori il bambino, togli il tappo e salutate insieme l’acqua.
  tip: Lascia per ultimo il preferito, e portate anche quello ad asciugarsi.
  easier: Raccogli tu i giocattoli e lascia al bambino solo i saluti.
  harder: Aspetta che al gesto si aggiunga un «ciao».
- id: 30306
  source: 'c0576223'
  title: Chiamami e salto su
  needs: Dice sillabe come «mamma» o «papà»
  why: Il tuo nome si rivela una parola dall’effetto spettacolare.
  steps:
    - Inginocchiati davanti al bambino e appassisci piano, sorridendo, fino a ciondolare la testa.
    - Chiamati con una vocina, «Mamma!» o «Papà!», e scatta su. «Sono io!»
    - Appassisci di nuovo e sbircia con un occhio.
    - Salta su a braccia aperte a ogni suono che somiglia al tuo nome.
    - 'Segui il suo stile: un sussurro ti rialza piano, un grido ti fa schizzare su.'
  tip: Se viene a sollevarti la testa con le mani, di’ tu il nome mentre si alza.
  easier: Salta su a qualsiasi verso.
  harder: Appassisci dall’altra parte della stanza, così deve chiamare forte.
- id: 30307
  source: 'a0613ab2'
  title: No, no, orsetto!
  why: È più facile fare conoscenza con la parola «no» quando è rivolta a qualcun altro.
  steps:
    - Fai avvicinare un orsetto a una scarpa pulita, e fallo chinare per darle un morso.
    - 'Scuoti la testa e di’ con calma: «No, orsetto. Le scarpe sono per i piedi.» L’orsetto si blocca.'
    - Fallo canticchiare, guardarsi intorno e riavvicinarsi di soppiatto.
    - Guarda il bambino. Un cenno della testa, un dito che fa no o un «na!» fermano subito l’orsetto.
    - Quando finalmente rinuncia, dagli un pizzico di pappa immaginaria.
  tip: Usa il tuo «no» di tutti i giorni e lascia le buffonate all’orsetto, così la parola suona uguale quando serve davvero.
  easier: Fermalo tu, mentre il bambino guarda.
  harder: L’orsetto ha anche buone idee, come un abbraccio, che si meritano un «sì».
- id: 30308
  source: 'e35db462'
  title: Il coperchio non si apre
  needs: Ti porge gli oggetti
  why: Chiedere aiuto dà un risultato rapido e divertente.
  steps:
    - Sotto gli occhi del bambino, fai saltare un animale in un contenitore trasparente. Chiudi il coperchio e consegnalo.
    - Siediti vicino, con le mani aperte sulle ginocchia, mentre ci prova.
    - 'Appena indica, mugugna o te lo spinge, di’: «Aiuto? Sì, ti aiuto!»'
    - Tirate insieme il coperchio, sbuffando, finché salta e l’animale balza fuori.
    - Quello sciocchino ci salta subito dentro di nuovo.
  tip: Intervieni al primo sguardo verso di te, ben prima che la perplessità diventi rabbia.
  easier: 'Tendi la mano e proponi: «Aiuto?»'
  harder: Prendi il contenitore, poi aspetta che ti mostri o ti dica che cosa farne.
- id: 30309
  source: '604860de'
  title: Scarpa, dove sei?
  why: Al bambino basta girare la testa per mostrarti quali parole conosce.
  steps:
    - Prima di uscire, metti per terra le sue scarpe, il cappello e la giacca, ben distanti.
    - 'Guarda il soffitto e chiama: «Scarpa! Dove sei, scarpa?»'
    - 'Appena il bambino la guarda, falla squittire: «Eccomi!»'
    - Falla arrivare a saltelli, ringrazia per l’avvistamento e infilala.
    - Chiama gli altri finché si sono presentati tutti.
  tip: Dopo il nome lascia cinque secondi buoni. A quest’età ci vuole un po’ per trovare il padrone di una parola.
  easier: Metti fuori una cosa sola e falla muovere un po’.
  harder: Lascia il cappello alle sue spalle, così deve girarsi del tutto.
- id: 30310
  source: 'b6f4bd87'
  title: Vieni, vieni... alt!
  needs: Attraversa una stanza gattonando o camminando
  why: Con due gesti chiari, il bambino può sia seguire le indicazioni sia darle.
  steps:
    - Inginocchiati in fondo alla stanza e fai cenno con tutto il braccio. «Vieni, vieni, vieni!»
    - 'A metà strada mostra il palmo e canta: «E alt!» Meravigliati alla minima pausa.'
    - Fai cenno di continuare, fino a un abbraccio.
    - Ora torna indietro e aspetta a quattro zampe. Avanza quando agita la mano e inchioda quando la alza.
  tip: Quasi tutti i piccoli ignorano l’alt per settimane. Di solito lo capiscono prima fermando te.
  easier: Usa solo il «vieni».
  harder: Aggiungi un colpetto per terra che vuol dire «siediti».
- id: 30311
  source: '7eab8318'
  title: Ssst... sveglia!
  needs: Imita gesti semplici
  why: Un gesto mantiene la pace, un grido la rovina, e il bambino comanda tutti e due.
  steps:
    - Stendi un peluche per terra e fallo russare con il fischio.
    - Porta un dito alle labbra e fate insieme un lungo «ssst».
    - 'Prendi un bel respiro, cerca il suo sguardo e grida: «Sveglia!»'
    - Il peluche salta su, farfuglia confuso, sbadiglia e ricasca giù.
    - Al giro dopo fai «ssst» e lascia che scelga il momento.
  tip: Spesso il dito del silenzio finisce sul naso, o dentro. Vuol dire «ssst» lo stesso.
  easier: Per svegliare il peluche va bene anche un colpetto.
  harder: Il peluche resta sveglio finché qualcuno non gli dice «nanna».
- id: 30312
  source: '627c4972'
  title: Quanto sei grande?
  needs: Sta a sedere con sicurezza, con le mani libere
  why: A questa domanda il bambino può dare una risposta completa con le braccia.
  steps:
    - 'Chiedi cantilenando: «Quanto sei grande?»'
    - 'Alza le braccia e rispondi: «Graaande così!»'
    - Chiedi di nuovo e aspetta. Quando le sue braccia salgono, tirati indietro per ammirare tanta grandezza.
    - 'Ora chiedi: «Quanto è grande una formica?» Avvicina indice e pollice e squittisci: «Piccola così.»'
    - Torna alla prima domanda per il gran finale.
  tip: Quando la conosce bene, questa domanda fa alzare le braccia per sfilare la maglia.
  easier: Tieni i palmi sopra la sua testa, da raggiungere.
  harder: Chiedi di un autobus, di una briciola e di un elefante, e lascia che risponda prima di te.
- id: 30313
  source: 'a699a1b7'
  title: Il discorso di fine pasto
  needs: Fa lunghe sequenze di sillabe
  why: Con le lunghe chiacchierate senza senso i piccoli provano i saliscendi del parlare vero.
  steps:
    - A fine pasto, quando ha la bocca vuota, batti sul vassoio del seggiolone e chiedi all’ospite due parole.
    - Intreccia le mani e ascolta con tutta l’attenzione.
    - Segui l’intonazione. Mormora «Quant’è vero» nei passaggi seri e ridacchia in quelli leggeri.
    - Cita la sua frase migliore, suono per suono, con sentimento.
    - Alla fine applaudi e chiedi il bis.
  tip: Se sotto il tuo sguardo ammutolisce, può ripartire quando ti metti a pulire il vassoio.
  easier: Apri tu con una frase senza senso.
  harder: Fai una domanda dal pubblico e aspetta la risposta.
- id: 30314
  source: '75e5edef'
  title: Toc toc, apri!
  why: Il bambino prova a dire «apri», una parola che gli servirà tutto il giorno.
  steps:
    - Chiudi le mani a casetta e sbircia tra i pollici. «Uuh!»
    - Porgila e invita il bambino a bussare.
    - Di’ lentamente «A-pri» e spalancala. Dieci dita corrono fuori e su per il suo braccio.
    - Richiudi la casetta di scatto. «Chiusa!»
    - Quando bussa di nuovo, apri la bocca in una grande «a» muta e lascia il tempo di provare.
  tip: Accetta «a», «api» o le mani che si allargano, e ripeti la parola intera mentre le porte si aprono.
  easier: Apri appena bussa.
  harder: Oggi fermati un attimo davanti a porte e coperchi veri, nel caso la parola salti fuori.
- id: 30316
  source: 'b3135f3b'
  title: Mandami un bacio
  needs: Imita gesti semplici
  why: Un bacio mandato è un messaggio intero, spedito a distanza con una mano e uno «mmuà».
  steps:
    - Siediti un po’ lontano dal bambino. Baciati il palmo con un sonoro «mmm-uà» e lancialo dalla sua parte.
    - 'Toccati la guancia e chiedi: «E a me?»'
    - Appena la sua mano va dalle parti della bocca, guarda il bacio che arriva volando e barcolla quando atterra.
    - Chiedine uno sul ginocchio e uno sul gomito, che sobbalzano a turno.
    - Chiedine un ultimo, leggerissimo, e mettitelo sotto la guancia per la notte.
  tip: All’inizio la mano resta spesso incollata alla bocca. Reagisci allo «mmm», e il lancio arriverà.
  easier: Vai tu a prendere il bacio dal suo palmo.
  harder: Nomina qualcun altro, o qualcosa nella stanza, a cui mandarlo.
- id: 30318
  source: 'c8cfb076'
  title: Meraviglie alla finestra
  needs: Si allunga verso le cose o le indica
  why: Spesso un dito puntato vuol dire «parlami di quello», e qui riceve sempre risposta.
  steps:
    - Tieni il bambino in grembo accanto a un finestrino o a una finestra chiusi, in autobus o al bar.
    - Guardate fuori in silenzio finché indica o esclama.
    - Di’ «Ooh!», poi dai alla cosa un nome e un rumore. «Bici. Drin, drin!»
    - Torna in silenzio, così per riaccenderti deve indicare di nuovo.
    - Quando passa un’altra bici, di’ il nome e lascia il rumore al bambino.
  tip: Metti la testa accanto alla sua per controllare dove guarda. Magari è il bidone, non il camion dei pompieri.
  easier: Nomina tutto ciò che segue con gli occhi.
  harder: Di’ «Vedo un cane» e lascia che lo trovi.
- id: 30319
  source: '182bcd78'
  title: Boh! Dov’è?
  needs: Indica o si allunga verso le cose
  why: 'Un’alzata di spalle per chiedere, un dito per rispondere: ecco un dialogo intero fatto a gesti.'
  steps:
    - Mentre il bambino guarda, posati un calzino sulla testa.
    - 'Alza le spalle, allarga i palmi e chiedi: «Dov’è il calzino?»'
    - Guarda sotto un piede. Alza di nuovo le spalle, ancora di più.
    - Quando indica, segui con cura il dito, china la testa e fallo cadere. «Eccolo!»
    - Poi perdilo su una spalla o nel colletto.
  tip: Siediti appena fuori portata, o lo prenderà da sé senza bisogno di dirtelo.
  easier: Lascialo penzolare su un sopracciglio e accetta una risata come indizio.
  harder: Nascondilo del tutto e guarda se alza le spalle per chiedere a te.
- id: 30320
  source: 'fe5517d0'
  title: Su, giù, pluf
  needs: Sta a sedere con sicurezza
  why: Con due paroline il bambino fa salire un panno gocciolante e lo fa ricadere.
  steps:
    - Restando proprio accanto alla vasca, prendi per il centro una lavetta zuppa.
    - Alzala a scatti sopra i suoi piedi, salendo anche con la voce. «Su, su, su.»
    - Di’ «Giù!» e lasciala cadere con un pluf.
    - La volta dopo lasciala in alto finché non dice, mima o indica «giù».
    - Poi lasciala nell’acqua finché non ti ordina «su».
  tip: Tanti piccoli usano una sola delle due parole per entrambe le direzioni. Fai quello che intende e di’ quella giusta.
  easier: Al «su» pensa tu, e aspetta solo in cima.
  harder: Sali di una tacca a ogni «su», così decide quanto sarà grande il pluf.
- id: 30321
  source: 'fcd7ddf7'
  title: Ciao, albero
  why: Alberi e panchine non mettono fretta a chi saluta, e non lo fissano.
  steps:
    - Attraversa un parco con il bambino, in braccio o a piedi, e fermati proprio davanti a un albero.
    - 'Saluta con la mano: «Ciao, albero!» Rispondi per l’albero con voce lenta e scricchiolante.'
    - Se le foglie si muovono, fai notare che sta ricambiando.
    - Congedatevi, e continuate a salutare mentre vi allontanate.
    - Lascia che scelga chi incontrare dopo, e dai una voce anche al cestino o al cancello.
  tip: Un bambino che ammutolisce quando la gente lo saluta può essere molto socievole con un lampione.
  easier: Parla tu e lascia il gesto al bambino.
  harder: Arrivate e non dire niente. L’albero parla solo se gli si rivolge la parola.
- id: 30322
  source: '4fc8f2ff'
  title: Il campanello sulla pancia
  needs: Tocca le cose con un dito
  why: Chi trova la parte del corpo che nomini vince un rumore ridicolo.
  steps:
    - 'A metà vestizione, premiti la pancia e di’: «Pancia. Din don!»'
    - 'Indica la sua e chiedi: «Sai suonare la tua pancia?» Suona appena la tocca.'
    - Monta un secondo campanello sul naso, che fa «pot pot».
    - Chiedi ora l’uno ora l’altro, in ordine sparso.
    - Infilata la maglia, controllate che la pancia funzioni ancora. Adesso è un po’ ovattata.
  tip: Se preme un’altra parte, dinne il nome e dalle un piccolo «clonc». Nessun tocco va sprecato.
  easier: Lascia che suoni i tuoi, che si vedono meglio.
  harder: Chiedi senza indicare, e collega anche ginocchia e orecchie.
- id: 30326
  source: '8ca90cb0'
  title: La stessa storia piccina
  why: Tre frasi su una cosa successa davvero sono una storia che il bambino può aiutarti a raccontare.
  steps:
    - Accoccolatevi, e scegli un momento di oggi in cui c’era un rumore.
    - Raccontalo in modo semplicissimo. «Siamo usciti. Abbiamo visto un gatto. Il gatto ha fatto miao.»
    - Raccontalo di nuovo con le stesse identiche parole.
    - La terza volta rallenta e fermati a «Il gatto ha fatto...»
    - 'Prendi come finale qualunque cosa offra, e sussurra: «È andata proprio così.»'
  tip: Se una storia piace, tienila tutta la settimana. Non importa che il gatto fosse di lunedì.
  easier: Fate il verso insieme.
  harder: Chiedi «E poi?» e ascolta il seguito, in qualunque lingua arrivi.
