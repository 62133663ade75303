import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { hasShape, isOneOf } from '@/domain/type-guards';
import type { FileService, StorageDirectory, StoredFile } from '@/services/file-service';

/**
 * pickDirectoryAsync rejects on cancellation: with the first code on Android, the second on iOS.
 */
const isPickerCancellation = hasShape({
  code: isOneOf(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']),
});

/** Subdirectories keep the app's files apart from those of the system and of libraries. */
export function openDirectory(name: StorageDirectory): Directory {
  const directory = new Directory(name === 'cache' ? Paths.cache : Paths.document, name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function resolveFile({ directory, name }: StoredFile): File {
  return new File(openDirectory(directory), name);
}

export const deviceFiles: FileService = {
  getPath: (file) => decodeURIComponent(resolveFile(file).uri.replace('file://', '')),

  getByteCount: (file) => resolveFile(file).size,

  listFiles: (directory) =>
    openDirectory(directory)
      .list()
      .map(({ name }) => ({ directory, name })),

  appendText(storedFile, text) {
    const file = resolveFile(storedFile);
    if (!file.exists) file.create();
    file.write(text, { append: true });
  },

  copyFile: (source, destination) =>
    resolveFile(source).copy(resolveFile(destination), { overwrite: true }),

  moveFile: (source, destination) =>
    resolveFile(source).move(resolveFile(destination), { overwrite: true }),

  deleteFile(storedFile) {
    const file = resolveFile(storedFile);
    if (file.exists) file.delete();
  },

  isSharingAvailable: Sharing.isAvailableAsync,

  shareFile: (file, fileType) =>
    Sharing.shareAsync(resolveFile(file).uri, { ...fileType, dialogTitle: file.name }),

  async pickFile() {
    // Cloud drives and messengers change MIME types, so every type is offered.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (file === null) return null;
    return {
      byteCount: file.size,
      readText: () => file.text(),
      copyTo: (destination) => file.copy(resolveFile(destination), { overwrite: true }),
    };
  },

  async copyToPickedDirectory(file) {
    try {
      await resolveFile(file).copy(await Directory.pickDirectoryAsync());
      return true;
    } catch (error) {
      if (isPickerCancellation(error)) return false;
      throw error;
    }
  },
};
