import { Directory, File, Paths } from 'expo-file-system';

import { files } from './files';

const SOURCE = { url: 'http://api.test/files/1', headers: {}, cacheKey: '1', name: 'Rules.pdf' };

const download = jest.spyOn(File, 'downloadFileAsync');

beforeEach(async () => {
  await files.clearDownloads();
  download.mockReset().mockImplementation(async (_url, destination) => {
    const file = new File(destination.uri);
    file.create();
    return file;
  });
});

test('a retained download opens without the network after the system clears the cache', async () => {
  const uri = await files.downloadFile({ ...SOURCE, isRetained: true });
  new Directory(Paths.cache).list().forEach((entry) => entry.delete());

  expect(await files.downloadFile({ ...SOURCE, isRetained: true })).toBe(uri);
  expect(download).toHaveBeenCalledTimes(1);
});

test.each([true, false])(
  'signing out deletes a download with isRetained %s',
  async (isRetained) => {
    const file = new File(await files.downloadFile({ ...SOURCE, isRetained }));
    expect(file.exists).toBe(true);

    await files.clearDownloads();

    expect(file.exists).toBe(false);
  },
);
