- id: 5011
  source: '99dee403'
  label: Se calme au son de ta voix ou une fois dans tes bras
- id: 5012
  source: '13d899c7'
  label: Montre sa joie quand tu t’approches
- id: 5013
  source: '95661577'
  label: Pousse un petit gloussement quand tu cherches à l’amuser
- id: 5014
  source: 'e9fb5bb4'
  label: Détourne le regard pour faire une pause, puis revient
- id: 5015
  source: '62b32712'
  label: Se détend tout contre toi
- id: 5016
  source: 'ab450d38'
  label: Montre sa joie avec les bras et les jambes
- id: 5021
  source: '54bff5b5'
  label: Rit aux éclats
- id: 5022
  source: '6e2b9a2e'
  label: Se montre timide, se méfie ou s’accroche à toi face aux inconnus
- id: 5023
  source: 'a3635568'
  label: Montre plusieurs expressions, comme la joie, la tristesse, la colère et la surprise
- id: 5024
  source: 'c1d75533'
  label: Regarde, tend les bras ou pleure quand tu t’en vas
- id: 5025
  source: '375ca634'
  label: Se tourne vers toi pour trouver du réconfort
- id: 5026
  source: 'f83629d9'
  label: Réagit à l’humeur de ton visage et de ta voix
- id: 5027
  source: '3be527e1'
  label: Retrouve son calme avec toi après un jeu animé
- id: 5031
  source: 'e49b9d6e'
  label: Tape des mains d’enthousiasme
- id: 5032
  source: '3fcb415a'
  label: Fait un câlin à une poupée ou à un autre jouet
- id: 5033
  source: '01aacd7a'
  label: Se blottit contre toi, te fait des câlins ou des bisous
- id: 5034
  source: '4a6e5315'
  label: Exprime clairement oui ou non
- id: 5035
  source: 'b7ee162e'
  label: Se calme grâce à un réconfort ou à un rituel familier
- id: 5036
  source: '15ef29af'
  label: Réessaie après un petit raté
- id: 5037
  source: '1f5203f8'
  label: Observe ton visage pour savoir ce que tu ressens
- id: 5041
  source: 'a95b9ffa'
  label: S’éloigne en vérifiant que tu es toujours tout près
- id: 5042
  source: '6cf2f7fb'
  label: Affirme ses goûts, ses refus et ses envies
- id: 5043
  source: 'b3efee51'
  label: Imite un air joyeux, triste ou fâché
- id: 5044
  source: '046d6dc2'
  label: Ralentit et se calme avec ton aide
- id: 5045
  source: '0c19acc6'
  label: Attend quelques secondes quelque chose d’amusant
- id: 5046
  source: '23a07917'
  label: Montre sa fierté après une réussite
- id: 5047
  source: 'c2d057ef'
  label: Réagit quand ton expression change
- id: 5051
  source: '5fe9ec27'
  label: Montre avoir remarqué que quelqu’un a mal ou a de la peine
- id: 5052
  source: 'b34b147d'
  label: Regarde ton visage pour savoir comment réagir à une nouveauté
- id: 5053
  source: '1d8a62c4'
  label: T’appelle pour te montrer ses exploits
- id: 5054
  source: '5a20beac'
  label: Emploie un premier mot d’émotion, comme « content » ou « triste »
- id: 5055
  source: '4634a227'
  label: Essaie avec toi un moyen simple de se calmer
- id: 5056
  source: 'e167259c'
  label: Patiente un instant ou réessaie avec ton aide
- id: 5057
  source: '6f018544'
  label: Te dit ce qui lui plaît, ce qui lui fait envie ou quand ça suffit
- id: 5058
  source: '61dc9dd4'
  label: Trouve du réconfort dans un rituel familier
- id: 5061
  source: 'fb69d410'
  label: Se calme dans les 10 minutes qui suivent ton départ
- id: 5062
  source: 'c5495efb'
  label: Nomme la joie, la tristesse, la colère et la peur
- id: 5063
  source: '1c82650e'
  label: Relie une émotion à ce qui s’est passé
- id: 5064
  source: '3f398988'
  label: Devine une émotion d’après un visage, une voix ou une posture
- id: 5065
  source: '0f3cbb09'
  label: Apaise son corps avec ton aide
- id: 5066
  source: 'ceb848df'
  label: Patiente un petit moment pour obtenir ce qui lui fait envie
- id: 5067
  source: '4c1cb051'
  label: Se lance dans quelque chose de nouveau ou de difficile
- id: 5071
  source: '4af36fa0'
  label: Choisit un moyen de se calmer
- id: 5072
  source: '93255fe2'
  label: Parle d’un souci ou de ce qui l’aide à se sentir en sécurité
- id: 5073
  source: 'ff4e358c'
  label: Réessaie après une erreur
- id: 5074
  source: 'aca98547'
  label: Décrit la taille d’une émotion ou l’endroit du corps où elle se loge
- id: 5075
  source: '076b7ecc'
  label: Devine ce que ressent quelqu’un, et pourquoi
- id: 5076
  source: '8eee639a'
  label: Retient une envie pendant un jeu
- id: 5077
  source: 'c5bb0ea3'
  label: Cite une chose qui lui plaît dans sa façon d’être
- id: 5078
  source: 'fbcf3be3'
  label: Exprime une émotion par le mouvement, les mots ou le dessin
- id: 5081
  source: 'a265d648'
  label: Parle de deux émotions ressenties en même temps
- id: 5082
  source: 'db846a8c'
  label: Comprend qu’une même chose ne fait pas le même effet à tout le monde
- id: 5083
  source: 'd1f5953d'
  label: Surmonte une défaite ou une déception, avec du soutien
- id: 5084
  source: '5d5c5080'
  label: Emploie des mots d’émotion plus précis, comme « inquiet » ou « fier »
- id: 5085
  source: '25ab1c88'
  label: Utilise son propre truc pour se calmer
- id: 5086
  source: 'fdcdcc6a'
  label: S’affirme ou s’encourage
- id: 5087
  source: '7789a30c'
  label: Repère de petits indices de ce que ressent quelqu’un
- id: 5088
  source: '9ace4743'
  label: Cite des personnes, des lieux ou des pensées qui lui font du bien
