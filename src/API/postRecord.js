/** Posts a record. Only a response that echoes `recordId` proves that the site stored it. */
export const postRecord = (client, recordId, config) =>
  client.sendRequest({
    ...config,
    method: 'post',
    isSiteResponse: ({ data }) => data?.serverId === recordId,
  });
