const submitOnChange = form => {
  form.addEventListener('change', ({ target }) => {
    if (target.matches('select, [type="checkbox"], [type="file"]')) {
      form.requestSubmit();
    }
  });
};

export const initFilterForms = () => {
  document.querySelectorAll('form[data-auto-submit]').forEach(submitOnChange);
};
