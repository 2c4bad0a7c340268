import { format } from "node:util";

const messages = [];

/** Returns and clears the console's warnings and errors. A test fails if it leaves any. */
export function takeConsoleMessages() {
  return messages.splice(0);
}

console.warn = console.error = (...values) => messages.push(format(...values));

afterEach(() => {
  const output = takeConsoleMessages().join("\n");
  if (output) throw new Error(`Unexpected console output:\n${output}`);
});
