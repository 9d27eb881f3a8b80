- id: 9011
  source: '80a4d11c'
  label: Odwraca głowę w stronę twojego głosu
- id: 9012
  source: 'a1026c6e'
  label: Cichnie i słucha, gdy śpiewasz
- id: 9013
  source: '952a7cca'
  label: Kopie albo macha rączkami przy żywej melodii
- id: 9014
  source: '9872989c'
  label: Wycisza się przy wolnym, równym rytmie
- id: 9015
  source: 'b997e050'
  label: Zauważa, gdy twój głos robi się wysoki albo niski
- id: 9016
  source: '972aa87e'
  label: Patrzy na twoją twarz przez całą piosenkę, wierszyk lub bajkę
- id: 9021
  source: 'f14909a8'
  label: Wydaje wysokie piski
- id: 9022
  source: 'ae082b5e'
  label: Stuka jednym przedmiotem o drugi
- id: 9023
  source: 'c5c139c2'
  label: Podryguje, kołysze się albo wierci przy muzyce
- id: 9024
  source: '3089c713'
  label: Wyczekuje końcówki znanego wierszyka
- id: 9025
  source: 'fb89eecf'
  label: Klepie coś albo czymś potrząsa, żeby usłyszeć dźwięk
- id: 9026
  source: '6d3010e4'
  label: Sięga po książeczkę i klepie jej strony
- id: 9027
  source: '6fa9e6bb'
  label: Wtóruje ci po swojemu, gdy śpiewasz
- id: 9031
  source: '5d3db95c'
  label: Naśladuje jeden gest z piosenki
- id: 9032
  source: '9198c2d0'
  label: Bębni, potrząsa albo skrobie razem z tobą
- id: 9033
  source: 'b9b0ebad'
  label: Ugina nogi, kołysze się albo tupie, gdy zabrzmi melodia
- id: 9034
  source: '23a8f291'
  label: Przynosi ci książeczkę albo pomaga ją otworzyć
- id: 9035
  source: 'bc158ae9'
  label: Podśpiewuje albo rytmicznie gaworzy
- id: 9036
  source: '99978497'
  label: Poznaje ulubioną piosenkę po pierwszych dźwiękach
- id: 9041
  source: '19daf3e2'
  label: Ogląda z tobą kilka stron książeczki
- id: 9042
  source: '57dee084'
  label: Dopowiada słowo lub dźwięk w znanej piosence
- id: 9043
  source: 'd90be90b'
  label: Tańczy po swojemu
- id: 9044
  source: '542c1f06'
  label: Prosi o ulubioną piosenkę albo książeczkę
- id: 9045
  source: '2531d0e5'
  label: Włącza się w rytm rękami albo nogami
- id: 9046
  source: 'da7bb071'
  label: Naśladuje zabawną zmianę twojego głosu
- id: 9051
  source: 'cbd96340'
  label: Śpiewa kawałki znanych piosenek
- id: 9052
  source: '98ddddc1'
  label: Rusza, zatrzymuje się albo zmienia ruch razem z muzyką
- id: 9053
  source: '90226dc8'
  label: Próbuje grać lub śpiewać głośno i cicho, szybko i wolno, wysoko i nisko
- id: 9054
  source: '4db2afc3'
  label: Stuka albo kroczy do rytmu przez kilka uderzeń
- id: 9055
  source: '4bfb81ac'
  label: Powtarza słowa tylko dlatego, że śmiesznie brzmią
- id: 9056
  source: '3b08878b'
  label: Włącza się w czytanie dobrze znanej książeczki
- id: 9057
  source: '6988590d'
  label: Zauważa, że znaki i napisy coś znaczą
- id: 9061
  source: '3dfa9dd1'
  label: Śpiewa prawie całą krótką piosenkę
- id: 9062
  source: '813a0136'
  label: Powtarza albo podchwytuje krótki rytm
- id: 9063
  source: 'a6d709da'
  label: Maszeruje, sunie albo idzie na palcach, zależnie od muzyki
- id: 9064
  source: '4097eafa'
  label: Celowo zmienia głośność, tempo albo wysokość dźwięku
- id: 9065
  source: '6cd44998'
  label: Bawi się brzmieniem słów
- id: 9066
  source: '7a521db4'
  label: Udaje, że czyta albo pisze
- id: 9067
  source: '7b0bcfd7'
  label: Rozpoznaje swoje zapisane imię albo jego pierwszą literę
- id: 9071
  source: '406f3a6c'
  label: Powtarza niektóre słowa piosenki, bajki albo wierszyka
- id: 9072
  source: 'e8f543e1'
  label: Utrzymuje prosty rytm
- id: 9073
  source: '289aa248'
  label: Wymyśla ruchy pasujące do melodii
- id: 9074
  source: '56528106'
  label: Słyszy zmiany wysokości dźwięku, tempa i głośności i umie je wprowadzać
- id: 9075
  source: 'f83c53e6'
  label: Zauważa słowa, które podobnie się zaczynają albo kończą
- id: 9076
  source: 'd08f1bc5'
  label: Dzieli słowa na części i składa je z powrotem
- id: 9077
  source: 'dd7b1df7'
  label: Wskazuje albo tworzy kilka znanych liter
- id: 9078
  source: '610137c3'
  label: Wymyśla melodyjki albo nowe słowa piosenek
- id: 9081
  source: '94c9485a'
  label: Występuje przed tobą z piosenką, tańcem albo scenką
- id: 9082
  source: 'c2ebbd56'
  label: Tworzy albo wyłapuje proste rymy, na przykład „kot” i „płot”
- id: 9083
  source: '9c50984b'
  label: Pisze niektóre litery swojego imienia
- id: 9084
  source: '6d17af8d'
  label: Nazywa niektóre litery, gdy je wskazujesz
- id: 9085
  source: '0df52d55'
  label: Trzyma równy rytm przez całą piosenkę albo wyliczankę
- id: 9086
  source: 'dfa17134'
  label: Słyszy w słowie sylaby i pojedyncze głoski
- id: 9087
  source: 'd3d93c6f'
  label: Wymyśla zwrotkę, melodię albo rytm
- id: 9088
  source: '7e7d14de'
  label: Śledzi, jak melodia wznosi się, opada i zmienia
