import { createWindow, getMaxZoomLevel, listTiles } from './timelineWindow';

test('does not zoom a short clip', () => {
  expect(getMaxZoomLevel(6000)).toBe(0);
});

test('zooms a six-minute clip to a few seconds around the playhead', () => {
  expect(createWindow(100_000, getMaxZoomLevel(360_000), 360_000)).toEqual({ startMs: 97_187.5, endMs: 102_812.5 });
});

test('keeps the window inside the clip', () => {
  expect(createWindow(59_000, 1, 60_000)).toEqual({ startMs: 30_000, endMs: 60_000 });
});

test('keeps the tiles on the same grid when the window moves', () => {
  const tiles = listTiles({ startMs: 500, endMs: 3500 }, 3);

  expect(tiles.map((tile) => tile.startMs)).toEqual([0, 1000, 2000, 3000]);
});
