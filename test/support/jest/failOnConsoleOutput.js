import { cleanup } from '@testing-library/react-native/pure';
import failOnConsole from 'jest-fail-on-console';

// The library's own cleanup yields to the event loop first, which lets pending timers update the tree.
afterEach(cleanup);

// A test that expects output replaces the method: jest.spyOn(console, 'error').mockImplementation().
failOnConsole({ shouldFailOnError: true, shouldFailOnWarn: true });
