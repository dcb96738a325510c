import { createObservableValue } from '../../src/common/observable-value';
import type { PermissionName, Permissions } from '../../src/platform/core';
import type { TextStore } from './storage';

export const PERMISSION_NAMES: PermissionName[] = [
  'localNetwork',
  'location',
  'backgroundLocation',
  'notifications',
  'activityRecognition',
  'microphone',
];

/** Every permission is denied at first, as on a phone. */
export class FakePermissions implements Permissions {
  readonly grantedNames;
  /** The permissions for which the system prompt was shown, in order. */
  readonly promptedNames: PermissionName[] = [];
  settingsOpenCount = 0;
  /** The user's answer to the system prompt. */
  readonly deniesPrompts = createObservableValue(false);

  constructor(private readonly store: TextStore) {
    this.grantedNames = createObservableValue(PERMISSION_NAMES.filter((name) => store.get(`permission:${name}`)));
  }

  setGranted(name: PermissionName, isGranted: boolean): void {
    this.store.set(`permission:${name}`, isGranted ? 'granted' : '');
    const otherNames = this.grantedNames.get().filter((grantedName) => grantedName !== name);
    this.grantedNames.set(isGranted ? [...otherNames, name] : otherNames);
  }

  async isGranted(name: PermissionName): Promise<boolean> {
    return this.grantedNames.get().includes(name);
  }

  async request(name: PermissionName): Promise<boolean> {
    if (await this.isGranted(name)) return true;
    this.promptedNames.push(name);
    const isGranted = !this.deniesPrompts.get();
    this.setGranted(name, isGranted);
    return isGranted;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
