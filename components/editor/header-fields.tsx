import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';

import { FormField } from './form-field';

type HeaderFieldsProps = {
  index: number;
  onRemove: () => void;
};

/** The name and the value of one extra header. */
export function HeaderFields({ index, onRemove }: HeaderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const number = index + 1;
  return (
    <View>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">{t('editor.headers.heading', { number })}</AppText>
        <IconButton
          variant="plain"
          icon="trash-outline"
          color="textSecondary"
          label={t('editor.headers.remove', { number })}
          onPress={onRemove}
        />
      </View>
      <View style={styles.fields}>
        <FormField
          name={`extraHeaders.${index}.name`}
          nextName={`extraHeaders.${index}.value`}
          icon="code-slash-outline"
          label={t('editor.headers.name', { number })}
          isLabelHidden
          placeholder={t('editor.headers.namePlaceholder')}
          keyboardType="ascii-capable"
        />
        <FormField
          name={`extraHeaders.${index}.value`}
          icon="key-outline"
          label={t('editor.headers.value', { number })}
          isLabelHidden
          placeholder={t('editor.headers.valuePlaceholder')}
          maskLabels={{
            show: t('editor.headers.showValue', { number }),
            hide: t('editor.headers.hideValue', { number }),
          }}
          keyboardType="ascii-capable"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.xs,
  },
  fields: { gap: SPACING.sm },
});
