import { useEffect, useState } from 'react';

import { getSupportCountry } from '../../domain/support';
import { useServices } from '../../hooks/useRuntime';
import { useGuardedWrite } from '../../hooks/useSaveChange';

// Not an account setting, because Support also works signed out.
const COUNTRY_KEY = 'supportCountry';

/** The member's last choice, or else the device region, which also shows while the choice loads. */
export function useSupportCountry() {
  const { config, crashReporter, secureStorage } = useServices();
  const guardWrite = useGuardedWrite();
  const [selectedCode, setSelectedCode] = useState<string | null>(null);

  useEffect(() => {
    secureStorage.getItem(COUNTRY_KEY).then(setSelectedCode, (error: unknown) => {
      crashReporter.reportError(error, { operation: 'storage' });
    });
  }, [crashReporter, secureStorage]);

  return {
    country: getSupportCountry(selectedCode ?? config.regionCode),
    selectCountry: (code: string) => {
      setSelectedCode(code);
      void guardWrite(secureStorage.setItem(COUNTRY_KEY, code));
    },
  };
}
