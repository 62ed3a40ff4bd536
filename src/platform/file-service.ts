import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FileService } from '@/services/file-service';

export const fileService: FileService = {
  pickFile: async () => {
    // Android's file providers give CSV files inconsistent MIME types.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return { byteCount: file.size, readBytes: () => file.bytes() };
  },
};
