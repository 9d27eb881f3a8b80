- id: 10601
  source: 'acf952c5'
  title: Les orteils devinent
  why: 'Les pieds sont plus lents que les doigts : ton enfant a le temps de sentir arriver chaque indice.'
  steps:
    - Montre à ton enfant l’éponge, la cuillère et la voiture, et annonce que les mains sont en congé.
    - Assieds ton enfant par terre, une serviette sur ses pieds nus.
    - Glisse un objet dessous, que ses orteils vont tâter et faire rouler.
    - Interviewe le gros orteil. « C’est froid ? Ça bouge ? À ton avis, qu’est-ce que c’est ? »
    - Laisse ton enfant envoyer valser la serviette pour voir.
  tip: En appui sur les mains, on a les pieds libres, et les doigts ne peuvent pas aider.
  easier: Il faut choisir entre l’éponge et la voiture.
  harder: Glisse ta propre main dessous, comme quatrième objet surprise.
- id: 10602
  source: '5d825bdf'
  title: À qui est cette ombre ?
  why: Sans couleur ni détail, ton enfant n’a plus qu’un contour pour deviner.
  steps:
    - Dans la pénombre, assieds ton enfant face à un mur, que la lampe de poche éclaire depuis l’arrière.
    - Place le fouet dans la lumière, pointé vers le mur, pour qu’il fasse une tache mystérieuse.
    - Tourne-le très lentement, jusqu’à ce que ton enfant le reconnaisse.
    - Fais de même avec le peigne et l’animal.
    - 'Échangez vos places : à toi de deviner.'
  tip: Tiens chaque objet par le tout petit bout, sinon ta main fait partie de la devinette.
  easier: Regardez d’abord les trois objets, et montre-les de profil.
  harder: Superpose deux objets dans une même ombre.
- id: 10603
  source: '09c77bcc'
  title: Où chante le grillon ?
  why: Les oreilles guident un doigt avec une précision étonnante, et ton enfant en a la preuve sous les yeux.
  steps:
    - Ton enfant s’assoit au milieu de la pièce, les yeux fermés.
    - Tu es un grillon. Va quelque part sur la pointe des pieds et fais trois fois « cri-cri ».
    - Ton enfant pointe le doigt vers le bruit, garde le bras tendu et ouvre les yeux.
    - Si le doigt est sur toi, tombe à la renverse en agitant les pattes.
    - Chante ensuite au ras du sol, ou sur la pointe des pieds.
  tip: 'Pile derrière, c’est le plus difficile : garde cette place pour une série de victoires.'
  easier: Continue de chanter jusqu’à ce que le doigt te trouve.
  harder: 'Chante en te déplaçant : le doigt doit te suivre.'
- id: 10604
  source: '16b5502e'
  title: La bouchée mystère
  why: Sans l’avoir vu, il faut reconnaître un aliment familier rien qu’avec la bouche.
  steps:
    - Asseyez-vous avec un peu de banane écrasée, de fruit écrasé et de yaourt, et laisse ton enfant valider les trois.
    - Demande-lui de fermer les yeux et d’ouvrir la bouche quand ça lui va.
    - Fais-lui goûter un tout petit peu de l’un des trois.
    - Une fois la bouchée avalée, demande ce que c’était et comment sa langue l’a su.
    - 'Quand sa bouche est vide, passe-lui la cuillère : à toi de deviner.'
  tip: N’ajoute jamais en douce un aliment que ton enfant n’a pas accepté. Tout le jeu repose sur la confiance.
  easier: 'Jouez avec deux aliments et demande : « Banane ou yaourt ? »'
  harder: Avec sa permission, mets-en deux sur la même cuillère.
- id: 10605
  source: '01c3d7d3'
  title: Pluie, serpent ou soleil ?
  why: Ton enfant transforme une sensation dans son dos en image dans sa tête.
  steps:
    - 'Montre trois dessins dans la paume de ton enfant : des points pour la pluie, une vague pour le serpent et un rond pour le soleil.'
    - Demande-lui de se tourner et dessines-en un, aussi grand que son dos le permet.
    - 'Ton enfant répond par le bon bruit : « plic-ploc », « ssss » ou un « Aaah » de bain de soleil.'
    - Efface le tableau du plat de la main et fais un autre dessin.
  tip: Repasse plusieurs fois sur la même forme sans t’arrêter. Une seule fois suffit rarement.
  easier: Laisse de côté le soleil, qui ressemble un peu au serpent.
  harder: Dessine plus petit, ou laisse ton enfant inventer un quatrième dessin.
- id: 10606
  source: '5bb83692'
  title: Le championnat du plus rugueux
  why: Avec un concours, ton enfant compare chaque surface à la précédente au lieu de simplement la toucher.
  steps:
    - Caressez l’allée ensemble et proclame-la chose la plus rugueuse du parc, pour l’instant.
    - Partez chercher plus rugueux encore, comme un mur ou un tronc. Vérifie d’abord qu’il n’y a ni écharde ni épine.
    - Ton enfant frotte doucement, retourne vite toucher l’allée et dit ce qui est le plus rugueux. Voilà le nouveau record à battre.
    - Annonce le résultat comme à la télé un soir de match.
    - Quand plus rien ne bat le champion, applaudissez-le.
  tip: Deux choses assez proches pour les toucher en même temps, une main sur chacune, règlent toute contestation.
  easier: Choisis des concurrents franchement lisses ou franchement rugueux.
  harder: Organisez le championnat du plus lisse, où les différences sont plus fines.
- id: 10607
  source: 'df6c1563'
  title: La balance vivante
  why: Quand on penche vers la main la plus chargée, une sensation discrète devient grande et visible.
  steps:
    - Mets ton enfant debout, bras écartés et paumes vers le ciel, et appuie sur son nez pour allumer la balance.
    - Pose l’orange dans une main et l’éponge dans l’autre.
    - La balance penche en grinçant du côté lourd et fait « Clonk ».
    - Change un objet à la fois et recommence la pesée.
    - Garde pour la fin la grande boîte vide contre la petite orange.
  tip: 'Laisse les bras retomber entre deux pesées : des bras fatigués trouvent tout lourd.'
  easier: Fais d’abord la balance toi-même, en penchant beaucoup.
  harder: Assieds la balance par terre, et charge-la pendant qu’elle ferme les yeux.
- id: 10608
  source: 'c966e448'
  title: Trouve ton tambour
  why: On remarque à peine son cœur, jusqu’à ce qu’on le fasse battre fort exprès.
  steps:
    - Aide ton enfant à poser une main à plat au milieu de sa poitrine. Le joueur de tambour dort, là-dedans ?
    - Réveillez-le en faisant deux allers-retours en courant jusqu’à un arbre.
    - Arrêtez-vous, la main sur le cœur, et dites « Boum, boum » en même temps que lui.
    - Demande ce qui a changé d’autre. Les joues chaudes ? Le souffle court ?
    - Asseyez-vous et sentez le joueur de tambour se rendormir peu à peu.
  tip: On le trouve plus vite en glissant la main sous le manteau et en appuyant assez fort.
  easier: Trouve toi-même le battement et place sa main sous la tienne.
  harder: Ton enfant sent vos deux cœurs en même temps et dit lequel va le plus vite.
- id: 10609
  source: '5e660ad5'
  title: Par le petit trou
  why: Ton enfant reconstitue toute une image, un petit aperçu après l’autre.
  steps:
    - Déchire le milieu de la feuille pour y faire un trou large d’environ deux doigts.
    - Ouvre dessous un livre adoré, sans montrer la page.
    - Laisse ton enfant promener le trou. « Quelque chose de poilu… avec une griffe… »
    - Quand il n’y a plus de doute, compte jusqu’à trois et retire la feuille d’un coup.
  tip: Place d’abord le trou sur un bout de décor, pour qu’il y ait du chemin à faire.
  easier: Agrandis le trou et commence près d’un visage.
  harder: N’autorise que trois arrêts, ou mets le livre à l’envers.
- id: 10610
  source: '852d1b6a'
  title: Des yeux de chouette
  why: Une chambre noire se remplit peu à peu, si ton enfant laisse du temps à ses yeux.
  steps:
    - Laisse la porte entrouverte et installe ton enfant. À son signal, éteins la lumière et blottissez-vous comme deux chouettes.
    - Demande-lui ce qu’on voit. Sans doute rien pour l’instant.
    - Explique que les yeux de chouette mettent une minute à arriver.
    - Hululez doucement chaque fois que vous distinguez quelque chose de nouveau, et dites ce que c’est.
    - Comptez tout ce qui est revenu sans que personne touche à l’interrupteur.
  tip: Tournez le dos au rai de lumière de la porte, sinon les yeux de chouette doivent tout recommencer.
  easier: Laisse la porte à moitié ouverte et garde ton enfant dans tes bras.
  harder: 'Lève quelques doigts dans la pénombre : ton enfant doit faire pareil.'
- id: 10612
  source: '5feb8052'
  title: En voyage les yeux fermés
  why: Le corps sait quand un véhicule ralentit ou tourne, sans avoir à regarder dehors.
  steps:
    - Dans le bus ou le train, une fois bien en sécurité sur vos sièges, demande à ton enfant de fermer les yeux.
    - Propose-lui de murmurer « On avance » ou « On freine » à chaque changement.
    - Dans un virage, son doigt montre de quel côté son corps penche.
    - Demande « On est vraiment à l’arrêt ? » et laisse ton enfant entrouvrir un œil pour vérifier.
    - Toi, garde les yeux ouverts, et explique-lui la raison de chaque arrêt et de chaque virage.
  tip: Faites des parties courtes, et évitez ce jeu en cas de mal des transports.
  easier: Gardez les yeux ouverts et dites « Ouh là » chaque fois que ça penche.
  harder: Demande quelle partie de son corps l’a senti en premier.
- id: 10615
  source: '8db4e6f2'
  title: Combien de verts ?
  why: Un seul nom de couleur cache toute une foule de couleurs.
  steps:
    - Pose un brin d’herbe sur l’allée et déclare que le vert, c’est ça, un point c’est tout.
    - Montre à ton enfant une plante dont tu sais qu’elle est sans danger, et fais-lui poser une de ses feuilles à côté. Ce serait du vert aussi ?
    - Continuez la collecte sur des plantes que tu connais, en n’acceptant que des verts que vous n’avez pas encore.
    - 'Laisse ton enfant les baptiser : vert grenouille, par exemple, ou vert vieux petit pois.'
  tip: Retournez les feuilles. Le dessous offre souvent un nouveau vert en prime.
  easier: Trouvez un vert clair et un vert foncé.
  harder: Cherchez deux plantes différentes exactement du même vert.
- id: 10616
  source: 'b99dec69'
  title: À rebrousse-poil
  why: Certaines surfaces changent de toucher selon le sens où va le doigt.
  steps:
    - Laisse ton enfant caresser ton sourcil du nez vers l’extérieur, pendant que tu ronronnes.
    - Demande-lui de le caresser dans l’autre sens. Crachote comme un chat ébouriffé.
    - Demande-lui de te lisser à nouveau, puis d’essayer sur ses propres sourcils.
    - Cherchez d’autres choses qui ont un sens lisse et un sens ébouriffé, comme les poils du bras, une polaire ou un siège de bus.
  tip: 'Sur un tissu velouté, le rebrousse-poil laisse une trace sombre : ton enfant peut vérifier avec les yeux.'
  easier: Propose-lui les cheveux derrière ta tête, avec toute la main.
  harder: Ton enfant trouve le sens du poil les yeux fermés.
- id: 10617
  source: '9445b946'
  title: La cuillère qui te trahit
  why: La chaleur restée dans le métal donne l’impression que ton enfant lit dans les pensées.
  steps:
    - Aligne trois cuillères en métal et demande à ton enfant de te tourner le dos.
    - Serre le bout rond de l’une d’elles dans ton poing pendant que vous comptez lentement jusqu’à vingt.
    - Repose-la et dis à ton as de la magie de se retourner.
    - Ton enfant pose chaque cuillère sur sa joue et révèle celle que tu as choisie.
    - Exige de connaître le truc.
  tip: Entre deux tours, remplace la cuillère utilisée par une froide, sinon il y aura deux bonnes réponses.
  easier: Jouez avec deux cuillères.
  harder: 'Prends-en cinq : il faudra faire vite, avant que l’indice disparaisse.'
- id: 10619
  source: '0566c9ed'
  title: Le trésor du dragon endormi
  why: Avec un trésor à garder, ton enfant a une bonne raison de guetter le moindre bruissement.
  steps:
    - Ton enfant se roule en boule comme un dragon, les yeux fermés, la cuillère dans le gobelet tout près.
    - Approche-toi à pas de loup depuis l’autre bout de la pièce.
    - Au moindre craquement ou tintement, le dragon rugit et dit ce qu’il a entendu, et tu retournes au départ.
    - Si tu réussis à emporter la cuillère, tapote le sol avec. Le dragon pointe vers le bruit, ouvre les yeux et réclame son trésor.
  tip: Un dragon qui rugit sans arrêt peut n’avoir droit qu’à trois rugissements par partie.
  easier: Traîne les pieds et respire fort.
  harder: Avance sur la pointe des pieds, et arrive chaque fois d’un nouveau côté.
- id: 10622
  source: 'cc6951d3'
  title: La brindille sur la grille
  why: Les bosses remontent le long d’une brindille et arrivent dans la main en vibrant.
  steps:
    - Trouve une brindille non pointue et placez-vous devant une grille à l’intérieur d’un parc, loin des voitures.
    - Sans bouger les pieds, ton enfant la fait glisser sur le bas des barreaux. Demande jusqu’où les secousses sont montées dans son bras.
    - Porte toi-même la brindille jusqu’à un mur, un tronc et un coin de terre, et laisse ton enfant essayer chacun.
    - Inventez un mot pour chaque sensation, comme « drrrr » ou « zzzt ».
  tip: C’est une brindille sèche et raide, tenue sans serrer, qui transmet le mieux.
  easier: Tenez-la ensemble et allez lentement.
  harder: Ton enfant ferme les yeux pendant que tu guides le bout vers une surface à deviner.
- id: 10623
  source: '5d54d122'
  title: Ma tête dans la cuillère
  why: Un reflet déformé est à la fois familier et bizarre, ce qui donne envie de regarder de plus près.
  steps:
    - Assieds ton enfant, donne-lui une cuillère brillante et propose-lui de se regarder dans le côté bombé.
    - Rapprochez-la lentement, jusqu’à ce que le nez prenne toute la place.
    - Tournez le manche sur le côté et regardez le visage long devenir large.
    - Passez au côté creux. « Oh là là, qui t’a mis la tête en bas ? »
    - Laisse ton enfant tout essayer pour remettre ce visage à l’endroit.
  tip: Ta plus grande cuillère, frottée sur ta manche, donne la meilleure image.
  easier: On tire la langue, pour bien voir où est le haut et où est le bas.
  harder: On agite une main et on cherche de quel côté le reflet répond.
- id: 10624
  source: '2f465f63'
  title: La caresse la plus légère du monde
  why: Ton enfant découvre qu’il en faut très peu pour que la peau remarque quelque chose.
  steps:
    - Vante-toi de pouvoir toucher son bras si légèrement que ça ne se sentira pas.
    - Une fois ses yeux fermés, attends un peu, puis effleure son bras avec la boule de coton.
    - Ton enfant dit « Là ! » dès que ça se sent. Prends un air stupéfait.
    - Détache un plus petit flocon et réessaie sur une main, un talon ou le front.
    - Cherche s’il existe un endroit où ton coton passe inaperçu.
  tip: Varie l’attente, sinon ton enfant se fiera au rythme. Les coudes et les talons sont ta meilleure chance.
  easier: Fais glisser le coton au lieu de le poser.
  harder: N’effleure que le duvet, sans toucher la peau.
- id: 10625
  source: '5ed1f9d5'
  title: Ça roule, ça glisse ou ça se tait ?
  why: La façon dont un objet se déplace dans une boîte en dit long sur sa forme.
  steps:
    - Sans le couvercle, laisse ton enfant incliner la boîte avec la balle, puis la cuillère, puis la chaussette.
    - Prends tout dans ton dos et enferme l’un des trois objets.
    - Donne-lui la boîte, à pencher lentement d’un côté et de l’autre.
    - 'Demande : « Ça roule, ça glisse ou ça ne dit rien ? »'
    - Ton enfant nomme la passagère et ouvre.
  tip: Quand on secoue, tout fait le même bruit. Dis que la passagère a le mal de mer.
  easier: Laisse la cuillère de côté.
  harder: Embarque deux passagères à la fois.
- id: 10626
  source: '8883b4df'
  title: La pièce tourne encore
  why: Pendant quelques secondes après avoir tourné, ton enfant sent un mouvement qui n’existe plus.
  steps:
    - Dégage un grand espace sur un sol souple et reste assez près pour rattraper ton enfant.
    - Demande-lui de faire trois tours sur place, puis de s’asseoir aussitôt.
    - 'Demande : « Toi, tu ne tournes plus. Et la pièce ? »'
    - Ton enfant montre le tourbillon en tournant un doigt, ralentit avec lui et dit « Fini » quand il s’arrête.
    - Faites une pause, puis essayez une fois dans l’autre sens.
  tip: Deux ou trois parties suffisent largement. Arrête plus tôt si ton enfant ne dit plus rien ou pâlit.
  easier: On tourne sur les fesses, par terre.
  harder: Cherchez si fixer son pouce arrête la pièce plus vite.
- id: 10628
  source: '1950a2a5'
  title: Qui s’approche de mon nez ?
  why: Ton enfant découvre que le nez sent venir certaines choses de plus loin que d’autres.
  steps:
    - Gratte l’écorce de l’orange, ouvre la banane et prends une chaussette propre. Toutes les trois veulent s’approcher en douce du nez de ton enfant.
    - Ton enfant s’assoit, ferme les yeux et renifle.
    - Approche l’orange très lentement, par en dessous. Dès que l’odeur arrive, ton enfant crie « Stop ! » et dit qui c’est.
    - Ne la bouge plus, pour lui montrer jusqu’où elle est venue. Fais-la ronchonner, puis laisse la banane tenter sa chance.
    - Envoie la chaussette en dernier. Elle ira sans doute jusqu’au bout. Comment a-t-elle fait ?
  tip: Garde une main pour les fruits et l’autre pour la chaussette, sinon tes doigts la trahiront.
  easier: Ton enfant garde les yeux ouverts et te dit quand l’odeur arrive.
  harder: Change l’ordre, et parfois, n’envoie personne.
- id: 10629
  source: '945d3ac2'
  title: La langue exploratrice
  why: Ton enfant transporte partout une grotte pleine de textures, sans l’avoir jamais visitée.
  steps:
    - La bouche vide, annoncez à vos langues qu’elles partent en exploration.
    - Envoyez-les longer le dessus des dents. Où les rochers sont-ils fins, et où sont-ils bosselés ?
    - Grimpez au plafond et trouvez les petites vagues.
    - Visitez les parois glissantes, et appuyez du doigt sur la bosse dans la joue de l’autre.
    - Demande à l’exploratrice de sortir te dire quel endroit était le plus doux.
  tip: 'Personne ne peut parler et explorer à la fois : pose ta question, puis attends.'
  easier: Cherchez une chose dure et une chose molle.
  harder: 'Touche sa joue : sa langue doit rejoindre ton doigt de l’intérieur.'
- id: 10631
  source: '91a757fd'
  title: Deux algues dos à dos
  why: Sans te voir, ton enfant doit sentir la direction et la vitesse avec son dos.
  steps:
    - Asseyez-vous par terre dos à dos, assez près pour vous sentir respirer.
    - Raconte que vous êtes deux algues collées l’une à l’autre.
    - Ondule lentement d’un côté sans dire lequel, et laisse ton enfant te suivre.
    - Change de sens, accélère un peu ou arrête-toi en plein mouvement.
    - Si vous vous décollez, dis « Plop », recollez-vous, et laisse ton enfant faire le courant.
  tip: 'Garde le dos droit et porte ton propre poids : ton enfant doit sentir un contact, pas une charge.'
  easier: Garde un balancement régulier de gauche à droite.
  harder: Ondule si peu que personne ne le verrait de l’extérieur.
- id: 10632
  source: 'fa2140a8'
  title: Le tonnerre dans la tartine
  why: Quand on se bouche les oreilles, presque tous les sons baissent, mais il y en a un qui devient bien plus fort.
  steps:
    - À table, au petit-déjeuner, demande à ton enfant de se boucher les oreilles pendant que tu mâches du pain grillé. Est-ce que ça s’entend ?
    - À son tour d’en prendre une petite bouchée et de se reboucher les oreilles.
    - Regarde ses yeux quand le tonnerre commence.
    - Demande-lui d’écouter jusqu’à ce que ça ne croque plus du tout, puis d’avaler.
    - Assure que tu n’as presque rien entendu, et demande comment c’était, là-dedans.
  tip: Convenez qu’un pouce levé veut dire « baisse les mains », car ton enfant ne t’entendra pas.
  easier: Sans rien manger, claquez doucement des dents.
  harder: Comparez la croûte et la mie.
- id: 10633
  source: '9e8e2e90'
  title: Est-ce que je passe ?
  why: Les enfants qui grandissent n’ont qu’une vague idée de leur taille, et c’est drôle de vérifier.
  steps:
    - 'Écarte un peu tes paumes et demande : « Ta tête passerait là-dedans ? »'
    - Laisse ton enfant dire « Plus grand » ou « Plus petit », jusqu’à ce que l’écart lui semble parfait.
    - Fige tes mains pendant l’essai.
    - Demande si ça a frotté, et où.
    - Fais d’autres passages pour un pied, pour ses épaules et pour tout son corps de profil.
  tip: La plupart des enfants croient leur tête bien plus petite qu’elle n’est. Laisse les oreilles annoncer la nouvelle.
  easier: Propose des passages franchement énormes ou franchement minuscules.
  harder: Ton enfant montre la longueur de son pied avec ses deux mains, puis vérifie.
- id: 10634
  source: '99de7c38'
  title: Livraison de chaleur
  why: Ton enfant fabrique de la chaleur rien qu’en frottant, et sent comme elle s’échappe vite.
  steps:
    - Demande à ton enfant de poser ses paumes sur ses joues, pour savoir comment elles sont au départ.
    - Serrez vos mains l’une contre l’autre et frottez le plus vite possible en comptant jusqu’à dix.
    - Vite, sur les joues ! Qu’est-ce qui a changé ?
    - Commande une portion pour ton nez tout froid, à livrer en urgence.
    - Éloigne-toi de quelques pas pour la commande suivante. Est-elle encore chaude à l’arrivée ?
  tip: Appuyer compte plus qu’aller vite, et des mains humides ne chauffent pas.
  easier: Tu frottes, et ton enfant dit où livrer.
  harder: Ton enfant laisse ses mains en place et te dit quand la chaleur est épuisée.
- id: 10636
  source: '1fcb5181'
  title: La chaussette caméléon
  why: Quand la couleur n’aide pas, ton enfant doit chercher des bords et une forme.
  steps:
    - 'Présente une chaussette : c’est un caméléon, qui ne se cache jamais sous les objets, mais se pose toujours sur sa propre couleur.'
    - Pendant que ton enfant se cache les yeux, pose-le bien en vue sur quelque chose de presque assorti.
    - Ton enfant se place au milieu de la pièce et cherche seulement du regard.
    - Une fois le caméléon repéré, demande ce qui l’a trahi.
    - Laisse ton enfant trouver un perchoir pour une autre chaussette.
  tip: Place-le à hauteur de ses yeux ou plus bas. Les enfants regardent rarement en l’air.
  easier: Laisse la pointe dépasser sur une autre couleur.
  harder: Lâche trois caméléons à la fois.
- id: 10637
  source: 'e85d6615'
  title: La chasse à l’écho
  why: La même voix revient toute grande à un endroit, et toute petite à un autre.
  steps:
    - Choisissez un cri bref, comme « Hop ! »
    - Essayez-le dans la chambre, puis figez-vous et écoutez si le son laisse une traîne.
    - Essayez dans la salle de bains, dans le couloir et tout contre les manteaux suspendus.
    - Laisse ton enfant décider où l’écho habite et où il se fait manger.
    - Touchez les parois aux deux endroits. Qu’est-ce que l’écho a l’air d’aimer ?
  tip: Le plus dur, c’est d’écouter. Mets un doigt sur tes lèvres juste après chaque cri.
  easier: Comparez seulement la salle de bains et les manteaux.
  harder: Avant chaque cri, fais-lui deviner si l’écho sera là.
- id: 10639
  source: '49f44e25'
  title: Ça mord !
  why: De petites secousses dans un tissu racontent à la main de ton enfant ce qui se passe à l’autre bout.
  steps:
    - Asseyez-vous face à face, un torchon tendu entre vous. Ton enfant pêche, les yeux fermés, et tu fais le poisson.
    - Fais lentement nager ton bout à gauche, à droite, en haut ou en bas, et demande-lui de dire ou de montrer où tu vas.
    - Mordille par tout petits coups, qu’il faut laisser passer.
    - Quand tu tires longuement et sans à-coups, ton enfant crie « Je te tiens ! » et remonte le poisson tout frétillant.
  tip: Garde le torchon tout juste tendu. Une ligne molle ne transmet rien.
  easier: 'Ne mordille pas : chaque secousse est une prise.'
  harder: Demande combien de fois le poisson a mordillé avant de mordre.
- id: 10641
  source: '6cb03e0d'
  title: Coude ou bout du nez ?
  why: Une personne que ton enfant connaît par cœur devient une énigme, du bout d’un seul doigt.
  steps:
    - Demande à ton enfant de fermer les yeux et de tendre l’index.
    - Approches-en ton coude, ton lobe d’oreille, l’ongle de ton pouce ou le bout de ton nez.
    - Laisse le doigt appuyer et tourner. « C’est dur ou c’est mou ? Chaud ou frais ? »
    - Ton enfant devine, puis regarde, et te découvre dans une position ridicule.
  tip: Bouge un peu avant chaque tour, pour que le froissement de tes vêtements ne donne aucun indice.
  easier: Autorise toute la main.
  harder: Ton enfant répond en trouvant le même endroit sur son propre corps, sans ouvrir les yeux.
- id: 10642
  source: '80c47d61'
  title: Qu’y a-t-il sous mes semelles ?
  why: Même à travers des semelles, le sol dit s’il est mou, instable ou en pente.
  steps:
    - Dans un coin de parc plat et dégagé, prends la main de ton enfant et demande-lui de regarder droit devant pendant que ses pieds enquêtent.
    - Marchez lentement ; c’est toi qui surveilles le chemin pour deux.
    - Quitte l’allée pour l’herbe, la terre ou le gravier.
    - Ton enfant annonce « Nouveau sol ! » et piétine un peu avant de dire ce que c’est.
    - Baissez les yeux ensemble pour vérifier.
  tip: Fais d’abord une courbe, pour lui faire oublier où était l’allée.
  easier: 'Demande seulement : « Dur ou mou ? »'
  harder: Trouve une légère pente et demande si vous montez ou si vous descendez.
- id: 10644
  source: 'a7b87b1a'
  title: Les rayures des chaussettes
  why: La peau garde le motif de ce qui a appuyé dessus, juste assez longtemps pour qu’on le sente.
  steps:
    - Quand ton enfant enlève ses chaussettes, regarde ses chevilles de près. « Qui t’a dessiné des rayures ? »
    - Laisse ses doigts sentir les petits sillons, puis chercher sur la chaussette ce qui les a faits.
    - Faites maintenant un motif exprès. Ton enfant appuie une paume sur une serviette rêche pendant que tu comptes jusqu’à vingt.
    - Caressez cette paume, puis l’autre. Laquelle est bosselée, laquelle est lisse ?
    - Appuyez une main sur le fond d’une passoire en plastique pour avoir des pois, et regardez-les s’effacer.
  tip: C’est la partie charnue sous le pouce qui marque le mieux. Si ses chaussettes ne laissent pas de trace, les tiennes en laissent sûrement.
  easier: Fais les motifs sur ta propre main et donne-la-lui à toucher.
  harder: Appuie ta main sur un objet pendant que ton enfant regarde ailleurs, et laisse ses doigts deviner lequel.
