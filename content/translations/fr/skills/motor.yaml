- id: 2011
  source: '5a28206e'
  label: Garde la tête levée, à plat ventre
- id: 2012
  source: '7f2fb032'
  label: Agite les deux bras et les deux jambes
- id: 2013
  source: '0856f093'
  label: Ouvre les poings un instant
- id: 2014
  source: 'dc320206'
  label: Tient sa tête droite, sans soutien, dans tes bras
- id: 2015
  source: '34f01a89'
  label: Garde un jouet que tu lui mets dans la main
- id: 2016
  source: '2b1110e4'
  label: Donne des coups de bras vers les jouets
- id: 2017
  source: 'ca4eb5df'
  label: Porte les mains à sa bouche
- id: 2018
  source: 'f4f68df0'
  label: Se redresse sur les coudes ou les avant-bras, à plat ventre
- id: 2021
  source: 'b733af47'
  label: Se retourne du ventre sur le dos
- id: 2022
  source: '109e796a'
  label: Soulève le buste sur ses bras tendus, à plat ventre
- id: 2023
  source: '8e9f86bb'
  label: Tient en position assise en s’appuyant sur les mains
- id: 2024
  source: '5b6f0fa0'
  label: S’assoit sans aide
- id: 2025
  source: 'd8c609f1'
  label: Passe des objets d’une main à l’autre
- id: 2026
  source: 'a33b0170'
  label: Tient en position assise sans aucun appui
- id: 2027
  source: '5d089136'
  label: Se déplace à quatre pattes, sur les fesses ou en roulant
- id: 2028
  source: '2a9b81e6'
  label: Attrape, touche du doigt et lâche des objets exprès
- id: 2029
  source: 'd05a7195'
  label: Pousse sur ses pieds ou prend appui sur ses jambes
- id: 2031
  source: 'edb18616'
  label: Fait quelques pas sans aide
- id: 2032
  source: '49c6bccd'
  label: Se hisse pour se mettre debout
- id: 2033
  source: 'c4351221'
  label: Marche en se tenant aux meubles
- id: 2034
  source: '0ab5a292'
  label: Ramasse des objets entre le pouce et l’index
- id: 2035
  source: '6b10cd69'
  label: Se penche, s’accroupit ou s’étire, puis retrouve l’équilibre
- id: 2036
  source: 'c95d488c'
  label: Pousse, tire ou porte des objets à travers la pièce
- id: 2037
  source: '7f4a7f35'
  label: Lâche, frappe ou jette une balle exprès
- id: 2038
  source: '62af0b28'
  label: Emboîte des objets et les sépare
- id: 2039
  source: '90db0878'
  label: Passe par-dessus, par-dessous et à travers de petits obstacles
- id: 2041
  source: 'c79f5332'
  label: Marche sans tenir de main ni de meuble
- id: 2042
  source: 'f992eac6'
  label: Monte sur un canapé ou une chaise et en redescend sans aide
- id: 2043
  source: '3f4fb77f'
  label: Presse le pas, s’arrête et change de direction
- id: 2044
  source: 'd638b0e8'
  label: Envoie un ballon vers l’avant avec la main ou le pied
- id: 2045
  source: '99b08486'
  label: S’accroupit, se penche ou lève un pied sans tomber
- id: 2046
  source: '2f5339f2'
  label: Décolle, pince et pose des objets du bout des doigts
- id: 2047
  source: 'c98455b3'
  label: Se sert des deux mains pour déchirer, écraser ou tirer
- id: 2048
  source: 'c24cc86a'
  label: Ramasse, tape ou pousse avec un outil simple
- id: 2051
  source: 'ac0f837d'
  label: Tient un objet d’une main pendant que l’autre travaille
- id: 2052
  source: '247f4820'
  label: Donne un coup de pied dans un ballon
- id: 2053
  source: 'f5b9e2d8'
  label: Se met à courir
- id: 2054
  source: '14ab2dec'
  label: Monte quelques marches debout, avec ou sans aide
- id: 2055
  source: 'a4eb98b2'
  label: Fait tourner des objets à la main, comme un couvercle ou une poignée
- id: 2056
  source: 'd50b7798'
  label: Saute en décollant les deux pieds du sol
- id: 2057
  source: '63fe5ffa'
  label: Tourne les pages une à une quand vous lisez ensemble
- id: 2058
  source: '678a2425'
  label: Garde l’équilibre sur la pointe des pieds ou dans une nouvelle position
- id: 2059
  source: '708dcb67'
  label: Lance, fait rouler ou bloque un ballon en visant un peu
- id: 2061
  source: '5ad830e4'
  label: Enfile des objets, comme de grosses pâtes en tube
- id: 2062
  source: '9f793f7d'
  label: Tient un instant en équilibre sur un pied ou sur un chemin étroit
- id: 2063
  source: '45f5280d'
  label: Saute en avant ou par-dessus un obstacle et retombe sur ses deux pieds
- id: 2064
  source: 'dfd5d67d'
  label: Tourne, s’arrête et repart en pleine course
- id: 2065
  source: '1adab128'
  label: Lance, tire ou frappe vers une cible
- id: 2066
  source: '5d8be040'
  label: Bloque un lancer doux avec les bras ou les mains
- id: 2067
  source: '7b1c3fcf'
  label: Manie une pince de cuisine, des pinces à linge, un crayon ou des ciseaux pour enfant
- id: 2068
  source: '6d07a22e'
  label: Roule, enroule ou presse avec les deux mains
- id: 2069
  source: '8b3eeaba'
  label: Rampe, roule et se tortille de différentes façons
- id: 2071
  source: '89f01b66'
  label: Attrape un gros ballon la plupart du temps
- id: 2072
  source: '34541bf3'
  label: Tient un crayon entre le pouce et les doigts, et non dans le poing
- id: 2073
  source: '7532a45d'
  label: Tient un équilibre difficile quelques secondes
- id: 2074
  source: 'cf6350d8'
  label: Saute de côté, en arrière ou en tournant, et essaie de sauter à cloche-pied
- id: 2075
  source: '6ddc9f2a'
  label: Esquive, fait des pas de côté et se déplace de façon inhabituelle
- id: 2076
  source: 'b5ebc5c3'
  label: Dose la force d’un lancer, d’un coup de pied ou d’une pichenette
- id: 2077
  source: 'fe0e856c'
  label: Découpe ou déchire en suivant une ligne
- id: 2078
  source: '0986599a'
  label: Bouge les doigts séparément pour les gestes minutieux
- id: 2079
  source: '05f9c8df'
  label: Porte ou guide un objet instable d’une main sûre
- id: 2081
  source: '813f1784'
  label: Arrive à sauter à cloche-pied
- id: 2082
  source: 'fbe41fbe'
  label: Sautille d’un pied sur l’autre, ou enchaîne des pas et des sauts
- id: 2083
  source: '50dbc13e'
  label: Garde l’équilibre dans des mouvements lents, comme marcher talon contre pointe
- id: 2084
  source: '22159d0c'
  label: Fait rebondir ou lance un ballon, puis le rattrape
- id: 2085
  source: 'eb4b79e5'
  label: Dirige et contrôle une balle avec la main, le pied ou une raquette
- id: 2086
  source: '3a8b7d81'
  label: Plie ou découpe du papier avec soin
- id: 2087
  source: '41c0428c'
  label: Noue, tisse ou torsade
- id: 2088
  source: 'd9809675'
  label: Guide un crayon ou un petit objet avec les doigts seulement
- id: 2089
  source: '590a671a'
  label: Change de vitesse, de hauteur ou de direction en un éclair
