import { createOrganisation } from "../testing/accounts";
import { DEMO_LOGINS } from "./logins";

export { DEMO_LOGINS };

/** Resolves with the members by the keys of DEMO_LOGINS. */
async function createDemoMembers(server) {
  const [adminLogin, ...otherLogins] = DEMO_LOGINS;
  const organisation = await createOrganisation(server, {
    adminName: adminLogin.name,
    adminEmail: adminLogin.email,
    time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const members = { [adminLogin.key]: organisation.admin };
  for (const { key, role, name, email } of otherLogins) {
    members[key] = await organisation.addMember(role, { name, email });
  }
  return members;
}

/** Fills an empty database through the API. */
export async function loadDemoData({ apiUrl, mailSink }) {
  return createDemoMembers({ apiUrl, mailSink });
}
