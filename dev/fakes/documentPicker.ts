import type { DocumentPickerAdapter, PickedDocument } from '@/adapters/documentPicker';

/** Picks `nextDocument`; while that is null, the user cancels. */
export function createFakeDocumentPicker() {
  const picker = {
    nextDocument: null as PickedDocument | null,
    pickDocument: async (): Promise<PickedDocument | null> => picker.nextDocument,
  };
  return picker satisfies DocumentPickerAdapter;
}
