import assert from 'node:assert/strict';

const listResolutions = revisions =>
  revisions.map(({ changes }) => changes.resolution?.new).filter(Boolean);

const listSavedResolutions = saveLog =>
  saveLog.list('edit').filter(edit => edit.field === 'resolution');

const checkRowsMatchEntries = (saveLog, kind, siteRows) => {
  const entries = saveLog.list(kind);
  for (const { id, username, isWithdrawn } of entries) {
    assert(
      isWithdrawn || siteRows.some(row => row.id === id),
      `The ${kind} ${id} that ${username} saved is not on the site`,
    );
  }
  for (const { id } of siteRows) {
    assert(
      entries.some(entry => entry.id === id),
      `The site has a ${kind} ${id} that nobody saved`,
    );
  }
};

export const checkRecordsArriveOnce = ({ saveLog }, siteState) => {
  const resolutions = listSavedResolutions(saveLog).map(edit => edit.value);
  const comments = siteState.comments.filter(
    ({ body }) => !resolutions.includes(body),
  );
  checkRowsMatchEntries(saveLog, 'comment', comments);
  checkRowsMatchEntries(saveLog, 'workOrder', siteState.workOrders);
  checkRowsMatchEntries(saveLog, 'inspection', siteState.inspections);
  checkRowsMatchEntries(saveLog, 'photo', siteState.photos);
};

/** Each save of a resolution either closed its order or became a comment. */
export const checkResolutionsArriveOnce = ({ saveLog }, siteState) => {
  const siteTexts = [
    ...listResolutions(siteState.revisions),
    ...siteState.comments.map(comment => comment.body),
  ];
  const savedResolutions = listSavedResolutions(saveLog);
  for (const { value } of savedResolutions) {
    const saves = savedResolutions.filter(edit => edit.value === value);
    const requiredCount = saves.filter(edit => !edit.isWithdrawn).length;
    const siteCount = siteTexts.filter(text => text === value).length;
    assert(
      siteCount >= requiredCount && siteCount <= saves.length,
      `"${value}" was saved ${saves.length} times and is on the site ${siteCount} times`,
    );
  }
};

export const checkAnswersMatch = ({ saveLog }, siteState) => {
  const inspections = saveLog
    .list('inspection')
    .filter(entry => !entry.isWithdrawn);
  for (const inspection of inspections) {
    const siteAnswers = siteState.answers
      .filter(
        answer =>
          answer.inspectionId === inspection.id && answer.value !== null,
      )
      .map(({ id, value, note }) => [id, { value, note }]);
    assert.deepEqual(Object.fromEntries(siteAnswers), inspection.answersById);
  }
};

/** A completion is identified by its inspection or, for a work order, by its resolution. */
export const checkCompletionNotices = siteState => {
  const completions = [
    ...siteState.inspections.map(inspection => inspection.id),
    ...listResolutions(siteState.revisions),
  ];
  const expectedNotices = completions.flatMap(completion =>
    siteState.parties.map(party => `${completion} to ${party.id}`),
  );
  const actualNotices = siteState.completionNotices.map(
    notice =>
      `${notice.inspectionId ?? notice.resolution} to ${notice.interestedPartyId}`,
  );
  assert.deepEqual(actualNotices.sort(), expectedNotices.sort());
};
