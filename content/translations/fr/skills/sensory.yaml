- id: 1011
  source: '5b4f717e'
  label: S’immobilise ou gigote sous une caresse douce
- id: 1012
  source: 'd1aa0c04'
  label: Fixe un jouet pendant plusieurs secondes
- id: 1013
  source: 'c07c70e9'
  label: Sursaute, cligne des yeux ou réagit autrement à un bruit fort
- id: 1014
  source: '4459796b'
  label: Contemple les motifs très contrastés
- id: 1015
  source: '19b20acf'
  label: Se détend ou s’anime sous un bercement lent
- id: 1016
  source: '8c59bf04'
  label: Remarque quand ses mains ou ses pieds rencontrent quelque chose
- id: 1021
  source: '847157b7'
  label: Tapote, gratte et presse différentes surfaces
- id: 1022
  source: '7ba97776'
  label: Suit des yeux et de la tête un objet qui bouge
- id: 1023
  source: '958ef55b'
  label: Se tourne pour trouver d’où vient un bruit
- id: 1024
  source: '68b0c8a1'
  label: Montre si un goût ou une odeur lui plaît ou non
- id: 1025
  source: 'df9d33da'
  label: Réagit quand son corps penche, descend ou glisse
- id: 1026
  source: '4bd10afa'
  label: Regarde ou tend la main vers l’endroit du corps qu’on touche
- id: 1027
  source: '101ba473'
  label: Découvre les objets en les portant à la bouche
- id: 1031
  source: '66ff4ef4'
  label: Touche du doigt, étale et éclabousse pour sentir ce que ça fait
- id: 1032
  source: '93255b73'
  label: S’arrête pour regarder la lumière, les ombres ou ce qui bouge
- id: 1033
  source: '18e80901'
  label: S’interrompt pour écouter un bruit du quotidien
- id: 1034
  source: 'c63141f6'
  label: Se penche vers une odeur ou un goût qui lui plaît
- id: 1035
  source: '82903927'
  label: Redemande un jeu qui berce ou qui tourne
- id: 1036
  source: '3d270c7a'
  label: Remarque ce qui est sous ses pieds ou contre sa peau
- id: 1041
  source: '4fe30321'
  label: Remarque ce qui est mouillé, sec, collant, tiède ou frais
- id: 1042
  source: '9a3ba8f3'
  label: Repère des choses petites ou lointaines avant que tu les montres
- id: 1043
  source: '4d58d61a'
  label: Montre du doigt d’où vient un bruit, ou s’y dirige
- id: 1044
  source: '6881131f'
  label: Montre clairement les odeurs et les goûts qui lui plaisent ou non
- id: 1045
  source: '6c496958'
  label: Roule, se penche ou tourne juste pour la sensation
- id: 1046
  source: '6d7ead56'
  label: Remarque le poids et la pression, comme une charge lourde ou une étreinte
- id: 1051
  source: '317427a3'
  label: Trouve deux choses pareilles ou différentes au toucher
- id: 1052
  source: '73413064'
  label: Repère une couleur, un reflet ou une ombre aux alentours
- id: 1053
  source: '3a1f71b7'
  label: Reconnaît des bruits familiers sans voir ce qui les fait
- id: 1054
  source: 'f1ec517d'
  label: Sent ou goûte exprès pour découvrir quelque chose
- id: 1055
  source: '82deaf47'
  label: Choisit comment se faire bercer, rouler ou porter
- id: 1056
  source: '6a9591a4'
  label: Distingue un toucher léger d’un toucher appuyé
- id: 1057
  source: 'b29df138'
  label: Montre du doigt au moins deux parties du corps quand tu le demandes
- id: 1061
  source: '510a790c'
  label: Reconnaît un objet familier rien qu’au toucher
- id: 1062
  source: '6d25e91a'
  label: Reconnaît une chose à un aperçu, à son contour ou à son reflet
- id: 1063
  source: 'd8910d72'
  label: Dit ce qui a fait un bruit ou d’où il venait
- id: 1064
  source: '51138cc2'
  label: Nomme quelques aliments à leur odeur ou à leur goût
- id: 1065
  source: 'fb7416e8'
  label: Remarque la vitesse, la pente et la direction quand son corps bouge
- id: 1066
  source: '530819e8'
  label: Dit à quel endroit de son corps se trouve une sensation
- id: 1067
  source: 'f563de5b'
  label: Emploie des mots comme « rugueux », « lisse », « chaud » et « lourd »
- id: 1068
  source: '4d4e69e6'
  label: Signale les changements de couleur et de lumière
- id: 1071
  source: 'ac5af739'
  label: Trouve de petites différences du bout des doigts
- id: 1072
  source: 'd6d6f749'
  label: Observe de près et décrit des détails de teinte, de forme ou de lumière
- id: 1073
  source: 'f2cd9616'
  label: Distingue ou associe des sons qui se ressemblent
- id: 1074
  source: '896db475'
  label: Compare des odeurs et des goûts avec ses propres mots
- id: 1075
  source: '8a881650'
  label: Sent dans quel sens son corps a bougé, sans regarder
- id: 1076
  source: '0d1ba798'
  label: Décrit les sensations de sa peau, de ses muscles ou de son cœur qui bat
- id: 1077
  source: 'aa9dfd08'
  label: Range trois choses selon leur poids, leur chaleur ou leur teinte
- id: 1081
  source: 'c766e913'
  label: Estime l’épaisseur, la forme ou le poids rien qu’avec les mains
- id: 1082
  source: 'd127b011'
  label: Remarque quand les choses paraissent différentes de ce qu’elles sont
- id: 1083
  source: '875b6496'
  label: Isole un son parmi d’autres et le décrit
- id: 1084
  source: '14ee1e17'
  label: Perçoit des odeurs et des goûts légers ou mélangés
- id: 1085
  source: 'bb938b12'
  label: Sent à peu près de combien son corps a avancé ou tourné
- id: 1086
  source: 'aa08027f'
  label: Situe un contact, un bras ou une jambe sans regarder
- id: 1087
  source: '1f6b0c79'
  label: Repère de petits détails qui passent facilement inaperçus
