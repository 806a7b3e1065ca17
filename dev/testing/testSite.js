import { randomInt } from 'node:crypto';
import logins from '../logins.json';
import { createSiteControl } from './siteControl';

const PASSWORD = logins[0].password;

const DEFAULT_SETTINGS = {
  supportEmail: 'help@lakeview.example',
  surveyUrl: 'https://lakeview.example/survey',
  smsGatewayDomain: 'sms.lakeview.example',
};
const DEFAULT_GROUPS = [{ name: 'Plumbing' }, { name: 'Electrical' }];
const DEFAULT_USERS = [
  { username: 'inspector', name: 'Field Inspector', role: 'fieldWorker' },
  {
    username: 'technician',
    name: 'Field Technician',
    role: 'fieldWorker',
    groupName: 'Plumbing',
  },
  { username: 'supervisor', name: 'Site Supervisor', role: 'supervisor' },
  { username: 'admin', name: 'Site Admin', role: 'admin' },
];
const DEFAULT_ACCOUNTS = [
  { name: 'Lakeview High School', code: 'LHS', address: '400 Shore Road' },
  { name: 'Cedar Park Elementary', code: 'CPE', address: '18 Cedar Lane' },
];

// All sites share one SMTP sink, so unique addresses tell their mail apart.
const buildDefaultParties = () => {
  const digits = `555${randomInt(1e9, 1e10)}`;
  return [
    { name: 'Principal', channel: 'email', address: `p${digits}@example.org` },
    { name: 'Duty manager', channel: 'sms', address: digits },
  ];
};

const createInOrder = async (items, createItem) => {
  const records = [];
  for (const item of items) {
    records.push(await createItem(item));
  }
  return records;
};

const buildSite = (control, records) => ({
  ...control,
  ...records,
  getLogin: (username = 'inspector') => ({
    hostName: control.hostName,
    username,
    password: PASSWORD,
  }),
});

/** Creates a tenant of its own on the test server, so that tests share no data. */
export const createTestSite = async ({
  name = 'Lakeview Schools',
  settings = {},
  groups = DEFAULT_GROUPS,
  users = DEFAULT_USERS,
  accounts = DEFAULT_ACCOUNTS,
  parties = buildDefaultParties(),
  templates = [],
  workOrders = [],
} = {}) => {
  const control = createSiteControl();
  const records = {};
  const findGroupId = groupName =>
    records.groups.find(group => group.name === groupName)?.id ?? null;
  const findResourceId = username =>
    records.users.find(user => user.username === username)?.resourceId ?? null;

  const createUser = ({ groupName, ...values }) =>
    control.createUser({
      password: PASSWORD,
      groupId: findGroupId(groupName),
      ...values,
    });
  const createWorkOrder = ({
    assigneeUsername,
    assigneeGroupName,
    ...values
  }) =>
    control.createWorkOrder({
      title: 'Leaking tap in the kitchen',
      accountId: records.accounts[0]?.id,
      assigneeResourceId: findResourceId(assigneeUsername),
      assigneeGroupId: findGroupId(assigneeGroupName),
      ...values,
    });

  await control.createTenant(name);
  await control.updateTenant({ ...DEFAULT_SETTINGS, ...settings });
  records.groups = await createInOrder(groups, control.createGroup);
  records.users = await createInOrder(users, createUser);
  records.accounts = await createInOrder(accounts, control.createAccount);
  records.parties = await createInOrder(parties, control.createParty);
  records.templates = await createInOrder(templates, control.publishTemplate);
  records.workOrders = await createInOrder(workOrders, createWorkOrder);

  return buildSite({ ...control, createUser, createWorkOrder }, records);
};

/** Creates a tenant of its own that holds the demo data. */
export const createDemoSite = async () => {
  const control = createSiteControl();
  await control.createDemoTenant();
  const { accounts, groups, parties, templates, workOrders } =
    await control.getState();
  return buildSite(control, {
    accounts,
    groups,
    parties,
    templates,
    workOrders,
  });
};
