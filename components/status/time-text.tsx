import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { SECOND_MS } from '@/constants/time';
import { getDurationSeconds } from '@/domain/deployments/deployments';
import { useServerClock } from '@/hooks/use-clock';
import type { Deployment } from '@/types/deployment';
import { formatAge, formatDuration } from '@/utils/format-time';
import { getAgeMs } from '@/utils/timestamp';

type AgeTextProps = AppTextProps & {
  serverId: string;
  timestamp: string;
};

/** Keeps itself up to date, so the row around it does not render again. */
export function AgeText({ serverId, timestamp, ...textProps }: AgeTextProps): ReactElement {
  const { t } = useTranslation();
  const age = useServerClock(serverId, (nowMs) => formatAge(getAgeMs(timestamp, nowMs), t));
  return (
    <AppText variant="secondary" color="textSecondary" {...textProps}>
      {age}
    </AppText>
  );
}

type ElapsedTextProps = AppTextProps & {
  serverId: string;
  deployment: Pick<Deployment, 'startedAt' | 'finishedAt'>;
};

/** Counts from `startedAt`, so it is right again after the app was suspended. */
export function ElapsedText({
  serverId,
  deployment,
  ...textProps
}: ElapsedTextProps): ReactElement {
  const seconds = useServerClock(
    serverId,
    (nowMs) => getDurationSeconds(deployment, nowMs),
    SECOND_MS,
  );
  return (
    <AppText variant="timer" color="accent" {...textProps}>
      {formatDuration(seconds)}
    </AppText>
  );
}
