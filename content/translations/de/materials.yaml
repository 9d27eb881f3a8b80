- key: rug
  source: 'a69438f6'
  name: Teppich
- key: soft-hairbrush
  source: '06327320'
  name: Weiche Haarbürste
- key: blanket
  source: 'cffd8dd1'
  name: Decke
- key: towel
  source: '49ae888f'
  name: Handtuch
- key: tea-towel
  source: '3488ab37'
  name: Geschirrtuch
- key: washcloth
  source: '5bb6e83c'
  name: Waschlappen
- key: muslin-cloth
  source: '789ee076'
  name: Mulltuch
- key: sock
  source: '0934156a'
  name: Socke
- key: t-shirt
  source: 'acf7104b'
  name: T-Shirt
- key: hat
  source: 'a1fb4a95'
  name: Mütze
- key: mitten
  source: 'c34da97a'
  name: Fäustling
- key: soft-toy
  source: 'de699a8e'
  name: Kuscheltier
- key: rattle
  source: '2d35ea02'
  name: Rassel
- key: paper
  source: 'c1373703'
  name: Papier
- key: cardboard
  source: '10b4169d'
  name: Pappe
- key: photo
  source: '5546ade6'
  name: Foto
- key: picture-book
  source: 'bb1e69d9'
  name: Bilderbuch
- key: clean-nappy
  source: 'be4d21d9'
  name: Frische Windel
- key: ball
  source: 'dac62233'
  name: Ball
- key: plastic-cup
  source: '7b6b3848'
  name: Plastikbecher
- key: plastic-bowl
  source: '8fc4fd70'
  name: Plastikschüssel
- key: mirror
  source: 'f61dbe8e'
  name: Spiegel
- key: torch
  source: 'a73298f8'
  name: Taschenlampe
- key: water
  source: '58086f2a'
  name: Wasser
- key: bath
  source: 'a99820bc'
  name: Badewanne
- key: music
  source: '1650a855'
  name: Musik
- key: chair
  source: '4f0702ed'
  name: Stuhl
- key: sofa
  source: '3565b0d3'
  name: Sofa
- key: table
  source: '2bb499c6'
  name: Tisch
- key: pram
  source: '57a96884'
  name: Kinderwagen
- key: high-chair
  source: '903b6b2c'
  name: Hochstuhl
- key: food-tub
  source: 'fb7edc70'
  name: Vorratsdose
- key: large-lid
  source: '31b5203f'
  name: Großer Deckel
- key: plastic-plate
  source: 'af43e463'
  name: Plastikteller
- key: measuring-cup
  source: 'a7a9c447'
  name: Messbecher
- key: colander
  source: 'e380e268'
  name: Nudelsieb
- key: block
  source: 'f4560f12'
  name: Bauklotz
- key: wooden-spoon
  source: '3ff7d5b4'
  name: Kochlöffel
- key: spoon
  source: '64a64a5e'
  name: Löffel
- key: spatula
  source: '31640414'
  name: Pfannenwender
- key: toothbrush
  source: 'f644f1de'
  name: Zahnbürste
- key: saucepan
  source: 'd97030c2'
  name: Topf
- key: pan-lid
  source: '0cd9160f'
  name: Topfdeckel
- key: muffin-tin
  source: '92c7577e'
  name: Muffinblech
- key: tray
  source: '04fa18b4'
  name: Tablett
- key: cardboard-box
  source: '73cc42f3'
  name: Karton
- key: laundry-basket
  source: 'e25bbc42'
  name: Wäschekorb
- key: shoebox
  source: '699c0fda'
  name: Schuhkarton
- key: cardboard-tube
  source: 'ef759002'
  name: Papprolle
- key: cereal-box
  source: 'c060b22a'
  name: Müslischachtel
- key: plastic-bottle
  source: 'c04895e0'
  name: Plastikflasche
- key: cushion
  source: '952ba811'
  name: Kissen
- key: banana
  source: '8ebd142a'
  name: Banane
- key: soft-fruit
  source: 'b1468381'
  name: Weiches Obst
- key: cooked-vegetable
  source: '451ffd1c'
  name: Gekochtes Gemüse
- key: yoghurt
  source: '341203e8'
  name: Joghurt
- key: porridge
  source: 'ab56be68'
  name: Haferbrei
- key: cooked-pasta
  source: '76b9089c'
  name: Gekochte Nudeln
- key: toast
  source: '9ec36a45'
  name: Toast
- key: doll
  source: 'c33a1a25'
  name: Puppe
- key: toy-car
  source: '198f74c2'
  name: Spielzeugauto
- key: toy-animal
  source: '91d067f8'
  name: Spielzeugtier
- key: bath-toy
  source: '08308974'
  name: Badespielzeug
- key: bib
  source: 'ebfe8aca'
  name: Lätzchen
- key: shoe
  source: '7b5b1869'
  name: Schuh
- key: coat
  source: '28ac9ad2'
  name: Jacke
- key: trousers
  source: 'f741c6fd'
  name: Hose
- key: jumper
  source: 'b76bd57e'
  name: Pulli
- key: pyjamas
  source: '3dc061b4'
  name: Schlafanzug
- key: bedsheet
  source: 'e3d0f78f'
  name: Bettlaken
- key: cloth-napkin
  source: '4c4fe84b'
  name: Stoffserviette
- key: orange
  source: 'fecda828'
  name: Orange
- key: lemon
  source: '21021bd9'
  name: Zitrone
- key: kitchen-herb
  source: '986240d5'
  name: Frische Kräuter
- key: crayon
  source: 'c8948db8'
  name: Wachsmalstift
- key: soap
  source: 'fcf4eac9'
  name: Seife
- key: plastic-jug
  source: '689a5a4e'
  name: Plastikkanne
- key: sieve
  source: 'd4676165'
  name: Sieb
- key: washing-up-bowl
  source: '101835b0'
  name: Spülschüssel
- key: dustpan
  source: '755d345d'
  name: Kehrschaufel
- key: paintbrush
  source: '911a0cc1'
  name: Pinsel
- key: whisk
  source: 'e86be0d3'
  name: Schneebesen
- key: ladle
  source: 'a721cd88'
  name: Schöpfkelle
- key: funnel
  source: '100bd3a5'
  name: Trichter
- key: comb
  source: 'cbafaa88'
  name: Kamm
- key: paper-plate
  source: '62e216b3'
  name: Pappteller
- key: paper-cup
  source: 'a55334b9'
  name: Pappbecher
- key: paper-bag
  source: 'da3d298b'
  name: Papiertüte
- key: paper-towel
  source: '7b870186'
  name: Küchenpapier
- key: magazine
  source: '9cdc8641'
  name: Zeitschrift
- key: envelope
  source: '531c353d'
  name: Briefumschlag
- key: sponge
  source: '42fa6d19'
  name: Schwamm
- key: tissue
  source: 'f19b54a4'
  name: Papiertaschentuch
- key: masking-tape
  source: '0e0883ce'
  name: Kreppband
- key: potty
  source: '706bcc27'
  name: Töpfchen
- key: rain-boots
  source: '445fcf39'
  name: Gummistiefel
- key: bucket
  source: 'b61eaa09'
  name: Eimer
- key: hand-brush
  source: '1c694129'
  name: Handfeger
- key: watering-can
  source: '2139648b'
  name: Gießkanne
- key: soap-bubbles
  source: 'a7a85b07'
  name: Seifenblasen
- key: leaf
  source: 'b1d2f1cc'
  name: Laubblatt
- key: grass
  source: '60bad512'
  name: Gras
- key: pillow
  source: '1f346df0'
  name: Kopfkissen
- key: cloth-bag
  source: 'a4e5346e'
  name: Stoffbeutel
- key: backpack
  source: 'e41afd06'
  name: Rucksack
- key: pillowcase
  source: '2db55740'
  name: Kissenbezug
- key: chalk
  source: '7075216f'
  name: Kreide
- key: washable-paint
  source: '2234a60c'
  name: Auswaschbare Farbe
- key: play-sand
  source: 'cfced982'
  name: Spielsand
- key: play-dough
  source: '8a81a6c5'
  name: Knete
- key: child-fork
  source: 'ace03f7f'
  name: Kindergabel
- key: tongs
  source: '53688eaf'
  name: Küchenzange
- key: plastic-cookie-cutter
  source: 'b6fef6cc'
  name: Ausstecher aus Plastik
- key: dry-pasta
  source: '8679fc6f'
  name: Ungekochte Nudeln
- key: dry-rice
  source: 'd7795675'
  name: Ungekochter Reis
- key: clothes-peg
  source: '821b986a'
  name: Wäscheklammer
- key: sticker
  source: '91c117a8'
  name: Aufkleber
- key: cotton-ball
  source: '8c352480'
  name: Wattebausch
- key: jigsaw
  source: '17be1ef9'
  name: Puzzle
- key: glue-stick
  source: '20ee2471'
  name: Klebestift
- key: felt-pen
  source: '3492c809'
  name: Filzstift
- key: foil
  source: 'b20183ea'
  name: Alufolie
- key: string
  source: '0b885a31'
  name: Schnur
- key: ribbon
  source: 'fbd692fe'
  name: Band
- key: shoelace
  source: '55d13133'
  name: Schnürsenkel
- key: scarf
  source: '4fc775e1'
  name: Schal
- key: pencil
  source: '2a03c1f4'
  name: Bleistift
- key: paper-straw
  source: 'e40c7430'
  name: Papierstrohhalm
- key: twig
  source: '883bc899'
  name: Zweig
- key: large-stone
  source: 'ad0d1451'
  name: Großer Stein
- key: pine-cone
  source: '92766b6c'
  name: Tannenzapfen
- key: flower
  source: '688ce9a7'
  name: Blume
- key: child-scissors
  source: 'e0eee735'
  name: Kinderschere
- key: sticky-note
  source: 'c10ba0a3'
  name: Klebezettel
- key: playing-card
  source: '70e419be'
  name: Spielkarte
- key: button-shirt
  source: 'ff30983b'
  name: Hemd mit Knöpfen
- key: dice
  source: 'ebebb1ea'
  name: Würfel
- key: large-button
  source: '22061a4a'
  name: Großer Knopf
- key: bottle-top
  source: '612f7593'
  name: Flaschendeckel
- key: ice-cube
  source: '07b00d6f'
  name: Eiswürfel
- key: toy-brick
  source: '524974cd'
  name: Steckbaustein
- key: butter-knife
  source: '6f8631bf'
  name: Buttermesser
- key: ruler
  source: 'ff0cf045'
  name: Lineal
- key: calendar
  source: 'e9067728'
  name: Kalender
