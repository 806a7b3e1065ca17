export const initDialogs = () => {
  document.addEventListener('click', ({ target }) => {
    const openButton = target.closest('[data-open-dialog]');
    if (openButton) {
      document.getElementById(openButton.dataset.openDialog).showModal();
    }
    target.closest('[data-close-dialog]')?.closest('dialog').close();
  });
};
