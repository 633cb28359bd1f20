/** Returns the copy of a venue that a session stores, which outlasts the venue's deletion. */
export function buildVenueSummary({ name, address, notes }) {
  return { name, address, notes };
}
