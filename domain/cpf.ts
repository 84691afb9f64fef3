import { z } from 'zod';

export const CPF_LENGTH = 11;

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function computeCheckDigit(digits: string): number {
  const weightedSum = [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * (digits.length + 1 - index),
    0,
  );
  return ((weightedSum * 10) % 11) % 10;
}

/** Completes the nine base digits of a CPF with its two check digits. */
export function appendCpfCheckDigits(baseDigits: string): string {
  const tenDigits = baseDigits + computeCheckDigit(baseDigits);
  return tenDigits + computeCheckDigit(tenDigits);
}

export function isValidCpf(digits: string): boolean {
  return (
    /^\d{11}$/.test(digits) &&
    !/^(\d)\1+$/.test(digits) &&
    appendCpfCheckDigits(digits.slice(0, 9)) === digits
  );
}

/** Punctuates a complete or partial CPF as `000.000.000-00`, with no trailing separator. */
export function formatCpf(text: string): string {
  const digits = extractDigits(text).slice(0, CPF_LENGTH);
  const base = (digits.slice(0, 9).match(/\d{1,3}/g) ?? []).join('.');
  return digits.length > 9 ? `${base}-${digits.slice(9)}` : base;
}

/** Hides the first three and last two digits, as Brazilian public bodies do. */
export function maskCpf(digits: string): string {
  return `***.${digits.slice(3, 6)}.${digits.slice(6, 9)}-**`;
}

export const cpfSchema = z
  .string()
  .max(64, 'cpf_invalid')
  .transform(extractDigits)
  .refine(isValidCpf, 'cpf_invalid');
