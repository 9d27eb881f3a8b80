- id: 10801
  source: '6faccde2'
  title: Un buco nella mano
  why: Se ogni occhio vede una cosa diversa, il bambino le vede unite in qualcosa di impossibile.
  steps:
    - Arrotola il foglio a tubo. Il bambino, seduto, lo usa per guardare qualcosa in fondo alla stanza.
    - Fagli appoggiare la mano libera al lato del tubo, a metà, con il palmo verso di sé.
    - Chiedi di aprire tutti e due gli occhi e continuare a guardare lontano.
    - Quando strilla, controlla che la mano non abbia danni.
    - Fagli chiudere un occhio alla volta per capire chi vede che cosa.
  tip: Se il buco non compare, passate il tubo all’altro occhio.
  easier: Tieni tu il tubo e usa la tua mano.
  harder: Si fa scorrere il buco dal palmo a un dito, e ci si inquadra la tua faccia.
- id: 10802
  source: 'f6f96517'
  title: L’acqua indecisa
  why: La pelle segnala i cambiamenti più che le temperature, e così due mani possono litigare in buona fede.
  steps:
    - 'Allinea tre ciotole sull’asciugamano: acqua fredda da un lato, tiepida dall’altro e un misto in mezzo.'
    - Il bambino tiene una mano in ogni ciotola esterna mentre conti fino a quaranta.
    - Le due mani saltano insieme in quella centrale.
    - Intervistale separatamente. «Calda, dice? La sua amica qui dice fredda.»
    - Lasciale dentro finché si sono messe d’accordo.
  tip: Prima fai scorrere l’acqua fredda. Più grande è la differenza, più strana è la sensazione.
  easier: Una mano sola passa dalla fredda alla media, poi dalla tiepida alla media.
  harder: Metti a mollo le tue mani e fagli prevedere che cosa dirà ciascuna.
- id: 10803
  source: '3084e737'
  title: Fermata al gomito
  why: Un tocco lento sembra più avanti di dov’è, e ci cascano quasi tutti.
  steps:
    - 'Il bambino tende un braccio nudo con il palmo in su. Mostra la piega del gomito: è la stazione.'
    - Mentre tiene gli occhi chiusi, sali dal polso con un polpastrello, a piccoli zigzag.
    - Dice «Stop» quando sei esattamente in stazione.
    - Tieni il dito fermo mentre guarda quanta strada mancava.
    - Offri il tuo braccio e non fare di meglio.
  tip: Mettici quindici secondi buoni. Più vai piano, più inganna.
  easier: Tocca la stazione subito prima di partire.
  harder: Scendi dalla spalla, oppure vai veloce, e vedete che cosa è più facile da valutare.
- id: 10804
  source: '9ccb9293'
  title: La mappa dei suoni
  why: Per dare a ogni suono un posto sul foglio, il bambino deve ascoltare direzione e distanza.
  steps:
    - 'Sedetevi all’aperto. Il bambino fa un puntino al centro del cartone: è il posto dove si trova.'
    - Per ogni suono fa uno scarabocchio che gli somigli, dal lato da cui è arrivato.
    - I rumori vicini vanno accanto al puntino, quelli lontani sul bordo.
    - Indica una zona vuota e ascoltate insieme da quella parte.
    - Chiedi una visita guidata della mappa, con effetti sonori.
  tip: Il cartone resta piatto sulle ginocchia, così «dietro di me» è sempre il bordo vicino alla pancia.
  easier: Il bambino indica e i segni li fai tu.
  harder: I suoni in movimento si disegnano con una scia.
- id: 10806
  source: '6e4e6132'
  title: Colori fantasma
  why: Dopo aver fissato a lungo, il bambino vede un colore che nessuno ha disegnato.
  steps:
    - Il bambino colora una macchia tutta rossa, grande come il suo palmo, con un puntino nero al centro.
    - Deve fissare il puntino mentre conti piano fino a venti.
    - Facci scivolare sopra un foglio bianco e di’ di sbattere le palpebre. Che cosa fluttua lì, e di che colore è?
    - Guardate se il fantasma lo segue fin sul muro.
    - Scoprite che fantasma hanno il blu o il verde.
  tip: Una bella luce del giorno e gli occhi fermi sul puntino contano più di una coloritura precisa.
  easier: Usate una forma nera, che ne lascia una luminosa.
  harder: Scoprite che cosa disegnare per avere un cuore rosso fantasma.
- id: 10807
  source: 'd46f300c'
  title: Due nasi
  why: Le dita incrociate mandano un messaggio confuso, e una cosa sola può sembrare doppia.
  steps:
    - Chiedi al bambino quanti nasi ha, e se ha controllato di recente.
    - Aiutalo a incrociare il medio sull’indice, lasciando un piccolo incavo tra le punte.
    - A occhi chiusi, il bambino si passa piano l’incavo sulla punta del naso.
    - Chiedi di ricontare.
    - Provate a raddoppiare una nocca o la punta del tuo mignolo.
  tip: I due polpastrelli devono toccare insieme, e al naso di scorta possono servire dieci secondi per crescere.
  easier: Tieni tu le sue dita incrociate.
  harder: Tocca le punte incrociate con un dito o con due, e fai indovinare.
- id: 10808
  source: '84c1a485'
  title: Il braccio che si accorcia
  why: Una spalla può spostarsi senza farsi sentire, e il bambino va a caccia del movimento che gli è sfuggito.
  steps:
    - Il bambino si mette davanti a un muro con un braccio teso, in modo da sfiorarlo appena con le dita.
    - Senza spostare i piedi, il bambino piega quel braccio e si spalma bene sul gomito una crema restringente immaginaria.
    - Chiedi di stenderlo di nuovo. Di solito non ci arriva più. «Oh, no. Ne abbiamo messa troppa.»
    - Lascia che scuota il braccio e lo allunghi finché tocca.
    - Rifatelo piano. Riesce a sentire quale parte se ne va indietro di nascosto?
  tip: 'Fallo partire proprio al limite. Strofinando, la spalla arretra un po’: il trucco è tutto qui.'
  easier: Accorcia il tuo braccio mentre ti guarda di lato.
  harder: Sfidalo a stare così immobile che la crema non faccia effetto.
- id: 10809
  source: 'e5d602f2'
  title: Tre rumori insieme
  why: Per accorgersi di quale suono manca, bisogna distinguere i pezzi di un baccano.
  steps:
    - 'Diventa una macchina con tre pezzi: un piede che batte, le mani che strofinano e la lingua che schiocca. Mostrali uno per uno.'
    - Il bambino, che ripara le macchine, si gira di spalle mentre li fai andare tutti e tre.
    - Fai guastare un pezzo e continua con gli altri.
    - Dice qual è il guasto, poi viene a ripararlo con un colpetto sulla tua spalla.
    - Riparti e guastati da un’altra parte.
  tip: I pezzi non devono andare a tempo. Una macchina sgangherata è più facile da fare e si ascolta altrettanto bene.
  easier: Fai una macchina con due pezzi soli.
  harder: Un pezzo rallenta soltanto.
- id: 10812
  source: 'ae865381'
  title: Atterraggio con un occhio solo
  why: Mancando il bersaglio di poco, il bambino scopre a che cosa serve il secondo occhio.
  steps:
    - Alza un dito come piattaforma, all’altezza dei suoi occhi e a quasi un braccio di distanza.
    - Il bambino si copre un occhio e ci fa scendere sopra, dritto dall’alto, un dito-elicottero.
    - Avvicina o allontana la piattaforma e concedi cinque tentativi.
    - Altri cinque voli con tutti e due gli occhi aperti.
    - Chiedi a chi pilota che cosa è cambiato.
  tip: L’elicottero deve scendere in un colpo solo. A forza di aggiustamenti ci si arriva sempre.
  easier: Offri la cima del pugno.
  harder: 'Sempre con un occhio, ma prima si fa oscillare la testa: vedete se aiuta.'
- id: 10813
  source: 'bee9b6ed'
  title: Versamene uguale
  why: Il bambino sente un peso che cresce e coglie l’istante in cui ne pareggia un altro.
  steps:
    - Inginocchiati accanto alla vasca. Dai al bambino seduto due bicchieri uguali da tenere sopra l’acqua e chiedi di chiudere gli occhi.
    - Riempine uno in parte con la caraffa.
    - Versa un filo d’acqua nell’altro finché dice che pesano uguale.
    - Affiancate i bicchieri e confrontate i livelli.
    - Svuotateli sulle tue mani e ricominciate con un’altra quantità.
  tip: Versa lungo la parete interna, così il suono non aiuta.
  easier: Riempili tu in modo diverso e chiedi dove ce n’è di più.
  harder: Togli il primo bicchiere, così deve pareggiarlo a memoria.
- id: 10814
  source: 'a69ce181'
  title: Il puntino che si restringe
  why: In ogni occhio c’è un movimento minuscolo e rapido, che coglie solo chi guarda bene.
  steps:
    - Sedetevi vicino a una finestra, non al sole diretto, e lascia che il bambino studi il puntino nero del tuo occhio.
    - Chiudi e copri gli occhi mentre conta fino a quindici.
    - Avvisa di prepararsi, poi apri. Che cosa ha fatto il puntino?
    - Rifallo e fatti mostrare il cambiamento con indice e pollice.
    - Guarda i suoi, e chiedi se l’ha sentito succedere.
  tip: Negli occhi scuri il bordo della pupilla si vede meglio con la luce di lato.
  easier: Cercate solo i colori, le pagliuzze e la faccina riflessa.
  harder: Copri un occhio solo e fagli guardare l’altro.
- id: 10815
  source: 'c60dd333'
  title: Dove vanno i colori di notte
  why: Con pochissima luce le forme si vedono ancora, ma i colori scappano via.
  steps:
    - Mescola sei pastelli accanto al foglio e oscura la stanza finché si vedono appena.
    - Chiacchierate un minuto, mentre gli occhi si abituano.
    - Ordina un disegnino con l’erba verde, una casa rossa e il cielo blu. Il bambino sceglie i pastelli meglio che può.
    - Chiedi quanto ci scommetterebbe.
    - Accendi la luce e ammirate il prato viola.
  tip: Se li azzecca tutti, non è abbastanza buio. Accosta ancora un po’ la porta.
  easier: Basta provare a trovare il rosso.
  harder: Fate entrare la luce poco a poco e guardate quale colore torna per primo.
- id: 10816
  source: '3c5ff4e1'
  title: Dito cerca dito
  why: Il bambino si orienta con il senso interno di dove sono le sue mani.
  steps:
    - 'Il bambino, seduto, allarga le braccia: ogni indice è un’astronave.'
    - A occhi chiusi le avvicina piano davanti alla pancia, punta contro punta.
    - Se l’aggancio riesce, sibila come un portellone. Se fallisce, il bambino si blocca e guarda.
    - Provate in alto sopra la testa, poi dietro la schiena.
    - Vedete se muovendo il dito che aspetta è più facile trovarlo.
  tip: Ogni aggancio va fatto ben lontano dal viso.
  easier: Si aggancia un dito al palmo dell’altra mano.
  harder: Tu parcheggi un’astronave in un posto strano e dici a quale dito agganciarsi.
- id: 10821
  source: 'd7a77d25'
  title: Il profumo che sparisce
  why: Il naso smette di segnalare un odore che resta, e il bambino può sentirlo svanire.
  steps:
    - Il bambino annusa il sapone e mostra con le dita quanto è forte, da zero a cinque.
    - Lo tiene vicino al naso, respirando normalmente, mentre chiacchierate per un minuto o due.
    - Chiedi un nuovo voto. Ha consumato tutto il profumo?
    - Annusalo tu e dai un cinque pieno.
    - Andate insieme in fondo alla casa, tornate e lascia che riprovi.
  tip: Scegli una saponetta delicata. La prossima volta che rientrate da una gita, sentite se la casa ha un odore.
  easier: 'Chiedi solo: «Più forte o più debole di prima?»'
  harder: Trovate la pausa più breve che fa tornare tutto il profumo.
- id: 10822
  source: '8d1ed397'
  title: La sonda degli abissi
  why: Con un po’ di pratica, il tatto sembra uscire dalla mano e spostarsi sulla punta dell’attrezzo.
  steps:
    - Fai sedere il bambino per terra, a occhi chiusi, con il cucchiaio impugnato dalla parte larga. È una sonda che esplora il fondale buio.
    - Posa la spugna, il pettine o il bicchiere, tieni fermo l’oggetto e guidaci contro il manico.
    - Lo tasta, lo gratta e ne segue il contorno, comunicando via radio quello che trova. «Ha un bordo. C’è un buco!»
    - Chiedi la sua ipotesi migliore, poi lascia che guardi.
    - Posa il prossimo oggetto misterioso.
  tip: 'Se dà solo colpetti, suggerisci di trascinare la punta: si capisce molto di più.'
  easier: Mostra prima i tre oggetti.
  harder: Chiedi se il bicchiere è dritto o capovolto, o da che parte guardano i denti del pettine.
- id: 10823
  source: '2ea61e96'
  title: Prendi un suono per la coda
  why: Il bambino tiene stretto un suono che svanisce, mentre altri più forti si contendono le sue orecchie.
  steps:
    - 'Sedetevi in un posto animato e aspettate un suono in movimento: un carrello, un aereo, dei tacchi.'
    - Pizzicate l’aria tutti e due per prenderlo per la coda.
    - Guardatevi le ginocchia e tenete stretto finché riuscite a sentirlo.
    - Aprite le dita quando scappa, e guardate chi ha resistito di più.
    - Lascia che il bambino scelga il prossimo da acchiappare.
  tip: 'Potrebbe batterti davvero: le orecchie giovani sono spesso più fini.'
  easier: Seguitelo anche con gli occhi.
  harder: Tenete un suono diverso in ogni mano.
- id: 10825
  source: '807bfed7'
  title: Il dito di legno
  why: Accarezzando il tuo dito insieme al suo, il bambino ha la strana sensazione che il suo sia diventato di legno.
  steps:
    - Chiedi al bambino di alzare un indice e accarezzarlo davanti e dietro con pollice e indice dell’altra mano.
    - Ora appoggia il tuo indice al suo, polpastrello contro polpastrello, per fare un unico ditone.
    - Il bambino accarezza la coppia su e giù nello stesso modo. Quale lato si è addormentato?
    - Fagli cercare la linea esatta in cui finisce il suo dito e comincia il tuo.
    - Sfila il dito per rompere l’incantesimo, poi prova tu ad accarezzare.
  tip: È molto più strano se guarda il soffitto. Prima scaldati la mano, così passa per la sua.
  easier: Il bambino accarezza il suo dito, poi il tuo, e li confronta.
  harder: Intrecciate tutte le dita. Senza guardare, il bambino tocca ogni nocca e dice di chi è.
- id: 10826
  source: '2f256c87'
  title: La collina viene con noi
  why: In viaggio le cose vicine sembrano correre indietro, mentre quelle lontane ci fanno compagnia.
  steps:
    - Seduti al finestrino di un autobus o di un treno, fai scegliere al bambino una cosa vicina, una più lontana e una all’orizzonte.
    - 'Lancia una gara: chi resta con voi più a lungo?'
    - Salutate ognuna quando si ritira.
    - Chiedi di fissare un albero a media distanza. Da che parte sembrano scorrere le cose dietro?
    - Lascia che scelga un vincitore sicuro per il turno dopo.
  tip: Funziona anche a piedi, guardando di lato attraverso una cancellata. La luna di giorno è imbattibile.
  easier: Confrontate un lampione e una nuvola.
  harder: Usate lo scorrimento per capire quale di due palazzi lontani è più vicino.
- id: 10827
  source: '62ea0ae5'
  title: Occhi fermi, mondo mosso
  why: Quando la testa gira gli occhi restano sul bersaglio, perché il corpo sente il movimento e lo corregge.
  steps:
    - Sedetevi, e fai guardare al bambino le linee del suo palmo.
    - Fagli agitare in fretta quella mano di qua e di là. Dove sono finite le linee?
    - Ora la mano sta ferma e la testa fa un «no» piccolo e svelto. Le linee restano nitide!
    - Fallo tu, fissando il suo naso, così può vedere che cosa combinano i tuoi occhi.
  tip: Bastano tre o quattro piccoli movimenti.
  easier: Guardatevi solo gli occhi durante un «no» lento.
  harder: Prevedete se funziona anche facendo sì, poi provate.
- id: 10828
  source: '0be6afe8'
  title: Critica gastronomica
  why: Un boccone ha un inizio, un centro e un retrogusto, se si rallenta abbastanza da trovarli.
  steps:
    - 'Da chef in ansia, servi al bambino seduto una striscia di pane tostato con sopra frutta schiacciata: deve recensirla.'
    - Spiega che su questo giornale le parole «buono» e «che schifo» sono vietate.
    - Quando ha mandato giù un morso lento, chiedi che cosa è arrivato prima e che cosa dopo.
    - Aspettate un momento. C’è ancora qualche sapore in giro?
    - Servi il morso successivo con la frutta in giù, e chiedi se la storia cambia.
  tip: 'I paragoni vengono più facili degli aggettivi: prova con «A che cosa somigliava?»'
  easier: Proponi delle coppie tra cui scegliere, come aspro o dolce.
  harder: Chiedi una modifica alla ricetta, e recensite quella.
- id: 10829
  source: '108f0f7c'
  title: Sprofondare nel pavimento
  why: Se le gambe scendono abbastanza piano, il pavimento non è più dove il bambino l’aveva lasciato.
  steps:
    - Il bambino si sdraia per terra sulla schiena, a occhi chiusi.
    - Inginocchiati e prendi i suoi talloni nei palmi aperti. Alzali di circa due spanne, con la sua schiena ben appoggiata a terra, e resta così per quaranta secondi.
    - Abbassali più lentamente che puoi.
    - Chiedi di dire «Pavimento» quando si aspetta di toccare. Continua a scendere, e a scendere ancora.
    - Dopo l’atterraggio, chiedi dove sembravano finite le gambe.
  tip: Le gambe devono essere del tutto molli. Scuotile un po’ finché ne senti tutto il peso.
  easier: Provate con un avambraccio, con il gomito appoggiato a terra.
  harder: Fermati a metà e fatti mostrare con le mani quanto manca.
- id: 10831
  source: '61353bfa'
  title: Niente è solo bianco
  why: Vista da una finestrella, una cosa bianca si rivela spesso color panna, grigia o azzurra.
  steps:
    - Fai in un foglio bianco un buco grande come un polpastrello.
    - Chiedi al bambino di indicare cinque cose bianche nella stanza.
    - Tiene il foglio a braccio teso e le guarda una per una dal buco, confrontandole con la carta.
    - Smascherate gli impostori. «E così, porta, eri giallina fin dall’inizio!»
    - Controllate la stessa parete vicino alla finestra e in un angolo.
  tip: Mettetevi in modo che la luce del giorno cada sul foglio.
  easier: 'Appoggia il foglio a ogni cosa e chiedi: «Uguale o diverso?»'
  harder: Indagate sulle cose che dicono di essere nere.
- id: 10833
  source: 'b3fdb85a'
  title: Dove finiscono i calzini?
  why: Il corpo è sempre toccato da cose che ha smesso di segnalare, e il bambino può risintonizzarsi.
  steps:
    - Mentre aspettate seduti da qualche parte, restate immobili e guardate dritto davanti.
    - 'Chiedi: «Senza muoverti, riesci a sentire dove finiscono i calzini?»'
    - 'Cercate altre cose da dentro: un polsino, un colletto, i capelli sulla fronte.'
    - Provate con il terzo dito del piede. Ma c’è davvero?
    - Concedetevi un movimento minuscolo e notate come si accende tutto.
  tip: Dopo ogni domanda lascia dieci secondi buoni di silenzio.
  easier: Cominciate dal sedile che ha sotto.
  harder: Scoprite da quale narice entra più aria.
- id: 10834
  source: 'f0bf3c01'
  title: Il limone che non c’è
  why: Il ricordo di un sapore può bastare a far venire l’acquolina davvero.
  steps:
    - Chiedi al bambino di controllare quanto è bagnato sotto la lingua.
    - 'Porgi uno spicchio di limone immaginario e descrivilo piano: freddo, lucido, che gocciola lungo il pollice.'
    - Annusatelo, contate fino a tre e mordete tutti e due.
    - Fagli ricontrollare sotto la lingua. Che cosa hanno fatto le guance?
    - Lascia che ti serva qualcosa di invisibile e te lo descriva finché quasi ne senti il sapore.
  tip: Se non ha mai assaggiato il limone, usa la cosa più aspra che conosce.
  easier: Immaginate il suo piatto preferito che arriva in tavola.
  harder: Trovate un cibo immaginario che faccia sentire la bocca secca o fredda.
- id: 10836
  source: 'abf8b56a'
  title: Quando le righe si sciolgono
  why: Il bambino trova la distanza esatta a cui i suoi occhi rinunciano ai dettagli e cominciano a mescolare.
  steps:
    - Riempite insieme un quadratino di righe sottili rosse e gialle, una accanto all’altra.
    - Tienilo alzato in fondo alla stanza più lunga che avete.
    - 'Il bambino si allontana di qualche passo, si gira e riferisce: «Ancora a righe.»'
    - Continua ad allontanarsi finché le righe si sciolgono. Di che colore è adesso il quadrato?
    - Fallo riavvicinare piano fino al passo esatto in cui ricompaiono; poi trovate il tuo.
  tip: Se lo spazio non basta, fate una macchia di puntini minuscoli, che si sciolgono molto prima.
  easier: Disegna tu le righe, e allontanati tu.
  harder: Aggiungete un quadrato tutto arancione e vedete da che distanza li distingue.
- id: 10837
  source: 'e65ab3be'
  title: La mosca sparita
  why: In ogni occhio c’è un piccolo punto che non vede niente, e il bambino può nasconderci una mosca.
  steps:
    - Disegna una ranocchia a sinistra del foglio e, un palmo più a destra, una mosca grande come un pisello.
    - Il bambino si copre l’occhio sinistro e fissa solo la rana.
    - Tieni il foglio a un braccio di distanza e avvicinalo piano.
    - Dice «Gnam!» quando la mosca sparisce.
    - Continua ad avvicinarlo, e la mosca scappa di nuovo.
  tip: Basta un’occhiata alla mosca per farla tornare. Fai domande sulla rana per tenere lì lo sguardo.
  easier: Fai la mosca più piccola e muoviti più piano.
  harder: Capovolgete il foglio e provate con l’altro occhio.
- id: 10838
  source: '32230824'
  title: Cartoline da annusare
  why: Anche gli odori leggeri e comuni possono riportare in un posto preciso.
  steps:
    - 'Spiega al bambino che non deve indovinare l’odore: deve dire dove lo porta.'
    - Mentre ha gli occhi chiusi, tieni il libro aperto sotto il suo naso.
    - 'Chiedi: «Dove sei? Chi c’è con te?»'
    - Proseguite il viaggio con il pastello, poi con il colletto della tua giacca.
    - Fagli scegliere qualcosa da farti annusare, e racconta sinceramente dove atterri.
  tip: Se non sa che dire, comincia tu. Un ricordo di quando avevi cinque anni avrà tutta la sua attenzione.
  easier: Chiedi se è un odore di dentro o di fuori.
  harder: Nomina un posto e fagli cercare un odore che porti lì.
- id: 10839
  source: '65ded17e'
  title: Le dita che fanno a turno
  why: Il bambino sente il peso passare da un dito all’altro, finché arrivano entrambi al punto di equilibrio.
  steps:
    - Fai sedere il bambino per terra con gli indici tesi e appoggiaci sopra il cucchiaio.
    - Chiedi quale dito porta più peso.
    - Fagli avvicinare le dita pianissimo, notando che uno si blocca mentre l’altro scivola.
    - Guardate dove si incontrano. Non è il centro, eppure il cucchiaio non è caduto.
    - Sfidalo a farle incontrare in un altro punto.
  tip: Con le mani asciutte e il cucchiaio più lungo che hai, i turni si sentono meglio.
  easier: Metti le mani sotto le sue per tenerle pari.
  harder: Si fa a occhi chiusi, dicendo quale dito si muove.
- id: 10840
  source: '17e18031'
  title: Orecchie da pipistrello
  why: Un libro è muto, eppure il bambino può sentirlo da come rimbalza la voce.
  steps:
    - Spiega che i pipistrelli trovano le cose lanciando un richiamo e ascoltando. Fai sedere il tuo in una stanza silenziosa.
    - Il bambino fa un leggero «shhh» mentre avvicini piano al suo viso un libro grande, come un muro. Fermati a un palmo. Il suono è cambiato?
    - Ora chiude gli occhi. Tieni il libro davanti al suo viso, oppure in grembo.
    - Fa «shhh», decide «Muro!» o «Cielo aperto!» e guarda.
    - Dopo cinque turni, il pipistrello lo fai tu.
  tip: Scegli una copertina rigida. Muovi le braccia prima di ogni turno, così il fruscio delle maniche non dà indizi.
  easier: Tiene il libro da sé, avvicinandolo e allontanandolo per far ondeggiare il suono.
  harder: 'Avvicina il muro durante un solo «shhh»: il bambino alza la mano quando lo sente.'
