import { parseSkaterName } from './skaterNames';

const OTHER_SKATERS = [{ name: 'Zoë B' }];

test('accepts and trims a name that no other skater has', () => {
  expect(parseSkaterName(' Zoë C ', OTHER_SKATERS)).toBe('Zoë C');
});

test.each(['Zoë B', ' zoë  b ', 'Zoe\u0308 B'])('refuses %j as the name of another skater', (text) => {
  expect(() => parseSkaterName(text, OTHER_SKATERS)).toThrow(
    expect.objectContaining({ userMessage: expect.stringContaining('Another skater has this name') }),
  );
});
