import path from 'node:path';

import type { PreviewApp } from './PreviewApp';

/** The global setup composes these pictures. */
const PICTURE_DIRECTORY = path.resolve('server/.data/pictures');

/** Presses the control named `libraryLabel` and answers the file chooser with sample pictures. */
export async function choosePictures(
  app: PreviewApp,
  libraryLabel: string,
  pictureNames: string[],
): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl(libraryLabel);
  await (
    await fileChooser
  ).setFiles(pictureNames.map((name) => path.join(PICTURE_DIRECTORY, `${name}.jpg`)));
}
