import { parseInput } from './parseInput';
import { nameSchema } from './records/fields';

function toComparisonKey(name: string): string {
  return name.normalize('NFKC').replace(/\s+/g, ' ').toLowerCase();
}

/** Parses a typed name. It refuses one that `otherSkaters` has, because the app tells skaters apart by name alone. */
export function parseSkaterName(text: string, otherSkaters: readonly { name: string }[]): string {
  const existingKeys = otherSkaters.map(({ name }) => toComparisonKey(name));
  const uniqueNameSchema = nameSchema.refine(
    (name) => !existingKeys.includes(toComparisonKey(name)),
    'Another skater has this name. Add an initial to tell them apart.',
  );
  return parseInput(uniqueNameSchema, text);
}
