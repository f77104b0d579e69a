import which from 'which';

interface Prerequisite {
  description: string;
  /** The environment variable that overrides the search of PATH. */
  pathVariable?: string;
  commands: string[];
}

const PREREQUISITES = {
  java: { description: 'Java 17 or later, for the Firestore emulator', commands: ['java'] },
  firebase: { description: 'the Firebase CLI (npm install --global firebase-tools@14)', commands: ['firebase'] },
  ffmpeg: { description: 'ffmpeg 5.1 or later', pathVariable: 'FFMPEG_PATH', commands: ['ffmpeg'] },
  chromium: {
    description: 'Chromium or Chrome, on PATH or in CHROMIUM_PATH',
    pathVariable: 'CHROMIUM_PATH',
    commands: ['chromium', 'chromium-browser', 'google-chrome'],
  },
} satisfies Record<string, Prerequisite>;

export type PrerequisiteName = keyof typeof PREREQUISITES;

/** Returns the absolute path of the prerequisite's executable, or undefined when it is not installed. */
export function findExecutable(name: PrerequisiteName): string | undefined {
  const { pathVariable, commands }: Prerequisite = PREREQUISITES[name];
  const configuredPath = pathVariable && process.env[pathVariable];
  const candidates = configuredPath ? [configuredPath] : commands;
  return candidates.map((command) => which.sync(command, { nothrow: true })).find((result) => result !== null);
}

/** Throws one error that lists every prerequisite in `names` that is not installed. */
export function assertPrerequisites(names: PrerequisiteName[]): void {
  const missingLines = names
    .filter((name) => findExecutable(name) === undefined)
    .map((name) => `  - ${PREREQUISITES[name].description}`);
  if (missingLines.length > 0) throw new Error(`Missing prerequisites:\n${missingLines.join('\n')}`);
}
