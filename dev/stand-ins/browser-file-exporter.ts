import type { FileExporter } from '@/types/adapters/system';

/** A download stands in for the share sheet. */
export function createBrowserFileExporter(): FileExporter {
  return {
    async exportTextFile(fileName, text) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'text/plain' }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
