- key: rug
  source: 'a69438f6'
  name: Dywanik
- key: soft-hairbrush
  source: '06327320'
  name: Miękka szczotka do włosów
- key: blanket
  source: 'cffd8dd1'
  name: Koc
- key: towel
  source: '49ae888f'
  name: Ręcznik
- key: tea-towel
  source: '3488ab37'
  name: Ściereczka kuchenna
- key: washcloth
  source: '5bb6e83c'
  name: Myjka
- key: muslin-cloth
  source: '789ee076'
  name: Pieluszka tetrowa
- key: sock
  source: '0934156a'
  name: Skarpetka
- key: t-shirt
  source: 'acf7104b'
  name: Koszulka
- key: hat
  source: 'a1fb4a95'
  name: Czapka
- key: mitten
  source: 'c34da97a'
  name: Rękawiczka z jednym palcem
- key: soft-toy
  source: 'de699a8e'
  name: Pluszak
- key: rattle
  source: '2d35ea02'
  name: Grzechotka
- key: paper
  source: 'c1373703'
  name: Papier
- key: cardboard
  source: '10b4169d'
  name: Tektura
- key: photo
  source: '5546ade6'
  name: Zdjęcie
- key: picture-book
  source: 'bb1e69d9'
  name: Książeczka z obrazkami
- key: clean-nappy
  source: 'be4d21d9'
  name: Czysta pieluszka
- key: ball
  source: 'dac62233'
  name: Piłka
- key: plastic-cup
  source: '7b6b3848'
  name: Plastikowy kubek
- key: plastic-bowl
  source: '8fc4fd70'
  name: Plastikowa miska
- key: mirror
  source: 'f61dbe8e'
  name: Lustro
- key: torch
  source: 'a73298f8'
  name: Latarka
- key: water
  source: '58086f2a'
  name: Woda
- key: bath
  source: 'a99820bc'
  name: Wanna lub wanienka
- key: music
  source: '1650a855'
  name: Muzyka
- key: chair
  source: '4f0702ed'
  name: Krzesło
- key: sofa
  source: '3565b0d3'
  name: Kanapa
- key: table
  source: '2bb499c6'
  name: Stół
- key: pram
  source: '57a96884'
  name: Wózek
- key: high-chair
  source: '903b6b2c'
  name: Krzesełko do karmienia
- key: food-tub
  source: 'fb7edc70'
  name: Pojemnik na żywność
- key: large-lid
  source: '31b5203f'
  name: Duże wieczko
- key: plastic-plate
  source: 'af43e463'
  name: Plastikowy talerz
- key: measuring-cup
  source: 'a7a9c447'
  name: Miarka kuchenna
- key: colander
  source: 'e380e268'
  name: Durszlak
- key: block
  source: 'f4560f12'
  name: Klocek
- key: wooden-spoon
  source: '3ff7d5b4'
  name: Drewniana łyżka
- key: spoon
  source: '64a64a5e'
  name: Łyżka
- key: spatula
  source: '31640414'
  name: Łopatka kuchenna
- key: toothbrush
  source: 'f644f1de'
  name: Szczoteczka do zębów
- key: saucepan
  source: 'd97030c2'
  name: Garnek
- key: pan-lid
  source: '0cd9160f'
  name: Pokrywka
- key: muffin-tin
  source: '92c7577e'
  name: Forma na muffinki
- key: tray
  source: '04fa18b4'
  name: Taca
- key: cardboard-box
  source: '73cc42f3'
  name: Karton
- key: laundry-basket
  source: 'e25bbc42'
  name: Kosz na pranie
- key: shoebox
  source: '699c0fda'
  name: Pudełko po butach
- key: cardboard-tube
  source: 'ef759002'
  name: Tekturowa rolka
- key: cereal-box
  source: 'c060b22a'
  name: Pudełko po płatkach
- key: plastic-bottle
  source: 'c04895e0'
  name: Plastikowa butelka
- key: cushion
  source: '952ba811'
  name: Poduszka z kanapy
- key: banana
  source: '8ebd142a'
  name: Banan
- key: soft-fruit
  source: 'b1468381'
  name: Miękki owoc
- key: cooked-vegetable
  source: '451ffd1c'
  name: Gotowane warzywo
- key: yoghurt
  source: '341203e8'
  name: Jogurt
- key: porridge
  source: 'ab56be68'
  name: Owsianka
- key: cooked-pasta
  source: '76b9089c'
  name: Ugotowany makaron
- key: toast
  source: '9ec36a45'
  name: Grzanka
- key: doll
  source: 'c33a1a25'
  name: Lalka
- key: toy-car
  source: '198f74c2'
  name: Autko
- key: toy-animal
  source: '91d067f8'
  name: Figurka zwierzątka
- key: bath-toy
  source: '08308974'
  name: Zabawka do kąpieli
- key: bib
  source: 'ebfe8aca'
  name: Śliniak
- key: shoe
  source: '7b5b1869'
  name: But
- key: coat
  source: '28ac9ad2'
  name: Kurtka
- key: trousers
  source: 'f741c6fd'
  name: Spodnie
- key: jumper
  source: 'b76bd57e'
  name: Sweter
- key: pyjamas
  source: '3dc061b4'
  name: Piżama
- key: bedsheet
  source: 'e3d0f78f'
  name: Prześcieradło
- key: cloth-napkin
  source: '4c4fe84b'
  name: Serwetka z materiału
- key: orange
  source: 'fecda828'
  name: Pomarańcza
- key: lemon
  source: '21021bd9'
  name: Cytryna
- key: kitchen-herb
  source: '986240d5'
  name: Świeże zioła
- key: crayon
  source: 'c8948db8'
  name: Kredka świecowa
- key: soap
  source: 'fcf4eac9'
  name: Mydło
- key: plastic-jug
  source: '689a5a4e'
  name: Plastikowy dzbanek
- key: sieve
  source: 'd4676165'
  name: Sitko
- key: washing-up-bowl
  source: '101835b0'
  name: Miednica
- key: dustpan
  source: '755d345d'
  name: Szufelka
- key: paintbrush
  source: '911a0cc1'
  name: Pędzel
- key: whisk
  source: 'e86be0d3'
  name: Trzepaczka
- key: ladle
  source: 'a721cd88'
  name: Chochla
- key: funnel
  source: '100bd3a5'
  name: Lejek
- key: comb
  source: 'cbafaa88'
  name: Grzebień
- key: paper-plate
  source: '62e216b3'
  name: Papierowy talerzyk
- key: paper-cup
  source: 'a55334b9'
  name: Papierowy kubek
- key: paper-bag
  source: 'da3d298b'
  name: Papierowa torebka
- key: paper-towel
  source: '7b870186'
  name: Ręcznik papierowy
- key: magazine
  source: '9cdc8641'
  name: Czasopismo
- key: envelope
  source: '531c353d'
  name: Koperta
- key: sponge
  source: '42fa6d19'
  name: Gąbka
- key: tissue
  source: 'f19b54a4'
  name: Chusteczka higieniczna
- key: masking-tape
  source: '0e0883ce'
  name: Taśma malarska
- key: potty
  source: '706bcc27'
  name: Nocnik
- key: rain-boots
  source: '445fcf39'
  name: Kalosze
- key: bucket
  source: 'b61eaa09'
  name: Wiaderko
- key: hand-brush
  source: '1c694129'
  name: Zmiotka
- key: watering-can
  source: '2139648b'
  name: Konewka
- key: soap-bubbles
  source: 'a7a85b07'
  name: Płyn do baniek
- key: leaf
  source: 'b1d2f1cc'
  name: Liść
- key: grass
  source: '60bad512'
  name: Trawa
- key: pillow
  source: '1f346df0'
  name: Poduszka do spania
- key: cloth-bag
  source: 'a4e5346e'
  name: Płócienna torba
- key: backpack
  source: 'e41afd06'
  name: Plecak
- key: pillowcase
  source: '2db55740'
  name: Poszewka
- key: chalk
  source: '7075216f'
  name: Kreda
- key: washable-paint
  source: '2234a60c'
  name: Zmywalna farba
- key: play-sand
  source: 'cfced982'
  name: Piasek do zabawy
- key: play-dough
  source: '8a81a6c5'
  name: Ciastolina
- key: child-fork
  source: 'ace03f7f'
  name: Widelec dla dzieci
- key: tongs
  source: '53688eaf'
  name: Szczypce kuchenne
- key: plastic-cookie-cutter
  source: 'b6fef6cc'
  name: Plastikowa foremka do ciastek
- key: dry-pasta
  source: '8679fc6f'
  name: Suchy makaron
- key: dry-rice
  source: 'd7795675'
  name: Suchy ryż
- key: clothes-peg
  source: '821b986a'
  name: Klamerka do bielizny
- key: sticker
  source: '91c117a8'
  name: Naklejka
- key: cotton-ball
  source: '8c352480'
  name: Kulka waty
- key: jigsaw
  source: '17be1ef9'
  name: Puzzle
- key: glue-stick
  source: '20ee2471'
  name: Klej w sztyfcie
- key: felt-pen
  source: '3492c809'
  name: Flamaster
- key: foil
  source: 'b20183ea'
  name: Folia aluminiowa
- key: string
  source: '0b885a31'
  name: Sznurek
- key: ribbon
  source: 'fbd692fe'
  name: Wstążka
- key: shoelace
  source: '55d13133'
  name: Sznurowadło
- key: scarf
  source: '4fc775e1'
  name: Szalik
- key: pencil
  source: '2a03c1f4'
  name: Ołówek
- key: paper-straw
  source: 'e40c7430'
  name: Papierowa słomka
- key: twig
  source: '883bc899'
  name: Patyk
- key: large-stone
  source: 'ad0d1451'
  name: Duży kamień
- key: pine-cone
  source: '92766b6c'
  name: Szyszka
- key: flower
  source: '688ce9a7'
  name: Kwiatek
- key: child-scissors
  source: 'e0eee735'
  name: Nożyczki dla dzieci
- key: sticky-note
  source: 'c10ba0a3'
  name: Karteczka samoprzylepna
- key: playing-card
  source: '70e419be'
  name: Karta do gry
- key: button-shirt
  source: 'ff30983b'
  name: Koszula z guzikami
- key: dice
  source: 'ebebb1ea'
  name: Kostka do gry
- key: large-button
  source: '22061a4a'
  name: Duży guzik
- key: bottle-top
  source: '612f7593'
  name: Nakrętka od butelki
- key: ice-cube
  source: '07b00d6f'
  name: Kostka lodu
- key: toy-brick
  source: '524974cd'
  name: Klocek konstrukcyjny
- key: butter-knife
  source: '6f8631bf'
  name: Nóż do masła
- key: ruler
  source: 'ff0cf045'
  name: Linijka
- key: calendar
  source: 'e9067728'
  name: Kalendarz
