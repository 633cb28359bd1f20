/** Returns a string that differs between two states of a session exactly if its time or venue does. */
export function getScheduleKey({ localStartDateTime, durationMin, venueId }) {
  return `${localStartDateTime}/${durationMin}/${venueId}`;
}
