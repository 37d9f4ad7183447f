import { attachFile } from "../../actions/attachments";
import { useAction } from "../../hooks/useAction";
import { convertToAttachmentSource } from "../../utils/mediaFiles";

/** A `useAction` result whose `run` checks and attaches a file. The caller shows `error`. */
export function useAttachFile(interventionId) {
  return useAction(
    async (store, file) =>
      attachFile(store, interventionId, await convertToAttachmentSource(store.files, file)),
    { showsErrorToast: false },
  );
}
