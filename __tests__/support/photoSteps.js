import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from './shellSteps';

export const queryThumbnails = (container = screen) =>
  container.queryAllByRole('button', { name: /^Photo \d+ of \d+/ });

export const waitForThumbnailCount = (expectedCount, container) =>
  waitFor(() => expect(queryThumbnails(container).length).toBe(expectedCount));

/** Takes one photo for the owner whose "Add photo" button is in `container`, a result of `within`. */
export const addPhoto = async (container = screen) => {
  const addButton = await container.findByRole('button', { name: 'Add photo' });
  const initialCount = queryThumbnails(container).length;
  await userEvent.press(addButton);
  await pressButton('Take photo');
  await waitFor(() =>
    expect(queryThumbnails(container).length).toBeGreaterThan(initialCount),
  );
};
