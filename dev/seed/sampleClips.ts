import { type Clip, type ClipScript, createClip } from './clips';
import { scriptJump, scriptSpin, scriptSpiral } from './clipScript';

const YOUNG_SKATER = { bodyScale: 0.85 };

const PROGRAM_ATTEMPTS = [
  scriptJump('1A', 467),
  scriptJump('2S+2T', 433),
  scriptSpiral('ChSq'),
  scriptJump('2T', 433),
  scriptSpin('CoSp', ['camelSpin', 'sitSpin', 'scratchSpin']),
];

/** The air times are whole numbers of frames. */
const SAMPLE_CLIP_SCRIPTS = {
  /** One clean axel, in about 4 s. */
  axel: { attempts: [scriptJump('1A', 500)] },
  camera: {
    attempts: [scriptSpiral('spiral'), scriptJump('1A', 500), scriptSpin('SSp', ['sitSpin'])],
    size: { width: 1280, height: 720 },
    bodyScale: 0.62,
    // The preview's camera shows only the middle third in portrait.
    swayFraction: 0.07,
  },
  axelsEarly: {
    attempts: [scriptJump('1A', 367, 'fall'), scriptJump('1A', 400, 'twoFooted'), scriptJump('1A', 400)],
    costume: 'tealPractice',
  },
  axelsMiddle: {
    attempts: [scriptJump('1A', 433), scriptJump('1A', 400, 'stepOut'), scriptJump('1A', 467)],
    costume: 'violetDress',
  },
  axelsLate: { attempts: [scriptJump('1A', 467), scriptJump('1A', 500), scriptJump('1A', 467)] },
  doublesEarly: {
    attempts: [scriptJump('2S', 400), scriptJump('2T', 367, 'underRotated'), scriptJump('2S', 333, 'popped')],
    costume: 'tealPractice',
    rink: 'arena',
  },
  doublesLate: {
    attempts: [scriptJump('2S+2T', 433), scriptJump('2S', 433), scriptJump('2T', 433), scriptJump('2Lo', 400, 'fall')],
    costume: 'violetDress',
    rink: 'arena',
  },
  spins: {
    attempts: [scriptSpiral('spiral'), scriptSpin('CSp', ['camelSpin'], 'needsWork'), scriptSpin('SSp', ['sitSpin'])],
  },
  program: { attempts: PROGRAM_ATTEMPTS, rink: 'arena', musicStartMs: 0 },
  /** The music starts 1,400 ms later than in `program`. */
  rehearsal: { attempts: PROGRAM_ATTEMPTS, costume: 'tealPractice', leadInStrokeCount: 3, musicStartMs: 1400 },
  beginnerEarly: {
    ...YOUNG_SKATER,
    attempts: [
      scriptJump('waltz-jump', 300),
      scriptJump('1S', 267, 'twoFooted'),
      scriptJump('waltz-jump', 267, 'stepOut'),
    ],
    costume: 'blueJacket',
  },
  beginnerLate: {
    ...YOUNG_SKATER,
    attempts: [scriptJump('1S', 333), scriptJump('waltz-jump', 333), scriptSpin('scratch-spin', ['scratchSpin'])],
    costume: 'orangeJacket',
  },
} satisfies Record<string, ClipScript>;

export type SampleClipName = keyof typeof SAMPLE_CLIP_SCRIPTS;

export function createSampleClip(name: SampleClipName): Promise<Clip> {
  return createClip(SAMPLE_CLIP_SCRIPTS[name]);
}
