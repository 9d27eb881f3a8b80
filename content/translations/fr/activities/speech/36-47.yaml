- id: 30601
  source: '2f83d5d5'
  title: Je vois quelque chose qui…
  why: 'Dans cette devinette, pas besoin de lettres : il suffit d’écouter ce que fait l’objet et à quoi il ressemble.'
  steps:
    - 'Choisis un objet bien visible, comme une porte, et dis : « Je vois quelque chose qui s’ouvre et se ferme. »'
    - Après chaque proposition, dis ce qu’elle avait de juste. « Ta bouche aussi, c’est vrai ! Mais mon objet est en bois. »
    - Ajoute des indices jusqu’à la bonne réponse.
    - Laisse ton enfant choisir à son tour, et demande « Qu’est-ce que ça fait ? » pour l’aider à démarrer.
  tip: À trois ans, on a tendance à fixer l’objet choisi, ou à l’annoncer. Trompe-toi quand même une fois.
  easier: Choisis parmi trois objets posés devant vous.
  harder: Choisis un objet dans son dos, à deviner sans se retourner.
- id: 30602
  source: 'e65bb2a9'
  title: Vous êtes sur la liste ?
  why: Ton enfant donne son prénom et quelques informations pour entrer dans une très grande fête.
  steps:
    - Agenouille-toi dans l’embrasure d’une porte et consulte la liste des invités dans ta paume. « Votre nom, s’il vous plaît ? »
    - Parcours-la du doigt. « J’ai ici Capitaine Chou-Fleur. C’est vous ? Redites-moi votre nom. »
    - Trouve enfin la bonne ligne, puis demande son âge et qui l’accompagne.
    - Tourne-toi et proclame le tout à la salle, en fanfare, pendant son entrée.
    - File jusqu’à la porte suivante et joue un autre personnage à l’accueil.
  tip: Mets chaque confusion sur le compte de la liste, jamais de sa prononciation.
  easier: Propose deux noms de la liste, dont le sien.
  harder: Demande son nom de famille, et aussi ton prénom.
- id: 30604
  source: 'f0cab4fd'
  title: Le perroquet contrariant
  why: Ton enfant a le droit de contredire tout ce que tu dis, à condition de trouver le contraire.
  steps:
    - Explique que tu as acheté un perroquet, mais qu’il dit tout à l’envers. Le perroquet, c’est ton enfant.
    - 'Encourage-le. « Dis : grand. » Aide-le à crier : « Petit ! »'
    - Essaie « en haut », « mouillé », « rapide » et « bruyant », en désespérant un peu plus à chaque fois.
    - Ruse, et dis « petit » pour lui faire dire « grand ».
    - Termine par « Ce jeu est très mauvais », pour que le perroquet doive dire qu’il est très bon.
  tip: « Pas mouillé » est un bon début. Gémis « Sec, il a dit sec ! » et le mot sera là pour la prochaine fois.
  easier: Mime chaque mot, pour que ton enfant puisse faire le contraire avant de le dire.
  harder: Donne-lui des phrases entières, comme « Le grand monsieur est content ».
- id: 30605
  source: '57566458'
  title: Le livre me tourne le dos
  why: 'Tu ne vois vraiment pas la page : tu n’as que les mots de ton enfant.'
  steps:
    - Assieds ton enfant en face de toi, avec un livre tenu de façon que tu ne voies pas l’intérieur.
    - Demande-lui de choisir un personnage sur l’image et de te dire ce qu’il fait.
    - Mime la scène, en demandant ce qui te manque. « Il mange quoi ? Debout ou assis ? »
    - Garde la pose pendant que ton enfant retourne le livre, et comparez.
    - Demande-lui de t’en trouver un plus difficile.
  tip: Ton enfant va sans cesse pencher le livre pour te montrer. Le poser sur ses genoux relevés peut aider.
  easier: 'Demande : « Il court ou il dort ? »'
  harder: Pose aussi des questions sur le visage et les mains.
- id: 30606
  source: '461bf3aa'
  title: Guide-moi jusqu’à mon chapeau
  why: Sans doigt pour montrer, « là-bas » doit devenir « derrière la porte ».
  steps:
    - Regarde le mur pendant que ton enfant pose ton chapeau quelque part dans la pièce, pas en hauteur.
    - Demande-lui de s’asseoir sur ses mains.
    - Demande où il est. Si la réponse est « là », pars avec espoir dans la mauvaise direction.
    - Suis aussitôt toute vraie indication, mais sans en faire plus. « Je suis à la porte. Devant ou derrière ? »
    - Mets ton chapeau avec joie, et reperds-le immédiatement.
  tip: 'Regarde ton enfant essayer de montrer avec le nez et les pieds. Patiente un peu : les mots viennent juste après.'
  easier: Pose des questions qui proposent deux endroits.
  harder: Il faut t’y conduire sans nommer le meuble le plus proche.
- id: 30607
  source: '767c85b1'
  title: Demande au chien du voisin
  why: Les enfants auraient plein de questions à poser à un animal, si seulement il répondait.
  steps:
    - Observez un chien, un chat ou un escargot à distance respectueuse, et signale que tu parles sa langue.
    - Demande à ton enfant quelle question lui poser.
    - Pose-la d’un petit « ouaf », écoute, et traduis. « Il dit qu’il cherche son sandwich perdu. »
    - Rends chaque réponse un peu mystérieuse, pour qu’elle appelle une autre question.
    - Annonce que l’animal a aussi une question pour ton enfant.
  tip: Si ton enfant affirme au lieu de demander, retourne sa phrase. « Il est plein de boue. On lui demande pourquoi ? »
  easier: Propose un début, comme « Où est-ce que tu… »
  harder: Essayez de placer un « qui », un « où » et un « pourquoi » avant que l’animal s’en aille.
- id: 30608
  source: '5527e18e'
  title: La chaîne des pourquoi
  why: La question que tu entends toute la journée devient un concours, et ton enfant doit aussi y répondre.
  steps:
    - Redresse-toi et énonce un fait banal. « Je porte des chaussettes. » Mets ton enfant au défi de demander pourquoi.
    - Donne une vraie réponse, et tasse-toi un peu.
    - 'Descends à chaque nouveau « pourquoi », jusqu’à finir à plat par terre en gémissant : « Je ne sais pas ! »'
    - À son tour de se lever et de te dire quelque chose, et c’est toi qui demandes.
    - Comptez qui a tenu le plus longtemps.
  tip: N’importe quelle raison lui permet de rester debout, même « à cause des dinosaures ».
  easier: Ne lui demande qu’un seul pourquoi, et écroule-toi d’admiration devant la réponse.
  harder: Un « pourquoi » tout seul ne fait aucun effet. Il faut la question entière.
- id: 30609
  source: '5376a58c'
  title: La bosse qui parle
  why: 'Interdit de regarder ou de tâter : il ne reste que les questions.'
  steps:
    - En cachette, glisse une chaussure sous une serviette froissée. La bosse dit bonjour.
    - Explique qu’elle répond à tout, mais ne dit pas son nom.
    - 'Aide pour la première question, par exemple « Où est-ce que tu habites ? » Elle répond : « Près de la porte, avec ma jumelle. »'
    - Laisse ton enfant continuer jusqu’à deviner et arracher la serviette.
    - Fais venir une deuxième bosse, une brosse à dents, qui se plaint d’être mouillée deux fois par jour.
  tip: Donne du caractère à la bosse. Une bosse grincheuse reçoit plus de questions.
  easier: Montre d’abord trois objets, puis caches-en un.
  harder: Ton enfant cache un objet et répond à la place de la bosse.
- id: 30610
  source: 'bfb465ee'
  title: Mission chuchotée
  why: Un chuchotement fait tendre l’oreille aux enfants bien mieux qu’une voix qui monte.
  steps:
    - 'Fais signe à ton enfant d’approcher, jette un œil à gauche, puis à droite, et chuchote : « Va caresser le mur avec ton coude. »'
    - Demande-lui de te le chuchoter en retour, pour vérifier que tout est bien arrivé.
    - Fais comme si de rien n’était pendant que ton enfant s’exécute sur la pointe des pieds.
    - Échangez un lent signe de tête.
    - Tends l’oreille à ton tour, et fais ce que tu crois avoir entendu.
  tip: À trois ans, chuchoter est difficile, et il ne sort parfois que du souffle. Une toute petite voix convient aussi bien.
  easier: Garde des missions ordinaires, comme toucher la porte.
  harder: Chuchote chaque fois d’un pas plus loin.
- id: 30613
  source: '6a201715'
  title: Au rapport !
  why: Ton enfant voit quelque chose à un endroit et le raconte à un autre.
  steps:
    - Installez votre camp dans un parc, et choisis tout près un arbre ou un banc où ton enfant restera sous tes yeux.
    - Envoie ton enfant en reconnaissance, pour voir ce qu’il y a au pied, sans rien toucher.
    - À son retour au galop, fais le salut et demande le rapport.
    - Réclame un détail de plus. « Une plume ? De quelle couleur ? » Il faudra peut-être retourner vérifier.
    - Allez voir ensemble, et confirme que tout est bien comme dans le rapport.
  tip: Un rapport qui signale des tigres doit être pris au sérieux. Demande combien.
  easier: Confie-lui une question à laquelle on répond par oui ou non, par exemple s’il y a des feuilles.
  harder: Demande trois choses en un seul voyage.
- id: 30614
  source: 'c4966633'
  title: Le bureau des objets trouvés
  why: 'Au guichet, personne ne connaît les peluches de ton enfant : un nom ne sert à rien sans description.'
  steps:
    - Mets quatre peluches dans un carton et assieds-toi derrière. Demande son nom à la personne qui se présente.
    - Demande ce qu’elle a perdu. « Pompon ? Et à quoi ressemble Pompon ? »
    - Sors une peluche qui correspond à la description, mais pas la bonne. « Marron, vous dites. C’est lui ? »
    - Pose des questions sur les oreilles, la taille et les signes particuliers, jusqu’à ce qu’une seule peluche convienne.
    - Mets en scène d’émouvantes retrouvailles.
  tip: Laisse son doudou hors du carton, sauf si c’est ton enfant qui l’y met.
  easier: 'Pose des questions à deux choix : des oreilles longues ou rondes ?'
  harder: Passe de l’autre côté du guichet et réponds vaguement, pour que ton enfant doive t’interroger.
- id: 30615
  source: '6068f543'
  title: Le mime des animaux
  why: 'Chaque réponse a deux moitiés, qui c’est et ce qu’il fait : on devine donc avec des phrases.'
  steps:
    - Sans un bruit, fais l’éléphant jusqu’à ce que ton enfant devine.
    - Reste éléphant et mets-toi à faire quelque chose, comme te laver les cheveux.
    - Quand c’est trouvé aussi, demande la phrase entière. « L’éléphant se lave les cheveux ! »
    - Salue et cède la place.
    - Devine à voix haute, en décrivant ce que tu vois au fur et à mesure.
  tip: Si tous ses animaux se ressemblent à quatre pattes, demande à l’animal de te montrer comment il mange.
  easier: Les bruits sont permis, et on ne devine que l’animal.
  harder: Ajoute une troisième chose à repérer, par exemple que l’éléphant le fait en râlant.
- id: 30616
  source: 'aa4f35fe'
  title: Deux livres, une paire
  why: Un ours et un bébé peuvent faire la paire, si ton enfant sait dire ce qu’ils font tous les deux.
  steps:
    - Asseyez-vous côte à côte, avec deux livres d’images différents.
    - Trouve dans le tien une action de tous les jours et annonce-la. « J’ai quelqu’un qui dort. Et toi ? »
    - Ton enfant fouille son livre, et crie « Paire ! » en trouvant un dormeur.
    - Rapprochez les deux pages et écoute sa description. « Le chien dort dans un panier. »
    - À son tour de te dire ce que fait quelqu’un, et à toi de chercher. Si tu ne trouves pas, c’est un point pour ton enfant.
  tip: Donne-lui son livre le plus familier. On mange, on court et on sourit dans presque toutes les histoires.
  easier: Ouvre son livre à une page où se trouve la réponse.
  harder: Après chaque paire, ton enfant cite une différence entre les deux images.
- id: 30618
  source: '533d2c5c'
  title: La statue obéissante
  why: Ton enfant doit dire quelle partie va où, car il est interdit de toucher les œuvres.
  steps:
    - Assieds-toi par terre, bien raide, et explique que cette statue se commande à la voix.
    - Donne un exemple. « Mets ta main derrière ta tête. »
    - Obéis à chaque consigne avec un bruit de pierre, en gardant toutes les précédentes.
    - Si ton enfant dit « fais comme ça », réponds sans bouger les lèvres que les statues ne voient pas.
    - Quand la statue est tout emmêlée, demande comment elle s’appelle, puis écroule-toi.
  tip: Si ça bloque, demande « Dessus, dessous ou à côté ? » pour mettre les mots à sa portée.
  easier: Commence par faire poser ton enfant, pour lui faire entendre plusieurs consignes.
  harder: Ton enfant prend une pose dans ton dos et te guide jusqu’à ce que tu aies la même.
- id: 30619
  source: 'b48c72c2'
  title: Arrête le scarabée
  why: Ton enfant fouille parmi ses mots pour trouver ceux qui vont ensemble.
  steps:
    - Pose deux doigts sur le poignet de ton enfant. Ce scarabée se dirige vers son épaule.
    - Dis « Seuls trois animaux peuvent m’arrêter ! » et mets-toi lourdement en route.
    - Chancelle à chaque nom, et au troisième, dégringole jusqu’en bas.
    - Repars, en ne craignant que trois fruits, ou trois choses qui ont des roues.
    - Tends ton propre bras et laisse ton enfant choisir le thème.
  tip: Le scarabée peut faire une pause au coude chaque fois qu’il faut plus de temps pour réfléchir.
  easier: Demandes-en deux, parmi des choses visibles.
  harder: 'Le scarabée s’est habitué aux chats et aux chiens : il lui faut des animaux dont il n’a jamais entendu parler.'
- id: 30620
  source: '72eb6510'
  title: Moi aussi, pas moi
  why: 'Dire quelque chose de soi et écouter la réponse de l’autre : voilà de quoi sont faites les conversations.'
  steps:
    - Placez-vous aux deux bouts de la pièce.
    - Dis quelque chose de vrai. « J’aime sauter dans les flaques. »
    - Si ton enfant peut dire « Moi aussi », vous avancez d’un pas. Si c’est « Pas moi », ton enfant te dit ce qui lui plaît à la place.
    - À son tour de raconter, et à toi de répondre.
    - Continuez jusqu’à ce que vos orteils se touchent.
  tip: Sois sincère dans tes « pas moi ». Ton enfant se mettra à choisir des choses qui lui semblent vraies pour toi, et c’est un bel exploit.
  easier: Restez sur le thème de la nourriture.
  harder: Commencez chaque tour par « Un jour, j’ai… » et racontez quelque chose que vous avez fait.
- id: 30621
  source: '34c7de71'
  title: La journée de Nounours
  why: Un enfant qui ne veut pas raconter sa journée échangera peut-être volontiers des nouvelles avec un ours.
  steps:
    - En rentrant, prends un nounours et remarque qu’il est tout essoufflé.
    - Propose à ton enfant de lui demander ce qu’il a fait.
    - Il avoue par petits bouts. « Je suis allé très loin. » Où ça ? « Sur la Lune. » Pourquoi ?
    - 'Une fois la vérité connue, Nounours demande : « Et toi, tu as visité la Lune aujourd’hui ? Tu as fait quoi, alors ? »'
    - Il trouve les nouvelles de ton enfant bien plus passionnantes que les siennes.
  tip: Pendant la réponse, regarde l’ours plutôt que ton enfant.
  easier: Souffle-lui des questions à transmettre.
  harder: Demain, ton enfant fait la voix de Nounours, et c’est toi qui enquêtes.
- id: 30622
  source: '40a094e3'
  title: Le truc-machin
  why: Ton enfant retrouve le nom d’un objet à partir de son usage.
  steps:
    - 'Au moment de sortir, claque des doigts et dis : « Il nous faut tes trucs-machins. Tu sais. Les maisons des pieds. » Tu as oublié le mot « chaussures ».'
    - Continue d’expliquer jusqu’à ce que ton enfant te donne le mot.
    - Répète-le avec un immense soulagement, et colle-le sur ton front pour qu’il y reste.
    - Oublie d’autres mots. Le parapluie devient « l’arrête-gouttes », et la porte « la grande planche par où on sort ».
    - Demande si des mots se sont aussi échappés de sa tête, et devine-les.
  tip: Cela fait avancer un matin qui traîne, car ton enfant ira souvent chercher l’objet pour te le montrer.
  easier: Mime l’usage de l’objet en parlant.
  harder: Perds aussi des verbes. « Il faut qu’on truc-machine le bus. »
- id: 30624
  source: '411c7c94'
  title: Zut, j’ai cligné des yeux
  why: Une fois l’acrobatie terminée, on ne peut la raconter qu’au passé.
  steps:
    - Sur une pelouse bien plate, reste tout près et demande à ton enfant une figure incroyable, sur place.
    - Juste à ce moment-là, fais semblant d’éternuer ou cligne très fort des yeux.
    - 'Lamente-toi : « Je n’ai rien vu ! Raconte-moi ce que tu as fait. »'
    - Répète avec admiration. « Tu as sauté et tu as roulé par terre ? » Essaie toi-même d’après son récit.
    - Rates-en encore une ou deux, puis écarquille les yeux pour voir la dernière dans toute sa splendeur.
  tip: « J’ai couri » montre que ton enfant a repéré une règle. Réponds simplement « Tu as couru ! » et continue.
  easier: 'Demande : « Tu as sauté ou tu as roulé ? »'
  harder: Rate un enchaînement de trois figures, et demande laquelle venait en premier.
- id: 30625
  source: '3cfbaae5'
  title: Je savais que tu dirais ça
  why: Pour te piéger, ton enfant doit préparer une phrase et en garder la fin secrète.
  steps:
    - Asseyez-vous face à face, et vante-toi de pouvoir dire tout ce que dit ton enfant, exactement en même temps.
    - Donne-lui un début, comme « À midi, j’ai mangé… », et demande-lui de parler lentement.
    - Regarde sa bouche et parle en même temps, en traînant. Au dernier mot, lance-toi avec assurance. « J’ai… mangé… des chaussettes ! »
    - 'Regardez-vous fixement. Demande à réentendre sa phrase entière, et affirme : « C’est exactement ce que j’ai dit. »'
    - Après quelques tours, commence lentement une phrase à toi et laisse ton enfant essayer de la dire avec toi.
  tip: De temps en temps, tombe parfaitement juste. La fin suivante sera bien plus folle.
  easier: Gardez toujours le même début court, comme « J’aime… »
  harder: Ton enfant invente toute la phrase, avec une surprise au milieu en plus de celle de la fin.
- id: 30627
  source: '1e611bc9'
  title: Seulement si tu as des chaussettes
  why: Ton enfant vérifie la première moitié d’une phrase avant d’obéir à la seconde.
  steps:
    - Adresse-toi à la pièce comme à une foule. « Si vous avez un nez, sautez ! »
    - Donne quelques autres consignes qui valent pour ton enfant.
    - 'Essaie ensuite : « Si vous avez des plumes, tournez ! » Laisse ton enfant vérifier.'
    - Glisses-en qui demandent réflexion, comme avoir mangé une tartine aujourd’hui ou ne plus être un bébé.
    - 'Termine par : « Si vous êtes quelqu’un que j’aime, venez ici. »'
  tip: 'Le plus dur est de ne pas bouger : donne-lui alors quelque chose à faire, comme croiser les bras en disant « Pas moi ».'
  easier: Pose d’abord la question, puis donne l’action.
  harder: Utilise « Si vous n’avez pas… », ou laisse ton enfant donner les consignes.
- id: 30629
  source: '4e92a069'
  title: Chaque tache a son histoire
  why: Les traces sur les vêtements du jour rappellent des moments qui méritent d’être racontés.
  steps:
    - Au déshabillage, étale le haut et le pantalon de ton enfant et examine-les en détective.
    - Trouve une trace. « Ah ah. Du vert, au genou gauche. Une grenouille t’a fait un bisou. »
    - Laisse ton enfant te dire comment elle est vraiment arrivée là.
    - Demande qui d’autre était là et ce qui s’est passé ensuite.
    - Montre une tache ou un faux pli à toi, et raconte son histoire en échange.
  tip: Réjouis-toi de chaque tache. Si ça ressemble à un reproche, le témoin ne se souviendra de rien.
  easier: Choisis une tache que tu as vue arriver, et racontez-la ensemble.
  harder: Remettez trois taches dans leur ordre d’arrivée.
- id: 30630
  source: 'c9f6ede8'
  title: La tour de papotage
  why: On reste plus facilement sur un sujet quand on voit les tours de parole s’empiler.
  steps:
    - Pose un poing sur ton genou et dis quelque chose sur un sujet que ton enfant adore. « Les pelleteuses, ça fait du bruit. »
    - Ton enfant pose un poing dessus en disant autre chose sur les pelleteuses.
    - Ajoute le tien avec une remarque qui découle de la sienne, en retirant la main du dessous quand il n’y en a plus.
    - Laissez la tour décoller de ton genou et monter plus haut que vos nez.
    - Quand quelqu’un change de sujet, elle vacille et s’écroule, et le nouveau sujet lance la suivante.
  tip: Fais plus de remarques que de questions. « Je n’en ai jamais conduit » obtient une réponse plus longue que « De quelle couleur elles sont ? »
  easier: Visez quatre poings.
  harder: Choisissez à tour de rôle, pour que ton enfant parle aussi de ton sujet.
- id: 30631
  source: '760e4f72'
  title: Le grand voyage de la fourmi
  why: Une table mise est pleine d’obstacles à enjamber, à contourner ou entre lesquels se faufiler.
  steps:
    - 'En attendant le repas, pose un doigt à l’autre bout de la table : c’est une fourmi qui veut rendre visite à ton enfant.'
    - Marche jusqu’à la cuillère et arrête-toi. « Un tronc ! Je passe dessus ou dessous ? »
    - Fais ce qu’on te dit, avec beaucoup d’efforts.
    - 'Devant le gobelet et l’assiette, demande seulement : « Et maintenant ? »'
    - 'À l’arrivée, la fourmi est trop fatiguée pour se rappeler le chemin : il faut le lui redire pour qu’elle puisse rentrer.'
  tip: Si ton enfant dit de passer « à travers » le gobelet, essaie et cogne-toi la tête. Les conseils impossibles font la moitié du plaisir.
  easier: Son doigt ouvre la marche pendant que tu dis les mots.
  harder: Ajoute « entre », « le long de » et « tout autour ».
- id: 30632
  source: '5dd389bd'
  title: Qui a dit ça ?
  why: Ton enfant devine qui parle rien qu’au genre de choses que dit cette personne.
  steps:
    - Attrape une phrase au vol, porte-la à ton oreille et répète-la. « Ouvre grand, je vais compter tes dents. »
    - Demande qui a bien pu la perdre.
    - 'Attrapes-en d’autres : celle d’un chauffeur de bus, d’un chat affamé ou de quelqu’un de la famille.'
    - Glisses-y une des expressions de ton enfant.
    - Laisse ton enfant en attraper une à te faire deviner.
  tip: Prépare-toi à son imitation de toi. Elle sera fidèle.
  easier: Fais aussi la voix, et propose deux personnes au choix.
  harder: Demande à qui la phrase s’adressait, et ce que cette personne a répondu.
- id: 30633
  source: '5d32567c'
  title: S’il vous plaît, Majesté
  why: Pour traverser la pelouse, il faut chaque fois une question complète, et un peu de négociation.
  steps:
    - Place-toi à dix pas, les doigts en couronne sur la tête.
    - Ton enfant demande une façon d’approcher. « S’il vous plaît, est-ce que je peux faire trois sauts de grenouille ? »
    - 'Accorde presque tout. De temps en temps, dis : « Les grenouilles m’effraient. Qu’avez-vous d’autre à proposer ? »'
    - Laisse ton enfant trouver une autre idée et redemander.
    - Qui arrive jusqu’à Sa Majesté prend la couronne.
  tip: Quand c’est à toi de demander, réclame des pas farfelus, comme des tremblements de flan à reculons. Ton enfant les réutilisera.
  easier: « Je peux sauter ? » suffit au palais.
  harder: Sa Majesté veut aussi savoir pourquoi.
- id: 30635
  source: 'b5927b35'
  title: Attends, Nounours, parce que…
  why: Cet ours n’écoute pas les « non », mais il écoute toujours une raison.
  steps:
    - 'Fais marcher un nounours d’un pas décidé : « Je vais laver mes livres dans la baignoire. »'
    - Quand ton enfant proteste, il ralentit sans s’arrêter. « Et pourquoi pas ? »
    - À la première raison, il s’arrête net. « Ils seraient tout mous ? Je n’y avais pas pensé. »
    - Il demande ce qu’il devrait faire à la place, et dit merci.
    - Puis il a une autre idée, comme ranger de la soupe dans sa poche.
  tip: Souffle-lui le début avec un long « parce queee » et laisse l’ours marcher sur place jusqu’à ce que la suite arrive.
  easier: 'L’ours demande : « Ils vont être mouillés ? »'
  harder: Il trouve une parade à la première raison, et il en faut une deuxième.
- id: 30637
  source: 'f62dd038'
  title: Nos signes secrets
  why: Ton enfant découvre que n’importe quel geste peut avoir un sens, dès qu’on est deux à s’entendre dessus.
  steps:
    - À l’entrée de l’aire de jeux, demande comment dire « Regarde-moi » de loin, sans crier.
    - Adopte son invention, et trouvez deux autres signes, pour « Viens ici » et « Je t’aime ».
    - Testez-les à trois pas, puis à dix.
    - Laisse ton enfant aller jouer sous tes yeux, et réponds vite à chaque signe.
    - Sur le chemin du retour, demande quel autre signe vous aurait été utile.
  tip: Un signe de son invention pour « encore deux tours » soulève moins de protestations que les mots.
  easier: Gardez un seul signe, que vous vous envoyez et vous renvoyez.
  harder: Assemblez deux signes pour faire un message plus long.
- id: 30639
  source: '9502e24e'
  title: Rendez-vous dans un rêve
  why: Fixer un rendez-vous demande un vrai dialogue, même pour le milieu de la nuit.
  steps:
    - 'Dans une lumière tamisée, demande : « On se retrouve où, cette nuit, dans nos rêves ? »'
    - Fais préciser l’endroit. « La plage, c’est grand. À côté du bateau, ou dessus ? »
    - Dis comment tu comptes y aller, et demande-lui son moyen de transport.
    - Décidez qui apporte quoi.
    - 'Récapitule le plan en chuchotant et dis : « À tout à l’heure. »'
  tip: Le matin, excuse-toi de ton retard et demande ce que tu as manqué.
  easier: Propose deux endroits que ton enfant connaît bien.
  harder: Fais-lui répéter le plan, pour ne pas te perdre en route.
- id: 30640
  source: 'b6d184e8'
  title: Prenez note, s’il vous plaît
  why: En entendant relire ses mots exacts, ton enfant remarque ce qui a été dit et ce qui manque.
  steps:
    - Assieds-toi comme au secrétariat, crayon en main, et demande à qui s’adresse la lettre.
    - Demande ce qu’il faut raconter de la journée à cette personne.
    - Note tout, y compris « euh » et « n’écris pas ça ».
    - Relis le tout d’une voix sérieuse.
    - Demande si la personne saura qui est « il », ou à quel endroit ça s’est passé. Ajoute les corrections et fais signer.
  tip: Dis chaque mot en l’écrivant. Ton enfant ralentira pour te suivre, et réfléchira davantage à la suite.
  easier: Donne des débuts à compléter, comme « Aujourd’hui, j’ai… »
  harder: Ajoutez une question pour la personne, et remettez-lui la lettre pour avoir une réponse.
- id: 30641
  source: '533a5c92'
  title: Qui est qui ?
  why: Pour te tirer d’embarras, ton enfant doit mettre des différences en mots.
  steps:
    - Regardez-vous ensemble dans un miroir, et pousse un cri. Vous vous ressemblez tant que tu ne sais plus qui tu es.
    - Énumère les preuves. « Deux yeux, deux yeux. Un nez, un nez. Je dois être l’enfant. »
    - Demande-lui de trouver au moins une différence.
    - Vérifie soigneusement chaque affirmation et redis-la en entier. « C’est vrai, tes cheveux sont plus bouclés que les miens. »
    - Après quatre ou cinq, admets, avec un peu de regret, que tu es la grande personne.
  tip: Tu entendras peut-être des choses très franches sur ton visage. Ce n’est que de l’exactitude.
  easier: Mettez vos mains côte à côte, et demande laquelle est la plus grande.
  harder: Demande des différences qu’un miroir ne peut pas montrer.
- id: 30642
  source: 'c0d6155f'
  title: Vrai ou n’importe quoi ?
  why: Ton enfant juge une phrase entière, puis la reconstruit pour qu’elle tienne debout.
  steps:
    - Assieds-toi à portée de bras de la baignoire. Convenez qu’une phrase farfelue mérite un plouf, et une phrase sensée, un oui de la tête.
    - 'Dis très sérieusement : « Les poissons nagent dans la mer. » Puis : « Je me brosse les dents avec une banane. »'
    - Après le plouf, demande-lui de réparer ta phrase.
    - Essaies-en qui sont juste à l’envers, comme « Le lait a bu le chat ».
    - Laisse ton enfant en inventer, et donne ton verdict en clapotant d’une main.
  tip: Il y a plusieurs réparations possibles. « Je nourris mon singe avec une banane » convient tout aussi bien.
  easier: Place le mot farfelu à la fin.
  harder: Demande deux façons différentes de réparer la même phrase.
- id: 30643
  source: '92e795b9'
  title: Le canard ne connaît pas l’histoire
  why: Ton enfant raconte une histoire bien connue à des acteurs qui ne l’ont jamais entendue.
  steps:
    - Assieds ton enfant dans le bain et agenouille-toi à portée de bras. Annonce que deux jouets de bain veulent jouer une de ses histoires préférées, et demande laquelle.
    - Laisse ton enfant distribuer les rôles. Le gobelet peut faire la maison ou le bateau.
    - 'Fais avancer le premier jouet, qui chuchote : « Qu’est-ce que je fais ? Qu’est-ce que je dis ? »'
    - 'Joue exactement ce que dit ton enfant, avec un petit plouf, puis fais demander à l’autre jouet : « Et après ? »'
    - Quand ton enfant annonce la fin, les deux jouets saluent si bas qu’ils tombent à l’eau.
  tip: Si ton enfant va droit au meilleur passage, commencez par celui-là.
  easier: Raconte toi-même, et le jouet n’oublie que la réplique la plus célèbre.
  harder: Un jouet veut jouer la fin trop tôt, et il faut lui dire ce qui vient avant.
