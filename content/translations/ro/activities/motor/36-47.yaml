- id: 20601
  source: 'e968efcf'
  title: Omida din paste
  why: La înșirat, mâinile fac schimb de roluri cu fiecare piesă.
  steps:
    - Înnoadă o macaroană scurtă la capătul unei sfori de cel mult 30 cm.
    - Prezintă-i o omidă care are doar cap și tare și-ar dori un corp.
    - Lasă copilul să bage sfoara într-o macaroană, să prindă capătul când iese și să tragă.
    - Omida se uită înapoi și admiră fiecare bucată nouă.
    - Înnoadă capătul și lasă-l s-o scoată la o plimbare zornăitoare.
  tip: Cu o sfoară țeapănă e mult mai ușor decât cu una moale. Răsucește-i vârful de câte ori se destramă.
  easier: Ține tu sfoara în sus, iar copilul lasă pastele să cadă pe ea.
  harder: Folosiți paste mai înguste.
- id: 20602
  source: '677a3b0a'
  title: Frigăruie de frunze
  why: Ca să găurești o frunză fără s-o rupi, trebuie să știi când să te oprești din apăsat.
  steps:
    - Adunați o grămadă de frunze căzute și o crenguță subțire, boantă, apoi așezați-vă.
    - Comandă prânzul pentru un arici. „Zece frunze, vă rog, bine îndesate.”
    - Cu crenguța îndreptată departe de fețe, copilul apasă o frunză pe vârf până o străpunge.
    - O împinge mai încolo și o pune pe următoarea.
    - Lăsați frigăruia sub un tufiș, pentru client.
  tip: Frunzele moi merg, cele uscate se sfărâmă. Fărâmele sunt bune drept condimente.
  easier: Ține tu crenguța, ca să aibă ambele mâini pentru frunză.
  harder: Să îndoaie fiecare frunză și să treacă prin ambele jumătăți.
- id: 20604
  source: '97cfda96'
  title: Invazia crabilor
  why: Copilul se răsucește și se întinde după fiecare cârlig, apoi trebuie să-l strângă ca să-l deschidă.
  steps:
    - Dacă e de acord, prinde-i copilului șase cârlige de manșete, de tiv și de spatele bluzei, apucând doar materialul, acolo unde stă lejer.
    - Dă-i vestea că l-au năpădit crabii.
    - Explică-i că un crab dă drumul doar când îl strângi de coadă.
    - Bombăne ca un crab morocănos la fiecare cârlig scos.
    - Stai fără să te miști cât le prinde pe toate de hainele tale.
  tip: Încearcă întâi cârligele și alege-le pe cele cu arcul mai slab.
  easier: Pune toți crabii în față.
  harder: Are voie doar cu degetul mare și încă unul.
- id: 20605
  source: 'dde1d21e'
  title: Frizeria de hârtie
  why: Fâșiile înguste cad dintr-o singură tăietură, și așa începe decupatul.
  steps:
    - Desenează o față în josul unei foi și rupe hârtia de deasupra în șuvițe lungi.
    - Stai lângă copil și ține clientul de bărbie. „Doar vârfurile, vă rog.”
    - Lasă frizerul să taie bucățele, șuviță cu șuviță.
    - Sporovăiește despre concediu, cu tot mai multă neliniște pe măsură ce părul se scurtează.
    - Când nu mai rămâne nimic, hotărăște că îți place la nebunie.
  tip: Dacă hârtia se îndoaie între lame, vezi dacă ține degetul mare deasupra.
  easier: Întinde fiecare șuviță, cu degetele cât mai departe de foarfecă.
  harder: Să țină clientul cu mâna sa și să tundă totul la același nivel.
- id: 20606
  source: 'ec4b1daa'
  title: Podeaua e lavă
  why: Pașii lungi între insule moi cer un plan și o aterizare sigură.
  steps:
    - Înșiră pe covor, departe de mobilă, patru-cinci perne plate, cu o jucărie pe ultima.
    - Atinge podeaua și trage iute mâna. „Lavă!”
    - Lasă copilul să pășească din insulă în insulă.
    - Dacă îi alunecă un picior în lavă, e de ajuns să sufli peste el.
    - Cât ia jucăria, mută puțin o insulă, ca drumul înapoi să fie altul.
  tip: Potrivește distanțele după pasul său și încearcă fiecare pernă cu piciorul, să nu alunece.
  easier: Lipește insulele una de alta.
  harder: Să se oprească pe insula din mijloc și să stea o clipă într-un picior.
- id: 20607
  source: '7e22978f'
  title: Semaforul
  why: Ca să te oprești din fugă, ai nevoie de genunchi îndoiți și de o clipă de răgaz.
  steps:
    - Stai la vreo douăzeci de pași de copil, pe o pajiște.
    - Strigă „Verde!” și rotește brațul, ca s-o ia la fugă.
    - Strigă „Roșu!” cu palma ridicată și lasă-l să pună frână.
    - 'Schimbă duratele: uneori verdele ține doar o secundă.'
    - Când ajunge la tine, copilul devine semaforul.
  tip: Nu trimite pe nimeni înapoi la start. Numărați pașii în plus și încercați să fie mai puțini.
  easier: Încetinește-l cu „Galben!” înainte de fiecare roșu.
  harder: Folosește doar semnele din mână.
- id: 20608
  source: '8c5fff45'
  title: Coroana buclucașă
  why: Un lucru ținut pe cap îi arată imediat copilului dacă se mișcă lin.
  steps:
    - Împăturește un prosop de bucătărie într-un pătrat mic și încoronează copilul.
    - Roag-o pe Măria Sa să meargă la fereastră și să salute poporul.
    - Cere o piruetă regală, apoi o așezare regală pe podea.
    - Când cade coroana, repede-te ca un servitor zăpăcit și pune-o la loc.
    - La sfârșit, o plecăciune adâncă îi răstoarnă coroana în mâini.
  tip: Dă-i ceva de privit la nivelul ochilor. Coroana cade tocmai când încearcă s-o vadă.
  easier: Împăturește-o lejer, ca să atârne puțin.
  harder: Să se ridice de pe jos cu ea pe cap.
- id: 20609
  source: '0d8034cb'
  title: Prinzi și faci un pas
  why: Distanța crește și scade până ajunge exact pe măsura copilului.
  steps:
    - Începeți cu vârfurile picioarelor lipite și dați-vă din mână în mână o minge mare și moale.
    - După fiecare prindere, faceți un pas mic înapoi.
    - Când o scăpați, faceți un pas înainte.
    - Pe măsură ce vă depărtați, fă mâinile pâlnie și strigă ca din altă țară.
    - La sfârșit, măsurați cu pasul cea mai mare distanță.
  tip: Aruncă de jos în sus, spre burtă. Când mingea vine spre față, ochii se închid.
  easier: Depărtați-vă doar cu câte o jumătate de talpă.
  harder: Se pun doar prinderile la care mingea nu atinge pieptul.
- id: 20610
  source: 'a7b3fa39'
  title: Flamingo la pescuit
  why: Pândind momentul potrivit, copilul stă într-un picior mai mult decât dacă ai număra.
  steps:
    - Explică-i că păsările flamingo pescuiesc ridicând un picior gol și stând nemișcate.
    - Când a ridicat piciorul, vino cu mâna șerpuind pe podea.
    - Fugi dacă îl coboară prea devreme.
    - Altfel, oprește-te chiar dedesubt și lasă-l să-l pună ușor pe mâna ta.
    - Zbate-te, predă-te și trimite un pește și pentru celălalt picior.
  tip: La început, două-trei secunde înseamnă mult, așa că primii pești să fie îndrăzneți.
  easier: O aripă se poate sprijini de perete.
  harder: Peștele se codește cât numeri până la șase.
- id: 20611
  source: '623e2371'
  title: Râul se umflă
  why: O distanță tot mai mare îi arată copilului cât ajută brațele și genunchii la sărit.
  steps:
    - Împăturește un prosop într-o fâșie îngustă, pe covor sau pe iarbă.
    - Copilul sare peste el de pe loc, cu picioarele lipite.
    - Răpăie din degete. „A plouat toată noaptea!” Desfă puțin prosopul.
    - După fiecare trecere, mai plouă o dată.
    - Când în sfârșit cade în apă, înoată la mal, iar soarele îngustează iar râul.
  tip: 'Învață-l avântul așa: „Brațele înapoi, genunchii îndoiți, zbor!” Evită podelele tari, unde prosopul alunecă.'
  easier: Lățește râul cu câte două degete.
  harder: Să aterizeze fără să pună mâinile jos.
- id: 20613
  source: 'ee150e5a'
  title: Masa fugară
  why: Mersul în mâini și picioare cu burta în sus întoarce pe dos mersul de-a bușilea.
  steps:
    - 'Copilul se așază, pune mâinile în spate și ridică fundul: e o masă.'
    - Pune-i o farfurie pe burtă și pregătește-te să mănânci.
    - Uită-te o clipă în altă parte, cât masa o șterge.
    - 'Ține-te după ea, plângându-te: „Dar n-am terminat!”'
    - Între felurile de mâncare, lasă masa să se prăbușească și să se odihnească.
  tip: Cel mai ușor e cu spatele. După fiecare drum, să-și scuture încheieturile.
  easier: Masa se poate așeza între pași.
  harder: Să meargă într-o parte, fără să piardă farfuria.
- id: 20614
  source: 'cb074817'
  title: Oul vede lumea
  why: Lingura trebuie să rămână dreaptă în timp ce copilul se întinde, se ghemuiește și se răsucește.
  steps:
    - Copilul stă pe loc și ține o lingură de lemn cu o șosetă mică, făcută ghem. Oul acesta n-a văzut niciodată lumea.
    - 'Piuie: „Arată-mi, te rog, degetele de la picioare!” Copilul se ghemuiește și coboară lingura, fără să miște tălpile.'
    - Apoi oul vrea să vadă tavanul și, după aceea, ce e în spate.
    - Minunează-te de fiecare priveliște. Dacă oul cade, chicotește până e pus la loc.
    - După ultima oprire, desfă șoseta și lasă puiul să iasă.
  tip: Cu degetul mare întins pe coadă, lingura nu se mai răsucește.
  easier: Să țină lingura aproape de ou, cu ambele mâini.
  harder: Să treacă lingura în cealaltă mână, cu oul în ea.
- id: 20615
  source: '6cf25bdf'
  title: În galop spre grajd
  why: La galop, același picior e mereu în față, iar alergarea capătă un ritm nou, săltat.
  steps:
    - Atinge un picior al copilului. „Ăsta e calul din față. Celălalt nu-l întrece niciodată.”
    - Încercați încet, alături. Pășiți cu acel picior, apoi aduceți-l pe celălalt în spatele lui.
    - Iuțiți până începeți să săltați, plescăind din limbă în ritm.
    - 'Galopați până la un copac și strigă „Ptruu!”: e vremea fânului și a țesălatului.'
    - La întoarcere, trece în față celălalt picior.
  tip: Copiii prind mișcarea mult mai repede făcând-o lângă tine decât privindu-te.
  easier: Rămâneți la un pas rar, cu piciorul din spate tras.
  harder: Galopați în cerc, ținând hățuri închipuite.
- id: 20616
  source: '2a759170'
  title: Mingea-cățel la plimbare
  why: Atingerile mici și ușoare sunt mai grele decât un șut zdravăn.
  steps:
    - Roagă copilul să-i pună un nume mingii, care de acum e cățel.
    - Porniți pe iarbă, iar copilul o împinge ușor cu piciorul.
    - Dacă o ia înainte, latră de zor până o ajunge.
    - Opriți-vă la un copac sau la o bancă, să adulmece.
    - La sfârșitul plimbării, îi dă drumul din lesă cu un șut uriaș.
  tip: În iarbă mai înaltă, cățelul e mult mai cuminte.
  easier: Mergeți drept, cu tine alături în chip de gard.
  harder: S-o ducă de jur împrejurul copacului, cu ambele picioare.
- id: 20617
  source: 'db3f1217'
  title: Lipici la coate
  why: Cu două părți ale corpului lipite, copilul trebuie să inventeze un fel nou de a merge.
  steps:
    - Pune lipici închipuit pe mâna copilului și cere-i s-o lipească de genunchiul opus.
    - Depărtează-te câțiva pași, pe o suprafață moale și liberă, și cheamă-l să vină încet.
    - Când ajunge, dezlipește-l cu un fleoșcăit lung.
    - Lipește altceva, de pildă genunchii între ei sau un cot de coapsă.
    - 'Dă-i borcanul cu lipici: e rândul tău.'
  tip: Lasă-i măcar o mână nelipită, ca să aibă în ce se sprijini dacă pică.
  easier: Începe cu o mână lipită de burtă.
  harder: Lipește o mână de o talpă.
- id: 20618
  source: '2f252432'
  title: Supa zburătoare
  why: Fără grija apucatului, copilul se poate gândi doar cum să ajungă dedesubt.
  steps:
    - Dă-i copilului un castron mare, să-l țină cu ambele mâini, și stai la doi pași.
    - Strigă un ingredient pentru supă. „Un cartof!”
    - Aruncă ușor, în boltă, o șosetă ghem.
    - Continuă cu o ceapă, o gulie și o cizmă veche, fiecare puțin într-o parte.
    - Gustă supa, apoi pune-l să-ți arunce înapoi tot ce e în castron.
  tip: 'Lăsați înăuntru șosetele prinse: așa următoarea nu mai sare afară.'
  easier: Țintește tu castronul.
  harder: Să prindă mâncarea și să se ferească de cizme.
- id: 20621
  source: '7827992d'
  title: Degete de maimuță
  why: Și degetele de la picioare știu să apuce și să dea drumul, deși rar li se cere.
  steps:
    - 'Când scoateți șosetele, lăsați-le pe jos: sunt banane.'
    - Așezați-vă ca două maimuțe, cu mâinile proptite în spate.
    - Apucă una cu degetele de la picior și ridic-o.
    - Lasă copilul să ridice una și să ți-o dea în mână sau la picior.
    - După fiecare banană, chiuiți și scărpinați-vă.
  tip: Cel mai ușor se apucă o șosetă subțire, lăsată mototol.
  easier: S-o agațe pe laba piciorului.
  harder: Să încerce din picioare, cu o mână pe perete.
- id: 20622
  source: '5a23798d'
  title: Caruselul de pe podea
  why: Copilul stă în echilibru pe fund, cu picioarele ridicate, iar mâinile îl învârt.
  steps:
    - Așezați-vă pe o podea netedă, cu mult loc între voi și departe de mobilă.
    - Îndoiți genunchii și ridicați puțin tălpile.
    - Vâsliți cu mâinile până faceți o rotire întreagă.
    - De câte ori copilul ajunge iar cu fața la tine, întâmpină-l cu altă strâmbătură.
    - După două ture, caruselul merge invers.
  tip: Dacă tot cade pe spate, spune-i să se uite la genunchi.
  easier: Se poate ajuta și cu călcâiele.
  harder: Să-și facă vânt o dată, să-și cuprindă genunchii și să vadă cât se învârte.
- id: 20625
  source: 'cc4c99b9'
  title: Ține mașina pe drum
  why: Ca să rămână între două linii, creionul trebuie să încetinească la curbe.
  steps:
    - Desenează un drum șerpuit, lat de două degete, cu o casă la capăt.
    - Adaugă câteva oi pe margine.
    - Lasă copilul să conducă un creion cerat de la start, iar tu fă motorul.
    - Behăie cu indignare de câte ori iese de pe drum.
    - Mai faceți o cursă cu altă culoare și vedeți dacă oile au mai multă pace.
  tip: Un creion scurt și gros nu poate fi ținut în pumn, așa că trec degetele la treabă.
  easier: Fă drumul lat, cu o singură curbă lină.
  harder: Adaugă un pod îngust și o buclă.
- id: 20627
  source: '844b4b5f'
  title: Slalom cu surprize
  why: Copilul își schimbă direcția din fugă, la un semn pe care trebuie să-l pândească.
  steps:
    - Stai ca un stâlp pe o pajiște, cu copilul la zece pași.
    - Pune-l să alerge drept spre tine.
    - La jumătatea drumului, întinde brusc un braț, ca să-i arăți pe unde să treacă.
    - Când trece, spune „Vâj!” și tremură.
    - Întoarce-te pentru cursa următoare și nu-l lăsa să ghicească.
  tip: Ține brațul sus, mult deasupra capului său, și evitați iarba udă.
  easier: Arată-i partea înainte să pornească.
  harder: Fă semnul mai târziu și pune-l să te ocolească de tot.
- id: 20629
  source: 'bb9252c3'
  title: Șopârla și uliul
  why: La târâtul pe burtă, fiecare cot lucrează cu genunchiul opus.
  steps:
    - 'Copilul se întinde pe burtă într-o parte a camerei. Alege un colț îndepărtat: acolo e piatra sa.'
    - Explică-i că ești un uliu miop, care vede doar fundurile ridicate.
    - Dă din aripi cât se târăște pe burtă.
    - 'Dacă ridică fundul, mijește ochii. „Aia e o șopârlă?” Când îl coboară, oftează: „Doar un buștean.”'
    - Când ajunge la piatră, nu mai pricepi nimic.
  tip: Mânecile lungi feresc coatele, iar degetele goale de la picioare împing bine.
  easier: Adu piatra la două lungimi de corp.
  harder: Să se târască înapoi cu coada înainte.
- id: 20630
  source: 'ec566f28'
  title: Sari la clopot
  why: Ca să atingi ceva chiar în vârful săriturii, brațul și picioarele trebuie să se potrivească.
  steps:
    - Cere-i copilului să întindă un braț în sus și ține-ți mâna puțin deasupra degetelor sale.
    - Spune-i că acest clopot n-a mai bătut de o sută de ani.
    - Când sare și îl atinge, scoate un „Baaang” lung.
    - După fiecare bătaie, ridică-l cu un lat de deget.
    - Când nu mai ajunge, coboară-l pentru trei bătăi iuți de final.
  tip: Stai într-o parte, ca să nu-ți aterizeze pe picioare.
  easier: Ține-l unde aproape ajunge de pe vârfuri.
  harder: Să-l atingă cu ambele mâini deodată.
- id: 20631
  source: '28926496'
  title: Puiul de cangur
  why: Cu un pasager între genunchi, picioarele sar ca unul singur.
  steps:
    - 'Pune o jucărie mică de pluș între genunchii copilului: e puiul său de cangur.'
    - 'Puiul strigă subțirel: „Du-mă la ușă!”'
    - Lasă copilul să țopăie până acolo, iar vocea puiului să se hurducăie.
    - Dacă puiul cade, copilul se oprește și îl pune la loc.
    - Abia ajuns, puiul vrea în altă parte.
  tip: Se ține cel mai bine chiar deasupra genunchilor. Cinci-șase sărituri sunt un drum bun.
  easier: Are voie să meargă legănat.
  harder: Să ajungă din sărituri mai puține și mai lungi.
- id: 20634
  source: '3a00642c'
  title: Poza de campion
  why: Să oprești mingea cu talpa înseamnă echilibru într-un picior, contra cronometru.
  steps:
    - 'Arată-i copilului poza de campion: un picior pus ușor pe minge și mâinile în șold.'
    - Rostogolește-i încet mingea, de la câțiva pași.
    - O oprește atingând-o ușor cu talpa, cu greutatea pe celălalt picior, și pozează.
    - Fă-i o fotografie din degete. „Clic!”
    - Să ți-o paseze înapoi pentru poza următoare.
  tip: Jucați pe iarbă și spune-i că mingea e un ou care nu trebuie strivit.
  easier: Să țină călcâiul pe pământ și s-o prindă sub vârful ridicat.
  harder: Încurcă-te cu aparatul, ca poza să dureze.
- id: 20635
  source: '6f3640bf'
  title: Dealuri și fântâni
  why: E greu să alergi, să te ghemuiești și să întorci frumos un pahar, toate în grabă.
  steps:
    - Împrăștie opt pahare pe o podea liberă, jumătate cu gura în jos.
    - Spune că ție îți plac fântânile, deschise spre cer. Copilului îi plac dealurile.
    - La „Start”, fiecare întoarce cât mai multe dintre paharele celuilalt.
    - Numără invers, cu voce tare, de la douăzeci.
    - Opriți-vă, vedeți dacă sunt mai multe dealuri sau fântâni și schimbați taberele.
  tip: Joacă în genunchi. Așa șansele sunt mai egale și nu vă ciocniți cap în cap.
  easier: Oprește-te din întors când ajungi la zece.
  harder: Cu o singură mână și cu paharele mai rare.
- id: 20636
  source: '9631c63a'
  title: Cercul care bâzâie
  why: Ca să treci fără să atingi, trebuie să știi unde ai fiecare mână și picior, chiar și în spate.
  steps:
    - Stai jos, cu un picior întins, și arcuiește un braț până la gambă, ca un cerc mare.
    - Avertizează copilul că cercul bâzâie.
    - Lasă-l să se strecoare încet, bucată cu bucată.
    - Fă încet „Bzzz” la fiecare atingere.
    - După o trecere fără zgomot, micșorează puțin cercul.
  tip: Desfă cercul dacă se agață un picior, ca să nu se împiedice nimeni.
  easier: Ridică mâna mult deasupra piciorului.
  harder: Să treacă cu picioarele înainte.
- id: 20637
  source: '0d734f02'
  title: Plin ochi
  why: Apa dă de gol orice zdruncinătură, deci copilul își găsește cel mai lin mers.
  steps:
    - Alegeți, la vreo zece pași, un copac sau o plantă care pare însetată.
    - Dă-i copilului un pahar aproape plin.
    - Mergi tiptil alături cât îl duce.
    - Lasă-l să toarne ce a rămas, iar tu înghite în locul copacului.
    - Întoarceți-vă pe urma stropilor și încercați să lăsați mai puțini data viitoare.
  tip: Cel mai bun e un pahar tare; unul moale dă pe dinafară când e strâns.
  easier: O jumătate de pahar, ținut cu două mâini.
  harder: Câte un pahar în fiecare mână.
- id: 20639
  source: '30a0f314'
  title: Omida poștaș
  why: Un capăt al corpului trebuie să aștepte cât se mișcă celălalt.
  steps:
    - Copilul se apleacă și pune mâinile pe podea, lângă picioare.
    - Spune „Mâinile pleacă la plimbare” și lasă-le să înainteze până se lungește corpul.
    - Strigă „Așteptați-ne!” în locul picioarelor, care vin din urmă cu pași mărunți.
    - Repetați până ajunge omida la tine cu scrisoarea ei închipuită.
    - Citește-o cu voce tare și trimite răspunsul la peretele opus.
  tip: Genunchii pot fi îndoiți. Dacă se lasă burta, mâinile au mers prea departe.
  easier: Să meargă în mâini și în genunchi.
  harder: Pleacă întâi picioarele, iar omida merge înapoi.
- id: 20641
  source: '9690c6ac'
  title: Rechin printre insule
  why: Copilul alege momentul, alege drumul și îl schimbă dacă îi ieși în cale.
  steps:
    - Alegeți pe iarbă trei locuri sigure, de pildă doi copaci și o bancă.
    - Patrulează printre ele cu o mână pe cap, ca o înotătoare.
    - Copilul fuge la altă insulă când prinde curaj.
    - Taie-i agale calea, ca să trebuiască să cotească sau să se întoarcă.
    - Înotătorul prins primește o atingere ușoară cu înotătoarea și e liber.
  tip: Fii un rechin zâmbitor și cam zăpăcit. Dacă și asta e prea mult, fii rață.
  easier: Trage câte un pui de somn lung, cu spatele.
  harder: Să treacă pe la toate cele trei insule fără odihnă.
- id: 20642
  source: 'f4e62466'
  title: Cât de sus sare?
  why: Copilul descoperă că mingea sare cu atât mai sus cu cât o trântește mai tare.
  steps:
    - Pe un teren tare, departe de mașini, lasă copilul să dea drumul unei mingi ușoare, care sare bine.
    - Arată pe tine până unde a ajuns. „Doar până la genunchi.”
    - Pune-l s-o ridice deasupra capului și s-o trântească la un pas mare în fața picioarelor.
    - 'Anunță fiecare record: până la burtă, până la bărbie, peste capul tău.'
    - Lasă-l să fugă după ea și s-o prindă în brațe.
  tip: Arată-i locul de fiecare dată. Mingea aruncată la picioare se întoarce în nas.
  easier: Îngenunchează, ca să te întreacă mai ușor.
  harder: Comandă o săritură exact până la șoldul tău.
- id: 20643
  source: '7ce98b41'
  title: Mingea mea săltăreață
  why: Fiecare aterizare trebuie să devină începutul săriturii următoare.
  steps:
    - Găsește copilul întins pe jos și umflă-l cu pompa până ajunge în picioare.
    - Bate aerul deasupra capului său, ca să înceapă să sară.
    - Bate repede pentru sărituri mici și rar pentru sărituri mari.
    - Pornește la drum, cu mingea după tine.
    - 'Se aude un fâsâit: privește-l cum se dezumflă iar.'
  tip: Dezumflă mingea după vreo zece sărituri, înainte să-l lase picioarele.
  easier: Fă pauză între bătăi.
  harder: Driblează-l cu spatele și pe după un colț.
- id: 20645
  source: '637a40b3'
  title: Doar paharul din vârf
  why: O țintă la înălțimea pieptului cere o aruncare adevărată, pe deasupra umărului, cu pas.
  steps:
    - Lasă copilul să facă pe un scaun o piramidă din trei pahare.
    - Strigă ca la bâlci „Trei aruncări! Poftiți la premii!” și dă-i șosete ghem.
    - De la trei pași, copilul arată spre pahare cu o mână și aruncă cu cealaltă.
    - Dă-i un premiu uriaș și invizibil la orice lovitură.
    - Marele premiu e pentru aruncarea care doboară doar paharul din vârf.
  tip: În față stă piciorul de pe partea mâinii care arată. Atinge-l, ca să-și amintească.
  easier: Faceți piramida din șase pahare, ca ținta să fie mai lată.
  harder: Să pășească înainte cu acel picior chiar când aruncă.
- id: 20647
  source: '4937f886'
  title: Creangă sus, val jos
  why: Copilul are o secundă să aleagă dacă sare sau se apleacă.
  steps:
    - Îngenunchează în fața copilului, destul de departe ca să nu-l poți atinge cu brațul. Stă pe o placă de surf.
    - Treci brațul la înălțimea capului și strigă „Creangă!”, ca să se aplece.
    - Trece-l pe lângă podea și strigă „Val!”, ca să sară.
    - Amestecă-le, la început rar.
    - Dacă se încurcă, face pleosc, înoată puțin și urcă iar pe placă.
  tip: Ia-ți avânt cu brațul mult într-o parte, ca să vadă ce urmează.
  easier: Alternează-le mereu în aceeași ordine.
  harder: Nu mai striga și trimite două valuri la rând.
- id: 20649
  source: 'd46815d6'
  title: Gimnastică pe degete
  why: Două degete pășesc pe rând, iar celelalte stau strânse.
  steps:
    - Ajută copilul să-și pună două degete ca niște picioare, ținându-le pe celelalte strânse cu cealaltă mână.
    - 'Întinde antebrațul: e bârna.'
    - Comentează în șoaptă cum merge gimnasta de la cot la încheietură.
    - Cere un picior ridicat, o îngenunchere și un echilibru într-un picior.
    - La final, un salt în cealaltă palmă a copilului. Dă-i o notă.
  tip: Dacă degetele alunecă împreună, cere să auzi fiecare pas.
  easier: Să meargă toate degetele, ca un păianjen de circ.
  harder: Să facă exercițiul cu spatele sau cu cealaltă mână.
- id: 20650
  source: 'ef6f57a4'
  title: Bicicleta talpă în talpă
  why: Un picior împinge când celălalt cedează, exact ca pe pedale.
  steps:
    - Stai jos, cu mâinile proptite în spate, iar copilul se întinde în fața ta, cu tălpile lipite de ale tale.
    - Ridicați picioarele împreună și lasă-l să pornească pedalele.
    - Anunță un deal și opune-te puțin, ca să aibă de muncă.
    - La vale, pedalați lejer și repede.
    - Strigă „Frână!” și apăsați deodată până se oprește totul.
  tip: Picioarele sale sunt cât jumătate dintr-ale tale, așa că fă cercuri mici de tot.
  easier: Folosește palmele drept pedale.
  harder: Pedalați înapoi, ca să ieșiți din parcare.
- id: 20652
  source: '2bdd7cce'
  title: Supereroul decolează
  why: Ridicatul brațelor și al picioarelor de pe podea pune la treabă tot spatele.
  steps:
    - Copilul se întinde pe burtă, cu brațele înainte.
    - 'Fă verificările: atinge pe rând fiecare braț și picior, ca să-l ridice.'
    - Numără invers până la decolare, când se ridică toate patru.
    - Vâjâie ca vântul și povestește ce se vede dedesubt.
    - După vreo cinci secunde, aterizați pe un acoperiș și întreabă cine mai trebuie salvat.
  tip: Roagă-l să-ți spună ce vede. Cât vorbește, nu-și ține respirația.
  easier: Să zboare doar cu brațele.
  harder: Să se încline într-o parte, ca să ocolească un turn.
- id: 20653
  source: '0e119a21'
  title: Pe orbită în jurul burții
  why: Mâinile trebuie să se găsească acolo unde ochii nu le pot ajuta.
  steps:
    - Fă ghem o pereche de șosete și spune-i copilului că asta e racheta, iar el e planeta.
    - Pune-l s-o ducă în zbor pe o parte, până la spate.
    - Hârâie „Am pierdut legătura!” cât o caută cealaltă mână.
    - Când apare în față, bucură-te ca la centrul de comandă.
    - După trei orbite, încercați una în jurul genunchilor.
  tip: Dacă se învârte și planeta, lipește-ți ușor vârfurile picioarelor de ale sale.
  easier: Să stea jos și s-o plimbe pe podea în jurul său.
  harder: Să schimbe sensul de câte ori faci „bip”.
- id: 20654
  source: '54e6fdf4'
  title: După gâscă!
  why: Copilul trebuie să țină pasul, să se oprească și să-și pregătească brațele, toate la timp.
  steps:
    - Pe iarbă, pe teren drept, ia o minge moale sub braț. Joci rolul unei gâște care se ouă pe unde apucă, iar copilul e fermierul.
    - Pornește legănat, în curbe, cu fermierul pe urme.
    - Oprește-te, îndoaie genunchii și gâgâie de trei ori, tot mai tare, cât își pune brațele sub ou.
    - La al treilea „ga”, ridică aripa și lasă oul să cadă.
    - Oul prins merge la piață, cel scăpat se face omletă. Ia-l iar sub braț și pornește.
  tip: Lasă-te până când mingea e sub bărbia copilului, ca să-i cadă în brațe, nu pe față.
  easier: Gâgâie până când aproape atinge mingea cu mâinile.
  harder: Gâgâie o singură dată sau dă o alarmă falsă și grăbește-te mai departe.
- id: 20655
  source: 'df23e66e'
  title: Pe punte
  why: Pe o bârnă moale și rotundă, tălpile se tot potrivesc, mai ales la ghemuit.
  steps:
    - Rulează pe lung un prosop de baie și pune-l pe covor.
    - Pune două animale în râu, câte unul de fiecare parte, cât să ajungă la ele de pe buștean.
    - Lasă copilul să înainteze încet pe el, desculț.
    - La fiecare animal, îndoaie genunchii, îl pescuiește și se ridică.
    - Așteaptă-l pe celălalt mal, să iei pasagerii uzi leoarcă.
  tip: Mersul într-o parte e mai sigur și e bun pentru început.
  easier: Împăturește prosopul ca pe o scândură.
  harder: Să se întoarcă la mijloc și să le aducă la start.
- id: 20656
  source: '03b6d588'
  title: Popice cu spatele
  why: Când țintești printre genunchi, o simplă rostogolire de minge devine ceva nou.
  steps:
    - Pune o cutie de cereale în picioare și du copilul la trei pași, cu spatele la ea.
    - 'Cutia zice: „N-am nicio grijă. Nici măcar nu se uită.”'
    - Copilul depărtează picioarele, se apleacă și țintește.
    - Împinge mingea înapoi printre picioare, cu ambele mâini.
    - Cutia cade, uluită.
  tip: Între aruncări, să se ridice și să aducă mingea, ca să nu stea mult cu capul în jos.
  easier: Pune două-trei cutii una lângă alta.
  harder: Întoarce cutia cu partea îngustă spre copil.
