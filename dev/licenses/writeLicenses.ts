/** Writes assets/licenses.json from the app's dependencies and from every package in the production bundles. */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import rootManifest from '@/package.json';

const OUTPUT_PATH = 'assets/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /(?:node_modules\/(?:@[^/]+\/)?[^/]+\/)+/;

const manifestSchema = z.object({ name: z.string(), license: z.string() });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function listBundledSources(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'rinkreel-licenses-'));
  try {
    const exportArguments = ['expo', 'export', '--source-maps', '--no-bytecode', '--output-dir', outputDirectory];
    execFileSync('npx', exportArguments, { stdio: 'inherit' });
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.map'))
      .flatMap((fileName) => sourceMapSchema.parse(readJson(path.join(outputDirectory, fileName))).sources);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function readNotice(packageDirectory: string): { name: string; license: string; text: string } {
  const { name, license } = manifestSchema.parse(readJson(path.join(packageDirectory, 'package.json')));
  const fileName = readdirSync(packageDirectory).find((candidate) => /^licen[cs]e/i.test(candidate));
  const text = fileName
    ? readFileSync(path.join(packageDirectory, fileName), 'utf8').trim()
    : `Used under the ${license} license: https://spdx.org/licenses/${license}`;
  return { name, license, text };
}

const packageDirectories = [
  ...Object.keys(rootManifest.dependencies).map((name) => `node_modules/${name}`),
  ...listBundledSources().flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []),
].filter((directory) => existsSync(directory));
const noticesByName = new Map([...new Set(packageDirectories)].map(readNotice).map((notice) => [notice.name, notice]));
const notices = [...noticesByName.values()].sort((first, second) => first.name.localeCompare(second.name));
const texts = [...new Set(notices.map((notice) => notice.text))];
const packages = notices.map(({ name, license, text }) => ({ name, license, textIndex: texts.indexOf(text) }));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}`);
