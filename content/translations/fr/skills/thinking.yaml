- id: 4011
  source: '03636275'
  label: Te suit des yeux quand tu te déplaces
- id: 4012
  source: 'b19b93a6'
  label: Examine ses propres mains
- id: 4013
  source: 'f97d7812'
  label: Répète un mouvement qui a produit un effet
- id: 4014
  source: '397d9ee9'
  label: Regarde plus longtemps ce qui est nouveau
- id: 4015
  source: '2ebc0984'
  label: S’immobilise ou gigote juste avant un moment familier
- id: 4016
  source: '5c8edce5'
  label: Continue de regarder l’endroit où une chose a disparu
- id: 4021
  source: 'e07103e4'
  label: Tend la main pour prendre un jouet qui lui fait envie
- id: 4022
  source: '326d8c10'
  label: Cherche un objet tombé hors de sa vue
- id: 4023
  source: '6a5e4dda'
  label: Dégage un jouet à moitié caché
- id: 4024
  source: 'caac32ff'
  label: Recommence pour obtenir le même résultat
- id: 4025
  source: '51c04e6a'
  label: Sort des objets d’un récipient
- id: 4026
  source: '5292ac13'
  label: Déplace un objet pour en atteindre un autre
- id: 4027
  source: 'c5476d2a'
  label: Regarde d’avance l’endroit où une chose va apparaître
- id: 4031
  source: '233bb08c'
  label: Met un objet dans un gobelet, un bac ou une boîte
- id: 4032
  source: '71bfbcec'
  label: Cherche un objet que tu as caché sous ses yeux
- id: 4033
  source: 'a1098600'
  label: Essaie d’utiliser les objets du quotidien comme il se doit
- id: 4034
  source: '2c464cc7'
  label: Empile au moins deux petits objets
- id: 4035
  source: '216e03eb'
  label: Renverse, pousse ou lâche des objets et observe le résultat
- id: 4036
  source: '70ab8a06'
  label: Essaie autrement quand un jouet est difficile à atteindre
- id: 4037
  source: '0e56265e'
  label: Se rappelle où est un objet ou ce qui vient ensuite
- id: 4041
  source: '3074610d'
  label: Met ensemble les objets qui se ressemblent
- id: 4042
  source: '12e7e130'
  label: Teste ce qui rentre dans quoi
- id: 4043
  source: '3cb912e3'
  label: Continue de chercher quand la première cachette est vide
- id: 4044
  source: '90a32157'
  label: Se sert d’un objet pour en atteindre ou en déplacer un autre
- id: 4045
  source: '78eff17a'
  label: Met un objet à chaque place
- id: 4046
  source: '4b1fe77b'
  label: Modifie un geste pour voir ce qui se passe
- id: 4047
  source: 'c7e866de'
  label: Remarque qu’une chose familière a changé
- id: 4051
  source: 'a9e958b6'
  label: Essaie d’actionner les boutons, molettes ou interrupteurs d’un jouet
- id: 4052
  source: '95371fe4'
  label: Joue avec au moins deux jouets à la fois
- id: 4053
  source: 'f756d115'
  label: Trouve comment contourner un problème simple
- id: 4054
  source: '4e41a14e'
  label: Suit une consigne en deux étapes
- id: 4055
  source: '6f748d58'
  label: Désigne au moins une couleur quand tu la nommes
- id: 4056
  source: '482ee6eb'
  label: Regroupe des objets par taille ou par sorte
- id: 4057
  source: '9a4a84b5'
  label: Distingue un, deux et beaucoup
- id: 4058
  source: '4055dab2'
  label: Tourne ou déplace une pièce jusqu’à ce qu’elle rentre
- id: 4059
  source: 'efa10264'
  label: Se souvient d’une chose vue un instant plus tôt
- id: 4061
  source: 'f10cb0fe'
  label: Compte jusqu’à cinq objets, avec un nombre pour chacun
- id: 4062
  source: '36bf6839'
  label: Trie des objets selon un critère
- id: 4063
  source: '14cfa24f'
  label: Reconnaît des formes simples et voit comment elles s’assemblent
- id: 4064
  source: 'df9e03e3'
  label: Dit ce qui vient après dans une suite ou une routine simple
- id: 4065
  source: '4d2e7922'
  label: Devine ce qui va se passer, puis regarde pour vérifier
- id: 4066
  source: 'f1d174e5'
  label: Garde deux ou trois choses en tête pendant un jeu
- id: 4067
  source: '7d65d9a9'
  label: Compare pour trouver le plus long, le plus gros ou le plus nombreux
- id: 4068
  source: 'f6436b08'
  label: Utilise un indice ou une deuxième idée pour résoudre une énigme
- id: 4071
  source: '2a07f019'
  label: Nomme la couleur des objets, pour quelques couleurs
- id: 4072
  source: '104b6458'
  label: Dit la suite d’une histoire bien connue
- id: 4073
  source: '9e0db11c'
  label: Compte pour mesurer, comparer ou rapporter la bonne quantité
- id: 4074
  source: '4a7e1920'
  label: Copie, continue ou corrige un motif ou une suite
- id: 4075
  source: '359ae342'
  label: Explique pourquoi des choses vont ensemble
- id: 4076
  source: '777c5472'
  label: Trouve la place des objets d’après un modèle ou un plan
- id: 4077
  source: 'b6799f99'
  label: Garde en tête une règle ou une courte liste
- id: 4078
  source: 'bd1454d5'
  label: Teste une idée et dit ce qui s’est passé
- id: 4079
  source: '3742fd36'
  label: Rassemble des indices pour trouver une réponse
- id: 4081
  source: '919264fb'
  label: Récite les nombres de 1 à 10 dans l’ordre
- id: 4082
  source: '563aca92'
  label: Nomme certains chiffres de 1 à 5 quand tu les montres
- id: 4083
  source: '15f9c426'
  label: Parle du temps avec des mots comme « matin », « hier » ou « demain »
- id: 4084
  source: '3895ac12'
  label: Se concentre 5 à 10 minutes sur une activité sans écran
- id: 4085
  source: 'ab6d8b04'
  label: Ajoute et retire en s’aidant de ses doigts ou d’objets
- id: 4086
  source: 'c7911586'
  label: Trouve la règle cachée d’un groupe ou d’une suite
- id: 4087
  source: '1ec95545'
  label: Fait une prédiction et la vérifie
- id: 4088
  source: '5cd558c5'
  label: Réfléchit avec un coup d’avance dans un jeu ou un casse-tête
- id: 4089
  source: '993224aa'
  label: Se représente une forme ou un trajet dans sa tête
