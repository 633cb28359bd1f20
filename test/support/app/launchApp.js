import { EventEmitter } from 'node:events';
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { cleanupAsync, render } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { App } from '../../../App';
import { createFakeServer } from '../fakes/createFakeServer';
import { advanceTime, runAndFlush } from './clock';
import { createTestServices } from './createTestServices';
import { buildDocuments, buildSession, LAUNCH_TIME, SESSION_LINK } from './documents';

/** Long enough for the throttled cache to reach storage. */
export const CACHE_WRITE_DELAY_MS = 1000;
/** React Query repeats a failed fetch once, after this delay. */
export const QUERY_RETRY_DELAY_MS = 1000;

/** Connects the mocks of NetInfo, AppState and `linkService` to the returned functions. */
function mockSystemEvents(linkService) {
  const emitter = new EventEmitter().setMaxListeners(0);
  let networkState;

  function addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return () => {
      emitter.off(eventName, listener);
    };
  }

  linkService.onUrl.mockImplementation(listener => addListener('url', listener));
  AppState.addEventListener.mockImplementation((eventName, listener) => ({
    remove: addListener(eventName, listener),
  }));
  NetInfo.addEventListener.mockImplementation(listener => {
    listener(networkState);
    return addListener('network', listener);
  });

  return {
    emitUrl: url => emitter.emit('url', url),
    setAppState(appState) {
      AppState.currentState = appState;
      emitter.emit('change', appState);
    },
    setNetworkState(nextNetworkState) {
      networkState = nextNetworkState;
      emitter.emit('network', networkState);
    },
  };
}

/**
 * Renders the real App on fake services and a fake clock, signed in as `userId` (null for signed out).
 * `documents` replaces collections of buildDocuments, `api` replaces operations of the fake server, and `link`
 * is the launch link. `phoneServices` are real services to use instead of their fakes. Returns the fake services,
 * and functions that change the phone or the server.
 */
export async function launchApp({
  userId = 'maya',
  documents,
  api,
  link,
  phoneServices,
  ...serviceOptions
} = {}) {
  jest.useFakeTimers({ now: LAUNCH_TIME });
  AccessibilityInfo.announceForAccessibility.mockClear();
  const server = createFakeServer(buildDocuments(documents), userId);
  const services = createTestServices({ api: { ...server.api, ...api }, ...serviceOptions });
  const system = mockSystemEvents(services.linkService);

  function setOnline(isOnline) {
    server.setReachable(isOnline);
    system.setNetworkState({ isConnected: isOnline, type: isOnline ? 'wifi' : 'none' });
  }

  async function startApp(launch) {
    setOnline(!launch.isOffline);
    system.setAppState('active');
    // React Query keeps its focus state in a module, which outlives a render.
    focusManager.setFocused(undefined);
    services.linkService.getInitialUrl.mockResolvedValue(launch.link ?? null);
    render(<App services={{ ...services, ...phoneServices }} />);
    await advanceTime(0);
  }

  /** Ends the app without warning, and starts it with `{ link, isOffline }` on the same storage. */
  async function killAndRestartApp(launch = {}) {
    await cleanupAsync();
    jest.clearAllTimers();
    await startApp(launch);
  }

  await startApp({ link });

  return {
    ...services,
    killAndRestartApp,
    async restartApp(launch) {
      await advanceTime(CACHE_WRITE_DELAY_MS);
      await killAndRestartApp(launch);
    },
    addDocument: (...args) => runAndFlush(() => server.addDocument(...args)),
    updateDocument: (...args) => runAndFlush(() => server.updateDocument(...args)),
    deleteDocument: (...args) => runAndFlush(() => server.deleteDocument(...args)),
    /** Replaces the stored session that has the id of `session`. */
    replaceSession: session => runAndFlush(() => server.updateDocument('sessions', session.id, session)),
    restoreApiOperation: name => services.api[name].mockImplementation(server.api[name]),
    setSignedInUserId: nextUserId => runAndFlush(() => server.setSignedInUserId(nextUserId)),
    setServerReachable: isReachable => runAndFlush(() => server.setReachable(isReachable)),
    setNetworkState: networkState => runAndFlush(() => system.setNetworkState(networkState)),
    disconnectNetwork: () => runAndFlush(() => setOnline(false)),
    reconnectNetwork: () => runAndFlush(() => setOnline(true)),
    moveToBackground: () => runAndFlush(() => system.setAppState('background')),
    moveToForeground: () => runAndFlush(() => system.setAppState('active')),
    openLink: url => runAndFlush(() => system.emitUrl(url)),
    receivePush: payload => runAndFlush(() => services.pushService.emitMessage(payload)),
  };
}

/** Launches the app on the detail screen of `buildSession(sessionFields)`. */
export function launchOnSession(sessionFields, documents) {
  return launchApp({
    link: SESSION_LINK,
    documents: { sessions: [buildSession(sessionFields)], ...documents },
  });
}
