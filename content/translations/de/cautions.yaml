- key: over-face
  source: '0d5bd3e0'
  text: Nie auf dem Gesicht deines Kindes oder um seinen Hals liegen lassen.
- key: loose-threads
  source: '2e36fb90'
  text: Achte auf lose Fäden, Kordeln und Kleinteile.
- key: toy-age
  source: '3259cbd5'
  text: Nimm Spielzeug, das für das Alter deines Kindes ausgewiesen ist und keine losen Teile hat.
- key: chewing
  source: '3b694678'
  text: Wegnehmen, wenn dein Kind darauf herumkaut.
- key: unbroken-and-wide
  source: 'f45f80df'
  text: Nimm nur, was unbeschädigt und breiter als 5 cm ist.
- key: safe-mirror
  source: 'c518dd00'
  text: Nimm einen fest angebrachten oder bruchsicheren Spiegel.
- key: torch-beam
  source: '77fea871'
  text: Leuchte nie in die Augen. Nimm eine Lampe ohne Knopfzellen.
- key: shallow-water
  source: '7d191017'
  text: Bleib in Armreichweite. Nimm nur flaches, nie heißes Wasser und leer es gleich danach aus.
- key: low-volume
  source: '4baeb553'
  text: Stell die Musik leise und das Gerät außer Reichweite.
- key: steady-furniture
  source: '2485a3b7'
  text: Prüf, ob das Möbelstück sicher steht. Niemand darf darauf stehen. Lass ein Baby nie darauf allein.
- key: straps
  source: 'f07b4469'
  text: Schnall dein Kind an und bleib in der Nähe.
- key: large-blocks
  source: 'da6f9a49'
  text: Nimm große Bauklötze, die für Babys gemacht sind.
- key: keep-still
  source: 'a70b23a9'
  text: Dein Kind sitzt oder steht still, solange es damit hantiert.
- key: cold-cookware
  source: '0b3c591c'
  text: Nimm nur leichte, kalte Teile ohne Glas und scharfe Kanten.
- key: open-box
  source: 'ad10fbbe'
  text: Entferne Heftklammern und lose Teile. Nie schließen oder anheben, wenn ein Kind darin ist.
- key: clean-bottle
  source: 'ccdd6194'
  text: Nimm eine saubere Getränkeflasche. Entferne Deckel, Ring und Etikett.
- key: awake-only
  source: 'c65a0a6b'
  text: Nur zum Spielen am Boden, solange dein Kind wach ist. Vom Gesicht fernhalten.
- key: familiar-food
  source: '785fb724'
  text: Nimm, was dein Kind schon sicher isst und verträgt, zerdrückt oder in weichen, dünnen Streifen. Gegessen wird im Sitzen.
- key: touch-and-smell
  source: 'efc53b9b'
  text: Vorher waschen. Nur zum Anfassen und Riechen.
- key: thick-sticks
  source: '15dd16c8'
  text: Nimm eine dicke Sorte, die für das Alter deines Kindes ausgewiesen ist. Räum Bruchstücke weg.
- key: eyes-and-mouth
  source: '2173679e'
  text: Von Augen und Mund fernhalten.
- key: tape-pieces
  source: '8ee915e9'
  text: Die Stücke dürfen nicht in den Mund. Wirf sie danach weg.
- key: dry-play
  source: '5c05a6eb'
  text: Nur zum Spielen ohne Wasser.
- key: no-chemicals
  source: 'a82ad645'
  text: Nimm nur, was sauber ist und nie mit Chemikalien in Berührung war.
- key: bubble-liquid
  source: 'def7176d'
  text: Die Flüssigkeit hältst du. Puste von Gesichtern weg und wisch den Boden trocken.
- key: harmless-plants
  source: 'd6e6e77a'
  text: Nimm Pflanzen, von denen du weißt, dass sie harmlos sind. Nicht probieren; Hände waschen.
- key: over-head
  source: 'bcd25e65'
  text: Nie über den Kopf ziehen oder um den Hals legen.
- key: craft-age
  source: 'd9c3e337'
  text: Nimm eine Sorte, die für das Alter deines Kindes ausgewiesen ist. Von Augen und Mund fernhalten.
- key: shop-bought-dough
  source: 'df82317e'
  text: Nur gekaufte Knete; nicht zum Essen. Sie enthält meist Weizen.
- key: small-pieces
  source: 'c5c8c2a6'
  text: Kleinteile gehören nicht in Mund, Nase oder Ohren und nicht in die Nähe von Kindern unter 3.
- key: around-neck
  source: '66979969'
  text: Nie um den Hals legen oder durchs Zimmer spannen. Danach wegräumen.
- key: no-throwing
  source: '5dfcf475'
  text: Nimm nur welche, die breiter als 5 cm sind. Nicht werfen; Hände waschen.
- key: round-ended
  source: 'c1d62976'
  text: Nur mit abgerundeter Spitze. Dein Kind sitzt dabei neben dir.
