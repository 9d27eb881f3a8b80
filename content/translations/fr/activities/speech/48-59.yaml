- id: 30701
  source: '077a282c'
  title: Jacques a dit, version piège
  why: Quand ton corps dit une chose et ta voix une autre, ton enfant doit se fier aux mots.
  steps:
    - Donne des ordres et exécute-les aussi. Ton enfant ne suit que ceux qui commencent par « Jacques a dit ».
    - Quand ça roule, préviens que Jacques va se mettre à ruser.
    - 'Dis « Jacques a dit : touche tes genoux » en te touchant les oreilles.'
    - Il n’y a jamais d’élimination. Qui se fait avoir bat une fois des ailes comme une poule, et continue.
    - Après cinq ordres, ton enfant devient Jacques.
  tip: 'Dire une chose en en faisant une autre est encore plus dur que d’obéir : attends-toi à des fous rires quand ton enfant mène.'
  easier: Commence tous les ordres par « Jacques a dit » et ne garde que les gestes pièges.
  harder: Donne deux actions par ordre, et n’en fais qu’une de travers.
- id: 30702
  source: 'd2b7ba84'
  title: Tu préfères…
  why: 'Il n’y a pas de bonne réponse : tout l’intérêt est dans la raison.'
  steps:
    - Propose un choix. « Tu préfères avoir des ailes ou une trompe ? »
    - Demande pourquoi, et réfléchis sérieusement à la réponse.
    - Ajoute un hic. « Les ailes sont petites comme celles d’une abeille. Toujours les ailes ? »
    - Laisse ton enfant confirmer ou changer d’avis, puis donne ton choix et ta raison.
    - Demande-lui un choix vraiment difficile pour toi.
  tip: 'Si la réponse est « parce que », demande : « Tu en ferais quoi demain, au réveil ? »'
  easier: Choisissez entre des choses réelles, comme le toboggan et le bac à sable.
  harder: Ton enfant prédit ce que choisirait quelqu’un d’autre de la famille, et dit pourquoi.
- id: 30703
  source: 'c2b9b674'
  title: Je viens de la Lune
  why: Chaque explication contient un nouveau mot que l’extraterrestre n’a jamais entendu.
  steps:
    - Agite deux doigts en guise d’antennes et explique que tu as atterri il y a une minute.
    - Montre un objet ordinaire. « À quoi ça sert ? »
    - Écoute, puis bute sur un mot de la réponse. « À s’asseoir. C’est quoi, s’asseoir ? »
    - Essaie d’après sa description, pas tout à fait comme il faut, et laisse ton enfant te corriger.
    - Après trois objets, fais ton rapport à la Lune pendant que ton enfant vérifie les informations.
  tip: Deux questions de suite, c’est drôle ; cinq, c’est fatigant. Comprends d’un coup quand l’entrain faiblit.
  easier: Ton enfant peut montrer en plus d’expliquer.
  harder: Pose des questions sur des choses qui ne se montrent pas, comme un anniversaire ou un mardi.
- id: 30704
  source: 'dae78426'
  title: La cuillère à histoires
  why: 'Personne ne peut prévoir la suite : il faut donc écouter ce que l’autre vient d’ajouter.'
  steps:
    - Asseyez-vous avec une cuillère en bois. C’est la personne qui la tient qui raconte.
    - Touille l’air et commence. « Une chèvre a trouvé une porte dans un arbre, et alors… »
    - Passe la cuillère, et tais-toi jusqu’à ce qu’elle revienne.
    - Reprends un élément de son passage dans le tien, même très bizarre.
    - Quand l’histoire te semble cuite, dis « Encore trois tours de cuillère » et laisse-lui le dernier.
  tip: Si un monstre vient sans cesse dévorer tout le monde, continue gaiement depuis le ventre du monstre.
  easier: Passe la cuillère avec une question, comme « Qui était derrière ? »
  harder: La fin doit reprendre un élément de la toute première phrase.
- id: 30705
  source: '0b404b86'
  title: Deux vraies, une inventée
  why: Pour cacher une invention, ton enfant doit te raconter deux choses vraies de sa journée.
  steps:
    - Lève trois doigts et raconte trois choses que tu as faites aujourd’hui, dont une inventée.
    - Laisse ton enfant t’interroger sur chacune avant d’attraper le doigt menteur.
    - Laisse-lui un moment pour préparer les trois siennes.
    - Demande des détails sur chacune en te caressant le menton, et fais ton choix.
    - Reviens sur l’une des vraies et écoute la suite.
  tip: Dans son invention, il y aura sans doute un dragon. Hésite longuement quand même.
  easier: Jouez avec une chose vraie et une inventée.
  harder: L’invention doit être quelque chose qui aurait pu arriver.
- id: 30706
  source: 'c33f2914'
  title: Derrière le livre
  why: Quand on lève le mur, on voit tout de suite si les mots ont bien fait leur travail.
  steps:
    - Asseyez-vous côte à côte, un livre debout entre vous. Prenez un gobelet, une cuillère et deux cubes par personne.
    - Dispose tes objets un par un en disant ce que tu fais, pendant que ton enfant essaie de faire pareil.
    - Comptez jusqu’à trois et levez le livre.
    - Amusez-vous des différences, et cherche ce que tu aurais dû dire. « Je ne t’ai pas dit dans quel sens ! »
    - Remets le mur et laisse ton enfant donner les instructions.
  tip: Il est important d’être côte à côte. Face à face, « devant » veut dire deux choses différentes.
  easier: Prenez seulement le gobelet et un cube.
  harder: La personne qui écoute n’a pas le droit de poser de questions.
- id: 30707
  source: '02e0a4dd'
  title: Devinettes à trois indices
  why: Trois doigts donnent à ton enfant une recette pour inventer ses propres devinettes.
  steps:
    - Lève un doigt pour dire de quel genre de chose il s’agit. « Je suis un animal. »
    - 'Lèves-en un deuxième pour l’endroit où on la trouve, et un troisième pour un signe particulier. Pour un escargot : « Je vis dans les jardins. Je porte ma maison. »'
    - On ne devine que lorsque les trois doigts sont levés.
    - Après deux ou trois devinettes, prends les doigts de ton enfant et lève-les un à un au fil de ses indices.
  tip: Demande-lui d’abord de chuchoter la réponse dans son autre poing. Cela évite qu’elle sorte dès le premier indice.
  easier: 'Pose les trois questions à voix haute : il n’y a plus qu’à répondre.'
  harder: Cherchez des indices qui conviennent à plein de choses, jusqu’au tout dernier.
- id: 30708
  source: '53299337'
  title: Une porte dans ta journée ?
  why: Une journée entière, c’est trop long à raconter, mais un mot inattendu peut en faire revenir un morceau.
  steps:
    - 'En vous retrouvant, vante-toi : dans ta journée, il y avait de tout. Demande à ton enfant de citer n’importe quoi.'
    - Fouille ta mémoire et raconte un vrai moment qui correspond. « De l’eau ? Oui ! J’ai fait tomber mon stylo dans une flaque. »
    - Propose maintenant quelque chose pour sa journée, comme une porte ou un truc qui colle.
    - S’il y en avait, demande à entendre ce passage. Sinon, étonne-toi. « Toute une journée sans rien qui colle ? »
    - Continuez à tour de rôle jusqu’à trouver une chose commune à vos deux journées.
  tip: Ton enfant essaiera de te coller avec « dinosaure ». Une image de dinosaure compte, et tu as aussi le droit de donner ta langue au chat.
  easier: Cite des choses dont tu sais qu’elles y étaient, comme un manteau ou une chanson.
  harder: Essayez des choses qui ne se touchent pas, comme une surprise, une erreur ou une longue attente.
- id: 30709
  source: '2aa2f6b9'
  title: La phrase élastique
  why: Ton enfant peut mesurer une phrase en pas et la voir grandir.
  steps:
    - Placez-vous ensemble contre un mur. Faites un pas pour chaque mot de « Le chat dort ».
    - Regardez comme l’autre mur est loin, et revenez.
    - Demande comment est ce chat, et refaites le trajet avec la nouvelle phrase.
    - Revenez encore pour ajouter où il dort, avec qui et pourquoi.
    - 'Quand une phrase vous fait tout traverser, tapez le mur et criez : « Point final ! »'
  tip: Les pas et les mots ne tomberont pas juste, et ce n’est pas grave. Autorise un seul « très, très, très » par partie.
  easier: Dis la phrase avec ton enfant, et faites de grands pas.
  harder: Avancez talon contre pointe.
- id: 30710
  source: '4189f764'
  title: La bonne excuse
  why: Pour expliquer l’impossible, il faut un « parce que » et beaucoup d’imagination.
  steps:
    - 'Mets les poings sur les hanches, l’œil malicieux, et demande : « Pourquoi y a-t-il une girafe dans notre cuisine ? »'
    - Écoute l’excuse et trouve-la parfaitement raisonnable.
    - Remarque autre chose. « Mais pourquoi elle porte mon manteau ? »
    - Continue jusqu’à ce que tout soit expliqué, puis résume toute l’affaire.
    - Laisse ton enfant te demander des explications à son tour.
  tip: Garde des accusations clairement impossibles, pour que ça ne ressemble jamais à un vrai reproche.
  easier: Commence par t’expliquer toi-même, pour montrer que tout est permis.
  harder: Cite trois bizarreries à la fois, à couvrir par une seule excuse.
- id: 30711
  source: 'c6f58b21'
  title: Flâner, trottiner, se faufiler
  why: Il y a des dizaines de mots pour avancer sur un chemin, et les jambes les retiennent bien.
  steps:
    - Dans une allée de parc, annonce que « marcher » est en rupture de stock. Il va falloir clopiner jusqu’au prochain banc.
    - Laisse ton enfant deviner au son ce que veut dire « clopiner », puis montre-lui.
    - 'À chaque repère, changez de mot : détaler, se pavaner, se traîner ou rôder.'
    - Fais-en un sans le nommer, et laisse ton enfant crier le mot.
    - Confie-lui le choix pour la dernière ligne droite.
  tip: Donne un propriétaire à chaque mot. Un géant qui a mal au pied clopine, et une souris en retard détale.
  easier: Prends « marcher au pas », « marcher à pas de loup » et « taper des pieds ».
  harder: Demande la différence entre deux mots proches, comme « se faufiler » et « rôder ».
- id: 30713
  source: 'c455269d'
  title: Quand tu avais quatre ans
  why: Ton enfant anime une émission, et la vedette du jour, c’est toi à son âge.
  steps:
    - Rapetisse, balance les jambes et présente-toi comme à quatre ou cinq ans.
    - Laisse ton enfant poser toutes ses questions. Pour démarrer, suggère les jouets, les repas ou les bêtises.
    - Réponds sincèrement et brièvement, comme si tout se passait maintenant.
    - Laisse un fil à tirer dans chaque réponse. « Je partage ma chambre, mais je n’aime pas ça. »
    - Avant de grandir à nouveau, demande si vous auriez aimé jouer ensemble.
  tip: Les petites mésaventures ont le plus de succès. Le jour où tu as perdu une chaussure te sera réclamé pendant des années.
  easier: Posez les questions à tour de rôle, pour que ton enfant puisse reprendre la tienne.
  harder: Pour clore l’émission, ton enfant raconte au public trois choses sur la vedette.
- id: 30715
  source: 'ca4177fb'
  title: 'Avis de recherche : monstre perdu'
  why: Le monstre n’existe que dans la tête de ton enfant, et seuls les mots peuvent l’en faire sortir.
  steps:
    - Dis que tu as appris avec tristesse que son monstre de compagnie s’est sauvé. Tu vas faire une affiche.
    - En cachant la feuille, demande une description et dessine exactement ce que tu entends.
    - Pour ce qui n’est pas précisé, choisis de travers. Trois pattes, oui, mais sur la tête.
    - Dévoile le dessin, et note ses corrections pour un deuxième essai.
    - Ajoute le nom auquel il répond et ce qu’il aime manger, puis aperçois-le derrière la porte.
  tip: Garde les deux versions côte à côte. Les enfants aiment voir l’effet de leurs mots en plus.
  easier: Laisse ton enfant te regarder dessiner.
  harder: Ne pose aucune question, à part « Autre chose ? »
- id: 30716
  source: '1c3e2bfa'
  title: Mission en trois temps
  why: Ton enfant s’exerce à répéter des consignes, et à le signaler quand il en manque un bout.
  steps:
    - Dans un parc, avec tout à proximité et bien en vue, parle dans ton poing comme dans une radio. « Touche l’arbre, fais le tour du banc en courant, puis assieds-toi dans l’herbe. À toi. »
    - Ton enfant répète dans son propre poing avant de partir.
    - À la mission suivante, un grésillement avale un mot. « Saute jusqu’au krrrchh. À toi. »
    - Attends sa question sur le morceau perdu, et salue ce travail radio de premier ordre.
    - 'Échangez les rôles : à toi de recevoir une mission.'
  tip: Beaucoup d’enfants ne savent pas qu’on a le droit de faire répéter. Fais-le toi-même devant ton enfant.
  easier: Envoie deux consignes, sans grésillement.
  harder: Annonce un changement de plan par radio en pleine mission.
- id: 30718
  source: '49964338'
  title: Lent comme quoi ?
  why: Râler devient une chasse à la comparaison la plus parlante.
  steps:
    - 'Dans une file d’attente, marmonne : « C’est lent comme un escargot. »'
    - Demande à ton enfant de trouver encore plus lent.
    - Renchéris sur son idée. « Lent comme une tortue… qui porte les courses. »
    - Continuez jusqu’à convenir que rien ne peut être plus lent.
    - Recommencez avec votre faim, le froid ou votre fatigue.
  tip: Ressors sa meilleure trouvaille pour de bon quelques jours plus tard. Elle deviendra peut-être une expression de la famille.
  easier: Demande « Qu’est-ce qui est très, très lent ? » et fais la phrase toi-même.
  harder: 'Ne donnez que la comparaison : l’autre doit deviner le mot qui manque.'
- id: 30719
  source: 'ca06c1cc'
  title: Interdit de dire oui
  why: Quand la réponse la plus facile est interdite, ton enfant doit trouver des façons plus longues d’être d’accord.
  steps:
    - Explique qu’on peut tout dire, sauf « oui ». Essayez quelques échappatoires, comme « Bien sûr » et « C’est vrai ».
    - Pose des questions faciles. « Tu as des pieds ? Tu aimes les desserts ? »
    - 'Bavarde jusqu’à ce que sa vigilance baisse, puis demande : « Tu y arrives bien, hein ? »'
    - Quand le mot s’échappe, fais un bruit de gong et échangez les rôles.
  tip: 'Trouver des questions qui amènent un oui est la partie la plus astucieuse : laisse-lui de longs tours pour te piéger.'
  easier: Pose tes questions lentement, et arrête-toi à cinq pour lui laisser la victoire.
  harder: Interdis aussi le « non » et les signes de tête.
- id: 30721
  source: 'e196f40e'
  title: Le pied qui ne veut pas
  why: Ton enfant prend ton rôle habituel dans la discussion, et doit répondre à chaque objection.
  steps:
    - 'Au moment de mettre ta chaussure, ton pied se dérobe et pleurniche : « Je veux pas. »'
    - Dis que tu as tout essayé, et demande à ton enfant de lui parler.
    - Le pied a ses raisons. Il fait noir là-dedans, et il ne voit pas pourquoi il faudrait sortir.
    - Il s’approche un peu à chaque bonne réponse, et recule si on se contente de lui crier dessus.
    - Une fois convaincu, il demande à voir d’abord les pieds de ton enfant le faire.
  tip: Écoute tes propres phrases te revenir. Celles que ton enfant choisit sont sans doute celles qui lui font de l’effet.
  easier: Le pied cède à la première raison.
  harder: L’autre pied a tout entendu, et il lui faut de nouveaux arguments.
- id: 30722
  source: 'ef2f78eb'
  title: Où ai-je atterri ?
  why: Ton enfant reconstitue un lieu à partir de bribes de description, puis t’en décrit un.
  steps:
    - Asseyez-vous, et téléphone avec ta main. Un grand coup de vent t’a fait atterrir quelque part, et tu ne sais pas où.
    - 'Dis ce que tu remarques, sans le comprendre. Pour une piscine : « Ça résonne. Tout le monde est mouillé. Personne n’a de chaussures. »'
    - Laisse ton enfant demander ce que tu vois, entends ou sens d’autre.
    - Quand ton enfant te dit où tu es, supplie qu’on vienne te chercher.
    - Le vent emporte maintenant ton enfant, qui t’appelle.
  tip: 'Choisis des lieux visités récemment. À son tour, la question qui débloque le plus est : « Que font les gens ? »'
  easier: Atterris dans des pièces de la maison.
  harder: Atterris, minuscule, à l’intérieur d’une chaussure ou d’un sandwich.
- id: 30723
  source: 'd207cf2c'
  title: Interprète en charabia
  why: Ton enfant déchiffre le ton et les gestes, et en fait de vraies phrases.
  steps:
    - 'Assieds une peluche : c’est le public. Tu reviens d’une célèbre expédition et tu ne parles que le blibli. Ton enfant va traduire.'
    - Dis une phrase en charabia avec de grands gestes, par exemple en grelottant et en ramant.
    - Attends que ton enfant explique à la peluche ce que tu as dit. Sa traduction est toujours juste.
    - Enchaîne un très long discours et un très court, puis un triste et un fou rire.
    - Échangez, et traduis son blibli de ta voix la plus solennelle.
  tip: Laisse sa traduction guider ta phrase suivante, et une histoire naîtra toute seule.
  easier: Mime des envies simples, comme boire ou dormir.
  harder: 'Garde les mains immobiles : seule ta voix donne des indices.'
- id: 30724
  source: '4da125b7'
  title: On rembobine la journée
  why: En partant de maintenant et en demandant « et avant ? », on retrouve des moments de la journée qui s’étaient envolés.
  steps:
    - Appuie sur un bouton imaginaire sur l’épaule de ton enfant et fais un petit bruit de rembobinage.
    - Lance le récit. « Tu sors du lit à reculons, et tu te débrosses les dents. »
    - Demande ce qui s’est passé avant, et aide à le mettre à l’envers. Le dîner retourne dans l’assiette, et on remonte le toboggan en glissant.
    - Fais un arrêt sur image sur un bon souvenir et demande à l’entendre en détail.
    - Arrivez à ce matin, quand ton enfant dormait ici même, à poings fermés.
  tip: On peut très bien sauter plusieurs heures. Les repas sont de bons repères pour reprendre le fil.
  easier: Ne rembobinez que jusqu’au dernier repas.
  harder: Repassez un moment en avance rapide, dans le bon ordre.
- id: 30725
  source: '8ed8ed39'
  title: Les trois coussins de l’histoire
  why: 'Trois sièges pour les trois parties d’une histoire : ton enfant sent où en est le récit.'
  steps:
    - Aligne trois coussins par terre. Appelle-les Quelqu’un, Oh non et Ouf.
    - Montre l’exemple en t’asseyant sur chacun. « Il y avait une poule. Sa maison s’est envolée. Elle s’est installée dans une botte. »
    - Racontez-en une à deux, avec ton enfant sur le coussin Oh non.
    - Laisse ensuite ton enfant parcourir toute la rangée, pendant que tu pousses les exclamations.
  tip: Si l’histoire reste bloquée sur Oh non, demande qui pourrait passer par là, ou ce que la poule a dans sa poche.
  easier: Prenez quelque chose qui lui est vraiment arrivé.
  harder: Ajoute un deuxième Oh non, où le premier plan échoue.
- id: 30727
  source: '7239ddf4'
  title: Ce soir, tu es moi
  why: Pour bien jouer ton rôle, ton enfant doit d’abord découvrir ce que tu as fait de ta journée.
  steps:
    - Avant que le repas arrive, annonce que vous allez échanger vos vies, et qu’il vaudrait mieux apprendre vos rôles.
    - 'Pose à ton enfant trois questions sur sa journée, par exemple sur ses jeux : où, et avec qui ?'
    - Laisse ton enfant t’en poser trois sur la tienne. Pour démarrer, suggère « où », « qui » ou « qu’est-ce qui a raté ».
    - Changez de chaise, assieds-toi à sa manière et raconte sa journée comme la tienne. « J’ai construit une tour énorme. » Ton enfant peut te corriger.
    - 'Appelle maintenant ton enfant par ton nom et demande : « Et toi, qu’est-ce que tu as fait aujourd’hui ? »'
  tip: Joue ton enfant comme une personne intéressante et capable, sans voix de bébé. N’attends pas autant d’indulgence en retour.
  easier: N’apprenez qu’une seule nouvelle par personne.
  harder: Demande une chose que ton enfant a oublié de te demander. Il lui faudra chuchoter la question au vrai toi avant de répondre.
- id: 30729
  source: '58ef46b3'
  title: Qui a des dents et ne mord pas ?
  why: Ton enfant découvre que les objets de tous les jours ont emprunté des mots au corps.
  steps:
    - Pose par terre, près d’une chaise, une chaussure à lacets, un peigne et une bouteille vide.
    - 'Chuchote : « Dans cette pièce, quelque chose a des pieds, et ce n’est pas nous. » Laisse ton enfant chercher jusqu’à la chaise.'
    - Lance la chasse à ce qui a des dents, puis un ventre, puis un talon. Les réponses sont le peigne, la bouteille et la chaussure.
    - À chaque trouvaille, demande pourquoi on a bien pu appeler cette partie ainsi.
    - Fais frimer l’objet. La chaussure tire sa languette, et ton enfant a le droit de lui tirer la langue.
  tip: Une mauvaise réponse bien justifiée compte. Une bouteille a bien un cou, puisqu’on parle de son col.
  easier: 'Lève un seul objet et demande : « Où sont ses dents ? »'
  harder: Ton enfant invente une partie, comme le nez de la porte, et c’est à toi de la trouver.
- id: 30731
  source: '97ff6347'
  title: Pauvre feuille de papier
  why: Ton enfant peut faire presque n’importe quoi à cette feuille, à condition de trouver le mot.
  steps:
    - 'Lève une feuille de brouillon et dis : « Je vais te plier. » Fais-le, avec un petit « Ouille ! » pour la feuille.'
    - Passe-la à ton enfant, qui doit lui annoncer son sort avant d’agir. Aucun mot ne peut servir deux fois.
    - À ton tour, amène des mots nouveaux, comme froisser, aplatir, tordre et agiter.
    - Si ton enfant sait montrer une action sans savoir la nommer, cherchez le mot ensemble.
    - 'Quand il ne reste que des bouts, l’un d’eux demande faiblement : « Qu’est-ce qui m’est arrivé ? » Vois tout ce que ton enfant peut lui raconter.'
  tip: Gardez « déchirer » et « déchiqueter » pour la fin, sinon la partie sera très courte.
  easier: Tu dis le mot, et ton enfant fait le geste.
  harder: Demande-lui de montrer la différence entre deux mots proches, comme « plisser » et « chiffonner ».
- id: 30732
  source: 'b92fbe71'
  title: Le concours de vantardise
  why: Pour bien se vanter, il faut une longue phrase, et pour faire mieux, une plus longue encore.
  steps:
    - 'Roule des mécaniques et dis : « J’ai tellement de force que je peux soulever un mouton. »'
    - Invite ton enfant à faire mieux.
    - Chancelle de stupeur, reprends-toi et renchéris en lui empruntant un morceau. « Un bus ? Moi, je soulève un bus plein de moutons. »
    - Quand une vantardise est imbattable, incline-toi.
    - 'Qui gagne choisit le concours suivant : la taille, la vitesse ou l’envie de dormir, par exemple.'
  tip: Dès que « l’infini » arrive, décrète que les nombres ne comptent pas et qu’il faut pouvoir imaginer la scène.
  easier: Dis chaque fois la première moitié à sa place.
  harder: 'Vantez-vous de votre petitesse, de votre discrétion ou de votre lenteur : cela demande plus de réflexion.'
- id: 30733
  source: 'fd100d0c'
  title: Fais-le furieusement
  why: Ce vieux jeu de salon tourne autour des mots qui disent comment on fait les choses.
  steps:
    - 'Essayez ensemble plusieurs façons de faire coucou : fièrement, discrètement, doucement, frénétiquement.'
    - Choisis un de ces mots et garde-le pour toi.
    - Ton enfant te donne des tâches. « Gratte-toi la tête comme ça. Maintenant, assieds-toi comme ça. »
    - Fais chacune à la manière de ton mot, jusqu’à ce que ton enfant le trouve.
    - À son tour de choisir un mot, et à toi d’inventer les tâches.
  tip: « Comme un voleur » prouve que c’est compris. Approuve, et offre-lui « discrètement » pour aller avec.
  easier: Choisis entre « lentement », « rapidement » et « en dormant ».
  harder: Combines-en deux, comme « poliment » et « furieusement ».
- id: 30734
  source: 'b3681cf8'
  title: En cuisine dans la baignoire
  why: Dans une émission de cuisine, il faut dire chaque étape à voix haute, dans l’ordre, pour le public.
  steps:
    - Fais flotter un bol dans le bain et donne à ton enfant un gobelet et une cuillère. Reste à côté, et cadre la scène avec tes doigts.
    - 'Lance le compte à rebours, et demande : « Que nous préparez-vous aujourd’hui ? »'
    - 'Dès que le travail se fait en silence, chuchote : « Le public ne sait pas ce que c’est. »'
    - Appelle l’émission pour poser une question. « Je remue combien de temps ? Et si je n’ai pas de grenouilles ? »
    - Demande un petit rappel de toute la recette, et goûtez seulement pour de faux.
  tip: Glisse des mots de cuisine comme saupoudrer, fouetter et arroser, et regarde les gestes changer.
  easier: 'Présente l’émission à ses côtés, en demandant sans cesse : « Et ensuite, on met quoi ? »'
  harder: Refais ensuite le plat toi-même, d’après sa recette orale.
- id: 30736
  source: '685f9504'
  title: J’ai piqué du nez
  why: Te remettre au courant est une vraie raison de raconter le début de l’histoire.
  steps:
    - Lis quelques pages d’un livre, ralentis et assoupis-toi, le temps d’un petit ronflement.
    - Réveille-toi sans plus rien comprendre. « C’est qui, ce lapin ? Pourquoi il est dans un arbre ? »
    - Laisse ton enfant te résumer l’histoire, si possible sans revenir en arrière.
    - Vérifie un détail que tu as peut-être rêvé. « Et il y avait un sous-marin ? »
    - Reprends la lecture, et ne somnole plus qu’une seule fois avant la fin.
  tip: Endors-toi juste après un événement important, tant qu’il est tout frais.
  easier: Feuilletez les images précédentes pendant son explication.
  harder: Essaie avec un livre que ton enfant ne connaît pas.
- id: 30738
  source: '1bac4b6e'
  title: Le mot qui fait bip
  why: Deviner un mot grâce à ceux qui l’entourent, c’est ce que font les enfants devant chaque mot nouveau.
  steps:
    - Préviens ton enfant qu’un de tes mots est cassé, et qu’il sort en faisant bip.
    - Choisis un mot, comme « bain », et bavarde. « Hier soir, j’ai pris un bip. Le bip était trop plein. Il y avait un canard dans mon bip. »
    - Essaie chaque proposition dans toutes tes phrases, pour entendre si elle convient.
    - Quand le mot est trouvé, répète-le encore et encore, tout à ta joie qu’il soit réparé.
    - Demande si un des siens est cassé aussi.
  tip: Le vrai mot va lui échapper en cours de route. À ce moment-là, regarde par la fenêtre.
  easier: Commence par la phrase qui en dit le plus.
  harder: 'Casse un verbe : tu bipais, et tu as bipé.'
- id: 30739
  source: '3adc16cc'
  title: Mets le truc sur le truc
  why: Ton enfant remarque ce qui manque dans une demande et pose la question qu’il faut.
  steps:
    - Éparpille des chaussettes, des livres et des coussins. Prélasse-toi comme une altesse très paresseuse, avec un souhait précis en tête.
    - 'Dis d’une voix traînante : « Mettez le truc sur le truc. »'
    - 'Si ton enfant essaie au hasard, soupire : « Mais non, l’autre truc. » Si ton enfant pose une question, réponds honnêtement.'
    - Laisse ton enfant préciser peu à peu quel genre d’objet, lequel, et où il va.
    - Quand c’est fait, dis « Exactement ce que j’avais dit » et cède-lui le rôle de l’altesse.
  tip: La prochaine fois que ton enfant te demande « le truc », prends la voix de l’altesse. Le message passera.
  easier: Ne reste vague que sur un seul point.
  harder: Lance-lui le défi d’y arriver en quatre questions.
- id: 30740
  source: 'db55bac8'
  title: Le musée d’un seul objet
  why: Un petit exposé vient tout seul quand il porte sur une chose que ton enfant adore.
  steps:
    - Ton enfant pose une peluche bien usée sur un coussin et se place à côté pour la visite guidée.
    - Entre à petits pas, les mains dans le dos, et dis que tu as fait un long voyage pour la voir.
    - Écoute l’exposé sans interrompre.
    - Lève la main pour poser des questions. Où l’a-t-on trouvée ? Qu’est-il arrivé à son oreille ?
    - Demande si le public a parfois le droit de la prendre dans ses bras.
  tip: Si tu connais un épisode de son histoire que ton enfant ignore, présente-le comme une chose que tu as lue quelque part.
  easier: Sautez l’exposé et passez directement aux questions.
  harder: Refais la visite dans la peau d’un tout-petit, à qui il faut expliquer autrement.
- id: 30741
  source: 'f2a7aa6a'
  title: Tu me prêtes tes coudes ?
  why: Pour garder ses oreilles et ses genoux, ton enfant doit dire à quoi ils servent.
  steps:
    - 'Demande poliment : « Tu me prêtes tes oreilles jusqu’à vendredi ? Tu n’as pas l’air de t’en servir. »'
    - Devant son refus, demande à quoi elles lui servent.
    - Accepte tristement la raison, et tente ta chance avec ses pouces, ses genoux ou ses sourcils.
    - Si ton enfant ne voit pas à quoi servent les coudes, propose-lui de se gratter le nez sans en plier un.
    - Si un prêt est accepté, explique ce que tu veux en faire et promets de tout rendre bien propre.
  tip: Garde les mains sur tes genoux. C’est la demande qui est drôle, et certains enfants n’aiment pas qu’on fasse mine d’attraper.
  easier: Tiens-t’en aux yeux, à la bouche et aux pieds.
  harder: Demande pourquoi il lui en faut deux.
