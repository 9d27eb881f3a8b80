- id: 10101
  source: 'bff35691'
  title: Powolne paski
  why: Wyrazisty wzór z bliska to jedna z niewielu rzeczy, które noworodek dobrze widzi.
  steps:
    - Połóż dziecko na plecach na podłodze i naciągnij na dłoń swoją najbardziej pasiastą albo najciemniejszą skarpetkę.
    - Trzymaj ją nieruchomo na długość przedramienia od twarzy dziecka, aż zatrzyma na niej wzrok.
    - Bardzo powoli rozsuń palce, żeby wzór się rozciągnął, a potem pozwól mu się skurczyć.
    - Gdy dziecko przestanie się wpatrywać, obróć nadgarstek, żeby paski biegły inaczej, i zobacz, czy znów spojrzy.
  tip: Zmarszczone czoło i nieruchome nóżki zwykle oznaczają wielkie zaciekawienie. Odwrócona główka znaczy „dość”.
  easier: Trzymaj skarpetkę całkiem nieruchomo na tle gładkiej ściany.
  harder: Pokaż obok gołą dłoń i zobacz, na co dziecko patrzy dłużej.
- id: 10102
  source: '075c3ab9'
  title: Od uda po paluszki
  why: Dzięki jednemu niespiesznemu, powtarzanemu ruchowi dziecko czuje, dokąd sięgają jego nóżki.
  steps:
    - W ciepłym pokoju połóż dziecko z gołymi nóżkami na plecach na podłodze.
    - 'Potrzyj dłonie tak, żeby to widziało, i zapytaj: „Zaczynamy?”.'
    - Obejmij miękko jedno udo i zsuń dłoń aż do paluszków, wzdychając przez cały ten ruch.
    - Zaraz za nią prowadź drugą dłoń, tak żeby jedna zawsze dotykała dziecka.
    - Po sześciu ruchach potrzymaj chwilę stópkę i przejdź do drugiej nóżki.
  tip: Muskanie potrafi drażnić. Naciskaj tak, jak przy wygładzaniu kartki.
  easier: Po prostu potrzymaj obie stópki przez ubranko.
  harder: Na koniec zatocz kciukiem kółka na każdej podeszwie.
- id: 10103
  source: 'f522d9b8'
  title: Trzy fale
  why: Kołysanie w każdą stronę czuje się inaczej i nawet zupełne maleństwa mają swoje ulubione.
  steps:
    - Stań z dzieckiem przytulonym do piersi, jedną dłonią podtrzymując mu główkę i kark.
    - Kołysz się na boki przez pięć wolnych oddechów, a potem znieruchomiej.
    - Wysuń jedną stopę i kołysz się w przód i w tył. Znów znieruchomiej.
    - Uginaj i prostuj kolana, płynnie jak morska fala.
    - Wróć do tej fali, przy której dziecko najbardziej się rozluźniło.
  tip: Odpowiedź często przychodzi w przerwie. Jeśli dziecko wierci się, gdy przestajesz, to głosuje właśnie na tę falę.
  easier: Spróbuj tylko jednego kierunku, na siedząco.
  harder: Połącz dwie fale w powolną ósemkę.
- id: 10104
  source: '9d235d08'
  title: Skrob, puk, szur
  why: Niemowlę przestaje zwracać uwagę na powtarzany dźwięk i ożywia się, gdy ten się zmienia. Możesz to zobaczyć na własne oczy.
  steps:
    - W cichym pokoju uklęknij przy dziecku i trzymaj tekturę na wyciągnięcie ręki od niego.
    - Skrob ją cicho paznokciami, krótkimi seriami, aż dziecko straci zainteresowanie.
    - Zrób przerwę, a potem postukaj czubkiem palca. Wypatruj mrugnięcia albo szeroko otwartych oczu.
    - Gdy i stukanie spowszednieje, poszuraj po tekturze całą dłonią.
  tip: Dziecko, które ssie piąstkę, często przestaje, żeby posłuchać.
  easier: Zostań przy skrobaniu i ciszy.
  harder: Nowy dźwięk wydaj z drugiej strony dziecka.
- id: 10105
  source: '86ec2744'
  title: Pod dachem z liści
  why: Ciemne gałęzie na jasnym niebie to ogromny obraz, który powoli się zmienia.
  steps:
    - Zanieś dziecko w pełny cień drzewa, tak żeby słońce było za pniem.
    - Trzymaj je buzią do góry, z główką w zgięciu łokcia.
    - 'Też popatrz w górę i milcz, aż poruszą się liście. Wtedy szepnij: „Idzie wiatr”.'
    - Jeśli nie wieje, pokołysz się lekko, żeby gałęzie zdawały się przesuwać.
  tip: Gołe zimowe gałązki przykuwają wzrok tak samo jak liście.
  easier: Stań przy żywopłocie, gdzie światło mniej razi.
  harder: Przejdź pod inne drzewo i zobacz, na które dziecko patrzy dłużej.
- id: 10106
  source: '00fb1a96'
  title: Ja też to słyszę
  why: Zwykłe domowe stuki i bulgoty to same nowości, a najlepiej poznawać je w twoich ramionach.
  steps:
    - Chodź po domu z dzieckiem opartym na ramieniu, podtrzymując mu główkę.
    - Gdy zamkną się drzwi albo zabulgocze rura, przystań i wyczuj, czy dziecko drgnęło albo znieruchomiało.
    - 'Mruknij: „Ja też to słyszę. To były drzwi”.'
    - Obróć się tak, żeby patrzyło w stronę dźwięku, i kołysz się dalej aż do następnego.
  tip: Nie musisz hałasować. Wyłącz to, co gada w tle, a dźwięków znajdzie się mnóstwo.
  easier: Usiądź w jednym miejscu i niech dźwięki same do was przyjdą.
  harder: Zanim się obrócisz, zobacz, czy dziecko zacznie szukać wzrokiem.
- id: 10107
  source: '25b9a5c0'
  title: Ciepły deszczyk na stópki
  why: Strużka wody wskazuje dziecku za każdym razem jeden mały kawałek skóry.
  steps:
    - W płytkiej, letniej kąpieli przez cały czas trzymaj jedną rękę pod główką i barkami dziecka.
    - 'Nabierz wody wolną dłonią, powiedz: „Pada na paluszki” i pozwól jej tam spłynąć.'
    - Poczekaj, aż paluszki się rozsuną albo podkulą.
    - Przenieś deszczyk na kolana, potem na brzuszek, trzymając się z dala od twarzy.
  tip: Lej tuż nad skórą, żeby woda spadała ciepła i nie pryskała.
  easier: Niech pada tylko na stópki.
  harder: Zatrzymaj pełną dłoń i zobacz, czy dziecko upomni się kopnięciem.
- id: 10108
  source: '8f7e0ed9'
  title: Recenzja dziąsłami
  needs: podnosi rączki do buzi
  why: Usta i dziąsła mówią niemowlęciu o fakturze więcej, niż na razie potrafią palce.
  steps:
    - Zmocz róg czystej myjki chłodną wodą i mocno go wyciśnij.
    - Trzymaj dziecko pionowo na kolanach i nie puszczaj myjki, gdy wkłada do buzi suchy róg.
    - 'Patrz na jego minę i mów, co z niej czytasz: „Puchate. Trochę nudne”.'
    - Podsuń chłodny, wilgotny róg i zobacz, co ono na to.
    - Odłóż myjkę i daj do spróbowania gładką grzechotkę.
  tip: Wzdrygnięcie to często tylko zaskoczenie. Zobacz, czy dziecko wróci po więcej.
  easier: Przytrzymuj każdą rzecz, gdy dziecko ma ją w rączce.
  harder: Podsuń myjkę i grzechotkę naraz, do wyboru.
- id: 10109
  source: '4094ef93'
  title: Kłębuszek i rozgwiazda
  why: Otulane i puszczane, dziecko poznaje różnicę między zwinięciem a wyciągnięciem.
  steps:
    - Po przewinięciu niech dziecko poleży jeszcze na plecach na podłodze.
    - Jedną ciepłą dłonią obejmij jego stópki, a drugą połóż lekko na rączkach.
    - 'Powiedz niskim głosem: „Kłębuszek” i zostań tak przez trzy oddechy, ustępując przy każdym pchnięciu.'
    - 'Powolutku zabierz dłonie i patrz, jak rączki i nóżki się rozkładają: „Rozgwiazda!”.'
  tip: Odrywaj palec po palcu, bo nagłe puszczenie może przestraszyć.
  easier: Obejmij tylko stópki.
  harder: Zostaw dłoń tuż za paluszkami, żeby nóżki znalazły ją przy przeciąganiu.
- id: 10111
  source: 'f3af2e85'
  title: Maleńki wietrzyk
  why: Powiew to dotyk, którego nie widać, i dlatego jest taki ciekawy.
  steps:
    - Uklęknij nad dzieckiem leżącym na podłodze i nadmij policzki.
    - Wypuść powietrze cienkim, łagodnym strumieniem na wnętrze jego dłoni.
    - 'Popatrz, co zrobią paluszki, i powiedz: „To była twoja rączka”.'
    - Nadmij się znowu i odwiedź stópkę, a potem brzuszek. Omijaj twarz.
  tip: Po kilku razach dziecko może się wiercić na sam widok okrągłych policzków, więc potrzymaj je tak chwilę.
  easier: Zamiast dmuchać, chuchnij ciepło na skórę.
  harder: Niech wietrzyk powędruje od ramienia po czubki palców.
