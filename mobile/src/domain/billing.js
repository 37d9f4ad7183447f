import pick from "lodash/pick";

import { getDateInTimeZone } from "./dates";
import { deriveInvoiceId } from "./derivedIds";
import { CodedError } from "./errors";
import { sumLabourMinutes } from "./labour";
import { calculateEstimate } from "./money";

const LINE_FIELDS = ["id", "part_id", "code", "name", "qty", "unit_price_minor"];
const TOTAL_FIELDS = ["net_minor", "tax_minor", "total_minor"];

/** False for a former safety manager until the pull that follows the role change. */
export function hasRates(organisation) {
  return organisation.labour_rate_minor !== null;
}

/**
 * Prices a visit: its billable part lines, and its labour with running clocks counted until `now`.
 * Signing stores the result as `report_contents.billing`, and the invoice repeats it.
 */
export function buildBilling({ organisation, site, partLines, timeEntries, now }) {
  if (!hasRates(organisation)) {
    throw new CodedError("rates_not_synced", "organisation.labour_rate_minor is null");
  }
  const pricedWork = {
    lines: partLines.filter((line) => line.is_billable).map((line) => pick(line, LINE_FIELDS)),
    labour_minutes: sumLabourMinutes(timeEntries, now),
    labour_rate_minor: organisation.labour_rate_minor,
    tax_rate_pct: organisation.tax_rate_pct,
  };
  return {
    currency: organisation.currency,
    seller: pick(organisation, ["name", "address", "tax_id"]),
    customer: {
      name: site.billing_name ?? site.name,
      address: site.billing_address ?? site.address,
      tax_id: site.billing_tax_id,
    },
    ...pricedWork,
    ...pick(calculateEstimate(pricedWork), TOTAL_FIELDS),
  };
}

/** `billing` is null for a visit that is not billable. */
export function isInvoiceDue(billing) {
  return billing !== null && billing.total_minor > 0;
}

/** The invoice that signing `report` issues. `number` is null until the server assigns it. */
export function buildPendingInvoice({ report, billing, timeZone }) {
  return {
    ...billing,
    id: deriveInvoiceId(report.id),
    report_id: report.id,
    intervention_id: report.intervention_id,
    site_id: report.site_id,
    number: null,
    issue_date: getDateInTimeZone(report.signed_at, timeZone),
    collected_minor: 0,
    credited_minor: 0,
    status: "issued",
    created_at: report.signed_at,
  };
}
