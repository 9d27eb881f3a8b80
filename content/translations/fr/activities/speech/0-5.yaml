- id: 30101
  source: 'fde1190b'
  title: Pas possible !
  why: Quand chaque gazouillis reçoit une réponse, ton bébé découvre le plaisir d’être écouté.
  steps:
    - 'Allonge ton bébé par terre sur le dos, penche-toi et demande : « Alors, quoi de neuf ? »'
    - Attends le moindre son. Un grognement ou un hoquet fera l’affaire.
    - Accueille-le comme un potin incroyable. « Non ! Le chat a dit ça ? »
    - Demande ce qui s’est passé ensuite, puis tais-toi pour l’épisode suivant.
  tip: Détourner les yeux, c’est la façon d’un bébé de demander une pause. Garde ta question jusqu’à ce que son regard revienne.
  easier: Un clignement ou un étirement compte comme une nouvelle.
  harder: Réponds brièvement à un son court, et longuement à un son long.
- id: 30102
  source: 'fc42ce6c'
  title: Le plus lent des « ouuu »
  why: Très ralenti, un seul son laisse à ton bébé le temps de voir d’où viennent les voix.
  steps:
    - Prends ton bébé au creux de ton bras, la tête soutenue, à environ un avant-bras de ton visage.
    - Prends trois bonnes secondes pour avancer tes lèvres en un petit rond.
    - Laisses-en sortir un doux « ouuuu », puis garde la forme en silence.
    - Observe ses lèvres. Si elles frémissent ou s’avancent, souris et recommence.
  tip: 'Assieds-toi face au jour : ta bouche sera éclairée et ton bébé ne sera pas ébloui.'
  easier: Fais seulement la forme, sans le son.
  harder: Fais fondre le « ouuu » en un grand « aaah », et regarde si ses yeux s’agrandissent aussi.
- id: 30103
  source: '8a3f3af7'
  title: Visite officielle
  why: 'C’est le regard de ton bébé qui choisit le sujet : les mots entendus correspondent donc à ce qu’il voit.'
  steps:
    - Fais lentement le tour de la pièce avec ton bébé dans les bras, en soutenant sa tête.
    - Arrête-toi partout où ses yeux se posent, même sur une simple porte.
    - Fais les présentations en bonne et due forme. « Puis-je te présenter le rideau ? Rideau, voici mon bébé. »
    - Donne une information sur cette nouvelle connaissance, puis laisse un silence poli.
    - Passe à la suite quand l’intérêt retombe.
  tip: Les nouveau-nés choisissent surtout des contours et des ombres. On peut très bien rencontrer trois fois le même cadre de porte.
  easier: Assieds-toi et présente tes deux mains.
  harder: Retournez voir un objet préféré, et dis son nom juste avant qu’il apparaisse.
- id: 30104
  source: 'dbd40f63'
  title: Attention, et hop !
  why: Les mêmes petits mots, chaque fois que tu vas soulever ton bébé, lui annoncent ce qui va se passer.
  steps:
    - Agenouille-toi près de ton bébé allongé par terre, et montre tes deux mains ouvertes.
    - Dis « On y va ? Et… » en glissant tes mains sous sa tête et ses fesses.
    - Marque une pause, et guette un gigotement ou une petite tension.
    - Sur « hop », soulève ton bébé en douceur jusqu’au câlin.
    - Repose-le avec un « On desceeend » qui descend aussi, et propose à nouveau.
  tip: Emploie aussi ces mots chaque fois que tu prends ton bébé. Un jour, le gigotement arrivera avant tes mains.
  easier: Oublie la pause et dis simplement les mots en soulevant.
  harder: Dis les mots en gardant les mains dans le dos.
- id: 30105
  source: '1372108f'
  title: Un coup de pied, un clic
  needs: Bat des jambes, sur le dos
  why: Un coup de pied qui reçoit une réponse devient peu à peu une façon de demander.
  steps:
    - Pendant un change au sol, laisse les jambes de ton bébé nues et agenouille-toi à ses pieds.
    - À chaque coup de pied, claque une fois la langue.
    - Tant que les jambes ne bougent pas, tais-toi et prends un air plein d’espoir.
    - Quand un coup de pied s’accompagne d’un regard vers toi, dis « Tu en veux encore ! » et offre tout un petit trot de clics.
  tip: La rapidité compte plus que le volume. Le clic doit arriver pendant que la jambe bouge encore.
  easier: Claque aussi la langue pour les bras qui s’agitent.
  harder: Fais un clic pour la jambe gauche et un « pop » pour la droite.
- id: 30106
  source: 'dd311935'
  title: Areuh, et un petit plus
  needs: A commencé à gazouiller
  why: Ton bébé entend revenir son propre son, avec une petite surprise au bout.
  steps:
    - Assieds-toi par terre, genoux relevés, et tiens ton bébé allongé sur tes cuisses, la tête soutenue.
    - Ne dis rien jusqu’à ce qu’un gazouillis arrive, puis renvoie-le aussi fidèlement que possible.
    - 'Renvoie aussi le suivant, mais en faisant remonter la fin : « aaah-ouuu ? »'
    - Garde cette même fin pendant quelques tours et regarde ton bébé l’étudier.
  tip: Les gazouillis viennent surtout un peu après le repas, quand un bébé se sent bien sans avoir encore sommeil.
  easier: Renvoie de simples copies, sans rien ajouter.
  harder: Quand ton bébé s’attend à une fin qui monte, fais-la descendre.
- id: 30107
  source: '452eb9fa'
  title: Le bulletin des étirements
  why: Un mot qui dure exactement le temps d’un mouvement est facile à remarquer pour un nouveau-né.
  steps:
    - Au réveil, allonge ton bébé par terre pour l’habiller, et observe-le un moment.
    - Quand ses bras montent, dis « Tu t’étiiiires » jusqu’à ce qu’ils redescendent.
    - Accompagne un bâillement d’un long « Tu bâââilles », et un éternuement d’un petit « atchoum ».
    - Si ton bébé couine ou grogne, remercie-le pour ce commentaire.
    - Fais le bilan de la matinée. « Deux étirements et un bâillement. Ça commence bien. »
  tip: 'Le plus grand étirement arrive souvent quand on ouvre le pyjama : tiens ta voix prête.'
  easier: Ne commente que les étirements.
  harder: Étire-toi ensuite à ton tour, avec exactement le même mot.
- id: 30108
  source: 'c584c5d9'
  title: Des mots plein les doigts
  needs: Ouvre les mains
  why: La parole est faite de souffles et de vibrations, qu’une petite main peut attraper.
  steps:
    - Ne joue que si tu es en bonne santé et sans bouton de fièvre. Prends ton bébé au creux de ton bras, la tête soutenue, et penche-toi jusqu’à ce que ses doigts touchent tes lèvres.
    - Dis doucement « pa, pa, pa », pour que chaque souffle atterrisse dans sa paume.
    - Passe à un « mmma » lent et vibrant.
    - Laisse tes lèvres au repos. Quand les doigts bougent, remets-toi à leur parler.
  tip: Un poing fermé s’ouvre souvent quand on en caresse le dos.
  easier: Parle contre le dos d’un poing fermé.
  harder: Reste juste hors de portée, pour que ton bébé tende la main vers le son suivant.
- id: 30110
  source: 'e61cf65e'
  title: La vache vient dire bonjour
  why: Le long cri ouvert de la vache ressemble aux sons que ton bébé commence à faire.
  steps:
    - Allonge-toi sur le côté, par terre près de ton bébé, et chuchote qu’une vache est arrivée.
    - Ferme les lèvres, puis ouvre-les sur un long et doux « mmmeuuuh ».
    - Laisse un silence aussi long que le meuh, au cas où ton bébé aurait quelque chose à lui dire.
    - Après trois meuh, un tout petit canard l’interrompt d’un seul « coin ».
    - Fais revenir l’animal qui a eu le plus de succès.
  tip: Une voix grave peut faire trembler une petite lèvre. Dans ce cas, envoie plutôt un veau.
  easier: La vache vient toute seule.
  harder: Reste sur le « mmm » jusqu’à ce que ton bébé fasse un son.
- id: 30111
  source: '99e671e8'
  title: Soupirs du soir
  why: Même les petits bruits d’un bébé fatigué peuvent faire la moitié d’une conversation.
  steps:
    - Debout dans la pénombre, tiens ton bébé à la verticale contre ta poitrine, la tête soutenue et le visage dégagé.
    - Guette un soupir, un couinement ou un marmonnement.
    - Approuve dans un murmure. « Mmm. Je sais bien. »
    - Réponds chaque fois plus doucement, jusqu’à n’être plus qu’un souffle.
    - Quand il n’y a plus de remarques, couche ton bébé sur le dos dans son lit, sans rien dedans.
  tip: Laisse ta voix descendre à la fin. Une voix qui monte ressemble à une invitation à veiller.
  easier: Réponds par une lente caresse dans le dos.
  harder: Pousse toi-même le premier soupir et écoute la réponse.
