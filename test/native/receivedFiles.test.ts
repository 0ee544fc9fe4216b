import { copyAsync } from 'expo-file-system/legacy';
import { getInitialURL } from 'expo-linking';
import { Platform } from 'react-native';
import { deviceFiles } from '@src/adapters/files/deviceFiles';

const mockDeleteFile = jest.fn();
const mockGetCopySize = jest.fn(() => 64);

jest.mock('expo-file-system', () => ({
    Paths: {},
    Directory: class {
        exists = true;
        create = jest.fn();
        delete = () => {
            throw new Error('iOS does not allow deleting Documents/Inbox.');
        };
    },
    File: jest.fn((uri) => ({
        uri,
        size: 0,
        copy: async (destination) => (destination.size = mockGetCopySize()),
        delete: () => mockDeleteFile(uri),
    })),
}));
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));

const LAUNCH_URL = Platform.select({
    ios: 'file:///app/Documents/Inbox/Push-day.repique',
    android: 'content://messenger/item/1',
});

const launchWithFile = () => {
    jest.mocked(getInitialURL).mockResolvedValueOnce(LAUNCH_URL);
    return new Promise((resolve) => deviceFiles.onReceive(resolve));
};

beforeEach(() => jest.clearAllMocks());

test('the file that launched the app is received', async () => {
    expect(await launchWithFile()).toMatchObject({ sizeBytes: 64 });
});

test('only iOS deletes the original, which is its own copy', async () => {
    await launchWithFile();
    expect(mockDeleteFile.mock.calls).toEqual(
        Platform.select({ ios: [[LAUNCH_URL]], android: [] }),
    );
});

test('a file is received even if the original cannot be deleted', async () => {
    mockDeleteFile.mockImplementationOnce(() => {
        throw new Error('Operation not permitted');
    });
    expect(await launchWithFile()).toMatchObject({ sizeBytes: 64 });
});

test('an empty copy is repeated with the streaming API', async () => {
    mockGetCopySize.mockReturnValueOnce(0);
    await launchWithFile();
    expect(copyAsync).toHaveBeenCalledWith(expect.objectContaining({ from: LAUNCH_URL }));
});
