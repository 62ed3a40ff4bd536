import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '@/services/file-service';

export const browserFileService: FileService = {
  pickFile: async () => {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { byteCount: file.size, readBytes: () => file.bytes() } : null;
  },
};
