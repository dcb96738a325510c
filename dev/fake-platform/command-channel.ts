import { createObservableValue } from '../../src/common/observable-value';
import type { Unsubscribe } from '../../src/platform/core';
import type { CommandOutcome } from '../../src/platform/widgets';

type Handler<Command> = (command: Command) => Promise<CommandOutcome>;

/** One channel of the native `CommandQueue`: a command waits until a process handles it. */
export class FakeCommandChannel<Command> {
  readonly lastOutcome = createObservableValue<CommandOutcome>({});
  private readonly waitingDeliveries: ((handler: Handler<Command>) => void)[] = [];
  private handler: Handler<Command> | null = null;

  readonly setHandler = (handler: Handler<Command>): Unsubscribe => {
    this.handler = handler;
    queueMicrotask(() => this.waitingDeliveries.splice(0).forEach((deliver) => deliver(handler)));
    return () => {
      if (this.handler === handler) this.handler = null;
    };
  };

  async enqueue(command: Command): Promise<CommandOutcome> {
    const handler =
      this.handler ?? (await new Promise<Handler<Command>>((resolve) => this.waitingDeliveries.push(resolve)));
    const outcome = await handler(command);
    this.lastOutcome.set(outcome);
    return outcome;
  }
}
