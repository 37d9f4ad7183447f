import { PasskeysScreen } from "../../screens/common/PasskeysScreen";
import { ProfileScreen } from "../../screens/common/ProfileScreen";
import { SettingsScreen } from "../../screens/common/SettingsScreen";
import { InviteMemberScreen } from "../../screens/office/InviteMemberScreen";
import { MembersScreen } from "../../screens/office/MembersScreen";
import { OrganisationSettingsScreen } from "../../screens/office/OrganisationSettingsScreen";

export const accountsRoutes = {
  Settings: SettingsScreen,
  Profile: ProfileScreen,
  Passkeys: PasskeysScreen,
  Members: MembersScreen,
  InviteMember: InviteMemberScreen,
  OrganisationSettings: OrganisationSettingsScreen,
};
