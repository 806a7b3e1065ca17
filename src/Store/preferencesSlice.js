import { createSlice } from '@reduxjs/toolkit';
import { getSetting, setSetting } from '../Repositories/settingsRepository';

const APPEARANCE_KEY = 'appearance';
const initialState = { appearance: 'system' };

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setAppearance: (state, { payload: appearance }) => {
      state.appearance = appearance;
    },
  },
  selectors: {
    selectAppearance: state => state.appearance,
  },
});

const { setAppearance } = preferencesSlice.actions;
export const { selectAppearance } = preferencesSlice.selectors;

export const loadPreferences =
  () =>
  async (dispatch, _getState, { database }) => {
    const appearance = await getSetting(database, APPEARANCE_KEY);
    dispatch(setAppearance(appearance ?? initialState.appearance));
  };

export const saveAppearance =
  appearance =>
  async (dispatch, _getState, { database }) => {
    dispatch(setAppearance(appearance));
    await setSetting(database, APPEARANCE_KEY, appearance);
  };

export default preferencesSlice;
