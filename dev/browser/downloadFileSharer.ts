import type { FileSharer } from '@/src/services/sharing/FileSharer';

/** Downloads the file, in place of the system share sheet. */
export const downloadFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, encoding, chunks }) {
    const blob =
      encoding === 'base64'
        ? await (await fetch(`data:${mimeType};base64,${chunks.join('')}`)).blob()
        : new Blob(chunks, { type: mimeType });

    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = fileName;
    // The benchmarks detect a finished export by this element.
    document.body.append(link);
    link.click();
  },
};
