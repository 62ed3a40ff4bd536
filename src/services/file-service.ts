export interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FileService {
  /** Resolves to `null` when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
