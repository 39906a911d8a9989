const { runManagementCommand, runServerCommand } = require('./server');

runManagementCommand(['compilemessages', '--ignore', '.*', '--verbosity', '0']);
runServerCommand('pytest', process.argv.slice(2));
