import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { RADII, SPACING, type TextVariant, type ThemeColors } from '@/constants/theme';
import type { WidgetEntry } from '@/types/widget-snapshot';

import { DeployLabel, DeployRow } from './deploy-row';
import {
  FILL_COLUMN,
  FILL_ROW,
  getHexColor,
  getToneColor,
  ROW,
  StatusIcon,
  WidgetText,
} from './widget-elements';

type SectionProps = {
  entry: WidgetEntry;
  colors: ThemeColors;
};

type SummaryProps = SectionProps & {
  variant: TextVariant;
  maxLines: number;
};

type StatusWidgetProps = SectionProps & {
  /** In dp. */
  size: { width: number; height: number };
};

const MIN_WIDE_WIDTH = 250;
/** Below this height the most recent deploy is left out. */
const MIN_FULL_HEIGHT = 150;
/** A smaller narrow widget has no room for two lines of the large headline. */
const MIN_LARGE_HEADLINE_SIZE = { width: 150, height: 175 };

function renderUpdated({ entry: { updated }, colors }: SectionProps): ReactElement | null {
  if (!updated) return null;
  const color = getToneColor(colors, updated.tone, 'textSecondary');
  return <WidgetText text={updated.text} variant="footnote" color={color} />;
}

function Summary({ entry, colors, variant, maxLines }: SummaryProps): ReactElement {
  const headlineColor = getToneColor(colors, entry.appearance.tone, 'text');
  const detailColor = getHexColor(colors, 'textSecondary');
  return (
    <FlexWidget style={{ flexGap: SPACING.xxs }}>
      <WidgetText
        text={entry.headline}
        variant={variant}
        color={headlineColor}
        maxLines={maxLines}
      />
      <WidgetText text={entry.detail} variant="footnote" color={detailColor} maxLines={maxLines} />
    </FlexWidget>
  );
}

function Counts({ entry, colors }: SectionProps): ReactElement {
  return (
    <FlexWidget style={ROW}>
      {entry.counts.map(({ value, label, tone }) => (
        <FlexWidget key={label} style={FILL_ROW}>
          <WidgetText text={value} variant="title" color={getToneColor(colors, tone, 'text')} />
          <WidgetText
            text={label}
            variant="footnote"
            color={getHexColor(colors, 'textSecondary')}
          />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

function NarrowLayout({ entry, colors, size }: StatusWidgetProps): ReactElement {
  const isLarge =
    size.width >= MIN_LARGE_HEADLINE_SIZE.width && size.height >= MIN_LARGE_HEADLINE_SIZE.height;
  const secondaryColor = getHexColor(colors, 'textSecondary');
  return (
    <FlexWidget style={{ ...FILL_COLUMN, paddingBottom: SPACING.md, flexGap: SPACING.xxs }}>
      <FlexWidget style={ROW}>
        <FlexWidget style={FILL_ROW}>
          <WidgetText text={entry.title} variant="secondary" color={secondaryColor} />
        </FlexWidget>
        <StatusIcon appearance={entry.appearance} colors={colors} />
      </FlexWidget>
      <FlexWidget style={FILL_COLUMN}>
        <Summary
          entry={entry}
          colors={colors}
          variant={isLarge ? 'heading' : 'bodyStrong'}
          maxLines={2}
        />
      </FlexWidget>
      {entry.deploy && <DeployLabel deploy={entry.deploy} colors={colors} />}
      {renderUpdated({ entry, colors })}
    </FlexWidget>
  );
}

function WideLayout({ entry, colors }: SectionProps): ReactElement {
  const { deploy } = entry;
  return (
    <FlexWidget style={{ ...FILL_COLUMN, paddingBottom: deploy ? 0 : SPACING.md }}>
      <FlexWidget style={ROW}>
        <StatusIcon appearance={entry.appearance} colors={colors} />
        <FlexWidget style={FILL_ROW}>
          <WidgetText text={entry.title} variant="bodyStrong" color={getHexColor(colors, 'text')} />
        </FlexWidget>
        {renderUpdated({ entry, colors })}
      </FlexWidget>
      <FlexWidget style={{ ...FILL_COLUMN, justifyContent: 'center' }}>
        {entry.counts.length > 0 ? (
          <Counts entry={entry} colors={colors} />
        ) : (
          <Summary entry={entry} colors={colors} variant="heading" maxLines={1} />
        )}
      </FlexWidget>
      {deploy && <DeployRow deploy={deploy} colors={colors} />}
    </FlexWidget>
  );
}

/** The library calls these components as plain functions: none may use a hook or return null. */
export function StatusWidget({ entry: fullEntry, colors, size }: StatusWidgetProps): ReactElement {
  const entry = size.height >= MIN_FULL_HEIGHT ? fullEntry : { ...fullEntry, deploy: null };
  return (
    <FlexWidget
      // The only link. The library derives a link's request code from the current millisecond, so a
      // second link that is registered in the same millisecond would cancel this one.
      clickAction="OPEN_URI"
      clickActionData={{ uri: entry.url }}
      accessibilityLabel={entry.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: SPACING.rowInset,
        paddingTop: SPACING.md,
        borderRadius: RADII.card,
        backgroundColor: getHexColor(colors, 'card'),
      }}
    >
      {size.width >= MIN_WIDE_WIDTH ? (
        <WideLayout entry={entry} colors={colors} />
      ) : (
        <NarrowLayout entry={entry} colors={colors} size={size} />
      )}
    </FlexWidget>
  );
}
