import { useIsFocused } from '@react-navigation/native';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';

import type { Media } from '@/domain/records/log';
import type { TimeRange } from '@/domain/segments';
import { useMediaSource, type MediaSource } from '@/hooks/session/useMediaSource';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { ClipController, type ClipSettings } from '@/lib/playback/clipController';
import type { ClipTiming, SeekRounding } from '@/lib/playback/frames';

import { useClipTiming } from './useClipTiming';

const SEEK_ROUNDING = Platform.select<SeekRounding>({ android: 'nextFrame', default: 'containingFrame' });

/** A video with its player. The object changes only with its fields, never with the position. */
export interface Clip {
  media: Media;
  timing: ClipTiming;
  /** Commands, and the playback state in `controller.store`. */
  controller: ClipController;
  player: VideoPlayer;
  source: MediaSource;
}

interface ClipOptions extends Partial<Omit<ClipSettings, 'timing' | 'range'>> {
  /** The span that plays. It defaults to the whole video. */
  range?: TimeRange | null;
  /** It defaults to the start of `range`. */
  initialPositionMs?: number;
  shouldAutoPlay?: boolean;
}

/**
 * Plays `media` from the phone or the cloud, and pauses when its screen or the app is left.
 * The position belongs to one video: give the calling component `key={media.id}`.
 */
export function useClipPlayer(media: Media, options: ClipOptions = {}): Clip {
  const {
    range,
    initialPositionMs,
    isLooping = false,
    isMuted = false,
    shouldAutoPlay = false,
    ...listeners
  } = options;
  const navigation = useRootNavigation();
  const source = useMediaSource(media.id);
  const timing = useClipTiming(media, source);
  const settings = {
    timing,
    range: range ?? { startMs: 0, endMs: timing.durationMs },
    isLooping,
    isMuted,
    ...listeners,
  };

  const [controller] = useState(() => {
    const newController = new ClipController(settings, SEEK_ROUNDING);
    if (initialPositionMs !== undefined) newController.seekTo(initialPositionMs);
    if (shouldAutoPlay) newController.play();
    return newController;
  });
  // A paused Android player keeps its hardware decoder, and a phone has too few for a stack of screens with 4K videos.
  const isFocused = useIsFocused();
  const shouldLoad = isFocused || Platform.OS !== 'android';
  const player = useVideoPlayer(shouldLoad && source.state === 'ready' ? source.uri : null);

  useLayoutEffect(() => controller.configure(settings));
  // A layout effect detaches before useVideoPlayer's effect releases the player, which throws on any later use.
  useLayoutEffect(() => controller.attach(player), [controller, player]);

  // A video that is unavailable or covered by another screen stays paused, whoever calls `play`.
  const canPlay = isFocused && source.state !== 'unavailable';
  useEffect(() => {
    if (canPlay) return;
    controller.pause();
    return controller.store.subscribe(controller.pause);
  }, [canPlay, controller]);

  // A signed URL can expire while its video is open, so the first error of a stream requests a new one.
  const hasReloaded = useRef(false);
  useEffect(() => {
    if (source.state !== 'ready' || source.isLocal) return;
    return controller.store.subscribe(({ status }) => {
      if (status !== 'error' || hasReloaded.current) return;
      hasReloaded.current = true;
      source.reload();
    });
  }, [controller, source]);

  useEffect(() => {
    const removeBlurListener = navigation.addListener('blur', controller.pause);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') controller.pause();
    });
    return () => {
      removeBlurListener();
      appStateSubscription.remove();
    };
  }, [controller, navigation]);

  return useMemo(() => ({ media, timing, controller, player, source }), [media, timing, controller, player, source]);
}
