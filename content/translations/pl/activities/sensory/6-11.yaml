- id: 10201
  source: '9eebeae3'
  title: Garnek skarbów
  needs: siedzi z podparciem
  why: Gdy nikt nie pokazuje, co robić, dziecko może we własnym tempie porównać twarde, miękkie i puste w środku.
  steps:
    - Włóż do garnka czysty klocek, myjkę i miarkę kuchenną.
    - Posadź dziecko między swoimi nogami i przechyl skarby w jego stronę.
    - 'Teraz najtrudniejsze: milcz, gdy wybiera, obraca i bierze do buzi.'
    - Gdy się na ciebie obejrzy, tylko się uśmiechnij i pozwól mu wrócić do pracy.
  tip: Pięć minut z jednym przedmiotem to świetna zabawa. Największym skarbem może się okazać sam garnek.
  easier: Przewieś myjkę przez brzeg, żeby łatwo było ją chwycić.
  harder: Zawiń klocek w myjkę, żeby w miękkim było coś twardego.
- id: 10202
  source: '70bebae5'
  title: Światełko na spacerze
  needs: siedzi z podparciem
  why: Dziecko wodzi wzrokiem za światłem i poznaje coś, co widać, ale czego nie da się podnieść.
  steps:
    - W przyciemnionym pokoju usiądź na podłodze z dzieckiem na kolanach, plecami do siebie.
    - Poświeć latarką na podłogę przed wami i poruszaj plamką, aż dziecko ją zauważy.
    - Prowadź ją ku niemu, nucąc marsza, z odpoczynkiem po drodze.
    - Niech wejdzie mu na stópkę i tam usiądzie, żeby mogło ją łapać.
  tip: Jeśli dziecko zgubi plamkę, wróć nią tam, gdzie patrzy, i zabierz jego wzrok ze sobą.
  easier: Świeć nie dalej niż na szerokość dłoni od jego stóp.
  harder: Zatrzymaj plamkę tak, żeby trzeba było kawałek poraczkować.
- id: 10203
  source: '9042c99c'
  title: Gdzie to stuka?
  needs: siedzi z podparciem
  why: Żeby odwrócić się w stronę dźwięku, potrzeba obojga uszu, a tu za każdy obrót jest nagroda.
  steps:
    - Usiądź na twardej podłodze. Oprzyj dziecko plecami o siebie i obejmij je ręką w pasie.
    - Wyciągnij wolną rękę w bok i zabębnij paznokciami o podłogę.
    - Stukaj, aż odwróci główkę. Wtedy niech palce podskoczą i zatańczą.
    - Po cichu zmień ręce i zacznij stukać z drugiej strony.
  tip: Patrz przed siebie, bo inaczej dziecko pójdzie za twoją brodą, a nie za dźwiękiem.
  easier: Stukaj na samym skraju jego pola widzenia.
  harder: Zastukaj dwa razy z tej samej strony, trochę bardziej z tyłu.
- id: 10204
  source: '7d5affb2'
  title: Kałuża na tacce
  needs: siedzi prosto w krzesełku do karmienia
  why: Dobrze znana powierzchnia nagle jest całkiem inna w dotyku i inaczej brzmi.
  steps:
    - 'Poklepcie razem czystą, suchą tackę krzesełka: „Pac, pac, pac”.'
    - Wylej na środek garść wody.
    - 'Poczekaj, aż rączka w nią trafi, i zmień słowo: „Chlap!”.'
    - Niech dziecko klepie i rozmazuje, aż kałuża się rozejdzie. Potem zgarnij ją z powrotem brzegiem dłoni.
  tip: Najpierw podwiń dziecku rękawy i usiądź trochę dalej, niż wydaje się potrzebne.
  easier: Doprowadź strużkę wody do jego leżących palców.
  harder: Zrób kałużę w dalekim rogu, żeby musiało wycelować.
- id: 10205
  source: 'efc522b3'
  title: Łódka na kolanach
  needs: trzyma pewnie głowę
  why: Przy powolnych przechyłach dziecko czuje, kiedy „prosto” zmienia się w „na bok”.
  steps:
    - Usiądź na podłodze, posadź sobie dziecko na udach przodem do siebie i obejmij dłońmi jego tułów.
    - Wypłyńcie na gładkie morze, ledwo się ruszając.
    - Unieś jedno udo, żeby łódka się przechyliła. Zostań tak z przeciągłym „Ooo” i wyrównaj.
    - Przechyl się w drugą stronę i niech fale trochę urosną.
    - 'Zawołaj: „Port!” i przyciągnij dziecko do siebie.'
  tip: Patrz na główkę. Jeśli sama wraca do pionu, fala jest w sam raz.
  easier: Przytul dziecko do piersi i przechylajcie się razem.
  harder: Dodaj falę od dziobu, unosząc oba kolana.
- id: 10206
  source: '4c96697b'
  title: Słodka łyżeczka, kwaśna łyżeczka
  needs: siedzi prosto i je już oba te produkty
  why: Dwa smaki łatwiej odróżnić, gdy są tuż po sobie, niż gdy dzieli je cały dzień.
  steps:
    - Na jedną łyżeczkę nabierz trochę rozgniecionego banana, a na drugą jogurtu naturalnego.
    - 'Podsuń siedzącemu dziecku banana i poczekaj, aż otworzy buzię: „Słodkie”.'
    - 'Gdy przełknie, podsuń jogurt i naciesz się miną: „Kwaśne!”.'
    - Napełnij obie łyżeczki, pokaż je i podaj tę, do której dziecko się nachyli. Zamknięta buzia kończy degustację.
  tip: Skrzywiona mina, a zaraz potem otwarta buzia, znaczy „tak”.
  easier: Nałóż odrobinę na paluszki dziecka, do oblizania.
  harder: Połącz oba smaki na jednej łyżeczce i patrz, jak się nad tym głowi.
- id: 10207
  source: '057ff46d'
  title: Podłoga w łaty
  needs: podpiera się na przedramionach, leżąc na brzuchu
  why: Mając pod każdą ręką co innego, dziecko czuje dwie rzeczy naraz.
  steps:
    - Rozłóż płasko na podłodze ręcznik, a tuż obok śliską kurtkę, plecami do góry. Wybierz cienką i podwiń pod spód kaptur oraz zapięcia.
    - Połóż całkiem rozbudzone dziecko na brzuchu wzdłuż linii, na której się stykają.
    - Połóż się naprzeciwko i poskrob raz jedną, raz drugą stronę. Jedna milczy, a druga robi „szur, szur”.
    - Niech teraz pracują małe paluszki. Gdy główka zacznie opadać, weź dziecko na ręce.
  tip: Podwiń mu rękawy, żeby przedramiona też coś poczuły.
  easier: Posadź sobie dziecko na kolanach i przykryj każde kolano innym materiałem.
  harder: Obróć dziecko w przeciwną stronę, żeby ręce zamieniły się powierzchniami.
- id: 10208
  source: '4d9262b2'
  title: Pogoda zza progu
  why: Jeden krok za próg i w sekundę zmieniają się powietrze, światło i dźwięki.
  steps:
    - 'Stań z dzieckiem na rękach tuż przy drzwiach i zapowiedz: „Łączymy się z naszą ekipą w terenie”.'
    - Wyjdź w cień i stań nieruchomo.
    - 'Wypatruj mrugnięcia, westchnienia albo wysuniętego języka i tłumacz: „Na policzkach chłodno, miejscami wiatr”.'
    - Wróć do środka, daj dziecku poczuć domowe powietrze i wyjdźcie po nowe wiadomości.
  tip: Najlepsza relacja wychodzi przy lekkiej mżawce. Zostańcie pod dachem i wystawcie tylko jedną rączkę.
  easier: Zostańcie w środku i tylko uchyl drzwi.
  harder: Pójdźcie za róg, gdzie wieje z innej strony.
- id: 10209
  source: '5a02c24b'
  title: Broda, włosy, rękaw
  why: Masz więcej faktur niż każda zabawka i zawsze jesteś pod ręką.
  steps:
    - Posadź dziecko przodem do siebie, trzymaj je pewnie i podsuń mu brodę.
    - Nie ruszaj się, gdy paluszki pracują, i powiedz przeciągle jedno słowo, na przykład „Głaaadka” albo „Kłuuuje”.
    - Potem podsuń brew albo czubek głowy.
    - Podaj mankiet, a później ciepłe wnętrze nadgarstka. Zostań dłużej tam, gdzie zatrzyma się dziecko.
  tip: Jeśli piąstka zaciśnie się na twoich włosach, pogłaszcz ją po wierzchu. Zwykle się otwiera.
  easier: Wsuń policzek pod leżącą dłoń dziecka.
  harder: Podsuń naraz jedną rękę gołą, a drugą w rękawie.
- id: 10210
  source: '50b259fe'
  title: Kapiąca chmurka
  needs: siedzi z podparciem
  why: Strużka wody wygląda tak, jakby dało się ją złapać, a dziecko odkrywa, że jednak nie.
  steps:
    - Jedną ręką cały czas trzymaj dziecko w kąpieli, a drugą namocz myjkę.
    - Unieś ją przed nim na wysokość piersi i wyciskaj równą nitkę wody.
    - Niech ją łapie i ogląda pustą piąstkę.
    - 'Gdy chmurka wysycha, zwalniaj razem z nią: „Kap… kap… kap”.'
  tip: Ze zwisającego rogu leci jedna równa strużka i nic nie pryska.
  easier: Celuj kroplami w wierzch jego dłoni.
  harder: Niech padająca chmurka płynie w bok.
- id: 10211
  source: 'bec3a266'
  title: Windą na parter
  needs: trzyma pewnie głowę
  why: Dziecko czuje, jak zjazd się zaczyna i kończy, i za każdym razem ma nowy widok.
  steps:
    - Jesteś windą w wieżowcu. Trzymaj dziecko plecami do siebie, z jedną ręką pod pupą, a drugą w poprzek piersi.
    - 'Powiedz: „Jedziemy w dół” i płynnie ugnij kolana. Zatrzymaj się: „Dzyń!”.'
    - 'Ogłoś, co jest na tym piętrze: „Klamki i blaty”.'
    - Zjedź do klęku, na piętro „Stopy i kłaczki”, a potem powoli wróć na samą górę.
  tip: Zrób chwilę przerwy między zapowiedzią a ruchem, a może poczujesz, jak dziecko się szykuje.
  easier: Zacznij na klęczkach i opuszczaj się tylko na pięty.
  harder: Zjedź do połowy i zmień zdanie.
- id: 10212
  source: '23ba59e2'
  title: Chłodna łyżka, ciepła łyżka
  needs: siedzi z podparciem
  why: Dwie łyżki mogą wyglądać tak samo, a jednak zaskoczyć skórę.
  steps:
    - Jedną metalową łyżkę opłucz zimną wodą, a drugą ogrzej w dłoni.
    - 'Posadź sobie dziecko na kolanach i przyłóż mu do ręki wypukłą stronę ciepłej: „Cieplutka”.'
    - 'Dotknij tego samego miejsca chłodną: „Ooo, chłodna!”.'
    - Trzymaj łyżki za trzonki, gdy dziecko przyciąga je do ust, żeby sprawdzić.
  tip: Ząbkujące dziecko może nie chcieć oddać chłodnej, więc miej zapasową.
  easier: Użyj tylko ciepłej łyżki, na rączkach i stópkach.
  harder: Dotknij stopy, gdy dziecko patrzy gdzie indziej, i zobacz, czy znajdzie to miejsce.
- id: 10214
  source: '35400ab1'
  title: Pierożek z ręcznika
  why: Spokojne uściski przez ręcznik pokazują dziecku po kolei każdą rączkę i nóżkę.
  steps:
    - Po kąpieli połóż dziecko na ręczniku na podłodze i okryj je luźno od ramion w dół.
    - 'Wymacaj rączkę: „Z czym jest ten pierożek?”.'
    - Osusz ją trzema miękkimi uściskami całej dłoni, z góry na dół.
    - 'Odchyl brzeg i odkryj farsz: „Z rączką!”.'
    - Szukaj dalej, aż znajdziesz obie rączki i obie nóżki.
  tip: Dzieci, które nie znoszą wycierania, często lubią osuszanie uściskami.
  easier: Zrób to na kolanach, tylko z nóżkami.
  harder: Ściśnij schowaną stópkę i poczekaj, aż sama się wykopie.
- id: 10215
  source: '421dc520'
  title: Co mam na kolanie?
  needs: siedzi stabilnie
  why: Poczuć dotyk to jedno, a ustalić, gdzie on jest, to drugie.
  steps:
    - Posadź dziecko na podłodze, z gołymi rękami i nogami.
    - Gdy patrzy ci w twarz, połóż mu na kolanie swoją skarpetkę.
    - 'Poczekaj, aż się zdziwi, spojrzy w dół i ją złapie: „Była na kolanie!”.'
    - Pożycz ją z powrotem i połóż na stopie, przedramieniu albo ramieniu.
  tip: Jeśli dziecko nic nie zauważa, lekko przesuń skarpetkę. Skóra szybciej wyczuwa ruch niż ciężar.
  easier: Niech widzi, jak skarpetka ląduje.
  harder: Połóż ją na czubku głowy, gdzie znajdzie ją tylko ręka.
- id: 10217
  source: '26b2b131'
  title: Leci, leci pieluszka
  needs: siedzi z podparciem
  why: Większość rzeczy spada za szybko dla oczu niemowlęcia, ale cienka tkanina się nie spieszy.
  steps:
    - Usiądź na podłodze, posadź bose dziecko prosto między swoimi nogami i obejmij je ręką w pasie.
    - W wyciągniętej ręce, dalej niż jego stopy, trzymaj małą pieluszkę tetrową i faluj nią, aż spojrzy w górę.
    - Puść ją z długim, opadającym „Ziuuuu”.
    - Przeciągnij ją po paluszkach, żeby dziecko mogło pokopać, i podnieś do następnego lotu.
  tip: Puszczając, strzepnij pieluszkę, żeby się rozłożyła. Zmięta spada jak kamień.
  easier: Trzymaj ją za róg i powoli opuszczaj.
  harder: Upuść ją trochę z boku, żeby dziecko musiało obrócić głowę.
- id: 10218
  source: 'ee825c69'
  title: Stópki lądują
  needs: trzyma pewnie głowę
  why: Stopy, które jeszcze nigdzie nie chodziły, mogą sprawdzić, jaka jest ziemia.
  steps:
    - Zdejmij dziecku skarpetki, uklęknij i trzymaj je pionowo, obejmując tułów.
    - Odlicz od trzech i opuszczaj je, aż podeszwy musną podłogę. Cały ciężar zostaje w twoich rękach.
    - 'Niech paluszki się podkulają i przebierają: „Lądowanie w zimnej krainie”.'
    - Wystartujcie i wylądujcie na dywanie, na twoim udzie albo na twojej bosej stopie.
  tip: Nóżki uniesione w górę znaczą „tu nie”. Lećcie gdzie indziej.
  easier: Posadź sobie dziecko na kolanie tak, żeby stopy zwisały do podłogi.
  harder: Wylądujcie w progu, każdą stopą na innej podłodze.
- id: 10219
  source: 'e22fabaa'
  title: Tańczące wieczko
  needs: siedzi z podparciem
  why: Dźwięk i obraz razem przyspieszają i razem ustają, więc dziecko wie, że należą do jednej rzeczy.
  steps:
    - Usiądź na twardej podłodze z dzieckiem między nogami.
    - Postaw okrągłe plastikowe wieczko na krawędzi i zakręć nim jak bączkiem.
    - Słuchajcie, jak opada, terkocze coraz szybciej i się kładzie. Pomilczcie razem.
    - Zakręć nim bliżej, tam, gdzie mała rączka może je uciszyć klepnięciem.
  tip: Im szersze wieczko, tym dłuższy i wspanialszy finał.
  easier: Tylko patrzcie, z wieczkiem na wprost.
  harder: Zakręć nim z boku, poza polem widzenia, żeby najpierw znalazły je uszy.
- id: 10220
  source: '1f2292f1'
  title: Najpierw nosek
  needs: siedzi prosto i je już pierwsze stałe pokarmy
  why: Zapach, który pojawia się tuż przed smakiem, zaczyna podpowiadać, co zaraz będzie.
  steps:
    - Rozgnieć w misce dojrzały owoc. Dziecko patrzy z krzesełka.
    - Przesuń miskę pod własnym nosem i powąchaj długo, z rozkoszą.
    - Potrzymaj ją tuż pod noskiem dziecka przez dwa, trzy oddechy.
    - 'Gdy zamlaska albo zamacha rączkami, podaj łyżeczkę: „To właśnie tak pachniało!”.'
  tip: Niemowlęta nie umieją jeszcze wąchać celowo. Wystarczy zwykłe oddychanie, jeśli dasz im czas.
  easier: Każdą pełną łyżeczkę zatrzymaj na chwilę pod noskiem.
  harder: Zasłoń miskę dłonią, żeby jedyną podpowiedzią był zapach.
- id: 10221
  source: 'd1e3f559'
  title: Kora, mur, poręcz
  needs: wyciąga ręce do przedmiotów, gdy je nosisz
  why: Okazuje się, że duże rzeczy, które zwykle tylko mijacie, też są jakieś w dotyku.
  steps:
    - Podejdź z dzieckiem na rękach do pnia i połóż na nim dłoń.
    - 'Nachyl się, żeby mogło dosięgnąć, poklepać i podrapać. Powiedz chropawym głosem: „Szorstki”.'
    - Idźcie dalej do muru, a potem do gładkiej poręczy w cieniu. Każdej rzeczy najpierw dotknij ty.
    - Po drodze sprawdzaj, czy nic nie zostało w piąstkach, a w domu umyjcie ręce.
  tip: Stań bokiem, tak żeby wolna ręka dziecka była bliżej powierzchni.
  easier: Niech jego dłoń jedzie na twojej.
  harder: Stań między dwiema powierzchniami i podejdź do tej, do której dziecko sięga.
- id: 10224
  source: '75c8c551'
  title: Już blisko, już daleko
  needs: siedzi z podparciem
  why: Żeby nie zgubić czegoś, co się zbliża, mija nas i maleje, oczy i głowa muszą pracować razem.
  steps:
    - Usiądź kilka kroków od parkowej alejki, z dzieckiem na kolanach, plecami do siebie.
    - 'Gdy pojawi się biegacz albo rower, zacznij cichutko: „Już blisko…”.'
    - 'Mów głośniej, gdy was mija, i coraz ciszej, gdy się oddala: „Już daleko”.'
    - Popatrz, jak obraca się czubek małej głowy, i czekajcie razem na następnego.
  tip: Najłatwiej śledzić powolnych spacerowiczów w jaskrawych kurtkach.
  easier: Obracaj kolana, żeby dziecko podążało całym ciałem.
  harder: Nic nie mów i zobacz, czy spojrzy na sam odgłos kroków.
- id: 10225
  source: 'd71258d1'
  title: Piłka jedzie na wycieczkę
  needs: podpiera się na przedramionach, leżąc na brzuchu
  why: Toczący się dotyk opowiada dziecku o tej stronie ciała, której nigdy nie widzi.
  steps:
    - Gdy dziecko nie śpi i leży na brzuchu na podłodze, pokaż mu piłkę.
    - Przyłóż ją do pięty i tocz lekko w górę nogi, mrucząc jak silnik.
    - Przejedź przez górkę pupy, w poprzek pleców i w dół po ręce.
    - Zaparkuj przy dłoni do przeglądu, a potem rusz od drugiej pięty.
  tip: Nie odrywaj piłki od ciała, żeby dziecko mogło śledzić całą trasę.
  easier: Połóż sobie dziecko w poprzek ud.
  harder: Niech silnik zgaśnie na ramieniu. Zobacz, w którą stronę dziecko się obejrzy.
- id: 10226
  source: '5925df3e'
  title: Deszcz na dachu
  needs: siedzi stabilnie
  why: Ta sama woda ciurka, bębni albo milknie, zależnie od tego, na co spada.
  steps:
    - Jedną ręką cały czas trzymaj dziecko w płytkiej kąpieli. Drugą lej z kubka cienką strużkę tuż za jego kolanami.
    - Postaw w wodzie pojemnik dnem do góry i lej na niego. Unieś brwi, gdy zabębni.
    - Przykryj pojemnik myjką i polej znowu. Gdzie się podział hałas?
    - Niech dziecko ściągnie myjkę, gdy lejesz, a bębnienie wróci.
  tip: Najpierw zakręć kran i wyłącz wentylator, bo to ciche dźwięki.
  easier: Kieruj strużkę raz na pojemnik, raz obok.
  harder: Lej na pojemnik stojący przy biodrze dziecka, żeby musiało się obrócić.
