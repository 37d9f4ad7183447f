import { createContext } from "react";

/** True for a screen that is shown beside its list on a tablet. */
export const DetailPaneContext = createContext(false);

/** In a list that has a detail pane, the id of the record that it has opened there. */
export const SelectedRecordContext = createContext(null);
