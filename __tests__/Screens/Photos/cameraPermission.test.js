import { screen } from '@testing-library/react-native';
import { returnToForeground } from '../../support/appState';
import {
  addPhoto,
  queryThumbnails,
  waitForThumbnailCount,
} from '../../support/photoSteps';
import { pressButton } from '../../support/shellSteps';
import { showWorkOrderOffline } from '../../support/workOrderSteps';

let permissions;

beforeEach(async () => {
  const { platform } = await showWorkOrderOffline();
  permissions = platform.permissions;
});

const queryButton = name => screen.queryByRole('button', { name });

const openSourceSheet = async (cameraStatus, options) => {
  permissions.setCameraStatus(cameraStatus, options);
  await pressButton('Add photo');
  await screen.findByRole('button', { name: 'Choose from gallery' });
};

test('takes the photo when the first prompt is accepted', async () => {
  permissions.setCameraStatus('denied', { afterRequest: 'granted' });

  await addPhoto();

  expect(queryThumbnails()).toHaveLength(1);
});

test('shows no settings link before the first prompt', async () => {
  await openSourceSheet('denied');

  expect(queryButton('Open Settings')).not.toBeOnTheScreen();
});

test('offers only the gallery on a phone with no camera', async () => {
  await openSourceSheet('unavailable');

  expect(queryButton('Take photo')).not.toBeOnTheScreen();
  expect(queryButton('Open Settings')).not.toBeOnTheScreen();
});

describe('when the camera is blocked', () => {
  beforeEach(() => openSourceSheet('blocked'));

  test('the gallery adds a photo', async () => {
    await pressButton('Choose from gallery');

    await waitForThumbnailCount(1);
  });

  test('the settings link opens Settings', async () => {
    await pressButton('Open Settings');

    expect(permissions.getSettingsOpenCount()).toBe(1);
  });

  test('access that was granted in Settings is offered on return', async () => {
    permissions.setCameraStatus('granted');

    await returnToForeground();

    expect(
      await screen.findByRole('button', { name: 'Take photo' }),
    ).toBeOnTheScreen();
  });
});

describe("when Android reports a blocked camera as 'denied'", () => {
  beforeEach(async () => {
    await openSourceSheet('denied', { afterRequest: 'blocked' });
    await pressButton('Take photo');
    await pressButton('Cancel');
    await openSourceSheet('denied');
  });

  test('the settings link replaces the camera', () => {
    expect(queryButton('Open Settings')).toBeOnTheScreen();
    expect(queryButton('Take photo')).not.toBeOnTheScreen();
  });

  test('the camera can be requested again after a visit to Settings', async () => {
    await pressButton('Open Settings');

    await returnToForeground();

    expect(
      await screen.findByRole('button', { name: 'Take photo' }),
    ).toBeOnTheScreen();
  });
});
