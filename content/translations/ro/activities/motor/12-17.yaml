- id: 20301
  source: '18240d74'
  title: Trenul de lângă canapea
  needs: Stă în picioare ținându-se de ceva
  why: Călătorii care așteaptă puțin mai încolo dau o țintă pașilor în lateral.
  steps:
    - Înșiră trei jucării pe marginea canapelei, la distanță una de alta.
    - Lasă copilul să se ridice la un capăt și îngenunchează în spatele său.
    - 'Prima jucărie face cu mâna și strigă: „Ăsta e trenul meu?”'
    - Spune „Puf” la fiecare pas și fluieră la sosire.
    - Urcă-ți călătorul în poală și mergeți mai departe.
  tip: Cei mai mulți copii merg mai bine într-o direcție. Faceți și cursa de întoarcere, cu stații mai dese.
  easier: Pune prima stație cât să ajungă doar aplecându-se.
  harder: Prelungește linia pe după brațul canapelei.
- id: 20302
  source: '0c9b9346'
  title: A sosit bacul
  needs: Merge pe lângă mobilă
  why: Între un sprijin și altul e o clipă de curaj în care nu se ține aproape de nimic.
  steps:
    - Când copilul stă în picioare ținându-se de canapea, îngenunchează în spatele său, la un braț distanță, cu un genunchi ridicat.
    - Bate-te pe genunchi. „A sosit bacul!”
    - Lasă-l să se întoarcă, să se întindă și să treacă, cu mâinile tale pregătite de o parte și de alta.
    - Leagănă-te ușor, ca o barcă, apoi arată-i drumul înapoi la mal.
    - La fiecare cursă, depărtează-te cu câțiva centimetri.
  tip: Poate să se țină de amândouă malurile o veșnicie. Lasă-l să aleagă momentul în care își dă drumul.
  easier: Stai atât de aproape încât să nu fie nevoie de niciun pas.
  harder: Lasă o distanță puțin mai mare decât brațele sale întinse.
- id: 20303
  source: '70e62327'
  title: Trei pași până în brațe
  needs: Stă o clipă în picioare fără sprijin
  why: Cu peretele în spate și cu tine în față, drumul e foarte scurt și se termină foarte bine.
  steps:
    - Pune copilul în picioare, desculț, cu spatele rezemat de un perete liber.
    - Îngenunchează la doi-trei pași mici, cu brațele larg deschise, jos.
    - 'Spune: „Am o îmbrățișare. Cine vine s-o ia?”'
    - Prinde-l de trunchi, fie că vine mergând, clătinându-se sau în plonjon.
    - Ține-l mult în brațe, apoi luați-o de la capăt.
  tip: Ține-te de cuvânt și rămâi pe loc. Dacă te tot tragi înapoi, copiii nu mai au curaj să pornească.
  easier: Stai atât de aproape încât să cadă direct în brațele tale.
  harder: Data viitoare, începe de la cinci pași.
- id: 20304
  source: '92e3c72e'
  title: Uite, fără mâini!
  needs: Stă în picioare ținându-se cu o mână
  why: Copiii stau adesea prima oară fără sprijin când au mâinile prea ocupate ca să se țină.
  steps:
    - Stai pe jos și lasă copilul să se ridice ținându-se de umărul tău.
    - Ține o minge mare și ușoară în dreptul pieptului său și bate toba pe ea.
    - Întinde-i-o, fără să-i dai drumul, până pune ambele mâini pe ea.
    - Slăbește strânsoarea o secundă sau două, cu un braț arcuit în spatele copilului.
    - Când cade în fund, spune „Și… jos!”, de parcă ăsta era planul.
  tip: Lasă uralele pentru după. Dacă își dă seama ce face, de obicei se oprește.
  easier: Lasă-l să se rezeme cu spatele de brațul tău.
  harder: Dă drumul mingii de tot și numără cât rezistă.
- id: 20305
  source: '624636fe'
  title: Coșul-autobuz
  needs: Merge ținându-se de ceva
  why: Un șofer de autobuz trebuie să știe să pornească și să oprească, iar opritul e partea grea.
  steps:
    - Așază trei jucării din loc în loc, pe o podea dreaptă și liberă.
    - Ține coșul din față, să nu se răstoarne și să nu fugă, cât copilul se ridică în spatele lui.
    - Mergi încet înapoi în timp ce împinge.
    - La fiecare jucărie, strigă „Stație!” și lasă șoferul să se aplece și s-o arunce înăuntru.
    - La capăt de linie, răstoarnă toți călătorii afară.
  tip: Tu ești frâna. Apasă pe marginea coșului de câte ori picioarele îi rămân în urma mâinilor.
  easier: Poate conduce în genunchi.
  harder: Pune o stație după colț.
- id: 20306
  source: '6a4d73e7'
  title: Cutia care râgâie
  needs: Stă bine în fund
  why: Un lucru plat intră pe o fantă doar dacă încheietura îl întoarce cum trebuie.
  steps:
    - Ține capacul unei cutii de pantofi puțin într-o parte, ca să rămână o gură lungă și îngustă.
    - Pune cutia să mormăie că îi e foame și dă-i copilului câteva capace de plastic.
    - Nu te mișca până sucește și strecoară unul înăuntru.
    - Înghite, așteaptă, apoi râgâie ușor. „Pardon!”
    - După ultimul capac, cutia sughiță până cad toate afară.
  tip: Dacă începe să se enerveze, întoarce pe nesimțite cutia după mâna sa.
  easier: Deschide gura cât trei degete.
  harder: Între îmbucături, rotește fanta în alt unghi.
- id: 20308
  source: '783c02bf'
  title: Atinge norul
  needs: Stă în picioare cu o mână liberă
  why: Când privește în sus și se întinde, copilul își mută greutatea spre vârfuri.
  steps:
    - Îngenunchează lângă copilul aflat în picioare, ca să se poată ține de umărul tău dacă vrea.
    - Plimbă-ți o mână deasupra capului său. „Vine un norișor!”
    - Oprește-o acolo unde abia ajunge.
    - Când o atinge, fă-ți degetele ploaie pe părul și pe spatele său.
    - Adună un nor nou deasupra celuilalt braț.
  tip: Ține norul puțin în față. Dacă e chiar deasupra capului, copilul se dezechilibrează pe spate.
  easier: Ține-l în dreptul frunții.
  harder: Urcă-l până când trebuie să ridice călcâiele.
- id: 20309
  source: '1e5f7b19'
  title: Camionul dă cu spatele
  needs: Se urcă de-a bușilea pe lucruri joase
  why: Coborâtul cu spatele e un obicei folositor, cel mai bine învățat acolo unde nu ai de unde să cazi.
  steps:
    - Pune pe jos o pernă de canapea mare și tare și lasă copilul să se urce.
    - Când se apropie de margine, spune „Întoarce-te, întâi picioarele” și ajută-l să se răsucească pe burtă.
    - Fă „bip, bip” cât dă cu spatele.
    - Când atinge podeaua cu degetele, fâsâie ca frâna de camion și bate-l ușor pe spate.
    - Fă-i semn camionului să vină la încă o cursă.
  tip: Folosește mereu exact aceleași cuvinte și vă vor prinde bine mai târziu, pe mobila adevărată.
  easier: Să coboare cu spatele din poala ta, iar tu condu-l de șolduri.
  harder: Spune doar cuvintele și vezi dacă se întoarce.
- id: 20310
  source: '615836e0'
  title: Pleosc în cadă
  needs: Stă bine în fund
  why: O cârpă udă e ușor de apucat și îi spune copilului, tare și clar, când i-a dat drumul la timp.
  steps:
    - Stai chiar lângă copilul așezat în cadă și strânge un prosopel ghem.
    - Aruncă-l în peretele căzii, pe dinăuntru. „Pleosc!”
    - Priviți împreună cum se lipește, alunecă și cade.
    - Fă-l iar ghem și dă-i-l să-l arunce.
    - Dacă se lipește la îndemână, lasă-l să-l dezlipească.
  tip: Țintește jos și departe de robinet, ca să nu aibă motiv să se ridice.
  easier: Lăsat să cadă de sus în apă, face un „bâldâbâc” grozav.
  harder: Pune palma pe cadă, drept țintă.
- id: 20312
  source: 'e57ebf00'
  title: Pumni lipiți
  needs: Stă bine în fund
  why: Mâinile copilului trag în direcții opuse, apoi împing una spre alta.
  steps:
    - Lipește-ți pumnii unul de altul, cu degetele mari în sus.
    - Chinuie-te puțin. „Vai de mine, s-au lipit!”
    - Îndeamnă copilul să apuce câte un deget mare în fiecare mână și să tragă.
    - Rezistă o clipă, apoi desparte pumnii cu un „poc” zdravăn din buze.
    - Lasă-l să-i împingă la loc până se lipesc cu un plescăit.
  tip: Desfă mâinile doar cât lățimea umerilor săi, fiindcă încă se ține de tine.
  easier: Dezlipește-te și dacă trage cu o singură mână.
  harder: Pune pumnii unul peste altul, ca unul să meargă în sus și celălalt în jos.
- id: 20313
  source: '1320c3bf'
  title: Cine iese din ou?
  needs: Stă bine în fund
  why: Ca să desfaci o coajă mototolită, o mână ține, iar două degete trag de margini.
  steps:
    - Sub ochii copilului, strânge o foaie în jurul unui animal de jucărie, ca să iasă un ou.
    - Du-l la ureche și piuie înfundat.
    - Dă-i-l, cu un colț ridicat.
    - Piuie tot mai tare cât desface coaja și strânge pe loc bucățelele rupte.
    - Puiul se întinde, se uită la copil și se gudură pe lângă el.
  tip: Aceeași foaie devine mai moale și mai ușor de desfăcut cu fiecare ou.
  easier: Lasă capul afară.
  harder: Fă oul din două straturi.
- id: 20315
  source: '0ef58ea4'
  title: În vizită în cutie
  needs: Stă în picioare și pășește ținându-se de ceva
  why: Ca să treci peste un zid jos, trebuie să stai într-un picior și să nu-l uiți pe celălalt.
  steps:
    - Găsește o cutie încăpătoare, cu marginile mai jos de genunchii copilului, și ține-o pe loc cu o mână.
    - Oferă-i umărul drept balustradă. „Poftiți înăuntru!”
    - 'Cât trece peste margine, spune: „Un picior… și celălalt.”'
    - Bucură-te de vizită și arată ce rău îți pare când pleacă, după două secunde.
    - Data viitoare, bucură-te la fel de tare.
  tip: Piciorul din spate e cel care se agață. Îndoaie clapele înăuntru, să nu-i stea în cale.
  easier: Culcă o latură a cutiei, ca să fie ușă.
  harder: Invită-l să intre fără balustradă, cu brațul tău aproape.
- id: 20316
  source: '3944581e'
  title: Pești în barcă!
  needs: Stă bine în fund
  why: De data asta, chiar trebuie aruncat totul peste bord.
  steps:
    - Așază copilul într-un coș de rufe scund, pe podea, și ține o mână pe margine.
    - Pune înăuntru cinci-șase perechi de șosete de adult, făcute ghem. „Pești în barcă!”
    - Aruncă unul, să vadă cum se face, și strigă „Pleosc!” la fiecare pește azvârlit.
    - Fă peștele cel mai apropiat să sară înapoi.
    - La urmă încetinește, ca să-și poată goli căpitanul barca.
  tip: Primele aruncări pleacă adesea înapoi, așa că vezi ce e în spatele bărcii.
  easier: Ține palma chiar lângă margine, să lase peștii în ea.
  harder: Cere-i să arunce peștii spre burta ta.
- id: 20317
  source: '6188879f'
  title: Sania ursulețului
  needs: Merge fără ajutor
  why: Când tragi ceva după tine, mergi într-o parte, iar un braț și jumătate din atenție rămân în cealaltă.
  steps:
    - Culcă un ursuleț pe capătul unui prosop, pe o podea liberă.
    - Strânge celălalt capăt și pune-l în mâna copilului.
    - Mergi înainte și cheamă-l, chiuind de bucurie în locul ursulețului.
    - 'Când ursulețul cade, strigă cu vocea lui: „Așteaptă-mă!”'
    - Lasă copilul să se întoarcă, să-l urce la loc și să pornească iar.
  tip: Împăturește prosopul pe lung, ca să nu calce pe el la curbe.
  easier: Apucați câte un colț și trageți împreună.
  harder: 'Pune ursulețul în fund: așa rămâne pe sanie doar dacă drumul e lin.'
- id: 20319
  source: '36ed139c'
  title: Cucu printre genunchi
  needs: Stă în picioare fără ajutor
  why: Să te îndoi de mijloc și să te ridici la loc cere mult echilibru, iar priveliștea e tare nostimă.
  steps:
    - Pe o suprafață moale, depărtează picioarele și salută copilul printre genunchi.
    - 'Ghemuiește-te în spatele său și strigă de jos: „Sunt pe aici!”'
    - Așteaptă să pună mâinile pe podea și să i se ivească fața.
    - Fă-i cu mâna printre picioare. „Bună! Ești cu susul în jos!”
    - Dacă e nevoie, ține-l de șolduri când se ridică.
  tip: Mișcă-ți degetele între tălpile sale, ca să știe unde să se uite. Greutatea stă pe mâini și pe picioare, iar capul nu atinge podeaua.
  easier: Ivește-te pe lângă picioarele sale.
  harder: Vezi dacă își poate elibera o mână ca să te salute.
- id: 20321
  source: '26ef8475'
  title: Scaunul care gâgâie
  needs: Stă în picioare ținându-se de ceva
  why: Mulți copii știu să se ridice înainte să știe să se așeze ușor.
  steps:
    - Stai pe jos, cu copilul în picioare între picioarele tale și cu o coapsă chiar în spatele genunchilor săi.
    - Ține-ți antebrațul în fața sa, ca o bară.
    - 'Condu-i șoldurile înapoi până se așază pe piciorul tău și fă ca gâsca: „Ga!”'
    - Caută de unde a venit zgomotul cât se ridică.
    - 'Gâgâie la fiecare aterizare: tare dacă bufnește, încet dacă se așază ușor.'
  tip: Se ridică cel mai ușor cu tălpile lipite de podea și trase puțin sub corp.
  easier: Îndoaie genunchiul, ca să înalți scaunul.
  harder: Ia bara.
- id: 20322
  source: '3486adba'
  title: Mingea lăudăroasă
  needs: Stă bine în fund
  why: Ca să lovești cu un tub, trebuie să socotești până unde ajunge un braț care a crescut dintr-odată.
  steps:
    - Pune o minge ușoară pe un pahar, în fața copilului așezat.
    - 'Pune-o să cânte, plină de ea: „La, la, la, nimeni nu mă dă jos!”'
    - Dă-i copilului un tub lung și trage-te înapoi, să nu te nimerească.
    - Cântă mai departe cât ratează și oprește-te cu un țipăt scurt când nimerește.
    - Pune cântăreața la loc.
  tip: Primele lovituri vin drept de sus, ca un ciocan. O minge mult mai lată decât paharul cade oricum.
  easier: Lasă-l s-o lovească cu mâna.
  harder: Pune-o unde ajunge doar vârful tubului și lasă-l pe copil să așeze mingea la loc.
- id: 20324
  source: '143b7525'
  title: Mâneca fără sfârșit
  needs: Stă bine în fund
  why: Începe cu două degete care apucă și se termină cu tras când cu o mână, când cu alta.
  steps:
    - Îndeasă-ți o muselină în mânecă și lasă un colțișor afară.
    - Observă-l și încruntă-te. „Ce-i asta?”
    - Lasă copilul să prindă colțul și să tragă.
    - Când nu-i mai ajunge brațul, așteaptă să vină cealaltă mână. „Mai e? Și mai e?”
    - Scutură-te când iese capătul, apoi întoarce-te ca să umpli iar mâneca.
  tip: Dacă ai mâneci scurte, ascunde-o între palme.
  easier: Lasă afară o bucată bună.
  harder: Îndreaptă mâneca spre podea, ca să tragă în jos.
- id: 20325
  source: '1a66a727'
  title: Trezește sticla
  needs: Stă bine în fund
  why: Ca să lași în picioare un lucru ușor, îți trebuie o mână domoală și degete care se desfac încet.
  steps:
    - Pune o sticlă goală în picioare, între voi, pe o podea tare.
    - Cască, răstoarn-o cu un deget și sforăie.
    - 'Întreabă copilul: „Poți s-o ridici?”'
    - Sforăie mai departe la fiecare căzătură, până rămâne în picioare. „Bună dimineața!”
    - Lasă copilul s-o culce la loc.
  tip: O sticlă scundă și lată iartă multe. Pe covor e aproape imposibil.
  easier: Fă mâna inel în jurul bazei, ca suport.
  harder: Arată-i cum s-o ridice de gât, cu două degete.
- id: 20326
  source: '271ce88f'
  title: După minge!
  needs: Face câțiva pași fără ajutor
  why: 'Arunci, mergi, te apleci și arunci iar: din drumuri scurte iese o plimbare întreagă.'
  steps:
    - Pe o pajiște, departe de mașini și de apă, dă-i copilului o minge pe care o poate ține cu două mâini.
    - Întreabă mingea „Încotro o luăm?” și lasă copilul s-o arunce.
    - Mergeți după ea împreună, oriunde s-ar fi dus.
    - 'Uitați-vă ce a găsit acolo: poate o gropiță sau un petic de umbră.'
    - Așteaptă s-o ridice și întreab-o din nou.
  tip: O minge puțin dezumflată se oprește mai repede și e mai greu de șutat din greșeală la aplecare.
  easier: Poate merge după ea și de-a bușilea.
  harder: Aruncă și tu o dată, spre un teren mai denivelat.
- id: 20327
  source: 'e6a8cf0c'
  title: Taca-taca peste picioare
  needs: Merge puțin fără ajutor
  why: Picioarele tale sunt obstacole moi, peste care învață să ridice bine fiecare talpă.
  steps:
    - Stai pe jos, cu picioarele larg depărtate, iar copilul în picioare, lângă un genunchi, pe dinafară.
    - Spune-i că e un tren și întinde-i antebrațul, să se sprijine.
    - Spune „taca” când trece peste primul picior și „tac” la al doilea.
    - 'Trimite-l mai departe prin spatele tău: acolo e tunelul.'
    - Fluieră când se ivește pentru încă o tură.
  tip: Picioarele tale sunt cel mai joase spre glezne, așa că apleacă-te și începe linia de acolo.
  easier: Lasă-l să treacă de-a bușilea.
  harder: Apropie picioarele, ca între ele să încapă un singur pas.
- id: 20329
  source: 'f750d573'
  title: Răstoarnă stânca
  needs: Stă în picioare fără ajutor
  why: Ca să împingi bine, trebuie să te proptești în picioare și să-ți revii repede când lucrul cedează.
  steps:
    - 'Stai pe jos, cu loc liber în spate, și anunță: „Sunt o stâncă. Nimic nu mă clintește.”'
    - Pune mâinile copilului pe umărul tău.
    - Când împinge, ține-te tare o clipă, apoi începe să te clatini.
    - Prăvălește-te foarte încet, cu un braț pregătit în caz că vine după tine.
    - Roagă-l să te împingă la loc.
  tip: Începe mereu cu vorbele stâncii, ca împinsul să rămână ceva ce se face doar la invitație.
  easier: Cazi la prima atingere, cu copilul în genunchi.
  harder: Rezistă până când împinge cu adevărat din picioare.
- id: 20330
  source: '075602f2'
  title: Roată în jurul scaunului
  needs: Merge de-a bușilea sau pe lângă mobilă
  why: Colțurile și întoarcerile sunt mai grele decât mersul drept, iar urmărirea asta e numai colțuri.
  steps:
    - Pune un scaun greu și stabil într-un loc liber și ține o mână pe el.
    - Ocolește-l în genunchi, cu puțin înaintea copilului, care te urmează ținându-se de scaun sau de-a bușilea.
    - 'Stai așa încât să te vadă pe jumătate și strigă: „Pe aici!”'
    - După o tură, întoarce-te și dați nas în nas.
    - Tresari și ia-o în noua direcție, până te prinde.
  tip: 'Oprește-te la fiecare colț: acolo mâinile au nevoie de timp să treacă pe altă latură.'
  easier: Mergi doar până la latura următoare.
  harder: Schimbă direcția de două ori într-o tură.
- id: 20332
  source: 'fb252df1'
  title: Furtună în cratiță
  needs: Stă bine în fund
  why: Învârtitul e un drum nou pentru un braț obișnuit mai mult să lovească.
  steps:
    - Așezați-vă lângă o cratiță și pune un cub în ea.
    - Învârte cubul cu lingura până huruie. „Tună!”
    - Dă-i lingura și pune-i cealaltă mână pe margine.
    - Leagănă-te și vâjâie ca vântul cât timp se mișcă cubul.
    - Când se oprește, uită-te în sus să vezi dacă a ieșit soarele.
  tip: Lingura ținută de la jumătate e mult mai ușor de stăpânit decât ținută de capăt.
  easier: Și frecatul înainte și înapoi face un tunet bun.
  harder: Cere o furtună care se învârte invers.
- id: 20333
  source: 'cbc2fd3c'
  title: Crește floarea
  needs: Stă o clipă în picioare fără sprijin
  why: Dacă știe să se ridice fără să se țină de ceva, copilul poate porni iar de oriunde ar cădea.
  steps:
    - Când copilul stă în fund într-un loc liber, stropește-l din degete cu apă închipuită.
    - 'Arată-i cum răsare o plantă: mâinile pe podea, fundul sus, apoi încet în picioare.'
    - 'Stropește-l iar și îngână: „Crește, crește, crește!”'
    - Când s-a ridicat, apropie-te și miroase-ți floarea minunată.
    - Strănută, cazi în fund și vezi dacă face la fel.
  tip: Cu picioarele bine depărtate, ultima parte, când mâinile se desprind de podea, e mult mai sigură.
  easier: Întinde un picior în fața sa, ca să se împingă în el.
  harder: Lasă floarea să vină la tine ca s-o miroși.
- id: 20334
  source: '216313e6'
  title: Pian cu cinci clape
  why: Țintele mici cer întâi un singur deget, apoi arătătorul și degetul mare împreună.
  steps:
    - Cuibăriți-vă și întinde mâna cu degetele răsfirate.
    - Apasă un vârf de deget, cântă încet „Ding” și îndoaie-l.
    - Lasă copilul să le apese pe celelalte, fiecare cu nota lui domoală.
    - Când sunt toate îndoite, arată-i cum să prindă unul cu două degete și să-l ridice.
    - La ultima tură, închide-ți ușor palma peste a sa.
  tip: Sprijină-ți cotul de ceva, ca mâna să stea pe loc.
  easier: Ridică doar degetul mare.
  harder: Ține degetele apropiate și răspunde doar la apăsarea cu un singur deget.
