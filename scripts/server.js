const { spawnSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '../server');
const VIRTUALENV_BIN_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv/bin');

/** Returns the spawn options that run a command in server/, with its virtualenv on PATH. */
function getServerOptions(variables = {}) {
  if (!existsSync(path.join(VIRTUALENV_BIN_DIRECTORY, 'uvicorn'))) {
    console.error("The server's packages are missing. Run: poetry -C server install");
    process.exit(1);
  }
  return {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      PATH: [VIRTUALENV_BIN_DIRECTORY, process.env.PATH].join(path.delimiter),
      PYTHONUNBUFFERED: '1',
      ...variables,
    },
  };
}

/** Runs `command` to completion, and exits this process if it fails. */
function runServerCommand(command, commandArguments, options = getServerOptions()) {
  const { status } = spawnSync(command, commandArguments, { ...options, stdio: 'inherit' });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

function runManagementCommand(commandArguments) {
  const options = getServerOptions({ DJANGO_SETTINGS_MODULE: 'dev.settings' });
  runServerCommand('python', ['manage.py', ...commandArguments], options);
}

/** Returns the web process and the Celery worker as commands for `concurrently`. */
function getServerCommands(uvicornArguments, options) {
  return [
    {
      name: 'server',
      command: `uvicorn config.asgi:application --no-proxy-headers ${uvicornArguments}`,
      ...options,
    },
    { name: 'worker', command: 'celery --quiet -A config worker --pool threads', ...options },
  ];
}

module.exports = { getServerCommands, getServerOptions, runManagementCommand, runServerCommand };
