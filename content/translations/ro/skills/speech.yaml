- id: 3011
  source: '327ec7bd'
  label: Scoate și alte sunete în afară de plâns
- id: 3012
  source: 'ac2df51d'
  label: Gângurește cu sunete lungi, deschise, ca „uuu”
- id: 3013
  source: '4150429b'
  label: Răspunde cu sunete când îi vorbești
- id: 3014
  source: '9c0de43a'
  label: Îți privește gura când vorbești
- id: 3015
  source: 'a1c7acca'
  label: Se oprește să asculte când vorbești
- id: 3016
  source: 'd45a2061'
  label: Se foiește sau dă din picioare ca jocul să continue
- id: 3021
  source: '3405e527'
  label: Scoate sunete pe rând cu tine
- id: 3022
  source: '6ba291eb'
  label: Scoate limba și face „prrr”
- id: 3023
  source: 'ae4ece3b'
  label: Înșiră diferite silabe, ca „bababa” și „mamama”
- id: 3024
  source: 'cb8e9c77'
  label: Ridică mâinile ca să ceară în brațe
- id: 3025
  source: '7ff29865'
  label: Cere ceva din priviri, întinzând mâna sau cu un sunet
- id: 3026
  source: '0fa5cef0'
  label: Se înviorează la un cuvânt sau o expresie cunoscută
- id: 3027
  source: '4739cff0'
  label: Îți urmărește gesturile și uneori le încearcă
- id: 3031
  source: '1e1c4e67'
  label: Face „pa” cu mâna
- id: 3032
  source: '0ac7e09c'
  label: Îi spune unui părinte într-un fel anume, de pildă „mama”
- id: 3033
  source: '9c5ea3b6'
  label: Se oprește, măcar o clipă, când aude „nu”
- id: 3034
  source: '47df5978'
  label: Încearcă unul sau două cuvinte în afară de „mama” și „tata”
- id: 3035
  source: '7a7d6906'
  label: Se uită spre un lucru cunoscut când îi aude numele
- id: 3036
  source: '6bc3f2cd'
  label: Face ce îi ceri prin cuvinte însoțite de un gest
- id: 3037
  source: 'f6939d2d'
  label: Arată cu degetul ca să ceară un lucru sau ajutor
- id: 3038
  source: '17b2475d'
  label: Folosește cu înțeles sunete ca „muu” sau „hopa”
- id: 3039
  source: '3d39bf19'
  label: Turuie cu intonația vorbirii adevărate
- id: 3041
  source: 'c4490278'
  label: Încearcă cel puțin trei cuvinte în afară de „mama” și „tata”
- id: 3042
  source: '42bc71a8'
  label: Îndeplinește o cerință cu un singur pas, spusă fără gesturi
- id: 3043
  source: 'f843b433'
  label: Răspunde cu „da” sau „nu” la o întrebare simplă, prin vorbe sau gesturi
- id: 3044
  source: '477db9b7'
  label: Recunoaște mai multe lucruri obișnuite când le numești
- id: 3045
  source: '7cc19e48'
  label: Repetă un cuvânt pe care tocmai l-ai spus
- id: 3046
  source: '5bcc408c'
  label: Folosește un cuvânt sau un semn ca să se întâmple ceva
- id: 3047
  source: '30d6eead'
  label: Leagă un cuvânt de un gest sau de alt cuvânt
- id: 3051
  source: '3da40576'
  label: Găsește și arată o poză într-o carte când îi ceri
- id: 3052
  source: '6a2e689e'
  label: Leagă cel puțin două cuvinte, ca „mașină mare”
- id: 3053
  source: 'ab8b5ab1'
  label: Face și alte gesturi decât „pa” și arătatul cu degetul, de pildă dă din cap
- id: 3054
  source: 'd0cf5840'
  label: Folosește cam 50 de cuvinte diferite
- id: 3055
  source: 'ecbf7e12'
  label: Leagă o acțiune de alt cuvânt, ca „ursul sare”
- id: 3056
  source: '1410baaa'
  label: Numește o poză din carte când i-o arăți și întrebi
- id: 3057
  source: '24542341'
  label: Folosește „eu”, „mie”, „noi” sau cuvinte asemănătoare
- id: 3058
  source: 'e5ac8af9'
  label: Înțelege cuvinte mici, ca „în”, „sub” și „nu”
- id: 3059
  source: 'c6588417'
  label: Adaugă un cuvânt care descrie, ca „ud” sau „mic”
- id: 3061
  source: '86745fc9'
  label: Stă de vorbă cu tine, cu cel puțin două replici de fiecare parte
- id: 3062
  source: 'efd742f9'
  label: Pune întrebări care încep cu „cine”, „ce”, „unde” sau „de ce”
- id: 3063
  source: 'bc52d73f'
  label: Îți spune ce face cineva dintr-o poză când întrebi
- id: 3064
  source: 'd40ce01e'
  label: Își spune prenumele când întreabă cineva
- id: 3065
  source: '407ef31f'
  label: Vorbește așa încât ceilalți înțeleg de obicei
- id: 3066
  source: '11f70f1a'
  label: Spune unde sunt lucrurile, cu cuvinte ca „lângă”
- id: 3067
  source: 'aa4d248c'
  label: Descrie un lucru după mărime, înfățișare sau pipăit
- id: 3068
  source: 'eafac35d'
  label: Îți povestește ceva ce tocmai s-a întâmplat
- id: 3069
  source: '1f53945d'
  label: Ascultă cu atenție detaliile din ce spui
- id: 3071
  source: '90ab5af4'
  label: Vorbește în propoziții de cel puțin patru cuvinte
- id: 3072
  source: '32158ee8'
  label: Îți povestește cel puțin un lucru din ziua sa
- id: 3073
  source: 'cf9aee1a'
  label: Răspunde la întrebări simple, de pildă la ce folosește lingura
- id: 3074
  source: '20acaefe'
  label: Dă un motiv, folosind „pentru că”
- id: 3075
  source: '667176b0'
  label: Descrie ceva destul de bine ca să ți-l poți închipui
- id: 3076
  source: 'b9272f01'
  label: Urmează o regulă spusă sau o cerință cu mai mulți pași
- id: 3077
  source: 'a460c97c'
  label: Pune întrebări ca să afle mai multe
- id: 3078
  source: '5fc9a3fa'
  label: Adaugă o parte potrivită la o poveste spusă împreună
- id: 3079
  source: '0921ecf0'
  label: Încearcă să folosească noi cuvinte, mai precise
- id: 3081
  source: 'f3481805'
  label: Spune o poveste știută sau inventată, cu cel puțin două întâmplări
- id: 3082
  source: 'dd20718e'
  label: Răspunde la întrebări simple despre o poveste abia auzită
- id: 3083
  source: '5dbc6c77'
  label: Poartă o conversație cu mai mult de trei replici de fiecare parte
- id: 3084
  source: 'cee96ae5'
  label: Dă indicii, îndrumări sau explicații pe care le poți urma
- id: 3085
  source: 'be209ba4'
  label: Vorbește despre ce înseamnă un cuvânt sau o zicală
- id: 3086
  source: '566a52fd'
  label: Își susține părerea cu un motiv
- id: 3087
  source: 'f1608d50'
  label: Pune o întrebare pornind de la ultimul tău răspuns
- id: 3088
  source: 'b7f30f76'
  label: Își potrivește vocea, gesturile sau cuvintele cu mesajul
- id: 3089
  source: '13996894'
  label: Face fraze lungi, cu cuvinte ca „dacă” și „dar”
