import { defineStrings } from '../defineStrings';

export const today = defineStrings({});
