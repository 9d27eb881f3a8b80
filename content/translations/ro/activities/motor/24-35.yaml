- id: 20501
  source: '43cf05bc'
  title: Gol printre picioare
  why: O poartă care vorbește dă o direcție șuturilor.
  steps:
    - Pune mingea la picioarele copilului și stai la doi pași, cu picioarele depărtate.
    - 'Spune cu jale: „Sunt o poartă și nimeni nu mi-a dat azi niciun gol.”'
    - Lasă-l să șuteze de câte ori e nevoie.
    - Când mingea trece, dansează de bucurie cu picioarele țepene.
    - Întoarce-te spre locul unde s-a oprit mingea și posomorăște-te iar.
  tip: Oprește mingea de tot înainte de fiecare șut. Pe una care se rostogolește e ușor să calce.
  easier: Mută-te legănat în calea mingii.
  harder: Stai mai departe și cere un șut cu celălalt picior.
- id: 20502
  source: '3f1c5719'
  title: Popice vorbărețe
  why: Ca să dobori popicele, trebuie să împingi tare; ca să le ridici, abia să le atingi.
  steps:
    - Pune trei sticle goale una lângă alta și fă-le să pălăvrăgească. „Bla, bla, bla.”
    - Așază copilul la trei pași, cu mingea pe podea, în față.
    - Lasă-l s-o împingă cu ambele mâini.
    - Fiecare sticlă căzută face „Uf!”, iar celelalte vorbesc mai departe.
    - Când au căzut toate, bucurați-vă de liniște, apoi lasă copilul să le ridice.
  tip: Holul e cea mai bună pistă, fiindcă pereții aduc mingea înapoi pe drum.
  easier: Folosiți cea mai mare minge, de la un pas.
  harder: Rărește sticlele și întreabă-l pe care o țintește.
- id: 20503
  source: '48cd179a'
  title: Ora mesei la zoo
  why: Fiecare animal își poartă altfel greutatea, iar copilul le încearcă pe toate.
  steps:
    - 'Stai în celălalt capăt al camerei, în rol de îngrijitor, și strigă: „Urșii, la masă!”'
    - Arată câțiva pași în mâini și pe tălpi, apoi lasă ursul să vină greoi după un pește închipuit.
    - Treci în partea cealaltă și cheamă pinguinii, care se leagănă cu picioarele drepte.
    - Urmează broaștele, care se ghemuiesc și sar.
    - Întreabă cine n-a mâncat încă și cum merge.
  tip: Fă drumuri de vreo cinci pași. Mersul ursului obosește mai mult decât ai crede.
  easier: Rămâneți la un singur animal și mergeți împreună.
  harder: Schimbă animalul la jumătatea drumului.
- id: 20504
  source: '85efb6da'
  title: Mersul pe sârmă
  why: Urmând o linie, pașii lați ai copilului se strâng pe o cărare mai îngustă.
  steps:
    - 'Lipește pe podea, cap la cap, bucăți scurte de bandă: o linie de vreo șase pași, cu o cotitură.'
    - Prezintă unui public închipuit marea vedetă a mersului pe sârmă.
    - Lasă copilul să pornească, cu brațele întinse.
    - Șoptește „Oooo” la fiecare clătinare și aplaudă la capăt.
    - Întreabă pe unde s-o ia sârma mai departe și adaugă o bucată. După spectacol, dezlipește tot.
  tip: 'Un picior pe linie și unul pe lângă: așa merg cei mai mulți la doi ani. Publicului îi place și așa.'
  easier: Lipește două linii, să meargă printre ele.
  harder: Să se oprească la mijloc, să atingă podeaua și să meargă mai departe.
- id: 20505
  source: '4420c591'
  title: Peste, pe sub, roată și acasă
  why: Tu ești tot traseul cu obstacole, deci copilul ba pășește, ba se târăște, ba aleargă.
  steps:
    - Alege un perete care să fie „acasă” și așază-te pe jos la câțiva pași de el, cu picioarele întinse.
    - Strigă „Peste!” când copilul pășește peste gambele tale.
    - 'Treci în patru labe și strigă: „Pe sub!”'
    - 'Ghemuiește-te ca un bolovan și strigă: „Roată!”'
    - Strigă „Acasă!” și lasă-l să fugă să atingă peretele.
  tip: Păstrează aceeași ordine câteva ture. Tot hazul e să ajungă înainte să apuci tu să-ți schimbi forma.
  easier: Un singur obstacol la fiecare drum.
  harder: Ia o formă fără să spui nimic și lasă-l să hotărască pe unde trece.
- id: 20506
  source: 'a2d91238'
  title: Sare pâinea din prăjitor
  why: E mai ușor să te desprinzi cu ambele picioare deodată când ai de ce să te ții.
  steps:
    - Îngenunchează și întinde brațele de o parte și de alta a copilului, ca un prăjitor de pâine.
    - Lasă-l să se sprijine pe antebrațele tale și să îndoaie genunchii.
    - 'Ticăie încet, adulmecă și strigă: „Hop!”'
    - Când sare, ține brațele nemișcate și ferește-ți bărbia.
    - Unge felia cu unt, cu palma, sau hotărăște că mai trebuie prăjită.
  tip: Picioarele care pleacă pe rând sunt o etapă firească. Ascultă cum din două bufnituri rămâne una.
  easier: Ține-l de coaste și saltă-l un pic.
  harder: Să sară fără să se țină de prăjitor.
- id: 20507
  source: 'a34f8779'
  title: Șoricei sub călcâie
  why: E mai greu să rămâi pe vârfuri decât să te ridici, iar șoriceii sunt un motiv bun să rămâi.
  steps:
    - Pune copilul desculț cu mâinile pe perete și ghemuiește-te în spatele său.
    - Aleargă cu degetele până la călcâie. „Chiț! Ne lași să trecem?”
    - Când le ridică, treci cu degetele pe dedesubt.
    - Strigă „Am trecut!”, ca să poată coborî.
    - Data viitoare, adu un șoarece foarte bătrân și foarte încet.
  tip: Dacă ridică tot piciorul, bate sus pe perete și cere-i să ajungă acolo.
  easier: Trimite doar șoricei iuți.
  harder: Să lase peretele și să plece pe vârfuri, cu șoriceii pe urme.
- id: 20508
  source: '7b840741'
  title: Deschide seiful
  why: 'Apuci, răsucești, dai drumul și apuci iar: exact așa se desface și un capac.'
  steps:
    - 'Întinde un pumn bine strâns: e un seif cu comori. Degetul mare de la cealaltă mână, ridicat, e butonul.'
    - Lasă copilul să descopere că seiful nu se deschide cu forța.
    - Arată-i cum să-și rotească ușor degetele în jurul butonului și fă „clic” din limbă la fiecare rotire.
    - După trei clicuri, seiful se deschide scârțâind.
    - Dă-i ce era înăuntru, de pildă un pupic sau un pisoi invizibil.
  tip: Taci când trage sau zgâlțâie și va afla repede ce mișcare face „clic”.
  easier: Deschide după o singură rotire.
  harder: Cifrul e două rotiri într-o parte și două înapoi.
- id: 20509
  source: 'ef24a82d'
  title: Stoarce norul
  why: Răsucitul scoate apa pe care strânsul o lasă înăuntru.
  steps:
    - Stai lângă cadă și dă-i copilului un prosopel ud leoarcă, făcut sul.
    - Ține un pahar dedesubt cât stoarce tot ce poate.
    - Ascultă norul. „Mai e ploaie ascunsă aici.”
    - Ține bine de un capăt și pune-l să-l tot răsucească pe celălalt.
    - Numărați împreună ultimele picături, apoi turnați paharul înapoi peste nor.
  tip: Pentru mâini mici, cel mai bun e cel mai vechi și mai subțire prosopel din casă.
  easier: Fă tu primele răsuciri.
  harder: Să țină ambele capete și să le răsucească în sensuri opuse.
- id: 20510
  source: '3c4da929'
  title: Cine doarme în carte?
  why: Dacă dai mai multe pagini deodată, poți sări peste cineva, așa că fiecare pagină contează.
  steps:
    - Rupe trei bucăți de hârtie cât palma și strecoară-le între pagini diferite ale unei cărți.
    - Șoptește că acolo s-au culcat trei somnoroși.
    - Lasă copilul să ridice colțul și să dea câte o pagină.
    - Sforăie încet când se apropie de unul.
    - Spuneți-i fiecăruia noapte bună, iar copilul îl învelește cu pagina, ca și cum ar fi o pătură.
  tip: Strecoară un deget sub colțul de sus, ca să salți puțin pagina următoare.
  easier: Folosește o carte cu pagini de carton.
  harder: Alege o carte cu pagini subțiri și lasă-l s-o țină pe genunchi.
- id: 20511
  source: '46c2f30e'
  title: O pagină, o mișcare
  why: Copilul trece mereu de la mișcări mari la degete atente și înapoi.
  steps:
    - Pune pe jos, la marginea camerei, o carte plină de oameni sau de animale.
    - Roagă copilul să dea o singură pagină.
    - Găsește în poză ceva care se mișcă. „Uite, sare! Putem și noi?”
    - Faceți la fel până la peretele opus și înapoi.
    - Îngenuncheați, suflați peste degete ca să le potoliți, apoi copilul dă pagina următoare.
  tip: E bună și o poză în care nu se întâmplă nimic. Fiți copacul și trageți-vă sufletul.
  easier: Faceți mișcările pe loc și ridică tu puțin fiecare pagină.
  harder: Lasă-l să aleagă personajul și să-i găsească mișcarea.
- id: 20512
  source: '75244f85'
  title: Cu două trepte mai sus
  why: La fiecare treaptă, un singur picior ridică tot corpul, iar premiul e că te întrece în înălțime.
  steps:
    - Pe covor, lângă un perete liber, pune alături o pernă subțire și tare și una groasă, ca două trepte.
    - 'Așază-te chiar lângă ele, cu spatele drept, și spune cu glas gros: „Salutare, acolo jos!”'
    - Lasă copilul să urce pe cea subțire, apoi pe cea groasă, cu mâinile tale pregătite lângă talia sa.
    - Ghemuiește-te tot mai mult la fiecare treaptă, până chițăi „Salutare, acolo sus!” și te poate mângâia pe cap.
    - Înalță-te la loc când se întoarce și coboară.
  tip: Atinge piciorul care nu pornește niciodată primul și întreabă-l dacă nu vrea și el.
  easier: Oferă-i antebrațul drept balustradă.
  harder: Să urce fără să se țină de perete sau de tine.
- id: 20514
  source: '9d2edbf4'
  title: În fugă prin perdea
  why: Când are prin ce să țâșnească, copilul aleargă din toate puterile până la capăt.
  steps:
    - Pe o pajiște, ține un prosop mic într-o parte, cu marginea de sus în dreptul pieptului copilului.
    - Pune-l să pornească de la zece pași, după ce scurmă pământul cu piciorul.
    - Fă din limbă un ropot de tobă cât aleargă.
    - Când atinge prosopul, trage-l deoparte fără să-i dai drumul și învârte-te de parcă te-ar fi luat vântul.
    - Ridică-l iar pentru fuga înapoi.
  tip: Lasă după prosop tot atâta loc liber cât înaintea lui. Frânele apar mai târziu decât viteza.
  easier: Lasă-l să treacă întâi la pas, să simtă cum se dă la o parte.
  harder: După ce a pornit, mută-te câțiva pași în lateral.
- id: 20515
  source: '751212d8'
  title: Cloșca somnoroasă
  why: În fiecare drum încap o fugă, o ghemuire și o întoarcere iute.
  steps:
    - Stai pe jos ca o cloșcă somnoroasă, cu șase șosete ghem în jur, în chip de ouă.
    - 'Arată-i copilului un colț din celălalt capăt al camerei: acolo e cuibul său.'
    - Moțăie cât vine în fugă, ia un ou și fuge înapoi.
    - Trezește-te, numără ouăle, cotcodăcește cu nedumerire și adormi la loc.
    - Când a dispărut și ultimul, du-te legănat și întreabă dacă te primește în cuibul său.
  tip: Dacă le ia cu brațul, spune-i că fiecare ou se duce cu două mâini.
  easier: Pune cuiburile la patru pași unul de altul.
  harder: Mai ia pe furiș câte unul înapoi, ca să trebuiască să se grăbească.
- id: 20516
  source: '4de779c4'
  title: Brațele coșuleț
  why: Prima prindere e, de fapt, o îmbrățișare dată la timp.
  steps:
    - Îngenunchează aproape și ajută copilul să întindă brațele, cu coatele strânse și palmele în sus.
    - Pune pe palmă o jucărie de pluș dolofană, care tremură. „Mă prinzi?”
    - Numără până la trei și las-o să-i cadă în brațe de foarte aproape.
    - 'Când aterizează, spune: „Strânge-o!”'
    - Jucăria se roagă să mai sară o dată, de puțin mai departe.
  tip: Jucăria care cade pe lângă chicotește și spune că și pe podea a fost distractiv.
  easier: Jucați stând jos, ca poala să prindă ce scapă din brațe.
  harder: Arunc-o ușor, în boltă joasă, de la un pas mare.
- id: 20518
  source: '105a49ee'
  title: Porumb pe grătar
  why: Rostogolitul cu corpul întins face umerii și șoldurile să se miște împreună.
  steps:
    - Fă loc pe covor și pune copilul să se întindă cu brațele deasupra capului, ca un porumb pe grătar.
    - Fă „Sfârrr!” cât se foiește.
    - Strigă „Întoarcem!” și lasă-l să se rostogolească.
    - Încearcă-l ușor cu degetul, declară partea aceea gata și tot întoarce-l până la capătul covorului.
    - Suflă peste porumb și întreabă dacă e bun de mâncat.
  tip: Toată lumea se rostogolește strâmb. Îngenunchează în partea spre care o ia.
  easier: Ajută-i șoldul cu mâna.
  harder: Cere-i să se oprească în echilibru pe o parte, ca să se coacă și marginea.
- id: 20519
  source: 'fad71c51'
  title: Bulgări peste zid
  why: O țintă care apare și dispare cere aruncări iuți, pe deasupra umărului.
  steps:
    - Mototoliți împreună șase foi vechi, întregi, în bulgări mari.
    - Îngenunchează la trei pași și ține o pernă în față, ca un zid.
    - Scoate capul pe deasupra sau pe lângă. „Nu mă nimerești!”
    - Când te nimerește, tremură din cap până în picioare.
    - Când rămâne fără bulgări, aruncă-i înapoi la picioarele sale.
  tip: „Pornește de la ureche” ajută mai mult decât orice demonstrație.
  easier: Rămâi la vedere și vino mai aproape.
  harder: Ascunde-te după ce numeri rar până la trei.
- id: 20522
  source: '28d06994'
  title: Calcă-mi umbra
  why: Când alergi după o formă de pe jos, fuga se amestecă cu salturi neașteptate.
  steps:
    - Într-o dimineață însorită sau spre seară, găsește-ți umbra într-un loc liber și sigur.
    - Pune umbra să-i facă cu mâna copilului. „Te rog, nu mă călca pe cap!”
    - Ferește-te când vine, destul de încet ca să te prindă.
    - Când calcă pe umbră, țipă ușor și freacă-ți locul adevărat.
    - Oferă-i apoi umbra unei mâini sau a unui picior.
  tip: Stați cu soarele în spate, ca să nu vă bată în ochi.
  easier: Stai pe loc și lasă-l să sară pe toată umbra.
  harder: Ghemuiește-te în ultima clipă, ca umbra să se strângă.
- id: 20523
  source: '5f64cf20'
  title: Saltul care zguduie lumea
  needs: Începe să sară
  why: Copilul încearcă sărituri mici și mari, ca să vadă ce pățești tu la fiecare.
  steps:
    - Pe teren drept și uscat, departe de mașini, stai la doi pași de copil și cere-i să-ți arate o săritură.
    - Cum aterizează, tremură de la genunchi până la obraji. „Uau! Ai zguduit pământul!”
    - Cere o săritură mică de tot și lasă să-ți tremure un singur deget.
    - 'Netezește-ți părul și spune: „Sper din suflet să nu urmeze una mare.”'
    - Când vine, saltă și tu de la pământ și aterizează cu fața în partea opusă.
  tip: Între sărituri nu te mișca deloc, ca să fie clar cine face toate astea.
  easier: Te zguduie la fel de bine o bătaie din picior sau o îndoire de genunchi.
  harder: Pământul se mișcă doar la aterizarea pe ambele picioare deodată.
- id: 20525
  source: '9bad2eac'
  title: Avionul face plinul
  why: Copilul se înclină în curbe și învață să încetinească înainte să ajungă.
  steps:
    - 'Îngenunchează pe o pajiște: tu ești aeroportul.'
    - 'Pune un deget pe umărul copilului și fă-i plinul: gâl, gâl.'
    - Trimite-l, cu aripile întinse, să facă un cerc mare în jurul tău.
    - Strigă „Se termină benzina! Mai încet, mai încet!” și fă-i semn să vină.
    - Aterizează oprindu-se pe vine în fața ta. Verifică aripile și fă iar plinul.
  tip: Dacă la fiecare aterizare dă peste tine, cere-i să încetinească mult mai devreme.
  easier: Să zboare în linie dreaptă, dus-întors.
  harder: Cere-i să coboare o aripă la viraje.
- id: 20527
  source: '783b536a'
  title: Sus podul, vine vaporul!
  why: Să ridici șoldurile și să le ții sus e muncă serioasă pentru picioare și spate.
  steps:
    - Copilul se întinde pe jos, cu genunchii îndoiți și tălpile pe podea.
    - Vino cu mâna, pufăind, până lângă el. „Tuu-tuu! Ridicați podul, vă rog!”
    - Când ridică fundul, treci pe dedesubt în partea cealaltă.
    - Strigă „Jos podul!” și întoarce vaporul.
    - Dacă podul cade pe vapor, scufundă-te gâlgâind.
  tip: În curând, tot hazul va fi să te scufunde. Cere-i întâi două treceri cu bine.
  easier: Ține-i tălpile pe loc cu cealaltă mână.
  harder: Trimite un vapor lung și încet, până la cot.
- id: 20528
  source: '983ca13a'
  title: Păianjeni pe perete
  why: Stând întins, copilul își poate privi picioarele cum fac pași mici și preciși.
  steps:
    - Întindeți-vă alături pe jos, cu tălpile goale pe perete.
    - Urcați cu pași mărunți, fără să ridicați spatele și fundul.
    - Sus, păianjenii se salută din degete.
    - Trimite unul într-o parte, în vizită.
    - Căscați și lăsați-i pe toți să alunece încet la culcare.
  tip: Trage copilul mult mai aproape de perete decât tine, ca să pornească cu genunchii îndoiți.
  easier: Să urce cu tălpile pe palmele tale.
  harder: Cere pași atât de ușori încât să nu-i auzi.
- id: 20532
  source: 'ede47474'
  title: Ploaie pentru flori
  why: Copilul trage o linie care pornește dintr-un loc și se oprește în altul.
  steps:
    - Desenează un nor lat în susul paginii și cinci tulpini goale jos.
    - Pune-i copilului mâna liberă pe foaie, ca s-o țină.
    - 'O tulpină oftează: „Apă, te rog!”'
    - Lasă-l să tragă o linie de ploaie de la nor până la ea.
    - Cum ajunge ploaia, soarbe și desenează petalele.
  tip: Un sunet care se termină brusc, ca „Fiuuu, pic”, ajută creionul să se oprească.
  easier: Desenează norul jos și primește orice ploaie din apropiere.
  harder: Adaugă între tulpini o pisică ce nu vrea să se ude.
- id: 20533
  source: '422f62c7'
  title: Fotbal cu nasul
  why: Când își lasă capul în jos mergând de-a bușilea, brațele duc multă greutate.
  steps:
    - Stați în patru labe pe covor. Sunteți căței și n-aveți voie să atingeți mingea cu labele.
    - Împinge o minge mare și ușoară cu nasul sau cu fruntea.
    - Lasă copilul s-o ducă mai departe prin cameră.
    - Fugi înainte și fă-i mingii o cușcă din brațe.
    - Când intră, dați din coadă cu tot corpul.
  tip: Fă cușca în mijlocul camerei. Cățeii cu capul plecat nu văd pereții.
  easier: Mai îngăduie câte o labă.
  harder: Să ducă întâi mingea de jur împrejurul tău.
- id: 20536
  source: 'd58dee50'
  title: Copacul în bătaia vântului
  why: Copilul află cât se poate apleca fără să-și miște picioarele.
  steps:
    - Sădește copilul cu picioarele depărtate și bătătorește-i pământ închipuit peste degete.
    - Cere-i să ridice crengile.
    - Suflă ușor dintr-o parte, ca pomul să se aplece și să revină.
    - Încearcă din față și din partea cealaltă, tot mai tare, până la vijelie.
    - Dacă iese o rădăcină, spune „Vai de mine!” și sădește-o la loc.
  tip: La coadă, jocul ține copilul pe loc mai mult decât orice rugăminte.
  easier: Leagănă-te odată cu el, ținându-l de mijloc.
  harder: Sădește-l cu picioarele lipite.
- id: 20537
  source: 'b621c10c'
  title: Țestoasa și carapacea
  why: Când povara poate aluneca, merită să mergi de-a bușilea încet și drept.
  steps:
    - Cu copilul în patru labe, pune-i o pernă mică pe spate.
    - 'Așază-te puțin mai încolo și flutură-ți mâna: e o salată.'
    - 'Cât vine, spune tărăgănat: „Înceeet, înceeetișor.”'
    - Dacă îi cade carapacea, strigă „O țestoasă dezbrăcată!” și pune-o la loc.
    - După ce ronțăie pe săturate, poate s-o dea jos dinadins.
  tip: O pernă moale, cam turtită, stă mult mai bine decât una umflată.
  easier: Ține un deget pe carapace.
  harder: Următoarea salată crește în spate, ca să trebuiască să se întoarcă.
- id: 20539
  source: '69cd20b5'
  title: Fălci de crocodil
  needs: Sare cu ambele picioare
  why: Picioarele trebuie să-și schimbe locul în puținul timp cât sunt în aer.
  steps:
    - Spune-i copilului că picioarele sale sunt fălcile unui crocodil.
    - Sari depărtând picioarele la „Deschide!” și lipindu-le la „Haț!”
    - După ce intră în joc, îngenunchează la un braț distanță și înoată cu mâna spre genunchii săi.
    - Trage-o iute când se închid fălcile sau las-o să fie prinsă și cere îndurare.
    - Ca să-ți dea drumul, trebuie să sară iar cu picioarele depărtate.
  tip: Întâi reușește săritura în depărtat. E în regulă să-și apropie picioarele târșâit săptămâni întregi.
  easier: Lasă-l să se sprijine de perete.
  harder: Să clănțăne de trei ori fără pauză.
- id: 20540
  source: '73330894'
  title: Șut la deal
  why: Panta întoarce fiecare șut, destul de încet cât să încerce să lovească mingea din mers.
  steps:
    - Stați la poalele unei pante line, cu iarbă și teren drept și sigur în spate.
    - Lasă copilul să șuteze mingea la deal. Fă-i cu mâna. „Pa, minge!”
    - 'Când încetinește și se întoarce, oftează: „O, nu! Iar vine!”'
    - Copilul îi iese în cale și o trimite iar sus.
    - Pierde-ți tot mai mult răbdarea la fiecare întoarcere.
  tip: Stai la câțiva pași în spate, ca să prinzi mingile care îi scapă.
  easier: Oprește mingea cu piciorul înainte de fiecare șut.
  harder: Urcă pe pantă și vezi dacă o poate trimite până la tine.
- id: 20542
  source: '73aca38c'
  title: Degetul mare dă bună ziua
  why: Când degetul mare atinge fiecare vârf, degetele învață să se miște pe rând.
  steps:
    - Ridică mâna și atinge arătătorul cu degetul mare, cu un „Bună ziua” gros.
    - Vizitează-le pe rând și pe celelalte, cu voce tot mai subțire.
    - Întreabă dacă degetul mare al copilului n-ar vrea să-și vadă și el vecinii.
    - Fă vocea degetului pe care îl atinge, cât timp îl atinge.
    - Păstrează cel mai subțire chițăit pentru degetul mic.
  tip: Poate își îndoaie un deget cu cealaltă mână, ceea ce e o idee bună.
  easier: Vizitați doar primele două degete.
  harder: Parcurgeți tot șirul, dus și întors.
- id: 20543
  source: '5e57ab1b'
  title: Mingea pupăcioasă
  why: Ca să te ferești, trebuie să ghicești încotro se duce mingea.
  steps:
    - Pune copilul la un pas în fața unui perete și așază-te vizavi, cu o minge moale.
    - Spune-i în taină că mingii îi place să pupe degetele de la picioare.
    - Rostogolește-o foarte încet spre picioarele sale, țocăind.
    - Poate să fugă într-o parte sau s-o lase să-i treacă printre picioare.
    - Când mingea pupă peretele, spune „Bleah!” și încearcă din nou.
  tip: 'Dacă vrea să sară peste ea, propune-i s-o ocolească: cine aterizează pe minge cade.'
  easier: Arată-i în ce parte să se ferească.
  harder: Rostogolește-o de mai aproape și mai pe neașteptate.
- id: 20544
  source: '667d8ba2'
  title: Liftul din picioare
  why: Picioarele trebuie să strângă împreună, în timp ce burta ridică.
  steps:
    - Copilul se întinde pe spate, pe jos, cu picioarele goale ridicate.
    - 'Adu-i o jucărie de pluș la tălpi. Picioarele sunt un lift, iar jucăria întreabă: „Urcă la îmbrățișări?”'
    - Lasă-l s-o prindă între tălpi.
    - Zumzăie cât îndoaie genunchii și o aduce la mâini. „Ding!”
    - După îmbrățișare, trimite următorul pasager.
  tip: Jucăriile lungi și moi sunt cel mai ușor de ținut cu picioarele.
  easier: Prinde-i-o între gambe.
  harder: Liftul o ia de pe podea și o duce apoi înapoi jos.
- id: 20545
  source: '31438977'
  title: Cățelul cu labe murdare
  why: Când ridică o mână sau un picior din patru labe, celelalte trei trebuie să țină echilibrul.
  steps:
    - Întâmpină copilul, aflat în patru labe, ca pe un cățel abia venit din ploaie.
    - Cere-i o labă din față, bine întinsă, și șterge-o numărând până la trei.
    - Șterge-o și pe cealaltă, apoi cere pe rând labele din spate, întinse înapoi.
    - Descoperă că una e încă murdară și pune-l să șontâcăie până la perete fără s-o lase jos.
    - La sfârșit, se scutură bine, ca un câine ud.
  tip: 'Atinge piciorul pe care îl vrei: labele din spate sunt greu de găsit fără să te uiți.'
  easier: Lasă fiecare labă să se sprijine în mâna ta.
  harder: Cere o labă din față și una din spate deodată.
- id: 20546
  source: '3a4f7044'
  title: Cina puiului de pasăre
  why: Ca să nimerești de sus, trebuie să țintești, să nu te miști și abia apoi să dai drumul.
  steps:
    - Pune o carafă la picioarele copilului și piuie de foame în locul ei.
    - Dă-i o șosetă desfăcută, s-o țină de un capăt ca pe o râmă.
    - Cere-i să stea drept și să aștepte până nu se mai zbate râma.
    - Lasă-l să-i dea drumul. Înfulecă dacă intră și soarbe dacă rămâne pe margine.
    - Piuie după alta.
  tip: Se va apleca tot mai mult. Amintește-i că păsările își hrănesc puii de sus, din zbor.
  easier: Lasă-l să coboare râma până îi intră coada înăuntru.
  harder: Înainte de fiecare râmă, să zboare o dată prin cameră și să se oprească deasupra ciocului.
- id: 20547
  source: '81798499'
  title: Trage-ne la mal!
  why: Trasul merge cel mai bine când o mână ține, iar cealaltă se întinde înainte.
  steps:
    - Întinde un cearșaf pe jos, ca o fâșie lungă, cu câteva jucării la capătul îndepărtat.
    - Așază copilul la celălalt capăt, pe plajă.
    - 'Jucăriile strigă: „Ne-a dus apa în larg! Trage-ne la mal!”'
    - Spune în ritm „O mână, altă mână” cât trage, iar cearșaful se adună alături.
    - Ștergeți naufragiații, apoi trimiteți-i iar în larg.
  tip: Stai în spatele său ca un spătar, altfel se ridică pur și simplu și aduce jucăriile.
  easier: Împăturește cearșaful la jumătate din lungime.
  harder: Apasă ușor pe capătul îndepărtat, ca un curent puternic.
- id: 20548
  source: 'c61c25cd'
  title: Foaia care se ține de tine
  needs: Aleargă bine
  why: Trucul merge doar în viteză, deci copilul are de ce să nu se oprească.
  steps:
    - Ține la burtă o foaie mare și subțire, dă-i drumul și priviți-o cum cade.
    - Încearcă iar, alergând pe iarbă, și arată-i că rămâne lipită.
    - Pune-o pe burta copilului, cu mâna sa deasupra.
    - 'Aleargă alături și, când a prins viteză, strigă: „Ia mâna!”'
    - Vedeți cât de departe ajunge până alunecă foaia.
  tip: Un vânticel din față face jumătate din treabă.
  easier: Lasă-l să țină un deget pe ea.
  harder: Să alerge într-o curbă largă fără s-o piardă.
- id: 20549
  source: '75076481'
  title: Mingea alpinistă
  why: 'Mâinile trebuie să lucreze pe rând: dacă dau drumul amândouă, alpinista cade.'
  steps:
    - Copilul se lasă pe vine și lipește o minge mare de baza unui perete liber.
    - 'Pune mâna pe perete, deasupra capului său: acolo e vârful muntelui.'
    - Lasă-l să rostogolească mingea în sus, cu mișcări mici din palme, ridicându-se odată cu ea.
    - Gâfâie în locul mingii cât urcă.
    - Când mingea îți atinge mâna, copilul face un pas înapoi și o lasă să cadă.
  tip: Dacă o ridică pur și simplu, spune-i că mingii îi e teamă și vrea să simtă peretele.
  easier: Porniți din dreptul burții.
  harder: S-o și coboare la fel, până jos.
- id: 20551
  source: 'f06161da'
  title: Nu călca pe linii
  why: Copilul trebuie să-și lungească sau să-și scurteze fiecare pas după teren.
  steps:
    - Găsește dale mari de pavaj sau de gresie, într-un loc fără mașini.
    - Calcă pe o îmbinare și măcăne. Fă o față nedumerită.
    - Propune să ajungeți la capăt fără să mai treziți vreo rață.
    - Mergeți împreună, pășind peste linii, și măcăne când un picior atinge vreuna.
    - La întoarcere, treziți câte rațe puteți.
  tip: Copilul va fi cu ochii în pământ, așa că uită-te tu după trecători.
  easier: Opriți-vă cu ambele picioare pe fiecare dală.
  harder: Un singur picior pe fiecare dală.
- id: 20552
  source: 'c0e9f969'
  title: Fă-i vânt peștelui
  why: Ca să miști ceva fără să-l atingi, trebuie să faci vânt cu putere și din locul potrivit.
  steps:
    - Răsucește capătul unui șervețel ca o coadă și pune peștele pe o podea netedă.
    - Dă-i copilului o bucată de carton, s-o țină cu ambele mâini.
    - Arată-i cum țâșnește peștele când faci vânt o dată în spatele lui.
    - 'Așază-te la câțiva pași, cu picioarele desfăcute: acolo e peștera.'
    - Lasă-l să se ghemuiască, să facă vânt și să urmeze peștele până intră.
  tip: Vântul făcut chiar de deasupra îl țintuiește. Spune-i să-i facă vânt la coadă.
  easier: Doar să-l urmărească, oriunde s-ar duce.
  harder: Să aducă acasă doi pești deodată.
