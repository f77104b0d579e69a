import { computeBaseValue } from './baseValue';
import { parseElementCode } from './elementCode';
import { CURRENT_SEASON } from './season';

test.each([
  ['a solo jump', '3Lz', 590],
  ['a combination as the sum of its jumps', '3Lz+3T', 1010],
  ['a sequence at its full sum', '3T+2A+SEQ', 750],
  ['an Euler as zero', '3Lz+Eu+3S', 1020],
  ['a repeat at 80%', '4T+REP', 760],
  ['a quarter turn and an unclear edge in full', '3F!q', 530],
  ['an under-rotated jump at 80%', '3Lz<', 472],
  ['a wrong edge at 80%', '3Lze', 472],
  ['an under-rotated jump from the wrong edge at 60%', '3Lze<', 354],
  ['a downgraded jump as one rotation fewer', '3A<<', 330],
  ['a downgraded jump from the wrong edge at 80% of the lower jump', '3Fe<<', 144],
  ['a downgraded single as zero', '1A<<', 0],
  ['a downgraded quint at its fixed value', '5Lz<<', 950],
  ['only the unstarred jumps', '3F+2T*+2Lo', 700],
  ['a spin at its level', 'CCoSp4', 420],
  ['a spin without a level at base level', 'CCoSp', 200],
  ['a spin fault at 75%, with a half rounded up', 'FCSp1V', 173],
  ['a starred spin as zero', 'CCoSp4*', 0],
  ['a step sequence at its level', 'StSq4', 410],
  ['a choreographic sequence without its level', 'ChSq', 350],
])('values %s', (_description, code, expectedValue) => {
  expect(computeBaseValue(parseElementCode(code)!, CURRENT_SEASON)).toBe(expectedValue);
});
