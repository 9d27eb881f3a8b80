- id: 30701
  source: '077a282c'
  title: Szymon mówi i oszukuje
  why: Gdy ciało mówi jedno, a głos drugie, dziecko musi zaufać słowom.
  steps:
    - Wydawaj polecenia i też je wykonuj. Dziecko słucha tylko tych, które zaczynają się od „Szymon mówi”.
    - Gdy idzie już dobrze, uprzedź, że Szymon zacznie oszukiwać.
    - 'Powiedz: „Szymon mówi: dotknij kolan”, a dotknij uszu.'
    - Nikt nie odpada. Kto da się nabrać, macha raz skrzydłami jak kura i gra dalej.
    - Po pięciu poleceniach Szymonem zostaje dziecko.
  tip: Mówić jedno, a robić drugie jest jeszcze trudniej, niż tego słuchać, więc gdy prowadzi dziecko, będzie dużo śmiechu.
  easier: Każde polecenie zaczynaj od „Szymon mówi” i zostaw tylko mylące ruchy.
  harder: Dawaj po dwie czynności w poleceniu i tylko jedną pokazuj źle.
- id: 30702
  source: 'd2b7ba84'
  title: Co wolisz?
  why: Każda odpowiedź jest dobra, więc najciekawsze jest uzasadnienie.
  steps:
    - 'Daj wybór: „Wolisz mieć skrzydła czy ogon?”.'
    - Zapytaj dlaczego i poważnie się nad tym zastanów.
    - 'Dodaj haczyk: „Skrzydła są takie jak u pszczoły. Dalej skrzydła?”.'
    - Niech dziecko zostanie przy swoim albo zmieni zdanie. Potem podaj własny wybór i powód.
    - Poproś o pytanie, które będzie dla ciebie naprawdę trudne.
  tip: Jeśli słyszysz „bo tak”, zapytaj, co dziecko zrobiłoby z tym jutro z samego rana.
  easier: Wybierajcie między prawdziwymi rzeczami, na przykład zjeżdżalnią a piaskownicą.
  harder: Dziecko zgaduje, co wybrałby ktoś inny z rodziny, i mówi dlaczego.
- id: 30703
  source: 'c2b9b674'
  title: Gość z Księżyca
  why: W każdym wyjaśnieniu jest kolejne słowo, którego gość nigdy nie słyszał.
  steps:
    - Poruszaj dwoma palcami jak czułkami i wyjaśnij, że jesteś na Ziemi od minuty.
    - 'Wskaż coś zwyczajnego: „Do czego to jest?”.'
    - 'Posłuchaj i uczep się jednego słowa: „Do siedzenia. A co to jest siedzenie?”.'
    - Spróbuj według opisu, nie całkiem dobrze, i daj się poinstruować.
    - Po trzech przedmiotach złóż raport do bazy, a dziecko niech sprawdza fakty.
  tip: Dwa pytania z rzędu bawią, a pięć męczy. Gdy dziecko traci zapał, nagle wszystko zrozum.
  easier: Niech nie tylko mówi, ale i pokazuje.
  harder: Pytaj o rzeczy, których nie da się wskazać, na przykład o urodziny albo wtorek.
- id: 30704
  source: 'dae78426'
  title: Łyżka do mieszania bajek
  why: Nikt nie może planować naprzód, więc trzeba słuchać, co właśnie dodała druga osoba.
  steps:
    - Usiądźcie z drewnianą łyżką. Kto ją trzyma, ten opowiada.
    - 'Zamieszaj w powietrzu i zacznij: „Koza znalazła w drzewie drzwi, a potem…”.'
    - Podaj łyżkę i milcz, dopóki nie wróci.
    - Wykorzystaj w swojej części coś z części dziecka, choćby najdziwniejszego.
    - 'Gdy bajka wydaje się ugotowana, powiedz: „Jeszcze trzy zamieszania” i ostatnie oddaj dziecku.'
  tip: Jeśli u dziecka wszystkich ciągle zjada potwór, opowiadaj wesoło dalej z jego brzucha.
  easier: Podawaj łyżkę z pytaniem, na przykład „Kto był za drzwiami?”.
  harder: W zakończeniu musi wrócić coś z pierwszego zdania.
- id: 30705
  source: '0b404b86'
  title: Dwie prawdy i bujda
  why: Żeby ukryć jedno zmyślenie, dziecko musi powiedzieć ci dwie prawdziwe rzeczy o swoim dniu.
  steps:
    - Unieś trzy palce i opowiedz trzy rzeczy ze swojego dnia, w tym jedną zmyśloną.
    - Niech dziecko wypyta cię o dowolną z nich, zanim złapie fałszywy palec.
    - Daj mu chwilę na przygotowanie własnych trzech.
    - Dopytaj o szczegóły każdej, gładząc się po brodzie, i wybierz.
    - Wróć do jednej z prawdziwych i wysłuchaj reszty.
  tip: W zmyślonej pewnie będzie smok. I tak długo się wahaj.
  easier: Grajcie z jedną prawdą i jedną bujdą.
  harder: Zmyślenie musi być czymś, co mogło się zdarzyć.
- id: 30706
  source: 'c33f2914'
  title: Budowa za książką
  why: Gdy podniesie się ściankę, od razu widać, jak spisały się słowa.
  steps:
    - Usiądźcie obok siebie i postawcie między sobą książkę. Weźcie po jednym kubku, jednej łyżce i po dwa klocki.
    - Układaj swoje rzeczy po jednej i mów, co robisz. Dziecko próbuje zrobić tak samo.
    - Policzcie do trzech i podnieście książkę.
    - 'Pośmiejcie się z różnic i ustalcie, czego zabrakło w opisie: „Nie było ani słowa o tym, którą stroną do góry!”.'
    - Postawcie ściankę z powrotem. Teraz instrukcje daje dziecko.
  tip: Ważne, żeby siedzieć obok siebie. Naprzeciwko „z przodu” znaczy dla każdego co innego.
  easier: Użyjcie tylko kubka i jednego klocka.
  harder: Słuchającemu nie wolno o nic pytać.
- id: 30707
  source: '02e0a4dd'
  title: Zagadki na trzy palce
  why: Trzy palce to dla dziecka przepis na własne zagadki.
  steps:
    - 'Unieś jeden palec i powiedz, co to za rodzaj rzeczy: „Jestem zwierzęciem”.'
    - 'Drugi palec to miejsce, a trzeci coś szczególnego. O ślimaku powiedz: „Mieszkam w ogrodzie. Noszę swój dom”.'
    - Zgadywać wolno dopiero wtedy, gdy wszystkie trzy są w górze.
    - Po paru twoich zagadkach weź dłoń dziecka i podnoś palec po palcu, gdy podaje wskazówki.
  tip: Niech najpierw szepnie rozwiązanie do drugiej piąstki. Dzięki temu nie wyskoczy ono jako pierwsza wskazówka.
  easier: Zadawaj te trzy pytania na głos, a dziecko niech odpowiada.
  harder: Szukajcie wskazówek, które aż do ostatniej pasują do wielu rzeczy.
- id: 30708
  source: '53299337'
  title: Czy w twoim dniu były drzwi?
  why: Cały dzień jest za duży, żeby go opowiedzieć, ale jedno przypadkowe słowo potrafi przywołać kawałek.
  steps:
    - Po rozłące pochwal się, że w twoim dniu było wszystko. Niech dziecko wymieni cokolwiek.
    - 'Poszukaj w pamięci i opowiedz prawdziwą chwilę, która pasuje: „Woda? Była! Długopis wpadł mi do kałuży”.'
    - Teraz ty zapytaj o coś z jego dnia, na przykład o drzwi albo coś lepkiego.
    - 'Jeśli było, poproś o ten kawałek. Jeśli nie, zdziw się: „Cały dzień i nic lepkiego?”.'
    - Pytajcie na zmianę, aż znajdziecie coś, co było w obu waszych dniach.
  tip: Dziecko spróbuje zagiąć cię dinozaurem. Liczy się też obrazek, a przyznać się do porażki również wolno.
  easier: Wymieniaj rzeczy, o których wiesz, że były, na przykład kurtkę albo piosenkę.
  harder: 'Spróbujcie z tym, czego nie da się dotknąć: niespodzianką, pomyłką albo długim czekaniem.'
- id: 30709
  source: '2aa2f6b9'
  title: Zdanie z gumy
  why: Dziecko może zmierzyć zdanie krokami i zobaczyć, jak rośnie.
  steps:
    - Stańcie razem pod ścianą. Zróbcie po kroku na każde słowo zdania „Kot sobie siedzi”.
    - Zobaczcie, jak daleko jest do drugiej ściany, i wróćcie.
    - Zapytaj, jaki to kot, i przejdźcie nową wersję.
    - Wracajcie i dodawajcie, gdzie siedzi, z kim i dlaczego.
    - 'Gdy zdanie doprowadzi was na drugą stronę, klepnijcie ścianę i zawołajcie: „Kropka!”.'
  tip: Kroki i słowa nie będą się dokładnie zgadzać, ale to nic. Na jedną grę przypada jedno „bardzo, bardzo, bardzo”.
  easier: Mów razem z dzieckiem i stawiajcie długie kroki.
  harder: Idźcie stopa za stopą.
- id: 30710
  source: '4189f764'
  title: Same wymówki
  why: Żeby wytłumaczyć coś niemożliwego, potrzeba słowa „bo” i sporo wyobraźni.
  steps:
    - 'Weź się pod boki i zapytaj z błyskiem w oku: „Dlaczego w naszej kuchni jest żyrafa?”.'
    - Wysłuchaj wymówki i uznaj ją za całkiem rozsądną.
    - 'Zauważ coś jeszcze: „Ale czemu ma na sobie moją kurtkę?”.'
    - Pytaj, aż wszystko się wyjaśni, a potem streść całą aferę.
    - Niech teraz dziecko zażąda wyjaśnień od ciebie.
  tip: Zarzuty mają być wyraźnie niemożliwe, żeby nigdy nie zabrzmiały jak prawdziwe pretensje.
  easier: Najpierw ty się tłumacz, żeby pokazać, że wszystko wolno.
  harder: Wymień naraz trzy dziwne rzeczy, które trzeba wyjaśnić jedną wymówką.
- id: 30711
  source: 'c6f58b21'
  title: Człap, drepcz, skradaj się
  why: Na chodzenie są dziesiątki słów, a nogi dobrze je zapamiętują.
  steps:
    - Na parkowej alejce ogłoś, że zwykłe chodzenie się skończyło. Do następnej ławki trzeba człapać.
    - Niech dziecko zgadnie po brzmieniu, co to znaczy. Potem pokaż.
    - 'Przy każdym kolejnym punkcie zmieniajcie krok: drepczcie, kroczcie, szurajcie albo się skradajcie.'
    - Pokaż jeden bez nazywania i niech dziecko zawoła właściwe słowo.
    - Na ostatnim odcinku to ono wybiera.
  tip: Daj każdemu słowu właściciela. Zmęczony olbrzym człapie, a spóźniona mysz drepcze.
  easier: Maszerujcie, skradajcie się i tupcie.
  harder: Zapytaj, czym różnią się dwa bliskie słowa, na przykład „człapać” i „wlec się”.
- id: 30713
  source: 'c455269d'
  title: Znów mam cztery lata
  why: Dziecko prowadzi program, a gościem jesteś ty, w jego wieku.
  steps:
    - Skul się, pomachaj nogami i przedstaw się tak, jak w wieku czterech czy pięciu lat.
    - Niech dziecko pyta, o co chce. Jeśli nie wie, od czego zacząć, podsuń zabawki, obiady albo psoty.
    - Odpowiadaj krótko i zgodnie z prawdą, jakby to wszystko działo się teraz.
    - 'W każdej odpowiedzi zostaw coś niedopowiedzianego: „Mam z kimś wspólny pokój, ale tego nie lubię”.'
    - Zanim znów dorośniesz, zapytaj, czy byłaby z was para przyjaciół.
  tip: Najlepiej sprawdzają się małe wpadki. O historię zgubionego buta dziecko będzie prosić latami.
  easier: Pytajcie na zmianę, żeby mogło powtórzyć pytanie, które właśnie usłyszało.
  harder: Niech na koniec programu powie widzom trzy rzeczy o gościu.
- id: 30715
  source: 'ca4177fb'
  title: Zaginął potwór
  why: Potwór istnieje tylko w głowie dziecka i można go stamtąd wydobyć jedynie słowami.
  steps:
    - Powiedz, że bardzo ci przykro, że domowy potwór dziecka gdzieś przepadł. Zrobisz ogłoszenie.
    - Zasłaniając kartkę, poproś o rysopis i rysuj dokładnie to, co słyszysz.
    - Tam, gdzie dziecko czegoś nie powie, wybieraj źle. Trzy nogi, ale wyrastające z głowy.
    - Pokaż rysunek i zbierz poprawki do drugiej wersji.
    - Dopisz, jak się wabi i co lubi jeść, a potem wypatrz go za drzwiami.
  tip: Połóż obie wersje obok siebie. Dzieci lubią widzieć, co zdziałały ich dodatkowe słowa.
  easier: Niech dziecko patrzy, jak rysujesz.
  harder: Nie zadawaj żadnych pytań poza „Coś jeszcze?”.
- id: 30716
  source: '1c3e2bfa'
  title: Misja w trzech częściach
  why: Dziecko ćwiczy powtarzanie poleceń i dopytywanie, gdy jakaś część umknie.
  steps:
    - 'W parku, gdzie wszystko jest blisko i na widoku, powiedz do pięści jak do krótkofalówki: „Dotknij drzewa, obiegnij ławkę, potem usiądź na trawie. Odbiór”.'
    - Przed startem dziecko powtarza to do własnej pięści.
    - 'W następnej misji niech trzaski zagłuszą jedno słowo: „Doskacz do kchchch. Odbiór”.'
    - Poczekaj, aż zapyta o brakujący kawałek, i pochwal to jako wzorową łączność.
    - Zamieńcie się i odbierz misję od dziecka.
  tip: Wiele dzieci nie wie, że wolno poprosić o powtórzenie. Niech usłyszy, jak ty to robisz.
  easier: Nadaj dwie części, bez zakłóceń.
  harder: W połowie misji nadaj zmianę planu.
- id: 30718
  source: '49964338'
  title: Wolno jak co?
  why: Narzekanie zmienia się w szukanie najtrafniejszego porównania.
  steps:
    - 'W kolejce mruknij: „To idzie wolno jak ślimak”.'
    - Zapytaj, czy dziecko zna coś jeszcze wolniejszego.
    - 'Rozbuduj jego pomysł: „Wolno jak żółw… z zakupami”.'
    - Ciągnijcie to, aż uznacie, że nic wolniejszego już nie ma.
    - 'Zacznijcie od nowa: jak bardzo chce się wam jeść, spać albo jak wam zimno.'
  tip: Po kilku dniach użyj najlepszego porównania dziecka na serio. Może zostanie rodzinnym powiedzonkiem.
  easier: 'Zapytaj: „Co jest bardzo powolne?” i ułóż zdanie za dziecko.'
  harder: Podawajcie samo porównanie, a druga osoba zgaduje brakujące słowo.
- id: 30719
  source: 'ca06c1cc'
  title: Zakazane „tak”
  why: Gdy najłatwiejsza odpowiedź jest zabroniona, dziecko musi przytakiwać na dłuższe sposoby.
  steps:
    - Wyjaśnij, że wolno mówić wszystko oprócz „tak”. Wypróbujcie kilka wyjść, na przykład „Oczywiście” i „Zgadza się”.
    - 'Zadawaj łatwe pytania: „Masz nogi? Lubisz budyń?”.'
    - 'Gawędź, aż dziecko się rozluźni, a wtedy zapytaj: „Dobrze ci idzie, prawda?”.'
    - Gdy słowo się wymknie, zrób „Gong!” i zamieńcie się rolami.
  tip: Wymyślanie pytań, które prowadzą do „tak”, wymaga więcej sprytu, więc daj dziecku dużo czasu na zastawianie pułapek.
  easier: Pytaj powoli i skończ po pięciu pytaniach, żeby dziecko wygrało.
  harder: Zakaż też „nie” i kiwania głową.
- id: 30721
  source: 'e196f40e'
  title: Przekonaj stopę
  why: Dziecko przejmuje w sporze twoją zwykłą rolę i musi odpowiedzieć na każde „ale”.
  steps:
    - 'Gdy wkładasz but, niech twoja stopa się cofnie i zajęczy: „Ja nie chcę”.'
    - Powiedz, że nic na nią nie działa, i poproś dziecko, żeby z nią porozmawiało.
    - Stopa ma swoje powody. W środku jest ciemno i w ogóle po co wychodzić.
    - Po każdej dobrej odpowiedzi przysuwa się trochę, a gdy ktoś tylko na nią krzyczy, ucieka.
    - Kiedy da się przekonać, chce najpierw zobaczyć, jak robią to stopy dziecka.
  tip: Posłuchaj, które twoje zdania wracają. Te, które dziecko wybiera, pewnie najlepiej na nie działają.
  easier: Stopa ustępuje po pierwszym argumencie.
  harder: Druga stopa już to wszystko słyszała i potrzebuje nowych argumentów.
- id: 30722
  source: 'ef2f78eb'
  title: Gdzie ja jestem?
  why: Dziecko składa miejsce ze strzępków opisu, a potem samo jakieś ci opisuje.
  steps:
    - Usiądźcie razem i zadzwoń na niby z dłoni. Wielki wiatr gdzieś cię zaniósł i nie wiesz gdzie.
    - 'Mów, co zauważasz, nic z tego nie rozumiejąc. O basenie powiedz: „Jest echo. Wszyscy są mokrzy. Nikt nie ma butów”.'
    - Niech dziecko pyta, co jeszcze widzisz, słyszysz albo czujesz.
    - Gdy powie, gdzie jesteś, błagaj, żeby po ciebie przyszło.
    - Teraz wiatr porywa dziecko i ono dzwoni do ciebie.
  tip: Wybieraj miejsca, w których dziecko niedawno było. Gdy przyjdzie jego kolej, najwięcej da pytanie „Co robią ludzie?”.
  easier: Ląduj w pomieszczeniach waszego domu.
  harder: Zmniejsz się i wyląduj na przykład w bucie albo w kanapce.
- id: 30723
  source: 'd207cf2c'
  title: Tłumacz z bleblańskiego
  why: Dziecko odczytuje ton i gesty i zamienia je w prawdziwe zdania.
  steps:
    - Posadź pluszaka jako publiczność. Wracasz ze słynnej wyprawy i mówisz tylko po bleblańsku, a dziecko będzie tłumaczyć.
    - Powiedz zdanie bez sensu, mocno gestykulując, na przykład dygocząc i wiosłując.
    - Poczekaj, aż dziecko powie pluszakowi, co to znaczy. Zawsze ma rację.
    - Po bardzo długiej przemowie wygłoś bardzo krótką, a po smutnej zachichocz.
    - Zamieńcie się i tłumacz bleblański dziecka swoim najbardziej oficjalnym tonem.
  tip: Niech tłumaczenie dziecka podpowiada ci następne zdanie, a opowieść ułoży się sama.
  easier: Pokazuj proste potrzeby, na przykład picie albo sen.
  harder: Nie ruszaj rękami, żeby podpowiadał tylko głos.
- id: 30724
  source: '4da125b7'
  title: Przewijamy dzień
  why: Gdy zacznie się od teraz i pyta, co było przedtem, wracają kawałki dnia, które już umknęły.
  steps:
    - Naciśnij niewidzialny przycisk na ramieniu dziecka i cicho zaszum jak przewijana taśma.
    - 'Zacznij: „Wychodzisz tyłem z łóżka i odmywasz zęby”.'
    - Zapytaj, co było przedtem, i pomóż to odwrócić. Kolacja wraca na talerz, a dziecko wjeżdża po zjeżdżalni pod górę.
    - Wciśnij pauzę przy jednej miłej chwili i posłuchaj o niej dokładnie.
    - Dotrzyjcie do poranka, gdy dziecko leży właśnie tutaj i smacznie śpi.
  tip: Można przeskoczyć kilka godzin. Wątek najłatwiej złapać przy posiłkach.
  easier: Przewińcie tylko do ostatniego posiłku.
  harder: Puśćcie jeden kawałek znów do przodu, na przyspieszeniu i we właściwej kolejności.
- id: 30725
  source: '8ed8ed39'
  title: Bajka na trzech poduszkach
  why: Trzy miejsca to trzy części opowieści, a dziecko czuje, przy której właśnie jest.
  steps:
    - Połóż na podłodze trzy poduszki w rzędzie. Nazwij je Ktoś, Ojej i Uff.
    - 'Pokaż, jak to działa, siadając po kolei na każdej: „Była sobie kura. Wiatr porwał jej dom. Zamieszkała w kaloszu”.'
    - Opowiedzcie jedną bajkę razem. Dziecko siada na Ojej.
    - Potem niech samo przejdzie cały rząd, a ty wzdychaj z przejęcia.
  tip: Jeśli dziecko utknie na Ojej, zapytaj, kto może nadejść albo co kura ma w kieszeni.
  easier: Weźcie coś, co naprawdę przydarzyło się dziecku.
  harder: Dodajcie drugie Ojej, na którym pierwszy plan zawodzi.
- id: 30727
  source: '7239ddf4'
  title: Dziś ty jesteś mną
  why: Żeby dobrze cię zagrać, dziecko musi się najpierw dowiedzieć, jak minął ci dzień.
  steps:
    - Zanim jedzenie trafi na stół, powiedz, że zaraz się w siebie zamienicie, więc trzeba nauczyć się ról.
    - Zapytaj dziecko o trzy rzeczy z jego dnia, na przykład gdzie i z kim się bawiło.
    - Niech ono zapyta o trzy z twojego. W razie potrzeby podsuń „gdzie”, „kto” albo „co się nie udało”.
    - 'Zamieńcie się miejscami, usiądź jak dziecko i opowiedz jego dzień jako swój: „Wyszła mi ogromna wieża”. Może cię poprawiać.'
    - 'Teraz zwróć się do niego swoim imieniem i zapytaj: „A jak tobie minął dzień?”.'
  tip: Graj dziecko jako kogoś ciekawego i zaradnego, bez seplenienia. Nie licz na podobną litość.
  easier: Nauczcie się tylko po jednej nowinie.
  harder: Zapytaj o coś, czego dziecko wcześniej nie ustaliło. Zanim odpowie, musi szeptem zapytać o to ciebie.
- id: 30729
  source: '58ef46b3'
  title: Czyj język nic nie mówi?
  why: Dziecko odkrywa, że zwykłe przedmioty pożyczyły sobie nazwy części ciała.
  steps:
    - Połóż na podłodze obok krzesła sznurowany but, grzebień i pustą butelkę.
    - 'Szepnij: „Coś w tym pokoju ma nogi, i to nie my”. Niech dziecko szuka, aż trafi do krzesła.'
    - Wyślij je po coś, co ma zęby, potem szyjkę, a potem język. Odpowiedzi to grzebień, butelka i but.
    - Przy każdym znalezisku zapytaj, skąd ta część mogła wziąć swoją nazwę.
    - Niech przedmiot się popisze. But pokazuje język, a dziecko może mu się odwdzięczyć.
  tip: Inna odpowiedź z dobrym uzasadnieniem też się liczy. But ma przecież także nosek i piętę.
  easier: 'Podnieś jedną rzecz i zapytaj: „Gdzie to ma zęby?”.'
  harder: Dziecko samo nazywa jakąś część, na przykład nos drzwi, a ty musisz ją znaleźć.
- id: 30731
  source: '97ff6347'
  title: Biedna kartka
  why: Dziecko może zrobić z tą kartką prawie wszystko, o ile znajdzie na to słowo.
  steps:
    - 'Podnieś niepotrzebną kartkę i powiedz: „Zaraz cię złożę”. Zrób to i stęknij za nią cicho: „Uch!”.'
    - Podaj ją dalej. Dziecko musi uprzedzić kartkę, co ją czeka, a żadne słowo nie może się powtórzyć.
    - W swoich kolejkach wprowadzaj nowe słowa, takie jak „zmiąć”, „wygładzić”, „skręcić” i „powachlować”.
    - Jeśli dziecko umie coś pokazać, ale nie umie tego nazwać, poszukajcie słowa razem.
    - 'Gdy zostaną same strzępy, niech jeden zapyta słabym głosem: „Co mi się stało?”. Zobacz, ile dziecko mu opowie.'
  tip: Darcie i strzępienie zostawcie na koniec, bo zabawa będzie bardzo krótka.
  easier: Ty mówisz słowo, a dziecko to robi.
  harder: Poproś, żeby pokazało różnicę między bliskimi słowami, na przykład „zagiąć” i „zgnieść”.
- id: 30732
  source: 'b92fbe71'
  title: Turniej przechwałek
  why: Dobra przechwałka wymaga długiego zdania, a żeby ją przebić, potrzeba jeszcze dłuższego.
  steps:
    - 'Idź dumnym krokiem i powiedz: „Mam tyle siły, że podniosę owcę”.'
    - Zachęć dziecko, żeby to przebiło.
    - 'Zatocz się z wrażenia, dojdź do siebie i przelicytuj, pożyczając kawałek jego zdania: „Autobus? Ja podniosę autobus pełen owiec”.'
    - Gdy przechwałki nie da się już przebić, ukłoń się przed mistrzem.
    - Zwycięzca wybiera następną konkurencję, na przykład wzrost, szybkość albo senność.
  tip: Gdy padnie „nieskończoność”, ustal, że liczby się nie liczą i że trzeba móc to sobie wyobrazić.
  easier: Za każdym razem mów za dziecko pierwszą połowę zdania.
  harder: Przechwalajcie się, kto jest mniejszy, cichszy albo wolniejszy. To wymaga więcej namysłu.
- id: 30733
  source: 'fd100d0c'
  title: Zrób to zrzędliwie
  why: W tej starej grze towarzyskiej chodzi o słowa, które mówią, jak się coś robi.
  steps:
    - Pomachajcie razem na kilka sposobów, na przykład dumnie, ukradkiem, delikatnie i gorączkowo.
    - Wybierz jedno z tych słów i go nie zdradzaj.
    - 'Dziecko daje ci zadania: „Podrap się tak po głowie. A teraz tak usiądź”.'
    - Wykonuj je tak, jak mówi twoje słowo, aż dziecko je odgadnie.
    - Teraz niech ono wybierze słowo, a ty wymyślaj zadania.
  tip: Jeśli powie „jak złodziej”, to zrozumiało. Przytaknij i podaruj mu do tego słowo „ukradkiem”.
  easier: Wybierajcie spośród „wolno”, „szybko” i „sennie”.
  harder: Połącz dwa, na przykład „uprzejmie” i „wściekle”.
- id: 30734
  source: 'b3681cf8'
  title: Gotowanie w wannie, na żywo
  why: Kto prowadzi program, musi opisywać widzom każdy krok, głośno i po kolei.
  steps:
    - Puść miskę na wodę i daj dziecku kubek oraz łyżkę. Zostań tuż obok i kadruj szefa kuchni palcami.
    - Odlicz do wejścia na antenę i zapytaj, co dziś gotujemy.
    - 'Ilekroć dziecko pracuje w ciszy, szepnij: „Widzowie nie wiedzą, co to jest”.'
    - 'Zadzwoń z pytaniem: „Jak długo mieszać? A jeśli nie mam żab?”.'
    - Poproś o krótkie przypomnienie całego przepisu. Dania kosztujcie tylko na niby.
  tip: Podsuwaj kuchenne słowa, takie jak „posypać”, „ubić” i „skropić”, i patrz, jak zmieniają się ruchy.
  easier: 'Prowadź program razem z dzieckiem i pytaj: „Co teraz dodajemy?”.'
  harder: Na koniec ugotuj to danie według przepisu, który dziecko ci poda.
- id: 30736
  source: '685f9504'
  title: Drzemka nad książką
  why: Skoro trzeba cię wprowadzić w akcję, jest prawdziwy powód, żeby streścić bajkę.
  steps:
    - Przeczytaj kilka stron, zwolnij i przyśnij na jedno małe chrapnięcie.
    - 'Obudź się, nic nie rozumiejąc: „Co to za królik? Czemu siedzi na drzewie?”.'
    - Niech dziecko ci opowie, jeśli zdoła, bez cofania kartek.
    - 'Sprawdź jedną rzecz, która mogła ci się przyśnić: „A była łódź podwodna?”.'
    - Czytaj dalej i przed końcem zdrzemnij się jeszcze tylko raz.
  tip: Zasypiaj zaraz po ważnym wydarzeniu, póki jest świeże w pamięci.
  easier: Gdy dziecko tłumaczy, przeglądajcie poprzednie obrazki.
  harder: Spróbujcie z książką, której dziecko jeszcze nie zna.
- id: 30738
  source: '1bac4b6e'
  title: Zepsute słowo
  why: 'Przy każdym nowym słowie dzieci robią właśnie to: odgadują je z tych, które stoją obok.'
  steps:
    - Uprzedź dziecko, że zepsuło ci się jedno słowo i zamiast niego wychodzi „biip”.
    - 'Wybierz słowo, na przykład „wanna”, i gawędź: „Wieczorem wchodzę do biip. W biip jest za dużo wody. Po mojej biip pływa kaczka”.'
    - Każdą propozycję wstaw do wszystkich zdań i posłuchajcie, czy pasuje.
    - Gdy dziecko zgadnie, powtarzaj słowo w kółko, ciesząc się z naprawy.
    - Zapytaj, czy jemu też się jakieś nie zepsuło.
  tip: W połowie dziecko niechcący powie prawdziwe słowo. Akurat wtedy patrz przez okno.
  easier: Zacznij od zdania, które najwięcej zdradza.
  harder: 'Zepsuj czasownik: dziś biipasz, a jutro też trzeba będzie biipać.'
- id: 30739
  source: '3adc16cc'
  title: Połóż to na tym
  why: Dziecko zauważa, czego brakuje w prośbie, i właśnie o to pyta.
  steps:
    - Rozrzuć kilka skarpetek, książek i poduszek. Rozsiądź się jak bardzo leniwy książę i pomyśl jedno dokładne życzenie.
    - 'Wycedź: „Połóż to coś na tym czymś”.'
    - 'Jeśli dziecko zgaduje, westchnij: „Nie, nie, to drugie coś”. Jeśli pyta, odpowiedz zgodnie z prawdą.'
    - Niech ustali, o jaką rzecz chodzi, o którą dokładnie i gdzie ma trafić.
    - 'Gdy skończy, powiedz: „Przecież mówię wyraźnie” i oddaj mu rolę księcia.'
  tip: Gdy następnym razem dziecko poprosi o „to coś”, odezwij się głosem księcia. Będzie wiedziało, czego brakuje.
  easier: Niech niejasna będzie tylko jedna część.
  harder: Niech spróbuje zmieścić się w czterech pytaniach.
- id: 30740
  source: 'db55bac8'
  title: Muzeum jednej rzeczy
  why: Krótkie wystąpienie przychodzi samo, gdy dziecko mówi o czymś, co kocha.
  steps:
    - Niech dziecko położy wysłużonego pluszaka na poduszce i stanie obok, żeby oprowadzać.
    - Wejdź powoli, z rękami założonymi do tyłu, i powiedz, że przyjeżdżasz z daleka specjalnie dla tego eksponatu.
    - Wysłuchaj opowieści bez przerywania.
    - Zgłoś się z pytaniami. Gdzie go znaleziono? Co się stało z tym uchem?
    - Zapytaj, czy zwiedzającym wolno go czasem potrzymać.
  tip: Jeśli znasz kawałek jego historii, którego dziecko nie zna, podaj go jako coś wyczytanego w książce.
  easier: Pomińcie opowieść i przejdźcie od razu do pytań.
  harder: Przyjdź drugi raz jako bardzo małe dziecko, któremu trzeba to wytłumaczyć inaczej.
- id: 30741
  source: 'f2a7aa6a'
  title: Pożyczysz mi łokcie?
  why: Żeby zachować własne uszy i kolana, dziecko musi powiedzieć, do czego służą.
  steps:
    - 'Zapytaj uprzejmie: „Pożyczysz mi uszy do piątku? Chyba ich nie używasz”.'
    - Gdy odmówi, zapytaj, do czego są mu potrzebne.
    - Przyjmij to ze smutkiem i spróbuj z kciukami, kolanami albo brwiami.
    - Jeśli dziecko nie wie, po co są łokcie, niech spróbuje podrapać się po nosie bez zginania ręki.
    - Jeśli zgodzi się coś pożyczyć, wyjaśnij, po co ci to, i obiecaj oddać czyste.
  tip: Trzymaj ręce na kolanach. Śmieszne jest samo proszenie, a niektóre dzieci nie lubią udawanego zabierania.
  easier: Zostańcie przy oczach, buzi i stopach.
  harder: Zapytaj, po co mu aż dwa.
