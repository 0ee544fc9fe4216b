import { defineStrings } from '../defineStrings';

export const videos = defineStrings({});
