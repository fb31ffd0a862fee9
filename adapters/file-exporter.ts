import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { HOUR_MS } from '@/constants/time';
import type { FileExporter } from '@/types/adapters/system';

const EXPORT_DIRECTORY_NAME = 'exports';
const EXPORT_RETENTION_MS = HOUR_MS;

function deleteExpiredFiles(directory: Directory): void {
  if (!directory.exists) return;
  const expiryTime = Date.now() - EXPORT_RETENTION_MS;
  for (const entry of directory.list()) {
    if (entry instanceof File && (entry.lastModified ?? 0) <= expiryTime) entry.delete();
  }
}

/**
 * On Android the receiving app reads the file after `shareAsync` resolves, so the file stays until
 * a launch or an export finds it expired. On iOS the share sheet has finished with it by then.
 */
export function createFileExporter(): FileExporter {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  try {
    deleteExpiredFiles(directory);
  } catch (error) {
    // The app must start even if the cache directory is unreadable.
    console.warn('Could not delete expired exports.', error);
  }

  return {
    async exportTextFile(fileName, text) {
      deleteExpiredFiles(directory);
      const file = new File(directory, fileName);
      file.create({ intermediates: true, overwrite: true });
      try {
        file.write(text);
        await shareAsync(file.uri, { mimeType: 'text/plain' });
      } finally {
        // A share target can move the file.
        if (Platform.OS === 'ios' && file.exists) file.delete();
      }
    },
  };
}
