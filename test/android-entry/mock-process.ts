/** One run of the app's process. A mock uses it to release resources and to silence a process that has exited. */
export class MockProcess {
  isRunning = true;
  private readonly exitListeners: (() => void)[] = [];

  /** Listeners run in reverse order of registration. */
  onExit(listener: () => void): void {
    this.exitListeners.push(listener);
  }

  exit(): void {
    this.isRunning = false;
    for (const listener of this.exitListeners.splice(0).reverse()) listener();
  }
}
