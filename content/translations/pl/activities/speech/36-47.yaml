- id: 30601
  source: '2f83d5d5'
  title: Widzę coś, co…
  why: W tej zgadywance nie trzeba znać liter. Wystarczy słuchać, co dana rzecz robi i jak wygląda.
  steps:
    - 'Wybierz coś dobrze widocznego, na przykład drzwi, i powiedz: „Widzę coś, co się otwiera i zamyka”.'
    - 'Po każdej próbie powiedz, co się zgadza: „Buzia też! Ale moje jest z drewna”.'
    - Dodawaj wskazówki, aż dziecko zgadnie.
    - 'Teraz ono wybiera. Jeśli nie wie, jak zacząć, zapytaj: „Co to robi?”.'
  tip: Trzylatki zwykle wpatrują się w to, co wybrały, albo od razu to zdradzają. I tak raz się pomyl.
  easier: Wybierajcie spośród trzech rzeczy leżących przed wami.
  harder: Wybierz coś za plecami dziecka. Ma zgadnąć bez odwracania się.
- id: 30602
  source: 'e65bb2a9'
  title: Roztargniony odźwierny
  why: Dziecko podaje imię i mówi coś o sobie, żeby wejść na wielki bal.
  steps:
    - 'Uklęknij w drzwiach i czytaj listę gości z dłoni: „Poproszę imię”.'
    - 'Przesuń po niej palcem: „Mam tu Kapitana Kapustę. To ty? Powtórz, proszę”.'
    - W końcu znajdź dziecko na liście i zapytaj, ile ma lat i z kim przyszło.
    - Odwróć się i przy fanfarach ogłoś to wszystko całej sali, gdy wchodzi.
    - Pobiegnij do następnych drzwi i bądź innym odźwiernym.
  tip: Za każdą pomyłkę obwiniaj listę, nigdy wymowę dziecka.
  easier: Podaj jego prawdziwe imię jako jedno z dwóch na liście.
  harder: Zapytaj też o nazwisko i o to, jak ty masz na imię.
- id: 30604
  source: 'f0cab4fd'
  title: Przekorna papuga
  why: Wolno zaprzeczać wszystkiemu, co mówisz, o ile dziecko znajdzie przeciwieństwo.
  steps:
    - Wyjaśnij, że masz nową papugę, która wszystko mówi na odwrót. Papugą jest dziecko.
    - 'Namawiaj ją: „Powiedz: duży”. Pomóż jej zaskrzeczeć: „Mały!”.'
    - Próbuj ze słowami „wysoko”, „mokry”, „szybko” i „głośno”, z coraz większą rozpaczą.
    - 'Użyj podstępu: powiedz „mały”, żeby papuga powiedziała „duży”.'
    - 'Zakończ słowami: „To bardzo zła zabawa”, żeby papuga musiała powiedzieć, że dobra.'
  tip: '„Niemokry” to dobry początek. Jęknij: „Ona mówi, że suchy!”, a słowo będzie gotowe na następny raz.'
  easier: Pokazuj każde słowo, żeby dziecko mogło najpierw pokazać przeciwieństwo.
  harder: Dawaj całe zdania, na przykład „Wysoki pan jest wesoły”.
- id: 30605
  source: '57566458'
  title: Książeczka tyłem do mnie
  why: Naprawdę nie widzisz strony, więc masz tylko słowa dziecka.
  steps:
    - Posadź dziecko naprzeciwko z książeczką, tak żeby tylko ono widziało, co jest w środku.
    - Poproś, żeby wybrało kogoś na obrazku i powiedziało, co ten ktoś robi.
    - 'Odegraj to, dopytując o wszystko, czego potrzebujesz: „Co je? Stoi czy siedzi?”.'
    - Zastygnij w pozie, a dziecko niech odwróci książeczkę. Porównajcie.
    - Niech znajdzie ci coś trudniejszego.
  tip: Dziecko będzie ciągle przechylać książeczkę, żeby ci pokazać. Pomaga oparcie jej o podciągnięte kolana.
  easier: 'Zapytaj: „Biegnie czy śpi?”.'
  harder: Pytaj też o minę i o ręce.
- id: 30606
  source: '461bf3aa'
  title: Zaprowadź mnie do czapki
  why: Gdy nie można pokazać palcem, „tam” musi zmienić się w „za drzwiami”.
  steps:
    - Patrz w ścianę, a dziecko niech położy twoją czapkę gdzieś nisko w pokoju.
    - Niech usiądzie na swoich dłoniach.
    - Zapytaj, gdzie jest czapka. Jeśli powie „tam”, rusz z nadzieją w złą stronę.
    - 'Każdą prawdziwą wskazówkę wykonaj od razu, ale ani kroku więcej: „Jestem przy drzwiach. Przed nimi czy za nimi?”.'
    - Włóż czapkę z radością i natychmiast zgub ją znowu.
  tip: Zobaczysz, jak dziecko próbuje wskazywać nosem i stopami. Poczekaj chwilę, bo zaraz potem przychodzą słowa.
  easier: Zadawaj pytania z dwoma miejscami do wyboru.
  harder: Dziecko musi cię doprowadzić, nie nazywając najbliższego mebla.
- id: 30607
  source: '767c85b1'
  title: Zapytaj psa sąsiadów
  why: Dzieci miałyby do zwierząt mnóstwo pytań, gdyby tylko te odpowiadały.
  steps:
    - Obserwujcie z należytej odległości psa, kota albo ślimaka. Wspomnij, że znasz jego język.
    - Zapytaj, co dziecko chciałoby wiedzieć.
    - 'Zadaj pytanie cichym „hau”, posłuchaj i przetłumacz: „Mówi, że szuka zgubionej kanapki”.'
    - Niech każda odpowiedź będzie trochę tajemnicza i prosi się o następne pytanie.
    - Powiedz, że zwierzę też ma pytanie do dziecka.
  tip: 'Jeśli dziecko stwierdza, zamiast pytać, odwróć to za nie: „Jest w błocie. Zapytamy dlaczego?”.'
  easier: Podsuń początek, na przykład „Gdzie ty…”.
  harder: Zanim zwierzę odejdzie, spróbujcie zapytać „kto”, „gdzie” i „dlaczego”.
- id: 30608
  source: '5527e18e'
  title: A dlaczego?
  why: Pytanie, które słyszysz cały dzień, zmienia się w zawody, a dziecko może spróbować na nie odpowiadać.
  steps:
    - 'Stań prosto i podaj nudny fakt: „Mam na sobie skarpetki”. Niech dziecko spróbuje zapytać dlaczego.'
    - Odpowiedz zgodnie z prawdą i trochę oklapnij.
    - 'Z każdym kolejnym „dlaczego” osuwaj się niżej, aż padniesz na podłogę z jękiem: „Nie wiem!”.'
    - Teraz dziecko wstaje i coś mówi, a ty pytasz.
    - Policzcie, kto wytrzymał dłużej.
  tip: Na nogach trzyma każdy powód, nawet „bo dinozaury”.
  easier: Zapytaj „dlaczego” tylko raz i padnij z podziwu dla odpowiedzi.
  harder: Samo „dlaczego” nie działa. Potrzebne jest całe pytanie.
- id: 30609
  source: '5376a58c'
  title: Gadająca górka
  why: Nie wolno podglądać ani macać, więc zostają pytania.
  steps:
    - Gdy dziecko nie widzi, włóż but pod zmięty ręcznik. Niech górka powie „dzień dobry”.
    - Wyjaśnij, że odpowie na wszystko, tylko nie zdradzi, jak się nazywa.
    - 'Pomóż przy pierwszym pytaniu, na przykład „Gdzie mieszkasz?”. Górka odpowiada: „Przy drzwiach, z bratem bliźniakiem”.'
    - Niech dziecko pyta, aż zgadnie i zerwie ręcznik.
    - Przynieś drugą górkę, ze szczoteczką do zębów, która narzeka, że moknie dwa razy dziennie.
  tip: Daj górce wyrazisty charakter. Zrzędliwej zadaje się więcej pytań.
  easier: Najpierw pokaż trzy rzeczy, a potem schowaj jedną z nich.
  harder: Dziecko coś chowa i odpowiada jako górka.
- id: 30610
  source: 'bfb465ee'
  title: Zadanie na ucho
  why: Szeptu dzieci słuchają uważniej niż jakiegokolwiek podniesionego głosu.
  steps:
    - 'Przywołaj dziecko, rozejrzyj się na boki i szepnij: „Idź i pogłaszcz ścianę łokciem”.'
    - Niech powtórzy szeptem, żeby było wiadomo, że wiadomość dotarła w całości.
    - Udawaj, że nic się nie dzieje, gdy idzie na palcach i wykonuje zadanie.
    - Skińcie do siebie powoli głowami.
    - Nadstaw własne ucho i zrób to, co uda ci się dosłyszeć.
  tip: Trzylatkowi trudno szeptać i może wychodzić samo chuchanie. Bardzo cichy głos też wystarczy.
  easier: Dawaj zwyczajne zadania, na przykład dotknięcie drzwi.
  harder: Za każdym razem szepcz z miejsca o krok dalej.
- id: 30613
  source: '6a201715'
  title: Zwiad melduje
  why: Dziecko widzi coś w jednym miejscu, a opowiada o tym w innym.
  steps:
    - Rozbijcie obóz w parku. Wybierz pobliskie drzewo albo ławkę, przy których cały czas będziesz widzieć dziecko.
    - Wyślij zwiad, żeby sprawdził, co leży pod nimi. Wolno używać tylko oczu.
    - Gdy dziecko przybiegnie, zasalutuj i poproś o meldunek.
    - 'Zażądaj jeszcze jednego szczegółu: „Piórko? Jakiego koloru?”. Może trzeba będzie pobiec i sprawdzić.'
    - Pójdźcie zobaczyć razem i potwierdź, że wszystko się zgadza.
  tip: Meldunki o tygrysach traktuj poważnie. Zapytaj, ile ich jest.
  easier: Wyślij zwiad z pytaniem na „tak” lub „nie”, na przykład czy są tam liście.
  harder: Poproś o trzy rzeczy z jednej wyprawy.
- id: 30614
  source: 'c4966633'
  title: Biuro rzeczy znalezionych
  why: W okienku nikt nie zna zabawek dziecka, więc samo imię bez opisu nic nie da.
  steps:
    - Włóż do kartonu cztery pluszaki i usiądź za nim. Zapytaj klienta o imię.
    - 'Zapytaj, co zginęło: „Bobo? A jak ten Bobo wygląda?”.'
    - 'Wyjmij coś, co pasuje do dotychczasowego opisu, ale nie jest tym: „Brązowy, tak? Czy to on?”.'
    - Pytaj o uszy, wielkość i znaki szczególne, aż będzie pasował tylko jeden pluszak.
    - Odegraj wzruszające powitanie.
  tip: Przytulanki do spania nie wkładaj do kartonu, chyba że dziecko samo ją tam włoży.
  easier: Zadawaj pytania z wyborem, na przykład czy uszy są długie, czy okrągłe.
  harder: Zostań klientem i odpowiadaj mgliście, żeby dziecko w okienku musiało cię wypytać.
- id: 30615
  source: '6068f543'
  title: Zwierzęce kalambury
  why: Każda odpowiedź ma dwie części, kto i co robi, więc ze zgadywania wychodzą całe zdania.
  steps:
    - Bez słowa udawaj słonia, aż dziecko zgadnie.
    - Dalej bądź słoniem i zacznij coś robić, na przykład myć głowę.
    - 'Gdy zgadnie i to, niech powie całość: „Słoń myje głowę!”.'
    - Ukłoń się i oddaj scenę.
    - Zgaduj na głos, opisując po drodze, co widzisz.
  tip: Jeśli każde zwierzę dziecka wygląda jak chodzenie na czworakach, poproś, żeby pokazało, jak to zwierzę je.
  easier: Pozwól na odgłosy i zgadujcie tylko zwierzę.
  harder: Dodaj trzecią rzecz do odgadnięcia, na przykład że słoń się przy tym złości.
- id: 30616
  source: 'aa4f35fe'
  title: Para z dwóch książeczek
  why: Miś i dzidziuś mogą być parą, o ile dziecko powie, co obaj robią.
  steps:
    - Usiądźcie obok siebie, każde z inną książeczką.
    - 'Znajdź w swojej książeczce jakąś codzienną czynność i ogłoś: „U mnie ktoś śpi. A u ciebie?”.'
    - 'Dziecko szuka w swojej, a gdy znajdzie śpiocha, woła: „Para!”.'
    - 'Połóżcie strony obok siebie i posłuchaj, co jest u niego: „Pies śpi w koszyku”.'
    - Teraz ono mówi, co ktoś robi, a ty szukasz. Jeśli nie masz pary, punkt dla dziecka.
  tip: Daj dziecku książeczkę, którą zna najlepiej. Jedzenie, bieganie i uśmiechy są prawie w każdej bajce.
  easier: Otwórz jego książeczkę na stronie, na której widać parę.
  harder: Po każdej parze dziecko mówi, czym te dwa obrazki się różnią.
- id: 30618
  source: '533d2c5c'
  title: Ustaw pomnik
  why: Dziecko musi powiedzieć, co gdzie ma być, bo eksponatów nie wolno dotykać.
  steps:
    - Usiądź sztywno na podłodze i wyjaśnij, że ten pomnik przestawia się słowami.
    - 'Podaj przykład: „Połóż rękę za głową”.'
    - Wykonuj każde polecenie ze zgrzytem, nie zapominając o poprzednich.
    - Jeśli dziecko powie „zrób tak”, odpowiedz przez nieruchome usta, że pomniki nie widzą.
    - Gdy całkiem się zaplączesz, zapytaj, jak się ten pomnik nazywa, a potem się rozsyp.
  tip: 'Gdy dziecko utknie, zapytaj: „Na, pod czy obok?”, żeby miało słowa pod ręką.'
  easier: Najpierw ty ustaw dziecko, żeby usłyszało kilka poleceń.
  harder: Dziecko przybiera pozę za twoimi plecami i słowami ustawia cię tak samo.
- id: 30619
  source: 'b48c72c2'
  title: Zdąż przed żukiem
  why: Dziecko szuka wśród znanych słów takich, które do siebie pasują.
  steps:
    - Postaw dwa palce na nadgarstku dziecka. Ten żuk zmierza na ramię.
    - 'Powiedz: „Zatrzymają mnie tylko trzy zwierzęta!” i zacznij człapać.'
    - Zataczaj się przy każdej nazwie, a przy trzeciej sturlaj się na sam dół.
    - Ruszaj znowu. Teraz żuk boi się tylko trzech owoców albo trzech rzeczy na kołach.
    - Nadstaw własną rękę i niech dziecko wybierze temat.
  tip: Gdy potrzeba więcej czasu do namysłu, żuk może odpocząć na łokciu.
  easier: Poproś o dwie rzeczy spośród tych, które dziecko widzi.
  harder: Żuk przywykł już do kotów i psów. Potrzeba zwierząt, o których nigdy nie słyszał.
- id: 30620
  source: '72eb6510'
  title: Ja też, a ja nie
  why: Rozmowa polega właśnie na tym, że mówi się coś o sobie i słucha drugiej osoby.
  steps:
    - Stańcie na dwóch końcach pokoju.
    - 'Powiedz coś prawdziwego: „Lubię skakać po kałużach”.'
    - Jeśli dziecko może powiedzieć „Ja też”, robicie po kroku naprzód. Jeśli „A ja nie”, mówi, co lubi zamiast tego.
    - Teraz ono mówi, a ty odpowiadasz.
    - Grajcie, aż zetkniecie się palcami stóp.
  tip: Mów „a ja nie” szczerze. Dziecko zacznie wybierać rzeczy, które według niego pasują do ciebie, a to nie lada wyczyn.
  easier: Trzymajcie się tematu jedzenia.
  harder: Zaczynajcie od „Kiedyś…” i mówcie o czymś, co wam się zdarzyło.
- id: 30621
  source: '34c7de71'
  title: Miś sam w domu
  why: Dziecko, które nie chce powiedzieć, co dziś robiło, może chętnie wymienić się nowinami z misiem.
  steps:
    - Po powrocie do domu podnieś misia i zauważ, że jest zdyszany.
    - Podpowiedz dziecku, żeby zapytało, co on robił.
    - 'Niech miś przyznaje się po kawałku: „Byłem bardzo daleko”. Gdzie? „Na Księżycu”. Po co?'
    - 'Gdy prawda wyjdzie na jaw, miś pyta: „A u ciebie też był dziś lot na Księżyc? Nie? To co się działo?”.'
    - Niech nowiny dziecka wydadzą mu się dużo ciekawsze od własnych.
  tip: Gdy dziecko odpowiada, nie patrz na nie, tylko na misia.
  easier: Podpowiadaj szeptem pytania do przekazania.
  harder: Jutro dziecko mówi za misia, a ty prowadzisz śledztwo.
- id: 30622
  source: '40a094e3'
  title: Ten, no… wihajster
  why: Dziecko dochodzi od tego, do czego rzecz służy, do tego, jak się nazywa.
  steps:
    - 'Szykując się do wyjścia, pstryknij palcami i powiedz: „Potrzebne są te twoje wihajstry. No wiesz. Domki dla stóp”. Wyleciało ci z głowy słowo „buty”.'
    - Tłumacz dalej, aż dziecko poda ci słowo.
    - Powtórz je z ogromną ulgą i przyklep sobie do czoła, żeby zostało.
    - Zapominaj kolejne słowa. Parasol to „zatrzymywacz deszczu”, a drzwi to „ta duża klapa do wychodzenia”.
    - Zapytaj, czy dziecku też uciekły jakieś słowa, i je odgadnij.
  tip: To przyspiesza ospały poranek, bo dziecko zwykle przynosi tę rzecz, żeby ci ją pokazać.
  easier: Mówiąc, pokazuj, jak się tego używa.
  harder: 'Gub też czasowniki: „Musimy zwihajstrować na autobus”.'
- id: 30624
  source: '411c7c94'
  title: Jedno mrugnięcie i po wszystkim
  why: O wyczynie, który już się skończył, da się opowiedzieć tylko w czasie przeszłym.
  steps:
    - Na równym trawniku stań blisko i poproś dziecko o jeden niesamowity ruch w miejscu.
    - Dokładnie w tej chwili udaj kichnięcie albo potężnie mrugnij.
    - 'Zalamentuj: „Wszystko mnie ominęło! Opowiedz, jak to było”.'
    - 'Powtórz z podziwem: „Nogi skoczyły, a pupa klapnęła?”. Spróbuj zrobić to samo według opisu.'
    - Przegap jeszcze raz czy dwa, a potem otwórz szeroko oczy i zobacz ostatni wyczyn w całej okazałości.
  tip: 'Forma taka jak „skakło” znaczy, że dziecko odkryło regułę. Po prostu odpowiedz: „Skoczyło!” i bawcie się dalej.'
  easier: 'Zapytaj: „To był skok czy turlanie?”.'
  harder: Przegap układ z trzech ruchów i zapytaj, co było najpierw.
- id: 30625
  source: '3cfbaae5'
  title: Z ust mi to wyjmujesz
  why: Żeby cię nabrać, dziecko musi zaplanować zdanie i nie zdradzić końcówki.
  steps:
    - Usiądźcie twarzą w twarz. Pochwal się, że umiesz mówić to samo co dziecko, dokładnie w tej samej chwili.
    - Podaj początek, na przykład „Na obiad jem…”, i poproś, żeby mówiło powoli.
    - 'Patrz mu na usta i przeciągaj słowa razem z nim. Przy ostatnim strzel z przekonaniem: „Na obiad… jem… skarpetki!”.'
    - 'Popatrzcie na siebie. Poproś, żeby powtórzyło całe zdanie, i upieraj się: „No przecież mówię to samo”.'
    - Po kilku razach zacznij powoli własne zdanie i niech dziecko spróbuje mówić z tobą.
  tip: Od czasu do czasu traf dokładnie. Następna końcówka będzie dużo bardziej szalona.
  easier: Za każdym razem zaczynajcie tak samo krótko, na przykład „Lubię…”.
  harder: Dziecko wymyśla całe zdanie, z niespodzianką i w środku, i na końcu.
- id: 30627
  source: '1e611bc9'
  title: Tylko jeśli masz skarpetki
  why: Dziecko sprawdza pierwszą połowę zdania, zanim wykona drugą.
  steps:
    - 'Zwróć się do pokoju, jakby był pełen ludzi: „Jeśli masz nos, podskocz!”.'
    - Podaj jeszcze kilka warunków, które pasują do dziecka.
    - 'Potem spróbuj: „Jeśli masz ogon, obróć się”. Niech sprawdzi.'
    - 'Wplataj takie, nad którymi trzeba pomyśleć: czy na śniadanie była grzanka albo czy ma się więcej lat niż dzidziuś.'
    - 'Zakończ słowami: „Jeśli jesteś kimś, kogo kocham, chodź tutaj”.'
  tip: 'Najtrudniej jest stać w miejscu, więc daj dziecku zajęcie. Może skrzyżować ręce i powiedzieć: „Ja nie”.'
  easier: Najpierw zadaj pytanie, a potem podaj czynność.
  harder: Używaj „Jeśli nie masz…” albo oddaj dziecku prowadzenie.
- id: 30629
  source: '4e92a069'
  title: Każda plama ma swoją historię
  why: Ślady na ubraniu przypominają o tym, co warto opowiedzieć z całego dnia.
  steps:
    - Przy rozbieraniu rozłóż koszulkę i spodnie dziecka i przyjrzyj się im jak detektyw.
    - 'Znajdź ślad: „Aha. Zielone, na lewym kolanie. Pocałowała cię żaba”.'
    - Niech dziecko opowie, skąd naprawdę się wziął.
    - Zapytaj, kto jeszcze tam był i co było potem.
    - Pokaż własną plamkę albo zagniecenie i też opowiedz ich historię.
  tip: Ciesz się z każdej plamy. Jeśli zabrzmi to jak bura, świadek nic nie będzie pamiętał.
  easier: Wybierz plamę, która powstała na twoich oczach, i opowiedzcie o niej razem.
  harder: Ułóżcie trzy plamy w kolejności, w jakiej się pojawiły.
- id: 30630
  source: 'c9f6ede8'
  title: Wieża z rozmowy
  why: Łatwiej trzymać się jednego tematu, gdy widać, jak przybywa wypowiedzi.
  steps:
    - 'Połóż pięść na kolanie i powiedz coś na ulubiony temat dziecka: „Koparki są głośne”.'
    - Dziecko kładzie na niej swoją, mówiąc o koparkach cokolwiek innego.
    - Dołóż swoją z uwagą, która nawiązuje do jego słów. Gdy zabraknie rąk, wyciągajcie tę z dołu.
    - Niech wieża oderwie się od kolana i urośnie ponad wasze nosy.
    - Gdy ktoś zmieni temat, wieża chwieje się i pada, a nowy temat zaczyna następną.
  tip: Częściej stwierdzaj, niż pytaj. „Nie wiem, jak jest w środku” przyniesie dłuższą odpowiedź niż „Jakiego są koloru?”.
  easier: Spróbujcie dojść do czterech pięści.
  harder: Wybierajcie temat na zmianę, żeby dziecko musiało mówić też o twoim.
- id: 30631
  source: '760e4f72'
  title: Wielka wyprawa mrówki
  why: Na nakrytym stole jest mnóstwo rzeczy, które można przejść górą, obejść albo minąć środkiem.
  steps:
    - Gdy czekacie na jedzenie, postaw czubek palca na drugim końcu stołu. To mrówka, która chce odwiedzić dziecko.
    - 'Domaszeruj do łyżki i stań: „Kłoda! Mam przejść nad nią czy pod nią?”.'
    - Zrób, co dziecko powie, z wielkim wysiłkiem.
    - 'Przy kubku i talerzu pytaj tylko: „Co teraz?”.'
    - Na miejscu mrówka jest zbyt zmęczona, żeby pamiętać drogę. Trzeba jej opisać trasę, żeby trafiła do domu.
  tip: Jeśli dziecko powie „przez” kubek, spróbuj i stuknij się w głowę. Niewykonalne rady to połowa zabawy.
  easier: Niech prowadzi palec dziecka, a ty mów słowa.
  harder: Wprowadź „między”, „wzdłuż” i „dookoła”.
- id: 30632
  source: '5dd389bd'
  title: Kto to powiedział?
  why: Dziecko odgaduje, kto mówi, tylko po tym, co ten ktoś mówi.
  steps:
    - 'Złap w powietrzu czyjeś zdanie, przyłóż je do ucha i powtórz: „Otwórz szeroko, policzę ci ząbki”.'
    - Zapytaj, kto mógł je zgubić.
    - 'Złap następne: od kierowcy autobusu, głodnego kota albo kogoś z rodziny.'
    - Dorzuć jedno z powiedzonek dziecka.
    - Niech teraz ono złapie zdanie, a ty zgaduj.
  tip: Przygotuj się na to, że dziecko zacznie naśladować ciebie. Będzie celnie.
  easier: Naśladuj też głos i podaj dwie osoby do wyboru.
  harder: Zapytaj, do kogo to było i co ta osoba odpowiedziała.
- id: 30633
  source: '5d32567c'
  title: Czy mogę, Wasza Wysokość?
  why: Żeby przejść przez trawnik, trzeba za każdym razem zadać całe pytanie i trochę się potargować.
  steps:
    - Stań dziesięć kroków dalej, w koronie z własnych palców.
    - 'Dziecko pyta, jak może podejść: „Czy mogę zrobić trzy żabie skoki?”.'
    - 'Zwykle się zgadzaj. Czasem powiedz: „Żaby mnie przerażają. Co jeszcze proponujesz?”.'
    - Niech wymyśli coś innego i zapyta znowu.
    - Kto dotrze do tronu, przejmuje koronę.
  tip: Gdy to ty pytasz, proś o cudaczne kroki, na przykład galaretkowe do tyłu. Dziecko je podchwyci.
  easier: W pałacu wystarczy „Mogę skoczyć?”.
  harder: Wasza Wysokość chce też wiedzieć dlaczego.
- id: 30635
  source: 'b5927b35'
  title: Stój, misiu, bo…
  why: Ten miś nie zwraca uwagi na „nie”, ale zawsze wysłucha powodu.
  steps:
    - 'Prowadź misia po podłodze. Miś oznajmia: „Idę wyprać książki w wannie”.'
    - 'Gdy dziecko zaprotestuje, miś zwalnia, ale idzie dalej: „A czemu nie?”.'
    - 'Na każdy powód staje jak wryty: „Rozmokną? O tym nie pomyślałem”.'
    - Pyta, co w takim razie ma zrobić, i dziękuje.
    - Zaraz wpada na nowy pomysł, na przykład żeby trzymać zupę w kieszeni.
  tip: Podpowiedz długie „booo…” i niech miś maszeruje w miejscu, aż nadejdzie reszta.
  easier: 'Niech miś zapyta: „Czy one się zmoczą?”.'
  harder: Miś znajduje sposób na pierwszy powód, więc potrzebny jest drugi.
- id: 30637
  source: 'f62dd038'
  title: Nasze tajne znaki
  why: Dziecko odkrywa, że każdy ruch może coś znaczyć, jeśli dwie osoby tak się umówią.
  steps:
    - Przy wejściu na plac zabaw zapytaj, jak z daleka powiedzieć „Patrz na mnie” bez krzyku.
    - 'Przyjmij to, co dziecko wymyśli, i dodajcie jeszcze dwa znaki: „Chodź tu” i „Kocham cię”.'
    - Wypróbujcie je z odległości trzech kroków, a potem dziesięciu.
    - Niech idzie się bawić tam, gdzie je widzisz. Od razu odpowiadaj na każdy znak.
    - W drodze do domu zapytaj, jaki jeszcze znak by się przydał.
  tip: Wymyślony przez dziecko znak „jeszcze dwa razy” budzi mniej protestów niż słowa.
  easier: Miejcie jeden znak, który sobie posyłacie i odsyłacie.
  harder: Połączcie dwa znaki w dłuższą wiadomość.
- id: 30639
  source: '9502e24e'
  title: Spotkajmy się we śnie
  why: Żeby się umówić, trzeba naprawdę porozmawiać, nawet jeśli chodzi o środek nocy.
  steps:
    - 'Przy przygaszonym świetle zapytaj: „Gdzie się dziś spotkamy we śnie?”.'
    - 'Ustal dokładne miejsce: „Plaża jest duża. Obok łódki czy na łódce?”.'
    - Powiedz, czym zamierzasz tam dotrzeć, i zapytaj dziecko o to samo.
    - Ustalcie, kto co zabiera.
    - 'Powtórzcie plan szeptem i powiedz: „Do zobaczenia na miejscu”.'
  tip: Rano przeproś za spóźnienie i zapytaj, co cię ominęło.
  easier: Daj do wyboru dwa miejsca, które dziecko dobrze zna.
  harder: Niech powtórzy wszystkie ustalenia, bo inaczej zabłądzisz.
- id: 30640
  source: 'b6d184e8'
  title: Proszę pisać
  why: Słysząc własne słowa odczytane co do joty, dziecko zauważa, co powiedziało, a co pominęło.
  steps:
    - Usiądź prosto jak w sekretariacie, z ołówkiem w pogotowiu, i zapytaj, do kogo ma być list.
    - Zapytaj, co ta osoba powinna wiedzieć o dzisiejszym dniu.
    - Zapisuj wszystko, łącznie z „yyy” i „tego nie pisz”.
    - Odczytaj list poważnym głosem.
    - Zapytaj, czy adresat będzie wiedział, kto to jest „on” albo gdzie to się działo. Nanieś poprawki i poproś o podpis.
  tip: Wymawiaj każde słowo, które piszesz. Dziecko zwolni do twojego tempa i zacznie myśleć z wyprzedzeniem.
  easier: Podawaj początki do dokończenia, na przykład „Dzisiaj…”.
  harder: Dopiszcie pytanie do adresata i doręczcie list, żeby dostać odpowiedź.
- id: 30641
  source: '533a5c92'
  title: Które z nas to ja?
  why: Żeby wybawić cię z kłopotu, dziecko musi ująć różnice w słowa.
  steps:
    - 'Spójrzcie razem w lustro. Zrób wielkie oczy: podobieństwo jest takie, że już nie wiesz, które z was to ty.'
    - 'Wylicz dowody: „Dwoje oczu, dwoje oczu. Jeden nos, jeden nos. To chyba ja jestem dzieckiem”.'
    - Zapytaj, czy widzi jakąkolwiek różnicę.
    - 'Każdą dokładnie sprawdź i powiedz całym zdaniem: „Racja, masz bardziej kręcone włosy niż ja”.'
    - Po czterech czy pięciu przyznaj z pewnym żalem, że to ty jesteś dorosłą osobą.
  tip: Możesz usłyszeć o swojej twarzy szczere rzeczy. Dziecko jest po prostu dokładne.
  easier: Połóżcie dłonie obok siebie i zapytaj, czyja jest większa.
  harder: Zapytaj o różnice, których w lustrze nie widać.
- id: 30642
  source: 'c0d6155f'
  title: Bzdura czy prawda?
  why: Dziecko ocenia całe zdanie, a potem przebudowuje je tak, żeby miało sens.
  steps:
    - Usiądź przy wannie, na wyciągnięcie ręki. Umówcie się, że na bzdurę się chlapie, a na prawdę kiwa głową.
    - 'Powiedz z poważną miną: „Ryby pływają w morzu”. A potem: „Myję zęby bananem”.'
    - Po chlapnięciu poproś dziecko, żeby naprawiło zdanie.
    - Wypróbuj takie, które są tylko odwrócone, na przykład „Mleko wypiło kota”.
    - Niech dziecko wymyśli kilka, a ty wydawaj wyrok, pluskając jedną ręką.
  tip: Naprawić można na różne sposoby. „Karmię małpę bananem” jest równie dobre.
  easier: Bzdurne słowo dawaj na sam koniec.
  harder: Poproś o dwa różne sposoby naprawienia tego samego zdania.
- id: 30643
  source: '92e795b9'
  title: Kaczka nie zna bajki
  why: Dziecko opowiada dobrze znaną bajkę aktorom, którzy nigdy jej nie słyszeli.
  steps:
    - Uklęknij na wyciągnięcie ręki od siedzącego dziecka. Ogłoś, że dwie zabawki do kąpieli chcą wystawić ulubioną bajkę, i zapytaj którą.
    - Niech dziecko rozda role. Kubek może być domkiem albo łódką.
    - 'Pierwsza zabawka wypływa na środek i szepcze: „Co mam robić? Co mam mówić?”.'
    - 'Zagraj dokładnie to, co powie dziecko, z małym pluskiem. Potem druga zabawka pyta: „Co dalej?”.'
    - Gdy dziecko powie, że to koniec, obie kłaniają się tak nisko, że wpadają do wody.
  tip: Jeśli dziecko od razu przechodzi do najlepszej sceny, zagrajcie najpierw ją.
  easier: Opowiadaj ty, a zabawka niech zapomni tylko najsłynniejszej kwestii.
  harder: Jedna zabawka chce za wcześnie zagrać zakończenie i trzeba jej powiedzieć, co jest przedtem.
