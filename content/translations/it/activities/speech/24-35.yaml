- id: 30501
  source: '17ae33f1'
  title: L’orsetto sbaglia sedia
  why: Un orso che non sa sedersi ha bisogno di sentirsi dire «sopra» e «sotto» un sacco di volte.
  steps:
    - Di’ a un orsetto di sedersi sopra la sedia. Prende la rincorsa e atterra sotto, tutto soddisfatto.
    - 'Chiedi al bambino: «È sopra la sedia? Dov’è?»'
    - Conferma. «Sotto! No, orsetto, sopra!» Lascia che glielo dica anche il bambino.
    - Prima di riuscirci, l’orsetto prova dietro la sedia e poi sopra la tua testa.
    - Passalo al bambino e di’ tu dove metterlo.
  tip: 'Calca sulla parolina e di’ il resto con leggerezza: è quella che cambia.'
  easier: Usa solo sopra e sotto, e lascia che glielo mostri.
  harder: L’orsetto non vede i gesti e si muove solo con le parole.
- id: 30502
  source: '4b31645d'
  title: Chi c’è in questa foto?
  why: Una foto della sua vita dà al bambino qualcosa da raccontare di cui sa tutto.
  steps:
    - Prendi una foto stampata in cui c’è il bambino e coprilo con il pollice.
    - Parlate di chi e di che cos’altro si vede, poi chiediti chi sarà mai quest’ultima persona.
    - Alza il pollice. «Chi è?» Goditi il suo «Io!»
    - Sbaglia a indovinare che cosa stava facendo, e lascia che te lo dica.
    - Aggiungi una cosa che nella foto non si vede, come quello che è successo subito dopo.
  tip: 'A due anni molti si chiamano con il proprio nome. Rispondi: «Sì, sei tu, e qui ci sono io.»'
  easier: Chiedi di indicare ogni persona che nomini.
  harder: Mettetevi nella stessa posa e chiedi che cosa stava dicendo ognuno.
- id: 30503
  source: '483c13bf'
  title: Io! Io! Io!
  why: Prima di farsi avanti, il bambino deve ascoltare ogni offerta fino in fondo.
  steps:
    - 'Fruga in un sacco invisibile e grida: «Chi vuole... una fragola?»'
    - Al suo «Io!», consegnala da divorare.
    - Offri un gattino, poi una corona, sempre più in fretta.
    - 'Con la stessa voce invitante, offri un vecchio scarpone puzzolente. Mostra come si grida: «Io no!»'
    - Passa il sacco e cascaci anche tu.
  tip: Se reclama felice lo scarpone, consegnalo a braccio teso, tappandoti il naso. Potrebbe diventare il bello del gioco.
  easier: Fai capire dalla faccia quali offerte sono disgustose.
  harder: Usate risposte più lunghe, come «Lo voglio io» e «Tienilo tu».
- id: 30504
  source: 'edd44dc3'
  title: Fai ballare il cavallo
  why: Con due artisti in attesa, il bambino deve dire sia chi sia che cosa.
  steps:
    - Tieni un animale per mano e affida al bambino la direzione del circo.
    - Mostra come funziona. Di’ «Cavallo, balla», e quello balla. Di’ «Maiale, dormi», e quello crolla.
    - 'Aspetta un ordine. Se senti solo «salta», i due animali si guardano intorno: «Chi? Io?»'
    - 'Se senti solo «maiale», quello si fa avanti e chiede: «Che faccio?»'
    - Quando hai le due parole, dille insieme e fai un numero strepitoso.
  tip: 'Cadere è quasi sempre il numero più richiesto: suggeriscilo quando le idee scarseggiano.'
  easier: Comincia con un solo animale e due numeri tra cui scegliere.
  harder: Aggiungete il dove, come «Maiale salta sul ginocchio».
- id: 30505
  source: '06442ea6'
  title: Non so più leggere
  why: La storia di stasera è fatta di quello che il bambino sa dirti delle figure.
  steps:
    - Apri un libro noto, scrutalo e ammetti di non ricordare più come fa.
    - Indica un personaggio. «Chi è questo?»
    - Rileggi la risposta con la tua voce da fiaba più solenne. «C’era una volta... un orso.»
    - Chiedi che cos’altro c’è, e infila anche quello nella storia.
    - Chiudi il libro e ringrazia per la lettura.
  tip: Certi bambini vogliono le parole giuste e nient’altro. Fatti tornare la memoria e riprova con un libro meno sacro.
  easier: Dimentica una sola cosa per pagina.
  harder: Chiedi che cosa fa l’orso e che cosa dice.
- id: 30506
  source: '2e7f41e9'
  title: Gara di dita sul libro
  why: Sentire una parola e trovarne la figura diventa uno sport, e i pronostici sono tutti per il bambino.
  steps:
    - Aprite un libro a una pagina piena di cose. Ognuno mette l’indice sul proprio naso.
    - 'Annuncia: «Vince chi tocca... la papera!»'
    - Fai partire il tuo dito in lenti giri svagati, mentre il suo si tuffa.
    - 'Atterraci sopra ansimando: «Ho perso di nuovo!»'
    - Tornate ai nasi. Dopo qualche gara, il traguardo lo sceglie chi vince.
  tip: Se non la trova, fai andare il dito verso l’angolo giusto e fermati poco prima.
  easier: Scegli una pagina con tre o quattro cose.
  harder: Correte verso «una cosa che si mangia» o «qualcuno che dorme».
- id: 30507
  source: '1e31d629'
  title: Colazione senza voce
  why: Per qualche minuto parlano solo cenni, pollici e carezze sulla pancia.
  steps:
    - A tavola, tirati fuori la voce dalla bocca e mettila in tasca.
    - Indica il cibo del bambino e chiedi con le sopracciglia se è buono. Per il tuo, massaggiati la pancia.
    - 'Mima altri commenti: che hai sete, o che ha qualcosa sul mento.'
    - Rispondi a ogni suo gesto annuendo, alzando le spalle o con il pollice in su.
    - Lascia che ti ripeschi la voce, e racconta che cosa vi siete detti secondo te.
  tip: Il bambino può parlare per tutto il tempo, indovinando ad alta voce. È un ottimo modo di giocare.
  easier: Tieniti i mugolii, così «mmm» e «m-m» possono aiutare.
  harder: Anche il bambino mette la voce in tasca e ti chiede qualcosa.
- id: 30508
  source: '7c8357fb'
  title: I pesci portano gli stivali?
  why: Il bambino immagina una cosa solo dalle parole, poi ti spiega come stanno davvero le cose.
  steps:
    - 'Chiedi, come se ci pensassi da stamattina: «Ma i pesci portano gli stivali?»'
    - Stupisciti della risposta. «Ah! E allora chi li porta?»
    - Provane altre. Gli autobus fanno il bagnetto? I neonati guidano? Gli uccelli volano?
    - Ogni volta che la risposta è «Io», fatti raccontare di più.
  tip: Un «sì» con il sorrisetto è una battuta, non un errore. Chiedi dove se li mette il pesce, visto che non ha i piedi.
  easier: Chiedi dei versi, per esempio se il gatto fa muu.
  harder: Comincia con «Le mucche...» e lascia che finisca la domanda.
- id: 30509
  source: '089c0980'
  title: Ciao gigante, ciao piccino
  why: Gli aggettivi si capiscono al volo, quando ognuno cambia lo stesso saluto.
  steps:
    - Dal fondo della stanza fai un ciao gigante, con due braccia e un vocione.
    - Poi un ciao piccino, con la punta di un dito.
    - Provane uno lento, uno tremolante e uno assonnato, nominandoli mentre il bambino ti imita.
    - 'Girati, rigirati e chiedi: «E adesso come?»'
    - Fai del tuo meglio con qualsiasi richiesta, anche un ciao blu.
  tip: 'Torna utile nei distacchi veri: scegliere il tipo di saluto dà qualcosa da fare.'
  easier: Proponi solo gigante o piccino.
  harder: Saluta senza dire come, e fattelo dire.
- id: 30512
  source: 'f219eaac'
  title: C’eri una volta tu
  why: Pian piano il bambino capisce di chi parla la storia, e allora può aiutarti a raccontarla.
  steps:
    - 'Comincia descrivendo il bambino: «C’era una volta una personcina con i riccioli e il pigiama verde.»'
    - Racconta una cosa che questa personcina ha fatto oggi, e chiediti chi sarà mai.
    - Quando si riconosce, sbalordisci. «Tu? Allora saprai che cosa ha mangiato a pranzo!»
    - Prosegui lungo la giornata, chiedendo qua e là un dettaglio a chi l’ha vissuta.
    - Finisci con la personcina sdraiata proprio lì, con tanto sonno.
  tip: Se dice che a pranzo c’era un dinosauro, mettilo dentro. La storia è sua.
  easier: Usa il suo nome fin dall’inizio e lascia un solo buco da riempire.
  harder: Chiedi la storia di una persona altissima che ti somiglia.
- id: 30513
  source: '61519196'
  title: Io vedo, tu vedi
  why: Guardando in direzioni opposte, ognuno ha notizie che l’altro non può vedere.
  steps:
    - Sedetevi sull’erba fianco a fianco, rivolti in direzioni opposte, con il tuo braccio sulle gambe del bambino.
    - 'Riferisci: «Io vedo un cancello. Tu che cosa vedi?»'
    - Qualunque cosa dica, chiedi «Davvero? Un cane?» e voltati a controllare. «È vero!»
    - Fate a turno finché il panorama è esaurito.
    - Ruotate sul sedere per averne uno nuovo.
  tip: Comincia ogni tuo turno con le stesse due parole, e presto le prenderà in prestito.
  easier: Tienilo in braccio, mentre guarda oltre la tua spalla.
  harder: Prima di voltarti, chiedi di che colore è o che cosa sta facendo.
- id: 30514
  source: 'fe065341'
  title: Che cosa sto facendo?
  why: Le prime parole sono quasi tutte nomi di cose. Qui servono i verbi.
  steps:
    - 'Comincia a lavarti i denti senza niente in mano e grida: «Aiuto, non riesco a smettere! Che cosa sto facendo?»'
    - Continua sempre più in fretta, finché il bambino lo dice.
    - Accasciati con sollievo. «Lavavo! Mi lavavo i denti.»
    - Poco dopo ritrovati a mangiare, guidare, nuotare o spazzare.
    - Chiedi se è contagioso, e salvalo da qualunque cosa cominci a fare.
  tip: Se dice «denti», rallenta un po’ e offri il resto. «Sì, li sto la...»
  easier: Aggiungi i rumori e proponi due risposte tra cui scegliere.
  harder: Deve dire anche che cosa stai mangiando o lavando.
- id: 30516
  source: 'ea9c209c'
  title: Piacere, signor Nocca
  why: È divertente esercitarsi a dire chi si è, quando a chiederlo è solo un pugno.
  steps:
    - Fai arrivare il pugno dal bambino e fagli schiarire la voce. «Buongiorno. Sono il signor Nocca. Tu chi sei?»
    - Accetta qualsiasi risposta e offri il pollice da stringere.
    - Chiedi «Come stai?» e ascolta. Quando tocca a lui, è «un po’ bitorzoluto, grazie».
    - Salutatevi e fallo rotolare via.
    - Fai entrare l’altro pugno, sua sorella dalla voce stridula, che vuole presentarsi anche lei.
  tip: Tieni le battute nello stesso ordine per ogni parente, così il bambino può anticiparti.
  easier: Fai indovinare il nome al signor Nocca, così basta un cenno.
  harder: Manda un cugino timido, che tace finché non comincia il bambino.
- id: 30517
  source: '47318c4a'
  title: Rifacciamo la scena
  why: È più facile raccontare che cosa è successo mentre il corpo lo rifà.
  steps:
    - Scegli un piccolo dramma di oggi, come un cane che vi ha abbaiato. «Rifacciamolo. Io faccio il cane.»
    - Chiedi dove devi metterti e che cosa stava facendo il bambino all’inizio.
    - Aspetta che ti spieghi la parte. «Io che cosa ho fatto? E tu che cosa hai detto?»
    - Recitate tutto proprio come lo racconta.
    - Scambiatevi le parti e rifatelo, con il bambino che ti spiega come fare la sua.
  tip: Scegli un momento che gli è piaciuto o di cui ha già parlato. Un cucchiaio caduto è drammatico quanto basta.
  easier: Racconti tu mentre recitate, e il bambino mette la parola più bella.
  harder: Chiedi che cosa è successo subito prima e unite le due scene.
- id: 30518
  source: 'd82666ba'
  title: Dillo al piccione
  why: Un uccello fa una cosa chiara dopo l’altra, e ognuna sta in due parole.
  steps:
    - Trovate un uccello da osservare a qualche passo di distanza.
    - Di’ quello che fa mentre lo fa. «Il piccione cammina. Il piccione becca.»
    - Ora ordinagli quello che sta già facendo. «Cammina, piccione!» Vantati di come ubbidisce.
    - Invita il bambino a dare gli ordini.
    - Quando disubbidisce, chiedi che cosa ha fatto invece.
  tip: Prima o poi «Vola, piccione!» funzionerà, e ne sentirai parlare per giorni.
  easier: Gridate insieme solo il verbo.
  harder: 'Ditegli dove andare: sotto la panchina o sull’albero.'
- id: 30519
  source: 'ad1eb1cd'
  title: Io so farlo, e tu?
  why: Per vantarsi c’è una frase già pronta, con posto per un finale sempre nuovo.
  steps:
    - 'Metti le mani sui fianchi e dichiara: «Io so pestare i piedi. E tu?»'
    - 'Quando il bambino l’ha dimostrato, chiedi: «Tu che cosa sai fare?»'
    - Se te lo mostra soltanto, studia la mossa e chiedi come si chiama. Finché non ha un nome non puoi provarla.
    - 'Provaci, non troppo bene, e ammetti: «Tu sai girare. Io no!»'
    - Continuate a vantarvi a turno per tutto il prato.
  tip: I nomi inventati sono benvenuti. «Io so sgambillare» è una frase perfetta.
  easier: 'A ogni tua vanteria risponde: «Anch’io!»'
  harder: 'Aggiungete come o dove: «Io so correre fino all’albero.»'
- id: 30521
  source: 'fdb0ff6d'
  title: Una mano, l’altra, nessuna
  why: Paroline come «altra» e «tutte e due» dicono al bambino come prendere la prossima cascata.
  steps:
    - Inginocchiati a portata di braccio del bambino seduto e tieni un bicchiere d’acqua del bagno poco sopra le sue ginocchia.
    - Di’ «Una mano!» e versa appena ne spunta una.
    - Riempi di nuovo per «L’altra mano!» e poi «Tutte e due!» Il bicchiere trema e aspetta di vedere quelle giuste.
    - Di’ «Nessuna mano!» e versa sulle ginocchia mentre le mani si nascondono.
    - Passa il bicchiere e porgi quello che ti chiede.
  tip: Dopo il primo giro tieni ferma la mano libera, così si basa sulle parole.
  easier: Usa solo «una» e «tutte e due», mostrandole mentre lo dici.
  harder: Prova «Una tua e una mia».
- id: 30522
  source: '0d72861b'
  title: Disegna quello che dico
  why: Ogni parola del bambino compare sul foglio un secondo dopo.
  steps:
    - 'Disegna un cerchio vuoto e di’: «Ecco. Un gatto. Finito!»'
    - Il gatto protesta, a bocca chiusa, che manca qualcosa.
    - Aggiungi solo quello che il bambino nomina. Se dice «occhio», disegnane uno.
    - Prima di ogni parte, chiedi i dettagli. «Coda lunga o corta? Riccia o dritta?»
    - Quando dice che è finito, ripassate insieme tutto quello che ha ordinato.
  tip: Qui disegnare male è un vantaggio. Fai in fretta, così le parole continuano ad arrivare.
  easier: Toccati il naso o l’orecchio per suggerire.
  harder: 'Chiedi che cos’altro serve al gatto: un letto, la cena, un amico.'
- id: 30523
  source: 'd21ac56f'
  title: Racconta il piano alle scarpe
  why: Due parole come «andiamo parco» sono una notizia emozionante per una scarpa rimasta in casa tutta la notte.
  steps:
    - Prima di uscire sedetevi, e sussurra una o due cose che state per fare.
    - Alza una scarpa del bambino. «A questa povera scarpa nessuno dice mai niente. Che cosa andiamo a fare?»
    - 'Lascia che lo dica dentro la scarpa. Se senti «papere», riferisci: «Vediamo le papere!»'
    - La scarpa sussulta, balla di gioia e si tuffa sul suo piede.
    - L’altra si è persa tutto e vuole una notizia anche lei.
  tip: Le scarpe si entusiasmano anche per comprare il latte, il che aiuta con le commissioni noiose.
  easier: 'Proponi due scelte: «Andiamo al negozio o al parco?»'
  harder: Quando le toglie, chiedi di ricordare alle scarpe che cosa hanno fatto.
- id: 30524
  source: 'ae701aa3'
  title: La tasca delle parole
  why: Da una passeggiata non si può portare a casa una ruspa, ma il suo nome sì.
  steps:
    - Quando il bambino ammira qualcosa per strada, dinne il nome nella mano a coppa.
    - Il bambino lo dice nella sua, chiude il pugno e lo spinge in fondo a una tasca o a una manica.
    - Raccoglietene tre o quattro. Barcolla un po’ sotto quelle pesanti.
    - 'Sulla porta di casa tiratele fuori una per una, e chiedi: «Questa qual è?»'
    - Decidete insieme in che punto della casa abiterà ogni parola.
  tip: Se una non vuole uscire, portala all’orecchio e riferisci che rumore fa.
  easier: Portate una parola sola e sbirciatela spesso lungo la strada.
  harder: Raccoglietele a coppie, come «cane sporco».
- id: 30525
  source: 'df69600a'
  title: Finisci la mia frase
  why: Il bambino usa l’inizio di una frase per capire come finisce.
  steps:
    - 'Sedetevi, e di’ sempre più lentamente: «Le scarpe me le metto ai...»'
    - Bloccati a bocca aperta, con un dito alzato.
    - Resta così finché il bambino dice una parola, poi riparti di scatto. «Piedi! Grazie.»
    - Scaricati di nuovo. «Si dorme nel... A colazione mi piace...»
  tip: Se la parola è assurda, ripeti tutta la frase con quella dentro, e solo dopo fai una faccia perplessa.
  easier: Bloccati indicando la risposta.
  harder: Fermati prima, dopo «Al parco noi...», così per farti ripartire servono più parole.
- id: 30528
  source: 'b0340884'
  title: Fa muu e mangia l’erba
  why: Il bambino si costruisce un’immagine con le tue parole e trova il nome giusto.
  steps:
    - Guardate insieme tre animali giocattolo, poi falli sparire dietro la schiena.
    - 'Prendine uno e fatica a trattenerlo. Per un coniglio, di’: «Questo ha le orecchie lunghe. Salta.»'
    - Aggiungi altri indizi semplici, e tieni il verso per ultimo.
    - Appena sente il suo nome, si libera e corre dal bambino.
  tip: 'Se sbaglia, l’animale nominato protesta da dietro di te: «Non sono io, io ho la coda a ricciolo!»'
  easier: Lascia gli animali in vista, da indicare.
  harder: Lascia che ne nasconda uno e ti dica una sola cosa su di lui.
- id: 30529
  source: '3714ac6d'
  title: Il Mostro della E
  why: Una parolina ingorda fa dire al bambino la frase più lunga della sua vita.
  steps:
    - 'Fai con le braccia una grande bocca e ringhia: «Che cosa c’è per cena?»'
    - Quando il bambino nomina qualcosa, apri un po’ di più. «Pane e...?»
    - A ogni aggiunta ripeti l’elenco. «Pane e piselli e un autobus e...?»
    - Quando le braccia non si allargano più, chiudile con un «gnam», intorno al bambino se ha voglia di un abbraccio.
    - 'Fai un ruttino e chiedi: «E per dolce?»'
  tip: Quando capisce che non dev’essere per forza cibo, basta guardarsi intorno per avere idee.
  easier: Il mostro è sazio dopo due cose.
  harder: Si allarga solo se la «e» la dice il bambino.
- id: 30531
  source: '3e118ac2'
  title: Chi bussa alla fattoria?
  why: Chi bussa non si vede, quindi l’unico modo per sapere qualcosa è chiedere.
  steps:
    - Metti un cuscino in piedi come cancello di una fattoria, con qualche animale dalla tua parte.
    - 'Bussa per terra e suggerisci sottovoce: «Chi è?»'
    - 'Rispondi con la voce dell’animale, poi taci finché il bambino chiede: «Che cosa vuoi?»'
    - Fai una richiesta. La pecora vuole un pisolino, il maiale vuole mangiare tutti i calzini.
    - Il bambino decide se il cancello si apre.
  tip: Chi viene respinto deve ripresentarsi con una voce camuffata male.
  easier: Per entrare basta un «Chi è?»
  harder: Scambiatevi di lato, così fa parlare gli animali.
- id: 30532
  source: '1b4fd7cb'
  title: Dove va quel furgone?
  why: Fantasticare su chi passa porta la chiacchierata un passo oltre quello che avete davanti.
  steps:
    - Al bar o in autobus, sedetevi accanto a una finestra o a un finestrino chiusi, con vista sulla strada.
    - 'Scegli qualcosa che si muove e rifletti: «Chissà dove va quel furgone.»'
    - Lascia una lunga pausa. Se non arriva niente, suggerisci che va a fare la spesa o da sua nonna.
    - Raccogli la sua idea e aggiungi qualcosa. «A casa! Per pranzo, immagino. Che cosa mangiano i furgoni?»
    - Augurategli buon viaggio e scegliete un altro viaggiatore.
  tip: «Chissà» ottiene più risposte di una domanda diretta, perché non si può sbagliare.
  easier: Decidete solo se ognuno va veloce o piano.
  harder: Chiedi che cosa succederà quando arriva.
- id: 30533
  source: '4b4341a6'
  title: E poi? E poi?
  why: 'Il bambino impara il mestiere di chi ascolta: far andare avanti una storia.'
  steps:
    - Comincia con qualcosa di normale. «Stamattina ho aperto il frigo e non indovineresti mai.»
    - 'Incrocia le braccia con l’aria di chi sta per scoppiare. Sussurra: «Di’: e poi?»'
    - Ogni volta che lo chiede, concedi un’altra frase. «C’era un pinguino. E aveva qualcosa in mano.»
    - Fermati a ogni punto emozionante finché non ti sollecita.
    - Verso la fine chiedi tu «E poi?» e guarda dove si va a parare.
  tip: Non ti serve un piano. Le pause sono il tuo tempo per pensare.
  easier: Per la frase successiva basta un colpetto sul ginocchio.
  harder: Lascia dei buchi che chiamino «chi?», «che cosa?» o «dove?»
- id: 30534
  source: '94cba117'
  title: Un messaggio per la porta
  why: Il bambino porta qualche parola nella testa attraverso la stanza e la consegna a voce.
  steps:
    - 'Siediti dove vedi tutta la stanza e di’: «Per favore, vai a dire alla porta: sveglia.»'
    - Guardalo trotterellare fin lì e riferire.
    - 'Quando torna, chiedi: «Che cosa ha detto?»'
    - 'Reagisci alla risposta e manda un altro messaggio. «Ah, sì? Di’ al muro: basta russare.»'
    - 'Finisci con un messaggio per chi li porta. «Di’ alla tua pancia: ti voglio bene.»'
  tip: Se il messaggio si perde per strada, sussurralo di nuovo come se fosse la prima volta.
  easier: Manda una parola sola e fai tu la voce della porta.
  harder: Manda una domanda, per esempio che cosa vuole per cena il pavimento.
- id: 30535
  source: '80c807b3'
  title: Chiedilo al libro
  why: La figura che il bambino nomina diventa la risposta, e di solito è ridicola.
  steps:
    - Bussa su un libro chiuso, pieno di figure. «Libro, che cosa mi metto in testa oggi?»
    - Lascia che il bambino lo apra a caso e punti il dito su qualcosa.
    - 'Chiedi: «Che cos’è? Che cosa dice il libro?»'
    - Prendi sul serio il consiglio. «Un trattore? D’accordo.» Barcolla sotto il peso.
    - Chiudi il libro e chiedi che cosa mangiare a pranzo, o con che cosa lavarti le orecchie.
  tip: Se non conosce la parola, sussurragliela, così può annunciarla lo stesso.
  easier: Usa un libro con una sola cosa nota per pagina.
  harder: Chiedi com’è, così avrai un trattore grande o uno infangato.
- id: 30537
  source: 'f4248415'
  title: Un calzino, tanti calzini
  why: Parole come «uno», «un altro» e «tutti» decidono quanto bucato ti cade addosso.
  steps:
    - Sdraiati per terra accanto al bambino e a un mucchio di calzini puliti.
    - 'Chiedi con garbo: «Un calzino sulla pancia, per favore.»'
    - Chiedine un altro. Poi chiedi nessun calzino, e ammira il niente che ricevi.
    - 'Prendi fiato e grida: «Tutti i calzini!» Annaspa sotto il diluvio.'
    - Scambiatevi di posto ed esegui i suoi ordini alla lettera, facendo cadere i calzini sulle sue gambe.
  tip: Se ne chiedi uno e arrivano tutti, di’ «Questi sono tutti! Questo è uno» e restituisci gli altri.
  easier: Alza un dito per «uno» e allarga le braccia per «tutti».
  harder: Infilaci «due», «qualche» e «gli altri».
- id: 30538
  source: '0266ea54'
  title: Che cosa ha fatto l’orsetto?
  why: Il bambino vede una cosa che tu non vedi, e deve trovare le parole per convincerti.
  steps:
    - Tieni un orsetto appena dietro la tua spalla e spiega che dorme profondamente.
    - Mentre parli, fallo alzare e ballare.
    - Quando il bambino strilla, voltati. L’orsetto è di nuovo accasciato. «Che c’è? Che cosa ha fatto?»
    - Dubita. «Ballava? Ma non sa ballare.» Intanto lui saluta, o ti accarezza i capelli.
    - Dopo varie segnalazioni, girati in tempo per beccarlo e scusati con chi ha visto tutto.
  tip: Ogni marachella dev’essere un’azione grande e chiara, di cui conosce il nome.
  easier: Chiedi di mostrartelo, e la parola dilla tu.
  harder: Fagli fare due cose di fila.
- id: 30539
  source: '92feb23f'
  title: Non un calzino qualsiasi
  why: Quando sono tutti calzini, per avere quello giusto serve un’altra parola.
  steps:
    - Stendi sul tuo braccio, fuori portata, tre calzini molto diversi e presentali. «A righe, lungo, peloso.»
    - Chiedi al bambino quale vuole oggi.
    - Se dice «quello», fai calare l’altra mano come una gru e prendi il calzino sbagliato.
    - 'Chiedi: «Non quello lungo? E quale, allora?» La gru va dritta a ogni calzino che viene descritto.'
    - Calalo sul suo piede con un ronzio.
  tip: 'A due anni i nomi dei colori si confondono ancora: scegli calzini che si distinguano per qualcos’altro. Possono uscirne paia spaiate.'
  easier: 'Offrine uno tuo e uno suo: grande o piccolo.'
  harder: Mettine due a righe.
- id: 30541
  source: '90fe818e'
  title: Ti leggo la mano
  why: Su questo argomento l’unica autorità è il bambino, quindi dovrai fartelo dire.
  steps:
    - Prendi la sua mano, studia il palmo e sostieni che c’è scritto tutto quello che gli piace.
    - 'Annuncia: «A colazione ti piacciono... le foglie.»'
    - 'Quando nega, pulisci il palmo e chiedi: «E allora che cosa ti piace?»'
    - Guarda di nuovo. «Ah sì, eccolo. Il latte. Piace anche a me.»
    - Sbaglia a leggere anche l’animale, il gioco e la persona che preferisce, poi offri il tuo palmo.
  tip: Mentre leggi, traccia dei cerchietti. Trattiene per un altro turno anche chi non sta mai fermo.
  easier: Dopo l’ipotesi sbagliata, proponine due probabili.
  harder: Leggi sull’altra mano le cose che non gli piacciono.
