- id: 20601
  source: 'e968efcf'
  title: Gąsienica z makaronu
  why: Przy nawlekaniu ręce zamieniają się rolami z każdym kawałkiem.
  steps:
    - Przywiąż jedną rurkę makaronu do końca sznurka nie dłuższego niż 30 cm.
    - Przedstaw gąsienicę, która ma tylko głowę i marzy o reszcie.
    - Niech dziecko wsunie sznurek w rurkę, złapie koniec, gdy się pokaże, i pociągnie.
    - Gąsienica ogląda się i zachwyca każdym nowym kawałkiem.
    - Zawiąż koniec i niech dziecko zabierze ją na grzechoczący spacer.
  tip: Sztywny sznurek nawleka się dużo łatwiej niż miękki. Gdy koniec się strzępi, skręć go w szpic.
  easier: Trzymaj sznurek pionowo, a dziecko niech nasuwa rurki z góry.
  harder: Weź węższy makaron.
- id: 20602
  source: '677a3b0a'
  title: Szaszłyk z liści
  why: Żeby przebić liść i go nie podrzeć, trzeba wiedzieć, kiedy przestać naciskać.
  steps:
    - Zbierzcie górkę opadłych liści i jeden cienki, tępy patyk, a potem usiądźcie.
    - 'Zamów obiad dla jeża: „Poproszę dziesięć liści, ciasno nabitych”.'
    - Dziecko trzyma patyk tak, żeby nie celował w niczyją twarz, i dociska liść do czubka, aż się przebije.
    - Zsuwa go niżej i nabija następny.
    - Gotowy szaszłyk zostawcie klientowi pod krzakiem.
  tip: Giętkie liście się nadają, suche się kruszą. Z okruchów będzie dobra przyprawa.
  easier: Potrzymaj patyk, żeby dziecko miało obie ręce do liścia.
  harder: Niech składa każdy liść i przebija obie połówki.
- id: 20604
  source: '97cfda96'
  title: Kraby z klamerek
  why: Dziecko skręca się i wyciąga, żeby dosięgnąć klamerki, a potem musi ją jeszcze ścisnąć.
  steps:
    - Jeśli dziecko się zgodzi, przypnij mu sześć klamerek do mankietów, brzegów ubrania i na plecach. Chwytaj tylko luźny materiał.
    - 'Przekaż mu wiadomość: oblazły je kraby.'
    - Wyjaśnij, że krab puszcza dopiero wtedy, gdy ściśnie się go za ogon.
    - Przy każdym zdjętym krabie zrzędź krabim głosem.
    - Stój spokojnie, gdy dziecko przypina wszystkie do twojego ubrania.
  tip: Sprawdź wcześniej klamerki i wybierz te z najsłabszą sprężynką.
  easier: Przypnij wszystkie kraby z przodu.
  harder: Wolno używać tylko kciuka i jednego palca.
- id: 20605
  source: 'dde1d21e'
  title: Papierowy fryzjer
  why: Wąski pasek odpada po jednym ciachnięciu, a od tego zaczyna się nauka cięcia.
  steps:
    - Narysuj twarz u dołu kartki, a papier nad nią podrzyj w długie kosmyki.
    - 'Usiądź obok dziecka i trzymaj klienta za brodę: „Proszę tylko podciąć końcówki”.'
    - Niech fryzjer tnie po kawałku, kosmyk po kosmyku.
    - Gawędź o wakacjach i niepokój się tym bardziej, im krótsze są włosy.
    - Gdy nic nie zostanie, uznaj, że jest cudownie.
  tip: Jeśli papier zagina się między ostrzami, sprawdź, czy kciuk dziecka jest na górze.
  easier: Napinaj każdy kosmyk, trzymając palce daleko od nożyczek.
  harder: Dziecko samo trzyma klienta i tnie wszystko równo.
- id: 20606
  source: 'ec4b1daa'
  title: Podłoga to lawa
  why: Długie kroki między miękkimi wyspami wymagają planu i pewnego lądowania.
  steps:
    - Rozłóż na dywanie, z dala od mebli, cztery lub pięć płaskich poduszek. Na ostatniej posadź pluszaka.
    - 'Dotknij podłogi i cofnij gwałtownie rękę: „Lawa!”.'
    - Niech dziecko przechodzi z wyspy na wyspę.
    - Na stopę, która wpadnie do lawy, wystarczy podmuchać.
    - Gdy dziecko zabiera pluszaka, przesuń trochę jedną wyspę, żeby droga powrotna była inna.
  tip: Dopasuj odstępy do kroku dziecka i sprawdź stopą, czy żadna poduszka się nie ślizga.
  easier: Niech wyspy się stykają.
  harder: Niech stanie na środkowej wyspie i utrzyma się chwilę na jednej nodze.
- id: 20607
  source: '7e22978f'
  title: Czerwone, zielone
  why: Żeby zatrzymać się w biegu, trzeba ugiąć kolana i mieć na to chwilę.
  steps:
    - Stań na otwartym trawniku, około dwudziestu kroków od dziecka.
    - 'Zawołaj: „Zielone!” i zakręć ręką. Dziecko rusza biegiem.'
    - 'Zawołaj: „Czerwone!” z uniesioną dłonią i niech hamuje z piskiem.'
    - Zmieniaj odstępy. Czasem zielone może trwać tylko sekundę.
    - Gdy dziecko do ciebie dobiegnie, samo zostaje sygnalizatorem.
  tip: Nie odsyłaj nikogo na start. Policzcie razem nadprogramowe kroki i spróbujcie zrobić ich mniej.
  easier: 'Przed każdym czerwonym wołaj: „Żółte”, żeby zdążyło zwolnić.'
  harder: Dawaj znaki tylko ręką.
- id: 20608
  source: '8c5fff45'
  title: Chwiejna korona
  why: To, co leży na głowie, od razu mówi dziecku, czy porusza się płynnie.
  steps:
    - Złóż ściereczkę w mały kwadrat i ukoronuj nią dziecko.
    - 'Poproś: niech Wasza Wysokość podejdzie do okna i pomacha ludowi.'
    - Poproś o królewski obrót, a potem o królewski siad na podłodze.
    - Ilekroć korona spadnie, przybiegnij w popłochu jak służba i włóż ją z powrotem.
    - Na koniec głęboki ukłon, po którym korona wpada dziecku w ręce.
  tip: Wskaż coś na wysokości oczu, na co można patrzeć. Korona spada właśnie wtedy, gdy próbuje się ją zobaczyć.
  easier: Złóż ściereczkę luźno, żeby trochę zwisała.
  harder: Niech wstanie z podłogi w koronie.
- id: 20609
  source: '0d8034cb'
  title: Złap i krok w tył
  why: Odległość rośnie i maleje, aż będzie dla dziecka w sam raz.
  steps:
    - Stańcie naprzeciw siebie, stopa przy stopie. Po prostu podaj dziecku dużą, miękką piłkę.
    - Po każdym złapaniu zrób mały krok w tył.
    - Gdy piłka upadnie, zrób krok do przodu.
    - Gdy się oddalisz, wołaj przez złożone dłonie, jak z innego kraju.
    - Na koniec zmierzcie krokami waszą największą odległość.
  tip: Rzucaj od dołu, celując w brzuch. Gdy piłka leci na wysokości twarzy, oczy same się zamykają.
  easier: Cofaj się tylko o pół buta.
  harder: Liczą się tylko chwyty, przy których piłka nie dotyka tułowia.
- id: 20610
  source: 'a7b3fa39'
  title: Flaming łowi ryby
  why: Czekając na dobry moment, dziecko stoi na jednej nodze dłużej niż przy liczeniu.
  steps:
    - 'Wyjaśnij, że flamingi łowią ryby tak: podnoszą jedną bosą stopę i zastygają.'
    - Gdy stopa jest w górze, podpływaj do dziecka dłonią po podłodze.
    - Jeśli stopa opadnie za wcześnie, czmychnij.
    - Jeśli nie, zatrzymaj się dokładnie pod nią i niech dziecko delikatnie ją na tobie postawi.
    - Zatrzepocz, poddaj się i wyślij rybę dla drugiej nogi.
  tip: Na początku dwie, trzy sekundy to długo, więc niech pierwsze ryby będą odważne.
  easier: Jedno skrzydło może opierać się o ścianę.
  harder: Niech ryba się waha, aż doliczysz do sześciu.
- id: 20611
  source: '623e2371'
  title: Rzeka wzbiera
  why: Coraz szersza przeszkoda pokazuje dziecku, ile dają w skoku ręce i kolana.
  steps:
    - Złóż ręcznik w wąski pas i połóż go na dywanie albo trawie.
    - Niech dziecko przeskoczy go z miejsca, obunóż.
    - 'Zabębnij palcami: „Padało całą noc!”. Rozłóż trochę ręcznik.'
    - Po każdej przeprawie znów pada.
    - Gdy dziecko w końcu wpadnie do wody, płynie do brzegu, a słońce osusza rzekę i znów jest wąska.
  tip: 'Naucz zamachu słowami: „Ręce w tył, kolana ugięte, lecimy”. Na twardej podłodze ręcznik się ślizga, więc tam się nie bawcie.'
  easier: Poszerzaj rzekę o dwa palce naraz.
  harder: Trzeba wylądować bez podpierania się rękami.
- id: 20613
  source: 'ee150e5a'
  title: Uciekający stolik
  why: Chodzenie na rękach i nogach brzuchem do góry to czworaki wywrócone na lewą stronę.
  steps:
    - Niech dziecko usiądzie, oprze ręce z tyłu i uniesie pupę. Jest stolikiem.
    - Postaw mu talerz na brzuchu i szykuj się do obiadu.
    - Odwróć na chwilę wzrok, a stolik niech ucieka jak rak.
    - 'Idź za nim i narzekaj: „Halo, ja jeszcze jem!”.'
    - Między daniami stolik może się złożyć i odpocząć.
  tip: Najłatwiej iść do tyłu. Po każdej ucieczce potrząśnijcie dłońmi, żeby rozluźnić nadgarstki.
  easier: Stolik może przysiadać między krokami.
  harder: Niech ucieka bokiem i nie zgubi talerza.
- id: 20614
  source: 'cb074817'
  title: Jajko zwiedza świat
  why: Łyżka musi zostać poziomo, choć cała reszta się wyciąga, kuca i skręca.
  steps:
    - Dziecko stoi w miejscu i trzyma drewnianą łyżkę z małą zwiniętą skarpetką. To jajko, które nigdy nie widziało świata.
    - 'Zapiszcz: „Pokaż mi swoje stopy!”. Dziecko kuca i opuszcza łyżkę, nie ruszając nogami z miejsca.'
    - Potem jajko chce zobaczyć sufit, a później to, co jest z tyłu.
    - Zachwycaj się każdym widokiem. Jeśli jajko spadnie, chichocze, aż wróci na łyżkę.
    - Po ostatniej atrakcji rozwiń skarpetkę i niech wykluje się kurczątko.
  tip: Kciuk położony wzdłuż trzonka, na wierzchu, nie pozwala łyżce się przekręcać.
  easier: Niech trzyma łyżkę oburącz, blisko jajka.
  harder: Niech przełoży łyżkę z jajkiem do drugiej ręki.
- id: 20615
  source: '6cf25bdf'
  title: Galopem do stajni
  why: W galopie jedna noga zawsze prowadzi, a to nadaje biegowi nowy, nierówny rytm.
  steps:
    - 'Poklep jedną nogę dziecka: „To pierwszy koń. Drugi nigdy go nie wyprzedza”.'
    - 'Spróbujcie powoli, ramię w ramię: krok tą nogą, a druga dostawia się z tyłu.'
    - Przyspieszajcie, aż zaczniecie podskakiwać. Kląskaj do rytmu.
    - 'Pogalopujcie do drzewa i zawołaj: „Prrr!”. Pora na siano i czyszczenie.'
    - W drodze do domu niech prowadzi druga noga.
  tip: Dzieci łapią to dużo szybciej, gdy biegną obok ciebie, niż gdy patrzą.
  easier: Zostańcie przy wolnym kroku z dosuwaniem nogi.
  harder: Galopujcie po okręgu, trzymając wodze na niby.
- id: 20616
  source: '2a759170'
  title: Piłka na smyczy
  why: Drobne, lekkie trącenia są trudniejsze niż jeden wielki wykop.
  steps:
    - Poproś dziecko, żeby nadało piłce imię. Teraz to szczeniak.
    - Ruszajcie przez trawnik. Dziecko popycha ją stopą.
    - Jeśli ucieknie do przodu, szczekaj co sił, aż dziecko ją dogoni.
    - Stańcie przy drzewie albo ławce, żeby mogła powęszyć.
    - Na koniec spaceru spuśćcie ją ze smyczy jednym potężnym kopnięciem.
  tip: W wyższej trawie pies jest dużo grzeczniejszy.
  easier: Niech dziecko idzie prosto, a ty idź obok i rób za płot.
  harder: Niech obejdzie z nią drzewo, używając obu nóg.
- id: 20617
  source: 'db3f1217'
  title: Posklejane łokcie
  why: Gdy dwie części ciała się skleją, dziecko musi wymyślić nowy sposób chodzenia.
  steps:
    - Posmaruj dziecku dłoń klejem na niby i niech przyciśnie ją do przeciwnego kolana.
    - Odejdź kilka kroków po pustej, miękkiej podłodze i poproś, żeby powoli do ciebie przyszło.
    - Gdy dotrze, odklej je z długim mlaśnięciem.
    - Sklej coś innego, na przykład oba kolana albo łokieć z udem.
    - Oddaj mu słoik z klejem. Teraz twoja kolej.
  tip: Zawsze zostaw co najmniej jedną wolną rękę, żeby było się czym podeprzeć.
  easier: Zacznijcie od dłoni przyklejonej do brzucha.
  harder: Przyklej dłoń do stopy.
- id: 20618
  source: '2f252432'
  title: Zupa z powietrza
  why: Nie trzeba nic chwytać, więc dziecko może myśleć tylko o tym, żeby podstawić miskę.
  steps:
    - Daj dziecku dużą miskę do obu rąk i stań dwa kroki dalej.
    - 'Zapowiedz składnik zupy: „Leci ziemniak!”.'
    - Rzuć zwiniętą skarpetkę łagodnym łukiem.
    - Potem lecą cebula, pietruszka i stary kalosz, za każdym razem trochę w bok.
    - Spróbuj zupy i niech dziecko odrzuci ci całą zawartość miski.
  tip: Złapane skarpetki zostawcie w misce. Dzięki nim następne nie wyskoczą.
  easier: Celuj prosto do miski.
  harder: Jedzenie trzeba łapać, a przed kaloszami się uchylać.
- id: 20621
  source: '7827992d'
  title: Małpie stopy
  why: Palce u nóg też umieją chwytać i puszczać, choć rzadko ktoś je o to prosi.
  steps:
    - Zdjęte skarpetki rzuć na podłogę i ogłoś, że to banany.
    - Usiądźcie jak dwie małpy, podpierając się z tyłu rękami.
    - Chwyć jednego banana palcami stopy i go podnieś.
    - Niech dziecko podniesie drugiego i poda ci do ręki albo do stopy.
    - Po każdej dostawie pohukujcie i drapcie się jak małpy.
  tip: Najłatwiej złapać cienką, zmiętą skarpetkę.
  easier: Można podnieść ją na wierzchu stopy.
  harder: Spróbujcie na stojąco, z jedną ręką na ścianie.
- id: 20622
  source: '5a23798d'
  title: Karuzela na siedząco
  why: Dziecko balansuje na pupie z uniesionymi stopami, a napędem są ręce.
  steps:
    - Usiądźcie na gładkiej podłodze, daleko od siebie i od mebli.
    - Ugnijcie kolana i unieście stopy tuż nad podłogę.
    - Odpychajcie się rękami, aż zrobicie pełny obrót.
    - Za każdym razem, gdy dziecko znów cię zobaczy, miej inną minę.
    - Po dwóch obrotach karuzela kręci się w drugą stronę.
  tip: Jeśli dziecko ciągle leci do tyłu, powiedz, żeby patrzyło na kolana.
  easier: Pięty mogą pomagać w odpychaniu.
  harder: Odepchnijcie się raz a mocno, obejmijcie kolana i zobaczcie, jak długo się kręci.
- id: 20625
  source: 'cc4c99b9'
  title: Trzymaj się drogi
  why: Żeby zmieścić się między dwiema liniami, kredka musi zwalniać na zakrętach.
  steps:
    - Narysuj krętą drogę szeroką na dwa palce, z domem na końcu.
    - Dorysuj na poboczach kilka owiec.
    - Niech dziecko jedzie kredką od startu, a ty rób za silnik.
    - Ilekroć zjedzie z drogi, becz z oburzeniem.
    - Niech przejedzie jeszcze raz innym kolorem. Może owce będą miały więcej spokoju.
  tip: Na krótkiej, grubej kredce nie mieści się pięść, więc pracę przejmują palce.
  easier: Narysuj szeroką drogę z jednym łagodnym zakrętem.
  harder: Dodaj wąski most i pętlę.
- id: 20627
  source: '844b4b5f'
  title: Żywa tyczka
  why: Dziecko zmienia kierunek w pełnym biegu, na znak, którego musi wypatrywać.
  steps:
    - Stań sztywno jak tyczka slalomowa na otwartym trawniku, dziesięć kroków od dziecka.
    - Niech biegnie prosto na ciebie.
    - Gdy będzie w połowie drogi, wyrzuć rękę w bok i pokaż, którędy ma cię minąć.
    - 'Kiedy przebiega, powiedz: „Szuuu!” i zadrżyj.'
    - Odwróć się do następnego biegu i nie zdradzaj, którą stronę wybierzesz.
  tip: Trzymaj rękę wysoko nad głową dziecka i unikajcie mokrej trawy.
  easier: Pokaż stronę jeszcze przed startem.
  harder: Dawaj znak później i niech obiega cię dookoła.
- id: 20629
  source: 'bb9252c3'
  title: Jaszczurka i jastrząb
  why: Przy czołganiu każdy łokieć pracuje w parze z przeciwnym kolanem.
  steps:
    - Niech dziecko położy się płasko po jednej stronie pokoju. Wybierzcie daleki kąt, który będzie jego kamieniem.
    - Wyjaśnij, że jesteś jastrzębiem krótkowidzem, który zauważa tylko sterczące pupy.
    - Machaj skrzydłami, a dziecko niech pełznie na brzuchu.
    - 'Jeśli pupa się uniesie, przyjrzyj się: „Czy to jaszczurka?”. Gdy opadnie, westchnij: „Tylko kłoda”.'
    - Kiedy dziecko dotrze do kamienia, zrób osłupiałą minę.
  tip: Długie rękawy chronią łokcie, a bosymi palcami lepiej się odpychać.
  easier: Przenieś kamień na odległość dwóch długości ciała.
  harder: Do domu trzeba pełznąć ogonem naprzód.
- id: 20630
  source: 'ec566f28'
  title: Skok do dzwonu
  why: Żeby sięgnąć w najwyższym punkcie skoku, ręka musi zgrać się z nogami.
  steps:
    - Poproś dziecko, żeby wyciągnęło rękę w górę, i zwieś dłoń tuż nad czubkami jego palców.
    - Powiedz, że w ten dzwon nikt nie uderzył od stu lat.
    - Gdy podskoczy i go dotknie, wydaj długie „Bammmm”.
    - Po każdym uderzeniu podnoś dzwon o szerokość palca.
    - Kiedy będzie już za wysoko, opuść go na trzy szybkie uderzenia na koniec.
  tip: Stań z boku, żeby dziecko nie lądowało ci na stopach.
  easier: Zawieś dzwon tak, żeby prawie wystarczało stanąć na palcach.
  harder: Niech uderza obiema rękami naraz.
- id: 20631
  source: '28926496'
  title: W torbie kangura
  why: Pasażer między kolanami sprawia, że obie nogi skaczą jak jedna.
  steps:
    - Wsuń dziecku między kolana małego pluszaka. To kangurzątko.
    - 'Niech zapiszczy: „Zabierz mnie do drzwi!”.'
    - Dziecko kica tam małymi skokami, a maluchowi trzęsie się głos.
    - Jeśli wypadnie, trzeba stanąć i włożyć go z powrotem.
    - Na miejscu okazuje się, że kangurzątko chce gdzie indziej.
  tip: Najlepiej trzyma się tuż nad kolanami. Pięć czy sześć skoków to już niezła wyprawa.
  easier: Wolno dreptać.
  harder: Niech spróbuje dotrzeć mniejszą liczbą dłuższych skoków.
- id: 20634
  source: '3a00642c'
  title: Stopa na piłce
  why: Zatrzymanie piłki podeszwą to stanie na jednej nodze, i to na czas.
  steps:
    - 'Pokaż dziecku mistrzowską pozę: jedna stopa lekko na piłce, ręce na biodrach.'
    - Poturlaj do niego piłkę powoli, z odległości kilku kroków.
    - Dziecko zatrzymuje ją lekkim dotknięciem podeszwy, z ciężarem ciała na drugiej nodze, i staje w pozie.
    - 'Zrób zdjęcie palcami: „Pstryk!”.'
    - Niech odkopnie piłkę do następnego ujęcia.
  tip: Bawcie się na trawie. Powiedz, że piłka to jajko, którego nie wolno zgnieść.
  easier: Pięta zostaje na ziemi, a piłka wtacza się pod uniesione palce.
  harder: Guzdraj się z aparatem, żeby poza musiała potrwać.
- id: 20635
  source: '6f3640bf'
  title: Górki i studnie
  why: Podbiec, kucnąć i zgrabnie odwrócić kubek wcale nie jest łatwo w pośpiechu.
  steps:
    - Rozstaw na pustej podłodze osiem kubków, połowę dnem do góry.
    - Powiedz, że ty lubisz studnie, otwarte do nieba. Dziecko woli górki.
    - Na „Start!” każdy odwraca jak najwięcej kubków przeciwnika.
    - Odliczaj głośno od dwudziestu w dół.
    - Stop! Sprawdźcie, czy więcej jest górek, czy studni, i zamieńcie się rolami.
  tip: Graj na kolanach. To wyrównuje szanse i chroni przed zderzeniem głowami.
  easier: Przy dziesięciu przestań odwracać swoje.
  harder: Używajcie tylko jednej ręki i rozstawcie kubki szerzej.
- id: 20636
  source: '9631c63a'
  title: Bzycząca obręcz
  why: Żeby przejść bez dotknięcia, trzeba pilnować rąk i nóg, nawet tych z tyłu.
  steps:
    - Usiądź z jedną nogą wyciągniętą na podłodze i sięgnij do niej ręką wygiętą w łuk, tak żeby powstała duża obręcz.
    - Uprzedź dziecko, że ta obręcz bzyczy.
    - Niech przechodzi ostrożnie, kawałek po kawałku.
    - Przy każdym muśnięciu rób ciche „Bzzz”.
    - Po bezgłośnym przejściu trochę zmniejsz obręcz.
  tip: Jeśli stopa zahaczy, od razu otwórz obręcz, żeby nikt się nie potknął.
  easier: Trzymaj dłoń wysoko nad nogą.
  harder: Niech przechodzi nogami naprzód.
- id: 20637
  source: '0d734f02'
  title: Po same brzegi
  why: Woda zdradza każde szarpnięcie, więc dziecko szuka najpłynniejszego kroku.
  steps:
    - Wypatrzcie spragnione drzewo albo roślinę jakieś dziesięć kroków od was.
    - Daj dziecku kubek napełniony prawie po brzegi.
    - Skradaj się obok, gdy go niesie.
    - Niech wyleje to, co zostało, a ty głośno łykaj za drzewo.
    - Wróćcie po śladach kropel i spróbujcie następnym razem zostawić ich mniej.
  tip: Najlepszy jest sztywny kubek, bo z miękkiego woda wylewa się przy ściśnięciu.
  easier: Pół kubka, trzymanego oburącz.
  harder: Po jednym kubku w każdej ręce.
- id: 20639
  source: '30a0f314'
  title: Gąsienica z listem
  why: Jeden koniec ciała musi czekać, gdy drugi się rusza.
  steps:
    - Niech dziecko się schyli i oprze dłonie o podłogę przy stopach.
    - 'Powiedz: „Ręce wychodzą” i niech idą do przodu, aż ciało się wydłuży.'
    - 'Zawołaj za stopy: „Czekajcie na nas!” i niech drobią za rękami.'
    - Powtarzajcie, aż gąsienica dotrze do ciebie z listem na niby.
    - Przeczytaj go na głos i wyślij odpowiedź pod przeciwną ścianę.
  tip: Kolana mogą być ugięte. Jeśli brzuch opada, ręce zaszły za daleko.
  easier: Niech zaczyna z czworaków.
  harder: Niech pierwsze ruszą stopy, a gąsienica idzie do tyłu.
- id: 20641
  source: '9690c6ac'
  title: Rekin między wyspami
  why: Dziecko wybiera moment i trasę, a gdy wejdziesz mu w drogę, zmienia plan.
  steps:
    - Wybierzcie na trawniku trzy bezpieczne bazy, na przykład dwa drzewa i ławkę.
    - Krąż między nimi z dłonią na głowie. To płetwa.
    - Dziecko przebiega do innej bazy, kiedy się odważy.
    - Przecinaj mu drogę, żeby musiało skręcić albo zawrócić.
    - Złapany pływak dostaje lekkie klepnięcie płetwą i płynie dalej.
  tip: Bądź rekinem uśmiechniętym i gapowatym. Jeśli to wciąż za dużo, bądź kaczką.
  easier: Ucinaj sobie długie drzemki, stojąc tyłem.
  harder: Niech spróbuje odwiedzić wszystkie trzy bazy bez odpoczynku.
- id: 20642
  source: 'f4e62466'
  title: Piłka do nieba
  why: Dziecko odkrywa, że im mocniej rzuci w dół, tym wyżej piłka poleci.
  steps:
    - Na twardym podłożu, z dala od ulicy, niech dziecko upuści lekką, skoczną piłkę.
    - 'Pokaż na sobie, dokąd doskoczyła: „Tylko do kolana”.'
    - Niech uniesie ją nad głowę i ciśnie w punkt o duży krok przed swoimi stopami.
    - 'Ogłaszaj każdy nowy rekord: do brzucha, do brody, aż ponad twoją głowę.'
    - Niech dogoni piłkę i zagarnie ją obiema rękami.
  tip: Za każdym razem pokazuj ten punkt. Piłka rzucona pod nogi wraca prosto w nos.
  easier: Uklęknij, żeby piłce łatwiej było cię przerosnąć.
  harder: Zamów odbicie dokładnie do twojego biodra.
- id: 20643
  source: '7ce98b41'
  title: Jesteś moją piłeczką
  why: Każde lądowanie musi stać się początkiem następnego skoku.
  steps:
    - Dziecko leży płasko na podłodze. Pompuj je, aż stanie na nogach.
    - Klep powietrze nad jego głową, żeby zaczęło się odbijać.
    - Szybkie klepanie to małe podskoki, wolne to duże.
    - Idź przed siebie, a piłeczka niech skacze z tobą.
    - Nagle słychać syk. Patrz, jak piłeczka znów opada na podłogę.
  tip: Przebij piłkę po jakichś dziesięciu podskokach, zanim zrobią to za ciebie zmęczone nogi.
  easier: Rób przerwy między klepnięciami.
  harder: Kozłuj do tyłu i za róg.
- id: 20645
  source: '637a40b3'
  title: Strąć górny kubek
  why: Cel na wysokości piersi zachęca do prawdziwego rzutu znad ramienia, z wykrokiem.
  steps:
    - Niech dziecko ustawi na siedzisku krzesła piramidę z trzech kubków.
    - 'Zawołaj jak w wesołym miasteczku: „Trzy rzuty! Nagrody czekają!” i wręcz zwinięte skarpetki.'
    - Z odległości trzech kroków dziecko jedną ręką wskazuje kubki, a drugą rzuca.
    - Za każde trafienie przyznaj ogromną, niewidzialną nagrodę.
    - Nagroda główna jest za strącenie tylko górnego kubka.
  tip: Z przodu powinna być noga po stronie wskazującej ręki. Dotknij jej dla przypomnienia.
  easier: Ustawcie sześć kubków, cel będzie szerszy.
  harder: Przy rzucie niech zrobi tą nogą krok do przodu.
- id: 20647
  source: '4937f886'
  title: Gałąź czy fala?
  why: 'Dziecko ma sekundę, żeby wybrać: w górę czy w dół.'
  steps:
    - Uklęknij przodem do dziecka, tak daleko, żeby nie dosięgać go ręką. Ono stoi na desce surfingowej.
    - 'Machnij ręką na wysokości głowy, wołając: „Gałąź!”. Dziecko się schyla.'
    - 'Machnij nad podłogą, wołając: „Fala!”. Dziecko podskakuje.'
    - Mieszaj jedno z drugim, na początku powoli.
    - Pomyłka to plusk, kilka ruchów w wodzie i powrót na deskę.
  tip: Bierz szeroki zamach, żeby dziecko widziało, co nadciąga.
  easier: Rób oba ruchy równo na zmianę.
  harder: Przestań wołać i puść dwie fale z rzędu.
- id: 20649
  source: 'd46815d6'
  title: Palce na równoważni
  why: Dwa palce stawiają kroki na zmianę, a reszta zostaje schowana.
  steps:
    - Pomóż dziecku postawić dwa palce jak nogi. Pozostałe może docisnąć drugą ręką.
    - Wyciągnij przedramię. To równoważnia.
    - Komentuj ściszonym głosem, jak gimnastyczka idzie od łokcia do nadgarstka.
    - Poproś o wysoki wymach, przyklęk i stanie na jednej nodze.
    - Na koniec wielki zeskok na drugą dłoń dziecka. Wystaw notę.
  tip: Jeśli palce suną razem, powiedz, że chcesz usłyszeć każdy krok.
  easier: Niech idą wszystkie palce, jako pająk cyrkowiec.
  harder: Cały układ tyłem albo drugą ręką.
- id: 20650
  source: 'ef6f57a4'
  title: Tandem stopa w stopę
  why: Jedna noga pcha, a druga ustępuje, jak na prawdziwych pedałach.
  steps:
    - Usiądź, podpierając się z tyłu rękami. Dziecko leży przed tobą i opiera stopy o twoje.
    - Unieście razem stopy i niech dziecko zacznie kręcić pedałami.
    - Zapowiedz górkę i stawiaj lekki opór, żeby musiało się napracować.
    - Z górki jedźcie luźno i szybko.
    - 'Zawołaj: „Hamulce!” i naciskajcie, aż wszystko stanie.'
  tip: Nogi dziecka są o połowę krótsze od twoich, więc kręć maleńkie kółka.
  easier: Niech pedałami będą twoje dłonie.
  harder: Wyjedźcie z parkingu, pedałując do tyłu.
- id: 20652
  source: '2bdd7cce'
  title: Lot superbohatera
  why: Przy unoszeniu rąk i nóg z podłogi pracuje cały tył ciała.
  steps:
    - Niech dziecko położy się na brzuchu z rękami wyciągniętymi przed siebie.
    - 'Zrób przegląd: stukaj po kolei w każdą rękę i nogę, a ono niech je unosi.'
    - Odliczaj do startu. Wtedy wszystkie cztery idą w górę naraz.
    - Szum jak wiatr i opowiadaj, co widać w dole.
    - Po jakichś pięciu sekundach wylądujcie na dachu. Zapytaj, kogo teraz trzeba uratować.
  tip: Poproś dziecko, żeby mówiło, co widzi. Kto mówi, ten swobodnie oddycha.
  easier: Niech lecą same ręce.
  harder: Niech przechyli się na bok, żeby ominąć wieżę.
- id: 20653
  source: '0e119a21'
  title: Na orbicie brzucha
  why: Ręce muszą się odnaleźć tam, gdzie oczy nie pomogą.
  steps:
    - Zwiń parę skarpetek i powiedz dziecku, że to rakieta, a ono jest planetą.
    - Niech poprowadzi ją bokiem za plecy.
    - 'Gdy druga ręka jej szuka, zatrzeszcz: „Brak łączności!”.'
    - Kiedy rakieta wyleci z przodu, wiwatuj jak całe centrum kontroli lotów.
    - Po trzech okrążeniach spróbujcie jednego wokół kolan.
  tip: Jeśli planeta też się obraca, oprzyj lekko palce stóp o jej stopy.
  easier: Niech dziecko usiądzie i prowadzi rakietę wokół siebie po podłodze.
  harder: Na każde twoje piknięcie rakieta zawraca.
- id: 20654
  source: '54e6fdf4'
  title: Goń gąskę
  why: Dziecko musi nadążyć, stanąć i nadstawić ręce, a wszystko w samą porę.
  steps:
    - Na równym trawniku wsuń sobie miękką piłkę pod pachę. Jesteś gęsią, która znosi jajka byle gdzie, a dziecko prowadzi gospodarstwo.
    - Człap zakolami, a ono niech spieszy za tobą.
    - Stań, ugnij kolana i zagęgaj trzy razy, coraz głośniej. Dziecko w tym czasie podstawia ręce pod jajko.
    - Przy trzecim gęgnięciu unieś skrzydło i upuść piłkę.
    - Złapane jajko jedzie na targ, a z upuszczonego będzie jajecznica. Wsuń je z powrotem i ruszaj dalej.
  tip: Kucnij tak, żeby piłka była niżej niż broda dziecka. Wpadnie mu wtedy w ręce, a nie na twarz.
  easier: Gęgaj, aż jego ręce będą prawie dotykać piłki.
  harder: Gęgnij tylko raz albo zrób fałszywy alarm i pędź dalej.
- id: 20655
  source: 'df23e66e'
  title: Po kłodzie przez rzekę
  why: Na miękkiej, okrągłej kładce stopy cały czas pracują, zwłaszcza przy kucaniu.
  steps:
    - Zwiń ręcznik kąpielowy w długi wałek i połóż go na dywanie.
    - Wstaw do rzeki dwa zwierzątka, po jednym z każdej strony, tak żeby dało się ich dosięgnąć z kłody.
    - Niech dziecko ostrożnie idzie po niej boso.
    - Przy każdym zwierzątku ugina kolana, wyławia je i znów się prostuje.
    - Czekaj na drugim brzegu i odbierz ociekających pasażerów.
  tip: Bokiem idzie się pewniej i dobrze od tego zacząć.
  easier: Złóż ręcznik w płaską deskę.
  harder: Niech zawróci na środku i odniesie zwierzątka na start.
- id: 20656
  source: '03b6d588'
  title: Kręgle tyłem
  why: Gdy celuje się spomiędzy własnych kolan, zwykłe turlanie znów jest nowością.
  steps:
    - Postaw na podłodze pudełko po płatkach i ustaw dziecko trzy kroki dalej, tyłem do niego.
    - 'Niech pudełko rzuci: „Nic mi nie grozi. Nawet na mnie nie patrzy”.'
    - Dziecko staje w rozkroku, pochyla się i celuje.
    - Obiema rękami pcha piłkę do tyłu, między nogami.
    - Niech pudełko pada w wielkim zdumieniu.
  tip: Między strzałami niech dziecko się wyprostuje i pójdzie po piłkę, żeby nie trzymało długo głowy w dole.
  easier: Ustaw w rzędzie dwa albo trzy pudełka.
  harder: Obróć pudełko wąskim bokiem do dziecka.
