import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroFrame } from '@/components/onboarding/hero-frame';
import { Introduction } from '@/components/onboarding/introduction';
import { StorageBanner } from '@/components/shell/storage-banner';
import { Button } from '@/components/ui/button';
import { useOnboarding } from '@/hooks/use-onboarding';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const startSetup = useOnboarding();
  return (
    <HeroFrame
      buttons={
        <>
          <Button label={t('servers.add')} onPress={() => startSetup('editor')} />
          <Button
            variant="secondary"
            label={t('onboarding.tryDemo')}
            onPress={() => startSetup('demo')}
          />
        </>
      }
    >
      <StorageBanner />
      <Introduction />
    </HeroFrame>
  );
}
