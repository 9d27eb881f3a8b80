- id: 20701
  source: '36b7d930'
  title: Il pupazzo sempre su
  why: Dondolando si torna a sedere solo se il corpo resta chiuso a palla.
  steps:
    - Su un tappeto spesso o sull’erba, con spazio libero dietro, il bambino si siede abbracciando le ginocchia, con il mento sul petto.
    - Inginocchiati accanto, con una mano pronta dietro la sua testa. «È ora di sdraiarsi, pupazzetto.»
    - Il bambino dondola indietro fino alle scapole e torna subito a sedere.
    - Sbalordisci e prova a chiederlo per favore, poi con una ninna nanna. Torna su ogni volta.
    - Dopo cinque o sei dondolii, guarda se il pupazzo sa fermarsi in cima con i piedi sollevati.
  tip: Guardandosi la pancia tiene la schiena tonda e la testa staccata da terra.
  easier: Si tiene dietro le cosce e slancia i piedi in avanti per risalire.
  harder: In cima resta in equilibrio e ti saluta con due mani.
- id: 20702
  source: '331f6758'
  title: Patata bollente
  why: Prendere e lanciare cominciano a diventare un movimento solo.
  steps:
    - Tira fuori una palla morbida da un forno immaginario, passandola da una mano all’altra e soffiando. «Ahi! Uh!»
    - 'Lanciala al bambino da due passi: deve liberarsene subito.'
    - Continuate a farla volare, con tanti strilli.
    - Dopo dieci prese in tutto si è raffreddata, e chi ce l’ha dà un gran morso per finta.
    - Infornatene un’altra.
  tip: 'Con la fretta i lanci impazziscono: fai i tuoi lenti, anche se la voce è agitatissima.'
  easier: Sedetevi vicini e passatela di mano in mano.
  harder: Se cade torna bollente, e si ricomincia a contare.
- id: 20703
  source: '25767d9d'
  title: Chi sbaglia va in ginocchio
  why: A ogni errore si prende la palla in una posizione nuova, così farla cadere è metà del divertimento.
  steps:
    - Lanciatevi una palla grande, sull’erba.
    - Chi la fa cadere mette un ginocchio a terra.
    - Al secondo errore giù anche l’altro ginocchio, al terzo ci si siede.
    - Ogni presa fa risalire di un gradino.
    - Si finisce quando siete di nuovo in piedi tutti e due.
  tip: Sbagliane un paio all’inizio, così tocca prima a te andare giù. I lanci storti si rifanno sempre.
  easier: Con una sola presa torna subito in piedi.
  harder: Con tre prese di fila si guadagna un turno su una gamba sola.
- id: 20704
  source: 'de1e2ed7'
  title: Posta con rimbalzo
  why: Nel passaggio con rimbalzo si mira a un punto per arrivare in un altro.
  steps:
    - Disegna con un gessetto un grande francobollo quadrato su un terreno duro, lontano dal traffico.
    - Mettetevi ai due lati, a due passi.
    - Spiega che il pacco deve colpire il francobollo prima di essere consegnato.
    - Il bambino lo spinge dal petto con due mani.
    - Prendilo, scuotilo, indovina che cosa c’è dentro e spediscine uno tu.
  tip: 'Dopo il rimbalzo la palla arriva dal basso: meglio aspettarla con le dita in giù.'
  easier: Concedi due rimbalzi.
  harder: Disegna dentro un francobollo più piccolo, per la posta celere.
- id: 20705
  source: 'e1e3bd83'
  title: Al volo dal tavolo
  why: Il bambino legge la traiettoria di una pallina e arriva prima di lei con il bicchiere.
  steps:
    - Fai tre palline tonde di carta stagnola.
    - Piazza il bambino a un capo del tavolo, con un bicchiere appena sotto il bordo.
    - 'Fai rotolare una pallina dall’altro capo, gridando: «Non riesco a frenare!»'
    - Il bambino sposta il bicchiere e ce la fa cadere dentro.
    - Manda le altre verso punti diversi del bordo, poi scambiatevi di posto.
  tip: 'Le palline bitorzolute sbandano: per chi comincia, lisciale bene.'
  easier: Falle rotolare piano da metà tavolo.
  harder: Un bicchiere per mano, e due palline una dietro l’altra.
- id: 20706
  source: '0d6d0503'
  title: Il serpente a spirale
  why: In curva, a sterzare è la mano che tiene il foglio.
  steps:
    - Disegna una spirale grande come un piatto, con le linee a due dita l’una dall’altra e due occhi al centro.
    - Siediti con il bambino e di’ che lì c’è qualcuno che dorme arrotolato.
    - Lascia che tagli dall’esterno verso il centro, girando il foglio man mano.
    - Tenetelo disteso finché arriva agli occhi e posa le forbici.
    - Fagli pizzicare la testa e sollevarla piano.
  tip: Per chi taglia con la sinistra è più facile una spirale che entra in senso orario. Se scappa un taglio di troppo, i serpenti diventano due.
  easier: Disegna solo due giri larghi.
  harder: Fai le linee a un dito di distanza, per un serpente molto più lungo.
- id: 20708
  source: 'fac6191f'
  title: La buccia più lunga
  why: Per guidare uno strappo servono movimenti minuscoli, con i pollici vicini.
  steps:
    - Prendete un foglio da buttare a testa.
    - Cominciate a strappare una striscia lungo un bordo e girate poco prima dell’angolo.
    - Continuate in tondo verso il centro, come per sbucciare una mela in un pezzo solo.
    - Quando una striscia si rompe, è finita lì.
    - Stendete a terra la più lunga, e il bambino si sdraia accanto per vedere chi vince in altezza.
  tip: Di’ che bisogna rosicchiare. Uno strappo solo e deciso finisce sempre fuori dal bordo.
  easier: Fate una striscia larga come la sua mano.
  harder: Si prova a fare una buccia più lunga di te.
- id: 20709
  source: '4e9cc23a'
  title: Pilota tra gli asteroidi
  why: Il bambino sceglie una rotta e guida la matita in passaggi sempre più stretti.
  steps:
    - Sedetevi, e spargi su un foglio dieci macchie, con un pianeta in due angoli opposti.
    - Il bambino vola da un pianeta all’altro senza staccare la matita.
    - Fai «sdeng» ogni volta che la linea tocca una roccia.
    - Aggiungi tre rocce nuove, proprio sulla rotta che ha seguito.
    - Si vola finché lo spazio è troppo affollato per passare.
  tip: Con il lato della mano appoggiato al foglio, l’astronave è più stabile.
  easier: Comincia con cinque rocce ben distanti.
  harder: A ogni viaggio si fa un giro completo intorno a una roccia.
- id: 20711
  source: '7dc906fb'
  title: Bocce con i calzini
  why: Vince chi va più vicino, quindi bisogna dosare la forza.
  steps:
    - 'Prendete tre calzini arrotolati a testa, e il bambino fa scivolare un coperchio sul pavimento: è il boccino.'
    - Dallo stesso punto, lanciate a turno dal basso per andarci vicino.
    - 'Dopo ogni tiro chiedi: «Troppo forte, troppo piano o giusto?»'
    - Avvicinatevi con le mani dietro la schiena e studiate il risultato.
    - Chi è finito più lontano piazza il prossimo boccino.
  tip: Alla fine del lancio la mano deve indicare il coperchio, con il palmo in su.
  easier: Il bambino tira da due passi più avanti di te.
  harder: Mettete il coperchio vicinissimo in una partita e lontanissimo in quella dopo.
- id: 20714
  source: '5bc69540'
  title: Salti a bussola
  why: Per girarsi in aria serve slancio, e per fermarsi un atterraggio saldo.
  steps:
    - Metti il bambino in uno spazio libero e scegliete una cosa da guardare su ogni parete.
    - Chiamane una. «Finestra!»
    - Il bambino salta e atterra in quella direzione, con le braccia puntate come un ago.
    - Comincia con le pareti vicine, poi chiama quella alle sue spalle.
    - Ogni tanto chiama quella che ha già davanti.
  tip: Se prima guarda il bersaglio, di solito il corpo lo segue.
  easier: Ci si arriva con più saltelli.
  harder: Chiamane tre di fila, da saltare a memoria.
- id: 20715
  source: '5915340a'
  title: Discesa con gli sci
  why: Saltando di lato, i bordi dei piedi lavorano come non fanno mai nei salti in avanti.
  steps:
    - Trova una lunga linea su un terreno asciutto e in piano, lontano dal traffico, e metti il bambino accanto a un’estremità.
    - Agganciagli gli sci immaginari, a piedi uniti, e consegna due racchette invisibili.
    - Il bambino salta di qua e di là della linea, avanzando un po’ ogni volta.
    - Fai un fruscio a ogni curva e suona un campanaccio vicino al traguardo.
    - Risalite insieme in skilift, strisciando i piedi.
  tip: Le punte devono guardare sempre a valle. Mettiti in fondo, così ha te da guardare.
  easier: Si scavalca con uno sci alla volta.
  harder: Tutta la discesa senza saltelli tra una curva e l’altra.
- id: 20716
  source: '6469e5a6'
  title: Atterraggi silenziosi
  why: 'Un atterraggio silenzioso è un atterraggio morbido: prima le punte, poi le ginocchia piegate.'
  steps:
    - Vantati di saper sentire qualsiasi salto al mondo.
    - Guarda il soffitto mentre il bambino, a piedi nudi, fa da uno a cinque salti accanto a te.
    - Di’ quanti ne hai sentiti.
    - Se te ne è sfuggito uno, ha vinto il turno.
    - Scambiatevi, e fatti insegnare a fare meno rumore.
  tip: Prima di dare consigli, chiedi come farebbe un gatto.
  easier: Giocate su un tappeto spesso, e intanto canticchia.
  harder: I salti vanno fatti all’indietro.
- id: 20717
  source: '83e99563'
  title: Saltelli con una scarpa
  needs: Comincia a saltellare su un piede
  why: Con una scarpa sola è chiarissimo quale piede deve restare su.
  steps:
    - Quando il bambino ha una scarpa allacciata, metti l’altra a tre saltelli, su un pavimento sgombro e ben lontano dalle scale.
    - Annuncia che la casa è allagata e il piede senza scarpa deve restare asciutto.
    - Lascia che la raggiunga saltellando.
    - Se il piede finisce a mollo, strizzalo e si continua.
    - Domani cominciate con l’altra scarpa.
  tip: Il piede alzato si gestisce meglio piegato dietro che teso davanti.
  easier: Può appoggiarsi al tuo avambraccio per tutto il tragitto.
  harder: La corrente porta la scarpa un po’ più lontano.
- id: 20718
  source: '36ed9bb2'
  title: Tre a terra
  why: Il bambino inventa i suoi equilibri a partire da un numero.
  steps:
    - Spiega che mani, piedi, ginocchia, gomiti e sedere possono toccare terra, mentre la testa resta su.
    - Di’ «Tre!» e lascia che si sistemi su quel numero esatto di appoggi.
    - Giragli intorno per l’ispezione, contando piano.
    - Chiedi un tre diverso, poi provate cinque, due e uno.
    - Lascia che scelga un numero per te.
  tip: 'Più dura l’ispezione, più è difficile: se vedi che trema, sbrigati.'
  easier: Di’ tu quali parti usare.
  harder: Chiedi due appoggi, senza i piedi.
- id: 20719
  source: '978b2fd5'
  title: L’uccellino che beve
  why: Quando la testa va avanti, una gamba deve andare indietro per bilanciarla.
  steps:
    - 'Metti le mani a coppa davanti al bambino, all’altezza del suo petto: è una fontanella.'
    - Fagli aprire le ali e alzare una gamba indietro, come una coda.
    - Si inclina, beve un sorso rumoroso e si raddrizza.
    - Abbassa un po’ le mani, visto che l’acqua è calata.
    - Quando la riempi di nuovo, si cambia gamba.
  tip: Le tue mani sono già al posto giusto per prendere un uccellino che si sbilancia.
  easier: La coda può tenere la punta a terra.
  harder: Tre sorsi senza posare il piede.
- id: 20720
  source: '229a5854'
  title: Il negozio di sedie invisibili
  why: Sedersi sul niente è un bel trucco, e richiede gambe ben salde.
  steps:
    - Accogli nel tuo negozio il bambino a piedi nudi e indica con orgoglio una parete vuota. «La nostra sedia migliore. La provi pure.»
    - Il bambino appoggia la schiena al muro, porta i piedi avanti di un passo e scivola giù finché sembra seduto.
    - 'Posa un peluche sulle sue gambe: è il gatto del negozio, e fa le fusa finché resta su.'
    - Dopo aver contato più o meno fino a cinque, si rialza o scivola piano a terra.
    - Mostra una sedia più alta e una più bassa, poi prova tu la sua preferita.
  tip: Metti un piede davanti alle sue punte, così non può scivolare in avanti.
  easier: Scegliete una sedia alta, con le ginocchia appena piegate e il gatto in braccio.
  harder: Si alza un attimo un piede su un poggiapiedi invisibile.
- id: 20721
  source: 'a1d162a2'
  title: Tocca il ginocchio
  why: Attaccare e scappare insieme fa danzare i piedi in ogni direzione.
  steps:
    - Mettetevi di fronte in uno spazio libero e fate l’inchino.
    - Il bambino fa punto toccandoti un ginocchio, tu toccandogli una spalla.
    - Giratevi intorno, scattate avanti e balzate indietro. Non vale parare né scappare via.
    - Dopo ogni tocco, allontanatevi.
    - Si arriva a cinque, e poi un altro inchino.
  tip: Con bersagli diversi la tua testa resta ben sopra la sua, quindi non chinarti.
  easier: Tieni uno dei tuoi piedi inchiodato al suolo.
  harder: Vale solo il dietro del ginocchio.
- id: 20722
  source: 'd923e9af'
  title: In porta
  why: Con i passi laterali il bambino si sposta senza smettere di guardare la palla.
  steps:
    - Metti a terra due maglioni, a quattro dei suoi passi l’uno dall’altro, con il bambino in mezzo.
    - 'Porta la palla a destra e a sinistra: chi para si sposta per restarti di fronte.'
    - Senza preavviso, falla rotolare verso un lato.
    - Il bambino la raggiunge e la raccoglie con le mani.
    - Rifate al rallentatore la parata più bella.
  tip: 'Se le gambe cominciano a incrociarsi, di’: «Apri, chiudi.»'
  easier: Stringi la porta e guarda dove stai per tirare.
  harder: Aggiungi qualche tiro leggero con rimbalzo.
- id: 20725
  source: '33ffb97e'
  title: La chiave di dita
  why: Per ogni forma della mano alcune dita devono stare su e altre ben giù.
  steps:
    - Alza la mano come una serratura, con solo l’indice e il medio dritti.
    - Il bambino fa la stessa forma e appoggia i polpastrelli ai tuoi.
    - Se combacia, fai un ronzio e apri la mano di scatto.
    - 'Imposta una nuova serratura: pollice e mignolo, o le tre dita centrali.'
    - Dopo tre serrature, lascia che ne inventi una per batterti.
  tip: Il pollice è utile per tenere giù le dita che non vogliono stare a posto.
  easier: Può sistemare la chiave con l’altra mano.
  harder: Mostra insieme due serrature diverse, una per mano.
- id: 20726
  source: 'c5f8fc37'
  title: La zampa dello scoiattolo
  why: Spostare le cose tra polpastrelli e palmo è un lavoro che una mano può imparare a fare da sola.
  steps:
    - Spargi un po’ di pasta piccola e fai mettere al bambino una mano dietro la schiena.
    - L’altra è la zampa di uno scoiattolo, che raccoglie un pezzo e lo nasconde nel palmo.
    - Continua a raccogliere finché ne tiene tre o quattro.
    - Ora li riporta sulla punta delle dita, uno per uno, e li fa cadere nella bottiglia per l’inverno.
    - Scuotete la dispensa e si riparte a cercarne altri.
  tip: Tirarli fuori è molto più difficile che metterli dentro. Con il palmo in su, il pollice può spingere.
  easier: Solo due alla volta.
  harder: Fate fare lo scoiattolo all’altra mano.
- id: 20729
  source: '0eb3bb6f'
  title: Lotta dei pollici
  why: Il pollice schiva e gira mentre il resto della mano sta fermo.
  steps:
    - Agganciate le dita delle mani destre, con i pollici in alto.
    - I lottatori fanno l’inchino, poi si scavalcano tre volte, di qua e di là.
    - Ora ognuno cerca di restare sopra l’altro contando fino a tre.
    - Il tuo fa lo sbruffone, si sdraia a riposare e si fa prendere.
    - Per l’incontro successivo cambiate mano.
  tip: Offri solo due dita da agganciare, così il tuo pollice scende più vicino alla sua misura.
  easier: Per vincere basta un colpetto sull’unghia.
  harder: Incrociate le braccia e fate due incontri insieme.
- id: 20731
  source: '9de5b482'
  title: Atterra il disco volante
  why: Il lancio di rovescio parte dal polso, ed è tutta un’altra cosa rispetto a tirare una palla.
  steps:
    - Stendi una giacca sull’erba, è il pianeta Terra, e allontanatevi di dieci passi.
    - Il bambino si mette di profilo, con un piatto di carta capovolto tenuto in piano vicino alla pancia.
    - Distende il braccio e lo lascia volare.
    - Dove atterra c’è una luna sconosciuta, e il volo successivo parte da lì.
    - Quando finalmente arrivano sulla Terra, dai il benvenuto agli alieni.
  tip: Due o tre piatti uno dentro l’altro volano meglio. Di’ di tenerlo dritto, o agli alieni si rovescia la minestra.
  easier: Partite a quattro passi dalla Terra.
  harder: Si arriva a casa in tre voli al massimo.
- id: 20733
  source: 'ce978c44'
  title: Passaggi al muro
  why: Un muro restituisce esattamente il calcio che ha ricevuto.
  steps:
    - Trova un muro lontano da finestre e traffico, e presentalo come un giocatore che non ha mai sbagliato.
    - Da tre passi, il bambino gli passa la palla con l’interno del piede.
    - Va incontro al rimbalzo e passa di nuovo.
    - Contate quanto dura lo scambio.
    - Alla fine intervista i due giocatori. Il muro è di poche parole.
  tip: Con il piede in fuori, da pinguino, si calcia con una superficie piatta.
  easier: Tra un calcio e l’altro si ferma la palla con le mani.
  harder: Si tira in diagonale, così il rimbalzo arriva a te.
- id: 20734
  source: '79d3cdb7'
  title: In piedi senza mani
  why: Alzarsi da terra senza spingersi è un rompicapo per tutto il corpo.
  steps:
    - Sedetevi su un tappeto e dipingetevi a vicenda le mani con vernice fresca immaginaria.
    - Suona il campanello. Dovete alzarvi senza lasciare macchie.
    - 'Lascia che il bambino trovi un modo: in ginocchio, dondolando o incrociando le gambe.'
    - Indica con orrore ogni impronta, soprattutto le tue.
    - Ora rimettetevi a sedere, sempre senza sporcare.
  tip: Allungando bene le braccia in avanti, il peso si sposta sopra i piedi.
  easier: Dipingi una mano sola.
  harder: Partite sdraiati sulla schiena.
- id: 20735
  source: '5a965cd1'
  title: Il tappeto volante
  why: Le braccia devono tirare il peso di tutto il corpo.
  steps:
    - Piega un asciugamano su un pavimento liscio e sgombro, ben lontano dai gradini.
    - Il bambino ci si sdraia a pancia in giù, con i piedi sollevati.
    - Deve piantare i palmi in avanti e tirare, così il tappeto scivola.
    - Nomina dei posti da visitare nella stanza, e in ognuno fai la gente del luogo.
    - Prima di alzarsi deve rotolare giù, sul pavimento.
  tip: Tieni il bordo anteriore sotto il suo petto, o ci metterà le mani sopra senza andare da nessuna parte.
  easier: Anche i piedi possono spingere.
  harder: Si gira sul posto e si vola a casa all’indietro.
- id: 20736
  source: 'e913ae05'
  title: L’iceberg si scioglie
  why: Con sempre meno spazio, il bambino passa da due piedi a uno, e poi alla punta.
  steps:
    - Stendi un grande foglio su un tappeto, lontano dai mobili, e facci salire il tuo pinguino a piedi nudi.
    - Giragli intorno come una foca curiosa, contando fino a cinque.
    - Manda il pinguino a fare una nuotata e piega il ghiaccio a metà.
    - Risale senza toccare il mare, e si conta di nuovo.
    - Continua a far sciogliere il ghiaccio finché un piede finisce in acqua. Pluf!
  tip: Fissare un punto sul muro aiuta più che guardare in basso.
  easier: La foca offre la testa come appoggio.
  harder: Restando in equilibrio deve pescare e ingoiare un pesce immaginario.
- id: 20737
  source: 'b948b12d'
  title: Arrivo al rallentatore
  why: Un passo lentissimo si passa quasi tutto su una gamba sola.
  steps:
    - Allineatevi a cinque passi dalla porta della camera.
    - Spiega che vince chi arriva per ultimo, ma senza mai smettere di avanzare.
    - Partite a falcate enormi e sognanti, con le ginocchia alte e le braccia che spingono.
    - 'Gira piano la testa e biascica: «Ohhh nooo, sono in teeesta.»'
    - Chi vince esulta alla stessa velocità.
  tip: Pretendi passi lunghi, o un bambino furbo striscerà i piedi fino a domattina.
  easier: Si può far scorrere una mano lungo il muro.
  harder: Ogni piede resta in aria mentre si conta fino a quattro.
- id: 20738
  source: 'ff96f75d'
  title: Salta l’ombra
  why: In un balzo si stacca con un piede e si atterra sull’altro, senza interrompere la corsa.
  steps:
    - Quando il sole è basso, mettiti su un prato in piano in modo che la tua ombra tagli la strada al bambino.
    - Di’ che è un crepaccio senza fondo.
    - Il bambino prende la rincorsa, allunga una gamba, vola oltre e continua a correre.
    - Metti le mani sui fianchi per allargarlo.
    - Alza le braccia ben distanti per fare due crepacci di fila.
  tip: Se si ferma per saltare a piedi pari, indica qualcosa da raggiungere più in là.
  easier: Mettiti di profilo per farlo sottile.
  harder: Si stacca con l’altro piede.
- id: 20739
  source: '8073ef3b'
  title: Shanghai di cannucce
  why: Per sfilarne una dal groviglio servono un buon occhio e una mano fermissima.
  steps:
    - Sedetevi per terra. Tieni dritto un mazzo di dodici cannucce e lasciale cadere.
    - Di’ che il mucchio è un istrice addormentato.
    - Il bambino toglie gli aculei uno per uno, finché non se ne muove un altro.
    - Se qualcosa trema, l’istrice sbuffa e tocca a te.
    - Continuate finché è del tutto pelato.
  tip: Premendo un capo della cannuccia l’altro si alza, pronto da pizzicare.
  easier: Allarga il mucchio e chiudi un occhio sui piccoli tremolii.
  harder: Si sollevano con un’altra cannuccia.
- id: 20740
  source: '2103f8e3'
  title: Il ragno mangiacarta
  why: Le dita raccolgono tutto mentre il polso resta fermo.
  steps:
    - Stendete sul tavolo un foglio di carta da cucina a testa.
    - Appoggiate la base di una mano sul bordo vicino, con i polpastrelli sulla carta. Quella mano è un ragno affamato.
    - Al grido «A tavola!» le dita camminano e tirano il foglio sotto il palmo.
    - Si sgranocchia finché non se ne vede più.
    - La stessa mano lo ridistende per il bis.
  tip: L’altra mano verrà di nascosto ad aiutare. Dalle il compito di tenere un orecchio.
  easier: Servi mezzo foglio.
  harder: Si finisce il pasto con la mano sollevata dal tavolo.
- id: 20741
  source: '087d0037'
  title: Concerto su mani e punte
  why: Se a corpo teso si alza una mano, pancia e schiena devono tenere fermo tutto il resto.
  steps:
    - Su un tappeto, il bambino si mette lungo e dritto su mani e punte dei piedi.
    - 'Posa le tue mani a terra davanti alle sue: sono due tasti di pianoforte.'
    - Canta una nota bassa quando ne tocca una, e una alta per l’altra.
    - Lascia che suoni finché riesce a restare su.
    - Quando si stanca deve appoggiare prima le ginocchia, e tu fai suonare tutte le note insieme.
  tip: Con i piedi ben larghi il bacino non ruota. Dieci secondi sono un concerto intero.
  easier: Le ginocchia restano a terra.
  harder: Ogni mano suona il tasto dal lato opposto.
- id: 20744
  source: '2f1577d9'
  title: Piedi nel caramello
  why: Spostando il peso tra talloni e punte, il bambino viaggia senza fare un passo.
  steps:
    - Mettetevi fianco a fianco su un pavimento liscio, un po’ distanti, e scoprite che i piedi non si staccano.
    - Scoprite che i talloni possono ruotare di lato.
    - E poi che le punte possono seguirli.
    - Cantilenate «Tacchi, punte, tacchi, punte» mentre vi avvicinate.
    - Quando vi incontrate toccatevi le mani, poi allontanatevi allo stesso modo.
  tip: Viene più fluido se le braccia oscillano al contrario dei talloni.
  easier: Ci si mette davanti a un muro, con le mani appoggiate.
  harder: 'I piedi vanno in sensi opposti: si toccano le punte, poi i talloni.'
- id: 20745
  source: '230be87f'
  title: Dipingi il soffitto coi piedi
  why: Guidare piano le gambe lungo una forma è un lavoro silenzioso per la pancia.
  steps:
    - Sdraiatevi per terra sulla schiena, a braccia aperte.
    - Unite i piedi per fare un pennello e intingetelo in un barattolo immaginario.
    - Alzate le gambe e dipingete lentamente una grande luna.
    - Lascia che il bambino aggiunga uno zigzag, dei puntini per le stelle e tutto quello che serve alla notte.
    - Abbassate i pennelli senza rumore, per non schizzare.
  tip: Se la schiena si inarca e si stacca da terra, fagli piegare le ginocchia e dipingere più in piccolo.
  easier: Si usa una gamba sola, con l’altro piede a terra.
  harder: Due cerchi insieme, in sensi opposti.
- id: 20749
  source: '2f7882ec'
  title: Più veloce della palla
  why: Il bambino decide la velocità della sua avversaria, poi deve superarla.
  steps:
    - Su un prato ampio e piano, il bambino fa rotolare la palla lontano da sé.
    - La sorpassa di corsa, girandole bene al largo.
    - Una volta davanti, si volta e allarga le gambe.
    - È punto se la palla ci passa in mezzo.
    - Lascia che capisca che cosa cambiare se si è fermata prima o è scappata via.
  tip: Deve superare la palla di diversi passi per avere il tempo di girarsi.
  easier: Tiri tu, piano, e il bambino deve solo passarle davanti.
  harder: Si fa passare tra le gambe due volte con un solo tiro.
- id: 20750
  source: '73bff472'
  title: Due zattere nella palude
  why: Voltarsi a recuperare l’ultimo appoggio, stando su una base piccolissima, richiede attenzione ed equilibrio.
  steps:
    - Su un tappeto o sull’erba, dove non scivolano, piega due strofinacci a quadrato. Tutto intorno è palude.
    - Il bambino sale su uno e posa l’altro più avanti.
    - Ci passa sopra, poi si volta e raccoglie quello rimasto dietro.
    - Gorgoglia con aria speranzosa ogni volta che un tallone sporge.
    - Contate quante mosse servono per arrivare dall’altra parte.
  tip: Lascia che scopra che, se ne lancia uno troppo lontano, poi non arriva più all’altro.
  easier: Apri di più gli strofinacci.
  harder: Si può usare una mano sola.
- id: 20751
  source: '5cf246c5'
  title: La mano con l’antifurto
  why: Per passare vicino a qualcosa senza toccarlo serve un pastello ben controllato.
  steps:
    - Apri bene la mano su un foglio e accendila con un «bip».
    - Sfida il bambino a disegnarle tutto intorno, dentro e fuori da ogni dito.
    - Se il pastello ti sfiora, suona come un piccolo antifurto.
    - Ti preme una nocca per spegnerlo e continua.
    - Alza la mano e guardate che guantone ha disegnato.
  tip: Per entrare tra le dita il pastello deve stare dritto, ed è più facile tenendolo vicino alla punta.
  easier: Chiudi le dita, come in una muffola.
  harder: Si traccia una seconda linea tra la prima e la tua mano.
- id: 20752
  source: '15a5e032'
  title: L’orso in retromarcia
  why: Andare all’indietro su mani e piedi vuol dire guidare con la parte che non ci vede.
  steps:
    - 'Mettiti a gambe larghe: sei una grotta troppo stretta per girarsi dentro.'
    - Il bambino si mette su mani e piedi a qualche passo, di spalle.
    - Indietreggia verso di te, controllando la strada tra le ginocchia.
    - Se struscia contro un lato, rimbomba come una frana.
    - Una volta dentro, l’orso dorme tutto l’inverno, che dura tre secondi, e la grotta si sposta.
  tip: I piedi nudi fanno più presa, e i tragitti corti risparmiano i polsi.
  easier: Si va indietro su mani e ginocchia.
  harder: Gira la grotta di lato, così deve fare una curva in retromarcia.
- id: 20753
  source: '7ef18b15'
  title: Il salto del delfino
  why: Tenere sott’acqua una palla è un lavoro traballante, e riprenderla subito dopo è un lavoro svelto.
  steps:
    - Resta accanto alla vasca e dai al bambino seduto una pallina cava.
    - Fagliela premere sul fondo, vicino alle ginocchia.
    - Seduto con la schiena dritta, il bambino conta fino a tre e toglie le mani di scatto.
    - Quando la pallina salta, il bambino prova a prenderla prima che ricada, senza alzarsi.
    - Premiate il delfino con un pesce immaginario.
  tip: 'Spesso la palla salta più in alto se è appena coperta: basta poca acqua.'
  easier: Tu la lasci andare e il bambino la prende.
  harder: Si tiene giù con un dito solo.
- id: 20754
  source: '3dff1aba'
  title: La tartaruga azzannatrice
  why: Il bambino deve muovere la mano piano e senza scatti, ma saperla ritirare in un lampo.
  steps:
    - 'Tieni i palmi uno di fronte all’altro, larghi come le spalle: sono una bocca aperta.'
    - Il bambino ci fa nuotare in mezzo una mano piatta e la tiene sospesa.
    - Fai l’aria assonnata, poi chiudi con un battito leggero.
    - Deve tirare via il pesce in tempo.
    - Dopo tre fughe o tre catture, scambiatevi le parti.
  tip: Tieni le mani a coppa, così farsi prendere è come finire sotto le coperte.
  easier: Prima di ogni morso dai una bella annusata.
  harder: Stringi la bocca, e prima di scappare il pesce deve toccarne un lato.
