import { screen } from '@testing-library/react-native';
import { addPhoto, queryThumbnails } from '../support/photoSteps';
import { fillField, pressButton } from '../support/shellSteps';
import { showWorkOrderOffline } from '../support/workOrderSteps';

describe('Close without resolution', () => {
  test('rejects an empty resolution and leaves the order open', async () => {
    await showWorkOrderOffline();
    await pressButton('Close');

    await pressButton('Close work order');

    expect(
      await screen.findByText('Describe what was done.'),
    ).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });

  test('completes the order with a resolution and one photo', async () => {
    await showWorkOrderOffline();
    await pressButton('Close');
    await fillField('Resolution', 'Replaced the washer.');
    await addPhoto();

    await pressButton('Close work order');

    expect(await screen.findByText('Completed')).toBeOnTheScreen();
    expect(screen.getByText('Replaced the washer.')).toBeOnTheScreen();
    expect(queryThumbnails()).toHaveLength(1);
  });
});
