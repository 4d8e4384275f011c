export type Bytes = Uint8Array<ArrayBuffer>;

export interface FileContent {
  name: string;
  mediaType: string;
  bytes: Bytes;
}

/** Not read yet, so that a file that is too large can be refused first. It reads once. */
interface PickedFile {
  name: string;
  mediaType: string;
  size: number;
  read(): Promise<Bytes>;
}

/** Written part by part, so that it is never whole in memory. */
export interface GrowingFile {
  append(bytes: Bytes): void;
  share(): Promise<void>;
}

export interface Files {
  /** Null when the user picks nothing. */
  pick(mediaTypes: string[]): Promise<PickedFile | null>;
  /** Opens the share sheet. */
  share(file: FileContent): Promise<void>;
  begin(name: string, mediaType: string): GrowingFile;
}
