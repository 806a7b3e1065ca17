import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Notice from '../../../Components/Notice';
import { getChangedFields, toFormValues } from '../../../Domain/workOrderForm';
import { isUnfinished } from '../../../Domain/workOrderRules';
import { useEditWorkOrderMutation } from '../../../Store/workOrderEndpoints';
import WorkOrderForm from './WorkOrderForm';

const describeSiteChange = (initialValues, workOrder) => {
  if (!isUnfinished(workOrder.status)) {
    return 'Someone else closed this work order';
  }
  const siteChanges = getChangedFields(initialValues, toFormValues(workOrder));
  return Object.keys(siteChanges).length > 0
    ? 'Someone else changed this work order'
    : null;
};

const ExistingWorkOrderForm = ({ workOrder }) => {
  const navigation = useNavigation();
  // A download must neither reset the form nor advance the version that the edit is based on.
  const [baseWorkOrder, setBaseWorkOrder] = useState(workOrder);
  const [editWorkOrder, { isSuccess: isSaved }] = useEditWorkOrderMutation();
  const initialValues = toFormValues(baseWorkOrder);
  const siteChange = describeSiteChange(initialValues, workOrder);

  const saveChanges = values =>
    editWorkOrder({
      id: workOrder.id,
      changes: getChangedFields(initialValues, values),
      openedVersion: baseWorkOrder.version,
    });

  return (
    <WorkOrderForm
      title="Edit work order"
      subtitle={workOrder.number}
      initialValues={initialValues}
      backupOptions={{
        backupKey: `${workOrder.id}/form`,
        baseWorkOrder,
        setBaseWorkOrder,
      }}
      notice={
        siteChange &&
        !isSaved && (
          <Notice
            tone="warning"
            icon="git-compare-outline"
            title={siteChange}
            message="You can still save. If the site keeps its version, you'll see yours beside it."
          />
        )
      }
      onSave={saveChanges}
      onSaved={() => navigation.goBack()}
    />
  );
};

export default ExistingWorkOrderForm;
