- id: 8011
  source: '97da3a76'
  label: Deschide gura la vederea sânului sau a biberonului când îi e foame
- id: 8012
  source: 'a6a00d4c'
  label: Dă primele semne de foame, de pildă caută cu gura sau își suge pumnul
- id: 8013
  source: '1b687e48'
  label: Te privește și te ascultă în timpul îngrijirii zilnice
- id: 8014
  source: '8917891d'
  label: Se obișnuiește cu spălatul și ștersul
- id: 8015
  source: '5c6855de'
  label: Te lasă să-i treci mâinile și picioarele prin haine
- id: 8016
  source: '0f1e7799'
  label: Se liniștește la începutul unei rutine cunoscute
- id: 8021
  source: '6c8494b3'
  label: Strânge buzele când nu mai vrea mâncare
- id: 8022
  source: '7af1ad3e'
  label: Trage mâncarea spre sine cu degetele ca o greblă
- id: 8023
  source: '22981efb'
  label: Apucă lingura sau paharul la masă
- id: 8024
  source: 'e5cc6796'
  label: Participă la ștersul feței, spălatul dinților sau periatul părului
- id: 8025
  source: '2fd5d112'
  label: Participă la schimbat, de pildă își trage o șosetă din picior
- id: 8026
  source: 'f8cca045'
  label: Se așteaptă la pasul următor dintr-o rutină zilnică
- id: 8031
  source: 'e6aa88de'
  label: Soarbe dintr-un pahar fără capac ținut de tine
- id: 8032
  source: 'a384d72f'
  label: Ia cu mâna și mănâncă unele alimente
- id: 8033
  source: 'cac0cd24'
  label: Împinge sau trage de haine la schimbat
- id: 8034
  source: '11f3e07d'
  label: Încearcă să folosească prosopelul sau periuța de dinți
- id: 8035
  source: '5758f4d4'
  label: Aduce un lucru sau îl pune la loc împreună cu tine
- id: 8036
  source: '025c0a57'
  label: Participă la un pas din pregătirea de ieșit sau de culcare
- id: 8041
  source: '82a177ae'
  label: Întinde mâinile la spălat
- id: 8042
  source: '0591ef89'
  label: Ajută la îmbrăcat ridicând piciorul sau băgând mâna pe mânecă
- id: 8043
  source: 'd6122cb6'
  label: Bea dintr-un pahar fără capac, chiar dacă mai varsă
- id: 8044
  source: '2f28581f'
  label: Mănâncă cu mâna, fără ajutor
- id: 8045
  source: 'af89009b'
  label: Încearcă să folosească lingura
- id: 8046
  source: '3030d9bb'
  label: Ajută la o treabă mică, de pildă șterge ce s-a vărsat
- id: 8047
  source: '66f5e8d8'
  label: Arată interes pentru scutece sau oliță
- id: 8048
  source: 'bce9d243'
  label: Ia parte la spălatul pe dinți, la pieptănat sau la rutina de seară
- id: 8049
  source: 'ed58dc78'
  label: Te ia de mână sau stă pe loc când îi ceri
- id: 8051
  source: '94be7535'
  label: Mănâncă cu lingura
- id: 8052
  source: '3725615d'
  label: Urmează o rutină simplă când îi ceri, de pildă strânge jucăriile
- id: 8053
  source: '67caa7ab'
  label: Își scoate fără ajutor unele haine, ca pantalonii largi sau geaca descheiată
- id: 8054
  source: '881ea749'
  label: Face o parte din spălat, șters sau periat
- id: 8055
  source: '505c91d2'
  label: Îți spune că îi e foame, cald, somn sau că vrea la oliță
- id: 8056
  source: '3e1aa19f'
  label: Se oprește, așteaptă sau se întoarce când strigi
- id: 8057
  source: '40a0f544'
  label: Ajută la alesul hainelor și la îmbrăcat
- id: 8058
  source: '1c696a28'
  label: Dă o mână de ajutor la mâncare și încearcă ustensile noi la masă
- id: 8061
  source: 'b8884a8b'
  label: Se ferește de lucrurile fierbinți după ce îi atragi atenția
- id: 8062
  source: 'b8581474'
  label: Își pune fără ajutor unele haine, ca pantalonii largi sau geaca
- id: 8063
  source: '0556827f'
  label: Mănâncă cu furculița
- id: 8064
  source: '6aa128c0'
  label: Își dă seama când are nevoie la toaletă, de apă sau de odihnă
- id: 8065
  source: 'e3cac46f'
  label: Încearcă să se spele, să se perie sau să-și acopere strănutul
- id: 8066
  source: 'db8e17fe'
  label: Lucrează alături de tine la o treabă prin casă
- id: 8067
  source: 'f9a2f399'
  label: Știe ce urmează la plecare, la întoarcerea acasă sau la culcare
- id: 8068
  source: '90a9a15f'
  label: Ajută la pregătirea unei gustări sau la pusul mesei
- id: 8069
  source: '2500ea20'
  label: Ține minte o regulă simplă de siguranță în timpul jocului
- id: 8071
  source: '58352c62'
  label: Se ferește de pericole, de pildă de săriturile de la înălțime în parc
- id: 8072
  source: '47e6558c'
  label: Își pune mâncare sau își toarnă apă sub ochii tăi
- id: 8073
  source: 'f97ef1a5'
  label: Descheie câțiva nasturi
- id: 8074
  source: '07211051'
  label: Parcurge pașii spălatului, ștersului sau periatului
- id: 8075
  source: 'ff7e8c48'
  label: Își aranjează hainele răsucite, strâmbe sau puse invers
- id: 8076
  source: 'ec25c940'
  label: Spune când îi e foame, s-a săturat, îi e prea cald sau vrea să se odihnească
- id: 8077
  source: '0031dc78'
  label: Duce până la capăt o mică treabă de strâns
- id: 8078
  source: '9db43da5'
  label: Parcurge o rutină cunoscută fără să-i amintești prea des
- id: 8079
  source: 'd37250cb'
  label: Arată ce e de făcut când se rătăcește, are îndoieli sau nu se simte în largul său
- id: 8081
  source: '6bfaec5a'
  label: Face treburi ușoare, de pildă împerechează șosete sau strânge farfurii
- id: 8082
  source: '316a63a0'
  label: Încheie câțiva nasturi
- id: 8083
  source: '0bd4697b'
  label: Prinde fermoarul sau încearcă să-și lege șireturile
- id: 8084
  source: '1dc2441e'
  label: Își pregătește lucrurile pentru o ieșire, pentru dimineață sau pentru culcare
- id: 8085
  source: '06b7df28'
  label: Știe cui să ceară ajutor și ce să spună
- id: 8086
  source: '532aa4e8'
  label: Pregătește sau taie o gustare simplă
- id: 8087
  source: 'e6daabc0'
  label: Se spală și se perie, iar tu stai alături și verifici
- id: 8088
  source: 'f8096a5f'
  label: Spune de ce are nevoie corpul său și face ceva pentru asta
- id: 8089
  source: 'ed22dfa8'
  label: Observă un pericol în casă și știe ce să facă
