import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import { joinLabels } from '@/utils/join-labels';

import { NotificationCard } from './notification-card';

const EXAMPLE_APP_NAME = 'billing-api';
const LAYER_HEIGHT = 48;
const LAYER_OFFSET = 10;

/** A decorative stack of notifications, hidden from screen readers so that none seems real. */
export function ExampleNotifications(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.stack}>
      <Card style={[styles.layer, styles.backLayer]}>{null}</Card>
      <Card style={[styles.layer, styles.middleLayer]}>{null}</Card>
      <NotificationCard
        title={t('incidents.failed.deploy', { name: EXAMPLE_APP_NAME })}
        body={joinLabels(
          t('notifications.prompt.exampleServer'),
          t('notifications.prompt.exampleMessage'),
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { paddingBottom: 2 * LAYER_OFFSET },
  layer: { position: 'absolute', height: LAYER_HEIGHT },
  middleLayer: { left: SPACING.md, right: SPACING.md, bottom: LAYER_OFFSET },
  backLayer: { left: SPACING.xl, right: SPACING.xl, bottom: 0 },
});
