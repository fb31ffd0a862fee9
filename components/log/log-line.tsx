import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import type { LogRow } from '@/domain/log/log-document';
import { COMMAND_PROMPT, parseLogTimeMs } from '@/domain/log/log-text';
import type { RowExcerpt } from '@/domain/log/row-excerpt';
import { useColors } from '@/hooks/use-colors';

type LogLineProps = {
  row: LogRow;
  excerpt: RowExcerpt;
  /** The width of the line number, in characters. */
  digitCount: number;
  showsTimestamp: boolean;
  isCause: boolean;
  /** Receives the distance from the top of the parent to the line, or to its current match. */
  onOffsetChange?: (offset: number) => void;
  /** Names the screen reader's action, which does the same as a long press. */
  copyLabel: string;
  onCopy: (text: string) => void;
};

const TIME_PATTERN = 'HH:mm:ss';

type OmissionProps = {
  characterCount: number;
};

function Omission({ characterCount }: OmissionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="code" color="textTertiary">
      {`[… ${t('log.omitted', { count: characterCount })} …]`}
    </AppText>
  );
}

export function LogLine({
  row,
  excerpt,
  digitCount,
  showsTimestamp,
  isCause,
  onOffsetChange,
  copyLabel,
  onCopy,
}: LogLineProps): ReactElement {
  const colors = useColors();
  const { spans, omittedBeforeCount, omittedAfterCount, currentMatchRatio } = excerpt;
  const isCommand = row.lineNumber === null;
  const timeMs = showsTimestamp ? parseLogTimeMs(row.timestamp) : null;
  const highlightStyles = {
    match: { backgroundColor: colors.searchMatch, color: colors.text },
    currentMatch: {
      backgroundColor: colors.currentSearchMatch,
      color: colors.onCurrentSearchMatch,
    },
  };

  function reportOffset({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    onOffsetChange?.(layout.y + layout.height * currentMatchRatio);
  }

  return (
    <View
      accessible
      accessibilityActions={[{ name: 'longpress', label: copyLabel }]}
      onAccessibilityAction={() => onCopy(row.text)}
      onLayout={onOffsetChange && reportOffset}
      style={[
        styles.line,
        isCommand && { backgroundColor: colors.surface },
        isCause && { backgroundColor: colors.dangerSurface },
      ]}
    >
      <AppText variant="code" color={isCause ? 'danger' : 'textTertiary'} style={styles.number}>
        {String(row.lineNumber ?? COMMAND_PROMPT).padStart(digitCount)}
      </AppText>
      <AppText
        variant="code"
        color={isCommand ? 'textSecondary' : 'text'}
        accessibilityRole="text"
        textBreakStrategy="simple"
        onLongPress={() => onCopy(row.text)}
        style={styles.text}
      >
        {timeMs !== null && (
          <Text style={{ color: colors.textTertiary }}>{`${format(timeMs, TIME_PATTERN)} `}</Text>
        )}
        {omittedBeforeCount > 0 && <Omission characterCount={omittedBeforeCount} />}
        {spans.map(({ text, highlight }, index) =>
          highlight === 'none' ? (
            text
          ) : (
            <Text key={index} testID={`log-${highlight}`} style={highlightStyles[highlight]}>
              {text}
            </Text>
          ),
        )}
        {omittedAfterCount > 0 && <Omission characterCount={omittedAfterCount} />}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 10, paddingHorizontal: SPACING.md },
  number: { flexShrink: 0 },
  text: { flex: 1, minWidth: 0 },
});
