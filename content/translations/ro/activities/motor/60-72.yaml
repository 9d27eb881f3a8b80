- id: 20801
  source: '44e209f7'
  title: Șotronul
  why: Vechiul joc din fața blocului trece de pe un picior pe două, cu un moment de echilibru la mijloc.
  steps:
    - 'Departe de mașini, desenează cu creta un șir de căsuțe: una, una, două, una, două.'
    - Copilul aruncă o șosetă ghem în prima căsuță.
    - Sare peste ea și merge într-un picior până la capăt, aterizând pe ambele picioare la căsuțele duble.
    - La întoarcere se oprește, se apleacă și ia șoseta.
    - La fiecare tură țintește căsuța următoare.
  tip: Fă căsuțele cam de două ori cât pantoful său. Cele pentru adulți sunt prea mari de sărit.
  easier: Lăsați șoseta deoparte până merg bine săriturile.
  harder: Să se întoarcă pe celălalt picior.
- id: 20802
  source: '9868e3d4'
  title: Aeroportul de hârtie
  why: Îndoiturile făcute cu grijă se văd imediat într-un zbor mai drept.
  steps:
    - Luați câte o foaie, îndoiți-o în două pe lung și desfaceți-o.
    - Îndoiți cele două colțuri de sus până la mijloc, apoi închideți foaia cu ele înăuntru.
    - Îndoiți fiecare parte în jos, ca o aripă, și băgați vârful înăuntru, să fie bont.
    - Întindeți un prosop drept pistă și lansați stând alături.
    - Îndrumă fiecare aterizare din turnul de control.
  tip: La împăturit stai lângă copil, fiindcă din față totul se vede invers. Cu unghia iese cea mai bună dungă.
  easier: Potrivește tu fiecare îndoitură și lasă-l s-o apese.
  harder: Ridicați marginea din spate a unei aripi și aterizați din viraj.
- id: 20803
  source: '4eab603f'
  title: Pas, hop, pasul ștrengarului
  why: Pasul săltat e doar un pas și o săritură, iuțite până merg de la sine.
  steps:
    - Stați alături pe un drum lung și liber, ca două mașinării ruginite.
    - Faceți scârțâind un pas și o săritură pe un picior, apoi pe celălalt.
    - Opriți-vă să vă ungeți reciproc genunchii și porniți puțin mai repede.
    - Tot ungeți-i, până când zăngănitul devine pas săltat.
    - La întoarcere, săriți cât mai sus, cu brațele în vânt.
  tip: Mulți copii saltă o vreme doar pe o parte. Unge mai bine celălalt genunchi.
  easier: Ține o palmă în față, s-o atingă cu fiecare genunchi.
  harder: Mergeți săltat în formă de opt.
- id: 20804
  source: '28ea6aa3'
  title: Țaca, paca
  why: Să-ți aștepți rândul cu un picior lipit în fața celuilalt e deja un exercițiu de echilibru.
  steps:
    - Într-un loc fără mașini, stați față în față, la vreo cinci pași mari.
    - Copilul spune „Țaca” și își lipește călcâiul de vârful celuilalt picior.
    - Tu spui „Paca” și faci la fel.
    - Apropiați-vă pe rând, fără să vă mișcați între pași.
    - Cel căruia nu-i mai încape talpa atinge vârful pantofului celuilalt și câștigă.
  tip: E un fel bun de a hotărî cine începe la alt joc.
  easier: Mergeți pe o linie, pe lângă un zid.
  harder: Încrucișați brațele; fiecare are voie la o jumătate de pas, cu talpa de-a latul.
- id: 20805
  source: '078be01e'
  title: Bate din palme și prinde
  why: Ca să încapă o bătaie din palme, mingea trebuie aruncată drept în sus și urmărită cu ochii.
  steps:
    - Lasă copilul să arunce de câteva ori o minge moale puțin deasupra capului și s-o prindă.
    - Întreabă dacă n-ar încăpea și o bătaie din palme.
    - Înainte de fiecare aruncare, anunță câte bătăi va reuși.
    - Când îți vine rândul, anunță un număr uriaș și dă greș.
    - Țineți minte recordul familiei, ca să-l bateți în altă zi.
  tip: Dacă mingea zboară înainte, i-a dat drumul prea devreme. Mâinile trebuie să ajungă în dreptul sprâncenelor.
  easier: Mingea poate sări o dată înainte s-o prindă.
  harder: Una dintre bătăi să fie la spate.
- id: 20806
  source: 'cfbec632'
  title: Numărătoare inversă la zid
  why: La fiecare probă, mingea vine pe alt drum, așa că mâinile trebuie să fie în alt loc.
  steps:
    - Găsește un zid gol, cu teren tare în față, departe de mașini.
    - Copilul aruncă în zid, lasă mingea să sară și o prinde, de cinci ori.
    - Urmează patru aruncări fără să atingă pământul și trei în care mingea lovește întâi pământul.
    - Apoi două în care își atinge genunchii înainte s-o prindă.
    - Ultima e o figură inventată de copil, pe care trebuie s-o încerci și tu.
  tip: Dacă o scapă, continuă de unde a rămas. Țintind mai sus de cap, câștigă timp.
  easier: Mingea poate sări o dată la toate probele.
  harder: Să ia totul de la capăt, cu un pas mai în spate.
- id: 20807
  source: '6135aea9'
  title: Nu lăsa mingea să adoarmă
  why: Ca să bați mingea, o întâmpini când urcă și o împingi înapoi.
  steps:
    - Pe un teren de joacă, dă drumul unei mingi și priviți cum sare tot mai puțin. „A ațipit.”
    - Copilul îi dă iar drumul și o ține trează, împingând-o cu o mână.
    - Cască de câte ori sare prea jos, ca avertisment.
    - Numărați de câte ori sare până adoarme.
    - Când ajunge la zece, s-o scoată la o plimbare domoală.
  tip: Merge cu degetele răsfirate, nu cu palma plesnită. Dacă se aude mâna, înseamnă că plesnește.
  easier: S-o bată și s-o prindă cu două mâini, în ritm egal.
  harder: S-o lase aproape să adoarmă, apoi s-o bată până sare iar la brâu.
- id: 20808
  source: 'c3d07710'
  title: Tenis cu farfurii
  why: Mingea pleacă încotro e îndreptată paleta, iar copilul învață s-o încline.
  steps:
    - Pune pe jos un prosop rulat, ca fileu, și mototolește lejer o minge de hârtie.
    - Luați câte o farfurie și stați de o parte și de alta, la un pas.
    - Serviți săltând mingea de pe farfurie.
    - Trimiteți-v-o în sus, numărând loviturile ca o echipă.
    - Icniți ca profesioniștii, iar la sfârșit dați mâna peste fileu.
  tip: Cu degetele răsfirate dedesubt, farfuria nu se mai îndoaie.
  easier: Prindeți mingea pe farfurie, apoi aruncați-o înapoi.
  harder: Săltați-o o dată pe propria farfurie înainte de fiecare retur.
- id: 20809
  source: '38704122'
  title: Oină cu șosete
  why: Să lovești o minge din zbor și s-o iei imediat la fugă leagă două abilități.
  steps:
    - Rulează o revistă ca o bâtă și alegeți un copac până la care se aleargă.
    - Copilul stă din profil, cu bâta dusă înapoi, la umăr.
    - Aruncă-i de la patru pași o șosetă ghem, la înălțimea brâului, de câte ori e nevoie.
    - Când o lovește, lasă bâta și fuge până la copac și înapoi.
    - Tu încerci să iei șoseta și să te întorci înaintea sa.
  tip: Vezi pe unde trece de obicei bâta și aruncă acolo.
  easier: Desfă revista, ca să fie mai lată.
  harder: Să țintească partea în care nu ești tu.
- id: 20810
  source: '2a5e5978'
  title: Degajare de portar
  why: La șutul din mână, piciorul are o fracțiune de secundă ca să întâlnească mingea.
  steps:
    - Într-un loc larg și liber, copilul ține în față o minge ușoară, la înălțimea brâului.
    - Face un pas, o lasă să cadă și o lovește cu partea de sus a labei piciorului.
    - Ia ratările drept șuturi excelente de încălzire.
    - Du-te în locul unde a căzut prima dată cea mai bună minge.
    - Provoacă-l s-o trimită pe următoarea peste capul tău.
  tip: Aproape toți aruncă întâi mingea în sus. Spune-i doar să desfacă mâinile.
  easier: S-o lase să sară o dată și s-o lovească la coborâre.
  harder: Să-ți trimită una ușor, drept în brațe.
- id: 20814
  source: '69025ff4'
  title: Prima jonglerie
  why: Cu șervețele, jonglatul adevărat merge destul de încet ca să aibă copilul timp să gândească.
  steps:
    - Pune-l să apuce un șervețel de mijloc, cu palma în jos.
    - Îl aruncă în sus, spre partea opusă, și îl înhață din aer cu cealaltă mână.
    - Mai dă-i unul, să aibă câte unul în fiecare mână.
    - Spune în ritm „Arunci, arunci, prinzi, prinzi” cât se încrucișează.
    - Când îi iese, anunță numărul și lasă-l să-l prezinte.
  tip: Îi va veni să-l treacă pe al doilea din mână în mână. Exersați două aruncări și lăsați-le să cadă.
  easier: Să le arunce drept în sus și să le prindă cu aceeași mână.
  harder: Trei runde fără pauză.
- id: 20815
  source: '4369c1ad'
  title: Împletește coada calului
  why: La împletit, două mâini țin în frâu trei șuvițe, mereu în aceeași ordine.
  steps:
    - Ține de capete trei șosete lungi, de culori diferite, și întinde-le spre copil.
    - Nechează că începe parada și ai coada vraiște.
    - Explică-i că șuvițele de pe margini vor mereu la mijloc.
    - Trece una din stânga pe deasupra, apoi una din dreapta, și tot așa până jos.
    - Ține de ambele capete și flutură coada cu mândrie.
  tip: Lucrați pe podea, ca șuvițele să rămână pe loc când le dă drumul.
  easier: Spune-i ce culoare urmează.
  harder: Să strângă bine fiecare încrucișare, să nu rămână goluri.
- id: 20816
  source: '5f176974'
  title: Schimb de noduri
  why: Când desfaci un nod, vezi cum a fost făcut, iar să-ți facă unul ție e o dulce răzbunare.
  steps:
    - Luați câte o panglică de cel mult 30 cm.
    - Arată-i cum încrucișezi capetele, treci unul prin buclă și tragi.
    - Faceți fiecare câte două noduri; ale tale să fie slabe.
    - Schimbați panglicile și întreceți-vă la desfăcut.
    - Vaită-te cât poți ce noduri afurisite a făcut.
  tip: Nodul se desface dacă împingi cele două părți spre el; dacă tragi, doar se strânge.
  easier: Pune bucla pe podea, să aibă doar de trecut capătul.
  harder: Să lege cele două panglici cu un nod care ține când tragi.
- id: 20818
  source: '7aa77aa7'
  title: Scara fără sfârșit
  why: O pereche de degete ține, iar cealaltă se desface și se rotește pe lângă ea.
  steps:
    - Copilul lipește fiecare deget mare de arătătorul celeilalte mâini, ca o fereastră.
    - Perechea de jos se desface, se rotește în sus și se unește deasupra.
    - Repetă, iar cățărătorul urcă din poală tot mai sus.
    - 'Povestește pe lângă ce trece: acoperișuri, nori și, cu brațele întinse de tot, luna.'
    - Dacă se desfac ambele perechi, coboară lin și o ia de la capăt.
  tip: Atinge perechea care urmează să se desfacă, fiindcă e ușor să piardă șirul.
  easier: Faceți fereastra dintr-o mână a sa și una a ta.
  harder: Să și coboare sau să folosească alt deget la fiecare treaptă.
- id: 20821
  source: 'b22eca74'
  title: Castel din cărți de joc
  why: Ambele mâini trebuie să dea drumul în aceeași clipă, fără cea mai mică atingere.
  steps:
    - Întindeți-vă pe covor și reazemă două cărți una de alta, ca un cort.
    - Lasă copilul să încerce, cu vârfurile lipite și bazele la trei degete distanță.
    - De cum stă un cort în picioare, vorbiți doar în șoaptă.
    - Faceți încă unul alături și puneți ușor o carte peste amândouă.
    - Cine a construit are voie să dărâme totul suflând.
  tip: Cărțile vechi, tocite, stau mult mai bine decât cele noi și lucioase.
  easier: Rezemați câte o carte de perete sau îndoiți-le la mijloc.
  harder: Ridicați încă un cort pe acoperiș.
- id: 20822
  source: '56062385'
  title: Omida de pe creion
  why: Trei degete înaintează pe un creion fără ajutorul celeilalte mâini.
  steps:
    - Așezați-vă și pune copilul să țină un creion tocit, ca pentru scris.
    - Spune-i că degetele sunt o omidă, iar cea mai gustoasă frunză e la celălalt capăt.
    - Înaintează spre ea cu pași mărunți.
    - După ce ronțăie, coboară înapoi.
    - Luați-vă la întrecere, tu cu mâna cu care nu scrii.
  tip: Ținut orizontal, creionul nu mai alunecă singur printre degete.
  easier: Sprijină celălalt capăt pe degetul tău.
  harder: La capăt, să rotească creionul ca pe o morișcă.
- id: 20825
  source: 'e912b654'
  title: Una bate, alta mângâie
  why: Fiecare mână vrea s-o imite pe cealaltă, iar lupta de a o opri e tare caraghioasă.
  steps:
    - Pune copilul să se bată ușor pe creștet.
    - Când merge bine, cealaltă mână începe să facă cercuri pe burtă.
    - Încearcă și tu și lasă-l să vadă cum te încurci.
    - 'Strigă „Schimbă!”: acum cercuri pe cap și bătăi pe burtă.'
    - Întreabă-l ce a mâncat dimineață și vezi ce fac mâinile.
  tip: Unor copii le e mai ușor să înceapă cu cercurile, așa că încercați în ambele feluri.
  easier: Să bată un genunchi și să-l mângâie pe celălalt.
  harder: Să și mărșăluiască pe loc.
- id: 20826
  source: '684830f4'
  title: Duelul bâtlanilor
  why: Ca să rămâi în picioare când te împinge cineva, trebuie să știi și să cedezi.
  steps:
    - Stați față în față pe un teren moale, cu loc liber în spatele fiecăruia.
    - Copilul stă pe două picioare, iar tu într-unul.
    - Lipiți-vă palmele, fără să împletiți degetele.
    - Sunteți doi bâtlani și un singur pește. Apasă ușor și slăbește, gata să sprijini copilul. Cine mișcă primul un picior pierde peștele.
    - Cine câștigă ia o poziție mai grea în runda următoare.
  tip: Genunchii îndoiți și coatele moi bat forța. Merită să descopere asta fără să-i spui.
  easier: Copilul stă cu picioarele depărtate, iar tu doar reziști.
  harder: Copilul stă cu călcâiul lipit de vârful celuilalt picior.
- id: 20827
  source: 'cb498f0d'
  title: Triplusalt
  why: Trei desprinderi diferite trebuie să curgă una din alta.
  steps:
    - Alege un loc de start pe iarbă uscată și pune copilul într-un picior.
    - 'Parcurgeți aterizările la pas, spunând: „Același picior, celălalt, amândouă.”'
    - Lasă-l să încerce și cu ceva avânt.
    - Stai în dreptul locului unde a ajuns, ca semn.
    - Bate rar din palme pentru încercarea de record.
  tip: 'O primă săritură uriașă le strică pe celelalte. Sugerează-i: mică, mijlocie, enormă.'
  easier: Doar o săritură într-un picior și una pe amândouă.
  harder: Adăugați un elan de trei pași.
- id: 20828
  source: '68062783'
  title: Cifrul din sărituri
  why: Picioarele aterizează de fiecare dată altfel, fără pauză de potrivit.
  steps:
    - Închide drumul cu brațul și explică-i că ușa asta are tastatura în podea.
    - Arată cifrul din trei sărituri, de pildă cu picioarele depărtate, lipite, apoi unul în față.
    - Copilul trebuie să-l sară în ritm egal.
    - Fă „bip” la fiecare aterizare corectă, iar la sfârșit deschide.
    - Acum îți dă un cifru ție, ca să te poți întoarce.
  tip: Dacă spune pozițiile cu voce tare când sare, picioarele țin mai ușor pasul.
  easier: Folosește două poziții, repetate.
  harder: Fă-l din cinci, cu picioare încrucișate și o aterizare într-un picior.
- id: 20829
  source: 'c1db2c88'
  title: La ciuperci, într-un picior
  why: Copilul trebuie să se oprească, să se aplece și să pornească iar, toate pe același picior.
  steps:
    - 'Împrăștie pe o podea liberă șase pahare cu gura în jos: sunt ciuperci.'
    - Copilul pleacă de lângă tine într-un picior, culege una și o pune în teancul din mână.
    - Poate să se întoarcă și să ți-o dea la păstrare sau să riște și să mai culeagă.
    - Dacă pune jos celălalt picior, ciupercile din mână se sădesc la loc.
    - Schimbă piciorul la fiecare drum, până culege toată poiana.
  tip: Cel mai bine e cu tălpile goale. Un picior obosește de obicei după opt-zece sărituri.
  easier: La cules poate sta pe ambele picioare.
  harder: Ultima ciupercă crește în colțul cel mai îndepărtat.
- id: 20830
  source: '4d3cea5a'
  title: Palme, salt, picior în față
  why: În această variantă simplă de ampe, un joc al copiilor din Ghana, copilul alege cum aterizează cât e încă în aer.
  steps:
    - Stați față în față pe teren drept, la doi pași mari.
    - 'Exersați împreună: bateți din palme, săriți și aterizați cu un picior în față.'
    - Acum săriți deodată, fiecare alegând un picior în taină.
    - Dacă picioarele sunt pe aceeași parte, ca în oglindă, punctul e al copilului. Dacă nu, e al tău.
    - Treceți direct la săritura următoare și jucați până are cineva cinci puncte.
  tip: Spuneți în ritm „Bați, sari, arăți!”, ca să nu poată nimeni aștepta și trage cu ochiul.
  easier: Aterizați întâi pe ambele picioare, apoi scoateți unul.
  harder: Urmează un tipar, de pildă stângul, stângul, dreptul, și vezi dacă profită.
- id: 20831
  source: 'c7ad03e4'
  title: Pasul spionului
  why: Ca să treci un picior peste celălalt fără să te încurci, șoldurile trebuie să aibă un plan.
  steps:
    - Stați cu spatele aproape de un perete lung și priviți în jur ca doi spioni.
    - Faceți un pas lateral, apoi treceți celălalt picior prin față.
    - Încă un pas, iar acum treceți-l prin spate.
    - Când șuieri „Paznicul!”, încremeniți, oricât de încurcate v-ar fi picioarele.
    - Luați din colț planurile invizibile și furișați-vă înapoi, pornind cu celălalt picior.
  tip: Murmură „Lateral, față, lateral, spate” ca pe o parolă.
  easier: Încrucișați doar prin față.
  harder: Faceți retragerea în pas alergător.
- id: 20833
  source: 'ae702c59'
  title: Fură șoseta
  why: Aici, o fentă bună și o întoarcere iute contează mai mult decât viteza.
  steps:
    - Lasă o șosetă pe iarbă și alegeți câte o casă, a ta de două ori mai departe.
    - Pândiți de o parte și de alta, la un braț de ea. Întindeți-vă din profil, cu capul sus, ca să nu vă apropiați capetele.
    - Oricare o poate înhăța și fugi acasă.
    - Celălalt are voie să-l prindă doar după ce a atins șoseta.
    - Iei punct dacă ajungi acasă sau dacă îl prinzi pe celălalt. Jucați până la trei.
  tip: Cazi cu totul în plasă la prima fentă și va prinde gustul păcălelilor.
  easier: Învârte-te o dată înainte să pornești după copil.
  harder: Puneți casele la aceeași distanță.
- id: 20834
  source: '43eabe9f'
  title: Toată lumea pe punte!
  why: Copilul trece cât poate de repede de la întins pe jos la întins în sus și înapoi.
  steps:
    - 'Fă loc și învață echipajul comenzile. Prima e „Val mare”: culcat pe burtă.'
    - Adaugă „Pe catarg”, care înseamnă cățărat pe loc, și „La vâsle”, adică șezut cu picioarele ridicate.
    - 'Ultima e „Crab pe deget”: sărit într-un picior.'
    - Strigă-le în orice ordine, tot mai repede pe măsură ce crește furtuna.
    - Încheie cu „Mare liniștită” și faceți pluta.
  tip: La val se pun întâi mâinile jos. Arată-i o dată, încet, ca să-și cruțe genunchii.
  easier: Navigați doar cu două comenzi.
  harder: Adaugă o fugă spre partea corăbiei pe care o arăți.
- id: 20836
  source: 'e60affc8'
  title: Tirbușonul
  why: Cu acest truc de dansator, copilul se întoarce cu totul fără să facă vreun pas.
  steps:
    - Sari cu picioarele depărtate, apoi sari cu ele încrucișate.
    - Ridică-te pe vârfuri și răsucește-te până se descurcă picioarele. Acum ești cu spatele.
    - Lasă copilul să încerce încet, până găsește singurul sens în care se desfac.
    - Spune în ritm „Depărtat, cruce, roată”, tot mai repede.
    - Să încheie fiecare rotire pozând, mereu cu altă mutră.
  tip: Trebuie să se răsucească spre piciorul din spate.
  easier: Să încrucișeze picioarele pășind, nu sărind.
  harder: Două la rând, odată cu tine.
- id: 20837
  source: 'b2d03878'
  title: Treci prin propriile brațe
  why: Un număr de evadare cere genunchi sus, spate rotund și niciun pic de grabă.
  steps:
    - Pe covor, copilul desculț își unește vârfurile degetelor într-un cerc ținut jos.
    - Stai aproape cât ridică un picior și îl trece prin cerc.
    - Urmează celălalt picior, iar mâinile ajung la spate.
    - Cere liniște publicului cât face drumul înapoi.
    - Încearcă și tu și înțepenește-te fără scăpare.
  tip: Degetele doar se ating, ca cercul să se desfacă dacă se dezechilibrează.
  easier: Să încerce stând pe spate.
  harder: La jumătate, să rămână într-un picior cât numeri până la trei.
- id: 20838
  source: 'b998b8f5'
  title: Două mingi deodată
  why: Mâinile trebuie să treacă imediat de la aruncat la prins.
  steps:
    - Stați la trei pași, fiecare cu o minge moale.
    - Stabiliți că a ta zboară pe sus, iar a copilului vine pe jos, cu o săritură.
    - Numărați „Un, doi, schimb!” și aruncați deodată.
    - Luați punct doar dacă le prindeți pe amândouă.
    - După cinci puncte, încercați să le ciocniți dinadins la mijloc.
  tip: Va vrea să-și urmărească propria minge. Spune-i că, odată plecată, e treaba ta.
  easier: Una se rostogolește pe jos, iar cealaltă se aruncă.
  harder: Renunțați la numărat și țineți ritmul.
- id: 20842
  source: '3e5c7d81'
  title: Ștafeta din fugă
  why: La ștafetă trebuie să pornești, să prinzi viteza celuilalt, apoi să țâșnești.
  steps:
    - 'Pe o pajiște dreaptă, arată-i copilului ștafeta: o șosetă. Ea nu are voie să se oprească până la sosire.'
    - Pune-l la zece pași în fața ta, puțin într-o parte.
    - Vino în alergare ușoară și strigă „Start!” Copilul pornește la trap, cu ochii înainte și o mână întinsă.
    - Ajunge-l și pune-i șoseta în palmă. Acesta e semnalul de sprint.
    - Discutați ca între coechipieri, apoi lasă-l să-ți aducă ștafeta ție.
  tip: La început, aproape toți se opresc ca s-o primească. O repetiție cu încetinitorul rezolvă asta.
  easier: Predați ștafeta din mers și alergați abia după aceea.
  harder: Alergați alături un tur mare, cu patru predări, fără s-o scăpați.
- id: 20843
  source: '6e5a01f6'
  title: Degetul care nu se scoală
  why: Să ridici un deget fără să-i miști vecinii e mai greu decât pare.
  steps:
    - 'Copilul își pune palma pe genunchi: sunt cinci somnoroși într-un pat.'
    - Arată spre unul și cântă cucurigu. Doar el are voie să se ridice.
    - Trezește-i pe rând, apoi câte doi.
    - Acum să-și îndoaie degetul mijlociu sub palmă, cu încheietura lui sprijinită pe genunchi.
    - Cântă pentru inelar și privește-i fața când vede că abia se clintește.
  tip: 'Arată-i că și al tău e la fel de leneș: așa e făcută mâna tuturor.'
  easier: Ține-ți ușor degetele pe cei care încă dorm.
  harder: Cu ambele mâini, trezește alt deget la fiecare.
- id: 20844
  source: 'b14c9708'
  title: Leapșa pe linii
  why: Fuga pe șine înguste cere pași preciși și cotituri strânse.
  steps:
    - Găsește un teren de joacă sau de sport gol, cu linii vopsite.
    - Explică-i că sunteți trenuri și puteți merge doar pe linii.
    - Urmărește copilul în pas vioi, schimbând linia unde se întâlnesc două.
    - Cine deraiază stă pe loc cât numărați până la trei.
    - Când îl atingi, schimbați rolurile.
  tip: Liniile vopsite alunecă după ploaie, așa că alegeți o zi uscată.
  easier: Dă-i o gară în care nu poate fi prins.
  harder: Pe liniile curbe se merge cu călcâiul lipit de vârf.
- id: 20845
  source: '5dcf5fd9'
  title: Elicopterul de hârtie
  why: Din puțin tăiat și îndoit iese ceva care se învârte atât de tare, încât e greu de prins.
  steps:
    - Stați jos împreună, iar copilul taie o fâșie lată de două degete și lungă cât palma ta.
    - O despică pe mijloc de la un capăt, oprindu-se puțin înainte de jumătate.
    - Îndoiți o aripă în față și una în spate, iar capătul de jos de trei ori, ca greutate.
    - Pune foarfeca la locul ei, apoi ridică elicopterul cât poți de sus și lasă-l să cadă.
    - Copilul încearcă să-l facă să aterizeze în palma deschisă.
  tip: Dacă fâlfâie fără să se învârtă, mai îndoiți din capătul de jos.
  easier: Să-l prindă cu ambele mâini căuș.
  harder: Mai faceți unul și să prindă câte unul în fiecare mână.
- id: 20847
  source: '4f6be3f1'
  title: Trucul cu fața de masă
  why: Iese doar dintr-o singură mișcare, bruscă și hotărâtă.
  steps:
    - Pune o foaie pe o masă goală, cu jumătate în afară, și un cub pe ea.
    - Lasă copilul să tragă încet și să vadă cum vine și cubul.
    - Pune totul la loc. Acum să apuce marginea și s-o smucească în jos și în afară.
    - Încercați până când cubul rămâne pe masă.
    - Apoi dați un spectacol, cu un discurs despre vaza neprețuită.
  tip: Dacă trage cât de puțin în sus, cubul zboară. Spune-i să tragă spre genunchi.
  easier: Pune cubul aproape de marginea din spate a foii.
  harder: Puneți două-trei cuburi unul peste altul.
- id: 20848
  source: '4ad135cc'
  title: Genunchi, prinzi, genunchi
  why: Jongleriile fotbaliștilor încep cu o singură atingere și o prindere.
  steps:
    - Copilul ridică un genunchi până când coapsa stă dreaptă ca o masă.
    - Ține o minge ușoară chiar deasupra, îi dă drumul și o saltă înapoi în mâini.
    - Încearcă și cu celălalt picior.
    - Pornește de la cinci pași și face un pas spre tine la fiecare prindere reușită.
    - Când ajunge, dă mâna cu el și primește-l în echipă.
  tip: Dacă mingea țâșnește înainte, a lovit rotula. Să țintească partea moale a coapsei.
  easier: Să țină piciorul nemișcat și să lase mingea să sară din el.
  harder: Două atingeri înainte s-o prindă.
- id: 20850
  source: '1578caa8'
  title: Cometa din șosete
  why: La aruncarea cu avânt, totul depinde de clipa în care dai drumul.
  steps:
    - Îndeasă o pereche de șosete ghem în vârful unei șosete lungi.
    - Într-un loc liber, copilul ține cometa de coadă și o leagănă pe lângă picior.
    - La al treilea balans înainte, îi dă drumul.
    - Încercați să aflați când trebuie lăsată ca să zboare sus și când ca să zboare departe.
    - 'Arunc-o înapoi s-o prindă: un punct pentru cap, trei pentru coadă.'
  tip: Stați departe de copaci și de acoperișuri sau luați șosete după care n-o să plângeți.
  easier: S-o prindă în brațe.
  harder: Depărtează-te bine, iar copilul să rotească șoseta un cerc întreg înainte de lansare.
- id: 20852
  source: '90a4f408'
  title: Mâini și picioare încurcate
  why: Când muți o mână sau un picior, iar celelalte trei stau pe loc, ies poziții tare ciudate.
  steps:
    - Pe un pavaj neted, departe de mașini, desenează cu creta, apropiate, câte trei cercuri, pătrate și stele.
    - Copilul începe cu mâinile și picioarele pe oricare patru.
    - Atinge-i o mână sau un picior și spune pe ce formă să se mute.
    - Continuați cât se înnoadă tot mai tare, numărând mutările.
    - Când pune jos un genunchi sau fundul, trece la dat comenzi.
  tip: Tot desenul să nu fie mai lat decât brațele sale întinse.
  easier: Lasă-l să aleagă ce mută.
  harder: Găsește o mutare care să-l întoarcă cu burta în sus.
- id: 20853
  source: '6144b21f'
  title: Școala de cascadori
  why: Copilul face o figură în aer și apucă să-și aducă picioarele la loc.
  steps:
    - Pe iarbă, pe teren drept, exersați întâi aterizarea, cu genunchii îndoiți și brațele înainte.
    - Prima cascadorie e o stea care se strânge înainte de aterizare.
    - 'A doua: se bate pe ambii genunchi în vârful săriturii.'
    - 'A treia: pornește cu picioarele depărtate și își ciocnește călcâiele.'
    - Strigă „Motor!” și pune-l să le facă pe toate trei pentru film.
  tip: Dubla e bună doar dacă ține aterizarea două secunde. Așa jocul nu scapă de sub control.
  easier: Doar să bată din palme deasupra capului când sare.
  harder: Să bată din călcâie într-o parte.
- id: 20854
  source: 'e6fbd96b'
  title: Prinde-mă din trei sărituri
  why: Când săriturile sunt numărate, fiecare trebuie să fie lungă și bine țintită.
  steps:
    - Stați pe iarbă, la vreo șase pași mari.
    - Copilul face spre tine trei sărituri într-un picior, apoi pune ambele picioare jos.
    - Tu te depărtezi cu o săritură, în orice direcție.
    - Continuați pe rând, iar copilul schimbă piciorul de fiecare dată.
    - Dacă la sfârșitul unei ture te poate atinge, te-a prins.
  tip: Genunchiul ridicat, aruncat înainte, lungește surprinzător de mult săritura.
  easier: Dă-i cinci sărituri la una de-a ta.
  harder: Trebuie să te atingă stând încă într-un picior.
