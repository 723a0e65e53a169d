import { get, type FieldErrors } from 'react-hook-form';
import { Keyboard, type ScrollView, type View } from 'react-native';

const SCROLL_MARGIN = 12;

/** Scrolls a form to its fields, which register under their react-hook-form names. */
export interface FieldScroller {
  setScrollView(scrollView: ScrollView | null): void;
  setContentView(view: View | null): void;
  setFieldView(name: string, view: View | null): void;
  scrollToField(name: string): Promise<void>;
  scrollToFirstError(errors: FieldErrors): Promise<void>;
}

export function createFieldScroller(): FieldScroller {
  const fieldViews = new Map<string, View>();
  let scrollView: ScrollView | null = null;
  let contentView: View | null = null;

  function measureTop(name: string): Promise<number> {
    return new Promise((resolve) => {
      if (contentView)
        fieldViews.get(name)?.measureLayout(contentView, (_left, top) => resolve(top));
    });
  }

  async function scrollToTopmost(names: string[]): Promise<void> {
    const top = Math.min(...(await Promise.all(names.map(measureTop))));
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
    scrollToField: (name) => scrollToTopmost([name]),
    // Focusing the field instead would open the keyboard over the chips that can fill it.
    scrollToFirstError(errors) {
      Keyboard.dismiss();
      return scrollToTopmost([...fieldViews.keys()].filter((name) => get(errors, name)));
    },
  };
}
