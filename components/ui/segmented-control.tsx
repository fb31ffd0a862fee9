import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useServices } from '@/hooks/use-services';

import { AppText } from './app-text';
import { SpringPressable } from './spring-pressable';

type SegmentedControlProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
};

/** Its segments wrap onto a second row when large text leaves no room. */
export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const { haptics } = useServices().adapters;

  function selectValue(value: Value): void {
    haptics?.play('selection');
    onChange(value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <SpringPressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.text }]}
          >
            <AppText variant="compactButton" color={isSelected ? 'card' : 'textSecondary'}>
              {option.label}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xxs,
    borderRadius: RADII.button,
    borderWidth: SIZES.border,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget + SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tile,
  },
});
