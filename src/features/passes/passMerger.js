function isEqual(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Merges responses and events into a list of passes so that an earlier request never overwrites
 * newer state. Take a sequence number when a request starts, or when an event or the result of a
 * mutation arrives. Both merge methods return `passes` itself when nothing changed, and keep the
 * identity of unchanged passes, so a poll causes no render.
 */
export function createPassMerger() {
  let lastSequence = 0;
  let listSequence = 0;
  const sequencesByPassId = new Map();

  function isStale(passId, sequence) {
    return sequence < Math.max(listSequence, sequencesByPassId.get(passId) ?? 0);
  }

  return {
    takeSequence: () => ++lastSequence,

    /** A null `incomingPass` removes the pass. */
    mergePass(passes, passId, incomingPass, sequence) {
      if (isStale(passId, sequence)) return passes;
      sequencesByPassId.set(passId, sequence);

      const currentPass = passes.find((pass) => pass.id === passId) ?? null;
      if (isEqual(currentPass, incomingPass)) return passes;
      if (!currentPass) return [incomingPass, ...passes];
      if (!incomingPass) return passes.filter((pass) => pass !== currentPass);
      return passes.map((pass) => (pass === currentPass ? incomingPass : pass));
    },

    mergeList(passes, incomingPasses, sequence) {
      if (sequence < listSequence) return passes;
      listSequence = sequence;

      const currentById = new Map(passes.map((pass) => [pass.id, pass]));
      const incomingById = new Map(incomingPasses.map((pass) => [pass.id, pass]));
      const passIds = new Set([...incomingById.keys(), ...currentById.keys()]);
      const merged = Array.from(passIds, (passId) => {
        const currentPass = currentById.get(passId);
        const incomingPass = incomingById.get(passId);
        const keepsCurrent = isStale(passId, sequence) || isEqual(currentPass, incomingPass);
        return keepsCurrent ? currentPass : incomingPass;
      }).filter(Boolean);

      const isUnchanged =
        merged.length === passes.length && merged.every((pass, index) => pass === passes[index]);
      return isUnchanged ? passes : merged;
    },
  };
}
