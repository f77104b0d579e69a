import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { hideToast } from '@/hooks/useToast';

import { resetVideoPlayers } from './fakeExpoVideo';

setUpTests();

// The first render of a test file also loads React Native's lazily required modules.
configure({ asyncUtilTimeout: 15_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./fakeModal').FakeModal,
}));

jest.mock('expo-video', () => jest.requireActual('./fakeExpoVideo'));

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// An icon whose font is not loaded renders again asynchronously, outside act().
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// FlashList renders no item until it is measured. Its own jestSetup replaces this module too, but in 2.0.2 it also
// refers to an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 4000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 100 }),
  };
});

// FlashList sets its loaded flag in an animation frame, outside act().
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad'),
  useOnListLoad: () => ({ isLoaded: true }),
}));

// The tab navigator sets state 32 ms after each change of tab, outside act(), and React reports that as an error.
const logError = console.error;
console.error = (...logArguments) => {
  const [message, componentName] = logArguments;
  const isTabTimerWarning = String(message).includes('not wrapped in act') && componentName === 'BottomTabView';
  if (!isTabTimerWarning) logError(...logArguments);
};

beforeEach(resetVideoPlayers);
beforeEach(hideToast);
