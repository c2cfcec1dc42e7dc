/** Runs an entry point. A failure prints one line and exits with code 1. */
export async function runCommand(failurePrefix, main) {
  try {
    await main();
  } catch (error) {
    console.error(`${failurePrefix}: ${error.message}`);
    process.exit(1);
  }
}
