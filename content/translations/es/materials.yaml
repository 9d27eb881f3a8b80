- key: rug
  source: 'a69438f6'
  name: Alfombra
- key: soft-hairbrush
  source: '06327320'
  name: Cepillo de pelo suave
- key: blanket
  source: 'cffd8dd1'
  name: Manta
- key: towel
  source: '49ae888f'
  name: Toalla
- key: tea-towel
  source: '3488ab37'
  name: Paño de cocina
- key: washcloth
  source: '5bb6e83c'
  name: Toallita de tela
- key: muslin-cloth
  source: '789ee076'
  name: Muselina
- key: sock
  source: '0934156a'
  name: Calcetín
- key: t-shirt
  source: 'acf7104b'
  name: Camiseta
- key: hat
  source: 'a1fb4a95'
  name: Gorro
- key: mitten
  source: 'c34da97a'
  name: Manopla
- key: soft-toy
  source: 'de699a8e'
  name: Peluche
- key: rattle
  source: '2d35ea02'
  name: Sonajero
- key: paper
  source: 'c1373703'
  name: Papel
- key: cardboard
  source: '10b4169d'
  name: Cartón
- key: photo
  source: '5546ade6'
  name: Foto
- key: picture-book
  source: 'bb1e69d9'
  name: Libro ilustrado
- key: clean-nappy
  source: 'be4d21d9'
  name: Pañal limpio
- key: ball
  source: 'dac62233'
  name: Pelota
- key: plastic-cup
  source: '7b6b3848'
  name: Vaso de plástico
- key: plastic-bowl
  source: '8fc4fd70'
  name: Bol de plástico
- key: mirror
  source: 'f61dbe8e'
  name: Espejo
- key: torch
  source: 'a73298f8'
  name: Linterna
- key: water
  source: '58086f2a'
  name: Agua
- key: bath
  source: 'a99820bc'
  name: Bañera
- key: music
  source: '1650a855'
  name: Música
- key: chair
  source: '4f0702ed'
  name: Silla
- key: sofa
  source: '3565b0d3'
  name: Sofá
- key: table
  source: '2bb499c6'
  name: Mesa
- key: pram
  source: '57a96884'
  name: Cochecito
- key: high-chair
  source: '903b6b2c'
  name: Trona
- key: food-tub
  source: 'fb7edc70'
  name: Táper
- key: large-lid
  source: '31b5203f'
  name: Tapa grande
- key: plastic-plate
  source: 'af43e463'
  name: Plato de plástico
- key: measuring-cup
  source: 'a7a9c447'
  name: Vaso medidor
- key: colander
  source: 'e380e268'
  name: Escurridor
- key: block
  source: 'f4560f12'
  name: Bloque de construcción
- key: wooden-spoon
  source: '3ff7d5b4'
  name: Cuchara de madera
- key: spoon
  source: '64a64a5e'
  name: Cuchara
- key: spatula
  source: '31640414'
  name: Espátula
- key: toothbrush
  source: 'f644f1de'
  name: Cepillo de dientes
- key: saucepan
  source: 'd97030c2'
  name: Cacerola
- key: pan-lid
  source: '0cd9160f'
  name: Tapa de cacerola
- key: muffin-tin
  source: '92c7577e'
  name: Molde de magdalenas
- key: tray
  source: '04fa18b4'
  name: Bandeja
- key: cardboard-box
  source: '73cc42f3'
  name: Caja de cartón
- key: laundry-basket
  source: 'e25bbc42'
  name: Cesto de la ropa
- key: shoebox
  source: '699c0fda'
  name: Caja de zapatos
- key: cardboard-tube
  source: 'ef759002'
  name: Tubo de cartón
- key: cereal-box
  source: 'c060b22a'
  name: Caja de cereales
- key: plastic-bottle
  source: 'c04895e0'
  name: Botella de plástico
- key: cushion
  source: '952ba811'
  name: Cojín
- key: banana
  source: '8ebd142a'
  name: Plátano
- key: soft-fruit
  source: 'b1468381'
  name: Fruta blanda
- key: cooked-vegetable
  source: '451ffd1c'
  name: Verdura cocida
- key: yoghurt
  source: '341203e8'
  name: Yogur
- key: porridge
  source: 'ab56be68'
  name: Papilla de avena
- key: cooked-pasta
  source: '76b9089c'
  name: Pasta cocida
- key: toast
  source: '9ec36a45'
  name: Tostada
- key: doll
  source: 'c33a1a25'
  name: Muñeco
- key: toy-car
  source: '198f74c2'
  name: Coche de juguete
- key: toy-animal
  source: '91d067f8'
  name: Animal de juguete
- key: bath-toy
  source: '08308974'
  name: Juguete de baño
- key: bib
  source: 'ebfe8aca'
  name: Babero
- key: shoe
  source: '7b5b1869'
  name: Zapato
- key: coat
  source: '28ac9ad2'
  name: Abrigo
- key: trousers
  source: 'f741c6fd'
  name: Pantalón
- key: jumper
  source: 'b76bd57e'
  name: Jersey
- key: pyjamas
  source: '3dc061b4'
  name: Pijama
- key: bedsheet
  source: 'e3d0f78f'
  name: Sábana
- key: cloth-napkin
  source: '4c4fe84b'
  name: Servilleta de tela
- key: orange
  source: 'fecda828'
  name: Naranja
- key: lemon
  source: '21021bd9'
  name: Limón
- key: kitchen-herb
  source: '986240d5'
  name: Hierbas aromáticas frescas
- key: crayon
  source: 'c8948db8'
  name: Cera de colorear
- key: soap
  source: 'fcf4eac9'
  name: Jabón
- key: plastic-jug
  source: '689a5a4e'
  name: Jarra de plástico
- key: sieve
  source: 'd4676165'
  name: Colador
- key: washing-up-bowl
  source: '101835b0'
  name: Palangana
- key: dustpan
  source: '755d345d'
  name: Recogedor
- key: paintbrush
  source: '911a0cc1'
  name: Pincel
- key: whisk
  source: 'e86be0d3'
  name: Batidor de varillas
- key: ladle
  source: 'a721cd88'
  name: Cucharón
- key: funnel
  source: '100bd3a5'
  name: Embudo
- key: comb
  source: 'cbafaa88'
  name: Peine
- key: paper-plate
  source: '62e216b3'
  name: Plato de papel
- key: paper-cup
  source: 'a55334b9'
  name: Vaso de papel
- key: paper-bag
  source: 'da3d298b'
  name: Bolsa de papel
- key: paper-towel
  source: '7b870186'
  name: Papel de cocina
- key: magazine
  source: '9cdc8641'
  name: Revista
- key: envelope
  source: '531c353d'
  name: Sobre
- key: sponge
  source: '42fa6d19'
  name: Esponja
- key: tissue
  source: 'f19b54a4'
  name: Pañuelo de papel
- key: masking-tape
  source: '0e0883ce'
  name: Cinta de pintor
- key: potty
  source: '706bcc27'
  name: Orinal
- key: rain-boots
  source: '445fcf39'
  name: Botas de agua
- key: bucket
  source: 'b61eaa09'
  name: Cubo
- key: hand-brush
  source: '1c694129'
  name: Cepillo de mano
- key: watering-can
  source: '2139648b'
  name: Regadera
- key: soap-bubbles
  source: 'a7a85b07'
  name: Líquido para burbujas
- key: leaf
  source: 'b1d2f1cc'
  name: Hoja de árbol
- key: grass
  source: '60bad512'
  name: Hierba
- key: pillow
  source: '1f346df0'
  name: Almohada
- key: cloth-bag
  source: 'a4e5346e'
  name: Bolsa de tela
- key: backpack
  source: 'e41afd06'
  name: Mochila
- key: pillowcase
  source: '2db55740'
  name: Funda de almohada
- key: chalk
  source: '7075216f'
  name: Tiza
- key: washable-paint
  source: '2234a60c'
  name: Pintura lavable
- key: play-sand
  source: 'cfced982'
  name: Arena para jugar
- key: play-dough
  source: '8a81a6c5'
  name: Plastilina blanda
- key: child-fork
  source: 'ace03f7f'
  name: Tenedor infantil
- key: tongs
  source: '53688eaf'
  name: Pinzas de cocina
- key: plastic-cookie-cutter
  source: 'b6fef6cc'
  name: Cortagalletas de plástico
- key: dry-pasta
  source: '8679fc6f'
  name: Pasta cruda
- key: dry-rice
  source: 'd7795675'
  name: Arroz crudo
- key: clothes-peg
  source: '821b986a'
  name: Pinza de la ropa
- key: sticker
  source: '91c117a8'
  name: Pegatina
- key: cotton-ball
  source: '8c352480'
  name: Bola de algodón
- key: jigsaw
  source: '17be1ef9'
  name: Puzle
- key: glue-stick
  source: '20ee2471'
  name: Pegamento de barra
- key: felt-pen
  source: '3492c809'
  name: Rotulador
- key: foil
  source: 'b20183ea'
  name: Papel de aluminio
- key: string
  source: '0b885a31'
  name: Cordel
- key: ribbon
  source: 'fbd692fe'
  name: Cinta de tela
- key: shoelace
  source: '55d13133'
  name: Cordón de zapato
- key: scarf
  source: '4fc775e1'
  name: Bufanda
- key: pencil
  source: '2a03c1f4'
  name: Lápiz
- key: paper-straw
  source: 'e40c7430'
  name: Cañita de papel para beber
- key: twig
  source: '883bc899'
  name: Ramita
- key: large-stone
  source: 'ad0d1451'
  name: Piedra grande
- key: pine-cone
  source: '92766b6c'
  name: Piña de pino
- key: flower
  source: '688ce9a7'
  name: Flor
- key: child-scissors
  source: 'e0eee735'
  name: Tijeras infantiles
- key: sticky-note
  source: 'c10ba0a3'
  name: Nota adhesiva
- key: playing-card
  source: '70e419be'
  name: Carta de la baraja
- key: button-shirt
  source: 'ff30983b'
  name: Camisa con botones
- key: dice
  source: 'ebebb1ea'
  name: Dado
- key: large-button
  source: '22061a4a'
  name: Botón grande
- key: bottle-top
  source: '612f7593'
  name: Tapón de botella
- key: ice-cube
  source: '07b00d6f'
  name: Cubito de hielo
- key: toy-brick
  source: '524974cd'
  name: Pieza de construcción
- key: butter-knife
  source: '6f8631bf'
  name: Cuchillo de untar
- key: ruler
  source: 'ff0cf045'
  name: Regla
- key: calendar
  source: 'e9067728'
  name: Calendario
