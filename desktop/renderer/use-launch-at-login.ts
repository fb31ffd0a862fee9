import { useEffect } from 'react';

import { useAppState } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';

/** Applies the preference to the system at launch, and whenever Settings or a sync changes it. */
export function useLaunchAtLogin(): void {
  const { adapters, store, locale, initialize } = useServices();
  const showToast = useToast();
  const launchAtLogin = useAppState(({ preferences }) => preferences.launchAtLogin);

  useEffect(() => {
    async function applyPreference(): Promise<void> {
      // Until the store has loaded it holds the default, which would remove the login item.
      await initialize();
      if (store.getState().preferences.launchAtLogin !== launchAtLogin) return;
      await adapters.loginItem?.setEnabled(launchAtLogin);
    }

    applyPreference().catch(() => {
      const text = locale.getLocale().t('desktop.loginItemFailed', { returnObjects: true });
      showToast({ kind: 'error', ...text });
    });
  }, [adapters, initialize, launchAtLogin, locale, showToast, store]);
}
