import type { Costume } from './drawSkater';
import type { RinkColors } from './rink';

const DRESS_BASE = { legs: '#D9A47F', boots: '#FFFFFF', blades: '#7C8BA0', skin: '#E8B896', hair: '#3B2418' };
const TROUSERS_BASE = {
  skirt: null,
  legs: '#1F2937',
  boots: '#0B0F19',
  blades: '#64748B',
  skin: '#B97F58',
  hair: '#17110D',
};

export const COSTUMES = {
  redDress: { ...DRESS_BASE, top: '#E11D48', skirt: '#BE123C' },
  violetDress: { ...DRESS_BASE, top: '#7C3AED', skirt: '#5B21B6' },
  tealPractice: { ...DRESS_BASE, top: '#0D9488', skirt: '#111827', legs: '#1F2937' },
  orangeJacket: { ...TROUSERS_BASE, top: '#F97316' },
  blueJacket: { ...TROUSERS_BASE, top: '#2563EB' },
} satisfies Record<string, Costume>;

export const RINKS = {
  club: { wall: '#0F1B33', seats: '#2B5BA8', rail: '#1D4ED8', stripes: ['#BFDBFE', '#CBD5E1', '#A5E3F0'] },
  arena: { wall: '#1C1022', seats: '#A12A3F', rail: '#B91C1C', stripes: ['#CBD5E1', '#FBCFCF', '#D8D4F5'] },
} satisfies Record<string, RinkColors>;

const REFLECTION_COLOR = '#D0DEEE';

export function createReflectionCostume({ skirt }: Costume): Costume {
  const color = REFLECTION_COLOR;
  return { top: color, skirt: skirt && color, legs: color, boots: color, blades: color, skin: color, hair: color };
}
