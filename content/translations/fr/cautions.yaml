- key: over-face
  source: '0d5bd3e0'
  text: Ne laisse jamais ce tissu sur le visage de ton enfant ni autour de son cou.
- key: loose-threads
  source: '2e36fb90'
  text: Vérifie qu’il n’y a ni fil qui dépasse, ni cordon, ni petite pièce.
- key: toy-age
  source: '3259cbd5'
  text: Prends des jouets vendus pour l’âge de ton enfant, sans pièce qui se détache.
- key: chewing
  source: '3b694678'
  text: Si ton enfant mâchouille l’objet, retire-le-lui.
- key: unbroken-and-wide
  source: 'f45f80df'
  text: Prends des objets intacts, de plus de 5 cm de large.
- key: safe-mirror
  source: 'c518dd00'
  text: Utilise un miroir fixé ou incassable.
- key: torch-beam
  source: '77fea871'
  text: Ne vise jamais les yeux. Prends une lampe sans pile bouton.
- key: shallow-water
  source: '7d191017'
  text: Reste à portée de bras. Mets peu d’eau, tiède au plus et jamais chaude, et vide-la aussitôt après.
- key: low-volume
  source: '4baeb553'
  text: Règle le volume bas et laisse l’appareil hors de portée.
- key: steady-furniture
  source: '2485a3b7'
  text: Vérifie que le meuble est stable. On ne s’y met pas debout ; n’y laisse jamais un bébé.
- key: straps
  source: 'f07b4469'
  text: Attache le harnais et reste tout près.
- key: large-blocks
  source: 'da6f9a49'
  text: Prends de gros cubes faits pour les bébés.
- key: keep-still
  source: 'a70b23a9'
  text: Pour s’en servir, ton enfant s’assoit ou reste debout sans se déplacer.
- key: cold-cookware
  source: '0b3c591c'
  text: Prends des ustensiles légers et froids, sans verre ni bord coupant.
- key: open-box
  source: 'ad10fbbe'
  text: Retire les agrafes et ce qui se détache. Si un enfant est dedans, ne ferme jamais le carton et ne le soulève jamais.
- key: clean-bottle
  source: 'ccdd6194'
  text: Prends une bouteille de boisson propre. Retire le bouchon, la bague et l’étiquette.
- key: awake-only
  source: 'c65a0a6b'
  text: Seulement pour jouer au sol, pendant l’éveil. Jamais sur le visage.
- key: familiar-food
  source: '785fb724'
  text: Prends des aliments que ton enfant mange déjà sans risque, écrasés ou en fines lamelles molles. On s’assoit pour manger.
- key: touch-and-smell
  source: 'efc53b9b'
  text: À laver d’abord. Seulement pour toucher et sentir.
- key: thick-sticks
  source: '15dd16c8'
  text: Prends un modèle épais, vendu pour l’âge de ton enfant. Enlève les morceaux cassés.
- key: eyes-and-mouth
  source: '2173679e'
  text: Évite tout contact avec les yeux et la bouche.
- key: tape-pieces
  source: '8ee915e9'
  text: Aucun morceau ne doit aller à la bouche. Jette-les ensuite.
- key: dry-play
  source: '5c05a6eb'
  text: Seulement pour jouer sans eau.
- key: no-chemicals
  source: 'a82ad645'
  text: Prends un objet propre, qui n’a jamais servi pour des produits chimiques.
- key: bubble-liquid
  source: 'def7176d'
  text: C’est toi qui tiens le liquide. Souffle loin des visages et essuie le sol.
- key: harmless-plants
  source: 'd6e6e77a'
  text: Prends des plantes dont tu sais qu’elles sont sans danger. On ne goûte pas, et on se lave les mains.
- key: over-head
  source: 'bcd25e65'
  text: Jamais sur la tête ni autour du cou.
- key: craft-age
  source: 'd9c3e337'
  text: Prends un produit vendu pour l’âge de ton enfant. Évite tout contact avec les yeux et la bouche.
- key: shop-bought-dough
  source: 'df82317e'
  text: Prends uniquement de la pâte du commerce. Elle ne se mange pas et contient en général du blé.
- key: small-pieces
  source: 'c5c8c2a6'
  text: Tiens les petits éléments loin de la bouche, du nez et des oreilles, et hors de portée des moins de 3 ans.
- key: around-neck
  source: '66979969'
  text: Jamais autour du cou ni en travers d’une pièce. À ranger après le jeu.
- key: no-throwing
  source: '5dfcf475'
  text: Choisis-en de plus de 5 cm de large. On ne lance pas, et on se lave les mains.
- key: round-ended
  source: 'c1d62976'
  text: Prends un modèle à bout rond. Ton enfant s’assoit à côté de toi pour s’en servir.
