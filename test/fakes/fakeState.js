/** Returns an object that holds a fresh `getInitialState()` at the start of each test. */
export function createFakeState(getInitialState) {
  const state = getInitialState();
  beforeEach(() => {
    Object.assign(state, getInitialState());
  });
  return state;
}
