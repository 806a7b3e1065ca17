export const createFakeNetwork = () => {
  const listeners = new Set();
  let state = { isConnected: true, connectionType: 'wifi' };

  const setConnectionType = connectionType => {
    state = { isConnected: connectionType !== 'none', connectionType };
    listeners.forEach(listener => listener(state));
  };

  return {
    getState: async () => state,
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    setConnectionType,
    setConnected: isConnected =>
      setConnectionType(isConnected ? 'wifi' : 'none'),
  };
};
