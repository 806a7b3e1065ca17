import { SAMPLE_PHOTO_PATH } from '../../dev/fakes/fakePhotoPicker';
import { getButton } from './shell';

export const getThumbnails = container =>
  container.getByRole('button', { name: /^Photo \d+ of \d+/ });

/** Presses "Take photo" in the open sheet, and has the camera return `file`. */
export const takePhoto = async (page, file = SAMPLE_PHOTO_PATH) => {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Take photo').click();
  await (await fileChooser).setFiles(file);
};

/** Takes one photo for the owner whose "Add photo" button is in `container`. */
export const addPhoto = async (page, container = page) => {
  const addButton = getButton(container, 'Add photo');
  await addButton.waitFor();
  const initialCount = await getThumbnails(container).count();
  await addButton.click();
  await takePhoto(page);
  await getThumbnails(container).nth(initialCount).waitFor();
};
