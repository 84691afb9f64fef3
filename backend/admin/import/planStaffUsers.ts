import { formatCpf } from '../../../domain/cpf';
import type { StaffUser } from '../../../domain/documents';
import { groupToMap } from '../groupToMap';
import { isSameName } from '../matchKey';
import { createRowError } from '../roster/rowError';
import { resolveSharedValue, type PlanContext, type RowGroup } from './planContext';

/** Plans one staff user for each CPF in the roster. Returns every known staff id by CPF. */
export function planStaffUsers(context: PlanContext): Map<string, string> {
  const { roster, stored, planned, options, errors } = context;
  const storedByCpf = groupToMap(stored.staffUsers.values(), ({ cpf }) => cpf);
  const storedByEmail = groupToMap(stored.staffUsers.values(), ({ email }) => email);
  const rowsByEmail = groupToMap(roster.rows, ({ email }) => email);

  const findEmailError = ({ cpf, email }: StaffUser, storedUser?: StaffUser) => {
    const [firstRow] = rowsByEmail.get(email) ?? [];
    if (firstRow && firstRow.cpf !== cpf) {
      return `row ${firstRow.rowNumber} gives this email to CPF ${formatCpf(firstRow.cpf)}`;
    }
    if (storedUser?.email === email) return undefined;

    const [owner] = storedByEmail.get(email) ?? [];
    if (owner) return `belongs to the stored staff user with CPF ${formatCpf(owner.cpf)}`;
    return storedUser && !options.updateEmails
      ? `differs from the stored ${storedUser.email}; pass --update-emails to transfer the account`
      : undefined;
  };

  const planStaffUser = (rows: RowGroup) => {
    const [row] = rows;
    resolveSharedValue(context, rows, 'name', 'CPF', isSameName);
    resolveSharedValue(context, rows, 'email', 'CPF');

    const [storedUser, duplicate] = storedByCpf.get(row.cpf) ?? [];
    if (storedUser && duplicate) {
      const message = `matches both staffUsers/${storedUser.id} and staffUsers/${duplicate.id}`;
      errors.push(createRowError(row, 'cpf', formatCpf(row.cpf), message));
    }
    const id = storedUser?.id ?? context.generateId();
    const user: StaffUser = {
      ...(storedUser ?? { id, authId: id, hasPassword: false, active: true }),
      name: row.name,
      cpf: row.cpf,
      email: row.email,
    };
    const emailError = findEmailError(user, storedUser);
    if (emailError) errors.push(createRowError(row, 'email', row.email, emailError));
    planned.staffUsers.set(id, user);
  };

  groupToMap(roster.rows, ({ cpf }) => cpf).forEach(planStaffUser);
  return new Map([...planned.staffUsers.values()].map(({ cpf, id }) => [cpf, id]));
}
