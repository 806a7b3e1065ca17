import { createSlice } from '@reduxjs/toolkit';

const syncSlice = createSlice({
  name: 'sync',
  initialState: { status: null, network: null },
  reducers: {
    setSyncStatus: (state, { payload: status }) => {
      state.status = status;
    },
    setNetworkState: (state, { payload: network }) => {
      state.network = network;
    },
  },
  selectors: {
    selectSyncStatus: state => state.status,
    selectIsSyncing: state => state.status.isSyncing,
    selectIsFirstSyncDone: state => state.status.isFirstSyncDone,
    selectIsPasswordRequired: state => state.status.isPasswordRequired,
    selectSyncErrorCode: state => state.status.errorCode,
    selectIsConnected: state => state.network.isConnected,
    selectConnectionType: state => state.network.connectionType,
  },
});

export const { setSyncStatus, setNetworkState } = syncSlice.actions;
export const {
  selectSyncStatus,
  selectIsSyncing,
  selectIsFirstSyncDone,
  selectIsPasswordRequired,
  selectSyncErrorCode,
  selectIsConnected,
  selectConnectionType,
} = syncSlice.selectors;

export const syncNow =
  () =>
  (_dispatch, _getState, { sync }) =>
    sync.syncNow();

export const retryRecord =
  recordId =>
  (_dispatch, _getState, { sync }) =>
    sync.retryRecord(recordId);

export default syncSlice;
