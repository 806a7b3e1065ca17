import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../Components/Button';
import Screen from '../../../Components/Screen';
import UnsavedChangesSheet from '../../../Components/UnsavedChangesSheet';
import { spacing } from '../../../Theme/tokens';
import useGuardedForm from '../useGuardedForm';
import AccountField from './AccountField';
import AssigneeField from './AssigneeField';
import DueDateField from './DueDateField';
import LimitedTextField from './LimitedTextField';
import PriorityField from './PriorityField';
import useFormBackup from './useFormBackup';

const WorkOrderForm = ({
  title,
  subtitle,
  initialValues,
  backupOptions,
  notice,
  onSave,
  onSaved,
  children,
}) => {
  const scrollRef = useRef(null);
  const { form, guard, submitForm } = useGuardedForm({
    defaultValues: initialValues,
    onSave,
    onSaved,
    // Every field that can be invalid is at the top of the form.
    onInvalid: () => scrollRef.current.scrollTo({ y: 0 }),
  });
  const { control, formState } = form;
  useFormBackup(form, backupOptions);

  return (
    <Screen
      scroll
      scrollRef={scrollRef}
      title={title}
      subtitle={subtitle}
      back="close"
      footer={
        <Button
          grow
          title="Save"
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <View style={styles.fields}>
        {notice}
        <LimitedTextField
          required
          multiline
          control={control}
          name="title"
          label="Title"
          placeholder="What needs to be done?"
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
        />
        <LimitedTextField
          multiline
          control={control}
          name="description"
          label="Description"
          placeholder="Where is it, and what is wrong?"
          minHeight={74}
        />
        <AccountField control={control} />
        <PriorityField control={control} />
        <DueDateField control={control} />
        <AssigneeField control={control} />
        {children}
      </View>
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});

export default WorkOrderForm;
