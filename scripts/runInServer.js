// Usage: node scripts/runInServer.js COMMAND [ARGUMENT...]
const { runServerCommand } = require('./server');

const [command, ...commandArguments] = process.argv.slice(2);
runServerCommand(command, commandArguments);
