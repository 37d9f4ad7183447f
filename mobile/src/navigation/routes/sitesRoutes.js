import { EquipmentDetailScreen } from "../../screens/common/EquipmentDetailScreen";
import { EquipmentFormScreen } from "../../screens/common/EquipmentFormScreen";
import { SiteDetailScreen } from "../../screens/common/SiteDetailScreen";
import { SitesScreen } from "../../screens/common/SitesScreen";
import { ChecklistEditorScreen } from "../../screens/office/ChecklistEditorScreen";
import { ChecklistsScreen } from "../../screens/office/ChecklistsScreen";
import { SiteFormScreen } from "../../screens/office/SiteFormScreen";
import { SystemFormScreen } from "../../screens/office/SystemFormScreen";

export const sitesRoutes = {
  Sites: SitesScreen,
  SiteDetail: SiteDetailScreen,
  SiteForm: SiteFormScreen,
  SystemForm: SystemFormScreen,
  EquipmentDetail: EquipmentDetailScreen,
  EquipmentForm: EquipmentFormScreen,
  Checklists: ChecklistsScreen,
  ChecklistEditor: ChecklistEditorScreen,
};
