import moment from 'moment';
import { PRIORITIES } from '../../src/Domain/workOrderRules';
import { selectByIndex } from './selectByIndex';

const listAssignees = ({ users, groups }) => [
  { name: null, assigneeResourceId: null, assigneeGroupId: null },
  ...users.map(user => ({
    name: user.username,
    assigneeResourceId: user.resourceId,
    assigneeGroupId: null,
  })),
  ...groups.map(group => ({
    name: group.name,
    assigneeResourceId: null,
    assigneeGroupId: group.id,
  })),
];

const CHANGE_BUILDERS = {
  title: number => ({ title: `Title ${number}` }),
  description: number => ({ description: `Description ${number}` }),
  dueDate: number => ({
    dueDate: moment.utc('2030-01-01').add(number, 'days').format('YYYY-MM-DD'),
  }),
  priority: number => ({ priority: selectByIndex(PRIORITIES, number) }),
  accountId: (number, site) => ({
    accountId: selectByIndex(site.accounts, number).id,
  }),
  assignee: (number, site) => {
    const { assigneeResourceId, assigneeGroupId } = selectByIndex(
      listAssignees(site),
      number,
    );
    return { assigneeResourceId, assigneeGroupId };
  },
};

export const EDITABLE_FIELDS = Object.keys(CHANGE_BUILDERS);

/** Each value of these fields is generated once in a run. */
export const UNIQUE_FIELDS = ['title', 'description', 'dueDate', 'resolution'];

export const buildChanges = (environment, field) =>
  CHANGE_BUILDERS[field](environment.getNextNumber(), environment.site);

/** Reads a field of an order or of changes. The assignee reads as a name, as a notice shows it. */
export const readField = (site, values, field) => {
  if (field !== 'assignee') {
    return values[field];
  }
  return listAssignees(site).find(
    assignee =>
      assignee.assigneeResourceId === (values.assigneeResourceId ?? null) &&
      assignee.assigneeGroupId === (values.assigneeGroupId ?? null),
  ).name;
};
