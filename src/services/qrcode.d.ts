declare module 'qrcode' {
  export function toString(
    text: string,
    options: { type: 'svg'; margin: number; maskPattern: number },
  ): Promise<string>;
}
