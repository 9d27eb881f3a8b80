/** In display order. An area's id in the database is its position here, from 1. */
export const AREAS = [
  'sensory',
  'motor',
  'speech',
  'thinking',
  'emotions',
  'social',
  'creativity',
  'self-care',
  'language-music',
] as const;

export type Area = (typeof AREAS)[number];

export const FREE_AREAS: readonly Area[] = ['sensory', 'motor', 'speech'];
