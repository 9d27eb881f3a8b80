- id: 5011
  source: '99dee403'
  label: Se liniștește la vocea ta sau la luatul în brațe
- id: 5012
  source: '13d899c7'
  label: Se bucură când te apropii
- id: 5013
  source: '95661577'
  label: Chicotește puțin când încerci să-i stârnești râsul
- id: 5014
  source: 'e9fb5bb4'
  label: Își mută privirea ca să se odihnească, apoi revine
- id: 5015
  source: '62b32712'
  label: Se relaxează la pieptul tău
- id: 5016
  source: 'ab450d38'
  label: Își arată bucuria cu mâinile și picioarele
- id: 5021
  source: '54bff5b5'
  label: Râde cu poftă
- id: 5022
  source: '6e2b9a2e'
  label: Se rușinează, se ferește sau se agață de tine în preajma necunoscuților
- id: 5023
  source: 'a3635568'
  label: Are mai multe expresii, de pildă de bucurie, tristețe, supărare și mirare
- id: 5024
  source: 'c1d75533'
  label: Se uită după tine, întinde mâinile sau plânge când pleci
- id: 5025
  source: '375ca634'
  label: Caută alinare la tine
- id: 5026
  source: 'f83629d9'
  label: Reacționează la starea de pe chipul și din vocea ta
- id: 5027
  source: '3be527e1'
  label: Se potolește alături de tine după un joc vioi
- id: 5031
  source: 'e49b9d6e'
  label: Bate din palme de bucurie
- id: 5032
  source: '3fcb415a'
  label: Îmbrățișează o păpușă sau altă jucărie
- id: 5033
  source: '01aacd7a'
  label: Se cuibărește la tine, te îmbrățișează sau te pupă
- id: 5034
  source: '4a6e5315'
  label: Arată limpede „da” sau „nu”
- id: 5035
  source: 'b7ee162e'
  label: Se liniștește cu un lucru drag sau un ritual cunoscut
- id: 5036
  source: '15ef29af'
  label: Mai încearcă o dată după un mic necaz
- id: 5037
  source: '1f5203f8'
  label: Îți urmărește fața ca să vadă ce simți
- id: 5041
  source: 'a95b9ffa'
  label: Se îndepărtează, dar verifică dacă ești aproape
- id: 5042
  source: '6cf2f7fb'
  label: Arată hotărât ce-i place, ce nu-i place și ce vrea
- id: 5043
  source: 'b3efee51'
  label: Imită o față veselă, tristă sau supărată
- id: 5044
  source: '046d6dc2'
  label: Încetinește și se liniștește cu ajutorul tău
- id: 5045
  source: '0c19acc6'
  label: Așteaptă câteva secunde ceva distractiv
- id: 5046
  source: '23a07917'
  label: Își arată mândria când reușește ceva
- id: 5047
  source: 'c2d057ef'
  label: Reacționează când îți schimbi expresia
- id: 5051
  source: '5fe9ec27'
  label: Arată că a observat când cineva s-a lovit sau e necăjit
- id: 5052
  source: 'b34b147d'
  label: Se uită la fața ta ca să știe cum să reacționeze la ceva nou
- id: 5053
  source: '1d8a62c4'
  label: Te cheamă să vezi ce știe să facă
- id: 5054
  source: '5a20beac'
  label: Folosește un prim cuvânt pentru emoții, ca „vesel” sau „trist”
- id: 5055
  source: '4634a227'
  label: Face cu tine ceva simplu ca să se liniștească
- id: 5056
  source: 'e167259c'
  label: Așteaptă o clipă sau mai încearcă o dată, cu ajutorul tău
- id: 5057
  source: '6f018544'
  label: Îți spune ce-i place, ce vrea sau de ce anume s-a săturat
- id: 5058
  source: '61dc9dd4'
  label: Găsește alinare într-un ritual cunoscut
- id: 5061
  source: 'fb69d410'
  label: Se liniștește în cel mult 10 minute după ce pleci
- id: 5062
  source: 'c5495efb'
  label: Numește bucuria, tristețea, supărarea și frica
- id: 5063
  source: '1c82650e'
  label: Leagă o emoție de ce s-a întâmplat
- id: 5064
  source: '3f398988'
  label: Recunoaște o emoție după față, voce sau corp
- id: 5065
  source: '0f3cbb09'
  label: Își liniștește corpul cu ajutorul tău
- id: 5066
  source: 'ceb848df'
  label: Așteaptă puțin un lucru pe care și-l dorește
- id: 5067
  source: '4c1cb051'
  label: Încearcă ceva nou sau greu
- id: 5071
  source: '4af36fa0'
  label: Alege un fel de a se liniști
- id: 5072
  source: '93255fe2'
  label: Vorbește despre o grijă sau despre ce îi dă siguranță
- id: 5073
  source: 'ff4e358c'
  label: Încearcă din nou după o greșeală
- id: 5074
  source: 'aca98547'
  label: Spune cât de mare e o emoție sau unde o simte
- id: 5075
  source: '076b7ecc'
  label: Își dă seama ce simte cineva și de ce
- id: 5076
  source: '8eee639a'
  label: Își stăpânește o pornire în timpul jocului
- id: 5077
  source: 'c5bb0ea3'
  label: Spune ce îi place la sine
- id: 5078
  source: 'fbcf3be3'
  label: Exprimă o emoție prin cuvinte, mișcare sau desen
- id: 5081
  source: 'a265d648'
  label: Vorbește despre două emoții simțite deodată
- id: 5082
  source: 'db846a8c'
  label: Înțelege că același lucru poate stârni oamenilor emoții diferite
- id: 5083
  source: 'd1f5953d'
  label: Trece cu sprijin peste o înfrângere sau o nereușită
- id: 5084
  source: '5d5c5080'
  label: Numește emoții mai fine, ca neliniștea sau mândria
- id: 5085
  source: '25ab1c88'
  label: Folosește un truc propriu ca să se liniștească
- id: 5086
  source: 'fdcdcc6a'
  label: Își susține punctul de vedere sau se încurajează
- id: 5087
  source: '7789a30c'
  label: Prinde micile semne care arată ce simte cineva
- id: 5088
  source: '9ace4743'
  label: Numește oameni, locuri sau gânduri care îi aduc alinare
