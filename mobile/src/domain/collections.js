import sumBy from "lodash/sumBy";

export const PAYMENT_METHODS = ["cash", "cheque", "transfer", "card_terminal"];

/** Sums the collections that are not reversed, in all and for each method that has any. */
export function summarizeCollections(collections) {
  const validCollections = collections.filter((collection) => !collection.reversed_at);
  const sumMethod = (method) =>
    sumBy(validCollections, (collection) =>
      collection.method === method ? collection.amount_minor : 0,
    );
  return {
    totalMinor: sumBy(validCollections, "amount_minor"),
    methodTotals: PAYMENT_METHODS.map((method) => ({
      method,
      amountMinor: sumMethod(method),
    })).filter(({ amountMinor }) => amountMinor > 0),
  };
}
