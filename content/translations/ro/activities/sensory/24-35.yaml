- id: 10501
  source: '2eb975f0'
  title: Găsește pe pipăite
  why: Degetele recunosc un vechi prieten și fără ajutorul ochilor.
  steps:
    - Lasă copilul să pipăie lingura, mingea și șoseta și să le pună într-o sacoșă fără șnur.
    - Strânge gura sacoșei cu mâna, cât să încapă doar un braț.
    - 'Spune rugător: „Mi-a înghețat piciorul. Poate mâna ta să găsească șoseta?”'
    - Folosește orice iese. Dacă e lingura, încearcă s-o încalți, cu o față tristă.
    - Pune-o la loc și găsește un motiv să ai nevoie de altceva.
  tip: Trasul cu ochiul face parte din învățarea jocului. Trece când capătă încredere în degete.
  easier: Începeți doar cu mingea și șoseta.
  harder: Cere-i să spună ce ține înainte să scoată mâna.
- id: 10502
  source: '3a0981ae'
  title: Unde s-a așezat buburuza?
  why: Copilul găsește un loc de pe corp doar după senzație.
  steps:
    - 'Prezintă-i vârful degetului tău: e o buburuză prea rușinoasă ca să se așeze când se uită cineva.'
    - Când copilul privește în tavan, așaz-o două secunde pe genunchiul său și zboară.
    - Întreabă unde s-a așezat și numește locul pe care ți-l arată.
    - După câteva aterizări, spune că buburuza caută un cot sau o bărbie. Îi poate arăta drumul?
  tip: Prin haine groase, trebuie să mai și tropăie.
  easier: Las-o să stea pe loc până ajunge mâna copilului.
  harder: Așaz-o în două locuri înainte să întrebi.
- id: 10503
  source: 'c2d82f79'
  title: Șoseta își caută prieteni
  why: Ținând două culori alături, copilul le poate potrivi cu mult înainte să le știe numele.
  steps:
    - Alege o șosetă într-o singură culoare vie și spune că îi e dor de lucruri colorate ca ea.
    - Lasă copilul s-o plimbe și s-o lipească de tot ce pare potrivit.
    - 'Când se potrivește, șoseta chiuie: „Roșu, ca mine!”'
    - 'Altfel spune politicos: „Foarte frumos, dar ăsta e albastru.”'
    - La sfârșit, treceți iar pe la toți prietenii ei, să le faceți cu mâna.
  tip: Cotoarele cărților și fructiera sunt locuri bune de căutat.
  easier: Oprește-te în fața a două lucruri, dintre care unul se potrivește.
  harder: Lăsați șoseta pe podea și căutați din memorie.
- id: 10504
  source: '9c07be98'
  title: Ce s-a auzit?
  why: Un simplu sunet îți poate aduce în minte lucrul care l-a făcut.
  steps:
    - 'Încercați împreună trei sunete: mototoliți hârtia, amestecați cu lingura în pahar și trageți fermoarul gecii.'
    - Roagă copilul să se întoarcă cu spatele.
    - Fă unul dintre sunete, apoi pune mâinile în poală, ca și cum nimic nu s-ar fi întâmplat.
    - Lasă-l să se întoarcă și să încerce lucrurile până îl găsește. „Ăsta era!”
    - Treci și tu cu fața la perete.
  tip: Ține sunetul cinci secunde bune, fiindcă în primele două abia se pregătește să asculte.
  easier: Folosește doar hârtia și paharul.
  harder: Fă două sunete, unul după altul.
- id: 10505
  source: '2adc6626'
  title: Nasul detectiv
  why: Aici, nasul răspunde la o întrebare la care ochii nu pot.
  steps:
    - Pregătește puțină banană pasată și o verdeață strivită și mirosiți-le împreună.
    - Pe ascuns, pune puțin din una în pahar și întinde muselina deasupra.
    - Anunță că acolo se ascunde cineva și doar un nas poate spune cine.
    - Lasă copilul să miroasă paharul, apoi să arate banana sau verdeața.
    - Smulge muselina. „Te-am prins, banano!”
  tip: Ascunde întâi verdeața, fiindcă mirosul de banană rămâne în pahar.
  easier: Să miroasă iar fiecare suspect imediat după pahar.
  harder: Lasă uneori paharul gol.
- id: 10506
  source: '8351c0d1'
  title: Pizza pe spate
  why: Fiecare ingredient e alt fel de atingere, iar copilul dă comanda.
  steps:
    - Roagă copilul să se întindă pe burtă și să fie pizza.
    - Frământă-i ușor umerii, apoi întinde sosul cu palma, în cercuri largi.
    - Ia comanda. Brânza e o ploaie de degete, iar ciupercile sunt apăsări lente cu degetul mare.
    - Coace-o sub două palme calde și nemișcate, cât numeri până la zece.
    - Feliaz-o cu muchia palmei și înfulec-o.
  tip: Observă ce ingredient cere de două ori. Merită să-ți amintești atingerea aceea într-o zi grea.
  easier: Fă-i una mică în palmă, unde poate privi.
  harder: Pune un ingredient pe tăcute și întreabă ce a fost.
- id: 10508
  source: '1127794f'
  title: Cămilă, lebădă sau crab?
  why: Trei feluri de a fi dus în brațe înseamnă trei senzații dintre care să aleagă.
  steps:
    - Ia copilul în brațe, ține-l aproape și spune-i că trei animale se oferă să-l plimbe.
    - Traversează o podea liberă ca o cămilă, cu pași lungi și legănați.
    - Întoarce-te ca o lebădă, atât de lin încât abia să-ți simtă pașii.
    - Mergi mărunt într-o parte, ca un crab.
    - Întreabă cu care merge la baie și lasă-l să schimbe animalul pe drum.
  tip: Spune de la început câte curse sunt până obosesc animalele.
  easier: Oferă-i doar „cu hopuri” sau „lin”.
  harder: Să-și ascundă fața în umărul tău și să ghicească animalul.
- id: 10510
  source: '4640fbef'
  title: Umbra se ține de mine
  why: Când încerci să scapi de umbră, afli cel mai repede ce face.
  steps:
    - Pe teren drept, departe de mașini, cu soarele în spate, arată-i copilului umbra lipită de picioarele sale.
    - Propune-i s-o scuture de pe picior, apoi să fugă de ea.
    - Verificați după fiecare încercare. „E tot acolo!”
    - Du-l la umbra unui copac sau a unui zid și uitați-vă în jur. În sfârșit, a dispărut.
    - Scoateți un braț la lumină, să vedeți dacă vă așteaptă.
  tip: Dacă urmăritoarea îl neliniștește, arată-i-o întâi pe a ta și pune-o să facă cu mâna.
  easier: Stați pe loc, dați din brațe și priviți cum face la fel.
  harder: Cere-i să-și ascundă toată umbra într-a ta.
- id: 10511
  source: '3c4bbe6c'
  title: Găsește ceva la fel
  why: Copilul ține minte o textură în timp ce mâna o caută în altă parte.
  steps:
    - Mângâiați împreună ceva pufos, de pildă covorul. Spune-i copilului că acum are puful în mână.
    - Pune-l să strângă pumnul, ca să nu-l piardă.
    - Dați fuga prin cameră și desfaceți mâna pe câte un lucru. „La fel sau altfel?”
    - Când găsește ceva care se simte la fel, scuturați mâna și luați-o de la capăt cu ceva neted.
  tip: Primește orice asemănare pe care o simte, chiar dacă tu ai fi ales altceva.
  easier: Du-l la două suprafețe foarte diferite, să aleagă.
  harder: Începeți cu ceva cu dungi sau cu umflături, care e mai greu de potrivit.
- id: 10512
  source: 'a80e6605'
  title: Fluture sau urs?
  why: Simțind pe rând o atingere ușoară și una apăsată, copilul învață cum s-o ceară pe fiecare.
  steps:
    - Atinge ușor brațul copilului cu un deget. „Fluture.”
    - Apasă încet același loc cu toată palma. „Urs.”
    - Întreabă cine să mai vină și pune-l să arate unde.
    - 'Întinde brațul și comandă un fluture. Dacă aterizează greoi, spune: „Cred că ăsta e un urs cu aripi!”'
  tip: Mai târziu, „mâini de fluture” e o vorbă bună lângă un bebeluș sau lângă un tort.
  easier: Tu faci toate vizitele, iar copilul alege.
  harder: Adaugă o pisică, undeva la mijloc.
- id: 10513
  source: 'a155b3b8'
  title: Cioc, cioc, peste tot
  why: Ușile, pereții și podelele răspund la ciocănit fiecare cu vocea sa.
  steps:
    - Bate la o ușă de lemn și fă o voce pe măsură. „BUM, BUM, cine-i acolo?”
    - Bate în perete și răspunde cu o voce mică și seacă.
    - Lasă copilul să meargă înainte și să bată în lucruri solide, iar tu vorbește în locul lor. Ocoliți tot ce e din sticlă sau fierbinte.
    - Încercați și ceva moale, care poate doar să mormăie.
    - Întoarceți-vă la cel mai răsunător pentru un ultim duet.
  tip: Dacă încep să-l doară degetele, arată-i cum să bată cu marginea pumnului.
  easier: Să bată cu palma.
  harder: Bate într-un lucru când nu se uită și lasă-l să afle care a fost.
- id: 10514
  source: '7b11ccc0'
  title: Trei gusturi mititele
  why: Cu porții de șoricel, mâncatul devine descoperire.
  steps:
    - Pune în trei adâncituri ale tăvii câte un pic de fruct pasat, de iaurt și de legumă moale.
    - Așezați-vă ca doi șoricei care au auzit că una dintre ele e dulce.
    - 'Lasă copilul să le guste cu degetul, în ce ordine vrea, și întreabă de fiecare dată: „Asta e?”'
    - Chițăiți de bucurie când o găsiți, apoi căutați-o pe cea acră.
    - Umple la loc adâncitura pe care ți-o arată.
  tip: Și un șoricel care doar miroase se joacă. Nu insista.
  easier: Gustați-le și numiți-le, fără căutare.
  harder: Folosește două fructe diferite și hotărâți care e mai dulce.
- id: 10517
  source: 'f7c3911b'
  title: Castron cald, castron rece
  why: Două castroane cu apă arată la fel, așa că doar un deget înmuiat poate alege.
  steps:
    - 'Pune pe un prosop două castroane cu puțină apă: călduță în unul, rece în celălalt.'
    - Adu un animal care face baie doar în apă caldă.
    - 'Copilul le încearcă pe amândouă cu mâna și bagă animalul în apă. Acesta oftează de plăcere sau sare afară: „Brrr!”'
    - Schimbă castroanele între ele și roagă-l să verifice iar.
  tip: Așteaptă-te să aleagă curând apa rece dinadins. E semn că le deosebește.
  easier: Pune-i câte o mână în fiecare castron, deodată.
  harder: Să pipăie castroanele doar pe dinafară.
- id: 10518
  source: '22c73e62'
  title: Dimineață cu ochii închiși
  why: Pentru cei mai mulți copii e o noutate că și ochii închiși deosebesc lumina de întuneric.
  steps:
    - Stați pe jos în fața unei ferestre luminoase, închise, unde nu bate soarele direct, și închideți ochii.
    - Roagă copilul să-și pună mâinile peste ochii închiși. „Noapte.”
    - Apoi să le ia, fără să deschidă ochii. „Dimineață!”
    - Acum trece-ți încet mâna prin fața sa, ca un nor, și lasă-l să strige când se întunecă.
  tip: La doi ani, copiii strâng tare din ochi și lumina nu mai trece. Cere-i ochi de somn.
  easier: Doar să-și pună mâinile la ochi și să le ia.
  harder: Întreabă ce culoare are dimineața acolo, înăuntru.
- id: 10519
  source: '85e63ab7'
  title: Noapte bună, zgomote
  why: Sunetele nopții sunt mai prietenoase când copilul știe ce e fiecare.
  steps:
    - Cu lumina slabă, întindeți-vă și nu vă mișcați până se aude ceva.
    - Șoptește „Cine a fost?” și lasă-i timp de gândire.
    - Spuneți-i noapte bună pe nume. „Noapte bună, autobuzule. Noapte bună, apă din țevi.”
    - Căutați un sunet mai mic, apoi unul și mai mic.
    - Încheiați cu cel mai apropiat. „Noapte bună, respirație.”
  tip: Dacă nu recunoști un zgomot, dă-i o explicație banală, cu voce plictisită.
  easier: Tu numești sunetele, iar copilul spune „Nani”.
  harder: Hotărâți dacă fiecare vine din casă sau de afară.
- id: 10520
  source: '70086604'
  title: Vine picătura
  why: Când așteaptă o singură picătură, toată atenția copilului se adună pe un petic de piele.
  steps:
    - Roagă copilul să-ți arate un genunchi, o mână sau un picior care ar vrea un strop de ploaie.
    - Înmoaie un deget în pahar și ține-l deasupra.
    - Priviți cum se umflă și tremură picătura. „Vine…”
    - Când cade, urmăriți-i dâra gâdilicioasă până se oprește.
    - Dă-i paharul și întinde-ți încheietura.
  tip: Apa rece se simte cel mai bine pe pielea uscată, așa că alegeți mereu alt loc.
  easier: Pune picătura direct pe piele.
  harder: Să se uite în altă parte și să-ți spună când a căzut.
- id: 10522
  source: '9de7921d'
  title: Nasurile ies la plimbare
  why: Un drum pe care copilul îl știe din vedere are alte repere pentru nas.
  steps:
    - Porniți de mână pe o alee departe de mașini, ca doi câini cu nasul în vânt.
    - Opriți-vă lângă un gard, un tufiș sau ușa unei cafenele și adulmecați scurt de trei ori.
    - Dați din coadă la un miros bun și mârâiți la unul rău.
    - Lasă cățelul să aleagă următoarea oprire și să adulmece de la mică distanță.
    - La întoarcere, vedeți dacă cel mai bun miros e tot acolo.
  tip: Imediat după ploaie, totul miroase mai tare.
  easier: Mergeți spre un miros de neratat, ca de covrigi calzi sau de iarbă tunsă.
  harder: Prindeți un miros din aer și aflați de unde vine.
- id: 10523
  source: '16672f43'
  title: Ursul se scarpină
  why: Și spatele poate compara suprafețe, iar copilul alege cât de tare se reazemă.
  steps:
    - Treziți-vă ca doi urși pe care îi mănâncă groaznic între umeri.
    - 'Lipiți-vă cu spatele de un perete gol și foiți-vă. Mormăie: „Prea neted.”'
    - Întindeți-vă și încercați podeaua, dând din labe.
    - Așază-te cu genunchii strânși și lasă ursulețul să-ți încerce gambele.
    - Întreabă care copac a fost cel mai bun și mergeți acolo pentru un scărpinat lung, cu mormăieli.
  tip: Printr-o bluză subțire se simte mult mai mult decât prin pulover.
  easier: Ține degetele nemișcate, ca niște crenguțe, să se frece de ele.
  harder: Mută mâncărimea pe un umăr sau pe un șold, ca să aibă de țintit.
- id: 10524
  source: '95630372'
  title: Radio Burtică
  why: În om sunt sunete pe care le prinde doar o ureche lipită.
  steps:
    - Întinde-te, spune că ai un radio înăuntru și cheamă copilul să-și lipească urechea de burta ta.
    - Taci până chiorăie ceva, apoi roagă-l să-ți imite sunetul.
    - Lasă-l să-ți sucească degetul mare ca să schimbe postul, apoi să-și mute urechea pe piept, să-ți audă inima.
    - Ridică-te în șezut, să-ți asculte spatele cât citești încet știrile.
  tip: Burta chiorăie cel mai tare înainte de masă sau imediat după ce bei ceva.
  easier: Începeți cu vocea ta, care emite mereu.
  harder: Roagă-l să te bată pe braț în ritmul inimii.
- id: 10525
  source: 'c16d217a'
  title: Mutăm peretele
  why: Un efort uriaș și liniștea de după îl fac pe copil să simtă cum pornesc și se opresc mușchii.
  steps:
    - Plânge-te că e prea mică încăperea și alege un perete solid și gol, de mutat.
    - Încercați cu câte un deget. Nu merge.
    - Proptiți ambele palme și împingeți împreună, numărând cu voce tare până la cinci.
    - 'Lăsați brațele să atârne. Întreabă: „Te furnică brațele? Uită-te la palme!”'
    - Măsurați camera cu pasul, declar-o un pic mai mare și încercați cu spatele.
  tip: Tălpile goale nu alunecă. În șosete îi fug picioarele.
  easier: Întindeți-vă și împingeți cu ambele tălpi.
  harder: Pune-l să-ți pipăie brațul când împingi și după ce te oprești.
- id: 10526
  source: '3ea3a05f'
  title: De unde bate vântul?
  why: Vântul vine de undeva, iar fața copilului poate găsi direcția.
  steps:
    - Într-o zi cu vânt, stați într-un loc deschis, departe de mașini și de apă, și rotiți-vă încet.
    - Opriți-vă când vântul vă bate drept în nas și vă vâjâie în ambele urechi.
    - Întoarceți-vă cu spatele și roagă-l să arate unde îl împinge acum.
    - Lăsați vântul să vă ducă câțiva pași.
    - Adăpostiți-vă după un zid, unde nu vă găsește, apoi scoateți capul, să vă prindă.
  tip: Dați glugile jos un minut. Urechile și părul simt cel mai bine vântul.
  easier: Ia-l în brațe și rotește-te tu.
  harder: Cere-i să aleagă o ascunzătoare unde nu ajunge vântul.
- id: 10528
  source: 'ead538c7'
  title: Cocoloșul de sub pătură
  why: Copilul citește podeaua cu tot spatele, ca să găsească o mică umflătură.
  steps:
    - Când copilul nu se uită, strecoară o pereche de șosete ghem sub o pătură împăturită pe jos.
    - Condu-l la cel mai bun pat din hotelul tău și poftește-l să se întindă ușor.
    - Întreabă dacă patul e pe deplin confortabil.
    - Îngrozește-te când se plânge. „Un cocoloș? Sub ce parte anume?”
    - Scoate-l, cere-ți scuze și fă patul la fel de prost.
  tip: Șifonează puțin pătura, ca umflătura să nu se vadă dinainte.
  easier: Pune un ghem mare, sub fund.
  harder: Ascunde două cocoloașe sau o singură șosetă subțire.
- id: 10530
  source: '8dae7794'
  title: Tramvaiul degetelor
  why: O mână în mișcare simte exact locul în care o suprafață devine alta.
  steps:
    - Sunteți un tramvai care merge doar cât atingeți peretele cu degetele.
    - Porniți în șir, trecând cu mâna pe perete la înălțimea umărului copilului.
    - Sună „Ding, ding!” când se schimbă suprafața și anunță stația. „Faianța Rece. Tapetul Aspru.”
    - Lasă copilul în față, să sune el, și ocoliți caloriferele, prizele și balamalele.
  tip: Un hol cu haine în cuier are cele mai multe stații pe metru.
  easier: Du-l în brațe, cu o mână întinsă.
  harder: Cere-i să privească drept înainte, ca doar degetele să știe când e stație.
- id: 10532
  source: '4363aef5'
  title: Cine doarme în pantof?
  why: Degetele de la picioare pot explora un loc în care ochii nu ajung.
  steps:
    - Îndeasă o șosetă mică în vârful unui pantof de-al tău.
    - Așază copilul desculț în fața perechii și șoptește-i că în unul doarme cineva.
    - Lasă-l să bage piciorul adânc în fiecare și să miște degetele.
    - După ce a ales, bagă mâna și scoate somnorosul.
    - Uită-te în altă parte cât îl ascunde pentru piciorul tău.
  tip: În papuci sau în adidași largi, degetele au cel mai mult loc de scotocit.
  easier: Folosește o pereche groasă, făcută ghem, de care dă repede.
  harder: Pune uneori câte o șosetă în ambii pantofi sau în niciunul.
- id: 10534
  source: 'f09570dd'
  title: Gropița care rămâne
  why: 'Lucrurile moi nu sunt toate la fel: unele își revin, altele rămân cum le-ai apăsat.'
  steps:
    - Înșiră buretele, perna și o bilă de plastilină.
    - 'Copilul își înfige degetul mare în burete, îl ridică și strigă: „Vino înapoi!” Și buretele vine.'
    - Încercați perna, care poate trebuie chemată de două ori.
    - Încercați plastilina. Oricât ați chema-o și ați ruga-o, gropița rămâne.
    - Aflați de care fel e brațul tău.
  tip: Dacă ridică degetul încet, va simți cum vine buretele după el.
  easier: Să apese cu tot pumnul, doar buretele și plastilina.
  harder: Să apese cu ochii închiși și să spună dacă își va reveni.
- id: 10535
  source: '81b04f58'
  title: Ninge peste vulpea adormită
  why: Ca să simți că a dispărut o greutate mică, trebuie să ai corpul foarte liniștit.
  steps:
    - Roagă copilul să se întindă pe jos, ca o vulpe care moțăie.
    - Pune-i pe fiecare braț și picior câte un prosop de bucătărie împăturit, apăsându-l ușor. „Zăpadă pe lăbuța asta.”
    - După ce închide ochii, ridică unul cât de încet poți.
    - Vulpea mișcă laba de pe care s-a topit zăpada.
    - Continuați până vine primăvara și se poate întinde.
  tip: Lasă prosoapele până se încălzesc. Locul răcorit devine atunci încă un indiciu.
  easier: Trage zăpada, ca să alunece puțin pe piele.
  harder: Topește două deodată.
- id: 10536
  source: 'aea88420'
  title: Albina vine și pleacă
  why: Un sunet care crește e un sunet care se apropie, iar copilul își dă seama fără să vadă.
  steps:
    - 'Așază copilul cu spatele la tine: e o floare.'
    - Începe să bâzâi încet și egal din celălalt capăt al camerei.
    - Apropie-te, depărtează-te și apropie-te iar.
    - Când crede că poate atinge albina, strigă „Bună, albinuțo!” și se întoarce.
    - Dacă ești aproape, gâdilă-l cu nasul. Dacă nu, fă-i cu mâna de acolo și bâzâie mai departe.
  tip: Bâzâie mereu la fel de tare și lasă distanța să lucreze. Dacă nu-i plac albinele, fii porumbel.
  easier: Zboară drept, fără ocolișuri.
  harder: Bâzâie în reprize scurte și mută-te în pauze.
- id: 10537
  source: '74e29a01'
  title: Mâini jos, picioare jos, plutim
  why: Ca scândură a unui balansoar foarte jos, copilul simte cum îi trece greutatea de la un capăt la altul.
  steps:
    - Stai pe o suprafață moale, cu picioarele întinse. Cheamă copilul să se culce pe burtă de-a curmezișul coapselor tale, cu mâinile spre podea.
    - Ține-l de șolduri și ridică puțin un genunchi, până apasă cu palmele. „Mâini!”
    - Schimbă genunchiul, ca să se încline încet în partea cealaltă. „Picioare!”
    - 'Căutați locul de la mijloc, unde niciun capăt nu e greu, și șoptește: „Plutim.”'
    - Întreabă dacă mai vrea legănat sau plutit.
  tip: Acolo jos, câțiva centimetri de înclinare par mult. Lăsați jocul pentru când a trecut destul de la masă.
  easier: Lasă-l să stea moale, iar tu leagănă-l puțin, în ritm egal.
  harder: Mișcă-te foarte încet, iar copilul să strige când simte că stă drept.
- id: 10539
  source: '460c8bd8'
  title: Tabloul din baltă
  why: Trebuie să privești altfel ca să nu mai vezi balta, ci ce se oglindește în ea.
  steps:
    - 'Ghemuiți-vă lângă o baltă puțin adâncă, departe de mașini, și întreabă: „Cum a intrat copacul acolo?”'
    - Aplecați-vă până apar și două fețe.
    - Lasă copilul să atingă apa cu vârful piciorului și să amestece tot tabloul.
    - Stați fără să vă mișcați și priviți cum se repară, bucată cu bucată.
    - Treceți pe partea cealaltă, să vedeți ce arată de acolo.
  tip: Bălțile de pe un sol închis la culoare fac cele mai clare tablouri.
  easier: Fă cu mâna, ca să găsească mâna care răspunde.
  harder: Să zărească ceva în apă, apoi să arate lucrul adevărat.
- id: 10540
  source: '276bac34'
  title: Mănușa habar n-are
  why: Când acoperi o mână, afli câte simțea cealaltă tot timpul.
  steps:
    - Pune-i copilului o mănușă și trece-i ușor mâna peste dinții pieptenelui.
    - Vorbește în locul mănușii, cu glas adormit. „Mie mi se pare neted.”
    - Lasă mâna goală să verifice și s-o corecteze.
    - Treceți la lingura rece, despre care mănușa susține că e caldă și lânoasă.
    - Faceți turul camerei, iar mănușa să greșească totul.
  tip: Cu cât mănușa e mai groasă, cu atât cearta e mai bună.
  easier: Dă-i cuvintele. „E neted sau înțeapă?”
  harder: Cu ochii închiși, poate deosebi pieptenele de lingură prin mănușă?
- id: 10541
  source: 'aa68c770'
  title: Ușile urechilor
  why: Copilul descoperă că are propriul buton de volum.
  steps:
    - Într-un loc cu forfotă continuă, de pildă o cafenea, astupă-ți urechile cu palmele și minunează-te.
    - Lasă copilul să încerce la urechile sale. Unde a dispărut toată lumea?
    - Mâinile sunt niște uși. Să le deschidă foarte încet și să lase zgomotul să intre.
    - Flutură-ți ușor palmele peste urechi, ca totul să facă „ua-ua-ua”.
    - Închideți-le iar și fredonați. Sunetul ăsta e înăuntru!
  tip: Amintește-i de ușile urechilor data viitoare când dați de un uscător de mâini.
  easier: Fă un „șșș” lung, pe care să-l lase afară.
  harder: Întreabă ce sunet se strecoară și cu ușile închise.
