- id: 20701
  source: '36b7d930'
  title: Le culbuto
  why: Pour revenir en position assise en se balançant, il faut garder le corps bien en boule.
  steps:
    - Sur un tapis épais ou dans l’herbe, avec de la place derrière, ton enfant s’assoit en serrant ses genoux, le menton rentré.
    - Agenouille-toi à côté, une main prête derrière sa tête. « Allez, petit culbuto, on se couche. »
    - Le culbuto bascule en arrière jusqu’aux omoplates, puis se rassoit aussitôt.
    - Étonne-toi, demande poliment, puis essaie une berceuse. Il se relève à chaque fois.
    - Après cinq ou six bascules, vois s’il peut s’arrêter en haut sans poser les pieds.
  tip: En regardant son ventre, ton enfant garde le dos rond et la tête loin du sol.
  easier: Ton enfant passe les mains sous ses cuisses et lance les pieds en avant pour remonter.
  harder: Il faut rester en équilibre en haut et te faire coucou des deux mains.
- id: 20702
  source: '331f6758'
  title: La patate chaude
  why: Rattraper et relancer commencent à ne faire qu’un seul geste.
  steps:
    - Sors une balle molle d’un four imaginaire, en la faisant sauter d’une main à l’autre et en soufflant. « Ouh ! Aïe ! »
    - À deux pas de distance, lance-la à ton enfant, qui doit s’en débarrasser tout de suite.
    - Gardez-la en l’air, avec beaucoup de petits cris.
    - Après dix réceptions en tout, elle a refroidi, et la personne qui la tient fait semblant de mordre dedans.
    - Enfourne la suivante.
  tip: 'Quand on se presse, on lance n’importe comment : garde des lancers lents, même si ta voix panique.'
  easier: Asseyez-vous tout près et passez-la de main en main.
  harder: Si elle tombe, elle se réchauffe, et on recompte depuis le début.
- id: 20703
  source: '25767d9d'
  title: Un genou à terre
  why: 'Chaque raté amène à rattraper dans une nouvelle position : faire tomber le ballon, c’est la moitié du plaisir.'
  steps:
    - Faites-vous des passes avec un gros ballon, dans l’herbe.
    - Qui le fait tomber met un genou à terre.
    - Au raté suivant, on met les deux genoux, et à celui d’après, on s’assoit.
    - Chaque ballon rattrapé fait remonter d’un cran.
    - La partie s’arrête quand vous êtes à nouveau debout en même temps.
  tip: Rates-en un ou deux dès le début, pour descendre avant ton enfant. Un mauvais lancer se rejoue toujours.
  easier: Un seul ballon rattrapé remet ton enfant debout.
  harder: Trois ballons rattrapés de suite donnent droit à un essai sur une jambe.
- id: 20704
  source: 'de1e2ed7'
  title: Le colis à un rebond
  why: Dans une passe avec rebond, on vise un endroit pour arriver à un autre.
  steps:
    - Dessine à la craie un grand timbre carré sur un sol dur, loin des voitures.
    - Placez-vous de part et d’autre, à deux pas.
    - Explique que le colis doit toucher le timbre avant d’être livré.
    - Ton enfant le pousse des deux mains, en partant de la poitrine.
    - Attrape-le, secoue-le, devine ce qu’il contient et expédies-en un à ton tour.
  tip: 'Après un rebond, le ballon arrive par en dessous : il faut l’attendre les doigts vers le bas.'
  easier: Autorise deux rebonds en route.
  harder: Dessine un timbre plus petit à l’intérieur, pour les envois express.
- id: 20705
  source: 'e1e3bd83'
  title: Au bord de la table
  why: Ton enfant devine la trajectoire d’une boule et place son gobelet au bon endroit avant elle.
  steps:
    - Façonne trois boules bien rondes en papier alu.
    - Poste ton enfant à un bout de la table, avec un gobelet tenu juste sous le bord.
    - 'Fais rouler une boule depuis l’autre bout en criant : « Je ne peux pas m’arrêter ! »'
    - Ton enfant déplace le gobelet pour qu’elle tombe dedans.
    - Envoie les autres vers différents endroits du bord, puis changez de côté.
  tip: 'Les boules bosselées zigzaguent : lisse-les bien pour débuter.'
  easier: Fais-les rouler lentement depuis le milieu de la table.
  harder: Donne-lui un gobelet dans chaque main et envoie deux boules coup sur coup.
- id: 20706
  source: '0d6d0503'
  title: Le serpent en spirale
  why: Dans une courbe, c’est la main qui tient le papier qui dirige.
  steps:
    - Dessine une spirale de la taille d’une assiette, avec deux doigts d’écart entre les lignes et deux yeux au centre.
    - Assieds-toi avec ton enfant et dis-lui qu’une bête dort là, tout enroulée.
    - Laisse ton enfant découper en partant de l’extérieur et en tournant la feuille au fur et à mesure.
    - Gardez le tout à plat jusqu’à ce que les ciseaux arrivent aux yeux et soient posés.
    - Demande-lui de pincer la tête et de soulever lentement.
  tip: De la main gauche, c’est plus facile si la spirale s’enroule vers le centre dans le sens des aiguilles d’une montre. Un coup de ciseaux en travers, ça fait juste deux serpents.
  easier: Ne dessine que deux tours bien larges.
  harder: Ne laisse qu’un doigt entre les lignes, pour un serpent bien plus long.
- id: 20708
  source: 'fac6191f'
  title: La plus longue épluchure
  why: Pour guider une déchirure, il faut de tout petits gestes, les pouces bien rapprochés.
  steps:
    - Prenez une feuille de brouillon par personne.
    - Commencez à déchirer une bande le long d’un bord, et tournez juste avant le coin.
    - Continuez en tournant vers le centre, comme pour éplucher un fruit d’un seul tenant.
    - Quand une bande casse, elle est terminée.
    - Étale la plus longue par terre et demande à ton enfant de s’allonger à côté, pour voir qui dépasse l’autre.
  tip: Dis-lui de grignoter avec les doigts. Quand on tire un grand coup, ça file toujours vers le bord.
  easier: La bande reste aussi large que sa main.
  harder: Visez une épluchure plus longue que toi.
- id: 20709
  source: '4e9cc23a'
  title: Le champ d’astéroïdes
  why: Ton enfant choisit un chemin et guide son crayon dans des passages de plus en plus étroits.
  steps:
    - Asseyez-vous, et dessine dix taches éparpillées sur une feuille, avec une planète dans deux coins opposés.
    - Ton enfant doit voler d’une planète à l’autre sans lever le crayon.
    - Fais « Bang ! » chaque fois que le trait touche un rocher.
    - Ajoute trois nouveaux rochers, pile sur le chemin emprunté.
    - Continuez jusqu’à ce que l’espace soit trop encombré pour passer.
  tip: Le vaisseau est plus stable quand le côté de la main repose sur la feuille.
  easier: Commence avec cinq rochers bien espacés.
  harder: À chaque voyage, il faut faire le tour complet d’un rocher.
- id: 20711
  source: '7dc906fb'
  title: La pétanque des chaussettes
  why: 'Le plus près gagne : ton enfant doit doser la force de son lancer.'
  steps:
    - 'Prenez trois chaussettes roulées par personne, et laisse ton enfant faire glisser un couvercle sur le sol : c’est le cochonnet.'
    - Depuis le même endroit, lancez à tour de rôle, par en dessous, pour vous en approcher.
    - 'Après chaque lancer, demande : « Trop fort, pas assez, ou juste bien ? »'
    - Allez étudier le résultat d’un pas tranquille, les mains dans le dos.
    - Qui était le plus loin place le couvercle pour la partie suivante.
  tip: À la fin du geste, la main doit pointer vers le couvercle, paume vers le ciel.
  easier: Ton enfant lance deux pas plus près que toi.
  harder: Place le couvercle tout près pour une partie, et très loin pour la suivante.
- id: 20714
  source: '5bc69540'
  title: La boussole sauteuse
  why: Pour tourner en l’air, il faut de l’élan, et pour s’arrêter, un atterrissage solide.
  steps:
    - Place ton enfant dans un espace dégagé et choisissez un repère sur chaque mur.
    - Annonces-en un. « Fenêtre ! »
    - Ton enfant saute et atterrit face à lui, les deux bras pointés comme une aiguille.
    - Commence par les murs voisins, puis annonce celui qui est juste dans son dos.
    - De temps en temps, annonce celui qui est déjà en face.
  tip: Quand on regarde d’abord la cible, le corps a tendance à suivre.
  easier: On peut y arriver en plusieurs petits sauts.
  harder: Annonces-en trois d’affilée, à enchaîner de mémoire.
- id: 20715
  source: '5915340a'
  title: La descente à ski
  why: Les sauts de côté font travailler le bord des pieds comme aucun saut en avant.
  steps:
    - Trouve une longue ligne sur un sol sec et plat, loin des voitures, et place ton enfant à côté, à un bout.
    - Chausse-lui ses skis imaginaires, pieds joints, et donne-lui deux bâtons invisibles.
    - Ton enfant saute d’un côté à l’autre de la ligne, en avançant un peu à chaque fois.
    - Fais « Chhh » à chaque virage, et agite une cloche de vache près de l’arrivée.
    - Remontez ensemble en téléski, en traînant les pieds.
  tip: Les orteils doivent rester pointés vers le bas de la piste. Place-toi à l’arrivée, pour que ton enfant te fasse face.
  easier: On enjambe la ligne, un ski après l’autre.
  harder: Toute la descente se fait sans petit rebond entre les virages.
- id: 20716
  source: '6469e5a6'
  title: Atterrissage silencieux
  why: 'Un atterrissage silencieux est un atterrissage souple : sur les orteils, puis en pliant les genoux.'
  steps:
    - Vante-toi de pouvoir entendre n’importe quel saut au monde.
    - Regarde le plafond pendant que ton enfant, pieds nus, fait entre un et cinq sauts à côté de toi.
    - Dis combien tu en as entendu.
    - Si un saut t’a échappé, ton enfant gagne la manche.
    - Échangez les rôles, et demande-lui des conseils pour faire moins de bruit.
  tip: Avant de donner le moindre conseil, demande comment ferait un chat.
  easier: Jouez sur un tapis épais, et fredonne pendant ce temps.
  harder: Les sauts doivent se faire en arrière.
- id: 20717
  source: '83e99563'
  title: À cloche-chaussure
  needs: Commence à sauter à cloche-pied
  why: Avec une seule chaussure, on sait parfaitement quel pied reste en l’air.
  steps:
    - Quand ton enfant a une chaussure bien fermée, pose l’autre à trois sauts de là, sur un sol dégagé et bien loin des escaliers.
    - Annonce que le sol est inondé, et que le pied sans chaussure doit rester au sec.
    - Laisse ton enfant aller la chercher à cloche-pied.
    - Si le pied trempe, essore-le, et c’est reparti.
    - Demain, commencez par l’autre chaussure.
  tip: Le pied levé est plus facile à tenir replié derrière que tendu devant.
  easier: Ton enfant peut s’appuyer sur ton avant-bras tout du long.
  harder: La marée emporte la chaussure un peu plus loin.
- id: 20718
  source: '36ed9bb2'
  title: Trois par terre
  why: Ton enfant invente ses propres équilibres à partir d’un nombre.
  steps:
    - Explique que les mains, les pieds, les genoux, les coudes et les fesses peuvent toucher le sol, mais jamais la tête.
    - Annonce « Trois ! » et laisse ton enfant s’installer sur exactement ce nombre d’appuis.
    - Fais ta tournée d’inspection en comptant lentement.
    - Demande un autre trois, puis essayez cinq, deux et un.
    - Laisse ensuite ton enfant choisir un nombre pour toi.
  tip: 'La durée de l’inspection fait la difficulté : dépêche-toi quand ça tremble.'
  easier: Nomme les parties du corps à poser.
  harder: Demande deux, sans les pieds.
- id: 20719
  source: '978b2fd5'
  title: L’oiseau qui boit
  why: Quand la tête bascule en avant, une jambe doit partir en arrière pour faire contrepoids.
  steps:
    - 'Mets tes mains en coupe devant ton enfant, à hauteur de sa poitrine : c’est un abreuvoir à oiseaux.'
    - Demande-lui de déployer ses ailes et de lever une jambe en arrière pour faire la queue.
    - L’oiseau se penche, boit une gorgée bien bruyante et se redresse.
    - Baisse un peu les mains, puisque le niveau a baissé.
    - On change de jambe quand tu remets de l’eau.
  tip: Tes mains sont juste au bon endroit pour rattraper un oiseau qui perd l’équilibre.
  easier: La queue peut garder un orteil au sol.
  harder: Il faut boire trois gorgées sans reposer le pied.
- id: 20720
  source: '229a5854'
  title: Le magasin de chaises invisibles
  why: S’asseoir sur rien est un joli tour, qui demande des jambes très solides.
  steps:
    - Ton enfant entre pieds nus dans ton magasin. Souhaite-lui la bienvenue et montre fièrement un mur vide. « Notre plus belle chaise. Essayez-la donc. »
    - Ton enfant s’adosse au mur, avance les pieds d’un pas et se laisse glisser comme pour s’asseoir.
    - 'Pose une peluche sur ses genoux : c’est le chat du magasin. Ronronne tant qu’il y reste.'
    - Après avoir compté jusqu’à cinq environ, ton enfant se relève ou glisse doucement jusqu’au sol.
    - Présente-lui une chaise plus haute et une plus basse, puis essaie toi-même sa préférée.
  tip: Place ton pied devant ses orteils, pour que ses pieds ne puissent pas glisser.
  easier: Choisissez une chaise haute sur pattes, les genoux à peine pliés et le chat dans les bras.
  harder: On pose un instant un pied sur un repose-pied invisible.
- id: 20721
  source: 'a1d162a2'
  title: Touche-genou
  why: Attaquer et esquiver en même temps fait danser les pieds dans tous les sens.
  steps:
    - Mettez-vous face à face dans un espace dégagé et saluez-vous.
    - Ton enfant marque en touchant ton genou, et toi en touchant son épaule.
    - Tournez, avancez d’un bond, reculez. Il est interdit de bloquer et de s’enfuir.
    - Écartez-vous après chaque touche.
    - Jouez en cinq points, puis saluez-vous à nouveau.
  tip: 'Avec ces cibles différentes, ta tête reste bien au-dessus de la sienne : ne te penche donc pas.'
  easier: Garde un de tes pieds cloué au sol.
  harder: Seul l’arrière de ton genou compte.
- id: 20722
  source: 'd923e9af'
  title: Dans les cages
  why: En pas chassés, ton enfant se déplace tout en restant face au ballon.
  steps:
    - Pose deux pulls par terre, à quatre de ses pas l’un de l’autre, avec ton enfant au milieu.
    - 'Promène le ballon à gauche et à droite : ton enfant suit en pas chassés pour rester en face.'
    - Sans prévenir, fais-le rouler vers un côté.
    - Ton enfant se déplace et le ramasse avec les mains.
    - Rejouez le plus bel arrêt au ralenti.
  tip: 'Si ses jambes commencent à se croiser, dis : « J’écarte, je serre. »'
  easier: Rétrécis le but et regarde l’endroit que tu vas viser.
  harder: Ajoute quelques tirs doux avec rebond.
- id: 20725
  source: '33ffb97e'
  title: Le code secret des doigts
  why: Chaque position de la main demande de lever certains doigts et de bien garder les autres baissés.
  steps:
    - 'Lève la main, avec seulement l’index et le petit doigt dressés : c’est une serrure.'
    - Ton enfant fait la même forme et pose le bout de ses doigts contre les tiens.
    - Si c’est la bonne clé, fais « Bzzz, clic » et ouvre grand la main.
    - 'Change de serrure : le pouce et le petit doigt, par exemple, ou les trois du milieu.'
    - Après trois serrures, laisse ton enfant en inventer une pour te piéger.
  tip: Le pouce est bien pratique pour retenir les doigts qui ne veulent pas rester baissés.
  easier: Son autre main peut aider à former la clé.
  harder: Montre en même temps une serrure différente sur chaque main.
- id: 20726
  source: 'c5f8fc37'
  title: La patte de l’écureuil
  why: Faire passer des objets du bout des doigts à la paume, une main peut apprendre à le faire toute seule.
  steps:
    - Éparpille quelques petites pâtes et demande à ton enfant de mettre une main dans son dos.
    - L’autre est une patte d’écureuil, qui ramasse une pâte et la range au creux de la paume.
    - Elle continue sa récolte jusqu’à en tenir trois ou quatre.
    - Puis elle les ramène une à une au bout des doigts et les glisse dans la bouteille pour l’hiver.
    - Secouez les provisions et repartez en chercher.
  tip: Les ressortir est bien plus dur que les ranger. Avec la paume vers le haut, le pouce peut pousser.
  easier: L’écureuil n’en prend que deux à la fois.
  harder: C’est au tour de l’autre main de faire l’écureuil.
- id: 20729
  source: '0eb3bb6f'
  title: La bataille de pouces
  why: Le pouce esquive et tourne pendant que le reste de la main ne bouge pas.
  steps:
    - Accrochez vos mains droites par les doigts, les pouces dessus.
    - Les lutteurs se saluent, puis sautent trois fois l’un par-dessus l’autre.
    - Chacun essaie ensuite de se poser sur l’autre, le temps de compter jusqu’à trois.
    - Laisse le tien faire le malin, s’allonger pour souffler et se faire prendre.
    - Changez de main pour le combat suivant.
  tip: 'N’offre que deux doigts à accrocher : ton pouce sera plus à sa hauteur.'
  easier: Une simple tape sur l’ongle suffit pour gagner.
  harder: Croisez les bras et menez deux combats à la fois.
- id: 20731
  source: '9de5b482'
  title: La soucoupe volante
  why: Un lancer en revers part du poignet, ce qui change beaucoup du lancer de balle.
  steps:
    - Étale un manteau dans l’herbe, c’est la planète Terre, et éloignez-vous de dix pas.
    - Ton enfant se met de profil, avec une assiette en carton à l’envers, tenue bien à plat contre son ventre.
    - Son bras se déplie et la laisse s’envoler.
    - Là où elle se pose, c’est une lune inconnue, et le vol suivant part de là.
    - Accueille les extraterrestres quand ils arrivent enfin sur Terre.
  tip: Deux ou trois assiettes emboîtées volent mieux. Dis-lui de la garder assez à plat pour ne pas renverser la soupe des extraterrestres.
  easier: Commencez à quatre pas de la Terre.
  harder: Il faut rentrer en trois vols au maximum.
- id: 20733
  source: 'ce978c44'
  title: Une-deux avec le mur
  why: Un mur rend exactement le tir qu’on lui a envoyé.
  steps:
    - Trouve un mur loin des fenêtres et des voitures, et présente-le comme un joueur qui n’a jamais raté une passe.
    - Place ton enfant à trois pas, pour lui faire une passe avec l’intérieur du pied.
    - Ton enfant va à la rencontre du ballon et refait une passe.
    - Compte combien de passes dure l’échange.
    - Interviewe ensuite les deux vedettes. Le mur est peu bavard.
  tip: En ouvrant le pied comme un pingouin, on a une surface bien plate pour frapper.
  easier: On arrête le ballon avec les mains entre deux passes.
  harder: La passe se fait en biais, pour que le ballon rebondisse vers toi.
- id: 20734
  source: '79d3cdb7'
  title: Peinture fraîche
  why: Se relever sans s’appuyer est un casse-tête que tout le corps doit résoudre.
  steps:
    - Asseyez-vous sur un tapis et peignez-vous mutuellement les mains avec de la peinture imaginaire.
    - On sonne à la porte. Il faut vous lever sans laisser de trace.
    - 'Laisse ton enfant trouver comment : en passant à genoux, en se balançant ou en croisant les jambes.'
    - Signale avec horreur chaque trace de main, surtout les tiennes.
    - Rasseyez-vous maintenant tout aussi proprement.
  tip: Tendre les bras loin devant ramène le poids au-dessus des pieds.
  easier: Ne peins qu’une seule main.
  harder: Partez à plat sur le dos.
- id: 20735
  source: '5a965cd1'
  title: Le tapis volant
  why: Les bras doivent tirer le poids de tout le corps.
  steps:
    - Plie une serviette sur un sol lisse et dégagé, bien loin de toute marche.
    - Ton enfant s’y allonge à plat ventre, les pieds levés.
    - 'Ses deux paumes se posent devant et tirent : le tapis glisse.'
    - Cite des pays à visiter dans la pièce, et joue les gens du coin à chaque escale.
    - Avant de se relever, ton enfant doit rouler hors de la serviette.
  tip: Garde le bord avant sous sa poitrine, sinon ses mains se posent dessus et rien n’avance.
  easier: Les orteils peuvent aider à pousser.
  harder: Le tapis pivote sur place et rentre en marche arrière.
- id: 20736
  source: 'e913ae05'
  title: La banquise fond
  why: Avec de moins en moins de place, ton enfant passe de deux pieds à un seul, puis à la pointe du pied.
  steps:
    - Pose une grande feuille de papier sur un tapis, loin des meubles, et fais-y monter ton pingouin, pieds nus.
    - Tourne autour comme un phoque curieux, en comptant jusqu’à cinq.
    - Envoie le pingouin nager, et plie la glace en deux.
    - Il remonte dessus, sans rien laisser tremper dans la mer, et tu recomptes.
    - Continue de la faire fondre jusqu’à ce qu’un pied finisse à l’eau. Plouf !
  tip: Fixer un point sur le mur aide plus que de regarder ses pieds.
  easier: Le phoque prête sa tête pour s’appuyer.
  harder: Il faut attraper et avaler un poisson imaginaire sans perdre l’équilibre.
- id: 20737
  source: 'b948b12d'
  title: La course au ralenti
  why: Une enjambée très lente se passe presque entièrement sur une jambe.
  steps:
    - Alignez-vous à cinq pas de la porte de la chambre.
    - Explique que la dernière personne arrivée gagne, mais qu’il faut toujours avancer.
    - Partez à immenses enjambées rêveuses, genoux hauts et bras en action.
    - 'Tourne lentement la tête et dis d’une voix traînante : « Ohhh nooon, je suis devaaant. »'
    - La victoire se fête à la même vitesse.
  tip: Exige de grands pas, sinon ton enfant risque de piétiner jusqu’au matin.
  easier: On garde une main sur le mur.
  harder: Chaque pied reste en l’air le temps de compter jusqu’à quatre.
- id: 20738
  source: 'ff96f75d'
  title: Saute la crevasse
  why: Dans une foulée bondissante, on décolle d’un pied et on atterrit sur l’autre sans cesser de courir.
  steps:
    - Quand le soleil est bas, place-toi sur une pelouse bien plate, de façon que ton ombre barre le chemin de ton enfant.
    - Annonce que c’est une crevasse sans fond.
    - Ton enfant prend son élan, tend une jambe, s’envole par-dessus et continue de courir.
    - Mets les mains sur les hanches pour l’élargir.
    - Lève les deux bras, bien écartés, pour faire deux crevasses de suite.
  tip: Si ton enfant s’arrête pour sauter à pieds joints, donne-lui un but à atteindre plus loin.
  easier: Mets-toi de profil pour l’amincir.
  harder: Il faut décoller de l’autre pied.
- id: 20739
  source: '8073ef3b'
  title: Le porc-épic endormi
  why: Pour tirer une paille d’un tas emmêlé, il faut bien regarder et avoir la main très calme.
  steps:
    - Assieds-toi par terre, tiens une douzaine de pailles debout en bouquet et laisse-les tomber.
    - Explique que ce tas est un porc-épic endormi.
    - Ton enfant lui retire ses piquants un par un, tant qu’aucun autre ne bouge.
    - Si ça tremble, le porc-épic grogne et c’est ton tour.
    - Continuez jusqu’à ce qu’il soit complètement chauve.
  tip: Quand on appuie sur un bout d’une paille, l’autre se lève, et il n’y a plus qu’à le pincer.
  easier: Étale le tas et ferme les yeux sur les petits frissons.
  harder: On les soulève à l’aide d’une autre paille.
- id: 20740
  source: '2103f8e3'
  title: L’araignée passe à table
  why: Les doigts ramassent tout pendant que le poignet reste en place.
  steps:
    - Étalez sur la table une feuille d’essuie-tout par personne.
    - Posez le bas de la paume au bord de la feuille, le bout des doigts sur le papier. Cette main est une araignée affamée.
    - Au signal « À table ! », les doigts se mettent en marche et ramènent le papier sous la paume.
    - Grignotez jusqu’à ce qu’on n’en voie plus rien.
    - La même main le remet à plat pour se resservir.
  tip: L’autre main viendra aider en douce. Charge-la de tenir une oreille.
  easier: Sers une demi-feuille.
  harder: Le repas se termine la main décollée de la table.
- id: 20741
  source: '087d0037'
  title: Le piano en planche
  why: Quand on lève une main en position de planche, le centre du corps doit tout stabiliser.
  steps:
    - Sur un tapis, ton enfant se met en appui sur les mains et les orteils, le corps long et droit.
    - 'Pose tes mains par terre juste devant les siennes : ce sont deux touches de piano.'
    - Chante une note grave quand l’une est touchée, et une note aiguë pour l’autre.
    - Laisse ton enfant jouer son morceau aussi longtemps que la planche tient.
    - Quand la fatigue arrive, ses genoux se posent en premier, et tu fais sonner toutes les notes à la fois.
  tip: Des pieds bien écartés empêchent les hanches de tourner. Dix secondes, c’est tout un concert.
  easier: Les genoux restent au sol.
  harder: Chaque main joue la touche du côté opposé.
- id: 20744
  source: '2f1577d9'
  title: Les pieds dans le caramel
  why: En passant le poids des talons aux orteils, ton enfant se déplace sans faire un seul pas.
  steps:
    - Mettez-vous côte à côte sur un sol lisse, à petite distance, et découvrez que vos pieds ne se décollent plus.
    - Remarquez que vos talons peuvent pivoter sur le côté.
    - Puis que vos orteils peuvent suivre.
    - Scandez « Talons, pointes, talons, pointes » en vous tortillant pour vous rejoindre.
    - Touchez-vous la main à l’arrivée, et repartez de la même façon.
  tip: Le mouvement devient fluide quand les bras se balancent à l’opposé des talons.
  easier: Mettez-vous face à un mur, les deux mains posées dessus.
  harder: 'Les pieds pivotent en sens inverse : les orteils se touchent, puis les talons.'
- id: 20745
  source: '230be87f'
  title: Peins le plafond avec tes pieds
  why: Tracer lentement une forme avec les deux jambes fait travailler le ventre en douceur.
  steps:
    - Allongez-vous par terre sur le dos, les bras en croix.
    - Serrez les pieds pour faire un pinceau, et trempez-le dans un pot imaginaire.
    - Levez les jambes et peignez lentement une grosse lune au-dessus de vous.
    - Laisse ton enfant ajouter un zigzag, des points pour les étoiles et tout ce qui manque à la nuit.
    - Reposez les pinceaux sans un bruit, pour ne pas éclabousser.
  tip: Si son dos se creuse, dis-lui de plier les genoux et de peindre plus petit.
  easier: On peint d’une seule jambe, l’autre pied à plat.
  harder: On peint deux ronds à la fois, en sens inverse.
- id: 20749
  source: '2f7882ec'
  title: Plus vite que le ballon
  why: Ton enfant choisit la vitesse de son adversaire, puis doit le dépasser.
  steps:
    - Sur une grande pelouse plate, ton enfant fait rouler le ballon droit devant.
    - Il faut alors le doubler en courant, en passant bien au large.
    - Une fois devant, ton enfant se retourne et écarte les jambes.
    - Le point compte si le ballon passe entre les deux.
    - Laisse ton enfant trouver quoi changer si le ballon s’est arrêté trop tôt ou a filé trop vite.
  tip: Il faut prendre plusieurs pas d’avance sur le ballon pour avoir le temps de se retourner.
  easier: C’est toi qui lances, lentement, et il suffit de passer devant.
  harder: Le ballon doit passer deux fois entre ses jambes sur un seul lancer.
- id: 20750
  source: '73bff472'
  title: La traversée du marécage
  why: Se retourner pour ramasser son dernier appui, sur une toute petite surface, demande du soin et de l’équilibre.
  steps:
    - Sur un tapis ou dans l’herbe, là où ils ne glisseront pas, plie deux torchons en carré. Tout autour, c’est le marécage.
    - Ton enfant se met debout sur l’un et pose l’autre devant.
    - Il faut passer dessus, puis se retourner et ramasser celui de derrière.
    - Fais un glouglou plein d’espoir dès qu’un talon dépasse.
    - Comptez en combien de coups on atteint l’autre rive.
  tip: Laisse ton enfant découvrir qu’un torchon jeté trop loin met l’autre hors de portée.
  easier: Déplie les torchons pour les agrandir.
  harder: On n’a droit qu’à une seule main.
- id: 20751
  source: '5cf246c5'
  title: La main sous alarme
  why: Pour frôler quelque chose sans le toucher, il faut bien maîtriser son crayon.
  steps:
    - 'Pose ta main, doigts écartés, sur une feuille et allume l’alarme : « Bip. »'
    - Mets ton enfant au défi d’en faire tout le tour au crayon, en passant entre chaque doigt.
    - Si le crayon effleure ta peau, sonne comme une petite alarme de voiture.
    - Ton enfant appuie sur une de tes phalanges pour l’arrêter, et continue.
    - Lève la main pour découvrir le gros gant dessiné.
  tip: 'Le crayon doit être bien droit pour passer dans les creux : c’est plus facile en le tenant près de la pointe.'
  easier: Serre les doigts pour faire une moufle.
  harder: Il faut tracer un deuxième trait entre le premier et ta main.
- id: 20752
  source: '15a5e032'
  title: L’ours rentre à reculons
  why: Reculer sur les mains et les pieds, c’est se diriger avec le côté qui n’y voit rien.
  steps:
    - 'Mets-toi debout, jambes écartées : tu es une grotte trop étroite pour y faire demi-tour.'
    - Ton enfant se met sur les mains et les pieds à quelques pas, dos à toi.
    - L’ours recule vers toi, en vérifiant le chemin entre ses genoux.
    - S’il frotte une paroi, gronde comme un éboulement.
    - Une fois passé, l’ours dort tout l’hiver, qui dure trois secondes, et la grotte déménage.
  tip: Les pieds nus accrochent mieux, et les trajets courts ménagent les poignets.
  easier: L’ours recule sur les mains et les genoux.
  harder: Tourne la grotte sur le côté, pour l’obliger à prendre un virage en reculant.
- id: 20753
  source: '7ef18b15'
  title: Le saut du dauphin
  why: Maintenir une balle sous l’eau demande du contrôle, et la rattraper ensuite, de la vitesse.
  steps:
    - Reste près de la baignoire, assieds ton enfant et donne-lui une petite balle creuse.
    - Demande-lui de l’enfoncer jusqu’au fond, près de ses genoux.
    - Le dos bien droit, ton enfant compte jusqu’à trois et retire vite les mains.
    - Quand la balle jaillit, il faut essayer de l’attraper avant le plouf, sans se lever.
    - Récompense le dauphin avec un poisson imaginaire.
  tip: 'Une balle tout juste recouverte saute souvent le plus haut : un fond d’eau suffit.'
  easier: Tu la lâches, et ton enfant l’attrape.
  harder: Il faut la tenir sous l’eau avec un seul doigt.
- id: 20754
  source: '3dff1aba'
  title: La tortue gobe-poisson
  why: Ton enfant doit avancer la main lentement, sans trembler, tout en se préparant à la retirer d’un coup.
  steps:
    - Place tes paumes face à face, écartées de la largeur des épaules, comme des mâchoires ouvertes.
    - Ton enfant fait nager une main à plat entre les deux et la laisse flotter là.
    - Prends un air endormi, puis referme doucement les mâchoires.
    - Le poisson doit essayer de se sauver à temps.
    - Après trois évasions ou trois prises, échangez les rôles.
  tip: Creuse les mains, pour que le poisson attrapé s’y sente comme dans un lit.
  easier: Renifle un grand coup avant chaque attaque.
  harder: 'Rapproche les mâchoires : le poisson doit en toucher une avant de fuir.'
