import { SAMPLE_PHOTO_PATH } from '../../dev/fakes/fakePhotoPicker';
import { createDemoSite, createTestSite } from '../../dev/testing/testSite';
import { getButton } from '../steps/shell';
import {
  followLink,
  openConsolePage,
  signInToConsole,
  submitForm,
} from './consolePage';
import { buildLongText, buildLongWord } from './longText';
import { uploadInspection } from './uploadInspection';

// Each function here opens review pages in turn and awaits `onPage(name)` at each one.

const visitPaths = async (page, site, onPage, pathsByName) => {
  for (const [name, path] of Object.entries(pathsByName)) {
    await openConsolePage(page, site, path);
    await page
      .getByText('Connecting', { exact: true })
      .waitFor({ state: 'hidden' });
    await onPage(name);
  }
};

const visitSignedOutPages = async (page, onPage) => {
  const site = await createTestSite();
  await visitPaths(page, site, onPage, { 'sign-in': '/' });
  await page.getByLabel('User name').fill('supervisor');
  await page.getByLabel('Password').fill('wrong');
  await submitForm(page, 'Sign in');
  await onPage('sign-in-refused');
  await site.endSubscription();
  await visitPaths(page, site, onPage, { 'error-subscription-ended': '/' });
  await page.goto(`${site.url.replace('://', '://unknown-')}/console/`);
  await onPage('error-site-not-found');
};

const visitEmptyPages = async (page, onPage) => {
  const site = await createTestSite({ accounts: [], parties: [] });
  await signInToConsole(page, site, 'admin');
  await visitPaths(page, site, onPage, {
    'dashboard-empty': '/',
    'inspections-empty': '/inspections',
    'work-orders-empty': '/work-orders',
    'notices-empty': '/notices',
    'scheduled-inspections-empty': '/scheduled-inspections',
    'error-not-found': '/missing',
    password: '/password',
  });
  await submitForm(page, 'Change password');
  await onPage('password-invalid');
};

const visitDemoPages = async (page, onPage) => {
  const site = await createDemoSite();
  const { answers, comments } = await site.getState();
  const answer = answers.find(
    ({ photoIds, isFailed }) => isFailed && photoIds.length > 0,
  );
  await signInToConsole(page, site, 'admin');
  await visitPaths(page, site, onPage, {
    dashboard: '/',
    'dashboard-filtered': `/?account=${site.accounts[0].id}&period=custom`,
    inspections: '/inspections?period=7',
    'inspections-no-match': '/inspections?q=zeppelin',
    'inspections-failed-question': `/inspections?question=${answer.questionId}`,
    'inspection-report': `/inspections/${answer.inspectionId}`,
    'scheduled-inspections': '/scheduled-inspections',
    'scheduled-inspections-late': '/scheduled-inspections?outcome=late',
    'work-orders': '/work-orders',
    'work-order-from-answer': `/work-orders/new?answer=${answer.id}`,
    'work-orders-no-match': '/work-orders?q=zeppelin',
    'work-order': `/work-orders/${comments[0].workOrderId}`,
  });
};

const visitNoticePages = async (page, onPage) => {
  // Without a gateway, each SMS notice fails.
  const site = await createTestSite({
    workOrders: [{}, { title: 'Replace exit sign at gym east door' }],
  });
  await site.updateTenant({ smsGatewayDomain: null });
  for (const workOrder of site.workOrders) {
    await site.closeWorkOrder(workOrder.id, 'Replaced.');
  }
  await signInToConsole(page, site);
  await visitPaths(page, site, onPage, {
    notices: '/notices',
    'notices-empty-tab': '/notices?status=pending',
    'notices-no-match': '/notices?q=zeppelin',
  });
};

const visitWorkOrderForms = async (page, onPage) => {
  const site = await createTestSite({
    workOrders: [{ description: 'Steady drip from the trap.' }],
  });
  const workOrderId = site.workOrders[0].id;
  await signInToConsole(page, site);

  await visitPaths(page, site, onPage, {
    'work-orders-empty-tab': '/work-orders?view=overdue',
    'work-orders-match-in-other-tab': '/work-orders?view=closed&q=tap',
    'error-admins-only': '/settings',
    'work-order-edit': `/work-orders/${workOrderId}/edit`,
  });
  await site.editWorkOrder(workOrderId, {
    priority: 'urgent',
    assigneeGroupId: site.groups[0].id,
  });
  await submitForm(page, 'Save changes');
  await onPage('work-order-edit-stale');
  await submitForm(page, 'Save changes');

  await followLink(page, 'Close work order');
  await submitForm(page, 'Close work order');
  await onPage('work-order-close-invalid');
  await page
    .getByLabel('Resolution')
    .fill('Replaced the trap and both washers.');
  await page
    .getByLabel('Photos of the finished work')
    .setInputFiles(SAMPLE_PHOTO_PATH);
  await submitForm(page, 'Close work order');
  await onPage('work-order-closed');

  await page.reload();
  await page.getByRole('link', { name: 'Photo 1' }).click();
  await onPage('photo-viewer');
  await page.keyboard.press('Escape');
  await getButton(page, 'Reopen').click();
  await onPage('work-order-reopen');

  await visitPaths(page, site, onPage, {
    'work-order-new': '/work-orders/new',
  });
  await submitForm(page, 'Create work order');
  await onPage('work-order-new-invalid');
  await page.getByPlaceholder('Search by name or code').click();
  await page.getByRole('option', { name: 'Cedar Park' }).waitFor();
  await onPage('account-chooser');

  await page.keyboard.press('Escape');
  await site.revokeLogins();
  await getButton(page, 'Create work order').click();
  await page.getByRole('dialog').waitFor();
  await onPage('session-ended');
  await page.context().setOffline(true);
  await getButton(page, 'Try again').click();
  await page.getByRole('dialog', { name: 'No answer' }).waitFor();
  await onPage('no-connection');
};

const visitLongestTextPages = async (page, onPage) => {
  const choice = buildLongText(120);
  const questions = [
    { text: buildLongText(1000), type: 'yesNo' },
    {
      text: buildLongWord(249),
      type: 'choice',
      choices: [choice, 'Good'],
      failedChoices: [choice],
    },
    { text: 'Anything else?', type: 'text' },
  ];
  const site = await createTestSite({
    name: buildLongText(120),
    accounts: [
      {
        name: buildLongText(200),
        code: buildLongWord(50),
        address: buildLongText(500),
      },
    ],
    groups: [{ name: buildLongWord(120) }],
    templates: [
      {
        name: buildLongText(120),
        sections: [{ title: buildLongText(120), questions }],
      },
    ],
    workOrders: [
      {
        title: buildLongWord(120),
        description: buildLongText(5000),
        assigneeGroupName: buildLongWord(120),
      },
    ],
  });
  const workOrderId = site.workOrders[0].id;
  await site.addComment(workOrderId, buildLongWord(1000));
  const inspectionId = await uploadInspection(site, [
    { value: false, note: buildLongText(2000), photoCount: 5 },
    { value: choice },
    { value: buildLongText(2000) },
  ]);
  await signInToConsole(page, site);
  await visitPaths(page, site, onPage, {
    'dashboard-longest': '/',
    'inspections-longest': '/inspections',
    'inspection-report-longest': `/inspections/${inspectionId}`,
    'work-orders-longest': `/work-orders?account=${site.accounts[0].id}`,
    'work-order-longest': `/work-orders/${workOrderId}`,
    'notices-longest': '/notices',
  });
};

export const VISITORS_BY_PAGE_GROUP = {
  'signed-out pages': visitSignedOutPages,
  'empty pages': visitEmptyPages,
  'pages with demo data': visitDemoPages,
  'notice pages': visitNoticePages,
  'work order forms': visitWorkOrderForms,
  'pages with the longest text': visitLongestTextPages,
};
