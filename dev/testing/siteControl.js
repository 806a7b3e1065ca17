import axios from 'axios';
import { randomBytes } from 'node:crypto';
import { resolveLocalhostSubdomains } from './resolveLocalhost';

resolveLocalhostSubdomains();

const DEFAULT_WORK_ORDER = {
  description: '',
  priority: 'normal',
  dueDate: null,
  assigneeResourceId: null,
  assigneeGroupId: null,
};

/** Reserves a host name on the test server, and returns a client of control_api.py for it. */
export const createSiteControl = () => {
  const { port } = new URL(process.env.TEST_SERVER_URL);
  const hostName = `ops${randomBytes(4).toString('hex')}.localhost:${port}`;
  const url = `http://${hostName}`;

  const sendRequest = async (method, path, data) => {
    const response = await axios.request({
      method,
      url: `${url}/test-control${path}`,
      data,
      proxy: false,
      validateStatus: null,
    });
    if (response.status !== 200) {
      const body = JSON.stringify(response.data);
      throw new Error(`${method} ${path} returned ${response.status}: ${body}`);
    }
    return response.data;
  };
  const post = (path, data = {}) => sendRequest('POST', path, data);

  return {
    hostName,
    url,
    getState: () => sendRequest('GET', '/state'),
    createTenant: name => post('/tenant', { name }),
    createDemoTenant: () => post('/demo-tenant'),
    updateTenant: values => post('/tenant/update', values),
    endSubscription: () =>
      post('/tenant/update', { subscriptionEndDate: '2020-01-01' }),
    createGroup: values => post('/groups', values),
    createUser: values => post('/users', { groupId: null, ...values }),
    createAccount: values => post('/accounts', values),
    deactivateAccount: id => post(`/accounts/${id}/deactivate`),
    createParty: values => post('/parties', values),
    createSchedule: values => post('/schedules', values),
    publishTemplate: content => post('/templates', content),
    deactivateTemplate: id => post(`/templates/${id}/deactivate`),
    createWorkOrder: values =>
      post('/workorders', { ...DEFAULT_WORK_ORDER, ...values }),
    editWorkOrder: (id, changes) => post(`/workorders/${id}/edit`, changes),
    closeWorkOrder: (id, resolution) =>
      post(`/workorders/${id}/close`, { resolution }),
    reopenWorkOrder: id => post(`/workorders/${id}/reopen`),
    addComment: (id, body) => post(`/workorders/${id}/comments`, { body }),
    revokeLogins: () => post('/logins/revoke'),
    invalidateCursors: () => post('/cursors/invalidate'),
  };
};
