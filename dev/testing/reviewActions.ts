import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point, Size } from '@/domain/tracking/geometry';

import { getNewestVideoPlayer, getVideoPlayers } from './fakeExpoVideo';

/** Presses the last button named `name`, which is the one in an open sheet if there are several. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => buttons.slice(-1).forEach((button) => fireEvent.press(button)));
}

export async function tapAt(gestureTestId: string, point: Point): Promise<void> {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...point }));
  await act(async () => fireGestureHandler(getByGestureTestId(gestureTestId), events));
}

export function typeText(fieldLabel: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
}

/** Reports `size` to every view that measures itself. */
export async function layOutViews(size: Size): Promise<void> {
  const views = screen.root.findAll((node) => typeof node.type === 'string' && node.props.onLayout !== undefined);
  const event = { nativeEvent: { layout: { x: 0, y: 0, ...size } }, persist: () => undefined };
  await act(async () => views.forEach((view) => fireEvent(view, 'layout', event)));
}

/** Waits until every player has a source, and reports each as loaded. */
export async function loadVideos(): Promise<void> {
  await waitFor(() => expect(getVideoPlayers().map((player) => player.source)).not.toContain(null));
  act(() => getVideoPlayers().forEach((player) => player.finishLoading()));
}

/** Plays the newest video up to `seconds`, and pauses it there. */
export async function pauseVideoAt(seconds: number): Promise<void> {
  if (getNewestVideoPlayer().playing) await pressButton('Pause');
  await pressButton('Play');
  act(() => getNewestVideoPlayer().emitTimeUpdate(seconds));
  await pressButton('Pause');
}
