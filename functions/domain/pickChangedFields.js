/** Returns the entries of `fields` whose primitive value is defined and differs from that in `current`. */
export function pickChangedFields(current, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== undefined && value !== current[name]),
  );
}
