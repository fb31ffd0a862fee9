import type { Rectangle } from 'electron';

import type { BrowserWindow, ElectronApi } from './electron-api';
import { getAnchorPoint, getPopoverBounds } from './popover-bounds';

/** Pressing the icon takes the focus, which hides the popover before the click is reported. */
const CLICK_AFTER_BLUR_MS = 300;

export interface Popover {
  window: BrowserWindow;
  show(): void;
  hide(): void;
  toggle(): void;
  /** Keeps the popover open while `task` shows a system dialog, which takes the focus. */
  keepOpenDuring<Result>(task: () => Promise<Result>): Promise<Result>;
}

interface PopoverOptions {
  window: BrowserWindow;
  platform: NodeJS.Platform;
  getIconBounds(): Rectangle;
  onVisibilityChange(isVisible: boolean): void;
}

export function createPopover(
  { app, screen }: Pick<ElectronApi, 'app' | 'screen'>,
  { window, platform, getIconBounds, onVisibilityChange }: PopoverOptions,
): Popover {
  let openDialogCount = 0;
  let blurredAtMs = -Infinity;
  let isQuitting = false;

  function show(): void {
    const wasVisible = window.isVisible();
    if (!wasVisible) {
      const anchor = getAnchorPoint(getIconBounds(), screen.getCursorScreenPoint());
      window.setBounds(getPopoverBounds(anchor, screen.getDisplayNearestPoint(anchor).workArea));
    }
    if (platform === 'darwin') app.show();
    window.show();
    if (!wasVisible) onVisibilityChange(true);
  }

  function hide(): void {
    if (!window.isVisible() || openDialogCount > 0) return;
    window.hide();
    // macOS returns the keyboard to the previous app only when this one is hidden too.
    if (platform === 'darwin') app.hide();
    onVisibilityChange(false);
  }

  window.on('blur', () => {
    if (window.isVisible()) blurredAtMs = Date.now();
    hide();
  });
  app.on('before-quit', () => {
    isQuitting = true;
  });
  window.on('close', (event) => {
    if (isQuitting) return;
    event.preventDefault();
    hide();
  });

  return {
    window,
    show,
    hide,
    toggle() {
      if (window.isVisible()) hide();
      else if (Date.now() - blurredAtMs > CLICK_AFTER_BLUR_MS) show();
    },
    async keepOpenDuring(task) {
      openDialogCount += 1;
      try {
        return await task();
      } finally {
        openDialogCount -= 1;
        // Without the focus no later blur would hide the popover.
        if (window.isVisible()) window.focus();
      }
    },
  };
}
