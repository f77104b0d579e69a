import { normalizeText, truncateText, wrapText } from './wrapText';

const countGraphemes = (text: string): number => [...new Intl.Segmenter().segment(text)].length;

test('keeps short text on one line', () => {
  expect(wrapText('My first Axel', 20, countGraphemes)).toEqual(['My first Axel']);
});

test('balances lines so that the last word is not alone', () => {
  expect(wrapText('Road to my double Axel', 18, countGraphemes)).toEqual(['Road to my', 'double Axel']);
});

test('breaks Japanese between words', () => {
  expect(wrapText('初めてのアクセル', 6, countGraphemes)).toEqual(['初めての', 'アクセル']);
});

test('breaks Thai between words', () => {
  expect(wrapText('ครั้งแรกของฉัน', 5, countGraphemes)).toEqual(['ครั้ง', 'แรก', 'ของฉัน']);
});

test('breaks an overlong word between graphemes, never inside an emoji', () => {
  expect(wrapText('👩🏽‍🦱'.repeat(4), 2, countGraphemes)).toEqual(['👩🏽‍🦱👩🏽‍🦱', '👩🏽‍🦱👩🏽‍🦱']);
});

test('truncates with an ellipsis', () => {
  expect(truncateText('Anastasia', 5, countGraphemes)).toBe('Anas…');
});

test('replaces line breaks and control characters with a space', () => {
  expect(normalizeText(' Spring\n\0gala ')).toBe('Spring gala');
});
