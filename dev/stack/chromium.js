import { findChromiumPath } from "./prerequisites";

/** Playwright launch options for the Chromium installed on this computer. */
export function buildChromiumLaunchOptions(extraArguments = []) {
  return { executablePath: findChromiumPath(), args: ["--disable-quic", ...extraArguments] };
}
