import { inLanguage, type Language, type Translated } from '@src/core/language';

interface StringTree {
    readonly [key: string]: Translated | StringTree;
}

/** Each string is written in all three languages, or the build fails. */
export const defineStrings = <const Tree extends StringTree>(tree: Tree): Tree => tree;

/** The English text gives i18next its keys and placeholders. */
export type English<Tree> = {
    [Key in keyof Tree]: Tree[Key] extends Translated ? Tree[Key][0] : English<Tree[Key]>;
};

const isTranslated = (node: Translated | StringTree): node is Translated => Array.isArray(node);

export const stringsIn = (tree: StringTree, language: Language): Record<string, unknown> => {
    const strings: Record<string, unknown> = {};
    for (const [key, node] of Object.entries(tree)) {
        strings[key] = isTranslated(node) ? inLanguage(node, language) : stringsIn(node, language);
        // Only 1 is singular, whether or not the engine has plural rules: Hermes has none.
        if (key.endsWith('_other')) {
            strings[key.replace('_other', '_zero')] ??= strings[key];
            strings[key.replace('_other', '_many')] ??= strings[key];
        }
    }
    return strings;
};
