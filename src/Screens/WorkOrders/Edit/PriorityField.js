import { useController } from 'react-hook-form';
import Field from '../../../Components/Field';
import OptionButtons from '../../../Components/OptionButtons';
import { PRIORITIES } from '../../../Domain/workOrderRules';
import { PRIORITY_APPEARANCE } from '../workOrderLabels';

const PRIORITY_OPTIONS = PRIORITIES.map(priority => {
  const { label, tone } = PRIORITY_APPEARANCE[priority];
  // A selected button in the neutral tone would look disabled.
  return {
    value: priority,
    label,
    tone: tone === 'neutral' ? 'primary' : tone,
  };
});

const PriorityField = ({ control }) => {
  const { field } = useController({ control, name: 'priority' });

  return (
    <Field label="Priority">
      <OptionButtons
        aria-label="Priority"
        options={PRIORITY_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
};

export default PriorityField;
