// Writes the server's OpenAPI file and the app's types and field limits derived from it.
// With --check, writes nothing and fails if a committed file is stale.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { parseArgs } = require("node:util");

const { astToString, COMMENT_HEADER, default: generateTypes } = require("openapi-typescript");

const { extractFieldLimits } = require("./fieldLimits");

const ROOT_DIRECTORY = path.join(__dirname, "..");

// The application factory requires every setting, but `flask spec` connects to nothing.
const UNUSED_SETTINGS = {
  DATABASE_URL: "postgresql://localhost/unused",
  REDIS_URL: "redis://localhost",
  SMTP_URL: "smtp://localhost",
  MAIL_FROM: "unused@example.com",
  SECRET_KEY: "unused".repeat(8),
  MEDIA_ROOT: os.tmpdir(),
  PUBLIC_URL: "http://localhost",
};

function readOpenApiDocument() {
  const output = execFileSync(
    path.join(ROOT_DIRECTORY, "backend/.venv/bin/python"),
    ["-m", "flask", "--app", "roundbook", "spec", "--format", "json"],
    { env: { ...process.env, ...UNUSED_SETTINGS }, encoding: "utf8", maxBuffer: Infinity },
  );
  return JSON.parse(output);
}

function formatJson(value) {
  return `${JSON.stringify(value, null, 2)}\n`;
}

async function buildContentByPath() {
  const document = readOpenApiDocument();
  const types = await generateTypes(structuredClone(document), { defaultNonNullable: false });
  return {
    "backend/openapi.json": formatJson(document),
    "mobile/src/services/api-types.d.ts": COMMENT_HEADER + astToString(types),
    "mobile/src/services/field-limits.json": formatJson(extractFieldLimits(document)),
  };
}

async function main() {
  const { values: options } = parseArgs({ options: { check: { type: "boolean" } } });

  for (const [relativePath, content] of Object.entries(await buildContentByPath())) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!options.check) {
      fs.writeFileSync(filePath, content);
    } else if (fs.readFileSync(filePath, "utf8") !== content) {
      console.error(`${relativePath} is stale. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

main();
