import type { z } from 'zod';
import type { EncryptedStorage, Services } from '../../lib/services';
import { createSerialExecutor } from '../concurrency';
import { DEVICE_ENTRY_SCHEMAS, DEVICE_NAMESPACE } from '../storageFormat';

type EntryName = keyof typeof DEVICE_ENTRY_SCHEMAS;
type EntryValue<Name extends EntryName> = z.infer<(typeof DEVICE_ENTRY_SCHEMAS)[Name]> | null;

export type DeviceStorage = ReturnType<typeof createDeviceStorage>;

/** The entries that are read before the user is known. Methods reject when storage fails. */
export function createDeviceStorage({ openStorage }: Pick<Services, 'openStorage'>) {
  const runSerially = createSerialExecutor();
  let storage: EncryptedStorage | undefined;
  const getStorage = async () => (storage ??= await openStorage(DEVICE_NAMESPACE));

  return {
    read: <Name extends EntryName>(name: Name) =>
      runSerially(async () => {
        const value = await (await getStorage()).read(name);
        return (DEVICE_ENTRY_SCHEMAS[name].safeParse(value).data ?? null) as EntryValue<Name>;
      }),

    /** A null `value` removes the entry. */
    write: <Name extends EntryName>(name: Name, value: EntryValue<Name>) =>
      runSerially(async () => {
        const { write, remove } = await getStorage();
        await (value === null ? remove([name]) : write(name, value));
      }),
  };
}
