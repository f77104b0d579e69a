import * as Haptics from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { OverlayButton } from '@/components/playback/OverlayButton';
import { SkaterSwitcherSheet } from '@/components/skaters/SkaterSwitcherSheet';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/theme';
import type { SkaterProfile } from '@/domain/records/log';
import { useSetting } from '@/hooks/session/useSetting';
import type { CameraZoom } from '@/lib/recording/cameraService';
import type { Recorder } from '@/lib/recording/recorder';
import { isTakeInProgress } from '@/lib/recording/recorderState';
import { getRecordingProfile } from '@/lib/recording/recordingProfiles';
import type { LiveTracking } from '@/lib/tracking/liveTracking';

import { CameraMessages } from './CameraMessages';
import { MarkButton } from './MarkButton';
import { RecordingClock } from './RecordingClock';
import { ReplayButton } from './ReplayButton';
import { SHUTTER_SIZE, ShutterButton } from './ShutterButton';
import { SkaterCapsule } from './SkaterCapsule';

interface CameraControlsProps {
  recorder: Recorder;
  tracking: LiveTracking;
  skater: SkaterProfile;
  canSwitchSkater: boolean;
  lastMediaId: string | null;
  zoom: CameraZoom;
  onZoomChange: (zoom: CameraZoom) => void;
  onClose: () => void;
}

/** Everything over the camera picture. The shutter is at the bottom in portrait and at the right in landscape. */
export function CameraControls(props: CameraControlsProps): ReactElement {
  const { recorder, tracking, skater, canSwitchSkater, lastMediaId, zoom, onZoomChange, onClose } = props;
  const phase = useStore(recorder.store, (state) => state.phase);
  const [isStorageSaverEnabled, setIsStorageSaverEnabled] = useSetting('isStorageSaverEnabled');
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  const isIdle = !isTakeInProgress(phase);
  const profile = getRecordingProfile(isStorageSaverEnabled);

  // iOS mutes haptics while it records sound, so the count on the button confirms a mark too.
  function pressMark(): void {
    if (recorder.pressMark()) void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }

  const storageSaverButton = isIdle && (
    <OverlayButton
      accessibilityLabel="Storage saver"
      caption={profile.resolution}
      isSelected={isStorageSaverEnabled}
      onPress={() => setIsStorageSaverEnabled(!isStorageSaverEnabled)}
      style={isWide && styles.bottomLeft}
    />
  );

  const clock = (
    <RecordingClock startedAtMs={phase.status === 'recording' ? phase.startedAtMs : null} profile={profile} />
  );

  const safeArea = { top: insets.top, right: insets.right, bottom: insets.bottom, left: insets.left };
  return (
    <View pointerEvents="box-none" style={[styles.controls, safeArea]}>
      <View pointerEvents="box-none" style={styles.main}>
        <View pointerEvents="box-none" style={[styles.topBar, isWide && styles.wideTopBar]}>
          <IconButton icon="close" variant="overlay" accessibilityLabel="Close camera" onPress={onClose} />
          <SkaterCapsule
            name={skater.name}
            status={phase.status}
            onPress={canSwitchSkater && isIdle ? () => setIsSwitcherVisible(true) : undefined}
          />
          {isWide ? (
            clock
          ) : (
            <View pointerEvents="box-none" style={styles.topBarSlot}>
              {storageSaverButton}
            </View>
          )}
        </View>
        {!isWide && clock}
        <View pointerEvents="box-none" style={[styles.messages, isWide && styles.betweenColumns]}>
          <CameraMessages recorder={recorder} tracking={tracking} />
        </View>
      </View>

      <View pointerEvents="box-none" style={[styles.shutterBar, isWide ? styles.shutterColumn : styles.shutterRow]}>
        <View pointerEvents="box-none" style={styles.shutterBarSlot}>
          {isIdle && lastMediaId && <ReplayButton mediaId={lastMediaId} />}
        </View>
        <ShutterButton status={phase.status} onPress={() => void recorder.pressShutter(skater.id)} />
        <View pointerEvents="box-none" style={styles.shutterBarSlot}>
          {phase.status === 'recording' && <MarkButton markCount={phase.markCount} onPress={pressMark} />}
          {isIdle && (
            <OverlayButton
              accessibilityLabel="2× zoom"
              caption={`${zoom}×`}
              isSelected={zoom === 2}
              onPress={() => onZoomChange(zoom === 1 ? 2 : 1)}
            />
          )}
        </View>
      </View>
      {isWide && storageSaverButton}
      <SkaterSwitcherSheet isVisible={isSwitcherVisible} onClose={() => setIsSwitcherVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  main: { flex: 1, gap: spacing.sm },
  topBar: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  wideTopBar: { justifyContent: 'flex-start', alignItems: 'center', marginRight: SHUTTER_SIZE + spacing.sm },
  topBarSlot: { minWidth: sizes.touchTargetOverVideo },
  messages: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  shutterBar: { alignItems: 'center', justifyContent: 'space-evenly' },
  shutterRow: { flexDirection: 'row', paddingBottom: spacing.md },
  shutterColumn: { position: 'absolute', top: 0, right: spacing.lg, bottom: 0, flexDirection: 'column-reverse' },
  betweenColumns: { marginHorizontal: SHUTTER_SIZE + spacing.lg },
  bottomLeft: { position: 'absolute', bottom: spacing.md, left: spacing.lg },
  shutterBarSlot: { width: SHUTTER_SIZE, height: SHUTTER_SIZE, alignItems: 'center', justifyContent: 'center' },
});
