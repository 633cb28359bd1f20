/** Returns the slices of `storedState` that match their schema. The others restart from their initial state. */
export function pickValidSlices(storedState, schemasBySliceName) {
  const validEntries = Object.entries(schemasBySliceName)
    .filter(([name, schema]) => schema.defined().isValidSync(storedState?.[name], { strict: true }))
    .map(([name]) => [name, storedState[name]]);
  return Object.fromEntries(validEntries);
}
