import axios from 'axios';
import logins from '../logins.json';
import { startPythonServer } from './startPythonServer';

/** Starts dev/fake_server on a free port. */
export const startFakeServer = async () => {
  const { url, child, exit } = await startPythonServer('dev.fake_server', [
    '--port',
    '0',
  ]);

  return {
    login: { ...logins[0], hostName: new URL(url).host },
    /** Sets `switches` and turns the others off. */
    setSwitches: switches =>
      axios.put(`${url}/switches`, switches, { proxy: false }),
    stop: async () => {
      child.kill();
      await exit;
    },
  };
};
