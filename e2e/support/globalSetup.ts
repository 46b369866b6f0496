import { readEnvironment } from '../../dev/stack/environment';
import { startTestStack } from '../../dev/stack/testStack';
import { startPreviewServer } from './previewServer';

/** With PREVIEW_URL set, the app is loaded from that running Metro server instead of an export. */
export default async function startServers(): Promise<() => Promise<void>> {
  const testStack = await startTestStack();
  const previewServer = readEnvironment().PREVIEW_URL ? undefined : await startPreviewServer();

  return async () => {
    previewServer?.close();
    await testStack.stop();
  };
}
