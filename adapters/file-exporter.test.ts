import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';

import { createFileExporter } from './file-exporter';

const mockFiles = new Map<string, { text: string; lastModified: number }>();

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...segments: (string | Entry)[]) {
      this.uri = segments
        .map((segment) => (segment instanceof Entry ? segment.uri : segment))
        .join('/');
    }
  }
  class File extends Entry {
    get exists() {
      return mockFiles.has(this.uri);
    }
    get lastModified() {
      return mockFiles.get(this.uri)?.lastModified;
    }
    create = () => this.write('');
    write = (text: string) => mockFiles.set(this.uri, { text, lastModified: Date.now() });
    delete = () => mockFiles.delete(this.uri);
  }
  class Directory extends Entry {
    exists = true;
    list = () => [...mockFiles.keys()].map((uri) => new File(uri));
  }
  return { Directory, File, Paths: { cache: 'file:///cache' } };
});

const FILE_URI = 'file:///cache/exports/log.txt';

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(shareAsync).mockReset();
  mockFiles.clear();
});
afterEach(() => jest.useRealTimers());

describe('exportTextFile on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  it('shares a plain text file from the cache directory', async () => {
    let sharedText: string | undefined;
    jest.mocked(shareAsync).mockImplementation(async (uri) => {
      sharedText = mockFiles.get(uri)?.text;
    });

    await createFileExporter().exportTextFile('log.txt', 'line 1');

    expect(shareAsync).toHaveBeenCalledWith(FILE_URI, { mimeType: 'text/plain' });
    expect(sharedText).toBe('line 1');
  });

  it('deletes the file when the share sheet closes', async () => {
    await createFileExporter().exportTextFile('log.txt', 'line 1');

    expect(mockFiles.size).toBe(0);
  });

  it('deletes the file when sharing fails', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('No view controller'));

    await expect(createFileExporter().exportTextFile('log.txt', '')).rejects.toThrow('No view');
    expect(mockFiles.size).toBe(0);
  });
});

describe('exportTextFile on Android', () => {
  beforeEach(async () => {
    Platform.OS = 'android';
    await createFileExporter().exportTextFile('log.txt', 'line 1');
  });

  it('keeps the file for the receiving app', () => {
    expect(mockFiles.get(FILE_URI)?.text).toBe('line 1');
  });

  it('keeps a recent file at the next launch', () => {
    jest.advanceTimersByTime(MINUTE_MS);

    createFileExporter();

    expect(mockFiles.has(FILE_URI)).toBe(true);
  });

  it('deletes an expired file at the next launch', () => {
    jest.advanceTimersByTime(HOUR_MS);

    createFileExporter();

    expect(mockFiles.size).toBe(0);
  });

  it('deletes an expired file at the next export', async () => {
    const exporter = createFileExporter();
    jest.advanceTimersByTime(HOUR_MS);

    await exporter.exportTextFile('other.txt', 'line 1');

    expect(mockFiles.has(FILE_URI)).toBe(false);
  });
});
