import { CodedError } from "../domain/errors";
import { MAX_NOTES_LENGTH } from "../domain/interventions";

/** Saves `text`, which the user made by editing `baseText`. */
export async function saveNotes(store, { interventionId, text, baseText }) {
  const intervention = await store.getRow("interventions", interventionId);
  if (text === intervention.notes) return;
  // A version that arrived during the edit belongs to a text that the user has not seen. The patch
  // also pins the version, for the same reason, while this entry is pending.
  const version = intervention.notes === baseText ? intervention.version : null;
  await store.enqueueUpdate("interventions", interventionId, {
    notes: text,
    version,
    base_text: baseText,
  });
}

/**
 * @param {object} input
 * @param {object} input.conflict the result of `getNotesConflict`
 * @param {"own" | "server" | "both"} input.choice
 */
export async function resolveNotesConflict(store, { interventionId, conflict, choice }) {
  const { entryIds, ownText, serverText, serverVersion } = conflict;
  if (choice === "server") {
    await store.dismissEntries(entryIds);
    return;
  }

  const notes = choice === "own" ? ownText : [serverText, ownText].filter(Boolean).join("\n\n");
  if (notes.length > MAX_NOTES_LENGTH) {
    const message = `notes has ${notes.length} characters; the limit is ${MAX_NOTES_LENGTH}`;
    throw new CodedError("notes_too_long", message, { limit: MAX_NOTES_LENGTH });
  }
  await store.enqueueUpdate(
    "interventions",
    interventionId,
    { notes, version: serverVersion, base_text: serverText },
    { dismissedEntryIds: entryIds },
  );
}
