import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { downloadBytes, type DownloadRequest } from './download';

export interface FileSharing {
  /**
   * Downloads a JSON file, opens the share sheet and deletes the local copy. Resolves when the
   * sheet closes, shared or not. Rejects with DownloadError on an HTTP failure.
   */
  shareDownload(request: DownloadRequest): Promise<void>;
}

// On Android shareAsync can resolve before the receiving app has read the file.
const ANDROID_DELETION_DELAY_MS = 120_000;

function deleteDirectory(directory: Directory): void {
  if (directory.exists) {
    directory.delete();
  }
}

export function createFileSharing(): FileSharing {
  const directory = new Directory(Paths.cache, 'shared-downloads');
  let deletionTimer: ReturnType<typeof setTimeout> | undefined;

  // The previous process may have ended before it deleted its copy.
  deleteDirectory(directory);

  return {
    async shareDownload(request) {
      const bytes = await downloadBytes(request);
      clearTimeout(deletionTimer);
      try {
        const file = new File(directory, request.fileName);
        file.create({ intermediates: true, overwrite: true });
        file.write(new Uint8Array(bytes));
        await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
      } finally {
        if (Platform.OS === 'android') {
          deletionTimer = setTimeout(() => {
            deleteDirectory(directory);
          }, ANDROID_DELETION_DELAY_MS);
        } else {
          deleteDirectory(directory);
        }
      }
    },
  };
}
