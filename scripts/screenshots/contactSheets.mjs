import { readFile } from 'node:fs/promises';

import escapeHtml from 'escape-html';
import sharp from 'sharp';

export const COLUMN_COUNT = 5;

const STYLE_URL = new URL('contactSheets.css', import.meta.url);
const FONT_URL = new URL('../../src/assets/fonts/Outfit-SemiBold.ttf', import.meta.url);
const MID_GREY_LEVEL = 128;

const STATUS_ICONS = `
  <svg width="42" height="16" viewBox="0 0 42 16" fill="currentColor">
    <path d="M1 6a11 11 0 0 1 15 0M4 9.5a6.5 6.5 0 0 1 9 0" fill="none" stroke="currentColor" stroke-width="2" />
    <circle cx="8.5" cy="13" r="2" />
    <rect x="31" y="2" width="10" height="14" rx="2" />
    <rect x="34" width="4" height="3" rx="1" />
  </svg>`;

/** A browser ignores the app's StatusBar style, so each bar contrasts with the image's edge under it. */
async function chooseBarColors(image) {
  const greyLevels = await sharp(image).greyscale().raw().toBuffer();
  const chooseColor = greyLevel => (greyLevel < MID_GREY_LEVEL ? 'white' : 'black');
  return { statusBarColor: chooseColor(greyLevels.at(0)), homeBarColor: chooseColor(greyLevels.at(-1)) };
}

async function renderPhone({ sceneName, image, clockText, width }) {
  const { statusBarColor, homeBarColor } = await chooseBarColors(image);
  return `
    <figure style="width: ${width}px">
      <figcaption>${escapeHtml(sceneName)}</figcaption>
      <div class="phone">
        <img src="data:image/png;base64,${image.toString('base64')}" />
        <div class="status-bar" style="color: ${statusBarColor}">${clockText}${STATUS_ICONS}</div>
        <div class="home-bar" style="background: ${homeBarColor}"></div>
      </div>
    </figure>`;
}

async function renderPhoneGrid(browser, captures, className) {
  const phones = await Promise.all(captures.map(renderPhone));
  const sceneCount = new Set(captures.map(capture => capture.sceneName)).size;
  const page = await browser.newPage();
  await page.setContent(`
    <!doctype html>
    <style>
      @font-face { font-family: Outfit; src: url(data:font/ttf;base64,${await readFile(FONT_URL, 'base64')}); }
      ${await readFile(STYLE_URL, 'utf8')}
    </style>
    <main class="${className}" style="--column-count: ${Math.min(COLUMN_COUNT, sceneCount)}">
      ${phones.join('')}
    </main>`);
  const image = await page.locator('main').screenshot({ omitBackground: true });
  await page.close();
  return image;
}

/** Returns a PNG of the labelled `captures`, in rows of COLUMN_COUNT. */
export function renderContactSheet(browser, captures) {
  return renderPhoneGrid(browser, captures, 'contact-sheet');
}

/** Returns a palette PNG of the `captures`, without labels and on a transparent background. */
export async function renderReadmeStrip(browser, captures) {
  const image = await renderPhoneGrid(browser, captures, 'readme-strip');
  return sharp(image).png({ palette: true, effort: 10 }).toBuffer();
}
