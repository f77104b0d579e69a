import fontCoverage from '@/domain/studio/fontCoverage.json';

import { buildDrawableCharacterClass } from './writeFontCoverage';

test('fontCoverage.json matches the installed fonts', () => {
  expect(fontCoverage.characterClass).toBe(buildDrawableCharacterClass());
});
