import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.document, 'no-backup');
const draftOf = (name: string): File => new File(folder(), `${name}.new`);

/** Small texts that stay out of the system's cloud backup. */
export const privateFile = {
  read(name: string): string | null {
    // Replacing a file deletes it first, so a kill in between leaves only the finished draft.
    return [new File(folder(), name), draftOf(name)].find((file) => file.exists)?.textSync() ?? null;
  },
  write(name: string, text: string): void {
    folder().create({ idempotent: true, intermediates: true });
    const draft = draftOf(name);
    draft.create({ overwrite: true });
    draft.write(text);
    draft.moveSync(new File(folder(), name), { overwrite: true });
  },
};
