const { existsSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Returns the interpreter of the server's virtual environment, or exits with the fix. */
const requirePython = () => {
  const pythonPath = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
  if (!existsSync(pythonPath)) {
    console.error(
      "The server's packages are not installed. Run: (cd server && poetry install)",
    );
    process.exit(1);
  }
  return pythonPath;
};

module.exports = { ROOT_DIRECTORY, requirePython };
