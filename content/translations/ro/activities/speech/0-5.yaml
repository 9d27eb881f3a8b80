- id: 30101
  source: 'fde1190b'
  title: Nu mai spune!
  why: Când fiecare gângurit primește răspuns, bebelușul simte pentru prima dată cum e să fii ascultat.
  steps:
    - 'Culcă bebelușul pe spate, pe jos, apleacă-te și întreabă: „Ei, ce mai e nou?”'
    - Așteaptă orice sunet. E bun și un icnet sau un sughiț.
    - Primește-l ca pe o bârfă nemaipomenită. „Nu! Așa a zis pisica?”
    - Întreabă ce a urmat, apoi taci și așteaptă episodul următor.
  tip: Când își mută privirea, bebelușul îți spune că vrea o pauză. Păstrează întrebarea până se uită iar la tine.
  easier: Ia drept veste un clipit sau o întindere.
  harder: Răspunde scurt la un sunet scurt și lung la unul lung.
- id: 30102
  source: 'fc42ce6c'
  title: Un „uuu” pe îndelete
  why: Un singur sunet, rostit foarte rar, îi lasă bebelușului timp să vadă de unde vine vocea.
  steps:
    - Ține bebelușul în brațe, cu capul sprijinit, cam la un antebraț de fața ta.
    - Țuguie-ți buzele încet, în trei secunde întregi.
    - Lasă să iasă un „uuuu” blând, apoi ține buzele așa, în tăcere.
    - Uită-te la buzele sale. Dacă tresar sau se țuguie, zâmbește și mai fă unul.
  tip: Stai cu fața spre lumină, ca gura ta să se vadă bine, iar bebelușul să nu mijească ochii.
  easier: Fă doar forma, fără sunet.
  harder: Topește „uuu” într-un „aaa” larg și vezi dacă i se măresc și ochii.
- id: 30103
  source: '8a3f3af7'
  title: Oaspete de seamă
  why: Privirea bebelușului alege subiectul, așa că vorbele pe care le aude se potrivesc cu ce vede.
  steps:
    - Plimbă bebelușul încet prin cameră, sprijinindu-i capul.
    - Oprește-te unde i se opresc ochii, fie și la o ușă goală.
    - Fă prezentările cum se cuvine. „Dă-mi voie să ți-o prezint pe doamna Perdea. Doamnă, iată bebelușul meu.”
    - Spune un lucru despre noua cunoștință, apoi lasă o tăcere politicoasă.
    - Mergi mai departe când oaspetele își pierde interesul.
  tip: Nou-născuții aleg mai ales muchii și umbre. Nu-i nimic dacă faceți cunoștință de trei ori cu același toc de ușă.
  easier: Stai jos și prezintă-i mâinile tale.
  harder: Întoarce-te la un lucru preferat și spune-i numele chiar înainte să se vadă.
- id: 30104
  source: 'dbd40f63'
  title: Gata? Hopa sus!
  why: Aceleași câteva cuvinte înainte de fiecare ridicare îi spun bebelușului ce urmează.
  steps:
    - Îngenunchează lângă bebelușul culcat pe jos și arată-i palmele deschise.
    - Spune „Gata? Hooopa…” și strecoară-i mâinile sub cap și sub funduleț.
    - Așteaptă așa, să simți dacă se foiește sau se încordează.
    - La „sus”, ridică-l lin în brațe.
    - Culcă-l la loc cu un „jooos” care coboară și întreabă din nou.
  tip: Spune aceleași cuvinte ori de câte ori îl iei în brațe. Într-o zi se va foi înainte să ajungă mâinile tale.
  easier: Sari peste pauză și doar însoțește ridicarea cu vorbele.
  harder: Spune cuvintele cu mâinile la spate.
- id: 30105
  source: '1372108f'
  title: Dai din picior, fac clic
  needs: Dă din picioare când stă pe spate
  why: O mișcare din picior care primește răspuns devine, încet-încet, un fel de a cere.
  steps:
    - Când îl schimbi pe jos, lasă-i bebelușului picioarele goale și îngenunchează lângă ele.
    - De câte ori dă dintr-un picior, fă o dată „clic” din limbă.
    - Cât picioarele stau, taci și privește-l cu speranță.
    - Când dă din picior uitându-se drept la tine, spune „Mai vrei!” și fă un tropot întreg de clicuri.
  tip: Iuțeala contează mai mult decât tăria. Clicul trebuie să vină cât piciorul încă se mișcă.
  easier: Fă clic și când dă din mâini.
  harder: Piciorul stâng primește un „clic”, iar dreptul, un „poc”.
- id: 30106
  source: 'dd311935'
  title: Gângurit cu codiță
  needs: A început să gângurească
  why: Bebelușul își aude sunetul întorcându-se cu o mică surpriză la capăt.
  steps:
    - Stai pe jos, cu genunchii ridicați, și ține bebelușul de-a lungul coapselor, cu capul sprijinit.
    - Nu spune nimic până gângurește, apoi repetă sunetul cât mai fidel.
    - 'Repetă-l și pe următorul, dar ridică-i coada: „aaa-guu?”'
    - Trimite aceeași codiță de câteva ori și privește-l cum o studiază.
  tip: Bebelușii gânguresc cel mai mult la puțin timp după masă, când le e bine, dar încă nu le e somn.
  easier: Repetă sunetele întocmai, fără codiță.
  harder: Când se așteaptă să urce codița, las-o să coboare.
- id: 30107
  source: '452eb9fa'
  title: Întinderea de dimineață
  why: Cuvintele care țin exact cât o mișcare sunt ușor de observat pentru un nou-născut.
  steps:
    - După ce s-a trezit, culcă bebelușul pe jos ca să-l îmbraci și privește-l o clipă.
    - Când ridică brațele, spune „ne-ntiiiindem” până le coboară.
    - La căscat, spune un „căscăăăm” lung, iar la strănut, un „hapciu” scurt.
    - Dacă scârțâie sau icnește, mulțumește-i pentru comentariu.
    - Fă bilanțul dimineții. „Două întinderi și un căscat. Frumos început!”
  tip: Cea mai mare întindere vine de obicei când îi deschei pijamaua, așa că pregătește-ți vocea.
  easier: Comentează doar întinderile.
  harder: Întinde-te apoi și tu, cu exact același cuvânt.
- id: 30108
  source: 'c584c5d9'
  title: Vorbe în palmă
  needs: Își desface mâinile
  why: Vorbirea are pufuri și zumzete, iar o mână mică le poate prinde.
  steps:
    - Joacă-te așa doar când nu ai niciun semn de boală și nici herpes. Ține bebelușul în brațe, cu capul sprijinit, și apleacă-te până îți atinge buzele cu degetele.
    - Spune încet „pa, pa, pa”, ca fiecare puf să-i ajungă în palmă.
    - Treci la un „mmma” lent, care vibrează.
    - Lasă buzele nemișcate. Când mișcă degetele, vorbește iar în ele.
  tip: Un pumn strâns se desface adesea dacă mângâi dosul mâinii.
  easier: Vorbește pe dosul pumnului strâns.
  harder: Stai puțin mai departe decât ajunge, ca să se întindă după sunetul următor.
- id: 30110
  source: 'e61cf65e'
  title: Vine văcuța în vizită
  why: Mugetul lung și deschis al vacii seamănă cu sunetele pe care începe să le scoată bebelușul.
  steps:
    - Întinde-te pe o parte lângă bebeluș, pe jos, și șoptește-i că a venit o vacă.
    - Închide buzele, apoi deschide-le într-un „mmmuuu” lung și blând.
    - Lasă o pauză cât mugetul, în caz că are ceva să-i spună.
    - După trei mugete, o rățușcă mică de tot se bagă în vorbă cu un singur „mac”.
    - Adu înapoi musafirul care a avut mai mult succes.
  tip: O voce groasă îi poate face buza să tremure. Dacă se întâmplă, trimite un vițeluș.
  easier: Lasă vaca să vină singură.
  harder: Rămâi la „mmm” până scoate bebelușul un sunet.
- id: 30111
  source: '99e671e8'
  title: Oftaturi în amurg
  why: Până și fornăitul unui bebeluș obosit poate fi jumătate dintr-o conversație.
  steps:
    - Stai într-o cameră cu lumină slabă, cu bebelușul drept la piept, cu capul sprijinit și fața liberă.
    - Ascultă dacă oftează, scâncește sau mormăie.
    - Dă-i dreptate, murmurând. „Mmm. Știu.”
    - Răspunde de fiecare dată mai încet, până rămâne doar o răsuflare.
    - Când nu mai are nimic de zis, culcă-l pe spate, în pătuțul său gol.
  tip: Coboară vocea la sfârșit. Una care urcă sună ca o invitație să mai stea treaz.
  easier: Răspunde mângâindu-l încet pe spate.
  harder: Oftează tu întâi și ascultă dacă îți răspunde.
