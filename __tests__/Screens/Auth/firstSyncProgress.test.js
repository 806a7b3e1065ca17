import { getFirstSyncProgress } from '../../../src/Screens/Auth/firstSyncProgress';

test('a partly downloaded entity adds its fraction to the progress', () => {
  const downloads = {
    templates: { receivedCount: 12, totalCount: 12, isDone: true },
    workOrders: { receivedCount: 1000, totalCount: 2000, isDone: false },
  };

  expect(getFirstSyncProgress(downloads)).toBeCloseTo(0.3);
});
