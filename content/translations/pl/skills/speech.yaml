- id: 3011
  source: '327ec7bd'
  label: Wydaje ciche dźwięki inne niż płacz
- id: 3012
  source: 'ac2df51d'
  label: Głuży, wydając długie, otwarte dźwięki, na przykład „ooo”
- id: 3013
  source: '4150429b'
  label: Odpowiada własnymi dźwiękami, gdy mówisz
- id: 3014
  source: '9c0de43a'
  label: Patrzy na twoje usta, gdy mówisz
- id: 3015
  source: 'a1c7acca'
  label: Nieruchomieje i słucha, gdy mówisz
- id: 3016
  source: 'd45a2061'
  label: Wierci się albo kopie, żeby zabawa trwała dalej
- id: 3021
  source: '3405e527'
  label: Wydaje dźwięki na zmianę z tobą
- id: 3022
  source: '6ba291eb'
  label: Wystawia język i parska
- id: 3023
  source: 'ae4ece3b'
  label: Gaworzy różnymi ciągami sylab, na przykład „bababa” i „mamama”
- id: 3024
  source: 'cb8e9c77'
  label: Wyciąga rączki w górę, gdy chce na ręce
- id: 3025
  source: '7ff29865'
  label: Prosi o coś wzrokiem, wyciągniętą ręką albo głosem
- id: 3026
  source: '0fa5cef0'
  label: Ożywia się na dźwięk znanego słowa albo zwrotu
- id: 3027
  source: '4739cff0'
  label: Przygląda się twoim gestom i czasem próbuje je powtórzyć
- id: 3031
  source: '1e1c4e67'
  label: Macha na pożegnanie
- id: 3032
  source: '0ac7e09c'
  label: Nazywa rodzica swoim słowem, na przykład „mama”
- id: 3033
  source: '9c5ea3b6'
  label: Przestaje albo na chwilę się zatrzymuje, gdy słyszy „nie”
- id: 3034
  source: '47df5978'
  label: Próbuje mówić jedno lub dwa słowa poza „mama” i „tata”
- id: 3035
  source: '7a7d6906'
  label: Patrzy na dobrze znaną rzecz, gdy słyszy jej nazwę
- id: 3036
  source: '6bc3f2cd'
  label: Spełnia prośbę wyrażoną słowami i gestem
- id: 3037
  source: 'f6939d2d'
  label: Wskazuje palcem, prosząc o coś albo o pomoc
- id: 3038
  source: '17b2475d'
  label: Używa ze zrozumieniem odgłosów takich jak „muu” albo „bam”
- id: 3039
  source: '3d39bf19'
  label: Gada po swojemu z melodią prawdziwej mowy
- id: 3041
  source: 'c4490278'
  label: Próbuje mówić co najmniej trzy słowa poza „mama” i „tata”
- id: 3042
  source: '42bc71a8'
  label: Spełnia pojedyncze polecenie wyrażone samymi słowami
- id: 3043
  source: 'f843b433'
  label: Odpowiada na proste pytanie „tak” lub „nie”, słowem albo gestem
- id: 3044
  source: '477db9b7'
  label: Wskazuje kilka codziennych przedmiotów, gdy je nazywasz
- id: 3045
  source: '7cc19e48'
  label: Powtarza po tobie dopiero co usłyszane słowo
- id: 3046
  source: '5bcc408c'
  label: Używa słowa albo gestu, żeby coś się stało
- id: 3047
  source: '30d6eead'
  label: Łączy słowo z gestem albo z drugim słowem
- id: 3051
  source: '3da40576'
  label: Znajduje i wskazuje na prośbę obrazek w książeczce
- id: 3052
  source: '6a2e689e'
  label: Łączy co najmniej dwa słowa, na przykład „duże auto”
- id: 3053
  source: 'ab8b5ab1'
  label: Używa gestów innych niż machanie i wskazywanie, na przykład kiwa głową
- id: 3054
  source: 'd0cf5840'
  label: Używa około 50 różnych słów
- id: 3055
  source: 'ecbf7e12'
  label: Łączy nazwę czynności z innym słowem, na przykład „miś skacze”
- id: 3056
  source: '1410baaa'
  label: Nazywa obrazek w książeczce, gdy wskazujesz i pytasz
- id: 3057
  source: '24542341'
  label: Używa słów „ja”, „mnie”, „my” lub podobnych
- id: 3058
  source: 'e5ac8af9'
  label: Rozumie krótkie słówka, takie jak „w”, „pod” i „nie”
- id: 3059
  source: 'c6588417'
  label: Dodaje określenie, na przykład „mokry” albo „malutki”
- id: 3061
  source: '86745fc9'
  label: Rozmawia z tobą tak, że każda strona odzywa się co najmniej dwa razy
- id: 3062
  source: 'efd742f9'
  label: Zadaje pytania zaczynające się od „kto”, „co”, „gdzie” albo „dlaczego”
- id: 3063
  source: 'bc52d73f'
  label: Mówi, co robi ktoś na obrazku, gdy o to pytasz
- id: 3064
  source: 'd40ce01e'
  label: Podaje swoje imię, gdy ktoś o nie pyta
- id: 3065
  source: '407ef31f'
  label: Mówi tak, że inni zwykle rozumieją
- id: 3066
  source: '11f70f1a'
  label: Mówi, gdzie coś jest, używając słów takich jak „obok”
- id: 3067
  source: 'aa4d248c'
  label: Opisuje wielkość i wygląd rzeczy albo to, jaka jest w dotyku
- id: 3068
  source: 'eafac35d'
  label: Opowiada o tym, co się przed chwilą stało
- id: 3069
  source: '1f53945d'
  label: Wyłapuje szczegóły w tym, co mówisz
- id: 3071
  source: '90ab5af4'
  label: Mówi zdaniami złożonymi z co najmniej czterech słów
- id: 3072
  source: '32158ee8'
  label: Opowiada o co najmniej jednej rzeczy ze swojego dnia
- id: 3073
  source: 'cf9aee1a'
  label: Odpowiada na proste pytania, na przykład do czego służy łyżka
- id: 3074
  source: '20acaefe'
  label: Podaje powód, używając słowa „bo”
- id: 3075
  source: '667176b0'
  label: Opisuje coś tak, że możesz to sobie wyobrazić
- id: 3076
  source: 'b9272f01'
  label: Stosuje się do usłyszanej zasady albo kilkuczęściowego polecenia
- id: 3077
  source: 'a460c97c'
  label: Dopytuje, żeby dowiedzieć się więcej
- id: 3078
  source: '5fc9a3fa'
  label: Dodaje pasujący fragment do wspólnej opowieści
- id: 3079
  source: '0921ecf0'
  label: Wypróbowuje nowe, dokładniejsze słowa
- id: 3081
  source: 'f3481805'
  label: Opowiada znaną lub wymyśloną historię z co najmniej dwoma zdarzeniami
- id: 3082
  source: 'dd20718e'
  label: Odpowiada na proste pytania o dopiero co usłyszaną historię
- id: 3083
  source: '5dbc6c77'
  label: Podtrzymuje rozmowę, w której każda strona odzywa się więcej niż trzy razy
- id: 3084
  source: 'cee96ae5'
  label: Daje zrozumiałe podpowiedzi, wskazówki albo wyjaśnienia
- id: 3085
  source: 'be209ba4'
  label: Rozmawia o tym, co znaczy słowo albo powiedzenie
- id: 3086
  source: '566a52fd'
  label: Uzasadnia swoje zdanie
- id: 3087
  source: 'f1608d50'
  label: Zadaje pytanie nawiązujące do twojej ostatniej odpowiedzi
- id: 3088
  source: 'b7f30f76'
  label: Dopasowuje głos, gesty albo słowa do tego, co chce przekazać
- id: 3089
  source: '13996894'
  label: Buduje długie zdania ze słowami takimi jak „jeśli” i „ale”
