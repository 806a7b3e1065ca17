import { postInspection } from '../API/inspectionApi';
import { buildInspectionUpload } from '../Repositories/inspectionUploadRepository';
import { markInspectionSynced } from '../Repositories/syncedInspectionRepository';

export const uploadInspection = async ({ database, client }, inspectionId) => {
  const inspection = await buildInspectionUpload(database, inspectionId);
  if (inspection) {
    const receipt = await postInspection(client, inspection);
    await markInspectionSynced(database, receipt);
  }
};
