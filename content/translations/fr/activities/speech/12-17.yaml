- id: 30301
  source: '77a4d84c'
  title: Un, deux… ?
  needs: Tient bien en position assise
  why: Le début est si familier que le dernier mot sort presque tout seul.
  steps:
    - Assieds-toi à côté de ton enfant et fais vrombir une petite voiture d’avant en arrière sur le sol.
    - Lance « Un, deux, partez ! » et envoie-la à travers la pièce. Fais-le trois fois.
    - La quatrième fois, dis « Un, deux… » et retiens la voiture, qui tremble d’impatience.
    - Lâche-la au moindre son ou signe de ton enfant, et criez « Partez ! » ensemble.
  tip: Pendant l’attente, tiens la voiture près de ta joue, pour que ton enfant te regarde aussi.
  easier: Un coup d’œil vers ton visage suffit à lancer la course.
  harder: Dis seulement « Un… » et laisse-lui la suite.
- id: 30302
  source: '434b374f'
  title: Allô, c’est pour toi
  needs: Tient des objets et babille
  why: Un faux coup de fil a toute la forme d’une conversation, sans avoir besoin de vrais mots.
  steps:
    - 'Fais sonner un cube, porte-le à ton oreille et dis : « Allô ? Oui. Oui. Ne quittez pas. »'
    - Passe-le à ton enfant. « C’est pour toi. C’est un canard. »
    - Mets ta main à l’oreille et joue le canard, avec un bref « coin-coin » chaque fois que ton enfant se tait.
    - Termine par un « Au revoir ! » bien net et baisse la main.
    - 'Soupire : ça sonne déjà à nouveau.'
  tip: Les tout-petits tiennent souvent le téléphone quelque part derrière la tête. On entend très bien de là aussi.
  easier: Tiens le cube toi-même et échangez simplement des « allô ».
  harder: Laisse ton enfant décrocher et décider quand te passer l’appel.
- id: 30303
  source: 'd83fb746'
  title: Qui habite dans la boîte ?
  needs: Imite quelques sons
  why: Le cri des animaux est souvent plus facile que leur nom, et il sert tout aussi bien à les appeler.
  steps:
    - Mets deux ou trois figurines d’animaux dans une boîte à chaussures et remue-la.
    - Fais un « bêê » étouffé et sursaute. « Il y a quelqu’un là-dedans ! »
    - Réponds « bêê » à la boîte, et ne laisse pointer qu’un museau.
    - Le mouton est trop timide pour sortir tant que ton enfant ne l’appelle pas aussi. Il galope alors jusqu’à ses genoux.
    - Écoutez la boîte pour découvrir l’habitant suivant.
  tip: Si tous les animaux font « ouaf » en ce moment, le mouton sort quand même, en disant son propre « bêê ».
  easier: Prends un seul animal, qui retourne sans cesse se cacher.
  harder: Laisse ton enfant appeler d’abord, et fais sortir l’animal qui correspond.
- id: 30304
  source: '87641aef'
  title: Le taxi au doigt et à l’œil
  needs: Tend le bras ou le doigt vers les choses
  why: Un seul petit doigt suffit à conduire une grande personne tout entière.
  steps:
    - 'Au milieu d’une pièce, ton enfant sur la hanche, demande : « On va où ? »'
    - Reste sur place, moteur ronronnant, jusqu’à ce que ton enfant montre du doigt ou se penche.
    - Roule droit jusque-là et annonce l’arrêt. « Les manteaux ! »
    - Laisse ton enfant toucher si c’est sans danger ; sinon, admirez de loin.
    - 'Tourne-toi vers la pièce et demande : « Et maintenant ? »'
  tip: Trompe-toi un peu d’adresse, une fois. Le deuxième geste est en général bien plus ferme, et souvent accompagné d’un son.
  easier: Roule vers ce que ton enfant regarde.
  harder: 'Arrête-toi entre deux choses et demande : « L’horloge ou les manteaux ? »'
- id: 30305
  source: 'f5476e62'
  title: Au revoir, les jouets du bain
  needs: Tient bien en position assise
  why: Donner chaque jouet et lui faire au revoir transforme la fin du bain en petite cérémonie.
  steps:
    - 'Assieds ton enfant dans le bain, agenouille-toi à portée de bras, tends la paume et dis : « Donne-moi le canard, s’il te plaît. »'
    - Fais-lui faire un dernier tour autour de ton enfant, avec une sirène de bateau.
    - Arrête-le sur le rebord. Il ne peut pas partir tant que personne ne lui fait au revoir.
    - Une fois qu’il a eu son au revoir, fais-le disparaître et demande le suivant.
    - Sors ton enfant du bain, retire le bouchon et faites ensemble au revoir à l’eau.
  tip: Garde le préféré pour la fin, et emmenez-le se faire sécher aussi.
  easier: Ramasse les jouets toi-même et ne lui laisse que les au revoir.
  harder: Attends qu’un début d’« au revoir » accompagne le geste.
- id: 30306
  source: 'c0576223'
  title: Appelle-moi, je me redresse
  needs: Babille des sons comme « mama » ou « papa »
  why: Ton nom se révèle être un mot à l’effet spectaculaire.
  steps:
    - Agenouille-toi devant ton enfant et fane-toi lentement, en souriant, jusqu’à laisser pendre ta tête.
    - Appelle-toi d’une petite voix, « Maman ! » ou « Papa ! », et redresse-toi d’un coup. « C’est moi ! »
    - Fane-toi à nouveau, en guettant ton enfant d’un œil.
    - Bondis, bras ouverts, pour tout ce qui ressemble à ton nom.
    - Suis son style. Un chuchotement te relève lentement, un cri te fait jaillir.
  tip: Si ton enfant vient te relever la tête avec la main, dis le nom à sa place pendant qu’elle monte.
  easier: Redresse-toi à n’importe quel son.
  harder: Fane-toi à l’autre bout de la pièce, pour qu’il faille vraiment appeler.
- id: 30307
  source: 'a0613ab2'
  title: Non, non, Nounours !
  why: Il est plus facile d’apprivoiser le mot « non » quand il s’adresse à quelqu’un d’autre.
  steps:
    - 'Fais marcher un nounours jusqu’à une chaussure propre : il se penche pour la grignoter.'
    - 'Secoue la tête et dis calmement : « Non, Nounours. Les chaussures, c’est pour les pieds. » Nounours s’arrête net.'
    - Il fredonne, regarde ailleurs et revient en douce.
    - Tourne-toi vers ton enfant. Un signe de tête, un doigt agité ou un « na ! » arrête aussitôt Nounours.
    - Quand il renonce enfin, donnez-lui une pincée de dîner imaginaire.
  tip: Garde ton « non » de tous les jours et laisse les pitreries à Nounours, pour que le mot sonne pareil quand c’est important.
  easier: Arrête Nounours toi-même pendant que ton enfant regarde.
  harder: Nounours a aussi de bonnes idées, comme un câlin, qui méritent un « oui ».
- id: 30308
  source: 'e35db462'
  title: Le couvercle coincé
  needs: Te tend des objets
  why: Demander de l’aide donne un résultat rapide et amusant.
  steps:
    - Sous les yeux de ton enfant, fais sauter une figurine d’animal dans une boîte transparente. Ferme le couvercle et donne-la-lui.
    - Assieds-toi tout près, les mains ouvertes sur les genoux, pendant ses essais.
    - 'Dès que ton enfant montre du doigt, grogne ou te tend la boîte, dis : « De l’aide ? Oui, je t’aide ! »'
    - Tirez ensemble sur le couvercle en gémissant, jusqu’à ce qu’il saute et que l’animal bondisse dehors.
    - Cet étourdi y retourne aussitôt.
  tip: Interviens au premier regard vers toi, bien avant que la perplexité tourne à la colère.
  easier: 'Tends la main et propose : « De l’aide ? »'
  harder: Prends la boîte, puis attends que ton enfant te montre ou te dise quoi en faire.
- id: 30309
  source: '604860de'
  title: Chaussure, où es-tu ?
  why: Il suffit à ton enfant de tourner la tête pour te montrer les mots déjà connus.
  steps:
    - Avant de sortir, pose par terre ses chaussures, son bonnet et son manteau, bien espacés.
    - 'Regarde le plafond et appelle : « Chaussure ! Où es-tu, chaussure ? »'
    - 'Dès que ton enfant la regarde, fais-la couiner : « Je suis là ! »'
    - Fais-la venir en sautillant, remercie ton enfant de l’avoir trouvée et enfile-la-lui.
    - Appelle les autres, jusqu’à ce que tout le monde soit là.
  tip: Laisse cinq bonnes secondes après le nom. À cet âge, il faut du temps pour retrouver à qui appartient un mot.
  easier: Ne pose qu’un seul objet, et fais-le frétiller.
  harder: Laisse le bonnet dans son dos, pour l’obliger à se retourner complètement.
- id: 30310
  source: 'b6f4bd87'
  title: Viens, viens… stop !
  needs: Traverse une pièce à quatre pattes ou en marchant
  why: Avec deux gestes bien clairs, ton enfant peut suivre des consignes, et aussi en donner.
  steps:
    - Agenouille-toi à l’autre bout de la pièce et fais signe de tout ton bras. « Viens, viens, viens ! »
    - 'À mi-chemin, montre ta paume et chantonne : « Et stop ! » Émerveille-toi de la moindre pause.'
    - Fais-lui signe de finir le trajet jusqu’au câlin.
    - Retourne maintenant attendre à quatre pattes. Avance quand sa main s’agite, et pile net quand elle se lève.
  tip: La plupart des tout-petits grillent le stop pendant des semaines. Ils le comprennent souvent d’abord en t’arrêtant, toi.
  easier: Fais seulement le geste « viens ».
  harder: Ajoute une tape sur le sol, qui veut dire « assieds-toi ».
- id: 30311
  source: '7eab8318'
  title: Chut… Debout !
  needs: Imite des gestes simples
  why: Un geste fait régner le calme, un cri le fait voler en éclats, et ton enfant commande les deux.
  steps:
    - Couche une peluche par terre et fais-la ronfler en sifflant.
    - Mets un doigt sur tes lèvres et partage un long « chuuut » avec ton enfant.
    - 'Prends une grande inspiration, croise son regard et lance : « Debout ! »'
    - La peluche bondit, bredouille, bâille et retombe.
    - Au tour suivant, fais le « chut » et laisse ton enfant choisir le moment.
  tip: Le doigt du silence finit souvent sur le nez, ou dedans. Il veut quand même dire « chut ».
  easier: Une petite tape réveille tout aussi bien la peluche.
  harder: La peluche reste debout jusqu’à ce qu’on lui dise « dodo ».
- id: 30312
  source: '627c4972'
  title: Tu grandis jusqu’où ?
  needs: Tient bien en position assise, les deux mains libres
  why: Voilà une question à laquelle ton enfant peut répondre entièrement avec les bras.
  steps:
    - 'Demande en chantonnant : « Tu grandis jusqu’où ? »'
    - 'Lance tes bras en l’air et réponds : « Jusque-lààà ! »'
    - Repose la question et attends. Quand ses bras se lèvent, penche-toi en arrière pour contempler cette taille immense.
    - 'Demande maintenant : « Et la fourmi, elle est grande comment ? » Rapproche le pouce et l’index et couine : « Toute petite. »'
    - Reviens à la première question pour finir en beauté.
  tip: Une fois bien connue, cette question fait lever les bras pour enlever un haut.
  easier: Place tes paumes au-dessus de sa tête, pour que ses mains viennent les toucher.
  harder: Pose la question pour un bus, une miette et un éléphant, et laisse ton enfant répondre d’abord.
- id: 30313
  source: 'a699a1b7'
  title: Un discours, un discours !
  needs: Babille en longues tirades
  why: C’est par de longues tirades de charabia que les tout-petits répètent la mélodie de la vraie parole.
  steps:
    - Quand le repas est fini et que sa bouche est vide, tapote la tablette de la chaise haute et réclame un petit discours.
    - Croise les mains et accorde-lui toute ton attention.
    - Suis la mélodie. Murmure « C’est bien vrai » aux passages sérieux, et glousse aux passages légers.
    - Cite-lui sa meilleure phrase, son pour son, avec beaucoup d’émotion.
    - Applaudis à la fin, et réclame encore quelques mots.
  tip: Si ton regard lui coupe l’inspiration, elle reviendra peut-être quand tu essuieras la tablette.
  easier: Commence toi-même par une phrase de charabia.
  harder: Pose une question du public et attends la réponse.
- id: 30314
  source: '75e5edef'
  title: Toc, toc, ouvre !
  why: Ton enfant essaie « ouvre », un mot qui lui servira toute la journée.
  steps:
    - Joins les mains en petite maison et regarde entre tes pouces. « Oooh ! »
    - Tends-la et invite ton enfant à frapper.
    - Dis lentement « Ouuu-vre » et écarte les mains. Dix doigts frétillants se précipitent dehors et grimpent sur son bras.
    - Referme la maison d’un coup. « Fermé ! »
    - Après le toc-toc suivant, avance les lèvres en un « ou » silencieux et laisse-lui le temps d’essayer.
  tip: Accepte « ou », « ouv » ou des mains qui s’écartent, et redis le mot entier pendant que les portes s’ouvrent.
  easier: Ouvre dès que ton enfant frappe.
  harder: Aujourd’hui, marque une pause devant les vraies portes et les couvercles, au cas où le mot viendrait.
- id: 30316
  source: 'b3135f3b'
  title: Envoie-moi un bisou
  needs: Imite des gestes simples
  why: Un bisou qui vole, c’est tout un message, envoyé à distance avec une main et un « mouah ».
  steps:
    - Assieds-toi à petite distance de ton enfant. Embrasse ta paume avec un gros « mmm-ouah » et lance le bisou de son côté.
    - 'Tapote ta joue et demande : « Un pour moi ? »'
    - Dès que sa main s’approche de sa bouche, suis des yeux le bisou qui vole, puis bascule en arrière quand il se pose.
    - Demandes-en un sur ton genou, puis un sur ton coude, qui sursautent tour à tour.
    - Réclames-en un dernier, tout doux, et garde-le sous ta joue pour la nuit.
  tip: Au début, la main reste souvent collée à la bouche. Réagis au « mmm », et le lancer viendra.
  easier: Va toi-même cueillir le bisou dans sa paume.
  harder: Nomme une autre personne ou un objet de la pièce à qui l’envoyer.
- id: 30318
  source: 'c8cfb076'
  title: Waouh, par la fenêtre !
  needs: Tend le bras ou le doigt vers les choses
  why: Un doigt tendu veut souvent dire « parle-moi de ça », et ici, il reçoit toujours une réponse.
  steps:
    - Prends ton enfant sur tes genoux près d’une fenêtre fermée, dans un bus ou un café.
    - Regardez dehors en silence, jusqu’à ce que ton enfant montre du doigt ou s’exclame.
    - Dis « Waouh ! », puis donne à la chose un nom et un bruit. « Un vélo. Dring, dring ! »
    - 'Tais-toi à nouveau : il faudra un autre doigt tendu pour te rallumer.'
    - Quand un deuxième vélo passe, dis le nom et laisse-lui le bruit.
  tip: Mets ta tête à côté de la sienne pour vérifier la direction de son regard. C’est peut-être la poubelle, et pas le camion de pompiers.
  easier: Nomme tout ce que ses yeux suivent.
  harder: Dis « Je vois un chien » et laisse ton enfant le trouver.
- id: 30319
  source: '182bcd78'
  title: Mais où est-elle ?
  needs: Montre du doigt ou tend le bras
  why: 'Des épaules qui se lèvent pour demander, un doigt qui montre pour répondre : vous pouvez tenir tout un dialogue par gestes.'
  steps:
    - Sous les yeux de ton enfant, pose une chaussette sur ta tête.
    - 'Hausse les épaules, écarte les paumes et demande : « Où est la chaussette ? »'
    - Regarde sous ton pied. Hausse à nouveau les épaules, encore plus fort.
    - Quand son doigt la montre, suis-le attentivement, penche la tête et laisse-la tomber. « Là ! »
    - Perds-la ensuite sur ton épaule ou dans ton col.
  tip: Assieds-toi un peu hors de portée, sinon ton enfant ira la prendre sans avoir besoin de te le dire.
  easier: Laisse-la pendre sur un sourcil et accepte un rire comme indice.
  harder: Cache-la complètement et vois si ton enfant hausse les épaules pour te poser la question.
- id: 30320
  source: 'fe5517d0'
  title: En haut, en bas, plouf
  needs: Tient bien en position assise
  why: Avec deux petits mots, ton enfant fait monter un gant dégoulinant, puis le fait retomber.
  steps:
    - En restant tout contre la baignoire, pince un gant de toilette trempé par le milieu.
    - Fais-le monter par à-coups au-dessus des orteils de ton enfant, en montant aussi la voix. « En haut, en haut, en haut. »
    - Dis « En bas ! » et laisse-le tomber. Plouf.
    - La fois suivante, laisse-le pendre là-haut jusqu’à ce que ton enfant dise « en bas », d’un mot, d’un signe ou du doigt.
    - Puis laisse-le dans l’eau jusqu’à ce qu’on te dise « en haut ».
  tip: Beaucoup de tout-petits emploient le même mot pour les deux sens. Fais ce que ton enfant veut dire, et prononce le bon mot.
  easier: Occupe-toi du « en haut » et n’attends qu’au sommet.
  harder: 'Monte d’un cran à chaque « en haut » : ton enfant décide de la taille du plouf.'
- id: 30321
  source: 'fcd7ddf7'
  title: Bonjour, l’arbre
  why: Les arbres et les bancs laissent tout le temps de dire bonjour et ne dévisagent personne.
  steps:
    - Traverse un parc avec ton enfant, dans tes bras ou à pied, et arrête-toi pile devant un arbre.
    - 'Fais un signe de la main et dis : « Bonjour, l’arbre ! » Réponds pour lui d’une voix lente et grinçante.'
    - Si les feuilles bougent, fais remarquer qu’il vous salue aussi.
    - Dites au revoir, et continuez à faire signe par-dessus l’épaule en partant.
    - Laisse ton enfant choisir la prochaine rencontre, et donne à la poubelle ou au portail sa propre voix.
  tip: Un enfant qui se ferme quand les gens disent bonjour peut se montrer très sociable avec un lampadaire.
  easier: C’est toi qui parles, et ton enfant fait le geste.
  harder: Arrivez sans rien dire. L’arbre ne parle que si on lui adresse la parole.
- id: 30322
  source: '4fc8f2ff'
  title: La sonnette du ventre
  needs: Appuie avec un seul doigt
  why: Trouver la partie du corps que tu nommes est récompensé par un bruit ridicule.
  steps:
    - 'En plein habillage, appuie sur ton propre ventre et dis : « Le ventre. Ding-dong ! »'
    - 'Montre le sien et demande : « Tu fais sonner ton ventre ? » Carillonne dès que son doigt le touche.'
    - Installe une deuxième sonnette sur le nez, qui fait « pouët ».
    - Demande l’une, puis l’autre, dans le désordre.
    - Une fois son haut enfilé, vérifiez que le ventre marche toujours. Le son est un peu étouffé, maintenant.
  tip: Si son doigt appuie ailleurs, nomme cet endroit et fais un petit « clonk ». Aucun essai n’est perdu.
  easier: Laisse ton enfant appuyer sur tes sonnettes, plus faciles à voir.
  harder: Demande sans montrer, et branche aussi les genoux et les oreilles.
- id: 30326
  source: '8ca90cb0'
  title: La même petite histoire
  why: Trois phrases sur un moment vraiment vécu, c’est une histoire que ton enfant peut t’aider à raconter.
  steps:
    - Blottissez-vous, et choisis un moment de la journée où il y avait un bruit.
    - Raconte-le très simplement. « On a fait une promenade. On a vu un chat. Le chat a dit miaou. »
    - Raconte-le encore, exactement avec les mêmes mots.
    - La troisième fois, ralentis et arrête-toi à « Le chat a dit… »
    - 'Prends ce que ton enfant propose comme fin, et chuchote : « C’était exactement ça. »'
  tip: Garde toute la semaine une histoire qui plaît. Peu importe que le chat date de lundi.
  easier: Faites le bruit ensemble.
  harder: Demande « Et après ? » et écoute sa suite, en quelque langue qu’elle vienne.
