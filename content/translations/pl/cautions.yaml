- key: over-face
  source: '0d5bd3e0'
  text: Nigdy nie zostawiaj na twarzy dziecka ani wokół jego szyi.
- key: loose-threads
  source: '2e36fb90'
  text: Sprawdź, czy nie ma luźnych nitek, sznurków ani małych części.
- key: toy-age
  source: '3259cbd5'
  text: Wybieraj zabawki przeznaczone dla dzieci w tym wieku, bez luźnych części.
- key: chewing
  source: '3b694678'
  text: Zabierz, jeśli dziecko zacznie to gryźć.
- key: unbroken-and-wide
  source: 'f45f80df'
  text: Używaj tylko nieuszkodzonych, szerszych niż 5 cm.
- key: safe-mirror
  source: 'c518dd00'
  text: Lustro musi być przymocowane albo nietłukące.
- key: torch-beam
  source: '77fea871'
  text: Nigdy nie świeć w oczy. Wybierz latarkę bez baterii guzikowych.
- key: shallow-water
  source: '7d191017'
  text: Bądź na wyciągnięcie ręki. Woda ma być płytka, nigdy gorąca. Wylej ją zaraz po zabawie.
- key: low-volume
  source: '4baeb553'
  text: Puszczaj cicho, a urządzenie trzymaj poza zasięgiem dziecka.
- key: steady-furniture
  source: '2485a3b7'
  text: Sprawdź, czy mebel jest stabilny. Nie wolno na nim stawać. Nigdy nie zostawiaj na nim niemowlęcia.
- key: straps
  source: 'f07b4469'
  text: Zapnij pasy i bądź blisko.
- key: large-blocks
  source: 'da6f9a49'
  text: Używaj dużych klocków dla niemowląt.
- key: keep-still
  source: 'a70b23a9'
  text: Gdy dziecko tego używa, siedzi albo stoi w miejscu.
- key: cold-cookware
  source: '0b3c591c'
  text: Wybieraj lekkie i zimne naczynia, bez szkła i ostrych krawędzi.
- key: open-box
  source: 'ad10fbbe'
  text: Usuń zszywki i luźne kawałki. Nigdy nie zamykaj ani nie podnoś z dzieckiem w środku.
- key: clean-bottle
  source: 'ccdd6194'
  text: Weź czystą butelkę po napoju. Zdejmij nakrętkę, pierścień i etykietę.
- key: awake-only
  source: 'c65a0a6b'
  text: Tylko do zabawy na podłodze, gdy dziecko nie śpi. Trzymaj z dala od twarzy.
- key: familiar-food
  source: '785fb724'
  text: Podawaj to, co dziecko już bezpiecznie je, rozgniecione albo w miękkich, cienkich paskach. Jemy na siedząco.
- key: touch-and-smell
  source: 'efc53b9b'
  text: Najpierw umyj. Tylko do dotykania i wąchania.
- key: thick-sticks
  source: '15dd16c8'
  text: Wybieraj grube, przeznaczone dla dzieci w tym wieku. Sprzątaj odłamane kawałki.
- key: eyes-and-mouth
  source: '2173679e'
  text: Pilnuj, żeby nie trafiło do oczu ani do buzi.
- key: tape-pieces
  source: '8ee915e9'
  text: Pilnuj, żeby kawałki nie trafiły do buzi, a po zabawie je wyrzuć.
- key: dry-play
  source: '5c05a6eb'
  text: Tylko do zabawy na sucho.
- key: no-chemicals
  source: 'a82ad645'
  text: Weź czystą, która nigdy nie miała kontaktu z chemikaliami.
- key: bubble-liquid
  source: 'def7176d'
  text: Płyn trzymasz ty. Nie dmuchaj w stronę twarzy, a podłogę wytrzyj do sucha.
- key: harmless-plants
  source: 'd6e6e77a'
  text: Wybieraj rośliny, o których wiesz, że są nieszkodliwe. Nie bierzcie ich do ust i umyjcie ręce.
- key: over-head
  source: 'bcd25e65'
  text: Nigdy nie wolno zakładać na głowę ani na szyję.
- key: craft-age
  source: 'd9c3e337'
  text: Wybierz produkt przeznaczony dla dzieci w tym wieku. Pilnuj, żeby nie trafił do oczu ani do buzi.
- key: shop-bought-dough
  source: 'df82317e'
  text: Używaj tylko gotowej, ze sklepu. Nie wolno jej jeść. Zwykle zawiera pszenicę.
- key: small-pieces
  source: 'c5c8c2a6'
  text: Pilnuj, żeby drobne elementy nie trafiły do buzi, nosa ani uszu. Trzymaj je z dala od dzieci poniżej 3 lat.
- key: around-neck
  source: '66979969'
  text: Nigdy nie zakładaj na szyję ani nie rozciągaj w poprzek pokoju. Po zabawie schowaj.
- key: no-throwing
  source: '5dfcf475'
  text: Wybieraj szersze niż 5 cm. Nie rzucajcie nimi i umyjcie ręce.
- key: round-ended
  source: 'c1d62976'
  text: Wybierz narzędzie z zaokrąglonym końcem. Dziecko siedzi przy tobie.
