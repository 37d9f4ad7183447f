import { CreditNoteDetailScreen } from "../../screens/common/CreditNoteDetailScreen";
import { DailyCollectionsScreen } from "../../screens/common/DailyCollectionsScreen";
import { InvoiceDetailScreen } from "../../screens/common/InvoiceDetailScreen";
import { OrderDetailScreen } from "../../screens/common/OrderDetailScreen";
import { OrderFormScreen } from "../../screens/common/OrderFormScreen";
import { OrdersScreen } from "../../screens/common/OrdersScreen";
import { ReceiptDetailScreen } from "../../screens/common/ReceiptDetailScreen";
import { AccountingExportScreen } from "../../screens/office/AccountingExportScreen";
import { CreditNoteFormScreen } from "../../screens/office/CreditNoteFormScreen";
import { NeedsAttentionScreen } from "../../screens/office/NeedsAttentionScreen";
import { PartFormScreen } from "../../screens/office/PartFormScreen";
import { PartsScreen } from "../../screens/office/PartsScreen";
import { CollectPaymentScreen } from "../../screens/technician/CollectPaymentScreen";

export const moneyRoutes = {
  AccountingExport: AccountingExportScreen,
  CollectPayment: CollectPaymentScreen,
  CreditNoteDetail: CreditNoteDetailScreen,
  CreditNoteForm: CreditNoteFormScreen,
  DailyCollections: DailyCollectionsScreen,
  InvoiceDetail: InvoiceDetailScreen,
  NeedsAttention: NeedsAttentionScreen,
  OrderDetail: OrderDetailScreen,
  OrderForm: OrderFormScreen,
  Orders: OrdersScreen,
  PartForm: PartFormScreen,
  Parts: PartsScreen,
  ReceiptDetail: ReceiptDetailScreen,
};
