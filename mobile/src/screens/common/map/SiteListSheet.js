import { CardList, ListRow, Sheet, Text } from "../../../components/common";
import { useFormat } from "../../../hooks/useFormat";
import { joinDetails } from "../../../utils/formatter";

/** Lists `sites`, with their `distance` in metres where they have one; mount it while open. */
export function SiteListSheet({ title, hint, sites, onSelect, onClose }) {
  const { formatDistance } = useFormat();
  return (
    <Sheet
      isVisible
      layout="list"
      title={title}
      toolbar={hint && <Text variant="caption">{hint}</Text>}
      onClose={onClose}
    >
      <CardList
        items={sites}
        renderItem={(site) => (
          <ListRow
            icon="business"
            title={site.name}
            subtitle={joinDetails(
              site.distance === undefined ? null : formatDistance(site.distance),
              site.address,
            )}
            onPress={() => onSelect(site)}
          />
        )}
      />
    </Sheet>
  );
}
