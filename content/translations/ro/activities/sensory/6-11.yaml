- id: 10201
  source: '9eebeae3'
  title: Cratița cu comori
  needs: Stă în fund cu sprijin
  why: Când nu-i arată nimeni ce să facă, bebelușul compară în ritmul său ce e tare, moale sau gol pe dinăuntru.
  steps:
    - Pune în cratiță un cub, un prosopel și o cană gradată, toate curate.
    - Așază bebelușul între picioarele tale și înclină comoara spre el.
    - 'Acum vine partea grea: taci cât alege, sucește și duce la gură.'
    - Când se întoarce spre tine, doar zâmbește și lasă-l să continue.
  tip: Cinci minute cu un singur obiect sunt un joc foarte bun. Poate că marea comoară e chiar cratița.
  easier: Pune prosopelul pe margine, unde e ușor de apucat.
  harder: Învelește cubul în prosopel, ca în ceva moale să fie ceva tare.
- id: 10202
  source: '70bebae5'
  title: Luminița plimbăreață
  needs: Stă în fund cu sprijin
  why: Bebelușul urmărește o lumină și întâlnește ceva care se vede, dar nu poate fi luat în mână.
  steps:
    - Stai pe jos într-o cameră cu lumină slabă, cu bebelușul în poală, cu spatele la tine.
    - Luminează podeaua din față și mișcă pata de lumină până o observă.
    - Adu-o agale spre bebeluș, fredonând un cântecel, cu un popas pe drum.
    - Las-o să i se urce pe picior și să stea acolo, să încerce s-o prindă.
  tip: Dacă pierde lumina din ochi, du-o unde se uită și pornește iar de acolo.
  easier: Ține lumina la cel mult o palmă de degetele de la picioare.
  harder: Oprește-o la câțiva pași de-a bușilea.
- id: 10203
  source: '9042c99c'
  title: De unde se aude?
  needs: Stă în fund cu sprijin
  why: Ca să te întorci spre un zgomot, îți trebuie ambele urechi, iar aici fiecare întoarcere e răsplătită.
  steps:
    - Stai pe o podea tare, cu bebelușul rezemat de tine și un braț în jurul mijlocului său.
    - Întinde mâna liberă într-o parte și bate cu unghiile în podea.
    - Continuă până întoarce capul, apoi pune degetele să sară și să danseze.
    - Schimbă brațele pe tăcute și bate în partea cealaltă.
  tip: Ține capul drept înainte, altfel se ia după bărbia ta, nu după sunet.
  easier: Bate chiar la marginea câmpului său vizual.
  harder: Bate de două ori la rând în aceeași parte, puțin mai în spate.
- id: 10204
  source: '7d5affb2'
  title: Baltă pe tăviță
  needs: Stă drept în scaunul de masă
  why: O suprafață pe care bebelușul o știe bine se simte și sună dintr-odată cu totul altfel.
  steps:
    - Bateți împreună cu palma în tăvița curată și uscată a scaunului. „Pac, pac, pac.”
    - Picură în mijloc un pumn de apă.
    - 'Așteaptă să nimerească în ea și schimbă cuvântul: „Pleosc!”'
    - Lasă-l să plesnească și să întindă balta, apoi adun-o la loc cu muchia palmei.
  tip: Suflecă-i întâi mânecile și stai puțin mai departe decât crezi că e nevoie.
  easier: Du un firicel de apă până la degetele sale.
  harder: Fă balta într-un colț îndepărtat, ca să aibă de țintit.
- id: 10205
  source: 'efc522b3'
  title: Bărcuța din poală
  needs: Își ține bine capul
  why: La înclinări lente, bebelușul simte clipa în care nu mai stă drept.
  steps:
    - Stai pe jos cu bebelușul pe coapse, cu fața la tine, cuprinzându-i pieptul cu mâinile.
    - Porniți pe o mare liniștită, abia mișcându-vă.
    - Ridică o coapsă ca să se încline barca, zăbovește cu un „Oooo” și revino.
    - Înclin-o în partea cealaltă și lasă valurile să crească puțin.
    - Strigă „Am ajuns în port!” și strânge-l la piept.
  tip: Uită-te la cap. Dacă și-l îndreaptă de la sine, valul e pe măsura sa.
  easier: Ține-l la piept și înclinați-vă împreună.
  harder: Adaugă un val din față, ridicând ambii genunchi.
- id: 10206
  source: '4c96697b'
  title: O linguriță dulce, una acrișoară
  needs: Stă drept în fund și mănâncă deja ambele alimente
  why: Două gusturi se deosebesc mai ușor unul după altul decât de la o zi la alta.
  steps:
    - Pune puțină banană pasată într-o linguriță și puțin iaurt simplu în alta.
    - Oferă-i banana bebelușului așezat și așteaptă să deschidă gura. „Dulce.”
    - După ce înghite, oferă-i iaurtul și privește ce mutrișoară face. „Acrișor!”
    - Umple iar lingurițele, arată-i-le și dă-i din cea spre care se apleacă. Când strânge buzele, degustarea s-a încheiat.
  tip: O strâmbătură urmată de o gură deschisă înseamnă „da”.
  easier: Pune-i puțin pe degete, să le sugă.
  harder: Pune ambele gusturi în aceeași linguriță și vezi cum încearcă să le dea de cap.
- id: 10207
  source: '057ff46d'
  title: Podeaua din petice
  needs: Se sprijină pe antebrațe când stă pe burtică
  why: Cu altă suprafață sub fiecare mână, bebelușul simte două lucruri deodată.
  steps:
    - Întinde pe jos, margine lângă margine, un prosop și spatele unei geci de fâș. Alege o geacă subțire și bagă dedesubt gluga și închizătorile.
    - Pune bebelușul, bine treaz, pe burtică, de-a lungul îmbinării.
    - Întinde-te în fața sa și zgârie pe rând fiecare parte. Una tace, cealaltă face „fâș, fâș”.
    - Lasă-i degetele să continue și ridică-l când începe să-i cadă capul.
  tip: Suflecă-i mânecile, ca să simtă și cu antebrațele.
  easier: Ține-l în poală, cu câte un material pe fiecare genunchi.
  harder: Întoarce-l invers, ca mâinile să facă schimb de suprafețe.
- id: 10208
  source: '4d9262b2'
  title: Meteo din prag
  why: Când treci pragul, aerul, lumina și sunetele se schimbă într-o singură secundă.
  steps:
    - 'Stai cu bebelușul în brațe lângă ușă și anunță: „Dăm legătura reporterului nostru de pe teren.”'
    - Ieși la umbră și nu te mișca.
    - 'Vezi dacă clipește, își ține răsuflarea sau scoate limba și tradu: „Răcoare la obraji, cu vânt slab.”'
    - Intră, lasă-l să simtă aerul din casă, apoi ieșiți după ultimele știri.
  tip: Cel mai bun buletin iese pe o burniță blândă. Stați la adăpost și lasă o mânuță afară.
  easier: Rămâneți înăuntru și crapă puțin ușa.
  harder: Mergeți după colț, unde vântul bate din altă parte.
- id: 10209
  source: '5a02c24b'
  title: Bărbie, păr, mânecă
  why: Ai mai multe texturi decât orice jucărie și ești mereu la îndemână.
  steps:
    - Ține bine bebelușul, cu fața la tine, și apropie-ți bărbia.
    - Stai așa cât o pipăie și spune un singur cuvânt lungit, ca „Fiiină” sau „Țepoooasă”.
    - Oferă-i apoi o sprânceană sau creștetul.
    - Adu o manșetă, apoi încheietura caldă a mâinii, zăbovind unde zăbovește și bebelușul.
  tip: Dacă ți se încleștează un pumn în păr, mângâie dosul mânuței și de obicei se desface.
  easier: Strecoară-ți obrazul sub palma sa.
  harder: Oferă-i deodată un braț gol și unul cu mânecă.
- id: 10210
  source: '50b259fe'
  title: Norul care picură
  needs: Stă în fund cu sprijin
  why: Un fir de apă pare că poate fi apucat, iar bebelușul află că nu e așa.
  steps:
    - Ține o mână pe bebelușul din cadă și înmoaie prosopelul cu cealaltă.
    - Ține prosopelul în fața sa, în dreptul pieptului, și stoarce un fir continuu.
    - Lasă-l să dea să-l prindă și să-și cerceteze pumnul gol.
    - Când norul seacă, rărește și tu vorba. „Pic… pic… pic.”
  tip: Dacă lași un colț să atârne, curge un singur fir, fără stropi.
  easier: Picură-i pe dosul mâinii.
  harder: Plimbă norul într-o parte cât plouă.
- id: 10211
  source: 'bec3a266'
  title: Coborâm la parter
  needs: Își ține bine capul
  why: Bebelușul simte cum începe și se oprește o coborâre și vede de fiecare dată altceva.
  steps:
    - Ești liftul unui bloc înalt. Ține bebelușul cu spatele lipit de tine, cu un braț sub funduleț și unul peste piept.
    - Spune „Coborâm” și îndoaie lin genunchii. Oprește-te cu un „Ding!”
    - Anunță ce se află la acest etaj. „Clanțe și mese.”
    - Coboară în genunchi pentru „Papuci și scame”, apoi urcă încet până sus.
  tip: Lasă o clipă între anunț și mișcare și poate vei simți cum se pregătește.
  easier: Pornește din genunchi și lasă-te doar pe călcâie.
  harder: Coboară până la jumătate, apoi răzgândește-te.
- id: 10212
  source: '23ba59e2'
  title: Lingura rece, lingura caldă
  needs: Stă în fund cu sprijin
  why: Două linguri care arată la fel pot totuși să ia pielea prin surprindere.
  steps:
    - Ține o lingură de metal sub apă rece și încălzește alta în pumn.
    - Cu bebelușul în poală, pune-i pe braț dosul celei calde. „Călduță.”
    - Atinge același loc cu cea rece. „Brr, rece!”
    - Ține-le de coadă cât le duce pe rând la buze, să verifice.
  tip: Dacă îi ies dinții, s-ar putea să nu ți-o mai dea înapoi pe cea rece, așa că pregătește încă una.
  easier: Folosește doar lingura caldă, pe mâini și pe tălpi.
  harder: Atinge-i un picior când se uită în altă parte și vezi dacă găsește locul.
- id: 10214
  source: '35400ab1'
  title: Sărmăluța
  why: Strângerile domoale prin prosop îi arată pe rând fiecare mână și picior.
  steps:
    - După baie, culcă bebelușul pe un prosop, pe jos, și învelește-l lejer de la umeri în jos.
    - Caută pe pipăite un braț. „Ce-o fi în sărmăluța asta?”
    - Usucă-l cu trei strângeri ușoare, cu toată palma, de sus în jos.
    - Dă marginea la o parte și descoperă umplutura. „O mânuță!”
    - Continuă până găsești ambele mâini și ambele picioare.
  tip: Bebelușilor care protestează când sunt frecați cu prosopul le place adesea să fie tamponați.
  easier: Jucați-vă în poală, doar cu picioarele.
  harder: Strânge un picior ascuns și așteaptă să-l scoată afară.
- id: 10215
  source: '421dc520'
  title: Ce am pe genunchi?
  needs: Stă bine în fund
  why: Una e să simți o atingere și alta să-ți dai seama unde e.
  steps:
    - Așază bebelușul pe jos, cu brațele și picioarele goale.
    - Cât se uită la fața ta, pune-i o șosetă de-a ta pe un genunchi.
    - Așteaptă clipa de nedumerire, privirea în jos și apucatul. „Era pe genunchi!”
    - Cere-o înapoi și las-o pe o labă a piciorului, pe un antebraț sau pe un umăr.
  tip: Dacă n-o observă, mișc-o puțin. Pielea simte mișcarea mai repede decât greutatea.
  easier: Lasă-l să vadă unde pui șoseta.
  harder: Pune-i-o pe creștet, unde doar mâna o poate găsi.
- id: 10217
  source: '26b2b131'
  title: Cade încetișor
  needs: Stă în fund cu sprijin
  why: Cele mai multe lucruri cad prea repede pentru ochii unui bebeluș, dar o pânză subțire nu se grăbește.
  steps:
    - Stai pe jos, cu bebelușul desculț așezat drept între picioarele tale și un braț în jurul mijlocului său.
    - Ține o muselină mică cu brațul întins, dincolo de tălpile sale, și unduiește-o până ridică privirea.
    - Dă-i drumul cu un „Fiuuuu” lung, tot mai gros.
    - Trece-i-o peste degetele de la picioare, s-o poată lovi, apoi ridic-o pentru încă o cădere.
  tip: Scutur-o când îi dai drumul, ca să se desfacă. O pânză mototolită cade ca piatra.
  easier: Ține-o de un colț și coboar-o încet.
  harder: Las-o să cadă puțin într-o parte, ca să întoarcă capul.
- id: 10218
  source: 'ee825c69'
  title: Tălpile aterizează
  needs: Își ține bine capul
  why: Niște tălpi care n-au umblat încă nicăieri află cum e pământul.
  steps:
    - Descalță bebelușul și îngenunchează, ținându-l drept, cu mâinile în jurul pieptului său.
    - Numără invers de la trei și coboară-l până abia atinge podeaua cu tălpile. Greutatea rămâne în mâinile tale.
    - Lasă degetele să se strângă și să pipăie. „Am aterizat într-un loc rece.”
    - Decolați și aterizați pe covor, pe coapsa ta sau pe piciorul tău gol.
  tip: Picioarele ținute în aer înseamnă „aici nu”. Zburați în altă parte.
  easier: Ține-l pe genunchi, cu tălpile atârnând până la podea.
  harder: Aterizați în prag, cu fiecare talpă pe altă podea.
- id: 10219
  source: 'e22fabaa'
  title: Capacul titirez
  needs: Stă în fund cu sprijin
  why: Sunetul și mișcarea se iuțesc și se opresc deodată, așa că bebelușul înțelege că țin de același lucru.
  steps:
    - Stai pe o podea tare, cu bebelușul între picioare.
    - Pune pe muchie un capac rotund de plastic și fă-i vânt să se învârtă.
    - Ascultați cum se lasă, zdrăngăne tot mai repede și se oprește. Ascultați și liniștea.
    - Învârte-l mai aproape, unde o mânuță îl poate opri dintr-o palmă.
  tip: Cu cât capacul e mai lat, cu atât finalul e mai lung și mai spectaculos.
  easier: Doar priviți, cu capacul drept în față.
  harder: Pornește-l într-o parte, unde nu se vede, ca urechile să-l găsească primele.
- id: 10220
  source: '1f2292f1'
  title: Întâi nasul
  needs: Stă drept în fund și a început diversificarea
  why: Un miros care vine chiar înaintea gustului devine un indiciu despre ce urmează.
  steps:
    - Pasează în castron un fruct bine copt, cât bebelușul te privește din scaunul de masă.
    - Treci castronul pe sub nasul tău și miroase-l lung, cu încântare.
    - Ține-l puțin sub nasul său, cât două-trei respirații.
    - Când plescăie sau dă din mâini, oferă-i o linguriță. „Asta mirosea!”
  tip: Bebelușii încă nu știu să adulmece. Respirația obișnuită ajunge, dacă îi lași timp.
  easier: Oprește o clipă fiecare linguriță sub nasul său.
  harder: Ascunde castronul cu mâna, ca mirosul să fie singurul indiciu.
- id: 10221
  source: 'd1e3f559'
  title: Scoarță, zid, balustradă
  needs: Se întinde după lucruri când e în brațe
  why: Lucrurile mari pe lângă care trece de obicei în brațe se simt fiecare altfel.
  steps:
    - Du bebelușul lângă un trunchi de copac și pune-ți palma pe el.
    - Apleacă-te până ajunge și el și lasă-l să bată și să zgârie. Spune „Aspru” cu voce hârâită.
    - Mergeți la un zid, apoi la o balustradă netedă, aflată la umbră. Atinge-le întâi tu.
    - Verifică pe drum să nu rămână cu bucățele în pumni, iar acasă spălați-vă pe mâini.
  tip: Stai din profil, ca brațul său liber să fie spre suprafață.
  easier: Lasă-i mâna să stea peste a ta.
  harder: Stai între două suprafețe și mergi la cea spre care se întinde.
- id: 10224
  source: '75c8c551'
  title: Vine, vine… s-a dus
  needs: Stă în fund cu sprijin
  why: Ca să urmărești ceva care se apropie, trece și se micșorează, ochii și capul trebuie să lucreze împreună.
  steps:
    - Așază-te la câțiva pași de o alee din parc, cu bebelușul în poală, cu spatele la tine.
    - 'Când apare un alergător sau o bicicletă, începe foarte încet: „Vine, vine…”'
    - Ridică vocea când trece și stinge-o când se depărtează. „S-a duuus.”
    - Uită-te cum i se rotește creștetul și așteptați-l împreună pe următorul.
  tip: Cel mai ușor de urmărit sunt trecătorii domoli, cu haine viu colorate.
  easier: Rotește-ți genunchii, ca să urmărească cu tot corpul.
  harder: Taci și vezi dacă se uită doar la auzul pașilor.
- id: 10225
  source: 'd71258d1'
  title: Mingea iese la plimbare
  needs: Se sprijină pe antebrațe când stă pe burtică
  why: O atingere care se rostogolește îi povestește bebelușului despre partea corpului pe care n-o vede niciodată.
  steps:
    - Când bebelușul e treaz și stă pe burtică, pe jos, arată-i mingea.
    - Pune-o pe un călcâi și rostogolește-o ușor în sus pe picior, torcând ca un motor.
    - Treci dealul fundulețului, străbate spatele și coboară pe un braț.
    - Parcheaz-o lângă mână, la revizie, apoi pornește de la celălalt călcâi.
  tip: Nu ridica mingea de pe piele, ca să poată urmări tot drumul.
  easier: Culcă-l de-a curmezișul pe coapsele tale.
  harder: Rămâi în pană pe un umăr și vezi încotro se răsucește.
- id: 10226
  source: '5925df3e'
  title: Plouă pe acoperiș
  needs: Stă bine în fund
  why: Aceeași apă susură, răpăie sau tace, după locul pe care cade.
  steps:
    - Ține o mână pe bebelușul din cada cu apă mică. Cu cealaltă, toarnă din pahar un fir subțire, puțin dincolo de genunchi.
    - Pune caserola în apă cu gura în jos și toarnă pe ea. Ridică din sprâncene când răpăie.
    - Întinde prosopelul peste caserolă și toarnă iar. Unde a dispărut zgomotul?
    - Lasă-l să tragă prosopelul cât torni, iar răpăitul se întoarce.
  tip: Oprește întâi robinetul și ventilatorul, fiindcă sunetele sunt slabe.
  easier: Mută firul de apă când pe caserolă, când pe lângă.
  harder: Plouă pe caserolă lângă șoldul său, ca să se întoarcă s-o caute.
