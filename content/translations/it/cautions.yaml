- key: over-face
  source: '0d5bd3e0'
  text: Da non lasciare mai sul viso del bambino o intorno al collo.
- key: loose-threads
  source: '2e36fb90'
  text: Controlla che non ci siano fili penzolanti, cordini o parti piccole.
- key: toy-age
  source: '3259cbd5'
  text: Usa giocattoli indicati per la sua età, senza parti che si staccano.
- key: chewing
  source: '3b694678'
  text: Se il bambino mastica l’oggetto, toglilo.
- key: unbroken-and-wide
  source: 'f45f80df'
  text: Usa solo oggetti integri e larghi più di 5 cm.
- key: safe-mirror
  source: 'c518dd00'
  text: Usa uno specchio fisso o infrangibile.
- key: torch-beam
  source: '77fea871'
  text: Non puntarla mai negli occhi. Usane una senza pile a bottone.
- key: shallow-water
  source: '7d191017'
  text: Resta a portata di braccio. L’acqua dev’essere bassa, mai troppo calda, e va svuotata subito dopo.
- key: low-volume
  source: '4baeb553'
  text: Tieni il volume basso e l’apparecchio fuori portata.
- key: steady-furniture
  source: '2485a3b7'
  text: Controlla che sia stabile. Non ci si sale in piedi; non lasciarci mai sopra un bebè.
- key: straps
  source: 'f07b4469'
  text: Allaccia le cinture e resta lì accanto.
- key: large-blocks
  source: 'da6f9a49'
  text: Usa cubi grandi, fatti per i bebè.
- key: keep-still
  source: 'a70b23a9'
  text: Il bambino usa l’oggetto solo stando seduto o fermo in piedi.
- key: cold-cookware
  source: '0b3c591c'
  text: Usa oggetti leggeri e freddi, senza vetro né bordi taglienti.
- key: open-box
  source: 'ad10fbbe'
  text: Togli punti metallici e pezzi staccati. Mai chiudere o sollevare con un bambino dentro.
- key: clean-bottle
  source: 'ccdd6194'
  text: Usa una bottiglia per bevande, pulita. Togli tappo, anello ed etichetta.
- key: awake-only
  source: 'c65a0a6b'
  text: Solo per giocare a terra, da svegli. Tienilo lontano dal viso.
- key: familiar-food
  source: '785fb724'
  text: Usa cibi che il bambino mangia già senza problemi, schiacciati o a striscioline morbide e sottili. Si mangia da seduti.
- key: touch-and-smell
  source: 'efc53b9b'
  text: Da lavare prima dell’uso. Solo da toccare e annusare.
- key: thick-sticks
  source: '15dd16c8'
  text: Usa quelli grossi, indicati per la sua età. Togli di mezzo i pezzi rotti.
- key: eyes-and-mouth
  source: '2173679e'
  text: Tienilo lontano da occhi e bocca.
- key: tape-pieces
  source: '8ee915e9'
  text: I pezzi non vanno in bocca; alla fine buttali.
- key: dry-play
  source: '5c05a6eb'
  text: Solo per giocare all’asciutto.
- key: no-chemicals
  source: 'a82ad645'
  text: Usa un attrezzo pulito, mai entrato in contatto con prodotti chimici.
- key: bubble-liquid
  source: 'def7176d'
  text: Il liquido lo tieni tu. Soffia lontano dai visi e asciuga il pavimento.
- key: harmless-plants
  source: 'd6e6e77a'
  text: Usa piante che sai essere innocue. Niente assaggi; poi lavatevi le mani.
- key: over-head
  source: 'bcd25e65'
  text: Da non infilare mai sulla testa né mettere intorno al collo.
- key: craft-age
  source: 'd9c3e337'
  text: Usa un prodotto indicato per la sua età. Tienilo lontano da occhi e bocca.
- key: shop-bought-dough
  source: 'df82317e'
  text: Solo quella comprata; non si mangia. Di solito contiene frumento.
- key: small-pieces
  source: 'c5c8c2a6'
  text: Tieni i pezzi piccoli lontano da bocca, naso e orecchie, e da chi ha meno di 3 anni.
- key: around-neck
  source: '66979969'
  text: Da non mettere mai intorno al collo né tendere attraverso una stanza. Alla fine metti via tutto.
- key: no-throwing
  source: '5dfcf475'
  text: Scegli pezzi larghi più di 5 cm. Non si lanciano; poi lavatevi le mani.
- key: round-ended
  source: 'c1d62976'
  text: Usa un modello a punta arrotondata, con il bambino seduto accanto a te.
