export interface LocalFile {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
}

export interface UploadAdapter {
  /** Builds a multipart body with `file` in the part named "file", after the text `fields`. */
  createFormData(file: LocalFile, fields?: Record<string, string>): Promise<FormData>;
}

export function createTextFormData(fields: Record<string, string> = {}): FormData {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  return formData;
}

export const nativeUpload: UploadAdapter = {
  async createFormData({ uri, name, type }, fields) {
    const formData = createTextFormData(fields);
    // React Native's XMLHttpRequest streams a {uri, name, type} part; the DOM types omit that form.
    formData.append('file', { uri, name, type } as unknown as Blob);
    return formData;
  },
};
