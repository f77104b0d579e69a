import fc from 'fast-check';

import { advanceCropState, createCropState, getCrop, MAX_CROP_ZOOM, type CropOptions } from './crop';
import { createCropPath, getCropAt } from './cropPath';
import { FULL_FRAME, getBoxCenter, mapBoxToCrop, type NormalizedBox } from './geometry';

const LANDSCAPE = { frameAspectRatio: 16 / 9, outputAspectRatio: 16 / 9 };
const VERTICAL = { frameAspectRatio: 16 / 9, outputAspectRatio: 9 / 16 };
const FRAME_DURATION_MS = 1000 / 60;

type Motion = (timeMs: number) => NormalizedBox | null;

function buildBox(centerX: number, { width = 0.05, height = 0.2, centerY = 0.5 } = {}): NormalizedBox {
  return { x: centerX - width / 2, y: centerY - height / 2, width, height };
}

function runLiveCrop(motion: Motion, durationMs: number, options: CropOptions = LANDSCAPE) {
  let state = createCropState(motion(0), options);
  return Array.from({ length: durationMs / FRAME_DURATION_MS }, (_, index) => {
    const box = motion(index * FRAME_DURATION_MS);
    state = advanceCropState(state, box, FRAME_DURATION_MS, options);
    return { box, crop: getCrop(state, options) };
  });
}

function sampleMotion(motion: Motion, durationMs: number) {
  return Array.from({ length: durationMs / 50 }, (_, index) => ({ timeMs: index * 50, box: motion(index * 50) }));
}

function isInsideUnitSquare({ x, y, width, height }: NormalizedBox): boolean {
  return Math.min(x, y) >= -1e-9 && Math.max(x + width, y + height) <= 1 + 1e-9;
}

function getRange(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

describe('live crop', () => {
  test('stays inside the frame at the output aspect ratio for any boxes', () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });
    const box = fc.option(fc.record({ x: fraction, y: fraction, width: fraction, height: fraction }));
    const aspectRatio = fc.double({ min: 0.4, max: 2.5, noNaN: true });
    fc.assert(
      fc.property(fc.array(box), aspectRatio, aspectRatio, (boxes, frameAspectRatio, outputAspectRatio) => {
        const motion: Motion = (timeMs) => boxes[Math.floor(timeMs / 100)] ?? null;
        const crops = runLiveCrop(motion, 2000, { frameAspectRatio, outputAspectRatio }).map(({ crop }) => crop);

        expect(crops.every(isInsideUnitSquare)).toBe(true);
        expect((crops.at(-1)!.width / crops.at(-1)!.height) * frameAspectRatio).toBeCloseTo(outputAspectRatio);
      }),
    );
  });

  test('stops at the maximum zoom for a tiny skater', () => {
    const [{ crop }] = runLiveCrop(() => buildBox(0.5, { width: 0.005, height: 0.02 }), 100);

    expect(crop.height).toBeCloseTo(1 / MAX_CROP_ZOOM);
  });

  test('keeps a skater who crosses the frame in two seconds inside a vertical crop', () => {
    const frames = runLiveCrop((timeMs) => buildBox(0.1 + timeMs * 0.0004), 2000, VERTICAL);

    expect(frames.every(({ box, crop }) => isInsideUnitSquare(mapBoxToCrop(box!, crop)))).toBe(true);
  });

  test('leaves room above the skater for a jump of half their height', () => {
    const [{ box, crop }] = runLiveCrop(() => buildBox(0.5), 100);

    expect(box!.y - crop.y).toBeGreaterThan(box!.height / 2);
  });

  test('does not zoom in when the skater bends into a spiral', () => {
    const [standing] = runLiveCrop(() => buildBox(0.5, { width: 0.035, height: 0.2 }), 100);
    const [inSpiral] = runLiveCrop(() => buildBox(0.5, { width: 0.11, height: 0.13 }), 100);

    expect(inSpiral.crop.height).toBeGreaterThanOrEqual(standing.crop.height);
  });

  test('neither pans nor zooms visibly during a camel spin', () => {
    const spin: Motion = (timeMs) => {
      const angle = (timeMs / 500) * 2 * Math.PI;
      return buildBox(0.5 + 0.015 * Math.sin(angle), { width: 0.05 + 0.1 * Math.abs(Math.sin(angle)), height: 0.15 });
    };

    const crops = runLiveCrop(spin, 6000, VERTICAL)
      .slice(180)
      .map(({ crop }) => crop);

    expect(getRange(crops.map((crop) => getBoxCenter(crop).x)) / crops[0].width).toBeLessThan(0.02);
    expect(getRange(crops.map((crop) => crop.width)) / crops[0].width).toBeLessThan(0.02);
  });

  test('holds the zoom during a loss of less than a second', () => {
    const frames = runLiveCrop((timeMs) => (timeMs < 100 ? buildBox(0.3) : null), 1000);

    expect(frames.at(-1)!.crop).toEqual(frames[0].crop);
  });

  test('zooms out to the full frame after a longer loss', () => {
    const frames = runLiveCrop((timeMs) => (timeMs < 100 ? buildBox(0.3) : null), 3500);

    expect(frames.at(-1)!.crop.width).toBeCloseTo(1);
  });
});

describe('crop path', () => {
  test('is the full frame without samples', () => {
    expect(getCropAt(createCropPath([], LANDSCAPE), 1234)).toEqual(FULL_FRAME);
  });

  test('centers a steadily moving skater without lag', () => {
    const glide: Motion = (timeMs) => buildBox(0.2 + timeMs * 0.0001);

    const cropPath = createCropPath(sampleMotion(glide, 6000), LANDSCAPE);

    expect(getBoxCenter(getCropAt(cropPath, 3000)).x).toBeCloseTo(0.5);
  });

  test('is already zoomed in on the first frame', () => {
    const cropPath = createCropPath(
      sampleMotion(() => buildBox(0.3), 3000),
      LANDSCAPE,
    );

    expect(getCropAt(cropPath, 0).height).toBeCloseTo(
      getCrop(createCropState(buildBox(0.3), LANDSCAPE), LANDSCAPE).height,
    );
  });

  test('zooms out after the last sample', () => {
    const cropPath = createCropPath(
      sampleMotion(() => buildBox(0.3), 3000),
      LANDSCAPE,
    );

    expect(getCropAt(cropPath, 60_000).height).toBeCloseTo(1);
  });
});
