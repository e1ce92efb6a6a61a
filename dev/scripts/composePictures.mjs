// Composes the sample pictures of the development seed: one emoji on a gradient per name in pictures.json.
// The artwork is Fluent Emoji, (c) Microsoft Corporation, MIT licence, from @iconify-json/fluent-emoji.
import { Buffer } from 'node:buffer';
import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import sharp from 'sharp';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../../server');
const CATALOG_PATH = path.join(SERVER_DIRECTORY, 'dev/seed/pictures.json');
const OUTPUT_DIRECTORY = path.join(SERVER_DIRECTORY, '.data/pictures');
const PICTURE_SIZE = 800;
// Small enough to survive a 16:9 crop of the square picture.
const EMOJI_SIZE = 420;

function buildSvg(colors, emojiBody) {
  const margin = (PICTURE_SIZE - EMOJI_SIZE) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE_SIZE}" height="${PICTURE_SIZE}">
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="${colors[0]}"/><stop offset="1" stop-color="${colors[1]}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>
    <svg x="${margin}" y="${margin}" width="${EMOJI_SIZE}" height="${EMOJI_SIZE}" viewBox="0 0 32 32">${emojiBody}</svg>
  </svg>`;
}

async function findMissingPictures() {
  const backgrounds = JSON.parse(await readFile(CATALOG_PATH, 'utf8'));
  return backgrounds
    .flatMap(({ colors, pictures }) =>
      pictures.map((name) => ({
        name,
        colors,
        outputPath: path.join(OUTPUT_DIRECTORY, `${name}.jpg`),
      })),
    )
    .filter(({ outputPath }) => !existsSync(outputPath));
}

async function composePictures(pictures) {
  const { icons } = createRequire(import.meta.url)('@iconify-json/fluent-emoji/icons.json');
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(
    pictures.map(({ name, colors, outputPath }) => {
      if (!icons[name])
        throw new Error(`${CATALOG_PATH} names "${name}", which is not a Fluent Emoji`);
      return sharp(Buffer.from(buildSvg(colors, icons[name].body)))
        .jpeg({ quality: 88 })
        .toFile(outputPath);
    }),
  );
}

const missingPictures = await findMissingPictures();
if (missingPictures.length > 0) {
  console.log(`Composing ${missingPictures.length} sample pictures`);
  await composePictures(missingPictures);
}
