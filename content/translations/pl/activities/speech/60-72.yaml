- id: 30801
  source: 'ee35d74e'
  title: Dziesięć palców, dziesięć pytań
  why: Gdy pytań jest tylko dziesięć, każde musi wynikać z tego, co już wiadomo.
  steps:
    - Pomyśl o zwierzęciu albo o czymś do jedzenia, powiedz, która to grupa, i unieś dziesięć palców.
    - Zginaj po jednym za każde pytanie, na które da się odpowiedzieć „tak” lub „nie”.
    - Przy pięciu zrób przerwę i niech dziecko podsumuje, co już wie.
    - Jeśli palce się skończą, pożycz jeden u nogi i dodaj podpowiedź.
    - 'W swojej kolejce myśl na głos: „Nie lata, więc nie ma co pytać, czy to sowa”.'
  tip: Początkujący wydają wszystko na pojedyncze strzały. Oddawaj palec za każde pytanie, które wyklucza dużo naraz.
  easier: Wybierajcie spośród rzeczy, które widzicie.
  harder: To może być cokolwiek na świecie.
- id: 30802
  source: '318edc05'
  title: Na szczęście, niestety
  why: Każde zdanie musi odpowiadać na poprzednie, więc fabuła układa się sama.
  steps:
    - 'Zacznij od złej wiadomości: „Niestety, nasz autobus był pełen budyniu”.'
    - Dziecko ratuje sytuację zdaniem, które zaczyna się od „Na szczęście”.
    - 'Popsuj ten ratunek: „Niestety, łyżki były z papieru”.'
    - Walczcie dalej, a potem zamieńcie się rolami, żeby to dziecko robiło kłopoty.
    - Umówcie się, że ostatnie słowo zawsze ma „Na szczęście”.
  tip: Pozwól na czary tylko raz w każdej opowieści, bo staną się odpowiedzią na wszystko.
  easier: Niech kłopoty będą codzienne, takie jak deszcz albo zgubiony but.
  harder: Każdy ratunek musi wykorzystać coś, o czym już była mowa.
- id: 30803
  source: '239fbd4f'
  title: Powiedz, ale nie mów
  why: Gdy oczywiste słowo jest pod kluczem, dziecko musi je jakoś obejść.
  steps:
    - Niech dziecko wybierze coś w książeczce i ci nie pokazuje.
    - Ma sprawić, że to nazwiesz, ale bez podawania nazwy, bez odgłosów i bez rąk.
    - Zgaduj uczciwie z tego, co słyszysz, żeby wiedziało, czego jeszcze brakuje.
    - Teraz twoja kolej. Jeśli wymknie ci się zakazane słowo, dziecko trąbi.
    - Zobaczcie, ile haseł odgadniecie razem do ostatniej strony.
  tip: Grajcie w jednej drużynie. Jeśli twoje trafienie będzie przegraną dziecka, zacznie ono specjalnie dawać bezużyteczne wskazówki.
  easier: Pozwól używać rąk.
  harder: Zakaż też kolorów albo pozwól tylko na pięć słów o każdym obrazku.
- id: 30804
  source: '20fc97e7'
  title: Wersja wilka
  why: Wydarzenia zostają te same, ale dziecko musi je opowiedzieć tak, jak widział je ktoś inny.
  steps:
    - Wybierzcie znaną wam bajkę z czarnym charakterem i szybko ją sobie przypomnijcie.
    - 'Powitaj dziecko w tej roli: „Ludzie mówią o tobie straszne rzeczy. Jak było naprawdę?”.'
    - Wysłuchaj go ze współczuciem.
    - 'Po kolei przywołuj niewygodne fakty: „To dlaczego domek się zawalił?”.'
    - Wydaj wyrok i zapytaj, czy chce coś przekazać pozostałym bohaterom.
  tip: Niektóre dzieci wolą być naprawdę złe niż niezrozumiane. Dumne przyznanie się do winy to też opowiadanie.
  easier: Ty bądź wilkiem, a dziecko niech wytyka, co przemilczasz.
  harder: Wezwij potem świadka, na przykład sprzedawcę cegieł.
- id: 30805
  source: '45f55c9e'
  title: Słowo na dwóch etatach
  why: Odkrycie, że jedno słowo może znaczyć dwie rzeczy, to klucz do połowy dowcipów, które dziecko usłyszy.
  steps:
    - Stańcie plecami do siebie. Zawołaj słowo, które ma więcej niż jedno znaczenie, na przykład „pilot”.
    - Policzcie do trzech, odwróćcie się i jednocześnie je pokażcie.
    - Jeśli każde pokazuje co innego, niech dziecko wyjaśni oba znaczenia. Jeśli to samo, poszukajcie drugiego razem.
    - Grajcie dalej ze słowami „zamek”, „myszka”, „korek”, „kostka” i „pączek”.
    - 'Spróbujcie zmieścić oba znaczenia w jednym zdaniu: „Pilot zgubił pilota”.'
  tip: Słowa, które tylko tak samo brzmią, jak „morze” i „może”, na ucho też się liczą.
  easier: Pokaż oba znaczenia, a dziecko niech znajdzie słowo.
  harder: Niech przez cały dzień nasłuchuje nowego słowa, którym cię zagnie.
- id: 30806
  source: '97aef3dc'
  title: Wielka debata o łyżkach
  why: Dziecko ćwiczy uprzejmy spór o coś, co nie ma najmniejszego znaczenia.
  steps:
    - Ogłoś, że na świecie mogą zostać albo łyżki, albo widelce. Niech dziecko wybierze stronę.
    - Podawajcie na zmianę po jednym argumencie.
    - 'Przed odpowiedzią trzeba powtórzyć argument przeciwnika: „Mówisz, że widelcem można nadziać groszek, ale…”.'
    - 'Po trzech rundach zawołaj: „Zmiana!” i zamieńcie się stronami.'
    - Na koniec niech każde z was powie, co u przeciwnika było najlepsze.
  tip: Od czasu do czasu daj się wyraźnie przekonać dobrym argumentem. To pokazuje, że zdanie można zmienić.
  easier: Zbierajcie razem argumenty dla obu stron.
  harder: Przejdźcie do sporu wanny z prysznicem albo lata z zimą.
- id: 30807
  source: '5da725a5'
  title: Oto odpowiedź
  why: W teleturnieju na opak dziecko układa pytania, które pasują do odpowiedzi.
  steps:
    - Wyjaśnij, że wszystkie pytania ci się rozsypały i zostały same odpowiedzi.
    - 'Odczytaj jedną z dłoni: „Odpowiedź brzmi: banan”.'
    - Dziecko wymyśla pasujące pytanie. Niech zada je w całości, a ty odpowiedz i zadzwoń jak dzwonek.
    - Spróbuj z „pod łóżkiem”, „siedem” i „bo padał deszcz”.
    - Weź kilka odpowiedzi od dziecka i znajdź do nich jak najbardziej zaskakujące pytania.
  tip: 'Jeśli zamiast pytania daje wskazówkę, na przykład „jest żółty”, podsuń początek: „Co jest…”.'
  easier: Używaj imion osób i nazw zwierząt, które dziecko zna.
  harder: Znajdźcie trzy całkiem różne pytania do jednej odpowiedzi.
- id: 30808
  source: '70cf8757'
  title: Ręce do wynajęcia
  why: Jedna osoba ma głos, a druga ręce, więc słowa i gesty trzeba do siebie dopasować.
  steps:
    - Posadź dziecko na podłodze z rękami z tyłu. Uklęknij za nim i wysuń swoje ręce do przodu pod jego pachami.
    - Poproś o przemowę na temat wycieczki. Twoje ręce machają, wskazują i drapią je po głowie, stosownie do słów.
    - Niech ręce wpadną na własny pomysł, na przykład pokażą coś ogromnego. Mówca musi to wpleść.
    - Zamieńcie się. Dziecko wysuwa ręce po twoich bokach.
    - 'Daj im dużo roboty: „Pukam trzy razy. Błagam. I nagle widzę malusieńkiego kraba”.'
  tip: Jeśli dziecko nie może cię objąć, niech gestykuluje, siedząc ci na kolanach.
  easier: Zacznijcie od pojedynczych kwestii, takich jak „Cześć”, „Stop!” i „Nie mam pojęcia”.
  harder: Cały czas prowadzą ręce, a mówca musi wyjaśnić każdy ruch.
- id: 30810
  source: 'd1c84108'
  title: Przepytaj dorosłego
  why: Żeby układać pytania, trzeba słuchać uważniej, niż żeby odpowiadać, a zabawa jest dużo lepsza.
  steps:
    - Przed czytaniem pochwal się, że nigdy nie zapominasz niczego z bajki.
    - Potem oddaj książkę dziecku, tak żeby ono widziało strony, a ty nie.
    - Zmierz się z pięcioma pytaniami. Na niektóre odpowiedz dobrze, a przy innych myl się z pełnym przekonaniem.
    - Po każdej pomyłce żądaj poprawnej odpowiedzi, z dowodem.
    - 'Poproś o szansę na odzyskanie punktu: zadaj jury jedno pytanie „dlaczego”.'
  tip: Gdy padnie pytanie, ile kropek miała biedronka, nie trzeba będzie udawać.
  easier: Po każdej stronie zróbcie przerwę na jedno pytanie.
  harder: Pytania muszą dotyczyć tego, czego nie widać na obrazkach.
- id: 30812
  source: 'd7c7526f'
  title: Dwie głowy, jeden głos
  why: Dodając co drugie słowo, dziecko wyczuwa, jakie słowo musi paść teraz.
  steps:
    - Usiądźcie głowa przy głowie. Jesteście jednym bardzo mądrym stworem, który mówi na zmianę, po jednym słowie z każdych ust.
    - Rozgrzejcie się czymś łatwym, na przykład „Cześć… mam… na… imię…”.
    - Wymyślcie wielkie pytanie, na przykład po co kotom wąsy.
    - Odpowiadajcie po jednym słowie. Nie wolno podpowiadać drugiej głowie.
    - Gdy zdanie wydaje się skończone, skrzyżujcie ręce i pokiwajcie głowami.
  tip: Nudne słowa, takie jak „i” czy „na”, bierz na siebie. Dziecku zostaną te soczyste.
  easier: W swojej kolejce mów kilka słów, a dziecko niech dodaje jedno.
  harder: Podajcie w ten sposób cały przepis albo opis drogi.
- id: 30813
  source: '0b248562'
  title: Sprawa przesuniętej poduszki
  why: Detektyw słucha każdej odpowiedzi i z niej wyprowadza następne pytanie.
  steps:
    - Rzuć poduszkę na środek podłogi, ustaw w rzędzie trzy pluszaki i po cichu wybierz sprawcę.
    - Dziecko przesłuchuje je po kolei, a ty podkładasz głosy.
    - 'Niech każdy niewinny zdradzi jakiś drobiazg: „Spałem, ale coś mnie obudziło. Jakby kicanie”.'
    - 'Sprawca niech wie za dużo: „Nawet jej nie dotknąłem. Zresztą była bardzo ciężka”.'
    - Detektyw wskazuje podejrzanego i podaje powody. Pluszak przyznaje się i wyjaśnia dlaczego.
  tip: Zdradzaj wskazówkę dopiero wtedy, gdy dziecko dopyta, na przykład „Co cię obudziło?”.
  easier: Niech podejrzanych będzie dwóch, a jeden z nich fatalnie kłamie.
  harder: Dziecko podkłada głosy i pilnuje, żeby trzy zeznania się nie pomieszały.
- id: 30815
  source: '625f88e7'
  title: A co za różnica?
  why: Żeby uratować słowo przed koszem, dziecko musi powiedzieć, co ono potrafi, a jego sąsiad nie.
  steps:
    - Ogłoś, że słów jest za dużo i robisz porządki.
    - 'Weź po jednym do każdej ręki: „Kurtka i sweter. To samo. Jedno wyrzucam”.'
    - Niech dziecko wyjaśni różnicę.
    - 'Odrzuć pierwszą próbę, jeśli pasuje do obu: „Grzeje? To też grzeje”.'
    - Gdy cię przekona, odłóż słowo na miejsce i weź się za kalosz i but albo pagórek i górę.
  tip: Jeśli jakieś słowo wyleci, obywajcie się bez niego do końca spaceru. Dziecko szybko zechce je odzyskać.
  easier: Wybieraj pary, które można zobaczyć i porównać.
  harder: Spróbuj z „iść” i „maszerować” albo „pożyczyć” i „wziąć”.
- id: 30816
  source: '00cb30a8'
  title: Doprowadź kredkę do portu
  why: We wskazówce musi być i „dokąd”, i „jak daleko”, a linia na kartce pokazuje, gdy czegoś zabraknie.
  steps:
    - Narysujcie razem port w rogu kartki i kilka wysp po drodze.
    - Postaw kredkę w przeciwnym rogu. To statek w gęstej mgle, więc patrzysz w sufit.
    - Dziecko prowadzi cię słowami. Płyń powoli w ostatnio podanym kierunku.
    - Jeśli zgłosi zderzenie, zapytaj, co to było i jak się stamtąd wydostać.
    - Obejrzyjcie trasę rejsu, a potem niech dziecko przejmie statek.
  tip: Jeśli lewa i prawa jeszcze się mylą, narysuj przy jednym brzegu słońce, a przy drugim księżyc i sterujcie na nie.
  easier: Narysujcie tylko jedną wyspę.
  harder: Z każdej wyspy trzeba po drodze zabrać pasażera.
- id: 30817
  source: '363c58d0'
  title: Gdyby, to by
  why: Każde zdanie zaczyna się od końca poprzedniego i jedno małe zdarzenie toczy się bardzo daleko.
  steps:
    - 'Siedząc przy wannie, zastanów się na głos: „Gdyby z odpływu wypłynął wieloryb, woda by się wylała”.'
    - 'Dziecko zaczyna od twojego zakończenia: „Gdyby woda się wylała, to…”.'
    - Mówcie na zmianę, licząc ogniwa na mokrych palcach.
    - 'Przy dziesięciu połączcie oba końce: „Czyli gdyby z odpływu wypłynął wieloryb, babcia zostałaby królową”.'
    - Sprawdźcie, czy umiecie odtworzyć, jak do tego doszło.
  tip: 'Gdy łańcuch utknie, zapytaj: „Kto by to zauważył?”. Nowa postać zawsze rusza go z miejsca.'
  easier: Mów za dziecko część z „gdyby”.
  harder: Spróbujcie doprowadzić łańcuch z powrotem do wanny.
- id: 30818
  source: '30a9ae5f'
  title: Prośba na trzy sposoby
  why: Prośba jest wciąż ta sama, ale słowa muszą się zmieniać zależnie od tego, kto słucha.
  steps:
    - Usiądź z piłką. Dziecko wykopało ją za płot i musi poprosić o zwrot.
    - Najpierw bądź dzidziusiem, który rozumie tylko bardzo krótkie, miłe zdania.
    - Potem cesarzową, która słyszy tylko to, co niezwykle wytworne.
    - Potem płochliwym królikiem albo olbrzymem, który ma uszy bardzo wysoko.
    - Oddaj piłkę, gdy tylko prośba będzie ci odpowiadać, i niech teraz dziecko zamieszka za płotem.
  tip: Gdy to ty prosisz, odezwij się do cesarzowej jak do dzidziusia i niech dziecko wyjaśni twój błąd.
  easier: Zanim dziecko zacznie, powiedz, co lubi każdy z sąsiadów.
  harder: Nie mów, kim jesteś. Dziecko musi to poznać po twoim powitaniu.
- id: 30820
  source: '3502cb2e'
  title: Rozmowa jak ping-pong
  why: 'Odpowiedzieć i od razu o coś zapytać: właśnie to odbicie utrzymuje rozmowę w grze.'
  steps:
    - 'Stańcie naprzeciw siebie z niewidzialnymi rakietkami. Zaserwuj z rozmachem pytanie: „Na co najlepiej się wspinać?”.'
    - Dziecko przyjmuje piłeczkę odpowiedzią, a odbija pytaniem na ten sam temat.
    - Oddaj ją tak samo, licząc głośno odbicia.
    - Jeśli ktoś odpowie, ale zapomni zapytać, popatrzcie, jak piłeczka się odtacza, i serwujcie od nowa.
    - Spróbujcie pobić swój rekord.
  tip: W każdej wymianie wolno raz zapytać „A ty?”. Potem potrzebne jest nowe pytanie.
  easier: Pozwól na „A ty?” za każdym razem.
  harder: W każdym pytaniu musi być słowo z ostatniej odpowiedzi.
- id: 30821
  source: 'b1b13d04'
  title: Sprzedaj mi tę skarpetkę
  why: Żeby przekonać niechętnego klienta, trzeba się dowiedzieć, na czym mu zależy.
  steps:
    - Daj dziecku na sprzedaż jedną skarpetkę nie do pary i przejdź obok bez zamiaru kupowania.
    - Niech ci opowie, co jest w niej takiego wspaniałego.
    - 'Zgłoś wątpliwość: „Ale jest tylko jedna, a ja mam dwie nogi”.'
    - Wspomnij mimochodem coś o sobie, na przykład że masz węża, który marznie, i zobacz, czy to wykorzysta.
    - Potarguj się, zapłać klaśnięciami i spróbuj odsprzedać skarpetkę.
  tip: Dziesięć sekund twojego zachwalania na początek pokaże, jak bezwstydnie wolno to robić.
  easier: Poproś o trzy zalety skarpetki i od razu ją kup.
  harder: Przyjdź jako ryba, która w ogóle nie ma nóg.
- id: 30824
  source: '0e1814b7'
  title: Przez grubą szybę
  why: Całą wiadomość trzeba podzielić na kawałki, które da się pokazać rękami.
  steps:
    - Usiądźcie po dwóch stronach pokoju, w dwóch pociągach na stacji. Przez szyby nic nie słychać.
    - Pokaż na migi coś pilnego, kawałek po kawałku, na przykład „Twoją czapkę… zjada… koza”.
    - Dziecko zgaduje, mówiąc głośno do siebie, a ty kiwasz głową albo próbujesz inaczej.
    - Gdy ma już całe zdanie, opuść szybę i potwierdź.
    - Na następnej stacji to ono ma ci coś do przekazania.
  tip: 'Jeśli dziecko coraz gwałtowniej powtarza ten sam gest, zrób bezradną minę i daj znak: „pokaż inaczej”.'
  easier: Przekazujcie wiadomości z dwóch części, na przykład „Zimno mi”.
  harder: Pokaż pytanie i odbierz odpowiedź na migi, zanim pociągi odjadą.
- id: 30825
  source: 'f914f3f1'
  title: Telefon dobrych rad
  why: Dobra rada zaczyna się od pytań, dzięki którym wiadomo, w czym naprawdę kłopot.
  steps:
    - 'Zadzwoń do dziecka po poradę jako smok: „Nie mogę zasnąć”.'
    - Wymyśl przyczynę, na przykład spanie na stercie spiczastych koron, ale jej nie zdradzaj.
    - 'Jeśli rada pada od razu, powiedz, że znasz ten sposób i nie pomaga: „Może chcesz mnie o coś zapytać?”.'
    - Odpowiadaj niewinnie na pytania, aż dziecko dojdzie do sedna.
    - Zastosuj się do rady i zadzwoń znowu jako czarownica, której miotła lata tylko do tyłu.
  tip: Oddzwoń później i powiedz, jak poszło. Doradcy to uwielbiają.
  easier: Wyjaśnij cały problem i zapytaj tylko, co robić.
  harder: Zanim dziecko doradzi, musi tak podsumować twój problem, żeby wszystko się zgadzało.
- id: 30826
  source: 'fe3139c1'
  title: Zużyte słowo
  why: Dziecko słyszy, jak nudna historia ożywa, gdy jedno wymęczone słowo zastąpi lepszymi.
  steps:
    - 'Mów monotonnie: „Był fajny dzień, więc fajny pies zjadł fajny obiad”. Niech to słowo słabnie, aż zakaszle i padnie.'
    - Wyjaśnij, że było za często używane i musi się położyć.
    - Zacznij od nowa i zatrzymuj się przy każdej luce, żeby dziecko wstawiło coś innego.
    - Żadnego zastępcy nie wolno użyć dwa razy, bo też się zużyje.
    - Wygłoś nową wersję z uczuciem, a potem zużyjcie „poszedł” albo „powiedział”.
  tip: Nowe słowo nie musi znaczyć tego samego. Z obrzydliwego obiadu będzie lepsza historia.
  easier: Przy każdej luce podaj dwa słowa do wyboru.
  harder: Dajcie słowu odpocząć przez cały posiłek i przyłapujcie się na nim nawzajem.
- id: 30827
  source: '8988168d'
  title: Coś tu się nie zgadza
  why: Każde zdanie z osobna brzmi dobrze, więc żeby cię przyłapać, dziecko musi pamiętać poprzednie.
  steps:
    - Oznajmij, że słyniesz z wielkich wypraw i nigdy nie zmyślasz.
    - 'Opowiedz przygodę, która sama sobie przeczy: „Wyruszam w pojedynkę. Droga jest długa. W południe mój brat robi nam obiad”.'
    - 'Dziecko woła: „Chwileczkę!” i wyjaśnia, które dwie rzeczy nie mogą być naraz prawdą.'
    - Oburz się, popraw opowieść i brnij w następną, na przykład susząc się na deszczu.
    - Zachęć dziecko, żeby samo opowiedziało historię z dziurą.
  tip: Smoki i latanie są dozwolone. Nie wolno tylko przeczyć sobie.
  easier: Umieść dwie sprzeczne rzeczy tuż obok siebie.
  harder: Pierwszą podaj na samym początku, a drugą pod koniec.
- id: 30828
  source: '50913dec'
  title: Zagadki w dwóch zdaniach
  why: Najciekawsze w tych historiach jest to, czego nikt nie mówi.
  steps:
    - 'Opowiedz początek i koniec: „Hania wyszła w dwóch kaloszach. Wróciła, skacząc na jednej nodze”.'
    - Zapytaj, co się stało pomiędzy.
    - Niech dziecko cię wypytuje. Odpowiadaj według swojej wersji, w której jest głębokie błoto.
    - Gdy znajdzie rozwiązanie, zapytaj, które słowa je naprowadziły.
    - 'Spróbujcie z następną: „Tata zostawił ciasto do ostygnięcia. Pies nie chciał kolacji”.'
  tip: Jeśli odpowiedź dziecka pasuje do obu zdań, jest dobra, nawet gdy różni się od twojej.
  easier: Dodaj trzecie zdanie, które prawie wszystko zdradza.
  harder: Znajdźcie drugie wyjaśnienie, w którym pies jest niewinny.
- id: 30830
  source: 'cd8d4503'
  title: Podstępny dżin
  why: Łatając każdą lukę, pięciolatek układa jedne z najdłuższych zdań w swoim życiu.
  steps:
    - Niech dziecko potrze twój łokieć. Wyłoń się jak dym i zaoferuj jedno życzenie.
    - 'Spełnij je co do słowa, w najmniej przydatny sposób: „Piesek? Proszę bardzo. Jest na Księżycu”.'
    - Niech wypowie życzenie jeszcze raz, ostrożniej.
    - Znajdź następną lukę. Teraz piesek jest tutaj, ale ma rozmiar autobusu.
    - Gdy nie znajdziesz już żadnej, zazgrzytaj zębami i spełnij życzenie jak należy.
  tip: Niech psikusy będą niemądre, ale nigdy smutne. Ustąp najpóźniej za trzecim czy czwartym razem.
  easier: 'Zapytaj: „Na pewno? Nie wiem jeszcze gdzie”.'
  harder: Wypowiedz własne życzenie i niech dziecko szuka luk.
- id: 30831
  source: '413fdd09'
  title: Domowe wiadomości
  why: W wiadomościach najpierw podaje się to, co najważniejsze, a potem kto, gdzie i jak.
  steps:
    - Zróbcie szybką naradę i wybierzcie dwa wydarzenia dnia. Zgubiona rękawiczka w zupełności wystarczy.
    - Pomóż skrócić każde do nagłówka.
    - Posadź dziecko przy stole z kartkami do przekładania i zanuć czołówkę.
    - Dziecko podaje nagłówki, a potem całe wiadomości. W razie potrzeby oddaje głos tobie jako świadkowi.
    - 'Na koniec prognoza na jutro: pogody albo śniadania.'
  tip: Jeśli dziecko nigdy nie widziało wiadomości, najpierw odczytaj jedną ze śmiertelną powagą, o praniu.
  easier: Usiądź obok, prowadź wydanie razem z dzieckiem i pytaj, co było dalej.
  harder: Przekaż szeptem wiadomość z ostatniej chwili, do podania własnymi słowami.
- id: 30832
  source: '6023644b'
  title: Czy zupa to napój?
  why: Okazuje się, że zwykłe słowa mają nieostre granice, a dziecko orzeka, gdzie one leżą.
  steps:
    - 'Mianuj dziecko wysokim sądem i zadaj pytanie: czy zupa to napój?'
    - Poproś o uzasadnienie wyroku.
    - 'Przedstaw trudny przypadek: „To jedzenie, bo jest łyżka? A jeśli wleję ją do kubka?”.'
    - Niech sąd zmienia zasadę, ile razy trzeba. Na koniec klaśnij raz, żeby zamknąć sprawę.
    - Wywołaj następną. Czy kaptur to czapka? Czy wanna to bardzo mały basen?
  tip: Długa cisza znaczy, że zabawa działa. Jedz dalej i daj dziecku pomyśleć.
  easier: Zacznij od oczywistych spraw, na przykład czy kot to człowiek.
  harder: Podaj własną zasadę i niech dziecko znajdzie przypadek, który ją obala.
- id: 30833
  source: '9d97149b'
  title: Warsztat dowcipów
  why: Do opowiedzenia dowcipu potrzeba dokładnych słów, pauzy i wyczucia słuchacza.
  steps:
    - 'Opowiedz krótki dowcip: „Dokąd krowy chodzą w sobotę? Do muuu-zeum”.'
    - Rozbierzcie go razem na części i znajdźcie tę, dzięki której działa.
    - Niech dziecko opowie go tobie. Naucz je czekać na „nie wiem” i liczyć do dwóch przed puentą.
    - Zbudujcie tak samo nowy, ze słów „muzyka” albo „muszelki”. Czego krowy słuchają? Co zbierają na plaży?
    - Zapowiedz gwiazdę kabaretu i bądź wspaniałą publicznością.
  tip: Własne dowcipy bez sensu to normalny etap. Dziecko zna już schemat, a puenta przyjdzie później.
  easier: Ty zadajesz pytanie, a dziecko mówi puentę.
  harder: Weźcie odgłos innego zwierzęcia i poszukajcie słów, w których się chowa, jak „beee-ret” albo „meee-dal”.
- id: 30835
  source: '1aecb84c'
  title: Trzęsionka galaretek
  why: Żeby nazwać całą gromadę, dziecko szuka jednego słowa, które najlepiej ją oddaje.
  steps:
    - Wspomnij, że dużo owiec to stado, dużo pszczół to rój, a lecące żurawie to klucz. Dlaczego akurat klucz?
    - Zdradź, że wiele rzeczy wciąż czeka na swoje słowo. Według ciebie dużo galaretek to trzęsionka.
    - Wypatrzcie prawdziwą gromadę, na przykład gołębi, wózków sklepowych albo niemowląt. Zapytaj, co wszystkie robią albo jak je słychać.
    - 'Wypróbujcie każdy pomysł na głos: „Turkot wózków? Skrzypianka wózków?”. Dziecko wybiera najlepszy i mówi dlaczego.'
    - Na koniec znajdźcie słowo dla waszej rodziny.
  tip: Użyj jutro słowa dziecka z poważną miną, a może zostać z wami na lata.
  easier: Każdą nazwę twórzcie od odgłosu, na przykład kwakanina kaczek.
  harder: Podaj samo nowe słowo, na przykład „gruchanina”, i niech dziecko zgadnie, czyja to gromada.
- id: 30836
  source: 'c0738f10'
  title: Czy tu wolne?
  why: Będąc przez chwilę kimś innym, dziecko próbuje zacząć, podtrzymać i zakończyć rozmowę.
  steps:
    - Niech każde z was po cichu wymyśli, kim jest, na przykład piratem na emeryturze albo kimś, kto myje słonie.
    - Usiądźcie na dwóch końcach ławki i rzuć uwagę o pogodzie.
    - 'Poznajcie się, zadając zwykłe, uprzejme pytania: „Z daleka? A czy to trudna praca?”.'
    - Rozmawiajcie, aż odkryjecie coś, co was łączy.
    - Pożegnajcie się jak należy, obejdźcie ławkę i spotkajcie się jako dwie nowe osoby.
  tip: Od czasu do czasu pozwól na chwilę ciszy. Jeśli dasz dziecku czas, samo ją wypełni.
  easier: Dziecko zostaje sobą, a kimś nowym jesteś tylko ty.
  harder: Potem, już jako wy, opowiedzcie sobie o dziwnej osobie spotkanej przed chwilą na ławce.
- id: 30838
  source: 'e8c1034c'
  title: Oprowadź mnie po domu
  why: Dziecko idzie według opisu, a potem samo prowadzi przez miejsce, które jest tylko w waszych głowach.
  steps:
    - 'Gdy gdzieś czekacie, powiedz: „Stoimy pod naszymi drzwiami. Wchodzimy”.'
    - 'Opisz trasę, nie nazywając pomieszczeń: „Mijamy kurtki, wchodzimy w drugie drzwi i otwieramy dolną szafkę”.'
    - 'Zapytaj: „Na co patrzymy?”.'
    - Jeśli każde z was jest gdzie indziej, cofnijcie się i znajdźcie miejsce, w którym drogi się rozeszły.
    - Niech dziecko zaprowadzi cię do czegoś. Stawaj, ilekroć zabraknie wskazówek.
  tip: Łatwiej nie pogubić zakrętów, gdy dwa palce spacerują po kolanie.
  easier: Wspominaj, co mijacie, na przykład buczącą lodówkę.
  harder: Wyjdźcie za drzwi i dojdźcie aż do jakiegoś miejsca w okolicy.
- id: 30840
  source: '551c69a5'
  title: Opowieść w spadku
  why: Rodzinna historia staje się własnością dziecka, gdy opowie ją ono komuś innemu.
  steps:
    - Opowiedz krótką prawdziwą historię, którą ktoś kiedyś opowiedział tobie, albo coś ze swojego dzieciństwa.
    - Niech dziecko dopyta o wszystko, co chce dobrze zrozumieć.
    - Zamknij opowieść w dłoniach i mu ją przekaż. Teraz ono jej strzeże.
    - Przyprowadź pluszaka, który jej nie słyszał, i posłuchaj, jak dziecko opowiada ją po swojemu.
    - Niech pluszak zada jedno pytanie, a odpowiedź zostaw dziecku.
  tip: Daj opowieści jedno zdanie, które ktoś wypowiada na głos. To uchwyt, za który dziecko będzie ją nosić.
  easier: Opowiadaj ją przez dwa, trzy wieczory, zanim ją przekażesz.
  harder: Niech dziecko zdobędzie historię od kogoś z rodziny albo przyjaciół i przyniesie ją tobie.
