import type { ReactElement } from 'react';

import { RADII, type ThemeColors } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import type { ShellConnection } from './shell-connection';
import { useKeyboardShortcuts } from './use-keyboard-shortcuts';
import { useLaunchAtLogin } from './use-launch-at-login';

type DesktopBehaviourProps = {
  shell: ShellConnection;
};

/**
 * A text field shows its focus with its own border. A row has no radius, so its card would clip
 * the outline's corners. A primary button's gradient covers the outline, and gets a ring above it.
 */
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
    :where(button, [role]:not(input)):where(:focus-visible) { border-radius: ${RADII.card}px; }
    button:focus-visible:has(> [style*='linear-gradient'])::after {
      content: '';
      position: absolute;
      inset: 0;
      border-radius: inherit;
      box-shadow: inset 0 0 0 2px ${colors.text}, inset 0 0 0 4px ${colors.background};
    }
  `;
}

/** What the popover adds to the phone's screens for a mouse and a keyboard. */
export function DesktopBehaviour({ shell }: DesktopBehaviourProps): ReactElement {
  useKeyboardShortcuts(shell);
  useLaunchAtLogin();
  return <style>{getStyleSheet(useColors())}</style>;
}
