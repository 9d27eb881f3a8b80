- id: 10301
  source: 'bb5158ef'
  title: Cărarea tălpilor goale
  needs: Pășește cu sprijin
  why: Tălpile goale dau de o surpriză la fiecare doi pași.
  steps:
    - Pune cap la cap un prosop, un carton întins și un pulover, pe covor, unde nu alunecă.
    - Ține copilul desculț pe sub brațe, cuprinzându-i pieptul tot drumul, în caz că alunecă ceva sub el, și porniți pe cărare.
    - 'Dă fiecărui pas sunetul suprafeței: „puf, puf”, „toc, toc”, „mmm, mmm”.'
    - Oprește-te când se oprește să-și privească picioarele, iar la capăt întoarceți-vă.
  tip: Mulți copii trec iar și iar peste aceeași îmbinare. Asta e partea cea mai bună, așa că lasă-l.
  easier: Să meargă de-a bușilea, simțind cărarea cu mâinile și genunchii.
  harder: Schimbă ordinea cât stă cu spatele.
- id: 10302
  source: '8dde5670'
  title: Macaraua lipicioasă
  needs: Stă drept în fund și mănâncă deja terci
  why: 'Lucrurile lipicioase sunt o descoperire ciudată: degetele parcă se țin de lucruri fără să le ceri.'
  steps:
    - Spre sfârșitul micului dejun, ia pe vârful degetului puțin terci răcit și lasă copilul să facă la fel.
    - Lipiți-vă degetele și ridică-l încet pe al tău, bâzâind ca o macara, ca să vină și al său.
    - Dezlipiți-le cu un „Țac!”
    - Arată-i cum să-și lipească arătătorul de degetul mare.
    - Ștergeți-vă cu un prosopel ud și încercați iar. Macaraua nu mai prinde.
  tip: Resturile pe jumătate uscate lipesc mult mai bine decât terciul proaspăt.
  easier: Lipiți-vă palmele întregi.
  harder: Șterge-i doar o mână și lasă-l să afle care mai lipește.
- id: 10303
  source: '879e5c4a'
  title: Aversă din strecurătoare
  needs: Stă bine în fund
  why: Un șuvoi gros și o sută de firicele se simt cu totul altfel, deși apa e aceeași.
  steps:
    - Toarnă un pahar de apă din cadă pe genunchii copilului. „Pleosc!”
    - Toarnă următorul pahar prin strecurătoare. „Pic, pic, pic!”
    - Ține-o pe loc, să-și poată băga mâinile dedesubt și să simtă furnicăturile în palme.
    - Înainte de fiecare pahar, întinde-i strecurătoarea. O trage aproape pentru ploaie sau o împinge pentru „pleosc”.
  tip: Cu cât strecurătoarea e mai sus, cu atât picăturile pișcă mai tare. Ține-o sub nivelul bărbiei.
  easier: Plouă pe brațul tău, cât te privește.
  harder: Dă-i paharul și ține strecurătoarea deasupra celuilalt braț.
- id: 10304
  source: '0adc7d3e'
  title: Zgârie portocala
  why: Copilul află că un miros poate sta ascuns într-un lucru, așteptând să i se dea drumul.
  steps:
    - Lasă copilul să țină o portocală spălată și să-i simtă gropițele reci. Ia-o înapoi dacă începe să muște.
    - Miroase-o zgomotos și ridică din umeri. Nu cine știe ce.
    - Zgârie puțin coaja cu unghia, pe partea opusă copilului, ca să nu-i sară stropi în ochi.
    - Miroase iar, minunează-te și ține-i locul zgâriat chiar sub nas.
    - Depărteaz-o puțin și vezi dacă se apleacă după ea.
  tip: La vârsta asta, cei mai mulți copii suflă pe nas când vor să miroasă. Mirosul ajunge oricum.
  easier: Dă-i să-ți miroasă degetul cu iz de portocală.
  harder: Dă-i fructul să-l sucească până găsește partea parfumată.
- id: 10305
  source: '5f8ed746'
  title: Prinde umbra
  needs: Stă bine în fund
  why: 'Umbra încalcă regulile: ajunge mereu deasupra mâinii care o prinde.'
  steps:
    - Dimineața sau spre seară, pe soare, așezați-vă pe un pavaj curat și răcoros, departe de mașini, cu soarele în spate.
    - Flutură o mână, ca umbra ei să danseze în fața copilului.
    - Las-o să se așeze și îndeamnă-l să pună palma pe ea.
    - Miră-te când îi apare pe dosul mâinii, apoi zboară în alt loc.
  tip: Ține mâna destul de jos, pentru un contur clar, și unde nu o vede, ca să se uite la pământ.
  easier: Așază-i umbra pe picior.
  harder: Urc-o pe un zid, să se ridice după ea.
- id: 10306
  source: '118eec99'
  title: Care pernă zornăie?
  needs: Merge de-a bușilea sau în picioare
  why: Când nu e nimic de văzut, copilul trebuie să se ia după urechi.
  steps:
    - Îngenunchează cu câte o pernă de fiecare parte, cât de departe ajungi.
    - Când copilul se uită în altă parte, bagă câte o mână sub fiecare, cu zornăitoarea în una.
    - Scutur-o în reprize scurte și fă o față nedumerită.
    - Zornăie mai departe cât vine și dă o pernă la o parte. Mâna goală doar îi face semn.
  tip: Mișcă ambele mâini, altfel perna care tremură te dă de gol.
  easier: Lasă vârful zornăitorii la vedere.
  harder: Scutur-o doar de două ori, apoi fă liniște.
- id: 10307
  source: '320e9a7b'
  title: Pluta din pătură
  why: Să aluneci stând pe spate e o senzație rară, mai ales când trece și tavanul pe deasupra.
  steps:
    - Întinde o pătură groasă pe o podea netedă și liberă și așază copilul pe spate, în mijloc.
    - Prinde colțurile de la picioare, lăsând restul lipit de podea, și sună ca un vapor.
    - Mergi foarte încet înapoi, trăgându-l după tine. Oprește-te imediat dacă se rostogolește sau se ridică.
    - După câțiva pași, stai și așteaptă să dea din picior sau să scoată un sunet înainte să pornești iar.
  tip: La prima călătorie, stai așa încât să-ți vadă fața.
  easier: Trage-l doar cât o palmă, înainte și înapoi.
  harder: Ia încet o curbă largă.
- id: 10308
  source: '1328f351'
  title: Moale sau tare?
  needs: Împunge cu un deget
  why: Un singur deget ajunge ca să împarți lumea în lucruri care cedează și lucruri care nu.
  steps:
    - Ridică un deget și afundă-l în burta ta. „Puuuf.”
    - Încearcă pe podeaua tare. „Toc.”
    - Urmează copilul cât împunge ce vrea și fă de fiecare dată sunetul potrivit.
    - Încheiați pe fața ta, unde obrazul face „puf”, iar fruntea, „toc”. Ține-i degetul departe de ochii tăi.
  tip: Lungește „puf” exact cât apasă și va începe să apese mai mult dinadins.
  easier: Lasă-l să atingă cu toată palma.
  harder: Nu mai face tu sunetul și vezi dacă îl face copilul.
- id: 10309
  source: '4f7978fa'
  title: Picături fugare
  needs: Stă bine în fund
  why: O picătură e un lucru foarte mic de urmărit, care se oprește și pornește pe neașteptate.
  steps:
    - Apasă cu degetele ude sus, pe peretele uscat al căzii, lângă copilul așezat.
    - Arată-i o picătură mare care se adună.
    - 'Însoțește-i drumul cu vocea: tărăgănat când se prelinge, subțire când o ia la fugă.'
    - Lasă-l s-o oprească pe următoarea cu degetul, apoi căutați unde a dispărut.
  tip: Picăturile curg cel mai bine pe uscat, așa că mută-te de fiecare dată în alt loc.
  easier: Dă drumul unui pumn de apă, să aibă multe de prins.
  harder: Propune-i să aștepte jos, cu degetul pregătit.
- id: 10310
  source: '2f37c283'
  title: Roată și înapoi
  why: Copilul simte cum începe și se termină o rotire și hotărăște dacă mai urmează una.
  steps:
    - Stai într-un loc liber, cu copilul în brațe, piept la piept.
    - 'Fă încet o rotire, îngânând: „Ne-nvârtim, ne-nvârtim și acuma ne oprim.”'
    - Stai pe loc până se așază și camera.
    - Fă o rotire în sens invers.
    - Acum așteaptă și rotește-te încotro se apleacă.
  tip: Amețeala vine cu întârziere. Opriți-vă cât încă mai vrea și stați puțin jos înainte s-o ia din loc.
  easier: Răsucește-te din mijloc, fără să miști picioarele.
  harder: Îndoaie genunchii din mers, ca roata să coboare și să urce.
- id: 10312
  source: 'df33b613'
  title: Casa zumzăie
  why: Zumzetele din fundal vin de undeva, iar pe unele le poți și simți, nu doar auzi.
  steps:
    - 'Ia copilul în brațe, înclină capul și șoptește: „Zumzăie ceva.”'
    - Furișați-vă spre frigider sau spre alt aparat pornit, rece și închis.
    - Pune palma pe un loc liber și rece de pe ușă și fă loc și pentru palma sa.
    - Zumzăie pe aceeași notă și lasă-l să-ți atingă pieptul. Și tu vibrezi!
    - Ascultați după alt zumzet și mergeți să-l găsiți.
  tip: Dacă un aparat zgomotos îl neliniștește, admirați-l din ușă și nu vă apropiați.
  easier: Vizitați un singur zumzet și rămâneți acolo.
  harder: Mergi spre sunet încotro îți arată.
- id: 10313
  source: '250c5f84'
  title: Evadarea cu săpun
  needs: Stă bine în fund
  why: Copilul simte cum strânsoarea nu mai ține, apoi ține iar, după o simplă clătire.
  steps:
    - Ține tot timpul o mână la spatele copilului așezat. Dă-i să strângă două degete de la cealaltă și prefă-te că nu poți scăpa.
    - Freacă acele degete de săpun până alunecă.
    - Dă-i iar degetele și lasă-le să alunece afară. „Țuști!”
    - Clătește-i mâinile înainte să le ducă la ochi sau la gură, clătește-le și pe ale tale, apoi lasă-l să te prindă iar.
  tip: Zbate-te doar din mimică și din voce. Nu trage niciodată de copil, ca să nu-l dezechilibrezi.
  easier: Lasă-l doar să-ți mângâie degetele săpunite.
  harder: Săpunește un deget și lasă degetul mare curat, apoi dă-i să le încerce pe rând.
- id: 10314
  source: '35cbf582'
  title: Cercuri pe apă
  needs: Stă bine în fund
  why: Cea mai mică atingere trimite cercuri până la margine, dacă apa e liniștită.
  steps:
    - Pune tava pe un prosop, lângă fereastră, și toarnă apă doar cât să-i acopere fundul.
    - Ține copilul în poală până se liniștește apa. „Apa doarme.”
    - Atinge-o cu vârful degetului și priviți cum se lărgesc cercurile.
    - Lasă-l și pe el. Probabil va ieși o furtună.
    - Trageți-vă înapoi și priviți cum adoarme la loc.
  tip: Pe o tavă închisă la culoare, cercurile se văd mult mai bine.
  easier: Lasă să-ți cadă picături de pe deget cât se uită.
  harder: Atingeți apa la capete opuse și priviți cum se întâlnesc cercurile.
- id: 10315
  source: '9af8720d'
  title: Toboganul de pe picioare
  needs: Stă bine în fund
  why: Aceeași pantă scurtă se simte altfel când e lină, cu hopuri sau foarte înceată.
  steps:
    - Stai pe covor, cu genunchii lipiți și puțin îndoiți.
    - Așază copilul pe genunchi, cu fața spre tălpile tale. Ține-l tot drumul pe sub brațe, cuprinzându-i pieptul.
    - Lasă-l să alunece pe gambe cu un „Iuuu”, până atinge podeaua cu picioarele.
    - Data viitoare, coboară-l cu trei hopuri ușoare. Apoi, cât de încet poți.
    - Așteaptă jos până mai cere o tură.
  tip: Pantalonii lungi fac cel mai bun tobogan; pielea goală se lipește.
  easier: Coboară genunchii până aproape nu mai e pantă.
  harder: Oprește-te la jumătate și lasă-l să se foiască pentru a porni iar.
- id: 10316
  source: '9136070d'
  title: Dealul care mormăie
  why: Întins pe tine, copilul simte respirația și vocea ca pe o mișcare.
  steps:
    - Întinde-te pe spate, pe jos, și cuprinde cu brațele copilul culcat cu burtica pe pieptul tău.
    - Ești un deal. Respiră adânc, ca să urce și să coboare cu tine.
    - Scoate cel mai gros mormăit și simte cum se oprește să-l asculte.
    - Adaugă un „Ho, ho, ho” rar, ca un mic cutremur.
    - Taci până trezește dealul cu palma.
  tip: Cu cât nota e mai joasă, cu atât o simte mai bine în coaste.
  easier: Stai jos, lasă-te puțin pe spate și ține-l drept la piept.
  harder: Înclină dealul puțin într-o parte și în alta cât mormăie.
- id: 10317
  source: '377f9a3c'
  title: Obrazul alege
  why: Obrajii simt diferențe fine de moliciune, peste care mâinile grăbite trec.
  steps:
    - Adună prosopul, pijamaua și o jucărie de pluș și ia copilul în poală.
    - Treci prosopul peste obrazul tău, apoi peste al său. „Hmm. Zgârie.”
    - Încearcă o mânecă de pijama, apoi urechea jucăriei, tot mai încet.
    - Pune-i-le pe toate trei pe genunchi și vezi pe care o duce la față. Întreabă dacă primește și obrazul tău.
  tip: S-ar putea să câștige eticheta mătăsoasă. Multor copii le place cel mai mult.
  easier: Folosește dosul mâinii sale și doar două lucruri.
  harder: Comparați fața și dosul aceleiași mâneci.
- id: 10318
  source: '0a189162'
  title: La pândă pe cer
  why: Pe un cer gol se observă până și un punct care se mișcă în depărtare.
  steps:
    - Găsește un loc deschis, la umbră, cu spatele la soare, și lasă-te pe spate, cu copilul rezemat de piept.
    - 'Privește în sus și murmură: „Nimic… nimic…”'
    - Când apare o pasăre sau un avion, întinde iute brațul și urmărește-i drumul până dispare.
    - Revino la „nimic” și lasă copilul să zărească înaintea ta ce urmează.
  tip: Ceasul dinaintea amurgului e ora de vârf a păsărilor.
  easier: Priviți porumbeii care își iau zborul de aproape.
  harder: Când auziți un motor, căutați împreună avionul.
- id: 10319
  source: '846e281b'
  title: Cranț și șșș
  needs: Mestecă bucăți de mâncare
  why: Mâncarea are și sunet, nu doar gust, iar copilul îl aude pe dinăuntru.
  steps:
    - Dă-i copilului așezat o fâșie subțire de pâine ușor prăjită și una de banană. Ia și tu la fel.
    - Apropie-te, mușcă din pâine și fă ochii mari. „Cranț!”
    - 'Mușcă din banană, ascultă bine și șoptește: „Șșș.”'
    - Du mâna la ureche la fiecare îmbucătură pe care vrea s-o ia și, după ce înghite, spune ce ai auzit.
  tip: Glumește cu măsură, ca să nu râdă nimeni cu gura plină.
  easier: Rupe fiecare aliment cu degetele și ascultați cum sună.
  harder: 'Întreabă: „Care face zgomot?”'
- id: 10320
  source: '7b0f63a8'
  title: Cu o singură șosetă
  needs: Stă bine în fund
  why: La jumătatea îmbrăcatului e momentul perfect să afli câte îi ascunde o șosetă piciorului.
  steps:
    - Oprește-te când copilul are o singură șosetă și așază-l pe jos, cu fața la tine.
    - Suflă pe piciorul îmbrăcat. „Nimic.” Suflă pe cel gol. „Uuu!”
    - Atinge cu fiecare picior podeaua rece, apoi părul tău, apoi palma ta caldă.
    - Lasă-l să-și scoată șoseta. Pune-i-o în celălalt picior și luați-o de la capăt.
  tip: Începe mereu cu piciorul îmbrăcat, ca surpriza să vină de la cel gol.
  easier: Rămâi doar la suflat.
  harder: Întreabă care picior vrea acum și așteaptă să întindă unul.
- id: 10321
  source: '369fac51'
  title: Sticla face gâl
  needs: Stă bine în fund
  why: Fiecare „gâl” se aude, se vede și se simte în aceeași clipă.
  steps:
    - Pune pe apă o sticlă mică, deschisă, și scufundați-o, cu mâinile copilului lângă ale tale.
    - Ascultați-o cum înghite și fă la fel. „Gâl, gâl, gâl.”
    - Îndreaptă gura sticlei spre piciorul său, ca bulele să-l atingă.
    - Când tace, scoate-o și răstoarn-o, pentru încă un rând de gâlgâit.
  tip: Întoarce-o de tot cu gura în jos. Doar înclinată, se golește fără zgomot.
  easier: Tu scufunzi sticla, iar copilul prinde bulele.
  harder: Arată-i cum se oprește zgomotul când o astupi cu palma.
- id: 10322
  source: 'db2811f5'
  title: Sandviș cu picioare
  why: Mulți copii mici caută anume senzația unei apăsări largi și egale.
  steps:
    - Așază copilul pe jos, cu picioarele pe o pernă. Asta e felia de dedesubt.
    - Unge-i picioarele cu unt, cu mișcări lungi din palmă.
    - Pune-i altă pernă pe gambe, întreabă „Apăs?” și apasă ușor cât numeri până la trei.
    - Prefă-te că ronțăi degetele rămase afară și necăjește-te când umplutura fuge.
  tip: Dacă pune la loc perna de deasupra, ai aflat dacă mai vrea.
  easier: Pune în sandviș doar o mânuță.
  harder: Oferă-i picioarele tale și lasă-l să apese cu toată greutatea.
- id: 10323
  source: '89041069'
  title: Zi, amurg și iar zi
  why: Copilul vede cum se întunecă o cameră cunoscută și cum din lumina zilei rămâne o singură dungă.
  steps:
    - Ține copilul pe șold lângă o fereastră închisă, departe de orice atârnă, cu fața spre cameră.
    - Trage draperiile foarte încet, coborând vocea odată cu lumina.
    - Lasă o crăpătură și mergeți să vedeți unde cade ultima dungă de lumină.
    - Bagă mâna în ea, apoi lasă-l să încerce.
    - Întoarceți-vă și aduceți ziua înapoi, puțin câte puțin.
  tip: 'Alege camera în care bate soarele: acolo dunga e cel mai clară.'
  easier: Trage draperiile doar pe jumătate.
  harder: Leagănă draperia, ca să se miște dunga, și vezi dacă observă.
- id: 10324
  source: 'c3b79009'
  title: Palme cu mentă
  needs: Bate din palme sau cu palma
  why: Un miros poate trece de pe o frunză pe mână și rămâne acolo după ce frunza a plecat.
  steps:
    - 'Miroase palmele copilului și anunță: „Doar mâini.”'
    - Pune-ți în palmă un fir de mentă sau de busuioc și lasă-l să-l plesnească de câteva ori.
    - Pune firul unde copilul nu ajunge.
    - Miroase-i iar mâinile și topește-te de încântare.
    - Arată-i cum să-și ducă palmele căuș la nas.
  tip: Cere să le mai miroși o dată după zece minute. Adesea se miră că mirosul e tot acolo.
  easier: Bate tu din palme și dă-i-le să le miroasă.
  harder: Parfumează-ți o singură mână și lasă-i nasul s-o găsească.
- id: 10326
  source: '41abf786'
  title: Dealuri de aer
  needs: Merge de-a bușilea sau se târăște
  why: Pare plin ca o pernă, dar mâna copilului se afundă până la podea.
  steps:
    - Așază copilul lângă tine, pe covor, și îngenunchează ținând de marginea unui cearșaf împăturit.
    - Flutură-l peste podeaua liberă și apasă repede marginea, ca să prinzi dedesubt un deal de aer.
    - Bate dealul cu palma și vezi cum se umflă în altă parte.
    - Lasă copilul să meargă de-a bușilea pe deasupra și să turtească toate umflăturile.
    - Cheamă-l înapoi lângă tine înainte să faci altul.
  tip: Un cearșaf de bumbac cu țesătură deasă ține aerul mult mai mult decât unul elastic.
  easier: Fă un deal mic, pe care să-l atingă din poala ta.
  harder: Arată-i cum să împingă o umflătură până la margine și să simtă cum iese aerul.
