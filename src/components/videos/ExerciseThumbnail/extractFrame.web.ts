/** The frame at `timeS` of the video at `uri`, `widthPx` wide, as a data URL. */
export const extractFrame = async (uri: string, timeS: number, widthPx: number) => {
    const video = document.createElement('video');
    await new Promise((resolve, reject) => {
        video.onloadeddata = () => (video.currentTime = timeS);
        video.onseeked = resolve;
        video.onerror = () => reject(new Error(video.error?.message));
        video.preload = 'auto';
        video.src = uri;
    });
    const canvas = document.createElement('canvas');
    canvas.width = widthPx;
    canvas.height = (widthPx * video.videoHeight) / video.videoWidth;
    canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg');
};
