import { createObservableValue } from '../common/observable-value';

/** The first focus goes to the highest priority, and within one priority to the control that registered first. */
const PRIORITY_RANKS = { fallback: 0, normal: 1, preferred: 2 } as const;

export type FocusPriority = keyof typeof PRIORITY_RANKS;

/** Selects the control of one screen or sheet that requests the D-pad's focus. */
export class FocusScope {
  /** The control that requests the focus. Null once the user has moved it. */
  readonly requestedId = createObservableValue<string | null>(null);
  /** In order of registration. */
  private readonly priorities = new Map<string, FocusPriority>();
  private userSelectedId: string | null = null;

  /** Returns the function that unregisters the control. */
  registerControl(id: string, priority: FocusPriority): () => void {
    this.priorities.set(id, priority);
    this.updateRequest();
    return () => {
      this.priorities.delete(id);
      if (this.userSelectedId === id) this.userSelectedId = null;
      this.updateRequest();
    };
  }

  /** Android can give its default focus to a `fallback` control, so that does not count as the user's choice. */
  handleFocus(id: string): void {
    const isFallbackFocus = this.priorities.get(id) === 'fallback' && this.userSelectedId === null;
    if (isFallbackFocus || id === this.requestedId.get()) return;
    this.userSelectedId = id;
    this.updateRequest();
  }

  private updateRequest(): void {
    this.requestedId.set(this.userSelectedId === null ? this.findFirstId() : null);
  }

  private findFirstId(): string | null {
    let first: { id: string | null; rank: number } = { id: null, rank: -1 };
    for (const [id, priority] of this.priorities) {
      if (PRIORITY_RANKS[priority] > first.rank) first = { id, rank: PRIORITY_RANKS[priority] };
    }
    return first.id;
  }
}
