import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/theme';

import { MessageRow } from './message-row';
import { SetupPageButton } from './setup-page-button';

const STEPS = [
  { key: 'enableApi', page: 'apiSettings' },
  { key: 'createToken', page: 'tokens' },
  { key: 'chooseExpiry', page: null },
  { key: 'pasteToken', page: null },
] as const;

/** The link below the token field, and the sheet that it opens. */
export function TokenHelp(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Button
        variant="text"
        size="compact"
        color="accent"
        icon="help-circle-outline"
        label={t('editor.help.title')}
        onPress={openSheet}
        style={styles.link}
      />
      {isOpen && (
        <Sheet title={t('editor.help.title')} onClose={() => setIsOpen(false)}>
          <CardList>
            {STEPS.map(({ key, page }, index) => (
              <MessageRow
                key={key}
                marker={
                  <AppText variant="timer" color="accent">
                    {index + 1}
                  </AppText>
                }
                title={t(`editor.help.${key}.title`)}
                message={t(`editor.help.${key}.message`)}
              >
                {page && <SetupPageButton page={page} />}
              </MessageRow>
            ))}
          </CardList>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  /** The touch target already provides part of the gap below. */
  link: { alignSelf: 'flex-start', marginBottom: -SPACING.md, paddingHorizontal: SPACING.xs },
});
