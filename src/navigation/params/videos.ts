export type VideosParams = object;
