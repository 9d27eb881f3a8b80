- id: 9011
  source: '80a4d11c'
  label: Întoarce capul după vocea ta
- id: 9012
  source: 'a1026c6e'
  label: Tace și ascultă când cânți
- id: 9013
  source: '952a7cca'
  label: Dă din picioare sau din mâini pe o melodie vioaie
- id: 9014
  source: '9872989c'
  label: Se liniștește pe un ritm lent și egal
- id: 9015
  source: 'b997e050'
  label: Observă când îți subțiezi sau îți îngroși vocea
- id: 9016
  source: '972aa87e'
  label: Îți privește fața cât ține un cântec, o poezie sau o poveste
- id: 9021
  source: 'f14909a8'
  label: Scoate chiote ascuțite
- id: 9022
  source: 'ae082b5e'
  label: Lovește două obiecte între ele
- id: 9023
  source: 'c5c139c2'
  label: Saltă, se leagănă sau se foiește pe muzică
- id: 9024
  source: '3089c713'
  label: Așteaptă finalul unei poezioare cunoscute
- id: 9025
  source: 'fb89eecf'
  label: Lovește sau scutură ceva ca să sune
- id: 9026
  source: '6d3010e4'
  label: Se întinde după o carte și îi bate paginile cu palma
- id: 9027
  source: '6fa9e6bb'
  label: Scoate sunete odată cu tine când cânți
- id: 9031
  source: '5d3db95c'
  label: Imită un gest dintr-un cântec
- id: 9032
  source: '9198c2d0'
  label: Bate toba, scutură sau hârșâie odată cu tine
- id: 9033
  source: 'b9b0ebad'
  label: Îndoaie genunchii, se leagănă sau tropăie când începe o melodie
- id: 9034
  source: '23a8f291'
  label: Îți aduce o carte sau te ajută s-o deschizi
- id: 9035
  source: 'bc158ae9'
  label: Cântă sau îngână pe limba sa
- id: 9036
  source: '99978497'
  label: Recunoaște un cântec preferat de la primele note
- id: 9041
  source: '19daf3e2'
  label: Stă să se uite cu tine la câteva pagini dintr-o carte
- id: 9042
  source: '57dee084'
  label: Completează un cuvânt sau un sunet dintr-un cântec cunoscut
- id: 9043
  source: 'd90be90b'
  label: Dansează cu mișcări proprii
- id: 9044
  source: '542c1f06'
  label: Cere cântecul preferat sau cartea preferată
- id: 9045
  source: '2531d0e5'
  label: Intră în ritm cu mâinile sau picioarele
- id: 9046
  source: 'da7bb071'
  label: Te imită când îți schimbi vocea în joacă
- id: 9051
  source: 'cbd96340'
  label: Cântă frânturi din cântece cunoscute
- id: 9052
  source: '98ddddc1'
  label: Pornește, se oprește sau schimbă mișcarea după muzică
- id: 9053
  source: '90226dc8'
  label: Încearcă tare și încet, repede și rar, subțire și gros
- id: 9054
  source: '4db2afc3'
  label: Bate sau pășește în ritm câțiva timpi
- id: 9055
  source: '4bfb81ac'
  label: Repetă cuvinte doar pentru că sună nostim
- id: 9056
  source: '3b08878b'
  label: Participă la citirea unei cărți bine știute
- id: 9057
  source: '6988590d'
  label: Observă că semnele și scrisul spun ceva
- id: 9061
  source: '3dfa9dd1'
  label: Cântă aproape tot un cântec scurt
- id: 9062
  source: '813a0136'
  label: Repetă sau bate odată cu tine un ritm scurt
- id: 9063
  source: 'a6d709da'
  label: Mărșăluiește, plutește sau merge pe vârfuri, după muzică
- id: 9064
  source: '4097eafa'
  label: Schimbă intenționat tăria, viteza sau înălțimea sunetului
- id: 9065
  source: '6cd44998'
  label: Se joacă cu sunetele din cuvinte
- id: 9066
  source: '7a521db4'
  label: Se preface că citește sau scrie
- id: 9067
  source: '7b0bcfd7'
  label: Își recunoaște numele scris sau prima lui literă
- id: 9071
  source: '406f3a6c'
  label: Repetă câteva cuvinte dintr-un cântec, o poveste sau o poezioară
- id: 9072
  source: 'e8f543e1'
  label: Ține un ritm simplu
- id: 9073
  source: '289aa248'
  label: Inventează mișcări potrivite cu melodia
- id: 9074
  source: '56528106'
  label: Aude și face schimbări de înălțime, viteză și tărie a sunetului
- id: 9075
  source: 'f83c53e6'
  label: Observă cuvinte care încep sau se termină la fel
- id: 9076
  source: 'd08f1bc5'
  label: Desparte cuvintele în bucăți și le unește la loc
- id: 9077
  source: 'dd7b1df7'
  label: Recunoaște sau formează câteva litere cunoscute
- id: 9078
  source: '610137c3'
  label: Inventează mici melodii sau versuri noi pentru cântece
- id: 9081
  source: '94c9485a'
  label: Îți cântă, îți dansează sau îți joacă o scenetă
- id: 9082
  source: 'c2ebbd56'
  label: Face sau recunoaște rime simple, ca „lac” și „rac”
- id: 9083
  source: '9c50984b'
  label: Reușește să scrie câteva litere din numele său
- id: 9084
  source: '6d17af8d'
  label: Numește câteva litere când i le arăți
- id: 9085
  source: '0df52d55'
  label: Ține ritmul de la un capăt la altul al unui cântec sau al unei numărători
- id: 9086
  source: 'dfa17134'
  label: Aude silabele și sunetele dintr-un cuvânt
- id: 9087
  source: 'd3d93c6f'
  label: Inventează o strofă, o melodie sau un ritm
- id: 9088
  source: '7e7d14de'
  label: Urmărește cum urcă, coboară și se schimbă o melodie
