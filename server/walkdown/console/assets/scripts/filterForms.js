const FOCUSED_FILTER_KEY = 'focusedFilterName';

const submitOnChange = form => {
  form.addEventListener('change', ({ target }) => {
    if (target.matches('select, [type="file"]')) {
      sessionStorage.setItem(FOCUSED_FILTER_KEY, target.name);
      form.requestSubmit();
    }
  });
  // A search field's own clear button changes its value without submitting the form.
  form
    .querySelector('[type="search"]')
    ?.addEventListener('search', ({ target }) => {
      if (target.value === '' && target.defaultValue !== '') {
        form.requestSubmit();
      }
    });
};

/** Submitting loads a new page, which would send a keyboard user back to its start. */
const restoreFilterFocus = () => {
  const name = sessionStorage.getItem(FOCUSED_FILTER_KEY);
  sessionStorage.removeItem(FOCUSED_FILTER_KEY);
  document.querySelector(`select.chip[name="${name}"]`)?.focus();
};

export const initFilterForms = () => {
  document.querySelectorAll('form[data-auto-submit]').forEach(submitOnChange);
  restoreFilterFocus();
};
