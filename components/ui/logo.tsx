import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import logoImage from '@/assets/images/logo.png';

export function Logo(): ReactElement {
  return <Image aria-hidden source={logoImage} style={styles.logo} />;
}

const styles = StyleSheet.create({
  logo: { width: 84, height: 84 },
});
