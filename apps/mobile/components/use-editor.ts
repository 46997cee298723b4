import { useId, useState } from 'react';

export interface EditorProps<Item> {
  open: boolean;
  /** Undefined for a new one. */
  item: Item | undefined;
  onClose: () => void;
}

export interface Editor<Item> {
  /** Changes at each opening, so that the form starts afresh. */
  key: string;
  props: EditorProps<Item>;
  open(item?: Item): void;
}

/** The state of a sheet that adds or edits: `<RuleSheet key={editor.key} {...editor.props} />`. */
export function useEditor<Item>(): Editor<Item> {
  const [{ key, open, item }, setState] = useState<{ key: number; open: boolean; item?: Item }>({
    key: 0,
    open: false,
  });
  const id = useId();
  return {
    key: `${id}${key}`,
    props: { open, item, onClose: () => setState((state) => ({ ...state, open: false })) },
    open: (next) => setState((state) => ({ key: state.key + 1, open: true, item: next })),
  };
}
