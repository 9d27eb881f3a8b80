- id: 10601
  source: 'acf952c5'
  title: Stopy zgadują
  why: Stopy są wolniejsze od palców rąk, więc dziecko zdąży zauważyć każdą wskazówkę.
  steps:
    - Pokaż dziecku gąbkę, łyżkę i autko i ogłoś, że ręce mają dziś wolne.
    - Posadź je na podłodze i przykryj mu bose stopy ręcznikiem.
    - Wsuń pod spód jedną rzecz, żeby palce mogły ją trącać i turlać.
    - 'Zrób wywiad z dużym palcem: „Czy to zimne? Czy się rusza? Jak myślisz, co to?”.'
    - Niech dziecko zrzuci ręcznik nogami i sprawdzi.
  tip: Gdy dziecko podpiera się z tyłu rękami, stopy są wolne, a dłonie nie pomagają.
  easier: Niech wybiera tylko między gąbką a autkiem.
  harder: Wsuń własną dłoń jako czwartą rzecz, niespodziankę.
- id: 10602
  source: '5d825bdf'
  title: Czyj to cień?
  why: Nie ma kolorów ani szczegółów, więc dziecku zostaje tylko zarys.
  steps:
    - W przyciemnionym pokoju posadź dziecko przodem do ściany. Latarka świeci zza jego pleców.
    - Wstaw w światło trzepaczkę, czubkiem do ściany, żeby wyszła zagadkowa plama.
    - Obracaj ją bardzo powoli, aż dziecko zgadnie.
    - Zrób to samo z grzebieniem i zwierzątkiem.
    - Zamieńcie się miejscami. Teraz ty zgadujesz.
  tip: Trzymaj każdą rzecz za sam koniuszek, bo inaczej dłoń stanie się częścią zagadki.
  easier: Najpierw obejrzyjcie wszystkie trzy rzeczy i pokazuj je bokiem.
  harder: Połącz dwie rzeczy w jeden cień.
- id: 10603
  source: '09c77bcc'
  title: Gdzie cyka świerszcz?
  why: Uszy potrafią zaskakująco celnie skierować palec, a dziecko może się o tym przekonać na własne oczy.
  steps:
    - Niech dziecko usiądzie na środku pokoju i zamknie oczy.
    - Jesteś świerszczem. Przejdź gdzieś na palcach i cyknij trzy razy.
    - Dziecko wskazuje, skąd dobiega dźwięk, i nie opuszczając ręki, otwiera oczy.
    - Jeśli palec celuje w ciebie, przewróć się i pomachaj nogami.
    - Następnym razem cykaj przy podłodze albo wysoko, stojąc na palcach.
  tip: Najtrudniej jest dokładnie za plecami, więc zostaw to na dobrą passę.
  easier: Cykaj, dopóki palec cię nie znajdzie.
  harder: Cykaj w ruchu, a palec niech cię śledzi.
- id: 10604
  source: '16b5502e'
  title: Tajemniczy kęs
  why: Gdy nie można spojrzeć, znane jedzenie musi rozpoznać sama buzia.
  steps:
    - Usiądźcie z odrobiną rozgniecionego banana, rozgniecionego owocu i jogurtu. Niech dziecko zgodzi się na wszystkie trzy.
    - Poproś, żeby zamknęło oczy i otworzyło buzię, gdy będzie gotowe.
    - Daj mu spróbować trochę jednego.
    - Gdy przełknie, zapytaj, co to było i po czym język to poznał.
    - Kiedy buzia będzie pusta, oddaj łyżeczkę. Teraz ty zgadujesz.
  tip: Nigdy nie przemycaj niczego, na co dziecko się nie zgodziło. Ta zabawa opiera się na zaufaniu.
  easier: 'Weź dwie rzeczy i pytaj: „Banan czy jogurt?”.'
  harder: Za zgodą dziecka nabierz dwie rzeczy na jedną łyżeczkę.
- id: 10605
  source: '01c3d7d3'
  title: Deszcz, wąż czy słońce?
  why: Dziecko zamienia to, co czuje na plecach, w obraz w głowie.
  steps:
    - 'Pokaż na dłoni dziecka trzy rysunki: kropki to deszcz, zawijas to wąż, a kółko to słońce.'
    - Odwróć dziecko i narysuj jeden z nich na całych plecach.
    - 'Ono odpowiada odgłosem: „kap, kap”, sykiem albo błogim „aaach”.'
    - Zetrzyj tablicę płaską dłonią i narysuj następny.
  tip: Powtórz ten sam kształt kilka razy bez przerwy. Raz rzadko wystarcza.
  easier: Pomiń słońce, bo łatwo je pomylić z wężem.
  harder: Rysuj mniejsze albo niech dziecko wymyśli czwarty obrazek.
- id: 10606
  source: '5bb83692'
  title: Mistrzostwa w szorstkości
  why: W zawodach dziecko nie tylko dotyka, ale porównuje każdą powierzchnię z poprzednią.
  steps:
    - Pogłaszczcie razem alejkę i ogłoś, że jak dotąd to najbardziej szorstka rzecz w parku.
    - Poszukajcie czegoś jeszcze bardziej szorstkiego, na przykład muru albo pnia. Najpierw sprawdź, czy nie ma drzazg ani kolców.
    - Dziecko lekko to pociera, biegnie dotknąć alejki i mówi, co bardziej drapie. To nowy rekord do pobicia.
    - Ogłoś wynik jak komentator sportowy.
    - Gdy nic już nie może pokonać zwycięzcy, nagrodźcie go brawami.
  tip: Każdy spór rozstrzygną dwie rzeczy na tyle bliskie, że można ich dotknąć naraz, każdej jedną ręką.
  easier: Wybieraj zawodników wyraźnie gładkich albo wyraźnie szorstkich.
  harder: Urządźcie zawody w gładkości. Tam różnice są drobniejsze.
- id: 10607
  source: 'df6c1563'
  title: Żywa waga
  why: Przechył w stronę cięższej ręki zmienia ledwo wyczuwalne wrażenie w coś dużego i widocznego.
  steps:
    - Dziecko staje z rozłożonymi rękami, dłońmi do góry. Naciśnij mu nos, żeby włączyć wagę.
    - Na jednej dłoni połóż pomarańczę, a na drugiej gąbkę.
    - 'Waga przechyla się ze skrzypieniem na cięższą stronę i mówi: „Bęc”.'
    - Zmieniaj po jednej rzeczy i ważcie znowu.
    - Na koniec zostaw duże puste pudełko i małą pomarańczę.
  tip: Między ważeniami niech ręce opadną, bo zmęczonym wszystko wydaje się ciężkie.
  easier: Najpierw ty bądź wagą i przechylaj się z przesadą.
  harder: Posadź wagę na podłodze i obciążaj ją, gdy ma zamknięte oczy.
- id: 10608
  source: 'c966e448'
  title: Znajdź swój bębenek
  why: Bicie serca łatwo przeoczyć, dopóki dziecko specjalnie go nie podgłośni.
  steps:
    - Pomóż dziecku położyć płaską dłoń na środku klatki piersiowej. Czy dobosz w środku śpi?
    - 'Obudźcie go: pobiegnijcie dwa razy do drzewa i z powrotem.'
    - Stańcie z dłońmi na piersi i mówcie „bum, bum” w rytm tego, co czujecie.
    - Zapytaj, co jeszcze się zmieniło. Ciepłe policzki? Zadyszka?
    - Usiądźcie i poczujcie, jak dobosz powoli znów zasypia.
  tip: Najszybciej znajdzie go dłoń wsunięta pod kurtkę i dość mocno przyciśnięta.
  easier: Znajdź bicie serca i wsuń dłoń dziecka pod swoją.
  harder: Niech dziecko dotknie naraz swojej i twojej klatki piersiowej i powie, czyje serce bije szybciej.
- id: 10609
  source: '5e660ad5'
  title: Obrazek przez dziurkę
  why: Dziecko składa cały obrazek z kolejnych małych kawałków.
  steps:
    - Wydrzyj na środku kartki dziurkę szeroką mniej więcej na dwa palce.
    - Otwórz pod nią ulubioną książeczkę, nie pokazując strony.
    - 'Niech dziecko przesuwa dziurkę: „Coś kudłatego… coś z pazurem…”.'
    - Gdy będzie pewne, kto to, policzcie do trzech i zerwijcie kartkę.
  tip: Zacznij od kawałka tła, żeby było dokąd wędrować.
  easier: Zrób większą dziurkę i zacznij blisko twarzy.
  harder: Pozwól zajrzeć tylko w trzy miejsca albo obróć książkę do góry nogami.
- id: 10610
  source: '852d1b6a'
  title: Sowie oczy
  why: Ciemny pokój powoli znów się zapełnia, jeśli dać oczom czas.
  steps:
    - Zostaw uchylone drzwi i ułóż dziecko wygodnie. Gdy da znak, zgaś światło i przytulcie się jak dwie sowy.
    - Zapytaj, co widzi. Pewnie jeszcze nic.
    - Wyjaśnij, że sowie oczy pojawiają się dopiero po chwili.
    - Kto dostrzeże coś nowego, cicho pohukuje i mówi, co to.
    - Policzcie, ile rzeczy wróciło, choć nikt nie zapalił światła.
  tip: Nie patrzcie na jasną szparę w drzwiach, bo sowie oczy będą musiały zaczynać od nowa.
  easier: Zostaw drzwi otwarte do połowy i cały czas przytulaj dziecko.
  harder: Pokaż w półmroku kilka palców i niech dziecko pokaże tyle samo.
- id: 10612
  source: '5feb8052'
  title: Jazda z zamkniętymi oczami
  why: Ciało wie, kiedy pojazd zwalnia albo skręca, bez wyglądania przez okno.
  steps:
    - Gdy siedzicie już bezpiecznie w autobusie albo pociągu, poproś dziecko, żeby zamknęło oczy.
    - Niech mówi cicho „jedziemy” albo „hamujemy”, ilekroć poczuje zmianę.
    - Na zakręcie pokazuje, w którą stronę je przechyla.
    - 'Zapytaj: „Czy już całkiem stoimy?” i pozwól mu zerknąć.'
    - Ty patrz i mów, skąd się wziął każdy postój albo zakręt.
  tip: Niech rundy będą krótkie. Jeśli dziecko ma chorobę lokomocyjną, pomińcie tę zabawę.
  easier: 'Oczy zostają otwarte, a przy każdym przechyle mówicie: „Ooo!”.'
  harder: Zapytaj, która część ciała poczuła to pierwsza.
- id: 10615
  source: '8db4e6f2'
  title: Ile jest zieleni?
  why: Okazuje się, że pod jedną nazwą kryje się cały tłum kolorów.
  steps:
    - Połóż na ścieżce źdźbło trawy i ogłoś, że to jest zielony, i kropka.
    - Pokaż roślinę, o której wiesz, że jest nieszkodliwa, i niech dziecko położy obok jej liść. Czy to też może być zielony?
    - Zbierajcie dalej ze znanych ci roślin, ale tylko te zielenie, których jeszcze nie macie.
    - Niech dziecko nazwie każdą, na przykład żabia albo jak stary groszek.
  tip: Odwracajcie liście. Na spodzie często jest nowa zieleń gratis.
  easier: Znajdźcie jedną jasną i jedną ciemną.
  harder: Poszukajcie dwóch różnych roślin w dokładnie tym samym odcieniu.
- id: 10616
  source: 'b99dec69'
  title: Z włosem i pod włos
  why: Niektóre powierzchnie są inne w dotyku, zależnie od tego, w którą stronę sunie palec.
  steps:
    - Niech dziecko pogłaszcze twoją brew od nosa na zewnątrz. Mrucz przy tym.
    - Teraz niech pogłaszcze w drugą stronę. Prychnij jak zjeżony kot.
    - Poproś, żeby cię przygładziło, a potem sprawdziło własne brwi.
    - Poszukajcie innych rzeczy, które można głaskać z włosem i pod włos, na przykład włosków na ręce, polaru albo siedzenia w autobusie.
  tip: Na pluszu głaskanie pod włos zostawia ciemny ślad, więc można sprawdzić też oczami.
  easier: Niech głaszcze całą dłonią włosy z tyłu twojej głowy.
  harder: Niech znajdzie gładki kierunek z zamkniętymi oczami.
- id: 10617
  source: '9445b946'
  title: Ciepły ślad
  why: Dzięki ciepłu, które zostaje w metalu, dziecko może udawać, że czyta w myślach.
  steps:
    - Połóż trzy metalowe łyżki i poproś dziecko, żeby się odwróciło.
    - Zaciśnij w dłoni okrągły koniec jednej z nich i policzcie razem powoli do dwudziestu.
    - Odłóż ją i powiedz, że gwiazda magii może się odwrócić.
    - Dziecko przykłada każdą łyżkę do policzka i zdradza twój wybór.
    - Domagaj się wyjaśnienia, jak to zrobiło.
  tip: Między rundami wymień użytą łyżkę na zimną, bo będą dwie dobre odpowiedzi.
  easier: Grajcie dwiema łyżkami.
  harder: Weź pięć. Trzeba się spieszyć, zanim ślad ostygnie.
- id: 10619
  source: '0566c9ed'
  title: Łyżka śpiącego smoka
  why: Kto pilnuje skarbu, ma powód, żeby nasłuchiwać najcichszego szmeru.
  steps:
    - Dziecko zwija się w kłębek jak smok i zamyka oczy. Obok stoi kubek z łyżką.
    - Skradaj się do niego z drugiego końca pokoju.
    - Przy każdym skrzypnięciu albo brzęku smok ryczy i mówi, co usłyszał, a ty wracasz na start.
    - Jeśli uda ci się zabrać łyżkę, stuknij nią w podłogę. Smok wskazuje, skąd dobiega dźwięk, otwiera oczy i żąda zwrotu skarbu.
  tip: Smokowi, który ryczy bez przerwy, można dać tylko trzy ryki na rundę.
  easier: Szuraj nogami i głośno oddychaj.
  harder: Skradaj się na palcach, za każdym razem z innej strony.
- id: 10622
  source: 'cc6951d3'
  title: Patykiem po płocie
  why: Nierówności wędrują po patyku i docierają do dłoni jako drżenie.
  steps:
    - Znajdź tępy patyk i stańcie przy ogrodzeniu w parku, z dala od ulicy.
    - Dziecko stoi w miejscu i przeciąga nim nisko po prętach. Zapytaj, jak wysoko w ręce poczuło terkot.
    - Zanieś patyk pod mur, do pnia i na kawałek gołej ziemi. Niech dziecko przeciągnie nim po każdym.
    - Wymyślcie słowo na każde wrażenie, na przykład „drrrr” albo „zzzyt”.
  tip: Najwięcej przekazuje suchy, sztywny patyk trzymany luźno.
  easier: Trzymajcie patyk razem i prowadźcie go powoli.
  harder: Dziecko zamyka oczy, a ty przykładasz koniec patyka do powierzchni, którą ma odgadnąć.
- id: 10623
  source: '5d54d122'
  title: Buzia w łyżce
  why: Krzywe odbicie jest jednocześnie znajome i dziwne, więc chce się przyjrzeć bliżej.
  steps:
    - Daj siedzącemu dziecku błyszczącą łyżkę i niech przejrzy się w wypukłej stronie.
    - Przysuwajcie ją powoli, aż zostanie sam nos.
    - Obróćcie trzonek w bok i zobaczcie, jak długa twarz robi się szeroka.
    - 'Odwróćcie łyżkę wklęsłą stroną: „Ojej, kto cię postawił na głowie?”.'
    - Niech dziecko próbuje na wszystkie sposoby odwrócić tę buzię z powrotem.
  tip: Najlepszy obraz da największa łyżka w domu, przetarta rękawem.
  easier: Wystawcie język, żeby było widać, gdzie góra, a gdzie dół.
  harder: Pomachajcie jedną ręką i ustalcie, która strona odmachuje.
- id: 10624
  source: '2f465f63'
  title: Najlżejszy dotyk świata
  why: Dziecko odkrywa, jak niewiele trzeba, żeby skóra coś poczuła.
  steps:
    - Pochwal się, że umiesz dotknąć jego ręki tak lekko, że nawet nie zauważy.
    - Gdy zamknie oczy, odczekaj chwilę i dotknij kulką waty.
    - Dziecko mówi „Teraz!”, gdy tylko poczuje. Nie kryj zdumienia.
    - 'Urwij mniejszy kłaczek i spróbuj znowu: na dłoni, pięcie albo czole.'
    - Sprawdźcie, czy jest miejsce, w którym ci się uda.
  tip: Czekaj raz dłużej, raz krócej, bo dziecko zacznie zgadywać po czasie. Największe szanse masz na łokciach i piętach.
  easier: Głaszcz, zamiast tylko dotykać.
  harder: Muskaj same włoski, nie dotykając skóry.
- id: 10625
  source: '5ed1f9d5'
  title: Turla się, sunie czy milczy?
  why: To, jak rzecz porusza się w pudełku, sporo mówi o jej kształcie.
  steps:
    - Niech dziecko poprzechyla otwarte pudełko po kolei z piłką, łyżką i skarpetką.
    - Weź wszystko za plecy i zamknij jedną rzecz w środku.
    - Daj pudełko dziecku do powolnego przechylania.
    - 'Zapytaj: „Turla się, sunie czy siedzi cicho?”.'
    - Dziecko mówi, kim jest pasażer, i otwiera.
  tip: Przy potrząsaniu wszystko brzmi podobnie. Powiedz, że pasażer ma chorobę morską.
  easier: Pomiń łyżkę.
  harder: Włóż dwóch pasażerów naraz.
- id: 10626
  source: '8883b4df'
  title: Pokój kręci się dalej
  why: Przez kilka sekund po obrocie dziecko czuje ruch, którego już nie ma.
  steps:
    - Zrób dużo miejsca na miękkiej podłodze i bądź tak blisko, żeby móc złapać dziecko.
    - Niech obróci się trzy razy i od razu usiądzie.
    - 'Zapytaj: „Ty już się nie kręcisz. A pokój?”.'
    - 'Dziecko kręci palcem w powietrzu, pokazując wirowanie, zwalnia razem z nim, a na koniec mówi: „Stop”.'
    - Odpocznijcie i spróbujcie raz w drugą stronę.
  tip: Dwie, trzy rundy wystarczą. Skończcie wcześniej, jeśli dziecko ucichnie albo zblednie.
  easier: Niech obraca się, siedząc na podłodze.
  harder: Sprawdźcie, czy pokój staje szybciej, gdy dziecko wpatruje się w swój kciuk.
- id: 10628
  source: '1950a2a5'
  title: Podchody z nosem
  why: Dziecko odkrywa, że jedne rzeczy nos wyczuwa z daleka, a inne nie.
  steps:
    - Podrap skórkę pomarańczy, napocznij banana i przynieś czystą skarpetkę. Cała trójka chce się podkraść do nosa dziecka.
    - Niech dziecko usiądzie, zamknie oczy i węszy.
    - 'Bardzo powoli przysuwaj pomarańczę od dołu. Gdy tylko ją poczuje, woła: „Stop!” i mówi, kto to.'
    - Zatrzymaj ją, żeby zobaczyło, jak blisko podeszła. Niech pomarańcza pozrzędzi, a potem spróbuje banan.
    - Na końcu wyślij skarpetkę. Pewnie dojdzie do samego nosa. Jak jej się to udało?
  tip: Owoce trzymaj jedną ręką, a skarpetkę drugą, bo zdradzą cię palce.
  easier: Dziecko ma otwarte oczy i mówi, kiedy dociera zapach.
  harder: Zmieniaj kolejność, a czasem nie wysyłaj nikogo.
- id: 10629
  source: '945d3ac2'
  title: Język grotołaz
  why: Dziecko nosi ze sobą całą jaskinię różnych faktur, której nigdy nie zwiedziło.
  steps:
    - Gdy macie puste buzie, powiedzcie językom, że ruszają na wyprawę.
    - Poślijcie je po czubkach zębów. Gdzie skały są cienkie, a gdzie wyboiste?
    - Wespnijcie się na sklepienie i znajdźcie fałdki.
    - Odwiedźcie śliskie ściany i naciśnijcie sobie nawzajem z zewnątrz wypchnięty policzek.
    - Niech grotołaz wyjdzie i opowie, gdzie było najmiększe miejsce.
  tip: Nie da się jednocześnie mówić i zwiedzać, więc zadaj pytanie i poczekaj.
  easier: Poszukajcie jednej rzeczy twardej i jednej miękkiej.
  harder: Dotknij policzka dziecka, a język niech znajdzie twój palec od środka.
- id: 10631
  source: '91a757fd'
  title: Wodorosty plecy w plecy
  why: Dziecko cię nie widzi, więc kierunek i tempo musi wyczuć plecami.
  steps:
    - Usiądźcie na podłodze plecami do siebie, tak blisko, żeby czuć swoje oddechy.
    - Powiedz, że jesteście dwoma sklejonymi wodorostami.
    - Przechyl się powoli w bok, nie mówiąc w który, i pozwól dziecku popłynąć za sobą.
    - Zmień kierunek, trochę przyspiesz albo zatrzymaj się w połowie.
    - 'Jeśli się odkleicie, powiedz: „Plum”, połączcie się znowu i niech teraz dziecko będzie falą.'
  tip: Siedź prosto i nie opieraj się, żeby dziecko czuło dotyk, a nie ciężar.
  easier: Kołyszcie się równo z boku na bok.
  harder: Kołyszcie się tak lekko, żeby nikt z boku tego nie zauważył.
- id: 10632
  source: 'fa2140a8'
  title: Najgłośniejszy kęs
  why: Gdy zatka się uszy, większość dźwięków cichnie, ale jeden robi się dużo głośniejszy.
  steps:
    - Gdy siedzicie przy śniadaniu, poproś dziecko, żeby zatkało uszy, i pogryź kawałek grzanki. Słyszy coś?
    - Teraz niech samo odgryzie mały kęs i znów zatka uszy.
    - Patrz na jego oczy, gdy zacznie grzmieć.
    - Niech słucha, aż chrupanie całkiem ucichnie, i przełknie.
    - Upieraj się, że z zewnątrz prawie nic nie było słychać, i zapytaj, jak było w środku.
  tip: Umówcie się, że kciuk w górę znaczy „opuść ręce”, bo dziecko nie usłyszy prośby.
  easier: Zamiast jeść, delikatnie postukajcie zębami.
  harder: Porównajcie skórkę ze środkiem.
- id: 10633
  source: '9e8e2e90'
  title: Czy się zmieszczę?
  why: Rosnące dzieci tylko z grubsza wiedzą, jakie są duże, a sprawdzanie tego jest zabawne.
  steps:
    - 'Rozsuń trochę dłonie i zapytaj: „Czy twoja głowa się tu zmieści?”.'
    - Niech dziecko mówi „szerzej” albo „węziej”, aż uzna, że jest w sam raz.
    - Nie ruszaj dłońmi, gdy podchodzi i próbuje.
    - Zapytaj, czy coś je musnęło i gdzie.
    - 'Zrób nowe szczeliny: na stopę, na ramiona i na całe dziecko bokiem.'
  tip: Większość dzieci myśli, że ma dużo mniejszą głowę. Niech dowie się prawdy od własnych uszu.
  easier: Pokazuj szczeliny wyraźnie ogromne albo wyraźnie maleńkie.
  harder: Niech pokaże dłońmi długość swojej stopy, a potem sprawdzi.
- id: 10634
  source: '99de7c38'
  title: Ciepło z dostawą
  why: Dziecko robi ciepło z samego pocierania i czuje, jak szybko ono ucieka.
  steps:
    - Niech dziecko przyłoży dłonie do policzków i sprawdzi, jakie są na początku.
    - Złóżcie dłonie i trzyjcie jak najszybciej, licząc do dziesięciu.
    - Szybko, z powrotem na policzki! Co się zmieniło?
    - Zamów porcję dla swojego zimnego nosa i niech dziecko pędzi z dostawą.
    - Przy następnym zamówieniu stań kilka kroków dalej. Czy dotrze jeszcze ciepłe?
  tip: Docisk liczy się bardziej niż tempo, a wilgotne dłonie się nie rozgrzeją.
  easier: Ty pocierasz, a dziecko mówi, dokąd dostarczyć.
  harder: Dziecko nie odrywa dłoni i mówi, kiedy ciepło się skończyło.
- id: 10636
  source: '1fcb5181'
  title: Skarpetka kameleon
  why: Gdy kolor nie pomaga, dziecko musi wypatrywać brzegów i kształtu.
  steps:
    - Przedstaw skarpetkę jako kameleona, który nigdy pod nic nie wchodzi, ale zawsze siada na swoim kolorze.
    - Gdy dziecko zasłania oczy, połóż ją na widoku, na czymś w podobnym kolorze.
    - Dziecko staje na środku pokoju i szuka samym wzrokiem.
    - Gdy znajdzie, zapytaj, co zdradziło kameleona.
    - Niech teraz ono znajdzie miejsce dla innej skarpetki.
  tip: Kładź ją na wysokości oczu dziecka albo niżej. Dzieci rzadko patrzą w górę.
  easier: Niech czubek zwisa na tle innego koloru.
  harder: Wypuść trzy kameleony naraz.
- id: 10637
  source: 'e85d6615'
  title: Łowcy echa
  why: Ten sam głos w jednym miejscu wraca wielki, a w innym malutki.
  steps:
    - Wybierzcie jeden krótki okrzyk, na przykład „Hop!”.
    - Zawołajcie w sypialni, zastygnijcie i posłuchajcie, czy dźwięk ma ogonek.
    - Spróbujcie w łazience, w przedpokoju i tuż przy wiszących kurtkach.
    - Niech dziecko orzeknie, gdzie echo mieszka, a gdzie coś je zjada.
    - Dotknijcie ścian w obu miejscach. Co echo najwyraźniej lubi?
  tip: Najtrudniejsze jest słuchanie. Zaraz po każdym okrzyku przyłóż palec do ust.
  easier: Porównajcie tylko łazienkę i kurtki.
  harder: Przed każdym okrzykiem niech dziecko zgadnie, czy echo będzie w domu.
- id: 10639
  source: '49f44e25'
  title: Ryba bierze
  why: Drobne szarpnięcia ściereczki mówią ręce dziecka, co dzieje się na drugim końcu.
  steps:
    - Usiądźcie naprzeciw siebie, z napiętą między wami ściereczką. Dziecko łowi z zamkniętymi oczami, a ty jesteś rybą.
    - Płyń swoim końcem powoli w lewo, w prawo, w górę albo w dół. Niech dziecko powie albo pokaże, gdzie jesteś.
    - Skubnij kilka razy leciutko. To trzeba przeczekać.
    - 'Przy jednym długim, równym pociągnięciu dziecko woła: „Mam cię!” i wyciąga trzepoczącą rybę.'
  tip: Ściereczka ma być lekko napięta. Luźna żyłka nic nie przekazuje.
  easier: Pomiń skubanie. Każde szarpnięcie to połów.
  harder: Zapytaj, ile było skubnięć przed braniem.
- id: 10641
  source: '6cb03e0d'
  title: Który to kawałek mnie?
  why: Ktoś, kogo dziecko zna na pamięć, staje się zagadką, gdy poznaje się go czubkiem jednego palca.
  steps:
    - Poproś dziecko, żeby zamknęło oczy i wyciągnęło palec wskazujący.
    - Przysuń do niego łokieć, płatek ucha, paznokieć kciuka albo czubek nosa.
    - 'Niech palec naciska i krąży: „Twarde czy miękkie? Ciepłe czy chłodne?”.'
    - Dziecko zgaduje, otwiera oczy i widzi cię w przekomicznej pozie.
  tip: Przed każdą rundą trochę się pokręć, żeby szelest ubrania nic nie podpowiadał.
  easier: Pozwól użyć całej dłoni.
  harder: Dziecko odpowiada, znajdując tę samą część u siebie, wciąż z zamkniętymi oczami.
- id: 10642
  source: '80c47d61'
  title: Co mam pod butami?
  why: Nawet przez podeszwy czuć, czy ziemia jest miękka, sypka, czy pochyła.
  steps:
    - Na równym, otwartym terenie w parku weź dziecko za rękę. Niech patrzy prosto przed siebie, a badanie zostawi stopom.
    - Idź powoli i patrz pod nogi sobie i dziecku.
    - Skręć z alejki na trawę, ziemię albo żwir.
    - 'Dziecko woła: „Coś nowego!”, trochę tupie i mówi, co to.'
    - Spójrzcie razem w dół i sprawdźcie.
  tip: Najpierw pokluczcie trochę, żeby dziecko zapomniało, gdzie była alejka.
  easier: 'Pytaj tylko: „Twardo czy miękko?”.'
  harder: Znajdź lekki spadek i zapytaj, czy idziecie w górę, czy w dół.
- id: 10644
  source: 'a7b87b1a'
  title: Paski po skarpetkach
  why: Skóra zachowuje wzór tego, co ją uciskało, akurat tak długo, żeby zdążyć go wyczuć.
  steps:
    - 'Przy zdejmowaniu skarpetek przyjrzyj się kostkom dziecka: „Kto ci tu narysował paski?”.'
    - Niech wymaca drobne prążki i poszuka w skarpetce miejsca, które je zrobiło.
    - Teraz zróbcie wzór specjalnie. Dziecko opiera dłoń na szorstkim ręczniku, a ty liczysz do dwudziestu.
    - Pogłaszczcie tę dłoń i drugą. Która jest chropowata, a która gładka?
    - Przyciśnijcie dłoń do dna plastikowego durszlaka, żeby wyszły kropki, i patrzcie, jak znikają.
  tip: Wzór najlepiej odbija się na poduszeczce pod kciukiem. Jeśli skarpetki dziecka nie zostawiają śladów, twoje pewnie tak.
  easier: Zrób wzory na własnej dłoni i daj dziecku dotknąć.
  harder: Odciśnij coś na swojej dłoni, gdy dziecko nie patrzy, i niech jego palce ustalą, co to było.
