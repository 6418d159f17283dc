import {existsSync} from 'node:fs';
import {LANGUAGES} from '@replywren/contract';
import {displayName, name} from '../../app.json';
import {version} from '../../package.json';
import {LOGO} from '../../styles/logo';
import {DARK_THEME, LIGHT_THEME} from '../../styles/theme';
import {
  APP_ID,
  captures,
  filesUnder,
  inMobile,
  LINK_SCHEME,
  read,
} from './project';

const MAIN = 'android/app/src/main';
const SOURCES = `${MAIN}/java/${APP_ID.replace('.', '/')}`;

const gradle = read('android/app/build.gradle');
const manifest = read(`${MAIN}/AndroidManifest.xml`);
const activity = read(`${SOURCES}/MainActivity.kt`);

test('every path in the Gradle scripts exists', () => {
  const paths = [
    ...captures(
      read('android/settings.gradle'),
      /includeBuild\(["'](.+?)["']/g,
    ).map(file => inMobile('android', file)),
    ...captures(gradle, /\bfile\("(.+?)"\)/g).map(file =>
      inMobile('android/app', file),
    ),
    ...captures(gradle, /"\$rootDir\/(.+?)"/g).map(file =>
      inMobile('android', file.replace('%OS-BIN%', 'linux64-bin')),
    ),
  ];
  expect(paths.filter(file => !existsSync(file))).toEqual([]);
});

test('every resource that is referred to is defined', () => {
  const files = filesUnder(MAIN);
  const xml = files
    .filter(file => file.endsWith('.xml'))
    .map(read)
    .join('');
  const defined = [
    ...files.join('\n').matchAll(/res\/([a-z]+)[^/]*\/(\w+)/g),
    ...xml.matchAll(/<(color|string|style) name="(\w+)"/g),
  ].map(([, type, id]) => `${type}/${id}`);
  // AppCompat brings the resources named abc_.
  const used = captures(xml, /[">]@([a-z]+\/(?!abc_)\w+)/g);

  expect(used.filter(resource => !defined.includes(resource))).toEqual([]);
});

test('the name, id and version are the app’s', () => {
  expect(gradle).toContain(`namespace "${APP_ID}"`);
  expect(gradle).toContain(`applicationId "${APP_ID}"`);
  expect(gradle).toContain(`versionName "${version}"`);
  expect(activity).toContain(`getMainComponentName(): String = "${name}"`);
  expect(read(`${MAIN}/res/values/strings.xml`)).toContain(`>${displayName}<`);
});

test('a debug build starts at the dev entry, and a release at index.js', () => {
  expect(read(`${SOURCES}/MainApplication.kt`)).toContain(
    'jsMainModulePath = "dev/index"',
  );
  expect(gradle).toContain('entryFile = file("../../index.js")');
});

test('a release is never signed with the debug key', () => {
  const [release] = captures(gradle, /buildTypes \{.*release \{(.+?)\}/gs);
  expect(release).toContain('signingConfigs.findByName("release")');
  expect(release).not.toContain('signingConfigs.debug');
});

test('a login’s return link reaches the running activity', () => {
  expect(captures(manifest, /android:scheme="(.+?)"/g)).toEqual([LINK_SCHEME]);
  expect(manifest).toContain('android.intent.category.BROWSABLE');
  expect(manifest).toContain('android:launchMode="singleTask"');
});

test('the app itself asks only for the network and notifications', () => {
  expect(captures(manifest, /android\.permission\.(\w+)" \/>/g)).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
  ]);
});

test('the installed react-native-screens has the fragment factory', () => {
  const [factory] = captures(activity, /import (\S+FragmentFactory)/g);
  const source = inMobile(
    '../node_modules/react-native-screens/android/src/main/java',
    `${factory.replaceAll('.', '/')}.kt`,
  );
  expect(existsSync(source)).toBe(true);
});

test('the system offers the app’s languages', () => {
  expect(
    captures(read(`${MAIN}/res/xml/locales.xml`), /android:name="(.+?)"/g),
  ).toEqual(LANGUAGES);
});

test.each([
  ['values', LIGHT_THEME],
  ['values-night', DARK_THEME],
])('the colours in %s are the theme’s', (folder, {colors}) => {
  const xml = read(`${MAIN}/res/${folder}/colors.xml`);
  expect(xml).toContain(`"page">${colors.page}<`);
  expect(xml).toContain(`"primary">${colors.primary}<`);
});

test.each(['ic_launcher_foreground', 'ic_notification', 'launch_logo'])(
  '%s was made from the current drawing',
  drawable => {
    expect(read(`${MAIN}/res/drawable/${drawable}.xml`)).toContain(
      LOGO.wrenPath,
    );
  },
);
