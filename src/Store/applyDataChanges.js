import { getProfile } from '../Repositories/settingsRepository';
import localApi from './localApi';
import { setProfile } from './sessionSlice';

// Includes the tags of queries that join the changed data, such as a work order's account name.
const TAGS_BY_DATA_NAME = {
  templates: ['Template', 'Occurrence'],
  accounts: ['Account', 'Inspection', 'Occurrence', 'WorkOrder'],
  groups: ['Assignee', 'Occurrence', 'WorkOrder'],
  resources: ['Assignee', 'Occurrence', 'WorkOrder'],
  occurrences: ['Occurrence'],
  previousInspections: ['PreviousInspection'],
  inspections: ['Inspection', 'Occurrence', 'SyncSummary'],
  workOrders: ['WorkOrder', 'Photo', 'SyncSummary'],
  photos: ['Photo', 'SyncSummary'],
  pendingRecords: ['Inspection', 'WorkOrder', 'SyncSummary'],
  syncLog: ['SyncSummary'],
  profile: [],
};

/** Refreshes what the store holds of the data that sync reports as changed. */
const applyDataChanges =
  dataNames =>
  async (dispatch, _getState, { database }) => {
    dispatch(
      localApi.util.invalidateTags(
        dataNames.flatMap(dataName => TAGS_BY_DATA_NAME[dataName]),
      ),
    );
    if (dataNames.includes('profile')) {
      dispatch(setProfile(await getProfile(database)));
    }
  };

export default applyDataChanges;
