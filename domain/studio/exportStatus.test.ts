import { buildStudioExport } from '@/dev/testing/factories';

import { getExportStatus } from './exportStatus';
import { RENDER_DEADLINE_MS } from './limits';

const INSTANT = '2027-01-09T12:00:00.000Z';
const INSTANT_MS = Date.parse(INSTANT);

test('a render fails once it misses its deadline', () => {
  const studioExport = buildStudioExport({ state: 'rendering', queuedAt: INSTANT });

  expect(getExportStatus(studioExport, INSTANT_MS + RENDER_DEADLINE_MS)).toBe('rendering');
  expect(getExportStatus(studioExport, INSTANT_MS + RENDER_DEADLINE_MS + 1)).toBe('failed');
});

test('a finished export expires at expiresAt', () => {
  const studioExport = buildStudioExport({ state: 'done', outputKey: 'studio/1/output', expiresAt: INSTANT });

  expect(getExportStatus(studioExport, INSTANT_MS - 1)).toBe('done');
  expect(getExportStatus(studioExport, INSTANT_MS)).toBe('expired');
});

test('a finished export whose output was swept is expired', () => {
  expect(getExportStatus(buildStudioExport({ state: 'done', outputKey: null }), INSTANT_MS)).toBe('expired');
});
