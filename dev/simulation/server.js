// The real server, with direct access to its database for sessions and invariants.
import { createHmac, randomUUID } from "node:crypto";

import { Pool } from "pg";

import { startStack } from "../stack/startStack";
import { createUniqueEmail } from "../testing/accounts";
import { createApiClient } from "../testing/apiClient";

const TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60_000;
const ORGANISATION_FIELDS = {
  name: "Northgate Fire Services",
  user_name: "admin",
  currency: "EUR",
  tax_rate_pct: "22",
  labour_rate_minor: 4000,
  time_zone: "UTC",
};

function encodeToken(claims, secretKey) {
  const body = [{ alg: "HS256", typ: "JWT" }, claims]
    .map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
    .join(".");
  return `${body}.${createHmac("sha256", secretKey).update(body).digest("base64url")}`;
}

export async function startSimulationServer(stackOptions) {
  const stack = await startStack(stackOptions);
  const pool = new Pool({ connectionString: stack.environment.DATABASE_URL, max: 2 });
  const queryRows = async (sql, params) => (await pool.query(sql, params)).rows;
  const createClient = (token) => createApiClient({ apiUrl: stack.apiUrl, token });

  /** Skips the mailed code, whose rate limits allow too few sign-ins for one seed. */
  async function createToken(email) {
    const [sessionId, expiresAt] = [randomUUID(), new Date(Date.now() + TOKEN_LIFETIME_MS)];
    await queryRows(
      "INSERT INTO auth_sessions (id, email, created_at, expires_at) VALUES ($1, $2, now(), $3)",
      [sessionId, email, expiresAt],
    );
    const claims = { jti: sessionId, exp: Math.floor(expiresAt / 1000) };
    return encodeToken(claims, stack.environment.SECRET_KEY);
  }

  async function addMember(adminClient, role) {
    const email = createUniqueEmail(role);
    const { data } = await adminClient.post("/invitations", { email, name: role, role });
    const invitation = data.changes.find(({ table }) => table === "invitations");
    const client = createClient(await createToken(email));
    return (await client.post(`/invitations/${invitation.row_id}/accept`)).data;
  }

  /** Resolves with the session of a new organisation's admin, then one for each of roles. */
  async function createSessions(roles) {
    const founderClient = createClient(await createToken(createUniqueEmail("admin")));
    const sessions = [(await founderClient.post("/organisations", ORGANISATION_FIELDS)).data];
    for (const role of roles) {
      sessions.push(await addMember(createClient(sessions[0].token), role));
    }
    return sessions;
  }

  return {
    ...stack,
    queryRows,
    createClient,
    createToken,
    createSessions,
    expireTokens: (email) =>
      queryRows("UPDATE auth_sessions SET expires_at = created_at WHERE email = $1", [email]),
    async stop() {
      await pool.end();
      await stack.stop();
    },
  };
}
