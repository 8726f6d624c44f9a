import { isPdfEncrypted } from './pdfEncryption';
import { getPhotoScale } from './photoSize';

function encodeText(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

test.each([
  { width: 4032, height: 3024, expectedWidth: 2048 },
  { width: 1080, height: 16_000, expectedWidth: 1064 },
  { width: 1080, height: 2400, expectedWidth: 1080 },
  { width: 640, height: 480, expectedWidth: 640 },
])('a $width × $height photo is uploaded $expectedWidth wide', ({ expectedWidth, ...size }) => {
  expect(Math.round(size.width * getPhotoScale(size))).toBe(expectedWidth);
});

test.each([
  ['trailer\n<</Root 1 0 R\n/Encrypt 7 0 R>>', true],
  ['<</Type/XRef/Encrypt<</V 4>>>>', true],
  ['trailer<</#45ncr#79pt 7 0 R>>', true],
  ['trailer<</Root 1 0 R/EncryptMetadata false>>', false],
])('encryption of %j is %s', (content, expected) => {
  expect(isPdfEncrypted(encodeText(content))).toBe(expected);
});
