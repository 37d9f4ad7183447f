import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createAudioPlayer, requestRecordingPermissionsAsync } from "expo-audio";

import { pressButton } from "../../../../dev/testing/pressButton";
import { renderScreen } from "../../../../dev/testing/renderScreen";
import { createTestStore, listOutboxEntries } from "../../../../dev/testing/testStore";
import { AttachmentsTab } from "../../components/media/AttachmentsTab";
import { getPlanDraftKey } from "../../queries/floorPlans";
import { VideoRecorderScreen } from "../technician/VideoRecorderScreen";
import { FloorPlanScreen } from "./FloorPlanScreen";

const mockCamera = { recordAsync: jest.fn(), stopRecording: jest.fn() };

jest.mock("expo-camera", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockCamera);
    return <View testID="camera" {...props} />;
  }
  return { CameraView };
});

describe("attachments", () => {
  const renderTab = (isEditable) =>
    renderScreen(() => <AttachmentsTab intervention={{ id: "visit" }} isEditable={isEditable} />);

  async function recordVideo() {
    const store = await createTestStore();
    jest.spyOn(store.files, "getSourceSize").mockResolvedValue(1000);
    jest.spyOn(store.files, "importFile").mockResolvedValue({ sizeBytes: 1000, sha256: "0" });
    mockCamera.recordAsync.mockResolvedValue({ uri: "file:///cache/clip.mov" });
    await renderScreen(VideoRecorderScreen, { store, params: { interventionId: "visit" } });
    fireEvent(await screen.findByTestId("camera"), "cameraReady");
    await pressButton("Start recording");
    return store;
  }

  test("a denied microphone is explained and opens no recorder", async () => {
    requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
    const { requestedRoutes } = await renderTab(true);

    await pressButton("Record audio");

    expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
    expect(requestedRoutes).toEqual([]);
  });

  test("a read-only intervention offers no capture", async () => {
    await renderTab(false);

    await screen.findByText("Nothing is attached to this intervention.");

    expect(screen.queryByRole("button", { name: "Take photo" })).toBeNull();
  });

  test("a recorded video is attached with its measured duration", async () => {
    const store = await recordVideo();

    await waitFor(async () =>
      expect(await listOutboxEntries(store)).toMatchObject([
        { payload: { kind: "video", mime_type: "video/quicktime", duration_ms: 1000 } },
      ]),
    );
  });

  test("a recording that overran two minutes is refused", async () => {
    const player = { isLoaded: true, duration: 130, remove: jest.fn(), release: jest.fn() };
    createAudioPlayer.mockReturnValueOnce(player);

    await recordVideo();

    expect(await screen.findByText(/That video is too long/)).toBeOnTheScreen();
  });
});

describe("floor plans", () => {
  const plan = {
    id: "basement",
    site_id: "hotel",
    name: "Basement",
    image_width: 900,
    image_height: 1100,
    revision: 3,
    annotations: [],
  };
  const options = { params: { planId: plan.id }, rows: { floor_plans: [plan] } };

  test("a safety manager has the revisions but no tools", async () => {
    await renderScreen(FloorPlanScreen, { ...options, user: { role: "safety_manager" } });

    await screen.findByRole("button", { name: "Revisions" });

    expect(screen.queryByRole("button", { name: "Draw" })).toBeNull();
  });

  test("a restored draft is saved against the revision that it started from", async () => {
    const store = await createTestStore(options);
    const addedStroke = { id: "line", points: [[0.1, 0.1]] };
    await store.setDraft(getPlanDraftKey(plan.id), { baseRevision: 2, steps: [{ addedStroke }] });
    await renderScreen(FloorPlanScreen, { ...options, store });

    await pressButton("Save as new revision");

    await screen.findByText(/Revision 4/);
    expect(await listOutboxEntries(store)).toMatchObject([
      { payload: { base_revision: 2, added_strokes: [addedStroke] } },
    ]);
  });
});
