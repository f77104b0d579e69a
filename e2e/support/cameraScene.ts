import { createCanvas, loadImage } from '@napi-rs/canvas';

import { waitUntil } from '@/dev/testing/waitUntil';
import { getBoxCenter, type NormalizedBox } from '@/domain/tracking/geometry';

import { DISPLAYS } from './displays';
import type { Phone } from './phone';

/** The test skater's vertical center and height, as fractions of the frame. */
export const TEST_SKATER = { centerY: 0.45, height: 0.16 };

interface SceneWindow {
  skaterX: number;
  destinationX: number;
}

/**
 * Points the preview's camera at a rink with one magenta skater, at `skaterX` as a fraction of the frame's width. The
 * skater moves by a fixed step per drawn frame, so the tracker sees the same motion however slow the machine is.
 */
export async function showTestScene(phone: Phone, skaterX: number): Promise<void> {
  await phone.page.getByTestId('camera-scene').evaluate(
    async (video: HTMLVideoElement, scene) => {
      const state = Object.assign(window, { skaterX: scene.skaterX, destinationX: scene.skaterX });
      const [width, height] = innerWidth > innerHeight ? [480, 270] : [270, 480];
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d')!;
      const skaterWidth = (0.3 * scene.height * height) / width;
      setInterval(() => {
        state.skaterX += Math.max(-0.01, Math.min(0.01, state.destinationX - state.skaterX));
        const rectangles = [
          ['#e8ecef', 0, 0, 1, 1],
          // The stands flicker, because the app takes a picture that never changes for a stalled camera.
          [`rgb(60 60 ${60 + Math.random() * 20})`, 0, 0, 1, 0.3],
          ['#e0c040', 0, 0.4, 1, 0.01],
          ['#c000c0', state.skaterX - skaterWidth / 2, scene.centerY - scene.height / 2, skaterWidth, scene.height],
        ] as const;
        for (const rectangle of rectangles) {
          context.fillStyle = rectangle[0];
          context.fillRect(rectangle[1] * width, rectangle[2] * height, rectangle[3] * width, rectangle[4] * height);
        }
      }, 50);
      video.srcObject = canvas.captureStream();
      await video.play();
    },
    { ...TEST_SKATER, skaterX },
  );
  await waitForSkater(phone, (box) => Math.abs(getBoxCenter(box).y - TEST_SKATER.centerY) < 0.02);
}

/** Resolves when the skater has glided to `destinationX`. */
export async function moveSkater({ page }: Phone, destinationX: number): Promise<void> {
  await page.evaluate((x) => void Object.assign(window, { destinationX: x }), destinationX);
  await page.waitForFunction((x) => Math.abs((window as unknown as SceneWindow).skaterX - x) < 0.001, destinationX);
}

/** Returns where the screen shows magenta or crimson, the costumes of the test scene and of the sample clip. */
async function findSkaterOnScreen({ page }: Phone): Promise<NormalizedBox | null> {
  const image = await loadImage(await page.screenshot());
  const { width, height } = image;
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);

  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let index = 0; index < width * height; index++) {
    const green = data[4 * index + 1]!;
    if (data[4 * index]! - green < 120 || data[4 * index + 2]! - green < 25) continue;
    const [x, y] = [index % width, Math.floor(index / width)];
    [left, top, right, bottom] = [Math.min(left, x), Math.min(top, y), Math.max(right, x), Math.max(bottom, y)];
  }
  if (right < 0) return null;
  return { x: left / width, y: top / height, width: (right - left) / width, height: (bottom - top) / height };
}

/** Resolves to the skater's box, in fractions of the screen, once `isExpected` accepts it. */
export function waitForSkater(
  phone: Phone,
  isExpected: (box: NormalizedBox) => boolean = () => true,
): Promise<NormalizedBox> {
  return waitUntil(async () => {
    const box = await findSkaterOnScreen(phone);
    return box && isExpected(box) && box;
  });
}

export async function tapSkater(phone: Phone): Promise<void> {
  const { x, y } = getBoxCenter(await waitForSkater(phone));
  const { width, height } = DISPLAYS[phone.displayName];
  await phone.page.mouse.click(x * width, y * height);
  await phone.getByRole('button', 'Stop following').waitFor();
}
