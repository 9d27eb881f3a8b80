- key: over-face
  text: Never leave it over your child's face or around the neck.
- key: loose-threads
  text: Check for loose threads, cords and small parts.
  until: 36
- key: toy-age
  text: Use toys sold for your child's age, with no loose parts.
  until: 36
- key: chewing
  text: Take it away if your child chews it.
  until: 36
- key: unbroken-and-wide
  text: Use unbroken ones over 5 cm (2 in) wide.
  until: 36
- key: safe-mirror
  text: Use a fixed or unbreakable mirror.
- key: torch-beam
  text: Never aim it at eyes. Use one without button batteries.
- key: shallow-water
  text: Stay within arm's reach. Keep water shallow, never hot, and empty it straight after.
- key: low-volume
  text: Keep it quiet, with the device out of reach.
- key: steady-furniture
  text: Check it is steady. No standing on it; never leave a baby on it.
- key: straps
  text: Fasten the straps and stay close.
- key: large-blocks
  text: Use large blocks made for babies.
  until: 36
- key: keep-still
  text: Your child sits or stands still to use it.
- key: cold-cookware
  text: Use light, cold ones with no glass or sharp edges.
- key: open-box
  text: Remove staples and loose bits. Never shut or lift it with a child inside.
- key: clean-bottle
  text: Use a clean drink bottle. Remove the cap, ring and label.
- key: awake-only
  text: For awake floor play only. Keep it off the face.
- key: familiar-food
  text: Use foods your child already eats safely, mashed or in soft, thin strips. Sit to eat.
- key: touch-and-smell
  text: Wash first. For touching and smelling only.
- key: thick-sticks
  text: Use thick ones sold for your child's age. Clear away broken bits.
  until: 36
- key: eyes-and-mouth
  text: Keep it out of eyes and mouth.
- key: tape-pieces
  text: Keep pieces out of the mouth and bin them after.
  until: 36
- key: dry-play
  text: For dry play only.
- key: no-chemicals
  text: Use a clean one that has never held chemicals.
- key: bubble-liquid
  text: You hold the liquid. Blow away from faces and dry the floor.
- key: harmless-plants
  text: Use plants you know are harmless. No tasting; wash hands.
- key: over-head
  text: Never over the head or around the neck.
- key: craft-age
  text: Use a kind sold for your child's age. Keep it out of eyes and mouth.
- key: shop-bought-dough
  text: Shop-bought only; not for eating. It usually contains wheat.
- key: small-pieces
  text: Keep small pieces out of mouth, nose and ears, and away from under-3s.
- key: around-neck
  text: Never put it around the neck or string it across a room. Put it away after.
- key: no-throwing
  text: Choose ones over 5 cm (2 in) wide. No throwing; wash hands.
- key: round-ended
  text: Use a round-ended kind, sitting beside you.
