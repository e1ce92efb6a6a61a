// Renders the files in assets/ from icon.svg. Run `npx tsx dev/artwork/renderIcons.ts` after editing it.
import { readFileSync } from 'node:fs';

import sharp from 'sharp';

const icon = readFileSync('dev/artwork/icon.svg', 'utf8');
const roundedIcon = icon.replace('<rect id="background"', '<rect id="background" rx="230"');
// Android masks the foreground layer to its central 66%.
const foregroundLayer = icon
  .replace(/<rect id="background".*/, '')
  .replace('viewBox="0 0 1024 1024"', 'viewBox="-228 -228 1480 1480"');

function renderSvg(svg: string) {
  return sharp(Buffer.from(svg)).resize(1024, 1024);
}

async function renderIcons() {
  // The App Store refuses an icon with an alpha channel.
  await renderSvg(icon).removeAlpha().toFile('assets/icon.png');
  await renderSvg(foregroundLayer).toFile('assets/adaptive-icon.png');
  await renderSvg(roundedIcon).toFile('assets/splash-icon.png');
}

renderIcons();
