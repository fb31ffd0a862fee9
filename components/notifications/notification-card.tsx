import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import logo from '@/assets/images/logo.png';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

type NotificationCardProps = {
  title: string;
  body: string;
};

/** A notification as the system draws it. */
export function NotificationCard({ title, body }: NotificationCardProps): ReactElement {
  const { shadow } = useColors();
  return (
    <Card style={[styles.card, { boxShadow: `0 8px 28px ${shadow}` }]}>
      <Image source={logo} style={styles.logo} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {body}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.rowInset },
  logo: { width: SIZES.headerControl, height: SIZES.headerControl },
  text: { flex: 1 },
});
