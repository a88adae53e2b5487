/** A finger holds a thing before dragging it, so that a plain drag still scrolls. */
export const holdsToDrag = () => true;

/** A phone's gestures take the touch from the list by themselves. */
export const useStillWhile: (isDragging: boolean) => void = () => undefined;
