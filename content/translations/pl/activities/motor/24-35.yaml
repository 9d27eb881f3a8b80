- id: 20501
  source: '43cf05bc'
  title: Gadająca bramka
  why: Gdy bramka się odzywa, wiadomo, w którą stronę kopać.
  steps:
    - Połóż piłkę przy stopach dziecka i stań w rozkroku dwa kroki dalej.
    - 'Powiedz ponuro: „Jestem bramką i przez cały dzień nikt do mnie nie trafił”.'
    - Niech kopie tyle razy, ile trzeba.
    - Gdy piłka przeleci między nogami, odtańcz taniec radości na sztywnych nogach.
    - Obróć się tam, gdzie stanęła piłka, i znów posmutniej.
  tip: Przed każdym strzałem zatrzymaj piłkę. Na toczącą się łatwo nadepnąć.
  easier: Podrepcz tam, dokąd leci piłka.
  harder: Stań dalej i poproś o strzał drugą nogą.
- id: 20502
  source: '3f1c5719'
  title: Kręgle z butelek
  why: Do zbicia kręgli potrzeba mocnego pchnięcia, a do ich ustawienia bardzo lekkiej ręki.
  steps:
    - 'Postaw blisko siebie trzy puste butelki i niech sobie plotkują: „Bla, bla, bla”.'
    - Posadź dziecko trzy kroki dalej, z piłką leżącą przed nim na podłodze.
    - Niech pchnie ją obiema rękami.
    - 'Każda przewrócona butelka stęka: „Uch!”, a te, które stoją, gadają dalej.'
    - Gdy wszystkie padną, nacieszcie się ciszą, a potem niech dziecko je ustawi.
  tip: Najlepszym torem jest przedpokój, bo ściany zawracają zbłąkaną piłkę.
  easier: Weźcie największą piłkę i turlajcie z odległości jednego kroku.
  harder: Rozstaw butelki szerzej i pytaj, w którą dziecko celuje.
- id: 20503
  source: '48cd179a'
  title: Obiad w zoo
  why: Każde zwierzę inaczej dźwiga swoje ciało, a dziecko może wypróbować wszystkie sposoby.
  steps:
    - 'Stań po drugiej stronie pokoju. Karmisz zwierzęta w zoo, więc zawołaj: „Niedźwiedzie, obiad!”.'
    - Pokaż kilka kroków na dłoniach i stopach, a potem niech twój niedźwiedź przyczłapie po rybę na niby.
    - Przejdź na drugą stronę i zawołaj pingwiny, które drepczą na prostych nogach.
    - Potem kolej na żaby, które kucają i skaczą.
    - Zapytaj, kto jeszcze nie jadł i jak to zwierzę chodzi.
  tip: Niech trasa ma około pięciu kroków. Niedźwiedzi chód zaskakująco męczy.
  easier: Zostańcie przy jednym zwierzęciu i idźcie razem.
  harder: Zmień zwierzę w połowie drogi.
- id: 20504
  source: '85efb6da'
  title: Cyrkowa lina
  why: Gdy idzie się po linii, szeroko stawiane kroki malucha robią się coraz węższe.
  steps:
    - Przyklej na podłodze krótkie paski taśmy jeden za drugim. Linia ma mieć około sześciu kroków i jeden zakręt.
    - Zapowiedz niewidzialnej publiczności wielką gwiazdę chodzenia po linie.
    - Niech dziecko rusza z rozłożonymi rękami.
    - 'Przy każdym zachwianiu szepcz: „Oooch”, a na końcu bij brawo.'
    - Zapytaj, dokąd ma biec lina, i doklej kawałek. Po występie odklej całą taśmę.
  tip: Większość dwulatków idzie jedną nogą po linii, a drugą obok. Publiczność też to uwielbia.
  easier: Przyklej dwie linie i idźcie między nimi.
  harder: W połowie drogi trzeba stanąć, dotknąć podłogi i iść dalej.
- id: 20505
  source: '4420c591'
  title: Górą, dołem, dookoła
  why: Cały tor przeszkód to ty, więc dziecko na zmianę przekracza, czworakuje i biegnie.
  steps:
    - Wybierzcie ścianę, która będzie domkiem. Usiądź kilka kroków od niej z wyciągniętymi nogami.
    - 'Zawołaj: „Górą!”, a dziecko przechodzi nad twoimi nogami.'
    - 'Stań na czworakach i zawołaj: „Dołem!”.'
    - 'Zwiń się jak głaz i zawołaj: „Dookoła!”.'
    - 'Krzyknij: „Do domku!” i niech pędzi klepnąć ścianę.'
  tip: Przez kilka okrążeń nie zmieniaj kolejności. Cała frajda w tym, żeby zdążyć, zanim zmienisz kształt.
  easier: Jedna przeszkoda na jedno okrążenie.
  harder: Ustaw się bez słowa i niech dziecko samo wymyśli, jak cię pokonać.
- id: 20506
  source: 'a2d91238'
  title: Grzanka gotowa!
  why: Łatwiej odbić się z obu nóg naraz, gdy jest się czego przytrzymać.
  steps:
    - Uklęknij i wyciągnij ręce po obu stronach dziecka. Jesteś tosterem.
    - Niech oprze dłonie na twoich przedramionach i opuści się, uginając kolana.
    - 'Tykaj cicho, pociągnij nosem i zawołaj: „Pyk!”.'
    - Gdy skacze, nie ruszaj rękami i cofnij brodę.
    - Posmaruj grzankę dłonią jak masłem albo uznaj, że trzeba ją dopiec.
  tip: Odrywanie jednej stopy po drugiej to etap po drodze. Posłuchaj, kiedy dwa tupnięcia zleją się w jedno.
  easier: Obejmij dziecko na wysokości żeber i odrobinę je unieś.
  harder: Niech wyskakuje bez trzymania się tostera.
- id: 20507
  source: 'a34f8779'
  title: Myszki pod piętami
  why: Ustać na palcach jest trudniej, niż się na nie wspiąć, a myszki dają powód, żeby wytrzymać.
  steps:
    - Postaw bose dziecko z dłońmi opartymi o ścianę i kucnij za nim.
    - 'Podbiegnij palcami do jego pięt: „Pi, pi! Możemy przejść?”.'
    - Gdy pięty się uniosą, przebiegnij pod nimi.
    - 'Zawołaj: „Już!”, żeby mogło je opuścić.'
    - Następnym razem przyprowadź bardzo starą, bardzo powolną mysz.
  tip: Jeśli dziecko podnosi całą stopę, postukaj wysoko w ścianę i poproś, żeby tam sięgnęło.
  easier: Wysyłaj tylko szybkie myszki.
  harder: Niech odejdzie od ściany na palcach, a myszki za nim.
- id: 20508
  source: '7b840741'
  title: Otwórz sejf
  why: 'Chwycić, przekręcić, puścić i znów chwycić: tak samo odkręca się słoik.'
  steps:
    - Wyciągnij mocno zaciśniętą pięść. To sejf pełen skarbów, a sterczący kciuk drugiej ręki to pokrętło.
    - Niech dziecko się przekona, że siłą sejfu nie otworzy.
    - Pokaż, jak lekko obracać palce wokół pokrętła, i kląskaj językiem przy każdym obrocie.
    - Po trzech kliknięciach sejf otwiera się ze skrzypieniem.
    - Wręcz to, co było w środku, na przykład buziaka albo niewidzialnego kotka.
  tip: Milcz przy ciągnięciu i szarpaniu, a dziecko szybko odkryje, który ruch klika.
  easier: Otwieraj po jednym obrocie.
  harder: Potrzebne są dwa obroty w jedną stronę i dwa w drugą.
- id: 20509
  source: 'ef24a82d'
  title: Wyżymamy chmurę
  why: Wykręcanie wydobywa wodę, która zostaje po samym ściskaniu.
  steps:
    - Usiądź przy wannie i daj dziecku zwiniętą, ociekającą myjkę.
    - Trzymaj pod spodem kubek, a dziecko niech wyciśnie, ile się da.
    - 'Posłuchaj chmury: „Tam się jeszcze chowa deszcz”.'
    - Przytrzymaj mocno jeden koniec, a dziecko niech kręci i kręci drugim.
    - Policzcie razem ostatnie krople i wylejcie wodę z kubka z powrotem na chmurę.
  tip: Dla małych rąk najlepsza będzie najcieńsza, najstarsza myjka w domu.
  easier: Zrób za dziecko kilka pierwszych obrotów.
  harder: Dziecko trzyma oba końce i kręci nimi w przeciwne strony.
- id: 20510
  source: '3c4da929'
  title: Kto śpi w książeczce?
  why: Przewracając kilka kartek naraz, można kogoś przegapić, więc każda zaczyna się liczyć.
  steps:
    - Urwij trzy kawałki papieru wielkości dłoni i wsuń je między różne strony książeczki.
    - Szepnij, że położyły się tam spać trzy małe śpioszki.
    - Niech dziecko unosi róg i przewraca po jednej kartce.
    - Gdy zbliża się do śpioszka, cicho pochrapuj.
    - Każdemu powiedzcie „dobranoc” i niech dziecko przykryje go kartką jak kołderką.
  tip: Wsuń palec pod górny róg, żeby odrobinę unieść następną kartkę.
  easier: Weź książeczkę z tekturowymi stronami.
  harder: Wybierz książkę z cienkimi kartkami i niech dziecko trzyma ją na własnych kolanach.
- id: 20511
  source: '46c2f30e'
  title: Co strona, to ruch
  why: Dziecko na zmianę rusza całym ciałem i ostrożnie pracuje palcami.
  steps:
    - Połóż na podłodze, z boku pokoju, książeczkę pełną ludzi albo zwierząt.
    - Poproś dziecko, żeby przewróciło tylko jedną kartkę.
    - 'Znajdźcie na obrazku kogoś w ruchu: „Ona skacze! My też tak umiemy?”.'
    - Poruszajcie się tak aż do przeciwnej ściany i z powrotem.
    - Uklęknijcie, podmuchajcie na palce, żeby się uspokoiły, i niech dziecko przewróci następną kartkę.
  tip: Obrazek, na którym nic się nie dzieje, też się przyda. Zostańcie drzewami i złapcie oddech.
  easier: Ruszajcie się w miejscu, a każdą kartkę lekko dziecku unieś.
  harder: Niech samo wybierze postać i wymyśli, jak ona się rusza.
- id: 20512
  source: '75244f85'
  title: O dwa stopnie wyżej
  why: Na każdym stopniu jedna noga dźwiga całe ciało, a w nagrodę można cię przerosnąć.
  steps:
    - Na dywanie, wzdłuż pustej ściany, połóż obok siebie cienką, twardą poduszkę i grubą, jak dwa schodki.
    - 'Usiądź prosto tuż obok i zagrzmij: „Halo, tam na dole!”.'
    - Niech dziecko wejdzie na cienką, a potem na grubą. Asekuruj je dłońmi w pasie.
    - 'Z każdym stopniem kul się coraz bardziej, aż zapiszczysz: „Halo, tam na górze!”, a dziecko zdoła pogłaskać cię po głowie.'
    - Gdy się obróci i zacznie schodzić, rośnij z powrotem.
  tip: Poklep nogę, która nigdy nie idzie pierwsza, i zapytaj, czy też chce spróbować.
  easier: Podaj przedramię jako poręcz.
  harder: Niech wejdzie, nie dotykając ani ściany, ani ciebie.
- id: 20514
  source: '9d2edbf4'
  title: Biegiem przez kurtynę
  why: Gdy jest przez co się przebić, dziecko pędzi ile sił do samego końca.
  steps:
    - Na otwartym trawniku trzymaj z boku zwisający mały ręcznik, górnym brzegiem na wysokości piersi dziecka.
    - Niech dziecko stanie dziesięć kroków dalej i grzebie nogą w ziemi.
    - Gdy szarżuje, rób językiem werble.
    - Nie puszczaj ręcznika. Gdy dziecko go dotknie, odsuń go zamaszyście i zakręć się jak od podmuchu.
    - Nadstaw go znowu do biegu powrotnego.
  tip: Za ręcznikiem zostaw tyle samo wolnego miejsca co przed nim. Hamulce przychodzą później niż prędkość.
  easier: Niech najpierw przejdzie powoli i poczuje, jak ręcznik ustępuje.
  harder: Gdy już ruszy, przesuń się o kilka kroków w bok.
- id: 20515
  source: '751212d8'
  title: Kura zaspała
  why: W każdym kursie mieści się bieg, przysiad i szybki zwrot.
  steps:
    - Usiądź na podłodze jako senna kura. Sześć zwiniętych skarpetek wokół ciebie to jajka.
    - Pokaż dziecku kąt po drugiej stronie pokoju. Tam będzie jego gniazdo.
    - Przyśnij, a ono niech podbiegnie, zabierze jedno jajko i ucieknie do siebie.
    - Obudź się, policz jajka, zagdacz ze zdziwienia i znów przyśnij.
    - Gdy zniknie ostatnie, podrepcz do dziecka i zapytaj, czy przyjmie cię do gniazda.
  tip: Jeśli bierze całe naręcze, wspomnij, że jedno jajko nosi się w dwóch rękach.
  easier: Zróbcie gniazda cztery kroki od siebie.
  harder: Co jakiś czas podbierz jedno z powrotem, żeby musiało przyspieszyć.
- id: 20516
  source: '4de779c4'
  title: Koszyczek z rąk
  why: Pierwszy chwyt to tak naprawdę przytulenie w dobrej chwili.
  steps:
    - Uklęknij blisko i pomóż dziecku wyciągnąć obie ręce, z łokciami przy sobie i dłońmi do góry.
    - 'Postaw na swojej dłoni pękatego, drżącego pluszaka: „Złapiesz mnie?”.'
    - Policz do trzech i upuść go dziecku w ramiona z małej wysokości.
    - 'Gdy ląduje, powiedz: „Przytul!”.'
    - Niech pluszak błaga o jeszcze jeden skok, z odrobinę większej odległości.
  tip: Niezłapany pluszak powinien zachichotać i powiedzieć, że na podłodze też było fajnie.
  easier: Bawcie się na siedząco. Czego nie złapią ręce, złapią kolana.
  harder: Rzucaj niskim łukiem z odległości dużego kroku.
- id: 20518
  source: '105a49ee'
  title: Kukurydza z grilla
  why: Przy turlaniu z wyprostowanym ciałem barki i biodra uczą się ruszać razem.
  steps:
    - Zrób miejsce na dywanie. Niech dziecko położy się z rękami nad głową, jak kolba kukurydzy na grillu.
    - 'Skwiercz: „Tsssss”, a ono niech podryguje.'
    - 'Zawołaj: „Obrót!” i niech się przeturla.'
    - Dotknij lekko palcem, ogłoś, że ta strona gotowa, i obracajcie tak do końca dywanu.
    - Podmuchaj na swój obiad i zapytaj, czy można go już schrupać.
  tip: Każdy turla się krzywo. Uklęknij po tej stronie, w którą dziecko znosi.
  easier: Pomóż dłonią przetoczyć biodro.
  harder: Poproś, żeby zatrzymało się na boku, bo brzeg też musi się upiec.
- id: 20519
  source: 'fad71c51'
  title: Śnieżkami przez mur
  why: Cel, który pojawia się i znika, zachęca do szybkich rzutów znad ramienia.
  steps:
    - Zgniećcie razem sześć całych niepotrzebnych kartek w duże śnieżki.
    - Uklęknij trzy kroki dalej i zasłoń się poduszką jak murem.
    - 'Wyglądaj górą albo z boku: „Nie trafisz mnie!”.'
    - Gdy oberwiesz, zadrżyj od stóp do głów.
    - Kiedy śnieżki się skończą, odrzuć je dziecku pod nogi.
  tip: Słowa „Zacznij przy uchu” dają lepszy rzut niż każdy pokaz.
  easier: Nie chowaj się i przysuń się bliżej.
  harder: Policz powoli do trzech i się schowaj.
- id: 20522
  source: '28d06994'
  title: Nadepnij mój cień
  why: W pogoni za kształtem na ziemi bieg miesza się z nagłymi susami.
  steps:
    - W słoneczny ranek albo późne popołudnie znajdź swój cień w bezpiecznym, otwartym miejscu.
    - 'Pomachaj nim do dziecka: „Tylko nie nadepnij mi na głowę”.'
    - Gdy się zbliża, odsuwaj się, ale na tyle wolno, żeby cię dopadło.
    - Kiedy stanie na cieniu, piśnij i rozmasuj sobie to samo miejsce.
    - Potem podsuń cień ręki albo nogi.
  tip: Miejcie słońce za plecami, żeby nikt nie musiał mrużyć oczu.
  easier: Stój w miejscu i pozwól skakać po całym cieniu.
  harder: Kucnij w ostatniej chwili, żeby cień się skurczył.
- id: 20523
  source: '5f64cf20'
  title: Skok, od którego drży ziemia
  needs: zaczyna podskakiwać
  why: Dziecko próbuje małych i dużych skoków, żeby zobaczyć, co się wtedy z tobą dzieje.
  steps:
    - Na suchym, równym podłożu, z dala od ulicy, stań dwa kroki od dziecka i poproś, żeby podskoczyło.
    - 'Gdy tylko wyląduje, zatrzęś się od kolan po policzki: „Ojej! Ziemia się zatrzęsła!”.'
    - Poproś o maleńki skok i niech zadrży ci tylko jeden palec.
    - 'Przygładź włosy i powiedz: „Mam nadzieję, że nie będzie wielkiego”.'
    - Gdy nadejdzie, podskocz i wyląduj tyłem do dziecka.
  tip: Między skokami stój zupełnie nieruchomo, żeby było jasne, czyja to sprawka.
  easier: Tupnięcie albo ugięcie kolan trzęsie tobą tak samo.
  harder: Ziemia drży tylko po lądowaniu na obu nogach naraz.
- id: 20525
  source: '9bad2eac'
  title: Samolot tankuje
  why: Dziecko pochyla się na zakrętach i ćwiczy zwalnianie przed celem.
  steps:
    - Uklęknij na otwartym trawniku. Jesteś lotniskiem.
    - 'Przyłóż palec do ramienia dziecka i wlej paliwo: gul, gul, gul.'
    - Wyślij je z rozłożonymi skrzydłami w duże okrążenie wokół siebie.
    - 'Zawołaj: „Mało paliwa! Wolniej, wolniej” i naprowadzaj je rękami.'
    - Lądowanie to zatrzymanie się przed tobą w kucki. Sprawdź skrzydła i zatankuj.
  tip: Jeśli każde lądowanie kończy się zderzeniem z tobą, wołaj „wolniej” dużo wcześniej.
  easier: Niech leci prosto, tam i z powrotem.
  harder: Poproś, żeby na zakrętach nisko opuszczało jedno skrzydło.
- id: 20527
  source: '783b536a'
  title: Most zwodzony
  why: Uniesienie bioder i utrzymanie ich w górze to solidna praca dla nóg i pleców.
  steps:
    - Niech dziecko położy się na plecach z ugiętymi kolanami i stopami płasko na podłodze.
    - 'Podpłyń dłonią do jego boku: „Tu, tuuu! Proszę podnieść most”.'
    - Gdy pupa się uniesie, przepłyń pod spodem na drugą stronę.
    - 'Zawołaj: „Most w dół” i zawróć statek.'
    - Jeśli most opadnie na statek, zatoń z bulgotem.
  tip: Wkrótce będzie chodziło już tylko o zatapianie. Poproś najpierw o dwa bezpieczne rejsy.
  easier: Drugą ręką przytrzymaj stopy dziecka.
  harder: Puść długi, powolny statek, aż po łokieć.
- id: 20528
  source: '983ca13a'
  title: Pajączki na ścianie
  why: Leżąc, dziecko może patrzeć, jak jego stopy stawiają małe, dokładne kroki.
  steps:
    - Połóżcie się obok siebie na podłodze i oprzyjcie bose stopy o ścianę.
    - Wspinajcie się nimi drobnymi kroczkami, nie odrywając pleców ani pupy od podłogi.
    - Na górze niech pajączki pomachają do siebie palcami.
    - Jeden idzie bokiem w odwiedziny.
    - Ziewnijcie i zsuńcie wszystkie powoli na dół, do łóżek.
  tip: Ułóż dziecko dużo bliżej ściany niż siebie, żeby zaczynało z ugiętymi kolanami.
  easier: Niech jego stopy wspinają się po twoich dłoniach.
  harder: Poproś o kroki tak ciche, żeby nie było ich słychać.
- id: 20532
  source: 'ede47474'
  title: Deszcz dla kwiatków
  why: Dziecko rysuje linię, która zaczyna się w jednym miejscu, a kończy w drugim.
  steps:
    - Narysuj u góry kartki szeroką chmurę, a na dole pięć gołych łodyżek.
    - Połóż wolną rękę dziecka na kartce, żeby ta się nie przesuwała.
    - 'Niech jedna łodyżka wysapie: „Wody, proszę!”.'
    - Dziecko prowadzi do niej z chmury kreskę deszczu.
    - Gdy tylko deszcz dotrze, siorbnij i dorysuj płatki.
  tip: Dźwięk z wyraźnym końcem, na przykład „Ziuuu, kap”, pomaga zatrzymać kredkę.
  easier: Narysuj chmurę nisko i uznawaj każdy deszcz, który spadnie w pobliżu.
  harder: Dorysuj między łodyżkami kota, który nie chce zmoknąć.
- id: 20533
  source: '422f62c7'
  title: Piłka noskowa
  why: Gdy na czworakach opuszcza się głowę, ręce mają co dźwigać.
  steps:
    - Stańcie razem na czworakach na dywanie. Jesteście szczeniakami i nie wolno wam dotykać piłki łapami.
    - Popchnij dużą, lekką piłkę nosem albo czołem.
    - Niech dziecko ją przejmie i przepchnie głową przez pokój.
    - Pobiegnij przodem i zrób z rąk budę dla piłki.
    - Gdy się do niej wtoczy, merdajcie, czym się da.
  tip: Zrób budę na środku pokoju, bo szczeniaki ze spuszczoną głową nie widzą ścian.
  easier: Od czasu do czasu wolno użyć łapy.
  harder: Najpierw trzeba przetoczyć piłkę dookoła ciebie.
- id: 20536
  source: 'd58dee50'
  title: Drzewko na wietrze
  why: Dziecko sprawdza, jak daleko może się wychylić, nie ruszając stóp.
  steps:
    - 'Posadź swoje drzewko: dziecko staje w rozkroku, a ty uklepujesz mu na stopach ziemię na niby.'
    - Poproś, żeby uniosło gałęzie.
    - Dmuchnij lekko z boku. Drzewko się odchyla i wraca.
    - Spróbuj z przodu i z drugiej strony, coraz mocniej, aż do wichury.
    - 'Jeśli korzeń się wyrwie, powiedz: „Ojej” i zasadź go od nowa.'
  tip: W kolejce ta zabawa utrzyma dziecko w miejscu dłużej niż prośby.
  easier: Kołysz się razem z dzieckiem, trzymając je w pasie.
  harder: Posadź drzewko ze złączonymi stopami.
- id: 20537
  source: 'b621c10c'
  title: Żółw w skorupie
  why: Gdy ładunek może spaść, warto iść na czworakach wolno i równo.
  steps:
    - Gdy dziecko stoi na czworakach, połóż mu na plecach małą poduszkę.
    - Usiądź kawałek dalej i pomachaj dłonią. To sałata.
    - 'Kiedy człapie, mów przeciągle: „Pooowoli, pomaaału”.'
    - 'Jeśli skorupa spadnie, zawołaj: „Goły żółw!” i połóż ją z powrotem.'
    - Gdy żółw się naje, może zrzucić ją specjalnie.
  tip: Miękka, na wpół płaska poduszka trzyma się dużo lepiej niż pękata.
  easier: Przytrzymuj skorupę jednym palcem.
  harder: Niech następna sałata wyrośnie z tyłu, żeby żółw musiał zawrócić.
- id: 20539
  source: '69cd20b5'
  title: Krokodyl kłapie
  needs: podskakuje obunóż
  why: Stopy muszą zmienić ustawienie w tej krótkiej chwili, gdy są w powietrzu.
  steps:
    - Powiedz dziecku, że jego nogi to paszcza krokodyla.
    - Na „Otwórz” skocz do rozkroku, a na „Kłap” złącz nogi.
    - Gdy dziecko dołączy, uklęknij na wyciągnięcie ręki i podpłyń dłonią do jego kolan.
    - Cofnij ją szybko, gdy paszcza się zamyka, albo daj się złapać i błagaj o litość.
    - Żeby cię wypuścić, musi znów skoczyć do rozkroku.
  tip: Najpierw udaje się skok do rozkroku. Przez całe tygodnie wystarczy, że stopy wracają, szurając.
  easier: Niech dziecko przytrzyma się ściany.
  harder: Niech kłapnie trzy razy bez przerwy.
- id: 20540
  source: '73330894'
  title: Piłka pod górkę
  why: Zbocze oddaje każde kopnięcie, i to na tyle wolno, że można spróbować trafić w toczącą się piłkę.
  steps:
    - Stańcie u stóp łagodnej górki, mając za sobą bezpieczny, płaski trawnik.
    - 'Niech dziecko kopnie piłkę pod górę. Pomachaj jej: „Pa, pa, piłko!”.'
    - 'Gdy zwolni i zawróci, jęknij: „O nie, wraca”.'
    - Niech dziecko zastąpi jej drogę i znów pośle ją w górę.
    - Przy każdym powrocie coraz bardziej załamuj ręce.
  tip: Stań kilka kroków za dzieckiem i wyłapuj piłki, które je miną.
  easier: Przed każdym kopnięciem zatrzymaj piłkę stopą.
  harder: Stań wyżej na zboczu i zobacz, czy piłka do ciebie dotrze.
- id: 20542
  source: '73aca38c'
  title: Kciuk mówi dzień dobry
  why: Gdy kciuk dotyka po kolei opuszek, palce uczą się ruszać osobno.
  steps:
    - 'Unieś dłoń, stuknij kciukiem w palec wskazujący i powiedz basem: „Dzień dobry”.'
    - Odwiedź po kolei pozostałe palce, witając się coraz wyższym głosem.
    - Zapytaj, czy kciuk dziecka też chce zajrzeć do sąsiadów.
    - Mów głosem tego palca, którego dziecko dotyka, tak długo, jak go dotyka.
    - Najcieńszy pisk zachowaj dla małego palca.
  tip: Dziecko może zginać sobie palec drugą ręką. To bardzo sprytne.
  easier: Odwiedzajcie tylko dwa pierwsze palce.
  harder: Przejdźcie cały rządek tam i z powrotem.
- id: 20543
  source: '5e57ab1b'
  title: Piłka całuśnica
  why: Żeby zejść piłce z drogi, trzeba odgadnąć, dokąd się toczy.
  steps:
    - Postaw dziecko krok przed ścianą i usiądź naprzeciwko z miękką piłką.
    - Zdradź mu, że ta piłka uwielbia całować palce u nóg.
    - Poturlaj ją bardzo wolno w stronę jego stóp, głośno cmokając.
    - Może umknąć w bok albo przepuścić ją między nogami.
    - 'Gdy piłka pocałuje ścianę, powiedz: „Fuj!” i spróbuj znowu.'
  tip: Jeśli dziecko próbuje ją przeskoczyć, podpowiedz, żeby ją ominęło. Lądowanie na piłce kończy się upadkiem.
  easier: Pokazuj, w którą stronę się odsunąć.
  harder: Turlaj z mniejszej odległości i z krótszym ostrzeżeniem.
- id: 20544
  source: '667d8ba2'
  title: Winda ze stóp
  why: Obie stopy muszą się ścisnąć, a podnoszeniem zajmuje się brzuch.
  steps:
    - Niech dziecko położy się na plecach na podłodze i uniesie bose stopy.
    - 'Przysuń do nich pluszaka. Stopy to winda, a on pyta: „Jedzie na górę, do przytulania?”.'
    - Niech dziecko ściśnie go stopami.
    - 'Bucz jak winda, gdy zgina kolana i podaje go sobie do rąk: „Dzyń!”.'
    - Po przytulaniu wyślij następnego pasażera.
  tip: Stopami najłatwiej trzymać długie, miękkie pluszaki.
  easier: Wciśnij pluszaka między łydki.
  harder: Niech winda odbierze go z podłogi, a potem zwiezie z powrotem.
- id: 20545
  source: '31438977'
  title: Piesek z brudną łapą
  why: Gdy na czworakach unosi się jedną łapę, o równowagę muszą zadbać trzy pozostałe.
  steps:
    - Przywitaj stojące na czworakach dziecko jak pieska, który właśnie wrócił z deszczu.
    - Poproś, żeby daleko wyciągnęło przednią łapę, i wycieraj ją, licząc do trzech.
    - Wytrzyj drugą, a potem poproś o wyciągnięcie do tyłu każdej z tylnych.
    - Odkryj, że jedna łapa wciąż jest w błocie. Niech piesek dokuśtyka do ściany, nie stawiając jej na podłodze.
    - Na koniec wielkie otrzepywanie mokrego psa.
  tip: Dotknij nogi, o którą prosisz, bo tylne łapy trudno znaleźć bez patrzenia.
  easier: Niech każda łapa opiera się na twojej dłoni.
  harder: Poproś o przednią i tylną łapę naraz.
- id: 20546
  source: '3a4f7044'
  title: Obiad dla pisklęcia
  why: Żeby trafić z góry, trzeba wycelować, znieruchomieć i dopiero wtedy puścić.
  steps:
    - Postaw dzbanek przy stopach dziecka i piszcz za niego jak głodne pisklę.
    - Daj dziecku rozwiniętą skarpetkę. Trzymana za koniec, dynda jak robak.
    - Poproś, żeby stanęło prosto i poczekało, aż robak przestanie się wić.
    - Niech go puści. Jeśli wpadnie, mlaskaj, a jeśli zawiśnie na brzegu, siorbnij.
    - Piszcz o dokładkę.
  tip: Dziecko będzie się schylać coraz niżej. Przypomnij, że ptasi rodzice karmią z powietrza.
  easier: Niech opuści robaka tak, żeby ogonek był już w środku.
  harder: Przed każdym karmieniem trzeba oblecieć pokój i zatrzymać się nad dziobem.
- id: 20547
  source: '81798499'
  title: Ciągnij do brzegu
  why: Najlepiej ciągnie się wtedy, gdy jedna ręka trzyma, a druga sięga dalej.
  steps:
    - Rozłóż na podłodze prześcieradło w długi pas i posadź na jego końcu kilka pluszaków.
    - Dziecko siada przy drugim końcu, na plaży.
    - 'Pluszaki wołają: „Zniosło nas! Ciągnij do brzegu!”.'
    - 'Skanduj: „Jedna ręka, druga ręka”, gdy dziecko ciągnie, a obok rośnie góra materiału.'
    - Osuszcie rozbitków i puśćcie ich znowu na wodę.
  tip: Usiądź z tyłu jako oparcie, bo inaczej dziecko po prostu wstanie i przyniesie pluszaki.
  easier: Złóż prześcieradło, żeby było o połowę krótsze.
  harder: Lekko przytrzymuj dalszy koniec. To silny prąd.
- id: 20548
  source: 'c61c25cd'
  title: Kartka, która lubi biegać
  needs: pewnie biega
  why: Ta sztuczka działa tylko w pędzie, więc dziecko ma powód, żeby biec dalej.
  steps:
    - Przyłóż sobie do brzucha dużą, cienką kartkę, puść ją i popatrzcie, jak spada.
    - Spróbuj jeszcze raz, biegnąc po trawie, i pokaż, że się trzyma.
    - Przyłóż ją dziecku i niech przytrzyma ją ręką.
    - 'Biegnij obok, a gdy się rozpędzi, zawołaj: „Puść!”.'
    - Zobaczcie, dokąd dobiegnie, zanim kartka się zsunie.
  tip: Bieg pod lekki wiatr to połowa sukcesu.
  easier: Niech przytrzymuje kartkę jednym palcem.
  harder: Niech pobiegnie szerokim łukiem i jej nie zgubi.
- id: 20549
  source: '75076481'
  title: Piłka zdobywa szczyt
  why: Ręce muszą pracować na zmianę, bo gdy puszczą obie, alpinistka spadnie.
  steps:
    - Niech dziecko kucnie i przyciśnie dużą piłkę do pustej ściany tuż nad podłogą.
    - Oprzyj dłoń o ścianę nad jego głową. To szczyt góry.
    - Niech toczy piłkę w górę drobnymi klepnięciami i wstaje razem z nią.
    - Sap i dysz za wspinającą się piłkę.
    - Gdy piłka dotknie twojej dłoni, dziecko się cofa i pozwala jej spaść.
  tip: Jeśli po prostu ją niesie, powiedz, że piłka się boi i woli czuć ścianę.
  easier: Zacznijcie na wysokości brzucha.
  harder: Niech tak samo sprowadzi piłkę na sam dół.
- id: 20551
  source: 'f06161da'
  title: Nie budź kaczek
  why: Dziecko musi wydłużać albo skracać każdy krok, zależnie od tego, co ma pod nogami.
  steps:
    - Znajdź duże płyty chodnikowe albo kafle w miejscu, gdzie nic nie jeździ.
    - Nadepnij na szparę i zakwacz. Zrób zdziwioną minę.
    - Zaproponuj, żeby dojść do końca, nie budząc więcej kaczek.
    - Idźcie razem, przestępując każdą linię. Kwacz, ilekroć czyjaś stopa jej dotknie.
    - W drodze powrotnej obudźcie tyle kaczek, ile się da.
  tip: Dziecko będzie patrzeć pod nogi, więc na przechodniów uważaj ty.
  easier: Na każdej płycie stawajcie obiema nogami.
  harder: Na jednej płycie wolno postawić tylko jedną stopę.
- id: 20552
  source: 'c0e9f969'
  title: Rybko, płyń do domu
  why: Żeby poruszyć coś bez dotykania, trzeba mocno machnąć z właściwego miejsca.
  steps:
    - Skręć jeden koniec chusteczki w ogonek i połóż rybkę na gładkiej podłodze.
    - Daj dziecku kawałek tektury do obu rąk.
    - Pokaż, jak rybka śmiga, gdy machnie się tuż za nią.
    - Usiądź kilka kroków dalej z rozsuniętymi nogami. To jej grota.
    - Niech dziecko kuca, wachluje i idzie za rybką, aż ta wpłynie do środka.
  tip: Machanie prosto z góry przyciska rybkę do podłogi. Powiedz, żeby wachlować ogonek.
  easier: Po prostu gońcie rybkę, dokądkolwiek popłynie.
  harder: Niech zagoni do domu dwie rybki naraz.
