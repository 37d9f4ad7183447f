import { MapScreen } from "../../screens/common/MapScreen";
import { ScannerScreen } from "../../screens/common/ScannerScreen";
import { ScanScreen } from "../../screens/common/ScanScreen";
import { SearchScreen } from "../../screens/common/SearchScreen";
import { LabelsScreen } from "../../screens/office/LabelsScreen";
import { SiteLocationScreen } from "../../screens/office/SiteLocationScreen";

export const scanRoutes = {
  Scan: ScanScreen,
  Scanner: ScannerScreen,
  Search: SearchScreen,
  Map: MapScreen,
  SiteLocation: SiteLocationScreen,
  Labels: LabelsScreen,
};
