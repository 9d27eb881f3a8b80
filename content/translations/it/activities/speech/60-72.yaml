- id: 30801
  source: 'ee35d74e'
  title: Dieci dita, dieci domande
  why: Con solo dieci domande da spendere, ognuna deve partire da quello che si sa già.
  steps:
    - Pensa a un animale o a un cibo, di’ quale dei due e alza dieci dita.
    - Abbassa un dito per ogni domanda a cui si risponde sì o no.
    - A cinque fermati, e fai riassumere al bambino quello che sa finora.
    - Se le dita finiscono, presta un dito del piede e un indizio.
    - Al tuo turno, ragiona ad alta voce. «Non vola, quindi è inutile chiedere se è un gufo.»
  tip: Chi comincia spende tutto in tentativi secchi. Restituisci un dito per ogni domanda che esclude tante cose insieme.
  easier: Scegliete tra cose che vedete tutti e due.
  harder: Può essere qualsiasi cosa al mondo.
- id: 30802
  source: '318edc05'
  title: Per fortuna, purtroppo
  why: Ogni frase deve rispondere alla precedente, e così la storia ha per forza una trama.
  steps:
    - Comincia con una brutta notizia. «Purtroppo il nostro autobus era pieno di crema.»
    - Il bambino salva la situazione con una frase che comincia con «Per fortuna».
    - Rovina il salvataggio. «Purtroppo i cucchiai erano di carta.»
    - Continuate il duello, poi scambiatevi, così i guai li inventa il bambino.
    - Stabilite che l’ultima parola è sempre di Per Fortuna.
  tip: Concedi la magia una sola volta per storia, o sarà la risposta a tutto.
  easier: Resta su guai quotidiani, come la pioggia o una scarpa persa.
  harder: Ogni salvataggio deve usare qualcosa di già nominato.
- id: 30803
  source: '239fbd4f'
  title: Dillo senza dirlo
  why: Quando la parola ovvia è sotto chiave, bisogna trovare il modo di girarci intorno.
  steps:
    - Il bambino sceglie una cosa in un libro, senza mostrartela.
    - Deve fartela dire senza nominarla, senza versi e senza mani.
    - Indovina onestamente da quello che senti, così capisce che cosa manca ancora.
    - Fai un turno anche tu, e lascia che suoni il clacson se ti scappa una parola proibita.
    - Vedete quante ne indovinate insieme prima dell’ultima pagina.
  tip: Giocate nella stessa squadra. Se indovinando lo batti, darà apposta indizi inutili.
  easier: Si possono usare le mani.
  harder: Vietate anche i colori, o concedete solo cinque parole per figura.
- id: 30804
  source: '20fc97e7'
  title: La versione del lupo
  why: I fatti sono gli stessi, ma il bambino deve raccontarli come li ha visti qualcun altro.
  steps:
    - Scegliete una fiaba con un cattivo che conoscete tutti e due, e ripassatela in fretta.
    - Accogli il bambino nei panni del cattivo. «Su di lei si sono dette cose pesanti. Com’è andata davvero?»
    - Ascolta fino in fondo, con comprensione.
    - Tira fuori i fatti scomodi uno alla volta. «E allora perché la casa è crollata?»
    - Dai il tuo verdetto e chiedi se ha un messaggio per gli altri personaggi.
  tip: Certi bambini preferiscono essere cattivi davvero che incompresi. Anche una confessione orgogliosa è un racconto.
  easier: Fai tu il lupo, e lascia che noti quello che stai tacendo.
  harder: Poi chiama un testimone, come il signore che ha venduto i mattoni.
- id: 30805
  source: '45f55c9e'
  title: Una parola, due mestieri
  why: Scoprire che una parola può avere due significati è la chiave di metà delle barzellette che il bambino sentirà.
  steps:
    - Mettetevi schiena contro schiena, e di’ una parola con due significati, come «gru».
    - Contate fino a tre, giratevi e mimatela tutti e due.
    - Se avete fatto cose diverse, fattele spiegare. Se sono uguali, cercate insieme l’altro significato.
    - Continuate con riccio, penna, calcio, coda e rete.
    - Provate a mettere i due significati in una frase sola. «In coda ho pestato la coda al cane.»
  tip: Anche le parole che suonano solo uguali, come «lago» e «l’ago», a orecchio valgono benissimo.
  easier: Mima tu i due significati e lascia che trovi la parola.
  harder: Per tutto il giorno il bambino tiene le orecchie aperte, in cerca di una parola nuova con cui metterti in difficoltà.
- id: 30806
  source: '97aef3dc'
  title: Cucchiai contro forchette
  why: Il bambino si allena a dissentire con garbo su una cosa che non ha la minima importanza.
  steps:
    - Dichiara che il mondo può tenersi i cucchiai o le forchette, ma non entrambi. Lascia che scelga da che parte stare.
    - A turno, date un motivo a testa.
    - Prima di ribattere, ognuno deve ripetere l’argomento dell’altro. «Tu dici che le forchette infilzano i piselli, ma...»
    - Dopo tre turni, grida «Cambio!» e scambiatevi le parti.
    - Per finire, ognuno dice qual è stato l’argomento migliore dell’altro.
  tip: Ogni tanto lasciati convincere apertamente da un buon argomento. Così vede che si può cambiare idea.
  easier: Raccogliete insieme motivi per le due parti.
  harder: Passate a bagno contro doccia, o estate contro inverno.
- id: 30807
  source: '5da725a5'
  title: Ecco la risposta
  why: In un quiz al contrario, il bambino costruisce le domande su misura.
  steps:
    - Spiega che ti sono cadute tutte le domande e ti restano solo le risposte.
    - 'Leggine una sul palmo. «La risposta è: una banana.»'
    - Il bambino pensa a una domanda adatta. Fattela fare per bene, e suona un campanello mentre rispondi.
    - Prova con «sotto il letto», «sette» e «perché pioveva».
    - Fatti dare qualche risposta, e trova la domanda più sorprendente che puoi.
  tip: 'Se invece dà un indizio, come «è gialla», suggerisci l’inizio: «Che cos’è...»'
  easier: Usa nomi di persone e animali che conosce.
  harder: Trovate tre domande molto diverse per la stessa risposta.
- id: 30808
  source: '70cf8757'
  title: Braccia in prestito
  why: 'Uno ha la voce e l’altro le mani: parole e gesti vanno messi d’accordo.'
  steps:
    - Fai sedere il bambino per terra con le mani dietro. Inginocchiati alle sue spalle e infila le braccia in avanti, sotto le sue.
    - Chiedi il racconto di una gita. Le tue mani salutano, indicano e gli grattano la testa, secondo le parole.
    - Fai venire alle mani un’idea tutta loro, come mostrare qualcosa di enorme. Chi parla deve inserirla.
    - Scambiatevi, con il bambino che ti passa le braccia intorno ai fianchi.
    - Dai tanto da fare alle sue mani. «Ho bussato tre volte. Ho supplicato. Poi ho visto un granchio piccolo piccolo.»
  tip: Se non riesce a circondarti, può gesticolare standoti in braccio.
  easier: Cominciate con frasi singole, come «Ciao», «Alt!» e «Non ne ho idea».
  harder: Comandano sempre le mani, e chi parla deve spiegare ogni mossa.
- id: 30810
  source: 'd1c84108'
  title: Interroga i grandi
  why: Per fare le domande bisogna ascoltare meglio che per rispondere, ed è molto più divertente.
  steps:
    - Prima di leggere, vantati di non dimenticare mai niente di una storia.
    - Alla fine consegna il libro, in modo che il bambino veda le pagine e tu no.
    - Affronta cinque domande. Azzeccane alcune e sbaglia le altre con gran sicurezza.
    - A ogni errore pretendi la risposta giusta, con le prove.
    - Chiedi di poter recuperare un punto facendo tu una domanda con «perché».
  tip: Quando ti chiederà quanti puntini aveva la coccinella, non dovrai fingere.
  easier: Fermatevi per una domanda dopo ogni pagina.
  harder: Le domande devono riguardare cose che le figure non mostrano.
- id: 30812
  source: 'd7c7526f'
  title: Due teste, una voce
  why: Dicendo una parola sì e una no, il bambino sente che tipo di parola deve venire dopo.
  steps:
    - Sedetevi con le teste vicine. Ora siete un’unica creatura sapientissima, che dice una parola per bocca, a turno.
    - Scaldatevi con qualcosa di facile, come «Ciao... io... mi... chiamo...»
    - Pensate a una grande domanda, per esempio perché i gatti hanno i baffi.
    - Rispondete con una parola per uno, senza suggerimenti da una testa all’altra.
    - Quando la frase sembra finita, incrociate le braccia e annuite.
  tip: Prenditi tu le parole noiose, come «il» e «di», così al bambino restano quelle succose.
  easier: Al tuo turno di’ più parole, e lascia che ne aggiunga una.
  harder: Date in questo modo una ricetta intera o delle indicazioni stradali.
- id: 30813
  source: '0b248562'
  title: Il caso del cuscino spostato
  why: Chi indaga ascolta ogni risposta e ne ricava la domanda successiva.
  steps:
    - Lascia un cuscino in mezzo al pavimento, allinea tre peluche e decidi in segreto chi è stato.
    - Il bambino li interroga uno per uno, e tu fai le voci.
    - Ogni innocente dà una briciola di indizio. «Dormivo, ma qualcosa mi ha svegliato. Come dei saltelli.»
    - Il colpevole sa troppo. «Io non l’ho toccato. E poi era pesantissimo.»
    - Il bambino accusa un sospetto e spiega i motivi. Il peluche confessa e dice perché l’ha fatto.
  tip: Concedi un indizio solo dopo una seconda domanda, come «Che cosa ti ha svegliato?»
  easier: Usa due sospetti, di cui uno pessimo bugiardo.
  harder: Le voci le fa il bambino, che deve tenere in piedi tre versioni.
- id: 30815
  source: '625f88e7'
  title: Che differenza c’è?
  why: Per salvare una parola dal cestino, il bambino deve dire che cos’ha in più rispetto alla sua vicina.
  steps:
    - Annuncia che ci sono troppe parole e che farai un po’ di pulizia.
    - Tienine una per mano. «Giacca e maglione. Stessa cosa. Ne butto via una.»
    - Lascia che il bambino spieghi la differenza.
    - Respingi il primo tentativo, se vale per entrambe. «Tiene caldo? Anche questa.»
    - Quando ti convince, rimetti a posto la parola e prenditela con stivale e scarpa, o collina e montagna.
  tip: Se una parola viene buttata davvero, fatene a meno per il resto dell’uscita. Presto la rivorrà.
  easier: Scegli coppie che potete vedere e confrontare.
  harder: Prova con saltare e saltellare, o prendere e prendere in prestito.
- id: 30816
  source: '00cb30a8'
  title: Guida il pastello in porto
  why: Un’indicazione deve dire da che parte e per quanto, e la linea sul foglio mostra se manca qualcosa.
  steps:
    - Disegnate insieme un porto in un angolo del foglio e qualche isola in mezzo.
    - Metti il pastello nell’angolo opposto. È una nave nella nebbia fitta, quindi tu guardi il soffitto.
    - Il bambino ti guida a voce. Continua a navigare piano nell’ultima direzione ricevuta.
    - Se segnala un urto, chiedi che cosa hai colpito e come disincagliarti.
    - Guarda la tua rotta, poi cedi la nave.
  tip: Se destra e sinistra sono incerte, disegnate un sole su un bordo e una luna sull’altro, verso cui puntare.
  easier: Fate un’isola sola.
  harder: Lungo la rotta, imbarcate un passeggero da ogni isola.
- id: 30817
  source: '363c58d0'
  title: Se, allora, allora
  why: Ogni frase riprende la fine della precedente, e un piccolo fatto rotola lontanissimo.
  steps:
    - 'Accanto alla vasca, rifletti ad alta voce: «Se dallo scarico esce una balena, l’acqua trabocca.»'
    - Il bambino parte dal tuo finale. «Se l’acqua trabocca, allora...»
    - Continuate a turno, contando gli anelli sulle dita bagnate.
    - A dieci, unite i due capi. «Quindi, se dallo scarico esce una balena, la nonna diventa regina.»
    - Vedete se riuscite a ricostruire come ci siete arrivati.
  tip: 'Quando la catena si blocca, chiedi: «Chi se ne accorge?» Un personaggio nuovo la fa sempre ripartire.'
  easier: Di’ tu la metà con il «se».
  harder: Provate a riportare la catena fino alla vasca.
- id: 30818
  source: '30a9ae5f'
  title: Tre modi di chiedere
  why: La richiesta è la stessa, ma le parole devono cambiare secondo chi ascolta.
  steps:
    - Siediti con una palla in mano. Il bambino l’ha calciata oltre un muro e deve farsela ridare.
    - Prima fai un bimbo piccolissimo, che capisce solo frasi molto brevi e gentili.
    - Poi un’imperatrice, che sente solo le parole più solenni.
    - Poi un coniglio pauroso, o un gigante con le orecchie molto in alto.
    - Restituisci la palla appena la richiesta è adatta a te, e lascia che il prossimo vicino lo faccia il bambino.
  tip: Quando chiedi tu, parla all’imperatrice come a un neonato e fatti spiegare l’errore.
  easier: Prima di cominciare, di’ che cosa piace a ogni vicino.
  harder: 'Non dire chi sei: deve capirlo dal tuo saluto.'
- id: 30820
  source: '3502cb2e'
  title: Ping-pong di domande
  why: Rispondere e poi chiedere a propria volta è il colpo che tiene in gioco una conversazione.
  steps:
    - Mettetevi di fronte con racchette invisibili, e servi una domanda. «Qual è la cosa più bella su cui arrampicarsi?»
    - Il bambino ferma la pallina rispondendo, e la ribatte chiedendoti qualcosa sullo stesso argomento.
    - Rimandala allo stesso modo, contando i colpi ad alta voce.
    - Se qualcuno risponde ma dimentica di chiedere, guardate la pallina rotolare via e servite di nuovo.
    - Provate a battere il vostro record.
  tip: Concedi un solo «E tu?» per scambio. Dopo, serve una domanda nuova.
  easier: Concedilo ogni volta.
  harder: Ogni domanda deve usare una parola della risposta appena data.
- id: 30821
  source: 'b1b13d04'
  title: Vendimi questo calzino
  why: Per convincere chi non vuole comprare, bisogna scoprire che cosa gli sta a cuore.
  steps:
    - Dai al bambino un calzino spaiato da vendere, e passa di lì senza nessuna voglia di comprarlo.
    - Lascia che ti spieghi che cos’ha di tanto meraviglioso.
    - Solleva un dubbio. «Ma è uno solo, e io ho due piedi.»
    - Lasciati sfuggire qualcosa di te, per esempio che hai un serpente freddoloso, e guarda se lo sfrutta.
    - Tratta sul prezzo, paga in applausi e prova a rivenderglielo.
  tip: Dieci secondi di parlantina da mercato, all’inizio, mostrano quanta faccia tosta è concessa.
  easier: Chiedi tre pregi del calzino e compralo subito.
  harder: Ripassa nei panni di un pesce, che di piedi non ne ha.
- id: 30824
  source: '0e1814b7'
  title: Da un finestrino all’altro
  why: Un messaggio intero va diviso in pezzi che le mani sappiano mostrare.
  steps:
    - Sedetevi ai due lati della stanza, su due treni fermi in stazione. Dai finestrini non passa nessun suono.
    - Mima qualcosa di urgente, un pezzo alla volta, come «Una capra... ti sta mangiando... il cappello.»
    - Il bambino fa le sue ipotesi ad alta voce, e tu annuisci o provi in un altro modo.
    - Quando ha la frase intera, abbassa il finestrino e conferma.
    - Alla stazione successiva, ha qualcosa da dire a te.
  tip: Se ripete lo stesso gesto sempre più forte, fai la faccia di chi non capisce e mima «mostramelo in un altro modo».
  easier: Manda messaggi in due parti, come «Ho freddo».
  harder: Mima una domanda, e ottieni una risposta a gesti prima che i treni ripartano.
- id: 30825
  source: 'f914f3f1'
  title: Pronto, consigli?
  why: Un buon consiglio comincia da tante domande, per capire qual è davvero il problema.
  steps:
    - Telefona al servizio consigli del bambino, nei panni di un drago. «Non riesco a dormire.»
    - Abbi in mente una causa, come un letto di corone appuntite, ma non dirla.
    - Se il consiglio arriva subito, di’ che l’hai già provato. «Non deve chiedermi niente?»
    - Rispondi con candore alle domande, finché arriva al nocciolo.
    - Accetta il rimedio, e richiama nei panni di una strega con la scopa che va solo all’indietro.
  tip: Richiama più tardi per dire com’è andata. Chi dà consigli adora saperlo.
  easier: Spiega tutto il problema e chiedi solo che cosa fare.
  harder: Prima di consigliare deve riassumere il problema finché ti sta bene.
- id: 30826
  source: 'fe3139c1'
  title: La parola consumata
  why: Il bambino sente una storia noiosa prendere vita, sostituendo una parola stanca con altre migliori.
  steps:
    - 'Di’ con voce piatta: «Era una bella giornata, e un bel cane fece un bel pranzo.» La parola si fa sempre più fioca, finché si spegne con un colpo di tosse.'
    - Spiega che è stata usata troppo e deve sdraiarsi un po’.
    - Ricomincia, fermandoti a ogni buco perché il bambino ci metta qualcos’altro.
    - Nessuna sostituta si può usare due volte, o si consuma anche lei.
    - Recita con sentimento la nuova versione, poi consumate «andare» o «dire».
  tip: La parola nuova non deve avere lo stesso significato. Con un pranzo disgustoso la storia migliora.
  easier: A ogni buco proponi due parole tra cui scegliere.
  harder: Fate riposare la parola per un pasto intero, e coglietevi in fallo a vicenda.
- id: 30827
  source: '8988168d'
  title: Qualcosa non torna
  why: 'Ogni frase, da sola, fila: per coglierti in fallo il bambino deve ricordare le precedenti.'
  steps:
    - Presentati come una leggenda delle esplorazioni, che non dice mai bugie.
    - Racconta un’avventura che inciampa su sé stessa. «Viaggiavo senza nessuno. La strada era lunga. A mezzogiorno mio fratello ha preparato il pranzo.»
    - Il bambino grida «Un momento!» e spiega quali due cose non possono essere vere insieme.
    - Protesta, aggiusta la storia e tira dritto fino alla prossima, magari asciugandoti sotto la pioggia.
    - Invitalo a raccontare una storia con un buco dentro.
  tip: Draghi e voli sono permessi. L’unico reato è contraddirsi.
  easier: Metti le due parti che stonano una accanto all’altra.
  harder: Piazza la prima proprio all’inizio e la seconda verso la fine.
- id: 30828
  source: '50913dec'
  title: Gialli in due righe
  why: La parte più interessante di queste storie è quella che nessuno dice.
  steps:
    - Racconta un inizio e una fine. «Mina è uscita con due stivali. È tornata saltellando su un piede.»
    - Chiedi che cosa è successo nel mezzo.
    - Lascia che il bambino ti interroghi, e rispondi secondo la versione che hai in testa, dove c’entra tanto fango.
    - Quando ha una soluzione, chiedi quali parole l’hanno messo sulla strada giusta.
    - Provane un altro. «Il nonno ha messo una torta a raffreddare. Il cane non ha voluto la cena.»
  tip: Se la sua risposta spiega tutte e due le frasi, è giusta, anche se non è la tua.
  easier: Aggiungi una terza frase che quasi svela tutto.
  harder: Trovate una seconda spiegazione, in cui il cane è innocente.
- id: 30830
  source: 'cd8d4503'
  title: Il genio dispettoso
  why: Per chiudere ogni scappatoia servono alcune delle frasi più lunghe che si possano dire a cinque anni.
  steps:
    - Fatti strofinare il gomito, poi spunta come una nuvola di fumo e offri un desiderio.
    - Esaudiscilo alla lettera, nel modo meno utile. «Un cucciolo? Fatto. È sulla luna.»
    - Lascia che lo esprima di nuovo, con più attenzione.
    - Trova un altro buco. Ora è qui, ma è grande come un autobus.
    - Quando non trovi più buchi, digrigna i denti ed esaudiscilo per bene.
  tip: Fai scherzi buffi e mai tristi, e cedi al terzo o quarto tentativo.
  easier: 'Chiedi: «Confermi? Non hai detto dove.»'
  harder: Esprimi tu un desiderio e lascia che trovi le scappatoie.
- id: 30831
  source: '413fdd09'
  title: Il telegiornale di casa
  why: Chi legge le notizie dice prima la cosa principale, poi chi, dove e come.
  steps:
    - Fate una rapida riunione per scegliere due notizie di oggi. Un guanto perso basta e avanza.
    - Aiuta a ridurre ognuna a un titolo.
    - Fai sedere il bambino a un tavolo, con qualche foglio da riordinare, e canticchia la sigla.
    - Legge i titoli e poi ogni servizio per intero, chiamandoti come testimone se serve.
    - Chiudete con le previsioni per domani, del tempo o della colazione.
  tip: Se non ha mai visto un telegiornale, leggi prima tu una notizia sul bucato, con tono gravissimo.
  easier: Siediti accanto, a condurre in due, e chiedi che cosa è successo dopo.
  harder: Passagli sottovoce una notizia dell’ultima ora, da dare con parole sue.
- id: 30832
  source: '6023644b'
  title: La minestra è una bevanda?
  why: Le parole di tutti i giorni hanno confini sfumati, e tocca al bambino stabilire dove passano.
  steps:
    - Nomina giudice il bambino e poni il quesito. La minestra è una bevanda?
    - Chiedi la motivazione della sentenza.
    - Presenta un caso difficile. «È cibo per via del cucchiaio? E se la metto in una tazza?»
    - Lascia che cambi la regola quante volte serve, poi batti le mani per chiudere il caso.
    - Passa al successivo. Un cappuccio è un cappello? Una vasca è una piscina piccolissima?
  tip: Un lungo silenzio vuol dire che funziona. Continua a mangiare e lascia pensare.
  easier: Comincia da casi chiari, per esempio se un gatto è una persona.
  harder: Proponi una tua regola e fagli trovare il caso che la smonta.
- id: 30833
  source: '9d97149b'
  title: Officina delle barzellette
  why: Per raccontare una barzelletta servono le parole esatte, una pausa e un occhio a chi ascolta.
  steps:
    - Raccontane una breve. «Dove vanno le mucche la domenica? Al muuu-seo.»
    - Smontatela insieme e trovate il pezzo che la fa funzionare.
    - Fattela raccontare. Insegna ad aspettare il «Non lo so» e a contare fino a due prima del finale.
    - Costruitene una nuova allo stesso modo. Che cosa ascoltano le mucche per ballare? E che cosa portano sotto i pantaloni?
    - Presenta la star della serata, e sii un pubblico meraviglioso.
  tip: Le barzellette fatte in casa che non hanno senso sono una tappa vera. La forma c’è già, il succo arriverà.
  easier: Tu fai la domanda e il bambino dice il finale.
  harder: Partite dal verso di un altro animale, come «cra» o «qua», e cercate le parole che lo nascondono.
- id: 30835
  source: '1aecb84c'
  title: Un tremolio di budini
  why: Per dare un nome a un gruppo intero, il bambino cerca la parola che lo riassume.
  steps:
    - Racconta che tante pecore sono un gregge e tante api uno sciame. Perché «sciame» suona così adatto alle api?
    - Confida che molte cose aspettano ancora la loro parola. Secondo te si dovrebbe dire un tremolio di budini.
    - Trovate un gruppo vero, come piccioni, carrelli o neonati, e chiedi che cosa fanno tutti o che suono hanno.
    - Provate ogni risposta ad alta voce. «Uno sferraglio di carrelli? Un cigolio di carrelli?» Il bambino sceglie la migliore e dice perché.
    - Per finire, trovate la parola per la vostra famiglia.
  tip: Domani usa la sua parola come se niente fosse, e potrebbe durare anni.
  easier: Ricavate ogni nome da un verso, come un qua qua di papere.
  harder: Di’ solo la parola nuova, come «uno sbavìo», e fai indovinare il gruppo.
- id: 30836
  source: 'c0738f10'
  title: È libero questo posto?
  why: Nei panni di un altro, il bambino prova ad aprire, portare avanti e chiudere una chiacchierata.
  steps:
    - 'Ognuno decide in segreto chi essere: un pirata in pensione, o una persona che lava gli elefanti.'
    - Sedetevi ai due capi di una panchina e fate un commento sul tempo.
    - Conoscetevi con normali domande di cortesia. «Viene da lontano? Ed è un lavoro difficile?»
    - Continuate finché scoprite di avere qualcosa in comune.
    - Congedatevi come si deve, fate il giro della panchina e incontratevi come due persone nuove.
  tip: Ogni tanto lascia durare un silenzio. Se ha tempo, sarà il bambino a riempirlo.
  easier: Il bambino resta com’è, e solo tu sei una persona nuova.
  harder: Dopo, tornati voi stessi, raccontatevi che strana persona avete incontrato.
- id: 30838
  source: 'e8c1034c'
  title: In giro per casa, a parole
  why: Il bambino segue un percorso, e poi ne indica uno, in un posto che è solo nelle vostre teste.
  steps:
    - 'Mentre aspettate da qualche parte, di’: «Siamo davanti alla porta di casa. Entriamo.»'
    - Descrivi un percorso senza nominare le stanze. «Passiamo le giacche, entriamo nella seconda porta e apriamo lo sportello in basso.»
    - 'Chiedi: «Che cosa abbiamo davanti?»'
    - Se siete finiti in posti diversi, tornate indietro e trovate dove vi siete separati.
    - Lascia che il bambino ti guidi a qualcosa, e fermati ogni volta che le indicazioni finiscono.
  tip: Far camminare due dita su un ginocchio aiuta a tenere il conto delle svolte.
  easier: Nomina quello che incontrate, come il frigo che ronza.
  harder: Uscite dalla porta e arrivate fino a un posto del quartiere.
- id: 30840
  source: '551c69a5'
  title: Una storia in eredità
  why: Una storia di famiglia diventa del bambino quando la racconta a qualcun altro.
  steps:
    - Racconta una breve storia vera che qualcuno ha raccontato a te, o una della tua infanzia.
    - Lascia che chieda tutto quello che ha bisogno di chiarire.
    - Raccoglila nelle mani e passagliela. Ora è in sua custodia.
    - Fai arrivare un peluche che se l’è persa, e ascolta mentre la racconta a modo suo.
    - Il peluche fa una domanda, e a rispondere è chi custodisce la storia.
  tip: Metti nella storia una frase che qualcuno dice ad alta voce. Sarà il manico con cui la porterà.
  easier: Raccontala per due o tre sere prima di consegnarla.
  harder: Chiedi di raccogliere una storia da un parente o da un amico e di riportarla a te.
