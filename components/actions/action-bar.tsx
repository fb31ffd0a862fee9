import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import {
  createAction,
  getPrimaryActionType,
  isActionAvailable,
  listActionTypes,
  type ResourceActionType,
} from '@/domain/resources/available-actions';
import { usePendingAction } from '@/hooks/use-actions';
import { useIsTextLarge } from '@/hooks/use-window-layout';
import type { Action } from '@/types/action';
import type { Resource } from '@/types/resource';

import { ActionTile } from './action-tile';

type ActionBarProps = {
  resource: Resource;
  /** Asks for confirmation. */
  onRequest: (action: Action) => void;
};

export function ActionBar({ resource, onRequest }: ActionBarProps): ReactElement {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const pendingAction = usePendingAction(resource);

  function selectAction(actionType: ResourceActionType): void {
    if (actionType === 'rollBack') {
      navigation.navigate('Rollback', { serverId: resource.serverId, resourceUuid: resource.uuid });
    } else {
      onRequest(createAction(actionType));
    }
  }

  return (
    <View style={styles.bar}>
      {listActionTypes(resource).map((actionType) => {
        const isAvailable = isActionAvailable(resource, actionType);
        return (
          <ActionTile
            key={actionType}
            actionType={actionType}
            isPrimary={isAvailable && actionType === getPrimaryActionType(resource)}
            isPending={actionType === pendingAction?.type}
            isDisabled={!isAvailable || pendingAction !== undefined}
            isWide={isTextLarge}
            onPress={() => selectAction(actionType)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
