import { createContext } from "react";

/** True for a screen that is shown beside its list on a tablet. */
export const DetailPaneContext = createContext(false);
