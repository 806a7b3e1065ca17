import { createTestSite } from '../../dev/testing/testSite';
import { getCalendarDate } from '../../src/Utils/formatDate';
import { installQueryFaults } from '../steps/queryFaults';
import { signIn } from '../steps/shell';

export const LEAK_TITLE = 'Water leak under kitchen prep sink';

const WORK_ORDERS = [
  {
    title: LEAK_TITLE,
    description:
      'Steady drip from the trap. The shut-off valve is behind the left panel.',
    priority: 'urgent',
    dueDate: getCalendarDate(-2),
    assigneeGroupName: 'Plumbing',
  },
  {
    title: 'Boiler 2 pressure valve is weeping',
    priority: 'high',
    dueDate: getCalendarDate(),
    assigneeUsername: 'technician',
  },
  {
    title: 'Door closer slams in room 114',
    dueDate: getCalendarDate(9),
    assigneeUsername: 'technician',
  },
  {
    title: 'Repaint bus lane markings',
    priority: 'low',
    assigneeUsername: 'technician',
  },
  { title: 'Library lights flicker', dueDate: getCalendarDate(1) },
];

export const openTechnicianPhone = async (
  openPhone,
  siteContent = { workOrders: WORK_ORDERS },
) => {
  const site = await createTestSite(siteContent);
  const phone = await openPhone({ configurePlatform: installQueryFaults });
  await signIn(phone, site.getLogin('technician'));
  return { site, phone, workOrderId: site.workOrders[0]?.id };
};
