import type { ReactElement } from 'react';

import { useIsTextLarge } from '@/hooks/use-window-layout';

import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { ListRow } from './list-row';

type DisclosureRowProps = {
  title: string;
  /** The current value, before the chevron. */
  value?: string;
  icon?: IconName;
  onPress: () => void;
};

/** A row that opens a screen, a sheet or a section. */
export function DisclosureRow({ title, value, icon, onPress }: DisclosureRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <ListRow
      title={title}
      leading={icon && !isTextLarge && <IconTile name={icon} />}
      value={value !== undefined && <AppText color="textSecondary">{value}</AppText>}
      hasChevron
      onPress={onPress}
    />
  );
}
