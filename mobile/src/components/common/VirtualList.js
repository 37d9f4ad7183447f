import { FlashList } from "@shopify/flash-list";
import { createContext, useContext, useImperativeHandle, useRef } from "react";
import { View } from "react-native";

const ListRefContext = createContext(null);

/** A native layout event may arrive after the data has shrunk, and FlashList throws on it. */
function Cell({ index, onLayout, ...viewProps }) {
  const listRef = useContext(ListRefContext);

  function reportLayout(event) {
    if (listRef.current?.getLayout(index)) onLayout(event);
  }

  return <View testID="list-cell" onLayout={reportLayout} {...viewProps} />;
}

/** Takes FlashList's props. */
export function VirtualList({ ref, ...listProps }) {
  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current);

  return (
    <ListRefContext value={listRef}>
      <FlashList ref={listRef} CellRendererComponent={Cell} {...listProps} />
    </ListRefContext>
  );
}
