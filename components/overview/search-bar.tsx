import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { HeaderBar } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';

type SearchBarProps = {
  query: string;
  onChangeQuery: (query: string) => void;
  onClose: () => void;
};

export function SearchBar({ query, onChangeQuery, onClose }: SearchBarProps): ReactElement {
  const { t } = useTranslation();

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <HeaderBar>
      <SearchField
        autoFocus
        aria-label={t('common.search')}
        placeholder={t('overview.searchPlaceholder')}
        value={query}
        onChangeText={onChangeQuery}
      />
      <IconButton icon="close" label={t('common.closeSearch')} onPress={onClose} />
    </HeaderBar>
  );
}
