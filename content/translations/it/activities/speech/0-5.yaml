- id: 30101
  source: 'fde1190b'
  title: Ma non mi dire!
  why: Quando ogni gorgoglio riceve una risposta, il bebè scopre per la prima volta com’è essere ascoltati.
  steps:
    - 'Stendi il bebè sulla schiena per terra, chinati e chiedi: «Allora, che novità ci sono?»'
    - Aspetta un suono qualsiasi. Va bene anche un grugnito o un singhiozzo.
    - Accoglilo come un pettegolezzo clamoroso. «No! Il gatto ha detto così?»
    - Chiedi com’è andata poi, e aspetta in silenzio la prossima puntata.
  tip: Distogliere lo sguardo è il suo modo di chiedere una pausa. Tieni la prossima domanda per quando i suoi occhi tornano.
  easier: Prendi per notizia un battito di ciglia o una stiracchiata.
  harder: A un suono breve dai una risposta breve, a uno lungo una lunga.
- id: 30102
  source: 'fc42ce6c'
  title: La u più lenta che c’è
  why: Un solo suono, molto rallentato, dà al bebè il tempo di vedere da dove escono le voci.
  steps:
    - Tieni il bebè in braccio con la testa sostenuta, a circa un avambraccio dal tuo viso.
    - Impiega tre secondi interi per stringere le labbra in un cerchietto.
    - Fanne uscire un dolce «uuuu», poi mantieni la forma in silenzio.
    - Guarda le sue labbra. Se fremono o si arricciano, sorridi e rifallo.
  tip: Siediti di fronte alla luce del giorno, così la tua bocca è illuminata e il bebè non strizza gli occhi.
  easier: Fai solo la forma, senza il suono.
  harder: Sciogli la «uuu» in una larga «aaa» e guarda se si allargano anche i suoi occhi.
- id: 30103
  source: '8a3f3af7'
  title: Ospite d’onore
  why: È lo sguardo del bebè a scegliere l’argomento, così le parole che sente corrispondono a ciò che vede.
  steps:
    - Porta piano il bebè in giro per la stanza, sostenendo la testa.
    - Fermati dove si posano i suoi occhi, anche se è una porta qualunque.
    - Fai le presentazioni ufficiali. «Posso presentarti la tenda? Tenda, ecco il mio tesoro.»
    - Racconta una cosa sulla nuova conoscenza, poi lascia un silenzio educato.
    - Passa oltre quando l’ospite perde interesse.
  tip: I neonati scelgono soprattutto spigoli e ombre. Va benissimo incontrare tre volte lo stesso stipite.
  easier: Resta a sedere e presenta le tue due mani.
  harder: Torna da una cosa preferita e dinne il nome subito prima che compaia.
- id: 30104
  source: 'dbd40f63'
  title: Pronti, si va... su!
  why: Le stesse parole prima di ogni sollevamento fanno capire al bebè che cosa sta per succedere.
  steps:
    - Inginocchiati accanto al bebè steso per terra e mostra le mani aperte.
    - Di’ «Pronti? Si va...» e infila le mani sotto la testa e il sederino.
    - Fermati così e senti se si dimena o si tende.
    - Al «su», sollevalo dolcemente in un abbraccio.
    - Rimettilo a terra con un «giùùù» che scende, e riproponi.
  tip: Usa queste parole anche tutte le altre volte che lo prendi in braccio. Un giorno si muoverà prima che arrivino le tue mani.
  easier: Togli la pausa e abbina solo le parole al gesto.
  harder: Di’ le parole tenendo le mani dietro la schiena.
- id: 30105
  source: '1372108f'
  title: Un calcio, uno schiocco
  needs: Scalcia stando sulla schiena
  why: Un calcetto che riceve risposta diventa, a poco a poco, un modo di chiedere.
  steps:
    - Durante un cambio per terra, lascia il bebè a gambe nude e inginocchiati ai suoi piedi.
    - A ogni calcio, schiocca una volta la lingua.
    - Finché le gambe sono ferme, resta in silenzio con aria speranzosa.
    - Quando un calcio arriva con uno sguardo dritto a te, di’ «Ne vuoi ancora!» e regala un trotto intero di schiocchi.
  tip: La prontezza conta più del volume. Lo schiocco deve arrivare mentre la gamba si muove ancora.
  easier: Schiocca anche quando agita le braccia.
  harder: Alla gamba sinistra dai uno schiocco, alla destra un «pop».
- id: 30106
  source: 'dd311935'
  title: Un versetto con la coda
  needs: Ha cominciato a vocalizzare
  why: Il bebè sente tornare il proprio suono, con una piccola sorpresa in fondo.
  steps:
    - Siediti per terra con le ginocchia alzate e tieni il bebè lungo le cosce, con la testa sostenuta.
    - Non dire niente finché non arriva un vocalizzo, poi restituiscilo più uguale che puoi.
    - 'Restituisci anche il successivo, ma arriccia la fine all’insù: «aaa-uuu?»'
    - Manda la stessa coda per qualche turno e guarda come la studia.
  tip: I vocalizzi arrivano più facilmente un po’ dopo la poppata, quando sta bene e non ha ancora sonno.
  easier: Manda copie semplici, senza coda.
  harder: Quando si aspetta che la coda salga, falla scendere.
- id: 30107
  source: '452eb9fa'
  title: Cronaca del risveglio
  why: Un neonato nota facilmente le parole che durano quanto un movimento.
  steps:
    - Quando il bebè si è svegliato, stendilo per terra per vestirlo e fermati un momento a guardare.
    - Mentre le braccia salgono, di’ «stiiiira» finché non ridiscendono.
    - A uno sbadiglio dai un lungo «sbadiiiglio», a uno starnuto un bell’«etciù».
    - Se cigola o grugnisce, ringrazia per il commento.
    - Riassumi la mattinata. «Due stiracchiate e uno sbadiglio. Ottimo inizio.»
  tip: 'La stiracchiata più grande di solito arriva appena si slaccia il pigiamino: tieni pronta la voce.'
  easier: Commenta solo le stiracchiate.
  harder: Dopo stiracchiati anche tu, con la stessa identica parola.
- id: 30108
  source: 'c584c5d9'
  title: Parole tra le dita
  needs: Apre le mani
  why: Nelle parole ci sono soffi e vibrazioni, e una manina può acchiapparli.
  steps:
    - Gioca solo se stai bene e non hai l’herpes sulle labbra. Tieni il bebè in braccio con la testa sostenuta e chinati finché le sue dita ti toccano la bocca.
    - Di’ piano «pa, pa, pa», così ogni soffio atterra nel suo palmo.
    - Passa a un «mmma» lento e vibrante.
    - Ferma le labbra. Quando le dita si muovono, ricomincia a parlarci dentro.
  tip: Spesso un pugno chiuso si apre se ne accarezzi il dorso.
  easier: Parla contro il dorso del pugno chiuso.
  harder: Resta appena fuori portata, così si allunga verso il prossimo suono.
- id: 30110
  source: 'e61cf65e'
  title: La mucca viene in visita
  why: Il richiamo lungo e aperto della mucca somiglia ai suoni che il bebè comincia a fare.
  steps:
    - Sdraiati su un fianco per terra, accanto al bebè, e sussurra che è arrivata una mucca.
    - Chiudi le labbra, poi aprile in un lungo e dolce «mmmuuu».
    - Lascia una pausa lunga quanto il muggito, nel caso abbia qualcosa da dirle.
    - Dopo tre muggiti, fai intromettere una paperella con un solo «qua».
    - Fai tornare l’ospite che ha avuto più successo.
  tip: Una voce profonda può far tremare il labbruccio. Se succede, manda un vitellino.
  easier: Fai venire solo la mucca.
  harder: Resta sulla «mmm» finché il bebè non fa un verso.
- id: 30111
  source: '99e671e8'
  title: Sospiri della sera
  why: Anche gli sbuffetti di un bebè stanco possono essere metà di una conversazione.
  steps:
    - Stai in piedi in una stanza in penombra, con il bebè dritto sul petto, la testa sostenuta e il viso libero.
    - Ascolta se arriva un sospiro, un pigolio o un borbottio.
    - Dagli ragione con un mormorio basso. «Mmm. Lo so.»
    - Fai ogni risposta più lieve della precedente, finché è solo un respiro.
    - Quando i commenti finiscono, mettilo sulla schiena nel suo lettino vuoto.
  tip: Fai scendere la voce alla fine. Se sale, sembra un invito a restare svegli.
  easier: Rispondi con una lenta carezza sulla schiena.
  harder: Fai tu il primo sospiro e ascolta se risponde.
