import { convertCustomElement, resolveElement } from '@/domain/elements/resolveElement';
import type { IsuCategory, ProgramType } from '@/domain/records/programs';

import { computePlannedContent, type PlannedContent, type PlannedElement } from './sheet';

function planElement(elementId: string, overrides: Partial<PlannedElement> = {}): PlannedElement {
  return { id: elementId, element: resolveElement(elementId, [])!, level: null, startMs: 0, ...overrides };
}

function planCustomElement(code: string, category: 'jump' | 'other'): PlannedElement {
  return planElement('custom', { element: convertCustomElement({ id: 'custom', code, name: 'Mine', category }) });
}

function computeSheet(
  elements: (string | PlannedElement)[],
  type: ProgramType = 'free',
  category: IsuCategory | null = null,
): PlannedContent {
  const planned = elements.map((element) => (typeof element === 'string' ? planElement(element) : element));
  return computePlannedContent(planned, { type, category });
}

describe('counts', () => {
  test('a combination is one jump element', () => {
    expect(computeSheet(['3Lz+3T', '2A', 'StSq']).jumpCount).toBe(2);
  });

  test('the choreographic spin is a spin', () => {
    expect(computeSheet(['CCoSp', 'ChSp', 'ChSq']).spinCount).toBe(2);
  });
});

describe('the repeat warning', () => {
  test('names a jump that appears three times', () => {
    expect(computeSheet(['3Lz', '3Lz', '3Lz']).warnings).toEqual([
      { rule: 'repeatedJump', message: expect.stringContaining('3Lz appears 3 times') },
    ]);
  });

  test.each([
    ['inside combinations and sequences', ['2A', '2A+2T', '3T+2A']],
    ['that the ISU does not list', ['waltz-jump', 'waltz-jump+1T', 'waltz-jump']],
    ['of a custom element with an ISU code', ['2A', '2A', planCustomElement('2a', 'jump')]],
  ])('counts jumps %s', (_description, elements) => {
    expect(computeSheet(elements).warnings).toHaveLength(1);
  });

  test.each([
    ['a jump that appears twice', ['3Lz', '3Lz+3T']],
    ['the same take-off with other rotations', ['1Lz', '2Lz', '3Lz']],
    ['spins', ['SSp', 'SSp', 'SSp']],
    ['Eulers', ['2A+Eu+2S', '2F+Eu+1S', '2Lz+Eu+3S']],
  ])('ignores %s', (_description, elements) => {
    expect(computeSheet(elements).warnings).toEqual([]);
  });
});

describe('base values', () => {
  test('the total is the sum of the entries', () => {
    expect(computeSheet(['3Lz+3T', planElement('CCoSp', { level: '4' }), 'ChSq']).totalBaseValue).toBe(1780);
  });

  test('a spin without a level counts at base level and says so', () => {
    expect(computeSheet(['CCoSp']).entries[0]).toMatchObject({ baseValue: 200, isBaseLevelAssumed: true });
  });

  test('a level appears in the protocol code but not in the form code', () => {
    const [entry] = computeSheet([planElement('StSq', { level: '3' })]).entries;

    expect(entry).toMatchObject({ protocolCode: 'StSq3', formCode: 'StSq', isBaseLevelAssumed: false });
  });

  test('a level left over from another element is ignored', () => {
    expect(computeSheet([planElement('ChSq', { level: '3' })]).entries[0]).toMatchObject({ protocolCode: 'ChSq' });
  });

  test.each(['spiral', 'waltz-jump'])('%s has no value and no form code', (elementId) => {
    expect(computeSheet([elementId]).entries[0]).toMatchObject({ baseValue: null, formCode: null });
  });

  test('a combination with a waltz jump is worth its listed jump', () => {
    expect(computeSheet(['waltz-jump+1Lo']).entries[0]).toMatchObject({ protocolCode: '1W+1Lo', baseValue: 50 });
  });

  test('a custom move whose code resembles a jump has no value', () => {
    expect(computeSheet([planCustomElement('3T', 'other')]).entries[0]?.baseValue).toBeNull();
  });
});

describe('+REP', () => {
  test('reduces the second solo triple of a free program', () => {
    expect(computeSheet(['3Lz', '3Lz']).entries).toMatchObject([
      { protocolCode: '3Lz', baseValue: 590 },
      { protocolCode: '3Lz+REP', baseValue: 472 },
    ]);
  });

  test.each<[string, string[], ProgramType]>([
    ['when the first is in a combination', ['3Lz+2T', '3Lz'], 'free'],
    ['when the second is in a combination', ['3Lz', '3Lz+2T'], 'free'],
    ['to a double Axel', ['2A', '2A'], 'free'],
    ['in a short program', ['3Lz', '3Lz'], 'short'],
  ])('does not apply %s', (_description, elementIds, type) => {
    expect(computeSheet(elementIds, type).entries.map((entry) => entry.isRepeat)).toEqual([false, false]);
  });
});

describe('the second-half bonus', () => {
  const planLateElements = (...elementIds: string[]) => elementIds.map((id) => planElement(id, { startMs: 125_000 }));
  const listBonuses = (sheet: PlannedContent) => sheet.entries.map((entry) => entry.hasBonus);

  test('goes to the last three jump elements of a free program', () => {
    const sheet = computeSheet(planLateElements('3T', '3S', '3Lo', 'CCoSp', '3F', 'bunny-hop'));

    expect(listBonuses(sheet)).toEqual([false, true, true, false, true, false]);
  });

  test('goes to the last jump element of a short program', () => {
    expect(listBonuses(computeSheet(planLateElements('2A', '3F'), 'short'))).toEqual([false, true]);
  });

  test.each<[IsuCategory | null, boolean]>([
    ['juniorMen', true],
    ['seniorMen', false],
    [null, false],
  ])('at 1:50 of a free program in category %s is %s', (category, expectedBonus) => {
    const sheet = computeSheet([planElement('3F', { startMs: 110_000 })], 'free', category);

    expect(listBonuses(sheet)).toEqual([expectedBonus]);
  });

  test('applies after +REP', () => {
    expect(computeSheet(['4T', ...planLateElements('4T')]).entries[1]?.baseValue).toBe(836);
  });
});

test('gives no advice without a category', () => {
  expect(computeSheet(['3Lz'], 'free', null).advice).toEqual([]);
});

test('gives advice for a chosen category', () => {
  expect(computeSheet(['3Lz'], 'free', 'seniorWomen').advice).toContainEqual({
    rule: 'requiredElement',
    message: 'The program needs an Axel.',
  });
});
