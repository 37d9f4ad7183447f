import path from "node:path";

import { ROOT_DIRECTORY } from "./paths";
import { runProcess, startProcess } from "./processes";

const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  // Skips the download of the React Native DevTools desktop shell.
  EXPO_UNSTABLE_HEADLESS: "1",
};

function buildProcessOptions({ name, projectName, args, env }) {
  return {
    name,
    command: process.execPath,
    args: [require.resolve("expo/bin/cli"), ...args],
    cwd: path.join(ROOT_DIRECTORY, projectName),
    env: { ...EXPO_ENVIRONMENT, ...env },
  };
}

export function startPreviewMetro({ port }) {
  const args = ["start", "--localhost", "--port", String(port)];
  return startProcess(buildProcessOptions({ name: "preview", projectName: "dev", args }));
}

export function startPhoneMetro({ port, apiUrl, isLan }) {
  const args = ["start", "--dev-client", isLan ? "--lan" : "--localhost", "--port", String(port)];
  const env = { API_URL: apiUrl };
  return startProcess(buildProcessOptions({ name: "phone", projectName: "mobile", args, env }));
}

export function exportPreview(outputDirectory) {
  const args = ["export", "--platform", "web", "--no-minify", "--output-dir", outputDirectory];
  return runProcess(buildProcessOptions({ name: "preview", projectName: "dev", args }));
}

export function exportPhoneBundles(outputDirectory) {
  // The Hermes compiler has no build for Linux on Arm.
  const canCompileBytecode = process.platform !== "linux" || process.arch === "x64";
  const args = [
    ...["export", "--platform", "ios", "--platform", "android", "--source-maps"],
    ...["--output-dir", outputDirectory],
    ...(canCompileBytecode ? [] : ["--no-bytecode"]),
  ];
  return runProcess(buildProcessOptions({ name: "build", projectName: "mobile", args }));
}
