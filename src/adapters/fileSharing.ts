import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileSharingAdapter {
  /** Opens the system share sheet for `file`. */
  shareTextFile(file: TextFile): Promise<void>;
}

export const nativeFileSharing: FileSharingAdapter = {
  async shareTextFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
