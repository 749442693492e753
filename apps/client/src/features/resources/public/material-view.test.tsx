import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { wipeSavedFiles } from '#/platform/saved-files';
import { loadPdf } from './load-pdf';
import { MaterialView } from './material-view';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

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

const mayLoad = (url) => nativeView('WebView').props.onShouldStartLoadWithRequest({ url, isTopFrame: true });
const finishLoading = (url) => fireEvent(nativeView('WebView'), 'load', { nativeEvent: { url } });

afterEach(async () => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
  await wipeSavedFiles();
});

test('a page keeps to its site, hands other web links to the browser, and says when it fails', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await render(<MaterialView material={page} />);
  await finishLoading(page.url);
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

test('a short link is followed to its site, which the page then keeps to', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await render(<MaterialView material={{ ...page, url: 'https://short.example/a1' }} />);
  expect(['https://short.example/a1', 'https://video.example/watch'].map(mayLoad)).toEqual([true, true]);
  await finishLoading('https://video.example/watch');
  expect(['https://video.example/next', 'https://other.example/'].map(mayLoad)).toEqual([true, false]);
  expect(openURL.mock.calls).toEqual([['https://other.example/']]);
});

test.each([
  ['another app', () => act(async () => expect(mayLoad('itms-apps://store.example/app')).toBe(false))],
  [
    'a download',
    () => fireEvent(nativeView('WebView'), 'fileDownload', { nativeEvent: { downloadUrl: page.url } }),
  ],
])('a link that leads straight to %s offers the browser, in place of a spinner', async (_, lead) => {
  await render(<MaterialView material={page} />);
  await lead();
  screen.getByText("We couldn't show this page");
});

test("an upload's page is sent to a browser by name on Android, where this app claims its address", async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://app.example.org';
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await render(<MaterialView material={{ ...pdf, url: '', fileKey: 'upload' }} />);
  await screen.findByText("We couldn't show this PDF");
  await fireEvent.press(screen.getByText('Open in browser'));
  const opened = [['https://app.example.org/resources/guide']];
  expect([openBrowserAsync.mock.calls, openURL.mock.calls]).toEqual(
    Platform.OS === 'android' ? [opened, []] : [[], opened],
  );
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
