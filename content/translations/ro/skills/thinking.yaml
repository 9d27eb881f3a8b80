- id: 4011
  source: '03636275'
  label: Te urmărește cu privirea când te miști
- id: 4012
  source: 'b19b93a6'
  label: Își studiază mâinile
- id: 4013
  source: 'f97d7812'
  label: Repetă o mișcare care a făcut să se întâmple ceva
- id: 4014
  source: '397d9ee9'
  label: Privește mai mult un lucru nou
- id: 4015
  source: '2ebc0984'
  label: Se oprește sau se foiește chiar înaintea unui moment cunoscut
- id: 4016
  source: '5c8edce5'
  label: Rămâne cu ochii la locul unde a dispărut ceva
- id: 4021
  source: 'e07103e4'
  label: Întinde mâna după jucăria pe care o vrea
- id: 4022
  source: '326d8c10'
  label: Caută un lucru care a căzut și nu se mai vede
- id: 4023
  source: '6a5e4dda'
  label: Dezvelește o jucărie ascunsă pe jumătate
- id: 4024
  source: 'caac32ff'
  label: Repetă ceva ca să obțină același rezultat
- id: 4025
  source: '51c04e6a'
  label: Scoate lucruri dintr-un vas
- id: 4026
  source: '5292ac13'
  label: Dă un lucru la o parte ca să ajungă la altul
- id: 4027
  source: 'c5476d2a'
  label: Se uită dinainte spre locul unde va apărea ceva
- id: 4031
  source: '233bb08c'
  label: Pune un obiect într-un pahar, o caserolă sau o cutie
- id: 4032
  source: '71bfbcec'
  label: Caută un lucru după ce te vede ascunzându-l
- id: 4033
  source: 'a1098600'
  label: Încearcă să folosească lucrurile obișnuite după rostul lor
- id: 4034
  source: '2c464cc7'
  label: Pune unul peste altul cel puțin două lucruri mici
- id: 4035
  source: '216e03eb'
  label: Răstoarnă, împinge sau scapă lucruri și urmărește ce se întâmplă
- id: 4036
  source: '70ab8a06'
  label: Încearcă altfel când ajunge greu la o jucărie
- id: 4037
  source: '0e56265e'
  label: Ține minte unde e un lucru sau ce urmează
- id: 4041
  source: '3074610d'
  label: Pune laolaltă lucrurile care seamănă
- id: 4042
  source: '12e7e130'
  label: Încearcă să vadă ce în ce încape
- id: 4043
  source: '3cb912e3'
  label: Caută mai departe când primul loc e gol
- id: 4044
  source: '90a32157'
  label: Folosește un lucru ca să ajungă la altul sau să-l miște
- id: 4045
  source: '78eff17a'
  label: Pune câte un lucru în fiecare loc
- id: 4046
  source: '4b1fe77b'
  label: Schimbă o acțiune ca să vadă ce se întâmplă
- id: 4047
  source: 'c7e866de'
  label: Observă când s-a schimbat ceva cunoscut
- id: 4051
  source: 'a9e958b6'
  label: Încearcă butoanele, rotițele sau întrerupătoarele unei jucării
- id: 4052
  source: '95371fe4'
  label: Folosește în joc două sau mai multe jucării deodată
- id: 4053
  source: 'f756d115'
  label: Găsește o soluție la o problemă simplă
- id: 4054
  source: '4e41a14e'
  label: Îndeplinește o cerință cu doi pași
- id: 4055
  source: '6f748d58'
  label: Arată cel puțin o culoare când o numești
- id: 4056
  source: '482ee6eb'
  label: Grupează lucruri după mărime sau fel
- id: 4057
  source: '9a4a84b5'
  label: Deosebește „unu”, „doi” și „multe”
- id: 4058
  source: '4055dab2'
  label: Întoarce sau mută o piesă până se potrivește
- id: 4059
  source: 'efa10264'
  label: Își amintește ceva văzut cu o clipă înainte
- id: 4061
  source: 'f10cb0fe'
  label: Numără până la cinci lucruri, cu câte un număr pentru fiecare
- id: 4062
  source: '36bf6839'
  label: Sortează lucruri după o singură regulă
- id: 4063
  source: '14cfa24f'
  label: Recunoaște forme simple și felul în care se îmbină
- id: 4064
  source: 'df9e03e3'
  label: Spune ce urmează într-un șir simplu sau într-o rutină
- id: 4065
  source: '4d2e7922'
  label: Ghicește ce se va întâmpla, apoi urmărește să vadă
- id: 4066
  source: 'f1d174e5'
  label: Ține minte două-trei lucruri în timpul unui joc
- id: 4067
  source: '7d65d9a9'
  label: Compară ca să afle ce e mai lung, mai mare sau mai mult
- id: 4068
  source: 'f6436b08'
  label: Folosește un indiciu sau altă idee ca să rezolve o problemă
- id: 4071
  source: '2a07f019'
  label: Spune ce culoare au lucrurile, pentru câteva culori
- id: 4072
  source: '104b6458'
  label: Spune ce urmează într-o poveste pe care o știe bine
- id: 4073
  source: '9e0db11c'
  label: Numără ca să măsoare, să compare sau să aducă atât cât trebuie
- id: 4074
  source: '4a7e1920'
  label: Copiază, continuă sau repară un model ori un șir
- id: 4075
  source: '359ae342'
  label: Explică de ce unele lucruri merg împreună
- id: 4076
  source: '777c5472'
  label: Își dă seama unde vin lucrurile după un model sau o hartă
- id: 4077
  source: 'b6799f99'
  label: Ține minte o regulă sau o listă scurtă
- id: 4078
  source: 'bd1454d5'
  label: Încearcă o idee și spune ce s-a întâmplat
- id: 4079
  source: '3742fd36'
  label: Pune indiciile cap la cap ca să afle răspunsul
- id: 4081
  source: '919264fb'
  label: Spune în ordine numerele de la 1 la 10
- id: 4082
  source: '563aca92'
  label: Numește câteva cifre de la 1 la 5 când i le arăți
- id: 4083
  source: '15f9c426'
  label: Vorbește despre timp cu cuvinte ca „dimineață”, „ieri” sau „mâine”
- id: 4084
  source: '3895ac12'
  label: Se concentrează 5–10 minute la o activitate fără ecran
- id: 4085
  source: 'ab6d8b04'
  label: Adună și scade cu ajutorul degetelor sau al obiectelor
- id: 4086
  source: 'c7911586'
  label: Găsește regula unui grup sau a unui șir
- id: 4087
  source: '1ec95545'
  label: Face o presupunere și o verifică
- id: 4088
  source: '5cd558c5'
  label: Gândește cu un pas înainte într-un joc sau la o problemă
- id: 4089
  source: '993224aa'
  label: Vede în minte o formă sau un traseu
