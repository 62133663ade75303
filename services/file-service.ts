export const STORAGE_DIRECTORIES = ['cache', 'documents', 'database'] as const;
export type StorageDirectory = (typeof STORAGE_DIRECTORIES)[number];

/** A file in the app's own storage. It does not have to exist. */
export type StoredFile = { directory: StorageDirectory; name: string };

/** Android identifies a shared file by `mimeType`, and iOS by `UTI`. */
export type FileType = { mimeType: string; UTI: string };

/** A file that the user chose in the system picker. */
export type PickedFile = {
  byteCount: number;
  readText: () => Promise<string>;
  copyTo: (destination: StoredFile) => Promise<void>;
};

/** Copying and moving replace an existing destination. */
export type FileService = {
  /** Returns the path by which SQLite opens `file`. */
  getPath: (file: StoredFile) => string;
  getByteCount: (file: StoredFile) => number;
  listFiles: (directory: StorageDirectory) => StoredFile[];
  /** Appends UTF-8 text, creating `file` if necessary. */
  appendText: (file: StoredFile, text: string) => void;
  copyFile: (source: StoredFile, destination: StoredFile) => Promise<void>;
  moveFile: (source: StoredFile, destination: StoredFile) => Promise<void>;
  /** Does nothing when `file` does not exist. */
  deleteFile: (file: StoredFile) => void;
  isSharingAvailable: () => Promise<boolean>;
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  shareFile: (file: StoredFile, fileType: FileType) => Promise<void>;
  /** Resolves to null when the user cancels the picker. */
  pickFile: () => Promise<PickedFile | null>;
  /** Resolves to false when the user cancels the picker. */
  copyToPickedDirectory: (file: StoredFile) => Promise<boolean>;
};

export const CSV_FILE_TYPE: FileType = {
  mimeType: 'text/csv',
  UTI: 'public.comma-separated-values-text',
};

export const BINARY_FILE_TYPE: FileType = {
  mimeType: 'application/octet-stream',
  UTI: 'public.data',
};
