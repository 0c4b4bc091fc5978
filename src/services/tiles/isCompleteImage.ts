const PNG_SIGNATURE = '\x89PNG';
const PNG_END_CHUNK = 'IEND\xae\x42\x60\x82';
const JPEG_START_MARKER = '\xff\xd8';
const JPEG_END_MARKER = '\xff\xd9';

/** Checks the first and last bytes of a PNG or JPEG, which detects error pages and truncation. */
export function isCompleteImage(bytes: Uint8Array): boolean {
  const head = String.fromCharCode(...bytes.subarray(0, 8));
  const tail = String.fromCharCode(...bytes.subarray(-16));

  return (
    (head.startsWith(PNG_SIGNATURE) && tail.includes(PNG_END_CHUNK)) ||
    (head.startsWith(JPEG_START_MARKER) && tail.includes(JPEG_END_MARKER))
  );
}
