import Button from '../../src/Components/Button';
import { renderThemed } from '../support/renderThemed';
import { pressButton } from '../support/shellSteps';

test('a second press is ignored while the first is pending', async () => {
  const save = jest.fn(() => new Promise(() => {}));
  renderThemed(<Button title="Save" onPress={save} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(save).toHaveBeenCalledTimes(1);
});

test('a press is accepted again once the first has settled', async () => {
  const save = jest.fn(async () => {});
  renderThemed(<Button title="Save" onPress={save} />);

  await pressButton('Save');
  await pressButton('Save');

  expect(save).toHaveBeenCalledTimes(2);
});
