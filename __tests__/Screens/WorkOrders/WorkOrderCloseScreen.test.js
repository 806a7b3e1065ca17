import { screen } from '@testing-library/react-native';
import { addPhoto } from '../../support/photoSteps';
import { fillField, pressButton } from '../../support/shellSteps';
import { closeWorkOrder, showWorkOrder } from '../../support/workOrderSteps';

const RESOLUTION = 'Replaced the washer.';

const typeResolution = async resolution => {
  await showWorkOrder();
  await pressButton('Close');
  await fillField('Resolution', resolution);
};

test('counts the characters of the resolution', async () => {
  await typeResolution(RESOLUTION);

  expect(screen.getByText('20 / 2,000')).toBeOnTheScreen();
});

test.each([
  ['only spaces', '   ', 'Describe what was done.'],
  [
    '2,001 characters',
    'a'.repeat(2001),
    'Remove 1 character. The limit is 2,000.',
  ],
])('refuses a resolution of %s', async (_name, resolution, expectedMessage) => {
  await typeResolution(resolution);

  await pressButton('Close work order');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('prompts for a photo although the order has an earlier one', async () => {
  await showWorkOrder();
  await addPhoto();

  await pressButton('Close');

  expect(await screen.findByText('Show the finished work')).toBeOnTheScreen();
});

test('leaving with a typed resolution asks first', async () => {
  await typeResolution(RESOLUTION);

  await pressButton('Cancel');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('an uploaded order shows who closed it and when', async () => {
  await showWorkOrder();

  await closeWorkOrder(RESOLUTION);

  await screen.findByText('Closed');
  expect(screen.getByText(/^Field Technician · Today, /)).toBeOnTheScreen();
});
