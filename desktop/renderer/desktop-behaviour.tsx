import type { ThemeColors } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { ReactElement } from 'react';

import type { ShellConnection } from './shell-connection';
import { useKeyboardShortcuts } from './use-keyboard-shortcuts';
import { useLaunchAtLogin } from './use-launch-at-login';

type DesktopBehaviourProps = {
  shell: ShellConnection;
};

/** A text field shows its focus with its own border. */
function getStyleSheet(colors: ThemeColors): string {
  return `
    :root {
      color-scheme: light dark;
      background: ${colors.background};
      scrollbar-color: ${colors.neutralFill} transparent;
    }
    * { scrollbar-width: thin; }
    a, img { -webkit-user-drag: none; }
    :focus-visible:not(input, textarea) {
      outline: 2px solid ${colors.text};
      outline-offset: -2px;
    }
  `;
}

/** What the popover adds to the phone's screens for a mouse and a keyboard. */
export function DesktopBehaviour({ shell }: DesktopBehaviourProps): ReactElement {
  useKeyboardShortcuts(shell);
  useLaunchAtLogin();
  return <style>{getStyleSheet(useColors())}</style>;
}
