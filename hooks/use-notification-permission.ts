import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { NotificationPermission } from '@/types/adapters/notifications';

import { useServices } from './use-services';
import { useToast } from './use-toast';

export interface NotificationPermissionControl {
  /** Null until the system has been asked. */
  permission: NotificationPermission | null;
  /** Resolves once the user has answered or the system's settings are open. It never rejects. */
  grantPermission(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionControl {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const showToast = useToast();
  return {
    permission: useStore(notifications.permission),
    grantPermission: () =>
      notifications.grantPermission().catch(() => {
        showToast({
          kind: 'error',
          title: t('notifications.permission.grantFailed'),
          message: t('notifications.permission.grantFailedMessage'),
        });
      }),
  };
}
