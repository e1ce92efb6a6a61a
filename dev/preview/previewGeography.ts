import { createFakeLocation, type FakeLocationState } from '../fakes/location';
import { createFakeMap } from '../fakes/map';

/** A browser test sets these before the page loads. */
declare global {
  interface Window {
    testLocation?: Partial<FakeLocationState>;
    testHasMap?: boolean;
  }
}

export const previewLocation = createFakeLocation(window.testLocation);
export const previewMap = createFakeMap({ isAvailable: window.testHasMap });
