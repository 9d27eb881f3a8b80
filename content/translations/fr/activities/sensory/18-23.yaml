- id: 10401
  source: '5e960a81'
  title: Une seule bulle
  why: Suivre jusqu’au bout une chose presque invisible est un vrai exploit pour les yeux.
  steps:
    - Souffle une seule bulle, loin du visage de ton enfant.
    - Montrez-la du doigt ensemble, partout où elle va. « Toujours là… toujours là… »
    - Dis « Partie ! » à l’instant où elle éclate.
    - Mouille le dos de sa main et déposes-y la bulle suivante, pour la contempler de près.
  tip: Les bulles éclatent sur une peau sèche et tiennent sur une peau mouillée. C’est par temps gris et humide qu’elles durent le plus.
  easier: Garde la bulle sur la baguette et déplace-la lentement.
  harder: Laisse à ton enfant le soin d’annoncer « Partie ».
- id: 10402
  source: '4ad2401b'
  title: L’éponge a soif
  why: La flaque semble disparaître, mais la main de ton enfant sent très bien où elle est passée.
  steps:
    - Donne à ton enfant une éponge propre et sèche, pour lui faire sentir comme elle est légère.
    - Verse une petite flaque sur le plateau et dis que l’éponge aimerait bien boire.
    - Fais de gros « slurp » pendant que ton enfant la pousse dans l’eau.
    - Demande où est passée la flaque, et fais-lui soulever l’éponge, froide et lourde.
    - Pressez-la ensemble jusqu’à ce que la flaque revienne.
  tip: Ne verse pas plus que ce que l’éponge peut boire d’un coup, sinon le tour de magie échoue.
  easier: Ton enfant l’aplatit avec sa paume pour faire sortir l’eau.
  harder: Propose deux éponges et demande laquelle a bu.
- id: 10403
  source: '7513b066'
  title: Ouf ou hop ?
  why: 'Les yeux ne peuvent pas dire quelle boîte est lourde : c’est le travail des bras.'
  steps:
    - Glisse deux petits livres dans une boîte de céréales vide, laisses-en une autre vide, et referme les deux.
    - Asseyez-vous par terre, et invite ton enfant à en soulever une.
    - Gémis « Ouf ! » si c’est la lourde, ou chante « Hop ! » quand la légère s’envole.
    - Mélange les boîtes dans ton dos et propose-les à nouveau.
    - À la fin, ouvrez-les pour voir ce qui faisait « ouf ».
  tip: 'Restez au sol : une boîte lâchée ne tombera pas de haut.'
  easier: Poussez plutôt les boîtes par terre.
  harder: Ne dis rien et laisse ton enfant trouver le bon bruit.
- id: 10405
  source: 'e751dba2'
  title: Quelle chaussette est mouillée ?
  why: 'L’humidité se voit mal et se sent bien : ici, ce sont les mains qui savent.'
  steps:
    - Mouille deux chaussettes, essore-les et mélange-les à quatre chaussettes sèches.
    - Explique que certaines de ces chaussettes ont sauté dans les flaques.
    - Laisse ton enfant les presser une à une. Dis « Sèche » d’une voix douillette et « Mouillée ! » en frissonnant.
    - Propose-lui de jeter les mouillées dans le bol, où elles atterrissent avec un « flac ».
  tip: Les chaussettes noires ou blanches cachent le mieux l’humidité. Les grises la trahissent.
  easier: Prends une chaussette trempée et une sèche.
  harder: Ne mouille que la pointe, pour l’obliger à tâter tout du long.
- id: 10406
  source: '7a26296a'
  title: La longue-vue en carton
  why: Un tube fait disparaître le reste de la pièce et ne laisse qu’une chose à regarder.
  steps:
    - Observe ton enfant à travers le tube. « Je vois… une oreille ! »
    - Assieds ton enfant et aide sa main à poser doucement le tube sous un sourcil.
    - Place ton sourire à l’autre bout, pour qu’il y ait quelque chose à trouver.
    - Recule petit à petit en faisant coucou, pendant que ton enfant te garde dans le rond.
    - Toujours en position assise, on peut viser la poignée de porte ou son propre pied. Reprends le tube avant que ton enfant se lève.
  tip: Les tout-petits placent souvent le tube entre les deux yeux. Décale-le sans rien dire.
  easier: Regardez-vous par les deux bouts.
  harder: Déplace-toi doucement sur le côté, pour que la longue-vue doive te suivre.
- id: 10407
  source: '2de74c0c'
  title: Côté soleil, côté ombre
  why: Le bord d’une ombre est une ligne que ton enfant peut sentir autant que voir.
  steps:
    - Par une matinée douce, loin des voitures, trouve l’endroit où l’ombre d’un mur traverse le sol. Vérifie que le côté ensoleillé n’est que tiède.
    - Accroupissez-vous et posez les paumes du côté éclairé. « Chauuud. »
    - Passez la ligne et appuyez à nouveau. « Frais ! »
    - Annonce l’un des deux mots et courez ensemble vérifier que c’est toujours vrai.
  tip: La différence se sent bien plus vite sur des dalles foncées que dans l’herbe.
  easier: Asseyez-vous sur la ligne, une main de chaque côté.
  harder: Trouvez un banc ou un arbre qui a un côté chaud et un côté frais.
- id: 10408
  source: '0d74905b'
  title: Les oreilles en promenade
  why: Quand les pas s’arrêtent, tous les sons qu’ils couvraient apparaissent.
  steps:
    - Sur un chemin loin des voitures et de l’eau, tourne un peu tes lobes d’oreille pour les allumer. Laisse ton enfant allumer les siens.
    - Marchez jusqu’à entendre quelque chose, puis arrête-toi, une main derrière l’oreille.
    - Demande « C’est où ? » et laisse ton enfant montrer du doigt.
    - Imitez le bruit ensemble et faites quelques pas dans sa direction.
    - Arrête-toi tout aussi net quand ton enfant met la main à l’oreille.
  tip: Les sons qui surgissent, comme un aboiement, se remarquent bien avant les sons continus, comme la circulation.
  easier: Choisis des bruits dont on voit bien l’origine.
  harder: Suivez le chant d’un oiseau caché jusqu’à son arbre.
- id: 10409
  source: '3bec090b'
  title: La crêpe roulée
  why: Ton enfant sent une douce pression tout autour de son corps, puis en sort en roulant lentement.
  steps:
    - Sur un sol souple, invite ton enfant à s’allonger en travers d’un bout de la couverture, la tête et les bras en dehors.
    - Fais-lui faire un ou deux tours, pour l’envelopper sans serrer des aisselles aux chevilles.
    - 'Tapote le rouleau tout du long et demande : « Tu restes ou tu sors ? »'
    - Si la réponse est de sortir, ou au moindre gigotement, déroule doucement avec tes mains jusqu’à libérer ton enfant.
  tip: Plie d’abord la couverture à la bonne largeur, pour que rien ne remonte vers son visage.
  easier: Rabats-la sur ses jambes, sans rouler.
  harder: Tiens le bout libre au sol et laisse ton enfant se dérouler sans aide.
- id: 10410
  source: 'a0e7abdc'
  title: La peinture invisible
  why: De lents coups de pinceau attirent l’attention de ton enfant sur une partie du corps à la fois.
  steps:
    - Trempe deux doigts dans le creux de ta main vide et annonce que ce soir, la peinture est bleue.
    - Demande où il faut en mettre, et peins l’endroit que ton enfant te montre.
    - 'Applique-toi : passe entre les orteils ou tout autour du talon.'
    - Souffle pour faire sécher, appuie ta paume pour vérifier, et demande ce qu’il faut peindre ensuite.
  tip: Descends le long du bras ou de la jambe, dans le sens du poil. En remontant, ça chatouille plus que ça n’apaise.
  easier: Peins d’abord ta propre main, puis une des siennes.
  harder: Dis « Aux genoux, maintenant » et attends que ton enfant te les montre.
- id: 10411
  source: '6dc5e66e'
  title: La feuille qui craque
  why: Certaines feuilles crient, d’autres se taisent, et ton enfant commence à les reconnaître à l’œil et au toucher.
  steps:
    - 'Accroupissez-vous près de feuilles mortes propres et choisis-en quelques-unes : des sèches et recroquevillées, des plates et souples.'
    - Mets la main à l’oreille pendant que ton enfant serre la première dans son poing.
    - 'Applaudis si elle craque. Si elle se tait, chuchote : « Elle dort. »'
    - Caches-en une de chaque sorte dans tes poings, écarte bien les bras et serre. Quelle main a craqué ?
    - Partez ensemble chercher d’autres feuilles bruyantes.
  tip: Même en été, on trouve en général des feuilles sèches sous un grand arbre.
  easier: Écrasez ensemble toute une poignée de feuilles sèches.
  harder: Demande-lui d’en montrer une qui craque avant d’y toucher.
- id: 10413
  source: '2f4a0635'
  title: La grimace du citron
  why: Ton enfant a le droit d’avoir un avis sur les odeurs, et pas forcément le même que toi.
  steps:
    - Gratte l’écorce du citron et tiens-le un peu sous le nez de ton enfant.
    - Garde un visage neutre et attends sa réaction.
    - Imite ce que tu vois. « Alors c’est ça, ta tête de citron ! »
    - Découvre sa tête pour le savon, puis pour les herbes, en gardant toujours l’objet dans ta main.
    - Aligne les trois et laisse ton enfant montrer quoi sentir une deuxième fois.
  tip: Si tu réagis d’abord, tu ne récolteras que ta propre expression.
  easier: Utilise seulement le citron, de près, puis de loin.
  harder: Refais une de ses grimaces et demande à quelle odeur elle correspondait.
- id: 10415
  source: '767c4783'
  title: La patrouille des petites bêtes
  why: Un sol qui semble vide se met à bouger quand on le regarde un moment.
  steps:
    - Accroupissez-vous près d’une fissure dans une allée de parc, les mains sur les genoux. C’est la position de patrouille.
    - Chuchote « Il y a quelqu’un ? » et attendez.
    - Dès qu’une fourmi ou un petit point qui tremble est repéré, montrez-le du doigt, d’un peu loin.
    - Suivez la petite bête à petits pas jusqu’à ce qu’elle disparaisse, et souhaitez-lui une bonne journée.
  tip: Avec les mains sur les genoux, les petites trouvailles ne finissent pas dans la bouche, ni les petites bêtes dans un poing.
  easier: 'Commencez par un escargot : il est plus gros, et il vous attendra.'
  harder: Cherchez sur un tronc d’arbre, où tout est du même brun.
- id: 10416
  source: '8560a668'
  title: La chaise longue à crans
  why: Basculer en arrière est une drôle de sensation, et ici, c’est ton enfant qui décide de la dose.
  steps:
    - Assieds-toi par terre avec de la place derrière toi, ton enfant sur tes genoux, son dos contre ta poitrine.
    - Garde un bras autour de sa taille et appuie-toi sur l’autre. « Je suis une chaise longue. Appuie-toi. »
    - Chaque fois que son dos pousse, dis « Clic » et incline-toi d’un petit cran.
    - 'À chaque arrêt, admirez la nouvelle vue : le mur, le haut de la porte, puis le plafond.'
    - Dès que ton enfant se penche en avant, redresse-toi lentement en grinçant.
  tip: 'Tourne le menton sur le côté : certains clients s’adossent un peu brusquement.'
  easier: Sois une chaise à deux crans seulement.
  harder: La chaise penche aussi un peu à gauche ou à droite, selon le côté où ton enfant s’appuie.
- id: 10417
  source: 'e542ba70'
  title: Il y a quelqu’un dans la poignée
  why: Ton enfant apprend à reconnaître les surfaces qui renvoient un regard.
  steps:
    - Porte ton enfant jusqu’à une poignée brillante et regarde dedans. « Il y a quelqu’un là-dedans ! »
    - Laisse ton enfant s’approcher, faire coucou et ouvrir la bouche devant ce minuscule personnage.
    - Regarde le mur avec le même espoir. Personne.
    - Va là où son doigt t’envoie, pour voir qui habite dans les robinets ou la porte du frigo.
  tip: Les visages se voient mieux quand la lumière éclaire ton enfant plutôt que le métal.
  easier: 'Agite les doigts près de la poignée : c’est le mouvement qu’on repère en premier.'
  harder: Demande « Il y a quelqu’un, là ? » avant d’être assez près pour le voir.
- id: 10418
  source: '06dea463'
  title: Trempe, trempe, lèche
  why: Avec deux goûts, ton enfant en fabrique un troisième et l’ajuste à sa façon.
  steps:
    - Mets sur l’assiette, bien séparés, un petit tas de yaourt nature et un petit tas de fruit écrasé.
    - Assieds ton enfant, qui trempe un doigt propre dans l’un et le lèche, puis essaie l’autre.
    - 'Montre-lui le double trempage : ici, puis là, et on lèche. « Oh, un nouveau goût ! »'
    - Laisse ton enfant mélanger les deux tas et goûter à mesure que la couleur change.
  tip: Certains enfants détestent que les aliments se touchent. Garde un peu de chacun à part, sur le bord.
  easier: Mets un goût sur chacun de ses index.
  harder: Demande s’il faut plus de sucré ou plus d’acide, et ajoute ce que son doigt montre.
- id: 10419
  source: '67fa922e'
  title: De l’herbe entre les orteils
  why: La même herbe chatouille quand on l’effleure, et devient fraîche et plate quand on appuie.
  steps:
    - Vérifie qu’un coin d’herbe est propre, sans insectes ni objets coupants, puis asseyez-vous pieds nus.
    - Effleurez la pointe des brins avec la plante des pieds. « Ça chatouille ! »
    - Appuyez fort et remarquez que les chatouilles ont disparu.
    - Saupoudre d’herbe les pieds de ton enfant jusqu’à ce qu’ils soient enfouis.
    - Guette les orteils qui ressortent comme des vers de terre.
  tip: 'Si ton enfant garde les pieds en l’air, propose-lui tes genoux : un talon descendra le moment venu.'
  easier: Enfouis tes propres pieds et laisse ton enfant saupoudrer.
  harder: Attrapez quelques brins avec les orteils et tirez.
- id: 10421
  source: '34194bd6'
  title: Tremblote comme un flan
  why: Un tremblement qui s’éteint lentement invite ton enfant à en guetter le tout dernier frisson.
  steps:
    - Assieds-toi par terre, ton enfant sur tes jambes tendues, tes mains autour de sa taille.
    - Explique que tu es un flan, et qu’il vaudrait mieux ne pas te toucher.
    - Dès qu’un doigt te touche, fais doucement trembloter tes jambes de gauche à droite.
    - 'Laisse le tremblement devenir un frisson, puis presque rien. Chuchote : « C’est fini ? »'
    - Fige-toi jusqu’à la prochaine fois.
  tip: Seules tes jambes bougent, et assez peu pour que sa tête reste stable.
  easier: Serre ton enfant contre toi et tremblotez ensemble.
  harder: 'Accorde le tremblement à la poussée : tout petit pour une toute petite.'
- id: 10422
  source: 'd9b5dab9'
  title: Nez froid, ventre chaud
  why: Au retour d’une promenade, un seul petit corps a plusieurs températures à découvrir.
  steps:
    - 'En rentrant, touche ton nez et écrie-toi : « Il est froid ! »'
    - Demande à ton enfant de trouver le sien et de vérifier.
    - 'Passez aux oreilles, aux joues et au ventre : ton enfant touche, et tu fais les bruitages.'
    - Pose tes mains en coupe sur l’endroit le plus froid et compte jusqu’à dix.
    - Demande-lui de toucher à nouveau. C’est réchauffé ?
  tip: Quand il fait chaud, cherchez plutôt le haut de la tête, chauffé par le soleil.
  easier: Comparez seulement ses doigts et ton cou.
  harder: Cherchez qui de vous deux a les oreilles les plus froides.
- id: 10423
  source: 'e48a6dca'
  title: Qu’est-ce qui fait bing ?
  why: Ton enfant commence à prévoir le bruit d’un objet rien qu’en le tenant.
  steps:
    - Asseyez-vous, la casserole entre vous, et laisse ton enfant y lâcher le cube, puis la cuillère.
    - Donne-lui la chaussette, rentre les épaules et bouche-toi les oreilles en attendant un terrible fracas.
    - Elle atterrit sans un bruit. Prends un air ahuri, et demande-lui de réessayer.
    - 'Désormais, fais-lui d’abord presser chaque objet. Avant le lâcher, demande : « Du bruit ou pas de bruit ? »'
  tip: Pose la casserole sur un tapis pour que le bruit reste agréable.
  easier: Utilise seulement le cube et la chaussette, l’un après l’autre.
  harder: Glisse le cube dans la chaussette et écoutez ce qu’il dit maintenant.
- id: 10424
  source: 'e6d995a9'
  title: Le poisson invisible
  why: L’eau qui bouge peut pousser une jambe sans que rien ne l’ait touchée.
  steps:
    - Assieds ton enfant dans le bain et glisse ta main à plat sous l’eau, à petite distance de son tibia.
    - Donne un coup de nageoire, pour qu’un courant frôle sa jambe. « C’était un poisson ? »
    - Laisse ton enfant te montrer où il est passé.
    - Envoie le suivant vers ses orteils, son autre jambe ou derrière son dos.
    - Laisse ton bras dans l’eau, pour recevoir des poissons à ton tour.
  tip: Reste sous la surface. Une éclaboussure trahit le truc. Si les poissons l’inquiètent, parle plutôt d’une vague.
  easier: Remue l’eau tout près, là où ton enfant voit ta main.
  harder: Envoie-le depuis l’autre bout et attendez qu’il arrive.
- id: 10425
  source: '11576d0d'
  title: Marée basse
  why: Quand l’eau descend, ton enfant sent la limite entre le chaud et le frais voyager sur sa peau.
  steps:
    - 'À la fin du bain, assieds ton enfant loin de la bonde et reste à côté. Demande : « On fait descendre la mer ? »'
    - Retire le bouchon et guettez le premier bout de jambe qui émerge. « Une île ! »
    - Souffle doucement dessus, puis propose-lui de la tapoter et de tâter sous l’eau. « Frais en haut. Chaud en bas. »
    - Demande régulièrement ce qui est encore dans la mer, jusqu’à ce qu’il ne reste que les talons et les fesses.
    - Sors ton enfant de son île déserte pour l’envelopper dans une serviette.
  tip: Si le gargouillis l’inquiète, remets le bouchon et finis de vider après sa sortie.
  easier: Laisse le bouchon, et fais monter et descendre un genou.
  harder: Demande-lui de suivre du doigt le niveau de l’eau qui baisse.
- id: 10428
  source: '6fc5a9f6'
  title: Le gant qui fait des câlins
  why: Un gant léger et flottant devient lourd, chaud et collant en un seul plongeon.
  steps:
    - Assieds ton enfant dans le bain, pose le gant de toilette sec sur son bras et propose-lui de secouer pour le faire tomber dans l’eau.
    - Regardez-le foncer et couler.
    - Sors-le tout dégoulinant et moule-le autour du même bras. « Maintenant, il veut un câlin. »
    - Laisse ton enfant secouer à nouveau, puis décolle-le lentement.
    - Demande quel genou ou quelle épaule aura le prochain câlin.
  tip: 'Replonge-le à chaque fois : un gant mouillé refroidit en quelques secondes.'
  easier: Étale-le sur son ventre et laisse-le là.
  harder: Demande-lui de l’essorer, pour le sentir s’alléger.
