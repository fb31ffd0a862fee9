import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useAppState } from '@/hooks/use-app-state';

export function StorageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const problem = useAppState(({ storageProblem }) => storageProblem);
  if (!problem) return null;
  return (
    <Banner
      icon="save-outline"
      title={t(`common.storage.${problem}Title`)}
      message={t(`common.storage.${problem}Message`)}
    />
  );
}
