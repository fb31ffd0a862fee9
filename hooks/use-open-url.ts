import { useTranslation } from 'react-i18next';

import { useServices } from './use-services';
import { useToast } from './use-toast';

/** Opens a page in the browser, and reports a failure in a toast. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { urlHandler } = useServices().adapters;
  const showToast = useToast();
  return (url) => {
    urlHandler.openExternalUrl(url).catch(() => {
      showToast({ kind: 'error', title: t('common.linkFailed'), message: url });
    });
  };
}
