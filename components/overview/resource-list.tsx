import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { screenStyles } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { groupByUrgency, URGENCY_GROUPS } from '@/domain/resources/urgency';
import { useAppState } from '@/hooks/use-app-state';
import type { Refresh } from '@/hooks/use-refresh';
import type { Resource, UrgencyGroup } from '@/types/resource';

import { ResourceRow } from './resource-row';

type ResourceListProps = Refresh & {
  resources: Resource[];
  header: ReactElement | null;
  emptyState: ReactElement;
  footer: ReactElement;
};

type GroupLabelProps = { group: UrgencyGroup; count: number };

type ListItem =
  | ({ type: 'label' } & GroupLabelProps)
  | { type: 'row'; resource: Resource; isFirst: boolean; isLast: boolean };

function buildItems(resources: Resource[], favouriteKeys: ReadonlySet<string>): ListItem[] {
  const groups = groupByUrgency(resources, favouriteKeys);
  return URGENCY_GROUPS.filter((group) => groups[group].length > 0).flatMap((group): ListItem[] => [
    { type: 'label', group, count: groups[group].length },
    ...groups[group].map((resource, index, members) => ({
      type: 'row' as const,
      resource,
      isFirst: index === 0,
      isLast: index === members.length - 1,
    })),
  ]);
}

function GroupLabel({ group, count }: GroupLabelProps): ReactElement {
  const { t } = useTranslation();
  return <SectionLabel title={t(`status.group.${group}`)} detail={String(count)} />;
}

function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
  return (
    <View style={screenStyles.column}>
      {item.type === 'label' ? <GroupLabel {...item} /> : <ResourceRow {...item} />}
    </View>
  );
}

export function ResourceList(props: ResourceListProps): ReactElement {
  const { resources, header, emptyState, footer, isRefreshing, refresh } = props;
  const favouriteKeys = useAppState((state) => state.favouriteKeys);
  const items = useMemo(() => buildItems(resources, favouriteKeys), [resources, favouriteKeys]);
  return (
    <FlashList
      testID="resource-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.type === 'label' ? `label.${item.group}` : item.resource.uuid)}
      getItemType={({ type }) => type}
      // A new incident or deploy at the top must push the list down, not appear out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={screenStyles.column}>{emptyState}</View>}
      ListFooterComponent={footer}
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
    />
  );
}
