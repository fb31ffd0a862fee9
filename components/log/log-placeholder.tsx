import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { ScreenScrollView } from '@/components/ui/screen';
import type { Deployment } from '@/types/deployment';

import { LogSkeleton } from './log-skeleton';
import { type LogStateProps, useLogProblem } from './use-log-problem';

type EmptyReason = 'queued' | 'waiting' | 'ended';

const EMPTY_ICONS: Record<EmptyReason, IconName> = {
  queued: 'hourglass-outline',
  waiting: 'terminal-outline',
  ended: 'document-text-outline',
};

function getEmptyReason(deployment: Deployment | null): EmptyReason {
  if (deployment?.status === 'queued') return 'queued';
  return deployment?.finishedAt ? 'ended' : 'waiting';
}

/** Fills the screen while the log has no rows. */
export function LogPlaceholder(props: LogStateProps): ReactElement {
  const { t } = useTranslation();
  const problem = useLogProblem(props);
  const { document, deployment, unavailableReason } = props.state;
  if (!problem && !unavailableReason && !document) return <LogSkeleton />;

  const reason = getEmptyReason(deployment);
  const explanation =
    unavailableReason === 'notRunning'
      ? {
          icon: 'pause-outline' as const,
          title: t('log.notRunning.title'),
          message: t('log.notRunning.message'),
        }
      : {
          icon: EMPTY_ICONS[reason],
          tone: reason === 'queued' ? ('accent' as const) : undefined,
          title: t(`log.empty.${reason}.title`),
          message: t(`log.empty.${reason}.message`),
        };
  return (
    <ScreenScrollView>
      <EmptyState {...(problem ?? explanation)} />
    </ScreenScrollView>
  );
}
