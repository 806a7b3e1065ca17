import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { saveAnswer } from '../Repositories/answerRepository';
import { inspectionApi } from './inspectionEndpoints';

const NO_EDITS = {};

export const selectAnswerEdits = (state, inspectionId) =>
  state.answerEdits[inspectionId] ?? NO_EDITS;

/** @returns {'failed' | 'saving' | 'saved'} */
export const selectSaveState = (state, inspectionId) => {
  const saveStates = Object.values(selectAnswerEdits(state, inspectionId)).map(
    edit => edit.saveState,
  );
  return (
    ['failed', 'saving'].find(saveState => saveStates.includes(saveState)) ??
    'saved'
  );
};

/** Shows `fields` (value, inputText, na and note) at once, and saves them. */
export const editAnswer = createAsyncThunk(
  'answerEdits/edit',
  ({ inspectionId, questionId, fields }, { extra: { database } }) =>
    saveAnswer(database, { inspectionId, questionId, ...fields }),
);

/** Saves every edit that is not committed yet, and resolves to whether all of them now are. */
export const saveUnsavedAnswers =
  inspectionId => async (dispatch, getState) => {
    const unsavedEdits = Object.entries(
      selectAnswerEdits(getState(), inspectionId),
    ).filter(([, edit]) => edit.saveState !== 'saved');
    await Promise.all(
      unsavedEdits.map(([questionId, { fields }]) =>
        dispatch(editAnswer({ inspectionId, questionId, fields })),
      ),
    );
    return selectSaveState(getState(), inspectionId) === 'saved';
  };

const settleEdit = (state, { arg, requestId }, saveState) => {
  const edit = state[arg.inspectionId]?.[arg.questionId];
  // The result of an earlier save says nothing about a newer edit of the same answer.
  if (edit?.requestId === requestId) {
    edit.saveState = saveState;
  }
};

/**
 * The latest edit of each answer, as `{[inspectionId]: {[questionId]: edit}}`. The form shows these
 * over the stored answers, so neither a failed save nor a reload of the draft can undo typed input.
 */
const answerEditsSlice = createSlice({
  name: 'answerEdits',
  initialState: {},
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(editAnswer.pending, (state, { meta }) => {
        const { inspectionId, questionId, fields } = meta.arg;
        state[inspectionId] ??= {};
        // An error stays visible during its retry.
        const hasFailed =
          state[inspectionId][questionId]?.saveState === 'failed';
        state[inspectionId][questionId] = {
          fields,
          requestId: meta.requestId,
          saveState: hasFailed ? 'failed' : 'saving',
        };
      })
      .addCase(editAnswer.fulfilled, (state, { meta }) =>
        settleEdit(state, meta, 'saved'),
      )
      .addCase(editAnswer.rejected, (state, { meta }) =>
        settleEdit(state, meta, 'failed'),
      )
      .addMatcher(
        inspectionApi.endpoints.getInspection.matchFulfilled,
        (state, { payload: inspection, meta }) => {
          if (inspection?.status !== 'draft') {
            delete state[meta.arg.originalArgs];
          }
        },
      ),
});

export default answerEditsSlice.reducer;
