import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { RADII, SPACING } from '@/constants/theme';
import type { DeployTimes } from '@/domain/deployments/deploy-times';
import { describeDeployTimes } from '@/domain/text/detail-text';
import { useColors } from '@/hooks/use-colors';

type DeployTimeChartProps = {
  /** Null until the first rows have loaded. */
  times: DeployTimes | null;
  /** Rows that are still loading. Their slots stay empty, so the other bars do not move. */
  loadingCount: number;
};

const CHART_HEIGHT = 54;
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_WIDTH = 28;
const OUTLINE_WIDTH = 1.5;

/** A failure is red, and a cancelled deployment is an outline. */
export function DeployTimeChart({ times, loadingCount }: DeployTimeChartProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const text = times && describeDeployTimes(times, t);

  return (
    <>
      <SectionLabel title={t('detail.chart.title')} detail={text?.caption} />
      <Card style={styles.card}>
        <View
          accessible
          role="img"
          aria-label={text?.summary ?? t('common.loading')}
          style={styles.chart}
        >
          {Array.from({ length: loadingCount }, (_, index) => (
            <View key={index} style={[styles.bar, { backgroundColor: colors.border }]} />
          ))}
          {times?.bars.map(({ uuid, status, relativeHeight }) => (
            <View
              key={uuid}
              style={[
                styles.bar,
                { height: relativeHeight * CHART_HEIGHT },
                status === 'cancelled'
                  ? { borderWidth: OUTLINE_WIDTH, borderColor: colors.neutralFill }
                  : { backgroundColor: status === 'failed' ? colors.danger : colors.neutralFill },
              ]}
            />
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.rowInset },
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    height: CHART_HEIGHT,
  },
  bar: { flex: 1, maxWidth: MAX_BAR_WIDTH, minHeight: MIN_BAR_HEIGHT, borderRadius: RADII.bar },
});
