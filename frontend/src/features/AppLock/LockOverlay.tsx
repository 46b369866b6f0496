import { StatusBar } from 'expo-status-bar';
import { type ComponentType, useEffect, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { Overlay } from '../../components/Overlay';
import { LockScreen } from './LockScreen';

interface LockOverlayProps {
  SupportView: ComponentType<{ onBack: () => void }>;
  onUnlock: () => void;
}

/** An Overlay, so that it receives touches and Android Back ahead of any sheet that was open. */
export function LockOverlay({ SupportView, onUnlock }: LockOverlayProps) {
  const [isSupportOpen, setIsSupportOpen] = useState(false);

  useEffect(() => {
    // The keyboard would still edit the hidden field, and its suggestions reveal the last word.
    Keyboard.dismiss();
  }, []);

  function goBack(): void {
    if (isSupportOpen) setIsSupportOpen(false);
    else BackHandler.exitApp();
  }

  return (
    <Overlay label="App lock" onRequestClose={goBack}>
      <StatusBar style="auto" />
      {isSupportOpen ? (
        <SupportView onBack={goBack} />
      ) : (
        <LockScreen
          onUnlock={onUnlock}
          onOpenSupport={() => {
            setIsSupportOpen(true);
          }}
        />
      )}
    </Overlay>
  );
}
