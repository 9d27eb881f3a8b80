- id: 30501
  source: '17ae33f1'
  title: Nounours rate sa chaise
  why: Un ours qui ne sait pas s’asseoir a besoin d’entendre « sur » et « sous » un très grand nombre de fois.
  steps:
    - Dis à un nounours de s’asseoir sur la chaise. Il prend son élan et atterrit dessous, tout content.
    - 'Demande à ton enfant : « Il est sur la chaise ? Il est où ? »'
    - Confirme. « Sous la chaise ! Non, Nounours, sur la chaise ! » Laisse ton enfant le lui dire aussi.
    - Il essaie derrière la chaise, puis sur ta tête, avant d’y arriver.
    - Donne l’ours à ton enfant et annonce des endroits où le mettre.
  tip: Appuie sur le petit mot et passe vite sur le reste, puisque c’est lui qui change.
  easier: Garde seulement « sur » et « sous », et laisse ton enfant lui montrer.
  harder: 'Nounours ne voit pas les doigts qui montrent : il n’obéit qu’aux mots.'
- id: 30502
  source: '4b31645d'
  title: Qui est sur la photo ?
  why: Une image de sa propre vie donne à ton enfant un sujet connu sur le bout des doigts.
  steps:
    - Prends une photo papier où l’on voit ton enfant, et cache son image avec ton pouce.
    - Parlez des autres personnes et des objets, puis demande-toi qui peut bien être cette dernière personne.
    - Lève le pouce. « C’est qui, ça ? » Savoure le « Moi ! »
    - Devine de travers ce que ton enfant était en train de faire, et laisse-toi corriger.
    - Ajoute une chose que la photo ne montre pas, comme ce qui s’est passé juste après.
  tip: 'À deux ans, beaucoup d’enfants se désignent par leur prénom. Réponds : « Oui, c’est toi, et là, c’est moi. »'
  easier: Demande-lui de montrer chaque personne que tu nommes.
  harder: Reprenez la même pose ensemble, et demande ce que chacun disait.
- id: 30503
  source: '483c13bf'
  title: Moi ! Moi ! Moi !
  why: Ton enfant doit écouter chaque offre jusqu’au bout avant de décider de la prendre.
  steps:
    - 'Fouille dans un sac invisible et lance : « Qui veut… une fraise ? »'
    - Au « Moi ! », donne-la à dévorer.
    - Propose un chaton, puis une couronne, de plus en plus vite.
    - 'De la même voix alléchante, propose une vieille botte qui pue. Montre comment crier : « Pas moi ! »'
    - Passe-lui le sac, et fais-toi piéger à ton tour.
  tip: Si ton enfant réclame joyeusement la botte, livre-la à bout de bras en te bouchant le nez. Ça deviendra peut-être tout l’intérêt du jeu.
  easier: Montre par ta grimace quelles offres sont dégoûtantes.
  harder: Répondez par des formules plus longues, comme « Je la veux » et « Garde-la ».
- id: 30504
  source: 'edd44dc3'
  title: Fais danser le cheval
  why: Avec deux artistes en attente, ton enfant doit dire à la fois qui et quoi.
  steps:
    - Prends une figurine d’animal dans chaque main et confie la direction du cirque à ton enfant.
    - 'Montre comment ça marche. Dis « Cheval, danse » : il danse. Dis « Cochon, dors » : il s’écroule.'
    - 'Attends un ordre. Si tu n’entends que « saute », les deux animaux se regardent : « Qui ? Moi ? »'
    - 'Si tu n’entends que « cochon », il s’avance et demande : « Je fais quoi ? »'
    - Quand tu as les deux mots, dis-les ensemble et offre un numéro sensationnel.
  tip: 'Tomber est presque toujours le numéro préféré : propose-le quand les idées manquent.'
  easier: Commence avec un seul animal et deux tours au choix.
  harder: Ajoutez l’endroit, comme dans « Cochon saute sur le genou ».
- id: 30505
  source: '06442ea6'
  title: Je ne sais plus lire
  why: L’histoire de ce soir est faite de tout ce que ton enfant peut te dire des images.
  steps:
    - Ouvre un livre familier, scrute-le et avoue que tu as oublié l’histoire.
    - Montre un personnage. « C’est qui ? »
    - Reprends sa réponse de ta plus belle voix de conte. « Il était une fois… un ours. »
    - Demande ce qu’il y a d’autre, et ajoute-le à l’histoire.
    - Ferme le livre et dis-lui merci de t’avoir fait la lecture.
  tip: Certains enfants veulent le vrai texte et rien d’autre. Retrouve alors la mémoire, et essaie avec un livre moins sacré.
  easier: N’oublie qu’une chose par page.
  harder: Demande ce que fait l’ours, et ce qu’il dit.
- id: 30506
  source: '2e7f41e9'
  title: La course des doigts
  why: Entendre un mot et trouver son image devient un sport, où ton enfant a toutes les chances de gagner.
  steps:
    - Ouvrez un livre à une page bien remplie. Posez l’index sur le bout de votre nez.
    - 'Annonce : « Le premier doigt sur… le canard ! »'
    - Fais errer ton doigt en cercles lents pendant que le sien plonge.
    - 'Atterris dessus en haletant : « J’ai encore perdu ! »'
    - Retour sur le nez. Après quelques courses, c’est la personne qui gagne qui choisit la cible.
  tip: Si ton enfant ne trouve pas, laisse ton doigt dériver vers le bon coin et caler juste avant.
  easier: Choisis une page avec trois ou quatre éléments.
  harder: Faites la course vers « quelque chose qui se mange » ou « quelqu’un qui dort ».
- id: 30507
  source: '1e31d629'
  title: Le petit-déjeuner sans voix
  why: Pendant quelques minutes, tout doit se dire avec la tête, les pouces et des mains qui frottent le ventre.
  steps:
    - À table, sors ta voix de ta bouche et range-la dans ta poche.
    - Montre l’assiette de ton enfant et demande avec les sourcils si c’est bon. Montre la tienne en te frottant le ventre.
    - Mime d’autres remarques, par exemple que tu as soif, ou qu’il y a quelque chose sur son menton.
    - Réponds à chacun de ses gestes par un grand oui de la tête, un haussement d’épaules ou un pouce levé.
    - Laisse ton enfant repêcher ta voix, et raconte ce que vous venez de vous dire, d’après toi.
  tip: Ton enfant parlera peut-être tout du long, en devinant à voix haute ce que tu veux dire. C’est une très bonne façon de jouer.
  easier: 'Garde tes petits bruits : « mmm » et « hum-hum » peuvent aider.'
  harder: Ton enfant range aussi sa voix et te demande quelque chose.
- id: 30508
  source: '7c8357fb'
  title: Un poisson, ça met des bottes ?
  why: Ton enfant imagine une scène rien qu’avec des mots, puis t’explique ce qu’il en est vraiment.
  steps:
    - 'Demande, comme si ça te travaillait depuis le matin : « Un poisson, ça met des bottes ? »'
    - Étonne-toi de la réponse. « Ah bon ! Qui en met, alors ? »
    - Essaie d’autres questions. Un bus, ça prend un bain ? Un bébé, ça conduit ? Un oiseau, ça vole ?
    - Chaque fois que la réponse est « Moi », demande à en savoir plus.
  tip: Un « oui » avec un grand sourire est une blague, pas une erreur. Demande où le poisson les met, puisqu’il n’a pas de pieds.
  easier: 'Pose des questions sur les cris : un chat, ça fait meuh ?'
  harder: Commence par « Une vache, ça… » et laisse ton enfant finir la question.
- id: 30509
  source: '089c0980'
  title: Bonjour géant, bonjour mini
  why: Les mots qui décrivent sont faciles à saisir quand chacun transforme le même salut.
  steps:
    - Depuis l’autre bout de la pièce, fais un bonjour géant, des deux bras et d’une voix de tonnerre.
    - Enchaîne avec un bonjour minuscule, du bout d’un doigt.
    - Essaies-en un lent, un tremblotant et un endormi, en les nommant pendant que ton enfant t’imite.
    - 'Tourne le dos, retourne-toi et demande : « Et maintenant, un bonjour comment ? »'
    - Fais de ton mieux, quelle que soit la demande, même pour un bonjour bleu.
  tip: C’est bien pratique lors des vraies séparations. Choisir une sorte d’au revoir lui donne quelque chose à faire.
  easier: Ne propose que géant ou minuscule.
  harder: Salue sans dire comment, et laisse ton enfant trouver le mot.
- id: 30512
  source: 'f219eaac'
  title: Il était une fois toi
  why: Ton enfant comprend peu à peu de qui parle l’histoire, et peut alors t’aider à la raconter.
  steps:
    - 'Commence en décrivant ton enfant : « Il était une fois quelqu’un qui avait des cheveux bouclés et un pyjama vert. »'
    - Raconte une chose que ce quelqu’un a faite aujourd’hui, et demande-toi qui ça peut bien être.
    - Quand ton enfant se reconnaît, tombe des nues. « Toi ? Alors tu sais ce qu’il y avait à manger à midi ! »
    - Déroule la journée, en demandant un détail par-ci par-là au personnage principal.
    - À la fin, ce quelqu’un est couché exactement ici, et commence à avoir sommeil.
  tip: Si ton enfant dit avoir mangé du dinosaure, garde-le. C’est son histoire.
  easier: Emploie son prénom dès le début et ne laisse qu’un blanc.
  harder: Demande une histoire sur une très grande personne qui te ressemble.
- id: 30513
  source: '61519196'
  title: Je vois, tu vois
  why: Quand on regarde dans des directions opposées, on a des nouvelles que l’autre ne peut pas voir.
  steps:
    - Asseyez-vous dans l’herbe, hanche contre hanche et en sens inverse, ton bras en travers des genoux de ton enfant.
    - 'Annonce : « Je vois un portail. Et toi, tu vois quoi ? »'
    - Quelle que soit la réponse, demande « C’est vrai ? Un chien ? » et retourne-toi pour vérifier. « Mais oui ! »
    - Continuez à tour de rôle jusqu’à épuiser le paysage.
    - Pivotez sur place pour en avoir un nouveau.
  tip: Commence chacun de tes tours par les deux mêmes mots, et ton enfant te les empruntera vite.
  easier: Prends ton enfant sur tes genoux, avec vue par-dessus ton épaule.
  harder: Avant de te retourner, demande de quelle couleur c’est ou ce que ça fait.
- id: 30514
  source: 'fe065341'
  title: Qu’est-ce que je fais ?
  why: Les premiers mots sont surtout des noms de choses. Ce jeu réclame des verbes.
  steps:
    - 'Mets-toi à te brosser les dents sans brosse, et crie : « Au secours, je ne peux plus m’arrêter ! Qu’est-ce que je fais ? »'
    - Continue de plus en plus vite, jusqu’à ce que ton enfant le dise.
    - Affale-toi avec soulagement. « Je brosse ! Je me brossais les dents. »
    - Retrouve-toi bientôt en train de manger, de conduire, de nager ou de balayer.
    - Demande si c’est contagieux, et délivre ton enfant à ton tour en nommant son geste.
  tip: Si la réponse est « dents », ralentis un peu et amorce la suite. « Oui, je me br… »
  easier: Ajoute les bruits, et propose deux réponses au choix.
  harder: Il faut dire aussi ce que tu manges ou ce que tu laves.
- id: 30516
  source: 'ea9c209c'
  title: Bonjour, monsieur Dupoing
  why: C’est amusant de s’entraîner à se présenter quand celui qui pose les questions n’est qu’un poing.
  steps:
    - 'Fais rouler ton poing jusqu’à ton enfant. Il se racle la gorge : « Bonjour. Je suis monsieur Dupoing. Et toi, qui es-tu ? »'
    - Accepte n’importe quelle réponse, et tends le pouce pour une poignée de main.
    - Demande « Comment ça va ? » et écoute. Quand vient son tour, il se sent « un peu bosselé, merci ».
    - Dis au revoir et fais-le repartir en roulant.
    - Fais venir l’autre poing, sa sœur à la voix pointue, qui aimerait faire connaissance aussi.
  tip: 'Garde les répliques dans le même ordre pour toute la famille : ton enfant pourra te devancer.'
  easier: Monsieur Dupoing devine son prénom, et un signe de tête suffit.
  harder: Envoie un cousin timide, qui ne dit rien tant que ton enfant n’a pas commencé.
- id: 30517
  source: '47318c4a'
  title: On la refait !
  why: Il est plus facile de raconter ce qui s’est passé pendant que le corps le revit.
  steps:
    - Choisis un petit événement du jour, comme un chien qui a aboyé. « On refait ce moment-là. Moi, je fais le chien. »
    - Demande où tu dois te mettre, et ce que faisait ton enfant quand ça a commencé.
    - Attends qu’on te donne ton rôle. « Qu’est-ce que j’ai fait ? Et toi, tu as dit quoi ? »
    - Jouez la scène, exactement comme ton enfant la raconte.
    - 'Échangez les rôles et rejouez-la : ton enfant t’explique comment tenir le sien.'
  tip: Choisis un moment qui lui a plu ou dont ton enfant a déjà reparlé. Une cuillère tombée est un drame bien suffisant.
  easier: Tu racontes pendant que vous jouez, et ton enfant fournit le meilleur mot.
  harder: Demande ce qui s’est passé juste avant, et enchaînez les deux scènes.
- id: 30518
  source: 'd82666ba'
  title: Pigeon, obéis !
  why: Un oiseau enchaîne des actions bien nettes, qui tiennent chacune en deux mots.
  steps:
    - Trouvez un oiseau à observer, à quelques pas.
    - Dis ce qu’il fait au moment où il le fait. « Il marche. Il picore. »
    - Ordonne-lui maintenant de faire ce qu’il fait déjà. « Marche, pigeon ! » Admire comme il t’écoute bien.
    - Invite ton enfant à donner les ordres.
    - Quand l’oiseau désobéit, demande ce qu’il a fait à la place.
  tip: Tôt ou tard, « Vole, pigeon ! » va marcher, et tu en entendras parler pendant des jours.
  easier: Criez ensemble le verbe tout seul.
  harder: 'Dites-lui où aller : sous le banc, par exemple, ou dans l’arbre.'
- id: 30519
  source: 'ad1eb1cd'
  title: Moi, je sais faire ça
  why: Pour se vanter, il y a une phrase toute prête, avec de la place pour une nouvelle fin à chaque fois.
  steps:
    - 'Mets les poings sur les hanches et déclare : « Je sais taper du pied. Et toi ? »'
    - 'Quand ton enfant l’a prouvé, demande : « Et toi, tu sais faire quoi ? »'
    - Si ton enfant se contente de montrer, étudie le mouvement et demande comment ça s’appelle. Tu ne peux pas essayer tant qu’il n’a pas de nom.
    - 'Essaie, assez mal, et reconnais : « Tu sais tourner. Pas moi ! »'
    - Continuez à vous vanter à tour de rôle en traversant la pelouse.
  tip: Les noms inventés sont les bienvenus. « Je sais tourniboler » est une phrase parfaitement construite.
  easier: 'À chacun de tes exploits, ton enfant répond : « Je sais ! »'
  harder: Ajoutez comment ou jusqu’où, comme dans « Je sais courir jusqu’à l’arbre ».
- id: 30521
  source: 'fdb0ff6d'
  title: Une main, l’autre, sans les mains
  why: De petits mots comme « l’autre » et « les deux » disent à ton enfant comment attraper la prochaine cascade.
  steps:
    - Assieds ton enfant dans le bain, agenouille-toi à portée de bras et tiens un gobelet d’eau juste au-dessus de ses genoux.
    - Annonce « Une main ! » et verse dès qu’une main se tend.
    - Remplis à nouveau pour « L’autre main ! », puis « Les deux mains ! » Le gobelet tremble et attend de voir les bonnes.
    - Annonce « Sans les mains ! » et laisse l’eau éclabousser ses genoux pendant que ses mains se cachent.
    - Donne-lui le gobelet, et tends ce qu’on te demande.
  tip: Après le premier tour, ne bouge plus ta main libre, pour que ton enfant se fie à tes mots.
  easier: Utilise seulement « une » et « les deux », en montrant à chaque fois.
  harder: 'Essaie : « Une à toi et une à moi. »'
- id: 30522
  source: '0d72861b'
  title: Dessine ce que je dis
  why: Chaque mot de ton enfant apparaît sur le papier une seconde plus tard.
  steps:
    - 'Dessine un simple rond et dis : « Voilà. Un chat. Fini ! »'
    - Le chat se plaint, bouche fermée, qu’il lui manque quelque chose.
    - N’ajoute que ce que ton enfant nomme. Pour « œil », n’en dessine qu’un.
    - Avant chaque élément, vérifie les détails. « Des moustaches longues ou courtes ? Frisées ou droites ? »
    - Quand ton enfant déclare le dessin fini, regardez-le ensemble en nommant tout ce qui a été commandé.
  tip: Ici, mal dessiner est un avantage. Va vite, pour que les mots continuent de venir.
  easier: Touche ton nez ou ton oreille pour donner un indice.
  harder: 'Demande ce qu’il faut encore au chat : un lit, un dîner ou un ami, par exemple.'
- id: 30523
  source: 'd21ac56f'
  title: Préviens tes chaussures
  why: Deux mots comme « aller parc » sont une nouvelle sensationnelle pour une chaussure enfermée toute la nuit.
  steps:
    - Avant de sortir, asseyez-vous, et chuchote une ou deux choses que vous allez faire.
    - Lève la chaussure de ton enfant. « Cette pauvre chaussure, on ne lui dit jamais rien. Qu’est-ce qu’on va faire ? »
    - 'Laisse ton enfant le dire dans l’ouverture. Si tu entends « canards », transmets : « Voir les canards ! »'
    - La chaussure pousse un cri, danse de joie et plonge sur son pied.
    - L’autre chaussure n’a rien entendu, et réclame sa propre nouvelle.
  tip: Les chaussures sont tout aussi ravies d’aller acheter du lait, ce qui peut aider pour une course ennuyeuse.
  easier: Propose deux choix, comme « Au magasin ou au parc ? »
  harder: Au moment de les enlever, demande à ton enfant de rappeler aux chaussures ce qu’elles ont fait.
- id: 30524
  source: 'ae701aa3'
  title: La poche à mots
  why: On ne peut pas rapporter une pelleteuse de promenade, mais on peut rapporter son nom.
  steps:
    - Quand ton enfant admire quelque chose dehors, dis-en le nom dans le creux de ta main.
    - Propose-lui de le dire dans la sienne, de fermer le poing et de l’enfoncer dans une poche ou une manche.
    - Ramassez-en trois ou quatre. Titubez un peu sous les plus lourds.
    - 'Devant votre porte, sortez-les un par un, et demande : « C’est lequel, celui-là ? »'
    - Décidez ensemble où chaque mot va habiter dans la maison.
  tip: Si un mot refuse de sortir, porte-le à ton oreille et répète le bruit qu’il fait.
  easier: Transportez un seul mot, et jetez-y souvent un œil en chemin.
  harder: Ramassez-les par deux, comme « chien mouillé ».
- id: 30525
  source: 'df69600a'
  title: Finis ma phrase
  why: Ton enfant se sert du début d’une phrase pour en deviner la fin.
  steps:
    - 'Asseyez-vous, et dis de plus en plus lentement : « Je mets mes chaussures à mes… »'
    - Tombe en panne, la bouche ouverte et un doigt en l’air.
    - Reste immobile jusqu’à ce que ton enfant fournisse un mot, puis redémarre d’un coup. « Pieds ! Merci. »
    - Retombe en panne. « On dort dans un… Au petit-déjeuner, j’aime… »
  tip: Si le mot est farfelu, dis toute la phrase avec, et prends l’air perplexe seulement après.
  easier: Fige-toi en montrant la réponse du doigt.
  harder: 'Arrête-toi plus tôt, à « Au parc, on… » : il faudra plusieurs mots pour te faire repartir.'
- id: 30528
  source: 'b0340884'
  title: Ça fait meuh et ça mange de l’herbe
  why: Ton enfant se fait une image à partir de tes mots et trouve le nom qui va avec.
  steps:
    - Regardez ensemble trois figurines d’animaux, puis fais-les passer dans ton dos.
    - 'Attrapes-en une, qui se débat pour sortir. Pour un lapin, dis : « Cet animal a de longues oreilles. Il fait des bonds. »'
    - Continue d’ajouter des faits simples, en gardant son cri pour la fin.
    - Dès que son nom est prononcé, il s’échappe et bondit jusqu’à ton enfant.
  tip: 'Après une mauvaise réponse, l’animal nommé proteste dans ton dos : « Pas moi, j’ai la queue en tire-bouchon ! »'
  easier: 'Laisse les animaux en vue : il suffit de les montrer.'
  harder: Ton enfant en cache un et te dit une seule chose à son sujet.
- id: 30529
  source: '3714ac6d'
  title: Le monstre Et-Et-Et
  why: Un petit mot glouton permet à ton enfant de faire la plus longue phrase de sa vie.
  steps:
    - 'Ouvre tes bras comme une grande bouche et grogne : « Qu’est-ce qu’on mange ? »'
    - Quand ton enfant nomme quelque chose, ouvre un peu plus. « Du pain et… ? »
    - Répète la liste à chaque ajout. « Du pain et des petits pois et un bus et… ? »
    - Quand tes bras ne peuvent plus s’écarter, referme-les avec un « gloup », autour de ton enfant si un câlin lui fait envie.
    - 'Fais un petit rot et demande : « Et comme dessert ? »'
  tip: Une fois compris que tout est permis au menu, il suffit de regarder autour de soi pour trouver des idées.
  easier: Le monstre est rassasié après deux choses.
  harder: Pour que sa bouche s’agrandisse, c’est ton enfant qui doit dire « et ».
- id: 30531
  source: '3e118ac2'
  title: Qui frappe à la ferme ?
  why: 'On ne voit pas le visiteur : pour savoir quoi que ce soit, il faut demander.'
  steps:
    - Dresse un coussin pour faire le portail d’une ferme, avec des figurines d’animaux de ton côté.
    - 'Frappe par terre, et souffle la question : « Qui est là ? »'
    - 'Réponds avec la voix de l’animal, puis ne dis plus rien jusqu’à ce que ton enfant demande : « Qu’est-ce que tu veux ? »'
    - Fais une demande. Le mouton veut faire la sieste, et le cochon veut manger toutes les chaussettes.
    - Ton enfant décide si le portail s’ouvre.
  tip: Un visiteur refusé doit revenir avec une voix très mal déguisée.
  easier: Un simple « Qui ? » suffit pour entrer.
  harder: 'Changez de côté : ton enfant fait parler les animaux.'
- id: 30532
  source: '1b4fd7cb'
  title: Où va cette camionnette ?
  why: S’interroger sur ce qui passe emmène la conversation un peu plus loin que ce qu’on a sous les yeux.
  steps:
    - Dans un café ou un bus, asseyez-vous près d’une fenêtre fermée qui donne sur la rue.
    - 'Choisis quelque chose qui passe et dis d’un air songeur : « Je me demande où va cette camionnette. »'
    - Laisse un long silence. Si rien ne vient, suggère qu’elle va au marché, ou chez sa mamie.
    - Reprends son idée et ajoutes-y un peu. « À la maison ! Pour déjeuner, sûrement. Ça mange quoi, une camionnette ? »
    - Souhaitez-lui bon voyage et choisissez un autre voyageur.
  tip: « Je me demande » obtient plus de réponses qu’une question directe, car on ne peut pas se tromper.
  easier: Décidez seulement si chacun va vite ou lentement.
  harder: Demande ce qui se passera à son arrivée.
- id: 30533
  source: '4b4341a6'
  title: Et après ? Et après ?
  why: 'Ton enfant apprend le rôle du public : faire avancer l’histoire.'
  steps:
    - Commence par quelque chose de banal. « Ce matin, j’ai ouvert le frigo, et tu ne devineras jamais. »
    - 'Croise les bras, comme si tu brûlais de continuer. Chuchote : « Dis : et après ? »'
    - À chaque demande, lâche une phrase de plus. « Il y avait un pingouin. Et il tenait quelque chose. »
    - Arrête-toi à chaque moment palpitant, jusqu’à ce qu’on te relance.
    - Vers la fin, demande à ton tour « Et après ? » et vois où ça vous mène.
  tip: Pas besoin de plan. Les pauses te laissent le temps de réfléchir.
  easier: Une tape sur ton genou suffit à obtenir la suite.
  harder: Laisse des blancs qui appellent « qui ? », « quoi ? » ou « où ? »
- id: 30534
  source: '94cba117'
  title: Un message pour la porte
  why: Ton enfant traverse la pièce avec quelques mots en tête et les livre à voix haute.
  steps:
    - 'Assieds-toi là où tu vois toute la pièce, et dis : « Va dire à la porte : réveille-toi. »'
    - Regarde ton enfant trottiner et transmettre le message.
    - 'À son retour, demande : « Qu’est-ce qu’elle a dit ? »'
    - 'Réagis à la réponse, et envoie un autre message. « Ça alors ! Dis au mur : arrête de ronfler. »'
    - 'Termine par un message pour ton enfant. « Dis à ton ventre : je t’aime. »'
  tip: Si le message se perd en route, chuchote-le à nouveau comme s’il était tout neuf.
  easier: Envoie un seul mot, et fais toi-même la voix de la porte.
  harder: Envoie une question, par exemple ce que le sol aimerait manger ce soir.
- id: 30535
  source: '80c807b3'
  title: Demande au livre
  why: L’image que nomme ton enfant devient la réponse, et elle est en général absurde.
  steps:
    - Frappe sur un livre fermé, plein d’images. « Livre, qu’est-ce que je mets sur ma tête aujourd’hui ? »
    - Laisse ton enfant l’ouvrir au hasard et poser le doigt quelque part.
    - 'Demande : « Qu’est-ce que c’est ? Que dit le livre ? »'
    - Prends le conseil au sérieux. « Un tracteur ? Très bien. » Vacille sous son poids.
    - Referme le livre et demande-lui quoi manger à midi, ou avec quoi te laver les oreilles.
  tip: Si ton enfant ne connaît pas le mot, chuchote-le-lui, pour lui laisser quand même l’honneur de l’annoncer.
  easier: Prends un livre avec un seul objet familier par page.
  harder: Demande comment il est, pour obtenir un gros tracteur ou un tracteur plein de boue.
- id: 30537
  source: 'f4248415'
  title: Une chaussette, toutes les chaussettes
  why: Des mots comme « une », « une autre » et « toutes » décident de la quantité de linge qui te tombe dessus.
  steps:
    - Allonge-toi par terre, à côté de ton enfant et d’un tas de chaussettes propres.
    - 'Demande avec délicatesse : « Une chaussette sur mon ventre, s’il te plaît. »'
    - Réclames-en une autre. Puis demande « aucune chaussette », et admire le rien que tu reçois.
    - 'Prends une grande inspiration et crie : « Toutes les chaussettes ! » Crachote sous l’averse.'
    - Échangez vos places et suis ses ordres à la lettre, en lâchant les chaussettes sur ses jambes.
  tip: Si tu en demandes une et que tu reçois tout le tas, dis « Ça, c’est toutes ! En voilà une » et rends le reste.
  easier: Lève un doigt pour « une » et écarte les bras pour « toutes ».
  harder: Glisse « deux », « quelques-unes » et « le reste ».
- id: 30538
  source: '0266ea54'
  title: Qu’a fait Nounours ?
  why: Ton enfant voit quelque chose que tu ne vois pas, et doit trouver les mots pour te convaincre.
  steps:
    - Tiens un nounours juste derrière ton épaule, et explique qu’il dort à poings fermés.
    - Pendant que tu parles, fais-le se lever et danser.
    - Quand ton enfant pousse un cri, retourne-toi. Nounours est à nouveau affalé. « Quoi ? Qu’est-ce qu’il a fait ? »
    - Mets sa parole en doute. « Il a dansé ? Il ne sait pas danser. » Pendant ce temps, il fait coucou ou te tapote les cheveux.
    - Après plusieurs témoignages, retourne-toi à temps pour le surprendre, et présente tes excuses à ton témoin.
  tip: Chaque bêtise doit être une seule action, grande et simple, dont ton enfant connaît le nom.
  easier: Demande-lui de te montrer, et nomme l’action toi-même.
  harder: Nounours fait deux choses à la suite.
- id: 30539
  source: '92feb23f'
  title: Pas n’importe quelle chaussette
  why: Quand il n’y a que des chaussettes, il faut un mot de plus pour obtenir la bonne.
  steps:
    - Pose trois chaussettes très différentes sur ton bras, hors de portée, et présente-les. « La rayée, la longue, la toute douce. »
    - Demande à ton enfant laquelle mettre aujourd’hui.
    - À « celle-là », fais planer ton autre main comme une grue et attrape la mauvaise.
    - 'Demande : « Pas la longue ? Laquelle, alors ? » La grue va droit sur toute chaussette qu’on lui décrit.'
    - Descends-la jusqu’à son pied en vrombissant.
  tip: 'À deux ans, on confond encore souvent les couleurs : choisis des chaussettes qui diffèrent autrement. Tu risques d’obtenir des paires dépareillées.'
  easier: 'Proposes-en une des tiennes et une des siennes : la grande ou la petite.'
  harder: Mets-en deux rayées.
- id: 30541
  source: '90fe818e'
  title: Je lis dans ta main
  why: 'Sur ses goûts, ton enfant fait autorité : il faudra bien qu’on te les dise.'
  steps:
    - Prends sa main, étudie la paume et prétends qu’on y lit tout ce qui lui plaît.
    - 'Annonce : « Au petit-déjeuner, tu aimes… les feuilles mortes. »'
    - 'Devant ses protestations, frotte la paume pour la nettoyer et demande : « Tu aimes quoi, alors ? »'
    - Regarde à nouveau. « Ah oui, c’est écrit là. Les tartines. Moi aussi, j’aime les tartines. »
    - Lis de travers son animal, son jeu et sa personne préférés, puis tends ta propre paume.
  tip: Trace de petits ronds en lisant. Cela retient un enfant qui a la bougeotte pour un tour de plus.
  easier: Après la mauvaise réponse, proposes-en deux vraisemblables.
  harder: Lis dans l’autre main ce que ton enfant n’aime pas.
