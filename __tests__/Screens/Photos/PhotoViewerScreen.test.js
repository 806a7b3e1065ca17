import { screen } from '@testing-library/react-native';
import { addPhoto, waitForThumbnailCount } from '../../support/photoSteps';
import { pressButton } from '../../support/shellSteps';
import {
  closeWorkOrder,
  showWorkOrder,
  showWorkOrderOffline,
} from '../../support/workOrderSteps';

const openViewer = async thumbnailName => {
  await pressButton(thumbnailName);
  await screen.findByRole('button', { name: 'Next photo' });
};

const queryRemoveButton = () =>
  screen.queryByRole('button', { name: 'Remove photo' });

test('moves from the pressed photo to the previous one', async () => {
  await showWorkOrderOffline();
  await addPhoto();
  await addPhoto();
  await openViewer(/^Photo 2 of 2/);

  await pressButton('Previous photo');

  expect(
    screen.getByRole('heading', { name: 'Photo 1 of 2' }),
  ).toBeOnTheScreen();
});

test('removes a photo and its file before upload', async () => {
  const { platform } = await showWorkOrderOffline();
  await addPhoto();
  await openViewer(/^Photo 1 of 1/);

  await pressButton('Remove photo');
  await pressButton('Remove');

  expect(await screen.findByText('0 of 10')).toBeOnTheScreen();
  expect(await platform.fileStorage.listFileNames()).toEqual([]);
});

test('keeps the photo when its removal is cancelled', async () => {
  await showWorkOrderOffline();
  await addPhoto();
  await openViewer(/^Photo 1 of 1/);

  await pressButton('Remove photo');
  await pressButton('Cancel');
  await pressButton('Close photo');

  await waitForThumbnailCount(1);
});

test('an uploaded photo cannot be removed', async () => {
  await showWorkOrder();
  await addPhoto();

  await openViewer(/^Photo 1 of 1/);

  await screen.findByText('Saved on the site');
  expect(queryRemoveButton()).not.toBeOnTheScreen();
});

test("a completed order's photo cannot be removed", async () => {
  await showWorkOrderOffline();
  await addPhoto();
  await closeWorkOrder('Replaced the washer.');

  await openViewer(/^Photo 1 of 1/);

  expect(queryRemoveButton()).not.toBeOnTheScreen();
});
