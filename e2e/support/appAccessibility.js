import AxeBuilder from '@axe-core/playwright';
import { exposeNativeProps } from './nativeProps';

const MIN_TOUCH_TARGET_SIZE = 48;

// The other axe rules concern HTML structure, which a phone does not have.
const AXE_RULES = [
  'aria-command-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
];

export const findContrastAndLabelViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.any[0]?.message} ${node.html.slice(-120)}`,
    ),
  );
};

const measureControls = controls =>
  controls.map(control => {
    const hitSlop = window.getNativeProp(control, 'hitSlop') ?? 0;
    const getSlop = side =>
      typeof hitSlop === 'number' ? hitSlop : (hitSlop[side] ?? 0);
    return {
      name: control.ariaLabel ?? control.textContent,
      width: control.offsetWidth + getSlop('left') + getSlop('right'),
      height: control.offsetHeight + getSlop('top') + getSlop('bottom'),
    };
  });

export const findSmallTouchTargets = async page => {
  await exposeNativeProps(page);
  const targets = await page
    .locator(
      ':is([role=button], [role=checkbox], [role=link], [role=radio], [role=tab], input, textarea):visible',
    )
    .evaluateAll(measureControls);
  return targets.filter(
    ({ width, height }) => Math.min(width, height) < MIN_TOUCH_TARGET_SIZE,
  );
};
