- id: 20201
  source: '3f7b4bdc'
  title: L’horloge à plat ventre
  needs: Pousse sur ses bras, à plat ventre
  why: Pivoter sur place est souvent la toute première façon d’aller quelque part.
  steps:
    - Mets ton bébé à plat ventre sur un sol ferme, avec de la place tout autour.
    - Tapote le hochet près d’une de ses épaules en disant « Tic, tac ».
    - À mesure que ses mains s’en approchent, avance-le un peu plus loin sur le cercle.
    - Au bout d’un quart de tour, sonne « Dong ! » et laisse-lui le hochet.
    - Quand ton bébé en a envie, fais tourner l’horloge dans l’autre sens.
  tip: Garde le hochet tout près de son flanc. Placé devant, il ne fait que déclencher des battements de bras et de jambes.
  easier: Déplace-le seulement de la largeur d’une main.
  harder: Vise un demi-tour avant de sonner.
- id: 20202
  source: '2be6908d'
  title: Le numéro des otaries
  needs: S’appuie sur les avant-bras, à plat ventre
  why: En suivant ton visage vers le haut, ton bébé passe des coudes aux bras tendus.
  steps:
    - Mettez-vous à plat ventre par terre, presque nez à nez.
    - Soulève-toi de quelques centimètres et attends que ton bébé monte aussi.
    - En haut, touchez-vous le nez, et fais un petit « Honk, honk ! »
    - Affalez-vous ensemble pour une pause sur les rochers.
    - Monte un tout petit peu plus haut au numéro suivant.
  tip: 'Les mains dérapent sur une couverture : préfère le sol nu ou la moquette.'
  easier: Frottez-vous le nez en restant sur les coudes.
  harder: Une fois en haut, tends-lui une nageoire à taper d’une main.
- id: 20203
  source: 'd2e0b69b'
  title: Roule jusqu’au câlin
  needs: Commence à se retourner
  why: Quand la destination, c’est toi, rouler devient un moyen de transport.
  steps:
    - Mets ton bébé à plat ventre sur le tapis et allonge-toi à côté, à une roulade de distance.
    - Tapote l’espace entre vous. « Il y a un câlin qui t’attend par ici. »
    - Roule toi-même sur le dos pour montrer le chemin, et attends.
    - Quand ton bébé vient buter contre toi, dis « Boum ! » et fais-lui son câlin.
    - Recule d’une roulade de plus.
  tip: 'Place ton visage un peu plus haut que le sien : c’est en regardant en haut et en arrière que le mouvement démarre.'
  easier: Commence avec ton bébé déjà sur le côté.
  harder: Laisse la place pour deux roulades de suite.
- id: 20204
  source: 'c4392cb6'
  title: Au premier rang
  needs: Tient bien sa tête, et tient en position assise avec de l’aide
  why: Un bon spectacle fait lever la tête pendant que les bras assurent une première position assise.
  steps:
    - Assieds ton bébé par terre entre tes jambes, dos à toi.
    - 'Pose un bol à l’envers juste devant ses pieds : c’est la scène.'
    - Aide ton bébé à poser les deux mains au sol, et garde une des tiennes autour de sa taille.
    - Fais monter la peluche sur scène pour danser et saluer.
    - À l’entracte, ramène ton bébé contre toi.
  tip: Si son nez plonge vers ses orteils, c’est que le numéro a trop duré.
  easier: Propose-lui de s’appuyer sur ton tibia, plus haut que le sol.
  harder: Approche assez la vedette pour une petite tape d’une seule main.
- id: 20205
  source: 'c71109dd'
  title: Pousse, petite grenouille
  needs: Garde le buste levé, à plat ventre
  why: Ton bébé découvre qu’en poussant ses pieds vers l’arrière, tout le reste part vers l’avant.
  steps:
    - Mets-toi à genoux derrière ton bébé, allongé à plat ventre sur un sol lisse et dégagé.
    - Quand ses genoux se plient, place tes paumes contre la plante de ses pieds, comme un mur.
    - 'Coasse doucement et attends : ce n’est jamais toi qui pousses.'
    - Quand ton bébé se propulse et glisse, lance un « Boing ! »
    - Avance ton mur jusqu’à ses pieds.
  tip: 'Pieds nus et ventre couvert : c’est l’idéal pour accrocher et glisser à la fois.'
  easier: Laisse simplement ton bébé appuyer et sentir tes mains, sans avancer.
  harder: Propose le mur à un pied, puis à l’autre.
- id: 20206
  source: 'd5e6846e'
  title: Tunnel interdit aux hochets
  needs: Tient un jouet et joint les deux mains
  why: 'Un poing plein ne passe pas dans une manche : voilà une vraie raison de changer de main.'
  steps:
    - Assieds-toi par terre, ton bébé sur les genoux, et donne-lui un hochet. Passe doucement sa main vide dans la manche du manteau.
    - Approche l’autre manche du hochet. « Tut, tut ! Trop large pour le tunnel. »
    - Tapote sa main libre et attends. Le hochet va peut-être changer de côté, parfois en passant par la bouche.
    - Annonce « La voie est libre ! » et zou, enfile la manche.
    - Rejouez au moment d’enlever le manteau.
  tip: Un hochet en anneau laisse toute la place à la deuxième main.
  easier: Rapproche doucement ses coudes, jusqu’à ce que les deux mains soient sur le hochet.
  harder: 'Commence par la main pleine : le hochet devra traverser deux fois.'
- id: 20207
  source: 'c473b0cb'
  title: Oh hisse, le gant !
  why: En tenant bon contre une petite résistance, ton bébé sent toute la force de sa poigne.
  steps:
    - Allonge ton bébé par terre et présente-lui le coin d’un gant de toilette sec, près de sa main et loin de son visage.
    - Une fois le gant attrapé, tends-le avec deux doigts, assez doucement pour que ses épaules restent au sol.
    - Souffle et grogne comme si tu remontais une baleine.
    - Dès que ton bébé tire vraiment, lâche tout. « Tu as encore gagné ! »
    - Laisse le trophée passer d’une main à l’autre, puis demande ta revanche.
  tip: Si le gant est dans sa bouche, le match est suspendu. On ne tire que contre les mains.
  easier: Roule le gant en un boudin qui remplit bien le poing.
  harder: Remue ton bout du gant, pour qu’il lui faille les deux mains.
- id: 20208
  source: '0ef2e12f'
  title: L’arbre à chaussettes
  needs: Tient en position assise avec de l’aide
  why: 'Chaque chaussette pend à un endroit différent : il faut viser à nouveau à chaque fois.'
  steps:
    - Assieds ton bébé entre tes jambes et glisse trois de tes chaussettes propres entre tes doigts, sans serrer.
    - Abaisse ton bras devant ses yeux, comme une branche chargée de fruits.
    - Laisse ton bébé s’appuyer sur une main et cueillir de l’autre.
    - À chaque chaussette cueillie, fais remonter la branche d’un coup. « Dzoing ! »
    - Grelotte quand l’arbre est tout nu, puis fais pousser une nouvelle récolte.
  tip: 'Ne bouge pas la branche pendant la cueillette : une cible qui bouge, c’est bien plus dur qu’on ne croit.'
  easier: Laisse ton bébé s’adosser à toi et se servir des deux mains.
  harder: Fais pousser les chaussettes à hauteur d’épaule, sur le côté.
- id: 20210
  source: 'ff9242f9'
  title: La pêche à la balle
  needs: Tient en position assise avec de l’aide
  why: 'Une balle qui flotte échappe à une seule main : ton bébé doit s’y mettre à deux.'
  steps:
    - Tiens ton bébé assis dans un bain peu profond, ton bras autour de sa poitrine du début à la fin.
    - Fais flotter une balle légère entre ses genoux.
    - Chaque fois qu’elle lui file entre les doigts, dis « Oh, elle s’est sauvée ! » et ramène-la.
    - Quand la balle est coincée contre son ventre ou entre ses paumes, annonce la prise du jour.
  tip: Jouez avant le savon, tant que ni le bébé ni la balle ne glissent trop.
  easier: Maintiens la balle par en dessous.
  harder: Fais-la arriver lentement par le côté.
- id: 20211
  source: '36f79bd6'
  title: Chapeau bas !
  needs: Tient en position assise avec de l’aide
  why: Pour attraper plus haut que ses épaules, ton bébé doit bien se redresser.
  steps:
    - Assieds ton bébé sur tes genoux, face à toi, tes mains autour de ses côtes.
    - Un chapeau souple sur la tête, incline-toi jusqu’à l’amener juste au-dessus de ses yeux. « Bien le bonjour ! »
    - Reste ainsi pendant que ton bébé s’étire, l’empoigne et te l’enlève.
    - Grelotte. « Brrr, ma pauvre tête ! »
    - Laisse-lui le temps de l’examiner, puis remets-le et refais ta révérence.
  tip: Pose le chapeau sans l’enfoncer et attache les cheveux longs, sinon ils partiront avec.
  easier: Incline-toi jusqu’à ses mains.
  harder: Incline-toi un peu moins à chaque fois.
- id: 20212
  source: '43266b29'
  title: Un géant sur les genoux
  needs: Tient bien sa tête et pousse sur ses pieds
  why: En tendant les jambes, ton bébé te regarde de haut, pour une fois.
  steps:
    - Assieds-toi par terre et tiens fermement ton bébé par le buste, ses pieds sur tes cuisses, genoux pliés.
    - Baisse les yeux avec tendresse. « Quel tout petit bébé. »
    - 'Quand il pousse sur ses jambes, rentre la tête dans les épaules et couine : « Oh ! Un bébé géant ! »'
    - Quand ses genoux se replient, redresse-toi et demande-toi où le géant est passé.
  tip: C’est ton bébé qui décide quand monter. S’il replie les pieds, assieds-le et réessaie un autre jour.
  easier: Porte toi-même presque tout son poids.
  harder: Descends tes mains vers sa taille.
- id: 20214
  source: 'a125dce6'
  title: Le tronc d’arbre
  needs: Pousse sur ses mains
  why: Ta jambe soutient son ventre pendant que ton bébé découvre la position à quatre pattes.
  steps:
    - Assieds-toi par terre et pose ton bébé en travers de ton tibia, les genoux d’un côté, les mains de l’autre.
    - Tiens ses hanches d’une main.
    - Fais très légèrement basculer ta jambe, pour que le poids passe sur ses paumes, puis revienne sur ses genoux.
    - Gratte le sol de ta main libre, comme un scarabée qui habite sous le tronc.
    - Laisse ton bébé lever une main pour le toucher.
  tip: Choisis l’endroit de ta jambe qui lui permet de poser les paumes à plat, coudes tendus.
  easier: Ne bouge pas le tronc, et laisse ton bébé simplement regarder le scarabée.
  harder: Éloigne le scarabée et aide ton bébé à passer de l’autre côté.
- id: 20215
  source: '6539ac9a'
  title: Les doigts en promenade
  needs: Tient en position assise avec de l’aide
  why: Pour attraper ce qui bouge, il faut bien viser, et au bon moment.
  steps:
    - Installe ton bébé sur tes genoux, dos à toi, un bras autour de sa taille.
    - Promène deux doigts sur tes genoux en fredonnant, l’air de rien.
    - Flâne juste sous son nez.
    - Quand une main s’abat sur la tienne, fais gigoter les jambes du promeneur. « Attrapé ! »
    - Dégage-toi en te tortillant et reviens par l’autre côté.
  tip: 'Il faut parfois cinq secondes pour préparer une attaque : marche bien plus lentement que tu ne le ferais d’instinct.'
  easier: Le promeneur s’arrête et tape du pied.
  harder: Passe en trottinant, sans t’arrêter.
- id: 20217
  source: 'b66ecca6'
  title: Un colis derrière toi
  needs: Tient bien en position assise
  why: Une fois la position assise acquise, l’aventure suivante est de se tourner sans basculer.
  steps:
    - Mets-toi à genoux juste derrière ton bébé assis.
    - Toque par terre avec un cube, près d’une de ses hanches. « Livraison ! »
    - Attends que ton bébé se tourne, prenne le colis et le ramène devant.
    - Laisse-lui le temps de l’examiner, puis toque de l’autre côté avec un deuxième cube.
  tip: 'Garde ta main libre tout près de son épaule : c’est surtout au retour que ça tangue.'
  easier: Toque à côté de son genou.
  harder: Livre un peu plus loin derrière, ou à hauteur d’épaule.
- id: 20218
  source: '4c64dae6'
  title: On s’assoit par le côté
  needs: Tient un instant en position assise et pousse sur ses mains
  why: Les bébés se redressent en passant par le côté, et chaque change permet d’essayer ce chemin.
  steps:
    - Après un change au sol, fais rouler ton bébé sur le côté et approche ton visage du sien.
    - Glisse une main sous le bas de ses côtes et pose l’autre sur la hanche du dessus.
    - Remonte lentement, avec un long grincement de vieille porte.
    - Fais une pause, pour que ton bébé te suive en poussant sur un coude, puis sur une main.
    - 'Retrouvez-vous en haut : « Tiens, bonjour. Asseyez-vous donc. »'
  tip: Une légère pression sur la hanche, vers les pieds, aide plus que de soulever.
  easier: Commence à mi-chemin, ton bébé appuyé de côté sur ta cuisse.
  harder: Tiens seulement la hanche et laisse ton bébé faire le reste.
- id: 20219
  source: 'daf4f77d'
  title: La souris monte à l’étage
  needs: Tient bien en position assise et s’appuie sur ses mains
  why: En suivant un jouet de bas en haut, ton bébé quitte la position assise, puis la retrouve.
  steps:
    - Assieds-toi par terre à côté de ton bébé, genoux relevés. Une petite peluche fait la souris qui habite dessous.
    - Couine de là-dessous, jusqu’à ce que ton bébé bascule sur les mains, ou sur le ventre, pour la toucher.
    - Fais-la grimper le long de ton tibia et s’asseoir sur ton genou. « Je suis à l’étage ! »
    - Laisse à ton bébé le temps de se rasseoir, ta main libre prête derrière son dos.
    - Place au câlin, avant que la souris redescende en douce.
  tip: Place-toi un peu sur le côté. Droit devant, ses propres jambes lui barrent la route.
  easier: Guide sa hanche vers le sol pendant que ton bébé se redresse.
  harder: Commence avec ton bébé allongé, et la souris déjà à l’étage.
- id: 20220
  source: '74fe6e70'
  title: La fuite de l’escargot
  needs: Avance à quatre pattes ou sur les fesses
  why: Une poursuite gagnée d’avance donne envie d’aller un peu plus loin à quatre pattes.
  steps:
    - Mets-toi à quatre pattes juste devant ton bébé, sur un sol dégagé.
    - 'Retourne-toi et fanfaronne : « Tu ne m’attraperas jamais. »'
    - Sauve-toi à une allure d’escargot, en laissant traîner un pied dont les orteils frétillent.
    - Quand ton bébé touche ce pied, écroule-toi en gémissant.
    - Laisse-le escalader sa prise avant de t’échapper à nouveau.
  tip: Garde le visage tourné vers ton bébé. Un dos qui s’éloigne peut ressembler à un départ.
  easier: Tombe en panne au bout d’un seul pas.
  harder: Fuis en faisant une courbe, pour l’obliger à tourner.
- id: 20221
  source: '60c9ecd2'
  title: Sous le pont
  needs: Avance à quatre pattes ou sur les fesses
  why: En se glissant dans un passage, ton bébé découvre la place que prend son corps.
  steps:
    - Mets-toi à quatre pattes, de profil devant ton bébé, le dos bien rond.
    - Pianote sur le sol, de l’autre côté de l’arche.
    - Quand ton bébé passe dessous, fais sonner une longue et grave sirène de bateau.
    - Regarde sous ton autre bras pour l’accueillir à la sortie.
    - Reste en place pour le voyage du retour.
  tip: Beaucoup de bébés se garent dessous et y restent. C’est un très bon jeu aussi.
  easier: 'Fais ton pont juste devant ton bébé : un seul petit mouvement, et le voilà dessous.'
  harder: Avant son départ, rapproche tes mains de tes genoux pour rétrécir l’arche.
- id: 20222
  source: '75ecdcff'
  title: La montagne de coussins
  needs: Avance à quatre pattes
  why: Un sol mou et en pente demande un effort différent à chaque main et à chaque genou.
  steps:
    - Fais se chevaucher deux coussins fermes au milieu de la pièce, bien à l’écart des meubles.
    - Assieds la peluche au sommet et fais-la appeler au secours.
    - Reste à côté de ton bébé pendant l’ascension, une main près de ses hanches.
    - À l’arrivée, chante « Yodela-hi-ou ! »
    - Protège sa tête dans la descente, puis abandonne à nouveau la peluche là-haut.
  tip: Cale ton genou contre le coussin du fond, pour que la montagne ne se sauve pas.
  easier: Commence avec un seul coussin plat.
  harder: Installe une chaîne de trois coussins, avec une vallée au milieu.
- id: 20223
  source: 'a5fcbaf2'
  title: Bing !
  needs: Tient bien en position assise
  why: Lâcher est plus difficile qu’attraper, et un beau bruit récompense l’effort.
  steps:
    - Pose une casserole par terre, aux pieds de ton bébé.
    - Tiens un cube au-dessus et ouvre grand les doigts. « Bing ! »
    - Donne-lui un cube et glisse la casserole sous son poing.
    - Peu importe comment il tombe, vibre de tout ton corps comme une cloche.
    - Continue de fournir les cubes.
  tip: Au début, les bébés appuient l’objet contre le bord pour le faire sortir de leur main. Tiens alors bien la casserole.
  easier: Lève la casserole jusqu’à ce que le cube touche le fond.
  harder: Décale-la sur le côté, pour que ton bébé tende le bras avant de lâcher.
- id: 20224
  source: 'c9216060'
  title: Un doigt dans le terrier
  why: Un trou trop petit pour toute la main invite un doigt à travailler tout seul.
  steps:
    - Ferme le poing sans serrer, en laissant une petite ouverture en haut.
    - 'Regarde dedans et chuchote : « Quelqu’un habite ici. »'
    - Plonges-y un doigt de ton autre main, et fais « Couic ! »
    - Présente le terrier à ton bébé. Quand un bout de doigt y entre, serre-le tout doucement en couinant.
    - Déménage un peu plus loin et attends la prochaine visite.
  tip: Ce jeu est assez discret pour une salle d’attente, et se fait très bien avec ton bébé sur les genoux.
  easier: Élargis le trou pour accueillir plusieurs doigts.
  harder: Tourne l’ouverture vers le côté.
- id: 20228
  source: '7fc5e0da'
  title: Escalade-moi
  needs: Commence à se hisser debout
  why: Tu offres de meilleures prises que n’importe quel meuble, et toi, tu sais rattraper.
  steps:
    - Assieds-toi par terre, ton bébé contre tes jambes, et tapote ton épaule.
    - Garde les mains autour de ses hanches et laisse-le s’agripper à tes vêtements.
    - Annonce chaque niveau. « Premier étage, les genoux. Deuxième étage, le ventre. »
    - Une fois ton bébé debout, gonfle les joues pour qu’il les écrase.
    - Dis « On redescend » et aide-le à plier les jambes pour se rasseoir.
  tip: Retire d’abord lunettes et boucles d’oreilles. En escalade, on s’accroche à tout ce qu’on trouve.
  easier: Commence avec ton bébé assis sur ta cuisse, les pieds à plat par terre.
  harder: 'Redresse-toi sur les genoux : plus de cuisses pour servir de marche.'
- id: 20229
  source: '562fdc08'
  title: Premier penalty
  needs: Tient en position assise avec de l’aide
  why: En position assise, ton bébé voit enfin ce que fabriquent ses pieds.
  steps:
    - Assieds-toi par terre, à l’ombre, ton bébé perché sur ta cuisse et tenu par la taille.
    - Pose un ballon léger contre ses orteils.
    - 'Chuchote comme à la télé : « Attention, le tir se prépare… » et attends qu’une jambe frémisse.'
    - 'Si le ballon bouge, même à peine, lance : « But ! »'
    - Ramène-le du pied pour le tir suivant.
  tip: Face à un mur ou à un arbre tout proche, le ballon revient souvent tout seul.
  easier: Tiens le ballon légèrement appuyé contre la plante de ses pieds.
  harder: Laisse un petit espace entre les orteils et le ballon.
- id: 20232
  source: '0b0c11cc'
  title: Qui a pris ma brioche ?
  needs: Tient en position assise presque sans aide
  why: Pour déloger un objet bien calé dans un creux, il faut courber les doigts et creuser.
  steps:
    - Roule quelques chaussettes d’adulte en brioches et enfonce-les dans un moule à muffins.
    - Pose le moule devant ton bébé, en restant assez près pour pouvoir le retenir. « Toutes fraîches du matin ! »
    - Tiens le bord pendant que ses doigts grattent et en délogent une.
    - 'Regarde le creux vide et exclame-toi : « Qui a pris ma brioche ? »'
    - Continuez jusqu’à ce que toute la fournée ait disparu.
  tip: Soulève un peu l’arrière du moule pour lui faire voir la rangée du fond.
  easier: Laisse dépasser un bout de chaussette en guise de poignée.
  harder: Enfonce les brioches à ras, et seulement dans les creux les plus éloignés.
