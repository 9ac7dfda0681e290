import type { Page, PageCursor } from "@oftmet/use-cases";
import type { FlashListProps } from "@shopify/flash-list";
import { uniqBy } from "es-toolkit";

export interface PageParam {
  cursor: PageCursor | null;
}

interface PagedQuery {
  data?: { pages: unknown[] };
  hasNextPage: boolean;
  hasPreviousPage: boolean;
  fetchNextPage: () => unknown;
  fetchPreviousPage: () => unknown;
}

type PagingProps = Pick<
  FlashListProps<unknown>,
  | "onEndReached"
  | "onEndReachedThreshold"
  | "onStartReached"
  | "onStartReachedThreshold"
  | "maintainVisibleContentPosition"
>;

const MAX_CACHED_PAGE_COUNT = 6;
const FIRST_PAGE: PageParam = { cursor: null };

/** The `infiniteQueryOptions` of every paged endpoint. */
export const PAGING_OPTIONS = {
  initialPageParam: FIRST_PAGE,
  maxPages: MAX_CACHED_PAGE_COUNT,
  getNextPageParam: ({ nextCursor }: Page<unknown>): PageParam | null =>
    nextCursor && { cursor: nextCursor },
  getPreviousPageParam: ({ previousPage }: Page<unknown>): PageParam | null => previousPage,
};

export function getPagedItems<Item extends { id: string }>(
  data: { pages: Page<Item>[] } | undefined,
): Item[] {
  return uniqBy(data?.pages.flatMap((page) => page.items) ?? [], (item) => item.id);
}

/** Returns the list props that load the adjacent pages of `query`. */
export function getPagingProps(query: PagedQuery): PagingProps {
  return {
    onEndReached() {
      if (query.hasNextPage) query.fetchNextPage();
    },
    onStartReached() {
      if (query.hasPreviousPage) query.fetchPreviousPage();
    },
    onEndReachedThreshold: 2,
    onStartReachedThreshold: 2,
    // Anchoring hides a new first row, so it is on only while pages can be evicted.
    maintainVisibleContentPosition: {
      disabled: !query.hasPreviousPage && query.data?.pages.length !== MAX_CACHED_PAGE_COUNT,
    },
  };
}
