import { randomUUID } from "expo-crypto";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { createSessionController } from "../sync/session";
import { useSession } from "./sessionStore";

/**
 * Creates the app's session controller and defines its background task. Call it before the first
 * render: the OS may launch the task without mounting any component.
 */
export function createAppSession(platform) {
  const sessionController = createSessionController({
    state: useSession,
    platform,
    sqlite: { openDatabaseAsync, deleteDatabaseAsync },
    createId: randomUUID,
  });
  platform.backgroundTask.register(async () => {
    await sessionController.restoreSession();
    await useSession.getState().syncEngine?.syncNow();
  });
  return sessionController;
}
