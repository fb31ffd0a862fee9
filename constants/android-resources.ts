import type { QuickAction } from '@/types/adapters/launcher';

// app.config.ts generates these resources, and the adapters look them up by name at run time.
export const NOTIFICATION_ICON = 'notification_icon';

export const QUICK_ACTION_ICONS: Record<QuickAction['id'], string> = {
  overview: 'quick_action_overview',
  incidents: 'quick_action_incidents',
  favourite: 'quick_action_favourite',
};

/** The name of the Home Screen widget's receiver class. */
export const ANDROID_WIDGET_NAME = 'StatusWidget';
