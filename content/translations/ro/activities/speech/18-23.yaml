- id: 30401
  source: '7d660998'
  title: E o banană?
  why: Puține lucruri scot un cuvânt mai repede decât un om mare care îl greșește.
  steps:
    - 'Ridică un pantof și spune cu convingere: „Ce banană frumoasă!”'
    - Începe să-l cojești, apoi observă fața copilului. „Nu? E o căciulă?”
    - Renunță și cere ajutor. Oricum i-ar spune, dă-ți o palmă peste frunte. „Un pantof! Sigur că da.”
    - Încurcă la fel un pahar și o minge.
    - Din când în când nimerește, ca să poată spune și „da”.
  tip: Folosește doar lucruri ale căror nume le știe sigur, altfel îl încurci în loc să-l amuzi.
  easier: E de ajuns să facă „nu” din cap; găsește tu numele bun.
  harder: Greșește de puțin, de pildă spune-i pantofului șosetă.
- id: 30402
  source: '3b00d830'
  title: Picioare la comandă
  why: Merită să spui cuvinte de acțiune când două picioare lungi le ascultă pe loc.
  steps:
    - Pe iarbă, spune-le picioarelor tale „Mergi!” și mergi în cerc în jurul copilului.
    - Arată-i la fel „Sari!” și „Stai!”
    - 'Anunță că picioarele nu te mai ascultă. Întreabă: „Mergi sau sari?”'
    - Fă ce spune copilul și continuă, gâfâind, până spune altceva.
  tip: Copiii repetă adesea ultima variantă auzită, așa că las-o la urmă pe cea pentru care mai ai energie.
  easier: Ia o îndoire din genunchi drept comandă de sărit.
  harder: Așteaptă să spună și cine, ca în „Tati, sari!” sau „Mami, sari!”
- id: 30403
  source: '81ea77f9'
  title: Încarcă măgărușul
  why: Măgărușul n-are degete să arate, deci copilul se ia doar după cuvinte.
  steps:
    - Împrăștie o căciulă, o șosetă, un ursuleț și o pernă și lasă-te pe genunchi și pe coate.
    - Zbiară „Adu perna!” și lasă copilul să ți-o pună în spinare.
    - Cere-le pe rând și pe celelalte, clătinându-te tot mai tare.
    - Cu toată povara în spinare, fă doi pași și scapă tot. „I-ha! Vai de mine!”
  tip: Dacă vine alt lucru, numește-l cu bucurie, primește-l și cere-l iar pe primul.
  easier: Pune doar două lucruri, aproape.
  harder: Cere două deodată sau ceva din celălalt capăt al camerei.
- id: 30404
  source: '7ea347c7'
  title: Prosopelul rătăcit
  why: Arătându-i drumul unui prosopel rătăcit, copilul trece prin numele părților corpului.
  steps:
    - Lângă cadă, ia prosopelul pe mână și pune-l să se uite în jur. „Nu vă supărați, caut degetele de la picioare.”
    - Așteaptă să-i arate copilul drumul, apoi înoată până acolo și spală-le cu recunoștință.
    - Întreabă de burtică, dar oprește-te pe un braț. „Aici e?”
    - Lasă copilul să-l corecteze.
    - Încheie cu un loc pe care poate nu-l știe, ca bărbia, și găsiți-l împreună.
  tip: Cu trei părți știute la una nouă, se simte mereu ghidul locului.
  easier: Plutește aproape de locul bun când întrebi.
  harder: Prosopelul întreabă „Acum unde?” și merge doar unde i se spune.
- id: 30405
  source: '6c358169'
  title: Încă un vagon
  why: Doi pumni care se ating îi arată copilului cum se agață un cuvânt de altul.
  steps:
    - Stați împreună și așteaptă să spună copilul orice cuvânt, de pildă „ușa”.
    - Prinde-l într-un pumn și repetă-l.
    - Ridică celălalt pumn cu un cuvânt potrivit, de pildă „mare”.
    - 'Cuplează pumnii și urcă-i pufăind pe piciorul copilului: „Ușa mare, ușa mare, u-uu!”'
    - Desfă mâinile, gata să prinzi altul.
  tip: Nu e nevoie să-i ceri să repete. De obicei, ritmul îl prinde de la sine.
  easier: Pune același cuvânt în ambii pumni.
  harder: Ridică al doilea pumn gol și lasă-l să aleagă ce intră în el.
- id: 30406
  source: '45f7881c'
  title: Spui numele și sare
  why: Fiecare lucru sare când își aude numele, așa că numitul pare o putere magică.
  steps:
    - Stai pe jos și înșiră-ți pe picioare o jucărie de pluș, o șosetă și o căciulă.
    - Spune „Căciula” și salt-o în poala copilului. „Țuști!”
    - Pune-o la loc și fă-le pe toate să tremure de nerăbdare să fie strigate.
    - Lanseaz-o pe cea pe care încearcă s-o numească.
    - Când au aterizat toate trei, cheamă-le pe rând acasă și lasă copilul să le arunce.
  tip: O jumătate de cuvânt e de ajuns. Spune-l întreg cât zboară lucrul, fără să ceri o încercare mai bună.
  easier: Lucrul sare și când îl arată, iar numele îl spui tu.
  harder: Mai pune o șosetă, ca să fie nevoie de „șoseta mare” sau „șoseta mea”.
- id: 30407
  source: '5849fea6'
  title: Pune căciula, scoate căciula
  why: Cu un singur cuvânt, copilul schimbă ce faci, ori de câte ori vrea.
  steps:
    - Pune-ți o căciulă, spunând „Pune căciula”. Curând, începe să-ți faci vânt și să gâfâi.
    - Spune „Scoate căciula”, scoate-o și începe să tremuri.
    - 'Întreabă clănțănind din dinți: „Ce să fac cu căciula?”'
    - Fă imediat ce îți spune și arată că ți-e ba prea cald, ba prea frig.
    - Când comenzile se întețesc, încurcă-te de tot.
  tip: Dacă nu înțelegi ce cuvânt a spus, presupune că vrea opusul a ce faci acum.
  easier: Se atinge pe cap pentru „pune” și arată în lături pentru „scoate”.
  harder: Lasă-l să spună unde s-o pui, de pildă „pe picior” sau „la mine”.
- id: 30408
  source: 'd1f9d155'
  title: Șoricelul s-a rătăcit
  why: Să arăți o poză pare o faptă bună când cineva mic trebuie să ajungă acolo.
  steps:
    - 'Deschide o carte cu poze și pune două degete la marginea paginii: e un șoricel.'
    - 'Chițăie: „Trebuie să dorm lângă copac. Unde e copacul?”'
    - Când copilul arată, aleargă pe degetul său și ghemuiește-te acolo.
    - Găsește-i locului un cusur. „Prea bate vântul! E vreo barcă?”
    - După câteva pagini, șoricelul se culcă de-a binelea în palma copilului.
  tip: Paginile cu patru-cinci lucruri clare merg mai bine decât cele foarte încărcate.
  easier: Cere cel mai mare lucru de pe pagină.
  harder: Cere ceva mic din fundal sau „un loc ud”.
- id: 30409
  source: '375fbfa9'
  title: Papagalul de pe genunchi
  why: După ce a fost îngânat, i se pare parte din glumă să te îngâne și el.
  steps:
    - Pune o mână pe genunchi, ca un cioc.
    - Orice ar spune copilul, papagalul repetă de două ori. „Apă! Apă!”
    - Când începe să-i dea cuvinte dinadins, așază-l pe celălalt genunchi și admiră-ți al doilea papagal.
    - Oferă-i acestuia un cuvânt gustos, ca „bulbuc” sau „papanaș”.
    - La orice răspuns, ciufulește-i penele.
  tip: 'Papagalul din mână să rostească cuvintele corect: așa le aude întregi, fără să-l corecteze nimeni.'
  easier: Schimbați sunete ca „iuuu” și „poc”.
  harder: Oferă două cuvinte deodată, ca „bună, nasule”.
- id: 30411
  source: 'f5f14576'
  title: Pupă, mângâie, turtește
  why: Perna rămâne aceeași, așa că are de ascultat doar cuvântul care spune ce să facă.
  steps:
    - Pune o pernă pe jos, între voi, și așază-te pe mâini.
    - 'Spune: „Mângâie perna.” Când o mângâie, fă perna să toarcă.'
    - Încearcă „Pupă perna”, la care chicotește, și „Îmbrățișează perna”, la care oftează.
    - 'Coboară vocea, așteaptă și spune: „Turtește perna!” Perna geme din toți rărunchii.'
    - Amestecă îndemnurile, ca să nu știe când vine turtitul.
  tip: Dacă nu știe un cuvânt, spune-l, arată-i o dată și reia-l după două ture.
  easier: Folosește doar „mângâie” și „turtește”.
  harder: Ia tu perna și întreabă ce să-i faci.
- id: 30412
  source: 'f9ac2730'
  title: Nani, genunchi!
  why: Un cuvânt pe care copilul îl știe deja se poate lega de multe altele, iar fiecare adoarme câte o bucățică din tine.
  steps:
    - Stai lângă copil, dând din picioare, din mâini și din cap.
    - Spune „Nani, picioare” și lasă-le să se potolească.
    - Întreabă cine mai e treaz. Partea căreia îi spune „nani” se pleoștește cu un mic sforăit.
    - Dacă spune doar „nani”, întreabă „Mâini sau cap?”, apoi rostește ambele cuvinte.
    - Când te-ai potolit de tot, șoptește-le „nani” genunchilor, burticii și nasului său.
  tip: Foiește-te încet și puțin, altfel jocul trezește pe toată lumea.
  easier: Copilul atinge partea, iar tu spui cuvintele.
  harder: Adaugă coatele, degetele mari și sprâncenele.
- id: 30413
  source: '2e4a41b4'
  title: Cine e sub mână?
  why: Cei mici primesc întrebări toată ziua. Aici le pun ei.
  steps:
    - Acoperă-ți o mână cu cealaltă și fă-o pe cea ascunsă să se foiască și să chițăie.
    - 'Uită-te la ea și întreabă: „Cine e?” Descoperă un iepuraș cu două degete drept urechi, care spune: „Iepurașul!”'
    - Ascunde iar mâna și fă-o să sâsâie.
    - Privește copilul cu sprâncenele ridicate și ține mâna acoperită până întreabă, în orice fel.
    - Scoate un șarpe, apoi un păianjen, apoi o rață.
  tip: Prima întrebare e adesea doar un „Ci-e?” sau un „Asta?” pe ton întrebător.
  easier: Descoperă mâna când ți-o atinge.
  harder: Vietatea îți fuge la spate, ca să fie nevoie de „Unde?”
- id: 30415
  source: '5cd1a32e'
  title: Ce s-a întâmplat?
  why: Când îți spune ceva ce n-ai văzut, copilul începe, de fapt, să povestească.
  steps:
    - Așază un ursuleț pe o pernă pusă pe jos, spune-i să stea cuminte și uită-te la perete.
    - Dă-l jos cu cotul sau lasă asta în seama copilului.
    - Întoarce-te și tresari. „Ce s-a întâmplat?”
    - Ascultă toată relatarea, cu arătat și cu „buf”.
    - Spune-o ca pe o mică poveste. „Ursulețul a căzut. Buf!” Apoi așază-l la loc și uită-te iar în altă parte.
  tip: Miră-te sincer de fiecare dată. A cincea oară va povesti mai bine decât prima.
  easier: 'Întreabă: „A căzut ursulețul?”'
  harder: Continuă cu „Cine l-a împins?” și „Unde a căzut?”
- id: 30416
  source: 'a650c368'
  title: N-are coadă!
  why: Copilul iubește deja cuvântul „nu”, iar cu încă un cuvânt poate spune ce lipsește.
  steps:
    - Cercetați un animal de jucărie până îi găsește copilul coada. Mișc-o. „Coadă!”
    - 'Întreabă: „Unde e coada mea?” Învârte-te în genunchi, încercând să te uiți la spate.'
    - Lasă copilul să verifice, apoi desfă mâinile goale. „Nu e coadă!”
    - Căutați peste tot pe minge și lasă copilul să și-o caute pe a sa. Așteaptă de fiecare dată să-ți dea vestea.
    - Întoarceți-vă la animal pentru altă parte, ca nasul, și aflați cine mai are așa ceva.
  tip: Dacă auzi doar „nu” sau doar „coadă”, aprobă cu tristețe, spunându-le împreună.
  easier: Copilul face „nu” din cap, iar tu spui cuvintele.
  harder: Întreabă cine n-are coadă, pentru răspunsuri ca „mingea nu coadă”.
- id: 30417
  source: '0f498edf'
  title: Poftiți în cărucior!
  why: Magazinul e o paradă de lucruri cu nume, iar cineva trebuie să le anunțe.
  steps:
    - Cu copilul prins cu centura în scaunul căruciorului, ridică următorul lucru de pe listă.
    - Șoptește-i numele cu mâna la gură, de parcă ar sosi la un mare bal. „Broccoli.”
    - Așteaptă să-l anunțe în felul său.
    - Invitatul face o plecăciune și intră în cărucior.
    - La casă, vezi pe care îi mai poate saluta când îi scoți.
  tip: Numele lungi sunt adesea cele mai hazlii. Nu trebuie să spui corect „conopidă” ca să te bucuri de ea.
  easier: Anunțați doar trei-patru lucruri pe care le știe bine.
  harder: Arată-i ceva ce cumpărați des, fără să-i șoptești.
- id: 30419
  source: '09b64b92'
  title: Iaurt fără lingură
  why: O mică lipsă într-o rutină știută îi dă copilului ceva ce chiar trebuie spus.
  steps:
    - 'Așază copilul, pune-i în față un castron gol și spune: „Poftă bună la iaurt!”'
    - Zâmbește și așteaptă să-ți spună. Apoi strigă „Nu e iaurt! Unde mi-e capul?” și pune-i.
    - Așază-te cu un aer mulțumit, uitând de lingură.
    - Când îți dă de știre, spune-i mesajul în două cuvinte, „Vreau lingura!”, și fugi s-o aduci.
    - Mulțumește-i că are grijă de toate.
  tip: Joacă-te așa într-o zi bună și îndreaptă fiecare greșeală de la prima sa încercare de a-ți spune.
  easier: Lasă lingura la vedere, s-o poată arăta.
  harder: Adu lingura, dar ia-o pentru tine.
- id: 30420
  source: 'c4946622'
  title: Ce vorbești!
  why: Să știi să asculți e jumătate dintr-o discuție, iar copilului îi ajunge un cuvânt împrumutat.
  steps:
    - Așază-te aproape, uită-te peste umeri și spune-i în taină o veste măruntă. „Azi-dimineață am văzut… o mașină.”
    - Pune palmele pe obraji și arată-i cum se primește o asemenea veste. „O mașină!”
    - Mai spune una. „Iar în frigider e… lapte.” Ține mâinile pregătite și așteaptă să zică „Lapte!”
    - 'Dă grav din cap. „Chiar așa.” Apoi întreabă: „La tine ce mai e nou?”'
    - Orice ar spune sau ar arăta, rămâi cu gura căscată și întreabă ce mai știe.
  tip: Pune cuvântul important la sfârșit, unde se prinde cel mai ușor, și alege cuvinte pe care aproape le știe.
  easier: Un „aaa” cu palmele pe obraji e un răspuns întreg.
  harder: Încheie cu două cuvinte de care să se mire, ca „șosete ude”.
- id: 30421
  source: '8b81f7cc'
  title: Încet apare poza
  why: Suspansul face numele să țâșnească fără să-l ceară nimeni.
  steps:
    - Deschide o carte îndrăgită, cu pagina deja acoperită de o foaie.
    - 'Trage foaia în jos câte un pic, murmurând: „Văd urechi… văd un nas… este…”'
    - Cum spune copilul numele sau face sunetul, smulge foaia.
    - Salutați poza împreună și strecoară foaia pe altă pagină.
  tip: Când va vrea să tragă el foaia, va dura o jumătate de secundă. Ghicește cât poți de repede.
  easier: Descoperă aproape tot și spune primul sunet al cuvântului.
  harder: Începe de la picioare.
- id: 30423
  source: 'f93a4439'
  title: Poveste cu sunete
  why: Ca să pună sunetul potrivit, copilul trebuie să urmărească unde a ajuns povestea.
  steps:
    - Începe o poveste, oriunde ați fi. „Un câine s-a urcat în mașină. Mașina a făcut…”
    - Întinde-i copilului un microfon invizibil și așteaptă motorul.
    - Continuă, cu câte un sunet în fiecare propoziție. Se întâlnește cu o vacă, începe ploaia, câinele strănută.
    - Dacă vine alt sunet, schimbă povestea după el. „Un leu? În mașină?”
    - La sfârșit adoarme toată lumea, iar voi sforăiți.
  tip: Gândește-te ce sunete știe deja și fă povestea din ele.
  easier: Fă tu întâi fiecare sunet și lasă-l să ți se alăture.
  harder: Fă tu un sunet și întreabă cine a venit.
- id: 30424
  source: 'b302900d'
  title: Ce mai vrei?
  why: Când sunt două lucruri bune la alegere, „încă” are nevoie de un cuvânt lângă el.
  steps:
    - 'Stai pe jos cu copilul pe genunchi, ținându-l de mijloc. Saltă ușor genunchii, spunând: „Hop, hop.”'
    - Oprește-te și suflă-i ușor în păr. „Vânt!”
    - Când mai cere, arată că ai vrea, dar nu știi ce. „Încă hop sau încă vânt?”
    - Dă-i imediat ce alege, repetând ambele cuvinte.
    - Fă porții scurte, ca să aibă curând de dat altă comandă.
  tip: Cele două cuvinte pot veni cu o pauză lungă între ele. Așteaptă înainte să sari în ajutor.
  easier: Ia „încă” plus o săltare sau un suflat drept propoziție întreagă.
  harder: Pune la alegere și al treilea lucru, de pildă o strângere în brațe.
- id: 30426
  source: 'bab32371'
  title: Șoseta mea!
  why: Cei mici țin mult la ce e al lor, iar aici vorba lor are efect de fiecare dată.
  steps:
    - Întinde hainele copilului și vino cu mâna într-o parte, ca un crab.
    - Crabul apucă o șosetă și se depărtează, fredonând nevinovat.
    - 'Șoptește-i copilului: „Spune-i: șoseta mea!”'
    - La vorba sa, crabul tresare, își cere scuze și ajută la încălțat.
    - Peste o clipă, pune ochii pe tricou.
  tip: Crabul să fie încet și ușor de învins. Dacă vezi îngrijorare la copil, crabul să ceară voie întâi și să fie refuzat.
  easier: Un simplu „nu” sau „a mea” îl pune pe fugă.
  harder: Crabul te trage și pe tine de mânecă, iar copilul îi spune a cui e.
