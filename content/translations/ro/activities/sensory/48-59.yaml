- id: 10701
  source: '286df79a'
  title: Povestea unui cub de gheață
  why: În câteva minute, copilul simte cum un lucru colțuros și uscat devine rotund, alunecos, apoi dispare.
  steps:
    - Clătește un cub de gheață, pune-l în castron și lasă copilul să-i caute colțurile cu degetul.
    - Treceți-l din mână în mână, ținându-l fiecare câte trei secunde, și încălziți-vă mâinile în prosop între ture.
    - Căutați iar colțurile. Cine le-a luat?
    - Toarnă puțină apă călduță în castron și lasă-l să simtă zona rece din jurul gheții.
    - Îl tot atinge și strigă în clipa în care nu mai rămâne nimic.
  tip: 'Faceți liniște când torni apa: cubul trosnește adesea.'
  easier: Să-l împingă prin castron, fără să-l ridice.
  harder: Să topească o gropiță într-o parte doar cu degetul mare, ținându-l numai câteva secunde de fiecare dată.
- id: 10703
  source: '3ca05453'
  title: Același miros!
  why: Copilul compară fiecare miros cu amintirea celui dinainte, fără să trebuiască să le numească.
  steps:
    - Zgârie lămâia, strivește verdeața și pregătește săpunul. Roagă copilul așezat să închidă ochii.
    - 'Ține-i pe rând câte un lucru sub nas, în orice ordine, și spune de fiecare dată: „Miroase.”'
    - 'Când același miros vine de două ori la rând, se bate pe genunchi și strigă: „La fel!”'
    - Lasă-l să se uite, ca să verifice, apoi continuați.
    - După trei perechi, schimbați locurile.
  tip: Pune mereu lucrul jos și ridică-l din nou, ca o repetare să dureze cât o schimbare.
  easier: Jucați doar cu lămâia și săpunul.
  harder: Grăbește ritmul sau ține lucrurile mai departe de nas.
- id: 10704
  source: 'c23bc019'
  title: Ușor, potrivit, greu
  why: Ca să-l găsești pe cel mijlociu din trei, trebuie să cântărești mai atent decât pentru cel mai greu.
  steps:
    - Pe ascuns, pune o lingură de metal într-o pungă, trei în alta și șase în a treia. Rulează-le gura.
    - Explică-i că sunt pachețelele unui șoricel, ale unui câine și ale unui elefant, dar le-au căzut etichetele.
    - Lasă copilul să le ridice de sus, câte două, și să le pună în ordine.
    - Desfaceți-le să verificați și arată ce face șoricelul dacă primește alt pachet.
  tip: Săltate încet în sus și în jos, spun mai mult decât ținute pe loc.
  easier: Lasă goală punga șoricelului.
  harder: Pune două, trei și patru linguri.
- id: 10706
  source: 'eac9a44e'
  title: De pe spate pe hârtie
  why: O linie intră prin spatele copilului și iese prin mâna sa.
  steps:
    - Așază copilul în fața ta, cu o foaie și un creion cerat, și gândește-te la ceva simplu, ca o casă.
    - Trasează-i cu degetul pe spate prima linie și așteaptă să deseneze ce a simțit.
    - Trimite și restul, linie cu linie, fără să tragi cu ochiul.
    - Desenează alături ce ai vrut tu și amuzați-vă de cât s-a schimbat pe drum.
  tip: Ține degetul o secundă la începutul fiecărei linii, înainte să pornească.
  easier: Trimite semne simple, ca o cruce sau trei puncte.
  harder: Cere-i să ghicească desenul înainte de ultima linie.
- id: 10707
  source: '202fa6f9'
  title: Brațul ține minte
  why: Mușchii pot ține minte o poziție pe care ochii n-au văzut-o.
  steps:
    - Cu copilul așezat și cu ochii închiși, du-i ușor un braț într-o poziție.
    - Spune „Brațule, ține minte!” și lasă-l acolo cât numeri până la trei.
    - Pune-l să-l lase jos și să-l scuture până se zăpăcește de tot.
    - Cere-i brațului să găsească drumul înapoi, apoi lasă copilul să se uite. Arată-i cu două degete cât de aproape a fost.
  tip: Jucați lângă un perete și ține degetul pe locul unde i-a fost mâna.
  easier: Alege drept în sus sau drept în lateral și săriți peste scuturat.
  harder: Cere celuilalt braț să ia poziția.
- id: 10708
  source: '65744922'
  title: Busola vie
  why: Copilul știe unde e fiecare lucru din cameră simțind cât s-a rotit.
  steps:
    - Stați în mijlocul unei podele libere și alegeți câte un reper pe fiecare perete.
    - Copilul se așază cu fața la ușă și închide ochii.
    - Cu mâinile pe umerii săi, ajută-l să se rotească încet pe fund, o parte de cerc.
    - Întreabă „Ce ai în fața nasului?” și lasă-l să se uite.
    - Data viitoare, să arate spre ușă, oriunde ar fi ajuns.
  tip: Dacă se ia după lumina ferestrei sau după vocea ta, felicită-l. Cam așa făceau și marinarii.
  easier: Faceți doar sferturi de rotire.
  harder: Rotește-l într-o parte, apoi puțin înapoi.
- id: 10709
  source: '53f6ab76'
  title: Nas oprit, nas pornit
  why: Mare parte din gust e de fapt miros, iar copilul poate prinde clipa în care sosește.
  steps:
    - Așezați-vă cu un fruct bine copt care îi place, pasat fin.
    - Roagă copilul să-și oprească nasul, strângându-l ușor, și să respire pe gură.
    - Copilul linge puțin de pe lingură și îți spune ce simte. Ceva dulce, poate, dar ce?
    - Spune „Pornește nasul!”, iar el îi dă drumul și expiră.
    - Întreabă ce a apărut.
  tip: Cu căpșune sau mango, surpriza e mare. Păstrați jocul pentru o zi fără răceală.
  easier: Încearcă tu întâi, cu o reacție pe cinste.
  harder: Cu ochii închiși și nasul oprit, să încerce să deosebească două fructe.
- id: 10711
  source: '5c918fea'
  title: Degetul săritor
  why: Copilul descoperă că ochii săi au văzut dintotdeauna două imagini diferite.
  steps:
    - Copilul își acoperă un ochi și întinde cealaltă mână, cu degetul mare în sus.
    - Stai la câțiva pași și cere-i să-ți ascundă nasul după deget.
    - Ținând degetul nemișcat, își mută palma pe celălalt ochi.
    - Acuză degetul că a sărit. Lasă copilul să tot schimbe ochiul, ca să-l prindă asupra faptei.
    - Să-l aducă mai aproape de față. Sare mai departe?
  tip: Cu cotul sprijinit pe genunchi, degetul stă mai ușor pe loc.
  easier: Acoperă-i tu ochii pe rând, iar el să aibă grijă de deget.
  harder: Să-l facă să sară exact de pe o fereastră îndepărtată pe următoarea.
- id: 10712
  source: 'f82fb815'
  title: Care e piatra mea?
  why: Pietrele par toate la fel, până când degetele ajung să cunoască bine una.
  steps:
    - Adunați patru pietre cam la fel de mari și lasă copilul să adopte una și să-i pună un nume.
    - Lasă-i un minut s-o învețe. Are o gropiță, o muchie, o burtică netedă?
    - Stați pe jos și pune-i pietrele, pe rând, în mâinile ținute la spate.
    - Copilul spune „Străină” până se întoarce a sa.
    - Roagă-l să-ți arate după ce a recunoscut-o.
  tip: Piatra sa va fi caldă de la ținut, așa că încălzește-le între timp și pe celelalte.
  easier: Folosiți două pietre cu forme foarte diferite.
  harder: Fă o tură fără piatra sa.
- id: 10713
  source: '2fa2e5db'
  title: Stop, până nu dă pe afară!
  why: O sticlă care se umple cântă tot mai subțire, așa că urechile știu până unde a ajuns apa.
  steps:
    - Îngenunchează lângă cadă și toarnă în sticlă un fir subțire de apă din cadă, iar copilul așezat privește și ascultă.
    - Cântați împreună sunetul, de la gros la subțire.
    - Golește sticla și toarnă iar, de data asta cu ochii copilului închiși.
    - Copilul strigă „Stop!” cât de târziu îndrăznește. Dacă întârzie, îi curge apa pe picioare.
    - Ține degetul la nivelul apei și vedeți dacă data viitoare îl întrece.
  tip: Toarnă pe mijloc. Apa care se prelinge pe perete nu cântă.
  easier: Să țină ochii deschiși, iar tu ascunde cu mâna partea de sus a sticlei.
  harder: Cere exact jumătate.
- id: 10714
  source: '7c404548'
  title: Câte păsări s-au așezat?
  why: Unele părți ale pielii știu să numere, iar altele doar ghicesc, după cum va afla copilul.
  steps:
    - Apasă pe spatele copilului, în aceeași clipă, unul, două sau trei degete depărtate. „Câte păsări?”
    - După câteva runde, așază-le înghesuite.
    - Când spune „Una”, adu mâna în față, în aceeași formă, să vadă.
    - Încearcă la fel în palma sa, cu ochii închiși. Mâna nu se lasă păcălită!
    - Lasă-l să-ți păcălească și el spatele.
  tip: Spune-i de la început că niciun spate nu se pricepe la asta, ca greșeala să fie tot hazul.
  easier: Folosește o pasăre sau două, bine depărtate.
  harder: Încercați pe braț, pe gambă și pe talpă și aflați care numără cel mai bine.
- id: 10716
  source: 'da725a0a'
  title: Cu coada ochiului
  why: Copilul vede mult mai mult în lături decât locul la care se uită.
  steps:
    - Îngenunchează în spatele copilului așezat și dă-i ceva de privit drept înainte.
    - Fă un iepuraș din două degete, cu brațul întins, și adu-l pe furiș din spatele urechii sale.
    - Copilul strigă „Iepure!” de cum îl zărește. Oprește-te, ca să se întoarcă și să vadă cât e de în spate.
    - Încearcă din partea cealaltă și de sus.
    - Aflați dacă ajunge mai departe cu urechile nemișcate sau dând din ele.
  tip: Foșnește din ambele mâneci, altfel aude din ce parte vine.
  easier: Flutură toată mâna.
  harder: Înaintează până poate spune câte urechi sunt ridicate.
- id: 10717
  source: '72ea6c06'
  title: Brațele care plutesc
  why: După o împingere lungă, mușchii continuă singuri, iar pe dinăuntru pare o vrajă.
  steps:
    - Îngenunchează în fața copilului, care stă cu brațele întinse pe lângă corp.
    - Pune-ți palmele pe partea din afară a mâinilor sale, ca doi pereți.
    - Cere-i să împingă în pereți cât numărați împreună, cu voce tare, până la douăzeci și cinci.
    - Spune „Acum lasă-te moale” și ia-ți mâinile.
    - Priviți cum se ridică aripile și întreabă cine le saltă.
  tip: Nu-i spune la ce să se aștepte. Dacă nu se întâmplă nimic, probabil a ținut coatele îndoite.
  easier: Să împingă până la cincisprezece și doar să observe ce ușoare sunt brațele.
  harder: Să împingă cu un singur braț și să le compare.
- id: 10718
  source: '292f5f64'
  title: Urechi de căprioară
  why: Cu mâinile căuș, copilul își poate îndrepta auzul așa cum își îndreaptă privirea.
  steps:
    - Arată-i cum să pună câte o mână căuș după urechi și să le împingă ușor înainte.
    - Stai la câțiva pași și fă un „șșș” continuu, cât își pune și își scoate urechile mari.
    - Să întoarcă palmele spre spate. Ce se întâmplă cu tine și ce aude în schimb?
    - Pașteți ca două căprioare, ridicând din când în când capul spre un copac care foșnește.
  tip: Degetele trebuie să fie bine lipite, fără loc între mână și cap.
  easier: Împrumută-i mâinile tale, care fac urechi mai mari.
  harder: Găsiți un sunet atât de slab, încât doar urechile de căprioară îl prind.
- id: 10719
  source: '22c10150'
  title: Aparatul foto viu
  why: O priveliște care ține doar trei secunde e privită cu mare atenție.
  steps:
    - Du copilul lângă ceva demn de văzut, ca mușchiul de pe un zid. E un aparat foto, iar pleoapele sunt obturatorul.
    - Cât stă pe loc, cu ochii închiși, întoarce-l ușor de umeri spre țintă.
    - Atinge-l pe cap și spune „Clic”. Deschide ochii cât numeri până la trei, apoi îi închide.
    - Întreabă ce e în poză, cu tot cu culori și colțuri.
    - Faceți câte trei și alegeți poza zilei.
  tip: După un prim-plan, fă o poză în depărtare. Saltul e uimitor.
  easier: Să țină obturatorul deschis cât îți povestește.
  harder: Faceți aceeași poză de două ori și găsiți ceva ce a scăpat prima dată.
- id: 10720
  source: '81756976'
  title: Un loc pentru pinguin
  why: Lucrurile din aceeași cameră par mai calde sau mai reci, după materialul din care sunt făcute.
  steps:
    - Spune-i copilului că mâna sa e un pinguin cu dor de casă, care caută cel mai rece loc de stat.
    - Lasă pinguinul să încerce capacul de metal, cartea și puloverul.
    - Copilul așază locurile de la cel mai înghețat la cel mai călduros.
    - Mergeți legănat prin cameră, departe de calorifere, după ceva și mai rece.
    - Lăsați pinguinul să stea cât numărați până la douăzeci. Ce s-a întâmplat cu gheața lui?
  tip: Dosul mâinii simte mai bine decât palma.
  easier: Comparați doar capacul și puloverul.
  harder: Să ghicească locul unui lucru nou în șir înainte să-l atingă.
- id: 10722
  source: 'd11b5b01'
  title: Piticii din tălpi
  why: Statul pe loc e plin de mișcări mărunte, pe care copilul nu s-a oprit niciodată să le simtă.
  steps:
    - Stați cu tălpile goale într-un loc liber și spune-i că în fiecare talpă lucrează o echipă de pitici care îl țin în picioare.
    - Fii gata să-l prinzi și pune-l să privească înainte, să nu se miște și să simtă zvâcniturile.
    - Cere-i să se aplece foarte puțin în față. Cine lucrează acum? Degetele!
    - Să se lase puțin pe spate, apoi în lături, și să-ți spună ce echipă a fost chemată.
    - Lasă-l să se întindă și să-ți privească gleznele cât încerci tu.
  tip: Cu picioarele lipite, piticii au mult mai mult de lucru.
  easier: Lasă-l să se uite în jos și să vadă cum se agață degetele.
  harder: Să ridice un picior și să simtă cum intră toată echipa în panică.
- id: 10723
  source: 'f9caa154'
  title: Strânsoare de la unu la cinci
  why: Între ușor și tare sunt mai multe trepte, iar copilul poate învăța cum se simte fiecare.
  steps:
    - Luați-vă de mână și strânge abia simțit. „Ăsta e unu.”
    - Arată-i un cinci hotărât, dar plăcut, apoi urcați prin numerele dintre ele.
    - Trimite o strângere misterioasă, căreia copilul să-i spună numărul.
    - Să-ți trimită și el una, iar tu să ghicești.
    - La sfârșit, slăbiți încet împreună, până nu mai știe nimeni dacă strânge sau nu.
  tip: Dă-i două degete, pe care o mână mică le poate cuprinde.
  easier: 'Folosiți doar trei trepte: mic, mijlociu și mare.'
  harder: Cere-i să-ți întoarcă strângerea cu exact o treaptă mai sus.
- id: 10725
  source: '644b938f'
  title: Telefonul din masă
  why: Un sunet prea slab ca să treacă prin aer poate bubui prin lemn.
  steps:
    - Stați la capete opuse ale mesei și zgârie dedesubt atât de încet încât copilul să nu audă.
    - Pune-l să-și lipească urechea de masă și fă exact la fel.
    - 'Prezintă-i cine poate suna: zgâriatul e șoricelul, ciocănitul ușor e găina, iar frecatul e șarpele.'
    - 'Fă unul dintre cele trei sunete și întreabă: „Cine sună?”'
    - Lipește și tu urechea, să te sune el.
  tip: Stabiliți că folosiți doar vârful degetelor. O bufnitură e foarte puternică pentru o ureche lipită de masă.
  easier: Să ridice degetul mare când aude orice.
  harder: Sună de trei ori la rând, iar el să spună cine a fost, în ordine.
- id: 10727
  source: 'fc23106d'
  title: Încotro e la vale?
  why: Gleznele simt o pantă greu de văzut, iar un firicel de apă arată dacă au avut dreptate.
  steps:
    - Pe o alee ușor înclinată, stați cu fața la deal, apoi la vale. Când i se înghesuie copilului degetele în pantofi?
    - Treceți pe o porțiune care pare aproape dreaptă.
    - Să se întoarcă pe rând în fiecare parte, întrebându-și picioarele, apoi să arate încotro crede că va curge apa.
    - Lasă-l să toarne puțină și s-o urmărească.
    - Dați un punct picioarelor sau apei și găsiți un loc uscat pentru runda următoare.
  tip: Cele mai multe alei sunt puțin înclinate într-o parte, ca să se scurgă ploaia, așa că răspunsul e adesea în lateral.
  easier: Rămâneți pe pante care se văd.
  harder: Căutați un loc atât de drept, încât apa să nu se poată hotărî.
- id: 10728
  source: 'fdc9485a'
  title: Pe urma pașilor
  why: Din câteva scârțâituri și târșâituri, copilul reface un drum întreg.
  steps:
    - Copilul stă jos, cu ochii închiși, iar tu în picioare, alături.
    - Mergi într-o parte a camerei, bate cu palma în ceva și întoarce-te.
    - 'Spune: „N-am fost nicăieri.”'
    - Copilul îți dovedește contrariul, refăcând drumul și bătând în lucruri până sună unul la fel.
    - La drumul următor, adaugă o săritură sau un târșâit, pe care să le repete.
  tip: La primele runde, trecerea de pe covor pe podeaua tare e un indiciu generos.
  easier: Rămâi unde te-ai oprit până arată spre tine.
  harder: Treci prin trei locuri înainte să te întorci.
- id: 10730
  source: 'c739ec49'
  title: Degete încurcate
  why: Cu mâinile încrucișate, ochii nu mai știu care deget e care, dar pipăitul știe.
  steps:
    - Arată spre un deget al copilului, fără să-l atingi, și cere-i să-l miște. Ușor.
    - Arată-i cum să încrucișeze încheieturile, să lipească palmele și să împletească degetele.
    - Arată iar și întâmpină degetul care răspunde. „Nu tu!”
    - Acum atinge-l pe cel la care te gândeai și vezi cum se trezește imediat.
    - Încurcă-ți și tu mâinile și nu nimeri nimic.
  tip: Mijlociul și inelarul se încurcă cel mai ușor.
  easier: Să împletească degetele fără să încrucișeze încheieturile.
  harder: Dacă îi e comod, să-și răsucească mâinile împreunate pe dedesubt, până sub bărbie.
- id: 10732
  source: '8dbdbb4e'
  title: O casă între două degete
  why: Lucrurile îndepărtate ocupă foarte puțin loc în ochi, iar asta face din copil un uriaș.
  steps:
    - Stați într-un parc, pe teren drept, cu soarele în spate. Copilul își acoperă un ochi și prinde între două degete o casă îndepărtată.
    - Cere să vezi cât e de mare. Cât un bob de mazăre!
    - Lasă-l să culeagă câțiva copaci și să-i pună în buzunar.
    - Depărtează-te câte puțin, rămânând la vedere, până îți încape capul între degetele sale. Chițăie când te strânge.
    - Vino spre el și fă-i degetele să se desfacă.
  tip: Cu cât ține mâna mai aproape de față, cu atât poate ridica lucruri mai mari.
  easier: Să acopere lucrurile cu toată palma.
  harder: Să-și potrivească palma așa încât cineva din depărtare să pară că merge pe ea.
- id: 10733
  source: '0edafa78'
  title: Mâini desperecheate
  why: Copilul își face palma să-și schimbe nuanța, apoi urmărește cum îi revine culoarea.
  steps:
    - La lumină bună, copilul își ține palmele alături. Constatați că sunt la fel.
    - O mână pleacă în vacanță, sus, deasupra capului, iar cealaltă atârnă. Cântați un cântec întreg.
    - Strigă „Acasă!” și alăturați iar palmele. Care e mai palidă? Se și simte altfel?
    - Priviți-le până îți poate spune că sunt iar la fel.
    - Ridică și tu o mână cât stă cu spatele, apoi arată-i-le pe amândouă. Știe care a fost plecată?
  tip: Diferența ține doar câteva secunde, așa că uitați-vă imediat.
  easier: Lasă-l să-ți apese o unghie, să-i dea drumul și să vadă cum revine culoarea.
  harder: Priviți dosul mâinilor și vedeți la cine s-au dezumflat venele.
- id: 10735
  source: '98f8b3fd'
  title: Marea din pahar
  why: Ca o scoică, lucrurile goale pe dinăuntru adună zgomotul slab al camerei și fiecare sună puțin altfel.
  steps:
    - Așază-te, du un pahar gol la ureche și minunează-te. „E marea aici!”
    - Lasă copilul să asculte, cu paharul puțin înclinat, ca să rămână un mic spațiu lângă cap.
    - Arată-i cum să-l depărteze și să-l apropie încet, ca să facă valuri.
    - Să încerce caserola și tubul. Care mare sună mai adânc? Care seamănă mai mult cu vântul?
    - Îndeasă șoseta în pahar și lasă-l să mai asculte o dată. Cine a băut marea?
  tip: Stați lângă ceva care zumzăie, ca frigiderul, și stabiliți că nu vorbește nimeni în tub.
  easier: Folosiți doar paharul și ține-l tu.
  harder: Dă-i paharul la o ureche și caserola la cealaltă și întreabă unde sună mai subțire.
- id: 10737
  source: '92a227b2'
  title: Căciula fantomă
  why: Pielea mai simte o căciulă după ce a plecat și n-o mai simte pe cea care rămâne.
  steps:
    - Stai în spatele copilului și pune-i pe cap o căciulă ușoară și largă.
    - Bate-o ușor de jur împrejur și, între timp, ia-o pe furiș sau las-o acolo.
    - 'Numără până la cinci, apoi întreabă: „Căciulă sau fantomă?”'
    - Trebuie să răspundă fără să miște capul, cu mâinile în poală.
    - Lasă-l să ducă mâna sus, ca să afle.
  tip: Stați departe de oglinzi și ai grijă la umbra ta.
  easier: Ridic-o direct, fără să bați.
  harder: Întreabă dacă e trasă în față, în spate sau într-o parte.
- id: 10739
  source: 'c81427eb'
  title: Zbor de noapte
  why: Copilul simte drumul unei mișcări doar prin umăr și cot.
  steps:
    - Așezați-vă, cu mâna copilului pe dosul mâinii tale, ca pasager.
    - Când închide ochii, decolează și zboară încet într-un cerc mare.
    - Aterizează și roagă-l să deseneze ruta în aer.
    - Zboară în zigzag, în pătrat sau în trepte.
    - 'La ultimul zbor, oprește-te în aer și întreabă: „Suntem mai sus sau mai jos decât nasul tău?”'
  tip: Cere-i un braț greu, adormit, fiindcă pasagerii au obiceiul să piloteze.
  easier: Zboară doar în sus și în jos sau dintr-o parte în alta.
  harder: Du-i ambele mâini, pe două rute diferite.
- id: 10740
  source: '650067f6'
  title: Harta zumzetului
  why: Vocea face să vibreze diferite părți ale corpului, iar degetele o pot urmări.
  steps:
    - Copilul face un „mmm” lung și își caută ușor pe față locul care vibrează cel mai tare.
    - Treceți la un „aaa” gros. Zumzetul s-a mutat! Încercați pe piept.
    - Vedeți unde se duce la un „iii” înalt și subțire.
    - Verificați creștetul, spatele și genunchii, ca să aflați cât de departe ajunge.
    - Lasă-l să caute și la tine. Zumzetul tău stă în aceleași locuri?
  tip: Buzele care abia se ating furnică mult mai tare decât cele strânse.
  easier: Tu faci sunetele, iar copilul pipăie.
  harder: Urcați de la gros la subțire și urmăriți zumzetul cu mâna.
- id: 10741
  source: '9cc0ce55'
  title: Umbrele se ating primele
  why: Umbrele au margini moi, iar copilul poate surprinde două întinzându-se una spre alta.
  steps:
    - Dimineața sau spre seară, pe soare, stați pe o alee netedă, cu soarele în spate.
    - Copilul ține o mână aproape de pământ, apoi o ridică încet. Când devin pufoase degetele clare ale umbrei?
    - Ridicați fiecare câte un pumn și apropiați-i cât de încet puteți, privind doar în pământ.
    - Copilul strigă „Stop!” când o umbră se umflă și se lipește de cealaltă.
    - Nu vă mișcați și uitați-vă la pumnii adevărați. Încă e loc între ei!
  tip: Cu cât umbrele cad mai departe de mâini, cu atât se umflă mai mult. Se vede cel mai bine pe un pavaj deschis la culoare.
  easier: Pumnul său stă pe loc, iar al tău se apropie.
  harder: Găsiți partea cea mai clară și pe cea mai pufoasă din umbra unui copac și aflați de la ce vine fiecare.
- id: 10742
  source: '349edd09'
  title: Pași pe Pământ, pași pe Lună
  why: Corpul se obișnuiește repede cu o povară și se simte ciudat de ușor când scapă de ea.
  steps:
    - Pune trei-patru cărți subțiri în rucsac și ajută astronautul să-și pună ambele bretele.
    - Trimite-l să umble prin cameră vreo două minute, cu câteva sărituri mici.
    - Întreabă unde simte cel mai tare greutatea.
    - 'Numără invers, ia-i rucsacul și anunță: „Ești pe Lună. Sari!”'
    - Lasă-l să țopăie și să-ți spună când se întoarce Pământul.
  tip: Senzația de plutire ține doar câteva secunde, așa că lasă bretelele largi, pentru o lansare rapidă. Trebuie să poată sta drept cu ușurință sub greutate.
  easier: Să țină cărțile în brațe, apoi să ți le dea și să simtă cum i se ridică brațele.
  harder: Scoate o carte sau doar prefă-te și întreabă ce ai făcut.
