import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { SIZES, SPACING, type ThemeColors } from '@/constants/theme';
import type { WidgetDeploy } from '@/types/widget-snapshot';
import { joinLabels } from '@/utils/join-labels';

import { getHexColor, getLinkProps, StatusIcon, WidgetText } from './widget-elements';

type DeployRowProps = {
  deploy: WidgetDeploy;
  colors: ThemeColors;
};

/** Opens the deployment's log. It reaches the widget's lower edge, to be large enough to tap. */
export function DeployRow({ deploy, colors }: DeployRowProps): ReactElement {
  const { name, status, time, appearance, url } = deploy;
  const secondaryColor = getHexColor(colors, 'textSecondary');
  return (
    <FlexWidget
      {...getLinkProps(url, joinLabels(name, status, time))}
      style={{
        width: 'match_parent',
        height: SIZES.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: SPACING.sm,
        borderTopWidth: SIZES.border,
        borderColor: getHexColor(colors, 'border'),
      }}
    >
      <StatusIcon appearance={appearance} colors={colors} />
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <WidgetText text={name} variant="secondaryStrong" color={getHexColor(colors, 'text')} />
      </FlexWidget>
      <WidgetText text={joinLabels(status, time)} variant="footnote" color={secondaryColor} />
    </FlexWidget>
  );
}
