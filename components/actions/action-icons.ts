import type { IconName } from '@/components/ui/icon';
import type { ActionType } from '@/types/action';

export const ACTION_ICONS: Record<ActionType, IconName> = {
  redeploy: 'rocket-outline',
  start: 'play-outline',
  restart: 'refresh-outline',
  stop: 'stop-circle-outline',
  rollBack: 'arrow-undo-outline',
  cancel: 'close-circle-outline',
};
