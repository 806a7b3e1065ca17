import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getCalendarDate } from '../Utils/formatDate';

const subscribeToAppState = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

/** The local calendar date. A screen that was left open overnight renders again in the foreground. */
const useToday = () =>
  useSyncExternalStore(subscribeToAppState, getCalendarDate);

export default useToday;
