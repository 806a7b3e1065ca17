import InAppReview from 'react-native-in-app-review';
import storeReview from '../../src/Platform/storeReview';

jest.mock('react-native-in-app-review', () => ({
  isAvailable: jest.fn(() => true),
  RequestInAppReview: jest.fn(async () => true),
}));

test('resolves to true when the store takes the request', async () => {
  expect(await storeReview.requestReview()).toBe(true);
});

test('resolves to false when the OS has no review prompt', async () => {
  InAppReview.isAvailable.mockReturnValueOnce(false);

  expect(await storeReview.requestReview()).toBe(false);
});

test('resolves to false when the phone has no store', async () => {
  InAppReview.RequestInAppReview.mockRejectedValueOnce(
    new Error('GOOGLE_SERVICES_NOT_AVAILABLE'),
  );

  expect(await storeReview.requestReview()).toBe(false);
});
