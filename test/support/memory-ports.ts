/** A phone's storage and keychain, which outlive the app that uses them. */
export function memoryPorts() {
  const values = new Map();
  let secret = null;
  return {
    storage: {
      get: (key) => values.get(key),
      set: (key, value) => values.set(key, value),
      remove: (key) => values.delete(key),
      keys: () => [...values.keys()],
    },
    keychain: {
      get: async () => secret,
      set: async (value) => (secret = value),
      clear: async () => (secret = null),
    },
    reminders: { cancel: async () => {} },
  };
}
