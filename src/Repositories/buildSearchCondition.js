import { getSearchTerms } from '../Domain/search';

// Keeps a pasted paragraph within SQLite's expression depth limit.
const MAX_TERM_COUNT = 20;

/**
 * Builds the SQL condition that every word of `searchText` matches.
 * Each `?` in `termCondition` stands for one normalised word.
 */
export const buildSearchCondition = (
  searchText,
  termCondition = 'instr(searchText, ?)',
) => {
  const terms = getSearchTerms(searchText).slice(0, MAX_TERM_COUNT);
  const placeholders = termCondition.match(/\?/g);
  return {
    sql: terms.map(() => `(${termCondition})`).join(' AND ') || 'TRUE',
    parameters: terms.flatMap(term => placeholders.map(() => term)),
  };
};
