import { defineStrings } from '../defineStrings';

export const transfer = defineStrings({});
