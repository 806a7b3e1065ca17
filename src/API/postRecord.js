import { ApiError } from './ApiError';
import { fetchPage } from './downloadApi';

const isIntermediaryRefusal = error =>
  error.code === 'site_unreachable' && error.status !== null;

/** Posts a record. Only a response that echoes `recordId` proves that the site stored it. */
export const postRecord = async (client, recordId, config) => {
  try {
    return await client.sendRequest({
      ...config,
      method: 'post',
      isSiteResponse: ({ data }) => data?.serverId === recordId,
    });
  } catch (error) {
    if (!isIntermediaryRefusal(error)) {
      throw error;
    }
    // A captive portal refuses this request too. A firewall refuses only the record's content,
    // which must not stop the other records.
    await fetchPage(client, '/sync/groups', null);
    throw new ApiError('upload_blocked', error.message, {
      status: error.status,
    });
  }
};
