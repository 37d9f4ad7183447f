import { RowCard } from "./Card";
import { ListRow } from "./ListRow";

/** The actions of a Sheet, as ListRow props; falsy ones are skipped. Each closes the sheet first. */
export function SheetMenu({ actions, onClose }) {
  return (
    <RowCard>
      {actions.filter(Boolean).map(({ onPress, ...rowProps }) => (
        <ListRow
          key={rowProps.title}
          {...rowProps}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </RowCard>
  );
}
