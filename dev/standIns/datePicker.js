import { useEffect, useRef } from "react";

const styles = {
  dialog: { border: 0, borderRadius: 24, padding: 24 },
  form: { display: "flex", flexWrap: "wrap", justifyContent: "end", gap: 12, width: 240 },
  input: { width: "100%", padding: 12, font: "18px system-ui" },
  button: { padding: "12px 20px", font: "16px system-ui" },
};

function DatePicker({ mode, value, onConfirm, onCancel }) {
  const dialogRef = useRef(null);
  useEffect(() => dialogRef.current.showModal(), []);

  function handleSubmit(event) {
    event.preventDefault();
    onConfirm(event.target.elements.pickedValue.value);
  }

  return (
    <dialog ref={dialogRef} aria-label="Date picker" style={styles.dialog} onClose={onCancel}>
      <form style={styles.form} onSubmit={handleSubmit}>
        <input name="pickedValue" type={mode} defaultValue={value} required style={styles.input} />
        <button type="button" style={styles.button} onClick={onCancel}>
          Cancel
        </button>
        <button style={styles.button}>OK</button>
      </form>
    </dialog>
  );
}

export const datePicker = { DatePicker };
