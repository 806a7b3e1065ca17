import {
  initFormSubmission,
  isSubmitting,
  resetSubmittedForms,
} from './formSubmission';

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
  initFormSubmission();
  document.querySelectorAll('form[data-guard]').forEach(guardUnsavedInput);
  focusFirstInvalidField();
};
