import type { IsuCategory, ProgramType } from '@/domain/records/programs';

import { listAdvice } from './advice';
import { parseElementCode } from './elementCode';
import type { SheetNote } from './notes';
import { CURRENT_SEASON } from './season';

const FREE_NON_JUMPS = 'FCSp CCoSp ChSp StSq ChSq';

function listNotes(codes: string, type: ProgramType, category: IsuCategory): SheetNote[] {
  const elements = codes.split(' ').map((code) => parseElementCode(code)!);
  return listAdvice(elements, type, category, CURRENT_SEASON);
}

function listRules(codes: string, type: ProgramType, category: IsuCategory = 'seniorMen'): string[] {
  return listNotes(codes, type, category).map((note) => note.rule);
}

test.each<[IsuCategory, ProgramType, string]>([
  ['seniorMen', 'short', '4T+3T 3A 2A FSSp CCSp CCoSp StSq'],
  ['seniorWomen', 'short', '3T+3T 3F 2A FCSp LSp CCoSp StSq'],
  ['juniorMen', 'short', '3A 3Lz 3F+2T FCSp CSSp CCoSp StSq'],
  ['juniorWomen', 'short', '2A 2Lz 2F+2Lo FCSp SSp CCoSp StSq'],
  ['seniorWomen', 'free', `3Lz+3T 3F+Eu+3S+2T 3Lz 3F 3Lo 2A ${FREE_NON_JUMPS}`],
  ['juniorWomen', 'free', '3Lz+3T 3F+2T+2A+SEQ 3Lz 3F 3Lo 2A FCCoSp CCoSp ChSp ChSq'],
])('a well-balanced %s %s program gets no advice', (category, type, codes) => {
  expect(listRules(codes, type, category)).toEqual([]);
});

test.each([
  ['jumpCount', '3Lz 3F 3Lo 3S 3T 2A 3A'],
  ['combinationCount', '3Lz+2T 3F+2Lo 3Lo+3T 3S 4S 2A'],
  ['combinationLength', '3Lz+2T+2Lo 3F+3T+2Lo 3Lo 3S 4S 2A'],
  ['sequenceCount', '3Lz+2A+SEQ 3F+2A+SEQ 3Lo 3S 3T 4T'],
  ['quintInCombination', '5T+2T 3F 3Lo 3S 3Lz 2A'],
  ['eulerCount', '3Lz+Eu+3S 3F+Eu+2S 3Lo 3T 4T 2A'],
  ['eulerPosition', '3Lz+Eu 3F 3Lo 3S 3T 2A'],
  ['eulerWithSequence', '3Lz+Eu+3S 3F+2A+SEQ 3Lo 3T 4T 3A'],
  ['repeatedTriples', '3Lz+3T 3F+3T 3Lz 3F 3Lo 2A'],
  ['repeatedQuads', '4T+2Lo 4S+2T 4T 4S 3Lz 3A'],
  ['soloRepeat', '3Lz 3Lz+REP 3F 3Lo 3S 2A'],
  ['takeoffTypeCount', '4T 4T+3T 3Lz+2T 3F 3Lo 3A'],
  ['requiredElement', '3Lz 3F 3Lo 3S 3T 4T'],
])('a free program breaks only %s with the jumps %s', (rule, jumpCodes) => {
  expect(listRules(`${jumpCodes} ${FREE_NON_JUMPS}`, 'free')).toEqual([rule]);
});

test.each([
  ['shortProgramRepeat', '3A 3Lz 3Lz+3T FSSp CCSp CCoSp StSq'],
  ['spinPosition', '3A 3F 3Lz+3T FCSp CCSp CCoSp StSq'],
  ['choreoSequenceCount', '3A 3F 3Lz+3T FSSp CCSp CCoSp StSq ChSq'],
  ['requiredElement', '3A 3F 3Lz+Eu+3S FSSp CCSp CCoSp StSq'],
])('a short program breaks only %s with %s', (rule, codes) => {
  expect(listRules(codes, 'short')).toEqual([rule]);
});

test('reports a spin that is planned twice', () => {
  expect(listRules('FCSp FCSp', 'free')).toContain('repeatedSpin');
});

test('one spin cannot be both the combination spin and the flying spin', () => {
  const messages = listNotes('FCCoSp SSp ChSp', 'free', 'seniorMen').map((note) => note.message);

  expect(messages).toContain('The program needs a flying spin.');
});

test.each([
  ['StSq', '1 step sequence planned; this category allows none.'],
  ['3Lz 3F', 'There is room for 4 more jump elements.'],
])('formats the count advice for the junior free program %s', (codes, expectedMessage) => {
  expect(listNotes(codes, 'free', 'juniorMen').map((note) => note.message)).toContain(expectedMessage);
});
