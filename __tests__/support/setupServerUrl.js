const serverUrls = JSON.parse(process.env.TEST_SERVER_URLS);

process.env.TEST_SERVER_URL = serverUrls[process.env.JEST_WORKER_ID - 1];
