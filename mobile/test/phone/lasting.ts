/** State of the fake phone. It outlives `jest.resetModules()`, as a phone outlives an app's process. */
export function lasting<State extends object>(name: string, fresh: () => State) {
  const key = Symbol.for(`phone.${name}`);
  const holder = globalThis as unknown as Record<symbol, State | undefined>;
  const state = (holder[key] ??= fresh());
  return {
    state,
    reset: () => {
      Object.assign(state, fresh());
    },
  };
}
