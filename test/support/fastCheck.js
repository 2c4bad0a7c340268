import * as fc from "fast-check";

fc.configureGlobal({ seed: 20270112, numRuns: 200 });

export { fc };
