- key: rug
  source: 'a69438f6'
  name: Covor
- key: soft-hairbrush
  source: '06327320'
  name: Perie moale de păr
- key: blanket
  source: 'cffd8dd1'
  name: Pătură
- key: towel
  source: '49ae888f'
  name: Prosop
- key: tea-towel
  source: '3488ab37'
  name: Prosop de bucătărie
- key: washcloth
  source: '5bb6e83c'
  name: Prosopel
- key: muslin-cloth
  source: '789ee076'
  name: Muselină
- key: sock
  source: '0934156a'
  name: Șosetă
- key: t-shirt
  source: 'acf7104b'
  name: Tricou
- key: hat
  source: 'a1fb4a95'
  name: Căciulă
- key: mitten
  source: 'c34da97a'
  name: Mănușă cu un deget
- key: soft-toy
  source: 'de699a8e'
  name: Jucărie de pluș
- key: rattle
  source: '2d35ea02'
  name: Zornăitoare
- key: paper
  source: 'c1373703'
  name: Hârtie
- key: cardboard
  source: '10b4169d'
  name: Carton
- key: photo
  source: '5546ade6'
  name: Fotografie
- key: picture-book
  source: 'bb1e69d9'
  name: Carte cu poze
- key: clean-nappy
  source: 'be4d21d9'
  name: Scutec curat
- key: ball
  source: 'dac62233'
  name: Minge
- key: plastic-cup
  source: '7b6b3848'
  name: Pahar de plastic
- key: plastic-bowl
  source: '8fc4fd70'
  name: Castron de plastic
- key: mirror
  source: 'f61dbe8e'
  name: Oglindă
- key: torch
  source: 'a73298f8'
  name: Lanternă
- key: water
  source: '58086f2a'
  name: Apă
- key: bath
  source: 'a99820bc'
  name: Cadă
- key: music
  source: '1650a855'
  name: Muzică
- key: chair
  source: '4f0702ed'
  name: Scaun
- key: sofa
  source: '3565b0d3'
  name: Canapea
- key: table
  source: '2bb499c6'
  name: Masă
- key: pram
  source: '57a96884'
  name: Cărucior
- key: high-chair
  source: '903b6b2c'
  name: Scaun de masă
- key: food-tub
  source: 'fb7edc70'
  name: Caserolă
- key: large-lid
  source: '31b5203f'
  name: Capac mare
- key: plastic-plate
  source: 'af43e463'
  name: Farfurie de plastic
- key: measuring-cup
  source: 'a7a9c447'
  name: Cană gradată
- key: colander
  source: 'e380e268'
  name: Strecurătoare
- key: block
  source: 'f4560f12'
  name: Cub de construit
- key: wooden-spoon
  source: '3ff7d5b4'
  name: Lingură de lemn
- key: spoon
  source: '64a64a5e'
  name: Lingură
- key: spatula
  source: '31640414'
  name: Spatulă
- key: toothbrush
  source: 'f644f1de'
  name: Periuță de dinți
- key: saucepan
  source: 'd97030c2'
  name: Cratiță
- key: pan-lid
  source: '0cd9160f'
  name: Capac de cratiță
- key: muffin-tin
  source: '92c7577e'
  name: Tavă de brioșe
- key: tray
  source: '04fa18b4'
  name: Tavă
- key: cardboard-box
  source: '73cc42f3'
  name: Cutie de carton
- key: laundry-basket
  source: 'e25bbc42'
  name: Coș de rufe
- key: shoebox
  source: '699c0fda'
  name: Cutie de pantofi
- key: cardboard-tube
  source: 'ef759002'
  name: Tub de carton
- key: cereal-box
  source: 'c060b22a'
  name: Cutie de cereale
- key: plastic-bottle
  source: 'c04895e0'
  name: Sticlă de plastic
- key: cushion
  source: '952ba811'
  name: Pernă de canapea
- key: banana
  source: '8ebd142a'
  name: Banană
- key: soft-fruit
  source: 'b1468381'
  name: Fruct moale
- key: cooked-vegetable
  source: '451ffd1c'
  name: Legumă fiartă
- key: yoghurt
  source: '341203e8'
  name: Iaurt
- key: porridge
  source: 'ab56be68'
  name: Terci
- key: cooked-pasta
  source: '76b9089c'
  name: Paste fierte
- key: toast
  source: '9ec36a45'
  name: Pâine prăjită
- key: doll
  source: 'c33a1a25'
  name: Păpușă
- key: toy-car
  source: '198f74c2'
  name: Mașinuță
- key: toy-animal
  source: '91d067f8'
  name: Animal de jucărie
- key: bath-toy
  source: '08308974'
  name: Jucărie de baie
- key: bib
  source: 'ebfe8aca'
  name: Bavețică
- key: shoe
  source: '7b5b1869'
  name: Pantof
- key: coat
  source: '28ac9ad2'
  name: Geacă
- key: trousers
  source: 'f741c6fd'
  name: Pantaloni
- key: jumper
  source: 'b76bd57e'
  name: Pulover
- key: pyjamas
  source: '3dc061b4'
  name: Pijama
- key: bedsheet
  source: 'e3d0f78f'
  name: Cearșaf
- key: cloth-napkin
  source: '4c4fe84b'
  name: Șervet de pânză
- key: orange
  source: 'fecda828'
  name: Portocală
- key: lemon
  source: '21021bd9'
  name: Lămâie
- key: kitchen-herb
  source: '986240d5'
  name: Verdețuri aromate
- key: crayon
  source: 'c8948db8'
  name: Creion cerat
- key: soap
  source: 'fcf4eac9'
  name: Săpun
- key: plastic-jug
  source: '689a5a4e'
  name: Carafă de plastic
- key: sieve
  source: 'd4676165'
  name: Sită
- key: washing-up-bowl
  source: '101835b0'
  name: Lighean
- key: dustpan
  source: '755d345d'
  name: Făraș
- key: paintbrush
  source: '911a0cc1'
  name: Pensulă
- key: whisk
  source: 'e86be0d3'
  name: Tel
- key: ladle
  source: 'a721cd88'
  name: Polonic
- key: funnel
  source: '100bd3a5'
  name: Pâlnie
- key: comb
  source: 'cbafaa88'
  name: Pieptene
- key: paper-plate
  source: '62e216b3'
  name: Farfurie de carton
- key: paper-cup
  source: 'a55334b9'
  name: Pahar de carton
- key: paper-bag
  source: 'da3d298b'
  name: Pungă de hârtie
- key: paper-towel
  source: '7b870186'
  name: Prosop de hârtie
- key: magazine
  source: '9cdc8641'
  name: Revistă
- key: envelope
  source: '531c353d'
  name: Plic
- key: sponge
  source: '42fa6d19'
  name: Burete
- key: tissue
  source: 'f19b54a4'
  name: Șervețel
- key: masking-tape
  source: '0e0883ce'
  name: Bandă adezivă de hârtie
- key: potty
  source: '706bcc27'
  name: Oliță
- key: rain-boots
  source: '445fcf39'
  name: Cizme de cauciuc
- key: bucket
  source: 'b61eaa09'
  name: Găleată
- key: hand-brush
  source: '1c694129'
  name: Măturică
- key: watering-can
  source: '2139648b'
  name: Stropitoare
- key: soap-bubbles
  source: 'a7a85b07'
  name: Soluție pentru baloane de săpun
- key: leaf
  source: 'b1d2f1cc'
  name: Frunză
- key: grass
  source: '60bad512'
  name: Iarbă
- key: pillow
  source: '1f346df0'
  name: Pernă
- key: cloth-bag
  source: 'a4e5346e'
  name: Sacoșă de pânză
- key: backpack
  source: 'e41afd06'
  name: Rucsac
- key: pillowcase
  source: '2db55740'
  name: Față de pernă
- key: chalk
  source: '7075216f'
  name: Cretă
- key: washable-paint
  source: '2234a60c'
  name: Culori lavabile
- key: play-sand
  source: 'cfced982'
  name: Nisip de joacă
- key: play-dough
  source: '8a81a6c5'
  name: Plastilină moale
- key: child-fork
  source: 'ace03f7f'
  name: Furculiță pentru copii
- key: tongs
  source: '53688eaf'
  name: Clește de bucătărie
- key: plastic-cookie-cutter
  source: 'b6fef6cc'
  name: Formă de biscuiți din plastic
- key: dry-pasta
  source: '8679fc6f'
  name: Paste nefierte
- key: dry-rice
  source: 'd7795675'
  name: Orez nefiert
- key: clothes-peg
  source: '821b986a'
  name: Cârlig de rufe
- key: sticker
  source: '91c117a8'
  name: Abțibild
- key: cotton-ball
  source: '8c352480'
  name: Biluță de vată
- key: jigsaw
  source: '17be1ef9'
  name: Puzzle
- key: glue-stick
  source: '20ee2471'
  name: Lipici solid
- key: felt-pen
  source: '3492c809'
  name: Cariocă
- key: foil
  source: 'b20183ea'
  name: Folie de aluminiu
- key: string
  source: '0b885a31'
  name: Sfoară
- key: ribbon
  source: 'fbd692fe'
  name: Panglică
- key: shoelace
  source: '55d13133'
  name: Șiret
- key: scarf
  source: '4fc775e1'
  name: Eșarfă
- key: pencil
  source: '2a03c1f4'
  name: Creion
- key: paper-straw
  source: 'e40c7430'
  name: Pai de hârtie
- key: twig
  source: '883bc899'
  name: Crenguță
- key: large-stone
  source: 'ad0d1451'
  name: Piatră mare
- key: pine-cone
  source: '92766b6c'
  name: Con de brad
- key: flower
  source: '688ce9a7'
  name: Floare
- key: child-scissors
  source: 'e0eee735'
  name: Foarfecă pentru copii
- key: sticky-note
  source: 'c10ba0a3'
  name: Bilețel adeziv
- key: playing-card
  source: '70e419be'
  name: Carte de joc
- key: button-shirt
  source: 'ff30983b'
  name: Cămașă cu nasturi
- key: dice
  source: 'ebebb1ea'
  name: Zar
- key: large-button
  source: '22061a4a'
  name: Nasture mare
- key: bottle-top
  source: '612f7593'
  name: Capac de sticlă
- key: ice-cube
  source: '07b00d6f'
  name: Cub de gheață
- key: toy-brick
  source: '524974cd'
  name: Piesă de construcție
- key: butter-knife
  source: '6f8631bf'
  name: Cuțit de unt
- key: ruler
  source: 'ff0cf045'
  name: Riglă
- key: calendar
  source: 'e9067728'
  name: Calendar
