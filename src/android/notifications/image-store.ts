import { Directory, File, Paths } from 'expo-file-system';
import type { AlertImageStore } from '../../platform/notifications';

/** Keeps each image in the app's private cache, in a file that is named after its alert. */
export function createImageStore(): AlertImageStore {
  const getDirectory = (): Directory => new Directory(Paths.cache, 'alert-images');
  return {
    async save(alertId, bytes) {
      const directory = getDirectory();
      directory.create({ idempotent: true });
      const file = new File(directory, alertId);
      // Synchronous, so that `removeAllExcept` cannot run between the write and the record of its URI.
      file.writeSync(bytes);
      return file.uri;
    },
    removeAllExcept(alertIds) {
      const directory = getDirectory();
      if (!directory.exists) return;
      for (const file of directory.list()) if (!alertIds.includes(file.name)) file.delete();
    },
  };
}
