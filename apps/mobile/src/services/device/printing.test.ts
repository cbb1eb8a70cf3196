import { registerNativeModule } from '../../../dev/fakes/registerNativeModule';
import type { Printing } from '../printing';

const nativeModule = registerNativeModule('ExpoPrint', {
  print: jest.fn(),
  printToFileAsync: jest.fn(),
});
const { devicePrinting } = jest.requireActual<{ devicePrinting: Printing }>('./printing');

const A4_DOCUMENT = { html: '<p>한</p>', pageWidth: 595.28, pageHeight: 841.89 };

function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

it('rounds the page size up to whole points', async () => {
  await devicePrinting.printDocument(A4_DOCUMENT);

  expect(nativeModule.print).toHaveBeenCalledWith({ html: '<p>한</p>', width: 596, height: 842 });
});

it('resolves when the user cancels the iOS print dialog', async () => {
  nativeModule.print.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(devicePrinting.printDocument(A4_DOCUMENT)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  nativeModule.print.mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(devicePrinting.printDocument(A4_DOCUMENT)).rejects.toThrow('JOB_FAILED');
});

it('returns the URI of the rendered PDF', async () => {
  nativeModule.printToFileAsync.mockResolvedValue({ uri: 'file:///cache/a.pdf', numberOfPages: 1 });

  expect(await devicePrinting.createPdf(A4_DOCUMENT)).toBe('file:///cache/a.pdf');
});
