export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  /** Null when the file's provider does not report it. */
  byteCount: number | null;
  readText(): Promise<string>;
}

/** `unavailable` means that the device has no PIN, pattern or password. */
export type AuthenticationResult = 'success' | 'cancelled' | 'unavailable';

export interface SettingsPlatform {
  /** Shows the system prompt for biometrics or the device credential. The prompt can pause the Activity. */
  authenticate(title: string): Promise<AuthenticationResult>;
  /** These two apply to the current Activity, and so need the UI. */
  setRecentsPreviewHidden(isHidden: boolean): Promise<void>;
  setKeepScreenOn(isOn: boolean): Promise<void>;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes `file` to a directory that the user picks. Resolves with false when the user cancels. */
  saveFile(file: TextFile): Promise<boolean>;
  shareFile(file: TextFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
