import { BACKEND_DIRECTORY, PYTHON_PATH } from './paths';
import { runCommand } from './runCommand';
import { runScript } from './runScript';
import { readEnvironment } from './stack/environment';
import { requireServerPackages } from './stack/prerequisites';

// Runs the server's interpreter in backend/ with this script's arguments. Of the settings in
// `.env`, only the service addresses are passed on, so that tests do not depend on the others.
runScript(async () => {
  requireServerPackages();
  const { DATABASE_URL, REDIS_URL } = readEnvironment();
  await runCommand(PYTHON_PATH, process.argv.slice(2), {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, DATABASE_URL, REDIS_URL },
  });
});
