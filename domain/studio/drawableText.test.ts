import { drawableTitleSchema } from './drawableText';

test.each([
  ['Latin with punctuation', `Zoë's "2A": 100% \\ Việt`],
  ['Arabic', 'أول أكسل لي!'],
  ['Persian with a zero-width non-joiner', 'بهترین\u200Cها'],
  ['Hebrew with a direction mark', '\u200Fהאקסל הראשון'],
  ['Thai', 'แอ็กเซลครั้งแรก'],
  ['Devanagari', 'मेरी पहली प्रतियोगिता'],
  ['emoji sequences', '⛸️ 👩🏽‍🦱 🇯🇵'],
])('accepts %s', (_name, title) => {
  expect(drawableTitleSchema.parse(title)).toBe(title);
});

test.each([
  ['a script without a font', 'My முதல் Axel', 'ம'],
  ['a character outside the Basic Multilingual Plane', 'Axel 𓀀', '𓀀'],
  ['a private-use character', 'Axel \uF8FF', '\uF8FF'],
])('refuses %s, and names the character', (_name, title, character) => {
  expect(drawableTitleSchema.safeParse(title).error?.issues[0]?.message).toContain(`“${character}”`);
});
