import { fetchSession } from './session';

export const isSubmitting = form => form.getAttribute('aria-busy') === 'true';

export const resetSubmittedForms = () => {
  document
    .querySelectorAll('form[aria-busy]')
    .forEach(form => form.removeAttribute('aria-busy'));
};

const offerRetry = (form, dialogId) => {
  resetSubmittedForms();
  const dialog = document.getElementById(dialogId);
  dialog.querySelector('[data-retry]').onclick = () => {
    dialog.close();
    form.requestSubmit();
  };
  dialog.showModal();
};

/** Leaves the page, and so its input and chosen files, only if the site will accept the request. */
const submitWithCurrentSession = async form => {
  form.setAttribute('aria-busy', 'true');
  const session = await fetchSession().catch(() => null);
  if (session === null) {
    offerRetry(form, 'no-connection-dialog');
  } else if (!session.isSignedIn && !form.hasAttribute('data-public')) {
    offerRetry(form, 'signed-out-dialog');
  } else {
    form.elements.csrf_token.value = session.csrfToken;
    form.submit();
  }
};

const handleSubmit = event => {
  const form = event.target;
  if (form.method !== 'post') {
    return;
  }
  if (!event.defaultPrevented && !isSubmitting(form)) {
    submitWithCurrentSession(form);
  }
  event.preventDefault();
};

export const initFormSubmission = () => {
  document.addEventListener('submit', handleSubmit);
  // The back/forward cache restores a page with the attributes that it had on submit.
  window.addEventListener('pageshow', resetSubmittedForms);
};
