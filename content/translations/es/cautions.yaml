- key: over-face
  source: '0d5bd3e0'
  text: No dejes nunca la tela sobre la cara de tu peque ni alrededor del cuello.
- key: loose-threads
  source: '2e36fb90'
  text: Comprueba que no haya hilos sueltos, cordones ni piezas pequeñas.
- key: toy-age
  source: '3259cbd5'
  text: Usa juguetes indicados para la edad de tu peque, sin piezas sueltas.
- key: chewing
  source: '3b694678'
  text: Si tu peque muerde este material, retíralo.
- key: unbroken-and-wide
  source: 'f45f80df'
  text: Usa objetos sin roturas y de más de 5 cm de ancho.
- key: safe-mirror
  source: 'c518dd00'
  text: Usa un espejo fijo o irrompible.
- key: torch-beam
  source: '77fea871'
  text: No apuntes nunca a los ojos. Usa una que no lleve pilas de botón.
- key: shallow-water
  source: '7d191017'
  text: Ten a tu peque al alcance de la mano. Usa poca agua, nunca caliente, y vacíala en cuanto terminéis.
- key: low-volume
  source: '4baeb553'
  text: Pon el volumen bajo y deja el aparato fuera de su alcance.
- key: steady-furniture
  source: '2485a3b7'
  text: Comprueba que el mueble sea estable. Nada de ponerse de pie encima; no dejes nunca ahí a tu bebé.
- key: straps
  source: 'f07b4469'
  text: Abrocha el arnés y quédate cerca.
- key: large-blocks
  source: 'da6f9a49'
  text: Usa bloques grandes, hechos para bebés.
- key: keep-still
  source: 'a70b23a9'
  text: Para usar este objeto, tu peque se sienta o se queda de pie sin moverse del sitio.
- key: cold-cookware
  source: '0b3c591c'
  text: Usa utensilios ligeros y fríos, sin cristal ni bordes afilados.
- key: open-box
  source: 'ad10fbbe'
  text: Quita las grapas y los trozos sueltos. No cierres ni levantes nunca la caja o el cesto con tu peque dentro.
- key: clean-bottle
  source: 'ccdd6194'
  text: Usa una botella de bebida limpia. Quita el tapón, la anilla y la etiqueta.
- key: awake-only
  source: 'c65a0a6b'
  text: Solo para jugar en el suelo, nunca mientras duerme. Que no le tape la cara.
- key: familiar-food
  source: '785fb724'
  text: Usa alimentos que tu peque ya coma sin riesgo, aplastados o en tiras finas y blandas. Para comer, hay que sentarse.
- key: touch-and-smell
  source: 'efc53b9b'
  text: Lávalo todo antes. Es solo para tocar y oler.
- key: thick-sticks
  source: '15dd16c8'
  text: Que sean gruesas e indicadas para la edad de tu peque. Retira los trozos rotos.
- key: eyes-and-mouth
  source: '2173679e'
  text: Que no le entre en los ojos ni en la boca.
- key: tape-pieces
  source: '8ee915e9'
  text: Que no se lleve los trozos a la boca. Tíralos a la basura al terminar.
- key: dry-play
  source: '5c05a6eb'
  text: Solo para jugar sin agua.
- key: no-chemicals
  source: 'a82ad645'
  text: Usa un utensilio limpio que nunca haya tenido productos químicos.
- key: bubble-liquid
  source: 'def7176d'
  text: El líquido lo sujetas tú. Sopla lejos de las caras y seca el suelo.
- key: harmless-plants
  source: 'd6e6e77a'
  text: Usa plantas que sepas que son inofensivas. Nada de probarlas; lavaos las manos.
- key: over-head
  source: 'bcd25e65'
  text: Nunca en la cabeza ni alrededor del cuello.
- key: craft-age
  source: 'd9c3e337'
  text: Usa un producto indicado para la edad de tu peque. Que no le entre en los ojos ni en la boca.
- key: shop-bought-dough
  source: 'df82317e'
  text: Usa solo la de tienda, nunca casera. No se come. Suele llevar trigo.
- key: small-pieces
  source: 'c5c8c2a6'
  text: Las piezas pequeñas, lejos de la boca, la nariz y los oídos, y fuera del alcance de menores de 3 años.
- key: around-neck
  source: '66979969'
  text: Nunca alrededor del cuello ni de lado a lado de la habitación. Guárdalo todo al terminar.
- key: no-throwing
  source: '5dfcf475'
  text: Elígelas de más de 5 cm de ancho. No se lanzan; lavaos las manos.
- key: round-ended
  source: 'c1d62976'
  text: Usa un modelo de punta redonda, y que tu peque se siente a tu lado.
