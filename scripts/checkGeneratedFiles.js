// Fails when `npm run generate` changes a generated file, which means that the file was stale.

const fs = require("node:fs");
const path = require("node:path");
const execa = require("execa");
const { ROOT_DIRECTORY } = require("./paths");
const { runMain } = require("./runMain");

const GENERATED_FILES = ["src/lib/api/schema.d.ts", "server/internal/model/openapi.gen.go"];

function readGeneratedFile(file) {
  return fs.readFileSync(path.join(ROOT_DIRECTORY, file), "utf8");
}

runMain(async () => {
  const previousContents = GENERATED_FILES.map(readGeneratedFile);
  await execa("npm", ["run", "generate"], { cwd: ROOT_DIRECTORY });
  const staleFiles = GENERATED_FILES.filter(
    (file, index) => readGeneratedFile(file) !== previousContents[index],
  );
  if (staleFiles.length > 0) {
    throw new Error(
      `These files did not match server/openapi.yaml and were regenerated. Commit them:\n` +
        staleFiles.join("\n"),
    );
  }
  console.log("The generated files match server/openapi.yaml.");
});
