- id: 30801
  source: 'ee35d74e'
  title: Dix doigts, dix questions
  why: Avec seulement dix questions à dépenser, chacune doit s’appuyer sur ce qu’on sait déjà.
  steps:
    - Pense à un animal ou à un aliment, précise la catégorie, et lève dix doigts.
    - Replies-en un à chaque question à laquelle on répond par oui ou par non.
    - À cinq, fais une pause et demande à ton enfant de résumer ce qu’on sait.
    - S’il n’y a plus de doigts, prête un orteil et un indice.
    - À ton tour, réfléchis à voix haute. « Ça ne vole pas, donc inutile de demander si c’est un hibou. »
  tip: Au début, on dépense tout en propositions isolées. Rends un doigt pour chaque question qui élimine plein de choses d’un coup.
  easier: Choisis parmi des choses que vous avez sous les yeux.
  harder: Ça peut être n’importe quoi au monde.
- id: 30802
  source: '318edc05'
  title: Heureusement, malheureusement
  why: 'Chaque phrase doit répondre à la précédente : l’histoire a forcément une intrigue.'
  steps:
    - Commence par une mauvaise nouvelle. « Malheureusement, notre bus était rempli de compote. »
    - Ton enfant sauve la situation avec une phrase qui commence par « Heureusement ».
    - Gâche son sauvetage. « Malheureusement, les cuillères étaient en papier. »
    - 'Continuez la bataille, puis échangez les rôles : à son tour de semer la pagaille.'
    - Convenez que le dernier mot revient toujours à Heureusement.
  tip: N’autorise la magie qu’une fois par histoire, sinon elle aura réponse à tout.
  easier: Garde des ennuis de tous les jours, comme la pluie ou une chaussure perdue.
  harder: Chaque sauvetage doit utiliser un élément déjà cité.
- id: 30803
  source: '239fbd4f'
  title: Dis-le sans le dire
  why: Quand le mot évident est sous clé, ton enfant doit trouver un chemin pour le contourner.
  steps:
    - Ton enfant choisit quelque chose dans un livre, sans te le montrer.
    - Il faut te le faire dire, sans le nommer, sans bruit et sans les mains.
    - Devine honnêtement d’après ce que tu entends, pour lui montrer ce qui manque encore.
    - Joue à ton tour, et laisse ton enfant klaxonner si un mot interdit t’échappe.
    - Voyez combien vous en trouvez à deux avant la dernière page.
  tip: Jouez dans la même équipe. Si ta bonne réponse signifie sa défaite, ton enfant fera exprès de donner des indices inutiles.
  easier: Les mains sont permises.
  harder: Interdis aussi les couleurs, ou n’autorise que cinq mots par image.
- id: 30804
  source: '20fc97e7'
  title: La version du loup
  why: Les faits ne changent pas, mais ton enfant doit les raconter du point de vue d’un autre.
  steps:
    - Choisissez un conte avec un méchant que vous connaissez bien, et rappelez-en vite l’histoire.
    - Accueille ton enfant dans le rôle du méchant. « On a dit beaucoup de mal de vous. Que s’est-il vraiment passé ? »
    - Écoute jusqu’au bout, avec compassion.
    - Soulève un à un les faits gênants. « Alors, pourquoi la maison s’est-elle écroulée ? »
    - Rends ton verdict, et demande s’il y a un message pour les autres personnages.
  tip: Certains enfants préfèrent un personnage vraiment méchant à un incompris. Un aveu plein de fierté, c’est aussi un récit.
  easier: Joue le loup toi-même, et laisse ton enfant relever ce que tu passes sous silence.
  harder: Appelle ensuite un témoin, comme le marchand de briques.
- id: 30805
  source: '45f55c9e'
  title: Un mot, deux métiers
  why: Découvrir qu’un mot peut avoir deux sens, c’est la clé de la moitié des blagues qu’entendra ton enfant.
  steps:
    - Mettez-vous dos à dos, et annonce un mot à deux sens, comme « glace ».
    - Comptez jusqu’à trois, retournez-vous et mimez-le.
    - Si vos mimes sont différents, demande à ton enfant d’expliquer les deux. S’ils sont pareils, cherchez ensemble l’autre sens.
    - Continuez avec « souris », « baguette », « feuille », « bouton » et « voler ».
    - Essayez de placer les deux sens dans une même phrase. « Je mange une glace devant la glace. »
  tip: Les mots qui se prononcent seulement pareil, comme « ver » et « verre », comptent très bien à l’oreille.
  easier: Mime toi-même les deux sens et laisse ton enfant trouver le mot.
  harder: Ton enfant guette toute la journée un nouveau mot pour te poser une colle.
- id: 30806
  source: '97aef3dc'
  title: Le grand débat des cuillères
  why: Ton enfant s’exerce à ne pas être d’accord, poliment, sur un sujet sans la moindre importance.
  steps:
    - Déclare que le monde peut garder les cuillères ou les fourchettes, mais pas les deux. Laisse ton enfant choisir son camp.
    - Donnez un argument à tour de rôle.
    - Avant de répondre, il faut répéter l’argument de l’autre. « Tu dis que les fourchettes piquent les petits pois, mais… »
    - Après trois tours, annonce « On change ! » et inversez les camps.
    - Pour finir, citez le meilleur argument de l’autre.
  tip: De temps en temps, laisse-toi visiblement convaincre par un bon argument. Cela montre qu’on peut changer d’avis.
  easier: Cherchez ensemble des arguments pour les deux camps.
  harder: Passez au bain contre la douche, ou à l’été contre l’hiver.
- id: 30807
  source: '5da725a5'
  title: Voici la réponse
  why: Dans ce quiz à l’envers, ton enfant fabrique des questions sur mesure.
  steps:
    - Explique que tu as fait tomber toutes tes questions et qu’il ne te reste que les réponses.
    - 'Lis-en une dans ta paume. « La réponse est : une banane. »'
    - Ton enfant cherche une question qui irait avec. Fais-la-lui poser en entier, et réponds en faisant tinter une clochette.
    - Essaie « sous le lit », « sept » et « parce qu’il pleuvait ».
    - Demande-lui des réponses à ton tour, et trouve la question la plus surprenante possible.
  tip: 'Si ton enfant donne plutôt un indice, comme « c’est jaune », souffle le début : « Qu’est-ce qui est… »'
  easier: Prends des noms de personnes et d’animaux que ton enfant connaît.
  harder: Trouvez trois questions très différentes pour une même réponse.
- id: 30808
  source: '70cf8757'
  title: Bras à louer
  why: 'Une personne a la voix, l’autre a les mains : il faut accorder les mots et les gestes.'
  steps:
    - Assieds ton enfant par terre, les mains dans le dos. Agenouille-toi derrière et passe tes bras sous les siens.
    - Demande-lui de raconter une sortie. Tes mains saluent, montrent et lui grattent la tête au fil des mots.
    - Les mains ont soudain leur propre idée, comme montrer quelque chose d’énorme. Il faut l’intégrer au récit.
    - 'Échangez : ton enfant passe ses bras de chaque côté de toi.'
    - Donne du travail à ses mains. « J’ai frappé trois fois. J’ai supplié. Et là, j’ai vu un tout, tout petit crabe. »
  tip: Si ses bras sont trop courts pour t’entourer, ton enfant peut faire les gestes depuis tes genoux.
  easier: Commencez par de simples répliques, comme « Bonjour », « Stop ! » et « Aucune idée ».
  harder: Les mains mènent du début à la fin, et la voix doit justifier chaque geste.
- id: 30810
  source: 'd1c84108'
  title: Interro pour les grands
  why: Poser les questions demande d’écouter encore mieux que pour y répondre, et c’est bien plus drôle.
  steps:
    - Avant la lecture, vante-toi de ne jamais rien oublier d’une histoire.
    - Ensuite, donne le livre à ton enfant, qui voit les pages alors que toi, non.
    - Affronte cinq questions. Réponds juste à certaines, et trompe-toi avec aplomb aux autres.
    - À chaque erreur, exige la bonne réponse, preuve à l’appui.
    - Demande à regagner un point en posant à ton tour une question en « pourquoi ».
  tip: Tu n’auras pas à faire semblant quand on te demandera combien de points avait la coccinelle.
  easier: Arrêtez-vous après chaque page pour une question.
  harder: Les questions doivent porter sur ce que les images ne montrent pas.
- id: 30812
  source: 'd7c7526f'
  title: Deux têtes, une voix
  why: En fournissant un mot sur deux, ton enfant sent quel genre de mot doit venir ensuite.
  steps:
    - Asseyez-vous tête contre tête. Vous êtes une seule créature très savante, dont les deux bouches disent un mot à tour de rôle.
    - Échauffez-vous avec une phrase facile, comme « Bonjour… mon… nom… est… »
    - Trouvez une grande question, par exemple pourquoi les chats ont des moustaches.
    - Répondez-y un mot à la fois, sans souffler à l’autre tête ce qu’elle doit dire.
    - Quand la phrase semble finie, croisez les bras et hochez la tête ensemble.
  tip: Charge-toi des petits mots ternes comme « le » et « de », pour lui laisser les plus savoureux.
  easier: Dis plusieurs mots à ton tour, et laisse ton enfant en ajouter un.
  harder: Donnez ainsi toute une recette ou tout un itinéraire.
- id: 30813
  source: '0b248562'
  title: L’affaire du coussin déplacé
  why: Dans une enquête, on écoute chaque réponse pour choisir la question suivante.
  steps:
    - Laisse tomber un coussin au milieu de la pièce, aligne trois peluches et choisis la coupable en secret.
    - Ton enfant les interroge une à une, et tu fais les voix.
    - Chaque innocente lâche un petit indice. « Je dormais, mais quelque chose m’a réveillée. Comme des petits bonds. »
    - La coupable en sait trop. « Je n’y ai pas touché. Et d’abord, il était très lourd. »
    - Ton enfant désigne sa suspecte et donne ses raisons. La peluche avoue et explique pourquoi.
  tip: Ne lâche un indice qu’après une relance, comme « Qu’est-ce qui t’a réveillée ? »
  easier: Prends deux suspectes, dont une qui ment très mal.
  harder: Ton enfant fait les voix et tient les trois versions sans s’emmêler.
- id: 30815
  source: '625f88e7'
  title: Quelle différence ?
  why: Pour sauver un mot de la poubelle, ton enfant doit expliquer ce que ce mot dit de plus que son voisin.
  steps:
    - Annonce qu’il y a trop de mots, et que tu fais du tri.
    - Prends-en un dans chaque main. « Manteau et pull. C’est pareil. J’en jette un. »
    - Laisse ton enfant expliquer la différence.
    - Écarte le premier essai s’il vaut pour les deux. « Ça tient chaud ? L’autre aussi. »
    - Range le mot quand l’argument te convainc, et attaque-toi à botte et chaussure, ou à colline et montagne.
  tip: Si un mot finit à la poubelle, passez-vous-en jusqu’à la fin de la sortie. Ton enfant voudra vite le récupérer.
  easier: Choisis des paires que vous pouvez voir et comparer.
  harder: Essaie « sauter » et « sautiller », ou « emprunter » et « prendre ».
- id: 30816
  source: '00cb30a8'
  title: Guide mon crayon jusqu’au port
  why: Une indication doit dire de quel côté et jusqu’où, et le trait sur la page montre ce qui manque.
  steps:
    - Dessinez ensemble un port dans un coin de la feuille, et quelques îles sur le chemin.
    - 'Pose ton crayon dans le coin opposé. C’est un bateau dans un épais brouillard : tu regardes donc le plafond.'
    - Ton enfant te guide à la voix. Continue de voguer lentement dans la dernière direction indiquée.
    - Si on te signale un choc, demande ce que tu as heurté et comment te dégager.
    - Regarde ton trajet, puis passe-lui la barre.
  tip: Si la gauche et la droite sont encore floues, dessine un soleil sur un bord et une lune sur l’autre pour donner le cap.
  easier: Ne dessinez qu’une île.
  harder: Il faut prendre un passager sur chaque île en chemin.
- id: 30817
  source: '363c58d0'
  title: Avec des si
  why: Chaque phrase reprend la fin de la précédente, et un tout petit événement finit par mener très loin.
  steps:
    - 'Assieds-toi près de la baignoire et réfléchis tout haut : « Si une baleine sortait par la bonde, l’eau déborderait. »'
    - Ton enfant prend ta fin comme début. « Si l’eau débordait, alors… »
    - Continuez à tour de rôle, en comptant les maillons sur des doigts mouillés.
    - À dix, reliez les deux bouts. « Donc, si une baleine sortait par la bonde, Mamie serait reine. »
    - Essayez de retrouver tout le chemin parcouru.
  tip: 'Quand la chaîne se bloque, demande : « Qui s’en apercevrait ? » Un nouveau personnage relance toujours l’histoire.'
  easier: Dis à sa place la moitié qui commence par « si ».
  harder: Essayez de ramener la chaîne jusqu’à la baignoire.
- id: 30818
  source: '30a9ae5f'
  title: Trois façons de demander
  why: La demande reste la même, mais les mots doivent changer selon la personne qui écoute.
  steps:
    - Assieds-toi avec un ballon. Ton enfant l’a envoyé par-dessus un mur et doit le réclamer.
    - Joue d’abord un bébé, qui ne comprend que des phrases très courtes et gentilles.
    - Joue ensuite une impératrice, qui n’entend que les formules les plus majestueuses.
    - Puis un lapin craintif, ou un géant dont les oreilles sont tout là-haut.
    - Rends le ballon dès que la demande te convient, et laisse ton enfant jouer le personnage suivant.
  tip: Quand c’est à toi de demander, parle bébé à l’impératrice et laisse ton enfant t’expliquer ton erreur.
  easier: Dis ce qu’aime chaque personnage avant de commencer.
  harder: 'Ne dis pas qui tu es : il faut le deviner à ton bonjour.'
- id: 30820
  source: '3502cb2e'
  title: Le ping-pong des questions
  why: 'Répondre, puis poser une question en retour : c’est le coup qui garde une conversation en jeu.'
  steps:
    - Mettez-vous face à face avec des raquettes invisibles, et sers une question d’un grand geste. « C’est quoi, le mieux pour grimper ? »
    - Ton enfant arrête la balle en répondant, et la renvoie en te posant une question sur le même sujet.
    - Renvoie-la de la même façon, en comptant les échanges à voix haute.
    - Si quelqu’un répond mais oublie sa question, regardez la balle rouler au loin, et servez à nouveau.
    - Essayez de battre votre record.
  tip: Autorise « Et toi ? » une fois par série. Ensuite, il faut une nouvelle question.
  easier: Autorise « Et toi ? » à chaque fois.
  harder: Chaque question doit reprendre un mot de la réponse précédente.
- id: 30821
  source: 'b1b13d04'
  title: Vends-moi cette chaussette
  why: Pour convaincre quelqu’un qui hésite, il faut découvrir ce qui lui tient à cœur.
  steps:
    - Donne à ton enfant une chaussette orpheline à vendre, et passe devant sans aucune envie d’acheter.
    - Laisse ton enfant t’expliquer ce qu’elle a de si merveilleux.
    - Émets un doute. « Mais il n’y en a qu’une, et j’ai deux pieds. »
    - Glisse un détail sur toi, par exemple que tu as un serpent frileux, et vois si ton enfant s’en sert.
    - Marchande, paie en applaudissements, et essaie de la lui revendre.
  tip: Dix secondes de boniment de ta part, au début, lui montrent jusqu’où on a le droit d’exagérer.
  easier: Demande trois qualités de la chaussette et achète aussitôt.
  harder: Reviens dans la peau d’un poisson, qui n’a pas de pieds du tout.
- id: 30824
  source: '0e1814b7'
  title: Derrière la vitre
  why: Il faut découper tout un message en morceaux que les mains peuvent montrer.
  steps:
    - Asseyez-vous aux deux bouts de la pièce, dans deux trains arrêtés en gare. Aucun son ne traverse les vitres.
    - Mime un message urgent, morceau par morceau, comme « Ton chapeau… se fait manger… par une chèvre ».
    - Ton enfant dit chaque hypothèse à voix haute, et tu hoches la tête ou tu essaies autrement.
    - Quand toute la phrase est trouvée, baisse la vitre et confirme.
    - À la gare suivante, c’est ton enfant qui a quelque chose à te dire.
  tip: 'Si ton enfant répète le même mime de plus en plus fort, prends un air perdu et fais signe : « Montre autrement. »'
  easier: Envoie des messages en deux morceaux, comme « J’ai froid ».
  harder: Mime une question, et obtiens une réponse mimée avant le départ des trains.
- id: 30825
  source: 'f914f3f1'
  title: Allô, SOS conseils ?
  why: Un bon conseil commence par assez de questions pour comprendre le vrai problème.
  steps:
    - Appelle le service de conseils de ton enfant, dans la peau d’un dragon. « Je n’arrive pas à dormir. »
    - Aie une cause en tête, comme un lit de couronnes pointues, mais ne la donne pas.
    - Si le conseil arrive tout de suite, dis que tu as déjà essayé. « Vous n’avez pas de questions à me poser ? »
    - Réponds innocemment à ses questions, jusqu’à ce que le mystère soit éclairci.
    - Accepte son remède, et rappelle dans la peau d’une sorcière dont le balai ne vole qu’en arrière.
  tip: Rappelle plus tard pour dire comment ça s’est passé. Quand on conseille, on adore avoir des nouvelles.
  easier: Explique tout le problème et demande simplement quoi faire.
  harder: Avant de conseiller, ton enfant doit résumer ton problème d’une façon qui te convient.
- id: 30826
  source: 'fe3139c1'
  title: Le mot tout usé
  why: Ton enfant entend une histoire terne prendre vie en remplaçant un mot fatigué par de meilleurs.
  steps:
    - 'Récite d’une voix morne : « C’était un bon matin, alors un bon chien a fait un bon repas. » Le mot faiblit peu à peu, puis s’éteint en toussant.'
    - Explique qu’il a trop servi et qu’il doit aller s’allonger.
    - Recommence, en t’arrêtant à chaque trou pour que ton enfant y mette autre chose.
    - Aucun remplaçant ne peut servir deux fois, sinon il s’usera aussi.
    - Déclame la nouvelle version avec émotion, puis use « faire » ou « dire ».
  tip: Le nouveau mot n’a pas besoin d’avoir le même sens. Un repas dégoûtant fait une meilleure histoire.
  easier: Propose deux mots au choix pour chaque trou.
  harder: Mettez le mot au repos pendant tout un repas, et guettez qui l’emploie.
- id: 30827
  source: '8988168d'
  title: Ça ne tient pas debout
  why: 'Chaque phrase semble correcte toute seule : ton enfant doit retenir les précédentes pour te coincer.'
  steps:
    - Annonce que tu as exploré le monde entier et que tu ne racontes jamais de bobards.
    - Raconte une aventure qui se contredit. « J’ai pris la route sans personne. La marche était longue. À midi, mon frère a préparé le repas. »
    - Ton enfant crie « Minute ! » et explique quelles sont les deux choses qui ne peuvent pas être vraies ensemble.
    - Bafouille, rafistole ton histoire et enchaîne sur la suivante, en te séchant sous la pluie, par exemple.
    - Invite ton enfant à raconter une histoire où quelque chose cloche.
  tip: On a le droit de voler et de croiser des dragons. Le seul crime est de se contredire.
  easier: Place côte à côte les deux éléments qui se contredisent.
  harder: Place le premier tout au début et le second vers la fin.
- id: 30828
  source: '50913dec'
  title: Mystères en deux phrases
  why: Le plus intéressant, dans ces histoires, c’est ce que personne ne dit.
  steps:
    - Raconte un début et une fin. « Mina est sortie avec deux bottes. Elle est rentrée à cloche-pied. »
    - Demande ce qui s’est passé entre les deux.
    - Laisse ton enfant t’interroger, et réponds d’après ta propre version, où il y a beaucoup de boue.
    - Quand ton enfant tient une solution, demande quels mots lui ont mis la puce à l’oreille.
    - Essaies-en une autre. « Papa a laissé un gâteau refroidir. Le chien n’a pas voulu de son dîner. »
  tip: Si sa réponse colle aux deux phrases, elle est juste, même si ce n’est pas la tienne.
  easier: Ajoute une troisième phrase, qui vend presque la mèche.
  harder: Trouvez une deuxième explication, où le chien est innocent.
- id: 30830
  source: 'cd8d4503'
  title: Le génie farceur
  why: Pour ne laisser aucune faille, on fait certaines des plus longues phrases qu’on puisse dire à cinq ans.
  steps:
    - Ton enfant frotte ton coude, et tu t’élèves dans un nuage de fumée pour lui offrir un vœu.
    - Accorde exactement ce qui a été dit, de la façon la moins utile. « Un chiot ? C’est fait. Il est sur la Lune. »
    - Laisse ton enfant refaire son vœu, avec plus de soin.
    - Trouve une autre faille. Le chiot est bien là, mais il est grand comme un bus.
    - Quand tu ne trouves plus de faille, grince des dents et exauce le vœu pour de bon.
  tip: Garde des pièges loufoques, jamais tristes, et cède au troisième ou au quatrième essai.
  easier: 'Demande : « C’est ton dernier mot ? Tu n’as pas dit où. »'
  harder: Fais un vœu toi-même et laisse ton enfant trouver les failles.
- id: 30831
  source: '413fdd09'
  title: Le journal télé de la maison
  why: Au journal, on donne d’abord l’essentiel, puis qui, où et comment.
  steps:
    - Tenez une courte réunion pour choisir deux sujets du jour. Un gant perdu suffit largement.
    - Aide ton enfant à résumer chacun en un titre.
    - Installe ton enfant à une table avec quelques feuilles à remuer, et fredonne le générique.
    - Ton enfant annonce les titres, puis développe chaque sujet, en t’appelant comme témoin au besoin.
    - Terminez par les prévisions de demain, pour la météo ou pour le petit-déjeuner.
  tip: Si ton enfant n’a jamais vu de journal télé, présente d’abord un sujet toi-même, très gravement, sur la lessive.
  easier: Présente le journal à ses côtés, et demande ce qui s’est passé ensuite.
  harder: Chuchote-lui une information de dernière minute, à annoncer avec ses propres mots.
- id: 30832
  source: '6023644b'
  title: La soupe, ça se boit ?
  why: Les mots de tous les jours ont des frontières floues, et c’est ton enfant qui décide où elles passent.
  steps:
    - 'Nomme ton enfant juge, et pose la question : la soupe est-elle une boisson ?'
    - Demande la raison du jugement.
    - Présente un cas difficile. « Ça se mange, à cause de la cuillère ? Et si je la mets dans une tasse ? »
    - Laisse le tribunal changer la règle autant qu’il le faut, puis taper une fois dans ses mains pour trancher.
    - Appelle l’affaire suivante. Une capuche est-elle un chapeau ? Une baignoire est-elle une toute petite piscine ?
  tip: Un long silence signifie que ça travaille. Continue de manger et laisse ton enfant réfléchir.
  easier: 'Commence par des cas évidents : un chat est-il une personne ?'
  harder: Propose ta propre règle et demande-lui de trouver le cas qui la met en défaut.
- id: 30833
  source: '9d97149b'
  title: La fabrique de blagues
  why: Pour raconter une blague, il faut les mots exacts, une pause et un œil sur son public.
  steps:
    - Raconte une blague courte. « Quel est le fruit préféré des vaches ? Le meuh-lon. »
    - Démontez-la ensemble, et trouvez la pièce qui la fait marcher.
    - Demande à ton enfant de te la raconter. Apprends-lui à attendre le « Je ne sais pas » et à compter jusqu’à deux avant la chute.
    - Fabriquez-en une autre sur le même modèle. Où les vaches rangent-elles leurs affaires ? Dans un meuh-ble. Et que lisent-elles au restaurant ?
    - Annonce l’humoriste, et sois un public en or.
  tip: Les blagues maison qui ne veulent rien dire sont une vraie étape. La forme est là, et la chute viendra plus tard.
  easier: Tu poses la question, et ton enfant donne la chute.
  harder: Partez du cri d’un autre animal, comme « bêê » ou « coin », et cherchez des mots où il se cache.
- id: 30835
  source: '1aecb84c'
  title: Une tremblote de flans
  why: Pour nommer tout un groupe, ton enfant cherche le mot qui le résume le mieux.
  steps:
    - Signale que beaucoup de moutons, c’est un troupeau, et beaucoup de moineaux, une volée. Pourquoi a-t-on bien pu donner ce mot aux moineaux ?
    - Confie que plein de choses attendent encore le leur. À ton avis, on devrait dire une tremblote de flans.
    - Repérez un vrai groupe, de pigeons, de chariots ou de bébés, et demande ce qu’ils font tous ou quel bruit ils font.
    - Essayez chaque réponse à voix haute. « Un cliquetis de chariots ? Un grincement de chariots ? » Ton enfant choisit le gagnant et dit pourquoi.
    - Pour finir, trouvez le mot qui convient à votre famille.
  tip: 'Emploie son mot demain, le plus sérieusement du monde : il pourrait durer des années.'
  easier: Formez tous les noms avec un bruit, comme un coin-coin de canards.
  harder: Ne donne que le nouveau mot, comme « une bavouille », et fais-lui deviner le groupe.
- id: 30836
  source: 'c0738f10'
  title: La place est libre ?
  why: En étant quelqu’un d’autre un moment, ton enfant s’essaie à engager, mener et conclure une conversation.
  steps:
    - 'Choisissez votre personnage en secret : un pirate à la retraite, par exemple, ou une personne qui lave des éléphants.'
    - Asseyez-vous aux deux bouts d’un banc, et fais une remarque sur le temps.
    - Faites connaissance avec des questions polies et ordinaires. « Vous venez de loin ? Et c’est difficile, comme métier ? »
    - Continuez jusqu’à vous découvrir un point commun.
    - Prenez congé dans les règles, faites le tour du banc et rencontrez-vous avec deux nouveaux personnages.
  tip: Laisse parfois durer un silence. Avec un peu de temps, c’est ton enfant qui le comblera.
  easier: Ton enfant garde son propre rôle, et il n’y a que toi qui changes de personnage.
  harder: Ensuite, redevenez vous-mêmes et racontez-vous la drôle de personne que vous venez de rencontrer.
- id: 30838
  source: 'e8c1034c'
  title: La maison dans la tête
  why: Ton enfant suit un trajet, puis en décrit un, dans un lieu qui n’est que dans vos têtes.
  steps:
    - 'Pendant une attente, dis : « On est devant notre porte. On entre. »'
    - Décris un trajet sans nommer aucune pièce. « On passe les manteaux, on prend la deuxième porte, et on ouvre le placard du bas. »
    - 'Demande : « Qu’est-ce qu’on voit ? »'
    - Si vous n’arrivez pas au même endroit, revenez en arrière pour trouver où vos chemins se sont séparés.
    - Laisse ton enfant te guider vers quelque chose, et arrête-toi dès que les indications manquent.
  tip: Faire marcher deux doigts sur un genou l’aide à suivre les virages.
  easier: Cite ce que vous croisez, comme le frigo qui ronronne.
  harder: Sortez de la maison et allez jusqu’à un endroit du quartier.
- id: 30840
  source: '551c69a5'
  title: L’histoire en héritage
  why: En racontant une histoire de famille à quelqu’un d’autre, ton enfant la fait sienne.
  steps:
    - Raconte une courte histoire vraie qu’on t’a racontée un jour, ou un souvenir de ton enfance.
    - Laisse ton enfant poser toutes les questions nécessaires pour bien la comprendre.
    - Prends-la au creux de tes mains et passe-la-lui. Elle est désormais sous sa garde.
    - Fais venir une peluche qui l’a manquée, et écoute ton enfant la raconter à sa façon.
    - La peluche pose une question, et tu laisses ton enfant répondre.
  tip: Mets dans l’histoire une réplique que quelqu’un dit à voix haute. Ce sera la poignée pour la transporter.
  easier: Raconte-la deux ou trois soirs avant de la transmettre.
  harder: Demande-lui de recueillir une histoire auprès d’un proche et de te la rapporter.
