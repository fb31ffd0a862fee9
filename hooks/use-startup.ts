import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_FILES } from '@/constants/font-files';
import type { Unsubscribe } from '@/types/adapters/system';

import { useServices } from './use-services';

/** Loads the fonts and the stored state, then starts polling. Returns true once both are done. */
export function useStartup(): boolean {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [result, setResult] = useState<{ error: unknown } | 'started' | null>(null);

  useEffect(() => {
    let stop: Unsubscribe | undefined;
    let isMounted = true;
    services.initialize().then(
      () => {
        if (!isMounted) return;
        stop = services.start();
        setResult('started');
      },
      (error: unknown) => setResult({ error }),
    );
    return () => {
      isMounted = false;
      stop?.();
    };
  }, [services]);

  if (result !== null && result !== 'started') throw result.error;
  // Without its fonts the app is still usable, in the system's.
  return result === 'started' && (areFontsLoaded || fontError !== null);
}
