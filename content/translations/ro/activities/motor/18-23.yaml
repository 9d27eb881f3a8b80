- id: 20401
  source: '818b3708'
  title: Eliberează animalele
  why: Ca să dezlipești ceva, trebuie să ții strâns cu două degete până la capăt.
  steps:
    - Sub ochii copilului, lipește trei animale de o tavă, fiecare cu câte o bucată de bandă nu mai lungă decât palma ta.
    - 'Animalele bombăne: „Ne-am lipit! Nu ne mai putem mișca picioarele!”'
    - Arată-i capătul unei benzi și lasă-l să-l prindă și să tragă.
    - Fiecare animal eliberat îi urcă în galop pe braț, ca să-i mulțumească.
    - Strânge banda folosită pe dosul mâinii tale.
  tip: Îndoaie un capăt al fiecărei benzi, ca să aibă de ce s-o apuce.
  easier: Lipește banda doar într-o parte.
  harder: Pune două benzi în cruce, ca să trebuiască scoasă întâi cea de deasupra.
- id: 20402
  source: '4a07f833'
  title: Patrula baloanelor
  why: Baloanele de săpun cotesc, urcă și coboară, iar copilul trebuie să facă la fel.
  steps:
    - Pe iarbă, pe teren drept, suflă câteva baloane într-o parte, pe lângă copil.
    - 'Dă alarma: „Ne scapă!”'
    - Lasă-l să fugă după ele și să le spargă cum vrea.
    - La tura următoare, arată-i cum se sparg cu un deget, apoi bătând din palme.
    - La sfârșit, călcați-le pe cele care au aterizat.
  tip: Trei baloane se vânează mai bine decât treizeci. Stai așa încât vântul să le ducă spre un loc liber.
  easier: Prinde unul pe bețișor și întinde-i-l.
  harder: Cere-i să le spargă cu cotul sau cu genunchiul.
- id: 20403
  source: '68ea5119'
  title: Ninge cu hârtie
  why: Hârtia se rupe doar când două mâini se înțeleg s-o ia în direcții diferite.
  steps:
    - Începe câteva rupturi mici pe marginea unei foi de care nu mai ai nevoie.
    - Pune mâinile copilului de o parte și de alta a uneia și spune „Hârrrș!” când se rupe.
    - Adunați bucățile într-un castron până se face o grămadă bună. Ai grijă să nu ajungă niciuna în gură.
    - Tremură, uită-te în tavan și lasă-l să le arunce pe toate.
    - Strângeți zăpada împreună, ca să mai ningă o dată.
  tip: Hârtia se rupe de obicei mai ușor într-o direcție. Dacă se împotrivește, rotește foaia cu un sfert.
  easier: Tu ții de o parte, copilul trage de cealaltă.
  harder: Dă-i o foaie întreagă, fără nicio ruptură începută.
- id: 20404
  source: 'a60b7af3'
  title: Vin pașii cei greoi
  why: Când te fugărește cineva tare nepriceput, mersul grăbit se preface în alergare.
  steps:
    - 'Într-un loc liber și sigur, zâmbește și întreabă: „Să încerc să te prind?”'
    - Mergi greoi după copil, cu pași mari și rari.
    - Strânge în brațe aerul, chiar în spatele său. „Am ratat!”
    - Mai ratează de două ori, apoi ia-l în brațe pentru o clipă.
    - Lasă-l imediat jos și așteaptă să mai ceară.
  tip: Cei mici se uită înapoi când fug, așa că vino puțin dintr-o parte. Dacă aleargă spre tine, vrea îmbrățișarea acum.
  easier: Urmărește-l în genunchi.
  harder: Ieși-i în față, ca să trebuiască să cotească.
- id: 20405
  source: 'a3144b9f'
  title: Pardon, minge!
  why: Primul șut e de obicei doar un pas cu o minge în cale.
  steps:
    - Pune o minge mare și ușoară în mijlocul unei podele libere.
    - 'Plimbă-te, lovește-o cu piciorul și spune: „Vai! Pardon, minge!”'
    - Pune-o în calea copilului și cheamă-l la tine.
    - Când o atinge cu piciorul, cere-i mingii scuze în numele său.
    - Pune-i-o iar și iar în drum, până începe s-o lovească dinadins.
  tip: Dacă o ia mereu în mână, pune-l să meargă cu mâinile pe burtă. Pe o minge care îi ajunge la genunchi e greu să calce.
  easier: Mergi alături și dă-i un deget să se țină.
  harder: Să se oprească în spatele mingii, apoi să-și ia avânt cu un picior.
- id: 20406
  source: 'af3dad0e'
  title: Tronul
  why: Să urci, să te întorci și să te așezi sunt trei mișcări, iar ordinea contează.
  steps:
    - Pune pe jos, lipită de perete, o pernă groasă de canapea și îngenunchează alături.
    - Anunță că tronul e liber.
    - Bate toba pe coapse cât copilul se urcă și își dă seama cum să ajungă cu fața înainte.
    - În clipa în care se așază, sună din trâmbiță și fă o plecăciune adâncă.
    - 'Când coboară, vaită-te: „Întoarce-te, Măria Ta!”'
  tip: 'Cei mai mulți copii mici se așază așa: întâi urcă în genunchi, apoi se întorc. Lasă-l s-o ia pe drumul lung.'
  easier: Folosește o pernă mai subțire.
  harder: Pune două una peste alta și ține-le bine.
- id: 20407
  source: '7d4d568a'
  title: Peste balena adormită
  why: Copilul exersează urcatul și coborâtul pe partea cealaltă, iar tu apuci să te întinzi.
  steps:
    - Întinde-te pe spate, pe covor, departe de muchii tari, cu ambele mâini libere.
    - 'Mormăie: „Sper să nu se urce nimeni pe balena asta.”'
    - Nu te mișca în timp ce trece de-a bușilea peste coapsele tale.
    - Ține-l de mijloc, ridică puțin genunchii și aruncă un jet de apă. „Pffff!”
    - Ține o mână pe copil cât se întoarce și alunecă în mare, cu picioarele înainte.
  tip: Dacă încearcă să se ridice în picioare pe tine, balena cască și îl dă jos. Jetul e doar pentru cine merge de-a bușilea.
  easier: Oferă-i doar gambele, adică coada.
  harder: Pune picior peste picior, ca balena să fie mai înaltă.
- id: 20408
  source: 'a216cb90'
  title: Baschet cu șosete
  why: Dacă începe chiar de lângă coș, copilul întâi lasă șoseta să cadă, apoi, încet-încet, ajunge s-o arunce.
  steps:
    - Fă o grămadă de șosete ghem lângă copil și înclină un coș spre el.
    - Lasă-l să ridice una sus și s-o trântească înăuntru.
    - Zgâlțâie coșul și strigă ca o tribună întreagă.
    - La fiecare câteva reușite, trage coșul cu o palmă mai departe.
    - Când se termină grămada, răstoarnă-i șosetele pe picioare.
  tip: Dacă poate, va veni până la coș s-o pună înăuntru. Întinde un picior pe podea, între copil și coș.
  easier: Prinde tu cu coșul orice aruncă.
  harder: Pune coșul drept, la doi pași.
- id: 20410
  source: '34762804'
  title: Turtește mușuroaiele
  why: La fiecare călcătură țintită, stă o clipă într-un picior.
  steps:
    - Mototolește foarte lejer patru foi vechi și împrăștie-le pe covor.
    - Pune mâinile în șold. „Mușuroaie! În grădina mea!”
    - Ridică un genunchi sus și turtește-l pe primul, cu zgomot.
    - Lasă-le pe celelalte în seama copilului.
    - Umflă-le pe furiș pe cele turtite și descoperă-le cu groază.
  tip: Hârtia turtită alunecă pe podeaua tare, așa că jucați-vă doar pe covor.
  easier: Lasă-l să se țină de piciorul tău când calcă.
  harder: Pune două alături, câte unul pentru fiecare picior.
- id: 20411
  source: '1c5685e9'
  title: Cu spatele, până în brațe
  why: Când mergi cu spatele, te bizui pe tălpi să găsească o podea pe care n-o vezi.
  steps:
    - Stai turcește, cu copilul în picioare la un pas în fața ta, cu spatele la tine.
    - 'Îndrumă-l încetișor: „Mai în spate. Încă puțin.”'
    - Când îți atinge picioarele cu călcâiele, spune „Și… jos” și așază-l în poală.
    - Legănați-vă o clipă.
    - Lasă-l să meargă puțin mai departe și să vină iar cu spatele.
  tip: Vorbește tot drumul, fiindcă după vocea ta se orientează.
  easier: Ține-l de șolduri.
  harder: Porniți de la cinci pași.
- id: 20412
  source: '7a3644b0'
  title: Pe sub barieră
  why: Ca să mergi și să te apleci în același timp, trebuie să știi bine unde ți-e creștetul.
  steps:
    - Îngenunchează cu o palmă pe perete și brațul în dreptul frunții copilului.
    - 'Spune cu importanță: „Pe aici nu trece nimeni.”'
    - Uită-te în altă parte cât se strecoară pe dedesubt.
    - Descoperă-l dincolo. „Cum ai ajuns acolo?”
    - Coboară puțin bariera și păzește-o și mai strașnic.
  tip: Cei mici se apleacă prea devreme și se ridică prea repede, așa că ține brațul moale.
  easier: Ține bariera cât să-i atingă doar părul.
  harder: Coboar-o atât încât să fie mai simplu să pășească peste ea.
- id: 20416
  source: 'd71e52a9'
  title: Păsărica din tel
  why: Printre sârme încap doar vârfurile degetelor, așa că apucatul fin are aici un rost.
  steps:
    - 'Îndeasă într-un tel o șosetă de adult curată și subțire: e pasărea din colivie.'
    - Dă-i-l copilului, care stă jos, cu un „Cirip?” plin de speranță.
    - Lasă-l să țină de mâner și să scoată șoseta printre sârme.
    - Fă pasărea să-i zboare o dată în jurul capului și să i se așeze pe umăr.
    - Roagă-l s-o bage la loc, pentru încă o evadare.
  tip: Așa câștigi vreo cinci minute la masă, cât se răcește mâncarea.
  easier: Lasă coada afară și ține tu telul.
  harder: Pune două păsări deodată.
- id: 20418
  source: '219bfa04'
  title: Repede, la adăpost!
  why: O ploaie închipuită preface plimbarea în întoarcere, fugă și oprire.
  steps:
    - Pe iarbă, pe teren drept, departe de mașini și de apă, plimbă-te la câțiva pași de copil. „Ce soare frumos!”
    - Întinde palma. „Pic, pic. Plouă! Repede, la adăpost!”
    - Apleacă-te, cu brațele unite ca un acoperiș, și lasă-l să fugă dedesubt.
    - Spune o vreme „pic, pic, pic”, apoi scoate capul și anunță că a ieșit soarele.
    - Plimbă-te mai departe și ridică următorul acoperiș în partea cealaltă.
  tip: La prima ploaie, du tu acoperișul până la copil, ca să afle la ce folosește.
  easier: Fă acoperișul la doi pași, drept în fața sa.
  harder: Vântul împinge încet acoperișul într-o parte, iar copilul trebuie să țină pasul ca să nu se ude.
- id: 20419
  source: '5e75a124'
  title: Până la copac și înapoi
  why: O fugă dus-întors are și pornire, și oprire, și întoarcere, iar la capăt ești mereu tu.
  steps:
    - În parc, departe de mașini și de apă, lasă-te pe vine cam la cinci pași de un copac.
    - Pune un pupic în palma copilului. „Du-i-l copacului!”
    - Lasă-l să fugă și să-l lipească de trunchi.
    - Deschide larg brațele pentru drumul de întoarcere.
    - Întreabă dacă a trimis și copacul ceva, apoi alegeți altă adresă.
  tip: Uită-te întâi după rădăcini, fiindcă un copil grăbit n-o face niciodată.
  easier: Mergeți împreună, iar la întoarcere aleargă cu puțin înainte.
  harder: Încarcă ambele mâini, pentru doi copaci dintr-un drum.
- id: 20421
  source: '867ecc99'
  title: Hopa sus din cutie
  why: Ghemuitul adânc și întinsul rapid pregătesc săritura, cu mult înainte ca tălpile să se desprindă.
  steps:
    - Stați pe vine, față în față, cu mâinile pe cap în chip de capac.
    - 'Șoptește: „Stăm în cutiuță, cât o furnicuță.”'
    - Săltați puțin pe călcâie, cât se strânge arcul.
    - Țâșniți cu brațele sus. „Hopa sus!”
    - Bălăbăniți-vă pe arcuri, apoi apăsați iar capacele.
  tip: Va crede că sare. Dă-i dreptate.
  easier: Lăsați-vă doar pe jumătate, cu mâinile copilului pe genunchii tăi.
  harder: Țâșniți până pe vârfuri și rămâneți așa o clipă.
- id: 20422
  source: '014543ea'
  title: Hei-rup!
  why: Ca să ridici o minge deasupra capului și să rămâi apoi în picioare, lucrează tot corpul.
  steps:
    - Stai pe iarbă, de-a curmezișul în fața copilului, cu genunchii ridicați ca un zid.
    - Dă-i o minge mare și foarte ușoară.
    - Icnește „Heeei…” când o ridică deasupra capului și „rup!” când aruncă.
    - Dacă trece de genunchii tăi, urmărește-o cu privirea de parcă ar zbura peste mări și țări.
    - 'Dacă îi lovește, zidul se dărâmă: oricum ar fi, câștigă.'
  tip: La început, mingea îi cade adesea în spate. Spune „rup!” puțin mai târziu și o va ține mai mult.
  easier: Întinde picioarele pe iarbă.
  harder: Ține un braț deasupra genunchilor, ca să înalți zidul.
- id: 20423
  source: '83f06c50'
  title: Călare pe buștean
  why: Aplecatul mult într-o parte și revenirea pun la treabă burta și mijlocul.
  steps:
    - Stai pe jos, cu copilul călare pe coapsa ta, așa încât să ajungă cu tălpile la podea. Ține-l cu o mână de mijloc.
    - Spune-i că plutește pe râu și leagănă puțin piciorul.
    - Mâna ta liberă trece înot, jos, într-o parte. „Un pește!”
    - Lasă-l să se aplece, să-l prindă și să se ridice cu el.
    - Zbate-te, scapă în apă, apoi schimbă mâinile și ieși în partea cealaltă.
  tip: Ține-l cât mai de jos. Cu cât mâna ta e mai sus, cu atât are mai puțin de lucru la echilibru.
  easier: Râul rămâne liniștit, iar peștele, la nivelul genunchiului.
  harder: Peștele apare puțin mai în spate.
- id: 20425
  source: 'bec9dee7'
  title: Întinde și… pac!
  why: Ambele mâini trebuie să țină strâns, apoi să se desfacă în aceeași clipă.
  steps:
    - Așază copilul aproape, între picioarele tale, cu fața la tine, și ține la burtă vârful unei șosete elastice.
    - Dă-i celălalt capăt, să-l strângă în ambii pumni. Cu brațul liber, cuprinde-l pe la spate.
    - 'Cât trage, spune: „Luuungă, luuungă, luuungă.”'
    - Strigă „Dă-i drumul!” Când șoseta sare la tine, chiuie de mirare.
    - Întinde-i iar capătul și roagă-l fierbinte să nu mai facă asta.
  tip: Nu da niciodată drumul capătului tău, ca șoseta să sară numai spre tine.
  easier: Copilul doar ține, iar tu te lași pe spate până îi alunecă dintre degete.
  harder: Cere o întindere mică, cu un „pac” mic, apoi una uriașă.
- id: 20426
  source: 'ecf67788'
  title: Bate talpa!
  why: Ridicatul piciorului spre o țintă cere același echilibru ca băgatul lui în pantaloni.
  steps:
    - Îngenunchează în fața copilului desculț și lasă-l să se țină de umărul tău.
    - Ține palma puțin deasupra podelei. „Bate palma cu piciorul!”
    - Când o atinge cu talpa, suflă în ea de parcă te-ar ustura.
    - Întinde-o și celuilalt picior.
    - Mut-o puțin într-o parte, puțin mai sus, apoi foarte jos.
  tip: Înălțimea gleznei e de ajuns. Mai sus de genunchi, se va lăsa prea mult pe spate.
  easier: Jucați-vă cu copilul așezat pe jos.
  harder: Să încerce o atingere rapidă fără să se țină.
- id: 20428
  source: '91e83d9c'
  title: Trecătoarea
  why: Când locul devine prea strâmt ca să meargă drept, copilul descoperă mersul într-o parte.
  steps:
    - Îngenunchează cu umărul spre perete, lăsând o cărare lată, și fă-i semn copilului să treacă.
    - Apropie-te puțin de perete înainte să se întoarcă.
    - Tot îngustează până trebuie să se răsucească și să pășească lateral.
    - Spune „Strâââmt!” cât se strecoară, lăsându-i mereu loc să se miște.
    - Când iese, fă „poc” din obraz.
  tip: 'Dacă tot încearcă să treacă de-a dreptul, sugerează-i: „Cu burta la perete!”'
  easier: Oprește-te la lățimea umerilor săi.
  harder: Așază-te cu picioarele de-a lungul peretelui, pentru o trecătoare mult mai lungă.
- id: 20429
  source: '1dd07484'
  title: La drum lung
  why: Ca să țină roțile pe linie, copilul merge de-a bușilea, stă pe vine și se întinde, fără pauză.
  steps:
    - Lipește cap la cap bucăți scurte de bandă pe podea, apoi pe perete, până unde ajunge copilul.
    - Pune o mașinuță la start și lasă-l s-o împingă.
    - 'La perete, spune: „Doar n-o să urce pe acolo!”'
    - Fă motorul să se opintească în timp ce copilul se ridică odată cu mașina.
    - Coborâți în viteză, iar la sfârșit dezlipiți drumul împreună. Tu strângi fiecare bucată.
  tip: Lipește întâi banda de haine și va fi mai blândă cu zugrăveala.
  easier: Fă tot drumul pe podea.
  harder: Adaugă o curbă strânsă și un drum lateral pe perete.
- id: 20430
  source: '85a3b7f1'
  title: Batem spuma
  why: Amestecatul încet nu face nimic, deci copilul află cât de iute poate merge încheietura.
  steps:
    - Ia puțină apă din cadă într-un castron, adaugă un strop din săpunul delicat cu care îl speli de obicei și pune restul unde copilul nu ajunge.
    - Ține castronul jos, în fața copilului așezat, și dă-i telul.
    - Arată-i o mișcare iute, stânga-dreapta. „Fâș-fâș-fâș!”
    - Uită-te înăuntru la fiecare pauză. „Trei bule. Acum, o mulțime!”
    - Pune-i spuma pe genunchi, lasă-l s-o dea jos cu stropi și faceți alta.
  tip: Spune-i zăpadă sau nor. Dacă îi spui frișcă, va vrea să guste.
  easier: Lasă-l să bată apa din castron cu degetele.
  harder: Să țină marginea cu o mână și să bată cu cealaltă.
- id: 20431
  source: 'd9846099'
  title: Hoțul de cozi
  why: Ca să înhați ceva din mers, trebuie să alergi și să te întinzi în același timp.
  steps:
    - Prinde-ți la spate, în betelie, colțul unui prosop de bucătărie.
    - Defilează printr-o cameră fără obstacole, lăudându-te cu coada ta frumoasă.
    - Când copilul pornește după ea, ia-o la trap, în curbe largi.
    - După ce ți-o fură, laudă-te mai departe, apoi pipăie la spate și tresari.
    - Roagă-l frumos să ți-o dea înapoi și pune-ți coadă din nou.
  tip: 'Nu te opri brusc: hoțul e chiar în spatele genunchilor tăi.'
  easier: Mergi în patru labe.
  harder: Învârte-te încet pe loc, ca să alerge în jurul tău.
- id: 20433
  source: 'e5c97586'
  title: Vaporașe pe podea
  why: Să înfigi călcâiele și să te tragi după ele e un fel cu totul nou de a străbate camera.
  steps:
    - Stai pe o podea netedă și arată-i cum înaintezi pe fund, îndoind genunchii și pufăind ca un vaporaș.
    - 'Du-te puțin mai încolo și desfă picioarele: acolo e portul.'
    - Cheamă copilul cu sirena.
    - Când acostează, închide portul în jurul său și legănați-vă.
    - Lasă-l să se împingă înapoi și să iasă iar în larg.
  tip: Pantalonii lungi alunecă, iar călcâiele goale prind bine.
  easier: Mâinile pot împinge în podea, ca niște vâsle.
  harder: Mută portul într-o parte, ca vaporașul să aibă de cotit.
- id: 20434
  source: 'c8b6855c'
  title: Șervețelul din cer
  why: Un șervețel cade destul de încet ca mâinile unui copil mic să ajungă la timp.
  steps:
    - Desfă un șervețel și ține-l sus, puțin în fața copilului.
    - Spune „Pregătește mâinile!” și așteaptă să le întindă pe amândouă.
    - Dă-i drumul, cântând o notă care coboară odată cu el.
    - 'Se pune oricum l-ar prinde: între palme, în pumn sau în brațe.'
    - Netezește-l și dă-i drumul din nou.
  tip: Desparte straturile. Unul singur cade de două ori mai încet.
  easier: Dă-i drumul chiar de deasupra brațelor.
  harder: Dă-i drumul la un pas distanță, ca să-i iasă în întâmpinare.
