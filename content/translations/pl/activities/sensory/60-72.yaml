- id: 10801
  source: '6faccde2'
  title: Dziura w dłoni
  why: Gdy każde oko widzi co innego, dwa obrazy łączą się w coś niemożliwego.
  steps:
    - Zwiń kartkę w rurkę. Siedzące dziecko patrzy przez nią na coś po drugiej stronie pokoju.
    - Wolną dłoń przykłada z boku rurki, w połowie długości, wnętrzem do siebie.
    - Poproś, żeby otworzyło oboje oczu i dalej patrzyło w dal.
    - Gdy krzyknie, obejrzyj dłoń i oceń szkody.
    - Niech zamyka raz jedno, raz drugie oko i ustali, które co widzi.
  tip: Jeśli dziura się nie pojawia, przełóżcie rurkę do drugiego oka.
  easier: Potrzymaj dziecku rurkę i przyłóż własną dłoń.
  harder: Niech przesunie dziurę ze środka dłoni na palec i złapie w nią twoją twarz.
- id: 10802
  source: 'f6f96517'
  title: Niezdecydowana woda
  why: Skóra mówi raczej o zmianie niż o temperaturze, więc dwie ręce mogą się szczerze nie zgadzać.
  steps:
    - 'Ustaw na ręczniku trzy miski: z jednej strony z zimną wodą, z drugiej z letnią, a pośrodku z wymieszaną.'
    - Dziecko moczy po jednej ręce w skrajnych miskach, a ty liczysz do czterdziestu.
    - Obie ręce wskakują naraz do środkowej.
    - 'Przepytaj każdą osobno: „Mówisz, że ciepła? Twoja koleżanka twierdzi, że zimna”.'
    - Niech zostaną w wodzie, aż się dogadają.
  tip: Najpierw spuść trochę zimnej wody z kranu. Im większa różnica, tym dziwniejsze uczucie.
  easier: Niech przełoży jedną rękę z zimnej do środkowej, a potem z ciepłej do środkowej.
  harder: Zamocz własne ręce i niech dziecko przewidzi, co powie każda z nich.
- id: 10803
  source: '3084e737'
  title: Stacja Łokieć
  why: Powolny dotyk zdaje się wyprzedzać sam siebie i prawie każdy daje się nabrać.
  steps:
    - Niech dziecko wyciągnie gołą rękę dłonią do góry. Pokaż mu zgięcie łokcia. To stacja.
    - Gdy zamknie oczy, pełznij czubkiem palca od nadgarstka w górę, drobnym zygzakiem.
    - Dziecko mówi „Stop”, gdy palec jest dokładnie na stacji.
    - Nie ruszaj palca, żeby zobaczyło, ile jeszcze zostało.
    - Nadstaw własną rękę. Nie pójdzie ci lepiej.
  tip: Niech podróż trwa pełne piętnaście sekund. Im wolniej, tym łatwiej się pomylić.
  easier: Tuż przed odjazdem stuknij w stację.
  harder: Jedź od ramienia albo szybko i sprawdźcie, co łatwiej ocenić.
- id: 10804
  source: '9ccb9293'
  title: Mapa dźwięków
  why: Żeby znaleźć każdemu dźwiękowi miejsce na kartce, dziecko musi usłyszeć kierunek i odległość.
  steps:
    - Usiądźcie na dworze. Niech dziecko postawi kropkę na środku tektury. To ono.
    - Dla każdego dźwięku rysuje zawijas, który wygląda tak, jak ten brzmi, po tej stronie, z której dobiegł.
    - Bliskie odgłosy trafiają obok kropki, a dalekie na brzeg.
    - Wskaż puste miejsce i posłuchajcie razem, co dzieje się w tamtej stronie.
    - Poproś o oprowadzenie po mapie, z efektami dźwiękowymi.
  tip: Niech tektura leży płasko na kolanach. Wtedy „za mną” to zawsze brzeg przy brzuchu.
  easier: Dziecko wskazuje, a ty rysujesz.
  harder: Ruchome dźwięki zaznaczajcie smugą.
- id: 10806
  source: '6e4e6132'
  title: Duchy kolorów
  why: Po długim wpatrywaniu się dziecko widzi kolor, którego nikt nie narysował.
  steps:
    - Niech dziecko zamaluje na czerwono plamę wielkości swojej dłoni i postawi na środku czarną kropkę.
    - Wpatruje się w kropkę, a ty liczysz powoli do dwudziestu.
    - Nasuń na rysunek czystą kartkę i poproś, żeby zamrugało. Co tam się unosi i jaki ma kolor?
    - Zobaczcie, czy duch poleci za wzrokiem na ścianę.
    - Sprawdźcie, jakiego ducha ma niebieski albo zielony.
  tip: Dobre dzienne światło i wzrok wbity w kropkę są ważniejsze niż staranne kolorowanie.
  easier: Użyjcie czarnego kształtu, po którym zostaje świecący.
  harder: Wymyślcie, co narysować, żeby duchem było czerwone serce.
- id: 10807
  source: 'd46f300c'
  title: Dwa nosy
  why: Skrzyżowane palce wysyłają pomieszaną wiadomość i jedną rzecz czuje się jak dwie.
  steps:
    - Zapytaj dziecko, ile ma nosów i czy ostatnio sprawdzało.
    - Pomóż mu założyć środkowy palec na wskazujący, tak żeby między czubkami został mały rowek.
    - Z zamkniętymi oczami dziecko delikatnie pociera tym rowkiem czubek nosa.
    - Poproś, żeby policzyło jeszcze raz.
    - Spróbujcie podwoić kostkę dłoni albo czubek twojego małego palca.
  tip: Oba opuszki muszą dotykać naraz, a zapasowy nos może rosnąć nawet dziesięć sekund.
  easier: Przytrzymaj dziecku skrzyżowane palce.
  harder: Dotykaj skrzyżowanych opuszek jednym albo dwoma palcami i niech dziecko zgaduje.
- id: 10808
  source: '84c1a485'
  title: Ręka się skurczyła
  why: Bark potrafi przesunąć się niepostrzeżenie, a dziecko może wytropić ten przeoczony ruch.
  steps:
    - Niech dziecko stanie przodem do ściany z wyciągniętą ręką, tak żeby ledwo muskało ją palcami.
    - Nie ruszając stóp, zgina tę rękę i porządnie naciera łokieć kremem zmniejszającym na niby.
    - 'Poproś, żeby znów ją wyciągnęło. Zwykle zostaje przerwa: „Ojej. Za dużo kremu”.'
    - Niech potrząśnie ręką i wyciąga ją, aż znów dosięgnie.
    - Zróbcie to jeszcze raz, powoli. Czy poczuje, co po cichu się cofa?
  tip: Ustaw dziecko na samej granicy zasięgu. Przy nacieraniu bark lekko się cofa i to cała sztuczka.
  easier: Zmniejsz własną rękę, a dziecko niech patrzy z boku.
  harder: Niech spróbuje stać tak nieruchomo, żeby krem nie zadziałał.
- id: 10809
  source: 'e5d602f2'
  title: Trzy dźwięki naraz
  why: Żeby zauważyć, który dźwięk ucichł, dziecko musi usłyszeć w hałasie osobne części.
  steps:
    - 'Zmień się w maszynę z trzech części: tupiącej stopy, pocieranych dłoni i kląskającego języka. Pokaż każdą osobno.'
    - Dziecko jest mechanikiem. Odwraca się, a ty uruchamiasz wszystkie trzy.
    - Niech jedna część się zepsuje, a pozostałe pracują dalej.
    - Dziecko mówi, co wysiadło, podchodzi i naprawia usterkę klepnięciem w twoje ramię.
    - Rusz od nowa i zepsuj się gdzie indziej.
  tip: Części nie muszą pracować równo. Rozklekotaną maszyną łatwiej być, a słucha się jej tak samo dobrze.
  easier: Pracuj na dwóch częściach.
  harder: Niech jedna część tylko zwolni.
- id: 10812
  source: 'ae865381'
  title: Lądowanie na jedno oko
  why: Małe pudło pokazuje dziecku, do czego służy drugie oko.
  steps:
    - Unieś czubek palca na wysokość oczu dziecka, prawie na długość jego ręki od niego. To lądowisko.
    - Dziecko zasłania jedno oko. Palec drugiej ręki to helikopter, który opada prosto z góry na lądowisko.
    - Przesuwaj lądowisko bliżej albo dalej i daj pięć prób.
    - Potem pięć lotów z obojgiem otwartych oczu.
    - Zapytaj pilota, co się zmieniło.
  tip: Helikopter musi opaść jednym ruchem. Jeśli zawisa i poprawia, zawsze trafi.
  easier: Nadstaw wierzch pięści.
  harder: Dalej jednym okiem, ale niech najpierw pokołysze głową. Czy to pomaga?
- id: 10813
  source: 'bee9b6ed'
  title: Nalej mi tyle samo
  why: Dziecko czuje, jak rośnie ciężar, i ocenia, kiedy zrówna się z drugim.
  steps:
    - Uklęknij przy wannie. Daj siedzącemu dziecku dwa jednakowe kubki do trzymania nad wodą i poproś, żeby zamknęło oczy.
    - Do jednego nalej trochę z dzbanka.
    - Do drugiego lej powoli, aż dziecko powie, że ważą tyle samo.
    - Postawcie kubki obok siebie i porównajcie poziomy.
    - Wylejcie wodę na twoje ręce i spróbujcie z inną ilością.
  tip: Lej po ściance, żeby nie dało się poznać po dźwięku.
  easier: Nalej do kubków różne ilości wody i zapytaj, w którym jest więcej.
  harder: Zabierz pierwszy kubek, żeby dziecko porównywało z pamięci.
- id: 10814
  source: 'a69ce181'
  title: Kropka w oku
  why: W każdym oku dzieje się coś szybkiego i maleńkiego, co zauważy tylko uważny obserwator.
  steps:
    - Usiądźcie przy oknie, ale nie w słońcu. Niech dziecko przyjrzy się czarnej kropce w twoim oku.
    - Zamknij i zasłoń oboje oczu, a ono niech liczy do piętnastu.
    - Uprzedź, żeby uważało, i otwórz. Co zrobiła kropka?
    - Powtórzcie i niech pokaże zmianę dwoma palcami.
    - Popatrz teraz na jego oczy i zapytaj, czy coś przy tym poczuło.
  tip: Przy ciemnobrązowych oczach brzeg źrenicy lepiej widać w świetle z boku.
  easier: Po prostu wypatrujcie kolorów, plamek i maleńkiej odbitej twarzy.
  harder: Zasłoń tylko jedno oko, a dziecko niech obserwuje drugie.
- id: 10815
  source: 'c60dd333'
  title: Dokąd nocą idą kolory?
  why: W bardzo słabym świetle dziecko wciąż widzi kształty, ale kolory się wymykają.
  steps:
    - Pomieszaj sześć kredek obok kartki i zaciemnij pokój tak, żeby ledwo było je widać.
    - Pogadajcie minutę, aż oczy się przyzwyczają.
    - Zamów obrazek z zieloną trawą, czerwonym domem i niebieskim niebem. Dziecko wybiera kredki najlepiej, jak umie.
    - Zapytaj, na ile jest pewne.
    - Zapal światło i podziwiajcie fioletowy trawnik.
  tip: Jeśli wszystko się zgadza, jest za jasno. Przymknij bardziej drzwi.
  easier: Niech spróbuje tylko znaleźć czerwoną.
  harder: Wpuszczaj światło po trochu i zobaczcie, który kolor wróci pierwszy.
- id: 10816
  source: '3c5ff4e1'
  title: Palec szuka palca
  why: Dziecko kieruje się wewnętrznym poczuciem, gdzie są jego ręce.
  steps:
    - Niech siedzące dziecko rozłoży ręce i wystawi palce wskazujące. To statki kosmiczne.
    - Z zamkniętymi oczami powoli zbliża je przed brzuchem, czubek do czubka.
    - Przy udanym dokowaniu syknij jak śluza. Po pudle dziecko zastyga i patrzy.
    - Spróbujcie wysoko nad głową, a potem za plecami.
    - Sprawdźcie, czy łatwiej trafić, gdy czekający palec się porusza.
  tip: Każde dokowanie odbywa się daleko od twarzy.
  easier: Niech dokuje palcem do wnętrza drugiej dłoni.
  harder: Zaparkuj jeden statek w dziwnym miejscu i powiedz, do którego palca dokować.
- id: 10821
  source: 'd7a77d25'
  title: Znikający zapach
  why: Nos przestaje wspominać o zapachu, który trwa, a dziecko może zauważyć, jak ten słabnie.
  steps:
    - Dziecko wącha mydło i pokazuje na palcach siłę zapachu, od zera do pięciu.
    - Trzyma je blisko nosa i oddycha normalnie, a wy rozmawiacie minutę czy dwie.
    - Poproś o nową ocenę. Czyżby wywąchało cały zapach?
    - Powąchaj i ty, i zgłoś pełną piątkę.
    - Przejdźcie się na drugi koniec domu, wróćcie i niech spróbuje znowu.
  tip: Wybierz łagodne mydło. Gdy następnym razem wrócicie po całym dniu, sprawdźcie, czy dom ma swój zapach.
  easier: 'Pytaj tylko: „Mocniej czy słabiej niż przedtem?”.'
  harder: Znajdźcie najkrótszą przerwę, po której wraca cały zapach.
- id: 10822
  source: '8d1ed397'
  title: Sonda głębinowa
  why: Z czasem czucie jakby przenosi się z dłoni na koniec narzędzia.
  steps:
    - Posadź dziecko na podłodze. Ma zamknięte oczy i trzyma łyżkę za szeroki koniec. To sonda, która bada ciemne dno morza.
    - Połóż gąbkę, grzebień albo kubek, przytrzymaj i naprowadź na to trzonek.
    - 'Dziecko trąca, skrobie i obwodzi znalezisko, meldując przez radio: „Ma krawędź. Jest dziura!”.'
    - Zapytaj, co to może być, i pozwól spojrzeć.
    - Połóż następny tajemniczy obiekt.
  tip: Jeśli dziecko tylko stuka, podpowiedz, żeby przeciągnęło końcem. To mówi dużo więcej.
  easier: Najpierw pokaż wszystkie trzy rzeczy.
  harder: Zapytaj, czy kubek stoi dnem do góry albo w którą stronę grzebień ma zęby.
- id: 10823
  source: '2ea61e96'
  title: Złap dźwięk za ogon
  why: Dziecko trzyma się jednego cichnącego dźwięku, choć o jego uszy walczą głośniejsze.
  steps:
    - 'Usiądźcie w ruchliwym miejscu i poczekajcie na dźwięk, który się przemieszcza: wózek, samolot albo stukające obcasy.'
    - Chwyćcie palcami powietrze. Macie go za ogon.
    - Patrzcie na swoje kolana i trzymajcie, dopóki go słychać.
    - Gdy się wymknie, otwórzcie palce. Kto trzymał dłużej?
    - Niech dziecko wybierze następny dźwięk do złapania.
  tip: Dziecko może naprawdę z tobą wygrać, bo młode uszy często słyszą lepiej.
  easier: Patrzcie na to, co się oddala.
  harder: W każdej ręce trzymajcie inny dźwięk.
- id: 10825
  source: '807bfed7'
  title: Drewniany palec
  why: Głaszcząc twój palec razem ze swoim, dziecko ma dziwne wrażenie, że jego palec zdrewniał.
  steps:
    - Poproś dziecko, żeby uniosło palec wskazujący i pogłaskało go z obu stron kciukiem i palcem drugiej ręki.
    - Teraz przyłóż do niego swój palec wskazujący, opuszka do opuszki, żeby powstał jeden gruby palec.
    - Dziecko głaszcze tak samo całą parę, w górę i w dół. Która strona zasnęła?
    - Niech wymaca dokładną granicę, na której kończy się ono, a zaczynasz ty.
    - Wysuń palec, żeby zdjąć czar, a potem ty głaszczesz.
  tip: Jest dużo dziwniej, gdy dziecko patrzy w sufit. Najpierw ogrzej dłoń, żeby mogła udawać jego własną.
  easier: Niech pogłaszcze swój palec, potem twój, i porówna.
  harder: Splećcie wszystkie palce. Dziecko bez patrzenia dotyka każdej kostki i mówi, czyja to.
- id: 10826
  source: '2f256c87'
  title: Górka jedzie z nami
  why: W podróży bliskie rzeczy zdają się pędzić do tyłu, a dalekie dotrzymują towarzystwa.
  steps:
    - Gdy siedzicie przy oknie w autobusie albo pociągu, niech dziecko wybierze coś blisko, coś dalej i coś na horyzoncie.
    - 'Ogłoś zawody: co zostanie z wami najdłużej?'
    - Machajcie na pożegnanie każdemu, kto odpada.
    - Niech dziecko wpatrzy się w drzewo w średniej odległości. W którą stronę zdają się sunąć rzeczy za nim?
    - Niech wybierze pewniaka do następnej rundy.
  tip: To działa też na spacerze, gdy patrzy się w bok przez płot. Księżyc za dnia jest nie do pobicia.
  easier: Porównajcie jedną latarnię z jedną chmurą.
  harder: Po tym przesuwaniu ustalcie, który z dwóch dalekich budynków jest bliżej.
- id: 10827
  source: '62ea0ae5'
  title: Głowa się kręci, oczy stoją
  why: Oczy trzymają się celu, gdy głowa się obraca, bo ciało czuje ten obrót i go wyrównuje.
  steps:
    - Usiądźcie. Niech dziecko popatrzy na linie na swojej dłoni.
    - Macha tą dłonią szybko na boki. Gdzie się podziały linie?
    - Teraz dłoń się nie rusza, a głowa robi małe, żwawe „nie”. Linie zostają ostre!
    - Zrób to samo, wpatrując się w nos dziecka, żeby zobaczyło, co wyprawiają twoje oczy.
  tip: Wystarczą trzy, cztery małe ruchy.
  easier: Po prostu patrzcie sobie w oczy przy powolnym „nie”.
  harder: Zgadnijcie, czy z kiwaniem na „tak” będzie tak samo, i sprawdźcie.
- id: 10828
  source: '0be6afe8'
  title: Krytyk kulinarny
  why: Kęs ma początek, środek i posmak, jeśli tylko dziecko zwolni na tyle, żeby je znaleźć.
  steps:
    - Jako stremowany szef kuchni podaj siedzącemu krytykowi pasek grzanki z rozgniecionym owocem.
    - Wyjaśnij, że w tej gazecie nie wolno używać słów „dobre” i „fuj”.
    - Gdy przełknie pierwszy powolny kęs, zapytaj, co pojawiło się najpierw, a co potem.
    - Odczekajcie chwilę. Czy jakiś smak jeszcze został?
    - Następny kęs podaj owocem do dołu i zapytaj, czy coś się zmieniło.
  tip: 'O porównania łatwiej niż o przymiotniki, więc zapytaj: „Do czego to było podobne?”.'
  easier: Podsuwaj pary do wyboru, na przykład kwaśne czy słodkie.
  harder: Poproś o jedną zmianę w przepisie i o nową recenzję.
- id: 10829
  source: '108f0f7c'
  title: Nogi pod podłogą
  why: Gdy nogi opadają bardzo wolno, podłogi jakby nie ma tam, gdzie dziecko ją zostawiło.
  steps:
    - Dziecko leży na plecach na podłodze i ma zamknięte oczy.
    - Uklęknij i połóż jego pięty na swoich otwartych dłoniach. Unieś je mniej więcej na dwie długości dłoni, tak żeby plecy leżały płasko, i odczekaj czterdzieści sekund.
    - Opuszczaj je najwolniej, jak dasz radę.
    - Poproś, żeby powiedziało „podłoga”, gdy spodziewa się jej dotknąć. Opuszczaj dalej i dalej.
    - Po lądowaniu zapytaj, dokąd według niego zjechały nogi.
  tip: Nogi muszą być całkiem luźne. Potrząśnij nimi lekko, aż poczujesz cały ich ciężar.
  easier: Spróbujcie z jednym przedramieniem, z łokciem opartym o podłogę.
  harder: Zatrzymaj się po drodze i niech dziecko pokaże rękami, ile jeszcze zostało.
- id: 10831
  source: '61353bfa'
  title: Białe nie takie białe
  why: Oglądana przez małe okienko biała rzecz często okazuje się kremowa, szara albo niebieska.
  steps:
    - Wydrzyj w białej kartce dziurkę wielkości czubka palca.
    - Poproś dziecko, żeby wskazało w pokoju pięć białych rzeczy.
    - Trzyma kartkę w wyciągniętej ręce, ogląda każdą przez dziurkę i porównuje z papierem.
    - 'Zdemaskujcie oszustów: „Aha, drzwi! Cały czas jesteście żółtawe!”.'
    - Sprawdźcie tę samą ścianę przy oknie i w kącie.
  tip: Stańcie tak, żeby na kartkę padało dzienne światło.
  easier: 'Przykładaj kartkę do każdej rzeczy i pytaj: „Takie samo czy inne?”.'
  harder: Zbadajcie rzeczy, które podają się za czarne.
- id: 10833
  source: 'b3fdb85a'
  title: Gdzie kończą się skarpetki?
  why: Ciała stale dotykają rzeczy, o których przestało już donosić, a dziecko może znów się w nie wsłuchać.
  steps:
    - Gdy siedzicie i na coś czekacie, zastygnijcie i patrzcie przed siebie.
    - 'Zapytaj: „Czy bez ruszania się czujesz, gdzie kończą się twoje skarpetki?”.'
    - 'Poszukajcie tak od środka innych rzeczy: mankietu, kołnierzyka albo włosów na czole.'
    - Spróbujcie poczuć środkowy palec u nogi. Czy on tam w ogóle jest?
    - Pozwólcie sobie na jeden maleńki ruch i zauważcie, jak wszystko się odzywa.
  tip: Po każdym pytaniu zostaw dobre dziesięć sekund ciszy.
  easier: Zacznijcie od siedzenia pod pupą.
  harder: Sprawdźcie, która dziurka w nosie wpuszcza więcej powietrza.
- id: 10834
  source: 'f0bf3c01'
  title: Cytryna, której nie ma
  why: Wspomnienie smaku bywa tak silne, że naprawdę cieknie ślinka.
  steps:
    - Poproś dziecko, żeby sprawdziło, jak mokro ma pod językiem.
    - 'Podaj mu wymyśloną cząstkę cytryny i powoli ją opisz: zimna, lśniąca, sok spływa po kciuku.'
    - Powąchajcie ją, policzcie do trzech i ugryźcie.
    - Niech znów sprawdzi pod językiem. A co zrobiły policzki?
    - Teraz niech ono poda ci coś niewidzialnego i opisuje, aż prawie poczujesz smak.
  tip: Jeśli dziecko nigdy nie próbowało cytryny, wybierz najkwaśniejszą rzecz, jaką zna.
  easier: Wyobraźcie sobie, że na stół wjeżdża jego ulubiony obiad.
  harder: Znajdźcie wymyślone jedzenie, od którego w ustach robi się sucho albo zimno.
- id: 10836
  source: 'abf8b56a'
  title: Kiedy paski się zlewają
  why: Dziecko znajduje odległość, z której jego oczy gubią szczegóły i zaczynają mieszać kolory.
  steps:
    - Wypełnijcie razem mały kwadrat cienkimi paskami, na przemian czerwonymi i żółtymi.
    - Stań z nim na końcu najdłuższego pokoju.
    - 'Dziecko odchodzi kilka kroków, odwraca się i melduje: „Dalej w paski”.'
    - Idzie dalej, aż paski się zleją. Jaki kolor ma teraz kwadrat?
    - Niech wraca powoli do miejsca, w którym paski znów się pojawiają. Potem znajdźcie twoje.
  tip: Jeśli zabraknie pokoju, zróbcie plamę z maleńkich kropek. Zlewają się dużo szybciej.
  easier: Narysuj paski za dziecko i to ty się oddalaj.
  harder: Dodajcie gładki pomarańczowy kwadrat i sprawdźcie, z jak daleka dziecko je odróżni.
- id: 10837
  source: 'e65ab3be'
  title: Znikająca mucha
  why: Każde oko ma jedno małe miejsce, w którym nic nie widzi, i dziecko może schować tam muchę.
  steps:
    - Narysuj po lewej stronie kartki żabkę, a o szerokość dłoni w prawo muchę wielkości groszku.
    - Dziecko zasłania lewe oko i patrzy tylko na żabę.
    - Trzymaj kartkę na wyciągnięcie ręki od niego i powoli ją przybliżaj.
    - 'Gdy mucha zniknie, dziecko mówi: „Chaps!”.'
    - Przybliżaj dalej, a mucha znów ucieknie.
  tip: Jedno zerknięcie na muchę i już jest z powrotem. Pytaj ciągle o żabę, żeby wzrok na niej został.
  easier: Narysuj mniejszą muchę i przesuwaj kartkę wolniej.
  harder: Obróćcie kartkę do góry nogami i spróbujcie drugim okiem.
- id: 10838
  source: '32230824'
  title: Pachnące pocztówki
  why: Nawet słabe, zwyczajne zapachy potrafią przywołać konkretne miejsce.
  steps:
    - Powiedz dziecku, że nie chodzi o nazwanie zapachu. Ma powiedzieć, dokąd on je przenosi.
    - Gdy zamknie oczy, podsuń mu pod nos otwartą książkę.
    - 'Zapytaj: „Gdzie jesteś? Kto tam jeszcze jest?”.'
    - Podróżujcie dalej kredką, a potem kołnierzem twojej kurtki.
    - Niech dziecko wybierze coś do powąchania dla ciebie. Powiedz szczerze, gdzie lądujesz.
  tip: Jeśli dziecku nic nie przychodzi do głowy, zacznij ty. Twoje wspomnienie z wieku pięciu lat pochłonie je bez reszty.
  easier: Zapytaj, czy to zapach z domu, czy z dworu.
  harder: Podaj miejsce i niech dziecko poszuka zapachu, który tam prowadzi.
- id: 10839
  source: '65ded17e'
  title: Palce suną na zmianę
  why: Dziecko czuje, jak ciężar przechodzi z palca na palec, aż oba spotkają się w punkcie równowagi.
  steps:
    - Posadź dziecko na podłodze z wyciągniętymi palcami wskazującymi i połóż na nich łyżkę.
    - Zapytaj, który palec dźwiga więcej.
    - Niech bardzo powoli zsuwa palce i zauważy, że gdy jeden stoi, drugi się ślizga.
    - Zobaczcie, gdzie się spotkają. To nie środek, a jednak łyżka nie spadła.
    - 'Rzuć wyzwanie: niech palce spotkają się gdziekolwiek indziej.'
  tip: Zmiany najłatwiej poczuć suchymi rękami i na najdłuższej łyżce w domu.
  easier: Podłóż dłonie pod ręce dziecka, żeby trzymało je równo.
  harder: Niech zrobi to z zamkniętymi oczami i mówi, który palec sunie.
- id: 10840
  source: '17e18031'
  title: Usłysz ścianę jak nietoperz
  why: Książka milczy, a jednak dziecko może ją usłyszeć po tym, jak odbija się jego głos.
  steps:
    - Wyjaśnij, że nietoperze znajdują rzeczy, wołając i nasłuchując. Posadź swojego nietoperza w cichym pokoju.
    - Dziecko robi ciche „szszsz”, a ty powoli zbliżasz do jego twarzy dużą książkę, jak ścianę. Zatrzymaj ją na szerokość dłoni od buzi. Czy dźwięk się zmienił?
    - Teraz dziecko zamyka oczy. Trzymaj książkę przed nim albo zostaw ją na kolanach.
    - 'Ono robi „szszsz”, orzeka: „Ściana!” albo „Niebo!” i patrzy.'
    - Po pięciu próbach nietoperzem zostajesz ty.
  tip: Wybierz twardą okładkę. Przed każdą próbą poruszaj rękami, żeby szelest rękawów nic nie podpowiadał.
  easier: Dziecko samo trzyma książkę, przysuwa ją i odsuwa, a dźwięk faluje.
  harder: Przysuń ścianę w trakcie jednego „szszsz”, a dziecko niech podniesie rękę, gdy ją usłyszy.
