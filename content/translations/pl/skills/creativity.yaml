- id: 7011
  source: '16981225'
  label: Patrzy na dłoń lub zabawkę, którą ożywiasz
- id: 7012
  source: '1eae3a5a'
  label: Przygląda się jednym rzeczom dłużej niż innym
- id: 7013
  source: '930b7ced'
  label: Patrzy, jak rysujesz kreskę lub tworzysz kształt
- id: 7014
  source: 'f67a0496'
  label: Zmienia coś, kopiąc, trącając albo gniotąc
- id: 7015
  source: '4deb3b4f'
  label: Nieruchomieje lub uśmiecha się, gdy słyszy opowieść
- id: 7016
  source: '1e9df059'
  label: Włącza się do zabawy ruchem albo głosem
- id: 7021
  source: 'bd302200'
  label: Próbuje zrobić z jednym przedmiotem kilka różnych rzeczy
- id: 7022
  source: 'e1dc06da'
  label: Przewraca albo rozbiera twoją budowlę
- id: 7023
  source: '0f6632b9'
  label: Klepie lub rozmazuje, a potem ogląda ślad
- id: 7024
  source: '21da025e'
  label: Sięga po pacynkę albo rozbrykaną dłoń
- id: 7025
  source: '770568bb'
  label: Wybiera, co teraz zbadać
- id: 7026
  source: '23afd7f5'
  label: Powtarza ruch, żeby twoja zabawa na niby trwała dalej
- id: 7031
  source: '3c8133a1'
  label: Zostawia ślad i zatrzymuje się, żeby go obejrzeć
- id: 7032
  source: '9b596de7'
  label: Odgrywa znaną czynność, na przykład picie albo mieszanie
- id: 7033
  source: '593af3e2'
  label: Ustawia przedmioty albo zbiera je na kupkę
- id: 7034
  source: '2722b32b'
  label: Zabiera zabawkę na przejażdżkę, spacer albo do tańca
- id: 7035
  source: 'a2910299'
  label: Znajduje zaskakujące zastosowanie dla domowego przedmiotu
- id: 7036
  source: '73833e9f'
  label: Ugniata lub zgina coś, nadając mu nowy kształt
- id: 7037
  source: '0617a049'
  label: Podchwytuje zabawę, gdy coś udajesz
- id: 7041
  source: '7a399f03'
  label: Bazgrze
- id: 7042
  source: '62a4b4ba'
  label: Bawi się zabawkami w prosty sposób, na przykład popycha autko
- id: 7043
  source: '2fb5f832'
  label: Odgrywa drobną scenkę z życia dorosłych
- id: 7044
  source: '1626aba7'
  label: Stempluje i maluje pędzlem albo gąbką
- id: 7045
  source: '577a7cd2'
  label: Tworzy coś, układając przedmioty w rząd, stos albo po swojemu
- id: 7046
  source: 'd3c79711'
  label: Dodaje dźwięk lub ruch do zabawy na niby
- id: 7047
  source: 'a927d483'
  label: Próbuje użyć znanej rzeczy w nowy sposób
- id: 7051
  source: 'ea0879f6'
  label: Udaje, że jedna rzecz jest inną, na przykład że klocek to jedzenie
- id: 7052
  source: '2bbc23b7'
  label: Mówi, co przedstawia kreska albo kształt
- id: 7053
  source: '90c0f578'
  label: Wałkuje, uklepuje lub układa materiały, żeby coś stworzyć
- id: 7054
  source: 'a3b82ec1'
  label: Buduje proste miejsce dla zabawki
- id: 7055
  source: '46f5ccb0'
  label: Odgrywa na niby dwie lub trzy czynności po kolei
- id: 7056
  source: '37000823'
  label: Dorzuca pomysł do zmyślonej historyjki
- id: 7057
  source: 'bf1ecedc'
  label: Wypróbowuje różne sposoby zostawiania śladów
- id: 7061
  source: '3157c3b7'
  label: Rysuje koło, gdy zobaczy, jak ty to robisz
- id: 7062
  source: 'ab23e312'
  label: Tworzy obrazek i o nim opowiada
- id: 7063
  source: '5151def3'
  label: Buduje mury, mosty albo budowle z miejscem w środku
- id: 7064
  source: 'a2e1cbf1'
  label: Formuje lub łączy kawałki w model albo wyklejankę
- id: 7065
  source: '2a440814'
  label: Ciągnie scenkę na niby przez kilka minut
- id: 7066
  source: '59861cf0'
  label: Wymyśla, co było dalej
- id: 7067
  source: '1336fd2f'
  label: Dostrzega, czym jeszcze może być zwykły przedmiot
- id: 7071
  source: 'a28585b0'
  label: Udaje w zabawie kogoś lub coś innego
- id: 7072
  source: '4f08981b'
  label: Rysuje ludzi z co najmniej trzema częściami ciała
- id: 7073
  source: '842525f1'
  label: Wymyśla postać i o niej opowiada
- id: 7074
  source: 'c3a4b693'
  label: Robi rekwizyt albo model do zabawy
- id: 7075
  source: '5dfc5556'
  label: Postanawia, co narysuje, zanim zacznie
- id: 7076
  source: '2a0a6708'
  label: Buduje coś, co ma do czegoś służyć
- id: 7077
  source: '5da9a8cf'
  label: Ma kilka pomysłów na jeden problem
- id: 7078
  source: '2194d577'
  label: Wymyśla historię, żeby coś wyjaśnić
- id: 7081
  source: '9b898a7a'
  label: Obmyśla projekt, sprawdza go i poprawia
- id: 7082
  source: '85a73c05'
  label: Rysuje scenę z kilkoma elementami
- id: 7083
  source: 'c629e13a'
  label: Wymyśla i wystawia krótkie przedstawienie
- id: 7084
  source: '1381a00f'
  label: Układa historię, w której jest kłopot i zakończenie
- id: 7085
  source: '648a68ca'
  label: Robi model, który stoi albo się porusza
- id: 7086
  source: 'edee58be'
  label: Łączy znane pomysły w coś nowego
- id: 7087
  source: '0b005c96'
  label: Wymyśla miejsce lub rolę i trzyma się ich zasad
