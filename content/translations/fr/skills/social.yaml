- id: 6011
  source: '67efe348'
  label: Contemple ton visage
- id: 6012
  source: '4c0065b6'
  label: Répond par un sourire à ton sourire ou à ta voix
- id: 6013
  source: 'ef4e620a'
  label: Sourit spontanément pour attirer ton attention
- id: 6014
  source: '7c3ecaf7'
  label: Attire ou retient ton attention par des regards, des mouvements ou des sons
- id: 6015
  source: '4cbc35e8'
  label: Te regarde avec attention quand tu l’imites
- id: 6016
  source: '78a53377'
  label: S’intéresse aux gens et à ce qu’ils font
- id: 6021
  source: 'c959d2cb'
  label: Reconnaît les personnes de son entourage
- id: 6022
  source: '2c09cfaa'
  label: Aime se regarder dans un miroir
- id: 6023
  source: '07b52f40'
  label: Tourne la tête quand tu dis son prénom
- id: 6024
  source: 'f26d0cea'
  label: Sourit ou rit au jeu de coucou-caché
- id: 6025
  source: '9d2a1093'
  label: Fait durer un jeu d’échange
- id: 6026
  source: '0e10b233'
  label: Imite un geste simple, ou remarque qu’on l’imite
- id: 6027
  source: '55b1f4b6'
  label: Regarde ce que tu regardes ou montres du doigt
- id: 6031
  source: 'c1bcc2a2'
  label: Participe à des jeux avec toi, comme « Tape, tape, petites mains »
- id: 6032
  source: '734abf7b'
  label: Imite un autre enfant en jouant
- id: 6033
  source: 'fe89733b'
  label: Lève un objet qui lui plaît pour te le montrer
- id: 6034
  source: '50ffefaa'
  label: Donne un objet, puis le reprend
- id: 6035
  source: '9a23a33c'
  label: Donne un coup de main quand tu as besoin de quelque chose
- id: 6036
  source: '3a868de1'
  label: S’intéresse à la famille et aux voisins
- id: 6041
  source: '5bbde02e'
  label: Te montre du doigt quelque chose d’intéressant
- id: 6042
  source: '69d91b72'
  label: Imite les tâches que tu fais à la maison
- id: 6043
  source: '2d4a607b'
  label: Joue un court instant, puis te laisse ton tour
- id: 6044
  source: '2b6550e8'
  label: Salue les personnes de sa connaissance
- id: 6045
  source: '40e81163'
  label: Va chercher ou porte quelque chose pour quelqu’un
- id: 6046
  source: '70b665c8'
  label: Accorde ses mouvements aux tiens dans un jeu
- id: 6051
  source: '41aabe66'
  label: Joue à côté d’autres enfants, et parfois avec eux
- id: 6052
  source: 'cbfb1eec'
  label: Joue brièvement à tour de rôle avec ton aide
- id: 6053
  source: '0ead99fc'
  label: Fait sa part dans une tâche à deux
- id: 6054
  source: '56a344d5'
  label: Offre quelque chose ou a un petit geste gentil
- id: 6055
  source: 'db873dfb'
  label: Suit et mène dans un jeu d’imitation
- id: 6056
  source: '74da3d5c'
  label: Nomme ou salue les personnes de son entourage
- id: 6057
  source: '80e9475f'
  label: Demande son tour ou propose un échange
- id: 6058
  source: '9a7c7a00'
  label: Suit ce que quelqu’un d’autre regarde ou fait
- id: 6061
  source: '7f46094b'
  label: Remarque d’autres enfants qui jouent et se joint à eux
- id: 6062
  source: 'e2b4c36f'
  label: Joue à tour de rôle dans un jeu simple
- id: 6063
  source: 'c1336a38'
  label: Coopère avec quelqu’un dans un même but
- id: 6064
  source: 'd42e9932'
  label: Propose son aide ou a un geste gentil
- id: 6065
  source: '26f8cb48'
  label: Observe l’autre et fait pareil
- id: 6066
  source: '81e5ec56'
  label: Parle de sa famille, de ses amis et des voisins
- id: 6067
  source: '00a483fd'
  label: Partage ou respecte une règle simple
- id: 6071
  source: '42fb33ac'
  label: Demande à jouer avec d’autres enfants quand il n’y en a pas
- id: 6072
  source: 'f2b63642'
  label: Console quelqu’un qui est triste ou qui a mal
- id: 6073
  source: '0343cff8'
  label: Aime être la personne qui aide
- id: 6074
  source: '843f739f'
  label: Se comporte différemment selon le lieu, comme à la bibliothèque et à l’aire de jeux
- id: 6075
  source: 'ba3fbee2'
  label: Mène et suit tour à tour
- id: 6076
  source: '4115ef66'
  label: Fait équipe pour une tâche difficile
- id: 6077
  source: '10bb23c4'
  label: Respecte une règle et remarque ce qui est juste
- id: 6078
  source: 'f3ae3a11'
  label: S’intéresse à la vie et aux goûts des autres
- id: 6081
  source: '2ec26bd1'
  label: Respecte les règles ou attend son tour en jouant avec d’autres enfants
- id: 6082
  source: '03a9759e'
  label: Se met d’accord sur les règles avant de jouer
- id: 6083
  source: '155dd56e'
  label: Fait un plan à deux et le réalise
- id: 6084
  source: '8c9dea84'
  label: Cherche une solution juste pour tout le monde
- id: 6085
  source: '05dfead5'
  label: Pense à ce qui plairait ou servirait à quelqu’un d’autre
- id: 6086
  source: 'c8102f02'
  label: Connaît les liens entre les gens de la famille et du quartier
- id: 6087
  source: 'b81b9bbb'
  label: Capte les signaux de l’autre et s’y adapte
