import { read, readFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import type { PickedFile } from '../features/storage/pickBackupFile';

export async function pickPhoneFile(): Promise<PickedFile | null> {
  try {
    // "open" grants access to the original. "import" would leave a copy in iOS's temporary directory.
    const [{ uri, size }] = await pick({ mode: 'open' });
    // The fs library takes a decoded file path on iOS, and a content URI unchanged on Android.
    const path = uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
    return {
      sizeBytes: size,
      readPrefix: byteCount => read(path, byteCount, 0, 'utf8'),
      readText: () => readFile(path, 'utf8'),
      releaseAccess: async () => {
        await releaseSecureAccess([uri]);
      },
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
