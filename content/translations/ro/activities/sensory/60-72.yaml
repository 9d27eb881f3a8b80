- id: 10801
  source: '6faccde2'
  title: O gaură în palmă
  why: Când fiecare ochi vede altceva, copilul vede cele două imagini unite în ceva imposibil.
  steps:
    - Rulează foaia ca un tub. Copilul, așezat, se uită prin el la ceva din celălalt capăt al camerei.
    - Își lipește mâna liberă de tub, pe la jumătate, cu palma spre față.
    - Cere-i să deschidă ambii ochi și să privească tot în depărtare.
    - Când strigă, cercetează-i mâna să vezi ce a pățit.
    - Să închidă ochii pe rând, ca să afle care ce vede.
  tip: Dacă nu apare gaura, mutați tubul la celălalt ochi.
  easier: Ține tu tubul și folosește mâna ta.
  harder: Să mute gaura din palmă pe un deget și să-ți prindă fața în ea.
- id: 10802
  source: 'f6f96517'
  title: Apa care nu se hotărăște
  why: Pielea simte mai degrabă schimbările decât temperatura, așa că două mâini se pot contrazice cu bună-credință.
  steps:
    - 'Înșiră pe prosop trei castroane: apă rece într-o parte, călduță în cealaltă și amestecată la mijloc.'
    - Copilul ține câte o mână în castroanele de pe margini cât numeri până la patruzeci.
    - Ambele mâini sar deodată în cel din mijloc.
    - Întreabă-le pe rând. „Caldă, zici? Prietena ta spune că e rece.”
    - Lasă-le acolo până se împacă.
  tip: Lasă întâi apa rece să curgă. Cu cât diferența e mai mare, cu atât senzația e mai ciudată.
  easier: Să mute o singură mână din apa rece la mijloc, apoi din cea caldă la mijloc.
  harder: Pune-ți tu mâinile în apă, iar el să ghicească ce va spune fiecare.
- id: 10803
  source: '3084e737'
  title: Stația Cot
  why: O atingere lentă pare s-o ia înainte și aproape toată lumea se păcălește.
  steps:
    - 'Copilul întinde un braț gol, cu palma în sus. Arată-i îndoitura cotului: acolo e stația.'
    - Cât ține ochii închiși, urcă de la încheietură cu un deget, în zigzaguri mărunte.
    - Copilul spune „Stop” când degetul e exact în stație.
    - Ține degetul pe loc, să vadă cât mai avea de mers.
    - Întinde și tu brațul și păcălește-te la fel.
  tip: Fă drumul în cincisprezece secunde întregi. Cu cât e mai lent, cu atât păcălește mai bine.
  easier: Atinge stația chiar înainte să pornești.
  harder: Coboară dinspre umăr sau mergi repede și vedeți cum e mai ușor de ghicit.
- id: 10804
  source: '9ccb9293'
  title: Harta sunetelor
  why: Ca să dea fiecărui sunet un loc pe hartă, copilul trebuie să-i asculte direcția și distanța.
  steps:
    - Așezați-vă afară și pune copilul să facă un punct în mijlocul cartonului. Acolo e el.
    - Pentru fiecare sunet, face o mâzgălitură care îi seamănă, în partea din care a venit.
    - Sunetele apropiate vin lângă punct, iar cele îndepărtate, la margine.
    - Arată un loc gol și ascultați împreună în direcția aceea.
    - Cere un tur al hărții, cu efecte sonore.
  tip: Cartonul să stea întins pe genunchi, ca „în spatele meu” să fie mereu marginea dinspre burtă.
  easier: Copilul arată, iar tu desenezi.
  harder: Să însemne cu o dâră sunetele care se mișcă.
- id: 10806
  source: '6e4e6132'
  title: Culori fantomă
  why: După ce privește mult timp, copilul vede o culoare pe care n-a desenat-o nimeni.
  steps:
    - Copilul colorează o pată roșie, plină, cât palma sa, și pune un punct negru la mijloc.
    - Apoi fixează punctul cât numeri rar până la douăzeci.
    - Pune deasupra o foaie albă și spune-i să clipească. Ce plutește acolo și ce culoare are?
    - Vedeți dacă fantoma îl urmează și pe perete.
    - Aflați ce fantomă are albastrul sau verdele.
  tip: Lumina bună de zi și ochii țintă pe punct contează mai mult decât coloratul frumos.
  easier: Folosiți o formă neagră, care lasă una luminoasă.
  harder: Aflați ce trebuie desenat ca fantoma să fie o inimă roșie.
- id: 10807
  source: 'd46f300c'
  title: Două nasuri
  why: Degetele încrucișate trimit un mesaj încurcat, iar un singur lucru se simte ca două.
  steps:
    - Întreabă copilul câte nasuri are și dacă a mai verificat de curând.
    - Ajută-l să-și treacă degetul mijlociu peste arătător, lăsând o mică despicătură între vârfuri.
    - Cu ochii închiși, își freacă ușor vârful nasului cu despicătura.
    - Cere o renumărare.
    - Încercați să dublați o încheietură de deget sau vârful degetului tău mic.
  tip: Ambele vârfuri trebuie să atingă deodată, iar nasul de rezervă poate crește abia după zece secunde.
  easier: Ține-i tu degetele încrucișate.
  harder: Atinge vârfurile încrucișate cu un deget sau cu două, iar el să ghicească.
- id: 10808
  source: '84c1a485'
  title: Brațul intrat la apă
  why: Un umăr se poate mișca pe nesimțite, iar copilul ia urma mișcării care i-a scăpat.
  steps:
    - Copilul stă cu fața la perete, cu un braț întins, abia atingându-l cu vârful degetelor.
    - Fără să miște picioarele, îndoaie brațul și își freacă bine cotul cu o cremă închipuită de micșorat.
    - Cere-i să-l întindă iar. De obicei nu mai ajunge. „Vai, am pus prea multă!”
    - Lasă-l să scuture brațul și să-l întindă până ajunge.
    - Mai faceți o dată, încet. Simte ce parte a corpului se trage pe furiș înapoi?
  tip: Pune-l de la început chiar la limita până la care ajunge. Frecatul trage umărul puțin înapoi, și ăsta e tot trucul.
  easier: Micșorează-ți tu brațul, iar el să privească dintr-o parte.
  harder: Provoacă-l să stea atât de nemișcat încât crema să nu aibă efect.
- id: 10809
  source: 'e5d602f2'
  title: Trei zgomote deodată
  why: Ca să observe ce sunet s-a oprit, copilul trebuie să audă fiecare parte a hărmălaiei.
  steps:
    - 'Fii o mașinărie cu trei piese: un picior care bate, mâini care se freacă și o limbă care plescăie. Arată-le pe rând.'
    - Copilul, care e mecanicul, se întoarce cu spatele cât le pornești pe toate.
    - Lasă o piesă să se strice și continuă cu celelalte.
    - Mecanicul spune ce s-a stricat, apoi vine și te repară cu o bătaie pe umăr.
    - Pornește iar și strică-te în alt loc.
  tip: Piesele nu trebuie să țină ritmul. O mașinărie hodorogită e mai ușor de jucat și la fel de bună de ascultat.
  easier: Mergi cu două piese.
  harder: Lasă o piesă doar să încetinească.
- id: 10812
  source: 'ae865381'
  title: Aterizare cu un ochi
  why: O ratare la mustață îi arată copilului la ce folosește al doilea ochi.
  steps:
    - Ridică un deget ca pistă, la nivelul ochilor copilului și la aproape un braț de el.
    - Copilul își acoperă un ochi și coboară drept de sus un deget-elicopter.
    - Mută pista mai aproape sau mai departe și lasă-i cinci încercări.
    - Încă cinci zboruri, cu ambii ochi deschiși.
    - Întreabă pilotul ce a fost altfel.
  tip: Elicopterul trebuie să coboare dintr-o mișcare. Dacă planează și se tot corectează, nimerește mereu.
  easier: Oferă-i pumnul drept pistă.
  harder: Tot cu un ochi, să-și legene întâi capul și să vadă dacă ajută.
- id: 10813
  source: 'bee9b6ed'
  title: Toarnă-mi tot atât
  why: Copilul simte cum crește o greutate și prinde clipa în care o ajunge pe cealaltă.
  steps:
    - Îngenunchează lângă cadă. Dă-i copilului așezat două pahare la fel, să le țină deasupra apei, și roagă-l să închidă ochii.
    - Toarnă din carafă în unul, fără să-l umpli.
    - Toarnă încet în celălalt, până spune că le simte la fel.
    - Puneți paharele alături și comparați nivelul apei.
    - Răsturnați-le peste mâinile tale și încercați cu altă cantitate.
  tip: Toarnă pe peretele paharului, ca să nu se poată lua după sunet.
  easier: Umple-le tu pe amândouă, inegal, și întreabă în care e mai mult.
  harder: Ia primul pahar, ca să potrivească din memorie.
- id: 10814
  source: 'a69ce181'
  title: Punctul din ochi se face mic
  why: În fiecare ochi e o mișcare mică și iute, pe care o prinde doar cine privește de aproape.
  steps:
    - Stați lângă fereastră, unde nu bate soarele direct, și lasă copilul să-ți studieze punctul negru din ochi.
    - Închide și acoperă ambii ochi cât numără până la cincisprezece.
    - Spune-i să se pregătească, apoi deschide-i. Ce a făcut punctul?
    - Repetă, iar el să arate schimbarea cu două degete.
    - Uită-te la ochii săi și întreabă dacă a simțit ceva.
  tip: La ochii căprui-închis, marginea pupilei se vede mai bine cu lumina dintr-o parte.
  easier: Căutați doar culorile, punctișoarele și fața mititică oglindită acolo.
  harder: Acoperă un singur ochi, iar copilul să-l privească pe celălalt.
- id: 10815
  source: 'c60dd333'
  title: Unde se duc culorile noaptea?
  why: La lumină foarte slabă, copilul încă vede formele, dar culorile îi scapă.
  steps:
    - Amestecă șase creioane cerate lângă foaie și fă întuneric în cameră până abia le mai vedeți.
    - Stați un minut de vorbă, până se obișnuiesc ochii.
    - Comandă un mic desen cu iarbă verde, o casă roșie și cer albastru. Copilul alege creioanele cum poate.
    - Întreabă cât de bine crede că a nimerit.
    - Aprinde lumina și admirați iarba mov.
  tip: Dacă nimerește tot, nu e destul de întuneric. Mai închide puțin ușa.
  easier: Să încerce doar să-l găsească pe cel roșu.
  harder: Lasă lumina să intre treptat și vedeți ce culoare se întoarce prima.
- id: 10816
  source: '3c5ff4e1'
  title: Deget caută deget
  why: Copilul se conduce după simțul lăuntric care îi spune unde îi sunt mâinile.
  steps:
    - 'Copilul, așezat, desface brațele, cu arătătoarele întinse: sunt două nave spațiale.'
    - Cu ochii închiși, le apropie încet în fața burții, vârf în vârf.
    - Când se cuplează, fâsâie ca o trapă. Dacă ratează, încremenește și se uită.
    - Încercați sus, deasupra capului, apoi la spate.
    - Vedeți dacă degetul care așteaptă e mai ușor de găsit când se mișcă.
  tip: Toate cuplările să fie departe de față.
  easier: Să nimerească cu degetul cealaltă palmă.
  harder: Parchează tu o navă într-un loc ciudat și spune cu ce deget să se cupleze.
- id: 10821
  source: 'd7a77d25'
  title: Mirosul care dispare
  why: Nasul nu mai pomenește de un miros care rămâne, iar copilul poate observa cum se stinge.
  steps:
    - Copilul miroase săpunul și arată pe degete cât e de puternic, de la zero la cinci.
    - Îl ține lângă nas și respiră obișnuit cât stați de vorbă un minut sau două.
    - Cere o notă nouă. Oare a consumat tot mirosul?
    - Miroase-l și tu și anunță un cinci curat.
    - Mergeți împreună până în celălalt capăt al casei, întoarceți-vă și lasă-l să încerce iar.
  tip: Alege un săpun cu parfum slab. Când vă mai întoarceți după o zi în oraș, vedeți dacă are și casa un miros.
  easier: 'Întreabă doar: „Mai tare sau mai slab decât înainte?”'
  harder: Găsiți cea mai scurtă pauză după care revine tot mirosul.
- id: 10822
  source: '8d1ed397'
  title: Sonda din adâncuri
  why: Cu puțin exercițiu, simțul pare să se mute din mână în vârful uneltei.
  steps:
    - Așază copilul pe jos, cu ochii închiși, și dă-i să țină lingura de capătul lat. E o sondă care cercetează fundul întunecat al mării.
    - Pune jos buretele, pieptenele sau paharul, ține-l pe loc și condu coada lingurii până la el.
    - Copilul îl împunge, îl râcâie și îi urmează conturul, transmițând ce găsește. „Are o margine. E o gaură!”
    - Întreabă ce crede că e, apoi lasă-l să se uite.
    - Pune următorul obiect misterios.
  tip: 'Dacă doar ciocăne, sugerează-i să târască vârful: așa află mult mai multe.'
  easier: Arată-i întâi cele trei lucruri.
  harder: Întreabă dacă paharul e cu gura în sus sau încotro sunt dinții pieptenelui.
- id: 10823
  source: '2ea61e96'
  title: Prinde sunetul de coadă
  why: Copilul se ține de un sunet care se stinge, în timp ce altele mai puternice îi cer atenția.
  steps:
    - 'Așezați-vă într-un loc aglomerat și așteptați un sunet în mișcare: un cărucior, un avion, niște tocuri.'
    - Strângeți aerul între degete, ca să-l prindeți de coadă.
    - Priviți-vă genunchii și țineți strâns cât îl mai auziți.
    - Desfaceți degetele când vă scapă și vedeți cine a ținut mai mult.
    - Lasă copilul să-l aleagă pe următorul.
  tip: 'S-ar putea să te întreacă pe bune: urechile tinere sunt adesea mai ascuțite.'
  easier: Urmăriți cu privirea lucrul care se depărtează.
  harder: Țineți câte un sunet în fiecare mână.
- id: 10825
  source: '807bfed7'
  title: Degetul de lemn
  why: Mângâindu-ți degetul odată cu al său, copilul are senzația ciudată că al său s-a făcut de lemn.
  steps:
    - Roagă copilul să ridice un arătător și să-l mângâie pe ambele fețe cu două degete de la cealaltă mână.
    - Acum lipește-ți arătătorul de al său, față în față, ca să iasă un singur deget gros.
    - Copilul mângâie perechea la fel, în sus și în jos. Care parte a amorțit?
    - Să caute linia exactă unde se termină el și începi tu.
    - Trage-ți degetul ca să rupi vraja, apoi mângâie și tu.
  tip: E mult mai ciudat dacă se uită în tavan. Încălzește-ți întâi mâna, ca să treacă drept a sa.
  easier: Să-și mângâie degetul, apoi pe al tău, și să compare.
  harder: Împletiți-vă toate degetele. Fără să se uite, le atinge pe rând și spune al cui e fiecare.
- id: 10826
  source: '2f256c87'
  title: Dealul vine cu noi
  why: Din mers, lucrurile apropiate par să fugă înapoi, iar cele îndepărtate îți țin de urât.
  steps:
    - Stând jos la geamul autobuzului sau al trenului, copilul alege ceva apropiat, ceva mai depărtat și ceva din zare.
    - 'Anunță un concurs: care rămâne cel mai mult cu voi?'
    - Faceți cu mâna fiecăruia când abandonează.
    - Cere-i să fixeze un copac aflat nici aproape, nici departe. Încotro par să alunece lucrurile din spatele lui?
    - Lasă-l să aleagă un câștigător sigur pentru runda următoare.
  tip: Merge și pe jos, privind lateral printr-un gard. Luna văzută ziua e de neînvins.
  easier: Comparați un stâlp cu un nor.
  harder: Hotărâți după alunecare care dintre două clădiri îndepărtate e mai aproape.
- id: 10827
  source: '62ea0ae5'
  title: Ochii stau, lumea tremură
  why: Ochii rămân pe țintă când se întoarce capul, fiindcă trupul simte rotirea și o corectează.
  steps:
    - Așezați-vă și pune copilul să-și privească liniile din palmă.
    - Își mișcă repede mâna dintr-o parte în alta. Unde au dispărut liniile?
    - Acum mâna stă pe loc, iar capul face un „nu” mic și iute. Liniile rămân clare!
    - Fă și tu la fel, uitându-te la nasul său, ca să vadă ce-ți fac ochii.
  tip: Ajung trei-patru mișcări mici.
  easier: Doar priviți-vă în ochi în timpul unui „nu” lent.
  harder: Ghiciți dacă merge și cu „da”, apoi încercați.
- id: 10828
  source: '0be6afe8'
  title: Criticul culinar
  why: O îmbucătură are un început, un mijloc și un gust de după, dacă încetinești destul ca să le găsești.
  steps:
    - Ca un bucătar cu emoții, servește-i criticului așezat o fâșie de pâine prăjită cu fruct zdrobit deasupra.
    - Explică-i că la acest ziar cuvintele „bun” și „bleah” sunt interzise.
    - După ce înghite o îmbucătură mestecată încet, întreabă ce a simțit întâi și ce a urmat.
    - Așteptați o clipă. A mai rămas vreun gust?
    - Servește următoarea îmbucătură cu fructul în jos și întreabă dacă se schimbă povestea.
  tip: 'Comparațiile vin mai ușor decât adjectivele, așa că întreabă: „Cu ce seamănă?”'
  easier: Dă-i perechi din care să aleagă, ca acru sau dulce.
  harder: Cere o schimbare în rețetă și o cronică nouă.
- id: 10829
  source: '108f0f7c'
  title: Prin podea
  why: Când picioarele sunt coborâte destul de încet, podeaua parcă nu mai e unde a lăsat-o copilul.
  steps:
    - Copilul se întinde pe spate, pe jos, cu ochii închiși.
    - Îngenunchează și ia-i călcâiele în palme. Ridică-le cam la două palme înălțime, cu spatele copilului lipit de podea, și așteaptă patruzeci de secunde.
    - Coboară-le cât de încet poți.
    - Cere-i să spună „Podea” când crede că o atinge. Tu coboară mai departe, tot mai jos.
    - După aterizare, întreabă unde i s-a părut că i-au ajuns picioarele.
  tip: Picioarele trebuie să fie moi de tot. Scutură-le puțin, până le simți toată greutatea.
  easier: Încercați cu un antebraț, cu cotul pe podea.
  harder: Oprește-te pe drum și pune-l să arate cu mâinile cât a mai rămas.
- id: 10831
  source: '61353bfa'
  title: Nimic nu e doar alb
  why: Privit printr-o ferestruică, un lucru alb se dovedește adesea crem, gri sau albăstrui.
  steps:
    - Rupe într-o foaie albă o gaură cât un vârf de deget.
    - Roagă copilul să arate cinci lucruri albe din cameră.
    - Copilul ține foaia cu brațul întins și le privește pe rând prin gaură, comparându-le cu hârtia.
    - Demascați impostorii. „Așa, ușă, deci erai gălbuie!”
    - Verificați același perete lângă fereastră și într-un colț.
  tip: Stați așa încât lumina zilei să cadă pe foaie.
  easier: 'Lipește foaia de fiecare lucru și întreabă: „La fel sau altfel?”'
  harder: Cercetați lucrurile care se dau drept negre.
- id: 10833
  source: 'b3fdb85a'
  title: Unde ți se termină șosetele?
  why: Corpul e mereu atins de lucruri despre care nu mai dă de veste, iar copilul le poate simți din nou.
  steps:
    - Când stați jos și așteptați, nu vă mișcați deloc și priviți drept înainte.
    - 'Întreabă: „Fără să te miști, simți unde ți se termină șosetele?”'
    - 'Căutați pe dinăuntru și alte lucruri: o manșetă, un guler, părul de pe frunte.'
    - Încercați degetul mijlociu de la picior. Mai e acolo?
    - Îngăduiți-vă o mișcare mică și observați cum se aprinde totul.
  tip: Lasă zece secunde bune de liniște după fiecare întrebare.
  easier: Începeți cu scaunul pe care stă.
  harder: Aflați pe care nară intră mai mult aer.
- id: 10834
  source: 'f0bf3c01'
  title: Lămâia care nu există
  why: Amintirea unui gust poate fi atât de puternică, încât îți lasă gura apă de-adevăratelea.
  steps:
    - Roagă copilul să verifice cât de ud e sub limbă.
    - 'Dă-i o felie de lămâie închipuită și descrie-o încet: rece, lucioasă, cu zeama curgându-i pe deget.'
    - Mirosiți-o, numărați până la trei și mușcați deodată.
    - Să verifice iar sub limbă. Ce au făcut obrajii?
    - Lasă-l să-ți servească ceva invizibil și să-l descrie până aproape îi simți gustul.
  tip: Dacă n-a gustat niciodată lămâie, alege cel mai acru lucru pe care îl știe.
  easier: Închipuiți-vă că vine la masă mâncarea sa preferată.
  harder: Găsiți o mâncare închipuită care usucă sau răcește gura.
- id: 10836
  source: 'abf8b56a'
  title: Când se topesc dungile
  why: Copilul găsește distanța exactă de la care ochii renunță la detalii și încep să le amestece.
  steps:
    - Umpleți împreună un pătrățel cu dungi subțiri, roșii și galbene, una lângă alta.
    - Ține-l sus, la un capăt al celei mai lungi camere.
    - 'Copilul se depărtează câțiva pași, se întoarce și anunță: „Tot cu dungi.”'
    - Continuă până se topesc dungile. Ce culoare are acum pătratul?
    - Să vină încet înapoi până la pasul la care reapar dungile, apoi găsește-l și tu pe al tău.
  tip: Dacă nu ajunge camera, faceți un petic de puncte mărunte, care se topesc mult mai repede.
  easier: Desenează tu dungile și tot tu fă drumul.
  harder: Adăugați un pătrat portocaliu și vedeți de la ce distanță le mai deosebește.
- id: 10837
  source: 'e65ab3be'
  title: Musca dispare
  why: Fiecare ochi are un mic loc în care nu vede nimic, iar copilul poate ascunde acolo o muscă.
  steps:
    - Desenează o broscuță în stânga foii și, la o palmă în dreapta ei, o muscă de mărimea unui bob de mazăre.
    - Copilul își acoperă ochiul stâng și privește doar broasca.
    - Ține foaia la un braț de el și apropie-o încet.
    - 'Când dispare musca, spune: „Hap!”'
    - Apropie foaia și mai mult, iar musca scapă.
  tip: O singură privire spre muscă o aduce înapoi. Tot întreabă-l de broască, ca să-și țină ochiul acolo.
  easier: Fă musca mai mică și mișcă foaia mai încet.
  harder: Întoarce foaia cu susul în jos și încercați cu celălalt ochi.
- id: 10838
  source: '32230824'
  title: Vederi cu miros
  why: Până și mirosurile slabe, obișnuite, pot aduce înapoi un loc anume.
  steps:
    - Spune-i copilului că nu trebuie să numească mirosul, ci să spună unde îl duce.
    - Cât ține ochii închiși, ține-i cartea deschisă sub nas.
    - 'Întreabă: „Unde ești? Cine mai e acolo?”'
    - Călătoriți mai departe cu creionul cerat, apoi cu gulerul gecii tale.
    - Lasă-l să-ți aleagă ceva de mirosit și spune-i sincer unde ajungi.
  tip: Dacă nu-i vine nimic, începe tu. O amintire de când aveai cinci ani îi va câștiga toată atenția.
  easier: Întreabă dacă e un miros din casă sau de afară.
  harder: Spune un loc și pune-l să caute un miros care duce acolo.
- id: 10839
  source: '65ded17e'
  title: Degetele merg pe rând
  why: Copilul simte cum trece greutatea de pe un deget pe altul, până ajung amândouă în punctul de echilibru.
  steps:
    - Așază copilul pe jos, cu ambele arătătoare întinse, și pune lingura pe ele.
    - Întreabă care deget duce mai mult.
    - Să apropie degetele foarte încet și să observe cum unul stă, iar celălalt alunecă.
    - Vedeți unde se întâlnesc. Nu la mijloc, și totuși lingura n-a căzut.
    - Provoacă-l să le facă să se întâlnească în alt loc.
  tip: Se simte cel mai bine cu mâinile uscate și cu cea mai lungă lingură din casă.
  easier: Pune-ți mâinile sub ale sale, ca să stea la același nivel.
  harder: Să încerce cu ochii închiși, spunând care deget se mișcă.
- id: 10840
  source: '17e18031'
  title: Auzi peretele ca liliacul
  why: O carte tace, dar copilul o poate auzi după cum i se întoarce vocea.
  steps:
    - Explică-i că liliecii găsesc lucrurile strigând și ascultând. Așază-ți liliacul într-o cameră liniștită.
    - Copilul face încet „șșș”, iar tu îi apropii lent de față o carte mare, ca un perete. Oprește-te la o palmă. S-a schimbat sunetul?
    - Acum copilul închide ochii. Ține cartea în fața sa ori las-o în poală.
    - Face „șșș”, hotărăște „Perete!” sau „Cer liber!” și se uită.
    - După cinci ture, fii tu liliacul.
  tip: Alege o carte cu coperți tari. Mișcă brațele înainte de fiecare tură, ca foșnetul mânecilor să nu fie un indiciu.
  easier: Să țină el cartea, apropiind-o și depărtând-o, ca sunetul să unduiască.
  harder: Apropie peretele în timpul unui „șșș”, iar el să ridice mâna când îl aude.
