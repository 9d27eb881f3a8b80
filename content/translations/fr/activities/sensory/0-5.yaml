- id: 10101
  source: 'bff35691'
  title: Rayures au ralenti
  why: Un motif très contrasté, vu de près, est l’une des rares choses qu’un nouveau-né distingue bien.
  steps:
    - Allonge ton bébé par terre sur le dos et enfile sur ta main ta chaussette la plus rayée ou la plus foncée.
    - Tiens-la immobile, à une longueur d’avant-bras de son visage, jusqu’à ce que ses yeux s’y posent.
    - Écarte très lentement les doigts à l’intérieur pour étirer le motif, puis laisse-le rétrécir.
    - Quand son regard se lasse, tourne le poignet pour mettre les rayures dans l’autre sens, et vois s’il revient.
  tip: Des sourcils froncés et des jambes immobiles sont en général signe de fascination. Si ton bébé se détourne, c’est que ça suffit.
  easier: Garde la chaussette bien immobile, devant un mur uni.
  harder: Place ta main nue à côté et vois laquelle retient le plus son regard.
- id: 10102
  source: '075c3ab9'
  title: Longues caresses, petites jambes
  why: Une même caresse, lente et répétée, fait sentir à ton bébé jusqu’où vont ses jambes.
  steps:
    - Allonge ton bébé sur le dos, par terre dans une pièce bien chauffée, les jambes nues.
    - 'Frotte tes paumes sous ses yeux et demande : « On y va ? »'
    - Entoure doucement une cuisse de ta main et glisse jusqu’aux orteils, en soupirant tout du long.
    - Enchaîne avec l’autre main, pour qu’il y en ait toujours une en contact.
    - Après six passages, garde un instant le pied au creux de ta main, puis passe à l’autre jambe.
  tip: Les effleurements peuvent agacer. Appuie comme pour lisser une page.
  easier: Tiens simplement ses deux pieds à travers ses vêtements.
  harder: Termine en dessinant des ronds avec ton pouce sous chaque pied.
- id: 10103
  source: 'f522d9b8'
  title: Trois sortes de vagues
  why: Chaque sens de bercement donne une sensation différente, et même les tout petits bébés ont leur préféré.
  steps:
    - Debout, tiens ton bébé contre ta poitrine, une main soutenant sa tête et sa nuque.
    - Balance-toi de gauche à droite pendant cinq respirations lentes, puis arrête-toi.
    - Avance un pied et balance-toi d’avant en arrière. Arrête-toi à nouveau.
    - Plie et tends les genoux, aussi doucement que la houle.
    - Reviens à la vague qui a le plus détendu son corps.
  tip: La réponse vient souvent pendant la pause. Si ton bébé se tortille quand tu t’arrêtes, c’est un vote pour cette vague.
  easier: Assieds-toi et essaie un seul sens.
  harder: Réunis deux vagues en un huit très lent.
- id: 10104
  source: '9d235d08'
  title: Gratte, tapote, frotte
  why: Les bébés cessent d’écouter un son qui se répète et tendent l’oreille quand il change, et cela se voit.
  steps:
    - Dans une pièce calme, agenouille-toi près de ton bébé, le carton à une longueur de bras de lui.
    - Gratte doucement le carton avec tes ongles, par petites séries, jusqu’à ce que l’intérêt retombe.
    - Laisse un silence, puis tapote du bout d’un doigt. Guette un clignement ou de grands yeux.
    - Quand le tapotement ne l’intéresse plus non plus, frotte le carton de toute ta paume.
  tip: Un bébé qui suce son poing s’arrête souvent pour écouter.
  easier: Alterne seulement grattement et silence.
  harder: Fais le nouveau bruit de l’autre côté.
- id: 10105
  source: '86ec2744'
  title: Sous le plafond de feuilles
  why: Des branches sombres sur un ciel clair forment une immense image qui change lentement.
  steps:
    - Emmène ton bébé en pleine ombre sous un arbre, le soleil derrière le tronc.
    - Tiens-le allongé face au ciel, la tête au creux de ton bras.
    - 'Lève les yeux toi aussi, et ne dis rien jusqu’à ce que les feuilles bougent. Chuchote alors : « Voilà le vent. »'
    - S’il n’y a pas un souffle, balance-toi un peu pour que les branches semblent glisser.
  tip: Les branches nues de l’hiver captivent tout autant que les feuilles.
  easier: Place-toi près d’une haie, où la lumière éblouit moins.
  harder: Va sous un autre arbre et vois lequel retient le plus son regard.
- id: 10106
  source: '00fb1a96'
  title: Moi aussi, j’ai entendu
  why: Les petits chocs et gargouillis de la maison sont tout nouveaux, et tes bras sont un bon endroit pour les découvrir.
  steps:
    - Promène-toi avec ton bébé contre ton épaule, la tête soutenue.
    - Quand une porte se ferme ou qu’un tuyau gargouille, arrête-toi et sens si ton bébé tressaille ou se fige.
    - 'Murmure : « Moi aussi, j’ai entendu. C’était la porte. »'
    - Tourne-toi pour lui montrer d’où ça venait, puis repars en te balançant jusqu’au bruit suivant.
  tip: Inutile de faire du bruit. Éteins tout fond sonore, et il en viendra bien assez.
  easier: Assieds-toi quelque part et laisse les sons venir à vous.
  harder: Avant de te tourner, attends de voir si ses yeux cherchent.
- id: 10107
  source: '25b9a5c0'
  title: Pluie tiède sur les orteils
  why: Un filet d’eau fait remarquer à ton bébé un petit coin de peau à la fois.
  steps:
    - Dans un bain tiède et peu profond, garde un bras sous la tête et les épaules de ton bébé du début à la fin.
    - Prends de l’eau dans ta main libre, dis « Il pleut sur tes orteils » et laisse-la couler dessus.
    - Attends que les orteils s’écartent ou se recroquevillent.
    - Fais monter l’averse aux genoux, puis au ventre, en restant bien loin du visage.
  tip: Verse de tout près, pour que l’eau arrive encore tiède et sans éclabousser.
  easier: Ne fais pleuvoir que sur les pieds.
  harder: Attends, la main pleine, et vois si ses pieds réclament.
- id: 10108
  source: '8f7e0ed9'
  title: Le banc d’essai des gencives
  needs: Porte les mains à sa bouche
  why: Les lèvres et les gencives renseignent un bébé sur les textures bien mieux que ses doigts, pour l’instant.
  steps:
    - Mouille à l’eau fraîche un coin d’un gant de toilette propre et essore-le à fond.
    - Tiens ton bébé bien droit sur tes genoux et, sans lâcher le gant, laisse-le porter un coin sec à sa bouche.
    - Observe son visage et traduis. « Moelleux. Un peu fade. »
    - Propose le coin frais et humide, et vois ce que ton bébé en pense.
    - Range le gant et fais-lui essayer le hochet tout lisse.
  tip: Un frisson n’est souvent que de la surprise. Regarde si ton bébé y retourne.
  easier: Soutiens chaque objet pendant que ton bébé le tient.
  harder: Présente le gant et le hochet ensemble, pour lui laisser le choix.
- id: 10109
  source: '4094ef93'
  title: Cocon, puis étoile de mer
  why: En se sentant enveloppé, puis relâché, ton bébé découvre la différence entre se blottir et s’étirer.
  steps:
    - Après le change, laisse ton bébé allongé par terre sur le dos.
    - Prends la plante de ses pieds dans une main bien chaude, et pose l’autre légèrement sur ses mains.
    - Dis « Cocon » à voix basse et reste ainsi trois respirations, en cédant à la moindre poussée.
    - Retire tes mains tout doucement et regarde les bras et les jambes se déplier. « Étoile de mer ! »
  tip: 'Lève un doigt après l’autre : un relâchement brusque peut faire sursauter.'
  easier: N’enveloppe que les pieds.
  harder: Laisse ta paume juste au-delà de ses orteils, pour qu’ils la trouvent en s’étirant.
- id: 10111
  source: 'f3af2e85'
  title: Une toute petite brise
  why: L’air qui bouge, c’est une caresse qu’on ne voit pas, et c’est très intrigant.
  steps:
    - Agenouille-toi au-dessus de ton bébé allongé par terre et gonfle bien les joues.
    - Souffle un mince filet d’air tout doux dans la paume de sa main.
    - 'Regarde ce que font ses doigts, et dis-lui : « Ça, c’était ta main. »'
    - Regonfle les joues et rends visite à un pied, puis au ventre, en évitant le visage.
  tip: 'Après quelques tours, tes joues rondes suffiront peut-être à faire gigoter ton bébé : garde-les gonflées un instant.'
  easier: Souffle plutôt un « haaa » tiède sur sa peau.
  harder: Promène la brise de l’épaule jusqu’au bout des doigts.
