import { readAllDocuments } from './readAllDocuments.js';

/** Returns the sorted locations of `text` in the database, each as `<collection>.<field>` or `<collection>.path`. */
export async function findOccurrences(server, text) {
  const documents = await readAllDocuments(server);
  const locations = Object.entries(documents).flatMap(([path, fields]) =>
    Object.entries({ ...fields, path })
      .filter(([, value]) => JSON.stringify(value).includes(text))
      .map(([fieldName]) => `${path.split('/').at(-2)}.${fieldName}`),
  );
  return [...new Set(locations)].sort();
}
