import { Linking } from 'react-native';

/** Resolves to false when no installed app handles `url`. */
const openUrl = async url => {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
};

export default { openUrl };
