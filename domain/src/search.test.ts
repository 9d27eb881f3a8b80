import { fold, titleMatcher } from './search';

test.each([
  ['lyzka', 'Łyżka'],
  ['fuss', 'Fuß'],
  ['oeuf', 'Œuf'],
  ["l'eau", 'L’Eau'],
  ['soarece', 'Șoarece'],
  ["м'яч", 'Мʼяч'],
  [' heavy  VERY', 'The Very Heavy Delivery'],
])('"%s" finds "%s"', (query, title) => {
  expect(titleMatcher(query)(fold(title))).toBe(true);
});

test('a query is text, not a pattern', () => expect(titleMatcher('.*')('any title')).toBe(false));
