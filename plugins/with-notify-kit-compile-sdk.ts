import { withProjectBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

/** The override precedes the root plugins, because applying them evaluates the subprojects. */
const ANCHOR = 'apply plugin: "expo-root-project"';

const OVERRIDE = `project(':react-native-notify-kit') { notifyKit ->
  notifyKit.plugins.withId('com.android.library') {
    notifyKit.androidComponents.finalizeDsl { android ->
      android.compileSdk = notifyKit.rootProject.ext.compileSdkVersion
    }
  }
}`;

/** react-native-notify-kit fixes compileSdk at 35, and a dependency that requires more fails the AAR metadata check. */
const withNotifyKitCompileSdk: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`android/build.gradle lacks the line: ${ANCHOR}`);
    if (!contents.includes(OVERRIDE)) mod.modResults.contents = contents.replace(ANCHOR, `${OVERRIDE}\n\n${ANCHOR}`);
    return mod;
  });

export default withNotifyKitCompileSdk;
