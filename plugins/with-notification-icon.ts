import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';

const SOURCE_PATH = 'assets/notification-icon.png';
// 96 px is 24 dp at this density; Android scales it down for the others.
const DRAWABLE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Installs the status bar icon of Android notifications. Notifee has no config plugin. */
const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(join(projectRoot, SOURCE_PATH), join(platformProjectRoot, DRAWABLE_PATH));
      return modConfig;
    },
  ]);

export default withNotificationIcon;
