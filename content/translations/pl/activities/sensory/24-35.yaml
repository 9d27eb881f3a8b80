- id: 10501
  source: '2eb975f0'
  title: Znajdź po omacku
  why: Palce poznają starego znajomego bez pomocy oczu.
  steps:
    - Niech dziecko obmaca łyżkę, piłkę i skarpetkę i wrzuci je do torby bez sznurka.
    - Zbierz brzeg torby w dłoni tak, żeby mieściła się tylko ręka.
    - 'Poproś błagalnie: „Marznie mi stopa. Czy twoja ręka znajdzie skarpetkę?”.'
    - Użyj tego, co wyciągnie. Jeśli to łyżka, ze smutkiem spróbuj ją włożyć na nogę.
    - Wrzuć ją z powrotem i wymyśl, do czego potrzebujesz czegoś innego.
  tip: Podglądanie to część nauki. Mija, gdy dziecko zaufa palcom.
  easier: Zacznijcie od samej piłki i skarpetki.
  harder: Poproś, żeby powiedziało, co trzyma, zanim to wyjmie.
- id: 10502
  source: '3a0981ae'
  title: Gdzie usiadła biedronka?
  why: Dziecko znajduje miejsce na swoim ciele tylko po tym, co czuje.
  steps:
    - Przedstaw czubek swojego palca jako biedronkę, która wstydzi się lądować, gdy ktoś patrzy.
    - Gdy dziecko spojrzy w sufit, posadź ją na dwie sekundy na jego kolanie i odleć.
    - Zapytaj, gdzie usiadła, i nazwij miejsce, które wskaże.
    - Po kilku lądowaniach powiedz, że biedronka szuka łokcia albo brody. Czy dziecko pokaże jej drogę?
  tip: Przez grube ubranie biedronka musi trochę potupać.
  easier: Niech siedzi, dopóki nie dotrze do niej rączka.
  harder: Wyląduj w dwóch miejscach, zanim zapytasz.
- id: 10503
  source: 'c2d82f79'
  title: Skarpetka szuka przyjaciół
  why: Przykładając kolor do koloru, dziecko umie je dobrać na długo, zanim je nazwie.
  steps:
    - Wybierz jaskrawą, gładką skarpetkę i wyjaśnij, że tęskni za rzeczami w swoim kolorze.
    - Niech dziecko nosi ją po domu i przykłada do wszystkiego, co może pasować.
    - 'Gdy kolor się zgadza, skarpetka piszczy: „Czerwone, tak jak ja!”.'
    - 'Gdy nie, mówi grzecznie: „Śliczne, ale niebieskie”.'
    - Na koniec wróćcie pomachać wszystkim nowym przyjaciołom.
  tip: Najlepiej szukać wśród grzbietów książek i w misce z owocami.
  easier: Stańcie przed dwiema rzeczami, z których jedna pasuje.
  harder: Zostawcie skarpetkę na podłodze i szukajcie z pamięci.
- id: 10504
  source: '9c07be98'
  title: Co to za dźwięk?
  why: Sam dźwięk potrafi przywołać rzecz, która go wydała.
  steps:
    - 'Wypróbujcie razem trzy odgłosy: zgniatanie papieru, mieszanie łyżką w kubku i suwak kurtki.'
    - Poproś dziecko, żeby się odwróciło.
    - Zrób jeden z odgłosów i połóż niewinnie ręce na kolanach.
    - 'Niech się obróci i próbuje rzeczy po kolei, aż znajdzie właściwą: „To właśnie to!”.'
    - Teraz ty odwróć się do ściany.
  tip: Niech dźwięk trwa dobre pięć sekund, bo pierwsze dwie schodzą na szykowanie się do słuchania.
  easier: Użyj tylko papieru i kubka.
  harder: Zrób dwa odgłosy, jeden po drugim.
- id: 10505
  source: '2adc6626'
  title: Detektyw Nos
  why: Tu węch odpowiada na pytanie, z którym wzrok sobie nie radzi.
  steps:
    - Przygotuj trochę rozgniecionego banana i roztarte zioło. Powąchajcie razem jedno i drugie.
    - Po kryjomu włóż odrobinę jednego z nich do kubka i naciągnij na wierzch pieluszkę tetrową.
    - Ogłoś, że ktoś się tam ukrywa i tylko nos może ustalić kto.
    - Niech dziecko powącha kubek i wskaże banana albo zioło.
    - 'Zerwij pieluszkę: „Mamy cię, bananie!”.'
  tip: Najpierw schowaj zioło, bo zapach banana długo zostaje w kubku.
  easier: Zaraz po kubku powąchajcie jeszcze raz obu podejrzanych.
  harder: Czasem zostaw kubek pusty.
- id: 10506
  source: '8351c0d1'
  title: Pizza na plecach
  why: Każdy dodatek to inny dotyk, a zamówienie składa dziecko.
  steps:
    - Poproś dziecko, żeby położyło się na brzuchu i zostało pizzą.
    - Delikatnie ugnieć ramiona, a potem rozsmaruj dłonią sos, zataczając szerokie koła.
    - Przyjmuj zamówienia. Ser to stukanie opuszkami, a pieczarki to powolne naciśnięcia kciukiem.
    - Piecz pod dwiema ciepłymi, nieruchomymi dłońmi, licząc do dziesięciu.
    - Pokrój brzegiem dłoni i schrup.
  tip: Zauważ, który dodatek dziecko zamawia dwa razy. Ten dotyk warto zapamiętać na trudny dzień.
  easier: Zrób małą pizzę na dłoni, gdzie dziecko może patrzeć.
  harder: Dołóż coś bez słowa i zapytaj, co to było.
- id: 10508
  source: '1127794f'
  title: Wielbłąd, łabędź czy krab?
  why: Trzy sposoby noszenia to trzy różne wrażenia do wyboru.
  steps:
    - Weź dziecko na ręce, przytul i powiedz, że trzy zwierzęta zapraszają na przejażdżkę.
    - Przejdź po pustej podłodze jak wielbłąd, długim, kołyszącym krokiem.
    - Wróć jak łabędź, tak płynnie, żeby prawie nie było czuć kroków.
    - Podrepcz bokiem jak krab.
    - Zapytaj, na kim dziecko pojedzie do łazienki, i pozwól mu się po drodze przesiadać.
  tip: Powiedz na początku, ile będzie przejażdżek, zanim zwierzęta pójdą odpocząć.
  easier: Daj do wyboru tylko „po wybojach” albo „gładko”.
  harder: Dziecko wtula buzię w twoje ramię i zgaduje, co to za zwierzę.
- id: 10510
  source: '4640fbef'
  title: Cień się przykleił
  why: Najszybciej poznaje się cień, próbując się go pozbyć.
  steps:
    - Na równym terenie, z dala od ulicy, stańcie plecami do słońca. Pokaż cień przyklejony do stóp dziecka.
    - Zaproponuj, żeby strząsnęło go z nogi, a potem przed nim uciekło.
    - 'Sprawdzaj po każdej próbie: „Dalej jest!”.'
    - Zaprowadź dziecko w cień drzewa albo muru i rozejrzyjcie się. Nareszcie zniknął.
    - Wystawcie jedną rękę na słońce i zobaczcie, czy tam nie czeka.
  tip: Jeśli ten towarzysz niepokoi dziecko, pokaż najpierw swój cień i nim pomachaj.
  easier: Stójcie w miejscu, machajcie i patrzcie, jak cień odmachuje.
  harder: Poproś, żeby schowało cały swój cień w twoim.
- id: 10511
  source: '3c4bbe6c'
  title: Takie samo w dotyku
  why: Dziecko pamięta fakturę, gdy jego ręka szuka jej gdzie indziej.
  steps:
    - Pogłaszczcie razem coś puchatego, na przykład dywan. Powiedz dziecku, że ma teraz tę puchatość w ręce.
    - Niech zaciśnie piąstkę, żeby puchatość nie wypadła.
    - 'Obejdźcie szybko pokój, otwierając dłoń na kolejnych rzeczach: „Takie samo czy inne?”.'
    - Gdy znajdzie coś takiego samego, wytrząśnijcie rękę i zacznijcie od nowa z czymś gładkim.
  tip: Uznawaj każdą parę, którą dziecko wyczuje, nawet jeśli dla ciebie nie pasuje.
  easier: Zanieś dziecko do dwóch bardzo różnych powierzchni i niech wybierze.
  harder: Zacznijcie od czegoś prążkowanego albo guzkowatego. Trudniej znaleźć parę.
- id: 10512
  source: 'a80e6605'
  title: Motylek czy niedźwiedź?
  why: Gdy dziecko poczuje lekki i mocny dotyk jeden po drugim, umie o każdy poprosić.
  steps:
    - 'Muśnij rękę dziecka czubkiem jednego palca: „Motylek”.'
    - 'Naciśnij to samo miejsce powoli, całą dłonią: „Niedźwiedź”.'
    - Zapytaj, kto ma przyjść teraz, i niech dziecko pokaże gdzie.
    - 'Wyciągnij własną rękę i zamów motylka. Jeśli wyląduje ciężko, powiedz: „To chyba niedźwiedź ze skrzydełkami!”.'
  tip: Hasło „rączki jak motylki” przyda się potem przy niemowlęciu albo torcie.
  easier: Odwiedzasz tylko ty, a dziecko wybiera.
  harder: Dodaj kota, który jest gdzieś pośrodku.
- id: 10513
  source: 'a155b3b8'
  title: Puk, puk we wszystko
  why: Drzwi, ściany i podłogi odpowiadają na pukanie, każde swoim głosem.
  steps:
    - 'Zapukaj w drewniane drzwi i odezwij się podobnym głosem: „BUM, BUM, kto tam?”.'
    - Zapukaj w ścianę i odpowiedz głosikiem cienkim i ściśniętym.
    - Niech dziecko prowadzi i puka w solidne rzeczy, a ty za nie mów. Omijajcie szkło i wszystko, co gorące.
    - Zapukajcie też w coś miękkiego, co umie tylko mamrotać.
    - Wróćcie do tego, co dudni najgłośniej, na ostatni duet.
  tip: Jeśli dziecko zabolą kostki, pokaż, jak pukać bokiem pięści.
  easier: Klepcie płaską dłonią.
  harder: Zapukaj w coś, gdy dziecko nie patrzy, i niech znajdzie, co to było.
- id: 10514
  source: '7b11ccc0'
  title: Trzy mysie porcje
  why: Przy porcjach w sam raz dla myszki jedzenie zmienia się w odkrywanie.
  steps:
    - Do trzech dołków formy włóż po odrobinie rozgniecionego owocu, jogurtu i miękkiego warzywa.
    - Usiądźcie razem jak dwie myszki, które słyszały, że coś tu jest słodkie.
    - 'Niech dziecko próbuje palcem w dowolnej kolejności. Za każdym razem pytaj: „Czy to to?”.'
    - Zapiszczcie z radości, gdy się znajdzie, i ruszajcie szukać kwaśnego.
    - Dołóż do tego dołka, w który dziecko stuknie.
  tip: Myszka, która tylko wącha, też się bawi. Nie nalegaj.
  easier: Próbujcie i nazywajcie każdy smak, bez szukania.
  harder: Weź dwa różne owoce i ustalcie, który jest słodszy.
- id: 10517
  source: 'f7c3911b'
  title: Ciepła miska, chłodna miska
  why: Dwie miski z wodą wyglądają tak samo, więc wybrać może tylko zanurzony palec.
  steps:
    - 'Postaw na ręczniku dwie miski: do jednej nalej trochę letniej wody, do drugiej chłodnej.'
    - Przyprowadź zwierzątko, które kąpie się tylko w ciepłej.
    - 'Niech dziecko sprawdzi ręką obie miski i wybierze mu kąpiel. Włożone do wody zwierzątko wzdycha błogo albo wyskakuje: „Brrr!”.'
    - Pozamieniaj miski miejscami i poproś, żeby sprawdziło znowu.
  tip: Wkrótce dziecko zacznie specjalnie wybierać zimną. To znak, że je rozróżnia.
  easier: Włóż mu po jednej ręce do każdej miski naraz.
  harder: Niech dotyka misek tylko od zewnątrz.
- id: 10518
  source: '22c73e62'
  title: Ranek pod powiekami
  why: Dla większości dzieci to nowość, że zamknięte oczy wciąż odróżniają światło od ciemności.
  steps:
    - Usiądźcie na podłodze przodem do jasnego, zamkniętego okna, ale nie w słońcu, i zamknijcie oczy.
    - 'Poproś dziecko, żeby zakryło zamknięte oczy dłońmi: „Noc”.'
    - 'Niech odsunie dłonie, nie otwierając oczu: „Ranek!”.'
    - Teraz przesuń powoli swoją dłoń przed jego twarzą, jak chmurę. Niech zawoła, gdy zrobi się ciemno.
  tip: Dwulatki mocno zaciskają powieki, a wtedy nie widać poświaty. Poproś o oczy jak do spania.
  easier: Zostańcie przy zakrywaniu i odkrywaniu oczu rączkami.
  harder: Zapytaj, jaki kolor ma tam w środku ranek.
- id: 10519
  source: '85e63ab7'
  title: Dobranoc, dźwięki
  why: Nocne odgłosy są milszym towarzystwem, gdy dziecko wie, co to takiego.
  steps:
    - Przy przygaszonym świetle poleżcie razem spokojnie, aż coś się odezwie.
    - 'Szepnij: „Kto to był?” i daj dziecku pomyśleć.'
    - 'Pożegnajcie dźwięk po imieniu: „Dobranoc, autobusie. Dobranoc, wodo w rurach”.'
    - Nasłuchujcie czegoś cichszego, a potem jeszcze cichszego.
    - 'Skończcie na tym, co najbliżej: „Dobranoc, oddechu”.'
  tip: Jeśli nie wiesz, co to za dźwięk, podaj znudzonym głosem jakieś nudne wyjaśnienie.
  easier: 'Ty nazywasz dźwięki, a dziecko mówi: „Pa, pa”.'
  harder: Ustalajcie, czy dźwięk jest w domu, czy na zewnątrz.
- id: 10520
  source: '70086604'
  title: Leci kropelka
  why: Czekając na jedną kroplę, dziecko skupia całą uwagę na jednym punkcie skóry.
  steps:
    - Poproś dziecko, żeby pokazało kolano, dłoń albo stopę, która ma ochotę na kroplę deszczu.
    - Zanurz palec w kubku i zawieś go nad tym miejscem.
    - 'Patrzcie, jak kropla pęcznieje i drży: „Zaraz spadnie…”.'
    - Gdy wyląduje, śledźcie jej łaskoczący ślad, aż się zatrzyma.
    - Oddaj kubek i nadstaw własny nadgarstek.
  tip: Najlepiej czuć chłodną wodę na suchej skórze, więc za każdym razem wybierajcie nowe miejsce.
  easier: Połóż kroplę palcem prosto na skórze.
  harder: Dziecko odwraca wzrok i mówi, kiedy kropla spadła.
- id: 10522
  source: '9de7921d'
  title: Nosy idą na spacer
  why: Trasa, którą dziecko zna z widzenia, ma też drugi zestaw drogowskazów, dla nosa.
  steps:
    - Ruszcie za rękę ścieżką z dala od ulicy, jak dwa psy z zadartymi nosami.
    - Stańcie przy płocie, żywopłocie albo drzwiach kawiarni i trzy razy szybko pociągnijcie nosem.
    - Przy ładnym zapachu merdajcie, a przy brzydkim warczcie.
    - Niech twój szczeniak wybierze następny przystanek. Wąchajcie z pewnej odległości.
    - W drodze do domu sprawdźcie, czy najlepszy zapach jeszcze tam jest.
  tip: Tuż po deszczu wszystko pachnie mocniej.
  easier: Idźcie do jednego wyraźnego zapachu, na przykład pieczywa albo skoszonej trawy.
  harder: Złapcie zapach w powietrzu i ustalcie, skąd dolatuje.
- id: 10523
  source: '16672f43'
  title: Misia swędzą plecy
  why: Plecy też umieją porównywać powierzchnie, a dziecko samo decyduje, jak mocno się oprzeć.
  steps:
    - Obudźcie się jako dwa niedźwiedzie, które strasznie swędzi między łopatkami.
    - 'Oprzyjcie się o pustą ścianę i powierćcie. Mruknij: „Za płaska”.'
    - Połóżcie się i wypróbujcie podłogę, machając łapami.
    - Usiądź z podciągniętymi kolanami i niech niedźwiadek wypróbuje twoje piszczele.
    - Zapytaj, które drzewo było najlepsze, i idźcie tam na jedno długie drapanie z pomrukami.
  tip: Przez cienką bluzkę czuć dużo więcej niż przez sweter.
  easier: Trzymaj palce nieruchomo jak gałązki, żeby dziecko mogło się o nie ocierać.
  harder: Niech zaswędzi jedno ramię albo biodro. Trzeba będzie wycelować.
- id: 10524
  source: '95630372'
  title: Radio w brzuchu
  why: W człowieku są dźwięki, które usłyszy tylko przyciśnięte ucho.
  steps:
    - Połóż się, powiedz, że masz w środku radio, i zaproś dziecko, żeby przyłożyło ci ucho do brzucha.
    - Milcz, aż coś zaburczy, i poproś, żeby powtórzyło ci ten odgłos.
    - Niech pokręci twoim kciukiem, żeby zmienić stację, i przesunie ucho na klatkę piersiową, gdzie słychać serce.
    - Usiądź, żeby mogło posłuchać pleców, a ty cicho czytaj wiadomości.
  tip: Brzuch najgłośniej burczy tuż przed jedzeniem albo zaraz po piciu.
  easier: Zacznij od swojego głosu, bo ta stacja nadaje zawsze.
  harder: Poproś, żeby stukało cię w rękę w rytm uderzeń serca.
- id: 10525
  source: 'c16d217a'
  title: Przesuwamy ścianę
  why: Dzięki wielkiemu wysiłkowi i ciszy tuż po nim dziecko czuje, jak mięśnie się włączają i wyłączają.
  steps:
    - Ponarzekaj, że pokój jest za mały, i wybierzcie solidną, pustą ścianę do przesunięcia.
    - Spróbujcie jednym palcem. Nic z tego.
    - Oprzyjcie obie dłonie i pchajcie razem, licząc głośno do pięciu.
    - 'Puśćcie i zwieście ręce. Zapytaj: „Czujesz mrówki w rękach? Popatrz na swoje dłonie!”.'
    - Zmierz pokój krokami, ogłoś, że jest ciut większy, i spróbujcie plecami.
  tip: Bose stopy dobrze się trzymają. W skarpetkach nogi odjadą.
  easier: Połóżcie się i pchajcie obiema stopami.
  harder: Niech dziecko dotknie twojej ręki, gdy pchasz, i jeszcze raz, gdy przestaniesz.
- id: 10526
  source: '3ea3a05f'
  title: Skąd wieje wiatr?
  why: Wiatr skądś przychodzi, a twarz dziecka umie znaleźć ten kierunek.
  steps:
    - W wietrzny dzień stańcie na otwartej przestrzeni, z dala od ulicy i wody, i powoli się obracajcie.
    - Zatrzymajcie się, gdy wiatr wieje prosto w nos i szumi w obu uszach.
    - Odwróćcie się plecami. Niech dziecko pokaże, gdzie wiatr pcha teraz.
    - Dajcie mu się ponieść przez kilka kroków.
    - Schowajcie się razem za murem, gdzie was nie znajdzie, a potem wyjrzyjcie i dajcie się złapać.
  tip: Zdejmijcie na chwilę kaptury. Uszy i włosy to najlepsze wykrywacze wiatru.
  easier: Weź dziecko na ręce i obracaj się z nim.
  harder: Poproś, żeby wybrało kryjówkę, do której wiatr nie dotrze.
- id: 10528
  source: 'ead538c7'
  title: Coś uwiera pod kocem
  why: Dziecko bada podłogę całymi plecami, żeby znaleźć jedną małą górkę.
  steps:
    - Gdy dziecko nie patrzy, wsuń zwiniętą parę skarpetek pod złożony koc na podłodze.
    - Zaprowadź je do najlepszego łóżka w swoim hotelu i poproś, żeby ostrożnie się położyło.
    - Zapytaj, czy aby na pewno jest wygodnie.
    - 'Przyjmij skargę ze zgrozą: „Uwiera? A w co?”.'
    - Usuń górkę, przeproś i pościel łóżko równie źle.
  tip: Pomarszcz trochę koc, żeby górki nie było widać.
  easier: Włóż duże zawiniątko tam, gdzie będzie pupa.
  harder: Schowaj dwie górki albo jedną cienką skarpetkę.
- id: 10530
  source: '8dae7794'
  title: Paluszkowy tramwaj
  why: Sunąca dłoń wyczuwa dokładnie, gdzie jedna powierzchnia przechodzi w drugą.
  steps:
    - Jesteście tramwajem, który jedzie tylko wtedy, gdy palce dotykają ściany.
    - Ruszajcie gęsiego, sunąc dłońmi na wysokości ramienia dziecka.
    - 'Ilekroć poczujecie coś innego, zadzwoń: „Dzyń, dzyń!” i podaj nazwę przystanku: „Zimne Kafelki. Chropowata Tapeta”.'
    - Puść dziecko przodem, żeby to ono dzwoniło. Omijajcie grzejniki, gniazdka i zawiasy.
  tip: Najwięcej przystanków na metr ma przedpokój z wiszącymi kurtkami.
  easier: Nieś dziecko, a ono niech wystawi jedną rękę.
  harder: Niech patrzy prosto przed siebie, żeby o przystanku wiedziały tylko palce.
- id: 10532
  source: '4363aef5'
  title: Kto śpi w bucie?
  why: Palce stóp mogą zbadać miejsce, do którego oczy nie zajrzą.
  steps:
    - Wepchnij małą skarpetkę w czubek jednego ze swoich butów.
    - Posadź bose dziecko przed całą parą i szepnij, że w jednym bucie ktoś śpi.
    - Niech wsunie stopę głęboko do każdego i poprzebiera palcami.
    - Gdy wybierze, sięga ręką i wyciąga śpiocha.
    - Odwróć wzrok, a dziecko niech schowa go dla twojej stopy.
  tip: W kapciach i szerokich butach sportowych palce mają najwięcej miejsca na szperanie.
  easier: Włóż grubą zwiniętą parę, na którą stopa szybko trafi.
  harder: Czasem włóż skarpetki do obu butów albo do żadnego.
- id: 10534
  source: 'f09570dd'
  title: Dołek, który zostaje
  why: 'Miękkie rzeczy nie są jednakowe: jedne wracają do kształtu, a inne zostają wgniecione.'
  steps:
    - Połóż w rzędzie gąbkę, poduszkę i kulkę ciastoliny.
    - 'Niech dziecko wciśnie kciuk w gąbkę, puści i zawoła: „Wracaj!”. Gąbka wraca.'
    - Spróbujcie z poduszką. Może trzeba będzie zawołać dwa razy.
    - Teraz ciastolina. Wołajcie, proście i błagajcie, ale ten dołek zostaje.
    - Sprawdźcie, jak to jest z twoją ręką.
  tip: Poproś dziecko, żeby unosiło kciuk powoli, a poczuje, jak gąbka idzie za nim.
  easier: Niech naciska całą pięścią, tylko gąbkę i ciastolinę.
  harder: Niech naciśnie z zamkniętymi oczami i powie, czy to wróci.
- id: 10535
  source: '81b04f58'
  title: Śnieg na śpiącym lisku
  why: Żeby zauważyć, że zniknął mały ciężar, ciało musi być bardzo spokojne.
  steps:
    - Poproś dziecko, żeby położyło się na podłodze jak drzemiący lisek.
    - 'Na każdej ręce i nodze połóż złożoną ściereczkę i lekko ją dociśnij: „Śnieg na tej łapce”.'
    - Gdy zamknie oczy, zdejmij jedną najwolniej, jak umiesz.
    - Lisek macha łapką, na której stopniał śnieg.
    - Bawcie się, aż przyjdzie wiosna i będzie można się przeciągnąć.
  tip: Zostaw ściereczki na tyle długo, żeby się ogrzały. Chłodne miejsce będzie wtedy drugą podpowiedzią.
  easier: Zsuwaj śnieg tak, żeby trochę się ocierał.
  harder: Niech stopnieje na dwóch łapkach naraz.
- id: 10536
  source: 'aea88420'
  title: Pszczółka blisko, pszczółka daleko
  why: Dźwięk, który rośnie, to dźwięk, który się zbliża, a dziecko umie to ocenić bez patrzenia.
  steps:
    - Posadź dziecko tyłem do siebie. Jest kwiatkiem.
    - Zacznij cicho i równo bzyczeć po drugiej stronie pokoju.
    - Podleć bliżej, oddal się i znów podleć.
    - 'Gdy dziecko uzna, że pszczółka jest na wyciągnięcie ręki, woła: „Cześć, pszczółko!” i się odwraca.'
    - Jeśli jesteś blisko, połaskocz je nosem. Jeśli nie, pomachaj z daleka i bzycz dalej.
  tip: Bzycz cały czas tak samo głośno, resztę zrobi odległość. Jeśli pszczoły nie są lubiane, bądź gołębiem.
  easier: Leć prosto, bez kluczenia.
  harder: Bzycz krótkimi seriami, a przemieszczaj się w przerwach.
- id: 10537
  source: '74e29a01'
  title: Rączki, nóżki, fruniemy
  why: Jako deska bardzo niskiej huśtawki dziecko czuje, jak jego ciężar wędruje z jednego końca na drugi.
  steps:
    - Usiądź na miękkiej podłodze z wyciągniętymi nogami. Zaproś dziecko, żeby położyło się na brzuchu w poprzek twoich ud i sięgnęło rękami do podłogi.
    - 'Trzymaj je za biodra i unieś trochę jedno kolano, aż oprze się na dłoniach: „Rączki!”.'
    - 'Zmień kolano, żeby powoli przechyliło się w drugą stronę: „Nóżki!”.'
    - 'Poszukaj miejsca pośrodku, w którym żaden koniec nie przeważa, i szepnij: „Fruniemy”.'
    - Zapytaj, czy woli się jeszcze pohuśtać, czy pofruwać.
  tip: Tam na dole kilka centymetrów przechyłu to bardzo dużo. Po posiłku odczekajcie z tą zabawą dłuższy czas.
  easier: Niech dziecko leży luźno, a ty kołysz je lekko i równo.
  harder: Ruszaj się bardzo powoli, a dziecko niech zawoła, gdy poczuje, że leży równo.
- id: 10539
  source: '460c8bd8'
  title: Obrazek w kałuży
  why: Trzeba inaczej spojrzeć, żeby zamiast kałuży zobaczyć to, co się w niej odbija.
  steps:
    - 'Kucnijcie przy płytkiej kałuży, z dala od ulicy. Zapytaj: „Skąd tam się wzięło drzewo?”.'
    - Nachylcie się, aż dołączą do niego dwie twarze.
    - Niech dziecko trąci wodę czubkiem buta i zburzy cały obrazek.
    - Nie ruszajcie się i patrzcie, jak składa się z powrotem, kawałek po kawałku.
    - Przejdźcie na drugą stronę i zobaczcie, co widać stamtąd.
  tip: Najwyraźniejsze obrazki są w kałużach na ciemnym podłożu.
  easier: Pomachaj, żeby dziecko znalazło rękę, która odmachuje.
  harder: Wypatrzcie coś w wodzie, a potem wskażcie to naprawdę.
- id: 10540
  source: '276bac34'
  title: Rękawiczka nic nie wie
  why: Gdy zakryje się jedną dłoń, widać, ile przez cały czas czuła druga.
  steps:
    - Włóż dziecku jedną rękawiczkę i przesuń tą dłonią lekko po zębach grzebienia.
    - 'Odezwij się za rękawiczkę zaspanym głosem: „Według mnie gładkie”.'
    - Niech goła ręka sprawdzi i ją poprawi.
    - Teraz zimna łyżka. Rękawiczka upiera się, że jest ciepła i wełniana.
    - Obejdźcie pokój, a rękawiczka niech myli się we wszystkim.
  tip: Im grubsza rękawiczka, tym lepsza sprzeczka.
  easier: 'Podsuń słowa: „Gładkie czy kłujące?”.'
  harder: Czy z zamkniętymi oczami dziecko odróżni przez rękawiczkę grzebień od łyżki?
- id: 10541
  source: 'aa68c770'
  title: Uszy otwarte, uszy zamknięte
  why: Dziecko odkrywa, że ma własne pokrętło głośności.
  steps:
    - W gwarnym miejscu, na przykład w kawiarni, zakryj sobie uszy dłońmi i zrób zdumioną minę.
    - Niech dziecko spróbuje ze swoimi uszami. Gdzie się wszyscy podziali?
    - Jego dłonie to drzwi. Niech otwiera je bardzo powoli i wpuszcza hałas z powrotem.
    - Zakrywajcie i odkrywajcie lekko własne uszy, aż wszystko zacznie robić „ła-ła-ła”.
    - Zamknijcie je znowu i pomruczcie. Ten dźwięk jest w środku!
  tip: Przypomnij o drzwiach do uszu, gdy traficie na suszarkę do rąk.
  easier: Zrób jedno długie „szszsz”, przed którym dziecko zamknie uszy.
  harder: Zapytaj, który dźwięk wkrada się nawet przez zamknięte drzwi.
