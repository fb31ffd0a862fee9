import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { SIZES, SPACING, type ThemeColors } from '@/constants/theme';
import type { WidgetDeploy } from '@/types/widget-snapshot';
import { joinLabels } from '@/utils/join-labels';

import {
  FILL_ROW,
  getHexColor,
  getLinkProps,
  ROW,
  StatusIcon,
  WidgetText,
} from './widget-elements';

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

/** Opens the deployment's log. It reaches the widget's lower edge, to be large enough to tap. */
export function DeployRow({ deploy, colors }: DeployProps): ReactElement {
  const { name, status, time, url } = deploy;
  return (
    <FlexWidget
      {...getLinkProps(url, joinLabels(name, status, time))}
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
      <WidgetText text={time} variant="footnote" color={getHexColor(colors, 'textSecondary')} />
    </FlexWidget>
  );
}
