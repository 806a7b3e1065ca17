import fc from 'fast-check';
import { CLOCKS, NETWORK_FAULTS } from './faults';
import { USERNAMES } from './environment';
import { EDITABLE_FIELDS } from './workOrderValues';

const MAX_STEP_COUNT = 60;

/** Shrinks towards the first key. */
const chooseWeighted = weightByValue =>
  fc.constantFrom(
    ...Object.entries(weightByValue).flatMap(([value, weight]) =>
      Array(weight).fill(value),
    ),
  );

const chooseSometimes = (arbitrary, oneIn) =>
  fc.oneof(
    { withCrossShrink: true },
    { arbitrary: fc.constant(null), weight: oneIn - 1 },
    { arbitrary, weight: 1 },
  );

const buildRecord = model => fc.record(model, { noNullPrototype: true });

/** `targetIndex` selects a record among those that exist when the action runs. */
const actionArbitrary = buildRecord({
  name: chooseWeighted({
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

const faultArbitrary = buildRecord({
  name: fc.constantFrom('dropResponse', ...Object.keys(NETWORK_FAULTS)),
  path: chooseWeighted({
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

const actionStepArbitrary = buildRecord({
  ...phoneConditions,
  action: actionArbitrary,
  terminateAfterWriteCount: chooseSometimes(fc.nat(5), 12),
});

/** `concurrentAction` runs while the first faulty request is in flight. */
const syncStepArbitrary = buildRecord({
  ...phoneConditions,
  faults: fc.array(faultArbitrary, { maxLength: 3 }),
  concurrentAction: chooseSometimes(actionArbitrary, 2),
  terminateAfterWriteCount: chooseSometimes(fc.nat(30), 5),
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
