import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";

const IDLE_SAVE_DELAY_MS = 1500;

/**
 * Holds typed text apart from `savedText`, so that an incoming change never replaces it. The text is
 * saved after a pause in typing, on blur, and on leaving the screen or the app.
 *
 * @param {object} options
 * @param {string} options.savedText
 * @param {(text: string, baseText: string) => Promise<{ isSaved: boolean }>} options.onSave
 *   `baseText` is the text that the edit started from
 * @param {(text: string) => string} [options.normalizeText] maps typed text to its saved form
 * @returns props for an Input
 */
export function useTextDraft({ savedText, onSave, normalizeText = (text) => text }) {
  const navigation = useNavigation();
  const [draft, setDraft] = useState(null);
  const [previousSavedText, setPreviousSavedText] = useState(savedText);
  const unsavedEditRef = useRef(null);

  // A saved draft stays, in the user's own spelling, until another value is saved.
  if (savedText !== previousSavedText) {
    setPreviousSavedText(savedText);
    if (draft?.isSaved && normalizeText(draft.text) !== savedText) setDraft(null);
  }
  const value = draft?.text ?? savedText;

  function changeText(text) {
    unsavedEditRef.current = { text, baseText: unsavedEditRef.current?.baseText ?? value };
    setDraft({ text, isSaved: false });
  }

  async function saveEdit() {
    const edit = unsavedEditRef.current;
    if (!edit) return;
    unsavedEditRef.current = null;
    const { isSaved } = await onSave(edit.text, edit.baseText);
    const laterEdit = unsavedEditRef.current;
    if (!isSaved) {
      unsavedEditRef.current = { text: (laterEdit ?? edit).text, baseText: edit.baseText };
    } else if (!laterEdit) {
      setDraft((currentDraft) => currentDraft && { ...currentDraft, isSaved: true });
    }
  }

  const saveLatestEdit = useEffectEvent(saveEdit);

  useEffect(() => {
    if (!draft || draft.isSaved) return undefined;
    const timer = setTimeout(() => saveLatestEdit(), IDLE_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener("change", () => saveLatestEdit());
    const removeBlurListener = navigation.addListener("blur", () => saveLatestEdit());
    return () => {
      appStateSubscription.remove();
      removeBlurListener();
      saveLatestEdit();
    };
  }, [navigation]);

  return { value, onChangeText: changeText, onBlur: saveEdit };
}
