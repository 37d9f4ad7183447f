"""The sheet names, column titles and values of the accounting export, in each language."""

from roundbook.domain.enums import Language

_ENGLISH_AND_ARABIC_LABELS = {
    "invoices": ("Invoices", "الفواتير"),
    "collections": ("Collections", "التحصيلات"),
    "type": ("Type", "النوع"),
    "number": ("Number", "الرقم"),
    "date": ("Date", "التاريخ"),
    "corrected_invoice": ("Corrects invoice", "يصحّح الفاتورة"),
    "customer": ("Customer", "العميل"),
    "tax_id": ("Customer tax ID", "الرقم الضريبي للعميل"),
    "site": ("Site", "الموقع"),
    "currency": ("Currency", "العملة"),
    "net": ("Net", "الصافي"),
    "tax_rate": ("Tax rate (%)", "نسبة الضريبة (%)"),
    "tax": ("Tax", "الضريبة"),
    "total": ("Total", "الإجمالي"),
    "outstanding": ("Outstanding", "المتبقي"),
    "status": ("Status", "الحالة"),
    "reason": ("Reason", "السبب"),
    "amount": ("Amount", "المبلغ"),
    "method": ("Method", "طريقة الدفع"),
    "reference": ("Reference", "المرجع"),
    "collected_by": ("Collected by", "حصّله"),
    "invoice": ("Invoice", "فاتورة"),
    "credit_note": ("Credit note", "إشعار دائن"),
    "payment": ("Payment", "دفعة"),
    "reversal": ("Reversal", "عكس دفعة"),
    "issued": ("Unpaid", "غير مدفوعة"),
    "partly_paid": ("Partly paid", "مدفوعة جزئيًا"),
    "paid": ("Paid", "مدفوعة"),
    "credited": ("Credited", "ملغاة بإشعار دائن"),
    "cash": ("Cash", "نقدًا"),
    "cheque": ("Cheque", "شيك"),
    "transfer": ("Transfer", "تحويل"),
    "card_terminal": ("Card", "بطاقة"),
}


def get_accounting_labels(language: Language) -> dict[str, str]:
    return {
        key: arabic if language is Language.AR else english
        for key, (english, arabic) in _ENGLISH_AND_ARABIC_LABELS.items()
    }
