export const MUSIC_SAMPLE_RATE = 22_050;

const NOTE_SECONDS = 0.3;
const NOTE_DECAY_SECONDS = 1.2;
const NOTES_PER_BAR = 6;
/** Semitones above A3 in the chords A minor, F, C and G. */
const CHORDS = [
  [0, 3, 7, 12, 15],
  [-4, 0, 3, 8, 12],
  [3, 7, 10, 15, 19],
  [-2, 2, 5, 10, 14],
];

/** Returns a deterministic, evenly distributed fraction for `index`. */
function hashToFraction(index: number): number {
  const value = Math.sin(index * 12.9898) * 43_758.5453;
  return value - Math.floor(value);
}

function addNote(samples: Float32Array, startSeconds: number, semitones: number, gain: number): void {
  const frequency = 220 * 2 ** (semitones / 12);
  const firstIndex = Math.round(startSeconds * MUSIC_SAMPLE_RATE);
  const endIndex = Math.min(samples.length, firstIndex + NOTE_DECAY_SECONDS * MUSIC_SAMPLE_RATE);
  for (let index = Math.max(0, firstIndex); index < endIndex; index += 1) {
    const seconds = (index - firstIndex) / MUSIC_SAMPLE_RATE;
    const phase = 2 * Math.PI * frequency * seconds;
    const envelope = Math.min(1, seconds * 200) * Math.exp(-5 * seconds);
    const tone = Math.sin(phase) + 0.4 * Math.sin(2 * phase) + 0.15 * Math.sin(3 * phase);
    samples[index] = (samples[index] ?? 0) + gain * envelope * tone;
  }
}

/** Returns mono samples of a piano-like piece that starts at `startMs`. Its melody never repeats, so it can be aligned. */
export function synthesizeMusic(durationMs: number, startMs: number): Float32Array {
  const samples = new Float32Array(Math.ceil((durationMs / 1000) * MUSIC_SAMPLE_RATE));
  for (let noteIndex = 0; startMs + noteIndex * NOTE_SECONDS * 1000 < durationMs; noteIndex += 1) {
    const chord = CHORDS[Math.floor(noteIndex / NOTES_PER_BAR) % CHORDS.length] ?? [];
    const startSeconds = startMs / 1000 + noteIndex * NOTE_SECONDS;
    const melodySemitones = chord[Math.floor(hashToFraction(noteIndex) * chord.length)] ?? 0;
    if (hashToFraction(noteIndex + 0.5) > 0.2) addNote(samples, startSeconds, melodySemitones + 12, 0.16);
    if (noteIndex % 3 === 0) addNote(samples, startSeconds, chord[0] ?? 0, 0.14);
  }
  return samples;
}
