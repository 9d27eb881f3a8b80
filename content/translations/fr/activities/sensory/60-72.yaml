- id: 10801
  source: '6faccde2'
  title: Un trou dans la main
  why: Quand chaque œil voit autre chose, les deux images se réunissent en quelque chose d’impossible.
  steps:
    - Roule la feuille en tube. Ton enfant s’assoit et regarde dedans un objet à l’autre bout de la pièce.
    - Sa main libre se place contre le côté du tube, à mi-longueur, la paume vers son visage.
    - Demande-lui d’ouvrir les deux yeux et de continuer à regarder au loin.
    - Au cri de surprise, examine sa main pour constater les dégâts.
    - Propose-lui de fermer un œil, puis l’autre, pour comprendre qui voit quoi.
  tip: Si aucun trou n’apparaît, passez le tube à l’autre œil.
  easier: Tiens le tube toi-même et utilise ta propre main.
  harder: Il faut faire glisser le trou de la paume jusqu’à un doigt, et y attraper ton visage.
- id: 10802
  source: 'f6f96517'
  title: L’eau qui hésite
  why: 'La peau signale les changements plus que les températures : deux mains peuvent donc se contredire en toute bonne foi.'
  steps:
    - 'Aligne trois bols sur la serviette : de l’eau froide d’un côté, de l’eau tiède de l’autre, et un mélange au milieu.'
    - Ton enfant trempe une main dans chaque bol du bord pendant que tu comptes jusqu’à quarante.
    - Les deux mains plongent ensemble dans celui du milieu.
    - Interroge-les séparément. « Chaude, dites-vous ? Votre voisine la trouve froide. »
    - Laissez-les dedans jusqu’à ce qu’elles se mettent d’accord.
  tip: Laisse d’abord couler l’eau froide. Plus l’écart est grand, plus la sensation est étrange.
  easier: Une seule main passe du froid au milieu, puis du tiède au milieu.
  harder: Fais tremper tes propres mains et demande-lui de prédire ce que dira chacune.
- id: 10803
  source: '3084e737'
  title: Arrêt au coude
  why: Un doigt qui avance lentement semble toujours en avance, et presque tout le monde s’y trompe.
  steps:
    - 'Ton enfant tend un bras nu, paume vers le haut. Montre-lui le pli du coude : c’est la gare.'
    - Pendant que ses yeux sont fermés, fais monter un doigt depuis le poignet, en tout petits zigzags.
    - Ton enfant dit « Stop » quand il est pile en gare.
    - Laisse ton doigt en place, pour lui montrer le chemin qui restait.
    - Tends ton bras à ton tour, et ne fais pas mieux.
  tip: Prends quinze bonnes secondes pour le trajet. Plus c’est lent, plus c’est trompeur.
  easier: Tapote la gare juste avant de partir.
  harder: Descends depuis l’épaule, ou va vite, et voyez ce qui est le plus facile à juger.
- id: 10804
  source: '9ccb9293'
  title: La carte des sons
  why: Pour donner à chaque son une place sur la page, ton enfant écoute sa direction et sa distance.
  steps:
    - Asseyez-vous dehors, et demande à ton enfant de faire un point au milieu du carton. C’est sa place.
    - Pour chaque son, ton enfant trace un gribouillis qui lui ressemble, du côté d’où il vient.
    - Les bruits proches vont près du point, les bruits lointains au bord.
    - Montre une zone vide et écoutez ensemble de ce côté.
    - Demande une visite guidée de la carte, avec les bruitages.
  tip: Garde le carton à plat sur ses genoux, pour que « derrière moi » soit toujours le bord contre son ventre.
  easier: Ton enfant montre du doigt, et c’est toi qui dessines.
  harder: Les sons qui se déplacent laissent une traînée sur la carte.
- id: 10806
  source: '6e4e6132'
  title: Les couleurs fantômes
  why: Après avoir longtemps fixé un dessin, ton enfant voit une couleur que personne n’a dessinée.
  steps:
    - Demande à ton enfant de colorier une tache toute rouge, grande comme sa paume, avec un point noir au milieu.
    - Ses yeux fixent le point pendant que tu comptes lentement jusqu’à vingt.
    - Glisse une feuille blanche par-dessus et dis-lui de cligner des yeux. Qu’est-ce qui flotte là, et de quelle couleur ?
    - Voyez si le fantôme suit son regard jusqu’au mur.
    - Cherchez à quoi ressemble le fantôme du bleu ou du vert.
  tip: Une bonne lumière du jour et des yeux qui restent sur le point comptent plus qu’un coloriage soigné.
  easier: 'Prenez une forme noire : elle en laisse une lumineuse.'
  harder: Cherchez quoi dessiner pour obtenir un cœur fantôme rouge.
- id: 10807
  source: 'd46f300c'
  title: Deux nez
  why: Des doigts croisés envoient un message embrouillé, et une seule chose peut sembler double.
  steps:
    - 'Demande à ton enfant : « Tu as combien de nez ? Tu as vérifié récemment ? »'
    - Aide son majeur à se croiser par-dessus l’index, en laissant un petit creux entre les deux bouts.
    - Les yeux fermés, ton enfant frotte doucement ce creux sur le bout de son nez.
    - Demande-lui de recompter.
    - Essayez de dédoubler une phalange ou le bout de ton petit doigt.
  tip: Les deux doigts doivent toucher en même temps, et le nez de secours met parfois dix secondes à pousser.
  easier: Tiens toi-même ses doigts croisés.
  harder: Touche ses doigts croisés avec un ou deux des tiens, et fais-lui deviner combien.
- id: 10808
  source: '84c1a485'
  title: Le bras qui a rétréci
  why: Une épaule peut bouger sans qu’on le sente, et ton enfant part à la recherche de ce mouvement caché.
  steps:
    - Ton enfant se place face à un mur, un bras tendu, le bout des doigts le frôlant à peine.
    - Sans bouger les pieds, ton enfant plie ce bras et se frotte bien le coude avec une crème à rétrécir imaginaire.
    - Demande-lui de le tendre à nouveau. En général, il manque un bout. « Aïe. On en a trop mis. »
    - Laisse ton enfant secouer le bras et l’étirer jusqu’à retoucher le mur.
    - Recommencez lentement. Quelle partie de son corps recule en douce ?
  tip: 'Au départ, le mur doit être tout juste à sa portée. Quand on frotte, l’épaule recule un peu : voilà tout le secret.'
  easier: Fais rétrécir ton propre bras pendant que ton enfant regarde de côté.
  harder: Lance-lui le défi de bouger si peu que la crème reste sans effet.
- id: 10809
  source: 'e5d602f2'
  title: Trois bruits à la fois
  why: Pour remarquer quel son s’est arrêté, ton enfant doit entendre chaque partie du vacarme.
  steps:
    - 'Deviens une machine à trois pièces : un pied qui tape, des mains qui frottent et une langue qui claque. Fais entendre chacune séparément.'
    - Ton enfant, qui s’occupe des réparations, te tourne le dos pendant que tu fais marcher les trois.
    - Mets une pièce en panne et continue avec les autres.
    - Ton enfant nomme la panne, puis vient la réparer d’une tape sur ton épaule.
    - Redémarre et tombe en panne ailleurs.
  tip: Les pièces n’ont pas besoin d’être en rythme. Une machine déréglée est plus facile à faire et s’écoute tout aussi bien.
  easier: Fonctionne avec deux pièces.
  harder: Fais seulement ralentir une pièce.
- id: 10812
  source: 'ae865381'
  title: Atterrissage d’un seul œil
  why: En ratant de peu, ton enfant découvre à quoi sert son deuxième œil.
  steps:
    - Lève un doigt en guise de piste, à hauteur des yeux de ton enfant et à presque une longueur de bras.
    - Ton enfant se cache un œil et fait descendre un doigt-hélicoptère tout droit dessus.
    - Rapproche ou éloigne la piste, et accorde-lui cinq essais.
    - Faites cinq autres vols, les deux yeux ouverts.
    - Demande à ton as du pilotage ce qui a changé.
  tip: L’hélicoptère doit descendre d’un seul coup. En tâtonnant, on y arrive toujours.
  easier: Propose le dessus de ton poing.
  harder: On garde un seul œil, mais on balance d’abord la tête, pour voir si ça aide.
- id: 10813
  source: 'bee9b6ed'
  title: Verse-m’en autant
  why: Ton enfant sent un poids augmenter et repère l’instant où il en égale un autre.
  steps:
    - Agenouille-toi près de la baignoire. Assieds ton enfant, donne-lui deux gobelets identiques à tenir au-dessus de l’eau et demande-lui de fermer les yeux.
    - Remplis-en un en partie avec le pichet.
    - Verse un filet d’eau dans l’autre, jusqu’à ce que ton enfant les trouve aussi lourds.
    - Posez les gobelets côte à côte et comparez les niveaux.
    - Videz-les sur tes mains et recommencez avec une autre quantité.
  tip: Verse le long de la paroi, pour que le bruit ne donne aucun indice.
  easier: Remplis les deux toi-même, inégalement, et demande lequel en a le plus.
  harder: 'Retire le premier gobelet : il faut retrouver son poids de mémoire.'
- id: 10814
  source: 'a69ce181'
  title: Le point noir qui rétrécit
  why: Dans chaque œil, il y a un petit mouvement rapide qu’on ne surprend qu’en regardant de près.
  steps:
    - Asseyez-vous près d’une fenêtre, sans soleil direct, et laisse ton enfant étudier le point noir de ton œil.
    - Ferme et couvre tes deux yeux pendant que ton enfant compte jusqu’à quinze.
    - Dis « Attention, regarde bien », puis ouvre-les. Qu’a fait le point ?
    - Recommence, et demande-lui de montrer le changement entre le pouce et l’index.
    - Observe les siens, et demande si ça se sent.
  tip: Avec des yeux très foncés, une lumière de côté aide à voir le bord de la pupille.
  easier: Cherchez simplement les couleurs, les petites taches et le minuscule visage reflété.
  harder: Ne couvre qu’un œil, et fais-lui observer l’autre.
- id: 10815
  source: 'c60dd333'
  title: Où vont les couleurs la nuit ?
  why: Quand il fait très sombre, ton enfant voit encore les formes, mais les couleurs s’échappent.
  steps:
    - Mélange six crayons à côté de la feuille et assombris la pièce jusqu’à ne presque plus les voir.
    - Bavardez une minute, le temps que vos yeux s’habituent.
    - Commande un petit dessin avec de l’herbe verte, une maison rouge et un ciel bleu. Ton enfant choisit les crayons de son mieux.
    - 'Demande : « Aucun doute sur tes couleurs ? »'
    - Rallume et admirez la pelouse violette.
  tip: Si tout est juste, c’est qu’il ne fait pas assez sombre. Ferme un peu plus la porte.
  easier: Essayez seulement de trouver le rouge.
  harder: Laisse entrer la lumière petit à petit et voyez quelle couleur revient la première.
- id: 10816
  source: '3c5ff4e1'
  title: Rendez-vous dans l’espace
  why: Ton enfant se guide grâce au sens intérieur qui lui dit où sont ses mains.
  steps:
    - 'Ton enfant s’assoit et écarte les bras, les deux index tendus : ce sont des vaisseaux spatiaux.'
    - Les yeux fermés, il faut les rapprocher lentement devant son ventre, pointe contre pointe.
    - Siffle comme un sas quand l’amarrage réussit. Si c’est raté, ton enfant se fige et regarde.
    - Essayez tout en haut, au-dessus de la tête, puis dans le dos.
    - Voyez si le doigt qui attend est plus facile à trouver quand il remue.
  tip: Tous les amarrages se font bien loin du visage.
  easier: Un doigt vient s’amarrer dans l’autre paume.
  harder: Tu gares un vaisseau à un endroit bizarre, et tu annonces à quel doigt s’amarrer.
- id: 10821
  source: 'd7a77d25'
  title: L’odeur qui disparaît
  why: Le nez cesse de signaler une odeur qui dure, et ton enfant peut la sentir s’effacer.
  steps:
    - Ton enfant sent le savon et note la force de l’odeur avec ses doigts, de zéro à cinq.
    - Ton enfant le garde près de son nez, en respirant normalement, pendant que vous bavardez une ou deux minutes.
    - Demande une nouvelle note. L’odeur serait-elle usée ?
    - Sens-le toi-même et annonce un bon cinq.
    - Allez ensemble à l’autre bout de la maison, revenez, et laisse ton enfant réessayer.
  tip: Choisis un savon peu parfumé. La prochaine fois que vous rentrez d’une journée dehors, vérifiez si la maison a une odeur.
  easier: 'Demande seulement : « Plus fort ou moins fort qu’avant ? »'
  harder: Cherchez la pause la plus courte qui fait revenir toute l’odeur.
- id: 10822
  source: '8d1ed397'
  title: La sonde des abysses
  why: Avec de l’entraînement, la sensation semble quitter la main pour passer au bout de l’outil.
  steps:
    - Assieds ton enfant par terre, les yeux fermés, la cuillère tenue par son bout large. C’est une sonde, qui explore le fond noir de l’océan.
    - Pose l’éponge, le peigne ou le gobelet, tiens bien l’objet et guide le manche jusqu’à lui.
    - Ton enfant appuie, gratte, en fait le tour et transmet ses découvertes par radio. « Il y a un bord. Il y a un trou ! »
    - Demande-lui sa meilleure hypothèse, puis dis-lui d’ouvrir les yeux.
    - Pose l’objet mystère suivant.
  tip: 'Si ton enfant ne fait que tapoter, suggère de faire glisser le bout : on en apprend bien plus.'
  easier: Montre d’abord les trois objets.
  harder: Demande si le gobelet est à l’endroit ou à l’envers, ou de quel côté sont les dents du peigne.
- id: 10823
  source: '2ea61e96'
  title: Ne lâche pas le son
  why: Ton enfant s’accroche à un son qui s’éloigne pendant que d’autres, plus forts, se disputent ses oreilles.
  steps:
    - Asseyez-vous dans un endroit animé et attendez un son qui se déplace, comme un chariot, un avion ou des talons.
    - Pincez l’air ensemble pour l’attraper par le bout.
    - Regardez vos genoux, et gardez les doigts serrés tant que vous l’entendez.
    - Ouvrez les doigts quand il vous échappe, et voyez qui a tenu le plus longtemps.
    - Laisse ton enfant choisir le prochain à attraper.
  tip: 'Ton enfant peut vraiment te battre : les jeunes oreilles sont souvent plus fines.'
  easier: Suivez des yeux ce qui s’éloigne.
  harder: Tenez un son différent dans chaque main.
- id: 10825
  source: '807bfed7'
  title: Le doigt de bois
  why: En caressant ton doigt collé au sien, ton enfant a l’étrange impression que le sien est devenu du bois.
  steps:
    - Demande à ton enfant de lever un index et d’en caresser le dessus et le dessous entre le pouce et l’index de l’autre main.
    - Colle maintenant ton index à plat contre le sien, pour former un seul gros doigt.
    - Ton enfant caresse les deux de la même façon, de haut en bas. Quel côté s’est endormi ?
    - Demande-lui de chercher tout autour la ligne exacte où son doigt s’arrête et où le tien commence.
    - Retire ton doigt pour rompre le sort, puis essaie à ton tour.
  tip: C’est bien plus étrange en regardant le plafond. Réchauffe d’abord ta main, pour qu’elle passe pour la sienne.
  easier: Ton enfant caresse son doigt, puis le tien, et compare.
  harder: Entrelacez tous vos doigts. Sans regarder, ton enfant touche chaque phalange et dit à qui elle est.
- id: 10826
  source: '2f256c87'
  title: La colline qui nous suit
  why: Quand on roule, ce qui est proche semble filer en arrière, et ce qui est loin nous tient compagnie.
  steps:
    - Depuis vos sièges, à la fenêtre d’un bus ou d’un train, ton enfant choisit une chose proche, une plus éloignée et une à l’horizon.
    - 'Lance un concours : laquelle restera le plus longtemps avec vous ?'
    - Faites au revoir à chacune quand elle abandonne.
    - Demande-lui de fixer un arbre à moyenne distance. De quel côté semble glisser ce qui est derrière ?
    - Laisse ton enfant choisir un gagnant assuré pour la manche suivante.
  tip: Ça marche aussi à pied, en regardant de côté à travers une grille. La lune en plein jour est imbattable.
  easier: Comparez un lampadaire et un nuage.
  harder: Servez-vous du glissement pour décider lequel de deux bâtiments lointains est le plus proche.
- id: 10827
  source: '62ea0ae5'
  title: La tête bouge, les yeux tiennent
  why: Les yeux restent fixés sur leur cible quand la tête tourne, car le corps sent le mouvement et le compense.
  steps:
    - Asseyez-vous, et demande à ton enfant de regarder les lignes de sa main.
    - Cette main s’agite vite de gauche à droite. Où sont passées les lignes ?
    - Maintenant, la main reste immobile et sa tête fait un petit « non » rapide. Les lignes restent nettes !
    - Fais-le toi-même en fixant son nez, pour lui montrer ce que fabriquent tes yeux.
  tip: Trois ou quatre petits mouvements suffisent.
  easier: Regardez-vous simplement dans les yeux pendant un « non » très lent.
  harder: Prédisez si ça marche aussi en faisant « oui », puis essayez.
- id: 10828
  source: '0be6afe8'
  title: Critique gastronomique
  why: Une bouchée a un début, un milieu et un arrière-goût, si ton enfant ralentit assez pour les trouver.
  steps:
    - Avec le trac d’un grand chef, installe à table ton enfant, critique gastronomique, et sers-lui une lamelle de pain grillé garnie de fruit écrasé.
    - Explique que les mots « bon » et « beurk » sont interdits dans son journal.
    - Une fois une bouchée lentement mâchée et avalée, demande ce qui est arrivé en premier, puis ensuite.
    - Attendez un peu. Reste-t-il un goût qui traîne ?
    - Sers la bouchée suivante avec le fruit en dessous, et demande si l’histoire change.
  tip: 'Les comparaisons viennent plus facilement que les adjectifs. Essaie : « Ça ressemblait à quoi ? »'
  easier: Propose des paires, comme acide ou sucré.
  harder: Demande une modification de la recette, puis une nouvelle critique.
- id: 10829
  source: '108f0f7c'
  title: À travers le plancher
  why: Quand les jambes descendent assez lentement, le sol semble ne plus être là où ton enfant l’avait laissé.
  steps:
    - Ton enfant s’allonge par terre sur le dos, les yeux fermés.
    - Agenouille-toi et pose ses talons dans tes paumes ouvertes. Lève-les d’environ deux longueurs de main, son dos restant bien à plat, et attends ainsi quarante secondes.
    - Redescends-les aussi lentement que tu le peux.
    - Demande-lui de dire « Sol » au moment où ça devrait toucher. Continue de descendre, encore et encore.
    - Après l’atterrissage, demande où ses jambes semblaient être parties.
  tip: Les jambes doivent être toutes molles. Remue-les un peu jusqu’à en sentir tout le poids.
  easier: Essayez avec un avant-bras, le coude posé au sol.
  harder: Arrête-toi en route et demande-lui de montrer avec ses mains la distance qui reste.
- id: 10831
  source: '61353bfa'
  title: Plus blanc que blanc ?
  why: Vu par une petite fenêtre, un objet blanc se révèle souvent crème, gris ou bleu.
  steps:
    - Dans une feuille blanche, fais à la main un trou grand comme le bout d’un doigt.
    - Demande à ton enfant de montrer cinq choses blanches dans la pièce.
    - Ton enfant tient la feuille à bout de bras et regarde chacune par le trou, en la comparant au papier.
    - Démasquez les imposteurs. « Alors, la porte, tu étais jaunâtre depuis le début ! »
    - Examinez un même mur près de la fenêtre, puis dans un coin.
  tip: Placez-vous de façon que la lumière du jour tombe sur le papier.
  easier: 'Pose la feuille tout contre chaque objet et demande : « Pareil ou différent ? »'
  harder: Enquêtez sur les objets qui se prétendent noirs.
- id: 10833
  source: 'b3fdb85a'
  title: Où s’arrêtent tes chaussettes ?
  why: Le corps touche sans cesse des choses qu’il ne signale plus, et ton enfant peut se remettre à leur écoute.
  steps:
    - Quand il faut attendre quelque part, asseyez-vous, restez parfaitement immobiles et regardez droit devant.
    - 'Demande : « Sans bouger, tu sens où s’arrêtent tes chaussettes ? »'
    - 'Cherchez d’autres choses de l’intérieur : une manche, un col ou des cheveux sur le front.'
    - Essayez l’orteil du milieu. Est-il seulement là ?
    - Autorise un tout petit mouvement, et remarquez comme tout s’allume.
  tip: Laisse dix bonnes secondes de silence après chaque question.
  easier: Commencez par le contact du siège.
  harder: Cherchez quelle narine laisse entrer le plus d’air.
- id: 10834
  source: 'f0bf3c01'
  title: Le citron qui n’existe pas
  why: Le souvenir d’un goût peut suffire à mettre vraiment l’eau à la bouche.
  steps:
    - Demande à ton enfant de vérifier si c’est très mouillé sous sa langue.
    - 'Tends-lui un quartier de citron imaginaire et décris-le lentement : froid, brillant, avec du jus qui coule sur son pouce.'
    - Sentez-le, comptez jusqu’à trois et mordez ensemble.
    - Demande-lui de vérifier à nouveau sous sa langue. Et ses joues, qu’ont-elles fait ?
    - Laisse ton enfant te servir un plat invisible et le décrire jusqu’à ce que tu en sentes presque le goût.
  tip: Si ton enfant n’a jamais goûté de citron, prends la chose la plus acide de sa connaissance.
  easier: Imaginez son plat préféré qui arrive sur la table.
  harder: Trouvez un aliment imaginaire qui rend la bouche sèche ou froide.
- id: 10836
  source: 'abf8b56a'
  title: Quand les rayures fondent
  why: Ton enfant trouve la distance exacte à laquelle ses yeux renoncent aux détails et se mettent à mélanger.
  steps:
    - Remplissez ensemble un petit carré de fines rayures rouges et jaunes, côte à côte.
    - Tiens-le en l’air à un bout de ta plus longue pièce.
    - 'Ton enfant s’éloigne de quelques pas, se retourne et annonce : « Toujours rayé. »'
    - Et ainsi de suite, jusqu’à ce que les rayures fondent. De quelle couleur est le carré, maintenant ?
    - Demande-lui de revenir doucement jusqu’au pas précis où les rayures réapparaissent, puis cherchez le tien.
  tip: 'Si la place manque, faites une tache de tout petits points : ils fondent bien plus tôt.'
  easier: Dessine les rayures toi-même, et c’est toi qui t’éloignes.
  harder: Ajoutez un carré tout orange et voyez jusqu’à quelle distance ton enfant distingue les deux.
- id: 10837
  source: 'e65ab3be'
  title: La grenouille gobe la mouche
  why: Chaque œil a une petite zone où il ne voit rien, et ton enfant peut y cacher une mouche.
  steps:
    - Dessine une petite grenouille à gauche de la feuille et, une largeur de paume plus à droite, une mouche grosse comme un petit pois.
    - Ton enfant se cache l’œil gauche et ne fixe que la grenouille.
    - Tiens la feuille à une longueur de bras de son visage et rapproche-la lentement.
    - Ton enfant dit « Gloup ! » quand la mouche disparaît.
    - Continue d’approcher, et elle s’échappe à nouveau.
  tip: Un seul coup d’œil à la mouche la fait revenir. Pose des questions sur la grenouille pour y retenir son regard.
  easier: Dessine une mouche plus petite et avance plus lentement.
  harder: Mettez la feuille tête en bas et essayez avec l’autre œil.
- id: 10838
  source: '32230824'
  title: Cartes postales parfumées
  why: Même une odeur légère et banale peut faire revenir un endroit précis.
  steps:
    - Explique à ton enfant qu’il ne s’agit pas de nommer l’odeur, mais de dire où elle l’emmène.
    - Pendant que ses yeux sont fermés, tiens le livre ouvert sous son nez.
    - 'Demande : « Où es-tu ? Qui est là avec toi ? »'
    - Poursuivez le voyage avec un crayon de cire, puis avec le col de ton manteau.
    - Demande-lui de te choisir quelque chose à sentir, et dis-lui sincèrement où tu atterris.
  tip: Si l’inspiration manque, commence. Un souvenir de tes cinq ans aura toute son attention.
  easier: Demande si c’est une odeur de dedans ou de dehors.
  harder: Nomme un endroit et demande-lui de chercher une odeur qui y mène.
- id: 10839
  source: '65ded17e'
  title: Chacun son tour, les doigts
  why: Ton enfant sent le poids passer d’un doigt à l’autre, jusqu’à ce que les deux arrivent au point d’équilibre.
  steps:
    - Assieds ton enfant par terre, les deux index tendus, et pose la cuillère en travers.
    - Demande quel doigt porte le plus.
    - Demande-lui de les rapprocher très lentement, en remarquant que l’un accroche pendant que l’autre glisse.
    - Regardez où ils se rejoignent. Ce n’est pas le milieu, et pourtant la cuillère n’est pas tombée.
    - Lance-lui le défi de les faire se rejoindre ailleurs.
  tip: On sent mieux l’alternance avec des mains sèches et ta plus longue cuillère.
  easier: Place tes mains sous les siennes pour les garder à la même hauteur.
  harder: On le fait les yeux fermés, en disant quel doigt bouge.
- id: 10840
  source: '17e18031'
  title: Comme une chauve-souris
  why: Un livre ne fait aucun bruit, et pourtant ton enfant peut l’entendre, à la façon dont sa voix rebondit dessus.
  steps:
    - Explique que les chauves-souris repèrent les objets en criant et en écoutant. Assieds ta chauve-souris dans une pièce calme.
    - Elle fait un doux « chhh » pendant que tu approches lentement un grand livre de son visage, comme un mur. Arrête-toi à une largeur de main. Le son a-t-il changé ?
    - Maintenant, elle ferme les yeux. Tiens le livre devant elle, ou garde-le sur tes genoux.
    - Elle fait « chhh », choisit entre « Un mur ! » et « Ciel dégagé ! », puis regarde.
    - Après cinq essais, à toi de faire la chauve-souris.
  tip: Choisis une couverture rigide. Bouge les bras avant chaque essai, pour que le bruit de tes manches ne donne aucun indice.
  easier: Ton enfant tient le livre, et l’approche et l’éloigne pour faire onduler le son.
  harder: 'Approche le mur pendant un seul « chhh » : ton enfant lève la main en l’entendant.'
