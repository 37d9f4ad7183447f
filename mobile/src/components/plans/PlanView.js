import { useTranslation } from "react-i18next";

import { useAttachmentUri } from "../../queries/attachmentFiles";
import { createUseStyles } from "../../styles";
import { Banner } from "../common";
import { FullSizeImage } from "../zoom/FullSizeImage";
import { ZoomableView } from "../zoom/ZoomableView";
import { PlanOverlay } from "./PlanOverlay";

/** A zoomable plan. Without its image it still shows the drawing. Other props are ZoomableView's. */
export function PlanView({ plan, markers, strokes, selectedMarker, activeStroke, ...zoomProps }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const imageQuery = useAttachmentUri(plan.image_attachment_id);
  return (
    <>
      {imageQuery.isError && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={t("plans.imageMissing")}
          action={{ label: t("common.retry"), onPress: () => imageQuery.refetch() }}
        />
      )}
      <ZoomableView
        aspectRatio={plan.image_width / plan.image_height}
        label={t("plans.canvasLabel", { name: plan.name })}
        style={styles.paper}
        {...zoomProps}
      >
        {(viewport) => (
          <>
            {imageQuery.data && <FullSizeImage uri={imageQuery.data} />}
            <PlanOverlay
              viewport={viewport}
              markers={markers}
              strokes={strokes}
              selectedMarker={selectedMarker}
              activeStroke={activeStroke}
            />
          </>
        )}
      </ZoomableView>
    </>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  paper: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.paper },
}));
