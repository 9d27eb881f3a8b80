- id: 10101
  source: 'bff35691'
  title: Righe lente
  why: Un motivo ben contrastato, visto da vicino, è una delle poche cose che un neonato distingue bene.
  steps:
    - Stendi il bebè sulla schiena per terra e infilati su una mano il calzino più a righe, o più scuro, che hai.
    - Tienilo fermo alla distanza di un avambraccio dal suo viso, finché ci posa lo sguardo.
    - Apri pianissimo le dita, così il motivo si allarga, poi lascialo restringere.
    - Quando lo sguardo si stanca, ruota il polso per girare le righe nell’altro senso, e guarda se torna.
  tip: Fronte aggrottata e gambe immobili di solito vogliono dire grande interesse. Se si gira dall’altra parte, ne ha abbastanza.
  easier: Tieni il calzino immobile, contro una parete in tinta unita.
  harder: Affianca la mano nuda e guarda quale fissa più a lungo.
- id: 10102
  source: '075c3ab9'
  title: Carezze lunghe, gambe corte
  why: Una carezza lenta e ripetuta fa sentire al bebè fin dove arrivano le sue gambe.
  steps:
    - In una stanza calda, stendi il bebè sulla schiena per terra, a gambe nude.
    - 'Strofina i palmi dove può vederli e chiedi: «Cominciamo?»'
    - Avvolgi piano una coscia con la mano e scivola fino alle dita del piede, sospirando per tutta la carezza.
    - Segui con l’altra mano, così ce n’è sempre una a contatto.
    - Dopo sei carezze, tieni un momento il piedino tra le mani e passa all’altra gamba.
  tip: I tocchi troppo leggeri possono dare fastidio. Usa la pressione con cui lisceresti una pagina.
  easier: Tieni semplicemente i due piedi attraverso la tutina.
  harder: Per finire, fai dei cerchi con il pollice su ogni pianta.
- id: 10103
  source: 'f522d9b8'
  title: Le tre maree
  why: Ogni direzione del dondolio dà una sensazione diversa, e anche i più piccini hanno la loro preferita.
  steps:
    - In piedi, tieni il bebè contro il petto, con una mano che sostiene testa e collo.
    - Oscilla da un lato all’altro per cinque respiri lenti, poi fermati.
    - Metti un piede avanti e dondola avanti e indietro. Fermati di nuovo.
    - Piega e stendi le ginocchia, con la dolcezza di un’onda lunga.
    - Torna alla marea che ha reso il suo corpo più morbido.
  tip: Spesso la risposta arriva nella pausa. Se si dimena quando ti fermi, sta votando per quella.
  easier: Prova una sola direzione, stando a sedere.
  harder: Unisci due maree in un lento otto.
- id: 10104
  source: '9d235d08'
  title: Gratta, batti, fruscia
  why: I bebè smettono di badare a un suono che si ripete e si riaccendono quando cambia, e tu puoi vederlo succedere.
  steps:
    - In una stanza silenziosa, inginocchiati accanto al bebè e tieni il cartone a un braccio di distanza.
    - Grattalo piano con le unghie, a brevi riprese, finché perde interesse.
    - Lascia un silenzio, poi picchietta con un dito. Guarda se sbatte le palpebre o sgrana gli occhi.
    - Quando non nota più neanche i colpetti, fai frusciare tutto il palmo sul cartone.
  tip: Se si sta succhiando il pugno, spesso smette per ascoltare.
  easier: Alterna solo grattatine e silenzio.
  harder: Fai il suono nuovo dall’altro lato.
- id: 10105
  source: '86ec2744'
  title: Un soffitto di foglie
  why: I rami scuri contro il cielo chiaro sono un quadro enorme che cambia pian piano.
  steps:
    - Porta il bebè all’ombra piena di un albero, con il sole dietro il tronco.
    - Tienilo a pancia in su, con la testa nell’incavo del tuo braccio.
    - 'Guarda in alto anche tu, in silenzio, finché le foglie si muovono. Allora sussurra: «Arriva il vento.»'
    - Se l’aria è ferma, oscilla un po’, così i rami sembrano scorrere.
  tip: I rami spogli d’inverno incantano quanto le foglie.
  easier: Mettiti accanto a una siepe, dove la luce abbaglia meno.
  harder: Passeggia fino a un albero diverso e guarda quale fissa più a lungo.
- id: 10106
  source: '00fb1a96'
  title: L’ho sentito anch’io
  why: I normali tonfi e gorgoglii di casa sono tutti nuovi, e le tue braccia sono un bel posto da cui conoscerli.
  steps:
    - Gira per casa con il bebè sulla spalla, sostenendo la testa.
    - Quando si chiude una porta o gorgoglia un tubo, fermati e senti se sussulta o si blocca.
    - 'Mormora: «L’ho sentito anch’io. Era la porta.»'
    - Girati in modo che guardi da quella parte, poi continua a cullare fino al prossimo rumore.
  tip: Non serve fare rumori apposta. Spegni le voci di sottofondo e ne arriveranno tanti.
  easier: Siediti e lascia che i suoni vengano da voi.
  harder: Prima di girarti, aspetta di vedere se li cerca con gli occhi.
- id: 10107
  source: '25b9a5c0'
  title: Pioggia tiepida sui piedini
  why: Un filo d’acqua fa notare al bebè un pezzetto di pelle alla volta.
  steps:
    - Fai il bagnetto in poca acqua tiepida e tieni sempre un braccio sotto la testa e le spalle del bebè.
    - Raccogli l’acqua con la mano libera, di’ «Piove sui piedini» e falla gocciolare lì.
    - Aspetta che le dita si aprano o si arriccino.
    - Sposta la pioggia sulle ginocchia, poi sulla pancia, restando ben lontano dal viso.
  tip: Versa da appena sopra la pelle, così l’acqua arriva tiepida e senza schizzi.
  easier: Fai piovere solo sui piedi.
  harder: Fermati con la mano piena e guarda se scalcia per averla.
- id: 10108
  source: '8f7e0ed9'
  title: Recensione a morsi
  needs: Porta le mani alla bocca
  why: Per ora labbra e gengive raccontano una superficie meglio delle dita.
  steps:
    - Bagna con acqua fresca un angolo di una lavetta pulita e strizzalo forte.
    - Tieni il bebè dritto in grembo e non lasciare la lavetta mentre ne porta alla bocca un angolo asciutto.
    - Guarda la sua faccia e di’ che cosa racconta. «Soffice. Un po’ insipida.»
    - Offri l’angolo fresco e umido e guarda che cosa ne pensa.
    - Metti via la lavetta e lascia che provi il sonaglio, bello liscio.
  tip: Spesso un brivido è solo sorpresa. Guarda se ne vuole ancora.
  easier: Tieni fermo ogni oggetto mentre lo stringe.
  harder: Porgi insieme lavetta e sonaglio e lascia scegliere.
- id: 10109
  source: '4094ef93'
  title: Conchiglia e stella marina
  why: Sentirsi raccogliere e poi lasciare fa scoprire al bebè la differenza tra rannicchiarsi e distendersi.
  steps:
    - Dopo il cambio, lascia il bebè sdraiato sulla schiena per terra.
    - Raccogli le piante dei piedi in una mano calda e posa l’altra, leggera, sulle sue mani.
    - Di’ «Conchiglia» a voce bassa e resta così per tre respiri, cedendo a ogni spinta.
    - Stacca le mani pian piano e guarda braccia e gambe che si aprono. «Stella marina!»
  tip: 'Solleva un dito alla volta: lasciare di colpo può spaventare.'
  easier: Raccogli solo i piedi.
  harder: Lascia il palmo appena oltre i suoi piedi, perché lo trovi stiracchiandosi.
- id: 10111
  source: 'f3af2e85'
  title: Un venticello piccolo piccolo
  why: L’aria che si muove è un tocco che non si vede, e per questo è molto interessante.
  steps:
    - Inginocchiati sopra il bebè steso per terra e gonfia le guance.
    - Lascia uscire un filo d’aria leggero sul palmo della sua mano.
    - 'Guarda che cosa fanno le dita e di’: «Quella era la tua mano.»'
    - Rigonfia le guance e vai a trovare un piede, poi la pancia, stando lontano dal viso.
  tip: 'Dopo qualche volta basteranno le guance gonfie a farlo sgambettare: tienile così un momento.'
  easier: Invece di soffiare, alita un «haa» caldo sulla pelle.
  harder: Fai viaggiare il venticello dalla spalla alla punta delle dita.
