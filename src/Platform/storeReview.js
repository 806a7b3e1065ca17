import InAppReview from 'react-native-in-app-review';

/** Resolves to false when the phone has no store. The store decides whether its prompt appears. */
const requestReview = async () => {
  if (!InAppReview.isAvailable()) {
    return false;
  }
  try {
    await InAppReview.RequestInAppReview();
    return true;
  } catch {
    // On Android, `isAvailable` checks only the OS version. A missing Play Store rejects here.
    return false;
  }
};

export default { requestReview };
