/** Durable files that the system never evicts. */

interface StoredFile {
  /** Valid for this launch only: iOS moves the documents directory when the app is updated. */
  uri: string;
  byteCount: number;
}

export interface FileDirectory {
  listNames(): Promise<string[]>;
  /** Resolves to `null` when the file does not exist. */
  findFile(name: string): Promise<StoredFile | null>;
  readFile(name: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Not atomic: a failed write can leave a partial file. */
  writeFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(name: string): Promise<void>;
  /** Opens the share sheet with a copy of the file named `copy.name`. */
  shareFile(name: string, copy: { name: string; mimeType: string }): Promise<void>;
}

export interface FileStorage {
  /** `directoryName` is relative to the app's documents directory. */
  openDirectory(directoryName: string): FileDirectory;
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
}
