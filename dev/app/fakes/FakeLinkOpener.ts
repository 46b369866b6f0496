import type { LinkOpener } from '../../../frontend/src/platform/linkOpener';

export class FakeLinkOpener implements LinkOpener {
  canOpenUrls = true;
  settingsOpenCount = 0;
  readonly openedUrls: string[] = [];

  openUrl(url: string): Promise<boolean> {
    if (this.canOpenUrls) {
      this.openedUrls.push(url);
    }
    return Promise.resolve(this.canOpenUrls);
  }

  openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
    return Promise.resolve();
  }
}
