- id: 30501
  source: '17ae33f1'
  title: Ursulețul nu nimerește scaunul
  why: Un urs care nu știe să se așeze trebuie să audă „pe” și „sub” de foarte multe ori.
  steps:
    - Spune-i unui ursuleț să se așeze pe scaun. Își ia avânt și ajunge dedesubt, tare mulțumit.
    - 'Întreabă copilul: „E pe scaun? Unde e?”'
    - Dă-i dreptate. „Sub scaun! Nu, ursulețule, pe scaun!” Lasă-l să-i spună și el.
    - Ursul mai încearcă după scaun, apoi pe capul tău, până nimerește.
    - Dă-i ursul copilului și spune-i unde să-l pună.
  tip: Apasă pe cuvântul mic și treci ușor peste restul, fiindcă el e cel care se schimbă.
  easier: Rămâi la „pe” și „sub” și lasă copilul să-i arate.
  harder: Ursulețul nu vede gesturile și se mișcă doar la cuvinte.
- id: 30502
  source: '4b31645d'
  title: Cine e în poză?
  why: O poză din viața sa îi dă copilului de povestit ceva ce știe foarte bine.
  steps:
    - Ia o fotografie tipărită în care apare copilul și acoperă-l cu degetul mare.
    - Vorbiți despre cine și ce mai e acolo, apoi întreabă-te cine o fi ultima persoană.
    - Ridică degetul. „Cine e aici?” Bucură-te de „Eu!”
    - Ghicește greșit ce făcea și lasă-l să-ți spună.
    - Adaugă ceva ce nu se vede în poză, de pildă ce s-a întâmplat imediat după.
  tip: 'La doi ani, mulți copii își spun pe nume. Răspunde: „Da, ești tu, iar aici sunt eu.”'
  easier: Roagă-l să arate fiecare persoană pe care o numești.
  harder: Așezați-vă ca în poză și întreabă ce spunea fiecare.
- id: 30503
  source: '483c13bf'
  title: Eu! Eu! Eu!
  why: Copilul trebuie să asculte fiecare ofertă până la capăt, înainte să hotărască dacă o vrea.
  steps:
    - 'Scotocește într-un sac invizibil și strigă: „Cine vrea… o căpșună?”'
    - La „Eu!”, dă-i-o s-o înfulece.
    - Oferă un pisoi, apoi o coroană, tot mai repede.
    - 'Cu aceeași voce ispititoare, oferă o cizmă veche și urât mirositoare. Arată-i cum se strigă: „Eu nu!”'
    - Dă-i sacul și păcălește-te și tu.
  tip: Dacă cere cizma cu bucurie, dă-i-o cu brațul întins, ținându-te de nas. S-ar putea ca ăsta să devină tot jocul.
  easier: Arată prin mimică ce oferte sunt urâte.
  harder: Răspundeți mai lung, de pildă „O vreau eu” sau „Ia-o tu”.
- id: 30504
  source: 'edd44dc3'
  title: Calul, la dans!
  why: Când așteaptă doi artiști, copilul trebuie să spună și cine, și ce.
  steps:
    - Ține câte un animal de jucărie în fiecare mână; copilul conduce circul.
    - Arată-i cum merge. Spui „Calul dansează” și calul dansează. Spui „Porcul doarme” și porcul pică.
    - 'Așteaptă o comandă. Dacă auzi doar „sare”, ambele animale se uită în jur: „Cine? Eu?”'
    - 'Dacă auzi doar „porcul”, el iese în față și întreabă: „Ce să fac?”'
    - Când ai ambele cuvinte, spune-le împreună și dă un spectacol grozav.
  tip: Căzutul e aproape mereu numărul preferat, așa că propune-l când se termină ideile.
  easier: Începe cu un singur animal și două figuri la alegere.
  harder: Adăugați și locul, ca în „Porcul sare pe genunchi”.
- id: 30505
  source: '06442ea6'
  title: Am uitat să citesc
  why: Povestea de azi se face din tot ce îți poate spune copilul despre poze.
  steps:
    - Deschide o carte cunoscută, mijește ochii și recunoaște că ai uitat cum era.
    - Arată pe cineva de pe pagină. „Cine e aici?”
    - Repetă răspunsul cu cea mai solemnă voce de poveste. „A fost odată… un urs.”
    - Întreabă ce mai e acolo și pune și asta în poveste.
    - Închide cartea și mulțumește-i că ți-a citit.
  tip: Unii copii vor doar cuvintele adevărate. Lasă memoria să-ți revină și încearcă cu o carte mai puțin sfântă.
  easier: Uită un singur lucru pe fiecare pagină.
  harder: Întreabă ce face ursul și ce spune.
- id: 30506
  source: '2e7f41e9'
  title: Cursa pe pagină
  why: Să auzi un cuvânt și să-i găsești poza devine un sport, iar copilul pleacă favorit.
  steps:
    - Deschide cartea la o pagină plină. Puneți-vă fiecare arătătorul pe nas.
    - 'Strigă: „Cine ajunge mai repede la… rață!”'
    - Degetul tău rătăcește încet, în cercuri, iar al copilului se repede.
    - 'Aterizează peste el, gâfâind: „Iar m-ai întrecut!”'
    - Înapoi pe nas. După câteva curse, cine câștigă alege ținta.
  tip: Dacă nu găsește, du-ți degetul spre colțul bun și oprește-te cu puțin înainte.
  easier: Alege o pagină cu trei-patru lucruri.
  harder: Întreceți-vă până la „ceva de mâncat” sau „cineva care doarme”.
- id: 30507
  source: '1e31d629'
  title: Mic dejun pe muțește
  why: Pentru câteva minute, vorbesc doar capul, degetele și mângâiatul pe burtă.
  steps:
    - La masă, scoate-ți vocea din gură și pune-o în buzunar.
    - Arată spre mâncarea copilului și întreabă din sprâncene dacă e bună. Pentru a ta, mângâie-te pe burtă.
    - Mimează și altele, de pildă că ți-e sete sau că are ceva pe bărbie.
    - Răspunde la fiecare gest al său dând din cap, din umeri sau ridicând degetul mare.
    - Lasă-l să-ți scoată vocea din buzunar și spune ce crezi că v-ați zis.
  tip: Copilul poate vorbi tot timpul, ghicind cu voce tare ce vrei să spui. E un fel foarte bun de a juca.
  easier: Păstrează mormăitul, ca să te ajuți cu „mmm” și „î-î”.
  harder: Își pune și el vocea în buzunar și îți cere ceva.
- id: 30508
  source: '7c8357fb'
  title: Peștele poartă cizme?
  why: Copilul își închipuie ceva doar din cuvinte, apoi îți spune cum stau lucrurile de fapt.
  steps:
    - 'Întreabă, de parcă te-ar fi frământat toată ziua: „Peștele poartă cizme?”'
    - Miră-te de răspuns. „A! Atunci cine poartă?”
    - Încearcă și altele. Autobuzul face baie? Bebelușul conduce? Pasărea zboară?
    - Când răspunsul e „eu”, cere amănunte.
  tip: Un „da” spus cu un zâmbet șiret e o glumă, nu o greșeală. Întreabă unde și le pune peștele, dacă n-are picioare.
  easier: Întreabă despre sunete, de pildă dacă pisica face muu.
  harder: Începe cu „Oare vaca…” și lasă-l să termine întrebarea.
- id: 30509
  source: '089c0980'
  title: Salut uriaș, salut pitic
  why: Cuvintele care descriu se prind ușor când fiecare schimbă același salut.
  steps:
    - Din celălalt capăt al camerei, trimite un salut uriaș, cu ambele brațe și cu voce tunătoare.
    - Urmează un salut pitic, dintr-un vârf de deget.
    - Încearcă unul lent, unul tremurat și unul somnoros, numindu-le, iar copilul face la fel.
    - 'Întoarce-te cu spatele, apoi iar cu fața, și întreabă: „Acum cum să fie?”'
    - Fă cum poți orice îți cere, chiar și un salut albastru.
  tip: E de folos la despărțirile adevărate. Dacă alege felul de „pa”, are ceva de făcut.
  easier: Oferă doar uriaș sau pitic.
  harder: Salută fără să spui cum și lasă-l să-ți spună.
- id: 30512
  source: 'f219eaac'
  title: A fost odată… cineva ca tine
  why: Copilul își dă seama încet-încet despre cine e povestea, apoi te poate ajuta s-o spui.
  steps:
    - Începe cu „A fost odată cineva cu părul creț și pijama verde”, descriindu-ți copilul.
    - Povestește un lucru pe care l-a făcut azi acel cineva și întreabă-te cine o fi fost.
    - Când se recunoaște, minunează-te. „Tu? Atunci știi și ce a mâncat la prânz!”
    - Treci prin toată ziua, cerându-i eroului câte un amănunt.
    - La sfârșit, acel cineva stă întins chiar aici și i se face somn.
  tip: Dacă spune că la prânz a mâncat un dinozaur, pune-l în poveste. E povestea sa.
  easier: Spune-i numele de la început și lasă un singur loc de completat.
  harder: Cere o poveste despre cineva foarte înalt, care seamănă cu tine.
- id: 30513
  source: '61519196'
  title: Eu văd, tu vezi
  why: Privind în direcții opuse, fiecare are vești pe care celălalt nu le vede.
  steps:
    - Stați pe iarbă șold lângă șold, cu fața în părți opuse, cu brațul tău peste poala copilului.
    - 'Anunță: „Eu văd o poartă. Tu ce vezi?”'
    - Orice ar spune, întreabă „Chiar? Un câine?” și răsucește-te să verifici. „Așa e!”
    - Continuați pe rând până se termină priveliștea.
    - Rotiți-vă pe fund, după una nouă.
  tip: Începe mereu cu aceleași două cuvinte și curând le va împrumuta.
  easier: Ține-l în poală, să privească peste umărul tău.
  harder: Înainte să te uiți, întreabă ce culoare are sau ce face.
- id: 30514
  source: 'fe065341'
  title: Ce fac eu?
  why: Primele cuvinte sunt mai ales nume de lucruri. Jocul acesta cere cuvinte pentru acțiuni.
  steps:
    - 'Începe să te speli pe dinți fără periuță și strigă: „Ajutor, nu mă pot opri! Ce fac?”'
    - Continuă tot mai repede, până spune copilul.
    - Prăbușește-te de ușurare. „Mă spăl! Mă spălam pe dinți.”
    - Curând te trezești mâncând, conducând, înotând sau măturând.
    - Întreabă dacă nu cumva se ia și salvează-l și tu din ce începe să facă.
  tip: Dacă spune „dinți”, încetinește puțin și ajută-l cu restul. „Da, mă spă…”
  easier: Fă și sunetele și dă-i două răspunsuri la alegere.
  harder: Să spună și ce anume mănânci sau speli.
- id: 30516
  source: 'ea9c209c'
  title: Bună ziua, domnule Pumn!
  why: E distractiv să exersezi cum te prezinți când cel care întreabă e doar un pumn.
  steps:
    - Adu-ți pumnul agale la copil și pune-l să-și dreagă glasul. „Bună ziua. Eu sunt domnul Pumn. Tu cine ești?”
    - Primește orice răspuns și întinde degetul mare, să dați mâna.
    - Întreabă „Ce mai faci?” și ascultă. Când îi vine rândul, el e „cam noduros, mulțumesc”.
    - Își ia rămas-bun și pleacă de-a dura.
    - Adu celălalt pumn, sora lui cu glas pițigăiat, care vrea și ea să facă cunoștință.
  tip: Păstrează aceeași ordine a replicilor la toate rudele, ca să ți-o poată lua înainte.
  easier: Domnul Pumn îi ghicește numele, ca să fie de ajuns să dea din cap.
  harder: Trimite un văr timid, care tace până începe copilul.
- id: 30517
  source: '47318c4a'
  title: În reluare
  why: E mai ușor să povestești ce s-a întâmplat când corpul face totul încă o dată.
  steps:
    - Alege o mică întâmplare de azi, de pildă un câine care v-a lătrat. „Hai s-o mai facem o dată. Eu sunt câinele.”
    - Întreabă unde să stai și ce făcea copilul la început.
    - Așteaptă să-ți spună rolul. „Eu ce am făcut? Și tu ce ai zis?”
    - Jucați scena exact cum o povestește.
    - Schimbați rolurile și mai jucați o dată, iar copilul îți spune cum să faci ca el.
  tip: Alege un moment care i-a plăcut sau de care a pomenit deja. O lingură scăpată e destul de dramatică.
  easier: Tu povestești cât jucați, iar copilul spune cuvântul cel mai important.
  harder: Întreabă ce a fost chiar înainte și legați cele două scene.
- id: 30518
  source: 'd82666ba'
  title: Spune-i porumbelului
  why: O pasăre face pe rând lucruri clare, și fiecare încape în două cuvinte.
  steps:
    - Găsiți o pasăre pe care s-o priviți de la câțiva pași.
    - Spune ce face, chiar când face. „Porumbelul merge. Porumbelul ciugulește.”
    - Acum poruncește-i să facă ce face deja. „Mergi, porumbelule!” Laudă-te cu cât de bine te ascultă.
    - Îndeamnă copilul să dea comenzile.
    - Când porumbelul nu ascultă, întreabă ce a făcut în schimb.
  tip: Mai devreme sau mai târziu, „Zboară, porumbelule!” va merge și vei auzi despre asta zile întregi.
  easier: Strigați împreună doar acțiunea.
  harder: Spuneți-i unde să meargă, de pildă sub bancă sau în copac.
- id: 30519
  source: 'ad1eb1cd'
  title: Eu pot! Tu poți?
  why: Lauda vine cu o propoziție gata făcută, în care încape de fiecare dată alt sfârșit.
  steps:
    - 'Pune mâinile în șold și declară: „Eu pot să tropăi. Tu poți?”'
    - 'După ce ți-a dovedit, întreabă: „Tu ce poți să faci?”'
    - Dacă doar îți arată, studiază mișcarea și întreabă cum se cheamă. N-o poți încerca până n-are nume.
    - 'Încearcă, nu prea bine, și recunoaște: „Tu poți să te învârți. Eu nu pot!”'
    - Lăudați-vă pe rând de-a lungul pajiștii.
  tip: Numele inventate sunt binevenite. „Eu pot să țumpăi” e o propoziție perfect construită.
  easier: Îți răspunde de fiecare dată cu „Pot!”
  harder: Adăugați cum sau unde, ca în „Eu pot să fug la copac”.
- id: 30521
  source: 'fdb0ff6d'
  title: O mână, cealaltă, niciuna
  why: Cuvinte ca „cealaltă” și „amândouă” îi spun copilului cum să prindă următoarea cascadă.
  steps:
    - Îngenunchează la cel mult un braț de copilul așezat și ține un pahar cu apă din cadă puțin deasupra genunchilor săi.
    - Strigă „O mână!” și toarnă de cum o întinde.
    - Umple iar pentru „Cealaltă mână!”, apoi pentru „Amândouă!” Paharul tremură și așteaptă până le vede pe cele bune.
    - Strigă „Niciuna!” și toarnă-i pe genunchi cât mâinile stau ascunse.
    - Dă-i paharul și întinde ce îți cere.
  tip: După prima rundă, ține mâna liberă nemișcată, ca să se ia doar după cuvinte.
  easier: Folosește doar „una” și „amândouă” și arată-i când le spui.
  harder: Încearcă „Una de-a ta și una de-a mea”.
- id: 30522
  source: '0d72861b'
  title: Tu spui, eu desenez
  why: Fiecare cuvânt al copilului apare pe hârtie după o secundă.
  steps:
    - 'Desenează un cerc gol și spune: „Poftim. O pisică. Gata!”'
    - Pisica se plânge, cu gura închisă, că îi lipsește ceva.
    - Adaugă doar ce spune copilul. Dacă zice „ureche”, desenează una singură.
    - Înainte de fiecare parte, cere amănunte. „Coada lungă sau scurtă? Creață sau dreaptă?”
    - Când spune că e gata, priviți desenul și numiți tot ce a comandat.
  tip: Aici e un avantaj să desenezi prost. Fă-o repede, ca vorbele să curgă.
  easier: Atinge-ți nasul sau urechea, ca indiciu.
  harder: 'Întreabă ce îi mai trebuie pisicii: un pat, mâncare, un prieten.'
- id: 30523
  source: 'd21ac56f'
  title: Spune-le pantofilor unde mergem
  why: Două cuvinte ca „mergem parc” sunt o veste grozavă pentru un pantof care a stat toată noaptea în casă.
  steps:
    - Înainte să ieșiți, așezați-vă și șoptește-i unul sau două lucruri pe care le veți face.
    - Ridică un pantof al copilului. „Bietului pantof nu-i spune nimeni nimic. Ce o să facem?”
    - 'Lasă-l să vorbească în pantof. Dacă auzi „rațe”, spune mai departe: „Vedem rațele!”'
    - Pantoful se minunează, dansează de bucurie și îi sare în picior.
    - Celălalt pantof n-a auzit nimic și vrea și el o veste.
  tip: Pantofii se bucură la fel și când mergeți după lapte, ceea ce ajută la un drum plictisitor.
  easier: Dă-i două variante, de pildă „La magazin sau în parc?”
  harder: Când se descalță, roagă-l să le amintească pantofilor ce ați făcut.
- id: 30524
  source: 'ae701aa3'
  title: Buzunarul cu cuvinte
  why: Nu poți aduce un excavator acasă de la plimbare, dar îi poți aduce numele.
  steps:
    - Când copilul admiră ceva afară, spune numele lucrului în căușul palmei.
    - Să-l spună și el în palmă, să strângă pumnul și să-l îndese în buzunar sau în mânecă.
    - Adunați trei-patru. Clătinați-vă puțin sub cele grele.
    - 'La ușă, scoateți-le pe rând și întreabă: „Ăsta care e?”'
    - Hotărâți împreună unde va sta fiecare cuvânt în casă.
  tip: Dacă unul nu vrea să iasă, du-l la ureche și spune ce sunet face.
  easier: Luați un singur cuvânt și uitați-vă des la el pe drum.
  harder: Adunați-le câte două, de pildă „cățel murdar”.
- id: 30525
  source: 'df69600a'
  title: Spune tu mai departe
  why: Copilul se ia după începutul unei propoziții ca să afle cum se termină.
  steps:
    - 'Stați împreună și spune, tot mai rar: „Îmi pun pantofii în…”'
    - Înțepenește cu gura deschisă și un deget ridicat.
    - Rămâi așa până spune copilul un cuvânt, apoi pornește brusc. „Picioare! Mulțumesc.”
    - Oprește-te iar. „Noi dormim în… Dimineața îmi place să mănânc…”
  tip: Când cuvântul e caraghios, spune toată propoziția cu el și abia apoi miră-te.
  easier: Înțepenește arătând spre răspuns.
  harder: Oprește-te mai devreme, la „În parc, noi…”, ca să fie nevoie de mai multe cuvinte.
- id: 30528
  source: 'b0340884'
  title: Face muu și paște iarbă
  why: Copilul își face o imagine din ce spui și găsește numele potrivit.
  steps:
    - Priviți împreună trei animale de jucărie, apoi ascunde-le la spate.
    - 'Apucă unul și chinuie-te să-l ții acolo. Pentru iepure, spune: „Ăsta are urechi lungi. Țopăie.”'
    - Adaugă alte lucruri simple și lasă sunetul la urmă.
    - Cum își aude numele, animalul scapă și fuge la copil.
  tip: 'După un răspuns greșit, animalul acela strigă din spate: „Nu sunt eu, eu am coada creață!”'
  easier: Lasă animalele la vedere, să le poată arăta.
  harder: Lasă-l să ascundă unul și să-ți spună un singur lucru despre el.
- id: 30529
  source: '3714ac6d'
  title: Căpcăunul „Și”
  why: Un cuvânt mic și lacom îl ajută pe copil să facă cea mai lungă propoziție din viața sa.
  steps:
    - 'Fă din brațe o gură mare și mormăie: „Ce avem de mâncare?”'
    - Când copilul spune ceva, cască gura mai tare. „Pâine și…?”
    - Repetă lista de fiecare dată. „Pâine și mazăre și un autobuz și…?”
    - Când nu mai poți întinde brațele, închide-le cu un „hap”, în jurul copilului, dacă vrea o îmbrățișare.
    - 'Râgâie ușor și întreabă: „Și la desert?”'
  tip: Când înțelege că nu trebuie să fie mâncare, poate căuta idei prin cameră.
  easier: Căpcăunul se satură după două lucruri.
  harder: Gura se cască doar când spune copilul „și”.
- id: 30531
  source: '3e118ac2'
  title: Cine bate la poartă?
  why: Musafirul nu se vede, așa că doar întrebând poți afla ceva.
  steps:
    - Pune o pernă pe muchie, ca poartă de ogradă, cu câteva animale de jucărie de partea ta.
    - 'Bate în podea și suflă-i în șoaptă: „Cine e?”'
    - 'Răspunde ca animalul, apoi taci până întreabă copilul: „Ce vrei?”'
    - Cere ceva. Oaia vrea să tragă un pui de somn, iar porcul, să mănânce toate șosetele.
    - Copilul hotărăște dacă deschide poarta.
  tip: Musafirii refuzați se întorc cu vocea prost schimbată.
  easier: Un singur „Cine?” e de ajuns ca să intre.
  harder: Schimbați locurile, ca să vorbească el în locul animalelor.
- id: 30532
  source: '1b4fd7cb'
  title: Unde se duce duba?
  why: Când vă întrebați ce fac trecătorii, discuția trece dincolo de ce aveți în față.
  steps:
    - La cafenea sau în autobuz, stați lângă un geam închis, cu vedere la stradă.
    - 'Alege ceva în mișcare și gândește cu voce tare: „Oare unde se duce duba aceea?”'
    - Lasă o pauză lungă. Dacă nu vine nimic, propune magazinul sau casa bunicii ei.
    - Ia ideea copilului și mai adaugă puțin. „Acasă! La masă, cred. Ce mănâncă dubele?”
    - Urați-i drum bun și alegeți alt călător.
  tip: „Oare” aduce mai multe răspunsuri decât o întrebare directă, fiindcă nu se poate greși.
  easier: Hotărâți doar dacă fiecare merge repede sau încet.
  harder: Întreabă ce se va întâmpla când ajunge.
- id: 30533
  source: '4b4341a6'
  title: Și apoi? Și apoi?
  why: 'Copilul învață treaba ascultătorului: să facă povestea să curgă.'
  steps:
    - Începe cu ceva obișnuit. „Azi-dimineață am deschis frigiderul și n-o să-ți vină să crezi.”
    - 'Încrucișează brațele, de parcă abia te abții. Șoptește: „Zi: și apoi?”'
    - La fiecare întrebare, mai dă drumul unei propoziții. „Era un pinguin. Și ținea ceva.”
    - Oprește-te la fiecare moment palpitant, până te îndeamnă.
    - Spre sfârșit, întreabă tu „Și apoi?” și vezi încotro o ia.
  tip: Nu-ți trebuie un plan. În pauze ai timp să te gândești.
  easier: O bătaie pe genunchiul tău aduce propoziția următoare.
  harder: Lasă goluri care cer „cine?”, „ce?” sau „unde?”
- id: 30534
  source: '94cba117'
  title: Un mesaj pentru ușă
  why: Copilul duce în minte câteva cuvinte prin cameră și le spune cu voce tare.
  steps:
    - 'Așază-te de unde vezi toată camera și spune: „Du-te, te rog, și zi-i ușii: trezește-te!”'
    - Privește-l cum dă fuga și transmite.
    - 'Când se întoarce, întreabă: „Ce a zis?”'
    - 'Reacționează la răspuns și trimite alt mesaj. „Ia te uită! Zi-i peretelui: nu mai sforăi!”'
    - 'Încheie cu un mesaj pentru mesager. „Zi-i burticii tale: te iubesc.”'
  tip: Dacă mesajul se pierde pe drum, șoptește-l iar, ca și cum ar fi nou.
  easier: Trimite un singur cuvânt și fă tu vocea ușii.
  harder: Trimite o întrebare, de pildă ce ar vrea podeaua la cină.
- id: 30535
  source: '80c807b3'
  title: Întreabă cartea
  why: Orice poză numește copilul devine răspunsul, de obicei unul caraghios.
  steps:
    - Ciocăne într-o carte închisă, plină de poze. „Carte, ce să-mi pun azi pe cap?”
    - Lasă copilul s-o deschidă oriunde și să pună degetul pe ceva.
    - 'Întreabă: „Ce e acolo? Ce zice cartea?”'
    - Ia sfatul în serios. „Un tractor? Prea bine.” Clatină-te sub greutatea lui.
    - Închide cartea și întreab-o ce să mănânci la prânz sau cu ce să te speli în urechi.
  tip: Dacă nu știe cuvântul, șoptește-i-l, ca tot el să-l anunțe.
  easier: Folosește o carte cu un singur lucru cunoscut pe pagină.
  harder: Întreabă cum e, ca să primești un tractor mare sau unul plin de noroi.
- id: 30537
  source: 'f4248415'
  title: O șosetă, toate șosetele
  why: Cuvinte ca „una”, „încă una” și „toate” hotărăsc câte rufe cad peste tine.
  steps:
    - Întinde-te pe jos, lângă copil și o grămadă de șosete curate.
    - 'Cere cu delicatețe: „O șosetă pe burtă, te rog.”'
    - Mai cere una. Apoi nu cere niciuna și admiră nimicul primit.
    - 'Trage aer în piept și strigă: „Toate șosetele!” Pufnește sub potop.'
    - Schimbați locurile și urmează-i întocmai comenzile, lăsându-i șosetele pe picioare.
  tip: Dacă ceri una și le primești pe toate, spune „Astea sunt toate! Asta e una” și dă-i restul înapoi.
  easier: Ridică un deget pentru „una” și desfă brațele pentru „toate”.
  harder: Strecoară și „două”, „câteva” și „restul”.
- id: 30538
  source: '0266ea54'
  title: Ce a făcut ursulețul?
  why: Copilul vede ceva ce tu nu vezi și trebuie să găsească vorbele care să te convingă.
  steps:
    - Ține un ursuleț chiar în spatele umărului și explică-i copilului că doarme dus.
    - În timp ce vorbești, fă-l să se ridice și să danseze.
    - Când copilul țipă, întoarce-te. Ursulețul zace iar. „Ce e? Ce a făcut?”
    - Nu-l crede. „A dansat? Nu știe să danseze.” Între timp, ursul face cu mâna sau te mângâie pe păr.
    - După câteva relatări, întoarce-te la timp ca să-l prinzi și cere-i scuze martorului.
  tip: Fiecare năzbâtie să fie o acțiune mare și clară, pentru care are un cuvânt.
  easier: Roagă-l să-ți arate și spune tu cuvântul.
  harder: Ursulețul face două lucruri la rând.
- id: 30539
  source: '92feb23f'
  title: Nu orice șosetă
  why: Când toate sunt șosete, mai trebuie un cuvânt ca s-o primești pe cea bună.
  steps:
    - Înșiră-ți pe braț trei șosete foarte diferite, unde nu ajunge, și prezintă-le. „Dungată, lungă, pufoasă.”
    - Întreabă pe care o vrea azi.
    - La „aia”, plimbă cealaltă mână ca o macara și ia șoseta greșită.
    - 'Întreabă: „Nu cea lungă? Atunci care?” Macaraua merge drept la orice șosetă descrisă.'
    - Coboar-o bâzâind pe piciorul său.
  tip: La doi ani, culorile încă se încurcă adesea, așa că alege șosete care diferă altfel. S-ar putea să iasă perechi desperecheate.
  easier: 'Oferă una de-a ta și una de-a sa: mare sau mică.'
  harder: Pune două cu dungi.
- id: 30541
  source: '90fe818e'
  title: Ghicitul în palmă
  why: La acest subiect, singurul expert e copilul, așa că va trebui să-ți spună.
  steps:
    - Ia-i mâna, studiază-i palma și susține că acolo scrie tot ce îi place.
    - 'Anunță: „Dimineața îți place să mănânci… frunze.”'
    - 'Când neagă, șterge palma și întreabă: „Atunci ce îți place?”'
    - Uită-te din nou. „A, da, uite aici. Terci. Și mie îmi place terciul.”
    - Citește greșit animalul, jocul și omul preferat, apoi întinde-i palma ta.
  tip: Desenează cerculețe cât citești. Așa mai stă o tură și un copil neastâmpărat.
  easier: După răspunsul greșit, dă-i două variante probabile.
  harder: În cealaltă palmă, citește ce nu-i place.
