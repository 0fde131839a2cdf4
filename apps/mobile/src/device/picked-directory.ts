import { Directory, File } from 'expo-file-system';

const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];
const NAME_CONFLICT_CODE = 'ERR_DESTINATION_ALREADY_EXISTS';

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

/** Returns `null` if the user cancels. On Android, the directory has a `content://` URI. */
export async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, ...CANCELLATION_CODES)) return null;
    throw error;
  }
}

/** Returns false if `directory` already has a file of that name. */
async function moveUnlessNameExists(file: File, directory: Directory): Promise<boolean> {
  const findByName = () => directory.list().find(({ name }) => name === file.name);
  if (findByName()) return false;

  const moveStartMs = Date.now();
  try {
    await file.move(directory);
    return true;
  } catch (error) {
    // Some Android providers list files by opaque IDs, so only the move finds the conflict.
    if (hasErrorCode(error, NAME_CONFLICT_CODE)) return false;
    // A move to another volume is a copy, which leaves a partial file when it fails.
    const partialFile = findByName();
    if (partialFile instanceof File && (partialFile.lastModified ?? 0) >= moveStartMs) {
      partialFile.delete();
    }
    throw error;
  }
}

/** Never replaces a file: if `name.zip` exists, `file` becomes `name-2.zip`, and so on. */
export async function moveToDirectory(file: File, directory: Directory): Promise<void> {
  const { name, extension } = file;
  let copyNumber = 1;
  while (!(await moveUnlessNameExists(file, directory))) {
    copyNumber += 1;
    file.rename(`${name.slice(0, -extension.length)}-${copyNumber}${extension}`);
  }
}
