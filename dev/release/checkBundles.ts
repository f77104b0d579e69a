import { findDevCode } from './devCodeSearch';

/** Usage: tsx dev/release/checkBundles.ts DIRECTORY... */
async function checkBundles(directories: string[]): Promise<void> {
  if (directories.length === 0) throw new Error('Pass at least one directory of production bundles.');
  const findings = (await Promise.all(directories.map(findDevCode))).flat();
  console.log(findings.join('\n') || 'The production bundles contain no dev code and no test login.');
  process.exitCode = findings.length > 0 ? 1 : 0;
}

void checkBundles(process.argv.slice(2));
