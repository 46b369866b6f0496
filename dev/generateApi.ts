import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import openapiTypeScript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { BACKEND_DIRECTORY, FRONTEND_DIRECTORY, PYTHON_PATH } from './paths';
import { runScript } from './runScript';
import { requireServerPackages } from './stack/prerequisites';

const DOCUMENT_PATH = path.join(BACKEND_DIRECTORY, 'openapi.json');
const TYPES_PATH = path.join(FRONTEND_DIRECTORY, 'src/api/generated/schema.ts');

function writeFile(filePath: string, content: string): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

function checkFile(filePath: string, expectedContent: string): void {
  if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== expectedContent) {
    throw new Error(`${filePath} is out of date. Run: npm run generate:api`);
  }
}

// Writes the OpenAPI document and the app's types; with --check, compares them instead.
runScript(async () => {
  requireServerPackages();
  const document = execFileSync(PYTHON_PATH, ['-m', 'dev.openapi'], {
    cwd: BACKEND_DIRECTORY,
    encoding: 'utf8',
  });
  // By default, a request field that has a default value would be typed as required.
  const syntaxTree = await openapiTypeScript(document, { defaultNonNullable: false });

  const handleFile = process.argv.includes('--check') ? checkFile : writeFile;
  handleFile(DOCUMENT_PATH, document);
  handleFile(TYPES_PATH, COMMENT_HEADER + astToString(syntaxTree));
});
