- id: 10401
  source: '5e960a81'
  title: Śledzimy jedną bańkę
  why: Nie spuścić z oka czegoś prawie niewidzialnego aż do końca to prawdziwy wyczyn.
  steps:
    - Puść jedną bańkę, z dala od twarzy dziecka.
    - 'Wskazujcie ją razem palcem, dokądkolwiek leci: „Jest… jeszcze jest…”.'
    - 'W chwili, gdy pęknie, powiedz: „Nie ma!”.'
    - Zwilż dziecku wierzch dłoni i posadź tam następną bańkę, żeby mogło się jej przyjrzeć.
  tip: Bańki pękają na suchej skórze, a na mokrej zostają. Najdłużej żyją w wilgotne, pochmurne dni.
  easier: Zostaw bańkę na kółeczku i powoli nią poruszaj.
  harder: 'Niech to dziecko ogłasza: „Nie ma”.'
- id: 10402
  source: '4ad2401b'
  title: Spragniona gąbka
  why: Kałuża jakby znika, ale ręka dziecka dokładnie czuje, gdzie się podziała.
  steps:
    - Daj dziecku czystą, suchą gąbkę, żeby poczuło, jaka jest lekka.
    - Nalej na tacę małą kałużę i powiedz, że gąbce bardzo chce się pić.
    - Głośno siorb, gdy dziecko przesuwa ją po wodzie.
    - Zapytaj, gdzie jest kałuża, i niech podniesie zimną, ciężką gąbkę.
    - Ściskajcie razem, aż kałuża wróci.
  tip: Nalej tylko tyle, ile gąbka wypije za jednym razem, bo inaczej sztuczka ze znikaniem się nie uda.
  easier: Niech dziecko wyciska wodę, przyciskając gąbkę płaską dłonią.
  harder: Podaj dwie gąbki i zapytaj, która się napiła.
- id: 10403
  source: '7513b066'
  title: Uff czy hop?
  why: Oczy nie poznają, które pudełko jest ciężkie, więc muszą to zrobić ręce.
  steps:
    - Do jednego pustego pudełka po płatkach wsuń dwie małe książeczki, drugie zostaw puste i zamknij oba.
    - Usiądźcie na podłodze. Poproś dziecko, żeby podniosło jedno.
    - 'Stęknij: „Uff!”, jeśli to ciężkie, albo zaśpiewaj: „Hop!”, gdy lekkie frunie w górę.'
    - Pozamieniaj pudełka za plecami i podsuń je znowu.
    - Na koniec otwórzcie je i zobaczcie, skąd to „uff”.
  tip: Nie wstawajcie, żeby upuszczone pudełko nie miało skąd spadać.
  easier: Zamiast podnosić, pchajcie pudełka po podłodze.
  harder: Nic nie mów i niech dziecko powie, który odgłos pasuje.
- id: 10405
  source: 'e751dba2'
  title: Która skarpetka zmokła?
  why: Wilgoć trudno zobaczyć, a łatwo poczuć, więc ekspertami są tu ręce.
  steps:
    - Zmocz dwie skarpetki, wyciśnij je i wymieszaj z czterema suchymi.
    - Wyjaśnij, że niektóre z nich skakały po kałużach.
    - 'Niech dziecko ściska je po kolei. Mów błogo: „Sucha” albo z dreszczem: „Mokra!”.'
    - Mokre niech wrzuca do miski, gdzie lądują z plaśnięciem.
  tip: Na czarnych i białych skarpetkach wilgoci prawie nie widać. Szare od razu ją zdradzają.
  easier: Weź jedną ociekającą skarpetkę i jedną suchą.
  harder: Zmocz tylko czubek, żeby trzeba było obmacać całą.
- id: 10406
  source: '7a26296a'
  title: Luneta z rolki
  why: Rolka odcina resztę pokoju i zostawia do oglądania tylko jedną rzecz.
  steps:
    - 'Popatrz na dziecko przez rolkę: „Widzę… ucho!”.'
    - Posadź je i pomóż mu delikatnie przyłożyć rolkę pod brwią.
    - Na drugim końcu pokaż swój uśmiech, żeby było co znaleźć.
    - Cofaj się po trochu i machaj, a dziecko niech trzyma cię w kółeczku.
    - Wciąż siedząc, może wycelować w klamkę albo własną stopę. Zabierz rolkę, zanim wstanie.
  tip: Maluchy często przykładają rolkę między oczami. Przesuń ją bez komentarza.
  easier: Patrzcie na siebie z dwóch końców.
  harder: Skradaj się w bok, żeby luneta musiała iść za tobą.
- id: 10407
  source: '2de74c0c'
  title: W słońcu i w cieniu
  why: Brzeg cienia to linia, którą dziecko może i zobaczyć, i poczuć.
  steps:
    - W łagodny poranek, z dala od ulicy, znajdź miejsce, gdzie kończy się cień muru. Sprawdź, czy ziemia w słońcu jest tylko ciepła, a nie gorąca.
    - 'Kucnijcie i połóżcie dłonie na jasnej części: „Cieeepło”.'
    - 'Przesuńcie się za linię i znów przyłóżcie ręce: „Chłodno!”.'
    - Zawołaj jedno z tych dwóch słów i pędźcie razem sprawdzić, czy to nadal prawda.
  tip: Na ciemnym chodniku różnicę czuć dużo szybciej niż na trawie.
  easier: Usiądźcie na linii, z jedną ręką po każdej stronie.
  harder: Znajdźcie ławkę albo drzewo z ciepłą i chłodną stroną.
- id: 10408
  source: '0d74905b'
  title: Uszy idą na spacer
  why: Gdy cichną kroki, wychodzą wszystkie dźwięki, które się za nimi chowały.
  steps:
    - Na ścieżce z dala od ulicy i wody przekręć lekko płatki swoich uszu, żeby je włączyć. Niech dziecko włączy swoje.
    - Idźcie, aż coś usłyszysz. Wtedy stań z dłonią przy uchu.
    - 'Zapytaj: „Gdzie?” i niech dziecko pokaże.'
    - Powtórzcie razem ten odgłos i zróbcie kilka kroków w jego stronę.
    - Stawaj równie szybko, ilekroć to dziecko nadstawi ucha.
  tip: Nagłe dźwięki, takie jak szczekanie, dzieci zauważają dużo wcześniej niż ciągłe, takie jak szum ulicy.
  easier: Wybieraj dźwięki, których źródło dobrze widać.
  harder: Wytropcie, na którym drzewie siedzi ukryty ptak.
- id: 10409
  source: '3bec090b'
  title: Zawijamy naleśnik
  why: Dziecko dostaje uścisk ze wszystkich stron, a potem powoli się z niego wyturluje.
  steps:
    - Zaproś dziecko, żeby położyło się w poprzek na końcu koca na miękkiej podłodze, z głową i rękami poza brzegiem.
    - Przeturlaj je raz albo dwa, tak żeby było luźno owinięte od pach po kostki.
    - 'Poklep cały naleśnik i zapytaj: „Zostajesz czy wychodzisz?”.'
    - Gdy chce wyjść albo choć trochę się wierci, delikatnie odturlaj je z powrotem, aż będzie wolne.
  tip: Najpierw złóż koc na odpowiednią szerokość, żeby nic nie podjechało w stronę twarzy.
  easier: Tylko zawiń koc na nóżkach, bez turlania.
  harder: Przytrzymaj luźny koniec i niech dziecko samo się odwinie.
- id: 10410
  source: 'a0e7abdc'
  title: Niewidzialna farba
  why: Powolne ruchy kierują uwagę dziecka po kolei na każdą część ciała.
  steps:
    - Zanurz dwa palce w pustej, złożonej dłoni i powiedz, że dziś wieczorem farba jest niebieska.
    - Zapytaj, co pomalować, i maluj miejsce, które dziecko pokaże.
    - 'Maluj dokładnie: między palcami, dookoła pięty.'
    - Podmuchaj, żeby wyschło, sprawdź dłonią i zapytaj, co teraz.
  tip: Głaszcz rękę albo nogę w dół, z włosem. Pod włos bardziej łaskocze, niż uspokaja.
  easier: Pomaluj najpierw swoją dłoń, a potem rączkę dziecka.
  harder: 'Powiedz: „Teraz kolana” i poczekaj, aż pokaże, gdzie są.'
- id: 10411
  source: '6dc5e66e'
  title: Który liść chrupie?
  why: Jedne liście krzyczą, inne milczą, a dziecko zaczyna je odróżniać na oko i w dotyku.
  steps:
    - 'Kucnijcie przy czystych opadłych liściach i wybierzcie kilka: suche i zwinięte oraz płaskie i miękkie.'
    - Nadstaw ucha, gdy dziecko ściska pierwszy w piąstce.
    - 'Ciesz się z każdego chrupnięcia. Przy cichym liściu szepnij: „Mocno śpi”.'
    - Schowaj po jednym liściu z każdego rodzaju w swoich pięściach, rozsuń szeroko ręce i ściśnij. W której chrupnęło?
    - Poszukajcie razem więcej tych hałaśliwych.
  tip: Nawet latem pod dużym drzewem zwykle leżą suche liście.
  easier: Zgniećcie razem całą garść suchych.
  harder: Poproś, żeby wskazało chrupiący liść, zanim go dotknie.
- id: 10413
  source: '2f4a0635'
  title: Cytrynowa mina
  why: Dziecko może mieć własne zdanie o zapachach, niekoniecznie takie jak ty.
  steps:
    - Podrap skórkę cytryny i potrzymaj ją trochę poniżej nosa dziecka.
    - Zachowaj kamienną twarz i poczekaj na jego minę.
    - 'Powtórz to, co zobaczysz: „A więc to jest twoja cytrynowa mina!”.'
    - Sprawdźcie, jaka jest mina mydlana i ziołowa. Każdą rzecz trzymasz ty.
    - Ułóż wszystkie trzy w rzędzie i niech dziecko wskaże, co chce powąchać jeszcze raz.
  tip: Jeśli zareagujesz wcześniej niż dziecko, zobaczysz tylko odbicie własnej miny.
  easier: Użyj samej cytryny, z bliska i z daleka.
  harder: Zrób jedną z min dziecka i zapytaj, od którego była zapachu.
- id: 10415
  source: '767c4783'
  title: Mrówczy patrol
  why: Ziemia, która wygląda na pustą, zaczyna się ruszać, gdy chwilę się w nią wpatrzyć.
  steps:
    - Kucnijcie przy szczelinie w parkowej alejce, z rękami na kolanach. To pozycja patrolowa.
    - 'Szepnij: „Jest tam kto?” i czekajcie.'
    - Kto zobaczy mrówkę albo drżącą kropeczkę, wskazuje ją z pewnej odległości.
    - Idźcie za nią w kucki, aż zniknie, i życzcie jej miłego dnia.
  tip: Gdy ręce są na kolanach, drobiazgi nie trafiają do buzi, a stworzonka do piąstek.
  easier: Zacznijcie od ślimaka. Jest większy i poczeka.
  harder: Przeszukajcie pień, na którym wszystko jest tak samo brązowe.
- id: 10416
  source: '8560a668'
  title: Leżak z zapadką
  why: Odchylanie się do tyłu to dziwne uczucie, a tu dziecko samo decyduje, ile go chce.
  steps:
    - Usiądź na podłodze z wolnym miejscem za sobą i posadź dziecko na kolanach, plecami do swojej piersi.
    - 'Jedną ręką je obejmuj, a drugą się podeprzyj: „Jestem leżakiem. Oprzyj się”.'
    - 'Za każdym razem, gdy naprze plecami, powiedz: „Klik” i odchyl się o jeden ząbek.'
    - 'Na każdym postoju podziwiajcie nowy widok: ścianę, górę drzwi, sufit.'
    - Gdy tylko pochyli się do przodu, powoli wyprostuj się ze skrzypieniem.
  tip: Odwróć brodę w bok, bo niektórzy plażowicze opierają się z impetem.
  easier: Bądź leżakiem, który ma tylko dwa ząbki.
  harder: Niech leżak przechyla się też lekko na boki, tam, dokąd wychyla się dziecko.
- id: 10417
  source: 'e542ba70'
  title: Kto mieszka w klamce?
  why: Dziecko uczy się poznawać powierzchnie, z których ktoś na nie spojrzy.
  steps:
    - 'Podejdź z dzieckiem na rękach do błyszczącej klamki i zajrzyj: „Tam ktoś jest!”.'
    - Niech się nachyli, pomacha i otworzy buzię do maleńkiego gościa.
    - Z taką samą nadzieją zajrzyj w ścianę. Nikogo nie ma w domu.
    - Idź tam, gdzie dziecko wskaże, i sprawdźcie, kto mieszka w kranie albo w drzwiach lodówki.
  tip: Twarz najlepiej widać, gdy światło pada na dziecko, a nie na metal.
  easier: Pomachaj palcami przy klamce, bo ruch zauważa się najpierw.
  harder: 'Zapytaj: „Jest tam ktoś?”, zanim podejdziecie na tyle, żeby zobaczyć.'
- id: 10418
  source: '06dea463'
  title: Umocz, umocz, obliż
  why: Dziecko robi z dwóch smaków trzeci i doprawia go po swojemu.
  steps:
    - Połóż na talerzu, daleko od siebie, kleks jogurtu naturalnego i kleks rozgniecionego owocu.
    - Niech siedzące dziecko umoczy czysty palec w jednym i obliże, a potem spróbuje drugiego.
    - 'Pokaż podwójne maczanie: najpierw tu, potem tam i do buzi. „Ooo, coś nowego!”'
    - Pozwól mu mieszać kleksy i próbować, gdy zmienia się kolor.
  tip: Niektóre dzieci nie znoszą, gdy jedzenie się styka. Zostaw przy brzegu po trochu niezmieszanego.
  easier: Nałóż po jednym smaku na każdy palec wskazujący dziecka.
  harder: Zapytaj, czy dodać słodkiego, czy kwaśnego, i dołóż to, co wskaże.
- id: 10419
  source: '67fa922e'
  title: Trawa między palcami
  why: Ta sama trawa łaskocze, gdy ją musnąć, a robi się chłodna i płaska, gdy ją przydepnąć.
  steps:
    - Sprawdź, czy w trawie nie ma nieczystości, owadów ani nic ostrego, i usiądźcie boso.
    - 'Muśnijcie podeszwami same czubki źdźbeł: „Łaskocze!”.'
    - Przyciśnijcie mocno stopy i zauważcie, że łaskotki zniknęły.
    - Sypcie zerwaną trawę na stopy dziecka, aż się schowają.
    - Wypatrujcie paluszków, które wyłażą jak dżdżownice.
  tip: Dziecko, które podnosi stopy, może usiąść ci na kolanach i opuścić jedną piętę, gdy będzie gotowe.
  easier: Niech dziecko zasypuje twoje stopy.
  harder: Chwyćcie kilka źdźbeł palcami stóp i pociągnijcie.
- id: 10421
  source: '34194bd6'
  title: Galaretka
  why: Gdy drżenie powoli zamiera, dziecko musi się wczuć, żeby złapać jego ostatnią odrobinę.
  steps:
    - Usiądź na podłodze, posadź dziecko na wyciągniętych nogach i trzymaj je w pasie.
    - Wyjaśnij, że jesteś galaretką i lepiej cię nie szturchać.
    - Gdy cię szturchnie, zatrzęś miękko nogami na boki.
    - 'Niech trzęsienie zmaleje do drżenia, a potem prawie do zera. Szepnij: „Już przestała?”.'
    - Zastygnij do następnego szturchnięcia.
  tip: Ruszaj tylko nogami i tak lekko, żeby głowa dziecka się nie kiwała.
  easier: Przytul dziecko i trzęście się razem.
  harder: 'Dopasuj drżenie do szturchnięcia: po malutkim malutkie.'
- id: 10422
  source: 'd9b5dab9'
  title: Zimny nos, ciepły brzuch
  why: Tuż po spacerze na jednym małym ciele można odkryć kilka temperatur.
  steps:
    - 'Po wejściu do domu dotknij swojego nosa i piśnij: „Zimny!”.'
    - Poproś dziecko, żeby znalazło swój nos i sprawdziło.
    - Potem uszy, policzki i brzuch. Dziecko dotyka, a ty robisz efekty dźwiękowe.
    - Otul dłońmi najzimniejsze miejsce i policz do dziesięciu.
    - Niech dotknie go jeszcze raz. Już gotowe?
  tip: W ciepły dzień poszukajcie raczej nagrzanego słońcem czubka głowy.
  easier: Porównajcie tylko palce dziecka i twoją szyję.
  harder: 'Sprawdźcie, kto ma zimniejsze uszy: ty czy dziecko.'
- id: 10423
  source: 'e48a6dca'
  title: Co zrobi brzdęk?
  why: Dziecko zaczyna przewidywać dźwięk po tym, jaka rzecz jest w dotyku.
  steps:
    - Usiądźcie z garnkiem pośrodku. Niech dziecko wrzuci klocek, a potem łyżkę.
    - Podaj skarpetkę, skul się i zatkaj uszy przed strasznym hukiem.
    - Skarpetka ląduje bezgłośnie. Zdziw się i poproś o powtórkę.
    - 'Od teraz niech dziecko najpierw ściska każdą rzecz. Zanim ją wrzuci, zapytaj: „Głośno czy cicho?”.'
  tip: Postaw garnek na dywanie, żeby brzęk nie był przykry.
  easier: Użyj tylko klocka i skarpetki, na zmianę.
  harder: Włóż klocek do skarpetki i posłuchajcie, co powie teraz.
- id: 10424
  source: 'e6d995a9'
  title: Niewidzialna rybka
  why: Poruszona woda potrafi trącić nogę, choć nic jej nie dotknęło.
  steps:
    - Wsuń płaską dłoń pod wodę, kawałek od łydki siedzącego dziecka.
    - 'Machnij nią jak ogonem, żeby musnął je prąd: „Czy to była rybka?”.'
    - Niech pokaże, gdzie ją poczuło.
    - Następną poślij do paluszków, do drugiej nogi albo za plecy.
    - Zostaw rękę w wodzie, żeby dziecko mogło wysyłać rybki do ciebie.
  tip: Nie wynurzaj dłoni, bo plusk zdradzi sztuczkę. Jeśli rybki niepokoją dziecko, mów, że to fala.
  easier: Machaj blisko, tam, gdzie dziecko widzi twoją dłoń.
  harder: Wyślij rybkę z drugiego końca wanny i poczekajcie, aż dopłynie.
- id: 10425
  source: '11576d0d'
  title: Odpływ
  why: Gdy woda opada, dziecko czuje, jak po skórze wędruje granica ciepła i chłodu.
  steps:
    - 'Pod koniec kąpieli posadź dziecko z dala od odpływu i zostań przy nim. Zapytaj: „Wypuścimy morze?”.'
    - 'Wyjmij korek i wypatrujcie pierwszego kawałka nogi nad wodą: „Wyspa!”.'
    - 'Dmuchnij na nią lekko. Niech dziecko ją poklepie, a potem sięgnie pod wodę: „Tu chłodno. Tam ciepło”.'
    - Pytaj, co jeszcze jest w morzu, aż zostaną tylko pięty i pupa.
    - Wyjmij rozbitka prosto w ręcznik.
  tip: Jeśli bulgot niepokoi dziecko, włóż korek i spuść resztę wody, gdy już je wyjmiesz.
  easier: Nie wyjmuj korka, tylko unoś i opuszczaj jedno kolano dziecka.
  harder: Niech trzyma czubek palca na linii opadającej wody.
- id: 10428
  source: '6fc5a9f6'
  title: Myjka się przytula
  why: Lekka, luźna myjka po jednym zanurzeniu robi się ciężka, ciepła i przylepna.
  steps:
    - Połóż suchą myjkę na ręce siedzącego dziecka i niech strząśnie ją do wody.
    - Patrzcie, jak ciemnieje i tonie.
    - 'Wyjmij ją, ociekającą, i oblep nią tę samą rękę: „Teraz chce się przytulać”.'
    - Niech dziecko znów spróbuje ją strząsnąć, a potem powoli ją odklei.
    - Zapytaj, które kolano albo ramię przytulić teraz.
  tip: Za każdym razem zanurzaj myjkę od nowa, bo mokra stygnie w kilka sekund.
  easier: Rozłóż ją na brzuchu dziecka i tam zostaw.
  harder: Niech dziecko ją wyciśnie i poczuje, jak robi się lżejsza.
