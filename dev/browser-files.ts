import type { FileService, StoredFile } from '@/services/file-service';

/** The preview's files by path. They last until the page is reloaded. */
export type FileContents = Map<string, Blob>;

function getPath({ directory, name }: StoredFile): string {
  return `${directory}/${name}`;
}

export function readBlob(contents: FileContents, path: string): Blob {
  const blob = contents.get(path);
  if (blob === undefined) throw new Error(`No preview file at path "${path}"`);
  return blob;
}

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

function openFileDialog(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** The share sheet and the directory picker both become a download. */
export function createBrowserFiles(contents: FileContents): FileService {
  const readFile = (file: StoredFile) => readBlob(contents, getPath(file));
  const writeFile = (file: StoredFile, blob: Blob) => void contents.set(getPath(file), blob);
  const deleteFile = (file: StoredFile) => void contents.delete(getPath(file));

  return {
    getPath,
    deleteFile,
    getByteCount: (file) => readFile(file).size,
    listFiles: (directory) =>
      [...contents.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => ({ directory, name: path.slice(directory.length + 1) })),
    appendText: (file, text) =>
      writeFile(file, new Blob([contents.get(getPath(file)) ?? '', text])),
    copyFile: async (source, destination) => writeFile(destination, readFile(source)),
    async moveFile(source, destination) {
      writeFile(destination, readFile(source));
      deleteFile(source);
    },
    isSharingAvailable: async () => true,
    shareFile: async (file) => downloadBlob(readFile(file), file.name),
    async pickFile() {
      const file = await openFileDialog();
      if (file === undefined) return null;
      return {
        byteCount: file.size,
        readText: () => file.text(),
        copyTo: async (destination) => writeFile(destination, file),
      };
    },
    async copyToPickedDirectory(file) {
      downloadBlob(readFile(file), file.name);
      return true;
    },
  };
}
