import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../../Components/Button';
import Notice from '../../../Components/Notice';
import Screen from '../../../Components/Screen';
import Tag from '../../../Components/Tag';
import UnsavedChangesSheet from '../../../Components/UnsavedChangesSheet';
import { useCloseWorkOrderMutation } from '../../../Store/workOrderEndpoints';
import { showSuccessToast } from '../../../Utils/toast';
import IconCard from '../IconCard';
import useGuardedForm from '../useGuardedForm';
import FinishedWorkPhotos from './FinishedWorkPhotos';
import ResolutionField from './ResolutionField';

const CloseForm = ({ workOrder }) => {
  const navigation = useNavigation();
  const [openedVersion] = useState(workOrder.version);
  const [closeWorkOrder, { isSuccess: isClosedByUser }] =
    useCloseWorkOrderMutation();
  const { form, guard, submitForm } = useGuardedForm({
    defaultValues: { resolution: '' },
    onSave: ({ resolution }) =>
      closeWorkOrder({ id: workOrder.id, resolution, openedVersion }),
    onSaved: () => {
      showSuccessToast('Work order completed.');
      navigation.goBack();
    },
  });

  return (
    <Screen
      scroll
      title="Close work order"
      subtitle={workOrder.number}
      back="close"
      footer={
        <Button
          grow
          title="Close work order"
          loading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {workOrder.status === 'closedSynced' && !isClosedByUser && (
        <Notice
          tone="warning"
          icon="git-compare-outline"
          title="Someone else closed this work order"
          message="If you continue, your resolution is added as a comment."
        />
      )}
      <IconCard
        numberOfLines={2}
        icon="build-outline"
        title={workOrder.title}
        subtitle={workOrder.accountName}
      />
      <ResolutionField
        workOrderId={workOrder.id}
        control={form.control}
        setValue={form.setValue}
      />
      <FinishedWorkPhotos workOrderId={workOrder.id} />
      <Tag
        plain
        icon="lock-closed-outline"
        label="A closed work order can't be reopened on this phone."
      />
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
};

export default CloseForm;
