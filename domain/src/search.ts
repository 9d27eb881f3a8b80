/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ß: 'ss', œ: 'oe', æ: 'ae', ø: 'o', ґ: 'г' };

/** Text with case, accents and the kind of apostrophe taken out. */
export const fold = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łßœæøґ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[‘’ʼ`´′]/g, "'");

/** Tests folded titles for every word of the query, in any order. */
export function titleMatcher(query: string) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return (foldedTitle: string) => words.every((word) => foldedTitle.includes(word));
}
