import type { Scheduler, Unsubscribe } from '../../src/platform/core';

interface Task {
  dueTimeMs: number;
  callback(): void;
  timeout?: ReturnType<typeof setTimeout>;
}

/**
 * A clock that tests can move forward. In `realTime` mode it also runs by itself, which suits tests with real
 * sockets. In `manual` mode only `advance` moves it.
 */
export class FakeScheduler implements Scheduler {
  private readonly tasks = new Set<Task>();
  private offsetMs: number;

  constructor(
    private readonly mode: 'realTime' | 'manual' = 'realTime',
    manualStartTimeMs = Date.now(),
  ) {
    this.offsetMs = mode === 'manual' ? manualStartTimeMs : 0;
  }

  get pendingTaskCount(): number {
    return this.tasks.size;
  }

  /** The time until the next task, or null when none is pending. */
  getNextDelayMs(): number | null {
    const task = this.findNextTask();
    return task ? Math.max(0, task.dueTimeMs - this.getTimeMs()) : null;
  }

  getTimeMs(): number {
    return this.offsetMs + (this.mode === 'realTime' ? Date.now() : 0);
  }

  schedule(delayMs: number, callback: () => void): Unsubscribe {
    const task: Task = { dueTimeMs: this.getTimeMs() + delayMs, callback };
    this.tasks.add(task);
    this.startTimeout(task);
    return () => this.removeTask(task);
  }

  /** Jumps forward and runs the tasks that became due, as when a phone wakes. Tasks that they add run later. */
  advance(durationMs: number): void {
    this.offsetMs += durationMs;
    const tasks = [...this.tasks].sort((first, second) => first.dueTimeMs - second.dueTimeMs);
    for (const task of tasks) {
      if (!this.tasks.has(task)) continue;
      if (task.dueTimeMs <= this.getTimeMs()) this.runTask(task);
      else this.startTimeout(task);
    }
  }

  /** Moves to the next task and runs it. Returns false, and moves to `endTimeMs`, when none is due until then. */
  runNextTask(endTimeMs: number): boolean {
    const task = this.findNextTask();
    const isDue = task !== undefined && task.dueTimeMs <= endTimeMs;
    this.offsetMs += Math.max(0, (isDue ? task.dueTimeMs : endTimeMs) - this.getTimeMs());
    if (isDue) this.runTask(task);
    return isDue;
  }

  cancelAll(): void {
    for (const task of this.tasks) this.removeTask(task);
  }

  private findNextTask(): Task | undefined {
    return [...this.tasks].sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0];
  }

  private startTimeout(task: Task): void {
    if (this.mode === 'manual') return;
    clearTimeout(task.timeout);
    task.timeout = setTimeout(() => this.runTask(task), Math.max(0, task.dueTimeMs - this.getTimeMs()));
  }

  private removeTask(task: Task): void {
    clearTimeout(task.timeout);
    this.tasks.delete(task);
  }

  private runTask(task: Task): void {
    this.removeTask(task);
    task.callback();
  }
}
