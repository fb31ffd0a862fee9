import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import licences from '@/assets/licences.json';
import { LicenceList } from '@/components/about/licence-list';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('about.licences')} />
      <ScreenScrollView>
        <LicenceList title={t('about.fonts')} licences={licences.fonts} />
        <LicenceList title={t('about.libraries')} licences={licences.libraries} />
      </ScreenScrollView>
    </Screen>
  );
}
