export interface WordRule {
  /** "block" fails a game; "review" lists it for a second reading. */
  action: 'block' | 'review';
  /** The rule applies to games that start before this month. */
  under?: number;
  reason: string;
  /** Whole words and their plurals, split by commas. * is any ending and ~ is up to four words. */
  words: string;
}

export const WORD_RULES: WordRule[] = [
  {
    action: 'block',
    reason: 'can choke, strangle or be swallowed',
    words: `battery, batteries, coin cell, magnet*, balloon, bead, orbeez, marble, coin, dried bean,
      rubber band, polystyrene, glitter, remote control, key fob, plastic bag, zip bag, ziploc*,
      freezer bag, sandwich bag, bin bag, cling film, plastic wrap, bubble wrap, rope, cord, cable,
      necklace, around ~ neck, duvet, blindfold*`,
  },
  {
    action: 'block',
    reason: 'can poison, burn or injure',
    words: `flour, cornflour, cornstarch, salt, raw egg, honey, nut, peanut, almond, cashew, hazelnut,
      walnut, popcorn, grape, candy, marshmallow, cinnamon, talc*, powder, shaving, slime, borax,
      bleach, detergent, essential oil, candle, boiling, toothpick, skewer, laser, fairy light,
      baby walker, trampoline`,
  },
  {
    action: 'block',
    reason: 'is unsafe handling or unkind',
    words: `unattended, unsupervised, leave the room, by the wrists, by the arms, by the ankles,
      toss your baby, throw your baby, toss your child, throw your child, shake your baby,
      answer the door, hold ~ breath, headstand, naughty, bad boy, bad girl, crybaby, punish*,
      our secret`,
  },
  {
    action: 'review',
    reason: 'may be a hazard',
    words: `hot, oven, stove, kettle, glass, jar, knife, pin, needle, belt, cape, stair*, stool, ladder,
      windowsill, balcony, counter, worktop, drawer, shelf, shelves, bed, climb*, jump off,
      in the air, upside down, swing*, spin*, by the hands, tie, wrap*, hide in*, toy chest,
      suitcase, wardrobe, dryer, close the lid, pool, pond, road, berry, berries, mushroom, pet,
      eyes closed, tickl*, alone, while you, scare, secret, ignore, screen, video, phone, tablet,
      medicine`,
  },
  {
    action: 'review',
    reason: 'may be a claim or a diagnosis',
    words: `boost*, improv*, develops, strengthen*, stimulat*, brain, IQ, smarter, proven, therapy,
      normal, delay*, autism, ADHD`,
  },
  {
    action: 'review',
    under: 48,
    reason: 'may be a choking hazard',
    words: `raisin, blueberry, blueberries, seed, sausage, hot dog, cherry, tomato, carrot, apple,
      cheese, chunk, ice, dice, button, cap`,
  },
  {
    action: 'block',
    under: 36,
    reason: 'is a small part or a cord',
    words: `dry pasta, dry rice, lentil, pebble, pompom, pom-pom, cotton ball, peg, sticker, acorn, cork,
      string, ribbon, yarn, shoelace, scarf, straw, scissors, foil`,
  },
  {
    action: 'review',
    under: 36,
    reason: 'may be a small part',
    words: `rice, bean, pea, stone, shell, stick, shaker, fill*`,
  },
  {
    action: 'review',
    under: 12,
    reason: 'may be unsafe for a baby',
    words: `pillow, cushion, cot, crib, sofa, nap, asleep, sleep*, prop*, cover* ~ face, over ~ face,
      over ~ head, pull*, bounc*`,
  },
  {
    action: 'review',
    under: 6,
    reason: 'may be too early for a young baby',
    words: `taste, food, sip, juice, sun*, sit up, stand*`,
  },
  {
    action: 'block',
    reason: 'promises a result',
    words: `boost*, improve, improved, improving, develops, strengthen*, stimulat*, brain, IQ, smarter,
      proven, therapy, prevents, school-ready, expert-approved`,
  },
];
