import { createTestStore } from "../../../dev/testing/testStore";
import { listReports } from "./reports";

function buildReport(id, day, fields) {
  const signed_at = `2027-01-0${day}T09:00:00.000Z`;
  return { id, site_id: "hotel", signer_name: "Robin", signed_at, failed_count: 0, ...fields };
}

function buildDelivery(document_id, send_state, hour) {
  const created_at = `2027-01-05T0${hour}:00:00.000Z`;
  return { id: `${document_id}-${hour}`, document_id, send_state, created_at };
}

const rows = {
  sites: [
    { id: "hotel", name: "Harbour Hotel" },
    { id: "depot", name: "Mill Lane Depot" },
  ],
  reports: [
    buildReport("resent", 1),
    buildReport("bounced", 2, { signer_name: "Élise" }),
    buildReport("defective", 3, { site_id: "depot", failed_count: 2 }),
  ],
  deliveries: [
    buildDelivery("resent", "failed", 1),
    buildDelivery("resent", "sent", 2),
    buildDelivery("bounced", "failed", 1),
  ],
};

test.each([
  [{}, ["defective", "bounced", "resent"]],
  [{ siteId: "depot" }, ["defective"]],
  [{ status: "defects" }, ["defective"]],
  [{ status: "failed" }, ["bounced"]],
  [{ status: "sent" }, ["resent"]],
  [{ status: "unsent" }, ["defective"]],
  [{ searchText: "harbour elise" }, ["bounced"]],
])("the filters %j list %j", async (filters, expectedIds) => {
  const store = await createTestStore({ rows });

  const reports = await listReports(store, { ...filters, limit: 50 });

  expect(reports.map((report) => report.id)).toEqual(expectedIds);
});
