import { createFakeRecorder, type FakeRecorderState } from '../fakes/fakeRecorder';

/** A browser test sets this before the page loads. */
declare global {
  interface Window {
    testRecorder?: Partial<FakeRecorderState>;
  }
}

export const previewRecorder = createFakeRecorder(window.testRecorder);
