- id: 20801
  source: '44e209f7'
  title: La marelle
  why: Ce vieux jeu de récré fait passer d’un pied à deux, avec un équilibre au milieu.
  steps:
    - 'Loin des voitures, trace à la craie une colonne de cases : une simple, une simple, une double, une simple, une double.'
    - Ton enfant lance une chaussette roulée dans la première case.
    - Il faut sauter par-dessus et aller jusqu’au bout à cloche-pied, en posant les deux pieds aux cases doubles.
    - Au retour, ton enfant s’arrête, se penche et ramasse la chaussette.
    - À chaque tour, on vise la case suivante.
  tip: Trace des cases d’environ deux fois la longueur de sa chaussure. Des cases pour adulte sont trop grandes à cloche-pied.
  easier: Laissez la chaussette de côté tant que les sauts ne s’enchaînent pas.
  harder: Le retour se fait sur l’autre jambe.
- id: 20802
  source: '9868e3d4'
  title: L’aéroport des avions en papier
  why: Des plis soignés sont aussitôt récompensés par un vol plus droit.
  steps:
    - Prenez une feuille par personne, pliez-la en deux dans la longueur et rouvrez-la.
    - Rabattez les deux coins du haut sur le pli, puis refermez la feuille, les coins à l’intérieur.
    - Rabattez chaque côté pour faire une aile, et rentrez la pointe pour qu’elle ne pique pas.
    - Étalez une serviette en guise de piste et lancez côte à côte.
    - Guide chaque atterrissage depuis la tour de contrôle.
  tip: 'Assieds-toi à côté pour plier : en face, tout est à l’envers. L’ongle du pouce fait les plis les plus nets.'
  easier: Prépare chaque pli et laisse ton enfant l’aplatir.
  harder: Relevez l’arrière d’une aile et atterrissez après un virage.
- id: 20803
  source: '4eab603f'
  title: Les machines rouillées
  why: Sautiller, ce n’est qu’un pas et un petit saut, accélérés jusqu’à ce que ça aille tout seul.
  steps:
    - 'Mettez-vous côte à côte sur un long espace dégagé : vous êtes deux machines rouillées.'
    - En grinçant, faites un pas et un petit saut sur un pied, puis pareil sur l’autre.
    - Arrêtez-vous pour vous huiler les genoux, et repartez un peu plus vite.
    - Continuez d’huiler jusqu’à ce que le bruit de ferraille devienne un joli sautillement.
    - Au retour, essayez de monter haut, en lançant les bras.
  tip: Beaucoup d’enfants ne sautillent d’abord que d’un côté. Mets plus d’huile sur l’autre genou.
  easier: Tends une main, que chaque genou vient toucher en montant.
  harder: Sautillez en dessinant un huit.
- id: 20804
  source: '28ea6aa3'
  title: Chou-fleur
  why: Attendre son tour, un pied juste devant l’autre, c’est déjà un exercice d’équilibre.
  steps:
    - Dans un endroit sans circulation, mettez-vous face à face, à environ cinq enjambées.
    - Ton enfant dit « Chou » et pose un talon contre la pointe de son autre pied.
    - Tu dis « Fleur » et tu fais pareil.
    - Rapprochez-vous ainsi à tour de rôle, sans bouger entre deux pas.
    - Qui n’a plus la place de poser son pied touche les orteils de l’autre et gagne.
  tip: C’est bien pratique pour décider qui commence à un autre jeu.
  easier: Suivez une ligne, le long d’un mur.
  harder: Croisez les bras, et accordez-vous un demi-pas par personne, le pied en travers.
- id: 20805
  source: '078be01e'
  title: Tape des mains, rattrape
  why: Pour caser un clap, il faut lancer bien droit et ne pas quitter la balle des yeux.
  steps:
    - Laisse ton enfant lancer une balle molle juste au-dessus de sa tête et la rattraper plusieurs fois.
    - Demande s’il y aurait le temps de taper dans les mains entre les deux.
    - Avant chaque lancer, ton enfant annonce son nombre de claps.
    - 'Joue à ton tour : annonce un nombre fou, et rate.'
    - Gardez un record de la famille, à battre un autre jour.
  tip: Une balle qui part en avant a été lâchée trop tôt. Les mains doivent finir à hauteur des sourcils.
  easier: La balle peut rebondir une fois avant d’être rattrapée.
  harder: L’un des claps se fait dans le dos.
- id: 20806
  source: 'cfbec632'
  title: La balle au mur
  why: 'Chaque étape change le trajet de la balle : les mains doivent se placer autrement.'
  steps:
    - Trouve un mur sans ouverture, avec un sol dur devant, bien loin des voitures.
    - Ton enfant lance la balle au mur, la laisse rebondir et la rattrape, cinq fois.
    - Viennent ensuite quatre lancers sans rebond, puis trois vers le bas, pour que la balle touche d’abord le sol.
    - Puis deux en se touchant les genoux avant de rattraper.
    - Le dernier est une figure de son invention, que tu dois essayer aussi.
  tip: Si la balle tombe, on reprend où on en était. Viser plus haut que sa tête laisse plus de temps.
  easier: Autorise un rebond à toutes les étapes.
  harder: On recommence tout, un pas plus loin.
- id: 20807
  source: '6135aea9'
  title: Ne t’endors pas, ballon !
  why: Dribbler, c’est accueillir le ballon quand il monte et le repousser vers le sol.
  steps:
    - Sur un terrain de jeu, lâche un ballon et regarde ses rebonds s’éteindre. « Il s’est endormi. »
    - Ton enfant le lâche à son tour et le garde éveillé en le poussant d’une main.
    - Bâille dès qu’il faiblit, pour prévenir.
    - Compte les rebonds avant qu’il s’endorme.
    - À partir de dix, emmenez-le faire une lente promenade.
  tip: Ça marche avec les doigts écartés, pas avec une claque. Si on entend la main, c’est une claque.
  easier: On fait rebondir et on rattrape à deux mains, sur un rythme régulier.
  harder: On le laisse presque s’endormir, puis on le fait remonter jusqu’à la taille.
- id: 20808
  source: 'c3d07710'
  title: Le tennis-assiette
  why: La balle part là où regarde la raquette, et ton enfant apprend à l’orienter.
  steps:
    - Pose une serviette roulée par terre en guise de filet, et froisse une balle en papier sans la serrer.
    - Prenez une assiette par personne et placez-vous à un pas, de chaque côté.
    - Pour servir, on fait sauter la balle de l’assiette.
    - Renvoyez-la-vous en la frappant vers le haut, et comptez les coups en équipe.
    - Poussez des cris de pros, et serrez-vous la main par-dessus le filet à la fin.
  tip: Avec les doigts écartés dessous, l’assiette ne plie pas.
  easier: On reçoit la balle sur l’assiette, puis on la renvoie.
  harder: On la fait sauter une fois pour soi avant chaque renvoi.
- id: 20809
  source: '38704122'
  title: Frappe et cours
  why: Frapper une balle en vol et partir aussitôt, c’est enchaîner deux savoir-faire.
  steps:
    - Roule un magazine pour faire une batte et choisissez un arbre vers lequel courir.
    - Place ton enfant de profil, la batte en arrière près de l’épaule.
    - À quatre pas, lance une chaussette en boule à hauteur de sa taille, autant de fois qu’il le faut.
    - Dès qu’elle est frappée, ton enfant lâche la batte et court jusqu’à l’arbre, aller et retour.
    - Toi, tu essaies de récupérer la chaussette et de revenir avant.
  tip: Regarde par où passe sa batte d’habitude, et vise cet endroit.
  easier: Ouvre le magazine à plat, pour une batte plus large.
  harder: Demande-lui de viser le côté où tu n’es pas.
- id: 20810
  source: '2a5e5978'
  title: Le grand dégagement
  why: Quand le ballon part des mains, le pied n’a qu’une fraction de seconde pour le rencontrer.
  steps:
    - Dans un grand espace dégagé, ton enfant tient un ballon léger à bout de bras, à hauteur de la taille.
    - Un pas, on le laisse tomber, et on frappe avec le dessus du pied.
    - Salue chaque tir dans le vide comme un excellent geste d’entraînement.
    - Va te placer là où le meilleur tir a touché le sol.
    - Lance-lui le défi d’envoyer le suivant par-dessus ta tête.
  tip: Presque tout le monde commence par lancer le ballon en l’air. Dis-lui d’ouvrir simplement les mains.
  easier: On le laisse rebondir, et on frappe quand il redescend.
  harder: Il faut le déposer en douceur dans tes bras.
- id: 20814
  source: '69025ff4'
  title: Premier jonglage
  why: Avec des mouchoirs, le vrai jonglage ralentit assez pour laisser à ton enfant le temps de réfléchir.
  steps:
    - Demande-lui de pincer un mouchoir en papier par le milieu, paume vers le bas.
    - Ton enfant le lance en l’air en diagonale et le griffe au vol de l’autre main.
    - Ajoutes-en un deuxième, pour qu’il y en ait un dans chaque main.
    - Scande « Lance, lance, attrape, attrape » pendant qu’ils se croisent.
    - Quand ça marche, annonce le numéro et laisse l’artiste entrer en piste.
  tip: On a toujours envie de passer le deuxième de main en main. Entraînez-vous à lancer les deux et à les laisser tomber.
  easier: On lance les deux tout droit et on les rattrape du même côté.
  harder: On enchaîne trois tours sans pause.
- id: 20815
  source: '4369c1ad'
  title: Une tresse pour le cheval
  why: Tresser, c’est gérer trois choses avec deux mains, toujours dans le même ordre.
  steps:
    - Tiens par un bout trois longues chaussettes de couleurs différentes, et étale-les vers ton enfant.
    - Hennis que le concours va commencer et que tes crins sont tout emmêlés.
    - Explique que les mèches du bord veulent toujours aller au milieu.
    - Ton enfant en passe une de gauche par-dessus, puis une de droite, et ainsi de suite jusqu’en bas.
    - Tiens les deux bouts et agite fièrement le résultat.
  tip: Gardez la tresse à plat par terre, pour que les mèches restent en place quand on les lâche.
  easier: Annonce la couleur suivante.
  harder: Il faut bien serrer chaque croisement, sans laisser de trou.
- id: 20816
  source: '5f176974'
  title: Le troc de nœuds
  why: Défaire un nœud montre comment il est fait, et t’en préparer un est une douce vengeance.
  steps:
    - Prenez un morceau de ruban par personne, de 30 cm au maximum.
    - Montre comment croiser les bouts, en passer un dans la boucle et tirer.
    - Faites deux nœuds dans votre propre ruban, sans serrer les tiens.
    - Échangez, et faites la course pour les défaire.
    - Plains-toi bien fort de ses nœuds diaboliques.
  tip: Pousser les deux côtés vers le nœud l’ouvre, alors que tirer ne fait que le serrer.
  easier: 'Pose la boucle par terre : il n’y a plus qu’à y passer le bout.'
  harder: Il faut relier les deux rubans par un nœud qui résiste quand on tire.
- id: 20818
  source: '7aa77aa7'
  title: L’escalade sans fin
  why: Deux doigts tiennent bon pendant que les deux autres se lâchent et pivotent.
  steps:
    - Ton enfant pose chaque pouce contre l’index de l’autre main, pour former une fenêtre.
    - Les deux doigts du bas se séparent, pivotent et se rejoignent en haut.
    - On recommence, et le petit grimpeur s’élève depuis ses genoux.
    - 'Décris ce qu’il dépasse : les toits, les nuages, puis la lune, à bout de bras.'
    - Si les deux paires se lâchent, il redescend en planant et repart du début.
  tip: Tapote les doigts qui doivent s’ouvrir, car on perd vite le fil.
  easier: Formez la fenêtre avec une de ses mains et une des tiennes.
  harder: Il faut aussi redescendre, ou passer au doigt suivant à chaque marche.
- id: 20821
  source: 'b22eca74'
  title: Le château de cartes
  why: Les deux mains doivent lâcher au même instant, sans la moindre secousse.
  steps:
    - Allongez-vous sur un tapis, et appuie deux cartes l’une contre l’autre pour faire une tente.
    - 'Laisse ton enfant essayer : les cartes se touchent en haut, avec trois doigts d’écart en bas.'
    - Dès qu’une tente tient debout, on ne fait plus que chuchoter.
    - Montez-en une deuxième tout près, et posez une carte à plat sur les deux.
    - Qui a construit a le droit de tout souffler.
  tip: Les vieilles cartes un peu râpées tiennent bien mieux que les neuves, toutes lisses.
  easier: Appuyez des cartes seules contre un mur, ou pliez-les en deux.
  harder: Plantez une autre tente sur le toit.
- id: 20822
  source: '56062385'
  title: La chenille du crayon
  why: Trois doigts avancent le long d’un crayon sans aucune aide de l’autre main.
  steps:
    - Asseyez-vous, et demande à ton enfant de tenir un crayon non pointu comme pour écrire.
    - Explique que ses doigts sont une chenille, et que la meilleure feuille est tout au bout.
    - La chenille y va à tout petits pas.
    - Après avoir grignoté, elle redescend.
    - Faites la course, toi avec ta moins bonne main.
  tip: En tenant le crayon à l’horizontale, on l’empêche de glisser tout seul.
  easier: L’autre bout repose sur ton doigt.
  harder: Une fois en haut, on fait tourner le crayon entre ses doigts, comme un moulin.
- id: 20825
  source: 'e912b654'
  title: Tapote et frotte
  why: Chaque main veut copier l’autre, et l’en empêcher est un combat très comique.
  steps:
    - Demande à ton enfant de se tapoter le haut de la tête.
    - Quand c’est bien parti, l’autre main se met à faire des ronds sur son ventre.
    - Fais pareil, et laisse ton enfant te regarder te tromper.
    - 'Annonce « On change ! » : on frotte la tête et on tapote le ventre.'
    - Demande-lui ce qu’il y avait au petit-déjeuner, et regarde ce que font ses mains.
  tip: 'Certains enfants y arrivent mieux en commençant par les ronds : essayez dans les deux ordres.'
  easier: On tapote un genou et on caresse l’autre.
  harder: On marche sur place en même temps.
- id: 20826
  source: '684830f4'
  title: Le duel des hérons
  why: Pour rester debout malgré une poussée, il faut savoir céder autant que résister.
  steps:
    - Mettez-vous face à face sur un sol souple, avec de la place derrière vous.
    - Ton enfant se tient sur deux pieds, et toi sur un seul.
    - Pose tes paumes contre les siennes, sans croiser les doigts.
    - Vous êtes deux hérons pour un seul poisson. Pousse doucement, puis relâche, en te préparant à retenir ton enfant. Le premier héron qui bouge un pied perd le poisson.
    - Qui gagne prend une position plus difficile à la manche suivante.
  tip: 'Des genoux pliés et des coudes souples battent la force : laisse ton enfant le découvrir.'
  easier: Ton enfant écarte bien les pieds, et tu ne fais que résister.
  harder: Ton enfant met un pied devant l’autre, talon contre pointe.
- id: 20827
  source: 'cb498f0d'
  title: Le triple saut
  why: Trois impulsions différentes doivent s’enchaîner sans pause.
  steps:
    - Choisissez un point de départ dans l’herbe sèche, où ton enfant se met sur une jambe.
    - 'Répétez ensemble les appuis au ralenti, en disant : « Même pied, autre pied, deux pieds. »'
    - Laisse ton enfant essayer en bondissant.
    - Place-toi à la hauteur de son arrivée, pour servir de repère.
    - Tape lentement dans tes mains pour la tentative de record.
  tip: 'Un premier saut énorme fait rater la suite. Propose : petit, moyen, gigantesque.'
  easier: On fait seulement un cloche-pied et un saut.
  harder: On ajoute trois pas d’élan.
- id: 20828
  source: '68062783'
  title: Le code à sauter
  why: Les pieds atterrissent chaque fois autrement, sans pause pour se replacer.
  steps:
    - Barre le passage avec ton bras et explique que le clavier de cette porte est dans le sol.
    - Montre le code en trois sauts, par exemple pieds écartés, pieds joints, un pied devant.
    - Ton enfant doit le sauter sur un rythme régulier.
    - Fais bip à chaque bon atterrissage, et ouvre la porte à la fin.
    - À son tour de choisir le code pour ton retour.
  tip: Dire les positions à voix haute en sautant aide les jambes à suivre.
  easier: Prends deux positions, qui se répètent.
  harder: Passe à cinq, avec des pieds croisés et un atterrissage sur une jambe.
- id: 20829
  source: 'c1db2c88'
  title: La cueillette à cloche-pied
  why: Ton enfant doit s’arrêter, se pencher et repartir, toujours sur la même jambe.
  steps:
    - 'Dispose six gobelets à l’envers sur un sol dégagé : ce sont des champignons.'
    - Ton enfant s’éloigne de toi à cloche-pied, en cueille un et l’empile dans sa main.
    - On peut revenir te le confier, ou prendre le risque d’en cueillir d’autres.
    - Si l’autre pied se pose, les champignons en main sont replantés.
    - On change de jambe à chaque voyage, jusqu’à ce que tout soit cueilli.
  tip: C’est mieux pieds nus. Une jambe est en général à bout après huit ou dix sauts.
  easier: On peut poser les deux pieds pour cueillir.
  harder: Fais pousser le dernier champignon dans le coin le plus éloigné.
- id: 20830
  source: '4d3cea5a'
  title: Tape, saute, un pied devant
  why: Dans cette version simple de l’ampe, un jeu de récré du Ghana, ton enfant choisit son atterrissage en plein saut.
  steps:
    - Mettez-vous face à face sur un sol plat, à deux grands pas.
    - 'Entraînez-vous ensemble : tapez des mains, sautez, et atterrissez un pied pointé devant.'
    - Sautez maintenant en même temps, en choisissant votre pied en secret.
    - Si les deux pieds sont du même côté, comme dans un miroir, ton enfant marque. Sinon, c’est toi.
    - Enchaînez aussitôt le saut suivant, et jouez en cinq points.
  tip: 'Scander « Tape et saute et montre ! » donne le rythme : personne ne peut attendre pour tricher.'
  easier: Atterrissez d’abord sur les deux pieds, puis avancez-en un.
  harder: Suis une série, comme gauche, gauche, droite, et vois si ses pieds en profitent.
- id: 20831
  source: 'c7ad03e4'
  title: Mission secrète le long du mur
  why: Croiser un pied par-dessus l’autre sans s’emmêler demande aux hanches d’anticiper.
  steps:
    - Mettez-vous dos à un long mur et regardez autour de vous comme deux agents secrets.
    - Faites un pas de côté, puis croisez l’autre pied devant.
    - Refaites un pas, et cette fois, croisez-le derrière.
    - Dès que tu souffles « Un garde ! », figez-vous, même avec les jambes tout emmêlées.
    - Récupérez les plans invisibles au coin et revenez en douce, en partant de l’autre pied.
  tip: Marmonne « Côté, devant, côté, derrière » comme si c’était un mot de passe.
  easier: Croisez seulement devant.
  harder: Prenez la fuite au petit trot.
- id: 20833
  source: 'ae702c59'
  title: Le béret-chaussette
  why: Ici, une bonne feinte et un demi-tour rapide comptent plus que la vitesse.
  steps:
    - Pose une chaussette dans l’herbe et choisissez vos camps, le tien deux fois plus loin.
    - 'Guettez de part et d’autre, à une longueur de bras. Mettez-vous de profil pour tendre la main, et gardez la tête haute : vos têtes doivent rester bien éloignées.'
    - N’importe qui peut la saisir et courir vers son camp.
    - On ne peut toucher l’adversaire qu’une fois que sa main a touché la chaussette.
    - Rentrer au camp vaut un point, toucher l’adversaire aussi. Jouez en trois points.
  tip: Tombe complètement dans sa première feinte, et ton enfant prendra goût au bluff.
  easier: Fais un tour sur toi-même avant de te lancer à sa poursuite.
  harder: Placez les deux camps à la même distance.
- id: 20834
  source: '43eabe9f'
  title: Tout le monde sur le pont !
  why: Ton enfant passe du ras du sol à toute sa hauteur, et inversement, aussi vite que possible.
  steps:
    - 'Fais de la place et apprends les ordres à l’équipage, à commencer par « Grosse vague » : on se met à plat ventre.'
    - Ajoute « Au mât », pour grimper sur place, et « Aux rames », pour s’asseoir les pieds levés.
    - 'Vient enfin « Un crabe sur l’orteil » : on saute à cloche-pied.'
    - Lance les ordres en vrac, de plus en plus vite à mesure que la tempête monte.
    - Termine par « Mer calme », et faites la planche sur le dos.
  tip: Pour la vague, les mains se posent en premier. Montre-le une fois lentement, pour épargner ses genoux.
  easier: Naviguez avec deux ordres seulement.
  harder: Ajoute une course vers le côté du bateau que tu montres.
- id: 20836
  source: 'e60affc8'
  title: Le tire-bouchon
  why: Avec ce truc de danse, ton enfant se retourne sans faire un seul pas.
  steps:
    - Saute en écartant les pieds, puis saute en les croisant.
    - Monte sur les pointes et pivote jusqu’à ce que tes jambes se décroisent. Te voilà dans l’autre sens.
    - Laisse ton enfant chercher lentement le seul sens qui démêle les jambes.
    - Scande « Écarte, croise, tourne » quand ça accélère.
    - Demande-lui de finir chaque tour par une pose et une nouvelle expression.
  tip: Il faut tourner du côté du pied qui est derrière.
  easier: On croise les pieds en faisant un pas, sans sauter.
  harder: On en fait deux de suite, en même temps que toi.
- id: 20837
  source: 'b2d03878'
  title: La grande évasion
  why: Pour passer à travers ses propres bras, il faut un genou bien haut, un dos rond et tout son temps.
  steps:
    - Sur un tapis, pieds nus, ton enfant joint le bout de ses doigts pour former une boucle vers le bas.
    - Reste tout près pendant qu’un pied se lève et passe dedans.
    - L’autre pied suit, et ses mains se retrouvent dans son dos.
    - Demande le silence au public pendant le trajet inverse.
    - Essaie à ton tour, et coince-toi lamentablement.
  tip: Les doigts doivent seulement se toucher, pour que la boucle s’ouvre en cas de déséquilibre.
  easier: Ton enfant le fait par terre, sur le dos.
  harder: À mi-chemin, on reste sur une jambe le temps de compter jusqu’à trois.
- id: 20838
  source: 'b998b8f5'
  title: Deux balles à la fois
  why: Les mains doivent passer aussitôt du lancer à la réception.
  steps:
    - Placez-vous à trois pas, avec une balle molle par personne.
    - Convenez que la tienne passe en haut, et la sienne en bas, avec un rebond.
    - Compte « Un, deux, échange » et lancez en même temps.
    - Le point ne compte que si les deux sont rattrapées.
    - Au bout de cinq, essayez de les faire se cogner exprès au milieu.
  tip: Ton enfant voudra suivre des yeux son propre lancer. Dis-lui qu’une fois sa balle partie, c’est ton problème.
  easier: L’une roule par terre pendant que l’autre est lancée.
  harder: Arrêtez de compter et gardez le rythme.
- id: 20842
  source: '3e5c7d81'
  title: Le passage de relais
  why: Au relais, il faut démarrer, se caler sur la vitesse de l’autre, puis foncer.
  steps:
    - 'Sur une pelouse plate et dégagée, montre à ton enfant le témoin : une chaussette. Il ne doit jamais s’arrêter avant l’arrivée.'
    - Place ton enfant dix pas devant toi, un peu sur le côté.
    - Arrive en trottinant et crie « Pars ! » Ton enfant démarre au petit trot, le regard devant, une main tendue.
    - Viens à sa hauteur et glisse la chaussette dans cette main. C’est le signal du sprint.
    - Faites le point comme une vraie équipe, puis laisse ton enfant t’apporter le témoin.
  tip: Au début, presque tout le monde s’arrête net pour le recevoir. Une répétition au ralenti règle le problème.
  easier: Passez le témoin en marchant, et ne courez qu’après.
  harder: Faites une grande boucle côte à côte, avec quatre passages et sans le faire tomber.
- id: 20843
  source: '6e5a01f6'
  title: Le doigt qui reste au lit
  why: Lever un doigt pendant que ses voisins restent couchés est plus dur qu’on ne croit.
  steps:
    - 'Ton enfant pose une main à plat sur son genou : ce sont cinq dormeurs dans un lit.'
    - Montres-en un et fais « Cocorico ! » Lui seul a le droit de se lever.
    - Réveille-les un par un, puis deux à la fois.
    - Demande-lui maintenant de replier le majeur sous sa main, la phalange appuyée sur le genou.
    - Chante pour l’annulaire, et savoure la tête de ton enfant quand ce doigt refuse presque de bouger.
  tip: 'Montre que le tien est tout aussi paresseux : toutes les mains sont faites ainsi.'
  easier: Pose légèrement tes doigts sur ceux qui dorment encore.
  harder: Prenez les deux mains, et réveille un doigt différent sur chacune.
- id: 20844
  source: 'b14c9708'
  title: Chat sur les lignes
  why: Pour fuir sur des voies étroites, il faut des pieds précis et des virages serrés.
  steps:
    - Trouve une cour ou un terrain de sport vide, avec des lignes peintes au sol.
    - Explique que vous êtes deux trains, qui ne roulent que sur les lignes.
    - Poursuis ton enfant d’un bon pas, en changeant de voie aux croisements.
    - Un train qui déraille s’arrête le temps de compter jusqu’à trois.
    - Quand un train touche l’autre, on inverse les rôles.
  tip: 'Les lignes peintes glissent après la pluie : gardez ce jeu pour un jour sec.'
  easier: Donne-lui une gare où se mettre à l’abri.
  harder: Les lignes courbes se parcourent talon contre pointe.
- id: 20845
  source: '5dcf5fd9'
  title: L’hélicoptère en papier
  why: Un peu de découpage et de pliage, et voilà un objet qui tournoie assez pour être vraiment dur à attraper.
  steps:
    - Asseyez-vous ensemble pendant que ton enfant découpe une bande large de deux doigts et longue comme ta main.
    - Il faut ensuite la fendre par le milieu depuis un bout, en s’arrêtant juste avant la moitié.
    - Pliez une languette vers l’avant et l’autre vers l’arrière, puis repliez le bas trois fois pour faire du poids.
    - Une fois les ciseaux rangés, lâche l’hélicoptère d’aussi haut que tu peux.
    - Ton enfant essaie de le faire atterrir sur sa paume ouverte.
  tip: S’il volette sans tourner, repliez davantage le bas.
  easier: On l’attrape avec les deux mains en coupe.
  harder: Fabriquez-en un deuxième, pour en attraper un dans chaque main.
- id: 20847
  source: '4f6be3f1'
  title: Le coup de la nappe
  why: Ça ne marche qu’avec un seul geste, sec et sans hésitation.
  steps:
    - Pose une feuille sur une table vide, en la laissant dépasser de moitié, et mets un cube dessus.
    - 'Laisse ton enfant tirer lentement : le cube vient avec.'
    - Remets tout en place, et demande-lui de pincer le bord et de tirer d’un coup sec vers le bas.
    - Recommencez jusqu’à ce que le cube reste sur la table.
    - Faites-en maintenant un spectacle, avec un discours sur ce vase inestimable.
  tip: Si on tire un tant soit peu vers le haut, le cube s’envole. Dis-lui de viser son genou.
  easier: Place le cube près du bord arrière de la feuille.
  harder: Empiles-en deux ou trois.
- id: 20848
  source: '4ad135cc'
  title: Premiers jongles
  why: Au foot, les jongles commencent par une seule touche, puis on rattrape.
  steps:
    - Ton enfant lève un genou jusqu’à avoir la cuisse plate comme une table.
    - Il faut tenir un ballon léger juste au-dessus, le lâcher et le renvoyer dans ses mains d’un petit coup.
    - Essayez avec l’autre jambe.
    - Ton enfant part à cinq pas de toi, et chaque ballon bien rattrapé fait avancer d’un pas.
    - À l’arrivée, serre-lui la main et souhaite-lui la bienvenue dans ton équipe.
  tip: Un ballon qui file vers l’avant a touché la rotule. Il faut viser le moelleux de la cuisse.
  easier: La jambe reste immobile, et le ballon rebondit dessus.
  harder: On fait deux touches avant de rattraper.
- id: 20850
  source: '1578caa8'
  title: La chaussette-comète
  why: Avec une fronde, tout dépend du moment où on lâche.
  steps:
    - Enfonce une paire de chaussettes roulée au fond d’une longue chaussette.
    - Dans un espace dégagé, ton enfant tient la queue de la comète et la balance le long de sa jambe.
    - Au troisième balancement vers l’avant, on la laisse s’envoler.
    - Faites des essais pour trouver quel lâcher l’envoie haut, et lequel l’envoie loin.
    - 'Renvoie-la à ton enfant, qui doit l’attraper : un point par la tête, trois par la queue.'
  tip: Restez bien loin des arbres et des toits, ou prenez des chaussettes que tu ne regretteras pas.
  easier: On l’attrape à deux bras.
  harder: Tu te tiens bien à l’écart, et ton enfant lui fait faire un tour complet avant de la lancer.
- id: 20852
  source: '90a4f408'
  title: Le sac de nœuds
  why: Déplacer une main ou un pied pendant que les trois autres restent posés donne de drôles d’équilibres.
  steps:
    - Sur un sol lisse, loin des voitures, trace à la craie des ronds, des carrés et des étoiles bien rapprochés, trois de chaque.
    - Pour commencer, ton enfant pose les mains et les pieds sur quatre formes au choix.
    - Touche un bras ou une jambe et annonce la forme où aller.
    - Continue à mesure que tout s’emmêle, en comptant les coups.
    - Quand un genou ou les fesses touchent le sol, c’est à ton enfant d’annoncer.
  tip: L’ensemble ne doit pas être plus large que ses bras écartés.
  easier: Laisse ton enfant choisir quoi déplacer.
  harder: Trouve un coup qui l’oblige à se retourner, le ventre en l’air.
- id: 20853
  source: '6144b21f'
  title: L’école des cascades
  why: Ton enfant case une figure en plein saut et ramène ses pieds à temps pour atterrir.
  steps:
    - Sur une pelouse bien plate, travaillez d’abord l’atterrissage, genoux pliés et bras devant.
    - 'Première cascade : une étoile, qui se referme avant de toucher le sol.'
    - 'Deuxième cascade : se taper les deux genoux au sommet du saut.'
    - 'Troisième cascade : partir pieds écartés et claquer les talons.'
    - Crie « Action ! » et fais-lui enchaîner les trois pour le film.
  tip: La prise n’est bonne que si l’atterrissage est tenu deux secondes, ce qui évite que tout s’emballe.
  easier: Il suffit de taper des mains au-dessus de la tête pendant le saut.
  harder: On claque les talons sur le côté.
- id: 20854
  source: 'e6fbd96b'
  title: Trois sauts pour m’attraper
  why: Quand les sauts sont comptés, chacun doit être long et bien dirigé.
  steps:
    - Placez-vous dans l’herbe, à environ six enjambées.
    - Ton enfant fait trois sauts à cloche-pied vers toi, puis pose les deux pieds.
    - Tu t’éloignes d’un seul saut à cloche-pied, dans n’importe quelle direction.
    - Continuez à tour de rôle, ton enfant changeant de jambe à chaque fois.
    - Si sa main peut te toucher à la fin d’un tour, c’est gagné.
  tip: Lancer le genou levé vers l’avant allonge étonnamment le saut.
  easier: Accorde-lui cinq sauts pour un seul des tiens.
  harder: Il faut te toucher en étant encore sur une jambe.
