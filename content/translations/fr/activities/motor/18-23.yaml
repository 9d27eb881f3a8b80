- id: 20401
  source: '818b3708'
  title: Libère les animaux
  why: Pour décoller, il faut pincer fort et ne pas lâcher jusqu’au bout.
  steps:
    - Sous les yeux de ton enfant, fixe trois animaux sur un plateau, chacun avec une bande de ruban de masquage pas plus longue que ta main.
    - 'Fais ronchonner les animaux : « On est coincés ! On ne peut plus bouger les pattes ! »'
    - Montre le bout d’une bande et laisse ton enfant gratter et tirer.
    - Fais galoper chaque animal libéré le long de son bras pour dire merci.
    - Récupère les bandes décollées sur le dos de ta main.
  tip: Replie un bout de chaque bande pour faire une languette.
  easier: Ne colle qu’un seul côté.
  harder: 'Croise deux bandes : il faudra enlever celle du dessus d’abord.'
- id: 20402
  source: '4a07f833'
  title: La brigade des bulles
  why: Les bulles virent, montent et descendent, et ton enfant doit en faire autant.
  steps:
    - Sur une pelouse bien plate, souffle quelques bulles à côté de ton enfant.
    - Donne l’alerte. « Elles se sauvent ! »
    - Laisse ton enfant les poursuivre et les éclater à sa façon.
    - Pour les suivantes, montre comment faire d’un seul doigt, puis en tapant dans les mains.
    - Pour finir, écrasez du pied celles qui se sont posées.
  tip: Trois bulles font une meilleure poursuite que trente. Place-toi pour que le vent les pousse vers un espace dégagé.
  easier: Rattrapes-en une sur la baguette et tends-la-lui.
  harder: Demande-lui de les éclater avec le coude ou le genou.
- id: 20403
  source: '68ea5119'
  title: Il neige du papier
  why: Le papier ne se déchire que si les deux mains acceptent de partir chacune de son côté.
  steps:
    - Amorce plusieurs petites déchirures au bord d’une feuille de brouillon.
    - Place les mains de ton enfant de part et d’autre de l’une d’elles, et fais « Crrrrac ! » quand ça cède.
    - Entassez les morceaux dans un bol jusqu’à avoir un bon tas, en veillant à ce qu’aucun n’aille dans sa bouche.
    - Grelotte, regarde le plafond et laisse ton enfant tout jeter en l’air.
    - Ramassez la neige ensemble pour une deuxième averse.
  tip: Le papier se déchire souvent mieux dans un sens. S’il résiste, tourne la feuille d’un quart de tour.
  easier: Tu tiens un côté pendant que ton enfant tire l’autre.
  harder: Donne-lui une feuille entière, sans amorce.
- id: 20404
  source: 'a60b7af3'
  title: Attention, j’arrive !
  why: C’est quand on a quelqu’un de très maladroit aux trousses que la marche rapide devient course.
  steps:
    - 'Dans un endroit sûr et dégagé, demande en souriant : « J’essaie de t’attraper ? »'
    - Suis ton enfant à grands pas lourds et lents.
    - Referme les bras dans le vide, juste derrière son dos. « Raté ! »
    - Rate encore deux fois, puis soulève ton enfant pour un petit câlin.
    - Repose ton enfant tout de suite et attends qu’on t’en redemande.
  tip: 'Les petits regardent derrière eux en fuyant : place-toi un peu sur le côté pour la poursuite. Si ton enfant court vers toi, c’est pour avoir le câlin tout de suite.'
  easier: Fais la poursuite à genoux.
  harder: Passe devant, pour l’obliger à changer de direction.
- id: 20405
  source: 'a3144b9f'
  title: Oh, pardon, ballon !
  why: Un premier tir, c’est souvent juste un pas avec un ballon sur le chemin.
  steps:
    - Pose un gros ballon léger au milieu d’un sol dégagé.
    - 'Promène-toi, cogne-le du pied et dis : « Oh ! Pardon, ballon. »'
    - Place-le sur le chemin de ton enfant et dis-lui de venir vers toi.
    - Quand un pied l’envoie rouler, excuse-toi de sa part.
    - Continue de le laisser traîner, à mesure que les accidents deviennent moins accidentels.
  tip: Si ton enfant le ramasse à chaque fois, propose-lui de marcher les mains sur le ventre. Avec un ballon qui lui arrive au genou, peu de risque de marcher dessus.
  easier: Marche à côté en lui donnant un doigt à tenir.
  harder: Demande-lui de s’arrêter derrière le ballon, puis de balancer une jambe.
- id: 20406
  source: 'af3dad0e'
  title: Le trône royal
  why: 'Grimper, se retourner, s’asseoir : trois mouvements, et l’ordre compte.'
  steps:
    - Pose un coussin d’assise bien épais par terre, contre un mur, et agenouille-toi à côté.
    - Annonce que le trône est libre.
    - Fais un roulement de tambour sur tes cuisses pendant que ton enfant grimpe et cherche comment se mettre de face.
    - Dès que ses fesses se posent, sonne la fanfare et incline-toi bien bas.
    - 'Quand ton enfant redescend, lamente-toi : « Revenez, Votre Majesté ! »'
  tip: 'Monter à genoux, puis se retourner : c’est ainsi que la plupart des petits s’assoient partout. Laisse ton enfant prendre le chemin le plus long.'
  easier: Prends un coussin moins épais.
  harder: Empiles-en deux et tiens-les fermement ensemble.
- id: 20407
  source: '7d4d568a'
  title: La baleine endormie
  why: Ton enfant s’exerce à monter d’un côté et à descendre de l’autre, et toi, tu as le droit de t’allonger.
  steps:
    - Allonge-toi sur le dos sur un tapis, loin de tout angle dur, les deux mains libres.
    - 'Marmonne : « J’espère que personne ne va grimper sur cette baleine. »'
    - Ne bouge pas pendant que ton enfant se hisse à quatre pattes en travers de tes cuisses.
    - Tiens ton enfant par la taille, soulève un peu les genoux et souffle ton jet d’eau. « Pfffff ! »
    - Garde une main sur ton enfant, qui se tourne et glisse à la mer, les pieds d’abord.
  tip: Si ton enfant veut se mettre debout sur toi, la baleine bâille et l’aide à descendre. Le jet d’eau, c’est seulement à quatre pattes.
  easier: 'Propose seulement tes tibias : c’est le côté de la queue.'
  harder: Croise une jambe sur l’autre pour faire une baleine plus haute.
- id: 20408
  source: 'a216cb90'
  title: Basket-chaussettes
  why: En commençant tout près du bord, un simple lâcher devient peu à peu un lancer.
  steps:
    - Entasse des chaussettes roulées en boule à côté de ton enfant et incline un panier dans sa direction.
    - Laisse ton enfant en lever une bien haut et la jeter dedans de toutes ses forces.
    - Secoue le panier et rugis comme tout un stade.
    - Après quelques paniers, recule-le chaque fois de la largeur d’une main.
    - Quand le tas est fini, renverse les chaussettes sur ses pieds.
  tip: Si c’est possible, ton enfant viendra poser la chaussette dedans. Allonge ta jambe par terre pour barrer le chemin du panier.
  easier: Glisse vite le panier sous chacun de ses lancers.
  harder: Pose-le bien droit, à deux pas.
- id: 20410
  source: '34762804'
  title: Écrase les taupinières
  why: Chaque coup de pied bien visé demande de tenir un instant sur une jambe.
  steps:
    - Froisse à peine quatre feuilles de brouillon et éparpille-les sur un tapis.
    - Mets les poings sur les hanches. « Des taupinières ! Sur ma pelouse ! »
    - Lève bien haut un genou et aplatis la première. Crac !
    - Laisse les autres à ton enfant.
    - Dans son dos, regonfle celles qui sont à plat, et découvre-les avec horreur.
  tip: 'Le papier aplati glisse sur un sol dur : jouez seulement sur un tapis ou de la moquette.'
  easier: Ton enfant peut se tenir à ta jambe pour écraser.
  harder: Mets-en deux côte à côte, une pour chaque pied.
- id: 20411
  source: '1c5685e9'
  title: Câlin en marche arrière
  why: Reculer, c’est faire confiance à ses pieds pour trouver un sol qu’on ne voit pas.
  steps:
    - Assieds-toi en tailleur et mets ton enfant debout à un pas devant toi, de dos.
    - Guide la manœuvre à voix basse. « Recule un peu. Encore un peu. »
    - Quand ses talons touchent tes jambes, dis « Et on se pose » et installe ton enfant au creux de tes genoux.
    - Bercez-vous un moment.
    - Laisse ton enfant repartir un peu plus loin et refaire sa marche arrière.
  tip: 'Parle pendant tout le trajet : c’est ta voix qui sert de repère.'
  easier: Garde les mains sur ses hanches.
  harder: Commencez à cinq pas.
- id: 20412
  source: '7a3644b0'
  title: Sous la barrière
  why: Pour marcher en se baissant, il faut bien savoir où s’arrête sa tête.
  steps:
    - Mets-toi à genoux, une paume contre le mur, le bras à hauteur du front de ton enfant.
    - 'Déclare d’un air important : « Ici, personne ne passe. »'
    - Regarde ailleurs pendant que ton enfant se faufile dessous.
    - Découvre ton enfant de l’autre côté. « Mais comment tu as fait ? »
    - Baisse un peu la barrière et monte la garde de plus belle.
  tip: 'Les petits se baissent trop tôt et se relèvent trop vite : garde le bras souple.'
  easier: Place la barrière de façon qu’elle frôle tout juste ses cheveux.
  harder: Descends si bas qu’il vaut mieux l’enjamber.
- id: 20416
  source: 'd71e52a9'
  title: L’oiseau dans le fouet
  why: 'Seul le bout des doigts passe entre les fils : voilà une bonne raison de pincer.'
  steps:
    - 'Enfonce une fine chaussette d’adulte propre dans un fouet de cuisine : c’est un oiseau en cage.'
    - Assieds ton enfant et donne-lui le fouet, avec un petit « Cui-cui ? » plein d’espoir.
    - Laisse ton enfant tenir le manche et tirer peu à peu la chaussette entre les fils.
    - Fais voler l’oiseau une fois autour de sa tête, puis pose-le sur son épaule.
    - Demande-lui de le remettre dedans pour une nouvelle évasion.
  tip: De quoi gagner environ cinq minutes à table, le temps que le repas refroidisse.
  easier: Laisse dépasser une queue, et tiens le fouet toi-même.
  harder: Enferme deux oiseaux à la fois.
- id: 20418
  source: '219bfa04'
  title: Vite, à l’abri !
  why: Une averse pour de faux, et la promenade devient demi-tour, course et arrêt.
  steps:
    - Sur une pelouse bien plate, loin des voitures et de l’eau, flâne à quelques pas de ton enfant. « Quel beau soleil. »
    - Tends la paume. « Plic, ploc. Il pleut ! Vite, à l’abri ! »
    - Penche-toi, les bras joints en forme de toit, et laisse ton enfant accourir dessous.
    - Fais « Plic, plic, plic » un moment, puis jette un œil dehors et annonce le retour du soleil.
    - Reprenez la promenade, et dresse le toit suivant de l’autre côté.
  tip: À la première averse, apporte le toit au-dessus de sa tête, pour lui montrer à quoi il sert.
  easier: Fais le toit à deux pas, juste en face.
  harder: 'Le vent pousse lentement le toit sur le côté : il faut le suivre pour rester au sec.'
- id: 20419
  source: '5e75a124'
  title: Un bisou pour l’arbre
  why: Dans un aller-retour, il y a un départ, un arrêt et un demi-tour, et l’arrivée, c’est toujours toi.
  steps:
    - Dans un parc, bien loin des voitures et de l’eau, accroupis-toi à environ cinq pas d’un arbre.
    - Souffle un bisou dans la main de ton enfant. « Va le porter à l’arbre ! »
    - Laisse ton enfant filer le coller sur le tronc.
    - Ouvre grand les bras pour la course du retour.
    - Demande si l’arbre a répondu quelque chose, puis choisissez une nouvelle adresse.
  tip: 'Repère d’abord les racines : les petits pressés n’y pensent jamais.'
  easier: Allez-y ensemble, et reviens en courant juste devant.
  harder: Un bisou dans chaque main, pour deux arbres en un seul voyage.
- id: 20421
  source: '867ecc99'
  title: Le diable en boîte
  why: Bien s’accroupir et se détendre d’un coup, c’est déjà préparer le saut, bien avant que les pieds décollent.
  steps:
    - Accroupissez-vous face à face, les mains sur la tête en guise de couvercle.
    - 'Chuchote : « Tout au fond de la boîte, sans un bruit. »'
    - Rebondissez un peu sur les talons pendant que le ressort se tend.
    - Jaillissez, les bras en l’air. « Boing ! »
    - Dandinez-vous sur vos ressorts, puis refermez vos couvercles.
  tip: Ton enfant croira sauter pour de bon. Donne-lui raison.
  easier: Ne descendez qu’à moitié, ses mains sur tes genoux.
  harder: Jaillissez jusque sur la pointe des pieds et restez-y un instant.
- id: 20422
  source: '014543ea'
  title: Oh hisse, et hop !
  why: Lever un ballon au-dessus de sa tête et rester debout ensuite fait travailler tout le corps.
  steps:
    - Assieds-toi dans l’herbe, de profil devant ton enfant, les genoux relevés pour faire un mur.
    - Donne-lui un gros ballon très léger.
    - Gémis « Oh hiiisse » quand le ballon monte au-dessus de sa tête, et « Hop ! » au lancer.
    - S’il passe tes genoux, suis-le des yeux comme s’il partait à des kilomètres.
    - 'S’il les touche, le mur s’écroule : dans les deux cas, c’est gagné.'
  tip: Au début, le ballon tombe souvent derrière. Dis « Hop ! » un peu plus tard, et ton enfant le gardera plus longtemps.
  easier: Allonge les jambes à plat.
  harder: Tends un bras au-dessus de tes genoux pour rehausser le mur.
- id: 20423
  source: '83f06c50'
  title: À cheval sur le rondin
  why: Se pencher loin et revenir au milieu fait travailler le ventre et les flancs.
  steps:
    - Assieds-toi par terre, ton enfant à cheval sur ta cuisse, ses pieds au sol et ta main à sa taille.
    - Raconte que vous descendez une rivière, et fais un peu rouler ta jambe.
    - Fais nager ta main libre sur un côté, tout en bas. « Un poisson ! »
    - Laisse ton enfant se pencher, l’attraper et le remonter.
    - Frétille, replonge, et change de main pour ressortir de l’autre côté.
  tip: Place ta main bien bas. Plus elle est haute, moins il lui reste d’équilibre à trouver.
  easier: La rivière reste calme, et le poisson à hauteur de genou.
  harder: Fais surgir le poisson un peu en arrière.
- id: 20425
  source: 'bec9dee7'
  title: La chaussette élastique
  why: Les deux mains doivent serrer très fort, puis s’ouvrir au même moment.
  steps:
    - Assieds ton enfant tout près, entre tes jambes et face à toi, et tiens la pointe d’une chaussette extensible contre ton ventre.
    - Donne-lui l’autre bout à serrer à deux mains. Arrondis ton bras libre derrière son dos.
    - Dis « Tiiire, tiiire, tiiire » pendant qu’elle s’allonge.
    - Lance « Lâche ! » Quand la chaussette te revient dessus, pousse un cri de surprise.
    - Agite à nouveau le bout en suppliant ton enfant de ne pas recommencer.
  tip: 'Ne lâche jamais ton bout : la chaussette ne doit partir que vers toi.'
  easier: Ton enfant se contente de tenir pendant que tu te penches en arrière, jusqu’à ce qu’elle lui glisse des doigts.
  harder: Demande-lui de tirer un tout petit peu pour un tout petit « ping », puis énormément.
- id: 20426
  source: 'ecf67788'
  title: Tope là, petit pied
  why: Lever un pied vers une cible demande le même équilibre qu’enfiler un pantalon.
  steps:
    - Mets ton enfant pieds nus, agenouille-toi devant et offre-lui ton épaule pour se tenir.
    - Tiens ta paume juste au-dessus du sol. « Tope là, avec ton pied ! »
    - Quand son pied la touche, souffle sur ta main comme si ça piquait.
    - Présente-la à l’autre pied.
    - 'Change de place : un peu sur le côté, un peu plus haut, puis tout en bas.'
  tip: À hauteur de cheville, c’est bien assez. Plus haut que son genou, ton enfant se pencherait trop en arrière.
  easier: Ton enfant s’assoit par terre pour jouer.
  harder: Essayez une petite tape rapide sans se tenir.
- id: 20428
  source: '91e83d9c'
  title: Le passage étroit
  why: Quand le passage devient trop étroit pour marcher de face, ton enfant découvre qu’on peut avancer de côté.
  steps:
    - Agenouille-toi de profil près d’un mur, en laissant un large chemin, et fais signe à ton enfant de passer.
    - Rapproche-toi un peu du mur avant son retour.
    - Continue de rétrécir le passage, jusqu’à ce qu’il faille se tourner et marcher en crabe.
    - Dis « C’est serrééé » pendant la traversée, sans jamais gêner ses mouvements.
    - À la sortie, fais « pop » avec ta joue.
  tip: 'Si ton enfant s’obstine à foncer de face, suggère : « Le ventre contre le mur. »'
  easier: Arrête-toi à la largeur de ses épaules.
  harder: Assieds-toi, les jambes le long du mur, pour faire un passage bien plus long.
- id: 20429
  source: '1dd07484'
  title: La route qui grimpe au mur
  why: Pour garder les roues sur la ligne, ton enfant enchaîne quatre pattes, accroupissement et étirement.
  steps:
    - Colle bout à bout de courtes bandes de ruban de masquage sur le sol, puis sur un mur, aussi haut que ton enfant peut aller.
    - Pose une voiture au départ et laisse ton enfant la faire rouler.
    - 'Au pied du mur, dis : « Elle ne va quand même pas monter là-haut ! »'
    - Fais peiner le moteur pendant que ton enfant se met debout avec elle.
    - 'Redescendez à toute allure, et à la fin, décollez la route ensemble : c’est toi qui récupères chaque morceau.'
  tip: 'Colle d’abord le ruban sur tes vêtements : il abîmera moins la peinture.'
  easier: Laisse toute la route au sol.
  harder: Ajoute un virage serré, et une petite route qui longe le mur.
- id: 20430
  source: '85a3b7f1'
  title: Fais monter la mousse
  why: 'Tourner lentement ne donne rien : ton enfant découvre à quelle vitesse un poignet peut s’agiter.'
  steps:
    - Prends un peu d’eau du bain dans un bol, ajoute une goutte de son savon doux habituel et range le reste hors de portée.
    - Assieds ton enfant, tiens le bol bien bas devant et donne-lui le fouet.
    - Montre un va-et-vient rapide. « Tchiki-tchiki-tchiki ! »
    - Regarde dans le bol à chaque pause. « Trois bulles. Et maintenant, plein ! »
    - Entasse la mousse sur ses genoux, laisse ton enfant la chasser en éclaboussant, et recommencez.
  tip: Parle de neige ou de nuage. Si tu parles de chantilly, ton enfant voudra goûter.
  easier: Propose-lui plutôt d’agiter les doigts dans le bol.
  harder: Ton enfant tient le bord d’une main et fouette de l’autre.
- id: 20431
  source: 'd9846099'
  title: La queue du renard
  why: Pour attraper ce qui bouge, il faut courir et tendre le bras en même temps.
  steps:
    - Coince le coin d’un torchon à l’arrière de ta ceinture.
    - Parade dans une pièce dégagée en vantant ta belle queue de renard.
    - Quand ton enfant vient la chercher, sauve-toi au petit trot, en courbes douces.
    - Une fois qu’elle est volée, continue de te vanter, puis tâte derrière toi et pousse un cri.
    - Supplie qu’on te la rende, et fais-la repousser.
  tip: 'Évite les arrêts brusques : ton enfant est juste derrière tes genoux.'
  easier: Déplace-toi à quatre pattes.
  harder: Tourne lentement sur place, pour l’obliger à courir autour de toi.
- id: 20433
  source: 'e5c97586'
  title: En bateau sur les fesses
  why: Planter les talons et faire suivre le reste, c’est une toute nouvelle façon de traverser une pièce.
  steps:
    - Assieds-toi sur un sol lisse et montre comment avancer en pliant les genoux, avec un « teuf-teuf » de remorqueur.
    - Éloigne-toi un peu et ouvre les jambes pour faire le port.
    - Fais sonner la corne de brume pour appeler ton enfant.
    - Quand le bateau accoste, referme le port autour de lui et balancez-vous.
    - Laisse-le repartir en marche arrière et reprendre la mer.
  tip: Un pantalon long glisse bien, et des talons nus accrochent bien.
  easier: Les mains peuvent pousser sur le sol, comme des rames.
  harder: Déplace le port sur le côté, pour obliger le bateau à tourner.
- id: 20434
  source: 'c8b6855c'
  title: Le mouchoir tombé du ciel
  why: Un mouchoir tombe assez lentement pour que de petites mains arrivent à temps.
  steps:
    - Déplie un mouchoir en papier et tiens-le bien haut, un peu devant ton enfant.
    - Dis « Prépare tes mains » et attends que les deux soient tendues.
    - Lâche-le en chantant une note qui descend avec lui.
    - 'Entre les mains, dans le poing ou contre le ventre : tout compte.'
    - Lisse-le et fais-le tomber à nouveau.
  tip: Sépare les épaisseurs. Une seule tombe deux fois moins vite.
  easier: Lâche-le juste au-dessus de ses bras.
  harder: 'Lâche-le à un pas de distance : il faudra aller à sa rencontre.'
