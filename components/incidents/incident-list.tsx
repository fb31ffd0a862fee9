import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { screenStyles } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { SPACING } from '@/constants/theme';
import type { IncidentLists } from '@/hooks/use-incidents';
import type { Refresh } from '@/hooks/use-refresh';
import { useServers } from '@/hooks/use-servers';
import type { Incident, IncidentGroup } from '@/types/incident';

import { EarlierIncidentRow } from './earlier-incident-row';
import { IncidentCard } from './incident-card';

type IncidentListProps = Pick<IncidentLists, 'cards' | 'earlier'> &
  Refresh & {
    header: ReactElement;
  };

type ListItem = { key: string } & (
  | { type: 'card'; group: IncidentGroup }
  | { type: 'empty' | 'earlierLabel' }
  | { type: 'earlier'; incident: Incident; isFirst: boolean; isLast: boolean }
);

/** Two saved servers can point at one team, and then share deployment uuids. */
function getIncidentKey({ serverId, id, state }: Incident): string {
  return `${serverId}/${id}/${state}`;
}

function buildItems(cards: IncidentGroup[], earlier: Incident[]): ListItem[] {
  const items: ListItem[] = cards.map((group) => ({
    key: getIncidentKey(group.newest),
    type: 'card',
    group,
  }));
  if (cards.length === 0) items.push({ key: 'empty', type: 'empty' });
  if (earlier.length > 0) items.push({ key: 'earlierLabel', type: 'earlierLabel' });
  earlier.forEach((incident, index) => {
    const position = { isFirst: index === 0, isLast: index === earlier.length - 1 };
    items.push({ key: getIncidentKey(incident), type: 'earlier', incident, ...position });
  });
  return items;
}

export function IncidentList(props: IncidentListProps): ReactElement {
  const { cards, earlier, header, isRefreshing, refresh } = props;
  const { t } = useTranslation();
  const servers = useServers();
  const items = useMemo(() => buildItems(cards, earlier), [cards, earlier]);

  function getServerName({ serverId }: Incident): string | undefined {
    return servers.length > 1 ? servers.find(({ id }) => id === serverId)?.name : undefined;
  }

  function renderItem(item: ListItem): ReactElement {
    switch (item.type) {
      case 'card':
        return (
          // The key keeps a recycled cell from showing the next card as already swiped.
          <View key={item.key} style={styles.card}>
            <IncidentCard group={item.group} serverName={getServerName(item.group.newest)} />
          </View>
        );
      case 'empty':
        return (
          <EmptyState
            icon="checkmark-done-outline"
            title={t('incidents.empty.title')}
            message={t('incidents.empty.message')}
          />
        );
      case 'earlierLabel':
        return <SectionLabel title={t('incidents.earlier')} />;
      case 'earlier':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <EarlierIncidentRow
              incident={item.incident}
              serverName={getServerName(item.incident)}
            />
          </CardSegment>
        );
    }
  }

  return (
    <FlashList
      data={items}
      renderItem={({ item }) => <View style={screenStyles.column}>{renderItem(item)}</View>}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
  card: { paddingTop: SPACING.md },
});
