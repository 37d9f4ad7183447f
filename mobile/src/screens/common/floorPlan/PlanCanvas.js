import { useState } from "react";

import { PlanView } from "../../../components/plans/PlanView";
import { useStore } from "../../../context/StoreContext";
import { buildMarker, buildStroke } from "../../../domain/floorPlans";
import { findMarkerAt, findStrokeAt } from "../../../domain/planHitTest";
import { getZoomedSize } from "../../../domain/viewport";

/** Turns touches into the steps of `tool`. A drag renders only this component. */
export function PlanCanvas({ tool, selectedId, onSelect, onEmptyTap, onStep, ...planProps }) {
  const { markers, strokes } = planProps;
  const store = useStore();
  const [draggedMarker, setDraggedMarker] = useState(null);
  const [activeStroke, setActiveStroke] = useState(null);

  const findMarker = (point, viewport) => findMarkerAt(markers, point, getZoomedSize(viewport));

  function selectAt(point, viewport) {
    const marker = findMarker(point, viewport);
    if (marker) onSelect(marker.equipment_id);
    else onEmptyTap(point);
  }

  function eraseAt(point, viewport) {
    const marker = findMarker(point, viewport);
    const stroke = findStrokeAt(strokes, point, getZoomedSize(viewport));
    if (marker) onStep({ removedMarkerId: marker.equipment_id });
    else if (stroke) onStep({ removedStrokeId: stroke.id });
  }

  function dragMarker(points, viewport) {
    const marker = draggedMarker ?? findMarker(points[0], viewport);
    if (marker) setDraggedMarker({ ...marker, ...points.at(-1) });
  }

  function dropMarker(points, viewport) {
    const marker = points && findMarker(points[0], viewport);
    setDraggedMarker(null);
    if (!marker) return;
    onSelect(marker.equipment_id);
    onStep({ placedMarker: buildMarker(marker.equipment_id, points.at(-1)) });
  }

  function finishStroke(points) {
    setActiveStroke(null);
    if (points) onStep({ addedStroke: buildStroke(store.createId(), points) });
  }

  const handlersByTool = {
    pan: { onTap: selectAt },
    marker: { onTap: selectAt, onDrag: dragMarker, onDragEnd: dropMarker },
    draw: {
      onDrag: (points) => setActiveStroke(buildStroke("active", points)),
      onDragEnd: finishStroke,
    },
    erase: { onTap: eraseAt },
  };
  const selectedMarker = markers.find((marker) => marker.equipment_id === selectedId);

  return (
    <PlanView
      {...planProps}
      {...handlersByTool[tool]}
      initialFocus={selectedMarker}
      selectedMarker={draggedMarker ?? selectedMarker}
      activeStroke={activeStroke}
    />
  );
}
