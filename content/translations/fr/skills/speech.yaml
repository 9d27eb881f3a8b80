- id: 3011
  source: '327ec7bd'
  label: Fait de petits bruits autres que des pleurs
- id: 3012
  source: 'ac2df51d'
  label: Gazouille avec de longs sons ouverts, comme « aaah »
- id: 3013
  source: '4150429b'
  label: Répond par des sons quand tu lui parles
- id: 3014
  source: '9c0de43a'
  label: Regarde ta bouche quand tu parles
- id: 3015
  source: 'a1c7acca'
  label: S’immobilise pour écouter quand tu parles
- id: 3016
  source: 'd45a2061'
  label: Gigote ou bat des jambes pour faire durer un jeu
- id: 3021
  source: '3405e527'
  label: Échange des sons avec toi, à tour de rôle
- id: 3022
  source: '6ba291eb'
  label: Tire la langue et souffle en faisant « prrr »
- id: 3023
  source: 'ae4ece3b'
  label: Babille différentes suites de sons, comme « bababa » et « mamama »
- id: 3024
  source: 'cb8e9c77'
  label: Lève les bras pour demander à venir dans les tiens
- id: 3025
  source: '7ff29865'
  label: Demande quelque chose d’un regard, d’un geste ou d’un son
- id: 3026
  source: '0fa5cef0'
  label: S’anime en entendant un mot ou une phrase qu’on lui dit souvent
- id: 3027
  source: '4739cff0'
  label: Observe tes gestes et s’y essaie parfois
- id: 3031
  source: '1e1c4e67'
  label: Fait au revoir de la main
- id: 3032
  source: '0ac7e09c'
  label: Appelle un parent par un petit nom, comme « mama » ou « papa »
- id: 3033
  source: '9c5ea3b6'
  label: S’arrête, ou marque une pause, en entendant « non »
- id: 3034
  source: '47df5978'
  label: Essaie de dire un ou deux mots en plus du nom de ses parents
- id: 3035
  source: '7a7d6906'
  label: Regarde un objet bien connu en entendant son nom
- id: 3036
  source: '6bc3f2cd'
  label: Fait ce que tu demandes avec des mots et un geste
- id: 3037
  source: 'f6939d2d'
  label: Montre du doigt pour demander un objet ou de l’aide
- id: 3038
  source: '17b2475d'
  label: Utilise des bruits comme « meuh » ou « oh oh » pour dire quelque chose
- id: 3039
  source: '3d39bf19'
  label: Jargonne avec l’intonation d’une vraie conversation
- id: 3041
  source: 'c4490278'
  label: Essaie de dire au moins trois mots en plus du nom de ses parents
- id: 3042
  source: '42bc71a8'
  label: Suit une consigne en une étape, donnée sans aucun geste
- id: 3043
  source: 'f843b433'
  label: Répond oui ou non à une question simple, d’un mot ou d’un geste
- id: 3044
  source: '477db9b7'
  label: Désigne plusieurs objets du quotidien quand tu les nommes
- id: 3045
  source: '7cc19e48'
  label: Répète un mot que tu viens de dire
- id: 3046
  source: '5bcc408c'
  label: Utilise un mot ou un signe pour obtenir quelque chose
- id: 3047
  source: '30d6eead'
  label: Associe un mot à un geste ou à un deuxième mot
- id: 3051
  source: '3da40576'
  label: Trouve et montre une image dans un livre quand tu le demandes
- id: 3052
  source: '6a2e689e'
  label: Associe au moins deux mots, comme « gros bus »
- id: 3053
  source: 'ab8b5ab1'
  label: Fait d’autres gestes que saluer et montrer du doigt, comme hocher la tête
- id: 3054
  source: 'd0cf5840'
  label: Emploie environ 50 mots différents
- id: 3055
  source: 'ecbf7e12'
  label: Associe un verbe d’action à un autre mot, comme « nounours saute »
- id: 3056
  source: '1410baaa'
  label: Nomme une image d’un livre quand tu la montres en demandant ce que c’est
- id: 3057
  source: '24542341'
  label: Emploie « je », « moi », « nous » ou des mots semblables
- id: 3058
  source: 'e5ac8af9'
  label: Comprend de petits mots comme « dans », « sous » et « pas »
- id: 3059
  source: 'c6588417'
  label: Ajoute un mot qui décrit, comme « mouillé » ou « petit »
- id: 3061
  source: '86745fc9'
  label: Discute avec toi en prenant la parole au moins deux fois
- id: 3062
  source: 'efd742f9'
  label: Pose des questions avec « qui », « quoi », « où » ou « pourquoi »
- id: 3063
  source: 'bc52d73f'
  label: Dit ce que fait quelqu’un sur une image quand tu le demandes
- id: 3064
  source: 'd40ce01e'
  label: Donne son prénom quand on le lui demande
- id: 3065
  source: '407ef31f'
  label: Parle assez bien pour que les autres comprennent, la plupart du temps
- id: 3066
  source: '11f70f1a'
  label: Dit où sont les choses, avec des mots comme « à côté de »
- id: 3067
  source: 'aa4d248c'
  label: Décrit un objet par sa taille, son aspect ou son toucher
- id: 3068
  source: 'eafac35d'
  label: Te raconte ce qui vient de se passer
- id: 3069
  source: '1f53945d'
  label: Écoute les détails de ce que tu dis
- id: 3071
  source: '90ab5af4'
  label: Fait des phrases d’au moins quatre mots
- id: 3072
  source: '32158ee8'
  label: Te raconte au moins un moment de sa journée
- id: 3073
  source: 'cf9aee1a'
  label: Répond à des questions simples, comme à quoi sert une cuillère
- id: 3074
  source: '20acaefe'
  label: Donne une raison avec « parce que »
- id: 3075
  source: '667176b0'
  label: Décrit une chose assez bien pour que tu l’imagines
- id: 3076
  source: 'b9272f01'
  label: Suit une règle dite à voix haute ou une consigne en plusieurs parties
- id: 3077
  source: 'a460c97c'
  label: Pose des questions pour en savoir plus
- id: 3078
  source: '5fc9a3fa'
  label: Ajoute un passage qui se tient à une histoire inventée ensemble
- id: 3079
  source: '0921ecf0'
  label: Essaie des mots nouveaux et plus précis
- id: 3081
  source: 'f3481805'
  label: Raconte une histoire connue ou inventée avec au moins deux événements
- id: 3082
  source: 'dd20718e'
  label: Répond à des questions simples sur une histoire tout juste entendue
- id: 3083
  source: '5dbc6c77'
  label: Tient une conversation en prenant la parole plus de trois fois
- id: 3084
  source: 'cee96ae5'
  label: Donne des indices, des indications ou des explications que tu peux suivre
- id: 3085
  source: 'be209ba4'
  label: Parle du sens d’un mot ou d’une expression
- id: 3086
  source: '566a52fd'
  label: Appuie son avis sur une raison
- id: 3087
  source: 'f1608d50'
  label: Pose une question qui rebondit sur ta dernière réponse
- id: 3088
  source: 'b7f30f76'
  label: Adapte sa voix, ses gestes ou ses mots à son message
- id: 3089
  source: '13996894'
  label: Construit de longues phrases avec des mots comme « si » et « mais »
