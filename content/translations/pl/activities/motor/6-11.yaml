- id: 20201
  source: '3f7b4bdc'
  title: Zegar na brzuszku
  needs: podpiera się, leżąc na brzuchu
  why: Kręcenie się w miejscu to często pierwszy sposób, w jaki dziecko dokądkolwiek dociera.
  steps:
    - Połóż dziecko na brzuchu na podłodze, na stabilnym podłożu, z wolnym miejscem dookoła.
    - 'Postukaj grzechotką obok jego ramienia, mówiąc: „Tik, tak”.'
    - Gdy zacznie przestawiać ręce w jej stronę, przesuń ją kawałek dalej po okręgu.
    - 'Po ćwierci obrotu wybij: „Bim, bam!” i oddaj dziecku grzechotkę.'
    - Kiedy będzie gotowe, puść zegar w drugą stronę.
  tip: Trzymaj grzechotkę blisko boku dziecka. Gdy jest z przodu, dziecko tylko macha rękami i nogami.
  easier: Przesuń ją tylko o szerokość dłoni.
  harder: Niech zegar wybije dopiero po połowie obrotu.
- id: 20202
  source: '2be6908d'
  title: Pokaz fok
  needs: opiera się na przedramionach, leżąc na brzuchu
  why: Podążając w górę za twoją twarzą, dziecko przechodzi z łokci na proste ręce.
  steps:
    - Połóżcie się na brzuchach na podłodze, prawie nos w nos.
    - Unieś się na rękach o kilka centymetrów i poczekaj, aż dziecko też się podniesie.
    - 'Na górze zetknijcie się nosami i zawołaj cicho jak foka: „Ou, ou!”.'
    - Klapnijcie razem i odpocznijcie na skałach.
    - W następnym występie unieś się odrobinę wyżej.
  tip: Na luźnym kocu ręce się rozjeżdżają, więc wybierz gołą podłogę albo dywan.
  easier: Potrzyjcie się nosami, opierając się na łokciach.
  harder: Na górze podaj płetwę, żeby dziecko klepnęło ją jedną ręką.
- id: 20203
  source: 'd2e0b69b'
  title: Turlaj się do mnie
  needs: zaczyna się obracać
  why: Gdy na mecie czekasz ty, turlanie staje się sposobem podróżowania.
  steps:
    - Połóż dziecko na brzuchu na dywaniku i ułóż się obok, o jeden obrót dalej.
    - 'Poklep miejsce między wami: „Tu czeka przytulas”.'
    - Przewróć się na plecy, żeby pokazać drogę, i poczekaj.
    - 'Gdy dziecko się do ciebie doturla, powiedz: „Bęc!” i je przytul.'
    - Odsuń się o kolejny obrót.
  tip: Trzymaj twarz trochę wyżej niż buzia dziecka, bo obrót zaczyna się od spojrzenia w górę i za siebie.
  easier: Zacznij, gdy dziecko leży już na boku.
  harder: Zostaw miejsce na dwa obroty z rzędu.
- id: 20204
  source: 'c4392cb6'
  title: Teatrzyk na misce
  needs: trzyma pewnie głowę i siedzi z pomocą
  why: Ciekawe przedstawienie pomaga trzymać głowę w górze, gdy ręce podpierają pierwsze siedzenie.
  steps:
    - Posadź dziecko na podłodze między swoimi nogami, plecami do siebie.
    - Tuż za jego stopami postaw miskę dnem do góry. To scena.
    - Pomóż mu oprzeć obie dłonie o podłogę i cały czas obejmuj je jedną ręką w pasie.
    - Niech pluszak wyjdzie na scenę, zatańczy i się ukłoni.
    - Na czas antraktu oprzyj dziecko o siebie.
  tip: Jeśli nosek opada w stronę stóp, występ trwa już za długo.
  easier: Niech dziecko podeprze się na twojej nodze, która jest wyżej niż podłoga.
  harder: Przysuń gwiazdę tak blisko, żeby dało się ją klepnąć jedną ręką.
- id: 20205
  source: 'c71109dd'
  title: Żabka, start!
  needs: unosi klatkę piersiową, leżąc na brzuchu
  why: Dziecko odkrywa, że gdy stopy pchają do tyłu, cała reszta jedzie do przodu.
  steps:
    - Uklęknij za dzieckiem, które leży na brzuchu na gładkiej, pustej podłodze.
    - Gdy ugnie kolana, przystaw mu dłonie do stóp jak ściankę.
    - Kumkaj cicho i czekaj. Całe odpychanie zostaw dziecku.
    - 'Gdy się odepchnie i pojedzie, zawołaj: „Hop!”.'
    - Znów przysuń ściankę do stóp.
  tip: Bose stopy dobrze się zapierają, a ubrany brzuszek dobrze się ślizga.
  easier: Niech dziecko tylko naciska i czuje twoje dłonie, nie ruszając z miejsca.
  harder: Podstawiaj ściankę raz jednej, raz drugiej stopie.
- id: 20206
  source: 'd5e6846e'
  title: Grzechotkom wjazd wzbroniony
  needs: trzyma zabawkę i łączy obie dłonie
  why: Pełna piąstka nie zmieści się w rękawie, więc dziecko ma prawdziwy powód, żeby zmienić rękę.
  steps:
    - Usiądź na podłodze z dzieckiem na kolanach i daj mu grzechotkę. Wolną rączkę przełóż delikatnie przez rękaw kurtki.
    - 'Przysuń drugi rękaw do grzechotki: „Bip, bip! Nie zmieści się w tunelu”.'
    - Dotknij wolnej rączki i poczekaj. Grzechotka może do niej przejść, choćby z przystankiem w buzi.
    - 'Zawołaj: „Droga wolna!” i ze świstem nasuń rękaw.'
    - Pobawcie się tak znowu przy zdejmowaniu kurtki.
  tip: Na grzechotce w kształcie kółka jest dużo miejsca dla drugiej rączki.
  easier: Lekko zbliż łokcie dziecka do siebie, aż obie dłonie znajdą się na grzechotce.
  harder: Zacznij od zajętej ręki, żeby grzechotka musiała się przesiąść dwa razy.
- id: 20207
  source: 'c473b0cb'
  title: Przeciąganie myjki
  why: Trzymając coś, co lekko się opiera, dziecko czuje, jak mocny potrafi być jego chwyt.
  steps:
    - Gdy dziecko leży na podłodze, podsuń mu róg suchej myjki nisko przy dłoni, z dala od twarzy.
    - Kiedy złapie, napnij myjkę dwoma palcami, tak lekko, żeby jego barki zostały na podłodze.
    - Stękaj i sap jak przy wyciąganiu wieloryba.
    - 'Przy pierwszym porządnym szarpnięciu puść: „Znowu wygrywasz!”.'
    - Niech dziecko poprzekłada trofeum z ręki do ręki, a potem poproś o rewanż.
  tip: Gdy myjka jest w buzi, w meczu jest przerwa. Ciągnij tylko wtedy, gdy trzymają ją ręce.
  easier: Zwiń myjkę w wałek, który wypełni piąstkę.
  harder: Poruszaj swoim końcem, żeby potrzebne były obie ręce.
- id: 20208
  source: '0ef2e12f'
  title: Skarpetkowe drzewo
  needs: siedzi z pomocą
  why: Każda skarpetka wisi gdzie indziej, więc za każdym razem trzeba wycelować od nowa.
  steps:
    - Posadź dziecko między swoimi nogami i wetknij sobie luźno między palce trzy własne czyste skarpetki.
    - Opuść przed nim rękę jak gałąź ciężką od owoców.
    - Niech jedną ręką się podpiera, a drugą zrywa.
    - 'Po każdej zerwanej skarpetce gałąź odskakuje: „Bziuum!”.'
    - Gdy drzewo będzie gołe, zadrżyj z zimna i wyhoduj nowe plony.
  tip: Kiedy dziecko sięga, trzymaj gałąź nieruchomo. Ruchomy cel jest dużo trudniejszy, niż się wydaje.
  easier: Niech dziecko oprze się o ciebie i używa obu rąk.
  harder: Niech skarpetki rosną z boku, na wysokości ramienia.
- id: 20210
  source: 'ff9242f9'
  title: Śliski połów
  needs: siedzi z pomocą
  why: Pływająca piłka ucieka spod jednej ręki, więc dziecko musi ją osaczyć dwiema.
  steps:
    - Posadź dziecko w płytkiej wodzie i przez cały czas obejmuj ręką jego klatkę piersiową.
    - Puść lekką piłkę na wodę między jego kolanami.
    - 'Ilekroć piłka wyśliźnie się z rąk, powiedz: „Oj, uciekła!” i skieruj ją z powrotem.'
    - Gdy dziecko przyciśnie ją do brzucha albo zamknie w dłoniach, ogłoś połów dnia.
  tip: Bawcie się przed myciem, póki ani dziecko, ani piłka nie są śliskie od mydła.
  easier: Przytrzymaj piłkę od spodu.
  harder: Niech piłka powoli nadpływa z boku.
- id: 20211
  source: '36f79bd6'
  title: Czapki z głów
  needs: siedzi z pomocą
  why: Sięgając wyżej niż barki, dziecko prostuje plecy.
  steps:
    - Posadź sobie dziecko na kolanach przodem do siebie i obejmij dłońmi jego żebra.
    - 'W miękkiej czapce na głowie ukłoń się tak, żeby była tuż nad linią jego wzroku: „Moje uszanowanie”.'
    - Zostań tak, aż dziecko się wyciągnie, złapie czapkę i ją ściągnie.
    - 'Zadrżyj: „Brr, moja biedna głowa!”.'
    - Daj mu obejrzeć czapkę, potem włóż ją i ukłoń się znowu.
  tip: Nałóż czapkę luźno i schowaj długie włosy, bo za nie też pociągnie.
  easier: Ukłoń się aż do jego rąk.
  harder: Za każdym razem pochylaj się trochę mniej.
- id: 20212
  source: '43266b29'
  title: Olbrzym na kolanach
  needs: trzyma pewnie głowę i odpycha się stopami
  why: Prostując nóżki, dziecko może choć raz popatrzeć na ciebie z góry.
  steps:
    - Usiądź na podłodze i trzymaj dziecko pewnie za tułów pod pachami. Jego stopy stoją na twoich udach, kolana są ugięte.
    - 'Spójrz czule w dół: „Jakie maleństwo”.'
    - 'Gdy się wyprostuje, schowaj głowę w ramiona i piśnij: „Ojej! Olbrzym!”.'
    - Gdy kolanka się ugną, znów urośnij i zdziw się, gdzie się podział olbrzym.
  tip: Niech dziecko samo wybiera, kiedy się unieść. Jeśli podkula nóżki, posadź je i spróbujcie innego dnia.
  easier: Weź na siebie większość jego ciężaru.
  harder: Przesuń dłonie niżej, w stronę pasa.
- id: 20214
  source: 'a125dce6'
  title: Żuczek spod kłody
  needs: podpiera się na dłoniach
  why: Twoja noga dźwiga brzuszek, a dziecko sprawdza, jak to jest na czworakach.
  steps:
    - 'Usiądź na podłodze i przełóż dziecko przez swoją nogę poniżej kolana: kolanka z jednej strony, dłonie z drugiej.'
    - Jedną ręką trzymaj je za biodra.
    - Przechylaj nogę bardzo lekko, żeby ciężar przechodził na dłonie i wracał na kolana.
    - Palcami wolnej ręki chrobocz po podłodze jak żuczek, który mieszka pod kłodą.
    - Niech dziecko uniesie rękę i go klepnie.
  tip: Wybierz tę część nogi, przy której dłonie dziecka leżą płasko, a łokcie są proste.
  easier: Nie ruszaj kłodą. Niech dziecko tylko patrzy na żuczka.
  harder: Odsuń żuczka dalej i pomóż dziecku przegramolić się na drugą stronę.
- id: 20215
  source: '6539ac9a'
  title: Złap spacerowicza
  needs: siedzi z pomocą
  why: Żeby chwycić coś, co się rusza, trzeba nie tylko wycelować, ale i wyczuć moment.
  steps:
    - Posadź sobie dziecko na kolanach plecami do siebie i obejmij je w pasie.
    - Przespaceruj się dwoma palcami po swoich kolanach, nucąc beztrosko.
    - Tuż przed dzieckiem zwolnij kroku.
    - 'Gdy rączka spadnie na twoją dłoń, zamachaj palcami jak nogami: „Masz mnie!”.'
    - Wyśliźnij się i nadejdź z drugiej strony.
  tip: Przygotowanie ataku może zająć pięć sekund, więc idź dużo wolniej, niż podpowiada odruch.
  easier: Niech spacerowicz przystanie i tupie nóżką.
  harder: Przebiegnij truchtem, bez zatrzymywania.
- id: 20217
  source: 'b66ecca6'
  title: Kurier od podwórka
  needs: siedzi stabilnie
  why: Obrócić się i nie przewrócić to następna przygoda po spokojnym siedzeniu.
  steps:
    - Uklęknij tuż za siedzącym dzieckiem.
    - 'Zapukaj klockiem w podłogę obok jego biodra: „Paczka!”.'
    - Poczekaj, aż się obróci, weźmie przesyłkę i przeniesie ją przed siebie.
    - Daj mu czas na oględziny, a potem zapukaj kolejnym klockiem z drugiej strony.
  tip: Wolną rękę trzymaj przy ramieniu dziecka, bo chwieje się ono zwykle w drodze powrotnej.
  easier: Pukaj obok kolana.
  harder: Dostarczaj paczki trochę dalej za plecami albo na wysokości ramienia.
- id: 20218
  source: '4c64dae6'
  title: Boczkiem do góry
  needs: siedzi przez chwilę i podpiera się na dłoniach
  why: Dzieci siadają przez bok, a każde przewijanie to okazja, żeby przećwiczyć tę drogę.
  steps:
    - Po przewinięciu na podłodze obróć dziecko na bok i zbliż twarz do jego buzi.
    - Jedną dłoń wsuń pod żebra od strony podłogi, drugą połóż na górnym biodrze.
    - Podnoś się powoli, skrzypiąc przeciągle jak stare drzwi.
    - Zatrzymuj się, żeby dziecko mogło za tobą nadążyć, podpierając się łokciem, a potem dłonią.
    - 'Na górze przywitaj je: „O, dzień dobry. Proszę siadać”.'
  tip: Lekki nacisk na biodro, w stronę stóp, pomaga bardziej niż podnoszenie.
  easier: Zacznijcie od połowy drogi, gdy dziecko opiera się bokiem o twoje udo.
  harder: Przytrzymaj tylko biodro, a resztę zostaw dziecku.
- id: 20219
  source: 'daf4f77d'
  title: Myszka na parterze, myszka na piętrze
  needs: siedzi stabilnie i pochyla się, opierając na dłoniach
  why: Śledząc zabawkę z dołu do góry, dziecko wychodzi z siadu i do niego wraca.
  steps:
    - Usiądź na podłodze obok dziecka i ugnij nogi. Mały pluszak to myszka, która mieszka pod twoimi kolanami.
    - Popiskuj stamtąd, aż dziecko oprze się na rękach albo położy na brzuchu, żeby ją klepnąć.
    - 'Wbiegnij myszką po nodze i posadź ją na kolanie: „Teraz jestem na piętrze!”.'
    - Daj dziecku czas, żeby wróciło do siadu. Wolną ręką asekuruj je od tyłu.
    - Niech przytuli myszkę, zanim ta znów czmychnie na parter.
  tip: Usiądź trochę z boku. Na wprost dziecku przeszkadzają własne nogi.
  easier: Gdy się podnosi, poprowadź jego biodro z powrotem ku podłodze.
  harder: Zacznij, gdy dziecko leży, a myszka jest już na piętrze.
- id: 20220
  source: '74fe6e70'
  title: Ucieczka w ślimaczym tempie
  needs: raczkuje albo pełza
  why: Pościg, którego nie da się przegrać, zachęca, żeby poraczkować jeszcze kawałek.
  steps:
    - Stań na czworakach tuż przed dzieckiem, na pustej podłodze.
    - 'Obejrzyj się i rzuć z pewną miną: „Nigdy mnie nie złapiesz”.'
    - Ruszaj jak ślimak, wlokąc za sobą jedną stopę i przebierając jej palcami.
    - Gdy dziecko dotknie stopy, padnij z jękiem.
    - Niech wdrapie się na swoją zdobycz, zanim znów uciekniesz.
  tip: Miej twarz zwróconą do dziecka. Oddalające się plecy mogą wyglądać jak pożegnanie.
  easier: Utknij już po pierwszym kroku.
  harder: Uciekaj łukiem, żeby musiało skręcać.
- id: 20221
  source: '60c9ecd2'
  title: Pod żywym mostem
  needs: raczkuje albo pełza
  why: Przechodząc przez otwór, dziecko dowiaduje się, ile miejsca zajmuje jego ciało.
  steps:
    - Stań na czworakach bokiem do dziecka i wygnij plecy wysoko w łuk.
    - Zabębnij palcami w podłogę po drugiej stronie mostu.
    - Gdy dziecko przechodzi pod spodem, zabucz długo i nisko jak statek.
    - Zajrzyj pod drugą rękę, żeby powitać je przy wyjściu.
    - Zostań tak na rejs powrotny.
  tip: Wiele dzieci cumuje pod mostem i tam siada. To też dobra zabawa.
  easier: Zrób most tuż przed dzieckiem, żeby wystarczył jeden ruch do przodu.
  harder: Zanim wyruszy, zbliż dłonie do kolan, żeby przejście było węższe.
- id: 20222
  source: '75ecdcff'
  title: Poduszkowa góra
  needs: raczkuje
  why: Podłoże, które się ugina i przechyla, od każdej dłoni i każdego kolana wymaga czegoś innego.
  steps:
    - Na środku podłogi, daleko od mebli, ułóż dwie twarde poduszki tak, żeby na siebie zachodziły.
    - Posadź pluszaka na szczycie i niech woła o ratunek.
    - Gdy dziecko się wspina, bądź tuż obok, z ręką przy jego biodrach.
    - 'Kiedy dotrze na górę, zawołaj po góralsku: „Hej!”.'
    - Przy schodzeniu osłaniaj mu głowę, a potem znów zostaw pluszaka na szczycie.
  tip: Zablokuj kolanem dalszą poduszkę, żeby góra nie odjeżdżała.
  easier: Zacznijcie od jednej płaskiej poduszki.
  harder: Ułóż pasmo z trzech poduszek, z doliną pomiędzy.
- id: 20223
  source: 'a5fcbaf2'
  title: Brzdęk!
  needs: siedzi stabilnie
  why: Puścić jest trudniej niż złapać, ale dla porządnego hałasu warto się postarać.
  steps:
    - Postaw garnek na podłodze przy stopach dziecka.
    - 'Przytrzymaj nad nim klocek i nagle szeroko rozłóż palce: „Brzdęk!”.'
    - Daj dziecku klocek i podsuń garnek pod jego piąstkę.
    - Jakkolwiek klocek spadnie, zadrżyj od stóp do głów jak uderzony dzwon.
    - Podawaj kolejne klocki.
  tip: Na początku dzieci dociskają przedmiot do brzegu, żeby wypadł im z ręki. Trzymaj wtedy garnek mocno.
  easier: Unieś garnek tak, żeby klocek dotknął dna.
  harder: Odsuń garnek w bok, żeby dziecko puszczało klocek z wyprostowanej ręki.
- id: 20224
  source: 'c9216060'
  title: Paluszek w norce
  why: Dziurka za mała na całą dłoń zachęca jeden palec do samodzielnej pracy.
  steps:
    - Zwiń dłoń w luźną pięść z małym otworem u góry.
    - 'Zajrzyj do środka i szepnij: „Ktoś tu mieszka”.'
    - Włóż tam palec drugiej ręki i piśnij.
    - Podsuń norkę dziecku. Gdy wsunie czubek palca, ściśnij go leciutko i piśnij.
    - Przeprowadź się w inne miejsce i czekaj na następną wizytę.
  tip: Ta zabawa jest na tyle cicha, że nada się do poczekalni, a dziecko może siedzieć ci na kolanach.
  easier: Poszerz otwór, żeby weszło kilka palców.
  harder: Obróć otwór w bok.
- id: 20228
  source: '7fc5e0da'
  title: Wspinaczka po rodzicu
  needs: zaczyna podciągać się do stania
  why: Masz lepsze uchwyty niż każdy mebel, a do tego umiesz łapać.
  steps:
    - Usiądź na podłodze z dzieckiem przy nogach i poklep się po ramieniu.
    - Obejmuj dłońmi jego biodra i pozwól mu podciągać się za twoje ubranie.
    - 'Zapowiadaj piętra: „Pierwsze piętro, kolana. Drugie piętro, brzuch”.'
    - Gdy stanie na nogach, nadmij policzki, żeby mogło je zgnieść.
    - 'Powiedz: „Zjeżdżamy” i pomóż mu z powrotem usiąść.'
  tip: Najpierw zdejmij okulary i kolczyki. Wspinacze chwytają się wszystkiego.
  easier: Zacznij, gdy dziecko siedzi ci na udzie ze stopami płasko na podłodze.
  harder: Klęknij wysoko, żeby nie dało się podeprzeć na twoich udach.
- id: 20229
  source: '562fdc08'
  title: Gol na siedząco
  needs: siedzi z pomocą
  why: Siedząc, dziecko wreszcie widzi, co wyprawiają te wierzgające stópki.
  steps:
    - Usiądź na ziemi w cieniu, posadź sobie dziecko na udzie i trzymaj je w pasie.
    - Przystaw mu lekką piłkę do palców stóp.
    - 'Szepnij jak komentator sportowy: „Czy padnie bramka?” i czekaj, aż noga drgnie.'
    - 'Jeśli piłka choć trochę się ruszy, zawołaj: „Gol!”.'
    - Przyciągnij ją stopą do następnego strzału.
  tip: Usiądźcie przodem do pobliskiego muru albo drzewa, a piłka często sama wróci.
  easier: Trzymaj piłkę tak, żeby lekko naciskała na podeszwy.
  harder: Zostaw mały odstęp między palcami a piłką.
- id: 20232
  source: '0b0c11cc'
  title: Kto zabrał babeczkę?
  needs: siedzi z niewielką pomocą
  why: Żeby wydobyć coś z ciasnego dołka, trzeba zgiąć palce i podłubać.
  steps:
    - Zwiń w babeczki kilka skarpetek w rozmiarze dla dorosłych i wciśnij je do formy na muffinki.
    - 'Postaw ją przed dzieckiem i bądź tak blisko, żeby móc je podtrzymać: „Świeżutkie, dzisiejsze!”.'
    - Przytrzymuj brzeg formy, gdy dziecko skrobie i wydłubuje babeczkę.
    - 'Zajrzyj do pustego dołka i zawołaj: „Kto zabrał moją babeczkę?”.'
    - Bawcie się, aż zniknie cała blacha.
  tip: Unieś lekko dalszy brzeg, a dziecko zobaczy też tylny rząd.
  easier: Zostaw wystający czubek skarpetki jako uchwyt.
  harder: Wciśnij babeczki równo z brzegiem, tylko do najdalszych dołków.
