import {
  getCameraAccess,
  getRemainingPhotoCount,
  isStorageLow,
} from '../../src/Domain/photoRules';

test.each([
  ['answer', 0, 5],
  ['answer', 5, 0],
  ['workOrder', 9, 1],
  ['workOrder', 14, 0],
])(
  '%s with %i photos accepts %i more',
  (ownerType, photoCount, expectedCount) => {
    expect(getRemainingPhotoCount(ownerType, photoCount)).toBe(expectedCount);
  },
);

test('storage is low below 200 MB', () => {
  expect(isStorageLow(199_999_999)).toBe(true);
  expect(isStorageLow(200_000_000)).toBe(false);
});

test.each([
  ['denied', null, 'undetermined'],
  ['denied', 'denied', 'denied'],
  ['denied', 'blocked', 'blocked'],
  ['blocked', null, 'blocked'],
  ['granted', 'blocked', 'granted'],
  ['unavailable', null, 'unavailable'],
])(
  'permission %s after refusal %s gives access %s',
  (permissionStatus, lastRefusal, expectedAccess) => {
    expect(getCameraAccess(permissionStatus, lastRefusal)).toBe(expectedAccess);
  },
);
