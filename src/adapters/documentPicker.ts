import { getDocumentAsync } from 'expo-document-picker';

import type { LocalFile } from './upload';

export interface PickedDocument extends LocalFile {
  byteCount?: number;
}

export interface DocumentPickerAdapter {
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export const nativeDocumentPicker: DocumentPickerAdapter = {
  async pickDocument() {
    // There is no type filter, because Android apps report CSV files under many MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const type = asset.mimeType ?? 'application/octet-stream';
    return { uri: asset.uri, name: asset.name, type, byteCount: asset.size };
  },
};
