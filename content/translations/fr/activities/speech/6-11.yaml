- id: 30201
  source: '40afaa68'
  title: Un « ba » pour un « ba »
  why: Être imité est un vrai bonheur, et cela donne à ton bébé une raison de recommencer.
  steps:
    - Mets-toi à hauteur des yeux de ton bébé et écoute ce qu’il raconte aujourd’hui.
    - Rends-lui exactement la même chose. Un « ba » vaut un « ba », et trois en valent trois.
    - Continue ces échanges jusqu’à ce que ton bébé guette ta réponse.
    - Maintenant, rends-lui trop. Réponds à un seul « ba » par une longue cascade de « ba-ba-ba-ba-ba », avec un air aussi surpris que le sien.
    - Attends de voir si le suivant est plus long aussi.
  tip: 'Beaucoup de bébés se taisent et ouvrent de grands yeux la première fois qu’on les imite. Ils réfléchissent : laisse dix secondes.'
  easier: Imite les petits cris et les simples voyelles.
  harder: Propose deux fois un autre son et vois si ton bébé te l’emprunte.
- id: 30202
  source: '1fb7ff1f'
  title: Prrr toi-même !
  why: Les lèvres, la langue et le souffle doivent travailler ensemble pour faire un bruit vraiment malpoli.
  steps:
    - Face à ton bébé, sors le bout de la langue et souffle un petit « prrr ».
    - Dis « Oh, je vous demande pardon » et attends.
    - Si ton bébé crachote en retour, réponds par un plus long, qui s’essouffle lentement.
    - Essaies-en un bien aigu sur le dos de ta main, puis laisse-lui le dernier mot.
  tip: Jouez loin des repas, sauf si tu tiens à voir le numéro la bouche pleine.
  easier: Un bout de langue ou une bulle de bave compte comme une réponse complète.
  harder: Fais-en deux rapides et écoute combien reviennent.
- id: 30203
  source: '2f863108'
  title: Encore du vent ?
  why: Une chose agréable s’arrête, et ton bébé découvre qu’on peut la redemander.
  steps:
    - Installe ton bébé par terre, pieds nus.
    - À une longueur de bras, évente ses orteils et son ventre avec un morceau de carton. « Fffouuu ! »
    - Lève le carton pour une nouvelle rafale et fige-toi.
    - Au premier coup de pied, cri ou battement de bras, dis « Encore du vent ! » et fais-le souffler.
    - Quand ton bébé ne demande plus, dis « Fini » et pose le carton à plat.
  tip: Repère le signal qu’utilise ton bébé. Tu retrouveras sans doute le même à table.
  easier: Recommence dès que ton bébé regarde le carton.
  harder: Tiens-le sur le côté, pour que son regard doive aller du carton à toi.
- id: 30204
  source: '476d8e0a'
  title: Celui-ci ou celui-là ?
  needs: Tend la main vers les jouets
  why: Un regard ou un bras tendu devient un message quand quelqu’un y répond.
  steps:
    - Montre une peluche à ton bébé et nomme-la, puis fais de même avec une balle.
    - Tiens-les bien écartées, juste hors de sa portée, sans les bouger.
    - Celle vers laquelle ton bébé se penche, ou qu’il fixe le plus longtemps, prend vie. « La balle ! C’est moi que tu veux ! »
    - Fais-la danser jusque dans ses bras et laisse-le en profiter.
    - Quand elle tombe, change de main et propose à nouveau les deux.
  tip: Si ton bébé choisit toujours le même côté, c’est peut-être juste son bras le plus habile. Respecte quand même son choix.
  easier: Propose un jouet et une main vide.
  harder: Recule un peu, pour que le bras tendu commence à ressembler à un doigt qui montre.
- id: 30205
  source: 'dd7dc391'
  title: Bras en l’air, on décolle
  needs: Tient bien en position assise
  why: Lever les bras est l’un des premiers signes d’un bébé, et ici, il sert à réserver un vol.
  steps:
    - 'Accroupis-toi devant ton bébé assis, tends les mains et demande : « Dans les bras ? »'
    - Attends que ses coudes se lèvent, même à peine.
    - Prends ton bébé sous les bras, tiens-le contre toi et plane une fois autour de la pièce, avec un bruit de moteur.
    - Atterris au même endroit et remercie-le d’avoir choisi ta compagnie.
    - Montre à nouveau tes mains, pour savoir s’il lui faut un vol retour.
  tip: Limite les vols à dix secondes. Des trajets courts, c’est bien plus d’occasions de demander.
  easier: 'Effleure ses côtés : souvent, les bras montent tout seuls.'
  harder: Pose la question en gardant les mains sur tes genoux.
- id: 30206
  source: '061df048'
  title: Le bol à grosse voix
  needs: Tient en position assise avec un soutien
  why: Un babillage qui revient en plus gros, ça donne envie de recommencer encore et encore.
  steps:
    - Assieds ton bébé de côté sur tes genoux et dis normalement « bo, bo, bo ».
    - Redis-le dans un grand bol vide, incliné pour que ta bouche reste visible.
    - Regarde au fond pour savoir qui a parlé.
    - Tiens le bol à une longueur de main devant ton bébé et attends qu’un son tombe dedans.
    - Quel qu’il soit, renvoie le même avec la grosse voix.
  tip: Ton bébé voudra d’abord goûter le bord. Les sons arrivent souvent en mâchouillant.
  easier: Fais toi-même toutes les grosses voix et laisse ton bébé tapoter le bol.
  harder: Approche et éloigne le bol pendant un long babillage, pour lui faire entendre le changement.
- id: 30207
  source: '91db65d2'
  title: La voix qui tremblote
  why: Ce tour se fait à deux, et le rôle de ton bébé est de faire durer sa voix.
  steps:
    - Chante un long « aaah » en faisant vibrer ta lèvre du bas avec un doigt propre, pour obtenir « aba-ouaba ».
    - Quand ton bébé fait à son tour un son long, fais très légèrement vibrer sa lèvre du bas.
    - Arrête dès que sa voix s’arrête.
    - Garde ton doigt en attente, bien visible, et reviens dès que le son reprend.
  tip: Un bébé qui se détourne ne veut pas qu’on lui touche la bouche. Propose-lui plutôt de faire vibrer ta lèvre.
  easier: Fais trembloter sa main contre ta bouche pendant que tu chantes.
  harder: Guide le dos de sa propre main pour faire le tremblement.
- id: 30208
  source: '7df99b17'
  title: Le moteur du bateau
  needs: Tient en position assise avec un soutien
  why: Des lèvres mouillées font facilement « prrr », et ici, ce bruit fait avancer quelque chose.
  steps:
    - Dans un bain peu profond, garde un bras autour de ton bébé et fais flotter un jouet près de ses pieds.
    - Fais un « prrr » continu et pousse le jouet de ta main libre.
    - Le moteur tousse et cale. Le jouet dérive et s’arrête.
    - 'Demande : « Tu peux le redémarrer ? » Au moindre crachotement de ton bébé, le bateau repart et vient toucher son ventre.'
  tip: Tombe toujours en panne au même endroit, pour que ton bébé voie venir son moment.
  easier: Le moteur démarre à n’importe quel bruit ou éclaboussure.
  harder: Ne fais avancer le jouet que tant que dure son bruit.
- id: 30209
  source: '45a24512'
  title: Y a plus !
  needs: Tient bien en position assise et mange des aliments mous avec les doigts
  why: Une tablette vide, c’est une grande nouvelle, et deux mains ouvertes suffisent à l’annoncer.
  steps:
    - Pose une seule lamelle de banane, fine et molle, sur la tablette de la chaise haute.
    - Une fois qu’elle est mangée et avalée, fouille la tablette avec stupeur.
    - 'Tourne les deux paumes vers le ciel et chantonne : « Y a plus ! »'
    - Reste ainsi un instant, au cas où ses mains s’ouvriraient aussi.
    - Sers un autre morceau, tant que ton bébé a faim.
  tip: Garde toujours le même air à deux notes. Les bébés chantent souvent l’air bien avant de savoir dire les mots.
  easier: Laisse ton bébé tapoter tes paumes vides.
  harder: Demande « Elle est où, la banane ? » sans lever les mains.
- id: 30210
  source: '6599d6b3'
  title: Au revoir, le pied
  needs: Tient en position assise avec un soutien
  why: Les vrais au revoir vont trop vite pour qu’on y participe, mais un pied peut partir vingt fois.
  steps:
    - Assieds-toi par terre, ton bébé sur les genoux et une couverture sur tes tibias.
    - Sors un pied nu et agite-le. « Bonjour, le pied ! »
    - 'Annonce qu’il doit partir. Agite la main bien en vue de ton bébé et lance : « Au revoir, le pied ! »'
    - Rentre-le très lentement sous la couverture, pendant que les orteils font au revoir aussi.
    - 'Un instant plus tard, il revient : il avait oublié quelque chose.'
  tip: Les premiers au revoir se font souvent à l’envers, ou avec tout le bras. Le pied doit être ravi dans les deux cas.
  easier: Le pied s’en va au moindre battement de bras.
  harder: Dis les mots sans le geste, et vois qui agite la main d’abord.
- id: 30211
  source: 'f140a3ac'
  title: Où est la lumière ?
  why: Ton bébé peut répondre à cette question avec les yeux, bien avant de savoir dire le mot.
  steps:
    - Prends ton bébé sur ta hanche, près de l’interrupteur d’une lampe douce, avec un abat-jour.
    - 'Allume-la, regarde-la et dis : « Lumière ! » Au bout d’un moment, éteins-la.'
    - Recommence deux fois, sans te presser.
    - Demande maintenant « Où est la lumière ? » et observe son visage.
    - Dès que ses yeux vont du bon côté, allume.
  tip: 'La fin d’après-midi est idéale : la pièce est assez sombre pour qu’on voie la différence, sans être noire.'
  easier: Tourne tout ton corps vers la lampe en posant la question.
  harder: Essaie la question dans une autre pièce, avec une autre lampe.
- id: 30212
  source: 'c4bf522e'
  title: Atchoum, le chapeau !
  why: Un éternuement coincé laisse un blanc, juste de la taille d’une voix de bébé.
  steps:
    - Mets-toi par terre face à ton bébé, un chapeau souple à peine posé sur la tête.
    - Fais monter le suspense, « A… a… », et sur un doux « tchoum ! », fais-le tomber à côté de ses pieds.
    - Fais-le tomber ainsi trois fois, exactement de la même façon.
    - La fois suivante, bloque après le deuxième « a », le nez plissé.
    - Seul un son de ton bébé peut libérer l’éternuement.
  tip: 'Ce qui fait rire, c’est le chapeau qui tombe : le « tchoum » peut être tout petit. Trop fort, il risque de faire sursauter.'
  easier: Un gigotement enthousiaste suffit à le libérer.
  harder: Échangez des « a » à tour de rôle, avant que le chapeau tombe enfin.
- id: 30213
  source: '2465b43c'
  title: Oh oh, badaboum
  needs: Tient bien en position assise
  why: 'Deux notes faciles et un sens bien clair : « oh oh » fait un très bon premier mot.'
  steps:
    - Assieds-toi par terre, un genou relevé, et fais grimper une peluche jusqu’au sommet.
    - Laisse-la vaciller, puis dégringoler.
    - 'Regarde ton bébé, mets les mains sur tes joues et dis : « Oh oh ! »'
    - Remets-la là-haut, assez près pour que ton bébé puisse la pousser.
    - Après plusieurs chutes, fais les mains et la bouche ronde, mais laisse-lui le son.
  tip: Écoute l’air plutôt que le mot. Un grognement aigu suivi d’un grave, c’est ça.
  easier: Savoure simplement le regard que vous échangez après chaque chute.
  harder: Plus tard, laisse tomber la peluche l’air de rien, et vois si ton bébé fait un commentaire.
- id: 30214
  source: 'c1a389b0'
  title: À chaque manche son bruit
  why: Des sons qui accompagnent toujours les mêmes gestes aident ton bébé à suivre le fil de l’habillage.
  steps:
    - 'Habille ton bébé par terre. Quand sa tête sort du tee-shirt, dis : « Pop ! »'
    - Fais glisser chaque bras dans sa manche avec un long « ziiiip ».
    - 'Fais entrer chaque jambe dans le pantalon au pas : « pom, pom, pom ».'
    - À la deuxième manche et à la deuxième jambe, fais d’abord le bruit et attends un instant une poussée ou un écho.
  tip: Choisis des bruits dont tu te souviendras à six heures du matin, car c’est plus drôle s’ils ne changent jamais.
  easier: Commence par les manches, et ajoute le reste une autre semaine.
  harder: Enfile une manche en silence et vois si ton bébé fournit ce qui manque.
- id: 30215
  source: '0411eec4'
  title: Appelle-moi, j’arrive
  why: Ton bébé te fait venir rien qu’avec sa voix.
  steps:
    - Quand ton bébé est content par terre, agenouille-toi en face et penche-toi bien en arrière, en restant à portée de bras.
    - Mets la main à l’oreille. « On m’appelle ? »
    - À chacun de ses sons, répète-le et approche un peu ton visage.
    - 'Au troisième, arrive avec un petit frottement de nez : « Tu m’appelles, me voilà ! »'
    - Recule pour te faire rappeler.
  tip: Ce jeu est fait pour les cris joyeux. Si les appels tournent à la plainte, prends tout de suite ton bébé dans tes bras.
  easier: Viens jusqu’au bout dès le premier son.
  harder: Arrive d’un coup pour tout ce qui ressemble à ton nom.
- id: 30216
  source: '0d4b9f6b'
  title: Ouaf, a dit le chien
  why: Tu transformes les bruits du parc en sons qu’une petite bouche peut essayer.
  steps:
    - Promène la poussette dans une allée de parc, jusqu’à ce que quelque chose aboie, croasse ou gronde.
    - Mets le frein et viens te placer là où ton bébé te voit.
    - Donne-lui la version pour bébé. « Ouaf, ouaf, a dit le chien. »
    - Reste là quelques respirations, et approuve chaleureusement tout ce que ton bébé en dit.
    - Repartez à la recherche du prochain orateur.
  tip: La réponse peut venir une minute plus tard, quand le chien est déjà loin. Réponds « ouaf » quand même.
  easier: Gare-toi près d’un bruit régulier et restez-y.
  harder: Près de la maison, repasse les bruits rencontrés et vois lequel fait sourire.
- id: 30217
  source: '45fcfe94'
  title: Un mot, cinq façons
  why: 'Dans ce petit spectacle, le texte tient en un seul mot : difficile de le manquer.'
  steps:
    - 'Sors une balle de derrière ton dos et annonce : « Balle ! »'
    - 'Fais-la pointer par-dessus ton épaule, et chuchote : « Balle. »'
    - Fais-la monter lentement sur une jambe de ton bébé, « Baaaalle », puis redescendre l’autre en sautillant, « Balle, balle, balle ».
    - Perds-la sous ton genou. « Balle ? »
    - Pour le final, donne-la-lui et redis le mot au moment où ses mains la prennent.
  tip: Parle au moment où ses yeux sont sur la balle, même s’il faut attendre.
  easier: Garde-la visible du début à la fin.
  harder: Pose-la sur le côté, attends un peu, puis dis le mot et suis son regard.
- id: 30218
  source: '9d001da3'
  title: Le signe qui appelle la cuillère
  needs: Tient le dos droit en position assise et a commencé la diversification
  why: Ton bébé voit qu’un petit geste de la main peut vouloir dire quelque chose, et que même une cuillère le comprend.
  steps:
    - Assieds-toi face à la chaise haute, avec une cuillerée de bouillie tiède juste sous le bord de la tablette.
    - 'Tapote tes lèvres du bout des doigts de ta main libre et dis : « Manger. »'
    - La cuillère surgit, comme si on l’avait appelée. Propose-la et attends que la bouche s’ouvre.
    - Une fois la bouchée avalée, refais le signe. Ses yeux cherchent-ils la cuillère ?
    - Après quatre ou cinq tours, continue le repas comme d’habitude.
  tip: 'Les bébés reconnaissent un signe des semaines ou des mois avant de le faire. Tourner la tête est aussi un signe : il veut dire que le repas est fini.'
  easier: Garde la cuillère visible pendant que tu fais le signe.
  harder: Demande « Manger ? » et laisse toute main qui monte vers sa bouche appeler la cuillère.
- id: 30219
  source: '418ba32f'
  title: Suis mon doigt
  needs: Tient bien en position assise
  why: Au début, les bébés regardent le doigt qui montre. Ce jeu leur apprend qu’il parle de quelque chose de plus loin.
  steps:
    - Pose une peluche d’un côté de ton bébé et un gobelet de l’autre.
    - Fais bourdonner ton index devant ses yeux, puis fais-le voler et se poser sur la peluche. « Nounours ! »
    - Vole jusqu’au gobelet et pose-toi dessus aussi, en le tapotant et en le nommant.
    - Au voyage suivant, arrête-toi à une longueur de main et contente-toi de montrer.
    - Quand son regard fait le reste du chemin, dis bravo et apporte-lui l’objet.
  tip: Tourne la tête en même temps que ton doigt. Les bébés suivent un nez avant de suivre une main.
  easier: Pose ton doigt à chaque fois.
  harder: Montre quelque chose à l’autre bout de la pièce.
- id: 30223
  source: 'e4cefa0f'
  title: J’en tiens un !
  needs: Tient en position assise sur tes genoux
  why: Si ses sons peuvent s’attraper au vol, ton bébé a une bonne raison d’en lancer d’autres.
  steps:
    - Dans une salle d’attente ou sur un banc, assieds ton bébé de côté sur tes genoux, un bras autour de lui.
    - Quand il fait un son, suis-le des yeux dans les airs et referme ta main libre dessus. « J’en tiens un ! »
    - Écoute ton poing, puis tends-le à ton bébé pour qu’il le tapote.
    - Ouvre un doigt après l’autre, en libérant un morceau à chaque fois. « Da. Da. Da. Da. »
    - Garde ta main prête et cherche le suivant des yeux.
  tip: Si ton bébé se tait, laisse échapper un son toi-même et commence par attraper celui-là.
  easier: Relâche le son tout de suite.
  harder: Attrape deux sons différents et relâche-les mélangés.
- id: 30226
  source: '422a6d1a'
  title: Trois fois bonne nuit
  why: Trois noms dans le même ordre chaque soir deviennent des mots que ton bébé voit venir.
  steps:
    - Choisis trois grandes choses dans la chambre, comme la porte, le rideau et un tableau.
    - Porte ton bébé devant chacune et murmure « Bonne nuit, la porte », avec un petit signe de la main.
    - Avant de continuer, nomme la suivante et regarde si sa tête se tourne de ce côté.
    - Garde un quatrième bonne nuit, le plus doux, pour ton bébé.
  tip: 'Choisis aussi une chose qu’on trouve dans toutes les chambres : le rituel marchera quand vous dormirez ailleurs.'
  easier: Ne rends visite qu’à une chose chaque soir.
  harder: Place-toi au milieu de la chambre, nomme chaque chose et laisse son regard t’y conduire.
