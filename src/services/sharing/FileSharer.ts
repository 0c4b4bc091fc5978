export interface SharedFile {
  fileName: string;
  mimeType: string;
  encoding: 'utf8' | 'base64';
  /** The content in parts, which are written one at a time. */
  chunks: string[];
}

export interface FileSharer {
  /** Writes the file and opens the system share sheet. Also resolves when the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
}
