import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/ui/card';
import { DisclosureRow } from '@/components/ui/disclosure-row';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useAppState } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-services';
import { LANGUAGE_OPTIONS, type Preferences } from '@/types/preferences';

/** The row and the sheet that it opens. */
export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const selectedLanguage = useAppState((state) => state.preferences.language);
  const [isOpen, setIsOpen] = useState(false);

  function selectLanguage(language: Preferences['language']): void {
    setIsOpen(false);
    preferences.setPreference('language', language);
  }

  return (
    <>
      <DisclosureRow
        icon="language-outline"
        title={t('settings.language')}
        value={t(`settings.languages.${selectedLanguage}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('settings.language')} onClose={() => setIsOpen(false)}>
          <CardList>
            {LANGUAGE_OPTIONS.map((language) => (
              <ListRow
                key={language}
                role="radio"
                aria-checked={language === selectedLanguage}
                title={t(`settings.languages.${language}`)}
                trailing={language === selectedLanguage && <Icon name="checkmark" />}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </CardList>
        </Sheet>
      )}
    </>
  );
}
