import { execFile } from 'node:child_process';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { CACHE_DIRECTORY } from '@/dev/stack/directories';
import { NO_METADATA_ENVIRONMENT } from '@/dev/stack/environment';
import { listContracts } from '@/dev/testing/listContracts';
import { buildFunctions } from '@/functions/build';
import functionsPackage from '@/functions/package.json';

import { SECRET_NAMES } from './config';

interface Endpoint {
  callableTrigger?: object;
  maxInstances: unknown;
  secretEnvironmentVariables: { key: string }[];
}

const outputDirectory = path.join(CACHE_DIRECTORY, `functions-test-${process.pid}`);

/** Loads the production bundle as `functions` in a process without configuration, and evaluates `expression`. */
async function evaluateWithBundle<Result>(expression: string): Promise<Result> {
  const script = `const functions = require('./index.js');
    (async () => ${expression})().then((result) => console.log(JSON.stringify(result)));`;
  const env = { ...NO_METADATA_ENVIRONMENT, GCLOUD_PROJECT: 'demo-rinkreel', NODE_ENV: 'production' } as const;
  const { stdout } = await promisify(execFile)(process.execPath, ['--eval', script], { cwd: outputDirectory, env });
  return JSON.parse(stdout);
}

describe('the production bundle', () => {
  let endpoints: [string, Endpoint][];

  beforeAll(async () => {
    await buildFunctions({ entryPoint: path.join(__dirname, 'index.ts'), outputDirectory });
    endpoints = await evaluateWithBundle('Object.entries(functions).map(([name, value]) => [name, value.__endpoint])');
  });
  afterAll(() => rm(outputDirectory, { recursive: true }));

  test('exports exactly one callable for each contract', async () => {
    const callableNames = endpoints.filter(([, { callableTrigger }]) => callableTrigger).map(([name]) => name);

    expect(callableNames.sort()).toEqual((await listContracts()).map(({ name }) => name).sort());
  });

  test('binds the secrets to every function', () => {
    for (const [, { secretEnvironmentVariables }] of endpoints) {
      expect(secretEnvironmentVariables.map(({ key }) => key)).toEqual(SECRET_NAMES);
    }
  });

  test('limits the instances of every function', () => {
    expect(endpoints.filter(([, { maxInstances }]) => typeof maxInstances !== 'number')).toEqual([]);
  });

  test('names the missing configuration before it handles a request', async () => {
    const message = await evaluateWithBundle('functions.requestCode.run({}).catch((error) => error.message)');

    expect(message).toMatch(/^Invalid server configuration: HASH_KEY is missing; SMTP_URL is missing/);
  });

  test('loads no pose model, canvas or storage SDK at start', async () => {
    const loadedFiles = await evaluateWithBundle<string[]>('Object.keys(require.cache)');

    expect(loadedFiles.filter((file) => /litertjs|mediapipe|canvas|aws-sdk/.test(file))).toEqual([]);
  });

  test('imports only packages that functions/package.json declares', async () => {
    const source = await readFile(path.join(outputDirectory, 'index.js'), 'utf8');
    const importPattern = /(?:require|require\.resolve|import)\("((?:@[\w-]+\/)?[\w-][\w.-]*)[/"]/g;
    const packageNames = [...source.matchAll(importPattern)].map(([, packageName]) => packageName!);

    expect(packageNames).toContain('firebase-admin');
    expect(packageNames.filter((packageName) => !(packageName in functionsPackage.dependencies))).toEqual([]);
  });
});
