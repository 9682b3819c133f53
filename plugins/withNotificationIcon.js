const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** 96 pixels is 24 dp at xxxhdpi; Android scales it down for other densities. */
const ICON_PATH = path.join(__dirname, '../assets/notification-icon.png');

/** notifee finds the icon by name at run time, so resource shrinking must not remove it. */
const KEEP_RULE =
  '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/notification_icon" />\n';

async function writeResource(resourceDirectory, relativePath, content) {
  const filePath = path.join(resourceDirectory, relativePath);
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.writeFile(filePath, content);
}

/** Installs the Android small icon that src/app/services/deviceNotifications.ts names. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
      const icon = await fs.readFile(ICON_PATH);
      await writeResource(directory, 'drawable-xxxhdpi/notification_icon.png', icon);
      await writeResource(directory, 'raw/notification_icon_keep.xml', KEEP_RULE);
      return modConfig;
    },
  ]);
};
