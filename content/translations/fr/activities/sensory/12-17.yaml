- id: 10301
  source: 'bb5158ef'
  title: Le sentier pieds nus
  needs: Fait des pas avec un soutien
  why: Les pieds nus ont une surprise tous les deux pas.
  steps:
    - Mets bout à bout une serviette, un carton à plat et un pull, sur un tapis où ils ne glisseront pas.
    - Mets ton enfant pieds nus et partez sur le sentier. Tiens ton enfant par le buste du début à la fin, au cas où quelque chose glisserait.
    - Donne à chaque pas le bruit de sa surface, comme « pouf, pouf », « toc, toc » et « mmm, mmm ».
    - Arrête-toi dès que ton enfant s’arrête pour regarder ses pieds, puis faites demi-tour au bout pour rentrer.
  tip: 'Beaucoup d’enfants passent et repassent sans fin d’une surface à l’autre. C’est le meilleur moment : laisse faire.'
  easier: Le sentier se parcourt à quatre pattes, pour le sentir avec les mains et les genoux.
  harder: Change l’ordre pendant que ton enfant a le dos tourné.
- id: 10302
  source: '8dde5670'
  title: La grue qui colle
  needs: Tient le dos droit en position assise et mange déjà de la bouillie
  why: 'Coller, quelle drôle de découverte : les doigts s’accrochent sans qu’on leur ait rien demandé.'
  steps:
    - Vers la fin du petit-déjeuner, mets un peu de bouillie refroidie sur le bout de ton doigt et laisse ton enfant en faire autant.
    - Collez vos deux doigts et lève lentement le tien, avec un bruit de grue, pour que le sien monte aussi.
    - Décollez-les avec un « Tchic ! »
    - Montre-lui comment coller son propre index à son pouce.
    - Essuie avec un gant mouillé et réessayez. La grue n’accroche plus.
  tip: Les restes à moitié secs collent bien mieux qu’une cuillerée fraîche.
  easier: Collez vos paumes tout entières.
  harder: N’essuie qu’une main, et laisse ton enfant trouver celle qui colle encore.
- id: 10303
  source: '879e5c4a'
  title: L’averse de la passoire
  needs: Tient bien en position assise
  why: Un gros jet et cent petits filets ne font pas du tout le même effet, et pourtant c’est la même eau.
  steps:
    - Verse un gobelet d’eau du bain sur les genoux de ton enfant. « Splouch. »
    - Verse le suivant à travers la passoire. « Plic, plic, plic ! »
    - Tiens-la bien, pour que ton enfant passe les mains dessous et sente les picotements.
    - Avant chaque gobelet, présente la passoire. Ton enfant la tire pour avoir la pluie, ou la repousse pour avoir un splouch.
  tip: Plus la passoire est haute, plus les gouttes picotent. Garde-la plus bas que son menton.
  easier: Fais pleuvoir sur ton propre bras pendant que ton enfant regarde.
  harder: Donne-lui le gobelet et tiens la passoire au-dessus de son autre bras.
- id: 10304
  source: '0adc7d3e'
  title: Gratte l’orange
  why: Ton enfant découvre qu’une odeur peut se cacher dans un objet en attendant qu’on la libère.
  steps:
    - Laisse ton enfant tenir une orange lavée et sentir sa peau fraîche et granuleuse. Reprends-la si ses dents s’y attaquent.
    - Renifle-la bruyamment et hausse les épaules. Pas grand-chose.
    - Gratte un coin d’écorce avec ton ongle, en dirigeant ce côté loin de ses yeux.
    - Renifle encore, prends un air stupéfait, et tiens cet endroit juste sous son nez.
    - Éloigne-la un peu et vois si ton enfant se penche pour en redemander.
  tip: À cet âge, la plupart des enfants soufflent par le nez en voulant renifler. L’odeur leur arrive quand même.
  easier: Fais-lui sentir ton doigt parfumé à l’orange.
  harder: Donne-lui le fruit à retourner jusqu’à trouver le côté qui sent.
- id: 10305
  source: '5f8ed746'
  title: Attrape l’ombre
  needs: Tient bien en position assise
  why: 'Une ombre ne respecte pas les règles : elle finit toujours sur la main qui l’attrape.'
  steps:
    - En début ou en fin de journée ensoleillée, asseyez-vous sur des dalles propres et fraîches, loin des voitures, le soleil dans le dos.
    - Agite une main pour faire danser son ombre devant ton enfant.
    - Laisse-la se poser, et invite ton enfant à taper dessus.
    - Exclame-toi quand elle apparaît sur le dos de sa main, puis envole-toi ailleurs.
  tip: Garde ta main assez basse pour un contour net, et hors de sa vue pour que ses yeux restent au sol.
  easier: Pose l’ombre sur sa jambe.
  harder: Fais-la monter sur un mur, pour que ton enfant se lève et tende le bras.
- id: 10306
  source: '118eec99'
  title: Quel coussin fait du bruit ?
  needs: Avance à quatre pattes ou marche
  why: Sans rien à voir, ton enfant doit se fier à ses oreilles pour choisir une direction.
  steps:
    - Agenouille-toi avec un coussin de chaque côté, aussi écartés que tes bras le permettent.
    - Pendant que ton enfant regarde ailleurs, glisse une main sous chacun, l’une tenant le hochet.
    - Secoue-le par petits coups, l’air perplexe.
    - Continue pendant que ton enfant s’approche et soulève un coussin. Si la main est vide, elle fait simplement coucou.
  tip: Remue les deux mains, sinon le coussin qui tremble vend la mèche.
  easier: Laisse dépasser le bout du hochet.
  harder: Secoue deux fois seulement, puis plus rien.
- id: 10307
  source: '320e9a7b'
  title: La péniche
  why: Glisser sans bouger est une sensation rare, avec le plafond qui défile en prime.
  steps:
    - Étale une couverture épaisse sur un sol lisse et dégagé, et allonge ton enfant sur le dos au milieu.
    - Rassemble les coins du côté de ses pieds, en laissant le reste à plat au sol, et fais la sirène d’un bateau.
    - Recule très lentement en tirant. Arrête-toi aussitôt si ton enfant se retourne ou s’assoit.
    - Fais halte après quelques pas et attends un coup de pied ou un « tuut » pour repartir.
  tip: Pour le premier voyage, garde ton visage bien en vue.
  easier: Fais seulement glisser d’une longueur de main, dans un sens puis dans l’autre.
  harder: Prends un virage large et lent.
- id: 10308
  source: '1328f351'
  title: Mou ou dur ?
  needs: Appuie avec un seul doigt
  why: Un doigt suffit pour partager le monde entre ce qui s’enfonce et ce qui résiste.
  steps:
    - Lève un doigt et enfonce-le dans ton ventre. « Pouiiic. »
    - Essaie sur le sol dur. « Toc. »
    - Suis ton enfant, qui appuie sur ce qui lui plaît, et fais le bon bruit à chaque fois.
    - Terminez par ton visage, où la joue fait « pouic » et le front fait « toc ». Guide son doigt loin de tes yeux.
  tip: 'Fais durer le « pouic » exactement aussi longtemps que la pression : ton enfant se mettra à appuyer plus longtemps exprès.'
  easier: Laisse ton enfant tapoter de toute la main.
  harder: Retiens ton bruit et vois si ton enfant en fait un.
- id: 10309
  source: '4f7978fa'
  title: La goutte qui se sauve
  needs: Tient bien en position assise
  why: Une goutte, c’est tout petit à suivre, et ça s’arrête et repart sans prévenir.
  steps:
    - Assieds ton enfant dans le bain et, juste à côté, appuie tes doigts ruisselants en haut de la paroi intérieure, là où elle est sèche.
    - Montre une grosse goutte en train de se former.
    - 'Fais la voix de son voyage : traînante quand elle rampe, un petit cri quand elle file.'
    - Laisse ton enfant arrêter la suivante avec un doigt, puis cherchez où elle est passée.
  tip: 'Les gouttes coulent mieux sur une surface sèche : change d’endroit à chaque fois.'
  easier: Lâche toute une poignée d’eau, pour qu’il y ait plein de gouttes à balayer.
  harder: Propose-lui d’attendre en bas, le doigt prêt.
- id: 10310
  source: '2f37c283'
  title: Un tour, et retour
  why: Ton enfant sent un tour commencer et finir, et décide s’il y en aura un autre.
  steps:
    - Debout dans un espace dégagé, tiens ton enfant contre toi, face à face.
    - 'Fais lentement un tour sur toi-même en chantonnant : « On tourne, on tourne, et stop. »'
    - Reste immobile le temps que la pièce se calme.
    - Déroule avec un tour dans l’autre sens.
    - Maintenant, attends, et tourne du côté où ton enfant se penche.
  tip: Le tournis arrive en retard. Arrête tant que l’envie est encore là, et asseyez-vous un moment avant que ton enfant reparte.
  easier: Pivote seulement le buste, sans bouger les pieds.
  harder: Plie les genoux en tournant, pour que le cercle descende et remonte.
- id: 10312
  source: 'df33b613'
  title: La maison ronronne
  why: Les bourdonnements de fond viennent de quelque part, et certains se sentent autant qu’ils s’entendent.
  steps:
    - 'Prends ton enfant dans tes bras, penche la tête et chuchote : « Il y a quelque chose qui ronronne. »'
    - Approche-toi à pas de loup du frigo, ou d’un autre appareil en marche, froid et fermé.
    - Pose ta paume sur un endroit nu et frais de sa porte, et fais une place à la sienne.
    - Bourdonne sur la même note, et invite ton enfant à poser la main sur ton torse. Toi aussi, tu vibres !
    - Guettez le ronron suivant et partez à sa recherche.
  tip: Si un appareil bruyant l’inquiète, admirez-le depuis la porte, sans approcher davantage.
  easier: Rendez visite à un seul ronron et restez-y.
  harder: Laisse son doigt te guider jusqu’au bruit.
- id: 10313
  source: '250c5f84'
  title: L’évasion savonneuse
  needs: Tient bien en position assise
  why: Ton enfant sent sa prise disparaître, puis revenir, le temps d’un rinçage.
  steps:
    - Assieds ton enfant et garde une main derrière son dos du début à la fin. Donne-lui deux doigts de l’autre main à serrer, et fais semblant de ne pas pouvoir te libérer.
    - Frotte ces doigts sur le savon jusqu’à ce qu’ils soient glissants.
    - Redonne tes doigts et laisse-les s’échapper en glissant. « Zouip ! »
    - Rince tes mains et les siennes avant que ton enfant ne les porte à ses yeux ou à sa bouche, et fais-toi attraper à nouveau.
  tip: 'Ne te débats qu’avec le visage et la voix : il ne faut jamais tirer, au risque de déséquilibrer ton enfant.'
  easier: Laisse simplement ton enfant caresser tes doigts savonneux.
  harder: Savonne un doigt en gardant le pouce propre, puis fais-lui essayer les deux.
- id: 10314
  source: '35cbf582'
  title: Des ronds dans l’eau
  needs: Tient bien en position assise
  why: Le plus léger contact envoie des ronds jusqu’au bord, si l’eau est calme au départ.
  steps:
    - Pose le plateau sur une serviette près d’une fenêtre et verse juste assez d’eau pour en couvrir le fond.
    - Câline ton enfant sur tes genoux jusqu’à ce que la surface soit lisse. « L’eau fait dodo. »
    - Trempe le bout d’un doigt et regardez les ronds s’élargir.
    - À son tour. Ce sera sans doute une tempête.
    - Reculez ensemble et regardez l’eau se rendormir.
  tip: On voit bien mieux les ronds sur un plateau foncé que sur un plateau clair.
  easier: Fais tomber des gouttes de ton doigt pendant que ton enfant regarde.
  harder: Touchez l’eau aux deux bouts et regardez les ronds se rencontrer.
- id: 10315
  source: '9af8720d'
  title: Le toboggan des jambes
  needs: Tient bien en position assise
  why: La même petite pente change du tout au tout selon qu’elle est lisse, bosselée ou très lente.
  steps:
    - Assieds-toi sur un tapis, les genoux serrés et un peu pliés.
    - Perche ton enfant sur tes genoux, face à tes pieds. Tiens ton enfant par le buste pendant toute la descente.
    - Fais glisser ton enfant le long de tes tibias avec un « Ziouuu », jusqu’à ce que ses pieds touchent le sol.
    - La fois suivante, descends en trois petites bosses douces. Ensuite, le plus lentement possible.
    - Attends en bas que ton enfant redemande un tour.
  tip: Un pantalon long fait le meilleur toboggan, car les jambes nues accrochent.
  easier: Baisse les genoux jusqu’à ce qu’il n’y ait presque plus de pente.
  harder: Arrête-toi à mi-pente et laisse ton enfant gigoter pour repartir.
- id: 10316
  source: '9136070d'
  title: La colline qui gronde
  why: À plat ventre sur toi, ton enfant sent ton souffle et ta voix sous forme de mouvements.
  steps:
    - Allonge-toi par terre sur le dos, ton enfant à plat ventre sur ta poitrine, tes bras tout autour.
    - Tu es une colline. Respire profondément, pour que ton enfant monte et descende avec toi.
    - Pousse ton grondement le plus grave et sens son corps s’immobiliser pour l’écouter.
    - Ajoute un lent « Ho, ho, ho » pour un petit tremblement de terre.
    - Tais-toi jusqu’à ce qu’une petite tape réveille la colline.
  tip: Plus ta note est grave, plus ton enfant la sent dans ses côtes.
  easier: Assieds-toi en t’inclinant en arrière, ton enfant à la verticale contre toi.
  harder: Fais un peu pencher la colline de chaque côté pendant qu’elle gronde.
- id: 10317
  source: '377f9a3c'
  title: C’est la joue qui choisit
  why: Les joues remarquent des nuances de douceur que les mains, trop pressées, laissent passer.
  steps:
    - Rassemble la serviette, le pyjama et une peluche, et prends ton enfant sur tes genoux.
    - Passe la serviette sur ta joue, puis propose-la à la sienne. « Hmm. Ça gratte. »
    - Essaie une manche de pyjama, puis l’oreille de la peluche, de plus en plus lentement.
    - Pose les trois sur ses genoux et regarde ce que ton enfant porte à son visage. Demande si ta joue peut en avoir aussi.
  tip: C’est peut-être l’étiquette soyeuse qui gagnera. Beaucoup d’enfants la préfèrent à tout le reste.
  easier: Utilise le dos de sa main, et deux objets seulement.
  harder: Comparez l’intérieur et l’extérieur d’une même manche.
- id: 10318
  source: '0a189162'
  title: Le nez en l’air
  why: Dans un ciel vide, même un petit point qui bouge au loin se remarque.
  steps:
    - Trouve un coin d’ombre avec vue sur le ciel, dos au soleil, et penche-toi en arrière, ton enfant contre ta poitrine.
    - 'Lève les yeux et murmure : « Rien… rien… »'
    - Quand un oiseau ou un avion apparaît, tends vite le bras et suis son trajet jusqu’à ce qu’il disparaisse.
    - Reprends tes « rien », et laisse à ton enfant une chance de voir le suivant avant toi.
  tip: L’heure qui précède le crépuscule est l’heure de pointe des oiseaux.
  easier: Regardez des pigeons décoller tout près de vous.
  harder: Quand vous entendez un moteur, cherchez l’avion ensemble.
- id: 10319
  source: '846e281b'
  title: Croc et chut
  needs: Mâche des aliments pris à la main
  why: Les aliments ont un bruit en plus d’un goût, et ton enfant l’entend de l’intérieur.
  steps:
    - Assieds ton enfant et donne-lui une fine lamelle de pain à peine grillé et une de banane. Prends la même chose.
    - Approche-toi, mords dans ton pain et ouvre grand les yeux. « Croc ! »
    - 'Mords dans la banane, tends l’oreille et chuchote : « Chut. »'
    - Mets la main à l’oreille à chaque bouchée que ton enfant choisit de prendre, et dis ce que tu as entendu une fois qu’elle est avalée.
  tip: Plaisante tout en douceur, pour que personne ne rie la bouche pleine.
  easier: Casse chaque aliment entre tes doigts et écoutez.
  harder: 'Demande : « Il est où, celui qui fait du bruit ? »'
- id: 10320
  source: '7b0f63a8'
  title: Une seule chaussette
  needs: Tient bien en position assise
  why: Le milieu de l’habillage est le moment idéal pour découvrir tout ce qu’une chaussette cache à un pied.
  steps:
    - Arrête-toi après la première chaussette, et assieds ton enfant par terre face à toi.
    - Souffle sur le pied habillé. « Rien. » Souffle sur le pied nu. « Ouh ! »
    - Pose chaque pied sur le sol frais, puis sur tes cheveux, puis dans ta paume tiède.
    - Laisse ton enfant retirer la chaussette. Mets-la à l’autre pied et recommence.
  tip: Commence toujours par le pied habillé, pour que la surprise vienne du pied nu.
  easier: Contente-toi de souffler.
  harder: Demande quel pied veut essayer et attends qu’il se tende.
- id: 10321
  source: '369fac51'
  title: La bouteille fait glouglou
  needs: Tient bien en position assise
  why: Chaque glouglou s’entend, se voit et se sent au même instant.
  steps:
    - Couche une petite bouteille ouverte sur l’eau et enfonce-la, les mains de ton enfant à côté des tiennes.
    - Écoutez-la boire, et accompagne-la. « Glou, glou, glou. »
    - Dirige le goulot vers sa jambe, pour que les bulles viennent s’y cogner.
    - Quand elle se tait, sors-la et retourne-la pour une deuxième tournée de glouglous.
  tip: Retourne-la complètement pour la vider. Juste inclinée, elle coule sans bruit.
  easier: Tu enfonces la bouteille dans l’eau pendant que ton enfant attrape les bulles.
  harder: Montre qu’une paume sur le goulot arrête le bruit.
- id: 10322
  source: 'db2811f5'
  title: Le sandwich de jambes
  why: Une pression large et régulière est une sensation que beaucoup de tout-petits recherchent.
  steps:
    - Assieds ton enfant par terre, les jambes sur un coussin. C’est la tranche du dessous.
    - Beurre les jambes à grands gestes de la main.
    - Pose un deuxième coussin sur ses tibias, demande « On appuie ? » et presse doucement en comptant jusqu’à trois.
    - Fais semblant de grignoter les orteils qui dépassent, et désole-toi quand la garniture se sauve.
  tip: Si ton enfant remet le coussin du dessus, tu sais qu’il faut recommencer.
  easier: Fais un sandwich avec une seule main.
  harder: Propose tes jambes et laisse ton enfant peser dessus de tout son poids.
- id: 10323
  source: '89041069'
  title: Le jour, le soir, le jour
  why: Ton enfant regarde une pièce familière s’assombrir, et le jour se réduire à un seul rayon.
  steps:
    - Prends ton enfant sur ta hanche près d’une fenêtre fermée, bien loin de tout ce qui pend, et tourne-toi vers la pièce.
    - Ferme les rideaux très lentement, en baissant la voix avec la lumière.
    - Laisse une fente, et allez voir où le dernier rayon s’est posé.
    - Trempes-y ta main, puis laisse ton enfant essayer.
    - Retournez faire revenir le jour, petit à petit.
  tip: 'Choisis la pièce où le soleil entre directement : le rayon y sera plus net.'
  easier: Ne ferme les rideaux qu’à moitié.
  harder: Remue le tissu pour faire bouger le rayon, et vois si ton enfant le remarque.
- id: 10324
  source: 'c3b79009'
  title: Des mains qui sentent bon
  needs: Tape des mains ou tapote
  why: Une odeur peut passer d’une feuille à une main et y rester quand la feuille n’est plus là.
  steps:
    - 'Renifle les paumes de ton enfant et annonce : « Ça sent juste les mains. »'
    - Pose un brin de menthe ou de basilic sur ta paume et laisse ton enfant taper dessus plusieurs fois.
    - Mets le brin hors de portée.
    - Renifle à nouveau ses mains et pâme-toi de bonheur.
    - Montre-lui comment porter ses paumes à son nez.
  tip: Redemande à sentir dix minutes plus tard. Les enfants n’en reviennent souvent pas que l’odeur soit encore là.
  easier: Tape toi-même dans tes mains et fais-les-lui sentir.
  harder: Ne parfume qu’une de tes mains et laisse son nez la trouver.
- id: 10326
  source: '41abf786'
  title: Les collines d’air
  needs: Avance à quatre pattes ou sur les fesses
  why: On dirait un vrai coussin, mais la main de ton enfant s’y enfonce jusqu’au sol.
  steps:
    - Assieds ton enfant à côté de toi sur un tapis, et agenouille-toi en tenant le bord d’un drap plié.
    - Déploie-le d’un coup au-dessus du sol vide et plaque vite ton bord, pour emprisonner une colline d’air.
    - Tapote la colline et regardez-la gonfler ailleurs.
    - Laisse ton enfant passer dessus à quatre pattes et aplatir toutes les bosses.
    - Fais revenir ton enfant près de toi avant d’en gonfler une autre.
  tip: Un drap en coton tissé serré garde l’air bien plus longtemps qu’un drap extensible.
  easier: Fais une petite colline, à tapoter depuis tes genoux.
  harder: Montre-lui comment chasser une bosse jusqu’au bord et sentir l’air s’échapper.
