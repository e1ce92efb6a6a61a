export type CameraPermission = 'granted' | 'undetermined' | 'denied';

/** The camera, the photo library and the app's own copies of picked photos. */
export interface PhotoAdapter {
  getCameraPermission(): Promise<CameraPermission>;
  requestCameraPermission(): Promise<boolean>;
  /** The pickers resolve to temporary URIs, and to an empty list when the user cancels. */
  takePhoto(): Promise<string[]>;
  pickFromLibrary(limit: number): Promise<string[]>;
  /** The result of a pick during which Android killed the app. It is delivered once and never rejects. */
  getInterruptedPick(): Promise<string[]>;
  /** Stores a compressed JPEG copy that survives a restart, and returns its file name. */
  importPhoto(uri: string): Promise<string>;
  /** Resolves a file name on every use, because the app's directory moves between iOS updates. */
  getPhotoUri(fileName: string): string;
  deletePhoto(fileName: string): void;
}
