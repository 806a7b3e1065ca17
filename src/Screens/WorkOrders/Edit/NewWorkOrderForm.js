import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Notice from '../../../Components/Notice';
import { toFormValues, toWorkOrderFields } from '../../../Domain/workOrderForm';
import { useCreateWorkOrderMutation } from '../../../Store/workOrderEndpoints';
import { createId } from '../../../Utils/createId';
import { showSuccessToast } from '../../../Utils/toast';
import SourcePhotosField from './SourcePhotosField';
import WorkOrderForm from './WorkOrderForm';

const buildBackupKey = ({ sourceInspectionId, sourceQuestionId }) =>
  sourceInspectionId
    ? `${sourceInspectionId}/${sourceQuestionId}/form`
    : 'newWorkOrder/form';

const NewWorkOrderForm = ({ prefill = {} }) => {
  const navigation = useNavigation();
  // One id for the life of the form makes a repeated save idempotent.
  const [id] = useState(createId);
  const [createWorkOrder] = useCreateWorkOrderMutation();

  const handleSaved = () => {
    // The list opens on Assigned to me, which hides an order for someone else or for nobody.
    if (!prefill.sourceInspectionId) {
      showSuccessToast("Saved. It's listed under Open.");
    }
    navigation.replace('WorkOrderDetail', { workOrderId: id });
  };

  return (
    <WorkOrderForm
      title="New work order"
      initialValues={toFormValues(prefill)}
      backupOptions={{ backupKey: buildBackupKey(prefill) }}
      notice={
        prefill.sourceInspectionId && (
          <Notice
            icon="link"
            title={`Linked to ${prefill.sourceTemplateName}`}
          />
        )
      }
      onSave={values =>
        createWorkOrder({ ...prefill, ...toWorkOrderFields(values), id })
      }
      onSaved={handleSaved}
    >
      {prefill.photoIds?.length > 0 && (
        <SourcePhotosField photoIds={prefill.photoIds} />
      )}
    </WorkOrderForm>
  );
};

export default NewWorkOrderForm;
