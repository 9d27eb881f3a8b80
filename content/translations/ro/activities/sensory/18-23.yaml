- id: 10401
  source: '5e960a81'
  title: Un singur balon
  why: Să urmărești până la capăt un lucru aproape invizibil e o adevărată ispravă a privirii.
  steps:
    - Suflă un singur balon de săpun, departe de fața copilului.
    - Arătați-l împreună cu degetul, oriunde s-ar duce. „Mai e… mai e…”
    - Spune „Nu mai e!” în clipa în care se sparge.
    - Udă-i dosul mâinii și așază acolo următorul balon, ca să-l privească în voie.
  tip: Baloanele se sparg pe pielea uscată și țin pe cea udă. Trăiesc cel mai mult în zilele umede și mohorâte.
  easier: Ține balonul pe bețișor și mișcă-l încet.
  harder: 'Lasă copilul să anunțe: „Nu mai e!”'
- id: 10402
  source: '4ad2401b'
  title: Buretele însetat
  why: Balta pare să dispară, dar mâna copilului simte exact unde s-a dus.
  steps:
    - Dă-i copilului un burete curat și uscat, să simtă ce ușor e.
    - Toarnă o baltă mică pe tavă și spune că buretelui îi e tare sete.
    - Soarbe zgomotos cât îl plimbă prin apă.
    - Întreabă unde e balta și pune-l să ridice buretele rece și greu.
    - Stoarceți-l împreună până apare iar balta.
  tip: Toarnă doar cât poate bea buretele dintr-odată, altfel scamatoria nu iese.
  easier: Să-l apese cu palma ca să iasă apa.
  harder: Dă-i doi bureți și întreabă care a băut.
- id: 10403
  source: '7513b066'
  title: Uf sau hopa?
  why: Ochii nu știu care cutie e grea, așa că trebuie să afle brațele.
  steps:
    - Pune două cărți mici într-o cutie de cereale, lasă alta goală și închide-le pe amândouă.
    - Așezați-vă pe jos și îndeamnă copilul să ridice una.
    - Icnește „Uf!” dacă e cea grea sau cântă „Hopa!” când zboară cea ușoară.
    - Amestecă-le la spate și oferă-i-le din nou.
    - La sfârșit, deschideți-le să vedeți de la ce era „uf”.
  tip: Rămâneți jos, ca o cutie scăpată să nu aibă de unde să cadă.
  easier: Împingeți cutiile pe podea.
  harder: Taci și lasă-l să-ți spună ce sunet se potrivește.
- id: 10405
  source: 'e751dba2'
  title: Care șosetă s-a udat?
  why: Umezeala e greu de văzut și ușor de simțit, așa că aici mâinile sunt experte.
  steps:
    - Udă două șosete, stoarce-le și amestecă-le cu patru uscate.
    - Explică-i că unele șosete au sărit prin bălți.
    - Lasă copilul să le strângă pe rând. Spune „Uscată” cu glas cald și „Udă!” cu un fior.
    - Să le arunce pe cele ude în castron, unde cad cu un pleoscăit.
  tip: Șosetele negre sau albe ascund cel mai bine umezeala. Cele gri o dau de gol.
  easier: Folosește o șosetă leoarcă și una uscată.
  harder: Udă doar vârful, ca să aibă de pipăit toată șoseta.
- id: 10406
  source: '7a26296a'
  title: Ocheanul de carton
  why: Un tub ascunde restul camerei și lasă un singur lucru de privit.
  steps:
    - Uită-te la copil prin tub. „Văd… o ureche!”
    - Așază-l și ajută-l să-și sprijine ușor tubul sub sprânceană.
    - Pune-ți zâmbetul la celălalt capăt, să aibă ce găsi.
    - Depărtează-te puțin câte puțin, făcând cu mâna, iar el să te țină în cerc.
    - Tot stând jos, îl poate îndrepta spre clanță sau spre propriul picior. Ia tubul înainte să se ridice.
  tip: Cei mici își pun adesea tubul între ochi. Mută-l fără să comentezi.
  easier: Priviți-vă de la cele două capete.
  harder: Furișează-te într-o parte, ca ocheanul să te urmeze.
- id: 10407
  source: '2de74c0c'
  title: La soare, la umbră
  why: Marginea umbrei e o linie pe care copilul o poate și simți, nu doar vedea.
  steps:
    - Într-o dimineață blândă, departe de mașini, găsește marginea umbrei unui zid. Verifică dacă partea însorită e doar călduță.
    - Lăsați-vă pe vine și puneți palmele pe partea luminată. „Caaald.”
    - Treceți linia și apăsați din nou. „Rece!”
    - Strigă unul dintre cele două cuvinte și dați fuga să vedeți dacă mai e așa.
  tip: Pe pavajul închis la culoare, diferența apare mult mai repede decât pe iarbă.
  easier: Stați pe linie, cu câte o mână de fiecare parte.
  harder: Găsiți o bancă sau un copac cu o parte caldă și una rece.
- id: 10408
  source: '0d74905b'
  title: Urechile ies la plimbare
  why: Când pașii se opresc, ies la iveală toate sunetele pe care le acopereau.
  steps:
    - Pe o alee departe de mașini și de apă, răsucește-ți puțin lobii urechilor, ca să le pornești. Lasă copilul să și le pornească pe ale sale.
    - Mergeți până auzi ceva, apoi oprește-te cu mâna la ureche.
    - Întreabă „Unde?” și lasă-l să arate.
    - Imitați sunetul împreună și faceți câțiva pași spre el.
    - Oprește-te la fel de prompt când duce și el mâna la ureche.
  tip: Sunetele bruște, ca un lătrat, sunt observate cu mult înaintea celor continue, ca traficul.
  easier: Alege sunete a căror sursă se vede bine.
  harder: Luați urma unei păsări ascunse până la copacul ei.
- id: 10409
  source: '3bec090b'
  title: Rulada
  why: Copilul e strâns din toate părțile, apoi se rostogolește încet afară.
  steps:
    - Îndeamnă copilul să se întindă pe capătul unei pături, pe o suprafață moale, cu capul și brațele în afara ei.
    - Rostogolește-l o dată sau de două ori, ca să fie înfășurat lejer de la subsuori la glezne.
    - 'Bate ușor rulada cu palma și întreabă: „Stai sau ieși?”'
    - La „ies” sau la orice foială, rostogolește-l ușor înapoi cu mâinile, până scapă.
  tip: Împăturește întâi pătura la lățimea potrivită, ca să nu-i urce nimic spre față.
  easier: Pune-i-o doar peste picioare, fără rostogolit.
  harder: Ține capătul liber pe podea și lasă-l să se desfășoare fără ajutor.
- id: 10410
  source: 'a0e7abdc'
  title: Vopsea invizibilă
  why: Mângâierile lente îi îndreaptă atenția spre câte o parte a corpului.
  steps:
    - Înmoaie două degete în palma goală, făcută căuș, și spune că în seara asta vopseaua e albastră.
    - Întreabă unde s-o pui și vopsește locul pe care ți-l arată.
    - Lucrează temeinic, și printre degete, și în jurul călcâiului.
    - Suflă să se usuce, verifică apăsând cu palma și întreabă ce urmează.
  tip: Mângâie brațul sau piciorul în jos, în sensul firelor de păr. În sus mai mult gâdilă decât liniștește.
  easier: Vopsește întâi mâna ta, apoi una de-a sa.
  harder: Spune „Urmează genunchii” și așteaptă să-ți arate unde sunt.
- id: 10411
  source: '6dc5e66e'
  title: Care frunză foșnește?
  why: Unele frunze strigă, altele tac, iar copilul începe să le deosebească după cum arată și se simt.
  steps:
    - 'Ghemuiți-vă lângă niște frunze căzute, curate, și alegeți câteva: unele uscate și încrețite, altele întinse și moi.'
    - Du mâna la ureche când copilul o strânge pe prima în pumn.
    - 'Bucură-te dacă foșnește. Dacă tace, șoptește: „Doarme dusă.”'
    - Ascunde câte una din fiecare fel în pumni, depărtează-i și strânge. Care mână a foșnit?
    - Căutați împreună și altele gălăgioase.
  tip: Sub un copac mare se găsesc de obicei frunze uscate chiar și vara.
  easier: Strângeți împreună un pumn întreg de frunze uscate.
  harder: Roagă-l să-ți arate una care foșnește înainte s-o atingă.
- id: 10413
  source: '2f4a0635'
  title: Mutra de lămâie
  why: Copilul are voie să aibă păreri despre mirosuri, chiar dacă nu se potrivesc cu ale tale.
  steps:
    - Zgârie coaja lămâii și ține-o puțin sub nasul copilului.
    - Nu lăsa să ți se citească nimic pe față și așteaptă-i reacția.
    - Imită ce vezi. „Deci asta e mutra ta de lămâie!”
    - Află și mutra de săpun, și pe cea de verdeață, ținând tu fiecare lucru.
    - Înșiră-le pe toate trei și lasă-l să arate pe care vrea s-o mai miroasă.
  tip: Dacă reacționezi tu întâi, vei primi înapoi doar propria expresie.
  easier: Folosește doar lămâia, de aproape și de departe.
  harder: Fă una dintre mutrele sale și întreabă de la ce miros era.
- id: 10415
  source: '767c4783'
  title: Patrula gâzelor
  why: Un petic de pământ care pare gol începe să miște dacă îl privești o vreme.
  steps:
    - Lăsați-vă pe vine lângă o crăpătură din alee, cu mâinile pe genunchi. Asta e poziția de patrulă.
    - Șoptește „E cineva acolo?” și așteaptă.
    - Cine vede o furnică sau un punct care mișcă îl arată de la mică distanță.
    - Urmăriți gâza până nu se mai vede și urați-i o zi bună.
  tip: Cu mâinile pe genunchi, mărunțișurile nu ajung în gură, iar gâzele nu ajung în pumn.
  easier: Începeți cu un melc, care e mai mare și vă așteaptă.
  harder: Căutați pe un trunchi de copac, unde totul e la fel de maro.
- id: 10416
  source: '8560a668'
  title: Șezlongul face clic
  why: Lăsatul pe spate e o senzație ciudată, iar aici copilul hotărăște cât vrea din ea.
  steps:
    - Stai pe jos, cu loc liber în spate și copilul în poală, rezemat de pieptul tău.
    - Ține-l cu un braț și sprijină-te în celălalt. „Sunt un șezlong. Lasă-te pe mine.”
    - De câte ori împinge cu spatele, spune „Clic” și lasă-te cu o treaptă mică.
    - 'La fiecare oprire, admirați priveliștea: peretele, partea de sus a ușii, tavanul.'
    - Cum se apleacă în față, ridică-te încet, scârțâind.
  tip: Ține bărbia într-o parte, fiindcă unii clienți se trântesc.
  easier: Fii un scaun cu doar două trepte.
  harder: Șezlongul se înclină puțin și în lături, încotro se lasă copilul.
- id: 10417
  source: 'e542ba70'
  title: Cine stă în clanță?
  why: Copilul învață cum arată o suprafață care se uită înapoi la el.
  steps:
    - Du copilul în brațe la o clanță lucioasă și uită-te în ea. „E cineva aici!”
    - Lasă-l să se apropie, să facă cu mâna și să caște gura la micul musafir.
    - Uită-te cu aceeași speranță în perete. Nu e nimeni acasă.
    - Mergi unde îți arată, să vedeți cine stă în robinet sau în ușa frigiderului.
  tip: Fețele se văd cel mai bine când lumina cade pe copil, nu pe metal.
  easier: 'Mișcă-ți degetele lângă clanță: mișcarea se observă prima.'
  harder: Întreabă „O fi cineva acolo?” înainte să ajungă destul de aproape ca să vadă.
- id: 10418
  source: '06dea463'
  title: Înmoaie și gustă
  why: Din două gusturi, copilul face un al treilea și îl potrivește după pofta sa.
  steps:
    - Pune pe farfurie, la distanță, puțin iaurt simplu și puțin fruct pasat.
    - Lasă copilul așezat să înmoaie un deget curat în unul și să-l lingă, apoi să-l încerce pe celălalt.
    - 'Arată-i figura dublă: întâi aici, apoi acolo, apoi în gură. „Mmm, un gust nou!”'
    - Lasă-l să le amestece și să guste pe măsură ce se schimbă culoarea.
  tip: Unii copii nu suportă ca mâncărurile să se atingă. Păstrează pe margine puțin din fiecare.
  easier: Pune-i câte un gust pe fiecare arătător.
  harder: Întreabă dacă mai trebuie dulce sau acru și adaugă ce îți arată.
- id: 10419
  source: '67fa922e'
  title: Iarbă printre degete
  why: Aceeași iarbă gâdilă când o atingi ușor și e răcoroasă și netedă când o apeși.
  steps:
    - Verifică un petic de iarbă să nu aibă mizerii, insecte sau lucruri ascuțite, apoi așezați-vă cu picioarele goale.
    - Treceți cu tălpile peste vârful firelor. „Gâdilă!”
    - Apăsați tare și observați că nu mai gâdilă.
    - Presară iarbă ruptă pe picioarele copilului până le îngropi.
    - Pândește degetele care ies ca niște râme.
  tip: Dacă își ferește picioarele, poate sta la tine în poală și poate coborî un călcâi când vrea.
  easier: Lasă-l să presare iarbă pe picioarele tale, până le îngroapă.
  harder: Apucați câteva fire cu degetele de la picioare și trageți.
- id: 10421
  source: '34194bd6'
  title: Poala de piftie
  why: Un tremur care se stinge încet îl face pe copil să-l urmărească până la ultima fărâmă.
  steps:
    - Stai pe jos, cu copilul pe picioarele întinse, ținându-l de mijloc.
    - Explică-i că ești o piftie și că mai bine nu te împunge nimeni.
    - Când te împunge, tremură ușor din picioare, dintr-o parte în alta.
    - 'Lasă tremurul să scadă până abia se mai simte. Șoptește: „S-a oprit?”'
    - Încheagă-te până la următoarea împunsătură.
  tip: Mișcă doar picioarele, atât de puțin încât capul copilului să stea nemișcat.
  easier: Ține-l strâns în brațe și tremurați împreună.
  harder: 'Potrivește tremurul cu împunsătura: mic de tot la una mică.'
- id: 10422
  source: 'd9b5dab9'
  title: Nas rece, burtă caldă
  why: Imediat după plimbare, un corp mic are mai multe temperaturi de descoperit.
  steps:
    - 'Când intrați în casă, atinge-ți nasul și strigă: „Rece!”'
    - Roagă copilul să-și găsească nasul și să-l verifice.
    - 'Treceți la urechi, obraji și burtă: copilul pipăie, tu faci sunetele.'
    - Acoperă cu palmele partea cea mai rece și numără până la zece.
    - Pune-l s-o pipăie din nou. E gata?
  tip: Într-o zi caldă, căutați în schimb creștetul încins de soare.
  easier: Comparați doar degetele sale și gâtul tău.
  harder: Aflați cine are urechile mai reci.
- id: 10423
  source: 'e48a6dca'
  title: Ce face zdrang?
  why: Copilul începe să se aștepte la un sunet după cum se simte lucrul în mână.
  steps:
    - Stați cu cratița între voi și lasă copilul să dea drumul în ea cubului, apoi lingurii.
    - Dă-i șoseta, ridică umerii și astupă-ți urechile, așteptând o bubuitură cumplită.
    - Șoseta cade fără zgomot. Fă o față nedumerită și roagă-l să mai încerce.
    - De acum, să strângă întâi fiecare lucru în mână. Întreabă „Face zgomot sau tace?” înainte să cadă.
  tip: Pune cratița pe covor, ca zgomotul să nu fie supărător.
  easier: Folosiți doar cubul și șoseta, pe rând.
  harder: Bagă cubul în șosetă și ascultați ce mai zice acum.
- id: 10424
  source: 'e6d995a9'
  title: Peștele invizibil
  why: Apa în mișcare poate înghionti un picior pe care nu l-a atins nimic.
  steps:
    - Bagă palma întinsă sub apă, la mică distanță de gamba copilului așezat.
    - Dă din ea ca dintr-o coadă, ca să-l atingă curentul. „A fost un pește?”
    - Lasă-l să-ți arate unde a simțit.
    - Trimite-l pe următorul la degete, la celălalt picior sau pe la spate.
    - Lasă-ți brațul în apă, să-ți trimită și el pești.
  tip: 'Rămâi sub apă: un strop te dă de gol. Dacă îl neliniștesc peștii, spune că e un val.'
  easier: Mișcă apa de aproape, unde îți poate vedea mâna.
  harder: Trimite-l din celălalt capăt al căzii și așteptați să ajungă.
- id: 10425
  source: '11576d0d'
  title: Marea se retrage
  why: Pe măsură ce apa scade, copilul simte cum îi coboară pe piele linia dintre cald și rece.
  steps:
    - 'La sfârșitul băii, așază copilul departe de scurgere și stai alături. Întreabă: „Dăm drumul mării?”'
    - Scoate dopul și pândiți prima bucățică de picior care iese din apă. „O insulă!”
    - Suflă ușor pe ea, apoi pune-l s-o atingă și să pipăie sub apă. „Sus e rece. Jos e cald.”
    - Tot întreabă ce a mai rămas în mare, până nu mai sunt decât călcâiele și fundul.
    - Scoate naufragiatul și învelește-l în prosop.
  tip: Dacă îl sperie gâlgâitul, pune dopul la loc și golește cada după ce iese.
  easier: Nu scoate dopul; doar ridică-i și coboară-i un genunchi.
  harder: Să țină un deget pe linia apei cât coboară.
- id: 10428
  source: '6fc5a9f6'
  title: Prosopelul iubăreț
  why: O cârpă ușoară și moale devine grea, caldă și lipicioasă dintr-o singură înmuiere.
  steps:
    - Pune prosopelul uscat pe brațul copilului așezat și lasă-l să-l scuture în cadă.
    - Priviți cum se închide la culoare și se scufundă.
    - Scoate-l șiroind și mulează-l pe același braț. „Acum vrea în brațe.”
    - Lasă-l să încerce iar să-l scuture, apoi dezlipește-l încet.
    - Întreabă care genunchi sau umăr primește următoarea îmbrățișare.
  tip: Înmoaie-l din nou de fiecare dată, fiindcă o cârpă udă se răcește în câteva secunde.
  easier: Întinde-i-l pe burtă și lasă-l acolo.
  harder: Să-l stoarcă și să simtă cum se ușurează.
