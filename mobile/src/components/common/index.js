export { Avatar, AvatarGroup } from "./Avatar";
export { Banner } from "./Banner";
export { Button } from "./Button";
export { Card, RowCard } from "./Card";
export { CardList } from "./CardList";
export { ConfirmProvider, useConfirm } from "./ConfirmDialog";
export { EmptyState } from "./EmptyState";
export { FilterChip, FilterChipRow } from "./FilterChip";
export { HeroCard } from "./HeroCard";
export { Icon } from "./Icon";
export { IconButton } from "./IconButton";
export { IconTile } from "./IconTile";
export { Input, InputFrame } from "./Input";
export { KeyValueRow } from "./KeyValueRow";
export { Column, Divider, Row } from "./Layout";
export { ListRow } from "./ListRow";
export { Logo } from "./Logo";
export { ProgressBar } from "./ProgressBar";
export { Screen } from "./Screen";
export { SearchField } from "./SearchField";
export { SectionHeader } from "./SectionHeader";
export { Sheet, SheetPanel } from "./Sheet";
export { Skeleton } from "./Skeleton";
export {
  ErrorState,
  NoMatchState,
  NotFoundState,
  PermissionDenied,
  QueryState,
} from "./StateViews";
export { StatTile } from "./StatTile";
export { StatusChip } from "./StatusChip";
export { Stepper } from "./Stepper";
export { TabStrip } from "./TabStrip";
export { Text } from "./Text";
export { showErrorToast, showToast, ToastHost } from "./Toast";
export { Touchable } from "./Touchable";
