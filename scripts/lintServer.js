const { runServerCommand } = require('./server');

runServerCommand('ruff', ['check']);
runServerCommand('ruff', ['format', '--check']);
runServerCommand('mypy', []);
runServerCommand('lint-imports', []);
