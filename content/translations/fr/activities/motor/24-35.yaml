- id: 20501
  source: '43cf05bc'
  title: Le but qui s’ennuie
  why: Un but qui parle donne une direction aux tirs.
  steps:
    - Pose le ballon aux pieds de ton enfant et place-toi à deux pas, jambes écartées.
    - 'Dis d’un air sombre : « Je suis un but, et personne n’a marqué de toute la journée. »'
    - Laisse ton enfant tirer autant de fois qu’il le faut.
    - Quand le ballon passe, fais une danse de la joie, les jambes raides.
    - Tourne-toi vers l’endroit où il s’est arrêté, et reprends ton air sombre.
  tip: Immobilise le ballon avant chaque tir. Quand il roule, on a tendance à marcher dessus.
  easier: Dandine-toi pour te mettre sur la trajectoire.
  harder: Place-toi plus loin, et demande un tir de l’autre pied.
- id: 20502
  source: '3f1c5719'
  title: Les quilles bavardes
  why: Pour renverser les quilles, il faut pousser fort ; pour les relever, il faut beaucoup de douceur.
  steps:
    - Pose trois bouteilles vides bien serrées et fais-les papoter. « Bla, bla, bla. »
    - Assieds ton enfant à trois pas, le ballon par terre devant.
    - Laisse ton enfant le pousser des deux mains.
    - Fais « Ouille » pour chaque bouteille qui tombe, et laisse les rescapées bavarder.
    - Savoure le silence quand toutes sont par terre, puis laisse ton enfant les relever.
  tip: 'Un couloir fait la meilleure des pistes : les murs remettent le ballon dans le droit chemin.'
  easier: Prends ton plus gros ballon, à un seul pas.
  harder: Espace les bouteilles et demande-lui laquelle est visée.
- id: 20503
  source: '48cd179a'
  title: Le repas du zoo
  why: Chaque animal porte son poids à sa façon, et ton enfant les essaie toutes.
  steps:
    - 'Au zoo, c’est toi qui sers les repas. De l’autre bout de la pièce, appelle : « À table, les ours ! »'
    - Montre quelques pas sur les mains et les pieds, puis laisse ton ours venir lourdement chercher un poisson imaginaire.
    - Change de côté et appelle les manchots, qui se dandinent, les jambes raides.
    - Viennent ensuite les grenouilles, qui s’accroupissent et bondissent.
    - Demande quel animal n’a pas encore mangé, et comment il marche.
  tip: Limite les trajets à environ cinq pas. La marche de l’ours est étonnamment fatigante.
  easier: Gardez un seul animal et faites le trajet ensemble.
  harder: Change d’animal à mi-chemin.
- id: 20504
  source: '85efb6da'
  title: Sur le fil
  why: Suivre une ligne resserre les pas encore très écartés des tout-petits.
  steps:
    - Colle bout à bout de courtes bandes de ruban de masquage par terre, sur environ six pas, avec un virage.
    - Annonce à un public imaginaire le grand numéro de funambule.
    - Laisse ton enfant s’élancer, les bras écartés.
    - Chuchote « Ooooh » chaque fois que ça tangue, et applaudis à l’arrivée.
    - Demande par où le fil doit continuer, et ajoute un morceau. Décolle tout à la fin du spectacle.
  tip: 'Un pied dessus, un pied à côté : c’est ce que font la plupart des enfants de deux ans. Le public adore aussi.'
  easier: Colle deux lignes et marchez entre les deux.
  harder: On s’arrête au milieu pour toucher le sol, puis on repart.
- id: 20505
  source: '4420c591'
  title: Dessus, dessous, autour, maison
  why: 'Le parcours d’obstacles, c’est toi : ton enfant enjambe, rampe et court tour à tour.'
  steps:
    - Choisis un mur qui sera la maison et assieds-toi par terre à quelques pas, jambes tendues.
    - Annonce « Dessus ! » quand ton enfant enjambe tes tibias.
    - Mets-toi à quatre pattes et annonce « Dessous ! »
    - Roule-toi en boule comme un rocher et annonce « Autour ! »
    - Crie « Maison ! » et laisse ton enfant filer toucher le mur.
  tip: Garde le même ordre pendant plusieurs tours. Tout le plaisir est d’arriver avant que tu aies changé de forme.
  easier: Un seul obstacle par trajet.
  harder: Prends une position sans rien dire et laisse ton enfant décider comment passer.
- id: 20506
  source: 'a2d91238'
  title: Le grille-pain
  why: Pousser sur les deux pieds à la fois est plus facile avec un appui.
  steps:
    - Mets-toi à genoux et tends les bras de chaque côté de ton enfant, comme la fente d’un grille-pain.
    - Laisse ton enfant poser les mains sur tes avant-bras et descendre en pliant les genoux.
    - Fais un petit tic-tac, renifle, puis lance « Hop ! »
    - Pendant le saut, garde les bras immobiles et le menton en arrière.
    - Beurre la tartine avec ta paume, ou décide qu’il lui faut encore un tour.
  tip: Un pied qui décolle après l’autre, c’est une étape normale. Écoute les deux « boum » devenir un seul.
  easier: Tiens ton enfant par le buste et soulève un tout petit peu.
  harder: La tartine saute sans se tenir au grille-pain.
- id: 20507
  source: 'a34f8779'
  title: Des souris sous les talons
  why: Rester sur la pointe des pieds est plus dur que d’y monter, et les souris donnent une raison de tenir.
  steps:
    - Mets ton enfant debout, pieds nus, les mains au mur, et accroupis-toi derrière.
    - Fais trottiner tes doigts jusqu’à ses talons. « Couic ! On peut passer ? »
    - Quand les talons se lèvent, fais filer tes doigts dessous.
    - Annonce « C’est bon » pour que les talons redescendent.
    - La fois suivante, amène une souris très vieille et très lente.
  tip: Si c’est tout le pied qui se lève, tapote le mur bien haut et demande-lui de toucher cet endroit.
  easier: N’envoie que des souris pressées.
  harder: Ton enfant lâche le mur et s’en va sur la pointe des pieds, les souris à ses trousses.
- id: 20508
  source: '7b840741'
  title: Le coffre-fort
  why: 'Serrer, tourner, lâcher, resserrer : c’est le geste qui ouvre un couvercle.'
  steps:
    - 'Tends un poing bien fermé : c’est un coffre plein de trésors. Lève l’autre pouce : c’est la molette.'
    - Laisse ton enfant découvrir que le coffre ne s’ouvre pas de force.
    - Montre comment tourner doucement les doigts autour de la molette, et claque la langue à chaque tour.
    - Après trois clics, ouvre le coffre en grinçant.
    - 'Offre ce qu’il y avait dedans : un bisou, par exemple, ou un chaton invisible.'
  tip: 'Ne fais aucun bruit quand ça tire ou ça secoue : ton enfant trouvera vite le geste qui fait clic.'
  easier: Ouvre dès le premier tour.
  harder: Il faut deux tours dans un sens et deux dans l’autre.
- id: 20509
  source: 'ef24a82d'
  title: Essore le nuage
  why: En tordant, on trouve de l’eau qu’on ne fait pas sortir en pressant.
  steps:
    - Assieds-toi près de la baignoire et donne à ton enfant un gant de toilette trempé, roulé en boudin.
    - Tiens un gobelet dessous pendant que ses mains pressent tout ce qu’elles peuvent.
    - Écoute le nuage. « Il y a encore de la pluie cachée là-dedans. »
    - Tiens fermement un bout et fais-lui tourner l’autre, encore et encore.
    - Comptez ensemble les dernières gouttes, puis reversez le gobelet sur le nuage.
  tip: Ton gant le plus fin et le plus usé est celui qui convient le mieux aux petites mains.
  easier: Fais toi-même les premiers tours.
  harder: Ton enfant tient les deux bouts et les tourne en sens inverse.
- id: 20510
  source: '3c4da929'
  title: Qui dort dans le livre ?
  why: 'En tournant un paquet de pages, on risque de rater quelqu’un : chaque page se met à compter.'
  steps:
    - Déchire trois morceaux de papier grands comme la paume et glisse-les à différentes pages d’un livre.
    - Chuchote que trois petits dormeurs sont allés se coucher là-dedans.
    - Laisse ton enfant soulever un coin et tourner les pages une à une.
    - Ronfle doucement à l’approche d’un dormeur.
    - Dis bonne nuit à chacun, et laisse ton enfant rabattre la page dessus comme une couverture.
  tip: Glisse ton doigt sous le coin du haut pour entrouvrir la page suivante.
  easier: Prends un livre cartonné.
  harder: Choisis un livre aux pages fines, que ton enfant tient sur ses propres genoux.
- id: 20511
  source: '46c2f30e'
  title: Une page, un mouvement
  why: Ton enfant passe sans cesse des grands mouvements aux gestes délicats.
  steps:
    - Pose par terre, au bord de la pièce, un livre plein de personnages ou d’animaux.
    - Demande à ton enfant de tourner une seule page.
    - Trouvez sur l’image quelque chose qui bouge. « Elle saute ! Et nous, on y arrive ? »
    - Faites pareil jusqu’au mur d’en face, aller et retour.
    - Agenouillez-vous, soufflez sur vos doigts pour les calmer, et laisse ton enfant tourner la page suivante.
  tip: Une image où il ne se passe rien a aussi son utilité. Faites l’arbre et reprenez votre souffle.
  easier: Faites les mouvements sur place, et soulève-lui chaque page.
  harder: Laisse ton enfant choisir le personnage et trouver son mouvement.
- id: 20512
  source: '75244f85'
  title: Deux marches plus haut
  why: À chaque marche, une seule jambe soulève tout le corps, et la récompense, c’est de te dépasser.
  steps:
    - Sur un tapis, le long d’un mur nu, pose côte à côte un coussin mince et ferme et un coussin épais, comme deux marches.
    - 'Assieds-toi juste à côté, le dos bien droit, et lance d’une grosse voix : « Bonjour, en bas ! »'
    - Laisse ton enfant monter sur le mince, puis sur l’épais, tes mains prêtes près de sa taille.
    - Tasse-toi à chaque marche, jusqu’à couiner « Bonjour, là-haut ! » et te faire tapoter la tête.
    - Grandis à nouveau quand ton enfant se retourne et redescend.
  tip: Tapote la jambe qui ne commence jamais et demande-lui si elle veut essayer.
  easier: Offre ton avant-bras en guise de rampe.
  harder: On monte sans toucher ni le mur ni toi.
- id: 20514
  source: '9d2edbf4'
  title: Fonce dans le rideau
  why: Avec un rideau à traverser, ton enfant court à fond jusqu’au bout.
  steps:
    - Sur une pelouse dégagée, laisse pendre une petite serviette à côté de toi, le bord du haut à hauteur de sa poitrine.
    - Ton enfant se place à dix pas et gratte le sol du pied.
    - Fais un roulement de tambour avec ta langue pendant la charge.
    - Au contact, écarte la serviette sans la lâcher, et tournoie comme sous un coup de vent.
    - Tends-la à nouveau pour le retour.
  tip: Prévois autant d’espace libre après la serviette qu’avant. Les freins viennent plus tard que la vitesse.
  easier: Laisse d’abord ton enfant passer en marchant, pour sentir que ça cède.
  harder: Décale-toi de quelques pas après son départ.
- id: 20515
  source: '751212d8'
  title: Vide le nid
  why: Chaque voyage réunit une course, un accroupissement et un demi-tour rapide.
  steps:
    - 'Assieds-toi par terre : tu es une poule somnolente, entourée de six chaussettes en boule en guise d’œufs.'
    - Montre à ton enfant un coin à l’autre bout de la pièce pour faire son propre nid.
    - Assoupis-toi pendant que ton enfant accourt, prend un œuf et repart en courant.
    - Réveille-toi, compte tes œufs, caquette sans comprendre et rendors-toi.
    - Quand le dernier a disparu, va en te dandinant demander une place dans son nid.
  tip: Si les œufs partent par brassées, signale qu’il faut deux mains pour en porter un.
  easier: Place les nids à quatre pas l’un de l’autre.
  harder: Reprends-en un en douce de temps en temps, pour l’obliger à accélérer.
- id: 20516
  source: '4de779c4'
  title: Les bras en panier
  why: La première fois qu’on rattrape, c’est en fait un câlin donné au bon moment.
  steps:
    - Agenouille-toi tout près et aide ton enfant à tendre les deux bras, coudes serrés et paumes vers le ciel.
    - Pose sur ta main une peluche bien dodue, toute tremblante. « Tu vas me rattraper ? »
    - Compte jusqu’à trois et lâche-la juste au-dessus de ses bras.
    - Dis « Câlin ! » quand elle atterrit.
    - La peluche supplie de sauter encore, d’un tout petit peu plus loin.
  tip: Une peluche qui tombe à côté doit rigoler et dire que par terre, c’était drôle aussi.
  easier: 'Asseyez-vous pour jouer : les genoux rattrapent ce que les bras ratent.'
  harder: Lance-la en petite cloche, à un grand pas de distance.
- id: 20518
  source: '105a49ee'
  title: L’épi de maïs grillé
  why: Rouler avec le corps bien allongé fait bouger les épaules et les hanches ensemble.
  steps:
    - Dégage un bout de tapis où ton enfant s’allonge, les bras au-dessus de la tête, comme un épi de maïs sur le gril.
    - Fais « Tsssss » pendant que l’épi frétille.
    - Annonce « On retourne ! » et laisse-le rouler.
    - Tâte doucement, déclare ce côté cuit, et fais-le tourner jusqu’au bout du tapis.
    - Souffle sur ton dîner et demande-lui si tu peux le croquer.
  tip: Tout le monde roule de travers. Agenouille-toi du côté où ton enfant dérive.
  easier: Aide la hanche à basculer avec ta main.
  harder: Demande-lui de s’arrêter en équilibre sur le côté, pour cuire la tranche.
- id: 20519
  source: 'fad71c51'
  title: Bataille de boules de neige
  why: Une cible qui apparaît et disparaît appelle des lancers rapides, bras levé.
  steps:
    - Froissez ensemble six feuilles de brouillon entières pour en faire de grosses boules de neige.
    - 'Agenouille-toi à trois pas et lève un coussin : c’est ton mur.'
    - Montre ta tête par-dessus ou sur le côté. « Tu ne m’auras pas ! »
    - Quand une boule te touche, frissonne de la tête aux pieds.
    - Quand il n’y en a plus, renvoie doucement les boules à ses pieds.
  tip: Dire « Pars de ton oreille » donne un meilleur lancer que n’importe quelle démonstration.
  easier: Reste visible, et rapproche-toi.
  harder: Cache-toi après avoir compté lentement jusqu’à trois.
- id: 20522
  source: '28d06994'
  title: Marche sur mon ombre
  why: Poursuivre une forme au sol mêle la course et les bonds soudains.
  steps:
    - Un matin ou une fin d’après-midi de soleil, trouve ton ombre sur un terrain sûr et dégagé.
    - Fais-lui faire coucou à ton enfant. « Surtout, ne me marche pas sur la tête. »
    - Esquive à son approche, assez lentement pour te faire avoir.
    - Quand son pied atterrit dessus, couine et frotte-toi au même endroit.
    - Propose ensuite l’ombre d’une main ou d’un pied.
  tip: Gardez le soleil dans le dos, pour que personne n’ait à plisser les yeux.
  easier: Ne bouge pas et laisse ton enfant piétiner toute ton ombre.
  harder: Accroupis-toi au dernier moment, pour que l’ombre rétrécisse.
- id: 20523
  source: '5f64cf20'
  title: Le saut qui secoue la Terre
  needs: Commence à sauter
  why: Ton enfant essaie de petits sauts et de grands, pour voir l’effet que chacun te fait.
  steps:
    - Sur un sol sec et plat, loin des voitures, place-toi à deux pas de ton enfant et demande à voir un saut.
    - Dès l’atterrissage, tremble des genoux jusqu’aux joues. « Ouh là ! Tu as fait trembler le sol ! »
    - Demande un tout petit saut, et ne fais trembler qu’un doigt.
    - 'Recoiffe-toi en disant : « J’espère qu’il n’y en aura pas un gros. »'
    - Quand il arrive, décolle du sol à ton tour et retombe dans le mauvais sens.
  tip: Reste parfaitement immobile entre les sauts, pour qu’on voie bien qui provoque tout ça.
  easier: Un pied qui tape ou des genoux qui plient te secouent tout autant.
  harder: Le sol ne bouge que si les deux pieds atterrissent en même temps.
- id: 20525
  source: '9bad2eac'
  title: L’avion fait le plein
  why: Ton enfant se penche dans les virages et s’exerce à ralentir avant d’arriver.
  steps:
    - 'Agenouille-toi sur une pelouse dégagée : tu es l’aéroport.'
    - Pose un doigt sur l’épaule de ton enfant et fais le plein, glou, glou.
    - Envoie l’avion faire une grande boucle autour de toi, ailes déployées.
    - Annonce « Presque plus de carburant ! Doucement, doucement » et fais-lui signe d’approcher.
    - Pour atterrir, il s’arrête et s’accroupit devant toi. Vérifie les ailes et refais le plein.
  tip: Si chaque atterrissage finit en collision avec toi, demande de ralentir beaucoup plus tôt.
  easier: Le vol se fait en ligne droite, aller et retour.
  harder: Demande-lui de baisser une aile dans les virages.
- id: 20527
  source: '783b536a'
  title: Levez le pont !
  why: Lever les hanches et les garder en l’air fait travailler les jambes et le dos.
  steps:
    - Ton enfant s’allonge par terre, genoux pliés et pieds à plat.
    - Fais voguer ta main jusqu’à son flanc. « Tuut, tuut ! Levez le pont, s’il vous plaît. »
    - Quand le pont se soulève, passe dessous et ressors de l’autre côté.
    - Annonce « Baissez le pont » et fais faire demi-tour au bateau.
    - Si le pont retombe sur le bateau, coule en faisant glouglou.
  tip: Te couler deviendra vite le seul but du jeu. Demande d’abord deux passages sans naufrage.
  easier: Tiens ses pieds en place avec ton autre main.
  harder: Fais passer un long paquebot très lent, jusqu’à ton coude.
- id: 20528
  source: '983ca13a'
  title: Les pieds-araignées
  why: Sur le dos, ton enfant peut regarder ses pieds faire de petits pas précis.
  steps:
    - Allongez-vous côte à côte par terre, les pieds nus à plat contre un mur.
    - Faites-les grimper à tout petits pas, en gardant le dos et les fesses au sol.
    - En haut, les araignées se font coucou avec les orteils.
    - L’une d’elles part sur le côté rendre visite à sa voisine.
    - Bâille, et faites-les toutes glisser lentement jusqu’à leur lit.
  tip: Installe ton enfant bien plus près du mur que toi, pour que ses genoux soient pliés au départ.
  easier: Ses pieds grimpent sur tes paumes.
  harder: Demande des pas si légers qu’on ne les entend pas.
- id: 20532
  source: 'ede47474'
  title: De la pluie pour les fleurs
  why: Ton enfant trace un trait qui part d’un endroit et s’arrête à un autre.
  steps:
    - Dessine un large nuage en haut de la feuille et cinq tiges sans fleur en bas.
    - Pose la main libre de ton enfant sur le papier pour le tenir.
    - 'Fais haleter une tige : « De l’eau, s’il te plaît ! »'
    - Laisse ton enfant tirer un trait de pluie du nuage jusqu’à elle.
    - Dès que la pluie arrive, fais « slurp » et dessine les pétales.
  tip: Un bruit qui s’arrête net, comme « Fiiiou, ploc », aide le crayon à s’arrêter.
  easier: Dessine le nuage plus bas, et accepte toute pluie qui tombe à côté.
  harder: Ajoute entre les tiges un chat qui ne veut pas se mouiller.
- id: 20533
  source: '422f62c7'
  title: Du bout du museau
  why: Baisser la tête en avançant à quatre pattes met beaucoup de poids sur les bras.
  steps:
    - Mettez-vous à quatre pattes sur un tapis. Vous êtes des chiots, et les pattes n’ont pas le droit de toucher le ballon.
    - Pousse un gros ballon léger avec le nez ou le front.
    - Laisse ton enfant prendre le relais et lui faire traverser la pièce.
    - File devant et arrondis les bras pour faire une niche.
    - Quand le ballon y entre, frétillez de partout.
  tip: 'Place la niche au milieu de la pièce : tête baissée, les chiots ne voient pas les murs.'
  easier: Autorise un coup de patte de temps en temps.
  harder: Le ballon doit d’abord faire un tour complet autour de toi.
- id: 20536
  source: 'd58dee50'
  title: L’arbre dans le vent
  why: Ton enfant découvre jusqu’où on peut se pencher sans bouger les pieds.
  steps:
    - Plante ton enfant, pieds écartés, en tassant de la terre imaginaire sur ses orteils.
    - Demande-lui de lever ses branches.
    - 'Souffle doucement d’un côté : l’arbre plie, puis revient.'
    - Essaie de face, puis de l’autre côté, et monte jusqu’à la tempête.
    - Si une racine se détache, dis « Oh là là » et replante-la.
  tip: Dans une file d’attente, ce jeu garde un enfant sur place bien plus longtemps qu’un « Reste là ».
  easier: Balance-toi aussi, les mains sur sa taille.
  harder: Plante ses pieds l’un contre l’autre.
- id: 20537
  source: 'b621c10c'
  title: La carapace de la tortue
  why: Avec un chargement qui peut glisser, ça vaut la peine d’avancer lentement, le dos bien plat.
  steps:
    - Ton enfant se met à quatre pattes, et tu poses un petit coussin sur son dos.
    - 'Assieds-toi un peu plus loin et agite la main : c’est une salade.'
    - Dis d’une voix traînante « Leeentement, mais sûrement » pendant la traversée.
    - Si la carapace tombe, écrie-toi « Une tortue sans carapace ! » et remets-la.
    - Après un bon festin, la tortue peut la faire tomber exprès.
  tip: Un coussin mou, à moitié aplati, tient bien mieux qu’un coussin rebondi.
  easier: Garde un doigt sur la carapace.
  harder: Fais pousser la salade suivante derrière la tortue, pour l’obliger à faire demi-tour.
- id: 20539
  source: '69cd20b5'
  title: Les sauts du crocodile
  needs: Saute à pieds joints
  why: Les pieds doivent changer de place pendant le court instant où ils sont en l’air.
  steps:
    - Explique à ton enfant que ses jambes sont les mâchoires d’un crocodile.
    - Saute toi-même en écartant les pieds sur « Ouvre », et en les resserrant sur « Clac ».
    - Quand ton enfant s’y met, agenouille-toi à une longueur de bras et fais nager ta main jusqu’à ses genoux.
    - Retire-la vite quand les mâchoires se ferment, ou laisse-toi prendre et demande grâce.
    - Il faut un nouveau saut pour les ouvrir et te libérer.
  tip: Le saut pour écarter vient en premier. Resserrer à petits pas convient très bien pendant des semaines.
  easier: Ton enfant peut se tenir à un mur.
  harder: Le crocodile croque trois fois de suite, sans pause.
- id: 20540
  source: '73330894'
  title: Le ballon qui revient toujours
  why: Une pente renvoie chaque tir, assez lentement pour s’essayer sur un ballon qui roule.
  steps:
    - Placez-vous au pied d’un talus en pente douce, avec une pelouse plate et sans danger derrière vous.
    - Laisse ton enfant tirer vers le haut. Fais un signe de la main. « Au revoir, ballon ! »
    - 'Quand il ralentit et fait demi-tour, gémis : « Oh non, il revient. »'
    - Ton enfant se met sur son chemin et le renvoie là-haut.
    - Exaspère-toi un peu plus à chaque retour.
  tip: Reste quelques pas en arrière pour arrêter ceux qui lui échappent.
  easier: Bloque le ballon du pied avant chaque tir.
  harder: Place-toi plus haut dans la pente et regarde si le ballon arrive jusqu’à toi.
- id: 20542
  source: '73aca38c'
  title: Le pouce dit bonjour
  why: Toucher chaque doigt avec le pouce apprend aux doigts à bouger un par un.
  steps:
    - Lève la main et touche ton index avec ton pouce, en disant « Bonjour » d’une voix grave.
    - Rends visite aux autres doigts, d’une voix de plus en plus aiguë.
    - Demande si le pouce de ton enfant aimerait saluer ses voisins.
    - Fais la voix du doigt touché, aussi longtemps que dure le contact.
    - Garde ton plus petit couinement pour le petit doigt.
  tip: 'Ton enfant s’aidera peut-être de l’autre main pour plier un doigt : c’est bien trouvé.'
  easier: Le pouce ne rend visite qu’aux deux premiers doigts.
  harder: Il fait toute la rangée, aller et retour.
- id: 20543
  source: '5e57ab1b'
  title: La balle à bisous
  why: Pour s’écarter à temps, il faut deviner où va la balle.
  steps:
    - Mets ton enfant debout à un pas devant un mur et assieds-toi en face avec une balle molle.
    - Confie-lui que cette balle adore faire des bisous aux orteils.
    - Fais-la rouler très lentement vers ses pieds, avec des bruits de bisous.
    - Ton enfant peut filer sur le côté ou la laisser passer entre ses jambes.
    - Quand elle embrasse le mur à la place, dis « Beurk ! » et recommence.
  tip: 'Si ton enfant veut sauter par-dessus, propose plutôt de la contourner : atterrir sur une balle, c’est la chute assurée.'
  easier: Montre du doigt de quel côté s’écarter.
  harder: Fais-la rouler de plus près, en prévenant moins.
- id: 20544
  source: '667d8ba2'
  title: L’ascenseur à câlins
  why: Les deux pieds serrent ensemble pendant que le ventre soulève.
  steps:
    - Ton enfant s’allonge par terre sur le dos, les pieds nus en l’air.
    - 'Ses pieds sont un ascenseur. Approches-en une peluche, qui demande : « Vous montez à l’étage des câlins ? »'
    - Laisse ton enfant la serrer entre ses pieds.
    - Bourdonne pendant que ses genoux se plient et l’amènent jusqu’à ses mains. « Ding ! »
    - Après le câlin, envoie la passagère suivante.
  tip: Les peluches longues et molles sont les plus faciles à tenir avec les pieds.
  easier: Coince-la entre ses tibias.
  harder: L’ascenseur va la chercher par terre, puis la redescend.
- id: 20545
  source: '31438977'
  title: Le chiot aux pattes sales
  why: À quatre pattes, quand on en lève une, les trois autres doivent s’arranger pour garder l’équilibre.
  steps:
    - Accueille ton enfant, à quatre pattes, comme un chiot qui rentre trempé de pluie.
    - Demande-lui une patte avant, bien tendue, et frotte-la en comptant jusqu’à trois.
    - Fais l’autre, puis demande-lui de tendre ses pattes arrière, l’une après l’autre.
    - 'Découvre qu’une patte est encore pleine de boue : le chiot doit clopiner jusqu’au mur sans la poser.'
    - Pour finir, il s’ébroue comme un chien mouillé.
  tip: 'Touche la jambe que tu veux : celles de derrière sont dures à trouver sans regarder.'
  easier: Laisse chaque patte reposer dans ta main.
  harder: Demande une patte avant et une patte arrière en même temps.
- id: 20546
  source: '3a4f7044'
  title: La becquée
  why: Pour lâcher de haut, il faut se placer, ne plus bouger, et alors seulement ouvrir les doigts.
  steps:
    - Pose un pichet aux pieds de ton enfant et piaille à sa place, comme un oisillon affamé.
    - Donne à ton enfant une chaussette à tenir par un bout, comme un ver de terre.
    - Demande-lui de bien se redresser et d’attendre que le ver arrête de se tortiller.
    - Place au lâcher. Fais « gloup » si le ver tombe dedans, et « slurp » s’il pend sur le bord.
    - Piaille pour en avoir encore.
  tip: Ton enfant va se pencher de plus en plus. Rappelle-lui que les parents oiseaux donnent à manger depuis le ciel.
  easier: Laisse ton enfant descendre le ver jusqu’à ce que le bout soit dans le pichet.
  harder: Avant chaque lâcher, on fait le tour de la pièce en volant et on s’arrête au-dessus du bec.
- id: 20547
  source: '81798499'
  title: Sauvetage en mer
  why: Pour bien tirer, une main tient pendant que l’autre va chercher plus loin.
  steps:
    - Étale un drap par terre en une longue bande, avec des peluches tout au bout.
    - Assieds ton enfant à l’autre bout, sur la plage.
    - 'Fais appeler les peluches : « On dérive ! Ramène-nous ! »'
    - Scande « Une main, l’autre main » pendant que ton enfant tire et que le drap s’entasse à côté.
    - Séchez les rescapées, puis remettez-les à la mer.
  tip: Assieds-toi derrière pour servir de dossier, sinon ton enfant se lèvera tout simplement pour aller les chercher.
  easier: Plie le drap pour qu’il soit deux fois moins long.
  harder: 'Appuie légèrement sur l’autre bout : le courant est fort.'
- id: 20548
  source: 'c61c25cd'
  title: La feuille qui tient toute seule
  needs: Court avec assurance
  why: 'Le tour ne marche qu’à pleine vitesse : ton enfant a une bonne raison de continuer à courir.'
  steps:
    - Tiens une grande feuille fine contre ton ventre, lâche-la et regarde-la tomber.
    - Recommence en courant dans l’herbe, et montre qu’elle tient.
    - Pose-la sur le ventre de ton enfant, sa main par-dessus.
    - Cours à côté et crie « Lâche ! » une fois la vitesse prise.
    - Regardez jusqu’où la feuille tient avant de glisser.
  tip: Face à une petite brise, la moitié du travail est faite.
  easier: Ton enfant peut garder un doigt dessus.
  harder: Il faut décrire un grand virage sans la perdre.
- id: 20549
  source: '75076481'
  title: Le ballon alpiniste
  why: 'Les mains doivent se relayer : si les deux lâchent, l’alpiniste tombe.'
  steps:
    - Ton enfant s’accroupit et plaque un gros ballon au bas d’un mur nu.
    - 'Pose ta main sur le mur, au-dessus de sa tête : c’est le sommet.'
    - Laisse ton enfant faire rouler le ballon vers le haut à petites tapes, en se relevant peu à peu.
    - Souffle et halète à la place du ballon pendant l’ascension.
    - Quand il touche ta main, ton enfant recule et le laisse redescendre en rebondissant.
  tip: Si ton enfant se contente de le porter, dis que le ballon a le vertige et qu’il aime sentir le mur.
  easier: Commencez à hauteur du ventre.
  harder: Il faut aussi l’accompagner jusqu’en bas.
- id: 20551
  source: 'f06161da'
  title: Ne réveille pas les canards
  why: Ton enfant doit allonger ou raccourcir chaque pas selon le sol.
  steps:
    - Trouve de grandes dalles ou de grands carreaux, dans un endroit sans circulation.
    - Marche sur un joint et fais « Coin ! » Prends un air perplexe.
    - Propose d’aller jusqu’au bout sans réveiller d’autres canards.
    - Avancez ensemble en enjambant chaque ligne, et fais « Coin ! » dès qu’un pied en touche une.
    - Au retour, réveillez le plus de canards possible.
  tip: 'Ton enfant regardera ses pieds : à toi de faire attention aux passants.'
  easier: On s’arrête à deux pieds sur chaque dalle.
  harder: Un seul pied par dalle.
- id: 20552
  source: 'c0e9f969'
  title: Rentre, petit poisson
  why: Pour déplacer un objet sans le toucher, il faut un grand coup d’éventail, donné au bon endroit.
  steps:
    - Tortille le bout d’un mouchoir en papier pour faire une queue, et pose ton poisson sur un sol lisse.
    - Donne à ton enfant un morceau de carton à tenir à deux mains.
    - Montre comment un seul coup d’éventail derrière le poisson le fait filer.
    - Assieds-toi à quelques pas, les jambes ouvertes pour faire sa grotte.
    - Laisse ton enfant s’accroupir, éventer et le suivre jusqu’à ce qu’il rentre.
  tip: Un coup d’éventail juste au-dessus le plaque au sol. Dis-lui de viser la queue.
  easier: Suivez-le simplement là où il va.
  harder: Il faut ramener deux poissons à la fois.
