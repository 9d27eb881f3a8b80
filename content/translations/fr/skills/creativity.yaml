- id: 7011
  source: '16981225'
  label: Regarde une main ou un jouet que tu animes
- id: 7012
  source: '1eae3a5a'
  label: Regarde certaines choses plus longtemps que d’autres
- id: 7013
  source: '930b7ced'
  label: Te regarde faire une trace ou une forme
- id: 7014
  source: 'f67a0496'
  label: Transforme une chose d’un coup de pied, d’un coup de bras ou en la froissant
- id: 7015
  source: '4deb3b4f'
  label: S’immobilise ou sourit en entendant une voix qui raconte
- id: 7016
  source: '1e9df059'
  label: Participe à ton jeu en gigotant ou en faisant un son
- id: 7021
  source: 'bd302200'
  label: Essaie plusieurs gestes différents sur un même objet
- id: 7022
  source: 'e1dc06da'
  label: Renverse ou défait ce que tu as construit
- id: 7023
  source: '0f6632b9'
  label: Tapote ou étale, puis regarde la trace
- id: 7024
  source: '21da025e'
  label: Tend le bras vers une marionnette ou une main qui joue
- id: 7025
  source: '770568bb'
  label: Choisit quoi explorer ensuite
- id: 7026
  source: '23afd7f5'
  label: Répète un geste pour que tu continues à faire semblant
- id: 7031
  source: '3c8133a1'
  label: Fait une trace et s’arrête pour la regarder
- id: 7032
  source: '9b596de7'
  label: Mime un geste familier, comme boire ou touiller
- id: 7033
  source: '593af3e2'
  label: Met des objets debout ou les entasse
- id: 7034
  source: '2722b32b'
  label: Fait voyager, marcher ou danser un jouet
- id: 7035
  source: 'a2910299'
  label: Trouve un usage inattendu à un objet de la maison
- id: 7036
  source: '73833e9f'
  label: Donne une nouvelle forme à une chose en appuyant ou en la pliant
- id: 7037
  source: '0617a049'
  label: Entre dans le jeu quand tu fais semblant
- id: 7041
  source: '7a399f03'
  label: Gribouille
- id: 7042
  source: '62a4b4ba'
  label: Se sert de ses jouets simplement, par exemple en faisant rouler une voiture
- id: 7043
  source: '2fb5f832'
  label: Rejoue une petite scène de la vie des grands
- id: 7044
  source: '1626aba7'
  label: Tamponne et étale avec un pinceau ou une éponge
- id: 7045
  source: '577a7cd2'
  label: Aligne, empile ou dispose des objets pour créer quelque chose
- id: 7046
  source: 'd3c79711'
  label: Ajoute un bruit ou un geste quand on fait semblant
- id: 7047
  source: 'a927d483'
  label: Essaie un objet familier d’une nouvelle façon
- id: 7051
  source: 'ea0879f6'
  label: Fait comme si un objet en était un autre, par exemple un cube qui devient un aliment
- id: 7052
  source: '2bbc23b7'
  label: Te dit ce que représente une trace ou une forme
- id: 7053
  source: '90c0f578'
  label: Roule, aplatit ou dispose des matériaux pour créer quelque chose
- id: 7054
  source: 'a3b82ec1'
  label: Construit un petit coin pour un jouet
- id: 7055
  source: '46f5ccb0'
  label: Enchaîne deux ou trois actions en faisant semblant
- id: 7056
  source: '37000823'
  label: Ajoute une idée à une histoire inventée
- id: 7057
  source: 'bf1ecedc'
  label: Essaie différentes façons de laisser des traces
- id: 7061
  source: '3157c3b7'
  label: Dessine un rond après avoir vu comment tu fais
- id: 7062
  source: 'ab23e312'
  label: Fait un dessin et te le raconte
- id: 7063
  source: '5151def3'
  label: Construit des murs, des ponts ou des enclos avec de la place dedans
- id: 7064
  source: 'a2e1cbf1'
  label: Façonne ou assemble des morceaux en une maquette ou un collage
- id: 7065
  source: '2a440814'
  label: Fait durer une scène imaginaire quelques minutes
- id: 7066
  source: '59861cf0'
  label: Invente la suite
- id: 7067
  source: '1336fd2f'
  label: Imagine ce qu’un objet de tous les jours pourrait être d’autre
- id: 7071
  source: 'a28585b0'
  label: Joue à être quelqu’un ou quelque chose d’autre
- id: 7072
  source: '4f08981b'
  label: Dessine des bonshommes avec au moins trois parties du corps
- id: 7073
  source: '842525f1'
  label: Invente un personnage et t’en parle
- id: 7074
  source: 'c3a4b693'
  label: Fabrique un accessoire ou une maquette pour jouer
- id: 7075
  source: '5dfc5556'
  label: Décide quoi dessiner avant de commencer
- id: 7076
  source: '2a0a6708'
  label: Construit quelque chose pour un usage précis
- id: 7077
  source: '5da9a8cf'
  label: Trouve plusieurs idées pour un même problème
- id: 7078
  source: '2194d577'
  label: Invente une histoire pour expliquer quelque chose
- id: 7081
  source: '9b898a7a'
  label: Imagine un projet, l’essaie et le modifie
- id: 7082
  source: '85a73c05'
  label: Dessine une scène avec plusieurs éléments
- id: 7083
  source: 'c629e13a'
  label: Invente un petit spectacle et le joue
- id: 7084
  source: '1381a00f'
  label: Invente une histoire avec un problème et une fin
- id: 7085
  source: '648a68ca'
  label: Fabrique une maquette qui tient debout ou qui bouge
- id: 7086
  source: 'edee58be'
  label: Combine des idées connues pour en créer une nouvelle
- id: 7087
  source: '0b005c96'
  label: Invente un lieu ou un rôle imaginaire et en respecte les règles
