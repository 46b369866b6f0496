import { downloadBytes } from '../../../frontend/src/platform/download';
import type { FileSharing } from '../../../frontend/src/platform/fileSharing';

/** Saves the file as a browser download instead of opening a share sheet. */
export const browserFileSharing: FileSharing = {
  async shareDownload(request) {
    const blob = new Blob([await downloadBytes(request)], { type: 'application/json' });
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(blob);
    anchor.download = request.fileName;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
  },
};
