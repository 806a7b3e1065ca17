import { screen } from '@testing-library/react-native';
import { respondWithJson, startFaultProxy } from '../../dev/testing/faultProxy';
import { closeAfterTest } from './closeAfterTest';
import { addWorkOrder } from './pendingRecordSteps';
import { createSyncSite } from './phoneFixtures';
import { renderApp } from './renderApp';
import { openTab, signIn } from './shellSteps';

/** Shows Sign in. `proxy.getLogin()` reaches a new site through the fault proxy. */
export const showProxiedSignIn = async () => {
  const site = await createSyncSite();
  const proxy = closeAfterTest(await startFaultProxy(site));
  return { site, proxy, platform: renderApp() };
};

export const showProxiedHome = async () => {
  const context = await showProxiedSignIn();
  await signIn(context.proxy.getLogin('technician'));
  return context;
};

/** Shows the Sync tab after the site has rejected a new work order. It rejects every retry too. */
export const showRejectedWorkOrder = async title => {
  const context = await showProxiedHome();
  context.proxy.addRule({
    path: '/workorders',
    fault: respondWithJson(422, {
      code: 'validation_failed',
      message: 'The account is closed.',
    }),
  });
  await addWorkOrder(title);
  await openTab('Sync');
  await screen.findByText('Needs attention');
  return context;
};
