import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

const showToast = (type, message, visibilityTime) => {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
};

export const showSuccessToast = message =>
  showToast('success', message, SHORT_DURATION_MS);

export const showInfoToast = message =>
  showToast('info', message, LONG_DURATION_MS);

export const showErrorToast = message =>
  showToast('error', message, LONG_DURATION_MS);
