import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogSession } from '@/services/log.service';

import { useServices } from './use-services';
import { useToast } from './use-toast';

export interface LogSharing {
  pendingAction: 'copy' | 'export' | null;
  isClipboardRefused: boolean;
  copyLog(): void;
  exportLog(): void;
  copyLine(text: string): void;
  dismissRefusal(): void;
}

export function useLogSharing(session: LogSession, fileName: string): LogSharing {
  const { t } = useTranslation();
  const { clipboard, fileExporter, haptics } = useServices().adapters;
  const showToast = useToast();
  const [pendingAction, setPendingAction] = useState<LogSharing['pendingAction']>(null);
  const [isClipboardRefused, setIsClipboardRefused] = useState(false);

  const copyText = useCallback(
    async (text: string, title: string, message?: string) => {
      try {
        await clipboard.copyText(text);
        showToast({ kind: 'success', title, message });
      } catch {
        haptics?.play('error');
        setIsClipboardRefused(true);
      }
    },
    [clipboard, haptics, showToast],
  );

  function copyFullText(text: string): Promise<void> {
    const count = session.getState().document?.lineCount ?? 0;
    return copyText(text, t('log.copy.done'), t('log.copy.lineCount', { count }));
  }

  async function exportFullText(text: string): Promise<void> {
    try {
      await fileExporter.exportTextFile(fileName, text);
    } catch {
      const message = t('log.export.failedMessage');
      showToast({ kind: 'error', title: t('log.export.failedTitle'), message });
    }
  }

  function shareLog(action: 'copy' | 'export', send: (text: string) => Promise<void>): void {
    if (pendingAction !== null) return;
    setPendingAction(action);
    setIsClipboardRefused(false);
    void session
      .getFullText()
      .then(send)
      .finally(() => setPendingAction(null));
  }

  return {
    pendingAction,
    isClipboardRefused,
    copyLog: () => shareLog('copy', copyFullText),
    exportLog: () => shareLog('export', exportFullText),
    copyLine: useCallback((text) => void copyText(text, t('log.copy.lineDone')), [copyText, t]),
    dismissRefusal: () => setIsClipboardRefused(false),
  };
}
