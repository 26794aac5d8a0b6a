/** Handlers by `KeyboardEvent.key`, such as `ArrowLeft` or `' '`. */
export type Shortcuts = Readonly<Record<string, () => void>>;

export const keyboard = {
  /** React Native gives phones no hardware key events. Returns the function that stops listening. */
  listen: (_shortcuts: Shortcuts): (() => void) => {
    return () => {};
  },
};
