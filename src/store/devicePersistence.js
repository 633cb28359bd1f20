import { array, number, object, string } from 'yup';

import { documentIdSchema, RSVP_STATUSES } from '@courtfolk/functions/domain';

import { APPEARANCE_OPTIONS } from '../features/settings/settingsSlice';
import { pickValidSlices } from './pickValidSlices';

const APPEARANCES = APPEARANCE_OPTIONS.map(option => option.value);

const queueEntrySchema = object({
  sessionId: documentIdSchema,
  groupId: documentIdSchema,
  status: string().required().oneOf(RSVP_STATUSES),
  sequenceNumber: number().required().integer(),
  revision: number().defined().nullable(),
}).strict();

const SLICE_SCHEMAS = {
  auth: object({ userId: documentIdSchema.nullable() }),
  rsvpQueue: object({
    deviceId: documentIdSchema.nullable(),
    sequenceNumber: number().required().integer(),
    entries: array().required(),
  }),
  links: object({ pendingUrl: string().defined().nullable() }),
  settings: object({ appearance: string().required().oneOf(APPEARANCES) }),
};

/** Drops only what is corrupt: one bad queue entry does not cost the others. */
async function restoreDeviceState(storedState) {
  const state = pickValidSlices(storedState, SLICE_SCHEMAS);
  if (state.rsvpQueue) {
    state.rsvpQueue.entries = state.rsvpQueue.entries.filter(entry => queueEntrySchema.isValidSync(entry));
  }
  return state;
}

/** Raising `version` requires a tested migration in restoreDeviceState. */
export const DEVICE_PERSIST_CONFIG = { key: 'device', version: 1, migrate: restoreDeviceState };
