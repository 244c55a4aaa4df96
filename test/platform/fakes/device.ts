export const createStorage = (entries: Record<string, string> = {}) => {
  const values = new Map(Object.entries(entries));
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
};

/** Fires each timer at once and adds its delay to `elapsedMs`. */
export const createInstantClock = () => {
  const clock = {
    elapsedMs: 0,
    now: () => clock.elapsedMs,
    setTimer: (callback, delayMs) => {
      clock.elapsedMs += delayMs;
      callback();
      return () => {};
    },
  };
  return clock;
};

export const createNativeError = (code: string) =>
  Object.assign(new Error(code), {code});
