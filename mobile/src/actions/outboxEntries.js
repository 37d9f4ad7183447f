export { discardUpload, retryUpload } from "../sync/uploads";

const getEntryIds = (entries) => entries.map(({ id }) => id);

export function retryEntries(store, entries) {
  return store.retryEntries(getEntryIds(entries));
}

export function dismissEntries(store, entries) {
  return store.dismissEntries(getEntryIds(entries));
}
