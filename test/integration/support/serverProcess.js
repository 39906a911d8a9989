import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import { getServerOptions } from '../../../scripts/server';
import { findFreePort, LOOPBACK_HOST } from './tcpProxy';
import { waitUntil } from './waitUntil';

const DATABASE_NAME_SUFFIX = '_integration';
const REDIS_INDEX = 2;

/** Resolves the variable as the dev server does: from the environment, server/.env or a default. */
function readDevUrl(variableName) {
  const script = 'import os, sys, dev.environment; print(os.environ[sys.argv[1]])';
  const output = execFileSync('python', ['-c', script, variableName], getServerOptions());
  return new URL(output.toString());
}

/** Resets the integration database and Redis index, and returns the spawn options that use them. */
export function prepareServerOptions() {
  const databaseUrl = readDevUrl('DATABASE_URL');
  const redisUrl = readDevUrl('REDIS_URL');
  databaseUrl.pathname += DATABASE_NAME_SUFFIX;
  redisUrl.pathname = `/${REDIS_INDEX}`;

  const options = getServerOptions({
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: redisUrl.href,
  });
  execFileSync('python', ['-m', 'dev.prepare', '--reset', '--no-demo-data'], options);
  return options;
}

/** A web process on a free port, which can be started again after it is killed. */
export async function createServerProcess(options) {
  const port = await findFreePort();
  let child = null;

  function isHealthy() {
    return fetch(`http://${LOOPBACK_HOST}:${port}/health`).then(
      (response) => response.ok,
      () => false,
    );
  }

  return {
    port,

    async start() {
      child = spawn('uvicorn', ['config.asgi:application', `--port=${port}`], {
        ...options,
        stdio: 'ignore',
      });
      await waitUntil(isHealthy);
    },

    async kill() {
      if (child?.kill('SIGKILL')) {
        await once(child, 'exit');
      }
    },
  };
}
