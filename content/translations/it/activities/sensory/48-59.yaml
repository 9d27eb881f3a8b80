- id: 10701
  source: '286df79a'
  title: Vita di un cubetto
  why: In pochi minuti il bambino sente una cosa spigolosa e asciutta diventare tonda, scivolosa e poi niente.
  steps:
    - Sciacqua un cubetto di ghiaccio, mettilo nella ciotola e fai cercare al bambino gli spigoli con un dito.
    - Passatevelo, tre secondi a testa, scaldando le mani nell’asciugamano tra un turno e l’altro.
    - Ricontrollate gli spigoli. Chi li ha presi?
    - Versa un po’ d’acqua tiepida nella ciotola e lascia che cerchi la zona fredda intorno al ghiaccio.
    - Il bambino continua a toccarlo e avvisa nel momento in cui non resta più niente.
  tip: 'Fate silenzio quando versi l’acqua: spesso il cubetto fa crac.'
  easier: Si spinge in giro per la ciotola senza prenderlo.
  harder: Si scava una fossetta su un lato solo con il pollice, pochi secondi alla volta.
- id: 10703
  source: '3ca05453'
  title: Odori gemelli
  why: Il bambino confronta ogni odore con il ricordo del precedente, senza bisogno di nominarli.
  steps:
    - Gratta il limone, stropiccia l’erba aromatica e prepara il sapone. Chiedi al bambino seduto di chiudere gli occhi.
    - Metti una cosa alla volta sotto il suo naso, in ordine sparso, dicendo ogni volta «Annusa».
    - 'Quando lo stesso odore arriva due volte di fila, si batte le ginocchia e grida: «Uguale!»'
    - Lascia che guardi per controllare, poi continuate.
    - Dopo tre coppie, scambiatevi di posto.
  tip: Posa e riprendi sempre l’oggetto, così una ripetizione dura quanto un cambio.
  easier: Giocate solo con limone e sapone.
  harder: Vai più veloce, o tieni le cose più lontane dal naso.
- id: 10704
  source: 'c23bc019'
  title: Leggero, medio, pesante
  why: Per trovare quello di mezzo bisogna soppesare meglio che per trovare il più pesante.
  steps:
    - Di nascosto, metti un cucchiaio di metallo in un sacchetto, tre in un altro e sei in un terzo. Arrotola i bordi.
    - Spiega che sono i pranzi al sacco di un topo, un cane e un elefante, e che le etichette si sono staccate.
    - Lascia che il bambino li sollevi dall’alto, due alla volta, e li metta in fila.
    - Apriteli per controllare, e recita la reazione del topo se gli tocca quello sbagliato.
  tip: Muovendoli piano su e giù si capisce più che tenendoli fermi.
  easier: Lascia vuoto il sacchetto del topo.
  harder: Mettici due, tre e quattro cucchiai.
- id: 10706
  source: 'eac9a44e'
  title: Dalla schiena al foglio
  why: Una linea entra dalla schiena del bambino ed esce dalla sua mano.
  steps:
    - Sistema il bambino davanti a te con foglio e pastello, e pensa a qualcosa di semplice, come una casa.
    - Traccia con il dito la prima linea sulla sua schiena e aspetta che disegni quello che ha sentito.
    - Trasmetti il resto, una linea alla volta, senza sbirciare.
    - Disegna accanto quello che avevi in mente, e godetevi quanto è cambiato per strada.
  tip: Tieni il dito fermo un secondo all’inizio di ogni linea, prima di partire.
  easier: Trasmetti segni singoli, come una croce o tre puntini.
  harder: Chiedi di indovinare il disegno prima dell’ultima linea.
- id: 10707
  source: '202fa6f9'
  title: Braccio, ricordati!
  why: I muscoli sanno ricordare una posizione che gli occhi non hanno mai visto.
  steps:
    - Con il bambino seduto a occhi chiusi, guida piano un suo braccio in una posa.
    - Di’ «Braccio, ricordatelo» e lascialo lì contando fino a tre.
    - Faglielo abbassare e scuotere finché è ben confuso.
    - Chiedi al braccio di ritrovare la strada, poi lascia che guardi. Mostra con indice e pollice di quanto ci è andato vicino.
  tip: Giocate accanto a un muro e tieni il dito sul punto in cui era la sua mano.
  easier: Scegli dritto in alto o dritto in fuori, senza scuotere il braccio.
  harder: Chiedi di rifare la posa con l’altro braccio.
- id: 10708
  source: '65744922'
  title: La bussola umana
  why: Il bambino si orienta nella stanza sentendo di quanto ha girato.
  steps:
    - Sedetevi al centro di un pavimento sgombro e scegliete un riferimento su ogni parete.
    - Il bambino si siede verso la porta e chiude gli occhi.
    - Con le mani sulle sue spalle, aiutalo a ruotare piano sul sedere, per un pezzo di giro.
    - Chiedi «Che cos’hai davanti al naso?» e lascia che guardi.
    - La volta dopo fagli indicare la porta, dovunque sia finita.
  tip: Se si aiuta con il chiarore della finestra o con la tua voce, fai i complimenti. I marinai facevano più o meno così.
  easier: Fate solo quarti di giro.
  harder: Gira in un senso e poi un po’ indietro.
- id: 10709
  source: '53f6ab76'
  title: Naso spento, naso acceso
  why: Gran parte di un sapore è in realtà odore, e il bambino può cogliere l’attimo in cui arriva.
  steps:
    - Sedetevi con un po’ di frutta matura che gli piace, ben schiacciata.
    - Chiedi al bambino di spegnersi il naso stringendolo piano, e di respirare con la bocca.
    - Ne lecca un pochino dal cucchiaio e ti dice che cosa sente. Dolce, forse, ma dolce di che?
    - 'Di’ «Naso acceso!»: il bambino lascia la presa e butta fuori l’aria.'
    - Chiedi che cosa è appena arrivato.
  tip: Con fragola o mango la sorpresa è grande. Scegliete un giorno senza raffreddore.
  easier: Fallo prima tu, con una reazione spettacolare.
  harder: A occhi chiusi e naso spento, si prova a distinguere due frutti.
- id: 10711
  source: '5c918fea'
  title: Il pollice che salta
  why: Il bambino scopre che i suoi occhi hanno sempre visto due immagini diverse.
  steps:
    - Il bambino si copre un occhio e stende l’altra mano con il pollice in su.
    - Mettiti a qualche passo e chiedi di nascondere il tuo naso dietro il pollice.
    - Tenendolo immobile, il bambino sposta la mano sull’altro occhio.
    - Accusa il pollice di aver saltato. Lascia che cambi occhio più volte per coglierlo sul fatto.
    - Avvicinatelo al viso. Salta più lontano?
  tip: Con il gomito appoggiato a un ginocchio, il pollice sta più fermo.
  easier: Tu copri i suoi occhi a turno, mentre bada solo al pollice.
  harder: Si fa saltare esattamente da una finestra lontana a quella accanto.
- id: 10712
  source: 'f82fb815'
  title: Ritrova il tuo sasso
  why: I sassi sembrano tutti uguali, finché le dita non ne conoscono uno per bene.
  steps:
    - Raccogliete quattro sassi più o meno della stessa misura, e lascia che il bambino ne adotti uno e gli dia un nome.
    - Concedi un minuto per impararlo. Ha una fossetta, uno spigolo, la pancia liscia?
    - Sedetevi per terra e passagli i sassi uno per uno nelle mani, dietro la schiena.
    - Dice «Non lo conosco» finché non torna a casa il suo.
    - Fatti mostrare da che cosa l’ha capito.
  tip: 'Il suo sasso sarà caldo per essere stato in mano: intanto tu coccola gli altri.'
  easier: Usa due sassi di forma molto diversa.
  harder: Fai un giro lasciando fuori il suo.
- id: 10713
  source: '2fa2e5db'
  title: Fermami prima che trabocchi
  why: Una bottiglia che si riempie canta sempre più acuto, e le orecchie capiscono dov’è arrivata l’acqua.
  steps:
    - Inginocchiati accanto alla vasca e versa un filo d’acqua del bagno nella bottiglia, mentre il bambino seduto guarda e ascolta.
    - Ricantate insieme il suono, scivolando dal grave all’acuto.
    - Svuotala e versa di nuovo, mentre tiene gli occhi chiusi.
    - Il bambino grida «Stop!» il più vicino possibile all’orlo. Se è tardi, l’acqua gli finisce sui piedi.
    - Segna il livello con un dito e vedete se il turno dopo lo batte.
  tip: Mira al centro. L’acqua che scivola lungo la parete non suona.
  easier: A occhi aperti, con la tua mano che nasconde la cima della bottiglia.
  harder: Chiedi di fermarti esattamente a metà.
- id: 10714
  source: '7c404548'
  title: Quanti uccellini si sono posati?
  why: 'Certe zone della pelle sanno contare, altre tirano a indovinare: il bambino lo scoprirà.'
  steps:
    - Premi sulla sua schiena uno, due o tre polpastrelli distanziati, tutti nello stesso istante. «Quanti uccellini?»
    - Dopo qualche turno, falli posare stretti stretti.
    - Quando dice «Uno», porta davanti la mano nella stessa posizione e mostragliela.
    - Prova lo stesso gruppetto sul suo palmo, a occhi chiusi. La mano non ci casca!
    - Lascia che inganni anche la tua schiena.
  tip: Di’ subito che tutte le schiene sono una frana in questo gioco, così sbagliare diventa il bello.
  easier: Usa uno o due uccellini, ben distanti.
  harder: Provate un braccio, uno stinco e la pianta di un piede, e scoprite chi conta meglio.
- id: 10716
  source: 'da725a0a'
  title: Con la coda dell’occhio
  why: Il bambino vede molto più in là del punto che sta guardando.
  steps:
    - Inginocchiati dietro al bambino seduto e indica qualcosa da fissare proprio davanti.
    - Fai un coniglio con due dita, a braccio teso, e fallo avanzare di nascosto da dietro il suo orecchio.
    - Appena lo intravede, il bambino grida «Coniglio!» Bloccati, così può girarsi e vedere quanto è indietro.
    - Prova dall’altro lato e dall’alto.
    - Scoprite se arriva più lontano con le orecchie ferme o in movimento.
  tip: Fai frusciare tutte e due le maniche, o sentirà da che lato arriva.
  easier: Usa una mano intera che sventola.
  harder: Continua ad avanzare finché sa dire quante orecchie sono alzate.
- id: 10717
  source: '72ea6c06'
  title: Braccia che volano
  why: Dopo una lunga spinta i muscoli continuano da soli, e da dentro sembra una magia.
  steps:
    - Inginocchiati di fronte al bambino, che sta in piedi con le braccia tese lungo i fianchi.
    - Metti i palmi aperti appena fuori dalle sue mani, come due muri.
    - Chiedi di spingere in fuori contro i muri, mentre contate insieme ad alta voce fino a venticinque.
    - Di’ «Ora molla tutto» e togli le mani.
    - Guardate le ali che si alzano, e chiedi chi le sta sollevando.
  tip: Non dire che cosa succederà. Se non succede niente, probabilmente i gomiti erano piegati.
  easier: Si spinge fino a quindici e si nota solo come sono leggere le braccia.
  harder: Si spinge con un braccio solo e si confrontano i due.
- id: 10718
  source: '292f5f64'
  title: Orecchie di cervo
  why: Con le mani a conchiglia il bambino può puntare l’udito come punta lo sguardo.
  steps:
    - Mostra come mettere una mano a conchiglia dietro ogni orecchio, spingendolo piano in avanti.
    - Mettiti a qualche passo e fai uno «shhh» continuo, mentre mette e toglie le orecchione.
    - Fagli girare le conchiglie all’indietro. Tu che fine fai, e che cosa sente al tuo posto?
    - Pascolate come due cervi, alzando ogni tanto la testa per puntare un albero che fruscia.
  tip: Le dita devono essere ben chiuse, senza fessure contro la testa.
  easier: Presta le tue mani, che fanno orecchie più grandi.
  harder: Trovate un suono così debole che lo sentono solo le orecchie di cervo.
- id: 10719
  source: '22c10150'
  title: La macchina fotografica umana
  why: Una vista che dura solo tre secondi si guarda con grande attenzione.
  steps:
    - Porta il bambino vicino a qualcosa che merita, come il muschio su un muro. È una macchina fotografica, e le palpebre sono l’otturatore.
    - Con i suoi piedi ben piantati e l’otturatore chiuso, giragli piano le spalle per inquadrare.
    - Toccagli la testa e di’ «Clic». Apre gli occhi contando fino a tre, poi li richiude.
    - Chiedi che cosa c’è nella foto, compresi i colori e gli angoli.
    - Fatene tre a testa e scegliete lo scatto del giorno.
  tip: Dopo un primissimo piano, fai un panorama. Il salto è sorprendente.
  easier: Lascia l’otturatore aperto mentre racconta.
  harder: Scattate due volte la stessa foto e trovate qualcosa che nella prima era sfuggito.
- id: 10720
  source: '81756976'
  title: Un posto per il pinguino
  why: Nella stessa stanza le cose possono sembrare più calde o più fresche, a seconda del materiale di cui sono fatte.
  steps:
    - Di’ al bambino che la sua mano è un pinguino con la nostalgia di casa, in cerca del posto più freddo per sedersi.
    - Fagli provare il coperchio di metallo, il libro e il maglione.
    - Fagli ordinare i sedili dal più gelido al più calduccio.
    - Zampettate per la stanza, lontano da stufe e termosifoni, in cerca di qualcosa di ancora più freddo.
    - Lasciate il pinguino seduto contando fino a venti. Che cosa è successo al suo ghiaccio?
  tip: Il dorso della mano è un giudice più fine del palmo.
  easier: Confrontate solo il coperchio e il maglione.
  harder: Prima di toccare una cosa nuova, si indovina il suo posto nella fila.
- id: 10722
  source: 'd11b5b01'
  title: Gli operai dei piedi
  why: Stare fermi è pieno di piccoli movimenti a cui il bambino non ha mai fatto caso.
  steps:
    - Mettetevi a piedi nudi in uno spazio libero e racconta che in ogni piede c’è una squadretta che ci tiene dritti.
    - Con le tue mani pronte, fagli guardare avanti, restare immobile e sentire i piccoli scatti.
    - Chiedi di inclinarsi appena in avanti. Chi lavora adesso? Le dita!
    - 'Un po’ indietro, poi di lato: fatti dire quale squadra è stata chiamata.'
    - Lascia che si sdrai a guardarti le caviglie mentre provi tu.
  tip: A piedi uniti la squadra ha molto più da fare.
  easier: Lascia che guardi giù le dita che fanno presa.
  harder: Si alza un piede e si sente tutta la squadra nel panico.
- id: 10723
  source: 'f9caa154'
  title: La manopola delle strette
  why: Tra piano e forte ci sono diversi gradini, e il bambino può imparare a sentirli tutti.
  steps:
    - Prendetevi per mano e dai una stretta leggerissima. «Questo è uno.»
    - Mostra un cinque deciso ma piacevole, poi sali attraverso i numeri in mezzo.
    - Manda una stretta misteriosa, a cui il bambino deve dare un numero.
    - Fattene mandare una da indovinare.
    - Per finire abbassate piano la manopola insieme, finché nessuno sa più dire se è accesa.
  tip: 'Offri due dita: una mano piccola riesce a circondarle bene.'
  easier: 'Usate solo tre livelli: piccolo, medio e grande.'
  harder: Chiedi di restituire la tua stretta più forte di un numero esatto.
- id: 10725
  source: '644b938f'
  title: Il telefono nel tavolo
  why: Un suono troppo piccolo per attraversare l’aria può rimbombare attraverso il legno.
  steps:
    - Sedetevi ai due capi del tavolo e grattaci sotto così piano che il bambino non senta.
    - Fagli appoggiare bene un orecchio sul piano e rifai la stessa identica cosa.
    - 'Presenta chi può telefonare: la grattatina è il topo, il colpetto è la gallina, lo strofinio è il serpente.'
    - 'Fai uno dei tre suoni e chiedi: «Chi chiama?»'
    - Appoggia il tuo orecchio per ricevere la sua telefonata.
  tip: Stabilite che si usano solo i polpastrelli. Un pugno è fortissimo per un orecchio sul tavolo.
  easier: Il bambino alza il pollice ogni volta che sente qualcosa.
  harder: Manda tre chiamate di fila, da ripetere in ordine.
- id: 10727
  source: 'fc23106d'
  title: Da che parte è la discesa?
  why: Le caviglie notano una pendenza che quasi non si vede, e un rivolo d’acqua dice se avevano ragione.
  steps:
    - Su un vialetto del parco in leggera pendenza, giratevi verso la salita e poi verso la discesa. Da che parte le dita del bambino si schiacciano nelle scarpe?
    - Spostatevi su un tratto che sembra quasi piano.
    - Il bambino si gira in ogni direzione, interroga i piedi e poi indica dove pensa che scorrerà l’acqua.
    - Lascia che ne versi un po’ e la segua mentre si incammina.
    - Segnate un punto ai piedi o all’acqua, e cercate un posto asciutto per il turno dopo.
  tip: Quasi tutti i vialetti pendono un po’ da un lato per far scolare la pioggia, quindi spesso la risposta è di traverso.
  easier: Restate su pendenze che si vedono.
  harder: Cercate un punto così piano che l’acqua non sappia decidersi.
- id: 10728
  source: 'fdc9485a'
  title: Sulle tracce dei passi
  why: Da pochi scricchiolii e fruscii, il bambino ricostruisce un viaggio intero.
  steps:
    - Il bambino sta seduto a occhi chiusi, con te in piedi lì accanto.
    - Vai in un punto della stanza, batti la mano su qualcosa e torna.
    - 'Di’: «Io? Non ho fatto nemmeno un passo.»'
    - Ti smentisce rifacendo il tuo percorso e battendo sulle cose finché una fa il suono giusto.
    - Al viaggio dopo aggiungi un saltello o una strisciata, che dovrà rifare.
  tip: Passare dal tappeto al pavimento è un indizio generoso per i primi turni.
  easier: Resta nel punto di arrivo finché non lo ha indicato.
  harder: Fai tre tappe prima di tornare.
- id: 10730
  source: 'c739ec49'
  title: Dita ingarbugliate
  why: A mani incrociate gli occhi confondono le dita, ma il tatto no.
  steps:
    - Indica un dito del bambino, senza toccarlo, e chiedi di muoverlo. Facile.
    - Mostra come incrociare i polsi, girare i palmi uno verso l’altro e intrecciare le dita.
    - Indica di nuovo, e saluta il dito che risponde. «Non tu!»
    - Ora tocca quello che volevi e guardalo svegliarsi all’istante.
    - Ingarbuglia le tue mani e sbaglia tutto.
  tip: Medio e anulare sono quelli che si confondono di più.
  easier: Si intrecciano le dita senza incrociare i polsi.
  harder: Se non gli dà fastidio, il bambino ruota da sé le mani intrecciate in dentro e in su, fin sotto il mento.
- id: 10732
  source: '8dbdbb4e'
  title: Una casa tra due dita
  why: Le cose lontane occupano pochissimo posto nell’occhio, e così il bambino diventa un gigante.
  steps:
    - Mettetevi in un parco in piano, con il sole alle spalle. Il bambino si copre un occhio e prende una casa lontana tra indice e pollice.
    - Fatti mostrare quant’è grande. Come un pisello!
    - Lascia che colga qualche albero e se lo metta in tasca.
    - Indietreggia di pochi passi alla volta, sempre bene in vista, finché la tua testa sta tra le sue dita. Se stringe, squittisci.
    - Torna avanti e costringi le dita ad aprirsi.
  tip: Più la mano è vicina al viso, più cose riesce a prendere.
  easier: Si coprono le cose con tutto il palmo.
  harder: Si mette la mano piatta in modo che qualcuno in lontananza sembri camminarci sopra.
- id: 10733
  source: '0edafa78'
  title: Le mani spaiate
  why: Il bambino fa cambiare colore a un palmo, poi guarda da vicino il colore che ritorna.
  steps:
    - Con una buona luce, il bambino affianca i palmi. Constatate che sono un paio perfetto.
    - Una mano va in vacanza, in alto sopra la testa, mentre l’altra penzola. Cantate una canzone intera.
    - Di’ «A casa!» e affiancatele di nuovo. Quale è più chiara? Si sente anche diversa?
    - Continuate a guardare finché ti dice che sono di nuovo uguali.
    - Mentre è di spalle alza una delle tue mani, poi mostrale entrambe. Sa dire quale è stata via?
  tip: 'La differenza dura pochi secondi: guardate subito.'
  easier: Lascia che ti prema un’unghia, la lasci e veda tornare il colore.
  harder: Guardate invece il dorso delle mani, e trovate quella con le vene appiattite.
- id: 10735
  source: '98f8b3fd'
  title: Il mare in un bicchiere
  why: Come le conchiglie, le cose cave raccolgono il brusio di una stanza, e ognuna ha un suono un po’ diverso.
  steps:
    - Siediti, avvicina all’orecchio un bicchiere vuoto e meravigliati. «Qui dentro c’è il mare!»
    - Lascia ascoltare il bambino, con il bordo inclinato in modo che resti una fessura vicino alla testa.
    - Mostra come allontanarlo e riavvicinarlo piano per fare le onde.
    - Fagli provare il contenitore e il tubo. Quale mare sembra più profondo? Quale somiglia al vento?
    - Spingi il calzino nel bicchiere e fallo ascoltare ancora. Chi ha asciugato il mare?
  tip: Sedetevi vicino a qualcosa che ronza, come il frigo, e stabilite che nel tubo non si parla.
  easier: Usa solo il bicchiere, e tienilo tu.
  harder: 'Il bicchiere a un orecchio e il contenitore all’altro: da che parte il suono è più acuto?'
- id: 10737
  source: '92a227b2'
  title: Il cappello fantasma
  why: La pelle continua a sentire un cappello che non c’è più, e smette di sentire quello che resta.
  steps:
    - Mettiti dietro al bambino e posagli in testa un cappello leggero e largo.
    - Dai dei colpetti tutto intorno e, tra un colpetto e l’altro, sfilalo di nascosto oppure lascialo.
    - 'Conta fino a cinque, poi chiedi: «Cappello o fantasma?»'
    - Deve rispondere con la testa ferma e le mani in grembo.
    - Lascia che alzi le mani per scoprirlo.
  tip: State lontani dagli specchi, e occhio alla tua ombra.
  easier: Sollevalo in un colpo solo, senza colpetti.
  harder: Chiedi se pende in avanti, indietro o di lato.
- id: 10739
  source: 'c81427eb'
  title: Volo notturno
  why: Il bambino sente il percorso di un movimento solo con la spalla e il gomito.
  steps:
    - Sedetevi, con la mano del bambino che fa da passeggera sul dorso della tua.
    - Quando ha gli occhi chiusi, decolla e traccia un cerchio grande e lento.
    - Atterra e chiedi di disegnare la rotta nell’aria.
    - Vola a zigzag, a quadrato o a scaletta.
    - 'All’ultimo viaggio fermati a mezz’aria e chiedi: «Siamo più in alto o più in basso del tuo naso?»'
  tip: 'Chiedi un braccio pesante e addormentato: i passeggeri tendono a mettersi ai comandi.'
  easier: Vola solo su e giù, o da un lato all’altro.
  harder: Porta tutte e due le sue mani, su due rotte diverse.
- id: 10740
  source: '650067f6'
  title: La mappa dei ronzii
  why: La voce fa vibrare parti diverse del corpo, e i polpastrelli possono seguirla.
  steps:
    - Il bambino fa un lungo «mmm» e si sfiora il viso in cerca del punto che vibra di più.
    - Passate a un «aaa» profondo. Il ronzio si è spostato! Provate sul petto.
    - Guardate dove va con un «iii» acuto e sottile.
    - Controllate la cima della testa, la schiena e le ginocchia, per sapere fin dove arriva.
    - Lascia che cerchi su di te. Il tuo ronzio abita negli stessi posti?
  tip: Le labbra appena accostate formicolano molto più di quelle strette.
  easier: Tu fai i suoni e il bambino tocca.
  harder: Si scivola dal grave all’acuto, seguendo il ronzio con la mano.
- id: 10741
  source: '9cc0ce55'
  title: Si toccano prima le ombre
  why: Le ombre hanno i bordi sfumati, e il bambino può sorprenderne due che si cercano.
  steps:
    - In un giorno di sole, presto o sul tardi, fermatevi su un vialetto liscio del parco, con il sole alle spalle.
    - Il bambino tiene una mano appena sopra il suolo, poi la alza piano. Quand’è che le dita d’ombra diventano pelose?
    - Tendete un pugno a testa, in alto, e avvicinateli più piano che potete, guardando solo per terra.
    - Il bambino grida «Stop!» quando un’ombra si gonfia e si unisce all’altra.
    - Restate fermi e controllate i pugni veri. C’è ancora spazio!
  tip: Più le ombre cadono lontano dalle mani, più si gonfiano. Su un lastricato chiaro si vede meglio.
  easier: Il suo pugno sta fermo e si avvicina solo il tuo.
  harder: Cercate le parti più nette e più pelose dell’ombra di un albero, e scoprite da che cosa vengono.
- id: 10742
  source: '349edd09'
  title: Gambe da Terra, gambe da Luna
  why: Il corpo si abitua presto a un carico, e quando lo si toglie si sente stranamente leggero.
  steps:
    - Metti tre o quattro libri sottili nello zaino e aiuta l’astronauta a infilare tutti e due gli spallacci.
    - Fallo marciare per la stanza un paio di minuti, con qualche saltello.
    - Chiedi dove sente di più il peso.
    - 'Conta alla rovescia, togli lo zaino e annuncia: «Sei sulla Luna. Salta!»'
    - Lascia che balzi in giro e ti dica quando ritorna la Terra.
  tip: 'La leggerezza dura pochi secondi: tieni gli spallacci lenti per un lancio rapido. Con il carico deve stare dritto senza fatica.'
  easier: Il bambino abbraccia i libri, poi te li passa e sente le braccia che salgono.
  harder: Sfila un libro, o fai finta, e chiedi che cosa hai fatto.
