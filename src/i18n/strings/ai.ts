import { defineStrings } from '../defineStrings';

export const ai = defineStrings({});
