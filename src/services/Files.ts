/** A temporary file. Its `uri` works in an Image, but may not survive a restart. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  byteCount?: number;
}

export interface Files {
  /** Resolves to null if the user cancels. */
  pickCsv(): Promise<LocalFile | null>;
  /** Resolves to an upright image scaled down for upload, or to null if the user cancels. */
  pickPhoto(): Promise<LocalFile | null>;
  /** Writes `text` as UTF-8 to a temporary file. */
  writeText(name: string, mimeType: string, text: string): Promise<LocalFile>;
  appendToForm(
    form: FormData,
    fieldName: string,
    file: LocalFile,
  ): Promise<void>;
}
