- id: 9011
  source: '80a4d11c'
  label: Tourne la tête pour trouver ta voix
- id: 9012
  source: 'a1026c6e'
  label: Se tait et écoute quand tu chantes
- id: 9013
  source: '952a7cca'
  label: Agite les jambes ou les bras sur un air entraînant
- id: 9014
  source: '9872989c'
  label: S’apaise sur un rythme lent et régulier
- id: 9015
  source: 'b997e050'
  label: Remarque quand ta voix monte ou descend
- id: 9016
  source: '972aa87e'
  label: Regarde ton visage pendant une chanson, une comptine ou une histoire
- id: 9021
  source: 'f14909a8'
  label: Pousse de petits cris aigus
- id: 9022
  source: 'ae082b5e'
  label: Cogne deux objets l’un contre l’autre
- id: 9023
  source: 'c5c139c2'
  label: Dodeline, se balance ou gigote en musique
- id: 9024
  source: '3089c713'
  label: Guette la fin d’une comptine familière
- id: 9025
  source: 'fb89eecf'
  label: Tape ou secoue un objet pour le faire sonner
- id: 9026
  source: '6d3010e4'
  label: Tend la main vers un livre et en tapote les pages
- id: 9027
  source: '6fa9e6bb'
  label: T’accompagne avec des sons quand tu chantes
- id: 9031
  source: '5d3db95c'
  label: Imite un geste d’une chanson
- id: 9032
  source: '9198c2d0'
  label: Tambourine, secoue ou gratte avec toi
- id: 9033
  source: 'b9b0ebad'
  label: Plie les genoux, se balance ou tape du pied dès qu’un air commence
- id: 9034
  source: '23a8f291'
  label: T’apporte un livre ou aide à l’ouvrir
- id: 9035
  source: 'bc158ae9'
  label: Chante ou scande en babillant
- id: 9036
  source: '99978497'
  label: Reconnaît une chanson préférée dès le début
- id: 9041
  source: '19daf3e2'
  label: Reste regarder quelques pages d’un livre avec toi
- id: 9042
  source: '57dee084'
  label: Complète une chanson familière par un mot ou un son
- id: 9043
  source: 'd90be90b'
  label: Danse avec ses propres mouvements
- id: 9044
  source: '542c1f06'
  label: Réclame une chanson ou un livre préféré
- id: 9045
  source: '2531d0e5'
  label: Accompagne un rythme avec les mains ou les pieds
- id: 9046
  source: 'da7bb071'
  label: Imite une drôle de voix que tu prends
- id: 9051
  source: 'cbd96340'
  label: Chante des bouts de chansons familières
- id: 9052
  source: '98ddddc1'
  label: Démarre, s’arrête ou change de mouvement avec la musique
- id: 9053
  source: '90226dc8'
  label: Essaie le fort et le doux, le rapide et le lent, l’aigu et le grave
- id: 9054
  source: '4db2afc3'
  label: Tape ou marche en rythme sur quelques temps
- id: 9055
  source: '4bfb81ac'
  label: Répète des mots juste pour leur drôle de son
- id: 9056
  source: '3b08878b'
  label: Participe à la lecture d’un livre bien connu
- id: 9057
  source: '6988590d'
  label: Remarque que les panneaux et l’écrit veulent dire quelque chose
- id: 9061
  source: '3dfa9dd1'
  label: Chante presque toute une courte chanson
- id: 9062
  source: '813a0136'
  label: Répète ou accompagne un petit rythme
- id: 9063
  source: 'a6d709da'
  label: Marche au pas, glisse ou va sur la pointe des pieds selon la musique
- id: 9064
  source: '4097eafa'
  label: Change exprès de volume, de vitesse ou de hauteur
- id: 9065
  source: '6cd44998'
  label: Joue avec les sons des mots
- id: 9066
  source: '7a521db4'
  label: Fait semblant de lire ou d’écrire
- id: 9067
  source: '7b0bcfd7'
  label: Reconnaît son prénom écrit ou sa première lettre
- id: 9071
  source: '406f3a6c'
  label: Redit quelques mots d’une chanson, d’une histoire ou d’une comptine
- id: 9072
  source: 'e8f543e1'
  label: Tient un rythme simple
- id: 9073
  source: '289aa248'
  label: Invente des mouvements qui vont avec un air
- id: 9074
  source: '56528106'
  label: Entend et produit des changements de hauteur, de vitesse et de volume
- id: 9075
  source: 'f83c53e6'
  label: Remarque les mots qui commencent ou finissent pareil
- id: 9076
  source: 'd08f1bc5'
  label: Découpe des mots en morceaux, puis les recolle
- id: 9077
  source: 'dd7b1df7'
  label: Repère ou forme quelques lettres familières
- id: 9078
  source: '610137c3'
  label: Invente de petits airs ou de nouvelles paroles
- id: 9081
  source: '94c9485a'
  label: Chante, danse ou joue la comédie pour toi
- id: 9082
  source: 'c2ebbd56'
  label: Trouve ou repère des rimes simples, comme « chat » et « rat »
- id: 9083
  source: '9c50984b'
  label: Arrive à écrire quelques lettres de son prénom
- id: 9084
  source: '6d17af8d'
  label: Nomme quelques lettres quand tu les montres
- id: 9085
  source: '0df52d55'
  label: Garde un rythme régulier pendant toute une chanson ou une comptine
- id: 9086
  source: 'dfa17134'
  label: Entend les syllabes et les différents sons d’un mot
- id: 9087
  source: 'd3d93c6f'
  label: Invente un couplet, un air ou un rythme
- id: 9088
  source: '7e7d14de'
  label: Suit un air qui monte, descend et change
