- id: 7011
  source: '16981225'
  label: Urmărește o mână sau o jucărie căreia îi dai viață
- id: 7012
  source: '1eae3a5a'
  label: Privește unele lucruri mai mult decât pe altele
- id: 7013
  source: '930b7ced'
  label: Se uită cum lași o urmă sau faci o formă
- id: 7014
  source: 'f67a0496'
  label: Schimbă ceva lovind cu piciorul, dând din mână sau mototolind
- id: 7015
  source: '4deb3b4f'
  label: Se oprește sau zâmbește când aude glas de poveste
- id: 7016
  source: '1e9df059'
  label: Intră în jocul tău foindu-se sau scoțând un sunet
- id: 7021
  source: 'bd302200'
  label: Încearcă mai multe lucruri cu același obiect
- id: 7022
  source: 'e1dc06da'
  label: Dărâmă sau desface ceva făcut de tine
- id: 7023
  source: '0f6632b9'
  label: Bate cu palma sau mânjește, apoi se uită la urmă
- id: 7024
  source: '21da025e'
  label: Se întinde după o păpușă de mână sau o mână jucăușă
- id: 7025
  source: '770568bb'
  label: Alege ce să exploreze mai departe
- id: 7026
  source: '23afd7f5'
  label: Repetă un gest ca să te prefaci mai departe
- id: 7031
  source: '3c8133a1'
  label: Lasă o urmă și se oprește s-o privească
- id: 7032
  source: '9b596de7'
  label: Mimează ceva cunoscut, cum ar fi sorbitul sau amestecatul
- id: 7033
  source: '593af3e2'
  label: Pune lucruri în picioare sau le face grămadă
- id: 7034
  source: '2722b32b'
  label: Duce o jucărie în călătorie, la plimbare sau la dans
- id: 7035
  source: 'a2910299'
  label: Găsește o întrebuințare neașteptată unui lucru din casă
- id: 7036
  source: '73833e9f'
  label: Apasă sau îndoaie ceva până îi schimbă forma
- id: 7037
  source: '0617a049'
  label: Intră în joc când te prefaci
- id: 7041
  source: '7a399f03'
  label: Mâzgălește
- id: 7042
  source: '62a4b4ba'
  label: Folosește jucăriile în feluri simple, de pildă împinge o mașinuță
- id: 7043
  source: '2fb5f832'
  label: Joacă o mică scenă din viața oamenilor mari
- id: 7044
  source: '1626aba7'
  label: Tamponează și trage dâre cu pensula sau buretele
- id: 7045
  source: '577a7cd2'
  label: Înșiră, stivuiește sau aranjează lucruri ca să facă ceva din ele
- id: 7046
  source: 'd3c79711'
  label: Adaugă un sunet sau un gest în jocul de rol
- id: 7047
  source: 'a927d483'
  label: Încearcă un lucru cunoscut într-un fel nou
- id: 7051
  source: 'ea0879f6'
  label: Se preface că un lucru e altul, de pildă că un cub e mâncare
- id: 7052
  source: '2bbc23b7'
  label: Îți spune ce reprezintă o urmă sau o formă
- id: 7053
  source: '90c0f578'
  label: Rulează, turtește sau aranjează materiale ca să facă ceva
- id: 7054
  source: 'a3b82ec1'
  label: Construiește un loc simplu pentru o jucărie
- id: 7055
  source: '46f5ccb0'
  label: Leagă două-trei acțiuni într-un joc de rol
- id: 7056
  source: '37000823'
  label: Adaugă o idee la o poveste inventată
- id: 7057
  source: 'bf1ecedc'
  label: Încearcă mai multe feluri de a lăsa urme
- id: 7061
  source: '3157c3b7'
  label: Desenează un cerc după ce te vede desenând unul
- id: 7062
  source: 'ab23e312'
  label: Face un desen și îți povestește despre el
- id: 7063
  source: '5151def3'
  label: Construiește ziduri, poduri sau spații cu loc înăuntru
- id: 7064
  source: 'a2e1cbf1'
  label: Modelează sau îmbină bucăți într-o machetă ori un colaj
- id: 7065
  source: '2a440814'
  label: Continuă câteva minute un joc de rol
- id: 7066
  source: '59861cf0'
  label: Inventează ce se întâmplă mai departe
- id: 7067
  source: '1336fd2f'
  label: Vede ce altceva ar putea fi un lucru obișnuit
- id: 7071
  source: 'a28585b0'
  label: În joacă, se preface că e altcineva sau altceva
- id: 7072
  source: '4f08981b'
  label: Desenează oameni cu cel puțin trei părți ale corpului
- id: 7073
  source: '842525f1'
  label: Inventează un personaj și îți povestește despre el
- id: 7074
  source: 'c3a4b693'
  label: Meșterește un accesoriu sau o machetă pentru joacă
- id: 7075
  source: '5dfc5556'
  label: Hotărăște ce desenează înainte să înceapă
- id: 7076
  source: '2a0a6708'
  label: Construiește ceva cu un scop anume
- id: 7077
  source: '5da9a8cf'
  label: Găsește mai multe idei pentru aceeași problemă
- id: 7078
  source: '2194d577'
  label: Inventează o poveste ca să explice ceva
- id: 7081
  source: '9b898a7a'
  label: Gândește un proiect, îl încearcă și îl modifică
- id: 7082
  source: '85a73c05'
  label: Desenează o scenă cu mai multe lucruri
- id: 7083
  source: 'c629e13a'
  label: Inventează un mic spectacol și îl joacă
- id: 7084
  source: '1381a00f'
  label: Inventează o poveste cu o problemă și un final
- id: 7085
  source: '648a68ca'
  label: Face o machetă care stă în picioare sau se mișcă
- id: 7086
  source: 'edee58be'
  label: Combină idei cunoscute ca să iasă una nouă
- id: 7087
  source: '0b005c96'
  label: Inventează un loc sau un rol și îi respectă regulile
