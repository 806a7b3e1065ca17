const isSubmitting = form => form.getAttribute('aria-busy') === 'true';

// A browser submits a partly typed date as empty, so the server cannot report it.
const preventIncompleteInput = event => {
  const input = [...event.target.elements].find(
    element => element.validity?.badInput,
  );
  if (input) {
    event.preventDefault();
    input.reportValidity();
  }
};

const preventRepeatedSubmit = event => {
  const form = event.target;
  if (event.defaultPrevented || form.method !== 'post') {
    return;
  }
  if (isSubmitting(form)) {
    event.preventDefault();
  }
  form.setAttribute('aria-busy', 'true');
};

// The back/forward cache restores a page with the attributes that it had on submit.
const resetSubmittedForms = () => {
  document
    .querySelectorAll('form[aria-busy]')
    .forEach(form => form.removeAttribute('aria-busy'));
};

const guardUnsavedInput = form => {
  // A form that the server refused starts with unsaved input.
  let hasUnsavedInput =
    form.querySelector(
      '[aria-invalid="true"], [role="alert"]:not([hidden])',
    ) !== null;
  form.addEventListener('input', () => {
    hasUnsavedInput = true;
  });
  window.addEventListener('beforeunload', event => {
    if (hasUnsavedInput && !isSubmitting(form)) {
      event.preventDefault();
      resetSubmittedForms();
    }
  });
};

const focusFirstInvalidField = () => {
  const field = document.querySelector('[aria-invalid="true"]');
  (field?.tomselect ?? field)?.focus();
};

export const initForms = () => {
  document.addEventListener('submit', preventIncompleteInput);
  document.addEventListener('submit', preventRepeatedSubmit);
  window.addEventListener('pageshow', resetSubmittedForms);
  document.querySelectorAll('form[data-guard]').forEach(guardUnsavedInput);
  focusFirstInvalidField();
};
