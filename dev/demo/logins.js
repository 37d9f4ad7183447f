/** The demo organisation's members. The first one creates it. */
export const DEMO_LOGINS = [
  { key: "admin", role: "admin", name: "Amal Haddad", email: "admin@example.com" },
  { key: "dispatcher", role: "dispatcher", name: "Dana Rossi", email: "dispatcher@example.com" },
  { key: "technician", role: "technician", name: "Tariq Nasser", email: "technician@example.com" },
  {
    key: "secondTechnician",
    role: "technician",
    name: "Lena Fischer",
    email: "technician2@example.com",
  },
  {
    key: "safetyManager",
    role: "safety_manager",
    name: "Sofia Marin",
    email: "safety@example.com",
  },
];
