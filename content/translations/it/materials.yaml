- key: rug
  source: 'a69438f6'
  name: Tappeto
- key: soft-hairbrush
  source: '06327320'
  name: Spazzola morbida
- key: blanket
  source: 'cffd8dd1'
  name: Coperta
- key: towel
  source: '49ae888f'
  name: Asciugamano
- key: tea-towel
  source: '3488ab37'
  name: Strofinaccio
- key: washcloth
  source: '5bb6e83c'
  name: Lavetta di spugna
- key: muslin-cloth
  source: '789ee076'
  name: Mussola
- key: sock
  source: '0934156a'
  name: Calzino
- key: t-shirt
  source: 'acf7104b'
  name: Maglietta
- key: hat
  source: 'a1fb4a95'
  name: Cappello
- key: mitten
  source: 'c34da97a'
  name: Muffola
- key: soft-toy
  source: 'de699a8e'
  name: Peluche
- key: rattle
  source: '2d35ea02'
  name: Sonaglio
- key: paper
  source: 'c1373703'
  name: Carta
- key: cardboard
  source: '10b4169d'
  name: Cartone
- key: photo
  source: '5546ade6'
  name: Foto
- key: picture-book
  source: 'bb1e69d9'
  name: Libro illustrato
- key: clean-nappy
  source: 'be4d21d9'
  name: Pannolino pulito
- key: ball
  source: 'dac62233'
  name: Palla
- key: plastic-cup
  source: '7b6b3848'
  name: Bicchiere di plastica
- key: plastic-bowl
  source: '8fc4fd70'
  name: Ciotola di plastica
- key: mirror
  source: 'f61dbe8e'
  name: Specchio
- key: torch
  source: 'a73298f8'
  name: Torcia
- key: water
  source: '58086f2a'
  name: Acqua
- key: bath
  source: 'a99820bc'
  name: Vasca da bagno
- key: music
  source: '1650a855'
  name: Musica
- key: chair
  source: '4f0702ed'
  name: Sedia
- key: sofa
  source: '3565b0d3'
  name: Divano
- key: table
  source: '2bb499c6'
  name: Tavolo
- key: pram
  source: '57a96884'
  name: Passeggino
- key: high-chair
  source: '903b6b2c'
  name: Seggiolone
- key: food-tub
  source: 'fb7edc70'
  name: Contenitore per alimenti
- key: large-lid
  source: '31b5203f'
  name: Coperchio grande
- key: plastic-plate
  source: 'af43e463'
  name: Piatto di plastica
- key: measuring-cup
  source: 'a7a9c447'
  name: Misurino
- key: colander
  source: 'e380e268'
  name: Scolapasta
- key: block
  source: 'f4560f12'
  name: Cubo delle costruzioni
- key: wooden-spoon
  source: '3ff7d5b4'
  name: Cucchiaio di legno
- key: spoon
  source: '64a64a5e'
  name: Cucchiaio
- key: spatula
  source: '31640414'
  name: Spatola
- key: toothbrush
  source: 'f644f1de'
  name: Spazzolino da denti
- key: saucepan
  source: 'd97030c2'
  name: Pentola
- key: pan-lid
  source: '0cd9160f'
  name: Coperchio di pentola
- key: muffin-tin
  source: '92c7577e'
  name: Teglia per muffin
- key: tray
  source: '04fa18b4'
  name: Vassoio
- key: cardboard-box
  source: '73cc42f3'
  name: Scatolone
- key: laundry-basket
  source: 'e25bbc42'
  name: Cesta del bucato
- key: shoebox
  source: '699c0fda'
  name: Scatola da scarpe
- key: cardboard-tube
  source: 'ef759002'
  name: Tubo di cartone
- key: cereal-box
  source: 'c060b22a'
  name: Scatola dei cereali
- key: plastic-bottle
  source: 'c04895e0'
  name: Bottiglia di plastica
- key: cushion
  source: '952ba811'
  name: Cuscino
- key: banana
  source: '8ebd142a'
  name: Banana
- key: soft-fruit
  source: 'b1468381'
  name: Frutta morbida
- key: cooked-vegetable
  source: '451ffd1c'
  name: Verdura cotta
- key: yoghurt
  source: '341203e8'
  name: Yogurt
- key: porridge
  source: 'ab56be68'
  name: Pappa di cereali
- key: cooked-pasta
  source: '76b9089c'
  name: Pasta cotta
- key: toast
  source: '9ec36a45'
  name: Pane tostato
- key: doll
  source: 'c33a1a25'
  name: Bambola
- key: toy-car
  source: '198f74c2'
  name: Macchinina
- key: toy-animal
  source: '91d067f8'
  name: Animale giocattolo
- key: bath-toy
  source: '08308974'
  name: Gioco da bagno
- key: bib
  source: 'ebfe8aca'
  name: Bavaglino
- key: shoe
  source: '7b5b1869'
  name: Scarpa
- key: coat
  source: '28ac9ad2'
  name: Giacca
- key: trousers
  source: 'f741c6fd'
  name: Pantaloni
- key: jumper
  source: 'b76bd57e'
  name: Maglione
- key: pyjamas
  source: '3dc061b4'
  name: Pigiama
- key: bedsheet
  source: 'e3d0f78f'
  name: Lenzuolo
- key: cloth-napkin
  source: '4c4fe84b'
  name: Tovagliolo di stoffa
- key: orange
  source: 'fecda828'
  name: Arancia
- key: lemon
  source: '21021bd9'
  name: Limone
- key: kitchen-herb
  source: '986240d5'
  name: Erbe aromatiche fresche
- key: crayon
  source: 'c8948db8'
  name: Pastello a cera
- key: soap
  source: 'fcf4eac9'
  name: Sapone
- key: plastic-jug
  source: '689a5a4e'
  name: Caraffa di plastica
- key: sieve
  source: 'd4676165'
  name: Colino
- key: washing-up-bowl
  source: '101835b0'
  name: Bacinella
- key: dustpan
  source: '755d345d'
  name: Paletta
- key: paintbrush
  source: '911a0cc1'
  name: Pennello
- key: whisk
  source: 'e86be0d3'
  name: Frusta da cucina
- key: ladle
  source: 'a721cd88'
  name: Mestolo
- key: funnel
  source: '100bd3a5'
  name: Imbuto
- key: comb
  source: 'cbafaa88'
  name: Pettine
- key: paper-plate
  source: '62e216b3'
  name: Piatto di carta
- key: paper-cup
  source: 'a55334b9'
  name: Bicchiere di carta
- key: paper-bag
  source: 'da3d298b'
  name: Sacchetto di carta
- key: paper-towel
  source: '7b870186'
  name: Carta da cucina
- key: magazine
  source: '9cdc8641'
  name: Rivista
- key: envelope
  source: '531c353d'
  name: Busta da lettera
- key: sponge
  source: '42fa6d19'
  name: Spugna
- key: tissue
  source: 'f19b54a4'
  name: Fazzoletto di carta
- key: masking-tape
  source: '0e0883ce'
  name: Nastro adesivo di carta
- key: potty
  source: '706bcc27'
  name: Vasino
- key: rain-boots
  source: '445fcf39'
  name: Stivali di gomma
- key: bucket
  source: 'b61eaa09'
  name: Secchio
- key: hand-brush
  source: '1c694129'
  name: Scopetta
- key: watering-can
  source: '2139648b'
  name: Annaffiatoio
- key: soap-bubbles
  source: 'a7a85b07'
  name: Bolle di sapone
- key: leaf
  source: 'b1d2f1cc'
  name: Foglia
- key: grass
  source: '60bad512'
  name: Erba
- key: pillow
  source: '1f346df0'
  name: Cuscino del letto
- key: cloth-bag
  source: 'a4e5346e'
  name: Borsa di stoffa
- key: backpack
  source: 'e41afd06'
  name: Zaino
- key: pillowcase
  source: '2db55740'
  name: Federa
- key: chalk
  source: '7075216f'
  name: Gessetto
- key: washable-paint
  source: '2234a60c'
  name: Tempera lavabile
- key: play-sand
  source: 'cfced982'
  name: Sabbia da gioco
- key: play-dough
  source: '8a81a6c5'
  name: Pasta da modellare
- key: child-fork
  source: 'ace03f7f'
  name: Forchetta per bambini
- key: tongs
  source: '53688eaf'
  name: Pinze da cucina
- key: plastic-cookie-cutter
  source: 'b6fef6cc'
  name: Formina di plastica per biscotti
- key: dry-pasta
  source: '8679fc6f'
  name: Pasta cruda
- key: dry-rice
  source: 'd7795675'
  name: Riso crudo
- key: clothes-peg
  source: '821b986a'
  name: Molletta da bucato
- key: sticker
  source: '91c117a8'
  name: Adesivo
- key: cotton-ball
  source: '8c352480'
  name: Batuffolo di cotone
- key: jigsaw
  source: '17be1ef9'
  name: Puzzle
- key: glue-stick
  source: '20ee2471'
  name: Colla stick
- key: felt-pen
  source: '3492c809'
  name: Pennarello
- key: foil
  source: 'b20183ea'
  name: Carta stagnola
- key: string
  source: '0b885a31'
  name: Spago
- key: ribbon
  source: 'fbd692fe'
  name: Nastro
- key: shoelace
  source: '55d13133'
  name: Laccio da scarpe
- key: scarf
  source: '4fc775e1'
  name: Sciarpa
- key: pencil
  source: '2a03c1f4'
  name: Matita
- key: paper-straw
  source: 'e40c7430'
  name: Cannuccia di carta
- key: twig
  source: '883bc899'
  name: Rametto
- key: large-stone
  source: 'ad0d1451'
  name: Sasso grande
- key: pine-cone
  source: '92766b6c'
  name: Pigna
- key: flower
  source: '688ce9a7'
  name: Fiore
- key: child-scissors
  source: 'e0eee735'
  name: Forbici per bambini
- key: sticky-note
  source: 'c10ba0a3'
  name: Foglietto adesivo
- key: playing-card
  source: '70e419be'
  name: Carta da gioco
- key: button-shirt
  source: 'ff30983b'
  name: Camicia con i bottoni
- key: dice
  source: 'ebebb1ea'
  name: Dado
- key: large-button
  source: '22061a4a'
  name: Bottone grande
- key: bottle-top
  source: '612f7593'
  name: Tappo di bottiglia
- key: ice-cube
  source: '07b00d6f'
  name: Cubetto di ghiaccio
- key: toy-brick
  source: '524974cd'
  name: Mattoncino
- key: butter-knife
  source: '6f8631bf'
  name: Coltello da burro
- key: ruler
  source: 'ff0cf045'
  name: Righello
- key: calendar
  source: 'e9067728'
  name: Calendario
