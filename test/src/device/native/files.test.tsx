import {native} from '../../../support/nativeModules';
import {files} from '../../../../src/device/native/files';
import {pathOf} from '../../../../src/device/native/folders';
import {photos} from '../../../../src/device/native/photos';

const disk = native.ReactNativeFs;
const report = {
  url: 'https://stridekin.example/report',
  headers: {},
  name: 'Zoë 1/2.pdf',
  mimeType: 'application/pdf',
};

const pickerAnswers = response =>
  native.ImagePicker.launchImageLibrary.mockImplementation((_, done) =>
    done(response),
  );

test("a kept file is found after iOS has moved the app's folders", async () => {
  const kept = await files.keep({
    uri: 'file:///tmp/my%20run.jpg',
    name: 'my run.jpg',
  });
  const [from, to] = disk.copyFile.mock.lastCall;
  expect(from).toBe('/tmp/my run.jpg');
  expect(to).toMatch(/^\/app\/Documents\/.*\.jpg$/);
  expect(pathOf(kept.uri.replace('/app/', '/before-update/'))).toBe(to);
});

test('a download keeps a readable name, where the share sheet may read it', async () => {
  disk.downloadFile.mockResolvedValue({statusCode: 200, bytesWritten: 9});
  const {file} = await files.download(report);
  expect(pathOf(file.uri)).toBe(disk.downloadFile.mock.lastCall[0].toFile);
  expect(pathOf(file.uri)).toMatch(/^\/app\/Caches\/.*\/Zoë 1-2\.pdf$/);
});

test('a refused download gives its status and no file', async () => {
  disk.downloadFile.mockResolvedValue({statusCode: 403, bytesWritten: 0});
  expect(await files.download(report)).toEqual({ok: false, status: 403});
});

test('backing out of a picker is not an error', async () => {
  native.RNDocumentPicker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  pickerAnswers({didCancel: true});
  expect(await files.pick()).toEqual([]);
  expect(await photos.pick('library')).toBeNull();
});

test("iOS's image/jpg is a JPEG, and a GIF is refused in words", async () => {
  pickerAnswers({assets: [{uri: 'file:///tmp/a', type: 'image/jpg'}]});
  expect(await photos.pick('library')).toMatchObject({mimeType: 'image/jpeg'});
  pickerAnswers({assets: [{uri: 'file:///tmp/a', type: 'image/gif'}]});
  await expect(photos.pick('library')).rejects.toThrow('JPEG, PNG or WebP');
});
