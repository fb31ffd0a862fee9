import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/ui/bottom-bar';
import { Button } from '@/components/ui/button';
import { screenStyles } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';

type EditorFooterProps = {
  isTesting: boolean;
  isSaving: boolean;
  onTest: () => void;
  onSave: () => void;
};

export function EditorFooter(props: EditorFooterProps): ReactElement {
  const { isTesting, isSaving, onTest, onSave } = props;
  const { t } = useTranslation();
  return (
    <BottomBar background="background">
      <View style={[screenStyles.column, styles.buttons]}>
        <Button
          variant="secondary"
          label={t('editor.test')}
          isDisabled={isTesting}
          onPress={onTest}
          style={styles.test}
        />
        <Button
          label={t('editor.save')}
          isLoading={isSaving}
          onPress={onSave}
          style={styles.save}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.xs },
  test: { flexGrow: 1 },
  save: { flexGrow: 4 },
});
