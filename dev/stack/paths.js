import path from "node:path";

export const ROOT_DIRECTORY = path.join(__dirname, "../..");
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, "backend");
export const VIRTUALENV_BIN_DIRECTORY = path.join(BACKEND_DIRECTORY, ".venv/bin");
