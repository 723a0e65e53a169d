import type { ScrollView, View } from 'react-native';

const SCROLL_MARGIN = 6;

/** Scrolls a form to its fields, which register under their react-hook-form names. */
export interface FieldScroller {
  setScrollView(scrollView: ScrollView | null): void;
  setContentView(view: View | null): void;
  setFieldView(name: string, view: View | null): void;
  scrollToField(name: string): Promise<void>;
  /** Scrolls to the topmost field that `predicate` accepts, if there is one. */
  scrollToFirstMatch(predicate: (name: string) => boolean): Promise<void>;
}

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

export function createFieldScroller(): FieldScroller {
  const fieldViews = new Map<string, View>();
  let scrollView: ScrollView | null = null;
  let contentView: View | null = null;

  async function scrollToFirstMatch(predicate: (name: string) => boolean): Promise<void> {
    const ancestor = contentView;
    const matches = [...fieldViews].filter(([name]) => predicate(name));
    if (!ancestor || matches.length === 0) return;
    const top = Math.min(
      ...(await Promise.all(matches.map(([, view]) => measureTop(view, ancestor)))),
    );
    scrollView?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) });
  }

  return {
    setScrollView(view) {
      scrollView = view;
    },
    setContentView(view) {
      contentView = view;
    },
    setFieldView(name, view) {
      if (view) fieldViews.set(name, view);
      else fieldViews.delete(name);
    },
    scrollToField: (name) => scrollToFirstMatch((fieldName) => fieldName === name),
    scrollToFirstMatch,
  };
}
