- id: 10701
  source: '286df79a'
  title: Le voyage du glaçon
  why: En quelques minutes, ton enfant sent un objet anguleux et sec devenir rond, glissant, puis plus rien.
  steps:
    - Rince un glaçon, mets-le dans le bol et demande à ton enfant de trouver ses coins du bout du doigt.
    - Faites-le passer entre vous, trois secondes à chaque fois, en vous réchauffant les mains dans la serviette entre deux tours.
    - Cherchez à nouveau les coins. Qui les a pris ?
    - Verse un peu d’eau tiède dans le bol et laisse ton enfant chercher la zone froide autour du glaçon.
    - Ton enfant continue de le toucher et annonce l’instant où il ne reste plus rien.
  tip: 'Faites silence en versant l’eau : le glaçon craque souvent tout haut.'
  easier: On le pousse dans le bol sans le prendre.
  harder: On creuse un trou sur un côté rien qu’avec le pouce, quelques secondes à la fois.
- id: 10703
  source: '3ca05453'
  title: Bataille d’odeurs
  why: Ton enfant compare chaque odeur au souvenir de la précédente, sans avoir à les nommer.
  steps:
    - Gratte le citron, froisse les herbes et sors le savon. Demande à ton enfant de s’asseoir et de fermer les yeux.
    - Présente un objet à la fois sous son nez, dans n’importe quel ordre, en disant « Sens ».
    - Quand la même odeur revient deux fois de suite, ton enfant se tape les genoux et crie « Bataille ! »
    - Laisse ton enfant regarder pour vérifier, puis continue.
    - Après trois batailles, échangez vos places.
  tip: Repose et reprends l’objet à chaque fois, pour qu’une répétition prenne autant de temps qu’un changement.
  easier: Jouez seulement avec le citron et le savon.
  harder: Va plus vite, ou tiens chaque objet plus loin de son nez.
- id: 10704
  source: 'c23bc019'
  title: Léger, moyen, lourd
  why: Trouver le poids du milieu demande de soupeser avec plus de soin que pour trouver le plus lourd.
  steps:
    - En cachette, mets une cuillère en métal dans un sac, trois dans un autre et six dans un troisième. Roule le haut des sacs.
    - Explique que ce sont les pique-niques d’une souris, d’un chien et d’un éléphant, et que les étiquettes sont tombées.
    - Laisse ton enfant les soulever par le haut, deux par deux, et les ranger dans l’ordre.
    - Déballez pour vérifier, et joue la réaction de la souris si elle reçoit le mauvais sac.
  tip: On sent mieux le poids en montant et descendant lentement la main qu’en restant immobile.
  easier: Laisse le sac de la souris vide.
  harder: Mets deux, trois et quatre cuillères.
- id: 10706
  source: 'eac9a44e'
  title: Du dos à la feuille
  why: Un trait entre par le dos de ton enfant et ressort par sa main.
  steps:
    - Installe ton enfant devant toi avec du papier et un crayon, et pense à quelque chose de simple, comme une maison.
    - Trace le premier trait dans son dos avec ton doigt, et attends que sa main le dessine.
    - Envoie la suite, un trait à la fois, sans regarder la feuille.
    - Dessine ton idée à côté de son dessin, et amusez-vous de tout ce qui a changé en route.
  tip: Pose ton doigt une seconde au début de chaque trait avant de démarrer.
  easier: Envoie des signes isolés, comme une croix ou trois points.
  harder: Demande-lui de deviner le dessin avant le dernier trait.
- id: 10707
  source: '202fa6f9'
  title: Le bras qui se souvient
  why: Les muscles peuvent retenir une position que les yeux n’ont jamais vue.
  steps:
    - Ton enfant s’assoit et ferme les yeux. Guide doucement un de ses bras dans une position.
    - Dis « Bras, souviens-toi » et laisse-le ainsi en comptant jusqu’à trois.
    - Ton enfant le laisse retomber et le secoue jusqu’à ce qu’il soit tout embrouillé.
    - Demande au bras de retrouver sa place, puis laisse ton enfant regarder. Montre entre le pouce et l’index de combien il s’en est fallu.
  tip: Jouez près d’un mur et garde ton doigt à l’endroit où était sa main.
  easier: Choisis un bras tout droit, en l’air ou sur le côté, et sautez l’étape où on le secoue.
  harder: Demande à l’autre bras de prendre la position.
- id: 10708
  source: '65744922'
  title: La boussole vivante
  why: Ton enfant se repère dans la pièce en sentant de combien son corps a tourné.
  steps:
    - Asseyez-vous au milieu d’un sol dégagé et choisissez ensemble un repère sur chaque mur.
    - Ton enfant s’assoit face à la porte et ferme les yeux.
    - Les mains sur ses épaules, aide ton enfant à pivoter lentement sur les fesses, sans faire un tour complet.
    - Demande « Qu’est-ce qu’il y a devant ton nez ? » et laisse ton enfant regarder.
    - La fois suivante, demande-lui de montrer la porte, où qu’elle soit passée.
  tip: Si ton enfant se guide à la lueur de la fenêtre ou au son de ta voix, dis-lui bravo. Les marins faisaient à peu près pareil.
  easier: Ne faites que des quarts de tour.
  harder: Tourne dans un sens, puis un peu dans l’autre.
- id: 10709
  source: '53f6ab76'
  title: Nez éteint, nez allumé
  why: Une bonne part du goût est en fait une odeur, et ton enfant peut surprendre l’instant où elle arrive.
  steps:
    - Asseyez-vous avec un fruit mûr qui lui plaît, écrasé en purée lisse.
    - Demande à ton enfant d’éteindre son nez en le pinçant doucement, et de respirer par la bouche.
    - Ton enfant lèche un peu de purée sur la cuillère et te dit ce que ça donne. C’est sucré, peut-être, mais sucré comme quoi ?
    - 'Dis « Allume ton nez ! » : il faut lâcher et souffler.'
    - Demande ce qui vient d’arriver.
  tip: La fraise et la mangue font un grand effet. Garde ce jeu pour un jour sans rhume.
  easier: Fais-le d’abord toi-même, avec une réaction spectaculaire.
  harder: Yeux fermés et nez éteint, on essaie de distinguer deux fruits.
- id: 10711
  source: '5c918fea'
  title: Le pouce sauteur
  why: Ton enfant découvre que ses deux yeux voient depuis toujours deux images différentes.
  steps:
    - Demande à ton enfant de se cacher un œil et de tendre l’autre bras, pouce levé.
    - Place-toi à quelques pas et demande-lui de cacher ton nez derrière ce pouce.
    - Sans bouger le pouce du tout, ton enfant fait glisser sa main sur l’autre œil.
    - Accuse le pouce d’avoir sauté. Laisse ton enfant passer d’un œil à l’autre pour le prendre sur le fait.
    - Rapprochez-le de son visage. Est-ce qu’il saute plus loin ?
  tip: Le pouce bouge moins quand le coude est posé sur un genou.
  easier: Tu caches ses yeux tour à tour pendant que ton enfant s’occupe du pouce.
  harder: Il faut le faire sauter pile d’une fenêtre lointaine à la suivante.
- id: 10712
  source: 'f82fb815'
  title: Retrouve ton caillou
  why: Tous les cailloux se ressemblent, jusqu’à ce que les doigts en connaissent vraiment un.
  steps:
    - Ramassez quatre cailloux à peu près de la même taille, et laisse ton enfant en adopter un et lui donner un nom.
    - Laisse-lui une minute pour faire connaissance. A-t-il un creux, une arête, un ventre tout lisse ?
    - Asseyez-vous par terre, et pose les cailloux un par un dans ses mains, derrière son dos.
    - Ton enfant dit « Inconnu » jusqu’à ce que le sien revienne.
    - Demande à voir le détail qui a permis de le reconnaître.
  tip: 'Son caillou sera réchauffé par ses mains : dorlote les autres pendant ce temps.'
  easier: Prenez deux cailloux de formes très différentes.
  harder: Fais un tour entier sans son caillou.
- id: 10713
  source: '2fa2e5db'
  title: Stop avant que ça déborde
  why: 'Une bouteille qui se remplit chante de plus en plus aigu : les oreilles savent où en est l’eau.'
  steps:
    - Assieds ton enfant dans le bain, agenouille-toi à côté et verse un mince filet d’eau dans la bouteille, pendant que ton enfant regarde et écoute.
    - Imitez le son ensemble, en glissant du grave au très aigu.
    - Vide-la, et recommence pendant que ses yeux sont fermés.
    - Ton enfant crie « Stop ! » le plus près possible du bord. Trop tard, et ça déborde sur ses orteils.
    - Marque le niveau avec ton doigt et voyez si l’essai suivant fait mieux.
  tip: Vise le milieu. L’eau qui coule le long de la paroi ne chante pas.
  easier: Ton enfant garde les yeux ouverts, et ta main cache le haut de la bouteille.
  harder: Demande une bouteille remplie exactement à moitié.
- id: 10714
  source: '7c404548'
  title: Combien d’oiseaux ?
  why: 'Certains coins de peau savent compter, d’autres ne font que deviner : ton enfant va s’en apercevoir.'
  steps:
    - Pose un, deux ou trois doigts écartés sur le dos de ton enfant, tous au même instant. « Combien d’oiseaux ? »
    - Après quelques tours, fais-les se poser bien serrés.
    - Quand la réponse est « Un », montre-lui ta main sans changer la position des doigts.
    - Essaie le même groupe dans sa paume, les yeux fermés. La main ne se laisse pas avoir !
    - Laisse ton enfant piéger ton dos à son tour.
  tip: 'Dis-lui dès le début que tous les dos sont nuls à ce jeu : se tromper devient alors le plus drôle.'
  easier: Pose un oiseau, ou deux très éloignés.
  harder: Essayez un bras, un tibia et la plante d’un pied, pour voir qui compte le mieux.
- id: 10716
  source: 'da725a0a'
  title: Du coin de l’œil
  why: Ton enfant voit bien au-delà de l’endroit que ses yeux regardent.
  steps:
    - Assieds ton enfant, agenouille-toi derrière et donne-lui un point à fixer droit devant.
    - Fais un lapin avec deux doigts, à bout de bras, et avance-le en douce depuis l’arrière de son oreille.
    - Ton enfant crie « Lapin ! » dès qu’il apparaît. Fige-toi, pour lui montrer comme il est encore loin derrière.
    - Essaie de l’autre côté, puis par en haut.
    - Cherchez si le lapin va plus loin avec les oreilles immobiles ou en les remuant.
  tip: Froisse tes deux manches, sinon on entend de quel côté il arrive.
  easier: Agite toute la main.
  harder: Continue d’avancer jusqu’à ce que ton enfant puisse dire combien d’oreilles sont dressées.
- id: 10717
  source: '72ea6c06'
  title: Les bras qui s’envolent
  why: Après une longue poussée, les muscles continuent tout seuls, et de l’intérieur, on dirait de la magie.
  steps:
    - Agenouille-toi face à ton enfant, qui reste debout, les bras tendus le long du corps.
    - Place tes paumes ouvertes juste à l’extérieur de ses mains, comme deux murs.
    - Demande-lui de pousser les murs vers l’extérieur pendant que vous comptez à voix haute jusqu’à vingt-cinq.
    - Dis « Maintenant, relâche tout » et retire tes mains.
    - Regarde les ailes monter, et demande qui les soulève.
  tip: Ne lui dis pas ce qui va arriver. S’il ne se passe rien, ses coudes étaient sans doute pliés.
  easier: On pousse jusqu’à quinze, et on remarque simplement comme les bras sont légers.
  harder: On pousse d’un seul bras, puis on compare les deux.
- id: 10718
  source: '292f5f64'
  title: Des oreilles de biche
  why: Avec les mains en coupe, ton enfant oriente ses oreilles comme on oriente son regard.
  steps:
    - Montre à ton enfant comment placer une main en coupe derrière chaque oreille et la pousser doucement vers l’avant.
    - À quelques pas, fais un « chhh » continu pendant que ton enfant met et enlève ses grandes oreilles.
    - Demande-lui de tourner ses mains vers l’arrière. Que devient ton bruit, et qu’entend-on à la place ?
    - Broutez comme deux biches, en levant parfois la tête pour viser un arbre qui bruisse.
  tip: Les doigts doivent être bien serrés, sans espace contre la tête.
  easier: Prête-lui tes mains, qui font de plus grandes oreilles.
  harder: Trouvez un son si faible que seules des oreilles de biche l’entendent.
- id: 10719
  source: '22c10150'
  title: L’appareil photo vivant
  why: Quand une vue ne dure que trois secondes, on la regarde de toutes ses forces.
  steps:
    - Place ton enfant près de quelque chose qui vaut le coup d’œil, comme de la mousse sur un mur. Ton enfant est un appareil photo, et ses paupières sont l’obturateur.
    - 'Ses pieds ne bougent pas, ses yeux sont fermés : tourne doucement ses épaules pour cadrer.'
    - Tapote sa tête en disant « Clic ». Ses yeux s’ouvrent le temps de compter jusqu’à trois, puis se referment.
    - Demande ce qu’il y a sur la photo, sans oublier les couleurs et les coins.
    - Prenez trois photos par personne, et élisez la plus belle du jour.
  tip: Enchaîne un très gros plan et une vue lointaine. Le contraste est saisissant.
  easier: Laisse l’obturateur ouvert pendant la description.
  harder: Prenez deux fois la même photo et trouvez ce que la première avait raté.
- id: 10720
  source: '81756976'
  title: Un siège pour le pingouin
  why: Dans une même pièce, les objets semblent plus chauds ou plus froids selon leur matière.
  steps:
    - Raconte à ton enfant que sa main est un pingouin qui a le mal du pays et cherche l’endroit le plus froid où s’asseoir.
    - Fais-lui essayer le couvercle en métal, le livre et le pull.
    - Demande à ton enfant de ranger les sièges du plus glacé au plus douillet.
    - Dandinez-vous dans la pièce, loin des radiateurs, à la recherche de plus froid encore.
    - Laissez le pingouin assis en comptant jusqu’à vingt. Qu’est-il arrivé à sa banquise ?
  tip: Le dos de la main est meilleur juge que la paume.
  easier: Comparez seulement le couvercle et le pull.
  harder: Avant de toucher un nouvel objet, on prédit sa place dans la rangée.
- id: 10722
  source: 'd11b5b01'
  title: La petite équipe des pieds
  why: Rester immobile, c’est une foule de mouvements minuscules que ton enfant n’a jamais pris le temps de sentir.
  steps:
    - Mettez-vous pieds nus dans un espace dégagé, et raconte qu’une petite équipe, dans chaque pied, nous fait tenir debout.
    - Tes mains prêtes à rattraper, demande à ton enfant de regarder droit devant, de ne plus bouger et de guetter les petits tressaillements.
    - Demande-lui de se pencher à peine en avant. Qui travaille, maintenant ? Les orteils !
    - 'Un peu en arrière, puis sur le côté : demande quelle équipe est appelée en renfort.'
    - Laisse ton enfant s’allonger pour observer tes chevilles pendant que tu essaies.
  tip: Avec les pieds bien serrés, l’équipe a beaucoup plus de travail.
  easier: Ton enfant peut baisser les yeux pour voir ses orteils s’agripper.
  harder: On lève un pied, et on sent toute l’équipe paniquer.
- id: 10723
  source: 'f9caa154'
  title: Je serre de un à cinq
  why: Il y a plusieurs degrés entre doux et fort, et ton enfant peut apprendre à sentir chacun.
  steps:
    - Donnez-vous la main et serre à peine. « Ça, c’est un. »
    - Montre un cinq, ferme mais agréable, puis passe par tous les nombres entre les deux.
    - 'Envoie une pression mystère : ton enfant doit trouver son numéro.'
    - Demande-lui de t’en envoyer une à deviner.
    - Pour finir, baissez lentement la pression ensemble, jusqu’à ne plus savoir si vous serrez encore.
  tip: 'Donne-lui deux doigts : une petite main peut en faire tout le tour.'
  easier: 'Gardez trois réglages seulement : petit, moyen et grand.'
  harder: Demande-lui de te rendre ta pression exactement un cran plus fort.
- id: 10725
  source: '644b938f'
  title: La table-téléphone
  why: Un son trop faible pour traverser l’air peut résonner très fort à travers le bois.
  steps:
    - Asseyez-vous aux deux bouts de la table, et gratte dessous si doucement que ton enfant n’entend rien.
    - Demande-lui de coller une oreille sur le plateau, et refais exactement pareil.
    - 'Présente trois correspondants : un grattement, c’est la souris ; un petit tapotement, la poule ; un frottement, le serpent.'
    - 'Fais l’un des trois bruits et demande : « Qui est à l’appareil ? »'
    - Colle ton oreille à ton tour pour recevoir son appel.
  tip: Convenez de n’utiliser que le bout des doigts. Un coup de poing est très fort pour une oreille posée sur la table.
  easier: Ton enfant lève le pouce dès qu’un bruit se fait entendre.
  harder: Envoie trois appels de suite, à nommer dans l’ordre.
- id: 10727
  source: 'fc23106d'
  title: Ça descend par où ?
  why: Les chevilles remarquent une pente difficile à voir, et un filet d’eau dit si elles avaient raison.
  steps:
    - Sur une allée de parc en pente douce, placez-vous face à la montée, puis face à la descente. Dans quel sens les orteils de ton enfant s’écrasent-ils dans ses chaussures ?
    - Allez jusqu’à un endroit qui semble presque plat.
    - Ton enfant se tourne de chaque côté, interroge ses pieds, puis montre par où l’eau devrait couler.
    - Laisse ton enfant en verser un peu et suivre le filet qui s’en va.
    - Donnez un point aux pieds ou à l’eau, et cherchez un coin sec pour la manche suivante.
  tip: 'La plupart des allées penchent un peu d’un côté pour évacuer la pluie : la réponse est souvent sur le côté.'
  easier: Restez sur des pentes qui se voient.
  harder: Cherchez un endroit si plat que l’eau n’arrive pas à se décider.
- id: 10728
  source: 'fdc9485a'
  title: Sur la piste des pas
  why: À partir de quelques craquements et frottements, ton enfant reconstitue tout un trajet.
  steps:
    - Ton enfant s’assoit et ferme les yeux, et tu te tiens debout à côté.
    - Marche jusqu’à un endroit de la pièce, tapote un objet et reviens.
    - 'Dis : « Moi ? Je n’ai pas bougé. »'
    - Ton enfant prouve le contraire en refaisant ton trajet et en tapotant des objets jusqu’à retrouver le bon son.
    - Au voyage suivant, ajoute un saut ou un pas glissé, à refaire aussi.
  tip: Passer du tapis au sol dur est un indice généreux pour les premières parties.
  easier: Reste à ton point d’arrivée jusqu’à ce que son doigt montre où tu es.
  harder: Passe par trois endroits avant de revenir.
- id: 10730
  source: 'c739ec49'
  title: Les doigts emmêlés
  why: Quand les mains sont croisées, les yeux confondent les doigts, mais pas le toucher.
  steps:
    - Montre un doigt de ton enfant, sans le toucher, et demande-lui de le remuer. Facile.
    - Montre-lui comment croiser les poignets, mettre les paumes face à face et entrelacer les doigts.
    - Montre à nouveau un doigt, et salue celui qui répond. « Pas toi ! »
    - Touche maintenant celui que tu voulais, et regarde-le se réveiller aussitôt.
    - Emmêle tes propres mains et trompe-toi sur toute la ligne.
  tip: C’est le majeur et l’annulaire qu’on confond le plus.
  easier: On entrelace les doigts sans croiser les poignets.
  harder: Si c’est confortable, ton enfant ramène ses mains jointes par en dessous jusque sous son menton.
- id: 10732
  source: '8dbdbb4e'
  title: Une maison entre deux doigts
  why: 'Les choses lointaines prennent très peu de place dans l’œil : de quoi se sentir gigantesque.'
  steps:
    - Placez-vous dans un parc bien plat, le soleil dans le dos. Ton enfant se cache un œil et fait tenir une maison lointaine entre le pouce et l’index.
    - Demande à voir sa taille. Pas plus grosse qu’un petit pois !
    - Laisse ton enfant cueillir quelques arbres et les mettre dans sa poche.
    - Recule de quelques pas à la fois, en restant bien en vue, jusqu’à ce que ta tête tienne entre ses doigts. Couine quand ils se serrent.
    - Reviens vers ton enfant, pour forcer ses doigts à s’ouvrir.
  tip: Plus sa main est près de son visage, plus elle attrape de grandes choses.
  easier: On efface les choses avec toute la paume.
  harder: On place sa main à plat pour qu’un passant lointain semble marcher dessus.
- id: 10733
  source: '0edafa78'
  title: Les mains dépareillées
  why: Ton enfant fait changer la teinte de sa propre paume, puis regarde la couleur revenir peu à peu.
  steps:
    - Sous une bonne lumière, ton enfant place ses paumes côte à côte. Constatez qu’elles font la paire.
    - Une main part en vacances, tout en haut au-dessus de sa tête, pendant que l’autre pend. Chantez une chanson entière.
    - Annonce « On rentre ! » et rapprochez à nouveau les paumes. Laquelle est la plus pâle ? La sensation est-elle différente aussi ?
    - Continuez de regarder jusqu’à ce que ton enfant les trouve à nouveau pareilles.
    - Lève une de tes mains pendant que ton enfant a le dos tourné, puis montre les deux. Laquelle est partie en voyage ?
  tip: 'La différence ne dure que quelques secondes : regardez tout de suite.'
  easier: Laisse ton enfant appuyer sur ton ongle, relâcher et voir la couleur revenir d’un coup.
  harder: Regardez plutôt le dos de vos mains, et cherchez où les veines se sont aplaties.
- id: 10735
  source: '98f8b3fd'
  title: La mer dans un gobelet
  why: Comme un coquillage, les objets creux recueillent les bruits légers d’une pièce, et chacun sonne un peu différemment.
  steps:
    - Assieds-toi, approche un gobelet vide de ton oreille et prends un air émerveillé. « Il y a la mer là-dedans ! »
    - Laisse ton enfant écouter, le bord incliné pour laisser un petit espace contre sa tête.
    - Montre-lui comment l’éloigner et le rapprocher lentement pour faire des vagues.
    - Fais-lui essayer la boîte et le tube. Quelle mer est la plus grave ? Laquelle ressemble plutôt au vent ?
    - Enfonce la chaussette dans le gobelet et fais-lui écouter à nouveau. Qui a épongé la mer ?
  tip: Installez-vous près de quelque chose qui ronronne, comme le frigo, et convenez que personne ne parle dans le tube.
  easier: Utilise seulement le gobelet, et tiens-le toi-même.
  harder: Donne-lui le gobelet pour une oreille et la boîte pour l’autre, et demande quel côté est le plus aigu.
- id: 10737
  source: '92a227b2'
  title: Le chapeau fantôme
  why: La peau continue de sentir un chapeau parti, et cesse de sentir celui qui reste.
  steps:
    - Place-toi derrière ton enfant et pose sur sa tête un chapeau léger qui ne serre pas.
    - Tapote tout autour et, en plein tapotage, retire-le en douce ou laisse-le.
    - 'Compte jusqu’à cinq, puis demande : « Chapeau ou fantôme ? »'
    - Ton enfant doit répondre sans bouger la tête, les mains sur les genoux.
    - Laisse ton enfant toucher sa tête pour vérifier.
  tip: Éloignez-vous des miroirs, et attention à ton ombre.
  easier: Retire-le franchement, sans tapoter.
  harder: Demande s’il penche vers l’avant, vers l’arrière ou sur le côté.
- id: 10739
  source: 'c81427eb'
  title: Vol de nuit
  why: Ton enfant perçoit le tracé d’un mouvement rien qu’avec l’épaule et le coude.
  steps:
    - 'Asseyez-vous, la main de ton enfant posée sur le dos de la tienne : c’est la passagère.'
    - Quand ses yeux sont fermés, décolle et décris lentement un grand cercle.
    - Atterris, et demande-lui de dessiner le trajet en l’air.
    - Vole en zigzag, en carré ou en escalier.
    - 'Au dernier voyage, fais du surplace et demande : « On est plus haut ou plus bas que ton nez ? »'
  tip: Demande un bras lourd et endormi, car les passagères ont tendance à prendre les commandes.
  easier: Vole seulement de haut en bas ou de gauche à droite.
  harder: Transporte ses deux mains, sur deux trajets différents.
- id: 10740
  source: '650067f6'
  title: La carte des vibrations
  why: La voix fait vibrer différentes parties du corps, et les doigts peuvent la suivre.
  steps:
    - Demande à ton enfant de faire un long « mmm » et de chercher du bout des doigts l’endroit de son visage qui vibre le plus.
    - Passez à un « aaah » bien grave. La vibration a déménagé ! Essayez sur le torse.
    - Cherchez où elle va pour un « iiii » tout fin et aigu.
    - Vérifiez le haut de la tête, le dos et les genoux, pour savoir jusqu’où elle voyage.
    - Laisse ton enfant chercher sur toi. Ta vibration habite-t-elle aux mêmes endroits ?
  tip: Des lèvres qui se touchent à peine chatouillent bien plus que des lèvres serrées.
  easier: Tu fais les sons, et ton enfant touche.
  harder: On glisse du grave à l’aigu en suivant la vibration avec la main.
- id: 10741
  source: '9cc0ce55'
  title: Les ombres se touchent d’abord
  why: Les ombres ont des bords flous, et ton enfant peut en surprendre deux qui se tendent la main.
  steps:
    - En début ou en fin de journée ensoleillée, placez-vous sur une allée de parc bien lisse, le soleil dans le dos.
    - Ton enfant tient une main juste au-dessus du sol, puis la lève lentement. Quand les doigts d’ombre bien nets deviennent-ils flous ?
    - Levez un poing par personne, bien haut, et rapprochez-les le plus lentement possible, en ne regardant que le sol.
    - Ton enfant crie « Stop ! » quand une ombre se gonfle et rejoint l’autre.
    - Ne bougez plus et regardez les vrais poings. Il reste un espace !
  tip: Plus les ombres tombent loin de vos mains, plus elles se gonflent. C’est sur un sol clair qu’on le voit le mieux.
  easier: Son poing reste immobile pendant que le tien s’approche.
  harder: Cherchez la partie la plus nette et la plus floue de l’ombre d’un arbre, et trouvez d’où vient chacune.
- id: 10742
  source: '349edd09'
  title: De la Terre à la Lune
  why: Le corps s’habitue vite à une charge, et se sent étrangement léger quand on la retire.
  steps:
    - Mets trois ou quatre livres fins dans le sac à dos et aide ton astronaute à enfiler les deux bretelles.
    - Propose-lui de marcher lourdement dans la pièce pendant environ deux minutes, avec quelques petits sauts.
    - Demande où le poids se sent le plus.
    - 'Lance le compte à rebours, retire le sac et annonce : « Tu es sur la Lune. Saute ! »'
    - Laisse ton enfant bondir partout et te dire quand la Terre revient.
  tip: 'La sensation de flotter ne dure que quelques secondes : garde les bretelles lâches pour un décollage rapide. Ton enfant doit pouvoir garder le dos droit sans effort avec la charge.'
  easier: Ton enfant serre les livres dans ses bras, puis te les donne et sent ses bras monter.
  harder: Retire un livre en douce, ou fais semblant, et demande ce que tu as fait.
