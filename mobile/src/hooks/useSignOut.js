import { useMutation } from "@tanstack/react-query";

import { endSession } from "../actions/session";
import { showErrorToast } from "../components/common";
import { useSessionController } from "../context/StoreContext";

export function useSignOut() {
  const sessionController = useSessionController();
  return useMutation({ mutationFn: () => endSession(sessionController), onError: showErrorToast });
}
