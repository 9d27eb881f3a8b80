- id: 30601
  source: '2f83d5d5'
  title: Vedo una cosa che...
  why: 'Per questo indovinello non servono le lettere: basta ascoltare che cosa fa una cosa e com’è fatta.'
  steps:
    - 'Scegli qualcosa bene in vista, come una porta, e di’: «Vedo una cosa che si apre e si chiude.»'
    - Dopo ogni tentativo, di’ che cosa c’era di giusto. «Anche la bocca, è vero! Ma la mia cosa è di legno.»
    - Aggiungi indizi finché indovina.
    - 'Poi tocca al bambino; se serve una spinta, chiedi: «Che cosa fa?»'
  tip: A tre anni si tende a fissare la cosa scelta, o a dirla. Tu sbaglia comunque una volta.
  easier: Scegliete fra tre cose che avete davanti.
  harder: Scegli una cosa alle sue spalle, da indovinare senza girarsi.
- id: 30602
  source: 'e65bb2a9'
  title: La lista degli invitati
  why: Per entrare a una festa elegantissima, il bambino dice il suo nome e qualcosa di sé.
  steps:
    - Inginocchiati sulla porta e leggi la lista degli invitati sul palmo. «Il nome, prego?»
    - Scorrila con il dito. «Qui ho un Capitan Cavolfiore. È lei? Me lo ripeta.»
    - Alla fine trova il nome, poi controlla quanti anni ha e con chi è.
    - Voltati e proclama tutto alla sala, con la fanfara, mentre fa il suo ingresso.
    - Corri alla porta successiva e ricomincia con un’altra voce.
  tip: Per ogni equivoco dai la colpa alla lista, mai a come ha parlato.
  easier: Proponi due nomi della lista, uno dei quali è il suo.
  harder: Chiedi anche il cognome, e come ti chiami tu.
- id: 30604
  source: 'f0cab4fd'
  title: Il pappagallo bastian contrario
  why: Ecco il permesso di contraddirti su tutto, purché il bambino trovi il contrario.
  steps:
    - Spiega che hai comprato un pappagallo, ma dice tutto all’opposto. Il pappagallo è il bambino.
    - 'Incoraggialo: «Di’ grande.» Aiutalo a gracchiare: «Piccolo!»'
    - Prova con su, bagnato, veloce e rumoroso, disperandoti sempre di più.
    - Gioca d’astuzia e di’ «piccolo» per fargli dire «grande».
    - Finisci con «Questo gioco è bruttissimo», così il pappagallo deve dire che è bellissimo.
  tip: «Non bagnato» è un buon inizio. Lamentati, «Asciutto, dice!», e la parola è pronta per la prossima volta.
  easier: Mima ogni parola, così può fare il contrario prima di dirlo.
  harder: Usa frasi intere, come «Il signore alto è felice».
- id: 30605
  source: '57566458'
  title: Il libro girato
  why: La pagina non la vedi davvero, quindi hai solo le parole del bambino.
  steps:
    - Fai sedere il bambino di fronte a te, con un libro aperto in modo che tu non veda dentro.
    - Chiedi di scegliere un personaggio e dirti che cosa sta facendo.
    - Mimalo, chiedendo quello che ti serve. «Che cosa mangia? In piedi o seduto?»
    - Resta in posa mentre gira il libro, e confrontate.
    - Fattene cercare uno più difficile.
  tip: Continuerà a inclinare il libro per mostrartelo. Aiuta appoggiarlo alle ginocchia alzate.
  easier: 'Chiedi: «Corre o dorme?»'
  harder: Chiedi anche della faccia e delle mani.
- id: 30606
  source: '461bf3aa'
  title: Guidami al mio cappello
  why: Senza un dito per indicare, «là» deve diventare «dietro la porta».
  steps:
    - Guarda il muro mentre il bambino mette il tuo cappello da qualche parte, in basso.
    - Fallo sedere sulle mani.
    - Chiedi dov’è. Se dice «là», parti con fiducia nella direzione sbagliata.
    - Segui subito ogni vera indicazione, ma solo fin dove arriva. «Sono alla porta. Davanti o dietro?»
    - Mettiti il cappello con gioia, e riperdilo subito.
  tip: 'Guarda come prova a indicare con il naso e con i piedi. Aspetta un momento: poi arrivano le parole.'
  easier: Fai domande che propongono due posti.
  harder: Deve portarti lì senza nominare il mobile più vicino.
- id: 30607
  source: '767c85b1'
  title: Chiedilo al cane dei vicini
  why: I bambini avrebbero tante cose da chiedere a un animale, se solo rispondesse.
  steps:
    - Osservate a rispettosa distanza un cane, un gatto o una lumaca, e accenna che parli la sua lingua.
    - Chiedi al bambino che cosa vorrebbe sapere.
    - Fai la domanda con un «bau» sommesso, ascolta e traduci. «Dice che sta fiutando il panino che ha perso.»
    - Dai risposte un po’ misteriose, che chiamino un’altra domanda.
    - Di’ che anche l’animale ha una domanda da fare.
  tip: Se afferma invece di chiedere, gira tu la frase. «È infangato. Gli chiediamo perché?»
  easier: Suggerisci un inizio, come «Dove vai a...»
  harder: Provate a chiedere un chi, un dove e un perché prima che l’animale se ne vada.
- id: 30608
  source: '5527e18e'
  title: La catena dei perché
  why: La domanda che senti tutto il giorno diventa una gara, e tocca anche al bambino rispondere.
  steps:
    - In piedi, a testa alta, annuncia un fatto banale. «Ho i calzini.» Sfida il bambino a chiedere perché.
    - Dai una risposta vera e afflosciati un po’.
    - 'Scendi a ogni nuovo «perché», finché sei a terra a gemere: «Non lo so!»'
    - Ora si alza il bambino e ti dice una cosa, e le domande le fai tu.
    - Contate chi ha resistito di più.
  tip: Qualsiasi motivo lo tiene in piedi, anche «per via dei dinosauri».
  easier: Chiedi un solo perché, e crolla di ammirazione alla risposta.
  harder: Un «perché» da solo non ha effetto. Serve la domanda intera.
- id: 30609
  source: '5376a58c'
  title: Il bozzo parlante
  why: 'È vietato sbirciare e toccare: restano le domande.'
  steps:
    - Senza farti vedere, metti una scarpa sotto un asciugamano spiegazzato. Il bozzo dice buongiorno.
    - Spiega che risponde a tutto, tranne a come si chiama.
    - 'Aiuta con la prima domanda, per esempio «Dove abiti?» Risposta: «Vicino alla porta, con la mia gemella.»'
    - Lascia che continui a chiedere finché indovina e toglie l’asciugamano.
    - Fai arrivare un secondo bozzo, uno spazzolino, che si lamenta di bagnarsi due volte al giorno.
  tip: Dai al bozzo un bel caratterino. A uno brontolone si fanno più domande.
  easier: Mostra prima tre oggetti, poi nascondine uno.
  harder: Il bambino nasconde qualcosa e risponde facendo il bozzo.
- id: 30610
  source: 'bfb465ee'
  title: Missione sottovoce
  why: Un sussurro si fa ascoltare più di qualsiasi voce alta.
  steps:
    - 'Fai cenno al bambino di avvicinarsi, guardati alle spalle e sussurra: «Vai ad accarezzare il muro con il gomito.»'
    - Fattelo ripetere sottovoce, per controllare che sia arrivato intero.
    - Fai finta di niente mentre va a eseguire in punta di piedi.
    - Scambiatevi un lento cenno d’intesa.
    - Porgi l’orecchio ed esegui quello che ti pare di aver sentito.
  tip: A tre anni sussurrare è difficile, e può uscire solo fiato. Va bene anche una vocina.
  easier: Resta su missioni normali, come toccare la porta.
  harder: Sussurra ogni volta da un passo più lontano.
- id: 30613
  source: '6a201715'
  title: Vedetta, a rapporto!
  why: Il bambino vede una cosa in un posto e la racconta in un altro.
  steps:
    - Accampatevi in un parco e scegliete un albero o una panchina vicini, dove il bambino resti sempre sotto i tuoi occhi.
    - Manda la tua vedetta a scoprire che cosa c’è lì sotto, usando solo gli occhi.
    - Quando torna di corsa, fai il saluto e chiedi il rapporto.
    - Pretendi un altro dettaglio. «Una piuma? Di che colore?» Forse dovrà correre a controllare.
    - Andate a vedere insieme, e conferma che è proprio come ha detto.
  tip: Le segnalazioni di tigri vanno prese sul serio. Chiedi quante.
  easier: Affida una domanda da sì o no, per esempio se ci sono foglie.
  harder: Chiedi tre cose in un solo viaggio.
- id: 30614
  source: 'c4966633'
  title: Ufficio oggetti smarriti
  why: Allo sportello nessuno conosce i peluche del bambino, e un nome senza descrizione non serve.
  steps:
    - Metti quattro peluche in uno scatolone e siediti dietro. Chiedi il nome a chi si presenta.
    - Chiedi che cosa ha perso. «Bobo? E com’è fatto Bobo?»
    - Tira fuori qualcosa che corrisponde alle parole ma è sbagliato. «Marrone, diceva. È questo?»
    - Chiedi di orecchie, misure e segni particolari, finché resta un solo peluche possibile.
    - Metti in scena un ricongiungimento commovente.
  tip: Lascia fuori quello con cui dorme, a meno che non ce lo metta da sé.
  easier: Fai domande con due scelte, come orecchie lunghe o tonde.
  harder: Presentati tu allo sportello e dai risposte vaghe, così deve farti le domande.
- id: 30615
  source: '6068f543'
  title: Il mimo degli animali
  why: Ogni risposta ha due metà, chi è e che cosa fa, e così vengono fuori frasi intere.
  steps:
    - Senza un suono, fai l’elefante finché il bambino indovina.
    - Resta elefante e comincia a fare qualcosa, come lavarti i capelli.
    - Quando indovina anche quello, fagli dire tutto. «L’elefante si lava i capelli!»
    - Fai un inchino e cedi il palco.
    - Indovina il suo ad alta voce, descrivendo man mano quello che vedi.
  tip: Se tutti i suoi animali gattonano allo stesso modo, chiedi di mostrarti come mangiano.
  easier: Valgono i versi, e si indovina solo l’animale.
  harder: Aggiungi una terza cosa da notare, per esempio che l’elefante è arrabbiato.
- id: 30616
  source: 'aa4f35fe'
  title: Ce l’ho anch’io!
  why: Un orso e un neonato possono fare coppia, se il bambino sa dire che cosa stanno facendo tutti e due.
  steps:
    - Sedetevi vicini, ognuno con un libro illustrato diverso.
    - Trova nel tuo un’azione comune e annunciala. «Io ho uno che dorme. E tu?»
    - 'Il bambino sfoglia il suo e, quando trova un dormiglione, grida: «Ce l’ho!»'
    - Affiancate le pagine e fatti raccontare la sua. «Il cane dorme in una cesta.»
    - Ora il bambino ti dice che cosa fa qualcuno, e a cercare sei tu. Se non ce l’hai, ha vinto.
  tip: Dagli il libro che conosce meglio. Mangiare, correre e sorridere ci sono in quasi ogni storia.
  easier: Apri il suo libro a una pagina in cui la coppia si vede.
  harder: Dopo ogni coppia, dice una differenza tra le due figure.
- id: 30618
  source: '533d2c5c'
  title: Metti in posa la statua
  why: Il bambino deve dire che cosa va dove, perché le opere non si toccano.
  steps:
    - Siediti per terra senza muovere un muscolo e spiega che questa statua si sposta a parole.
    - Fai un esempio. «Metti la mano dietro la testa.»
    - Esegui ogni istruzione con un rumore di pietra, mantenendo tutte le precedenti.
    - Se dice «fai così», rispondi a labbra ferme che le statue non ci vedono.
    - Quando la statua è tutta un nodo, chiedi come si intitola l’opera e poi sgretolati.
  tip: Se si blocca, chiedi «Sopra, sotto o accanto?» per mettere le parole a portata di mano.
  easier: Prima metti in posa il bambino, così sente diversi ordini.
  harder: Il bambino si mette in posa alle tue spalle e ti guida a parole a fare lo stesso.
- id: 30619
  source: 'b48c72c2'
  title: Ferma lo scarabeo
  why: Il bambino cerca, tra le parole che conosce, quelle che vanno insieme.
  steps:
    - Metti due dita in piedi sul suo polso. È uno scarabeo diretto alla spalla.
    - Di’ «Solo tre animali possono fermarmi!» e comincia a salire.
    - Barcolla a ogni nome, e al terzo ruzzola fino in fondo.
    - 'Riparti: ora temi solo tre frutti, o tre cose con le ruote.'
    - Offri il tuo braccio e lascia che scelga l’argomento.
  tip: Se serve tempo per pensare, lo scarabeo può riposarsi al gomito.
  easier: Chiedine due, tra le cose che vede.
  harder: 'Lo scarabeo ormai è abituato a cani e gatti: servono animali che non ha mai sentito.'
- id: 30620
  source: '72eb6510'
  title: Anch’io, io no
  why: 'Dire qualcosa di sé e ascoltare l’altro: le chiacchiere sono fatte di questo.'
  steps:
    - Mettetevi ai due capi della stanza.
    - Di’ una cosa vera. «Io adoro saltare nelle pozzanghere.»
    - Se il bambino può dire «Anch’io», fate tutti e due un passo avanti. Se è «Io no», ti dice che cosa preferisce.
    - Ora tocca al bambino dire e a te rispondere.
    - Continuate finché i vostri piedi si toccano.
  tip: Di’ con sincerità i tuoi «io no». Comincerà a scegliere cose che crede vere per te, ed è una bella conquista.
  easier: Restate sull’argomento cibo.
  harder: Cominciate ogni turno con «Una volta io...» e raccontate una cosa che avete fatto.
- id: 30621
  source: '34c7de71'
  title: La giornata dell’orsetto
  why: Un bambino che non racconta la sua giornata può avere voglia di scambiare notizie con un orso.
  steps:
    - Quando rientrate, prendi un orsetto e accorgiti che ha il fiatone.
    - Suggerisci al bambino di chiedergli che cosa ha combinato.
    - Fallo confessare un pezzetto alla volta. «Sono andato lontano.» Dove? «Sulla luna.» Perché?
    - 'Venuta fuori la verità, l’orsetto chiede: «Oggi c’eri anche tu sulla luna? E allora che cosa hai fatto?»'
    - Fagli trovare quelle notizie molto più emozionanti delle sue.
  tip: Mentre il bambino risponde, tu guarda l’orso.
  easier: Suggerisci sottovoce le domande da riferire.
  harder: Domani il bambino fa la voce dell’orsetto e tu indaghi.
- id: 30622
  source: '40a094e3'
  title: Il coso
  why: Il bambino risale da quello a cui serve una cosa a come si chiama.
  steps:
    - 'Mentre vi preparate a uscire, schiocca le dita e di’: «Ci servono le tue cose, lì. Dai. Le case dei piedi.» Hai dimenticato la parola «scarpe».'
    - Continua a spiegare finché il bambino ti dà la parola.
    - Ripetila con enorme sollievo e premitela sulla fronte, perché resti lì.
    - Dimenticane altre. L’ombrello diventa «il fermapioggia» e la porta «lo sportellone da cui si esce».
    - Chiedi se è caduta anche qualche parola sua, e indovinala.
  tip: Sveltisce le mattine lente, perché di solito va a prendere la cosa per mostrartela.
  easier: Mentre parli, mima come si usa.
  harder: Perdi anche i verbi. «Dobbiamo cosare l’autobus.»
- id: 30624
  source: '411c7c94'
  title: Oh no, non ho visto!
  why: Un’acrobazia finita si può raccontare solo al passato.
  steps:
    - Su un prato in piano, stai vicino al bambino e chiedi una mossa strabiliante sul posto.
    - Proprio mentre la fa, fingi uno starnuto o un enorme battito di ciglia.
    - 'Lamentati: «Non ho visto! Dimmi che cosa hai fatto.»'
    - Ripetilo con ammirazione. «Hai saltato e poi hai fatto un capitombolo?» Provaci tu, seguendo il racconto.
    - Perditene ancora una o due, poi tieni gli occhi spalancati e goditi l’ultima in tutto il suo splendore.
  tip: «Ho corruto» vuol dire che ha scoperto una regola. Rispondi solo «Hai corso!» e vai avanti.
  easier: 'Chiedi: «Hai saltato o hai girato?»'
  harder: Perditi un numero di tre mosse e chiedi quale veniva prima.
- id: 30625
  source: '3cfbaae5'
  title: Sapevo che l’avresti detto
  why: Per ingannarti, il bambino deve progettare una frase e tenerne segreto il finale.
  steps:
    - Sedetevi faccia a faccia, e vantati di saper dire tutto quello che dice, nello stesso momento.
    - Suggerisci un inizio, come «A pranzo ho mangiato...», e chiedi di parlare lentamente.
    - Guarda la sua bocca e strascica le parole insieme. All’ultima, buttati con sicurezza. «Ho... mangiato... calzini!»
    - 'Fissatevi. Fatti ripetere tutta la frase e insisti: «È proprio quello che ho detto.»'
    - Dopo qualche giro, comincia tu una frase lenta e lascia che provi a dirla con te.
  tip: Ogni tanto azzeccane una in pieno. Il prossimo finale sarà molto più folle.
  easier: Tenete sempre lo stesso inizio breve, come «Mi piace...»
  harder: Il bambino inventa la frase intera, con una sorpresa in mezzo oltre che alla fine.
- id: 30627
  source: '1e611bc9'
  title: Solo se hai i calzini
  why: Il bambino controlla la prima metà di una frase prima di eseguire la seconda.
  steps:
    - Parla alla stanza come se ci fosse una folla. «Se hai un naso, salta!»
    - Dai qualche altro ordine che vale per il bambino.
    - 'Poi prova: «Se hai la coda, fai un giro.» Lascia che controlli.'
    - Aggiungine alcuni su cui riflettere, come aver mangiato pane oggi o essere più grande di un neonato.
    - 'Finisci con: «Se sei una persona a cui voglio bene, vieni qui.»'
  tip: 'Il difficile è non muoversi, quindi dagli qualcosa da fare: incrociare le braccia e dire «Io no».'
  easier: Prima fai la domanda, poi di’ l’azione.
  harder: Usa «Se non hai...» oppure cedi il comando.
- id: 30629
  source: '4e92a069'
  title: Ogni macchia ha una storia
  why: I segni sui vestiti a fine giornata ricordano cose che vale la pena raccontare.
  steps:
    - Al momento di spogliarsi, stendi maglia e pantaloni del bambino e scrutali come un detective.
    - Trova una macchia. «Aha. Verde, sul ginocchio sinistro. Hai ricevuto un bacio da una rana.»
    - Lascia che ti dica com’è andata davvero.
    - Chiedi chi altro c’era e che cosa è successo dopo.
    - Mostra una tua macchia o una piega, e raccontane la storia in cambio.
  tip: Accogli ogni macchia con piacere. Se sembra una sgridata, il testimone non ricorderà niente.
  easier: Scegli una macchia che hai visto nascere, e raccontatela insieme.
  harder: Mettete tre macchie in ordine di arrivo.
- id: 30630
  source: 'c9f6ede8'
  title: La torre delle chiacchiere
  why: È più facile restare su un argomento per più turni, se si vedono i turni che si impilano.
  steps:
    - Metti un pugno sul ginocchio e di’ qualcosa su un argomento che il bambino adora. «Le ruspe fanno rumore.»
    - Per mettere il suo pugno sopra, dice un’altra cosa sulle ruspe.
    - Aggiungi il tuo con una frase che segue la sua; finite le mani, sfila quella in fondo.
    - Lasciate che la torre si stacchi dal ginocchio e salga oltre i nasi.
    - Quando qualcuno cambia argomento, oscilla e crolla, e con quello nuovo se ne comincia un’altra.
  tip: Fai più commenti che domande. «Non ne ho mai guidata una» ottiene una risposta più lunga di «Di che colore sono?»
  easier: Puntate a quattro pugni.
  harder: Scegliete l’argomento a turno, così deve parlare anche del tuo.
- id: 30631
  source: '760e4f72'
  title: Il grande viaggio della formica
  why: Una tavola apparecchiata è piena di posti da scavalcare, aggirare e attraversare.
  steps:
    - 'Mentre aspettate di mangiare, metti un dito sul bordo lontano: è una formica che vuole andare a trovare il bambino.'
    - Marcia fino al cucchiaio e fermati. «Un tronco! Passo sopra o sotto?»
    - Fai come dice, con gran fatica.
    - 'Davanti al bicchiere e al piatto, chiedi solo: «E adesso?»'
    - All’arrivo la formica è troppo stanca per ricordare la strada, e per tornare a casa deve farsela spiegare.
  tip: Se dice «attraverso» il bicchiere, provaci e sbatti la testa. I consigli impossibili sono metà del divertimento.
  easier: Il suo dito fa strada e le parole le dici tu.
  harder: Aggiungi «in mezzo», «lungo» e «tutto intorno».
- id: 30632
  source: '5dd389bd'
  title: Chi l’ha detto?
  why: Il bambino capisce chi parla solo dal tipo di cose che dice.
  steps:
    - Acchiappa una frase nell’aria, portala all’orecchio e ripetila. «Apri bene, che ti conto i denti.»
    - Chiedi a chi può essere caduta.
    - 'Acchiappane altre: di un autista di autobus, di un gatto affamato, di qualcuno di famiglia.'
    - Mettici anche una delle frasi tipiche del bambino.
    - Lascia che ne acchiappi una da far indovinare a te.
  tip: Preparati a quando imiterà te. Sarà un ritratto fedele.
  easier: Fai anche la voce e proponi due persone tra cui scegliere.
  harder: Chiedi a chi è stata detta, e che cosa ha risposto.
- id: 30633
  source: '5d32567c'
  title: Maestà, quanti passi?
  why: Per attraversare il prato servono ogni volta una domanda completa e un po’ di trattativa.
  steps:
    - Mettiti a dieci passi, con le dita sulla testa a fare da corona.
    - Il bambino chiede un modo per avvicinarsi. «Per favore, posso fare tre salti da rana?»
    - 'Concedi quasi tutto. Ogni tanto di’: «Le rane mi inquietano. Che altro proponi?»'
    - Lascia che pensi a qualcos’altro e chieda di nuovo.
    - Chi raggiunge Sua Maestà prende la corona.
  tip: Quando tocca a te, chiedi passi stravaganti, come tremolii da budino all’indietro. Li riuserà.
  easier: A palazzo basta un «Posso saltare?»
  harder: Sua Maestà vuole sapere anche perché.
- id: 30635
  source: 'b5927b35'
  title: Fermo, orso, perché...
  why: Quest’orso non bada ai «no», ma ascolta sempre un buon motivo.
  steps:
    - 'Fai marciare un orsetto sul pavimento, annunciando: «Vado a lavare i miei libri nella vasca.»'
    - Quando il bambino protesta, l’orso rallenta ma non si ferma. «Perché no?»
    - A qualsiasi motivo, inchioda. «Si inzuppano? Non ci avevo pensato.»
    - Chiede che cosa dovrebbe fare invece, e ringrazia.
    - Poi gli viene un’altra idea, come tenere la minestra in tasca.
  tip: Dai il via con un lungo «perchééé» e fai marciare l’orso sul posto finché arriva il resto.
  easier: 'Fagli chiedere: «Si bagnano?»'
  harder: L’orso aggira il primo motivo, così ne serve un secondo.
- id: 30637
  source: 'f62dd038'
  title: I nostri segnali segreti
  why: Il bambino scopre che qualsiasi gesto può avere un significato, se in due ci si mette d’accordo.
  steps:
    - All’ingresso del parco giochi, chiedi come potreste dirvi «Guardami» da lontano senza gridare.
    - Adotta quello che inventa, e createne altri due per «Vieni qui» e «Ti voglio bene».
    - Provateli a tre passi, poi a dieci.
    - Lascia che vada a giocare dove puoi vederlo, e rispondi subito a ogni segnale.
    - Tornando a casa, chiedi quale altro segnale vi sarebbe servito.
  tip: Un segnale di sua invenzione per «ancora due giri» suscita meno proteste delle parole.
  easier: Usate un solo segnale, da mandare e ricambiare.
  harder: Unite due segnali per fare un messaggio più lungo.
- id: 30639
  source: '9502e24e'
  title: Ci vediamo in sogno
  why: Per darsi appuntamento serve un vero botta e risposta, anche se è per il cuore della notte.
  steps:
    - 'Con la luce bassa, chiedi: «Dove ci troviamo stanotte, in sogno?»'
    - Fissate il punto preciso. «La spiaggia è grande. Accanto alla barca o sopra?»
    - Di’ come pensi di arrivarci, e chiedi come farà il bambino.
    - Decidete chi porta che cosa.
    - 'Ripassate il piano sottovoce e di’: «Ci vediamo lì.»'
  tip: Al mattino scusati per il ritardo e chiedi che cosa è successo prima del tuo arrivo.
  easier: Proponi due posti che conosce bene.
  harder: Fatti ripetere gli accordi, per non perderti.
- id: 30640
  source: 'b6d184e8'
  title: Scriva, prego
  why: Sentendo rileggere le sue parole esatte, il bambino nota che cosa ha detto e che cosa ha tralasciato.
  steps:
    - Siediti come in ufficio, con la matita pronta, e chiedi a chi va la lettera.
    - Chiedi che cosa bisogna raccontare di oggi a quella persona.
    - Scrivi tutto, compresi «ehm» e «questo non scriverlo».
    - Rileggi con voce seria.
    - Chiedi se chi legge capirà chi è «lui», o dove è successo. Aggiungi le correzioni e falla firmare.
  tip: Di’ ogni parola mentre la scrivi. Rallenterà per seguirti, e penserà più avanti.
  easier: Suggerisci degli inizi da completare, come «Oggi ho...»
  harder: Aggiungete una domanda per chi legge, e consegnate la lettera per avere risposta.
- id: 30641
  source: '533a5c92'
  title: Chi dei due sono io?
  why: Per toglierti dalla confusione, il bambino deve mettere in parole le differenze.
  steps:
    - Guardatevi allo specchio, e sussulta. Siete così uguali che non ricordi più chi sei tu.
    - Elenca le prove. «Due occhi, due occhi. Un naso, un naso. Mi sa che all’asilo ci vado io.»
    - Chiedi se riesce a trovare anche una sola differenza.
    - Verifica con cura ogni affermazione e ripetila per intero. «È vero, i tuoi capelli sono più ricci dei miei.»
    - Dopo quattro o cinque, accetta con un po’ di rammarico di essere la persona grande.
  tip: Potresti sentire cose molto schiette sulla tua faccia. È solo precisione.
  easier: Affiancate le mani e chiedi quale è più grande.
  harder: Chiedi differenze che lo specchio non può mostrare.
- id: 30642
  source: 'c0d6155f'
  title: Assurdo o sensato?
  why: Il bambino valuta una frase intera, poi la ricostruisce perché abbia senso.
  steps:
    - Siediti accanto alla vasca, con il bambino a portata di braccio. Stabilite che una frase assurda merita uno schizzo e una sensata un cenno.
    - 'Di’ con faccia seria: «I pesci nuotano nel mare.» Poi: «Mi lavo i denti con una banana.»'
    - Dopo lo schizzo, chiedi di aggiustartela.
    - Provane qualcuna solo capovolta, come «Il latte ha bevuto il gatto».
    - Lascia che ne inventi qualcuna, e dai il verdetto sguazzando con una mano.
  tip: Si può aggiustare in più modi. «Sfamo la mia scimmia con una banana» va altrettanto bene.
  easier: Metti la parola assurda in fondo.
  harder: Chiedi due modi diversi di aggiustare la stessa frase.
- id: 30643
  source: '92e795b9'
  title: La papera non sa la storia
  why: Il bambino racconta una storia che conosce bene ad attori che non l’hanno mai sentita.
  steps:
    - Inginocchiati a portata di braccio del bambino seduto. Annuncia che due giochi da bagno vogliono recitare una delle sue storie preferite, e chiedi quale.
    - Lascia che assegni le parti. Il bicchiere può fare da casa o da barca.
    - 'Fai avanzare a nuoto il primo giocattolo, che sussurra: «Che cosa faccio? Che cosa dico?»'
    - 'Recita solo quello che ti dice, con un piccolo schizzo; poi l’altro chiede: «E dopo che succede?»'
    - Quando dice che è finita, i due fanno un inchino così profondo che cadono in acqua.
  tip: Se va dritto al pezzo più bello, recitate prima quello.
  easier: Racconta tu, e fai dimenticare al giocattolo solo la battuta più famosa.
  harder: Un giocattolo vuole fare il finale troppo presto, e bisogna dirgli che cosa viene prima.
