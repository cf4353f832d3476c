/** Runs an entry point. A failure prints its message, without a stack, and exits with status 1. */
export async function runCommand(runMain) {
  try {
    await runMain();
  } catch (error) {
    // A refused connection to a host with several addresses has a code and an empty message.
    console.error(error.message || error.code);
    process.exit(1);
  }
}
