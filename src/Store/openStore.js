import { AppState } from 'react-native';
import { openServices } from '../Sync/openServices';
import applyDataChanges from './applyDataChanges';
import createStore from './createStore';
import localApi from './localApi';
import { loadPreferences } from './preferencesSlice';
import { setProfile } from './sessionSlice';
import { setNetworkState, setSyncStatus } from './syncSlice';

/** Returns the functions that end the subscriptions. */
const subscribeToServices = ({ dispatch }, { platform, sync }) => {
  const appStateSubscription = AppState.addEventListener('change', appState => {
    // iOS reports 'inactive' while a system dialog covers an app that is still in the foreground.
    sync.setForeground(appState !== 'background');
    if (appState === 'active') {
      // The date may have changed, and with it the inspections that are due.
      dispatch(localApi.util.invalidateTags(['Occurrence']));
    }
  });

  return [
    () => appStateSubscription.remove(),
    platform.network.subscribe(network => dispatch(setNetworkState(network))),
    sync.subscribeToStatus(() => dispatch(setSyncStatus(sync.getStatus()))),
    sync.subscribeToDataChanges(dataNames =>
      dispatch(applyDataChanges(dataNames)),
    ),
  ];
};

const restoreState = async ({ dispatch }, { platform, session, sync }) => {
  const profile = await session.restore();
  if (profile) {
    await sync.start();
    dispatch(setProfile(profile));
  }
  dispatch(setSyncStatus(sync.getStatus()));
  dispatch(setNetworkState(await platform.network.getState()));
  await dispatch(loadPreferences());
};

/** Opens the database and resolves to `{store, close}`, with the stored session restored. Needs no network. */
const openStore = async platform => {
  const services = { ...(await openServices(platform)), platform };
  const store = createStore(services);
  const unsubscribeFunctions = subscribeToServices(store, services);

  const close = async () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    await services.close();
    store.dispatch(localApi.util.resetApiState());
  };

  try {
    await restoreState(store, services);
  } catch (error) {
    await close();
    throw error;
  }
  return { store, close };
};

export default openStore;
