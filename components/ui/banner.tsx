import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsTextLarge } from '@/hooks/use-window-layout';
import type { LabelledAction } from '@/types/labelled-action';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';

type BannerProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: LabelledAction;
};

const ICON_SIZE = 18;

/** A short banner has its action beside the title. A message or large text moves it below. */
export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const isTextLarge = useIsTextLarge();
  const hasDetails = message !== undefined || (isTextLarge && action !== undefined);
  const inlineAction = hasDetails ? undefined : action;
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.text, inlineAction && styles.textBesideAction]}>
        <View style={styles.titleRow}>
          <Icon name={icon} size={ICON_SIZE} color={foreground} />
          <AppText variant="secondaryStrong" color={foreground} style={styles.title}>
            {title}
          </AppText>
        </View>
        {hasDetails && (
          <View style={styles.details}>
            {message !== undefined && (
              <AppText variant="secondary" color={foreground}>
                {message}
              </AppText>
            )}
            {action && <Button variant="onTint" size="compact" style={styles.action} {...action} />}
          </View>
        )}
      </View>
      {inlineAction && (
        <Button variant="text" size="compact" color={foreground} {...inlineAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.button,
  },
  text: { flex: 1, gap: SPACING.xxs, padding: SPACING.md },
  textBesideAction: { paddingRight: 0 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  details: { paddingLeft: ICON_SIZE + SPACING.sm },
  action: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
