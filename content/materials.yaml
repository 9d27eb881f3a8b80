- key: rug
  name: Rug
  minAge: 0
- key: soft-hairbrush
  name: Soft hairbrush
  minAge: 0
- key: blanket
  name: Blanket
  minAge: 0
  caution: over-face
- key: towel
  name: Towel
  minAge: 0
  caution: over-face
- key: tea-towel
  name: Tea towel
  minAge: 0
  caution: over-face
- key: washcloth
  name: Washcloth
  minAge: 0
  caution: over-face
- key: muslin-cloth
  name: Muslin cloth
  minAge: 0
  caution: over-face
- key: sock
  name: Sock
  minAge: 0
  caution: loose-threads
- key: t-shirt
  name: T-shirt
  minAge: 0
  caution: loose-threads
- key: hat
  name: Hat
  minAge: 0
  caution: loose-threads
- key: mitten
  name: Mitten
  minAge: 0
  caution: loose-threads
- key: soft-toy
  name: Soft toy
  minAge: 0
  caution: toy-age
- key: rattle
  name: Rattle
  minAge: 0
  caution: toy-age
- key: paper
  name: Paper
  minAge: 0
  caution: chewing
- key: cardboard
  name: Cardboard
  minAge: 0
  caution: chewing
- key: photo
  name: Photo
  minAge: 0
  caution: chewing
- key: picture-book
  name: Picture book
  minAge: 0
  caution: chewing
- key: clean-nappy
  name: Clean nappy
  minAge: 0
  caution: chewing
- key: ball
  name: Ball
  minAge: 0
  caution: unbroken-and-wide
- key: plastic-cup
  name: Plastic cup
  minAge: 0
  caution: unbroken-and-wide
- key: plastic-bowl
  name: Plastic bowl
  minAge: 0
  caution: unbroken-and-wide
- key: mirror
  name: Mirror
  minAge: 0
  caution: safe-mirror
- key: torch
  name: Torch
  minAge: 0
  caution: torch-beam
- key: water
  name: Water
  minAge: 0
  caution: shallow-water
- key: bath
  name: Bath
  minAge: 0
  caution: shallow-water
- key: music
  name: Music
  minAge: 0
  caution: low-volume
- key: chair
  name: Chair
  minAge: 0
  caution: steady-furniture
- key: sofa
  name: Sofa
  minAge: 0
  caution: steady-furniture
- key: table
  name: Table
  minAge: 0
  caution: steady-furniture
- key: pram
  name: Pram
  minAge: 0
  caution: straps
- key: high-chair
  name: High chair
  minAge: 6
  caution: straps
- key: food-tub
  name: Food tub
  minAge: 6
  caution: unbroken-and-wide
- key: large-lid
  name: Large lid
  minAge: 6
  caution: unbroken-and-wide
- key: plastic-plate
  name: Plastic plate
  minAge: 6
  caution: unbroken-and-wide
- key: measuring-cup
  name: Measuring cup
  minAge: 6
  caution: unbroken-and-wide
- key: colander
  name: Colander
  minAge: 6
  caution: unbroken-and-wide
- key: block
  name: Building block
  minAge: 6
  caution: large-blocks
- key: wooden-spoon
  name: Wooden spoon
  minAge: 6
  caution: keep-still
- key: spoon
  name: Spoon
  minAge: 6
  caution: keep-still
- key: spatula
  name: Spatula
  minAge: 6
  caution: keep-still
- key: toothbrush
  name: Toothbrush
  minAge: 6
  caution: keep-still
- key: saucepan
  name: Saucepan
  minAge: 6
  caution: cold-cookware
- key: pan-lid
  name: Pan lid
  minAge: 6
  caution: cold-cookware
- key: muffin-tin
  name: Muffin tin
  minAge: 6
  caution: cold-cookware
- key: tray
  name: Tray
  minAge: 6
  caution: cold-cookware
- key: cardboard-box
  name: Cardboard box
  minAge: 6
  caution: open-box
- key: laundry-basket
  name: Laundry basket
  minAge: 6
  caution: open-box
- key: shoebox
  name: Shoebox
  minAge: 6
  caution: chewing
- key: cardboard-tube
  name: Cardboard tube
  minAge: 6
  caution: chewing
- key: cereal-box
  name: Cereal box
  minAge: 6
  caution: chewing
- key: plastic-bottle
  name: Plastic bottle
  minAge: 6
  caution: clean-bottle
- key: cushion
  name: Cushion
  minAge: 6
  caution: awake-only
- key: banana
  name: Banana
  minAge: 6
  caution: familiar-food
- key: soft-fruit
  name: Soft fruit
  minAge: 6
  caution: familiar-food
- key: cooked-vegetable
  name: Cooked vegetable
  minAge: 6
  caution: familiar-food
- key: yoghurt
  name: Yoghurt
  minAge: 6
  caution: familiar-food
- key: porridge
  name: Porridge
  minAge: 6
  caution: familiar-food
- key: cooked-pasta
  name: Cooked pasta
  minAge: 12
  caution: familiar-food
- key: toast
  name: Toast
  minAge: 12
  caution: familiar-food
- key: doll
  name: Doll
  minAge: 6
  caution: toy-age
- key: toy-car
  name: Toy car
  minAge: 6
  caution: toy-age
- key: toy-animal
  name: Toy animal
  minAge: 6
  caution: toy-age
- key: bath-toy
  name: Bath toy
  minAge: 6
  caution: toy-age
- key: bib
  name: Bib
  minAge: 6
  caution: loose-threads
- key: shoe
  name: Shoe
  minAge: 6
  caution: loose-threads
- key: coat
  name: Coat
  minAge: 6
  caution: loose-threads
- key: trousers
  name: Trousers
  minAge: 6
  caution: loose-threads
- key: jumper
  name: Jumper
  minAge: 6
  caution: loose-threads
- key: pyjamas
  name: Pyjamas
  minAge: 6
  caution: loose-threads
- key: bedsheet
  name: Bed sheet
  minAge: 12
  caution: over-face
- key: cloth-napkin
  name: Cloth napkin
  minAge: 12
  caution: over-face
- key: orange
  name: Orange
  minAge: 12
  caution: touch-and-smell
- key: lemon
  name: Lemon
  minAge: 12
  caution: touch-and-smell
- key: kitchen-herb
  name: Fresh herbs
  minAge: 12
  caution: touch-and-smell
- key: crayon
  name: Crayon
  minAge: 12
  caution: thick-sticks
- key: soap
  name: Soap
  minAge: 12
  caution: eyes-and-mouth
- key: plastic-jug
  name: Plastic jug
  minAge: 12
- key: sieve
  name: Sieve
  minAge: 12
- key: washing-up-bowl
  name: Washing-up bowl
  minAge: 12
- key: dustpan
  name: Dustpan
  minAge: 12
- key: paintbrush
  name: Paintbrush
  minAge: 18
  caution: keep-still
- key: whisk
  name: Whisk
  minAge: 18
  caution: keep-still
- key: ladle
  name: Ladle
  minAge: 18
  caution: keep-still
- key: funnel
  name: Funnel
  minAge: 18
  caution: keep-still
- key: comb
  name: Comb
  minAge: 18
  caution: keep-still
- key: paper-plate
  name: Paper plate
  minAge: 18
  caution: chewing
- key: paper-cup
  name: Paper cup
  minAge: 18
  caution: chewing
- key: paper-bag
  name: Paper bag
  minAge: 18
  caution: chewing
- key: paper-towel
  name: Kitchen roll
  minAge: 18
  caution: chewing
- key: magazine
  name: Magazine
  minAge: 18
  caution: chewing
- key: envelope
  name: Envelope
  minAge: 18
  caution: chewing
- key: sponge
  name: Sponge
  minAge: 18
  caution: chewing
- key: tissue
  name: Tissue
  minAge: 18
  caution: chewing
- key: masking-tape
  name: Masking tape
  minAge: 18
  caution: tape-pieces
- key: potty
  name: Potty
  minAge: 18
- key: rain-boots
  name: Wellies
  minAge: 18
- key: bucket
  name: Bucket
  minAge: 18
  caution: dry-play
- key: hand-brush
  name: Hand brush
  minAge: 18
  caution: no-chemicals
- key: watering-can
  name: Watering can
  minAge: 18
  caution: no-chemicals
- key: soap-bubbles
  name: Bubble mixture
  minAge: 18
  caution: bubble-liquid
- key: leaf
  name: Leaf
  minAge: 18
  caution: harmless-plants
- key: grass
  name: Grass
  minAge: 18
  caution: harmless-plants
- key: pillow
  name: Pillow
  minAge: 24
  caution: awake-only
- key: cloth-bag
  name: Cloth bag
  minAge: 24
  caution: over-head
- key: backpack
  name: Backpack
  minAge: 24
  caution: over-head
- key: pillowcase
  name: Pillowcase
  minAge: 24
  caution: over-head
- key: chalk
  name: Chalk
  minAge: 24
  caution: thick-sticks
- key: washable-paint
  name: Washable paint
  minAge: 24
  caution: craft-age
- key: play-sand
  name: Play sand
  minAge: 24
  caution: craft-age
- key: play-dough
  name: Play dough
  minAge: 24
  caution: shop-bought-dough
- key: child-fork
  name: Child's fork
  minAge: 24
  caution: keep-still
- key: tongs
  name: Tongs
  minAge: 24
  caution: keep-still
- key: plastic-cookie-cutter
  name: Plastic biscuit cutter
  minAge: 24
  caution: keep-still
- key: dry-pasta
  name: Dry pasta
  minAge: 36
  caution: small-pieces
- key: dry-rice
  name: Dry rice
  minAge: 36
  caution: small-pieces
- key: clothes-peg
  name: Clothes peg
  minAge: 36
  caution: small-pieces
- key: sticker
  name: Sticker
  minAge: 36
  caution: small-pieces
- key: cotton-ball
  name: Cotton wool ball
  minAge: 36
  caution: small-pieces
- key: jigsaw
  name: Jigsaw
  minAge: 36
  caution: small-pieces
- key: glue-stick
  name: Glue stick
  minAge: 36
  caution: small-pieces
- key: felt-pen
  name: Felt-tip pen
  minAge: 36
  caution: small-pieces
- key: foil
  name: Kitchen foil
  minAge: 36
  caution: small-pieces
- key: string
  name: String
  minAge: 36
  caution: around-neck
- key: ribbon
  name: Ribbon
  minAge: 36
  caution: around-neck
- key: shoelace
  name: Shoelace
  minAge: 36
  caution: around-neck
- key: scarf
  name: Scarf
  minAge: 36
  caution: around-neck
- key: pencil
  name: Pencil
  minAge: 36
  caution: keep-still
- key: paper-straw
  name: Paper straw
  minAge: 36
  caution: keep-still
- key: twig
  name: Twig
  minAge: 36
  caution: keep-still
- key: large-stone
  name: Large stone
  minAge: 36
  caution: no-throwing
- key: pine-cone
  name: Pine cone
  minAge: 36
  caution: no-throwing
- key: flower
  name: Flower
  minAge: 36
  caution: harmless-plants
- key: child-scissors
  name: Children's scissors
  minAge: 36
  caution: round-ended
- key: sticky-note
  name: Sticky note
  minAge: 36
- key: playing-card
  name: Playing card
  minAge: 36
- key: button-shirt
  name: Shirt with buttons
  minAge: 36
- key: dice
  name: Dice
  minAge: 48
  caution: small-pieces
- key: large-button
  name: Large button
  minAge: 48
  caution: small-pieces
- key: bottle-top
  name: Bottle top
  minAge: 48
  caution: small-pieces
- key: ice-cube
  name: Ice cube
  minAge: 48
  caution: small-pieces
- key: toy-brick
  name: Toy brick
  minAge: 48
  caution: small-pieces
- key: butter-knife
  name: Butter knife
  minAge: 48
  caution: round-ended
- key: ruler
  name: Ruler
  minAge: 48
- key: calendar
  name: Calendar
  minAge: 48
