- id: 30401
  source: '7d660998'
  title: C’est une banane ?
  why: Rien ne fait sortir un mot aussi vite qu’une grande personne qui se trompe.
  steps:
    - 'Lève une chaussure et dis avec assurance : « Quelle belle banane. »'
    - Commence à l’éplucher, puis remarque la tête de ton enfant. « Non ? C’est un chapeau ? »
    - Abandonne et demande de l’aide. Quel que soit son mot, frappe-toi le front. « Une chaussure ! Mais bien sûr. »
    - Trompe-toi tout autant avec un gobelet et une balle.
    - De temps en temps, tombe juste, pour lui donner l’occasion de dire oui.
  tip: Ne prends que des objets dont ton enfant connaît très bien le nom, sinon c’est déroutant au lieu d’être drôle.
  easier: Un non de la tête suffit, et tu trouves le bon mot toi-même.
  harder: Trompe-toi de peu, en appelant par exemple la chaussure une chaussette.
- id: 30402
  source: '3b00d830'
  title: Commande mes jambes
  why: Les verbes d’action valent la peine d’être dits quand deux grandes jambes obéissent aussitôt.
  steps:
    - Sur un coin d’herbe, dis « Marche » et marche en rond autour de ton enfant.
    - Montre-lui « Saute » et « Stop » de la même façon.
    - 'Annonce que tes jambes ne t’écoutent plus. Demande : « Marche ou saute ? »'
    - Fais ce que dit ton enfant, et continue en soufflant jusqu’à l’ordre suivant.
  tip: 'Les enfants répètent souvent le dernier choix entendu : mets à la fin celui pour lequel il te reste de l’énergie.'
  easier: Des genoux qui plient valent l’ordre de sauter.
  harder: Attends qu’on te dise aussi qui doit le faire, comme dans « Papa saute » ou « Maman saute ».
- id: 30403
  source: '81ea77f9'
  title: Charge le petit âne
  why: 'Un âne n’a pas de doigts pour montrer : ton enfant ne peut se fier qu’aux mots.'
  steps:
    - Éparpille un chapeau, une chaussette, un nounours et un coussin, et mets-toi bien bas, sur les genoux et les coudes.
    - Lance dans un braiment « Apporte le coussin ! » et laisse ton enfant le poser sur ton dos.
    - Demande les autres objets un par un, en tanguant un peu plus à chaque fois.
    - Une fois le chargement complet, fais deux pas lourds et laisse tout tomber. « Hi-han ! Oh là là. »
  tip: Si le mauvais objet arrive, nomme-le joyeusement, embarque-le et redemande le premier.
  easier: Ne sors que deux objets, tout près.
  harder: Commandes-en deux à la fois, ou un objet à l’autre bout de la pièce.
- id: 30404
  source: '7ea347c7'
  title: Le gant a perdu son chemin
  why: En guidant un gant égaré, ton enfant passe en revue les noms des parties de son corps.
  steps:
    - Près de la baignoire, enfile un gant de toilette et fais-le regarder autour de lui. « Pardon, je cherche les orteils. »
    - Attends que ton enfant lui montre le chemin, puis nage jusque-là et lave-les avec reconnaissance.
    - Demande le ventre, mais atterris sur un bras. « C’est ici ? »
    - Laisse ton enfant corriger.
    - Termine par un endroit peut-être encore inconnu, comme le menton, et cherchez-le ensemble.
  tip: Avec trois parties connues pour une nouvelle, ton enfant garde le sentiment de bien connaître le quartier.
  easier: Tourne autour du bon endroit en posant la question.
  harder: Le gant demande « Et maintenant ? » et ne va que là où on le lui dit.
- id: 30405
  source: '6c358169'
  title: Un wagon de plus
  why: Deux poings qui se rejoignent montrent à ton enfant comment un mot s’accroche à un autre.
  steps:
    - Asseyez-vous, et attends que ton enfant dise un mot, par exemple « porte ».
    - Attrape-le dans un poing et répète-le.
    - Lève l’autre poing avec un mot qui va avec, par exemple « fermée ».
    - 'Accroche les deux poings et fais rouler ce train sur la jambe de ton enfant : « Porte fermée, porte fermée, tchou tchou ! »'
    - Ouvre les mains, pour attraper le suivant.
  tip: Inutile de lui demander de répéter. La ritournelle l’entraîne en général toute seule.
  easier: Mets le même mot dans les deux poings.
  harder: Lève le deuxième poing vide et laisse ton enfant choisir quoi mettre dedans.
- id: 30406
  source: '45f7881c'
  title: Le mot qui fait boing
  why: 'Chaque objet saute en entendant son nom : nommer devient un pouvoir magique.'
  steps:
    - Assieds-toi par terre et aligne sur tes jambes une peluche, une chaussette et un chapeau.
    - Dis « Chapeau » et fais sauter le chapeau sur les genoux de ton enfant. « Boing ! »
    - Remets-le, et fais frémir les trois objets, qui attendent qu’on les appelle.
    - Envoie celui que ton enfant essaie de nommer.
    - Quand les trois ont atterri, rappelle-les un par un et laisse ton enfant les lancer.
  tip: Un demi-mot suffit largement. Dis le mot entier pendant le vol, sans demander mieux.
  easier: Un doigt tendu suffit pour le faire sauter, et c’est toi qui dis le nom.
  harder: 'Ajoute une deuxième chaussette : il faudra dire « grande chaussette » ou « ma chaussette ».'
- id: 30407
  source: '5849fea6'
  title: Mets, enlève !
  why: Il suffit de changer un petit mot pour changer ce que tu fais, aussi souvent que ton enfant le veut.
  steps:
    - Mets un chapeau en disant « Mets le chapeau ». Très vite, évente-toi en haletant.
    - Dis « Enlève le chapeau », retire-le, et commence à grelotter.
    - 'Demande en claquant des dents : « Qu’est-ce que je fais ? Le chapeau… ? »'
    - Obéis aussitôt à chaque ordre, et aie toujours trop chaud ou trop froid.
    - Quand les ordres s’accélèrent, emmêle-toi complètement les pinceaux.
  tip: Si tu ne comprends pas quel mot a été dit, suppose que c’est le contraire de ce que tu fais.
  easier: Ton enfant se tapote la tête pour « mets » et montre au loin pour « enlève ».
  harder: Laisse ton enfant dire où il va, par exemple « sur le pied » ou « sur moi ».
- id: 30408
  source: 'd1f9d155'
  title: La petite souris est perdue
  why: Montrer une image, c’est rendre service quand quelqu’un de tout petit cherche son chemin.
  steps:
    - 'Ouvre un livre d’images et pose deux doigts au bord de la page : c’est une souris.'
    - 'Couine : « Je dois dormir près de l’arbre. Où est l’arbre ? »'
    - Quand ton enfant le montre, trottine le long de son doigt et roule-toi en boule à cet endroit.
    - Trouve quelque chose à redire. « Trop de vent ! Il y a un bateau ? »
    - Après quelques pages, la souris s’installe pour de bon dans la main de ton enfant.
  tip: Les pages avec quatre ou cinq éléments bien nets marchent mieux que les pages très chargées.
  easier: Demande le plus gros élément de la page.
  harder: Demande un tout petit détail du décor, ou « un endroit mouillé ».
- id: 30409
  source: '375fbfa9'
  title: Le perroquet sur mon genou
  why: Quand on a d’abord entendu ses mots répétés, répéter les tiens fait partie de la blague.
  steps:
    - Perche une main sur ton genou, en forme de bec.
    - Tout ce que dit ton enfant, le perroquet le crie deux fois. « Gâteau ! Gâteau ! »
    - Quand ton enfant lui donne des mots exprès, fais-lui une place sur ton autre genou et admire ton deuxième perroquet.
    - Propose à celui-là un mot savoureux, comme « bulle » ou « nouille ».
    - Chaque cri en retour vaut une caresse dans les plumes.
  tip: 'Fais dire au perroquet les mots correctement : ton enfant entend ainsi le mot entier, sans se faire reprendre.'
  easier: Échangez des bruits, comme « ziou » et « pop ».
  harder: Propose deux mots à la fois, comme « coucou, orteils ».
- id: 30411
  source: 'f5f14576'
  title: Tapote, embrasse, écrase
  why: 'Le coussin ne change pas : il n’y a que le verbe à écouter.'
  steps:
    - Pose un coussin par terre entre vous et assieds-toi sur tes mains.
    - 'Dis : « Tapote-le. » Quand ton enfant le fait, le coussin ronronne.'
    - Essaie « Embrasse-le », qui le fait glousser, et « Serre-le », qui le fait soupirer.
    - 'Baisse la voix, attends un peu, et dis : « Écrase-le ! » Le coussin pousse un gémissement magnifique.'
    - Mélange les ordres, pour qu’on ne sache jamais quand viendra l’écrasement.
  tip: Si un mot ne lui dit rien, prononce-le, montre une fois le geste et ressors-le deux tours plus tard.
  easier: Utilise seulement « tapote » et « écrase ».
  harder: Prends le coussin et demande ce qu’il faut lui faire.
- id: 30412
  source: 'f9ac2730'
  title: Dodo, les genoux
  why: Un mot que ton enfant connaît déjà peut s’accrocher à plein d’autres, et chacun endort un bout de toi.
  steps:
    - Assieds-toi près de ton enfant, avec les pieds qui gigotent, les mains qui s’agitent et la tête qui dodeline.
    - Dis « Dodo, les pieds » et laisse-les s’immobiliser.
    - Demande qui ne dort pas encore. La partie à qui ton enfant dit dodo s’affaisse avec un petit ronflement.
    - Si tu n’entends que « dodo », demande « Les mains ou la tête ? », puis dis les deux mots ensemble.
    - Quand tout est calme chez toi, chuchote-le à ses genoux, à son ventre et à son nez.
  tip: Gigote lentement et à peine, sinon tout le monde va se réveiller.
  easier: Ton enfant tapote la partie du corps, et tu dis les mots.
  harder: Ajoute les coudes, les pouces et les sourcils.
- id: 30413
  source: '2e4a41b4'
  title: Qui se cache sous ma main ?
  why: On pose des questions aux tout-petits toute la journée. Dans ce jeu, c’est à eux d’en poser.
  steps:
    - Couvre une de tes mains avec l’autre, et fais gratter et couiner celle qui est cachée.
    - 'Regarde-la et demande : « C’est qui ? » Soulève : un lapin à deux doigts-oreilles répond « Lapin ! »'
    - Cache à nouveau ta main et fais-la siffler.
    - Regarde ton enfant en levant les sourcils, et ne soulève pas avant sa question, quelle qu’en soit la forme.
    - Fais sortir un serpent, puis une araignée, puis un canard.
  tip: Une première question n’est souvent qu’un « Ça ? » avec la voix qui monte.
  easier: Ouvre quand ton enfant tapote ta main.
  harder: 'La bestiole file dans ton dos : il faudra demander « Où ? »'
- id: 30415
  source: '5cd1a32e'
  title: Constat d’accident
  why: Te raconter ce que tu as manqué, c’est le tout début de l’art du récit.
  steps:
    - Assieds un nounours sur un coussin par terre, dis-lui de ne pas bouger, et regarde le mur.
    - Fais-le tomber d’un coup de coude, ou laisse ton enfant s’en charger.
    - Retourne-toi et sursaute. « Qu’est-ce qui s’est passé ? »
    - Écoute tout le témoignage, avec ses doigts tendus et ses « boum ».
    - Redis-le comme une petite histoire. « Nounours est tombé. Boum ! » Puis rassieds Nounours et regarde à nouveau ailleurs.
  tip: Sois sincèrement perplexe à chaque fois. Le cinquième récit sera meilleur que le premier.
  easier: 'Demande : « Nounours est tombé ? »'
  harder: Enchaîne avec « Qui a fait ça ? » et « Il est tombé où ? »
- id: 30416
  source: 'a650c368'
  title: Pas de cornes !
  why: Ton enfant adore déjà dire non, et avec « pas » et un mot de plus, on peut dire ce qui manque.
  steps:
    - 'Examinez ensemble une figurine d’animal, une vache par exemple, jusqu’à ce que ton enfant trouve ce que vous n’avez pas : ses cornes, sa trompe ou son bec. Tapote l’endroit. « Des cornes ! »'
    - 'Demande : « Et mes cornes à moi ? » Lève les yeux et tourne la tête dans tous les sens pour essayer de les voir.'
    - Laisse ton enfant vérifier, puis écarte tes mains vides. « Pas de cornes ! »
    - Cherchez partout sur la balle, puis laisse ton enfant chercher les siennes. Chaque fois, attends son verdict.
    - Revenez à l’animal pour une autre partie, comme le nez, et cherchez qui en a un.
  tip: Si tu n’entends que « pas » ou que « cornes », approuve tristement avec la formule entière.
  easier: Ton enfant fait non de la tête, et tu dis les mots.
  harder: Demande qui n’a pas de cornes, pour obtenir des réponses comme « balle pas cornes ».
- id: 30417
  source: '0f498edf'
  title: Le grand bal du chariot
  why: Les courses sont un défilé de choses qui ont un nom, et il faut bien quelqu’un pour les annoncer.
  steps:
    - Attache ton enfant dans le siège du chariot, et lève l’article suivant de ta liste.
    - Souffle-lui son nom derrière ta main, comme s’il arrivait à un grand bal. « Brocoli. »
    - Attends que ton enfant l’annonce à sa façon.
    - L’article lui fait une révérence et entre majestueusement dans le chariot.
    - À la caisse, vois quels invités ton enfant sait saluer à nouveau pendant que tu décharges.
  tip: Les noms longs sont souvent les plus drôles. Pas besoin de bien dire « pamplemousse » pour s’en régaler.
  easier: N’annoncez que trois ou quatre articles bien connus.
  harder: Lève un article habituel sans souffler son nom.
- id: 30419
  source: '09b64b92'
  title: Le yaourt sans cuillère
  why: Un petit oubli dans une routine bien connue donne à ton enfant quelque chose d’important à dire.
  steps:
    - 'Installe ton enfant à table, pose un bol vide et dis : « Voilà ton yaourt, bon appétit ! »'
    - Souris et attends sa réaction. Écrie-toi alors « Pas de yaourt ! Où ai-je la tête ? » et sers-en un peu.
    - Rassieds-toi d’un air satisfait, en ayant oublié la cuillère.
    - Quand ton enfant te le signale, résume son message en deux mots, « Cuillère, vite ! », et cours la chercher.
    - Dis-lui merci d’avoir l’œil à tout.
  tip: Choisis un jour de bonne humeur, et répare chaque oubli dès sa première tentative pour te le dire.
  easier: Laisse la cuillère bien en vue, pour que ton enfant puisse la montrer.
  harder: Apporte la cuillère, mais garde-la pour toi.
- id: 30420
  source: 'c4946622'
  title: Ça alors !
  why: Être bon public, c’est la moitié d’une conversation, et ton enfant y arrive avec un seul mot emprunté.
  steps:
    - Assieds-toi tout près, jette un œil à gauche, puis à droite, et confie une toute petite nouvelle. « Ce matin, j’ai vu… un bus. »
    - Plaque tes mains sur tes joues et montre comment on accueille une telle nouvelle. « Un bus ! »
    - Confies-en une autre. « Et dans le frigo, il y a… du lait. » Garde les mains en suspens et attends son « Du lait ! »
    - 'Hoche gravement la tête. « C’est vrai. » Puis demande : « Et toi, quoi de neuf ? »'
    - Quoi que ton enfant dise ou montre, tombe des nues, et demande s’il y a autre chose.
  tip: Place le mot important à la fin, là où il s’attrape le mieux, et choisis des mots presque connus.
  easier: Un « oh ! » avec les mains sur les joues est une réponse complète.
  harder: Termine par deux mots à répéter avec stupeur, comme « chaussettes mouillées ».
- id: 30421
  source: '8b81f7cc'
  title: L’image arrive tout doucement
  why: Le suspense fait jaillir un nom sans que personne ait à le demander.
  steps:
    - Ouvre un livre adoré, avec une feuille qui cache déjà la page.
    - 'Fais-la descendre millimètre par millimètre, en murmurant : « Je vois des oreilles… je vois un nez… c’est… »'
    - Dès que ton enfant dit le nom ou fait le bruit, retire la feuille d’un coup.
    - Saluez l’image ensemble, et glisse en douce la feuille sur une autre page.
  tip: Quand ton enfant voudra faire glisser la feuille, ça prendra une demi-seconde. Devine aussi vite que possible.
  easier: Découvre presque toute l’image et donne le premier son du mot.
  harder: Commence par les pieds.
- id: 30423
  source: 'f93a4439'
  title: L’atelier des bruitages
  why: Pour placer le bon bruit, ton enfant doit suivre où en est l’histoire.
  steps:
    - Commence une histoire, là où vous êtes. « Un chien monte dans une voiture. La voiture fait… »
    - Tends un micro invisible à ton enfant et attends le moteur.
    - 'Continue, avec un bruit à placer dans chaque phrase : on croise une vache, il se met à pleuvoir, le chien éternue.'
    - Si un autre bruit arrive, adapte le scénario. « Un lion ? Dans la voiture ? »
    - À la fin, tout le monde dort, et vous ronflez ensemble.
  tip: Passe en revue les bruits que ton enfant sait déjà faire, et bâtis l’histoire avec.
  easier: Fais chaque bruit d’abord et laisse ton enfant se joindre à toi.
  harder: Fais un bruit toi-même et demande-lui qui vient d’arriver.
- id: 30424
  source: 'b302900d'
  title: Encore quoi ?
  why: Quand deux bonnes choses sont au menu, « encore » a besoin d’un deuxième mot.
  steps:
    - 'Assieds-toi par terre, ton enfant sur tes genoux et tes mains autour de sa taille. Fais doucement sauter tes genoux en disant : « Hop, hop. »'
    - Arrête-toi, et souffle doucement dans ses cheveux. « Souffle ! »
    - Quand ton enfant en redemande, prends un air serviable mais hésitant. « Encore hop ou encore souffle ? »
    - Sers aussitôt son choix, en scandant les deux mots.
    - Fais de petites portions, pour qu’il y ait vite une nouvelle commande à passer.
  tip: Les deux mots peuvent être séparés par un long silence. Laisse-le passer avant d’intervenir.
  easier: « Encore » avec un petit bond ou un souffle compte comme une phrase complète.
  harder: Ajoute un troisième plaisir au menu, comme un gros câlin.
- id: 30426
  source: 'bab32371'
  title: Ma chaussette !
  why: Les tout-petits tiennent beaucoup à ce qui est à eux, et ici, le dire marche à tous les coups.
  steps:
    - Étale les vêtements de ton enfant et fais arriver ta main de côté, comme un crabe.
    - Le crabe saisit une chaussette et s’éloigne en fredonnant, l’air innocent.
    - 'Chuchote à ton enfant : « Dis-lui : ma chaussette ! »'
    - À ces mots, le crabe sursaute, s’excuse et aide à enfiler la chaussette.
    - Un instant plus tard, il lorgne le tee-shirt.
  tip: Le crabe doit être lent et facile à battre. Si ton enfant s’inquiète, le crabe demande d’abord la permission, et se la voit refuser.
  easier: Un simple « non » ou « à moi » le fait déguerpir.
  harder: Le crabe tire aussi sur ta manche, pour que ton enfant lui dise à qui elle est.
