import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useOpenUrl } from '@/hooks/use-open-url';
import { type SetupPage, useSetupPageUrl } from '@/hooks/use-setup-page-url';

type SetupPageButtonProps = {
  page: SetupPage;
};

/** Opens a page of Coolify in the browser. Renders nothing until the address is valid. */
export function SetupPageButton({ page }: SetupPageButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const url = useSetupPageUrl(page);
  if (url === null) return null;
  return (
    <Button
      variant="secondary"
      size="compact"
      icon="open-outline"
      label={t(`editor.pages.${page}`)}
      onPress={() => openUrl(url)}
    />
  );
}
