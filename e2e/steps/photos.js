import { SAMPLE_PHOTO_PATH } from '../../dev/fakes/fakePhotoPicker';
import { getButton } from './shell';

export const getThumbnails = container =>
  container.getByRole('button', { name: /^Photo \d+ of \d+/ });

const pickFiles = async (page, sourceName, files) => {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, sourceName).click();
  await (await fileChooser).setFiles(files);
};

/** Presses "Take photo" in the open sheet, and has the camera return `file`. */
export const takePhoto = (page, file = SAMPLE_PHOTO_PATH) =>
  pickFiles(page, 'Take photo', file);

export const choosePhotos = (page, photoCount) =>
  pickFiles(
    page,
    'Choose from gallery',
    Array(photoCount).fill(SAMPLE_PHOTO_PATH),
  );

/** Takes one photo for the owner whose "Add photo" button is in `container`. */
export const addPhoto = async (page, container = page) => {
  const addButton = getButton(container, 'Add photo');
  await addButton.waitFor();
  const initialCount = await getThumbnails(container).count();
  await addButton.click();
  await takePhoto(page);
  await getThumbnails(container).nth(initialCount).waitFor();
};
