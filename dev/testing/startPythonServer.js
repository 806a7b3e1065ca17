import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { requirePython, ROOT_DIRECTORY } from '../../scripts/paths';

/** Runs a Python module whose first line of output is its URL. `exit` resolves when it has ended. */
export const startPythonServer = async (moduleName, moduleArguments = []) => {
  const child = spawn(requirePython(), ['-m', moduleName, ...moduleArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).once('line', resolve);
    exit.then(([exitCode]) =>
      reject(new Error(`${moduleName} exited with code ${exitCode}`)),
    );
  });

  return { url, child, exit };
};
