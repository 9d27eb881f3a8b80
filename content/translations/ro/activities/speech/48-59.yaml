- id: 30701
  source: '077a282c'
  title: Păcală spune
  why: Când corpul tău zice una și vocea alta, copilul trebuie să se ia după cuvinte.
  steps:
    - Dă comenzi și fă-le și tu. Copilul le urmează doar pe cele care încep cu „Păcală spune”.
    - Când merge bine, avertizează-l că Păcală se pune pe păcălit.
    - 'Spune „Păcală spune: atinge-ți genunchii”, dar atinge-ți urechile.'
    - Nimeni nu iese din joc. Cine se păcălește dă o dată din aripi ca găina și joacă mai departe.
    - După cinci comenzi, copilul devine Păcală.
  tip: Să spui una și să faci alta e și mai greu decât să asculți, așa că așteaptă-te la chicoteli când conduce.
  easier: Începe toate comenzile cu „Păcală spune” și păstrează doar gesturile nepotrivite.
  harder: Dă două acțiuni într-o comandă și fă greșit doar una.
- id: 30702
  source: 'd2b7ba84'
  title: Tu ce ai alege?
  why: Nu există răspuns corect, așa că tot farmecul e în motiv.
  steps:
    - 'Dă-i de ales. „Ce ai vrea să ai: aripi sau coadă?”'
    - Întreabă de ce și cântărește serios răspunsul.
    - Adaugă un cusur. „Aripile sunt cât ale unei albine. Tot aripi?”
    - Lasă-l să rămână la alegere sau s-o schimbe, apoi spune ce alegi tu și de ce.
    - Cere-i o alegere care să fie tare grea pentru tine.
  tip: Dacă primești „de-aia”, întreabă ce ar face cu ele mâine dimineață.
  easier: Alegeți între lucruri adevărate, ca toboganul și groapa cu nisip.
  harder: Să ghicească ce ar alege altcineva din familie și de ce.
- id: 30703
  source: 'c2b9b674'
  title: Musafirul de pe Lună
  why: În fiecare explicație mai e un cuvânt de care musafirul n-a auzit.
  steps:
    - Mișcă două degete ca niște antene și explică-i că ai aterizat acum un minut.
    - Arată spre ceva obișnuit. „La ce folosește?”
    - Ascultă, apoi leagă-te de un cuvânt din răspuns. „Să te așezi. Ce înseamnă să te așezi?”
    - Încearcă după descrierea sa, nu tocmai bine, și lasă-l să te învețe.
    - După trei obiecte, raportează acasă ce ai aflat, iar copilul verifică.
  tip: Două întrebări la rând sunt hazlii, cinci obosesc. Pricepe dintr-odată când începe să se plictisească.
  easier: Lasă-l să și arate, nu doar să spună.
  harder: Întreabă de lucruri care nu pot fi arătate, ca ziua de naștere sau ziua de marți.
- id: 30704
  source: 'dae78426'
  title: Lingura de povești
  why: Nimeni nu poate plănui dinainte, așa că fiecare trebuie să asculte ce a adăugat celălalt.
  steps:
    - Așezați-vă cu o lingură de lemn. Cine o ține povestește.
    - Amestecă în aer și începe. „O capră a găsit o ușă într-un copac și apoi…”
    - Dă-i lingura și taci până se întoarce la tine.
    - Folosește în partea ta ceva din partea sa, oricât de ciudat.
    - Când povestea pare fiartă, spune „Mai amestecăm de trei ori” și lasă-i ultima tură.
  tip: Dacă tot aduce un monstru care îi mănâncă pe toți, continuă cu voie bună din burta monstrului.
  easier: Dă-i lingura cu o întrebare, ca „Cine era după ușă?”
  harder: Finalul trebuie să aducă înapoi ceva din prima propoziție.
- id: 30705
  source: '0b404b86'
  title: Două adevărate, una scornită
  why: Ca să ascundă o născocire, copilul trebuie să-ți spună două lucruri adevărate din ziua sa.
  steps:
    - Ridică trei degete și spune trei lucruri făcute azi, dintre care unul inventat.
    - Lasă copilul să te întrebe despre oricare, apoi să apuce degetul mincinos.
    - Lasă-i puțin timp să le pregătească pe ale sale.
    - Cere amănunte despre fiecare, mângâindu-ți bărbia, și alege.
    - Întoarce-te la unul adevărat și ascultă-l până la capăt.
  tip: În cel inventat va fi probabil un balaur. Frământă-te oricum.
  easier: Jucați cu unul adevărat și unul inventat.
  harder: Născocirea trebuie să fie ceva ce s-ar fi putut întâmpla.
- id: 30706
  source: 'c33f2914'
  title: Construiește după paravan
  why: Când ridici peretele, se vede imediat cât de bine și-au făcut treaba cuvintele.
  steps:
    - Stați alături, cu o carte în picioare între voi. Luați fiecare un pahar, o lingură și două cuburi.
    - Așază-le pe ale tale pe rând, spunând ce faci, iar copilul încearcă să facă la fel.
    - Numărați până la trei și ridicați cartea.
    - Amuzați-vă de diferențe și găsiți ce ar fi trebuit să spui. „Nu ți-am zis dacă e cu gura în sus!”
    - Puneți peretele la loc și lasă-l să dea el indicațiile.
  tip: Contează să stați alături. Față în față, „în față” înseamnă două lucruri diferite.
  easier: Folosiți doar paharul și un cub.
  harder: Cine ascultă nu are voie să întrebe nimic.
- id: 30707
  source: '02e0a4dd'
  title: Ghicitori pe trei degete
  why: Trei degete îi dau copilului o rețetă pentru propriile ghicitori.
  steps:
    - Ridică un deget pentru ce fel de lucru e. „Sunt un animal.”
    - 'Ridică al doilea pentru locul unde se găsește și al treilea pentru ceva aparte. Pentru melc: „Stau în grădină. Îmi duc casa în spate.”'
    - Ghicitul începe abia când sunt ridicate toate trei.
    - După vreo două de-ale tale, ține degetele copilului și ridică-le pe rând, pe măsură ce dă indicii.
  tip: Pune-l să șoptească întâi răspunsul în celălalt pumn. Așa nu-i mai scapă ca prim indiciu.
  easier: Pune tu cele trei întrebări, iar el să răspundă.
  harder: Căutați indicii care se potrivesc la multe lucruri, până la ultimul.
- id: 30708
  source: '53299337'
  title: A fost vreo ușă în ziua ta?
  why: O zi întreagă e prea mare de povestit, dar un cuvânt neașteptat poate aduce înapoi o bucată din ea.
  steps:
    - Când vă revedeți, laudă-te că în ziua ta a fost de toate. Roagă copilul să spună orice lucru.
    - Caută în memorie și povestește un moment adevărat. „Apă? Da! Mi-a căzut pixul într-o baltă.”
    - Acum spune tu ceva pentru ziua sa, de pildă o ușă sau ceva lipicios.
    - Dacă a fost, cere să auzi cum. Dacă nu, minunează-te. „O zi întreagă fără nimic lipicios?”
    - Continuați pe rând, până găsiți un lucru care a fost în ziua amândurora.
  tip: Va încerca să te învingă cu „dinozaur”. Se pune și o poză cu unul, dar poți și să recunoști că ai pierdut.
  easier: Spune lucruri despre care știi că au fost, ca o geacă sau un cântec.
  harder: 'Încercați lucruri care nu se pot atinge: o surpriză, o greșeală, o așteptare lungă.'
- id: 30709
  source: '2aa2f6b9'
  title: Propoziția elastică
  why: Copilul poate măsura o propoziție în pași și o vede cum crește.
  steps:
    - Stați împreună lângă un perete. Faceți câte un pas pentru fiecare cuvânt din „O pisică doarme”.
    - Vedeți cât mai e până la celălalt perete și întoarceți-vă.
    - Întreabă ce fel de pisică și pășiți noua variantă.
    - Tot întoarceți-vă și adăugați unde doarme, cu cine și de ce.
    - 'Când o propoziție vă duce până la capăt, bateți în perete și strigați: „Punct!”'
  tip: Pașii și cuvintele nu se vor potrivi exact, și nu-i nimic. E voie cu un singur „foarte, foarte, foarte” pe joc.
  easier: Spune-o odată cu el și faceți pași mari.
  harder: Mergeți cu călcâiul lipit de vârf.
- id: 30710
  source: '4189f764'
  title: Scuze și iar scuze
  why: Ca să explici imposibilul, îți trebuie un „pentru că” și multă închipuire.
  steps:
    - 'Pune mâinile în șold și întreabă, cu o sclipire în ochi: „De ce e o girafă în bucătărie?”'
    - Ascultă explicația și găsește-o cât se poate de firească.
    - Mai observă ceva. „Dar de ce poartă geaca mea?”
    - Continuați până se lămurește tot, apoi repovestește întreaga tărășenie.
    - Lasă-l să-ți ceară și el socoteală.
  tip: Acuzațiile să fie vădit imposibile, ca să nu pară niciodată o ceartă adevărată.
  easier: Explică tu întâi, ca să vadă că merge orice.
  harder: Spune trei ciudățenii deodată, de acoperit cu o singură scuză.
- id: 30711
  source: 'c6f58b21'
  title: Agale, tiptil, țanțoș
  why: Sunt zeci de cuvinte pentru felul în care mergi, iar picioarele le țin bine minte.
  steps:
    - Pe o alee din parc, anunță că s-a terminat mersul obișnuit. Până la banca următoare va trebui să mergeți agale.
    - Lasă copilul să ghicească după cum sună ce înseamnă „agale”, apoi arată-i.
    - 'La fiecare reper, schimbați: în goană, țanțoș, târșâit sau pe furiș.'
    - Mergi într-un fel fără să-l numești, iar el să strige cuvântul.
    - Pe ultima porțiune, lasă-l pe el să aleagă.
  tip: Dă fiecărui cuvânt un stăpân. Un uriaș obosit merge agale, iar un șoricel în întârziere, în goană.
  easier: Folosește „în marș”, „tiptil” și „tropăind”.
  harder: Întreabă ce deosebește două feluri apropiate, ca „tiptil” și „pe furiș”.
- id: 30713
  source: 'c455269d'
  title: Când aveai tu patru ani
  why: Copilul are o emisiune, iar invitatul ești tu, la vârsta sa.
  steps:
    - Ghemuiește-te, leagănă-ți picioarele și prezintă-te așa cum erai la patru-cinci ani.
    - Lasă gazda să întrebe ce vrea. Dacă nu știe de unde să înceapă, propune jucăriile, mâncarea sau boacănele.
    - Răspunde sincer și scurt, ca și cum totul s-ar întâmpla acum.
    - Lasă un fir de tras în fiecare răspuns. „Stau în cameră cu cineva, dar nu-mi place.”
    - Înainte să crești la loc, întreabă dacă v-ați fi împrietenit.
  tip: Micile pățanii au cel mai mare succes. Ziua în care ai pierdut un pantof va fi cerută ani de zile.
  easier: Întrebați pe rând, ca să poată refolosi întrebarea ta.
  harder: La final, gazda le spune spectatorilor trei lucruri despre invitat.
- id: 30715
  source: 'ca4177fb'
  title: Se caută un monstru
  why: Monstrul există doar în mintea copilului și poate ieși de acolo numai prin cuvinte.
  steps:
    - Spune ce rău îți pare că i s-a rătăcit monstrul de companie. Vei face un afiș.
    - Ținând foaia ascunsă, cere o descriere și desenează exact ce auzi.
    - Unde nu-ți spune, alege greșit. Trei picioare, dar crescute din cap.
    - Arată-i desenul și notează corecturile pentru a doua încercare.
    - Adaugă la ce nume răspunde și ce-i place să mănânce, apoi zărește-l după ușă.
  tip: Pune cele două variante alături. Copiilor le place să vadă ce au făcut cuvintele în plus.
  easier: Lasă-l să vadă cum desenezi.
  harder: Nu întreba nimic în afară de „Altceva?”
- id: 30716
  source: '1c3e2bfa'
  title: Misiune în trei pași
  why: Copilul învață să repete instrucțiunile și să spună când lipsește o parte din ele.
  steps:
    - În parc, alege doar locuri apropiate, aflate la vedere, și vorbește în pumn ca într-o stație. „Atinge copacul, ocolește banca, apoi așază-te pe iarbă. Recepție.”
    - Agentul repetă în pumnul său înainte să pornească.
    - La misiunea următoare, paraziții înghit un cuvânt. „Sari până la hhhrrr. Recepție.”
    - Așteaptă să ceară bucata pierdută și laudă-l pentru o transmisie de nota zece.
    - Schimbați rolurile și primește tu o misiune.
  tip: Mulți copii nu știu că au voie să ceară să li se repete ceva. Lasă-l să te audă făcând asta.
  easier: Trimite doi pași, cu semnal clar.
  harder: Transmite o schimbare de plan când e la jumătate.
- id: 30718
  source: '49964338'
  title: Încet ca ce?
  why: Bombăneala se preface în căutarea celei mai bune comparații.
  steps:
    - 'La coadă, mormăie: „Merge încet ca melcul.”'
    - Întreabă copilul dacă știe ceva și mai încet.
    - Continuă-i ideea. „Încet ca o țestoasă… cu sacoșe.”
    - Continuați până cădeți de acord că mai încet de atât nu se poate.
    - Luați-o de la capăt cu cât vă e de foame, de frig sau de somn.
  tip: Peste câteva zile, folosește serios cea mai bună comparație a sa. Poate ajunge o vorbă a familiei.
  easier: Întreabă „Ce merge foarte încet?” și fă tu propoziția.
  harder: Spuneți doar comparația, iar celălalt ghicește cuvântul lipsă.
- id: 30719
  source: 'ca06c1cc'
  title: Fără „da”
  why: Când cel mai ușor răspuns e interzis, copilul trebuie să găsească feluri mai lungi de a aproba.
  steps:
    - Explică-i că poate spune orice, în afară de „da”. Încercați câteva portițe, ca „sigur” și „așa e”.
    - Pune întrebări ușoare. „Ai picioare? Îți plac clătitele?”
    - 'Sporovăiește până se destinde, apoi întreabă: „Te pricepi la jocul ăsta, nu?”'
    - Când îi scapă cuvântul, fă ca un gong și schimbați rolurile.
  tip: Partea mai isteață e să găsești întrebări care duc la „da”, așa că lasă-l mult să-ți întindă capcane.
  easier: Întreabă rar și oprește-te după cinci, ca să câștige.
  harder: Interzice și „nu”, și datul din cap.
- id: 30721
  source: 'e196f40e'
  title: Convinge piciorul
  why: De data asta, copilul e în locul tău și trebuie să răspundă la fiecare obiecție.
  steps:
    - 'Când dai să te încalți, piciorul tău se ferește și se smiorcăie: „Nu vreau!”'
    - Spune că ai încercat totul și roagă copilul să vorbească cu el.
    - Piciorul are motivele lui. Înăuntru e întuneric și nu vede de ce ar ieși afară.
    - La fiecare răspuns bun se apropie puțin, iar dacă doar se țipă la el, se retrage.
    - Odată convins, cere să vadă întâi cum fac picioarele copilului.
  tip: Ascultă cum ți se întorc propriile vorbe. Cele pe care le alege sunt probabil cele care merg la el.
  easier: Piciorul cedează la primul motiv.
  harder: Celălalt picior a auzit tot și vrea argumente noi.
- id: 30722
  source: 'ef2f78eb'
  title: Unde am aterizat?
  why: Copilul încheagă un loc din frânturi de descriere, apoi îți descrie și el unul.
  steps:
    - Stați împreună și prefă-te că suni din palmă. Te-a luat vântul, te-a lăsat undeva și nu știi unde.
    - 'Spune ce observi, fără să înțelegi. Pentru piscină: „E ecou. Toată lumea e udă. Nimeni n-are pantofi.”'
    - Lasă-l să întrebe ce mai vezi, auzi sau miroși.
    - Când îți spune unde ești, roagă-l să vină să te ia.
    - Acum îl ia vântul pe el și te sună.
  tip: Alege locuri în care a fost de curând. Când e rândul său, „Ce fac oamenii?” ajută cel mai mult.
  easier: Aterizează în camerele casei voastre.
  harder: Micșorează-te și aterizează în ceva, de pildă într-un pantof sau într-un sandviș.
- id: 30723
  source: 'd207cf2c'
  title: Traduceri din bolboroseză
  why: Copilul citește tonul și gesturile și le preface în propoziții adevărate.
  steps:
    - Așază o jucărie de pluș în public. Ești un explorator vestit care vorbește doar bolboroseza, iar copilul traduce.
    - Spune o frază fără noimă, cu gesturi mari, de pildă tremurând și vâslind.
    - Așteaptă să-i spună jucăriei ce ai zis. Are întotdeauna dreptate.
    - După un discurs foarte lung, ține unul foarte scurt, iar după unul trist, chicotește.
    - Faceți schimb și tradu-i bolboroseza cu cea mai oficială voce.
  tip: Lasă traducerea să-ți conducă replica următoare și povestea va veni singură.
  easier: Mimează dorințe simple, ca setea sau somnul.
  harder: Ține mâinile nemișcate, ca doar vocea să dea indicii.
- id: 30724
  source: '4da125b7'
  title: Ziua de-a-ndoaselea
  why: Pornind de acum și întrebând „ce a fost înainte?”, regăsiți bucăți din zi care se pierduseră.
  steps:
    - Apasă un buton închipuit pe umărul copilului și fă încet un sunet de derulare.
    - Începe tu. „Ai ieșit din pat cu spatele și pasta de dinți a intrat înapoi în tub.”
    - Întreabă ce a fost înainte și ajută-l să întoarcă totul. Cina revine în farfurie, iar pe tobogan alunecă în sus.
    - Pune pauză la un moment frumos și ascultă-l pe îndelete.
    - Ajungeți la dimineața de azi, când dormea dus chiar aici.
  tip: Nu-i nimic dacă săriți câteva ore. Mesele sunt locuri bune de reluat firul.
  easier: Derulați doar până la ultima masă.
  harder: Redați o parte înainte, cu toată viteza, în ordinea bună.
- id: 30725
  source: '8ed8ed39'
  title: Povestea pe trei perne
  why: Trei locuri dau poveștii trei părți, iar copilul simte la care a ajuns.
  steps:
    - Înșiră trei perne pe jos. Se numesc Cineva, Vai și Uf.
    - Arată-i cum merge, așezându-te pe fiecare. „Era o găină. I-a luat vântul casa. S-a mutat într-o cizmă.”
    - Spuneți una împreună, cu copilul pe perna Vai.
    - Apoi lasă-l să treacă prin tot șirul, iar tu te minunezi.
  tip: Dacă se împotmolește la Vai, întreabă cine ar putea trece pe acolo sau ce are găina în buzunar.
  easier: Folosiți ceva ce i s-a întâmplat cu adevărat.
  harder: Adăugați încă un Vai, unde primul plan dă greș.
- id: 30727
  source: '7239ddf4'
  title: În seara asta, tu ești eu
  why: Ca să te joace cum trebuie, copilul trebuie să afle întâi ce ai făcut toată ziua.
  steps:
    - Înainte să vină mâncarea, spune că urmează să faceți schimb de roluri, așa că ar fi bine să le învățați.
    - Întreabă copilul trei lucruri despre ziua sa, de pildă unde s-a jucat și cu cine.
    - Lasă-l să te întrebe și el trei. La nevoie, propune-i „unde”, „cine” sau „ce n-a mers”.
    - Schimbați scaunele, stai cum stă el și povestește-i ziua ca pe a ta. „Am construit un turn uriaș.” Te poate corecta.
    - 'Acum spune-i pe numele tău și întreabă: „Dar tu ce ai făcut azi?”'
  tip: Joacă-l ca pe cineva interesant și priceput, fără voce de bebeluș. Nu te aștepta la aceeași îndurare.
  easier: Aflați fiecare o singură veste.
  harder: Întreabă-l ceva ce a uitat să afle. Înainte să răspundă, trebuie să te întrebe în șoaptă, în afara rolului.
- id: 30729
  source: '58ef46b3'
  title: Are limbă și nu vorbește
  why: Copilul descoperă că lucrurile obișnuite au împrumutat numele părților corpului.
  steps:
    - Pune pe jos, lângă un scaun, un pantof cu șireturi, un pieptene și o sticlă goală.
    - 'Șoptește: „Ceva din camera asta are picioare și nu suntem noi.” Lasă copilul să caute până ajunge la scaun.'
    - Trimite-l după ceva cu dinți, apoi cu gât, apoi cu limbă. Răspunsurile sunt pieptenele, sticla și pantoful.
    - La fiecare, întreabă de ce s-o fi numind așa partea aceea.
    - Pune lucrul să se dea mare. Pantoful scoate limba, iar copilul îi poate răspunde la fel.
  tip: Un răspuns greșit cu un motiv bun se pune. Și un pantof poate avea gât.
  easier: 'Ridică un lucru și întreabă: „Unde are dinții?”'
  harder: Numește el o parte, ca nasul ușii, iar tu trebuie s-o găsești.
- id: 30731
  source: '97ff6347'
  title: Biata hârtie
  why: Copilul îi poate face foii aproape orice, dacă găsește cuvântul potrivit.
  steps:
    - 'Ridică o foaie veche și spune-i: „O să te împăturesc.” Fă-o și scoate un mic „Uf!” în locul ei.'
    - Dă-i-o copilului. Trebuie să-i spună dinainte ce o așteaptă, iar niciun cuvânt nu se folosește de două ori.
    - 'Când e rândul tău, adu cuvinte noi: mototolesc, netezesc, răsucesc, flutur.'
    - Dacă poate arăta o acțiune, dar nu știe cum se numește, găsiți cuvântul împreună.
    - 'Când rămân doar bucățele, una întreabă cu glas stins: „Ce mi s-a întâmplat?” Vezi cât îi poate povesti.'
  tip: Lăsați ruptul și sfâșiatul la urmă, altfel jocul va fi foarte scurt.
  easier: Tu spui cuvântul, iar copilul face.
  harder: Cere-i să arate diferența dintre două cuvinte apropiate, ca „șifonez” și „strivesc”.
- id: 30732
  source: 'b92fbe71'
  title: Întrecerea lăudăroșilor
  why: O laudă bună cere o frază lungă, iar ca s-o întreci, îți trebuie una și mai lungă.
  steps:
    - 'Mergi cu pieptul în față și spune: „Am atâta putere, că pot ridica o oaie.”'
    - Îndeamnă copilul să te întreacă.
    - Clatină-te de uimire, revino-ți și plusează, luând ceva de la el. „Un autobuz? Eu pot ridica un autobuz plin cu oi.”
    - Când o laudă nu mai poate fi întrecută, înclină-te în fața campionului.
    - Cine câștigă alege proba următoare, de pildă înălțimea, viteza sau somnul.
  tip: Când apare „infinit”, hotărăște că numerele nu se pun și că trebuie să ți-o poți închipui.
  easier: Spune-i tu de fiecare dată prima jumătate.
  harder: Lăudați-vă cu cât de puțin loc ocupați, cât de încet vorbiți sau mergeți. Asta cere mai multă gândire.
- id: 30733
  source: 'fd100d0c'
  title: Fă-o morocănos
  why: Acest vechi joc de societate e despre cuvintele care spun cum se face un lucru.
  steps:
    - 'Încercați împreună câteva feluri de a face cu mâna: cu mândrie, pe furiș, ușurel, nebunește.'
    - Alege unul dintre ele și nu-l spune.
    - Copilul îți dă sarcini. „Scarpină-te în cap așa. Acum așază-te așa.”
    - Fă-le pe toate în felul ales, până îl ghicește.
    - Trimite-l să-și aleagă un cuvânt și găsește-i sarcini.
  tip: Dacă spune „ca un hoț”, a înțeles. Dă-i dreptate și adaugă „pe furiș”.
  easier: Alegeți dintre încet, repede și somnoros.
  harder: Îmbinați două, de pildă politicos și furios.
- id: 30734
  source: 'b3681cf8'
  title: Emisiune de gătit în cadă
  why: Un prezentator trebuie să spună fiecare pas cu voce tare, în ordine, pentru cei de acasă.
  steps:
    - Pune un castron să plutească în cadă și dă-i un pahar și o lingură. Stai alături și filmează bucătarul printre degete.
    - Numără invers și întreabă ce ne pregătește azi.
    - 'Când lucrează în tăcere, șoptește: „Telespectatorii nu știu ce e acolo.”'
    - Sună în direct cu o întrebare. „Cât amestec? Ce fac dacă n-am broaște?”
    - Cere o scurtă recapitulare a rețetei și doar prefă-te că guști.
  tip: Strecoară cuvinte de bucătărie, ca „presară”, „bate” și „stropește”, și vezi cum se schimbă gesturile.
  easier: 'Prezintă și tu emisiunea și tot întreabă: „Ce punem acum?”'
  harder: Gătește apoi tu, după rețeta pe care ți-o spune.
- id: 30736
  source: '685f9504'
  title: Povestitorul somnoros
  why: Ca să te pună la curent, copilul are un motiv adevărat să repovestească.
  steps:
    - Citește câteva pagini, rărește și ațipește, cu un mic sforăit.
    - Trezește-te fără să mai știi nimic. „Cine e iepurele ăsta? De ce e în copac?”
    - Lasă copilul să te lămurească, dacă se poate fără să dea paginile înapoi.
    - Verifică un lucru pe care poate l-ai visat. „Și era și un submarin?”
    - Citește mai departe și mai ațipește o singură dată până la sfârșit.
  tip: Adormi imediat după ceva important, cât e proaspăt.
  easier: Răsfoiți pozele înapoi cât îți explică.
  harder: Încercați cu o carte pe care n-o știe.
- id: 30738
  source: '1bac4b6e'
  title: Cuvântul face bip
  why: Să ghicești un cuvânt după cele din jur e tocmai ce fac copiii când dau de unul nou.
  steps:
    - Anunță copilul că ți s-a stricat un cuvânt și iese ca un „bip”.
    - Alege unul, de pildă „baie”, și vorbește. „Aseară am făcut bip. La bip a fost multă spumă. Am luat și rățușca la bip.”
    - Încearcă fiecare răspuns în toate propozițiile, să auziți dacă se potrivește.
    - Când ghicește, repetă cuvântul iar și iar, de bucurie că s-a reparat.
    - Întreabă dacă i s-a stricat și lui vreunul.
  tip: Pe la jumătate îi va scăpa cuvântul adevărat. Uită-te pe geam tocmai atunci.
  easier: Începe cu propoziția care dezvăluie cel mai mult.
  harder: Strică o acțiune, ca să poți spune „bipăiam” și „am bipăit”.
- id: 30739
  source: '3adc16cc'
  title: Pune chestia pe chestie
  why: Copilul observă ce lipsește dintr-o cerere și întreabă exact asta.
  steps:
    - Împrăștie șosete, cărți și perne. Tolănește-te ca un boier tare leneș, cu o dorință precisă în minte.
    - 'Spune tărăgănat: „Pune chestia pe chestie.”'
    - 'Dacă ghicește, oftează: „Nu, nu, cealaltă chestie.” Dacă întreabă, răspunde cinstit.'
    - Lasă-l să afle pe rând ce fel de lucru, care anume și unde vine.
    - Când e gata, spune „Exact cum am zis” și lasă-l să fie el boierul.
  tip: Când îți mai cere „chestia aia”, fă vocea boierului. Va ști ce lipsește.
  easier: Lasă neclară o singură parte.
  harder: Provoacă-l să afle din patru întrebări.
- id: 30740
  source: 'db55bac8'
  title: Muzeul cu un singur exponat
  why: O mică prezentare vine de la sine când e despre ceva drag.
  steps:
    - Copilul pune pe o pernă o jucărie tocită de drag și stă alături, ca ghid.
    - Intră agale, cu mâinile la spate, și spune că ai bătut cale lungă ca s-o vezi.
    - Ascultă prezentarea fără să întrerupi.
    - Ridică mâna și pune întrebări. Unde a fost găsită? Ce a pățit la ureche?
    - Întreabă dacă vizitatorii au voie vreodată s-o țină în brațe.
  tip: Dacă știi o parte din istoria ei pe care copilul n-o știe, spune că ai citit-o undeva.
  easier: Săriți peste prezentare și treceți la întrebări.
  harder: Vino din nou ca un copil foarte mic, căruia trebuie să i se explice altfel.
- id: 30741
  source: 'f2a7aa6a'
  title: Îmi împrumuți coatele?
  why: Ca să-și păstreze urechile și genunchii, copilul trebuie să spună la ce îi folosesc.
  steps:
    - 'Întreabă politicos: „Îmi împrumuți urechile până vineri? Nu pare că le folosești.”'
    - Când refuză, întreabă la ce îi trebuie.
    - Primește motivul cu tristețe și încearcă cu degetele mari, genunchii sau sprâncenele.
    - Dacă nu știe la ce sunt bune coatele, să încerce să se scarpine la nas fără să îndoaie brațul.
    - Dacă acceptă să-ți împrumute ceva, explică la ce îți trebuie și promite să-l aduci înapoi curat.
  tip: Ține mâinile în poală. Hazul e în întrebare, iar unor copii nu le place să te prefaci că le iei ceva.
  easier: Rămâi la ochi, gură și picioare.
  harder: Întreabă de ce îi trebuie două.
