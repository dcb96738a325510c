type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];

/** Registers a function to run after the current test, in reverse order of registration. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

export async function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}
