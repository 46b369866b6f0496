import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
export const BACKEND_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'backend');
export const FRONTEND_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'frontend');
export const DEV_APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/app');
/** Ignored by git; holds the output of development and test runs. */
export const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.local');
export const PYTHON_PATH = path.join(BACKEND_DIRECTORY, '.venv/bin/python');
