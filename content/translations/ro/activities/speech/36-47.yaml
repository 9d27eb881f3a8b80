- id: 30601
  source: '2f83d5d5'
  title: Văd ceva care…
  why: Pentru ghicitoarea asta nu e nevoie de litere, ci doar să asculți ce face un lucru și cum arată.
  steps:
    - 'Alege ceva aflat la vedere, de pildă ușa, și spune: „Văd ceva care se deschide și se închide.”'
    - După fiecare încercare, spune ce a nimerit. „Și gura face asta! Dar al meu e din lemn.”
    - Adaugă indicii până ghicește.
    - 'Lasă copilul să aleagă ceva și, dacă nu știe cum să înceapă, întreabă: „Ce face?”'
  tip: La trei ani, copiii se uită țintă la ce au ales sau chiar spun. Greșește totuși o dată.
  easier: Alegeți dintre trei lucruri aflate chiar în față.
  harder: Alege ceva din spatele său, de ghicit fără să se întoarcă.
- id: 30602
  source: 'e65bb2a9'
  title: Portarul zăpăcit
  why: Copilul își spune numele și câteva lucruri despre sine ca să intre la un mare bal.
  steps:
    - Îngenunchează în ușă și citește din palmă lista invitaților. „Numele, vă rog?”
    - Caută cu degetul pe listă. „Am aici un Căpitan Varză. Dumneavoastră sunteți? Mai spuneți o dată.”
    - Găsește-l în sfârșit, apoi întreabă câți ani are și cu cine a venit.
    - Întoarce-te și anunță totul sălii, cu trâmbițe, cât își face intrarea.
    - Fugi la ușa următoare și fii alt portar.
  tip: Dă vina pe listă pentru orice încurcătură, niciodată pe felul în care a vorbit.
  easier: Spune-i două nume de pe listă, dintre care unul e al său.
  harder: Cere-i și numele de familie, și prenumele tău.
- id: 30604
  source: 'f0cab4fd'
  title: Papagalul pe dos
  why: Copilul are voie să te contrazică la orice, dacă găsește opusul.
  steps:
    - Explică-i că ai cumpărat un papagal care spune totul pe dos. Copilul e papagalul.
    - 'Ia-l cu binișorul. „Zi: mare.” Ajută-l să cârâie: „Mic!”'
    - Încearcă „sus”, „ud”, „repede” și „gălăgie”, cu tot mai multă deznădejde.
    - Ia-l cu viclenie și spune „mic”, ca să-l faci să zică „mare”.
    - Încheie cu „Jocul ăsta e foarte urât”, ca papagalul să trebuiască să spună că e frumos.
  tip: „Nu ud” e un început bun. Oftează „Uscat, zice el!” și va avea cuvântul pentru data viitoare.
  easier: Mimează fiecare cuvânt, ca să poată arăta opusul înainte să-l spună.
  harder: Dă-i propoziții întregi, ca „Omul înalt e vesel”.
- id: 30605
  source: '57566458'
  title: Cartea cu spatele
  why: Chiar nu vezi pagina, așa că ai doar cuvintele copilului.
  steps:
    - Așază copilul în fața ta, cu o carte ținută așa încât doar el să vadă în ea.
    - Roagă-l să aleagă pe cineva din poză și să-ți spună ce face.
    - Joacă scena, cerând ce-ți mai trebuie. „Ce mănâncă? Stă în picioare sau jos?”
    - Rămâi în poziție cât întoarce cartea și comparați.
    - Pune-l să-ți găsească una mai grea.
  tip: Va tot înclina cartea ca să-ți arate. Ajută dacă o sprijină pe genunchii ridicați.
  easier: 'Întreabă: „Aleargă sau doarme?”'
  harder: Întreabă și despre față, și despre mâini.
- id: 30606
  source: '461bf3aa'
  title: Du-mă la căciulă
  why: Fără degetul care arată, „acolo” trebuie să devină „după ușă”.
  steps:
    - Uită-te la perete cât copilul îți pune căciula undeva jos, în cameră.
    - Pune-l să se așeze pe mâini.
    - Întreabă unde e. Dacă spune „acolo”, pornește cu speranță în direcția greșită.
    - Urmează imediat orice îndrumare adevărată, dar doar până unde ține. „Sunt la ușă. În față sau în spate?”
    - Pune-ți căciula cu bucurie și pierde-o imediat la loc.
  tip: Va încerca să arate cu nasul și cu picioarele. Așteaptă puțin, fiindcă urmează cuvintele.
  easier: Pune întrebări cu două locuri la alegere.
  harder: Să te ducă acolo fără să numească cea mai apropiată mobilă.
- id: 30607
  source: '767c85b1'
  title: Întreabă-l pe Grivei
  why: Copiii ar avea multe de întrebat un animal, numai să le răspundă.
  steps:
    - Priviți de la o distanță cuviincioasă un câine, o pisică sau un melc și spune că îi știi limba.
    - Întreabă ce ar vrea copilul să afle.
    - Pune întrebarea cu un „ham” încet, ascultă și tradu. „Zice că își caută sandvișul pierdut.”
    - Fă fiecare răspuns puțin misterios, ca să ceară altă întrebare.
    - Spune că are și animalul o întrebare pentru el.
  tip: Dacă povestește în loc să întrebe, întoarce tu vorba. „E plin de noroi. Să-l întrebăm de ce?”
  easier: Dă-i un început, ca „Unde îți…”
  harder: Încercați un „cine”, un „unde” și un „de ce” până nu pleacă animalul.
- id: 30608
  source: '5527e18e'
  title: Lanțul lui „de ce”
  why: Întrebarea pe care o auzi toată ziua devine concurs, iar copilul ajunge să și răspundă la ea.
  steps:
    - Îndreaptă-te de spate și spune ceva banal. „Port șosete.” Provoacă-l să întrebe de ce.
    - Dă un răspuns adevărat și pleoștește-te puțin.
    - 'Coboară la fiecare „de ce”, până ajungi pe podea, gemând: „Nu știu!”'
    - Acum copilul se ridică și îți spune ceva, iar tu întrebi.
    - Numărați cine a rezistat mai mult.
  tip: Orice motiv îl ține în picioare, chiar și „din cauza dinozaurilor”.
  easier: Întreabă un singur „de ce” și cazi de admirație la răspuns.
  harder: Un simplu „de ce” n-are efect. Trebuie întrebarea întreagă.
- id: 30609
  source: '5376a58c'
  title: Mogâldeața vorbitoare
  why: Nu e voie cu privitul și nici cu pipăitul, așa că rămân întrebările.
  steps:
    - Fără să vadă copilul, pune un pantof sub un prosop mototolit. Mogâldeața dă bună dimineața.
    - Explică-i că răspunde la orice, numai numele nu și-l spune.
    - 'Ajută-l cu prima întrebare, de pildă „Unde stai?” Ea răspunde: „Lângă ușă, cu fratele meu geamăn.”'
    - Lasă-l să întrebe până ghicește și smulge prosopul.
    - Adu altă mogâldeață, o periuță de dinți, care se plânge că e udată de două ori pe zi.
  tip: Dă-i mogâldeței un caracter puternic. Una morocănoasă primește mai multe întrebări.
  easier: Arată-i întâi trei lucruri, apoi ascunde unul.
  harder: Copilul ascunde ceva și răspunde în locul mogâldeței.
- id: 30610
  source: 'bfb465ee'
  title: Misiune în șoaptă
  why: La o șoaptă, copiii ascultă mai atent decât la orice voce ridicată.
  steps:
    - 'Cheamă copilul aproape, uită-te peste umeri și șoptește: „Du-te și mângâie peretele cu cotul.”'
    - Pune-l să repete în șoaptă, ca să știi că mesajul a ajuns întreg.
    - Poartă-te ca și cum nu se întâmplă nimic cât merge tiptil și îl îndeplinește.
    - Dați încet din cap, cu subînțeles.
    - Întinde-i urechea și fă ce crezi că ai auzit.
  tip: La trei ani, șoptitul e greu și poate ieși doar aer. O voce foarte mică e la fel de bună.
  easier: Rămâi la misiuni obișnuite, ca atinsul ușii.
  harder: Șoptește de fiecare dată de la un pas mai departe.
- id: 30613
  source: '6a201715'
  title: Cercetaș, raportează!
  why: Copilul vede ceva într-un loc și povestește în altul.
  steps:
    - Faceți tabăra în parc și alege un copac sau o bancă din apropiere, unde nu-l scapi din ochi.
    - Trimite cercetașul să afle ce e pe jos acolo, fără să atingă nimic.
    - Când se întoarce în fugă, salută și cere raportul.
    - Mai cere un amănunt. „O pană? Ce culoare?” Poate trebuie să fugă să verifice.
    - Mergeți împreună să vedeți și confirmă că e întocmai cum a spus.
  tip: Rapoartele despre tigri se iau în serios. Întreabă câți sunt.
  easier: Trimite-l cu o întrebare de da sau nu, de pildă dacă sunt frunze.
  harder: Cere trei lucruri dintr-un singur drum.
- id: 30614
  source: 'c4966633'
  title: Biroul de obiecte pierdute
  why: Funcționarul nu cunoaște jucăriile copilului, așa că un nume nu ajută fără descriere.
  steps:
    - Pune patru jucării de pluș într-o cutie și așază-te în spatele ei. Notează numele clientului.
    - Întreabă ce a pierdut. „Pe Bobo? Și cum arată Bobo?”
    - Scoate ceva care se potrivește cu ce a spus, dar nu e bun. „Maro, ați zis. El e?”
    - Întreabă de urechi, mărime și semne particulare, până rămâne o singură jucărie.
    - Pune în scenă o revedere emoționantă.
  tip: Nu pune în cutie jucăria cu care doarme, decât dacă o pune chiar copilul.
  easier: Pune întrebări cu două variante, ca urechi lungi sau rotunde.
  harder: Fii tu clientul și răspunde vag, ca funcționarul să te descoasă.
- id: 30615
  source: '6068f543'
  title: Mimă cu animale
  why: Fiecare răspuns are două jumătăți, cine e și ce face, așa că iese o propoziție.
  steps:
    - Fii un elefant, fără niciun sunet, până ghicește copilul.
    - Rămâi elefant și apucă-te de ceva, de pildă să te speli pe cap.
    - Când ghicește și asta, pune-l să spună tot. „Elefantul se spală pe cap!”
    - Fă o plecăciune și cedează scena.
    - Ghicește cu voce tare, descriind ce vezi.
  tip: Dacă toate animalele sale arată a mers de-a bușilea, roagă-le să-ți arate cum mănâncă.
  easier: Îngăduie sunetele și ghiciți doar animalul.
  harder: Adaugă al treilea lucru de ghicit, de pildă că elefantul e supărat.
- id: 30616
  source: 'aa4f35fe'
  title: Am și eu!
  why: Un urs și un bebeluș pot fi pereche, atâta timp cât copilul poate spune ce fac amândoi.
  steps:
    - Stați alături, fiecare cu altă carte cu poze.
    - Găsește în a ta o acțiune obișnuită și anunț-o. „La mine doarme cineva. La tine?”
    - Copilul caută în cartea sa și strigă „Am și eu!” când găsește pe cineva dormind.
    - Puneți paginile alături și ascultă ce a găsit. „Câinele doarme în coș.”
    - Acum îți spune el ce face cineva, iar tu cauți. Dacă nu găsești, te-a învins.
  tip: Dă-i cartea pe care o știe cel mai bine. Mâncatul, alergatul și zâmbitul apar în aproape orice poveste.
  easier: Deschide-i cartea la o pagină unde se vede perechea.
  harder: După fiecare pereche, să spună o deosebire dintre cele două poze.
- id: 30618
  source: '533d2c5c'
  title: Statuia ascultătoare
  why: Copilul trebuie să spună ce parte unde vine, fiindcă nimeni nu are voie să atingă exponatele.
  steps:
    - Așază-te pe jos, înțepenește și explică-i că statuia asta se mișcă doar cu vorba.
    - Dă un exemplu. „Pune mâna după cap.”
    - Urmează fiecare comandă scrâșnind și păstrează-le pe toate cele dinainte.
    - Dacă spune „fă așa”, răspunde printre buze că statuile nu văd.
    - Când te-ai înnodat de tot, întreabă cum se numește statuia, apoi fă-te bucăți.
  tip: Când se oprește, întreabă „Pe, sub sau lângă?”, ca să aibă cuvintele la îndemână.
  easier: Fă-l tu întâi statuie, ca să audă câteva comenzi.
  harder: Copilul ia o poziție în spatele tău și te aduce cu vorba în aceeași poziție.
- id: 30619
  source: 'b48c72c2'
  title: Oprește gândăcelul
  why: Copilul caută printre cuvintele pe care le știe câteva care merg împreună.
  steps:
    - Pune două degete pe încheietura copilului. Gândăcelul vrea să-i ajungă pe umăr.
    - Spune „Doar trei animale mă pot opri!” și pornește agale.
    - Clatină-te la fiecare animal numit, iar la al treilea rostogolește-te până jos.
    - Pornește iar, temându-te doar de trei fructe sau de trei lucruri cu roți.
    - Întinde-i brațul tău și lasă-l să aleagă tema.
  tip: Gândăcelul se poate odihni la cot când e nevoie de timp de gândire.
  easier: Cere două, dintre lucrurile pe care le vede.
  harder: Gândăcelul s-a obișnuit cu pisicile și câinii și vrea animale de care n-a auzit.
- id: 30620
  source: '72eb6510'
  title: Și mie! Mie nu!
  why: 'Să spui ceva despre tine și să afli părerea celuilalt: din asta e făcută o discuție.'
  steps:
    - Stați la capete opuse ale camerei.
    - Spune ceva adevărat. „Îmi place să sar în bălți.”
    - Când copilul spune „Și mie”, faceți câte un pas înainte. Dacă spune „Mie nu”, îți zice ce îi place în schimb.
    - Acum spune el ceva, iar tu răspunzi.
    - Continuați până vi se ating vârfurile picioarelor.
  tip: Spune sincer când nu-ți place. Va începe să aleagă lucruri pe care le crede adevărate despre tine, ceea ce e o ispravă.
  easier: Rămâneți la mâncare.
  harder: Începeți cu „Odată, eu…” și spuneți ceva ce ați făcut.
- id: 30621
  source: '34c7de71'
  title: Ursulețul singur acasă
  why: Un copil care nu-ți spune ce a făcut azi s-ar putea să schimbe vești cu un urs.
  steps:
    - Când ajungeți acasă, ia un ursuleț și observă că gâfâie.
    - Propune-i copilului să-l întrebe ce a făcut.
    - Ursul mărturisește câte puțin. „Am fost departe.” Unde? „Pe Lună.” De ce?
    - 'După ce s-a aflat tot, ursul întreabă: „Tu ai fost azi pe Lună? Atunci ce ai făcut?”'
    - Veștile copilului i se par mult mai palpitante decât ale lui.
  tip: Cât copilul îi răspunde, uită-te la urs, nu la el.
  easier: Șoptește-i întrebările, să le spună mai departe.
  harder: Mâine face el vocea ursului, iar tu anchetezi.
- id: 30622
  source: '40a094e3'
  title: Cum îi zice?
  why: Copilul pornește de la folosul unui lucru și ajunge la numele lui.
  steps:
    - 'Când vă pregătiți să ieșiți, pocnește din degete și spune: „Ne trebuie… cum le zice? Știi tu. Căsuțele picioarelor.” Ai uitat cuvântul „pantofi”.'
    - Tot explică până îți spune copilul cuvântul.
    - Repetă-l cu mare ușurare și apasă-l pe frunte, ca să rămână acolo.
    - Mai uită și altele. Umbrela devine „opritoarea de ploaie”, iar ușa, „capacul mare prin care ieșim”.
    - Întreabă dacă i-a căzut și lui vreun cuvânt și ghicește-l.
  tip: Jocul urnește o dimineață înceată, fiindcă de obicei aduce lucrul ca să ți-l arate.
  easier: Mimează cum se folosește în timp ce vorbești.
  harder: Pierde și acțiuni. „Trebuie să cum-îi-zice în autobuz.”
- id: 30624
  source: '411c7c94'
  title: Of, am clipit!
  why: După ce s-a terminat, o ispravă poate fi povestită doar la trecut.
  steps:
    - Pe iarbă, pe teren drept, stai aproape și cere-i copilului o figură uimitoare, pe loc.
    - Exact când o face, prefă-te că strănuți sau clipește o dată, zdravăn.
    - 'Vaită-te: „N-am văzut! Spune-mi ce ai făcut.”'
    - Repetă cu admirație. „Ai sărit și ai căzut?” Încearcă și tu, după cum ți-a povestit.
    - Mai ratează una-două, apoi ține ochii larg deschiși și vezi-o pe ultima în toată splendoarea.
  tip: „Am mergut” arată că a prins o regulă. Răspunde doar „Ai mers!” și continuă.
  easier: 'Întreabă: „Ai sărit sau te-ai rostogolit?”'
  harder: Ratează un număr din trei mișcări și întreabă care a fost prima.
- id: 30625
  source: '3cfbaae5'
  title: Știam că asta o să zici
  why: Ca să te păcălească, copilul trebuie să gândească o propoziție și să-i țină sfârșitul secret.
  steps:
    - Stați față în față și laudă-te că poți spune orice spune copilul, exact în același timp.
    - Dă-i un început, ca „La prânz am mâncat…”, și roagă-l să vorbească rar.
    - Privește-i gura și tărăgănează odată cu el. La ultimul cuvânt, ghicește cu încredere. „Am… mâncat… șosete!”
    - 'Priviți-vă lung. Cere să auzi iar toată propoziția și susține: „Exact asta am zis și eu.”'
    - După câteva ture, începe tu rar o propoziție și lasă-l să încerce s-o spună cu tine.
  tip: Nimerește din când în când. Următorul final va fi mult mai năstrușnic.
  easier: Păstrați mereu același început scurt, ca „Îmi place…”
  harder: Gândește el toată propoziția, cu o surpriză și la mijloc, și la sfârșit.
- id: 30627
  source: '1e611bc9'
  title: Doar dacă ai șosete
  why: Copilul verifică prima jumătate a frazei înainte să facă ce spune a doua.
  steps:
    - Vorbește de parcă ar fi camera plină. „Dacă ai nas, sari!”
    - Mai spune câteva care i se potrivesc.
    - 'Apoi încearcă: „Dacă ai coadă, învârte-te.” Lasă-l să verifice.'
    - Amestecă și unele care cer gândire, ca „dacă ai mâncat azi pâine” sau „dacă ești mai mare decât un bebeluș”.
    - 'Încheie cu: „Dacă știi că te iubesc, vino aici.”'
  tip: 'Statul pe loc e partea grea, așa că dă-i ceva de făcut. Poate încrucișa brațele și spune: „Eu nu.”'
  easier: Pune întâi întrebarea, apoi spune acțiunea.
  harder: Folosește „Dacă nu…” sau lasă-l pe el să strige.
- id: 30629
  source: '4e92a069'
  title: Fiecare pată are o poveste
  why: Urmele de pe hainele de peste zi amintesc de lucruri care merită povestite.
  steps:
    - La dezbrăcat, întinde bluza și pantalonii copilului și cercetează-le ca un detectiv.
    - Găsește o urmă. „Aha. Verde, pe genunchiul stâng. Te-a pupat o broască.”
    - Lasă-l să-ți spună cum a ajuns acolo de fapt.
    - Întreabă cine mai era și ce s-a întâmplat apoi.
    - Arată-i o pată sau o cută de-a ta și spune-i povestea ei.
  tip: Bucură-te de fiecare pată. Dacă sună a ceartă, martorul nu-și va aminti nimic.
  easier: Alege o pată pe care ai văzut-o apărând și povestiți împreună.
  harder: Puneți trei pete în ordinea în care au apărut.
- id: 30630
  source: 'c9f6ede8'
  title: Turnul de vorbe
  why: E mai ușor să rămâi la un subiect când vezi cum se adună replicile una peste alta.
  steps:
    - Pune un pumn pe genunchi și spune ceva despre un subiect drag copilului. „Excavatoarele fac gălăgie.”
    - Copilul pune pumnul deasupra, spunând orice altceva despre excavatoare.
    - Adaugă-l pe al tău cu o replică legată de a sa; când nu mai ai mâini, scoate-o pe cea de jos.
    - Lasă turnul să se ridice de pe genunchi până mai sus de nasurile voastre.
    - Când cineva schimbă subiectul, turnul se clatină și cade, iar noul subiect începe altul.
  tip: Fă mai multe remarci decât întrebări. „N-am mers niciodată cu unul” aduce un răspuns mai lung decât „Ce culoare au?”
  easier: Țintiți patru pumni.
  harder: Alegeți pe rând, ca să vorbească și despre subiectul tău.
- id: 30631
  source: '760e4f72'
  title: Marea călătorie a furnicii
  why: O masă pusă e plină de lucruri peste care, pe lângă care și printre care se poate trece.
  steps:
    - 'Cât așteptați mâncarea, pune un deget la marginea îndepărtată a mesei: e o furnică ce vrea să-l viziteze pe copil.'
    - Mergi până la lingură și oprește-te. „Un buștean! Trec peste el sau pe sub el?”
    - Fă cum îți spune, cu multă trudă.
    - 'La pahar și la farfurie, întreabă doar: „Și acum?”'
    - La sosire, furnica e prea obosită ca să-și amintească drumul și trebuie să i-l spună cineva, ca să ajungă acasă.
  tip: Dacă zice „prin” pahar, încearcă și dă cu capul. Sfaturile imposibile sunt jumătate din haz.
  easier: Degetul său merge înainte, iar tu spui cuvintele.
  harder: Adaugă „printre”, „de-a lungul” și „de jur împrejur”.
- id: 30632
  source: '5dd389bd'
  title: Cine a zis asta?
  why: Copilul ghicește cine vorbește doar după ce fel de lucruri spune.
  steps:
    - Prinde o vorbă din aer, du-o la ureche și repet-o. „Deschide gura mare, să-ți număr dinții.”
    - Întreabă cine o fi pierdut-o.
    - Prinde și altele, de la un șofer de autobuz, o pisică flămândă sau cineva din familie.
    - Strecoară și o vorbă de-a copilului.
    - Lasă-l să prindă una, iar tu să ghicești.
  tip: Pregătește-te să te imite. O va face leit.
  easier: Fă și vocea și dă-i două persoane la alegere.
  harder: Întreabă cui i s-a spus și ce a răspuns acela.
- id: 30633
  source: '5d32567c'
  title: Îmi dai voie, Măria Ta?
  why: Ca să treacă pajiștea, îi trebuie de fiecare dată o întrebare întreagă și puțină tocmeală.
  steps:
    - Stai la zece pași, cu degetele pe cap în chip de coroană.
    - Copilul cere voie să se apropie. „Îmi dai voie să fac trei sărituri de broască?”
    - 'Încuviințează aproape tot. Din când în când spune: „Broaștele mă sperie. Ce altceva ai?”'
    - Lasă-l să găsească altceva și să întrebe din nou.
    - Cine ajunge la tron ia coroana.
  tip: Când întrebi tu, cere pași năstrușnici, ca tremurat de piftie cu spatele. Îi va refolosi.
  easier: La palat ajunge și „Pot să sar?”
  harder: Măria Sa vrea să știe și de ce.
- id: 30635
  source: 'b5927b35'
  title: Stai, ursule, pentru că…
  why: Ursul acesta nu ia în seamă un „nu”, dar ascultă mereu de un motiv.
  steps:
    - 'Plimbă un ursuleț pe podea, anunțând: „Mă duc să-mi spăl cărțile în cadă.”'
    - Când copilul protestează, ursul încetinește, dar nu se oprește. „De ce nu?”
    - La orice motiv, se oprește brusc. „S-ar înmuia? La asta nu m-am gândit.”
    - Ursul întreabă ce să facă în schimb și mulțumește.
    - Apoi îi vine altă idee, de pildă să țină ciorba în buzunar.
  tip: Ajută-l cu un „pentru căăă” lung, iar ursul să bată pasul pe loc până vine restul.
  easier: 'Ursul întreabă: „O să se ude?”'
  harder: Ursul găsește o ieșire din primul motiv, așa că mai trebuie unul.
- id: 30637
  source: 'f62dd038'
  title: Semnele noastre secrete
  why: Copilul află că orice mișcare poate avea un înțeles, dacă doi oameni cad de acord.
  steps:
    - La intrarea în parc, întreabă cum ați putea spune de departe „Uită-te la mine”, fără să strigați.
    - Primește ce inventează și mai faceți două semne, pentru „Vino aici” și „Te iubesc”.
    - Încercați-le de la trei pași, apoi de la zece.
    - Lasă-l să se joace unde îl vezi și răspunde repede la fiecare semn.
    - Spre casă, întreabă ce alt semn v-ar mai fi trebuit.
  tip: Un semn inventat de el pentru „încă două ture” stârnește mai puține proteste decât cuvintele.
  easier: Folosiți un singur semn, pe care vi-l trimiteți pe rând.
  harder: Legați două semne într-un mesaj mai lung.
- id: 30639
  source: '9502e24e'
  title: Ne vedem în vis
  why: Ca să stabiliți o întâlnire, trebuie să vorbiți pe rând de-adevăratelea, chiar dacă e la miezul nopții.
  steps:
    - 'Cu lumina slabă, întreabă: „Unde ne întâlnim în vis la noapte?”'
    - Stabiliți locul exact. „Plaja e mare. Lângă barcă sau în ea?”
    - Spune cu ce ai de gând să vii și întreabă cu ce vine el.
    - Hotărâți cine ce aduce.
    - 'Repetă planul în șoaptă și spune: „Ne vedem acolo.”'
  tip: Dimineață, cere-ți scuze că ai întârziat și întreabă ce ai pierdut.
  easier: Propune două locuri pe care le știe bine.
  harder: Pune-l să repete înțelegerea, ca să nu te rătăcești.
- id: 30640
  source: 'b6d184e8'
  title: Scrisoare după dictare
  why: Auzindu-și cuvintele citite întocmai, copilul observă ce a spus și ce a uitat.
  steps:
    - Așază-te ca la birou, cu creionul pregătit, și întreabă pentru cine e scrisoarea.
    - Întreabă ce ar trebui să afle acea persoană despre ziua de azi.
    - Scrie tot, inclusiv „ăăă” și „nu scrie asta”.
    - Citește scrisoarea cu voce serioasă.
    - Întreabă dacă cititorul va ști cine e „el” sau unde s-a întâmplat. Adaugă schimbările și dă-i-o la semnat.
  tip: Rostește fiecare cuvânt când îl scrii. Va încetini după tine și va gândi mai departe.
  easier: Dă-i începuturi de completat, ca „Azi am…”
  harder: Puneți și o întrebare pentru cititor și duceți scrisoarea, ca să primiți răspuns.
- id: 30641
  source: '533a5c92'
  title: Care dintre noi sunt eu?
  why: Ca să te scoată din încurcătură, copilul trebuie să spună în cuvinte ce vă deosebește.
  steps:
    - Priviți-vă împreună în oglindă și tresari. Semănați atât de bine, încât ai uitat care ești tu.
    - Înșiră dovezile. „Doi ochi, doi ochi. Un nas, un nas. Înseamnă că eu sunt copilul.”
    - Întreabă dacă găsește măcar o deosebire.
    - Verifică atent fiecare afirmație și spune-o întreagă. „Așa e, părul tău e mai creț decât al meu.”
    - După patru-cinci, recunoaște cu oarecare regret că tu ești omul mare.
  tip: S-ar putea să auzi lucruri sincere despre fața ta. Nu face decât să descrie exact.
  easier: Puneți palmele alături și întreabă a cui e mai mare.
  harder: Cere deosebiri care nu se văd în oglindă.
- id: 30642
  source: 'c0d6155f'
  title: Se poate sau nu se poate?
  why: Copilul cântărește o propoziție întreagă, apoi o reface ca să aibă noimă.
  steps:
    - Stai la cel mult un braț de cadă. Stabiliți că la o trăsnaie se stropește, iar la ceva cu noimă se dă din cap.
    - 'Spune cu un aer serios: „Peștii înoată în mare.” Apoi: „Mă spăl pe dinți cu o banană.”'
    - După stropit, roagă-l s-o repare.
    - Încearcă și unele doar întoarse pe dos, ca „Laptele a băut-o pe pisică”.
    - Lasă-l să inventeze câteva și dă verdictul cu mâna în apă.
  tip: Se poate repara în mai multe feluri. „Îmi hrănesc maimuța cu o banană” e la fel de bine.
  easier: Pune cuvântul caraghios la sfârșit.
  harder: Cere două reparații diferite pentru aceeași propoziție.
- id: 30643
  source: '92e795b9'
  title: Rățușca nu știe povestea
  why: Copilul repovestește o poveste bine știută unor actori care n-au auzit-o niciodată.
  steps:
    - Îngenunchează la cel mult un braț de copilul așezat. Anunță că două jucării de baie vor să joace o poveste îndrăgită și întreabă care.
    - Lasă copilul să împartă rolurile. Paharul poate fi casă sau barcă.
    - 'Prima jucărie vine înot și șoptește: „Eu ce fac? Ce spun?”'
    - 'Joacă exact ce îți spune copilul, cu puțini stropi, apoi cealaltă jucărie întreabă: „Și mai departe?”'
    - Când spune că s-a terminat, jucăriile fac o plecăciune atât de adâncă, încât cad în apă.
  tip: Dacă sare direct la partea cea mai bună, jucați-o întâi pe aceea.
  easier: Povestește tu, iar jucăria să uite doar replica cea mai cunoscută.
  harder: O jucărie vrea să joace finalul prea devreme și trebuie să afle ce vine înainte.
