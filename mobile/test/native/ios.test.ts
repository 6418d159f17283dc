import {existsSync, readFileSync} from 'node:fs';
import {LANGUAGES} from '@replywren/contract';
import {displayName, name} from '../../app.json';
import {version} from '../../package.json';
import {DARK_THEME, LIGHT_THEME} from '../../styles/theme';
import {
  APP_ID,
  captures,
  filesUnder,
  inMobile,
  LINK_SCHEME,
  read,
} from './project';

const APP = 'ios/Replywren';
const ASSETS = `${APP}/Images.xcassets`;

const project = read('ios/Replywren.xcodeproj/project.pbxproj');
const info = read(`${APP}/Info.plist`);
const scene = read(`${APP}/SceneDelegate.swift`);

/** A build setting's value for Debug, then for Release. */
const setting = (key: string) =>
  captures(project, new RegExp(`\\b${key} = "?(.+?)"?;`, 'g'));

const infoStrings = (key: string) => {
  const entry = new RegExp(`<key>${key}</key>\\s*(<(\\w+)>.*?</\\2>)`, 'gs');
  return captures(captures(info, entry)[0], /<string>(.*?)</g);
};

test('every file that the project and its assets name exists', () => {
  const paths = [
    ...captures(project, / = (Replywren\/.+?);/g).map(file =>
      inMobile('ios', file),
    ),
    ...captures(project, /\$REACT_NATIVE_PATH\/(.+?\.sh)/g).map(file =>
      inMobile('../node_modules/react-native', file),
    ),
    ...setting('ENTRY_FILE').map(file => inMobile(file)),
    ...['AppIcon.appiconset', 'LaunchLogo.imageset'].flatMap(set =>
      captures(
        read(`${ASSETS}/${set}/Contents.json`),
        /"filename": "(.+?)"/g,
      ).map(file => inMobile(ASSETS, set, file)),
    ),
  ];
  expect(paths.filter(file => !existsSync(file))).toEqual([]);
});

test('every Swift file is compiled', () => {
  const compiled = captures(project, /(\w+\.swift) in Sources \*\/,/g);
  expect(compiled.map(file => `${APP}/${file}`).sort()).toEqual(
    filesUnder(APP)
      .filter(file => file.endsWith('.swift'))
      .sort(),
  );
});

test('the name, id and version are the app’s', () => {
  expect(setting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([APP_ID, APP_ID]);
  expect(setting('MARKETING_VERSION')).toEqual([version, version]);
  expect(infoStrings('CFBundleDisplayName')).toEqual([displayName]);
  expect(scene).toContain(`withModuleName: "${name}"`);
});

test('a debug build starts at the dev entry, and a release at index.js', () => {
  expect(read(`${APP}/AppDelegate.swift`)).toMatch(
    /#if DEBUG\n.*forBundleRoot: "dev\/index"/,
  );
  expect(setting('ENTRY_FILE')).toEqual(['dev/index.js', 'index.js']);
});

test('a login’s return link reaches React Native through the scene', () => {
  expect(infoStrings('CFBundleURLSchemes')).toEqual([LINK_SCHEME]);
  expect(infoStrings('UISceneDelegateClassName')).toEqual([
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  ]);
  expect(scene).toMatch(/openURLContexts.*RCTLinkingManager/s);
});

test('the app asks for no private data', () => {
  expect(info).not.toContain('UsageDescription');
});

test('the system offers the app’s languages', () => {
  expect(infoStrings('CFBundleLocalizations')).toEqual(LANGUAGES);
});

test('the launch screen shows the logo on the theme’s page colour', () => {
  const storyboard = read(`${APP}/LaunchScreen.storyboard`);
  const {colors} = JSON.parse(read(`${ASSETS}/Page.colorset/Contents.json`));
  const pages = colors.map(({color: {components: c}}) =>
    `#${c.red}${c.green}${c.blue}`.replaceAll('0x', '').toLowerCase(),
  );

  expect(storyboard).toContain('image="LaunchLogo"');
  expect(storyboard).toContain('key="backgroundColor" name="Page"');
  expect(pages).toEqual([LIGHT_THEME.colors.page, DARK_THEME.colors.page]);
});

test('the icon is 1024 pixels square with no alpha, as the App Store demands', () => {
  const png = readFileSync(inMobile(ASSETS, 'AppIcon.appiconset/icon.png'));
  const plainRgb = 2;
  expect({
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colourType: png[25],
  }).toEqual({width: 1024, height: 1024, colourType: plainRgb});
});
