/** `source` is the argument of `store.prepareAttachment`. */
export async function attachFile(store, interventionId, source) {
  const file = await store.prepareAttachment(source);
  await store.enqueueAttachment({
    ...file,
    owner_table: "interventions",
    owner_id: interventionId,
    intervention_id: interventionId,
  });
}

export function removeAttachment(store, attachmentId) {
  return store.enqueueDelete("attachments", attachmentId);
}
