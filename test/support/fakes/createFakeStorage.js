/** Returns an in-memory AsyncStorage that starts with `initialItems`, an object of strings by key. */
export function createFakeStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));

  return {
    getItem: async key => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    /** Returns every stored value, concatenated. */
    getStoredText: () => [...items.values()].join(''),
  };
}
