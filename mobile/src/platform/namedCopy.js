import { File, Paths } from "expo-file-system";

// expo-file-system leaves [, ] and ^ unescaped in a URI, which Android then refuses to parse.
const RESERVED_CHARACTERS_PATTERN = /[\\/:*?"<>|#%[\]^]|^\.+/g;

/** Copies a file into the cache as fileName, because other apps show the name on disk. */
export async function createNamedCopy({ uri, fileName }) {
  const copy = new File(Paths.cache, "shared", fileName.replace(RESERVED_CHARACTERS_PATTERN, "-"));
  copy.parentDirectory.create({ idempotent: true });
  await new File(uri).copy(copy, { overwrite: true });
  return copy;
}
