import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

// React Native's Jest preset mocks AppState, so its listeners are in the mock's calls.
const getSubscribedListeners = () => {
  const { calls, results } = AppState.addEventListener.mock;
  return calls
    .filter(
      (_call, index) => results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
};

const changeAppState = appState =>
  act(async () =>
    getSubscribedListeners().forEach(listener => listener(appState)),
  );

export const enterBackground = () => changeAppState('background');

export const returnToForeground = () => changeAppState('active');
