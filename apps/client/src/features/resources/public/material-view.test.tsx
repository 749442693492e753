import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { wipeSavedFiles } from '#/platform/saved-files';
import { loadPdf } from './load-pdf';
import { MaterialView } from './material-view';

const page = {
  owner: 'resources',
  id: 'guide',
  title: 'Guide',
  url: 'https://example.org/guide',
  fileKey: null,
  isPdf: false,
} as const;
const pdf = { ...page, url: 'https://example.org/guide.pdf', isPdf: true };
const pdfReply = {
  ok: true,
  headers: new Map(),
  arrayBuffer: async () => new Uint8Array([37, 80, 68, 70]).buffer,
};

function nativeView(name) {
  const [view] = screen.container.queryAll(({ type }) => type === name);
  if (!view) throw new Error(`No ${name} is shown`);
  return view;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await wipeSavedFiles();
});

test('a page keeps to its site, hands other web links to the browser, and says when it fails', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await render(<MaterialView material={page} />);
  const mayLoad = (url) =>
    nativeView('WebView').props.onShouldStartLoadWithRequest({ url, isTopFrame: true });
  expect(['https://www.example.org/next', 'https://other.example/', 'sms:5550100'].map(mayLoad)).toEqual([
    true,
    false,
    false,
  ]);
  expect(openURL.mock.calls).toEqual([['https://other.example/']]);

  await fireEvent(nativeView('WebView'), 'httpError');
  screen.getByText("We couldn't show this page");
  await fireEvent.press(screen.getByText('Open in browser'));
  expect(openURL).toHaveBeenLastCalledWith(page.url);
});

test('a PDF that was opened is shown again with no connection, and a broken one says so', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce(pdfReply)
    .mockRejectedValue(new TypeError('Network request failed'));
  const uri = await loadPdf(pdf);
  await render(<MaterialView material={pdf} />);
  await waitFor(() => expect(nativeView('Pdf').props.source).toEqual({ uri }));

  await fireEvent(nativeView('Pdf'), 'error');
  screen.getByText("We couldn't show this PDF");
});

test('a download that ends after the device was wiped is not kept', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementationOnce(() => wipeSavedFiles().then(() => pdfReply))
    .mockRejectedValue(new TypeError('Network request failed'));
  await expect(loadPdf(pdf)).rejects.toThrow('wiped');
  await expect(loadPdf(pdf)).rejects.toThrow('Network request failed');
});
