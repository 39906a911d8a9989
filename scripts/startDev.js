const { parseArgs } = require('node:util');

const { concurrently } = require('concurrently');

const { getServerCommands, getServerOptions, runServerCommand } = require('./server');

const serverOptions = getServerOptions({ DJANGO_SETTINGS_MODULE: 'dev.settings' });

// dev.prepare defines and validates the command-line options.
runServerCommand('python', ['-m', 'dev.prepare', ...process.argv.slice(2)], serverOptions);
const { values } = parseArgs({ options: { 'demo-center': { type: 'string' } }, strict: false });

console.log('Server:          http://localhost:8000');
console.log('Browser preview: http://localhost:8082');

const { result } = concurrently(
  [
    ...getServerCommands(
      '--host 0.0.0.0 --port 8000 --reload --reload-dir neighborly',
      serverOptions,
    ),
    { name: 'beat', command: 'celery --quiet -A config beat', ...serverOptions },
    {
      name: 'browser',
      command: 'expo start --web --port 8082',
      cwd: 'dev/browser',
      env: { BROWSER: 'none', EXPO_PUBLIC_DEMO_CENTER: values['demo-center'] ?? '' },
    },
    // Expo prints its QR code only when it owns the terminal.
    { name: 'phone', command: 'expo start --go --port 8081', cwd: 'dev/phone', raw: true },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first', prefixColors: ['auto'] },
);

result.catch(() => process.exit(1));
