import { mapValues } from 'es-toolkit';
import { write } from 'firebase-functions/logger';

const CPF_PATTERN = /\d{3}\.?\d{3}\.?\d{3}-?\d{2}/g;

/** Logs a fault for the operator. CPFs are redacted, since the back office may use them as ids. */
export function logError(message: string, fields: Record<string, string | number | undefined>) {
  const redactedFields = mapValues(fields, (value) =>
    typeof value === 'string' ? value.replace(CPF_PATTERN, '[CPF]') : value,
  );
  write({ ...redactedFields, severity: 'ERROR', message });
}
