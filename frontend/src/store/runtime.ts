import type { Services } from '../platform/services';
import { createDeviceStore, type DeviceStore, monitorDevice } from './deviceStore';
import { createOverlayStore, type OverlayStore } from './overlayStore';
import { createSession, type Session } from './sessionStore';

/** The state of one running app. */
export interface Runtime {
  services: Services;
  deviceStore: DeviceStore;
  overlayStore: OverlayStore;
  session: Session;
  stop: () => void;
}

/** Resolves once the stored session, if any, is open. Waits for no network request. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const deviceStore = createDeviceStore(services.clock);
  const stopMonitoring = monitorDevice(deviceStore, services);
  const session = createSession(services, deviceStore);
  await session.restore().catch((error: unknown) => {
    stopMonitoring();
    throw error;
  });

  const overlayStore = createOverlayStore();
  // The next account must not be asked the previous account's question.
  session.store.subscribe(() => overlayStore.getState().resolveConsent?.(false));

  return {
    services,
    deviceStore,
    overlayStore,
    session,
    stop: () => {
      stopMonitoring();
      session.store.getState().account?.stop();
    },
  };
}
