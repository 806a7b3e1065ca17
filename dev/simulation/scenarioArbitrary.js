import fc from 'fast-check';
import { USERNAMES } from './environment';
import { CLOCKS, NETWORK_FAULTS } from './faults';
import { EDITABLE_FIELDS } from './workOrderValues';

const MAX_STEP_COUNT = 60;

/** Shrinks towards the first key. */
const buildWeightedArbitrary = weightByValue =>
  fc.constantFrom(
    ...Object.entries(weightByValue).flatMap(([value, weight]) =>
      Array(weight).fill(value),
    ),
  );

/** Generates null `nullWeight` times as often as a value of `arbitrary`, and shrinks towards null. */
const buildNullableArbitrary = (arbitrary, nullWeight) =>
  fc.oneof(
    { withCrossShrink: true },
    { arbitrary: fc.constant(null), weight: nullWeight },
    { arbitrary, weight: 1 },
  );

const buildRecordArbitrary = model =>
  fc.record(model, { noNullPrototype: true });

/** `targetIndex` selects a record among those that exist when the action runs. */
const actionArbitrary = buildRecordArbitrary({
  name: buildWeightedArbitrary({
    editWorkOrder: 14,
    openWorkOrderForm: 4,
    createWorkOrder: 3,
    startWorkOrder: 3,
    closeWorkOrder: 4,
    addComment: 4,
    addWorkOrderPhoto: 3,
    removeWorkOrderPhoto: 1,
    reapplyConflictNotice: 3,
    dismissConflictNotice: 1,
    answerQuestion: 3,
    addAnswerPhoto: 2,
    createWorkOrderFromAnswer: 1,
    completeInspection: 3,
    discardDraft: 1,
    discardRejectedRecord: 2,
    signOut: 1,
    editOnSite: 5,
    createOnSite: 1,
    closeOrReopenOnSite: 3,
    commentOnSite: 1,
    publishTemplate: 1,
    revokeLogins: 1,
    invalidateCursors: 1,
    deliverDelayedRequests: 1,
  }),
  targetIndex: fc.nat(5),
  field: fc.constantFrom('description', 'description', ...EDITABLE_FIELDS),
});

const faultArbitrary = buildRecordArbitrary({
  name: fc.constantFrom('dropResponse', ...Object.keys(NETWORK_FAULTS)),
  path: buildWeightedArbitrary({
    '/workorders': 5,
    '/photos': 2,
    '/comments': 1,
    '/inspections': 1,
    '/sync/workorders': 1,
    '/auth/refresh': 1,
    '/': 4,
  }),
  skipCount: fc.constantFrom(0, 0, 0, 1),
  count: fc.constantFrom(1, 1, 10),
});

const phoneConditions = {
  username: fc.constantFrom(...USERNAMES),
  clock: fc.constantFrom('correct', 'correct', ...Object.keys(CLOCKS)),
};

const actionStepArbitrary = buildRecordArbitrary({
  ...phoneConditions,
  action: actionArbitrary,
  terminateAfterWriteCount: buildNullableArbitrary(fc.nat(5), 11),
});

/** `concurrentAction` runs while the first faulty request is in flight. */
const syncStepArbitrary = buildRecordArbitrary({
  ...phoneConditions,
  faults: fc.array(faultArbitrary, { maxLength: 3 }),
  concurrentAction: buildNullableArbitrary(actionArbitrary, 1),
  terminateAfterWriteCount: buildNullableArbitrary(fc.nat(30), 4),
});

export const scenarioArbitrary = fc.noBias(
  fc.array(
    fc.oneof(
      { arbitrary: actionStepArbitrary, weight: 3 },
      { arbitrary: syncStepArbitrary, weight: 1 },
    ),
    { maxLength: MAX_STEP_COUNT, size: 'max' },
  ),
);
