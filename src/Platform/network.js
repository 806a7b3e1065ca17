import NetInfo from '@react-native-community/netinfo';

// The reachability check calls a third-party host, and says nothing about a site on an intranet.
NetInfo.configure({ reachabilityShouldRun: () => false });

const NAMED_CONNECTION_TYPES = ['wifi', 'cellular'];

const convertState = ({ type }) => {
  // NetInfo's `isConnected` is also false for the type 'unknown', which it reports at launch and
  // for a transport that it cannot name. A sync is then worth attempting.
  if (type === 'none') {
    return { isConnected: false, connectionType: 'none' };
  }
  const connectionType = NAMED_CONNECTION_TYPES.includes(type) ? type : 'other';
  return { isConnected: true, connectionType };
};

export default {
  // iOS sends no network events to a background app, so `fetch` could return a stale state.
  getState: async () => convertState(await NetInfo.refresh()),
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(convertState(state))),
};
