export interface Rect {
    left: number;
    top: number;
    right: number;
    bottom: number;
}

export interface TextMeasurement {
    text: string;
    /** One rectangle per word, reduced to the part that no ancestor clips. */
    visibleRects: Rect[];
    /** Part of the text is hidden, and scrolling does not reveal it. */
    isClipped: boolean;
    /** `numberOfLines` has shortened the text. */
    isTruncated: boolean;
    /** A heading, or the first text of a control. */
    isLabel: boolean;
    /** An icon or a toast, which may cover other text. */
    isOverlay: boolean;
    brokenWords: string[];
}

/** Measures each rendered text node under `root`. Runs in the browser, so it can use no import. */
export const measureText = (root: Element, controlSelector: string): TextMeasurement[] => {
    const TOLERANCE_PX = 2;

    const getMatchRects = (node: Text, match: RegExpExecArray) => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return [...range.getClientRects()].filter(({ width }) => width > 0);
    };

    const isIcon = (node: Text) => /^\p{Private_Use}$/u.test(node.data);

    const getAncestors = (element: Element | null): Element[] =>
        element ? [element, ...getAncestors(element.parentElement)] : [];

    const getTextNodes = (parent: Element) =>
        [parent, ...parent.querySelectorAll('*')]
            // An icon is itself aria-hidden; the content of a covered screen has such an ancestor.
            .filter((element) => !element.matches('[aria-hidden=true] *, textarea'))
            .filter((element) => element.checkVisibility({ opacityProperty: true }))
            .flatMap((element) => [...element.childNodes])
            .filter((node): node is Text => node instanceof Text && node.data.trim() !== '');

    const clipRect = (rect: Rect, ancestor: Element): Rect => {
        if (getComputedStyle(ancestor).overflow === 'visible') return rect;
        const bounds = ancestor.getBoundingClientRect();
        return {
            left: Math.max(rect.left, bounds.left),
            top: Math.max(rect.top, bounds.top),
            right: Math.min(rect.right, bounds.right),
            bottom: Math.min(rect.bottom, bounds.bottom),
        };
    };

    const isClippedOnAxis = (rect: Rect, element: Element, axis: 'X' | 'Y') => {
        const [start, end] =
            axis === 'X' ? (['left', 'right'] as const) : (['top', 'bottom'] as const);
        for (const ancestor of getAncestors(element)) {
            const overflow = getComputedStyle(ancestor)[`overflow${axis}`];
            if (overflow === 'auto' || overflow === 'scroll') return false;
            const bounds = ancestor.getBoundingClientRect();
            const excess = Math.max(bounds[start] - rect[start], rect[end] - bounds[end]);
            if (overflow !== 'visible' && excess > TOLERANCE_PX) return true;
        }
        return false;
    };

    const findBrokenWords = (node: Text) => {
        // An email address or a URL can be longer than any line.
        if (/@|:\/\//.test(node.data)) return [];
        return [...node.data.matchAll(/[\p{L}\p{N}]+(?:[.,:]\p{N}+)*/gu)]
            .filter((match) => new Set(getMatchRects(node, match).map(({ top }) => top)).size > 1)
            .map(([word]) => word);
    };

    return getTextNodes(root).map((node) => {
        // A nested Text is a span, and its parent sets the line limit.
        const element = node.parentElement!.closest(':not(span)')!;
        const control = element.closest(controlSelector);
        const controlLabelNode = control && getTextNodes(control).find((other) => !isIcon(other));
        const isTruncated =
            getComputedStyle(element).textOverflow === 'ellipsis' &&
            (element.scrollWidth > element.clientWidth ||
                element.scrollHeight > element.clientHeight + TOLERANCE_PX);
        // Word rectangles exclude the space that hangs past the end of a wrapped line.
        const rects = [...node.data.matchAll(/\S+/g)].flatMap((match) =>
            getMatchRects(node, match),
        );
        return {
            text: isIcon(node)
                ? `icon of ${control?.ariaLabel ?? element.parentElement!.textContent}`
                : node.data,
            visibleRects: rects.map((rect) =>
                getAncestors(element).reduce(clipRect, rect.toJSON()),
            ),
            isClipped:
                !isTruncated &&
                rects.some(
                    (rect) =>
                        isClippedOnAxis(rect, element, 'X') || isClippedOnAxis(rect, element, 'Y'),
                ),
            isTruncated,
            isLabel: !!element.closest('[role=heading]') || node === controlLabelNode,
            isOverlay: isIcon(node) || !!element.closest('[role=status]'),
            brokenWords: findBrokenWords(node),
        };
    });
};
