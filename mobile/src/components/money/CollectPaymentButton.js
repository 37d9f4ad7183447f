export function CollectPaymentButton() {
  return null;
}
