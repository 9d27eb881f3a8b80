- id: 20301
  source: '18240d74'
  title: Pociąg wzdłuż kanapy
  needs: stoi, trzymając się czegoś
  why: Pasażerowie czekający tuż poza zasięgiem ręki to dobry powód, żeby ruszyć bokiem.
  steps:
    - Rozstaw trzy pluszaki wzdłuż przedniego brzegu kanapy.
    - Niech dziecko wstanie przy jednym końcu. Uklęknij za nim.
    - 'Pierwszy pluszak macha i woła: „Czy to mój pociąg?”.'
    - 'Przy każdym kroku w bok mów: „Ciuch”, a na stacji zagwiżdż.'
    - Weź pasażera na kolana i jedźcie dalej.
  tip: Większość dzieci woli jeden kierunek. Puść też kurs powrotny, z gęściej ustawionymi stacjami.
  easier: Ustaw pierwszą stację tak blisko, żeby wystarczyło się wychylić.
  harder: Przedłuż trasę za bok kanapy.
- id: 20302
  source: '0c9b9346'
  title: Przesiadka na prom
  needs: chodzi przy meblach
  why: Między jednym oparciem a drugim jest odważna chwila, gdy nie trzyma się prawie niczego.
  steps:
    - Gdy dziecko stoi przy kanapie, uklęknij za nim na jedno kolano, na wyciągnięcie ręki.
    - 'Poklep uniesione kolano: „Prom przypłynął!”.'
    - Niech dziecko się obróci, sięgnie i przejdzie. Asekuruj je rękami z obu stron.
    - Pokołysz się łagodnie jak statek, a potem skieruj je z powrotem na brzeg.
    - Przy każdym rejsie klękaj kilka centymetrów dalej.
  tip: Dziecko może bardzo długo trzymać się obu stron naraz. Niech samo zdecyduje, kiedy puścić.
  easier: Uklęknij tak blisko, żeby nie trzeba było robić kroku.
  harder: Zostaw odstęp odrobinę większy niż jego rozłożone ręce.
- id: 20303
  source: '70e62327'
  title: Trzy kroki do przytulasa
  needs: stoi przez chwilę bez trzymania
  why: 'Ściana z tyłu, ty z przodu: bardzo krótki spacer z bardzo dobrym zakończeniem.'
  steps:
    - Postaw bose dziecko tak, żeby opierało się plecami o pustą ścianę.
    - Uklęknij dwa, trzy małe kroki dalej i rozłóż ręce szeroko i nisko.
    - 'Powiedz: „Jeden przytulas czeka na odbiór”.'
    - Złap dziecko za tułów, wszystko jedno, czy idzie, zatacza się, czy leci szczupakiem.
    - Przytulaj długo, a potem przygotuj następny przytulas.
  tip: Dotrzymaj słowa i zostań na miejscu. Gdy dorosły się cofa, dzieci mniej chętnie ruszają.
  easier: Uklęknij tak blisko, żeby mogło od razu wpaść ci w ramiona.
  harder: Następnym razem zacznijcie z odległości pięciu kroków.
- id: 20304
  source: '92e3c72e'
  title: Bez trzymanki
  needs: stoi, trzymając się jedną ręką
  why: Dzieci często po raz pierwszy stoją same wtedy, gdy ręce mają zbyt zajęte, żeby się trzymać.
  steps:
    - Usiądź na podłodze i pozwól dziecku wstać przy twoim ramieniu.
    - Trzymaj dużą, lekką piłkę na wysokości jego piersi i pobębnij w nią.
    - Podaj ją, ale nie puszczaj, aż położy na niej obie dłonie.
    - Poluzuj chwyt na sekundę czy dwie, drugą ręką otaczając dziecko od tyłu.
    - 'Gdy klapnie na pupę, powiedz: „I siadamy!”, jakby taki był plan.'
  tip: Brawa zostaw na potem. Gdy dziecko zauważy, co robi, zwykle przestaje.
  easier: Niech opiera się plecami o twoją rękę.
  harder: Puść piłkę całkiem i licz, jak długo ustoi.
- id: 20305
  source: '624636fe'
  title: Autobus z kosza
  needs: chodzi, trzymając się czegoś
  why: Kierowca autobusu musi umieć i ruszyć, i stanąć, a to drugie jest trudniejsze.
  steps:
    - Posadź trzy pluszaki w odstępach na pustej, równej podłodze.
    - Trzymaj przód kosza, żeby się nie przewrócił ani nie odjechał, a dziecko niech wstanie po drugiej stronie.
    - Dziecko pcha, a ty powoli się cofasz.
    - 'Przy każdym pluszaku wołaj: „Przystanek!”. Niech kierowca się schyli i wrzuci go do środka.'
    - Na pętli wysyp wszystkich pasażerów.
  tip: Hamulcem jesteś ty. Dociśnij brzeg kosza, ilekroć stopy dziecka nie nadążają za rękami.
  easier: Można prowadzić na kolanach.
  harder: Ustaw jeden przystanek za zakrętem.
- id: 20306
  source: '6a4d73e7'
  title: Pudełku się odbiło
  needs: siedzi stabilnie
  why: Płaska rzecz wejdzie w szczelinę tylko wtedy, gdy nadgarstek dobrze ją obróci.
  steps:
    - Trzymaj pokrywę pudełka po butach lekko zsuniętą, żeby została długa szpara. To buzia.
    - Niech pudełko wymamrocze, że jest głodne. Daj dziecku kilka dużych plastikowych wieczek.
    - Nie ruszaj pudełkiem, gdy dziecko kręci wieczkiem i wpycha je do środka.
    - 'Przełknij, odczekaj i cicho beknij: „O, przepraszam”.'
    - Po ostatnim wieczku pudełko dostaje takiej czkawki, że wszystkie wypadają.
  tip: Jeśli dziecko zaczyna się złościć, dyskretnie obróć pudełko pod jego rękę.
  easier: Otwórz buzię na szerokość trzech palców.
  harder: Między kęsami ustawiaj szparę pod nowym kątem.
- id: 20308
  source: '783c02bf'
  title: Dotknij chmurki
  needs: stoi, mając jedną rękę wolną
  why: Gdy dziecko patrzy w górę i się wyciąga, ciężar ciała przechodzi na palce stóp.
  steps:
    - Uklęknij obok stojącego dziecka, żeby mogło przytrzymać się twojego ramienia, jeśli zechce.
    - 'Przesuń dłoń nad jego głową: „Płynie mała chmurka”.'
    - Zatrzymaj ją tam, gdzie ledwo dosięgnie.
    - Gdy jej dotknie, pokrop palcami po jego włosach i plecach jak deszczyk.
    - Zbierz nową chmurkę nad drugą ręką.
  tip: Trzymaj chmurkę trochę przed dzieckiem. Gdy jest dokładnie nad głową, dziecko przechyla się do tyłu.
  easier: Niech chmurka płynie na wysokości czoła.
  harder: Unieś ją tak, żeby pięty musiały oderwać się od podłogi.
- id: 20309
  source: '1e5f7b19'
  title: Ciężarówka cofa
  needs: wchodzi na czworakach na niskie rzeczy
  why: Schodzenie tyłem to przydatny nawyk, a najlepiej ćwiczyć go tam, gdzie nie ma skąd spaść.
  steps:
    - Połóż na podłodze duże, twarde siedzisko z kanapy i pozwól dziecku na nie wejść.
    - 'Gdy zbliża się do brzegu, powiedz: „Obróć się, najpierw nóżki” i pomóż mu przekręcić się na brzuch.'
    - Kiedy cofa, miarowo pikaj.
    - Gdy palce dotkną podłogi, syknij jak hamulce ciężarówki i poklep je po plecach.
    - Machnij ciężarówce, żeby zajechała na kolejny kurs.
  tip: Za każdym razem używaj tych samych słów, a przydadzą się później przy prawdziwych meblach.
  easier: Niech zjeżdża tyłem z twoich kolan, a ty kieruj biodrami.
  harder: Powiedz tylko hasło i zobacz, czy samo się obróci.
- id: 20310
  source: '615836e0'
  title: Plask o wannę
  needs: siedzi stabilnie
  why: Mokrą myjkę łatwo chwycić, a głośny plask od razu mówi, że udało się ją puścić w dobrej chwili.
  steps:
    - Dziecko siedzi w wannie, a ty jesteś tuż obok. Ściśnij myjkę w kulkę.
    - 'Rzuć nią w wewnętrzną ściankę wanny: „Plask!”.'
    - Patrzcie razem, jak się przykleja, zjeżdża i spada.
    - Znów zrób kulkę i daj ją dziecku do rzutu.
    - Jeśli przyklei się w zasięgu ręki, niech samo ją odlepi.
  tip: Celujcie nisko i z dala od kranu, żeby nie było po co wstawać.
  easier: Myjka upuszczona z wysoka do wody też pięknie pluska.
  harder: Przyłóż do wanny otwartą dłoń jako cel.
- id: 20312
  source: 'e57ebf00'
  title: Sklejone piąstki
  needs: siedzi stabilnie
  why: Ręce dziecka najpierw ciągną w przeciwne strony, a potem pchają ku sobie.
  steps:
    - Złącz pięści kostkami, z kciukami sterczącymi do góry.
    - 'Poszarp się trochę: „Ojej. Skleiły się”.'
    - Poproś dziecko, żeby wzięło po jednym kciuku do każdej ręki i pociągnęło.
    - Opieraj się przez chwilę, a potem rozłącz pięści z głośnym cmoknięciem.
    - Niech dziecko znów je zsunie, aż skleją się z mlaśnięciem.
  tip: Rozsuwaj pięści tylko na szerokość jego barków, bo wciąż będzie się ich trzymać.
  easier: Odklejaj się już po pociągnięciu jedną ręką.
  harder: Ustaw pięści jedną na drugiej, żeby jedna musiała pójść w górę, a druga w dół.
- id: 20313
  source: '1320c3bf'
  title: Kto się wykluje?
  needs: siedzi stabilnie
  why: Żeby otworzyć pogniecioną skorupkę, jedna ręka musi trzymać, a dwa palce skubać brzegi.
  steps:
    - Na oczach dziecka owiń figurkę zwierzątka kartką i ugnieć z niej jajko.
    - Przyłóż je do ucha i piśnij stłumionym głosem.
    - Podaj je dziecku z jednym odgiętym rogiem.
    - Gdy rozchyla skorupkę, piszcz coraz głośniej i od razu zbieraj oderwane skrawki.
    - Niech wyklute zwierzątko się przeciągnie, spojrzy na dziecko i się do niego przytuli.
  tip: Ta sama kartka z każdym wykluciem robi się miększa i łatwiej ją rozwinąć.
  easier: Zostaw wystający łebek.
  harder: Zrób jajko z dwóch warstw.
- id: 20315
  source: '0ef58ea4'
  title: Goście w kartonie
  needs: stoi i stawia kroki, trzymając się czegoś
  why: Żeby przejść przez niską ściankę, trzeba stanąć na jednej nodze i nie zapomnieć o drugiej.
  steps:
    - Znajdź obszerny karton ze ściankami niższymi niż kolana dziecka i dociśnij go ręką do podłogi.
    - 'Nadstaw ramię jako poręcz: „Zapraszam do środka”.'
    - 'Gdy dziecko przechodzi, mów: „Jedna noga… druga noga”.'
    - Ogromnie ciesz się z wizyty i strasznie żałuj, gdy po dwóch sekundach gość wyjdzie.
    - Następnym razem ciesz się tak samo.
  tip: Zahacza zwykle tylna stopa. Zagnij klapy do środka, żeby jej nie przeszkadzały.
  easier: Dociśnij jedną ściankę do podłogi, będą drzwi.
  harder: Zaproś do wejścia bez poręczy, trzymając rękę w pobliżu.
- id: 20316
  source: '3944581e'
  title: Ryby za burtę
  needs: siedzi stabilnie
  why: Choć raz wyrzucanie wszystkiego jest dokładnie tym, o co chodzi.
  steps:
    - Posadź dziecko w niskim koszu na pranie stojącym na podłodze i cały czas trzymaj brzeg kosza.
    - 'Wrzuć pięć czy sześć zwiniętych par skarpetek w rozmiarze dla dorosłych: „Ryby w łódce!”.'
    - 'Wyrzuć jedną na pokaz i wołaj: „Plusk!” za każdym razem, gdy rzuci dziecko.'
    - Niech najbliższe ryby wskakują z powrotem.
    - W końcu zwolnij, żeby kapitanowi udało się opróżnić łódkę.
  tip: Pierwsze rzuty często lecą do tyłu, więc sprawdź, co jest za łódką.
  easier: Trzymaj dłoń tuż za burtą, żeby dziecko upuszczało na nią ryby.
  harder: Poproś, żeby celowało rybami w twój brzuch.
- id: 20317
  source: '6188879f'
  title: Kulig dla misia
  needs: chodzi bez pomocy
  why: Kto coś ciągnie, idzie w jedną stronę, a jego ręka i połowa uwagi zostają z tyłu.
  steps:
    - Na pustej podłodze połóż misia na końcu ręcznika.
    - Zbierz drugi koniec i włóż go dziecku do ręki.
    - Idź przodem, przywołuj dziecko i piszcz z radości za misia.
    - 'Gdy miś spadnie, zawołaj jego głosem: „Poczekaj na mnie!”.'
    - Niech dziecko wróci, załaduje go i rusza dalej.
  tip: Złóż ręcznik wzdłuż, żeby trudniej było na niego nadepnąć na zakrętach.
  easier: Weźcie po jednym rogu i ciągnijcie razem.
  harder: Posadź misia prosto. Utrzyma się tylko przy płynnej jeździe.
- id: 20319
  source: '36ed139c'
  title: A kuku do góry nogami
  needs: stoi bez pomocy
  why: Złożyć się wpół i znów wyprostować to wielka próba równowagi z bardzo śmiesznym widokiem.
  steps:
    - Na miękkiej podłodze stań w rozkroku i przywitaj się z dzieckiem, patrząc między kolanami.
    - 'Kucnij za nim i zawołaj z dołu: „Tutaj jestem!”.'
    - Poczekaj, aż oprze ręce o podłogę i pokaże buzię.
    - 'Pomachaj do buzi między nogami: „Cześć! Jesteś do góry nogami!”.'
    - Gdy się prostuje, w razie potrzeby przytrzymaj je za biodra.
  tip: Poruszaj palcami między jego stopami, a będzie wiedziało, gdzie patrzeć. Ciężar ma spoczywać na dłoniach i stopach, a głowa nie dotyka podłogi.
  easier: Wyglądaj z boku, zza jego nóg.
  harder: Zobacz, czy uda mu się oderwać rękę i odmachać.
- id: 20321
  source: '26ef8475'
  title: Gęgające krzesełko
  needs: stoi, trzymając się czegoś
  why: Wiele dzieci umie wstać, zanim nauczy się miękko siadać.
  steps:
    - Usiądź na podłodze i postaw dziecko między swoimi nogami, tak żeby twoje udo było tuż za jego kolanami.
    - Trzymaj przed nim przedramię jako poręcz.
    - Poprowadź jego biodra do tyłu, aż usiądzie ci na nodze, i zagęgaj.
    - Gdy się podciąga, rozglądaj się, skąd ten hałas.
    - 'Gęgaj przy każdym lądowaniu: głośno przy twardym, cicho przy miękkim.'
  tip: Najłatwiej wstać, gdy stopy stoją płasko i są lekko cofnięte.
  easier: Ugnij kolano, żeby krzesełko było wyższe.
  harder: Zabierz poręcz.
- id: 20322
  source: '3486adba'
  title: Strąć śpiewaczkę
  needs: siedzi stabilnie
  why: Żeby trafić rolką, trzeba ocenić zasięg ręki, która nagle urosła.
  steps:
    - Przed siedzącym dzieckiem połóż lekką piłkę na kubku.
    - 'Niech piłka śpiewa zadowolona z siebie: „La, la, la, nikt mnie nie strąci”.'
    - Daj dziecku długą tekturową rolkę i odchyl się poza jej zasięg.
    - Gdy dziecko pudłuje, śpiewaj dalej, a po trafieniu urwij ze skrzekiem.
    - Posadź śpiewaczkę z powrotem na scenie.
  tip: Pierwsze zamachy idą prosto z góry, jak młotkiem. Piłka dużo szersza od kubka i tak spadnie.
  easier: Niech dziecko strąca ręką.
  harder: Ustaw kubek tam, gdzie sięga tylko koniec rolki, i niech dziecko samo odkłada piłkę.
- id: 20324
  source: '143b7525'
  title: Rękaw bez końca
  needs: siedzi stabilnie
  why: Zaczyna się od maleńkiego szczypnięcia, a kończy na ciągnięciu raz jedną, raz drugą ręką.
  steps:
    - Wsuń sobie pieluszkę tetrową do rękawa, zostawiając przy mankiecie mały rożek.
    - 'Zauważ go i zmarszcz brwi: „A to co?”.'
    - Niech dziecko złapie rożek i pociągnie.
    - 'Gdy jedna ręka już dalej nie sięga, poczekaj, aż zmieni ją druga: „Jeszcze? I jeszcze?”.'
    - Wzdrygnij się, gdy wyśliźnie się koniec, i odwróć się, żeby załadować od nowa.
  tip: Jeśli masz krótki rękaw, schowaj pieluszkę w złożonych dłoniach.
  easier: Zostaw na wierzchu porządną garść materiału.
  harder: Skieruj mankiet ku podłodze, żeby trzeba było ciągnąć w dół.
- id: 20325
  source: '1a66a727'
  title: Butelko, wstawaj!
  needs: siedzi stabilnie
  why: Żeby lekka rzecz ustała, ręka musi być powolna, a palce muszą otworzyć się delikatnie.
  steps:
    - Postaw między wami pustą butelkę na twardej podłodze.
    - Ziewnij, przewróć ją jednym palcem i zacznij chrapać.
    - 'Zapytaj dziecko: „Postawisz ją z powrotem?”.'
    - 'Chrap dalej po każdym upadku, aż butelka ustoi: „Dzień dobry!”.'
    - Niech teraz dziecko przewróci ją do spania.
  tip: Niska, szeroka butelka dużo wybacza. Na dywanie to prawie niewykonalne.
  easier: Otocz dno butelki dłonią jak podstawką.
  harder: Pokaż, jak podnieść ją za szyjkę kciukiem i jednym palcem.
- id: 20326
  source: '271ce88f'
  title: Piłka prowadzi
  needs: stawia samo kilka kroków
  why: 'Rzut, dreptanie, skłon i znowu rzut: z krótkich odcinków robi się cały spacer.'
  steps:
    - Na otwartym trawniku, daleko od ulicy i wody, daj dziecku piłkę, którą utrzyma w dwóch rękach.
    - 'Zapytaj piłkę: „Dokąd idziemy?” i pozwól dziecku ją rzucić.'
    - Idźcie za nią razem, dokądkolwiek poleciała.
    - 'Obejrzyjcie, co tam znalazła: może dołek, a może plamę cienia.'
    - Poczekaj, aż dziecko ją podniesie, i zapytaj znowu.
  tip: Lekko sflaczała piłka szybciej się zatrzymuje i rzadziej ucieka spod nóg przy schylaniu.
  easier: Można za nią raczkować.
  harder: 'Teraz twoja kolej: poślij piłkę na bardziej nierówny teren.'
- id: 20327
  source: 'e6a8cf0c'
  title: Stuku-puku przez nogi
  needs: chodzi trochę bez pomocy
  why: Twoje nogi to miękkie płotki, na których dziecko uczy się wysoko podnosić stopy.
  steps:
    - Usiądź na podłodze w szerokim rozkroku. Dziecko stoi po zewnętrznej stronie twojego kolana.
    - Powiedz mu, że jest pociągiem, i podaj przedramię do oparcia.
    - 'Gdy przechodzi przez pierwszą nogę, mów: „Stuku”, a przy drugiej: „puku”.'
    - Poślij je dalej za swoje plecy. Tam jest tunel.
    - Zagwiżdż, gdy wyjedzie na kolejne okrążenie.
  tip: Nogi są najniższe przy stopach, więc pochyl się i tam zacznij tory.
  easier: Niech przechodzi na czworakach.
  harder: Zsuń nogi tak, żeby między nimi mieścił się tylko jeden krok.
- id: 20329
  source: 'f750d573'
  title: Przewróć mnie
  needs: stoi bez pomocy
  why: Żeby porządnie pchnąć, trzeba mocno stać, a gdy przeszkoda ustąpi, szybko złapać równowagę.
  steps:
    - 'Usiądź na podłodze z wolnym miejscem za plecami i oznajmij: „Jestem skałą. Nic mnie nie ruszy”.'
    - Połóż dłonie dziecka na swoim ramieniu.
    - Gdy napiera, trzymaj się przez chwilę, a potem zacznij się chwiać.
    - Przewracaj się bardzo powoli, z ręką w pogotowiu, gdyby poleciało za tobą.
    - Poproś, żeby popchnęło cię z powrotem do siadu.
  tip: Zawsze zaczynaj od słów o skale, żeby było jasne, że popycha się tylko na zaproszenie.
  easier: Padaj od jednego klepnięcia, a dziecko niech klęczy.
  harder: Wytrzymaj, aż naprawdę zaprze się nogami.
- id: 20330
  source: '075602f2'
  title: W kółko wokół krzesła
  needs: raczkuje albo chodzi przy meblach
  why: Zakręty i zawracanie są trudniejsze niż droga prosto, a ta gonitwa to same zakręty.
  steps:
    - Postaw ciężkie, stabilne krzesło na wolnej przestrzeni i cały czas trzymaj dłoń na siedzisku.
    - Okrążaj je na kolanach tuż przed dzieckiem, które idzie za tobą, trzymając się krzesła, albo raczkuje.
    - 'Chowaj się tylko do połowy i wołaj: „Tędy!”.'
    - Po jednym okrążeniu zawróć i spotkaj się z nim nos w nos.
    - Zrób wielkie oczy i uciekaj w drugą stronę, aż cię złapie.
  tip: Zatrzymuj się na każdym rogu, bo ręce dziecka potrzebują czasu na zmianę chwytu.
  easier: Idź tylko do następnego boku krzesła.
  harder: Zmień kierunek dwa razy w jednym okrążeniu.
- id: 20332
  source: 'fb252df1'
  title: Burza w garnku
  needs: siedzi stabilnie
  why: Ruch w kółko to nowość dla ręki, która dotąd głównie waliła.
  steps:
    - Usiądźcie razem przy garnku i włóż do niego jeden klocek.
    - 'Goń klocek łyżką dookoła, aż zadudni: „Grzmi!”.'
    - Oddaj łyżkę dziecku, a jego drugą rękę połóż na brzegu garnka.
    - Kołysz się i szum jak wiatr, dopóki klocek się rusza.
    - Gdy stanie, spójrz w górę i sprawdź, czy wyszło słońce.
  tip: Nad łyżką trzymaną w połowie dużo łatwiej zapanować niż nad trzymaną za koniec.
  easier: Szuranie tam i z powrotem też daje niezłe grzmoty.
  harder: Poproś o burzę, która kręci się w drugą stronę.
- id: 20333
  source: 'cbc2fd3c'
  title: Rośnij, kwiatku
  needs: stoi przez chwilę bez trzymania
  why: Kto umie wstać bez podciągania, może ruszyć dalej z każdego miejsca, w którym klapnie.
  steps:
    - Gdy dziecko siedzi na wolnej przestrzeni, pokrop je na niby wodą z czubków palców.
    - 'Pokaż, jak rośnie roślinka: ręce na podłodze, pupa w górę i powoli do pionu.'
    - 'Pokrop jeszcze raz i powtarzaj: „Rośnij, rośnij, rośnij”.'
    - Gdy wstanie, zbliż się i powąchaj swój piękny kwiatek.
    - Kichnij, klapnij na podłogę i zobacz, czy zrobi to samo.
  tip: Na szeroko rozstawionych stopach dużo łatwiej ustać, gdy ręce odrywają się od podłogi.
  easier: Wyciągnij przed dzieckiem nogę, żeby miało się od czego odepchnąć.
  harder: Niech kwiatek sam podejdzie do wąchania.
- id: 20334
  source: '216313e6'
  title: Pięć małych klawiszy
  why: Do małego celu potrzebny jest jeden wyciągnięty palec, a potem palec i kciuk.
  steps:
    - Przytulcie się. Wyciągnij dłoń z rozstawionymi palcami.
    - 'Naciśnij czubek jednego palca, zaśpiewaj cicho: „Plim” i zegnij ten palec.'
    - Niech dziecko naciska pozostałe. Każdy ma swoją cichą nutkę.
    - Gdy wszystkie będą zgięte, pokaż, jak chwycić jeden dwoma palcami i go podnieść.
    - W ostatniej rundzie delikatnie zamknij rączkę dziecka w swojej dłoni.
  tip: Oprzyj o coś łokieć, żeby dłoń się nie ruszała.
  easier: Wystaw tylko kciuk.
  harder: Trzymaj palce blisko siebie i odzywaj się tylko na dotyk jednego palca.
