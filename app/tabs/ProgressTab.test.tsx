import { act, fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { buildAttempt, buildAttemptRecords } from '@/dev/testing/attemptFactories';
import { buildActivity, buildSkater, TEST_SKATER_ID } from '@/dev/testing/factories';
import { renderScreen } from '@/dev/testing/renderScreen';
import { toCalendarDate } from '@/domain/calendarDates';
import type { Attempt } from '@/lib/progress/attempts';

const getDateDaysAgo = (dayCount: number) => toCalendarDate(subDays(new Date(), dayCount));

const renderProgress = (attempts: Attempt[]) =>
  renderScreen({ name: 'Progress' }, { records: buildAttemptRecords(attempts) });

test('acceptance 6: an element labelled on three dates shows 3 attempts, newest first', async () => {
  await renderProgress(
    ['2026-09-14', '2026-10-05', '2026-08-03'].map((date) => buildAttempt({ date, elementId: '2S' })),
  );

  fireEvent.press(screen.getByRole('button', { name: /^Double Salchow, 3 attempts/i }));

  const attemptRows = await screen.findAllByRole('button', { name: /^Attempt on/ });
  expect(attemptRows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Attempt on Oct 5, 2026',
    'Attempt on Sep 14, 2026',
    'Attempt on Aug 3, 2026',
  ]);
});

test("shows an element's landing rate", async () => {
  await renderProgress([buildAttempt({ outcome: 'clean' }), buildAttempt({ outcome: 'fall' })]);

  expect(screen.getByText('1 of 2 landed')).toBeOnTheScreen();
});

test('describes the weekly chart in text', async () => {
  await renderProgress([buildAttempt({ date: '2025-10-08' }), buildAttempt({ date: '2025-10-09' })]);

  expect(screen.getByRole('img', { name: /Week of October 6: 2 attempts\./ })).toBeOnTheScreen();
});

test('pages the weekly chart back to earlier weeks', async () => {
  await renderProgress([
    buildAttempt({ date: getDateDaysAgo(0) }),
    ...[1, 2].map(() => buildAttempt({ date: getDateDaysAgo(14 * 7) })),
  ]);

  fireEvent.press(screen.getByRole('button', { name: 'Earlier weeks' }));

  expect(screen.getByRole('img', { name: /: 2 attempts\./ })).toBeOnTheScreen();
});

test('counts only the attempts of the selected period', async () => {
  await renderProgress([buildAttempt({ date: getDateDaysAgo(0) }), buildAttempt({ date: getDateDaysAgo(60) })]);

  fireEvent.press(screen.getByRole('radio', { name: '4 wks' }));

  expect(screen.getByLabelText('Attempt: 1')).toBeOnTheScreen();
});

test('lists only the elements of the selected category', async () => {
  await renderProgress([buildAttempt({ elementId: '1A' }), buildAttempt({ elementId: 'SSp' })]);

  fireEvent.press(screen.getByRole('button', { name: 'Spins' }));

  expect(screen.getByRole('button', { name: /, 1 attempt/ })).toHaveTextContent(/Sit spin/);
});

test('leads from a period without attempts back to all of them', async () => {
  await renderProgress([buildAttempt({ date: getDateDaysAgo(60) })]);
  fireEvent.press(screen.getByRole('radio', { name: '4 wks' }));

  fireEvent.press(screen.getByRole('button', { name: 'Show all attempts' }));

  expect(screen.getByLabelText('Attempt: 1')).toBeOnTheScreen();
});

test('shows an attempt that another device labelled', async () => {
  const { cloud } = await renderProgress([]);

  await act(async () => cloud.putRecords(buildAttemptRecords([buildAttempt()])));

  expect(await screen.findByLabelText('Attempt: 1')).toBeOnTheScreen();
});

describe('on returning from another tab', () => {
  const selectTab = (name: string) => fireEvent.press(screen.getByRole('tab', { name }));

  test('shows an attempt that was labelled in the meantime', async () => {
    const { cloud } = await renderProgress([]);
    selectTab('Log');
    await act(async () => cloud.putRecords(buildAttemptRecords([buildAttempt()])));
    await screen.findByText('1 attempt');

    selectTab('Progress');

    expect(await screen.findByLabelText('Attempt: 1')).toBeOnTheScreen();
  });

  test('shows the skater who was selected in the meantime', async () => {
    const skaterProfiles = [buildSkater({ id: TEST_SKATER_ID }), buildSkater({ name: 'Ben' })];
    await renderScreen({ name: 'Progress' }, { records: { ...buildAttemptRecords([buildAttempt()]), skaterProfiles } });
    selectTab('Log');
    fireEvent.press(await screen.findByRole('button', { name: 'Skater: Anna' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Ben' }));

    selectTab('Progress');

    expect(await screen.findByText('No attempts yet')).toBeOnTheScreen();
  });
});

test('offers to record when the log is empty', async () => {
  await renderProgress([]);

  expect(screen.getByRole('button', { name: 'Record a session' })).toBeOnTheScreen();
});

test('offers to label when a session has no attempts', async () => {
  await renderScreen({ name: 'Progress' }, { records: { activities: [buildActivity()] } });

  expect(screen.getByRole('button', { name: 'Label the latest session' })).toBeOnTheScreen();
});
