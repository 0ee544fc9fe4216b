import { defineStrings } from '../defineStrings';

export const nutrition = defineStrings({});
