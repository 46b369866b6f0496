import type { DownloadRequest } from '../../../frontend/src/platform/download';
import type { FileSharing } from '../../../frontend/src/platform/fileSharing';

export class FakeFileSharing implements FileSharing {
  /** While set, shareDownload rejects with it. */
  error: Error | null = null;
  readonly requests: DownloadRequest[] = [];

  shareDownload(request: DownloadRequest): Promise<void> {
    this.requests.push(request);
    return this.error ? Promise.reject(this.error) : Promise.resolve();
  }
}
