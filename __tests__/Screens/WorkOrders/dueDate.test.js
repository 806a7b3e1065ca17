import { screen } from '@testing-library/react-native';
import { runInThisContext } from 'node:vm';
import { pressButton } from '../../support/shellSteps';
import {
  expectSiteWorkOrder,
  showWorkOrder,
} from '../../support/workOrderSteps';

const SYSTEM_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

// Jest gives each test a copy of `process.env`, and Date follows the real one only.
const setTimeZone = timeZone => {
  runInThisContext('process').env.TZ = timeZone;
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
};

describe.each(['Pacific/Honolulu', 'Pacific/Auckland'])('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));
  afterEach(() => setTimeZone(SYSTEM_TIME_ZONE));

  test("a due date shows the site's day", async () => {
    await showWorkOrder({ dueDate: '2050-03-15' });

    expect(screen.getByText('Mar 15, 2050')).toBeOnTheScreen();
  });

  test('the day chosen in the calendar reaches the site', async () => {
    const { site } = await showWorkOrder({ dueDate: '2050-03-15' });
    await pressButton('Edit');
    await pressButton('Due date, Tuesday, Mar 15, 2050');

    await pressButton('Tuesday, March 1, 2050');
    await pressButton('Save');

    await expectSiteWorkOrder(site, { dueDate: '2050-03-01' });
  });
});
