- id: 20101
  source: 'f9293f6b'
  title: Postul de observație
  why: Fața ta e cel mai bun motiv pentru care un nou-născut și-ar ridica un cap atât de greu.
  steps:
    - Când nu vi-e somn deloc, așază-te pe jos și lasă-te bine pe spate, rezemându-te de perete.
    - Pune bebelușul pe burtică, pe pieptul tău, cu nasul și gura libere. Ține o mână sub funduleț și una în spatele umerilor, gata să-i sprijine capul.
    - 'Strigă încetișor: „E cineva acolo sus? Ce se vede?”'
    - 'Dacă saltă capul, anunță priveliștea: „O bărbie! Și un nas!”'
    - Lasă-l să se odihnească iar pe tine, cu obrazul într-o parte.
  tip: O secundă sau două înseamnă o tură întreagă. Dacă te ia somnul sau îl ia pe bebeluș, opriți-vă și culcă-l pe spate, în pătuțul său gol.
  easier: Stai cu spatele aproape drept, ca să aibă mai puțin de ridicat.
  harder: Întinde-te pe jos, ținându-l cu ambele mâini, și adu-i coatele sub umeri.
- id: 20102
  source: '33fd57ff'
  title: Cu bicicleta la brutărie
  why: Într-o scurtă plimbare condusă de tine, bebelușul simte cum se îndoaie și se întinde fiecare picior, apoi încearcă în felul său.
  steps:
    - După schimbat, cu bebelușul culcat pe spate, pe jos, cuprinde-i ușor gambele.
    - Pedalează încet, doar cât merg picioarele de la sine. „Urcăm dealul!”
    - La vale, pedalează ceva mai vioi.
    - Spune „Țâr-țâr, am ajuns!” și desfă mâinile.
    - Uită-te cum picioarele merg mai departe singure, apoi porniți spre casă.
  tip: Genunchii bebelușilor nu se întind de tot. Dacă un picior se împotrivește, lasă-l să câștige.
  easier: Pune-ți palmele sub tălpile bebelușului și urmează-i mișcările.
  harder: Oprește-te la jumătatea dealului și așteaptă să dea din picior ca să pornească bicicleta.
- id: 20103
  source: '633c6a2b'
  title: Pumnișorul se deschide
  why: Mâinile unui nou-născut stau strânse aproape toată ziua, iar o atingere ușoară îmbie degetele să se desfacă.
  steps:
    - Ține bebelușul în brațe, cu capul sprijinit și o mână liberă.
    - 'Șoptește: „Ce ai tu acolo?”'
    - Mângâie-i de câteva ori dosul pumnului, de la încheietură spre degete, și așteaptă.
    - Când degetele se desfac, uită-te înăuntru și admiră comoara, chiar dacă nu e nimic acolo.
    - Lasă mâna să se închidă, apoi treci în vizită la cealaltă.
  tip: Dacă atingi palma, pumnul se strânge mai tare, așa că mângâie doar dosul mâinii. Mâinile sunt cel mai moi după masă.
  easier: Mângâie tot brațul și doar urmărește mâna.
  harder: Trece-i palma deschisă peste obrazul tău înainte să se închidă.
- id: 20104
  source: '3be2ac86'
  title: Sus periscopul!
  why: Ținut drept la pieptul tău, bebelușul învață în cel mai blând fel să-și țină capul care încă se clatină.
  steps:
    - Așază-te cu spatele la o fereastră umbrită și ține bebelușul sus, pe umăr.
    - Ține-ți mereu o mână căuș în spatele capului și al cefei sale.
    - Când simți că saltă capul, murmură „Sus periscopul!” și însoțește-l cu mâna, abia atingându-l.
    - Fă încet „ping”, ca un submarin, cât timp se uită în jur.
    - Când obosește, spune „Jos periscopul!” și lasă-i obrazul pe umărul tău, cu nasul și gura libere.
  tip: Capul cade dintr-odată, așa că ferește-ți bărbia și clavicula din locul de aterizare.
  easier: Lasă-te puțin pe spate și sprijină-l complet tot timpul.
  harder: Când își ține bine capul, rotește-ți încet umerii ca să schimbi priveliștea.
- id: 20106
  source: 'f03ec726'
  title: Mâinile fac cunoștință
  why: Când bebelușul stă pe o parte, mâinile se întâlnesc, iar până la gură mai e doar un pas.
  steps:
    - Când bebelușul e treaz și atent, culcă-l pe o parte, pe jos, sprijinindu-i spatele cu mâna.
    - Adu-i ușor brațele în față, până se ating mâinile.
    - 'Fă prezentările: „Stânga, ți-o prezint pe Dreapta. Mi se pare că sunteți vecine.”'
    - Lasă degetele să se încurce și să ajungă la gură, la supt.
    - Încearcă și pe partea cealaltă, iar la sfârșit întoarce bebelușul pe spate.
  tip: Suflecă întâi mânecile lungi. Cu genunchiul de deasupra îndoit în față, poziția e mai stabilă.
  easier: Ține-l în brațe cu umerii aduși în față, ca mâinile să i se întâlnească pe piept.
  harder: Începe cu bebelușul pe spate și așteaptă ca mâinile să se găsească așa.
- id: 20107
  source: '56608c11'
  title: Picioare foșnitoare
  why: Ceva care foșnește chiar lângă degete preface foiala în lovituri lungi și puternice.
  steps:
    - Mototolește o foaie mare și desfă-o la loc, ca marginile să fie moi.
    - Culcă bebelușul pe spate, desculț, și ține mijlocul foii lipit de tălpi.
    - Nu te mișca până când o lovitură face foaia să foșnească. „Tu ai făcut asta?”
    - Mut-o spre piciorul mai liniștit, ca să le vină rândul amândurora.
  tip: Bebelușii încremenesc adesea după primul foșnet. Stau să asculte, iar următoarea lovitură e pe drum.
  easier: Atinge-i călcâiele cu hârtia, ca să pornească jocul.
  harder: Ține foaia puțin mai sus, ca să fie nevoie să ridice picioarele.
- id: 20108
  source: '03b5ca3b'
  title: Hop, ursulețule!
  why: Înainte să apuce cu precizie, bebelușul dă din mâini la nimereală, iar ursulețul răsplătește fiecare încercare.
  steps:
    - Cu bebelușul pe spate, leagănă o jucărie mică de pluș deasupra pieptului, unde poate ajunge.
    - Ține-o acolo unde dă de obicei din mâini.
    - La cea mai mică atingere, fă-o să zboare de-a berbeleacul, cu un „Hooopa!” spus încetișor.
    - Adu-o în același loc, cam amețită, pentru încă o rundă.
  tip: Ține-o deasupra coastelor. O jucărie aflată deasupra ochilor e greu de văzut și mai greu de nimerit.
  easier: Coboar-o până când îi atinge degetele cu lăbuța.
  harder: Ține ursulețul mai aproape de mâna pe care o folosește mai rar.
- id: 20110
  source: '5b09e4e0'
  title: Cu coatele pe masă
  needs: Își saltă capul când stă pe burtică
  why: Sprijinit pe antebrațe, bebelușul vede mai de sus și, cu timpul, își eliberează o mână.
  steps:
    - Pune bebelușul pe burtică, pe o podea tare, și adu-i coatele sub umeri.
    - Întinde-te în fața sa. „Coatele pe masă, vă rugăm. Insistăm!”
    - 'Prezintă-i jucăria de pluș pe palmă, la nivelul ochilor: e specialitatea zilei.'
    - Ridic-o un pic, apoi las-o jos, unde o poate atinge cu mâna.
    - Servește zornăitoarea la desert și închide localul când clientului îi cade capul.
  tip: O mână pusă pe funduleț mută greutatea în spate, iar pieptul se ridică mai ușor.
  easier: Strecoară-ți antebrațul sub pieptul său.
  harder: Servește dintr-o parte, ca să se sprijine într-un singur cot.
- id: 20111
  source: 'e16e6344'
  title: Bună, piciorușe!
  needs: Ridică picioarele când stă pe spate
  why: Ca să-și prindă un picior, trebuie să se facă ghem și să întindă mâna în același timp.
  steps:
    - Culcă bebelușul pe spate, pe jos, cu picioarele goale.
    - Strecoară-i o mână sub funduleț și ridică-l doar cât să-și vadă picioarele.
    - 'Mișcă un picior și dă-i un glas subțirel: „Cucu! Aici, sus!”'
    - 'Așteaptă să pornească mâinile după el. Când îl prind, chițăie: „M-ai prins!”'
    - Lasă fundulețul jos, la odihnă, înainte să strige și celălalt picior.
  tip: Fără scutec se face ghem mai ușor. După masă așteaptă o vreme, fiindcă poziția apasă pe burtică.
  easier: Lasă un genunchi să strige, căci genunchii sunt prinși primii.
  harder: Ia-ți mâna și vezi dacă își prinde ambele picioare deodată.
- id: 20112
  source: 'f4b77c1c'
  title: Clătita la foc mic
  needs: Se ridică pe antebrațe
  why: Rostogolirea începe cu o privire peste umăr, iar restul corpului vine după ea.
  steps:
    - Pune bebelușul pe burtică, pe covor, cu un cot strâns lângă corp.
    - Atrage-i privirea cu zornăitoarea și du-o încet în sus, pe lângă umărul opus.
    - 'Când începe să se încline, spune: „E aproape gata pe partea asta.”'
    - Ține mâna liberă pregătită, ca să-i aterizeze capul lin.
    - Când ajunge cu fața în sus, spune „Hop!” și dă-i zornăitoarea.
  tip: Primele rostogoliri îl pot lua prin surprindere. Zâmbește și așteaptă înainte să-l întorci la loc.
  easier: Condu-i cu palma șoldul de deasupra.
  harder: Îndeamnă-l să se rostogolească spre partea pe care o alege mai rar.
