import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import { isProductionDeployment } from '@/domain/deployments/deployments';
import { useOpenIncidentLog } from '@/hooks/use-open-incident-log';
import { useServices } from '@/hooks/use-services';
import type { IncidentGroup } from '@/types/incident';

import { IncidentSummary } from './incident-summary';
import { SwipeToDismiss } from './swipe-to-dismiss';

type IncidentCardProps = {
  group: IncidentGroup;
  /** Set where the incidents of several servers are shown together. */
  serverName?: string;
};

const PRESSED_OPACITY = 0.6;

export function IncidentCard({ group, serverName }: IncidentCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { incidents, adapters } = useServices();
  const { serverId, deployment, state } = group.newest;
  const openLog = useOpenIncidentLog(group.newest);
  const isOpen = state === 'open';
  const buttonVariant = isOpen ? 'onTint' : 'secondary';

  function dismissIncidents(): void {
    adapters.haptics?.play('impact');
    incidents.dismissGroup(group);
  }

  function confirmRedeploy(): void {
    const resourceUuid = deployment.appUuid;
    navigation.navigate('ResourceDetail', { serverId, resourceUuid, confirm: 'redeploy' });
  }

  return (
    <SwipeToDismiss onDismiss={dismissIncidents}>
      <Card tone={isOpen ? 'danger' : 'neutral'}>
        <Pressable
          role="button"
          onPress={openLog}
          accessibilityActions={[{ name: 'dismiss', label: t('incidents.dismiss') }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'dismiss' && dismissIncidents()
          }
          style={({ pressed }) => pressed && styles.pressed}
        >
          <IncidentSummary group={group} serverName={serverName} />
        </Pressable>
        <View style={styles.actions}>
          <Button
            variant={buttonVariant}
            size="compact"
            label={t('incidents.viewLog')}
            onPress={openLog}
          />
          {isOpen && isProductionDeployment(deployment) && (
            <Button
              variant={buttonVariant}
              size="compact"
              label={t('incidents.redeploy')}
              onPress={confirmRedeploy}
            />
          )}
          <Button
            variant="text"
            size="compact"
            label={t('incidents.dismiss')}
            onPress={dismissIncidents}
            style={styles.dismiss}
          />
        </View>
      </Card>
    </SwipeToDismiss>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingLeft: SPACING.rowInset,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  dismiss: { marginLeft: 'auto', paddingHorizontal: 6 },
});
