- id: 3011
  source: '327ec7bd'
  label: Fa piccoli versi diversi dal pianto
- id: 3012
  source: 'ac2df51d'
  label: Vocalizza con suoni lunghi e aperti, come «ooo»
- id: 3013
  source: '4150429b'
  label: Risponde con i suoi versi quando parli
- id: 3014
  source: '9c0de43a'
  label: Ti guarda la bocca mentre parli
- id: 3015
  source: 'a1c7acca'
  label: Si ferma ad ascoltare quando parli
- id: 3016
  source: 'd45a2061'
  label: Si dimena o scalcia per far continuare un gioco
- id: 3021
  source: '3405e527'
  label: Scambia suoni con te, a turno
- id: 3022
  source: '6ba291eb'
  label: Tira fuori la lingua e fa una pernacchia
- id: 3023
  source: 'ae4ece3b'
  label: Produce diverse catene di sillabe, come «bababa» e «mamama»
- id: 3024
  source: 'cb8e9c77'
  label: Alza le braccia per farsi prendere in braccio
- id: 3025
  source: '7ff29865'
  label: Chiede qualcosa con lo sguardo, con la mano tesa o con un verso
- id: 3026
  source: '0fa5cef0'
  label: Si anima a una parola o a una frase che conosce
- id: 3027
  source: '4739cff0'
  label: Osserva i tuoi gesti e a volte prova a farli
- id: 3031
  source: '1e1c4e67'
  label: Fa ciao con la mano per salutare
- id: 3032
  source: '0ac7e09c'
  label: Usa un nome speciale per un genitore, come «mamma»
- id: 3033
  source: '9c5ea3b6'
  label: Si ferma, anche solo un attimo, quando sente «no»
- id: 3034
  source: '47df5978'
  label: Prova a dire una o due parole oltre ai nomi dei genitori
- id: 3035
  source: '7a7d6906'
  label: Guarda un oggetto che conosce bene quando ne sente il nome
- id: 3036
  source: '6bc3f2cd'
  label: Fa quello che chiedi con parole accompagnate da un gesto
- id: 3037
  source: 'f6939d2d'
  label: Indica per chiedere una cosa o un aiuto
- id: 3038
  source: '17b2475d'
  label: Usa versi come «muu» o «oh-oh» per dire qualcosa
- id: 3039
  source: '3d39bf19'
  label: Chiacchiera con l’intonazione di un discorso vero
- id: 3041
  source: 'c4490278'
  label: Prova a dire almeno tre parole oltre ai nomi dei genitori
- id: 3042
  source: '42bc71a8'
  label: Esegue una richiesta di una sola azione, fatta solo a parole
- id: 3043
  source: 'f843b433'
  label: Risponde sì o no a una domanda semplice, a voce o a gesti
- id: 3044
  source: '477db9b7'
  label: Individua diversi oggetti comuni quando li nomini
- id: 3045
  source: '7cc19e48'
  label: Ripete una parola che hai appena detto
- id: 3046
  source: '5bcc408c'
  label: Usa una parola o un segno per far succedere qualcosa
- id: 3047
  source: '30d6eead'
  label: Unisce una parola a un gesto o a un’altra parola
- id: 3051
  source: '3da40576'
  label: Trova e indica una figura in un libro quando lo chiedi
- id: 3052
  source: '6a2e689e'
  label: Unisce due o più parole, come «palla grande»
- id: 3053
  source: 'ab8b5ab1'
  label: Fa altri gesti oltre a salutare e indicare, come annuire
- id: 3054
  source: 'd0cf5840'
  label: Usa circa 50 parole diverse
- id: 3055
  source: 'ecbf7e12'
  label: Unisce un verbo a un’altra parola, come «orso salta»
- id: 3056
  source: '1410baaa'
  label: Dice il nome di una figura in un libro quando la indichi e lo chiedi
- id: 3057
  source: '24542341'
  label: Usa «io», «me», «noi» o parole simili
- id: 3058
  source: 'e5ac8af9'
  label: Capisce paroline come «dentro», «sotto» e «non»
- id: 3059
  source: 'c6588417'
  label: Aggiunge una parola che descrive, come «bagnato» o «piccolo»
- id: 3061
  source: '86745fc9'
  label: Chiacchiera con te per due o più turni a testa
- id: 3062
  source: 'efd742f9'
  label: Fa domande che cominciano con chi, cosa, dove o perché
- id: 3063
  source: 'bc52d73f'
  label: Dice che cosa fa qualcuno in una figura, quando lo chiedi
- id: 3064
  source: 'd40ce01e'
  label: Dice il suo nome quando qualcuno lo chiede
- id: 3065
  source: '407ef31f'
  label: Parla in modo che di solito gli altri capiscano
- id: 3066
  source: '11f70f1a'
  label: Dice dove sono le cose, con parole come «accanto a»
- id: 3067
  source: 'aa4d248c'
  label: Descrive una cosa per grandezza, aspetto o sensazione al tatto
- id: 3068
  source: 'eafac35d'
  label: Ti racconta una cosa appena successa
- id: 3069
  source: '1f53945d'
  label: Fa attenzione ai dettagli di quello che dici
- id: 3071
  source: '90ab5af4'
  label: Fa frasi di almeno quattro parole
- id: 3072
  source: '32158ee8'
  label: Ti racconta una o più cose della sua giornata
- id: 3073
  source: 'cf9aee1a'
  label: Risponde a domande semplici, per esempio a che cosa serve un cucchiaio
- id: 3074
  source: '20acaefe'
  label: Dà una motivazione usando «perché»
- id: 3075
  source: '667176b0'
  label: Descrive una cosa così bene da fartela immaginare
- id: 3076
  source: 'b9272f01'
  label: Segue una regola detta a voce o un’istruzione in più parti
- id: 3077
  source: 'a460c97c'
  label: Fa domande per saperne di più
- id: 3078
  source: '5fc9a3fa'
  label: Aggiunge un pezzo coerente a una storia inventata insieme
- id: 3079
  source: '0921ecf0'
  label: Prova parole nuove e più precise
- id: 3081
  source: 'f3481805'
  label: Racconta una storia nota o inventata con due o più avvenimenti
- id: 3082
  source: 'dd20718e'
  label: Risponde a domande semplici su una storia appena ascoltata
- id: 3083
  source: '5dbc6c77'
  label: Sostiene una conversazione per più di tre turni a testa
- id: 3084
  source: 'cee96ae5'
  label: Dà indizi, indicazioni o spiegazioni che riesci a seguire
- id: 3085
  source: 'be209ba4'
  label: Parla del significato di una parola o di un modo di dire
- id: 3086
  source: '566a52fd'
  label: Sostiene un’opinione con un motivo
- id: 3087
  source: 'f1608d50'
  label: Fa una domanda che parte dalla tua ultima risposta
- id: 3088
  source: 'b7f30f76'
  label: Adatta voce, gesti o parole a quello che vuole dire
- id: 3089
  source: '13996894'
  label: Costruisce frasi lunghe con parole come «se» e «ma»
