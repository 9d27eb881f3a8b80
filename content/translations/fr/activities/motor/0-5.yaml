- id: 20101
  source: 'f9293f6b'
  title: La petite vigie
  why: Pour un nouveau-né, ton visage est la meilleure raison de soulever cette tête si lourde.
  steps:
    - À un moment où ni toi ni ton bébé n’avez sommeil, assieds-toi par terre et adosse-toi au mur, bien en arrière.
    - Pose ton bébé à plat ventre sur ta poitrine, nez et bouche dégagés, une main sous ses fesses et l’autre derrière ses épaules, prête à retenir sa tête.
    - 'Appelle doucement : « Il y a quelqu’un là-haut ? Qu’est-ce que tu vois ? »'
    - Si la tête se soulève, décris le paysage. « Un menton ! Et un nez ! »
    - Laisse ton bébé redescendre pour se reposer, la joue sur le côté.
  tip: Une ou deux secondes, c’est déjà un tour complet. Si le sommeil vous gagne, toi ou ton bébé, arrête et couche-le sur le dos dans son propre lit, sans rien dedans.
  easier: 'Redresse-toi presque à la verticale : l’effort sera moins grand.'
  harder: Allonge-toi à plat par terre en tenant ton bébé à deux mains, et ramène ses coudes sous ses épaules.
- id: 20102
  source: '33fd57ff'
  title: À vélo chez le boulanger
  why: Une petite balade guidée fait sentir à ton bébé chaque jambe qui se plie et se tend, avant d’essayer à sa façon.
  steps:
    - Après le change, allonge ton bébé sur le dos, par terre, et prends ses mollets dans tes mains sans serrer.
    - Pédale lentement, sans forcer, seulement jusqu’où ses jambes vont facilement. « On monte la côte. »
    - Pédale un peu plus vite dans la descente.
    - Dis « Dring dring, on y est ! » et ouvre les mains.
    - Regarde les jambes continuer toutes seules, puis rentrez à la maison.
  tip: Les genoux des tout-petits ne se tendent pas complètement. Si une jambe te résiste, laisse-la gagner.
  easier: Place tes paumes sous ses pieds et suis simplement leurs mouvements.
  harder: Arrête-toi au milieu de la côte et attends un coup de pied pour repartir.
- id: 20103
  source: '633c6a2b'
  title: Le petit poing s’ouvre
  why: Les mains d’un nouveau-né restent fermées presque toute la journée, et une caresse légère invite les doigts à s’écarter.
  steps:
    - Prends ton bébé au creux de ton bras, la tête soutenue et un bras libre.
    - 'Chuchote : « Qu’est-ce que tu caches là-dedans ? »'
    - Caresse plusieurs fois le dos de son poing, du poignet vers les doigts, et attends.
    - Quand les doigts se desserrent, jette un œil et admire le trésor, même s’il n’y a rien du tout.
    - Laisse la main se refermer, puis rends visite à l’autre.
  tip: 'Toucher la paume la fait se serrer davantage : reste sur le dos de la main. C’est après la tétée ou le biberon que les mains sont le plus détendues.'
  easier: Caresse tout le bras et observe simplement la main.
  harder: Fais glisser la main ouverte sur ta joue avant qu’elle se referme.
- id: 20104
  source: '3be2ac86'
  title: Sortez le périscope
  why: À la verticale contre toi, ton bébé s’exerce en douceur à tenir une tête encore chancelante.
  steps:
    - Assieds-toi dos à une fenêtre à l’ombre et tiens ton bébé bien haut contre ton épaule.
    - Garde une main en creux derrière sa tête et sa nuque.
    - Quand tu sens la tête se lever, murmure « Sortez le périscope » et accompagne-la de la main, en l’effleurant à peine.
    - Fais un doux « bip » de sous-marin tant que ton bébé regarde autour de lui.
    - Dès qu’il fatigue, dis « Rentrez le périscope » et repose sa joue sur ton épaule, nez et bouche dégagés.
  tip: 'La tête retombe d’un coup : écarte ton menton et ta clavicule de la zone d’atterrissage.'
  easier: Penche-toi un peu en arrière et soutiens sa tête du début à la fin.
  harder: Quand sa tête tient bien, tourne lentement les épaules pour changer de paysage.
- id: 20106
  source: 'f03ec726'
  title: Les présentations
  why: Sur le côté, les deux mains se retrouvent, à deux pas de la bouche.
  steps:
    - Quand ton bébé est bien éveillé, allonge-le par terre sur le côté, ta main derrière son dos.
    - Amène doucement ses deux bras vers l’avant, jusqu’à ce que les mains se touchent.
    - Fais les présentations. « Main gauche, voici Main droite. Je crois que vous êtes voisines. »
    - Laisse les doigts s’emmêler et monter jusqu’à la bouche pour se faire suçoter.
    - Essaie de l’autre côté, puis remets ton bébé sur le dos pour finir.
  tip: Retrousse d’abord les manches trop longues. La position est plus stable avec le genou du dessus plié vers l’avant.
  easier: Prends ton bébé dans tes bras, les épaules arrondies, pour que ses mains se rejoignent sur sa poitrine.
  harder: Commence sur le dos et attends que les mains s’y trouvent toutes seules.
- id: 20107
  source: '56608c11'
  title: Cric, crac, petits pieds
  why: Avec un bruit juste au bout des orteils, les petits gigotements deviennent de grands coups de pied.
  steps:
    - 'Froisse une grande feuille de papier, puis déplie-la : les bords seront tout doux.'
    - Allonge ton bébé sur le dos, pieds nus, et tiens le milieu de la feuille contre la plante de ses pieds.
    - Ne bouge plus, jusqu’à ce qu’un coup de pied la fasse craquer. « C’est toi qui as fait ça ? »
    - Décale-la vers le pied le plus calme, pour que chacun ait son tour.
  tip: Les bébés se figent souvent après le premier craquement. Ils écoutent, et le coup de pied suivant se prépare.
  easier: Frôle ses talons avec le papier pour lancer le jeu.
  harder: Tiens la feuille un peu plus haut, pour que les jambes doivent se lever.
- id: 20108
  source: '03b5ca3b'
  title: Touché, Nounours !
  why: Les grands gestes au hasard viennent avant les gestes précis, et avec cet ours, ils comptent tous.
  steps:
    - Allonge ton bébé sur le dos et suspends une petite peluche au-dessus de sa poitrine, à portée de son bras.
    - Tiens-la là où ses mains s’agitent déjà.
    - Au moindre contact, envoie-la virevolter avec un doux « Ouh là làààà ! »
    - Ramène-la au même endroit, un peu étourdie, pour un autre tour.
  tip: Vise au-dessus des côtes. Au-dessus des yeux, un jouet est difficile à voir, et encore plus à toucher.
  easier: Descends la peluche jusqu’à ce que sa patte frôle ses doigts.
  harder: Fais planer l’ours plus près de la main qui sert le moins.
- id: 20110
  source: '5b09e4e0'
  title: Les coudes sur la table
  needs: Lève la tête, à plat ventre
  why: En appui sur les avant-bras, ton bébé voit de plus haut et, avec le temps, se libère une main.
  steps:
    - Mets ton bébé à plat ventre sur un sol ferme et ramène ses coudes sous ses épaules.
    - Allonge-toi en face. « Les coudes sur la table, s’il vous plaît. La maison y tient. »
    - Présente la peluche sur ta paume comme le plat du jour, juste à hauteur de ses yeux.
    - Lève-la un tout petit peu, puis pose-la là où une main pourrait l’atteindre.
    - Sers le hochet en dessert, et ferme le restaurant quand la clientèle pique du nez.
  tip: Une main posée sur ses fesses ramène le poids vers l’arrière et aide le buste à se soulever.
  easier: Glisse ton avant-bras sous sa poitrine.
  harder: Fais le service par le côté, pour que ton bébé s’appuie sur un seul coude.
- id: 20111
  source: 'e16e6344'
  title: Coucou, les orteils
  needs: Lève les jambes, sur le dos
  why: Pour attraper un pied, il faut s’enrouler et tendre le bras en même temps.
  steps:
    - Allonge ton bébé sur le dos, par terre, les jambes nues.
    - Glisse une main sous ses fesses et soulève-les juste assez pour que ses pieds apparaissent.
    - Agite un pied et prête-lui une toute petite voix. « Hou hou ! Par ici ! »
    - 'Attends que les mains viennent le chercher. Quand elles le tiennent, couine : « Attrapé ! »'
    - Repose ses fesses pour une pause, avant que l’autre pied appelle à son tour.
  tip: On s’enroule plus facilement sans couche. Attends un peu après le repas, car cela appuie sur le ventre.
  easier: 'Fais plutôt parler un genou : ce sont les genoux qu’on attrape en premier.'
  harder: Retire ta main et regarde si ton bébé attrape ses deux pieds à la fois.
- id: 20112
  source: 'f4b77c1c'
  title: La crêpe à feu doux
  needs: Se redresse sur les avant-bras
  why: Un retournement commence par un regard par-dessus l’épaule, et le reste du corps suit.
  steps:
    - Installe ton bébé à plat ventre sur un tapis, un coude bien rentré.
    - Capte son regard avec le hochet et fais-le monter lentement derrière l’épaule opposée.
    - 'Quand ton bébé commence à basculer, dis : « C’est presque cuit de ce côté. »'
    - Garde ta main libre prête à amortir l’arrivée de sa tête.
    - Accueille ton bébé sur le dos avec un « Et hop ! » et donne-lui le hochet.
  tip: Les premiers retournements peuvent surprendre. Souris et attends un peu avant de remettre ton bébé sur le ventre.
  easier: Accompagne la hanche du dessus avec ta paume.
  harder: Guide le retournement vers le côté que ton bébé choisit rarement.
