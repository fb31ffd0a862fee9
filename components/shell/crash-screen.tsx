import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenScrollView } from '@/components/ui/screen';

/** Trying again mounts the app afresh, at the Overview. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="bandage-outline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.crash.action'), onPress: () => resetErrorBoundary() }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
