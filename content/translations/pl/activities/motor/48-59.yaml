- id: 20701
  source: '36b7d930'
  title: Wańka-wstańka
  why: Wrócić kołyską do siadu da się tylko wtedy, gdy ciało zostaje zwinięte w kulkę.
  steps:
    - Na grubym dywanie albo trawie, z wolnym miejscem za plecami, niech dziecko usiądzie, obejmie kolana i przyciągnie brodę.
    - 'Uklęknij obok i asekuruj dłonią tył jego głowy: „Pora się położyć, zabaweczko”.'
    - Dziecko kołysze się do tyłu aż po łopatki i od razu wraca do siadu.
    - Zdziw się. Spróbuj grzecznie poprosić, potem zaśpiewaj kołysankę. Zabawka za każdym razem wstaje.
    - Po pięciu czy sześciu razach zobaczcie, czy umie zatrzymać się na górze ze stopami nad podłogą.
  tip: Gdy dziecko patrzy na swój brzuch, plecy są okrągłe, a głowa nie dotyka podłogi.
  easier: Niech trzyma się pod udami i pomaga sobie wymachem stóp do przodu.
  harder: Niech utrzyma równowagę na górze i pomacha ci obiema rękami.
- id: 20702
  source: '331f6758'
  title: Gorący ziemniak
  why: Łapanie i rzucanie zaczynają się łączyć w jeden ruch.
  steps:
    - 'Wyjmij miękką piłkę z ogniska na niby, przerzucaj ją z ręki do ręki i dmuchaj: „Aj! Parzy!”.'
    - Rzuć ją dziecku z odległości dwóch kroków. Trzeba się jej od razu pozbyć.
    - Niech lata tam i z powrotem wśród pisków.
    - Po dziesięciu złapaniach ziemniak stygnie, a kto go trzyma, odgryza na niby wielki kęs.
    - Włóżcie do żaru następnego.
  tip: W pośpiechu rzuca się byle jak, więc rzucaj powoli, nawet jeśli w głosie masz panikę.
  easier: Usiądźcie blisko i podawajcie piłkę z rąk do rąk.
  harder: Upuszczony ziemniak znów się nagrzewa i liczycie od nowa.
- id: 20703
  source: '25767d9d'
  title: Kto upuści, ten klęka
  why: Po każdym pudle łapie się w nowej pozycji, więc upuszczanie to połowa zabawy.
  steps:
    - Rzucajcie do siebie dużą piłkę na trawie.
    - Kto ją upuści, klęka na jedno kolano.
    - Po następnym upuszczeniu klęka na oba, a po kolejnym siada.
    - Każde złapanie podnosi o jeden stopień.
    - Kończycie, gdy znów staniecie na nogach w tym samym czasie.
  tip: Upuść piłkę parę razy na początku, żeby uklęknąć wcześniej niż dziecko. Złe rzuty zawsze się powtarza.
  easier: Jedno złapanie stawia dziecko od razu na nogi.
  harder: Za trzy złapania z rzędu jest runda na jednej nodze.
- id: 20704
  source: 'de1e2ed7'
  title: Poczta z kozłem
  why: Podając kozłem, celuje się w jedno miejsce, żeby piłka dotarła w inne.
  steps:
    - Na twardym podłożu, z dala od ulicy, narysuj kredą duży kwadratowy znaczek.
    - Stańcie po obu jego stronach, po dwa kroki od niego.
    - Wyjaśnij, że paczka musi trafić w znaczek, zanim dojdzie do adresata.
    - Niech dziecko wypchnie piłkę oburącz sprzed klatki piersiowej.
    - Złap paczkę, potrząśnij, zgadnij, co jest w środku, i nadaj swoją.
  tip: Odbita piłka nadlatuje z dołu, więc trzeba czekać z palcami skierowanymi ku ziemi.
  easier: Po drodze mogą być dwa odbicia.
  harder: Narysuj w środku mniejszy znaczek, na priorytety.
- id: 20705
  source: 'e1e3bd83'
  title: Łapacz na końcu stołu
  why: Dziecko przewiduje tor kulki i w porę podstawia kubek we właściwe miejsce.
  steps:
    - Ugnieć z folii aluminiowej trzy okrągłe kulki.
    - Ustaw dziecko na końcu stołu, z kubkiem tuż pod krawędzią blatu.
    - 'Poturlaj kulkę z drugiego końca, wołając: „Nie mam hamulców!”.'
    - Dziecko przesuwa kubek tak, żeby do niego wpadła.
    - Pozostałe poślij w różne miejsca krawędzi, a potem zamieńcie się stronami.
  tip: Nierówne kulki zbaczają z trasy, więc na początek dobrze je wygładź.
  easier: Turlaj powoli, od połowy stołu.
  harder: Daj dziecku po kubku do każdej ręki i puść dwie kulki tuż po sobie.
- id: 20706
  source: '0d6d0503'
  title: Wąż ze spirali
  why: Na łuku kieruje ta ręka, która trzyma kartkę.
  steps:
    - Narysuj spiralę wielkości talerza, z liniami co dwa palce i parą oczu pośrodku.
    - Usiądź z dzieckiem i powiedz, że coś tu śpi zwinięte w kłębek.
    - Niech tnie od brzegu do środka, obracając kartkę.
    - Niech papier leży płasko, aż dziecko dotrze do oczu i odłoży nożyczki.
    - Teraz niech chwyci głowę i powoli ją uniesie.
  tip: Leworęcznemu dziecku będzie łatwiej, jeśli spirala zwija się do środka zgodnie z ruchem wskazówek zegara. Z przeciętego węża będą po prostu dwa.
  easier: Narysuj tylko dwa szerokie zwoje.
  harder: Narysuj linie co jeden palec, wąż będzie dużo dłuższy.
- id: 20708
  source: 'fac6191f'
  title: Najdłuższa obierka
  why: Żeby drzeć tam, gdzie się chce, potrzeba drobnych ruchów i kciuków blisko siebie.
  steps:
    - Weźcie po jednej niepotrzebnej kartce.
    - Zacznijcie oddzierać pasek wzdłuż brzegu i skręćcie tuż przed rogiem.
    - Drzyjcie dalej dookoła, ku środkowi, jak przy obieraniu jabłka w jednym kawałku.
    - Gdy pasek się urwie, ta obierka jest skończona.
    - Najdłuższą połóżcie na podłodze. Niech dziecko położy się obok i sprawdzi, kto jest dłuższy.
  tip: Powiedz, że to skubanie. Jedno mocne szarpnięcie zawsze ucieka do brzegu.
  easier: Niech pasek będzie szeroki jak dłoń dziecka.
  harder: Spróbujcie zrobić obierkę dłuższą od ciebie.
- id: 20709
  source: '4e9cc23a'
  title: Lot między asteroidami
  why: Dziecko wybiera trasę i prowadzi ołówek przez coraz ciaśniejsze przejścia.
  steps:
    - Usiądźcie. Narysuj w różnych miejscach kartki dziesięć skał, a w dwóch przeciwległych rogach po planecie.
    - Niech dziecko przeleci z jednej planety na drugą, nie odrywając ołówka.
    - Rób „Brzdęk!”, ilekroć linia dotknie skały.
    - Dorysuj trzy nowe skały dokładnie na przebytej trasie.
    - Latajcie, aż w kosmosie zrobi się za ciasno.
  tip: Statek leci pewniej, gdy bok dłoni opiera się o kartkę.
  easier: Zacznij od pięciu skał, daleko od siebie.
  harder: W każdym locie trzeba okrążyć jedną skałę.
- id: 20711
  source: '7dc906fb'
  title: Skarpetkowe bule
  why: Wygrywa ten, kto jest najbliżej, więc dziecko musi wyczuć siłę rzutu.
  steps:
    - Weźcie po trzy zwinięte skarpetki. Niech dziecko pchnie wieczko po podłodze.
    - Z tego samego miejsca rzucajcie na zmianę od dołu, jak najbliżej wieczka.
    - 'Po każdym rzucie zapytaj: „Za mocno, za słabo czy w sam raz?”.'
    - Podejdźcie z rękami założonymi do tyłu i zbadajcie wynik.
    - Kto był dalej, ten teraz kładzie wieczko.
  tip: Po rzucie ręka powinna wskazywać wieczko, dłonią do góry.
  easier: Dziecko rzuca z miejsca o dwa kroki bliżej niż ty.
  harder: W jednej rundzie połóżcie wieczko bardzo blisko, a w następnej bardzo daleko.
- id: 20714
  source: '5bc69540'
  title: Skaczący kompas
  why: Do obrotu w powietrzu potrzebny jest zamach, a do zatrzymania pewne lądowanie.
  steps:
    - Postaw dziecko na wolnej przestrzeni i wybierzcie po jednej rzeczy na każdej ścianie.
    - 'Wywołaj jedną z nich: „Okno!”.'
    - Dziecko skacze i ląduje przodem do niej, wskazując ją obiema rękami jak igła kompasu.
    - Zacznij od sąsiednich ścian, a potem wywołaj tę za plecami.
    - Od czasu do czasu wywołaj tę, na którą dziecko już patrzy.
  tip: Jeśli najpierw spojrzy na cel, ciało zwykle pójdzie za wzrokiem.
  easier: Można obrócić się kilkoma małymi skokami.
  harder: Wywołaj trzy rzeczy naraz, do wyskakania z pamięci.
- id: 20715
  source: '5915340a'
  title: Zjazd na nartach
  why: Przy skokach na boki krawędzie stóp pracują tak, jak nigdy przy skokach do przodu.
  steps:
    - Znajdź długą linię na suchym, równym podłożu, z dala od ulicy, i postaw dziecko obok jej końca.
    - Przypnij mu narty na niby do złączonych stóp i wręcz dwa niewidzialne kijki.
    - Dziecko przeskakuje bokiem przez linię tam i z powrotem, za każdym razem trochę do przodu.
    - Rób „Szuu!” przy każdym skręcie, a przed metą trąb jak kibic.
    - Wróćcie wyciągiem, szurając razem nogami.
  tip: Palce stóp mają cały czas celować w dół stoku. Stań na dole, żeby dziecko patrzyło na ciebie.
  easier: Można przechodzić przez linię, narta po narcie.
  harder: Cały zjazd bez dodatkowych podskoków między skrętami.
- id: 20716
  source: '6469e5a6'
  title: Bezgłośne lądowanie
  why: 'Ciche lądowanie to miękkie lądowanie: przez palce, na ugięte kolana.'
  steps:
    - Pochwal się, że usłyszysz każdy skok na świecie.
    - Patrz w sufit, a bose dziecko niech podskoczy obok ciebie od jednego do pięciu razy.
    - Powiedz, ile skoków było słychać.
    - Jeśli dziecko przemyciło o jeden więcej, wygrywa rundę.
    - Zamieńcie się i poproś o lekcję cichego skakania.
  tip: Zanim coś doradzisz, zapytaj, jak zrobiłby to kot.
  easier: Bawcie się na grubym dywanie, a ty nuć pod nosem.
  harder: Trzeba skakać do tyłu.
- id: 20717
  source: '83e99563'
  title: Hop po drugi but
  needs: zaczyna skakać na jednej nodze
  why: Gdy ma się na sobie jeden but, od razu wiadomo, która noga zostaje w górze.
  steps:
    - Gdy dziecko ma zapięty jeden but, połóż drugi o trzy skoki dalej, na pustej podłodze, daleko od schodów.
    - Ogłoś, że podłogę zalało, a stopa bez buta musi zostać sucha.
    - Niech doskacze do niego na jednej nodze.
    - Jeśli stopa się zamoczy, wyżmij ją na niby i bawcie się dalej.
    - Jutro zacznijcie od drugiego buta.
  tip: Uniesioną stopę łatwiej trzymać podkuloną z tyłu niż wyciągniętą do przodu.
  easier: Dziecko może przez całą drogę opierać się na twoim przedramieniu.
  harder: Prąd znosi but trochę dalej.
- id: 20718
  source: '36ed9bb2'
  title: Trzy punkty podparcia
  why: Dziecko samo wymyśla pozy pasujące do liczby.
  steps:
    - Wyjaśnij, że podłogi mogą dotykać dłonie, stopy, kolana, łokcie i pupa, a głowa zostaje w górze.
    - 'Zawołaj: „Trzy!” i niech dziecko oprze się na dokładnie tylu częściach ciała.'
    - Obejdź je jak na inspekcji, powoli licząc.
    - Poproś o inne trzy, a potem o pięć, dwa i jeden.
    - Niech teraz dziecko poda liczbę tobie.
  tip: Trudność zależy od długości inspekcji, więc gdy zobaczysz drżenie, pospiesz się.
  easier: Mów, których części ciała użyć.
  harder: Poproś o dwa, ale bez stóp.
- id: 20719
  source: '978b2fd5'
  title: Ptak u wodopoju
  why: Gdy głowa pochyla się do przodu, noga musi pójść do tyłu dla równowagi.
  steps:
    - Złóż dłonie w miseczkę przed dzieckiem, na wysokości jego piersi. To poidełko.
    - Niech rozłoży skrzydła i uniesie jedną nogę do tyłu jak ogon.
    - Pochyla się, głośno siorbie i znów się prostuje.
    - Opuść trochę dłonie, bo wody ubyło.
    - Gdy dolewasz, następuje zmiana nogi.
  tip: Twoje ręce są dokładnie tam, gdzie trzeba, żeby złapać ptaka, który straci równowagę.
  easier: Ogon może dotykać ziemi jednym palcem.
  harder: Trzy łyki bez stawiania nogi.
- id: 20720
  source: '229a5854'
  title: Sklep z niewidzialnymi krzesłami
  why: Siedzenie na niczym to niezła sztuczka i wymaga bardzo pewnych nóg.
  steps:
    - 'Powitaj bose dziecko w swoim sklepie i z dumą wskaż pustą ścianę: „Nasze najlepsze krzesło. Proszę wypróbować”.'
    - Dziecko opiera się plecami o ścianę, wysuwa stopy o krok i zjeżdża, aż wygląda, jakby siedziało.
    - Połóż mu na kolanach pluszaka. To sklepowy kot. Mrucz, dopóki nie spadnie.
    - Gdy doliczysz mniej więcej do pięciu, dziecko wstaje albo łagodnie zsuwa się na podłogę.
    - Pokaż wyższe i niższe krzesło, a potem wypróbuj to, które najbardziej mu się spodobało.
  tip: Postaw stopę przed palcami dziecka, żeby nogi nie odjechały mu do przodu.
  easier: 'Wybierzcie wysokie krzesło: kolana tylko lekko ugięte, a kot na rękach.'
  harder: Niech na chwilę oprze jedną stopę na niewidzialnym podnóżku.
- id: 20721
  source: 'a1d162a2'
  title: Berek kolanowy
  why: Gdy trzeba naraz atakować i uciekać, stopy tańczą we wszystkie strony.
  steps:
    - Stańcie naprzeciw siebie na wolnej przestrzeni i się ukłońcie.
    - Dziecko zdobywa punkt, gdy dotknie twojego kolana, a ty, gdy dotkniesz jego ramienia.
    - Krążcie, doskakujcie i odskakujcie. Nie wolno się zasłaniać ani uciekać.
    - Po każdym dotknięciu odsuńcie się od siebie.
    - Grajcie do pięciu i znów się ukłońcie.
  tip: Dzięki różnym celom twoja głowa jest wysoko nad głową dziecka, więc się nie pochylaj.
  easier: Nie odrywaj jednej stopy od podłogi.
  harder: Liczy się tylko tył twojego kolana.
- id: 20722
  source: 'd923e9af'
  title: Na bramce
  why: Krokiem dostawnym dziecko przesuwa się w bok, nie tracąc piłki z oczu.
  steps:
    - Połóż dwa swetry w odległości czterech dziecięcych kroków. Dziecko staje między nimi.
    - Chodź z piłką w lewo i w prawo, a bramkarz niech przesuwa się tak, żeby być naprzeciwko.
    - Bez ostrzeżenia poturlaj ją w jedną stronę.
    - Dziecko doskakuje i zgarnia ją rękami.
    - Najlepszą obronę odegrajcie jeszcze raz w zwolnionym tempie.
  tip: 'Jeśli nogi zaczynają się krzyżować, mów: „Krok, dostaw”.'
  easier: Zwęź bramkę i patrz tam, dokąd poturlasz.
  harder: Dorzuć kilka lekkich strzałów z kozłem.
- id: 20725
  source: '33ffb97e'
  title: Szyfr z palców
  why: W każdym układzie jedne palce muszą być w górze, a inne mocno schowane.
  steps:
    - Unieś dłoń z wyprostowanym tylko wskazującym i małym palcem. To zamek.
    - Dziecko robi taki sam układ i przykłada opuszki do twoich.
    - Jeśli pasuje, zabrzęcz i otwórz dłoń.
    - Ustaw nowy zamek, na przykład kciuk i mały palec albo trzy środkowe.
    - Po trzech zamkach niech dziecko wymyśli taki, którego nie otworzysz.
  tip: Kciukiem można przytrzymać palce, które nie chcą zostać na miejscu.
  easier: Klucz wolno ułożyć drugą ręką.
  harder: Pokaż dwa różne zamki naraz, na obu dłoniach.
- id: 20726
  source: 'c5f8fc37'
  title: Pracowita łapka
  why: Przesuwania rzeczy z opuszek do wnętrza dłoni jedna ręka może nauczyć się bez pomocy drugiej.
  steps:
    - Rozsyp trochę drobnego makaronu. Niech dziecko schowa jedną rękę za plecami.
    - Druga to łapka wiewiórki, która podnosi kawałek i chowa go w dłoni.
    - Zbiera dalej, aż będzie mieć trzy albo cztery.
    - Teraz przesuwa je pojedynczo z powrotem do opuszek i wrzuca do butelki, na zimę.
    - Zagrzechoczcie zapasami i ruszajcie po więcej.
  tip: Wydostać kawałki jest dużo trudniej, niż je schować. Gdy dłoń jest odwrócona do góry, może je popychać kciuk.
  easier: Tylko po dwa naraz.
  harder: Niech teraz wiewiórką będzie druga ręka.
- id: 20729
  source: '0eb3bb6f'
  title: Zapasy kciuków
  why: Kciuk robi uniki i krąży, a reszta dłoni ani drgnie.
  steps:
    - Sczepcie palce prawych dłoni, kciukami do góry.
    - Zapaśnicy się kłaniają i trzy razy przeskakują jeden nad drugim.
    - Teraz każdy próbuje przytrzymać przeciwnika od góry, aż doliczycie do trzech.
    - Niech twój się popisuje, położy na odpoczynek i da się złapać.
    - Do następnej walki zmieńcie ręce.
  tip: Podaj do sczepienia tylko dwa palce, a twój kciuk nie będzie tak górował nad kciukiem dziecka.
  easier: Wygrywa już jedno stuknięcie w paznokieć.
  harder: Skrzyżujcie ręce i stoczcie dwie walki naraz.
- id: 20731
  source: '9de5b482'
  title: Lądowanie latającego talerza
  why: Płaski rzut od siebie idzie z nadgarstka, więc to coś całkiem innego niż rzut piłką.
  steps:
    - Rozłóż na trawie kurtkę. To Ziemia. Odejdźcie dziesięć kroków.
    - Niech dziecko stanie bokiem i trzyma przy brzuchu papierowy talerzyk, poziomo, dnem do góry.
    - Prostuje rękę i puszcza go w lot.
    - Miejsce lądowania to nieznany księżyc i stamtąd startuje następny lot.
    - Gdy kosmici dotrą wreszcie na Ziemię, powitajcie ich.
  tip: Dwa albo trzy talerzyki włożone jeden w drugi latają lepiej. Powiedz, żeby trzymać je równo, bo kosmitom wyleje się zupa.
  easier: Zacznijcie cztery kroki od Ziemi.
  harder: Trzeba dotrzeć na miejsce najwyżej w trzech lotach.
- id: 20733
  source: 'ce978c44'
  title: Podanie do ściany
  why: Ściana oddaje dokładnie takie podanie, jakie dostała.
  steps:
    - Znajdź ścianę z dala od okien i ulicy. Przedstaw ją jako zawodniczkę, która nigdy nie spudłowała.
    - Niech dziecko stanie trzy kroki od niej i poda bokiem stopy.
    - Wychodzi do odbitej piłki i podaje znowu.
    - Liczcie, ile podań uda się wymienić.
    - Po meczu zrób wywiady z obiema stronami. Ściana jest małomówna.
  tip: Stopa odwrócona na zewnątrz, jak u pingwina, uderza płaską stroną.
  easier: Między kopnięciami można zatrzymać piłkę rękami.
  harder: Niech podaje pod kątem, żeby piłka odbiła się do ciebie.
- id: 20734
  source: '79d3cdb7'
  title: Wstań bez rąk
  why: Wstawanie z podłogi bez podpierania się to łamigłówka dla całego ciała.
  steps:
    - Usiądźcie na dywanie i pomalujcie sobie nawzajem dłonie mokrą farbą na niby.
    - Dzwonek do drzwi! Musicie wstać, nie zostawiając śladów.
    - 'Niech dziecko znajdzie sposób: przez klęk, z rozbujania albo ze skrzyżowanych nóg.'
    - Ze zgrozą pokazuj każdy odcisk dłoni, zwłaszcza własny.
    - Teraz usiądźcie z powrotem, równie czysto.
  tip: Ręce wyciągnięte daleko do przodu przenoszą ciężar nad stopy.
  easier: Pomaluj tylko jedną dłoń.
  harder: Zacznijcie, leżąc płasko na plecach.
- id: 20735
  source: '5a965cd1'
  title: Latający dywan
  why: Ręce muszą pociągnąć ciężar całego ciała.
  steps:
    - Połóż złożony ręcznik na gładkiej, pustej podłodze, daleko od jakichkolwiek stopni.
    - Niech dziecko położy się na nim na brzuchu i uniesie stopy.
    - Opiera obie dłonie przed sobą i się podciąga, a dywan sunie.
    - Wymyślaj w pokoju miejsca do zwiedzenia i w każdym witaj gościa jak ktoś tutejszy.
    - Zanim wstanie, niech sturla się z ręcznika na podłogę.
  tip: Przedni brzeg ręcznika ma być pod klatką piersiową. Inaczej dłonie trafią na niego i dywan nie ruszy.
  easier: Palce stóp mogą pomagać w odpychaniu.
  harder: Niech obróci się w miejscu i wróci do domu tyłem.
- id: 20736
  source: 'e913ae05'
  title: Topniejąca kra
  why: Miejsca jest coraz mniej, więc dziecko staje na jednej nodze, a potem na palcach.
  steps:
    - Połóż duży arkusz papieru na dywanie, z dala od mebli. Niech stanie na nim twój bosy pingwin.
    - Okrążaj go jako ciekawska foka, licząc do pięciu.
    - Wyślij pingwina popływać i złóż krę na pół.
    - Pingwin wraca na krę tak, żeby nic nie dotykało morza, a ty znów liczysz.
    - Topcie ją dalej, aż stopa będzie musiała wpaść do wody. Plusk!
  tip: Wpatrywanie się w jeden punkt na ścianie pomaga bardziej niż patrzenie w dół.
  easier: Foka nadstawia głowę do oparcia.
  harder: Stojąc na krze, trzeba złapać i połknąć rybę na niby.
- id: 20737
  source: 'b948b12d'
  title: Finisz w zwolnionym tempie
  why: Bardzo wolny krok to głównie stanie na jednej nodze.
  steps:
    - Ustawcie się pięć kroków od drzwi sypialni.
    - Wyjaśnij, że wygrywa ten, kto dotrze ostatni, ale cały czas trzeba iść do przodu.
    - Ruszajcie wielkimi krokami jak we śnie, z wysoko unoszonymi kolanami i pracującymi rękami.
    - 'Odwróć powoli głowę i powiedz przeciągle: „Ooo nieee, prowaaadzę”.'
    - Zwycięzca cieszy się w tym samym tempie.
  tip: Pilnuj dużych kroków, bo sprytne dziecko będzie drobić do rana.
  easier: Można sunąć ręką po ścianie.
  harder: Każda stopa zostaje w górze, aż doliczycie do czterech.
- id: 20738
  source: 'ff96f75d'
  title: Skok przez cień
  why: Taki sus zaczyna się z jednej nogi, a kończy na drugiej, bez przerywania biegu.
  steps:
    - Gdy słońce jest nisko, stań na równym trawniku tak, żeby twój cień przecinał dziecku drogę.
    - Powiedz, że to przepaść bez dna.
    - Niech dziecko weźmie rozbieg, wyrzuci jedną nogę do przodu, przeleci nad nią i biegnie dalej.
    - Weź się pod boki, żeby ją poszerzyć.
    - Unieś szeroko obie ręce, a będą dwie przepaście z rzędu.
  tip: Jeśli dziecko staje i skacze obunóż, wskaż mu dalej coś, do czego ma dobiec.
  easier: Stań bokiem, żeby przepaść była wąska.
  harder: Niech wybije się z drugiej nogi.
- id: 20739
  source: '8073ef3b'
  title: Bierki ze słomek
  why: Żeby wyjąć jedną z plątaniny, trzeba dobrze się przyjrzeć i mieć bardzo spokojną rękę.
  steps:
    - Usiądźcie na podłodze. Postaw pionowo pęk dwunastu słomek i pozwól im się rozsypać.
    - Powiedz, że ta sterta to śpiący jeżozwierz.
    - Dziecko wyjmuje kolce po jednym, dopóki żaden inny się nie poruszy.
    - Gdy coś drgnie, jeżozwierz prycha i przychodzi twoja kolej.
    - Grajcie, aż będzie całkiem łysy.
  tip: Gdy naciśnie się jeden koniec słomki, drugi się unosi i łatwo go chwycić.
  easier: Rozrzuć słomki luźniej i przymykaj oko na małe drgnięcia.
  harder: Zdejmujcie je inną słomką.
- id: 20740
  source: '2103f8e3'
  title: Pająk zjada serwetkę
  why: Całe zagarnianie robią palce, a nadgarstek zostaje na miejscu.
  steps:
    - Połóż na stole po jednym listku ręcznika papierowego przed dzieckiem i przed sobą.
    - Oprzyjcie nasadę dłoni przy bliższym brzegu, a opuszki na papierze. Ta dłoń to głodny pająk.
    - Na hasło „Obiad!” przebierajcie palcami i wciągajcie papier pod dłoń.
    - Chrupcie, aż nic nie będzie widać.
    - Niech ta sama ręka rozprostuje go na dokładkę.
  tip: 'Druga ręka będzie się podkradać z pomocą. Daj jej zajęcie: niech trzyma ucho.'
  easier: Podaj pół listka.
  harder: Dokończcie posiłek z dłonią uniesioną nad stołem.
- id: 20741
  source: '087d0037'
  title: Koncert w podporze
  why: Gdy w podporze odrywa się jedną rękę, wszystko muszą utrzymać mięśnie tułowia.
  steps:
    - Niech dziecko oprze się na dywanie na dłoniach i palcach stóp, długie i proste jak deska.
    - Połóż dłonie na podłodze tuż przed jego dłońmi. To dwa klawisze.
    - Gdy klepnie jeden, śpiewaj niski dźwięk, a gdy drugi, wysoki.
    - Niech gra melodię tak długo, jak wytrzyma.
    - Gdy się zmęczy, najpierw opuszcza kolana, a u ciebie brzmią wszystkie nuty naraz.
  tip: Przy szeroko rozstawionych stopach biodra się nie kiwają. Dziesięć sekund to cały koncert.
  easier: Kolana zostają na podłodze.
  harder: Każda ręka gra na klawiszu po przeciwnej stronie.
- id: 20744
  source: '2f1577d9'
  title: Stopy w karmelu
  why: Przenosząc ciężar z pięt na palce, dziecko wędruje, nie robiąc ani kroku.
  steps:
    - Stańcie obok siebie na gładkiej podłodze, w małym odstępie, i odkryjcie, że stopy się przykleiły.
    - Okazuje się, że pięty da się obrócić w bok.
    - A potem, że palce mogą pójść za nimi.
    - 'Powtarzajcie: „Pięty, palce, pięty, palce” i przesuwajcie się ku sobie.'
    - Gdy się spotkacie, dotknijcie się dłońmi i tak samo się oddalcie.
  tip: Idzie płynniej, gdy ręce kołyszą się w przeciwną stronę niż pięty.
  easier: Stańcie przodem do ściany i oprzyjcie o nią obie dłonie.
  harder: Ruszajcie stopami w przeciwne strony, żeby stykały się raz palce, raz pięty.
- id: 20745
  source: '230be87f'
  title: Malujemy sufit stopami
  why: Powolne kreślenie kształtów obiema nogami to spokojna praca dla brzucha.
  steps:
    - Połóżcie się na plecach na podłodze, z szeroko rozłożonymi rękami.
    - Złączcie stopy w pędzel i zanurzcie go w farbie na niby.
    - Unieście nogi i powoli namalujcie nad sobą wielki księżyc.
    - Niech dziecko doda zygzak, kropki gwiazd i wszystko, czego jeszcze potrzeba nocy.
    - Opuśćcie pędzle bezgłośnie, żeby nie chlapnęły.
  tip: Jeśli plecy dziecka odrywają się od podłogi, niech ugnie kolana i maluje mniejsze kształty.
  easier: Maluje jedna noga, a druga stopa stoi na podłodze.
  harder: Namalujcie dwa koła naraz, w przeciwnych kierunkach.
- id: 20749
  source: '2f7882ec'
  title: Prześcignij piłkę
  why: Dziecko samo nadaje tempo rywalce, a potem musi ją wyprzedzić.
  steps:
    - Na szerokim, płaskim trawniku niech dziecko poturla piłkę przed siebie.
    - Pędzi za nią i wyprzedza ją szerokim łukiem.
    - Gdy jest z przodu, odwraca się i staje w rozkroku.
    - Punkt jest wtedy, gdy piłka przetoczy się między nogami.
    - Jeśli stanęła za wcześnie albo uciekła, niech samo wymyśli, co zmienić.
  tip: Żeby zdążyć się odwrócić, trzeba wybiec kilka kroków przed piłkę.
  easier: Ty turlasz, powoli, a dziecko ma tylko zabiec jej drogę.
  harder: Niech piłka przejdzie między nogami dwa razy za jednym turlnięciem.
- id: 20750
  source: '73bff472'
  title: Przeprawa przez bagno
  why: Żeby na maleńkiej kępie obrócić się po poprzednią, trzeba uwagi i równowagi.
  steps:
    - Na dywanie albo trawie, gdzie nic się nie ślizga, złóż dwie ściereczki w kwadraty. Dookoła jest bagno.
    - Dziecko staje na jednej, a drugą kładzie przed sobą.
    - Przechodzi na nią, obraca się i podnosi tę z tyłu.
    - Bulgocz z nadzieją, ilekroć pięta wystaje za brzeg.
    - Policzcie, ile ruchów potrzeba, żeby dotrzeć na drugą stronę.
  tip: Niech samo odkryje, że gdy rzuci ściereczkę za daleko, nie dosięgnie drugiej.
  easier: Rozłóż ściereczki szerzej.
  harder: Wolno używać tylko jednej ręki.
- id: 20751
  source: '5cf246c5'
  title: Dłoń z alarmem
  why: Żeby przejechać tuż obok i nie dotknąć, trzeba dobrze panować nad kredką.
  steps:
    - 'Połóż na kartce dłoń z szeroko rozstawionymi palcami i włącz ją: „Pik!”.'
    - Niech dziecko spróbuje obrysować ją całą, wjeżdżając między wszystkie palce.
    - Jeśli kredka muśnie skórę, zawyj jak mały alarm samochodowy.
    - Dziecko wyłącza go, naciskając kostkę twojego palca, i rysuje dalej.
    - Podnieś dłoń i obejrzyjcie, jaka wyszła pulchna rękawiczka.
  tip: Między palcami kredka mieści się tylko pionowo, a o to najłatwiej, gdy trzyma się ją blisko czubka.
  easier: Złącz palce jak w rękawiczce z jednym palcem.
  harder: Niech narysuje drugą linię między pierwszą a twoją dłonią.
- id: 20752
  source: '15a5e032'
  title: Tyłem do gawry
  why: Cofając się na dłoniach i stopach, trzeba kierować tym końcem, który nic nie widzi.
  steps:
    - Stań w rozkroku. Jesteś gawrą tak ciasną, że nie da się w niej obrócić.
    - Niech dziecko stanie na dłoniach i stopach kilka kroków dalej, tyłem do ciebie.
    - Cofa się w twoją stronę, sprawdzając drogę między kolanami.
    - Jeśli otrze się o ścianę, zadudnij jak spadające kamienie.
    - Gdy niedźwiedź przejdzie, przesypia całą zimę, czyli trzy sekundy, a gawra się przenosi.
  tip: Bose stopy najmniej się ślizgają, a krótkie trasy oszczędzają nadgarstki.
  easier: Niech cofa się na dłoniach i kolanach.
  harder: Ustaw gawrę bokiem, żeby trzeba było cofać po łuku.
- id: 20753
  source: '7ef18b15'
  title: Skaczący delfin
  why: Żeby utrzymać piłkę pod wodą, potrzeba wyczucia, a żeby ją potem złapać, refleksu.
  steps:
    - Zostań przy wannie i daj siedzącemu dziecku małą, pustą w środku piłkę.
    - Niech dociśnie ją do dna, daleko od siebie, przy kolanach.
    - Siedząc prosto, liczy do trzech i szybko zabiera ręce.
    - Gdy piłka wyskakuje, dziecko nie wstaje i próbuje ją złapać, zanim pluśnie.
    - Nagrodźcie delfina rybą na niby.
  tip: Ledwo zanurzona piłka często skacze najwyżej, więc płytka woda w zupełności wystarczy.
  easier: Ty puszczasz, a dziecko łapie.
  harder: Niech trzyma piłkę pod wodą jednym palcem.
- id: 20754
  source: '3dff1aba'
  title: Szczupak kłapie
  why: Dziecko musi prowadzić dłoń wolno i równo, a jednocześnie być gotowe do ucieczki.
  steps:
    - Ustaw dłonie naprzeciw siebie, na szerokość barków. To otwarta paszcza.
    - Dziecko wpływa między nie płaską dłonią i się zatrzymuje.
    - Zrób senną minę, a potem delikatnie klaśnij.
    - Ono próbuje w porę zabrać rybkę.
    - Po trzech ucieczkach albo trzech złapaniach zamieńcie się rolami.
  tip: Ułóż dłonie w łódki, żeby złapanie przypominało otulenie.
  easier: Przed każdym kłapnięciem głośno pociągnij nosem.
  harder: Zwęź paszczę, a rybka niech przed ucieczką stuknie w jedną szczękę.
