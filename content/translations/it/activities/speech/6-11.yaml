- id: 30201
  source: '40afaa68'
  title: Un ba per un ba
  why: Essere imitati è una gioia, e dà al bebè un motivo per ridirlo.
  steps:
    - Mettiti all’altezza dei suoi occhi e ascolta che cosa dice oggi.
    - 'Ripaga con la stessa moneta: un «ba» vale un «ba», tre ne valgono tre.'
    - Continuate così finché aspetta la tua risposta.
    - Ora esagera. A un solo «ba» rispondi con una cascata di «ba-ba-ba-ba-ba», e stupisciti quanto il bebè.
    - Aspetta di sentire se anche il suo prossimo verso è più lungo.
  tip: 'La prima volta che li si imita, molti bebè tacciono e fissano. Ci stanno ragionando: concedi dieci secondi.'
  easier: Imita gridolini e semplici vocali.
  harder: Proponi due volte un suono diverso e guarda se lo prende in prestito.
- id: 30202
  source: '1fb7ff1f'
  title: Dialogo di pernacchie
  why: Per un rumore davvero maleducato, labbra, lingua e fiato devono lavorare insieme.
  steps:
    - Di fronte al bebè, tira fuori la punta della lingua e fai una pernacchia breve.
    - Di’ «Oh, mi perdoni» e aspetta.
    - Se ti spernacchia, rispondi con una più lunga, che si sgonfia piano.
    - Provane una acuta sul dorso della tua mano, poi lascia al bebè l’ultima parola.
  tip: Giocate ben lontano dai pasti, a meno che tu non voglia vedere il numero a bocca piena.
  easier: Una lingua di fuori o una bollicina valgono come risposta completa.
  harder: Fanne due veloci e ascolta quante ne tornano.
- id: 30203
  source: '2f863108'
  title: Il vento che aspetta
  why: Una cosa bella si interrompe, e il bebè scopre che può chiedere di riaverla.
  steps:
    - Sistema il bebè per terra, a piedi nudi.
    - Da un braccio di distanza, sventola un cartone verso i piedi e la pancia. «Fffuuu!»
    - Alzalo per un’altra folata e bloccati.
    - Al primo calcio, strillo o sbracciata, di’ «Ancora vento!» e fallo soffiare.
    - Quando smette di chiedere, di’ «Finito» e posa il cartone.
  tip: Nota che segnale usa. Probabilmente lo rivedrai all’ora della pappa.
  easier: Ricomincia appena guarda il cartone.
  harder: Tienilo di lato, così deve spostare lo sguardo dal cartone a te.
- id: 30204
  source: '476d8e0a'
  title: Questo o quello?
  needs: Si allunga verso i giocattoli
  why: Uno sguardo o una mano tesa diventano un messaggio, se qualcuno li prende sul serio.
  steps:
    - Mostra al bebè un peluche e dinne il nome, poi fai lo stesso con una palla.
    - Tienili fermi e ben distanti tra loro, appena oltre le sue mani.
    - Quello verso cui si sporge, o che fissa più a lungo, prende vita. «Palla! Hai scelto me!»
    - Fallo arrivare ballando tra le sue braccia e lascia che se lo goda.
    - Quando lo lascia cadere, inverti le mani e offrili di nuovo.
  tip: Se sceglie sempre lo stesso lato, forse è solo il braccio più comodo. Rispetta comunque la scelta.
  easier: Offri un giocattolo e una mano vuota.
  harder: Allontanati un po’, così la mano tesa comincia a somigliare a un dito che indica.
- id: 30205
  source: 'dd7dc391'
  title: Braccia in su, si vola
  needs: Sta a sedere con sicurezza
  why: Le braccia alzate sono uno dei primi segni di un bebè, e qui servono a prenotare un volo.
  steps:
    - 'Accovacciati davanti al bebè seduto, tendi le mani e chiedi: «Su?»'
    - Aspetta che i gomiti si alzino, anche di poco.
    - Prendilo sotto le ascelle, stringilo a te e fai un giro planando per la stanza, con il rombo del motore.
    - Atterra nello stesso punto e ringrazia per aver volato con te.
    - Mostra di nuovo le mani per vedere se vuole anche il ritorno.
  tip: Fai voli di dieci secondi. Più sono brevi, più occasioni ha di chiedere.
  easier: 'Sfioragli i fianchi: spesso le braccia salgono da sole.'
  harder: Chiedi tenendo le mani sulle ginocchia.
- id: 30206
  source: '061df048'
  title: La ciotola che rimbomba
  needs: Sta a sedere con un sostegno
  why: Se le sillabe tornano indietro più grandi, vale la pena ripeterle.
  steps:
    - Fai sedere il bebè di traverso sulle tue gambe e di’ un normale «bo, bo, bo».
    - Ridillo dentro una grande ciotola vuota, inclinata in modo che veda ancora la tua bocca.
    - Sbircia dentro per scoprire chi ha parlato.
    - Tieni la ciotola a una spanna dal suo viso e aspetta che ci cada dentro un suono.
    - Qualunque sia, fallo rimbombare uguale.
  tip: Prima vorrà assaggiare il bordo. Spesso i suoni cominciano mentre mordicchia.
  easier: Fai rimbombare tutto tu e lascia che batta sulla ciotola.
  harder: Avvicina e allontana la ciotola durante una lunga lallazione, così la sente cambiare.
- id: 30207
  source: '91db65d2'
  title: La voce che traballa
  why: Per questo trucco bisogna essere in due, e al bebè tocca tenere accesa la voce.
  steps:
    - Canta una lunga «aaa» e fatti vibrare il labbro inferiore con un dito pulito, così diventa «abba-blabba».
    - Quando il bebè fa un suono lungo, fai vibrare leggerissimamente il suo labbro inferiore.
    - Fermati appena si ferma la voce.
    - Tieni il dito in attesa dove può vederlo, e torna ogni volta che il suono riparte.
  tip: Se si gira di lato, non vuole che gli tocchi la bocca. Offri invece il tuo labbro da far traballare.
  easier: Muovi la sua mano contro la tua bocca mentre canti.
  harder: Guida il dorso della sua mano a far traballare la voce.
- id: 30208
  source: '7df99b17'
  title: Il motoscafo nella vasca
  needs: Sta a sedere con un sostegno
  why: Le labbra bagnate spernacchiano facilmente, e qui una pernacchia fa partire qualcosa.
  steps:
    - Nella vasca con poca acqua, tieni sempre un braccio intorno al bebè e fai galleggiare un giocattolo vicino ai suoi piedi.
    - Fai una pernacchia continua e guida il giocattolo con la mano libera.
    - Il motore tossisce e si spegne. Il giocattolo si ferma pian piano.
    - 'Chiedi: «Lo fai ripartire tu?» A ogni sua pernacchietta arriva scoppiettando fino alla pancia.'
  tip: Vai in panne sempre nello stesso punto, così vede arrivare il suo momento.
  easier: Il motore parte con qualsiasi verso o schizzo.
  harder: Muovi il giocattolo solo finché dura il suo suono.
- id: 30209
  source: '45a24512'
  title: Non c’è più!
  needs: Sta a sedere con sicurezza e mangia cibi morbidi con le mani
  why: Un vassoio vuoto è una gran notizia, e due mani aperte sono un modo per darla.
  steps:
    - Metti sul vassoio del seggiolone una sola strisciolina di banana, morbida e sottile.
    - Quando l’ha mangiata e deglutita, cerca sul vassoio con stupore.
    - 'Gira i palmi in su e cantilena: «Non c’è più!»'
    - Resta così un momento, nel caso si aprano anche le sue mani.
    - Servi un altro pezzo, finché ha fame.
  tip: Usa sempre la stessa melodia di due note. Spesso i bebè la cantano molto prima di saper dire le parole.
  easier: Lascia che batta sui tuoi palmi vuoti.
  harder: Chiedi «Dov’è la banana?» e tieni giù le mani.
- id: 30210
  source: '6599d6b3'
  title: Ciao ciao, piede
  needs: Sta a sedere con un sostegno
  why: I saluti veri finiscono troppo in fretta per partecipare, ma un piede può andarsene venti volte.
  steps:
    - Siediti per terra con il bebè in grembo e una coperta sugli stinchi.
    - Fai spuntare un piede nudo e agitalo. «Buongiorno, piede!»
    - 'Annuncia che deve andare. Saluta dove il bebè vede la tua mano: «Ciao ciao, piede!»'
    - Ritiralo pianissimo sotto la coperta, con le dita che ricambiano il saluto.
    - 'Un attimo dopo torna: aveva dimenticato qualcosa.'
  tip: I primi ciao sono spesso al contrario, o fatti con tutto il braccio. Il piede sarà felicissimo in ogni caso.
  easier: Il piede se ne va a qualsiasi movimento delle braccia.
  harder: Di’ le parole senza il gesto, e guarda chi saluta per primo.
- id: 30211
  source: 'f140a3ac'
  title: Dov’è la luce?
  why: Il bebè può rispondere con gli occhi, molto prima di saper dire la parola.
  steps:
    - Tieni il bebè sul fianco, accanto all’interruttore di una luce tenue e schermata.
    - 'Accendila, guardala e di’: «Luce!» Dopo un po’ spegnila.'
    - Rifallo altre due volte, senza fretta.
    - Ora chiedi «Dov’è la luce?» e osserva il suo viso.
    - Appena lancia un’occhiata dalla parte giusta, accendila.
  tip: L’ideale è il tardo pomeriggio, quando la differenza si vede ma la stanza non è mai buia.
  easier: Mentre chiedi, girati con tutto il corpo verso la luce.
  harder: Prova la domanda in un’altra stanza, con un’altra luce.
- id: 30212
  source: 'c4bf522e'
  title: Il cappello fa etciù
  why: Uno starnuto che si blocca lascia un buco grande giusto quanto la voce di un bebè.
  steps:
    - Mettiti per terra di fronte al bebè, con un cappello morbido appena appoggiato in testa.
    - Prendi la rincorsa, «E... e...», e con un leggero «tciù!» fallo cadere accanto ai suoi piedi.
    - Fallo cadere tre volte, sempre allo stesso modo.
    - La volta dopo bloccati al secondo «e», con il naso arricciato.
    - Solo un verso del bebè libera lo starnuto.
  tip: Quello che fa ridere è il cappello che cade, quindi lo starnuto può essere minuscolo. Uno forte può spaventare.
  easier: Per liberarlo basta che si dimeni tutto contento.
  harder: Scambiatevi un «e» a testa, più volte, prima che il cappello cada.
- id: 30213
  source: '2465b43c'
  title: Oh-oh, è caduto
  needs: Sta a sedere con sicurezza
  why: 'Due note facili e un significato chiaro: «oh-oh» è un’ottima prima parola.'
  steps:
    - Siediti per terra con un ginocchio alzato e fai salire un peluche fino in vetta.
    - Fallo vacillare e ruzzolare giù.
    - 'Guarda il bebè, portati le mani alle guance e di’: «Oh-oh!»'
    - Rimettilo lassù, abbastanza vicino perché possa dargli una spinta.
    - Dopo diverse cadute, fai le mani e la bocca tonda ma lascia il suono al bebè.
  tip: Ascolta la melodia più che la parola. Un versetto alto seguito da uno basso è già «oh-oh».
  easier: Godetevi solo lo sguardo che vi scambiate dopo ogni caduta.
  harder: Più tardi fai cadere il peluche come per caso e guarda se commenta.
- id: 30214
  source: 'c1a389b0'
  title: Un verso per ogni manica
  why: Con suoni sempre uguali per gli stessi gesti, il bebè segue la trama del vestirsi.
  steps:
    - 'Vesti il bebè per terra. Quando la testa sbuca dalla maglietta, di’: «Pop!»'
    - Manda ogni braccio giù per la manica con un lungo «uiiii».
    - Fai marciare ogni gamba nei pantaloni con «tum, tum, tum».
    - Alla seconda manica e alla seconda gamba, fai prima il verso e aspetta un attimo una spinta o un’eco.
  tip: 'Scegli versi che ricorderai alle sei del mattino: se non cambiano mai, il divertimento cresce.'
  easier: Comincia dalle maniche e aggiungi il resto un’altra settimana.
  harder: Infila una manica in silenzio e guarda se aggiunge quello che manca.
- id: 30215
  source: '0411eec4'
  title: Chiamami e arrivo
  why: Il bebè ti tira a sé usando solo la voce.
  steps:
    - Mentre il bebè sta bene per terra, inginocchiati di fronte e inclinati bene all’indietro, restando a portata di mano.
    - Tendi l’orecchio. «Qualcuno mi chiama?»
    - A ogni suo verso, ripetilo e avvicina un po’ il viso.
    - 'Al terzo, arriva con una coccola di naso: «Hai chiamato, ed eccomi qua!»'
    - Torna indietro per farti chiamare ancora.
  tip: Vale per i richiami allegri. Se diventano un lamento, prendilo subito in braccio.
  easier: Arriva fino in fondo al primo verso.
  harder: Arriva in picchiata a ogni suono che somiglia al tuo nome.
- id: 30216
  source: '0d4b9f6b'
  title: Il cane ha fatto bau
  why: Trasformi i rumori del parco in suoni che anche una bocca piccola può provare.
  steps:
    - Spingi il passeggino lungo un vialetto finché qualcosa abbaia, gracchia o romba.
    - Metti il freno e vai dove il bebè può vederti.
    - Dagli la versione a sua misura. «Bau, bau, ha fatto il cane.»
    - Resta lì per qualche respiro e approva con calore qualunque cosa dica.
    - Ripartite in cerca della prossima voce.
  tip: La risposta può arrivare un minuto dopo, quando il cane è già lontano. Tu abbaia lo stesso.
  easier: Fermatevi vicino a un rumore che si ripete e restate con quello.
  harder: Vicino a casa ripassa i rumori incontrati e guarda quale strappa un sorriso.
- id: 30217
  source: '45fcfe94'
  title: Una parola in cinque modi
  why: 'Il copione di questo spettacolino ha una parola sola: impossibile perdersela.'
  steps:
    - 'Tira fuori una palla da dietro la schiena e annuncia: «Palla!»'
    - 'Falle fare capolino dalla tua spalla e sussurra: «Palla.»'
    - Falla rotolare piano su per una gamba del bebè, «Paaaalla», e saltellare giù per l’altra, «Palla, palla, palla».
    - Perdila sotto il ginocchio. «Palla?»
    - Per il gran finale consegnala, e dillo ancora una volta mentre la prende.
  tip: Parla nel momento in cui ha gli occhi sulla palla, anche se devi aspettare.
  easier: Tienila sempre in vista.
  harder: Posala di lato, aspetta un po’, poi di’ la parola e segui i suoi occhi.
- id: 30218
  source: '9d001da3'
  title: Il segno che chiama la pappa
  needs: Sta a sedere con la schiena dritta e ha iniziato lo svezzamento
  why: Il bebè vede che un piccolo gesto può voler dire qualcosa, e che lo capisce perfino un cucchiaio.
  steps:
    - Siediti di fronte al seggiolone con un cucchiaio di pappa tiepida, appena sotto il bordo del vassoio.
    - 'Toccati le labbra con la punta delle dita libere e di’: «Pappa.»'
    - Il cucchiaio spunta, come se l’avessero chiamato. Offrilo e aspetta che la bocca si apra.
    - Quando ha mandato giù, rifai il segno. I suoi occhi cercano il cucchiaio?
    - Dopo quattro o cinque volte, continuate il pasto come al solito.
  tip: 'I bebè riconoscono un segno settimane o mesi prima di farlo. Anche girare la testa è un segno: vuol dire che ha finito.'
  easier: Tieni il cucchiaio in vista mentre fai il segno.
  harder: Chiedi «Pappa?» e lascia che a chiamare il cucchiaio sia qualsiasi mano portata verso la bocca.
- id: 30219
  source: '418ba32f'
  title: Segui il mio dito
  needs: Sta a sedere con sicurezza
  why: All’inizio i bebè guardano il dito che indica. Così scoprono che parla di qualcosa più in là.
  steps:
    - Metti un peluche a un lato del bebè e un bicchiere all’altro.
    - Fai ronzare l’indice davanti ai suoi occhi, vola e atterra sul peluche. «Orsetto!»
    - Vola fino al bicchiere e atterra anche lì, con un colpetto e il suo nome.
    - Al viaggio dopo fermati una spanna prima e indica soltanto.
    - Quando i suoi occhi fanno il salto, esulta e avvicina l’oggetto.
  tip: Gira la testa insieme al dito. I bebè seguono un naso prima di seguire una mano.
  easier: Atterra ogni volta.
  harder: Indica qualcosa dall’altra parte della stanza.
- id: 30223
  source: 'e4cefa0f'
  title: Ne ho preso uno!
  needs: Sta a sedere in braccio a te
  why: Se i suoi versi si possono acchiappare al volo, il bebè ha un motivo per lanciarne altri.
  steps:
    - In una sala d’attesa o su una panchina, fai sedere il bebè di traverso sulle tue gambe, con un braccio intorno.
    - Quando fa un verso, seguilo nell’aria con gli occhi e chiudilo nella mano libera. «Ne ho preso uno!»
    - Ascolta il pugno, poi porgilo perché ci batta sopra.
    - Apri un dito alla volta, facendo uscire un pezzetto per dito. «Da. Da. Da. Da.»
    - Tieni la mano pronta e guardati intorno in cerca del prossimo.
  tip: Se il bebè tace, lasciati scappare un verso e acchiappa prima quello.
  easier: Libera subito il suono.
  harder: Prendi due suoni diversi e liberali mescolati.
- id: 30226
  source: '422a6d1a'
  title: Tre buonanotte
  why: Tre nomi, ogni sera nello stesso ordine, diventano parole che il bebè sa aspettarsi.
  steps:
    - Scegli tre cose grandi in camera, come la porta, la tenda e un quadro.
    - Porta il bebè da ognuna e mormora «Buonanotte, porta», con un piccolo saluto.
    - Prima di proseguire nomina la successiva, e nota se gira la testa da quella parte.
    - Tieni una quarta buonanotte, la più lieve, per il bebè.
  tip: Includi qualcosa che c’è in ogni stanza, così il rito funziona anche quando dormite fuori.
  easier: Salutate una sola cosa ogni sera.
  harder: Mettiti al centro della stanza e, quando ne nomini una, fatti guidare dal suo sguardo.
