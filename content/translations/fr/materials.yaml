- key: rug
  source: 'a69438f6'
  name: Tapis
- key: soft-hairbrush
  source: '06327320'
  name: Brosse à cheveux douce
- key: blanket
  source: 'cffd8dd1'
  name: Couverture
- key: towel
  source: '49ae888f'
  name: Serviette
- key: tea-towel
  source: '3488ab37'
  name: Torchon
- key: washcloth
  source: '5bb6e83c'
  name: Gant de toilette
- key: muslin-cloth
  source: '789ee076'
  name: Lange
- key: sock
  source: '0934156a'
  name: Chaussette
- key: t-shirt
  source: 'acf7104b'
  name: Tee-shirt
- key: hat
  source: 'a1fb4a95'
  name: Chapeau ou bonnet
- key: mitten
  source: 'c34da97a'
  name: Moufle
- key: soft-toy
  source: 'de699a8e'
  name: Peluche
- key: rattle
  source: '2d35ea02'
  name: Hochet
- key: paper
  source: 'c1373703'
  name: Papier
- key: cardboard
  source: '10b4169d'
  name: Morceau de carton
- key: photo
  source: '5546ade6'
  name: Photo
- key: picture-book
  source: 'bb1e69d9'
  name: Livre d’images
- key: clean-nappy
  source: 'be4d21d9'
  name: Couche propre
- key: ball
  source: 'dac62233'
  name: Balle ou ballon
- key: plastic-cup
  source: '7b6b3848'
  name: Gobelet en plastique
- key: plastic-bowl
  source: '8fc4fd70'
  name: Bol en plastique
- key: mirror
  source: 'f61dbe8e'
  name: Miroir
- key: torch
  source: 'a73298f8'
  name: Lampe de poche
- key: water
  source: '58086f2a'
  name: Eau
- key: bath
  source: 'a99820bc'
  name: Baignoire
- key: music
  source: '1650a855'
  name: Musique
- key: chair
  source: '4f0702ed'
  name: Chaise
- key: sofa
  source: '3565b0d3'
  name: Canapé
- key: table
  source: '2bb499c6'
  name: Table
- key: pram
  source: '57a96884'
  name: Poussette
- key: high-chair
  source: '903b6b2c'
  name: Chaise haute
- key: food-tub
  source: 'fb7edc70'
  name: Boîte en plastique
- key: large-lid
  source: '31b5203f'
  name: Grand couvercle
- key: plastic-plate
  source: 'af43e463'
  name: Assiette en plastique
- key: measuring-cup
  source: 'a7a9c447'
  name: Gobelet doseur
- key: colander
  source: 'e380e268'
  name: Passoire
- key: block
  source: 'f4560f12'
  name: Cube
- key: wooden-spoon
  source: '3ff7d5b4'
  name: Cuillère en bois
- key: spoon
  source: '64a64a5e'
  name: Cuillère
- key: spatula
  source: '31640414'
  name: Spatule
- key: toothbrush
  source: 'f644f1de'
  name: Brosse à dents
- key: saucepan
  source: 'd97030c2'
  name: Casserole
- key: pan-lid
  source: '0cd9160f'
  name: Couvercle de casserole
- key: muffin-tin
  source: '92c7577e'
  name: Moule à muffins
- key: tray
  source: '04fa18b4'
  name: Plateau
- key: cardboard-box
  source: '73cc42f3'
  name: Carton d’emballage
- key: laundry-basket
  source: 'e25bbc42'
  name: Panier à linge
- key: shoebox
  source: '699c0fda'
  name: Boîte à chaussures
- key: cardboard-tube
  source: 'ef759002'
  name: Tube en carton
- key: cereal-box
  source: 'c060b22a'
  name: Boîte de céréales
- key: plastic-bottle
  source: 'c04895e0'
  name: Bouteille en plastique
- key: cushion
  source: '952ba811'
  name: Coussin
- key: banana
  source: '8ebd142a'
  name: Banane
- key: soft-fruit
  source: 'b1468381'
  name: Fruit tendre
- key: cooked-vegetable
  source: '451ffd1c'
  name: Légume cuit
- key: yoghurt
  source: '341203e8'
  name: Yaourt
- key: porridge
  source: 'ab56be68'
  name: Bouillie
- key: cooked-pasta
  source: '76b9089c'
  name: Pâtes cuites
- key: toast
  source: '9ec36a45'
  name: Pain grillé
- key: doll
  source: 'c33a1a25'
  name: Poupée
- key: toy-car
  source: '198f74c2'
  name: Petite voiture
- key: toy-animal
  source: '91d067f8'
  name: Figurine d’animal
- key: bath-toy
  source: '08308974'
  name: Jouet de bain
- key: bib
  source: 'ebfe8aca'
  name: Bavoir
- key: shoe
  source: '7b5b1869'
  name: Chaussure
- key: coat
  source: '28ac9ad2'
  name: Manteau
- key: trousers
  source: 'f741c6fd'
  name: Pantalon
- key: jumper
  source: 'b76bd57e'
  name: Pull
- key: pyjamas
  source: '3dc061b4'
  name: Pyjama
- key: bedsheet
  source: 'e3d0f78f'
  name: Drap
- key: cloth-napkin
  source: '4c4fe84b'
  name: Serviette de table en tissu
- key: orange
  source: 'fecda828'
  name: Orange
- key: lemon
  source: '21021bd9'
  name: Citron
- key: kitchen-herb
  source: '986240d5'
  name: Herbes aromatiques fraîches
- key: crayon
  source: 'c8948db8'
  name: Crayon de cire
- key: soap
  source: 'fcf4eac9'
  name: Savon
- key: plastic-jug
  source: '689a5a4e'
  name: Pichet en plastique
- key: sieve
  source: 'd4676165'
  name: Tamis
- key: washing-up-bowl
  source: '101835b0'
  name: Bassine
- key: dustpan
  source: '755d345d'
  name: Pelle à poussière
- key: paintbrush
  source: '911a0cc1'
  name: Pinceau
- key: whisk
  source: 'e86be0d3'
  name: Fouet de cuisine
- key: ladle
  source: 'a721cd88'
  name: Louche
- key: funnel
  source: '100bd3a5'
  name: Entonnoir
- key: comb
  source: 'cbafaa88'
  name: Peigne
- key: paper-plate
  source: '62e216b3'
  name: Assiette en carton
- key: paper-cup
  source: 'a55334b9'
  name: Gobelet en carton
- key: paper-bag
  source: 'da3d298b'
  name: Sac en papier
- key: paper-towel
  source: '7b870186'
  name: Essuie-tout
- key: magazine
  source: '9cdc8641'
  name: Magazine
- key: envelope
  source: '531c353d'
  name: Enveloppe
- key: sponge
  source: '42fa6d19'
  name: Éponge
- key: tissue
  source: 'f19b54a4'
  name: Mouchoir en papier
- key: masking-tape
  source: '0e0883ce'
  name: Ruban de masquage
- key: potty
  source: '706bcc27'
  name: Pot
- key: rain-boots
  source: '445fcf39'
  name: Bottes de pluie
- key: bucket
  source: 'b61eaa09'
  name: Seau
- key: hand-brush
  source: '1c694129'
  name: Balayette
- key: watering-can
  source: '2139648b'
  name: Arrosoir
- key: soap-bubbles
  source: 'a7a85b07'
  name: Produit à bulles
- key: leaf
  source: 'b1d2f1cc'
  name: Feuille d’arbre
- key: grass
  source: '60bad512'
  name: Herbe
- key: pillow
  source: '1f346df0'
  name: Oreiller
- key: cloth-bag
  source: 'a4e5346e'
  name: Sac en tissu
- key: backpack
  source: 'e41afd06'
  name: Sac à dos
- key: pillowcase
  source: '2db55740'
  name: Taie d’oreiller
- key: chalk
  source: '7075216f'
  name: Craie
- key: washable-paint
  source: '2234a60c'
  name: Peinture lavable
- key: play-sand
  source: 'cfced982'
  name: Sable de jeu
- key: play-dough
  source: '8a81a6c5'
  name: Pâte à modeler
- key: child-fork
  source: 'ace03f7f'
  name: Fourchette pour enfant
- key: tongs
  source: '53688eaf'
  name: Pince de cuisine
- key: plastic-cookie-cutter
  source: 'b6fef6cc'
  name: Emporte-pièce en plastique
- key: dry-pasta
  source: '8679fc6f'
  name: Pâtes crues
- key: dry-rice
  source: 'd7795675'
  name: Riz cru
- key: clothes-peg
  source: '821b986a'
  name: Pince à linge
- key: sticker
  source: '91c117a8'
  name: Gommette
- key: cotton-ball
  source: '8c352480'
  name: Boule de coton
- key: jigsaw
  source: '17be1ef9'
  name: Puzzle
- key: glue-stick
  source: '20ee2471'
  name: Bâton de colle
- key: felt-pen
  source: '3492c809'
  name: Feutre
- key: foil
  source: 'b20183ea'
  name: Papier alu
- key: string
  source: '0b885a31'
  name: Ficelle
- key: ribbon
  source: 'fbd692fe'
  name: Ruban
- key: shoelace
  source: '55d13133'
  name: Lacet
- key: scarf
  source: '4fc775e1'
  name: Foulard ou écharpe
- key: pencil
  source: '2a03c1f4'
  name: Crayon à papier
- key: paper-straw
  source: 'e40c7430'
  name: Paille en papier
- key: twig
  source: '883bc899'
  name: Brindille
- key: large-stone
  source: 'ad0d1451'
  name: Gros caillou
- key: pine-cone
  source: '92766b6c'
  name: Pomme de pin
- key: flower
  source: '688ce9a7'
  name: Fleur
- key: child-scissors
  source: 'e0eee735'
  name: Ciseaux pour enfant
- key: sticky-note
  source: 'c10ba0a3'
  name: Note adhésive
- key: playing-card
  source: '70e419be'
  name: Carte à jouer
- key: button-shirt
  source: 'ff30983b'
  name: Chemise à boutons
- key: dice
  source: 'ebebb1ea'
  name: Dé
- key: large-button
  source: '22061a4a'
  name: Gros bouton
- key: bottle-top
  source: '612f7593'
  name: Bouchon de bouteille
- key: ice-cube
  source: '07b00d6f'
  name: Glaçon
- key: toy-brick
  source: '524974cd'
  name: Brique de construction
- key: butter-knife
  source: '6f8631bf'
  name: Couteau à beurre
- key: ruler
  source: 'ff0cf045'
  name: Règle
- key: calendar
  source: 'e9067728'
  name: Calendrier
