import type { InitialState } from '@react-navigation/native';

import type { RootParamList, TabParamList } from '@/lib/navigation/routes';

type ScreenParamList = TabParamList & Omit<RootParamList, 'Tabs'>;

/** A tab or a screen above the tabs, with its parameters. */
export type ScreenTarget = {
  [Name in keyof ScreenParamList]: undefined extends ScreenParamList[Name]
    ? { name: Name; params?: ScreenParamList[Name] }
    : { name: Name; params: ScreenParamList[Name] };
}[keyof ScreenParamList];

const TAB_NAMES: readonly string[] = ['Log', 'Progress', 'Programs', 'Studio', 'More'] satisfies (keyof TabParamList)[];

/** Returns the navigation state that shows `target`. Going back from a screen leads to the Log. */
export function createNavigationState(target: ScreenTarget): InitialState {
  if (TAB_NAMES.includes(target.name)) return { routes: [{ name: 'Tabs', params: { screen: target.name } }] };
  return { index: 1, routes: [{ name: 'Tabs' }, target] };
}
