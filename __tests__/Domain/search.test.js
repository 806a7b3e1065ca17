import { matchesSearch } from '../../src/Domain/search';

test.each([
  ['letter case', 'LAKEVIEW', 'lakeview'],
  ['accents', 'César Chávez', 'cesar chavez'],
  ['word order', 'Lakeview High School', 'school lake'],
  ['the kind of apostrophe', "St Mary's", 'mary’s'],
])('search ignores %s', (_difference, text, searchText) => {
  expect(matchesSearch(text, searchText)).toBe(true);
});

test('search needs every word to match', () => {
  expect(matchesSearch('Lakeview High School', 'lakeview middle')).toBe(false);
});
