import fc from 'fast-check';

import { BUILT_IN_ELEMENTS } from './catalog';
import { createCombination, MAX_COMBINATION_PART_COUNT } from './combinations';
import type { SkatingElement } from './element';
import { convertCustomElement, resolveElement } from './resolveElement';
import { searchElements } from './searchElements';

const PROPERTY_OPTIONS = { seed: 2026, numRuns: 200 };

const findTopId = (text: string) => searchElements(text)[0]?.id;
const getElement = (elementId: string) => resolveElement(elementId, []) as SkatingElement;

const elementArbitrary = fc.constantFrom(...BUILT_IN_ELEMENTS);
const partsArbitrary = fc.array(
  fc.constantFrom(...BUILT_IN_ELEMENTS.filter((element) => element.category === 'jump' && element.code)),
  { minLength: 2, maxLength: MAX_COMBINATION_PART_COUNT },
);

const EXPECTED_IDS: Record<string, string[]> = {
  '1A': ['axel', 'axle', 'a', 'single axel', 'sgl axel', 'axel jump', 'axels'],
  '2A': ['double axle', '2a', '2 A', 'dbl axel', 'dub axel', '2axel', 'double ax', '2Ab', '２Ａ', 'dubleaxel'],
  '1S': ['salchow', 'sal', 'sow', 'salcow', 'sow cow', 's', 'salchw'],
  '2S': ['dbl sal', 'double sowcow'],
  '1T': ['toe', 'toe loop', 'toeloop', 'toe-loop', 'cherry', 'cherry flip', 't'],
  '2T': ['double toe loop'],
  '4T': ['quad toe', 'quadruple toe loop', '4T+REP'],
  '1Lo': ['loop', 'rittberger', 'lo', 'lp', 'r'],
  '1F': ['flip', 'f', 'lip'],
  '3F': ['trip flip', 'tpl flip', '3Fe', '3F+COMBO'],
  '1Lz': ['lutz', 'luts', 'lz', 'flutz'],
  '3Lz': ['3Lz!<', '3lzq', 'tripple lutz'],
  Eu: ['euler', 'half loop', 'thoren', 'oiler', '1eu'],
  'half-flip': ['half flip'],
  'waltz-jump': ['waltz', 'three jump', '1W', 'WJ'],
  '3Lz+3T': ['3Lz3T', '3lz-3t', '3lz/3t', '3Lz 3T', '3 lz + 3 t', 'tripel lutz tripel toe', '3Lz 3T combo', '3lz 3'],
  '1Lz+1Lo': ['lutz loop', 'lutzloop'],
  '1Lo+1T': ['loop toe'],
  '1Lo+1Lo': ['loop loop'],
  '1T+1Lo': ['toe+loop', 'toe loop loop'],
  '1F+1T': ['flip toe loop'],
  '2F+2T': ['double flip double toe'],
  '1A+1T': ['axel-toe'],
  '1A+Eu+1S': ['axel half loop sal'],
  '3Lz+2A': ['3Lz+2A+SEQ', '3lz 2a'],
  'waltz-jump+1T': ['waltz toe', 'waltz jump + toe loop', '1W1T'],
  USp: ['upright', 'usp'],
  'one-foot-spin': ['one-foot spin', '1 foot spin'],
  'two-foot-spin': ['2 foot spin'],
  'scratch-spin': ['scratch', 'corkscrew'],
  'back-spin': ['backspin', 'back scratch'],
  CSp: ['camel', 'parallel spin', 'CSp2'],
  SSp: ['sit', 'sit spin level 2'],
  LSp: ['layback', 'lay back'],
  FCSp: ['flying camel', 'fly camel', 'flyng camle'],
  FSSp: ['flying sit', 'fly sit'],
  CSSp: ['change sit', 'sit change sit'],
  CCSp: ['change camel'],
  CoSp: ['combo spin'],
  'camel-sit-spin': ['camel sit', 'camel/sit'],
  CCoSp: ['change combo', 'CCoSp4V'],
  StSq: ['steps', 'step sequence', 'step seq', 'footwork', 'StSqB'],
  ChSq: ['choreo', 'choreo sequence', 'ChSq1'],
  ChSp: ['choreo spin'],
  'three-turn': ['3 turn', '3-turn', 'FO3', 'LFO3', 'RBI3', 'forward outside three turn'],
  mohawk: ['RFI mohawk', 'c step'],
  chasse: ['chasse', 'chassé'],
  'forward-swizzles': ['swizzle', 'lemon', 'sculling'],
  lunge: ['drag'],
  'shoot-the-duck': ['teapot'],
  spiral: ['arabesque', 'spirals'],
  'forward-crossovers': ['crossover', 'crosscut'],
  'backward-crossovers': ['back crossovers'],
  'snowplow-stop': ['snowplough'],
  'ina-bauer': ['bauer'],
  'spread-eagle': ['eagle'],
  'biellmann-spin': ['bielman'],
};

test.each(Object.entries(EXPECTED_IDS).flatMap(([id, texts]) => texts.map((text) => [text, id])))(
  'ranks "%s" first as %s',
  (text, expectedId) => {
    expect(findTopId(text)).toBe(expectedId);
  },
);

test.each(['', '  ', '+', '<<', 'xyzzy', '5A'])('finds nothing for "%s"', (text) => {
  expect(searchElements(text)).toEqual([]);
});

test('offers the loop turn right after the loop jump', () => {
  expect(searchElements('loop')[1]?.id).toBe('loop-turn');
});

test('ranks a recent element first among partial matches', () => {
  const results = searchElements('double', { customElements: [], recentElements: [getElement('2Lz')] });

  expect(results[0]?.id).toBe('2Lz');
});

test('ranks an exact match above a recent partial match', () => {
  const results = searchElements('lutz', { customElements: [], recentElements: [getElement('2Lz')] });

  expect(results.slice(0, 2).map((element) => element.id)).toEqual(['1Lz', '2Lz']);
});

test('finds a custom element whose name is not in the Latin alphabet', () => {
  const customElement = convertCustomElement({ id: 'custom-1', code: '', name: 'Пистолетик', category: 'other' });

  expect(searchElements('пистол', { customElements: [customElement], recentElements: [] })).toEqual([customElement]);
});

test('finds every built-in element by its name in any case and spacing', () => {
  const spacingArbitrary = fc.constantFrom('', ' ', '  ', '-', '\u00a0');
  fc.assert(
    fc.property(elementArbitrary, spacingArbitrary, fc.boolean(), (element, spacing, isUppercase) => {
      const text = ` ${element.name.replace(/[ -]/g, spacing)} `;

      expect(findTopId(isUppercase ? text.toUpperCase() : text.toLowerCase())).toBe(element.id);
    }),
    PROPERTY_OPTIONS,
  );
});

test('reads the codes of any combination with any separator as that combination', () => {
  fc.assert(
    fc.property(partsArbitrary, fc.constantFrom('+', ' ', '-', '/', ' + '), (parts, separator) => {
      expect(findTopId(parts.map((part) => part.code).join(separator))).toBe(createCombination(parts).id);
    }),
    PROPERTY_OPTIONS,
  );
});

test('finds any combination by its own name', () => {
  fc.assert(
    fc.property(partsArbitrary, (parts) => {
      const combination = createCombination(parts);

      expect(findTopId(combination.name)).toBe(combination.id);
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps an element in the top three when two adjacent letters of its name are transposed', () => {
  fc.assert(
    fc.property(elementArbitrary, fc.nat(), ({ id, name }, seed) => {
      const index = seed % (name.length - 1);
      fc.pre(/^[a-z]{2}$/i.test(name.slice(index, index + 2)));
      const text = name.slice(0, index) + name[index + 1] + name[index] + name.slice(index + 2);

      expect(
        searchElements(text)
          .slice(0, 3)
          .map((element) => element.id),
      ).toContain(id);
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns distinct, resolvable elements for arbitrary text', () => {
  const textArbitrary = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[1-4alozfts +]{1,12}$/));
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const results = searchElements(text);

      expect([...new Set(results.map((element) => element.id))].map(getElement)).toEqual(results);
    }),
    PROPERTY_OPTIONS,
  );
});
