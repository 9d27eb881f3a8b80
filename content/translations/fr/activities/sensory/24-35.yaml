- id: 10501
  source: '2eb975f0'
  title: La main dans le sac
  why: Les doigts savent reconnaître un vieil ami sans l’aide des yeux.
  steps:
    - Laisse ton enfant manipuler la cuillère, la balle et la chaussette, puis les mettre dans un sac sans cordon.
    - Resserre le haut dans ta main, pour ne laisser passer qu’un bras.
    - 'Supplie : « J’ai le pied gelé. Ta main peut me trouver la chaussette ? »'
    - Sers-toi de ce qui sort. Si c’est la cuillère, essaie tristement de l’enfiler.
    - Remets l’objet et trouve une raison d’avoir besoin d’autre chose.
  tip: Regarder en douce fait partie de l’apprentissage. Ça passe dès qu’on fait confiance à ses doigts.
  easier: Commence avec seulement la balle et la chaussette.
  harder: Demande-lui de nommer l’objet avant de le sortir.
- id: 10502
  source: '3a0981ae'
  title: Où s’est posée la coccinelle ?
  why: Ton enfant retrouve un endroit de son corps rien qu’à la sensation.
  steps:
    - 'Présente le bout de ton doigt : c’est une coccinelle, trop timide pour se poser quand on la regarde.'
    - Pendant que ton enfant regarde le plafond, pose-la deux secondes sur son genou et envole-toi.
    - Demande où elle s’est posée, et nomme l’endroit montré.
    - Après quelques atterrissages, dis qu’elle cherche un coude ou un menton. Ton enfant peut lui montrer le chemin ?
  tip: À travers des vêtements épais, elle doit taper un peu des pattes.
  easier: Elle reste posée jusqu’à ce que la main de ton enfant arrive.
  harder: Pose-la à deux endroits avant de demander.
- id: 10503
  source: 'c2d82f79'
  title: Chaussette cherche amis
  why: En mettant deux couleurs côte à côte, ton enfant peut les associer bien avant de savoir les nommer.
  steps:
    - Choisis une chaussette unie de couleur vive et explique qu’elle s’ennuie sans objets de sa couleur.
    - Laisse ton enfant la promener et la poser contre tout ce qui pourrait convenir.
    - 'Si c’est la même couleur, la chaussette s’écrie : « Rouge, comme moi ! »'
    - 'Sinon, elle dit poliment : « Très joli, mais ça, c’est bleu. »'
    - Pour finir, retournez saluer tous ses nouveaux amis.
  tip: Le dos des livres et la corbeille de fruits sont de bons terrains de chasse.
  easier: Arrête-toi devant deux objets, dont un de la bonne couleur.
  harder: Laissez la chaussette par terre et cherchez de mémoire.
- id: 10504
  source: '9c07be98'
  title: C’était quoi, ce bruit ?
  why: Un son suffit à évoquer l’objet qui l’a produit.
  steps:
    - 'Essayez trois bruits ensemble : froisser le papier, tourner la cuillère dans le gobelet et faire glisser la fermeture éclair du manteau.'
    - Demande à ton enfant de te tourner le dos.
    - Fais l’un des bruits, puis pose innocemment les mains sur tes genoux.
    - Laisse ton enfant se retourner et essayer les objets jusqu’à trouver. « C’est celui-là ! »
    - À ton tour de te mettre face au mur.
  tip: 'Fais durer le bruit cinq bonnes secondes : les deux premières servent à se préparer à écouter.'
  easier: Utilise seulement le papier et le gobelet.
  harder: Fais deux bruits à la suite.
- id: 10505
  source: '2adc6626'
  title: Le nez mène l’enquête
  why: Ici, le nez répond à une question que les yeux ne peuvent pas résoudre.
  steps:
    - Prépare un peu de banane écrasée et une herbe aromatique froissée, et sentez les deux ensemble.
    - En cachette, mets un peu de l’une des deux dans le gobelet et tends le lange par-dessus.
    - Annonce que quelqu’un se cache là-dedans, et que seul un nez peut dire qui.
    - Laisse ton enfant sentir le gobelet, puis montrer la banane ou l’herbe.
    - Retire le lange d’un coup. « On te tient, la banane ! »
  tip: Cache l’herbe en premier, car l’odeur de banane reste dans le gobelet.
  easier: Sentez à nouveau chaque suspecte juste après le gobelet.
  harder: Laisse parfois le gobelet vide.
- id: 10506
  source: '8351c0d1'
  title: La pizza sur le dos
  why: Chaque garniture est un toucher différent, et c’est ton enfant qui passe commande.
  steps:
    - Demande à ton enfant de s’allonger sur le ventre pour faire la pizza.
    - Pétris doucement ses épaules, puis étale la sauce en grands cercles avec ta paume.
    - Prends la commande. Pour le fromage, tu pianotes du bout des doigts ; pour les champignons, tu appuies lentement avec le pouce.
    - Fais cuire sous tes deux mains chaudes et immobiles, en comptant jusqu’à dix.
    - Découpe avec le tranchant de la main et dévore tout.
  tip: Repère la garniture commandée deux fois. Ce toucher-là servira les jours difficiles.
  easier: Fais une mini-pizza dans sa paume, sous ses yeux.
  harder: Ajoute une garniture sans rien dire et demande ce que c’était.
- id: 10508
  source: '1127794f'
  title: Chameau, cygne ou crabe ?
  why: Trois façons de se faire porter, c’est trois sensations entre lesquelles choisir.
  steps:
    - Prends ton enfant bien contre toi et annonce que trois animaux proposent une promenade.
    - Traverse un sol dégagé en chameau, à grands pas qui tanguent.
    - Reviens en cygne, si doucement qu’on sent à peine tes pas.
    - File sur le côté en crabe.
    - Demande-lui quel animal prendre pour aller à la salle de bains, et accepte les changements de monture en route.
  tip: Annonce dès le début combien de tours il y aura avant que les animaux se reposent.
  easier: Propose seulement « ça secoue » ou « tout doux ».
  harder: Ton enfant cache son visage dans ton épaule et devine l’animal.
- id: 10510
  source: '4640fbef'
  title: Mon ombre me colle aux pieds
  why: Essayer de semer son ombre est le moyen le plus rapide de remarquer ce qu’elle fait.
  steps:
    - Sur un sol plat, loin des voitures, le soleil dans le dos, montre à ton enfant l’ombre collée à ses pieds.
    - Propose-lui de secouer une jambe pour la décrocher, puis de se sauver en courant.
    - Vérifiez après chaque essai. « Toujours là ! »
    - Emmène ton enfant à l’ombre d’un arbre ou d’un mur, et regardez tout autour. Enfin partie.
    - Tendez un bras dans la lumière, pour voir si elle vous attend.
  tip: Si cette suiveuse l’inquiète, montre d’abord la tienne et fais-lui faire coucou.
  easier: Restez sur place et battez des bras, en la regardant faire pareil.
  harder: Demande-lui de cacher toute son ombre dans la tienne.
- id: 10511
  source: '3c4bbe6c'
  title: Pareil sous la main
  why: Ton enfant garde une texture en tête pendant que sa main la cherche ailleurs.
  steps:
    - Frottez ensemble quelque chose de pelucheux, comme le tapis. Dis à ton enfant que cette douceur est maintenant dans sa main.
    - Demande-lui de fermer le poing pour ne pas la perdre.
    - Faites vite le tour de la pièce, en ouvrant la main sur un objet après l’autre. « Pareil ou pas pareil ? »
    - Quand un objet fait le même effet, secouez la main pour la vider et recommencez avec quelque chose de lisse.
  tip: Accepte toute ressemblance que ton enfant perçoit, même si tu aurais choisi autre chose.
  easier: Porte ton enfant jusqu’à deux surfaces très différentes, entre lesquelles choisir.
  harder: Commencez par une surface striée ou bosselée, plus difficile à retrouver.
- id: 10512
  source: 'a80e6605'
  title: Papillon ou ours ?
  why: En sentant un toucher léger, puis un toucher appuyé, ton enfant apprend à demander l’un ou l’autre.
  steps:
    - Effleure le bras de ton enfant du bout d’un doigt. « Papillon. »
    - Appuie lentement au même endroit, de toute ta paume. « Ours. »
    - Demande qui doit venir ensuite, et fais-toi montrer où.
    - 'Tends ton propre bras et commande un papillon. S’il se pose lourdement, dis : « Je crois que c’est un ours avec des ailes ! »'
  tip: Plus tard, « des mains de papillon » sera une formule bien utile près d’un bébé ou d’un gâteau.
  easier: Tu fais toutes les visites, et ton enfant choisit.
  harder: Ajoute un chat, qui se situe entre les deux.
- id: 10513
  source: 'a155b3b8'
  title: Toc, toc partout
  why: Portes, murs et sols répondent chacun avec leur propre voix quand on y frappe.
  steps:
    - Frappe à une porte en bois et prends la voix qui va avec. « BOM, BOM, qui est là ? »
    - Frappe au mur, et réponds d’une petite voix pincée.
    - Laisse ton enfant ouvrir la marche et frapper sur des objets solides, que tu fais parler. Évitez le verre et tout ce qui est chaud.
    - Ajoute un objet mou, qui ne sait que marmonner.
    - Retournez voir la plus grosse voix pour un dernier duo.
  tip: Si ses phalanges deviennent sensibles, montre-lui comment frapper avec le côté du poing.
  easier: On tape du plat de la main.
  harder: Frappe sur un objet pendant que ton enfant regarde ailleurs, et demande-lui de le retrouver.
- id: 10514
  source: '7b11ccc0'
  title: Trois bouchées de souris
  why: Avec des portions de souris, manger devient une exploration.
  steps:
    - Mets une miette de fruit écrasé, de yaourt et de légume bien tendre dans trois creux du moule.
    - Asseyez-vous comme deux souris qui ont entendu dire que l’un des trois est sucré.
    - 'Laisse ton enfant goûter du bout du doigt, dans n’importe quel ordre, et demande à chaque fois : « C’est celui-là ? »'
    - Couinez de joie à la découverte, puis partez à la recherche de l’acide.
    - Remplis à nouveau le creux que son doigt tapote.
  tip: Une souris qui ne fait que renifler joue quand même. N’insiste pas.
  easier: Goûtez et nommez chaque aliment, sans rien chercher.
  harder: Prenez deux fruits différents et décidez lequel est le plus sucré.
- id: 10517
  source: 'f7c3911b'
  title: Bol tiède, bol frais
  why: 'Deux bols d’eau se ressemblent tout à fait : seul un doigt trempé peut les départager.'
  steps:
    - Pose deux bols sur une serviette, avec un peu d’eau tiède dans l’un et d’eau fraîche dans l’autre.
    - Fais venir un animal qui ne se baigne que dans l’eau tiède.
    - 'Ton enfant teste les deux avec la main et y plonge l’animal. Celui-ci soupire d’aise, ou ressort d’un bond : « Brrr ! »'
    - Fais tourner les bols l’un autour de l’autre et demande-lui de vérifier à nouveau.
  tip: Attends-toi à ce que l’eau froide soit vite choisie exprès. C’est la preuve que ton enfant fait la différence.
  easier: Mets une de ses mains dans chaque bol en même temps.
  harder: On ne touche que l’extérieur des bols.
- id: 10518
  source: '22c73e62'
  title: Le matin les yeux fermés
  why: La plupart des enfants ignorent que des yeux fermés distinguent encore la lumière du noir.
  steps:
    - Asseyez-vous par terre face à une fenêtre fermée et lumineuse, sans soleil direct, et fermez les yeux ensemble.
    - Demande à ton enfant de poser les mains sur ses yeux fermés. « C’est la nuit. »
    - Demande-lui de les retirer, sans ouvrir les yeux. « C’est le matin ! »
    - Passe maintenant ta main lentement devant son visage, comme un nuage, et laisse ton enfant crier quand tout s’assombrit.
  tip: À deux ans, on serre fort les paupières, ce qui bloque la lumière. Demande des yeux qui dorment.
  easier: Contentez-vous de ses mains qui se posent et se retirent.
  harder: Demande de quelle couleur est le matin, là-dedans.
- id: 10519
  source: '85e63ab7'
  title: Bonne nuit, les bruits
  why: Les bruits de la nuit sont de meilleure compagnie quand ton enfant sait d’où vient chacun.
  steps:
    - Dans une lumière tamisée, allongez-vous sans bouger jusqu’à ce qu’un bruit passe.
    - Chuchote « C’était qui ? » et laisse-lui le temps de réfléchir.
    - Souhaitez bonne nuit à ce bruit, en le nommant. « Bonne nuit, le bus. Bonne nuit, l’eau des tuyaux. »
    - Guettez un bruit plus petit, puis un plus petit encore.
    - Terminez par le plus proche de tous. « Bonne nuit, le souffle. »
  tip: Si tu ne reconnais pas un bruit, donne une explication banale d’une voix blasée.
  easier: Tu nommes les bruits, et ton enfant dit « Dodo ».
  harder: Décidez pour chacun s’il vient de la maison ou de dehors.
- id: 10520
  source: '70086604'
  title: Attention, une goutte !
  why: En attendant une seule goutte, ton enfant porte toute son attention sur un petit coin de peau.
  steps:
    - Demande à ton enfant de te montrer un genou, une main ou un pied qui aimerait une goutte de pluie.
    - Trempe un doigt dans le gobelet et laisse-le pendre au-dessus.
    - Regardez la goutte grossir et trembler. « Elle arrive… »
    - Quand elle tombe, suivez son chemin de chatouilles jusqu’à ce qu’elle s’arrête.
    - Donne-lui le gobelet et présente ton poignet.
  tip: 'C’est sur une peau sèche qu’on sent le mieux l’eau fraîche : change d’endroit à chaque fois.'
  easier: Dépose la goutte directement sur la peau.
  harder: Ton enfant regarde ailleurs et te dit quand elle est tombée.
- id: 10522
  source: '9de7921d'
  title: La truffe au vent
  why: Un trajet que ton enfant connaît de vue a d’autres repères, faits pour le nez.
  steps:
    - Partez main dans la main sur un chemin loin des voitures, comme deux chiens, la truffe en l’air.
    - Arrêtez-vous près d’une clôture, d’une haie ou de la porte d’un café, et reniflez trois petits coups.
    - Frétillez pour une bonne odeur, grognez pour une mauvaise.
    - Laisse ton chiot choisir l’arrêt suivant, en reniflant d’un peu loin.
    - Au retour, vérifiez si la meilleure odeur est toujours là.
  tip: Tout sent plus fort juste après la pluie.
  easier: Dirigez-vous vers une odeur impossible à rater, comme le pain chaud ou l’herbe coupée.
  harder: Attrapez une odeur au vol et cherchez d’où elle vient.
- id: 10523
  source: '16672f43'
  title: L’ours se gratte le dos
  why: Le dos aussi sait comparer les surfaces, et c’est ton enfant qui décide comment appuyer.
  steps:
    - Réveillez-vous comme deux ours, avec une terrible démangeaison entre les épaules.
    - 'Adossez-vous à un mur nu et tortillez-vous. Grogne : « Trop plat. »'
    - Allongez-vous pour essayer le sol, les pattes en l’air.
    - Assieds-toi, genoux relevés, et laisse ton bébé ours essayer tes tibias.
    - Demande quel arbre était le meilleur, et retournez-y pour un long grattage, avec grognements de plaisir.
  tip: Un haut fin laisse passer bien plus de sensations qu’un pull.
  easier: Tiens tes doigts immobiles, comme des branches contre lesquelles se frotter.
  harder: Déplace la démangeaison sur une épaule ou une hanche, pour l’obliger à viser.
- id: 10524
  source: '95630372'
  title: Radio Bidon
  why: Dans un corps, il y a des sons que seule une oreille collée peut capter.
  steps:
    - Allonge-toi, raconte que tu as une radio à l’intérieur, et invite ton enfant à coller une oreille sur ton ventre.
    - Tais-toi jusqu’à ce que ça gargouille, puis demande-lui de te refaire le bruit.
    - Laisse ton enfant tourner ton pouce pour changer de station, puis remonter son oreille jusqu’à ton cœur.
    - Assieds-toi pour lui faire essayer ton dos, pendant que tu présentes les infos à voix basse.
  tip: Le ventre gargouille surtout juste avant un repas ou peu après avoir bu.
  easier: Commence par ta voix, qui émet en continu.
  harder: Demande-lui de tapoter ton bras au rythme des battements.
- id: 10525
  source: 'c16d217a'
  title: Pousse les murs
  why: 'Un énorme effort, puis le calme qui suit : ton enfant sent ses muscles s’allumer et s’éteindre.'
  steps:
    - Plains-toi que la pièce est trop petite et choisissez un mur solide et nu à déplacer.
    - Essayez avec un seul doigt. Rien à faire.
    - Plaquez les deux paumes et poussez ensemble, en comptant à voix haute jusqu’à cinq.
    - 'Lâchez et laissez pendre les bras. Demande : « Ça fourmille dans tes bras ? Regarde tes mains ! »'
    - Mesure la pièce en pas, déclare-la un tout petit peu plus grande, et essayez avec le dos.
  tip: Les pieds nus accrochent. En chaussettes, ça glisse.
  easier: Allongez-vous et poussez des deux pieds.
  harder: Fais-lui tâter ton bras pendant que tu pousses, puis quand tu t’arrêtes.
- id: 10526
  source: '3ea3a05f'
  title: D’où vient le vent ?
  why: Le vent vient de quelque part, et le visage de ton enfant peut trouver d’où.
  steps:
    - Un jour de brise, dans un espace dégagé, loin des voitures et de l’eau, tournez lentement sur vous-mêmes.
    - Arrêtez-vous quand le vent arrive pile sur votre nez et ronfle dans les deux oreilles.
    - Tournez-lui le dos, et demande à ton enfant de montrer où il pousse maintenant.
    - Laissez-vous emporter sur quelques pas.
    - Abritez-vous derrière un mur, où il ne vous trouve pas, puis sortez la tête et faites-vous attraper.
  tip: Baissez les capuches une minute. Les oreilles et les cheveux sont les meilleurs détecteurs de vent.
  easier: Porte ton enfant et tourne toi-même.
  harder: Demande-lui de choisir une cachette que le vent n’atteindra pas.
- id: 10528
  source: 'ead538c7'
  title: Une bosse dans le lit
  why: Ton enfant lit le sol avec tout son dos pour y trouver une petite bosse.
  steps:
    - Pendant que ton enfant regarde ailleurs, glisse une paire de chaussettes roulée sous une couverture pliée par terre.
    - Présente-lui le meilleur lit de ton hôtel, et propose-lui de s’y allonger doucement.
    - Demande si le confort est parfait.
    - Accueille la réclamation avec horreur. « Une bosse ? Mais à quel endroit la sentez-vous ? »
    - Retire-la, présente tes excuses, et refais le lit tout aussi mal.
  tip: Froisse un peu la couverture, pour qu’on ne repère pas la bosse à l’avance.
  easier: Mets un gros paquet, sous ses fesses.
  harder: Cache deux bosses, ou une seule chaussette fine.
- id: 10530
  source: '8dae7794'
  title: Le tram du bout des doigts
  why: Une main qui avance remarque l’endroit exact où une surface en devient une autre.
  steps:
    - Faites ensemble un tram, qui ne roule que si vos doigts touchent le mur.
    - Partez en file, en laissant glisser vos mains à hauteur des épaules de ton enfant.
    - Sonne « Ding, ding ! » dès que le toucher change, et annonce l’arrêt. « Carrelage-Froid. Papier-Peint-les-Bosses. »
    - Mets ton enfant devant pour sonner, et fais-lui éviter les radiateurs, les prises et les charnières de porte.
  tip: C’est dans une entrée pleine de manteaux qu’il y a le plus d’arrêts au mètre.
  easier: Porte ton enfant, qui tend un bras.
  harder: Demande-lui de regarder droit devant, pour que seuls ses doigts repèrent les arrêts.
- id: 10532
  source: '4363aef5'
  title: Qui dort dans ma chaussure ?
  why: Les orteils peuvent explorer un endroit où les yeux ne vont pas.
  steps:
    - Enfonce une petite chaussette au fond d’une de tes chaussures.
    - Assieds ton enfant pieds nus devant la paire et chuchote que quelqu’un dort dans l’une des deux.
    - Laisse ton enfant glisser un pied tout au fond de chacune et remuer les orteils.
    - Une fois son choix fait, sa main va chercher la dormeuse.
    - Regarde ailleurs pendant que ton enfant la cache pour ton pied.
  tip: Les chaussons et les baskets larges laissent le plus de place pour fouiller.
  easier: Prends une grosse paire roulée, que son pied rencontre tout de suite.
  harder: Mets parfois une chaussette dans les deux chaussures, ou dans aucune.
- id: 10534
  source: 'f09570dd'
  title: Le creux qui reste
  why: 'Les choses molles ne sont pas toutes pareilles : certaines reviennent, d’autres restent enfoncées.'
  steps:
    - Aligne l’éponge, le coussin et une boule de pâte à modeler.
    - 'Ton enfant enfonce un pouce dans l’éponge, le retire et appelle : « Reviens ! » Elle revient.'
    - Essayez le coussin, qu’il faudra peut-être appeler deux fois.
    - 'Essayez la pâte. Appelez, cajolez, suppliez : le creux ne bouge pas.'
    - Cherchez de quelle sorte est ton bras.
  tip: Demande-lui de relever le pouce lentement, pour sentir l’éponge le suivre.
  easier: On appuie avec tout le poing, seulement sur l’éponge et la pâte.
  harder: Les yeux fermés, ton enfant appuie et dit si ça va revenir.
- id: 10535
  source: '81b04f58'
  title: Il neige sur le renard
  why: Pour remarquer qu’un petit poids a disparu, il faut un corps très calme.
  steps:
    - Demande à ton enfant de s’allonger par terre, comme un renard qui somnole.
    - Pose un torchon plié sur chaque bras et chaque jambe, en appuyant doucement. « De la neige sur cette patte. »
    - Une fois ses yeux fermés, retires-en un le plus lentement possible.
    - Le renard agite la patte où la neige a fondu.
    - Continue jusqu’au printemps, quand il pourra s’étirer.
  tip: Laisse aux torchons le temps de se réchauffer. La fraîcheur donne alors un deuxième indice.
  easier: Fais glisser la neige, pour qu’elle frotte un peu.
  harder: Fais-en fondre deux au même moment.
- id: 10536
  source: 'aea88420'
  title: L’abeille approche
  why: Un son qui grandit est un son qui se rapproche, et ton enfant peut en juger sans regarder.
  steps:
    - 'Assieds ton enfant dos à toi : c’est une fleur.'
    - Depuis l’autre bout de la pièce, commence un bourdonnement doux et régulier.
    - Approche-toi, éloigne-toi, puis reviens.
    - Quand la fleur croit l’abeille à portée de main, elle crie « Bonjour, l’abeille ! » et se retourne.
    - Si tu es tout près, viens la butiner du bout du nez. Sinon, fais coucou de loin et continue de bourdonner.
  tip: Garde le même volume et laisse la distance faire le travail. Si les abeilles n’ont pas la cote, fais le pigeon.
  easier: Vole tout droit, sans détour.
  harder: Bourdonne par petits coups, en te déplaçant pendant les silences.
- id: 10537
  source: '74e29a01'
  title: Les mains, les pieds, on flotte
  why: En faisant la planche d’une toute petite bascule, ton enfant sent son poids passer d’un bout à l’autre.
  steps:
    - Assieds-toi sur un sol souple, jambes tendues. Invite ton enfant à se mettre à plat ventre en travers de tes cuisses, les mains vers le sol.
    - Tiens ses hanches et lève un peu un genou, jusqu’à ce que ses paumes appuient par terre. « Les mains ! »
    - Change de genou, pour basculer lentement de l’autre côté. « Les pieds ! »
    - 'Cherche le point du milieu, où aucun bout ne pèse, et chuchote : « On flotte. »'
    - Demande-lui s’il faut encore basculer ou encore flotter.
  tip: Vu d’en bas, quelques centimètres font beaucoup d’effet. Après un repas, attends un bon moment avant de jouer.
  easier: Laisse ton enfant se relâcher pendant que tu berces sur un petit rythme régulier.
  harder: Bouge très lentement, et demande-lui d’annoncer le moment où son corps est à l’horizontale.
- id: 10539
  source: '460c8bd8'
  title: L’image dans la flaque
  why: Il faut changer de regard pour ne plus voir la flaque, mais ce qui s’y reflète.
  steps:
    - 'Accroupissez-vous devant une flaque peu profonde, loin des voitures, et demande : « Comment cet arbre est entré là-dedans ? »'
    - Penchez-vous jusqu’à ce que deux visages le rejoignent.
    - Laisse ton enfant toucher l’eau du bout du pied et brouiller toute l’image.
    - Ne bougez plus et regardez-la se réparer, morceau par morceau.
    - Passez de l’autre côté pour voir ce qu’elle contient, vue de là.
  tip: Les flaques sur un sol foncé donnent les images les plus nettes.
  easier: Fais coucou, pour que ton enfant trouve la main qui répond.
  harder: Repérez quelque chose dans l’eau, puis montrez-le en vrai.
- id: 10540
  source: '276bac34'
  title: La moufle n’y connaît rien
  why: En couvrant une main, on découvre tout ce que l’autre remarque depuis toujours.
  steps:
    - Mets une moufle à ton enfant et fais passer cette main légèrement sur les dents du peigne.
    - Fais parler la moufle d’une voix endormie. « Pour moi, c’est tout lisse. »
    - Laisse la main nue vérifier et la corriger.
    - Passez à la cuillère froide, que la moufle trouve chaude et laineuse, et elle n’en démord pas.
    - Faites le tour de la pièce, avec une moufle qui se trompe sur tout.
  tip: Plus la moufle est épaisse, meilleure est la dispute.
  easier: Propose les mots. « C’est lisse, ou ça pique ? »
  harder: Les yeux fermés, ton enfant peut essayer de distinguer le peigne de la cuillère à travers la moufle.
- id: 10541
  source: 'aa68c770'
  title: Oreilles ouvertes, oreilles fermées
  why: Ton enfant découvre son propre bouton de volume.
  steps:
    - Dans un brouhaha continu, au café par exemple, plaque tes paumes sur tes oreilles et prends un air stupéfait.
    - Laisse ton enfant essayer sur les siennes. Où sont passés les gens ?
    - Ses mains sont des portes. Demande-lui de les ouvrir très lentement pour laisser rentrer le bruit.
    - 'Ouvre et ferme légèrement tes mains sur tes propres oreilles : toute la salle fait « oua-oua-oua ».'
    - Refermez les portes et fredonnez. Ce bruit-là est à l’intérieur !
  tip: Rappelle-lui ses portes d’oreilles la prochaine fois que vous croisez un sèche-mains.
  easier: Fais un long « chhh », à laisser dehors.
  harder: Demande quel bruit se faufile encore quand les portes sont fermées.
