import { HISTORY_PAGE_SIZE } from '@/constants/polling';
import { hasErrorKind } from '@/domain/server-problems';
import type { Deployment } from '@/types/deployment';
import type { ServerClient } from '@/types/server-client';

interface Page {
  deployments: Deployment[];
  /** The index after the page's last row. */
  endIndex: number;
  /** The server's row count when it sent the page. Null for an oversized page. */
  totalCount: number | null;
  /** The page is one row that exceeds the response size limit, and `deployments` is empty. */
  isOversized: boolean;
}

interface PageOptions {
  client: ServerClient;
  appUuid: string;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** Returns false to stop before the next request. */
  shouldContinue(): boolean;
  onPage(page: Page): void;
}

/** Reads a range of history rows, one row at a time once a page was too slow or too large. */
export async function readPages(options: PageOptions): Promise<void> {
  const { client, appUuid, endIndex, shouldContinue, onPage } = options;
  let skip = options.startIndex;
  let pageSize = HISTORY_PAGE_SIZE;
  while (skip < endIndex && shouldContinue()) {
    const take = Math.min(pageSize, endIndex - skip);
    try {
      const { rows, totalCount } = await client.listDeployments(appUuid, { skip, take });
      skip += take;
      const deployments = rows.map(({ deployment }) => deployment);
      onPage({ deployments, endIndex: skip, totalCount, isOversized: false });
    } catch (error) {
      if (take > 1 && hasErrorKind(error, 'timeout', 'tooLarge')) {
        pageSize = 1;
      } else if (hasErrorKind(error, 'tooLarge')) {
        skip += 1;
        onPage({ deployments: [], endIndex: skip, totalCount: null, isOversized: true });
      } else {
        throw error;
      }
    }
  }
}
