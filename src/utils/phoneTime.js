// Conversions between instants and local date-times in the phone's own time zone.
import { rawTimeZones } from '@vvo/tzdb';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export function getPhoneTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Treats aliases, such as Asia/Calcutta and Asia/Kolkata, as one zone. */
export function isPhoneInTimeZone(timeZone) {
  const phoneTimeZone = getPhoneTimeZone();
  return (
    timeZone === phoneTimeZone ||
    rawTimeZones.some(({ group }) => group.includes(timeZone) && group.includes(phoneTimeZone))
  );
}

export function convertToPhoneDateTime(time) {
  return lightFormat(time, "yyyy-MM-dd'T'HH:mm");
}

export function parsePhoneDateTime(localDateTime) {
  return parseISO(localDateTime);
}
