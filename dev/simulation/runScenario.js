import FakeTimers from '@sinonjs/fake-timers';
import assert from 'node:assert/strict';
import { countPendingRecords } from '../../src/Repositories/pendingRecordRepository';
import { getProfile } from '../../src/Repositories/settingsRepository';
import { deletionActions } from './deletionActions';
import { CLOCKS, NETWORK_FAULTS } from './faults';
import { inspectionActions } from './inspectionActions';
import { checkInvariants } from './invariants';
import { siteActions } from './siteActions';
import { readConflictNotices, workOrderActions } from './workOrderActions';
import { createWorld } from './world';

const MAX_SETTLE_ATTEMPTS = 2;

const ACTIONS = {
  ...workOrderActions,
  ...inspectionActions,
  ...deletionActions,
  ...siteActions,
};

// The app tells the user that such a save did not happen, so the ledger expects nothing of it.
const REFUSAL_CODES = [
  'work_order_closed',
  'work_order_missing',
  'photo_limit_reached',
];

const runAction = async (world, phone, action) => {
  try {
    await ACTIONS[action.name](world, phone, action);
  } catch (error) {
    if (!phone.termination.hasOccurred && !REFUSAL_CODES.includes(error.code)) {
      throw error;
    }
  }
};

const runOnline = async ({ platform }, operation) => {
  platform.network.setConnected(true);
  const result = await operation();
  platform.network.setConnected(false);
  return result;
};

/** Signs in or enters the password, as the user would when the app asks. */
const restoreSession = async phone => {
  if (!(await getProfile(phone.database))) {
    await runOnline(phone, phone.signIn);
  } else if (phone.session.isPasswordRequired()) {
    await runOnline(phone, async () => {
      await phone.session.reauthenticate(phone.login.password);
      await phone.sync.syncNow();
    });
  }
};

const runFaultySync = async (world, phone, { faults, concurrentAction }) => {
  const remainingActions = concurrentAction ? [concurrentAction] : [];
  const faultPromises = [];

  const applyFault = async (name, forward) => {
    for (const action of remainingActions.splice(0)) {
      world.counts.actionsDuringRequests += 1;
      await runAction(world, phone, action);
    }
    world.counts.networkFaults += Number(name !== 'none');
    return NETWORK_FAULTS[name](forward, world);
  };

  for (const { name, ...rule } of faults) {
    const fault = forward => {
      faultPromises.push(applyFault(name, forward));
      return faultPromises.at(-1);
    };
    phone.proxy.addRule({ ...rule, fault });
  }
  const { errorCode } = await runOnline(phone, () => phone.sync.syncNow());
  phone.proxy.clearRules();
  await Promise.all(faultPromises);

  world.counts.syncs += 1;
  if (!phone.termination.hasOccurred) {
    assert.notEqual(errorCode, 'unexpected_error');
  }
};

const runStep = async (world, step) => {
  const phone = world.phones.find(({ username }) => username === step.username);
  const { termination } = phone;
  const clock = FakeTimers.install({
    toFake: ['Date'],
    now: CLOCKS[step.clock](),
  });
  try {
    await restoreSession(phone);
    termination.remainingWriteCount = step.terminateAfterWriteCount ?? Infinity;
    await (step.action
      ? runAction(world, phone, step.action)
      : runFaultySync(world, phone, step));
    termination.remainingWriteCount = Infinity;
  } finally {
    clock.uninstall();
  }

  if (termination.hasOccurred) {
    termination.hasOccurred = false;
    world.counts.terminations += 1;
    phone.openForm = null;
    await phone.restart();
  }
};

const syncWithoutFaults = async phone => {
  await restoreSession(phone);
  await runOnline(phone, () => phone.sync.syncNow());
  await restoreSession(phone);
};

/** Each phone uploads, with at most one retry. Then all of them download the others' changes. */
const settleWorld = async world => {
  for (const phone of world.phones) {
    for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
      if ((await countPendingRecords(phone.database)) > 0) {
        await syncWithoutFaults(phone);
      }
    }
  }
  await siteActions.deliverDelayedRequests(world);
  await Promise.all(world.phones.map(syncWithoutFaults));
  await Promise.all(world.phones.map(readConflictNotices));
};

/** Runs `steps` on a new site and checks the invariants. Returns counts of what happened. */
export const runScenario = async steps => {
  const world = await createWorld();
  try {
    for (const step of steps) {
      await runStep(world, step);
    }
    await settleWorld(world);
    const siteState = await world.site.getState();
    await checkInvariants(world, siteState);
    return {
      steps: steps.length,
      ...world.counts,
      edits: world.ledger.list('edit').length,
      conflicts: siteState.revisions.filter(({ hasConflict }) => hasConflict)
        .length,
      comments: siteState.comments.length,
      photos: siteState.photos.length,
      inspections: siteState.inspections.length,
      completionNotices: siteState.completionNotices.length,
    };
  } finally {
    await world.close();
  }
};
