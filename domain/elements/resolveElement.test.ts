import { BUILT_IN_ELEMENTS } from './catalog';
import { createCombination, getCombinationParts } from './combinations';
import { resolveElement } from './resolveElement';

test('gives every built-in element its own id', () => {
  expect(new Set(BUILT_IN_ELEMENTS.map((element) => element.id)).size).toBe(BUILT_IN_ELEMENTS.length);
});

test('resolves a combination without a stored record', () => {
  expect(resolveElement('3Lz+3T', [])).toMatchObject({
    code: '3Lz+3T',
    name: 'Triple Lutz + Triple toe loop',
    category: 'jump',
    hasIsuCode: true,
  });
});

test('codes a combination with a later Axel as a sequence', () => {
  expect(resolveElement('3A+Eu+2S+2A', [])?.code).toBe('3A+Eu+2S+2A+SEQ');
});

test('gives a combination with a waltz jump no ISU code', () => {
  expect(resolveElement('waltz-jump+1T', [])).toMatchObject({ code: '1W+1T', hasIsuCode: false });
});

test('lists the parts of a combination in skating order', () => {
  expect(getCombinationParts('2F+2T+2Lo').map((part) => part.id)).toEqual(['2F', '2T', '2Lo']);
});

test('lists no parts for a solo jump', () => {
  expect(getCombinationParts('2F')).toEqual([]);
});

test.each([null, 'unknown', '3Lz+', '3Lz+CSp', '1T+1T+1T+1T+1T'])('resolves nothing for the id %s', (elementId) => {
  expect(resolveElement(elementId, [])).toBeUndefined();
});

test('resolves a custom element by its id', () => {
  const customElement = { id: 'custom-1', code: 'BF', name: 'Backflip', category: 'choreo' } as const;

  expect(resolveElement('custom-1', [customElement])).toMatchObject({ name: 'Backflip', isCustom: true });
});

test('refuses a combination without parts', () => {
  expect(() => createCombination([])).toThrow(RangeError);
});
