import { createObservableValue } from '../../../common/observable-value';
import { Timer } from '../../../common/timer';
import type { Scheduler } from '../../../platform/core';
import type { Throttle } from '../../controls';

/** After the last call is confirmed, a device can still report the values of earlier ones for this long. */
const SETTLE_TIME_MS = 1_500;

export interface SendOptions {
  /** Resolves with whether the hub confirmed the call. */
  send(value: number): Promise<boolean>;
  /** Sends only the last value of a drag, for a call that asks for confirmation or starts a motor. */
  isDeferred?: boolean;
  /** The device is on its way to the value, and reports the values in between. */
  isMoving?: boolean;
}

type ThrottleFactory = (scheduler: Scheduler, send: (value: number) => void) => Throttle<number>;

/** Sends the values of one slider or dial, and holds the user's value until the hub has caught up with it. */
export class ValueSender {
  /** Null while the control shows the hub's value. */
  readonly heldValue = createObservableValue<number | null>(null);
  private readonly throttle: Throttle<number>;
  private readonly settleTimer: Timer;
  private lastCall: { value: number; isConfirmed?: boolean } | null = null;
  private isDragging = false;

  constructor(
    scheduler: Scheduler,
    createThrottle: ThrottleFactory,
    private options: SendOptions,
  ) {
    this.throttle = createThrottle(scheduler, (value) => void this.sendValue(value));
    this.settleTimer = new Timer(scheduler);
  }

  setOptions(options: SendOptions): void {
    this.options = options;
  }

  readonly updateDrag = (value: number): void => {
    this.holdValue(value, true);
    if (!this.options.isDeferred) this.throttle.update(value);
  };

  /** Ends a drag, or handles a tap on the track. */
  readonly finishDrag = (value: number): void => {
    this.holdValue(value, false);
    this.throttle.finish(value);
    this.releaseWhenSettled();
  };

  /** Handles a button press. Rapid presses are throttled like a drag. */
  readonly stepTo = (value: number): void => {
    this.holdValue(value, false);
    this.throttle.update(value);
    this.releaseWhenSettled();
  };

  /** Shows the hub's value again, and discards a value that was not sent yet. */
  readonly releaseValue = (): void => {
    this.throttle.cancel();
    this.settleTimer.cancel();
    this.lastCall = null;
    this.isDragging = false;
    this.heldValue.set(null);
  };

  private holdValue(value: number, isDragging: boolean): void {
    this.settleTimer.cancel();
    this.isDragging = isDragging;
    this.heldValue.set(value);
  }

  private async sendValue(value: number): Promise<void> {
    const call: typeof this.lastCall = { value };
    this.lastCall = call;
    call.isConfirmed = await this.options.send(value);
    this.releaseWhenSettled();
  }

  private releaseWhenSettled(): void {
    const { lastCall } = this;
    if (this.isDragging || lastCall?.isConfirmed === undefined || lastCall.value !== this.heldValue.get()) return;
    if (!lastCall.isConfirmed) return this.releaseValue();
    this.settleTimer.start(SETTLE_TIME_MS, () =>
      this.options.isMoving ? this.releaseWhenSettled() : this.releaseValue(),
    );
  }
}
