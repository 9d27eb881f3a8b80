- id: 5011
  source: '99dee403'
  label: Uspokaja się, gdy do niego mówisz albo bierzesz je na ręce
- id: 5012
  source: '13d899c7'
  label: Cieszy się, gdy podchodzisz
- id: 5013
  source: '95661577'
  label: Cicho chichocze, gdy próbujesz je rozśmieszyć
- id: 5014
  source: 'e9fb5bb4'
  label: Odwraca wzrok, żeby odpocząć, a potem znów patrzy
- id: 5015
  source: '62b32712'
  label: Rozluźnia się w twoich objęciach
- id: 5016
  source: 'ab450d38'
  label: Okazuje radość rączkami i nóżkami
- id: 5021
  source: '54bff5b5'
  label: Śmieje się w głos
- id: 5022
  source: '6e2b9a2e'
  label: Wstydzi się, niepokoi albo lgnie do ciebie przy obcych
- id: 5023
  source: 'a3635568'
  label: Robi różne miny, na przykład wesołą, smutną, złą i zdziwioną
- id: 5024
  source: 'c1d75533'
  label: Patrzy za tobą, wyciąga ręce albo płacze, gdy odchodzisz
- id: 5025
  source: '375ca634'
  label: Szuka u ciebie pocieszenia
- id: 5026
  source: 'f83629d9'
  label: Reaguje na nastrój w twojej twarzy i głosie
- id: 5027
  source: '3be527e1'
  label: Wycisza się przy tobie po żywej zabawie
- id: 5031
  source: 'e49b9d6e'
  label: Klaszcze z radości
- id: 5032
  source: '3fcb415a'
  label: Przytula lalkę albo inną zabawkę
- id: 5033
  source: '01aacd7a'
  label: Tuli się do ciebie, obejmuje cię albo daje buziaki
- id: 5034
  source: '4a6e5315'
  label: Wyraźnie pokazuje „tak” lub „nie”
- id: 5035
  source: 'b7ee162e'
  label: Uspokaja się dzięki znanej rzeczy albo rytuałowi
- id: 5036
  source: '15ef29af'
  label: Próbuje jeszcze raz po drobnym niepowodzeniu
- id: 5037
  source: '1f5203f8'
  label: Patrzy ci w twarz, żeby sprawdzić, co czujesz
- id: 5041
  source: 'a95b9ffa'
  label: Oddala się, ale sprawdza, czy jesteś blisko
- id: 5042
  source: '6cf2f7fb'
  label: Wyraźnie pokazuje, co lubi, czego nie lubi i czego chce
- id: 5043
  source: 'b3efee51'
  label: Naśladuje wesołą, smutną albo złą minę
- id: 5044
  source: '046d6dc2'
  label: Zwalnia i uspokaja się z twoją pomocą
- id: 5045
  source: '0c19acc6'
  label: Czeka kilka sekund na coś przyjemnego
- id: 5046
  source: '23a07917'
  label: Okazuje dumę, gdy coś się uda
- id: 5047
  source: 'c2d057ef'
  label: Reaguje, gdy zmieniasz wyraz twarzy
- id: 5051
  source: '5fe9ec27'
  label: Daje poznać, że widzi czyjś ból albo smutek
- id: 5052
  source: 'b34b147d'
  label: Zerka na twoją twarz, żeby wiedzieć, jak zareagować na coś nowego
- id: 5053
  source: '1d8a62c4'
  label: Woła cię, żeby pokazać, co potrafi
- id: 5054
  source: '5a20beac'
  label: Używa pierwszej nazwy uczucia, na przykład „wesoło” albo „smutno”
- id: 5055
  source: '4634a227'
  label: Uspokaja się razem z tobą w prosty sposób
- id: 5056
  source: 'e167259c'
  label: Czeka chwilę albo próbuje ponownie z twoją pomocą
- id: 5057
  source: '6f018544'
  label: Mówi, co lubi, czego chce albo czego ma dość
- id: 5058
  source: '61dc9dd4'
  label: Znajduje ukojenie w znanym rytuale
- id: 5061
  source: 'fb69d410'
  label: Uspokaja się w ciągu 10 minut od pożegnania z tobą
- id: 5062
  source: 'c5495efb'
  label: Nazywa radość, smutek, złość i strach
- id: 5063
  source: '1c82650e'
  label: Łączy uczucie z tym, co się stało
- id: 5064
  source: '3f398988'
  label: Odczytuje uczucie z twarzy, głosu albo postawy
- id: 5065
  source: '0f3cbb09'
  label: Uspokaja ciało z twoją pomocą
- id: 5066
  source: 'ceb848df'
  label: Czeka chwilę na coś, czego chce
- id: 5067
  source: '4c1cb051'
  label: Próbuje czegoś nowego albo trudnego
- id: 5071
  source: '4af36fa0'
  label: Wybiera sposób, żeby się uspokoić
- id: 5072
  source: '93255fe2'
  label: Mówi o zmartwieniu albo o tym, co daje poczucie bezpieczeństwa
- id: 5073
  source: 'ff4e358c'
  label: Próbuje jeszcze raz po pomyłce
- id: 5074
  source: 'aca98547'
  label: Opisuje, jak duże jest uczucie albo gdzie je czuje
- id: 5075
  source: '076b7ecc'
  label: Domyśla się, co ktoś czuje i dlaczego
- id: 5076
  source: '8eee639a'
  label: Powstrzymuje odruch w trakcie zabawy
- id: 5077
  source: 'c5bb0ea3'
  label: Mówi, co w sobie lubi
- id: 5078
  source: 'fbcf3be3'
  label: Wyraża uczucie słowami, ruchem albo rysunkiem
- id: 5081
  source: 'a265d648'
  label: Mówi o tym, że czuje dwie rzeczy naraz
- id: 5082
  source: 'db846a8c'
  label: Rozumie, że to samo może budzić w ludziach różne uczucia
- id: 5083
  source: 'd1f5953d'
  label: Radzi sobie z przegraną lub porażką, gdy ma wsparcie
- id: 5084
  source: '5d5c5080'
  label: Nazywa uczucia dokładniej, na przykład tremę albo dumę
- id: 5085
  source: '25ab1c88'
  label: Ma własny sposób na uspokojenie i z niego korzysta
- id: 5086
  source: 'fdcdcc6a'
  label: Upomina się o swoje albo dodaje sobie otuchy
- id: 5087
  source: '7789a30c'
  label: Wychwytuje drobne oznaki czyichś uczuć
- id: 5088
  source: '9ace4743'
  label: Wymienia osoby, miejsca lub myśli, które przynoszą ukojenie
