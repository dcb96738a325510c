import { CleanupStack } from '../../common/cleanup-stack';
import { createObservableValue } from '../../common/observable-value';
import { isObject } from '../../common/parse';
import type { ServerConnection } from '../../connection/server-connection';
import { type FlowStep, requestStep, type StepResult } from '../../hub/config-flows';
import { fetchTranslations, type Translations } from '../../hub/translations';
import type { Unsubscribe } from '../../platform/core';

export interface SetupState {
  /** Null until the first step has loaded, and `gone` when the hub no longer has the flow. */
  step: FlowStep | 'gone' | null;
  translations: Translations;
  isBusy: boolean;
  /** Why the last request failed, or null. */
  error: unknown;
}

function isWaitingForHub(step: SetupState['step']): boolean {
  return step === null || (step !== 'gone' && (step.type === 'progress' || step.type === 'external'));
}

/** Follows one config flow, one request at a time. Leaving does not abort it, so the device stays discovered. */
export class SetupFlow {
  readonly state = createObservableValue<SetupState>({ step: null, translations: {}, isBusy: false, error: null });
  private hasMissedProgress = false;

  constructor(
    private readonly connection: ServerConnection,
    private readonly flowId: string,
    private readonly locale: string,
  ) {}

  /** Loads the step and follows its progress. The user must be an admin. */
  start(): Unsubscribe {
    const cleanups = new CleanupStack();
    const handleEvent = (event: unknown): void => {
      if (isObject(event) && isObject(event.data) && event.data.flow_id === this.flowId) this.refresh();
    };
    cleanups.add(
      this.connection.subscribe({ type: 'subscribe_events', event_type: 'data_entry_flow_progressed' }, handleEvent),
      // The socket closes while the user is in the browser, so an external step usually ends without an event.
      this.connection.onSession(() => this.refresh()),
    );
    return cleanups.run;
  }

  /** Asks for the current step, unless that step waits for the user's input or is the last. */
  refresh(): void {
    const { step, isBusy } = this.state.get();
    if (isBusy) this.hasMissedProgress = true;
    else if (isWaitingForHub(step)) void this.sendRequest();
  }

  submit(input: object): void {
    if (!this.state.get().isBusy) void this.sendRequest(input);
  }

  private update(changes: Partial<SetupState>): void {
    this.state.set({ ...this.state.get(), ...changes });
  }

  private async sendRequest(input?: object): Promise<void> {
    this.hasMissedProgress = false;
    this.update({ isBusy: true, error: null });
    try {
      await this.applyResult(await requestStep(this.connection, this.flowId, input));
    } catch (error) {
      this.update({ error });
    }
    this.update({ isBusy: false });
    if (this.hasMissedProgress) this.refresh();
  }

  private async applyResult(result: StepResult): Promise<void> {
    const { step, translations } = this.state.get();
    if (result.status === 'gone') return this.update({ step: 'gone' });
    if (result.status === 'invalidInput') {
      if (step && step !== 'gone') this.update({ step: { ...step, errors: result.errors } });
      return;
    }
    const needsTranslations = step === null || result.step.translation_domain !== undefined;
    this.update({
      step: result.step,
      translations: needsTranslations ? await this.fetchTexts(result.step) : translations,
    });
  }

  private async fetchTexts({ handler, translation_domain: translationDomain }: FlowStep): Promise<Translations> {
    const integration = translationDomain ? [handler, translationDomain] : [handler];
    const categories = await Promise.all(
      ['config', 'selector'].map((category) =>
        fetchTranslations(this.connection, { locale: this.locale, category, integration }),
      ),
    );
    return Object.assign({}, ...categories);
  }
}
