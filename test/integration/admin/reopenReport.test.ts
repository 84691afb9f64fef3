import { expect, it, vi } from 'vitest';
import { ROSTER_RECORDS } from '../../fixtures/roster';
import { createBackOffice, EXAM_DATE } from './backOffice';

it('returns a submitted report to draft, logs it, and accepts only later submissions', async () => {
  const office = createBackOffice();
  await office.importRecords(ROSTER_RECORDS);
  const reopenReport = () =>
    office.runCommand(
      'reopen-absence-report',
      '--school=ipe roxo',
      '--room=7',
      '--shift=manhã',
      '--reason=Cartão trocado',
    );
  const submitReport = (time: string, code: string) =>
    office.sendAction('Lívia', 'submitAbsenceReport', { time, declaredCount: 1, codes: [code] });
  expect((await reopenReport()).exitCode).toBe(1);
  await submitReport('09:00', 'A');

  vi.setSystemTime(`${EXAM_DATE}T10:00:00-03:00`);
  expect((await reopenReport().finally(vi.useRealTimers)).exitCode).toBe(0);

  const { roomId } = (await office.readPerson('Lívia')).assignment;
  const reportPath = `absenceReports/${roomId}_morning`;
  const documents = await office.readDatabase();
  expect(documents[reportPath]).toMatchObject({ status: 'draft', codes: ['A'], version: 2 });
  expect(
    Object.values(documents).filter(({ type }) => type === 'reopenAbsenceReport'),
  ).toMatchObject([
    { staffId: 'back-office', eventId: 'exam', payload: { roomId, reason: 'Cartão trocado' } },
  ]);
  expect((await reopenReport()).exitCode).toBe(1);

  expect(await submitReport('09:30', 'B')).toMatchObject({ errorCode: 'report_reopened' });
  expect(await submitReport('10:05', 'C')).toMatchObject({ status: 'applied' });
  expect((await office.readDatabase())[reportPath]).toMatchObject({
    status: 'submitted',
    codes: ['C'],
  });
});
