- id: 20801
  source: '44e209f7'
  title: Gra w klasy
  why: W tej starej podwórkowej grze skacze się raz na jednej, raz na dwóch nogach, a po drodze trzeba złapać równowagę.
  steps:
    - 'Z dala od ulicy narysuj kredą pola jedno za drugim: pojedyncze, pojedyncze, para, pojedyncze, para.'
    - Dziecko rzuca zwiniętą skarpetkę na pierwsze pole.
    - Przeskakuje je i skacze na jednej nodze do końca, a na każdej parze ląduje obunóż.
    - W drodze powrotnej staje, schyla się i podnosi skarpetkę.
    - W każdej kolejce celuje w następne pole.
  tip: Rysuj pola mniej więcej na dwie długości dziecięcego buta. Te dla dorosłych są za duże na jeden skok.
  easier: Grajcie bez skarpetki, dopóki nogi nie złapią rytmu.
  harder: Powrót na drugiej nodze.
- id: 20802
  source: '9868e3d4'
  title: Papierowe lotnisko
  why: Staranne zgięcia od razu się opłacają, bo samolot leci prościej.
  steps:
    - Weźcie po kartce, złóżcie ją wzdłuż na pół i rozłóżcie.
    - Zagnijcie dwa górne rogi do linii zgięcia i złóżcie kartkę tak, żeby zostały w środku.
    - Odegnijcie oba boki w skrzydła i podwińcie czubek, żeby był tępy.
    - Rozłóżcie ręcznik jako pas i puszczajcie samoloty, stojąc ramię w ramię.
    - Naprowadzaj każdy lot z wieży kontrolnej.
  tip: Przy składaniu siedź obok dziecka, bo z naprzeciwka wszystko wygląda odwrotnie. Najostrzejsze zgięcie robi paznokieć kciuka.
  easier: Ty układasz każde zgięcie, a dziecko je dociska.
  harder: Zagnijcie do góry tył jednego skrzydła i lądujcie po łuku.
- id: 20803
  source: '4eab603f'
  title: Krok, hop i w podskokach
  why: Bieg w podskokach to tylko krok i podskok, przyspieszane, aż same zaczną nieść.
  steps:
    - Stańcie obok siebie na długim, wolnym odcinku. Jesteście dwiema zardzewiałymi maszynami.
    - Ze skrzypieniem zróbcie krok i podskok na jednej nodze, a potem na drugiej.
    - Zatrzymajcie się, naoliwcie sobie nawzajem kolana i ruszcie trochę szybciej.
    - Oliwcie dalej, aż zgrzytanie zmieni się w płynne podskoki.
    - Z powrotem skaczcie jak najwyżej, wymachując rękami.
  tip: Wiele dzieci przez jakiś czas podskakuje tylko na jednej nodze. Drugiemu kolanu daj więcej oliwy.
  easier: Nadstawiaj dłoń, żeby każde unoszone kolano w nią stukało.
  harder: Biegnijcie w podskokach po ósemce.
- id: 20804
  source: '28ea6aa3'
  title: Tip-topki
  why: Czekanie na swoją kolej ze stopą tuż przed stopą to już samo w sobie ćwiczenie równowagi.
  steps:
    - W miejscu, gdzie nic nie jeździ, stańcie naprzeciw siebie w odległości około pięciu dużych kroków.
    - Dziecko mówi „Tip” i przystawia piętę do palców drugiej stopy.
    - Ty mówisz „Top” i robisz to samo.
    - Zbliżajcie się na zmianę, a między ruchami stójcie nieruchomo.
    - Kto nie zmieści już stopy, dotyka nią czubka buta przeciwnika i wygrywa.
  tip: To dobry sposób, żeby ustalić, kto zaczyna w innej grze.
  easier: Idźcie po linii, wzdłuż ściany.
  harder: Skrzyżujcie ręce na piersi. Każdy może raz zrobić pół kroku, stawiając stopę w poprzek.
- id: 20805
  source: '078be01e'
  title: Klaśnij i złap
  why: Żeby zdążyć klasnąć, trzeba rzucić prosto w górę i nie spuszczać piłki z oczu.
  steps:
    - Niech dziecko kilka razy podrzuci miękką piłkę tuż nad głowę i ją złapie.
    - Zapytaj, czy zmieści się tam jeszcze klaśnięcie.
    - Przed każdym rzutem dziecko zapowiada, ile razy zdąży klasnąć.
    - 'Spróbuj i ty: zapowiedz niestworzoną liczbę i polegnij.'
    - Zapamiętajcie rodzinny rekord, do pobicia innego dnia.
  tip: Piłka leci do przodu, gdy puści się ją za wcześnie. Ręce powinny kończyć ruch przy brwiach.
  easier: Piłka może się raz odbić przed złapaniem.
  harder: Jedno z klaśnięć musi być za plecami.
- id: 20806
  source: 'cfbec632'
  title: Piątki o ścianę
  why: Na każdym etapie piłka leci inaczej, więc ręce muszą być w innym miejscu.
  steps:
    - Znajdź ślepą ścianę z twardym podłożem przed nią, daleko od ulicy.
    - Dziecko pięć razy rzuca o ścianę, daje piłce odbić się od ziemi i ją łapie.
    - Potem cztery razy bez kozła i trzy razy tak, żeby piłka najpierw uderzyła w ziemię.
    - Następnie dwa razy z dotknięciem kolan przed złapaniem.
    - Na koniec jedna sztuczka jego pomysłu, której musisz spróbować i ty.
  tip: Po skusze grajcie dalej od tego samego miejsca. Rzut powyżej głowy daje więcej czasu.
  easier: Na każdym etapie piłka może odbić się od ziemi.
  harder: Całość jeszcze raz, o krok dalej od ściany.
- id: 20807
  source: '6135aea9'
  title: Nie daj piłce zasnąć
  why: Kozłowanie to spotkanie wznoszącej się piłki i odepchnięcie jej z powrotem w dół.
  steps:
    - 'Upuść na boisku skoczną piłkę i patrzcie, jak odbija się coraz słabiej: „Zasnęła”.'
    - Niech dziecko upuści ją znowu i podtrzymuje odbicia jedną ręką.
    - Ziewaj ostrzegawczo, ilekroć piłka skacze nisko.
    - Liczcie, ile razy się odbije, zanim zaśnie.
    - Gdy dojdziecie do dziesięciu, zabierzcie ją na powolny spacer.
  tip: Rozstawione palce działają, a klapanie płaską dłonią nie. Jeśli słychać rękę, to znaczy, że klapie.
  easier: Niech odbija i łapie oburącz, w równym rytmie.
  harder: Niech piłka prawie zaśnie, a potem trzeba ją rozbudzić aż do wysokości pasa.
- id: 20808
  source: 'c3d07710'
  title: Tenis na talerzyki
  why: Piłka leci tam, dokąd zwrócona jest rakietka, a dziecko uczy się ją ustawiać.
  steps:
    - Połóż na podłodze zwinięty ręcznik jako siatkę i zgnieć luźną kulkę z papieru.
    - Weźcie po talerzyku i stańcie po obu stronach, krok od siatki.
    - Serwujcie, podrzucając kulkę z talerzyka.
    - Odbijajcie ją do siebie górą i liczcie odbicia wspólnie.
    - Stękajcie jak zawodowcy, a na koniec podajcie sobie ręce nad siatką.
  tip: Talerzyk się nie wygina, gdy podpiera się go od spodu rozstawionymi palcami.
  easier: Łapcie kulkę na talerzyk i dopiero wtedy odrzucajcie.
  harder: Przed każdym oddaniem podbijcie ją raz do siebie.
- id: 20809
  source: '38704122'
  title: Skarpetkowy palant
  why: Trafić w lecącą piłkę i od razu ruszyć biegiem to dwie umiejętności w jednym.
  steps:
    - Zwińcie czasopismo w kij i wybierzcie drzewo, do którego się biegnie.
    - Ustaw dziecko bokiem, z kijem cofniętym przy ramieniu.
    - Z odległości czterech kroków rzucaj zwiniętą skarpetkę na wysokości pasa, aż do skutku.
    - Po trafieniu dziecko upuszcza kij i pędzi do drzewa i z powrotem.
    - Ty próbujesz przynieść skarpetkę i wrócić przed nim.
  tip: Popatrz, którędy zwykle przechodzi kij, i tam celuj.
  easier: Rozłóż czasopismo, będzie szerszą paletką.
  harder: Niech celuje w tę stronę, gdzie cię nie ma.
- id: 20810
  source: '2a5e5978'
  title: Wykop z ręki
  why: Przy wykopie stopa ma ułamek sekundy, żeby trafić w spadającą piłkę.
  steps:
    - Na dużej, otwartej przestrzeni niech dziecko trzyma przed sobą lekką piłkę na wysokości pasa.
    - Robi krok, upuszcza ją i kopie wierzchem stopy.
    - Kopnięcia w powietrze traktuj jak znakomite zamachy próbne.
    - Stań tam, gdzie spadła piłka po najlepszym wykopie.
    - Niech spróbuje posłać następną nad twoją głową.
  tip: Prawie każdy najpierw podrzuca piłkę. Powiedz, że wystarczy otworzyć dłonie.
  easier: Niech piłka się odbije, a dziecko kopnie ją, gdy będzie opadać.
  harder: Niech pośle ją miękko prosto w twoje ręce.
- id: 20814
  source: '69025ff4'
  title: Pierwsza żonglerka
  why: Chusteczki spowalniają prawdziwe żonglowanie do tempa, w którym dziecko zdąży pomyśleć.
  steps:
    - Niech chwyci chusteczkę palcami pośrodku, dłonią w dół.
    - Podrzuca ją na ukos i łapie z góry drugą ręką, jak pazurami.
    - Dodaj drugą, żeby w każdej ręce była jedna.
    - 'Gdy chusteczki się mijają, powtarzaj: „Rzut, rzut, chwyt, chwyt”.'
    - Kiedy się uda, zapowiedz numer i niech dziecko wystąpi.
  tip: Drugą chusteczkę aż chce się przełożyć z ręki do ręki. Poćwiczcie same dwa rzuty i niech obie spadną.
  easier: Niech rzuca obie prosto w górę i łapie tymi samymi rękami.
  harder: Trzy rundy bez przerwy.
- id: 20815
  source: '4369c1ad'
  title: Warkocz z końskiego ogona
  why: Przy pleceniu dwie ręce muszą zapanować nad trzema pasmami, w stałej kolejności.
  steps:
    - Chwyć końce trzech długich skarpet w różnych kolorach i rozłóż je w stronę dziecka.
    - Zarżyj, że zaraz pokaz, a twój ogon jest cały potargany.
    - Wyjaśnij, że pasma z brzegu zawsze chcą być w środku.
    - Dziecko przekłada jedno z lewej, potem jedno z prawej i tak do końca.
    - Złap oba końce i z dumą machnij gotowym ogonem.
  tip: Niech warkocz leży płasko na podłodze. Puszczone pasma zostaną wtedy na miejscu.
  easier: Podpowiadaj, który kolor teraz.
  harder: Niech dociąga każdy splot, żeby nie było dziur.
- id: 20816
  source: '5f176974'
  title: Supeł za supeł
  why: Przy rozwiązywaniu supła widać, jak powstał, a zawiązać go dla ciebie to słodki rewanż.
  steps:
    - Weźcie po kawałku wstążki o długości najwyżej 30 cm.
    - Pokaż, jak skrzyżować końce, przełożyć jeden przez pętelkę i pociągnąć.
    - Zróbcie po dwa supły na swoich wstążkach. Twoje niech będą luźne.
    - Zamieńcie się i rozplątujcie na wyścigi.
    - Głośno narzekaj, jakie diabelnie trudne są te supły.
  tip: Supeł się otwiera, gdy pcha się ku niemu obie strony. Ciągnięcie tylko go zaciska.
  easier: Ułóż pętelkę na podłodze, żeby dziecko tylko przełożyło koniec.
  harder: Zwiążcie obie wstążki supłem, który wytrzyma szarpnięcie.
- id: 20818
  source: '7aa77aa7'
  title: Drabina z palców
  why: Jedna para palców trzyma, a druga puszcza i obraca się obok niej.
  steps:
    - Niech dziecko zetknie każdy kciuk z palcem wskazującym drugiej ręki. Powstanie okienko.
    - Dolna para puszcza, obraca się w górę i tam znów się łączy.
    - I tak dalej, a wspinacz wznosi się od kolan coraz wyżej.
    - 'Opowiadaj, co mija: dachy, chmury, a przy wyprostowanych rękach księżyc.'
    - Jeśli puszczą obie pary, wspinacz łagodnie sfruwa i zaczyna od nowa.
  tip: Dotykaj pary, która ma się teraz otworzyć, bo łatwo się pogubić.
  easier: Zróbcie okienko z jednej dłoni dziecka i jednej twojej.
  harder: Niech zejdzie tą samą drogą albo na każdym szczeblu użyje kolejnego palca.
- id: 20821
  source: 'b22eca74'
  title: Domek z kart
  why: Obie ręce muszą puścić w tej samej chwili, bez najmniejszego trącenia.
  steps:
    - Połóżcie się na dywaniku. Oprzyj o siebie dwie karty, tak żeby powstał namiot.
    - 'Niech spróbuje dziecko: górne brzegi się stykają, a dolne są rozsunięte na trzy palce.'
    - Odkąd pierwszy namiot stoi, mówcie tylko szeptem.
    - Postawcie obok drugi i połóżcie na obu płasko jedną kartę.
    - Kto zbudował, ten może wszystko zdmuchnąć.
  tip: Stare, wytarte karty stoją dużo lepiej niż nowe i śliskie.
  easier: Opierajcie pojedyncze karty o ścianę albo zginajcie je na pół.
  harder: Postawcie kolejny namiot na dachu.
- id: 20822
  source: '56062385'
  title: Gąsienica na ołówku
  why: Trzy palce wędrują po ołówku bez pomocy drugiej ręki.
  steps:
    - Usiądźcie. Niech dziecko weźmie tępy ołówek jak do pisania.
    - Powiedz, że jego palce to gąsienica, a najsmaczniejszy liść rośnie na drugim końcu.
    - Gąsienica pełznie do niego maleńkimi kroczkami.
    - Gdy się naje, wraca na dół.
    - Pościgaj się z dzieckiem, używając swojej słabszej ręki.
  tip: Trzymany poziomo ołówek nie zsuwa się sam między palcami.
  easier: Oprzyj drugi koniec ołówka na swoim palcu.
  harder: Na górze niech obróci ołówek jak skrzydło wiatraka.
- id: 20825
  source: 'e912b654'
  title: Klep i głaszcz
  why: Każda ręka próbuje naśladować drugą, a walka z tym jest przekomiczna.
  steps:
    - Niech dziecko zacznie klepać się po czubku głowy.
    - Gdy idzie to już gładko, druga ręka zaczyna kręcić kółka na brzuchu.
    - Dołącz i pozwól mu popatrzeć, jak się mylisz.
    - 'Zawołaj: „Zmiana!”. Teraz głowę się głaszcze, a brzuch klepie.'
    - Zapytaj, co było na śniadanie, i zobacz, co zrobią ręce.
  tip: Niektórym dzieciom łatwiej zacząć od kółek, więc sprawdźcie obie kolejności.
  easier: Niech klepie jedno kolano, a głaszcze drugie.
  harder: Do tego marsz w miejscu.
- id: 20826
  source: '684830f4'
  title: Pojedynek czapli
  why: Żeby ustać mimo pchnięcia, trzeba tyle samo ustępować, co napierać.
  steps:
    - Stańcie naprzeciw siebie na miękkim podłożu, z wolnym miejscem za plecami.
    - Dziecko stoi na dwóch nogach, a ty na jednej.
    - Przyłóżcie dłonie do dłoni, nie splatając palców.
    - Jesteście dwiema czaplami, a ryba jest jedna. Lekko naciskaj i odpuszczaj, cały czas asekurując dziecko. Kto pierwszy ruszy stopą, traci rybę.
    - Zwycięzca w następnej rundzie staje w trudniejszej pozycji.
  tip: Ugięte kolana i luźne łokcie wygrywają z siłą. Warto, żeby dziecko samo to odkryło.
  easier: Dziecko staje w rozkroku, a ty tylko stawiasz opór.
  harder: Dziecko stoi stopa za stopą.
- id: 20827
  source: 'cb498f0d'
  title: Trójskok
  why: Trzy różne odbicia muszą płynnie przejść jedno w drugie.
  steps:
    - Wybierzcie miejsce startu na suchej trawie. Dziecko staje na jednej nodze.
    - 'Przejdźcie razem kolejne lądowania, mówiąc: „Ta sama, druga, obie”.'
    - Niech spróbuje z prawdziwym wybiciem.
    - Stań na wysokości miejsca, w którym skończyło. Jesteś znacznikiem.
    - Przed próbą bicia rekordu zacznij wolno, rytmicznie klaskać.
  tip: 'Po ogromnym pierwszym skoku reszta się sypie. Podpowiedz: mały, średni, olbrzymi.'
  easier: Tylko skok na jednej nodze i skok na obie.
  harder: Dodajcie trzy kroki rozbiegu.
- id: 20828
  source: '68062783'
  title: Wyskacz kod
  why: Stopy za każdym razem lądują inaczej i nie ma czasu ich przestawiać.
  steps:
    - Zagrodź drogę ręką i wyjaśnij, że te drzwi mają klawiaturę w podłodze.
    - 'Pokaż kod z trzech skoków, na przykład: rozkrok, nogi razem, jedna noga z przodu.'
    - Dziecko musi wyskakać go w równym rytmie.
    - Pikaj przy każdym dobrym lądowaniu, a na końcu się rozsuń.
    - Teraz ono ustawia kod, a ty próbujesz wrócić.
  tip: Nogom łatwiej nadążyć, gdy przy skakaniu mówi się pozycje na głos.
  easier: Dwie pozycje, powtarzane na zmianę.
  harder: Pięć pozycji, w tym skrzyżowane nogi i lądowanie na jednej.
- id: 20829
  source: 'c1db2c88'
  title: Grzybobranie na jednej nodze
  why: Dziecko musi się zatrzymać, schylić i znów ruszyć, wciąż na tej samej nodze.
  steps:
    - Rozstaw na pustej podłodze sześć kubków dnem do góry. To grzyby.
    - Dziecko rusza od ciebie na jednej nodze, zrywa grzyb i trzyma go w ręce.
    - Może wrócić i oddać ci go na przechowanie albo zaryzykować i skakać po następne, wkładając jeden w drugi.
    - Jeśli postawi drugą nogę, grzyby z ręki wracają do lasu.
    - Na każdą wyprawę zmienia nogę, aż wyzbiera wszystko.
  tip: Najlepiej skakać boso. Noga ma zwykle dość po ośmiu, dziesięciu skokach.
  easier: Przy zrywaniu można stać na obu nogach.
  harder: Niech ostatni grzyb wyrośnie w najdalszym kącie.
- id: 20830
  source: '4d3cea5a'
  title: Klaśnij, skocz, pokaż nogę
  why: W tej prostej wersji ampe, podwórkowej gry z Ghany, dziecko wybiera lądowanie jeszcze w powietrzu.
  steps:
    - Stańcie naprzeciw siebie na równym podłożu, dwa duże kroki od siebie.
    - 'Poćwiczcie razem: klaśnięcie, skok i lądowanie z jedną stopą wysuniętą do przodu.'
    - Teraz skoczcie jednocześnie. Każdy wybiera nogę w tajemnicy.
    - Jeśli obie stopy są po tej samej stronie, jak w lustrze, punkt ma dziecko. Jeśli nie, ty.
    - Od razu skaczcie dalej. Gracie do pięciu punktów.
  tip: 'Skandujcie: „Klask i skok, i już!”, żeby trzymać tempo. Nikt wtedy nie zaczeka i nie podejrzy.'
  easier: Najpierw lądujcie obunóż, a potem wysuwajcie stopę.
  harder: Wpadnij w schemat, na przykład lewa, lewa, prawa, i zobacz, czy nogi dziecka to wykorzystają.
- id: 20831
  source: 'c7ad03e4'
  title: Szpiegowska przeplatanka
  why: Żeby krzyżować nogi i się nie zaplątać, biodra muszą trochę pokombinować.
  steps:
    - Stańcie plecami do długiej ściany i rozejrzyjcie się jak para szpiegów.
    - Zróbcie krok w bok, a drugą nogę przełóżcie przodem.
    - Znów krok, ale tym razem przełóżcie ją tyłem.
    - 'Ilekroć sykniesz: „Strażnik!”, zamieracie, choćby z poplątanymi nogami.'
    - Zabierzcie z rogu niewidzialne plany i przekradnijcie się z powrotem, zaczynając drugą nogą.
  tip: 'Mruczcie: „Bok, przód, bok, tył” jak tajne hasło.'
  easier: Przekładajcie nogę tylko przodem.
  harder: Uciekajcie truchtem.
- id: 20833
  source: 'ae702c59'
  title: Porwij skarpetkę
  why: Dobra zmyłka i szybki zwrot liczą się tu bardziej niż sama prędkość.
  steps:
    - Rzuć skarpetkę na trawę i wybierzcie sobie bazy. Twoja jest dwa razy dalej.
    - Czajcie się po obu stronach skarpetki, na wyciągnięcie ręki. Sięgajcie bokiem i z uniesioną głową, żeby głowy były daleko od siebie.
    - Każdy może ją chwycić i pobiec do bazy.
    - Przeciwnik może go klepnąć dopiero wtedy, gdy ten dotknie skarpetki.
    - Punkt jest za dobiegnięcie do bazy i za klepnięcie. Gracie do trzech.
  tip: Daj się całkiem nabrać na pierwszą zmyłkę, a dziecko pokocha blefowanie.
  easier: Zanim ruszysz w pogoń, obróć się raz dookoła.
  harder: Niech obie bazy będą równie daleko.
- id: 20834
  source: '43eabe9f'
  title: Załoga na pokład!
  why: Dziecko jak najszybciej przechodzi z leżenia do pełnego wyprostu i z powrotem.
  steps:
    - Zrób miejsce i naucz załogę komend. Pierwsza to „Wielka fala”, czyli leżenie na brzuchu.
    - Dodaj „Na maszt”, czyli wspinanie się w miejscu, i „Do wioseł”, czyli siad z uniesionymi stopami.
    - Ostatnia to „Krab na palcu”, czyli skakanie na jednej nodze.
    - Wykrzykuj je w dowolnej kolejności, tym szybciej, im większy sztorm.
    - Zakończ komendą „Cisza na morzu” i podryfujcie na plecach.
  tip: Przy fali najpierw opiera się ręce. Pokaż to raz powoli, a oszczędzisz dziecku kolana.
  easier: Płyńcie tylko z dwiema komendami.
  harder: Dodaj bieg na tę burtę, którą wskażesz.
- id: 20836
  source: 'e60affc8'
  title: Korkociąg
  why: Dzięki tej sztuczce tancerzy dziecko obraca się, nie robiąc ani kroku.
  steps:
    - Skocz do rozkroku, a potem do skrzyżowanych nóg.
    - Wespnij się na palce i obracaj, aż nogi się rozplączą. Stoisz tyłem.
    - Niech dziecko rozgryzie to powoli i znajdzie jedyny kierunek, w którym da się rozkręcić.
    - 'Gdy przyspiesza, skanduj: „Rozkrok, krzyżyk, obrót”.'
    - Niech każdy obrót kończy pozą i nową miną.
  tip: Obracać się trzeba w stronę stopy, która jest z tyłu.
  easier: Nogi można skrzyżować krokiem, bez skoku.
  harder: Dwa obroty z rzędu, równo z tobą.
- id: 20837
  source: 'b2d03878'
  title: Przejdź przez własne ręce
  why: Do tego numeru potrzeba wysoko uniesionego kolana, okrągłych pleców i ani trochę pośpiechu.
  steps:
    - Niech bose dziecko stanie na dywanie i zetknie czubki palców, robiąc z rąk niską pętlę.
    - Bądź blisko, gdy unosi jedną stopę i ją przekłada.
    - Potem idzie druga, a ręce zostają za plecami.
    - Poproś publiczność o ciszę, gdy wraca tą samą drogą.
    - Spróbuj i ty, a potem beznadziejnie utknij.
  tip: Palce mają się tylko stykać, żeby pętla otworzyła się przy zachwianiu.
  easier: Niech zrobi to, leżąc na plecach.
  harder: W połowie niech zostanie na jednej nodze, aż doliczysz do trzech.
- id: 20838
  source: 'b998b8f5'
  title: Dwie piłki naraz
  why: Ręce muszą natychmiast przestawić się z rzucania na łapanie.
  steps:
    - Stańcie trzy kroki od siebie, każdy z miękką piłką.
    - Umówcie się, że twoja leci górą, a piłka dziecka dołem, z kozłem.
    - 'Odliczcie: „Raz, dwa, zmiana” i rzućcie jednocześnie.'
    - Punkt jest tylko wtedy, gdy złapiecie obie.
    - Po pięciu spróbujcie specjalnie zderzyć je pośrodku.
  tip: Dziecko będzie chciało patrzeć na swój rzut. Powiedz, że rzucona piłka to już twoje zmartwienie.
  easier: Jedną piłkę turlajcie po ziemi, a drugą rzucajcie.
  harder: Przestańcie odliczać i trzymajcie rytm.
- id: 20842
  source: '3e5c7d81'
  title: Sztafeta
  why: W sztafecie trzeba ruszyć, zrównać tempo z drugą osobą, a potem wyrwać do przodu.
  steps:
    - Na płaskim, otwartym trawniku pokaż dziecku pałeczkę ze skarpetki. Nie może się ona zatrzymać aż do mety.
    - Ustaw dziecko dziesięć kroków przed sobą, trochę z boku.
    - 'Nadbiegnij truchtem i zawołaj: „Start!”. Ono rusza truchtem, patrzy przed siebie i wyciąga jedną rękę.'
    - Zrównaj się z nim i wciśnij mu skarpetkę w dłoń. To sygnał do sprintu.
    - Omówcie bieg jak drużyna, a potem niech dziecko poda pałeczkę tobie.
  tip: Na początku prawie każdy staje, żeby odebrać pałeczkę. Wystarczy jedna próba w zwolnionym tempie.
  easier: Przekazujcie pałeczkę w marszu, a biegnijcie dopiero potem.
  harder: Przebiegnijcie obok siebie duże koło, z czterema zmianami i bez upuszczenia.
- id: 20843
  source: '6e5a01f6'
  title: Palec śpioch
  why: Unieść jeden palec, gdy sąsiedzi leżą, jest trudniej, niż się wydaje.
  steps:
    - Niech dziecko położy dłoń płasko na kolanie. To pięć śpiochów w jednym łóżku.
    - Wskaż jednego i zapiej jak kogut. Tylko on może się podnieść.
    - Obudź wszystkich po kolei, a potem po dwóch naraz.
    - Teraz niech dziecko podwinie środkowy palec, tak żeby zgięty staw opierał się o kolano.
    - Zapiej na serdeczny i popatrz na minę dziecka, gdy ten ledwo drgnie.
  tip: Pokaż, że twój jest tak samo leniwy. Każda dłoń jest tak zbudowana.
  easier: Połóż lekko palce na tych, które jeszcze śpią.
  harder: Użyjcie obu dłoni i w każdej budź inny palec.
- id: 20844
  source: 'b14c9708'
  title: Berek po liniach
  why: Ucieczka po wąskich torach wymaga dokładnych kroków i ostrych zakrętów.
  steps:
    - Znajdźcie puste boisko albo plac z namalowanymi liniami.
    - Wyjaśnij, że jesteście pociągami i możecie jeździć tylko po liniach.
    - Goń dziecko szybkim marszem, zmieniając tor tam, gdzie linie się stykają.
    - Kto się wykolei, staje i liczy do trzech.
    - Po klepnięciu goni druga osoba.
  tip: Malowane linie są po deszczu śliskie, więc poczekajcie na suchy dzień.
  easier: Wyznacz dziecku stację, na której nie można go złapać.
  harder: Po łukach trzeba iść stopa za stopą.
- id: 20845
  source: '5dcf5fd9'
  title: Papierowy helikopter
  why: Trochę cięcia i składania, a powstaje wirujące śmigiełko, które naprawdę trudno złapać.
  steps:
    - Usiądźcie razem. Dziecko wycina pasek szeroki na dwa palce i długi jak twoja dłoń.
    - Nacina go wzdłuż od jednego końca i zatrzymuje się tuż przed połową.
    - Jedno skrzydełko zagnijcie do przodu, drugie do tyłu, a dół podwińcie trzy razy dla obciążenia.
    - Schowaj nożyczki i upuść helikopter z tak wysoka, jak sięgniesz.
    - Dziecko próbuje przyjąć go na otwartą dłoń.
  tip: Jeśli trzepocze, ale się nie kręci, podwińcie więcej dołu.
  easier: Niech łapie w obie złożone dłonie.
  harder: Zróbcie drugi i niech łapie po jednym każdą ręką.
- id: 20847
  source: '4f6be3f1'
  title: Sztuczka z obrusem
  why: To udaje się tylko przy jednym nagłym, zdecydowanym ruchu.
  steps:
    - Połóż kartkę na pustym stole tak, żeby połowa wystawała, i postaw na niej klocek.
    - Niech dziecko pociągnie powoli i zobaczy, że klocek jedzie razem z nią.
    - Ustaw wszystko od nowa. Teraz niech chwyci brzeg i szarpnie w dół, od stołu.
    - Próbujcie, aż klocek zostanie na miejscu.
    - A teraz prawdziwy pokaz, z przemową o bezcennej wazie.
  tip: Szarpnięcie choć trochę w górę wystrzeliwuje klocek. Powiedz, żeby ciągnąć w stronę kolana.
  easier: Postaw klocek blisko tylnego brzegu kartki.
  harder: Ustawcie wieżę z dwóch albo trzech.
- id: 20848
  source: '4ad135cc'
  title: Kolanko i chwyt
  why: Piłkarska żonglerka zaczyna się od jednego podbicia i złapania.
  steps:
    - Niech dziecko uniesie kolano tak, żeby udo było płaskie jak stół.
    - Trzyma tuż nad nim lekką piłkę, puszcza ją i podbija sobie z powrotem do rąk.
    - Potem próbuje drugą nogą.
    - Zaczyna pięć kroków od ciebie, a za każdy czysty chwyt robi krok w twoją stronę.
    - Gdy dojdzie, uściśnij mu dłoń i powitaj je w drużynie.
  tip: Jeśli piłka ucieka do przodu, trafiła w samo kolano. Trzeba celować w miękką część uda.
  easier: Noga się nie rusza, a piłka sama się od niej odbija.
  harder: Dwa podbicia przed złapaniem.
- id: 20850
  source: '1578caa8'
  title: Skarpetkowa kometa
  why: Przy takim rzucie wszystko zależy od chwili, w której się puści.
  steps:
    - Wepchnij zwiniętą parę skarpetek w czubek długiej skarpety.
    - Na otwartej przestrzeni dziecko trzyma kometę za ogon i buja nią w przód i w tył obok nogi.
    - Przy trzecim wymachu do przodu puszcza ją w lot.
    - Sprawdzajcie, kiedy puścić, żeby leciała wysoko, a kiedy, żeby daleko.
    - Odrzuć ją dziecku. Za złapanie głowy jest jeden punkt, a za ogon trzy.
  tip: Trzymajcie się daleko od drzew i dachów albo weźcie skarpetki, których nie będzie żal.
  easier: Niech łapie w obie ręce, w objęcia.
  harder: Odsuń się daleko, a dziecko niech przed rzutem zatoczy skarpetą jedno pełne koło.
- id: 20852
  source: '90a4f408'
  title: Plątanina rąk i nóg
  why: Gdy jedna kończyna się przesuwa, a trzy zostają na miejscu, wychodzą przedziwne pozy.
  steps:
    - Na gładkim chodniku, z dala od ulicy, narysuj kredą blisko siebie po trzy koła, kwadraty i gwiazdy.
    - Na początek dziecko stawia dłonie i stopy na dowolnych czterech.
    - Dotknij ręki albo nogi i powiedz, na jaki kształt ma się przenieść.
    - Grajcie dalej, licząc ruchy, a supeł niech się zaciska.
    - Gdy kolano albo pupa dotknie ziemi, polecenia wydaje dziecko.
  tip: Całość nie powinna być szersza niż rozłożone ręce dziecka.
  easier: Niech samo wybiera, którą ręką czy nogą ruszyć.
  harder: Znajdź ruch, który obróci je brzuchem do góry.
- id: 20853
  source: '6144b21f'
  title: Szkoła kaskaderów
  why: Dziecko robi sztuczkę w powietrzu i musi jeszcze zdążyć wylądować na nogach.
  steps:
    - 'Na równym trawniku przećwiczcie najpierw lądowanie: ugięte kolana, ręce do przodu.'
    - Numer pierwszy to rozgwiazda, która składa się przed lądowaniem.
    - Numer drugi to klepnięcie w oba kolana w najwyższym punkcie skoku.
    - Numer trzeci to wyskok z rozkroku i stuknięcie piętami.
    - 'Zawołaj: „Akcja!” i niech dziecko wykona wszystkie trzy do filmu.'
  tip: Ujęcie liczy się tylko wtedy, gdy po lądowaniu ustoi się dwie sekundy. Dzięki temu zabawa nie wymyka się spod kontroli.
  easier: Wystarczy klasnąć w skoku nad głową.
  harder: Niech stuknie piętami z boku.
- id: 20854
  source: 'e6fbd96b'
  title: Złap mnie w trzech skokach
  why: Gdy skoki są wyliczone, każdy musi być długi i dobrze wymierzony.
  steps:
    - Stańcie na trawie, około sześciu dużych kroków od siebie.
    - Dziecko robi w twoją stronę trzy skoki na jednej nodze i staje na obu.
    - Ty odskakujesz na jednej nodze raz, w dowolną stronę.
    - Skaczcie tak na zmianę. Dziecko za każdym razem zmienia nogę.
    - Jeśli po swojej kolejce dosięgnie cię ręką, wygrywa.
  tip: Wymach uniesionym kolanem zaskakująco wydłuża skok.
  easier: Daj dziecku pięć skoków na twój jeden.
  harder: Musi cię dotknąć, stojąc jeszcze na jednej nodze.
