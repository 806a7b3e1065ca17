import { chooseTemplate } from '../steps/inspections';
import { setQueryFault } from '../steps/queryFaults';
import { getButton } from '../steps/shell';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import {
  createInspectionSite,
  FIRE_CHECK,
  openInspectorPhone,
} from './inspectionSite';

const openTemplatePicker = phone => getButton(phone, 'New inspection').click();
const openAccountPicker = phone =>
  chooseTemplate(phone, FIRE_CHECK.templateName);

for (const [name, sqlText, openPicker] of [
  ['template', 'FROM templates', openTemplatePicker],
  ['account', 'FROM accounts', openAccountPicker],
]) {
  test(`${name} picker, loading and failed`, async ({ openPhone }) => {
    const phone = await openInspectorPhone(
      openPhone,
      await createInspectionSite(),
    );
    await getButton(phone, 'New inspection').waitFor();

    await setQueryFault(phone, { effect: 'delay', sqlText });
    await openPicker(phone);
    await captureScreen(phone, `inspection-${name}-picker-loading`);

    await setQueryFault(phone, { effect: 'fail', sqlText });
    await getButton(phone, 'Try again').waitFor();
    await captureScreen(phone, `inspection-${name}-picker-error`);
  });
}

test('account picker, empty', async ({ openPhone }) => {
  const site = await createInspectionSite({ accounts: [] });
  const phone = await openInspectorPhone(openPhone, site);

  await openAccountPicker(phone);
  await captureScreen(phone, 'inspection-account-picker-empty');
});

test('account picker, no match', async ({ openPhone }) => {
  const phone = await openInspectorPhone(
    openPhone,
    await createInspectionSite(),
  );

  await openAccountPicker(phone);
  await phone.getByLabel('Search accounts').fill('observatory');
  await captureScreen(phone, 'inspection-account-picker-no-match');
});
