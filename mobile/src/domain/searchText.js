import { convertDigitsToAscii } from "./numberInput";

// Latin combining marks, Arabic vowel marks and the tatweel.
const DIACRITICS = /[\u0300-\u036f\u064b-\u065f\u0670]|\u0640/g;
// Letters that Unicode does not decompose into a base letter and a mark.
const BASE_LETTERS = { ß: "ss", ł: "l", ø: "o", đ: "d", ı: "i", æ: "ae", œ: "oe", ى: "ي", ة: "ه" };
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join("")}]`, "g");

/** Removes the differences of case, accent and digit script that a search ignores. */
export function foldSearchText(text) {
  return convertDigitsToAscii(text.normalize("NFKD"))
    .toLowerCase()
    .replace(DIACRITICS, "")
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter]);
}
