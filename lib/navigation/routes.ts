import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Log: undefined;
  Progress: undefined;
  Programs: undefined;
  Studio: undefined;
  More: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  /** With `activityId`, clips join that Activity. */
  Record: { activityId?: string; rehearsalProgramId?: string } | undefined;
  ActivityDetails: { activityId: string; mediaId?: string };
  /** `positionMs` is the playhead of the opening screen, here and in `SequencePicture`. */
  ClipPlayer: { mediaId: string; segmentId?: string; positionMs?: number };
  PhotoViewer: { mediaId: string };
  SequencePicture: { mediaId: string; segmentId?: string; positionMs?: number };
  /** Without `secondSegmentId`, the screen asks for the other attempt. */
  Comparison: { firstSegmentId: string; secondSegmentId?: string };

  ElementProgress: { elementId: string };

  NewProgram: undefined;
  ProgramDetails: { programId: string };
  PlannedContent: { programId: string };
  Rehearsal: { rehearsalId: string };

  StudioClips: undefined;
  StudioEditor: undefined;
  StudioExport: { exportId: string };

  Storage: undefined;
  SyncIssues: undefined;
  Feedback: undefined;
  DataDownload: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootParamList>;
export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;
