import uuid from 'react-native-uuid';

// Without `random`, react-native-uuid draws from Math.random, which can repeat across phones.
export const createId = () =>
  uuid.v4({ random: global.crypto.getRandomValues(new Uint8Array(16)) });
