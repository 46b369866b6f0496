import concurrently from 'concurrently';

import { BACKEND_DIRECTORY, DEV_APP_DIRECTORY, PYTHON_PATH } from './paths';
import { runCommand } from './runCommand';
import { runScript } from './runScript';
import { readEnvironment, type Environment } from './stack/environment';
import { findSignInCode, startMailCatcher, type MailMessage } from './stack/mailCatcher';
import { requireFreePort, requireServerPackages, requireServices } from './stack/prerequisites';

const PORT_VARIABLES = ['API_PORT', 'MODEL_PORT', 'SMTP_PORT', 'MAIL_HTTP_PORT'] as const;
const SERVER_PROCESS_NAMES = ['api', 'worker', 'scheduler', 'model'];

async function checkPrerequisites(environment: Environment): Promise<void> {
  requireServerPackages();
  await requireServices(environment);
  for (const variable of PORT_VARIABLES) {
    await requireFreePort(Number(environment[variable]), variable);
  }
}

function printMessage(message: MailMessage): void {
  console.log(`[mail] Sign-in code for ${message.to}: ${findSignInCode(message) ?? message.text}`);
}

function printSummary(environment: Environment): void {
  console.log(`API: http://localhost:${environment.API_PORT}`);
  console.log('Email is not delivered: sign-in codes are printed here.');
  console.log(
    environment.LLM_BASE_URL
      ? 'The language model is the one at LLM_BASE_URL.'
      : 'The language model is a stand-in with scripted replies. Set LLM_BASE_URL to use a real one.',
  );
}

/** Resolves to whether the processes were stopped on request, as opposed to one having failed. */
async function runProcesses(environment: Environment): Promise<boolean> {
  const serverCommands = SERVER_PROCESS_NAMES.map((name) => ({
    name,
    command: `.venv/bin/python -m dev.main ${name}`,
    cwd: BACKEND_DIRECTORY,
    env: { ...environment, PYTHONUNBUFFERED: '1' },
  }));
  const expoCommand = {
    name: 'expo',
    command: 'expo start',
    cwd: DEV_APP_DIRECTORY,
    env: { ...environment, EXPO_PUBLIC_API_PORT: environment.API_PORT },
    // Expo shows its QR code and reads keys only when it is attached to the terminal.
    raw: true,
  };
  const { result } = concurrently([...serverCommands, expoCommand], {
    prefix: 'name',
    prefixColors: 'auto',
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  });
  return result.then(
    () => true,
    () => false,
  );
}

runScript(async () => {
  const environment = readEnvironment();
  await checkPrerequisites(environment);
  await runCommand(PYTHON_PATH, ['-m', 'dev.main', 'prepare', '--seed'], {
    cwd: BACKEND_DIRECTORY,
    env: environment,
  });
  const mailCatcher = await startMailCatcher({
    smtpPort: Number(environment.SMTP_PORT),
    httpPort: Number(environment.MAIL_HTTP_PORT),
    onMessage: printMessage,
  });
  printSummary(environment);
  process.exitCode = (await runProcesses(environment)) ? 0 : 1;
  await mailCatcher.stop();
});
