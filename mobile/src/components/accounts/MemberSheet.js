import { useState } from "react";
import { useTranslation } from "react-i18next";

import { changeMemberRole, setMemberActive } from "../../actions/members";
import { useAction } from "../../hooks/useAction";
import { useCurrentUser } from "../../queries/users";
import { Banner, Button, Sheet, showToast, Text, useConfirm } from "../common";
import { RoleField } from "./RoleField";

/** Changes a member's role or access. Admins cannot deactivate themselves here. */
export function MemberSheet({ member, isLastAdmin, onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isCurrentUser = useCurrentUser().id === member.id;
  const [role, setRole] = useState(member.role);
  const roleChange = useAction(changeMemberRole);
  const activation = useAction(setMemberActive);

  async function saveRole() {
    onClose();
    const { isSaved } = await roleChange.run(member, role);
    if (isSaved) showToast(t("members.roleChanged"), "success");
  }

  async function confirmDeactivation() {
    onClose();
    const isConfirmed = await confirm({
      title: t("members.deactivateTitle", { name: member.name }),
      message: t("members.deactivateMessage"),
      confirmLabel: t("members.deactivate"),
      isDestructive: true,
    });
    if (isConfirmed) await activation.run(member, false);
  }

  async function reactivateMember() {
    onClose();
    await activation.run(member, true);
  }

  const footer = member.active ? (
    <>
      {!isCurrentUser && (
        <Button
          isFlexible
          variant="dangerTinted"
          label={t("members.deactivate")}
          onPress={confirmDeactivation}
        />
      )}
      <Button
        isFlexible
        label={t("members.saveRole")}
        disabled={role === member.role}
        onPress={saveRole}
      />
    </>
  ) : (
    <Button isFlexible icon="refresh" label={t("members.reactivate")} onPress={reactivateMember} />
  );

  return (
    <Sheet isVisible title={member.name} onClose={onClose} footer={footer}>
      <Text color="textSecondary">{member.email}</Text>
      {isLastAdmin && <Banner message={t("members.lastAdmin")} />}
      {member.active ? (
        <RoleField value={role} onChange={setRole} disabled={isLastAdmin} />
      ) : (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message={t("members.deactivatedMessage", { role: t(`roles.${member.role}`) })}
        />
      )}
    </Sheet>
  );
}
