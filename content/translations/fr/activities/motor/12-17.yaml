- id: 20301
  source: '18240d74'
  title: Le train du canapé
  needs: Tient debout avec un appui
  why: Des voyageurs qui attendent un peu trop loin donnent un but aux pas de côté.
  steps:
    - Répartis trois peluches le long du bord du canapé.
    - Laisse ton enfant se hisser debout à un bout, et mets-toi à genoux derrière.
    - 'La première peluche fait signe et appelle : « C’est mon train ? »'
    - Dis « Tchou » à chaque pas de côté, et siffle à l’arrivée.
    - Fais monter la voyageuse sur tes genoux, et en route pour la gare suivante.
  tip: La plupart des enfants ont un sens préféré. Assure aussi le trajet retour, avec des arrêts plus rapprochés.
  easier: Place le premier arrêt si près qu’il suffit de se pencher.
  harder: Prolonge la ligne autour de l’accoudoir.
- id: 20302
  source: '0c9b9346'
  title: La grande traversée
  needs: Marche le long des meubles
  why: Entre un appui et le suivant, il y a un instant de courage où l’on ne tient presque rien.
  steps:
    - Pendant que ton enfant se tient debout au canapé, mets un genou à terre derrière, à une longueur de bras.
    - Tapote ton genou levé. « Le bateau est à quai ! »
    - Laisse ton enfant se tourner, tendre le bras et traverser, tes mains prêtes de chaque côté.
    - Tangue doucement comme un bateau, puis montre-lui le rivage pour le retour.
    - Recule de quelques centimètres à chaque voyage.
  tip: Ton enfant peut se tenir des deux côtés pendant une éternité. Laisse-lui le choix du moment où lâcher.
  easier: Place-toi si près qu’il n’y a aucun pas à faire.
  harder: Laisse un écart à peine plus large que ses bras tendus.
- id: 20303
  source: '70e62327'
  title: Un câlin à trois pas
  needs: Tient debout un instant sans appui
  why: 'Un mur derrière, toi devant : une toute petite marche, qui finit très bien.'
  steps:
    - Mets ton enfant debout, pieds nus, le dos contre un mur dégagé.
    - Agenouille-toi à deux ou trois petits pas, les bras bas et grands ouverts.
    - 'Annonce : « Un câlin tout chaud, à venir chercher ! »'
    - Reçois ton enfant à bras-le-corps, que l’arrivée se fasse en marchant, en titubant ou en plongeant.
    - Fais durer le câlin, puis prépares-en un autre.
  tip: Tiens ta promesse et reste où tu es. Quand on recule en douce, les enfants hésitent ensuite à se lancer.
  easier: Mets-toi assez près pour qu’il lui suffise de basculer dans tes bras.
  harder: Au tour suivant, place-toi à cinq pas.
- id: 20304
  source: '92e3c72e'
  title: Sans les mains !
  needs: Tient debout en s’appuyant d’une seule main
  why: Les enfants tiennent souvent debout pour la première fois quand leurs mains sont trop occupées pour s’accrocher.
  steps:
    - Assieds-toi par terre et laisse ton enfant se hisser en s’accrochant à ton épaule.
    - Tiens un gros ballon léger à hauteur de sa poitrine et tambourine dessus.
    - Tends-le-lui sans le lâcher, jusqu’à ce que ses deux mains soient dessus.
    - Desserre ta prise une ou deux secondes, un bras arrondi derrière son dos.
    - Quand ton enfant retombe sur les fesses, dis « Et on s’assoit ! » comme si c’était prévu.
  tip: Garde les bravos pour après. Se rendre compte de l’exploit y met souvent fin.
  easier: Laisse son dos s’appuyer contre ton bras.
  harder: Lâche complètement le ballon et compte combien de temps ça tient.
- id: 20305
  source: '624636fe'
  title: Le bus-panier
  needs: Marche avec un appui
  why: Pour conduire un bus, il faut savoir avancer et s’arrêter, et le plus dur, c’est de s’arrêter.
  steps:
    - Assieds trois peluches de loin en loin sur un sol plat et dégagé.
    - Tiens l’avant du panier, pour qu’il ne puisse ni basculer ni filer, pendant que ton enfant se met debout derrière.
    - Recule à petits pas pendant que ton enfant pousse.
    - À chaque peluche, annonce « Arrêt demandé ! » et laisse ton enfant se baisser pour la jeter à bord.
    - 'Au terminus, renverse le panier : tout le monde descend.'
  tip: Les freins, c’est toi. Appuie sur le bord dès que ses pieds prennent du retard sur ses mains.
  easier: On peut aussi conduire à genoux.
  harder: Place un arrêt après un virage.
- id: 20306
  source: '6a4d73e7'
  title: La boîte qui rote
  needs: Tient bien en position assise
  why: Un objet plat n’entre dans une fente que si le poignet le tourne dans le bon sens.
  steps:
    - 'Décale un peu le couvercle d’une boîte à chaussures et tiens-le ainsi : la longue fente fait la bouche.'
    - Fais marmonner à la boîte qu’elle a faim, et donne à ton enfant quelques couvercles en plastique.
    - Ne bouge pas pendant que ses mains en tournent un dans tous les sens pour le faire entrer.
    - Avale, attends, et lâche un petit rot. « Oh, pardon. »
    - Après le dernier couvercle, donne le hoquet à la boîte jusqu’à ce que tout ressorte.
  tip: Si l’agacement monte, tourne discrètement la boîte dans le sens de sa main.
  easier: Ouvre une bouche large de trois doigts.
  harder: Change l’angle de la fente entre deux bouchées.
- id: 20308
  source: '783c02bf'
  title: Touche le nuage
  needs: Tient debout avec une main libre
  why: En levant les yeux et en s’étirant, ton enfant porte son poids vers les orteils.
  steps:
    - Agenouille-toi à côté de ton enfant debout, qui pourra tenir ton épaule au besoin.
    - Fais flotter une main au-dessus de sa tête. « Voilà un petit nuage. »
    - Arrête-le tout juste à sa portée.
    - Quand son doigt le touche, fais tomber la pluie en pianotant sur ses cheveux et son dos.
    - Forme un nouveau nuage au-dessus de l’autre bras.
  tip: Garde le nuage un peu en avant. Pile au-dessus de la tête, il fait basculer en arrière.
  easier: Fais-le flotter à hauteur de son front.
  harder: Monte-le jusqu’à ce que ses talons doivent décoller.
- id: 20309
  source: '1e5f7b19'
  title: Le camion recule
  needs: Grimpe à quatre pattes sur des objets bas
  why: Se retourner pour descendre est une bonne habitude, à prendre là où l’on ne peut pas tomber.
  steps:
    - Pose par terre un gros coussin d’assise bien ferme et laisse ton enfant grimper dessus.
    - À l’approche du bord, dis « On se tourne, les pieds d’abord » et aide ton enfant à pivoter sur le ventre.
    - Fais « bip, bip, bip » pendant toute la marche arrière.
    - Quand ses orteils touchent le sol, fais « pschhh » comme des freins de camion et tapote-lui le dos.
    - Fais signe au camion de repartir pour un tour.
  tip: 'Emploie exactement les mêmes mots à chaque fois : ils serviront plus tard sur de vrais meubles.'
  easier: La marche arrière se fait depuis tes genoux, et tu guides ses hanches.
  harder: Dis seulement la phrase et regarde si ton enfant se tourne.
- id: 20310
  source: '615836e0'
  title: Splatch !
  needs: Tient bien en position assise
  why: Un gant mouillé se tient facilement, et dit haut et fort à ton enfant si le lâcher est arrivé au bon moment.
  steps:
    - Assieds ton enfant dans le bain, reste juste à côté, et presse un gant de toilette en boule.
    - Jette-le contre la paroi intérieure de la baignoire. « Splatch ! »
    - Regardez-le ensemble coller, glisser et retomber.
    - 'Refais une boule et donne-la-lui : à son tour de lancer.'
    - Si le gant reste collé à sa portée, laisse ton enfant le décoller.
  tip: Vise bas et loin des robinets, pour qu’il n’y ait aucune raison de se lever.
  easier: Lâché de haut dans l’eau, le gant fait déjà un beau plouf.
  harder: Pose ta main ouverte sur la paroi pour faire une cible.
- id: 20312
  source: 'e57ebf00'
  title: Décolle-moi ça !
  needs: Tient bien en position assise
  why: Les deux mains de ton enfant tirent chacune de leur côté, puis poussent l’une vers l’autre.
  steps:
    - Colle tes poings l’un contre l’autre, les deux pouces en l’air.
    - Débats-toi un peu. « Oh là là. C’est collé. »
    - Invite ton enfant à prendre un pouce dans chaque main et à tirer.
    - Résiste un instant, puis écarte les poings avec un gros « pop » des lèvres.
    - Laisse ton enfant les rapprocher, jusqu’à ce qu’ils se recollent avec un bruit de ventouse.
  tip: N’écarte pas plus que la largeur de ses épaules, car ses mains te tiennent toujours.
  easier: Décolle-toi dès qu’une seule main tire.
  harder: 'Mets un poing sur l’autre : l’un doit monter et l’autre descendre.'
- id: 20313
  source: '1320c3bf'
  title: Sors de ton œuf
  needs: Tient bien en position assise
  why: Pour ouvrir une coquille froissée, il faut une main qui tient et deux doigts qui tirent sur les bords.
  steps:
    - Sous les yeux de ton enfant, froisse une feuille de papier autour d’une figurine d’animal pour en faire un œuf.
    - Colle ton oreille dessus et fais un « piou » étouffé.
    - Donne-lui l’œuf, avec un coin soulevé.
    - Piaille plus fort à mesure que la coquille s’ouvre, et ramasse au fur et à mesure les bouts déchirés.
    - Le nouveau-né s’étire, regarde ton enfant et vient se blottir.
  tip: La même feuille devient plus souple et plus facile à chaque éclosion.
  easier: Laisse dépasser la tête.
  harder: Fais un œuf à double coquille.
- id: 20315
  source: '0ef58ea4'
  title: Entrez donc !
  needs: Tient debout et fait des pas avec un appui
  why: Pour franchir un muret, il faut tenir sur une jambe et ne pas oublier l’autre.
  steps:
    - Trouve un grand carton dont les bords arrivent sous les genoux de ton enfant, et bloque-le d’une main.
    - Offre ton épaule en guise de rampe. « Entrez donc ! »
    - Dis « Une jambe… l’autre jambe » pendant le passage.
    - Montre toute ta joie de cette visite, et tout ton chagrin quand elle s’achève deux secondes plus tard.
    - Réjouis-toi tout autant la fois suivante.
  tip: C’est le pied arrière qui accroche. Replie les rabats vers l’intérieur pour lui laisser la voie libre.
  easier: Aplatis un côté pour faire une porte.
  harder: Propose-lui d’entrer sans la rampe, ton bras restant tout près.
- id: 20316
  source: '3944581e'
  title: Par-dessus bord !
  needs: Tient bien en position assise
  why: Pour une fois, tout jeter par-dessus bord est exactement ce qu’on demande.
  steps:
    - Assieds ton enfant dans un panier à linge bas, posé par terre, et garde une main sur le bord.
    - Fais-y tomber cinq ou six paires de chaussettes d’adulte roulées en boule. « Des poissons dans le bateau ! »
    - Jettes-en une dehors pour montrer, et crie « Plouf ! » à chacun de ses lancers.
    - Fais ressauter à bord le poisson le plus proche.
    - Finis par ralentir, pour que l’équipage arrive à vider le bateau.
  tip: 'Les premiers lancers partent souvent en arrière : regarde ce qu’il y a derrière le bateau.'
  easier: Tends la main juste de l’autre côté du bord, pour y recevoir les poissons.
  harder: Demande-lui de lancer les poissons sur ton ventre.
- id: 20317
  source: '6188879f'
  title: La luge de Nounours
  needs: Marche sans aide
  why: Tirer, c’est marcher dans un sens pendant qu’un bras et la moitié de l’attention partent dans l’autre.
  steps:
    - Allonge un nounours au bout d’une serviette, sur un sol dégagé.
    - Rassemble l’autre bout et mets-le dans la main de ton enfant.
    - Marche devant en lui faisant signe, et pousse les cris de joie de Nounours.
    - 'Quand l’ours dégringole, prends sa voix : « Attends-moi ! »'
    - Laisse ton enfant revenir, recharger et repartir.
  tip: 'Plie la serviette dans la longueur : on marche moins dessus dans les virages.'
  easier: Prenez un coin par personne et tirez ensemble.
  harder: 'Assieds Nounours bien droit : seule une conduite en douceur le gardera à bord.'
- id: 20319
  source: '36ed139c'
  title: Coucou à l’envers
  needs: Tient debout sans aide
  why: Se plier en deux et se relever, c’est un gros travail d’équilibre, avec une vue très drôle.
  steps:
    - Sur un sol souple, écarte les pieds et fais coucou à ton enfant entre tes genoux.
    - 'Accroupis-toi dans son dos et appelle, au ras du sol : « Je suis par là ! »'
    - Attends que ses mains se posent par terre et que son visage apparaisse.
    - Salue ce visage entre ses jambes. « Coucou ! Tu es à l’envers ! »
    - Au besoin, tiens ses hanches pendant la remontée.
  tip: Agite les doigts entre ses pieds pour lui montrer où regarder. Le poids doit rester sur les mains et les pieds, sans que la tête touche le sol.
  easier: Fais coucou sur le côté de ses jambes.
  harder: Regarde si une de ses mains peut se libérer pour te répondre.
- id: 20321
  source: '26ef8475'
  title: Le siège qui fait pouët
  needs: Tient debout avec un appui
  why: Beaucoup d’enfants savent se lever avant de savoir redescendre en douceur.
  steps:
    - Assieds-toi par terre et mets ton enfant debout entre tes jambes, une de tes cuisses juste derrière ses genoux.
    - Tends ton avant-bras devant, comme une barre d’appui.
    - Guide ses hanches vers l’arrière jusqu’à l’asseoir sur ta jambe, et fais « Pouët ! »
    - Cherche d’où vient ce bruit pendant que ton enfant se relève.
    - 'Klaxonne à chaque atterrissage : fort quand ça fait boum, tout bas quand c’est en douceur.'
  tip: On se relève plus facilement avec les pieds à plat, un peu ramenés sous soi.
  easier: Plie le genou pour rehausser le siège.
  harder: Retire la barre d’appui.
- id: 20322
  source: '3486adba'
  title: Descends de ton perchoir !
  needs: Tient bien en position assise
  why: Frapper avec un tube, c’est mesurer la portée d’un bras qui a grandi d’un coup.
  steps:
    - Assieds ton enfant et, juste devant, pose une balle légère en équilibre sur un gobelet.
    - 'Fais-la chanter d’un air moqueur : « Tralalère, personne ne peut m’avoir ! »'
    - Donne un long tube à ton enfant et recule hors de portée.
    - Continue de chanter à chaque coup raté, et arrête-toi sur un couac quand elle est touchée.
    - Remets la chanteuse sur son perchoir.
  tip: Les premiers coups tombent tout droit, comme un marteau. Une balle bien plus large que le gobelet dégringole quand même.
  easier: Laisse ton enfant taper avec la main.
  harder: Place-la là où seul le bout du tube l’atteint, et laisse ton enfant la remettre en place.
- id: 20324
  source: '143b7525'
  title: La manche sans fin
  needs: Tient bien en position assise
  why: On commence en pinçant du bout des doigts, et on finit en tirant une main après l’autre.
  steps:
    - Enfonce un lange dans ta manche, en laissant dépasser un petit coin au poignet.
    - Remarque-le en fronçant les sourcils. « Qu’est-ce que c’est que ça ? »
    - Laisse ton enfant pincer le coin et tirer.
    - Quand son bras arrive au bout, attends que l’autre main prenne le relais. « Il y en a encore ? Et encore ? »
    - Frissonne quand le bout se libère, et tourne-toi pour recharger.
  tip: En manches courtes, cache-le en boule entre tes deux mains.
  easier: Laisses-en dépasser une bonne poignée.
  harder: 'Dirige ton poignet vers le sol : il faudra tirer vers le bas.'
- id: 20325
  source: '1a66a727'
  title: Debout, la bouteille !
  needs: Tient bien en position assise
  why: Pour faire tenir debout un objet léger, il faut une main lente et des doigts qui s’ouvrent en douceur.
  steps:
    - Pose une bouteille vide debout entre vous, sur un sol dur.
    - Bâille, renverse-la d’un doigt et ronfle.
    - 'Demande à ton enfant : « Tu peux la remettre debout ? »'
    - Continue de ronfler à chaque chute, jusqu’à ce qu’elle tienne. « Bonjour ! »
    - Laisse ton enfant la renverser pour la rendormir.
  tip: Une bouteille courte et large pardonne beaucoup. Sur la moquette, c’est presque impossible.
  easier: Entoure la base de ta main pour la caler.
  harder: Montre-lui comment la soulever par le goulot, entre le pouce et l’index.
- id: 20326
  source: '271ce88f'
  title: Suivez ce ballon !
  needs: Fait quelques pas sans aide
  why: 'Lancer, trottiner, se baisser, relancer : les petits trajets finissent par faire toute une promenade.'
  steps:
    - Sur une pelouse dégagée, loin des voitures et de l’eau, donne à ton enfant un ballon qui se tient à deux mains.
    - Demande au ballon « Où est-ce qu’on va ? » et laisse ton enfant le jeter.
    - Suivez-le ensemble, où qu’il soit parti.
    - 'Regardez ce qu’il a trouvé là-bas : un creux, peut-être, ou un coin d’ombre.'
    - Attends que ton enfant le ramasse, et repose la question.
  tip: Un ballon un peu dégonflé s’arrête plus tôt, et risque moins de repartir d’un coup de pied quand on se baisse.
  easier: On peut très bien le suivre à quatre pattes.
  harder: Lance à ton tour, vers un terrain plus bosselé.
- id: 20327
  source: 'e6a8cf0c'
  title: Tacatac, le train passe
  needs: Marche un peu sans aide
  why: Tes jambes font des haies toutes douces pour apprendre à bien lever chaque pied.
  steps:
    - Assieds-toi par terre, les jambes en grand V, ton enfant debout à l’extérieur d’un genou.
    - Annonce-lui « Tu es un train » et offre-lui ton avant-bras comme appui.
    - Dis « Taca » au passage de la première jambe, et « tac » pour la deuxième.
    - 'Envoie le train faire le tour derrière ton dos : c’est le tunnel.'
    - Fais « Tchou tchou ! » quand il réapparaît pour un nouveau tour.
  tip: 'Tes jambes sont plus basses près des pieds : penche-toi en avant et fais passer la voie là-bas pour commencer.'
  easier: Laisse ton enfant traverser à quatre pattes.
  harder: Rapproche tes jambes, pour ne laisser qu’un pas entre les deux.
- id: 20329
  source: 'f750d573'
  title: Pousse le rocher
  needs: Tient debout sans aide
  why: Pour bien pousser, il faut des pieds bien plantés, et se rattraper vite quand ça cède.
  steps:
    - 'Assieds-toi par terre, avec de la place derrière toi, et déclare : « Je suis un rocher. Rien ne me fait bouger. »'
    - Pose les mains de ton enfant sur ton épaule.
    - Quand ça pousse, résiste un moment, puis commence à vaciller.
    - Bascule très lentement, un bras prêt au cas où ton enfant basculerait avec toi.
    - Demande-lui de te pousser encore pour te redresser.
  tip: 'Commence toujours par la phrase du rocher : ainsi, on ne pousse quelqu’un que sur invitation.'
  easier: Tombe à la première petite tape, ton enfant restant à genoux.
  harder: Tiens bon jusqu’à ce que ses jambes poussent pour de vrai.
- id: 20330
  source: '075602f2'
  title: Autour de la chaise
  needs: Avance à quatre pattes ou marche le long des meubles
  why: Virages et demi-tours sont plus durs que les lignes droites, et cette poursuite n’est faite que de virages.
  steps:
    - Place une chaise lourde et stable dans un espace dégagé, et garde une main sur l’assise.
    - Fais-en le tour à genoux, juste devant ton enfant, qui te suit en s’y tenant ou à quatre pattes.
    - 'Reste à moitié visible et appelle : « Par ici ! »'
    - 'Après un tour, fais volte-face : vous voilà nez à nez.'
    - Sursaute, et repars dans l’autre sens jusqu’à ce que ton enfant t’attrape.
  tip: 'Fais une pause à chaque coin : ses mains ont besoin de temps pour changer de côté.'
  easier: Va seulement jusqu’au côté suivant.
  harder: Change deux fois de sens dans le même tour.
- id: 20332
  source: 'fb252df1'
  title: Orage dans la casserole
  needs: Tient bien en position assise
  why: Tourner en rond, c’est tout nouveau pour un bras qui a surtout l’habitude de taper.
  steps:
    - Asseyez-vous avec une casserole et mets un cube dedans.
    - Fais tourner le cube avec la cuillère jusqu’à ce que ça gronde. « Le tonnerre ! »
    - Passe-lui la cuillère et pose son autre main sur le bord.
    - Balance-toi et souffle comme le vent tant que le cube bouge.
    - Quand il s’arrête, lève les yeux pour voir si le soleil revient.
  tip: On contrôle bien mieux la cuillère en la tenant par le milieu que par le bout.
  easier: Un simple va-et-vient fait aussi un beau tonnerre.
  harder: Demande un orage qui tourne dans l’autre sens.
- id: 20333
  source: 'cbc2fd3c'
  title: Pousse, petite fleur
  needs: Tient debout un instant sans appui
  why: Savoir se relever sans appui permet de repartir, où que l’on atterrisse.
  steps:
    - Quand ton enfant est sur les fesses dans un espace dégagé, fais semblant de l’arroser du bout des doigts.
    - 'Montre comment pousse une plante : les mains par terre, les fesses en l’air, puis on se redresse lentement.'
    - 'Arrose encore en chantonnant : « Pousse, pousse, pousse. »'
    - Une fois ton enfant debout, approche-toi et respire ta jolie fleur.
    - Éternue, retombe sur les fesses, et regarde si la fleur en fait autant.
  tip: Avec les pieds bien écartés, la fin du mouvement, quand les mains quittent le sol, est beaucoup plus stable.
  easier: Allonge ta jambe devant ton enfant pour lui servir d’appui.
  harder: La fleur marche jusqu’à toi pour se faire respirer.
- id: 20334
  source: '216313e6'
  title: Le piano à cinq doigts
  why: Les petites cibles demandent un doigt tendu, puis le pouce et l’index.
  steps:
    - Blottissez-vous, et présente ta main, doigts écartés.
    - Appuie sur le bout d’un doigt, chante un doux « Ding » et replie ce doigt.
    - Laisse ton enfant appuyer sur les autres, chacun avec sa petite note.
    - Quand tous sont repliés, montre comment en pincer un pour le relever.
    - Au dernier tour, referme doucement ta main sur la sienne.
  tip: Pose ton coude sur quelque chose, pour que ta main ne bouge pas.
  easier: Lève seulement le pouce.
  harder: Serre les doigts, et ne réponds qu’à un seul bout de doigt à la fois.
