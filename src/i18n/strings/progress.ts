import { defineStrings } from '../defineStrings';

export const progress = defineStrings({});
