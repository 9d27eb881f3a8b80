- id: 30401
  source: '7d660998'
  title: Czy to banan?
  why: Mało co wydobywa słowo szybciej niż pomyłka dorosłego.
  steps:
    - 'Podnieś but i powiedz z przekonaniem: „Jaki piękny banan”.'
    - 'Zacznij go obierać i zauważ minę dziecka: „Nie? To może czapka?”.'
    - 'Poddaj się i poproś o pomoc. Jakkolwiek dziecko go nazwie, klepnij się w czoło: „But! No jasne”.'
    - Tak samo pomyl się przy kubku i piłce.
    - Czasem nazwij coś dobrze, żeby dziecko mogło powiedzieć „tak”.
  tip: Bierz tylko rzeczy, których nazwy dziecko na pewno zna. Inaczej będzie zamęt zamiast śmiechu.
  easier: Niech wystarczy pokręcenie głową, a właściwą nazwę znajdź ty.
  harder: Myl się tylko trochę, na przykład nazwij but skarpetką.
- id: 30402
  source: '3b00d830'
  title: Rządzisz moimi nogami
  why: Warto nazywać czynności, gdy para długich nóg natychmiast je wykonuje.
  steps:
    - 'Na trawniku wydaj swoim nogom komendę: „Idź” i obejdź dziecko dookoła.'
    - Tak samo pokaż „Skacz” i „Stój”.
    - 'Ogłoś, że nogi przestały cię słuchać. Zapytaj: „Idź czy skacz?”.'
    - Rób to, co powie dziecko, i sapiąc, nie przestawaj, dopóki nie powie czegoś innego.
  tip: Dzieci często powtarzają to, co usłyszały na końcu, więc na końcu dawaj to, na co masz siłę.
  easier: Uznaj ugięcie kolan za rozkaz skakania.
  harder: Poczekaj, aż dziecko powie też, kto ma to zrobić, na przykład „mama hop” albo „tata hop”.
- id: 30403
  source: '81ea77f9'
  title: Objuczony osiołek
  why: Osiołek nie ma palców do pokazywania, więc dziecko kieruje się samymi słowami.
  steps:
    - Rozrzuć czapkę, skarpetkę, misia i poduszkę. Oprzyj się nisko na kolanach i łokciach.
    - 'Zarycz: „Przynieś poduszkę!” i niech dziecko położy ci ją na grzbiecie.'
    - Proś po kolei o resztę rzeczy i z każdą chwiej się trochę bardziej.
    - 'Z pełnym ładunkiem zrób dwa kroki i wszystko zgub: „I-ooo! Ojej”.'
  tip: Jeśli dziecko przyniesie co innego, nazwij to z radością, weź na grzbiet i poproś jeszcze raz o tamto.
  easier: Połóż tylko dwie rzeczy, blisko.
  harder: Zamów dwie naraz albo coś z drugiego końca pokoju.
- id: 30404
  source: '7ea347c7'
  title: Myjka pyta o drogę
  why: Pokazując drogę zagubionej myjce, dziecko powtarza nazwy części swojego ciała.
  steps:
    - 'Przy wannie włóż dłoń w myjkę i niech się rozejrzy: „Przepraszam, szukam stóp”.'
    - Poczekaj, aż dziecko pokaże drogę, podpłyń i umyj je z wdzięcznością.
    - 'Zapytaj o brzuch, ale wyląduj na ręce: „To tutaj?”.'
    - Niech dziecko ją poprawi.
    - Na koniec zapytaj o miejsce, którego może jeszcze nie znać, na przykład o brodę, i znajdźcie je razem.
  tip: Gdy na jedną nową część przypadają trzy znane, dziecko wciąż czuje się ekspertem od okolicy.
  easier: Pytając, krąż blisko właściwego miejsca.
  harder: 'Niech myjka pyta: „Dokąd teraz?” i płynie tylko tam, gdzie jej powiedzą.'
- id: 30405
  source: '6c358169'
  title: Doczep wagonik
  why: Dwie zderzające się pięści pokazują dziecku, jak jedno słowo doczepia się do drugiego.
  steps:
    - Usiądźcie razem. Poczekaj, aż dziecko powie jakieś słowo, na przykład „auto”.
    - Złap je w pięść i powtórz.
    - Unieś drugą pięść ze słowem do pary, na przykład „jedzie”.
    - 'Sczep pięści i pojedź nimi po nodze dziecka, powtarzając: „Auto jedzie, auto jedzie, ciuch, ciuch!”.'
    - Otwórz dłonie i czekaj na następne słowo.
  tip: Nie trzeba prosić o powtórzenie. Rytm zwykle sam wciąga.
  easier: Włóż do obu pięści to samo słowo.
  harder: Unieś drugą pięść pustą i niech dziecko wybierze, co do niej włożyć.
- id: 30406
  source: '45f7881c'
  title: Powiedz, a skoczy
  why: Każda rzecz skacze, gdy usłyszy swoją nazwę, więc nazywanie staje się magiczną mocą.
  steps:
    - Usiądź na podłodze i ułóż na swoich nogach pluszaka, skarpetkę i czapkę.
    - 'Powiedz: „Czapka” i podrzuć ją dziecku na kolana: „Hop!”.'
    - Odłóż ją na miejsce. Cała trójka drży i czeka na wywołanie.
    - Wystrzel to, co dziecko spróbuje nazwać.
    - Gdy wszystkie wylądują, wołaj je po kolei do domu, a dziecko niech rzuca.
  tip: Pół słowa w zupełności wystarczy. Powiedz całe, gdy rzecz leci, i nie proś o poprawkę.
  easier: Niech wystarczy wskazanie, a nazwę podaj ty.
  harder: Dodaj drugą skarpetkę, żeby trzeba było powiedzieć „duża skarpetka” albo „moja skarpetka”.
- id: 30407
  source: '5849fea6'
  title: Włóż czapkę, zdejmij czapkę
  why: Zmiana jednego słowa zmienia to, co robisz, i to tyle razy, ile dziecko zechce.
  steps:
    - 'Włóż czapkę, mówiąc: „Włóż czapkę”. Po chwili zacznij się wachlować i dyszeć.'
    - 'Powiedz: „Zdejmij czapkę”, zdejmij ją i zacznij dygotać.'
    - 'Zapytaj, szczękając zębami: „Co mam zrobić z czapką?”.'
    - Od razu spełniaj każde polecenie i za każdym razem niech ci będzie za gorąco albo za zimno.
    - Gdy polecenia przyspieszą, beznadziejnie się pogub.
  tip: Jeśli nie wiesz, które słowo padło, przyjmij, że chodzi o to, czego akurat nie robisz.
  easier: Dziecko klepie się po głowie na „włóż” i wskazuje w bok na „zdejmij”.
  harder: Niech powie, gdzie ma trafić czapka, na przykład „na nogę” albo „na mnie”.
- id: 30408
  source: 'd1f9d155'
  title: Myszka szuka noclegu
  why: Wskazanie obrazka to dobry uczynek, gdy ktoś mały musi tam trafić.
  steps:
    - Otwórz książeczkę i postaw dwa palce na brzegu strony. To myszka.
    - 'Zapiszcz: „Mam spać pod drzewem. Gdzie jest drzewo?”.'
    - Gdy dziecko wskaże, przebiegnij po jego palcu i zwiń się w tym miejscu w kłębek.
    - 'Znajdź jakąś wadę: „Tu wieje! A jest łódka?”.'
    - Po kilku stronach niech myszka ułoży się na dobre w dłoni dziecka.
  tip: Strony z czterema czy pięcioma wyraźnymi rzeczami sprawdzają się lepiej niż bardzo zatłoczone.
  easier: Pytaj o największą rzecz na stronie.
  harder: Pytaj o coś maleńkiego w tle albo o miejsce, „gdzie jest mokro”.
- id: 30409
  source: '375fbfa9'
  title: Papuga na kolanie
  why: Gdy najpierw ktoś powtarza po dziecku, powtarzanie po tobie staje się częścią żartu.
  steps:
    - Posadź sobie na kolanie dłoń ułożoną w dziób.
    - 'Cokolwiek dziecko powie, papuga skrzeczy to dwa razy: „Sok! Sok!”.'
    - Gdy zacznie specjalnie karmić ją słowami, posadź je na drugim kolanie i zachwyć się swoją drugą papugą.
    - Podsuń jej coś smacznego do powiedzenia, na przykład „bąbel” albo „buła”.
    - Za każde skrzeknięcie potargaj jej piórka.
  tip: Niech papuga z dłoni wymawia słowa dziecka poprawnie. Usłyszy wtedy całe słowo, choć nikt go nie poprawia.
  easier: Wymieniajcie się odgłosami, takimi jak „ziuu” i „pyk”.
  harder: Podsuń dwa słowa naraz, na przykład „cześć, nogo”.
- id: 30411
  source: 'f5f14576'
  title: Klep, całuj, zgnieć
  why: Poduszka jest wciąż ta sama, więc trzeba słuchać tylko nazwy czynności.
  steps:
    - Połóż między wami poduszkę na podłodze i usiądź na swoich dłoniach.
    - 'Powiedz: „Poklep”. Gdy dziecko to zrobi, poduszka mruczy.'
    - Spróbuj „Pocałuj”, po którym chichocze, i „Przytul”, po którym wzdycha.
    - 'Zniż głos, odczekaj i powiedz: „Zgnieć!”. Poduszka wspaniale jęczy.'
    - Mieszaj polecenia, żeby nigdy nie było wiadomo, kiedy przyjdzie zgniatanie.
  tip: Jeśli dziecko nie zna słowa, powiedz je, pokaż raz i wróć do niego dwie kolejki później.
  easier: Używaj tylko „poklep” i „zgnieć”.
  harder: Weź poduszkę i zapytaj, co masz z nią zrobić.
- id: 30412
  source: 'f9ac2730'
  title: Lulu, kolana
  why: Słowo, które dziecko już zna, można łączyć z kolejnymi, a każda para usypia kawałek ciebie.
  steps:
    - Usiądź przy dziecku. Twoje stopy podrygują, ręce trzepoczą, a głowa się kiwa.
    - 'Powiedz: „Lulu, nogi” i niech znieruchomieją.'
    - Zapytaj, kto jeszcze nie śpi. Ta część, której dziecko powie „lulu”, opada i cichutko chrapie.
    - 'Jeśli powie samo „lulu”, zapytaj: „Ręce czy głowa?”, a potem powiedz oba słowa razem.'
    - Gdy wszystko u ciebie ucichnie, szepnij to samo kolanom, brzuszkowi i noskowi dziecka.
  tip: Wierć się powoli i nieznacznie, bo inaczej wszystkich rozbudzisz.
  easier: Dziecko klepie część ciała, a słowa mówisz ty.
  harder: Dodaj łokcie, kciuki i brwi.
- id: 30413
  source: '2e4a41b4'
  title: Kto tam siedzi?
  why: Maluchy cały dzień słyszą pytania. W tej zabawie to one pytają.
  steps:
    - Nakryj jedną dłoń drugą. Ta schowana niech chrobocze i piszczy.
    - 'Wpatrz się w nią i zapytaj: „Kto to?”. Odsłoń zajączka z dwóch palców, który mówi: „Zając!”.'
    - Znów schowaj dłoń i niech zasyczy.
    - Spójrz na dziecko z uniesionymi brwiami i nie odsłaniaj, dopóki jakkolwiek nie zapyta.
    - Wypuść węża, potem pająka, a potem kaczkę.
  tip: Pierwsze pytanie to często samo „To?” z głosem uniesionym na końcu.
  easier: Odsłaniaj, gdy dziecko stuknie w twoją dłoń.
  harder: Niech stworzonko ucieknie ci za plecy, żeby potrzebne było „Gdzie?”.
- id: 30415
  source: '5cd1a32e'
  title: Relacja z wypadku
  why: Opowiadanie zaczyna się od przekazania ci czegoś, co cię ominęło.
  steps:
    - Posadź misia na poduszce na podłodze, każ mu się nie ruszać i zapatrz się w ścianę.
    - Strąć go łokciem albo zostaw to dziecku.
    - 'Odwróć się i zawołaj: „Co się stało?”.'
    - Wysłuchaj całej relacji, z pokazywaniem i z „bam”.
    - 'Powtórz ją jako historyjkę: „Miś spadł. Bam!”. Posadź misia i znów odwróć wzrok.'
  tip: Za każdym razem szczerze się dziw. Za piątym razem dziecko opowie to lepiej niż za pierwszym.
  easier: 'Zapytaj: „Miś spadł?”.'
  harder: 'Dopytaj: „Kto to zrobił?” i „Gdzie spadł?”.'
- id: 30416
  source: 'a650c368'
  title: Nie ma ogona!
  why: Dziecko już uwielbia „nie ma”, a z jednym słowem więcej może powiedzieć, czego brakuje.
  steps:
    - 'Oglądajcie razem zwierzątko, aż dziecko znajdzie ogon. Pomachaj nim: „Ogon!”.'
    - 'Zapytaj: „A gdzie mój ogon?”. Kręć się na kolanach, próbując zajrzeć sobie za plecy.'
    - 'Niech dziecko sprawdzi. Potem rozłóż puste ręce: „Nie ma ogona!”.'
    - Obejrzyjcie ze wszystkich stron piłkę i niech dziecko poszuka własnego ogona. Za każdym razem poczekaj, aż samo przekaże ci wiadomość.
    - Wróćcie do zwierzątka po inną część, na przykład nos, i sprawdźcie, kto taki ma.
  tip: Jeśli usłyszysz samo „nie ma” albo samo „ogon”, przytaknij smutno całym zdaniem.
  easier: Dziecko kręci głową, a słowa mówisz ty.
  harder: Zapytaj, kto nie ma ogona, żeby usłyszeć na przykład „piłka nie ma”.
- id: 30417
  source: '0f498edf'
  title: Bal w sklepowym wózku
  why: Zakupy to parada rzeczy, które mają nazwy, i ktoś musi je zapowiadać.
  steps:
    - Gdy dziecko siedzi przypięte w wózku sklepowym, pokaż mu następną rzecz z listy.
    - 'Osłoń usta dłonią i zdradź mu jej nazwę, jakby przybywała na wielki bal: „Brokuł”.'
    - Poczekaj, aż dziecko zapowie ją po swojemu.
    - Niech gość mu się ukłoni i wkroczy do wózka.
    - Przy kasie zobacz, których gości dziecko umie przywitać jeszcze raz.
  tip: Długie nazwy są często najzabawniejsze. Nie trzeba dobrze wymówić słowa „kalafior”, żeby się nim cieszyć.
  easier: Zapowiadajcie tylko trzy, cztery dobrze znane rzeczy.
  harder: Pokaż coś, co często kupujecie, i nie podpowiadaj.
- id: 30419
  source: '09b64b92'
  title: Jogurt bez łyżki
  why: Mała luka w dobrze znanym rytuale daje dziecku coś, co naprawdę trzeba powiedzieć.
  steps:
    - 'Posadź dziecko, postaw przed nim pustą miskę i powiedz: „Smacznego jogurtu!”.'
    - 'Uśmiechaj się i czekaj, aż ci powie. Wtedy zawołaj: „Nie ma jogurtu! Ale ze mnie gapa” i nałóż trochę.'
    - Usiądź z zadowoloną miną, zapominając o łyżce.
    - 'Gdy dziecko da znać, ujmij jego wiadomość w dwa słowa: „Daj łyżkę!” i pędź po nią.'
    - Podziękuj, że ma na wszystko oko.
  tip: Baw się tak, gdy dziecko ma dobry dzień, i naprawiaj każdy błąd już przy pierwszej próbie zwrócenia uwagi.
  easier: Zostaw łyżkę na widoku, żeby dziecko mogło ją wskazać.
  harder: Przynieś łyżkę, ale daj ją sobie.
- id: 30420
  source: 'c4946622'
  title: Coś podobnego!
  why: Dobre słuchanie to połowa rozmowy, a dziecku wystarczy do tego jedno pożyczone słowo.
  steps:
    - 'Usiądź blisko, rozejrzyj się na boki i zdradź bardzo małą nowinę: „Dziś rano jechał tędy… autobus”.'
    - 'Złap się za policzki i pokaż, jak przyjmuje się takie wieści: „Autobus!”.'
    - 'Zdradź więcej: „A w lodówce jest… mleko”. Unieś dłonie i poczekaj na jego „Mleko!”.'
    - 'Pokiwaj poważnie głową: „Naprawdę”. Potem zapytaj: „A co u ciebie?”.'
    - Cokolwiek dziecko powie albo wskaże, osłupiej z wrażenia i zapytaj, czy jest coś jeszcze.
  tip: Najważniejsze słowo dawaj na koniec, gdzie najłatwiej je wyłapać, i wybieraj takie, które dziecko prawie zna.
  easier: Westchnienie z dłońmi na policzkach to pełna odpowiedź.
  harder: Kończ dwoma słowami do podziwiania, na przykład „mokre buty”.
- id: 30421
  source: '8b81f7cc'
  title: Obrazek po kawałku
  why: W napięciu nazwa sama się wyrywa i nikt nie musi o nią prosić.
  steps:
    - Otwórz ulubioną książeczkę na stronie już zakrytej kartką.
    - 'Zsuwaj ją po odrobinie, mrucząc: „Widzę uszy… widzę nos… to jest…”.'
    - Gdy tylko dziecko powie nazwę albo wyda odgłos, zerwij kartkę.
    - Przywitajcie się z obrazkiem, a potem ukradkiem przełóż kartkę na inną stronę.
  tip: Gdy dziecko zechce samo zsuwać, zajmie mu to pół sekundy. Zgaduj najszybciej, jak umiesz.
  easier: Odsłoń prawie wszystko i podpowiedz początek słowa.
  harder: Zacznij od nóg.
- id: 30423
  source: 'f93a4439'
  title: Efekty dźwiękowe
  why: Żeby wstawić właściwy odgłos, dziecko musi śledzić, co dzieje się w opowieści.
  steps:
    - 'Zacznij opowieść tam, gdzie akurat siedzicie: „Pies wsiadł do auta. Auto zrobiło…”.'
    - Podsuń dziecku niewidzialny mikrofon i poczekaj na silnik.
    - 'Opowiadaj dalej tak, żeby w każdym zdaniu był odgłos: spotykają krowę, zaczyna padać, pies kicha.'
    - 'Jeśli padnie inny odgłos, dopasuj do niego fabułę: „Lew? W aucie?”.'
    - Na koniec wszyscy zasypiają, a wy razem chrapiecie.
  tip: Przypomnij sobie odgłosy, które dziecko już umie, i z nich zbuduj opowieść.
  easier: Każdy odgłos zrób najpierw ty, a dziecko niech dołączy.
  harder: Wydaj odgłos i zapytaj, kto przyszedł.
- id: 30424
  source: 'b302900d'
  title: Jeszcze, ale co?
  why: Gdy do wyboru są dwie przyjemności, „jeszcze” potrzebuje drugiego słowa.
  steps:
    - 'Usiądź na podłodze z dzieckiem na kolanach i trzymaj je w pasie. Podrzucaj lekko kolanami, mówiąc: „Hopsa, hopsa”.'
    - 'Przestań i dmuchnij mu delikatnie we włosy: „Fuu!”.'
    - 'Gdy poprosi o jeszcze, zrób chętną, ale niepewną minę: „Jeszcze hopsa czy jeszcze fuu?”.'
    - Od razu daj to, co wybierze, powtarzając przy tym oba słowa.
    - Niech porcje będą krótkie, żeby szybko trzeba było zamawiać znowu.
  tip: Między dwoma słowami może być długa przerwa. Przeczekaj ją, zanim się odezwiesz.
  easier: Uznaj „jeszcze” z podskokiem albo dmuchnięciem za całe zdanie.
  harder: Dodaj trzecią przyjemność do wyboru, na przykład „tuli”.
- id: 30426
  source: 'bab32371'
  title: Moja skarpetka!
  why: Maluchy bardzo pilnują tego, co ich, a tutaj wystarczy to powiedzieć i zawsze działa.
  steps:
    - Rozłóż ubrania dziecka i podejdź do nich dłonią bokiem, jak krab.
    - Niech krab złapie skarpetkę i wycofuje się, niewinnie nucąc.
    - 'Szepnij dziecku: „Powiedz mu: moja skarpetka!”.'
    - Na jego słowa krab podskakuje, przeprasza i pomaga ją włożyć.
    - Po chwili już zerka na koszulkę.
  tip: Krab ma być powolny i łatwy do pokonania. Jeśli dziecko się niepokoi, niech krab najpierw zapyta i usłyszy „nie”.
  easier: Żeby go przegonić, wystarczy „nie” albo „moje”.
  harder: Niech krab pociągnie też twój rękaw, a dziecko powie mu, czyj on jest.
