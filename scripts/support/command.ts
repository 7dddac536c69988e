/** Something for the developer to put right, which one line explains. */
export class SetupError extends Error {}

/** Runs a script's work and exits with the code that it returns. */
export function runCommand(main: () => Promise<number>): void {
  main().then(
    code => process.exit(code),
    (error: unknown) => {
      console.error(error instanceof SetupError ? error.message : error);
      process.exit(1);
    },
  );
}

/**
 * Aborts when the process is asked to stop. From this call on a signal no
 * longer ends the process, so the caller has time to clean up.
 */
export function stopSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => controller.abort(new SetupError('Stopped.')));
  }
  return controller.signal;
}
