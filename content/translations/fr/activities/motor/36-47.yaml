- id: 20601
  source: 'e968efcf'
  title: La chenille en pâtes
  why: Pour enfiler, les mains échangent leurs rôles à chaque pâte.
  steps:
    - Noue une pâte en tube au bout d’une ficelle de 30 cm au maximum.
    - Présente une chenille qui n’a qu’une tête et rêve d’avoir un corps.
    - Laisse ton enfant glisser la ficelle dans une pâte, pincer le bout qui ressort et tirer.
    - La chenille se retourne pour admirer chaque nouveau morceau.
    - Fais un nœud au bout et laisse ton enfant l’emmener en promenade, clic-clac.
  tip: Une ficelle raide est bien plus facile qu’une ficelle molle. Tortille le bout en pointe dès qu’il s’effiloche.
  easier: Tiens la ficelle à la verticale pendant que ton enfant y fait tomber les pâtes.
  harder: Prends des pâtes plus étroites.
- id: 20602
  source: '677a3b0a'
  title: La brochette de feuilles
  why: Pour percer une feuille sans la déchirer, il faut pousser et savoir s’arrêter.
  steps:
    - Ramassez un tas de feuilles mortes et une fine brindille non pointue, puis asseyez-vous.
    - Passe commande pour un hérisson. « Dix feuilles, s’il vous plaît, bien serrées. »
    - La brindille dirigée loin des visages, ton enfant appuie une feuille sur le bout jusqu’à ce qu’il la traverse.
    - Il reste à la faire glisser et à ajouter la suivante.
    - Déposez la brochette sous un buisson pour le client.
  tip: Les feuilles souples conviennent, les feuilles sèches s’émiettent. Les miettes font un bon assaisonnement.
  easier: Tiens la brindille, pour lui laisser les deux mains pour la feuille.
  harder: Il faut plier chaque feuille et traverser les deux moitiés.
- id: 20604
  source: '97cfda96'
  title: L’invasion des crabes
  why: Ton enfant se tord et s’étire pour atteindre chaque pince, puis doit appuyer pour l’ouvrir.
  steps:
    - Avec son accord, accroche six pinces à linge aux manches, aux ourlets et dans le dos de ton enfant, en ne pinçant que du tissu.
    - 'Annonce la nouvelle : « Tu as des crabes partout ! »'
    - Explique qu’un crabe ne lâche que si on lui pince la queue.
    - Ronchonne d’une voix de crabe chaque fois qu’il y en a un qui part.
    - Ne bouge plus pendant que ton enfant les accroche tous à tes vêtements.
  tip: Teste d’abord les pinces et choisis celles au ressort le plus souple.
  easier: Mets tous les crabes devant.
  harder: On n’a droit qu’au pouce et à un seul doigt.
- id: 20605
  source: 'dde1d21e'
  title: Au salon de coiffure
  why: 'Une bande étroite tombe en un seul coup de ciseaux : c’est par là que commence le découpage.'
  steps:
    - Dessine un visage en bas d’une feuille et déchire le papier au-dessus en longues mèches.
    - Assieds-toi à côté de ton enfant et tiens le client par le menton. « Juste les pointes, s’il vous plaît. »
    - Laisse ton enfant couper de petits bouts, une mèche à la fois.
    - Parle de tes vacances, d’une voix de plus en plus inquiète à mesure que les cheveux raccourcissent.
    - Quand il ne reste rien, décide que tu adores.
  tip: Si le papier se plie entre les lames, vérifie que son pouce est bien en haut.
  easier: Tends chaque mèche, en gardant tes doigts bien à l’écart.
  harder: Ton enfant tient le client sans ton aide et coupe tout à la même longueur.
- id: 20606
  source: 'ec4b1daa'
  title: Le sol, c’est de la lave
  why: Pour faire de grands pas entre des îles molles, il faut un plan et un bon atterrissage.
  steps:
    - Dispose quatre ou cinq coussins plats sur un tapis, loin des meubles, avec une peluche sur le dernier.
    - Touche le sol et retire vite ta main. « De la lave ! »
    - Laisse ton enfant passer d’île en île.
    - Si un pied glisse dedans, il suffit de souffler dessus.
    - Pendant le sauvetage de la peluche, déplace un peu une île, pour que le retour soit différent.
  tip: Règle les écarts sur son enjambée, et teste chaque coussin du pied pour vérifier qu’il ne glisse pas.
  easier: Les îles se touchent.
  harder: Demande-lui de s’arrêter sur l’île du milieu et d’y tenir un instant sur une jambe.
- id: 20607
  source: '7e22978f'
  title: Feu rouge, feu vert
  why: Pour s’arrêter en pleine course, il faut plier les genoux et réagir vite.
  steps:
    - Sur une pelouse dégagée, place-toi à environ vingt pas de ton enfant.
    - Crie « Vert ! » en faisant tourner ton bras pour lancer la course.
    - Crie « Rouge ! » en levant la paume, et laisse ton enfant piler net.
    - 'Varie les durées : certains feux verts ne durent qu’une seconde.'
    - En arrivant jusqu’à toi, ton enfant devient le feu.
  tip: Ne renvoie personne au départ. Comptez ensemble les pas en trop et essayez d’en faire moins.
  easier: Annonce « Orange » avant chaque rouge, pour ralentir.
  harder: Fais seulement les gestes.
- id: 20608
  source: '8c5fff45'
  title: La couronne qui tangue
  why: Avec un objet sur la tête, ton enfant sait tout de suite si ses mouvements sont fluides.
  steps:
    - Plie un torchon en petit carré et couronne ton enfant.
    - Prie Sa Majesté de marcher jusqu’à la fenêtre pour saluer le peuple.
    - Sollicite un royal demi-tour, puis demande-lui de s’asseoir royalement par terre.
    - Chaque fois que la couronne tombe, accours comme un domestique affolé et remets-la.
    - Terminez par une grande révérence, qui la fait tomber dans ses mains.
  tip: Donne-lui quelque chose à regarder à hauteur d’yeux. C’est en cherchant à voir la couronne qu’on la perd.
  easier: Plie-le sans serrer, pour qu’il retombe un peu.
  harder: Il faut se relever en la gardant sur la tête.
- id: 20609
  source: '0d8034cb'
  title: Attrape et recule
  why: L’écart grandit et rétrécit, jusqu’à être juste comme il faut pour ton enfant.
  steps:
    - Commencez pieds contre pieds, en vous passant simplement un gros ballon mou.
    - À chaque ballon rattrapé, recule d’un petit pas.
    - À chaque ballon tombé, avance d’un pas.
    - En t’éloignant, mets tes mains en porte-voix et appelle comme depuis un autre pays.
    - À la fin, mesurez ensemble votre plus grand écart en comptant les pas.
  tip: Lance par en dessous, vers le ventre. Un ballon qui arrive au visage fait fermer les yeux.
  easier: Ne recule que d’une demi-chaussure à la fois.
  harder: Seuls comptent les ballons rattrapés sans toucher la poitrine.
- id: 20610
  source: 'a7b3fa39'
  title: La pêche du flamant rose
  why: En guettant le bon moment, ton enfant tient sur une jambe plus longtemps qu’en comptant.
  steps:
    - Explique que pour pêcher, les flamants lèvent un pied nu et ne bougent plus du tout.
    - Quand le pied est levé, fais frétiller ta main sur le sol dans sa direction.
    - Sauve-toi s’il redescend trop tôt.
    - Sinon, arrête-toi juste dessous et laisse-le se poser doucement sur toi.
    - Débats-toi, rends-toi, et envoie un poisson pour l’autre jambe.
  tip: 'Deux ou trois secondes, c’est long au début : que les premiers poissons soient téméraires.'
  easier: Une aile peut s’appuyer au mur.
  harder: Le poisson hésite le temps de compter jusqu’à six.
- id: 20611
  source: '623e2371'
  title: La rivière grossit
  why: Un obstacle qui s’élargit montre à ton enfant ce que les bras et les genoux ajoutent à un saut.
  steps:
    - Plie une serviette en bande étroite, sur un tapis ou dans l’herbe.
    - Ton enfant saute par-dessus sans élan, à pieds joints.
    - Pianote avec tes doigts. « Il a plu toute la nuit ! » Déplie un peu la serviette.
    - Fais pleuvoir encore après chaque traversée.
    - Quand ton enfant finit par atterrir dedans, il faut nager jusqu’à la rive, et le soleil ramène la rivière à un filet d’eau.
  tip: 'Pour préparer le saut, dis : « Bras derrière, genoux pliés, on s’envole. » Évite les sols durs, où la serviette glisse.'
  easier: Élargis de deux doigts seulement à chaque fois.
  harder: Il faut atterrir sans poser les mains.
- id: 20613
  source: 'ee150e5a'
  title: La table qui se sauve
  why: Avancer sur les mains et les pieds, le ventre en l’air, c’est le quatre-pattes à l’envers.
  steps:
    - Ton enfant s’assoit, pose les mains derrière et lève les fesses pour faire une table.
    - Pose une assiette sur son ventre et prépare-toi à dîner.
    - Regarde ailleurs un instant, pendant que la table file en crabe.
    - 'Suis-la en protestant : « Je n’avais pas fini ! »'
    - Laisse la table s’écrouler pour une pause entre deux plats.
  tip: C’est en arrière que c’est le plus facile. On secoue les poignets après chaque trajet.
  easier: La table peut avancer par à-coups, en s’asseyant entre deux pas.
  harder: Elle file sur le côté, sans perdre l’assiette.
- id: 20614
  source: 'cb074817'
  title: L’œuf touriste
  why: La cuillère doit rester à plat pendant que tout le corps s’étire, s’accroupit et se tourne.
  steps:
    - Ton enfant reste debout sur place et tient une cuillère en bois avec une petite chaussette en boule dessus. Cet œuf n’a jamais vu le monde.
    - 'Piaille : « Montre-moi tes orteils ! » Ton enfant s’accroupit et baisse la cuillère, sans bouger les pieds.'
    - Ensuite, l’œuf veut voir le plafond, puis ce qu’il y a derrière.
    - Extasie-toi à chaque panorama. Si l’œuf tombe, il rigole jusqu’à ce qu’on le remette.
    - Après la dernière visite, déroule la chaussette pour faire éclore le poussin.
  tip: Un pouce posé sur le dessus du manche empêche la cuillère de tourner.
  easier: On tient la cuillère tout près de l’œuf, à deux mains.
  harder: On passe la cuillère dans l’autre main, sans faire tomber l’œuf.
- id: 20615
  source: '6cf25bdf'
  title: Au galop jusqu’à l’écurie
  why: Au galop, le même pied reste toujours devant, ce qui donne à la course un nouveau rythme, un peu bancal.
  steps:
    - Tapote une jambe de ton enfant. « Voilà le cheval de tête. L’autre ne peut jamais le doubler. »
    - 'Essayez lentement, côte à côte : un pas en avant avec cette jambe, puis l’autre vient se ranger derrière.'
    - Accélérez jusqu’à rebondir, et claque la langue en rythme.
    - 'Galopez jusqu’à un arbre et crie « Hooo ! » : c’est l’heure du foin et du brossage.'
    - Au retour, c’est l’autre jambe qui mène.
  tip: Les enfants comprennent bien plus vite en bougeant à côté de toi qu’en te regardant.
  easier: Restez sur un pas chassé bien lent.
  harder: Galopez en cercle, en tenant des rênes imaginaires.
- id: 20616
  source: '2a759170'
  title: Au pied, le ballon !
  why: De petites touches légères sont plus difficiles qu’un grand coup de pied.
  steps:
    - 'Demande à ton enfant de donner un nom au ballon : c’est maintenant un chiot.'
    - Partez dans l’herbe, ton enfant le poussant du pied à petits coups.
    - S’il file devant, aboie à tue-tête jusqu’à ce qu’il soit rattrapé.
    - Arrêtez-vous près d’un arbre ou d’un banc pour le laisser renifler.
    - À la fin de la promenade, on lui enlève sa laisse d’un énorme coup de pied.
  tip: Dans l’herbe un peu haute, le chien est beaucoup plus obéissant.
  easier: Allez tout droit, et marche à côté pour servir de barrière.
  harder: Il faut lui faire faire le tour de l’arbre, avec les deux pieds.
- id: 20617
  source: 'db3f1217'
  title: Le pot de colle
  why: Avec deux parties du corps collées, ton enfant doit inventer une nouvelle façon d’avancer.
  steps:
    - Mets de la colle imaginaire sur la main de ton enfant, qui l’appuie sur le genou opposé.
    - Éloigne-toi de quelques pas sur un sol souple et dégagé, et demande-lui de te rejoindre lentement.
    - À l’arrivée, décolle le tout avec un long « schlouuurp ».
    - 'Colle autre chose : les deux genoux, par exemple, ou un coude sur une cuisse.'
    - 'Passe-lui le pot de colle : c’est ton tour.'
  tip: Laisse toujours au moins une main libre, pour pouvoir se rattraper.
  easier: Commence par une main collée sur le ventre.
  harder: Colle une main à un pied.
- id: 20618
  source: '2f252432'
  title: La soupe volante
  why: Sans rien à saisir, ton enfant n’a plus qu’à penser à se placer dessous.
  steps:
    - Donne à ton enfant un grand bol à tenir à deux mains et place-toi à deux pas.
    - Annonce un ingrédient pour la soupe. « Une patate ! »
    - Lance doucement une chaussette en boule, en cloche.
    - Continue avec un oignon, un navet et une vieille botte, chaque fois un peu sur le côté.
    - Goûte la soupe, puis fais-toi renvoyer tout le contenu du bol.
  tip: 'Laisse les chaussettes dans le bol : elles empêchent la suivante de rebondir dehors.'
  easier: Vise toi-même le bol.
  harder: Il faut attraper ce qui se mange et éviter les bottes.
- id: 20621
  source: '7827992d'
  title: Des pieds de singe
  why: Les orteils aussi savent attraper et lâcher, même si on le leur demande rarement.
  steps:
    - 'Au moment d’enlever les chaussettes, laisse-les tomber par terre : ce sont des bananes.'
    - Asseyez-vous comme deux singes, en appui sur les mains derrière vous.
    - Attrapes-en une en recroquevillant les orteils et soulève-la.
    - Laisse ton enfant en ramasser une et la passer à ta main, ou à ton pied.
    - Après chaque livraison, faites « Hou hou ha ha » en vous grattant.
  tip: Une chaussette fine et toute chiffonnée est la plus facile à saisir.
  easier: On la soulève avec le dessus du pied.
  harder: On le fait debout, une main au mur.
- id: 20622
  source: '5a23798d'
  title: Le tourniquet
  why: Ton enfant tient en équilibre sur les fesses, pieds levés, pendant que ses mains font tourner.
  steps:
    - Asseyez-vous sur un sol lisse, à bonne distance et loin des meubles.
    - Pliez les genoux et décollez tout juste les pieds du sol.
    - Poussez avec les mains jusqu’à faire un tour complet.
    - Chaque fois que ton enfant revient face à toi, fais une nouvelle grimace.
    - Après deux tours, le manège repart dans l’autre sens.
  tip: Si ton enfant bascule sans cesse en arrière, dis-lui de regarder ses genoux.
  easier: Les talons peuvent aider à pousser.
  harder: On pousse un grand coup, on serre ses genoux et on voit jusqu’où ça tourne.
- id: 20625
  source: 'cc4c99b9'
  title: Reste sur la route
  why: Pour rester entre deux lignes, le crayon doit ralentir dans les virages.
  steps:
    - Dessine une route sinueuse, large de deux doigts, avec une maison au bout.
    - Ajoute quelques moutons sur les bas-côtés.
    - Laisse ton enfant conduire un crayon depuis le départ, pendant que tu fais le moteur.
    - Bêle avec indignation à chaque sortie de route.
    - Refaites le trajet d’une autre couleur, pour voir si les moutons sont plus tranquilles.
  tip: 'Un crayon tout court ne laisse pas de place au poing : les doigts prennent le relais.'
  easier: Fais une route large, avec un seul virage tout doux.
  harder: Ajoute un pont étroit et une boucle.
- id: 20627
  source: '844b4b5f'
  title: Le piquet de slalom
  why: Ton enfant change de trajectoire en pleine course, sur un signal qu’il faut guetter.
  steps:
    - Sur une pelouse dégagée, tiens-toi raide comme un piquet, à dix pas de ton enfant.
    - Dis-lui de courir droit sur toi.
    - À mi-chemin, tends brusquement un bras pour indiquer de quel côté passer.
    - Fais « Zioum ! » et vibre à son passage.
    - Retourne-toi pour la descente suivante, et garde le suspense.
  tip: Tends le bras bien au-dessus de sa tête, et évite l’herbe mouillée.
  easier: Indique le côté avant le départ.
  harder: Donne le signal plus tard, et demande un tour complet autour de toi.
- id: 20629
  source: 'bb9252c3'
  title: Le lézard et le faucon
  why: Quand on rampe, chaque coude travaille avec le genou opposé.
  steps:
    - 'Ton enfant se met à plat ventre d’un côté de la pièce. Choisissez un coin éloigné : c’est son rocher.'
    - Explique que tu es un faucon myope, qui ne remarque que les fesses qui dépassent.
    - Bats des ailes pendant que le lézard traverse en rampant.
    - 'Si le lézard se soulève, plisse les yeux. « C’est un lézard, ça ? » Quand il s’aplatit, soupire : « Juste une bûche. »'
    - Quand il atteint le rocher, prends un air ahuri.
  tip: Des manches longues protègent les coudes, et les orteils nus poussent mieux.
  easier: Rapproche le rocher à deux longueurs de corps.
  harder: Le lézard rentre à reculons.
- id: 20630
  source: 'ec566f28'
  title: Sonne la cloche
  why: Pour toucher au sommet du saut, il faut accorder le bras et les jambes.
  steps:
    - Demande à ton enfant de tendre un bras en l’air, et laisse pendre ta main juste au-dessus de ses doigts.
    - Raconte que cette cloche n’a pas sonné depuis cent ans.
    - Quand ton enfant saute et la touche, fais un long « Donnnng ».
    - Monte-la de la largeur d’un doigt après chaque coup.
    - Quand elle devient trop haute, redescends-la pour finir sur trois coups rapides.
  tip: Place-toi sur le côté, pour que ton enfant ne retombe pas sur tes pieds.
  easier: Suspends-la là où la pointe des pieds suffit presque.
  harder: Il faut la sonner des deux mains à la fois.
- id: 20631
  source: '28926496'
  title: Le bébé kangourou
  why: Avec un passager entre les genoux, les deux jambes sautent ensemble.
  steps:
    - 'Glisse une petite peluche entre les genoux de ton enfant : c’est son bébé kangourou.'
    - 'Fais-lui dire d’une petite voix : « Emmène-moi à la porte ! »'
    - Laisse ton enfant y aller par petits bonds, pendant que la voix du bébé tressaute.
    - S’il tombe, on s’arrête pour le remettre en place.
    - À l’arrivée, le bébé kangourou veut aller ailleurs.
  tip: C’est juste au-dessus des genoux que ça tient le mieux. Cinq ou six bonds font un bon trajet.
  easier: On a le droit de se dandiner.
  harder: Il faut arriver en moins de bonds, mais plus longs.
- id: 20634
  source: '3a00642c'
  title: La photo de la victoire
  why: Arrêter un ballon sous le pied, c’est tenir sur une jambe, et au bon moment.
  steps:
    - 'Montre à ton enfant la pose de la victoire : un pied légèrement posé sur le ballon, les mains sur les hanches.'
    - Place-toi à quelques pas et fais lentement rouler le ballon vers ton enfant.
    - Ton enfant l’arrête en l’effleurant de la semelle, le poids sur l’autre jambe, et prend la pose.
    - Fais une photo avec tes doigts. « Clic ! »
    - Demande-lui de te le renvoyer pour la photo suivante.
  tip: Jouez dans l’herbe, et dis-lui que le ballon est un œuf à ne pas écraser.
  easier: Le talon reste au sol, et le ballon se bloque sous les orteils levés.
  harder: Bataille avec ton appareil photo, pour faire durer la pose.
- id: 20635
  source: '6f3640bf'
  title: Puits ou collines
  why: Courir, s’accroupir et retourner proprement un gobelet, ce n’est pas simple quand on se dépêche.
  steps:
    - Répartis huit gobelets sur un sol dégagé, dont la moitié à l’envers.
    - Explique que tu les aimes en puits, ouverts vers le ciel. Ton enfant les aime en collines.
    - Au « Partez », retournez le plus possible de gobelets de l’autre camp.
    - Compte à rebours à voix haute à partir de vingt.
    - Arrêtez tout, regardez s’il y a plus de collines ou de puits, et changez de camp.
  tip: Joue à genoux. Cela équilibre la partie et évite que vos têtes se cognent.
  easier: Arrête de retourner les tiens à dix.
  harder: On joue d’une seule main, avec des gobelets plus espacés.
- id: 20636
  source: '9631c63a'
  title: Le cerceau qui fait bzzz
  why: Pour passer sans toucher, il faut savoir où sont ses bras et ses jambes, même ceux de derrière.
  steps:
    - Assieds-toi, une jambe tendue au sol, et arrondis un bras jusqu’à ton tibia pour faire un grand cerceau.
    - Préviens ton enfant que ce cerceau fait bzzz.
    - Laisse ton enfant s’y glisser, une partie du corps après l’autre.
    - Fais un petit « Bzzt » à chaque frôlement.
    - Après un passage silencieux, rétrécis un peu le cerceau.
  tip: Si un pied accroche, ouvre aussitôt le cerceau, pour que personne ne trébuche.
  easier: Lève ta main bien au-dessus de ta jambe.
  harder: On passe les pieds d’abord.
- id: 20637
  source: '0d734f02'
  title: À ras bord
  why: 'L’eau trahit la moindre secousse : ton enfant trouve sa démarche la plus douce.'
  steps:
    - Repérez, à environ dix pas, un arbre ou une plante qui a l’air d’avoir soif.
    - Donne à ton enfant un gobelet rempli presque jusqu’en haut.
    - Avance à pas de loup à ses côtés pendant le transport.
    - Laisse ton enfant verser ce qui reste, pendant que tu fais les glouglous de l’arbre.
    - Revenez en suivant les gouttes, et essayez d’en laisser moins la prochaine fois.
  tip: 'Choisis un gobelet rigide : un gobelet souple déborde dès qu’on le serre.'
  easier: Un demi-gobelet, à deux mains.
  harder: Un gobelet dans chaque main.
- id: 20639
  source: '30a0f314'
  title: La chenille factrice
  why: Un bout du corps doit attendre pendant que l’autre avance.
  steps:
    - Ton enfant se penche et pose les mains par terre, près de ses pieds.
    - Dis « Les mains s’en vont » et laisse-les avancer jusqu’à ce que le corps soit tout allongé.
    - Crie « Attendez-nous ! » pour les pieds, qui les rejoignent à petits pas.
    - Recommencez jusqu’à ce que la chenille t’apporte sa lettre imaginaire.
    - Lis-la à voix haute, et envoie une réponse au mur d’en face.
  tip: On peut plier les genoux. Si le ventre s’affaisse, c’est que les mains sont allées trop loin.
  easier: La chenille avance sur les mains et les genoux.
  harder: Les pieds partent les premiers, en marche arrière.
- id: 20641
  source: '9690c6ac'
  title: Le requin entre les îles
  why: Ton enfant choisit son moment, choisit son chemin, et en change si tu barres la route.
  steps:
    - Choisissez trois refuges sans danger dans l’herbe, par exemple deux arbres et un banc.
    - Rôde de l’un à l’autre, une main sur la tête en guise d’aileron.
    - Ton enfant file vers un autre refuge dès que le courage lui vient.
    - Coupe-lui tranquillement la route, pour l’obliger à t’éviter ou à faire demi-tour.
    - Qui se fait toucher reçoit une petite caresse d’aileron et repart librement.
  tip: Sois un requin souriant et un peu étourdi. Si c’est encore trop, sois un canard.
  easier: Fais de longues siestes, le dos tourné.
  harder: Ton enfant essaie de passer par les trois refuges sans s’arrêter.
- id: 20642
  source: 'f4e62466'
  title: Le super rebond
  why: Ton enfant découvre que plus on lance fort vers le sol, plus le ballon monte haut.
  steps:
    - Sur un sol dur, loin des voitures, laisse ton enfant lâcher un ballon léger qui rebondit bien.
    - Montre sur toi jusqu’où il est monté. « Seulement jusqu’à mon genou. »
    - Demande-lui de le lever au-dessus de sa tête et de le jeter par terre, à un grand pas devant ses pieds.
    - 'Annonce chaque nouveau record : le ventre, le menton, puis plus haut que ta tête.'
    - Laisse ton enfant lui courir après et le bloquer dans ses deux bras.
  tip: Montre à chaque fois l’endroit à viser. Un ballon jeté vers les orteils revient vers le nez.
  easier: 'Mets-toi à genoux : tu seras plus facile à battre.'
  harder: Commande un rebond pile à hauteur de ta hanche.
- id: 20643
  source: '7ce98b41'
  title: Mon ballon qui rebondit
  why: Chaque atterrissage doit devenir le départ du saut suivant.
  steps:
    - Trouve ton enfant à plat par terre, et regonfle ce ballon à la pompe jusqu’à ce qu’il soit debout.
    - Tapote l’air au-dessus de sa tête pour le faire rebondir.
    - Tapote vite pour de petits rebonds, lentement pour de grands.
    - Avance, pour que ton ballon te suive.
    - 'Tu entends un « pschhh » : regarde-le se dégonfler et retomber en tas.'
  tip: Déclenche la fuite après une dizaine de rebonds, avant que ses jambes s’en chargent.
  easier: Fais une pause entre deux tapes.
  harder: Dribble en arrière, puis dans un virage.
- id: 20645
  source: '637a40b3'
  title: Le chamboule-tout
  why: Une cible à hauteur de poitrine invite à un vrai lancer, bras levé et avec un pas.
  steps:
    - Laisse ton enfant monter une pyramide de trois gobelets sur une chaise.
    - Crie comme à la fête foraine « Trois lancers ! Un lot à gagner ! » et tends-lui des chaussettes en boule.
    - À trois pas, ton enfant montre les gobelets d’une main et lance de l’autre.
    - Remets un énorme lot invisible pour chaque lancer qui touche.
    - Le gros lot revient au lancer qui ne fait tomber que le gobelet du haut.
  tip: Le pied de devant doit être du côté de la main qui montre. Tapote-le pour le lui rappeler.
  easier: Prenez six gobelets, pour une cible plus large.
  harder: On avance ce pied au moment de lancer la chaussette.
- id: 20647
  source: '4937f886'
  title: Branche ou vague ?
  why: Ton enfant a une seconde pour choisir entre sauter et se baisser.
  steps:
    - Agenouille-toi face à ton enfant, assez loin pour que ton bras ne puisse pas l’atteindre. Ton enfant est sur une planche de surf.
    - 'Balaie l’air à hauteur de sa tête en criant « Branche ! » : il faut se baisser.'
    - 'Balaie le sol en criant « Vague ! » : il faut sauter.'
    - Mélange les deux, lentement au début.
    - En cas d’erreur, plouf, quelques brasses, et on remonte sur la planche.
  tip: Prends ton élan loin sur le côté, pour lui laisser voir ce qui arrive.
  easier: Alterne les deux régulièrement.
  harder: N’annonce plus rien, et envoie deux vagues de suite.
- id: 20649
  source: 'd46815d6'
  title: Les doigts gymnastes
  why: Deux doigts avancent à tour de rôle pendant que les autres restent repliés.
  steps:
    - Aide ton enfant à dresser deux doigts comme des jambes, en repliant les autres avec sa deuxième main.
    - 'Tends ton avant-bras : c’est la poutre.'
    - Commente à voix basse pendant que la gymnaste marche du coude au poignet.
    - Demande une jambe bien haut, un genou à terre et un équilibre sur un pied.
    - Terminez par un grand saut dans son autre paume, et donne une note.
  tip: Si les doigts glissent ensemble, demande à entendre chaque pas.
  easier: 'Tous les doigts peuvent marcher : c’est une araignée de cirque.'
  harder: L’enchaînement se fait à reculons, ou de l’autre main.
- id: 20650
  source: 'ef6f57a4'
  title: Le tandem
  why: Une jambe pousse pendant que l’autre cède, comme sur de vraies pédales.
  steps:
    - Assieds-toi en appui sur tes mains. Ton enfant s’allonge devant toi, ses pieds à plat contre les tiens.
    - Levez les pieds ensemble et laisse ton enfant commencer à pédaler.
    - Annonce une côte, et résiste un peu pour lui donner du travail.
    - Dans la descente, relâche tout et allez vite.
    - Crie « On freine ! » et poussez ensemble jusqu’à l’arrêt complet.
  tip: 'Ses jambes sont deux fois plus courtes que les tiennes : fais de tout petits cercles.'
  easier: Tes paumes servent de pédales.
  harder: Pédalez en arrière pour sortir d’une place de parking.
- id: 20652
  source: '2bdd7cce'
  title: Super-héros au décollage
  why: Décoller les bras et les jambes du sol fait travailler tout l’arrière du corps.
  steps:
    - Ton enfant se met à plat ventre, les bras tendus devant.
    - 'Fais les vérifications : tapote chaque bras et chaque jambe, qui se lèvent tour à tour.'
    - 'Lance le compte à rebours : au décollage, les quatre se lèvent ensemble.'
    - Fais le bruit du vent et décris ce qui défile en dessous.
    - Atterrissez sur un toit au bout d’environ cinq secondes, et demande qui il faut sauver ensuite.
  tip: Demande-lui de te raconter le paysage. Parler l’aide à bien respirer.
  easier: On vole seulement avec les bras.
  harder: On s’incline sur le côté pour contourner une tour.
- id: 20653
  source: '0e119a21'
  title: En orbite autour du ventre
  why: Les mains doivent se trouver là où les yeux ne peuvent pas aider.
  steps:
    - Roule une paire de chaussettes en boule et explique que c’est une fusée, et que ton enfant est la planète.
    - Demande-lui de la faire voler sur le côté, puis derrière son dos.
    - Grésille « Nous avons perdu le contact ! » pendant que l’autre main la cherche à tâtons.
    - Exulte comme toute la salle de contrôle quand elle revient devant.
    - Après trois orbites, essayez-en une autour des genoux.
  tip: Si la planète tourne aussi, pose doucement tes orteils contre les siens.
  easier: Ton enfant s’assoit et fait rouler la fusée par terre tout autour.
  harder: La fusée change de sens chaque fois que tu fais bip.
- id: 20654
  source: '54e6fdf4'
  title: Suivez cette oie !
  why: Ton enfant doit te suivre, s’arrêter et préparer ses bras, le tout à temps pour rattraper.
  steps:
    - Sur une pelouse bien plate, coince un ballon mou sous ton bras. Tu es une oie qui pond n’importe où, et ton enfant s’occupe de la ferme.
    - Pars en te dandinant et en faisant des courbes, ton enfant à tes trousses.
    - Arrête-toi, plie les genoux et fais trois « Couac » de plus en plus forts, le temps que ses bras se placent sous l’œuf.
    - Au troisième, lève l’aile et laisse-le tomber.
    - Un œuf rattrapé part au marché, un œuf tombé fait une omelette. Remets-le sous ton aile et repars.
  tip: 'Baisse-toi jusqu’à ce que le ballon soit plus bas que son menton : il tombera dans ses bras, loin de son visage.'
  easier: Continue tes « Couac » jusqu’à ce que ses mains touchent presque le ballon.
  harder: Ne crie qu’une fois, ou arrête-toi pour une fausse alerte et repars vite.
- id: 20655
  source: 'df23e66e'
  title: Un tronc sur la rivière
  why: Sur une poutre molle et arrondie, les pieds s’ajustent sans arrêt, surtout quand on s’accroupit.
  steps:
    - Roule une serviette de bain dans la longueur et pose-la sur un tapis.
    - Mets deux animaux dans la rivière, un de chaque côté, à portée de main depuis le tronc.
    - Laisse ton enfant avancer dessus à petits pas, pieds nus.
    - À chaque animal, il faut plier les genoux, le repêcher et se relever.
    - Attends sur l’autre rive pour recevoir les passagers tout dégoulinants.
  tip: 'En pas de côté, on est plus stable : c’est une bonne façon de commencer.'
  easier: Plie la serviette à plat, comme une planche.
  harder: Il faut faire demi-tour au milieu et les ramener au départ.
- id: 20656
  source: '03b6d588'
  title: Le bowling à l’envers
  why: Viser entre ses propres genoux renouvelle complètement un simple lancer.
  steps:
    - Pose une boîte de céréales debout par terre et emmène ton enfant à trois pas, dos à elle.
    - 'Fais dire à la boîte : « Je ne risque rien. Personne ne me regarde. »'
    - Ton enfant écarte les pieds, se penche et vise.
    - Ses deux mains poussent le ballon en arrière, entre ses jambes.
    - La boîte tombe, stupéfaite.
  tip: Entre deux tirs, demande-lui de se relever et d’aller chercher le ballon, pour ne jamais rester longtemps la tête en bas.
  easier: Aligne deux ou trois boîtes.
  harder: Tourne la boîte pour qu’elle se présente par la tranche.
