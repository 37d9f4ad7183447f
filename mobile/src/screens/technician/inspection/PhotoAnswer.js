import { useTranslation } from "react-i18next";

import { addPhoto, removePhoto } from "../../../actions/answers";
import { Row, Text, useConfirm } from "../../../components/common";
import { PhotoButtons } from "../../../components/media/PhotoButtons";
import { PhotoThumbnail } from "../../../components/media/PhotoThumbnail";
import { MAX_PHOTOS_PER_ITEM } from "../../../domain/checklists";
import { useAction } from "../../../hooks/useAction";

export function PhotoAnswer({ inspectionId, item, photoIds, isEditable }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const add = useAction(addPhoto);
  const remove = useAction(removePhoto);
  const target = { inspectionId, itemKey: item.key };
  const isFull = photoIds.length >= MAX_PHOTOS_PER_ITEM;

  async function confirmRemoval(photoId) {
    const isConfirmed = await confirm({
      title: t("inspections.removePhotoTitle"),
      message: t("inspections.removePhotoMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) await remove.run({ ...target, photoId });
  }

  return (
    <>
      {photoIds.length > 0 && (
        <Row isWrapping>
          {photoIds.map((photoId, index) => (
            <PhotoThumbnail
              key={photoId}
              attachmentId={photoId}
              label={t("inspections.photoLabel", { number: index + 1 })}
              onRemove={isEditable ? () => confirmRemoval(photoId) : undefined}
            />
          ))}
        </Row>
      )}
      {isEditable && !isFull && (
        <PhotoButtons onPhoto={(source) => add.run({ ...target, source })} />
      )}
      {isEditable && isFull && (
        <Text variant="caption">{t("inspections.photoLimit", { limit: MAX_PHOTOS_PER_ITEM })}</Text>
      )}
    </>
  );
}
