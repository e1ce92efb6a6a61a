// Expo's preset replaces these with versions that need native modules. setup.ts puts them back.
globalThis.nodeGlobals = {
  fetch,
  FormData,
  URL,
  URLSearchParams,
  TextDecoder,
  structuredClone,
  append: FormData.prototype.append,
};
