import { useState } from "react";

import { useRow } from "../../queries/storeQuery";
import { Screen } from "../common";

function InitialRow({ row, children }) {
  const [initialRow] = useState(row);
  return children(initialRow);
}

/**
 * Calls `children` with the row as it was when the form opened, or with null if `rowId` is not
 * set. A save is compared with that row, so it does not revert what a colleague changed meanwhile.
 */
export function EditedRowLoader({ table, rowId, title, children }) {
  const rowQuery = useRow(table, rowId);
  if (rowId && !rowQuery.data) return <Screen title={title} query={rowQuery} />;
  return <InitialRow row={rowQuery.data ?? null}>{children}</InitialRow>;
}
