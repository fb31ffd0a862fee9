import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { describeProblem } from '@/domain/text/problem-text';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { selectActiveServer, selectPollStatus } from '@/store/selectors';

import { refreshAllServers } from './menu-bar.service';
import type { ShellConnection } from './shell-connection';

type Shortcut = 'close' | 'refresh' | 'search';

const COMMAND_SHORTCUTS: Partial<Record<string, Shortcut>> = { r: 'refresh', f: 'search' };
/** The keys and controls for which react-native-web does not call `onPress`. */
const CONTROL_SELECTORS: Partial<Record<string, string>> = {
  ' ': '[role="switch"], [role="radio"]',
  Enter: 'div[role="link"]',
};

function pressFocusedControl(event: KeyboardEvent): void {
  const { key, target } = event;
  const selector = CONTROL_SELECTORS[key];
  if (selector === undefined || !(target instanceof HTMLElement && target.matches(selector)))
    return;
  event.preventDefault();
  if (!event.repeat) target.click();
}

function findShortcut(event: KeyboardEvent): Shortcut | undefined {
  if (event.repeat || event.isComposing || event.altKey) return undefined;
  if (event.key === 'Escape') return 'close';
  return event.metaKey || event.ctrlKey ? COMMAND_SHORTCUTS[event.key.toLowerCase()] : undefined;
}

function isDialogOpen(): boolean {
  return document.querySelector('[aria-modal="true"]') !== null;
}

/** The navigators keep covered screens mounted, and hide them from assistive technology. */
function findShownElement(selector: string): HTMLElement | undefined {
  return [...document.querySelectorAll<HTMLElement>(selector)].find(
    (element) => element.checkVisibility() && element.closest('[aria-hidden="true"]') === null,
  );
}

/** The Overview shows its search field only after a press on the button named `buttonLabel`. */
function focusSearchField(buttonLabel: string): void {
  const field = findShownElement('[role="searchbox"]');
  if (field instanceof HTMLInputElement) {
    field.focus();
    field.select();
  } else {
    findShownElement(`[role="button"][aria-label="${CSS.escape(buttonLabel)}"]`)?.click();
  }
}

export function useKeyboardShortcuts(shell: ShellConnection): void {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();

  /** A shortcut has no spinner, so a toast reports the result. */
  async function refreshWithToast(): Promise<void> {
    await refreshAllServers(services);
    const state = services.store.getState();
    const server = selectActiveServer(state);
    if (!server) return;
    const { problem } = selectPollStatus(state, server.id);
    if (problem) showToast({ kind: 'error', ...describeProblem(problem, t) });
    else showToast({ kind: 'success', title: t('desktop.refreshed', { name: server.name }) });
  }

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    pressFocusedControl(event);
    const shortcut = findShortcut(event);
    // A dialog or a sheet closes itself when Escape is released.
    if (shortcut === undefined || isDialogOpen()) return;
    event.preventDefault();
    if (shortcut === 'close') void shell.request('hidePopover');
    if (shortcut === 'refresh') void refreshWithToast();
    if (shortcut === 'search') focusSearchField(t('common.search'));
  });

  useEffect(() => {
    // A text field stops its key events from bubbling.
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
}
