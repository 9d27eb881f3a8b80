- id: 30701
  source: '077a282c'
  title: Simone dice, ma imbroglia
  why: Quando il tuo corpo dice una cosa e la voce un’altra, il bambino deve fidarsi delle parole.
  steps:
    - Dai degli ordini ed eseguili anche tu. Il bambino segue solo quelli che cominciano con «Simone dice».
    - Quando va bene, avvisa che Simone sta per diventare furbo.
    - 'Di’ «Simone dice: tocca le ginocchia» mentre ti tocchi le orecchie.'
    - Nessuno viene eliminato. Chi ci casca sbatte le ali come una gallina e continua.
    - Dopo cinque ordini, Simone lo fa il bambino.
  tip: 'Dire una cosa e farne un’altra è ancora più difficile che eseguire: quando comanda, aspettati risate.'
  easier: Comincia ogni ordine con «Simone dice» e tieni solo i gesti sbagliati.
  harder: Metti due azioni in ogni ordine, e sbagliane una sola.
- id: 30702
  source: 'd2b7ba84'
  title: Che cosa preferiresti?
  why: Non c’è una risposta giusta, quindi tutto il bello sta nel motivo.
  steps:
    - Proponi una scelta. «Preferiresti avere le ali o la coda?»
    - Chiedi perché, e rifletti seriamente sulla risposta.
    - Aggiungi un inghippo. «Le ali sono grandi come quelle di un’ape. Sempre le ali?»
    - Lascia che confermi o cambi, poi di’ la tua scelta e il tuo motivo.
    - Chiedine una che sia davvero difficile per te.
  tip: Se risponde «perché sì», chiedi che cosa ci farebbe domattina, per prima cosa.
  easier: Scegliete tra cose vere, come lo scivolo e la sabbiera.
  harder: Deve prevedere che cosa sceglierebbe un altro familiare, e dire perché.
- id: 30703
  source: 'c2b9b674'
  title: In visita dalla Luna
  why: In ogni spiegazione c’è un’altra parola che l’ospite non ha mai sentito.
  steps:
    - Muovi due dita come antenne e spiega che la tua astronave è atterrata un minuto fa.
    - Indica una cosa comune. «A che cosa serve?»
    - Ascolta, poi attaccati a una parola della risposta. «Per sedersi. Che cos’è sedersi?»
    - Prova seguendo la descrizione, non proprio nel modo giusto, e fatti correggere.
    - Dopo tre oggetti, riferisci a casa quello che hai imparato, mentre il bambino verifica.
  tip: Due domande di fila divertono, cinque stancano. Quando comincia a cedere, capisci all’improvviso.
  easier: Lascia che mostri, oltre a spiegare.
  harder: Chiedi di cose che non si possono indicare, come i compleanni o il martedì.
- id: 30704
  source: 'dae78426'
  title: Il cucchiaio delle storie
  why: Nessuno dei due può fare piani, quindi ognuno deve ascoltare quello che l’altro ha appena aggiunto.
  steps:
    - Sedetevi con un cucchiaio di legno. Chi lo tiene racconta.
    - Mescola l’aria e comincia. «Una capra trovò una porta in un albero, e poi...»
    - Passalo, e resta in silenzio finché non torna.
    - Usa nel tuo pezzo qualcosa del suo, per quanto strano fosse.
    - Quando la storia sembra cotta, di’ «Ancora tre mescolate» e lascia l’ultima al bambino.
  tip: Se continua a far mangiare tutti da un mostro, prosegui allegramente da dentro il mostro.
  easier: Passa il cucchiaio con una domanda, come «Chi c’era dietro?»
  harder: Il finale deve riprendere qualcosa della primissima frase.
- id: 30705
  source: '0b404b86'
  title: Due vere e una inventata
  why: Per nascondere un’invenzione, il bambino deve dirti due cose vere della sua giornata.
  steps:
    - Alza tre dita e racconta tre cose che hai fatto oggi, di cui una inventata.
    - Lascia che ti interroghi su quelle che vuole, prima di afferrare il dito bugiardo.
    - Concedi un momento per preparare le sue tre.
    - Chiedi dettagli su ognuna, accarezzandoti il mento, e fai la tua scelta.
    - Torna a una di quelle vere e fatti raccontare il resto.
  tip: In quella inventata probabilmente ci sarà un drago. Tormentati lo stesso.
  easier: Giocate con una vera e una finta.
  harder: L’invenzione dev’essere una cosa che poteva succedere.
- id: 30706
  source: 'c33f2914'
  title: Costruzioni dietro il libro
  why: Alzando il muro si vede subito se le parole hanno fatto il loro lavoro.
  steps:
    - Sedetevi fianco a fianco con un libro in piedi tra voi. Prendete un bicchiere, un cucchiaio e due cubi a testa.
    - Sistema i tuoi un pezzo alla volta, dicendo che cosa fai, mentre il bambino prova a fare uguale.
    - Contate fino a tre e alzate il libro.
    - Godetevi le differenze e scopri che cosa avresti dovuto dire. «Non ti ho detto da che parte girarlo!»
    - Rimettete il muro e lascia che dia le istruzioni.
  tip: È importante stare affiancati. Faccia a faccia, «davanti» vuol dire due cose diverse.
  easier: Usate solo il bicchiere e un cubo.
  harder: Chi ascolta non può fare domande.
- id: 30707
  source: '02e0a4dd'
  title: Indovinelli a tre indizi
  why: Tre dita danno al bambino la ricetta per inventare i suoi indovinelli.
  steps:
    - Alza un dito per dire che tipo di cosa è. «Sono un animale.»
    - 'Alza il secondo per dove si trova e il terzo per una particolarità. Per la chiocciola: «Vivo in giardino. Mi porto dietro la casa.»'
    - Si può rispondere solo quando sono alzate tutte e tre.
    - Dopo un paio dei tuoi, prendi le dita del bambino e alzale una per una mentre dà gli indizi.
  tip: Prima fagli sussurrare la risposta nell’altro pugno. Aiuta a non farla scappare come primo indizio.
  easier: Fai tu le tre domande ad alta voce.
  harder: Cercate indizi che vadano bene per tante cose, fino all’ultimo.
- id: 30708
  source: '53299337'
  title: C’era una porta nella tua giornata?
  why: Una giornata intera è troppo grande da raccontare, ma una parola a caso può farne tornare un pezzo.
  steps:
    - Quando vi ritrovate, vantati che nella tua giornata c’era di tutto. Chiedi al bambino di nominare una cosa qualsiasi.
    - Fruga nella memoria e racconta un momento vero che c’entri. «Acqua? Sì! Mi è caduta la penna in una pozzanghera.»
    - Ora nomina tu qualcosa per la sua giornata, come una porta o una cosa appiccicosa.
    - Se c’era, fatti raccontare quel pezzo. Se no, sbalordisci. «Un giorno intero senza niente di appiccicoso?»
    - Fate a turno finché trovate una cosa che c’era in tutte e due le giornate.
  tip: Proverà a batterti con «dinosauro». Vale anche in figura, e vale anche arrendersi.
  easier: Nomina cose che sai che c’erano, come una giacca o una canzone.
  harder: 'Prova con cose che non si toccano: una sorpresa, un errore, una lunga attesa.'
- id: 30709
  source: '2aa2f6b9'
  title: La frase che si allunga
  why: Il bambino può misurare una frase a passi e vederla crescere.
  steps:
    - Mettetevi contro una parete. Fate un passo per ogni parola di «Il gatto dorme».
    - Guardate quant’è lontana l’altra parete e tornate indietro.
    - Chiedi com’è il gatto, e camminate la nuova versione.
    - Tornate ogni volta ad aggiungere dove dorme, con chi e perché.
    - 'Quando una frase vi porta fino in fondo, battete sul muro e gridate: «Punto!»'
  tip: Passi e parole non coincideranno, e non importa. Concedi un solo «molto, molto, molto» a partita.
  easier: Ditela insieme, a passi lunghi.
  harder: Andate tacco-punta.
- id: 30710
  source: '4189f764'
  title: Tutte scuse
  why: Per spiegare l’impossibile servono un «perché» e parecchia fantasia.
  steps:
    - 'Metti le mani sui fianchi, con gli occhi che ridono, e chiedi: «Perché c’è una giraffa in cucina?»'
    - Ascolta la scusa e trovala del tutto ragionevole.
    - Nota un’altra cosa. «Ma perché ha addosso la mia giacca?»
    - Continua finché tutto ha una spiegazione, poi riassumi l’intera faccenda.
    - Lascia che pretenda una spiegazione da te.
  tip: Fai accuse chiaramente impossibili, così non sembra mai un guaio vero.
  easier: Comincia tu a giustificarti, per mostrare che vale tutto.
  harder: Nomina tre stranezze insieme, da coprire con una scusa sola.
- id: 30711
  source: 'c6f58b21'
  title: Arrancare, marciare, sgattaiolare
  why: Ci sono decine di parole per andare lungo un sentiero, e le gambe le ricordano bene.
  steps:
    - Su un vialetto del parco, annuncia che la camminata normale è finita. Fino alla prossima panchina dovrete arrancare.
    - Lascia che il bambino indovini dal suono che cosa vuol dire, poi mostralo.
    - 'A ogni tappa cambiate: sgattaiolare, pavoneggiarsi, ciabattare, aggirarsi.'
    - Fanne uno senza dirlo e fatti gridare la parola.
    - Per l’ultimo tratto, sceglie il bambino.
  tip: Dai un padrone a ogni parola. Un gigante stanco arranca, un topo in ritardo sgambetta.
  easier: Usa marciare, strisciare e pestare.
  harder: Chiedi la differenza tra due parole vicine, come sgattaiolare e aggirarsi.
- id: 30713
  source: 'c455269d'
  title: Quando avevi quattro anni
  why: Il bambino conduce un’intervista in TV, e l’ospite sei tu alla sua età.
  steps:
    - Rimpicciolisciti, dondola le gambe e presentati com’eri a quattro o cinque anni.
    - Lascia che chieda quello che vuole. Se serve una spinta, suggerisci giocattoli, cene o guai combinati.
    - Rispondi con sincerità e in breve, come se stesse succedendo adesso.
    - In ogni risposta lascia qualcosa in sospeso. «Divido la camera, ma non mi piace.»
    - Prima di tornare grande, chiedi se tra voi sarebbe nata un’amicizia.
  tip: I piccoli guai piacciono più di tutto. Quella volta che hai perso una scarpa ti verrà richiesta per anni.
  easier: Fate a turno, così può riusare la domanda che hai appena fatto tu.
  harder: Per chiudere la puntata, il bambino racconta al pubblico tre cose sull’ospite.
- id: 30715
  source: 'ca4177fb'
  title: Cercasi mostro
  why: Il mostro esiste solo nella testa del bambino, e l’unico modo per farlo uscire sono le parole.
  steps:
    - Di’ quanto ti dispiace che il suo mostro domestico sia scappato. Farai un manifesto.
    - Tenendo nascosto il foglio, chiedi una descrizione e disegna esattamente quello che senti.
    - Dove non specifica, scegli male. Tre gambe, ma che spuntano dalla testa.
    - Mostralo, e prendi nota delle correzioni per un secondo tentativo.
    - Aggiungete a che nome risponde e che cosa mangia, poi avvistalo dietro la porta.
  tip: Tieni le due versioni affiancate. Ai bambini piace vedere l’effetto delle parole in più.
  easier: Lascia che guardi mentre disegni.
  harder: Non fare domande, tranne «C’è altro?»
- id: 30716
  source: '1c3e2bfa'
  title: Missione in tre parti
  why: Il bambino si allena a ripetere le istruzioni, e a farsi sentire quando ne manca un pezzo.
  steps:
    - Al parco, con tutto vicino e in vista, parla nel pugno come in una radio. «Tocca l’albero, gira intorno alla panchina, poi siediti sull’erba. Passo.»
    - Prima di partire, l’agente ripete tutto nel suo pugno.
    - Alla missione dopo, un’interferenza si mangia una parola. «Saltella fino al kkkhh. Passo.»
    - Aspetta che chieda il pezzo mancante, e lodalo come un lavoro radio di prim’ordine.
    - Scambiatevi, e ricevi tu una missione.
  tip: Molti bambini non sanno che si può chiedere di ripetere. Fatti sentire mentre lo fai tu.
  easier: Trasmetti due parti, senza interferenze.
  harder: A metà missione comunica un cambio di programma.
- id: 30718
  source: '49964338'
  title: Lento come che cosa?
  why: Brontolare diventa una caccia al paragone che rende meglio l’idea.
  steps:
    - 'In coda, borbotta: «Questa fila è lenta come una lumaca.»'
    - Chiedi al bambino se gli viene in mente qualcosa di più lento.
    - Rilancia sul suo. «Lenta come una tartaruga... con le borse della spesa.»
    - Continuate finché siete d’accordo che più lento di così non si può.
    - Ricominciate con la fame, il freddo o il sonno che avete.
  tip: Qualche giorno dopo usa sul serio il suo paragone migliore. Può diventare un modo di dire di famiglia.
  easier: Chiedi «Che cosa va pianissimo?» e componi tu la frase.
  harder: Dite solo il paragone, e l’altro indovina la parola che manca.
- id: 30719
  source: 'ca06c1cc'
  title: Vietato dire sì
  why: Senza la risposta più facile, il bambino deve trovare modi più lunghi per essere d’accordo.
  steps:
    - Spiega che può dire tutto tranne «sì». Provate qualche scappatoia, come «Certo» ed «È vero».
    - Fai domande facili. «Hai i piedi? Ti piace il budino?»
    - 'Chiacchiera finché si rilassa, poi chiedi: «Te la cavi bene, vero?»'
    - Quando la parola scappa, fai il gong e scambiatevi le parti.
  tip: 'Inventare domande che portano a un sì è la metà più ingegnosa: lascia tanto tempo per tenderti trappole.'
  easier: Chiedi lentamente e fermati dopo cinque domande, così vince.
  harder: Vieta anche il «no» e i cenni della testa.
- id: 30721
  source: 'e196f40e'
  title: Convinci il piede
  why: Il bambino prende la parte che di solito è tua, e deve rispondere a ogni obiezione.
  steps:
    - 'Mentre stai per metterti la scarpa, il tuo piede si ritrae e piagnucola: «Non voglio.»'
    - Di’ che le hai provate tutte e chiedi al bambino di parlarci.
    - 'Il piede ha le sue ragioni: lì dentro è buio, e non vede perché dovrebbe uscire.'
    - A ogni buona risposta si avvicina un po’; se viene solo sgridato, arretra.
    - Una volta convinto, vuole vedere prima come fanno i piedi del bambino.
  tip: Ascolta le tue frasi che tornano indietro. Quelle che sceglie sono probabilmente quelle che funzionano.
  easier: Il piede cede al primo motivo.
  harder: L’altro piede ha già sentito tutto e vuole argomenti nuovi.
- id: 30722
  source: 'ef2f78eb'
  title: Ma dove mi trovo?
  why: Il bambino ricostruisce un luogo da pochi dettagli, poi ne descrive uno a te.
  steps:
    - Sedetevi, e telefona per finta con la mano. Per colpa di un ventaccio ti trovi chissà dove.
    - 'Di’ quello che noti, senza capirlo. Per una piscina: «Rimbomba. Sono tutti bagnati. Nessuno ha le scarpe.»'
    - Lascia che ti chieda che cos’altro vedi, senti o annusi.
    - Quando ti dice dove sei, supplica di venirti a prendere.
    - Ora il vento porta via il bambino, che telefona a te.
  tip: Usa posti in cui è stato di recente. Al suo turno, la domanda che sblocca di più è «Che cosa fa la gente?»
  easier: Atterra nelle stanze di casa vostra.
  harder: Atterra in miniatura dentro qualcosa, come una scarpa o un panino.
- id: 30723
  source: 'd207cf2c'
  title: Interprete di blablese
  why: Il bambino legge tono e gesti, e li trasforma in frasi vere.
  steps:
    - Fai sedere un peluche come pubblico. Sei una celebrità delle esplorazioni che parla solo blablese, e il bambino traduce.
    - Di’ una frase senza senso con grandi gesti, come tremare e remare.
    - Aspetta che spieghi al peluche che cosa hai detto. Ha sempre ragione.
    - Dopo un discorso lunghissimo fanne uno brevissimo, e dopo uno triste una risatina.
    - Scambiatevi, e traduci il suo blablese con la tua voce più ufficiale.
  tip: Lascia che la traduzione guidi la tua frase successiva, e una storia verrà fuori da sola.
  easier: Mima bisogni semplici, come bere o dormire.
  harder: Tieni ferme le mani, così gli indizi vengono solo dalla voce.
- id: 30724
  source: '4da125b7'
  title: Riavvolgi la giornata
  why: Partendo da adesso e chiedendo «e prima?» tornano pezzi di giornata che erano scivolati via.
  steps:
    - Premi un tasto immaginario sulla spalla del bambino e fai piano il rumore di un nastro che si riavvolge.
    - Dai il via. «Esci dal letto all’indietro e il dentifricio torna nel tubetto.»
    - Chiedi che cosa è successo prima, e aiuta a capovolgerlo. La cena torna nel piatto, e lo scivolo si fa in salita.
    - Metti in pausa su un bel momento e fattelo raccontare per bene.
    - Arrivate a stamattina, quando dormiva profondamente proprio qui.
  tip: Si possono saltare anche diverse ore. I pasti sono buoni punti per riprendere il filo.
  easier: Riavvolgete solo fino all’ultimo pasto.
  harder: Rimandate avanti un pezzo a tutta velocità, nell’ordine giusto.
- id: 30725
  source: '8ed8ed39'
  title: Una storia su tre cuscini
  why: Tre posti danno alla storia le sue tre parti, e il bambino sente a quale è arrivato.
  steps:
    - Metti tre cuscini in fila per terra. Chiamali Qualcuno, Oh No e Meno Male.
    - Mostra come si fa, sedendoti su ognuno. «C’era una gallina. Il vento le portò via la casa. Andò ad abitare in uno stivale.»
    - Raccontatene una insieme, con il bambino al posto di Oh No.
    - Poi lascia che faccia tutta la fila, mentre tu pensi ai sussulti.
  tip: Se si arena su Oh No, chiedi chi potrebbe passare di lì, o che cos’ha in tasca la gallina.
  easier: Usate una cosa che gli è successa davvero.
  harder: Aggiungete un secondo Oh No, in cui il primo piano fallisce.
- id: 30727
  source: '7239ddf4'
  title: Stasera tu sei me
  why: Per fare bene la tua parte, il bambino deve prima scoprire che cosa hai fatto tutto il giorno.
  steps:
    - Prima che arrivi la cena, annuncia che state per scambiarvi i ruoli, ed è meglio imparare le parti.
    - Chiedi al bambino tre cose della sua giornata, come dove ha giocato e con chi.
    - Lascia che ne chieda tre della tua. Se serve una spinta, suggerisci «dove», «chi» o «che cosa è andato storto».
    - Scambiatevi di posto, siediti come fa il bambino e racconta la sua giornata come fosse tua. «Ho costruito una torre enorme.» Può correggerti.
    - 'Ora chiamalo con il tuo nome e chiedi: «E tu che cosa hai fatto oggi?»'
  tip: Interpretalo come una persona interessante e capace, senza vocine. In cambio aspettati meno pietà.
  easier: Imparate una sola notizia a testa.
  harder: Chiedi una cosa che ha dimenticato di scoprire. Prima di rispondere deve domandarla sottovoce a te, fuori dal gioco.
- id: 30729
  source: '58ef46b3'
  title: Chi ha i denti ma non mangia?
  why: Il bambino scopre che gli oggetti hanno preso in prestito i nomi delle parti del corpo.
  steps:
    - Metti per terra, vicino a una sedia, una scarpa con i lacci, un pettine e una bottiglia vuota.
    - 'Sussurra: «In questa stanza qualcuno ha le gambe, e non siamo noi.» Lascia che cerchi finché arriva alla sedia.'
    - Mandalo a cercare chi ha i denti, poi il collo, poi una linguetta. Le risposte sono il pettine, la bottiglia e la scarpa.
    - A ogni scoperta, chiedi perché quella parte si chiamerà così.
    - Fai esibire l’oggetto. La scarpa fa la linguaccia, e il bambino può ricambiare.
  tip: Una risposta sbagliata con un buon motivo vale. Anche una scarpa può avere il collo.
  easier: 'Mostra un oggetto e chiedi: «Dove ha i denti?»'
  harder: Il bambino nomina una parte, come il naso della porta, e tu devi trovarla.
- id: 30731
  source: '97ff6347'
  title: Povero foglio
  why: A questo foglio il bambino può fare quasi tutto, purché trovi la parola per dirlo.
  steps:
    - 'Alza un foglio da buttare e di’: «Adesso ti piego.» Fallo, con un piccolo «Ahi!» da parte sua.'
    - Passalo. Il bambino deve annunciargli che cosa lo aspetta prima di agire, e nessuna parola si usa due volte.
    - Nei tuoi turni porta parole nuove, come accartocciare, spianare, attorcigliare e sventolare.
    - Se sa mostrare un’azione ma non dirla, cercate insieme la parola.
    - 'Quando restano solo brandelli, uno chiede con un filo di voce: «Che cosa mi è successo?» Guarda quanto sa raccontargli.'
  tip: Tenete strappare e sminuzzare per la fine, o il gioco durerà pochissimo.
  easier: Tu dici la parola e il bambino esegue.
  harder: Chiedi di mostrare la differenza tra due parole vicine, come spiegazzare e appallottolare.
- id: 30732
  source: 'b92fbe71'
  title: Chi la spara più grossa
  why: Per una bella vanteria serve una frase lunga, e per batterla una più lunga ancora.
  steps:
    - 'Cammina con aria spavalda e di’: «Sono così forte che sollevo una pecora.»'
    - Invita il bambino a fare di meglio.
    - Barcolla per lo stupore, riprenditi e rilancia con un pezzo della sua. «Un autobus? Io sollevo un autobus pieno di pecore.»
    - Quando una vanteria è imbattibile, inchinati.
    - 'Chi vince sceglie la gara successiva: altezza, velocità o sonno.'
  tip: Quando salta fuori «infinito», stabilisci che i numeri non valgono e che la cosa si deve poter immaginare.
  easier: Di’ tu ogni volta la prima metà.
  harder: 'Vantatevi di piccolezza, silenzio o lentezza: bisogna pensarci di più.'
- id: 30733
  source: 'fd100d0c'
  title: Fallo svogliatamente
  why: Questo vecchio gioco da salotto è tutto sulle parole che dicono come si fa una cosa.
  steps:
    - 'Provate insieme a salutare in vari modi: orgogliosamente, furtivamente, dolcemente, freneticamente.'
    - Scegli una di queste parole e tienila per te.
    - Il bambino ti dà dei compiti. «Grattati la testa in quel modo. Ora siediti in quel modo.»
    - Esegui ognuno secondo la tua parola, finché la indovina.
    - Poi sceglie una parola il bambino, e i compiti li inventi tu.
  tip: Se dice «come un ladro», ha capito. Conferma, e regalagli «furtivamente».
  easier: Scegliete tra lentamente, velocemente e stancamente.
  harder: Combinatene due, come educatamente e furiosamente.
- id: 30734
  source: 'b3681cf8'
  title: In cucina dalla vasca
  why: Chi conduce deve dire ogni passaggio ad alta voce, in ordine, per il pubblico a casa.
  steps:
    - Fai galleggiare una ciotola nella vasca e consegna bicchiere e cucchiaio. Resta lì accanto, inquadrando con le dita.
    - Fai il conto alla rovescia e chiedi che cosa ci prepara oggi.
    - 'Ogni volta che lavora in silenzio, sussurra: «Da casa non capiscono che cos’è.»'
    - Telefona con una domanda. «Quanto devo mescolare? E se non ho rane?»
    - Chiedi un rapido riepilogo della ricetta, e assaggia solo per finta.
  tip: Suggerisci parole di cucina come spolverare, sbattere e irrorare, e guarda come cambiano i gesti.
  easier: 'Fai da spalla e continua a chiedere: «E ora che cosa ci va?»'
  harder: Dopo cucina tu, seguendo la sua ricetta a voce.
- id: 30736
  source: '685f9504'
  title: Chi legge si addormenta
  why: Aggiornarti è un motivo vero per raccontare la storia fin qui.
  steps:
    - Leggi qualche pagina di un libro, rallenta e appisolati con una russatina.
    - Svegliati senza capire più niente. «Chi è questo coniglio? Perché è su un albero?»
    - Lascia che il bambino ti aggiorni, se può senza tornare indietro.
    - Verifica una cosa che forse hai sognato. «E c’era un sottomarino?»
    - Continua a leggere, e prima della fine appisolati solo un’altra volta.
  tip: Addormentati subito dopo un fatto importante, finché è fresco.
  easier: Sfogliate all’indietro le figure mentre spiega.
  harder: Provate con un libro che non conosce.
- id: 30738
  source: '1bac4b6e'
  title: La parola che fa bip
  why: Capire una parola da quelle intorno è ciò che i bambini fanno ogni volta che ne incontrano una nuova.
  steps:
    - Avvisa che ti si è rotta una parola, e al suo posto esce un bip.
    - Scegline una, come «vasca», e chiacchiera. «Ieri sera ho riempito la bip. La bip era troppo piena. Nella mia bip c’era una papera.»
    - Prova ogni ipotesi in tutte le frasi, per sentire se ci sta.
    - Quando indovina, ripeti la parola tante volte, felice della riparazione.
    - Chiedi se se n’è rotta una anche al bambino.
  tip: A metà gli scapperà la parola vera. In quel momento, tu guarda fuori dalla finestra.
  easier: Comincia dalla frase che svela di più.
  harder: Rompi un verbo, così stavi bippando e hai bippato.
- id: 30739
  source: '3adc16cc'
  title: Il coso sul coso
  why: Il bambino nota che cosa manca in una richiesta e chiede proprio quello.
  steps:
    - Spargi calzini, libri e cuscini. Stravaccati come una pigrissima Altezza Reale, con in mente un desiderio preciso.
    - 'Di’ con voce strascicata: «Metti il coso sul coso.»'
    - 'Se tira a indovinare, sospira: «No, no, l’altro coso.» Se fa una domanda, rispondi con sincerità.'
    - Lascia che scopra che tipo di oggetto vuoi, quale di preciso e dove va.
    - A lavoro finito, di’ «Proprio come avevo detto» e cedi il trono.
  tip: La prossima volta che ti chiede «quel coso», fai la voce di Sua Altezza. Capirà che cosa manca.
  easier: Resta nel vago su una sola parte.
  harder: Sfidalo a farcela in quattro domande.
- id: 30740
  source: 'db55bac8'
  title: Il museo di una cosa sola
  why: Fare un discorsetto viene naturale, quando si parla di qualcosa che si ama.
  steps:
    - Il bambino posa su un cuscino un peluche molto vissuto e si mette accanto, come guida.
    - Entra a passi lenti, con le mani dietro la schiena, e di’ che hai fatto tanta strada per vederlo.
    - Ascolta la spiegazione senza interrompere.
    - Alza la mano per le domande. Dove è stato trovato? Come mai l’orecchio è ridotto così?
    - Chiedi se ai visitatori è mai concesso tenerlo in braccio.
  tip: Se conosci un pezzo della sua storia che il bambino non sa, presentalo come una cosa che hai letto.
  easier: Saltate la spiegazione e passate alle domande.
  harder: Ripresentati nei panni di un bimbo piccolissimo, a cui va spiegato in un altro modo.
- id: 30741
  source: 'f2a7aa6a'
  title: Mi presti i gomiti?
  why: Per tenersi orecchie e ginocchia, il bambino deve dire a che cosa servono.
  steps:
    - 'Chiedi educatamente: «Mi presti le orecchie fino a venerdì? Non mi pare che tu le stia usando.»'
    - Quando rifiuta, chiedi a che cosa gli servono.
    - Accetta tristemente il motivo e prova con i pollici, le ginocchia o le sopracciglia.
    - Se non sa a che cosa servono i gomiti, fagli provare a grattarsi il naso senza piegarli.
    - Se accetta di prestarti qualcosa, spiega che cosa vuoi farne e prometti di restituirlo pulito.
  tip: Tieni le mani in grembo. È la richiesta che fa ridere, e a certi bambini non piace il gesto di prendere.
  easier: Resta su occhi, bocca e piedi.
  harder: Chiedi perché gliene servono due.
