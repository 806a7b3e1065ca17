import FakeTimers from '@sinonjs/fake-timers';
import assert from 'node:assert/strict';
import { countPendingRecords } from '../../src/Repositories/pendingRecordRepository';
import { getProfile } from '../../src/Repositories/settingsRepository';
import { deletionActions } from './deletionActions';
import { createEnvironment } from './environment';
import { CLOCKS, NETWORK_FAULTS } from './faults';
import { inspectionActions } from './inspectionActions';
import { checkInvariants } from './invariants';
import { siteActions } from './siteActions';
import { readConflictNotices, workOrderActions } from './workOrderActions';

const MAX_UPLOAD_ATTEMPTS = 2;

const ACTIONS = {
  ...workOrderActions,
  ...inspectionActions,
  ...deletionActions,
  ...siteActions,
};

// The app tells the user that such a save did not happen, so the save log expects nothing of it.
const REFUSAL_CODES = [
  'work_order_closed',
  'work_order_missing',
  'photo_limit_reached',
];

const runAction = async (environment, phone, action) => {
  try {
    await ACTIONS[action.name](environment, phone, action);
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

const runFaultySync = async (
  environment,
  phone,
  { faults, concurrentAction },
) => {
  const remainingActions = concurrentAction ? [concurrentAction] : [];
  const faultPromises = [];

  const applyFault = async (name, forward) => {
    for (const action of remainingActions.splice(0)) {
      environment.counts.actionsDuringRequests += 1;
      await runAction(environment, phone, action);
    }
    environment.counts.networkFaults += Number(name !== 'none');
    return NETWORK_FAULTS[name](forward, environment);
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

  environment.counts.syncs += 1;
  if (!phone.termination.hasOccurred) {
    assert.notEqual(errorCode, 'unexpected_error');
  }
};

const runStep = async (environment, step) => {
  const phone = environment.phones.find(
    ({ username }) => username === step.username,
  );
  const { termination } = phone;
  const clock = FakeTimers.install({
    toFake: ['Date'],
    now: CLOCKS[step.clock](),
  });
  try {
    await restoreSession(phone);
    termination.remainingWriteCount = step.terminateAfterWriteCount ?? Infinity;
    await (step.action
      ? runAction(environment, phone, step.action)
      : runFaultySync(environment, phone, step));
    termination.remainingWriteCount = Infinity;
  } finally {
    clock.uninstall();
  }

  if (termination.hasOccurred) {
    termination.hasOccurred = false;
    environment.counts.terminations += 1;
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
const syncAllPhones = async environment => {
  for (const phone of environment.phones) {
    for (let attempt = 0; attempt < MAX_UPLOAD_ATTEMPTS; attempt += 1) {
      if ((await countPendingRecords(phone.database)) > 0) {
        await syncWithoutFaults(phone);
      }
    }
  }
  await siteActions.deliverDelayedRequests(environment);
  await Promise.all(environment.phones.map(syncWithoutFaults));
  await Promise.all(environment.phones.map(readConflictNotices));
};

/** Runs `steps` on a new site and checks the invariants. Returns the run's event counts. */
export const runScenario = async steps => {
  const environment = await createEnvironment();
  try {
    for (const step of steps) {
      await runStep(environment, step);
    }
    await syncAllPhones(environment);
    const siteState = await environment.site.getState();
    await checkInvariants(environment, siteState);
    return {
      steps: steps.length,
      ...environment.counts,
      edits: environment.saveLog.list('edit').length,
      conflicts: siteState.revisions.filter(({ hasConflict }) => hasConflict)
        .length,
      comments: siteState.comments.length,
      photos: siteState.photos.length,
      inspections: siteState.inspections.length,
      completionNotices: siteState.completionNotices.length,
    };
  } finally {
    await environment.close();
  }
};
