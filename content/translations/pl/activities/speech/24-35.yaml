- id: 30501
  source: '17ae33f1'
  title: Miś nie trafia na krzesło
  why: Miś, który nie umie porządnie usiąść, musi wiele razy usłyszeć „na” i „pod”.
  steps:
    - Każ misiowi usiąść na krześle. Niech weźmie rozbieg i zadowolony wyląduje pod spodem.
    - 'Zapytaj dziecko: „Czy on jest na krześle? Gdzie jest?”.'
    - 'Przytaknij: „Pod! Nie, misiu, na!”. Niech dziecko też mu powie.'
    - Zanim mu się uda, niech spróbuje za krzesłem, a potem na twojej głowie.
    - Oddaj misia dziecku i mów, gdzie ma go położyć.
  tip: Podkreślaj to małe słówko, a resztę mów lekko, bo to ono się zmienia.
  easier: Zostańcie przy „na” i „pod”, a dziecko niech misiowi pokazuje.
  harder: Miś nie widzi pokazywania i słucha tylko słów.
- id: 30502
  source: '4b31645d'
  title: Kto jest na zdjęciu?
  why: Zdjęcie z własnego życia daje dziecku temat, o którym wie wszystko.
  steps:
    - Weź wywołane zdjęcie i zakryj na nim kciukiem swoje dziecko.
    - Porozmawiajcie, kto i co jeszcze tam jest, a potem zastanów się, kim może być ta ostatnia osoba.
    - 'Unieś kciuk: „Kto to?”. Naciesz się tym „Ja!”.'
    - Zgadnij źle, co dziecko wtedy robiło, i pozwól mu opowiedzieć.
    - Dodaj coś, czego na zdjęciu nie widać, na przykład co było zaraz potem.
  tip: 'Wiele dwulatków mówi o sobie po imieniu. Odpowiedz: „Tak, to ty, a to ja”.'
  easier: Poproś, żeby wskazywało osoby, które wymieniasz.
  harder: Ustawcie się jak na zdjęciu i zapytaj, co kto wtedy mówił.
- id: 30503
  source: '483c13bf'
  title: Ja! Ja! Ja!
  why: Dziecko musi wysłuchać każdej propozycji do końca, zanim się zgłosi.
  steps:
    - 'Pogrzeb w niewidzialnym worku i zawołaj: „Kto chce… truskawkę?”.'
    - Na „Ja!” podaj ją do schrupania.
    - Zaproponuj kotka, potem koronę, coraz szybciej.
    - 'Tym samym kuszącym głosem zaproponuj stary, śmierdzący but. Pokaż, jak się woła: „Ja nie!”.'
    - Oddaj worek dziecku i też daj się nabrać.
  tip: Jeśli dziecko z radością bierze but, podaj go wyciągniętą ręką, zatykając nos. Może właśnie o to zacznie chodzić w tej zabawie.
  easier: Pokazuj miną, które propozycje są okropne.
  harder: Odpowiadajcie dłużej, na przykład „Ja to chcę” i „Ty to weź”.
- id: 30504
  source: 'edd44dc3'
  title: Tańcz, koniku
  why: Gdy czeka dwoje artystów, dziecko musi powiedzieć i kto, i co ma zrobić.
  steps:
    - Weź po jednym zwierzątku do każdej ręki. Dziecko prowadzi cyrk.
    - 'Pokaż, jak to działa. Mówisz: „Koń tańczy” i koń tańczy. Mówisz: „Świnka śpi” i świnka pada.'
    - 'Czekaj na polecenie. Jeśli usłyszysz samo „skacze”, zwierzątka się rozglądają: „Kto? Ja?”.'
    - 'Jeśli usłyszysz samo „świnka”, ta wychodzi naprzód i pyta: „Co mam robić?”.'
    - Gdy masz już oba słowa, powiedz je razem i daj fantastyczny występ.
  tip: Najpopularniejszy numer to prawie zawsze przewracanie się, więc podsuń go, gdy zabraknie pomysłów.
  easier: Zacznij od jednego zwierzątka i dwóch sztuczek do wyboru.
  harder: Dodajcie miejsce, na przykład „Świnka skacze na kolano”.
- id: 30505
  source: '06442ea6'
  title: Nie pamiętam tej bajki
  why: Dzisiejsza bajka powstaje z tego, co dziecko powie ci o obrazkach.
  steps:
    - Otwórz znaną książeczkę, przyjrzyj się jej i przyznaj, że nie pamiętasz, jak to szło.
    - 'Wskaż kogoś na obrazku: „Kto to?”.'
    - 'Odczytaj odpowiedź dziecka swoim najlepszym bajkowym głosem: „Był sobie raz… miś”.'
    - Zapytaj, co jeszcze tam jest, i też wpleć to w opowieść.
    - Zamknij książeczkę i podziękuj dziecku za czytanie.
  tip: Niektóre dzieci chcą tylko prawdziwych słów. Odzyskaj wtedy pamięć i spróbuj z mniej nietykalną książeczką.
  easier: Zapominaj tylko o jednej rzeczy na każdej stronie.
  harder: Zapytaj, co miś robi i co mówi.
- id: 30506
  source: '2e7f41e9'
  title: Wyścig po obrazku
  why: Szukanie obrazka do usłyszanego słowa staje się sportem, a faworytem jest dziecko.
  steps:
    - Otwórz książeczkę na stronie, na której dużo się dzieje. Połóżcie palce wskazujące na własnych nosach.
    - 'Zawołaj: „Kto pierwszy do… kaczki!”.'
    - Twój palec błądzi powoli w kółko, a palec dziecka pikuje do celu.
    - 'Wyląduj na nim, dysząc: „Znowu przegrywam!”.'
    - Wróćcie na nosy. Po kilku wyścigach cel wybiera zwycięzca.
  tip: Jeśli dziecko utknie, niech twój palec zboczy we właściwy róg i zatrzyma się tuż przed celem.
  easier: Wybierz stronę z trzema, czterema rzeczami.
  harder: Ścigajcie się do „czegoś do jedzenia” albo „kogoś, kto śpi”.
- id: 30507
  source: '1e31d629'
  title: Śniadanie na migi
  why: Przez kilka minut całą rozmowę muszą prowadzić skinienia, kciuki i głaskanie się po brzuchu.
  steps:
    - Przy posiłku wyjmij sobie głos z ust i schowaj go do kieszeni.
    - Wskaż jedzenie dziecka i zapytaj brwiami, czy dobre. Przy swoim pogłaszcz się po brzuchu.
    - Pokaż na migi coś jeszcze, na przykład że chce ci się pić albo że dziecko ma coś na brodzie.
    - Na każdy jego gest odpowiadaj wyraźnym skinieniem, wzruszeniem ramion albo kciukiem w górę.
    - Niech dziecko wyłowi twój głos z kieszeni. Powiedz, o czym według ciebie była rozmowa.
  tip: Dziecko może cały czas mówić i zgadywać na głos, o co ci chodzi. Tak też można się bawić.
  easier: Zostaw sobie mruczenie, żeby pomagać sobie „mmm” i „e-e”.
  harder: Dziecko też chowa głos i o coś cię prosi.
- id: 30508
  source: '7c8357fb'
  title: Czy ryba nosi kalosze?
  why: Dziecko wyobraża sobie coś na podstawie samych słów, a potem mówi ci, jak jest naprawdę.
  steps:
    - 'Zapytaj, jakby dręczyło cię to od rana: „Czy ryba nosi kalosze?”.'
    - 'Zdziw się odpowiedzią: „O! To kto nosi?”.'
    - Pytaj dalej. Czy autobus kąpie się w wannie? Czy dzidziuś prowadzi auto? Czy ptak lata?
    - Ilekroć odpowiedź brzmi „ja”, poproś o szczegóły.
  tip: „Tak” z szerokim uśmiechem to żart, a nie błąd. Zapytaj, na co ryba je wkłada, skoro nie ma nóg.
  easier: Pytaj o odgłosy, na przykład czy kot robi „muu”.
  harder: 'Zacznij: „Czy krowa…” i niech dziecko dokończy pytanie.'
- id: 30509
  source: '089c0980'
  title: Wielkie cześć, malutkie cześć
  why: Określenia łatwo zrozumieć, gdy każde zmienia to samo machanie.
  steps:
    - Stań po drugiej stronie pokoju i zrób wielkie „cześć”, obiema rękami i grzmiącym głosem.
    - Potem malutkie „cześć”, czubkiem jednego palca.
    - Wypróbuj powolne, trzęsące się i zaspane. Nazywaj każde, a dziecko niech się dołącza.
    - 'Odwróć się, obróć z powrotem i zapytaj: „A teraz jakie?”.'
    - Postaraj się spełnić każde zamówienie, nawet na niebieskie „cześć”.
  tip: To się przydaje przy prawdziwych rozstaniach. Wybierając rodzaj „pa, pa”, dziecko ma zajęcie.
  easier: Daj do wyboru tylko wielkie albo malutkie.
  harder: Pomachaj, nie mówiąc jak, i niech dziecko powie, jakie to było.
- id: 30512
  source: 'f219eaac'
  title: Bajka o tobie
  why: Dziecko powoli domyśla się, o kim jest ta bajka, a wtedy może pomóc ją opowiadać.
  steps:
    - 'Zacznij: „Było sobie raz dziecko z kręconymi włosami, w zielonej piżamie”, opisując swoje.'
    - Opowiedz jedną rzecz, którą to dziecko dziś zrobiło, i zastanów się, kto to mógł być.
    - 'Gdy się przyzna, zdziw się: „Ty? To na pewno wiesz, co jadło na obiad!”.'
    - Idź dalej przez cały dzień, co jakiś czas pytając główną postać o szczegóły.
    - Skończ na tym, że leży ono dokładnie tutaj i robi się senne.
  tip: Jeśli powie, że na obiad był dinozaur, wstaw go do bajki. To jego bajka.
  easier: Od początku używaj imienia dziecka i zostaw jedną lukę.
  harder: Poproś o bajkę o kimś bardzo wysokim, kto wygląda jak ty.
- id: 30513
  source: '61519196'
  title: Ja widzę, ty widzisz
  why: Gdy patrzycie w przeciwne strony, każde z was ma wieści, których drugie nie widzi.
  steps:
    - Usiądźcie na trawie biodro w biodro, twarzami w przeciwne strony. Połóż rękę w poprzek kolan dziecka.
    - 'Zamelduj: „Ja widzę furtkę. A co ty widzisz?”.'
    - 'Cokolwiek powie, zapytaj: „Naprawdę? Psa?” i obróć się, żeby sprawdzić: „Rzeczywiście!”.'
    - Mówcie na zmianę, aż widok się wyczerpie.
    - Przekręćcie się na pupach do nowego.
  tip: Każdą swoją kolejkę zaczynaj od tych samych dwóch słów, a dziecko szybko je pożyczy.
  easier: Weź dziecko na kolana, tak żeby patrzyło ci przez ramię.
  harder: Zanim się obrócisz, zapytaj, jaki to ma kolor albo co robi.
- id: 30514
  source: 'fe065341'
  title: Co ja robię?
  why: Pierwsze słowa to głównie nazwy rzeczy. W tej zabawie potrzebne są nazwy czynności.
  steps:
    - 'Zacznij myć zęby na niby i zawołaj: „Ratunku, nie mogę przestać! Co ja robię?”.'
    - Rób to coraz szybciej, aż dziecko nazwie czynność.
    - 'Opadnij z ulgą: „Myję! Ja myję zęby”.'
    - Po chwili okazuje się, że jesz, prowadzisz auto, pływasz albo zamiatasz.
    - Zapytaj, czy to zaraźliwe, i ratuj dziecko z tego, co ono zacznie robić.
  tip: 'Jeśli powie „zęby”, trochę zwolnij i podsuń resztę: „Tak, zęby sobie my…”.'
  easier: Dodaj odgłosy i podaj dwie odpowiedzi do wyboru.
  harder: Dziecko musi też powiedzieć, co jesz albo co myjesz.
- id: 30516
  source: 'ea9c209c'
  title: Bardzo mi miło, panie Piąstko
  why: Przedstawianie się ćwiczy się wesoło, gdy pyta tylko pięść.
  steps:
    - 'Podtocz pięść do dziecka i niech odchrząknie: „Dzień dobry. Jestem pan Piąstka. A ty?”.'
    - Przyjmij każdą odpowiedź i podaj kciuk do uściśnięcia.
    - 'Zapytaj: „Jak się masz?” i posłuchaj. On sam ma się „trochę kanciasto, dziękuję”.'
    - Pożegnaj się i odtocz go.
    - Przyprowadź drugą pięść, jego piskliwą siostrę, która też chce się zapoznać.
  tip: Przy każdym krewnym zachowaj tę samą kolejność zdań, żeby dziecko mogło cię wyprzedzać.
  easier: Niech pan Piąstka zgaduje imię, żeby wystarczyło skinienie.
  harder: Przyślij nieśmiałego kuzyna, który milczy, dopóki dziecko nie zacznie.
- id: 30517
  source: '47318c4a'
  title: Powtórka akcji
  why: Łatwiej opowiedzieć, co się stało, gdy ciało robi to wszystko jeszcze raz.
  steps:
    - 'Wybierz jedno małe wydarzenie z dzisiaj, na przykład szczekającego psa: „Zróbmy to jeszcze raz. Ja będę psem”.'
    - Zapytaj, gdzie masz stanąć i co dziecko robiło, gdy się zaczęło.
    - 'Poczekaj na swoją rolę: „Co zrobił pies? A ty co na to?”.'
    - Odegrajcie wszystko dokładnie tak, jak dziecko opowiada.
    - Zamieńcie się rolami i zagrajcie jeszcze raz. Dziecko mówi ci, jak być nim.
  tip: Wybierz chwilę, która dziecku się podobała albo o której samo wspomniało. Upuszczona łyżka to wystarczający dramat.
  easier: Gracie razem, ty opowiadasz, a dziecko dodaje najważniejsze słowo.
  harder: Zapytaj, co było tuż przedtem, i połączcie obie sceny.
- id: 30518
  source: 'd82666ba'
  title: Powiedz gołębiowi
  why: Ptak robi jedną wyraźną rzecz po drugiej, a każda mieści się w dwóch słowach.
  steps:
    - Znajdźcie ptaka, którego można obserwować z odległości kilku kroków.
    - 'Mów na bieżąco, co robi: „Gołąb idzie. Gołąb dziobie”.'
    - 'Teraz każ mu robić to, co i tak robi: „Idź, gołębiu!”. Pochwal się, jak ładnie słucha.'
    - Zachęć dziecko, żeby samo wydawało polecenia.
    - Gdy ptak nie posłucha, zapytaj, co zrobił zamiast tego.
  tip: Prędzej czy później „Leć, gołębiu!” zadziała i będziesz o tym słuchać przez kilka dni.
  easier: Wołajcie razem samą nazwę czynności.
  harder: Mówcie mu, dokąd ma iść, na przykład pod ławkę albo na drzewo.
- id: 30519
  source: 'ad1eb1cd'
  title: Ja umiem, a ty?
  why: Do popisów jest gotowe zdanie, w którym za każdym razem mieści się nowe zakończenie.
  steps:
    - 'Weź się pod boki i oznajmij: „Ja umiem tupać. A ty?”.'
    - 'Gdy dziecko to udowodni, zapytaj: „A co ty umiesz?”.'
    - Jeśli tylko pokazuje, przyjrzyj się i zapytaj, jak to się nazywa. Bez nazwy nie możesz spróbować.
    - 'Spróbuj, niezbyt udanie, i przyznaj: „Ty umiesz się kręcić. Ja nie umiem!”.'
    - Przechwalajcie się tak dalej, przez cały trawnik.
  tip: Wymyślone nazwy ruchów są mile widziane. „Umiem fikolić” to doskonale zbudowane zdanie.
  easier: 'Dziecko na każde twoje zdanie odpowiada: „Umiem!”.'
  harder: Dodajcie, jak albo dokąd, na przykład „Umiem biec do drzewa”.
- id: 30521
  source: 'fdb0ff6d'
  title: Jedna ręka, druga ręka, bez rąk
  why: Słówka takie jak „druga” i „obie” mówią dziecku, jak złapać następny wodospad.
  steps:
    - Uklęknij na wyciągnięcie ręki od siedzącego dziecka i trzymaj kubek wody z wanny nisko nad jego kolanami.
    - 'Zawołaj: „Jedna ręka!” i lej, gdy tylko ręka się wysunie.'
    - Nabierz znowu na „Druga ręka!”, a potem „Obie ręce!”. Kubek drży i czeka, aż zobaczy właściwe.
    - 'Zawołaj: „Bez rąk!” i polej kolana, gdy ręce się schowają.'
    - Oddaj kubek dziecku i nadstawiaj to, o co poprosi.
  tip: Po pierwszej rundzie nie ruszaj wolną ręką, żeby dziecko kierowało się słowami.
  easier: Używaj tylko „jedna” i „obie” i od razu pokazuj.
  harder: 'Spróbuj: „Jedna twoja i jedna moja”.'
- id: 30522
  source: '0d72861b'
  title: Rysuję, co powiesz
  why: Każde słowo dziecka sekundę później pojawia się na kartce.
  steps:
    - 'Narysuj samo kółko i powiedz: „Proszę. Kot. Gotowe!”.'
    - Niech kot poskarży się przez zamknięte usta, że czegoś mu brakuje.
    - Dorysuj tylko to, co dziecko nazwie. Jeśli powie „oko”, narysuj jedno.
    - 'Przed każdą częścią dopytaj o szczegóły: „Ogon długi czy krótki? Zakręcony czy prosty?”.'
    - Gdy dziecko powie, że gotowe, obejrzyjcie rysunek i nazwijcie wszystko, co zamówiło.
  tip: Brak talentu to tutaj zaleta. Rysuj szybko, żeby słowa nie przestawały płynąć.
  easier: Dla podpowiedzi dotknij własnego nosa albo ucha.
  harder: 'Zapytaj, czego kot jeszcze potrzebuje: może łóżka, obiadu albo przyjaciela.'
- id: 30523
  source: 'd21ac56f'
  title: Powiedz butom, dokąd idziemy
  why: Dwa słowa, takie jak „do parku”, to porywająca wiadomość dla buta, który całą noc siedział w domu.
  steps:
    - Przed wyjściem usiądźcie razem. Szepnij dziecku jedną czy dwie rzeczy, które macie w planie.
    - 'Podnieś jego but: „Temu biednemu butowi nikt nigdy nic nie mówi. Co będziemy robić?”.'
    - 'Niech powie to do środka. Jeśli usłyszysz „kaczki”, przekaż dalej: „Oglądać kaczki!”.'
    - But wzdycha z zachwytu, tańczy z radości i wskakuje na nogę.
    - Drugi but nic nie słyszał i potrzebuje własnej wiadomości.
  tip: Buty tak samo cieszą się z kupowania mleka, co pomaga przy nudnych sprawunkach.
  easier: 'Daj dwie rzeczy do wyboru, na przykład: „Do sklepu czy do parku?”.'
  harder: Przy zdejmowaniu butów poproś dziecko, żeby przypomniało im, co robiły.
- id: 30524
  source: 'ae701aa3'
  title: Kieszeń pełna słów
  why: Koparki nie da się przynieść ze spaceru do domu, ale jej nazwę już tak.
  steps:
    - Gdy dziecko zachwyci się czymś na dworze, powiedz nazwę tej rzeczy do złożonej dłoni.
    - Niech powie ją do swojej, zaciśnie piąstkę i wsunie głęboko do kieszeni albo rękawa.
    - Zbierzcie trzy albo cztery. Pod ciężkimi trochę się uginajcie.
    - 'Pod drzwiami wyjmujcie je po kolei. Pytaj: „A to które?”.'
    - Ustalcie razem, gdzie w domu zamieszka każde słowo.
  tip: Jeśli któreś nie chce wyjść, przyłóż je do ucha i powtórz, jaki wydaje odgłos.
  easier: Nieście jedno słowo i często do niego po drodze zaglądajcie.
  harder: Zbierajcie słowa parami, na przykład „brudny pies”.
- id: 30525
  source: 'df69600a'
  title: Dokończ za mnie
  why: Z początku zdania dziecko odgaduje, jak ono się kończy.
  steps:
    - 'Usiądźcie razem. Mów coraz wolniej: „Buty wkładam na…”.'
    - Zatnij się z otwartymi ustami i uniesionym palcem.
    - 'Nie ruszaj się, aż dziecko poda słowo, a wtedy nagle ożyj: „Nogi! Dziękuję”.'
    - 'Zacinaj się dalej: „Śpimy w… Na śniadanie lubię…”.'
  tip: Gdy słowo jest niemądre, powiedz z nim całe zdanie i dopiero wtedy się zdziw.
  easier: Zastygając, wskazuj odpowiedź.
  harder: Urwij wcześniej, na „W parku lubimy…”, żeby do uruchomienia cię trzeba było kilku słów.
- id: 30528
  source: 'b0340884'
  title: Robi muu i je trawę
  why: Dziecko składa obraz z tego, co mówisz, i znajduje pasującą nazwę.
  steps:
    - Obejrzyjcie razem trzy zwierzątka, a potem zgarnij je za plecy.
    - 'Chwyć jedno i udawaj, że ci się wyrywa. O króliku powiedz: „Ma długie uszy. Kica”.'
    - Dodawaj proste fakty, a odgłos zostaw na koniec.
    - Gdy tylko padnie jego nazwa, zwierzątko się wyrywa i pędzi do dziecka.
  tip: 'Jeśli dziecko wymieni inne zwierzątko, niech tamto zawoła zza twoich pleców: „To nie ja, ja mam zakręcony ogonek!”.'
  easier: Zostaw zwierzątka na widoku, żeby można było wskazać.
  harder: Niech dziecko schowa jedno i powie ci o nim jedną rzecz.
- id: 30529
  source: '3714ac6d'
  title: Potwór I-co-jeszcze
  why: Dzięki jednemu łakomemu słówku dziecko ułoży najdłuższe zdanie w życiu.
  steps:
    - 'Zrób z rąk wielką paszczę i warknij: „Co na obiad?”.'
    - 'Gdy dziecko coś wymieni, otwórz ją szerzej: „Chleb i…?”.'
    - 'Przy każdej nowej rzeczy powtarzaj całą listę: „Chleb i groszek, i autobus, i…?”.'
    - Gdy ręce nie dadzą się już bardziej rozłożyć, zamknij je z głośnym „mniam”, wokół dziecka, jeśli ma ochotę na przytulenie.
    - 'Cicho beknij i zapytaj: „A co na deser?”.'
  tip: Gdy dziecko odkryje, że to nie musi być jedzenie, wystarczy, że rozejrzy się po pokoju.
  easier: Potwór jest najedzony po dwóch rzeczach.
  harder: Paszcza otwiera się szerzej tylko wtedy, gdy dziecko samo powie „i”.
- id: 30531
  source: '3e118ac2'
  title: Kto puka do zagrody?
  why: Gościa nie widać, więc czegokolwiek można się dowiedzieć tylko przez pytanie.
  steps:
    - Postaw poduszkę na sztorc. To brama zagrody. Po swojej stronie połóż kilka zwierzątek.
    - 'Zapukaj w podłogę i podpowiedz szeptem: „Kto tam?”.'
    - 'Odpowiedz głosem zwierzątka i milcz, aż dziecko zapyta: „Czego chcesz?”.'
    - Przedstaw prośbę. Owca chce się zdrzemnąć, a świnka zjeść wszystkie skarpetki.
    - Dziecko decyduje, czy brama się otworzy.
  tip: Odprawieni goście powinni wracać, nieudolnie zmieniając głos.
  easier: Żeby wejść, wystarczy jedno „Kto?”.
  harder: Zamieńcie się stronami, żeby to dziecko mówiło za zwierzątka.
- id: 30532
  source: '1b4fd7cb'
  title: Dokąd jedzie ta ciężarówka?
  why: Zastanawiając się nad tymi, którzy was mijają, wychodzicie w rozmowie o krok poza to, co widać.
  steps:
    - W kawiarni albo autobusie usiądźcie przy zamkniętym oknie z widokiem na ulicę.
    - 'Wybierz coś w ruchu i zadumaj się: „Ciekawe, dokąd jedzie ta ciężarówka”.'
    - 'Zrób długą przerwę. Jeśli nic nie usłyszysz, podsuń: do sklepu albo do swojej babci.'
    - 'Podchwyć pomysł dziecka i trochę dodaj: „Do domu! Pewnie na obiad. A co jedzą ciężarówki?”.'
    - Życzcie jej szerokiej drogi i wybierzcie następnego podróżnego.
  tip: „Ciekawe…” przynosi więcej odpowiedzi niż pytanie wprost, bo tu nie można się pomylić.
  easier: Ustalajcie tylko, czy coś jedzie szybko, czy wolno.
  harder: Zapytaj, co będzie, gdy dojedzie.
- id: 30533
  source: '4b4341a6'
  title: I co dalej?
  why: Dziecko uczy się, że zadaniem słuchacza jest podtrzymywać opowieść.
  steps:
    - 'Zacznij zwyczajnie: „Otwieram dziś rano lodówkę i nigdy nie zgadniesz”.'
    - 'Skrzyżuj ręce i wyglądaj tak, jakby cię rozsadzało. Szepnij: „Powiedz: i co dalej?”.'
    - 'Po każdym pytaniu zdradź jedno zdanie: „Siedzi tam pingwin. I coś trzyma”.'
    - Urywaj w każdym ciekawym miejscu, aż dziecko cię ponagli.
    - 'Pod koniec to ty zapytaj: „I co dalej?” i zobacz, dokąd to zaprowadzi.'
  tip: Nie potrzebujesz planu. Przerwy to twój czas na myślenie.
  easier: Na następne zdanie wystarczy klepnięcie w kolano.
  harder: Zostawiaj luki, które proszą się o „kto?”, „co?” albo „gdzie?”.
- id: 30534
  source: '94cba117'
  title: Wiadomość dla drzwi
  why: Dziecko niesie w głowie kilka słów przez cały pokój i przekazuje je na głos.
  steps:
    - 'Usiądź tak, żeby widzieć cały pokój, i powiedz: „Idź, proszę, i powiedz drzwiom: pobudka”.'
    - Patrz, jak dziecko drepcze i przekazuje wiadomość.
    - 'Gdy wróci, zapytaj: „I co powiedziały?”.'
    - 'Zareaguj na odpowiedź i wyślij następną: „Coś takiego! Powiedz ścianie: nie chrap”.'
    - 'Na koniec wiadomość dla posłańca: „Powiedz swojemu brzuszkowi: kocham cię”.'
  tip: Jeśli wiadomość zgubi się po drodze, szepnij ją jeszcze raz, jakby była całkiem nowa.
  easier: Wyślij jedno słowo i odpowiedz głosem drzwi.
  harder: Wyślij pytanie, na przykład co podłoga chce na kolację.
- id: 30535
  source: '80c807b3'
  title: Zapytaj książeczkę
  why: Odpowiedzią jest ten obrazek, który dziecko nazwie, i zwykle wychodzi coś przezabawnego.
  steps:
    - 'Zapukaj w zamkniętą książeczkę pełną obrazków: „Książeczko, co mam dziś włożyć na głowę?”.'
    - Niech dziecko otworzy ją gdziekolwiek i pacnie w coś palcem.
    - 'Zapytaj: „Co to? Co mówi książeczka?”.'
    - 'Potraktuj radę poważnie: „Traktor? No dobrze”. Zachwiej się pod jego ciężarem.'
    - Zamknij książeczkę i zapytaj, co zjeść na obiad albo czym umyć uszy.
  tip: Jeśli dziecko nie zna słowa, podpowiedz je szeptem, żeby mogło samo je ogłosić.
  easier: Weź książeczkę z jedną znaną rzeczą na każdej stronie.
  harder: Dopytaj, jaki on jest, żeby dostać duży traktor albo ubłocony.
- id: 30537
  source: 'f4248415'
  title: Jedna skarpetka, góra skarpetek
  why: Od słów „jedna”, „jeszcze jedna” i „wszystkie” zależy, ile prania na tobie wyląduje.
  steps:
    - Połóż się na podłodze obok dziecka i sterty czystych skarpetek.
    - 'Poproś wytwornie: „Jedną skarpetkę na brzuch, proszę”.'
    - 'Poproś o jeszcze jedną. Potem powiedz: „Teraz żadnej” i podziwiaj to nic, które dostaniesz.'
    - 'Nabierz powietrza i krzyknij: „Wszystkie skarpetki!”. Prychaj pod tą ulewą.'
    - Zamieńcie się miejscami i spełniaj zamówienia co do słowa, rzucając skarpetki dziecku na nogi.
  tip: 'Jeśli prosisz o jedną, a dostajesz całą stertę, powiedz: „To są wszystkie! A to jest jedna” i oddaj resztę.'
  easier: Przy „jedna” pokaż palec, a przy „wszystkie” rozłóż ręce.
  harder: Wpleć „dwie”, „kilka” i „reszta”.
- id: 30538
  source: '0266ea54'
  title: Co zrobił miś?
  why: Dziecko widzi coś, czego ty nie widzisz, i musi znaleźć słowa, żeby cię przekonać.
  steps:
    - Trzymaj misia tuż za swoim ramieniem i wyjaśnij, że mocno śpi.
    - Gdy mówisz, niech się podniesie i zatańczy.
    - 'Kiedy dziecko piśnie, obejrzyj się. Miś znów leży bezwładnie: „Co? Co on zrobił?”.'
    - 'Nie dowierzaj: „Tańczył? On nie umie tańczyć”. Tymczasem miś macha albo głaszcze cię po włosach.'
    - Po kilku doniesieniach obróć się w porę, przyłap go i przeproś świadka.
  tip: Niech każda psota będzie jedną dużą, prostą czynnością, którą dziecko umie nazwać.
  easier: Poproś, żeby pokazało, a nazwę podaj ty.
  harder: Niech miś zrobi dwie rzeczy po kolei.
- id: 30539
  source: '92feb23f'
  title: Nie byle jaka skarpetka
  why: Gdy do wyboru są same skarpetki, potrzeba jeszcze jednego słowa, żeby dostać właściwą.
  steps:
    - 'Połóż sobie na ręce, poza zasięgiem dziecka, trzy bardzo różne skarpetki i je przedstaw: „W paski, długa, puchata”.'
    - Zapytaj, którą dziecko dziś wybiera.
    - Na słowo „tę” niech twoja druga ręka zawiśnie jak dźwig i podniesie niewłaściwą.
    - 'Zapytaj: „Nie długą? To którą?”. Dźwig jedzie prosto do każdej skarpetki, którą dziecko opisze.'
    - Opuść ją z warkotem na jego stopę.
  tip: Dwulatkom często mylą się nazwy kolorów, więc wybierz skarpetki, które różnią się czymś innym. Może wyjść para nie do pary.
  easier: 'Daj do wyboru swoją i dziecięcą: dużą albo małą.'
  harder: Niech dwie będą w paski.
- id: 30541
  source: '90fe818e'
  title: Zgadnę, co lubisz
  why: W tej dziedzinie jedynym autorytetem jest dziecko, więc musi ci wszystko powiedzieć.
  steps:
    - Weź dłoń dziecka, przyjrzyj się jej i oznajmij, że widać tam wszystko, co lubi.
    - 'Ogłoś: „Na śniadanie lubisz… liście”.'
    - 'Gdy zaprzeczy, przetrzyj dłoń i zapytaj: „To co lubisz?”.'
    - 'Spójrz jeszcze raz: „A, rzeczywiście, jest. Owsianka. Ja też lubię owsiankę”.'
    - Odczytaj źle ulubione zwierzę, zabawę i osobę, a potem podaj własną dłoń.
  tip: Czytając, kreśl palcem małe kółka. To zatrzyma wiercipiętę na jeszcze jedną kolejkę.
  easier: Po złej odpowiedzi podaj dwie prawdopodobne.
  harder: Z drugiej dłoni odczytaj to, czego dziecko nie lubi.
