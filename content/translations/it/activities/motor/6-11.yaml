- id: 20201
  source: '3f7b4bdc'
  title: L’orologio a pancia in giù
  needs: Si solleva sulle braccia a pancia in giù
  why: Ruotare sul posto è spesso il primo modo in cui un bebè arriva da qualche parte.
  steps:
    - Metti il bebè a pancia in giù su un pavimento rigido, con spazio tutto intorno.
    - Batti il sonaglio accanto a una spalla, dicendo «Tic, tac».
    - Mentre si avvicina camminando con le mani, spostalo un po’ più in là lungo il cerchio.
    - Dopo un quarto di giro, rintocca «Don!» e lasciaglielo prendere.
    - Quando se la sente, fai girare l’orologio nell’altro senso.
  tip: Tieni il sonaglio vicino al fianco. Se è davanti, agiterà soltanto braccia e gambe.
  easier: Spostalo solo di un palmo.
  harder: Arriva a mezzo giro prima del rintocco.
- id: 20202
  source: '2be6908d'
  title: Lo spettacolo delle foche
  needs: Si appoggia sugli avambracci a pancia in giù
  why: Seguendo il tuo viso verso l’alto, il bebè passa dai gomiti alle braccia tese.
  steps:
    - Sdraiatevi a pancia in giù per terra, quasi naso contro naso.
    - Sollevati di qualche centimetro e aspetta che si alzi anche il bebè.
    - 'In cima toccatevi con il naso e fai piano: «Onk, onk!»'
    - Lasciatevi andare giù insieme, a riposare sugli scogli.
    - Al numero successivo sali un filo di più.
  tip: 'Su una coperta che si sposta le mani slittano: meglio il pavimento nudo o la moquette.'
  easier: Fate naso-naso restando sui gomiti.
  harder: In cima, porgi una pinna da toccare con una mano.
- id: 20203
  source: 'd2e0b69b'
  title: Rotola fin qui
  needs: Comincia a rotolare
  why: Se la meta sei tu, rotolare diventa un modo di viaggiare.
  steps:
    - Metti il bebè a pancia in giù sul tappeto e sdraiati di fianco, a un giro di distanza.
    - Batti la mano nello spazio tra voi. «Qui c’è una coccola che ti aspetta.»
    - Girati sulla schiena per far vedere come si fa, e aspetta.
    - Quando ti rotola addosso, di’ «Bum!» e consegna la coccola.
    - Spostati più in là di un altro giro.
  tip: 'Tieni il viso un po’ più in alto del suo: il giro parte guardando in su e all’indietro.'
  easier: Fallo partire già su un fianco.
  harder: Lascia spazio per due giri di fila.
- id: 20204
  source: 'c4392cb6'
  title: Teatrino in prima fila
  needs: Regge bene la testa e sta a sedere con un aiuto
  why: Un bello spettacolo tiene su la testa, mentre le braccia sostengono i primi tentativi di stare a sedere.
  steps:
    - Metti il bebè a sedere per terra tra le tue gambe, di spalle a te.
    - 'Appena oltre i suoi piedi metti una ciotola capovolta: è il palco.'
    - Aiutalo a piantare le mani per terra e tieni una delle tue intorno alla sua vita.
    - Fai salire il peluche sul palco, fallo ballare e fare l’inchino.
    - All’intervallo, appoggia il bebè contro di te.
  tip: Se il naso scende verso i piedi, il numero è durato troppo.
  easier: Lascia che si appoggi al tuo stinco, che è più alto del pavimento.
  harder: Avvicina il protagonista quanto basta per toccarlo con una mano.
- id: 20205
  source: 'c71109dd'
  title: La spinta della rana
  needs: Tiene il petto sollevato a pancia in giù
  why: Il bebè scopre che spingendo indietro con i piedi tutto il resto va avanti.
  steps:
    - Inginocchiati dietro al bebè, che sta a pancia in giù su un pavimento liscio e sgombro.
    - Quando piega le ginocchia, appoggia i palmi contro le piante dei piedi, come un muro.
    - 'Fai piano «cra cra» e aspetta: la spinta dev’essere tutta sua.'
    - 'Quando spinge e scivola avanti, esclama: «Boing!»'
    - Riavvicina il muro ai suoi piedi.
  tip: 'Piedi nudi e pancia vestita: così fa presa e scivola al punto giusto.'
  easier: Lascia solo che prema e senta le tue mani, senza andare da nessuna parte.
  harder: Offri il muro prima a un piede, poi all’altro.
- id: 20206
  source: 'd5e6846e'
  title: Sonagli vietati in galleria
  needs: Tiene un giocattolo e unisce le mani
  why: 'Un pugno pieno non passa nella manica: ecco un buon motivo per cambiare mano.'
  steps:
    - Siediti per terra con il bebè in grembo e dagli un sonaglio. Infila piano la sua mano vuota nella manica della giacca.
    - Avvicina l’altra manica al sonaglio. «Bip, bip! Carico troppo largo per la galleria.»
    - Tocca la mano libera e aspetta. Il sonaglio potrebbe passare di là, magari facendo tappa in bocca.
    - Annuncia «Via libera!» e infila la manica con un fruscio.
    - Rigiocate quando la giacca si toglie.
  tip: Un sonaglio ad anello lascia tanto spazio alla seconda mano.
  easier: Avvicina piano i suoi gomiti finché tutte e due le mani sono sul sonaglio.
  harder: Comincia dalla mano piena, così il sonaglio deve passare due volte.
- id: 20207
  source: 'c473b0cb'
  title: Tiro alla lavetta
  why: Tenendo duro contro un po’ di resistenza, il bebè sente quanto può essere forte la sua presa.
  steps:
    - Con il bebè sdraiato per terra, porgi un angolo di una lavetta asciutta in basso, vicino alla mano e lontano dal viso.
    - Quando l’ha presa, tendila con due dita, così piano che le sue spalle restino a terra.
    - Sbuffa e fatica come se stessi tirando su una balena.
    - Al primo vero strattone, molla. «Hai vinto di nuovo!»
    - Lascia che si passi il trofeo da una mano all’altra, poi chiedi la rivincita.
  tip: Se la lavetta è in bocca, la gara è sospesa. Si tira solo contro le mani.
  easier: Arrotola la lavetta in modo che riempia il pugno.
  harder: Scuoti un po’ la tua estremità, così servono due mani.
- id: 20208
  source: '0ef2e12f'
  title: L’albero dei calzini
  needs: Sta a sedere con un aiuto
  why: Ogni calzino pende in un punto diverso, e ogni volta bisogna riprendere la mira.
  steps:
    - Metti il bebè a sedere tra le tue gambe e infilati tra le dita, senza stringere, tre dei tuoi calzini puliti.
    - Abbassa il braccio davanti ai suoi occhi come un ramo carico.
    - Lascia che si appoggi su una mano e colga con l’altra.
    - A ogni calzino che si stacca, fai scattare il ramo in su. «Sdoing!»
    - Quando l’albero è spoglio rabbrividisci, e fai spuntare un nuovo raccolto.
  tip: 'Tieni fermo il ramo mentre allunga la mano: un bersaglio mobile è molto più difficile di quanto sembri.'
  easier: Lascia che si appoggi a te e usi due mani.
  harder: Fai crescere i calzini di lato, all’altezza della spalla.
- id: 20210
  source: 'ff9242f9'
  title: Pesca scivolosa
  needs: Sta a sedere con un aiuto
  why: Una palla che galleggia sfugge a una mano sola, e allora bisogna accerchiarla con due.
  steps:
    - Tieni il bebè seduto nella vasca con poca acqua, con un braccio intorno al suo petto per tutto il tempo.
    - Fai galleggiare una palla leggera tra le sue ginocchia.
    - Ogni volta che prova a prenderla e schizza via, di’ «Uh, è scappata!» e riportala indietro.
    - Quando la blocca contro la pancia o tra i palmi, annuncia il pescato del giorno.
  tip: Giocate prima di insaponare, finché bebè e palla non scivolano troppo.
  easier: Tieni ferma la palla da sotto.
  harder: Falla arrivare pian piano da un lato.
- id: 20211
  source: '36f79bd6'
  title: Giù il cappello
  needs: Sta a sedere con un aiuto
  why: Per arrivare più in alto delle spalle, il bebè deve raddrizzare bene la schiena.
  steps:
    - Fai sedere il bebè sulle tue gambe, di fronte a te, con le tue mani intorno alle sue costole.
    - Con un cappello morbido in testa, inchinati finché è appena sopra i suoi occhi. «I miei omaggi.»
    - Resta così mentre si allunga, lo agguanta e te lo sfila.
    - Rabbrividisci. «Brr, la mia povera testa!»
    - Lascia che lo esamini, poi rimettilo e fai un altro inchino.
  tip: Appoggia appena il cappello e raccogli i capelli lunghi, o si prenderà anche quelli.
  easier: Inchinati fino alle sue mani.
  harder: Fai ogni volta un inchino meno profondo.
- id: 20212
  source: '43266b29'
  title: Un gigante in braccio
  needs: Regge bene la testa e spinge con i piedi
  why: Stendendo le gambe, per una volta il bebè può guardarti dall’alto.
  steps:
    - Siediti per terra e reggi saldamente il bebè per il torace, con i suoi piedi sulle tue cosce e le ginocchia piegate.
    - Guarda in giù con tenerezza. «Ma che scricciolo.»
    - 'Quando si spinge su, incassa la testa nelle spalle e squittisci: «Oh! Un gigante!»'
    - Quando le ginocchia si piegano, raddrizzati e chiediti dove sia finito il gigante.
  tip: Lascia decidere al bebè quando alzarsi. Se tira su i piedi, mettilo a sedere e riprova un altro giorno.
  easier: Reggi tu quasi tutto il peso.
  harder: Sposta la presa più in basso, verso la vita.
- id: 20214
  source: 'a125dce6'
  title: Il tronco nel bosco
  needs: Si solleva sulle mani
  why: La tua gamba regge la pancia mentre il bebè prova a stare a quattro zampe.
  steps:
    - Siediti per terra e stendi il bebè di traverso sul tuo stinco, con le ginocchia da una parte e le mani dall’altra.
    - Tienigli i fianchi con una mano.
    - Inclina appena la gamba, così il peso va sui palmi e poi torna sulle ginocchia.
    - Fai zampettare per terra le dita libere, come uno scarabeo che abita sotto il tronco.
    - Lascia che alzi una mano per toccarlo.
  tip: Usa il punto della gamba in cui i suoi palmi poggiano bene a terra con i gomiti tesi.
  easier: Tieni fermo il tronco e lascia solo che guardi lo scarabeo.
  harder: Allontana lo scarabeo e aiutalo a scavalcare del tutto.
- id: 20215
  source: '6539ac9a'
  title: Dita a passeggio
  needs: Sta a sedere con un aiuto
  why: Per afferrare una cosa che si muove serve tempismo, oltre alla mira.
  steps:
    - Sistema il bebè in grembo, rivolto in avanti, con un braccio intorno alla sua vita.
    - Fai passeggiare due dita sulle tue ginocchia, canticchiando un motivetto spensierato.
    - Gironzola proprio lì davanti.
    - Quando una mano cala sulla tua, fai scalciare le dita. «Ci hai prese!»
    - Divincolati e torna a spasso dall’altra parte.
  tip: 'Per organizzare un agguato possono volerci cinque secondi: cammina molto più piano di quanto ti verrebbe.'
  easier: Fai fermare le dita a battere un piedino.
  harder: Passa al trotto senza fermarti.
- id: 20217
  source: 'b66ecca6'
  title: Consegna sul retro
  needs: Sta a sedere con sicurezza
  why: Dopo aver imparato a stare a sedere, la prossima avventura è voltarsi senza ribaltarsi.
  steps:
    - Inginocchiati subito dietro al bebè seduto.
    - Bussa con un cubo sul pavimento, accanto a un fianco. «C’è un pacco!»
    - Aspetta che si giri, prenda il pacco e lo porti davanti.
    - Lascia il tempo di esaminarlo, poi bussa con un altro dal lato opposto.
  tip: 'Tieni la mano libera vicino alla sua spalla: di solito l’equilibrio si perde al ritorno.'
  easier: Bussa accanto al ginocchio.
  harder: Consegna un po’ più indietro, o all’altezza della spalla.
- id: 20218
  source: '4c64dae6'
  title: Su, passando di lato
  needs: Sta a sedere per un attimo e si solleva sulle mani
  why: I bebè si tirano su passando dal fianco, e ogni cambio è un’occasione per provare la strada.
  steps:
    - Dopo un cambio per terra, gira il bebè su un fianco e porta il viso vicino al suo.
    - Infila una mano sotto le costole che poggiano a terra e posa l’altra sul fianco di sopra.
    - Sali piano, con un lungo cigolio da vecchia porta.
    - Fermati perché possa spingere su un gomito, poi su una mano, e seguirti.
    - 'Ritrovatevi in cima: «Oh, buongiorno. Si accomodi.»'
  tip: Una leggera pressione sul fianco, verso i piedi, aiuta più che sollevare.
  easier: Parti da metà strada, con il bebè appoggiato di lato alla tua coscia.
  harder: Tieni fermo solo il fianco e lascia che faccia il resto.
- id: 20219
  source: 'daf4f77d'
  title: Topo di sotto, topo di sopra
  needs: Sta a sedere con sicurezza e si appoggia sulle mani
  why: Seguendo un giocattolo dal basso in alto, il bebè lascia la posizione seduta e poi ci ritorna.
  steps:
    - Siediti per terra accanto al bebè, con le ginocchia sollevate. Un piccolo peluche è il topo che abita lì sotto.
    - Squittisci da laggiù finché il bebè si porta sulle mani, o sulla pancia, per toccarlo.
    - Fallo correre su per lo stinco e sedere sul ginocchio. «Ora sono al piano di sopra!»
    - Dai al bebè il tempo di rimettersi a sedere, con la tua mano libera pronta dietro.
    - Lascia che coccoli il topo prima che scappi di nuovo di sotto.
  tip: Siediti un po’ di lato. Se sei proprio davanti, le sue gambe sono d’intralcio.
  easier: Mentre si spinge su, accompagna il suo fianco verso il pavimento.
  harder: Parti con il bebè sdraiato e il topo già al piano di sopra.
- id: 20220
  source: '74fe6e70'
  title: La fuga più lenta del mondo
  needs: Gattona o striscia
  why: Un inseguimento dalla vittoria sicura porta un po’ più lontano chi ha appena imparato a gattonare.
  steps:
    - Mettiti a quattro zampe poco davanti al bebè, su un pavimento sgombro.
    - 'Voltati e vantati: «Tanto non mi prendi.»'
    - Scappa a passo di lumaca, trascinando un piede e muovendone le dita.
    - Quando ti tocca il piede, crolla a terra con un lamento.
    - Lascia che si arrampichi sulla preda, poi scappa di nuovo.
  tip: Continua a mostrare il viso. Una schiena che si allontana può sembrare un addio.
  easier: Impantanati dopo un solo passo.
  harder: Scappa in curva, così deve sterzare.
- id: 20221
  source: '60c9ecd2'
  title: Sotto il ponte
  needs: Gattona o striscia
  why: Passando in un varco il bebè scopre quanto spazio occupa il suo corpo.
  steps:
    - Mettiti a quattro zampe, dando il fianco al bebè, con la schiena ben inarcata.
    - Tamburella con le dita sul pavimento, dall’altra parte dell’arco.
    - Mentre passa sotto, suona una sirena di nave, lunga e bassa.
    - Affacciati da sotto l’altro braccio per accoglierlo all’uscita.
    - Resta così per il viaggio di ritorno.
  tip: Molti bebè parcheggiano lì sotto e si siedono. Anche quello è un bel gioco.
  easier: Fai il ponte proprio lì davanti, così basta una spinta per finirci sotto.
  harder: Prima che parta, avvicina mani e ginocchia per stringere l’arco.
- id: 20222
  source: '75ecdcff'
  title: Monte Cuscino
  needs: Gattona
  why: Un terreno che affonda e pende chiede qualcosa di diverso a ogni mano e a ogni ginocchio.
  steps:
    - Sovrapponi in parte due cuscini sodi in mezzo al pavimento, ben lontano dai mobili.
    - Metti il peluche in vetta e fagli chiamare aiuto.
    - Resta accanto al bebè mentre si arrampica, con una mano vicino ai fianchi.
    - Quando arriva, canta «Jolalà-iii!»
    - Proteggi la testa durante la discesa, poi rimetti il peluche nei guai.
  tip: Punta un ginocchio contro il cuscino più lontano, così la montagna non scivola via.
  easier: Comincia con un solo cuscino piatto.
  harder: Prepara una catena di tre monti, con una valle in mezzo.
- id: 20223
  source: 'a5fcbaf2'
  title: Sdeng!
  needs: Sta a sedere con sicurezza
  why: Lasciar andare è più difficile che afferrare, e un bel rumore ripaga della fatica.
  steps:
    - Metti una pentola per terra, vicino ai piedi del bebè.
    - Tienici sopra un cubo e spalanca le dita. «Sdeng!»
    - Dagli un cubo e fai scivolare la pentola sotto il suo pugno.
    - Comunque cada, vibra dalla testa ai piedi come una campana.
    - Continua a passare cubi.
  tip: All’inizio i bebè premono l’oggetto contro il bordo per toglierselo di mano. Tieni ben ferma la pentola.
  easier: Alza la pentola finché il cubo tocca il fondo.
  harder: Spostala di lato, così lascia la presa a braccio teso.
- id: 20224
  source: 'c9216060'
  title: Un dito nella tana
  why: Un buco troppo piccolo per tutta la mano convince un dito a lavorare da solo.
  steps:
    - Chiudi la mano in un pugno morbido, con una piccola apertura in cima.
    - 'Sbircia dentro e sussurra: «Qui ci abita qualcuno.»'
    - Infilaci un dito dell’altra mano e squittisci.
    - Offri la tana al bebè. Quando entra un ditino, stringilo piano e squittisci.
    - Trasloca in un altro punto e aspetta la prossima visita.
  tip: È un gioco abbastanza silenzioso per una sala d’attesa, e si fa anche con il bebè in grembo.
  easier: Allarga il buco perché ci entrino più dita.
  harder: Gira l’apertura di lato.
- id: 20228
  source: '7fc5e0da'
  title: Scalami!
  needs: Comincia a tirarsi su
  why: Hai appigli migliori di qualsiasi mobile, e in più sai prendere al volo.
  steps:
    - Siediti per terra con il bebè accanto alle gambe e battiti una mano sulla spalla.
    - Tieni le mani intorno ai suoi fianchi e lascia che si aggrappi ai tuoi vestiti.
    - 'Annuncia i piani: «Primo piano, ginocchia. Secondo piano, pancia.»'
    - Quando è in piedi, gonfia le guance e fattele schiacciare.
    - Di’ «Si scende» e aiutalo a rimettersi a sedere.
  tip: Prima togli occhiali e orecchini. Chi scala si attacca a quello che trova.
  easier: Fallo partire seduto sulla tua coscia, con i piedi ben appoggiati a terra.
  harder: Alzati sulle ginocchia, così non ci sono le tue gambe a fare da gradino.
- id: 20229
  source: '562fdc08'
  title: Gol da seduti
  needs: Sta a sedere con un aiuto
  why: Stando a sedere, il bebè vede finalmente che cosa combinano quei piedi che scalciano.
  steps:
    - Siediti per terra all’ombra, con il bebè sulla coscia, tenendolo per la vita.
    - Appoggia una palla leggera contro le dita dei suoi piedi.
    - Sussurra come in una telecronaca, «Segnerà?», e aspetta che una gamba scatti.
    - 'Se la palla si muove anche solo un po’, grida: «Gol!»'
    - Recuperala con il piede per il prossimo tiro.
  tip: Mettetevi davanti a un muro o a un albero vicino, e spesso la palla tornerà da sola.
  easier: Tieni la palla in modo che prema leggermente sulle piante dei piedi.
  harder: Lascia un piccolo spazio tra i piedi e la palla.
- id: 20232
  source: '0b0c11cc'
  title: Chi ha preso il panino?
  needs: Sta a sedere con poco aiuto
  why: Per tirar fuori qualcosa da un incavo stretto servono dita curve, che scavano.
  steps:
    - Arrotola qualche calzino da adulto a forma di panino e premilo in una teglia per muffin.
    - Mettila davanti al bebè, restando abbastanza vicino da poterlo sorreggere. «Freschi di giornata!»
    - Tieni fermo il bordo mentre gratta e ne scalza uno.
    - 'Guarda nel buco vuoto ed esclama: «Chi ha preso il mio panino?»'
    - Continua finché è sparita tutta l’infornata.
  tip: Se sollevi un po’ il lato lontano, riesce a vedere anche l’ultima fila.
  easier: Lascia fuori una punta che faccia da maniglia.
  harder: Spingi i panini a filo della teglia, solo negli incavi più lontani.
