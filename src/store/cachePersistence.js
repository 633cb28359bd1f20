import { createTransform } from 'redux-persist';
import { array, number, object, string } from 'yup';

import { pickValidSlices } from './pickValidSlices';
import { trimCacheSlice } from './trimCacheSlice';

const SLICE_SCHEMAS = {
  profile: object({ displayName: string().defined() }),
  terms: object({ version: number().required() }),
  groups: object({
    membershipsByGroupId: object().required(),
    groupsById: object().required(),
    recentGroupIds: array().required(),
  }),
  members: object(),
  venues: object(),
  sessions: object({
    sessionsById: object().required(),
    nextIdsByGroupId: object().required(),
    upcomingIdsByGroupId: object().required(),
    onMyWayBySessionId: object().required(),
    recentSessionIds: array().required(),
  }),
  notifications: array(),
  lastSync: number(),
};

async function restoreCache(storedState, currentVersion) {
  return storedState?._persist?.version === currentVersion ? pickValidSlices(storedState, SLICE_SCHEMAS) : {};
}

/** Raise `version` when the shape of a cached document or slice changes. */
export const CACHE_PERSIST_CONFIG = {
  key: 'cache',
  version: 1,
  migrate: restoreCache,
  transforms: [createTransform(trimCacheSlice)],
  throttle: 100,
};
