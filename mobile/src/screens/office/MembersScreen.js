import partition from "lodash/partition";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AdminOnly } from "../../components/accounts/AdminOnly";
import { InvitationSheet } from "../../components/accounts/InvitationSheet";
import { MemberSheet } from "../../components/accounts/MemberSheet";
import {
  Avatar,
  Button,
  CardList,
  ListRow,
  NoMatchState,
  Screen,
  SearchField,
  StatusChip,
  Text,
} from "../../components/common";
import { isAdmin } from "../../domain/roles";
import { foldSearchText } from "../../domain/searchText";
import { useTeam } from "../../queries/accounts";
import { useCurrentUser } from "../../queries/users";

const SECTION_TONES = { invited: "warning", active: "brand", inactive: "neutral" };

function isLastAdmin(member, members) {
  const admins = members.filter(({ role, active }) => active && isAdmin(role));
  return admins.length === 1 && admins[0].id === member.id;
}

export function MembersScreen({ navigation }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const teamQuery = useTeam();
  const [searchText, setSearchText] = useState("");
  const [selectedId, setSelectedId] = useState(null);
  const { members = [], invitations = [] } = teamQuery.data ?? {};
  const selectedMember = members.find(({ id }) => id === selectedId);
  const selectedInvitation = invitations.find(({ id }) => id === selectedId);
  const closeSheet = () => setSelectedId(null);

  function buildSections() {
    const foldedSearchText = foldSearchText(searchText.trim());
    const isMatch = ({ name, email }) =>
      foldSearchText(`${name} ${email}`).includes(foldedSearchText);
    const [active, inactive] = partition(members, "active");
    return Object.entries({ invited: invitations, active, inactive }).map(([key, people]) => {
      const items = people.filter(isMatch);
      return { key, title: t(`members.sections.${key}`), detail: String(items.length), items };
    });
  }

  function renderPerson({ id, name, email, role }, _index, section) {
    return (
      <ListRow
        leading={section.key === "active" ? <Avatar name={name} size="large" /> : undefined}
        icon={section.key === "invited" ? "mail" : "lock-closed"}
        tone={SECTION_TONES[section.key]}
        title={id === currentUser.id ? t("members.you", { name }) : name}
        trailing={<StatusChip label={t(`roles.${role}`)} tone={SECTION_TONES[section.key]} />}
        onPress={() => setSelectedId(id)}
      >
        <Text variant="caption" numberOfLines={1}>
          {email}
        </Text>
      </ListRow>
    );
  }

  const footer = (
    <Button
      isFlexible
      icon="person-add"
      label={t("members.invite")}
      onPress={() => navigation.navigate("InviteMember")}
    />
  );

  return (
    <AdminOnly title={t("members.title")}>
      <Screen
        isNarrow
        layout="list"
        title={t("members.title")}
        toolbar={
          <SearchField
            value={searchText}
            onChange={setSearchText}
            placeholder={t("members.search")}
          />
        }
        footer={footer}
        query={teamQuery}
      >
        {() => (
          <CardList sections={buildSections()} renderItem={renderPerson} empty={<NoMatchState />} />
        )}
      </Screen>
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          isLastAdmin={isLastAdmin(selectedMember, members)}
          onClose={closeSheet}
        />
      )}
      {selectedInvitation && (
        <InvitationSheet invitation={selectedInvitation} onClose={closeSheet} />
      )}
    </AdminOnly>
  );
}
