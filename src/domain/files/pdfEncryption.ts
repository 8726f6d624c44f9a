const SLASH = '/'.charCodeAt(0);
const ENCRYPT_NAME = /^Encrypt(?![A-Za-z])/;
// Each of the name's 7 letters may be written as `#` and two hex digits. One more byte ends it.
const MAX_NAME_BYTES = 22;

/** True if the PDF has an `/Encrypt` entry. The trailer that holds it is never compressed. */
export function isPdfEncrypted(content: Uint8Array): boolean {
  for (let index = content.indexOf(SLASH); index >= 0; index = content.indexOf(SLASH, index + 1)) {
    if (/[E#]/.test(String.fromCharCode(content[index + 1] ?? 0))) {
      const name = String.fromCharCode(...content.subarray(index + 1, index + 1 + MAX_NAME_BYTES));
      const decodedName = name.replace(/#([\da-f]{2})/gi, (_escape, code: string) =>
        String.fromCharCode(parseInt(code, 16)),
      );
      if (ENCRYPT_NAME.test(decodedName)) {
        return true;
      }
    }
  }
  return false;
}
