const { execFileSync } = require('node:child_process');
const { once } = require('node:events');
const { existsSync } = require('node:fs');
const { createServer } = require('node:net');
const { concurrently } = require('concurrently');
const { EXPO_ENVIRONMENT } = require('../scripts/expoEnvironment');
const { requirePython } = require('../scripts/paths');
const logins = require('./logins.json');

if (existsSync('.env')) {
  process.loadEnvFile();
}

const METRO_PORT = 8081;
const serverPort = Number(process.env.DEV_PORT ?? 8000);
const lanHost = process.env.DEV_HOST;
const isFakeServer = process.argv.includes('--fake-server');

const requireFreePort = async port => {
  const server = createServer().listen(port, lanHost ?? '127.0.0.1');
  try {
    await once(server, 'listening');
    server.close();
  } catch (error) {
    const fix =
      error.code === 'EADDRINUSE'
        ? 'Stop the program that uses it.'
        : 'Set DEV_HOST to an address of this machine.';
    console.error(`Cannot listen on port ${port} (${error.code}). ${fix}`);
    process.exit(1);
  }
};

const getSiteHostName = hostName =>
  hostName
    .replace(/^localhost/, lanHost ?? 'localhost')
    .replace(/\d+$/, serverPort);

const printLogins = () => {
  console.log(`\nApp preview: http://localhost:${METRO_PORT}\n\nTest logins:`);
  for (const { hostName, username, password } of logins) {
    const columns = [getSiteHostName(hostName).padEnd(24), username.padEnd(12)];
    console.log(' ', ...columns, password);
  }
  console.log();
};

const startDevelopment = async () => {
  const pythonPath = requirePython();
  await requireFreePort(serverPort);
  await requireFreePort(METRO_PORT);
  if (!isFakeServer) {
    execFileSync('npm', ['run', '--silent', 'console:build']);
  }
  printLogins();

  const serverModule = isFakeServer
    ? `dev.fake_server --port ${serverPort}`
    : 'dev.server';
  const { result } = concurrently(
    [
      { name: 'server', command: `"${pythonPath}" -m ${serverModule}` },
      {
        name: 'metro',
        command: `expo start dev/preview --web --port ${METRO_PORT} --host ${lanHost ? 'lan' : 'localhost'}`,
        env: EXPO_ENVIRONMENT,
      },
    ],
    { killOthersOn: ['success', 'failure'], prefixColors: ['blue', 'yellow'] },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
};

startDevelopment();
