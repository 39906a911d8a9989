/** A userStore without AsyncStorage. Values pass through JSON, as they do across a restart. */
export function createMemoryStore() {
  const values = new Map();

  return {
    getValue: (name) => values.get(name) ?? null,
    async setValue(name, value) {
      values.set(name, JSON.parse(JSON.stringify(value)));
    },
  };
}
