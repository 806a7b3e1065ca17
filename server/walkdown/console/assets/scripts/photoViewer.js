const STEP_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

export const initPhotoViewer = () => {
  const viewer = document.getElementById('photo-viewer');
  if (!viewer) {
    return;
  }
  const links = [...document.querySelectorAll('a.photo')];
  const image = viewer.querySelector('img');
  let currentIndex = 0;

  const showPhoto = index => {
    currentIndex = (index + links.length) % links.length;
    image.src = links[currentIndex].href;
    image.alt = links[currentIndex].querySelector('img').alt;
    viewer.querySelector('[data-caption]').textContent =
      links[currentIndex].dataset.caption;
    viewer.querySelector('[data-position]').textContent =
      `${currentIndex + 1} of ${links.length}`;
  };

  links.forEach((link, index) =>
    link.addEventListener('click', event => {
      event.preventDefault();
      showPhoto(index);
      viewer.showModal();
    }),
  );
  viewer.querySelectorAll('[data-step]').forEach(button => {
    button.hidden = links.length < 2;
    button.addEventListener('click', () =>
      showPhoto(currentIndex + Number(button.dataset.step)),
    );
  });
  viewer.addEventListener('keydown', ({ key }) => {
    if (key in STEP_BY_KEY) {
      showPhoto(currentIndex + STEP_BY_KEY[key]);
    }
  });
};
