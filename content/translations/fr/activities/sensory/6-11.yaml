- id: 10201
  source: '9eebeae3'
  title: La casserole aux trésors
  needs: Tient en position assise avec un soutien
  why: Sans personne pour lui montrer quoi faire, ton bébé compare le dur, le mou et le creux à son rythme.
  steps:
    - Mets dans la casserole un cube, un gant de toilette et un gobelet doseur bien propres.
    - Assieds ton bébé entre tes jambes et incline le trésor de son côté.
    - 'Voici le plus difficile : tais-toi pendant que ton bébé choisit, retourne et porte à la bouche.'
    - Quand il te regarde, souris simplement, et laisse-le reprendre.
  tip: Cinq minutes sur un seul objet, c’est un très bon jeu. Le vrai trésor sera peut-être la casserole.
  easier: Pose le gant sur le bord, là où il est facile à attraper.
  harder: Glisse le cube dans le gant, pour cacher du dur dans du mou.
- id: 10202
  source: '70bebae5'
  title: La lumière en balade
  needs: Tient en position assise avec un soutien
  why: Ton bébé suit une lumière des yeux et rencontre une chose qui se voit mais ne s’attrape pas.
  steps:
    - Assieds-toi par terre dans la pénombre, ton bébé sur les genoux, dos à toi.
    - Éclaire le sol devant vous et fais frétiller le rond de lumière jusqu’à attirer son regard.
    - Fais-le approcher tranquillement en fredonnant un air de promenade, avec une pause en route.
    - Laisse-le grimper sur son pied et y rester, le temps qu’une main essaie de l’attraper.
  tip: Si ses yeux perdent la lumière, retourne les chercher là où ils regardent.
  easier: Garde la lumière à moins d’une main de ses orteils.
  harder: Gare-la un peu plus loin, à rejoindre à quatre pattes.
- id: 10203
  source: '9042c99c'
  title: Qui tapote par là ?
  needs: Tient en position assise avec un soutien
  why: Il faut ses deux oreilles pour se tourner vers un bruit, et ici, chaque essai est récompensé.
  steps:
    - Assieds-toi sur un sol dur, ton bébé adossé contre toi, un de tes bras autour de sa taille.
    - Tends ta main libre sur le côté et pianote sur le sol avec tes ongles.
    - Continue jusqu’à ce que sa tête se tourne, puis fais bondir et danser tes doigts.
    - Change de bras sans bruit et pianote de l’autre côté.
  tip: Garde la tête bien droite, sinon ton bébé suivra ton menton plutôt que le son.
  easier: Pianote juste au bord de son champ de vision.
  harder: Tapote deux fois de suite du même côté, un peu plus en arrière.
- id: 10204
  source: '7d5affb2'
  title: Une flaque sur la tablette
  needs: Tient le dos droit dans une chaise haute
  why: Une surface que ton bébé connaît bien change soudain de toucher et de bruit.
  steps:
    - Tapotez ensemble la tablette propre et sèche de la chaise haute. « Tap, tap, tap. »
    - Fais couler au milieu un peu d’eau, de quoi remplir le creux de ta main.
    - 'Attends que la tape suivante tombe dedans, et change de mot : « Splatch ! »'
    - Laisse ton bébé taper et étaler toute la flaque, puis rassemble-la avec le tranchant de ta main.
  tip: Remonte d’abord ses manches, et assieds-toi un peu plus loin que tu ne le crois nécessaire.
  easier: Guide un petit ruisseau jusqu’à ses doigts posés.
  harder: Place la flaque dans un coin éloigné, pour l’obliger à viser.
- id: 10205
  source: 'efc522b3'
  title: Bateau sur les genoux
  needs: Tient bien sa tête
  why: De lentes inclinaisons font sentir à ton bébé le moment où l’on commence à pencher.
  steps:
    - Assieds-toi par terre, ton bébé sur tes cuisses face à toi, tes mains autour de son buste.
    - Prenez le large sur une mer d’huile, en bougeant à peine.
    - Lève une cuisse pour faire pencher le bateau, reste ainsi le temps d’un « Ooooh », puis redresse.
    - Penche de l’autre côté, et laisse les vagues grossir un peu.
    - Annonce « Au port ! » et ramène ton bébé contre toi.
  tip: Observe sa tête. Si elle se redresse toute seule, la vague est de la bonne taille.
  easier: Tiens ton bébé contre ta poitrine et penchez-vous ensemble.
  harder: Ajoute une vague de face en levant les deux genoux.
- id: 10206
  source: '4c96697b'
  title: Cuillère douce, cuillère acidulée
  needs: Tient le dos droit en position assise et mange déjà ces deux aliments
  why: Deux goûts se distinguent mieux l’un après l’autre qu’à un jour d’écart.
  steps:
    - Mets un peu de banane écrasée sur une cuillère et un peu de yaourt nature sur une autre.
    - Propose la banane à ton bébé assis et attends que sa bouche s’ouvre. « C’est doux. »
    - Une fois la bouchée avalée, propose le yaourt et savoure sa tête. « C’est acide ! »
    - Remplis les deux cuillères, montre-les et sers celle vers laquelle ton bébé se penche. Des lèvres fermées mettent fin à la dégustation.
  tip: Une grimace suivie d’une bouche ouverte, ça veut dire oui.
  easier: Mets-en un peu sur ses doigts, à suçoter.
  harder: Mets les deux goûts sur la même cuillère et regarde son air perplexe.
- id: 10207
  source: '057ff46d'
  title: Le sol en patchwork
  needs: S’appuie sur les avant-bras, à plat ventre
  why: Avec une surface différente sous chaque main, ton bébé sent deux choses à la fois.
  steps:
    - Étale par terre, bord à bord, une serviette et le dos d’un manteau en tissu glissant. Choisis un manteau fin et rentre dessous la capuche et les fermetures.
    - Pose ton bébé bien éveillé à plat ventre, le long de la jonction.
    - Allonge-toi en face et gratte un côté, puis l’autre. L’un se tait, l’autre fait « zip, zip ».
    - Laisse ses doigts prendre le relais, et reprends ton bébé dans tes bras dès que sa tête commence à tomber.
  tip: Remonte ses manches, pour que les avant-bras en profitent aussi.
  easier: Assieds ton bébé sur toi, avec un tissu sur chaque genou.
  harder: Tourne ton bébé dans l’autre sens, pour que ses mains échangent leurs surfaces.
- id: 10208
  source: '4d9262b2'
  title: La météo du pas de la porte
  why: Quand on franchit le seuil, l’air, la lumière et les sons changent en une seconde.
  steps:
    - 'Tiens ton bébé juste derrière la porte et annonce : « Et maintenant, la météo, en direct de dehors. »'
    - Sors, place-toi à l’ombre et ne bouge plus.
    - Guette un clignement, un petit hoquet de surprise ou un bout de langue, et traduis. « Frais sur les joues, avec un peu de vent. »
    - Rentre, laisse ton bébé sentir l’air de la maison, puis ressors pour un nouveau bulletin.
  tip: Une petite bruine donne le meilleur bulletin. Reste à l’abri et laisse dépasser une petite main.
  easier: Reste à l’intérieur et entrouvre la porte.
  harder: Passe un coin de mur, là où le vent vient d’un autre côté.
- id: 10209
  source: '5a02c24b'
  title: Menton, cheveux, manche
  why: Tu as plus de textures que n’importe quel jouet, et tu es toujours sous la main.
  steps:
    - Assieds ton bébé face à toi, en le tenant bien, et approche ton menton.
    - Ne bouge pas pendant que ses doigts explorent, et dis un seul mot en l’étirant, comme « Douuux » ou « Ça piiique ».
    - Propose ensuite un sourcil ou le haut de ta tête.
    - Approche une manche, puis l’intérieur tiède de ton poignet, et attarde-toi là où ses doigts s’attardent.
  tip: 'Si un poing se referme sur tes cheveux, caresse le dos de cette main : en général, elle s’ouvre.'
  easier: Glisse ta joue sous sa paume posée.
  harder: Propose en même temps un bras nu et un bras couvert.
- id: 10210
  source: '50b259fe'
  title: Le nuage qui goutte
  needs: Tient en position assise avec un soutien
  why: Un filet d’eau a l’air assez solide pour être attrapé, et ton bébé découvre que non.
  steps:
    - Dans le bain, garde une main sur ton bébé et trempe le gant de toilette de l’autre.
    - Tiens-le devant ton bébé, à hauteur de sa poitrine, et presse pour faire couler un filet régulier.
    - Laisse ton bébé essayer de le saisir, puis examiner son poing vide.
    - Quand le nuage se vide, ralentis ta voix avec lui. « Plic… plic… plic. »
  tip: Un coin qui pend donne un joli filet plutôt que des éclaboussures.
  easier: Fais tomber les gouttes sur le dos de sa main.
  harder: Fais dériver le nuage sur le côté pendant qu’il pleut.
- id: 10211
  source: 'bec3a266'
  title: L’ascenseur descend
  needs: Tient bien sa tête
  why: Ton bébé sent le début et la fin d’une descente, et découvre chaque fois une nouvelle vue.
  steps:
    - Tu es l’ascenseur d’un grand immeuble. Tiens ton bébé dos contre toi, un bras sous ses fesses et l’autre en travers de sa poitrine.
    - Dis « On descend » et plie les genoux en douceur. Arrête-toi sur un « Ding ! »
    - Annonce ce qu’on trouve à cet étage. « Poignées de porte et dessus de table. »
    - Descends jusqu’à t’agenouiller pour « Pieds et moutons de poussière », puis remonte lentement tout en haut.
  tip: 'Laisse un temps entre l’annonce et le mouvement : tu sentiras peut-être ton bébé s’y préparer.'
  easier: Commence à genoux et descends seulement jusqu’à tes talons.
  harder: Descends à moitié, puis change d’avis.
- id: 10212
  source: '23ba59e2'
  title: Cuillère fraîche, cuillère tiède
  needs: Tient en position assise avec un soutien
  why: Deux cuillères qui se ressemblent peuvent quand même surprendre la peau.
  steps:
    - Passe une cuillère en métal sous l’eau froide, et réchauffes-en une autre dans ton poing.
    - Ton bébé sur les genoux, pose le dos de la cuillère tiède sur son bras. « C’est tout tiède. »
    - Pose la fraîche au même endroit. « Ouh, c’est frais ! »
    - Ne lâche pas le manche des cuillères pendant que ton bébé porte chaque bout rond à ses lèvres pour vérifier.
  tip: 'Un bébé qui fait ses dents peut refuser de rendre la cuillère fraîche : prévois-en une autre.'
  easier: Utilise seulement la cuillère tiède, sur les mains et les pieds.
  harder: Touche un pied pendant que ton bébé regarde ailleurs, et vois s’il trouve l’endroit.
- id: 10214
  source: '35400ab1'
  title: Le petit ravioli
  why: Des pressions régulières à travers la serviette dessinent chaque bras et chaque jambe.
  steps:
    - Après le bain, allonge ton bébé sur une serviette par terre et rabats-la sans serrer, des épaules jusqu’aux pieds.
    - Cherche un bras à tâtons. « Qu’est-ce qu’il y a dans ce ravioli ? »
    - Sèche-le de haut en bas, en trois pressions douces de toute la main.
    - Soulève le bord et découvre la farce. « Une main ! »
    - Continue jusqu’à avoir trouvé les deux bras et les deux jambes.
  tip: Les bébés qui protestent quand on les frotte aiment souvent qu’on les sèche par pressions.
  easier: Fais-le sur tes genoux, avec les jambes seulement.
  harder: Presse un pied caché et attends qu’il sorte d’un coup.
- id: 10215
  source: '421dc520'
  title: Qu’est-ce que j’ai sur le genou ?
  needs: Tient bien en position assise
  why: Sentir un contact est une chose, trouver où il se produit en est une autre.
  steps:
    - Assieds ton bébé par terre, bras et jambes nus.
    - Pendant qu’il regarde ton visage, dépose une de tes chaussettes sur son genou.
    - Attends la pause étonnée, le regard qui descend et la main qui attrape. « Elle était sur ton genou ! »
    - Emprunte-la à nouveau et laisse-la sur un pied, un avant-bras ou une épaule.
  tip: Si elle passe inaperçue, fais-la un peu glisser. La peau repère le mouvement plus vite que le poids.
  easier: Laisse ton bébé voir la chaussette se poser.
  harder: Pose-la sur ses cheveux, où seule une main peut la trouver.
- id: 10217
  source: '26b2b131'
  title: La chute la plus lente
  needs: Tient en position assise avec un soutien
  why: Presque tout tombe trop vite pour des yeux de bébé, mais un tissu fin prend son temps.
  steps:
    - Assieds-toi par terre, ton bébé pieds nus et bien droit entre tes jambes, un bras autour de sa taille.
    - Tiens un petit lange à bout de bras, au-delà de ses pieds, et fais-le onduler jusqu’à ce que ses yeux se lèvent.
    - Lâche-le avec un long « Fiiiiou » qui descend.
    - Fais-le glisser sur ses orteils pour quelques coups de pied, puis relève-le pour une nouvelle chute.
  tip: Donne une petite secousse pour l’ouvrir en le lâchant. En boule, il tombe comme une pierre.
  easier: Garde un coin en main et fais-le descendre lentement.
  harder: Lâche-le un peu sur le côté, pour que sa tête doive tourner.
- id: 10218
  source: 'ee825c69'
  title: Les orteils atterrissent
  needs: Tient bien sa tête
  why: Des pieds qui n’ont encore jamais marché découvrent à quoi ressemble le sol.
  steps:
    - Mets ton bébé pieds nus et agenouille-toi, en le tenant à la verticale par le buste.
    - Compte trois, deux, un, et descends-le jusqu’à ce que ses pieds frôlent le sol. Garde tout son poids dans tes mains.
    - Laisse les orteils se plier et pédaler. « Nous avons atterri dans un pays froid. »
    - Redécollez, et posez-vous sur un tapis, sur ta cuisse ou sur ton pied nu.
  tip: Des jambes qui restent en l’air veulent dire « pas ici ». Envolez-vous ailleurs.
  easier: Assieds ton bébé sur ton genou, les pieds pendant jusqu’au sol.
  harder: Atterrissez sur un seuil, chaque pied sur un sol différent.
- id: 10219
  source: 'e22fabaa'
  title: Le couvercle toupie
  needs: Tient en position assise avec un soutien
  why: 'Le bruit et le mouvement accélèrent ensemble et s’arrêtent ensemble : ton bébé comprend qu’ils viennent du même objet.'
  steps:
    - Assieds-toi sur un sol dur, ton bébé entre tes jambes.
    - Mets un couvercle rond en plastique sur la tranche et fais-le tourner.
    - Écoutez-le s’affaisser, trembler de plus en plus vite et se coucher. Partagez le silence.
    - Fais-le tourner plus près, là où une petite main peut le faire taire d’une tape.
  tip: Plus le couvercle est large, plus son final est long et grandiose.
  easier: Regardez simplement, avec le couvercle droit devant.
  harder: Lance-le sur le côté, hors de sa vue, pour que ses oreilles le trouvent d’abord.
- id: 10220
  source: '1f2292f1'
  title: Le nez d’abord
  needs: Tient le dos droit en position assise et a commencé la diversification
  why: Une odeur qui arrive juste avant un goût devient un indice de ce qui va suivre.
  steps:
    - Écrase un fruit mûr dans le bol pendant que ton bébé te regarde depuis sa chaise haute.
    - Passe le bol sous ton nez et respire longuement, avec délice.
    - Tiens-le juste sous le sien pendant deux ou trois respirations.
    - Quand ses lèvres claquent ou que ses bras s’agitent, sers une cuillerée. « C’est ça que tu sentais ! »
  tip: Les bébés ne savent pas encore renifler exprès. La respiration normale suffit, si tu lui laisses le temps.
  easier: Arrête un instant chaque cuillerée sous son nez.
  harder: Cache le bol avec ta main, pour que l’odeur soit le seul indice.
- id: 10221
  source: 'd1e3f559'
  title: Écorce, mur, barrière
  needs: Tend la main vers les choses, dans tes bras
  why: Les grandes choses devant lesquelles ton bébé passe d’habitude ont chacune leur toucher.
  steps:
    - Porte ton bébé jusqu’à un tronc d’arbre et poses-y ta paume.
    - Penche-toi pour que l’écorce soit à sa portée, et laisse ses mains tapoter et gratter. Dis « Rugueux » d’une voix rocailleuse.
    - Continue vers un mur, puis une barrière lisse à l’ombre, en touchant toujours d’abord toi-même.
    - Vérifie en chemin qu’il ne reste rien dans ses poings, et lavez-vous les mains en rentrant.
  tip: Mets-toi de profil, pour que son bras libre soit du côté de la surface.
  easier: Laisse sa main voyager sur la tienne.
  harder: Place-toi entre deux surfaces et va vers celle que ton bébé cherche à toucher.
- id: 10224
  source: '75c8c551'
  title: Ça arrive, ça s’en va
  needs: Tient en position assise avec un soutien
  why: Pour suivre ce qui approche, passe et s’éloigne, les yeux et la tête doivent travailler ensemble.
  steps:
    - Installe-toi à quelques pas d’une allée de parc, ton bébé sur les genoux, dos à toi.
    - Quand un joggeur ou un vélo apparaît, commence tout bas. « Il arrive… »
    - Laisse ta voix enfler à son passage et s’éteindre quand il s’éloigne. « Il s’en va. »
    - Regarde la petite tête pivoter, et attendez ensemble le suivant.
  tip: Les promeneurs lents en manteau de couleur vive sont les plus faciles à suivre.
  easier: Tourne tes genoux pour que tout son corps suive.
  harder: Ne dis rien, et vois si le bruit des pas suffit à attirer son regard.
- id: 10225
  source: 'd71258d1'
  title: La balle part en voyage
  needs: S’appuie sur les avant-bras, à plat ventre
  why: Une balle qui roule fait découvrir à ton bébé le côté de son corps qu’on ne voit jamais.
  steps:
    - Quand ton bébé est éveillé, à plat ventre par terre, montre-lui la balle.
    - Pose-la sur un talon et fais-la rouler légèrement le long de la jambe, en ronronnant comme un moteur.
    - Franchis la colline de la couche, traverse le dos et redescends par un bras.
    - Gare-la près de sa main pour l’inspection, avant de repartir de l’autre talon.
  tip: Garde la balle en contact tout du long, pour que ton bébé puisse suivre le trajet.
  easier: Allonge ton bébé en travers de tes cuisses.
  harder: Tombe en panne sur une épaule et regarde de quel côté ton bébé se tourne pour voir.
- id: 10226
  source: '5925df3e'
  title: La pluie sur le toit
  needs: Tient bien en position assise
  why: La même eau tinte, tambourine ou se tait, selon ce qu’elle touche.
  steps:
    - Dans un bain peu profond, garde une main sur ton bébé. De l’autre, verse un mince filet avec le gobelet, juste au-delà de ses genoux.
    - Pose la boîte à l’envers dans l’eau et verse dessus. Lève les sourcils en entendant le tambour.
    - Étale le gant de toilette sur la boîte et verse encore. Où est passé le bruit ?
    - 'Laisse ton bébé retirer le gant pendant que tu verses : le tambour revient.'
  tip: Ferme d’abord le robinet et coupe la ventilation, car ce sont de tout petits bruits.
  easier: Fais passer le filet sur la boîte, puis à côté.
  harder: Fais pleuvoir sur la boîte près de sa hanche, pour que ton bébé se tourne pour la trouver.
