- id: 6011
  source: '67efe348'
  label: Wpatruje się w twoją twarz
- id: 6012
  source: '4c0065b6'
  label: Odpowiada uśmiechem na twój uśmiech albo głos
- id: 6013
  source: 'ef4e620a'
  label: Zaczepia cię uśmiechem, żeby zwrócić twoją uwagę
- id: 6014
  source: '7c3ecaf7'
  label: Przyciąga lub zatrzymuje twoją uwagę wzrokiem, ruchem albo głosem
- id: 6015
  source: '4cbc35e8'
  label: Uważnie patrzy, gdy naśladujesz to, co robi
- id: 6016
  source: '78a53377'
  label: Interesuje się ludźmi i tym, co robią
- id: 6021
  source: 'c959d2cb'
  label: Rozpoznaje osoby, które często widuje
- id: 6022
  source: '2c09cfaa'
  label: Cieszy się swoim odbiciem w lustrze
- id: 6023
  source: '07b52f40'
  label: Ogląda się, gdy wołasz po imieniu
- id: 6024
  source: 'f26d0cea'
  label: Uśmiecha się albo śmieje przy zabawie w „a kuku”
- id: 6025
  source: '9d2a1093'
  label: Podtrzymuje zabawę „raz ty, raz ja”
- id: 6026
  source: '0e10b233'
  label: Powtarza prosty ruch albo zauważa, że ktoś robi to samo
- id: 6027
  source: '55b1f4b6'
  label: Patrzy tam, gdzie ty patrzysz albo wskazujesz
- id: 6031
  source: 'c1bcc2a2'
  label: Włącza się we wspólne zabawy, na przykład „Kosi, kosi łapci”
- id: 6032
  source: '734abf7b'
  label: Robi w zabawie to, co inne dziecko
- id: 6033
  source: 'fe89733b'
  label: Podnosi i pokazuje ci coś, co lubi
- id: 6034
  source: '50ffefaa'
  label: Podaje coś i bierze z powrotem
- id: 6035
  source: '9a23a33c'
  label: Pomaga, gdy czegoś potrzebujesz
- id: 6036
  source: '3a868de1'
  label: Interesuje się rodziną i sąsiadami
- id: 6041
  source: '5bbde02e'
  label: Pokazuje ci palcem coś ciekawego
- id: 6042
  source: '69d91b72'
  label: Naśladuje twoje domowe zajęcia
- id: 6043
  source: '2d4a607b'
  label: Robi coś przez chwilę, a potem oddaje kolejkę tobie
- id: 6044
  source: '2b6550e8'
  label: Wita się ze znajomymi osobami
- id: 6045
  source: '40e81163'
  label: Przynosi albo zanosi coś komuś
- id: 6046
  source: '70b665c8'
  label: Dopasowuje w zabawie swoje ruchy do twoich
- id: 6051
  source: '41aabe66'
  label: Bawi się obok innych dzieci, a czasem razem z nimi
- id: 6052
  source: 'cbfb1eec'
  label: Bawi się na zmianę w krótkich kolejkach, z twoją pomocą
- id: 6053
  source: '0ead99fc'
  label: Robi swoją część w zadaniu dla dwóch osób
- id: 6054
  source: '56a344d5'
  label: Częstuje czymś albo robi drobną przysługę
- id: 6055
  source: 'db873dfb'
  label: Naśladuje i prowadzi w zabawie w powtarzanie
- id: 6056
  source: '74da3d5c'
  label: Nazywa albo wita osoby ze swojego otoczenia
- id: 6057
  source: '80e9475f'
  label: Prosi o swoją kolej albo proponuje zamianę
- id: 6058
  source: '9a7c7a00'
  label: Śledzi, na co ktoś patrzy albo co robi
- id: 6061
  source: '7f46094b'
  label: Zauważa bawiące się dzieci i do nich dołącza
- id: 6062
  source: 'e2b4c36f'
  label: Czeka na swoją kolej w prostej grze
- id: 6063
  source: 'c1336a38'
  label: Dąży z drugą osobą do wspólnego celu
- id: 6064
  source: 'd42e9932'
  label: Proponuje pomoc albo robi coś miłego
- id: 6065
  source: '26f8cb48'
  label: Obserwuje drugą osobę i robi to samo
- id: 6066
  source: '81e5ec56'
  label: Opowiada o rodzinie, przyjaciołach i sąsiadach
- id: 6067
  source: '00a483fd'
  label: Rozdziela coś między wszystkich albo trzyma się prostej zasady
- id: 6071
  source: '42fb33ac'
  label: Prosi o zabawę z innymi dziećmi, gdy nie ma ich w pobliżu
- id: 6072
  source: 'f2b63642'
  label: Pociesza kogoś, komu smutno albo kogo coś boli
- id: 6073
  source: '0343cff8'
  label: Lubi być osobą, która pomaga
- id: 6074
  source: '843f739f'
  label: Dostosowuje zachowanie do miejsca, na przykład biblioteki i placu zabaw
- id: 6075
  source: 'ba3fbee2'
  label: Prowadzi i daje się prowadzić na zmianę
- id: 6076
  source: '4115ef66'
  label: Współpracuje przy trudnym zadaniu
- id: 6077
  source: '10bb23c4'
  label: Trzyma się zasady i zauważa, co jest sprawiedliwe
- id: 6078
  source: 'f3ae3a11'
  label: Interesuje się tym, jak żyją i co lubią inni
- id: 6081
  source: '2ec26bd1'
  label: Przestrzega zasad albo kolejności w zabawach z innymi dziećmi
- id: 6082
  source: '03a9759e'
  label: Uzgadnia zasady przed początkiem gry
- id: 6083
  source: '155dd56e'
  label: Układa plan z drugą osobą i go realizuje
- id: 6084
  source: '8c9dea84'
  label: Szuka rozwiązania sprawiedliwego dla wszystkich
- id: 6085
  source: '05dfead5'
  label: Myśli o tym, czego ktoś inny może chcieć albo potrzebować
- id: 6086
  source: 'c8102f02'
  label: Wie, kto jest kim dla kogo w rodzinie i sąsiedztwie
- id: 6087
  source: 'b81b9bbb'
  label: Odczytuje sygnały drugiej osoby i się do nich dostosowuje
