import { convertDigitsToAscii } from "./numberInput";

/** The equipment fields that hold a scannable code. A code is unique across all of them. */
export const SCAN_CODE_FIELDS = ["qr_code", "barcode", "nfc_uid"];

// Control characters (including the GS1 group separator), zero-width and bidirectional marks.
const INVISIBLE_CHARACTERS =
  /[\u0000-\u001f\u007f-\u009f\u200b-\u200f\u2028-\u202e\u2066-\u2069\ufeff]/g;
const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z][0-9]/;
const URL_PARTS = /^([A-Za-z][A-Za-z0-9+.-]*:\/\/[^/?#]*)(.*)$/;
const GS1_BRACKETED_IDENTIFIER = /\(([0-9]{2,4})\)/g;
const GS1_BRACKETED_CODE = /^\([0-9]{2,4}\)/;
const GTIN = /^(?:01([0-9]{14})|([0-9]{12,14}))$/;
const SEPARATED_HEX_BYTES = /^[0-9A-F]{2}(?:[: -][0-9A-F]{2}){3,9}$/;
const REVERSED_ISO_15693_UID = /^[0-9A-F]{14}E0$/;

/**
 * Returns the form in which two spellings of one code are equal; "" for a blank code.
 * @param {string} rawCode text from the camera, an NFC tag, the keyboard or a spreadsheet
 */
export function normalizeScanCode(rawCode) {
  const text = convertDigitsToAscii(rawCode.normalize("NFKC"))
    .replace(INVISIBLE_CHARACTERS, "")
    .trim()
    .replace(SYMBOLOGY_IDENTIFIER, "");
  const urlParts = URL_PARTS.exec(text);
  if (urlParts) {
    // Only the scheme and host of a URL are case-insensitive.
    return urlParts[1].toLowerCase() + urlParts[2];
  }
  return normalizeGtin(normalizeTagUid(removeGs1Brackets(text.toUpperCase())));
}

export function isSameScanCode(firstCode, secondCode) {
  return normalizeScanCode(firstCode) === normalizeScanCode(secondCode);
}

/**
 * Returns a key shared by codes that differ only in punctuation, case, leading zeros or the
 * letters O, I and L typed for digits. Equal keys are a suggestion, never a match.
 */
export function buildNearMatchKey(rawCode) {
  return normalizeScanCode(rawCode)
    .toUpperCase()
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1")
    .replace(/[\s\-_.:/#]/g, "")
    .replace(/(^|[^0-9])0+(?=[0-9])/g, "$1");
}

/** Returns `{ field, code }` for each code that `equipment` has. */
export function listScanCodes(equipment) {
  return SCAN_CODE_FIELDS.filter((field) => equipment[field]).map((field) => ({
    field,
    code: equipment[field],
  }));
}

function removeGs1Brackets(code) {
  return GS1_BRACKETED_CODE.test(code) ? code.replace(GS1_BRACKETED_IDENTIFIER, "$1") : code;
}

/** An ISO 15693 UID starts with E0; Android reports it least significant byte first. */
function normalizeTagUid(code) {
  const uid = SEPARATED_HEX_BYTES.test(code) ? code.replace(/[: -]/g, "") : code;
  if (!REVERSED_ISO_15693_UID.test(uid)) {
    return uid;
  }
  const reversedUid = uid.match(/../g).reverse().join("");
  return uid.startsWith("E0") && uid < reversedUid ? uid : reversedUid;
}

/** UPC-A, EAN-13 and GS1 element (01) spell one GTIN-14 with different leading zeros. */
function normalizeGtin(code) {
  const match = GTIN.exec(code);
  if (!match) {
    return code;
  }
  const gtin = (match[1] ?? match[2]).padStart(14, "0");
  return hasValidCheckDigit(gtin) ? gtin : code;
}

function hasValidCheckDigit(gtin) {
  const weightedSum = [...gtin].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}
