import 'react-native-gesture-handler';
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import database from './src/Platform/database';
import deviceInfo from './src/Platform/deviceInfo';
import fileStorage from './src/Platform/fileStorage';
import imageResizer from './src/Platform/imageResizer';
import linking from './src/Platform/linking';
import network from './src/Platform/network';
import permissions from './src/Platform/permissions';
import photoPicker from './src/Platform/photoPicker';
import secureStorage from './src/Platform/secureStorage';
import storeReview from './src/Platform/storeReview';

const platform = {
  database,
  deviceInfo,
  fileStorage,
  imageResizer,
  linking,
  network,
  permissions,
  photoPicker,
  secureStorage,
  storeReview,
};

const Root = () => <App platform={platform} />;

AppRegistry.registerComponent(appName, () => Root);
