import { createTransform } from 'redux-persist';

import { SLICES } from './slices';

/** Raising it requires a tested migration in createDevicePersistConfig. */
const DEVICE_VERSION = 1;
/** Raising it discards the stored cache, so an added field gets a default in its slice's `parse` instead. */
const CACHE_VERSION = 1;
/** redux-persist serializes one changed slice per interval, and writes after the last. All take under a second. */
const CACHE_WRITE_INTERVAL_MS = 75;

/** Returns the slices of `storedState` that match their schema. The others restart from their initial state. */
function restoreSlices(storedState, slices, logger) {
  const restoredState = {};
  for (const [name, { schema, parse = slice => slice }] of Object.entries(slices)) {
    const slice = storedState?.[name];
    // A slice is null until it is loaded, and undefined if an earlier release did not have it.
    if (slice === null || slice === undefined) {
      continue;
    }
    try {
      restoredState[name] = parse(schema.validateSync(slice, { strict: true }));
    } catch (error) {
      logger.logError(`The stored slice ${name} is corrupt and was discarded`, error);
    }
  }
  return restoredState;
}

function createPersistConfig(key, { storage, logger }) {
  return {
    key,
    storage,
    // With a timeout, a slow read would start from empty state and overwrite the stored RSVP queue.
    timeout: 0,
    transforms: [createTransform((slice, name, state) => SLICES[key][name]?.trim?.(slice, state) ?? slice)],
    writeFailHandler: error => logger.logError(`Writing persist:${key} failed`, error),
  };
}

export function createDevicePersistConfig(services) {
  return {
    ...createPersistConfig('device', services),
    version: DEVICE_VERSION,
    migrate: async storedState => restoreSlices(storedState, SLICES.device, services.logger),
  };
}

export function createCachePersistConfig(services) {
  return {
    ...createPersistConfig('cache', services),
    version: CACHE_VERSION,
    migrate: async storedState =>
      storedState?._persist?.version === CACHE_VERSION
        ? restoreSlices(storedState, SLICES.cache, services.logger)
        : {},
    throttle: CACHE_WRITE_INTERVAL_MS,
  };
}
