import fs from 'node:fs';
import path from 'node:path';

import {
  STORAGE_DIRECTORIES,
  type FileService,
  type FileType,
  type StoredFile,
} from '@/services/file-service';

/** A FileService on real files under `rootDirectory`. Its extra fields script the system UI. */
export function createNodeFiles(rootDirectory: string) {
  const externalDirectory = path.join(rootDirectory, 'external');
  for (const directory of [...STORAGE_DIRECTORIES, 'external']) {
    fs.mkdirSync(path.join(rootDirectory, directory), { recursive: true });
  }

  const system = {
    isSharingAvailable: true,
    isDirectoryPicked: true,
    pickedPath: null as string | null,
    sharedFiles: [] as (FileType & { name: string; path: string })[],
    savedPaths: [] as string[],
    /** Makes the next file picker return a file with `content`. */
    offerFile(content: string | Uint8Array) {
      system.pickedPath = path.join(externalDirectory, 'picked');
      fs.writeFileSync(system.pickedPath, content);
    },
  };

  function getPath({ directory, name }: StoredFile) {
    return path.join(rootDirectory, directory, name);
  }

  function copyToExternalDirectory(file: StoredFile) {
    const externalPath = path.join(externalDirectory, file.name);
    fs.copyFileSync(getPath(file), externalPath);
    return externalPath;
  }

  const files: FileService = {
    getPath,
    getByteCount: (file) => fs.statSync(getPath(file)).size,
    listFiles: (directory) =>
      fs
        .readdirSync(path.join(rootDirectory, directory), { withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map(({ name }) => ({ directory, name })),
    appendText: (file, text) => fs.appendFileSync(getPath(file), text),
    copyFile: async (source, destination) => fs.copyFileSync(getPath(source), getPath(destination)),
    moveFile: async (source, destination) => fs.renameSync(getPath(source), getPath(destination)),
    deleteFile: (file) => fs.rmSync(getPath(file), { force: true }),
    isSharingAvailable: async () => system.isSharingAvailable,
    async shareFile(file, fileType) {
      system.sharedFiles.push({
        ...fileType,
        name: file.name,
        path: copyToExternalDirectory(file),
      });
    },
    async pickFile() {
      const { pickedPath } = system;
      if (pickedPath === null) return null;
      return {
        byteCount: fs.statSync(pickedPath).size,
        readText: async () => fs.readFileSync(pickedPath, 'utf8'),
        copyTo: async (destination) => fs.copyFileSync(pickedPath, getPath(destination)),
      };
    },
    async copyToPickedDirectory(file) {
      if (system.isDirectoryPicked) system.savedPaths.push(copyToExternalDirectory(file));
      return system.isDirectoryPicked;
    },
  };

  return { files, system };
}
