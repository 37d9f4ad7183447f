import { useQuery } from "@tanstack/react-query";
import isEqual from "lodash/isEqual";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useStore } from "../../../context/StoreContext";
import { loadInlineImages } from "../../../documents/inlineImages";
import { buildReportDraft } from "../../../documents/report/reportDraft";
import { listReportPhotoIds } from "../../../domain/reports";

/**
 * Holds the report as it was when the screen opened, so that nothing changes under the signer's
 * eyes. `isOutdated` tells that the visit has changed since, and `updateDraft` takes that in.
 */
export function useReportDraft(visit) {
  const store = useStore();
  const { language } = useTranslation().i18n;
  const createDraft = () =>
    buildReportDraft(visit, {
      reportId: store.createId(),
      now: store.clock.getTimestamp(),
      language,
    });
  const [draft, setDraft] = useState(createDraft);
  const { reportId, content } = draft;

  const isOutdated = useMemo(() => {
    const options = { ...draft, now: draft.content.prepared_at };
    return !isEqual(buildReportDraft(visit, options), draft);
  }, [visit, draft]);

  const imagesQuery = useQuery({
    queryKey: ["reportImages", reportId],
    queryFn: () =>
      loadInlineImages(store, {
        logoId: content.organisation.logo_attachment_id,
        photoIds: listReportPhotoIds(content),
      }),
    staleTime: Infinity,
    gcTime: 0,
  });

  /** Resolves with the images of the preview, after waiting for them if they are still loading. */
  async function getImages() {
    if (imagesQuery.data) return imagesQuery.data;
    return (await imagesQuery.refetch({ cancelRefetch: false, throwOnError: true })).data;
  }

  return { draft, imagesQuery, getImages, isOutdated, updateDraft: () => setDraft(createDraft()) };
}
