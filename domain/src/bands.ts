export const BANDS = [
  { start: 0, end: 5 },
  { start: 6, end: 11 },
  { start: 12, end: 17 },
  { start: 18, end: 23 },
  { start: 24, end: 35 },
  { start: 36, end: 47 },
  { start: 48, end: 59 },
  { start: 60, end: 72 },
] as const;

export type Band = (typeof BANDS)[number];

export const bandOf = (ageMonths: number): Band => BANDS.find((band) => ageMonths <= band.end) ?? BANDS[7];

export const bandKey = (band: Band) => `${band.start}-${band.end}`;
