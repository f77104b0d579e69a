import { studioTitleSchema } from '@/domain/records/studio';

// `npm run font-coverage` writes this file from the renderer's fonts.
import fontCoverage from './fontCoverage.json';

const MISSING_GLYPH_PATTERN = new RegExp(`[^${fontCoverage.characterClass}]`, 'u');

function findUndrawableCharacter(text: string): string | undefined {
  return MISSING_GLYPH_PATTERN.exec(text.normalize('NFC'))?.[0];
}

/** Returns whether the renderer's fonts have a glyph for every visible character of `text`. */
export function isDrawableText(text: string): boolean {
  return findUndrawableCharacter(text) === undefined;
}

/** The rule for a new export's title. A stored export needs only `studioTitleSchema` to open and to render again. */
export const drawableTitleSchema = studioTitleSchema.superRefine((title, context) => {
  const character = findUndrawableCharacter(title);
  if (character) context.addIssue(`Videos can't show “${character}” yet. Use a title without it.`);
});
