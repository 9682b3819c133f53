/** JPEG files that belong to journal records, addressed by file name. */
export interface PhotoStorage {
  writePhoto(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  readPhoto(fileName: string): Promise<Uint8Array<ArrayBuffer>>;
  deletePhoto(fileName: string): Promise<void>;
  listPhotos(): Promise<string[]>;
  getPhotoUri(fileName: string): string;
}

export interface PickedFile {
  name: string;
  size: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FileExchange {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the previously shared file. Resolves when the share sheet closes, saved or not. */
  shareFile(file: SharedFile): Promise<void>;
  /** Opens a URI from the camera, picker or manipulator. The result can be a FormData part. */
  openLocalFile(uri: string): Promise<Blob>;
  clearTemporaryFiles(): Promise<void>;
}
