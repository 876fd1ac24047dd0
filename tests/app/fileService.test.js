// The pickers and the share sheet are mocks. The file system is the in-memory one that expo-file-system ships.
import { render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';

import { MAX_FILE_BYTES } from '../../functions/domain/limits.js';
import { createFileService } from '../../lib/services/files/fileService.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const { pickFile, shareFile, openFile, canPreviewFile, clearFiles, FilePreview } = createFileService();
const PDF_FILE = { name: 'VOG.pdf', mime: 'application/pdf', base64: btoa('%PDF-1.4') };

function writeTemporaryFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

function mockPickedDocument(content) {
  const file = writeTemporaryFile('picked.pdf', content);
  const asset = { uri: file.uri, name: PDF_FILE.name, mimeType: PDF_FILE.mime };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return file;
}

/** The asset has no name or id, as with limited library access. Returns the manipulator's `resize`. */
function mockPickedPhoto(size) {
  const asset = { uri: writeTemporaryFile('photo.heic', 'heic').uri, fileName: null, assetId: null };
  const saveAsync = async ({ format }) => ({ uri: writeTemporaryFile('converted.jpg', format).uri });
  const image = { ...size, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context.resize;
}

function expectReason(promise, reason) {
  return expect(promise).rejects.toMatchObject({ details: { reason } });
}

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
  ['camera', ImagePicker.launchCameraAsync],
  ['photos', ImagePicker.launchImageLibraryAsync],
  ['files', getDocumentAsync],
])('cancelling the %s picker gives null', async (source, launchPicker) => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFile(source)).toBeNull();
});

test.each([
  [true, 'CAMERA_DENIED'],
  [false, 'CAMERA_BLOCKED'],
])('a camera denied with canAskAgain=%s rejects with %s', async (canAskAgain, reason) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  await expectReason(pickFile('camera'), reason);
});

test('a phone without a camera rejects with CAMERA_UNAVAILABLE', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue(new Error('No activity'));

  await expectReason(pickFile('camera'), 'CAMERA_UNAVAILABLE');
});

test('a HEIC photo under limited library access comes back as a JPEG', async () => {
  mockPickedPhoto({ width: 800, height: 600 });

  expect(await pickFile('photos')).toEqual({
    name: 'Foto.jpg',
    mime: 'image/jpeg',
    base64: btoa('jpeg'),
    sizeBytes: 4,
  });
});

test('picking a photo does not ask for access to the library', async () => {
  mockPickedPhoto({ width: 800, height: 600 });

  await pickFile('photos');

  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [{ width: 4032, height: 3024 }, [{ width: 2400 }]],
  [{ width: 3024, height: 4032 }, [{ height: 2400 }]],
  [{ width: 800, height: 600 }, []],
])('a photo of %j gets the resize steps %j', async (size, expectedSizes) => {
  const resize = mockPickedPhoto(size);

  await pickFile('photos');

  expect(resize.mock.calls.flat()).toEqual(expectedSizes);
});

test('a photo that cannot be decoded rejects with FILE_UNREADABLE', async () => {
  mockPickedPhoto({});
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error('Corrupted image data')) });

  await expectReason(pickFile('photos'), 'FILE_UNREADABLE');
});

test('a picked PDF keeps its bytes', async () => {
  mockPickedDocument('%PDF-1.4');

  expect(await pickFile('files')).toEqual({ ...PDF_FILE, sizeBytes: 8 });
});

test("the picker's copy is deleted once it has been read", async () => {
  const copy = mockPickedDocument('%PDF-1.4');

  await pickFile('files');

  expect(copy.exists).toBe(false);
});

test.each([
  [0, 'FILE_EMPTY'],
  [MAX_FILE_BYTES + 1, 'FILE_TOO_LARGE'],
])('a picked file of %i bytes rejects with %s', async (sizeBytes, reason) => {
  mockPickedDocument(new Uint8Array(sizeBytes));

  await expectReason(pickFile('files'), reason);
});

test('a title with path characters is shared from inside the cache directory', async () => {
  await shareFile({ ...PDF_FILE, name: '../../Polis 2026/2027.pdf' });

  expect(shareAsync.mock.lastCall[0]).toMatch(/\/cache\/Shared\/\d+\/Polis%202026%202027\.pdf$/);
});

test('a shared file stays until clearFiles', async () => {
  await shareFile(PDF_FILE);
  const sharedFile = new File(shareAsync.mock.lastCall[0]);
  expect(await sharedFile.base64()).toBe(PDF_FILE.base64);

  await clearFiles();

  expect(sharedFile.exists).toBe(false);
});

test('only iOS previews a PDF in the app', () => {
  expect(canPreviewFile(PDF_FILE)).toBe(Platform.OS === 'ios');
});

test('openFile grants the viewing app read access', async () => {
  await openFile(PDF_FILE);

  expect(startActivityAsync.mock.lastCall).toMatchObject([
    'android.intent.action.VIEW',
    { type: PDF_FILE.mime, flags: 1 },
  ]);
});

test('openFile rejects with NO_APP_AVAILABLE without a PDF reader', async () => {
  startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await expectReason(openFile(PDF_FILE), 'NO_APP_AVAILABLE');
});

test('a previewed file is on disk only while it is shown', () => {
  render(
    <ErrorBoundary fallback={null}>
      <FilePreview file={PDF_FILE} label="Preview" />
    </ErrorBoundary>,
  );
  const previewedFile = new File(screen.getByLabelText('Preview').props.source.uri);
  expect(previewedFile.exists).toBe(true);

  screen.unmount();

  expect(previewedFile.exists).toBe(false);
});
