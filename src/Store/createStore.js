import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  isFulfilled,
} from '@reduxjs/toolkit';
import answerEditsReducer from './answerEditsSlice';
import localApi from './localApi';
import preferencesSlice from './preferencesSlice';
import sessionSlice, { clearProfile } from './sessionSlice';
import syncSlice from './syncSlice';

const combinedReducer = combineSlices(
  localApi,
  preferencesSlice,
  sessionSlice,
  syncSlice,
  { answerEdits: answerEditsReducer },
);

// Sign-out resets every slice that holds the user's data. The query cache has its own reset action.
const rootReducer = (state, action) =>
  combinedReducer(
    clearProfile.match(action)
      ? { localApi: state.localApi, sync: state.sync }
      : state,
    action,
  );

const isLocalSave = action =>
  isFulfilled(action) && action.meta.arg?.type === 'mutation';

/** Every mutation can leave something to upload, so each one updates the pending count and schedules a sync. */
const createLocalSaveMiddleware = sync => {
  const listener = createListenerMiddleware();
  listener.startListening({
    predicate: isLocalSave,
    effect: (_action, { dispatch }) => {
      dispatch(localApi.util.invalidateTags(['SyncSummary']));
      sync.notifyLocalSave();
    },
  });
  return listener.middleware;
};

/** Thunks and query functions receive `services` as their extra argument. */
const createStore = services =>
  configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole query cache on every action, which stalls long forms in development.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(localApi.middleware, createLocalSaveMiddleware(services.sync)),
    // A local query takes less than a frame, so its result is not held for the next animation frame.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

export default createStore;
