import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { addEventListener, getInitialURL } from 'expo-linking';
import { Platform } from 'react-native';
import { deviceFiles } from '@src/adapters/files/deviceFiles';

const mockFileSizes = new Map<string, number>();

jest.mock('expo-crypto', () => ({ randomUUID: () => 'copy' }));
jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-sharing', () => ({}));
jest.mock('expo-linking', () => ({ getInitialURL: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
    class Entry {
        uri: string;
        constructor(...segments) {
            this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
        }
        get size() {
            return mockFileSizes.get(this.uri) ?? 0;
        }
    }
    Object.assign(Entry.prototype, {
        exists: true,
        create: jest.fn(),
        copy: jest.fn(),
        delete: jest.fn(),
    });
    return { File: Entry, Directory: Entry, Paths: { cache: 'cache', document: 'document' } };
});

const CONTENT_URL = 'content://messenger/item/1';
const INBOX_URL = 'file:///Documents/Inbox/plan';
const copy = jest.mocked(File.prototype.copy);
const deleteEntry = jest.mocked(File.prototype.delete);

const waitForFile = () => new Promise((resolve) => deviceFiles.onReceive(resolve));
const emitUrl = (url: string) => jest.mocked(addEventListener).mock.lastCall![1]({ url });

beforeEach(() => {
    jest.resetAllMocks();
    mockFileSizes.clear();
    jest.mocked(getInitialURL).mockResolvedValue(CONTENT_URL);
    copy.mockImplementation(async ({ uri }) => void mockFileSizes.set(uri, 64));
});

test('receives the file that launched the app', async () => {
    expect(await waitForFile()).toMatchObject({ sizeBytes: 64 });
});

test('receives a file while running, and ignores other links', async () => {
    jest.mocked(getInitialURL).mockResolvedValue('repique://today');
    const file = waitForFile();
    emitUrl(INBOX_URL);
    expect(await file).toMatchObject({ sizeBytes: 64 });
    expect(copy).toHaveBeenCalledTimes(1);
});

test('streams the content when the first copy is empty', async () => {
    copy.mockResolvedValue();
    jest.mocked(copyAsync).mockImplementation(async ({ to }) => void mockFileSizes.set(to, 32));
    expect(await waitForFile()).toMatchObject({ sizeBytes: 32 });
});

test('reports an unreadable file as null', async () => {
    copy.mockRejectedValue(new Error('Permission denied'));
    expect(await waitForFile()).toBeNull();
});

test('only iOS deletes the original, and never the Inbox directory', async () => {
    jest.mocked(getInitialURL).mockResolvedValue(INBOX_URL);
    await waitForFile();
    expect(deleteEntry.mock.contexts.map(({ uri }) => uri)).toEqual(
        Platform.select({ ios: [INBOX_URL], android: [] }),
    );
});

test('receives a file whose original cannot be deleted', async () => {
    deleteEntry.mockImplementation(() => {
        throw new Error('Operation not permitted');
    });
    expect(await waitForFile()).toMatchObject({ sizeBytes: 64 });
});
