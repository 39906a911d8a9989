// Writes server/openapi.yaml, then src/api/schema.d.ts. With --check, fails if either changed.
const { execFileSync } = require('node:child_process');
const { readFileSync } = require('node:fs');

const { runManagementCommand } = require('./server');

const OPENAPI_PATH = 'server/openapi.yaml';
const TYPES_PATH = 'src/api/schema.d.ts';

function generateFiles() {
  runManagementCommand(['spectacular', '--validate', '--fail-on-warn', '--file', 'openapi.yaml']);
  execFileSync('openapi-typescript', [OPENAPI_PATH, '--output', TYPES_PATH]);
}

function readGeneratedFiles() {
  return readFileSync(OPENAPI_PATH, 'utf8') + readFileSync(TYPES_PATH, 'utf8');
}

function checkGeneratedFiles() {
  const previousContent = readGeneratedFiles();
  generateFiles();
  if (readGeneratedFiles() !== previousContent) {
    console.error(`${OPENAPI_PATH} or ${TYPES_PATH} was stale. Commit the regenerated files.`);
    process.exit(1);
  }
}

if (process.argv.includes('--check')) {
  checkGeneratedFiles();
} else {
  generateFiles();
}
