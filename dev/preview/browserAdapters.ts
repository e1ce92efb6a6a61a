import type { FileSharingAdapter } from '@/adapters/fileSharing';
import type { NetworkAdapter } from '@/adapters/network';
import type { SecureStorageAdapter } from '@/adapters/secureStorage';
import { createTextFormData, type UploadAdapter } from '@/adapters/upload';

/** Downloads the file instead of opening a share sheet. */
export const browserFileSharing: FileSharingAdapter = {
  async shareTextFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};

/** Follows the browser's offline switch. */
export const browserNetwork: NetworkAdapter = {
  watchReachability(_probeUrl, onChange) {
    const controller = new AbortController();
    window.addEventListener('online', () => onChange(true), { signal: controller.signal });
    window.addEventListener('offline', () => onChange(false), { signal: controller.signal });
    return () => controller.abort();
  },
};

export const browserSecureStorage: SecureStorageAdapter = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

/** Reads blob:, data: and http: URIs. */
export const browserUpload: UploadAdapter = {
  async createFormData({ uri, name, type }, fields) {
    const content = await (await fetch(uri)).blob();
    const formData = createTextFormData(fields);
    formData.append('file', new Blob([content], { type }), name);
    return formData;
  },
};
