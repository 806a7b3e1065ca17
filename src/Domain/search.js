const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
// The iOS keyboard types a curly apostrophe where the site's data usually has a straight one.
const CURLY_APOSTROPHES = /[\u2018\u2019]/g;

export const normalizeSearchText = text =>
  text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .replace(CURLY_APOSTROPHES, "'")
    .toLowerCase();

export const getSearchTerms = searchText =>
  normalizeSearchText(searchText).split(/\s+/).filter(Boolean);

/** Whether `text` contains every word of `searchText`, ignoring case and accents. */
export const matchesSearch = (text, searchText) => {
  const normalizedText = normalizeSearchText(text);
  return getSearchTerms(searchText).every(term =>
    normalizedText.includes(term),
  );
};
