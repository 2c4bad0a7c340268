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

  /** Returns the version of the pass to keep. Either can be absent. */
  function selectPass({ passId, currentPass, incomingPass, sequence }) {
    if (isStale(passId, sequence)) return currentPass;
    // The server can handle requests out of order, so an ending outranks every pending request.
    const hasEnded =
      currentPass?.state === "active" && incomingPass && incomingPass.state !== "active";
    sequencesByPassId.set(passId, hasEnded ? ++lastSequence : sequence);
    return isEqual(currentPass, incomingPass) ? currentPass : incomingPass;
  }

  return {
    takeSequence: () => ++lastSequence,

    /** A null `incomingPass` removes the pass. */
    mergePass(passes, passId, incomingPass, sequence) {
      const currentPass = passes.find((pass) => pass.id === passId) ?? null;
      const mergedPass = selectPass({ passId, currentPass, incomingPass, sequence });
      if (mergedPass === currentPass) return passes;
      if (!currentPass) return [mergedPass, ...passes];
      return passes.map((pass) => (pass === currentPass ? mergedPass : pass)).filter(Boolean);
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
        return selectPass({ passId, currentPass, incomingPass, sequence });
      }).filter(Boolean);

      const isUnchanged =
        merged.length === passes.length && merged.every((pass, index) => pass === passes[index]);
      return isUnchanged ? passes : merged;
    },
  };
}
