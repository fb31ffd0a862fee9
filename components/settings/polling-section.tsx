import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui/section-label';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { useAppState } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-services';
import { POLL_SECONDS_OPTIONS } from '@/types/preferences';

function formatInterval(seconds: number, t: TFunction): string {
  if (seconds === 0) return t('settings.polling.off');
  const minutes = (seconds * SECOND_MS) / MINUTE_MS;
  return minutes > 1
    ? t('settings.polling.minutes', { minutes })
    : t('settings.polling.seconds', { seconds });
}

export function PollingSection(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const pollSeconds = useAppState((state) => state.preferences.pollSeconds);
  return (
    <>
      <SectionLabel title={t('settings.polling.title')} />
      <SegmentedControl
        label={t('settings.polling.title')}
        options={POLL_SECONDS_OPTIONS.map((value) => ({ value, label: formatInterval(value, t) }))}
        selectedValue={pollSeconds}
        onChange={(value) => preferences.setPreference('pollSeconds', value)}
      />
    </>
  );
}
