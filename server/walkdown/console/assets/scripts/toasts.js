const SUCCESS_TOAST_DURATION_MS = 6000;

export const initToasts = () => {
  document.querySelectorAll('.toast').forEach(toast => {
    toast
      .querySelector('button')
      .addEventListener('click', () => toast.remove());
    if (toast.getAttribute('role') === 'status') {
      setTimeout(() => toast.remove(), SUCCESS_TOAST_DURATION_MS);
    }
  });
};
