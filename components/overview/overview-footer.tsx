import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { useAppState } from '@/hooks/use-app-state';
import { useClock } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { useFetchedAt } from '@/hooks/use-servers';
import { formatClockTime } from '@/utils/format-time';

type OverviewFooterProps = {
  serverId: string;
};

export function OverviewFooter({ serverId }: OverviewFooterProps): ReactElement | null {
  const locale = useLocale();
  const fetchedAt = useFetchedAt(serverId);
  const isPollingOff = useAppState(({ preferences }) => preferences.pollSeconds === 0);
  const time = useClock(
    (nowMs) => fetchedAt && formatClockTime(Date.parse(fetchedAt), nowMs, locale),
  );
  if (time === null) return null;

  return (
    <View style={styles.footer}>
      <AppText variant="secondary" color="textTertiary" style={styles.text}>
        {locale.t('overview.lastUpdated', { time })}
      </AppText>
      {isPollingOff && (
        <AppText variant="secondary" color="textTertiary" style={styles.text}>
          {locale.t('overview.pollingOff')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xxs, padding: SPACING.lg, paddingBottom: SPACING.xl },
  text: { textAlign: 'center' },
});
