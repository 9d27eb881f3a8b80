- id: 10701
  source: '286df79a'
  title: Podróż kostki lodu
  why: W kilka minut dziecko czuje, jak coś kanciastego i suchego robi się okrągłe, śliskie i znika.
  steps:
    - Opłucz kostkę lodu, włóż ją do miski i niech dziecko znajdzie czubkiem palca jej rogi.
    - Podawajcie ją sobie, trzymając po trzy sekundy, a w przerwach grzejcie ręce w ręczniku.
    - Sprawdźcie znowu rogi. Kto je zabrał?
    - Wlej do miski trochę letniej wody i niech dziecko wyczuje zimne miejsce wokół lodu.
    - Niech co chwilę go dotyka i zawoła, gdy nic już nie zostanie.
  tip: Przy polewaniu bądźcie cicho, bo kostka często głośno pęka.
  easier: Niech popycha ją po misce, bez podnoszenia.
  harder: Niech wytopi dołek samym kciukiem, po kilka sekund naraz.
- id: 10703
  source: '3ca05453'
  title: Zapachowe pary
  why: Dziecko porównuje każdy zapach ze wspomnieniem poprzedniego i nie musi ich nazywać.
  steps:
    - Podrap cytrynę, rozetrzyj zioło i przygotuj mydło. Poproś siedzące dziecko, żeby zamknęło oczy.
    - 'Podsuwaj mu pod nos po jednej rzeczy, w dowolnej kolejności, mówiąc: „Niuch”.'
    - 'Gdy ten sam zapach pojawi się dwa razy z rzędu, dziecko klepie się w kolana i woła: „Para!”.'
    - Niech zerknie i sprawdzi, a potem grajcie dalej.
    - Po trzech parach zamieńcie się miejscami.
  tip: Zawsze odkładaj rzecz i bierz ją od nowa, żeby powtórka trwała tyle samo co zmiana.
  easier: Grajcie tylko cytryną i mydłem.
  harder: Przyspiesz albo trzymaj rzeczy dalej od nosa.
- id: 10704
  source: 'c23bc019'
  title: Lekkie, średnie, ciężkie
  why: Żeby znaleźć środkowe z trzech, trzeba ważyć uważniej niż przy szukaniu najcięższego.
  steps:
    - Po kryjomu włóż do jednej torebki jedną metalową łyżkę, do drugiej trzy, a do trzeciej sześć. Zawiń brzegi.
    - Wyjaśnij, że to drugie śniadania myszy, psa i słonia, ale odpadły z nich karteczki.
    - Niech dziecko podnosi je za górę, po dwie naraz, i ustawi po kolei.
    - Rozpakujcie i sprawdźcie. Odegraj, co powie mysz, jeśli dostanie nie swoje.
  tip: Powolne unoszenie i opuszczanie mówi więcej niż trzymanie bez ruchu.
  easier: Torebkę myszy zostaw pustą.
  harder: Zapakuj dwie, trzy i cztery łyżki.
- id: 10706
  source: 'eac9a44e'
  title: Z pleców na kartkę
  why: Linia wchodzi przez plecy dziecka, a wychodzi przez rękę.
  steps:
    - Posadź dziecko przed sobą z kartką i kredką. Pomyśl o czymś prostym, na przykład o domku.
    - Narysuj mu palcem na plecach pierwszą linię i poczekaj, aż narysuje to, co poczuło.
    - Prześlij resztę, linia po linii, bez podglądania.
    - Narysuj obok to, o co ci chodziło, i pośmiejcie się, ile zmieniło się po drodze.
  tip: Zanim palec ruszy, zatrzymaj go na sekundę na początku każdej linii.
  easier: Wysyłaj pojedyncze znaki, na przykład krzyżyk albo trzy kropki.
  harder: Niech zgadnie, co to, zanim dotrze ostatnia linia.
- id: 10707
  source: '202fa6f9'
  title: Ręko, zapamiętaj
  why: Mięśnie potrafią zapamiętać pozycję, której oczy nigdy nie widziały.
  steps:
    - Dziecko siedzi z zamkniętymi oczami. Delikatnie ułóż mu jedną rękę w jakiejś pozie.
    - 'Powiedz: „Ręko, zapamiętaj” i zostaw ją tak, licząc do trzech.'
    - Niech dziecko ją opuści i wytrzęsie, aż wszystko jej się pomiesza.
    - Poproś rękę, żeby wróciła na miejsce, i pozwól dziecku spojrzeć. Pokaż palcami, ile zabrakło.
  tip: Bawcie się przy ścianie i trzymaj palec tam, gdzie była dłoń.
  easier: Wybierz rękę prosto w górę albo w bok i pomiń wytrząsanie.
  harder: Poproś, żeby tę pozę powtórzyła druga ręka.
- id: 10708
  source: '65744922'
  title: Żywy kompas
  why: Dziecko orientuje się w pokoju, wyczuwając, o ile się obróciło.
  steps:
    - Usiądźcie na środku pustej podłogi i wybierzcie po jednym punkcie na każdej ścianie.
    - Dziecko siada przodem do drzwi i zamyka oczy.
    - Trzymając je za ramiona, pomóż mu powoli obrócić się na pupie o część koła.
    - 'Zapytaj: „Co masz przed nosem?” i pozwól spojrzeć.'
    - Następnym razem niech wskaże drzwi, gdziekolwiek teraz są.
  tip: Jeśli pomaga sobie światłem z okna albo twoim głosem, pogratuluj. Żeglarze robili podobnie.
  easier: Róbcie tylko ćwierć obrotu.
  harder: Obróć dziecko w jedną stronę, a potem trochę z powrotem.
- id: 10709
  source: '53f6ab76'
  title: Nos wyłączony, nos włączony
  why: Duża część smaku to tak naprawdę zapach, a dziecko może złapać chwilę, w której się pojawia.
  steps:
    - Usiądźcie z dojrzałym owocem, który dziecko lubi, rozgniecionym na gładko.
    - Poproś, żeby wyłączyło sobie nos, lekko go ściskając, i oddychało ustami.
    - Dziecko zlizuje odrobinę z łyżeczki i mówi, co czuje. Może coś słodkiego, ale co?
    - 'Powiedz: „Włącz nos!”. Niech go puści i zrobi wydech.'
    - Zapytaj, co się właśnie pojawiło.
  tip: Największe wrażenie robi truskawka albo mango. Zostaw tę zabawę na dzień bez kataru.
  easier: Najpierw spróbuj ty i zareaguj z rozmachem.
  harder: Niech spróbuje odróżnić dwa owoce z zamkniętymi oczami i wyłączonym nosem.
- id: 10711
  source: '5c918fea'
  title: Skaczący kciuk
  why: Dziecko odkrywa, że każde z jego oczu przez cały czas widziało co innego.
  steps:
    - Niech dziecko zasłoni jedno oko i wyciągnie drugą rękę z kciukiem w górze.
    - Stań kilka kroków dalej i poproś, żeby schowało twój nos za kciukiem.
    - Kciuk ani drgnie, a dłoń przesuwa się na drugie oko.
    - Oskarż kciuk o skakanie. Niech dziecko zmienia oczy i przyłapie go na gorącym uczynku.
    - Niech przysunie kciuk do twarzy. Czy skacze dalej?
  tip: Kciukowi łatwiej ustać, gdy łokieć opiera się na kolanie.
  easier: Ty zasłaniasz dziecku oczy na zmianę, a ono pilnuje kciuka.
  harder: Niech kciuk przeskoczy dokładnie z jednego dalekiego okna na sąsiednie.
- id: 10712
  source: 'f82fb815'
  title: Poznaj swój kamień
  why: Kamienie wydają się podobne, dopóki palce dobrze nie poznają jednego z nich.
  steps:
    - Zbierzcie cztery kamienie podobnej wielkości. Niech dziecko przygarnie jeden i da mu imię.
    - Daj mu minutę na zapoznanie. Czy kamień ma dołek, kant, gładki brzuszek?
    - Usiądźcie na ziemi. Wkładaj dziecku kamienie po kolei do rąk trzymanych za plecami.
    - Ono mówi „obcy”, dopóki nie wróci jego własny.
    - Poproś, żeby pokazało, po czym go poznało.
  tip: Jego kamień będzie ciepły od trzymania, więc w tym czasie ogrzej w dłoniach pozostałe.
  easier: Weźcie dwa kamienie o całkiem różnych kształtach.
  harder: Raz podaj wszystkie oprócz tego właściwego.
- id: 10713
  source: '2fa2e5db'
  title: Stop, bo się przeleje
  why: Napełniana butelka śpiewa coraz wyżej, więc uszy poznają, dokąd sięga woda.
  steps:
    - Uklęknij przy wannie i lej z niej wodę do butelki cienką strużką. Dziecko siedzi, patrzy i słucha.
    - Zaśpiewajcie razem ten dźwięk, od niskiego po piskliwy.
    - Opróżnij butelkę i lej znowu, a dziecko niech zamknie oczy.
    - Woła „Stop!” tak blisko końca, jak się odważy. Jeśli za późno, woda poleje mu się na stopy.
    - Zaznacz poziom palcem i zobaczcie, czy następnym razem będzie lepiej.
  tip: Celuj w środek. Woda spływająca po ściance nie śpiewa.
  easier: Oczy zostają otwarte, a ty zasłaniasz dłonią górę butelki.
  harder: Poproś o dokładnie pół butelki.
- id: 10714
  source: '7c404548'
  title: Ile ptaszków usiadło?
  why: Dziecko się przekona, że niektóre kawałki skóry umieją liczyć, a inne tylko zgadują.
  steps:
    - 'Przyłóż do pleców dziecka jednocześnie jeden, dwa albo trzy rozstawione palce: „Ile ptaszków?”.'
    - Po kilku rundach posadź je ciasno obok siebie.
    - Gdy powie „jeden”, pokaż mu dłoń w tym samym układzie.
    - Posadź tę samą gromadkę na jego dłoni, gdy ma zamknięte oczy. Dłoń nie da się nabrać!
    - Niech teraz ono nabierze twoje plecy.
  tip: Powiedz od razu, że żadne plecy tego nie umieją. Wtedy pomyłki są całą zabawą.
  easier: Sadzaj jednego ptaszka albo dwa, daleko od siebie.
  harder: Sprawdźcie rękę, łydkę i podeszwę. Która liczy najlepiej?
- id: 10716
  source: 'da725a0a'
  title: Kątem oka
  why: Dziecko widzi dużo szerzej niż tylko tam, gdzie patrzy.
  steps:
    - Uklęknij za siedzącym dzieckiem i wskaż mu coś na wprost, w co ma się wpatrywać.
    - Zrób z dwóch palców zajączka i na wyciągniętej ręce podkradaj się nim zza ucha dziecka.
    - 'Gdy tylko coś mignie, dziecko woła: „Zając!”. Zastygnij, żeby mogło się obrócić i zobaczyć, jak daleko z tyłu on jest.'
    - Spróbuj z drugiej strony i z góry.
    - Sprawdźcie, czy zając podejdzie dalej, gdy strzyże uszami, czy gdy nimi nie rusza.
  tip: Szeleść oboma rękawami, bo dziecko usłyszy, z której strony jest zając.
  easier: Machaj całą dłonią.
  harder: Podchodź, aż dziecko powie, ile uszu sterczy.
- id: 10717
  source: '72ea6c06'
  title: Ręce same fruną
  why: Po długim pchaniu mięśnie pracują dalej same, a od środka wygląda to na czary.
  steps:
    - Uklęknij przed dzieckiem, które stoi z prostymi rękami wzdłuż ciała.
    - Ustaw otwarte dłonie tuż przy jego dłoniach, od zewnątrz, jak dwie ściany.
    - Niech rozpycha ściany, a wy liczcie razem na głos do dwudziestu pięciu.
    - 'Powiedz: „A teraz luźno” i zabierz dłonie.'
    - Patrzcie, jak skrzydła się unoszą. Zapytaj, kto je podnosi.
  tip: Nie mów, czego się spodziewać. Jeśli nic się nie dzieje, łokcie były pewnie ugięte.
  easier: Niech pcha do piętnastu i tylko zauważy, jakie lekkie są ręce.
  harder: Niech pcha tylko jedną ręką i porówna obie.
- id: 10718
  source: '292f5f64'
  title: Sarnie uszy
  why: Dzięki złożonym dłoniom dziecko może kierować słuchem tak jak wzrokiem.
  steps:
    - Pokaż, jak przyłożyć dłonie za uszami i lekko odgiąć je do przodu.
    - Stań kilka kroków dalej i rób równe „szszsz”, a dziecko niech zakłada i zdejmuje duże uszy.
    - Niech odwróci dłonie do tyłu. Co się dzieje z twoim głosem i co słychać zamiast niego?
    - Paście się jak dwie sarny, co jakiś czas unosząc głowy i kierując uszy na szumiące drzewo.
  tip: Palce muszą być ściśle złączone, bez szpary przy głowie.
  easier: Pożycz swoje dłonie, będą z nich większe uszy.
  harder: Znajdźcie dźwięk tak cichy, że słyszą go tylko sarnie uszy.
- id: 10719
  source: '22c10150'
  title: Żywy aparat
  why: Na widok, który trwa tylko trzy sekundy, patrzy się wyjątkowo uważnie.
  steps:
    - Postaw dziecko przy czymś ciekawym, na przykład przy mchu na murze. Jest aparatem, a powieki to migawka.
    - Gdy stoi w miejscu z zamkniętą migawką, delikatnie obróć mu ramiona i wyceluj.
    - 'Dotknij jego głowy i powiedz: „Pstryk”. Dziecko otwiera oczy, a gdy doliczysz do trzech, zamyka.'
    - Zapytaj, co jest na zdjęciu, także o kolory i o to, co w rogach.
    - Zróbcie po trzy zdjęcia i wybierzcie ujęcie dnia.
  tip: Po wielkim zbliżeniu zrób daleki widok. Taki przeskok zaskakuje.
  easier: Migawka zostaje otwarta, gdy dziecko opowiada.
  harder: Zróbcie to samo zdjęcie dwa razy i znajdźcie coś, czego nie było na pierwszym.
- id: 10720
  source: '81756976'
  title: Miejsce dla pingwina
  why: Rzeczy w tym samym pokoju wydają się cieplejsze albo chłodniejsze, zależnie od tego, z czego są.
  steps:
    - Powiedz dziecku, że jego dłoń to stęskniony pingwin, który szuka najzimniejszego miejsca do siedzenia.
    - Niech wypróbuje metalową pokrywkę, książkę i sweter.
    - Poproś, żeby ułożyło je od najbardziej lodowatego do najprzytulniejszego.
    - Podrepczcie po pokoju, omijając grzejniki, i poszukajcie czegoś jeszcze zimniejszego.
    - Niech pingwin posiedzi, aż doliczycie do dwudziestu. Co się stało z jego lodem?
  tip: Wierzch dłoni ocenia to lepiej niż jej wnętrze.
  easier: Porównajcie tylko pokrywkę i sweter.
  harder: Niech przed dotknięciem zgadnie, gdzie w rzędzie jest miejsce nowej rzeczy.
- id: 10722
  source: 'd11b5b01'
  title: Ekipa w stopach
  why: Nawet stanie w miejscu jest pełne drobnych ruchów, na które dziecko nigdy nie zwróciło uwagi.
  steps:
    - Stańcie boso na wolnej przestrzeni. Powiedz, że w każdej stopie pracuje mała ekipa, która trzyma dziecko w pionie.
    - Asekuruj je rękami. Niech patrzy przed siebie, stoi nieruchomo i wyczuwa drgnięcia.
    - Poproś, żeby leciutko pochyliło się do przodu. Kto teraz pracuje? Palce!
    - Niech odchyli się trochę do tyłu, potem w bok, i powie, którą ekipę wezwano.
    - Niech się położy i popatrzy na twoje kostki, gdy ty próbujesz.
  tip: Przy złączonych stopach ekipa ma dużo więcej roboty.
  easier: Niech patrzy w dół i obserwuje, jak palce chwytają podłogę.
  harder: Niech uniesie jedną stopę i poczuje, jak cała ekipa wpada w popłoch.
- id: 10723
  source: 'f9caa154'
  title: Uścisk od jednego do pięciu
  why: Między „lekko” a „mocno” jest kilka stopni i dziecko może poznać każdy z nich.
  steps:
    - 'Weźcie się za ręce. Ściśnij najlżej, jak umiesz: „To jest jeden”.'
    - Pokaż mocną, ale przyjemną piątkę, a potem przejdź po kolei przez liczby pomiędzy.
    - Wyślij tajemniczy uścisk i niech dziecko poda jego numer.
    - Teraz ono wysyła, a ty zgadujesz.
    - Na koniec razem powoli zmniejszajcie uścisk, aż nie będzie wiadomo, czy jeszcze jest.
  tip: Podaj dwa palce. Mała dłoń obejmie je w całości.
  easier: 'Ustalcie tylko trzy stopnie: mały, średni i duży.'
  harder: Poproś, żeby oddało uścisk dokładnie o jeden mocniejszy.
- id: 10725
  source: '644b938f'
  title: Telefon ze stołu
  why: Dźwięk za cichy, żeby przebyć powietrze, potrafi zadudnić w drewnie.
  steps:
    - Usiądźcie na dwóch końcach stołu. Poskrob od spodu tak cicho, żeby dziecko nie słyszało.
    - Niech przyłoży ucho do blatu, a ty zrób dokładnie to samo.
    - 'Przedstaw trzech rozmówców: skrobanie to mysz, lekkie stukanie to kura, a pocieranie to wąż.'
    - 'Zrób jeden z trzech dźwięków i zapytaj: „Kto dzwoni?”.'
    - Teraz ty przyłóż ucho i odbierz telefon.
  tip: Umówcie się, że używacie tylko opuszek. Dla ucha na blacie uderzenie jest bardzo głośne.
  easier: Dziecko unosi kciuk, gdy cokolwiek usłyszy.
  harder: Niech zadzwoni cała trójka z rzędu. Trzeba wymienić ich po kolei.
- id: 10727
  source: 'fc23106d'
  title: Którędy w dół?
  why: Kostki wyczuwają spadek, którego prawie nie widać, a strużka wody pokazuje, czy miały rację.
  steps:
    - Na lekko pochyłej alejce stańcie przodem pod górę, a potem w dół. Kiedy palce dziecka wciskają się w czubki butów?
    - Przejdźcie na odcinek, który wygląda na prawie płaski.
    - Niech dziecko obraca się w różne strony, pyta stóp i wskaże, dokąd popłynie woda.
    - Niech wyleje trochę i idzie za pełznącą strużką.
    - Przyznajcie punkt stopom albo wodzie i znajdźcie suche miejsce na następną rundę.
  tip: Większość alejek jest lekko pochylona, żeby spływał z nich deszcz, więc odpowiedź często brzmi „w bok”.
  easier: Zostańcie przy spadkach, które widać.
  harder: Poszukajcie miejsca tak równego, że woda nie może się zdecydować.
- id: 10728
  source: 'fdc9485a'
  title: Tropiciel kroków
  why: Z kilku skrzypnięć i szurnięć dziecko odtwarza całą trasę.
  steps:
    - Dziecko siedzi z zamkniętymi oczami, a ty stoisz obok.
    - Przejdź w jakieś miejsce w pokoju, poklep tam coś i wróć.
    - 'Powiedz: „Ja tu cały czas stoję”.'
    - 'Dziecko udowadnia, że nie: idzie twoją trasą i klepie różne rzeczy, aż któraś zabrzmi tak samo.'
    - Następnym razem dodaj podskok albo szurnięcie, które też trzeba powtórzyć.
  tip: Na początek dobrą podpowiedzią jest przejście z dywanu na twardą podłogę.
  easier: Zostań na miejscu, aż dziecko cię wskaże.
  harder: Przed powrotem odwiedź trzy miejsca.
- id: 10730
  source: 'c739ec49'
  title: Poplątane palce
  why: Gdy dłonie są skrzyżowane, oczom mylą się palce, ale dotykowi nie.
  steps:
    - Wskaż jeden palec dziecka, nie dotykając go, i poproś, żeby nim poruszało. Łatwizna.
    - Pokaż, jak skrzyżować nadgarstki, zwrócić dłonie ku sobie i spleść palce.
    - 'Wskaż znowu i przywitaj palec, który się zgłosi: „Nie ty!”.'
    - Teraz dotknij właściwego i zobacz, jak od razu się budzi.
    - Poplącz własne dłonie i myl się beznadziejnie.
  tip: Najłatwiej mylą się palce środkowe i serdeczne.
  easier: Splećcie palce bez krzyżowania nadgarstków.
  harder: Jeśli to wygodne, niech dziecko przekręci splecione dłonie do środka i w górę, pod brodę.
- id: 10732
  source: '8dbdbb4e'
  title: Dom w dwóch palcach
  why: Dalekie rzeczy zajmują w oku bardzo mało miejsca, więc dziecko staje się olbrzymem.
  steps:
    - Stańcie na równym terenie w parku, plecami do słońca. Niech dziecko zasłoni jedno oko i zmieści daleki dom między palcem a kciukiem.
    - Poproś, żeby pokazało, jaki jest duży. Nie większy od groszku!
    - Niech zerwie kilka drzew i schowa je do kieszeni.
    - Cofaj się po kilka kroków, cały czas na widoku, aż twoja głowa zmieści się między palcami. Piśnij, gdy ją ściśnie.
    - Idź w stronę dziecka, aż palce będą musiały się rozsunąć.
  tip: Im bliżej twarzy jest dłoń, tym więcej da się nią podnieść.
  easier: Niech zasłania rzeczy całą dłonią.
  harder: Niech ustawi płaską dłoń tak, żeby ktoś w oddali zdawał się po niej iść.
- id: 10733
  source: '0edafa78'
  title: Dłonie nie do pary
  why: Dziecko zmienia odcień własnej dłoni, a potem uważnie patrzy, jak kolor wraca.
  steps:
    - W dobrym świetle niech dziecko położy dłonie obok siebie, wnętrzem do góry. Ustalcie, że są do pary.
    - Jedna jedzie na wakacje, wysoko nad głowę, a druga zwisa. Zaśpiewajcie całą piosenkę.
    - 'Zawołaj: „Do domu!” i znów zestawcie dłonie. Która jest bledsza? Czy dziecko czuje też różnicę?'
    - Patrzcie dalej, aż dziecko powie, że znów są do pary.
    - Gdy stoi tyłem, wyślij w górę jedną swoją dłoń, a potem pokaż obie. Czy pozna, która wyjeżdżała?
  tip: Różnicę widać tylko przez kilka sekund, więc patrzcie od razu.
  easier: Niech naciśnie twój paznokieć, puści i zobaczy, jak wraca kolor.
  harder: Patrzcie na wierzch dłoni i sprawdźcie, na której schowały się żyły.
- id: 10735
  source: '98f8b3fd'
  title: Morze w kubku
  why: Puste rzeczy, tak jak muszla, zbierają cichy szum pokoju, a każda brzmi trochę inaczej.
  steps:
    - 'Usiądź, przysuń pusty kubek do ucha i zrób zdumioną minę: „Tam jest morze!”.'
    - Niech dziecko posłucha, trzymając kubek lekko odchylony od głowy.
    - Pokaż, jak powoli go odsuwać i przysuwać, żeby powstały fale.
    - Niech wypróbuje pojemnik i rolkę. Które morze jest najgłębsze? Co bardziej przypomina wiatr?
    - Wepchnij do kubka skarpetkę i daj posłuchać jeszcze raz. Kto wypił morze?
  tip: Usiądźcie blisko czegoś, co buczy, na przykład lodówki, i umówcie się, że nikt nie mówi do rolki.
  easier: Użyj tylko kubka i potrzymaj go dziecku.
  harder: Daj kubek do jednego ucha, a pojemnik do drugiego i zapytaj, po której stronie dźwięk jest wyższy.
- id: 10737
  source: '92a227b2'
  title: Czapka widmo
  why: Skóra dalej czuje czapkę, której już nie ma, a przestaje czuć tę, która została.
  steps:
    - Stań za dzieckiem i włóż mu lekką, luźną czapkę.
    - Poklepuj ją dookoła i w trakcie albo po cichu ją zdejmij, albo zostaw.
    - 'Policz do pięciu i zapytaj: „Czapka czy widmo?”.'
    - Dziecko musi odpowiedzieć, nie ruszając głową, z rękami na kolanach.
    - Teraz niech sięgnie i sprawdzi.
  tip: Trzymajcie się z dala od luster i uważaj na swój cień.
  easier: Zdejmuj czapkę wyraźnie, bez poklepywania.
  harder: Zapytaj, czy czapka jest zsunięta do przodu, do tyłu, czy na bok.
- id: 10739
  source: 'c81427eb'
  title: Nocny lot
  why: Dziecko wyczuwa tor ruchu samym barkiem i łokciem.
  steps:
    - Usiądźcie razem. Dłoń dziecka leży na wierzchu twojej jako pasażer.
    - Gdy zamknie oczy, wystartuj i zatocz duże, powolne koło.
    - Wyląduj i poproś, żeby narysowało trasę w powietrzu.
    - Poleć zygzakiem, po kwadracie albo po schodkach.
    - 'W ostatnim locie zawiśnij i zapytaj: „Jesteśmy wyżej czy niżej niż twój nos?”.'
  tip: Poproś o ciężką, śpiącą rękę, bo pasażerowie lubią przejmować stery.
  easier: Lataj tylko w górę i w dół albo na boki.
  harder: Zabierz obie dłonie dziecka, każdą inną trasą.
- id: 10740
  source: '650067f6'
  title: Mapa brzęczenia
  why: Głos wprawia w drżenie różne części ciała, a opuszki mogą go śledzić.
  steps:
    - Niech dziecko mruczy długie „mmm” i lekko dotyka twarzy, szukając, gdzie brzęczy najmocniej.
    - Teraz niskie „aaa”. Brzęczenie się przeniosło! Sprawdźcie klatkę piersiową.
    - Zobaczcie, dokąd pójdzie przy wysokim, cienkim „iii”.
    - Sprawdźcie czubek głowy, plecy i kolana. Jak daleko dociera?
    - Niech dziecko zbada ciebie. Czy twoje brzęczenie mieszka w tych samych miejscach?
  tip: Ledwo złączone wargi mrowią dużo mocniej niż zaciśnięte.
  easier: Ty wydajesz dźwięki, a dziecko dotyka.
  harder: Przejdźcie od niskiego dźwięku do wysokiego i śledźcie brzęczenie dłonią.
- id: 10741
  source: '9cc0ce55'
  title: Cienie dotykają się pierwsze
  why: Cienie mają miękkie brzegi, a dziecko może przyłapać dwa, jak się ku sobie wyciągają.
  steps:
    - W słoneczny ranek albo pod wieczór stańcie na gładkiej alejce w parku, plecami do słońca.
    - Niech dziecko trzyma dłoń tuż nad ziemią i powoli ją unosi. Kiedy ostre palce cienia robią się puchate?
    - Unieście wysoko po jednej pięści i zbliżajcie je jak najwolniej, patrząc tylko na ziemię.
    - Dziecko woła „Stop!”, gdy jeden cień się wybrzuszy i połączy z drugim.
    - Nie ruszajcie się i spójrzcie na prawdziwe pięści. Wciąż jest między nimi przerwa!
  tip: Im dalej od dłoni pada cień, tym większe wybrzuszenie. Najlepiej widać je na jasnym chodniku.
  easier: Pięść dziecka się nie rusza, a skrada się twoja.
  harder: Znajdźcie najostrzejszą i najbardziej puchatą część cienia drzewa i ustalcie, co którą rzuca.
- id: 10742
  source: '349edd09'
  title: Nogi ziemskie, nogi księżycowe
  why: Ciało szybko przywyka do ciężaru, a gdy ten znika, czuje się dziwnie lekkie.
  steps:
    - Włóż do plecaka trzy albo cztery cienkie książeczki i pomóż swojej kosmicznej załodze założyć obie szelki.
    - Niech dziecko przez parę minut człapie po pokoju, czasem lekko podskakując.
    - Zapytaj, gdzie najbardziej czuje ciężar.
    - 'Odlicz do zera, zdejmij plecak i ogłoś: „Jesteś na Księżycu. Skacz!”.'
    - Niech sadzi susy i powie, kiedy wróci Ziemia.
  tip: Lekkość trwa tylko kilka sekund, więc poluzuj szelki, żeby start był szybki. Z plecakiem dziecko powinno bez trudu stać prosto.
  easier: Niech przytuli książki, a potem je odda i poczuje, jak unoszą się ręce.
  harder: Wyjmij jedną książkę albo tylko udawaj i zapytaj, jak było.
