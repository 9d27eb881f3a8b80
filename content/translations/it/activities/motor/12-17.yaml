- id: 20301
  source: '18240d74'
  title: Il treno del divano
  needs: Sta in piedi tenendosi
  why: Con dei passeggeri che aspettano poco più in là, quei passi di lato hanno una meta.
  steps:
    - Disponi tre peluche, distanziati, lungo il bordo del divano.
    - Lascia che il bambino si tiri su a un’estremità e inginocchiati alle sue spalle.
    - 'Il primo peluche saluta e chiama: «È il mio treno, quello?»'
    - Di’ «Ciuf» a ogni passo di lato e fischia all’arrivo.
    - Fai salire il passeggero sulle tue gambe e proseguite lungo la linea.
  tip: Quasi tutti i bambini hanno una direzione preferita. Fate anche la corsa di ritorno, con fermate più vicine.
  easier: Metti la prima fermata dove basta sporgersi.
  harder: Prolunga la linea intorno al bracciolo del divano.
- id: 20302
  source: '0c9b9346'
  title: Arriva il traghetto
  needs: Cammina lungo i mobili
  why: Tra un appiglio e l’altro c’è un attimo di coraggio in cui non ci si tiene quasi a niente.
  steps:
    - Mentre il bambino sta in piedi tenendosi al divano, inginocchiati dietro, a un braccio di distanza, con un ginocchio alzato.
    - Batti sul ginocchio. «È arrivato il traghetto!»
    - Lascia che si giri, si allunghi e passi da te, con le tue mani pronte ai due lati.
    - Ondeggia piano come una barca, poi indica la riva per il ritorno.
    - A ogni viaggio inginocchiati qualche centimetro più in là.
  tip: Può restare un’eternità con una mano di qua e una di là. Lascia che decida da sé quando mollare.
  easier: Inginocchiati così vicino che non serva nessun passo.
  harder: Lascia uno spazio appena più largo delle sue braccia aperte.
- id: 20303
  source: '70e62327'
  title: Tre passi e un abbraccio
  needs: Sta in piedi un attimo senza tenersi
  why: 'Un muro dietro e tu davanti: una passeggiata cortissima con un gran bel finale.'
  steps:
    - Metti il bambino in piedi, scalzo, con la schiena appoggiata a una parete libera.
    - Inginocchiati a due o tre passetti, con le braccia basse e aperte.
    - 'Di’: «C’è un abbraccio pronto da ritirare.»'
    - Prendilo intorno al busto, che arrivi camminando, barcollando o in tuffo.
    - Fai durare l’abbraccio, poi preparane un altro.
  tip: Mantieni la promessa e resta dove sei. Se indietreggi, la volta dopo si fiderà meno a partire.
  easier: Inginocchiati così vicino che possa lasciarsi cadere dritto tra le tue braccia.
  harder: Al prossimo giro parti da cinque passi.
- id: 20304
  source: '92e3c72e'
  title: Guarda, senza mani
  needs: Sta in piedi tenendosi con una mano
  why: Spesso i bambini stanno in piedi da soli per la prima volta quando hanno le mani troppo occupate per tenersi.
  steps:
    - Siediti per terra e lascia che il bambino si tiri su aggrappandosi alla tua spalla.
    - Tieni una palla grande e leggera all’altezza del suo petto e tamburellaci sopra.
    - Offrila senza lasciarla, finché ci mette sopra tutte e due le mani.
    - Allenta la presa per un secondo o due, con un braccio ad arco dietro la sua schiena.
    - Quando ricade sul sedere, di’ «E giù!» come se fosse tutto previsto.
  tip: Tieni gli applausi per dopo. Se si accorge di quello che sta facendo, di solito smette.
  easier: Lascia che appoggi la schiena al tuo braccio.
  harder: Lascia del tutto la palla e conta quanto resiste.
- id: 20305
  source: '624636fe'
  title: La cesta-autobus
  needs: Cammina tenendosi
  why: Chi guida un autobus deve partire ma anche fermarsi, e il difficile è fermarsi.
  steps:
    - Fai sedere tre peluche, distanziati, su un pavimento sgombro e in piano.
    - Tieni la cesta dal davanti, perché non si ribalti e non scappi, mentre il bambino si alza dietro.
    - Indietreggia piano mentre spinge.
    - A ogni peluche annuncia «Fermata!» e lascia che l’autista si chini e lo butti dentro.
    - Al capolinea rovescia la cesta e fai scendere tutti.
  tip: Il freno sei tu. Premi sul bordo ogni volta che i suoi piedi restano indietro rispetto alle mani.
  easier: Può guidare in ginocchio.
  harder: Metti una fermata dietro un angolo.
- id: 20306
  source: '6a4d73e7'
  title: La scatola fa il ruttino
  needs: Sta a sedere con sicurezza
  why: Una cosa piatta entra in una fessura solo se il polso la gira nel verso giusto.
  steps:
    - Tieni il coperchio di una scatola da scarpe un po’ spostato, lasciando una lunga fessura come bocca.
    - Fai borbottare alla scatola che ha fame e dai al bambino qualche coperchio di plastica.
    - Non muoverti mentre ne gira e rigira uno fino a farlo entrare.
    - Deglutisci, aspetta e fai un ruttino. «Oh, scusate.»
    - Dopo l’ultimo coperchio, falle venire il singhiozzo finché cadono fuori tutti.
  tip: Se comincia a spazientirsi, gira la scatola nel verso della sua mano senza farti notare.
  easier: Apri la bocca di tre dita.
  harder: Cambia l’angolo della fessura tra un boccone e l’altro.
- id: 20308
  source: '783c02bf'
  title: Tocca la nuvola
  needs: Sta in piedi con una mano libera
  why: Guardando in su e allungandosi, il bambino sposta il peso verso le punte.
  steps:
    - Inginocchiati accanto al bambino in piedi, così se vuole può tenersi alla tua spalla.
    - Fai fluttuare una mano sopra la sua testa. «Arriva una nuvoletta.»
    - Fermala dove riesce ad arrivare appena.
    - Quando la tocca, fai piovere le dita sui capelli e lungo la schiena.
    - Forma una nuova nuvola sopra l’altro braccio.
  tip: Tienila un po’ in avanti. Se è proprio sopra la testa, si sbilancia all’indietro.
  easier: Falla fluttuare all’altezza della fronte.
  harder: Alzala finché deve staccare i talloni.
- id: 20309
  source: '1e5f7b19'
  title: Camion in retromarcia
  needs: Sale gattonando su cose basse
  why: Girarsi per scendere è un’abitudine utile, da provare dove non si può cadere.
  steps:
    - Metti per terra un cuscino del divano, grande e sodo, e lascia che il bambino ci salga gattonando.
    - Quando va verso il bordo, di’ «Girati, prima i piedi» e aiutalo a ruotare sulla pancia.
    - Fai «bip, bip» per tutta la retromarcia.
    - Quando i piedi toccano terra, sbuffa come i freni di un camion e dagli un colpetto sulla schiena.
    - Fai cenno al camion di ripassare per un altro viaggio.
  tip: 'Usa ogni volta le stesse identiche parole: più avanti serviranno sui mobili veri.'
  easier: La retromarcia si fa dalle tue gambe, con te che guidi i fianchi.
  harder: Di’ solo le parole e guarda se si gira.
- id: 20310
  source: '615836e0'
  title: Ciaf nella vasca
  needs: Sta a sedere con sicurezza
  why: Un panno bagnato si afferra bene, e fa sentire forte e chiaro quando lo si è lasciato al momento giusto.
  steps:
    - Con il bambino seduto nella vasca e te proprio lì accanto, strizza una lavetta a forma di palla.
    - Lanciala contro l’interno della vasca. «Ciaf!»
    - Guardate insieme come si attacca, scivola e casca.
    - Appallottolala di nuovo e passala per il suo lancio.
    - Se resta attaccata a portata di mano, lascia che la stacchi.
  tip: Mira in basso e lontano dai rubinetti, così non c’è motivo di alzarsi.
  easier: Lasciarla cadere nell’acqua dall’alto fa già un bel pluf.
  harder: Apri la mano sulla vasca come bersaglio.
- id: 20312
  source: 'e57ebf00'
  title: Pugni incollati
  needs: Sta a sedere con sicurezza
  why: Le due mani del bambino tirano in direzioni opposte, poi spingono l’una verso l’altra.
  steps:
    - Premi i pugni tra loro, nocche contro nocche, con i pollici in su.
    - Sforzati un po’. «Oh no. Si sono incollati.»
    - Invita il bambino a prendere un pollice per mano e tirare.
    - Resisti un attimo, poi separali di colpo con un bello schiocco di labbra.
    - Lascia che spinga di nuovo i pugni finché si riattaccano con un risucchio.
  tip: Apri solo quanto le sue spalle, perché starà ancora tenendo i tuoi pollici.
  easier: Lascia che i pugni si stacchino appena tira con una mano sola.
  harder: Metti i pugni uno sopra l’altro, così uno deve andare su e l’altro giù.
- id: 20313
  source: '1320c3bf'
  title: Si schiude l’uovo
  needs: Sta a sedere con sicurezza
  why: Per aprire un guscio di carta servono una mano che tiene e due dita che lavorano sui bordi.
  steps:
    - Sotto gli occhi del bambino, accartoccia un foglio intorno a un animale giocattolo per fare un uovo.
    - Portalo all’orecchio e fai un «pio» soffocato.
    - Consegnalo con un angolo sollevato.
    - Pigola più forte mentre apre il guscio, e intanto raccogli i pezzetti strappati.
    - Il cucciolo appena nato si stiracchia, guarda il bambino e gli strofina il muso addosso.
  tip: A ogni schiusa lo stesso foglio diventa più morbido e più facile.
  easier: Lascia spuntare la testa.
  harder: Fai un uovo a due strati.
- id: 20315
  source: '0ef58ea4'
  title: Dentro e fuori dalla scatola
  needs: Sta in piedi e fa passi tenendosi
  why: Per scavalcare un muretto bisogna stare su una gamba e ricordarsi di portare anche l’altra.
  steps:
    - Trova uno scatolone ampio, con i bordi più bassi delle ginocchia del bambino, e tienilo fermo con una mano.
    - Offri la spalla come corrimano. «Prego, si accomodi.»
    - 'Mentre scavalca, di’: «Una gamba... l’altra gamba.»'
    - Fai grandi feste per la visita, e disperati quando due secondi dopo se ne va.
    - La volta dopo, fai le stesse feste.
  tip: È il piede dietro che si impiglia. Ripiega le alette all’interno, così non intralciano.
  easier: Abbassa del tutto un lato per fare una porta.
  harder: Proponi di entrare senza corrimano, con il tuo braccio lì vicino.
- id: 20316
  source: '3944581e'
  title: Pesci a bordo!
  needs: Sta a sedere con sicurezza
  why: Per una volta, buttare tutto fuori è proprio quello che serve.
  steps:
    - Fai sedere il bambino in una cesta del bucato bassa, per terra, e tieni una mano sul bordo.
    - Buttaci dentro cinque o sei paia di calzini da adulto appallottolati. «Pesci nella barca!»
    - Lanciane fuori uno per far vedere come si fa, e grida «Pluf!» a ogni suo lancio.
    - Fai saltare di nuovo dentro il pesce più vicino.
    - Alla fine rallenta, così chi è al timone riesce a svuotare la barca.
  tip: 'I primi lanci finiscono spesso all’indietro: guarda che cosa c’è dietro la barca.'
  easier: Tieni la mano appena fuori dal bordo, perché ci lasci cadere i pesci.
  harder: Chiedi di tirarti i pesci sulla pancia.
- id: 20317
  source: '6188879f'
  title: La slitta dell’orsetto
  needs: Cammina senza aiuto
  why: Trainare vuol dire camminare da una parte mentre un braccio e metà dell’attenzione vanno dall’altra.
  steps:
    - Stendi un orsetto a un capo di un asciugamano, su un pavimento sgombro.
    - Raccogli l’altro capo e mettilo in mano al bambino.
    - Cammina davanti e fai cenno di seguirti, doppiando i gridolini di gioia dell’orsetto.
    - 'Quando l’orsetto rotola giù, chiama con la sua voce: «Aspettami!»'
    - Lascia che il bambino torni indietro, lo ricarichi e riparta.
  tip: Piega l’asciugamano per il lungo, così in curva c’è meno da calpestare.
  easier: Prendete un angolo a testa e tirate insieme.
  harder: 'Metti l’orsetto seduto: resterà su solo con una guida dolce.'
- id: 20319
  source: '36ed139c'
  title: Ciao a testa in giù
  needs: Sta in piedi senza aiuto
  why: Piegarsi in due e tornare su è una bella prova di equilibrio, con un panorama buffissimo.
  steps:
    - Su un pavimento morbido, allarga i piedi e saluta il bambino guardandolo tra le ginocchia.
    - 'Accovacciati alle sue spalle e chiama dal basso: «Sono qua sotto!»'
    - Aspetta che le mani scendano a terra e spunti il viso.
    - Saluta la faccina tra le gambe. «Ciao! Sei sottosopra!»
    - Se serve, sostieni i fianchi mentre si rialza.
  tip: Muovi le dita tra i suoi piedi per far capire dove guardare. Il peso va su mani e piedi, con la testa staccata da terra.
  easier: Fai capolino di lato alle sue gambe.
  harder: Guarda se riesce a liberare una mano per ricambiare il saluto.
- id: 20321
  source: '26ef8475'
  title: La sedia che fa qua
  needs: Sta in piedi tenendosi
  why: Tanti bambini sanno alzarsi prima di sapersi risedere piano.
  steps:
    - Siediti per terra e metti il bambino in piedi tra le tue gambe, con una tua coscia subito dietro le sue ginocchia.
    - Tieni l’avambraccio davanti come una sbarra.
    - Accompagna i fianchi indietro finché si siede sulla tua gamba, e starnazza come un’oca.
    - Guardati intorno in cerca del rumore mentre si tira su.
    - 'Starnazza a ogni atterraggio: forte per un tonfo, piano per uno morbido.'
  tip: Alzarsi è più facile con i piedi ben appoggiati e un po’ arretrati sotto il corpo.
  easier: Piega il ginocchio per alzare la sedia.
  harder: Togli la sbarra.
- id: 20322
  source: '3486adba'
  title: Giù dal piedistallo
  needs: Sta a sedere con sicurezza
  why: Per colpire con un tubo bisogna prendere le misure di un braccio cresciuto all’improvviso.
  steps:
    - Metti una palla leggera in equilibrio su un bicchiere, davanti al bambino seduto.
    - 'Falla cantare tutta tronfia: «La la la, nessuno mi prenderà.»'
    - Consegna un tubo lungo e spostati indietro, fuori tiro.
    - Continua a cantare a ogni colpo mancato e interrompiti con uno strillo a quello giusto.
    - Rimetti la cantante sul piedistallo.
  tip: I primi colpi vengono giù dritti come martellate. Una palla molto più larga del bicchiere cade lo stesso.
  easier: Lascia che colpisca con la mano.
  harder: Mettila dove arriva solo la punta del tubo, e lascia che rimetta a posto la palla.
- id: 20324
  source: '143b7525'
  title: La manica senza fine
  needs: Sta a sedere con sicurezza
  why: Si comincia con un pizzichino e si finisce a tirare una mano dopo l’altra.
  steps:
    - Infilati una mussola nella manica, lasciando un angolino fuori dal polsino.
    - Notalo aggrottando la fronte. «E questo cos’è?»
    - Lascia che il bambino pizzichi l’angolo e tiri.
    - Quando il braccio non basta più, aspetta che subentri l’altra mano. «Ancora? E ancora?»
    - Rabbrividisci quando esce la fine, e voltati per ricaricare.
  tip: Se hai le maniche corte, appallottolala tra le mani chiuse a coppa.
  easier: Lasciane fuori una bella manciata.
  harder: Punta il polsino verso terra, così deve tirare in giù.
- id: 20325
  source: '1a66a727'
  title: Sveglia, bottiglia!
  needs: Sta a sedere con sicurezza
  why: Per lasciare in piedi una cosa leggera servono una mano lenta e dita che si aprono piano.
  steps:
    - Metti una bottiglia vuota in piedi tra voi, su un pavimento duro.
    - Sbadiglia, falla cadere con un dito e russa.
    - 'Chiedi al bambino: «Riesci a farla alzare?»'
    - Continua a russare a ogni caduta, finché resta in piedi. «Buongiorno!»
    - Lascia che sia il bambino a rimetterla a nanna con un colpetto.
  tip: Una bottiglia bassa e larga perdona molto. Sulla moquette è quasi impossibile.
  easier: Circonda la base con la mano per farle da sostegno.
  harder: Mostra come sollevarla per il collo con pollice e indice.
- id: 20326
  source: '271ce88f'
  title: Segui quella palla
  needs: Fa qualche passo senza aiuto
  why: 'Lancia, trotterella, chinati e rilancia: tanti piccoli tratti fanno una passeggiata.'
  steps:
    - Su un prato aperto, lontano dal traffico e dall’acqua, dai al bambino una palla che possa tenere con due mani.
    - Chiedi alla palla «Dove andiamo?» e lascia che la lanci.
    - Seguitela insieme, ovunque sia andata.
    - 'Guardate che cosa ha trovato: magari una buchetta o una macchia d’ombra.'
    - Aspetta che la raccolga e rifalle la domanda.
  tip: Una palla un po’ sgonfia si ferma prima, ed è più difficile calciarla via mentre ci si china.
  easier: Va benissimo anche inseguirla a gattoni.
  harder: Fai un lancio tu e mandala su un terreno più irregolare.
- id: 20327
  source: 'e6a8cf0c'
  title: Tu-tum sulle mie gambe
  needs: Cammina un po’ senza aiuto
  why: Le tue gambe sono ostacoli morbidi per imparare ad alzare bene i piedi.
  steps:
    - Siediti per terra con le gambe ben aperte a V e il bambino in piedi all’esterno di un ginocchio.
    - Spiega che adesso è un treno e porgi l’avambraccio come appoggio.
    - Di’ «Tu-tum» quando scavalca la prima gamba e «tu-tam» alla seconda.
    - Fallo proseguire dietro la tua schiena, che è la galleria.
    - Fischia quando ricompare per un altro giro.
  tip: 'Le gambe sono più basse vicino ai piedi: piegati in avanti e fai partire i binari da lì.'
  easier: Lascia che passi a quattro zampe.
  harder: Avvicina le gambe, lasciando in mezzo lo spazio per un solo passo.
- id: 20329
  source: 'f750d573'
  title: Buttami giù
  needs: Sta in piedi senza aiuto
  why: Per una bella spinta servono piedi ben piantati, e prontezza quando l’ostacolo cede.
  steps:
    - 'Siediti per terra con spazio libero dietro e dichiara: «Sono una roccia. Niente mi smuove.»'
    - Appoggia le mani del bambino sulla tua spalla.
    - Mentre spinge, resisti un attimo, poi comincia a vacillare.
    - Cadi molto lentamente, con un braccio pronto nel caso venga giù con te.
    - Chiedi una spinta per tornare su.
  tip: Comincia sempre con la frase della roccia, così spingere resta una cosa che si fa solo su invito.
  easier: Cadi al primo colpetto, con il bambino in ginocchio.
  harder: Resisti finché non spinge davvero con le gambe.
- id: 20330
  source: '075602f2'
  title: Girotondo della sedia
  needs: Gattona o cammina lungo i mobili
  why: Curve e dietrofront sono più difficili dei rettilinei, e questo inseguimento è tutto curve.
  steps:
    - Metti una sedia pesante e stabile in uno spazio libero e tieni una mano sulla seduta.
    - Giraci intorno in ginocchio, poco davanti al bambino, che può seguirti tenendosi o a gattoni.
    - 'Fatti vedere solo a metà e chiama: «Di qua!»'
    - Dopo un giro, fai dietrofront e ritrovatevi naso a naso.
    - Sussulta e riparti nella nuova direzione finché non ti prende.
  tip: 'Fermati a ogni angolo: le sue mani hanno bisogno di tempo per cambiare lato.'
  easier: Arriva solo fino al lato successivo.
  harder: Cambia direzione due volte nello stesso giro.
- id: 20332
  source: 'fb252df1'
  title: Temporale in pentola
  needs: Sta a sedere con sicurezza
  why: Girare in tondo è una strada nuova per un braccio che di solito batte.
  steps:
    - Sedetevi con una pentola e mettici dentro un cubo.
    - Rincorri il cubo con il cucchiaio finché brontola. «Un tuono!»
    - Passa il cucchiaio e appoggia l’altra sua mano sul bordo.
    - Ondeggia e soffia come il vento finché il cubo si muove.
    - Quando si ferma, guarda in su per vedere se è tornato il sole.
  tip: Tenendo il cucchiaio a metà manico si controlla molto meglio che dall’estremità.
  easier: Anche strofinando avanti e indietro vengono dei bei tuoni.
  harder: Chiedi un temporale che giri nell’altro senso.
- id: 20333
  source: 'cbc2fd3c'
  title: Spunta un fiore
  needs: Sta in piedi un attimo senza tenersi
  why: Chi sa alzarsi senza appigli può ripartire ovunque atterri.
  steps:
    - Quando il bambino è seduto in uno spazio libero, annaffialo per finta con la punta delle dita.
    - 'Mostra come spunta una pianta: mani a terra, sedere in alto, poi pian piano in piedi.'
    - 'Annaffia di nuovo e cantilena: «Cresci, cresci, cresci.»'
    - Quando è in piedi, avvicinati e annusa il tuo bel fiore.
    - Starnutisci, cadi a sedere con un tonfo e guarda se fa lo stesso.
  tip: Con i piedi ben larghi l’ultimo pezzo, quando le mani lasciano terra, è molto più stabile.
  easier: Stendi una gamba lì davanti, come appoggio per la spinta.
  harder: Lascia che sia il fiore a venire a farsi annusare.
- id: 20334
  source: '216313e6'
  title: Il pianoforte a cinque tasti
  why: I bersagli piccoli chiedono prima un dito solo, poi indice e pollice insieme.
  steps:
    - Accoccolatevi e porgi la mano con le dita aperte.
    - Premi un polpastrello, canta piano «Plin» e piega quel dito.
    - Lascia che il bambino prema gli altri, ognuno con la sua nota sommessa.
    - Quando sono tutti piegati, mostra come pizzicarne uno e rialzarlo.
    - All’ultimo giro, chiudi dolcemente la mano sulla sua.
  tip: Appoggia il gomito da qualche parte, così la mano resta ferma.
  easier: Alza solo il pollice.
  harder: Tieni le dita vicine e rispondi solo al tocco di un singolo dito.
