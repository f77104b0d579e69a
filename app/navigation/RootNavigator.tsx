import { DarkTheme, NavigationContainer, type InitialState, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ActivityDetailsScreen } from '@/app/screens/ActivityDetailsScreen';
import { ClipPlayerScreen } from '@/app/screens/ClipPlayerScreen';
import { ComparisonScreen } from '@/app/screens/ComparisonScreen';
import { DataDownloadScreen } from '@/app/screens/DataDownloadScreen';
import { DeleteAccountScreen } from '@/app/screens/DeleteAccountScreen';
import { ElementProgressScreen } from '@/app/screens/ElementProgressScreen';
import { FeedbackScreen } from '@/app/screens/FeedbackScreen';
import { LicensesScreen } from '@/app/screens/LicensesScreen';
import { NewProgramScreen } from '@/app/screens/NewProgramScreen';
import { PhotoViewerScreen } from '@/app/screens/PhotoViewerScreen';
import { PlannedContentScreen } from '@/app/screens/PlannedContentScreen';
import { PrivacyScreen } from '@/app/screens/PrivacyScreen';
import { ProgramDetailsScreen } from '@/app/screens/ProgramDetailsScreen';
import { RecordScreen } from '@/app/screens/RecordScreen';
import { RehearsalScreen } from '@/app/screens/RehearsalScreen';
import { SequencePictureScreen } from '@/app/screens/SequencePictureScreen';
import { StorageScreen } from '@/app/screens/StorageScreen';
import { StudioClipsScreen } from '@/app/screens/StudioClipsScreen';
import { StudioEditorScreen } from '@/app/screens/StudioEditorScreen';
import { StudioExportScreen } from '@/app/screens/StudioExportScreen';
import { SyncIssuesScreen } from '@/app/screens/SyncIssuesScreen';
import { colors } from '@/constants/theme';
import type { RootParamList } from '@/lib/navigation/routes';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background, primary: colors.accent },
};

/** With Metro's inline requires, `getComponent` evaluates a screen's modules when it first opens, not at launch. */
export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} initialState={initialState}>
      {/* From iOS 26 a swipe anywhere goes back by default, which would take over the timelines' drags. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, orientation: 'portrait_up', fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ActivityDetails" getComponent={() => ActivityDetailsScreen} />
        <Stack.Screen name="ElementProgress" getComponent={() => ElementProgressScreen} />
        <Stack.Screen name="NewProgram" getComponent={() => NewProgramScreen} />
        <Stack.Screen name="ProgramDetails" getComponent={() => ProgramDetailsScreen} />
        <Stack.Screen name="PlannedContent" getComponent={() => PlannedContentScreen} />
        <Stack.Screen name="Rehearsal" getComponent={() => RehearsalScreen} />
        <Stack.Screen name="StudioClips" getComponent={() => StudioClipsScreen} />
        <Stack.Screen name="StudioEditor" getComponent={() => StudioEditorScreen} />
        <Stack.Screen name="StudioExport" getComponent={() => StudioExportScreen} />
        <Stack.Screen name="Storage" getComponent={() => StorageScreen} />
        <Stack.Screen name="SyncIssues" getComponent={() => SyncIssuesScreen} />
        <Stack.Screen name="Feedback" getComponent={() => FeedbackScreen} />
        <Stack.Screen name="DataDownload" getComponent={() => DataDownloadScreen} />
        <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
        <Stack.Screen name="SequencePicture" getComponent={() => SequencePictureScreen} />
        <Stack.Group screenOptions={{ animation: 'fade', orientation: 'default', gestureEnabled: false }}>
          <Stack.Screen name="Record" getComponent={() => RecordScreen} />
          <Stack.Screen name="ClipPlayer" getComponent={() => ClipPlayerScreen} />
          <Stack.Screen name="PhotoViewer" getComponent={() => PhotoViewerScreen} />
          <Stack.Screen name="Comparison" getComponent={() => ComparisonScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
