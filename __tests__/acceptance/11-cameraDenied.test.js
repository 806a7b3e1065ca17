import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/shellSteps';
import { showWorkOrder } from '../support/workOrderSteps';

const expectGalleryAndSettingsLink = async () => {
  expect(
    await screen.findByRole('button', { name: 'Open Settings' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Choose from gallery' }),
  ).toBeOnTheScreen();
};

describe('Camera denied', () => {
  test('offers the gallery and a settings link', async () => {
    const { platform } = await showWorkOrder();
    platform.permissions.setCameraStatus('blocked');

    await pressButton('Add photo');

    await expectGalleryAndSettingsLink();
  });

  test('offers both when the system prompt is refused', async () => {
    const { platform } = await showWorkOrder();
    platform.permissions.setCameraStatus('denied', { afterRequest: 'denied' });
    await pressButton('Add photo');

    await pressButton('Take photo');

    await expectGalleryAndSettingsLink();
  });
});
