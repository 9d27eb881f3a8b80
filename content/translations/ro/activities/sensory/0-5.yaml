- id: 10101
  source: 'bff35691'
  title: Dungi leneșe
  why: Un model cu contrast puternic, ținut aproape, e printre puținele lucruri pe care un nou-născut le vede clar.
  steps:
    - Culcă bebelușul pe spate, pe jos, și trage-ți pe mână cea mai dungată sau mai închisă la culoare șosetă.
    - Ține-o nemișcată, la un antebraț de fața sa, până i se opresc ochii pe ea.
    - Răsfiră foarte încet degetele, ca modelul să se lățească, apoi lasă-l să se strângă.
    - Când nu se mai uită, rotește mâna până se schimbă direcția dungilor și vezi dacă privirea revine.
  tip: Dacă se încruntă și nu mișcă picioarele, de obicei e fascinat. Dacă întoarce capul, îi ajunge.
  easier: Ține șoseta nemișcată, în fața unui perete simplu.
  harder: Ține alături mâna goală și vezi la care se uită mai mult.
- id: 10102
  source: '075c3ab9'
  title: Mângâieri lungi, picioare mici
  why: Aceeași mângâiere domoală, repetată, îi arată bebelușului până unde îi țin picioarele.
  steps:
    - Culcă bebelușul pe spate, pe jos, într-o cameră caldă, cu picioarele goale.
    - 'Freacă-ți palmele unde te poate vedea și întreabă: „Gata?”'
    - Cuprinde-i ușor o coapsă și alunecă până la degete, oftând cât ține mângâierea.
    - Continuă cu cealaltă mână, ca una să-l atingă mereu.
    - După șase mângâieri, ține-i o clipă talpa în palmă și treci la celălalt picior.
  tip: Atingerile ca de fulg îl pot sâcâi. Apasă cam cât ai netezi o pagină.
  easier: Doar ține-i ambele tălpi în palme, prin haine.
  harder: La sfârșit, fă cercuri cu degetul mare pe fiecare talpă.
- id: 10103
  source: 'f522d9b8'
  title: Trei feluri de valuri
  why: Fiecare direcție de legănat se simte altfel și până și bebelușii foarte mici au una preferată.
  steps:
    - Stai în picioare cu bebelușul la piept, sprijinindu-i capul și ceafa cu o mână.
    - Leagănă-te dintr-o parte în alta cât cinci respirații rare, apoi oprește-te.
    - Pune un picior în față și leagănă-te înainte și înapoi. Oprește-te iar.
    - Îndoaie și întinde genunchii, lin ca valurile mării.
    - Întoarce-te la valul la care s-a înmuiat cel mai tare.
  tip: Răspunsul vine adesea în pauză. Dacă se foiește când te oprești, pe acela îl alege.
  easier: Încearcă o singură direcție, stând jos.
  harder: Leagă două valuri într-un opt lent.
- id: 10104
  source: '9d235d08'
  title: Hârș, cioc, fâș
  why: Bebelușii nu mai iau în seamă un sunet care se repetă, dar se înviorează când se schimbă, iar tu poți vedea asta.
  steps:
    - Îngenunchează lângă bebeluș, într-o cameră liniștită, cu cartonul la un braț de el.
    - Zgârie ușor cartonul cu unghiile, în reprize scurte, până când nu-l mai interesează.
    - Fă o pauză, apoi ciocăne cu un deget. Vezi dacă clipește sau face ochii mari.
    - Când nu mai bagă în seamă nici ciocănitul, treci cu toată palma peste carton.
  tip: Un bebeluș care își suge pumnul se oprește adesea ca să asculte.
  easier: Rămâi la zgâriat și liniște.
  harder: Fă sunetul nou din partea cealaltă.
- id: 10105
  source: '86ec2744'
  title: Sub tavanul de frunze
  why: Crengile întunecate pe cerul deschis fac un tablou uriaș, care se schimbă încet.
  steps:
    - Du bebelușul la umbra deasă a unui copac, cu soarele în spatele trunchiului.
    - Ține-l cu fața în sus, cu capul în îndoitura brațului tău.
    - 'Privește și tu în sus și taci până se mișcă frunzele. Atunci șoptește: „Vine vântul.”'
    - Dacă nu adie, leagănă-te puțin, ca ramurile să pară că alunecă.
  tip: Crengile goale de iarnă țin privirea la fel de bine ca frunzele.
  easier: Stai lângă un gard viu, unde lumina e mai blândă.
  harder: Mergi la alt fel de copac și vezi la care se uită mai mult.
- id: 10106
  source: '00fb1a96'
  title: Am auzit și eu
  why: Bufniturile și gâlgâiturile obișnuite ale casei sunt toate noi, iar brațele tale sunt un loc bun să le cunoască.
  steps:
    - Plimbă-te cu bebelușul pe umăr, sprijinindu-i capul.
    - Când se închide o ușă sau gâlgâie o țeavă, oprește-te și simte dacă tresare sau încremenește.
    - 'Murmură: „Am auzit și eu. A fost ușa.”'
    - Întoarce-l cu fața spre locul de unde a venit sunetul, apoi leagănă-te până la următorul.
  tip: Nu e nevoie să faci tu zgomote. Oprește ce se aude în fundal și vor apărea destule.
  easier: Stai jos într-un loc și lasă sunetele să vină la voi.
  harder: Înainte să te întorci, așteaptă să vezi dacă le caută cu ochii.
- id: 10107
  source: '25b9a5c0'
  title: Ploaie caldă pe degete
  why: Un firicel de apă îi arată bebelușului, pe rând, câte un petic de piele.
  steps:
    - În apă mică și călduță, ține tot timpul un braț sub capul și umerii bebelușului.
    - Ia apă în mâna liberă, spune „Plouă pe degețele” și las-o să-i picure pe picioare.
    - Așteaptă să-și răsfire sau să-și strângă degetele.
    - Mută ploaia pe genunchi, apoi pe burtică, rămânând departe de față.
  tip: Toarnă de foarte aproape, ca apa să ajungă caldă și fără stropi.
  easier: Plouă doar pe tălpi.
  harder: Așteaptă cu palma plină și vezi dacă dă din picioare după ea.
- id: 10108
  source: '8f7e0ed9'
  title: Expert în molfăit
  needs: Își duce mâinile la gură
  why: Deocamdată, buzele și gingiile îi spun bebelușului mai multe despre o textură decât degetele.
  steps:
    - Udă cu apă rece un colț al unui prosopel curat și stoarce-l bine.
    - Ține bebelușul drept în poală și nu da drumul prosopelului cât duce la gură un colț uscat.
    - Uită-te la fața sa și spune ce citești acolo. „Pufos. Cam fad.”
    - Oferă-i colțul umed și răcoros și vezi ce părere are.
    - Pune prosopelul deoparte și lasă-l să încerce zornăitoarea netedă.
  tip: Un fior e adesea doar mirare. Vezi dacă mai vrea.
  easier: Sprijină fiecare lucru cât îl ține.
  harder: Întinde-i prosopelul și zornăitoarea deodată, să aleagă.
- id: 10109
  source: '4094ef93'
  title: Ghemotoc și steluță
  why: Când e cuprins, apoi lăsat liber, bebelușul simte diferența dintre ghemuit și întins.
  steps:
    - După schimbat, lasă bebelușul culcat pe spate, pe jos.
    - Cuprinde-i tălpile cu o palmă caldă și pune-o pe cealaltă ușor peste mâinile sale.
    - Spune încet „Ghemotoc” și stai așa trei respirații, cedând la orice împingere.
    - Ia-ți lin mâinile și privește cum se desfac brațele și picioarele. „Steluță!”
  tip: Ridică degetele pe rând, fiindcă o eliberare bruscă îl poate speria.
  easier: Cuprinde-i doar tălpile.
  harder: Lasă-ți palma puțin mai jos de tălpi, s-o găsească atunci când se întinde.
- id: 10111
  source: 'f3af2e85'
  title: O adiere mititică
  why: Aerul în mișcare e o atingere care nu se vede, și tocmai de aceea e atât de interesant.
  steps:
    - Îngenunchează deasupra bebelușului culcat pe jos și umflă-ți obrajii.
    - Suflă-i în palmă un fir subțire și blând de aer.
    - 'Uită-te ce fac degetele și spune-i: „Asta a fost mânuța.”'
    - Umflă iar obrajii și treci la un picior, apoi la burtică, ferind fața.
  tip: După câteva ture, s-ar putea să se foiască doar la vederea obrajilor umflați, așa că ține-i așa o clipă.
  easier: Suflă-i pe piele un „haa” cald.
  harder: Plimbă adierea de la umăr până în vârful degetelor.
