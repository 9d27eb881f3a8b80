- id: 30101
  source: 'fde1190b'
  title: Co ty powiesz!
  why: Gdy każde gruchnięcie dostaje odpowiedź, dziecko po raz pierwszy czuje, że ktoś go słucha.
  steps:
    - 'Połóż dziecko na plecach na podłodze, nachyl się i zapytaj: „No, co słychać?”.'
    - Poczekaj na jakikolwiek dźwięk. Wystarczy stęknięcie albo czknięcie.
    - 'Przyjmij go jak niesłychaną plotkę: „Nie! Kot tak powiedział?”.'
    - Zapytaj, co było dalej, i zamilknij w oczekiwaniu na kolejny odcinek.
  tip: Odwracając wzrok, maleństwo mówi, że potrzebuje przerwy. Zaczekaj z pytaniem, aż znów na ciebie spojrzy.
  easier: Uznaj za nowinę mrugnięcie albo przeciągnięcie się.
  harder: Na krótki dźwięk odpowiadaj krótko, a na długi długo.
- id: 30102
  source: 'fc42ce6c'
  title: Najwolniejsze „uuu”
  why: Gdy jeden dźwięk bardzo zwolni, dziecko ma czas zobaczyć, skąd bierze się głos.
  steps:
    - Weź dziecko w ramiona, podtrzymując główkę, mniej więcej na długość przedramienia od swojej twarzy.
    - Przez całe trzy sekundy układaj usta w małe kółeczko.
    - Wypuść z niego ciche „uuuu”, a potem zatrzymaj ten kształt w ciszy.
    - Patrz na usta dziecka. Jeśli drgną albo ułożą się w dzióbek, uśmiechnij się i zrób następne.
  tip: Usiądź twarzą do okna, żeby twoje usta były oświetlone, a dziecko nie mrużyło oczu.
  easier: Pokaż sam kształt ust, bez dźwięku.
  harder: Przejdź płynnie od „uuu” do szerokiego „aaa” i zobacz, czy oczy dziecka też się otworzą szerzej.
- id: 30103
  source: '8a3f3af7'
  title: Gość honorowy
  why: Temat wybiera wzrok dziecka, więc słowa, które słyszy, pasują do tego, co widzi.
  steps:
    - Noś dziecko powoli po pokoju, podtrzymując mu główkę.
    - Stań tam, gdzie zatrzyma wzrok, choćby przy gładkich drzwiach.
    - 'Dokonaj oficjalnej prezentacji: „Pozwól, że przedstawię: zasłona. Zasłono, to moje dziecko”.'
    - Powiedz jedną rzecz o nowej znajomej i uprzejmie zamilknij.
    - Idź dalej, gdy twój gość straci zainteresowanie.
  tip: Noworodki wybierają głównie krawędzie i cienie. Tę samą framugę można poznać i trzy razy.
  easier: Nie wstawaj i przedstaw swoje dwie dłonie.
  harder: Wróć do ulubionej rzeczy i nazwij ją tuż przed tym, jak się pokaże.
- id: 30104
  source: 'dbd40f63'
  title: Uwaga, do góry!
  why: Te same słowa przed każdym podniesieniem mówią dziecku, co się zaraz stanie.
  steps:
    - Uklęknij przy dziecku leżącym na podłodze i pokaż mu obie otwarte dłonie.
    - 'Powiedz: „Uwaga! Idziemy do…” i wsuń dłonie pod główkę i pupę.'
    - Zatrzymaj się i wyczuj, czy dziecko się poruszy albo napnie.
    - Na „góry” unieś je płynnie i przytul.
    - Odłóż je z opadającym „na dóóół” i zaproponuj jeszcze raz.
  tip: Używaj tych słów także przy zwykłym podnoszeniu. Pewnego dnia dziecko poruszy się, zanim dotkną go twoje ręce.
  easier: Pomiń pauzę i po prostu mów te słowa przy podnoszeniu.
  harder: Powiedz je, trzymając ręce za plecami.
- id: 30105
  source: '1372108f'
  title: Ty kopiesz, ja kląskam
  needs: kopie nóżkami, leżąc na plecach
  why: Kopnięcie, na które ktoś odpowiada, powoli staje się prośbą.
  steps:
    - Przy przewijaniu na podłodze zostaw dziecku gołe nóżki i uklęknij przy jego stopach.
    - Przy każdym kopnięciu kląśnij raz językiem.
    - Gdy nóżki leżą spokojnie, milcz i patrz z nadzieją.
    - 'Kiedy dziecko kopnie, patrząc prosto na ciebie, powiedz: „Chcesz jeszcze!” i zakląskaj jak konik w kłusie.'
  tip: Szybkość liczy się bardziej niż głośność. Kląśnięcie musi zabrzmieć, gdy nóżka jeszcze się rusza.
  easier: Kląskaj też, gdy machają rączki.
  harder: Lewej nóżce odpowiadaj kląśnięciem, a prawej cmoknięciem.
- id: 30106
  source: 'dd311935'
  title: Gruchanie z ogonkiem
  needs: zaczyna głużyć
  why: Dziecko słyszy, jak jego własny dźwięk wraca z małą niespodzianką na końcu.
  steps:
    - Usiądź na podłodze z ugiętymi nogami i ułóż dziecko wzdłuż ud. Trzymaj je i podpieraj główkę.
    - Milcz, aż zagrucha, a wtedy powtórz ten dźwięk jak najdokładniej.
    - 'Następny też powtórz, ale podkręć koniec do góry: „aaa-uuu?”.'
    - Przez kilka kolejek dodawaj ten sam ogonek i patrz, jak dziecko go bada.
  tip: Dzieci najchętniej gruchają jakiś czas po karmieniu, gdy jest im dobrze, ale nie są jeszcze senne.
  easier: Powtarzaj dźwięki bez ogonka.
  harder: Gdy dziecko spodziewa się, że ogonek pójdzie w górę, poprowadź go w dół.
- id: 30107
  source: '452eb9fa'
  title: Poranne przeciąganie na żywo
  why: Noworodek łatwo zauważa słowa, które trwają dokładnie tyle, co ruch.
  steps:
    - Gdy dziecko się obudzi, połóż je do ubierania na podłodze i przez chwilę tylko patrz.
    - Kiedy rączki idą w górę, mów „przeciąąągamy się”, dopóki nie opadną.
    - Ziewnięciu daj długie „zieeew”, a kichnięciu zgrabne „apsik”.
    - Jeśli dziecko stęknie albo zaskrzypi, podziękuj za komentarz.
    - 'Podsumuj poranek: „Dwa przeciągnięcia i jedno ziewnięcie. Dobry początek”.'
  tip: Największe przeciąganie zaczyna się zwykle zaraz po rozpięciu piżamki, więc miej głos w pogotowiu.
  easier: Relacjonuj tylko przeciąganie.
  harder: Potem przeciągnij się i ty, z tymi samymi słowami.
- id: 30108
  source: 'c584c5d9'
  title: Mówię do paluszków
  needs: otwiera dłonie
  why: W mowie są podmuchy i drgania, a mała dłoń potrafi je złapać.
  steps:
    - Baw się tak tylko wtedy, gdy nic ci nie dolega i nie masz opryszczki. Weź dziecko w ramiona, podtrzymaj główkę i nachyl się, aż jego palce dotkną twoich ust.
    - Powiedz cicho „pa, pa, pa”, tak żeby każdy podmuch trafił w dłoń.
    - Przejdź do powolnego, mruczącego „mmma”.
    - Daj ustom odpocząć. Gdy paluszki się poruszą, znów zacznij do nich mówić.
  tip: Zaciśnięta piąstka często się otwiera, gdy pogłaszczesz ją po wierzchu.
  easier: Mów do wierzchu zamkniętej piąstki.
  harder: Zatrzymaj się tuż poza zasięgiem, żeby dziecko sięgnęło po następny dźwięk.
- id: 30110
  source: 'e61cf65e'
  title: Krowa z wizytą
  why: Długie, otwarte muczenie przypomina dźwięki, które dziecko właśnie zaczyna wydawać.
  steps:
    - Połóż się na boku obok dziecka na podłodze i szepnij, że przyszła krowa.
    - Złącz wargi, a potem otwórz je w jedno długie, łagodne „mmmuuu”.
    - Zrób przerwę tak długą jak muczenie. Może dziecko ma krowie coś do powiedzenia.
    - Po trzech muczeniach niech wtrąci się maleńka kaczka z jednym „kwa”.
    - Zaproś znowu tego gościa, który zrobił większe wrażenie.
  tip: Od niskiego głosu buzia może wygiąć się w podkówkę. Wtedy przyślij cielątko.
  easier: Niech krowa przyjdzie sama.
  harder: Ciągnij „mmm”, aż dziecko się odezwie.
- id: 30111
  source: '99e671e8'
  title: Westchnienia o zmierzchu
  why: Nawet posapywanie zmęczonego maleństwa może być połową rozmowy.
  steps:
    - Stań w przyciemnionym pokoju, trzymając dziecko pionowo przy piersi, z podpartą główką i odsłoniętą buzią.
    - Nasłuchuj westchnienia, pisku albo pomruku.
    - 'Przytaknij cichym głosem: „Mhm. Wiem”.'
    - Niech każda odpowiedź będzie cichsza od poprzedniej, aż zostanie sam oddech.
    - Gdy tematy się skończą, połóż dziecko na plecach w jego pustym łóżeczku.
  tip: Na końcu opuszczaj głos. Wznoszący się brzmi jak zaproszenie, żeby jeszcze nie spać.
  easier: Odpowiadaj powolnym głaskaniem po plecach.
  harder: Westchnij na początek ty i posłuchaj, czy będzie odpowiedź.
