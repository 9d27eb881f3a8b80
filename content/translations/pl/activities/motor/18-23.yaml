- id: 20401
  source: '818b3708'
  title: Uwolnij zwierzątka
  why: Przy odklejaniu trzeba mocno ścisnąć palce i nie puścić aż do końca.
  steps:
    - Na oczach dziecka przyklej do tacy trzy zwierzątka, każde jednym paskiem taśmy nie dłuższym niż twoja dłoń.
    - 'Niech zwierzątka narzekają: „Utknęłyśmy! Nie możemy ruszyć nogami!”.'
    - Pokaż koniec paska, a skubanie i ciągnięcie zostaw dziecku.
    - Każde uwolnione zwierzątko galopuje po jego ręce, żeby podziękować.
    - Zużytą taśmę zbieraj na wierzch swojej dłoni.
  tip: Podwiń koniec każdego paska, żeby było za co chwycić.
  easier: Przyklej tylko jedną stronę.
  harder: Skrzyżuj dwa paski, żeby najpierw trzeba było zdjąć górny.
- id: 20402
  source: '4a07f833'
  title: Bańkowy patrol
  why: Bańki skręcają, wznoszą się i opadają, a dziecko musi robić to samo.
  steps:
    - Na równym trawniku puść kilka baniek obok dziecka.
    - 'Podnieś alarm: „Uciekają!”.'
    - Niech je goni i przebija, jak tylko chce.
    - Przy następnych pokaż przebijanie jednym palcem, a potem klaśnięciem.
    - Na koniec rozdepczcie te, które wylądowały.
  tip: Trzy bańki goni się lepiej niż trzydzieści. Stań tak, żeby wiatr niósł je na otwartą przestrzeń.
  easier: Złap bańkę na kółeczko i podsuń ją dziecku.
  harder: Poproś o przebijanie łokciem albo kolanem.
- id: 20403
  source: '68ea5119'
  title: Papierowy śnieg
  why: Papier drze się tylko wtedy, gdy dwie ręce zgodzą się pójść w różne strony.
  steps:
    - Naderwij w kilku miejscach brzeg niepotrzebnej kartki.
    - 'Ułóż dłonie dziecka po obu stronach naddarcia i mów: „Trrrach!”, gdy papier się drze.'
    - Zbierajcie kawałki do miski, aż urośnie spora górka. Pilnuj, żeby żaden nie trafił do buzi.
    - Zadrżyj z zimna, spójrz na sufit i pozwól dziecku wszystko podrzucić.
    - Zgarnijcie razem śnieg, żeby spadł jeszcze raz.
  tip: Papier zwykle drze się łatwiej w jednym kierunku. Jeśli się opiera, obróć kartkę o ćwierć obrotu.
  easier: Ty trzymasz jedną stronę, a dziecko ciągnie drugą.
  harder: Daj całą kartkę, bez naddarcia.
- id: 20404
  source: 'a60b7af3'
  title: Idzie, idzie guzdrała
  why: Gdy goni ktoś zupełnie nieporadny, szybki marsz sam zmienia się w bieg.
  steps:
    - 'W bezpiecznym, przestronnym miejscu zapytaj z uśmiechem: „Mam cię gonić?”.'
    - Człap za dzieckiem wielkimi, powolnymi krokami.
    - 'Złap w ramiona powietrze tuż za nim: „Pudło!”.'
    - Spudłuj jeszcze dwa razy, a potem porwij je i szybko przytul.
    - Od razu je postaw i poczekaj, aż poprosi o więcej.
  tip: Maluchy oglądają się w biegu, więc goń trochę z boku. Jeśli dziecko biegnie do ciebie, chce się przytulić już teraz.
  easier: Goń na kolanach.
  harder: Zachodź od przodu, żeby musiało zawrócić.
- id: 20405
  source: 'a3144b9f'
  title: Przepraszam, piłko
  why: Pierwsze kopnięcie to zwykle zwyczajny krok, któremu piłka weszła w drogę.
  steps:
    - Połóż dużą, lekką piłkę na środku pustej podłogi.
    - 'Przechodząc, potrąć ją stopą i powiedz: „Oj! Przepraszam, piłko”.'
    - Połóż ją na drodze dziecka i zawołaj je do siebie.
    - Gdy trąci ją nogą, przeproś w jego imieniu.
    - Podkładaj piłkę dalej, a wypadki będą coraz mniej przypadkowe.
  tip: Jeśli dziecko ciągle ją podnosi, niech idzie z rękami na brzuchu. Na piłkę sięgającą kolan trudno nadepnąć.
  easier: Idź obok i podaj palec do trzymania.
  harder: Niech zatrzyma się przed piłką i machnie jedną nogą.
- id: 20406
  source: 'af3dad0e'
  title: Królewski tron
  why: Wejść, obrócić się i usiąść to trzy ruchy, a kolejność ma znaczenie.
  steps:
    - Połóż grube siedzisko z kanapy na podłodze pod ścianą i uklęknij obok.
    - Ogłoś, że tron jest wolny.
    - Wybijaj werble na udach, gdy dziecko wchodzi i kombinuje, jak usiąść przodem.
    - Gdy tylko pupa wyląduje, odtrąb fanfarę i nisko się ukłoń.
    - 'Kiedy zejdzie, lamentuj: „Wasza Wysokość, proszę wrócić!”.'
  tip: 'Większość maluchów siada na wszystkim tak: najpierw kolana, potem obrót. Pozwól na tę dłuższą drogę.'
  easier: Weź cieńszą poduszkę.
  harder: Połóż dwie, jedną na drugiej, i mocno je przytrzymuj.
- id: 20407
  source: '7d4d568a'
  title: Przez śpiącego wieloryba
  why: Dziecko ćwiczy wchodzenie i schodzenie po drugiej stronie, a ty możesz poleżeć.
  steps:
    - Wyciągnij się na plecach na dywanie, z dala od twardych kantów. Obie ręce miej wolne.
    - 'Wymrucz: „Oby tylko nikt nie wlazł na tego wieloryba”.'
    - Leż spokojnie, gdy dziecko gramoli się na czworakach przez twoje uda.
    - 'Złap je w pasie, unieś lekko kolana i puść fontannę: „Pffff!”.'
    - Przytrzymuj je ręką, gdy się obraca i zsuwa do morza, nogami naprzód.
  tip: Jeśli próbuje stanąć na górze, wieloryb ziewa i zdejmuje je z siebie. Fontanna jest tylko dla tych na czworakach.
  easier: Podstaw tylko nogi poniżej kolan, czyli ogon.
  harder: Załóż nogę na nogę, żeby wieloryb był wyższy.
- id: 20408
  source: 'a216cb90'
  title: Skarpetkowy wsad
  why: Gdy zaczyna się tuż przy koszu, upuszczanie powoli zmienia się w rzut.
  steps:
    - Usyp obok dziecka górkę zwiniętych skarpetek i przechyl kosz w jego stronę.
    - Niech podniesie jedną wysoko i wrzuci z impetem.
    - Potrząśnij koszem i rycz jak trybuny.
    - Co kilka trafień odsuwaj kosz o szerokość dłoni.
    - Gdy górka się skończy, wysyp skarpetki dziecku na stopy.
  tip: Jeśli tylko się da, dziecko podejdzie i po prostu włoży skarpetkę. Połóż nogę na podłodze między nim a koszem.
  easier: Podstawiaj kosz pod każdy rzut.
  harder: Postaw kosz prosto, dwa kroki dalej.
- id: 20410
  source: '34762804'
  title: Rozdepcz kretowiska
  why: W każdym celnym tupnięciu jest chwila stania na jednej nodze.
  steps:
    - Zgnieć bardzo luźno cztery niepotrzebne kartki i rozłóż je na dywanie.
    - 'Weź się pod boki: „Kretowiska! Na moim trawniku!”.'
    - Unieś wysoko kolano i z chrzęstem rozdepcz pierwsze.
    - Resztę zostaw dziecku.
    - Za jego plecami nastrosz te rozdeptane i odkryj je ze zgrozą.
  tip: Płaski papier ślizga się na twardej podłodze, więc bawcie się tylko na dywanie.
  easier: Niech przy tupaniu trzyma się twojej nogi.
  harder: Połóż dwa obok siebie, po jednym dla każdej stopy.
- id: 20411
  source: '1c5685e9'
  title: Tyłem w objęcia
  why: Idąc do tyłu, trzeba zaufać stopom, że znajdą podłogę, której nie widać.
  steps:
    - Usiądź po turecku i postaw dziecko krok przed sobą, plecami do ciebie.
    - 'Naprowadzaj je cicho: „Do tyłu. Jeszcze troszkę”.'
    - 'Gdy piętami dotknie twoich nóg, powiedz: „I siadamy” i weź je na kolana.'
    - Pokołyszcie się chwilę.
    - Niech odejdzie trochę dalej i znów zaparkuje tyłem.
  tip: Mów przez całą drogę, bo dziecko kieruje się twoim głosem.
  easier: Trzymaj dłonie na jego biodrach.
  harder: Zacznijcie z odległości pięciu kroków.
- id: 20412
  source: '7a3644b0'
  title: Pod szlabanem
  why: Żeby iść i jednocześnie się schylać, trzeba dobrze wiedzieć, gdzie ma się czubek głowy.
  steps:
    - Uklęknij i oprzyj dłoń o ścianę, z ręką na wysokości czoła dziecka.
    - 'Powiedz z ważną miną: „Tędy nikt nie przejdzie”.'
    - Patrz w inną stronę, gdy dziecko przemyka dołem.
    - 'Odkryj je po drugiej stronie: „A ty skąd tutaj?”.'
    - Obniż trochę szlaban i pilnuj jeszcze gorliwiej.
  tip: Maluchy schylają się za wcześnie i za wcześnie prostują, więc nie usztywniaj ręki.
  easier: Trzymaj rękę tak, żeby tylko muskała włosy.
  harder: Zejdź tak nisko, żeby lepiej było przejść górą.
- id: 20416
  source: 'd71e52a9'
  title: Ptaszek w trzepaczce
  why: Między drucikami mieszczą się tylko czubki palców, więc jest po co ćwiczyć chwyt.
  steps:
    - Wepchnij do trzepaczki czystą, cienką skarpetkę w rozmiarze dla dorosłych. To ptaszek w klatce.
    - Podaj ją siedzącemu dziecku z cichym, pełnym nadziei „Ćwir?”.
    - Niech trzyma za rączkę i wyskubuje skarpetkę spomiędzy drucików.
    - Obleć ptaszkiem raz wokół jego głowy i wyląduj mu na ramieniu.
    - Poproś, żeby wsunęło ptaszka z powrotem, to ucieknie jeszcze raz.
  tip: To daje jakieś pięć minut spokoju przy stole, gdy jedzenie stygnie.
  easier: Zostaw wystający ogonek i potrzymaj trzepaczkę.
  harder: Wsadź do klatki dwa ptaszki naraz.
- id: 20418
  source: '219bfa04'
  title: Szybko, pod daszek!
  why: Deszcz na niby zmienia spacerek w zwrot, bieg i zatrzymanie.
  steps:
    - 'Na równym trawniku, daleko od ulicy i wody, przechadzaj się kilka kroków od dziecka: „Ale dziś słonecznie”.'
    - 'Wyciągnij dłoń: „Kap, kap. Deszcz! Szybko, pod daszek!”.'
    - Pochyl się, złącz ręce w szpic i pozwól dziecku pod nie wbiec.
    - 'Powtarzaj chwilę: „Kapu, kapu”, potem wyjrzyj i ogłoś, że wróciło słońce.'
    - Spaceruj dalej, a następny daszek postaw po drugiej stronie dziecka.
  tip: Przy pierwszym deszczu podejdź z daszkiem do dziecka, żeby zobaczyło, do czego służy.
  easier: Zrób daszek dwa kroki od dziecka, dokładnie przed nim.
  harder: Niech wiatr powoli spycha daszek w bok. Żeby nie zmoknąć, trzeba za nim nadążać.
- id: 20419
  source: '5e75a124'
  title: Buziak dla drzewa
  why: W biegu tam i z powrotem jest start, zatrzymanie i zwrot, a na mecie zawsze jesteś ty.
  steps:
    - W parku, daleko od ulicy i wody, kucnij jakieś pięć kroków od drzewa.
    - 'Dmuchnij dziecku buziaka do rączki: „Zanieś go drzewu!”.'
    - Niech pobiegnie i przyklepie go do pnia.
    - Gdy biegnie z powrotem, rozłóż szeroko ręce.
    - Zapytaj, czy drzewo coś odesłało, i wybierz nowy adres.
  tip: Najpierw sprawdź, czy nie wystają korzenie, bo rozpędzony maluch tego nie zrobi.
  easier: Idźcie razem, a z powrotem biegnij tuż przed dzieckiem.
  harder: 'Załaduj obie rączki: dwa drzewa za jednym kursem.'
- id: 20421
  source: '867ecc99'
  title: Pajacyk z pudełka
  why: Głęboki przysiad i szybki wyprost to zaczątek skoku, na długo zanim stopy oderwą się od ziemi.
  steps:
    - Kucnijcie naprzeciw siebie z dłońmi na głowach. To wieczka.
    - 'Szepnij: „Siedzi w pudełku pajacyk mały”.'
    - Pobujaj się lekko na piętach, sprężyna się napina.
    - 'Wystrzel w górę z uniesionymi rękami: „Hop!”.'
    - Pokiwajcie się na sprężynach i znów dociśnijcie wieczka.
  tip: Dziecko będzie przekonane, że skacze. Przyznaj mu rację.
  easier: Kucajcie tylko do połowy, a dziecko niech trzyma ręce na twoich kolanach.
  harder: Wyskakujcie aż na palce i zostańcie tak przez chwilę.
- id: 20422
  source: '014543ea'
  title: Heeej, rup!
  why: Żeby dźwignąć piłkę nad głowę, a potem ustać, musi pracować całe ciało.
  steps:
    - Usiądź na trawie bokiem do dziecka i ugnij nogi. Kolana to mur.
    - Daj dziecku dużą, bardzo lekką piłkę.
    - 'Gdy unosi ją nad głowę, stękaj: „Heeej”, a gdy rzuca: „Rup!”.'
    - Jeśli piłka przeleci nad kolanami, odprowadź ją wzrokiem, jakby leciała kilometrami.
    - Jeśli w nie trafi, niech mur się zawali. Tak czy siak wygrana.
  tip: Na początku piłka często spada za plecy. Mów „Rup!” trochę później, a dziecko dłużej ją przytrzyma.
  easier: Połóż nogi płasko.
  harder: Podwyższ mur, trzymając rękę nad kolanami.
- id: 20423
  source: '83f06c50'
  title: Na chybotliwej kłodzie
  why: Dalekie wychylenie i powrót do środka to praca dla brzucha i boków.
  steps:
    - Usiądź na podłodze i posadź dziecko okrakiem na swoim udzie, ze stopami na ziemi. Trzymaj je ręką w pasie.
    - Powiedz, że płynie rzeką, i lekko pokołysz nogą.
    - 'Przepłyń wolną dłonią nisko z boku: „Ryba!”.'
    - Niech dziecko się wychyli, złapie ją i wyciągnie do góry.
    - Zatrzepocz, wśliźnij się do wody i zmień ręce, żeby wypłynąć z drugiej strony.
  tip: Trzymaj dziecko nisko. Im wyżej twoja dłoń, tym mniej musi samo łapać równowagę.
  easier: Niech rzeka będzie spokojna, a ryba pływa na wysokości kolan.
  harder: Niech ryba wynurza się trochę z tyłu.
- id: 20425
  source: 'bec9dee7'
  title: Naciągnij i pstryk
  why: Obie ręce muszą mocno trzymać, a potem otworzyć się w tej samej chwili.
  steps:
    - Posadź dziecko blisko między swoimi nogami, przodem do siebie, i przytrzymaj czubek rozciągliwej skarpetki przy swoim brzuchu.
    - Daj mu drugi koniec do obu piąstek. Wolną ręką otocz jego plecy.
    - 'Gdy ciągnie, mów: „Dłuuuga, dłuuuga, dłuuuga”.'
    - 'Zawołaj: „Puść!”. Gdy skarpetka w ciebie pacnie, krzyknij ze zdziwienia.'
    - Znów podsuń koniec i błagaj, żeby tylko nie robiło tego drugi raz.
  tip: Nigdy nie puszczaj swojego końca, żeby skarpetka zawsze leciała tylko w twoją stronę.
  easier: Dziecko tylko trzyma, a ty się odchylasz, aż skarpetka wyśliźnie mu się z palców.
  harder: Poproś o malutkie naciągnięcie i malutki pstryk, a potem o ogromny.
- id: 20426
  source: 'ecf67788'
  title: Piątka stopą
  why: Uniesienie stopy do celu wymaga tej samej równowagi co wkładanie spodni.
  steps:
    - Uklęknij przed bosym dzieckiem i pozwól mu trzymać się twojego ramienia.
    - 'Trzymaj dłoń tuż nad podłogą: „Przybij piątkę stopą!”.'
    - Gdy stopa ją klepnie, podmuchaj na rękę, jakby zapiekło.
    - Nadstaw dłoń drugiej stopie.
    - 'Zmieniaj miejsce: trochę w bok, trochę wyżej, potem całkiem nisko.'
  tip: Wysokość kostki w zupełności wystarczy. Jeśli uniesiesz dłoń powyżej kolana dziecka, za mocno odchyli się do tyłu.
  easier: Niech dziecko siedzi na podłodze.
  harder: Spróbujcie szybkiej piątki bez trzymania.
- id: 20428
  source: '91e83d9c'
  title: Wąski przesmyk
  why: Gdy przejście robi się za ciasne, dziecko odkrywa, że można iść bokiem.
  steps:
    - Uklęknij bokiem do ściany, zostawiając szeroką ścieżkę, i zaproś dziecko gestem.
    - Zanim wróci, przysuń się trochę do ściany.
    - Zwężaj przejście, aż będzie musiało się obrócić i iść bokiem.
    - 'Gdy się przeciska, mów: „Ciaaasno”, ale cały czas zostawiaj mu swobodę ruchu.'
    - Kiedy wyjdzie, strzel palcem z policzka.
  tip: 'Jeśli uparcie pcha się przodem, podpowiedz: „Brzuszkiem do ściany”.'
  easier: Poprzestań na szerokości jego barków.
  harder: Usiądź z nogami wzdłuż ściany, a przesmyk będzie dużo dłuższy.
- id: 20429
  source: '1dd07484'
  title: W daleką drogę
  why: Prowadząc koła po linii, dziecko płynnie przechodzi z czworaków do kucania, a potem wyciąga się w górę.
  steps:
    - Przyklej krótkie paski taśmy jeden za drugim przez podłogę i dalej po ścianie, tak wysoko, jak dziecko sięga.
    - Postaw autko na starcie i pozwól dziecku je pchać.
    - 'Pod ścianą powiedz: „Tam to już na pewno nie wjedzie”.'
    - Gdy dziecko wstaje razem z autkiem, rzęź jak zmęczony silnik.
    - Śmignijcie w dół, a na koniec razem odklejcie drogę. Każdy kawałek zbierasz ty.
  tip: Przyklej taśmę najpierw do ubrania, będzie łagodniejsza dla farby.
  easier: Niech cała droga biegnie po podłodze.
  harder: Dodaj ostry zakręt i boczną drogę wzdłuż ściany.
- id: 20430
  source: '85a3b7f1'
  title: Ubijamy pianę
  why: Powolne mieszanie nic nie daje, więc dziecko odkrywa, jak szybko potrafi machać nadgarstek.
  steps:
    - Nabierz do miski trochę wody z wanny, dodaj odrobinę łagodnego mydła, którym zwykle myjesz dziecko, a resztę odstaw poza jego zasięg.
    - Trzymaj miskę nisko przed siedzącym dzieckiem i daj mu trzepaczkę.
    - 'Pokaż szybki ruch na boki: „Trzepu, trzepu, trzep!”.'
    - 'Zaglądaj do miski w każdej przerwie: „Trzy bąbelki. A teraz mnóstwo!”.'
    - Nałóż pianę dziecku na kolana, niech ją spłucze chlapaniem, i ubijcie nową.
  tip: Mów, że to śnieg albo chmurka. Jeśli powiesz „śmietana”, będzie chciało spróbować.
  easier: Niech zamiast trzepaczki macha w misce palcami.
  harder: Dziecko jedną ręką trzyma brzeg miski, a drugą ubija.
- id: 20431
  source: 'd9846099'
  title: Łap ogon!
  why: Żeby porwać coś, co ucieka, trzeba jednocześnie biec i sięgać.
  steps:
    - Zatknij sobie z tyłu za pasek róg ściereczki.
    - Paraduj po uprzątniętym pokoju i chwal się pięknym ogonem.
    - Gdy dziecko ruszy w pogoń, uciekaj truchtem po łagodnych łukach.
    - Kiedy porwie ogon, chwal się dalej, a potem sięgnij za siebie i oniemiej.
    - Wybłagaj ogon z powrotem i niech odrośnie.
  tip: Nie zatrzymuj się nagle, bo złodziejaszek jest tuż za twoimi kolanami.
  easier: Uciekaj na czworakach.
  harder: Obracaj się powoli w miejscu, żeby dziecko musiało cię obiegać.
- id: 20433
  source: 'e5c97586'
  title: Rejs na pupie
  why: Zaprzeć się piętami i podciągnąć resztę to całkiem nowy sposób na przebycie pokoju.
  steps:
    - Usiądź na gładkiej podłodze i pokaż, jak sunąć, zginając kolana. Pyrkaj przy tym jak holownik.
    - Odpłyń kawałek i rozsuń nogi. To port.
    - Przywołaj dziecko syreną okrętową.
    - Gdy zacumuje, zamknij port wokół niego i pokołyszcie się.
    - Niech odbije tyłem i znów wypłynie w morze.
  tip: Długie spodnie się ślizgają, a bose pięty dobrze się zapierają.
  easier: Można odpychać się rękami jak wiosłami.
  harder: Przenieś port na bok, żeby statek musiał skręcić.
- id: 20434
  source: 'c8b6855c'
  title: Chusteczka z nieba
  why: Chusteczka spada tak wolno, że małe ręce zdążą na czas.
  steps:
    - Rozłóż chusteczkę i trzymaj ją wysoko, trochę przed dzieckiem.
    - 'Powiedz: „Rączki gotowe?” i poczekaj, aż wyciągnie obie.'
    - Puść ją, śpiewając dźwięk, który opada razem z nią.
    - Liczy się każde klaśnięcie, chwycenie i przygarnięcie.
    - Wygładź chusteczkę i puść ją znowu.
  tip: Rozdziel warstwy. Pojedyncza spada o połowę wolniej.
  easier: Puszczaj ją tuż nad rękami dziecka.
  harder: Puść ją krok dalej, żeby musiało wyjść jej naprzeciw.
