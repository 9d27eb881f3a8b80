- id: 8011
  source: '97da3a76'
  label: Otwiera buzię na widok piersi lub butelki, gdy chce jeść
- id: 8012
  source: 'a6a00d4c'
  label: Daje wczesne oznaki głodu, na przykład szuka buzią albo ssie piąstkę
- id: 8013
  source: '1b687e48'
  label: Patrzy na ciebie i słucha podczas codziennej pielęgnacji
- id: 8014
  source: '8917891d'
  label: Oswaja się z myciem i wycieraniem
- id: 8015
  source: '5c6855de'
  label: Pozwala wsunąć rączki i nóżki w ubranko
- id: 8016
  source: '0f1e7799'
  label: Cichnie, gdy zaczyna się znany rytuał
- id: 8021
  source: '6c8494b3'
  label: Zaciska usta, gdy nie chce więcej jeść
- id: 8022
  source: '7af1ad3e'
  label: Przygarnia jedzenie palcami jak grabkami
- id: 8023
  source: '22981efb'
  label: Chwyta łyżeczkę albo kubek przy posiłku
- id: 8024
  source: 'e5cc6796'
  label: Włącza się w wycieranie buzi, mycie zębów albo czesanie
- id: 8025
  source: '2fd5d112'
  label: Bierze udział w przebieraniu, na przykład ściąga skarpetkę
- id: 8026
  source: 'f8cca045'
  label: Spodziewa się kolejnego kroku codziennych czynności
- id: 8031
  source: 'e6aa88de'
  label: Pije z otwartego kubka, który trzymasz
- id: 8032
  source: 'a384d72f'
  label: Bierze do ręki i zjada trochę jedzenia
- id: 8033
  source: 'cac0cd24'
  label: Zsuwa albo ciągnie ubranie przy przebieraniu
- id: 8034
  source: '11f3e07d'
  label: Próbuje użyć myjki albo szczoteczki do zębów
- id: 8035
  source: '5758f4d4'
  label: Przynosi coś albo odkłada razem z tobą
- id: 8036
  source: '025c0a57'
  label: Włącza się w jedną czynność przed wyjściem albo przed snem
- id: 8041
  source: '82a177ae'
  label: Podaje ręce do umycia
- id: 8042
  source: '0591ef89'
  label: Pomaga przy ubieraniu, unosząc stopę albo wsuwając rękę w rękaw
- id: 8043
  source: 'd6122cb6'
  label: Pije z otwartego kubka, choć czasem rozlewa
- id: 8044
  source: '2f28581f'
  label: Je rękami bez pomocy
- id: 8045
  source: 'af89009b'
  label: Próbuje jeść łyżką
- id: 8046
  source: '3030d9bb'
  label: Pomaga w drobnej pracy, na przykład ściera to, co się rozlało
- id: 8047
  source: '66f5e8d8'
  label: Interesuje się pieluszką albo nocnikiem
- id: 8048
  source: 'bce9d243'
  label: Bierze udział w myciu zębów, czesaniu albo szykowaniu się do snu
- id: 8049
  source: 'ed58dc78'
  label: Podaje rękę albo zatrzymuje się, gdy o to prosisz
- id: 8051
  source: '94be7535'
  label: Je łyżką
- id: 8052
  source: '3725615d'
  label: Wykonuje na prośbę prostą, stałą czynność, na przykład zbiera zabawki
- id: 8053
  source: '67caa7ab'
  label: Zdejmuje bez pomocy niektóre ubrania, na przykład luźne spodnie albo rozpiętą kurtkę
- id: 8054
  source: '881ea749'
  label: Radzi sobie częściowo z myciem, wycieraniem albo szczotkowaniem zębów czy włosów
- id: 8055
  source: '505c91d2'
  label: Mówi, że czuje głód, gorąco lub zmęczenie albo chce na nocnik
- id: 8056
  source: '3e1aa19f'
  label: Zatrzymuje się, czeka albo wraca, gdy zawołasz
- id: 8057
  source: '40a0f544'
  label: Pomaga wybrać i włożyć ubranie
- id: 8058
  source: '1c696a28'
  label: Pomaga szykować jedzenie i wypróbowuje nowe przybory przy stole
- id: 8061
  source: 'b8884a8b'
  label: Nie zbliża się do gorących rzeczy po twoim ostrzeżeniu
- id: 8062
  source: 'b8581474'
  label: Wkłada bez pomocy niektóre ubrania, na przykład luźne spodnie albo kurtkę
- id: 8063
  source: '0556827f'
  label: Je widelcem
- id: 8064
  source: '6aa128c0'
  label: Zauważa, że potrzebuje toalety, picia albo odpoczynku
- id: 8065
  source: 'e3cac46f'
  label: Próbuje się myć, szczotkować zęby lub włosy albo zasłaniać usta przy kichaniu
- id: 8066
  source: 'db8e17fe'
  label: Pracuje obok ciebie przy domowych zajęciach
- id: 8067
  source: 'f9a2f399'
  label: Wie, co po kolei robimy przed wyjściem, po powrocie albo przed snem
- id: 8068
  source: '90a9a15f'
  label: Pomaga przygotować przekąskę albo nakryć do stołu
- id: 8069
  source: '2500ea20'
  label: Pamięta w zabawie o prostej zasadzie bezpieczeństwa
- id: 8071
  source: '58352c62'
  label: Unika zagrożeń, na przykład skoków z dużej wysokości na placu zabaw
- id: 8072
  source: '47e6558c'
  label: Nakłada sobie jedzenie albo nalewa wodę pod twoim okiem
- id: 8073
  source: 'f97ef1a5'
  label: Rozpina niektóre guziki
- id: 8074
  source: '07211051'
  label: Myje się, wyciera albo szczotkuje zęby czy włosy krok po kroku
- id: 8075
  source: 'ff7e8c48'
  label: Poprawia ubranie przekręcone, włożone krzywo albo tyłem na przód
- id: 8076
  source: 'ec25c940'
  label: Mówi, że chce jeść, ma już dość, jest za ciepło albo pora odpocząć
- id: 8077
  source: '0031dc78'
  label: Doprowadza drobne porządki do końca
- id: 8078
  source: '9db43da5'
  label: Wykonuje znane czynności po kolei, prawie bez przypominania
- id: 8079
  source: 'd37250cb'
  label: Pokazuje, co zrobić, gdy się zgubi, nie ma pewności albo czuje się nieswojo
- id: 8081
  source: '6bfaec5a'
  label: Wykonuje proste prace domowe, na przykład łączy skarpetki w pary albo zbiera talerze
- id: 8082
  source: '316a63a0'
  label: Zapina niektóre guziki
- id: 8083
  source: '0bd4697b'
  label: Zaczepia suwak albo próbuje wiązać sznurowadła
- id: 8084
  source: '1dc2441e'
  label: Szykuje swoje rzeczy na wyjście, na rano albo do snu
- id: 8085
  source: '06b7df28'
  label: Wie, kogo poprosić o pomoc i co powiedzieć
- id: 8086
  source: '532aa4e8'
  label: Przygotowuje albo kroi prostą przekąskę
- id: 8087
  source: 'e6daabc0'
  label: Myje się oraz szczotkuje zęby i włosy, a ty jesteś obok i sprawdzasz
- id: 8088
  source: 'f8096a5f'
  label: Mówi, czego potrzebuje ciało, i o to dba
- id: 8089
  source: 'ed22dfa8'
  label: Dostrzega zagrożenie w domu i wie, co zrobić
