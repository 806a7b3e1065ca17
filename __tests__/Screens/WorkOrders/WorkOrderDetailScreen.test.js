import { fireEvent, screen } from '@testing-library/react-native';
import {
  answerQuestion,
  EXIT_QUESTION,
  leaveForm,
  showDraft,
  waitUntilSaved,
} from '../../support/inspectionSteps';
import { showRejectedWorkOrder } from '../../support/proxiedApp';
import { fillField, pressButton, waitForHome } from '../../support/shellSteps';
import {
  addComment,
  closeWorkOrder,
  openWorkOrder,
  showWorkOrder,
  showWorkOrderOffline,
} from '../../support/workOrderSteps';

const COMMENT = 'Parts are on order.';

test('shows the fields of the order', async () => {
  await showWorkOrder({
    description: 'Steady drip from the trap.',
    priority: 'high',
    dueDate: '2020-01-07',
    assigneeGroupName: 'Plumbing',
  });

  for (const text of [
    /^WO-\d+$/,
    'Steady drip from the trap.',
    'High',
    'Open',
    'Lakeview High School',
    'Jan 7, 2020 · overdue',
    'Plumbing (group)',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('Start moves the order to in progress', async () => {
  await showWorkOrderOffline();

  await pressButton('Start');

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).not.toBeOnTheScreen();
});

test('a completed order offers no action', async () => {
  await showWorkOrderOffline();

  await closeWorkOrder('Replaced the washer.');

  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});

test('updates when a sync changes the order', async () => {
  const { site, workOrderId } = await showWorkOrder();

  await site.editWorkOrder(workOrderId, { priority: 'urgent' });

  expect(await screen.findByText('Urgent')).toBeOnTheScreen();
});

test("shows the site's reason for refusing the order", async () => {
  await showRejectedWorkOrder('Replace the exit sign');

  await openWorkOrder('Replace the exit sign');

  expect(screen.getByText(/The account is closed\.$/)).toBeOnTheScreen();
});

test('Retry uploads an order that the site had refused', async () => {
  const { proxy } = await showRejectedWorkOrder('Replace the exit sign');
  await openWorkOrder('Replace the exit sign');
  proxy.clearRules();

  await pressButton('Retry');

  expect(
    await screen.findByRole('heading', { name: /^WO-\d+$/ }),
  ).toBeOnTheScreen();
});

test('the source inspection link returns to the form that is already open', async () => {
  await showDraft();
  await answerQuestion(EXIT_QUESTION.text, 'No');
  await pressButton('Create work order');
  await pressButton('Save');

  await pressButton('From inspection');

  await waitUntilSaved();
  await leaveForm();
  expect(await waitForHome()).toBeOnTheScreen();
});

describe('comments', () => {
  test("shows another person's comment with its author and time", async () => {
    const { site, workOrderId } = await showWorkOrder();

    await site.addComment(workOrderId, COMMENT);

    expect(await screen.findByText(COMMENT)).toBeOnTheScreen();
    expect(screen.getByText(/^Site Supervisor · Today, /)).toBeOnTheScreen();
  });

  test('marks an offline comment and its order as not synced', async () => {
    await showWorkOrderOffline();

    await addComment(COMMENT);

    expect(await screen.findAllByText('Not synced')).toHaveLength(2);
  });

  test('a double tap adds one comment', async () => {
    await showWorkOrderOffline();
    await fillField('Add comment', COMMENT);
    const sendButton = screen.getByRole('button', { name: 'Send comment' });

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);

    await addComment('A later comment.');
    expect(screen.getAllByText(COMMENT)).toHaveLength(1);
  });

  test('a comment of over 1,000 characters cannot be sent', async () => {
    await showWorkOrder();

    await fillField('Add comment', 'a'.repeat(1001));

    expect(
      screen.getByText('Remove 1 character. The limit is 1,000.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
  });

  test('a failed save keeps the text', async () => {
    const { platform } = await showWorkOrderOffline();
    await fillField('Add comment', COMMENT);
    platform.database.setDiskFull(true);

    await pressButton('Send comment');

    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(COMMENT)).toBeOnTheScreen();
  });

  test('leaving with an unsent comment asks first', async () => {
    await showWorkOrder();
    await fillField('Add comment', COMMENT);

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a comment that was typed before a sync closed the order can be sent', async () => {
    const { site, workOrderId } = await showWorkOrder();
    await fillField('Add comment', COMMENT);
    await site.closeWorkOrder(workOrderId, 'Fixed by the contractor.');
    await screen.findByText('Closed');

    await pressButton('Send comment');

    expect(await screen.findByText(COMMENT)).toBeOnTheScreen();
  });
});
