- id: 30201
  source: '40afaa68'
  title: Ba za ba
  why: Dziecko uwielbia, gdy ktoś po nim powtarza, i ma wtedy powód, żeby odezwać się znowu.
  steps:
    - Zniż się do poziomu oczu dziecka i posłuchaj, co dziś ma do powiedzenia.
    - 'Oddawaj dokładnie tyle samo: za jedno „ba” jedno „ba”, a za trzy też trzy.'
    - Wymieniajcie się tak, aż zacznie wyczekiwać twojej odpowiedzi.
    - Teraz przepłać. Na jedno „ba” odpowiedz długim, rozpędzonym „ba-ba-ba-ba-ba” i zdziw się tak samo jak ono.
    - Posłuchaj, czy następnym razem też powie więcej.
  tip: Wiele dzieci milknie i się wpatruje, gdy ktoś pierwszy raz po nich powtarza. Właśnie to rozgryzają, więc daj im dziesięć sekund.
  easier: Powtarzaj piski i same samogłoski.
  harder: Podsuń dwa razy inny dźwięk i zobacz, czy dziecko go pożyczy.
- id: 30202
  source: '1fb7ff1f'
  title: Parskane pogaduszki
  why: Żeby wydać naprawdę nieelegancki dźwięk, wargi, język i oddech muszą współpracować.
  steps:
    - Zwróć się twarzą do dziecka, wystaw czubek języka i krótko parsknij.
    - 'Powiedz: „O, najmocniej przepraszam” i poczekaj.'
    - Jeśli odparsknie, odpowiedz dłuższym parsknięciem, z którego powoli uchodzi powietrze.
    - Spróbuj piskliwego, na wierzchu swojej dłoni, a ostatnie słowo zostaw dziecku.
  tip: Nie bawcie się tak w porze posiłków, chyba że chcesz zobaczyć ten numer z pełną buzią.
  easier: Uznaj wystawiony język albo bańkę ze śliny za pełną odpowiedź.
  harder: Parsknij szybko dwa razy i posłuchaj, ile parsknięć wróci.
- id: 30203
  source: '2f863108'
  title: Wietrzyk czeka
  why: Coś miłego się kończy, a dziecko odkrywa, że może poprosić o jeszcze.
  steps:
    - Ułóż bose dziecko wygodnie na podłodze.
    - 'Z odległości wyciągniętej ręki powachluj mu tekturą stopy i brzuszek: „Szuuuu!”.'
    - Unieś tekturę do następnego podmuchu i zastygnij.
    - 'Przy pierwszym kopnięciu, pisku albo machnięciu powiedz: „Jeszcze wiatru!” i powachluj.'
    - 'Gdy dziecko przestanie prosić, powiedz: „Koniec” i odłóż tekturę.'
  tip: Zauważ, jakiego znaku używa dziecko. Pewnie zobaczysz ten sam przy obiedzie.
  easier: Zaczynaj od nowa, gdy tylko spojrzy na tekturę.
  harder: Trzymaj tekturę z boku, żeby musiało przenieść wzrok z niej na ciebie.
- id: 30204
  source: '476d8e0a'
  title: To czy to?
  needs: sięga po zabawki
  why: Spojrzenie albo wyciągnięta ręka stają się wiadomością, gdy ktoś na nie odpowiada.
  steps:
    - Pokaż dziecku pluszaka i go nazwij, a potem zrób to samo z piłką.
    - Trzymaj obie zabawki nieruchomo, szeroko rozsunięte, tuż poza zasięgiem rączek.
    - 'To, do czego dziecko się nachyli albo na co dłużej patrzy, ożywa: „Piłka! Wybierasz mnie!”.'
    - Niech w podskokach trafi dziecku w ręce. Daj mu się nacieszyć.
    - Gdy upuści zdobycz, zamień zabawki miejscami i znów podsuń obie.
  tip: Jeśli dziecko zawsze wybiera tę samą stronę, może po prostu woli tę rękę. I tak uszanuj wybór.
  easier: Podsuń jedną zabawkę i jedną pustą dłoń.
  harder: Odsuń się dalej, żeby sięganie zaczęło przypominać wskazywanie.
- id: 30205
  source: 'dd7dc391'
  title: Linie lotnicze Opa
  needs: siedzi stabilnie
  why: Uniesione ręce to jeden z pierwszych gestów dziecka, a tutaj rezerwują lot.
  steps:
    - 'Kucnij przed siedzącym dzieckiem, wyciągnij ręce i zapytaj: „Opa?”.'
    - Poczekaj, aż choć trochę uniesie łokcie.
    - Weź je pod pachy, przytul i przeleć raz dookoła pokoju, mrucząc jak silnik.
    - Wyląduj w tym samym miejscu i podziękuj za wspólny lot.
    - Znów pokaż ręce i zobacz, czy chce bilet powrotny.
  tip: Niech lot trwa najwyżej dziesięć sekund. Krótkie rejsy to dużo więcej okazji do proszenia.
  easier: Dotknij lekko boków dziecka. Ręce często same się wtedy unoszą.
  harder: Zapytaj, trzymając dłonie na kolanach.
- id: 30206
  source: '061df048'
  title: Dudniąca miska
  needs: siedzi z podparciem
  why: Gaworzenie, które wraca potężniejsze, warto powtarzać bez końca.
  steps:
    - 'Posadź sobie dziecko bokiem na kolanach i powiedz zwyczajnie: „bo, bo, bo”.'
    - Powiedz to samo do dużej, pustej miski, przechylonej tak, żeby widziało twoje usta.
    - Zajrzyj do środka i sprawdź, kto to był.
    - Przytrzymaj miskę na długość dłoni przed dzieckiem i poczekaj, aż wpadnie do niej jakiś dźwięk.
    - Cokolwiek to będzie, zadudnij to samo.
  tip: Dziecko najpierw zechce skosztować brzegu. Dźwięki często zaczynają się przy gryzieniu.
  easier: Dudnij tylko ty, a dziecko niech klepie miskę.
  harder: Przysuwaj i odsuwaj miskę w trakcie długiego gaworzenia, żeby usłyszało zmianę.
- id: 30207
  source: '91db65d2'
  title: Głos na sprężynce
  why: Do tej sztuczki potrzeba dwóch osób, a zadaniem dziecka jest nie przerywać dźwięku.
  steps:
    - Zaśpiewaj długie „aaa” i trącaj czystym palcem swoją dolną wargę, aż wyjdzie „abła-bła-bła”.
    - Gdy dziecko wyda własny długi dźwięk, bardzo lekko trącaj jego dolną wargę.
    - Przestań, gdy tylko umilknie.
    - Trzymaj palec tam, gdzie dziecko go widzi, i wracaj, ilekroć znów się odezwie.
  tip: Dziecko, które odwraca głowę, nie chce, żeby dotykać jego ust. Podsuń mu wtedy do trącania swoją wargę.
  easier: Śpiewaj i poklepuj swoje usta rączką dziecka.
  harder: Poprowadź wierzch jego własnej dłoni, żeby to ona trącała wargę.
- id: 30208
  source: '7df99b17'
  title: Motorówka w wannie
  needs: siedzi z podparciem
  why: Mokrymi ustami łatwo się parska, a tutaj parskanie wprawia coś w ruch.
  steps:
    - Przez cały czas obejmuj jedną ręką dziecko w płytkiej kąpieli. Puść zabawkę na wodę przy jego stopach.
    - Parskaj równo wargami i prowadź zabawkę wolną ręką.
    - Niech silnik zakaszle i zgaśnie. Zabawka powoli staje.
    - 'Zapytaj: „Odpalisz?”. Po każdym parsknięciu dziecka motorówka podpływa i trąca je w brzuszek.'
  tip: Niech silnik gaśnie zawsze w tym samym miejscu, żeby dziecko wiedziało, kiedy jego kolej.
  easier: Silnik zapala od każdego dźwięku albo chlapnięcia.
  harder: Zabawka płynie tylko tak długo, jak trwa dźwięk dziecka.
- id: 30209
  source: '45a24512'
  title: Nie ma!
  needs: siedzi stabilnie i je rączką miękkie kawałki
  why: Pusta tacka to wielka nowina, a można ją przekazać dwiema rozłożonymi rękami.
  steps:
    - Połóż na tacce krzesełka jeden miękki, cienki pasek banana.
    - Gdy dziecko go zje i przełknie, przeszukaj tackę ze zdumieniem.
    - 'Rozłóż dłonie i zaśpiewaj: „Nie ma!”.'
    - Zostań tak przez chwilę. Może rączki też się rozłożą.
    - Podawaj kolejne kawałki, dopóki dziecko jest głodne.
  tip: Trzymaj się tej samej melodii z dwóch nut. Dzieci często ją nucą na długo, zanim wymówią słowa.
  easier: Niech dziecko poklepie twoje puste dłonie.
  harder: 'Zapytaj: „Gdzie banan?” i nie rozkładaj rąk.'
- id: 30210
  source: '6599d6b3'
  title: Pa, pa, stopo
  needs: siedzi z podparciem
  why: Prawdziwe pożegnania mijają za szybko, żeby się włączyć, a stopa może odchodzić i dwadzieścia razy.
  steps:
    - Usiądź na podłodze z dzieckiem na kolanach i przykryj sobie kocem nogi poniżej kolan.
    - 'Wysuń bosą stopę i nią pokiwaj: „Cześć, stopo!”.'
    - 'Ogłoś, że stopa musi już iść. Pomachaj tak, żeby dziecko widziało twoją dłoń, i zawołaj: „Pa, pa, stopo!”.'
    - Bardzo powoli wciągnij ją pod koc. Palce odmachują.
    - Po chwili stopa wraca, bo czegoś zapomniała.
  tip: Na początku dzieci często machają dłonią zwróconą do siebie albo całą ręką. Niech stopa zachwyca się jednym i drugim.
  easier: Niech stopa odchodzi po każdym ruchu rączek.
  harder: Powiedz „pa, pa” bez machania i zobacz, kto pomacha pierwszy.
- id: 30211
  source: 'f140a3ac'
  title: Gdzie jest lampa?
  why: Na to pytanie dziecko umie odpowiedzieć oczami na długo, zanim wymówi słowo.
  steps:
    - Stań z dzieckiem na biodrze przy włączniku łagodnie świecącej, osłoniętej lampy.
    - 'Zapal ją, spójrz w jej stronę i powiedz: „Lampa!”. Po chwili zgaś.'
    - Powtórz to jeszcze dwa razy, bez pośpiechu.
    - 'Teraz zapytaj: „Gdzie jest lampa?” i patrz na buzię dziecka.'
    - Gdy tylko zerknie we właściwą stronę, zapal światło.
  tip: Najlepsze jest późne popołudnie, gdy w pokoju widać już różnicę, ale nie robi się ciemno.
  easier: Pytając, obróć się całym ciałem w stronę lampy.
  harder: Zapytaj w innym pokoju, o inną lampę.
- id: 30212
  source: 'c4bf522e'
  title: Kichająca czapka
  why: Kichnięcie, które utknęło, zostawia lukę akurat na głos dziecka.
  steps:
    - Usiądź na podłodze naprzeciw dziecka, z miękką czapką luźno położoną na głowie.
    - 'Nabieraj rozpędu: „A… a…”, a przy łagodnym „psik!” zrzuć ją skinieniem obok jego stóp.'
    - Kichnij tak trzy razy, zawsze tak samo.
    - Następnym razem utknij po drugim „a”, ze zmarszczonym nosem.
    - Kichnięcie może uwolnić tylko głos dziecka.
  tip: Cały żart to spadająca czapka, więc „psik” może być malutkie. Głośne może przestraszyć.
  easier: Niech wystarczy radosne wiercenie się.
  harder: Zanim czapka spadnie, wymieńcie się kilka razy swoim „a”.
- id: 30213
  source: '2465b43c'
  title: O-o! Miś spadł
  needs: siedzi stabilnie
  why: 'Dwie łatwe nuty i jasne znaczenie: „o-o” świetnie się nadaje na jedno z pierwszych słów.'
  steps:
    - Usiądź na podłodze z jednym kolanem w górze i wprowadź pluszaka na szczyt.
    - Niech się zachwieje i spadnie.
    - 'Spójrz na dziecko, złap się za policzki i powiedz: „O-o!”.'
    - Postaw go tam znowu, tak blisko, żeby dziecko mogło go popchnąć.
    - Po kilku upadkach złap się za policzki i zaokrąglij usta, ale dźwięk zostaw dziecku.
  tip: Słuchaj raczej melodii niż słowa. Wysokie stęknięcie, a po nim niskie, to właśnie to.
  easier: Po prostu cieszcie się spojrzeniem, które wymieniacie po każdym upadku.
  harder: Później upuść zabawkę od niechcenia i zobacz, czy dziecko to skomentuje.
- id: 30214
  source: 'c1a389b0'
  title: Każdy rękaw ma swój dźwięk
  why: Gdy tym samym ruchom zawsze towarzyszą te same dźwięki, dziecko nadąża za fabułą ubierania.
  steps:
    - 'Ubieraj dziecko na podłodze. Gdy głowa wychodzi z koszulki, powiedz: „Pyk!”.'
    - Każdą rękę wysyłaj przez rękaw z długim „ziuuu”.
    - 'Każda noga maszeruje do nogawki: „tup, tup, tup”.'
    - Przy drugim rękawie i drugiej nogawce najpierw wydaj dźwięk i poczekaj chwilę na pchnięcie albo echo.
  tip: Wybierz dźwięki, które przypomnisz sobie o szóstej rano, bo zabawa jest tym lepsza, im bardziej są stałe.
  easier: Zacznij od rękawów, a resztę dodaj w innym tygodniu.
  harder: Włóż jeden rękaw w ciszy i zobacz, czy dziecko doda to, czego brakuje.
- id: 30215
  source: '0411eec4'
  title: Przywołaj mnie
  why: Dziecko przyciąga cię do siebie samym głosem.
  steps:
    - Gdy dziecko w dobrym humorze bawi się na podłodze, uklęknij przodem do niego i mocno się odchyl, ale zostań na wyciągnięcie ręki.
    - 'Nadstaw ucha: „Czy ktoś mnie wołał?”.'
    - Każdy jego dźwięk powtórz i przysuń twarz trochę bliżej.
    - 'Przy trzecim dotknij go nosem: „Wołasz, to jestem!”.'
    - Odchyl się, żeby mogło zawołać znowu.
  tip: To zabawa na wesołe okrzyki. Jeśli wołanie zmienia się w marudzenie, od razu weź dziecko na ręce.
  easier: Przybywaj już po pierwszym dźwięku.
  harder: Przylatuj od razu, gdy usłyszysz coś podobnego do „mama” albo „tata”.
- id: 30216
  source: '0d4b9f6b'
  title: Piesek robi hau
  why: Zamieniasz odgłosy parku na takie, których może spróbować mała buzia.
  steps:
    - Prowadź wózek parkową alejką, aż coś zaszczeka, zakracze albo zawarczy.
    - Zaciągnij hamulec i stań tak, żeby dziecko cię widziało.
    - 'Podaj wersję dla malucha: „Piesek robi hau, hau”.'
    - Zostań przez kilka oddechów i serdecznie przytakuj wszystkiemu, co dziecko o tym powie.
    - Jedźcie dalej, szukać następnego mówcy.
  tip: Odpowiedź może przyjść po minucie, gdy psa dawno już nie ma. I tak odszczeknij.
  easier: Stańcie przy jednym pewnym odgłosie i przy nim zostańcie.
  harder: Blisko domu powtórz napotkane odgłosy i zobacz, który wywoła uśmiech.
- id: 30217
  source: '45fcfe94'
  title: Jedno słowo na pięć sposobów
  why: W tym przedstawieniu cały tekst to jedno słowo, więc trudno je przegapić.
  steps:
    - 'Wyjmij piłkę zza pleców i ogłoś: „Piłka!”.'
    - 'Niech wyjrzy ci zza ramienia. Szepnij: „Piłka”.'
    - 'Potocz ją powoli w górę jednej nóżki: „Piiiłka”, a po drugiej zeskocz w dół: „Piłka, piłka, piłka”.'
    - 'Zgub ją pod swoim kolanem: „Piłka?”.'
    - W finale podaj ją dziecku i powiedz to słowo jeszcze raz, gdy ją chwyta.
  tip: Mów wtedy, gdy dziecko patrzy na piłkę, nawet jeśli trzeba na to poczekać.
  easier: Niech piłka cały czas będzie na widoku.
  harder: Połóż ją z boku, odczekaj chwilę, powiedz „piłka” i śledź wzrok dziecka.
- id: 30218
  source: '9d001da3'
  title: Śniadanie na znak
  needs: siedzi prosto i je już pierwsze stałe pokarmy
  why: Dziecko widzi, że mały ruch ręki może coś znaczyć i że rozumie go nawet łyżeczka.
  steps:
    - Usiądź naprzeciw krzesełka, trzymając łyżeczkę letniej owsianki tuż pod brzegiem tacki.
    - 'Dotknij ust czubkami palców wolnej ręki i powiedz: „Am”.'
    - Łyżeczka wyskakuje jak na zawołanie. Podsuń ją i poczekaj na otwartą buzię.
    - Gdy dziecko przełknie, zrób ten znak znowu. Czy szuka łyżeczki wzrokiem?
    - Po czterech czy pięciu razach karm dalej jak zwykle.
  tip: 'Dzieci rozpoznają gest na tygodnie albo miesiące przed tym, jak same go zrobią. Odwrócona głowa to też znak: już dość.'
  easier: Gdy robisz znak, trzymaj łyżeczkę na widoku.
  harder: 'Zapytaj: „Am?” i niech łyżeczkę przywołuje każda rączka uniesiona w stronę buzi.'
- id: 30219
  source: '418ba32f'
  title: Patrz, gdzie leci palec
  needs: siedzi stabilnie
  why: Na początku dzieci patrzą na sam wskazujący palec. Tu odkrywają, że chodzi o coś, co jest dalej.
  steps:
    - Po jednej stronie dziecka połóż pluszaka, a po drugiej kubek.
    - 'Pobzycz przed nim palcem wskazującym, przeleć i wyląduj na pluszaku: „Miś!”.'
    - Poleć do kubka, wyląduj, stuknij i go nazwij.
    - W następnym locie zatrzymaj się o długość dłoni przed celem i tylko wskaż.
    - Gdy wzrok dziecka przeskoczy tę przerwę, uciesz się i podaj mu tę rzecz.
  tip: Obracaj głowę razem z palcem. Dzieci wcześniej podążają za nosem niż za ręką.
  easier: Ląduj za każdym razem.
  harder: Wskaż coś po drugiej stronie pokoju.
- id: 30223
  source: 'e4cefa0f'
  title: Łapię dźwięki
  needs: siedzi ci na kolanach
  why: Skoro dźwięki da się łapać w powietrzu, dziecko ma powód wypuszczać następne.
  steps:
    - W poczekalni albo na ławce posadź sobie dziecko bokiem na kolanach i obejmij je ręką.
    - 'Gdy się odezwie, odprowadź dźwięk wzrokiem i zamknij go w wolnej dłoni: „Mam!”.'
    - Posłuchaj swojej pięści i podsuń ją dziecku do klepnięcia.
    - 'Otwieraj palec po palcu, za każdym razem wypuszczając kawałek: „Da. Da. Da. Da”.'
    - Trzymaj dłoń w pogotowiu i rozglądaj się za następnym.
  tip: Jeśli dziecko milczy, wypuść własny dźwięk i złap najpierw ten.
  easier: Od razu wypuszczaj dźwięk z powrotem.
  harder: Złap dwa różne dźwięki i wypuść je pomieszane.
- id: 30226
  source: '422a6d1a'
  title: Trzy razy dobranoc
  why: Trzy nazwy, co wieczór w tej samej kolejności, stają się słowami, których dziecko się spodziewa.
  steps:
    - Wybierz w sypialni trzy duże rzeczy, na przykład drzwi, zasłonę i obrazek.
    - 'Podejdź z dzieckiem do każdej po kolei, lekko pomachaj i mruknij: „Dobranoc, drzwi”.'
    - Zanim pójdziesz dalej, nazwij następną rzecz i zobacz, czy dziecko odwróci ku niej głowę.
    - Czwarte, najcichsze „dobranoc” zachowaj dla dziecka.
  tip: Wybierz też coś, co jest w każdym pokoju, a rytuał zadziała również poza domem.
  easier: Co wieczór odwiedzajcie tylko jedną rzecz.
  harder: Stań na środku pokoju, nazywaj rzeczy i niech prowadzi cię do nich wzrok dziecka.
