import { File, Paths } from 'expo-file-system';

import { registerNativeModule } from '../../../dev/fakes/registerNativeModule';
import type { Printing } from '../printing';

const nativeModule = registerNativeModule('ExpoPrint', {
  print: jest.fn(),
  async printToFileAsync({ html }) {
    const file = new File(Paths.cache, `${crypto.randomUUID()}.pdf`);
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  },
});
const { devicePrinting } = jest.requireActual<{ devicePrinting: Printing }>('./printing');

const A4_DOCUMENT = { title: 'Letter', html: '<p>한</p>', pageWidth: 595.28, pageHeight: 841.89 };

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
  const uri = await devicePrinting.createPdf(A4_DOCUMENT);

  expect(await new File(uri).text()).toBe(A4_DOCUMENT.html);
});

it('replaces an earlier PDF with the same title', async () => {
  await devicePrinting.createPdf(A4_DOCUMENT);

  const uri = await devicePrinting.createPdf({ ...A4_DOCUMENT, html: '<p>글</p>' });

  expect(await new File(uri).text()).toBe('<p>글</p>');
});

it.each([
  ['Letter · Card for \u2068하늘\u2069', 'Ttobak-Letter-Card-for-하늘.pdf'],
  ['../A/B: 100%? ❤️', 'Ttobak-A-B-100.pdf'],
  ['', 'Ttobak.pdf'],
  ['한'.repeat(100), `Ttobak-${'한'.repeat(53)}.pdf`],
])('names the PDF after the title %j', async (title, expectedName) => {
  const uri = await devicePrinting.createPdf({ ...A4_DOCUMENT, title });

  expect(Paths.basename(uri)).toBe(expectedName);
});
