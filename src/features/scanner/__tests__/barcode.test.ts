import { toBarcode } from '../barcode';

describe('toBarcode', () => {
  it.each([
    ['iOS', { type: 'ean13', data: '036000291452' }],
    ['Android', { type: 'upc_a', data: '036000291452', raw: '036000291452' }],
    ['a browser', { type: 'ean13', data: '0036000291452' }],
  ])('keeps the leading zero of an EAN-13 reported by %s', (_platform, result) => {
    expect(toBarcode(result)).toEqual({ text: '0036000291452', isEan13: true });
  });

  it('marks a result without a position as throttled', () => {
    expect(toBarcode({ type: 'code39', data: 'SPX1', cornerPoints: [] }).throttleMs).toBe(500);
  });

  it('does not pad a 12-digit Code 128', () => {
    expect(toBarcode({ type: 'code128', data: '862000000001' }).text).toBe('862000000001');
  });

  it("prefers Android's raw value to its display value", () => {
    expect(toBarcode({ type: 'qr', data: '0482', raw: 'tel:0482' }).text).toBe('tel:0482');
  });

  it('uses the display value when Android has no raw value', () => {
    expect(toBarcode({ type: 'qr', data: 'SPX1', raw: 'null' }).text).toBe('SPX1');
  });
});
