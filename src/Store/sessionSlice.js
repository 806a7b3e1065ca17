import { createSlice } from '@reduxjs/toolkit';
import localApi from './localApi';

const sessionSlice = createSlice({
  name: 'session',
  initialState: { profile: null },
  reducers: {
    setProfile: (state, { payload: profile }) => {
      state.profile = profile;
    },
    clearProfile: state => {
      state.profile = null;
    },
  },
  selectors: {
    selectProfile: state => state.profile,
  },
});

export const { setProfile, clearProfile } = sessionSlice.actions;
export const { selectProfile } = sessionSlice.selectors;

// These are plain thunks, because createAsyncThunk would copy the password into its actions.

export const signIn =
  credentials =>
  async (dispatch, _getState, { session, sync }) => {
    const profile = await session.signIn(credentials);
    await sync.start();
    dispatch(setProfile(profile));
  };

export const reauthenticate =
  password =>
  async (dispatch, _getState, { session }) => {
    dispatch(setProfile(await session.reauthenticate(password)));
  };

export const signOut =
  () =>
  async (dispatch, _getState, { session }) => {
    await session.signOut();
    dispatch(clearProfile());
    dispatch(localApi.util.resetApiState());
  };

export default sessionSlice;
