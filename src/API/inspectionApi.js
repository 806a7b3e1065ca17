import { postRecord } from './postRecord';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['InspectionUpload']} inspection
 * @returns {Promise<Schemas['InspectionUploadResult']>}
 */
export const postInspection = (client, inspection) =>
  postRecord(client, inspection.id, { url: '/inspections', data: inspection });
