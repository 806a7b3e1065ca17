export const PRIORITY_APPEARANCE = {
  low: { label: 'Low', tone: 'neutral', icon: 'arrow-down' },
  normal: { label: 'Normal', tone: 'neutral', icon: 'remove' },
  high: { label: 'High', tone: 'warning', icon: 'arrow-up' },
  urgent: { label: 'Urgent', tone: 'error', icon: 'flame' },
};

export const STATUS_APPEARANCE = {
  open: { label: 'Open', tone: 'neutral' },
  inProgress: { label: 'In progress', tone: 'primary' },
  completed: { label: 'Completed', tone: 'success' },
  closedSynced: { label: 'Closed', tone: 'success' },
};

export const formatAssignee = assignee =>
  assignee.type === 'group' ? `${assignee.name} (group)` : assignee.name;
