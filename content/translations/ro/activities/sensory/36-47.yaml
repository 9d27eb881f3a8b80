- id: 10601
  source: 'acf952c5'
  title: Ghicim cu picioarele
  why: Picioarele sunt mai încete decât mâinile, deci copilul are timp să observe fiecare indiciu.
  steps:
    - Arată-i copilului buretele, lingura și mașinuța și anunță că mâinile au zi liberă.
    - Așază-l pe jos, cu un prosop peste picioarele goale.
    - Strecoară dedesubt un lucru, să-l împungă și să-l rostogolească cu degetele.
    - Ia-i un interviu degetului mare. „E rece? Se mișcă? Ce credeți că este?”
    - Lasă-l să arunce prosopul cu piciorul și să vadă.
  tip: Dacă se sprijină în mâini la spate, picioarele sunt libere, iar mâinile nu pot ajuta.
  easier: Să aleagă între burete și mașinuță.
  harder: Strecoară-ți mâna, ca al patrulea obiect, surpriză.
- id: 10602
  source: '5d825bdf'
  title: A cui e umbra?
  why: Fără culori și detalii, copilul se poate lua doar după contur.
  steps:
    - Așază copilul cu fața la perete, într-o cameră cu lumină slabă, cu lanterna luminând din spate, pe lângă el.
    - Ține telul în lumină cu capătul înainte, ca să iasă o pată fără noimă.
    - Rotește-l foarte încet, până îl recunoaște.
    - Fă la fel cu pieptenele și cu animalul.
    - Schimbați locurile și lasă-l să te pună la încercare.
  tip: Ține fiecare lucru chiar de vârf, altfel intră și mâna ta în ghicitoare.
  easier: Priviți-le întâi pe toate trei și arată-le din profil.
  harder: Suprapune două lucruri într-o singură umbră.
- id: 10603
  source: '09c77bcc'
  title: Unde e greierele?
  why: Urechile pot îndrepta un deget cu o precizie uimitoare, iar copilul vede dovada.
  steps:
    - Copilul se așază în mijlocul camerei, cu ochii închiși.
    - Ești un greiere. Du-te tiptil undeva și fă „cri” de trei ori.
    - Copilul arată spre sunet, ține brațul acolo și deschide ochii.
    - Dacă degetul e spre tine, cazi pe spate și dă din picioare.
    - Data viitoare, țârâie de lângă podea sau de pe vârfuri.
  tip: Cel mai greu e drept în spate, așa că păstrează locul acela pentru când îi merge bine.
  easier: Țârâie până te găsește degetul.
  harder: Țârâie din mers, iar degetul să te urmărească.
- id: 10604
  source: '16b5502e'
  title: Îmbucătura misterioasă
  why: Dacă n-o vede înainte, o mâncare cunoscută trebuie recunoscută doar cu gura.
  steps:
    - Așezați-vă cu puțină banană pasată, fruct pasat și iaurt și lasă copilul să le aprobe pe toate trei.
    - Roagă-l să închidă ochii și să deschidă gura când e gata.
    - Dă-i să guste puțin din una.
    - După ce înghite, întreabă ce a fost și de unde a știut limba.
    - Când are gura goală, dă-i lingura și treci tu la ghicit.
  tip: Nu strecura niciodată ceva cu care n-a fost de acord. Jocul se bazează pe încredere.
  easier: 'Jucați cu două alimente și întreabă: „Banană sau iaurt?”'
  harder: Cu voia sa, pune două în aceeași lingură.
- id: 10605
  source: '01c3d7d3'
  title: Ploaie, șarpe sau soare?
  why: Copilul preface o senzație de pe spate într-o imagine din minte.
  steps:
    - 'Arată-i în palmă trei desene: punctele sunt ploaia, linia șerpuită e șarpele, iar cercul e soarele.'
    - Întoarce-l și desenează unul, cât îi e spatele de mare.
    - 'Copilul răspunde cu sunetul potrivit: „pic, pic”, „sss” sau un „aaah” de stat la soare.'
    - Șterge tabla cu palma și desenează altul.
  tip: Treci peste aceeași formă de câteva ori, fără oprire. O dată e rareori de ajuns.
  easier: Lasă deoparte soarele, care seamănă la atingere cu șarpele.
  harder: Desenează mai mic sau lasă-l să inventeze al patrulea desen.
- id: 10606
  source: '5bb83692'
  title: Cel mai aspru lucru din parc
  why: Un concurs îl face pe copil să compare fiecare suprafață cu cea dinainte, nu doar s-o atingă.
  steps:
    - Pipăiți împreună aleea și declar-o cel mai aspru lucru din parc, deocamdată.
    - Căutați împreună ceva și mai aspru, ca un zid sau un trunchi. Verifică întâi să nu aibă așchii sau țepi.
    - Copilul îl freacă ușor, fuge să pipăie iar aleea și spune care e mai aspru. Acela e acum de întrecut.
    - Anunță rezultatul ca un comentator sportiv.
    - Când nimic nu mai bate campionul, aplaudați-l.
  tip: Două lucruri destul de apropiate ca să pună câte o mână pe fiecare lămuresc orice dispută.
  easier: Alege concurenți vădit netezi sau vădit aspri.
  harder: Faceți concursul pentru cel mai neted lucru, unde diferențele sunt mai fine.
- id: 10607
  source: 'df6c1563'
  title: Cântarul viu
  why: Aplecarea spre mâna mai grea face dintr-o senzație slabă ceva mare și vizibil.
  steps:
    - Pune copilul să stea cu brațele în lături și palmele în sus și apasă-l pe nas, ca să pornești cântarul.
    - Pune-i portocala într-o mână și buretele în cealaltă.
    - Se înclină scârțâind spre partea grea și spune „Clanc”.
    - Schimbă câte un lucru și cântărește din nou.
    - Lasă la urmă întrecerea dintre cutia mare, dar goală, și portocala mică.
  tip: Să lase brațele jos între cântăriri, fiindcă brațelor obosite totul li se pare greu.
  easier: Fii tu întâi cântarul și înclină-te mult.
  harder: Așază cântarul pe podea și încarcă-l cât ține ochii închiși.
- id: 10608
  source: 'c966e448'
  title: Toba din piept
  why: Bătăile inimii trec neobservate până când copilul le face dinadins mai puternice.
  steps:
    - Ajută copilul să-și pună palma pe mijlocul pieptului. Oare toboșarul de acolo doarme?
    - Treziți-l alergând de două ori până la un copac și înapoi.
    - Opriți-vă cu mâna pe piept și spuneți „Bum, bum” în ritmul pe care îl simțiți.
    - Întreabă ce s-a mai schimbat. Obraji calzi? Gâfâit?
    - Așezați-vă și simțiți cum ațipește iar toboșarul.
  tip: O mână băgată sub geacă și apăsată bine îl găsește cel mai repede.
  easier: Găsește tu bătaia și pune-i mâna sub a ta.
  harder: Să pună o mână pe pieptul său și una pe al tău și să spună care bate mai repede.
- id: 10609
  source: '5e660ad5'
  title: Poze prin vizor
  why: Copilul încheagă o imagine întreagă din frânturi văzute pe rând.
  steps:
    - Rupe în mijlocul foii o gaură de vreo două degete.
    - Deschide dedesubt o carte îndrăgită, fără să arăți pagina.
    - Lasă copilul să plimbe gaura. „Ceva cu blană… ceva cu gheare…”
    - Când știe sigur cine e, numărați până la trei și trageți foaia.
  tip: Pornește de pe o bucată de fundal, ca să aibă ceva drum de făcut.
  easier: Lărgește gaura și începe aproape de o față.
  harder: Îngăduie doar trei opriri sau întoarce cartea cu susul în jos.
- id: 10610
  source: '852d1b6a'
  title: Ochi de bufniță
  why: O cameră întunecată se umple încet la loc, dacă le lași ochilor timp.
  steps:
    - Lasă ușa întredeschisă și așază copilul. Când îți spune, stinge lumina și cuibăriți-vă ca două bufnițe.
    - Întreabă ce vede. Probabil încă nimic.
    - Explică-i că ochii de bufniță vin cam într-un minut.
    - Faceți încet „u-hu” când deslușiți ceva nou și spuneți ce e.
    - Numărați câte lucruri s-au întors fără să atingă nimeni întrerupătorul.
  tip: Stați cu spatele la dunga luminoasă a ușii, altfel ochii de bufniță o iau de la capăt.
  easier: Lasă ușa pe jumătate deschisă și ține-l în brațe.
  harder: Ridică în penumbră câteva degete, să facă la fel.
- id: 10612
  source: '5feb8052'
  title: Călător cu ochii închiși
  why: Corpul știe când un vehicul încetinește sau cotește, fără să se uite afară.
  steps:
    - Când stați jos, în siguranță, în autobuz sau în tren, roagă copilul să închidă ochii.
    - Să murmure „Pornim” sau „Oprim” când simte o schimbare.
    - La curbe, să arate încotro i se înclină corpul.
    - Întreabă „Ne-am oprit de tot?” și lasă-l să verifice.
    - Tu ține ochii deschiși și spune-i de ce a fost fiecare oprire sau curbă.
  tip: Faceți ture scurte și săriți peste joc dacă are rău de mișcare.
  easier: Țineți ochii deschiși și spuneți „Hopa” la fiecare aplecare.
  harder: Întreabă ce parte a corpului a simțit prima.
- id: 10615
  source: '8db4e6f2'
  title: Câte feluri de verde?
  why: Sub numele unei singure culori se ascunde o mulțime de culori.
  steps:
    - Pune un fir de iarbă pe alee și declară că ăsta e verdele, și gata.
    - Arată-i copilului o plantă despre care știi că e inofensivă și pune-l să așeze alături o frunză. Poate fi și asta verde?
    - Mai culegeți de la plante pe care le cunoști, primind doar nuanțe pe care nu le aveți.
    - 'Lasă-l să le boteze: verde-broască, verde-mazăre-veche.'
  tip: Întoarceți frunzele. Pe dos e adesea încă un verde, pe gratis.
  easier: Găsiți unul deschis și unul închis.
  harder: Căutați două plante diferite cu exact același verde.
- id: 10616
  source: 'b99dec69'
  title: În sensul blănii și în răspăr
  why: Unele suprafețe se simt diferit după direcția în care merge degetul.
  steps:
    - Lasă copilul să-ți mângâie sprânceana dinspre nas în afară, iar tu toarce.
    - Acum s-o mângâie invers. Pufnește ca o pisică zbârlită.
    - Roagă-l să te netezească la loc, apoi să-și încerce sprâncenele.
    - 'Căutați alte lucruri care se netezesc și se zbârlesc: părul de pe braț, un polar, scaunul din autobuz.'
  tip: Pe catifea, mângâiatul în răspăr lasă o dâră închisă, așa că poate verifica și cu ochii.
  easier: Să încerce cu toată palma, pe părul de la ceafa ta.
  harder: Să găsească sensul neted cu ochii închiși.
- id: 10617
  source: '9445b946'
  title: Urma caldă
  why: Căldura rămasă în metal îl ajută pe copil să pară că citește gândurile.
  steps:
    - Înșiră trei linguri de metal și roagă copilul să se întoarcă.
    - Strânge în pumn căușul uneia cât numărați rar până la douăzeci.
    - Pune-o la loc și spune-i magicianului să se întoarcă.
    - Își atinge obrazul cu fiecare lingură și dezvăluie pe care ai ales-o.
    - Cere să afli cum a făcut.
  tip: Între runde, schimbă lingura folosită cu una rece, altfel vor fi două răspunsuri bune.
  easier: Jucați cu două linguri.
  harder: Folosește cinci, ca să se grăbească până nu dispare indiciul.
- id: 10619
  source: '0566c9ed'
  title: Lingura balaurului adormit
  why: Când păzește o comoară, copilul are de ce să asculte cel mai mic foșnet.
  steps:
    - Copilul se face covrig ca un balaur, cu ochii închiși, iar alături stă paharul cu lingura în el.
    - Furișează-te spre ea din celălalt capăt al camerei.
    - La orice scârțâit sau clinchet, balaurul rage și spune ce a auzit, iar tu te întorci la start.
    - Dacă reușești să iei lingura, bate cu ea în podea. Balaurul arată spre sunet, deschide ochii și își cere comoara înapoi.
  tip: Un balaur care rage întruna poate primi doar trei răgete pe rundă.
  easier: Târșâie picioarele și respiră zgomotos.
  harder: Mergi pe vârfuri și vino de fiecare dată din altă parte.
- id: 10622
  source: 'cc6951d3'
  title: Cu crenguța pe gard
  why: Denivelările urcă prin crenguță și ajung în mână ca un zumzet.
  steps:
    - Găsește o crenguță boantă și stai cu copilul lângă un gard din parc, departe de mașini.
    - Fără să se miște din loc, o trece peste bare, cât mai jos. Întreabă până unde i-a urcat zbârnâitul pe braț.
    - Du tu crenguța la un zid, la un trunchi și la un petic de pământ și lasă-l să le încerce.
    - Inventați un cuvânt pentru fiecare senzație, ca „drrrr” sau „zâzz”.
  tip: O crenguță uscată și tare, ținută lejer, transmite cel mai mult.
  easier: Țineți-o împreună și mișcați-o încet.
  harder: Copilul închide ochii, iar tu duci vârful pe o suprafață de ghicit.
- id: 10623
  source: '5d54d122'
  title: Fața din lingură
  why: O oglindire curbată e și cunoscută, și greșită, așa că te face să privești mai atent.
  steps:
    - Dă-i copilului așezat o lingură lucioasă și pune-l să se uite în dosul ei.
    - Apropiați-o încet, până când nasul ocupă tot.
    - Întoarceți coada într-o parte și vedeți cum fața lungă se lățește.
    - Treceți la partea scobită. „Vai, cine te-a întors cu capul în jos?”
    - Lasă-l să încerce tot ce-i trece prin minte ca să îndrepte fața aceea.
  tip: Cea mai mare lingură din casă, lustruită pe mânecă, dă cea mai bună imagine.
  easier: Să scoată limba, ca să se vadă ușor unde e sus și unde e jos.
  harder: Să facă cu o mână și să afle din ce parte i se răspunde.
- id: 10624
  source: '2f465f63'
  title: Cea mai ușoară atingere din lume
  why: Copilul află cât de puțin îi trebuie pielii ca să simtă.
  steps:
    - Laudă-te că îi poți atinge brațul atât de ușor, încât nici n-o să știe.
    - După ce închide ochii, așteaptă puțin, apoi atinge-l cu biluța de vată.
    - Copilul spune „Acum!” imediat ce simte. Minunează-te.
    - Rupe un fulg mai mic și încearcă iar, pe mână, pe călcâi sau pe frunte.
    - Vezi dacă există vreun loc unde nu te simte.
  tip: Schimbă durata așteptării, altfel ghicește după timp. La coate și la călcâie ai cele mai mari șanse.
  easier: Mângâie, în loc să atingi scurt.
  harder: Atinge doar firișoarele de păr, fără să ajungi la piele.
- id: 10625
  source: '5ed1f9d5'
  title: Se dă de-a dura, alunecă sau tace?
  why: Felul în care se mișcă un lucru într-o cutie spune multe despre forma lui.
  steps:
    - Fără capac, lasă copilul să încline cutia cu mingea, cu lingura și cu șoseta, pe rând.
    - Ia totul la spate și închide unul dintre lucruri în cutie.
    - Dă-i-o s-o încline încet, de la un capăt la altul.
    - 'Întreabă: „Se rostogolește, alunecă sau tace chitic?”'
    - Copilul spune cine e pasagerul și deschide.
  tip: Scuturate, toate sună la fel. Spune-i că pasagerul are rău de mare.
  easier: Lasă lingura deoparte.
  harder: Pune doi pasageri deodată.
- id: 10626
  source: '8883b4df'
  title: Camera se învârte mai departe
  why: Câteva secunde după o rotire, copilul simte o mișcare ce nu mai există.
  steps:
    - Eliberează un loc larg, pe o suprafață moale, și stai destul de aproape ca să-l prinzi.
    - Copilul se învârte de trei ori, apoi se așază imediat.
    - 'Întreabă: „Tu te-ai oprit. Dar camera?”'
    - Copilul arată vârtejul cu degetul, tot mai încet pe măsură ce trece, și spune „Gata” când se oprește.
    - Odihniți-vă, apoi încercați o dată în sens invers.
  tip: Două-trei runde sunt de ajuns. Opriți-vă mai devreme dacă tace sau pălește.
  easier: Să se învârtă stând pe podea.
  harder: Aflați dacă se oprește camera mai repede când se uită țintă la degetul mare.
- id: 10628
  source: '1950a2a5'
  title: Cine se furișează până la nas?
  why: Copilul află că nasul simte unele lucruri de mai departe decât pe altele.
  steps:
    - Zgârie coaja portocalei, desfă banana și adu o șosetă curată. Toate trei vor să se furișeze până la nasul copilului.
    - Copilul stă jos, cu ochii închiși, și adulmecă.
    - Apropie portocala foarte încet, de jos. Cum o simte, strigă „Stop!” și spune cine e.
    - Ține-o pe loc, să vadă cât s-a apropiat. Pune-o să bombăne, apoi lasă banana să încerce.
    - Trimite șoseta ultima. Probabil va ajunge până la capăt. Cum o fi reușit?
  tip: Ține fructele cu o mână și șoseta cu cealaltă, altfel te dau de gol degetele.
  easier: Să țină ochii deschiși și să-ți spună când ajunge mirosul.
  harder: Schimbă ordinea și uneori nu trimite pe nimeni.
- id: 10629
  source: '945d3ac2'
  title: Limba exploratoare
  why: Copilul poartă cu el o peșteră plină de texturi, pe care n-a vizitat-o niciodată.
  steps:
    - Cu gura goală, anunțați-vă limbile că pleacă în expediție.
    - Trimiteți-le pe vârful dinților. Unde sunt stâncile subțiri și unde sunt colțuroase?
    - Urcați pe boltă și găsiți crestele.
    - Vizitați pereții alunecoși și apăsați-vă reciproc, de afară, umflătura din obraz.
    - Exploratoarea iese și îți povestește care a fost cel mai moale loc.
  tip: Nimeni nu poate vorbi și explora în același timp, așa că întreabă, apoi așteaptă.
  easier: Căutați un lucru tare și unul moale.
  harder: Atinge-i obrazul, iar limba să-ți găsească degetul pe dinăuntru.
- id: 10631
  source: '91a757fd'
  title: Alge spate în spate
  why: Când nu te vede, copilul trebuie să simtă direcția și viteza cu spatele.
  steps:
    - Stați pe jos, spate în spate, atât de aproape încât să vă simțiți respirația.
    - Spune că sunteți două alge lipite.
    - Leagănă-te încet într-o parte, fără să spui în care, și lasă-l să vină cu tine.
    - Schimbă direcția, iuțește puțin sau oprește-te la jumătate.
    - Dacă vă dezlipiți, spuneți „Pleosc”, lipiți-vă la loc și lasă-l să fie el valul.
  tip: Stai cu spatele drept și ține-ți greutatea, ca să simtă o atingere, nu o povară.
  easier: Păstrează un ritm egal, dintr-o parte în alta.
  harder: Leagănă-te atât de puțin încât să nu se vadă din afară.
- id: 10632
  source: 'fa2140a8'
  title: Cea mai zgomotoasă îmbucătură
  why: Cu urechile astupate, aproape toate sunetele scad, dar unul crește mult.
  steps:
    - Când stați la masă, la micul dejun, roagă copilul să-și astupe urechile cât mesteci pâine prăjită. Se aude?
    - Acum ia și el o îmbucătură mică și își astupă iar urechile.
    - Privește-i ochii când începe tunetul.
    - Să asculte până nu se mai aude niciun cranț, apoi să înghită.
    - Susține că tu n-ai auzit mai nimic și întreabă cum a fost acolo, înăuntru.
  tip: Stabiliți că degetul mare ridicat înseamnă „jos mâinile”, fiindcă n-o să te audă.
  easier: 'Fără mâncare: doar ciocniți ușor dinții.'
  harder: Comparați coaja cu miezul.
- id: 10633
  source: '9e8e2e90'
  title: Oare încap?
  why: Copiii în creștere știu doar cu aproximație cât sunt de mari, iar verificarea e tare hazlie.
  steps:
    - 'Depărtează puțin palmele și întreabă: „Ți-ar încăpea capul pe aici?”'
    - Lasă copilul să spună „Mai larg” sau „Mai strâmt” până i se pare potrivit.
    - Ține mâinile nemișcate cât vine să încerce.
    - Întreabă dacă a simțit vreo atingere și unde.
    - Fă alte deschizături pentru o talpă, pentru umeri și pentru tot corpul, din profil.
  tip: Cei mai mulți copii își cred capul mult mai mic decât e. Lasă urechile să le dea vestea.
  easier: Fă deschizături vădit uriașe sau vădit mici.
  harder: Să arate cu mâinile cât de lungă îi e talpa, apoi să verifice.
- id: 10634
  source: '99de7c38'
  title: Livrare de căldură
  why: Copilul face căldură doar frecându-și mâinile și simte ce repede se duce.
  steps:
    - Copilul își pune palmele pe obraji, ca să știe cum sunt la început.
    - Lipiți palmele și frecați-le cât de repede puteți, numărând până la zece.
    - Repede, înapoi pe obraji! Ce s-a schimbat?
    - Comandă o porție pentru nasul tău rece, s-o aducă în fugă.
    - La comanda următoare, stai cu câțiva pași mai departe. Mai e caldă când ajunge?
  tip: Apăsarea contează mai mult decât viteza, iar mâinile umede nu se încălzesc.
  easier: Tu freci palmele, iar copilul spune unde livrezi.
  harder: Să țină mâinile pe loc și să-ți spună când s-a terminat căldura.
- id: 10636
  source: '1fcb5181'
  title: Ascuns la vedere
  why: Când culoarea nu ajută, copilul trebuie să caute margini și forme.
  steps:
    - Prezintă-i o șosetă-cameleon, care nu se bagă niciodată sub lucruri, ci stă mereu pe culoarea ei.
    - Cât copilul își acoperă ochii, pune-o la vedere pe ceva de aproape aceeași culoare.
    - Copilul stă în mijlocul camerei și caută doar din priviri.
    - Când o găsește, întreabă ce a dat-o de gol.
    - Lasă-l să găsească un loc pentru altă șosetă.
  tip: Pune-o cel mult la nivelul ochilor săi. Copiii se uită rar în sus.
  easier: Lasă vârful să atârne peste altă culoare.
  harder: Dă drumul la trei cameleoni deodată.
- id: 10637
  source: 'e85d6615'
  title: La vânătoare de ecouri
  why: Aceeași voce se întoarce mare într-un loc și mică în altul.
  steps:
    - Alegeți un strigăt scurt, de pildă „Hop!”
    - Încercați-l în dormitor, apoi încremeniți și ascultați dacă sunetul are coadă.
    - Încercați-l în baie, pe hol și lângă hainele din cuier.
    - Lasă copilul să hotărască unde locuiește ecoul și unde e înghițit.
    - Pipăiți pereții în ambele locuri. Ce pare să-i placă ecoului?
  tip: Ascultatul e partea grea. Pune degetul pe buze imediat după fiecare strigăt.
  easier: Comparați doar baia și hainele.
  harder: Înainte de fiecare strigăt, să ghicească dacă ecoul e acasă acolo.
- id: 10639
  source: '49f44e25'
  title: Trage peștele!
  why: Micile smucituri dintr-un prosop îi spun mâinii ce se întâmplă la celălalt capăt.
  steps:
    - Stați față în față, cu un prosop de bucătărie întins între voi. Copilul pescuiește cu ochii închiși, iar tu ești peștele.
    - Du-ți încet capătul la stânga, la dreapta, în sus sau în jos, iar el să spună sau să arate încotro ai luat-o.
    - Ciugulește ușor de câteva ori; la astea nu are voie să tragă.
    - Când tragi lung și hotărât, strigă „Te-am prins!” și te scoate la mal, iar tu te zbați.
  tip: Ține prosopul abia întins. Un fir moale nu aduce nicio veste.
  easier: 'Fără ciugulit: orice smucitură e un pește prins.'
  harder: Întreabă de câte ori ai ciugulit înainte să muști.
- id: 10641
  source: '6cb03e0d'
  title: Ce parte din mine e asta?
  why: Cineva pe care copilul îl știe pe de rost devine o ghicitoare când e atins cu un singur deget.
  steps:
    - Roagă copilul să închidă ochii și să întindă arătătorul.
    - Atinge-l cu cotul, cu lobul urechii, cu o unghie sau cu vârful nasului.
    - Lasă degetul să apese și să se plimbe. „E os sau e moale? Cald sau rece?”
    - Copilul ghicește, apoi se uită și te găsește într-o poziție caraghioasă.
  tip: Mișcă-te puțin înainte de fiecare tură, ca foșnetul hainelor să nu fie un indiciu.
  easier: Lasă-l să folosească toată mâna.
  harder: Să răspundă găsind aceeași parte pe corpul său, tot cu ochii închiși.
- id: 10642
  source: '80c47d61'
  title: Pe ce calc?
  why: Chiar și prin talpa pantofului, pământul spune dacă e moale, afânat sau în pantă.
  steps:
    - Într-o parte dreaptă și deschisă a parcului, ia copilul de mână și roagă-l să privească înainte și să lase picioarele să observe.
    - Mergeți încet; tu ai grijă de drum pentru doi.
    - Treceți de pe alee pe iarbă, pe pământ sau pe pietriș.
    - Copilul strigă „Teren nou!” și tropăie puțin înainte să spună ce e.
    - Uitați-vă împreună în jos, să verificați.
  tip: Faceți întâi un ocol, ca să nu mai știe unde era aleea.
  easier: 'Întreabă doar: „Tare sau moale?”'
  harder: Găsește o pantă ușoară și întreabă dacă urcați sau coborâți.
- id: 10644
  source: 'a7b87b1a'
  title: Dungi de la șosete
  why: Pielea păstrează modelul lucrului care a apăsat-o, exact cât să-l poți pipăi.
  steps:
    - Când îi scoți șosetele, uită-te bine la glezne. „Cine ți-a desenat dungi?”
    - Lasă copilul să pipăie șănțulețele, apoi să caute partea șosetei care le-a făcut.
    - Acum faceți un model dinadins. Își apasă palma pe un prosop aspru cât numeri până la douăzeci.
    - Mângâiați palma aceea și pe cealaltă. Care e cu denivelări și care e netedă?
    - Apăsați o mână pe fundul unei strecurători de plastic, ca să iasă buline, și priviți cum dispar.
  tip: Pernuța de sub degetul mare prinde cel mai clar modelul. Dacă șosetele sale nu lasă urme, probabil lasă ale tale.
  easier: Fă modelele pe mâna ta și dă-i-le să le pipăie.
  harder: Apasă-ți mâna pe ceva când nu se uită și lasă-i degetele să afle ce a fost.
