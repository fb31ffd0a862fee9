import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ScrollTarget } from '@/components/ui/form-scroll-view';
import { SectionLabel } from '@/components/ui/section-label';
import { SPACING } from '@/constants/theme';
import type { ServerFormValues } from '@/domain/server-form/server-form';

import { HeaderFields } from './header-fields';

const CLOUDFLARE_ACCESS_HEADER_NAMES = ['CF-Access-Client-Id', 'CF-Access-Client-Secret'];

export function ExtraHeaders(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ServerFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'extraHeaders' });
  const headers = useWatch({ control, name: 'extraHeaders' });
  const missingPresetNames = CLOUDFLARE_ACCESS_HEADER_NAMES.filter((presetName) =>
    headers.every(({ name }) => name.trim().toLowerCase() !== presetName.toLowerCase()),
  );

  function addPresetHeaders(): void {
    const presetHeaders = missingPresetNames.map((name) => ({ name, value: '' }));
    append(presetHeaders, { focusName: `extraHeaders.${fields.length}.value` });
  }

  return (
    <ScrollTarget isActive={fields.length === 0}>
      <SectionLabel title={t('editor.headers.title')} />
      <View style={styles.content}>
        <AppText variant="secondary" color="textSecondary" style={styles.explanation}>
          {t('editor.headers.explanation')}
        </AppText>
        {fields.map(({ id }, index) => (
          <HeaderFields key={id} index={index} onRemove={() => remove(index)} />
        ))}
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            size="compact"
            icon="add"
            label={t('editor.headers.add')}
            onPress={() => append({ name: '', value: '' })}
            style={styles.button}
          />
          {missingPresetNames.length > 0 && (
            <Button
              variant="secondary"
              size="compact"
              icon="cloud-outline"
              label={t('editor.headers.addCloudflareAccess')}
              onPress={addPresetHeaders}
              style={styles.button}
            />
          )}
        </View>
      </View>
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  explanation: { paddingHorizontal: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  button: { flexGrow: 1 },
});
