import { type PagedRows, usePagedRows } from '@/hooks/use-paged-rows';
import {
  DOCUMENT_SUMMARY_TABLES,
  type DocumentFilter,
  type DocumentSummary,
  listDocuments,
} from '@/lib/stock/document-queries';

export function useDocuments(filter: DocumentFilter): PagedRows<DocumentSummary> {
  return usePagedRows({
    key: ['documents', filter],
    tables: DOCUMENT_SUMMARY_TABLES,
    read: (db, limit) => listDocuments(db, filter, limit),
  });
}
