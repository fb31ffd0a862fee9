import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { SIZES, SPACING, type ThemeColors } from '@/constants/theme';
import type { WidgetDeploy } from '@/types/widget-snapshot';

import { FILL_ROW, getHexColor, ROW, StatusIcon, WidgetText } from './widget-elements';

type DeployProps = {
  deploy: WidgetDeploy;
  colors: ThemeColors;
};

/** A long name can push the status out, so the icon repeats it. */
export function DeployLabel({ deploy, colors }: DeployProps): ReactElement {
  const { name, status, appearance } = deploy;
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
      <FlexWidget style={{ marginRight: SPACING.sm }}>
        <StatusIcon appearance={appearance} colors={colors} />
      </FlexWidget>
      <WidgetText text={name} variant="caption" color={getHexColor(colors, 'text')} />
      <WidgetText
        text={` · ${status}`}
        variant="footnote"
        color={getHexColor(colors, 'textSecondary')}
      />
    </FlexWidget>
  );
}

/** Reaches the widget's lower edge. */
export function DeployRow({ deploy, colors }: DeployProps): ReactElement {
  return (
    <FlexWidget
      style={{
        ...ROW,
        height: SIZES.touchTarget,
        borderTopWidth: SIZES.border,
        borderColor: getHexColor(colors, 'border'),
      }}
    >
      <FlexWidget style={FILL_ROW}>
        <DeployLabel deploy={deploy} colors={colors} />
      </FlexWidget>
      <WidgetText
        text={deploy.time}
        variant="footnote"
        color={getHexColor(colors, 'textSecondary')}
      />
    </FlexWidget>
  );
}
