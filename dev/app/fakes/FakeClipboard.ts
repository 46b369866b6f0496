import type { Clipboard } from '../../../frontend/src/platform/clipboard';

export class FakeClipboard implements Clipboard {
  text: string | null = null;

  copyText(text: string): Promise<void> {
    this.text = text;
    return Promise.resolve();
  }
}
