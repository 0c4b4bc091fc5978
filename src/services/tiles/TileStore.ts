export interface TileFile {
  /** "z/x/y". */
  key: string;
  uri: string;
  byteCount: number;
  /** Unix time in milliseconds. */
  modifiedAt: number;
}

/** Files at `<directoryUri>/{z}/{x}/{y}`, the layout that react-native-maps reads. */
export interface TileStore {
  directoryUri: string;
  /** The grey grid that shows where there is no tile. */
  gridTileUri: string;
  readTile(key: string): Promise<{ file: TileFile; bytes: Uint8Array } | null>;
  writeTile(key: string, bytes: Uint8Array): Promise<TileFile>;
  deleteTile(key: string): Promise<void>;
  listTiles(): Promise<TileFile[]>;
}
