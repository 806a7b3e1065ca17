import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { SAMPLE_PHOTO_BYTES } from '../../../dev/fakes/fakePhotoPicker';
import { isImageFileTruncated } from '../../../src/Domain/imageFile';
import { addPhoto } from '../../support/photoSteps';
import { renderApp, restartApp, setConnected } from '../../support/renderApp';
import { pressButton, signIn } from '../../support/shellSteps';
import {
  openWorkOrder,
  showWorkOrder,
  showWorkOrderOffline,
  WORK_ORDER_TITLE,
} from '../../support/workOrderSteps';

const UPLOADED_THUMBNAIL = 'Photo 1 of 1';
const PENDING_THUMBNAIL = 'Photo 1 of 1, Waiting to upload';

const findThumbnail = name => screen.findByRole('button', { name });

const findThumbnailImage = async name =>
  (await findThumbnail(name)).findByType(Image);

const readDisplayedBytes = async (platform, thumbnailName) => {
  const image = await findThumbnailImage(thumbnailName);
  return Buffer.from(
    await platform.fileStorage.readBytes(image.props.source.uri),
  );
};

test('marks a file that cannot be decoded as damaged', async () => {
  await showWorkOrderOffline();
  await addPhoto();

  fireEvent(await findThumbnailImage(PENDING_THUMBNAIL), 'error');

  expect(screen.getByText('Damaged')).toBeOnTheScreen();
});

describe('after an update moves the documents directory and the cache is cleared', () => {
  let site;
  let platform;

  beforeEach(async () => {
    ({ site, platform } = await showWorkOrderOffline());
    await addPhoto();
    platform.fileStorage.relocateDirectory();
    platform.clearCacheDirectory();
    await restartApp(platform);
    await openWorkOrder(WORK_ORDER_TITLE);
  });

  test('the photo is displayed', async () => {
    expect(await readDisplayedBytes(platform, PENDING_THUMBNAIL)).toEqual(
      SAMPLE_PHOTO_BYTES,
    );
  });

  test('the photo uploads', async () => {
    await setConnected(platform, true);

    await findThumbnail(UPLOADED_THUMBNAIL);
    expect((await site.getState()).photos).toHaveLength(1);
  });
});

describe('a photo that was attached on another phone', () => {
  let secondPlatform;

  beforeEach(async () => {
    const { site } = await showWorkOrder();
    await addPhoto();
    await findThumbnail(UPLOADED_THUMBNAIL);
    await screen.unmountAsync();
    secondPlatform = renderApp();
    await signIn(site.getLogin('inspector'));
  });

  const expectDisplayedPhoto = async () => {
    const bytes = await readDisplayedBytes(secondPlatform, UPLOADED_THUMBNAIL);
    expect(isImageFileTruncated(bytes)).toBe(false);
  };

  const openWorkOrderOffline = async () => {
    await setConnected(secondPlatform, false);
    await openWorkOrder(WORK_ORDER_TITLE);
  };

  test('is displayed when its order is opened', async () => {
    await openWorkOrder(WORK_ORDER_TITLE);

    await expectDisplayedPhoto();
  });

  test('has a placeholder offline', async () => {
    await openWorkOrderOffline();

    await pressButton('Photo 1 of 1, Offline');

    expect(
      await screen.findByText("It will load when you're back online."),
    ).toBeOnTheScreen();
  });

  test('loads when the connection returns', async () => {
    await openWorkOrderOffline();

    await setConnected(secondPlatform, true);

    await expectDisplayedPhoto();
  });

  test('loads in the viewer after a failed download', async () => {
    jest
      .spyOn(secondPlatform.fileStorage, 'writeBytes')
      .mockRejectedValueOnce(new Error('No space left on device'));
    await openWorkOrder(WORK_ORDER_TITLE);

    await pressButton('Photo 1 of 1, Not loaded');

    expect(await screen.findByLabelText('Full-size photo')).toBeOnTheScreen();
  });
});
