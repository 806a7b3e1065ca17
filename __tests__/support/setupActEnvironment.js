import '@testing-library/react-native';

// Sync runs on real sockets and timers, so its state updates cannot be wrapped in act().
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
