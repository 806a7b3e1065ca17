import TomSelect from 'tom-select/popular';

const fetchAccounts = async (searchUrl, searchText) => {
  const url = new URL(searchUrl, window.location.origin);
  url.searchParams.set('q', searchText);
  const response = await fetch(url);
  return response.json();
};

const renderOption = (account, escapeHtml) =>
  `<div class="row-between">
    <span class="grow">${escapeHtml(account.name)}</span>
    <span class="caption">${escapeHtml(account.code ?? '')}</span>
  </div>`;

/** The page holds only the selected accounts. The server searches the others. */
const initAccountChooser = select => {
  const { searchUrl, emptyLabel } = select.dataset;
  let hasLoadFailed = false;

  const loadAccounts = async (searchText, addOptions) => {
    const accounts = await fetchAccounts(searchUrl, searchText).catch(
      () => null,
    );
    hasLoadFailed = accounts === null;
    addOptions(accounts ?? []);
  };

  const renderNoResults = () =>
    `<div class="no-results muted">${
      hasLoadFailed
        ? 'Accounts could not be loaded. Check your connection.'
        : 'No account matches.'
    }</div>`;

  if (emptyLabel) {
    select.prepend(new Option(emptyLabel, ''));
  }
  const chooser = new TomSelect(select, {
    valueField: 'id',
    labelField: 'name',
    searchField: ['name', 'code'],
    plugins: select.multiple ? ['remove_button'] : [],
    placeholder: 'Search by name or code',
    allowEmptyOption: Boolean(emptyLabel),
    preload: 'focus',
    loadThrottle: 150,
    refreshThrottle: 0,
    clearAfterSelect: true,
    load: loadAccounts,
    render: { option: renderOption, no_results: renderNoResults },
  });

  // The selected name would leave the search text no room.
  const showSearchText = searchText =>
    chooser.wrapper.classList.toggle('is-searching', Boolean(searchText));
  chooser.on('type', showSearchText);
  chooser.on('dropdown_close', () => showSearchText(''));

  // Screen readers use the text input in place of the <select>, which only holds the value.
  select.hidden = true;
  ['aria-describedby', 'aria-invalid']
    .filter(name => select.hasAttribute(name))
    .forEach(name =>
      chooser.control_input.setAttribute(name, select.getAttribute(name)),
    );
};

export const initAccountChoosers = () => {
  document
    .querySelectorAll('select.account-chooser')
    .forEach(initAccountChooser);
};
