import { AppError, type ErrorCode, toAppError } from '../common/app-error';
import { createObservableValue } from '../common/observable-value';
import { Timer } from '../common/timer';
import type { Observable } from '../platform/core';
import { getBackoffDelayMs } from './backoff';
import type { ConnectionStatus } from './connection-status';
import type { EntityFilter } from './entity-sync';
import type { HubAccess } from './hub-access';
import { openSession } from './open-session';
import type { Session, SessionDependencies } from './session';

/** `connecting` becomes `offline` after this long, although endpoints are still being tried. */
const CONNECTING_LIMIT_MS = 8_000;
/** A socket that closes sooner than this is not reopened at once, which bounds the rate of a flapping link. */
const MIN_SESSION_DURATION_MS = 2_000;
/** A starting hub fails the identity challenge until its webhooks load, so the first failures are not reported. */
const UNVERIFIED_ATTEMPT_THRESHOLD = 3;

type StoppedState = 'idle' | 'authFailed' | 'signedOut';

/** The state machine that keeps at most one socket to a server, and reconnects with backoff. */
export class ConnectionLoop {
  private readonly statusValue = createObservableValue<ConnectionStatus>({ state: 'idle' });
  private readonly sessionValue = createObservableValue<Session | null>(null);
  readonly status: Observable<ConnectionStatus> = this.statusValue;
  /** The open session, from its first snapshot until its socket closes. */
  readonly session: Observable<Session | null> = this.sessionValue;

  /** Aborted when the current attempt, or the session that it opened, is superseded. */
  private attempt: AbortController | null = null;
  private currentSession: Session | null = null;
  private filter: EntityFilter = [];
  private failedAttemptCount = 0;
  private unverifiedAttemptCount = 0;
  private readonly retryTimer: Timer;
  private readonly connectingTimer: Timer;

  constructor(
    private readonly dependencies: SessionDependencies,
    private readonly access: HubAccess,
  ) {
    this.retryTimer = new Timer(dependencies.context.platform.scheduler);
    this.connectingTimer = new Timer(dependencies.context.platform.scheduler);
  }

  get isStarted(): boolean {
    return this.attempt !== null;
  }

  setFilter(filter: EntityFilter): void {
    this.filter = filter;
    this.currentSession?.setFilter(filter);
  }

  /** Drops the current socket or attempt, and connects at once. */
  restart(): void {
    this.failedAttemptCount = 0;
    if (this.status.get().state !== 'offline' && !this.connectingTimer.isPending) {
      this.connectingTimer.start(CONNECTING_LIMIT_MS, () => this.setOffline('timeout', null));
      this.statusValue.set({ state: 'connecting' });
    }
    this.startAttempt();
  }

  stop(state: StoppedState): void {
    this.connectingTimer.cancel();
    this.replaceAttempt(null);
    if (this.status.get().state !== state) this.statusValue.set({ state });
  }

  /** Listeners of `session` can start or stop the loop, so `nextAttempt` is in place before they run. */
  private replaceAttempt(nextAttempt: AbortController | null): void {
    const { attempt, currentSession } = this;
    this.attempt = nextAttempt;
    this.currentSession = null;
    this.retryTimer.cancel();
    attempt?.abort();
    currentSession?.socket.close();
    this.sessionValue.set(null);
  }

  private startAttempt(): void {
    const attempt = new AbortController();
    this.replaceAttempt(attempt);
    if (attempt.signal.aborted) return;
    void this.connect(attempt.signal);
    const status = this.status.get();
    if (status.state === 'offline') this.setOffline(status.cause, null);
  }

  private async connect(signal: AbortSignal): Promise<void> {
    try {
      const session = await this.access.tryEndpoints(
        (address, attemptSignal) => openSession(this.dependencies, address, attemptSignal),
        { signal },
      );
      if (signal.aborted) session.socket.close();
      else if (session.socket.isOpen) this.adoptSession(session, signal);
      else throw new AppError('unreachable', `The socket to ${session.address.url} closed after get_config.`);
    } catch (error) {
      if (!signal.aborted) this.handleFailure(toAppError(error));
    }
  }

  private adoptSession(session: Session, signal: AbortSignal): void {
    const { log, platform } = this.dependencies.context;
    const startTimeMs = platform.scheduler.getTimeMs();
    log.add(`Connected to the ${session.address.kind} endpoint ${session.address.url}.`);
    this.currentSession = session;

    session.progress.subscribe(() => {
      if (!signal.aborted && session.progress.get().isReady) this.setOnline(session);
    });
    session.socket.onClose.subscribe((error) => {
      if (signal.aborted) return;
      log.addError(`The socket to ${session.address.url}`, error);
      this.currentSession = null;
      this.sessionValue.set(null);
      if (signal.aborted) return;
      const wasStable = platform.scheduler.getTimeMs() - startTimeMs >= MIN_SESSION_DURATION_MS;
      if (!wasStable || !session.progress.get().isReady) return this.handleFailure(error);
      this.setOffline(error.code, null);
      this.startAttempt();
    });
    session.start(this.filter);
  }

  private setOnline(session: Session): void {
    this.failedAttemptCount = 0;
    this.unverifiedAttemptCount = 0;
    this.connectingTimer.cancel();
    this.sessionValue.set(session);
    const status = this.status.get();
    const state = session.address.kind;
    const isHubStarting = !session.progress.get().isHubRunning;
    if (status.state !== state || status.isHubStarting !== isHubStarting)
      this.statusValue.set({ state, isHubStarting });
  }

  private setOffline(cause: ErrorCode, retryAtMs: number | null): void {
    this.connectingTimer.cancel();
    this.statusValue.set({ state: 'offline', cause, retryAtMs });
  }

  private handleFailure({ code }: AppError): void {
    if (code === 'authFailed' || code === 'signedOut') return this.stop(code);
    // Only a change of network or settings can help, and each restarts the loop. A timer would only wake the phone.
    if (code === 'noNetwork' || code === 'noEndpoint') return this.setOffline(code, null);
    this.failedAttemptCount += 1;
    this.unverifiedAttemptCount = code === 'identityUnverified' ? this.unverifiedAttemptCount + 1 : 0;
    const isUnconfirmed = code === 'identityUnverified' && this.unverifiedAttemptCount < UNVERIFIED_ATTEMPT_THRESHOLD;

    const delayMs = getBackoffDelayMs(this.failedAttemptCount);
    this.retryTimer.start(delayMs, () => this.startAttempt());
    const retryAtMs = this.dependencies.context.platform.scheduler.getTimeMs() + delayMs;
    this.setOffline(isUnconfirmed ? 'unreachable' : code, retryAtMs);
  }
}
