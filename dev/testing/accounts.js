// Creates accounts through the public API. `server` is { apiUrl, mailSink }.
import { randomBytes } from "node:crypto";

import { createApiClient } from "./apiClient";

const DEFAULT_NAME_BY_ROLE = {
  admin: "Amal Haddad",
  dispatcher: "Dana Rossi",
  technician: "Tariq Nasser",
  safety_manager: "Sofia Marin",
};
const DEFAULT_ORGANISATION_FIELDS = {
  name: "Northgate Fire Services",
  currency: "EUR",
  tax_rate_pct: "22",
  labour_rate_minor: 4000,
  time_zone: "UTC",
};

/**
 * @typedef {object} Member
 * @property {{ token: string, user: object, organisation: object }} session the sign-in response
 * @property {string} id
 * @property {string} name
 * @property {string} email
 * @property {import("axios").AxiosInstance} api a client that carries the member's token
 */

export function createUniqueEmail(prefix = "user") {
  return `${prefix}.${randomBytes(4).toString("hex")}@example.com`;
}

function buildMember({ apiUrl }, email, session) {
  const api = createApiClient({ apiUrl, token: session.token });
  return { id: session.user?.id, name: session.user?.name, email, session, api };
}

/** Signs in with a mailed code. @returns {Promise<Member>} */
export async function signIn(server, email) {
  const api = createApiClient(server);
  const code = await server.mailSink.captureSignInCode(email, () =>
    api.post("/auth/codes", { email }),
  );
  const response = await api.post("/auth/sessions", { email, code });
  return buildMember(server, email, response.data);
}

async function inviteAndAccept(server, admin, { role, name, email }) {
  await admin.api.post("/invitations", { email, name, role });
  const invitee = await signIn(server, email);
  const [invitation] = invitee.session.invitations;
  const response = await invitee.api.post(`/invitations/${invitation.id}/accept`);
  return buildMember(server, email, response.data);
}

/**
 * Creates an empty organisation with its first admin.
 * @param {object} [options] adminName, adminEmail, and any field of POST /organisations
 */
export async function createOrganisation(server, options = {}) {
  const {
    adminName = DEFAULT_NAME_BY_ROLE.admin,
    adminEmail = createUniqueEmail("admin"),
    ...fields
  } = options;
  const founder = await signIn(server, adminEmail);
  const response = await founder.api.post("/organisations", {
    ...DEFAULT_ORGANISATION_FIELDS,
    ...fields,
    user_name: adminName,
  });
  const admin = buildMember(server, adminEmail, response.data);

  /** @returns {Promise<Member>} */
  function addMember(
    role,
    { name = DEFAULT_NAME_BY_ROLE[role], email = createUniqueEmail(role) } = {},
  ) {
    return inviteAndAccept(server, admin, { role, name, email });
  }

  return { id: admin.session.organisation.id, admin, addMember };
}
