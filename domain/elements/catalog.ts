import type { ElementCategory } from '@/domain/records/log';

import type { CatalogEntry, SkatingElement } from './element';
import { LISTED_JUMP_ENTRIES } from './listedJumps';

export const WALTZ_JUMP_ID = 'waltz-jump';
export const EULER_ID = 'Eu';

/** Ids are stored in segments and program items, so a row's id never changes. */
type CatalogRow = [id: string, code: string, name: string, ...aliases: string[]];

const OTHER_JUMPS: CatalogRow[] = [
  [WALTZ_JUMP_ID, '1W', 'Waltz jump', 'waltz', 'three jump', '3 jump', 'wj', 'w'],
  [EULER_ID, 'Eu', 'Euler (half loop)', 'euler', 'half loop', 'thoren', 'oiler', '1eu'],
  ['two-foot-hop', '', 'Two-foot hop', '2 foot hop', 'two foot jump', '2 foot jump'],
  ['bunny-hop', '', 'Bunny hop'],
  ['side-toe-hop', '', 'Side toe hop'],
  ['ballet-jump', '', 'Ballet jump', 'ballet'],
  ['mazurka', '', 'Mazurka'],
  ['half-flip', '', 'Half flip'],
  ['half-lutz', '', 'Half Lutz'],
  ['falling-leaf', '', 'Falling leaf'],
  ['split-jump', '', 'Split jump', 'split', 'russian split'],
  ['stag-jump', '', 'Stag jump', 'stag'],
  ['walley', '', 'Walley'],
];

const SPINS: CatalogRow[] = [
  ['USp', 'USp', 'Upright spin', 'upright'],
  ['SSp', 'SSp', 'Sit spin', 'sit'],
  ['CSp', 'CSp', 'Camel spin', 'camel', 'parallel spin'],
  ['LSp', 'LSp', 'Layback spin', 'layback'],
  ['CoSp', 'CoSp', 'Combination spin', 'combo spin'],
  ['CCoSp', 'CCoSp', 'Change-foot combination spin', 'change combo', 'change foot combo spin', 'change combo spin'],
  ['FCSp', 'FCSp', 'Flying camel spin', 'flying camel', 'fly camel'],
  ['FSSp', 'FSSp', 'Flying sit spin', 'flying sit', 'fly sit'],
  ['FUSp', 'FUSp', 'Flying upright spin', 'flying upright', 'fly upright'],
  ['FLSp', 'FLSp', 'Flying layback spin', 'flying layback', 'fly layback'],
  ['FCoSp', 'FCoSp', 'Flying combination spin', 'flying combo', 'fly combo', 'flying combo spin'],
  ['CUSp', 'CUSp', 'Change-foot upright spin', 'change upright', 'change foot spin'],
  ['CSSp', 'CSSp', 'Change-foot sit spin', 'change sit', 'sit change sit'],
  ['CCSp', 'CCSp', 'Change-foot camel spin', 'change camel', 'camel change camel'],
  ['CLSp', 'CLSp', 'Change-foot layback spin', 'change layback'],
  ['FCUSp', 'FCUSp', 'Flying change-foot upright spin', 'fly change upright'],
  ['FCSSp', 'FCSSp', 'Flying change-foot sit spin', 'fly change sit'],
  ['FCCSp', 'FCCSp', 'Flying change-foot camel spin', 'fly change camel'],
  ['FCLSp', 'FCLSp', 'Flying change-foot layback spin', 'fly change layback'],
  ['FCCoSp', 'FCCoSp', 'Flying change-foot combination spin', 'fly change combo', 'flying change foot combo spin'],
  ['pivot', '', 'Pivot'],
  ['two-foot-spin', '', 'Two-foot spin', '2 foot spin'],
  ['one-foot-spin', 'USp', 'One-foot spin', '1 foot spin'],
  ['scratch-spin', 'USp', 'Scratch spin', 'scratch', 'corkscrew'],
  ['back-spin', 'USp', 'Back spin', 'back scratch', 'back scratch spin'],
  ['back-sit-spin', 'SSp', 'Back sit spin', 'back sit'],
  ['back-camel-spin', 'CSp', 'Back camel spin', 'back camel'],
  ['camel-sit-spin', 'CoSp', 'Camel-sit spin', 'camel sit'],
  ['attitude-spin', '', 'Attitude spin', 'attitude'],
  ['biellmann-spin', '', 'Biellmann spin', 'biellmann'],
  ['cross-foot-spin', '', 'Cross-foot spin', 'cross foot'],
  ['death-drop', '', 'Death drop'],
  ['butterfly', '', 'Butterfly'],
  ['illusion', '', 'Illusion', 'illusion spin'],
];

const STEPS: CatalogRow[] = [
  ['StSq', 'StSq', 'Step sequence', 'steps', 'step seq', 'footwork'],
  ['two-foot-turn', '', 'Two-foot turn', '2 foot turn'],
  ['three-turn', '', 'Three-turn', '3 turn'],
  ['mohawk', '', 'Mohawk (C-step)', 'mohawk', 'c step'],
  ['choctaw', '', 'Choctaw (S-step)', 'choctaw', 's step'],
  ['bracket', '', 'Bracket', 'bracket turn'],
  ['rocker', '', 'Rocker', 'rocker turn'],
  ['counter', '', 'Counter', 'counter turn'],
  ['loop-turn', '', 'Loop turn', 'loop'],
  ['twizzle', '', 'Twizzle'],
  ['waltz-threes', '', 'Waltz threes', 'waltz three', 'waltz 3', 'waltz 3s'],
  ['power-threes', '', 'Power threes', 'power 3s', 'power three turns'],
  ['waltz-eight', '', 'Waltz eight', 'waltz 8'],
  ['chasse', '', 'Chassé'],
  ['progressive', '', 'Progressive'],
  ['swing-roll', '', 'Swing roll'],
  ['cross-roll', '', 'Cross roll'],
  ['power-pulls', '', 'Power pulls'],
  ['change-of-edge', '', 'Change of edge', 'edge change'],
];

const CHOREOGRAPHY: CatalogRow[] = [
  ['ChSq', 'ChSq', 'Choreographic sequence', 'choreo', 'choreo sequence', 'choreo seq'],
  ['ChSp', 'ChSp', 'Choreographic spin', 'choreo spin'],
  ['spiral', '', 'Spiral', 'arabesque'],
  ['back-spiral', '', 'Back spiral', 'backward spiral'],
  ['catch-foot-spiral', '', 'Catch-foot spiral'],
  ['charlotte', '', 'Charlotte', 'charlotte spiral'],
  ['lunge', '', 'Lunge', 'drag'],
  ['shoot-the-duck', '', 'Shoot-the-duck', 'teapot'],
  ['spread-eagle', '', 'Spread eagle', 'eagle'],
  ['ina-bauer', '', 'Ina Bauer', 'bauer', 'ina bower'],
  ['hydroblade', '', 'Hydroblade', 'hydroblading'],
  ['knee-slide', '', 'Knee slide'],
  ['cantilever', '', 'Cantilever'],
];

const FUNDAMENTALS: CatalogRow[] = [
  ['forward-swizzles', '', 'Forward swizzles', 'swizzle', 'swizzles', 'lemon', 'lemons', 'sculling'],
  ['backward-swizzles', '', 'Backward swizzles', 'backward lemons', 'backward sculling'],
  ['forward-stroking', '', 'Forward stroking', 'stroking'],
  ['backward-stroking', '', 'Backward stroking'],
  ['one-foot-glide', '', 'One-foot glide', '1 foot glide'],
  ['dip', '', 'Dip'],
  ['slalom', '', 'Slalom'],
  ['half-swizzle-pumps', '', 'Half-swizzle pumps'],
  ['edges', '', 'Edges', 'edge'],
  ['forward-crossovers', '', 'Forward crossovers', 'crossover', 'crossovers', 'crosscut', 'forward crosscuts'],
  ['backward-crossovers', '', 'Backward crossovers', 'backward crosscuts'],
  ['snowplow-stop', '', 'Snowplow stop', 'snowplow', 'snowplough', 'snowplough stop'],
  ['t-stop', '', 'T-stop'],
  ['hockey-stop', '', 'Hockey stop'],
  ['landing-position', '', 'Landing position'],
];

function createEntries(category: ElementCategory, rows: CatalogRow[]): CatalogEntry[] {
  return rows.map(([id, code, name, ...aliases]) => ({
    element: { id, code, name, category, isCustom: false, hasIsuCode: code !== '' && id !== WALTZ_JUMP_ID },
    aliases,
  }));
}

/** The order is the last tie-breaker of the picker's list and of search. */
export const CATALOG_ENTRIES: readonly CatalogEntry[] = [
  ...LISTED_JUMP_ENTRIES,
  ...createEntries('jump', OTHER_JUMPS),
  ...createEntries('spin', SPINS),
  ...createEntries('step', STEPS),
  ...createEntries('choreo', CHOREOGRAPHY),
  ...createEntries('other', FUNDAMENTALS),
];

export const BUILT_IN_ELEMENTS: readonly SkatingElement[] = CATALOG_ENTRIES.map((entry) => entry.element);

const BUILT_IN_ELEMENTS_BY_ID = new Map(BUILT_IN_ELEMENTS.map((element) => [element.id, element]));

/** The id of an ISU element is its code without level or marks, such as "3Lz", "Eu" or "CCoSp". */
export function findBuiltInElement(elementId: string): SkatingElement | undefined {
  return BUILT_IN_ELEMENTS_BY_ID.get(elementId);
}
