const FOCUSED_FILTER_KEY = 'focusedFilterName';

const submitOnChange = form => {
  form.addEventListener('change', ({ target }) => {
    if (target.matches('select, [type="checkbox"], [type="file"]')) {
      sessionStorage.setItem(FOCUSED_FILTER_KEY, target.name);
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
