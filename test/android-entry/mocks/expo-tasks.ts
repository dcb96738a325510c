import type { MockProcess } from '../mock-process';

type TaskExecutor = (body: { data: unknown; error: { message: string } | null }) => Promise<unknown>;

/** The options of each task that is registered with the system, by name. They outlive a process. */
export const registeredTasks = new Map<string, unknown>();
/** What expo-location's `getCurrentPositionAsync` reports. */
export const currentCoordinates = { latitude: 0, longitude: 0, accuracy: 0 };

const executors = new Map<string, TaskExecutor>();

beforeEach(() => {
  registeredTasks.clear();
  Object.assign(currentCoordinates, { latitude: 0, longitude: 0, accuracy: 10 });
});

/** Runs a registered task as the system does, and resolves when the system would end it. */
export async function runTask(taskName: string, data: unknown = null): Promise<unknown> {
  const executor = executors.get(taskName);
  if (!executor || !registeredTasks.has(taskName)) throw new Error(`Task "${taskName}" is not defined and registered.`);
  return executor({ data, error: null });
}

async function registerTask(taskName: string, options: unknown): Promise<void> {
  if (!executors.has(taskName)) throw new Error(`Task "${taskName}" is not defined.`);
  registeredTasks.set(taskName, options);
}

async function unregisterTask(taskName: string): Promise<void> {
  if (!registeredTasks.delete(taskName)) throw new Error(`Task "${taskName}" is not registered.`);
}

export function installMock(process: MockProcess): void {
  process.onExit(() => executors.clear());
  jest.doMock('expo-task-manager', () => ({
    defineTask: (taskName: string, executor: TaskExecutor) => executors.set(taskName, executor),
    isTaskRegisteredAsync: async (taskName: string) => registeredTasks.has(taskName),
    unregisterTaskAsync: unregisterTask,
  }));
  jest.doMock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: registerTask,
    unregisterTaskAsync: async (taskName: string) => void registeredTasks.delete(taskName),
  }));
  jest.doMock('expo-location', () => ({
    Accuracy: { Balanced: 3, High: 4 },
    GeofencingEventType: { Enter: 1, Exit: 2 },
    hasServicesEnabledAsync: async () => true,
    getCurrentPositionAsync: async () => ({ coords: { ...currentCoordinates }, timestamp: Date.now() }),
    startGeofencingAsync: registerTask,
    startLocationUpdatesAsync: registerTask,
  }));
}
