/** Stops the Expo CLI from calling its hosted services and from opening a browser. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

module.exports = { EXPO_ENVIRONMENT };
