import { HttpResponse } from 'msw';

import { interceptRequests } from './mockServer';
import currentTerms from '../../server/internal/terms/terms.json';

/** Makes the app receive `version` of the terms until the result is called. */
export function serveTermsVersion(version: string) {
  const en = { ...currentTerms.translations.en, changeSummary: 'Photos are kept for less time.' };
  const translations = { ...currentTerms.translations, en };
  return interceptRequests('get', '/terms', () =>
    HttpResponse.json({ version, effectiveDate: version, translations }),
  );
}
