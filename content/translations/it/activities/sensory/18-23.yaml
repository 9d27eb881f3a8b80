- id: 10401
  source: '5e960a81'
  title: Segui una bolla
  why: Seguire fino alla fine una cosa quasi invisibile è una vera impresa per gli occhi.
  steps:
    - Soffia una bolla sola, lontano dal viso del bambino.
    - Indicatela insieme e seguitela con il dito dovunque vada. «C’è ancora... c’è ancora...»
    - 'Nell’istante in cui scoppia, di’: «Non c’è più!»'
    - 'Bagna il dorso della sua mano e posaci la prossima bolla: resterà lì a farsi guardare.'
  tip: Le bolle scoppiano sulla pelle asciutta e resistono su quella bagnata, e durano di più nelle giornate umide e grigie.
  easier: Tieni la bolla sulla bacchetta e muovila piano.
  harder: Lascia che sia il bambino ad annunciare «Più!»
- id: 10402
  source: '4ad2401b'
  title: La spugna ha sete
  why: La pozzanghera sembra sparita, ma la mano del bambino sente benissimo dov’è andata.
  steps:
    - Dai al bambino una spugna pulita e asciutta, perché senta com’è leggera.
    - Versa una piccola pozzanghera sul vassoio e di’ che la spugna berrebbe volentieri.
    - Bevi rumorosamente mentre la passa nell’acqua.
    - Chiedi dov’è finita la pozzanghera e fagli sollevare la spugna, fredda e pesante.
    - Strizzate insieme finché la pozzanghera ritorna.
  tip: Versa solo l’acqua che la spugna può bere in una volta, o la sparizione non riesce.
  easier: Per far uscire l’acqua la schiaccia con il palmo.
  harder: Offri due spugne e chiedi quale ha bevuto.
- id: 10403
  source: '7513b066'
  title: Uff o oplà?
  why: Gli occhi non sanno quale scatola pesa, e allora tocca alle braccia.
  steps:
    - Infila due libretti in una scatola dei cereali vuota, lasciane vuota un’altra e chiudile entrambe.
    - Sedetevi per terra e invita il bambino a sollevarne una.
    - Sbuffa «Uff!» se è quella pesante, o canta «Oplà!» quando quella leggera vola su.
    - Scambia le scatole dietro la schiena e offrile di nuovo.
    - Alla fine apritele per vedere che cosa faceva «uff».
  tip: Restate seduti, così se una scatola cade fa poca strada.
  easier: Invece di sollevarle, spingetele sul pavimento.
  harder: Resta in silenzio e fatti dire quale verso ci vuole.
- id: 10405
  source: 'e751dba2'
  title: Quale calzino è bagnato?
  why: 'L’umido si vede male e si sente bene: qui le esperte sono le mani.'
  steps:
    - Bagna due calzini, strizzali e mescolali a quattro asciutti.
    - Spiega che alcuni di questi calzini sono andati a saltare nelle pozzanghere.
    - Lascia che il bambino li stringa uno per uno. Di’ «Asciutto» con voce calda e «Bagnato!» con un brivido.
    - Fagli lanciare quelli bagnati nella ciotola, dove atterrano con un ciaf.
  tip: I calzini neri o bianchi nascondono meglio il bagnato. Quelli grigi lo tradiscono.
  easier: Usa un calzino gocciolante e uno asciutto.
  harder: Bagna solo la punta, così deve tastarli da cima a fondo.
- id: 10406
  source: '7a26296a'
  title: Il cannocchiale di cartone
  why: Un tubo taglia via il resto della stanza e lascia una sola cosa da guardare.
  steps:
    - Scruta il bambino attraverso il tubo. «Vedo... un orecchio!»
    - Fallo sedere e aiutalo ad appoggiarlo piano sotto un sopracciglio.
    - Metti il tuo sorriso all’altro capo, così c’è qualcosa da trovare.
    - Allontanati un po’ alla volta, salutando, mentre ti tiene dentro il cerchio.
    - Sempre da seduto, può puntare la maniglia o il suo piede. Riprendi il tubo prima che si alzi.
  tip: Spesso i piccoli si piantano il tubo in mezzo agli occhi. Spostalo senza commentare.
  easier: Guardatevi dalle due estremità.
  harder: Spostati piano di lato, così il cannocchiale deve seguirti.
- id: 10407
  source: '2de74c0c'
  title: Al sole, all’ombra
  why: Il bordo di un’ombra è una linea che si può sentire, oltre che vedere.
  steps:
    - In una mattina mite, lontano dal traffico, trova il punto in cui finisce l’ombra di un muro. Controlla che al sole il terreno sia solo tiepido.
    - Accovacciatevi e appoggiate i palmi sulla parte illuminata. «Caaaldo.»
    - Superate la linea e appoggiateli di nuovo. «Fresco!»
    - Di’ una delle due parole e correte lì insieme a controllare se è ancora vero.
  tip: Su un lastricato scuro la differenza si sente molto prima che sull’erba.
  easier: Sedetevi sulla linea, con una mano per parte.
  harder: Cercate una panchina o un albero con un lato caldo e uno fresco.
- id: 10408
  source: '0d74905b'
  title: Orecchie a passeggio
  why: Quando i passi si fermano, vengono fuori tutti i suoni che coprivano.
  steps:
    - Su un sentiero lontano dal traffico e dall’acqua, gira un pochino i lobi delle tue orecchie per accenderle. Il bambino accende le sue.
    - Camminate finché senti qualcosa, poi fermati con una mano dietro l’orecchio.
    - Chiedi «Dov’è?» e lascia che indichi.
    - Imitate il rumore e fate qualche passo in quella direzione.
    - Fermati con la stessa prontezza ogni volta che tende l’orecchio.
  tip: I suoni improvvisi, come un cane che abbaia, si notano molto prima di quelli continui, come il traffico.
  easier: Scegli rumori di cui si vede bene l’origine.
  harder: Seguite un uccellino nascosto fino al suo albero.
- id: 10409
  source: '3bec090b'
  title: L’involtino
  why: Il bambino riceve una stretta tutto intorno, e poi ne esce rotolando piano.
  steps:
    - Su un pavimento morbido, invita il bambino a sdraiarsi a un capo di una coperta, con testa e braccia fuori dal bordo.
    - Fallo rotolare una o due volte, così è avvolto senza stringere dalle ascelle alle caviglie.
    - 'Dai dei colpetti lungo il pacchetto e chiedi: «Dentro o fuori?»'
    - Al «fuori», o appena si dimena, srotolalo piano con le mani finché è libero.
  tip: Piega prima la coperta della larghezza giusta, così non sale verso il viso.
  easier: Ripiegala sulle gambe, senza rotolare.
  harder: Tieni fermo il capo libero e lascia che si srotoli da sé.
- id: 10410
  source: 'a0e7abdc'
  title: La pittura invisibile
  why: Le pennellate lente portano l’attenzione su una parte del corpo alla volta.
  steps:
    - Intingi due dita nella mano vuota a coppa e di’ che stasera il colore è il blu.
    - Chiedi dove va messo e dipingi il punto che ti mostra.
    - Lavora con cura, anche tra le dita dei piedi o tutto intorno al tallone.
    - Soffia per asciugare, controlla con il palmo e chiedi che cosa resta da fare.
  tip: Scendi lungo il braccio o la gamba, nel verso dei peli. All’insù fa più solletico che sonno.
  easier: Dipingi prima una mano tua, poi una sua.
  harder: Di’ «Ora le ginocchia» e aspetta che ti mostri dove sono.
- id: 10411
  source: '6dc5e66e'
  title: La foglia che scrocchia
  why: Certe foglie gridano e altre tacciono, e il bambino comincia a riconoscerle guardandole e toccandole.
  steps:
    - 'Accovacciatevi vicino a delle foglie cadute e pulite e sceglietene qualcuna: alcune secche e arricciate, altre piatte e morbide.'
    - Tendi l’orecchio mentre il bambino stringe la prima nel pugno.
    - 'Se scrocchia, esulta. Se tace, sussurra: «Dorme profondamente.»'
    - Nascondine una per tipo nei tuoi pugni, tienili ben distanti e stringi. Quale mano ha scrocchiato?
    - Andate insieme a caccia di altre foglie rumorose.
  tip: Anche d’estate, sotto un grande albero di solito c’è qualche foglia secca.
  easier: Accartocciate insieme una manciata di foglie secche.
  harder: Chiedi di indicarne una che scrocchia prima di toccarla.
- id: 10413
  source: '2f4a0635'
  title: Faccia da limone
  why: Il bambino può avere le sue opinioni sugli odori, anche diverse dalle tue.
  steps:
    - Gratta la buccia del limone e tienilo un po’ sotto il suo naso.
    - Resta impassibile e aspetta la sua espressione.
    - Copia quello che vedi. «Ah, questa è la tua faccia da limone!»
    - Scopri la faccia da sapone e quella da erbe aromatiche, tenendo sempre tu ogni cosa.
    - Mettile in fila tutte e tre e lascia che indichi quale riannusare.
  tip: Se reagisci prima tu, ti tornerà indietro solo la tua espressione.
  easier: Usa solo il limone, vicino e poi lontano.
  harder: Rifai una delle sue facce e chiedi di quale odore era.
- id: 10415
  source: '767c4783'
  title: La pattuglia delle cose piccole
  why: Un terreno che sembra vuoto comincia a muoversi, se lo si fissa per un po’.
  steps:
    - Accovacciatevi vicino a una crepa in un vialetto del parco, con le mani sulle ginocchia. È la posizione di pattuglia.
    - Sussurra «C’è nessuno?» e aspettate.
    - Chi vede una formica o un granello che trema lo indica da un po’ lontano.
    - Seguitelo a passetti finché sparisce, e augurategli buona giornata.
  tip: Con le mani sulle ginocchia, le piccole scoperte non finiscono in bocca e le bestioline non finiscono nei pugni.
  easier: Cominciate con una lumaca, che è più grande e vi aspetta.
  harder: Perlustrate un tronco, dove tutto è dello stesso marrone.
- id: 10416
  source: '8560a668'
  title: La sdraio a scatti
  why: Inclinarsi all’indietro è una sensazione strana, e qui è il bambino a decidere quanta ne vuole.
  steps:
    - Siediti per terra con spazio libero dietro e il bambino in grembo, la sua schiena contro il tuo petto.
    - Tienilo con un braccio e appoggiati sull’altro. «Sono una sdraio. Appoggiati.»
    - Ogni volta che spinge indietro, di’ «Clic» e scendi di una piccola tacca.
    - 'A ogni fermata ammirate il panorama: il muro, la cima della porta, il soffitto.'
    - Appena si piega in avanti, torna su piano, cigolando.
  tip: 'Gira il mento di lato: certi clienti si appoggiano di botto.'
  easier: Fai una sdraio con due sole tacche.
  harder: Inclina un po’ la sdraio anche di lato, dalla parte in cui si appoggia.
- id: 10417
  source: 'e542ba70'
  title: C’è qualcuno nella maniglia
  why: Il bambino impara a riconoscere le superfici che ricambiano lo sguardo.
  steps:
    - Porta il bambino davanti a una maniglia lucida e sbirciaci dentro. «Qui c’è qualcuno!»
    - Lascia che si avvicini, saluti e apra la bocca davanti al minuscolo ospite.
    - Sbircia nel muro con la stessa speranza. Non c’è nessuno.
    - Vai dove indica, a vedere chi abita nei rubinetti o nello sportello del frigo.
  tip: I visi si vedono meglio quando la luce cade sul bambino, non sul metallo.
  easier: 'Muovi le dita vicino alla maniglia: il movimento si nota prima.'
  harder: Chiedi «Ci sarà qualcuno?» prima che sia abbastanza vicino per vedere.
- id: 10418
  source: '06dea463'
  title: Intingi, intingi, lecca
  why: Con due sapori il bambino ne crea un terzo, e lo regola a suo gusto.
  steps:
    - Metti sul piatto, ben distanti, un cucchiaio di yogurt bianco e uno di frutta schiacciata.
    - Lascia che il bambino, seduto, intinga un dito pulito in uno e lo lecchi, poi provi l’altro.
    - 'Mostra il doppio tuffo: prima qui, poi lì, poi in bocca. «Uh, un gusto nuovo!»'
    - Lascia che li mescoli, assaggiando man mano che il colore cambia.
  tip: Certi bambini non sopportano che i cibi si tocchino. Tienine un po’ di ciascuno da parte, sul bordo.
  easier: Metti un sapore su ognuno dei suoi indici.
  harder: Chiedi se serve più dolce o più aspro, e aggiungi quello che indica.
- id: 10419
  source: '67fa922e'
  title: L’erba tra le dita
  why: La stessa erba fa il solletico se la sfiori, e diventa fresca e piatta se la premi.
  steps:
    - Controlla che in un pezzo di prato non ci siano sporcizia, insetti o cose taglienti, poi sedetevi a piedi nudi.
    - Sfiorate appena l’erba con le piante dei piedi. «Che solletico!»
    - 'Premete forte: il solletico non c’è più.'
    - Fai piovere erba strappata sui piedi del bambino fino a seppellirli.
    - Aspettate che le dita spuntino come lombrichi.
  tip: Se tira su i piedi, può stare in braccio a te e abbassare un tallone quando se la sente.
  easier: I piedi da seppellire sono i tuoi, e l’erba la sparge il bambino.
  harder: Stringete qualche filo con le dita dei piedi e tirate.
- id: 10421
  source: '34194bd6'
  title: Il budino
  why: Con un tremolio che si spegne piano, il bambino cerca di sentirlo fino all’ultimo.
  steps:
    - Siediti per terra con il bambino sulle gambe stese, tenendolo per la vita.
    - Spiega che sei un budino, ed è meglio non toccarti.
    - Quando ti tocca, fai tremolare piano le gambe di qua e di là.
    - 'Riduci il tremolio a un fremito, poi a quasi niente. Sussurra: «Si è fermato?»'
    - Resta immobile fino al prossimo tocco.
  tip: Muovi solo le gambe, così poco che la sua testa resti ferma.
  easier: Stringilo a te e tremolate insieme.
  harder: 'Adatta il tremolio al tocco: piccolo se è piccolo.'
- id: 10422
  source: 'd9b5dab9'
  title: Naso freddo, pancia calda
  why: Dopo una passeggiata, in un corpo solo ci sono tante temperature da scoprire.
  steps:
    - 'Appena rientrate, toccati il naso e strilla: «Freddo!»'
    - Chiedi al bambino di trovare il suo e controllare.
    - 'Passate a orecchie, guance e pancia: il bambino tocca e tu fai gli effetti sonori.'
    - Copri con le mani la parte più fredda e conta fino a dieci.
    - Fagliela toccare di nuovo. È pronta?
  tip: Nelle giornate calde, cercate invece la cima della testa scaldata dal sole.
  easier: Confrontate solo le sue dita e il tuo collo.
  harder: Scoprite chi dei due ha le orecchie più fredde.
- id: 10423
  source: 'e48a6dca'
  title: Che cosa fa sdeng?
  why: Il bambino comincia ad aspettarsi un suono da come sente una cosa in mano.
  steps:
    - Sedetevi con la pentola in mezzo e lascia che ci faccia cadere il cubo, poi il cucchiaio.
    - Dagli il calzino, incassa la testa nelle spalle e tappati le orecchie, in attesa di un gran fracasso.
    - Atterra senza un suono. Resta di stucco e chiedi di riprovare.
    - 'D’ora in poi fagli prima stringere ogni cosa. Prima che cada chiedi: «Rumore o silenzio?»'
  tip: Metti la pentola su un tappeto, così il rumore non dà fastidio.
  easier: Usa solo il cubo e il calzino, uno dopo l’altro.
  harder: Infila il cubo nel calzino e sentite che cosa dice adesso.
- id: 10424
  source: 'e6d995a9'
  title: Il pesce invisibile
  why: L’acqua che si muove può spingere una gamba senza che niente l’abbia toccata.
  steps:
    - Infila la mano piatta sott’acqua, poco lontano dallo stinco del bambino seduto.
    - Muovila come una coda, così una corrente lo sfiora. «Era un pesce?»
    - Fatti mostrare dove l’ha sentito.
    - Manda il prossimo ai piedi, all’altra gamba o dietro la schiena.
    - Lascia il braccio in acqua, perché possa mandare dei pesci a te.
  tip: 'Resta sotto la superficie: uno schizzo svela il trucco. Se i pesci lo preoccupano, di’ che è un’onda.'
  easier: Muovi l’acqua lì vicino, dove può vedere la tua mano.
  harder: Mandalo dal fondo della vasca e aspettate che arrivi.
- id: 10425
  source: '11576d0d'
  title: Bassa marea
  why: Mentre l’acqua cala, il bambino sente viaggiare sulla pelle il confine tra caldo e fresco.
  steps:
    - 'Alla fine del bagno, fai sedere il bambino lontano dallo scarico e restagli accanto. Chiedi: «Facciamo scendere la marea?»'
    - Togli il tappo e aspettate che spunti il primo pezzetto di gamba. «Un’isola!»
    - Soffiaci sopra piano, poi fagli toccare lì e sott’acqua. «Quassù fresco. Laggiù caldo.»
    - Continua a chiedere che cosa è ancora in mare, finché restano solo talloni e sedere.
    - Porta in salvo il tuo naufrago in un asciugamano.
  tip: Se il gorgoglio lo preoccupa, rimetti il tappo e finisci di svuotare quando è fuori.
  easier: Lascia il tappo, e alzate e abbassate un ginocchio.
  harder: Fagli tenere un dito sul livello dell’acqua mentre scende.
- id: 10428
  source: '6fc5a9f6'
  title: La lavetta che abbraccia
  why: Con un solo tuffo, un panno leggero diventa pesante e caldo, e si attacca alla pelle.
  steps:
    - Posa la lavetta asciutta sul braccio del bambino seduto e lascia che la scrolli nella vasca.
    - Guardatela scurirsi e affondare.
    - Tirala su gocciolante e modellala sullo stesso braccio. «Adesso vuole un abbraccio.»
    - Lascia che provi di nuovo a scrollarla, poi staccala piano.
    - Chiedi a quale ginocchio o spalla tocca il prossimo abbraccio.
  tip: 'Rituffala ogni volta: un panno bagnato si raffredda in pochi secondi.'
  easier: Stendila sulla sua pancia e lasciala lì.
  harder: Fagliela strizzare, per sentire come torna leggera.
