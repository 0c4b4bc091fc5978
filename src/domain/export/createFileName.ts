import { format } from 'date-fns/format';

const MAX_FILE_NAME_BYTES = 200;

/** Characters that a file system or Android's file sharing rejects, and leading dots. */
const UNSAFE_PATTERN = /[/\\:*?"<>|[\]\u0000-\u001f\u007f-\u009f]|^\.+/g;

export interface FileType {
  /** The word between the project name and the date. */
  subject: string;
  extension: string;
}

/** Returns "<project>_<subject>_<local date>.<extension>". */
export function createFileName(
  projectName: string,
  { subject, extension }: FileType,
  date: Date,
): string {
  const suffix = `_${subject}_${format(date, 'yyyy-MM-dd')}.${extension}`;
  const characters = Array.from(projectName.replace(UNSAFE_PATTERN, '_'));
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('') + suffix).length > MAX_FILE_NAME_BYTES)
    characters.pop();
  return characters.join('') + suffix;
}
