/** The icon and label key of every route that is a tab or an entry of the More screen. */
export const DESTINATIONS = {
  Today: { icon: "today", labelKey: "navigation.today" },
  Map: { icon: "map", labelKey: "navigation.map" },
  Scan: { icon: "scan", labelKey: "navigation.scan" },
  Sites: { icon: "business", labelKey: "navigation.sites" },
  Rounds: { icon: "calendar", labelKey: "navigation.rounds" },
  Reports: {
    icon: "receipt",
    labelKey: "navigation.reports",
    menuLabelKey: "navigation.reportsAndInvoices",
  },
  Deadlines: { icon: "alarm", labelKey: "navigation.deadlines" },
  More: { icon: "grid", labelKey: "navigation.more" },
  UpcomingRounds: { icon: "calendar", labelKey: "navigation.upcomingRounds" },
  Orders: { icon: "cube", labelKey: "navigation.orders" },
  DailyCollections: { icon: "cash", labelKey: "navigation.dailyCollections" },
  NeedsAttention: { icon: "alert-circle", labelKey: "navigation.needsAttention" },
  Search: { icon: "search", labelKey: "navigation.search" },
  Defects: { icon: "flag", labelKey: "navigation.defects" },
  Register: { icon: "book", labelKey: "navigation.register" },
  Parts: { icon: "construct", labelKey: "navigation.parts" },
  AccountingExport: { icon: "calculator", labelKey: "navigation.accountingExport" },
  Checklists: { icon: "checkbox", labelKey: "navigation.checklists" },
  Labels: { icon: "qr-code", labelKey: "navigation.labels" },
  Import: { icon: "cloud-upload", labelKey: "navigation.import" },
  Settings: { icon: "settings", labelKey: "navigation.settings" },
};

const OFFICE_MENU = {
  tabs: ["Sites", "Rounds", "Scan", "Reports", "More"],
  moreSections: [
    {
      titleKey: "navigation.sections.work",
      routeNames: ["NeedsAttention", "Search", "Map", "Deadlines", "Defects", "Register"],
    },
    {
      titleKey: "navigation.sections.money",
      routeNames: ["Orders", "Parts", "DailyCollections", "AccountingExport"],
    },
    {
      titleKey: "navigation.sections.setup",
      routeNames: ["Checklists", "Labels", "Import", "Settings"],
    },
  ],
};

/** Each role's tabs, of which the first is its home, and the sections of its More screen. */
export const ROLE_MENUS = {
  admin: OFFICE_MENU,
  dispatcher: OFFICE_MENU,
  technician: {
    tabs: ["Today", "Map", "Scan", "Sites", "More"],
    moreSections: [
      {
        titleKey: "navigation.sections.work",
        routeNames: ["UpcomingRounds", "Deadlines", "Search"],
      },
      {
        titleKey: "navigation.sections.money",
        routeNames: ["Orders", "Reports", "DailyCollections"],
      },
      { titleKey: "navigation.sections.setup", routeNames: ["Settings"] },
    ],
  },
  safety_manager: {
    tabs: ["Deadlines", "Map", "Scan", "Sites", "More"],
    moreSections: [
      { titleKey: "navigation.sections.work", routeNames: ["Defects", "Register", "Search"] },
      { titleKey: "navigation.sections.setup", routeNames: ["Settings"] },
    ],
  },
};

/** The routes that open beside a list tab on a tablet. */
export const DETAIL_ROUTE_NAMES = {
  Sites: ["SiteDetail", "EquipmentDetail"],
  Reports: ["ReportDetail", "InvoiceDetail"],
  Deadlines: ["EquipmentDetail"],
};
