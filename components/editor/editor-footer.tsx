import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { screenStyles } from '@/components/ui/screen';
import { SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

type EditorFooterProps = {
  isTesting: boolean;
  isSaving: boolean;
  onTest: () => void;
  onSave: () => void;
};

export function EditorFooter(props: EditorFooterProps): ReactElement {
  const { isTesting, isSaving, onTest, onSave } = props;
  const { t } = useTranslation();
  const borderColor = useColors().border;
  return (
    <SafeAreaView edges={['bottom']} style={[styles.footer, { borderColor }]}>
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
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: SIZES.border },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.md },
  test: { flexGrow: 1 },
  save: { flexGrow: 4 },
});
