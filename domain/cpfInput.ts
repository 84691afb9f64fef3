import { CPF_LENGTH, extractDigits, formatCpf } from './cpf';

function countCommonSuffix(left: string, right: string, maxLength: number): number {
  const limit = Math.min(maxLength, left.length, right.length);
  let length = 0;
  while (length < limit && left.at(-1 - length) === right.at(-1 - length)) length += 1;
  return length;
}

/**
 * Masks an edit to a CPF field and keeps the caret after the digit that it followed.
 * `selectionEnd` is the end of the selection in `previousText`, before the edit.
 */
export function applyCpfEdit(
  previousText: string,
  editedText: string,
  selectionEnd: number,
): { text: string; caretIndex: number } {
  const suffixLength = countCommonSuffix(
    previousText,
    editedText,
    previousText.length - selectionEnd,
  );
  const editEnd = editedText.length - suffixLength;
  const trailingDigits = extractDigits(editedText.slice(editEnd));
  let leadingDigits = extractDigits(editedText.slice(0, editEnd));

  const lengthChange = editedText.length - previousText.length;
  const digits = leadingDigits + trailingDigits;
  const deletedSeparator = lengthChange === -1 && digits === extractDigits(previousText);
  const typedIntoFullField = lengthChange === 1 && digits.length > CPF_LENGTH;
  const isSingleCharacterEdit = previousText.startsWith(
    editedText.slice(0, editEnd - Math.max(lengthChange, 0)),
  );
  if (isSingleCharacterEdit && (deletedSeparator || typedIntoFullField)) {
    leadingDigits = leadingDigits.slice(0, -1);
  }
  return {
    text: formatCpf(leadingDigits + trailingDigits),
    caretIndex: formatCpf(leadingDigits).length,
  };
}
