import { act, screen } from '@testing-library/react-native';
import { SAMPLE_PHOTO_BYTES } from '../../../dev/fakes/fakePhotoPicker';
import {
  addPhoto,
  queryThumbnails,
  waitForThumbnailCount,
} from '../../support/photoSteps';
import { pressButton } from '../../support/shellSteps';
import { showWorkOrderOffline } from '../../support/workOrderSteps';

const TRUNCATED_PHOTO_BYTES = SAMPLE_PHOTO_BYTES.subarray(0, -100);

let platform;

beforeEach(async () => {
  ({ platform } = await showWorkOrderOffline());
});

const pickFiles = async (source, files) => {
  platform.photoPicker.setNextFiles(files);
  await pressButton('Add photo');
  await pressButton(source);
};

test('resizes a photo to 1,600 px at quality 0.8', async () => {
  await addPhoto();

  expect(platform.imageResizer.getRequestedOptions()).toEqual([
    { maxEdge: 1600, quality: 0.8 },
  ]);
});

test("deletes the picker's full-size copy", async () => {
  await addPhoto();

  expect(platform.listCacheFileNames()).toEqual([]);
});

test('shows a new photo as waiting to upload', async () => {
  await addPhoto();

  expect(queryThumbnails()[0]).toHaveAccessibleName(
    'Photo 1 of 1, Waiting to upload',
  );
});

test('stops at 10 photos', async () => {
  await addPhoto();

  await pickFiles('Choose from gallery', Array(12).fill(SAMPLE_PHOTO_BYTES));

  await waitForThumbnailCount(10);
  expect(
    screen.queryByRole('button', { name: 'Add photo' }),
  ).not.toBeOnTheScreen();
});

test.each([
  ['an empty', new Uint8Array()],
  ['a truncated', TRUNCATED_PHOTO_BYTES],
])('refuses %s file at capture', async (_name, bytes) => {
  await pickFiles('Take photo', [bytes]);

  expect(
    await screen.findByText(/^The photo is empty or damaged/),
  ).toBeOnTheScreen();
  expect(await platform.fileStorage.listFileNames()).toEqual([]);
});

test('keeps the readable photos of a selection with a damaged one', async () => {
  await pickFiles('Choose from gallery', [
    TRUNCATED_PHOTO_BYTES,
    SAMPLE_PHOTO_BYTES,
    SAMPLE_PHOTO_BYTES,
  ]);

  expect(await screen.findByText('2 of 3 photos added')).toBeOnTheScreen();
  await pressButton('Cancel');
  await waitForThumbnailCount(2);
});

test('disables the sources while a photo is saved', async () => {
  const resumeWrites = platform.database.pauseWrites();

  await pickFiles('Choose from gallery', [SAMPLE_PHOTO_BYTES]);

  await screen.findByText('Saving photo');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  await act(async () => resumeWrites());
});

test('offers another source after the picker is cancelled', async () => {
  await pickFiles('Take photo', []);

  await pressButton('Choose from gallery');

  await waitForThumbnailCount(1);
});

test('says when the camera fails to open', async () => {
  platform.photoPicker.setNextError('camera_unavailable');
  await pressButton('Add photo');

  await pressButton('Take photo');

  expect(
    await screen.findByText(/^The camera couldn't be opened/),
  ).toBeOnTheScreen();
});

test('says when the disk is too full to save the photo', async () => {
  platform.database.setDiskFull(true);

  await pickFiles('Choose from gallery', [SAMPLE_PHOTO_BYTES]);

  expect(
    await screen.findByText(/^The photo couldn't be saved/),
  ).toBeOnTheScreen();
});

test('warns about low storage before a photo is taken', async () => {
  platform.deviceInfo.setFreeStorageBytes(150e6);

  await pressButton('Add photo');

  expect(
    await screen.findByText('This phone is low on storage'),
  ).toBeOnTheScreen();
});
