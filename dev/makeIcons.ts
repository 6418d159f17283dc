import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {chromium, type Page} from '@playwright/test';
import {LOGO} from '../mobile/styles/logo';
import {chromiumOptions} from './chromium';
import {LAUNCH_LOGO_SIDE, VECTOR_DRAWABLES} from './vectorDrawables';

const ANDROID = path.join(__dirname, '../mobile/android/app/src/main/res');
const IOS = path.join(__dirname, '../mobile/ios/Replywren/Images.xcassets');

// Android 7 has no adaptive icons.
const LEGACY_SIDES = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};

const save = async (file: string, content: string | Buffer): Promise<void> => {
  await mkdir(path.dirname(file), {recursive: true});
  await writeFile(file, content);
};

/** A PNG of the logo. With square corners it has no alpha channel. */
const render = async (
  page: Page,
  side: number,
  cornerRadius: number = LOGO.cornerRadius,
): Promise<Buffer> => {
  await page.setViewportSize({width: side, height: side});
  await page.setContent(`
    <svg viewBox="0 0 ${LOGO.size} ${LOGO.size}" style="position: fixed; inset: 0">
      <linearGradient id="tile" x2="1" y2="1">
        <stop stop-color="${LOGO.tileFrom}" />
        <stop offset="1" stop-color="${LOGO.tileTo}" />
      </linearGradient>
      <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#tile)" />
      <path d="${LOGO.wrenPath}" fill="${LOGO.wrenColor}" />
    </svg>`);
  return page.screenshot({omitBackground: cornerRadius > 0});
};

const makeAndroidIcons = async (page: Page): Promise<void> => {
  for (const [file, xml] of Object.entries(VECTOR_DRAWABLES)) {
    await save(`${ANDROID}/${file}`, xml);
  }
  for (const [density, side] of Object.entries(LEGACY_SIDES)) {
    const icon = `${ANDROID}/mipmap-${density}/ic_launcher`;
    await save(`${icon}.png`, await render(page, side));
    await save(`${icon}_round.png`, await render(page, side, LOGO.size / 2));
  }
};

const saveImageList = (folder: string, images: object[]): Promise<void> =>
  save(
    `${folder}/Contents.json`,
    `${JSON.stringify({images, info: {author: 'xcode', version: 1}}, null, 2)}\n`,
  );

const makeIosIcons = async (page: Page): Promise<void> => {
  const idiom = 'universal';

  // iOS rounds the corners itself, and the App Store refuses an alpha channel.
  const appIcon = `${IOS}/AppIcon.appiconset`;
  await save(`${appIcon}/icon.png`, await render(page, 1024, 0));
  await saveImageList(appIcon, [
    {filename: 'icon.png', idiom, platform: 'ios', size: '1024x1024'},
  ]);

  const launchLogo = `${IOS}/LaunchLogo.imageset`;
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `logo@${scale}x.png`;
    const picture = await render(page, LAUNCH_LOGO_SIDE * scale);
    await save(`${launchLogo}/${filename}`, picture);
    images.push({filename, idiom, scale: `${scale}x`});
  }
  await saveImageList(launchLogo, images);
};

const main = async (): Promise<void> => {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage();
    await makeAndroidIcons(page);
    await makeIosIcons(page);
  } finally {
    await browser.close();
  }
};

main();
