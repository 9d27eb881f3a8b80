- id: 30301
  source: '77a4d84c'
  title: Un, doi și…
  needs: Stă bine în fund
  why: Începutul e atât de cunoscut, încât ultimul cuvânt aproape că se spune singur.
  steps:
    - Stai lângă copil și turează o mașinuță pe podea, înainte și înapoi.
    - Strigă „Un, doi și… hai!” și trimite-o prin cameră. Fă așa de trei ori.
    - A patra oară, spune „Un, doi și…” și ține mașina, care tremură de nerăbdare.
    - 'Dă-i drumul la orice sunet sau semn al copilului și strigați împreună: „Hai!”'
  tip: Cât aștepți, ține mașina lângă obraz, ca să se uite și la tine.
  easier: O privire spre tine ajunge ca să înceapă cursa.
  harder: Spune doar „Un…” și lasă-i restul.
- id: 30302
  source: '434b374f'
  title: E pentru tine
  needs: Ține lucruri în mână și înșiră silabe
  why: Un telefon în joacă are toată forma unei conversații, fără să fie nevoie de cuvinte adevărate.
  steps:
    - 'Fă un cub să sune, du-l la ureche și spune: „Alo? Da. Da. O clipă.”'
    - Dă-i-l copilului. „E pentru tine. E o rață.”
    - Du mâna la ureche și fii tu rața, măcănind scurt de câte ori copilul face o pauză.
    - Încheie cu un „Pa-pa!” clar și lasă mâna jos.
    - Oftează când sună iar, imediat.
  tip: Cei mici țin adesea telefonul pe undeva după ceafă. Se aude perfect și de acolo.
  easier: Ține-i tu cubul și spuneți-vă doar „alo”.
  harder: Lasă-l să răspundă și să aleagă când ți-l dă.
- id: 30303
  source: 'd83fb746'
  title: Cine stă în cutie?
  needs: Imită unele sunete
  why: Sunetele animalelor sunt adesea mai ușoare decât numele lor și sunt la fel de bune ca să le chemi.
  steps:
    - Pune două-trei animale de jucărie într-o cutie de pantofi și zgâlțâie-o ușor.
    - Fă un „bee” înfundat și tresari. „E cineva acolo!”
    - Strigă „bee” spre cutie și lasă să se ivească doar un bot.
    - Oița e prea rușinoasă ca să iasă până n-o cheamă și copilul. Atunci îi vine în galop în poală.
    - Ascultați cine mai stă în cutie.
  tip: Dacă deocamdată toate animalele fac „ham”, oaia iese oricum, cu „bee”-ul ei.
  easier: Folosește un singur animal, care tot fuge înapoi.
  harder: Lasă copilul să strige întâi și trimite animalul potrivit.
- id: 30304
  source: '87641aef'
  title: Taxi, încolo!
  needs: Se întinde sau arată spre lucruri
  why: Un deget mic ajunge să conducă ditamai omul mare.
  steps:
    - 'Stai în mijlocul camerei, cu copilul pe șold, și întreabă: „Unde mergem?”'
    - Rămâi pe loc, torcând ca un motor, până arată sau se apleacă.
    - Mergi drept acolo și anunță oprirea. „La cuier!”
    - Lasă-l să atingă lucrul, dacă nu e periculos; altfel, admirați-l de la distanță.
    - 'Întoarce-te spre cameră și întreabă: „Și acum?”'
  tip: Du-te o dată puțin pe lângă. A doua oară arată de obicei mult mai hotărât, adesea și cu un sunet.
  easier: Mergi încotro se uită.
  harder: 'Oprește între două lucruri și întreabă: „La ceas sau la cuier?”'
- id: 30305
  source: 'f5476e62'
  title: Drum bun, jucării!
  needs: Stă bine în fund
  why: Când îți dă fiecare jucărie și îi face cu mâna, sfârșitul băii devine o mică ceremonie.
  steps:
    - 'Îngenunchează la cel mult un braț de copilul așezat, întinde palma și spune: „Dă-mi rața, te rog.”'
    - Plimb-o o ultimă dată în jurul copilului, sunând ca un vapor.
    - Oprește-o pe margine. Nu poate pleca până nu-i face cineva cu mâna.
    - După ce a primit salutul, las-o unde nu se vede și cere-o pe următoarea.
    - Scoate copilul, trage dopul și faceți-i împreună „pa” apei.
  tip: Lasă jucăria preferată la urmă și luați-o cu voi la șters.
  easier: Strânge tu jucăriile, iar copilul doar face cu mâna.
  harder: Așteaptă și un „pa” pe lângă gest.
- id: 30306
  source: 'c0576223'
  title: Strigă-mă și sar
  needs: Spune silabe ca „mama” sau „tata”
  why: Numele tău se dovedește un cuvânt cu efect spectaculos.
  steps:
    - Îngenunchează în fața copilului și ofilește-te încet, zâmbind, până îți atârnă capul.
    - Strigă-te cu glas subțire, „Mama!” sau „Tata!”, și îndreaptă-te dintr-odată. „Eu sunt!”
    - Ofilește-te iar și trage cu un ochi la copil.
    - Sari cu brațele deschise la orice seamănă cu numele tău.
    - Ia-te după cum te strigă. O șoaptă te ridică încet, un strigăt te face să țâșnești.
  tip: Dacă vine să-ți ridice capul cu mâna, spune tu numele cât se ridică.
  easier: Sari la orice sunet.
  harder: Ofilește-te în celălalt capăt al camerei, ca să te strige tare.
- id: 30307
  source: 'a0613ab2'
  title: Nu, nu, ursulețule!
  why: E mai ușor să te obișnuiești cu „nu” când i se spune altcuiva.
  steps:
    - Adu un ursuleț lângă un pantof curat și apleacă-l să guste.
    - 'Clatină din cap și spune calm: „Nu, ursulețule. Pantoful e pentru picior.” Ursulețul încremenește.'
    - Lasă-l să fredoneze, să se uite în jur și să se furișeze înapoi.
    - Întoarce-te spre copil. Orice clătinat din cap, deget ridicat sau „nu!” oprește ursulețul pe loc.
    - Când renunță, în sfârșit, dă-i ursulețului puțină mâncare închipuită.
  tip: Spune „nu” cu vocea ta obișnuită și lasă maimuțărelile pe seama ursului, ca vorba să sune la fel și când contează.
  easier: Oprește-l tu, iar copilul privește.
  harder: Ursulețul are și idei bune, ca o îmbrățișare, care primesc un „da”.
- id: 30308
  source: 'e35db462'
  title: Capacul înțepenit
  needs: Îți dă lucruri
  why: Când cere ajutor, rezultatul vine repede și e tare distractiv.
  steps:
    - Lasă copilul să vadă cum sare un animal de jucărie într-o caserolă transparentă. Închide-o și dă-i-o.
    - Stai aproape, cu palmele deschise pe genunchi, cât încearcă.
    - 'Cum arată, icnește sau o împinge spre tine, spune: „Ajutor? Da, te ajut!”'
    - Trageți împreună de capac, cu opinteli, până sare, iar animalul țâșnește afară.
    - Năzdrăvanul sare imediat la loc.
  tip: Ajută-l de la prima privire spre tine, cu mult înainte ca nedumerirea să devină supărare.
  easier: 'Întinde mâna și întreabă: „Te ajut?”'
  harder: Ia caserola, apoi așteaptă să-ți arate sau să-ți spună ce să faci cu ea.
- id: 30309
  source: '604860de'
  title: Pantofule, unde ești?
  why: Copilul îți arată ce cuvinte știe doar întorcând capul.
  steps:
    - Înainte să ieșiți, pune-i pe jos pantofii, căciula și geaca, la distanță între ele.
    - 'Uită-te în tavan și strigă: „Pantofule! Unde ești, pantofule?”'
    - 'Cum se uită copilul la el, pantoful chițăie: „Aici sunt!”'
    - Adu-l țopăind, mulțumește-i copilului că l-a găsit și încalță-l.
    - Strigă-le și pe celelalte, până apar toate.
  tip: Lasă cinci secunde bune după nume. La vârsta asta durează până găsești stăpânul unui cuvânt.
  easier: Pune un singur lucru și mișcă-l puțin.
  harder: Lasă căciula în spatele său, ca să se întoarcă de tot.
- id: 30310
  source: 'b6f4bd87'
  title: Vino, vino, stop!
  needs: Străbate camera de-a bușilea sau în picioare
  why: Cu două semne clare din mână, copilul poate și să urmeze, și să dea îndrumări.
  steps:
    - Îngenunchează în celălalt capăt al camerei și cheamă-l cu tot brațul. „Vino, vino, vino!”
    - 'La jumătate, arată-i palma și cântă: „Și… stop!” Minunează-te de cea mai mică oprire.'
    - Cheamă-l mai departe, până în brațele tale.
    - Acum du-te înapoi și așteaptă în patru labe. Înaintează când dă din mână și pune frână când o ridică.
  tip: Cei mai mulți copii trec săptămâni întregi pe lângă „stop”. De obicei îl pricep întâi oprindu-te pe tine.
  easier: Folosește doar chemarea.
  harder: Adaugă o bătaie în podea, care înseamnă „stai jos”.
- id: 30311
  source: '7eab8318'
  title: Șșș… Trezirea!
  needs: Imită gesturi simple
  why: Un gest păstrează liniștea, un strigăt o strică, iar copilul e stăpân pe amândouă.
  steps:
    - Culcă pe jos o jucărie de pluș și fă-o să sforăie șuierat.
    - Pune degetul pe buze și faceți împreună un „șșș” lung.
    - 'Trage aer în piept, prinde-i privirea și strigă: „Trezirea!”'
    - Jucăria sare, bolborosește buimacă, cască și se prăvălește la loc.
    - La tura următoare, fă „șșș” și lasă copilul să aleagă momentul.
  tip: Degetul ajunge adesea pe nas sau în nas. Tot „șșș” înseamnă.
  easier: Jucăria se trezește la fel de bine la o atingere.
  harder: Jucăria rămâne trează până îi spune cineva „nani”.
- id: 30312
  source: '627c4972'
  title: Cât de mare ești?
  needs: Stă bine în fund, cu ambele mâini libere
  why: La întrebarea asta, copilul poate răspunde pe deplin cu brațele.
  steps:
    - 'Întreabă cântat: „Cât de mare ești?”'
    - 'Ridică-ți brațele și răspunde: „Atâââta!”'
    - Întreabă iar și așteaptă. Când ridică brațele, lasă-te pe spate ca să-l poți cuprinde cu privirea.
    - 'Acum întreabă: „Cât de mare e furnica?” Apropie două degete și chițăie: „Atâtica.”'
    - Întoarce-te la prima întrebare, pentru un final măreț.
  tip: După ce o știe bine, întrebarea îi ridică brațele și când îi scoți bluza.
  easier: Ține-ți palmele deasupra capului său, să se întindă la ele.
  harder: Întreabă de un autobuz, de o firimitură și de un elefant și lasă-l să răspundă înaintea ta.
- id: 30313
  source: 'a699a1b7'
  title: Discursul de după masă
  needs: Înșiră multe silabe la rând
  why: Turuind îndelung pe limba lor, cei mici exersează urcușurile și coborâșurile vorbirii adevărate.
  steps:
    - Când s-a terminat masa și are gura goală, ciocăne în tăviță și roagă-ți invitatul să spună câteva cuvinte.
    - Împreunează mâinile și ascultă-l cu toată atenția.
    - Ia-te după ton. Murmură „Așa e” la părțile serioase și chicotește la cele vesele.
    - Citează-i cea mai bună replică, sunet cu sunet, cu multă simțire.
    - Aplaudă la sfârșit și mai cere puțin.
  tip: Un orator care amuțește sub privirea ta poate porni iar dacă te apuci să ștergi tăvița.
  easier: Începe tu cu o frază pe limba sa.
  harder: Pune o întrebare din public și așteaptă răspunsul.
- id: 30314
  source: '75e5edef'
  title: Cioc, cioc, deschide!
  why: Copilul încearcă „deschide”, un cuvânt care îi va folosi toată ziua.
  steps:
    - Fă din mâini o căsuță și uită-te printre degetele mari. „Oooo!”
    - Întinde-o și îndeamnă copilul să bată la ușă.
    - Spune rar „Des-chi-de” și desfă mâinile. Zece degete neastâmpărate ies și îi urcă pe braț.
    - Închide iute căsuța. „Închis!”
    - După următorul ciocănit, începe doar „Des…” și lasă-i timp să încerce.
  tip: Primește și „chide”, și „de”, și mâinile depărtate, iar tu spune cuvântul întreg când se deschid ușile.
  easier: Deschide doar la ciocănit.
  harder: 'Oprește-te azi puțin la ușile și capacele adevărate: poate apare cuvântul.'
- id: 30316
  source: 'b3135f3b'
  title: Trimite-mi un pupic
  needs: Imită gesturi simple
  why: O bezea e un mesaj întreg, trimis de la distanță cu o mână și un „mua”.
  steps:
    - Stai la mică distanță de copil. Pupă-ți palma cu un „mmm-ua” zgomotos și trimite-i pupicul.
    - 'Atinge-ți obrazul și întreabă: „Și mie unul?”'
    - Când duce mâna cât de cât spre gură, urmărește pupicul prin aer și clatină-te când ajunge.
    - Cere unul pe genunchi și unul pe cot; fiecare tresare la rândul lui.
    - Cere un ultim pupic, ușor de tot, și păstrează-l sub obraz pentru la noapte.
  tip: La început, mâna rămâne adesea lipită de gură. Reacționează la „mmm” și va veni și aruncarea.
  easier: Ia tu pupicul din palma sa.
  harder: 'Spune-i cui să-l mai trimită: altcuiva sau unui lucru din cameră.'
- id: 30318
  source: 'c8cfb076'
  title: Ia uite pe geam!
  needs: Se întinde sau arată spre lucruri
  why: Arătatul înseamnă adesea „povestește-mi despre asta”, iar aici primește mereu răspuns.
  steps:
    - Ține copilul în poală lângă un geam închis, în autobuz sau la cafenea.
    - Priviți afară în tăcere, până arată ceva sau exclamă.
    - Spune „Ia uite!”, apoi dă lucrului un nume și un sunet. „Bicicleta. Țâr, țâr!”
    - Taci din nou, până te pornește arătând altceva.
    - Când mai trece o bicicletă, spune numele și lasă-i lui sunetul.
  tip: Apropie-ți capul de al său, să vezi încotro privește. Poate e tomberonul, nu mașina de pompieri.
  easier: Numește ce urmărește cu ochii.
  harder: Spune „Văd un câine” și lasă-l să-l găsească.
- id: 30319
  source: '182bcd78'
  title: Unde-o fi, unde-o fi?
  needs: Arată sau se întinde spre lucruri
  why: 'Tu întrebi din umeri, copilul răspunde cu degetul: o discuție întreagă din gesturi.'
  steps:
    - Sub ochii copilului, pune-ți o șosetă pe cap.
    - 'Ridică din umeri, desfă palmele și întreabă: „Unde e șoseta?”'
    - Caută sub picior. Ridică iar din umeri, și mai tare.
    - Când arată, urmărește-i atent degetul, înclină capul și las-o să cadă. „Uite-o!”
    - Pierde-o apoi pe umăr sau în guler.
  tip: Stai puțin mai departe decât ajunge, altfel o ia pur și simplu, fără să-ți spună.
  easier: Las-o să-ți atârne pe o sprânceană și ia râsul drept indiciu.
  harder: Ascunde-o de tot și vezi dacă te întreabă ridicând din umeri.
- id: 30320
  source: 'fe5517d0'
  title: Sus, jos, pleosc!
  needs: Stă bine în fund
  why: Cu două cuvinte scurte, copilul poate ridica o cârpă udă și o poate face să cadă.
  steps:
    - Stând chiar lângă cadă, apucă de mijloc un prosopel ud leoarcă.
    - Ridică-l în salturi deasupra picioarelor copilului, urcând și vocea. „Sus, sus, sus.”
    - Spune „Jos!” și lasă-l să cadă cu un pleosc.
    - Data viitoare, ține-l sus până spune sau arată „jos”.
    - Apoi lasă-l în apă până ți se spune „sus”.
  tip: Mulți copii folosesc unul dintre cuvinte pentru ambele direcții. Fă ce vrea să zică și rostește-l pe cel potrivit.
  easier: Spune tu „sus” și așteaptă doar când ai ajuns acolo.
  harder: Urcă o treaptă la fiecare „sus”, ca să aleagă cât de mare e pleoscul.
- id: 30321
  source: 'fcd7ddf7'
  title: Bună, copacule!
  why: Copacii și băncile nu grăbesc niciodată un salut și nu se holbează la cine îl dă.
  steps:
    - Mergi cu copilul prin parc, în brațe sau de mână, și oprește-te drept în fața unui copac.
    - 'Fă cu mâna și spune: „Bună, copacule!” Răspunde în locul lui, cu voce rară și scârțâită.'
    - Dacă se mișcă frunzele, arată-i că și copacul face cu mâna.
    - Luați-vă rămas-bun și mai faceți-i semn peste umăr.
    - Lasă copilul să aleagă pe cine mai salutați și dă-i coșului sau porții o voce proprie.
  tip: Un copil care amuțește când îl salută oamenii poate fi foarte sociabil cu un stâlp.
  easier: Vorbește tu, iar copilul face cu mâna.
  harder: Când ajungeți, nu spune nimic. Copacul vorbește doar dacă i se vorbește.
- id: 30322
  source: '4fc8f2ff'
  title: Soneria de pe burtă
  needs: Împunge cu un deget
  why: Când găsește partea corpului pe care o numești, răsplata e un sunet caraghios.
  steps:
    - 'La jumătatea îmbrăcatului, apasă-te pe burtă și spune: „Burta. Ding-dong!”'
    - 'Arată spre a sa și întreabă: „Suni și tu la burtică?” Sună în clipa în care o atinge.'
    - Pune încă o sonerie pe nas; asta claxonează.
    - Cere când una, când alta, fără o ordine anume.
    - După ce i-ai pus bluza, verificați dacă mai merge burtica. Acum se aude cam înfundat.
  tip: Dacă apasă altundeva, numește locul și fă un mic „clanc”. Nicio apăsare nu e degeaba.
  easier: Lasă-l să sune la ale tale, care se văd mai ușor.
  harder: Întreabă fără să arăți și pune sonerii și la genunchi, și la urechi.
- id: 30326
  source: '8ca90cb0'
  title: Aceeași poveste mică
  why: Trei propoziții despre ceva adevărat fac o poveste la care copilul te poate ajuta.
  steps:
    - Cuibăriți-vă și alege un moment de azi în care s-a auzit ceva.
    - Povestește-l foarte simplu. „Am ieșit afară. Am văzut o pisică. Pisica a făcut miau.”
    - Spune-l din nou, cu exact aceleași cuvinte.
    - A treia oară, rărește și oprește-te la „Pisica a făcut…”
    - 'Primește orice final îți dă și șoptește: „Chiar așa a fost.”'
  tip: O poveste care place poate rămâne toată săptămâna. Nu contează că pisica a fost luni.
  easier: Faceți sunetul împreună.
  harder: Întreabă „Și apoi?” și ascultă continuarea, în orice limbă ar veni.
