const { concurrently } = require('concurrently');

const { API_PORT, API_URL } = require('../e2e/support/addresses');
const { getServerCommands, getServerOptions, runServerCommand } = require('./server');

const serverOptions = getServerOptions({
  DJANGO_SETTINGS_MODULE: 'dev.e2e_settings',
  PUBLIC_URL: API_URL,
  // Test users sign up with distinct X-Forwarded-For values, under the per-address code limit.
  TRUSTED_PROXY_COUNT: '1',
});

runServerCommand('python', ['-m', 'dev.prepare', '--reset'], serverOptions);

const { result } = concurrently(getServerCommands(`--port ${API_PORT}`, serverOptions), {
  killOthersOn: ['success', 'failure'],
});

result.catch(() => process.exit(1));
