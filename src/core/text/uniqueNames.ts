import { NAME_MAX_LENGTH } from '../fields';
import { truncateText } from './truncateText';

interface Named {
    name: string;
}

const appendNumber = (name: string, number: number) => {
    const suffix = ` (${number})`;
    return truncateText(name, NAME_MAX_LENGTH - suffix.length) + suffix;
};

/**
 * Returns a function that numbers a name already in use, ignoring case: "Legs" becomes "Legs (2)".
 * The names of `existingRecords` and its own earlier results are in use.
 */
export const createNameAllocator = (existingRecords: readonly Named[]) => {
    const usedNames = new Set(existingRecords.map(({ name }) => name.toLowerCase()));
    return (name: string): string => {
        let uniqueName = name;
        for (let number = 2; usedNames.has(uniqueName.toLowerCase()); number++)
            uniqueName = appendNumber(name, number);
        usedNames.add(uniqueName.toLowerCase());
        return uniqueName;
    };
};
