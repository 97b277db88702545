import { cleanup } from '@testing-library/react-native/pure';

// The library's own hook yields before it unmounts, which lets a virtualized list's timer fire outside `act`.
afterEach(cleanup);
