/** Runs the `main` function of a script, and reports a failure without a stack trace. */
function runMain(main) {
  main().catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}

module.exports = { runMain };
