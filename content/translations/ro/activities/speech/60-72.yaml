- id: 30801
  source: 'ee35d74e'
  title: Zece degete, zece întrebări
  why: Când ai doar zece întrebări, fiecare trebuie să pornească de la ce știi deja.
  steps:
    - Gândește-te la un animal sau la o mâncare, spune doar dacă e animal sau mâncare și ridică zece degete.
    - Îndoaie câte unul la fiecare întrebare la care se poate răspunde cu da sau nu.
    - La cinci, oprește-te și pune copilul să spună ce știe până acum.
    - Dacă se termină degetele, împrumută-i unul de la picior și un indiciu.
    - Când e rândul tău, gândește cu voce tare. „Nu zboară, deci n-are rost să întreb dacă e bufniță.”
  tip: Începătorii își irosesc întrebările ghicind la întâmplare. Dă-i un deget înapoi pentru orice întrebare care elimină multe variante deodată.
  easier: Alegeți dintre lucrurile pe care le vedeți.
  harder: Poate fi orice pe lume.
- id: 30802
  source: '318edc05'
  title: Din fericire, din păcate
  why: Fiecare replică trebuie să răspundă celei dinainte, așa că povestea capătă vrând-nevrând un fir.
  steps:
    - Începe cu o veste proastă. „Din păcate, autobuzul nostru era plin cu budincă.”
    - Copilul salvează situația cu o replică ce începe cu „Din fericire”.
    - Strică-i salvarea. „Din păcate, lingurile erau de hârtie.”
    - Continuați lupta, apoi schimbați rolurile, ca să facă și el necazuri.
    - Stabiliți că ultimul cuvânt îl are mereu „Din fericire”.
  tip: Îngăduie magia o singură dată pe poveste, altfel va fi răspunsul la toate.
  easier: Rămâi la necazuri obișnuite, ca ploaia sau un pantof pierdut.
  harder: Fiecare salvare trebuie să folosească ceva deja pomenit.
- id: 30803
  source: '239fbd4f'
  title: Spune fără să spui
  why: Când cuvântul la îndemână e încuiat, copilul trebuie să găsească un ocol.
  steps:
    - Copilul alege ceva dintr-o carte, fără să-ți arate.
    - Trebuie să te facă să spui ce e, fără să-l numească, fără sunete și fără mâini.
    - Ghicește cinstit din ce auzi, ca să-și dea seama ce mai lipsește.
    - Încearcă și tu, iar el să claxoneze dacă îți scapă un cuvânt interzis.
    - Vedeți câte reușiți împreună până la ultima pagină.
  tip: Jucați în aceeași echipă. Dacă pierde când ghicești, va da dinadins indicii proaste.
  easier: Îngăduie mâinile.
  harder: Interzice și culorile sau îngăduie doar cinci cuvinte la fiecare poză.
- id: 30804
  source: '20fc97e7'
  title: Varianta lupului
  why: Întâmplările rămân aceleași, dar copilul le povestește așa cum le-a văzut altcineva.
  steps:
    - Alegeți o poveste știută, cu un personaj rău, și amintiți-vă pe scurt cum e.
    - Primește copilul în rolul acelui personaj. „S-au spus lucruri grele despre dumneavoastră. Ce s-a întâmplat de fapt?”
    - Ascultă-l până la capăt, cu înțelegere.
    - Adu pe rând faptele stânjenitoare. „Și atunci de ce a căzut căsuța?”
    - Dă verdictul și întreabă dacă are un mesaj pentru ceilalți din poveste.
  tip: Unii copii preferă să fie răi de-a binelea decât neînțeleși. Și o mărturisire mândră e o repovestire.
  easier: Fii tu lupul, iar copilul să spună ce treci sub tăcere.
  harder: Cheamă apoi un martor, de pildă omul care a vândut cărămizile.
- id: 30805
  source: '45f55c9e'
  title: Un cuvânt, două înțelesuri
  why: Descoperirea că un cuvânt poate însemna două lucruri e cheia a jumătate din glumele pe care le va auzi copilul.
  steps:
    - Stați spate în spate și strigă un cuvânt cu două înțelesuri, de pildă „broască”.
    - Numărați până la trei, întoarceți-vă și mimați-l deodată.
    - Dacă ați făcut lucruri diferite, copilul le explică pe amândouă. Dacă ați făcut la fel, căutați împreună celălalt înțeles.
    - Continuați cu „coadă”, „somn”, „toc”, „corn” și „ochi”.
    - Încercați să puneți ambele înțelesuri în aceeași propoziție. „Broasca a băgat cheia în broască.”
  tip: Și cuvintele care doar sună la fel, ca „ceai” și „ce-ai”, se pun foarte bine după ureche.
  easier: Mimează tu ambele înțelesuri și lasă-l să găsească cuvântul.
  harder: Să tragă cu urechea toată ziua după unul nou, cu care să te încurce.
- id: 30806
  source: '97aef3dc'
  title: Marea dezbatere a lingurii
  why: Copilul învață să contrazică politicos, pe un subiect fără nicio însemnătate.
  steps:
    - Anunță că lumea poate păstra lingurile sau furculițele, dar nu pe amândouă. Lasă copilul să aleagă o tabără.
    - Dați pe rând câte un motiv.
    - Înainte să răspundă, fiecare repetă argumentul celuilalt. „Zici că furculița poate înțepa mazărea, dar…”
    - După trei runde, strigă „Schimbăm!” și treceți în tabăra opusă.
    - La sfârșit, fiecare spune care a fost cel mai bun argument al celuilalt.
  tip: Arată din când în când că te-a convins un argument bun. Așa vede că părerile se pot schimba.
  easier: Adunați împreună motive pentru ambele tabere.
  harder: Treceți la cadă contra duș sau la vară contra iarnă.
- id: 30807
  source: '5da725a5'
  title: Am răspunsul, caut întrebarea
  why: Într-un concurs pe dos, copilul construiește întrebări care să se potrivească.
  steps:
    - Explică-i că ai pierdut toate întrebările și ți-au rămas doar răspunsurile.
    - 'Citește unul din palmă. „Răspunsul este: o banană.”'
    - Copilul găsește o întrebare potrivită. Să ți-o pună întreagă, iar tu sună din clopoțel când răspunzi.
    - Încercați „sub pat”, „șapte” și „pentru că ploua”.
    - Primește și tu câteva răspunsuri și găsește cea mai neașteptată întrebare.
  tip: Dacă dă un indiciu, ca „e galbenă”, ajută-l să înceapă cu „Ce este…”
  easier: Folosește nume de oameni și de animale pe care le știe.
  harder: Găsiți trei întrebări cu totul diferite pentru același răspuns.
- id: 30808
  source: '70cf8757'
  title: Mâini de împrumut
  why: Unul are vocea, celălalt mâinile, așa că vorbele și gesturile trebuie potrivite.
  steps:
    - Așază copilul pe jos, cu mâinile la spate. Îngenunchează în spatele său și scoate-ți brațele pe sub ale sale.
    - Cere-i să povestească o ieșire. Mâinile tale salută, arată și îl scarpină în cap, după cum vorbește.
    - Lasă mâinile să aibă și ele o idee, de pildă să arate ceva uriaș. Vorbitorul trebuie s-o prindă în poveste.
    - 'Faceți schimb: copilul își scoate mâinile pe lângă tine.'
    - Dă-le mult de lucru. „Am bătut de trei ori. M-am rugat. Apoi am văzut un crab mic, mic de tot.”
  tip: Dacă nu te poate cuprinde, lasă-l să gesticuleze din poala ta.
  easier: Începeți cu replici scurte, ca „Bună”, „Stop!” și „Habar n-am”.
  harder: Mâinile conduc tot timpul, iar vorbitorul explică fiecare mișcare.
- id: 30810
  source: 'd1c84108'
  title: Omul mare, la tablă!
  why: Ca să pui întrebările, trebuie să asculți mai atent decât ca să răspunzi, și e mult mai distractiv.
  steps:
    - Înainte să citești, laudă-te că nu uiți niciodată nimic dintr-o poveste.
    - La sfârșit, dă-i cartea, ca el să vadă paginile, iar tu nu.
    - Răspunde la cinci întrebări. Pe unele nimerește-le, la altele greșește cu convingere.
    - La fiecare greșeală, cere răspunsul corect, cu dovadă.
    - Cere să recâștigi un punct punându-i examinatorului o întrebare cu „de ce”.
  tip: Nu va trebui să te prefaci când te întreabă câte buline avea buburuza.
  easier: Opriți-vă pentru o întrebare după fiecare pagină.
  harder: Întrebările să fie despre lucruri care nu se văd în poze.
- id: 30812
  source: 'd7c7526f'
  title: Două capete, un singur glas
  why: Spunând fiecare al doilea cuvânt, copilul simte ce fel de cuvânt trebuie să urmeze.
  steps:
    - Stați cu capetele lipite. Sunteți acum o singură făptură foarte înțeleaptă, care spune pe rând câte un cuvânt cu fiecare gură.
    - Încălziți-vă cu ceva ușor, ca „Pe… mine… mă… cheamă…”
    - Găsiți o întrebare mare, de pildă de ce au pisicile mustăți.
    - Răspundeți cu câte un cuvânt, fără să-i suflați celuilalt cap.
    - Când propoziția pare gata, încrucișați brațele și dați din cap.
  tip: Ia tu cuvintele plicticoase, ca „de” și „la”, și lasă-i-le pe cele gustoase.
  easier: Spune mai multe cuvinte când e rândul tău, iar el să adauge unul.
  harder: Dați așa o rețetă întreagă sau explicați un drum.
- id: 30813
  source: '0b248562'
  title: Cazul pernei mutate
  why: Un detectiv ascultă fiecare răspuns și scoate din el întrebarea următoare.
  steps:
    - Lasă o pernă în mijlocul camerei, înșiră trei jucării de pluș și alege în gând făptașul.
    - Copilul le interoghează pe rând, iar tu le faci vocile.
    - Nevinovații dau câte o frântură. „Dormeam, dar m-a trezit ceva. Un fel de țopăit.”
    - Vinovatul știe prea multe. „Nici n-am atins-o. Oricum, era foarte grea.”
    - Detectivul numește suspectul și spune de ce. Jucăria mărturisește și se explică.
  tip: Dă un indiciu doar la o întrebare în plus, ca „Ce te-a trezit?”
  easier: Folosește doi suspecți, dintre care unul minte foarte prost.
  harder: Copilul face vocile și ține minte trei declarații, iar tu anchetezi.
- id: 30815
  source: '625f88e7'
  title: Care e diferența?
  why: Ca să salveze un cuvânt de la gunoi, copilul trebuie să spună ce face el și nu poate face vecinul lui.
  steps:
    - Anunță că sunt prea multe cuvinte și că faci curățenie.
    - Ține câte unul în fiecare mână. „Geacă și pulover. Tot aia. Arunc unul.”
    - Lasă copilul să-ți explice diferența.
    - Respinge prima încercare dacă li se potrivește amândurora. „Ține de cald? Și ăsta ține.”
    - Când te-a convins, pune cuvântul la loc și treci la „cizmă” și „pantof” sau la „deal” și „munte”.
  tip: Dacă un cuvânt chiar ajunge la gunoi, descurcați-vă fără el tot drumul. Îl va vrea curând înapoi.
  easier: Alege perechi pe care le puteți vedea și compara.
  harder: Încearcă „a sări” și „a țopăi” sau „a împrumuta” și „a lua”.
- id: 30816
  source: '00cb30a8'
  title: Adu corabia în port
  why: O îndrumare are nevoie de „încotro” și de „cât”, iar linia de pe foaie arată când lipsește una.
  steps:
    - Desenați împreună un port într-un colț al foii și câteva insule în drum.
    - Pune creionul cerat în colțul opus. E o corabie în ceață deasă, așa că tu te uiți în tavan.
    - Copilul te îndrumă. Plutește încet în ultima direcție primită.
    - Dacă anunță o ciocnire, întreabă de ce anume ai dat și cum ieși de acolo.
    - Priviți drumul făcut, apoi dă-i corabia.
  tip: Dacă încurcă stânga cu dreapta, desenați ca repere un soare pe o margine și o lună pe cealaltă.
  easier: Faceți o singură insulă.
  harder: Luați câte un pasager de pe fiecare insulă.
- id: 30817
  source: '363c58d0'
  title: Dacă, atunci, atunci
  why: Fiecare frază pornește din coada celei dinainte, iar o întâmplare mică ajunge foarte departe.
  steps:
    - 'Stând lângă cadă, gândește cu voce tare: „Dacă ar ieși o balenă din scurgere, apa ar da pe afară.”'
    - Copilul începe cu sfârșitul tău. „Dacă apa ar da pe afară, atunci…”
    - Continuați pe rând, numărând verigile pe degetele ude.
    - La zece, uniți capetele. „Deci, dacă ar ieși o balenă din scurgere, bunica ar ajunge regină.”
    - Vedeți dacă puteți reface drumul.
  tip: 'Când lanțul se oprește, întreabă: „Cine ar observa?” Un personaj nou îl urnește mereu.'
  easier: Spune tu jumătatea cu „dacă”.
  harder: Încercați să aduceți lanțul înapoi la cadă.
- id: 30818
  source: '30a9ae5f'
  title: Trei feluri de a cere
  why: Rugămintea rămâne aceeași, dar cuvintele se schimbă după cine ascultă.
  steps:
    - Așază-te cu o minge în brațe. Copilul a șutat-o peste gard și trebuie s-o ceară înapoi.
    - Fii întâi un bebeluș, care înțelege doar propoziții foarte scurte și prietenoase.
    - Apoi fii o împărăteasă, care aude numai vorbe nespus de alese.
    - Apoi un iepure fricos sau un uriaș cu urechile tare sus.
    - Dă mingea de cum îți place rugămintea și lasă copilul să fie următorul vecin.
  tip: Când ceri tu, vorbește-i împărătesei ca unui bebeluș și lasă-l să-ți explice greșeala.
  easier: Spune-i dinainte ce îi place fiecărui vecin.
  harder: Nu spune cine ești, ca să-și dea seama după salut.
- id: 30820
  source: '3502cb2e'
  title: Tenis cu întrebări
  why: 'Răspunzi, apoi întrebi și tu: asta e lovitura care ține o conversație în joc.'
  steps:
    - Stați față în față, cu rachete invizibile, și servește o întrebare. „Pe ce e cel mai bine să te cațeri?”
    - Copilul oprește mingea răspunzând și o trimite înapoi cu o întrebare pe aceeași temă.
    - Întoarce-o la fel, numărând loviturile cu voce tare.
    - Dacă cineva răspunde, dar uită să întrebe, priviți cum se duce mingea și serviți din nou.
    - Încercați să vă bateți recordul.
  tip: Îngăduie „Dar tu?” o singură dată pe schimb. După aceea trebuie o întrebare nouă.
  easier: Îngăduie „Dar tu?” de fiecare dată.
  harder: Fiecare întrebare trebuie să conțină un cuvânt din ultimul răspuns.
- id: 30821
  source: 'b1b13d04'
  title: Vinde-mi șoseta asta
  why: Ca să convingi un cumpărător nehotărât, trebuie să afli la ce ține.
  steps:
    - Dă-i copilului de vânzare o șosetă fără pereche și treci pe lângă el fără chef de cumpărat.
    - Lasă-l să-ți spună ce are ea atât de minunat.
    - Ridică o problemă. „Dar e una singură, iar eu am două picioare.”
    - Lasă să-ți scape ceva despre tine, de pildă că ai un șarpe friguros, și vezi dacă se folosește de asta.
    - Tocmește-te, plătește în bătăi din palme și încearcă să i-o vinzi înapoi.
  tip: Zece secunde de reclamă făcută de tine la început îi arată cât tupeu are voie să aibă.
  easier: Cere trei lucruri bune despre ea și cumpăr-o pe loc.
  harder: Vino ca un pește, care n-are picioare deloc.
- id: 30824
  source: '0e1814b7'
  title: Prin geamul trenului
  why: Un mesaj întreg trebuie împărțit în bucăți pe care le pot arăta mâinile.
  steps:
    - Stați în părți opuse ale camerei, în două trenuri oprite în gară. Prin geamuri nu se aude nimic.
    - Mimează ceva urgent, bucată cu bucată, de pildă „Căciula ta… e mâncată… de o capră”.
    - Copilul își spune cu voce tare fiecare presupunere, iar tu aprobi din cap sau încerci altfel.
    - Când are toată propoziția, coboară geamul și confirm-o.
    - În gara următoare, are el ceva să-ți spună.
  tip: Dacă repetă același gest tot mai apăsat, fă o față nedumerită și semnul „arată-mi altfel”.
  easier: Trimite mesaje din două părți, ca „mi-e frig”.
  harder: Mimează o întrebare și primește răspunsul mimat până nu pleacă trenurile.
- id: 30825
  source: 'f914f3f1'
  title: Alo, un sfat, vă rog!
  why: Un sfat bun începe cu destule întrebări ca să afli care e de fapt necazul.
  steps:
    - Sună la linia de sfaturi a copilului ca un balaur. „Nu pot să adorm.”
    - Gândește-te la o cauză, de pildă că dormi pe o grămadă de coroane țepoase, dar n-o spune.
    - Dacă sfatul vine imediat, spune că ai încercat deja. „Nu vreți să mă întrebați nimic?”
    - Răspunde cu nevinovăție la întrebări, până îi dă de capăt.
    - Primește leacul și sună iar ca o vrăjitoare a cărei mătură merge doar înapoi.
  tip: Sună mai târziu să spui cum a mers. Sfătuitorilor le place să afle urmarea.
  easier: Explică toată problema și întreabă doar ce să faci.
  harder: Înainte de sfat, să-ți rezume problema, până spui că a înțeles-o bine.
- id: 30826
  source: 'fe3139c1'
  title: Cuvântul tocit
  why: Copilul aude cum prinde viață o poveste searbădă când înlocuiește un cuvânt obosit cu altele mai bune.
  steps:
    - 'Spune monoton: „Într-o zi frumoasă, un câine frumos a găsit un os frumos.” Cuvântul se aude tot mai slab, până se stinge tușind.'
    - Explică-i că a fost folosit prea mult și trebuie să se odihnească.
    - Ia-o de la capăt și oprește-te la fiecare gol, ca să pună copilul altceva.
    - Niciun înlocuitor nu se folosește de două ori, altfel se tocește și el.
    - Recită noua variantă cu simțire, apoi tociți „a mers” sau „a zis”.
  tip: Cuvântul nou nu trebuie să însemne același lucru. Un os dezgustător face povestea mai bună.
  easier: Dă-i două cuvinte la alegere pentru fiecare gol.
  harder: Lăsați cuvântul să se odihnească o masă întreagă și prindeți-vă când îl folosiți.
- id: 30827
  source: '8988168d'
  title: Ceva nu se leagă
  why: Fiecare propoziție sună bine luată singură, așa că trebuie să le țină minte pe cele dinainte ca să te prindă.
  steps:
    - Prezintă-te ca un mare explorator, care nu spune niciodată gogoși.
    - Povestește o aventură care se bate cap în cap. „Am pornit fără niciun însoțitor. Drumul a fost lung. La prânz, fratele meu a făcut de mâncare.”
    - Copilul strigă „Ia stai!” și explică ce două lucruri nu pot fi amândouă adevărate.
    - Bâlbâie-te, drege povestea și treci la următoarea gogoașă, poate uscându-te în ploaie.
    - Invită-l să spună și el o poveste în care ceva nu se leagă.
  tip: E voie și cu balauri, și cu zbor. Singura vină e să te contrazici.
  easier: Pune una lângă alta cele două părți care nu se potrivesc.
  harder: Pune-o pe prima chiar la început și pe a doua spre sfârșit.
- id: 30828
  source: '50913dec'
  title: Mistere în două rânduri
  why: Cea mai interesantă parte a acestor povești e cea pe care n-o spune nimeni.
  steps:
    - Spune un început și un sfârșit. „Mina a plecat cu două cizme. S-a întors într-un picior.”
    - Întreabă ce s-a întâmplat între timp.
    - Lasă copilul să te descoasă și răspunde după varianta din mintea ta, în care e un noroi adânc.
    - Când are o soluție, întreabă ce cuvinte l-au ajutat s-o găsească.
    - Încearcă alta. „Tata a lăsat cozonacul la răcit. Câinele n-a mai vrut cina.”
  tip: Dacă răspunsul său se potrivește cu ambele rânduri, e bun, chiar dacă nu e al tău.
  easier: Adaugă al treilea rând, care aproape dezvăluie totul.
  harder: Găsiți altă explicație, în care câinele e nevinovat.
- id: 30830
  source: 'cd8d4503'
  title: Duhul șugubăț
  why: Ca să închidă toate portițele, un copil de cinci ani face unele dintre cele mai lungi fraze ale sale.
  steps:
    - Pune copilul să-ți frece cotul și înalță-te ca un duh, oferindu-i o dorință.
    - Îndeplinește exact ce a spus, în cel mai nefolositor fel. „Un cățel? S-a făcut. E pe Lună.”
    - Lasă-l să-și pună dorința din nou, cu mai multă grijă.
    - Găsește altă portiță. Acum cățelul e aici, dar e cât un autobuz.
    - Când nu mai găsești niciuna, scrâșnește din dinți și îndeplinește-o cum trebuie.
  tip: Întorsăturile să fie caraghioase, niciodată triste, și cedează la a treia sau a patra încercare.
  easier: 'Întreabă: „Sigur? N-ai spus unde.”'
  harder: Pune-ți tu o dorință și lasă-l să găsească portițele.
- id: 30831
  source: '413fdd09'
  title: Jurnalul de acasă
  why: Un prezentator de știri spune întâi ce e mai important, apoi cine, unde și cum.
  steps:
    - Țineți o ședință scurtă și alegeți două știri de azi. O mănușă pierdută e de ajuns.
    - Ajută-l să o strângă pe fiecare într-un titlu.
    - Așază copilul la masă, cu câteva foi de răsfoit, și fredonează genericul.
    - Copilul spune titlurile, apoi fiecare știre pe larg, chemându-te ca martor la nevoie.
    - Încheiați cu prognoza de mâine, pentru vreme sau pentru micul dejun.
  tip: Dacă n-a văzut niciodată știrile, citește tu întâi una, foarte grav, despre rufe.
  easier: Prezintă alături de el și întreabă ce s-a întâmplat mai departe.
  harder: Șoptește-i o știre de ultimă oră, pe care s-o spună cu vorbele sale.
- id: 30832
  source: '6023644b'
  title: Supa e băutură?
  why: Cuvintele de zi cu zi au margini neclare, iar copilul hotărăște pe unde trec.
  steps:
    - Numește copilul judecător și pune întrebarea. Supa e o băutură?
    - Cere motivul hotărârii.
    - Adu un caz greu. „E mâncare fiindcă o iei cu lingura? Și dacă o pun în cană?”
    - Lasă judecătorul să schimbe regula de câte ori e nevoie, apoi bateți o dată din palme, ca să rămână definitivă.
    - Strigă cazul următor. Gluga e căciulă? Cada e o piscină foarte mică?
  tip: O tăcere lungă înseamnă că jocul merge. Mănâncă mai departe și lasă-l să se gândească.
  easier: Începe cu cazuri clare, de pildă dacă pisica e om.
  harder: Dă tu o regulă, iar el să găsească un caz care o încalcă.
- id: 30833
  source: '9d97149b'
  title: Atelierul de bancuri
  why: Ca să spui un banc, îți trebuie cuvintele exacte, o pauză și un ochi la ascultător.
  steps:
    - Spune un banc scurt. „Unde merg vacile duminica? La muuu-zeu.”
    - Desfaceți-l împreună și găsiți bucățica din care vine hazul.
    - Pune copilul să ți-l spună. Învață-l să aștepte „Nu știu” și să numere până la doi înainte de poantă.
    - Faceți unul nou după același tipar. Ce ascultă vacile? Muuu-zică. Dar unde merg în vacanță?
    - Prezintă-l pe comediant și fii un public minunat.
  tip: Bancurile făcute în casă, fără nicio noimă, sunt o etapă firească. A prins forma, iar poanta vine mai târziu.
  easier: Tu pui întrebarea, iar copilul spune poanta.
  harder: Porniți de la sunetul altui animal și căutați cuvinte în care se ascunde, ca „mac” în „macara”.
- id: 30835
  source: '1aecb84c'
  title: Un tremur de piftii
  why: Ca să dea nume unui grup întreg, copilul caută singurul cuvânt care îl cuprinde.
  steps:
    - Spune-i că multe oi fac o turmă, iar multe albine, un roi. Ce legătură o fi între „roi” și felul în care roiesc albinele?
    - Spune-i în taină că multe lucruri încă își așteaptă cuvântul. Tu crezi că ar trebui să se zică „un tremur de piftii”.
    - Găsiți un grup adevărat, de porumbei, cărucioare sau bebeluși, și întreabă ce fac toți sau cum se aud.
    - Încercați fiecare răspuns cu voce tare. „Un zăngănit de cărucioare? Un scârțâit de cărucioare?” Copilul alege și spune de ce.
    - La sfârșit, găsiți cuvântul pentru familia voastră.
  tip: Folosește-i mâine cuvântul cu toată seriozitatea și poate va ține ani de zile.
  easier: Faceți toate numele din sunete, ca „un măcănit de rațe”.
  harder: Spune doar cuvântul nou, de pildă „un gângurit”, iar el să ghicească grupul.
- id: 30836
  source: 'c0738f10'
  title: E liber aici?
  why: Fiind o vreme altcineva, copilul încearcă să înceapă, să poarte și să încheie o discuție.
  steps:
    - 'Hotărâți fiecare, în taină, cine sunteți: de pildă un pirat la pensie sau cineva care spală elefanți.'
    - Așezați-vă la capetele unei bănci și spuneți ceva despre vreme.
    - Faceți cunoștință prin întrebări obișnuite, politicoase. „Veniți de departe? Și e grea meseria asta?”
    - Continuați până descoperiți ceva ce aveți în comun.
    - Luați-vă rămas-bun cum se cuvine, ocoliți banca și întâlniți-vă ca alți doi oameni.
  tip: Mai lasă câte o tăcere. Dacă îi dai timp, o va umple el.
  easier: Copilul rămâne cine e și doar tu ești altcineva.
  harder: După aceea, ieșiți din rol și povestiți-vă ce om ciudat ați întâlnit.
- id: 30838
  source: 'e8c1034c'
  title: Prin casă, cu gândul
  why: Copilul urmează un drum, apoi descrie unul, printr-un loc aflat doar în mintea voastră.
  steps:
    - 'Când așteptați undeva, spune: „Suntem la ușa noastră. Intrăm.”'
    - Descrie un drum fără să numești camerele. „Trecem de cuier, intrăm pe a doua ușă și deschidem dulapul de jos.”
    - 'Întreabă: „Ce vedem?”'
    - Dacă ați ajuns în locuri diferite, întoarceți-vă și aflați unde v-ați despărțit.
    - Lasă copilul să te ducă la ceva și oprește-te când se termină îndrumările.
  tip: Două degete plimbate pe genunchi îl ajută să țină minte cotiturile.
  easier: Spune pe lângă ce treceți, de pildă frigiderul care zumzăie.
  harder: Ieșiți pe ușă și mergeți până undeva în cartier.
- id: 30840
  source: '551c69a5'
  title: Poveste moștenită
  why: O poveste de familie devine a copilului după ce a spus-o și el altcuiva.
  steps:
    - Spune-i o întâmplare scurtă și adevărată, auzită de la cineva sau din copilăria ta.
    - Lasă copilul să întrebe tot ce are de lămurit.
    - Ia povestea în căușul palmelor și dă-i-o. De acum o are în grijă.
    - Adu o jucărie de pluș care n-a auzit-o și ascultă cum i-o spune copilul, în felul său.
    - Jucăria pune o întrebare, iar tu lasă-l pe păstrător să răspundă.
  tip: Pune în poveste o replică rostită de cineva. E toarta de care o va duce.
  easier: Spune-o două-trei seri la rând înainte să i-o încredințezi.
  harder: Să culeagă o poveste de la o rudă sau de la un prieten și să ți-o aducă.
