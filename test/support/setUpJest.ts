import { configure } from '@testing-library/react-native';
import { runTestCleanups } from './testCleanups';

jest.mock('react-native-safe-area-context', () => ({
    ...require('react-native-safe-area-context/jest/mock').default,
    // The library's mock has a fixed frame; this one follows `setWindowSize`.
    useSafeAreaFrame: require('react-native').useWindowDimensions,
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

configure({ asyncUtilTimeout: 10_000 });

afterEach(runTestCleanups);
