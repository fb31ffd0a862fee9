import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import { RADII, SPACING, type ThemeColors } from '@/constants/theme';
import type { WidgetEntry } from '@/types/widget-snapshot';
import { joinLabels } from '@/utils/join-labels';

import { DeployRow } from './deploy-row';
import { getHexColor, getLinkProps, getToneColor, StatusIcon, WidgetText } from './widget-elements';

type SectionProps = {
  entry: WidgetEntry;
  colors: ThemeColors;
};

type StatusWidgetProps = SectionProps & {
  /** In dp. */
  size: { width: number; height: number };
};

const MIN_WIDE_WIDTH = 250;
/** Below this height the most recent deploy is left out. */
const MIN_FULL_HEIGHT = 150;

const ROW: FlexWidgetStyle = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
  flexGap: SPACING.sm,
};
const FILL_ROW: FlexWidgetStyle = { flex: 1, width: 0 };
const FILL_COLUMN: FlexWidgetStyle = { flex: 1, height: 0, width: 'match_parent' };

function renderUpdated({ entry: { updated }, colors }: SectionProps): ReactElement | null {
  if (!updated) return null;
  const color = getToneColor(colors, updated.tone, 'textSecondary');
  return <WidgetText text={updated.text} variant="footnote" color={color} />;
}

function Summary({ entry, colors, isTall }: SectionProps & { isTall: boolean }): ReactElement {
  const maxLines = isTall ? 2 : 1;
  const headlineColor = getToneColor(colors, entry.appearance.tone, 'text');
  const detailColor = getHexColor(colors, 'textSecondary');
  return (
    <FlexWidget style={{ flexGap: SPACING.xxs }}>
      <WidgetText
        text={entry.headline}
        variant="heading"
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
  const isTall = size.height >= MIN_FULL_HEIGHT;
  const secondaryColor = getHexColor(colors, 'textSecondary');
  const { deploy } = entry;
  return (
    <FlexWidget style={{ ...FILL_COLUMN, paddingBottom: SPACING.md, flexGap: SPACING.xxs }}>
      <FlexWidget style={ROW}>
        <FlexWidget style={FILL_ROW}>
          <WidgetText text={entry.title} variant="secondary" color={secondaryColor} />
        </FlexWidget>
        <StatusIcon appearance={entry.appearance} colors={colors} />
      </FlexWidget>
      <FlexWidget style={FILL_COLUMN}>
        <Summary entry={entry} colors={colors} isTall={isTall} />
      </FlexWidget>
      {isTall && deploy && (
        <WidgetText
          text={joinLabels(deploy.name, deploy.status)}
          variant="caption"
          color={getHexColor(colors, 'text')}
        />
      )}
      {renderUpdated({ entry, colors })}
    </FlexWidget>
  );
}

function WideLayout({ entry, colors, size }: StatusWidgetProps): ReactElement {
  const deploy = size.height >= MIN_FULL_HEIGHT ? entry.deploy : null;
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
          <Summary entry={entry} colors={colors} isTall={false} />
        )}
      </FlexWidget>
      {deploy && <DeployRow deploy={deploy} colors={colors} />}
    </FlexWidget>
  );
}

/** The library calls these components as plain functions: none may use a hook or return null. */
export function StatusWidget(props: StatusWidgetProps): ReactElement {
  const { entry, colors, size } = props;
  return (
    <FlexWidget
      {...getLinkProps(entry.url, entry.accessibilityLabel)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: SPACING.rowInset,
        paddingTop: SPACING.md,
        borderRadius: RADII.card,
        backgroundColor: getHexColor(colors, 'card'),
      }}
    >
      {size.width >= MIN_WIDE_WIDTH ? <WideLayout {...props} /> : <NarrowLayout {...props} />}
    </FlexWidget>
  );
}
