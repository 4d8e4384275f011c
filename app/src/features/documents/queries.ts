import type { DocumentQuery, DocumentSummary, LineInput } from '@mizan/domain/api/documents';
import type { DocumentKind } from '@mizan/domain/documentStatus';
import { useLocalRecord, useServerList, type Loading, type LoadingList } from '../../data/reads';
import { findProducts } from '../../data/replica/products';
import { useSend } from '../../data/writes';
import { toFormLine, type FormLine } from './documentForm';

const pathOfKind: Record<DocumentKind, string> = {
  invoice: '/invoices',
  creditNote: '/credit-notes',
  bill: '/bills',
  supplierReturn: '/supplier-returns',
};

export function pathOf({ kind, id }: Pick<DocumentSummary, 'kind' | 'id'>): string {
  return `${pathOfKind[kind]}/${id}`;
}

export function useDocuments(
  kind: DocumentKind,
  query: DocumentQuery,
): LoadingList<DocumentSummary> {
  return useServerList(pathOfKind[kind], query);
}

export function useDeleteDraft(draft: DocumentSummary): () => Promise<unknown> {
  const send = useSend();
  return () => send('DELETE', pathOf(draft));
}

/** A saved document's lines with their products' names. Null while the replica lacks any of them. */
export function useFormLines(lines: LineInput[]): Loading<FormLine[] | null> {
  const named = useLocalRecord(['formLines', lines], async ({ database }) => {
    const products = await findProducts(
      database,
      lines.map((line) => line.productId),
    );
    const formLines = lines.flatMap((line) => {
      const product = products.get(line.productId);
      return product ? [toFormLine(product, line)] : [];
    });
    return formLines.length === lines.length ? formLines : null;
  });
  // A new sale opens at once, even while a sync holds the database.
  return lines.length === 0 ? { data: [], error: null } : named;
}
