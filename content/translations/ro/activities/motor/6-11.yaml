- id: 20201
  source: '3f7b4bdc'
  title: Ceasul pe burtică
  needs: Se ridică în mâini când stă pe burtică
  why: Rotitul pe loc e adesea primul fel în care un bebeluș ajunge undeva.
  steps:
    - Pune bebelușul pe burtică, pe o podea tare, cu loc de jur împrejur.
    - 'Bate cu zornăitoarea lângă un umăr, spunând: „Tic-tac.”'
    - Când își mută mâinile spre ea, du-o puțin mai departe pe cerc.
    - După un sfert de cerc, bate ora, „Bang!”, și dă-i-o.
    - Când mai are chef, întoarce ceasul în sens invers.
  tip: Ține zornăitoarea aproape, în lateral. Dacă e în față, doar dă din mâini și din picioare.
  easier: Mut-o doar cu o palmă.
  harder: Încercați o jumătate de cerc până să bată ora.
- id: 20202
  source: '2be6908d'
  title: Spectacol cu foci
  needs: Se sprijină pe antebrațe când stă pe burtică
  why: Urmărindu-ți fața în sus, bebelușul trece de pe coate pe brațele întinse.
  steps:
    - Întindeți-vă pe burtă, pe jos, aproape nas în nas.
    - Ridică-te câțiva centimetri în mâini și așteaptă să se ridice și bebelușul.
    - 'Sus, atingeți-vă nasurile și fă încet ca foca: „Ou, ou!”'
    - Lăsați-vă jos împreună, la odihnă pe stânci.
    - La următorul număr, urcă o idee mai sus.
  tip: Pe o pătură, mâinile alunecă, așa că alege podeaua goală sau covorul.
  easier: Frecați-vă nasurile stând pe coate.
  harder: Sus, întinde-i o înotătoare, s-o atingă cu o mână.
- id: 20203
  source: 'd2e0b69b'
  title: De-a dura pe covor
  needs: Începe să se rostogolească
  why: Când la capătul drumului ești tu, rostogolitul devine un fel de a călători.
  steps:
    - Pune bebelușul pe burtică, pe covor, și întinde-te alături, la o rostogolire distanță.
    - Bate cu palma locul dintre voi. „Aici te așteaptă o îmbrățișare.”
    - Rostogolește-te pe spate, ca să-i arăți cum se face, și așteaptă.
    - Când ajunge lângă tine, spune „Buf!” și dă-i îmbrățișarea.
    - Mută-te cu încă o rostogolire mai încolo.
  tip: Ține-ți fața puțin mai sus decât a bebelușului, fiindcă privitul în sus și înapoi pornește întoarcerea.
  easier: Începe cu bebelușul deja pe o parte.
  harder: Lasă loc pentru două rostogoliri la rând.
- id: 20204
  source: 'c4392cb6'
  title: Teatru pe castron
  needs: Își ține bine capul și stă în fund cu ajutor
  why: Un spectacol bun îi ține capul sus, în timp ce brațele sprijină primul stat în fund.
  steps:
    - Așază bebelușul pe jos, între picioarele tale, cu spatele la tine.
    - Pune un castron cu gura în jos chiar în fața tălpilor. E scena.
    - Ajută-l să-și proptească ambele mâini pe podea și ține-l cu o mână de mijloc.
    - Jucăria urcă pe scenă, dansează și face o plecăciune.
    - În pauză, reazemă bebelușul de tine.
  tip: Dacă nasul îi coboară spre degetele de la picioare, actul a ținut prea mult.
  easier: Lasă-l să se sprijine pe gamba ta, care e mai sus decât podeaua.
  harder: Adu vedeta destul de aproape ca s-o atingă cu o mână.
- id: 20205
  source: 'c71109dd'
  title: Saltul broscuței
  needs: Își ține pieptul ridicat când stă pe burtică
  why: Bebelușul descoperă că, dacă împinge cu tălpile înapoi, tot corpul pleacă înainte.
  steps:
    - Pune bebelușul pe burtică, pe o podea netedă și liberă, și îngenunchează în spate.
    - Când îndoaie genunchii, lipește-ți palmele de tălpile sale, ca un perete.
    - Orăcăie încet și așteaptă, fără să împingi tu deloc.
    - 'Când se opintește și alunecă, strigă: „Țuști!”'
    - Mută iar peretele lângă tălpi.
  tip: Cu tălpile goale și burtica îmbrăcată, se proptește și alunecă cel mai bine.
  easier: Lasă-l doar să apese și să-ți simtă mâinile, fără să înainteze.
  harder: Oferă peretele unui picior, apoi celuilalt.
- id: 20206
  source: 'd5e6846e'
  title: Nu încape în tunel
  needs: Ține o jucărie și își apropie mâinile
  why: Un pumn plin nu trece prin mânecă, așa că bebelușul are un motiv adevărat să schimbe mâna.
  steps:
    - Stai pe jos, cu bebelușul în poală, și dă-i o zornăitoare. Trece-i ușor mâna goală prin mâneca gecii.
    - Adu cealaltă mânecă lângă zornăitoare. „Tit-tit! Nu încape în tunel!”
    - Atinge-i mâna liberă și așteaptă. Poate că zornăitoarea trece dincolo, eventual cu o oprire la gură.
    - 'Strigă „Drum liber!” și trage mâneca: vâj!'
    - Jucați-vă din nou când scoți geaca.
  tip: O zornăitoare în formă de inel lasă destul loc și pentru a doua mână.
  easier: Apropie-i ușor coatele, până ajung ambele mâini pe zornăitoare.
  harder: Începe cu mâna plină, ca zornăitoarea să treacă de două ori.
- id: 20207
  source: 'c473b0cb'
  title: Cine trage mai tare?
  why: Când ține de ceva care se opune un pic, bebelușul simte câtă putere are în mâini.
  steps:
    - Cu bebelușul culcat pe jos, întinde-i colțul unui prosopel uscat, jos, lângă mână, departe de față.
    - După ce îl apucă, trage cu două degete, atât de ușor încât umerii să-i rămână pe podea.
    - Icnește și opintește-te de parcă ai scoate din apă o balenă.
    - La prima smucitură adevărată, dă-i drumul. „Iar ai câștigat!”
    - Lasă-l să-și treacă trofeul dintr-o mână în alta, apoi cere revanșa.
  tip: Dacă prosopelul ajunge în gură, meciul se întrerupe. Trage doar când îl ține cu mâinile.
  easier: Răsucește prosopelul într-un sul care să-i umple pumnul.
  harder: Mișcă de capătul tău, ca să aibă nevoie de ambele mâini.
- id: 20208
  source: '0ef2e12f'
  title: Pomul cu șosete
  needs: Stă în fund cu ajutor
  why: Fiecare șosetă atârnă în alt loc, așa că de fiecare dată trebuie să țintească din nou.
  steps:
    - Așază bebelușul între picioarele tale și prinde-ți lejer între degete trei șosete curate de-ale tale.
    - Coboară brațul în fața sa, ca o creangă încărcată.
    - Lasă-l să se sprijine într-o mână și să culeagă cu cealaltă.
    - La fiecare șosetă culeasă, creanga sare în sus. „Zbang!”
    - Când pomul rămâne gol, tremură, apoi fă o recoltă nouă.
  tip: 'Ține creanga nemișcată cât se întinde: o țintă în mișcare e mult mai grea decât pare.'
  easier: Lasă-l să se rezeme de tine și să folosească ambele mâini.
  harder: Fă șosetele să crească la înălțimea umărului, într-o parte.
- id: 20210
  source: 'ff9242f9'
  title: Pescuit alunecos
  needs: Stă în fund cu ajutor
  why: O minge care plutește scapă dintr-o singură mână, așa că bebelușul trebuie s-o prindă cu amândouă.
  steps:
    - Așază bebelușul în cada cu apă mică și ține-l tot timpul, cu brațul în jurul pieptului său.
    - Pune-i între genunchi o minge ușoară, să plutească.
    - De câte ori îi alunecă, spune „Of, a scăpat!” și adu-o înapoi.
    - Când o prinde la burtică sau între palme, anunță captura zilei.
  tip: Jucați-vă înainte de săpunit, cât nu alunecă nici bebelușul, nici mingea.
  easier: Ține mingea pe loc, de dedesubt.
  harder: Las-o să vină încet dintr-o parte.
- id: 20211
  source: '36f79bd6'
  title: Jos căciula!
  needs: Stă în fund cu ajutor
  why: Când se întinde mai sus de umeri, bebelușul își îndreaptă spatele.
  steps:
    - Ține bebelușul în poală, cu fața la tine, cuprinzându-l de coaste.
    - Cu o căciulă moale pe cap, înclină-te până îi ajunge puțin deasupra ochilor. „Bună ziua!”
    - Stai așa cât se întinde, o apucă și o trage jos.
    - Tremură. „Brr, capul meu, săracul!”
    - Lasă-l s-o cerceteze, apoi pune-o la loc și înclină-te din nou.
  tip: Pune căciula lejer și strânge-ți părul, dacă e lung, altfel pleacă și el.
  easier: Înclină-te până în dreptul mâinilor.
  harder: Înclină-te de fiecare dată mai puțin.
- id: 20212
  source: '43266b29'
  title: Uriașul din poală
  needs: Își ține bine capul și împinge în picioare
  why: Când își întinde picioarele, bebelușul ajunge, în sfârșit, mai înalt decât tine.
  steps:
    - Stai pe jos și ține bine bebelușul pe sub brațe, cuprinzându-i pieptul, cu tălpile pe coapsele tale și genunchii îndoiți.
    - Privește-l cu drag, de sus. „Ce mogâldeață!”
    - 'Când se împinge în sus, bagă capul între umeri și chițăie: „Vai! Un uriaș!”'
    - Când îndoaie genunchii, înalță-te iar și miră-te unde a dispărut uriașul.
  tip: Lasă bebelușul să aleagă când se ridică. Dacă își strânge picioarele, așază-l și încercați în altă zi.
  easier: Ține-i tu aproape toată greutatea.
  harder: Coboară-ți mâinile spre mijlocul său.
- id: 20214
  source: 'a125dce6'
  title: Piciorul-buștean
  needs: Se ridică în mâini
  why: Piciorul tău îi ține burtica, iar bebelușul încearcă statul în patru labe.
  steps:
    - Stai pe jos și pune bebelușul de-a curmezișul gambei, cu genunchii de o parte și mâinile de cealaltă.
    - Ține-l de șolduri cu o mână.
    - Înclină foarte puțin piciorul, ca greutatea să-i treacă pe palme, apoi înapoi pe genunchi.
    - Mișcă pe podea degetele mâinii libere, ca un gândăcel care stă sub buștean.
    - Lasă-l să ridice o mână ca să-l atingă.
  tip: Alege partea piciorului pe care poate sta cu palmele lipite de podea și coatele întinse.
  easier: Ține bușteanul nemișcat și lasă-l doar să privească gândăcelul.
  harder: Du gândăcelul mai departe și ajută bebelușul să treacă cu totul peste buștean.
- id: 20215
  source: '6539ac9a'
  title: Degete la plimbare
  needs: Stă în fund cu ajutor
  why: 'Ca să prinzi ceva care se mișcă, nu ajunge să țintești: trebuie să alegi și momentul.'
  steps:
    - Ia bebelușul în poală, cu spatele la tine, și ține-l cu un braț de mijloc.
    - Plimbă-ți două degete pe genunchi, fredonând fără nicio grijă.
    - Zăbovește chiar în fața sa.
    - Când îți prinde mâna, dă din „picioare”. „M-ai prins!”
    - Scapă din strânsoare și vino agale din partea cealaltă.
  tip: Îi pot trebui și cinci secunde până se repede, așa că mergi mult mai încet decât îți vine.
  easier: Plimbărețul se oprește și bate din picior.
  harder: Treci la trap, fără oprire.
- id: 20217
  source: 'b66ecca6'
  title: Colet la ușa din spate
  needs: Stă bine în fund
  why: După statul în fund, următoarea aventură e să se răsucească fără să cadă.
  steps:
    - Îngenunchează aproape, în spatele bebelușului care stă în fund.
    - Ciocăne cu un cub în podea, lângă un șold. „Curierul!”
    - Așteaptă să se întoarcă, să ia coletul și să-l aducă în față.
    - Lasă-i timp să-l cerceteze, apoi ciocăne cu altul în partea opusă.
  tip: Ține mâna liberă lângă umărul său, fiindcă de obicei se clatină la întoarcere.
  easier: Ciocăne lângă genunchi.
  harder: Livrează puțin mai în spate sau la înălțimea umărului.
- id: 20218
  source: '4c64dae6'
  title: Sus, pe o parte
  needs: Stă o clipă în fund și se ridică în mâini
  why: Bebelușii se ridică în fund trecând pe o parte, iar fiecare schimbat e un prilej să încerce drumul.
  steps:
    - După ce l-ai schimbat pe jos, întoarce bebelușul pe o parte și coboară-ți fața lângă a sa.
    - Strecoară-i o mână sub coastele de jos și pune-o pe cealaltă pe șoldul de deasupra.
    - Ridică-te încet, scârțâind prelung, ca o ușă veche.
    - Oprește-te, ca să se împingă în cot, apoi în palmă, și să vină după tine.
    - 'Sus, întâmpină-l: „A, bună ziua! Luați loc.”'
  tip: O apăsare ușoară pe șold, spre picioare, ajută mai mult decât ridicatul.
  easier: Începe de la jumătate, cu bebelușul rezemat într-o parte de coapsa ta.
  harder: Ține-i doar șoldul și lasă-l să facă restul.
- id: 20219
  source: 'daf4f77d'
  title: Șoricelul urcă la etaj
  needs: Stă bine în fund și se sprijină în mâini
  why: Urmărind o jucărie de jos în sus, bebelușul se lasă din șezut și se ridică la loc.
  steps:
    - Stai pe jos, lângă bebeluș, cu genunchii ridicați. O jucărie mică e șoricelul care locuiește dedesubt.
    - Chițăie de acolo până când bebelușul se lasă în mâini sau pe burtică să-l atingă.
    - Urcă-l în fugă pe gambă și așază-l pe genunchi. „Acum sunt la etaj!”
    - Lasă-i bebelușului timp să se ridice iar în fund și ține-ți mâna liberă pregătită în spatele său.
    - Lasă-l să strângă șoricelul în brațe înainte să fugă iar la parter.
  tip: Stai puțin într-o parte. Drept în față, îl încurcă propriile picioare.
  easier: Condu-i șoldul spre podea în timp ce se împinge în sus.
  harder: Începe cu bebelușul culcat și șoricelul deja la etaj.
- id: 20220
  source: '74fe6e70'
  title: Fuga melcului
  needs: Merge de-a bușilea sau se târăște
  why: O urmărire pe care o câștigă sigur îl duce puțin mai departe pe cel abia pornit de-a bușilea.
  steps:
    - Stai în patru labe chiar în fața bebelușului, pe o podea liberă.
    - 'Uită-te înapoi și laudă-te: „Nu mă prinzi!”'
    - Pornește ca melcul, lăsând un picior în urmă și mișcând din degete.
    - Când îți atinge piciorul, prăbușește-te cu un oftat.
    - Lasă-l să se cațere pe pradă înainte să scapi din nou.
  tip: Stai cu fața întoarsă spre bebeluș. Un spate care se îndepărtează poate semăna a despărțire.
  easier: Împotmolește-te după un singur pas.
  harder: Fugi în curbă, ca să aibă de cotit.
- id: 20221
  source: '60c9ecd2'
  title: Pe sub pod
  needs: Merge de-a bușilea sau se târăște
  why: Trecând printr-un loc strâmt, bebelușul află cât spațiu îi ocupă corpul.
  steps:
    - Stai în patru labe, de-a curmezișul în fața bebelușului, cu spatele bine arcuit.
    - Bate cu degetele în podea, dincolo de pod.
    - Când trece pe dedesubt, scoate un sunet lung și gros, de vapor.
    - Uită-te pe sub celălalt braț și întâmpină-l la ieșire.
    - Rămâi pe loc pentru drumul de întoarcere.
  tip: Mulți bebeluși parchează dedesubt și rămân acolo. Și ăsta e un joc bun.
  easier: Fă podul chiar în fața sa, ca să ajungă dedesubt dintr-o mișcare.
  harder: Apropie-ți mâinile de genunchi înainte să pornească, pentru un pod mai îngust.
- id: 20222
  source: '75ecdcff'
  title: Muntele de perne
  needs: Merge de-a bușilea
  why: Un teren moale și înclinat cere altceva de la fiecare mână și fiecare genunchi.
  steps:
    - Suprapune puțin două perne tari în mijlocul camerei, departe de mobilă.
    - Așază jucăria în vârf și pune-o să strige după ajutor.
    - Cât se cațără bebelușul, stai alături, cu o mână lângă șoldurile sale.
    - Când ajunge sus, chiuie.
    - Păzește-i capul la coborâre, apoi lasă iar jucăria pe munte.
  tip: Proptește cu genunchiul perna din capăt, ca să nu fugă muntele.
  easier: Începe cu o singură pernă plată.
  harder: Fă un lanț din trei munți, cu o vale între ei.
- id: 20223
  source: 'a5fcbaf2'
  title: Zdrang!
  needs: Stă bine în fund
  why: E mai greu să dai drumul decât să apuci, iar un zgomot pe cinste răsplătește efortul.
  steps:
    - Pune o cratiță pe jos, la picioarele bebelușului.
    - Ține un cub deasupra și desfă larg degetele. „Zdrang!”
    - Dă-i un cub și împinge cratița sub pumnul său.
    - Oricum ar cădea, vibrează din tot corpul, ca un clopot.
    - Dă-i cub după cub.
  tip: La început, bebelușii apasă lucrul de margine ca să-l scoată din mână. Ține bine cratița.
  easier: Ridică cratița până când cubul îi atinge fundul.
  harder: Mut-o într-o parte, ca să dea drumul cubului cu brațul întins.
- id: 20224
  source: 'c9216060'
  title: Cine stă în vizuină?
  why: O gaură prea mică pentru toată mâna îndeamnă un deget să lucreze singur.
  steps:
    - Strânge mâna într-un pumn lejer, cu o mică deschizătură sus.
    - 'Uită-te înăuntru și șoptește: „Aici stă cineva.”'
    - Bagă un deget de la cealaltă mână și chițăie.
    - Întinde-i vizuina bebelușului. Când intră un vârf de deget, strânge-l ușor și chițăie.
    - Mută căsuța în alt loc și așteaptă următoarea vizită.
  tip: E un joc destul de liniștit pentru o sală de așteptare și merge cu bebelușul în poală.
  easier: Lărgește gaura, să încapă mai multe degete.
  harder: Întoarce deschizătura într-o parte.
- id: 20228
  source: '7fc5e0da'
  title: Cățărare pe om mare
  needs: Începe să se ridice ținându-se de ceva
  why: De tine se ține mai bine decât de orice mobilă, iar tu știi și să prinzi.
  steps:
    - Stai pe jos, cu bebelușul lângă picioarele tale, și bate-te pe umăr.
    - Ține-l de șolduri și lasă-l să se tragă de hainele tale.
    - 'Anunță fiecare etaj: „Etajul unu, genunchi. Etajul doi, burtă.”'
    - Când ajunge în picioare, umflă-ți obrajii, să aibă ce turti.
    - Spune „Coborâm!” și ajută-l să se așeze la loc.
  tip: Scoate-ți întâi ochelarii și cerceii. Alpiniștii se agață de ce găsesc.
  easier: Începe cu bebelușul așezat pe coapsa ta, cu tălpile pe podea.
  harder: Ridică-te în genunchi, ca să nu se mai ajute de poala ta.
- id: 20229
  source: '562fdc08'
  title: Gol din șezut
  needs: Stă în fund cu ajutor
  why: Stând în fund, bebelușul vede în sfârșit ce fac picioarele din care tot dă.
  steps:
    - Stai pe jos, la umbră, cu bebelușul pe coapsă, ținându-l de mijloc.
    - Pune-i o minge ușoară lângă degetele de la picioare.
    - Șoptește ca un comentator de fotbal „Oare înscrie?” și așteaptă să miște un picior.
    - 'Dacă mingea se clintește cât de puțin, strigă: „Gol!”'
    - Adu-o înapoi cu piciorul pentru următorul șut.
  tip: Stați cu fața la un zid sau la un copac din apropiere și mingea se va întoarce adesea singură.
  easier: Ține mingea așa încât să-i apese ușor tălpile.
  harder: Lasă puțin loc între degete și minge.
- id: 20232
  source: '0b0c11cc'
  title: Cine a luat chifla?
  needs: Stă în fund aproape fără ajutor
  why: Ca să scoți ceva dintr-o adâncitură strâmtă, trebuie să scormonești cu degetele îndoite.
  steps:
    - Fă ghem câteva șosete de adult și îndeasă-le, ca pe niște chifle, într-o tavă de brioșe.
    - Pune tava în fața bebelușului și stai destul de aproape ca să-l sprijini. „Calde, proaspete!”
    - Ține de margine cât scormonește și scoate una.
    - 'Uită-te în locul gol și miră-te: „Cine mi-a luat chifla?”'
    - Continuați până dispar toate.
  tip: Dacă ridici puțin marginea din spate, vede și în ultimul rând.
  easier: Lasă un vârf de șosetă afară, ca mâner.
  harder: Îndeasă chiflele de tot, doar în adânciturile cele mai îndepărtate.
