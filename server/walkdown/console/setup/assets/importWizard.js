const showSamples = columnMatch => {
  const [selectedOption] = columnMatch.querySelector('select').selectedOptions;
  columnMatch.querySelector('[data-samples-output]').textContent =
    selectedOption.dataset.samples ?? '';
};

const clearError = columnMatch => {
  columnMatch.querySelector('.field-error')?.remove();
  columnMatch.querySelector('select').removeAttribute('aria-invalid');
};

document.querySelectorAll('li.column-match').forEach(columnMatch => {
  showSamples(columnMatch);
  columnMatch.addEventListener('change', () => {
    clearError(columnMatch);
    showSamples(columnMatch);
  });
});

document.querySelectorAll('.drop-zone').forEach(dropZone => {
  dropZone.addEventListener('dragenter', () =>
    dropZone.classList.add('is-drag-target'),
  );
  dropZone.addEventListener('dragleave', () =>
    dropZone.classList.remove('is-drag-target'),
  );
});
