- id: 10301
  source: 'bb5158ef'
  title: Ścieżka bosych stóp
  needs: stawia kroki z podtrzymaniem
  why: Co parę kroków na bose stopy czeka niespodzianka.
  steps:
    - Ułóż jedno za drugim ręcznik, płaską tekturę i sweter na dywanie, gdzie nie będą się ślizgać.
    - Przez cały spacer trzymaj bose dziecko za tułów, na wypadek gdyby coś się przesunęło. Ruszajcie ścieżką.
    - Każdemu krokowi daj odgłos podłoża, na przykład „puf, puf”, „stuk, stuk” i „mmm, mmm”.
    - Stawaj, ilekroć dziecko staje popatrzeć na stopy. Na końcu zawróćcie do domu.
  tip: Wiele dzieci w kółko przechodzi tam i z powrotem przez jedną granicę. To najlepsza część, więc nie przeszkadzaj.
  easier: Niech przejdzie ścieżkę na czworakach, czując ją dłońmi i kolanami.
  harder: Zmień kolejność, gdy dziecko patrzy w drugą stronę.
- id: 10302
  source: '8dde5670'
  title: Lepki dźwig
  needs: siedzi prosto i je już owsiankę
  why: Lepkość to dziwne odkrycie, bo własne palce trzymają, choć nikt ich o to nie prosił.
  steps:
    - Pod koniec śniadania umocz czubek palca w ostudzonej owsiance i pozwól dziecku zrobić to samo.
    - Zetknijcie palce czubkami i powoli unieś swój, warcząc jak dźwig, żeby palec dziecka pojechał za nim.
    - 'Odklej się: „Mlask!”.'
    - Pokaż, jak skleić własny palec z kciukiem.
    - Wytrzyj palce mokrą myjką i spróbujcie znowu. Dźwig już nie trzyma.
  tip: Podeschnięte resztki kleją się dużo lepiej niż świeża owsianka.
  easier: Sklejajcie całe dłonie.
  harder: Wytrzyj tylko jedną rękę i niech dziecko sprawdzi, która jeszcze się lepi.
- id: 10303
  source: '879e5c4a'
  title: Ulewa z durszlaka
  needs: siedzi stabilnie
  why: Jeden gruby strumień i sto cienkich czuje się zupełnie inaczej, choć woda jest ta sama.
  steps:
    - 'Wylej dziecku na kolana kubek wody z wanny: „Chlust”.'
    - 'Następny kubek wylej przez durszlak: „Kapu, kapu!”.'
    - Trzymaj go nieruchomo, żeby dziecko mogło podstawić dłonie i poczuć łaskotanie.
    - Przed każdym kubkiem podsuń durszlak. Dziecko może go przyciągnąć, gdy chce deszczu, albo odepchnąć, gdy woli chlust.
  tip: Im wyżej durszlak, tym ostrzejsze krople. Trzymaj go poniżej brody dziecka.
  easier: Polej własną rękę, a dziecko niech patrzy.
  harder: Oddaj dziecku kubek i trzymaj durszlak nad jego drugą ręką.
- id: 10304
  source: '0adc7d3e'
  title: Podrap pomarańczę
  why: Dziecko odkrywa, że zapach może się w czymś chować i czekać, aż ktoś go wypuści.
  steps:
    - Daj dziecku potrzymać umytą pomarańczę i poczuć jej chłodne dołeczki. Zabierz ją, jeśli zacznie gryźć.
    - Powąchaj ją głośno i wzrusz ramionami. Nic specjalnego.
    - Odwróć ją od oczu dziecka i podrap paznokciem kawałek skórki.
    - Powąchaj znowu, zrób wielkie oczy i podsuń to miejsce dziecku pod nos.
    - Odsuń trochę owoc i zobacz, czy nachyli się po więcej.
  tip: Większość dzieci w tym wieku zamiast wciągać powietrze, wydmuchuje je nosem. I tak czują zapach.
  easier: Daj do powąchania swój pachnący pomarańczą palec.
  harder: Daj dziecku owoc i niech go obraca, aż znajdzie pachnącą stronę.
- id: 10305
  source: '5f8ed746'
  title: Klepnij cień
  needs: siedzi stabilnie
  why: Cień łamie zasady, bo zawsze ląduje na wierzchu ręki, która go łapie.
  steps:
    - W słoneczny ranek albo pod wieczór usiądźcie na czystym, chłodnym chodniku, z dala od ulicy, plecami do słońca.
    - Zatrzepocz dłonią tak, żeby jej cień zatańczył przed dzieckiem.
    - Niech cień usiądzie. Zachęć dziecko, żeby go klepnęło.
    - Zdziw się, gdy cień znajdzie się na wierzchu rączki, i przefruń w nowe miejsce.
  tip: Trzymaj dłoń dość nisko, żeby cień był ostry, i poza wzrokiem dziecka, żeby patrzyło na ziemię.
  easier: Posadź cień na nodze dziecka.
  harder: Poślij cień na ścianę, żeby dziecko musiało wstać i sięgnąć.
- id: 10306
  source: '118eec99'
  title: Która poduszka grzechocze?
  needs: raczkuje albo chodzi
  why: Nic nie widać, więc dziecko musi zaufać uszom i wybrać kierunek.
  steps:
    - Uklęknij i połóż po obu stronach po poduszce, tak daleko, jak sięgasz.
    - Gdy dziecko patrzy gdzie indziej, wsuń pod nie dłonie. W jednej trzymaj grzechotkę.
    - Potrząsaj nią krótkimi seriami i rób zdziwioną minę.
    - Grzechocz dalej, gdy dziecko podchodzi i ściąga poduszkę. Pusta dłoń po prostu macha.
  tip: Ruszaj obiema dłońmi, bo drżąca poduszka wszystko zdradzi.
  easier: Niech koniec grzechotki wystaje.
  harder: Potrząśnij tylko dwa razy, a potem cisza.
- id: 10307
  source: '320e9a7b'
  title: Rejs na kocu
  why: Rzadko można sunąć, leżąc bez ruchu, i patrzeć, jak przesuwa się sufit.
  steps:
    - Rozłóż gruby koc na gładkiej, pustej podłodze i połóż dziecko na środku, na plecach.
    - Zbierz rogi przy jego stopach, resztę zostaw płasko na podłodze i zabucz jak statek.
    - Cofaj się bardzo powoli, ciągnąc koc. Stań natychmiast, jeśli dziecko się obróci albo usiądzie.
    - Po kilku krokach zatrzymaj się i rusz dopiero, gdy kopnie albo zabuczy.
  tip: W pierwszym rejsie dziecko powinno cały czas widzieć twoją twarz.
  easier: Przesuwaj koc tylko o długość dłoni, tam i z powrotem.
  harder: Weź szeroki, powolny zakręt.
- id: 10308
  source: '1328f351'
  title: Miękkie czy twarde?
  needs: dotyka przedmiotów jednym palcem
  why: Wystarczy jeden palec, żeby podzielić świat na to, co się ugina, i to, co nie.
  steps:
    - 'Unieś palec i wciśnij go sobie w brzuch: „Puuuf”.'
    - 'Spróbuj na twardej podłodze: „Stuk”.'
    - Chodź za dzieckiem, które dotyka palcem, czego chce, i za każdym razem podkładaj właściwy odgłos.
    - 'Skończcie na twojej twarzy: policzek robi „puf”, a czoło „stuk”. Prowadź paluszek z dala od swoich oczu.'
  tip: Niech „puf” trwa dokładnie tyle, co nacisk, a dziecko zacznie specjalnie naciskać dłużej.
  easier: Niech klepie całą dłonią.
  harder: Wstrzymaj się z odgłosem i zobacz, czy dziecko samo go wyda.
- id: 10309
  source: '4f7978fa'
  title: Uciekające krople
  needs: siedzi stabilnie
  why: Jedna kropla to bardzo mały cel dla oczu, a do tego staje i rusza bez ostrzeżenia.
  steps:
    - Przyłóż ociekające palce wysoko do suchej ścianki wanny, obok siedzącego dziecka.
    - Pokaż jedną grubą kroplę, która właśnie się zbiera.
    - 'Podkładaj głos pod jej drogę: mrucz powoli, gdy pełznie, i piśnij, gdy śmignie.'
    - Niech dziecko zatrzyma następną palcem. Poszukajcie, gdzie się podziała.
  tip: Krople najlepiej biegną po suchym, więc za każdym razem wybieraj nowe miejsce.
  easier: Puść całą garść, żeby było co łapać.
  harder: Podpowiedz, żeby czekało z palcem na dole.
- id: 10310
  source: '2f37c283'
  title: W kółko i z powrotem
  why: Dziecko czuje, jak obrót się zaczyna i kończy, i samo decyduje, czy będzie następny.
  steps:
    - Stań na wolnej przestrzeni, trzymając dziecko przytulone przodem do siebie.
    - 'Zrób jeden powolny obrót, mówiąc śpiewnie: „W kółko, w kółko, w kółko i stop”.'
    - Postój, aż pokój przestanie się kręcić.
    - Odkręćcie się jednym obrotem w drugą stronę.
    - Teraz poczekaj i obróć się tam, dokąd przechyli się dziecko.
  tip: Zawroty głowy przychodzą z opóźnieniem. Skończcie, póki dziecko ma jeszcze ochotę, i posiedźcie chwilę, zanim podrepcze dalej.
  easier: Skręcaj się w pasie, nie ruszając stóp.
  harder: Uginaj po drodze kolana, żeby koło opadało i się wznosiło.
- id: 10312
  source: 'df33b613'
  title: Dom mruczy
  why: Każde buczenie w tle skądś się bierze, a niektóre można nie tylko usłyszeć, ale i poczuć.
  steps:
    - 'Weź dziecko na ręce, przekrzyw głowę i szepnij: „Coś mruczy”.'
    - Podkradnijcie się do lodówki albo innego chłodnego, zamkniętego urządzenia, które właśnie pracuje.
    - Połóż dłoń na pustym, chłodnym kawałku drzwi i zrób miejsce dla rączki.
    - Zamrucz ten sam dźwięk i daj dziecku dotknąć swojej klatki piersiowej. Ty też drżysz!
    - Nasłuchujcie następnego mruczenia i idźcie go poszukać.
  tip: Jeśli głośne urządzenie niepokoi dziecko, podziwiajcie je z progu i nie podchodźcie bliżej.
  easier: Odwiedźcie jedno mruczenie i przy nim zostańcie.
  harder: Niech dziecko prowadzi cię do dźwięku, wskazując palcem.
- id: 10313
  source: '250c5f84'
  title: Mydlana ucieczka
  needs: siedzi stabilnie
  why: Dziecko czuje, jak chwyt znika i wraca po jednym opłukaniu.
  steps:
    - Przez cały czas trzymaj jedną dłoń za plecami siedzącego dziecka. Podaj mu dwa palce drugiej i udawaj, że nie możesz się wyrwać.
    - Potrzyj tymi palcami o mydło, aż będą śliskie.
    - 'Znów podaj palce i pozwól im się wyśliznąć: „Siup!”.'
    - Opłucz ręce sobie i dziecku, zanim dotknie oczu albo buzi, i daj się złapać jeszcze raz.
  tip: Szamotaninę odgrywaj tylko miną i głosem, żeby nigdy nie pociągnąć dziecka i nie pozbawić go równowagi.
  easier: Niech dziecko tylko pogłaszcze twoje namydlone palce.
  harder: Namydl jeden palec, a kciuk zostaw czysty. Niech dziecko wypróbuje oba.
- id: 10314
  source: '35cbf582'
  title: Kręgi na wodzie
  needs: siedzi stabilnie
  why: Na spokojnej wodzie najlżejszy dotyk posyła kręgi aż do brzegu.
  steps:
    - Postaw tacę na ręczniku niedaleko okna i nalej tylko tyle wody, żeby zakryła dno.
    - 'Przytul dziecko na kolanach i poczekajcie, aż tafla się wygładzi: „Woda śpi”.'
    - Zanurz czubek palca i patrzcie, jak rozchodzą się kręgi.
    - Niech spróbuje dziecko. Pewnie będzie sztorm.
    - Odsuńcie się i patrzcie razem, jak woda znów zasypia.
  tip: Na ciemnej tacy kręgi widać dużo lepiej niż na jasnej.
  easier: Spuszczaj krople z palca, a dziecko niech patrzy.
  harder: Dotknijcie wody na przeciwnych końcach i zobaczcie, jak kręgi się spotykają.
- id: 10315
  source: '9af8720d'
  title: Zjeżdżalnia z nóg
  needs: siedzi stabilnie
  why: Ten sam krótki zjazd czuje się całkiem inaczej, gdy jest gładki, wyboisty albo bardzo wolny.
  steps:
    - Usiądź na dywanie ze złączonymi, lekko ugiętymi kolanami.
    - Posadź na nich dziecko przodem do swoich stóp. Przez cały zjazd trzymaj je za tułów.
    - Zsuń je po nogach z głośnym „Ziuuu”, aż stopy dotkną podłogi.
    - Następnym razem zjedźcie po trzech miękkich wybojach, a potem najwolniej, jak się da.
    - Poczekaj na dole, aż dziecko poprosi o jeszcze.
  tip: Najlepiej zjeżdża się po długich spodniach, bo gołe nogi hamują.
  easier: Opuść kolana tak, żeby prawie nie było spadku.
  harder: Zatrzymaj się w połowie i rusz dopiero, gdy dziecko zacznie się wiercić.
- id: 10316
  source: '9136070d'
  title: Mrucząca góra
  why: Leżąc na tobie, dziecko czuje oddech i głos jako ruch.
  steps:
    - Połóż się na plecach na podłodze, ułóż sobie dziecko brzuchem na piersi i obejmij je.
    - Jesteś górą. Oddychaj głęboko, żeby unosiło się i opadało razem z tobą.
    - Zamrucz najniżej, jak umiesz, i poczuj, jak nieruchomieje i słucha.
    - Dodaj powolne „Ho, ho, ho”. To małe trzęsienie ziemi.
    - Ucichnij, aż dziecko obudzi górę klepnięciem.
  tip: Im niższy dźwięk, tym mocniej dziecko czuje go w żebrach.
  easier: Usiądź, odchylając się do tyłu, z dzieckiem przytulonym pionowo.
  harder: Niech mrucząca góra przechyla się lekko na boki.
- id: 10317
  source: '377f9a3c'
  title: Policzek wybiera
  why: Policzki wyczuwają drobne różnice w miękkości, które zajęte ręce pomijają.
  steps:
    - Przygotuj ręcznik, piżamę i pluszaka. Weź dziecko na kolana.
    - 'Przesuń ręcznikiem po swoim policzku, a potem podsuń go do policzka dziecka: „Hmm. Drapie”.'
    - Wypróbujcie rękaw piżamy, a potem ucho pluszaka, za każdym razem wolniej.
    - Połóż wszystkie trzy rzeczy na kolanach dziecka i zobacz, którą podniesie do buzi. Zapytaj, czy twój policzek też może.
  tip: Wygrać może śliska metka. Wiele dzieci lubi ją najbardziej.
  easier: Użyj wierzchu dłoni dziecka i tylko dwóch rzeczy.
  harder: Porównajcie lewą i prawą stronę tego samego rękawa.
- id: 10318
  source: '0a189162'
  title: Kto leci po niebie?
  why: Na pustym niebie widać nawet daleki, ruchomy punkcik.
  steps:
    - Znajdź cień z widokiem na niebo, usiądź tyłem do słońca i odchyl się z dzieckiem opartym o pierś.
    - 'Patrz w górę i mrucz: „Nic… nic…”.'
    - Gdy pojawi się ptak albo samolot, wyciągnij rękę i prowadź go palcem, aż zniknie.
    - Wróć do „nic” i daj dziecku szansę wypatrzyć następnego przed tobą.
  tip: Godzina przed zmierzchem to u ptaków godzina szczytu.
  easier: Patrzcie na gołębie, które zrywają się z ziemi w pobliżu.
  harder: Gdy usłyszycie silnik, poszukajcie razem samolotu.
- id: 10319
  source: '846e281b'
  title: Chrup i cicho sza
  needs: gryzie jedzenie podawane do rączki
  why: Jedzenie ma nie tylko smak, ale i dźwięk, a dziecko słyszy go od środka.
  steps:
    - Daj siedzącemu dziecku cienki pasek lekko opieczonej grzanki i pasek banana. Weź sobie to samo.
    - 'Nachyl się, ugryź grzankę i otwórz szeroko oczy: „Chrup!”.'
    - 'Ugryź banana, wytęż słuch i szepnij: „Cicho sza”.'
    - Przy każdym kęsie, na który dziecko ma ochotę, nadstaw ucha, a gdy przełknie, powiedz, co było słychać.
  tip: Żartuj z umiarem, żeby nikt nie śmiał się z pełną buzią.
  easier: Łam jedzenie w palcach i słuchajcie tego.
  harder: 'Zapytaj: „Gdzie jest to, co chrupie?”.'
- id: 10320
  source: '7b0f63a8'
  title: W jednej skarpetce
  needs: siedzi stabilnie
  why: Połowa ubierania to idealny moment, żeby sprawdzić, ile skarpetka ukrywa przed stopą.
  steps:
    - Przerwij, gdy dziecko ma na sobie jedną skarpetkę, i posadź je na podłodze przodem do siebie.
    - 'Dmuchnij na ubraną stopę: „Nic”. Dmuchnij na bosą: „Ooo!”.'
    - Przyłóż każdą stopę do chłodnej podłogi, potem do swoich włosów, a na koniec do ciepłej dłoni.
    - Niech dziecko ściągnie skarpetkę. Włóż ją na drugą stopę i zacznijcie od nowa.
  tip: Zawsze zaczynaj od ubranej stopy, żeby bosa przynosiła niespodziankę.
  easier: Zostań przy dmuchaniu.
  harder: Zapytaj, która stopa chce teraz, i poczekaj, aż któraś się wysunie.
- id: 10321
  source: '369fac51'
  title: Butelka robi gul, gul
  needs: siedzi stabilnie
  why: Każde „gul” w tej samej chwili słychać, widać i czuć.
  steps:
    - Połóż na wodzie małą, otwartą butelkę i wciśnij ją pod powierzchnię, z rączkami dziecka obok swoich.
    - 'Posłuchajcie, jak pije, i dołącz: „Gul, gul, gul”.'
    - Skieruj szyjkę na nogę dziecka, żeby uderzały w nią bąbelki.
    - Gdy ucichnie, wyjmij ją i odwróć dnem do góry. Zagulgocze drugi raz.
  tip: Wylewając, odwróć butelkę całkiem. Z lekko przechylonej woda leci bezgłośnie.
  easier: Ty zatapiasz butelkę, a dziecko łapie bąbelki.
  harder: Pokaż, że dłoń na otworze ucisza gulgotanie.
- id: 10322
  source: 'db2811f5'
  title: Kanapka z nóżkami
  why: Wiele maluchów samo szuka szerokiego, równego docisku.
  steps:
    - Posadź dziecko na podłodze z nogami na poduszce. To dolna kromka.
    - Posmaruj nóżki masłem, długimi ruchami dłoni.
    - 'Połóż drugą poduszkę na nogach poniżej kolan, zapytaj: „Docisnąć?” i delikatnie naciskaj, licząc do trzech.'
    - Udawaj, że skubiesz wystające paluszki, i rozpaczaj, gdy nadzienie ucieka.
  tip: Jeśli dziecko samo kładzie poduszkę z powrotem, to już wiesz, czy chce jeszcze.
  easier: Zrób kanapkę z jedną rączką.
  harder: Podstaw własne nogi i niech dziecko dociśnie je całym ciężarem.
- id: 10323
  source: '89041069'
  title: Dzień, zmierzch, dzień
  why: Dziecko patrzy, jak znajomy pokój gaśnie, a światło dnia zwęża się do jednego paska.
  steps:
    - Stań z dzieckiem na biodrze przy zamkniętym oknie, z dala od wszystkiego, co zwisa, przodem do pokoju.
    - Bardzo powoli zaciągaj zasłony, a twój głos niech gaśnie razem ze światłem.
    - Zostaw szparkę i poszukajcie, gdzie wylądował ostatni jasny pasek.
    - Zanurz w nim dłoń, a potem niech spróbuje dziecko.
    - Wróćcie do okna i po trochu wpuśćcie dzień z powrotem.
  tip: Wybierz pokój, do którego wpada słońce. Tam pasek będzie najostrzejszy.
  easier: Zaciągnij zasłony tylko do połowy.
  harder: Porusz zasłoną, żeby pasek się przesuwał, i zobacz, czy dziecko to zauważy.
- id: 10324
  source: 'c3b79009'
  title: Pachnące łapki
  needs: klaszcze albo klepie
  why: Zapach potrafi przejść z listka na dłoń i zostać tam, gdy listka już nie ma.
  steps:
    - 'Powąchaj dłonie dziecka i oznajmij: „Zwykłe rączki”.'
    - Połóż sobie na dłoni gałązkę mięty albo bazylii i niech dziecko kilka razy w nią klepnie.
    - Odłóż gałązkę poza jego zasięg.
    - Znów powąchaj rączki i rozpłyń się z zachwytu.
    - Pokaż, jak przyłożyć złożone dłonie do własnego nosa.
  tip: Poproś o powąchanie po dziesięciu minutach. Dzieci często się dziwią, że zapach wciąż tam jest.
  easier: Zaklaszcz ty i daj do powąchania swoje dłonie.
  harder: Natrzyj ziołem tylko jedną swoją dłoń i niech nosek ją znajdzie.
- id: 10326
  source: '41abf786'
  title: Górki z powietrza
  needs: raczkuje albo pełza
  why: Wygląda solidnie jak poduszka, a ręka dziecka zapada się aż do podłogi.
  steps:
    - Posadź dziecko obok siebie na dywanie i uklęknij, trzymając brzeg złożonego prześcieradła.
    - Strzepnij je nad pustą podłogą i szybko dociśnij swój brzeg, zamykając pod spodem górkę powietrza.
    - Klepnij górkę i patrzcie, jak wyrasta gdzie indziej.
    - Niech dziecko raczkuje po wierzchu i spłaszcza każdy pagórek, jaki znajdzie.
    - Zanim strzepniesz znowu, przywołaj je do siebie.
  tip: Gęsto tkana bawełna trzyma powietrze dużo dłużej niż rozciągliwa dzianina.
  easier: Zrób małą górkę, którą dziecko klepnie z twoich kolan.
  harder: Pokaż, jak zagonić pagórek do samego brzegu i poczuć uciekające powietrze.
