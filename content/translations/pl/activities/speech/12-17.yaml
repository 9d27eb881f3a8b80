- id: 30301
  source: '77a4d84c'
  title: Raz, dwa i…
  needs: siedzi stabilnie
  why: Początek jest tak dobrze znany, że ostatnie słowo prawie samo się mówi.
  steps:
    - Usiądź obok dziecka i rozgrzewaj silnik autka, jeżdżąc nim w przód i w tył.
    - 'Zawołaj: „Raz, dwa i… już!” i puść je przez pokój. Zrób tak trzy razy.'
    - 'Za czwartym powiedz: „Raz, dwa i…” i przytrzymaj autko, które aż drży z niecierpliwości.'
    - 'Puść je na dowolny dźwięk albo znak dziecka i krzyknij razem z nim: „Już!”.'
  tip: Czekając, trzymaj autko przy policzku, żeby dziecko patrzyło i na nie, i na ciebie.
  easier: Do startu wystarczy spojrzenie na twoją twarz.
  harder: Powiedz tylko „Raz…”, a resztę zostaw dziecku.
- id: 30302
  source: '434b374f'
  title: Halo, to do ciebie
  needs: trzyma przedmioty i gaworzy
  why: Telefon na niby przebiega jak prawdziwa rozmowa, a nie potrzeba do niego prawdziwych słów.
  steps:
    - 'Niech klocek zadzwoni. Przyłóż go do ucha i powiedz: „Halo? Tak. Tak. Chwileczkę”.'
    - 'Podaj go dziecku: „To do ciebie. Kaczka dzwoni”.'
    - Przyłóż dłoń do ucha i bądź kaczką. Kwacz krótko, ilekroć dziecko zrobi przerwę.
    - Zakończ wyraźnym „Pa, pa!” i opuść rękę.
    - Westchnij, bo telefon od razu dzwoni znowu.
  tip: Maluchy często trzymają słuchawkę gdzieś za głową. Stamtąd też świetnie słychać.
  easier: Potrzymaj dziecku klocek i mówcie sobie tylko „halo”.
  harder: Niech dziecko odbierze pierwsze i samo zdecyduje, kiedy ci podać telefon.
- id: 30303
  source: 'd83fb746'
  title: Kto mieszka w pudełku?
  needs: naśladuje niektóre dźwięki
  why: Odgłosy zwierząt są często łatwiejsze niż ich nazwy, a równie dobrze nadają się do wołania.
  steps:
    - Włóż do pudełka po butach dwa lub trzy zwierzątka i nim potrząśnij.
    - 'Zrób stłumione „bee” i zdziw się: „Ktoś tam jest!”.'
    - Zawołaj do pudełka „bee” i niech wyjrzy sam nos.
    - Zwierzątko wstydzi się wyjść, dopóki nie zawoła też dziecko. Wtedy galopuje mu na kolana.
    - Posłuchajcie, kto jeszcze tam mieszka.
  tip: Jeśli na razie każde zwierzę to „hau”, owca i tak wychodzi, mówiąc swoje „bee”.
  easier: Weź jedno zwierzątko, które ciągle ucieka z powrotem.
  harder: Niech dziecko zawoła pierwsze, a ty wypuść pasujące zwierzątko.
- id: 30304
  source: '87641aef'
  title: Taksówka na paluszek
  needs: sięga w stronę przedmiotów albo je wskazuje
  why: Jeden mały palec kieruje całym dorosłym.
  steps:
    - 'Stań na środku pokoju z dzieckiem na biodrze i zapytaj: „Dokąd jedziemy?”.'
    - Stój i mrucz jak silnik, aż dziecko coś wskaże albo się wychyli.
    - 'Jedź prosto tam i zapowiedz przystanek: „Kurtki!”.'
    - Jeśli to bezpieczne, pozwól dotknąć, a jeśli nie, podziwiajcie z daleka.
    - 'Odwróć się przodem do pokoju i zapytaj: „A teraz dokąd?”.'
  tip: Raz podjedź trochę nie tam, gdzie trzeba. Drugie wskazanie jest zwykle dużo bardziej stanowcze i często z dźwiękiem.
  easier: Jedź tam, gdzie dziecko patrzy.
  harder: 'Stań między dwiema rzeczami i zapytaj: „Zegar czy kurtki?”.'
- id: 30305
  source: 'f5476e62'
  title: Pożegnanie floty
  needs: siedzi stabilnie
  why: Gdy dziecko oddaje po kolei zabawki i macha im na pożegnanie, koniec kąpieli staje się uroczystością.
  steps:
    - 'Uklęknij na wyciągnięcie ręki od siedzącego dziecka, nadstaw dłoń i powiedz: „Daj mi, proszę, kaczkę”.'
    - Opłyń nią dziecko ostatni raz, bucząc jak statek.
    - Zatrzymaj ją na brzegu wanny. Nie odpłynie, dopóki ktoś nie pomacha.
    - Gdy się doczeka, schowaj ją i poproś o następną zabawkę.
    - Wyjmij dziecko, wyciągnij korek i pomachajcie razem wodzie.
  tip: Ulubioną zabawkę zostaw na koniec i zabierzcie ją ze sobą do wycierania.
  easier: Pozbieraj zabawki, a dziecku zostaw tylko machanie.
  harder: Poczekaj, aż do machania dołączy „pa, pa”.
- id: 30306
  source: 'c0576223'
  title: Zawołaj, a wyskoczę
  needs: gaworzy, na przykład „mama” albo „tata”
  why: Okazuje się, że słowo, którym dziecko cię woła, ma niezwykłą moc.
  steps:
    - Uklęknij przed dzieckiem i z uśmiechem powoli więdnij, aż głowa ci opadnie.
    - 'Zawołaj siebie cienkim głosikiem: „Mama!” albo „Tata!” i wyprostuj się jak sprężyna: „To ja!”.'
    - Znów zwiędnij i zerkaj jednym okiem.
    - Wyskakuj z rozłożonymi rękami na wszystko, co choć trochę przypomina to słowo.
    - Dopasuj się do dziecka. Szept podnosi cię powoli, a okrzyk wystrzeliwuje w górę.
  tip: Jeśli dziecko podejdzie i podniesie ci głowę rękami, powiedz wtedy to słowo za nie.
  easier: Wyskakuj na każdy dźwięk.
  harder: Zwiędnij po drugiej stronie pokoju, żeby trzeba było naprawdę zawołać.
- id: 30307
  source: 'a0613ab2'
  title: Nie, nie, misiu!
  why: Słowo „nie” łatwiej poznać, gdy jest skierowane do kogoś innego.
  steps:
    - Podprowadź misia do czystego buta i niech się nachyli, żeby go ugryźć.
    - 'Pokręć głową i powiedz spokojnie: „Nie, misiu. Buty są na nogi”. Miś zamiera.'
    - Niech ponuci, rozejrzy się i znów zacznie się skradać.
    - Spójrz na dziecko. Każde pokręcenie głową, pogrożenie palcem albo „ne!” natychmiast zatrzymuje misia.
    - Gdy miś w końcu da spokój, nakarm go odrobiną obiadu na niby.
  tip: Mów „nie” swoim codziennym głosem, a wygłupy zostaw misiowi. Słowo zabrzmi wtedy tak samo, gdy będzie ważne.
  easier: Zatrzymuj misia ty, a dziecko niech patrzy.
  harder: Niech miś ma też dobre pomysły, na przykład przytulanie. Na nie mówi się „tak”.
- id: 30308
  source: 'e35db462'
  title: Uparte wieczko
  needs: podaje ci przedmioty
  why: Prośba o pomoc daje szybki i zabawny skutek.
  steps:
    - Niech dziecko zobaczy, jak zwierzątko wskakuje do przezroczystego pojemnika. Dociśnij wieczko i podaj go dziecku.
    - Gdy próbuje otworzyć, siedź blisko, z otwartymi dłońmi na kolanach.
    - 'Gdy tylko wskaże, stęknie albo podsunie ci pojemnik, powiedz: „Pomóc? Już pomagam!”.'
    - Ciągnijcie razem, stękając, aż wieczko odskoczy, a zwierzątko wyleci.
    - Głuptas zaraz wskakuje z powrotem.
  tip: Pomóż przy pierwszym spojrzeniu w twoją stronę, na długo zanim zdziwienie zmieni się w złość.
  easier: 'Wyciągnij rękę i zaproponuj: „Pomóc?”.'
  harder: Weź pojemnik i poczekaj, aż dziecko pokaże albo powie, co z nim zrobić.
- id: 30309
  source: '604860de'
  title: Bucie, gdzie jesteś?
  why: Wystarczy obrót głowy i już wiesz, które słowa dziecko zna.
  steps:
    - Przed wyjściem rozłóż na podłodze, daleko od siebie, buty, czapkę i kurtkę dziecka.
    - 'Patrz w sufit i wołaj: „But! Gdzie jest but?”.'
    - 'Gdy tylko dziecko na niego spojrzy, niech but piśnie: „Tu jestem!”.'
    - Przyprowadź go w podskokach, podziękuj dziecku za znalezienie i włóż mu go.
    - Wołaj pozostałe rzeczy, aż wszystkie się znajdą.
  tip: Po nazwie odczekaj dobre pięć sekund. W tym wieku znalezienie właściciela słowa chwilę trwa.
  easier: Połóż tylko jedną rzecz i lekko nią porusz.
  harder: Połóż czapkę za dzieckiem, żeby musiało się całkiem obrócić.
- id: 30310
  source: 'b6f4bd87'
  title: Chodź tu i stop
  needs: przemierza pokój na czworakach albo na nogach
  why: Dzięki dwóm wyraźnym gestom dziecko może i słuchać poleceń, i je wydawać.
  steps:
    - 'Uklęknij po drugiej stronie pokoju i przywołuj całą ręką: „Chodź, chodź, chodź!”.'
    - 'W połowie drogi pokaż otwartą dłoń i zaśpiewaj: „I stop!”. Zachwyć się najmniejszym zatrzymaniem.'
    - Przywołaj dziecko do końca, prosto w objęcia.
    - Teraz odsuń się i czekaj na czworakach. Idź, gdy dziecko macha ręką, i hamuj z piskiem, gdy ją unosi.
  tip: Większość maluchów tygodniami przejeżdża znak stop. Zwykle łapią, o co chodzi, gdy same zatrzymują ciebie.
  easier: Używaj tylko przywoływania.
  harder: Dodaj klepnięcie w podłogę, które znaczy „siadaj”.
- id: 30311
  source: '7eab8318'
  title: Ciii… Pobudka!
  needs: naśladuje proste czynności
  why: Jeden gest pilnuje ciszy, jeden okrzyk ją burzy, a o obu decyduje dziecko.
  steps:
    - Połóż pluszaka na podłodze i niech chrapie z poświstem.
    - Przyłóż palec do ust i zróbcie razem długie „ciii”.
    - 'Nabierz powietrza, spójrz dziecku w oczy i zawołaj: „Pobudka!”.'
    - Pluszak zrywa się, bełkocze coś nieprzytomnie, ziewa i znów pada.
    - W następnej rundzie zrób „ciii”, a chwilę pobudki niech wybierze dziecko.
  tip: Uciszający palec często trafia na nos albo do nosa. To nadal znaczy „ciii”.
  easier: Klepnięcie też budzi pluszaka.
  harder: Pluszak nie zaśnie, dopóki ktoś nie powie mu „aaa, aaa”.
- id: 30312
  source: '627c4972'
  title: Taaakie duże!
  needs: siedzi stabilnie, mając obie ręce wolne
  why: Na to pytanie dziecko może wyczerpująco odpowiedzieć rękami.
  steps:
    - 'Zapytaj śpiewnie: „Jakie duże jest moje dziecko?”.'
    - 'Wyrzuć ręce w górę i odpowiedz: „Taaakie duże!”.'
    - Zapytaj znowu i poczekaj. Gdy rączki pójdą w górę, odchyl się, żeby objąć wzrokiem ten ogrom.
    - 'Teraz zapytaj: „A jaka duża jest mrówka?”. Złącz palec z kciukiem i piśnij: „Taka mała”.'
    - Na wielki finał wróć do pierwszego pytania.
  tip: Gdy dziecko dobrze pozna to pytanie, podniesie ręce także do zdejmowania bluzki.
  easier: Trzymaj dłonie nad jego głową, żeby miało do czego sięgać.
  harder: Pytaj o autobus, okruszek i słonia i niech dziecko odpowiada pierwsze.
- id: 30313
  source: 'a699a1b7'
  title: Przemówienie po obiedzie
  needs: gaworzy długimi ciągami
  why: Długo gadając po swojemu, maluchy ćwiczą melodię prawdziwej mowy.
  steps:
    - Gdy posiłek się skończy, a buzia będzie pusta, postukaj w tackę krzesełka i poproś gościa o kilka słów.
    - Spleć dłonie i słuchaj z pełną uwagą.
    - 'Idź za melodią. Przy poważnych fragmentach mrucz: „Święta racja”, a przy lekkich się śmiej.'
    - Zacytuj najlepsze zdanie, dźwięk po dźwięku, z głębokim wzruszeniem.
    - Na koniec bij brawo i proś o jeszcze kilka słów.
  tip: Mówca, którego peszy twój wzrok, może się znów rozgadać, gdy zaczniesz wycierać tackę.
  easier: Zacznij od własnego zdania w języku dziecka.
  harder: Zadaj pytanie z sali i poczekaj na odpowiedź.
- id: 30314
  source: '75e5edef'
  title: Puk, puk, otwórz
  why: Dziecko wypróbowuje słowo „otwórz”, które przyda mu się przez cały dzień.
  steps:
    - 'Spleć dłonie w domek i zajrzyj między kciukami: „Ooo!”.'
    - Podsuń domek dziecku i zachęć, żeby zapukało.
    - 'Powiedz powoli: „O-twórz” i rozchyl dłonie. Dziesięć ruchliwych palców wybiega i pędzi po jego ręce.'
    - 'Zatrzaśnij domek: „Zamknięte!”.'
    - Po następnym pukaniu ułóż usta w bezgłośne, okrągłe „o” i daj dziecku czas na próbę.
  tip: Przyjmij „o”, „otu” albo rozsunięte rączki i powiedz całe słowo, gdy drzwi się otwierają.
  easier: Otwieraj na samo pukanie.
  harder: Zatrzymuj się dziś przy prawdziwych drzwiach i wieczkach. Może to słowo się pojawi.
- id: 30316
  source: 'b3135f3b'
  title: Poślij mi buziaka
  needs: naśladuje proste czynności
  why: Posłany buziak to cała wiadomość, nadana na odległość ręką i jednym „mua”.
  steps:
    - Usiądź kawałek od dziecka. Pocałuj dłoń z głośnym „mmm-ua” i machnij nią w jego stronę.
    - 'Dotknij swojego policzka i zapytaj: „A dla mnie?”.'
    - Gdy rączka choć zbliży się do buzi, odprowadź lecącego buziaka wzrokiem i odchyl się, kiedy wyląduje.
    - Poproś o jednego w kolano i jednego w łokieć. Każde po kolei podskakuje.
    - Poproś o ostatniego, bardzo delikatnego, i schowaj go na noc pod policzek.
  tip: Na początku rączka często zostaje przyklejona do buzi. Reaguj na „mmm”, a rzut przyjdzie z czasem.
  easier: Zabierz buziaka prosto z dłoni dziecka.
  harder: Powiedz, komu albo czemu w pokoju posłać następnego.
- id: 30318
  source: 'c8cfb076'
  title: Ooo, za oknem!
  needs: sięga w stronę przedmiotów albo je wskazuje
  why: Wskazanie często znaczy „opowiedz mi o tym”, a tutaj zawsze dostaje odpowiedź.
  steps:
    - Usiądź z dzieckiem na kolanach przy zamkniętym oknie, w autobusie albo w kawiarni.
    - Patrzcie w ciszy, aż dziecko coś wskaże albo zawoła.
    - 'Powiedz: „Ooo!”, a potem podaj jedną nazwę i jeden odgłos: „Rower. Dzyń, dzyń!”.'
    - Znów zamilknij, żeby trzeba cię było włączyć następnym wskazaniem.
    - Gdy przejedzie drugi rower, powiedz nazwę, a odgłos zostaw dziecku.
  tip: Przysuń głowę do głowy dziecka i sprawdź, gdzie patrzy. Może chodzić o śmietnik, a nie o wóz strażacki.
  easier: Nazywaj to, za czym wodzi wzrokiem.
  harder: 'Powiedz: „Widzę psa” i niech go znajdzie.'
- id: 30319
  source: '182bcd78'
  title: Gdzież ta skarpetka?
  needs: wskazuje albo sięga
  why: Rozłożone ręce pytają, palec odpowiada i już macie całą rozmowę na migi.
  steps:
    - Na oczach dziecka połóż sobie skarpetkę na głowie.
    - 'Unieś ramiona, rozłóż dłonie i zapytaj: „Gdzie skarpetka?”.'
    - Zajrzyj pod stopę. Rozłóż ręce jeszcze szerzej.
    - 'Gdy dziecko wskaże, uważnie podążaj za palcem, przechyl głowę i daj skarpetce spaść: „Tu jest!”.'
    - Następnym razem zgub ją na ramieniu albo za kołnierzem.
  tip: Usiądź trochę poza zasięgiem, bo dziecko po prostu ją zdejmie i nie będzie musiało nic ci pokazywać.
  easier: Niech skarpetka zwisa ci nad brwią, a za podpowiedź uznaj śmiech.
  harder: Schowaj ją całkiem i zobacz, czy dziecko zapyta, rozkładając ręce.
- id: 30320
  source: 'fe5517d0'
  title: Góra, dół, plum
  needs: siedzi stabilnie
  why: Dwoma krótkimi słowami dziecko może podnieść ociekającą myjkę i znów ją upuścić.
  steps:
    - Zostań tuż przy wannie i chwyć namoczoną myjkę pośrodku.
    - 'Podnoś ją skokami nad stopami dziecka, coraz wyższym głosem mówiąc: „Góra, góra, góra”.'
    - 'Powiedz: „Dół!” i upuść ją z pluskiem.'
    - Następnym razem niech wisi w górze, aż dziecko powie albo pokaże „dół”.
    - Potem niech leży w wodzie, aż usłyszysz „góra”.
  tip: Wiele maluchów używa jednego słowa na oba kierunki. Zrób to, o co dziecku chodzi, i powiedz właściwe.
  easier: „Górę” obsługuj ty, a czekaj tylko na szczycie.
  harder: Po każdym „góra” podnoś myjkę o jeden stopień, żeby dziecko decydowało o wielkości plusku.
- id: 30321
  source: 'fcd7ddf7'
  title: Cześć, drzewo
  why: Drzewa i ławki nigdy nie poganiają przy powitaniu ani się w nikogo nie wpatrują.
  steps:
    - Idź przez park z dzieckiem na rękach albo za rękę i stańcie dokładnie przed drzewem.
    - 'Pomachaj i powiedz: „Cześć, drzewo!”. Odpowiedz za nie wolnym, skrzypiącym głosem.'
    - Jeśli liście się ruszają, pokaż, że drzewo odmachuje.
    - Pożegnajcie się i odchodząc, machajcie przez ramię.
    - Niech dziecko wybierze, z kim przywitać się teraz. Śmietnikowi czy furtce daj ich własny głos.
  tip: Dziecko, które milknie, gdy witają się z nim ludzie, bywa bardzo towarzyskie wobec latarni.
  easier: Ty mówisz, a dziecko tylko macha.
  harder: Podejdź i nic nie mów. Drzewo odzywa się tylko zagadnięte.
- id: 30322
  source: '4fc8f2ff'
  title: Dzwonek w brzuszku
  needs: dotyka przedmiotów jednym palcem
  why: 'Za znalezienie nazwanej części ciała jest nagroda: przezabawny dźwięk.'
  steps:
    - 'W połowie ubierania naciśnij własny brzuch i powiedz: „Brzuszek. Ding-dong!”.'
    - 'Wskaż brzuch dziecka i zapytaj: „Zadzwonisz swoim brzuszkiem?”. Zadzwoń, gdy tylko go dotknie.'
    - Drugi dzwonek zamontuj na nosie. Ten trąbi.
    - Proś raz o jeden, raz o drugi, w dowolnej kolejności.
    - Po włożeniu bluzki sprawdźcie, czy brzuszek jeszcze działa. Teraz jest trochę przytłumiony.
  tip: Jeśli dziecko naciśnie co innego, nazwij tę część i daj jej ciche „pyk”. Żadne naciśnięcie się nie marnuje.
  easier: Niech dzwoni twoimi dzwonkami, bo lepiej je widać.
  harder: Proś bez wskazywania i podłącz jeszcze kolana i uszy.
- id: 30326
  source: '8ca90cb0'
  title: Ta sama maleńka bajka
  why: Trzy zdania o tym, co zdarzyło się naprawdę, to historia, którą dziecko może opowiadać razem z tobą.
  steps:
    - Przytulcie się. Wybierz z dzisiejszego dnia jedną chwilę, w której był jakiś odgłos.
    - 'Opowiedz ją bardzo prosto: „Był spacer. Przyszedł kot. Kot zrobił miau”.'
    - Opowiedz jeszcze raz dokładnie tymi samymi słowami.
    - Za trzecim razem zwolnij i urwij na „Kot zrobił…”.
    - 'Przyjmij każde zakończenie i szepnij: „Właśnie tak było”.'
  tip: Opowieść, która się spodoba, zachowaj na cały tydzień. Nie szkodzi, że kot był w poniedziałek.
  easier: Zróbcie ten odgłos razem.
  harder: 'Zapytaj: „A potem?” i wysłuchaj dalszego ciągu, w jakimkolwiek będzie języku.'
