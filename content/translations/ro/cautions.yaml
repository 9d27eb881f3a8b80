- key: over-face
  source: '0d5bd3e0'
  text: Nu lăsa niciodată materialul pe fața copilului sau în jurul gâtului.
- key: loose-threads
  source: '2e36fb90'
  text: Verifică să nu aibă ațe desprinse, șnururi sau piese mici.
- key: toy-age
  source: '3259cbd5'
  text: Folosește jucării pentru vârsta copilului, fără piese care se desprind.
- key: chewing
  source: '3b694678'
  text: Dacă începe să roadă obiectul, ia-i-l.
- key: unbroken-and-wide
  source: 'f45f80df'
  text: Folosește doar obiecte întregi, mai late de 5 cm.
- key: safe-mirror
  source: 'c518dd00'
  text: Folosește o oglindă fixată sau incasabilă.
- key: torch-beam
  source: '77fea871'
  text: Nu o îndrepta niciodată spre ochi. Alege una fără baterii tip nasture.
- key: shallow-water
  source: '7d191017'
  text: Stai la cel mult un braț de copil. Apa să fie mică, niciodată fierbinte; golește-o imediat după joc.
- key: low-volume
  source: '4baeb553'
  text: Dă sunetul încet și ține aparatul unde copilul nu ajunge.
- key: steady-furniture
  source: '2485a3b7'
  text: Verifică dacă mobila e stabilă. Nu se stă în picioare pe ea; nu lăsa niciodată un bebeluș acolo.
- key: straps
  source: 'f07b4469'
  text: Prinde centurile și stai aproape.
- key: large-blocks
  source: 'da6f9a49'
  text: Folosește cuburi mari, făcute pentru bebeluși.
- key: keep-still
  source: 'a70b23a9'
  text: Copilul folosește obiectul doar stând pe loc, jos sau în picioare.
- key: cold-cookware
  source: '0b3c591c'
  text: Folosește vase ușoare și reci, fără sticlă sau margini tăioase.
- key: open-box
  source: 'ad10fbbe'
  text: Scoate capsele și bucățile desprinse. Nu închide și nu ridica niciodată obiectul cu copilul înăuntru.
- key: clean-bottle
  source: 'ccdd6194'
  text: Folosește o sticlă curată de apă sau suc. Scoate capacul, inelul și eticheta.
- key: awake-only
  source: 'c65a0a6b'
  text: Doar pentru joaca pe jos, când copilul e treaz. Ține-o departe de față.
- key: familiar-food
  source: '785fb724'
  text: Folosește alimente pe care copilul le mănâncă deja fără probleme, pasate sau în fâșii moi și subțiri. Se mănâncă stând jos.
- key: touch-and-smell
  source: 'efc53b9b'
  text: Se spală înainte de joc. Doar pentru atins și mirosit.
- key: thick-sticks
  source: '15dd16c8'
  text: Alege variante groase, pentru vârsta copilului. Strânge bucățile rupte.
- key: eyes-and-mouth
  source: '2173679e'
  text: Ai grijă să nu ajungă în ochi sau în gură.
- key: tape-pieces
  source: '8ee915e9'
  text: Ai grijă ca bucățile să nu ajungă în gură și aruncă-le după joc.
- key: dry-play
  source: '5c05a6eb'
  text: Doar pentru joaca fără apă.
- key: no-chemicals
  source: 'a82ad645'
  text: Folosește una curată, care n-a fost folosită niciodată cu substanțe chimice.
- key: bubble-liquid
  source: 'def7176d'
  text: Tu ții soluția. Nu sufla spre față și șterge podeaua.
- key: harmless-plants
  source: 'd6e6e77a'
  text: Folosește plante despre care știi că sunt inofensive. Nu se gustă; spălați-vă pe mâini.
- key: over-head
  source: 'bcd25e65'
  text: Nu se trage niciodată pe cap și nu se pune în jurul gâtului.
- key: craft-age
  source: 'd9c3e337'
  text: Alege un produs pentru vârsta copilului. Ai grijă să nu ajungă în ochi sau în gură.
- key: shop-bought-dough
  source: 'df82317e'
  text: Doar din comerț; nu se mănâncă. De obicei conține grâu.
- key: small-pieces
  source: 'c5c8c2a6'
  text: Ține piesele mici departe de gură, nas și urechi, dar și de copiii sub 3 ani.
- key: around-neck
  source: '66979969'
  text: Nu se pune niciodată în jurul gâtului și nu se întinde de-a latul camerei. Se strânge după joc.
- key: no-throwing
  source: '5dfcf475'
  text: Alege bucăți mai late de 5 cm. Nu se aruncă cu ele; spălați-vă pe mâini.
- key: round-ended
  source: 'c1d62976'
  text: Alege un model cu vârf rotunjit, iar copilul să stea jos, lângă tine.
