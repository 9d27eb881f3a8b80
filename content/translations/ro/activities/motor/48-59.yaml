- id: 20701
  source: '36b7d930'
  title: Hopa-Mitică
  why: Te poți legăna înapoi în șezut doar cât timp rămâi ghem.
  steps:
    - Pe un covor gros sau pe iarbă, cu loc liber în spate, copilul se așază cu genunchii în brațe și bărbia în piept.
    - Îngenunchează alături, cu o mână pregătită în spatele capului său. „La culcare, jucărie!”
    - Se leagănă pe spate până la omoplați, apoi revine imediat în șezut.
    - Miră-te, roag-o frumos, apoi cântă-i de leagăn. Jucăria se ridică de fiecare dată.
    - După cinci-șase legănări, vezi dacă se poate opri sus, cu tălpile ridicate.
  tip: Dacă se uită la burtă, spatele rămâne rotund, iar capul nu atinge podeaua.
  easier: Să se țină pe sub coapse și să arunce picioarele înainte ca să se ridice.
  harder: Să stea sus în echilibru și să-ți facă cu ambele mâini.
- id: 20702
  source: '331f6758'
  title: Cartoful fierbinte
  why: Prinsul și aruncatul încep să se lege într-o singură mișcare.
  steps:
    - Scoate o minge moale dintr-un cuptor închipuit, trecând-o din mână în mână și suflând. „Au! Frige!”
    - Arunc-o copilului de la doi pași; trebuie să scape de ea imediat.
    - Țineți-o în zbor, cu multe văicăreli.
    - După zece prinderi în total s-a răcit, iar cine o are se preface că mușcă zdravăn.
    - Puneți alt cartof la copt.
  tip: Graba strică aruncările, așa că aruncă încet, oricât te-ai agita din gură.
  easier: Stați jos, aproape, și dați-o din mână în mână.
  harder: Dacă pică, se încinge iar și numărați de la capăt.
- id: 20703
  source: '25767d9d'
  title: Scapi mingea, lași un genunchi
  why: După fiecare ratare prinzi din altă poziție, așa că scăpatul e jumătate din distracție.
  steps:
    - Aruncați-vă o minge mare, pe iarbă.
    - Cine o scapă se lasă într-un genunchi.
    - La încă o scăpare, în ambii genunchi, iar la următoarea se așază.
    - Fiecare prindere te ridică o treaptă.
    - Jocul se termină când sunteți iar în picioare în același timp.
  tip: Scapă tu vreo două la început, ca să cobori înaintea copilului. Aruncările proaste se repetă mereu.
  easier: O singură prindere îl ridică de tot.
  harder: După trei prinderi la rând, urmează una într-un picior.
- id: 20704
  source: 'de1e2ed7'
  title: Poșta cu timbru
  why: La pasa cu pământul, țintești într-un loc ca să ajungă mingea în altul.
  steps:
    - Desenează cu creta un timbru mare și pătrat, pe un teren tare, departe de mașini.
    - Stați de o parte și de alta, la doi pași de el.
    - Explică-i că pachetul trebuie să atingă timbrul ca să poată fi livrat.
    - Copilul împinge mingea de la piept, cu ambele mâini.
    - Prinde pachetul, scutură-l, ghicește ce e înăuntru și trimite altul înapoi.
  tip: Mingea care sare vine de jos, așa că s-o aștepte cu degetele în jos.
  easier: Mingea poate sări de două ori pe drum.
  harder: Desenează înăuntru un timbru mai mic, pentru livrare rapidă.
- id: 20705
  source: 'e1e3bd83'
  title: Prinde la marginea mesei
  why: Copilul ghicește drumul unei bile și duce paharul la locul potrivit înaintea ei.
  steps:
    - Fă trei bile rotunde din folie de aluminiu.
    - Pune copilul la un capăt al mesei, cu un pahar ținut chiar sub margine.
    - 'Rostogolește o bilă din celălalt capăt, strigând: „Nu mă pot opri!”'
    - Copilul mută paharul și o lasă să cadă înăuntru.
    - Trimite-le pe celelalte spre alte locuri de pe margine, apoi schimbați capetele.
  tip: Bilele colțuroase o iau razna, așa că netezește-le pentru început.
  easier: Rostogolește-le încet, de la jumătatea mesei.
  harder: Dă-i câte un pahar în fiecare mână și trimite două bile una după alta.
- id: 20706
  source: '0d6d0503'
  title: Șarpele din spirală
  why: La curbe, mâna care ține hârtia e cea care conduce.
  steps:
    - Desenează o spirală cât o farfurie, cu liniile la două degete una de alta și doi ochi în mijloc.
    - Așază-te lângă copil și spune-i că aici doarme cineva încolăcit.
    - Lasă-l să taie dinspre margine, rotind foaia.
    - Foaia rămâne întinsă până când copilul ajunge la ochii desenați și lasă foarfeca jos.
    - Pune-l să apuce capul și să-l ridice încet.
  tip: Unui copil stângaci îi e mai ușor dacă spirala se strânge în sensul acelor de ceas. O tăietură greșită face doar doi șerpi.
  easier: Desenează doar două bucle largi.
  harder: Trage liniile la un deget una de alta, pentru un șarpe mult mai lung.
- id: 20708
  source: 'fac6191f'
  title: Cea mai lungă coajă
  why: Ca să conduci o ruptură, e nevoie de mișcări mărunte, cu degetele mari apropiate.
  steps:
    - Luați câte o foaie de care nu mai aveți nevoie.
    - Începeți să rupeți o fâșie pe lângă o margine și cotiți chiar înainte de colț.
    - Continuați roată, spre mijloc, ca și cum ați curăța un măr dintr-o singură coajă.
    - Când o fâșie se rupe, e gata.
    - Întindeți-o pe jos pe cea mai lungă, iar copilul se culcă alături, să vedeți cine pe cine întrece.
  tip: Spune-i că degetele ronțăie. O smucitură mare iese mereu din foaie.
  easier: Fâșia să fie lată cât palma sa.
  harder: Încercați o coajă mai lungă decât tine.
- id: 20709
  source: '4e9cc23a'
  title: Printre asteroizi
  why: Copilul alege un drum și conduce creionul prin locuri tot mai strâmte.
  steps:
    - Așezați-vă și desenează zece pete pe o foaie, cu câte o planetă în două colțuri opuse.
    - Copilul zboară de la o planetă la cealaltă fără să ridice creionul.
    - Fă „Zdrang!” când linia atinge un asteroid.
    - Adaugă trei asteroizi noi, chiar pe drumul pe care a mers.
    - Zburați până când nu mai e loc de trecut prin spațiu.
  tip: Cu muchia palmei sprijinită pe foaie, nava merge mai sigur.
  easier: Începe cu cinci asteroizi, depărtați.
  harder: La fiecare zbor, să dea roată unui asteroid.
- id: 20711
  source: '7dc906fb'
  title: Cine aruncă mai aproape?
  why: Câștigă cine ajunge mai aproape, deci copilul trebuie să-și măsoare forța.
  steps:
    - Luați câte trei șosete ghem și lasă copilul să facă vânt unui capac pe podea.
    - Din același loc, aruncați pe rând, de jos în sus, cât mai aproape de el.
    - 'După fiecare aruncare, întreabă: „Prea tare, prea încet sau tocmai bine?”'
    - Apropiați-vă agale, cu mâinile la spate, și studiați rezultatul.
    - Cine a fost mai departe pune capacul data viitoare.
  tip: La sfârșitul aruncării, mâna arată spre capac, cu palma în sus.
  easier: Copilul aruncă de la doi pași mai aproape decât tine.
  harder: Puneți capacul o dată foarte aproape și o dată foarte departe.
- id: 20714
  source: '5bc69540'
  title: Busola săritoare
  why: Ca să te întorci în aer, îți trebuie avânt, iar ca să te oprești, o aterizare sigură.
  steps:
    - Pune copilul într-un loc liber și alegeți câte un lucru de privit pe fiecare perete.
    - Strigă unul. „Fereastra!”
    - Copilul sare și aterizează cu fața spre el, cu brațele întinse ca un ac de busolă.
    - Începe cu pereții vecini, apoi strigă-l pe cel din spate.
    - Din când în când, strigă-l pe cel spre care stă deja.
  tip: Dacă se uită întâi la țintă, corpul vine de obicei după privire.
  easier: Să ajungă din mai multe sărituri mici.
  harder: Strigă trei la rând, să le sară din memorie.
- id: 20715
  source: '5915340a'
  title: Pe pârtie
  why: Săriturile dintr-o parte în alta folosesc marginile tălpilor cum n-o fac niciodată cele înainte.
  steps:
    - Găsește o linie lungă pe teren drept și uscat, departe de mașini, și pune copilul lângă un capăt.
    - Prinde-i schiuri închipuite, cu picioarele lipite, și dă-i două bețe invizibile.
    - Sare lateral peste linie și înapoi, înaintând câte puțin.
    - Fâșâie la fiecare viraj și sună din talangă aproape de sosire.
    - Urcați înapoi cu teleschiul, târșâind picioarele împreună.
  tip: Vârfurile trebuie să rămână îndreptate la vale. Stai la capătul pârtiei, ca să se uite la tine.
  easier: Să pășească peste linie cu câte un schi.
  harder: Să facă toată pârtia fără săltări mici între viraje.
- id: 20716
  source: '6469e5a6'
  title: Aterizări pe tăcute
  why: O aterizare fără zgomot e una moale, pe vârfuri și cu genunchii îndoiți.
  steps:
    - Laudă-te că auzi orice săritură din lume.
    - Uită-te în tavan cât copilul, desculț, face lângă tine între una și cinci sărituri.
    - Spune câte ai auzit.
    - Dacă a strecurat una în plus fără s-o auzi, câștigă runda.
    - Faceți schimb și roagă-l să te învețe să sari cu mai puțin zgomot.
  tip: Înainte să-i dai sfaturi, întreabă-l cum ar face o pisică.
  easier: Jucați pe un covor gros, iar tu fredonează.
  harder: Săriturile trebuie să fie înapoi.
- id: 20717
  source: '83e99563'
  title: Cu un singur pantof
  needs: Începe să sară într-un picior
  why: Cu un singur pantof, e limpede care picior rămâne sus.
  steps:
    - Când copilul are un pantof încheiat, pune-l pe celălalt la trei sărituri distanță, pe o podea liberă, departe de scări.
    - Anunță că s-a inundat podeaua și că piciorul desculț nu are voie să se ude.
    - Lasă-l să sară într-un picior până la pantof.
    - Dacă piciorul atinge apa, stoarce-l și mergeți mai departe.
    - Mâine, începeți cu celălalt pantof.
  tip: Piciorul ridicat e mai ușor de ținut îndoit în spate decât întins în față.
  easier: Se poate sprijini de antebrațul tău tot drumul.
  harder: Valurile duc pantoful puțin mai departe.
- id: 20718
  source: '36ed9bb2'
  title: Trei pe podea
  why: Copilul inventează poziții de echilibru potrivite cu un număr.
  steps:
    - Explică-i că pot atinge podeaua mâinile, tălpile, genunchii, coatele și fundul, dar capul rămâne sus.
    - Strigă „Trei!” și lasă-l să se așeze pe exact atâtea.
    - Dă-i ocol ca un inspector, numărând rar.
    - Cere alte trei, apoi încercați cinci, doi și unu.
    - Lasă-l să-ți dea și ție un număr.
  tip: Cu cât inspecția e mai lungă, cu atât e mai greu, așa că grăbește-te când vezi că tremură.
  easier: Spune-i tu ce părți să folosească.
  harder: Cere două, fără tălpi.
- id: 20719
  source: '978b2fd5'
  title: Pasărea însetată
  why: Când capul se apleacă înainte, un picior trebuie să se ducă înapoi, pentru echilibru.
  steps:
    - 'Fă mâinile căuș în fața copilului, în dreptul pieptului: e o adăpătoare.'
    - Pune-l să-și întindă aripile și să ridice un picior în spate, ca o coadă.
    - Se apleacă, soarbe cu zgomot și se îndreaptă.
    - Coboară puțin mâinile, căci apa a mai scăzut.
    - Când umpli la loc, pasărea schimbă piciorul.
  tip: Mâinile tale sunt exact unde trebuie ca să prindă o pasăre care se dezechilibrează.
  easier: Coada poate atinge pământul cu un deget.
  harder: Trei înghițituri fără să pună piciorul jos.
- id: 20720
  source: '229a5854'
  title: Magazinul de scaune invizibile
  why: Să stai pe nimic e un truc grozav și cere picioare foarte sigure.
  steps:
    - Poftește copilul desculț în magazin și arată-i cu mândrie un perete gol. „Cel mai bun scaun al nostru. Încercați-l!”
    - Se reazemă cu spatele de perete, duce tălpile un pas înainte și alunecă până pare că stă jos.
    - Pune-i în poală o jucărie de pluș, pisica magazinului, și toarce cât timp rămâne acolo.
    - După ce numeri cam până la cinci, se ridică sau alunecă ușor pe podea.
    - Arată-i un scaun mai înalt și unul mai jos, apoi încearcă-l și tu pe cel preferat.
  tip: Pune-ți piciorul în fața degetelor sale, ca să nu-i alunece tălpile.
  easier: Alegeți un scaun înalt, cu genunchii abia îndoiți și pisica în brațe.
  harder: Să ridice o clipă un picior pe un taburet invizibil.
- id: 20721
  source: 'a1d162a2'
  title: Leapșa la genunchi
  why: Când ataci și te ferești în același timp, picioarele dansează în toate părțile.
  steps:
    - Stați față în față într-un loc liber și înclinați-vă.
    - Copilul ia punct când îți atinge genunchiul, iar tu când îi atingi umărul.
    - Dați-vă târcoale, țâșniți și săriți înapoi. Nu e voie să parați sau să fugiți.
    - Depărtați-vă după fiecare atingere.
    - Jucați până la cinci și înclinați-vă din nou.
  tip: Țintele diferite îți țin capul mult deasupra capului său, așa că nu te apleca.
  easier: Ține un picior lipit de podea.
  harder: Se pune doar spatele genunchiului.
- id: 20722
  source: 'd923e9af'
  title: Portarul
  why: Cu pași laterali, copilul se mută fără să scape mingea din ochi.
  steps:
    - Pune jos două pulovere, la o distanță de patru pași de-ai copilului. El stă între ele.
    - Plimbă mingea la stânga și la dreapta, iar portarul se mută ca să rămână în dreptul ei.
    - Rostogolește-o pe neașteptate într-o parte.
    - Portarul ajunge la ea și o prinde cu mâinile.
    - Reluați cu încetinitorul cea mai frumoasă paradă.
  tip: 'Dacă începe să încrucișeze picioarele, spune: „Pas, lipit.”'
  easier: Îngustează poarta și uită-te încotro vei trimite mingea.
  harder: Mai trimite și mingi ușoare, care sar.
- id: 20725
  source: '33ffb97e'
  title: Parola din degete
  why: Pentru fiecare formă, unele degete trebuie să stea sus, iar altele bine strânse.
  steps:
    - Ridică mâna ca un lacăt, doar cu arătătorul și degetul mic întinse.
    - Copilul face aceeași formă și își lipește vârfurile degetelor de ale tale.
    - Dacă se potrivește, bâzâie și desfă mâna.
    - Fă alt lacăt, de pildă degetul mare cu cel mic sau cele trei din mijloc.
    - După trei lacăte, lasă-l să inventeze unul care să te încurce.
  tip: Degetul mare e bun ca să țină degetele care nu vor să stea jos.
  easier: Își poate aranja cheia cu cealaltă mână.
  harder: Arată câte un lacăt diferit la fiecare mână, deodată.
- id: 20726
  source: 'c5f8fc37'
  title: Lăbuța harnică
  why: O mână poate învăța să mute singură lucruri între vârful degetelor și palmă.
  steps:
    - Împrăștie niște paste mici și pune copilul să țină o mână la spate.
    - Cealaltă e o lăbuță de veveriță, care ia o bucățică și o ascunde în palmă.
    - Adună mai departe, până ține trei sau patru.
    - Apoi le aduce una câte una în vârful degetelor și le pune în sticlă, pentru iarnă.
    - Scuturați cămara și plecați după altele.
  tip: E mult mai greu să le scoată din palmă decât să le bage. Cu palma în sus, degetul mare le poate împinge.
  easier: Doar câte două odată.
  harder: Să fie veveriță și cealaltă mână.
- id: 20729
  source: '0eb3bb6f'
  title: Trânta degetelor
  why: Degetul mare se ferește și se rotește, iar restul mâinii stă pe loc.
  steps:
    - Agățați-vă degetele de la mâna dreaptă, cu degetele mari deasupra.
    - Luptătorii se înclină, apoi sar de trei ori unul peste altul.
    - Acum fiecare încearcă să stea peste celălalt cât numărați până la trei.
    - Lasă-l pe al tău să se laude, să se întindă la odihnă și să fie prins.
    - Schimbați mâinile pentru runda următoare.
  tip: 'Întinde-i doar două degete de agățat: așa degetul tău mare ajunge mai pe măsura sa.'
  easier: O simplă atingere pe unghie câștigă.
  harder: Încrucișați brațele și țineți două lupte deodată.
- id: 20731
  source: '9de5b482'
  title: Farfuria zburătoare
  why: Aruncarea asta pornește din încheietură, deci e cu totul altfel decât cea cu mingea.
  steps:
    - Întinde o geacă pe iarbă, ca planeta Pământ, și depărtați-vă zece pași.
    - Copilul stă cu umărul spre ea și ține la burtă, orizontal, o farfurie de carton cu fața în jos.
    - Întinde brațul și îi dă drumul.
    - Unde aterizează e o lună necunoscută, iar următorul zbor pleacă de acolo.
    - Salută extratereștrii când ajung, în sfârșit, pe Pământ.
  tip: Două-trei farfurii una în alta zboară mai bine. Spune-i s-o țină drept, să nu se verse supa extratereștrilor.
  easier: Începeți la patru pași de Pământ.
  harder: Să ajungă din cel mult trei zboruri.
- id: 20733
  source: 'ce978c44'
  title: Pase cu zidul
  why: Zidul dă înapoi exact șutul pe care l-a primit.
  steps:
    - Găsește un zid fără ferestre și fără mașini în apropiere și prezintă-l ca pe un jucător care n-a ratat niciodată.
    - Pune copilul la trei pași, să-i paseze cu latul.
    - Se mută în calea mingii care se întoarce și pasează iar.
    - Numărați câte pase ies la rând.
    - La sfârșit, ia-le un interviu celor doi jucători. Zidul e cam zgârcit la vorbă.
  tip: Cu laba piciorului întoarsă în afară, ca la pinguini, are o suprafață plată cu care să lovească.
  easier: Să oprească mingea cu mâinile între șuturi.
  harder: Să paseze în unghi, ca mingea să vină la tine.
- id: 20734
  source: '79d3cdb7'
  title: Sus, fără mâini
  why: Să te ridici de pe jos fără să te împingi e o problemă pe care o rezolvă tot corpul.
  steps:
    - Așezați-vă pe covor și vopsiți-vă reciproc mâinile cu vopsea închipuită.
    - Sună la ușă! Trebuie să vă ridicați fără să lăsați pete.
    - 'Lasă copilul să găsească o cale: în genunchi, cu avânt sau cu picioarele încrucișate.'
    - Arată cu groază orice urmă de palmă, mai ales pe ale tale.
    - Acum așezați-vă la loc, la fel de curat.
  tip: Brațele întinse mult înainte aduc greutatea deasupra tălpilor.
  easier: Vopsiți o singură mână.
  harder: Porniți din culcat pe spate.
- id: 20735
  source: '5a965cd1'
  title: Covorul fermecat
  why: Brațele trebuie să tragă greutatea întregului corp.
  steps:
    - Împăturește un prosop pe o podea netedă și liberă, departe de orice treaptă.
    - Copilul se întinde pe el, pe burtă, cu picioarele ridicate.
    - Pune ambele palme înainte și trage, iar covorul alunecă.
    - Numește locuri de vizitat prin cameră și fii gazdă în fiecare.
    - Înainte să se ridice, trebuie să se rostogolească de pe prosop pe podea.
  tip: Marginea din față să rămână sub piept, altfel pune mâinile pe ea și nu înaintează.
  easier: Se poate împinge și cu degetele de la picioare.
  harder: Să se întoarcă pe loc și să zboare acasă cu spatele.
- id: 20736
  source: 'e913ae05'
  title: Sloiul se topește
  why: Cu tot mai puțin loc, copilul trece de pe două picioare pe unul, apoi pe vârf.
  steps:
    - Pune o foaie mare pe covor, departe de mobilă, ca să urce pe ea pinguinul tău desculț.
    - Dă-i târcoale ca o focă curioasă, numărând până la cinci.
    - Trimite pinguinul la înot și împăturește gheața în două.
    - Urcă iar, fără să atingă marea, pentru încă o numărătoare.
    - Tot topește sloiul până când un picior ajunge în apă. Pleosc!
  tip: Ajută mai mult să fixeze un punct pe perete decât să se uite în jos.
  easier: Foca îi oferă capul drept sprijin.
  harder: Să prindă și să înghită un pește închipuit, stând în echilibru.
- id: 20737
  source: 'b948b12d'
  title: Sosire cu încetinitorul
  why: La un pas foarte lent, stai aproape tot timpul într-un picior.
  steps:
    - Aliniați-vă la cinci pași de ușa dormitorului.
    - Explică-i că cine ajunge la urmă câștigă, dar nimeni n-are voie să se oprească din înaintat.
    - Porniți cu pași uriași, ca în vis, cu genunchii sus și dând din brațe.
    - 'Întoarce încet capul și spune tărăgănat: „Oooo, nuuu, sunt în faaață!”'
    - Cine câștigă se bucură cu aceeași viteză.
  tip: Cere pași mari, altfel un copil isteț târșâie până dimineață.
  easier: Să meargă cu o mână pe perete.
  harder: Fiecare picior stă sus cât numărați până la patru.
- id: 20738
  source: 'ff96f75d'
  title: Salt peste umbră
  why: La un salt din fugă, pleci de pe un picior și aterizezi pe celălalt fără să te oprești.
  steps:
    - Când soarele e jos, stai pe iarbă, pe teren drept, cu umbra de-a curmezișul drumului copilului.
    - Spune-i că e o prăpastie fără fund.
    - Își ia avânt, întinde un picior, zboară peste ea și aleargă mai departe.
    - Pune mâinile în șold, ca s-o lățești.
    - Ridică brațele, bine depărtate, ca să faci două prăpăstii la rând.
  tip: Dacă se oprește ca să sară cu ambele picioare, dă-i dincolo o țintă spre care să alerge.
  easier: Întoarce-te din profil, ca s-o îngustezi.
  harder: Să plece de pe celălalt picior.
- id: 20739
  source: '8073ef3b'
  title: Marocco cu paie
  why: Ca să scoți un pai dintr-o grămadă, îți trebuie ochi buni și o mână foarte liniștită.
  steps:
    - Așezați-vă pe jos, ține în picioare un mănunchi de douăsprezece paie și dă-le drumul.
    - Spune că grămada e un arici adormit.
    - Copilul îi scoate țepii unul câte unul, cât timp nu se mișcă altul.
    - Dacă se mișcă vreunul, ariciul pufnește și vine rândul tău.
    - Continuați până rămâne chel de tot.
  tip: Dacă apeși un capăt al paiului, celălalt se ridică și poate fi apucat.
  easier: Răsfiră grămada și treci cu vederea micile tresăriri.
  harder: Să le ridice cu ajutorul altui pai.
- id: 20740
  source: '2103f8e3'
  title: Păianjenul mănâncă hârtie
  why: Degetele adună totul, iar încheietura stă pe loc.
  steps:
    - Întindeți pe masă, în fața fiecăruia, câte o foaie de prosop de hârtie.
    - Sprijiniți podul palmei la marginea apropiată, cu vârful degetelor pe hârtie. Mâna e un păianjen flămând.
    - La „Poftă bună!”, degetele pășesc și trag hârtia sub palmă.
    - Ronțăiți până nu se mai vede deloc.
    - Aceeași mână o întinde la loc, pentru porția a doua.
  tip: Cealaltă mână se va furișa să ajute. Dă-i de ținut o ureche.
  easier: Servește o jumătate de foaie.
  harder: Să termine masa cu mâna ridicată în aer.
- id: 20741
  source: '087d0037'
  title: Concert pe două clape
  why: Când stai ca pentru flotări și ridici o mână, mijlocul corpului trebuie să țină totul nemișcat.
  steps:
    - Pe covor, copilul se sprijină în palme și în vârfuri, cu corpul lung și drept.
    - 'Pune-ți mâinile pe podea, chiar în fața mâinilor sale: sunt două clape.'
    - Cântă o notă joasă când o atinge pe una și o notă înaltă la cealaltă.
    - Lasă-l să cânte cât poate sta așa.
    - Când obosește, lasă întâi genunchii jos, iar tu scoți toate notele deodată.
  tip: Cu picioarele bine depărtate, șoldurile nu se mai răsucesc. Zece secunde sunt un concert întreg.
  easier: Să stea cu genunchii pe podea.
  harder: Fiecare mână apasă clapa din partea opusă.
- id: 20744
  source: '2f1577d9'
  title: Cu tălpile în caramel
  why: Mutând greutatea între călcâie și vârfuri, copilul se deplasează fără să facă vreun pas.
  steps:
    - Stați alături pe o podea netedă, la mică distanță, și descoperiți că nu vă puteți ridica picioarele.
    - Observați că, totuși, călcâiele se pot roti într-o parte.
    - Apoi, că vârfurile le pot urma.
    - Spuneți în ritm „Călcâie, vârfuri, călcâie, vârfuri” cât vă apropiați.
    - Când vă întâlniți, atingeți-vă mâinile și depărtați-vă la fel.
  tip: Merge mai lin dacă brațele se leagănă invers față de călcâie.
  easier: Stați cu fața la perete și cu ambele mâini pe el.
  harder: Mișcați picioarele în sensuri opuse, ca să se întâlnească întâi vârfurile, apoi călcâiele.
- id: 20745
  source: '230be87f'
  title: Pictăm tavanul cu picioarele
  why: Să desenezi încet o formă cu ambele picioare e muncă liniștită pentru burtă.
  steps:
    - Întindeți-vă pe spate, pe jos, cu brațele în lături.
    - Lipiți picioarele, ca o pensulă, și înmuiați-o într-un borcan închipuit.
    - Ridicați picioarele și pictați încet o lună mare.
    - Lasă copilul să adauge un zigzag, puncte pentru stele și ce mai trebuie nopții.
    - Coborâți pensulele fără zgomot, să nu stropească.
  tip: Dacă i se arcuiește spatele, să îndoaie genunchii și să picteze mai mic.
  easier: Cu un singur picior, iar cealaltă talpă pe podea.
  harder: Două cercuri deodată, în sensuri opuse.
- id: 20749
  source: '2f7882ec'
  title: Întrece mingea
  why: Copilul hotărăște viteza adversarului, apoi trebuie să-l întreacă.
  steps:
    - Pe o pajiște întinsă și dreaptă, copilul rostogolește mingea înainte.
    - Fuge și o depășește, lăsându-i loc destul.
    - Ajuns în față, se întoarce și depărtează picioarele.
    - Ia punct dacă mingea trece printre ele.
    - Dacă s-a oprit prea devreme sau i-a scăpat, lasă-l să găsească ce are de schimbat.
  tip: Trebuie să treacă de minge cu câțiva pași, ca să aibă timp să se întoarcă.
  easier: Tu o rostogolești încet, iar copilul doar îi iese în față.
  harder: Să-i treacă printre picioare de două ori dintr-o singură lansare.
- id: 20750
  source: '73bff472'
  title: Prin mlaștină pe două prosoape
  why: Să te răsucești după prosopul din urmă, stând pe un loc foarte mic, cere grijă și echilibru.
  steps:
    - Pe covor sau pe iarbă, unde nu alunecă, împăturește două prosoape de bucătărie în pătrate. În jur e mlaștină.
    - Copilul stă pe unul și îl pune pe celălalt în față.
    - Pășește pe el, apoi se întoarce și îl ridică pe cel din spate.
    - Bolborosește pofticios de câte ori un călcâi iese peste margine.
    - Numărați din câte mutări ajunge dincolo.
  tip: Lasă-l să descopere că, dacă aruncă un prosop prea departe, nu mai ajunge la celălalt.
  easier: Desfă prosoapele mai mari.
  harder: Are voie să folosească o singură mână.
- id: 20751
  source: '5cf246c5'
  title: Mâna cu alarmă
  why: Ca să treci pe lângă ceva fără să-l atingi, trebuie să stăpânești bine creionul.
  steps:
    - Pune mâna răsfirată pe o foaie și pornește-i alarma cu un „bip”.
    - Îndeamnă copilul să-i deseneze conturul, pe lângă fiecare deget.
    - Dacă te atinge creionul, țiuie ca o mică alarmă de mașină.
    - Copilul te apasă pe un deget ca s-o oprească și continuă.
    - Ridică mâna, să vedeți ce mănușă umflată a desenat.
  tip: Ca să intre printre degete, creionul trebuie să stea drept, iar asta e mai ușor când îl ține aproape de vârf.
  easier: Lipește-ți degetele, ca într-o mănușă cu un deget.
  harder: Să tragă încă o linie, între prima și mâna ta.
- id: 20752
  source: '15a5e032'
  title: Ursul intră cu spatele în bârlog
  why: Când mergi înapoi în mâini și pe tălpi, conduce capătul care nu vede.
  steps:
    - 'Stai cu picioarele depărtate: ești un bârlog prea strâmt ca să te întorci în el.'
    - La câțiva pași, copilul se pune în mâini și pe tălpi, cu spatele la tine.
    - Vine cu spatele, uitându-se printre genunchi.
    - Dacă atinge un perete, huruie ca niște pietre care cad.
    - Odată intrat, ursul doarme toată iarna, adică trei secunde, iar bârlogul se mută.
  tip: Tălpile goale nu alunecă, iar drumurile scurte cruță încheieturile.
  easier: Să dea înapoi în mâini și în genunchi.
  harder: Întoarce bârlogul într-o parte, ca să aibă de luat o curbă cu spatele.
- id: 20753
  source: '7ef18b15'
  title: Saltul delfinului
  why: Ca să ții sub apă o minge îți trebuie îndemânare, iar ca s-o prinzi apoi, iuțeală.
  steps:
    - Stai lângă cadă și dă-i copilului așezat o minge mică, goală pe dinăuntru.
    - Pune-l s-o apese până la fund, în dreptul genunchilor.
    - Cu spatele drept, numără până la trei și își trage iute mâinile.
    - Când mingea sare, încearcă s-o prindă înainte să cadă, fără să se ridice.
    - Răsplătiți delfinul cu un pește închipuit.
  tip: O minge abia acoperită sare adesea cel mai sus, așa că apa mică e de ajuns.
  easier: Tu îi dai drumul, iar copilul o prinde.
  harder: S-o țină sub apă cu un singur deget.
- id: 20754
  source: '3dff1aba'
  title: Țestoasa face haț
  why: Copilul trebuie să miște mâna încet și sigur, dar să fie gata s-o tragă fulgerător.
  steps:
    - Ține palmele față în față, cât lățimea umerilor, ca niște fălci deschise.
    - Copilul înoată cu o mână întinsă între ele și rămâne acolo.
    - Fă-te că moțăi, apoi închide ușor palmele.
    - Copilul încearcă să scoată peștele la timp.
    - După trei scăpări sau trei prinderi, schimbați rolurile.
  tip: Ține palmele căuș, ca peștele prins să se simtă ca învelit.
  easier: Adulmecă zgomotos înainte de fiecare „haț”.
  harder: Apropie fălcile, iar peștele să atingă una înainte să fugă.
