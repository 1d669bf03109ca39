const plugins = require('expo/config-plugins');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { Colors, Styles } = plugins.AndroidConfig;
const ANDROID_COLOR = 'splashscreen_background';
const IOS_COLOR = 'LaunchBackground';

const edit = (withFile, change) => (config) =>
  withFile(config, (mod) => ({ ...mod, modResults: change(mod.modResults) }));

const androidColor = (value) => (colors) =>
  Colors.assignColorValue(colors, { name: ANDROID_COLOR, value });

const androidWindow = (theme) => (styles) =>
  Styles.assignStylesValue(styles, {
    add: true,
    parent: { name: theme },
    name: 'android:windowBackground',
    value: `@color/${ANDROID_COLOR}`,
  });

function iosColor(hex, appearances) {
  const [red, green, blue] = hex.match(/\w\w/g).map((byte) => `0x${byte.toUpperCase()}`);
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', appearances, color: { 'color-space': 'srgb', components } };
}

function writeIosColorSet(mod, { light, dark }) {
  const { platformProjectRoot, projectName } = mod.modRequest;
  const folder = path.join(
    platformProjectRoot,
    projectName,
    `Images.xcassets/${IOS_COLOR}.colorset`
  );
  const colors = [iosColor(light), iosColor(dark, [{ appearance: 'luminosity', value: 'dark' }])];
  mkdirSync(folder, { recursive: true });
  writeFileSync(
    path.join(folder, 'Contents.json'),
    JSON.stringify({ colors, info: { version: 1, author: 'expo' } })
  );
  return mod;
}

/** Launches on the plain page colour, in place of the template's white screen and stock logo. */
module.exports = (config, colors) =>
  plugins.withPlugins(config, [
    edit(plugins.withAndroidColors, androidColor(colors.light)),
    edit(plugins.withAndroidColorsNight, androidColor(colors.dark)),
    edit(plugins.withAndroidStyles, androidWindow('AppTheme')),
    edit(plugins.withAndroidStyles, androidWindow('Theme.App.SplashScreen')),
    edit(plugins.withInfoPlist, ({ UILaunchStoryboardName: _storyboard, ...plist }) => ({
      ...plist,
      UILaunchScreen: { UIColorName: IOS_COLOR },
    })),
    [plugins.withDangerousMod, ['ios', (mod) => writeIosColorSet(mod, colors)]],
  ]);
