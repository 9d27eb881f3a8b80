- id: 2011
  source: '5a28206e'
  label: Trzyma uniesioną głowę, leżąc na brzuchu
- id: 2012
  source: '7f2fb032'
  label: Macha obiema rączkami i kopie obiema nóżkami
- id: 2013
  source: '0856f093'
  label: Otwiera na chwilę piąstki
- id: 2014
  source: 'dc320206'
  label: Trzyma głowę stabilnie i bez podparcia, gdy jest u ciebie na rękach
- id: 2015
  source: '34f01a89'
  label: Utrzymuje zabawkę włożoną do rączki
- id: 2016
  source: '2b1110e4'
  label: Macha ręką, żeby trącić zabawkę
- id: 2017
  source: 'ca4eb5df'
  label: Podnosi rączki do buzi
- id: 2018
  source: 'f4f68df0'
  label: Podpiera się na łokciach lub przedramionach, leżąc na brzuchu
- id: 2021
  source: 'b733af47'
  label: Przewraca się z brzucha na plecy
- id: 2022
  source: '109e796a'
  label: Unosi klatkę piersiową na prostych rękach, leżąc na brzuchu
- id: 2023
  source: '8e9f86bb'
  label: Siedzi, podpierając się rękami
- id: 2024
  source: '5b6f0fa0'
  label: Siada bez pomocy
- id: 2025
  source: 'd8c609f1'
  label: Przekłada przedmioty z ręki do ręki
- id: 2026
  source: 'a33b0170'
  label: Siedzi bez żadnego podparcia
- id: 2027
  source: '5d089136'
  label: Przemieszcza się po podłodze, raczkując, sunąc albo się turlając
- id: 2028
  source: '2a9b81e6'
  label: Celowo chwyta, trąca palcem i wypuszcza przedmioty
- id: 2029
  source: 'd05a7195'
  label: Odpycha się stopami albo opiera ciężar ciała na nogach
- id: 2031
  source: 'edb18616'
  label: Stawia kilka kroków bez pomocy
- id: 2032
  source: '49c6bccd'
  label: Podciąga się do stania
- id: 2033
  source: 'c4351221'
  label: Chodzi, trzymając się mebli
- id: 2034
  source: '0ab5a292'
  label: Podnosi przedmioty kciukiem i palcem wskazującym
- id: 2035
  source: '6b10cd69'
  label: Schyla się, kuca albo się wyciąga, a potem odzyskuje równowagę
- id: 2036
  source: 'c95d488c'
  label: Pcha, ciągnie albo przenosi rzeczy przez pokój
- id: 2037
  source: '7f4a7f35'
  label: Celowo upuszcza, odbija albo rzuca piłkę
- id: 2038
  source: '62af0b28'
  label: Łączy i rozdziela przedmioty
- id: 2039
  source: '90db0878'
  label: Gramoli się przez niskie przeszkody, pod nimi i między nimi
- id: 2041
  source: 'c79f5332'
  label: Chodzi, nie trzymając się ręki ani mebli
- id: 2042
  source: 'f992eac6'
  label: Wchodzi na kanapę lub krzesło i schodzi bez pomocy
- id: 2043
  source: '3f4fb77f'
  label: Przyspiesza, zatrzymuje się i zmienia kierunek
- id: 2044
  source: 'd638b0e8'
  label: Posyła piłkę do przodu ręką albo nogą
- id: 2045
  source: '99b08486'
  label: Kuca, wychyla się albo unosi stopę, nie tracąc równowagi
- id: 2046
  source: '2f5339f2'
  label: Odkleja, chwyta i odkłada rzeczy czubkami palców
- id: 2047
  source: 'c98455b3'
  label: Drze, zgniata albo ciągnie obiema rękami
- id: 2048
  source: 'c24cc86a'
  label: Nabiera, stuka albo popycha prostym narzędziem
- id: 2051
  source: 'ac0f837d'
  label: Przytrzymuje przedmiot jedną ręką, a drugą coś przy nim robi
- id: 2052
  source: '247f4820'
  label: Kopie piłkę
- id: 2053
  source: 'f5b9e2d8'
  label: Biega
- id: 2054
  source: '14ab2dec'
  label: Wchodzi na nogach po kilku schodkach, z pomocą albo bez
- id: 2055
  source: 'a4eb98b2'
  label: Przekręca coś dłonią, na przykład zakrętkę albo gałkę
- id: 2056
  source: 'd50b7798'
  label: Podskakuje, odrywając obie stopy od podłogi
- id: 2057
  source: '63fe5ffa'
  label: Przewraca po jednej kartce, gdy razem czytacie
- id: 2058
  source: '678a2425'
  label: Utrzymuje równowagę na palcach albo w nowej pozycji
- id: 2059
  source: '708dcb67'
  label: Rzuca, turla albo zatrzymuje piłkę w miarę celnie
- id: 2061
  source: '5ad830e4'
  label: Nawleka przedmioty, na przykład duże rurki makaronu
- id: 2062
  source: '9f793f7d'
  label: Utrzymuje przez chwilę równowagę na jednej nodze albo na wąskiej ścieżce
- id: 2063
  source: '45f5280d'
  label: Skacze do przodu lub przez przeszkodę i ląduje na obu nogach
- id: 2064
  source: 'dfd5d67d'
  label: Skręca, zatrzymuje się i rusza podczas biegu
- id: 2065
  source: '1adab128'
  label: Rzuca, kopie albo odbija w stronę celu
- id: 2066
  source: '5d8be040'
  label: Łapie lekko rzuconą rzecz w ramiona albo w dłonie
- id: 2067
  source: '7b1c3fcf'
  label: Posługuje się szczypcami, klamerkami, kredką albo nożyczkami dla dzieci
- id: 2068
  source: '6d07a22e'
  label: Wałkuje, nawija albo dociska obiema rękami
- id: 2069
  source: '8b3eeaba'
  label: Czworakuje, turla się i pełza na różne sposoby
- id: 2071
  source: '89f01b66'
  label: Łapie dużą piłkę w większości prób
- id: 2072
  source: '34541bf3'
  label: Trzyma kredkę lub ołówek kciukiem i palcami, a nie w pięści
- id: 2073
  source: '7532a45d'
  label: Utrzymuje równowagę w trudnej pozycji przez kilka sekund
- id: 2074
  source: 'cf6350d8'
  label: Skacze w bok, do tyłu lub z obrotem i próbuje na jednej nodze
- id: 2075
  source: '6ddc9f2a'
  label: Robi uniki, kroki w bok i porusza się na nietypowe sposoby
- id: 2076
  source: 'b5ebc5c3'
  label: Zmienia siłę rzutu, kopnięcia albo pstryknięcia
- id: 2077
  source: 'fe0e856c'
  label: Tnie albo drze wzdłuż linii
- id: 2078
  source: '0986599a'
  label: Porusza palcami osobno przy drobnych czynnościach
- id: 2079
  source: '05f9c8df'
  label: Niesie albo prowadzi coś chwiejnego pewną ręką
- id: 2081
  source: '813f1784'
  label: Skacze na jednej nodze
- id: 2082
  source: 'fbe41fbe'
  label: Biegnie w podskokach albo łączy kroki i skoki w układ
- id: 2083
  source: '50dbc13e'
  label: Utrzymuje równowagę w wolnym ruchu, na przykład idąc stopa za stopą
- id: 2084
  source: '22159d0c'
  label: Odbija albo podrzuca piłkę i znów ją łapie
- id: 2085
  source: 'eb4b79e5'
  label: Celuje piłką i panuje nad nią ręką, nogą albo paletką
- id: 2086
  source: '3a8b7d81'
  label: Starannie składa albo tnie papier
- id: 2087
  source: '41c0428c'
  label: Wiąże, przeplata albo skręca coś ze sobą
- id: 2088
  source: 'd9809675'
  label: Prowadzi ołówek albo mały przedmiot samymi palcami
- id: 2089
  source: '590a671a'
  label: Błyskawicznie zmienia tempo, wysokość pozycji albo kierunek
