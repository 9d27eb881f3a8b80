- id: 30201
  source: '40afaa68'
  title: Un „ba” pentru un „ba”
  why: E o mare bucurie să te imite cineva, iar bebelușul are de ce să mai spună o dată.
  steps:
    - Coboară la nivelul ochilor bebelușului și ascultă ce are de zis azi.
    - Dă-i înapoi exact cât ai primit. Un „ba” pentru un „ba”, trei pentru trei.
    - Faceți schimb așa până începe să-ți aștepte răspunsul.
    - Acum dă mai mult. La un „ba”, răspunde cu un „ba-ba-ba-ba-ba” rostogolit și miră-te odată cu el.
    - Așteaptă să auzi dacă și al său iese mai lung.
  tip: Mulți bebeluși tac și se uită lung când sunt imitați prima dată. Se lămuresc, așa că lasă-i zece secunde.
  easier: Imită-i chiotele și vocalele simple.
  harder: Oferă de două ori alt sunet și vezi dacă îl împrumută.
- id: 30202
  source: '1fb7ff1f'
  title: Prrr! Pardon!
  why: Buzele, limba și respirația trebuie să lucreze împreună pentru un zgomot cu adevărat obraznic.
  steps:
    - Stai în fața bebelușului, scoate vârful limbii și fă un „prrr” scurt.
    - Spune „Vai, mii de scuze!” și așteaptă.
    - Dacă îți răspunde la fel, fă unul mai lung, care rămâne încet fără aer.
    - Încearcă unul subțirel pe dosul mâinii, apoi lasă-i ultimul cuvânt.
  tip: Jucați-vă departe de ora mesei, dacă nu vrei să vezi numărul făcut cu gura plină.
  easier: Ia o limbă scoasă sau un balonaș de salivă drept răspuns întreg.
  harder: Fă două scurte și ascultă câte vin înapoi.
- id: 30203
  source: '2f863108'
  title: Vântul care așteaptă
  why: Un lucru plăcut se oprește, iar bebelușul află că îl poate cere înapoi.
  steps:
    - Așază bebelușul pe jos, desculț.
    - De la un braț distanță, fă-i vânt cu un carton pe tălpi și pe burtică. „Vâââj!”
    - Ridică-l pentru încă o rafală și oprește-te.
    - La prima mișcare din picior, din mână sau la primul chiot, spune „Încă!” și fă iar vânt.
    - Când nu mai cere, spune „Gata” și lasă cartonul jos.
  tip: Observă ce semn folosește. Probabil îl vei recunoaște și la masă.
  easier: Pornește iar de cum se uită la carton.
  harder: Ține cartonul într-o parte, ca să-și mute privirea de la el la tine.
- id: 30204
  source: '476d8e0a'
  title: Asta sau asta?
  needs: Se întinde după jucării
  why: O privire sau o mână întinsă devine un mesaj când cineva ține seama de ea.
  steps:
    - Arată-i bebelușului o jucărie de pluș și spune-i numele, apoi fă la fel cu o minge.
    - Ține-le nemișcate, bine depărtate, puțin mai încolo decât ajunge.
    - Cea spre care se apleacă sau la care se uită mai mult prinde viață. „Mingea! Pe mine m-ai ales!”
    - Adu-i-o dansând în brațe și lasă-l să se bucure de ea.
    - Când o scapă, schimbă mâinile și oferă-le iar pe amândouă.
  tip: Dacă alege mereu aceeași parte, poate e doar mâna mai îndemânatică. Respectă-i oricum alegerea.
  easier: Oferă-i o jucărie și o mână goală.
  harder: Stai mai departe, ca mâna întinsă să înceapă să semene cu arătatul.
- id: 30205
  source: 'dd7dc391'
  title: Mâinile sus, decolăm!
  needs: Stă bine în fund
  why: Brațele ridicate sunt printre primele semne ale unui bebeluș, iar aici țin loc de bilet de avion.
  steps:
    - 'Ghemuiește-te în fața bebelușului așezat, întinde mâinile și întreabă: „Sus?”'
    - Așteaptă să ridice coatele, oricât de puțin.
    - Ia-l de subsuori, ține-l lipit de tine și planați o dată prin cameră, zumzăind ca un motor.
    - Aterizează în același loc și mulțumește-i că a zburat cu tine.
    - Arată-i iar mâinile, să vezi dacă vrea și zborul de întoarcere.
  tip: Fă zboruri de zece secunde. Cursele scurte înseamnă mult mai multe ocazii să ceară.
  easier: Atinge-l ușor pe lângă coaste; adesea brațele se ridică singure.
  harder: Întreabă cu mâinile pe genunchi.
- id: 30206
  source: '061df048'
  title: Castronul cu ecou
  needs: Stă în fund cu sprijin
  why: Un gângurit care se întoarce mai mare merită încercat iar și iar.
  steps:
    - Ține bebelușul în poală, într-o parte, și spune un „bo, bo, bo” obișnuit.
    - Spune-l din nou într-un castron mare și gol, înclinat cât să-ți vadă gura.
    - Uită-te înăuntru, să afli cine a vorbit.
    - Ține castronul la o palmă în fața sa și așteaptă să cadă un sunet în el.
    - Oricare ar fi, repetă-l cu ecou.
  tip: Va vrea întâi să guste marginea. Sunetele pornesc adesea în timpul molfăitului.
  easier: Vorbește doar tu în castron și lasă-l să-l bată cu palma.
  harder: Apropie și depărtează castronul în timpul unui gângurit lung, ca să audă cum se schimbă.
- id: 30207
  source: '91db65d2'
  title: Vocea tremurată
  why: Trucul acesta se face în doi, iar treaba bebelușului e să nu se oprească din sunet.
  steps:
    - Cântă un „aaa” lung și flutură-ți un deget curat pe buza de jos, ca să iasă „aba-ua-ba”.
    - Când bebelușul scoate un sunet lung, flutură-i foarte ușor degetul pe buza de jos.
    - Oprește-te în clipa în care tace.
    - Ține degetul la vedere și revino de câte ori pornește sunetul.
  tip: Un bebeluș care întoarce capul nu vrea să i se atingă gura. Oferă-i în schimb buza ta.
  easier: Mișcă-i mâna peste gura ta cât cânți.
  harder: Ajută-l să facă tremurul cu dosul propriei mâini.
- id: 30208
  source: '7df99b17'
  title: Bărcuța cu motor
  needs: Stă în fund cu sprijin
  why: Cu buzele ude, „prrr” iese ușor, iar aici pune ceva în mișcare.
  steps:
    - Ține un braț în jurul bebelușului, în apă mică, și pune-i o jucărie să plutească la picioare.
    - Fă un „prrr” continuu și plimbă jucăria cu mâna liberă.
    - Motorul tușește și se oprește. Jucăria rămâne pe loc.
    - 'Întreabă: „O pornești tu?” La orice „prrr” al bebelușului, barca vine și îl atinge pe burtică.'
  tip: Rămâi în pană mereu în același loc, ca să știe când îi vine rândul.
  easier: Motorul pornește la orice sunet sau strop.
  harder: Mișcă jucăria doar cât ține sunetul său.
- id: 30209
  source: '45a24512'
  title: Nu mai e!
  needs: Stă bine în fund și mănâncă bucăți moi cu mâna
  why: O tăviță goală e o veste mare, iar două palme deschise o pot spune.
  steps:
    - Pune pe tăvița scaunului o singură fâșie moale și subțire de banană.
    - După ce a mâncat-o și a înghițit, caută pe tăviță cu mirare.
    - 'Întoarce palmele în sus și cântă: „Nu e!”'
    - Rămâi așa o clipă, poate deschide și el mâinile.
    - Mai dă-i câte o bucată, cât îi e foame.
  tip: Păstrează aceeași melodie din două note. Bebelușii o cântă adesea cu mult înainte să poată spune cuvintele.
  easier: Lasă-l să-ți bată palmele goale.
  harder: Întreabă „Unde e banana?” și ține-ți mâinile jos.
- id: 30210
  source: '6599d6b3'
  title: Pa-pa, piciorule!
  needs: Stă în fund cu sprijin
  why: Despărțirile adevărate trec prea repede ca să apuce să facă pa, dar un picior poate pleca de douăzeci de ori.
  steps:
    - Stai pe jos, cu bebelușul în poală și o pătură peste gambe.
    - Scoate un picior gol și mișcă-l. „Bună, piciorule!”
    - 'Anunță că trebuie să plece. Fă cu mâna unde te poate vedea bebelușul și strigă: „Pa-pa, piciorule!”'
    - Trage-l foarte încet sub pătură, iar degetele să facă și ele pa.
    - 'Peste o clipă se întoarce: a uitat ceva.'
  tip: Primele „pa” se fac adesea cu palma spre sine sau cu tot brațul. Piciorul se bucură de oricare.
  easier: Piciorul pleacă la orice fluturare din mâini.
  harder: Spune cuvintele fără gest și vezi cine face pa mai întâi.
- id: 30211
  source: 'f140a3ac'
  title: Unde e lumina?
  why: Bebelușul poate răspunde din ochi la întrebarea asta, cu mult înainte să poată spune cuvântul.
  steps:
    - Ține bebelușul pe șold, lângă întrerupătorul unei lămpi cu abajur și lumină blândă.
    - 'Aprinde-o, uită-te la ea și spune: „Lumina!” După o vreme, stinge-o.'
    - Mai fă așa de două ori, fără grabă.
    - Acum întreabă „Unde e lumina?” și privește-i fața.
    - Cum se uită încotro trebuie, aprinde-o.
  tip: Cel mai bine e spre seară, când camera e destul de umbrită ca să se vadă diferența, dar nu e întuneric.
  easier: Întoarce-te cu tot corpul spre lampă când întrebi.
  harder: Pune întrebarea în altă cameră, cu altă lampă.
- id: 30212
  source: 'c4bf522e'
  title: Căciula care strănută
  why: Un strănut care nu mai vine lasă un loc exact cât vocea unui bebeluș.
  steps:
    - Stai pe jos în fața bebelușului, cu o căciulă moale pusă lejer pe cap.
    - Ia-ți avânt, „Ha… ha…”, și la un „pciu!” blând dă din cap, să-i cadă lângă picioare.
    - Strănută de trei ori exact la fel.
    - Data viitoare, oprește-te după al doilea „ha”, cu nasul încrețit.
    - Doar un sunet al bebelușului dă drumul strănutului.
  tip: Hazul e în căciula care cade, așa că „pciu” poate fi mic de tot. Unul puternic îl poate speria.
  easier: E de ajuns și o foială de bucurie.
  harder: Spuneți pe rând câte un „ha” până cade, în sfârșit, căciula.
- id: 30213
  source: '2465b43c'
  title: Hopa, a căzut!
  needs: Stă bine în fund
  why: Cu două silabe ușoare și un înțeles clar, „hopa” e un foarte bun prim cuvânt.
  steps:
    - Stai pe jos cu un genunchi ridicat și urcă agale o jucărie de pluș până în vârf.
    - Las-o să se clatine, apoi să cadă.
    - 'Uită-te la bebeluș, pune mâinile pe obraji și spune: „Ho-pa!”'
    - Urc-o la loc, destul de aproape ca s-o poată împinge.
    - După câteva căzături, fă gestul și rotunjește gura, dar lasă-i lui sunetul.
  tip: Ascultă mai mult melodia decât cuvântul. Un icnet subțire urmat de unul gros e chiar „hopa”.
  easier: Bucurați-vă doar de privirea pe care o schimbați după fiecare căzătură.
  harder: Scapă jucăria mai târziu, ca din întâmplare, și vezi dacă zice ceva.
- id: 30214
  source: 'c1a389b0'
  title: Fiecare mânecă are un sunet
  why: Când aceleași sunete însoțesc mereu aceleași mișcări, bebelușul poate urmări povestea îmbrăcatului.
  steps:
    - 'Îmbracă bebelușul pe jos. Când îi iese capul din tricou, spune: „Pop!”'
    - Trimite fiecare braț prin mânecă cu un „iuuu” lung.
    - 'Bagă fiecare picior în pantaloni în pas de marș: „tam, tam, tam”.'
    - La a doua mânecă și la al doilea picior, fă întâi sunetul și așteaptă o clipă să împingă sau să te îngâne.
  tip: Alege sunete pe care ți le amintești și la șase dimineața, fiindcă hazul crește când nu se schimbă.
  easier: Începe cu mânecile și adaugă restul în altă săptămână.
  harder: Trage o mânecă în tăcere și vezi dacă adaugă ce lipsește.
- id: 30215
  source: '0411eec4'
  title: Cheamă-mă aproape
  why: Bebelușul te trage spre el doar cu vocea.
  steps:
    - Când bebelușul stă vesel pe jos, îngenunchează în fața sa și lasă-te bine pe spate, dar cât să ajungi la el.
    - Du mâna la ureche. „M-a strigat cineva?”
    - La fiecare sunet, repetă-l și apropie-ți puțin fața.
    - 'La al treilea, ajungi și îl gâdili cu nasul: „M-ai chemat, am venit!”'
    - Lasă-te iar pe spate, să te mai cheme.
  tip: Jocul e pentru strigăte vesele. Dacă începe să scâncească, ia-l imediat în brațe.
  easier: Vino de tot la primul sunet.
  harder: Vino într-un suflet la orice seamănă cu numele tău.
- id: 30216
  source: '0d4b9f6b'
  title: Câinele face ham
  why: Tu prefaci zgomotele parcului în sunete pe care le poate încerca o gură mică.
  steps:
    - Împinge căruciorul pe o alee până când ceva latră, croncăne sau huruie.
    - Pune frâna și vino unde te poate vedea bebelușul.
    - Spune-i varianta pe măsura sa. „Ham, ham, a făcut câinele.”
    - Stai câteva clipe și aprobă cu căldură orice are de zis.
    - Porniți în căutarea următorului vorbitor.
  tip: Răspunsul poate veni după un minut, când câinele e departe. Latră și atunci.
  easier: Oprește lângă un sunet pe care te poți baza și rămâneți acolo.
  harder: Aproape de casă, repetă sunetele întâlnite și vezi la care zâmbește.
- id: 30217
  source: '45fcfe94'
  title: Un cuvânt în cinci feluri
  why: Textul acestui mic spectacol are un singur cuvânt, așa că e greu de ratat.
  steps:
    - 'Scoate o minge de la spate și anunță: „Mingea!”'
    - 'Fă-o să se ivească de după umăr și șoptește: „Mingea.”'
    - 'Rostogolește-o încet în sus pe un picior al bebelușului, „Miiingea”, apoi coboar-o țopăind pe celălalt: „Mingea, mingea, mingea.”'
    - Pierde-o sub genunchi. „Mingea?”
    - La final, dă-i-o și mai spune cuvântul o dată când o apucă.
  tip: Vorbește când are ochii pe minge, chiar dacă trebuie să aștepți.
  easier: Ține-o tot timpul la vedere.
  harder: Pune-o deoparte, așteaptă puțin, apoi spune cuvântul și urmărește-i privirea.
- id: 30218
  source: '9d001da3'
  title: Semnul care aduce papa
  needs: Stă drept în fund și a început diversificarea
  why: Bebelușul vede că o mică mișcare a mâinii poate însemna ceva și că până și lingura o înțelege.
  steps:
    - Stai în fața scaunului de masă, cu o linguriță de terci călduț ascunsă sub marginea tăviței.
    - 'Atinge-ți buzele cu degetele mâinii libere și spune: „Papa.”'
    - Lingurița apare de parcă ai fi chemat-o. Oferă-i-o și așteaptă să deschidă gura.
    - După ce înghite, fă iar semnul. Caută lingurița cu ochii?
    - După patru-cinci ture, continuați masa ca de obicei.
  tip: 'Bebelușii recunosc un semn cu săptămâni sau luni înainte să-l facă. Și capul întors e un semn: înseamnă că s-a săturat.'
  easier: Ține lingurița la vedere când faci semnul.
  harder: Întreabă „Papa?” și adu lingurița la orice mână dusă spre gură.
- id: 30219
  source: '418ba32f'
  title: Urmărește degetul
  needs: Stă bine în fund
  why: La început, bebelușii se uită la degetul care arată. Aici află că e vorba de ceva aflat mai încolo.
  steps:
    - Pune o jucărie de pluș de o parte a bebelușului și un pahar de cealaltă.
    - Bâzâie cu arătătorul prin fața sa, zboară și aterizează pe jucărie. „Ursul!”
    - Zboară la pahar, atinge-l și spune-i numele.
    - La zborul următor, oprește-te la o palmă distanță și doar arată.
    - Când ochii săi sar până la obiect, bucură-te și adu-i-l.
  tip: Întoarce capul odată cu degetul. Bebelușii urmăresc nasul înainte să urmărească mâna.
  easier: Aterizează de fiecare dată.
  harder: Arată spre ceva din celălalt capăt al camerei.
- id: 30223
  source: 'e4cefa0f'
  title: Am prins unul!
  needs: Stă la tine în poală
  why: Când sunetele sale pot fi prinse din aer, bebelușul are de ce să mai trimită și altele.
  steps:
    - Într-o sală de așteptare sau pe o bancă, ține bebelușul în poală, într-o parte, cu un braț în jurul său.
    - Când scoate un sunet, urmărește-l cu ochii prin aer și prinde-l în mâna liberă. „Am prins unul!”
    - Ascultă-ți pumnul, apoi întinde-i-l să-l atingă.
    - Desfă degetele pe rând, lăsând să iasă câte o bucățică. „Da. Da. Da. Da.”
    - Ține mâna pregătită și uită-te după următorul.
  tip: Dacă bebelușul tace, lasă să-ți scape ție un sunet și prinde-l întâi pe acela.
  easier: Dă drumul sunetului imediat.
  harder: Prinde două sunete diferite și dă-le drumul amestecate.
- id: 30226
  source: '422a6d1a'
  title: De trei ori noapte bună
  why: Trei nume spuse seară de seară în aceeași ordine devin cuvinte pe care bebelușul le așteaptă.
  steps:
    - Alege trei lucruri mari din dormitor, de pildă ușa, perdeaua și un tablou.
    - Du bebelușul pe rând la fiecare și murmură „Noapte bună, ușă”, făcând ușor cu mâna.
    - Înainte să pleci, numește-l pe următorul și vezi dacă întoarce capul spre el.
    - Păstrează al patrulea „noapte bună”, cel mai încet, pentru bebeluș.
  tip: Alege și ceva ce există în orice cameră, iar ritualul va merge și când dormiți în altă parte.
  easier: Vizitați un singur lucru în fiecare seară.
  harder: Stai în mijlocul camerei, numește lucrurile și lasă-i privirea să te ducă la fiecare.
