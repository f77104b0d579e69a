import fc from 'fast-check';

import { BUILT_IN_ELEMENTS } from '@/domain/elements/catalog';

import { LEVELED_SPIN_CODES, parseElementCode } from './elementCode';

const PROPERTY_OPTIONS = { seed: 2026, numRuns: 500 };

const markedJumpArbitrary = fc
  .record({
    rotationCount: fc.integer({ min: 1, max: 4 }),
    type: fc.constantFrom('T', 'S', 'Lo', 'F', 'Lz', 'A'),
    edgeMark: fc.constantFrom('', 'e', '!'),
    rotationMark: fc.constantFrom('', 'q', '<', '<<'),
    isEdgeMarkFirst: fc.boolean(),
    asterisk: fc.constantFrom('', '*'),
  })
  .map(({ rotationCount, type, edgeMark, rotationMark, isEdgeMarkFirst, asterisk }) => {
    const marks = [['F', 'Lz'].includes(type) ? edgeMark : '', rotationMark];
    const code = `${rotationCount}${type}`;
    return { code, text: code + (isEdgeMarkFirst ? marks : marks.reverse()).join('') + asterisk };
  });
const markedJumpsArbitrary = fc.array(markedJumpArbitrary, { minLength: 1, maxLength: 3 });

test("judges' marks never change which jumps an element holds", () => {
  const property = fc.property(markedJumpsArbitrary, (jumps) => {
    const parsed = parseElementCode(jumps.map((jump) => jump.text).join('+'));

    expect(parsed).toMatchObject({ kind: 'jump', jumps: jumps.map(({ code }) => ({ code })) });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('case and spaces never change the result', () => {
  const property = fc.property(markedJumpsArbitrary, (jumps) => {
    const texts = jumps.map((jump) => jump.text);

    expect(parseElementCode(` ${texts.join(' + ').toLowerCase()} `)).toEqual(parseElementCode(texts.join('+')));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('every spin keeps its code and level under any marks', () => {
  const property = fc.property(
    fc.constantFrom(...LEVELED_SPIN_CODES),
    fc.constantFrom('B', '1', '2', '3', '4'),
    fc.constantFrom('', 'V', '*', 'V*'),
    (code, level, marks) => {
      expect(parseElementCode(code + level + marks)).toMatchObject({ kind: 'spin', code, level });
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('arbitrary text is rejected or yields a code that parses to itself', () => {
  const fragmentArbitrary = fc.constantFrom(...'3 1 5 A Lz Lo F C S Sp Sq Eu + SEQ REP e q < * V B x'.split(' '));
  const property = fc.property(fc.string({ unit: fragmentArbitrary, maxLength: 5 }), (text) => {
    const code = parseElementCode(text)?.code;

    expect(code && parseElementCode(code)?.code).toBe(code);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('accepts exactly the catalog codes that are official', () => {
  const mismatches = BUILT_IN_ELEMENTS.filter(
    ({ code, hasIsuCode }) => hasIsuCode !== (parseElementCode(code) !== null),
  );

  expect(mismatches).toEqual([]);
});

test.each([
  ['StSq3', { kind: 'stepSequence', code: 'StSq', level: '3' }],
  ['ChSq1', { kind: 'choreoSequence', code: 'ChSq' }],
  ['ChSp1', { kind: 'spin', code: 'ChSp' }],
  ['CCoSp', { kind: 'spin', code: 'CCoSp', level: null }],
  ['3F+COMBO+2T*', { code: '3F+2T', isSolo: false }],
  ['3Lz+COMBO', { code: '3Lz', isSolo: false }],
  ['3A+SEQ+2T*', { code: '3A+2T+SEQ', isSequence: true }],
  ['3A+Eu+2S+2A+SEQ', { eulerCount: 1, jumps: [{ code: '3A' }, { code: '2S' }, { code: '2A' }] }],
  ['3Lz+1Eu<+3S', { code: '3Lz+Eu+3S' }],
  ['4T+REP', { code: '4T', isSolo: true, isRepeat: true }],
  ['Lz', { jumps: [{ rotationCount: 0 }] }],
  ['2Ab', { code: '2A' }],
  ['３Ｌｚ＋３Ｔ', { code: '3Lz+3T' }],
])('parses %s', (text, expected) => {
  expect(parseElementCode(text)).toMatchObject(expected);
});

test.each(['', '5A', '6T', '3Te', '3Lz+', 'SEQ', '3Lz+CCoSp', 'CCoSp5', 'ChSq3', 'StSq2V', 'XSp', '3Lz<<<', '1W'])(
  'rejects "%s"',
  (text) => {
    expect(parseElementCode(text)).toBeNull();
  },
);
