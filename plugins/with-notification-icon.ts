import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

/** Adds the status bar icon as the drawable `ic_notification`: 96 px, which is 24 dp at xxxhdpi. */
const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(
        path.join(projectRoot, 'assets/notification-icon.png'),
        path.join(resourceDirectory, 'drawable-xxxhdpi/ic_notification.png'),
      );
      return mod;
    },
  ]);

export default withNotificationIcon;
