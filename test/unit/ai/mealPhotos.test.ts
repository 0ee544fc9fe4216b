import { mealPhotos } from '@src/adapters/ai/mealPhotos';

const mockCacheFiles = new Set<string>();
const mockSaveImage = jest.fn();

jest.mock('expo-file-system', () => ({
    File: jest.fn((uri) => ({ delete: () => mockCacheFiles.delete(uri) })),
}));

jest.mock('expo-image-picker', () => ({
    launchImageLibraryAsync: async () => {
        mockCacheFiles.add('picked.jpg');
        return { assets: [{ uri: 'picked.jpg' }] };
    },
}));

jest.mock('expo-image-manipulator', () => {
    const createContext = ({ width = 800, height = 600 }) => ({
        resize: createContext,
        release: jest.fn(),
        renderAsync: async () => ({
            width,
            height,
            release: jest.fn(),
            saveAsync: (options) => mockSaveImage({ width, height, ...options }),
        }),
    });
    return { ImageManipulator: { manipulate: createContext }, SaveFormat: { JPEG: 'jpeg' } };
});

const captureAtSize = (width: number, height: number) =>
    mealPhotos.capturePhoto({
        takePictureAsync: async () => ({ width, height, release: jest.fn() }),
    });

beforeEach(() => {
    mockCacheFiles.clear();
    mockSaveImage.mockReset().mockImplementation(async () => {
        mockCacheFiles.add('resized.jpg');
        return { uri: 'resized.jpg', base64: '/9j/' };
    });
});

test.each([
    [3000, 4000, 768, 1024],
    [640, 480, 640, 480],
])(
    'a %d × %d picture is saved at %d × %d as JPEG 0.6',
    async (sourceWidth, sourceHeight, width, height) => {
        await captureAtSize(sourceWidth, sourceHeight);
        expect(mockSaveImage).toHaveBeenCalledWith({
            width,
            height,
            format: 'jpeg',
            compress: 0.6,
            base64: true,
        });
    },
);

test('picking a photo leaves no cache file', async () => {
    await mealPhotos.pickPhoto();
    expect([...mockCacheFiles]).toEqual([]);
});

test('a picked photo that cannot be encoded leaves no cache file', async () => {
    mockSaveImage.mockRejectedValue(new Error('Encoding failed'));
    await expect(mealPhotos.pickPhoto()).rejects.toThrow('Encoding failed');
    expect([...mockCacheFiles]).toEqual([]);
});
