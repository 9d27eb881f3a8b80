- id: 20101
  source: 'f9293f6b'
  title: Punkt widokowy
  why: Twoja twarz to dla maleństwa najlepszy powód, żeby dźwignąć ciężką główkę.
  steps:
    - Gdy ani tobie, ani dziecku nie chce się spać, usiądź na podłodze i oprzyj się o ścianę, mocno odchylając się do tyłu.
    - Połóż sobie dziecko brzuszkiem na piersi, z odsłoniętym nosem i buzią. Jedną dłoń trzymaj pod pupą, drugą za łopatkami, żeby w każdej chwili podeprzeć główkę.
    - 'Zawołaj cicho: „Halo, jest tam kto? Co widać?”.'
    - 'Jeśli główka się uniesie, opisz widoki: „O, broda! I nos!”.'
    - Pozwól dziecku opaść i odpocząć z główką zwróconą na bok.
  tip: Sekunda czy dwie to już cała runda. Jeśli ciebie albo dziecko zacznie morzyć sen, skończ zabawę i połóż je na plecach w jego własnym, pustym łóżeczku.
  easier: Usiądź prawie prosto, będzie mniej do dźwigania.
  harder: Połóż się płasko na podłodze, trzymaj dziecko obiema rękami i wsuń mu łokcie pod barki.
- id: 20102
  source: '33fd57ff'
  title: Rowerkiem po bułki
  why: Na krótkiej przejażdżce z twoją pomocą dziecko czuje, jak każda nóżka zgina się i prostuje, a potem próbuje po swojemu.
  steps:
    - Po przewinięciu, gdy dziecko leży na plecach na podłodze, obejmij luźno dłońmi jego łydki.
    - 'Pedałuj powoli, tylko na tyle, na ile nóżki same pozwalają: „Jedziemy pod górkę”.'
    - Z górki pedałuj trochę żwawiej.
    - 'Powiedz: „Dzyń, dzyń, jesteśmy!” i otwórz dłonie.'
    - Popatrz, jak nóżki jadą dalej same, a potem wracajcie do domu.
  tip: Małe kolanka nie prostują się do końca. Jeśli nóżka stawia opór, daj jej wygrać.
  easier: Podłóż dłonie pod stópki i podążaj za ich ruchem.
  harder: Stań w połowie górki i poczekaj, aż kopnięcie znów wprawi rower w ruch.
- id: 20103
  source: '633c6a2b'
  title: Co masz w piąstce?
  why: Rączki maleństwa są prawie cały dzień zaciśnięte, a lekki dotyk zachęca paluszki, żeby się rozchyliły.
  steps:
    - Weź dziecko w ramiona, podtrzymując główkę. Jedną rączkę zostaw wolną.
    - 'Szepnij: „Co tam chowasz?”.'
    - Pogłaszcz kilka razy wierzch piąstki, od nadgarstka do kostek, i poczekaj.
    - Gdy paluszki się rozluźnią, zajrzyj do środka i zachwyć się skarbem, nawet jeśli nic tam nie ma.
    - Pozwól rączce się zamknąć i zapukaj do drugiej.
  tip: Dotknięta od środka dłoń zaciska się mocniej, więc głaszcz tylko wierzch. Rączki są najluźniejsze po karmieniu.
  easier: Głaszcz całą rękę z góry na dół i po prostu obserwuj dłoń.
  harder: Zanim dłoń się zamknie, przesuń nią po swoim policzku.
- id: 20104
  source: '3be2ac86'
  title: Peryskop w górę
  why: W pionie, w twoich objęciach, najłagodniej ćwiczy się trzymanie chwiejnej główki.
  steps:
    - Usiądź plecami do zacienionego okna i oprzyj dziecko wysoko na ramieniu.
    - Jedną dłonią cały czas osłaniaj od tyłu jego główkę i kark.
    - 'Gdy poczujesz, że główka się unosi, mruknij: „Peryskop w górę” i podążaj za nią dłonią, ledwie jej dotykając.'
    - Dopóki dziecko się rozgląda, pikaj cicho jak łódź podwodna.
    - 'Gdy się zmęczy, powiedz: „Peryskop w dół” i oprzyj jego policzek na swoim ramieniu, z odsłoniętym nosem i buzią.'
  tip: Główka opada nagle, więc uważaj, żeby nie trafiła na twoją brodę ani obojczyk.
  easier: Odchyl się lekko i przez cały czas w pełni podtrzymuj główkę.
  harder: Gdy dziecko trzyma już główkę pewnie, powoli obracaj ramiona, żeby zmienić widok.
- id: 20106
  source: 'f03ec726'
  title: Rączko, poznaj rączkę
  why: Na boku obie rączki się spotykają, a stamtąd już bardzo blisko do buzi.
  steps:
    - Gdy dziecko jest rozbudzone, połóż je na boku na podłodze i podeprzyj mu plecy dłonią.
    - Delikatnie przesuń obie ręce do przodu, aż dłonie się zetkną.
    - 'Przedstaw je sobie: „Lewa, to jest Prawa. Zdaje się, że mieszkacie po sąsiedzku”.'
    - Niech paluszki się splotą i powędrują do buzi na małe ssanie.
    - Spróbuj na drugim boku, a na koniec połóż dziecko na plecach.
  tip: Najpierw podwiń długie rękawki. Gdy górne kolanko jest zgięte do przodu, dziecko leży stabilniej.
  easier: Ułóż dziecko w ramionach tak, żeby jego barki się zaokrągliły, a dłonie spotkały na piersi.
  harder: Zacznij na plecach i poczekaj, aż rączki same się odnajdą.
- id: 20107
  source: '56608c11'
  title: Szeleszczące kopniaki
  why: Gdy tuż za paluszkami coś szeleści, zwykłe wiercenie się zmienia w długie, mocne kopnięcia.
  steps:
    - Zgnieć duży arkusz papieru i rozłóż go, żeby brzegi zmiękły.
    - Połóż bose dziecko na plecach i przyłóż mu środek arkusza do stóp.
    - 'Nie ruszaj się, aż papier zaszeleści od kopnięcia: „To twoja sprawka?”.'
    - Przesuń papier w stronę spokojniejszej stópki, żeby obie mogły spróbować.
  tip: Po pierwszym szeleście dzieci często zamierają. Słuchają, a następny kopniak jest już w drodze.
  easier: Na początek muśnij papierem pięty.
  harder: Trzymaj arkusz trochę wyżej, żeby nóżki musiały się unieść.
- id: 20108
  source: '03b5ca3b'
  title: Pac w misia
  why: Zanim dziecko zacznie celnie sięgać, macha na oślep, a ten miś docenia każde trafienie.
  steps:
    - Gdy dziecko leży na plecach, trzymaj małego pluszaka nad jego klatką piersiową, w zasięgu rączek.
    - Ustaw go tam, gdzie rączki i tak zwykle machają.
    - Przy najlżejszym dotknięciu niech odleci, wirując, z cichym „Ojojoj!”.
    - Sprowadź go, lekko oszołomionego, w to samo miejsce na kolejną rundę.
  tip: Trzymaj go nad żebrami. Zabawkę nad oczami trudno zobaczyć, a jeszcze trudniej trafić.
  easier: Opuść misia tak, żeby łapką muskał piąstkę.
  harder: Niech miś zawiśnie bliżej rączki, której dziecko rzadziej używa.
- id: 20110
  source: '5b09e4e0'
  title: Bar Pod Łokciem
  needs: unosi głowę, leżąc na brzuchu
  why: Podparte na przedramionach dziecko więcej widzi, a z czasem zyskuje też wolną rękę.
  steps:
    - Połóż dziecko na brzuchu na podłodze, na stabilnym podłożu, i wsuń mu łokcie pod barki.
    - 'Połóż się naprzeciwko: „Łokcie na stół, bardzo proszę. U nas tak wypada”.'
    - Podaj na dłoni pluszaka jako danie dnia, dokładnie na wysokości oczu.
    - Unieś go odrobinę, a potem połóż tam, gdzie rączka może go trącić.
    - Na deser podaj grzechotkę. Zamknij bar, gdy gościowi zacznie opadać głowa.
  tip: Dłoń położona na pupie przenosi ciężar do tyłu i łatwiej wtedy unieść klatkę piersiową.
  easier: Wsuń dziecku przedramię pod klatkę piersiową.
  harder: Podawaj z boku, żeby oparło się na jednym łokciu.
- id: 20111
  source: 'e16e6344'
  title: Dzień dobry, stópki
  needs: unosi nogi, leżąc na plecach
  why: Żeby złapać stopę, trzeba się jednocześnie zwinąć i sięgnąć.
  steps:
    - Połóż dziecko z gołymi nóżkami na plecach na podłodze.
    - Wsuń dłoń pod pupę i unieś ją tylko tyle, żeby dziecko zobaczyło swoje stopy.
    - 'Pomachaj jedną stópką i odezwij się za nią cienkim głosikiem: „Hop, hop! Tu jestem!”.'
    - 'Poczekaj, aż rączki ruszą w pogoń. Gdy ją chwycą, piśnij: „Masz mnie!”.'
    - Opuść pupę i daj dziecku odpocząć, zanim zawoła druga stópka.
  tip: Bez pieluszki łatwiej się zwinąć. Po karmieniu trochę odczekaj, bo ta pozycja uciska brzuszek.
  easier: Niech woła kolanko, bo kolana dają się złapać najwcześniej.
  harder: Zabierz dłoń i zobacz, czy dziecko złapie obie stopy naraz.
- id: 20112
  source: 'f4b77c1c'
  title: Leniwy naleśnik
  needs: podpiera się na przedramionach
  why: Obrót zaczyna się od spojrzenia przez ramię, a reszta ciała idzie za wzrokiem.
  steps:
    - Połóż dziecko na brzuchu na dywaniku, z jednym łokciem blisko ciała.
    - Przyciągnij jego wzrok grzechotką i prowadź ją powoli w górę, za przeciwne ramię.
    - 'Gdy zacznie się przechylać, powiedz: „Z tej strony już prawie rumiany”.'
    - Wolną rękę trzymaj w pogotowiu, żeby główka miękko wylądowała.
    - Przywitaj dziecko na plecach wesołym „Fik!” i daj mu grzechotkę.
  tip: Pierwsze obroty potrafią zaskoczyć. Uśmiechnij się i odczekaj, zanim odwrócisz dziecko z powrotem.
  easier: Poprowadź dłonią górne biodro.
  harder: Zachęć do obrotu w tę stronę, którą dziecko rzadko wybiera.
