import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { saveFile } from './save-file';
import { tidySavedFiles, wipeSavedFiles } from './saved-files';
import { savedPdf } from './saved-pdfs';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const folder = new Directory(Paths.document, 'saved');
const keptOutOfBackups = () =>
  ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.calls.map(([path]) => `file://${path}`);
const onIos = (...uris) => (Platform.OS === 'ios' ? uris : []);

afterEach(async () => {
  jest.clearAllMocks();
  await wipeSavedFiles();
});

test.each([
  ['the next launch', tidySavedFiles],
  ['a sign-out', wipeSavedFiles],
])('an export is shared from the cache, and is gone after %s', async (_, cleanUp) => {
  await saveFile({ name: 'people.csv', mediaType: 'text/csv', content: 'Ana' });
  const [[uri]] = shareAsync.mock.calls;
  expect([uri.startsWith(Paths.cache.uri), await new File(uri).text()]).toEqual([true, 'Ana']);
  await cleanUp();
  expect(new File(uri).exists).toBe(false);
});

test('saved PDFs are kept out of iOS backups', async () => {
  await (await savedPdf('lesson')).save(new Uint8Array([1]));
  expect(keptOutOfBackups()).toEqual(onIos(folder.uri));
});

test('a launch removes the exports that 1.0.0 left in Documents, and keeps her PDFs', async () => {
  const pdf = '01947a3c-7e1b-7c52-9a41-3f0d5c8e2b17.pdf';
  for (const name of [pdf, 'people.csv', 'Certificate - Ana.pdf', 'my-data.json', 'Budgets.ics'])
    new File(folder, name).create({ intermediates: true });
  await tidySavedFiles();
  expect(folder.list().map(({ name }) => name)).toEqual([pdf]);
  expect(keptOutOfBackups()).toEqual(onIos(folder.uri));
});
