const { runManagementCommand, runServerCommand } = require('./server');

runManagementCommand(['compilemessages', '--ignore', '.*', '--verbosity', '0']);
runServerCommand('pytest', ['--numprocesses=auto', '--maxprocesses=4', ...process.argv.slice(2)]);
